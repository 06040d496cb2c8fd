# Communion from the Hosts consecrated on Holy Thursday, and the three prayers that end the service.

rite/good-friday/procession:
  - id: heading
    style: heading
    la: Reportátio Sacraménti
    en: The Blessed Sacrament Is Brought Back
    es: Traslado del Santísimo
    pt: Trasladação do Santíssimo
  - { id: kneel, posture: kneel }
  - id: brought
    style: rubric
    la: Sacérdos paraménta violácea sumit. Hóstiæ heri consecrátæ ad altáre reportántur.
    en: The priest changes to violet. The Hosts consecrated yesterday are carried to the altar.
    es: El sacerdote se reviste de morado. Traen al altar las Hostias consagradas ayer.
    pt: O sacerdote veste os paramentos roxos. As Hóstias consagradas ontem são levadas ao altar.
  # The Spanish and Portuguese are from the Office of the Holy Cross, less its pauses and its alleluia.
  - id: adoramus-te
    mark: antiphon
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 305
    en: { lines: 307 }
    es: { from: 'do:horas/Sancti/09-14:Ant Matutinum', lines: 7, before: ;; }
    pt: { from: 'do:horas/Sancti/09-14:Ant Matutinum', lines: 7, before: ;; }
    reword: { pt: { '* e': e } }
  - id: per-lignum
    mark: antiphon
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 306
    en: { lines: 308 }
    es: { from: 'do:horas/Sancti/09-14:Ant Matutinum', lines: 8, before: ;; }
    pt: { from: 'do:horas/Sancti/09-14:Ant Matutinum', lines: 8, before: ;; }
    reword: { es: { 'madero *': madero, ', aleluya.': . }, pt: { 'lenho *': lenho, ', aleluia.': . } }
  - id: salvator-mundi
    mark: antiphon
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 307
    en: { lines: 309 }
    es: { from: 'do:horas/Sancti/09-14:Ant Matutinum', lines: 9, before: ;; }
    pt: { from: 'do:horas/Sancti/09-14:Ant Matutinum', lines: 9, before: ;; }
    reword: { es: { 'mundo, *': 'mundo,' }, pt: { 'mundo, *': 'mundo,' } }

rite/good-friday/our-father:
  - { id: heading, style: heading, la: Pater noster, en: Our Father, es: Padre nuestro, pt: Pai-nosso }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - id: praeceptis
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 309
    en: { lines: 311 }
    es: { lines: 229, starts: Instruidos }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 344 }
  - id: together
    style: rubric
    la: Hódie omnes cum sacerdóte totam oratiónem Latíne récitant.
    en: Today everyone says the whole prayer with the priest, in Latin.
    es: Hoy todos rezan con el sacerdote la oración entera, en latín.
    pt: Hoje todos rezam com o sacerdote a oração inteira, em latim.
  - { id: pater-noster, style: people, from: 'do:missa/Ordo/Prayers:Pater noster', join: true }
  - id: libera-nos
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 311
    la: { before: Per eúmdem }
    en: { lines: 313, before: Through the same }
    es: { lines: 233, before: Por el mismo }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 348 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per eundem' }

rite/good-friday/priest-communion:
  - id: heading
    style: heading
    la: Commúnio sacerdótis
    en: The Priest’s Communion
    es: Comunión del sacerdote
    pt: Comunhão do sacerdote
  - { id: kneel, posture: kneel }
  - { id: prayer, use: mass/perceptio }
  - id: breast
    style: rubric
    la: Ter pectus pércutit.
    en: He strikes his breast three times.
    es: Se golpea el pecho tres veces.
    pt: Bate três vezes no peito.
  - { id: first, use: mass/domine-non-sum-dignus }
  - { id: second, use: mass/domine-non-sum-dignus }
  - { id: third, use: mass/domine-non-sum-dignus }
  - id: corpus-domini
    mark: none
    silent: true
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 317
    en: { lines: 319 }
    es: { lines: 240 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 355 }

rite/good-friday/people-communion:
  - id: heading
    style: heading
    la: Commúnio fidélium
    en: Communion of the Faithful
    es: Comunión de los fieles
    pt: Comunhão dos fiéis
  # This rite keeps the confession before Communion, which the Mass of 1962 has dropped.
  - { id: confession, use: mass/servers-confiteor }
  - { id: absolution, from: 'do:missa/Ordo/Communio', lines: 2-5 }
  - { id: giving, use: mass/people-communion }

rite/good-friday/psalm:
  - { id: title, style: subheading, la: Psalmus 21, en: Psalm 21, es: Salmo 21, pt: Salmo 21 }
  - id: optional
    style: rubric
    la: Dum Commúnio distribúitur, hic psalmus cani potest.
    en: This psalm may be sung while Communion is given.
    es: Durante la Comunión puede cantarse este salmo.
    pt: Durante a Comunhão pode-se cantar este salmo.
  - { id: psalm, use: rite/holy-thursday/psalm-21 }

rite/good-friday/thanksgiving:
  - id: heading
    style: heading
    la: Gratiárum áctio
    en: Prayers of Thanksgiving
    es: Oraciones de acción de gracias
    pt: Orações de ação de graças
  - { id: stand, posture: stand }
  - { id: super-populum-bidding, use: common/oremus }
  - id: super-populum
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 325
    en: { lines: 321 }
    es: Te rogamos, Señor, que sobre tu pueblo, que ha recordado con devoción la Pasión y muerte de tu Hijo, descienda copiosa bendición, venga el perdón, se derrame el consuelo, crezca la santa fe y se afiance la redención eterna. Por el mismo Cristo Señor nuestro.
    pt: Sobre o vosso povo, que recordou com devoção a Paixão e morte do vosso Filho, nós Vos pedimos, Senhor, desça copiosa bênção, venha o perdão, seja concedida a consolação, cresça a santa fé e se confirme a eterna redenção. Pelo mesmo Cristo, Nosso Senhor.
  - { id: after-super-populum, use: common/amen }
  - { id: omnipotens-bidding, use: common/oremus }
  - id: omnipotens
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 328
    en: { lines: 324 }
    es: 'Dios omnipotente y misericordioso, que nos restauraste con la bienaventurada Pasión y muerte de tu Cristo: conserva en nosotros la obra de tu misericordia, para que, por la participación de este misterio, vivamos en perpetua devoción. Por el mismo Cristo Señor nuestro.'
    pt: Deus onipotente e misericordioso, que nos restaurastes pela bem-aventurada Paixão e morte do vosso Cristo, conservai em nós a obra da vossa misericórdia, para que, pela participação deste mistério, vivamos em perpétua devoção. Pelo mesmo Cristo, Nosso Senhor.
  - { id: after-omnipotens, use: common/amen }
  - { id: reminiscere-bidding, use: common/oremus }
  - id: reminiscere
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 331
    en: { lines: 327 }
    es: Acuérdate, Señor, de tus misericordias, y santifica con tu eterna protección a tus siervos, por quienes Cristo, tu Hijo, instituyó con su sangre el misterio pascual. Por el mismo Cristo Señor nuestro.
    pt: Lembrai-Vos, Senhor, das vossas misericórdias, e santificai com a vossa eterna proteção os vossos servos, pelos quais Cristo, vosso Filho, instituiu com o seu sangue o mistério pascal. Pelo mesmo Cristo, Nosso Senhor.
  - { id: after-reminiscere, use: common/amen }
  - id: leaving
    style: rubric
    la: Sacérdos et minístri sub siléntio recédunt.
    en: The priest and ministers leave in silence.
    es: El sacerdote y los ministros se retiran en silencio.
    pt: O sacerdote e os ministros se retiram em silêncio.
