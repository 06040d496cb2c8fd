- { in: bible:Marc 6:53, language: en, reason: Misprint., find: Genezareth, replace: Genesareth }
- { in: bible:Marc 8:1, language: en, reason: Misprint., find: and had, replace: and they had }
- in: bible:Marc 8:6
  language: en
  reason: A sentence was dropped.
  find: And taking
  replace: And he commanded the people to sit down on the ground. And taking
- { in: bible:Marc 14:39, language: en, reason: Misprint., find: A going, replace: And going }
- { in: bible:Marc 14:47, language: en, reason: Misprint., find: An one, replace: And one }
- { in: bible:Marc 14:54, language: en, reason: Misprint., find: from afar, replace: afar }
- { in: bible:Marc 14:71, language: en, reason: Misprint., find: saying;, replace: 'saying:' }
- { in: bible:Marc 15:39, language: en, reason: Misprint., find: son of, replace: Son of }
- in: bible:Marc 16:20
  language: en
  reason: Old spelling.
  find: every where
  replace: everywhere
