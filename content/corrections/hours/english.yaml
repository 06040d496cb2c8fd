# Faults in the English of the Hours.

- in: do:horas/Tempora/Adv1-0:Capitulum Laudes
  language: en
  reason: These words are not in the Latin.
  find: And that knowing the season; that it is
  replace: 'Brothers: It is'
- in: do:horas/Tempora/Nat2-0:Capitulum Laudes
  language: en
  reason: Some words are left out.
  find: He humbled himself
  replace: 'Brothers: Christ humbled himself'
- in: do:horas/Tempora/Nat2-0:Capitulum Laudes
  language: en
  reason: These words are not in the Latin.
  find: ', of those that are in heaven, on earth, and under the earth'
  replace: ''
- in: do:horas/Sancti/05-03:Capitulum Laudes
  language: en
  reason: Some words are left out.
  find: For let this mind
  replace: 'Brothers: Let this mind'
- in: do:horas/Commune/C12:Lectio1
  language: en
  reason: These words are not in the Latin.
  find: 'And by my power I have trodden under my feet '
  replace: ''
- in: do:horas/Commune/C12:Lectio1
  language: en
  reason: These words are not in the Latin.
  find: 'the hearts of all the high and low: and in all these'
  replace: In all things
- in: do:horas/Commune/C12:Lectio3
  language: en
  reason: A stop is missing or misplaced.
  find: cinnamon. and
  replace: cinnamon and
- in: do:horas/Commune/C11:Lectio Prima
  language: en
  reason: A stop is missing or misplaced.
  find: cinnamon. and
  replace: cinnamon and
- in: do:horas/Commune/C11:Lectio Prima
  language: en
  reason: These words are not in the Latin.
  find: As a plane tree by the water in the streets,
  replace: In the streets
- in: do:horas/Sancti/07-01:Versum 1
  language: en
  reason: It translates the versicle of Lauds.
  find: Being justified
  modelTranslation: |
    V. Thou hast redeemed us, O Lord, in thy Blood.
    R. And hast made us a kingdom to our God.
- in: do:horas/Commune/C12:Responsory3
  language: en
  reason: A misprint.
  find: ueven Christ
  replace: Even Christ
- in: do:horas/Commune/C10:Invit
  language: en
  reason: A capital is missing or misplaced.
  find: The Lord is
  replace: the Lord is
- in: do:horas/Commune/C11:Ant MatutinumBMV
  language: en
  reason: A stop is missing or misplaced.
  find: virgin; * undefiled Mother
  replace: virgin undefiled; * Mother
- in: do:horas/Sancti/11-01:Ant Vespera
  language: en
  reason: These words are not in the Latin.
  find: ' (and kindreds, and people, and tongues,)'
  replace: ''
- in: do:horas/Sancti/11-01:Ant Vespera
  language: en
  reason: These words are not in the Latin.
  find: ' (and about the Elders, and the four living creatures,)'
  replace: ''
- in: do:horas/Tempora/Pent24-0:Ant 2
  language: en
  reason: A stop is missing or misplaced.
  find: ', (whoso readeth, let him understand.)'
  replace: ': whoso readeth, let him understand.'
- in: do:horas/Sancti/05-03:Ant Vespera
  language: en
  reason: The Latin says something else.
  find: Jesus, guard this soul of mine from my ghostly enemy
  replace: deliver us from our enemies, O our God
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
- in: do:horas/Sancti/08-15t:Ant Vespera
  language: en
  reason: The words in parentheses are said.
  find: (of the tree)
  replace: of the tree
- in: do:horas/Sancti/05-01r:Ant 3
  language: en
  reason: The words in parentheses are said.
  find: being (as it was supposed)
  replace: being, as it was supposed,
- in: do:horas/Sancti/05-01r:Hymnus Laudes
  language: en
  reason: The Latin says something else.
  find: Strength and strife
  replace: Violence and strife
- in: do:horas/Tempora/Quadp2-0:Capitulum Laudes
  language: en
  reason: Some words are left out.
  find: For you gladly
  replace: 'Brothers: You gladly'
- in: do:horas/Tempora/Quad1-0:Ant 3_
  language: en
  reason: A stop is missing or misplaced.
  find: accepted time *
  replace: accepted time; *
- in: do:horas/Tempora/Quad3-0:Capitulum Laudes
  language: en
  reason: Some words are left out.
  find: Be ye, therefore,
  replace: 'Brothers: Be ye'
- in: do:horas/Tempora/Quad5-0:Capitulum Laudes
  language: en
  reason: Some words are left out.
  find: But Christ
  replace: 'Brothers: Christ'
- in: do:horas/Tempora/Quad6-0:Ant Laudes
  language: en
  reason: A stop is missing or misplaced.
  find: about but in the Name of the Lord!
  replace: about; but in the Name of the Lord
- in: do:horas/Tempora/Pasc1-0:Ant 1
  language: en
  reason: These words are not in the Latin.
  find: ' for fear of the Jews,'
  replace: ''
- in: do:horas/Tempora/Pasc6-0:Ant 1
  language: en
  reason: Some words are left out.
  find: you from the Father,
  replace: you, the Spirit of truth, Who proceedeth from the Father,
- in: do:horas/Commune/C12A:Lectio1
  language: en
  reason: These words are not in the Latin.
  find: And in the sixth month, the
  replace: The
- in: do:horas/Commune/C12A:Lectio3
  language: en
  reason: These words are not in the Latin.
  find: ' And the angel departed from her.'
  replace: ''
- in: do:horas/Commune/C10:Benedictio
  language: en
  reason: Some words are left out.
  find: May the prayers
  replace: By the prayers
- in: do:horas/Commune/C10:Benedictio
  language: en
  reason: Some words are left out.
  find: Saints bring
  replace: Saints, may the Lord bring
- in: do:horas/Commune/C12A:Lectio1
  language: en
  reason: A capital is missing or misplaced.
  find: To a virgin
  replace: to a virgin
- in: do:horas/Commune/C12A:Lectio3
  language: en
  reason: A capital is missing or misplaced.
  find: Because no word
  replace: because no word
- in: do:horas/Commune/C12:Lectio1
  language: en
  reason: A capital is missing or misplaced.
  find: And he said
  replace: and he said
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
