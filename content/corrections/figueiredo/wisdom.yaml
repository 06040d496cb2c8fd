- in: bible:Cant 2:10
  language: pt
  reason: Misprint.
  find: 'minha: pomba'
  replace: minha, pomba
- in: bible:Cant 2:14
  language: pt
  reason: Old spelling.
  find: dentro nos
  replace: dentro dos
- in: bible:Cant 3:4
  language: pt
  reason: As in the Lisbon printing.
  find: e agarrar-me-ei a ele
  replace: aferrei dele
- in: bible:Cant 3:5
  language: pt
  reason: As in the Lisbon printing.
  find: o descanso
  replace: o seu descanso
- in: bible:Cant 8:6
  language: pt
  reason: As in the Lisbon printing.
  find: como selo
  replace: como um selo
- in: bible:Eccli 15:5
  language: pt
  reason: As in the Lisbon printing.
  find: da sabedoria
  replace: de sabedoria
- in: bible:Eccli 24:5
  language: pt
  reason: Misprint.
  find: Altíssimo a
  replace: Altíssimo, a
- in: bible:Eccli 36:2
  language: pt
  reason: As in the Lisbon printing.
  find: tuas grandes
  replace: grandezas das tuas
- { in: bible:Eccli 36:4, language: pt, reason: Misprint., find: nele., replace: 'neles,' }
- { in: bible:Eccli 36:5, language: pt, reason: Misprint., find: Para que, replace: para que }
- in: bible:Eccli 36:10
  language: pt
  reason: As in the Lisbon printing.
  find: lembra-te
  replace: e lembra-te
- in: bible:Eccli 44:7
  language: pt
  reason: Misprint.
  find: das gerações
  replace: nas gerações
- in: bible:Eccli 51:1
  language: pt
  reason: As in the Lisbon printing.
  find: louvar-te-ei Deus
  replace: e louvar-te-ei, Deus
- in: bible:Eccli 51:4
  language: pt
  reason: Misprint.
  find: devorarem.
  replace: devorarem,
- { in: bible:Eccli 51:5, language: pt, reason: Misprint., find: Das mãos, replace: das mãos }
- in: bible:Eccli 51:14
  language: pt
  reason: As in the Lisbon printing.
  find: ao Senhor pai
  replace: o Senhor, pai
- { in: bible:Prov 8:29, language: pt, reason: Misprint., find: terra., replace: 'terra,' }
- { in: bible:Prov 8:30, language: pt, reason: Misprint., find: Estava, replace: estava }
- in: bible:Prov 8:32
  language: pt
  reason: A speech begins after this colon.
  find: bem-aventurados
  replace: Bem-aventurados
- { in: bible:Prov 8:34, language: pt, reason: Misprint., find: umbreiras, replace: ombreiras }
- in: bible:Prov 31:10
  language: pt
  reason: As in the Lisbon printing.
  find: últimos
  replace: mais remotos
- in: bible:Prov 31:11
  language: pt
  reason: As in the Lisbon printing.
  find: nela a sua confiança
  replace: a sua confiança nela
- in: bible:Prov 31:15
  language: pt
  reason: As in the Lisbon printing.
  find: levantou-se
  replace: se levantou
- { in: bible:Sap 3:1, language: pt, reason: Misprint., find: Deus. e, replace: 'Deus, e' }
- in: bible:Sap 3:8
  language: pt
  reason: As in the Lisbon printing.
  find: dominarão
  replace: e dominarão
- in: bible:Sap 4:7
  language: pt
  reason: As in the Lisbon printing.
  find: seja acometido pela morte repentina
  replace: for colhido de uma apressada morte
- in: bible:Sap 4:7
  language: pt
  reason: As in the Lisbon printing.
  find: descanso
  replace: refrigério
- in: bible:Sap 7:7
  language: pt
  reason: As in the Lisbon printing.
  find: invoquei
  replace: e invoquei
- in: bible:Sap 10:20
  language: pt
  reason: Misprint.
  find: Santo Nome
  replace: santo nome
- { in: bible:Sap 10:20, language: pt, reason: Misprint., find: Mão, replace: mão }
