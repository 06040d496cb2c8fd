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
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  reason: A stop is missing or misplaced.
  find: |
    gloriósi,
  replace: |
    gloriósi
- in: do:horas/Sancti/11-01:Hymnus Laudes
  language: la
  reason: A stop is missing or misplaced.
  find: cleméntiæ
  replace: cleméntiæ,
- in: do:horas/Sancti/10-DU:Hymnus Laudes
  language: la
  reason: A stop is missing or misplaced.
  find: 'cládibus:'
  replace: cládibus,
- in: do:horas/Sancti/10-DU:Hymnus Laudes
  language: la
  reason: A stop is missing or misplaced.
  find: súbdidit
  replace: 'súbdidit:'
- in: do:horas/Sancti/07-01:Hymnus Laudes
  language: la
  reason: A stop is missing or misplaced.
  find: pígnora
  replace: pígnora,
- in: do:horas/Sancti/05-08:Hymnus Vespera
  language: la
  reason: A misprint.
  find: míllium
  replace: mílium
- in: do:horas/Sancti/01-06:Hymnus Laudes
  language: la
  reason: A stop is missing or misplaced.
  find: lúmine;
  replace: lúmine,
- in: do:horas/Tempora/Epi1-0:Hymnus Vespera
  language: la
  reason: A stop is missing or misplaced.
  find: custos Vírginis
  replace: custos Vírginis,
- in: do:horas/Tempora/Pasc5-4:Hymnus Vespera
  language: la
  reason: A stop is missing or misplaced.
  find: córdium
  replace: córdium,
- in: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera
  language: la
  reason: A stop is missing or misplaced.
  find: Christus est
  replace: Christus est,
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: la
  reason: A stop is missing or misplaced.
  find: sumunt mali
  replace: 'sumunt mali:'
- in: do:horas/Tempora/Quad4-0:Ant 3
  language: la
  reason: A stop is missing or misplaced.
  find: ergo,
  replace: ergo
- in: do:horas/Tempora/Quad5-0:Ant Laudes
  language: la
  reason: A stop is missing or misplaced.
  find: fóveam ánimæ meæ.
  replace: fóveam ánimæ meæ?
- in: do:horas/Tempora/Quad1-0:Ant Laudes
  language: la
  reason: A stop is missing or misplaced.
  find: in me Deus
  replace: in me, Deus
- in: do:horas/Sancti/01-06:Ant Laudes
  language: la
  reason: A stop is missing or misplaced.
  find: lumen tuum
  replace: lumen tuum,
- in: do:horas/Tempora/Pent21-0:Ant 3
  language: la
  reason: A stop is missing or misplaced.
  find: sum, allelúja
  replace: sum? Allelúja
- in: do:horas/Psalterium/Special/Major Special:Adv Ant 18
  language: la
  reason: A stop is missing or misplaced.
  find: Adonái
  replace: Adonái,
- in: do:horas/Psalterium/Special/Major Special:Adv Ant 19
  language: la
  reason: A stop is missing or misplaced.
  find: Jesse
  replace: Jesse,
- in: do:horas/Psalterium/Special/Major Special:Adv Ant 20
  language: la
  reason: A stop is missing or misplaced.
  find: David
  replace: David,
- in: do:horas/Psalterium/Special/Major Special:Adv Ant 21
  language: la
  reason: A stop is missing or misplaced.
  find: Óriens
  replace: Óriens,
