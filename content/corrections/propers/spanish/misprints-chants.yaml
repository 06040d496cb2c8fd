# Misprints in the antiphons and chants.

- in: do:missa/Commune/C10b:Introitus
  language: es
  reason: A misprint.
  find: al Rey de las
  replace: al Rey las
- in: do:missa/Commune/C10c:Graduale
  language: es
  reason: A misprint.
  find: los más encumbrado
  replace: lo más encumbrado
- in: do:missa/Commune/C11:GradualeP
  language: es
  reason: A misprint.
  find: los más encumbrado
  replace: lo más encumbrado
- in: do:missa/Sancti/02-24:Graduale
  language: es
  reason: A misprint.
  find: grande es tu poder
  replace: grande es su poder
- in: do:missa/Sancti/02-27:Tractus
  language: es
  reason: A misprint.
  find: Dichoso et
  replace: Dichoso el
- in: do:missa/Sancti/05-13:Communio
  language: es
  reason: A misprint.
  find: que esta en
  replace: que está en
- in: do:missa/Sancti/05-26:Graduale
  language: es
  reason: A misprint.
  find: enseñare
  replace: enseñaré
- in: do:missa/Sancti/07-05:Offertorium
  language: es
  reason: A misprint.
  find: cantare; me prosternare
  replace: cantaré; me prosternaré
- in: do:missa/Sancti/08-02:Graduale
  language: es
  reason: A misprint.
  find: de mi a la
  replace: de mí a la
- in: do:missa/Sancti/08-27:Communio
  language: es
  reason: A misprint.
  find: a mi los
  replace: a mí los
- in: do:missa/Sancti/09-14:Introitus
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/09-15:Graduale
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/09-17:Introitus
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/09-17:Introitus
  language: es
  reason: A misprint.
  find: para mi,
  replace: para mí,
- in: do:missa/Sancti/09-18:Offertorium
  language: es
  reason: A misprint.
  find: ayuno de mi
  replace: ayuno mi
- in: do:missa/Sancti/10-04:Introitus
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/10-24:Graduale
  language: es
  reason: A misprint.
  find: cantare; me prosternare
  replace: cantaré; me prosternaré
- in: do:missa/Sancti/12-21:Graduale
  language: es
  reason: A misprint.
  find: justes
  replace: justos
- in: do:missa/Sancti/12-25m1:Introitus
  language: es
  reason: A misprint.
  find: las pueblos
  replace: los pueblos
- in: do:missa/Tempora/093-3:GradualeL1
  language: es
  reason: A misprint.
  find: a pobre
  replace: al pobre
- in: do:missa/Tempora/093-3:Offertorium
  language: es
  reason: A misprint.
  find: levantare
  replace: levantaré
- in: do:missa/Tempora/093-6:Communio
  language: es
  reason: A misprint.
  find: Celebrareis
  replace: Celebraréis
- in: do:missa/Tempora/Adv3-3:Graduale
  language: es
  reason: A misprint.
  find: esta cerca
  replace: está cerca
- in: do:missa/Tempora/Adv3-5:Communio
  language: es
  reason: A misprint.
  find: con el;
  replace: con él;
- in: do:missa/Tempora/Pent22-0:Introitus
  language: es
  reason: A misprint.
  find: Más en ti
  replace: Mas en ti
- in: do:missa/Tempora/Quad1-3:Communio
  language: es
  reason: A misprint.
  find: enderezare
  replace: enderezaré
- in: do:missa/Tempora/Quad1-3:Graduale
  language: es
  reason: A misprint.
  find: quedare
  replace: quedaré
- in: do:missa/Tempora/Quad1-3:Introitus
  language: es
  reason: A misprint.
  find: quedare
  replace: quedaré
- in: do:missa/Tempora/Quad1-3:Offertorium
  language: es
  reason: A misprint.
  find: recreare
  replace: recrearé
- in: do:missa/Tempora/Quad1-3:Offertorium
  language: es
  reason: A misprint.
  find: alzare
  replace: alzaré
- in: do:missa/Tempora/Quad1-5:Introitus
  language: es
  reason: A misprint.
  find: quedare
  replace: quedaré
- in: do:missa/Tempora/Quad2-0:Graduale
  language: es
  reason: A misprint.
  find: Alabad Señor
  replace: Alabad al Señor
- in: do:missa/Tempora/Quad2-1:Introitus
  language: es
  reason: A misprint.
  find: cantares
  replace: cantaré
- in: do:missa/Tempora/Quad2-1:Introitus
  language: es
  reason: A misprint.
  find: se tu mi
  replace: sé tú mi
- in: do:missa/Tempora/Quad2-1:Introitus
  language: es
  reason: A misprint.
  find: vacilare
  replace: vacilaré
- in: do:missa/Tempora/Quad2-3:Graduale
  language: es
  reason: A misprint.
  find: clamare
  replace: clamaré
- in: do:missa/Tempora/Quad2-3:Offertorium
  language: es
  reason: A misprint.
  find: quedare
  replace: quedaré
- in: do:missa/Tempora/Quad3-2:Offertorium
  language: es
  reason: A misprint.
  find: publicare
  replace: publicaré
- in: do:missa/Tempora/Quad3-5:Offertorium
  language: es
  reason: A misprint.
  find: enderezare
  replace: enderezaré
- in: do:missa/Tempora/Quad3-6:Communio
  language: es
  reason: A misprint.
  find: condenare
  replace: condenaré
- in: do:missa/Tempora/Quad3-6:Graduale
  language: es
  reason: A misprint.
  find: sombre
  replace: sombra
- in: do:missa/Tempora/Quad3-6:Introitus
  language: es
  reason: A misprint.
  find: enderezare
  replace: enderezaré
- in: do:missa/Tempora/Quad4-0:Graduale
  language: es
  reason: A misprint.
  find: cuando se dijo
  replace: cuando se me dijo
- in: do:missa/Tempora/Quad4-1:Offertorium
  language: es
  reason: A misprint.
  find: a presentaos
  replace: a presentaros
- in: do:missa/Tempora/Quad4-2:Introitus
  language: es
  reason: A misprint.
  find: del pecado.
  replace: del pecador.
- in: do:missa/Tempora/Quad4-3:GradualeL1
  language: es
  reason: A misprint.
  find: iluminara, y no quedareis
  replace: iluminará, y no quedaréis
- in: do:missa/Tempora/Quad4-3:GradualeL1
  language: es
  reason: A misprint.
  find: enseñare
  replace: enseñaré
- in: do:missa/Tempora/Quad4-3:Introitus
  language: es
  reason: A misprint.
  find: derramare
  replace: derramaré
- in: do:missa/Tempora/Quad4-3:Introitus
  language: es
  reason: A misprint.
  find: quedareis
  replace: quedaréis
- in: do:missa/Tempora/Quad4-4:Communio
  language: es
  reason: A misprint.
  find: acordare
  replace: acordaré
- in: do:missa/Tempora/Quad4-5:Introitus
  language: es
  reason: A misprint.
  find: publicaran
  replace: publican
- in: do:missa/Tempora/Quad4-6:Communio
  language: es
  reason: A misprint.
  find: descansan donde abundan de
  replace: descansar donde abundan los
- in: do:missa/Tempora/Quad4-6:Graduale
  language: es
  reason: A misprint.
  find: esta la
  replace: está la
- in: do:missa/Tempora/Quad4-6:Graduale
  language: es
  reason: A misprint.
  find: por que,
  replace: por qué,
- in: do:missa/Tempora/Quad4-6:Graduale
  language: es
  reason: A misprint.
  find: mas critico
  replace: más crítico
- in: do:missa/Tempora/Quad4-6:Offertorium
  language: es
  reason: A misprint.
  find: libertados
  replace: libertador
- in: do:missa/Tempora/Quad4-6:Offertorium
  language: es
  reason: A misprint.
  find: en el espero
  replace: en él espero
- in: do:missa/Tempora/Quad5-3:Communio
  language: es
  reason: A misprint.
  find: rodeare
  replace: rodearé
- in: do:missa/Tempora/Quad5-3:Graduale
  language: es
  reason: A misprint.
  find: glorificare,
  replace: glorificaré,
- in: do:missa/Tempora/Quad6-1:Introitus
  language: es
  reason: A misprint.
  find: 'contra mi:'
  replace: 'contra mí:'
- in: do:missa/Tempora/Quad6-2:Communio
  language: es
  reason: A misprint.
  find: contra mi los
  replace: contra mí los
- in: do:missa/Tempora/Quad6-2:Graduale
  language: es
  reason: A misprint.
  find: 'me cubrían de cilicio: humillaban'
  replace: 'me afligían, me cubría de cilicio: humillaba'
- in: do:missa/Tempora/Quad6-2:Introitus
  language: es
  reason: A misprint.
  find: esta la
  replace: está la
- in: do:missa/Tempora/Quad6-3:Graduale
  language: es
  reason: A misprint.
  find: de mi tu
  replace: de mí tu
- in: do:missa/Tempora/Quad6-3:Graduale
  language: es
  reason: A misprint.
  find: esta mi
  replace: está mi
- in: do:missa/Tempora/Quadp3-3:Graduale
  language: es
  reason: A misprint.
  find: de mi, oh
  replace: de mí, oh
- in: do:missa/Tempora/Quadp3-4:Graduale
  language: es
  reason: A misprint.
  find: Cuando clame
  replace: Cuando clamé
- in: do:missa/Tempora/Quadp3-4:Graduale
  language: es
  reason: A misprint.
  find: el te
  replace: él te
- in: do:missa/Tempora/Quadp3-5:Graduale
  language: es
  reason: A misprint.
  find: solicitare y
  replace: solicitaré, y
- in: do:missa/Tempora/Quadp3-5:Introitus
  language: es
  reason: A misprint.
  find: glorificare
  replace: glorificaré
- in: do:missa/Commune/C10c:Graduale
  language: es
  reason: Misprint.
  find: eres Virgen María
  replace: eres, Virgen María
- in: do:missa/Commune/C10c:Graduale
  language: es
  reason: Misprint.
  find: vuestra integridad virginal os hallaste
  replace: tu integridad virginal te hallaste
- in: do:missa/Commune/C11:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: eres Virgen María; pues que
  replace: eres, Virgen María; pues que
- in: do:missa/Commune/C11:Graduale
  language: es
  reason: Misprint.
  find: vuestra integridad virginal os hallaste
  replace: tu integridad virginal te hallaste
- in: do:missa/Commune/C11:Tractus
  language: es
  reason: Misprint in the punctuation.
  find: eres Virgen María; pues que
  replace: eres, Virgen María; pues que
- in: do:missa/Commune/C11:Tractus
  language: es
  reason: Misprint.
  find: vuestra integridad virginal os hallaste
  replace: tu integridad virginal te hallaste
- in: do:missa/Commune/C2-1:Offertorium
  language: es
  reason: Misprint.
  find: mí mano
  replace: mi mano
- in: do:missa/Commune/C2:Graduale
  language: es
  reason: Misprint.
  find: mi oleo
  replace: mi óleo
- in: do:missa/Commune/C4a:Offertorium
  language: es
  reason: Misprint.
  find: Libano
  replace: Líbano
- in: do:missa/Commune/C5-1:Communio
  language: es
  reason: Misprint.
  find: que Vosotros
  replace: que vosotros
- in: do:missa/Commune/C5:Graduale
  language: es
  reason: Misprint.
  find: Libano
  replace: Líbano
- in: do:missa/Commune/C6-1:Introitus
  language: es
  reason: Misprint.
  find: sendas caminan
  replace: sendas, caminan
- in: do:missa/Commune/C6:Introitus
  language: es
  reason: Misprint.
  find: del señor
  replace: del Señor
- in: do:missa/Commune/C8:Introitus
  language: es
  reason: Misprint.
  find: Oh cuan
  replace: Oh, cuán
- in: do:missa/Commune/C9:Communio
  language: es
  reason: Misprint.
  find: Dales Señor el descanso eternos
  replace: Dales, Señor, el descanso eterno
- in: do:missa/Commune/C9:Sequentia
  language: es
  reason: Misprint.
  find: Señor a quien
  replace: Señor, a quien
- in: do:missa/Commune/C9:Sequentia
  language: es
  reason: Misprint.
  find: Perdónale oh
  replace: Perdónale, oh
- in: do:missa/Commune/Coronatio:Graduale
  language: es
  reason: Misprint.
  find: asamblea el pueblo
  replace: asamblea del pueblo
- in: do:missa/Sancti/01-06:Offertorium
  language: es
  reason: Misprint.
  find: reyes de tierra, todos los pueblos servirán
  replace: reyes de la tierra, todos los pueblos le servirán
- in: do:missa/Sancti/01-15:Graduale
  language: es
  reason: Misprint.
  find: por lo noche
  replace: por la noche
- in: do:missa/Sancti/01-19:Introitus
  language: es
  reason: Misprint.
  find: Levántase
  replace: Levántese
- in: do:missa/Sancti/01-25:Offertorium
  language: es
  reason: Misprint.
  find: Oh Dios! Veo
  replace: ¡Oh Dios! Veo
- in: do:missa/Sancti/01-25:Offertorium
  language: es
  find: Oh Dios!
  replace: ¡Oh Dios!
  reason: The opening mark is missing.
- in: do:missa/Sancti/02-12:Offertorium
  language: es
  reason: Misprint.
  find: Os conduciré
  replace: Los conduciré
- in: do:missa/Sancti/02-24:Communio
  language: es
  reason: Misprint.
  find: las dote
  replace: las doce
- in: do:missa/Sancti/02-27:Offertorium
  language: es
  reason: Misprint.
  find: enclava
  replace: esclava
- in: do:missa/Sancti/05-26:Communio
  language: es
  reason: Misprint.
  find: mi carne aclamen
  replace: mi carne aclaman
- in: do:missa/Sancti/05-31:Graduale
  language: es
  reason: Misprint.
  find: Esta a tu diestra
  replace: Está a su diestra
- in: do:missa/Sancti/06-02:Communio
  language: es
  reason: Misprint.
  find: y nos les
  replace: y no les
- in: do:missa/Sancti/06-02:Graduale
  language: es
  reason: Misprint.
  find: todos sus aflicciones
  replace: todas sus aflicciones
- in: do:missa/Sancti/06-02:Graduale
  language: es
  reason: Misprint.
  find: los que tiene el
  replace: los que tienen el
- in: do:missa/Sancti/06-04:Graduale
  language: es
  reason: Misprint.
  find: Dios mio
  replace: Dios mío
- in: do:missa/Sancti/06-04:Introitus
  language: es
  reason: Misprint.
  find: Oh que bueno es
  replace: Oh, qué bueno es
- in: do:missa/Sancti/06-15:Graduale
  language: es
  reason: Misprint.
  find: pregonaran
  replace: pregonarán
- in: do:missa/Sancti/06-24:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: Tú, niño serás
  replace: Tú, niño, serás
- in: do:missa/Sancti/06-26:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: Oh ¡cuán bueno es y
  replace: ¡Oh, cuán bueno es y
- in: do:missa/Sancti/06-26:Offertorium
  language: es
  reason: Misprint.
  find: Señor como de un escudo le rodeas
  replace: Señor, como de un escudo nos rodeas
- in: do:missa/Sancti/06-28:Communio
  language: es
  reason: Misprint.
  find: Mira que no he trabajado
  replace: Mirad que no he trabajado
- in: do:missa/Sancti/06-28r:Communio
  language: es
  reason: Misprint in the punctuation.
  find: sabes Señor
  replace: sabes, Señor
- in: do:missa/Sancti/06-28r:Introitus
  language: es
  reason: Misprint.
  find: más cuando
  replace: mas cuando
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
- in: do:missa/Sancti/07-01:Graduale
  language: es
  reason: Misprint.
  find: el Espirito, el agua
  replace: el Espíritu, el agua
- in: do:missa/Sancti/07-01:Introitus
  language: es
  reason: Misprint.
  find: Cantare perpetuamente
  replace: Cantaré perpetuamente
- in: do:missa/Sancti/07-02:Graduale
  language: es
  reason: Misprint.
  find: Feliz y digan de
  replace: Feliz y digna de
- in: do:missa/Sancti/07-03r:Communio
  language: es
  reason: Misprint.
  find: Mira que no he trabajado
  replace: Mirad que no he trabajado
- in: do:missa/Sancti/07-04oct:Offertorium
  language: es
  reason: Misprint.
  find: hasta en los confines del orbe
  replace: hasta los confines del orbe
- in: do:missa/Sancti/07-10:Graduale
  language: es
  reason: Misprint.
  find: nuestro socorro en el nombre
  replace: nuestro socorro está en el nombre
- in: do:missa/Sancti/07-18:Introitus
  language: es
  reason: Misprint.
  find: amor mas grande
  replace: amor más grande
- in: do:missa/Sancti/07-31:Introitus
  language: es
  reason: Misprint.
  find: nombre de Jesus toda
  replace: nombre de Jesús toda
- in: do:missa/Sancti/08-01r:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: Oh ¡cuán bueno es y
  replace: ¡Oh, cuán bueno es y
- in: do:missa/Sancti/08-06:Offertorium
  language: es
  reason: Misprint.
  find: riquezas abundaran
  replace: riquezas abundarán
- in: do:missa/Sancti/08-09t:Introitus
  language: es
  reason: Misprint.
  find: riquezas y dala a
  replace: riquezas y las da a
- in: do:missa/Sancti/08-14:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: eres Virgen María; pues que
  replace: eres, Virgen María; pues que
- in: do:missa/Sancti/08-14:Graduale
  language: es
  reason: Misprint.
  find: vuestra integridad virginal os hallaste
  replace: tu integridad virginal te hallaste
- in: do:missa/Sancti/08-24:Graduale
  language: es
  reason: Misprint.
  find: ellos Señor,
  replace: ellos, Señor,
- in: do:missa/Sancti/09-15:Sequentia
  language: es
  reason: Misprint.
  find: Oh Cristo!
  replace: ¡Oh Cristo!
- in: do:missa/Sancti/09-15:Sequentia
  language: es
  reason: Misprint.
  find: día de juicio
  replace: día del juicio
- in: do:missa/Sancti/09-15:Sequentia
  language: es
  reason: Misprint.
  find: Virgen sea
  replace: Virgen, sea
- in: do:missa/Sancti/09-15:Sequentia
  language: es
  reason: Misprint.
  find: de tu hijo
  replace: de tu Hijo
- in: do:missa/Sancti/09-15:Sequentia
  language: es
  find: Oh Cristo!
  replace: ¡Oh Cristo!
  reason: The opening mark is missing.
- in: do:missa/Sancti/10-17:Offertorium
  language: es
  reason: Misprint.
  find: Cuál fue
  replace: ¿Cuál fue
- in: do:missa/Sancti/10-17:Offertorium
  language: es
  reason: Misprint.
  find: vírgenes.
  replace: vírgenes?
- in: do:missa/Sancti/10-24:Offertorium
  language: es
  reason: Misprint.
  find: las aromas
  replace: los aromas
- in: do:missa/Sancti/10-28:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: ellos Señor
  replace: ellos, Señor
- in: do:missa/Sancti/12-13:Communio
  language: es
  reason: Misprint.
  find: mas sola
  replace: mas sólo
- in: do:missa/Sancti/12-25m1:Introitus
  language: es
  reason: Misprint.
  find: engredado
  replace: engendrado
- in: do:missa/Sancti/12-25m2:Graduale
  language: es
  reason: Misprint.
  find: El señor reinó
  replace: El Señor reinó
- in: do:missa/Sancti/12-28:Introitus
  language: es
  reason: Misprint.
  find: nuestro, ¡Cuán admirable
  replace: nuestro, ¡cuán admirable
- in: do:missa/Tempora/093-3:Communio
  language: es
  reason: Misprint.
  find: nada tienes
  replace: nada tienen
- in: do:missa/Tempora/093-3:Graduale
  language: es
  reason: Misprint.
  find: tiene A Dios
  replace: tiene a Dios
- in: do:missa/Tempora/093-3:Introitus
  language: es
  reason: Misprint.
  find: a dios nuestro
  replace: a Dios nuestro
- in: do:missa/Tempora/093-3:Introitus
  language: es
  reason: Misprint.
  find: al dios de
  replace: al Dios de
- in: do:missa/Tempora/093-3:Introitus
  language: es
  reason: Misprint.
  find: citara
  replace: cítara
- in: do:missa/Tempora/093-3:Introitus
  language: es
  reason: Misprint.
  find: y mandado del
  replace: y mandato del
- in: do:missa/Tempora/093-3:Offertorium
  language: es
  reason: Misprint.
  find: Meditare
  replace: Meditaré
- in: do:missa/Tempora/093-5:Introitus
  language: es
  reason: Misprint.
  find: Alégrese en corazón
  replace: Alégrese el corazón
- in: do:missa/Tempora/093-6:Communio
  language: es
  reason: Misprint.
  find: como hice
  replace: cómo hice
- in: do:missa/Tempora/093-6:Introitus
  language: es
  reason: Misprint.
  find: Creados
  replace: Creador
- in: do:missa/Tempora/093-6:Offertorium
  language: es
  reason: Misprint.
  find: en te presencia
  replace: en tu presencia
- in: do:missa/Tempora/Adv1-0:Offertorium
  language: es
  reason: Misprint.
  find: de mi mis
  replace: de mí mis
- in: do:missa/Tempora/Adv3-3:Offertorium
  language: es
  reason: Misprint.
  find: vuestro dios
  replace: vuestro Dios
- in: do:missa/Tempora/Adv3-3:Offertorium
  language: es
  reason: Misprint.
  find: el mismo vendrá y os salvara
  replace: él mismo vendrá y nos salvará
- in: do:missa/Tempora/Adv3-5:Introitus
  language: es
  reason: Misprint.
  find: Cerca estas
  replace: Cerca estás
- in: do:missa/Tempora/Adv3-6:Communio
  language: es
  reason: Misprint.
  find: a corres su
  replace: a correr su
- in: do:missa/Tempora/Adv3-6:Graduale
  language: es
  reason: Misprint.
  find: tu que conduces
  replace: tú que conduces
- in: do:missa/Tempora/Adv3-6:Graduale
  language: es
  reason: Misprint.
  find: que estas sentado
  replace: que estás sentado
- in: do:missa/Tempora/Adv3-6:GradualeL4
  language: es
  reason: Misprint.
  find: tu que apacientas
  replace: tú que apacientas
- in: do:missa/Tempora/Adv3-6:GradualeL4
  language: es
  reason: Misprint.
  find: estas sentado sobre los querubines. Manifiéstate
  replace: estás sentado sobre los querubines, manifiéstate
- in: do:missa/Tempora/Adv3-6:Introitus
  language: es
  reason: Misprint.
  find: que estas sentado
  replace: que estás sentado
- in: do:missa/Tempora/Adv3-6:Offertorium
  language: es
  reason: Misprint.
  find: tú Rey
  replace: tu Rey
- in: do:missa/Tempora/Epi3-0:Communio
  language: es
  reason: Misprint.
  find: maravillan
  replace: maravillaban
- in: do:missa/Tempora/Epi3-0:Offertorium
  language: es
  reason: Misprint.
  find: salvado» No
  replace: salvado. No
- in: do:missa/Tempora/Epi5-0:Graduale
  language: es
  reason: Misprint.
  find: oh Señor y
  replace: oh Señor, y
- in: do:missa/Tempora/Nat1-0:Graduale
  language: es
  reason: Misprint.
  find: vistió se el
  replace: se vistió el
- in: do:missa/Tempora/Nat1-0:Offertorium
  language: es
  reason: Misprint.
  find: está preparada
  replace: está preparado
- in: do:missa/Tempora/Nat2-0:Communio
  language: es
  reason: Misprint.
  find: nombre Señor
  replace: nombre, Señor
- in: do:missa/Tempora/Nat2-0:Graduale
  language: es
  reason: Misprint.
  find: recógenos entre
  replace: recógenos de entre
- in: do:missa/Tempora/Nat2-0:Offertorium
  language: es
  reason: Misprint.
  find: alabaré Señor Dios mío con
  replace: alabaré, Señor Dios mío, con
- in: do:missa/Tempora/Nat2-0:Offertorium
  language: es
  reason: Misprint.
  find: eres Señor suave
  replace: eres, Señor, suave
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
- in: do:missa/Tempora/Pent02-5:Offertorium
  language: es
  reason: Misprint.
  find: Busqué quién me
  replace: Busqué quien me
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
- in: do:missa/Tempora/Pent05-0:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: Mira ¡oh Dios!, protector
  replace: Mira, ¡oh Dios!, protector
- in: do:missa/Tempora/Pent06-0:Communio
  language: es
  reason: Misprint in the punctuation.
  find: cantaré y, entonaré
  replace: cantaré y entonaré
- in: do:missa/Tempora/Pent09-0:Graduale
  language: es
  reason: Misprint.
  find: nuestro, ¡Cuán admirable
  replace: nuestro, ¡cuán admirable
- in: do:missa/Tempora/Pent09-0:Graduale
  language: es
  reason: Misprint.
  find: Dios mío, de enemigos
  replace: Dios mío, de mis enemigos
- in: do:missa/Tempora/Pent13-0:Graduale
  language: es
  reason: Misprint.
  find: Levántate Señor
  replace: Levántate, Señor
- in: do:missa/Tempora/Pent14-0:Introitus
  language: es
  reason: Misprint.
  find: Cuán amables
  replace: ¡Cuán amables
- in: do:missa/Tempora/Pent14-0:Introitus
  language: es
  find: Cuán amables
  replace: ¡Cuán amables
  reason: The opening mark is missing.
- in: do:missa/Tempora/Pent14-0:Offertorium
  language: es
  reason: Misprint.
  find: Angel
  replace: Ángel
- in: do:missa/Tempora/Pent15-0:Introitus
  language: es
  reason: Misprint.
  find: Inclina Señor
  replace: Inclina, Señor
- in: do:missa/Tempora/Pent16-0:Offertorium
  language: es
  reason: Misprint.
  find: Señor vuelve
  replace: Señor, vuelve
- in: do:missa/Tempora/Pent17-0:Graduale
  language: es
  reason: Misprint.
  find: y por el espíritu de su boca a todos
  replace: y el espíritu de su boca, todos
- in: do:missa/Tempora/Pent19-0:Introitus
  language: es
  reason: Misprint.
  find: vuestra oído
  replace: vuestro oído
- in: do:missa/Tempora/Pent22-0:Communio
  language: es
  reason: Misprint.
  find: Dios míos tú
  replace: Dios mío; tú
- in: do:missa/Tempora/Pent22-0:Offertorium
  language: es
  reason: Misprint.
  find: puedan con
  replace: pueda con
- in: do:missa/Tempora/Quad1-1:Communio
  language: es
  reason: Misprint.
  find: os esta preparado
  replace: os está preparado
- in: do:missa/Tempora/Quad1-1:Graduale
  language: es
  reason: Misprint.
  find: Ayudamos, oh Dios
  replace: Ayúdanos, oh Dios
- in: do:missa/Tempora/Quad1-2:Introitus
  language: es
  reason: Misprint.
  find: en todas épocas has sido tu nuestro
  replace: en todas las épocas has sido tú nuestro
- in: do:missa/Tempora/Quad1-3:Communio
  language: es
  reason: Misprint.
  find: voz de mi suplica
  replace: voz de mi súplica
- in: do:missa/Tempora/Quad1-3:Graduale
  language: es
  reason: Misprint.
  find: ni se burlaran de mi mis
  replace: ni se burlarán de mí mis
- in: do:missa/Tempora/Quad1-3:Graduale
  language: es
  reason: Misprint.
  find: en ti quedara confundido
  replace: en ti quedará confundido
- in: do:missa/Tempora/Quad1-3:Introitus
  language: es
  reason: Misprint.
  find: los siglos pasado;
  replace: los siglos pasados;
- in: do:missa/Tempora/Quad1-4:Offertorium
  language: es
  reason: Misprint.
  find: y los libra; gustad y ved cuan suave
  replace: y los librará; gustad y ved cuán suave
- in: do:missa/Tempora/Quad1-5:Introitus
  language: es
  reason: Misprint.
  find: A ti, oh Señor he levantado
  replace: A ti, oh Señor, he levantado
- in: do:missa/Tempora/Quad1-5:Offertorium
  language: es
  reason: Misprint.
  find: juventud se renovara
  replace: juventud se renovará
- in: do:missa/Tempora/Quad1-6:GradualeL1
  language: es
  reason: Misprint.
  find: de tu nombre, líbranos Señor.
  replace: de tu nombre, líbranos, Señor.
- in: do:missa/Tempora/Quad1-6:Introitus
  language: es
  reason: Misprint.
  find: a mí suplica
  replace: a mi súplica
- in: do:missa/Tempora/Quad2-1:Communio
  language: es
  reason: Misprint.
  find: cuan admirable
  replace: cuán admirable
- in: do:missa/Tempora/Quad2-1:Graduale
  language: es
  reason: Misprint.
  find: Ayudamos, oh Dios
  replace: Ayúdanos, oh Dios
- in: do:missa/Tempora/Quad2-2:Graduale
  language: es
  reason: Misprint.
  find: Señor, tus cuidados y él te sustentara
  replace: Señor tus cuidados, y él te sustentará
- in: do:missa/Tempora/Quad2-2:Offertorium
  language: es
  reason: Misprint.
  find: borra Señor mis
  replace: borra, Señor, mis
- in: do:missa/Tempora/Quad2-3:Communio
  language: es
  reason: Misprint.
  find: esta siempre su rostro
  replace: está siempre su rostro
- in: do:missa/Tempora/Quad2-3:Graduale
  language: es
  reason: Misprint.
  find: Ayudamos, oh Dios
  replace: Ayúdanos, oh Dios
- in: do:missa/Tempora/Quad2-3:Graduale
  language: es
  reason: Misprint.
  find: a ti heredad
  replace: a tu heredad
- in: do:missa/Tempora/Quad2-3:Offertorium
  language: es
  reason: Misprint.
  find: en ti quedara confundido
  replace: en ti quedará confundido
- in: do:missa/Tempora/Quad2-3:Offertorium
  language: es
  reason: Misprint.
  find: A ti, Oh Señor, he
  replace: A ti, oh Señor, he
- in: do:missa/Tempora/Quad2-3:Offertorium
  language: es
  reason: Misprint.
  find: ni se burlaran de mí mis
  replace: ni se burlarán de mí mis
- in: do:missa/Tempora/Quad2-4:Graduale
  language: es
  reason: Misprint.
  find: de tu nombre, líbranos Señor.
  replace: de tu nombre, líbranos, Señor.
- in: do:missa/Tempora/Quad2-4:Offertorium
  language: es
  reason: Misprint.
  find: se aplaco el Señor y dejo de ejecutar  contra su pueblo, el
  replace: se aplacó el Señor y dejó de ejecutar contra su pueblo el
- in: do:missa/Tempora/Quad2-6:Graduale
  language: es
  reason: Misprint.
  find: al Señor y cantar salmos a su nombre, oh
  replace: al Señor y cantar salmos a tu nombre, oh
- in: do:missa/Tempora/Quad3-1:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: de mí. Oh Dios
  replace: de mí, oh Dios
- in: do:missa/Tempora/Quad3-1:Offertorium
  language: es
  reason: Misprint.
  find: humilde suplica
  replace: humilde súplica
- in: do:missa/Tempora/Quad3-2:Communio
  language: es
  reason: Misprint.
  find: ¿O quien descansará
  replace: ¿O quién descansará
- in: do:missa/Tempora/Quad3-2:Graduale
  language: es
  reason: Misprint.
  find: Sino dominaren
  replace: Si no dominaren
- in: do:missa/Tempora/Quad3-2:Introitus
  language: es
  reason: Misprint.
  find: hacia mi tus oídos
  replace: hacia mí tus oídos
- in: do:missa/Tempora/Quad3-3:Communio
  language: es
  reason: Misprint.
  find: Mi hiciste conocer
  replace: Me hiciste conocer
- in: do:missa/Tempora/Quad3-3:Introitus
  language: es
  reason: Misprint.
  find: no quedé yo para
  replace: no quede yo para
- in: do:missa/Tempora/Quad3-5:Communio
  language: es
  reason: Misprint.
  find: que manara hasta
  replace: que manará hasta
- in: do:missa/Tempora/Quad3-5:Graduale
  language: es
  reason: Misprint.
  find: Ayudanos, oh Dios
  replace: Ayúdanos, oh Dios
- in: do:missa/Tempora/Quad3-5:Introitus
  language: es
  reason: Misprint.
  find: confusión suya como tú
  replace: confusión suya cómo tú
- in: do:missa/Tempora/Quad3-5:Offertorium
  language: es
  reason: Misprint.
  find: voz de mis suplicas
  replace: voz de mis súplicas
- in: do:missa/Tempora/Quad3-6:Introitus
  language: es
  reason: Misprint.
  find: voz de mis suplicas
  replace: voz de mis súplicas
- in: do:missa/Tempora/Quad3-6:Offertorium
  language: es
  reason: Misprint.
  find: reine en mi injusticia
  replace: reine en mí injusticia
- in: do:missa/Tempora/Quad4-1:Graduale
  language: es
  reason: Misprint.
  find: Se para mí un Dios tutelar
  replace: Sé para mí un Dios tutelar
- in: do:missa/Tempora/Quad4-2:Graduale
  language: es
  reason: Misprint.
  find: Nosotros, oh dios,
  replace: Nosotros, oh Dios,
- in: do:missa/Tempora/Quad4-2:Graduale
  language: es
  reason: Misprint.
  find: obras que tu hiciste
  replace: obras que tú hiciste
- in: do:missa/Tempora/Quad4-2:Introitus
  language: es
  reason: Misprint.
  find: mí humilde suplica
  replace: mi humilde súplica
- in: do:missa/Tempora/Quad4-2:Offertorium
  language: es
  reason: Misprint.
  find: y he puesto en mi boca
  replace: y ha puesto en mi boca
- in: do:missa/Tempora/Quad4-3:Offertorium
  language: es
  reason: Misprint.
  find: no desecho mi oración ni retiro
  replace: no desechó mi oración ni retiró
- in: do:missa/Tempora/Quad4-4:Graduale
  language: es
  reason: Misprint.
  find: ultrajes que ha sufrido tus
  replace: ultrajes que han sufrido tus
- in: do:missa/Tempora/Quad4-4:Introitus
  language: es
  reason: Misprint.
  find: invocad de Nombre
  replace: invocad su Nombre
- in: do:missa/Tempora/Quad4-5:Communio
  language: es
  reason: Misprint.
  find: 'y exclamo: Lázaro'
  replace: 'y exclamó: Lázaro'
- in: do:missa/Tempora/Quad4-6:Introitus
  language: es
  reason: Misprint.
  find: con que pagar, venid
  replace: con qué pagar, venid
- in: do:missa/Tempora/Quad5-0:Graduale
  language: es
  reason: Misprint.
  find: a hacer voluntad.
  replace: a hacer tu voluntad.
- in: do:missa/Tempora/Quad5-0:Graduale
  language: es
  reason: Misprint.
  find: ¡Señor, tú me libras de enemigos
  replace: Señor, tú me libras de enemigos
- in: do:missa/Tempora/Quad5-0:Introitus
  language: es
  reason: Misprint.
  find: tu santo monte a tu tabernáculo
  replace: tu santo monte y a tu tabernáculo
- in: do:missa/Tempora/Quad5-1:Introitus
  language: es
  reason: Misprint.
  find: son, muchos lo que contra mi pelean
  replace: son muchos los que contra mí pelean
- in: do:missa/Tempora/Quad5-3:Graduale
  language: es
  reason: Misprint.
  find: yo clame a ti y me diste
  replace: yo clamé a ti y me diste
- in: do:missa/Tempora/Quad5-3:Introitus
  language: es
  reason: Misprint.
  find: me ensalzaras sobre
  replace: me ensalzarás sobre
- in: do:missa/Tempora/Quad5-3:Introitus
  language: es
  reason: Misprint.
  find: me libertares del hombre inicuo.
  replace: me libertarás del hombre inicuo, Señor.
- in: do:missa/Tempora/Quad5-5:Introitus
  language: es
  reason: Misprint.
  find: y la María
  replace: y María
- in: do:missa/Tempora/Quad5-5:Introitus
  language: es
  reason: Misprint.
  find: hijo ; dijo Jesús, y
  replace: hijo, dijo Jesús; y
- in: do:missa/Tempora/Quad5-5Feria:Communio
  language: es
  reason: Misprint.
  find: contra mi testigos
  replace: contra mí testigos
- in: do:missa/Tempora/Quad5-6:Communio
  language: es
  reason: Misprint.
  find: contra mi testigos
  replace: contra mí testigos
- in: do:missa/Tempora/Quad6-1:Offertorium
  language: es
  reason: Misprint.
  find: Líbrame. Oh Señor, de
  replace: Líbrame, oh Señor, de
- in: do:missa/Tempora/Quad6-2:Communio
  language: es
  reason: Misprint.
  find: contra mi coplas
  replace: contra mí coplas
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
- in: do:missa/Tempora/Quadp3-0:Introitus
  language: es
  reason: Misprint.
  find: sustentaré
  replace: sustentarás
- in: do:missa/Tempora/Quadp3-3:Graduale
  language: es
  reason: Misprint.
  find: por que hemos
  replace: porque hemos
- in: do:missa/Tempora/Quadp3-4:Introitus
  language: es
  reason: Misprint.
  find: mi suplica
  replace: mi súplica
- in: do:missa/Tempora/Quadp3-4:Offertorium
  language: es
  reason: Misprint.
  find: burlaran
  replace: burlarán
- in: do:missa/Tempora/Quadp3-4:Offertorium
  language: es
  reason: Misprint.
  find: 'quedara '
  replace: 'quedará '
