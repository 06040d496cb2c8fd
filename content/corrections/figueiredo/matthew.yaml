- { in: bible:Matth 26:40, language: pt, reason: Misprint., find: pudeste, replace: pudestes }
- { in: bible:Matth 26:53, language: pt, reason: Misprint., find: meu pai, replace: meu Pai }
- in: bible:Matth 26:62
  language: pt
  reason: Misprint.
  find: este depõe
  replace: estes depõem
- in: bible:Matth 26:63
  language: pt
  reason: Misprint.
  find: Este, o príncipe dos sacerdotes,
  replace: E o príncipe dos sacerdotes
- { in: bible:Matth 26:63, language: pt, reason: Misprint., find: filho de, replace: Filho de }
- { in: bible:Matth 26:66, language: pt, reason: Misprint., find: Eles, replace: E eles }
- in: bible:Matth 27:3
  language: pt
  reason: As in the Lisbon printing.
  find: e anciãos
  replace: e aos anciãos
- in: bible:Matth 27:7
  language: pt
  reason: Misprint.
  find: oleiro, e para
  replace: oleiro, para
- { in: bible:Matth 27:8, language: pt, reason: Misprint., find: 'isto e,', replace: 'isto é,' }
- in: bible:Matth 27:9
  language: pt
  reason: Misprint.
  find: ao profeta
  replace: pelo profeta
- in: bible:Matth 27:21
  language: pt
  reason: Misprint.
  find: e responderam
  replace: E responderam
- { in: bible:Matth 27:23, language: pt, reason: Misprint., find: e eles, replace: E eles }
- in: bible:Matth 27:26
  language: pt
  reason: Misprint.
  find: ': E depois'
  replace: ': e depois'
- { in: bible:Matth 27:40, language: pt, reason: Misprint., find: filho de, replace: Filho de }
- { in: bible:Matth 27:51, language: pt, reason: Misprint., find: abaixo, replace: a baixo }
