- in: bible:2 Esdr 8:3
  language: pt
  reason: Misprint.
  find: desde manhã
  replace: desde a manhã
- in: bible:2 Esdr 8:5
  language: pt
  reason: Misprint.
  find: todo povo
  replace: todo o povo
- { in: bible:2 Esdr 8:8, language: pt, reason: Misprint., find: quanto, replace: quando }
- { in: bible:2 Mach 1:24, language: pt, reason: Misprint., find: SENHOR, replace: Senhor }
- { in: bible:2 Mach 1:24, language: pt, reason: Misprint., find: bom rei., replace: 'bom rei,' }
- in: bible:2 Mach 1:25
  language: pt
  reason: Misprint.
  find: O só excelente
  replace: o só excelente
- { in: bible:3 Reg 3:16, language: pt, reason: Misprint., find: dele., replace: 'dele,' }
- { in: bible:3 Reg 3:17, language: pt, reason: Misprint., find: Uma das, replace: uma das }
- in: bible:3 Reg 3:23
  language: pt
  reason: Misprint.
  find: diz, o meu
  replace: 'diz: O meu'
- in: bible:3 Reg 3:26
  language: pt
  reason: Misprint.
  find: 'rei: (porque'
  replace: rei (porque
- { in: bible:3 Reg 3:26, language: pt, reason: Misprint., find: filho:), replace: 'filho):' }
- in: bible:3 Reg 19:4
  language: pt
  reason: Misprint.
  find: deserto, o
  replace: deserto o
- in: bible:3 Reg 19:6
  language: pt
  reason: Misprint.
  find: água, comeu
  replace: 'água: comeu'
- { in: bible:3 Reg 19:7, language: pt, reason: Misprint., find: tocou. e, replace: 'tocou, e' }
- { in: bible:4 Reg 4:27, language: pt, reason: Misprint., find: seu pés, replace: seus pés }
- in: bible:4 Reg 5:7
  language: pt
  reason: Misprint.
  find: dar vida, como
  replace: dar a vida? Como
- in: bible:Deut 26:1
  language: pt
  reason: Misprint.
  find: fores Senhor
  replace: fores senhor
- { in: bible:Deut 26:2, language: pt, reason: Misprint., find: Nome, replace: nome }
- in: bible:Deut 26:15
  language: pt
  reason: The printer skipped from one “terra” to the next. The words are supplied from the Latin.
  find: terra, que mana
  replace: terra que nos deste, como juraste a nossos pais, terra que mana
- in: bible:Deut 31:27
  language: pt
  reason: Misprint.
  find: porfia, a
  replace: porfia, e a
- { in: bible:Deut 31:27, language: pt, reason: Misprint., find: teimoso, replace: teimosos }
- in: bible:Deut 31:28
  language: pt
  reason: Misprint.
  find: doutores e eu
  replace: doutores, e eu
- in: bible:Esth 13:9
  language: pt
  reason: Misprint.
  find: Senhor Rei Onipotente
  replace: Senhor, Rei onipotente
- in: bible:Exod 12:7
  language: pt
  reason: Old spelling.
  find: umbreiras
  replace: ombreiras
- in: bible:Exod 14:28
  language: pt
  reason: Misprint.
  find: águas. cobriram
  replace: águas, cobriram
- in: bible:Exod 14:28
  language: pt
  reason: Misprint.
  find: e cavalaria
  replace: e a cavalaria
- in: bible:Exod 14:29
  language: pt
  reason: As in the Lisbon printing.
  find: lhe serviram
  replace: lhes serviam como
- in: bible:Exod 20:12
  language: pt
  reason: Misprint.
  find: e tua mãe
  replace: e a tua mãe
- in: bible:Exod 20:18
  language: pt
  reason: Misprint.
  find: Ora o povo
  replace: Ora todo o povo
- in: bible:Exod 23:20
  language: pt
  reason: As in the Lisbon printing.
  find: eu meu anjo
  replace: eu o meu anjo
- in: bible:Exod 24:14
  language: pt
  reason: Misprint.
  find: venhamos, vós
  replace: venhamos. Vós
- in: bible:Exod 24:14
  language: pt
  reason: Misprint.
  find: dar-lhe-eis
  replace: dar-lhes-eis
- in: bible:Exod 24:18
  language: pt
  reason: Misprint.
  find: ficou quarenta
  replace: ficou lá quarenta
- { in: bible:Exod 32:8, language: pt, reason: Misprint., find: Deuses, replace: deuses }
- in: bible:Exod 32:10
  language: pt
  reason: Misprint.
  find: Deixa, que
  replace: Deixa que
- { in: bible:Gen 1:1, language: pt, reason: Misprint., find: príncipio, replace: princípio }
- { in: bible:Gen 1:4, language: pt, reason: Misprint., find: 'luz, das', replace: luz das }
- { in: bible:Gen 1:7, language: pt, reason: Misprint., find: Firmamento, replace: firmamento }
- in: bible:Gen 1:14
  language: pt
  reason: As in the Lisbon printing.
  find: sinais nos
  replace: sinalar os
- { in: bible:Gen 1:17, language: pt, reason: Misprint., find: e pô-las, replace: E pô-las }
- { in: bible:Gen 1:18, language: pt, reason: Misprint., find: 'luz, das', replace: luz das }
- in: bible:Gen 1:21
  language: pt
  reason: Misprint.
  find: Deus pois,
  replace: Deus, pois,
- in: bible:Gen 1:24
  language: pt
  reason: As in the Lisbon printing.
  find: animais selvagens
  replace: bestas da terra
- { in: bible:Gen 1:24, language: pt, reason: Misprint., find: 'se fez:', replace: se fez. }
- in: bible:Gen 1:25
  language: pt
  reason: As in the Lisbon printing.
  find: os animais selvagens
  replace: as bestas da terra
- in: bible:Gen 1:25
  language: pt
  reason: Misprint.
  find: répteis, da
  replace: répteis da
- in: bible:Gen 2:2
  language: pt
  reason: Misprint.
  find: acabado as suas
  replace: acabado todas as suas
- in: bible:Gen 27:8
  language: pt
  reason: Misprint.
  find: meu segue o conselho,
  replace: meu, segue o conselho
- in: bible:Gen 27:18
  language: pt
  reason: Misprint.
  find: diante ao pai
  replace: diante do pai
- { in: bible:Gen 27:18, language: pt, reason: Misprint., find: Jacó. Meu, replace: 'Jacó: Meu' }
- in: bible:Gen 27:23
  language: pt
  reason: Misprint.
  find: suas estavam
  replace: suas mãos estavam
- in: bible:Gen 27:29
  language: pt
  reason: Misprint.
  find: amaldidiçoado
  replace: amaldiçoado
- in: bible:Gen 27:29
  language: pt
  reason: Misprint.
  find: o Senhor de
  replace: o senhor de
- in: bible:Gen 27:29
  language: pt
  reason: Old spelling.
  find: bem disser
  replace: bendisser
- in: bible:Gen 27:32
  language: pt
  reason: Misprint.
  find: sou teu filho primogênito
  replace: sou Esaú teu filho primogênito
- { in: bible:Gen 27:37, language: pt, reason: Misprint., find: constitui, replace: constituí }
- in: bible:Gen 37:16
  language: pt
  reason: Misprint.
  find: digas, onde
  replace: digas onde
- { in: bible:Gen 37:16, language: pt, reason: Misprint., find: rebanhos?, replace: rebanhos. }
- in: bible:Gen 37:19
  language: pt
  reason: Misprint.
  find: outros. Eis
  replace: 'outros: Eis'
- in: bible:Gen 37:20
  language: pt
  reason: As in the Lisbon printing.
  find: metamo-lo
  replace: e metamo-lo
- in: bible:Gen 37:21
  language: pt
  reason: Old spelling.
  find: pelo livrar
  replace: por o livrar
- in: bible:Iudith 13:25
  language: pt
  reason: As in the Lisbon printing.
  find: a ruína
  replace: a sua ruína
- in: bible:Levit 19:11
  language: pt
  reason: As in the Lisbon printing.
  find: furtos
  replace: furto
- in: bible:Levit 19:13
  language: pt
  reason: Misprint.
  find: oprimarás
  replace: oprimirás
- in: bible:Levit 19:14
  language: pt
  reason: Misprint.
  find: o teu Deus
  replace: o Senhor teu Deus
- in: bible:Levit 23:31
  language: pt
  reason: Misprint.
  find: os seus lugares,
  replace: os lugares
- { in: bible:Num 20:9, language: pt, reason: Misprint., find: 'Moisés, a', replace: Moisés a }
- in: bible:Num 20:10
  language: pt
  reason: Misprint.
  find: 'Ouvi: rebeldes'
  replace: Ouvi, rebeldes
- in: bible:Tob 12:8
  language: pt
  reason: As in the Lisbon printing.
  find: de jejum
  replace: do jejum
- in: bible:Tob 12:12
  language: pt
  reason: Old spelling.
  find: presentei
  replace: apresentei
