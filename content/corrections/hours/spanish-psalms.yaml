# Most Spanish psalms follow the Hebrew. These are the verses that do not stand beside their Latin.

- in: do:horas/Psalterium/Psalmorum/Psalm4
  language: es
  reason: Some words are left out.
  find: ‡ … * reflexionad
  replace: ‡ lo que decís en el corazón, * meditadlo
- in: do:horas/Psalterium/Psalmorum/Psalm4
  language: es
  reason: A stop is missing or misplaced.
  find: más alegría.
  replace: más alegría
- in: do:horas/Psalterium/Psalmorum/Psalm92
  language: es
  reason: The asterisk is missing.
  find: fragor; pero
  replace: fragor; * pero
- in: do:horas/Psalterium/Psalmorum/Psalm92
  language: es
  reason: The asterisk is missing.
  find: del mar, más
  replace: del mar, * más
- in: do:horas/Psalterium/Psalmorum/Psalm117
  language: es
  reason: It was left in Latin.
  find: Confitébor tibi quóniam exaudísti me * et factus es mihi in salútem
  replace: Te doy gracias porque me escuchaste * y fuiste mi salvación
- in: do:horas/Psalterium/Psalmorum/Psalm119
  language: es
  reason: The verses are divided otherwise than in the Latin.
  find: Cadar! *
  replace: Cadar! * Mucho tiempo ha vivido mi alma en el destierro.
- in: do:horas/Psalterium/Psalmorum/Psalm119
  language: es
  reason: The verses are divided otherwise than in the Latin.
  find: Demasiado llevo viviendo con los que odian la paz;
  replace: Con los que odian la paz, yo era pacífico;
- in: do:horas/Psalterium/Psalmorum/Psalm129
  language: es
  reason: The verses are divided otherwise than in the Latin.
  find: "129:6 Mi alma aguarda al Señor, * más que el centinela la aurora.\n"
  replace: ''
- in: do:horas/Psalterium/Psalmorum/Psalm129
  language: es
  reason: The verses are divided otherwise than in the Latin.
  find: Aguarde Israel al Señor, * como el centinela la aurora;
  replace: Desde la vigilia matutina hasta la noche, * espere Israel en el Señor;
- in: do:horas/Psalterium/Psalmorum/Psalm138
  language: es
  reason: It was left in Latin.
  find: sicut ténebræ ejus, ita et lumen ejus
  replace: lo mismo son para ti sus tinieblas que su luz
- in: do:horas/Psalterium/Psalmorum/Psalm148
  language: es
  reason: The verses are divided otherwise than in the Latin.
  find: que cuelgan en el cielo.
  replace: que cuelgan en el cielo; alaben el nombre del Señor.
- in: do:horas/Psalterium/Psalmorum/Psalm148
  language: es
  reason: The verses are divided otherwise than in the Latin.
  find: Alaben el nombre del Señor, * porque Él lo mandó
  replace: Porque Él lo dijo, y fueron hechos; * Él lo mandó
- in: do:horas/Psalterium/Psalmorum/Psalm210
  language: es
  reason: The verses are divided otherwise than in the Latin.
  find: ganados, bendecid al Señor; * ensalzadlo con himnos por los siglos
  replace: ganados, bendecid al Señor; * hijos de los hombres, bendecid al Señor
- in: do:horas/Psalterium/Psalmorum/Psalm210
  language: es
  reason: The verses are divided otherwise than in the Latin.
  find: Hijos de los hombres, bendecid al Señor; * bendiga Israel al Señor
  replace: Bendiga Israel al Señor, * ensálcelo con himnos por los siglos
- in: do:horas/Psalterium/Psalmorum/Psalm123
  language: es
  reason: A stop is missing or misplaced.
  find: Israel-,
  replace: Israel –,
- in: do:horas/Psalterium/Psalmorum/Psalm128
  language: es
  reason: A stop is missing or misplaced.
  find: Israel-,
  replace: Israel –,
- in: do:horas/Psalterium/Psalmorum/Psalm231
  language: es
  reason: The verses are divided otherwise than in the Latin.
  find: Abrahán.
  replace: Abrahán, para concedernos
- in: do:horas/Psalterium/Psalmorum/Psalm231
  language: es
  reason: The verses are divided otherwise than in the Latin.
  find: Para concedernos que,
  replace: Que,
- in: do:horas/Psalterium/Invitatorium
  language: es
  reason: Some words are left out.
  find: Porque en su mano
  replace: 'Porque el Señor no rechazará a su pueblo: pues en su mano'
- in: do:horas/Psalterium/Invitatorium
  language: es
  reason: A capital is missing or misplaced.
  find: Como sucedió
  replace: como sucedió
- in: do:horas/Psalterium/Psalmorum/Psalm231
  language: es
  reason: Misprint.
  find: le sirvamos.
  replace: le sirvamos
- in: do:horas/Psalterium/Psalmorum/Psalm71
  language: es
  reason: It mistakes the sense of the Latin.
  find: y en los ríos
  replace: y desde el río
