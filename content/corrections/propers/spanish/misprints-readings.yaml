# Misprints in the readings.

- in: do:missa/Sancti/01-06:Evangelium
  language: es
  reason: A misprint.
  find: 4convocó
  replace: convocó
- in: do:missa/Sancti/01-31:Evangelium
  language: es
  reason: A misprint.
  find: a mi me
  replace: a mí me
- in: do:missa/Sancti/02-06:Evangelium
  language: es
  reason: A misprint.
  find: ', 1 sobre'
  replace: ', sobre'
- in: do:missa/Sancti/02-24:Lectio
  language: es
  reason: A misprint.
  find: que et Esp
  replace: que el Esp
- in: do:missa/Sancti/02-24:Lectio
  language: es
  reason: A misprint.
  find: et tiempo
  replace: el tiempo
- in: do:missa/Sancti/02-24:Lectio
  language: es
  reason: A misprint.
  find: et puesto
  replace: el puesto
- in: do:missa/Sancti/05-08:Evangelium
  language: es
  reason: A misprint.
  find: a mi me
  replace: a mí me
- in: do:missa/Sancti/06-26:Lectio
  language: es
  reason: A misprint.
  find: asamb1ea
  replace: asamblea
- in: do:missa/Sancti/06-28r:Evangelium
  language: es
  reason: A misprint.
  find: tu no
  replace: tú no
- in: do:missa/Sancti/07-05:Lectio
  language: es
  reason: A misprint.
  find: fatigan1os
  replace: fatigamos
- in: do:missa/Sancti/07-05:Lectio
  language: es
  reason: A misprint.
  find: e1 Salv
  replace: el Salv
- in: do:missa/Sancti/07-10:Evangelium
  language: es
  reason: A misprint.
  find: el respondió
  replace: él respondió
- in: do:missa/Sancti/07-22:Evangelium
  language: es
  reason: A misprint.
  find: cabellos. y
  replace: cabellos, y
- in: do:missa/Sancti/09-17:Lectio
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/09-17:Lectio
  language: es
  reason: A misprint.
  find: germanos
  replace: hermanos
- in: do:missa/Tempora/Pent18-0:Evangelium
  language: es
  reason: A misprint.
  find: ciudad. y
  replace: ciudad. Y
- in: do:missa/Tempora/Quad1-6:LectioL2
  language: es
  reason: A misprint.
  find: sojuzgareis
  replace: sojuzgaréis
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: es
  reason: A misprint.
  find: El le dice
  replace: Él le dice
- in: do:missa/Tempora/Quad3-6:Lectio
  language: es
  reason: A misprint.
  find: El respondió
  replace: Él respondió
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: A misprint.
  find: yo.Le
  replace: yo. Le
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: A misprint.
  find: El les resp
  replace: Él les resp
- in: do:missa/Commune/C11:Evangelium
  language: es
  reason: Misprint.
  find: mujer la voz de la turba
  replace: mujer de la turba la voz
- in: do:missa/Commune/C2:Evangelium
  language: es
  reason: Misprint.
  find: acabarla. No
  replace: acabarla? No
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
- in: do:missa/Commune/C3a-1:Lectio
  language: es
  reason: Misprint.
  find: »!
  replace: »
- in: do:missa/Commune/C4:Lectio
  language: es
  reason: Misprint.
  find: que agradé
  replace: que agradó
- in: do:missa/Commune/C4b:Lectio
  language: es
  reason: Misprint.
  find: y participe
  replace: y partícipe
- in: do:missa/Commune/C5:Evangelium
  language: es
  reason: Misprint.
  find: la mena
  replace: la mesa
- in: do:missa/Commune/C5:Evangelium
  language: es
  reason: Misprint.
  find: la terrera
  replace: la tercera
- in: do:missa/Commune/C6:Evangelium
  language: es
  reason: Misprint.
  find: más las prudentes
  replace: mas las prudentes
- in: do:missa/Commune/C6:Evangelium
  language: es
  reason: Misprint.
  find: ¡Señor, ¡Señor
  replace: ¡Señor, Señor
- in: do:missa/Commune/C6:Lectio
  language: es
  reason: Misprint.
  find: Señor, y Rey
  replace: Señor y Rey
- in: do:missa/Commune/C6:Lectio
  language: es
  reason: Misprint.
  find: Salvador mio
  replace: Salvador mío
- in: do:missa/Commune/C6a-1:Lectio
  language: es
  reason: Misprint.
  find: y como agradará
  replace: y en cómo agradará
- in: do:missa/Commune/C6a:Lectio
  language: es
  reason: Misprint.
  find: que así mismo
  replace: que a sí mismo
- in: do:missa/Commune/C6a:Lectio
  language: es
  reason: Misprint.
  find: aquél a quién
  replace: aquel a quien
- in: do:missa/Commune/C8:Evangelium
  language: es
  reason: Misprint.
  find: llama do
  replace: llamado
- in: do:missa/Commune/C8:Evangelium
  language: es
  reason: Misprint.
  find: Zaqueo baja
  replace: Zaqueo, baja
- in: do:missa/Commune/C8:Evangelium
  language: es
  reason: Misprint.
  find: Más Zaqueo, puesto en presencia del Señor le
  replace: Mas Zaqueo, puesto en presencia del Señor, le
- in: do:missa/Commune/C8:Evangelium
  language: es
  reason: Misprint.
  find: hijo del Hombre
  replace: Hijo del hombre
- in: do:missa/Sancti/01-19:Evangelium
  language: es
  reason: Misprint.
  find: '¿Cual '
  replace: '¿Cuál '
- in: do:missa/Sancti/01-25:Lectio
  language: es
  reason: Misprint.
  find: presos a príncipes
  replace: presos a los príncipes
- in: do:missa/Sancti/01-25:Lectio
  language: es
  reason: Misprint.
  find: Marchó pues
  replace: Marchó, pues
- in: do:missa/Sancti/02-24:Evangelium
  language: es
  reason: Misprint.
  find: a mi todos
  replace: a mí todos
- in: do:missa/Sancti/02-24:Lectio
  language: es
  reason: Misprint.
  find: reventó, por
  replace: reventó por
- in: do:missa/Sancti/02-24:Lectio
  language: es
  reason: Misprint.
  find: éstos dos
  replace: estos dos
- in: do:missa/Sancti/02-27:Evangelium
  language: es
  reason: Misprint.
  find: a las que se
  replace: a los que se
- in: do:missa/Sancti/02-27:Evangelium
  language: es
  reason: Misprint.
  find: no entraré
  replace: no entrará
- in: do:missa/Sancti/02-27:Evangelium
  language: es
  reason: Misprint.
  find: le pregunté
  replace: le preguntó
- in: do:missa/Sancti/02-27:Evangelium
  language: es
  reason: Misprint.
  find: le contesté
  replace: le contestó
- in: do:missa/Sancti/02-27:Evangelium
  language: es
  reason: Misprint.
  find: Una coca
  replace: Una cosa
- in: do:missa/Sancti/03-07:Lectio
  language: es
  reason: Misprint.
  find: sabiduría quien las trae
  replace: sabiduría quien los trae
- in: do:missa/Sancti/03-19:Evangelium
  language: es
  reason: Misprint.
  find: porque El salvará
  replace: porque Él salvará
- in: do:missa/Sancti/05-01:Evangelium
  language: es
  reason: Misprint.
  find: no sabemos adonde vas
  replace: no sabemos adónde vas
- in: do:missa/Sancti/05-13:Lectio
  language: es
  reason: Misprint.
  find: sabiduría quien las trae
  replace: sabiduría quien los trae
- in: do:missa/Sancti/05-26:Lectio
  language: es
  reason: Misprint.
  find: sabiduría quien las trae
  replace: sabiduría quien los trae
- in: do:missa/Sancti/05-31:Evangelium
  language: es
  reason: Misprint.
  find: El será grande
  replace: Él será grande
- in: do:missa/Sancti/06-11:Evangelium
  language: es
  reason: Misprint.
  find: os azotaran
  replace: os azotarán
- in: do:missa/Sancti/06-11:Lectio
  language: es
  reason: Misprint.
  find: gentes y en Antioquia
  replace: gentes; y en Antioquía
- in: do:missa/Sancti/06-11:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: y doctores Bernabé
  replace: 'y doctores: Bernabé'
- in: do:missa/Sancti/06-14:Evangelium
  language: es
  reason: Misprint.
  find: lejos de aquél
  replace: lejos aquél
- in: do:missa/Sancti/06-22:Lectio
  language: es
  reason: Misprint.
  find: sino que hay igualdad
  replace: sino que haya igualdad
- in: do:missa/Sancti/06-24:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: Oíd, islas y estad
  replace: Oíd, islas, y estad
- in: do:missa/Sancti/06-28r:Evangelium
  language: es
  reason: Misprint.
  find: más, cuando
  replace: mas, cuando
- in: do:missa/Sancti/06-28r:Evangelium
  language: es
  reason: Misprint.
  find: con que muerte
  replace: con qué muerte
- in: do:missa/Sancti/07-01:Evangelium
  language: es
  reason: Misprint.
  find: piernas, más uno
  replace: piernas, mas uno
- in: do:missa/Sancti/07-05:Evangelium
  language: es
  reason: Misprint.
  find: dijo Jesus sus disc
  replace: dijo Jesús a sus disc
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
- in: do:missa/Sancti/07-20:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: manantial, de aguas cuyas
  replace: manantial de aguas, cuyas
- in: do:missa/Sancti/07-22:Evangelium
  language: es
  reason: Misprint.
  find: los pies; más ésta
  replace: los pies; mas ésta
- in: do:missa/Sancti/07-22:Evangelium
  language: es
  reason: Misprint.
  find: con óleo; más ésta
  replace: con óleo; mas ésta
- in: do:missa/Sancti/07-22:Evangelium
  language: es
  reason: Misprint.
  find: los pecados perdonan?
  replace: los pecados perdona?
- in: do:missa/Sancti/07-22:Evangelium
  language: es
  reason: Misprint.
  find: los convidados, comenzaron
  replace: los convidados comenzaron
- in: do:missa/Sancti/07-22:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: sheol sus
  replace: sheol; sus
- in: do:missa/Sancti/07-23:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: los paganos, les hacen
  replace: los paganos les hacen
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
- in: do:missa/Sancti/07-25:Lectio
  language: es
  reason: Misprint.
  find: el deshecho de todos
  replace: el desecho de todos
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: entro Jesus
  replace: entró Jesús
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: lo hospedo
  replace: lo hospedó
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: Esta tenia
  replace: Esta tenía
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: nombre Maria
  replace: nombre María
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: Maria ha
  replace: María ha
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: presento, pues, a Jesus
  replace: presentó, pues, a Jesús
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: ves como
  replace: ves cómo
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
- in: do:missa/Sancti/08-10:Lectio
  language: es
  reason: Misprint.
  find: para colmarnos de todo bien
  replace: para colmaros de todo bien
- in: do:missa/Sancti/08-15:Evangelium
  language: es
  reason: Misprint.
  find: sobre los que temen, de gen
  replace: sobre los que le temen, de gen
- in: do:missa/Sancti/08-25:Evangelium
  language: es
  reason: Misprint.
  find: llamar a si a
  replace: llamar a sí a
- in: do:missa/Sancti/08-25:Evangelium
  language: es
  reason: Misprint.
  find: sembré; ¿Por
  replace: sembré; ¿por
- in: do:missa/Sancti/08-29:Evangelium
  language: es
  reason: Misprint.
  find: más en atención
  replace: mas en atención
- in: do:missa/Sancti/09-08:Evangelium
  language: es
  reason: Misprint.
  find: Abrahán, Abrahán
  replace: Abrahán. Abrahán
- in: do:missa/Sancti/09-08:Lectio
  language: es
  reason: Misprint.
  find: obras desde el comienzo antes
  replace: obras, desde el comienzo, antes
- in: do:missa/Sancti/09-17:Lectio
  language: es
  reason: Misprint.
  find: siguieron esta
  replace: siguieren esta
- in: do:missa/Sancti/09-18:Lectio
  language: es
  reason: Misprint.
  find: lenguas de hombres
  replace: lenguas de los hombres
- in: do:missa/Sancti/09-21:Evangelium
  language: es
  reason: Misprint.
  find: Id, pues y
  replace: Id, pues, y
- in: do:missa/Sancti/10-09:Lectio
  language: es
  reason: Misprint.
  find: interior, se renueva
  replace: interior se renueva
- in: do:missa/Sancti/11-01:Evangelium
  language: es
  reason: Misprint.
  find: Bienaventurados los manos
  replace: Bienaventurados los mansos
- in: do:missa/Sancti/12-25m3:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: el mismo tus años
  replace: el mismo, y tus años
- in: do:missa/Tempora/093-3:LectioL1
  language: es
  reason: Misprint.
  find: cultivaran
  replace: cultivarán
- in: do:missa/Tempora/093-6:LectioL4
  language: es
  reason: Misprint.
  find: indignación, Y no
  replace: indignación, y no
- in: do:missa/Tempora/Pasc4-0:Lectio
  language: es
  reason: Misprint.
  find: como ingerida en
  replace: como injertada en
- in: do:missa/Tempora/Pasc7-0:Evangelium
  language: es
  reason: Misprint.
  find: haremos morada en Él
  replace: haremos morada en él
- in: do:missa/Tempora/Pasc7-2:Lectio
  language: es
  reason: Misprint.
  find: porque aun no había
  replace: porque aún no había
- in: do:missa/Tempora/Pasc7-5:Evangelium
  language: es
  reason: Misprint.
  find: andáis resolviendo
  replace: andáis revolviendo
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
- in: do:missa/Tempora/Pent01-4:Lectio
  language: es
  reason: Misprint.
  find: a si mismo cada
  replace: a sí mismo cada
- in: do:missa/Tempora/Pent02-5:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: los judíos como era el día
  replace: los judíos, como era el día
- in: do:missa/Tempora/Pent04-0:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: palabra de Dios, estando él de pie
  replace: palabra de Dios. Estando él de pie
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: es
  reason: Misprint.
  find: Así mismo un levita, y llegando
  replace: Asimismo un levita, llegando
- in: do:missa/Tempora/Pent13-0:Lectio
  language: es
  reason: Misprint.
  find: que quiere decir
  replace: que quiero decir
- in: do:missa/Tempora/Pent14-0:Evangelium
  language: es
  reason: Misprint.
  find: Dios así la viste
  replace: Dios así lo viste
- in: do:missa/Tempora/Pent14-0:Lectio
  language: es
  reason: Misprint.
  find: desea el revés
  replace: desea al revés
- in: do:missa/Tempora/Pent15-0:Lectio
  language: es
  reason: Misprint.
  find: enseña, No
  replace: enseña. No
- in: do:missa/Tempora/Pent16-0:Evangelium
  language: es
  reason: Misprint.
  find: encones
  replace: entonces
- in: do:missa/Tempora/Pent17-0:Evangelium
  language: es
  reason: Misprint.
  find: segundo semejante
  replace: segundo es semejante
- in: do:missa/Tempora/Pent18-0:Evangelium
  language: es
  reason: Misprint.
  find: fe que tenía,
  replace: fe que tenían,
- in: do:missa/Tempora/Pent23-0:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: dijo; ¡Fuera
  replace: 'dijo: ¡Fuera'
- in: do:missa/Tempora/Quad1-1:Evangelium
  language: es
  reason: Misprint.
  find: unos d los otros
  replace: unos de los otros
- in: do:missa/Tempora/Quad1-5:Lectio
  language: es
  reason: Misprint.
  find: dice el Señor el Altísimo. ¿No
  replace: dice el Señor Dios. ¿No
- in: do:missa/Tempora/Quad1-6:LectioL4
  language: es
  reason: Misprint.
  find: a nuestra vista muestres
  replace: a nuestra vista mostrarás
- in: do:missa/Tempora/Quad2-3:Evangelium
  language: es
  reason: Misprint.
  find: 'Y ella les respondió: Dispón'
  replace: 'Y ella le respondió: Dispón'
- in: do:missa/Tempora/Quad2-3:Lectio
  language: es
  reason: Misprint.
  find: de Abrahán apiádate
  replace: de Abrahán, apiádate
- in: do:missa/Tempora/Quad2-5:Lectio
  language: es
  reason: Misprint.
  find: 'su padre le respondió, diciendo: ¿Qué'
  replace: 'su padre le reprendió, diciendo: ¿Qué'
- in: do:missa/Tempora/Quad2-5:Lectio
  language: es
  reason: Misprint.
  find: dijo aquél hombre
  replace: dijo aquel hombre
- in: do:missa/Tempora/Quad2-6:Lectio
  language: es
  reason: Misprint.
  find: bendecirle, dijo ¿Eres
  replace: 'bendecirle, dijo: ¿Eres'
- in: do:missa/Tempora/Quad2-6:Lectio
  language: es
  reason: Misprint.
  find: y como estático;
  replace: y como extático;
- in: do:missa/Tempora/Quad2-6:Lectio
  language: es
  reason: Misprint.
  find: pues, aquél que hace poco
  replace: pues, aquel que hace poco
- in: do:missa/Tempora/Quad3-1:Lectio
  language: es
  reason: Misprint.
  find: varón forzado
  replace: varón esforzado
- in: do:missa/Tempora/Quad3-2:Lectio
  language: es
  reason: Misprint.
  find: Se fue pues, la mujer
  replace: Se fue, pues, la mujer
- in: do:missa/Tempora/Quad3-3:Lectio
  language: es
  reason: Misprint.
  find: a distancia Entonces
  replace: a distancia. Entonces
- in: do:missa/Tempora/Quad3-4:Lectio
  language: es
  reason: Misprint.
  find: Palabra de Señor a mí
  replace: palabra del Señor a mí
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: es
  reason: Misprint.
  find: En aquel tiempo En aquel tiempo,
  replace: En aquel tiempo,
- in: do:missa/Tempora/Quad3-6:Lectio
  language: es
  reason: Misprint.
  find: por medio y matarte.
  replace: por medio y mataros.
- in: do:missa/Tempora/Quad4-1:Evangelium
  language: es
  reason: Misprint.
  find: templo, y tú lo has de levantar
  replace: templo, ¿y tú lo has de levantar
- in: do:missa/Tempora/Quad4-1:Evangelium
  language: es
  reason: Misprint.
  find: se fiaba de ello,
  replace: se fiaba de ellos,
- in: do:missa/Tempora/Quad4-1:Evangelium
  language: es
  find: y tú lo has
  replace: ¿y tú lo has
  reason: The opening mark is missing.
- in: do:missa/Tempora/Quad4-2:Lectio
  language: es
  reason: Misprint.
  find: fundición y adorándole;
  replace: fundición y lo han adorado;
- in: do:missa/Tempora/Quad4-2:Lectio
  language: es
  reason: Misprint.
  find: Los saco maliciosamente
  replace: Los sacó maliciosamente
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: Misprint.
  find: dura el día, viene la noche
  replace: dura el día; viene la noche
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: Misprint.
  find: Llevaron, pues a los
  replace: Llevaron, pues, a los
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: Misprint.
  find: 'Otros, decían: ¿Cómo'
  replace: 'Otros decían: ¿Cómo'
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: Misprint.
  find: mis ojos, Lo que sabemos
  replace: mis ojos. Lo que sabemos
- in: do:missa/Tempora/Quad4-5:Evangelium
  language: es
  reason: Misprint.
  find: sanará. Más Jesús
  replace: sanará. Mas Jesús
- in: do:missa/Tempora/Quad4-5:Lectio
  language: es
  reason: Misprint.
  find: hacer morir a mi hijo. Le
  replace: hacer morir a mi hijo? Le
- in: do:missa/Tempora/Quad4-6:Evangelium
  language: es
  reason: Misprint.
  find: dónde voy, Vosotros
  replace: dónde voy. Vosotros
- in: do:missa/Tempora/Quad5-3:Evangelium
  language: es
  reason: Misprint.
  find: replicó Jesús  ¿No
  replace: 'replicó Jesús: ¿No'
- in: do:missa/Tempora/Quad5-3:Lectio
  language: es
  reason: Misprint.
  find: pasará lo noche
  replace: pasará la noche
- in: do:missa/Tempora/Quad5-5:Lectio
  language: es
  reason: Misprint.
  find: hija del Dios Altísimo más
  replace: hija, del Dios Altísimo, más
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: es
  reason: Misprint.
  find: muchedumbre, que habían venido
  replace: muchedumbre, que había venido
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: es
  reason: Misprint.
  find: los fariseos. ¿V
  replace: 'los fariseos: ¿V'
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: es
  reason: Misprint.
  find: adónde va, mientras
  replace: adónde va. Mientras
- in: do:missa/Tempora/Quad6-1:Lectio
  language: es
  reason: Misprint.
  find: encarnecían
  replace: escarnecían
- in: do:missa/Tempora/Quad6-1:Lectio
  language: es
  reason: Misprint.
  find: está el Dios, que me justifica
  replace: está el Dios que me justifica
- in: do:missa/Tempora/Quad6-1:Lectio
  language: es
  reason: Misprint.
  find: adversario?; lléguese
  replace: adversario? Lléguese
- in: do:missa/Tempora/Quad6-3:Lectio
  language: es
  reason: Misprint.
  find: crímenes. El soportó
  replace: crímenes. Él soportó
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: es
  reason: Misprint.
  find: por todo, lo que nos ha premiado
  replace: por todo lo que nos ha concedido
- in: do:missa/Tempora/Quadp1-0:Evangelium
  language: es
  reason: Misprint.
  find: Pues el reino
  replace: El reino
- in: do:missa/Tempora/Quadp2-0:Evangelium
  language: es
  reason: Misprint.
  find: toda la ciudad
  replace: todas las ciudades
- in: do:missa/Tempora/Quadp3-0:Lectio
  language: es
  reason: Misprint.
  find: jugaba
  replace: juzgaba
- in: do:missa/Tempora/Quadp3-3:Lectio
  language: es
  reason: Misprint.
  find: santificad su
  replace: santificad un
- in: do:missa/Tempora/Quadp3-6:Lectio
  language: es
  reason: Misprint.
  find: que haces
  replace: que hace
- in: do:missa/Tempora/Quadp3-6:Lectio
  language: es
  reason: Misprint.
  find: alzarán
  replace: alzarás
