- in: bible:Ephes 4:19
  language: en
  reason: Misprint.
  find: uncleanness, unto the working of all uncleanness,
  replace: uncleanness,
- { in: bible:Ephes 5:27, language: en, reason: Misprint., find: any; such, replace: any such }
- { in: bible:Ier 42:10, language: en, reason: Misprint., find: plane, replace: plant }
- { in: bible:Isai 55:2, language: en, reason: Misprint., find: breed, replace: bread }
- { in: bible:Isai 55:3, language: en, reason: Misprint., find: lire, replace: live }
