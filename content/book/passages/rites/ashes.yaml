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
  - { id: antiphon, text: exaudi-nos-domine-benigna, style: hymn, mark: antiphon }
  - { id: verse, text: salvum-me-fac-deus-intraverunt, style: hymn, mark: versicle }
  - { id: doxology, style: hymn, use: common/gloria-patri }
  - { id: antiphon-again, text: exaudi-nos-domine-benigna, style: hymn, mark: antiphon }
  - { id: greeting, use: common/dominus-vobiscum }

  - { id: first, use: common/oremus }
  - { id: first-prayer, text: omnipotens-sempiterne-deus }
  - { id: first, use: common/amen }

  - { id: second, use: common/oremus }
  - { id: second-prayer, text: deus-qui-non-mortem }
  - { id: second, use: common/amen }

  - { id: third, use: common/oremus }
  - { id: third-prayer, text: deus-qui-humiliatione }
  - { id: third, use: common/amen }

  - { id: fourth, use: common/oremus }
  - { id: fourth-prayer, text: omnipotens-sempiterne-deus-ninivitis }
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
  - { id: immutemur, text: immutemur-habitu-in-cinere, style: hymn, mark: antiphon }
  - { id: inter-vestibulum-citation, style: citation, la: 'Joel 2:17' }
  - { id: inter-vestibulum, text: inter-vestibulum-et-altare, style: hymn, mark: antiphon }
  - { id: emendemus, text: emendemus-in-melius, style: hymn, mark: response }
  - { id: emendemus, use: rite/ashes/attende }
  - { id: adiuva-nos, text: adiuva-nos-deus-honorem, style: hymn, mark: versicle }
  - { id: adiuva-nos, use: rite/ashes/attende }
  - { id: gloria-patri, text: gloria-patri, row: gloria-patri, style: hymn, mark: versicle }
  - { id: gloria-patri, use: rite/ashes/attende }
  - id: memento-rubric
    style: rubric
    la: 'Sacérdos síngulis cíneres impónit, dicens:'
    en: 'The priest puts ashes on the head of each, saying:'
    es: 'El sacerdote impone la ceniza a cada uno, diciendo:'
    pt: 'O sacerdote impõe as cinzas a cada um, dizendo:'
  - { id: memento-citation, style: citation, la: 'Gen 3:19' }
  - { id: memento, text: memento-homo-quia }
  - { id: stand, posture: stand }
  - id: closing-rubric
    style: rubric
    la: 'Compléta cínerum impositióne, sacérdos dicit:'
    en: 'When all have received the ashes, the priest says:'
    es: 'Terminada la imposición de la ceniza, el sacerdote dice:'
    pt: 'Terminada a imposição das cinzas, o sacerdote diz:'
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: closing, use: common/oremus }
  - { id: closing-prayer, text: concede-nobis-domine }
  - { id: closing, use: common/amen }

rite/ashes/attende:
  - { id: attende, text: attende-domine-et-miserere, style: hymn, mark: response }

rite/ashes/to-the-altar:
  - { id: heading, style: heading, la: Ad Missam, en: The Mass, es: La Misa, pt: A Missa }
  - id: rubric
    style: rubric
    la: Omíssis précibus ad gradus, sacérdos, cásula indútus, ascéndit ad altáre et illud osculátur.
    en: The priest puts on the chasuble, goes straight up to the altar and kisses it. The prayers at its foot are left out.
    es: El sacerdote se pone la casulla, sube al altar y lo besa. Se omiten las oraciones al pie del altar.
    pt: O sacerdote veste a casula, sobe ao altar e o beija. Omitem-se as orações ao pé do altar.
