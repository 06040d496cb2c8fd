# Ash Wednesday: the blessing and giving of ashes.

rite/ashes/blessing:
  - id: heading
    style: heading
    la: Benedíctio cínerum
    en: Blessing of the Ashes
    es: Bendición de la ceniza
    pt: Bênção das cinzas
  - id: rubric
    style: rubric
    la: Ante Missam benedicúntur cíneres facti de ramis anno præcedénti benedíctis.
    en: Before Mass the priest blesses ashes made from last year’s palms.
    es: Antes de la Misa el sacerdote bendice la ceniza de los ramos del año anterior.
    pt: Antes da Missa, o sacerdote abençoa as cinzas dos ramos do ano anterior.
  - { id: citation, style: citation, la: 'Ps 68:17, 2' }
  - id: antiphon
    style: hymn
    mark: antiphon
    from: 'do:missa/Tempora/Quadp3-3:Prelude'
    lines: 1
    es: { before: Ps. V. }
  - { id: verse, style: hymn, mark: versicle, from: 'do:missa/Tempora/Quadp3-3:Prelude', lines: 2 }
  - { id: doxology, style: hymn, use: common/gloria-patri }
  - { id: antiphon-again, style: hymn, mark: antiphon, from: 'do:missa/Tempora/Quadp3-3:Prelude', lines: 3 }
  - { id: greeting, use: common/dominus-vobiscum }

  - { id: first, use: common/oremus }
  - id: first-prayer
    from: 'do:missa/Tempora/Quadp3-3:Prelude'
    lines: 7
    la: { splitAt: [ut sint remédium, et præsta per] }
    en: { splitAt: [that they may be, Grant to us] }
    es: { lines: 7-8, join: true, splitAt: [para que sean, concédeles] }
    pt: { splitAt: [a fim de que sejam, Dignai-Vos permitir] }
  - { id: first, use: common/amen }

  - { id: second, use: common/oremus }
  - id: second-prayer
    from: 'do:missa/Tempora/Quadp3-3:Prelude'
    lines: 10
    la: { splitAt: [et hos cíneres, 'ut, qui nos'] }
    en: { lines: 9, splitAt: [and in Your fatherly, We know] }
    es: { splitAt: [y dígnate, 'para que, reconociendo'] }
    pt: { splitAt: [e dignai-Vos, a fim de que] }
  - { id: second, use: common/amen }

  - { id: third, use: common/oremus }
  - id: third-prayer
    from: 'do:missa/Tempora/Quadp3-3:Prelude'
    lines: 13
    la: { splitAt: [ut eos et] }
    en: { lines: 11, splitAt: [fill them] }
    es: { lines: 12, splitAt: [de suerte que] }
    pt: { splitAt: ['e, enchendo-os'] }
  - { id: third, use: common/amen }

  - { id: fourth, use: common/oremus }
  - id: fourth-prayer
    from: 'do:missa/Tempora/Quadp3-3:Prelude'
    lines: 16-17
    join: true
    en: { lines: 13-14 }
    es: { lines: 14-15 }
  - { id: fourth, use: common/amen }
  - id: sprinkling
    style: rubric
    la: Sacérdos cíneres aqua benedícta aspérgit et incénsat.
    en: The priest sprinkles the ashes with holy water and incenses them.
    es: El sacerdote rocía la ceniza con agua bendita y la inciensa.
    pt: O sacerdote asperge as cinzas com água benta e as incensa.

rite/ashes/giving:
  - id: heading
    style: heading
    la: Imposítio cínerum
    en: Giving of the Ashes
    es: Imposición de la ceniza
    pt: Imposição das cinzas
  - { id: sit, posture: sit }
  - id: rubric
    style: rubric
    la: 'Fidéles ad cancéllos accédunt et cíneres genufléxi accípiunt. Ínterim cantátur:'
    en: 'Go to the altar rail and kneel to receive the ashes. Meanwhile the choir sings:'
    es: 'Los fieles se acercan al comulgatorio y reciben la ceniza de rodillas. Entretanto se canta:'
    pt: 'Os fiéis vão à mesa da comunhão e recebem as cinzas de joelhos. Enquanto isso, canta-se:'
  - { id: immutemur-citation, style: citation, la: 'Joel 2:13' }
  - id: immutemur
    style: hymn
    mark: antiphon
    from: 'do:missa/Tempora/Quadp3-3:Prelude'
    lines: 19
    en: { lines: 16 }
    es: { lines: 17 }
  - { id: inter-vestibulum-citation, style: citation, la: 'Joel 2:17' }
  - id: inter-vestibulum
    style: hymn
    mark: antiphon
    from: 'do:missa/Tempora/Quadp3-3:Prelude'
    lines: 20
    en: { lines: 17 }
    es: { lines: 18 }
  - id: emendemus
    style: hymn
    mark: response
    from: 'do:missa/Tempora/Quadp3-3:Prelude'
    la: { lines: 21, before: Atténde }
    en: { lines: 18, before: Hear O Lord }
    es: { lines: 19 }
    pt: { lines: 21, before: Ouvi-nos }
  - { id: emendemus, use: rite/ashes/attende }
  - id: adiuva-nos
    style: hymn
    mark: versicle
    from: 'do:horas/Tempora/Quad1-0:Responsory4'
    lines: 3
    pt: { from: 'do:missa/Tempora/Quadp3-3:Prelude', lines: 22, before: Ouvi-nos }
  - { id: adiuva-nos, use: rite/ashes/attende }
  - { id: gloria-patri, style: hymn, from: 'do:missa/Ordo/Prayers:Gloria', lines: 1 }
  - { id: gloria-patri, use: rite/ashes/attende }
  - id: memento-rubric
    style: rubric
    la: 'Sacérdos síngulis cíneres impónit, dicens:'
    en: 'The priest puts ashes on the head of each, saying:'
    es: 'El sacerdote impone la ceniza a cada uno, diciendo:'
    pt: 'O sacerdote impõe as cinzas a cada um, dizendo:'
  - { id: memento-citation, style: citation, la: 'Gen 3:19' }
  - { id: memento, from: 'do:missa/Tempora/Quadp3-3:Prelude', lines: 24, en: { lines: 21 }, es: { lines: 22 } }
  - { id: stand, posture: stand }
  - id: closing-rubric
    style: rubric
    la: 'Compléta cínerum impositióne, sacérdos dicit:'
    en: 'When all have received the ashes, the priest says:'
    es: 'Terminada la imposición de la ceniza, el sacerdote dice:'
    pt: 'Terminada a imposição das cinzas, o sacerdote diz:'
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: closing, use: common/oremus }
  - { id: closing-prayer, from: 'do:missa/Tempora/Quadp3-3:Prelude', lines: 28, en: { lines: 25 }, es: { lines: 26 } }
  - { id: closing, use: common/amen }

rite/ashes/attende:
  - id: attende
    style: hymn
    mark: response
    from: 'do:horas/Tempora/Quad1-0:Responsory4'
    lines: 4
    pt: { from: 'do:missa/Tempora/Quadp3-3:Prelude', lines: 21, starts: Ouvi-nos }

rite/ashes/to-the-altar:
  - { id: heading, style: heading, la: Ad Missam, en: The Mass, es: La Misa, pt: A Missa }
  - id: rubric
    style: rubric
    la: Omíssis précibus ad gradus, sacérdos, cásula indútus, ascéndit ad altáre et illud osculátur.
    en: The priest puts on the chasuble, goes straight up to the altar and kisses it. The prayers at its foot are left out.
    es: El sacerdote se pone la casulla, sube al altar y lo besa. Se omiten las oraciones al pie del altar.
    pt: O sacerdote veste a casula, sobe ao altar e o beija. Omitem-se as orações ao pé do altar.
