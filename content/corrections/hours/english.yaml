# Faults in the English of the Hours.

- in: do:horas/Tempora/Pasc7-0:Hymnus Laudes
  language: en
  reason: The doxology takes two stanzas for the Latin's one.
  find: "seven—\n_\n"
  replace: "seven—\n"
- in: do:horas/Sancti/11-01:Hymnus Laudes
  language: en
  reason: A capital is missing or misplaced.
  find: thy own redeemed
  replace: Thy own redeemed
- in: do:horas/Sancti/11-01:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: thy Virgin-Mother
  replace: Thy Virgin-Mother
- in: do:horas/Sancti/11-01:Hymnus Vespera
  language: en
  reason: Some words are left out.
  find: our all-searching
  replace: And our all-searching
- in: do:horas/Commune/C8:Hymnus Laudes
  language: en
  reason: A capital is missing or misplaced.
  find: "\nthy Spirit"
  replace: "\nThy Spirit"
- in: do:horas/Commune/C8:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: thy peaceful
  replace: Thy peaceful
- in: do:horas/Sancti/05-08:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: thee with the Angels
  replace: Thee with the Angels
- in: do:horas/Sancti/05-08:Hymnus Vespera
  language: en
  reason: A stop is missing or misplaced.
  find: Jesu Life, spring
  replace: Jesu, life-spring
- in: do:horas/Sancti/05-08:Hymnus Vespera
  language: en
  reason: A misprint.
  find: rebel power.
  replace: rebel powers
- in: do:horas/Sancti/07-01:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: thy God who
  replace: Thy God who
- in: do:horas/Sancti/05-01r:Hymnus Laudes
  language: en
  reason: The Latin says something else.
  find: Strength and strife
  replace: Violence and strife
- in: do:horas/Psalterium/Psalmorum/Psalm84
  language: en
  reason: Some words are left out.
  find: will speak peace.
  replace: 'will speak peace unto his people:'
- in: do:horas/Psalterium/Psalmorum/Psalm90
  language: en
  reason: The Latin says something else.
  find: God of Jacob
  replace: God of heaven
- in: do:horas/Psalterium/Psalmorum/Psalm137
  language: en
  reason: Some words are left out.
  find: magnified thy holy name
  replace: magnified thy holy name above all
- in: do:horas/Psalterium/Psalmorum/Psalm138
  language: en
  reason: A misprint.
  find: my path and my life
  replace: my path and my line
- in: do:horas/Psalterium/Psalmorum/Psalm148
  language: en
  reason: The asterisk is missing.
  find: 'saints: to the'
  replace: 'saints: * to the'

- in: do:horas/Commune/C8:Hymnus Laudes
  language: en
  reason: A control character stands for a dash.
  find: ", \x97"
  replace: ' –'
- in: do:horas/Psalterium/Psalmorum/Psalm210
  language: en
  reason: Some words are left out.
  find: and glorious for ever
  replace: and glorious, and exalted above all for ever
- in: do:horas/Psalterium/Psalmorum/Psalm232
  language: en
  reason: A stop is missing or misplaced.
  find: mighty, hath
  replace: mighty hath
- in: do:horas/Psalterium/Psalmorum/Psalm44
  language: en
  reason: The asterisk is misplaced.
  find: ever; yea, *
  replace: ever; * yea,
- in: do:horas/Psalterium/Psalmorum/Psalm90
  language: en
  reason: A stop is missing or misplaced.
  find: of the night.
  replace: of the night,
- in: do:horas/Psalterium/Psalmorum/Psalm103
  language: en
  reason: A stop is missing or misplaced.
  find: O Lord?
  replace: O Lord!
- in: do:horas/Psalterium/Psalmorum/Psalm116
  language: en
  reason: A capital is missing or misplaced.
  find: O Praise
  replace: O praise
- in: do:horas/Psalterium/Psalmorum/Psalm121
  language: en
  reason: A misprint.
  find: their seats
  replace: there seats
- in: do:horas/Psalterium/Psalmorum/Psalm129
  language: en
  reason: A stop is missing or misplaced.
  find: stand it.
  replace: stand it?
- in: do:horas/Psalterium/Psalmorum/Psalm138
  language: en
  reason: A misprint.
  find: speech on
  replace: speech in
- in: do:horas/Psalterium/Psalmorum/Psalm147
  language: en
  reason: A stop is missing or misplaced.
  find: thy gates *
  replace: 'thy gates: *'
- in: do:horas/Psalterium/Psalmorum/Psalm148
  language: en
  reason: A stop is missing or misplaced.
  find: from the heavens *
  replace: 'from the heavens: *'
- in: do:horas/Psalterium/Psalmorum/Psalm148
  language: en
  reason: A capital is missing or misplaced.
  find: For his name
  replace: for his name
