# Faults in the Masses from Passion Week to the Sunday after the Ascension.

- in: do:missa/Commune/C11:GradualeP
  language: en
  reason: Misprint.
  find: had blossomed, virgin hath
  replace: 'hath blossomed: a Virgin hath'
- in: do:missa/Commune/C11:GradualeP
  language: en
  reason: Her name is left out.
  find: Hail, full of grace
  replace: Hail, Mary, full of grace
- in: do:missa/Commune/C2p:Lectio
  language: en
  reason: Misprint.
  find: unexpected salvation. Saying
  replace: unexpected salvation, saying
- in: do:missa/Commune/C4a:Oratio
  language: en
  reason: Misprint.
  find: may also deserve now that he is
  replace: may also deserve, now that he is
- in: do:missa/Commune/C7a:Lectio in 2 loco
  language: en
  reason: Misprint.
  find: for her good words
  replace: for her good works
- in: do:missa/Sancti/04-14:Secreta
  language: en
  reason: Misprint.
  find: offerings thy wondrous mystery
  replace: offerings, the wondrous mystery
- in: do:missa/Sancti/04-25:Commemoratio Secreta
  language: en
  reason: Misprint.
  find: O Lord that these offerings may both
  replace: O Lord, that these offerings may both
- in: do:missa/Sancti/05-01:Evangelium
  language: en
  reason: The "not" is left out.
  find: Do you believe that I am in the Father
  replace: Do you not believe that I am in the Father
- in: do:missa/Sancti/05-01:Evangelium
  language: en
  reason: Words of the Latin are left out.
  find: whatever you ask in My name
  replace: whatever you ask the Father in My name
- in: do:missa/Sancti/05-01r:Graduale
  language: en
  reason: Misprint.
  find: Obtain to us, O Joseph
  replace: Obtain for us, O Joseph
- in: do:missa/Sancti/05-02:Lectio
  language: en
  reason: Misprint.
  find: we also believed, wherefore
  replace: we also believe, wherefore
- in: do:missa/Sancti/05-04:Oratio
  language: en
  reason: Misprint.
  find: of those Who mourn
  replace: of those who mourn
- in: do:missa/Sancti/05-05:Oratio
  language: en
  reason: Misprint.
  find: O, God, Who graciously chose
  replace: O God, Who graciously chose
- in: do:missa/Sancti/06-01:Oratio
  language: en
  reason: Misprint.
  find: foregoing all worldly
  replace: forgoing all worldly
- in: do:missa/Tempora/Pasc0-1:Communio
  language: en
  reason: The antiphon names him Peter.
  find: is risen indeed, and hath appeared to Simon
  replace: is risen, and hath appeared to Peter
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: The opening words of the Missal are left out or changed.
  find: two of them went, the same day
  replace: two of the disciples of Jesus went, the same day
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: Misprint.
  find: to day is the third
  replace: today is the third
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: Misprint.
  find: constrained him; saying
  replace: constrained him, saying
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: Misprint.
  find: spoke in this way
  replace: spoke in the way
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: Misprint.
  find: staying with them, Saying
  replace: staying with them, saying
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: Misprint.
  find: sepulchre, And not finding
  replace: sepulchre, and not finding
- in: do:missa/Tempora/Pasc0-1:Introitus
  language: en
  reason: The antiphon tells of a thing done, as the verse of Exodus does not.
  find: And when the Lord shall have brought thee a land
  replace: The Lord hath brought you into a land
- in: do:missa/Tempora/Pasc0-1:Introitus
  language: en
  reason: The antiphon speaks to many.
  find: be always in thy mouth
  replace: be always in your mouth
- in: do:missa/Tempora/Pasc0-1:Lectio
  language: en
  reason: Words of the Latin are left out.
  find: 'said: You know the word which'
  replace: 'said: Men, brethren, you know the word which'
- in: do:missa/Tempora/Pasc0-1:Offertorium
  language: en
  reason: The words are not in the Latin.
  find: Jesus, whom you seek He is not here, for he is risen
  replace: He whom you seek is risen
- in: do:missa/Tempora/Pasc0-1:Secreta
  language: en
  reason: Misprint.
  find: Accept, O Lord we beseech thee, the prayers with the sacrifices of the people
  replace: Accept, O Lord, we beseech thee, the prayers with the sacrifices of thy people
- in: do:missa/Tempora/Pasc0-2:Evangelium
  language: en
  reason: The words are not in the Latin.
  find: unto all nations, beginning at Jerusalem. And you are witnesses of these things.
  replace: unto all nations.
- in: do:missa/Tempora/Pasc0-2:Graduale
  language: en
  reason: The Latin is in the past, and says "for us".
  find: He, who hangeth on the tree
  replace: who for us hung upon the tree
- in: do:missa/Tempora/Pasc0-2:Introitus
  language: en
  reason: The antiphon speaks of many.
  find: made strong in him
  replace: made strong in them
- in: do:missa/Tempora/Pasc0-2:Lectio
  language: en
  reason: The words are not in the Latin.
  find: Ye men of Israel, and you that fear God, give ear. Men
  replace: Men
- in: do:missa/Tempora/Pasc0-2:Lectio
  language: en
  reason: The lesson runs on past the end of the Latin.
  find: 'Jesus, as in the second psalm also is written:'
  replace: Jesus Christ, our Lord.
- in: do:missa/Tempora/Pasc0-2:Lectio
  language: en
  reason: The lesson runs on past the end of the Latin.
  find: ' Thou art my Son, this day have I begotten thee.'
  replace: ''
- in: do:missa/Tempora/Pasc0-2:Lectio
  language: en
  reason: Misprint.
  find: our fathers, This same
  replace: our fathers, this same
- in: do:missa/Tempora/Pasc0-3:Graduale
  language: en
  reason: The verse names him Peter.
  find: appeared to Simon
  replace: appeared to Peter
- in: do:missa/Tempora/Pasc0-3:Introitus
  language: en
  reason: Misprint.
  find: the kingdom alleluia
  replace: the kingdom, alleluia
- in: do:missa/Tempora/Pasc0-3:Offertorium
  language: en
  reason: Words of the Latin are left out.
  find: And he had opened the doors of heaven,  and had given
  replace: 'The Lord opened the doors of heaven, and rained down manna for them to eat: he gave'
- in: do:missa/Tempora/Pasc0-4:Evangelium
  language: en
  reason: Misprint.
  find: sepulchre, And she saw two
  replace: sepulchre, and she saw two
- in: do:missa/Tempora/Pasc0-4:Introitus
  language: en
  reason: The words are not in the Latin.
  find: They sung to thy holy name, O Lord, and they praised
  replace: O Lord, they praised
- in: do:missa/Tempora/Pasc0-4:Lectio
  language: en
  reason: Misprint.
  find: in this chariot, and reading
  replace: in his chariot, and reading
- in: do:missa/Tempora/Pasc0-4:Lectio
  language: en
  reason: Words of the Latin are left out.
  find: preached the gospel to all the cities
  replace: preached the name of the Lord Jesus Christ to all the cities
- in: do:missa/Tempora/Pasc0-5:Lectio
  language: en
  reason: The closing words of the Missal are left out.
  find: Jesus Christ. Who is on the right
  replace: Jesus Christ our Lord, who is on the right
- in: do:missa/Tempora/Pasc0-5:Postcommunio
  language: en
  reason: Misprint.
  find: hast decided to quicken
  replace: hast deigned to quicken
- in: do:missa/Tempora/Pasc0-5:Secreta
  language: en
  reason: Misprint.
  find: mercy, O Lord we pray
  replace: mercy, O Lord, we pray
- in: do:missa/Tempora/Pasc0-6:Lectio
  language: en
  reason: Misprint.
  find: detractions, As newborn
  replace: detractions, as newborn
- in: do:missa/Tempora/Pasc0-6:Secreta
  language: en
  reason: Misprint.
  find: Grant us O Lord, we beseech thee, ever
  replace: Grant us, O Lord, we beseech thee, ever
- in: do:missa/Tempora/Pasc1-0:Evangelium
  language: en
  reason: Misprint.
  find: 'to Him: my Lord and'
  replace: 'to Him: My Lord and'
- in: do:missa/Tempora/Pasc1-0:Offertorium
  language: en
  reason: Misprint.
  find: to the women; He whom
  replace: 'to the women: He whom'
- in: do:missa/Tempora/Pasc3-0r:Graduale
  language: en
  reason: Words of the Latin are left out.
  find: He hath sent redemption
  replace: The Lord hath sent redemption
- in: do:missa/Tempora/Pasc3-0r:Lectio
  language: en
  reason: The lesson ends with other words than the Latin.
  find: thankworthy, if for conscience towards God, a man endure sorrows, suffering wrongfully.
  replace: thankworthy, in Christ Jesus our Lord.
- in: do:missa/Tempora/Pasc3-0r:Lectio
  language: en
  reason: Misprint.
  find: the soul, Having your
  replace: the soul, having your
- in: do:missa/Tempora/Pasc3-0r:Offertorium
  language: en
  reason: Words of the Latin are left out.
  find: as long as I shall be
  replace: I will sing to my God as long as I shall be
- in: do:missa/Tempora/Pasc4-0:Communio
  language: en
  reason: Words of the Latin are left out.
  find: And when he is come
  replace: When the Paraclete, the Spirit of truth, is come
- in: do:missa/Tempora/Pasc4-0:Graduale
  language: en
  reason: The words are not in the Latin.
  find: Knowing that Christ rising
  replace: Christ rising
- in: do:missa/Tempora/Quad5-6:Secreta
  language: en
  reason: The dangers are left out.
  find: and pardon all our offenses, whom
  replace: and free us from all guilt and danger, whom
- in: do:missa/Tempora/Quad5-6:Super populum
  language: en
  reason: Misprint.
  find: in this life, may they advance
  replace: in this life, they may advance
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: en
  reason: Misprint.
  find: 'They all call:'
  replace: 'They all say:'
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: en
  reason: Words of the Latin are left out.
  find: with vinegar and gave Him to drink
  replace: with vinegar, and put it on a reed, and gave Him to drink
- in: do:missa/Tempora/Quad6-1:Communio
  language: en
  reason: The antiphon reads "maligna", not "magna".
  find: speak great things against me
  replace: speak malicious things against me
- in: do:missa/Tempora/Quad6-1:Introitus
  language: en
  reason: Words of the Latin are left out.
  find: help me. O Lord, my salvation.
  replace: help me, O Lord, the strength of my salvation.
- in: do:missa/Tempora/Quad6-1:Lectio
  language: en
  reason: The opening words of the Missal are left out or changed.
  find: The Lord God hath opened my ear
  replace: 'In those days Isaias said: The Lord God hath opened my ear'
- in: do:missa/Tempora/Quad6-2:Communio
  language: en
  reason: The words are not in the Latin.
  find: O God. In the multitude of thy mercy hear me.
  replace: O God, in the multitude of thy mercy.
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: en
  reason: Misprint.
  find: to swear, saying; I know
  replace: 'to swear, saying: I know'
- in: do:missa/Tempora/Quad6-2:Introitus
  language: en
  reason: The antiphon is not the verse of Galatians that it echoes.
  find: But God forbid
  use: do:missa/Tempora/Quad6-4:Introitus
- in: do:missa/Tempora/Quad6-2:Lectio
  language: en
  reason: The opening words of the Missal are left out or changed.
  find: But thou, O Lord, hast shewn me
  replace: 'In those days Jeremias said: Thou, O Lord, hast shewn me'
- in: do:missa/Tempora/Quad6-2:Lectio
  language: en
  reason: The closing words of the Missal are left out.
  find: I have revealed my cause.
  replace: I have revealed my cause, O Lord my God.
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: Misprint.
  find: he prayed, Saying
  replace: he prayed, saying
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: Misprint.
  find: the people, Said to
  replace: the people, said to
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: Misprint.
  find: vinegar, And saying
  replace: vinegar, and saying
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: Misprint.
  find: art condemned under the same
  replace: art under the same
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: Misprint.
  find: just man, The same had not consented to their counsel and doings; of
  replace: just man (the same had not consented to their counsel and doings), of
- in: do:missa/Tempora/Quad6-3:Graduale
  language: en
  reason: Misprint.
  find: V For my days
  replace: V. For my days
- in: do:missa/Tempora/Quad6-3:Lectio
  language: en
  reason: The opening words of the Missal are left out or changed.
  find: Who hath believed our report
  replace: 'In those days Isaias said: Lord, who hath believed our report'
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: en
  reason: Misprint.
  find: 'sayeth the Lord God: telleth the'
  replace: 'saith the Lord God: Tell the'
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: en
  reason: The words are not in the Latin.
  find: is with Him and His work before Him
  replace: is with Him
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: en
  reason: Misprint.
  find: greatness of his strength.
  replace: greatness of his strength?
- in: do:missa/Tempora/Quad6-3:Secreta
  language: en
  reason: Misprint.
  find: celebrate in mystery of the Passion of thy Son,
  replace: celebrate in the mystery of the Passion of thy Son, our Lord,
- in: do:missa/Tempora/Quad6-3:Super populum
  language: en
  reason: Misprint.
  find: family on whose sake
  replace: family, for whose sake
- in: do:missa/Tempora/Quad6-3:Super populum
  language: en
  reason: Misprint.
  find: Look down we beseech thee, O Lord, on this
  replace: Look down, we beseech thee, O Lord, on this
- in: do:missa/Tempora/Quad6-4:Evangelium
  language: en
  reason: Misprint.
  find: in the world. He loved them
  replace: in the world, He loved them
- in: do:missa/Tempora/Quad6-4:Evangelium
  language: en
  reason: Misprint.
  find: supper was done the devil
  replace: supper was done, the devil
