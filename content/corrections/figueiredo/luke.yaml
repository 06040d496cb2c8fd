- in: bible:Luc 1:5
  language: pt
  reason: As in the Lisbon printing.
  find: tempos
  replace: tempo
- in: bible:Luc 1:5
  language: pt
  reason: Misses the Latin.
  find: da família
  replace: das filhas
- in: bible:Luc 1:12
  language: pt
  reason: A gloss.
  find: todo turbado, e foi grande o temor que
  replace: turbado, e o temor
- in: bible:Luc 1:13
  language: pt
  reason: Misprint.
  find: temas Zacarias
  replace: temas, Zacarias
- in: bible:Luc 1:13
  language: pt
  reason: As in the Lisbon printing.
  find: nome João
  replace: nome de João
- in: bible:Luc 1:13
  language: pt
  reason: Now coarse in Brazil.
  find: parirá
  replace: dará à luz
- in: bible:Luc 1:14
  language: pt
  reason: The word now misleads.
  find: gosto
  replace: júbilo
- in: bible:Luc 1:17
  language: pt
  reason: Misses the Latin.
  find: reunir
  replace: converter
- in: bible:Luc 1:17
  language: pt
  reason: The word now misleads.
  find: reduzir os
  replace: os
- { in: bible:Luc 1:26, language: pt, reason: Misprint., find: Nazaré., replace: 'Nazaré,' }
- { in: bible:Luc 1:27, language: pt, reason: Misprint., find: A uma, replace: a uma }
- { in: bible:Luc 1:28, language: pt, reason: Misprint., find: O Senhor, replace: o Senhor }
- in: bible:Luc 1:28
  language: pt
  reason: The word now misleads.
  find: benta
  replace: bendita
- in: bible:Luc 1:29
  language: pt
  reason: As in the Lisbon printing.
  find: quando
  replace: como
- in: bible:Luc 1:36
  language: pt
  reason: Misses the Latin.
  find: Que aí tens
  replace: E aí tens
- in: bible:Luc 1:36
  language: pt
  reason: Misses the Latin.
  find: que até
  replace: que também
- in: bible:Luc 1:40
  language: pt
  reason: As in the Lisbon printing.
  find: na casa
  replace: em casa
- in: bible:Luc 1:41
  language: pt
  reason: The word now misleads.
  find: tanto que
  replace: assim que
- in: bible:Luc 1:42
  language: pt
  reason: The word now misleads.
  find: Benta
  replace: Bendita
- in: bible:Luc 1:42
  language: pt
  reason: The word now misleads.
  find: bento
  replace: bendito
- in: bible:Luc 1:43
  language: pt
  reason: A gloss.
  find: a mim esta dita
  replace: me vem isto
- in: bible:Luc 1:43
  language: pt
  reason: Misses the Latin.
  find: visitar-me a que é mãe
  replace: a mim a mãe
- in: bible:Luc 1:44
  language: pt
  reason: The word now misleads.
  find: prazer
  replace: alegria
- { in: bible:Luc 1:46, language: pt, reason: Misprint., find: “A minha, replace: A minha }
- in: bible:Luc 1:46
  language: pt
  reason: As in the Lisbon printing.
  find: glorifica o
  replace: engrandece ao
- { in: bible:Luc 1:47, language: pt, reason: Misprint., find: “E o, replace: E o }
- in: bible:Luc 1:47
  language: pt
  reason: Misses the Latin.
  find: se alegrou por extremo
  replace: exultou
- { in: bible:Luc 1:48, language: pt, reason: Misprint., find: “Por ele, replace: Por ele }
- in: bible:Luc 1:48
  language: pt
  reason: The word now misleads.
  find: baixeza
  replace: humildade
- { in: bible:Luc 1:49, language: pt, reason: Misprint., find: “Porque, replace: Porque }
- { in: bible:Luc 1:49, language: pt, reason: Misprint., find: Santo, replace: santo }
- { in: bible:Luc 1:50, language: pt, reason: Misprint., find: “E a, replace: E a }
- in: bible:Luc 1:58
  language: pt
  reason: Misses the Latin.
  find: assinalado
  replace: engrandecido
- in: bible:Luc 1:59
  language: pt
  reason: Misprint.
  find: pai Zacarias
  replace: pai, Zacarias
- in: bible:Luc 1:61
  language: pt
  reason: The word now misleads.
  find: geração
  replace: parentela
- in: bible:Luc 1:65
  language: pt
  reason: Misses the Latin.
  find: maravilhas
  replace: coisas
- in: bible:Luc 2:1
  language: pt
  reason: The word now misleads.
  find: alistado
  replace: recenseado
- in: bible:Luc 2:2
  language: pt
  reason: As in the Lisbon printing.
  find: recenseamento
  replace: alistamento
- in: bible:Luc 2:3
  language: pt
  reason: The word now misleads.
  find: alistar-se
  replace: recensear-se
- in: bible:Luc 2:4
  language: pt
  reason: Misses the Latin.
  find: se chamava
  replace: se chama
- in: bible:Luc 2:5
  language: pt
  reason: The word now misleads.
  find: alistar
  replace: recensear
- in: bible:Luc 2:5
  language: pt
  reason: The word now misleads.
  find: pejada
  replace: grávida
- { in: bible:Luc 2:7, language: pt, reason: Misprint., find: luz a seu, replace: luz o seu }
- in: bible:Luc 2:8
  language: pt
  reason: Old spelling.
  find: revesavam
  replace: revezavam
- in: bible:Luc 2:9
  language: pt
  reason: As in the Lisbon printing.
  find: com uma luz divina
  replace: a claridade de Deus
- in: bible:Luc 2:10
  language: pt
  reason: Now coarse in Brazil.
  find: um grande gozo
  replace: uma grande alegria
- in: bible:Luc 2:12
  language: pt
  reason: Misses the Latin.
  find: que vo-lo fará conhecer
  replace: para vós
- { in: bible:Luc 2:13, language: pt, reason: A gloss., find: ' numerosa', replace: '' }
- in: bible:Luc 2:15
  language: pt
  reason: As in the Lisbon printing.
  find: falaram
  replace: falavam
- { in: bible:Luc 2:17, language: pt, reason: A gloss., find: a verdade do que, replace: o que }
- in: bible:Luc 2:19
  language: pt
  reason: Misses the Latin.
  find: conferindo lá no fundo do seu coração umas com outras
  replace: meditando-as no seu coração
- { in: bible:Luc 2:21, language: pt, reason: Misprint., find: 'menino:', replace: 'menino,' }
- { in: bible:Luc 2:21, language: pt, reason: A gloss., find: ' de sua mãe', replace: '' }
- in: bible:Luc 2:23
  language: pt
  reason: Misses the Latin.
  find: filho macho, que for primogênito, será
  replace: varão que abrir o seio materno será chamado
- in: bible:Luc 2:25
  language: pt
  reason: The word now misleads.
  find: timorato
  replace: temente a Deus
- in: bible:Luc 2:27
  language: pt
  reason: Misses the Latin.
  find: por espírito
  replace: pelo Espírito
- in: bible:Luc 2:27
  language: pt
  reason: A gloss.
  find: cumprirem com o preceito, segundo o costume da lei por ele
  replace: fazerem por ele segundo o costume da lei
- in: bible:Luc 2:28
  language: pt
  reason: Misses the Latin.
  find: louvou
  replace: bendisse
- { in: bible:Luc 2:30, language: pt, reason: Misprint., find: deste., replace: 'deste,' }
- { in: bible:Luc 2:31, language: pt, reason: Misprint., find: O qual, replace: o qual }
- in: bible:Luc 2:32
  language: pt
  reason: The word now misleads.
  find: lume para ser revelado
  replace: luz para ser revelada
- in: bible:Luc 2:33
  language: pt
  reason: Misprint.
  find: dele diziam
  replace: dele se diziam
- in: bible:Luc 2:34
  language: pt
  reason: Misses the Latin.
  find: o alvo, a que atire a contradição
  replace: sinal de contradição
- in: bible:Luc 2:35
  language: pt
  reason: Misses the Latin.
  find: que muitos terão escondidos nos
  replace: de muitos
- in: bible:Luc 2:35
  language: pt
  reason: The word now misleads.
  find: mesma alma
  replace: própria alma
- { in: bible:Luc 2:38, language: pt, reason: Misses the Latin., find: ocasião, replace: hora }
- { in: bible:Luc 2:43, language: pt, reason: A gloss., find: ' que ela durava', replace: '' }
- in: bible:Luc 2:43
  language: pt
  reason: An old usage, now misread.
  find: advertissem
  replace: percebessem
- in: bible:Luc 2:48
  language: pt
  reason: The word now misleads.
  find: usaste
  replace: fizeste
- { in: bible:Luc 2:49, language: pt, reason: A gloss., find: do serviço de, replace: de }
- in: bible:Luc 2:51
  language: pt
  reason: As in the Lisbon printing.
  find: obedecia-lhes
  replace: estava à obediência deles
- { in: bible:Luc 3:3, language: pt, reason: Misprint., find: pecados., replace: 'pecados,' }
- in: bible:Luc 3:3
  language: pt
  reason: The word now misleads.
  find: foi discorrendo
  replace: veio
- { in: bible:Luc 3:4, language: pt, reason: Misprint., find: Como, replace: como }
- in: bible:Luc 3:4
  language: pt
  reason: The word now misleads.
  find: Aparelhai
  replace: Preparai
- in: bible:Luc 3:5
  language: pt
  reason: Misses the Latin.
  find: cabeço será arrasado
  replace: outeiro será abaixado
- in: bible:Luc 3:6
  language: pt
  reason: Misses the Latin.
  find: todo o homem
  replace: toda a carne
- { in: bible:Luc 4:28, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- { in: bible:Luc 4:38, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- in: bible:Luc 4:38
  language: pt
  reason: Misses the Latin.
  find: que se compadecesse dela
  replace: por ela
- in: bible:Luc 4:39
  language: pt
  reason: The word now misleads.
  find: pôs preceito
  replace: deu ordem
- { in: bible:Luc 4:41, language: pt, reason: Misprint., find: saiam, replace: saíam }
- in: bible:Luc 4:41
  language: pt
  reason: Misses the Latin.
  find: 'tal dissessem: que sabiam que ele mesmo'
  replace: 'falassem: porque sabiam que ele'
- { in: bible:Luc 4:44, language: pt, reason: Misprint., find: Sinagogas, replace: sinagogas }
- { in: bible:Luc 5:5, language: pt, reason: Misprint., find: Palavra, replace: palavra }
- in: bible:Luc 5:8
  language: pt
  reason: Misses the Latin.
  find: aos pés
  replace: aos joelhos
- in: bible:Luc 5:11
  language: pt
  reason: Misprint.
  find: à terra as
  replace: a terra com as
- in: bible:Luc 5:17
  language: pt
  reason: As in the Lisbon printing.
  find: operava
  replace: estava pronta
- in: bible:Luc 5:19
  language: pt
  reason: As in the Lisbon printing.
  find: pelas lages desceram-no com o
  replace: levantando as telhas, deitaram-no abaixo no mesmo
- in: bible:Luc 5:21
  language: pt
  reason: The word now misleads.
  find: discorrer lá consigo
  replace: pensar
- in: bible:Luc 5:23
  language: pt
  reason: Misprint.
  find: fácil dizer
  replace: fácil, dizer
- in: bible:Luc 5:24
  language: pt
  reason: A speech begins after this colon.
  find: a ti te
  replace: A ti te
- { in: bible:Luc 6:6, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- in: bible:Luc 6:11
  language: pt
  reason: Misses the Latin.
  find: furor
  replace: insensatez
- { in: bible:Luc 6:14, language: pt, reason: Misprint., find: João;, replace: 'João,' }
- { in: bible:Luc 6:15, language: pt, reason: Misprint., find: Zelador., replace: 'Zelador,' }
- { in: bible:Luc 6:16, language: pt, reason: Misprint., find: E Judas, replace: e Judas }
- { in: bible:Luc 6:17, language: pt, reason: Misprint., find: Sidônia., replace: 'Sidônia,' }
- { in: bible:Luc 6:18, language: pt, reason: Misprint., find: Que tinham, replace: que tinham }
- in: bible:Luc 6:18
  language: pt
  reason: The word now misleads.
  find: vexados dos
  replace: atormentados pelos
- in: bible:Luc 6:18
  language: pt
  reason: The word now misleads.
  find: concorrido
  replace: vindo
- in: bible:Luc 6:22
  language: pt
  reason: The word now misleads.
  find: aborrecerem
  replace: odiarem
- in: bible:Luc 6:23
  language: pt
  reason: The word now misleads.
  find: Folgai
  replace: Alegrai-vos
- in: bible:Luc 6:38
  language: pt
  reason: Misses the Latin.
  find: e bem cheia, e bem acalcada, e bem acogulada
  replace: e calcada, e sacudida, e transbordante
- { in: bible:Luc 6:38, language: pt, reason: A gloss., find: ' para os outros', replace: '' }
- { in: bible:Luc 6:39, language: pt, reason: Misprint., find: pôs-lhe, replace: pôs-lhes }
- in: bible:Luc 6:39
  language: pt
  reason: Misses the Latin.
  find: no barranco
  replace: na cova
- in: bible:Luc 6:41
  language: pt
  reason: The word now misleads.
  find: uma aresta
  replace: um argueiro
- in: bible:Luc 6:42
  language: pt
  reason: Misprint.
  find: aresta. Quando
  replace: aresta, quando
- in: bible:Luc 6:42
  language: pt
  reason: The word now misleads.
  find: tirar a aresta
  replace: tirar o argueiro
- { in: bible:Luc 7:12, language: pt, reason: A gloss., find: ' a sepultar', replace: '' }
- { in: bible:Luc 7:12, language: pt, reason: A gloss., find: já era, replace: era }
- in: bible:Luc 7:14
  language: pt
  reason: A gloss.
  find: Pararam logo
  replace: E pararam
- in: bible:Luc 7:14
  language: pt
  reason: Misses the Latin.
  find: te mando
  replace: te digo
- in: bible:Luc 7:37
  language: pt
  reason: Misses the Latin.
  find: no mesmo tempo
  replace: eis que
- in: bible:Luc 7:39
  language: pt
  reason: A gloss.
  find: ', fazendo este discurso'
  replace: ''
- in: bible:Luc 7:41
  language: pt
  reason: The word now misleads.
  find: dinheiros
  replace: denários
- in: bible:Luc 7:44
  language: pt
  reason: As in the Lisbon printing.
  find: essa
  replace: esta
- in: bible:Luc 7:49
  language: pt
  reason: Misses the Latin.
  find: comiam ali
  replace: estavam com ele à mesa
- in: bible:Luc 8:4
  language: pt
  reason: The word now misleads.
  find: por semelhança
  replace: por parábola
- in: bible:Luc 8:6
  language: pt
  reason: Misses the Latin.
  find: pedregulho
  replace: a pedra
- in: bible:Luc 8:7
  language: pt
  reason: As in the Lisbon printing.
  find: E a outra
  replace: E outra
- { in: bible:Luc 8:7, language: pt, reason: A gloss., find: e logo os, replace: e os }
- in: bible:Luc 8:7
  language: pt
  reason: The word now misleads.
  find: afogaram
  replace: sufocaram
- in: bible:Luc 8:12
  language: pt
  reason: The word now misleads.
  find: porque não se
  replace: para que não se
- in: bible:Luc 8:13
  language: pt
  reason: Misses the Latin.
  find: em pedregulho
  replace: sobre a pedra
- in: bible:Luc 8:13
  language: pt
  reason: The word now misleads.
  find: com gosto
  replace: com alegria
- in: bible:Luc 8:15
  language: pt
  reason: Misses the Latin.
  find: e muito são
  replace: e ótimo
- { in: bible:Luc 9:1, language: pt, reason: Misprint., find: demônios;, replace: 'demônios,' }
- { in: bible:Luc 9:2, language: pt, reason: Old spelling., find: Reino, replace: reino }
- in: bible:Luc 10:3
  language: pt
  reason: As in the Lisbon printing.
  find: os lobos
  replace: lobos
- { in: bible:Luc 10:6, language: pt, reason: Old spelling., find: senão, replace: se não }
- in: bible:Luc 10:7
  language: pt
  reason: The word now misleads.
  find: jornal
  replace: salário
- in: bible:Luc 10:8
  language: pt
  reason: As in the Lisbon printing.
  find: apresentar
  replace: puser diante
- { in: bible:Luc 10:9, language: pt, reason: Old spelling., find: Reino, replace: reino }
- in: bible:Luc 10:9
  language: pt
  reason: Misses the Latin.
  find: dir-lhes-eis
  replace: dizei-lhes
- { in: bible:Luc 10:18, language: pt, reason: Misprint., find: satanás, replace: Satanás }
- { in: bible:Luc 10:18, language: pt, reason: Old spelling., find: céu, replace: Céu }
- in: bible:Luc 10:18
  language: pt
  reason: A gloss.
  find: o Senhor lhes
  replace: ele lhes
- in: bible:Luc 10:30
  language: pt
  reason: Misses the Latin.
  find: prosseguindo no mesmo discurso
  replace: tomando a palavra
- in: bible:Luc 10:30
  language: pt
  reason: A gloss.
  find: logo o despojaram do que levava
  replace: também o despojaram
- in: bible:Luc 10:30
  language: pt
  reason: A gloss.
  find: muitas feridas
  replace: feridas
- in: bible:Luc 10:31
  language: pt
  reason: Misses the Latin.
  find: passava
  replace: descia
- in: bible:Luc 10:32
  language: pt
  reason: The word now misleads.
  find: assim mesmo
  replace: do mesmo modo
- { in: bible:Luc 10:37, language: pt, reason: A gloss., find: logo o doutor, replace: ele }
- in: bible:Luc 10:37
  language: pt
  reason: Misses the Latin.
  find: com o tal
  replace: com ele
- in: bible:Luc 10:38
  language: pt
  reason: Misprint.
  find: 'aldeia: uma'
  replace: 'aldeia: e uma'
- in: bible:Luc 10:39
  language: pt
  reason: Misses the Latin.
  find: qual até sentada aos pés do Senhor
  replace: qual também, sentada aos pés do Senhor,
- { in: bible:Luc 10:40, language: pt, reason: A gloss., find: ' diante de Jesus', replace: '' }
- in: bible:Luc 10:40
  language: pt
  reason: The word now misleads.
  find: a ti não se te dá
  replace: não te importa
- in: bible:Luc 10:41
  language: pt
  reason: Misses the Latin.
  find: embaraças com o cuidar em
  replace: perturbas com
- in: bible:Luc 11:14
  language: pt
  reason: As in the Lisbon printing.
  find: ele era
  replace: era ele
- in: bible:Luc 11:14
  language: pt
  reason: The word now misleads.
  find: lançando um
  replace: lançando fora um
- in: bible:Luc 11:15
  language: pt
  reason: A note’s reference was left in the verse.
  find: ' Mt 10, 15.'
  replace: ''
- in: bible:Luc 11:16
  language: pt
  reason: Old grammar, now misread.
  find: pelo tentarem
  replace: para o tentarem
- in: bible:Luc 11:16
  language: pt
  reason: Misses the Latin.
  find: que lhes mostrasse algum prodígio
  replace: um sinal
- { in: bible:Luc 11:17, language: pt, reason: Misprint., find: Reino, replace: reino }
- { in: bible:Luc 11:18, language: pt, reason: Misprint., find: satanás, replace: Satanás }
- in: bible:Luc 11:19
  language: pt
  reason: A note’s reference was left in the verse.
  find: ' Mt 12, 27.'
  replace: ''
- { in: bible:Luc 11:21, language: pt, reason: Old spelling., find: páteo, replace: pátio }
- in: bible:Luc 11:21
  language: pt
  reason: The word now misleads.
  find: valente
  replace: forte
- in: bible:Luc 11:21
  language: pt
  reason: Misses the Latin.
  find: segurança
  replace: paz
- in: bible:Luc 11:22
  language: pt
  reason: A note’s reference was left in the verse.
  find: ' Mt 12, 29.'
  replace: ''
- in: bible:Luc 11:22
  language: pt
  reason: The word now misleads.
  find: valente
  replace: forte
- in: bible:Luc 11:23
  language: pt
  reason: Misses the Latin.
  find: desperdiça
  replace: dispersa
- in: bible:Luc 11:26
  language: pt
  reason: A note’s reference was left in the verse.
  find: ' Mt 12, 43-45.'
  replace: ''
- in: bible:Luc 11:27
  language: pt
  reason: Misses the Latin.
  find: a que foste criado
  replace: que te amamentaram
- in: bible:Luc 11:28
  language: pt
  reason: As in the Lisbon printing.
  find: guardam
  replace: põem por obra
- in: bible:Luc 11:34
  language: pt
  reason: Misses the Latin.
  find: a luz do
  replace: a candeia do
- in: bible:Luc 11:34
  language: pt
  reason: The word now misleads.
  find: lúcido
  replace: luminoso
- in: bible:Luc 11:36
  language: pt
  reason: The word now misleads.
  find: lúcido
  replace: luminoso
- in: bible:Luc 11:36
  language: pt
  reason: The word now misleads.
  find: luzerna
  replace: candeia
- { in: bible:Luc 11:50, language: pt, reason: Misprint., find: mundo., replace: 'mundo,' }
- { in: bible:Luc 11:51, language: pt, reason: Misprint., find: Desde, replace: desde }
- { in: bible:Luc 11:51, language: pt, reason: Old spelling., find: Altar, replace: altar }
- { in: bible:Luc 11:51, language: pt, reason: Old spelling., find: Templo, replace: templo }
- in: bible:Luc 12:3
  language: pt
  reason: The word now misleads.
  find: no gabinete
  replace: nos aposentos
- { in: bible:Luc 12:5, language: pt, reason: Misprint., find: sim eu, replace: 'sim, eu' }
- { in: bible:Luc 12:6, language: pt, reason: Misses the Latin., find: réis, replace: asses }
- { in: bible:Luc 12:32, language: pt, reason: A gloss., find: o seu reino, replace: o reino }
- { in: bible:Luc 12:33, language: pt, reason: Misprint., find: possuis, replace: possuís }
- { in: bible:Luc 12:33, language: pt, reason: Misprint., find: tempo., replace: 'tempo,' }
- in: bible:Luc 12:33
  language: pt
  reason: Misprint.
  find: Provei-vos
  replace: Provede-vos
- in: bible:Luc 12:33
  language: pt
  reason: Misses the Latin.
  find: dai-o em esmolas
  replace: dai esmola
- in: bible:Luc 12:35
  language: pt
  reason: Misses the Latin.
  find: tochas
  replace: lâmpadas
- in: bible:Luc 12:36
  language: pt
  reason: Misprint.
  find: seu Senhor
  replace: seu senhor
- in: bible:Luc 12:40
  language: pt
  reason: The word now misleads.
  find: apercebidos
  replace: preparados
- in: bible:Luc 12:40
  language: pt
  reason: The word now misleads.
  find: cuidais
  replace: pensais
- in: bible:Luc 13:6
  language: pt
  reason: The word now misleads.
  find: semelhança
  replace: parábola
- { in: bible:Luc 13:7, language: pt, reason: A gloss., find: ' pelo pé', replace: '' }
- { in: bible:Luc 13:10, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- in: bible:Luc 13:11
  language: pt
  reason: Misses the Latin.
  find: estava possessa dum espírito, que a tinha doente
  replace: tinha um espírito de enfermidade
- { in: bible:Luc 13:14, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- in: bible:Luc 13:15
  language: pt
  reason: Misses the Latin.
  find: jumento, e não os tira da estrebaria, para os
  replace: jumento da manjedoura, para os
- { in: bible:Luc 13:16, language: pt, reason: Misprint., find: satanás, replace: Satanás }
- in: bible:Luc 13:16
  language: pt
  reason: Misses the Latin.
  find: Por que razão logo se não devia livrar deste cativeiro
  replace: E não se devia livrar deste laço
- { in: bible:Luc 14:1, language: pt, reason: Misprint., find: príncipes, replace: principais }
- in: bible:Luc 14:1
  language: pt
  reason: Misses the Latin.
  find: tomar a sua refeição
  replace: comer pão
- in: bible:Luc 14:3
  language: pt
  reason: A gloss.
  find: ', fazendo esta pergunta'
  replace: ''
- in: bible:Luc 14:5
  language: pt
  reason: A gloss.
  find: ' em dia de sábado, o não tire logo no mesmo dia'
  replace: ', o não tire logo em dia de sábado'
- in: bible:Luc 14:8
  language: pt
  reason: The word now misleads.
  find: autorizada
  replace: honrada
- in: bible:Luc 14:8
  language: pt
  reason: A gloss.
  find: pelo dono da casa
  replace: por ele
- in: bible:Luc 14:10
  language: pt
  reason: Misses the Latin.
  find: senta-te
  replace: sobe
- in: bible:Luc 14:17
  language: pt
  reason: Misses the Latin.
  find: um dos seus servos
  replace: o seu servo
- in: bible:Luc 14:17
  language: pt
  reason: The word now misleads.
  find: aparelhado
  replace: preparado
- in: bible:Luc 14:21
  language: pt
  reason: Misprint.
  find: seu Senhor
  replace: seu senhor
- in: bible:Luc 14:21
  language: pt
  reason: A gloss.
  find: quantos pobres
  replace: os pobres
- { in: bible:Luc 14:21, language: pt, reason: A gloss., find: ' achares', replace: '' }
- { in: bible:Luc 14:22, language: pt, reason: A gloss., find: ' para outros mais', replace: '' }
- { in: bible:Luc 14:23, language: pt, reason: Misprint., find: o Senhor, replace: o senhor }
- in: bible:Luc 14:23
  language: pt
  reason: The word now misleads.
  find: cercos
  replace: cercados
- in: bible:Luc 14:26
  language: pt
  reason: The word now misleads.
  find: aborrece
  replace: odeia
- in: bible:Luc 14:26
  language: pt
  reason: The word now misleads.
  find: mesma vida
  replace: própria vida
- { in: bible:Luc 14:28, language: pt, reason: Misprint., find: acabar., replace: 'acabar,' }
- in: bible:Luc 14:28
  language: pt
  reason: Misses the Latin.
  find: põe primeiro muito de seu vagar
  replace: senta primeiro
- { in: bible:Luc 14:29, language: pt, reason: Misprint., find: Para se, replace: para se }
- in: bible:Luc 14:31
  language: pt
  reason: Misses the Latin.
  find: tome primeiro muito de assento as suas medidas, a ver
  replace: se assente primeiro a considerar
- in: bible:Luc 14:33
  language: pt
  reason: The word now misleads.
  find: dá de mão
  replace: renuncia
- { in: bible:Luc 14:34, language: pt, reason: A gloss., find: que outra coisa, replace: que }
- in: bible:Luc 15:5
  language: pt
  reason: The word now misleads.
  find: gosto
  replace: alegria
- in: bible:Luc 15:6
  language: pt
  reason: As in the Lisbon printing.
  find: à casa chama a seus
  replace: a casa chama aos seus
- in: bible:Luc 15:8
  language: pt
  reason: Misprint.
  find: acende a candeia,
  replace: acenda a candeia, e
- in: bible:Luc 15:8
  language: pt
  reason: The word now misleads.
  find: muito sentido
  replace: diligência
- in: bible:Luc 15:10
  language: pt
  reason: Misses the Latin.
  find: entre os anjos
  replace: diante dos anjos
- in: bible:Luc 15:12
  language: pt
  reason: The word now misleads.
  find: da fazenda
  replace: dos bens
- in: bible:Luc 15:12
  language: pt
  reason: The word now misleads.
  find: ambos a fazenda
  replace: ambos os bens
- in: bible:Luc 15:13
  language: pt
  reason: A gloss.
  find: muito distante num país estranho
  replace: distante
- in: bible:Luc 15:13
  language: pt
  reason: The word now misleads.
  find: toda a sua fazenda
  replace: os seus bens
- in: bible:Luc 15:14
  language: pt
  reason: The word now misleads.
  find: a necessitar
  replace: a passar necessidade
- in: bible:Luc 15:15
  language: pt
  reason: The word now misleads in Brazil.
  find: casal
  replace: sítio
- in: bible:Luc 15:16
  language: pt
  reason: Misses the Latin.
  find: landes
  replace: alfarrobas
- in: bible:Luc 15:17
  language: pt
  reason: The word now misleads.
  find: jornaleiros
  replace: empregados
- in: bible:Luc 15:18
  language: pt
  reason: The word now misleads.
  find: irei buscar a
  replace: irei a
- in: bible:Luc 15:19
  language: pt
  reason: The word now misleads.
  find: jornaleiros
  replace: empregados
- { in: bible:Luc 15:20, language: pt, reason: Misprint., find: viu o seu, replace: viu-o seu }
- in: bible:Luc 15:20
  language: pt
  reason: The word now misleads.
  find: foi buscar a
  replace: foi a
- { in: bible:Luc 15:20, language: pt, reason: A gloss., find: ' para o abraçar', replace: '' }
- in: bible:Luc 15:23
  language: pt
  reason: As in the Lisbon printing.
  find: matai-o
  replace: e matai-o
- in: bible:Luc 15:24
  language: pt
  reason: Misses the Latin.
  find: achou-se
  replace: foi achado
- in: bible:Luc 15:27
  language: pt
  reason: Misses the Latin.
  find: veio com saúde
  replace: o recobrou com saúde
- in: bible:Luc 15:28
  language: pt
  reason: A gloss.
  find: rogá-lo que entrasse
  replace: rogar-lhe
- { in: bible:Luc 15:29, language: pt, reason: Misprint., find: teu e tu, replace: 'teu, e tu' }
- in: bible:Luc 15:29
  language: pt
  reason: As in the Lisbon printing.
  find: para me
  replace: para eu me
- in: bible:Luc 15:30
  language: pt
  reason: As in the Lisbon printing.
  find: o novilho
  replace: um novilho
- in: bible:Luc 15:30
  language: pt
  reason: The word now misleads.
  find: tanto que
  replace: assim que
- in: bible:Luc 15:30
  language: pt
  reason: Misses the Latin.
  find: gastou tudo quanto tinha
  replace: devorou os seus bens
- in: bible:Luc 15:30
  language: pt
  reason: A gloss.
  find: logo lhe mandaste
  replace: mandaste-lhe
- in: bible:Luc 15:31
  language: pt
  reason: As in the Lisbon printing.
  find: o que é meu
  replace: o meu
- in: bible:Luc 15:32
  language: pt
  reason: Misses the Latin.
  find: e festim
  replace: e alegria
- in: bible:Luc 15:32
  language: pt
  reason: Misses the Latin.
  find: achou-se
  replace: foi achado
- in: bible:Luc 16:3
  language: pt
  reason: The word now misleads.
  find: entre si
  replace: consigo
- in: bible:Luc 16:4
  language: pt
  reason: Misses the Latin.
  find: ache quem me recolha em sua casa
  replace: me recebam em suas casas
- { in: bible:Luc 16:6, language: pt, reason: A gloss., find: 'outra de ', replace: '' }
- { in: bible:Luc 16:7, language: pt, reason: Misprint., find: outro. E, replace: 'outro: E' }
- in: bible:Luc 16:8
  language: pt
  reason: Misses the Latin.
  find: obrado como homem de juízo
  replace: agido com prudência
- in: bible:Luc 16:8
  language: pt
  reason: Misses the Latin.
  find: sábios
  replace: prudentes
- in: bible:Luc 16:19
  language: pt
  reason: As in the Lisbon printing.
  find: ' muito'
  replace: ''
- in: bible:Luc 16:19
  language: pt
  reason: The word now misleads.
  find: holanda
  replace: linho fino
- { in: bible:Luc 16:20, language: pt, reason: Misprint., find: porta., replace: 'porta,' }
- in: bible:Luc 16:20
  language: pt
  reason: A gloss.
  find: pobre mendigo
  replace: mendigo
- { in: bible:Luc 16:21, language: pt, reason: Misprint., find: E que, replace: e que }
- { in: bible:Luc 16:25, language: pt, reason: A gloss., find: os teus bens, replace: bens }
- in: bible:Luc 16:25
  language: pt
  reason: Misses the Latin.
  find: 'não teve senão males: por isso'
  replace: 'igualmente males: mas'
- in: bible:Luc 16:28
  language: pt
  reason: As in the Lisbon printing.
  find: que não suceda
  replace: não suceda
- in: bible:Luc 16:31
  language: pt
  reason: Old spelling.
  find: tão pouco
  replace: tampouco
- in: bible:Luc 16:31
  language: pt
  reason: Misses the Latin.
  find: se deixarão persuadir
  replace: crerão
- in: bible:Luc 17:14
  language: pt
  reason: The word now misleads.
  find: Jesus tanto que
  replace: Jesus, assim que
- in: bible:Luc 17:17
  language: pt
  reason: Misses the Latin.
  find: curados
  replace: limpos
- in: bible:Luc 18:11
  language: pt
  reason: As in the Lisbon printing.
  find: são ladrões
  replace: são uns ladrões
- { in: bible:Luc 18:11, language: pt, reason: A gloss., find: meu Deus, replace: ó Deus }
- in: bible:Luc 18:11
  language: pt
  reason: The word now misleads.
  find: os mais homens
  replace: os demais homens
- in: bible:Luc 18:13
  language: pt
  reason: Now coarse in Brazil.
  find: nos peitos
  replace: no peito
- in: bible:Luc 18:13
  language: pt
  reason: Misses the Latin.
  find: ousava
  replace: queria
- { in: bible:Luc 18:13, language: pt, reason: A gloss., find: Meu Deus, replace: Ó Deus }
- in: bible:Luc 18:14
  language: pt
  reason: Misses the Latin.
  find: voltou
  replace: desceu
- { in: bible:Luc 18:31, language: pt, reason: A gloss., find: ' Apóstolos', replace: '' }
- in: bible:Luc 18:31
  language: pt
  reason: Misses the Latin.
  find: aqui vamos para
  replace: que subimos a
- { in: bible:Luc 18:34, language: pt, reason: A gloss., find: os Apóstolos, replace: eles }
- in: bible:Luc 18:34
  language: pt
  reason: Misses the Latin.
  find: penetravam coisa alguma do que
  replace: entendiam o que
- { in: bible:Luc 18:35, language: pt, reason: Misprint., find: à Jericó, replace: a Jericó }
- in: bible:Luc 18:38
  language: pt
  reason: A gloss.
  find: No mesmo tempo se pôs
  replace: E pôs-se
- { in: bible:Luc 18:39, language: pt, reason: Misprint., find: 'ele, cada', replace: ele cada }
- in: bible:Luc 19:2
  language: pt
  reason: Misses the Latin.
  find: vivia nela um homem
  replace: eis um homem
- in: bible:Luc 19:2
  language: pt
  reason: Misses the Latin.
  find: um dos principais entre os
  replace: o chefe dos
- in: bible:Luc 19:8
  language: pt
  reason: Misprint.
  find: 'Senhor: eu'
  replace: Senhor, eu
- in: bible:Luc 19:8
  language: pt
  reason: Misses the Latin.
  find: na presença do Senhor, disse-lhe
  replace: em pé, disse ao Senhor
- in: bible:Luc 19:8
  language: pt
  reason: Misses the Latin.
  find: naquilo em que eu tiver defraudado a alguém, pagar-lho-ei
  replace: se em alguma coisa defraudei a alguém, restituo-lho
- in: bible:Luc 19:12
  language: pt
  reason: A gloss.
  find: muito distante
  replace: distante
- in: bible:Luc 19:14
  language: pt
  reason: The word now misleads.
  find: aborreciam
  replace: odiavam
- in: bible:Luc 19:14
  language: pt
  reason: The word now misleads.
  find: nas suas costas deputados que fizessem este protesto
  replace: atrás dele uma embaixada, dizendo
- { in: bible:Luc 19:17, language: pt, reason: Misprint., find: o Senhor, replace: o senhor }
- in: bible:Luc 19:17
  language: pt
  reason: Misprint.
  find: no pouco serás
  replace: no pouco, serás
- { in: bible:Luc 19:19, language: pt, reason: Misprint., find: o Senhor, replace: o senhor }
- in: bible:Luc 19:20
  language: pt
  reason: Misses the Latin.
  find: o terceiro
  replace: outro
- in: bible:Luc 19:21
  language: pt
  reason: Misses the Latin.
  find: donde não
  replace: o que não
- { in: bible:Luc 19:22, language: pt, reason: Misprint., find: o Senhor, replace: o senhor }
- in: bible:Luc 19:22
  language: pt
  reason: Misses the Latin.
  find: donde não
  replace: o que não
- in: bible:Luc 19:22
  language: pt
  reason: Misses the Latin.
  find: condeno
  replace: julgo
- in: bible:Luc 19:26
  language: pt
  reason: Misses the Latin.
  find: terá mais
  replace: terá em abundância
- in: bible:Luc 19:42
  language: pt
  reason: Misses the Latin.
  find: dia, que agora te foi dado,
  replace: teu dia
- in: bible:Luc 19:42
  language: pt
  reason: Misses the Latin.
  find: por ora
  replace: agora
- in: bible:Luc 19:43
  language: pt
  reason: Misses the Latin.
  find: 'virá um tempo funesto para ti: no qual'
  replace: virão dias sobre ti, em que
- { in: bible:Luc 19:45, language: pt, reason: A gloss., find: todos os que, replace: os que }
- in: bible:Luc 19:46
  language: pt
  reason: Old spelling.
  find: minha Casa
  replace: minha casa
- { in: bible:Luc 19:46, language: pt, reason: Old spelling., find: é Casa, replace: é casa }
- in: bible:Luc 21:11
  language: pt
  reason: Misses the Latin.
  find: espantosas, e grandes sinais do Céu
  replace: espantosas do Céu, e grandes sinais
- { in: bible:Luc 21:12, language: pt, reason: Misprint., find: Sinagogas, replace: sinagogas }
- { in: bible:Luc 21:12, language: pt, reason: Misprint., find: Nome, replace: nome }
- { in: bible:Luc 21:17, language: pt, reason: Misprint., find: Nome, replace: nome }
- in: bible:Luc 21:17
  language: pt
  reason: The word now misleads.
  find: aborrecidos
  replace: odiados
- in: bible:Luc 21:25
  language: pt
  reason: As in the Lisbon printing.
  find: consternações
  replace: consternação
- { in: bible:Luc 21:31, language: pt, reason: Misprint., find: sabeis, replace: sabei }
- { in: bible:Luc 21:31, language: pt, reason: Old spelling., find: Reino, replace: reino }
- { in: bible:Luc 22:16, language: pt, reason: Old spelling., find: Reino, replace: reino }
- { in: bible:Luc 22:18, language: pt, reason: Old spelling., find: Reino, replace: reino }
- in: bible:Luc 22:26
  language: pt
  reason: As in the Lisbon printing.
  find: é maior
  replace: é o maior
- { in: bible:Luc 22:29, language: pt, reason: Misprint., find: mim., replace: 'mim,' }
- { in: bible:Luc 22:29, language: pt, reason: A gloss., find: 'por isso ', replace: '' }
- { in: bible:Luc 22:30, language: pt, reason: Misprint., find: Para que, replace: para que }
- in: bible:Luc 22:41
  language: pt
  reason: The word now misleads.
  find: se arrancou deles obra de
  replace: se apartou deles cerca de
- in: bible:Luc 22:43
  language: pt
  reason: Misses the Latin.
  find: com maior instância
  replace: mais longamente
- in: bible:Luc 22:46
  language: pt
  reason: Old spelling.
  find: Que, vós
  replace: Quê, vós
- in: bible:Luc 22:48
  language: pt
  reason: As in the Lisbon printing.
  find: entregues
  replace: entregas
- in: bible:Luc 22:52
  language: pt
  reason: Misprint.
  find: contra eles
  replace: contra ele
- { in: bible:Luc 22:54, language: pt, reason: Misprint., find: E Pedro, replace: e Pedro }
- in: bible:Luc 22:56
  language: pt
  reason: Misses the Latin.
  find: era da companhia daquele homem
  replace: estava com ele
- in: bible:Luc 22:64
  language: pt
  reason: Now coarse in Brazil.
  find: Adivinha quem é o que te deu
  replace: Adivinha, quem é o que te feriu
- in: bible:Luc 22:69
  language: pt
  reason: Misses the Latin.
  find: depois disto
  replace: desde agora
- in: bible:Luc 23:1
  language: pt
  reason: A gloss.
  find: dos daquele conselho
  replace: deles
- in: bible:Luc 23:5
  language: pt
  reason: Misses the Latin.
  find: ' com a doutrina que prega'
  replace: ', ensinando'
- in: bible:Luc 23:8
  language: pt
  reason: The word now misleads.
  find: folgou
  replace: alegrou-se
- in: bible:Luc 23:10
  language: pt
  reason: The word now misleads.
  find: instância
  replace: insistência
- in: bible:Luc 23:16
  language: pt
  reason: The word now misleads in Brazil.
  find: Soltá-lo-ei logo depois
  replace: Soltá-lo-ei, pois, depois
- in: bible:Luc 23:17
  language: pt
  reason: The word now misleads.
  find: precisado
  replace: obrigado
- in: bible:Luc 23:17
  language: pt
  reason: Misses the Latin.
  find: criminoso
  replace: preso
- in: bible:Luc 23:18
  language: pt
  reason: Misses the Latin.
  find: Por isso
  replace: Mas
- in: bible:Luc 23:20
  language: pt
  reason: A gloss.
  find: falou de novo aos judeus
  replace: falou-lhes de novo
- in: bible:Luc 23:22
  language: pt
  reason: The word now misleads.
  find: irei logo
  replace: irei portanto
- in: bible:Luc 23:25
  language: pt
  reason: Misses the Latin.
  find: permitiu-lhes que fizessem de Jesus o que quisessem
  replace: entregou Jesus à vontade deles
- { in: bible:Luc 23:25, language: pt, reason: A gloss., find: No mesmo tempo, replace: E }
- { in: bible:Luc 23:26, language: pt, reason: Misprint., find: Cruz, replace: cruz }
- in: bible:Luc 23:27
  language: pt
  reason: Now coarse in Brazil.
  find: nos peitos
  replace: no peito
- in: bible:Luc 23:33
  language: pt
  reason: Misprint.
  find: depois chegaram
  replace: depois que chegaram
- { in: bible:Luc 23:33, language: pt, reason: Misprint., find: Calvário;, replace: 'Calvário,' }
- in: bible:Luc 23:34
  language: pt
  reason: The word now misleads.
  find: os seus vestidos, sortearam-nos
  replace: as suas vestes, sortearam-nas
- { in: bible:Luc 23:35, language: pt, reason: A gloss., find: ' dos sacerdotes', replace: '' }
- { in: bible:Luc 23:36, language: pt, reason: A gloss., find: ' a beber', replace: '' }
- { in: bible:Luc 23:40, language: pt, reason: Misprint., find: suplício., replace: suplício? }
- { in: bible:Luc 23:42, language: pt, reason: Misprint., find: 'reino:', replace: reino. }
- in: bible:Luc 23:43
  language: pt
  reason: Misprint.
  find: 'digo: Que hoje'
  replace: digo que hoje
- in: bible:Luc 23:43
  language: pt
  reason: The word now misleads.
  find: serás
  replace: estarás
- in: bible:Luc 23:48
  language: pt
  reason: Now coarse in Brazil.
  find: nos peitos
  replace: no peito
- in: bible:Luc 23:49
  language: pt
  reason: The word now misleads.
  find: que eram do conhecimento
  replace: conhecidos
- { in: bible:Luc 23:49, language: pt, reason: A gloss., find: ' da mesma sorte', replace: '' }
- in: bible:Luc 23:50
  language: pt
  reason: As in the Lisbon printing.
  find: do sanedrim
  replace: senador
- in: bible:Luc 24:15
  language: pt
  reason: The word now misleads.
  find: conferindo
  replace: discutindo
- in: bible:Luc 24:16
  language: pt
  reason: Misses the Latin.
  find: como fechados
  replace: impedidos
- in: bible:Luc 24:17
  language: pt
  reason: As in the Lisbon printing.
  find: com outro
  replace: com o outro
- { in: bible:Luc 24:19, language: pt, reason: Old spelling., find: Que?, replace: Quê? }
- { in: bible:Luc 24:22, language: pt, reason: Misprint., find: sepulcro., replace: 'sepulcro,' }
- in: bible:Luc 24:22
  language: pt
  reason: Misses the Latin.
  find: na alvorada
  replace: antes da alvorada
- { in: bible:Luc 24:23, language: pt, reason: Misprint., find: E não, replace: e não }
- in: bible:Luc 24:27
  language: pt
  reason: A gloss.
  find: discorrendo por todos os outros
  replace: por todos os
- in: bible:Luc 24:30
  language: pt
  reason: Misses the Latin.
  find: Mas o caso foi que
  replace: E aconteceu que
- { in: bible:Luc 24:31, language: pt, reason: Misprint., find: abriam, replace: abriram }
- { in: bible:Luc 24:35, language: pt, reason: A gloss., find: eles os dois, replace: eles }
- in: bible:Luc 24:37
  language: pt
  reason: The word now misleads.
  find: cuidavam
  replace: julgavam
- in: bible:Luc 24:41
  language: pt
  reason: Misses the Latin.
  find: com admiração transportados de gosto
  replace: admirados de alegria
