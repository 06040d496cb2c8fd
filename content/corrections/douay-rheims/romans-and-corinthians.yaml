- { in: bible:1 Cor 11:23, language: en, reason: Misprint., find: bread., replace: 'bread,' }
- in: bible:1 Cor 12:9
  language: en
  reason: Misprint.
  find: same spirit
  replace: same Spirit
- in: bible:1 Cor 13:12
  language: en
  reason: Misprint.
  find: know I part
  replace: know in part
- { in: bible:2 Cor 1:3, language: en, reason: Misprint., find: comfort., replace: 'comfort,' }
- { in: bible:2 Cor 11:23, language: en, reason: Misprint., find: wise)., replace: 'wise):' }
- { in: bible:Rom 12:1, language: en, reason: Misprint., find: BESEECH, replace: beseech }
- { in: bible:Rom 13:9, language: en, reason: Misprint., find: For Thou, replace: 'For: Thou' }
- { in: bible:Rom 13:9, language: en, reason: Misprint., find: 'steal,', replace: 'steal:' }
