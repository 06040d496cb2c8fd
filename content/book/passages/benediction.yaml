benediction/exposition:
  - { id: heading, style: heading, la: O salutáris Hóstia, en: O Salutaris, es: O Salutaris, pt: O Salutaris }
  - { id: kneel, posture: kneel }
  - id: exposed
    style: rubric
    la: 'Sanctíssimum Sacraméntum expónitur et incensátur, dum cánitur:'
    en: 'The Blessed Sacrament is placed in the monstrance and incensed, while all sing:'
    es: 'Se expone el Santísimo en la custodia y se inciensa, mientras se canta:'
    pt: 'O Santíssimo é exposto no ostensório e incensado, enquanto se canta:'
  - { id: o-salutaris, text: o-salutaris-hostia, style: hymn }
  - { id: uni-trinoque, text: uni-trinoque-domino, style: hymn }
  - id: adoration
    style: rubric
    la: Séquitur adorátio, cum lectiónibus, précibus et siléntio.
    en: A time of adoration follows, with readings, prayers and silence.
    es: Sigue un tiempo de adoración, con lecturas, oraciones y silencio.
    pt: Segue-se um tempo de adoração, com leituras, orações e silêncio.

benediction/tantum-ergo:
  - { id: heading, style: heading, la: Tantum ergo, en: Tantum Ergo, es: Tantum Ergo, pt: Tão sublime Sacramento }
  - id: incensed
    style: rubric
    la: 'Sacraméntum íterum incensátur, dum cánitur:'
    en: 'The Sacrament is incensed again, while all sing:'
    es: 'Se inciensa de nuevo el Santísimo, mientras se canta:'
    pt: 'O Santíssimo é incensado de novo, enquanto se canta:'
  - { id: tantum-ergo, text: tantum-ergo-sacramentum, style: hymn }
  - { id: genitori, text: genitori-genitoque-laus, style: hymn }
  - { id: panem-de-caelo, text: panem-de-caelo-praestitisti, mark: versicle }
  - { id: panem-de-caelo-2, text: omne-delectamentum-in-se, mark: response }
  - id: easter
    style: rubric
    la: Témpore pascháli utríque ádditur Allelúia.
    en: In Eastertide, both lines end with Alleluia.
    es: En tiempo pascual, ambas frases terminan con Aleluya.
    pt: No Tempo Pascal, as duas frases terminam com Aleluia.
  - { id: collect, use: common/oremus }
  - { id: collect, text: deus-qui-nobis-reliquisti }
  - { id: conclusion, text: qui-vivis-et-regnas }
  - { id: collect, use: common/amen }

benediction/blessing:
  - { id: heading, style: heading, la: Benedíctio, en: The Blessing, es: Bendición, pt: Bênção }
  - id: blessed
    style: rubric
    la: Sacérdos vel diáconus pópulum Sacraménto benedícit, nihil dicens.
    en: The priest or deacon blesses the people with the Sacrament, in silence.
    es: El sacerdote o el diácono bendice al pueblo con el Santísimo, en silencio.
    pt: O sacerdote ou o diácono abençoa o povo com o Santíssimo, em silêncio.

benediction/divine-praises:
  - id: heading
    style: heading
    la: Laudes divínæ
    en: The Divine Praises
    es: Alabanzas de desagravio
    pt: Louvores divinos
  - id: repeated
    style: rubric
    la: Omnes síngulas laudes répetunt, vel simul dicunt.
    en: All repeat each line, or say them together.
    es: Todos repiten cada alabanza, o las dicen juntos.
    pt: Todos repetem cada louvor, ou os dizem juntos.
  - id: praise
    style: people
    from: 'em:practices/divine-praises/manifest.json:flow.sections[0].inline'
    es: { from: 'mr:sacerdotale/sacerdotale_cast_new.html:#exp_cast .s68' }
    checksum: lkfqjxkx

benediction/reposition:
  - { id: heading, style: heading, la: Laudáte Dóminum, en: Closing Psalm, es: Salmo final, pt: Salmo final }
  - { id: citation, style: citation, la: Ps 116 }
  - id: reposed
    style: rubric
    la: Sacraméntum in tabernáculo repónitur.
    en: The Sacrament is returned to the tabernacle.
    es: Se reserva el Santísimo en el sagrario.
    pt: O Santíssimo é reposto no sacrário.
  - { id: before, use: benediction/adoremus }
  - { id: stand, posture: stand }
  - { id: psalm, text: psalm-116, style: hymn }
  # The Divine Praises have just said "Holy Spirit".
  - { id: psalm, style: hymn, use: common/gloria-patri, reword: { en: { Holy Ghost: Holy Spirit } } }
  - { id: after, use: benediction/adoremus }

benediction/adoremus:
  - id: antiphon
    style: hymn
    mark: antiphon
    la: Adorémus in ætérnum sanctíssimum Sacraméntum.
    en: Let us adore for ever the most holy Sacrament.
    es: Adoremos por siempre al Santísimo Sacramento.
    pt: Adoremos para sempre o Santíssimo Sacramento.
