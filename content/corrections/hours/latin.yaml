# Faults in the Latin of the Hours.

- in: do:horas/Sancti/03-19:Hymnus Vespera
  language: la
  reason: A misprint.
  find: junctus est
  replace: junctus es
- in: do:horas/Sancti/07-01:Hymnus Vespera
  language: la
  reason: A misprint.
  find: Languéntibus Géniti
  replace: Languéntis Géniti
- in: do:horas/Psalterium/Invitatorium
  language: la
  reason: A stop is missing or misplaced.
  find: 'manus ejus /:'
  replace: 'manus ejus: /:'
- in: do:horas/Psalterium/Doxologies:Nat
  language: la
  reason: The brackets only tell singers to elide the vowel.
  find: Patr[e]
  replace: Patre
- in: do:horas/Psalterium/Psalmorum/Psalm113
  language: la
  reason: A stop is missing or misplaced.
  find: protéctor eórum est,
  replace: protéctor eórum est.
- in: do:horas/Psalterium/Psalmorum/Psalm113
  language: la
  reason: A stop is missing or misplaced.
  find: colles, sicut agni óvium.
  replace: colles, sicut agni óvium?
