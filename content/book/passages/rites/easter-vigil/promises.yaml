# The renewal of baptismal promises, which the rite before 1955 did not have.

rite/easter-vigil/promises:
  - id: heading
    style: heading
    la: Renovátio promissiónum baptísmatis
    en: Renewal of Baptismal Promises
    es: Renovación de las promesas del bautismo
    pt: Renovação das promessas do batismo
  - { id: stand, posture: stand }
  - id: candles
    style: rubric
    la: Omnes candélas accénsas tenent. Sacérdos, albis indútus, lingua vernácula uti potest.
    en: All hold lighted candles. The priest, now in white, may use the people’s language.
    es: Todos sostienen las velas encendidas. El sacerdote, ya de blanco, puede usar la lengua del pueblo.
    pt: Todos seguram as velas acesas. O sacerdote, agora de branco, pode usar a língua do povo.
  - { id: address, text: hac-sacratissima-nocte }
  - { id: satan, text: abrenuntiatis-satanae, mark: versicle }
  - { id: satan-2, text: abrenuntiamus, mark: response }
  - { id: works, text: et-omnibus-operibus, mark: versicle }
  - { id: works-2, text: abrenuntiamus, mark: response }
  - { id: pomps, text: et-omnibus-pompis, mark: versicle }
  - { id: pomps-2, text: abrenuntiamus, mark: response }
  - { id: father, text: creditis-in-deum, mark: versicle }
  - { id: father-2, text: credimus, mark: response }
  - { id: son, text: creditis-in-iesum, mark: versicle }
  - { id: son-2, text: credimus, mark: response }
  - { id: holy-spirit, text: creditis-et-in-spiritum, mark: versicle }
  - { id: holy-spirit-2, text: credimus, mark: response }
  - { id: invitation, text: nunc-autem-una-simul }
  # Its Amen comes only after the next prayer.
  - { id: pater-noster, text: pater-noster-qui-es-in-adveniat, style: people }
  - { id: keeping, text: et-deus-omnipotens }
  - { id: answer, use: common/amen }
  - id: sprinkling
    style: rubric
    la: Sacérdos pópulum aqua benedícta aspérgit.
    en: The priest sprinkles the people with the blessed water.
    es: El sacerdote rocía al pueblo con el agua bendita.
    pt: O sacerdote asperge o povo com a água benta.
