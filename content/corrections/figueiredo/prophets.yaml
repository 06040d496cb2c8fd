- in: bible:Dan 3:34
  language: pt
  reason: Old usage that now misleads.
  find: o teu testamento
  replace: a tua aliança
- { in: bible:Dan 3:38, language: pt, reason: Misprint., find: primícias., replace: 'primícias,' }
- in: bible:Dan 3:38
  language: pt
  reason: Misses the Latin.
  find: já entre nós
  replace: neste tempo
- in: bible:Dan 3:38
  language: pt
  reason: Old usage that now misleads.
  find: capitão
  replace: chefe
- in: bible:Dan 3:39
  language: pt
  reason: Misprint.
  find: Para podermos
  replace: para podermos
- in: bible:Dan 3:39
  language: pt
  reason: Misses the Latin.
  find: neste coração
  replace: com coração
- in: bible:Dan 3:39
  language: pt
  reason: Misses the Latin.
  find: neste espírito humilhado em que estamos
  replace: em espírito de humildade
- { in: bible:Dan 3:40, language: pt, reason: Misprint., find: consome, replace: consume }
- in: bible:Dan 3:40
  language: pt
  reason: Misses the Latin.
  find: como fora
  replace: como se fora
- in: bible:Dan 3:40
  language: pt
  reason: Misses the Latin.
  find: mil cordeiros
  replace: milhares de cordeiros
- in: bible:Dan 3:43
  language: pt
  reason: A gloss.
  find: maravilhas do teu poder
  replace: tuas maravilhas
- in: bible:Dan 3:44
  language: pt
  reason: Misprint.
  find: onipotência. e
  replace: onipotência, e
- in: bible:Dan 3:50
  language: pt
  reason: Old usage that now misleads.
  find: a menor moléstia
  replace: o menor dano
- { in: bible:Dan 9:16, language: pt, reason: Misprint., find: Monte, replace: monte }
- { in: bible:Dan 9:16, language: pt, reason: A gloss., find: estão hoje, replace: estão }
- in: bible:Dan 9:16
  language: pt
  reason: Misses the Latin.
  find: todas as nações, que
  replace: todos os que
- { in: bible:Dan 9:18, language: pt, reason: Misprint., find: Nome, replace: nome }
- in: bible:Dan 9:18
  language: pt
  reason: A gloss.
  find: a ruína daquela cidade
  replace: a cidade
- in: bible:Dan 9:18
  language: pt
  reason: Misses the Latin.
  find: que teve a glória de se chamar do
  replace: sobre a qual foi invocado o
- in: bible:Dan 9:18
  language: pt
  reason: Misses the Latin.
  find: alguns merecimentos da nossa justiça
  replace: nossas obras de justiça
- { in: bible:Dan 9:19, language: pt, reason: Misprint., find: Nome, replace: nome }
- in: bible:Dan 9:19
  language: pt
  reason: Old usage that now misleads.
  find: te dilates mais
  replace: tardes
- in: bible:Dan 9:19
  language: pt
  reason: Misses the Latin.
  find: esta cidade, e este teu povo
  replace: sobre a cidade e sobre o teu povo
- in: bible:Dan 9:19
  language: pt
  reason: Misses the Latin.
  find: têm a glória de se chamarem do
  replace: foi invocado o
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
- in: bible:Dan 9:23
  language: pt
  reason: Misses the Latin.
  find: te descobrir todas as coisas
  replace: ta anunciar
- in: bible:Dan 9:23
  language: pt
  reason: Misses the Latin.
  find: toma bem sentido no que vou a dizer-te
  replace: atenta na palavra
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
- in: bible:Dan 9:25
  language: pt
  reason: Old usage that now misleads.
  find: adverte-o
  replace: nota-o
- in: bible:Dan 9:25
  language: pt
  reason: Old usage that now misleads.
  find: Capitão
  replace: Príncipe
- in: bible:Dan 9:25
  language: pt
  reason: Misses the Latin.
  find: serão edificadas as ruas
  replace: será edificada a praça
- in: bible:Dan 9:26
  language: pt
  reason: Misprint.
  find: depois no fim
  replace: depois do fim
- in: bible:Dan 9:26
  language: pt
  reason: Old usage that now misleads.
  find: Capitão
  replace: chefe
- in: bible:Dan 9:26
  language: pt
  reason: A gloss.
  find: total e a desolação, a que ela foi condenada, lhe virá
  replace: total, e a desolação decretada virá
- in: bible:Dan 13:4
  language: pt
  reason: Misses the Latin.
  find: uma horta ajardinada
  replace: um pomar
- in: bible:Dan 13:4
  language: pt
  reason: Old usage that now misleads.
  find: concorriam
  replace: acorriam
- in: bible:Dan 13:15
  language: pt
  reason: Misses the Latin.
  find: ela enfim
  replace: ela certa vez
- in: bible:Dan 13:17
  language: pt
  reason: Misses the Latin.
  find: os óleos
  replace: o óleo
- in: bible:Dan 13:19
  language: pt
  reason: Old usage that now misleads.
  find: tanto que
  replace: logo que
- in: bible:Dan 13:22
  language: pt
  reason: A gloss.
  find: Ao ouvir isto, deu Susana um grande gemido
  replace: Gemeu Susana
- in: bible:Dan 13:22
  language: pt
  reason: A gloss.
  find: o que vós desejais
  replace: isto
- { in: bible:Dan 13:24, language: pt, reason: A gloss., find: imediatamente deu, replace: deu }
- in: bible:Dan 13:26
  language: pt
  reason: Misprint.
  find: outra travessa
  replace: porta travessa
- { in: bible:Dan 13:27, language: pt, reason: Misprint., find: que lhos, replace: que lho }
- in: bible:Dan 13:33
  language: pt
  reason: A gloss.
  find: À vista pois deste caso choravam
  replace: Choravam pois
- in: bible:Dan 13:35
  language: pt
  reason: A gloss.
  find: uma firme confiança
  replace: confiança
- in: bible:Dan 13:37
  language: pt
  reason: Misses the Latin.
  find: pecou
  replace: deitou-se
- { in: bible:Dan 13:40, language: pt, reason: Misprint., find: Deste, replace: deste }
- in: bible:Dan 13:41
  language: pt
  reason: Misses the Latin.
  find: Todo o ajuntamento
  replace: A multidão
- { in: bible:Dan 13:42, language: pt, reason: Misprint., find: feitas., replace: 'feitas,' }
- in: bible:Dan 13:42
  language: pt
  reason: Old usage that now misleads.
  find: mui de rijo
  replace: em alta voz
- { in: bible:Dan 13:43, language: pt, reason: Misprint., find: Tu sabes, replace: tu sabes }
- { in: bible:Dan 13:44, language: pt, reason: Misses the Latin., find: oração, replace: voz }
- in: bible:Dan 13:49
  language: pt
  reason: Misses the Latin.
  find: Tornai a julgá-la de novo
  replace: Voltai ao julgamento
- { in: bible:Dan 13:51, language: pt, reason: Misprint., find: dos povo, replace: do povo }
- in: bible:Dan 13:52
  language: pt
  reason: Misses the Latin.
  find: no mal
  replace: em dias maus
- in: bible:Dan 13:54
  language: pt
  reason: Misses the Latin.
  find: apanhaste esta mulher
  replace: a viste
- in: bible:Dan 13:55
  language: pt
  reason: Old usage that now misleads.
  find: vai a recair
  replace: vai recair
- in: bible:Dan 13:55
  language: pt
  reason: A gloss.
  find: o poder de executar a sentença contra ti proferida
  replace: a sentença
- in: bible:Dan 13:57
  language: pt
  reason: Old usage that now misleads.
  find: sofreu
  replace: tolerou
- in: bible:Dan 13:59
  language: pt
  reason: Old usage that now misleads.
  find: vai a recair
  replace: vai recair
- in: bible:Dan 13:61
  language: pt
  reason: Old usage that now misleads.
  find: os tinha convencido por sua própria boca de terem
  replace: provara pela própria boca deles que tinham
- in: bible:Dan 13:61
  language: pt
  reason: Misses the Latin.
  find: querido fazer
  replace: feito
- in: bible:Dan 14:32
  language: pt
  reason: A gloss.
  find: Neste mesmo tempo
  replace: Ora,
- in: bible:Dan 14:32
  language: pt
  reason: A gloss.
  find: ceifeiros que lá trazia
  replace: ceifeiros
- { in: bible:Dan 14:33, language: pt, reason: Misprint., find: Hababuc, replace: Habacuc }
- in: bible:Dan 14:33
  language: pt
  reason: Old usage that now misleads.
  find: jantar
  replace: almoço
- in: bible:Dan 14:35
  language: pt
  reason: Misses the Latin.
  find: com apressada atividade
  replace: no ímpeto
- { in: bible:Dan 14:36, language: pt, reason: Misprint., find: Servo, replace: 'Daniel, servo' }
- in: bible:Dan 14:36
  language: pt
  reason: A gloss.
  find: gritou mui de rijo
  replace: gritou
- in: bible:Dan 14:36
  language: pt
  reason: Old usage that now misleads.
  find: jantar
  replace: almoço
- in: bible:Dan 14:41
  language: pt
  reason: Misses the Latin.
  find: Ao mesmo tempo
  replace: Mas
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
- in: bible:Ezech 18:2
  language: pt
  reason: Old usage that now misleads.
  find: em agraço
  replace: verdes
- in: bible:Ezech 18:2
  language: pt
  reason: Old usage that now misleads.
  find: botos
  replace: embotados
- in: bible:Ezech 18:4
  language: pt
  reason: Misprint.
  find: 'minha: alma'
  replace: 'minha: a alma'
- in: bible:Ezech 18:7
  language: pt
  reason: Old usage that now misleads.
  find: vestido
  replace: roupa
- in: bible:Ezech 18:9
  language: pt
  reason: Misses the Latin.
  find: mandamentos
  replace: juízos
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
- in: bible:Ezech 18:25
  language: pt
  reason: Misses the Latin.
  find: Depois disto
  replace: E
- { in: bible:Ezech 18:27, language: pt, reason: Misprint., find: '[e]', replace: e }
- { in: bible:Ezech 18:28, language: pt, reason: Misprint., find: acha. e, replace: 'acha, e' }
- in: bible:Ezech 34:12
  language: pt
  reason: Old usage that now misleads.
  find: de nublado
  replace: de nuvem
- { in: bible:Ier 1:5, language: pt, reason: Misprint., find: Profeta, replace: profeta }
- in: bible:Ier 1:5
  language: pt
  reason: A gloss.
  find: ventre de tua mãe
  replace: ventre
- in: bible:Ier 1:5
  language: pt
  reason: A gloss.
  find: da clausura do ventre
  replace: do seio
- in: bible:Ier 1:6
  language: pt
  reason: Misses the Latin.
  find: tu bem vês que
  replace: eis que
- { in: bible:Ier 1:10, language: pt, reason: Misprint., find: é para, replace: e para }
- in: bible:Ier 1:17
  language: pt
  reason: As in the Lisbon printing.
  find: rins
  replace: lombos
- in: bible:Ier 1:18
  language: pt
  reason: Misses the Latin.
  find: do seu povo
  replace: do povo da terra
- in: bible:Ier 7:2
  language: pt
  reason: Misprint.
  find: Senhor todo
  replace: Senhor, todo
- in: bible:Ier 7:3
  language: pt
  reason: Old usage that now misleads.
  find: afetos
  replace: intentos
- in: bible:Ier 7:4
  language: pt
  reason: Misses the Latin.
  find: este templo é do
  replace: é o templo do
- in: bible:Ier 7:5
  language: pt
  reason: Old usage that now misleads.
  find: afetos
  replace: intentos
- in: bible:Ier 7:5
  language: pt
  reason: Misses the Latin.
  find: aos que pleiteiam entre si
  replace: entre o homem e o seu próximo
- in: bible:Ier 7:6
  language: pt
  reason: Old usage that now misleads.
  find: após dos
  replace: após os
- { in: bible:Ier 11:20, language: pt, reason: Misses the Latin., find: afetos, replace: rins }
- { in: bible:Ier 17:5, language: pt, reason: Misses the Latin., find: arrimo, replace: braço }
- in: bible:Ier 17:6
  language: pt
  reason: Misses the Latin.
  find: despovoada
  replace: inabitável
- in: bible:Ier 17:7
  language: pt
  reason: Misses the Latin.
  find: Bem-aventurado
  replace: Bendito
- in: bible:Ier 17:8
  language: pt
  reason: Misses the Latin.
  find: terá míngua
  replace: se inquietará
- { in: bible:Ier 17:10, language: pt, reason: Misses the Latin., find: afetos, replace: rins }
- in: bible:Ier 17:10
  language: pt
  reason: Misses the Latin.
  find: invenções do seu capricho
  replace: suas obras
- in: bible:Ier 18:18
  language: pt
  reason: Misprint.
  find: do sacerdote
  replace: de sacerdote
- in: bible:Ier 18:18
  language: pt
  reason: Misses the Latin.
  find: de sábio
  replace: ao sábio
- in: bible:Ier 18:18
  language: pt
  reason: Misses the Latin.
  find: de profeta
  replace: ao profeta
- in: bible:Ier 18:20
  language: pt
  reason: Misprint.
  find: tem aberto
  replace: têm aberto
- in: bible:Ier 18:21
  language: pt
  reason: Misses the Latin.
  find: sejam emprego de feridas
  replace: sejam feridos
- in: bible:Ier 18:22
  language: pt
  reason: As in the Lisbon printing.
  find: trarás
  replace: tu farás vir
- in: bible:Ier 18:23
  language: pt
  reason: A gloss.
  find: caiam de repente
  replace: caiam
- in: bible:Ioël 2:12
  language: pt
  reason: A speech begins after this colon.
  find: convertei-vos
  replace: Convertei-vos
- in: bible:Ioël 2:13
  language: pt
  reason: Old usage that now misleads.
  find: mavioso
  replace: compassivo
- in: bible:Ioël 2:13
  language: pt
  reason: A gloss.
  find: mal com que vos tinha ameaçado
  replace: mal
- in: bible:Ioël 2:13
  language: pt
  reason: Old usage that now misleads.
  find: os vossos vestidos
  replace: as vossas vestes
- in: bible:Ioël 2:16
  language: pt
  reason: Misses the Latin.
  find: Fazei vir todo o povo
  replace: Reuni o povo
- in: bible:Ioël 2:16
  language: pt
  reason: Misses the Latin.
  find: adverti a todos em geral que se purifiquem
  replace: santificai a assembleia
- in: bible:Ioël 2:17
  language: pt
  reason: Misprint.
  find: porque dizem
  replace: por que dizem
- in: bible:Ioël 2:19
  language: pt
  reason: Old usage that now misleads.
  find: vou eu a enviar
  replace: vou eu enviar
- { in: bible:Ioël 2:19, language: pt, reason: A gloss., find: destes gêneros, replace: deles }
- in: bible:Ioël 2:23
  language: pt
  reason: A gloss.
  find: doutor, que vos ensinará a justiça
  replace: mestre da justiça
- in: bible:Ioël 2:26
  language: pt
  reason: Misses the Latin.
  find: Vós porém vos sustentareis desta abundância
  replace: E comereis com abundância
- in: bible:Ioël 2:26
  language: pt
  reason: A gloss.
  find: fartareis destes bens
  replace: fartareis
- in: bible:Ioël 2:26
  language: pt
  reason: Misses the Latin.
  find: a vosso favor tantas maravilhas
  replace: maravilhas convosco
- in: bible:Ioël 2:26
  language: pt
  reason: Misses the Latin.
  find: tornará a cair
  replace: cairá
- in: bible:Ioël 2:27
  language: pt
  reason: Misses the Latin.
  find: tornará a cair
  replace: cairá
- in: bible:Ioël 2:28
  language: pt
  reason: Misses the Latin.
  find: serão instruídos por
  replace: sonharão
- in: bible:Ioël 2:30
  language: pt
  reason: A gloss.
  find: prodígios de sangue, e de fogo, e de vapor de fumo
  replace: sangue, e fogo, e vapor de fumaça
- { in: bible:Ion 3:2, language: pt, reason: Misprint., find: 'digo:', replace: digo. }
- in: bible:Ion 3:3
  language: pt
  reason: As in the Lisbon printing.
  find: levantou e
  replace: levantou logo, e
- in: bible:Ion 3:6
  language: pt
  reason: Old usage that now misleads.
  find: os seus vestidos
  replace: a sua veste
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
- in: bible:Ion 3:7
  language: pt
  reason: A gloss.
  find: clamar por toda a parte,
  replace: clamar
- in: bible:Ion 3:7
  language: pt
  reason: A gloss.
  find: ordem, como vinda
  replace: ordem, vinda
- in: bible:Ion 3:8
  language: pt
  reason: Misprint.
  find: alimárias, cubram-se
  replace: alimárias cubram-se
- in: bible:Ion 3:8
  language: pt
  reason: A gloss.
  find: toda a sua força
  replace: força,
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
- in: bible:Isai 2:2
  language: pt
  reason: Old usage that now misleads.
  find: concorrerão
  replace: afluirão
- in: bible:Isai 4:4
  language: pt
  reason: Misses the Latin.
  find: de justiça
  replace: de juízo
- in: bible:Isai 4:5
  language: pt
  reason: Old usage that now misleads.
  find: fumo
  replace: fumaça
- in: bible:Isai 7:11
  language: pt
  reason: Misses the Latin.
  find: que chegue ao profundo
  replace: no profundo
- in: bible:Isai 7:11
  language: pt
  reason: Misses the Latin.
  find: ao mais alto do Céu
  replace: lá no alto
- in: bible:Isai 7:13
  language: pt
  reason: Misprint.
  find: Ouvi pois casa
  replace: Ouvi pois, casa
- in: bible:Isai 7:13
  language: pt
  reason: A gloss.
  find: senão que tendes ainda ânimo de
  replace: para
- { in: bible:Isai 7:14, language: pt, reason: Misprint., find: '[mesmo]', replace: mesmo }
- in: bible:Isai 7:14
  language: pt
  reason: Misprint.
  find: '[conceberá]'
  replace: conceberá
- { in: bible:Isai 7:14, language: pt, reason: Misprint., find: '[nome]', replace: nome }
- in: bible:Isai 11:1
  language: pt
  reason: Misses the Latin.
  find: do tronco
  replace: da raiz
- in: bible:Isai 11:3
  language: pt
  reason: Misses the Latin.
  find: pelo fundamento dum ouvi dizer
  replace: segundo o que ouvem os ouvidos
- in: bible:Isai 19:21
  language: pt
  reason: Old usage that now misleads.
  find: hóstias
  replace: sacrifícios
- { in: bible:Isai 35:2, language: pt, reason: Misprint., find: 'Saron, os', replace: 'Saron: os' }
- in: bible:Isai 35:2
  language: pt
  reason: A gloss.
  find: intensa alegria e muitos louvores, de prazer saltará
  replace: alegria e louvores exultará
- in: bible:Isai 35:3
  language: pt
  reason: As in the Lisbon printing.
  find: fracas
  replace: frouxas
- in: bible:Isai 35:3
  language: pt
  reason: Old usage that now misleads.
  find: corroborai
  replace: fortalecei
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
- in: bible:Isai 35:6
  language: pt
  reason: Misses the Latin.
  find: da terra arrebentarão mananciais de
  replace: irromperam as
- in: bible:Isai 35:7
  language: pt
  reason: Old usage that now misleads.
  find: tanque
  replace: lago
- { in: bible:Isai 38:2, language: pt, reason: Misprint., find: parede. E, replace: 'parede, e' }
- in: bible:Isai 38:3
  language: pt
  reason: Old usage that now misleads.
  find: grande cópia de
  replace: abundantes
- { in: bible:Isai 40:9, language: pt, reason: A gloss., find: bem força, replace: força }
- in: bible:Isai 40:11
  language: pt
  reason: A gloss.
  find: pela força do seu
  replace: no seu
- in: bible:Isai 45:2
  language: pt
  reason: As in the Lisbon printing.
  find: e arrombarei
  replace: arrombarei
- in: bible:Isai 45:2
  language: pt
  reason: Misses the Latin.
  find: jactanciosos
  replace: gloriosos
- in: bible:Isai 45:3
  language: pt
  reason: Misses the Latin.
  find: as riquezas aferrolhadas
  replace: os segredos ocultos
- in: bible:Isai 45:5
  language: pt
  reason: Misses the Latin.
  find: meti as armas na mão
  replace: cingi
- in: bible:Isai 45:8
  language: pt
  reason: As in the Lisbon printing.
  find: Derramai
  replace: Destilai
- in: bible:Isai 49:6
  language: pt
  reason: Misses the Latin.
  find: salvação que eu envio
  replace: minha salvação
- in: bible:Isai 49:7
  language: pt
  reason: Misprint.
  find: causa de Senhor
  replace: causa do Senhor
- in: bible:Isai 49:7
  language: pt
  reason: Misses the Latin.
  find: te verão
  replace: verão
- in: bible:Isai 49:7
  language: pt
  reason: Misses the Latin.
  find: eles te adorarão
  replace: adorarão
- in: bible:Isai 49:9
  language: pt
  reason: Misses the Latin.
  find: Vede a claridade
  replace: Mostrai-vos
- in: bible:Isai 49:10
  language: pt
  reason: Old usage that now misleads.
  find: molestará
  replace: ferirá
- { in: bible:Isai 49:12, language: pt, reason: Misprint., find: Meio-dia, replace: Meio-Dia }
- in: bible:Isai 49:13
  language: pt
  reason: Old usage that now misleads.
  find: festivais
  replace: festivos
- { in: bible:Isai 50:7, language: pt, reason: Misprint., find: não foi, replace: não fui }
- { in: bible:Isai 50:7, language: pt, reason: Misses the Latin., find: ofereci, replace: pus }
- { in: bible:Isai 50:8, language: pt, reason: Misprint., find: chegue-se, replace: Chegue-se }
- in: bible:Isai 50:8
  language: pt
  reason: Old usage that now misleads.
  find: Ao pé
  replace: Perto
- in: bible:Isai 50:9
  language: pt
  reason: Old usage that now misleads.
  find: polilha
  replace: traça
- in: bible:Isai 50:9
  language: pt
  reason: Old usage that now misleads.
  find: um vestido
  replace: uma veste
- in: bible:Isai 53:1
  language: pt
  reason: Misses the Latin.
  find: que nos ouviu
  replace: que de nós ouviu
- in: bible:Isai 53:3
  language: pt
  reason: Misses the Latin.
  find: nos trabalhos
  replace: na enfermidade
- in: bible:Isai 53:5
  language: pt
  reason: Old usage that now misleads.
  find: pisaduras
  replace: chagas
- { in: bible:Isai 53:9, language: pt, reason: A gloss., find: achou nunca, replace: achou }
- in: bible:Isai 53:12
  language: pt
  reason: A gloss.
  find: uma grande multidão de pessoas
  replace: uma grande multidão
- in: bible:Isai 53:12
  language: pt
  reason: A gloss.
  find: transgressores da lei
  replace: transgressores
- in: bible:Isai 55:7
  language: pt
  reason: Old usage that now misleads.
  find: haverá dele
  replace: este terá dele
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
- in: bible:Isai 58:2
  language: pt
  reason: A gloss.
  find: minha justiça
  replace: justiça
- in: bible:Isai 58:3
  language: pt
  reason: Old usage that now misleads.
  find: te não deste por achado disso
  replace: não o soubeste
- in: bible:Isai 58:3
  language: pt
  reason: Misses the Latin.
  find: É porque no dia
  replace: Eis que no dia
- in: bible:Isai 58:3
  language: pt
  reason: Misses the Latin.
  find: e porque vós
  replace: e vós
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
- in: bible:Isai 58:10
  language: pt
  reason: Misses the Latin.
  find: desentranhares
  replace: derramares
- in: bible:Isai 58:10
  language: pt
  reason: Misses the Latin.
  find: encheres a sua alma
  replace: saciares a alma
- in: bible:Isai 58:11
  language: pt
  reason: Misprint.
  find: e será como
  replace: e serás como
- in: bible:Isai 58:12
  language: pt
  reason: Misses the Latin.
  find: por ti
  replace: em ti
- in: bible:Isai 58:12
  language: pt
  reason: Misses the Latin.
  find: sebes desviando as suas avenidas para segurança
  replace: sebes, que desvia as veredas para o sossego
- in: bible:Isai 58:13
  language: pt
  reason: Misses the Latin.
  find: santo para glória do Senhor
  replace: glorioso ao santo dia do Senhor,
- in: bible:Isai 60:1
  language: pt
  reason: Old usage that now misleads.
  find: esclarece-te
  replace: ilumina-te
- in: bible:Isai 60:4
  language: pt
  reason: Misses the Latin.
  find: de todos os lados
  replace: ao teu lado
- in: bible:Isai 60:5
  language: pt
  reason: Old usage that now misleads.
  find: afluência
  replace: abundância
- in: bible:Isai 60:5
  language: pt
  reason: A gloss.
  find: dilatará fora de si mesmo
  replace: dilatará
- in: bible:Isai 60:6
  language: pt
  reason: A gloss.
  find: récuas de camelos
  replace: camelos
- in: bible:Isai 63:2
  language: pt
  reason: Old usage that now misleads.
  find: vermelho o teu vestido
  replace: vermelha a tua veste
- in: bible:Isai 63:3
  language: pt
  reason: Old usage that now misleads.
  find: os meus vestidos
  replace: as minhas vestes
- in: bible:Isai 63:6
  language: pt
  reason: Old usage that now misleads.
  find: o seu esforço
  replace: a sua força
- { in: bible:Isai 66:12, language: pt, reason: Misprint., find: inunde a, replace: 'inunda, a' }
- in: bible:Isai 66:12
  language: pt
  reason: Old usage that now misleads.
  find: derivarei
  replace: farei correr
- in: bible:Isai 66:14
  language: pt
  reason: Old usage that now misleads.
  find: folgará
  replace: se alegrará
- in: bible:Malach 3:1
  language: pt
  reason: Misprint.
  find: do exércitos
  replace: dos exércitos
- in: bible:Malach 3:1
  language: pt
  reason: Old usage that now misleads.
  find: do testamento
  replace: da aliança
- in: bible:Malach 3:2
  language: pt
  reason: A gloss.
  find: ainda somente considerar
  replace: pensar
- in: bible:Malach 3:2
  language: pt
  reason: Misses the Latin.
  find: poderá ter-se à sua vista
  replace: ficará de pé para o ver
- { in: bible:Malach 3:3, language: pt, reason: Misprint., find: justiça;, replace: justiça. }
- in: bible:Malach 3:3
  language: pt
  reason: A gloss.
  find: será como um homem que se assenta
  replace: assentar-se-á
- in: bible:Malach 3:4
  language: pt
  reason: Misses the Latin.
  find: o foram os dos
  replace: nos dias dos
- in: bible:Mich 7:18
  language: pt
  reason: Misses the Latin.
  find: Ó Deus, quem é
  replace: Que Deus é
- in: bible:Mich 7:18
  language: pt
  reason: A gloss.
  find: furor contra os seus
  replace: furor
- in: bible:Mich 7:19
  language: pt
  reason: Misses the Latin.
  find: sepultará
  replace: deitará por terra
- in: bible:Mich 7:20
  language: pt
  reason: A gloss.
  find: verdade da tua promessa
  replace: verdade
- in: bible:Osee 6:1
  language: pt
  reason: Misses the Latin.
  find: dar-se-ão pressa a recorrer
  replace: de manhã se levantarão para vir
- in: bible:Osee 6:2
  language: pt
  reason: Old usage that now misleads.
  find: cativou
  replace: prendeu
- { in: bible:Osee 6:2, language: pt, reason: Misses the Latin., find: feriu, replace: ferirá }
- { in: bible:Osee 6:3, language: pt, reason: Misprint., find: à fim, replace: a fim }
- { in: bible:Osee 6:3, language: pt, reason: Misprint., find: Aurora, replace: aurora }
- in: bible:Osee 6:3
  language: pt
  reason: Misses the Latin.
  find: descerá sobre
  replace: virá sobre
- in: bible:Osee 6:3
  language: pt
  reason: A gloss.
  find: costuma vir sobre
  replace: sobre
- in: bible:Osee 6:4
  language: pt
  reason: A gloss.
  find: não teve mais duração que as nuvens
  replace: é como a nuvem
- in: bible:Osee 6:4
  language: pt
  reason: A gloss.
  find: e que o orvalho
  replace: e como o orvalho
- in: bible:Osee 6:5
  language: pt
  reason: Misses the Latin.
  find: tratei duramente pelos meus
  replace: talhei pelos
- in: bible:Osee 6:5
  language: pt
  reason: A gloss.
  find: juízos que eu exercitarei sobre ti,
  replace: teus juízos
- in: bible:Osee 6:5
  language: pt
  reason: A gloss.
  find: tão claros como a mesma
  replace: como a
- { in: bible:Osee 14:3, language: pt, reason: Misprint., find: dizei-me, replace: dizei-lhe }
- in: bible:Osee 14:3
  language: pt
  reason: A gloss.
  find: humildes palavras
  replace: palavras
- in: bible:Osee 14:3
  language: pt
  reason: Misses the Latin.
  find: este bem
  replace: o bem
- in: bible:Osee 14:3
  language: pt
  reason: A gloss.
  find: novilhos em sacrifício com os louvores
  replace: os novilhos
- in: bible:Osee 14:4
  language: pt
  reason: Misses the Latin.
  find: descansa
  replace: está
- in: bible:Osee 14:5
  language: pt
  reason: As in the Lisbon printing.
  find: porque o meu
  replace: porque já o meu
- in: bible:Osee 14:5
  language: pt
  reason: A gloss.
  find: por um puro efeito do meu beneplácito
  replace: espontaneamente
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
- in: bible:Osee 14:8
  language: pt
  reason: Misses the Latin.
  find: virão repousar
  replace: voltarão, sentando-se
- in: bible:Osee 14:9
  language: pt
  reason: A speech begins after this colon.
  find: que tenho
  replace: Que tenho
- in: bible:Osee 14:9
  language: pt
  reason: Misses the Latin.
  find: virá o achar-se em ti
  replace: vem
- in: bible:Osee 14:10
  language: pt
  reason: Misses the Latin.
  find: maravilhas
  replace: coisas
- { in: bible:Zach 8:14, language: pt, reason: Misprint., find: a ira, replace: à ira }
- in: bible:Zach 8:17
  language: pt
  reason: Misses the Latin.
  find: nos seus corações
  replace: no seu coração
- in: bible:Zach 8:17
  language: pt
  reason: Old usage that now misleads.
  find: aborreço
  replace: odeio
- in: bible:Zach 8:19
  language: pt
  reason: As in the Lisbon printing.
  find: quarto, o
  replace: quarto, e o
- in: bible:Zach 8:19
  language: pt
  reason: Old usage that now misleads.
  find: gozo
  replace: júbilo
