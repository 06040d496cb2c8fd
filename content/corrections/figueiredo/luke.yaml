- { in: bible:Luc 22:46, language: pt, reason: Old spelling., find: 'Que, vós', replace: 'Quê, vós' }
- in: bible:Luc 22:48
  language: pt
  reason: As in the Lisbon printing.
  find: entregues
  replace: entregas
- in: bible:Luc 22:52
  language: pt
  reason: Misprint.
  find: contra eles
  replace: contra ele
- { in: bible:Luc 22:54, language: pt, reason: Misprint., find: E Pedro, replace: e Pedro }
- { in: bible:Luc 23:26, language: pt, reason: Misprint., find: Cruz, replace: cruz }
- in: bible:Luc 23:33
  language: pt
  reason: Misprint.
  find: depois chegaram
  replace: depois que chegaram
- { in: bible:Luc 23:33, language: pt, reason: Misprint., find: Calvário;, replace: 'Calvário,' }
- { in: bible:Luc 23:40, language: pt, reason: Misprint., find: suplício., replace: suplício? }
- { in: bible:Luc 23:42, language: pt, reason: Misprint., find: 'reino:', replace: reino. }
- in: bible:Luc 23:43
  language: pt
  reason: Misprint.
  find: 'digo: Que hoje'
  replace: digo que hoje
- in: bible:Luc 23:50
  language: pt
  reason: As in the Lisbon printing.
  find: do sanedrim
  replace: senador
