# The Passion according to St John, a row for each voice.

rite/good-friday/passion:
  - { id: heading, style: heading, la: Pássio, en: The Passion, es: La Pasión, pt: A Paixão }
  - { id: stand, posture: stand }
  - id: deacons
    style: rubric
    la: Si diáconi Passiónem cantant, sacérdos eis prius benedícit.
    en: If deacons sing the Passion, the priest first blesses them.
    es: Si cantan la Pasión los diáconos, el sacerdote los bendice antes.
    pt: Se a Paixão é cantada por diáconos, o sacerdote os abençoa antes.
  - { id: blessing, text: dominus-sit-in-cordibus, mark: versicle }
  - { id: answer, use: common/amen }
  - { id: title, text: passio-domini-nostri }
  - { id: citation, style: citation, la: 'Ioann 18:1-40; 19:1-42' }
  - { id: garden, text: ioann-18-1-40, style: scripture }
  - { id: kneel, posture: kneel }
  - id: pause
    style: rubric
    la: Omnes genufléctunt, et paulísper silent.
    en: All kneel, and keep silence for a while.
    es: Todos se arrodillan y guardan un breve silencio.
    pt: Todos se ajoelham e guardam um breve silêncio.
  - { id: rise, posture: stand }
  - { id: burial, text: ioann-18-1-40-iesum, style: scripture }
