- in: bible:Marc 6:17
  language: pt
  reason: As in the Lisbon printing.
  find: como tinha casado com Herodíades
  replace: como se tinha casado com Herodias
- in: bible:Marc 6:17
  language: pt
  reason: As in the Lisbon printing.
  find: em ferros
  replace: em ferros no cárcere
- in: bible:Marc 6:19
  language: pt
  reason: As in the Lisbon printing.
  find: Herodíades
  replace: Herodias
- in: bible:Marc 6:20
  language: pt
  reason: As in the Lisbon printing.
  find: o protegia
  replace: o tinha em custódia,
- in: bible:Marc 6:21
  language: pt
  reason: As in the Lisbon printing.
  find: corte, aos
  replace: corte, e aos
- in: bible:Marc 6:22
  language: pt
  reason: As in the Lisbon printing.
  find: Herodíades
  replace: Herodias
- in: bible:Marc 6:22
  language: pt
  reason: As in the Lisbon printing.
  find: quiseres que
  replace: quiseres, e
- in: bible:Marc 6:23
  language: pt
  reason: As in the Lisbon printing.
  find: seja metade
  replace: seja a metade
- in: bible:Marc 6:24
  language: pt
  reason: As in the Lisbon printing.
  find: e ela respondeu
  replace: E ela lhe respondeu
- { in: bible:Marc 6:25, language: pt, reason: Misprint., find: grã-pressa, replace: grã pressa }
- in: bible:Marc 6:55
  language: pt
  reason: Misprint.
  find: trazerem-lhe
  replace: trazer-lhe
- { in: bible:Marc 6:56, language: pt, reason: Misprint., find: donde, replace: onde }
- { in: bible:Marc 6:56, language: pt, reason: Misprint., find: à orla, replace: a orla }
- in: bible:Marc 6:56
  language: pt
  reason: The word now misleads in Brazil.
  find: nos casais
  replace: nos sítios
- in: bible:Marc 7:34
  language: pt
  reason: Misprint.
  find: dizer, abre-te
  replace: 'dizer: Abre-te'
- { in: bible:Marc 7:37, language: pt, reason: Misprint., find: Fez, replace: fez }
- { in: bible:Marc 8:4, language: pt, reason: Old spelling., find: De donde, replace: De onde }
- { in: bible:Marc 8:7, language: pt, reason: Misprint., find: 'pusessem:', replace: pusessem. }
- in: bible:Marc 9:17
  language: pt
  reason: As in the Lisbon printing.
  find: range os
  replace: range com os
- { in: bible:Marc 9:23, language: pt, reason: Misprint., find: ajuda-tu, replace: ajuda tu }
- in: bible:Marc 10:21
  language: pt
  reason: Misprint.
  find: tens, dá-o
  replace: tens, e dá-o
- in: bible:Marc 11:22
  language: pt
  reason: Misprint.
  find: respondendo, Jesus lhe
  replace: respondendo Jesus, lhes
- in: bible:Marc 13:33
  language: pt
  reason: As in the Lisbon printing.
  find: esse tempo
  replace: este tempo
- { in: bible:Marc 13:35, language: pt, reason: Misprint., find: 'pois, (', replace: pois ( }
- { in: bible:Marc 13:35, language: pt, reason: Misprint., find: Senhor, replace: senhor }
- in: bible:Marc 13:37
  language: pt
  reason: As in the Lisbon printing.
  find: isto
  replace: isso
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
- in: bible:Marc 15:16
  language: pt
  reason: Old spelling.
  find: Pretório
  replace: pretório
- { in: bible:Marc 15:21, language: pt, reason: Old spelling., find: Cruz, replace: cruz }
- in: bible:Marc 15:25
  language: pt
  reason: Misprint.
  find: 'crucificaram:'
  replace: crucificaram.
- { in: bible:Marc 15:29, language: pt, reason: Misprint., find: Ó lá, replace: Olá }
- { in: bible:Marc 15:34, language: pt, reason: Misprint., find: 'Eli, Eli', replace: 'Eloí, Eloí' }
- { in: bible:Marc 15:46, language: pt, reason: Old spelling., find: Cruz, replace: cruz }
- { in: bible:Marc 16:7, language: pt, reason: Misprint., find: 'disse:', replace: disse. }
- { in: bible:Marc 16:17, language: pt, reason: Old spelling., find: Nome, replace: nome }
