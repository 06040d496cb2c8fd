# The four lessons with their canticles and collects.

rite/easter-vigil/first-lesson:
  - { id: heading, style: heading, la: Léctio prima, en: First Lesson, es: Primera lectura, pt: Primeira leitura }
  - { id: sit, posture: sit }
  - id: candles
    style: rubric
    la: Pópulus candélas exstínguit. Quáttuor lectiónes ante céreum legúntur.
    en: The people put out their candles. Four lessons are read before the Paschal candle.
    es: El pueblo apaga las velas. Se leen cuatro lecturas ante el cirio pascual.
    pt: O povo apaga as velas. Fazem-se quatro leituras diante do círio pascal.
  - { id: citation, style: citation, la: 'Gen 1:1-31; 2:1-2' }
  # The Latin is the older rite’s, since the upstream’s 1962 copy has lost two clauses.
  - { id: reading, text: gen-1-1-31, style: scripture }
  - { id: prayer-heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: deus-qui-mirabiliter }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }

rite/easter-vigil/second-lesson:
  - { id: heading, style: heading, la: Léctio secúnda, en: Second Lesson, es: Segunda lectura, pt: Segunda leitura }
  - { id: sit, posture: sit }
  - { id: citation, style: citation, la: 'Exod 14:24-31; 15:1' }
  - { id: reading, text: exod-14-24-31, style: scripture }
  - { id: canticle-heading, style: subheading, la: Cánticum, en: Canticle, es: Cántico, pt: Cântico }
  - { id: canticle-citation, style: citation, la: 'Exod 15:1-3' }
  - { id: canticle, text: cantemus-domino-gloriose, style: hymn }
  - { id: canticle-3, text: dominus-conterens-bella, style: hymn, mark: versicle }
  - { id: prayer-heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: deus-cuius-antiqua }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }

rite/easter-vigil/third-lesson:
  - { id: heading, style: heading, la: Léctio tértia, en: Third Lesson, es: Tercera lectura, pt: Terceira leitura }
  - { id: sit, posture: sit }
  - { id: citation, style: citation, la: 'Isa 4:2-6' }
  - { id: reading, text: isai-4-2-6, style: scripture }
  - { id: canticle-heading, style: subheading, la: Cánticum, en: Canticle, es: Cántico, pt: Cântico }
  - { id: canticle-citation, style: citation, la: 'Isa 5:1-2, 7' }
  - { id: canticle, text: vinea-facta-est-dilecto, style: hymn }
  - { id: prayer-heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: deus-qui-in-omnibus }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }

rite/easter-vigil/fourth-lesson:
  - { id: heading, style: heading, la: Léctio quarta, en: Fourth Lesson, es: Cuarta lectura, pt: Quarta leitura }
  - { id: sit, posture: sit }
  - { id: citation, style: citation, la: 'Deut 31:22-30' }
  - { id: reading, text: deut-31-22-30, style: scripture }
  - { id: canticle-heading, style: subheading, la: Cánticum, en: Canticle, es: Cántico, pt: Cântico }
  - { id: canticle-citation, style: citation, la: 'Deut 32:1-4' }
  - { id: canticle, text: attende-caelum-et-loquar, style: hymn }
  - { id: prayer-heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: deus-celsitudo-humilium }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }
