# The entrance, and the sprinkling with holy water before the Sung Mass of a Sunday.

mass/entrance-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos cum minístris ad altáre accédit.
    en: The priest comes to the altar with the servers.
    es: El sacerdote se dirige al altar con los acólitos.
    pt: O sacerdote dirige-se ao altar com os acólitos.

mass/sprinkling-heading/asperges:
  - { id: heading, style: heading, la: Aspérges, en: Asperges, es: Asperges, pt: Asperges }

mass/sprinkling-heading/vidi-aquam:
  - { id: heading, style: heading, la: Vidi aquam, en: Vidi aquam, es: Vidi aquam, pt: Vidi aquam }

mass/sprinkling-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos altáre et pópulum aqua benedícta aspérgit.
    en: The priest sprinkles the altar and the people with holy water.
    es: El sacerdote rocía el altar y al pueblo con agua bendita.
    pt: O sacerdote asperge o altar e o povo com água benta.

mass/sprinkling-antiphon/asperges:
  - { id: antiphon, from: 'do:missa/Ordo/Prayers:Asperges me', lines: 1 }

mass/sprinkling-verse/asperges:
  - { id: citation, style: citation, la: 'Ps 50:3' }
  - id: verse
    from: 'do:missa/Ordo/Prayers:Asperges me'
    lines: 2
    mark: versicle
    la: { starts: Miserére }
    en: { starts: Have mercy }
    es: { starts: Ten piedad }
    pt: { starts: Compadecei }

mass/sprinkling-versicle/asperges:
  - { id: ostende, from: 'do:missa/Ordo/Prayers:Asperges me', lines: 4-5 }

mass/sprinkling-antiphon/vidi-aquam:
  - id: antiphon
    from: 'do:missa/Ordo/Prayers:Vidi aquam'
    lines: 1
    la: { splitAt: [et omnes] }
    en: { splitAt: [and all they] }
    es: { splitAt: [y todos] }
    pt: { splitAt: [e todos] }

mass/sprinkling-verse/vidi-aquam:
  - { id: citation, style: citation, la: 'Ps 117:1' }
  - id: verse
    from: 'do:missa/Ordo/Prayers:Vidi aquam'
    lines: 2
    mark: versicle
    la: { starts: Confitémini }
    en: { starts: Praise }
    es: { starts: Alabad }
    pt: { starts: Bendizei }

mass/sprinkling-versicle/vidi-aquam:
  - { id: ostende, from: 'do:missa/Ordo/Prayers:Vidi aquam', lines: 4-5 }

mass/sprinkling-prayer:
  - { id: domine-exaudi, from: 'do:missa/Ordo/Prayers:Vidi aquam', lines: 6-7 }
  - { id: dominus, use: common/dominus-vobiscum }
  - { id: prayer, use: common/oremus }
  - id: exaudi-nos
    from: 'do:missa/Ordo/Prayers:Vidi aquam'
    lines: 11
    la: { before: Amen, splitAt: [qui custódiat] }
    en: { before: Amen, splitAt: [to guard] }
    es: { before: Amén, splitAt: [para que] }
    pt: { before: Amen, splitAt: [para que] }
  - { id: response, use: common/amen }

mass/vesting-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos cásulam índuit.
    en: The priest puts on the chasuble for Mass.
    es: El sacerdote se pone la casulla para la Misa.
    pt: O sacerdote veste a casula para a Missa.
