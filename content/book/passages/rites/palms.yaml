# Palm Sunday: the blessing and giving of palms, and their Gospel.

rite/palms/blessing:
  - id: heading
    style: heading
    la: Benedíctio ramórum
    en: Blessing of the Palms
    es: Bendición de los ramos
    pt: Bênção dos ramos
  - id: rubric
    style: rubric
    la: Ante Missam sacérdos, paraméntis rúbeis indútus, versus pópulum ramos benedícit.
    en: Before Mass the priest, in red, faces the people and blesses the palms.
    es: Antes de la Misa el sacerdote, con ornamentos rojos, bendice los ramos de cara al pueblo.
    pt: Antes da Missa, o sacerdote, de paramentos vermelhos, abençoa os ramos voltado para o povo.
  - { id: citation, style: citation, la: 'Matt 21:9' }
  - { id: hosanna, text: hosanna-filio-david, style: hymn, mark: antiphon }
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: prayer, use: common/oremus }
  - { id: prayer, text: bene-dic-quaesumus }
  - { id: prayer, use: common/per-christum }
  - { id: prayer, use: common/amen }
  - id: sprinkling
    style: rubric
    la: Sacérdos ramos, étiam quos fidéles tenent, aqua benedícta aspérgit et incénsat.
    en: The priest sprinkles and incenses the palms, and any that the people already hold.
    es: El sacerdote rocía e inciensa los ramos, también los que ya tienen los fieles.
    pt: O sacerdote asperge e incensa os ramos, também os que os fiéis já têm nas mãos.

rite/palms/giving:
  - id: heading
    style: heading
    la: Distribútio ramórum
    en: Giving of the Palms
    es: Distribución de los ramos
    pt: Distribuição dos ramos
  - { id: sit, posture: sit }
  - id: rubric
    style: rubric
    la: Fidéles ad cancéllos genufléxi ramos accípiunt. Ínterim cantátur, donec distribútio finiátur.
    en: Kneel at the altar rail to receive a palm. The choir sings for as long as palms are being given.
    es: Los fieles reciben el ramo de rodillas en el comulgatorio. Se canta mientras dura la distribución.
    pt: Os fiéis recebem o ramo de joelhos, à mesa da comunhão. Canta-se enquanto durar a distribuição.

  - { id: first, use: rite/palms/pueri-portantes }
  - { id: first-psalm, style: citation, la: 'Ps 23:1-2, 7-10' }
  - { id: domini-est-terra, text: domini-est-terra-fundavit, style: hymn }
  - { id: domini-est-terra, use: rite/palms/pueri-portantes }
  - { id: attollite, text: attollite-portas-principes, style: hymn }
  - { id: attollite, use: rite/palms/pueri-portantes }
  - { id: attollite-again, text: attollite-portas-principes-elevamini, style: hymn }
  - { id: attollite-again, use: rite/palms/pueri-portantes }
  - { id: first-doxology, style: hymn, use: common/gloria-patri }
  - { id: first-doxology, use: rite/palms/pueri-portantes }

  - { id: second, use: rite/palms/pueri-vestimenta }
  - { id: second-psalm, style: citation, la: 'Ps 46:2-10' }
  - { id: omnes-gentes, text: psalm-46, style: hymn }
  - { id: omnes-gentes, use: rite/palms/pueri-vestimenta }
  - { id: subiecit, text: subiecit-populos-nobis, style: hymn }
  - { id: subiecit, use: rite/palms/pueri-vestimenta }
  - { id: ascendit, text: ascendit-deus-in-iubilo, style: hymn }
  - { id: ascendit, use: rite/palms/pueri-vestimenta }
  - { id: quoniam-rex, text: quoniam-rex-omnis, style: hymn }
  - { id: quoniam-rex, use: rite/palms/pueri-vestimenta }
  - { id: principes, text: principes-populorum-congregati, style: hymn }
  - { id: principes, use: rite/palms/pueri-vestimenta }
  - { id: second-doxology, style: hymn, use: common/gloria-patri }
  - { id: second-doxology, use: rite/palms/pueri-vestimenta }

rite/palms/pueri-portantes:
  - { id: antiphon, text: pueri-hebraeorum-portantes, style: hymn, mark: antiphon }

rite/palms/pueri-vestimenta:
  - { id: antiphon, text: pueri-hebraeorum-vestimenta, style: hymn, mark: antiphon }

rite/palms/gospel:
  - id: heading
    style: heading
    la: Léctio evangélica
    en: Gospel of the Palms
    es: Evangelio de los ramos
    pt: Evangelho dos ramos
  - { id: stand, posture: stand }
  - { id: preparation, use: mass/munda-cor }
  - { id: preparation, use: mass/iube-domine }
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: title, text: sequentia-sancti-evangelii }
  - { id: title-2, text: gloria-tibi-domine, mark: response }
  - { id: citation, style: citation, la: 'Matt 21:1-9' }
  - { id: reading, text: matth-21-1-9, style: scripture }
  - { id: laus-tibi, text: laus-tibi-christe, mark: response }
  - { id: per-evangelica-dicta, text: per-evangelica-dicta, silent: true }

rite/palms/to-the-altar:
  - { id: heading, style: heading, la: Ad Missam, en: The Mass, es: La Misa, pt: A Missa }
  - id: rubric
    style: rubric
    la: Sacérdos paraménta violácea assúmit et, omíssis précibus ad gradus, ascéndit ad altáre et illud osculátur.
    en: The priest changes into violet, goes straight up to the altar and kisses it. The prayers at its foot are left out.
    es: El sacerdote se reviste de morado, sube al altar y lo besa. Se omiten las oraciones al pie del altar.
    pt: O sacerdote veste os paramentos roxos, sobe ao altar e o beija. Omitem-se as orações ao pé do altar.

rite/palms/at-the-passion:
  - id: rubric
    style: rubric
    la: Ad Passiónem rami mánibus non tenéntur.
    en: The palms are not held during the Passion.
    es: Durante la Pasión no se tienen los ramos en la mano.
    pt: Durante a Paixão, não se seguram os ramos.
