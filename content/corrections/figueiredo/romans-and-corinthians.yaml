- { in: bible:1 Cor 1:7, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:1 Cor 1:8, language: pt, reason: Misprint., find: O qual, replace: o qual }
- in: bible:1 Cor 1:22
  language: pt
  reason: Misprint.
  find: Portanto
  replace: Porque tanto
- in: bible:1 Cor 1:23
  language: pt
  reason: Misprint.
  find: 'crucificado: Que'
  replace: crucificado, que
- in: bible:1 Cor 1:24
  language: pt
  reason: Misprint.
  find: chamados assim judeus, como
  replace: chamados, assim judeus como
- { in: bible:1 Cor 1:28, language: pt, reason: Misprint., find: 'vis, e', replace: vis e }
- in: bible:1 Cor 4:1
  language: pt
  reason: Misprint.
  find: dispenseiros
  replace: despenseiros
- in: bible:1 Cor 4:2
  language: pt
  reason: Misprint.
  find: dispenseiros,
  replace: despenseiros
- { in: bible:1 Cor 4:11, language: pt, reason: Misprint., find: segura., replace: 'segura,' }
- in: bible:1 Cor 4:12
  language: pt
  reason: Misprint.
  find: E trabalhamos
  replace: e trabalhamos
- in: bible:1 Cor 4:12
  language: pt
  reason: As in the Lisbon printing.
  find: e sofremos
  replace: e o sofremos
- in: bible:1 Cor 4:14
  language: pt
  reason: Misprint.
  find: isto, para
  replace: isto para
- { in: bible:1 Cor 4:15, language: pt, reason: Misprint., find: Aios, replace: aios }
- { in: bible:1 Cor 7:29, language: pt, reason: Misprint., find: tivessem., replace: 'tivessem,' }
- { in: bible:1 Cor 7:30, language: pt, reason: Misprint., find: Mas, replace: mas }
- { in: bible:1 Cor 7:34, language: pt, reason: Misprint., find: 'corpo, e', replace: corpo e }
- { in: bible:1 Cor 9:24, language: pt, reason: Misprint., find: Estádio, replace: estádio }
- { in: bible:1 Cor 10:1, language: pt, reason: Misprint., find: mar., replace: 'mar,' }
- { in: bible:1 Cor 10:2, language: pt, reason: Misprint., find: E todos, replace: e todos }
- { in: bible:1 Cor 10:2, language: pt, reason: Misprint., find: mar., replace: 'mar,' }
- { in: bible:1 Cor 10:3, language: pt, reason: Misprint., find: E todos, replace: e todos }
- in: bible:1 Cor 10:3
  language: pt
  reason: Misprint.
  find: espiritual.
  replace: espiritual,
- { in: bible:1 Cor 10:4, language: pt, reason: Misprint., find: E todos, replace: e todos }
- in: bible:1 Cor 10:4
  language: pt
  reason: Misprint.
  find: espiritual, (
  replace: espiritual (
- in: bible:1 Cor 10:8
  language: pt
  reason: As in the Lisbon printing.
  find: sejamos impuros
  replace: forniquemos
- in: bible:1 Cor 10:8
  language: pt
  reason: As in the Lisbon printing.
  find: foram e
  replace: fornicaram, e
- in: bible:1 Cor 10:13
  language: pt
  reason: Misprint.
  find: para o poderdes
  replace: para a poderdes
- in: bible:1 Cor 10:13
  language: pt
  reason: Misprint.
  find: experimentastes,
  replace: experimentastes
- { in: bible:1 Cor 11:22, language: pt, reason: Misprint., find: igreja, replace: Igreja }
- { in: bible:1 Cor 11:31, language: pt, reason: Misprint., find: se nos, replace: se nós nos }
- in: bible:1 Cor 12:2
  language: pt
  reason: Misprint.
  find: ereis gentios
  replace: éreis gentios
- in: bible:1 Cor 12:2
  language: pt
  reason: Misprint.
  find: simulacros, mudos
  replace: simulacros mudos,
- in: bible:1 Cor 12:3
  language: pt
  reason: Misprint.
  find: espírito de
  replace: Espírito de
- { in: bible:1 Cor 12:4, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- { in: bible:1 Cor 12:7, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- in: bible:1 Cor 12:8
  language: pt
  reason: Misprint.
  find: pelo espírito
  replace: pelo Espírito
- in: bible:1 Cor 12:8
  language: pt
  reason: Misprint.
  find: mesmo espírito
  replace: mesmo Espírito
- in: bible:1 Cor 12:9
  language: pt
  reason: Misprint.
  find: pelo mesmo espírito
  replace: pelo mesmo Espírito
- in: bible:1 Cor 12:9
  language: pt
  reason: Misprint.
  find: um mesmo espírito
  replace: um mesmo Espírito
- in: bible:1 Cor 12:10
  language: pt
  reason: As in the Lisbon printing.
  find: dos milagres
  replace: de milagres
- { in: bible:1 Cor 12:11, language: pt, reason: Misprint., find: espírito, replace: 'Espírito,' }
- in: bible:1 Cor 13:3
  language: pt
  reason: Old spelling.
  find: em o sustento
  replace: no sustento
- in: bible:1 Cor 13:4
  language: pt
  reason: Misprint.
  find: ensoberbece.
  replace: ensoberbece,
- { in: bible:1 Cor 13:5, language: pt, reason: Misprint., find: Não, replace: não }
- { in: bible:1 Cor 13:5, language: pt, reason: Misprint., find: mal., replace: 'mal,' }
- { in: bible:1 Cor 13:6, language: pt, reason: Misprint., find: Não, replace: não }
- in: bible:1 Cor 15:1
  language: pt
  reason: Misprint.
  find: perseverais.
  replace: perseverais,
- { in: bible:1 Cor 15:2, language: pt, reason: Misprint., find: Pelo, replace: pelo }
- in: bible:1 Cor 15:8
  language: pt
  reason: As in the Lisbon printing.
  find: aborto
  replace: abortivo
- { in: bible:1 Cor 15:9, language: pt, reason: Misprint., find: igreja, replace: Igreja }
- in: bible:2 Cor 1:3
  language: pt
  reason: Misprint.
  find: Deus, e Pai
  replace: Deus e Pai
- in: bible:2 Cor 1:4
  language: pt
  reason: Misprint.
  find: tribulação para
  replace: tribulação, para
- in: bible:2 Cor 1:6
  language: pt
  reason: As in the Lisbon printing.
  find: se realiza pelo
  replace: obra o
- in: bible:2 Cor 1:6
  language: pt
  reason: Misprint.
  find: consolados para
  replace: consolados, para
- in: bible:2 Cor 3:7
  language: pt
  reason: Misprint.
  find: morte gravado
  replace: morte, gravado
- in: bible:2 Cor 4:4
  language: pt
  reason: Misprint.
  find: o Deus deste
  replace: o deus deste
- in: bible:2 Cor 4:4
  language: pt
  reason: As in the Lisbon printing.
  find: para lhes não resplandecer
  replace: para que lhes não resplandeça
- in: bible:2 Cor 6:2
  language: pt
  reason: Misprint.
  find: Salvação. Eis
  replace: salvação. Eis
- in: bible:2 Cor 6:2
  language: pt
  reason: Misprint.
  find: agora o dia da Salvação
  replace: agora o dia da salvação
- { in: bible:2 Cor 6:10, language: pt, reason: Misprint., find: como quem, replace: como que }
- in: bible:2 Cor 6:10
  language: pt
  reason: Misprint.
  find: tristes mas
  replace: tristes, mas
- in: bible:2 Cor 8:9
  language: pt
  reason: Misprint.
  find: que a graça
  replace: que graça
- in: bible:2 Cor 8:14
  language: pt
  reason: Misprint.
  find: igualdade como está escrito.
  replace: 'igualdade, como está escrito:'
- in: bible:2 Cor 8:19
  language: pt
  reason: Misprint.
  find: peregrinação;
  replace: peregrinação,
- in: bible:2 Cor 8:19
  language: pt
  reason: As in the Lisbon printing.
  find: para a glória
  replace: para glória
- { in: bible:2 Cor 8:22, language: pt, reason: Misprint., find: vós., replace: 'vós,' }
- { in: bible:2 Cor 8:23, language: pt, reason: Misprint., find: Ou seja, replace: ou seja }
- in: bible:2 Cor 8:23
  language: pt
  reason: Misprint.
  find: Legados das Igrejas
  replace: legados das igrejas
- { in: bible:2 Cor 9:7, language: pt, reason: Misprint., find: propôs o, replace: propôs no }
- { in: bible:2 Cor 9:10, language: pt, reason: Misprint., find: 'semeador:', replace: semeador }
- in: bible:2 Cor 11:19
  language: pt
  reason: Misprint.
  find: 'sensatos:'
  replace: sensatos,
- in: bible:2 Cor 11:21
  language: pt
  reason: Misprint.
  find: afronta como se nós afracassemos
  replace: afronta, como se nós afracássemos
- in: bible:2 Cor 11:21
  language: pt
  reason: Misprint.
  find: ousadia, (falo com imprudência)
  replace: ousadia (falo com imprudência),
- in: bible:2 Cor 11:22
  language: pt
  reason: Misprint.
  find: São israelitas
  replace: são israelitas
- in: bible:2 Cor 11:23
  language: pt
  reason: Misprint.
  find: Cristo, (falo como menos sábio)
  replace: Cristo (falo como menos sábio),
- in: bible:2 Cor 11:23
  language: pt
  reason: Misprint.
  find: perigo de morte,
  replace: perigos de morte
- in: bible:2 Cor 11:31
  language: pt
  reason: Misprint.
  find: Deus, e Pai do
  replace: Deus e Pai de
- { in: bible:2 Cor 11:32, language: pt, reason: Misprint., find: 'Áretas,', replace: Aretas }
- in: bible:2 Cor 12:1
  language: pt
  reason: Misprint.
  find: 'verdade.):'
  replace: verdade),
- in: bible:2 Cor 12:3
  language: pt
  reason: As in the Lisbon printing.
  find: esse tal
  replace: este tal
- { in: bible:2 Cor 12:7, language: pt, reason: Misprint., find: satanás, replace: Satanás }
- { in: bible:Rom 1:1, language: pt, reason: Misprint., find: Deus., replace: 'Deus,' }
- { in: bible:Rom 1:2, language: pt, reason: Misprint., find: O qual, replace: o qual }
- { in: bible:Rom 1:3, language: pt, reason: Misprint., find: carne., replace: 'carne,' }
- { in: bible:Rom 1:4, language: pt, reason: Misprint., find: Que, replace: que }
- { in: bible:Rom 1:5, language: pt, reason: Misprint., find: Nome., replace: 'Nome,' }
- { in: bible:Rom 1:5, language: pt, reason: Misprint., find: 'graça, e', replace: graça e }
- { in: bible:Rom 1:5, language: pt, reason: Misprint., find: Fé, replace: fé }
- { in: bible:Rom 1:6, language: pt, reason: Misprint., find: Entre, replace: entre }
- { in: bible:Rom 5:1, language: pt, reason: Misprint., find: Fé, replace: fé }
- { in: bible:Rom 5:2, language: pt, reason: Misprint., find: Fé, replace: fé }
- { in: bible:Rom 6:4, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:Rom 6:8, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- in: bible:Rom 6:9
  language: pt
  reason: Misprint.
  find: Sabendo, que tendo
  replace: sabendo que, tendo
- in: bible:Rom 6:19
  language: pt
  reason: Misprint.
  find: sirvam a justiça
  replace: sirvam à justiça
- in: bible:Rom 8:14
  language: pt
  reason: As in the Lisbon printing.
  find: Certamente
  replace: Porque
- in: bible:Rom 8:15
  language: pt
  reason: As in the Lisbon printing.
  find: Na verdade
  replace: Porque
- { in: bible:Rom 8:15, language: pt, reason: Misprint., find: Abba Pai, replace: 'Abba, Pai' }
- in: bible:Rom 8:17
  language: pt
  reason: As in the Lisbon printing.
  find: também somos herdeiros
  replace: também herdeiros
- { in: bible:Rom 8:18, language: pt, reason: Misprint., find: 'vida, não', replace: vida não }
- in: bible:Rom 8:20
  language: pt
  reason: Misprint.
  find: pela daquele
  replace: pelo daquele
- { in: bible:Rom 8:23, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- in: bible:Rom 10:11
  language: pt
  reason: Misprint.
  find: Porque, diz
  replace: Porque diz
- in: bible:Rom 10:14
  language: pt
  reason: As in the Lisbon printing.
  find: pois aquele
  replace: pois àquele
- { in: bible:Rom 10:17, language: pt, reason: Misprint., find: Fé, replace: fé }
- { in: bible:Rom 10:17, language: pt, reason: Misprint., find: Palavra, replace: palavra }
- { in: bible:Rom 11:36, language: pt, reason: Misprint., find: Amem, replace: Amém }
- in: bible:Rom 12:2
  language: pt
  reason: As in the Lisbon printing.
  find: pela regeneração de
  replace: em novidade do
- in: bible:Rom 12:2
  language: pt
  reason: As in the Lisbon printing.
  find: como a vontade de Deus é boa, agradável e
  replace: qual é a vontade de Deus, boa, e agradável, e
- { in: bible:Rom 12:5, language: pt, reason: Misprint., find: 'mem[bro]s', replace: membros }
- in: bible:Rom 12:5
  language: pt
  reason: Misprint.
  find: Assim ainda
  replace: Assim, ainda
- { in: bible:Rom 12:6, language: pt, reason: Misprint., find: fé., replace: 'fé,' }
- in: bible:Rom 12:7
  language: pt
  reason: Misprint.
  find: Ou ministério
  replace: ou ministério
- { in: bible:Rom 12:7, language: pt, reason: Misprint., find: doutrina., replace: 'doutrina,' }
- { in: bible:Rom 12:8, language: pt, reason: Misprint., find: O que, replace: o que }
- in: bible:Rom 12:11
  language: pt
  reason: As in the Lisbon printing.
  find: Servi o
  replace: servi ao
- { in: bible:Rom 12:16, language: pt, reason: Misprint., find: altas;, replace: 'altas,' }
- { in: bible:Rom 12:18, language: pt, reason: Misprint., find: homens;, replace: homens. }
- { in: bible:Rom 12:20, language: pt, reason: Misprint., find: sede dá, replace: 'sede, dá' }
- in: bible:Rom 13:8
  language: pt
  reason: Misprint.
  find: senão ao amor
  replace: senão o amor
- in: bible:Rom 13:8
  language: pt
  reason: As in the Lisbon printing.
  find: ama o próximo
  replace: ama ao próximo
- in: bible:Rom 13:9
  language: pt
  reason: As in the Lisbon printing.
  find: nestas palavras
  replace: nesta palavra
- in: bible:Rom 13:13
  language: pt
  reason: Misprint.
  find: glotonarias
  replace: glutonarias
- in: bible:Rom 15:4
  language: pt
  reason: Misprint.
  find: paciência, e consolação das escrituras,
  replace: paciência e consolação das Escrituras
- in: bible:Rom 15:5
  language: pt
  reason: Misprint.
  find: paciência, e
  replace: paciência e
- { in: bible:Rom 15:6, language: pt, reason: Misprint., find: 'Deus, e', replace: Deus e }
- in: bible:Rom 15:7
  language: pt
  reason: As in the Lisbon printing.
  find: para a glória
  replace: para glória
- in: bible:Rom 15:9
  language: pt
  reason: As in the Lisbon printing.
  find: Por isso
  replace: Por isto
