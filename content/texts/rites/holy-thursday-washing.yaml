# Holy Thursday: the washing of feet.
# Quad6-4rm2 is the rite of 1962. Its Portuguese file is in English, so the Portuguese is that of the older Quad6-4.

rite/holy-thursday/washing:
  - id: heading
    style: heading
    la: Lótio pedum
    en: Washing of the Feet
    es: Lavatorio de los pies
    pt: Lava-pés
  - id: rubric
    style: rubric
    la: Post homilíam sacérdos pedes duódecim virórum laváre potest. Ínterim cantántur hæ antíphonæ, omnes vel áliquæ.
    en: After the homily the priest may wash the feet of twelve men, while all or some of these antiphons are sung.
    es: Tras la homilía el sacerdote puede lavar los pies a doce varones, mientras se cantan estas antífonas, todas o algunas.
    pt: Após a homilia, o sacerdote pode lavar os pés de doze homens, enquanto se cantam estas antífonas, todas ou algumas.
  - { id: mandatum-citation, style: citation, la: 'Ioann 13:34; Ps 118:1' }
  - id: mandatum
    style: hymn
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 1-3
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 46-48 }
  - { id: postquam-citation, style: citation, la: 'Ioann 13:4-5, 15; Ps 47:2' }
  - id: postquam
    style: hymn
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 4-6
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 49-51 }
  - { id: dominus-iesus-citation, style: citation, la: 'Ioann 13:12-13, 15; Ps 84:2' }
  - id: dominus-iesus
    style: hymn
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 7-9
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 52-54 }
  - { id: domine-citation, style: citation, la: 'Ioann 13:6-8' }
  - id: domine
    style: hymn
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    la: { lines: 10-14 }
    en: { lines: 10-13, splitAt: ['Lord, dost'] }
    es: { lines: 10-13, splitAt: ['Señor, ¿tú'] }
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 55-58, splitAt: ['Senhor, quereis'] }
  - { id: si-ego-citation, style: citation, la: 'Ioann 13:14; Ps 48:2' }
  - id: si-ego
    style: hymn
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 14-16
    la: { lines: 15-17 }
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 59-61 }
  - { id: in-hoc-citation, style: citation, la: 'Ioann 13:35' }
  - id: in-hoc
    style: hymn
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 17-19
    la: { lines: 18-20 }
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 62-64 }
  - { id: maneant-citation, style: citation, la: '1 Cor 13:13' }
  - id: maneant
    style: hymn
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 20-22
    la: { lines: 21-23 }
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 65-67 }
  - id: ubi-caritas-rubric
    style: rubric
    la: 'Lotióne ad finem vergénte, semper cantátur:'
    en: 'Towards the end of the washing, this is always sung:'
    es: 'Hacia el final del lavatorio se canta siempre:'
    pt: 'Perto do fim do lava-pés, canta-se sempre:'
  - { id: before-congregavit, use: rite/holy-thursday/ubi-caritas }
  - id: congregavit
    style: hymn
    mark: none
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 24-27
    la: { lines: 25-28 }
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 73-76 }
  - { id: before-simul-ergo, use: rite/holy-thursday/ubi-caritas }
  - id: simul-ergo
    style: hymn
    mark: none
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 29-32
    la: { lines: 30-33 }
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 78-81 }
  - { id: before-simul-quoque, use: rite/holy-thursday/ubi-caritas }
  - id: simul-quoque
    style: hymn
    mark: none
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 34-37
    la: { lines: 35-38 }
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 83-86 }

  - { id: stand, posture: stand }
  - id: closing-rubric
    style: rubric
    la: Sacérdos ad altáre revérsus íncipit «Pater noster», quod secréto proséquitur.
    en: Back at the altar, the priest begins the Our Father aloud and goes on in silence.
    es: De vuelta en el altar, el sacerdote comienza el Padrenuestro en voz alta y lo prosigue en secreto.
    pt: De volta ao altar, o sacerdote começa o Pai-nosso em voz alta e o prossegue em silêncio.
  - { id: pater-noster, silent: true, from: 'do:horas/Psalterium/Common/Prayers:Pater noster Et', lines: 1 }
  - { id: et-ne-nos, from: 'do:horas/Psalterium/Common/Prayers:Pater noster Et', lines: 2-3 }
  - id: versicles
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 40-43
    es:
      - Tú ordenaste, Señor, tus mandamientos.
      - Para que se guarden con esmero.
      - Tú lavaste los pies de tus discípulos.
      - No desprecies las obras de tus manos.
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 89-92 }
  - { id: domine-exaudi, from: 'do:missa/Ordo/Ordo:6', lines: 5-6 }
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: closing, use: common/oremus }
  - id: closing-prayer
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 49
    la: { splitAt: ['ut, sicut hic', Quod ipse] }
    en: { splitAt: [that as here, Which do Thou] }
    es:
      - 'Asiste, te rogamos, Señor, a este oficio de nuestro servicio; y, pues te dignaste lavar los pies a tus discípulos, no desprecies las obras de tus manos, que nos mandaste conservar:'
      - para que, así como aquí nos lavamos unos a otros las manchas exteriores, así laves Tú los pecados interiores de todos nosotros.
      - Dígnate concederlo Tú mismo, que vives y reinas, Dios, por todos los siglos de los siglos.
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 98, splitAt: [a fim de que, Concedei-nos] }
  - { id: closing, use: common/amen }

rite/holy-thursday/ubi-caritas:
  - id: refrain
    style: people
    mark: antiphon
    from: 'do:missa/Tempora/Quad6-4rm2:Maundi'
    lines: 23
    la: { lines: 24 }
    pt: { from: 'do:missa/Tempora/Quad6-4:Post Missam', lines: 72 }
