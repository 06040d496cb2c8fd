# Short formulas that many texts use.

common/dominus-vobiscum:
  - { id: greeting, from: 'do:missa/Ordo/Prayers:Dominus vobiscum' }

common/oremus:
  - { id: oremus, from: 'do:missa/Ordo/Prayers:Oremus' }

common/amen:
  - { id: amen, from: 'do:missa/Ordo/Ordo:44', lines: 5 }

common/per-omnia-saecula:
  - { id: per-omnia, from: 'do:missa/Ordo/Ordo:44', lines: 4-5 }

common/gloria-patri:
  - { id: gloria-patri, from: 'do:missa/Ordo/Prayers:Gloria' }

# All kneel until "Leváte" (n. 440).
common/flectamus-genua:
  - { id: flectamus, from: 'do:missa/Ordo/Prayers:Flectamus', lines: 1 }
  - { id: kneel, posture: kneel }
  - { id: levate, from: 'do:missa/Ordo/Prayers:Flectamus', lines: 2, mark: versicle }
  - { id: stand, posture: stand }
