# Faults in the Masses from Passion Week to the Sunday after the Ascension.

- in: do:missa/Commune/C10Pasc:Offertorium
  language: es
  reason: Her Maker is put in the feminine.
  find: engendraste a la que te creó
  replace: engendraste al que te creó
- in: do:missa/Commune/C4a:Postcommunio
  language: es
  reason: Misprint.
  find: que Tus ritos
  replace: que tus ritos
- in: do:missa/Sancti/03-07:Lectio
  language: es
  reason: Misprint.
  find: sabiduría quien las trae
  replace: sabiduría quien los trae
- in: do:missa/Sancti/04-30:Postcommunio
  language: es
  reason: Misprint.
  find: Danos, Señor, la vida eterna el
  replace: Denos, Señor, la vida eterna el
- in: do:missa/Sancti/05-01:Evangelium
  language: es
  reason: Misprint.
  find: no sabemos adonde vas
  replace: no sabemos adónde vas
- in: do:missa/Sancti/05-01:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: cuanto pidáis en mi nombre
  replace: cuanto pidáis al Padre en mi nombre
- in: do:missa/Sancti/05-02:Communio
  language: es
  reason: Words of the Latin are left out.
  find: decidlo a la luz; y lo que oís
  replace: decidlo a la luz, dice el Señor; y lo que oís
- in: do:missa/Sancti/05-03r:Oratio
  language: es
  reason: Misprint.
  find: Dios todopoderoso por su intercesión, vernos
  replace: Dios todopoderoso, por su intercesión, vernos
- in: do:missa/Sancti/05-13:Lectio
  language: es
  reason: Misprint.
  find: sabiduría quien las trae
  replace: sabiduría quien los trae
- in: do:missa/Sancti/05-15:Oratio
  language: es
  reason: Misprint.
  find: que par formar
  replace: que para formar
- in: do:missa/Sancti/05-19:Oratio
  language: es
  reason: Half of the saint's name is left out.
  find: bienaventurado Pedro a la eminente
  replace: bienaventurado Pedro Celestino a la eminente
- in: do:missa/Sancti/05-26:Communio
  language: es
  reason: Misprint.
  find: mi carne aclamen
  replace: mi carne aclaman
- in: do:missa/Sancti/05-26:Graduale
  language: es
  reason: The Latin says that the fire taught him.
  find: un fuego que los devora
  replace: un fuego, y me instruyó
- in: do:missa/Sancti/05-26:GradualeP
  language: es
  reason: The Latin says that the fire taught him.
  find: un fuego que los devora
  replace: un fuego, y me instruyó
- in: do:missa/Sancti/05-26:Lectio
  language: es
  reason: Misprint.
  find: sabiduría quien las trae
  replace: sabiduría quien los trae
- in: do:missa/Sancti/06-02:Secreta
  language: es
  reason: Misprint.
  find: mártires; nos libres de
  replace: mártires nos libre de
- in: do:missa/Sancti/06-04:Introitus
  language: es
  reason: Misprint.
  find: Oh que bueno es
  replace: Oh, qué bueno es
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
- in: do:missa/Tempora/Pasc0-0:Oratio
  language: es
  reason: Words of the Latin are left out.
  find: por tu unigénito Hijo las puertas
  replace: por tu unigénito Hijo, vencida la muerte, las puertas
- in: do:missa/Tempora/Pasc0-4:Lectio
  language: es
  reason: The Latin says that His life is taken from the earth.
  find: Pues en vida se le ha arrebatado de la muerte
  replace: Pues su vida será arrebatada de la tierra
- in: do:missa/Tempora/Pasc0-5:Evangelium
  language: es
  reason: The Latin says that some doubted.
  find: le adoraron, aun los que en un principio dudaron
  replace: le adoraron; pero algunos dudaron
- in: do:missa/Tempora/Pasc0-6:Secreta
  language: es
  reason: '"Gratulari" is to rejoice.'
  find: de Pascua, nos hagamos gratos a ti
  replace: de Pascua, nos alegremos siempre
- in: do:missa/Tempora/Pasc4-0:Lectio
  language: es
  reason: Misprint.
  find: como ingerida en
  replace: como injertada en
- in: do:missa/Tempora/Pasc5-0:Evangelium
  language: es
  reason: It is the asking that is in His name.
  find: al Padre, os lo dará en mi nombre
  replace: al Padre en mi nombre, os lo dará
- in: do:missa/Tempora/Pasc5-4:Lectio
  language: es
  reason: Words of the Latin are left out.
  find: en mi primer libro de todas
  replace: en mi primer libro, oh Teófilo, de todas
- in: do:missa/Tempora/Pent04-0:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: 'Carísimos: Considero que'
  replace: 'Hermanos: Considero que'
- in: do:missa/Tempora/Pent20-0:Evangelium
  language: es
  reason: The words are not in the Latin.
  find: Fue Jesús otra vez a Caná de Galilea, donde había convertido el agua en vino. Había
  replace: Había
- in: do:missa/Tempora/Quad5-4:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: Y Azarías oró al Señor
  replace: 'En aquellos días: Azarías oró al Señor'
- in: do:missa/Tempora/Quad5-4:Lectio
  language: es
  reason: The closing words of the Missal are left out.
  find: el glorioso en toda la tierra.
  replace: el glorioso en toda la tierra, Señor Dios nuestro.
- in: do:missa/Tempora/Quad5-4:Super populum
  language: es
  reason: It is God whom these things displease.
  find: desechando lo que no le agrada
  replace: desechando lo que no te agrada
- in: do:missa/Tempora/Quad5-5:Postcommunio
  language: es
  reason: Misprint.
  find: de saludable efectos
  replace: de saludables efectos
- in: do:missa/Tempora/Quad5-5:Secreta
  language: es
  reason: Misprint.
  find: y por piadosísima y múltiple
  replace: y por la piadosísima y múltiple
- in: do:missa/Tempora/Quad5-5:Secreta
  language: es
  reason: Misprint.
  find: la de todos santos que
  replace: la de todos los santos que
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Postcommunio
  language: es
  reason: Misprint.
  find: de saludable efectos
  replace: de saludables efectos
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Secreta
  language: es
  reason: Misprint.
  find: y por piadosísima y múltiple
  replace: y por la piadosísima y múltiple
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Secreta
  language: es
  reason: Misprint.
  find: la de todos santos que
  replace: la de todos los santos que
- in: do:missa/Tempora/Quad5-5Feria:Communio
  language: es
  reason: Misprint.
  find: contra mi testigos
  replace: contra mí testigos
- in: do:missa/Tempora/Quad5-5Feria:Evangelium
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: Entonces los sumos sacerdotes y fariseos, juntaron consejo,
  replace: 'En aquel tiempo: Los sumos sacerdotes y fariseos juntaron consejo contra Jesús,'
- in: do:missa/Tempora/Quad5-5Feria:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: ¡Oh Señor, esperanza de Israel!, todos
  replace: 'En aquellos días, dijo Jeremías: ¡Oh Señor!, todos'
- in: do:missa/Tempora/Quad5-5Feria:Lectio
  language: es
  reason: The closing words of the Missal are left out.
  find: con doble azote.
  replace: con doble azote, Señor Dios nuestro.
- in: do:missa/Tempora/Quad5-6:Communio
  language: es
  reason: Misprint.
  find: contra mi testigos
  replace: contra mí testigos
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: Por eso los príncipes de los sacerdotes deliberaron
  replace: 'En aquel tiempo: Los príncipes de los sacerdotes deliberaron'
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
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: es
  reason: He is lifted up from the earth.
  find: levantado en alto en la tierra
  replace: levantado de la tierra
- in: do:missa/Tempora/Quad5-6:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: 'Mas ellos dijeron entonces: Venid'
  replace: 'En aquellos días, los judíos impíos se dijeron unos a otros: Venid'
- in: do:missa/Tempora/Quad5-6:Lectio
  language: es
  reason: The Missal reads "against the just one", and has no gloss.
  find: contra Jeremías, porque a pesar de lo que él predice, no
  replace: contra el justo, porque no
- in: do:missa/Tempora/Quad5-6:Lectio
  language: es
  reason: The closing words of the Missal are left out.
  find: con ellos en el tiempo de tu furor.
  replace: con ellos en el tiempo de tu furor, Señor Dios nuestro.
- in: do:missa/Tempora/Quad5-6:Postcommunio
  language: es
  reason: Misprint.
  find: te rogamos, señor Dios nuestro
  replace: te rogamos, Señor Dios nuestro
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: es
  reason: The words are not in the Latin.
  find: discípulos, los encontró dormidos y les dijo
  replace: discípulos y les dijo
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: es
  reason: Words of the Latin are left out.
  find: Soy inocente de esta sangre
  replace: Soy inocente de la sangre de este justo
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: es
  reason: Misprint.
  find: lemá sabaqtaní
  replace: ¿lemá sabaqtaní?
- in: do:missa/Tempora/Quad6-1:Communio
  language: es
  reason: The antiphon reads "maligna", not "magna".
  find: los que se jactan contra mí
  replace: los que hablan con malicia contra mí
- in: do:missa/Tempora/Quad6-1:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: 'En aquellos días: el Señor Dios me abrió'
  replace: 'En aquellos días, dijo Isaías: El Señor Dios me abrió'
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
- in: do:missa/Tempora/Quad6-1:Offertorium
  language: es
  reason: Misprint.
  find: Líbrame. Oh Señor, de
  replace: Líbrame, oh Señor, de
- in: do:missa/Tempora/Quad6-1:Oratio
  language: es
  reason: Misprint.
  find: por los merito de
  replace: por los méritos de
- in: do:missa/Tempora/Quad6-2:Communio
  language: es
  reason: Misprint.
  find: contra mi coplas
  replace: contra mí coplas
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: contestarle. Volvió y les
  replace: contestarle. Volvió por tercera vez y les
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: Misprint.
  find: del palacio al pretorio y
  replace: del palacio, al pretorio, y
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: Los sumos sacerdotes se burlaban también de él
  replace: Los sumos sacerdotes, con los letrados, se burlaban también de él
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: Misprint.
  find: un fuerte grito expiró
  replace: un fuerte grito, expiró
- in: do:missa/Tempora/Quad6-2:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: 'En aquellos días: ¡oh Señor!, me lo'
  replace: 'En aquellos días, dijo Jeremías: ¡Oh Señor!, me lo'
- in: do:missa/Tempora/Quad6-2:Lectio
  language: es
  reason: The closing words of the Missal are left out.
  find: manos puse mi causa.
  replace: manos puse mi causa, Señor Dios mío.
- in: do:missa/Tempora/Quad6-2:Oratio
  language: es
  reason: Misprint.
  find: todopoderoso y eterno que de tal modo
  replace: todopoderoso y eterno, que de tal modo
- in: do:missa/Tempora/Quad6-3:Communio
  language: es
  reason: Misprint.
  find: Mis lagrimas se
  replace: Mis lágrimas se
- in: do:missa/Tempora/Quad6-3:Communio
  language: es
  reason: Misprint.
  find: y me ha secado como
  replace: y me he secado como
- in: do:missa/Tempora/Quad6-3:Communio
  language: es
  reason: Misprint.
  find: te levantas y tendrás lastima
  replace: te levantarás y tendrás lástima
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: no me vais a responder.
  replace: no me vais a responder ni me soltaréis.
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: Y, tapándole la cara, le preguntaban
  replace: Y, tapándole la cara, lo abofeteaban y le preguntaban
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: Misprint.
  find: Y, estaba todavía
  replace: Y estaba todavía
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: The Latin says "Lord".
  find: Jesús, acuérdate de mí
  replace: Señor, acuérdate de mí
- in: do:missa/Tempora/Quad6-3:GradualeL1
  language: es
  reason: Misprint.
  find: súplicas, por que me veo
  replace: súplicas, porque me veo
- in: do:missa/Tempora/Quad6-3:Introitus
  language: es
  reason: Misprint.
  find: y llague mi clamor
  replace: y llegue mi clamor
- in: do:missa/Tempora/Quad6-3:Lectio
  language: es
  reason: Misprint.
  find: crímenes. El soportó
  replace: crímenes. Él soportó
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: es
  reason: The lesson opens with other words than the Latin.
  find: El Señor hace oír esto hasta el confín de la tierra
  replace: Esto dice el Señor Dios
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: es
  reason: The words are not in the Latin.
  find: lo acompaña, la recompensa lo precede
  replace: lo acompaña
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: es
  reason: The Latin speaks of the nations.
  find: de mi pueblo no hubo nadie
  replace: de los pueblos no hubo nadie
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: es
  reason: Misprint.
  find: por todo, lo que nos ha premiado
  replace: por todo lo que nos ha concedido
- in: do:missa/Tempora/Quad6-3:Oratio
  language: es
  reason: Misprint.
  find: nos vemos, incesantemente
  replace: nos vemos incesantemente
- in: do:missa/Tempora/Quad6-3:Secreta
  language: es
  reason: Misprint.
  find: piadosos efectos
  replace: piadosos afectos
