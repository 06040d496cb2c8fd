# Faults in the Masses from the Vigil of Pentecost to the Assumption.

- in: do:missa/Sancti/11-01:Evangelium
  language: es
  reason: Misprint.
  find: Bienaventurados los manos
  replace: Bienaventurados los mansos
- in: do:missa/Sancti/11-01:Evangelium
  language: es
  reason: The word for "mentientes" is missing.
  find: y digan todo mal contra vosotros por
  replace: y, mintiendo, digan todo mal contra vosotros por
- in: do:missa/Sancti/06-05:Introitus
  language: es
  reason: The subject, "electi mei", is missing.
  find: No se fatigarán en vano
  replace: Mis elegidos no se fatigarán en vano
- in: do:missa/Tempora/Pasc7-0:Evangelium
  language: es
  reason: Misprint.
  find: haremos morada en Él
  replace: haremos morada en él
- in: do:missa/Tempora/Pasc7-0:Offertorium
  language: es
  reason: The subject, "reges", is missing.
  find: A tu templo, de Jerusalén traerán su
  replace: A tu templo de Jerusalén traerán los reyes su
- in: do:missa/Tempora/Pasc7-4:Offertorium
  language: es
  reason: The subject, "reges", is missing.
  find: A tu templo, de Jerusalén traerán su
  replace: A tu templo de Jerusalén traerán los reyes su
- in: do:missa/Tempora/Pasc7-2:Lectio
  language: es
  reason: Misprint.
  find: porque aun no había
  replace: porque aún no había
- in: do:missa/Tempora/Pasc7-5:Lectio
  language: es
  reason: The closing words of the lesson are missing.
  find: confundido el pueblo mío.
  replace: confundido el pueblo mío. Lo dice el Señor omnipotente.
- in: do:missa/Tempora/Pasc7-5:Evangelium
  language: es
  reason: Misprint.
  find: andáis resolviendo
  replace: andáis revolviendo
- in: do:missa/Sancti/06-18t:Oratio
  language: es
  reason: The saints' intercession is missing.
  find: Marceliano, nos veamos libres de
  replace: Marceliano, nos veamos libres, por su intercesión, de
- in: do:missa/Commune/C5a:Secreta
  language: es
  reason: Misprint in the punctuation.
  find: confesor, y doctor
  replace: confesor y doctor
- in: do:missa/Commune/C5a:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: confesor, y doctor
  replace: confesor y doctor
- in: do:missa/Sancti/06-18t:Secreta
  language: es
  reason: Misprint.
  find: Señor, as ofrendas
  replace: Señor, las ofrendas
- in: do:missa/Sancti/06-19:Oratio
  language: es
  reason: Misprint.
  find: con aquél mismo seamos
  replace: seamos
- in: do:missa/Tempora/Pent01-0a:Lectio
  language: es
  reason: It has the first half of the verse, which the Epistle leaves out.
  find: Quien no ama no conoce a Dios, porque Dios es caridad
  replace: Dios es caridad
- in: do:missa/Tempora/Pent01-4:Lectio
  language: es
  reason: Misprint.
  find: a si mismo cada
  replace: a sí mismo cada
- in: do:missa/Tempora/Pent01-4:Graduale
  language: es
  reason: Misprint.
  find: en mi permanece
  replace: en mí permanece
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: es
  reason: Misprint.
  find: más con suerte
  replace: mas con suerte
- in: do:missa/Tempora/Pent01-4:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: bebida, quien come
  replace: bebida. Quien come
- in: do:missa/Tempora/Pent01-4:Evangelium
  language: es
  reason: Misprint.
  find: en mi mora
  replace: en mí mora
- in: do:missa/Tempora/Pent01-4:Evangelium
  language: es
  reason: Misprints, one of which turns "your fathers" into "our fathers".
  find: del celo, No sucederá como a nuestros padres
  replace: del cielo. No sucederá como a vuestros padres
- in: do:missa/Sancti/06-22:Lectio
  language: es
  reason: Misprint.
  find: sino que hay igualdad
  replace: sino que haya igualdad
- in: do:missa/Sancti/06-22:Postcommunio
  language: es
  reason: Misprint.
  find: cuantos te los suplican
  replace: cuantos te suplican
- in: do:missa/Sancti/06-23:Oratio
  language: es
  reason: Misprint.
  find: Aquel a quién él
  replace: Aquel a quien él
- in: do:missa/Sancti/06-23:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: San Juan Bautista, acompañe
  replace: San Juan Bautista acompañe
- in: do:missa/Sancti/06-24:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: ¡Oh Dios! Que nos haces honrar
  replace: ¡Oh Dios!, que nos haces honrar
- in: do:missa/Sancti/06-24:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: Oíd, islas y estad
  replace: Oíd, islas, y estad
- in: do:missa/Sancti/06-24:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: Tú, niño serás
  replace: Tú, niño, serás
- in: do:missa/Sancti/06-24:Secreta
  language: es
  reason: Misprint.
  find: Jesucristo nuestro Señor, tu hijo
  replace: Jesucristo nuestro Señor, tu Hijo
- in: do:missa/Sancti/06-26:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: oh, Dios omnipotente, que recibamos
  replace: oh Dios omnipotente, que recibamos
- in: do:missa/Sancti/06-26:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: Oh ¡cuán bueno es y
  replace: ¡Oh, cuán bueno es y
- in: do:missa/Sancti/08-01r:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: Oh ¡cuán bueno es y
  replace: ¡Oh, cuán bueno es y
- in: do:missa/Sancti/06-26:Offertorium
  language: es
  reason: Misprint.
  find: Señor como de un escudo le rodeas
  replace: Señor, como de un escudo nos rodeas
- in: do:missa/Tempora/Pent02-5:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: los judíos como era el día
  replace: los judíos, como era el día
- in: do:missa/Tempora/Pent02-5:Offertorium
  language: es
  reason: Misprint.
  find: Busqué quién me
  replace: Busqué quien me
- in: do:missa/Sancti/06-29:Introitus
  language: es
  reason: Misprint in the punctuation.
  find: Me probaste, Señor y me
  replace: Me probaste, Señor, y me
- in: do:missa/Sancti/06-29:Introitus
  language: es
  reason: Misprint.
  find: cuándo me siento y cuando me
  replace: cuándo me siento y cuándo me
- in: do:missa/Sancti/06-29:Lectio
  language: es
  reason: The word for "duabus" is missing.
  find: dos soldados, atado con cadenas
  replace: dos soldados, atado con dos cadenas
- in: do:missa/Sancti/07-01:Introitus
  language: es
  reason: Misprint.
  find: Cantare perpetuamente
  replace: Cantaré perpetuamente
- in: do:missa/Sancti/07-01:Graduale
  language: es
  reason: Misprint.
  find: el Espirito, el agua
  replace: el Espíritu, el agua
- in: do:missa/Sancti/07-01:Evangelium
  language: es
  reason: Misprint.
  find: piernas, más uno
  replace: piernas, mas uno
- in: do:missa/Sancti/07-02:Graduale
  language: es
  reason: Misprint.
  find: Feliz y digan de
  replace: Feliz y digna de
- in: do:missa/Sancti/06-28:Communio
  language: es
  reason: Misprint.
  find: Mira que no he trabajado
  replace: Mirad que no he trabajado
- in: do:missa/Sancti/07-03r:Communio
  language: es
  reason: Misprint.
  find: Mira que no he trabajado
  replace: Mirad que no he trabajado
- in: do:missa/Tempora/Pent03-0r:Lectio
  language: es
  reason: Part of the doxology is missing.
  find: Suyo es el poder por los siglos. Am
  replace: Suyos son la gloria y el poder por los siglos de los siglos. Am
- in: do:missa/Tempora/Pent03-0r:Graduale
  language: es
  reason: It says "he is my voice" for "he heard my voice".
  find: él es mi voz
  replace: él oye mi voz
- in: do:missa/Sancti/07-05:Lectio
  language: es
  reason: The title of the reading is repeated in its text.
  find: "Lectura de la primera carta del Apóstol San Pablo a Timoteo\nCarísimo"
  replace: Carísimo
- in: do:missa/Sancti/07-05:Lectio
  language: es
  reason: Misprint.
  find: presbiterial
  replace: presbiteral
- in: do:missa/Sancti/07-05:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: Aplícate en tanto que llego
  replace: Aplícate, en tanto que llego
- in: do:missa/Sancti/07-05:Evangelium
  language: es
  reason: Misprint.
  find: dijo Jesus sus disc
  replace: dijo Jesús a sus disc
- in: do:missa/Sancti/07-05:Secreta
  language: es
  reason: Misprint.
  find: Antonio Maria
  replace: Antonio María
- in: do:missa/Sancti/07-07:Postcommunio
  language: es
  reason: Misprint.
  find: dignado concedemos
  replace: dignado concedernos
- in: do:missa/Tempora/Pent04-0:Introitus
  language: es
  reason: Misprint.
  find: enemigos lo que tropiezan
  replace: enemigos los que tropiezan
- in: do:missa/Tempora/Pent04-0:Introitus
  language: es
  reason: Misprint.
  find: no temerá corazón
  replace: no temerá mi corazón
- in: do:missa/Tempora/Pent04-0:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: palabra de Dios, estando él de pie
  replace: palabra de Dios. Estando él de pie
- in: do:missa/Commune/C7a:Lectio
  language: es
  reason: The Latin has fine linen, not wool.
  find: vestidos son de lana y púrpura
  replace: vestidos son de lino y púrpura
- in: do:missa/Sancti/07-10:Graduale
  language: es
  reason: Misprint.
  find: nuestro socorro en el nombre
  replace: nuestro socorro está en el nombre
- in: do:missa/Sancti/07-10:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: En aquel tiempo; Hablando
  replace: 'En aquel tiempo: Hablando'
- in: do:missa/Sancti/07-10:Evangelium
  language: es
  reason: Misprint.
  find: Porque quién hace
  replace: Porque quien hace
- in: do:missa/Sancti/07-12:Evangelium
  language: es
  reason: A clause is missing.
  find: amad a vuestros enemigos y rezad por los que os persiguen,
  replace: amad a vuestros enemigos, haced bien a los que os odian y rezad por los que os persiguen y calumnian,
- in: do:missa/Sancti/07-12o:Secreta
  language: es
  reason: Misprint.
  find: tu pueblo y se hagan dignos de ti
  replace: tu pueblo y se hagan dignas de ti
- in: do:missa/Tempora/Pent05-0:Lectio
  language: es
  reason: The words for "in oratione" are missing.
  find: Tened todos el mismo sentir, sed
  replace: Tened todos el mismo sentir en la oración, sed
- in: do:missa/Tempora/Pent05-0:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: Mira ¡oh Dios!, protector
  replace: Mira, ¡oh Dios!, protector
- in: do:missa/Tempora/Pent05-0:Secreta
  language: es
  reason: The word for "cunctis" is missing.
  find: tu nombre, les aproveche para su
  replace: tu nombre aproveche a todos para su
- in: do:missa/Sancti/07-16:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: goces, sempiternos
  replace: goces sempiternos
- in: do:missa/Sancti/07-16:Secreta
  language: es
  reason: Misprint.
  find: Virgen Maria, Madre
  replace: Virgen María, Madre
- in: do:missa/Sancti/07-16:Lectio
  language: es
  reason: Misprint.
  find: a mí los que deseáis
  replace: a mí los que me deseáis
- in: do:missa/Sancti/07-17:Lectio
  language: es
  reason: Misprint.
  find: podremos llevamos
  replace: podremos llevarnos
- in: do:missa/Sancti/07-18:Introitus
  language: es
  reason: Misprint.
  find: amor mas grande
  replace: amor más grande
- in: do:missa/Commune/C3a:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: Oh Dios!, que nos concedes
  replace: ¡Oh Dios!, que nos concedes
- in: do:missa/Sancti/07-18:Secreta
  language: es
  reason: The words for "Deus Pater omnipotens" are missing.
  find: Señor Jesucristo sea, por la intercesión de tu santo confesor Camilo
  replace: Señor Jesucristo, sea, oh Dios Padre omnipotente, por la intercesión de tu santo confesor Camilo
- in: do:missa/Sancti/07-20:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: manantial, de aguas cuyas
  replace: manantial de aguas, cuyas
- in: do:missa/Sancti/07-20:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: Díjole ¿Por qué
  replace: 'Díjole: ¿Por qué'
- in: do:missa/Sancti/07-20:Evangelium
  language: es
  reason: Misprint.
  find: Uno sólo es bueno
  replace: Uno solo es bueno
- in: do:missa/Tempora/Pent06-0:Communio
  language: es
  reason: Misprint in the punctuation.
  find: cantaré y, entonaré
  replace: cantaré y entonaré
- in: do:missa/Sancti/07-23:Lectio
  language: es
  reason: Misprint.
  find: entre vosotros y yo anciano como
  replace: entre vosotros, yo, anciano como
- in: do:missa/Sancti/07-23:Lectio
  language: es
  reason: Misprint.
  find: y participe de la gloria
  replace: y partícipe de la gloria
- in: do:missa/Sancti/07-23:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: los paganos, les hacen
  replace: los paganos les hacen
- in: do:missa/Sancti/07-25:Lectio
  language: es
  reason: Misprint.
  find: el deshecho de todos
  replace: el desecho de todos
- in: do:missa/Sancti/07-25:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: podemos, Replicóles
  replace: podemos. Replicóles
- in: do:missa/Sancti/07-25:Evangelium
  language: es
  reason: Misprint.
  find: toca a mi dároslo
  replace: toca a mí dároslo
- in: do:missa/Sancti/07-04oct:Offertorium
  language: es
  reason: Misprint.
  find: hasta en los confines del orbe
  replace: hasta los confines del orbe
- in: do:missa/Sancti/07-25:Secreta
  language: es
  reason: Misprint.
  find: las haga aceptos
  replace: las haga aceptas
- in: do:missa/Sancti/07-25:Postcommunio
  language: es
  reason: Misprint.
  find: Santiago, en cuya Solemnidad
  replace: Santiago, en cuya solemnidad
- in: do:missa/Sancti/07-26:Postcommunio
  language: es
  reason: Misprint.
  find: tu Hijo merezcamos llegar a la sal vació
  replace: tu Hijo, merezcamos llegar a la salvación
- in: do:missa/Commune/C2a-1:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: ¡oh, Dios todopoderoso!
  replace: ¡oh Dios todopoderoso!
- in: do:missa/Commune/C2a-1:Lectio
  language: es
  reason: Misprint.
  find: la gloria terna
  replace: la gloria eterna
- in: do:missa/Commune/C2a-1:Lectio
  language: es
  reason: Misprint.
  find: me han contenido en
  replace: me han acontecido en
- in: do:missa/Tempora/Pent07-0:Evangelium
  language: es
  reason: The last clause is missing.
  find: sino el que hace la voluntad de mi Padre que está en los cielos
  replace: sino el que hace la voluntad de mi Padre que está en los cielos, ese entrará en el reino de los cielos
- in: do:missa/Sancti/07-30:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: divino misterio, no sólo domine
  replace: divino misterio no sólo domine
- in: do:missa/Sancti/07-31:Introitus
  language: es
  reason: Misprint.
  find: nombre de Jesus toda
  replace: nombre de Jesús toda
- in: do:missa/Sancti/07-31:Introitus
  language: es
  reason: The Latin has "love", not "praise".
  find: alborozados, los que alaban tu nombre
  replace: alborozados los que aman tu nombre
- in: do:missa/Sancti/07-31:Secreta
  language: es
  reason: Misprint in the punctuation.
  find: oh, Dios, y Señor
  replace: oh Dios y Señor
- in: do:missa/Sancti/08-02:Lectio
  language: es
  reason: Misprint.
  find: Lo que de mi has
  replace: Lo que de mí has
- in: do:missa/Sancti/08-02:Lectio
  language: es
  reason: Misprint.
  find: que lo alisto
  replace: que lo alistó
- in: do:missa/Sancti/08-02:Postcommunio
  language: es
  reason: Misprint.
  find: Alfonso Maria
  replace: Alfonso María
- in: do:missa/Sancti/08-04:Lectio
  language: es
  reason: The opening word is missing.
  find: Te conjuro ante Dios y Jesucristo
  replace: 'Carísimo: Te conjuro ante Dios y Jesucristo'
- in: do:missa/Sancti/08-28:Lectio
  language: es
  reason: The opening word is missing.
  find: Te conjuro ante Dios y Jesucristo
  replace: 'Carísimo: Te conjuro ante Dios y Jesucristo'
- in: do:missa/Sancti/08-04:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: suplicamos, oh, Dios omnipotente
  replace: suplicamos, oh Dios omnipotente
- in: do:missa/Sancti/08-06:Lectio
  language: es
  reason: The words for "ipsum audite" are missing.
  find: me he complacido». Y esta
  replace: 'me he complacido: escuchadlo». Y esta'
- in: do:missa/Sancti/08-06:Offertorium
  language: es
  reason: Misprint.
  find: riquezas abundaran
  replace: riquezas abundarán
- in: do:missa/Sancti/08-06:Postcommunio
  language: es
  reason: It has "flame" for "soul".
  find: una llama limpia de pecado
  replace: un alma limpia de pecado
- in: do:missa/Sancti/08-07:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: Oh, Dios, que has concedido a tu santo confesor Cay
  replace: Oh Dios, que has concedido a tu santo confesor Cay
- in: do:missa/Sancti/08-07o:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: Oh, Dios, gloria de
  replace: Oh Dios, gloria de
- in: do:missa/Tempora/Pent14-0:Evangelium
  language: es
  reason: Misprint.
  find: Dios así la viste
  replace: Dios así lo viste
- in: do:missa/Sancti/08-09t:Introitus
  language: es
  reason: Misprint.
  find: riquezas y dala a
  replace: riquezas y las da a
- in: do:missa/Sancti/08-09t:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: Oye, Señor nuestras
  replace: Oye, Señor, nuestras
- in: do:missa/Sancti/08-10:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: nos concedas, la gracia de que logremos
  replace: nos concedas la gracia de que logremos
- in: do:missa/Sancti/08-10:Lectio
  language: es
  reason: Misprint.
  find: para colmarnos de todo bien
  replace: para colmaros de todo bien
- in: do:missa/Commune/C11:Tractus
  language: es
  reason: Misprint in the punctuation.
  find: eres Virgen María; pues que
  replace: eres, Virgen María; pues que
- in: do:missa/Commune/C11:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: eres Virgen María; pues que
  replace: eres, Virgen María; pues que
- in: do:missa/Sancti/08-14:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: eres Virgen María; pues que
  replace: eres, Virgen María; pues que
- in: do:missa/Commune/C11:Tractus
  language: es
  reason: Misprint.
  find: vuestra integridad virginal os hallaste
  replace: tu integridad virginal te hallaste
- in: do:missa/Commune/C11:Graduale
  language: es
  reason: Misprint.
  find: vuestra integridad virginal os hallaste
  replace: tu integridad virginal te hallaste
- in: do:missa/Sancti/08-14:Graduale
  language: es
  reason: Misprint.
  find: vuestra integridad virginal os hallaste
  replace: tu integridad virginal te hallaste
- in: do:missa/Tempora/Pent09-0:Graduale
  language: es
  reason: Misprint.
  find: nuestro, ¡Cuán admirable
  replace: nuestro, ¡cuán admirable
- in: do:missa/Sancti/12-28:Introitus
  language: es
  reason: Misprint.
  find: nuestro, ¡Cuán admirable
  replace: nuestro, ¡cuán admirable
- in: do:missa/Tempora/Pent09-0:Graduale
  language: es
  reason: Misprint.
  find: Dios mío, de enemigos
  replace: Dios mío, de mis enemigos
- in: do:missa/Tempora/Pent09-0:Evangelium
  language: es
  reason: The word for "ementes" is missing.
  find: echar a los vendedores, diciéndoles
  replace: echar a los vendedores y a los compradores, diciéndoles
- in: do:missa/Tempora/Pent09-0:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: Te suplicamos, Señor que la recepción
  replace: Te suplicamos, Señor, que la recepción
- in: do:missa/Sancti/08-14:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: haz te rogamos, que fortalecidos
  replace: haz, te rogamos, que fortalecidos
- in: do:missa/Sancti/08-14:Secreta
  language: es
  reason: Misprint in the punctuation.
  find: Madre de Dios, recomiende
  replace: Madre de Dios recomiende
- in: do:missa/Sancti/08-15:Lectio
  language: es
  reason: A clause is missing.
  find: Jerusalén; tú el orgullo
  replace: Jerusalén; tú la alegría de Israel; tú el orgullo
- in: do:missa/Sancti/08-15:Evangelium
  language: es
  reason: Misprint.
  find: sobre los que temen, de gen
  replace: sobre los que le temen, de gen
- in: do:missa/Sancti/07-11:Name
  language: es
  reason: Misprint.
  find: Pio
  replace: Pío
