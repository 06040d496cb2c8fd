# Chants whose verses are divided or labelled otherwise than they are sung.

- in: do:missa/Commune/C2-1:Tractus
  language: en
  reason: The Gradual is given twice.
  find: "O Lord.\n!Ps 8:6-7"
  modelTranslation: |
    @Commune/C2-1:Graduale:1-3
    @Sancti/01-26:Tractus
- in: do:missa/Commune/C2a:Graduale
  language: en
  reason: Two verses share a line.
  find: ' His seed'
  replace: "\nHis seed"
- in: do:missa/Commune/C2a:Tractus
  language: en
  reason: Two verses share a line.
  find: ' His seed'
  replace: "\nHis seed"
- in: do:missa/Commune/C3a-1:Tractus
  language: en
  reason: Two verses share a line.
  find: ' V} '
  replace: "\n"
- in: do:missa/Commune/C3a:Graduale
  language: en
  reason: Two verses share a line.
  find: ' The snare is'
  replace: "\nThe snare is"
- in: do:missa/Commune/C6-1:Tractus
  language: en
  reason: Two verses share a line.
  find: ' Ps 44:8; 44:5 '
  replace: "\n"
- in: do:missa/Commune/C6a:Tractus
  language: en
  reason: Two verses share a line.
  find: ' Because of'
  replace: "\nBecause of"
- in: do:missa/Commune/C6a:Tractus
  language: en
  reason: Two verses share a line.
  find: ' They shall be brought with'
  replace: "\nThey shall be brought with"
- in: do:missa/Sancti/03-25:GradualeP
  language: en
  reason: Two verses share a line.
  find: ' Num. 17:8 '
  replace: "\n"
- in: do:missa/Sancti/03-25:GradualeP
  language: en
  reason: A citation has run into the verse.
  find: 'Lk. 1:28 '
  replace: ''
- in: do:missa/Sancti/04-14:GradualeP
  language: en
  reason: The two Paschal verses are filed after the Gradual.
  modelTranslation: '@:Graduale:5-7'
- in: do:missa/Sancti/06-26:Graduale
  language: en
  reason: Two verses share a line.
  find: ' It is as'
  replace: "\nIt is as"
- in: do:missa/Sancti/07-16:Graduale
  language: en
  reason: One verse is broken over two lines.
  find: "been\n"
  replace: 'been '
- in: do:missa/Tempora/093-6:LectioL5
  language: en
  reason: Two verses share a line.
  find: . And blessed
  replace: ".\nAnd blessed"
- in: do:missa/Tempora/093-6:LectioL5
  language: en
  reason: Two verses share a line.
  find: . Blessed are
  replace: ".\nBlessed are"
- in: do:missa/Tempora/093-6:LectioL5
  language: en
  reason: Two verses share a line.
  find: '. Let '
  replace: ".\nLet "
- in: do:missa/Tempora/093-6:LectioL5
  language: en
  reason: Two verses share a line.
  find: . Glory be
  replace: ".\nGlory be"
- in: do:missa/Tempora/093-6:LectioL5
  language: en
  reason: Two verses share a line.
  find: . As it was
  replace: ".\nAs it was"
- in: do:missa/Tempora/Pasc0-3:Graduale
  language: en
  reason: The verse is repeated in Latin.
  find: 'V. Surréxit Dóminus vere: et appáruit Petro.'
  replace: ''
- in: do:missa/Tempora/Pasc0-5:Graduale
  language: en
  reason: Two verses share a line.
  find: ' Blessed be'
  replace: "\nBlessed be"
- in: do:missa/Tempora/Pasc7-6:Graduale
  language: en
  reason: Two verses share a line.
  find: ' For steadfast'
  replace: "\nFor steadfast"
- in: do:missa/Tempora/Pent01-0a:Graduale
  language: en
  reason: Two verses share a line.
  find: ' Blessed is'
  replace: "\nBlessed is"
- in: do:missa/Tempora/Pent22-0:Graduale
  language: en
  reason: The citation's line is faulty.
  find: Ps 113
  replace: '!Ps 113'
