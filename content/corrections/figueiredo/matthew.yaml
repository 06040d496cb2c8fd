- in: bible:Matth 1:1
  language: pt
  reason: As in the Lisbon printing.
  find: LIVRO da genealogia
  replace: Livro da geração
- in: bible:Matth 1:2
  language: pt
  reason: As in the Lisbon printing.
  find: Isaac gerou
  replace: E Isaac gerou
- in: bible:Matth 1:2
  language: pt
  reason: As in the Lisbon printing.
  find: Jacó gerou
  replace: E Jacó gerou
- in: bible:Matth 1:3
  language: pt
  reason: As in the Lisbon printing.
  find: Farés gerou
  replace: E Farés gerou
- in: bible:Matth 1:3
  language: pt
  reason: As in the Lisbon printing.
  find: Esron gerou
  replace: E Esron gerou
- in: bible:Matth 1:4
  language: pt
  reason: As in the Lisbon printing.
  find: Aminadab gerou
  replace: E Aminadab gerou
- in: bible:Matth 1:4
  language: pt
  reason: As in the Lisbon printing.
  find: Naasson gerou
  replace: E Naasson gerou
- in: bible:Matth 1:5
  language: pt
  reason: As in the Lisbon printing.
  find: Booz gerou
  replace: E Booz gerou
- in: bible:Matth 1:5
  language: pt
  reason: As in the Lisbon printing.
  find: Obed gerou
  replace: E Obed gerou
- in: bible:Matth 1:5
  language: pt
  reason: As in the Lisbon printing.
  find: Jessé gerou
  replace: E Jessé gerou
- in: bible:Matth 1:6
  language: pt
  reason: As in the Lisbon printing.
  find: O rei
  replace: E o rei
- in: bible:Matth 1:7
  language: pt
  reason: As in the Lisbon printing.
  find: Roboão gerou
  replace: E Roboão gerou
- in: bible:Matth 1:7
  language: pt
  reason: As in the Lisbon printing.
  find: Abias gerou
  replace: E Abias gerou
- in: bible:Matth 1:8
  language: pt
  reason: As in the Lisbon printing.
  find: Asá gerou
  replace: E Asá gerou
- in: bible:Matth 1:8
  language: pt
  reason: As in the Lisbon printing.
  find: Josafat gerou
  replace: E Josafat gerou
- in: bible:Matth 1:8
  language: pt
  reason: As in the Lisbon printing.
  find: Jorão gerou
  replace: E Jorão gerou
- in: bible:Matth 1:9
  language: pt
  reason: As in the Lisbon printing.
  find: Ozias gerou
  replace: E Ozias gerou
- in: bible:Matth 1:9
  language: pt
  reason: As in the Lisbon printing.
  find: Joatão gerou
  replace: E Joatão gerou
- in: bible:Matth 1:10
  language: pt
  reason: As in the Lisbon printing.
  find: Ezequias gerou
  replace: E Ezequias gerou
- in: bible:Matth 1:10
  language: pt
  reason: As in the Lisbon printing.
  find: Manassés gerou
  replace: E Manassés gerou
- in: bible:Matth 1:10
  language: pt
  reason: As in the Lisbon printing.
  find: Amon gerou
  replace: E Amon gerou
- in: bible:Matth 1:11
  language: pt
  reason: As in the Lisbon printing.
  find: Josias gerou
  replace: E Josias gerou
- in: bible:Matth 1:12
  language: pt
  reason: As in the Lisbon printing.
  find: Salatiel gerou
  replace: E Salatiel gerou
- in: bible:Matth 1:13
  language: pt
  reason: As in the Lisbon printing.
  find: Zorobabel gerou
  replace: E Zorobabel gerou
- in: bible:Matth 1:13
  language: pt
  reason: As in the Lisbon printing.
  find: Abiud gerou
  replace: E Abiud gerou
- in: bible:Matth 1:13
  language: pt
  reason: As in the Lisbon printing.
  find: Eliacim gerou
  replace: E Eliacim gerou
- in: bible:Matth 1:14
  language: pt
  reason: As in the Lisbon printing.
  find: Achim. Achim
  replace: Aquim. E Aquim
- in: bible:Matth 1:14
  language: pt
  reason: As in the Lisbon printing.
  find: Sadoc gerou
  replace: E Sadoc gerou
- in: bible:Matth 1:15
  language: pt
  reason: As in the Lisbon printing.
  find: Eliud gerou
  replace: E Eliud gerou
- in: bible:Matth 1:15
  language: pt
  reason: As in the Lisbon printing.
  find: Eleazar gerou
  replace: E Eleazar gerou
- in: bible:Matth 1:15
  language: pt
  reason: As in the Lisbon printing.
  find: Matã gerou
  replace: E Matã gerou
- in: bible:Matth 1:18
  language: pt
  reason: Misprint.
  find: José antes
  replace: José, antes
- { in: bible:Matth 1:18, language: pt, reason: A gloss., find: estando já, replace: estando }
- { in: bible:Matth 2:1, language: pt, reason: Misprint., find: Margos, replace: Magos }
- { in: bible:Matth 2:6, language: pt, reason: Misprint., find: tu Belém, replace: 'tu, Belém' }
- in: bible:Matth 2:6
  language: pt
  reason: Misses the Latin.
  find: de menos consideração
  replace: menor
- in: bible:Matth 2:8
  language: pt
  reason: Misses the Latin.
  find: que menino é esse
  replace: acerca do menino
- in: bible:Matth 2:9
  language: pt
  reason: Misses the Latin.
  find: e logo a
  replace: e eis que a
- in: bible:Matth 2:9
  language: pt
  reason: A gloss.
  find: lhes apareceu, indo
  replace: ia
- { in: bible:Matth 2:11, language: pt, reason: Misprint., find: 'mirra:', replace: mirra. }
- { in: bible:Matth 2:11, language: pt, reason: Old spelling., find: Mãe, replace: mãe }
- in: bible:Matth 2:13
  language: pt
  reason: An old usage, now misread.
  find: tem de
  replace: há de
- { in: bible:Matth 2:15, language: pt, reason: Misprint., find: 'filho,', replace: filho. }
- { in: bible:Matth 2:16, language: pt, reason: A gloss., find: irado por isso, replace: irado }
- in: bible:Matth 2:16
  language: pt
  reason: An old usage, now misread.
  find: seu termo que
  replace: seu território, que
- in: bible:Matth 2:16
  language: pt
  reason: A gloss.
  find: tinha exatamente
  replace: tinha
- in: bible:Matth 2:18
  language: pt
  reason: Misses the Latin.
  find: Vinha a ser Raquel
  replace: Raquel
- in: bible:Matth 2:18
  language: pt
  reason: Misses the Latin.
  find: consolação pela falta deles
  replace: consolação, porque já não existem
- { in: bible:Matth 4:1, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- { in: bible:Matth 4:3, language: pt, reason: Misprint., find: filho, replace: Filho }
- { in: bible:Matth 4:6, language: pt, reason: Misprint., find: filho, replace: Filho }
- in: bible:Matth 4:10
  language: pt
  reason: Misprint.
  find: 'satanás: Porque'
  replace: 'Satanás: porque'
- { in: bible:Matth 4:11, language: pt, reason: Misprint., find: serviram, replace: serviam }
- in: bible:Matth 4:18
  language: pt
  reason: As in the Lisbon printing.
  find: mar da
  replace: mar de
- { in: bible:Matth 4:18, language: pt, reason: Misprint., find: Pedro;, replace: 'Pedro,' }
- { in: bible:Matth 4:19, language: pt, reason: Misprint., find: que vos, replace: que vós }
- in: bible:Matth 4:22
  language: pt
  reason: An old usage, now misread.
  find: no mesmo ponto
  replace: no mesmo instante
- in: bible:Matth 5:1
  language: pt
  reason: A gloss.
  find: a grande multidão do povo
  replace: as multidões
- in: bible:Matth 5:1
  language: pt
  reason: An old usage, now misread.
  find: para o pé dele
  replace: a ele
- in: bible:Matth 5:11
  language: pt
  reason: An old usage, now misread.
  find: meu respeito
  replace: minha causa
- in: bible:Matth 5:15
  language: pt
  reason: An old usage, now misread.
  find: luzerna
  replace: lucerna
- { in: bible:Matth 5:16, language: pt, reason: Misprint., find: pai, replace: Pai }
- in: bible:Matth 5:19
  language: pt
  reason: Misses the Latin.
  find: mui pequeno
  replace: o menor
- in: bible:Matth 5:19
  language: pt
  reason: A gloss.
  find: ensinar a guardá-los
  replace: ensinar
- in: bible:Matth 5:19
  language: pt
  reason: Misses the Latin.
  find: reputado
  replace: chamado
- in: bible:Matth 5:20
  language: pt
  reason: A gloss.
  find: maior e mais perfeita
  replace: maior
- { in: bible:Matth 5:21, language: pt, reason: Misprint., find: Juízo, replace: juízo }
- in: bible:Matth 5:22
  language: pt
  reason: Misses the Latin.
  find: Pois eu
  replace: Mas eu
- in: bible:Matth 5:43
  language: pt
  reason: An old usage, now misread.
  find: aborrecerás
  replace: odiarás
- in: bible:Matth 5:48
  language: pt
  reason: An old usage, now misread.
  find: vós logo
  replace: vós pois
- { in: bible:Matth 6:1, language: pt, reason: A gloss., find: da mão de, replace: de }
- in: bible:Matth 6:2
  language: pt
  reason: Old spelling.
  find: Sinagogas
  replace: sinagogas
- in: bible:Matth 6:4
  language: pt
  reason: A gloss.
  find: vê o que tu fazes em
  replace: vê em
- { in: bible:Matth 6:17, language: pt, reason: Misprint., find: rosto., replace: 'rosto,' }
- { in: bible:Matth 6:18, language: pt, reason: Misprint., find: A fim, replace: a fim }
- { in: bible:Matth 6:18, language: pt, reason: A gloss., find: mas somente a, replace: mas a }
- in: bible:Matth 6:18
  language: pt
  reason: A gloss.
  find: presente a tudo o que há de mais secreto
  replace: em secreto
- in: bible:Matth 6:18
  language: pt
  reason: A gloss.
  find: vê o que se passa em
  replace: vê em
- in: bible:Matth 6:24
  language: pt
  reason: An old usage, now misread.
  find: aborrecer
  replace: odiar
- in: bible:Matth 6:25
  language: pt
  reason: Broken grammar.
  find: nem para o vosso
  replace: nem do vosso
- in: bible:Matth 6:25
  language: pt
  reason: Misses the Latin.
  find: a alma
  replace: a vida
- in: bible:Matth 6:27
  language: pt
  reason: An old usage, now misread.
  find: discorrendo
  replace: cogitando
- { in: bible:Matth 6:29, language: pt, reason: A gloss., find: cobriu jamais, replace: cobriu }
- in: bible:Matth 6:32
  language: pt
  reason: Misses the Latin.
  find: se cansam por estas
  replace: buscam todas estas
- { in: bible:Matth 8:3, language: pt, reason: A gloss., find: Pois eu quero, replace: Quero }
- { in: bible:Matth 8:3, language: pt, reason: A gloss., find: limpa toda a, replace: limpa a }
- in: bible:Matth 8:8
  language: pt
  reason: Misses the Latin.
  find: na minha casa
  replace: debaixo do meu teto
- { in: bible:Matth 8:8, language: pt, reason: Misses the Latin., find: salvo, replace: curado }
- { in: bible:Matth 8:9, language: pt, reason: A gloss., find: Vai acolá, replace: Vai }
- in: bible:Matth 8:11
  language: pt
  reason: As in the Lisbon printing.
  find: terão lugar
  replace: se sentarão à mesa
- in: bible:Matth 9:3
  language: pt
  reason: Misses the Latin.
  find: E logo
  replace: E eis que
- in: bible:Matth 9:5
  language: pt
  reason: Misprint.
  find: fácil dizer
  replace: fácil, dizer
- { in: bible:Matth 9:9, language: pt, reason: Old spelling., find: Telônio, replace: telônio }
- in: bible:Matth 9:20
  language: pt
  reason: As in the Lisbon printing.
  find: ourela
  replace: orla
- in: bible:Matth 9:23
  language: pt
  reason: Old spelling.
  find: reboliço
  replace: rebuliço
- in: bible:Matth 9:25
  language: pt
  reason: Misses the Latin.
  find: tendo saído
  replace: posta fora
- in: bible:Matth 9:35
  language: pt
  reason: Old spelling.
  find: evangelho
  replace: Evangelho
- in: bible:Matth 10:16
  language: pt
  reason: An old usage, now misread.
  find: Sede logo
  replace: Sede pois
- in: bible:Matth 10:17
  language: pt
  reason: Misses the Latin.
  find: farão comparecer nos seus juízos
  replace: entregarão aos tribunais
- in: bible:Matth 10:18
  language: pt
  reason: An old usage, now misread.
  find: meu respeito
  replace: minha causa
- in: bible:Matth 10:19
  language: pt
  reason: Misses the Latin.
  find: levarem
  replace: entregarem
- in: bible:Matth 10:19
  language: pt
  reason: Misses the Latin.
  find: inspirado
  replace: dado
- { in: bible:Matth 10:20, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- in: bible:Matth 10:20
  language: pt
  reason: As in the Lisbon printing.
  find: falará
  replace: fala
- in: bible:Matth 10:22
  language: pt
  reason: As in the Lisbon printing.
  find: até ao
  replace: até o
- in: bible:Matth 10:25
  language: pt
  reason: An old usage, now misread.
  find: seus domésticos
  replace: de sua casa
- in: bible:Matth 10:27
  language: pt
  reason: Misses the Latin.
  find: se vos diz
  replace: escutais
- in: bible:Matth 10:28
  language: pt
  reason: Misses the Latin.
  find: lançar
  replace: fazer perecer
- in: bible:Matth 10:32
  language: pt
  reason: As in the Lisbon printing.
  find: do meu
  replace: de meu
- in: bible:Matth 10:33
  language: pt
  reason: As in the Lisbon printing.
  find: do meu
  replace: de meu
- in: bible:Matth 10:35
  language: pt
  reason: As in the Lisbon printing.
  find: o seu pai
  replace: seu pai
- in: bible:Matth 10:36
  language: pt
  reason: An old usage, now misread.
  find: seus mesmos domésticos
  replace: da sua própria casa
- in: bible:Matth 10:42
  language: pt
  reason: Misses the Latin.
  find: daqueles
  replace: destes
- { in: bible:Matth 10:42, language: pt, reason: A gloss., find: ser meu, replace: ser }
- in: bible:Matth 11:5
  language: pt
  reason: As in the Lisbon printing.
  find: ressuscitam
  replace: ressurgem
- in: bible:Matth 11:6
  language: pt
  reason: Misprint.
  find: aventurado-
  replace: aventurado
- in: bible:Matth 11:8
  language: pt
  reason: A gloss.
  find: delicadas, são os que assistem
  replace: delicadas moram
- in: bible:Matth 11:27
  language: pt
  reason: Misprint.
  find: 'o filho senão o pai:'
  replace: 'o Filho senão o Pai:'
- in: bible:Matth 11:27
  language: pt
  reason: Misprint.
  find: o pai senão o filho,
  replace: o Pai senão o Filho,
- in: bible:Matth 11:27
  language: pt
  reason: Misprint.
  find: quem o filho
  replace: quem o Filho
- in: bible:Matth 11:30
  language: pt
  reason: As in the Lisbon printing.
  find: ônus é
  replace: peso
- in: bible:Matth 12:39
  language: pt
  reason: Misses the Latin.
  find: Esta geração
  replace: Uma geração
- { in: bible:Matth 12:41, language: pt, reason: A gloss., find: dia do Juízo, replace: juízo }
- in: bible:Matth 12:41
  language: pt
  reason: A gloss.
  find: aqui está neste lugar
  replace: aqui está
- { in: bible:Matth 12:42, language: pt, reason: Misprint., find: meio-dia, replace: Meio-Dia }
- in: bible:Matth 12:42
  language: pt
  reason: Misprint.
  find: Salomão e
  replace: Salomão, e
- { in: bible:Matth 12:42, language: pt, reason: A gloss., find: dia do Juízo, replace: juízo }
- in: bible:Matth 12:42
  language: pt
  reason: A gloss.
  find: aqui está neste lugar
  replace: aqui está
- in: bible:Matth 12:44
  language: pt
  reason: As in the Lisbon printing.
  find: E então
  replace: Então
- { in: bible:Matth 12:46, language: pt, reason: Misprint., find: achava, replace: achavam }
- in: bible:Matth 13:32
  language: pt
  reason: As in the Lisbon printing.
  find: plantas
  replace: hortaliças
- in: bible:Matth 13:33
  language: pt
  reason: Misses the Latin.
  find: todo ele fica
  replace: tudo fica
- in: bible:Matth 13:35
  language: pt
  reason: Misses the Latin.
  find: farei dela sair com ímpeto
  replace: proferirei
- in: bible:Matth 13:45
  language: pt
  reason: An old usage, now misread.
  find: Assim mesmo
  replace: Também
- in: bible:Matth 13:47
  language: pt
  reason: As in the Lisbon printing.
  find: ao mar
  replace: no mar
- in: bible:Matth 13:47
  language: pt
  reason: Misses the Latin.
  find: Finalmente
  replace: Também
- { in: bible:Matth 13:49, language: pt, reason: Old spelling., find: Anjos, replace: anjos }
- in: bible:Matth 13:50
  language: pt
  reason: As in the Lisbon printing.
  find: do fogo
  replace: de fogo
- { in: bible:Matth 13:50, language: pt, reason: Misprint., find: choro;, replace: 'choro,' }
- { in: bible:Matth 13:51, language: pt, reason: Misprint., find: 'Sim:', replace: Sim. }
- in: bible:Matth 13:51
  language: pt
  reason: A gloss.
  find: compreendido bem
  replace: compreendido
- { in: bible:Matth 13:55, language: pt, reason: Misprint., find: chamava, replace: chama }
- { in: bible:Matth 13:55, language: pt, reason: Misprint., find: 'Judas:', replace: Judas? }
- in: bible:Matth 13:56
  language: pt
  reason: An old usage, now misread.
  find: vêm logo
  replace: vêm pois
- in: bible:Matth 13:58
  language: pt
  reason: A gloss.
  find: de seus naturais
  replace: deles
- in: bible:Matth 15:4
  language: pt
  reason: Misprint.
  find: e o que amaldiçoar
  replace: 'e: O que amaldiçoar'
- in: bible:Matth 15:5
  language: pt
  reason: Misprint.
  find: mãe, toda
  replace: 'mãe: Toda'
- { in: bible:Matth 15:5, language: pt, reason: A gloss., find: faça a Deus, replace: faço }
- in: bible:Matth 15:6
  language: pt
  reason: A gloss.
  find: Pois é certo que o
  replace: E o
- { in: bible:Matth 15:14, language: pt, reason: Misprint., find: são o, replace: 'são, e' }
- in: bible:Matth 15:15
  language: pt
  reason: Misprint.
  find: respondendo, Pedro
  replace: respondendo Pedro,
- in: bible:Matth 15:18
  language: pt
  reason: As in the Lisbon printing.
  find: essas
  replace: estas
- in: bible:Matth 15:19
  language: pt
  reason: As in the Lisbon printing.
  find: e os falsos
  replace: os falsos
- in: bible:Matth 15:20
  language: pt
  reason: As in the Lisbon printing.
  find: isto
  replace: isso
- in: bible:Matth 15:24
  language: pt
  reason: An old usage, now misread.
  find: pereceram
  replace: se perderam
- in: bible:Matth 15:25
  language: pt
  reason: The woman says tu, as in verse 22.
  find: valei-me
  replace: vale-me
- in: bible:Matth 15:27
  language: pt
  reason: As in the Lisbon printing.
  find: dos seus
  replace: de seus
- in: bible:Matth 15:28
  language: pt
  reason: Misprint.
  find: queres, e
  replace: queres. E
- in: bible:Matth 16:16
  language: pt
  reason: As in the Lisbon printing.
  find: o Filho
  replace: Filho
- in: bible:Matth 16:17
  language: pt
  reason: Misprint.
  find: és Simão
  replace: és, Simão
- { in: bible:Matth 16:18, language: pt, reason: Misprint., find: igreja, replace: Igreja }
- { in: bible:Matth 16:19, language: pt, reason: Misprint., find: céus, replace: Céus }
- { in: bible:Matth 16:27, language: pt, reason: Misprint., find: pai, replace: Pai }
- in: bible:Matth 17:4
  language: pt
  reason: Misses the Latin.
  find: começando a falar
  replace: tomando a palavra
- in: bible:Matth 17:5
  language: pt
  reason: An old usage, now misread.
  find: lúcida nuvem
  replace: nuvem luminosa
- { in: bible:Matth 17:5, language: pt, reason: A gloss., find: 'aquele, meu', replace: o meu }
- in: bible:Matth 17:5
  language: pt
  reason: A gloss.
  find: posto toda a
  replace: posto a
- in: bible:Matth 18:1
  language: pt
  reason: As in the Lisbon printing.
  find: os discípulos
  replace: os seus discípulos
- in: bible:Matth 18:4
  language: pt
  reason: Misses the Latin.
  find: fizer pequeno,
  replace: humilhar
- in: bible:Matth 18:4
  language: pt
  reason: Misses the Latin.
  find: esse será
  replace: esse é
- in: bible:Matth 18:6
  language: pt
  reason: As in the Lisbon printing.
  find: moinho
  replace: atafona
- in: bible:Matth 18:17
  language: pt
  reason: Misses the Latin.
  find: gentio, ou um
  replace: gentio e um
- { in: bible:Matth 18:24, language: pt, reason: Misprint., find: se-lhes, replace: se-lhe }
- { in: bible:Matth 18:25, language: pt, reason: Misprint., find: Senhor, replace: senhor }
- { in: bible:Matth 18:27, language: pt, reason: Misprint., find: Senhor, replace: senhor }
- in: bible:Matth 18:28
  language: pt
  reason: An old usage, now misread.
  find: dinheiros
  replace: denários
- in: bible:Matth 18:28
  language: pt
  reason: An old usage, now misread.
  find: afogava
  replace: sufocava
- { in: bible:Matth 18:31, language: pt, reason: Misprint., find: Senhor, replace: senhor }
- in: bible:Matth 18:31
  language: pt
  reason: A gloss.
  find: os outros servos seus
  replace: os seus
- in: bible:Matth 18:31
  language: pt
  reason: Misses the Latin.
  find: sentiram-no tão fortemente
  replace: entristeceram-se muito
- in: bible:Matth 18:32
  language: pt
  reason: As in the Lisbon printing.
  find: chamou o seu Senhor
  replace: fez vir seu senhor
- in: bible:Matth 18:32
  language: pt
  reason: A gloss.
  find: vieste rogar para isso
  replace: rogaste
- in: bible:Matth 18:33
  language: pt
  reason: An old usage, now misread.
  find: tu logo
  replace: tu pois
- { in: bible:Matth 19:3, language: pt, reason: Misprint., find: coisa, replace: causa }
- in: bible:Matth 19:5
  language: pt
  reason: As in the Lisbon printing.
  find: isso
  replace: isto
- in: bible:Matth 19:6
  language: pt
  reason: An old usage, now misread.
  find: separe logo
  replace: separe pois
- in: bible:Matth 19:7
  language: pt
  reason: A gloss.
  find: dar o homem a sua mulher carta de desquite
  replace: dar carta de divórcio
- in: bible:Matth 19:9
  language: pt
  reason: As in the Lisbon printing.
  find: de adultério
  replace: de fornicação
- in: bible:Matth 19:11
  language: pt
  reason: Misses the Latin.
  find: são capazes desta resolução
  replace: compreendem esta palavra
- in: bible:Matth 19:13
  language: pt
  reason: A gloss.
  find: oração por eles
  replace: oração
- in: bible:Matth 19:13
  language: pt
  reason: Misses the Latin.
  find: repeliam com palavras ásperas
  replace: repreendiam
- in: bible:Matth 19:14
  language: pt
  reason: An old usage, now misread.
  find: embaraceis
  replace: impeçais
- in: bible:Matth 19:16
  language: pt
  reason: Misses the Latin.
  find: que obras boas
  replace: que bem
- in: bible:Matth 19:17
  language: pt
  reason: Old spelling.
  find: Porque
  replace: Por que
- { in: bible:Matth 19:18, language: pt, reason: Misprint., find: e Jesus, replace: E Jesus }
- in: bible:Matth 19:19
  language: pt
  reason: Misprint.
  find: Honra teu
  replace: Honra a teu
- { in: bible:Matth 19:28, language: pt, reason: Old spelling., find: Trono, replace: trono }
- { in: bible:Matth 19:28, language: pt, reason: Old spelling., find: Tribos, replace: tribos }
- in: bible:Matth 19:28
  language: pt
  reason: A gloss.
  find: vós, quando no dia da regeneração
  replace: vós que me seguistes, quando na regeneração
- in: bible:Matth 19:28
  language: pt
  reason: A gloss.
  find: Glória, vós, torno a dizer, que me seguistes, também
  replace: majestade, também
- { in: bible:Matth 19:29, language: pt, reason: Old spelling., find: Nome, replace: nome }
- in: bible:Matth 20:2
  language: pt
  reason: An old usage, now misread.
  find: dinheiro
  replace: denário
- in: bible:Matth 20:5
  language: pt
  reason: As in the Lisbon printing.
  find: portanto
  replace: porém
- in: bible:Matth 20:9
  language: pt
  reason: An old usage, now misread.
  find: dinheiro
  replace: denário
- in: bible:Matth 20:10
  language: pt
  reason: As in the Lisbon printing.
  find: estes também
  replace: também estes
- in: bible:Matth 20:10
  language: pt
  reason: Misses the Latin.
  find: não receberam mais do que um dinheiro
  replace: receberam um denário
- in: bible:Matth 20:12
  language: pt
  reason: The word now misleads in Brazil.
  find: da calma
  replace: do calor
- in: bible:Matth 20:13
  language: pt
  reason: An old usage, now misread.
  find: dinheiro
  replace: denário
- in: bible:Matth 20:15
  language: pt
  reason: Misses the Latin.
  find: Visto isso
  replace: Ou
- in: bible:Matth 20:16
  language: pt
  reason: Misses the Latin.
  find: últimos os primeiros, e primeiros os últimos
  replace: os últimos primeiros, e os primeiros últimos
- { in: bible:Matth 20:18, language: pt, reason: Misprint., find: que e, replace: que o }
- in: bible:Matth 20:18
  language: pt
  reason: Misses the Latin.
  find: vamos para
  replace: subimos a
- in: bible:Matth 20:19
  language: pt
  reason: Misprint.
  find: escarnecido,
  replace: escarnecido, e açoitado,
- in: bible:Matth 20:27
  language: pt
  reason: Misses the Latin.
  find: esse seja o
  replace: esse será
- in: bible:Matth 20:28
  language: pt
  reason: As in the Lisbon printing.
  find: dar sua
  replace: dar a sua
- in: bible:Matth 21:3
  language: pt
  reason: Broken grammar.
  find: os há de mister
  replace: precisa deles
- in: bible:Matth 21:5
  language: pt
  reason: Misses the Latin.
  find: doçura
  replace: mansidão
- in: bible:Matth 21:5
  language: pt
  reason: Misses the Latin.
  find: filho do que
  replace: filho da que
- { in: bible:Matth 21:8, language: pt, reason: Misprint., find: com ele, replace: com eles }
- { in: bible:Matth 21:9, language: pt, reason: Misprint., find: filho, replace: Filho }
- in: bible:Matth 21:12
  language: pt
  reason: An old usage, now misread.
  find: banqueiros
  replace: cambistas
- { in: bible:Matth 21:14, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Matth 21:15, language: pt, reason: Misprint., find: filho, replace: Filho }
- { in: bible:Matth 21:15, language: pt, reason: Old spelling., find: Templo, replace: templo }
- in: bible:Matth 21:36
  language: pt
  reason: Misprint.
  find: número, do
  replace: número do
- in: bible:Matth 21:41
  language: pt
  reason: Misses the Latin.
  find: rigorosamente
  replace: miseravelmente
- in: bible:Matth 21:42
  language: pt
  reason: As in the Lisbon printing.
  find: tornou-se o vértice
  replace: foi posta por cabeça
- in: bible:Matth 21:44
  language: pt
  reason: As in the Lisbon printing.
  find: O que cair
  replace: O que cair porém
- in: bible:Matth 21:44
  language: pt
  reason: As in the Lisbon printing.
  find: esta pedra cair
  replace: ela cair
- { in: bible:Matth 21:45, language: pt, reason: Misprint., find: 'Jesus,', replace: Jesus. }
- { in: bible:Matth 22:2, language: pt, reason: Misprint., find: rei. que, replace: 'rei, que' }
- in: bible:Matth 22:5
  language: pt
  reason: The word now misleads in Brazil.
  find: tráfico
  replace: negócio
- in: bible:Matth 22:6
  language: pt
  reason: Misses the Latin.
  find: servos que ele enviara
  replace: seus servos
- in: bible:Matth 22:7
  language: pt
  reason: Misprint.
  find: fogo a sua
  replace: fogo à sua
- in: bible:Matth 22:8
  language: pt
  reason: A gloss.
  find: dignos de se acharem no banquete
  replace: dignos
- in: bible:Matth 22:17
  language: pt
  reason: An old usage, now misread.
  find: sentimento
  replace: parecer
- in: bible:Matth 22:19
  language: pt
  reason: An old usage, now misread.
  find: censo
  replace: tributo
- in: bible:Matth 22:19
  language: pt
  reason: An old usage, now misread.
  find: dinheiro
  replace: denário
- { in: bible:Matth 22:30, language: pt, reason: Old spelling., find: Anjos, replace: anjos }
- in: bible:Matth 22:30
  language: pt
  reason: Misses the Latin.
  find: depois da
  replace: na
- { in: bible:Matth 22:32, language: pt, reason: Misprint., find: ora Deus, replace: Ora Deus }
- in: bible:Matth 22:34
  language: pt
  reason: A gloss.
  find: ajuntaram em conselho
  replace: ajuntaram
- in: bible:Matth 22:37
  language: pt
  reason: Misprint.
  find: entendimento,
  replace: entendimento.
- in: bible:Matth 22:43
  language: pt
  reason: Misprint.
  find: espírito, Senhor
  replace: espírito Senhor
- in: bible:Matth 22:44
  language: pt
  reason: Misprint.
  find: Senhor, senta
  replace: 'Senhor: Senta'
- in: bible:Matth 22:44
  language: pt
  reason: As in the Lisbon printing.
  find: a teus pés
  replace: de teus pés
- in: bible:Matth 22:45
  language: pt
  reason: A gloss.
  find: chama o seu Senhor
  replace: chama Senhor
- in: bible:Matth 23:3
  language: pt
  reason: Now coarse in Brazil.
  find: obreis
  replace: procedais
- in: bible:Matth 23:4
  language: pt
  reason: As in the Lisbon printing.
  find: com seu
  replace: com o seu
- in: bible:Matth 23:4
  language: pt
  reason: An old usage, now misread.
  find: incomportáveis
  replace: insuportáveis
- in: bible:Matth 23:5
  language: pt
  reason: A gloss.
  find: as suas largas tiras de pergaminho
  replace: os seus largos filactérios
- in: bible:Matth 23:6
  language: pt
  reason: Misprint.
  find: cadeiras.
  replace: 'cadeiras:'
- in: bible:Matth 23:8
  language: pt
  reason: As in the Lisbon printing.
  find: é vosso
  replace: é o vosso
- in: bible:Matth 23:10
  language: pt
  reason: As in the Lisbon printing.
  find: é vosso
  replace: é o vosso
- in: bible:Matth 23:11
  language: pt
  reason: As in the Lisbon printing.
  find: será o
  replace: será
- in: bible:Matth 23:34
  language: pt
  reason: Misprint.
  find: em cidade.
  replace: 'em cidade:'
- { in: bible:Matth 23:35, language: pt, reason: Old spelling., find: Templo, replace: templo }
- { in: bible:Matth 23:35, language: pt, reason: Old spelling., find: Altar, replace: altar }
- in: bible:Matth 23:35
  language: pt
  reason: Misses the Latin.
  find: dos justos
  replace: justo
- in: bible:Matth 23:37
  language: pt
  reason: Now coarse in Brazil.
  find: pintos
  replace: pintinhos
- in: bible:Matth 24:3
  language: pt
  reason: An old usage, now misread.
  find: à puridade
  replace: em particular
- in: bible:Matth 24:7
  language: pt
  reason: Misprint.
  find: pestilência
  replace: pestilências
- in: bible:Matth 24:9
  language: pt
  reason: An old usage, now misread.
  find: aborrecidos
  replace: odiados
- in: bible:Matth 24:10
  language: pt
  reason: An old usage, now misread.
  find: aborrecerão
  replace: odiarão
- { in: bible:Matth 24:12, language: pt, reason: Misprint., find: ', e se', replace: ', se' }
- in: bible:Matth 24:15
  language: pt
  reason: As in the Lisbon printing.
  find: reinando
  replace: está
- in: bible:Matth 24:15
  language: pt
  reason: Misprint.
  find: 'santo: (o que lê, entenda).'
  replace: 'santo (o que lê, entenda):'
- in: bible:Matth 24:19
  language: pt
  reason: An old usage, now misread.
  find: pejadas
  replace: grávidas
- in: bible:Matth 24:19
  language: pt
  reason: An old usage, now misread.
  find: criarem
  replace: amamentarem
- in: bible:Matth 24:24
  language: pt
  reason: Misses the Latin.
  find: prodígios, e maravilhas
  replace: sinais, e prodígios
- in: bible:Matth 24:26
  language: pt
  reason: Misprint.
  find: Ei-lo lá
  replace: Ei-lo, lá
- in: bible:Matth 24:26
  language: pt
  reason: Misprint.
  find: cá mais
  replace: cá no mais
- { in: bible:Matth 24:27, language: pt, reason: Misprint., find: de modo, replace: do modo }
- in: bible:Matth 24:30
  language: pt
  reason: Misses the Latin.
  find: todos os povos
  replace: todas as tribos
- in: bible:Matth 24:31
  language: pt
  reason: Misses the Latin.
  find: trombetas
  replace: trombeta
- in: bible:Matth 24:31
  language: pt
  reason: An old usage, now misread.
  find: remontado
  replace: alto
- in: bible:Matth 24:32
  language: pt
  reason: A gloss.
  find: pois o que vos digo, por uma
  replace: pois uma
- { in: bible:Matth 24:45, language: pt, reason: Misprint., find: Senhor, replace: senhor }
- in: bible:Matth 24:46
  language: pt
  reason: As in the Lisbon printing.
  find: Senhor achar nisso
  replace: senhor achar nisto
- in: bible:Matth 25:5
  language: pt
  reason: An old usage, now misread.
  find: tosquenejar
  replace: cochilar
- in: bible:Matth 25:6
  language: pt
  reason: Misses the Latin.
  find: Quando à
  replace: E à
- in: bible:Matth 25:9
  language: pt
  reason: Misses the Latin.
  find: o que haveis mister
  replace: para vós
- in: bible:Matth 25:10
  language: pt
  reason: An old usage, now misread.
  find: apercebidas
  replace: preparadas
- { in: bible:Matth 25:15, language: pt, reason: Misprint., find: cinto, replace: cinco }
- in: bible:Matth 25:18
  language: pt
  reason: A gloss.
  find: indo-se com ele
  replace: indo-se,
- { in: bible:Matth 25:19, language: pt, reason: Misprint., find: Senhor, replace: senhor }
- { in: bible:Matth 25:19, language: pt, reason: Misprint., find: passando, replace: passado }
- in: bible:Matth 25:21
  language: pt
  reason: Misprint.
  find: teu Senhor
  replace: teu senhor
- in: bible:Matth 25:21
  language: pt
  reason: Now coarse in Brazil.
  find: no gozo
  replace: na alegria
- in: bible:Matth 25:21
  language: pt
  reason: Misses the Latin.
  find: nas coisas pequenas, dar-te-ei a intendência das grandes
  replace: em poucas coisas, dar-te-ei a intendência de muitas
- in: bible:Matth 25:22
  language: pt
  reason: As in the Lisbon printing.
  find: aqui outros
  replace: aqui tens outros
- { in: bible:Matth 25:22, language: pt, reason: A gloss., find: Da mesma sorte, replace: E }
- in: bible:Matth 25:22
  language: pt
  reason: A gloss.
  find: ganhei com eles
  replace: ganhei
- in: bible:Matth 25:23
  language: pt
  reason: Misprint.
  find: Seu Senhor
  replace: Seu senhor
- in: bible:Matth 25:23
  language: pt
  reason: Now coarse in Brazil.
  find: no gozo
  replace: na alegria
- in: bible:Matth 25:23
  language: pt
  reason: Misses the Latin.
  find: nas coisas pequenas, dar-te-ei a intendência das grandes
  replace: em poucas coisas, dar-te-ei a intendência de muitas
- { in: bible:Matth 25:34, language: pt, reason: Misprint., find: possui, replace: possuí }
- in: bible:Matth 25:35
  language: pt
  reason: An old usage, now misread.
  find: hóspede
  replace: peregrino
- in: bible:Matth 25:38
  language: pt
  reason: An old usage, now misread.
  find: hóspede
  replace: peregrino
- in: bible:Matth 25:43
  language: pt
  reason: An old usage, now misread.
  find: hóspede
  replace: peregrino
- in: bible:Matth 25:44
  language: pt
  reason: An old usage, now misread.
  find: hóspede
  replace: peregrino
- in: bible:Matth 25:45
  language: pt
  reason: As in the Lisbon printing.
  find: destes pequeninos
  replace: destes mais pequeninos
- in: bible:Matth 26:39
  language: pt
  reason: A gloss.
  find: faça nisto a
  replace: faça a
- { in: bible:Matth 26:40, language: pt, reason: Misprint., find: pudeste, replace: pudestes }
- in: bible:Matth 26:40
  language: pt
  reason: Misses the Latin.
  find: Visto isso
  replace: Assim,
- { in: bible:Matth 26:43, language: pt, reason: A gloss., find: e também os, replace: e os }
- in: bible:Matth 26:50
  language: pt
  reason: Misses the Latin.
  find: Ao mesmo tempo se chegaram os outros a ele
  replace: Então se chegaram
- in: bible:Matth 26:51
  language: pt
  reason: An old usage, now misread.
  find: senão quando
  replace: eis que
- in: bible:Matth 26:51
  language: pt
  reason: A gloss.
  find: espada que trazia
  replace: espada
- { in: bible:Matth 26:53, language: pt, reason: Misprint., find: meu pai, replace: meu Pai }
- { in: bible:Matth 26:53, language: pt, reason: Old spelling., find: Anjos, replace: anjos }
- in: bible:Matth 26:54
  language: pt
  reason: Misses the Latin.
  find: poderão logo cumprir
  replace: cumprirão pois
- { in: bible:Matth 26:55, language: pt, reason: Old spelling., find: Templo, replace: templo }
- in: bible:Matth 26:56
  language: pt
  reason: Misprint.
  find: 'profetas: então'
  replace: profetas. Então
- in: bible:Matth 26:58
  language: pt
  reason: Misses the Latin.
  find: oficiais de justiça
  replace: servidores
- in: bible:Matth 26:58
  language: pt
  reason: Misses the Latin.
  find: em que parava o caso
  replace: o fim
- in: bible:Matth 26:59
  language: pt
  reason: A gloss.
  find: buscando quem jurasse
  replace: buscando
- in: bible:Matth 26:62
  language: pt
  reason: Misprint.
  find: este depõe
  replace: estes depõem
- in: bible:Matth 26:63
  language: pt
  reason: Misprint.
  find: Este, o príncipe dos sacerdotes,
  replace: E o príncipe dos sacerdotes
- { in: bible:Matth 26:63, language: pt, reason: Misprint., find: filho de, replace: Filho de }
- in: bible:Matth 26:64
  language: pt
  reason: Misses the Latin.
  find: daqui a pouco
  replace: doravante
- { in: bible:Matth 26:66, language: pt, reason: Misprint., find: Eles, replace: E eles }
- in: bible:Matth 26:68
  language: pt
  reason: Now coarse in Brazil.
  find: te deu
  replace: te feriu
- in: bible:Matth 26:68
  language: pt
  reason: Misses the Latin.
  find: Adivinha-nos
  replace: Profetiza-nos
- in: bible:Matth 27:3
  language: pt
  reason: As in the Lisbon printing.
  find: e anciãos
  replace: e aos anciãos
- in: bible:Matth 27:4
  language: pt
  reason: An old usage, now misread.
  find: viras tu lá o que fazias
  replace: isso é lá contigo
- in: bible:Matth 27:6
  language: pt
  reason: Misses the Latin.
  find: na arca das esmolas
  replace: no tesouro do templo
- in: bible:Matth 27:7
  language: pt
  reason: Misprint.
  find: oleiro, e para
  replace: oleiro, para
- in: bible:Matth 27:7
  language: pt
  reason: A gloss.
  find: conselho sobre a matéria
  replace: conselho
- { in: bible:Matth 27:8, language: pt, reason: Misprint., find: 'isto e,', replace: 'isto é,' }
- in: bible:Matth 27:9
  language: pt
  reason: Misprint.
  find: ao profeta
  replace: pelo profeta
- in: bible:Matth 27:13
  language: pt
  reason: Misses the Latin.
  find: de quantos crimes te fazem cargo
  replace: quantos testemunhos dizem contra ti
- in: bible:Matth 27:19
  language: pt
  reason: An old usage, now misread.
  find: seu respeito
  replace: sua causa
- in: bible:Matth 27:21
  language: pt
  reason: Misprint.
  find: e responderam
  replace: E responderam
- { in: bible:Matth 27:23, language: pt, reason: Misprint., find: e eles, replace: E eles }
- in: bible:Matth 27:24
  language: pt
  reason: Misses the Latin.
  find: mandando vir
  replace: tomando
- in: bible:Matth 27:26
  language: pt
  reason: Misprint.
  find: ': E depois'
  replace: ': e depois'
- in: bible:Matth 27:27
  language: pt
  reason: Old spelling.
  find: Pretório
  replace: pretório
- in: bible:Matth 27:31
  language: pt
  reason: An old usage, now misread.
  find: os seus hábitos, e assim o
  replace: as suas vestes, e o
- in: bible:Matth 27:32
  language: pt
  reason: A gloss.
  find: sair da cidade
  replace: sair
- in: bible:Matth 27:35
  language: pt
  reason: An old usage, now misread.
  find: porque se
  replace: para que se
- in: bible:Matth 27:37
  language: pt
  reason: A gloss.
  find: esta inscrição, que declarava a causa da sua morte
  replace: a sua causa escrita
- in: bible:Matth 27:38
  language: pt
  reason: Misses the Latin.
  find: Ao mesmo tempo
  replace: Então
- { in: bible:Matth 27:40, language: pt, reason: Misprint., find: filho de, replace: Filho de }
- in: bible:Matth 27:43
  language: pt
  reason: Misses the Latin.
  find: lá agora, se é seu amigo
  replace: agora, se lhe quer bem
- { in: bible:Matth 27:51, language: pt, reason: Misprint., find: abaixo, replace: a baixo }
- in: bible:Matth 27:52
  language: pt
  reason: Misses the Latin.
  find: eram mortos
  replace: tinham adormecido
- in: bible:Matth 27:54
  language: pt
  reason: An old usage, now misread.
  find: os sucessos
  replace: as coisas
- in: bible:Matth 27:59
  language: pt
  reason: An old usage, now misread.
  find: asseado lençol
  replace: lençol limpo
- in: bible:Matth 27:60
  language: pt
  reason: Misses the Latin.
  find: sepulcro, que ainda não tinha servido,
  replace: sepulcro novo,
- { in: bible:Matth 28:1, language: pt, reason: Misprint., find: e outra, replace: e a outra }
- in: bible:Matth 28:2
  language: pt
  reason: Misses the Latin.
  find: tinha havido
  replace: houve
- { in: bible:Matth 28:5, language: pt, reason: Old spelling., find: Anjo, replace: anjo }
- in: bible:Matth 28:5
  language: pt
  reason: Misses the Latin.
  find: falando primeiro
  replace: tomando a palavra
- in: bible:Matth 28:6
  language: pt
  reason: A gloss.
  find: Ele já aqui não está
  replace: Ele não está aqui
- in: bible:Matth 28:7
  language: pt
  reason: As in the Lisbon printing.
  find: para Galileia
  replace: para a Galileia
- { in: bible:Matth 28:19, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:Matth 28:19, language: pt, reason: Misprint., find: Santo., replace: 'Santo:' }
- in: bible:Matth 28:20
  language: pt
  reason: Misses the Latin.
  find: estai certos de que
  replace: eis que
