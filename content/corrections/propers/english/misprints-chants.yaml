# Misprints in the antiphons and chants.

- in: do:missa/Commune/C2a:Tractus
  language: en
  reason: A misprint.
  find: end hast
  replace: and hast
- in: do:missa/Commune/C6a:Introitus
  language: en
  reason: A misprint.
  find: good word I
  replace: 'good word: I'
- in: do:missa/Commune/C6a:Tractus
  language: en
  reason: A misprint.
  find: countenance. the
  replace: 'countenance: the'
- in: do:missa/Sancti/07-16:Graduale
  language: en
  reason: A misprint.
  find: didst thou beget
  replace: didst thou receive
- in: do:missa/Tempora/093-6:LectioL5
  language: en
  reason: A misprint.
  find: our father,
  replace: our fathers,
- in: do:missa/Tempora/093-6:LectioL5
  language: en
  reason: A misprint.
  find: those day,
  replace: those days,
- in: do:missa/Tempora/Epi5-0:Offertorium
  language: en
  reason: A misprint.
  find: the lord
  replace: the Lord
- in: do:missa/Commune/C11:GradualeP
  language: en
  reason: Misprint.
  find: had blossomed, virgin hath
  replace: 'hath blossomed: a Virgin hath'
- in: do:missa/Commune/C6-1:Tractus
  language: en
  reason: Misprint.
  find: Come spouse
  replace: Come, spouse
- in: do:missa/Sancti/02-27:Tractus
  language: en
  reason: Misprint.
  find: sincerity, O Lord
  replace: sincerity. O Lord
- in: do:missa/Sancti/05-01r:Graduale
  language: en
  reason: Misprint.
  find: Obtain to us, O Joseph
  replace: Obtain for us, O Joseph
- in: do:missa/Sancti/06-02:Communio
  language: en
  reason: Misprint in the punctuation.
  find: the view, of
  replace: the view of
- in: do:missa/Sancti/06-05:Graduale
  language: en
  reason: Misprint.
  find: and Spirit rest
  replace: and His Spirit rest
- in: do:missa/Sancti/07-02:Graduale
  language: en
  reason: Misprint in the punctuation.
  find: who, without spot were
  replace: who, without spot, were
- in: do:missa/Sancti/07-05:Introitus
  language: en
  reason: Misprint.
  find: and of the power.
  replace: and of power.
- in: do:missa/Sancti/08-03:Offertorium
  language: en
  reason: Misprint in the punctuation.
  find: Ghost, And the Jews
  replace: Ghost; and the Jews
- in: do:missa/Sancti/08-14:Graduale
  language: en
  reason: Misprint in the punctuation.
  find: who, without spot were
  replace: who, without spot, were
- in: do:missa/Sancti/09-15:Sequentia
  language: en
  reason: Misprint.
  find: In this awful
  replace: In His awful
- in: do:missa/Sancti/10-28:Graduale
  language: en
  reason: Misprint.
  find: your father your
  replace: your fathers your
- in: do:missa/Sancti/12-08:Offertorium
  language: en
  reason: Misprint in the punctuation.
  find: Hail Mary full
  replace: Hail, Mary, full
- in: do:missa/Tempora/Epi1-0:Graduale
  language: en
  reason: Misprint.
  find: house. O Lord!
  replace: house, O Lord!
- in: do:missa/Tempora/Pasc0-3:Introitus
  language: en
  reason: Misprint.
  find: the kingdom alleluia
  replace: the kingdom, alleluia
- in: do:missa/Tempora/Pasc1-0:Offertorium
  language: en
  reason: Misprint.
  find: to the women; He whom
  replace: 'to the women: He whom'
- in: do:missa/Tempora/Pent01-0a:Offertorium
  language: en
  reason: Misprint in the punctuation.
  find: 'will I pray: O Lord.'
  replace: will I pray, O Lord.
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: en
  reason: Misprint.
  find: or of life, or death attends
  replace: Or of life, or death attends
- in: do:missa/Tempora/Pent10-0:Introitus
  language: en
  reason: Misprint.
  find: When I call upon
  replace: When I called upon
- in: do:missa/Tempora/Pent16-0:Communio
  language: en
  reason: Misprint.
  find: and gray
  replace: and grey
- in: do:missa/Tempora/Quad3-1:Communio
  language: en
  reason: Misprint.
  find: well being
  replace: well-being
- in: do:missa/Tempora/Quad4-1:Introitus
  language: en
  reason: Misprint.
  find: by your Name save me, and by your might deliver me, O God, hear
  replace: by Your Name save me, and by Your might deliver me. O God, hear
- in: do:missa/Tempora/Quad6-3:Graduale
  language: en
  reason: Misprint.
  find: V For my days
  replace: V. For my days
- in: do:missa/Tempora/Quadp3-5:Graduale
  language: en
  reason: Misprint.
  find: ask the Lord
  replace: ask of the Lord
