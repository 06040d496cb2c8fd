- in: bible:Marc 14:33
  language: pt
  reason: Misprint.
  find: e angustiar
  replace: e a angustiar
- in: bible:Marc 14:40
  language: pt
  reason: Misprint.
  find: dormindo, (porque
  replace: dormindo (porque
- { in: bible:Marc 14:40, language: pt, reason: Misprint., find: olhos), replace: 'olhos),' }
- { in: bible:Marc 14:44, language: pt, reason: Misprint., find: Àquele, replace: Aquele }
- { in: bible:Marc 14:49, language: pt, reason: Misprint., find: que que, replace: que }
- { in: bible:Marc 14:62, language: pt, reason: Misprint., find: ': E vós', replace: ': e vós' }
- in: bible:Marc 14:66
  language: pt
  reason: Old spelling.
  find: em baixo no páteo
  replace: embaixo no pátio
- { in: bible:Marc 14:68, language: pt, reason: Old spelling., find: páteo, replace: pátio }
- { in: bible:Marc 15:1, language: pt, reason: Misprint., find: 'Pilatos,', replace: Pilatos. }
- { in: bible:Marc 15:2, language: pt, reason: Misprint., find: ele;, replace: 'ele,' }
- in: bible:Marc 15:3
  language: pt
  reason: Misprint.
  find: o príncipe dos sacerdotes o acusava
  replace: os príncipes dos sacerdotes o acusavam
- { in: bible:Marc 15:16, language: pt, reason: Old spelling., find: páteo, replace: pátio }
- in: bible:Marc 15:25
  language: pt
  reason: Misprint.
  find: 'crucificaram:'
  replace: crucificaram.
- { in: bible:Marc 15:29, language: pt, reason: Misprint., find: Ó lá, replace: Olá }
- { in: bible:Marc 15:34, language: pt, reason: Misprint., find: 'Eli, Eli', replace: 'Eloí, Eloí' }
