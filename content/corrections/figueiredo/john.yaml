- { in: bible:Ioann 1:10, language: pt, reason: Misprint., find: por ele e, replace: 'por ele, e' }
- { in: bible:Ioann 1:12, language: pt, reason: Misprint., find: Deus aos, replace: 'Deus, aos' }
- in: bible:Ioann 1:14
  language: pt
  reason: Misprint.
  find: a sua glória, a sua glória
  replace: a sua glória, glória
- in: bible:Ioann 1:21
  language: pt
  reason: As in the Lisbon printing.
  find: quem és
  replace: que és
- in: bible:Ioann 1:22
  language: pt
  reason: Misprint.
  find: Disseram então
  replace: Disseram-lhe então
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
- in: bible:Ioann 2:10
  language: pt
  reason: Misprint.
  find: lhe apresenta
  replace: lhes apresenta
- in: bible:Ioann 2:11
  language: pt
  reason: As in the Lisbon printing.
  find: Por esse
  replace: Por este
- { in: bible:Ioann 2:14, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Ioann 2:15, language: pt, reason: Old spelling., find: Templo, replace: templo }
- in: bible:Ioann 2:17
  language: pt
  reason: Now coarse in Brazil.
  find: comeu
  replace: devorou
- { in: bible:Ioann 2:19, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Ioann 2:20, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Ioann 2:21, language: pt, reason: Misprint., find: Templo, replace: templo }
- { in: bible:Ioann 2:22, language: pt, reason: Misprint., find: 'dito:', replace: dito. }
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
- { in: bible:Ioann 4:10, language: pt, reason: Misprint., find: 'viva:', replace: viva. }
- in: bible:Ioann 4:17
  language: pt
  reason: Misprint.
  find: disseste, não
  replace: 'disseste: Não'
- in: bible:Ioann 4:41
  language: pt
  reason: Old spelling.
  find: pelo ouvirem
  replace: por o ouvirem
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
- { in: bible:Ioann 5:14, language: pt, reason: Old spelling., find: Templo, replace: templo }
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
- in: bible:Ioann 6:10
  language: pt
  reason: As in the Lisbon printing.
  find: Havia muita erva naquele lugar
  replace: E havia naquele lugar muito feno
- in: bible:Ioann 6:10
  language: pt
  reason: As in the Lisbon printing.
  find: em número
  replace: perto em número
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
- in: bible:Ioann 6:58
  language: pt
  reason: As in the Lisbon printing.
  find: se alimenta com a minha carne
  replace: me come a mim
- { in: bible:Ioann 7:6, language: pt, reason: Misprint., find: Disse-lhe, replace: Disse-lhes }
- { in: bible:Ioann 7:14, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Ioann 7:22, language: pt, reason: Misprint., find: (Se bem, replace: (se bem }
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
- { in: bible:Ioann 8:3, language: pt, reason: Misprint., find: meio., replace: 'meio,' }
- { in: bible:Ioann 8:4, language: pt, reason: Misprint., find: E lhe, replace: e lhe }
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
- in: bible:Ioann 8:14
  language: pt
  reason: Misprint.
  find: disse-lhe
  replace: disse-lhes
- in: bible:Ioann 8:23
  language: pt
  reason: As in the Lisbon printing.
  find: mundo, e eu
  replace: mundo, eu
- in: bible:Ioann 8:56
  language: pt
  reason: Now coarse in Brazil.
  find: gozo
  replace: alegria
- { in: bible:Ioann 8:59, language: pt, reason: Misprint., find: Mas Jesus, replace: mas Jesus }
- { in: bible:Ioann 8:59, language: pt, reason: Old spelling., find: Templo, replace: templo }
- in: bible:Ioann 9:4
  language: pt
  reason: Now coarse in Brazil.
  find: pode obrar
  replace: pode trabalhar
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
- in: bible:Ioann 10:16
  language: pt
  reason: As in the Lisbon printing.
  find: um aprisco
  replace: um rebanho
- { in: bible:Ioann 10:23, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Ioann 10:25, language: pt, reason: Misprint., find: Meu Pai, replace: meu Pai }
- in: bible:Ioann 10:36
  language: pt
  reason: Old spelling.
  find: porque dizeis
  replace: por que dizeis
- in: bible:Ioann 11:1
  language: pt
  reason: The word now misleads in Brazil.
  find: assistiam
  replace: moravam
- { in: bible:Ioann 11:5, language: pt, reason: Misprint., find: 'Lázaro:', replace: Lázaro. }
- in: bible:Ioann 11:15
  language: pt
  reason: As in the Lisbon printing.
  find: acrediteis
  replace: creiais
- { in: bible:Ioann 11:20, language: pt, reason: Misprint., find: E Maria, replace: e Maria }
- { in: bible:Ioann 11:31, language: pt, reason: Misprint., find: saído;, replace: 'saído,' }
- in: bible:Ioann 11:33
  language: pt
  reason: As in the Lisbon printing.
  find: afligira-se
  replace: bramiu
- { in: bible:Ioann 11:33, language: pt, reason: Misprint., find: mesmo., replace: 'mesmo,' }
- in: bible:Ioann 11:34
  language: pt
  reason: Misprint.
  find: E perguntou
  replace: e perguntou
- { in: bible:Ioann 11:41, language: pt, reason: Misprint., find: E Jesus, replace: e Jesus }
- { in: bible:Ioann 11:49, language: pt, reason: Misprint., find: nada., replace: 'nada,' }
- { in: bible:Ioann 11:50, language: pt, reason: Misprint., find: Nem, replace: nem }
- { in: bible:Ioann 11:51, language: pt, reason: Misprint., find: nação., replace: 'nação,' }
- { in: bible:Ioann 11:52, language: pt, reason: Misprint., find: E não, replace: e não }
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
- { in: bible:Ioann 12:21, language: pt, reason: Misprint., find: 'Jesus:', replace: Jesus. }
- { in: bible:Ioann 12:22, language: pt, reason: Misprint., find: Então, replace: então }
- { in: bible:Ioann 12:24, language: pt, reason: Misprint., find: 'morrer:', replace: 'morrer,' }
- { in: bible:Ioann 12:25, language: pt, reason: Misprint., find: Fica, replace: fica }
- in: bible:Ioann 12:26
  language: pt
  reason: Misprint.
  find: servir meu
  replace: servir, meu
- in: bible:Ioann 12:28
  language: pt
  reason: As in the Lisbon printing.
  find: ainda o
  replace: ainda segunda vez o
- { in: bible:Ioann 12:29, language: pt, reason: Old spelling., find: Anjo, replace: anjo }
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
- { in: bible:Ioann 14:24, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:Ioann 14:27, language: pt, reason: Misprint., find: 'dou, e eu', replace: 'dou: eu' }
- in: bible:Ioann 14:31
  language: pt
  reason: Misprint.
  find: conheça que
  replace: conheça o mundo que
- { in: bible:Ioann 15:4, language: pt, reason: Misprint., find: si mesmo, replace: si mesma }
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
- in: bible:Ioann 15:25
  language: pt
  reason: Misprint.
  find: aborrecerão
  replace: aborreceram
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
- { in: bible:Ioann 16:14, language: pt, reason: Misprint., find: vo-lo-á, replace: vo-lo há }
- { in: bible:Ioann 16:16, language: pt, reason: Misprint., find: pouco;, replace: 'pouco,' }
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
- in: bible:Ioann 16:24
  language: pt
  reason: Now coarse in Brazil.
  find: o vosso gozo seja completo
  replace: a vossa alegria seja completa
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
- { in: bible:Ioann 18:20, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- { in: bible:Ioann 18:20, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Ioann 18:21, language: pt, reason: Misprint., find: Ei-los, replace: ei-los }
- { in: bible:Ioann 18:22, language: pt, reason: Misprint., find: Jesus;, replace: 'Jesus,' }
- in: bible:Ioann 18:22
  language: pt
  reason: The word now misleads in Brazil.
  find: quadrilheiros
  replace: guardas
- { in: bible:Ioann 18:36, language: pt, reason: Misprint., find: se meu, replace: se o meu }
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
- { in: bible:Ioann 19:21, language: pt, reason: Misprint., find: mas o que, replace: mas que }
- { in: bible:Ioann 19:24, language: pt, reason: Misprint., find: quem há, replace: quem a há }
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
- { in: bible:Ioann 20:5, language: pt, reason: Misprint., find: chão mas, replace: 'chão, mas' }
- in: bible:Ioann 20:15
  language: pt
  reason: Misprint.
  find: choras?
  replace: choras? A quem buscas?
- { in: bible:Ioann 20:17, language: pt, reason: Misprint., find: Mas vai, replace: mas vai }
- { in: bible:Ioann 20:22, language: pt, reason: Misprint., find: E disse, replace: e disse }
- { in: bible:Ioann 20:22, language: pt, reason: Misprint., find: Recebi, replace: Recebei }
- in: bible:Ioann 20:26
  language: pt
  reason: Old grammar, now misread.
  find: às portas
  replace: a portas
- { in: bible:Ioann 20:31, language: pt, reason: Misprint., find: filho, replace: Filho }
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
