# Prayers that say more, less or other than the Latin.

- in: do:missa/Commune/C2:Secreta
  language: es
  reason: It mistakes the sense of the Latin.
  find: concédenos llegar al descanso sempiterno
  replace: haz que nos sirvan de perpetuo auxilio
- in: do:missa/Commune/C5:Postcommunio
  language: es
  reason: Saints of both sexes share this prayer, as its Latin allows.
  find: aquélla en cuya memoria hemos recibido
  replace: quien hemos conmemorado al recibir
- in: do:missa/Commune/C6a:Postcommunio
  language: es
  reason: Saints of both sexes share this prayer, as its Latin allows.
  find: aquélla cuya solemnidad celebramos
  replace: quien celebramos en esta solemnidad
- in: do:missa/Sancti/01-13:Secreta
  language: es
  reason: It is Christ who receives the gifts.
  find: que lo recibas
  replace: que él los reciba
- in: do:missa/Sancti/02-08:Oratio
  language: es
  reason: It leaves out words that the Latin has.
  find: 'los cautivos, '
  replace: 'los cautivos del poder de los sarracenos, '
- in: do:missa/Sancti/05-19:Oratio
  language: es
  reason: Half of the saint's name is left out.
  find: bienaventurado Pedro a la eminente
  replace: bienaventurado Pedro Celestino a la eminente
- in: do:missa/Sancti/06-09:Postcommunio
  language: es
  reason: '"Propitiationis" means forgiveness.'
  find: de tu protección
  replace: de tu perdón
- in: do:missa/Sancti/06-18t:Oratio
  language: es
  reason: The saints' intercession is missing.
  find: Marceliano, nos veamos libres de
  replace: Marceliano, nos veamos libres, por su intercesión, de
- in: do:missa/Sancti/07-18:Secreta
  language: es
  reason: The words for "Deus Pater omnipotens" are missing.
  find: Señor Jesucristo sea, por la intercesión de tu santo confesor Camilo
  replace: Señor Jesucristo, sea, oh Dios Padre omnipotente, por la intercesión de tu santo confesor Camilo
- in: do:missa/Sancti/08-06:Postcommunio
  language: es
  reason: It has "flame" for "soul".
  find: una llama limpia de pecado
  replace: un alma limpia de pecado
- in: do:missa/Sancti/08-28cc:Oratio
  language: es
  reason: Drops "pro amóre tuo".
  find: despreciemos la
  replace: despreciemos por tu amor la
- in: do:missa/Sancti/08-29:Oratio
  language: es
  reason: Drops "Baptístæ" from the name.
  find: Juan, nos
  replace: Juan Bautista nos
- in: do:missa/Sancti/09-21:Oratio
  language: es
  reason: Mistranslates "précibus".
  find: los méritos de
  replace: los ruegos de
- in: do:missa/Sancti/10-08:Oratio
  language: es
  reason: Drops her intercession and "sempitérnæ".
  find: siervos que nos gocemos en la revelación de tu gloria
  replace: siervos, por su piadosa intercesión, que nos gocemos en la revelación de tu gloria eterna
- in: do:missa/Sancti/10-09t:Oratio
  language: es
  reason: Drops the negative.
  find: y temamos ninguna
  replace: y no temamos ninguna
- in: do:missa/Sancti/10-17:Oratio
  language: es
  reason: Drops half of her name.
  find: Margarita, Virgen
  replace: Margarita María, Virgen
- in: do:missa/Sancti/10-17:Oratio
  language: es
  reason: Mistranslates "imitatióne".
  find: méritos e intercesión
  replace: méritos y a imitación suya
- in: do:missa/Sancti/10-17:Secreta
  language: es
  reason: Drops half of her name.
  find: Margarita.
  replace: Margarita María.
- in: do:missa/Sancti/11-14:Oratio
  language: es
  reason: '"Non vereamur" means that we may not fear.'
  find: no nos avergoncemos de dar
  replace: no temamos dar
- in: do:missa/Sancti/12-02:Oratio
  language: es
  reason: The intercession is the saint's, not God's.
  find: por tu intercesión
  replace: por su intercesión
- in: do:missa/Sancti/12-25m1:Secreta
  language: es
  reason: Words of the Latin are left out.
  find: aquél a quien está unida
  replace: aquel en quien está unida a ti
- in: do:missa/Sancti/12-28:Oratio
  language: es
  reason: '"Lingua nostra" is our tongue, not that of the Innocents.'
  find: que confesaron con
  replace: que confesamos con
- in: do:missa/Sancti/12-29:Oratio
  language: es
  reason: '"Petitionis suæ" is the petition of those who pray.'
  find: efecto de su intervención
  replace: efecto de nuestra petición
- in: do:missa/Tempora/Pasc0-0:Oratio
  language: es
  reason: Words of the Latin are left out.
  find: por tu unigénito Hijo las puertas
  replace: por tu unigénito Hijo, vencida la muerte, las puertas
- in: do:missa/Tempora/Pasc0-6:Secreta
  language: es
  reason: '"Gratulari" is to rejoice.'
  find: de Pascua, nos hagamos gratos a ti
  replace: de Pascua, nos alegremos siempre
- in: do:missa/Tempora/Pent05-0:Secreta
  language: es
  reason: The word for "cunctis" is missing.
  find: tu nombre, les aproveche para su
  replace: tu nombre aproveche a todos para su
- in: do:missa/Tempora/Pent24-0:Postcommunio
  language: es
  reason: Words of the Latin are left out.
  find: virtud todo mal
  replace: virtud todo mal de nuestra alma
- in: do:missa/Tempora/Quad2-0:Postcommunio
  language: es
  reason: Two words are dropped, and the sentence fails without them.
  find: humildemente, Dios, que, nos alimentas
  replace: humildemente, Dios todopoderoso, que, pues nos alimentas
- in: do:missa/Tempora/Quad5-4:Super populum
  language: es
  reason: It is God whom these things displease.
  find: desechando lo que no le agrada
  replace: desechando lo que no te agrada
- in: do:missa/Tempora/Quadp3-5:Postcommunio
  language: es
  reason: It mistakes the sense of the Latin.
  find: iguales en
  replace: concordes por
