- { in: bible:Act 1:1, language: pt, reason: Misprint., find: ensinar., replace: 'ensinar,' }
- { in: bible:Act 1:2, language: pt, reason: Misprint., find: Até, replace: até }
- in: bible:Act 1:2
  language: pt
  reason: As in the Lisbon printing.
  find: que ascendeu ao Céu, depois de ter dado
  replace: que, dando
- in: bible:Act 1:2
  language: pt
  reason: The word now misleads in Brazil.
  find: elegeu.
  replace: elegeu, foi elevado ao alto.
- { in: bible:Act 1:4, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:Act 1:4, language: pt, reason: Misprint., find: na minha, replace: da minha }
- in: bible:Act 1:7
  language: pt
  reason: As in the Lisbon printing.
  find: para vós saber já os tempos;
  replace: da vossa conta saber os tempos,
- { in: bible:Act 1:7, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:Act 1:9, language: pt, reason: Misprint., find: isto;, replace: 'isto,' }
- { in: bible:Act 1:10, language: pt, reason: Misprint., find: brancas., replace: 'brancas,' }
- { in: bible:Act 1:11, language: pt, reason: Misprint., find: Os quais, replace: os quais }
- in: bible:Act 1:11
  language: pt
  reason: A gloss.
  find: que, separando-se de vós foi assunto
  replace: que dentre vós foi elevado
- in: bible:Act 1:19
  language: pt
  reason: The word now misleads in Brazil.
  find: sucesso
  replace: fato
- { in: bible:Act 1:21, language: pt, reason: Misprint., find: 'Jesus:', replace: 'Jesus,' }
- { in: bible:Act 1:22, language: pt, reason: Misprint., find: Começando, replace: começando }
- in: bible:Act 1:22
  language: pt
  reason: The word now misleads in Brazil.
  find: assunto acima
  replace: elevado
- in: bible:Act 1:26
  language: pt
  reason: As in the Lisbon printing.
  find: deitaram
  replace: lançaram
- in: bible:Act 2:6
  language: pt
  reason: The word now misleads in Brazil.
  find: tanto que correu
  replace: logo que soou
- { in: bible:Act 2:10, language: pt, reason: Misprint., find: Roma., replace: 'Roma,' }
- in: bible:Act 2:10
  language: pt
  reason: A gloss.
  find: várias partes
  replace: as partes
- in: bible:Act 2:10
  language: pt
  reason: The word now misleads in Brazil.
  find: comarcã a
  replace: vizinha de
- { in: bible:Act 2:11, language: pt, reason: Misprint., find: Também, replace: também }
- in: bible:Act 2:11
  language: pt
  reason: Misprint.
  find: judeus, prosélitos
  replace: judeus e prosélitos
- in: bible:Act 2:11
  language: pt
  reason: A gloss.
  find: todos os temos
  replace: nós os temos
- { in: bible:Act 2:14, language: pt, reason: Misprint., find: Pedro em, replace: 'Pedro, em' }
- in: bible:Act 2:15
  language: pt
  reason: The word now misleads in Brazil.
  find: cuidais
  replace: pensais
- { in: bible:Act 2:19, language: pt, reason: Old spelling., find: em baixo, replace: embaixo }
- in: bible:Act 2:19
  language: pt
  reason: The word now misleads in Brazil.
  find: fumo
  replace: fumaça
- in: bible:Act 2:20
  language: pt
  reason: Misses the Latin.
  find: ilustre
  replace: manifesto
- { in: bible:Act 3:1, language: pt, reason: Misprint., find: da Noa, replace: de Noa }
- in: bible:Act 3:1
  language: pt
  reason: Misses the Latin.
  find: iam ao
  replace: subiam ao
- in: bible:Act 3:2
  language: pt
  reason: The word now misleads in Brazil.
  find: Especiosa
  replace: Formosa
- in: bible:Act 3:6
  language: pt
  reason: As in the Lisbon printing.
  find: isto te
  replace: isso te
- in: bible:Act 3:7
  language: pt
  reason: The word now misleads in Brazil.
  find: ponto
  replace: instante
- in: bible:Act 3:10
  language: pt
  reason: The word now misleads in Brazil.
  find: Especiosa
  replace: Formosa
- { in: bible:Act 3:13, language: pt, reason: Misprint., find: seu filho, replace: seu Filho }
- { in: bible:Act 3:13, language: pt, reason: Misprint., find: 'que, se', replace: que se }
- in: bible:Act 3:13
  language: pt
  reason: Misprint.
  find: pais glorificou
  replace: pais, glorificou
- { in: bible:Act 3:13, language: pt, reason: A gloss., find: vós sem dúvida, replace: vós }
- { in: bible:Act 3:15, language: pt, reason: A gloss., find: E assim, replace: E }
- in: bible:Act 3:17
  language: pt
  reason: Misses the Latin.
  find: magistrados
  replace: príncipes
- in: bible:Act 3:19
  language: pt
  reason: Misses the Latin.
  find: vos sejam perdoados
  replace: sejam apagados
- in: bible:Act 4:10
  language: pt
  reason: Misprint.
  find: a quem Deus
  replace: a quem vós crucificastes, a quem Deus
- in: bible:Act 4:10
  language: pt
  reason: Misprint.
  find: de Nosso Senhor
  replace: de nosso Senhor
- in: bible:Act 4:10
  language: pt
  reason: A gloss.
  find: no tal nome que digo, é
  replace: nesse nome é
- { in: bible:Act 4:10, language: pt, reason: A gloss., find: vós já são, replace: vós curado }
- in: bible:Act 4:11
  language: pt
  reason: Misses the Latin.
  find: vós que a edificastes, e que se tornou como o vértice
  replace: vós, os construtores, que foi posta por cabeça
- in: bible:Act 5:12
  language: pt
  reason: Misprint.
  find: milagres, e
  replace: milagres e
- in: bible:Act 5:12
  language: pt
  reason: The word now misleads in Brazil.
  find: a plebe
  replace: o povo
- in: bible:Act 5:14
  language: pt
  reason: Misprint.
  find: homens, e mulheres,
  replace: homens e mulheres
- { in: bible:Act 5:14, language: pt, reason: Misprint., find: Senhor., replace: 'Senhor,' }
- { in: bible:Act 5:15, language: pt, reason: Misprint., find: De maneira, replace: de maneira }
- { in: bible:Act 5:15, language: pt, reason: Misprint., find: alguns, replace: algum }
- in: bible:Act 5:15
  language: pt
  reason: The word now misleads in Brazil.
  find: sequer
  replace: ao menos
- in: bible:Act 5:16
  language: pt
  reason: The word now misleads in Brazil.
  find: Assim mesmo concorriam
  replace: Também acorriam
- in: bible:Act 5:16
  language: pt
  reason: The word now misleads in Brazil.
  find: vexados dos
  replace: atormentados pelos
- { in: bible:Act 6:9, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- { in: bible:Act 6:10, language: pt, reason: A gloss., find: nele falava, replace: falava }
- in: bible:Act 7:54
  language: pt
  reason: Old spelling.
  find: dentro nos
  replace: dentro dos
- in: bible:Act 7:54
  language: pt
  reason: Misses the Latin.
  find: enraiveciam-se
  replace: dilaceravam-se
- in: bible:Act 7:56
  language: pt
  reason: A gloss.
  find: a ele com fúria
  replace: contra ele
- in: bible:Act 7:57
  language: pt
  reason: As in the Lisbon printing.
  find: apedrejaram
  replace: apedrejavam
- in: bible:Act 7:57
  language: pt
  reason: The word now misleads in Brazil.
  find: os seus vestidos
  replace: as suas vestes
- in: bible:Act 7:58
  language: pt
  reason: A gloss.
  find: invocava a Jesus, e
  replace: invocava e
- in: bible:Act 8:6
  language: pt
  reason: Misses the Latin.
  find: com um mesmo ardor
  replace: unanimemente
- { in: bible:Act 8:26, language: pt, reason: Misprint., find: à Gaza, replace: a Gaza }
- in: bible:Act 8:26
  language: pt
  reason: The word now misleads in Brazil.
  find: contra o meio-dia em direitura
  replace: para o sul,
- in: bible:Act 8:26
  language: pt
  reason: Misses the Latin.
  find: que vai de
  replace: que desce de
- { in: bible:Act 8:28, language: pt, reason: A gloss., find: voltava já, replace: voltava }
- { in: bible:Act 8:29, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- in: bible:Act 8:31
  language: pt
  reason: The word now misleads in Brazil.
  find: montasse
  replace: subisse
- in: bible:Act 8:34
  language: pt
  reason: Misses the Latin.
  find: quem disse
  replace: quem diz
- in: bible:Act 8:39
  language: pt
  reason: The word now misleads in Brazil.
  find: tanto que
  replace: logo que
- in: bible:Act 8:39
  language: pt
  reason: The word now misleads in Brazil.
  find: prazer
  replace: alegria
- in: bible:Act 9:1
  language: pt
  reason: Misprint.
  find: sacerdotes.
  replace: sacerdotes,
- { in: bible:Act 9:2, language: pt, reason: Misprint., find: E lhe, replace: e lhe }
- { in: bible:Act 9:2, language: pt, reason: Misprint., find: Sinagogas, replace: sinagogas }
- in: bible:Act 9:2
  language: pt
  reason: The word now misleads in Brazil.
  find: desta profissão
  replace: deste caminho
- { in: bible:Act 9:3, language: pt, reason: Misprint., find: fátivel, replace: factível }
- in: bible:Act 9:3
  language: pt
  reason: Misses the Latin.
  find: cercou ali
  replace: cercou de resplendor
- in: bible:Act 9:7
  language: pt
  reason: Misprint.
  find: que convém
  replace: que te convém
- { in: bible:Act 9:7, language: pt, reason: A gloss., find: A esse tempo, replace: 'Ora,' }
- in: bible:Act 9:10
  language: pt
  reason: As in the Lisbon printing.
  find: Ele acudiu
  replace: E ele acudiu
- in: bible:Act 9:11
  language: pt
  reason: Misses the Latin.
  find: ao bairro que se chama Direito
  replace: à rua que se chama Direita
- in: bible:Act 9:14
  language: pt
  reason: As in the Lisbon printing.
  find: prender todos
  replace: prender a todos
- in: bible:Act 9:18
  language: pt
  reason: The word now misleads in Brazil.
  find: ponto
  replace: instante
- { in: bible:Act 9:20, language: pt, reason: Misprint., find: Sinagogas, replace: sinagogas }
- { in: bible:Act 9:22, language: pt, reason: Misprint., find: Damasco;, replace: 'Damasco,' }
- in: bible:Act 9:22
  language: pt
  reason: The word now misleads in Brazil.
  find: esforçava
  replace: fortalecia
- in: bible:Act 10:34
  language: pt
  reason: Misprint.
  find: Pedro abrindo
  replace: Pedro, abrindo
- { in: bible:Act 10:38, language: pt, reason: Misprint., find: 'ele,', replace: ele. }
- in: bible:Act 10:38
  language: pt
  reason: A gloss.
  find: sabeis que a Palavra mencionada é Jesus
  replace: a respeito de Jesus
- in: bible:Act 10:40
  language: pt
  reason: Misses the Latin.
  find: quis
  replace: concedeu
- in: bible:Act 10:46
  language: pt
  reason: A gloss.
  find: diversas línguas
  replace: línguas
- { in: bible:Act 12:4, language: pt, reason: Misprint., find: Tendo-os, replace: Tendo-o }
- { in: bible:Act 12:5, language: pt, reason: Misprint., find: igreja, replace: Igreja }
- in: bible:Act 12:5
  language: pt
  reason: A gloss.
  find: prisão a bom recado
  replace: prisão
- in: bible:Act 12:6
  language: pt
  reason: The word now misleads in Brazil.
  find: liado
  replace: atado
- in: bible:Act 12:10
  language: pt
  reason: A gloss.
  find: caminharam juntos
  replace: caminharam
- in: bible:Act 12:11
  language: pt
  reason: Misprint.
  find: Pedro entrando
  replace: Pedro, entrando
- in: bible:Act 13:1
  language: pt
  reason: A gloss.
  find: vários profetas
  replace: profetas
- in: bible:Act 13:2
  language: pt
  reason: Misses the Latin.
  find: ofereciam o sacrifício
  replace: ministravam
- in: bible:Act 13:31
  language: pt
  reason: Misses the Latin.
  find: vindo
  replace: subido
- { in: bible:Act 17:22, language: pt, reason: A gloss., find: tudo e por tudo, replace: tudo }
- in: bible:Act 17:22
  language: pt
  reason: Misses the Latin.
  find: um pouco excessivos no culto da vossa religião
  replace: como que demasiado supersticiosos
- in: bible:Act 17:23
  language: pt
  reason: The word now misleads in Brazil.
  find: se achava esta letra
  replace: estava escrito
- in: bible:Act 17:23
  language: pt
  reason: A gloss.
  find: aquele Deus que
  replace: aquele que
- { in: bible:Act 17:23, language: pt, reason: A gloss., find: é de fato, replace: é }
- in: bible:Act 17:24
  language: pt
  reason: Misses the Latin.
  find: pelos homens.
  replace: por mãos,
- { in: bible:Act 17:25, language: pt, reason: Misprint., find: Nem, replace: nem }
- in: bible:Act 17:25
  language: pt
  reason: Misses the Latin.
  find: criatura
  replace: coisa
- in: bible:Act 17:26
  language: pt
  reason: The word now misleads in Brazil.
  find: assinando
  replace: determinando
- in: bible:Act 17:29
  language: pt
  reason: The word now misleads in Brazil.
  find: indústria
  replace: engenho
- in: bible:Act 17:30
  language: pt
  reason: The word now misleads in Brazil.
  find: dissimulando por certo
  replace: não levando em conta
- in: bible:Act 17:31
  language: pt
  reason: A gloss.
  find: destinou para juiz
  replace: destinou
- in: bible:Act 17:34
  language: pt
  reason: Misprint.
  find: areopagita
  replace: Areopagita
- in: bible:Act 19:1
  language: pt
  reason: Misprint.
  find: Discípulos
  replace: discípulos
- in: bible:Act 19:1
  language: pt
  reason: A gloss.
  find: províncias da Ásia
  replace: províncias
- in: bible:Act 19:2
  language: pt
  reason: A gloss.
  find: recebestes já
  replace: recebestes
- { in: bible:Act 19:4, language: pt, reason: Misprint., find: 'Jesus:', replace: Jesus. }
- in: bible:Act 19:5
  language: pt
  reason: As in the Lisbon printing.
  find: Ouvindo
  replace: Ouvido
- in: bible:Act 19:6
  language: pt
  reason: A gloss.
  find: diversas línguas
  replace: línguas
- in: bible:Act 19:7
  language: pt
  reason: Misses the Latin.
  find: algumas doze pessoas
  replace: uns doze homens
- { in: bible:Act 19:8, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
