# The entrance and the two lessons.

rite/good-friday/prostration:
  - id: heading
    style: heading
    la: Ingréssus et prostrátio
    en: Entrance and Prostration
    es: Entrada y postración
    pt: Entrada e prostração
  - { id: stand, posture: stand }
  - id: no-mass
    style: rubric
    la: Hódie Missa non celebrátur. Sacérdos et minístri sub siléntio ad altáre nudum accédunt.
    en: There is no Mass today. The priest and ministers come to the bare altar in silence.
    es: Hoy no hay Misa. El sacerdote y los ministros llegan en silencio al altar desnudo.
    pt: Hoje não há Missa. O sacerdote e os ministros chegam em silêncio ao altar desnudo.
  - { id: kneel, posture: kneel }
  - id: prostrate
    style: rubric
    la: In fáciem procúmbunt, et omnes in siléntio orant. Deínde sacérdos solus surgit.
    en: They lie face down, and all pray in silence. Then the priest alone rises.
    es: Se postran rostro en tierra y todos oran en silencio. Luego se levanta solo el sacerdote.
    pt: Prostram-se com o rosto por terra, e todos rezam em silêncio. Depois só o sacerdote se levanta.
  - { id: prayer, text: deus-qui-peccati }
  - { id: answer, use: common/amen }

rite/good-friday/first-lesson:
  - { id: heading, style: heading, la: Léctio prima, en: First Lesson, es: Primera lectura, pt: Primeira leitura }
  - { id: sit, posture: sit }
  - { id: citation, style: citation, la: 'Osee 6:1-6' }
  - { id: reading, text: osee-6-1-6, style: scripture }
  - { id: responsory-heading, style: subheading, la: Responsórium, en: Responsory, es: Responsorio, pt: Responsório }
  - { id: responsory-citation, style: citation, la: 'Hab 3:2-3' }
  - { id: responsory, text: domine-audivi-auditum, style: hymn }
  - { id: verse, text: in-medio-duorum, style: hymn, mark: versicle }
  - { id: prayer-heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: deus-a-quo-et-iudas }
  - { id: conclusion, text: qui-tecum }
  - { id: conclusion-2, text: amen, mark: response }

rite/good-friday/second-lesson:
  - { id: heading, style: heading, la: Léctio secúnda, en: Second Lesson, es: Segunda lectura, pt: Segunda leitura }
  - { id: sit, posture: sit }
  - { id: citation, style: citation, la: 'Exod 12:1-11' }
  - { id: reading, text: exod-12-1-11, style: scripture }
  - { id: responsory-heading, style: subheading, la: Responsórium, en: Responsory, es: Responsorio, pt: Responsório }
  - { id: responsory-citation, style: citation, la: 'Ps 139:2-10, 14' }
  - { id: responsory, text: eripe-me-domine-iniquo, style: hymn }
  - { id: verse, text: qui-cogitaverunt-malitias, style: hymn, mark: versicle }
