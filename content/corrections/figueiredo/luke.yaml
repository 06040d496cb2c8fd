- in: bible:Luc 1:5
  language: pt
  reason: As in the Lisbon printing.
  find: tempos
  replace: tempo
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
- { in: bible:Luc 1:26, language: pt, reason: Misprint., find: Nazaré., replace: 'Nazaré,' }
- { in: bible:Luc 1:27, language: pt, reason: Misprint., find: A uma, replace: a uma }
- { in: bible:Luc 1:28, language: pt, reason: Misprint., find: O Senhor, replace: o Senhor }
- in: bible:Luc 1:29
  language: pt
  reason: As in the Lisbon printing.
  find: quando
  replace: como
- in: bible:Luc 1:40
  language: pt
  reason: As in the Lisbon printing.
  find: na casa
  replace: em casa
- { in: bible:Luc 1:46, language: pt, reason: Misprint., find: “A minha, replace: A minha }
- in: bible:Luc 1:46
  language: pt
  reason: As in the Lisbon printing.
  find: glorifica o
  replace: engrandece ao
- { in: bible:Luc 1:47, language: pt, reason: Misprint., find: “E o, replace: E o }
- { in: bible:Luc 1:48, language: pt, reason: Misprint., find: “Por ele, replace: Por ele }
- { in: bible:Luc 1:49, language: pt, reason: Misprint., find: “Porque, replace: Porque }
- { in: bible:Luc 1:49, language: pt, reason: Misprint., find: Santo, replace: santo }
- { in: bible:Luc 1:50, language: pt, reason: Misprint., find: “E a, replace: E a }
- in: bible:Luc 1:59
  language: pt
  reason: Misprint.
  find: pai Zacarias
  replace: pai, Zacarias
- in: bible:Luc 2:2
  language: pt
  reason: As in the Lisbon printing.
  find: recenseamento
  replace: alistamento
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
- in: bible:Luc 2:15
  language: pt
  reason: As in the Lisbon printing.
  find: falaram
  replace: falavam
- { in: bible:Luc 2:21, language: pt, reason: Misprint., find: 'menino:', replace: 'menino,' }
- { in: bible:Luc 2:30, language: pt, reason: Misprint., find: deste., replace: 'deste,' }
- { in: bible:Luc 2:31, language: pt, reason: Misprint., find: O qual, replace: o qual }
- in: bible:Luc 2:33
  language: pt
  reason: Misprint.
  find: dele diziam
  replace: dele se diziam
- in: bible:Luc 2:51
  language: pt
  reason: As in the Lisbon printing.
  find: obedecia-lhes
  replace: estava à obediência deles
- { in: bible:Luc 3:3, language: pt, reason: Misprint., find: pecados., replace: 'pecados,' }
- { in: bible:Luc 3:4, language: pt, reason: Misprint., find: Como, replace: como }
- { in: bible:Luc 4:28, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- { in: bible:Luc 4:38, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- { in: bible:Luc 4:41, language: pt, reason: Misprint., find: saiam, replace: saíam }
- { in: bible:Luc 4:44, language: pt, reason: Misprint., find: Sinagogas, replace: sinagogas }
- { in: bible:Luc 5:5, language: pt, reason: Misprint., find: Palavra, replace: palavra }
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
- { in: bible:Luc 6:14, language: pt, reason: Misprint., find: João;, replace: 'João,' }
- { in: bible:Luc 6:15, language: pt, reason: Misprint., find: Zelador., replace: 'Zelador,' }
- { in: bible:Luc 6:16, language: pt, reason: Misprint., find: E Judas, replace: e Judas }
- { in: bible:Luc 6:17, language: pt, reason: Misprint., find: Sidônia., replace: 'Sidônia,' }
- { in: bible:Luc 6:18, language: pt, reason: Misprint., find: Que tinham, replace: que tinham }
- { in: bible:Luc 6:39, language: pt, reason: Misprint., find: pôs-lhe, replace: pôs-lhes }
- in: bible:Luc 6:42
  language: pt
  reason: Misprint.
  find: aresta. Quando
  replace: aresta, quando
- in: bible:Luc 7:44
  language: pt
  reason: As in the Lisbon printing.
  find: essa
  replace: esta
- in: bible:Luc 8:7
  language: pt
  reason: As in the Lisbon printing.
  find: E a outra
  replace: E outra
- { in: bible:Luc 9:1, language: pt, reason: Misprint., find: demônios;, replace: 'demônios,' }
- { in: bible:Luc 9:2, language: pt, reason: Old spelling., find: Reino, replace: reino }
- in: bible:Luc 10:3
  language: pt
  reason: As in the Lisbon printing.
  find: os lobos
  replace: lobos
- { in: bible:Luc 10:6, language: pt, reason: Old spelling., find: senão, replace: se não }
- in: bible:Luc 10:8
  language: pt
  reason: As in the Lisbon printing.
  find: apresentar
  replace: puser diante
- { in: bible:Luc 10:9, language: pt, reason: Old spelling., find: Reino, replace: reino }
- { in: bible:Luc 10:18, language: pt, reason: Misprint., find: satanás, replace: Satanás }
- { in: bible:Luc 10:18, language: pt, reason: Old spelling., find: céu, replace: Céu }
- in: bible:Luc 10:38
  language: pt
  reason: Misprint.
  find: 'aldeia: uma'
  replace: 'aldeia: e uma'
- in: bible:Luc 11:14
  language: pt
  reason: As in the Lisbon printing.
  find: ele era
  replace: era ele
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
- { in: bible:Luc 11:17, language: pt, reason: Misprint., find: Reino, replace: reino }
- { in: bible:Luc 11:18, language: pt, reason: Misprint., find: satanás, replace: Satanás }
- in: bible:Luc 11:19
  language: pt
  reason: A note’s reference was left in the verse.
  find: ' Mt 12, 27.'
  replace: ''
- { in: bible:Luc 11:21, language: pt, reason: Old spelling., find: páteo, replace: pátio }
- in: bible:Luc 11:22
  language: pt
  reason: A note’s reference was left in the verse.
  find: ' Mt 12, 29.'
  replace: ''
- in: bible:Luc 11:26
  language: pt
  reason: A note’s reference was left in the verse.
  find: ' Mt 12, 43-45.'
  replace: ''
- in: bible:Luc 11:28
  language: pt
  reason: As in the Lisbon printing.
  find: guardam
  replace: põem por obra
- { in: bible:Luc 11:50, language: pt, reason: Misprint., find: mundo., replace: 'mundo,' }
- { in: bible:Luc 11:51, language: pt, reason: Misprint., find: Desde, replace: desde }
- { in: bible:Luc 11:51, language: pt, reason: Old spelling., find: Altar, replace: altar }
- { in: bible:Luc 11:51, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Luc 12:5, language: pt, reason: Misprint., find: sim eu, replace: 'sim, eu' }
- { in: bible:Luc 12:33, language: pt, reason: Misprint., find: possuis, replace: possuís }
- { in: bible:Luc 12:33, language: pt, reason: Misprint., find: tempo., replace: 'tempo,' }
- in: bible:Luc 12:33
  language: pt
  reason: Misprint.
  find: Provei-vos
  replace: Provede-vos
- in: bible:Luc 12:36
  language: pt
  reason: Misprint.
  find: seu Senhor
  replace: seu senhor
- { in: bible:Luc 13:10, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- { in: bible:Luc 13:14, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- { in: bible:Luc 13:16, language: pt, reason: Misprint., find: satanás, replace: Satanás }
- { in: bible:Luc 14:1, language: pt, reason: Misprint., find: príncipes, replace: principais }
- in: bible:Luc 14:21
  language: pt
  reason: Misprint.
  find: seu Senhor
  replace: seu senhor
- { in: bible:Luc 14:23, language: pt, reason: Misprint., find: o Senhor, replace: o senhor }
- { in: bible:Luc 14:28, language: pt, reason: Misprint., find: acabar., replace: 'acabar,' }
- { in: bible:Luc 14:29, language: pt, reason: Misprint., find: Para se, replace: para se }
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
- in: bible:Luc 15:15
  language: pt
  reason: The word now misleads in Brazil.
  find: casal
  replace: sítio
- { in: bible:Luc 15:20, language: pt, reason: Misprint., find: viu o seu, replace: viu-o seu }
- in: bible:Luc 15:23
  language: pt
  reason: As in the Lisbon printing.
  find: matai-o
  replace: e matai-o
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
- in: bible:Luc 15:31
  language: pt
  reason: As in the Lisbon printing.
  find: o que é meu
  replace: o meu
- { in: bible:Luc 16:7, language: pt, reason: Misprint., find: outro. E, replace: 'outro: E' }
- in: bible:Luc 16:19
  language: pt
  reason: As in the Lisbon printing.
  find: ' muito'
  replace: ''
- { in: bible:Luc 16:20, language: pt, reason: Misprint., find: porta., replace: 'porta,' }
- { in: bible:Luc 16:21, language: pt, reason: Misprint., find: E que, replace: e que }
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
- in: bible:Luc 18:11
  language: pt
  reason: As in the Lisbon printing.
  find: são ladrões
  replace: são uns ladrões
- in: bible:Luc 18:13
  language: pt
  reason: Now coarse in Brazil.
  find: nos peitos
  replace: no peito
- { in: bible:Luc 18:35, language: pt, reason: Misprint., find: à Jericó, replace: a Jericó }
- { in: bible:Luc 18:39, language: pt, reason: Misprint., find: 'ele, cada', replace: ele cada }
- in: bible:Luc 19:8
  language: pt
  reason: Misprint.
  find: 'Senhor: eu'
  replace: Senhor, eu
- { in: bible:Luc 19:17, language: pt, reason: Misprint., find: o Senhor, replace: o senhor }
- in: bible:Luc 19:17
  language: pt
  reason: Misprint.
  find: no pouco serás
  replace: no pouco, serás
- { in: bible:Luc 19:19, language: pt, reason: Misprint., find: o Senhor, replace: o senhor }
- { in: bible:Luc 19:22, language: pt, reason: Misprint., find: o Senhor, replace: o senhor }
- in: bible:Luc 19:46
  language: pt
  reason: Old spelling.
  find: minha Casa
  replace: minha casa
- { in: bible:Luc 19:46, language: pt, reason: Old spelling., find: é Casa, replace: é casa }
- { in: bible:Luc 21:12, language: pt, reason: Misprint., find: Sinagogas, replace: sinagogas }
- { in: bible:Luc 21:12, language: pt, reason: Misprint., find: Nome, replace: nome }
- { in: bible:Luc 21:17, language: pt, reason: Misprint., find: Nome, replace: nome }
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
- { in: bible:Luc 22:30, language: pt, reason: Misprint., find: Para que, replace: para que }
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
- in: bible:Luc 22:64
  language: pt
  reason: Now coarse in Brazil.
  find: Adivinha quem é o que te deu
  replace: Adivinha, quem é o que te feriu
- in: bible:Luc 23:16
  language: pt
  reason: The word now misleads in Brazil.
  find: Soltá-lo-ei logo depois
  replace: Soltá-lo-ei, pois, depois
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
- { in: bible:Luc 23:40, language: pt, reason: Misprint., find: suplício., replace: suplício? }
- { in: bible:Luc 23:42, language: pt, reason: Misprint., find: 'reino:', replace: reino. }
- in: bible:Luc 23:43
  language: pt
  reason: Misprint.
  find: 'digo: Que hoje'
  replace: digo que hoje
- in: bible:Luc 23:48
  language: pt
  reason: Now coarse in Brazil.
  find: nos peitos
  replace: no peito
- in: bible:Luc 23:50
  language: pt
  reason: As in the Lisbon printing.
  find: do sanedrim
  replace: senador
- in: bible:Luc 24:17
  language: pt
  reason: As in the Lisbon printing.
  find: com outro
  replace: com o outro
- { in: bible:Luc 24:19, language: pt, reason: Old spelling., find: Que?, replace: Quê? }
- { in: bible:Luc 24:22, language: pt, reason: Misprint., find: sepulcro., replace: 'sepulcro,' }
- { in: bible:Luc 24:23, language: pt, reason: Misprint., find: E não, replace: e não }
- { in: bible:Luc 24:31, language: pt, reason: Misprint., find: abriam, replace: abriram }
