# The short Litany of the Saints, in its two halves: these invocations of the full Litany, in this order.

rite/easter-vigil/litany-first-part:
  - id: heading
    style: heading
    la: 'Litaníæ: pars prima'
    en: 'The Litany: First Part'
    es: 'Letanías: primera parte'
    pt: 'Ladainha: primeira parte'
  - { id: kneel, posture: kneel }
  - id: cantors
    style: rubric
    la: Cantóres invocatiónes cantant, et omnes respóndent.
    en: The cantors sing each invocation, and all answer.
    es: Los cantores entonan cada invocación y todos responden.
    pt: Os cantores entoam cada invocação, e todos respondem.
  - id: kyrie
    style: people
    from: 'do:horas/Psalterium/Special/Preces:Litania'
    lines: 1-3
    es: ['Señor, ten piedad.', 'Cristo, ten piedad.', 'Señor, ten piedad.']
  - { id: trinity, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: 4-9 }
  - { id: our-lady, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: 10-12 }
  - { id: angels, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: 13-17 }
  - { id: patriarchs, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: 18-20 }
  - { id: apostles, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: '21-23, 25, 37-38' }
  - { id: martyrs, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: '40-42, 47' }
  - { id: bishops, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: '48-49, 51, 55-56' }
  - { id: monks, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: '57-58, 60-63' }
  - { id: virgins, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: '64, 67-68, 65, 70-71' }
  - { id: all-saints, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: 72 }
  - id: no-font
    style: rubric
    la: Ubi fons baptismális non est, statim séquitur renovátio promissiónum.
    en: In a church with no font, the renewal of promises follows at once.
    es: Si la iglesia no tiene pila bautismal, sigue la renovación de las promesas.
    pt: Se a igreja não tem pia batismal, segue-se logo a renovação das promessas.

rite/easter-vigil/litany-second-part:
  - id: heading
    style: heading
    la: 'Litaníæ: pars áltera'
    en: 'The Litany: Second Part'
    es: 'Letanías: segunda parte'
    pt: 'Ladainha: segunda parte'
  - { id: kneel, posture: kneel }
  - id: vesting
    style: rubric
    la: Ínterim sacérdos ad Missam paraménta alba índuit, et altáre ornátur.
    en: Meanwhile the priest vests in white for Mass, and the altar is adorned.
    es: Entretanto el sacerdote se reviste de blanco para la Misa y se adorna el altar.
    pt: Enquanto isso, o sacerdote veste os paramentos brancos para a Missa, e o altar é ornado.
  - { id: propitius-esto, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: 73-74 }
  - { id: libera-nos, style: people, from: 'do:horas/Psalterium/Special/Preces:Litania', lines: '75-76, 85-95' }
  - id: te-rogamus
    style: people
    from: 'do:horas/Psalterium/Special/Preces:Litania'
    lines: 96-97, 100-103, 106, 108, 110-112
  - id: lamb-of-god
    style: people
    from: 'do:horas/Psalterium/Special/Preces:Litania'
    lines: 114-116
    es: { lines: 113-115 }
  - id: audi-nos
    style: people
    from: 'do:horas/Psalterium/Special/Preces:Litania'
    lines: 117-118
    es: { lines: 116-117 }
