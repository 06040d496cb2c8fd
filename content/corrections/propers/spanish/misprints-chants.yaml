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
- in: do:missa/Tempora/Quad6-1:Communio
  language: es
  reason: A misprint.
  find: contra mi
  replace: contra mí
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
