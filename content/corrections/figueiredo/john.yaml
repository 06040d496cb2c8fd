- { in: bible:Ioann 1:10, language: pt, reason: Misprint., find: por ele e, replace: 'por ele, e' }
- { in: bible:Ioann 1:12, language: pt, reason: Misprint., find: Deus aos, replace: 'Deus, aos' }
- in: bible:Ioann 1:14
  language: pt
  reason: Misprint.
  find: a sua glória, a sua glória
  replace: a sua glória, glória
- in: bible:Ioann 1:14
  language: pt
  reason: A gloss.
  find: de Filho unigênito
  replace: do Unigênito
- in: bible:Ioann 1:21
  language: pt
  reason: Misses the Latin.
  find: Pois quem és logo?
  replace: Pois quê?
- in: bible:Ioann 1:22
  language: pt
  reason: Misprint.
  find: Disseram então
  replace: Disseram-lhe então
- in: bible:Ioann 1:22
  language: pt
  reason: An old usage, now misread.
  find: tu logo
  replace: tu pois
- in: bible:Ioann 1:25
  language: pt
  reason: An old usage, now misread.
  find: batizas logo
  replace: batizas pois
- { in: bible:Ioann 1:26, language: pt, reason: Misses the Latin., find: esteve, replace: está }
- in: bible:Ioann 1:28
  language: pt
  reason: Old grammar.
  find: coisas passaram
  replace: coisas se passaram
- in: bible:Ioann 1:31
  language: pt
  reason: Misses the Latin.
  find: ser conhecido
  replace: ser manifestado
- { in: bible:Ioann 1:34, language: pt, reason: Misprint., find: do que, replace: de que }
- in: bible:Ioann 1:38
  language: pt
  reason: The word now misleads in Brazil.
  find: assistes
  replace: moras
- in: bible:Ioann 1:39
  language: pt
  reason: The word now misleads in Brazil.
  find: assistia
  replace: morava
- in: bible:Ioann 2:2
  language: pt
  reason: The word now misleads in Brazil.
  find: o noivado
  replace: as bodas
- in: bible:Ioann 2:4
  language: pt
  reason: As in the Lisbon printing.
  find: importa isso
  replace: me vai
- in: bible:Ioann 2:4
  language: pt
  reason: As in the Lisbon printing.
  find: a vós
  replace: a ti nisso
- { in: bible:Ioann 2:7, language: pt, reason: Misprint., find: acima, replace: cima }
- in: bible:Ioann 2:8
  language: pt
  reason: Misprint.
  find: Arquitriclino
  replace: arquitriclino
- in: bible:Ioann 2:9
  language: pt
  reason: Misprint.
  find: Arquitriclino
  replace: arquitriclino
- in: bible:Ioann 2:9
  language: pt
  reason: Misses the Latin.
  find: donde lhe viera
  replace: donde era
- in: bible:Ioann 2:9
  language: pt
  reason: An old usage, now misread.
  find: tanto que
  replace: assim que
- in: bible:Ioann 2:10
  language: pt
  reason: Misprint.
  find: lhe apresenta
  replace: lhes apresenta
- in: bible:Ioann 2:10
  language: pt
  reason: A gloss.
  find: já os convidados têm
  replace: já têm
- in: bible:Ioann 2:11
  language: pt
  reason: As in the Lisbon printing.
  find: Por esse
  replace: Por este
- in: bible:Ioann 2:11
  language: pt
  reason: Misses the Latin.
  find: assim fez que se conhecesse
  replace: manifestou
- in: bible:Ioann 2:13
  language: pt
  reason: Misses the Latin.
  find: foi logo Jesus para
  replace: subiu Jesus a
- { in: bible:Ioann 2:14, language: pt, reason: Old spelling., find: Templo, replace: templo }
- in: bible:Ioann 2:14
  language: pt
  reason: Misses the Latin.
  find: a muitos vendendo
  replace: os que vendiam
- { in: bible:Ioann 2:15, language: pt, reason: Old spelling., find: Templo, replace: templo }
- in: bible:Ioann 2:16
  language: pt
  reason: The word now misleads.
  find: negociação
  replace: negócio
- in: bible:Ioann 2:17
  language: pt
  reason: Now coarse in Brazil.
  find: comeu
  replace: devorou
- in: bible:Ioann 2:18
  language: pt
  reason: A gloss.
  find: milagre nos fazes tu, para mostrares que tens autoridade para
  replace: sinal nos mostras tu, para
- { in: bible:Ioann 2:19, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Ioann 2:20, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Ioann 2:21, language: pt, reason: Misprint., find: Templo, replace: templo }
- { in: bible:Ioann 2:22, language: pt, reason: Misprint., find: 'dito:', replace: dito. }
- in: bible:Ioann 2:22
  language: pt
  reason: An old usage, now misread.
  find: Assim que depois
  replace: Assim, depois
- { in: bible:Ioann 2:23, language: pt, reason: A gloss., find: festa solene, replace: festa }
- { in: bible:Ioann 2:24, language: pt, reason: Misprint., find: todos., replace: 'todos,' }
- { in: bible:Ioann 2:25, language: pt, reason: Misprint., find: E porque, replace: e porque }
- in: bible:Ioann 3:1
  language: pt
  reason: As in the Lisbon printing.
  find: um dos chefes dos
  replace: senhor entre os
- in: bible:Ioann 3:9
  language: pt
  reason: As in the Lisbon printing.
  find: isso
  replace: isto
- { in: bible:Ioann 3:11, language: pt, reason: Misprint., find: contudo, replace: com tudo }
- in: bible:Ioann 3:17
  language: pt
  reason: Misses the Latin.
  find: condenar
  replace: julgar
- in: bible:Ioann 3:18
  language: pt
  reason: Misses the Latin.
  find: é condenado
  replace: é julgado
- in: bible:Ioann 3:18
  language: pt
  reason: Misses the Latin.
  find: está condenado
  replace: está julgado
- in: bible:Ioann 3:19
  language: pt
  reason: Misses the Latin.
  find: a causa desta condenação é
  replace: o juízo é este
- in: bible:Ioann 3:20
  language: pt
  reason: The word now misleads in Brazil.
  find: aborrece
  replace: odeia
- in: bible:Ioann 3:21
  language: pt
  reason: Misses the Latin.
  find: obra verdade
  replace: pratica a verdade
- in: bible:Ioann 4:6
  language: pt
  reason: A gloss.
  find: havia um poço, chamado a
  replace: estava a
- { in: bible:Ioann 4:10, language: pt, reason: Misprint., find: 'viva:', replace: viva. }
- in: bible:Ioann 4:10
  language: pt
  reason: Misses the Latin.
  find: certamente
  replace: talvez
- in: bible:Ioann 4:11
  language: pt
  reason: Misses the Latin.
  find: onde tens
  replace: donde tens
- in: bible:Ioann 4:11
  language: pt
  reason: An old usage, now misread.
  find: logo
  replace: pois
- in: bible:Ioann 4:17
  language: pt
  reason: Misprint.
  find: disseste, não
  replace: 'disseste: Não'
- in: bible:Ioann 4:21
  language: pt
  reason: Misses the Latin.
  find: é chegada
  replace: vem
- in: bible:Ioann 4:23
  language: pt
  reason: Misses the Latin.
  find: quer também
  replace: procura também
- { in: bible:Ioann 4:40, language: pt, reason: A gloss., find: ali com eles, replace: ali }
- in: bible:Ioann 4:41
  language: pt
  reason: Misses the Latin.
  find: pelo ouvirem falar
  replace: por causa da sua palavra
- in: bible:Ioann 4:47
  language: pt
  reason: As in the Lisbon printing.
  find: tinha vindo
  replace: vinha
- in: bible:Ioann 4:47
  language: pt
  reason: Misprint.
  find: rogou-o que
  replace: rogou-lhe que
- in: bible:Ioann 4:47
  language: pt
  reason: Misses the Latin.
  find: viesse a sua casa
  replace: descesse para
- in: bible:Ioann 4:49
  language: pt
  reason: Misses the Latin.
  find: vem antes
  replace: desce antes
- in: bible:Ioann 4:51
  language: pt
  reason: Misses the Latin.
  find: andando
  replace: descendo
- in: bible:Ioann 5:2
  language: pt
  reason: As in the Lisbon printing.
  find: a piscina probática
  replace: o tanque das ovelhas
- in: bible:Ioann 5:2
  language: pt
  reason: As in the Lisbon printing.
  find: a qual
  replace: o qual
- { in: bible:Ioann 5:3, language: pt, reason: Misprint., find: Neste, replace: Nestes }
- { in: bible:Ioann 5:7, language: pt, reason: Misses the Latin., find: entra, replace: desce }
- { in: bible:Ioann 5:14, language: pt, reason: Old spelling., find: Templo, replace: templo }
- in: bible:Ioann 5:29
  language: pt
  reason: Misses the Latin.
  find: ressuscitados para a condenação
  replace: para a ressurreição do juízo
- in: bible:Ioann 6:5
  language: pt
  reason: A gloss.
  find: pão, de que estes necessitam para comer
  replace: pão, para que estes comam
- in: bible:Ioann 6:6
  language: pt
  reason: Misprint.
  find: para experimentar
  replace: para o experimentar
- in: bible:Ioann 6:7
  language: pt
  reason: Misprint.
  find: lhe bastam
  replace: lhes bastam
- in: bible:Ioann 6:9
  language: pt
  reason: A gloss.
  find: é para se repartir entre
  replace: é entre
- in: bible:Ioann 6:10
  language: pt
  reason: As in the Lisbon printing.
  find: Havia muita erva naquele lugar
  replace: E havia naquele lugar muito feno
- in: bible:Ioann 6:10
  language: pt
  reason: A gloss.
  find: assentaram a comer, em número de
  replace: assentaram, em número de perto de
- in: bible:Ioann 6:11
  language: pt
  reason: The word now misleads in Brazil.
  find: assim mesmo
  replace: igualmente
- in: bible:Ioann 6:15
  language: pt
  reason: Misses the Latin.
  find: tornou-se a retirar
  replace: fugiu outra vez
- in: bible:Ioann 6:37
  language: pt
  reason: As in the Lisbon printing.
  find: meu Pai
  replace: o Pai
- in: bible:Ioann 6:39
  language: pt
  reason: As in the Lisbon printing.
  find: essa
  replace: esta
- { in: bible:Ioann 6:45, language: pt, reason: A gloss., find: Assim que todo, replace: Todo }
- in: bible:Ioann 6:50
  language: pt
  reason: Misses the Latin.
  find: Aqui está
  replace: Este é
- in: bible:Ioann 6:52
  language: pt
  reason: The word now misleads.
  find: qualquer
  replace: alguém
- in: bible:Ioann 6:52
  language: pt
  reason: Misses the Latin.
  find: para ser a
  replace: para a
- in: bible:Ioann 6:58
  language: pt
  reason: As in the Lisbon printing.
  find: se alimenta com a minha carne
  replace: me come a mim
- in: bible:Ioann 6:59
  language: pt
  reason: Misses the Latin.
  find: Aqui está
  replace: Este é
- { in: bible:Ioann 7:6, language: pt, reason: Misprint., find: Disse-lhe, replace: Disse-lhes }
- in: bible:Ioann 7:7
  language: pt
  reason: The word now misleads in Brazil.
  find: aborrecer
  replace: odiar
- in: bible:Ioann 7:7
  language: pt
  reason: The word now misleads in Brazil.
  find: me aborrece
  replace: me odeia
- in: bible:Ioann 7:13
  language: pt
  reason: Misses the Latin.
  find: ousava falar
  replace: falava
- { in: bible:Ioann 7:14, language: pt, reason: Old spelling., find: Templo, replace: templo }
- in: bible:Ioann 7:14
  language: pt
  reason: Misses the Latin.
  find: entrou Jesus no
  replace: subiu Jesus ao
- { in: bible:Ioann 7:22, language: pt, reason: Misprint., find: (Se bem, replace: (se bem }
- in: bible:Ioann 7:22
  language: pt
  reason: Misses the Latin.
  find: Vós contudo
  replace: Por isso
- in: bible:Ioann 7:23
  language: pt
  reason: Misprint.
  find: Moisés vos ordenou
  replace: Moisés, recebe um homem
- in: bible:Ioann 7:25
  language: pt
  reason: As in the Lisbon printing.
  find: o tal
  replace: o
- in: bible:Ioann 7:27
  language: pt
  reason: Misprint.
  find: E do Cristo
  replace: e do Cristo
- in: bible:Ioann 7:28
  language: pt
  reason: Misprint.
  find: 'não conheceis:'
  replace: não conheceis.
- in: bible:Ioann 7:32
  language: pt
  reason: The word now misleads in Brazil.
  find: quadrilheiros
  replace: guardas
- in: bible:Ioann 7:35
  language: pt
  reason: Misprint.
  find: este e que
  replace: este, que
- in: bible:Ioann 7:36
  language: pt
  reason: A gloss.
  find: ele nos disse
  replace: ele disse
- { in: bible:Ioann 8:3, language: pt, reason: Misprint., find: meio., replace: 'meio,' }
- { in: bible:Ioann 8:4, language: pt, reason: Misprint., find: E lhe, replace: e lhe }
- in: bible:Ioann 8:5
  language: pt
  reason: An old usage, now misread.
  find: logo
  replace: pois
- in: bible:Ioann 8:10
  language: pt
  reason: As in the Lisbon printing.
  find: ergueu-se Jesus, e
  replace: erguendo-se Jesus,
- in: bible:Ioann 8:11
  language: pt
  reason: Old spelling.
  find: tão pouco
  replace: tampouco
- in: bible:Ioann 8:11
  language: pt
  reason: Misprint.
  find: 'Senhor: então'
  replace: Senhor. Então
- in: bible:Ioann 8:12
  language: pt
  reason: The word now misleads in Brazil.
  find: o lume
  replace: a luz
- in: bible:Ioann 8:14
  language: pt
  reason: Misprint.
  find: disse-lhe
  replace: disse-lhes
- in: bible:Ioann 8:18
  language: pt
  reason: Misses the Latin.
  find: meu Pai
  replace: o Pai
- in: bible:Ioann 8:19
  language: pt
  reason: Misses the Latin.
  find: certamente
  replace: talvez
- in: bible:Ioann 8:23
  language: pt
  reason: As in the Lisbon printing.
  find: mundo, e eu
  replace: mundo, eu
- in: bible:Ioann 8:24
  language: pt
  reason: Misses the Latin.
  find: em quem eu
  replace: que eu
- in: bible:Ioann 8:26
  language: pt
  reason: Misses the Latin.
  find: vos dizer, e de que vos condenar
  replace: dizer e julgar de vós
- in: bible:Ioann 8:26
  language: pt
  reason: Misses the Latin.
  find: aprendi
  replace: ouvi
- in: bible:Ioann 8:28
  language: pt
  reason: Misses the Latin.
  find: quem eu
  replace: que eu
- in: bible:Ioann 8:50
  language: pt
  reason: Misses the Latin.
  find: fará justiça
  replace: julgará
- in: bible:Ioann 8:56
  language: pt
  reason: Now coarse in Brazil.
  find: gozo
  replace: alegria
- in: bible:Ioann 8:56
  language: pt
  reason: Misses the Latin.
  find: desejou ansiosamente
  replace: exultou por
- in: bible:Ioann 8:58
  language: pt
  reason: Misses the Latin.
  find: sou eu
  replace: eu sou
- in: bible:Ioann 8:59
  language: pt
  reason: Misprint.
  find: Mas Jesus
  replace: mas Jesus
- { in: bible:Ioann 8:59, language: pt, reason: Old spelling., find: Templo, replace: templo }
- in: bible:Ioann 8:59
  language: pt
  reason: The word now misleads in Brazil.
  find: encobriu-se
  replace: escondeu-se
- in: bible:Ioann 9:2
  language: pt
  reason: Misses the Latin.
  find: que pecado fez este, ou fizeram
  replace: quem pecou, este ou
- in: bible:Ioann 9:4
  language: pt
  reason: Now coarse in Brazil.
  find: pode obrar
  replace: pode trabalhar
- in: bible:Ioann 9:5
  language: pt
  reason: The word now misleads in Brazil.
  find: Eu entretanto que
  replace: Enquanto
- in: bible:Ioann 9:7
  language: pt
  reason: As in the Lisbon printing.
  find: na piscina
  replace: no tanque
- in: bible:Ioann 9:16
  language: pt
  reason: As in the Lisbon printing.
  find: Esse
  replace: Este
- { in: bible:Ioann 9:16, language: pt, reason: Misprint., find: e havia, replace: E havia }
- in: bible:Ioann 9:19
  language: pt
  reason: As in the Lisbon printing.
  find: É esse
  replace: É este
- { in: bible:Ioann 9:22, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- { in: bible:Ioann 9:26, language: pt, reason: Misprint., find: Qué, replace: Que }
- in: bible:Ioann 9:34
  language: pt
  reason: Misses the Latin.
  find: desde o ventre de tua mãe todo és pecado
  replace: nasceste todo em pecados
- in: bible:Ioann 9:34
  language: pt
  reason: Misses the Latin.
  find: és o que nos queres ensinar
  replace: nos ensinas
- in: bible:Ioann 10:4
  language: pt
  reason: Misprint.
  find: não conhecem
  replace: conhecem
- in: bible:Ioann 10:6
  language: pt
  reason: As in the Lisbon printing.
  find: E Jesus
  replace: Jesus
- in: bible:Ioann 10:10
  language: pt
  reason: The word now misleads in Brazil.
  find: perder
  replace: destruir
- in: bible:Ioann 10:13
  language: pt
  reason: The word now misleads in Brazil.
  find: tocam
  replace: importam
- in: bible:Ioann 10:15
  language: pt
  reason: Misses the Latin.
  find: como meu Pai
  replace: como o Pai
- in: bible:Ioann 10:15
  language: pt
  reason: Misses the Latin.
  find: 'a meu Pai: e ponho'
  replace: 'o Pai: e dou'
- in: bible:Ioann 10:16
  language: pt
  reason: As in the Lisbon printing.
  find: um aprisco
  replace: um rebanho
- { in: bible:Ioann 10:23, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Ioann 10:25, language: pt, reason: Misprint., find: Meu Pai, replace: meu Pai }
- in: bible:Ioann 10:29
  language: pt
  reason: Misses the Latin.
  find: ninguém as pode
  replace: ninguém o pode
- in: bible:Ioann 10:32
  language: pt
  reason: A gloss.
  find: que fiz em virtude
  replace: da parte
- in: bible:Ioann 10:32
  language: pt
  reason: Misses the Latin.
  find: quereis vós apedrejar
  replace: apedrejais
- in: bible:Ioann 10:36
  language: pt
  reason: Old spelling.
  find: porque dizeis
  replace: por que dizeis
- in: bible:Ioann 10:38
  language: pt
  reason: The word now misleads in Brazil.
  find: e quando não
  replace: ainda que não
- in: bible:Ioann 10:38
  language: pt
  reason: Old grammar.
  find: crede as
  replace: crede nas
- in: bible:Ioann 11:1
  language: pt
  reason: The word now misleads in Brazil.
  find: assistiam
  replace: moravam
- { in: bible:Ioann 11:5, language: pt, reason: Misprint., find: 'Lázaro:', replace: Lázaro. }
- in: bible:Ioann 11:6
  language: pt
  reason: An old usage, now misread.
  find: Tanto que
  replace: Assim que
- in: bible:Ioann 11:10
  language: pt
  reason: Misses the Latin.
  find: lhe falta a luz
  replace: não há luz nele
- in: bible:Ioann 11:15
  language: pt
  reason: As in the Lisbon printing.
  find: acrediteis
  replace: creiais
- in: bible:Ioann 11:15
  language: pt
  reason: The word now misleads in Brazil.
  find: folgo
  replace: alegro-me
- in: bible:Ioann 11:18
  language: pt
  reason: Misses the Latin.
  find: em distância de Jerusalém, perto de
  replace: perto de Jerusalém, a uns
- { in: bible:Ioann 11:20, language: pt, reason: Misprint., find: E Maria, replace: e Maria }
- in: bible:Ioann 11:20
  language: pt
  reason: Misses the Latin.
  find: ficou
  replace: estava sentada
- in: bible:Ioann 11:20
  language: pt
  reason: An old usage, now misread.
  find: tanto que
  replace: assim que
- in: bible:Ioann 11:24
  language: pt
  reason: A gloss.
  find: ressurreição, que haverá no
  replace: ressurreição, no
- in: bible:Ioann 11:27
  language: pt
  reason: Misses the Latin.
  find: já estou na crença de
  replace: tenho crido
- in: bible:Ioann 11:29
  language: pt
  reason: Misses the Latin.
  find: buscá-lo
  replace: ter com ele
- { in: bible:Ioann 11:31, language: pt, reason: Misprint., find: saído;, replace: 'saído,' }
- in: bible:Ioann 11:31
  language: pt
  reason: The word now misleads in Brazil.
  find: nas suas costas
  replace: atrás dela,
- in: bible:Ioann 11:32
  language: pt
  reason: An old usage, now misread.
  find: tanto que
  replace: assim que
- { in: bible:Ioann 11:33, language: pt, reason: Misprint., find: mesmo., replace: 'mesmo,' }
- in: bible:Ioann 11:33
  language: pt
  reason: The word now misleads in Brazil.
  find: afligira-se
  replace: estremeceu
- in: bible:Ioann 11:33
  language: pt
  reason: An old usage, now misread.
  find: tanto que
  replace: assim que
- in: bible:Ioann 11:34
  language: pt
  reason: Misprint.
  find: E perguntou
  replace: e perguntou
- in: bible:Ioann 11:38
  language: pt
  reason: The word now misleads in Brazil.
  find: bramir
  replace: estremecer
- in: bible:Ioann 11:38
  language: pt
  reason: Misses the Latin.
  find: campa
  replace: pedra
- in: bible:Ioann 11:39
  language: pt
  reason: Misses the Latin.
  find: campa
  replace: pedra
- { in: bible:Ioann 11:41, language: pt, reason: Misprint., find: E Jesus, replace: e Jesus }
- in: bible:Ioann 11:41
  language: pt
  reason: Misses the Latin.
  find: campa
  replace: pedra
- { in: bible:Ioann 11:41, language: pt, reason: Misses the Latin., find: Céu, replace: alto }
- in: bible:Ioann 11:44
  language: pt
  reason: A gloss.
  find: Disse Jesus aos circunstantes
  replace: Disse-lhes Jesus
- { in: bible:Ioann 11:48, language: pt, reason: A gloss., find: assim livre, replace: assim }
- { in: bible:Ioann 11:49, language: pt, reason: Misprint., find: nada., replace: 'nada,' }
- { in: bible:Ioann 11:50, language: pt, reason: Misprint., find: Nem, replace: nem }
- { in: bible:Ioann 11:51, language: pt, reason: Misprint., find: nação., replace: 'nação,' }
- { in: bible:Ioann 11:52, language: pt, reason: Misprint., find: E não, replace: e não }
- in: bible:Ioann 11:52
  language: pt
  reason: Misses the Latin.
  find: num corpo
  replace: num só
- in: bible:Ioann 12:3
  language: pt
  reason: A gloss.
  find: cheia toda a
  replace: cheia a
- in: bible:Ioann 12:10
  language: pt
  reason: The word now misleads in Brazil.
  find: assentaram
  replace: resolveram
- { in: bible:Ioann 12:11, language: pt, reason: Misprint., find: judeus;, replace: 'judeus,' }
- in: bible:Ioann 12:12
  language: pt
  reason: Misprint.
  find: 'Jerusalém:'
  replace: Jerusalém,
- { in: bible:Ioann 12:13, language: pt, reason: Misprint., find: Tomaram, replace: tomaram }
- in: bible:Ioann 12:15
  language: pt
  reason: As in the Lisbon printing.
  find: aqui
  replace: aí
- in: bible:Ioann 12:16
  language: pt
  reason: Misses the Latin.
  find: eles mesmos haviam contribuído para o seu cumprimento
  replace: assim lhe tinham feito
- in: bible:Ioann 12:16
  language: pt
  reason: Misses the Latin.
  find: Não fizeram seus discípulos no princípio reflexão nestas
  replace: No princípio não entenderam seus discípulos estas
- in: bible:Ioann 12:20
  language: pt
  reason: Misses the Latin.
  find: vindo adorar a Deus
  replace: subido para adorar
- { in: bible:Ioann 12:21, language: pt, reason: Misprint., find: 'Jesus:', replace: Jesus. }
- { in: bible:Ioann 12:22, language: pt, reason: Misprint., find: Então, replace: então }
- { in: bible:Ioann 12:24, language: pt, reason: Misprint., find: 'morrer:', replace: 'morrer,' }
- { in: bible:Ioann 12:25, language: pt, reason: Misprint., find: Fica, replace: fica }
- in: bible:Ioann 12:25
  language: pt
  reason: The word now misleads in Brazil.
  find: aborrece
  replace: odeia
- in: bible:Ioann 12:26
  language: pt
  reason: Misprint.
  find: servir meu
  replace: servir, meu
- in: bible:Ioann 12:27
  language: pt
  reason: A gloss.
  find: Agora presentemente
  replace: Agora
- in: bible:Ioann 12:27
  language: pt
  reason: A gloss.
  find: para padecer nesta hora é que eu vim a ela
  replace: para isto é que eu vim a esta hora
- in: bible:Ioann 12:28
  language: pt
  reason: As in the Lisbon printing.
  find: ainda o
  replace: ainda segunda vez o
- { in: bible:Ioann 12:29, language: pt, reason: Old spelling., find: Anjo, replace: anjo }
- in: bible:Ioann 12:34
  language: pt
  reason: An old usage, now misread.
  find: logo
  replace: pois
- in: bible:Ioann 12:35
  language: pt
  reason: As in the Lisbon printing.
  find: por onde
  replace: para onde
- { in: bible:Ioann 13:4, language: pt, reason: Misprint., find: dispôs, replace: depôs }
- in: bible:Ioann 13:5
  language: pt
  reason: Misprint.
  find: e limpar
  replace: e a limpar
- { in: bible:Ioann 13:12, language: pt, reason: Misprint., find: a mesa, replace: à mesa }
- { in: bible:Ioann 13:14, language: pt, reason: Misprint., find: 'outros:', replace: outros. }
- in: bible:Ioann 13:14
  language: pt
  reason: An old usage, now misread.
  find: eu logo sendo
  replace: eu pois, sendo
- in: bible:Ioann 14:2
  language: pt
  reason: The word now misleads in Brazil.
  find: a aparelhar-vos
  replace: preparar-vos
- in: bible:Ioann 14:3
  language: pt
  reason: The word now misleads in Brazil.
  find: aparelhar
  replace: preparar
- in: bible:Ioann 14:4
  language: pt
  reason: The word now misleads in Brazil.
  find: Assim que
  replace: E
- in: bible:Ioann 14:7
  language: pt
  reason: Misses the Latin.
  find: bem cedo
  replace: desde agora
- { in: bible:Ioann 14:9, language: pt, reason: A gloss., find: ' logo', replace: '' }
- in: bible:Ioann 14:10
  language: pt
  reason: Misses the Latin.
  find: Pai, que está
  replace: Pai, que permanece
- { in: bible:Ioann 14:13, language: pt, reason: A gloss., find: vo-lo, replace: o }
- { in: bible:Ioann 14:15, language: pt, reason: Misprint., find: 'amais:', replace: 'amais,' }
- in: bible:Ioann 14:16
  language: pt
  reason: As in the Lisbon printing.
  find: Paráclito
  replace: Consolador
- in: bible:Ioann 14:16
  language: pt
  reason: Misprint.
  find: convosco.
  replace: convosco,
- in: bible:Ioann 14:17
  language: pt
  reason: Misprint.
  find: O espírito
  replace: o Espírito
- { in: bible:Ioann 14:18, language: pt, reason: Misprint., find: e eu hei, replace: eu hei }
- in: bible:Ioann 14:19
  language: pt
  reason: Misses the Latin.
  find: ver-me-eis vós
  replace: vós me vedes
- { in: bible:Ioann 14:24, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:Ioann 14:27, language: pt, reason: Misprint., find: 'dou, e eu', replace: 'dou: eu' }
- in: bible:Ioann 14:28
  language: pt
  reason: The word now misleads in Brazil.
  find: folgar,
  replace: alegrar-vos
- in: bible:Ioann 14:31
  language: pt
  reason: Misprint.
  find: conheça que
  replace: conheça o mundo que
- { in: bible:Ioann 15:4, language: pt, reason: Misprint., find: si mesmo, replace: si mesma }
- in: bible:Ioann 15:9
  language: pt
  reason: Misses the Latin.
  find: meu Pai
  replace: o Pai
- in: bible:Ioann 15:11
  language: pt
  reason: Now coarse in Brazil.
  find: o meu gozo
  replace: a minha alegria
- in: bible:Ioann 15:11
  language: pt
  reason: Now coarse in Brazil.
  find: o vosso gozo seja completo
  replace: a vossa alegria seja completa
- in: bible:Ioann 15:15
  language: pt
  reason: The word now misleads in Brazil.
  find: descobri
  replace: dei a conhecer
- in: bible:Ioann 15:16
  language: pt
  reason: Misses the Latin.
  find: a meu Pai
  replace: ao Pai
- in: bible:Ioann 15:18
  language: pt
  reason: The word now misleads in Brazil.
  find: vos aborrece
  replace: vos odeia
- in: bible:Ioann 15:18
  language: pt
  reason: The word now misleads in Brazil.
  find: aborreceu
  replace: odiou
- in: bible:Ioann 15:19
  language: pt
  reason: The word now misleads in Brazil.
  find: aborrece
  replace: odeia
- in: bible:Ioann 15:21
  language: pt
  reason: A gloss.
  find: todos estes maus tratamentos
  replace: todas estas coisas
- in: bible:Ioann 15:23
  language: pt
  reason: The word now misleads in Brazil.
  find: 'aborrece: aborrece'
  replace: odeia, odeia
- in: bible:Ioann 15:24
  language: pt
  reason: The word now misleads in Brazil.
  find: aborreceram
  replace: odiaram
- in: bible:Ioann 15:25
  language: pt
  reason: The word now misleads in Brazil.
  find: aborrecerão
  replace: odiaram
- { in: bible:Ioann 15:26, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- in: bible:Ioann 16:2
  language: pt
  reason: Misprint.
  find: Sinagogas
  replace: sinagogas
- in: bible:Ioann 16:5
  language: pt
  reason: Misprint.
  find: 'mo pergunta: para'
  replace: 'me pergunta: Para'
- { in: bible:Ioann 16:9, language: pt, reason: Misprint., find: Sim do, replace: 'Sim, do' }
- in: bible:Ioann 16:13
  language: pt
  reason: Misses the Latin.
  find: todas as verdades
  replace: toda a verdade
- { in: bible:Ioann 16:14, language: pt, reason: Misprint., find: vo-lo-á, replace: vo-lo há }
- { in: bible:Ioann 16:16, language: pt, reason: Misprint., find: pouco;, replace: 'pouco,' }
- in: bible:Ioann 16:19
  language: pt
  reason: A gloss.
  find: que é o que vos quis eu significar, quando
  replace: sobre isto que eu
- in: bible:Ioann 16:20
  language: pt
  reason: Now coarse in Brazil.
  find: gozo
  replace: alegria
- in: bible:Ioann 16:21
  language: pt
  reason: As in the Lisbon printing.
  find: 'tem: por'
  replace: tem de
- in: bible:Ioann 16:21
  language: pt
  reason: Now coarse in Brazil.
  find: pare
  replace: dá à luz
- in: bible:Ioann 16:21
  language: pt
  reason: Now coarse in Brazil.
  find: pariu
  replace: deu à luz
- in: bible:Ioann 16:21
  language: pt
  reason: Now coarse in Brazil.
  find: pelo gozo
  replace: pela alegria
- in: bible:Ioann 16:21
  language: pt
  reason: The word now misleads in Brazil.
  find: do aperto
  replace: da angústia
- in: bible:Ioann 16:22
  language: pt
  reason: Now coarse in Brazil.
  find: de gozo
  replace: de alegria
- in: bible:Ioann 16:22
  language: pt
  reason: Now coarse in Brazil.
  find: o vosso gozo ninguém vo-lo
  replace: a vossa alegria ninguém vo-la
- { in: bible:Ioann 16:23, language: pt, reason: Misprint., find: vo-la-á, replace: vo-la há }
- in: bible:Ioann 16:23
  language: pt
  reason: Misses the Latin.
  find: a meu Pai
  replace: ao Pai
- in: bible:Ioann 16:24
  language: pt
  reason: Now coarse in Brazil.
  find: o vosso gozo seja completo
  replace: a vossa alegria seja completa
- in: bible:Ioann 16:25
  language: pt
  reason: Misses the Latin.
  find: Está chegado
  replace: Vem
- in: bible:Ioann 17:2
  language: pt
  reason: Misses the Latin.
  find: todos os homens
  replace: toda a carne
- in: bible:Ioann 17:5
  language: pt
  reason: Misses the Latin.
  find: em ti mesmo
  replace: junto de ti mesmo
- in: bible:Ioann 17:5
  language: pt
  reason: Misses the Latin.
  find: tive em ti
  replace: tive junto de ti
- in: bible:Ioann 17:8
  language: pt
  reason: Misprint.
  find: 'enviaste:'
  replace: enviaste.
- in: bible:Ioann 17:13
  language: pt
  reason: Now coarse in Brazil.
  find: do meu gozo
  replace: da minha alegria
- in: bible:Ioann 18:3
  language: pt
  reason: The word now misleads in Brazil.
  find: quadrilheiros
  replace: guardas
- in: bible:Ioann 18:6
  language: pt
  reason: An old usage, now misread.
  find: Tanto pois que
  replace: Quando pois
- { in: bible:Ioann 18:9, language: pt, reason: Misprint., find: destes, replace: deste }
- in: bible:Ioann 18:12
  language: pt
  reason: The word now misleads in Brazil.
  find: quadrilheiros
  replace: guardas
- in: bible:Ioann 18:14
  language: pt
  reason: Misprint.
  find: 'conselho: De'
  replace: conselho de
- in: bible:Ioann 18:16
  language: pt
  reason: Misses the Latin.
  find: e esta fez
  replace: e fez
- in: bible:Ioann 18:17
  language: pt
  reason: As in the Lisbon printing.
  find: porteira pois, que era escrava
  replace: escrava pois, que era porteira
- in: bible:Ioann 18:18
  language: pt
  reason: The word now misleads in Brazil.
  find: quadrilheiros
  replace: guardas
- in: bible:Ioann 18:19
  language: pt
  reason: Misses the Latin.
  find: que discípulos tinha, e qual era
  replace: os seus discípulos, e sobre
- { in: bible:Ioann 18:20, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- { in: bible:Ioann 18:20, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Ioann 18:21, language: pt, reason: Misprint., find: Ei-los, replace: ei-los }
- in: bible:Ioann 18:21
  language: pt
  reason: Misses the Latin.
  find: ensinei
  replace: disse
- { in: bible:Ioann 18:22, language: pt, reason: Misprint., find: Jesus;, replace: 'Jesus,' }
- in: bible:Ioann 18:22
  language: pt
  reason: The word now misleads in Brazil.
  find: quadrilheiros
  replace: guardas
- in: bible:Ioann 18:25
  language: pt
  reason: A gloss.
  find: aquentando-se ainda
  replace: aquentando-se
- { in: bible:Ioann 18:36, language: pt, reason: Misprint., find: se meu, replace: se o meu }
- in: bible:Ioann 18:39
  language: pt
  reason: An old usage, now misread.
  find: logo
  replace: pois
- in: bible:Ioann 18:40
  language: pt
  reason: A gloss.
  find: Não queremos solto a
  replace: Não a
- in: bible:Ioann 19:3
  language: pt
  reason: Misses the Latin.
  find: Deus te salve
  replace: Salve
- in: bible:Ioann 19:5
  language: pt
  reason: The word now misleads in Brazil.
  find: um vestido
  replace: um manto
- in: bible:Ioann 19:6
  language: pt
  reason: Misprint.
  find: outros, crucificai
  replace: outros, e crucificai
- in: bible:Ioann 19:9
  language: pt
  reason: Misprint.
  find: mas Jesus
  replace: Mas Jesus
- in: bible:Ioann 19:13
  language: pt
  reason: Misprint.
  find: Litostrotos
  replace: Litóstrotos
- in: bible:Ioann 19:13
  language: pt
  reason: Misses the Latin.
  find: vozes
  replace: palavras
- { in: bible:Ioann 19:21, language: pt, reason: Misprint., find: mas o que, replace: mas que }
- { in: bible:Ioann 19:24, language: pt, reason: Misprint., find: quem há, replace: quem a há }
- in: bible:Ioann 19:24
  language: pt
  reason: The word now misleads in Brazil.
  find: meus vestidos
  replace: minhas vestes
- { in: bible:Ioann 19:25, language: pt, reason: Misprint., find: e irmã, replace: e a irmã }
- { in: bible:Ioann 19:25, language: pt, reason: Old spelling., find: Cruz, replace: cruz }
- in: bible:Ioann 19:26
  language: pt
  reason: Misprint.
  find: visto sua
  replace: visto a sua
- in: bible:Ioann 19:28
  language: pt
  reason: Misprint. A gloss.
  find: uma palavra, que ainda restava das Escritura
  replace: a Escritura
- in: bible:Ioann 19:29
  language: pt
  reason: Misprint.
  find: soldados ensopavam
  replace: soldados, ensopada
- in: bible:Ioann 19:29
  language: pt
  reason: Misprint.
  find: hissopo lha
  replace: hissopo, lha
- { in: bible:Ioann 19:33, language: pt, reason: Misprint., find: pernas., replace: 'pernas,' }
- { in: bible:Ioann 19:34, language: pt, reason: Misprint., find: Mas um, replace: mas um }
- in: bible:Ioann 19:38
  language: pt
  reason: Misprint.
  find: que era por
  replace: que oculto por
- { in: bible:Ioann 19:39, language: pt, reason: Misprint., find: áloes, replace: aloés }
- in: bible:Ioann 19:39
  language: pt
  reason: The word now misleads in Brazil.
  find: composição
  replace: mistura
- in: bible:Ioann 19:40
  language: pt
  reason: A gloss.
  find: lençóis depois de embalsamado com
  replace: lençóis com
- in: bible:Ioann 20:1
  language: pt
  reason: Misses the Latin.
  find: campa
  replace: pedra
- in: bible:Ioann 20:5
  language: pt
  reason: A gloss.
  find: postos no chão mas
  replace: ali postos, mas
- in: bible:Ioann 20:6
  language: pt
  reason: A gloss.
  find: postos no chão
  replace: ali postos
- in: bible:Ioann 20:11
  language: pt
  reason: Misses the Latin.
  find: ver o
  replace: dentro do
- in: bible:Ioann 20:14
  language: pt
  reason: Misses the Latin.
  find: olhou
  replace: voltou-se
- in: bible:Ioann 20:15
  language: pt
  reason: Misprint.
  find: choras?
  replace: choras? A quem buscas?
- { in: bible:Ioann 20:17, language: pt, reason: Misprint., find: Mas vai, replace: mas vai }
- in: bible:Ioann 20:17
  language: pt
  reason: Misses the Latin.
  find: dize-lhes que vou
  replace: 'dize-lhes: Subo'
- { in: bible:Ioann 20:22, language: pt, reason: Misprint., find: E disse, replace: e disse }
- { in: bible:Ioann 20:22, language: pt, reason: Misprint., find: Recebi, replace: Recebei }
- in: bible:Ioann 20:23
  language: pt
  reason: Misses the Latin.
  find: ser-lhes-ão eles perdoados
  replace: são-lhes perdoados
- in: bible:Ioann 20:23
  language: pt
  reason: Misses the Latin.
  find: ser-lhes-ão eles retidos
  replace: são-lhes retidos
- in: bible:Ioann 20:26
  language: pt
  reason: Old grammar, now misread.
  find: às portas
  replace: a portas
- { in: bible:Ioann 20:31, language: pt, reason: Misprint., find: filho, replace: Filho }
- in: bible:Ioann 20:31
  language: pt
  reason: A gloss.
  find: crendo-o assim
  replace: crendo
- in: bible:Ioann 21:4
  language: pt
  reason: The word now misleads in Brazil.
  find: ribeira
  replace: praia
- in: bible:Ioann 21:5
  language: pt
  reason: Misprint.
  find: Responderam-lhes
  replace: Responderam-lhe
- in: bible:Ioann 21:6
  language: pt
  reason: Misprint.
  find: acima que
  replace: acima, que
- in: bible:Ioann 21:8
  language: pt
  reason: Misprint.
  find: 'barca: (Porque'
  replace: barca (porque
- in: bible:Ioann 21:8
  language: pt
  reason: An old usage, now misread.
  find: obra de
  replace: cerca de
- in: bible:Ioann 21:9
  language: pt
  reason: An old usage, now misread.
  find: tanto que
  replace: assim que
- in: bible:Ioann 21:12
  language: pt
  reason: The word now misleads in Brazil.
  find: jantai
  replace: almoçai
- in: bible:Ioann 21:13
  language: pt
  reason: The word now misleads in Brazil.
  find: assim mesmo do
  replace: igualmente o
- in: bible:Ioann 21:15
  language: pt
  reason: As in the Lisbon printing.
  find: Ele respondeu
  replace: Ele lhe respondeu
- in: bible:Ioann 21:15
  language: pt
  reason: As in the Lisbon printing.
  find: que te amo
  replace: que eu te amo
- in: bible:Ioann 21:16
  language: pt
  reason: As in the Lisbon printing.
  find: Ele respondeu
  replace: Ele lhe respondeu
- in: bible:Ioann 21:21
  language: pt
  reason: Misprint.
  find: é este que?
  replace: e este quê?
- in: bible:Ioann 21:21
  language: pt
  reason: Old grammar.
  find: Assim que como
  replace: Assim que
