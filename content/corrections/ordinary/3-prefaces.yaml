# The Prefaces and the Sanctus.

- in: 'do:missa/Ordo/Prefationes:Trinitate'
  language: es
  find: de cantar, diciendo
  replace: de cantar cada día, diciendo
  reason: It leaves out "cotidie".
- in: 'do:missa/Ordo/Prefationes:Trinitate'
  language: pt
  find: ', de tal modo'
  replace: ', sem diferença nem distinção. De tal modo'
  reason: It leaves out "sine differentia discretionis".
- in: 'do:missa/Ordo/Prefationes:Trinitate'
  language: pt
  find: esta majestade, que
  replace: esta majestade que
  reason: Punctuation.

- in: 'do:missa/Ordo/Prefationes:Nat'
  language: la
  find: amorem
  replace: amórem
  reason: An accent is missing or misplaced.
- { in: 'do:missa/Ordo/Prefationes:Nat', language: la, find: dicéntes., replace: 'dicéntes:', reason: Punctuation. }
- in: 'do:missa/Ordo/Prefationes:Nat'
  language: es
  find: Ángeles, Arcángeles
  replace: Ángeles y Arcángeles
  reason: It leaves out "et".
- in: 'do:missa/Ordo/Prefationes:Nat'
  language: pt
  find: iluminou a nossa
  replace: iluminou os olhos da nossa
  reason: It leaves out "oculis".
- in: 'do:missa/Ordo/Prefationes:Nat'
  language: pt
  find: inspirados por Ele no amor às
  replace: arrebatados por Ele ao amor das
  reason: The Latin is "rapiamur".

- in: 'do:missa/Ordo/Prefationes:Epi'
  language: en
  find: For when
  replace: for when
  reason: It continues the opening that the Prefaces share.
- in: 'do:missa/Ordo/Prefationes:Epi'
  language: es
  find: ha recobrado el derecho a participar algún día de la luz y resplandor
  replace: restauró con la nueva luz
  reason: The Latin is "nova luce reparavit".
- in: 'do:missa/Ordo/Prefationes:Epi'
  language: pt
  find: Pois o vosso
  replace: pois o vosso
  reason: It continues the opening that the Prefaces share.
- in: 'do:missa/Ordo/Prefationes:Epi'
  language: pt
  find: substancia
  replace: substância
  reason: An accent is missing or misplaced.

- in: 'do:missa/Ordo/Prefationes:Quad'
  language: en
  find: O holy Lord, Father almighty, everlasting God;
  replace: O Lord, holy Father, almighty and everlasting God,
  reason: The 1962 Missal reads "Domine, sancte Pater, omnipotens aeterne Deus".
- in: 'do:missa/Ordo/Prefationes:Quad'
  language: es
  find: Todopoderoso Eterno Dios
  replace: Dios todopoderoso y eterno
  reason: The adjectives are run together.
- in: 'do:missa/Ordo/Prefationes:Quad'
  language: pt
  find: Senhor santo, Pai omnipotente, eterno Deus
  replace: Senhor, Pai santo, Deus omnipotente e eterno
  reason: The 1962 Missal reads "Domine, sancte Pater, omnipotens aeterne Deus".
- in: 'do:missa/Ordo/Prefationes:Quad'
  language: pt
  find: jejum natural
  replace: jejum corporal
  reason: The Latin is "corporali ieiunio".
- in: 'do:missa/Ordo/Prefationes:Quad'
  language: pt
  find: ': pelo qual'
  replace: . Pelo qual
  reason: The shared ending follows as a new sentence.

- in: 'do:missa/Ordo/Prefationes:Quad5'
  language: es
  find: Que pusisteis
  replace: que pusisteis
  reason: It continues the opening that the Prefaces share.
- { in: 'do:missa/Ordo/Prefationes:Quad5', language: es, find: salvaciión, replace: salvación, reason: Misprint. }
- in: 'do:missa/Ordo/Prefationes:Quad5'
  language: pt
  find: aquilo que
  replace: aquele que
  reason: The Latin is "qui in ligno vincebat".
- in: 'do:missa/Ordo/Prefationes:Quad5'
  language: pt
  find: ': pelo qual'
  replace: . Pelo qual
  reason: The shared ending follows as a new sentence.

- in: 'do:missa/Ordo/Prefationes:Pasch'
  language: en
  find: the Lamb
  replace: the true Lamb
  reason: It leaves out "verus".
- in: 'do:missa/Ordo/Prefationes:Pasch'
  language: es
  find: nuestra pascua
  replace: nuestra Pascua
  reason: Capital or small letter.
- in: 'do:missa/Ordo/Prefationes:Pasch'
  language: es
  find: glorioso en todo tiempo, pero especialmente
  replace: en todo tiempo, pero con mayor gloria
  reason: The Latin is "gloriosius".
- in: 'do:missa/Ordo/Prefationes:Pasch'
  language: pt
  find: nova Páscoa
  replace: nossa Páscoa
  reason: The Latin is "Pascha nostrum".
- in: 'do:missa/Ordo/Prefationes:Pasch'
  language: pt
  find: mas mais gloriosamente
  replace: mas com maior glória
  reason: Two adverbs are run together.
- in: 'do:missa/Ordo/Prefationes:Pasch'
  language: pt
  find: mundo e que pela
  replace: mundo. Morrendo, destruiu a nossa morte, e pela
  reason: It leaves out "mortem nostram moriendo destruxit".

- in: 'do:missa/Ordo/Prefationes:Asc'
  language: es
  find: . el cual
  replace: . El cual
  reason: Capital or small letter.

- in: 'do:missa/Ordo/Prefationes:Spiritu'
  language: la
  find: '* *'
  replace: hodiérna die
  reason: The words are said from the vigil through the octave.
- in: 'do:missa/Ordo/Prefationes:Spiritu'
  language: en
  find: all in the heavens
  replace: all the heavens
  reason: Misprint.
- in: 'do:missa/Ordo/Prefationes:Spiritu'
  language: en
  find: poured out the
  replace: on this day poured out the promised
  reason: It leaves out "promissum" and "hodierna die".
- in: 'do:missa/Ordo/Prefationes:Spiritu'
  language: es
  find: a los más alto
  replace: a lo más alto
  reason: Misprint.
- in: 'do:missa/Ordo/Prefationes:Spiritu'
  language: es
  find: envió a
  replace: envió en este día a
  reason: It leaves out "hodierna die".
- in: 'do:missa/Ordo/Prefationes:Spiritu'
  language: es
  find: la más eterna efusión
  replace: desbordante alegría
  reason: The Latin is "profusis gaudiis".
- in: 'do:missa/Ordo/Prefationes:Spiritu'
  language: pt
  find: ', (neste dia)'
  replace: ' neste dia'
  reason: The words are said from the vigil through the octave.

- in: 'do:missa/Ordo/Prefationes:Cord'
  language: es
  find: Que quisisteis
  replace: que quisisteis
  reason: It continues the opening that the Prefaces share.
- in: 'do:missa/Ordo/Prefationes:Cord'
  language: pt
  find: ' - sacrário da liberdade divina -'
  replace: ', sacrário da liberalidade divina'
  reason: The Latin is "largitatis".

- in: 'do:missa/Ordo/Prefationes:Regis'
  language: la
  find: Majestáti. Regnum
  replace: 'majestáti: regnum'
  reason: Punctuation.
- in: 'do:missa/Ordo/Prefationes:Regis'
  language: en
  find: and kingdom of
  replace: a kingdom of
  reason: Misprint.
- { in: 'do:missa/Ordo/Prefationes:Regis', language: es, find: toda las, replace: todas las, reason: Misprint. }
- in: 'do:missa/Ordo/Prefationes:Regis'
  language: es
  find: devolvió
  replace: entregase
  reason: The Latin is "traderet".
- in: 'do:missa/Ordo/Prefationes:Regis'
  language: pt
  find: ' - qual hóstia imaculada e pacífica -'
  replace: ', qual hóstia imaculada e pacífica'
  reason: Punctuation.
- in: 'do:missa/Ordo/Prefationes:Regis'
  language: pt
  find: as maravilhas
  replace: os mistérios
  reason: The Latin is "sacramenta".
- { in: 'do:missa/Ordo/Prefationes:Regis', language: pt, find: aoseu, replace: ao seu, reason: Misprint. }

- in: 'do:missa/Ordo/Prefationes:Maria'
  language: la
  find: '*Festivitáte*'
  replace: Festivitáte
  reason: Stray markup.
- in: 'do:missa/Ordo/Prefationes:Maria'
  language: en
  find: in the *Feast* of the Blessed
  replace: on the feast of blessed
  reason: Stray markup.
- in: 'do:missa/Ordo/Prefationes:Maria'
  language: es
  find: '*festividad*'
  replace: festividad
  reason: Stray markup.
- in: 'do:missa/Ordo/Prefationes:Maria'
  language: es
  find: Y que os alabemos
  replace: y que os alabemos
  reason: It continues the opening that the Prefaces share.
- in: 'do:missa/Ordo/Prefationes:Maria'
  language: pt
  find: e de sempre Vos louvar, bendizer e anunciar da Bem
  replace: e louvar-Vos, bendizer-Vos e anunciar-Vos na festividade da bem
  reason: It leaves out "in Festivitate".
- in: 'do:missa/Ordo/Prefationes:Maria'
  language: pt
  find: ', por quem'
  replace: . Por quem
  reason: The shared ending follows as a new sentence.

- in: 'do:missa/Ordo/Prefationes:Joseph'
  language: la
  find: '*Veneratióne*'
  replace: Festivitáte
  reason: That word belongs to votive Masses.
- in: 'do:missa/Ordo/Prefationes:Joseph'
  language: en
  find: solemnity
  replace: feast
  reason: The Latin is "Festivitate".
- in: 'do:missa/Ordo/Prefationes:Joseph'
  language: es
  find: os glorifiquemos
  replace: y os glorifiquemos
  reason: It continues the opening that the Prefaces share.
- in: 'do:missa/Ordo/Prefationes:Joseph'
  language: es
  find: guardara vuestro
  replace: guardara a vuestro
  reason: Misprint.
- in: 'do:missa/Ordo/Prefationes:Joseph'
  language: pt
  find: ; pelo qual
  replace: . Pelo qual
  reason: The shared ending follows as a new sentence.

- in: 'do:missa/Ordo/Prefationes:Defunctorum'
  language: es
  find: . en quien
  replace: . En quien
  reason: Capital or small letter.
- { in: 'do:missa/Ordo/Prefationes:Defunctorum', language: pt, find: Inorada, replace: morada, reason: Misprint. }

- in: 'do:missa/Ordo/Ordo:27'
  language: pt
  find: do Universo
  replace: dos exércitos
  reason: The Latin is "Sabaoth".
- in: 'do:missa/Ordo/Ordo:27'
  language: pt
  find: O céu e a terra proclamam a
  replace: Os céus e a terra estão cheios da
  reason: The Latin is "pleni sunt".
- { in: 'do:missa/Ordo/Ordo:27', language: pt, find: Hossana, replace: Hosana, reason: Misprint. }
