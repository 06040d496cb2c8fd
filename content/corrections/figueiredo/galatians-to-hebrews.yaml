- { in: bible:1 Thess 1:2, language: pt, reason: Misprint., find: cessar., replace: 'cessar,' }
- in: bible:1 Thess 1:3
  language: pt
  reason: Misprint.
  find: Lembrando-nos
  replace: lembrando-nos
- { in: bible:1 Thess 1:3, language: pt, reason: Misprint., find: nossa fé, replace: vossa fé }
- { in: bible:1 Thess 1:6, language: pt, reason: Misprint., find: Santo., replace: 'Santo,' }
- { in: bible:1 Thess 1:7, language: pt, reason: Misprint., find: De tal, replace: de tal }
- { in: bible:1 Thess 1:7, language: pt, reason: Misprint., find: Fé, replace: fé }
- in: bible:1 Thess 1:9
  language: pt
  reason: Misprint.
  find: verdadeiro.
  replace: verdadeiro,
- { in: bible:1 Thess 1:10, language: pt, reason: Misprint., find: E para, replace: e para }
- in: bible:1 Thess 2:9
  language: pt
  reason: Misprint.
  find: trabalho, e
  replace: trabalho e
- in: bible:1 Thess 4:3
  language: pt
  reason: Misprint.
  find: fornicação.
  replace: fornicação,
- { in: bible:1 Thess 4:4, language: pt, reason: Misprint., find: Que, replace: que }
- { in: bible:1 Thess 4:4, language: pt, reason: Misprint., find: honra., replace: 'honra,' }
- { in: bible:1 Thess 4:5, language: pt, reason: Misprint., find: Não, replace: não }
- in: bible:1 Thess 4:7
  language: pt
  reason: Misprint.
  find: vos chamou para a imundícia
  replace: nos chamou para a imundícia,
- in: bible:1 Thess 5:15
  language: pt
  reason: Misprint.
  find: outro, mal
  replace: outro mal
- in: bible:1 Thess 5:19
  language: pt
  reason: As in the Lisbon printing.
  find: ' de Deus'
  replace: ''
- in: bible:1 Thess 5:20
  language: pt
  reason: Misprint.
  find: Profecias
  replace: profecias
- in: bible:1 Thess 5:22
  language: pt
  reason: As in the Lisbon printing.
  find: do mal
  replace: de mal
- { in: bible:1 Tim 4:10, language: pt, reason: Misprint., find: Pois que, replace: Pois por }
- in: bible:1 Tim 5:3
  language: pt
  reason: Misprint.
  find: viúvas, que
  replace: viúvas que
- { in: bible:1 Tim 5:9, language: pt, reason: Misprint., find: marido., replace: 'marido,' }
- { in: bible:1 Tim 5:10, language: pt, reason: Misprint., find: Aprovada, replace: aprovada }
- { in: bible:1 Tim 5:10, language: pt, reason: Misprint., find: Santos, replace: santos }
- in: bible:1 Tim 6:10
  language: pt
  reason: Misprint.
  find: muita dores
  replace: muitas dores
- { in: bible:1 Tim 6:14, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:1 Tim 6:15, language: pt, reason: Misprint., find: A qual, replace: a qual }
- in: bible:1 Tim 6:15
  language: pt
  reason: As in the Lisbon printing.
  find: o só Poderoso
  replace: e o só Poderoso
- { in: bible:2 Thess 2:1, language: pt, reason: Misprint., find: ele., replace: 'ele,' }
- in: bible:2 Thess 2:1
  language: pt
  reason: Misprint.
  find: de Nosso Senhor
  replace: de nosso Senhor
- { in: bible:2 Thess 2:2, language: pt, reason: Misprint., find: Que, replace: que }
- in: bible:2 Thess 2:2
  language: pt
  reason: As in the Lisbon printing.
  find: ' qualquer'
  replace: ''
- in: bible:2 Thess 2:3
  language: pt
  reason: Misprint.
  find: perdição.
  replace: perdição,
- { in: bible:2 Thess 2:3, language: pt, reason: Misprint., find: antés, replace: antes }
- { in: bible:2 Thess 2:4, language: pt, reason: Misprint., find: Aquele, replace: aquele }
- in: bible:2 Thess 2:7
  language: pt
  reason: As in the Lisbon printing.
  find: se opera
  replace: se obra
- in: bible:2 Tim 2:2
  language: pt
  reason: Misprint.
  find: que me ouviste
  replace: que ouviste
- { in: bible:2 Tim 2:4, language: pt, reason: Misprint., find: negócio, replace: negócios }
- { in: bible:2 Tim 2:7, language: pt, reason: Misprint., find: Porque, replace: porque }
- in: bible:2 Tim 2:8
  language: pt
  reason: Misprint.
  find: JESUS CRISTO
  replace: Jesus Cristo
- { in: bible:2 Tim 2:8, language: pt, reason: Misprint., find: prego., replace: 'prego,' }
- { in: bible:2 Tim 2:9, language: pt, reason: Misprint., find: No qual, replace: no qual }
- in: bible:2 Tim 3:10
  language: pt
  reason: Misprint.
  find: paciência.
  replace: paciência,
- { in: bible:2 Tim 3:10, language: pt, reason: Misprint., find: doutrina;, replace: 'doutrina,' }
- { in: bible:2 Tim 3:11, language: pt, reason: Misprint., find: As minhas, replace: as minhas }
- in: bible:2 Tim 3:16
  language: pt
  reason: Misprint.
  find: inspirada, é
  replace: inspirada é
- { in: bible:2 Tim 3:16, language: pt, reason: Misprint., find: justiça., replace: 'justiça,' }
- { in: bible:2 Tim 3:17, language: pt, reason: Misprint., find: A’ fim, replace: a fim }
- in: bible:2 Tim 4:1
  language: pt
  reason: The word now misleads in Brazil.
  find: esconjuro
  replace: conjuro
- { in: bible:2 Tim 4:1, language: pt, reason: Misprint., find: Reino., replace: 'Reino,' }
- { in: bible:2 Tim 4:2, language: pt, reason: Misprint., find: Que, replace: que }
- in: bible:2 Tim 4:4
  language: pt
  reason: Misprint.
  find: os, aplicarão
  replace: os aplicarão
- { in: bible:2 Tim 4:7, language: pt, reason: Misprint., find: Fé, replace: fé }
- in: bible:Col 1:9
  language: pt
  reason: Misprint.
  find: vontade, e em toda a sabedoria, e
  replace: vontade, em toda a sabedoria e
- in: bible:Col 1:9
  language: pt
  reason: Misprint.
  find: espiritual.
  replace: espiritual,
- { in: bible:Col 1:10, language: pt, reason: Misprint., find: Para, replace: para }
- in: bible:Col 1:10
  language: pt
  reason: Misprint.
  find: fortificando
  replace: frutificando
- { in: bible:Col 1:11, language: pt, reason: Misprint., find: alegria., replace: 'alegria,' }
- in: bible:Col 1:11
  language: pt
  reason: Misprint.
  find: paciência, e
  replace: paciência e
- { in: bible:Col 1:12, language: pt, reason: Misprint., find: Dando, replace: dando }
- { in: bible:Col 1:12, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:Col 1:12, language: pt, reason: Misprint., find: Santos, replace: santos }
- { in: bible:Col 1:13, language: pt, reason: Misprint., find: amado., replace: 'amado,' }
- { in: bible:Col 1:14, language: pt, reason: Misprint., find: No qual, replace: no qual }
- { in: bible:Col 1:15, language: pt, reason: Misprint., find: de Deus, replace: do Deus }
- { in: bible:Col 1:19, language: pt, reason: Misprint., find: plenitude., replace: 'plenitude,' }
- in: bible:Col 1:20
  language: pt
  reason: Misprint.
  find: E reconciliar
  replace: e reconciliar
- in: bible:Col 3:1
  language: pt
  reason: Misprint.
  find: 'Cristo: buscai'
  replace: Cristo, buscai
- { in: bible:Col 3:12, language: pt, reason: Misprint., find: 'Santos, e', replace: santos e }
- in: bible:Col 3:13
  language: pt
  reason: Misprint.
  find: outro, assim
  replace: 'outro: assim'
- in: bible:Col 3:16
  language: pt
  reason: Misprint.
  find: Salmos, Hinos, e Cânticos
  replace: salmos, hinos e cânticos
- in: bible:Col 3:17
  language: pt
  reason: Old spelling.
  find: Deus, e Padre
  replace: Deus e Pai
- in: bible:Col 3:17
  language: pt
  reason: Misprint.
  find: fizerdes seja
  replace: fizerdes, seja
- { in: bible:Col 3:23, language: pt, reason: Misprint., find: homens., replace: 'homens,' }
- { in: bible:Col 3:24, language: pt, reason: Misprint., find: Sabendo, replace: sabendo }
- { in: bible:Ephes 2:19, language: pt, reason: Misprint., find: Santos, replace: santos }
- { in: bible:Ephes 2:20, language: pt, reason: Misprint., find: angular., replace: 'angular,' }
- { in: bible:Ephes 2:21, language: pt, reason: Misprint., find: No qual, replace: no qual }
- { in: bible:Ephes 3:8, language: pt, reason: Misprint., find: Santos, replace: santos }
- { in: bible:Ephes 3:8, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Ephes 3:9, language: pt, reason: Misprint., find: E de, replace: e de }
- { in: bible:Ephes 3:9, language: pt, reason: Misprint., find: criou., replace: 'criou,' }
- in: bible:Ephes 3:9
  language: pt
  reason: Misprint.
  find: todos, qual
  replace: todos qual
- { in: bible:Ephes 3:10, language: pt, reason: Misprint., find: Para, replace: para }
- { in: bible:Ephes 3:10, language: pt, reason: Misprint., find: Céus., replace: 'Céus,' }
- in: bible:Ephes 3:10
  language: pt
  reason: Misprint.
  find: principados, e
  replace: principados e
- { in: bible:Ephes 3:11, language: pt, reason: Misprint., find: Conforme, replace: conforme }
- { in: bible:Ephes 3:11, language: pt, reason: Misprint., find: Senhor., replace: 'Senhor,' }
- { in: bible:Ephes 3:12, language: pt, reason: Misprint., find: No qual, replace: no qual }
- { in: bible:Ephes 3:13, language: pt, reason: Misprint., find: 'rogo, que', replace: rogo que }
- { in: bible:Ephes 3:14, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Ephes 3:15, language: pt, reason: Misprint., find: Do qual, replace: do qual }
- { in: bible:Ephes 3:15, language: pt, reason: Misprint., find: terra., replace: 'terra,' }
- { in: bible:Ephes 3:16, language: pt, reason: Misprint., find: Para, replace: para }
- { in: bible:Ephes 3:16, language: pt, reason: Misprint., find: interior., replace: 'interior,' }
- { in: bible:Ephes 3:17, language: pt, reason: Misprint., find: Para, replace: para }
- { in: bible:Ephes 3:17, language: pt, reason: Misprint., find: caridade., replace: 'caridade,' }
- { in: bible:Ephes 3:18, language: pt, reason: Misprint., find: Para, replace: para }
- in: bible:Ephes 3:18
  language: pt
  reason: Misprint.
  find: profundidade.
  replace: profundidade,
- { in: bible:Ephes 3:18, language: pt, reason: Misprint., find: 'Santos,', replace: santos }
- in: bible:Ephes 3:19
  language: pt
  reason: Misprint.
  find: E conhecer
  replace: e conhecer
- { in: bible:Ephes 3:20, language: pt, reason: Misprint., find: outros., replace: 'outros,' }
- { in: bible:Ephes 3:21, language: pt, reason: Misprint., find: A esse, replace: a esse }
- { in: bible:Ephes 4:1, language: pt, reason: Misprint., find: chamados., replace: 'chamados,' }
- { in: bible:Ephes 4:2, language: pt, reason: Misprint., find: Com, replace: com }
- { in: bible:Ephes 4:2, language: pt, reason: Misprint., find: caridade., replace: 'caridade,' }
- in: bible:Ephes 4:3
  language: pt
  reason: Misprint.
  find: Trabalhando
  replace: trabalhando
- { in: bible:Ephes 4:3, language: pt, reason: Misprint., find: paz., replace: 'paz,' }
- { in: bible:Ephes 4:4, language: pt, reason: Misprint., find: Sendo, replace: sendo }
- in: bible:Ephes 4:6
  language: pt
  reason: Misprint.
  find: Deus, e Pai de todos;
  replace: Deus e Pai de todos,
- in: bible:Ephes 4:9
  language: pt
  reason: Misprint.
  find: porque é isto
  replace: por que é isto
- in: bible:Ephes 4:11
  language: pt
  reason: Misprint.
  find: doutores.
  replace: doutores,
- { in: bible:Ephes 4:12, language: pt, reason: Misprint., find: Para, replace: para }
- { in: bible:Ephes 4:12, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Ephes 4:13, language: pt, reason: Misprint., find: Até, replace: até }
- in: bible:Ephes 4:23
  language: pt
  reason: Misprint.
  find: entendimento.
  replace: entendimento,
- in: bible:Ephes 4:24
  language: pt
  reason: Misprint.
  find: E vesti-vos
  replace: e vesti-vos
- in: bible:Ephes 4:28
  language: pt
  reason: As in the Lisbon printing.
  find: do trabalho
  replace: no trabalho
- in: bible:Ephes 5:3
  language: pt
  reason: As in the Lisbon printing.
  find: luxúria
  replace: fornicação
- in: bible:Ephes 5:15
  language: pt
  reason: Misprint.
  find: sobreaviso
  replace: sobre aviso
- { in: bible:Ephes 5:18, language: pt, reason: Misprint., find: Santo., replace: 'Santo,' }
- { in: bible:Ephes 5:19, language: pt, reason: Misprint., find: Falando, replace: falando }
- in: bible:Ephes 5:19
  language: pt
  reason: Misprint.
  find: corações.
  replace: corações,
- in: bible:Ephes 5:19
  language: pt
  reason: Misprint.
  find: Salmos, e em Hinos, e Canções
  replace: salmos, e em hinos, e canções
- { in: bible:Ephes 5:20, language: pt, reason: Misprint., find: Dando, replace: dando }
- { in: bible:Ephes 5:20, language: pt, reason: Misprint., find: 'Deus, e', replace: Deus e }
- in: bible:Ephes 6:13
  language: pt
  reason: As in the Lisbon printing.
  find: perfeitos
  replace: completos
- { in: bible:Ephes 6:14, language: pt, reason: Misprint., find: justiça., replace: 'justiça,' }
- { in: bible:Ephes 6:15, language: pt, reason: Misprint., find: E tendo, replace: e tendo }
- { in: bible:Gal 1:13, language: pt, reason: Misprint., find: igreja, replace: Igreja }
- { in: bible:Gal 1:14, language: pt, reason: Misprint., find: Nação, replace: nação }
- in: bible:Gal 1:15
  language: pt
  reason: As in the Lisbon printing.
  find: da minha
  replace: de minha
- { in: bible:Gal 1:16, language: pt, reason: Misprint., find: a gente, replace: as gentes }
- { in: bible:Gal 1:16, language: pt, reason: Misprint., find: sangue., replace: 'sangue,' }
- { in: bible:Gal 1:17, language: pt, reason: Misprint., find: Nem, replace: nem }
- in: bible:Gal 3:16
  language: pt
  reason: Misprint.
  find: E as sementes
  replace: E às sementes
- { in: bible:Gal 3:20, language: pt, reason: Misprint., find: E Deus, replace: e Deus }
- in: bible:Gal 4:2
  language: pt
  reason: Misprint.
  find: tutores, e curadores.
  replace: tutores e curadores,
- in: bible:Gal 4:3
  language: pt
  reason: Misprint.
  find: nós quando
  replace: nós, quando
- { in: bible:Gal 4:4, language: pt, reason: Misprint., find: lei., replace: 'lei,' }
- { in: bible:Gal 4:5, language: pt, reason: Misprint., find: A fim, replace: a fim }
- { in: bible:Gal 4:5, language: pt, reason: Misprint., find: adoção, replace: a adoção }
- in: bible:Gal 4:22
  language: pt
  reason: Misprint.
  find: 'escrito: Que'
  replace: escrito que
- in: bible:Gal 4:25
  language: pt
  reason: Misprint.
  find: cá debaixo
  replace: cá de baixo
- in: bible:Gal 4:27
  language: pt
  reason: The word is now coarse in Brazil.
  find: não pares
  replace: não dás à luz
- in: bible:Gal 4:30
  language: pt
  reason: As in the Lisbon printing.
  find: Mas o que
  replace: Mas que é o que
- in: bible:Gal 5:20
  language: pt
  reason: As in the Lisbon printing.
  find: envenenamentos
  replace: empeçonhamentos
- in: bible:Gal 5:21
  language: pt
  reason: As in the Lisbon printing.
  find: devassidões
  replace: glutonarias
- { in: bible:Gal 5:22, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- in: bible:Gal 5:22
  language: pt
  reason: Misprint.
  find: e a longanimidade
  replace: a longanimidade
- { in: bible:Gal 6:7, language: pt, reason: Misprint., find: 'errar,', replace: 'errar:' }
- in: bible:Gal 6:14
  language: pt
  reason: Misprint.
  find: de Nosso Senhor
  replace: de nosso Senhor
- { in: bible:Gal 6:16, language: pt, reason: Misprint., find: 'paz, e', replace: paz e }
- in: bible:Gal 6:18
  language: pt
  reason: Misprint.
  find: de Nosso Senhor
  replace: de nosso Senhor
- in: bible:Hebr 1:1
  language: pt
  reason: Misprint.
  find: Deus tendo
  replace: Deus, tendo
- { in: bible:Hebr 1:5, language: pt, reason: Misprint., find: meu filho, replace: meu Filho }
- in: bible:Hebr 1:5
  language: pt
  reason: As in the Lisbon printing.
  find: Eu serei seu Pai
  replace: Eu lhe serei a ele Pai,
- in: bible:Hebr 1:6
  language: pt
  reason: As in the Lisbon printing.
  find: primogênito no mundo
  replace: Primogênito na redondeza da terra
- in: bible:Hebr 1:10
  language: pt
  reason: As in the Lisbon printing.
  find: de tuas
  replace: das tuas
- in: bible:Hebr 1:11
  language: pt
  reason: Misprint.
  find: permanecerás e
  replace: permanecerás, e
- in: bible:Hebr 5:1
  language: pt
  reason: As in the Lisbon printing.
  find: se referem
  replace: tocam
- { in: bible:Hebr 5:1, language: pt, reason: Misprint., find: pecados., replace: 'pecados,' }
- { in: bible:Hebr 5:2, language: pt, reason: Misprint., find: O qual, replace: o qual }
- { in: bible:Hebr 5:3, language: pt, reason: Misprint., find: Povo, replace: povo }
- { in: bible:Hebr 5:5, language: pt, reason: Misprint., find: meu filho, replace: meu Filho }
- in: bible:Hebr 7:23
  language: pt
  reason: Misprint.
  find: Sacerdotes
  replace: sacerdotes
- in: bible:Hebr 7:24
  language: pt
  reason: Misprint.
  find: Sacerdócio
  replace: sacerdócio
- { in: bible:Hebr 7:26, language: pt, reason: Misprint., find: Santo, replace: santo }
- in: bible:Hebr 9:2
  language: pt
  reason: Old spelling.
  find: candieiro
  replace: candeeiro
- in: bible:Hebr 9:6
  language: pt
  reason: Misprint.
  find: Sacerdotes
  replace: sacerdotes
- in: bible:Hebr 9:7
  language: pt
  reason: As in the Lisbon printing.
  find: por suas
  replace: pelas suas
- { in: bible:Hebr 9:9, language: pt, reason: Misprint., find: bebidas., replace: 'bebidas,' }
- { in: bible:Hebr 9:10, language: pt, reason: Misprint., find: E de, replace: e de }
- in: bible:Hebr 9:11
  language: pt
  reason: Misprint.
  find: não foi feito
  replace: não feito
- in: bible:Hebr 9:15
  language: pt
  reason: Misprint.
  find: testamento. para que
  replace: 'testamento: para que,'
- in: bible:Hebr 9:15
  language: pt
  reason: Misprint.
  find: de herança
  replace: da herança
- in: bible:Hebr 10:32
  language: pt
  reason: Misprint.
  find: iluminados;
  replace: iluminados,
- { in: bible:Hebr 10:34, language: pt, reason: Misprint., find: durável, replace: durável. }
- in: bible:Hebr 11:33
  language: pt
  reason: As in the Lisbon printing.
  find: Reinos, praticaram a
  replace: reinos, obraram ações de
- { in: bible:Hebr 11:33, language: pt, reason: Misprint., find: leões., replace: 'leões,' }
- in: bible:Hebr 11:34
  language: pt
  reason: Misprint.
  find: Suspenderam
  replace: suspenderam
- in: bible:Hebr 11:35
  language: pt
  reason: As in the Lisbon printing.
  find: torturados
  replace: estirados
- in: bible:Hebr 11:37
  language: pt
  reason: The word now misleads in Brazil.
  find: vagabundos
  replace: vagando
- in: bible:Hebr 11:39
  language: pt
  reason: Misprint.
  find: estes provados
  replace: estes, provados
- in: bible:Hebr 13:11
  language: pt
  reason: Misprint.
  find: Pontífide
  replace: Pontífice
- { in: bible:Hebr 13:12, language: pt, reason: Misprint., find: Povo, replace: povo }
- { in: bible:Hebr 13:13, language: pt, reason: Misprint., find: a ela, replace: a ele }
- in: bible:Hebr 13:17
  language: pt
  reason: Misprint.
  find: Superiores
  replace: superiores
- in: bible:Philipp 1:7
  language: pt
  reason: Old spelling.
  find: defensa
  replace: defesa
- in: bible:Philipp 1:8
  language: pt
  reason: Misprint.
  find: na entranhas
  replace: nas entranhas
- in: bible:Philipp 1:8
  language: pt
  reason: Misprint.
  find: testemunha,
  replace: testemunha
- in: bible:Philipp 1:9
  language: pt
  reason: Misprint.
  find: conhecimento.
  replace: conhecimento,
- { in: bible:Philipp 1:10, language: pt, reason: Misprint., find: Para, replace: para }
- { in: bible:Philipp 1:10, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Philipp 1:11, language: pt, reason: Misprint., find: Cheios, replace: cheios }
- { in: bible:Philipp 2:5, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- in: bible:Philipp 2:6
  language: pt
  reason: Misprint.
  find: O qual tendo
  replace: o qual, tendo
- { in: bible:Philipp 2:6, language: pt, reason: Misprint., find: à Deus, replace: a Deus }
- in: bible:Philipp 2:10
  language: pt
  reason: As in the Lisbon printing.
  find: todo joelho
  replace: todo o joelho
- in: bible:Philipp 2:10
  language: pt
  reason: Misprint.
  find: infernos.
  replace: infernos,
- { in: bible:Philipp 2:11, language: pt, reason: Misprint., find: E toda, replace: e toda }
- { in: bible:Philipp 2:11, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:Philipp 3:8, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Philipp 3:9, language: pt, reason: Misprint., find: E que, replace: e que }
- { in: bible:Philipp 3:9, language: pt, reason: Misprint., find: fé., replace: 'fé,' }
- { in: bible:Philipp 3:10, language: pt, reason: Misprint., find: Para, replace: para }
- in: bible:Philipp 3:10
  language: pt
  reason: As in the Lisbon printing.
  find: de sua ress
  replace: da sua ress
- { in: bible:Philipp 3:18, language: pt, reason: Misprint., find: 'dizia, (', replace: dizia ( }
- in: bible:Philipp 3:19
  language: pt
  reason: As in the Lisbon printing.
  find: para a confusão
  replace: para confusão
- { in: bible:Philipp 3:20, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Philipp 3:21, language: pt, reason: Misprint., find: O qual, replace: o qual }
- { in: bible:Philipp 4:5, language: pt, reason: Misprint., find: O Senhor, replace: o Senhor }
- in: bible:Philipp 4:6
  language: pt
  reason: Misprint.
  find: graças sejam
  replace: graças, sejam
- in: bible:Philipp 4:9
  language: pt
  reason: As in the Lisbon printing.
  find: ' também'
  replace: ''
- { in: bible:Tit 2:11, language: pt, reason: Misprint., find: homens., replace: 'homens,' }
- in: bible:Tit 2:12
  language: pt
  reason: Misprint.
  find: Ensinando-nos
  replace: ensinando-nos
- { in: bible:Tit 2:12, language: pt, reason: Misprint., find: piamente., replace: 'piamente,' }
- in: bible:Tit 2:12
  language: pt
  reason: Misprint.
  find: que renunciando
  replace: que, renunciando
- in: bible:Tit 2:13
  language: pt
  reason: Misprint.
  find: Aguardando
  replace: aguardando
- { in: bible:Tit 2:13, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Tit 2:14, language: pt, reason: Misprint., find: Que, replace: que }
- in: bible:Tit 3:4
  language: pt
  reason: As in the Lisbon printing.
  find: e a humanidade do Salvador nosso Deus
  replace: do Salvador nosso Deus, e o seu amor para com os homens
- in: bible:Tit 3:5
  language: pt
  reason: Misprint.
  find: regeneração
  replace: regeneração e renovação
- { in: bible:Tit 3:5, language: pt, reason: Misprint., find: Santo., replace: 'Santo,' }
- { in: bible:Tit 3:6, language: pt, reason: Misprint., find: O qual, replace: o qual }
