- { in: bible:Ioann 1:23, language: en, reason: Misprint., find: crying out, replace: crying }
- { in: bible:Ioann 4:21, language: en, reason: Misprint., find: not in, replace: nor in }
- in: bible:Ioann 5:26
  language: en
  reason: Misprint.
  find: given the
  replace: given to the
- { in: bible:Ioann 7:17, language: en, reason: Misprint., find: man do, replace: man will do }
- { in: bible:Ioann 9:17, language: en, reason: Misprint., find: they eyes, replace: thy eyes }
- { in: bible:Ioann 10:33, language: en, reason: Misprint., find: maketh, replace: makest }
- { in: bible:Ioann 10:35, language: en, reason: Misprint., find: to word, replace: the word }
- { in: bible:Ioann 11:20, language: en, reason: Misprint., find: had come, replace: was come }
- in: bible:Ioann 12:12
  language: en
  reason: Misprint.
  find: was to come
  replace: was come
- { in: bible:Ioann 14:17, language: en, reason: Misprint., find: spirit, replace: Spirit }
- { in: bible:Ioann 14:29, language: en, reason: Misprint., find: it comes, replace: it come }
- { in: bible:Ioann 15:6, language: en, reason: Misprint., find: case him, replace: cast him }
- in: bible:Ioann 15:6
  language: en
  reason: Misprint.
  find: be burneth
  replace: he burneth
- in: bible:Ioann 15:9
  language: en
  reason: Misprint.
  find: loved you.
  replace: loved you. Abide in my love.
- in: bible:Ioann 16:17
  language: en
  reason: Misprint.
  find: the disciples
  replace: his disciples
- { in: bible:Ioann 18:7, language: en, reason: Misprint., find: 'said,', replace: 'said:' }
- { in: bible:Ioann 18:8, language: en, reason: Misprint., find: 'answered,', replace: 'answered:' }
- in: bible:Ioann 18:13
  language: en
  reason: Old spelling.
  find: father in law
  replace: father-in-law
- { in: bible:Ioann 18:21, language: en, reason: Misprint., find: asketh, replace: askest }
- in: bible:Ioann 19:29
  language: en
  reason: Misprint.
  find: and hyssop
  replace: about hyssop
- in: bible:Ioann 20:15
  language: en
  reason: Misprint.
  find: thinking it
  replace: thinking that it
