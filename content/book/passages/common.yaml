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
