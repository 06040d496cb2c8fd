- in: bible:Ioann 1:38
  language: pt
  reason: Misprint.
  find: Rabi, (que quer dizer mestre)
  replace: Rabi (que quer dizer mestre),
- in: bible:Ioann 1:47
  language: pt
  reason: As in the Lisbon printing.
  find: buscá-lo e
  replace: a buscá-lo, e
- { in: bible:Ioann 17:11, language: pt, reason: Misprint., find: Nome, replace: nome }
- { in: bible:Ioann 17:12, language: pt, reason: Misprint., find: Nome, replace: nome }
- { in: bible:Luc 3:23, language: pt, reason: Misprint., find: 'ser, quase', replace: ser quase }
- { in: bible:Luc 11:6, language: pt, reason: Misprint., find: diante., replace: 'diante,' }
- { in: bible:Luc 11:7, language: pt, reason: Misprint., find: 'E ele,', replace: 'e ele,' }
- { in: bible:Luc 22:18, language: pt, reason: Misprint., find: vida, replace: vide }
- in: bible:Matth 10:14
  language: pt
  reason: Misprint.
  find: fora de casa
  replace: fora da casa
