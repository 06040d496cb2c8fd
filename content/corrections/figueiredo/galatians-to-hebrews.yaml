- { in: bible:1 Thess 1:2, language: pt, reason: Misprint., find: cessar., replace: 'cessar,' }
- in: bible:1 Thess 1:3
  language: pt
  reason: Misprint.
  find: Lembrando-nos
  replace: lembrando-nos
- { in: bible:1 Thess 1:3, language: pt, reason: Misprint., find: nossa fé, replace: vossa fé }
- in: bible:1 Thess 1:5
  language: pt
  reason: A gloss.
  find: foi pregado a
  replace: chegou a
- in: bible:1 Thess 1:5
  language: pt
  reason: A gloss.
  find: em virtude do Espírito
  replace: no Espírito
- { in: bible:1 Thess 1:6, language: pt, reason: Misprint., find: Santo., replace: 'Santo,' }
- { in: bible:1 Thess 1:7, language: pt, reason: Misprint., find: De tal, replace: de tal }
- { in: bible:1 Thess 1:7, language: pt, reason: Misprint., find: Fé, replace: fé }
- in: bible:1 Thess 1:9
  language: pt
  reason: Misprint.
  find: verdadeiro.
  replace: verdadeiro,
- { in: bible:1 Thess 1:10, language: pt, reason: Misprint., find: E para, replace: e para }
- in: bible:1 Thess 2:2
  language: pt
  reason: Misses the Latin.
  find: liberdade
  replace: confiança
- in: bible:1 Thess 2:7
  language: pt
  reason: Misses the Latin.
  find: mãe que amima
  replace: ama que acalenta
- in: bible:1 Thess 2:8
  language: pt
  reason: A gloss.
  find: o conhecimento do Evangelho
  replace: o Evangelho
- in: bible:1 Thess 2:9
  language: pt
  reason: Misprint.
  find: trabalho, e
  replace: trabalho e
- { in: bible:1 Thess 2:9, language: pt, reason: A gloss., find: já vos, replace: vos }
- in: bible:1 Thess 2:9
  language: pt
  reason: The word now misleads in Brazil.
  find: gravarmos
  replace: sermos pesados
- { in: bible:1 Thess 4:2, language: pt, reason: A gloss., find: já sabeis, replace: sabeis }
- in: bible:1 Thess 4:2
  language: pt
  reason: A gloss.
  find: por autoridade do
  replace: pelo
- in: bible:1 Thess 4:3
  language: pt
  reason: Misprint.
  find: fornicação.
  replace: fornicação,
- { in: bible:1 Thess 4:4, language: pt, reason: Misprint., find: Que, replace: que }
- { in: bible:1 Thess 4:4, language: pt, reason: Misprint., find: honra., replace: 'honra,' }
- { in: bible:1 Thess 4:4, language: pt, reason: Misses the Latin., find: corpo, replace: vaso }
- { in: bible:1 Thess 4:5, language: pt, reason: Misprint., find: Não, replace: não }
- in: bible:1 Thess 4:6
  language: pt
  reason: Misses the Latin.
  find: em nada
  replace: nos negócios
- in: bible:1 Thess 4:6
  language: pt
  reason: The word now misleads in Brazil.
  find: protestado
  replace: testificado
- in: bible:1 Thess 4:7
  language: pt
  reason: Misprint.
  find: vos chamou para a imundícia
  replace: nos chamou para a imundícia,
- in: bible:1 Thess 5:14
  language: pt
  reason: Misses the Latin.
  find: suporteis
  replace: ampareis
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
- in: bible:1 Tim 4:12
  language: pt
  reason: Misses the Latin.
  find: conversação, no modo de tratar com o próximo
  replace: palavra, na conduta
- in: bible:1 Tim 4:12
  language: pt
  reason: The word now misleads in Brazil.
  find: exemplar
  replace: exemplo
- in: bible:1 Tim 4:13
  language: pt
  reason: The word now misleads in Brazil.
  find: lição
  replace: leitura
- in: bible:1 Tim 4:14
  language: pt
  reason: Misses the Latin.
  find: pela imposição
  replace: com a imposição
- in: bible:1 Tim 4:16
  language: pt
  reason: A gloss.
  find: instrução dos outros
  replace: doutrina
- in: bible:1 Tim 5:3
  language: pt
  reason: Misprint.
  find: viúvas, que
  replace: viúvas que
- { in: bible:1 Tim 5:9, language: pt, reason: Misprint., find: marido., replace: 'marido,' }
- { in: bible:1 Tim 5:10, language: pt, reason: Misprint., find: Aprovada, replace: aprovada }
- { in: bible:1 Tim 5:10, language: pt, reason: Misprint., find: Santos, replace: santos }
- in: bible:1 Tim 6:9
  language: pt
  reason: A gloss.
  find: no abismo da morte, e da
  replace: na ruína e na
- in: bible:1 Tim 6:10
  language: pt
  reason: Misprint.
  find: muita dores
  replace: muitas dores
- in: bible:1 Tim 6:11
  language: pt
  reason: A gloss.
  find: em tudo a justiça
  replace: a justiça
- in: bible:1 Tim 6:12
  language: pt
  reason: Misses the Latin.
  find: Há-te com valor no santo
  replace: Combate o bom
- in: bible:1 Tim 6:12
  language: pt
  reason: Misses the Latin.
  find: trabalha por levar
  replace: conquista
- in: bible:1 Tim 6:13
  language: pt
  reason: A gloss.
  find: testemunho da verdade, por
  replace: testemunho,
- { in: bible:1 Tim 6:14, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:1 Tim 6:15, language: pt, reason: Misprint., find: A qual, replace: a qual }
- in: bible:1 Tim 6:15
  language: pt
  reason: The word now misleads in Brazil.
  find: o só Poderoso
  replace: e o único Poderoso
- in: bible:1 Tim 6:16
  language: pt
  reason: The word now misleads in Brazil.
  find: Aquele que só
  replace: O único que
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
- in: bible:2 Thess 2:2
  language: pt
  reason: The word now misleads in Brazil.
  find: da vossa inteligência
  replace: do vosso sentir
- in: bible:2 Thess 2:3
  language: pt
  reason: Misprint.
  find: perdição.
  replace: perdição,
- { in: bible:2 Thess 2:3, language: pt, reason: Misprint., find: antés, replace: antes }
- { in: bible:2 Thess 2:4, language: pt, reason: Misprint., find: Aquele, replace: aquele }
- in: bible:2 Thess 2:7
  language: pt
  reason: A gloss.
  find: já de presente se opera
  replace: já opera
- in: bible:2 Tim 2:1
  language: pt
  reason: Misses the Latin.
  find: pela graça
  replace: na graça
- in: bible:2 Tim 2:2
  language: pt
  reason: Misprint.
  find: que me ouviste
  replace: que ouviste
- { in: bible:2 Tim 2:2, language: pt, reason: A gloss., find: E guardando o, replace: E o }
- { in: bible:2 Tim 2:2, language: pt, reason: A gloss., find: da minha boca, replace: de mim }
- { in: bible:2 Tim 2:4, language: pt, reason: Misprint., find: negócio, replace: negócios }
- { in: bible:2 Tim 2:7, language: pt, reason: Misprint., find: Porque, replace: porque }
- in: bible:2 Tim 2:8
  language: pt
  reason: Misprint.
  find: JESUS CRISTO
  replace: Jesus Cristo
- in: bible:2 Tim 2:8
  language: pt
  reason: Misses the Latin.
  find: que nasceu do sangue
  replace: da linhagem
- in: bible:2 Tim 2:8
  language: pt
  reason: Misses the Latin.
  find: Evangelho que eu prego.
  replace: meu Evangelho,
- { in: bible:2 Tim 2:9, language: pt, reason: Misprint., find: No qual, replace: no qual }
- { in: bible:2 Tim 2:9, language: pt, reason: A gloss., find: está comigo, replace: está }
- in: bible:2 Tim 3:10
  language: pt
  reason: Misprint.
  find: paciência.
  replace: paciência,
- { in: bible:2 Tim 3:10, language: pt, reason: Misprint., find: doutrina;, replace: 'doutrina,' }
- in: bible:2 Tim 3:10
  language: pt
  reason: Misses the Latin.
  find: já tens compreendido
  replace: tens seguido
- in: bible:2 Tim 3:10
  language: pt
  reason: The word now misleads in Brazil.
  find: instituição
  replace: modo de vida
- { in: bible:2 Tim 3:11, language: pt, reason: Misprint., find: As minhas, replace: as minhas }
- in: bible:2 Tim 3:11
  language: pt
  reason: The word now misleads in Brazil.
  find: vexações
  replace: sofrimentos
- in: bible:2 Tim 3:15
  language: pt
  reason: Misses the Latin.
  find: foste educado nas
  replace: conheces as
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
- in: bible:2 Tim 4:1
  language: pt
  reason: Misses the Latin.
  find: mortos na sua vinda e no
  replace: mortos, pela sua vinda e pelo
- { in: bible:2 Tim 4:2, language: pt, reason: Misprint., find: Que, replace: que }
- in: bible:2 Tim 4:3
  language: pt
  reason: A gloss.
  find: muitos homens não sofrerão
  replace: não suportarão
- in: bible:2 Tim 4:4
  language: pt
  reason: Misses the Latin.
  find: os, aplicarão às
  replace: se voltarão para as
- in: bible:2 Tim 4:6
  language: pt
  reason: Misses the Latin.
  find: morte
  replace: dissolução
- { in: bible:2 Tim 4:7, language: pt, reason: Misprint., find: Fé, replace: fé }
- in: bible:2 Tim 4:7
  language: pt
  reason: The word now misleads in Brazil.
  find: a minha carreira
  replace: a corrida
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
- in: bible:Col 1:16
  language: pt
  reason: Misses the Latin.
  find: Porque por ele
  replace: Porque nele
- in: bible:Col 1:16
  language: pt
  reason: Misses the Latin.
  find: e para ele
  replace: e nele
- { in: bible:Col 1:17, language: pt, reason: Misses the Latin., find: por ele, replace: nele }
- in: bible:Col 1:18
  language: pt
  reason: Misses the Latin.
  find: de maneira que ele tem
  replace: para que ele tenha
- in: bible:Col 1:19
  language: pt
  reason: Misprint.
  find: plenitude.
  replace: plenitude,
- in: bible:Col 1:19
  language: pt
  reason: A gloss.
  find: foi do agrado do Pai
  replace: aprouve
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
- { in: bible:Col 3:3, language: pt, reason: A gloss., find: já estais, replace: estais }
- { in: bible:Col 3:12, language: pt, reason: Misprint., find: 'Santos, e', replace: santos e }
- in: bible:Col 3:13
  language: pt
  reason: Misprint.
  find: outro, assim
  replace: 'outro: assim'
- in: bible:Col 3:13
  language: pt
  reason: The word now misleads in Brazil.
  find: Sofrendo-vos
  replace: Suportando-vos
- in: bible:Col 3:13
  language: pt
  reason: The word now misleads in Brazil.
  find: como ainda
  replace: como também
- in: bible:Col 3:14
  language: pt
  reason: Misses the Latin.
  find: revesti-vos de
  replace: tende
- in: bible:Col 3:15
  language: pt
  reason: Misses the Latin.
  find: triunfe
  replace: exulte
- in: bible:Col 3:16
  language: pt
  reason: Misprint.
  find: Salmos, Hinos, e Cânticos
  replace: salmos, hinos e cânticos
- in: bible:Col 3:16
  language: pt
  reason: A gloss.
  find: do fundo dos vossos corações louvores
  replace: nos vossos corações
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
- in: bible:Ephes 2:19
  language: pt
  reason: The word now misleads in Brazil.
  find: domésticos
  replace: familiares
- { in: bible:Ephes 2:20, language: pt, reason: Misprint., find: angular., replace: 'angular,' }
- { in: bible:Ephes 2:21, language: pt, reason: Misprint., find: No qual, replace: no qual }
- { in: bible:Ephes 3:8, language: pt, reason: Misprint., find: Santos, replace: santos }
- { in: bible:Ephes 3:8, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- in: bible:Ephes 3:8
  language: pt
  reason: Misses the Latin.
  find: incompreensíveis
  replace: insondáveis
- { in: bible:Ephes 3:9, language: pt, reason: Misprint., find: E de, replace: e de }
- { in: bible:Ephes 3:9, language: pt, reason: Misprint., find: criou., replace: 'criou,' }
- in: bible:Ephes 3:9
  language: pt
  reason: Misses the Latin.
  find: manifestar a todos, qual
  replace: iluminar a todos sobre qual
- in: bible:Ephes 3:9
  language: pt
  reason: The word now misleads in Brazil.
  find: comunicação do Sacramento
  replace: dispensação do mistério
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
- in: bible:Ephes 3:13
  language: pt
  reason: Misses the Latin.
  find: vos são gloriosas
  replace: são a vossa glória
- { in: bible:Ephes 3:14, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Ephes 3:15, language: pt, reason: Misprint., find: Do qual, replace: do qual }
- { in: bible:Ephes 3:15, language: pt, reason: Misprint., find: terra., replace: 'terra,' }
- { in: bible:Ephes 3:16, language: pt, reason: Misprint., find: Para, replace: para }
- in: bible:Ephes 3:16
  language: pt
  reason: Misprint.
  find: interior.
  replace: interior,
- in: bible:Ephes 3:16
  language: pt
  reason: The word now misleads.
  find: corroborados
  replace: fortalecidos
- { in: bible:Ephes 3:17, language: pt, reason: Misprint., find: Para, replace: para }
- in: bible:Ephes 3:17
  language: pt
  reason: Misprint.
  find: caridade.
  replace: caridade,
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
- in: bible:Ephes 3:21
  language: pt
  reason: Misses the Latin.
  find: idades
  replace: gerações
- { in: bible:Ephes 4:1, language: pt, reason: Misprint., find: chamados., replace: 'chamados,' }
- { in: bible:Ephes 4:2, language: pt, reason: Misprint., find: Com, replace: com }
- { in: bible:Ephes 4:2, language: pt, reason: Misprint., find: caridade., replace: 'caridade,' }
- in: bible:Ephes 4:2
  language: pt
  reason: The word now misleads.
  find: sofrendo-vos
  replace: suportando-vos
- in: bible:Ephes 4:3
  language: pt
  reason: Misprint.
  find: Trabalhando
  replace: trabalhando
- { in: bible:Ephes 4:3, language: pt, reason: Misprint., find: paz., replace: 'paz,' }
- { in: bible:Ephes 4:4, language: pt, reason: Misprint., find: Sendo, replace: sendo }
- { in: bible:Ephes 4:5, language: pt, reason: A gloss., find: Assim como não, replace: Não }
- in: bible:Ephes 4:6
  language: pt
  reason: Misprint.
  find: Deus, e Pai de todos;
  replace: Deus e Pai de todos,
- in: bible:Ephes 4:6
  language: pt
  reason: A gloss.
  find: governa todas
  replace: por todas
- { in: bible:Ephes 4:6, language: pt, reason: A gloss., find: e reside em, replace: e em }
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
- in: bible:Ephes 4:11
  language: pt
  reason: Misses the Latin.
  find: fez a uns certamente
  replace: constituiu a uns
- { in: bible:Ephes 4:12, language: pt, reason: Misprint., find: Para, replace: para }
- { in: bible:Ephes 4:12, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Ephes 4:13, language: pt, reason: Misprint., find: Até, replace: até }
- in: bible:Ephes 4:13
  language: pt
  reason: Misses the Latin.
  find: idade completa
  replace: idade da plenitude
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
- in: bible:Ephes 4:26
  language: pt
  reason: Misses the Latin.
  find: Se vos irardes, seja sem pecar
  replace: Irai-vos, e não pequeis
- in: bible:Ephes 4:28
  language: pt
  reason: As in the Lisbon printing.
  find: do trabalho
  replace: no trabalho
- { in: bible:Ephes 4:28, language: pt, reason: A gloss., find: boa e útil, replace: boa }
- in: bible:Ephes 5:3
  language: pt
  reason: As in the Lisbon printing.
  find: luxúria
  replace: fornicação
- in: bible:Ephes 5:3
  language: pt
  reason: Misses the Latin.
  find: Portanto
  replace: Mas
- in: bible:Ephes 5:4
  language: pt
  reason: The word now misleads in Brazil.
  find: são impertinentes
  replace: não vêm a propósito
- in: bible:Ephes 5:7
  language: pt
  reason: Misses the Latin.
  find: nada com eles
  replace: ter parte com eles
- in: bible:Ephes 5:15
  language: pt
  reason: Misprint.
  find: sobreaviso
  replace: sobre aviso
- { in: bible:Ephes 5:18, language: pt, reason: Misprint., find: Santo., replace: 'Santo,' }
- in: bible:Ephes 5:18
  language: pt
  reason: Misses the Latin.
  find: deis com excesso ao
  replace: embriagueis com
- in: bible:Ephes 5:18
  language: pt
  reason: Misses the Latin.
  find: donde nasce
  replace: no qual está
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
- in: bible:Ephes 5:19
  language: pt
  reason: Misses the Latin.
  find: louvando
  replace: salmodiando
- { in: bible:Ephes 5:20, language: pt, reason: Misprint., find: Dando, replace: dando }
- { in: bible:Ephes 5:20, language: pt, reason: Misprint., find: 'Deus, e', replace: Deus e }
- in: bible:Ephes 6:12
  language: pt
  reason: Misses the Latin.
  find: espalhados por esses ares
  replace: nas regiões celestes
- in: bible:Ephes 6:13
  language: pt
  reason: Misses the Latin.
  find: perfeitos
  replace: firmes, perfeitos
- { in: bible:Ephes 6:14, language: pt, reason: Misprint., find: justiça., replace: 'justiça,' }
- { in: bible:Ephes 6:15, language: pt, reason: Misprint., find: E tendo, replace: e tendo }
- in: bible:Ephes 6:16
  language: pt
  reason: Misses the Latin.
  find: sobretudo
  replace: em tudo
- { in: bible:Gal 1:13, language: pt, reason: Misprint., find: igreja, replace: Igreja }
- { in: bible:Gal 1:14, language: pt, reason: Misprint., find: Nação, replace: nação }
- in: bible:Gal 1:14
  language: pt
  reason: The word now misleads in Brazil.
  find: aproveitava
  replace: progredia
- in: bible:Gal 1:15
  language: pt
  reason: As in the Lisbon printing.
  find: da minha
  replace: de minha
- in: bible:Gal 1:15
  language: pt
  reason: Misses the Latin.
  find: destinou
  replace: separou
- { in: bible:Gal 1:16, language: pt, reason: Misprint., find: a gente, replace: as gentes }
- { in: bible:Gal 1:16, language: pt, reason: Misprint., find: sangue., replace: 'sangue,' }
- in: bible:Gal 1:16
  language: pt
  reason: Misses the Latin.
  find: por mim
  replace: em mim
- { in: bible:Gal 1:17, language: pt, reason: Misprint., find: Nem, replace: nem }
- in: bible:Gal 1:18
  language: pt
  reason: The word now misleads in Brazil.
  find: Dali
  replace: Depois
- in: bible:Gal 3:16
  language: pt
  reason: Misprint.
  find: E as sementes
  replace: E às sementes
- { in: bible:Gal 3:20, language: pt, reason: Misprint., find: E Deus, replace: e Deus }
- in: bible:Gal 3:21
  language: pt
  reason: Misses the Latin.
  find: a lei, que foi dada, pudesse
  replace: fosse dada uma lei que pudesse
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
- in: bible:Gal 4:4
  language: pt
  reason: Misses the Latin.
  find: o cumprimento
  replace: a plenitude
- { in: bible:Gal 4:5, language: pt, reason: Misprint., find: A fim, replace: a fim }
- { in: bible:Gal 4:5, language: pt, reason: Misprint., find: adoção, replace: a adoção }
- in: bible:Gal 4:22
  language: pt
  reason: Misprint.
  find: 'escrito: Que'
  replace: escrito que
- in: bible:Gal 4:24
  language: pt
  reason: A gloss.
  find: é figurado em Agar
  replace: é Agar
- in: bible:Gal 4:25
  language: pt
  reason: Misses the Latin.
  find: representa a
  replace: está ligado à
- in: bible:Gal 4:25
  language: pt
  reason: Misses the Latin.
  find: ', que é cá debaixo'
  replace: ' de agora'
- in: bible:Gal 4:25
  language: pt
  reason: Broken grammar.
  find: e que é escrava
  replace: que é escrava
- in: bible:Gal 4:27
  language: pt
  reason: The word is now coarse in Brazil.
  find: não pares
  replace: não dás à luz
- in: bible:Gal 4:27
  language: pt
  reason: Misses the Latin.
  find: esforça-te, e dá vozes
  replace: irrompe, e clama
- in: bible:Gal 4:30
  language: pt
  reason: As in the Lisbon printing.
  find: Mas o que
  replace: Mas que é o que
- in: bible:Gal 5:19
  language: pt
  reason: The word now misleads in Brazil.
  find: desonestidade
  replace: impudicícia
- in: bible:Gal 5:20
  language: pt
  reason: The word now misleads in Brazil.
  find: envenenamentos
  replace: malefícios
- in: bible:Gal 5:20
  language: pt
  reason: The word now misleads in Brazil.
  find: zelos
  replace: ciúmes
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
- in: bible:Gal 6:1
  language: pt
  reason: Misses the Latin.
  find: algum como homem
  replace: um homem
- in: bible:Gal 6:1
  language: pt
  reason: A gloss.
  find: surpreendido ainda
  replace: surpreendido
- in: bible:Gal 6:1
  language: pt
  reason: Misses the Latin.
  find: admoestai
  replace: instruí
- { in: bible:Gal 6:7, language: pt, reason: Misprint., find: 'errar,', replace: 'errar:' }
- in: bible:Gal 6:10
  language: pt
  reason: The word now misleads in Brazil.
  find: domésticos
  replace: familiares
- in: bible:Gal 6:14
  language: pt
  reason: Misprint.
  find: de Nosso Senhor
  replace: de nosso Senhor
- in: bible:Gal 6:14
  language: pt
  reason: Misses the Latin.
  find: nunca Deus permita
  replace: longe de mim
- { in: bible:Gal 6:16, language: pt, reason: Misprint., find: 'paz, e', replace: paz e }
- in: bible:Gal 6:18
  language: pt
  reason: Misprint.
  find: de Nosso Senhor
  replace: de nosso Senhor
- in: bible:Gal 6:18
  language: pt
  reason: The word now misleads in Brazil.
  find: assista no
  replace: seja com o
- in: bible:Hebr 1:1
  language: pt
  reason: Misprint.
  find: Deus tendo
  replace: Deus, tendo
- in: bible:Hebr 1:2
  language: pt
  reason: The word now misleads in Brazil.
  find: Ultimamente
  replace: Por último,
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
- in: bible:Hebr 1:7
  language: pt
  reason: The word now misleads in Brazil.
  find: Assim mesmo
  replace: E
- in: bible:Hebr 1:9
  language: pt
  reason: The word now misleads in Brazil.
  find: aborreceste
  replace: odiaste
- in: bible:Hebr 1:10
  language: pt
  reason: As in the Lisbon printing.
  find: de tuas
  replace: das tuas
- { in: bible:Hebr 1:10, language: pt, reason: A gloss., find: 'E noutro lugar:', replace: 'E:' }
- in: bible:Hebr 1:11
  language: pt
  reason: Misprint.
  find: permanecerás e
  replace: permanecerás, e
- in: bible:Hebr 1:11
  language: pt
  reason: The word now misleads in Brazil.
  find: como vestido
  replace: como uma veste
- { in: bible:Hebr 1:12, language: pt, reason: A gloss., find: és sempre, replace: és }
- in: bible:Hebr 5:1
  language: pt
  reason: As in the Lisbon printing.
  find: se referem
  replace: tocam
- { in: bible:Hebr 5:1, language: pt, reason: Misprint., find: pecados., replace: 'pecados,' }
- { in: bible:Hebr 5:2, language: pt, reason: Misprint., find: O qual, replace: o qual }
- in: bible:Hebr 5:2
  language: pt
  reason: The word now misleads in Brazil.
  find: enfermidade
  replace: fraqueza
- { in: bible:Hebr 5:3, language: pt, reason: Misprint., find: Povo, replace: povo }
- { in: bible:Hebr 5:4, language: pt, reason: Misses the Latin., find: usurpa, replace: toma }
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
- in: bible:Hebr 7:27
  language: pt
  reason: A gloss.
  find: os outros sacerdotes
  replace: os sacerdotes
- in: bible:Hebr 9:2
  language: pt
  reason: Misses the Latin.
  find: estava o candieiro
  replace: estavam os candelabros
- in: bible:Hebr 9:5
  language: pt
  reason: Misses the Latin.
  find: cobriam
  replace: cobriam com a sua sombra
- in: bible:Hebr 9:6
  language: pt
  reason: Misprint.
  find: Sacerdotes
  replace: sacerdotes
- in: bible:Hebr 9:6
  language: pt
  reason: A gloss.
  find: não há dúvida que entravam
  replace: entravam
- in: bible:Hebr 9:6
  language: pt
  reason: Misses the Latin.
  find: seus ministérios
  replace: sacrifícios
- in: bible:Hebr 9:7
  language: pt
  reason: As in the Lisbon printing.
  find: por suas
  replace: pelas suas
- { in: bible:Hebr 9:9, language: pt, reason: Misprint., find: bebidas., replace: 'bebidas,' }
- in: bible:Hebr 9:9
  language: pt
  reason: Misses the Latin.
  find: que se passava naquele tempo, no qual se ofereciam
  replace: tempo presente, segundo a qual se oferecem
- in: bible:Hebr 9:9
  language: pt
  reason: Misses the Latin.
  find: podiam purificar a consciência do que sacrificava
  replace: podem tornar perfeito na consciência o que serve,
- { in: bible:Hebr 9:10, language: pt, reason: Misprint., find: E de, replace: e de }
- in: bible:Hebr 9:11
  language: pt
  reason: Misprint.
  find: não foi feito
  replace: não feito
- in: bible:Hebr 9:11
  language: pt
  reason: Misses the Latin.
  find: outro mais excelente
  replace: um mais amplo
- in: bible:Hebr 9:14
  language: pt
  reason: Misses the Latin.
  find: obras da morte
  replace: obras mortas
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
- in: bible:Hebr 9:15
  language: pt
  reason: Misses the Latin.
  find: expiação
  replace: redenção
- in: bible:Hebr 10:32
  language: pt
  reason: Misprint.
  find: iluminados;
  replace: iluminados,
- in: bible:Hebr 10:32
  language: pt
  reason: The word now misleads in Brazil.
  find: trabalhos
  replace: sofrimentos
- in: bible:Hebr 10:32
  language: pt
  reason: The word now misleads in Brazil.
  find: sofrestes
  replace: suportastes
- { in: bible:Hebr 10:34, language: pt, reason: Misprint., find: durável, replace: durável. }
- in: bible:Hebr 10:34
  language: pt
  reason: The word now misleads in Brazil.
  find: as vossas fazendas
  replace: os vossos bens
- in: bible:Hebr 10:35
  language: pt
  reason: The word now misleads in Brazil.
  find: crescido
  replace: grande
- { in: bible:Hebr 11:33, language: pt, reason: Misprint., find: leões., replace: 'leões,' }
- { in: bible:Hebr 11:33, language: pt, reason: Misprint., find: Reinos, replace: reinos }
- in: bible:Hebr 11:34
  language: pt
  reason: Misses the Latin.
  find: Suspenderam
  replace: extinguiram
- in: bible:Hebr 11:35
  language: pt
  reason: As in the Lisbon printing.
  find: torturados
  replace: estirados
- in: bible:Hebr 11:35
  language: pt
  reason: A gloss.
  find: filhos mortos
  replace: mortos
- in: bible:Hebr 11:37
  language: pt
  reason: The word now misleads in Brazil.
  find: vagabundos
  replace: vagando
- in: bible:Hebr 11:37
  language: pt
  reason: A gloss.
  find: serrados pelo meio
  replace: serrados
- in: bible:Hebr 11:38
  language: pt
  reason: A gloss.
  find: e escondendo-se nas
  replace: e nas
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
- in: bible:Hebr 13:11
  language: pt
  reason: A gloss.
  find: para expiação do
  replace: pelo
- in: bible:Hebr 13:11
  language: pt
  reason: The word now misleads in Brazil.
  find: dos arraiais
  replace: do acampamento
- { in: bible:Hebr 13:12, language: pt, reason: Misprint., find: Povo, replace: povo }
- { in: bible:Hebr 13:13, language: pt, reason: Misprint., find: a ela, replace: a ele }
- in: bible:Hebr 13:13
  language: pt
  reason: The word now misleads in Brazil.
  find: dos arraiais
  replace: do acampamento
- in: bible:Hebr 13:16
  language: pt
  reason: The word now misleads in Brazil.
  find: se dá por obrigado
  replace: se torna propício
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
- in: bible:Philipp 1:7
  language: pt
  reason: A gloss.
  find: e me acho convosco nas
  replace: e nas
- in: bible:Philipp 1:7
  language: pt
  reason: The word now misleads in Brazil.
  find: do meu gosto
  replace: da minha alegria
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
- in: bible:Philipp 1:8
  language: pt
  reason: Misses the Latin.
  find: quão ternamente eu vos amo a todos
  replace: quanta saudade eu tenho de todos vós
- in: bible:Philipp 1:9
  language: pt
  reason: Misprint.
  find: conhecimento.
  replace: conhecimento,
- in: bible:Philipp 1:9
  language: pt
  reason: A gloss.
  find: eu lhe peço
  replace: eu peço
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
- in: bible:Philipp 2:6
  language: pt
  reason: Misses the Latin.
  find: natureza
  replace: forma
- in: bible:Philipp 2:7
  language: pt
  reason: Misses the Latin.
  find: natureza
  replace: forma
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
- in: bible:Philipp 3:8
  language: pt
  reason: Misses the Latin.
  find: contanto que
  replace: para que
- { in: bible:Philipp 3:9, language: pt, reason: Misprint., find: E que, replace: e que }
- { in: bible:Philipp 3:9, language: pt, reason: Misprint., find: fé., replace: 'fé,' }
- { in: bible:Philipp 3:10, language: pt, reason: Misprint., find: Para, replace: para }
- in: bible:Philipp 3:10
  language: pt
  reason: As in the Lisbon printing.
  find: de sua ress
  replace: da sua ress
- in: bible:Philipp 3:10
  language: pt
  reason: The word now misleads in Brazil.
  find: comunicação
  replace: participação
- { in: bible:Philipp 3:18, language: pt, reason: Misprint., find: 'dizia, (', replace: dizia ( }
- in: bible:Philipp 3:18
  language: pt
  reason: Misses the Latin.
  find: outras vezes
  replace: muitas vezes
- in: bible:Philipp 3:19
  language: pt
  reason: Misses the Latin.
  find: é para a confusão
  replace: está na confusão
- { in: bible:Philipp 3:19, language: pt, reason: A gloss., find: gostam só, replace: gostam }
- { in: bible:Philipp 3:20, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Philipp 3:21, language: pt, reason: Misprint., find: O qual, replace: o qual }
- in: bible:Philipp 4:1
  language: pt
  reason: The word now misleads in Brazil.
  find: gosto meu
  replace: alegria minha
- in: bible:Philipp 4:3
  language: pt
  reason: Misses the Latin.
  find: as ajudes como pessoas
  replace: ajudes aquelas
- in: bible:Philipp 4:4
  language: pt
  reason: Misses the Latin.
  find: incessantemente
  replace: sempre
- { in: bible:Philipp 4:5, language: pt, reason: Misprint., find: O Senhor, replace: o Senhor }
- in: bible:Philipp 4:6
  language: pt
  reason: Misprint.
  find: graças sejam
  replace: graças, sejam
- in: bible:Philipp 4:6
  language: pt
  reason: The word now misleads in Brazil.
  find: tenhais cuidado de
  replace: vos inquieteis com
- in: bible:Philipp 4:6
  language: pt
  reason: Misses the Latin.
  find: com muita oração
  replace: em toda a oração
- in: bible:Philipp 4:7
  language: pt
  reason: Misses the Latin.
  find: sentimentos
  replace: pensamentos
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
- in: bible:Tit 2:13
  language: pt
  reason: Misses the Latin.
  find: vinda gloriosa
  replace: vinda da glória
- { in: bible:Tit 2:14, language: pt, reason: Misprint., find: Que, replace: que }
- in: bible:Tit 2:14
  language: pt
  reason: Misses the Latin.
  find: nos purificar para si, como
  replace: purificar para si um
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
- { in: bible:Tit 3:5, language: pt, reason: Misses the Latin., find: batismo, replace: banho }
- { in: bible:Tit 3:6, language: pt, reason: Misprint., find: O qual, replace: o qual }
