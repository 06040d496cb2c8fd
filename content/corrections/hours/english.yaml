# Faults in the English of the Hours.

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
- in: do:horas/Sancti/07-01:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: thy God who
  replace: Thy God who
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
  find: ', '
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
- in: do:horas/Sancti/11-01:Hymnus Vespera
  language: en
  reason: The asterisk is a rubrical sign.
  find: '* To God'
  replace: To God
- in: do:horas/Commune/C11:Hymnus Matutinum
  language: en
  reason: The asterisk is a rubrical sign.
  find: '* All'
  replace: All
- in: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes
  language: en
  reason: The asterisk is a rubrical sign.
  find: '* To God'
  replace: To God
- in: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera
  language: en
  reason: The asterisk is a rubrical sign.
  find: '* Hymns'
  replace: Hymns
- in: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera
  language: en
  reason: The asterisk is a rubrical sign.
  find: '* O Father'
  replace: O Father
- in: do:horas/Psalterium/Special/Minor Special:Hymnus Completorium
  language: en
  reason: The asterisk is a rubrical sign.
  find: '* O Father'
  replace: O Father
- in: do:horas/Commune/C8:Hymnus Laudes
  language: en
  reason: A stop is missing or misplaced.
  find: of eternity,
  replace: of eternity.
- in: do:horas/Sancti/03-19:Hymnus Vespera
  language: en
  reason: The apostrophe is turned the wrong way.
  find: "'mid"
  replace: ’mid
- in: do:horas/Sancti/08-06:Hymnus Laudes
  language: en
  reason: A capital is missing or misplaced.
  find: thy presence
  replace: Thy presence
- in: do:horas/Psalterium/Mariaant:Advent
  language: en
  reason: A stop is missing or misplaced.
  find: |
    cry
  replace: |
    cry,
- in: do:horas/Psalterium/Mariaant:Advent
  language: en
  reason: A stop is missing or misplaced.
  find: nothing made.
  replace: nothing made,
- in: do:horas/Tempora/Epi1-0:Hymnus Laudes
  language: en
  reason: A capital is missing or misplaced.
  find: Thy breast
  replace: thy breast
- in: do:horas/Tempora/Epi1-0:Hymnus Laudes
  language: en
  reason: A capital is missing or misplaced.
  find: who parents
  replace: Who parents
- in: do:horas/Tempora/Epi1-0:Hymnus Laudes
  language: en
  reason: A capital is missing or misplaced.
  find: and Paraclete
  replace: And Paraclete
- in: do:horas/Tempora/Epi1-0:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: who parents
  replace: Who parents
- in: do:horas/Tempora/Epi1-0:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: and Paraclete
  replace: And Paraclete
- in: do:horas/Tempora/Epi1-0:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: A Father
  replace: A father
- in: do:horas/Tempora/Nat2-0:Hymnus Laudes
  language: en
  reason: A misprint.
  find: the sigh,
  replace: the sighs
- in: do:horas/Tempora/Nat2-0:Hymnus Laudes
  language: en
  reason: A stop is missing or misplaced.
  find: spirit cries
  replace: spirit cries,
- in: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis
  language: en
  reason: A stop is missing or misplaced.
  find: ning ray
  replace: ning ray,
- in: do:horas/Tempora/Epi1-0:Hymnus Vespera
  language: en
  reason: A misprint.
  find: nation’s
  replace: nations’
- in: do:horas/Tempora/Epi1-0:Hymnus Vespera
  language: en
  reason: A stop is missing or misplaced.
  find: The sun returned
  replace: The sun, returned
- in: do:horas/Psalterium/Psalmorum/Psalm69
  language: en
  reason: A misprint.
  find: ’T is well, ’t is
  replace: ’Tis well, ’tis
- in: do:horas/Sancti/12-25:Hymnus Laudes
  language: en
  reason: A capital is missing or misplaced.
  find: born to thee
  replace: born to Thee
- in: do:horas/Sancti/01-06:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: to thee we
  replace: to Thee we
- in: do:horas/Sancti/01-06:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: thine Epiphany
  replace: Thine Epiphany
- in: do:horas/Sancti/01-06:Hymnus Laudes
  language: en
  reason: A capital is missing or misplaced.
  find: His birth
  replace: his birth
- in: do:horas/Tempora/Nat2-0:Hymnus Laudes
  language: en
  reason: A capital is missing or misplaced.
  find: Thou
  replace: thou
- in: do:horas/Tempora/Nat2-0:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: Thou
  replace: thou
- in: do:horas/Tempora/Epi1-0:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: nursed him
  replace: nursed Him
- in: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: in Thee
  replace: in thee
- in: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera
  language: en
  reason: A stop is missing or misplaced.
  find: set free,
  replace: set free
- in: do:horas/Sancti/07-01:Hymnus Vespera
  language: en
  reason: A stop is missing or misplaced.
  find: dear Son,
  replace: dear Son
- in: do:horas/Sancti/03-19:Hymnus Vespera
  language: en
  reason: A stop is missing or misplaced.
  find: new-born Lord,
  replace: new-born Lord
- in: do:horas/Commune/C8:Hymnus Vespera
  language: en
  reason: A stop is missing or misplaced.
  find: shed on thee
  replace: shed on thee,
- in: do:horas/Commune/C8:Hymnus Vespera
  language: en
  reason: A stop is missing or misplaced.
  find: glittering stand
  replace: glittering stand,
- in: do:horas/Commune/C11:Hymnus Vespera
  language: en
  reason: A stop is missing or misplaced.
  find: equal glory
  replace: equal glory,
- in: do:horas/Sancti/08-06:Hymnus Vespera
  language: en
  reason: A stop is missing or misplaced.
  find: King is here
  replace: King is here,
- in: do:horas/Sancti/08-06:Hymnus Vespera
  language: en
  reason: A capital is missing or misplaced.
  find: gentiles
  replace: Gentiles
- in: do:horas/Psalterium/Psalmorum/Psalm86
  language: en
  reason: A capital is missing or misplaced.
  find: The Lord loveth
  replace: the Lord loveth
- in: do:horas/Psalterium/Psalmorum/Psalm148
  language: en
  reason: A stop is missing or misplaced.
  find: above the heavens,
  replace: above the heavens
- in: do:horas/Psalterium/Psalmorum/Psalm148
  language: en
  reason: A stop is missing or misplaced.
  find: the younger,
  replace: the younger
- in: do:horas/Psalterium/Psalmorum/Psalm210
  language: en
  reason: A stop is missing or misplaced.
  find: 'ye heavens, bless the Lord:'
  replace: ye heavens, bless the Lord.
