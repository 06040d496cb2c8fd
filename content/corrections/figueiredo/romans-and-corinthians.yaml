- in: bible:1 Cor 1:5
  language: pt
  reason: Misses the Latin.
  find: sois enriquecidos
  replace: fostes enriquecidos
- { in: bible:1 Cor 1:7, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:1 Cor 1:8, language: pt, reason: Misprint., find: O qual, replace: o qual }
- in: bible:1 Cor 1:20
  language: pt
  reason: Misses the Latin.
  find: convencido de estultícia
  replace: tornado estulta
- { in: bible:1 Cor 1:21, language: pt, reason: A gloss., find: cressem nele, replace: cressem }
- in: bible:1 Cor 1:22
  language: pt
  reason: Misprint.
  find: Portanto
  replace: Porque tanto
- in: bible:1 Cor 1:22
  language: pt
  reason: Misses the Latin.
  find: milagres
  replace: sinais
- in: bible:1 Cor 1:23
  language: pt
  reason: Misprint.
  find: 'crucificado: Que'
  replace: crucificado, que
- in: bible:1 Cor 1:23
  language: pt
  reason: A gloss.
  find: escândalo de fato
  replace: escândalo
- in: bible:1 Cor 1:24
  language: pt
  reason: Misprint.
  find: chamados assim judeus, como
  replace: chamados, assim judeus como
- in: bible:1 Cor 1:25
  language: pt
  reason: Misses the Latin.
  find: parece em Deus uma estultícia
  replace: é em Deus estultícia
- in: bible:1 Cor 1:25
  language: pt
  reason: Misses the Latin.
  find: parece em Deus uma fraqueza
  replace: é em Deus fraqueza
- in: bible:1 Cor 1:26
  language: pt
  reason: A gloss.
  find: porque chamados não foram
  replace: porque não há
- { in: bible:1 Cor 1:28, language: pt, reason: Misprint., find: 'vis, e', replace: vis e }
- in: bible:1 Cor 1:29
  language: pt
  reason: Misses the Latin.
  find: nenhum homem
  replace: nenhuma carne
- in: bible:1 Cor 1:30
  language: pt
  reason: Misses the Latin.
  find: do mesmo vem serdes vós o que sois
  replace: dele vem estardes vós
- in: bible:1 Cor 4:1
  language: pt
  reason: Misprint.
  find: dispenseiros
  replace: despenseiros
- in: bible:1 Cor 4:2
  language: pt
  reason: Misprint.
  find: dispenseiros,
  replace: despenseiros
- in: bible:1 Cor 4:3
  language: pt
  reason: Misses the Latin.
  find: 'qualquer outro homem: pois'
  replace: 'um tribunal humano: mas'
- in: bible:1 Cor 4:5
  language: pt
  reason: A gloss.
  find: nas mais profundas trevas
  replace: nas trevas
- in: bible:1 Cor 4:5
  language: pt
  reason: Misses the Latin.
  find: o que há de mais secreto nos
  replace: os desígnios dos
- in: bible:1 Cor 4:10
  language: pt
  reason: Misses the Latin.
  find: sábios
  replace: prudentes
- { in: bible:1 Cor 4:11, language: pt, reason: Misprint., find: segura., replace: 'segura,' }
- in: bible:1 Cor 4:11
  language: pt
  reason: A gloss.
  find: padecemos até fome
  replace: padecemos fome
- in: bible:1 Cor 4:12
  language: pt
  reason: Misprint.
  find: E trabalhamos
  replace: e trabalhamos
- in: bible:1 Cor 4:12
  language: pt
  reason: The word now misleads in Brazil.
  find: e sofremos
  replace: e o suportamos
- in: bible:1 Cor 4:14
  language: pt
  reason: Misprint.
  find: isto, para
  replace: isto para
- { in: bible:1 Cor 4:15, language: pt, reason: Misprint., find: Aios, replace: aios }
- in: bible:1 Cor 5:7
  language: pt
  reason: Misses the Latin.
  find: Purificai
  replace: Expurgai
- in: bible:1 Cor 7:28
  language: pt
  reason: Misses the Latin.
  find: quisera poupar-vos a ela
  replace: vos poupo
- { in: bible:1 Cor 7:29, language: pt, reason: Misprint., find: tivessem., replace: 'tivessem,' }
- in: bible:1 Cor 7:29
  language: pt
  reason: Misses the Latin.
  find: finalmente
  replace: pois
- { in: bible:1 Cor 7:30, language: pt, reason: Misprint., find: Mas, replace: mas }
- in: bible:1 Cor 7:30
  language: pt
  reason: The word now misleads in Brazil.
  find: que folgam
  replace: que se alegram
- in: bible:1 Cor 7:30
  language: pt
  reason: The word now misleads in Brazil.
  find: não folgassem
  replace: não se alegrassem
- { in: bible:1 Cor 7:34, language: pt, reason: Misprint., find: 'corpo, e', replace: corpo e }
- { in: bible:1 Cor 9:24, language: pt, reason: Misprint., find: Estádio, replace: estádio }
- in: bible:1 Cor 9:25
  language: pt
  reason: Misses the Latin.
  find: tem de contender
  replace: combate nos jogos
- { in: bible:1 Cor 10:1, language: pt, reason: Misprint., find: mar., replace: 'mar,' }
- { in: bible:1 Cor 10:2, language: pt, reason: Misprint., find: E todos, replace: e todos }
- { in: bible:1 Cor 10:2, language: pt, reason: Misprint., find: mar., replace: 'mar,' }
- in: bible:1 Cor 10:2
  language: pt
  reason: A gloss.
  find: debaixo da conduta de Moisés
  replace: em Moisés
- { in: bible:1 Cor 10:3, language: pt, reason: Misprint., find: E todos, replace: e todos }
- in: bible:1 Cor 10:3
  language: pt
  reason: Misprint.
  find: espiritual.
  replace: espiritual,
- { in: bible:1 Cor 10:4, language: pt, reason: Misprint., find: E todos, replace: e todos }
- in: bible:1 Cor 10:4
  language: pt
  reason: Misprint.
  find: espiritual, (
  replace: espiritual (
- in: bible:1 Cor 10:4
  language: pt
  reason: A gloss.
  find: porque todos bebiam
  replace: porque bebiam
- in: bible:1 Cor 10:5
  language: pt
  reason: Misses the Latin.
  find: de muitos deles
  replace: da maior parte deles
- in: bible:1 Cor 10:7
  language: pt
  reason: The word now misleads in Brazil.
  find: jogar
  replace: divertir-se
- in: bible:1 Cor 10:8
  language: pt
  reason: As in the Lisbon printing.
  find: sejamos impuros
  replace: forniquemos
- in: bible:1 Cor 10:8
  language: pt
  reason: As in the Lisbon printing.
  find: foram e
  replace: fornicaram, e
- in: bible:1 Cor 10:8
  language: pt
  reason: Misses the Latin.
  find: morreram
  replace: caíram
- in: bible:1 Cor 10:9
  language: pt
  reason: A gloss.
  find: pelas mordeduras das
  replace: pelas
- in: bible:1 Cor 10:11
  language: pt
  reason: The word now misleads in Brazil.
  find: escarmento de nós outros
  replace: nos advertir a nós
- in: bible:1 Cor 10:13
  language: pt
  reason: Misprint.
  find: para o poderdes
  replace: para a poderdes
- in: bible:1 Cor 10:13
  language: pt
  reason: Misprint.
  find: experimentastes,
  replace: experimentastes
- in: bible:1 Cor 11:20
  language: pt
  reason: Misses the Latin.
  find: em um corpo
  replace: num mesmo lugar
- { in: bible:1 Cor 11:22, language: pt, reason: Misprint., find: igreja, replace: Igreja }
- in: bible:1 Cor 11:23
  language: pt
  reason: Misses the Latin.
  find: ensinei a vós
  replace: transmiti
- in: bible:1 Cor 11:24
  language: pt
  reason: A gloss.
  find: por amor de vós
  replace: por vós
- in: bible:1 Cor 11:26
  language: pt
  reason: Misses the Latin.
  find: este cálice
  replace: o cálice
- in: bible:1 Cor 11:28
  language: pt
  reason: Misses the Latin.
  find: deste cálice
  replace: do cálice
- in: bible:1 Cor 11:29
  language: pt
  reason: A gloss.
  find: todo aquele que o come, e
  replace: aquele que come e
- { in: bible:1 Cor 11:31, language: pt, reason: Misprint., find: se nos, replace: se nós nos }
- in: bible:1 Cor 12:2
  language: pt
  reason: Misprint.
  find: ereis gentios
  replace: éreis gentios
- in: bible:1 Cor 12:2
  language: pt
  reason: Misprint.
  find: simulacros, mudos
  replace: simulacros mudos,
- in: bible:1 Cor 12:2
  language: pt
  reason: The word now misleads in Brazil.
  find: concorríeis
  replace: íeis
- in: bible:1 Cor 12:3
  language: pt
  reason: Misprint.
  find: espírito de
  replace: Espírito de
- { in: bible:1 Cor 12:4, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- { in: bible:1 Cor 12:7, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- in: bible:1 Cor 12:8
  language: pt
  reason: Misprint.
  find: pelo espírito
  replace: pelo Espírito
- in: bible:1 Cor 12:8
  language: pt
  reason: Misprint.
  find: mesmo espírito
  replace: mesmo Espírito
- in: bible:1 Cor 12:9
  language: pt
  reason: Misprint.
  find: pelo mesmo espírito
  replace: pelo mesmo Espírito
- in: bible:1 Cor 12:9
  language: pt
  reason: Misprint.
  find: um mesmo espírito
  replace: um mesmo Espírito
- in: bible:1 Cor 12:10
  language: pt
  reason: As in the Lisbon printing.
  find: dos milagres
  replace: de milagres
- { in: bible:1 Cor 12:11, language: pt, reason: Misprint., find: espírito, replace: 'Espírito,' }
- in: bible:1 Cor 12:28
  language: pt
  reason: The word now misleads in Brazil.
  find: secundariamente
  replace: em segundo lugar
- in: bible:1 Cor 12:28
  language: pt
  reason: A gloss.
  find: os que têm a virtude de obrar milagres
  replace: os milagres
- in: bible:1 Cor 12:28
  language: pt
  reason: A gloss.
  find: os que têm a graça
  replace: as graças
- in: bible:1 Cor 12:28
  language: pt
  reason: A gloss.
  find: os que têm o dom de assistir a seus irmãos
  replace: as assistências
- in: bible:1 Cor 12:28
  language: pt
  reason: A gloss.
  find: os que têm o dom de governar
  replace: os governos
- in: bible:1 Cor 12:28
  language: pt
  reason: A gloss.
  find: os que têm o dom de falar diversas
  replace: as diversas
- in: bible:1 Cor 12:28
  language: pt
  reason: A gloss.
  find: os que têm o dom de as interpretar
  replace: as interpretações das palavras
- in: bible:1 Cor 12:30
  language: pt
  reason: A gloss.
  find: muitas línguas
  replace: línguas
- in: bible:1 Cor 12:30
  language: pt
  reason: A gloss.
  find: Têm todos o dom de as interpretar
  replace: Interpretam todos
- in: bible:1 Cor 13:1
  language: pt
  reason: Misses the Latin.
  find: sino
  replace: címbalo
- in: bible:1 Cor 13:2
  language: pt
  reason: Misses the Latin.
  find: quanto se pode saber
  replace: toda a ciência
- in: bible:1 Cor 13:3
  language: pt
  reason: Old spelling.
  find: em o sustento
  replace: no sustento
- in: bible:1 Cor 13:4
  language: pt
  reason: Misprint.
  find: ensoberbece.
  replace: ensoberbece,
- in: bible:1 Cor 13:4
  language: pt
  reason: A gloss.
  find: temerária, nem precipitadamente
  replace: temerariamente
- { in: bible:1 Cor 13:5, language: pt, reason: Misprint., find: Não, replace: não }
- { in: bible:1 Cor 13:5, language: pt, reason: Misprint., find: mal., replace: 'mal,' }
- in: bible:1 Cor 13:6
  language: pt
  reason: The word now misleads in Brazil.
  find: Não folga
  replace: não se alegra
- in: bible:1 Cor 13:6
  language: pt
  reason: The word now misleads in Brazil.
  find: mas folga
  replace: mas alegra-se
- { in: bible:1 Cor 13:8, language: pt, reason: A gloss., find: nunca jamais, replace: nunca }
- in: bible:1 Cor 13:11
  language: pt
  reason: The word now misleads in Brazil.
  find: dei de mão às
  replace: deixei as
- in: bible:1 Cor 13:12
  language: pt
  reason: A gloss.
  find: vemos a Deus como por
  replace: vemos por
- in: bible:1 Cor 13:12
  language: pt
  reason: Misses the Latin.
  find: enigmas
  replace: enigma
- { in: bible:1 Cor 13:12, language: pt, reason: A gloss., find: conheço-o, replace: conheço }
- in: bible:1 Cor 13:12
  language: pt
  reason: A gloss.
  find: conhecê-lo
  replace: conhecer
- in: bible:1 Cor 13:12
  language: pt
  reason: A gloss.
  find: também dele conhecido
  replace: também conhecido
- { in: bible:1 Cor 13:13, language: pt, reason: A gloss., find: três virtudes, replace: três }
- in: bible:1 Cor 15:1
  language: pt
  reason: Misprint.
  find: perseverais.
  replace: perseverais,
- { in: bible:1 Cor 15:2, language: pt, reason: Misprint., find: Pelo, replace: pelo }
- in: bible:1 Cor 15:2
  language: pt
  reason: A gloss.
  find: é certo que sois
  replace: também sois
- in: bible:1 Cor 15:3
  language: pt
  reason: Misses the Latin.
  find: desde o princípio eu vos ensinei
  replace: antes de tudo eu vos transmiti
- in: bible:1 Cor 15:3
  language: pt
  reason: Misses the Latin.
  find: aprendido
  replace: recebido
- in: bible:1 Cor 15:4
  language: pt
  reason: A gloss.
  find: as mesmas Escrituras
  replace: as Escrituras
- in: bible:1 Cor 15:6
  language: pt
  reason: Misses the Latin.
  find: são já mortos
  replace: adormeceram
- in: bible:1 Cor 15:7
  language: pt
  reason: The word now misleads in Brazil.
  find: de Tiago, logo de
  replace: por Tiago, depois por
- in: bible:1 Cor 15:8
  language: pt
  reason: As in the Lisbon printing.
  find: aborto
  replace: abortivo
- in: bible:1 Cor 15:8
  language: pt
  reason: The word now misleads in Brazil.
  find: ultimamente
  replace: por último
- in: bible:1 Cor 15:8
  language: pt
  reason: The word now misleads in Brazil.
  find: de mim, como dum
  replace: por mim, como por um
- { in: bible:1 Cor 15:9, language: pt, reason: Misprint., find: igreja, replace: Igreja }
- in: bible:2 Cor 1:3
  language: pt
  reason: Misprint.
  find: Deus, e Pai
  replace: Deus e Pai
- in: bible:2 Cor 1:4
  language: pt
  reason: Misprint.
  find: tribulação para
  replace: tribulação, para
- in: bible:2 Cor 1:6
  language: pt
  reason: Misprint.
  find: consolados para
  replace: consolados, para
- in: bible:2 Cor 1:6
  language: pt
  reason: The word now misleads in Brazil.
  find: se realiza pelo sofrimento das
  replace: obra a paciência nas
- in: bible:2 Cor 3:7
  language: pt
  reason: Misprint.
  find: morte gravado
  replace: morte, gravado
- in: bible:2 Cor 4:1
  language: pt
  reason: The word now misleads in Brazil.
  find: desmaiamos
  replace: desfalecemos
- in: bible:2 Cor 4:2
  language: pt
  reason: A gloss.
  find: paixões, que
  replace: coisas que
- in: bible:2 Cor 4:4
  language: pt
  reason: Misprint.
  find: o Deus deste
  replace: o deus deste
- in: bible:2 Cor 4:4
  language: pt
  reason: As in the Lisbon printing.
  find: para lhes não resplandecer
  replace: para que lhes não resplandeça
- in: bible:2 Cor 4:4
  language: pt
  reason: The word now misleads in Brazil.
  find: o farol
  replace: a luz
- in: bible:2 Cor 4:8
  language: pt
  reason: Misses the Latin.
  find: dificuldades insuperáveis, e a nenhuma
  replace: dificuldades, mas não
- in: bible:2 Cor 4:12
  language: pt
  reason: Misses the Latin.
  find: obra-se
  replace: opera
- in: bible:2 Cor 4:17
  language: pt
  reason: Misses the Latin.
  find: aqui é para nós de
  replace: no presente é para nós
- in: bible:2 Cor 4:17
  language: pt
  reason: Misses the Latin.
  find: de um modo todo maravilhoso
  replace: sem medida,
- in: bible:2 Cor 6:2
  language: pt
  reason: Misprint.
  find: Salvação. Eis
  replace: salvação. Eis
- in: bible:2 Cor 6:2
  language: pt
  reason: Misprint.
  find: agora o dia da Salvação
  replace: agora o dia da salvação
- in: bible:2 Cor 6:4
  language: pt
  reason: A gloss.
  find: em nossas mesmas pessoas como
  replace: como
- in: bible:2 Cor 6:9
  language: pt
  reason: Broken grammar.
  find: eis aqui está que
  replace: eis que
- { in: bible:2 Cor 6:10, language: pt, reason: Misprint., find: como quem, replace: como que }
- in: bible:2 Cor 6:10
  language: pt
  reason: Misprint.
  find: tristes mas
  replace: tristes, mas
- in: bible:2 Cor 8:9
  language: pt
  reason: Misprint.
  find: que a graça
  replace: que graça
- in: bible:2 Cor 8:10
  language: pt
  reason: Misses the Latin.
  find: isto é o que vos cumpre, se bem
  replace: isto vos é útil, a vós que
- in: bible:2 Cor 8:12
  language: pt
  reason: A gloss.
  find: pronta para dar
  replace: pronta
- in: bible:2 Cor 8:14
  language: pt
  reason: Misprint.
  find: igualdade como está escrito.
  replace: 'igualdade, como está escrito:'
- in: bible:2 Cor 8:17
  language: pt
  reason: A gloss.
  find: a visitar-vos
  replace: para vós
- in: bible:2 Cor 8:19
  language: pt
  reason: Misprint.
  find: peregrinação;
  replace: peregrinação,
- in: bible:2 Cor 8:19
  language: pt
  reason: As in the Lisbon printing.
  find: para a glória
  replace: para glória
- { in: bible:2 Cor 8:22, language: pt, reason: Misprint., find: vós., replace: 'vós,' }
- in: bible:2 Cor 8:22
  language: pt
  reason: A gloss.
  find: a outro nosso
  replace: a nosso
- in: bible:2 Cor 8:22
  language: pt
  reason: Misses the Latin.
  find: agora será
  replace: agora o é
- { in: bible:2 Cor 8:23, language: pt, reason: Misprint., find: Ou seja, replace: ou seja }
- in: bible:2 Cor 8:23
  language: pt
  reason: Misses the Latin.
  find: Legados das Igrejas
  replace: apóstolos das igrejas
- in: bible:2 Cor 9:6
  language: pt
  reason: Misses the Latin.
  find: semeia em abundância
  replace: semeia em bênçãos
- in: bible:2 Cor 9:6
  language: pt
  reason: Misses the Latin.
  find: segará em abundância
  replace: segará de bênçãos
- { in: bible:2 Cor 9:7, language: pt, reason: Misprint., find: propôs o, replace: propôs no }
- in: bible:2 Cor 9:9
  language: pt
  reason: Misses the Latin.
  find: para sempre dos sempres
  replace: pelos séculos dos séculos
- { in: bible:2 Cor 9:10, language: pt, reason: Misprint., find: 'semeador:', replace: semeador }
- in: bible:2 Cor 10:18
  language: pt
  reason: Misses the Latin.
  find: estimável
  replace: aprovado
- in: bible:2 Cor 11:2
  language: pt
  reason: Misses the Latin.
  find: com Cristo
  replace: com um único Esposo
- in: bible:2 Cor 11:2
  language: pt
  reason: Misses the Latin.
  find: ao único Esposo
  replace: a Cristo
- in: bible:2 Cor 11:19
  language: pt
  reason: Misprint.
  find: 'sensatos:'
  replace: sensatos,
- in: bible:2 Cor 11:19
  language: pt
  reason: The word now misleads in Brazil.
  find: sofreis
  replace: suportais
- in: bible:2 Cor 11:20
  language: pt
  reason: The word now misleads in Brazil.
  find: sofreis
  replace: suportais
- in: bible:2 Cor 11:21
  language: pt
  reason: The word now misleads in Brazil.
  find: afronta como se nós afracassemos
  replace: afronta, como se nós tivéssemos sido fracos
- in: bible:2 Cor 11:21
  language: pt
  reason: Misses the Latin.
  find: ousadia, (falo com imprudência)
  replace: ousadia (falo com insensatez),
- in: bible:2 Cor 11:22
  language: pt
  reason: Misprint.
  find: São israelitas
  replace: são israelitas
- in: bible:2 Cor 11:23
  language: pt
  reason: Misprint.
  find: Cristo, (falo como menos sábio)
  replace: Cristo (falo como menos sábio),
- in: bible:2 Cor 11:23
  language: pt
  reason: Misprint.
  find: perigo de morte,
  replace: perigos de morte
- in: bible:2 Cor 11:24
  language: pt
  reason: The word now misleads in Brazil.
  find: cinco quarentenas de
  replace: cinco vezes quarenta
- in: bible:2 Cor 11:28
  language: pt
  reason: Misses the Latin.
  find: estes males
  replace: estas coisas
- in: bible:2 Cor 11:28
  language: pt
  reason: A gloss.
  find: me combatem as minhas ocorrências
  replace: as minhas ocupações
- in: bible:2 Cor 11:30
  language: pt
  reason: Misses the Latin.
  find: que algum se glorie de alguma coisa
  replace: gloriar-se
- in: bible:2 Cor 11:31
  language: pt
  reason: Misprint.
  find: Deus, e Pai do
  replace: Deus e Pai de
- { in: bible:2 Cor 11:32, language: pt, reason: Misprint., find: 'Áretas,', replace: Aretas }
- in: bible:2 Cor 11:32
  language: pt
  reason: Misses the Latin.
  find: naquela cidade
  replace: na cidade dos damascenos
- in: bible:2 Cor 11:33
  language: pt
  reason: The word now misleads in Brazil.
  find: numa alcofa
  replace: num cesto
- in: bible:2 Cor 12:1
  language: pt
  reason: Misprint.
  find: 'verdade.):'
  replace: verdade),
- in: bible:2 Cor 12:1
  language: pt
  reason: Misses the Latin.
  find: que alguém se glorie
  replace: gloriar-se
- in: bible:2 Cor 12:1
  language: pt
  reason: Misses the Latin.
  find: descerei agora
  replace: virei contudo
- in: bible:2 Cor 12:3
  language: pt
  reason: As in the Lisbon printing.
  find: esse tal
  replace: este tal
- in: bible:2 Cor 12:6
  language: pt
  reason: The word now misleads in Brazil.
  find: cuide de mim fora
  replace: pense de mim acima
- { in: bible:2 Cor 12:7, language: pt, reason: Misprint., find: satanás, replace: Satanás }
- in: bible:2 Cor 12:7
  language: pt
  reason: Misses the Latin.
  find: permitiu Deus que eu sentisse
  replace: foi-me dado
- in: bible:2 Cor 12:7
  language: pt
  reason: The word now misleads in Brazil.
  find: estímulo
  replace: aguilhão
- in: bible:2 Cor 12:9
  language: pt
  reason: The word now misleads in Brazil.
  find: a virtude se
  replace: a força se
- in: bible:2 Cor 12:9
  language: pt
  reason: The word now misleads in Brazil.
  find: na enfermidade
  replace: na fraqueza
- in: bible:2 Cor 12:9
  language: pt
  reason: The word now misleads in Brazil.
  find: enfermidades
  replace: fraquezas
- in: bible:2 Cor 12:9
  language: pt
  reason: The word now misleads in Brazil.
  find: virtude de Cristo
  replace: força de Cristo
- { in: bible:Rom 1:1, language: pt, reason: Misprint., find: Deus., replace: 'Deus,' }
- in: bible:Rom 1:1
  language: pt
  reason: Misses the Latin.
  find: escolhido
  replace: separado
- { in: bible:Rom 1:2, language: pt, reason: Misprint., find: O qual, replace: o qual }
- { in: bible:Rom 1:3, language: pt, reason: Misprint., find: carne., replace: 'carne,' }
- { in: bible:Rom 1:4, language: pt, reason: Misprint., find: Que, replace: que }
- { in: bible:Rom 1:5, language: pt, reason: Misprint., find: Nome., replace: 'Nome,' }
- { in: bible:Rom 1:5, language: pt, reason: Misprint., find: 'graça, e', replace: graça e }
- { in: bible:Rom 1:5, language: pt, reason: Misprint., find: Fé, replace: fé }
- { in: bible:Rom 1:6, language: pt, reason: Misprint., find: Entre, replace: entre }
- { in: bible:Rom 5:1, language: pt, reason: Misprint., find: Fé, replace: fé }
- { in: bible:Rom 5:2, language: pt, reason: Misprint., find: Fé, replace: fé }
- in: bible:Rom 5:3
  language: pt
  reason: A gloss.
  find: somente nesta esperança
  replace: somente isto
- { in: bible:Rom 6:4, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- in: bible:Rom 6:4
  language: pt
  reason: A gloss.
  find: para morrer ao pecado
  replace: na morte
- in: bible:Rom 6:6
  language: pt
  reason: The word now misleads in Brazil.
  find: jamais
  replace: mais
- { in: bible:Rom 6:8, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- in: bible:Rom 6:9
  language: pt
  reason: Misprint.
  find: Sabendo, que tendo
  replace: sabendo que, tendo
- in: bible:Rom 6:10
  language: pt
  reason: Misses the Latin.
  find: enquanto a ele morrer pelo pecado
  replace: quanto a ele morrer para o pecado
- in: bible:Rom 6:10
  language: pt
  reason: The word now misleads in Brazil.
  find: enquanto ao viver
  replace: quanto ao viver
- in: bible:Rom 6:19
  language: pt
  reason: Misprint.
  find: sirvam a justiça
  replace: sirvam à justiça
- in: bible:Rom 6:23
  language: pt
  reason: Misses the Latin.
  find: perdurável
  replace: eterna
- in: bible:Rom 8:14
  language: pt
  reason: As in the Lisbon printing.
  find: Certamente
  replace: Porque
- in: bible:Rom 8:15
  language: pt
  reason: As in the Lisbon printing.
  find: Na verdade
  replace: Porque
- { in: bible:Rom 8:15, language: pt, reason: Misprint., find: Abba Pai, replace: 'Abba, Pai' }
- in: bible:Rom 8:15
  language: pt
  reason: A gloss.
  find: 'clamamos, dizendo:'
  replace: 'clamamos:'
- in: bible:Rom 8:17
  language: pt
  reason: As in the Lisbon printing.
  find: também somos herdeiros
  replace: também herdeiros
- in: bible:Rom 8:18
  language: pt
  reason: The word now misleads in Brazil.
  find: as penalidades da presente vida, não
  replace: os sofrimentos do tempo presente não
- in: bible:Rom 8:19
  language: pt
  reason: Misses the Latin.
  find: Pelo que
  replace: Porque
- in: bible:Rom 8:19
  language: pt
  reason: Misses the Latin.
  find: é esperar ansiosamente
  replace: aguarda
- in: bible:Rom 8:20
  language: pt
  reason: Misprint.
  find: pela daquele
  replace: pelo daquele
- in: bible:Rom 8:21
  language: pt
  reason: A gloss.
  find: participar da liberdade
  replace: a liberdade
- { in: bible:Rom 8:23, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- in: bible:Rom 8:36
  language: pt
  reason: Misses the Latin.
  find: cada dia
  replace: todo o dia
- in: bible:Rom 8:38
  language: pt
  reason: Misses the Latin.
  find: violência
  replace: força
- in: bible:Rom 10:11
  language: pt
  reason: Misprint.
  find: Porque, diz
  replace: Porque diz
- in: bible:Rom 10:12
  language: pt
  reason: The word now misleads in Brazil.
  find: posto que
  replace: pois
- in: bible:Rom 10:13
  language: pt
  reason: Broken grammar.
  find: aquele, quem quer que for, o que
  replace: aquele que
- in: bible:Rom 10:14
  language: pt
  reason: As in the Lisbon printing.
  find: pois aquele
  replace: pois àquele
- { in: bible:Rom 10:17, language: pt, reason: Misprint., find: Fé, replace: fé }
- { in: bible:Rom 10:17, language: pt, reason: Misprint., find: Palavra, replace: palavra }
- { in: bible:Rom 11:36, language: pt, reason: Misprint., find: Amem, replace: Amém }
- in: bible:Rom 12:1
  language: pt
  reason: A gloss.
  find: o culto racional que lhe deveis
  replace: o vosso culto racional
- in: bible:Rom 12:2
  language: pt
  reason: As in the Lisbon printing.
  find: pela regeneração de
  replace: em novidade do
- in: bible:Rom 12:2
  language: pt
  reason: As in the Lisbon printing.
  find: como a vontade de Deus é boa, agradável e
  replace: qual é a vontade de Deus, boa, e agradável, e
- { in: bible:Rom 12:5, language: pt, reason: Misprint., find: 'mem[bro]s', replace: membros }
- in: bible:Rom 12:5
  language: pt
  reason: Misprint.
  find: Assim ainda
  replace: Assim, ainda
- { in: bible:Rom 12:6, language: pt, reason: Misprint., find: fé., replace: 'fé,' }
- in: bible:Rom 12:7
  language: pt
  reason: Misprint.
  find: Ou ministério
  replace: ou ministério
- { in: bible:Rom 12:7, language: pt, reason: Misprint., find: doutrina., replace: 'doutrina,' }
- { in: bible:Rom 12:8, language: pt, reason: Misprint., find: O que, replace: o que }
- in: bible:Rom 12:8
  language: pt
  reason: Misses the Latin.
  find: admoesta
  replace: exorta
- in: bible:Rom 12:8
  language: pt
  reason: Misses the Latin.
  find: em exortar
  replace: em exortação
- in: bible:Rom 12:9
  language: pt
  reason: The word now misleads in Brazil.
  find: Aborrecei
  replace: Odiai
- in: bible:Rom 12:11
  language: pt
  reason: As in the Lisbon printing.
  find: Servi o
  replace: servi ao
- in: bible:Rom 12:11
  language: pt
  reason: A gloss.
  find: cuidado que deveis ter,
  replace: cuidado,
- in: bible:Rom 12:12
  language: pt
  reason: The word now misleads in Brazil.
  find: sofridos
  replace: pacientes
- in: bible:Rom 12:14
  language: pt
  reason: The word now misleads in Brazil.
  find: praguejeis
  replace: amaldiçoeis
- { in: bible:Rom 12:16, language: pt, reason: Misprint., find: altas;, replace: 'altas,' }
- in: bible:Rom 12:16
  language: pt
  reason: Misses the Latin.
  find: blasoneis de
  replace: aspireis a
- in: bible:Rom 12:17
  language: pt
  reason: The word now misleads in Brazil.
  find: procurando bens
  replace: procurando o bem
- { in: bible:Rom 12:18, language: pt, reason: Misprint., find: homens;, replace: homens. }
- { in: bible:Rom 12:20, language: pt, reason: Misprint., find: sede dá, replace: 'sede, dá' }
- in: bible:Rom 13:8
  language: pt
  reason: Misprint.
  find: senão ao amor
  replace: senão o amor
- in: bible:Rom 13:8
  language: pt
  reason: As in the Lisbon printing.
  find: ama o próximo
  replace: ama ao próximo
- in: bible:Rom 13:9
  language: pt
  reason: As in the Lisbon printing.
  find: nestas palavras
  replace: nesta palavra
- in: bible:Rom 13:9
  language: pt
  reason: A gloss.
  find: 'Porque estes mandamentos de Deus:'
  replace: 'Porque:'
- in: bible:Rom 13:13
  language: pt
  reason: Misprint.
  find: glotonarias
  replace: glutonarias
- in: bible:Rom 13:13
  language: pt
  reason: The word now misleads in Brazil.
  find: borracheiras
  replace: bebedeiras
- in: bible:Rom 13:13
  language: pt
  reason: The word now misleads in Brazil.
  find: desonestidades
  replace: luxúrias
- in: bible:Rom 15:4
  language: pt
  reason: Misprint.
  find: paciência, e consolação das escrituras,
  replace: paciência e consolação das Escrituras
- in: bible:Rom 15:5
  language: pt
  reason: Misprint.
  find: paciência, e
  replace: paciência e
- in: bible:Rom 15:5
  language: pt
  reason: A gloss.
  find: segundo o espírito de Jesus
  replace: segundo Jesus
- { in: bible:Rom 15:6, language: pt, reason: Misprint., find: 'Deus, e', replace: Deus e }
- in: bible:Rom 15:7
  language: pt
  reason: As in the Lisbon printing.
  find: para a glória
  replace: para glória
- in: bible:Rom 15:9
  language: pt
  reason: As in the Lisbon printing.
  find: Por isso
  replace: Por isto
- in: bible:Rom 15:9
  language: pt
  reason: A gloss.
  find: misericórdia de que usou com eles,
  replace: misericórdia,
- in: bible:Rom 15:9
  language: pt
  reason: A gloss.
  find: entoarei cânticos de louvor
  replace: cantarei
- in: bible:Rom 15:11
  language: pt
  reason: Misses the Latin.
  find: noutro lugar
  replace: outra vez
