- in: bible:2 Esdr 8:1
  language: pt
  reason: Old usage that now misleads.
  find: no terreiro
  replace: na praça
- in: bible:2 Esdr 8:3
  language: pt
  reason: Misprint.
  find: desde manhã
  replace: desde a manhã
- in: bible:2 Esdr 8:3
  language: pt
  reason: Old usage that now misleads.
  find: no meio do terreiro
  replace: na praça
- in: bible:2 Esdr 8:5
  language: pt
  reason: Misprint.
  find: todo povo
  replace: todo o povo
- { in: bible:2 Esdr 8:8, language: pt, reason: Misprint., find: quanto, replace: quando }
- { in: bible:2 Mach 1:24, language: pt, reason: Misprint., find: SENHOR, replace: Senhor }
- { in: bible:2 Mach 1:24, language: pt, reason: Misprint., find: bom rei., replace: 'bom rei,' }
- in: bible:2 Mach 1:25
  language: pt
  reason: Misprint.
  find: O só excelente
  replace: o só excelente
- in: bible:2 Mach 12:43
  language: pt
  reason: Misses the Latin.
  find: serem oferecidas em
  replace: se oferecer um
- in: bible:2 Mach 12:43
  language: pt
  reason: Old usage that now misleads.
  find: sentindo
  replace: pensando
- in: bible:2 Mach 12:44
  language: pt
  reason: A gloss.
  find: haviam um dia
  replace: haviam
- in: bible:2 Mach 12:45
  language: pt
  reason: Misses the Latin.
  find: grandíssima misericórdia
  replace: excelente graça
- in: bible:2 Mach 12:46
  language: pt
  reason: Old usage that now misleads.
  find: saudável
  replace: salutar
- { in: bible:3 Reg 3:16, language: pt, reason: Misprint., find: dele., replace: 'dele,' }
- { in: bible:3 Reg 3:17, language: pt, reason: Misprint., find: Uma das, replace: uma das }
- in: bible:3 Reg 3:19
  language: pt
  reason: Old usage that now misleads.
  find: abafou
  replace: sufocou
- in: bible:3 Reg 3:20
  language: pt
  reason: Misses the Latin.
  find: junto a si
  replace: no seu seio
- in: bible:3 Reg 3:20
  language: pt
  reason: Misses the Latin.
  find: junto a mim
  replace: no meu seio
- in: bible:3 Reg 3:23
  language: pt
  reason: Misprint.
  find: diz, o meu
  replace: 'diz: O meu'
- in: bible:3 Reg 3:26
  language: pt
  reason: Misprint.
  find: 'rei: (porque'
  replace: rei (porque
- { in: bible:3 Reg 3:26, language: pt, reason: Misprint., find: filho:), replace: 'filho):' }
- in: bible:3 Reg 3:28
  language: pt
  reason: Old usage that now misleads.
  find: este negócio
  replace: esta causa
- in: bible:3 Reg 17:9
  language: pt
  reason: Misses the Latin.
  find: ordenei a
  replace: ordenei ali a
- in: bible:3 Reg 17:10
  language: pt
  reason: Old usage that now misleads.
  find: uma pouca d’água
  replace: um pouco de água
- in: bible:3 Reg 17:12
  language: pt
  reason: Old usage that now misleads.
  find: obra de um punhado
  replace: um punhado
- in: bible:3 Reg 17:12
  language: pt
  reason: Misses the Latin.
  find: uns pauzinhos
  replace: dois gravetos
- in: bible:3 Reg 17:13
  language: pt
  reason: Old usage that now misleads.
  find: dessa pouca
  replace: desse pouco
- { in: bible:3 Reg 17:15, language: pt, reason: A gloss., find: toda a sua, replace: a sua }
- in: bible:3 Reg 17:18
  language: pt
  reason: Misses the Latin.
  find: Que te fiz eu
  replace: Que há entre mim e ti
- in: bible:3 Reg 17:18
  language: pt
  reason: Misses the Latin.
  find: excitares em mim
  replace: se renovar
- in: bible:3 Reg 17:23
  language: pt
  reason: Misses the Latin.
  find: à casa de baixo
  replace: à parte de baixo da casa
- in: bible:3 Reg 19:3
  language: pt
  reason: Old usage that now misleads.
  find: despediu
  replace: deixou
- in: bible:3 Reg 19:4
  language: pt
  reason: Misprint.
  find: deserto, o
  replace: deserto o
- in: bible:3 Reg 19:4
  language: pt
  reason: A gloss.
  find: Basta-me de vida
  replace: Basta-me
- in: bible:3 Reg 19:6
  language: pt
  reason: Misprint.
  find: água, comeu
  replace: 'água: comeu'
- { in: bible:3 Reg 19:7, language: pt, reason: Misprint., find: tocou. e, replace: 'tocou, e' }
- in: bible:4 Reg 4:3
  language: pt
  reason: Misses the Latin.
  find: às tuas vizinhas
  replace: a todos os teus vizinhos
- in: bible:4 Reg 4:3
  language: pt
  reason: Old usage that now misleads.
  find: despejadas
  replace: vazias
- in: bible:4 Reg 4:4
  language: pt
  reason: Old usage that now misleads.
  find: de dentro
  replace: dentro
- in: bible:4 Reg 4:4
  language: pt
  reason: Old usage that now misleads.
  find: deita
  replace: derrama
- in: bible:4 Reg 4:6
  language: pt
  reason: Misses the Latin.
  find: um de seus filhos
  replace: seu filho
- { in: bible:4 Reg 4:27, language: pt, reason: Misprint., find: seu pés, replace: seus pés }
- in: bible:4 Reg 4:31
  language: pt
  reason: Misses the Latin.
  find: ressuscitou
  replace: se levantou
- in: bible:4 Reg 4:34
  language: pt
  reason: Old usage that now misleads.
  find: cobrou calor
  replace: aqueceu-se
- in: bible:4 Reg 4:35
  language: pt
  reason: Misses the Latin.
  find: descendo deu duas voltas
  replace: voltando andou uma vez de cá para lá
- in: bible:4 Reg 5:1
  language: pt
  reason: Old usage that now misleads.
  find: de grande privança
  replace: honrado
- in: bible:4 Reg 5:5
  language: pt
  reason: Old usage that now misleads.
  find: escudos
  replace: moedas
- in: bible:4 Reg 5:5
  language: pt
  reason: Old usage that now misleads.
  find: vestidos para mudar
  replace: mudas de roupa
- in: bible:4 Reg 5:7
  language: pt
  reason: Misprint.
  find: dar vida, como
  replace: dar a vida? Como
- in: bible:4 Reg 5:7
  language: pt
  reason: Old usage that now misleads.
  find: Adverti
  replace: Notai
- in: bible:4 Reg 5:7
  language: pt
  reason: Misses the Latin.
  find: de romper comigo
  replace: contra mim
- in: bible:4 Reg 5:7
  language: pt
  reason: Old usage that now misleads.
  find: os seus vestidos
  replace: as suas vestes
- in: bible:4 Reg 5:8
  language: pt
  reason: Old usage that now misleads.
  find: os teus vestidos
  replace: as tuas vestes
- in: bible:4 Reg 5:8
  language: pt
  reason: Old usage that now misleads.
  find: os seus vestidos
  replace: as suas vestes
- in: bible:4 Reg 5:11
  language: pt
  reason: Old usage that now misleads.
  find: cuidava
  replace: pensava
- in: bible:4 Reg 5:12
  language: pt
  reason: Old usage that now misleads.
  find: enfadado
  replace: indignado
- in: bible:4 Reg 5:13
  language: pt
  reason: Misses the Latin.
  find: muito difícil, deveras
  replace: grande, devias
- in: bible:4 Reg 5:14
  language: pt
  reason: Misses the Latin.
  find: Foi ele pois
  replace: Desceu
- in: bible:4 Reg 5:14
  language: pt
  reason: Misses the Latin.
  find: muito tenro
  replace: pequeno
- in: bible:4 Reg 5:14
  language: pt
  reason: Broken grammar.
  find: tornou, bem como
  replace: tornou como
- in: bible:Deut 11:22
  language: pt
  reason: Old usage that now misleads.
  find: intimo
  replace: prescrevo
- in: bible:Deut 11:25
  language: pt
  reason: Misses the Latin.
  find: se atreverá
  replace: se manterá de pé
- { in: bible:Deut 11:25, language: pt, reason: A gloss., find: do vosso nome, replace: de vós }
- in: bible:Deut 26:1
  language: pt
  reason: Misprint.
  find: fores Senhor
  replace: fores senhor
- { in: bible:Deut 26:2, language: pt, reason: Misprint., find: Nome, replace: nome }
- in: bible:Deut 26:7
  language: pt
  reason: Misses the Latin.
  find: aflição
  replace: humilhação
- in: bible:Deut 26:15
  language: pt
  reason: The printer skipped from one “terra” to the next. The words are supplied from the Latin.
  find: terra, que mana
  replace: terra que nos deste, como juraste a nossos pais, terra que mana
- { in: bible:Deut 26:19, language: pt, reason: Misses the Latin., find: honra, replace: nome }
- in: bible:Deut 31:25
  language: pt
  reason: Old usage that now misleads.
  find: do concerto
  replace: da aliança
- in: bible:Deut 31:26
  language: pt
  reason: Old usage that now misleads.
  find: do concerto
  replace: da aliança
- in: bible:Deut 31:27
  language: pt
  reason: Misprint.
  find: porfia, a
  replace: porfia, e a
- { in: bible:Deut 31:27, language: pt, reason: Misprint., find: teimoso, replace: teimosos }
- in: bible:Deut 31:28
  language: pt
  reason: Misprint.
  find: doutores e eu
  replace: doutores, e eu
- in: bible:Esth 13:9
  language: pt
  reason: Misprint.
  find: Senhor Rei Onipotente
  replace: Senhor, Rei onipotente
- in: bible:Esth 13:17
  language: pt
  reason: Old usage that now misleads.
  find: gozo
  replace: alegria
- in: bible:Exod 12:5
  language: pt
  reason: Misses the Latin.
  find: Podereis também tomar
  replace: Segundo o mesmo rito tomareis também
- in: bible:Exod 12:5
  language: pt
  reason: A gloss.
  find: cabrito, que tenha as mesmas qualidades
  replace: cabrito
- in: bible:Exod 12:7
  language: pt
  reason: Old spelling.
  find: umbreiras
  replace: ombreiras
- in: bible:Exod 12:8
  language: pt
  reason: Misses the Latin.
  find: esta mesma noite
  replace: naquela noite
- in: bible:Exod 12:8
  language: pt
  reason: Old usage that now misleads.
  find: leitugas
  replace: alfaces
- in: bible:Exod 14:24
  language: pt
  reason: Old usage that now misleads.
  find: o campo
  replace: o acampamento
- in: bible:Exod 14:24
  language: pt
  reason: Misses the Latin.
  find: por entre a coluna de fogo e a coluna
  replace: através da coluna de fogo e
- { in: bible:Exod 14:24, language: pt, reason: A gloss., find: todo o seu, replace: o seu }
- in: bible:Exod 14:25
  language: pt
  reason: Misses the Latin.
  find: embaraçou
  replace: revirou
- in: bible:Exod 14:25
  language: pt
  reason: A gloss.
  find: disseram entre si
  replace: disseram
- in: bible:Exod 14:28
  language: pt
  reason: Misprint.
  find: águas. cobriram
  replace: águas, cobriram
- in: bible:Exod 14:28
  language: pt
  reason: Misprint.
  find: e cavalaria
  replace: e a cavalaria
- in: bible:Exod 14:29
  language: pt
  reason: As in the Lisbon printing.
  find: lhe serviram
  replace: lhes serviam como
- in: bible:Exod 14:29
  language: pt
  reason: A gloss.
  find: Israel ao contrário
  replace: Israel
- in: bible:Exod 14:31
  language: pt
  reason: Misses the Latin.
  find: os efeitos, que a poderosa mão do Senhor tinha obrado
  replace: a poderosa mão, que o Senhor tinha empregado
- in: bible:Exod 20:12
  language: pt
  reason: Misprint.
  find: e tua mãe
  replace: e a tua mãe
- in: bible:Exod 20:12
  language: pt
  reason: Misses the Latin.
  find: Honrarás
  replace: Honra
- in: bible:Exod 20:18
  language: pt
  reason: Misprint.
  find: Ora o povo
  replace: Ora todo o povo
- in: bible:Exod 20:18
  language: pt
  reason: Old usage that now misleads.
  find: fumo
  replace: fumaça
- in: bible:Exod 20:20
  language: pt
  reason: Misses the Latin.
  find: o Senhor veio
  replace: Deus veio
- in: bible:Exod 20:24
  language: pt
  reason: Old usage that now misleads.
  find: hóstias
  replace: vítimas
- in: bible:Exod 23:20
  language: pt
  reason: As in the Lisbon printing.
  find: eu meu anjo
  replace: eu o meu anjo
- in: bible:Exod 23:21
  language: pt
  reason: Old usage that now misleads.
  find: guarda-te não o desprezes
  replace: guarda-te de o desprezar
- in: bible:Exod 23:21
  language: pt
  reason: Misses the Latin.
  find: porque ele fala em meu nome
  replace: o meu nome está nele
- in: bible:Exod 24:12
  language: pt
  reason: Misses the Latin.
  find: ao alto do monte onde eu estou
  replace: a mim, ao monte
- in: bible:Exod 24:14
  language: pt
  reason: Misprint.
  find: venhamos, vós
  replace: venhamos. Vós
- in: bible:Exod 24:14
  language: pt
  reason: Misprint.
  find: dar-lhe-eis
  replace: dar-lhes-eis
- in: bible:Exod 24:16
  language: pt
  reason: Misses the Latin.
  find: descansou
  replace: habitou
- in: bible:Exod 24:17
  language: pt
  reason: Misses the Latin.
  find: O que aparecia desta
  replace: O aspecto da
- in: bible:Exod 24:17
  language: pt
  reason: A gloss.
  find: de todos os filhos
  replace: dos filhos
- in: bible:Exod 24:18
  language: pt
  reason: Misprint.
  find: ficou quarenta
  replace: ficou lá quarenta
- in: bible:Exod 24:18
  language: pt
  reason: Misses the Latin.
  find: atravessando a
  replace: entrando pelo meio da
- in: bible:Exod 32:7
  language: pt
  reason: Misses the Latin.
  find: do Egito
  replace: da terra do Egito
- { in: bible:Exod 32:8, language: pt, reason: Misprint., find: Deuses, replace: deuses }
- in: bible:Exod 32:8
  language: pt
  reason: Misses the Latin.
  find: do Egito
  replace: da terra do Egito
- in: bible:Exod 32:10
  language: pt
  reason: Misprint.
  find: Deixa, que
  replace: Deixa que
- in: bible:Exod 32:10
  language: pt
  reason: A gloss.
  find: furor da minha indignação
  replace: meu furor
- in: bible:Exod 32:10
  language: pt
  reason: Misses the Latin.
  find: te farei a ti chefe de
  replace: farei de ti
- in: bible:Exod 32:11
  language: pt
  reason: Old usage that now misleads.
  find: conjurava o
  replace: rogava ao
- in: bible:Exod 32:11
  language: pt
  reason: Misses the Latin.
  find: um povo teu
  replace: o teu povo
- in: bible:Exod 32:11
  language: pt
  reason: Misses the Latin.
  find: do Egito
  replace: da terra do Egito
- { in: bible:Gen 1:1, language: pt, reason: Misprint., find: príncipio, replace: princípio }
- { in: bible:Gen 1:4, language: pt, reason: Misprint., find: 'luz, das', replace: luz das }
- { in: bible:Gen 1:7, language: pt, reason: Misprint., find: Firmamento, replace: firmamento }
- in: bible:Gen 1:11
  language: pt
  reason: A gloss.
  find: mesmas, para a reproduzirem
  replace: mesmas
- in: bible:Gen 1:14
  language: pt
  reason: As in the Lisbon printing.
  find: sinais nos
  replace: sinalar os
- { in: bible:Gen 1:17, language: pt, reason: Misprint., find: e pô-las, replace: E pô-las }
- { in: bible:Gen 1:18, language: pt, reason: Misprint., find: 'luz, das', replace: luz das }
- in: bible:Gen 1:20
  language: pt
  reason: Misses the Latin.
  find: animais viventes, que nadem nas águas
  replace: répteis de alma vivente
- in: bible:Gen 1:21
  language: pt
  reason: Misprint.
  find: Deus pois,
  replace: Deus, pois,
- in: bible:Gen 1:21
  language: pt
  reason: Misses the Latin.
  find: grandes peixes
  replace: grandes cetáceos
- in: bible:Gen 1:24
  language: pt
  reason: As in the Lisbon printing.
  find: animais selvagens
  replace: bestas da terra
- { in: bible:Gen 1:24, language: pt, reason: Misprint., find: 'se fez:', replace: se fez. }
- in: bible:Gen 1:25
  language: pt
  reason: As in the Lisbon printing.
  find: os animais selvagens
  replace: as bestas da terra
- in: bible:Gen 1:25
  language: pt
  reason: Misprint.
  find: répteis, da
  replace: répteis da
- in: bible:Gen 1:26
  language: pt
  reason: Misses the Latin.
  find: às bestas,
  replace: às bestas e a toda a terra,
- in: bible:Gen 1:26
  language: pt
  reason: Misses the Latin.
  find: terra, e domine em toda a terra
  replace: terra
- in: bible:Gen 2:2
  language: pt
  reason: Misprint.
  find: acabado as suas
  replace: acabado todas as suas
- in: bible:Gen 27:7
  language: pt
  reason: Misses the Latin.
  find: faze-me preparar dela um pratinho
  replace: prepara-me dela um prato
- in: bible:Gen 27:8
  language: pt
  reason: Misprint.
  find: meu segue o conselho,
  replace: meu, segue o conselho
- { in: bible:Gen 27:9, language: pt, reason: A gloss., find: eu sei que ele, replace: ele }
- in: bible:Gen 27:12
  language: pt
  reason: Misses the Latin.
  find: for a tocar
  replace: tocar
- in: bible:Gen 27:12
  language: pt
  reason: Misses the Latin.
  find: me apalpar
  replace: o perceber
- in: bible:Gen 27:13
  language: pt
  reason: Old usage that now misleads.
  find: O ponto está que
  replace: Basta que
- in: bible:Gen 27:15
  language: pt
  reason: Misses the Latin.
  find: em seu poder
  replace: consigo em casa
- in: bible:Gen 27:15
  language: pt
  reason: Old usage that now misleads.
  find: dos mais preciosos vestidos
  replace: das mais preciosas roupas
- in: bible:Gen 27:15
  language: pt
  reason: Agrees with "roupas".
  find: os quais
  replace: as quais
- in: bible:Gen 27:16
  language: pt
  reason: Misses the Latin.
  find: o pescoço
  replace: a parte nua do pescoço
- in: bible:Gen 27:17
  language: pt
  reason: A gloss.
  find: iguaria, que tinha preparado,
  replace: iguaria,
- in: bible:Gen 27:18
  language: pt
  reason: Misprint.
  find: diante ao pai
  replace: diante do pai
- { in: bible:Gen 27:18, language: pt, reason: Misprint., find: Jacó. Meu, replace: 'Jacó: Meu' }
- in: bible:Gen 27:19
  language: pt
  reason: Misses the Latin.
  find: me deitares a tua bênção
  replace: que a tua alma me abençoe
- in: bible:Gen 27:20
  language: pt
  reason: Misses the Latin.
  find: Disse Isaac
  replace: Disse de novo Isaac
- in: bible:Gen 27:20
  language: pt
  reason: A gloss.
  find: encontrar tão depressa o que eu pedia
  replace: encontrá-la tão depressa
- in: bible:Gen 27:23
  language: pt
  reason: Misprint.
  find: suas estavam
  replace: suas mãos estavam
- in: bible:Gen 27:23
  language: pt
  reason: A gloss.
  find: todas semelhantes
  replace: semelhantes
- in: bible:Gen 27:25
  language: pt
  reason: Misses the Latin.
  find: eu te abençoar
  replace: que a minha alma te abençoe
- in: bible:Gen 27:27
  language: pt
  reason: Old usage that now misleads.
  find: dos seus vestidos
  replace: das suas vestes
- in: bible:Gen 27:28
  language: pt
  reason: Misses the Latin.
  find: de pão
  replace: de trigo
- in: bible:Gen 27:29
  language: pt
  reason: Misprint.
  find: amaldidiçoado
  replace: amaldiçoado
- in: bible:Gen 27:29
  language: pt
  reason: Misprint.
  find: o Senhor de
  replace: o senhor de
- in: bible:Gen 27:29
  language: pt
  reason: Old spelling.
  find: bem disser
  replace: bendisser
- in: bible:Gen 27:29
  language: pt
  reason: A gloss.
  find: inclinem profundamente
  replace: inclinem
- in: bible:Gen 27:31
  language: pt
  reason: Misses the Latin.
  find: tu me dares a tua bênção
  replace: que a tua alma me abençoe
- in: bible:Gen 27:32
  language: pt
  reason: Misprint.
  find: sou teu filho primogênito
  replace: sou Esaú teu filho primogênito
- in: bible:Gen 27:34
  language: pt
  reason: A gloss.
  find: bramidos como de um leão que ruge
  replace: bramidos
- in: bible:Gen 27:35
  language: pt
  reason: Old usage that now misleads.
  find: me veio surpreender
  replace: veio com fraude
- in: bible:Gen 27:36
  language: pt
  reason: A gloss.
  find: bênção, que me era devida
  replace: minha bênção
- { in: bible:Gen 27:37, language: pt, reason: Misprint., find: constitui, replace: constituí }
- { in: bible:Gen 27:37, language: pt, reason: Misses the Latin., find: pão, replace: trigo }
- in: bible:Gen 27:38
  language: pt
  reason: Misses the Latin.
  find: uma bênção?
  replace: uma bênção, pai?
- in: bible:Gen 27:39
  language: pt
  reason: A gloss.
  find: movido de compaixão
  replace: comovido
- in: bible:Gen 37:8
  language: pt
  reason: Misses the Latin.
  find: e seremos
  replace: ou seremos
- in: bible:Gen 37:8
  language: pt
  reason: Old usage that now misleads.
  find: estes contos
  replace: estas palavras
- in: bible:Gen 37:8
  language: pt
  reason: A gloss.
  find: ódio, que os irmãos tinham contra ele
  replace: ódio
- in: bible:Gen 37:12
  language: pt
  reason: Misses the Latin.
  find: se cingiram a viver
  replace: se detinham
- in: bible:Gen 37:13
  language: pt
  reason: A gloss.
  find: nossas ovelhas no país de
  replace: ovelhas em
- in: bible:Gen 37:16
  language: pt
  reason: Misprint.
  find: digas, onde
  replace: digas onde
- { in: bible:Gen 37:16, language: pt, reason: Misprint., find: rebanhos?, replace: rebanhos. }
- in: bible:Gen 37:17
  language: pt
  reason: A gloss.
  find: estarem dizendo entre si
  replace: dizer
- in: bible:Gen 37:18
  language: pt
  reason: Old usage that now misleads.
  find: Tanto que
  replace: Logo que
- in: bible:Gen 37:19
  language: pt
  reason: Misprint.
  find: outros. Eis
  replace: 'outros: Eis'
- in: bible:Gen 37:20
  language: pt
  reason: As in the Lisbon printing.
  find: metamo-lo
  replace: e metamo-lo
- in: bible:Gen 37:20
  language: pt
  reason: Misses the Latin.
  find: besta fera
  replace: fera cruel
- in: bible:Gen 37:20
  language: pt
  reason: Misses the Latin.
  find: serviram
  replace: servem
- in: bible:Gen 37:21
  language: pt
  reason: Old spelling.
  find: pelo livrar
  replace: por o livrar
- in: bible:Iudith 13:24
  language: pt
  reason: Misses the Latin.
  find: cortares
  replace: ferires
- in: bible:Iudith 13:25
  language: pt
  reason: As in the Lisbon printing.
  find: a ruína
  replace: a sua ruína
- in: bible:Iudith 13:25
  language: pt
  reason: Misses the Latin.
  find: dos que se
  replace: dos homens que se
- in: bible:Levit 19:11
  language: pt
  reason: As in the Lisbon printing.
  find: furtos
  replace: furto
- in: bible:Levit 19:13
  language: pt
  reason: Misprint.
  find: oprimarás
  replace: oprimirás
- in: bible:Levit 19:14
  language: pt
  reason: Misprint.
  find: o teu Deus
  replace: o Senhor teu Deus
- in: bible:Levit 19:14
  language: pt
  reason: Misses the Latin.
  find: falarás mal do
  replace: amaldiçoarás o
- in: bible:Levit 19:15
  language: pt
  reason: Misses the Latin.
  find: temas a presença
  replace: honres a face
- in: bible:Levit 19:17
  language: pt
  reason: Old usage that now misleads.
  find: aborrecerás
  replace: odiarás
- in: bible:Levit 19:18
  language: pt
  reason: A gloss.
  find: ocasião de te vingares
  replace: a vingança
- in: bible:Levit 23:10
  language: pt
  reason: Misses the Latin.
  find: um molho
  replace: molhos
- in: bible:Levit 23:11
  language: pt
  reason: Misses the Latin.
  find: o Senhor recebendo-o, vos seja favorável
  replace: seja aceito em vosso favor
- in: bible:Levit 23:15
  language: pt
  reason: Misses the Latin.
  find: segundo dia do
  replace: dia seguinte ao
- in: bible:Levit 23:17
  language: pt
  reason: Old usage that now misleads.
  find: dízimas
  replace: décimas
- in: bible:Levit 23:17
  language: pt
  reason: Misses the Latin.
  find: a qual vós
  replace: os quais vós
- in: bible:Levit 23:17
  language: pt
  reason: Misses the Latin.
  find: ser oferecida
  replace: serem oferecidos
- in: bible:Levit 23:29
  language: pt
  reason: Misses the Latin.
  find: Todo o homem
  replace: Toda a alma
- in: bible:Levit 23:30
  language: pt
  reason: Misses the Latin.
  find: aquele, que neste dia
  replace: aquela que
- in: bible:Levit 23:31
  language: pt
  reason: Misprint.
  find: os seus lugares,
  replace: os lugares
- in: bible:Levit 23:32
  language: pt
  reason: Misses the Latin.
  find: dia de profundo, e total
  replace: sábado de
- in: bible:Levit 23:32
  language: pt
  reason: Misses the Latin.
  find: as vossas festas
  replace: os vossos sábados
- in: bible:Levit 23:40
  language: pt
  reason: Old usage that now misleads.
  find: mais fechadas
  replace: frondosas
- in: bible:Levit 23:42
  language: pt
  reason: A gloss.
  find: debaixo da sombra dos ramos das árvores
  replace: em cabanas
- in: bible:Levit 26:4
  language: pt
  reason: Misses the Latin.
  find: darão os seus pomos
  replace: se encherão de frutos
- in: bible:Levit 26:5
  language: pt
  reason: Old usage that now misleads.
  find: Ainda bem não tereis feito a debulha da messe, quando vos apressará
  replace: A debulha das messes alcançará
- in: bible:Levit 26:5
  language: pt
  reason: Old usage that now misleads.
  find: ainda bem não estará feita a vindima, quando vos apressará
  replace: a vindima alcançará
- in: bible:Levit 26:6
  language: pt
  reason: A gloss.
  find: dormireis descansados
  replace: dormireis
- in: bible:Levit 26:6
  language: pt
  reason: Old usage that now misleads.
  find: alongarei
  replace: afastarei
- in: bible:Levit 26:8
  language: pt
  reason: A gloss.
  find: à vista dos vossos olhos
  replace: à vossa vista
- in: bible:Levit 26:10
  language: pt
  reason: Misses the Latin.
  find: pela grande abundância dos
  replace: ao chegarem os
- in: bible:Levit 26:11
  language: pt
  reason: Misses the Latin.
  find: a minha morada
  replace: o meu tabernáculo
- in: bible:Levit 26:11
  language: pt
  reason: Misses the Latin.
  find: não vos rejeitarei
  replace: a minha alma não vos rejeitará
- in: bible:Num 20:6
  language: pt
  reason: Old usage that now misleads.
  find: do concerto
  replace: da aliança
- { in: bible:Num 20:9, language: pt, reason: Misprint., find: 'Moisés, a', replace: Moisés a }
- in: bible:Num 20:10
  language: pt
  reason: Misprint.
  find: 'Ouvi: rebeldes'
  replace: Ouvi, rebeldes
- in: bible:Num 20:13
  language: pt
  reason: Misses the Latin.
  find: murmuraram
  replace: contenderam
- in: bible:Tob 12:8
  language: pt
  reason: As in the Lisbon printing.
  find: de jejum
  replace: do jejum
- in: bible:Tob 12:8
  language: pt
  reason: Misses the Latin.
  find: e da esmola
  replace: e a esmola,
- in: bible:Tob 12:12
  language: pt
  reason: Old spelling.
  find: presentei
  replace: apresentei
- in: bible:Tob 12:12
  language: pt
  reason: Old usage that now misleads.
  find: jantar
  replace: almoço
- in: bible:Tob 12:12
  language: pt
  reason: Misses the Latin.
  find: as tuas orações
  replace: a tua oração
