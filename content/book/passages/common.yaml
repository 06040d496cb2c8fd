# Short formulas that many texts use.

common/dominus-vobiscum:
  - { id: greeting, text: dominus-vobiscum, mark: versicle }
  - { id: greeting-2, text: et-cum-spiritu, mark: response }

common/oremus:
  - { id: oremus, text: oremus }

common/amen:
  - { id: amen, text: amen, mark: response }

# As a sentence of its own. The text is that of the Prefaces, where it runs on.
common/per-christum:
  - id: per-christum
    text: per-christum-dominum
    reword: { la: { per: Per }, en: { through: Through }, es: { por: Por }, pt: { por: Por } }

common/per-omnia-saecula:
  - { id: per-omnia, text: per-omnia-saecula, mark: versicle }
  - { id: per-omnia-2, text: amen, mark: response }

common/gloria-patri:
  - { id: gloria-patri, text: gloria-patri, row: gloria-patri, mark: versicle }
  - { id: gloria-patri-2, text: gloria-patri, row: sicut-erat, mark: response }

# All kneel until "Leváte" (n. 440).
common/flectamus-genua:
  - { id: flectamus, text: flectamus-genua, mark: versicle }
  - { id: kneel, posture: kneel }
  - { id: levate, text: levate, mark: versicle }
  - { id: stand, posture: stand }

common/kyrie:
  - { id: kyrie, text: kyrie-eleison, mark: versicle }
  - { id: kyrie-2, text: christe-eleison, mark: response }
  - { id: kyrie-3, text: kyrie-eleison, mark: versicle }

# The end of an Our Father that was said in silence.
common/et-ne-nos:
  - { id: et-ne-nos, text: et-ne-nos-inducas, mark: versicle }
  - { id: et-ne-nos-2, text: sed-libera-nos-a-malo, mark: response }

common/silent-pater-noster:
  - id: rubric
    style: rubric
    la: 'Pater noster dícitur secréto, usque ad:'
    en: 'The Our Father is said in silence, as far as:'
    es: 'Se reza en silencio el Padrenuestro, hasta:'
    pt: 'Reza-se em silêncio o Pai-Nosso, até:'
  - { id: end, use: common/et-ne-nos }
