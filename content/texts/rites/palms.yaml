# Palm Sunday: the blessing and giving of palms, and their Gospel.
# Quad6-0r is the rite of 1962. Its Portuguese file is in English, so the Portuguese is that of the older Quad6-0.
# The Spanish psalter follows the Hebrew, so the Spanish psalms are the missal's, which follow the Latin.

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
  - {
      id: hosanna,
      style: hymn,
      from: 'do:missa/Tempora/Quad6-0r:Prelude',
      lines: 1,
      pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 1 },
    }
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: prayer, use: common/oremus }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    lines: 5
    la: { splitAt: [et præsta, Per Christum] }
    en: [{ splitAt: [and grant] }, Through Christ our Lord.]
    es: [{ splitAt: [y concede] }, Por Cristo nuestro Señor.]
    pt: [{ from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 60, splitAt: [e concedei] }, 'Por Cristo, Nosso Senhor.']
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
  - id: domini-est-terra
    style: hymn
    from: 'do:horas/Psalterium/Psalmorum/Psalm23'
    lines: 1-2
    es: { from: 'do:missa/Tempora/Quad6-0r:Prelude', lines: 9, splitAt: [Porque] }
  - { id: domini-est-terra, use: rite/palms/pueri-portantes }
  - id: attollite
    style: hymn
    from: 'do:horas/Psalterium/Psalmorum/Psalm23'
    lines: 7-8
    es: { from: 'do:missa/Tempora/Quad6-0r:Prelude', lines: 11, splitAt: [¿Quién] }
  - { id: attollite, use: rite/palms/pueri-portantes }
  - id: attollite-again
    style: hymn
    from: 'do:horas/Psalterium/Psalmorum/Psalm23'
    lines: 9-10
    es: { from: 'do:missa/Tempora/Quad6-0r:Prelude', lines: 13, splitAt: [¿Quién] }
  - { id: attollite-again, use: rite/palms/pueri-portantes }
  - { id: first-doxology, style: hymn, use: common/gloria-patri }
  - { id: first-doxology, use: rite/palms/pueri-portantes }

  - { id: second, use: rite/palms/pueri-vestimenta }
  - { id: second-psalm, style: citation, la: 'Ps 46:2-10' }
  - id: omnes-gentes
    style: hymn
    from: 'do:horas/Psalterium/Psalmorum/Psalm46'
    lines: 1-2
    es: { from: 'do:missa/Tempora/Quad6-0r:Prelude', lines: 19, splitAt: [Porque] }
  - { id: omnes-gentes, use: rite/palms/pueri-vestimenta }
  - id: subiecit
    style: hymn
    from: 'do:horas/Psalterium/Psalmorum/Psalm46'
    lines: 3-4
    es: { from: 'do:missa/Tempora/Quad6-0r:Prelude', lines: 21, splitAt: [Eligió] }
  - { id: subiecit, use: rite/palms/pueri-vestimenta }
  - id: ascendit
    style: hymn
    from: 'do:horas/Psalterium/Psalmorum/Psalm46'
    lines: 5-6
    es: { from: 'do:missa/Tempora/Quad6-0r:Prelude', lines: 23, splitAt: [Cantad] }
  - { id: ascendit, use: rite/palms/pueri-vestimenta }
  - id: quoniam-rex
    style: hymn
    from: 'do:horas/Psalterium/Psalmorum/Psalm46'
    lines: 7-8
    es: { from: 'do:missa/Tempora/Quad6-0r:Prelude', lines: 25, splitAt: [Reinará] }
  - { id: quoniam-rex, use: rite/palms/pueri-vestimenta }
  - id: principes
    style: hymn
    from: 'do:horas/Psalterium/Psalmorum/Psalm46'
    lines: 9
    es: { from: 'do:missa/Tempora/Quad6-0r:Prelude', lines: 27 }
  - { id: principes, use: rite/palms/pueri-vestimenta }
  - { id: second-doxology, style: hymn, use: common/gloria-patri }
  - { id: second-doxology, use: rite/palms/pueri-vestimenta }

rite/palms/pueri-portantes:
  - {
      id: antiphon,
      style: hymn,
      from: 'do:missa/Tempora/Quad6-0r:Prelude',
      la: { lines: 7 },
      en: { lines: 8 },
      es: { lines: 8 },
      pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 69 },
    }

# The English of Quad6-0r ends this antiphon with the words of the first.
rite/palms/pueri-vestimenta:
  - id: antiphon
    style: hymn
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 20 }
    en: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 68 }
    es: { lines: 18 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 70 }

rite/palms/gospel:
  - id: heading
    style: heading
    la: Léctio evangélica
    en: Gospel of the Palms
    es: Evangelio de los ramos
    pt: Evangelho dos ramos
  - { id: preparation, use: mass/munda-cor }
  - { id: preparation, use: mass/iube-domine }
  - { id: stand, posture: stand }
  - { id: greeting, use: common/dominus-vobiscum }
  - id: title
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 43-44 }
    en: { lines: 37-38 }
    es: { lines: 36-37 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 23-24 }
  - { id: citation, style: citation, la: 'Matt 21:1-9' }
  - id: reading
    style: scripture
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 45, splitAt: [Ite in, Hoc autem, Eúntes, Plúrima, turbæ autem] }
    en: { lines: 39, splitAt: [Go ye, Now all, And the disciples, And a very, and the multitudes] }
    es: { lines: 38, splitAt: [Id a la, Todo esto, Fueron, Y una gran, y las multitudes] }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 25, splitAt: [«Ide, Tudo isto, Foram, Ora a, E os da] }
  - id: laus-tibi
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 46 }
    en: { lines: 40 }
    es: { lines: 39 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 26 }
  - id: per-evangelica-dicta
    silent: true
    mark: none
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 47 }
    en: { lines: 41 }
    es: { lines: 40 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 27 }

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
