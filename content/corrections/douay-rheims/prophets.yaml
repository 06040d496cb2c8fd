- { in: bible:Dan 3:42, language: en, reason: Misprint., find: deal. with, replace: deal with }
- { in: bible:Dan 13:39, language: en, reason: Misprint., find: be leaped, replace: he leaped }
- { in: bible:Dan 13:46, language: en, reason: Misprint., find: voice I, replace: 'voice: I' }
- { in: bible:Dan 13:53, language: en, reason: Misprint., find: I The, replace: The }
- { in: bible:Dan 14:41, language: en, reason: Misprint., find: bad been, replace: had been }
- { in: bible:Ezech 34:12, language: en, reason: Misprint., find: hock, replace: flock }
- { in: bible:Ier 1:10, language: en, reason: Misprint., find: the kingdoms, replace: kingdoms }
- { in: bible:Ier 1:10, language: en, reason: Misprint., find: and pull, replace: and to pull }
- { in: bible:Ier 7:5, language: en, reason: Misprint., find: judgement, replace: judgment }
- { in: bible:Ier 7:6, language: en, reason: Misprint., find: opress, replace: oppress }
- { in: bible:Ier 18:20, language: en, reason: Misprint., find: so speak, replace: to speak }
- { in: bible:Ier 18:20, language: en, reason: Misprint., find: and turn, replace: and to turn }
- { in: bible:Isai 11:4, language: en, reason: Misprint., find: land he, replace: and he }
- in: bible:Isai 45:5
  language: en
  reason: Misprint.
  find: God, besides
  replace: God besides
- in: bible:Isai 58:2
  language: en
  reason: Misprint.
  find: sad desire
  replace: and desire
- { in: bible:Isai 58:4, language: en, reason: Misprint., find: strife., replace: 'strife,' }
- in: bible:Isai 58:9
  language: en
  reason: Misprint.
  find: profiteth not.
  replace: 'profiteth not:'
- in: bible:Isai 58:10
  language: en
  reason: Misprint.
  find: soul then
  replace: soul, then
- { in: bible:Isai 58:13, language: en, reason: Misprint., find: 'found: to', replace: 'found, to' }
- in: bible:Isai 60:5
  language: en
  reason: Misprint.
  find: the. strength
  replace: the strength
- { in: bible:Isai 63:1, language: en, reason: Misprint., find: strength., replace: strength? }
- { in: bible:Mich 7:20, language: en, reason: Misprint., find: of Jacob, replace: to Jacob }
