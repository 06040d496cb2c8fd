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
- in: do:horas/Commune/C12A:Lectio1
  language: la
  reason: A capital is missing or misplaced.
  find: Ad virginem
  replace: ad virginem
- in: do:horas/Commune/C12A:Lectio1
  language: la
  reason: The accent is missing.
  find: Maria.
  replace: María.
- in: do:horas/Commune/C12A:Lectio2
  language: la
  reason: A capital is missing or misplaced.
  find: Et regni
  replace: et regni
- in: do:horas/Commune/C12A:Lectio3
  language: la
  reason: A capital is missing or misplaced.
  find: Quia non
  replace: quia non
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
