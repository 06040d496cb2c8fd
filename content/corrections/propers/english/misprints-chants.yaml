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
