- in: bible:Marc 6:17
  language: pt
  reason: As in the Lisbon printing.
  find: como tinha casado com Herodíades
  replace: como se tinha casado com Herodias
- in: bible:Marc 6:17
  language: pt
  reason: As in the Lisbon printing.
  find: em ferros
  replace: em ferros no cárcere
- in: bible:Marc 6:19
  language: pt
  reason: As in the Lisbon printing.
  find: Herodíades
  replace: Herodias
- in: bible:Marc 6:19
  language: pt
  reason: Misses the Latin.
  find: espreitando alguma ocasião
  replace: armando ciladas
- in: bible:Marc 6:20
  language: pt
  reason: As in the Lisbon printing.
  find: o protegia
  replace: o tinha em custódia,
- { in: bible:Marc 6:21, language: pt, reason: A gloss., find: que ultimamente, replace: que }
- in: bible:Marc 6:21
  language: pt
  reason: A gloss.
  find: grandes da sua corte, aos
  replace: grandes, e aos
- in: bible:Marc 6:22
  language: pt
  reason: As in the Lisbon printing.
  find: Herodíades
  replace: Herodias
- in: bible:Marc 6:22
  language: pt
  reason: As in the Lisbon printing.
  find: quiseres que
  replace: quiseres, e
- in: bible:Marc 6:22
  language: pt
  reason: A gloss.
  find: entrado no festim
  replace: entrado
- in: bible:Marc 6:23
  language: pt
  reason: As in the Lisbon printing.
  find: seja metade
  replace: seja a metade
- in: bible:Marc 6:24
  language: pt
  reason: As in the Lisbon printing.
  find: e ela respondeu
  replace: E ela lhe respondeu
- in: bible:Marc 6:25
  language: pt
  reason: Misprint.
  find: grã-pressa
  replace: grã pressa
- { in: bible:Marc 6:27, language: pt, reason: A gloss., find: ele indo o, replace: ele o }
- in: bible:Marc 6:48
  language: pt
  reason: Misses the Latin.
  find: das águas
  replace: do mar
- in: bible:Marc 6:49
  language: pt
  reason: Misses the Latin.
  find: as águas
  replace: o mar
- in: bible:Marc 6:51
  language: pt
  reason: A gloss.
  find: interior do que viam
  replace: interior
- in: bible:Marc 6:52
  language: pt
  reason: A gloss.
  find: ainda não tinham conhecido o milagre
  replace: não tinham entendido o caso
- in: bible:Marc 6:52
  language: pt
  reason: An old usage, now misread.
  find: obcecado
  replace: cego
- in: bible:Marc 6:55
  language: pt
  reason: Misprint.
  find: trazerem-lhe
  replace: trazer-lhe
- { in: bible:Marc 6:56, language: pt, reason: Misprint., find: donde, replace: onde }
- { in: bible:Marc 6:56, language: pt, reason: Misprint., find: à orla, replace: a orla }
- in: bible:Marc 6:56
  language: pt
  reason: The word now misleads in Brazil.
  find: nos casais
  replace: nos sítios
- in: bible:Marc 7:31
  language: pt
  reason: An old usage, now misread.
  find: do termo
  replace: dos confins
- in: bible:Marc 7:33
  language: pt
  reason: Misses the Latin.
  find: pôs-lhe da sua saliva sobre
  replace: tocou-lhe
- in: bible:Marc 7:34
  language: pt
  reason: Misprint.
  find: dizer, abre-te
  replace: 'dizer: Abre-te'
- in: bible:Marc 7:35
  language: pt
  reason: Misses the Latin.
  find: expeditamente
  replace: corretamente
- { in: bible:Marc 7:37, language: pt, reason: Misprint., find: Fez, replace: fez }
- { in: bible:Marc 8:4, language: pt, reason: Old spelling., find: De donde, replace: De onde }
- { in: bible:Marc 8:7, language: pt, reason: Misprint., find: 'pusessem:', replace: pusessem. }
- in: bible:Marc 9:17
  language: pt
  reason: As in the Lisbon printing.
  find: range os
  replace: range com os
- in: bible:Marc 9:19
  language: pt
  reason: A gloss.
  find: espírito imundo
  replace: espírito
- in: bible:Marc 9:19
  language: pt
  reason: Misses the Latin.
  find: babando-se todo
  replace: espumando
- { in: bible:Marc 9:21, language: pt, reason: A gloss., find: E o demônio o, replace: E o }
- { in: bible:Marc 9:23, language: pt, reason: Misprint., find: ajuda-tu, replace: ajuda tu }
- { in: bible:Marc 9:23, language: pt, reason: A gloss., find: 'Sim, Senhor', replace: Senhor }
- in: bible:Marc 9:28
  language: pt
  reason: A gloss.
  find: casta de demônios
  replace: casta
- in: bible:Marc 10:14
  language: pt
  reason: An old usage, now misread.
  find: embaraceis
  replace: impeçais
- in: bible:Marc 10:20
  language: pt
  reason: Misses the Latin.
  find: todos estes mandamentos
  replace: todas estas coisas
- in: bible:Marc 10:21
  language: pt
  reason: Misprint.
  find: tens, dá-o
  replace: tens, e dá-o
- in: bible:Marc 11:22
  language: pt
  reason: Misprint.
  find: respondendo, Jesus lhe
  replace: respondendo Jesus, lhes
- in: bible:Marc 13:33
  language: pt
  reason: As in the Lisbon printing.
  find: esse tempo
  replace: este tempo
- { in: bible:Marc 13:35, language: pt, reason: Misprint., find: 'pois, (', replace: pois ( }
- { in: bible:Marc 13:35, language: pt, reason: Misprint., find: Senhor, replace: senhor }
- in: bible:Marc 13:37
  language: pt
  reason: As in the Lisbon printing.
  find: isto
  replace: isso
- in: bible:Marc 14:33
  language: pt
  reason: A gloss.
  find: e angustiar-se em extremo
  replace: e a angustiar-se
- in: bible:Marc 14:36
  language: pt
  reason: An old usage, now misread.
  find: traspassa
  replace: afasta
- in: bible:Marc 14:40
  language: pt
  reason: Misprint.
  find: dormindo, (porque
  replace: dormindo (porque
- { in: bible:Marc 14:40, language: pt, reason: Misprint., find: olhos), replace: 'olhos),' }
- { in: bible:Marc 14:44, language: pt, reason: Misprint., find: Àquele, replace: Aquele }
- in: bible:Marc 14:44
  language: pt
  reason: An old usage, now misread.
  find: uma senha
  replace: um sinal
- in: bible:Marc 14:45
  language: pt
  reason: An old usage, now misread.
  find: tanto que
  replace: assim que
- { in: bible:Marc 14:49, language: pt, reason: Misprint., find: que que, replace: que }
- in: bible:Marc 14:54
  language: pt
  reason: An old usage, now misread.
  find: oficiais
  replace: servidores
- in: bible:Marc 14:59
  language: pt
  reason: An old usage, now misread.
  find: esta sua mesma deposição
  replace: o seu testemunho
- in: bible:Marc 14:60
  language: pt
  reason: A gloss.
  find: meio do conselho
  replace: meio
- { in: bible:Marc 14:62, language: pt, reason: Misprint., find: ': E vós', replace: ': e vós' }
- in: bible:Marc 14:62
  language: pt
  reason: Misses the Latin.
  find: sobre as
  replace: com as
- in: bible:Marc 14:65
  language: pt
  reason: Misses the Latin.
  find: Adivinha
  replace: Profetiza
- in: bible:Marc 14:65
  language: pt
  reason: An old usage, now misread.
  find: oficiais
  replace: servidores
- in: bible:Marc 14:66
  language: pt
  reason: Old spelling.
  find: em baixo no páteo
  replace: embaixo no pátio
- { in: bible:Marc 14:68, language: pt, reason: Old spelling., find: páteo, replace: pátio }
- in: bible:Marc 14:68
  language: pt
  reason: Misses the Latin.
  find: Nem o conheço, nem sei
  replace: Nem sei, nem entendo
- { in: bible:Marc 14:68, language: pt, reason: A gloss., find: e neste tempo, replace: e }
- in: bible:Marc 14:72
  language: pt
  reason: An old usage, now misread.
  find: mesmo ponto
  replace: mesmo instante
- { in: bible:Marc 15:1, language: pt, reason: Misprint., find: 'Pilatos,', replace: Pilatos. }
- { in: bible:Marc 15:2, language: pt, reason: Misprint., find: ele;, replace: 'ele,' }
- in: bible:Marc 15:3
  language: pt
  reason: Misprint.
  find: o príncipe dos sacerdotes o acusava
  replace: os príncipes dos sacerdotes o acusavam
- in: bible:Marc 15:4
  language: pt
  reason: Misses the Latin.
  find: quantos crimes
  replace: quantas coisas
- { in: bible:Marc 15:16, language: pt, reason: Old spelling., find: páteo, replace: pátio }
- in: bible:Marc 15:16
  language: pt
  reason: Old spelling.
  find: Pretório
  replace: pretório
- in: bible:Marc 15:19
  language: pt
  reason: A gloss.
  find: lhe cuspiam no rosto
  replace: cuspiam nele
- { in: bible:Marc 15:21, language: pt, reason: Old spelling., find: Cruz, replace: cruz }
- in: bible:Marc 15:25
  language: pt
  reason: Misprint.
  find: 'crucificaram:'
  replace: crucificaram.
- { in: bible:Marc 15:29, language: pt, reason: Misprint., find: Ó lá, replace: Olá }
- in: bible:Marc 15:30
  language: pt
  reason: Misses the Latin.
  find: livra-te
  replace: salva-te
- { in: bible:Marc 15:34, language: pt, reason: Misprint., find: 'Eli, Eli', replace: 'Eloí, Eloí' }
- in: bible:Marc 15:43
  language: pt
  reason: Misses the Latin.
  find: à casa de
  replace: ter com
- { in: bible:Marc 15:46, language: pt, reason: Old spelling., find: Cruz, replace: cruz }
- in: bible:Marc 16:1
  language: pt
  reason: Misses the Latin.
  find: embalsamar
  replace: ungir
- in: bible:Marc 16:5
  language: pt
  reason: A gloss.
  find: muito pasmadas
  replace: pasmadas
- { in: bible:Marc 16:6, language: pt, reason: A gloss., find: já não, replace: não }
- { in: bible:Marc 16:7, language: pt, reason: Misprint., find: 'disse:', replace: disse. }
- { in: bible:Marc 16:7, language: pt, reason: A gloss., find: esperar-vos em, replace: para a }
- { in: bible:Marc 16:17, language: pt, reason: Old spelling., find: Nome, replace: nome }
- in: bible:Marc 16:18
  language: pt
  reason: An old usage, now misread.
  find: potagem
  replace: coisa
- in: bible:Marc 16:19
  language: pt
  reason: An old usage, now misread.
  find: assunto
  replace: elevado
- in: bible:Marc 16:20
  language: pt
  reason: Misses the Latin.
  find: milagres
  replace: sinais
