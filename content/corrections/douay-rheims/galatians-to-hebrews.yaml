- in: bible:1 Thess 2:14
  language: en
  reason: Misprint.
  find: coutrymen
  replace: countrymen
- { in: bible:1 Tim 4:14, language: en, reason: Misprint., find: prophesy, replace: prophecy }
- { in: bible:1 Tim 6:15, language: en, reason: Misprint., find: show who, replace: 'show, who' }
- in: bible:2 Thess 2:8
  language: en
  reason: Misprint.
  find: revealed whom
  replace: revealed, whom
- { in: bible:Ephes 4:2, language: en, reason: Misprint., find: charity., replace: 'charity,' }
- { in: bible:Ephes 4:25, language: en, reason: Misprint., find: speak; ye, replace: speak ye }
- in: bible:Ephes 5:18
  language: en
  reason: Misprint.
  find: holy Spirit
  replace: Holy Spirit
- in: bible:Ephes 6:12
  language: en
  reason: Misprint.
  find: and power,
  replace: and powers,
- { in: bible:Gal 5:26, language: en, reason: Misprint., find: envying on, replace: envying one }
- { in: bible:Hebr 11:38, language: en, reason: Misprint., find: caved, replace: caves }
- { in: bible:Philipp 3:12, language: en, reason: Misprint., find: I has, replace: I had }
