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
