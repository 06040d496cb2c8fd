# The Passion according to St John, a row for each voice.

rite/good-friday/passion:
  - { id: heading, style: heading, la: Pássio, en: The Passion, es: La Pasión, pt: A Paixão }
  - id: deacons
    style: rubric
    la: Si diáconi Passiónem cantant, sacérdos eis prius benedícit.
    en: If deacons sing the Passion, the priest first blesses them.
    es: Si cantan la Pasión los diáconos, el sacerdote los bendice antes.
    pt: Se a Paixão é cantada por diáconos, o sacerdote os abençoa antes.
  - id: blessing
    mark: versicle
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 26
    en: { lines: 28 }
    es: El Señor esté en vuestros corazones y en vuestros labios.
    pt: O Senhor esteja nos vossos corações e nos vossos lábios.
  - { id: answer, use: common/amen }
  - { id: stand, posture: stand }
  - id: title
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 28
    en: { lines: 30 }
    es: { lines: 26 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 26 }
  - { id: citation, style: citation, la: 'Ioann 18:1-40; 19:1-42' }
  - id: garden
    style: scripture
    mark: narrator
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 29
    en: { lines: 31 }
    es: { lines: 27 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 27 }
  - id: voice
    style: scripture
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 30-127
    en: { lines: 32-129 }
    es: { lines: 28-125 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 28-125 }
  - { id: kneel, posture: kneel }
  - id: pause
    style: rubric
    la: Omnes genufléctunt, et paulísper silent.
    en: All kneel, and keep silence for a while.
    es: Todos se arrodillan y guardan un breve silencio.
    pt: Todos se ajoelham e guardam um breve silêncio.
  - { id: rise, posture: stand }
  - id: burial
    style: scripture
    mark: narrator
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 128
    la: { splitAt: [Venérunt ergo, Et qui vidit, Post hæc, Venit autem et, Erat autem in] }
    en: { lines: 130, splitAt: [The soldiers, And he that saw, And after these, And Nicodemus, Now there was] }
    es: { lines: 126, splitAt: [Vinieron, Y el que lo vio, Después de esto, Vino también, Había en el] }
    pt:
      from: 'do:missa/Tempora/Quad6-5:Prelude'
      lines: 126, 128
      splitAt: [Os soldados, E quem isto, Acompanhou-o, Havia no lugar]
