- { in: bible:Dan 3:38, language: pt, reason: Misprint., find: primícias., replace: 'primícias,' }
- in: bible:Dan 3:39
  language: pt
  reason: Misprint.
  find: Para podermos
  replace: para podermos
- { in: bible:Dan 3:40, language: pt, reason: Misprint., find: consome, replace: consume }
- in: bible:Dan 3:44
  language: pt
  reason: Misprint.
  find: onipotência. e
  replace: onipotência, e
- { in: bible:Dan 9:16, language: pt, reason: Misprint., find: Monte, replace: monte }
- { in: bible:Dan 9:18, language: pt, reason: Misprint., find: Nome, replace: nome }
- { in: bible:Dan 9:19, language: pt, reason: Misprint., find: Nome, replace: nome }
- in: bible:Dan 9:22
  language: pt
  reason: As in the Lisbon printing.
  find: instruiu-me e falou-me e disse-me
  replace: me ensinou, e me falou, e me disse
- in: bible:Dan 9:23
  language: pt
  reason: As in the Lisbon printing.
  find: começo
  replace: exórdio
- in: bible:Dan 9:23
  language: pt
  reason: As in the Lisbon printing.
  find: saiu da boca de Deus um oráculo
  replace: foi dada esta ordem
- in: bible:Dan 9:24
  language: pt
  reason: As in the Lisbon printing.
  find: fixadas
  replace: abreviadas
- in: bible:Dan 9:24
  language: pt
  reason: As in the Lisbon printing.
  find: e da tua Santa Cidade
  replace: e a respeito da tua santa cidade
- in: bible:Dan 9:24
  language: pt
  reason: As in the Lisbon printing.
  find: abolir a prevaricação
  replace: que a prevaricação se consuma,
- in: bible:Dan 9:24
  language: pt
  reason: As in the Lisbon printing.
  find: pôr fim ao pecado
  replace: o pecado tenha o seu fim
- in: bible:Dan 9:24
  language: pt
  reason: As in the Lisbon printing, whose “pague” is a slip for “apague” (deleatur).
  find: expiar a iniquidade
  replace: e a iniquidade se apague,
- in: bible:Dan 9:24
  language: pt
  reason: As in the Lisbon printing.
  find: trazer a justiça eterna e para que
  replace: a justiça eterna seja trazida, e
- in: bible:Dan 9:24
  language: pt
  reason: As in the Lisbon printing.
  find: cumpram e
  replace: cumpram, e
- in: bible:Dan 9:24
  language: pt
  reason: As in the Lisbon printing.
  find: será ungido
  replace: se unja
- in: bible:Dan 9:25
  language: pt
  reason: As in the Lisbon printing.
  find: a ordem
  replace: a saída da palavra
- in: bible:Dan 9:26
  language: pt
  reason: Misprint.
  find: depois no fim
  replace: depois do fim
- in: bible:Dan 13:26
  language: pt
  reason: Misprint.
  find: outra travessa
  replace: porta travessa
- { in: bible:Dan 13:27, language: pt, reason: Misprint., find: que lhos, replace: que lho }
- { in: bible:Dan 13:40, language: pt, reason: Misprint., find: Deste, replace: deste }
- { in: bible:Dan 13:42, language: pt, reason: Misprint., find: feitas., replace: 'feitas,' }
- { in: bible:Dan 13:43, language: pt, reason: Misprint., find: Tu sabes, replace: tu sabes }
- { in: bible:Dan 13:51, language: pt, reason: Misprint., find: dos povo, replace: do povo }
- { in: bible:Dan 14:33, language: pt, reason: Misprint., find: Hababuc, replace: Habacuc }
- { in: bible:Dan 14:36, language: pt, reason: Misprint., find: Servo, replace: 'Daniel, servo' }
- in: bible:Dan 14:42
  language: pt
  reason: Misprint.
  find: terra, reverenceiem com temor a
  replace: terra reverenciem com temor o
- in: bible:Ezech 1:14
  language: pt
  reason: As in the Lisbon printing.
  find: coruscantes
  replace: refulgentes
- in: bible:Ezech 18:4
  language: pt
  reason: Misprint.
  find: 'minha: alma'
  replace: 'minha: a alma'
- in: bible:Ezech 18:22
  language: pt
  reason: As in the Lisbon printing.
  find: E eu me
  replace: Eu me
- in: bible:Ezech 18:23
  language: pt
  reason: Misprint.
  find: caminhos. e
  replace: caminhos, e
- in: bible:Ezech 18:24
  language: pt
  reason: Misprint.
  find: cometeu nestas
  replace: cometeu, nestas
- { in: bible:Ezech 18:24, language: pt, reason: Misprint., find: ele? de, replace: ele? De }
- { in: bible:Ezech 18:27, language: pt, reason: Misprint., find: '[e]', replace: e }
- { in: bible:Ezech 18:28, language: pt, reason: Misprint., find: acha. e, replace: 'acha, e' }
- { in: bible:Ier 1:5, language: pt, reason: Misprint., find: Profeta, replace: profeta }
- { in: bible:Ier 1:10, language: pt, reason: Misprint., find: é para, replace: e para }
- in: bible:Ier 1:17
  language: pt
  reason: As in the Lisbon printing.
  find: rins
  replace: lombos
- in: bible:Ier 7:2
  language: pt
  reason: Misprint.
  find: Senhor todo
  replace: Senhor, todo
- in: bible:Ier 18:18
  language: pt
  reason: Misprint.
  find: do sacerdote
  replace: de sacerdote
- in: bible:Ier 18:20
  language: pt
  reason: Misprint.
  find: tem aberto
  replace: têm aberto
- in: bible:Ier 18:22
  language: pt
  reason: As in the Lisbon printing.
  find: trarás
  replace: tu farás vir
- in: bible:Ioël 2:12
  language: pt
  reason: A speech begins after this colon.
  find: convertei-vos
  replace: Convertei-vos
- in: bible:Ioël 2:17
  language: pt
  reason: Misprint.
  find: porque dizem
  replace: por que dizem
- { in: bible:Ion 3:2, language: pt, reason: Misprint., find: 'digo:', replace: digo. }
- in: bible:Ion 3:3
  language: pt
  reason: As in the Lisbon printing.
  find: levantou e
  replace: levantou logo, e
- in: bible:Ion 3:7
  language: pt
  reason: Misprint.
  find: príncipes dizendo
  replace: príncipes, dizendo
- in: bible:Ion 3:7
  language: pt
  reason: Misprint.
  find: ovelhas, não
  replace: ovelhas não
- in: bible:Ion 3:8
  language: pt
  reason: Misprint.
  find: alimárias, cubram-se
  replace: alimárias cubram-se
- in: bible:Ion 3:9
  language: pt
  reason: As in the Lisbon printing.
  find: se voltará Deus
  replace: se se voltará Deus para nós,
- in: bible:Ion 3:10
  language: pt
  reason: Misprint.
  find: fizeram como
  replace: fizeram, como
- in: bible:Isai 1:18
  language: pt
  reason: Misprint.
  find: carmesim ficarão
  replace: carmesim, ficarão
- { in: bible:Isai 1:18, language: pt, reason: Misprint., find: argui-me, replace: arguí-me }
- { in: bible:Isai 2:2, language: pt, reason: Misprint., find: a eles, replace: a ele }
- in: bible:Isai 7:13
  language: pt
  reason: Misprint.
  find: Ouvi pois casa
  replace: Ouvi pois, casa
- { in: bible:Isai 7:14, language: pt, reason: Misprint., find: '[mesmo]', replace: mesmo }
- in: bible:Isai 7:14
  language: pt
  reason: Misprint.
  find: '[conceberá]'
  replace: conceberá
- { in: bible:Isai 7:14, language: pt, reason: Misprint., find: '[nome]', replace: nome }
- { in: bible:Isai 35:2, language: pt, reason: Misprint., find: 'Saron, os', replace: 'Saron: os' }
- in: bible:Isai 35:3
  language: pt
  reason: As in the Lisbon printing.
  find: fracas
  replace: frouxas
- in: bible:Isai 35:4
  language: pt
  reason: As in the Lisbon printing.
  find: eis aqui
  replace: eis aí
- { in: bible:Isai 35:4, language: pt, reason: Misprint., find: O mesmo, replace: o mesmo }
- in: bible:Isai 35:5
  language: pt
  reason: Misprint.
  find: e desimpedirão
  replace: e se desimpedirão
- { in: bible:Isai 38:2, language: pt, reason: Misprint., find: parede. E, replace: 'parede, e' }
- in: bible:Isai 45:2
  language: pt
  reason: As in the Lisbon printing.
  find: e arrombarei
  replace: arrombarei
- in: bible:Isai 45:8
  language: pt
  reason: As in the Lisbon printing.
  find: Derramai
  replace: Destilai
- in: bible:Isai 49:7
  language: pt
  reason: Misprint.
  find: causa de Senhor
  replace: causa do Senhor
- { in: bible:Isai 49:12, language: pt, reason: Misprint., find: Meio-dia, replace: Meio-Dia }
- { in: bible:Isai 50:7, language: pt, reason: Misprint., find: não foi, replace: não fui }
- { in: bible:Isai 50:8, language: pt, reason: Misprint., find: chegue-se, replace: Chegue-se }
- in: bible:Isai 55:11
  language: pt
  reason: As in the Lisbon printing.
  find: tudo que
  replace: tudo quanto
- { in: bible:Isai 58:1, language: pt, reason: Misprint., find: 'cesse,', replace: 'cesses,' }
- in: bible:Isai 58:2
  language: pt
  reason: As in the Lisbon printing.
  find: as suas perguntas
  replace: suas perguntas
- in: bible:Isai 58:4
  language: pt
  reason: As in the Lisbon printing.
  find: que jejuais
  replace: que vós jejuais
- in: bible:Isai 58:4
  language: pt
  reason: As in the Lisbon printing.
  find: como tendes
  replace: como o tendes
- in: bible:Isai 58:7
  language: pt
  reason: Misprint.
  find: nu cobre-o
  replace: nu, cobre-o
- in: bible:Isai 58:11
  language: pt
  reason: Misprint.
  find: e será como
  replace: e serás como
- { in: bible:Isai 66:12, language: pt, reason: Misprint., find: inunde a, replace: 'inunda, a' }
- in: bible:Malach 3:1
  language: pt
  reason: Misprint.
  find: do exércitos
  replace: dos exércitos
- { in: bible:Malach 3:3, language: pt, reason: Misprint., find: justiça;, replace: justiça. }
- { in: bible:Osee 6:3, language: pt, reason: Misprint., find: à fim, replace: a fim }
- { in: bible:Osee 6:3, language: pt, reason: Misprint., find: Aurora, replace: aurora }
- { in: bible:Osee 14:3, language: pt, reason: Misprint., find: dizei-me, replace: dizei-lhe }
- in: bible:Osee 14:5
  language: pt
  reason: As in the Lisbon printing.
  find: porque o meu
  replace: porque já o meu
- in: bible:Osee 14:6
  language: pt
  reason: Misprint.
  find: lançamento
  replace: lançamentos
- in: bible:Osee 14:8
  language: pt
  reason: Old spelling.
  find: rescenderá
  replace: recenderá
- in: bible:Osee 14:9
  language: pt
  reason: A speech begins after this colon.
  find: que tenho
  replace: Que tenho
- in: bible:Zach 8:19
  language: pt
  reason: As in the Lisbon printing.
  find: quarto, o
  replace: quarto, e o
