- { in: bible:Matth 2:1, language: en, reason: Misprint., find: Jerusalem., replace: 'Jerusalem,' }
- { in: bible:Matth 2:8, language: en, reason: Misprint., find: come to, replace: come and }
- { in: bible:Matth 5:22, language: en, reason: Misprint., find: Fool, replace: fool }
- { in: bible:Matth 6:27, language: en, reason: Misprint., find: by one, replace: one }
- in: bible:Matth 8:6
  language: en
  reason: Misprint.
  find: grieviously
  replace: grievously
- { in: bible:Matth 9:6, language: en, reason: Misprint., find: of palsy, replace: of the palsy }
- { in: bible:Matth 9:18, language: en, reason: Misprint., find: And he was, replace: As he was }
- { in: bible:Matth 10:36, language: en, reason: Misprint., find: as a, replace: a }
- in: bible:Matth 11:25
  language: en
  reason: Misprint.
  find: to the little
  replace: to little
- in: bible:Matth 12:38
  language: en
  reason: Misprint.
  find: Master we
  replace: Master, we
- { in: bible:Matth 13:24, language: en, reason: Misprint., find: seeds, replace: seed }
- in: bible:Matth 15:13
  language: en
  reason: Misprint.
  find: answering them
  replace: answering
- { in: bible:Matth 15:14, language: en, reason: Misprint., find: both will, replace: both }
- in: bible:Matth 15:22
  language: en
  reason: Misprint.
  find: grieviously
  replace: grievously
- { in: bible:Matth 15:22, language: en, reason: Misprint., find: the devil, replace: a devil }
- in: bible:Matth 16:13
  language: en
  reason: Old spelling.
  find: Cesarea
  replace: Caesarea
- in: bible:Matth 18:28
  language: en
  reason: Misprint.
  find: throttled
  replace: he throttled
- { in: bible:Matth 19:4, language: en, reason: Misprint., find: Made, replace: made }
- { in: bible:Matth 19:17, language: en, reason: Misprint., find: asketh, replace: askest }
- { in: bible:Matth 19:20, language: en, reason: Misprint., find: I have, replace: have I }
- in: bible:Matth 20:3
  language: en
  reason: Misprint.
  find: going about
  replace: going out about
- { in: bible:Matth 22:5, language: en, reason: Misprint., find: ' own', replace: '' }
- in: bible:Matth 22:12
  language: en
  reason: Misprint.
  find: having a
  replace: having on a
- { in: bible:Matth 22:35, language: en, reason: Misprint., find: asking, replace: asked }
- { in: bible:Matth 22:36, language: en, reason: Misprint., find: greatest, replace: great }
- in: bible:Matth 23:10
  language: en
  reason: Misprint.
  find: you master
  replace: your master
- in: bible:Matth 23:38
  language: en
  reason: Misprint.
  find: you house
  replace: your house
- in: bible:Matth 24:27
  language: en
  reason: Misprint.
  find: shall the
  replace: shall also the
- in: bible:Matth 24:43
  language: en
  reason: Misprint.
  find: know this ye
  replace: this know ye
- { in: bible:Matth 24:45, language: en, reason: Misprint., find: season., replace: season? }
- { in: bible:Matth 26:65, language: en, reason: Misprint., find: priests, replace: priest }
- { in: bible:Matth 26:72, language: en, reason: Misprint., find: 'oath,', replace: 'oath:' }
- in: bible:Matth 27:8
  language: en
  reason: Misprint.
  find: cause the field
  replace: cause that field
- in: bible:Matth 27:21
  language: en
  reason: Misprint.
  find: said, Barabbas
  replace: 'said: Barabbas'
- in: bible:Matth 27:25
  language: en
  reason: Misprint.
  find: and our
  replace: and upon our
- { in: bible:Matth 28:17, language: en, reason: Misprint., find: them, replace: him }
