# Faults in the Masses from the Vigil of Pentecost to the Assumption.

- in: do:missa/Sancti/06-05:Introitus
  language: pt
  reason: Misprint.
  find: Exultarei tem Jerusalém
  replace: Exultarei em Jerusalém
- in: do:missa/Tempora/Pasc6-6r:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: Vos suplicamos! que o esplendor
  replace: Vos suplicamos, que o esplendor
- in: do:missa/Tempora/Pasc6-6r:Lectio
  language: pt
  reason: Misprint.
  find: 'responderam-Lhe: «Nem'
  replace: 'responderam-lhe: «Nem'
- in: do:missa/Tempora/Pasc6-6r:Evangelium
  language: pt
  reason: Misprint.
  find: permanecerá no o meio
  replace: permanecerá no meio
- in: do:missa/Tempora/Pasc6-6r:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: ama-me, Ora
  replace: ama-me. Ora
- in: do:missa/Tempora/Pasc7-0:Lectio
  language: pt
  reason: Misprint.
  find: corno o Espírito
  replace: como o Espírito
- in: do:missa/Tempora/Pasc7-0:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: os meus ensinos».
  replace: os meus ensinos.
- in: do:missa/Tempora/Pasc7-0:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: o Paráclito o Espírito Santo que
  replace: o Paráclito, o Espírito Santo, que
- in: do:missa/Tempora/Pasc7-1:Lectio
  language: pt
  reason: Misprint.
  find: fiéis circundados
  replace: fiéis circuncidados
- in: do:missa/Tempora/Pasc7-1:Lectio
  language: pt
  reason: The Latin has "as we", not "as you".
  find: recusar e Baptismo àqueles que, como vós
  replace: recusar o Batismo àqueles que, como nós
- in: do:missa/Tempora/Pasc7-1:Evangelium
  language: pt
  reason: Misprint.
  find: ao Inundo
  replace: ao mundo
- in: do:missa/Tempora/Pasc7-3:LectioL1
  language: pt
  reason: Misprint.
  find: coma pensais
  replace: como pensais
- in: do:missa/Tempora/Pasc7-3:LectioL1
  language: pt
  reason: Misprint.
  find: cá em baixo
  replace: cá embaixo
- in: do:missa/Tempora/Pasc7-2:Lectio
  language: pt
  reason: It reads as if the Apostles received the Spirit.
  find: as mãos, recebendo o Espírito
  replace: as mãos, e eles receberam o Espírito
- in: do:missa/Tempora/Pasc7-3:Evangelium
  language: pt
  reason: The word for "vivus" is missing.
  find: Eu sou o pão descido do céu. Se
  replace: Eu sou o pão vivo descido do céu. Se
- in: do:missa/Tempora/Pasc7-5:Graduale
  language: pt
  reason: Misprint in the punctuation.
  find: Vinde ó Espírito
  replace: Vinde, ó Espírito
- in: do:missa/Tempora/Pasc7-5:Evangelium
  language: pt
  reason: Misprint.
  find: levá-lo presença
  replace: levá-lo à presença
- in: do:missa/Tempora/Pasc7-5:Evangelium
  language: pt
  reason: Two clauses are missing.
  find: ficaram atónitos, dizendo
  replace: ficaram atônitos e glorificavam a Deus; e encheram-se de temor, dizendo
- in: do:missa/Tempora/Pasc7-5:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: ordeno, (disse ao paralítico) levanta
  replace: 'ordeno (disse ao paralítico): levanta'
- in: do:missa/Tempora/Pasc7-6:LectioL2
  language: pt
  reason: The Latin has two tenths, not two tens.
  find: duas dezenas da flor
  replace: dois décimos de flor
- in: do:missa/Tempora/Pasc7-6:LectioL4
  language: pt
  reason: Misprint.
  find: Perseguirei os vossos inimigos
  replace: Perseguireis os vossos inimigos
- in: do:missa/Tempora/Pasc7-6:LectioL4
  language: pt
  reason: A clause is missing.
  find: no meio de vós. Andarei
  replace: no meio de vós, e a minha alma não vos rejeitará. Andarei
- in: do:missa/Tempora/Pasc7-6:OratioL5
  language: pt
  reason: Misprint.
  find: nós, vosso servos
  replace: nós, vossos servos
- in: do:missa/Tempora/Pasc7-6:Lectio
  language: pt
  reason: Misprint.
  find: na qual permaneceremos firmes
  replace: na qual permanecemos firmes
- in: do:missa/Tempora/Pasc7-6:Offertorium
  language: pt
  reason: Misprint.
  find: noite tenha clamado
  replace: noite tenho clamado
- in: do:missa/Tempora/Pasc7-6:Secreta
  language: pt
  reason: Misprint.
  find: Vos suplicarmos, que
  replace: Vos suplicamos, que
- in: do:missa/Tempora/Pasc7-6:Communio
  language: pt
  reason: Misprint.
  find: donde Ele Vem
  replace: donde Ele vem
- in: do:missa/Tempora/Pasc7-6:Postcommunio
  language: pt
  reason: Misprint.
  find: divinos mystérios. Senhor, nos
  replace: divinos mistérios, Senhor, nos
- in: do:missa/Tempora/Pasc7-6:Postcommunio
  language: pt
  reason: Misprint.
  find: a fina de que
  replace: a fim de que
- in: do:missa/Tempora/Pent01-0r:Lectio
  language: pt
  reason: Misprint.
  find: para Ele e n’Ele
  replace: por Ele e n’Ele
- in: do:missa/Tempora/Pent01-0r:Lectio
  language: pt
  reason: Misprint in the punctuation.
  find: das riquezas, da sabedoria e da ciência
  replace: das riquezas da sabedoria e da ciência
- in: do:missa/Tempora/Pent01-0r:Communio
  language: pt
  reason: Misprint.
  find: Bendizemos Deus do céu
  replace: Bendizemos o Deus do céu
- in: do:missa/Tempora/Pent01-0a:Lectio
  language: pt
  reason: Misprint.
  find: propiciação nossos pecados
  replace: propiciação pelos nossos pecados
- in: do:missa/Tempora/Pent01-0a:Lectio
  language: pt
  reason: Misprint.
  find: firme no dia de juízo
  replace: firme no dia do juízo
- in: do:missa/Tempora/Pent01-0a:Evangelium
  language: pt
  reason: Misprint.
  find: ambos no abysmo.
  replace: ambos no abismo?
- in: do:missa/Tempora/Pent01-4:Introitus
  language: pt
  reason: Misprint.
  find: júbilo Deus de Jac
  replace: júbilo o Deus de Jac
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: Misprint in the punctuation.
  find: É nos oferecido
  replace: É-nos oferecido
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: It reverses "præter rerum ordinem".
  find: Sem alterar a ordem da natureza
  replace: Para além da ordem da natureza
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: Misprint.
  find: Quem O receba uma só
  replace: Quer O receba uma só
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: The Latin has the bread of the children.
  find: pão dos inocentes
  replace: pão dos filhos
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: Misprint in the punctuation.
  find: Alimentai-nos, defendei-nos do mal
  replace: Alimentai-nos, defendei-nos do mal,
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: The words for "tuos commensales" are missing.
  find: Tornai-nos co-herdeiros
  replace: Tornai-nos vossos comensais, coerdeiros
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: Misprint.
  find: Companheiros dos habitantes
  replace: E companheiros dos habitantes
- in: do:missa/Tempora/Pent01-4:Evangelium
  language: pt
  reason: Misprint.
  find: meu Pai, que é fonte de vida e me mandou
  replace: meu Pai, que é fonte de vida, me mandou
- in: do:missa/Sancti/06-22:Lectio
  language: pt
  reason: Misprint.
  find: por causa de vos tornar ricos
  replace: por causa de vós, para vos tornar ricos
- in: do:missa/Sancti/06-22:Lectio
  language: pt
  reason: A clause is missing.
  find: as necessidades dos outros, de sorte
  replace: as necessidades dos outros, para que também a abundância deles supra as vossas, de sorte
- in: do:missa/Sancti/06-22:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: em virtude destes sacramentos aqueles
  replace: em virtude destes sacramentos, aqueles
- in: do:missa/Sancti/06-23:Introitus
  language: pt
  reason: The strength is the Lord's, not the king's.
  find: 'o Rei com seu poder: e'
  replace: 'o Rei com vosso poder: e'
- in: do:missa/Sancti/06-23:Lectio
  language: pt
  reason: Misprint.
  find: Naquele dias
  replace: Naqueles dias
- in: do:missa/Tempora/093-6:LectioL1
  language: pt
  reason: Misprint.
  find: Naquele dias
  replace: Naqueles dias
- in: do:missa/Sancti/06-23:Lectio
  language: pt
  reason: Two of the six verbs are missing.
  find: para arrancares e destruíres, para plantares e edificares
  replace: para arrancares e destruíres, para arruinares e dissipares, para edificares e plantares
- in: do:missa/Sancti/06-23:Evangelium
  language: pt
  reason: Elizabeth's name is missing.
  find: 'ouvida: tua mulher dará'
  replace: 'ouvida: Isabel, tua mulher, dará'
- in: do:missa/Sancti/06-23:Evangelium
  language: pt
  reason: Misprint.
  find: nem cidra e será
  replace: nem sidra, e será
- in: do:missa/Sancti/06-23:Secreta
  language: pt
  reason: Misprint in the punctuation.
  find: Santificai, Senhor os dons
  replace: Santificai, Senhor, os dons
- in: do:missa/Tempora/Pent02-0:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: dons sacratíssimos. Vos imploramos
  replace: dons sacratíssimos, Vos imploramos
- in: do:missa/Tempora/Pent02-0r:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: dons sacratíssimos. Vos imploramos
  replace: dons sacratíssimos, Vos imploramos
- in: do:missa/Sancti/06-25:Oratio
  language: pt
  reason: Misprint.
  find: salvação no auxiliais
  replace: salvação nos auxiliais
- in: do:missa/Sancti/06-25:Oratio
  language: pt
  reason: The Latin has "venerari".
  find: imitar os méritos do B. Abade Guilherme
  replace: venerar os méritos do B. Abade Guilherme
- in: do:missa/Sancti/06-26:Lectio
  language: pt
  reason: Misprint.
  find: nunca mas acabando
  replace: nunca mais acabando
- in: do:missa/Tempora/Pent02-0:Evangelium
  language: pt
  reason: Misprint.
  find: como escusado, segundo disse
  replace: como escusado. O segundo disse
- in: do:missa/Tempora/Pent02-5:Lectio
  language: pt
  reason: Misprint.
  find: repletos de plenitude
  replace: repletos da plenitude
- in: do:missa/Sancti/10-17:Lectio
  language: pt
  reason: Misprint.
  find: repletos de plenitude
  replace: repletos da plenitude
- in: do:missa/Tempora/Pent02-5:Evangelium
  language: pt
  reason: The Latin has his bones, not mine.
  find: quebrareis nenhum dos meus ossos
  replace: quebrareis nenhum dos seus ossos
- in: do:missa/Sancti/06-29:Graduale
  language: pt
  reason: Misprint.
  find: Constitui-los-eis
  replace: Constituí-los-eis
- in: do:missa/Sancti/06-29:Offertorium
  language: pt
  reason: Misprint.
  find: Constitui-los-eis
  replace: Constituí-los-eis
- in: do:missa/Sancti/07-01:Secreta
  language: pt
  reason: Misprint in the punctuation.
  find: de Jesus o mediador do Novo Testamento e
  replace: de Jesus, o mediador do Novo Testamento, e
- in: do:missa/Sancti/07-02:Lectio
  language: pt
  reason: Misprint.
  find: já o Inverno
  replace: já o inverno
- in: do:missa/Sancti/07-02:Secreta
  language: pt
  reason: Misprint.
  find: torne agradável à nossa oferta
  replace: torne agradável a nossa oferta
- in: do:missa/Sancti/09-08:Secreta
  language: pt
  reason: Misprint.
  find: torne agradável à nossa oferta
  replace: torne agradável a nossa oferta
- in: do:missa/Sancti/06-28:Lectio
  language: pt
  reason: Scripture is "divinely" inspired, not "duly".
  find: devidamente inspirada
  replace: divinamente inspirada
- in: do:missa/Sancti/07-03r:Lectio
  language: pt
  reason: Scripture is "divinely" inspired, not "duly".
  find: devidamente inspirada
  replace: divinamente inspirada
- in: do:missa/Sancti/06-28:Lectio
  language: pt
  reason: A clause is given twice.
  find: Cristo, pela sua vinda e pelo seu reino, que deve
  replace: Cristo, que deve
- in: do:missa/Sancti/07-03r:Lectio
  language: pt
  reason: A clause is given twice.
  find: Cristo, pela sua vinda e pelo seu reino, que deve
  replace: Cristo, que deve
- in: do:missa/Sancti/06-28:Lectio
  language: pt
  reason: Misprint.
  find: ouvir e fechem os ouvidos
  replace: ouvir e fecharão os ouvidos
- in: do:missa/Sancti/07-03r:Lectio
  language: pt
  reason: Misprint.
  find: ouvir e fechem os ouvidos
  replace: ouvir e fecharão os ouvidos
- in: do:missa/Sancti/07-05:Introitus
  language: pt
  reason: Misprint.
  find: Senhor, eu vos louvarei de todo meu coração no conselho
  replace: Senhor, eu Vos louvarei de todo meu coração no conselho
- in: do:missa/Sancti/07-05:Lectio
  language: pt
  reason: A clause is missing.
  find: tendo a promessa certa e digna
  replace: tendo a promessa da vida presente e da futura. Esta palavra é certa e digna
- in: do:missa/Sancti/07-05:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: honra teu pai e tua mãe?
  replace: honra teu pai e tua mãe.
- in: do:missa/Sancti/07-05:Secreta
  language: pt
  reason: The Latin prays for us, not for me.
  find: que me acompanhe à mesa
  replace: que nos acompanhe à mesa
- in: do:missa/Sancti/07-07:Secreta
  language: pt
  reason: The offerings are to please God, not the feast.
  find: a fim de que estas festas dos vossos Santos Vos sejam
  replace: a fim de que, nesta festa dos vossos Santos, Vos sejam
- in: do:missa/Tempora/Pent04-0:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: Naquele tempo encontrando-se Jesus, nas
  replace: Naquele tempo, encontrando-se Jesus nas
- in: do:missa/Commune/C7a:Lectio
  language: pt
  reason: Misprint.
  find: às Portas da cidade com
  replace: às portas da cidade com
- in: do:missa/Sancti/03-10:Communio
  language: pt
  reason: Misprint in the punctuation.
  find: é para mim, meu irmão
  replace: é para mim meu irmão
- in: do:missa/Sancti/07-12:Evangelium
  language: pt
  reason: Misprint.
  find: e aborreceis o vosso inimigo
  replace: e aborrecereis o vosso inimigo
- in: do:missa/Tempora/Pent05-0:Evangelium
  language: pt
  reason: An editor's gloss stands in the text.
  find: conselho (Sinédrio);
  replace: conselho;
- in: do:missa/Sancti/09-15:Offertorium
  language: pt
  reason: It is God who turns away His anger.
  find: junto d’Ele e afastai de nós
  replace: junto d’Ele, para que afaste de nós
- in: do:missa/Sancti/07-18:Secreta
  language: pt
  reason: The words for "Deus Pater omnipotens" are missing.
  find: seja para nós, pela intercessão de S. Camilo
  replace: seja para nós, ó Deus Pai onipotente, pela intercessão de S. Camilo
- in: do:missa/Sancti/07-18:Communio
  language: pt
  reason: Misprint.
  find: que fizerdes isto mesmo a um destes meus irmãos
  replace: que fizestes isto mesmo a um destes meus irmãos
- in: do:missa/Commune/C5-1:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: Confessor N. sejamos fortificados
  replace: Confessor N., sejamos fortificados
- in: do:missa/Sancti/07-20:Evangelium
  language: pt
  reason: It gives the words of St Mark, not of St Matthew.
  find: Porque me chamais bom? Só
  replace: Por que me perguntas sobre o que é bom? Só
- in: do:missa/Sancti/07-20:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: falta, pois ainda
  replace: falta, pois, ainda
- in: do:missa/Sancti/07-20:Offertorium
  language: pt
  reason: Misprint in the punctuation.
  find: durante a noite eu apresentei
  replace: durante a noite, eu apresentei
- in: do:missa/Sancti/07-21r:Oratio
  language: pt
  reason: The Latin calls him Doctor and speaks of wisdom.
  find: Lourenço, vosso Confessor, com o espírito de conselho
  replace: Lourenço, vosso Confessor e Doutor, com o espírito de sabedoria
- in: do:missa/Tempora/Pent06-0:Lectio
  language: pt
  reason: The Latin has "per gloriam".
  find: dos mortos para a glória do Pai
  replace: dos mortos pela glória do Pai
- in: do:missa/Tempora/Pent06-0:Lectio
  language: pt
  reason: Misprint.
  find: De facto, se morrermos com Cristo
  replace: De facto, se morremos com Cristo
- in: do:missa/Tempora/Pent06-0:Lectio
  language: pt
  reason: A clause is missing.
  find: uma só vez, para destruir o pecado.
  replace: uma só vez, para destruir o pecado; mas agora, que vive, vive para Deus.
- in: do:missa/Sancti/07-23:Lectio
  language: pt
  reason: Two clauses are missing.
  find: inquietações, pois o dem
  replace: inquietações, porque Ele cuida de vós. Sede sóbrios e vigiai, pois o dem
- in: do:missa/Sancti/07-23:Evangelium
  language: pt
  reason: Misprint.
  find: têm poder nela são
  replace: têm poder nelas são
- in: do:missa/Sancti/07-23:Secreta
  language: pt
  reason: Misprint.
  find: os dons que vos apresentamos em memória
  replace: os dons que Vos apresentamos em memória
- in: do:missa/Sancti/07-25:Lectio
  language: pt
  reason: Misprint in the punctuation.
  find: os maus tratos;
  replace: os maus-tratos;
- in: do:missa/Sancti/07-25:Postcommunio
  language: pt
  reason: It has "merits" for "mysteries".
  find: os sacrossantos méritos
  replace: os sacrossantos mistérios
- in: do:missa/Commune/C2a-1:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: N. vosso Mártir, o nosso corpo
  replace: N., vosso Mártir, o nosso corpo
- in: do:missa/Tempora/Pent07-0:Graduale
  language: pt
  reason: Misprint.
  find: Aproximai-Vos d’Ele e ficareis
  replace: Aproximai-vos d’Ele e ficareis
- in: do:missa/Sancti/05-26:Graduale
  language: pt
  reason: Misprint.
  find: Aproximai-Vos d’Ele e ficareis
  replace: Aproximai-vos d’Ele e ficareis
- in: do:missa/Tempora/Pent07-0:Evangelium
  language: pt
  reason: Misprint.
  find: frutos que as reconheceis
  replace: frutos que os reconhecereis
- in: do:missa/Tempora/Pent07-0:Offertorium
  language: pt
  reason: Misprint.
  find: que confiam em vós, Senhor, não
  replace: que confiam em Vós, Senhor, não
- in: do:missa/Tempora/Pent07-0:Secreta
  language: pt
  reason: Misprint.
  find: diferentes hóstia da
  replace: diferentes hóstias da
- in: do:missa/Tempora/Pent07-0:Secreta
  language: pt
  reason: Misprint.
  find: único e Perfeito
  replace: único e perfeito
- in: do:missa/Tempora/Pent07-0:Postcommunio
  language: pt
  reason: Misprint.
  find: Senhor, que a acção medicinal
  replace: Senhor, que a vossa acção medicinal
- in: do:missa/Sancti/07-30:Communio
  language: pt
  reason: Misprint.
  find: braço Conservai
  replace: braço conservai
- in: do:missa/Sancti/07-31:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: glória do vosso nome fortalecestes
  replace: glória do vosso nome, fortalecestes
- in: do:missa/Sancti/08-01r:Postcommunio
  language: pt
  reason: The prayer is of several martyrs, not of one.
  find: na fé aquele cuja memória
  replace: na fé aqueles cuja memória
- in: do:missa/Sancti/08-01r:Communio
  language: pt
  reason: Misprint in the punctuation.
  find: 'a vós meus amigos: não'
  replace: 'a vós, meus amigos: não'
- in: do:missa/Sancti/08-02:Secreta
  language: pt
  reason: Misprint in the punctuation.
  find: Senhor Jesus Cristo acendei
  replace: Senhor Jesus Cristo, acendei
- in: do:missa/Sancti/08-04:Secreta
  language: pt
  reason: Misprint in the punctuation.
  find: de remédio, às nossas
  replace: de remédio às nossas
- in: do:missa/Sancti/08-04:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: potente. Vos rogamos, que, estando
  replace: potente, Vos rogamos, que, estando
- in: do:missa/Tempora/Pent08-0:Lectio
  language: pt
  reason: Misprint.
  find: 'pelo qual chamamos: Abba'
  replace: 'pelo qual clamamos: Abba'
- in: do:missa/Tempora/Pent08-0:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: obrigação disse-lhe o feitor e escreve
  replace: obrigação, disse-lhe o feitor, e escreve
- in: do:missa/Sancti/08-06:Oratio
  language: pt
  reason: It has "merits" for "mysteries".
  find: os méritos da fé
  replace: os mistérios da fé
- in: do:missa/Sancti/08-06:Lectio
  language: pt
  reason: Misprint.
  find: manhã nasça nos nossos
  replace: manhã nasça nos vossos
- in: do:missa/Sancti/08-10:Oratio
  language: pt
  reason: Misprint.
  find: de extinguirdes as chamas
  replace: de extinguirmos as chamas
- in: do:missa/Tempora/Pent09-0:Lectio
  language: pt
  reason: Misprint.
  find: tentação nos sobreveio
  replace: tentação vos sobreveio
- in: do:missa/Tempora/Pent09-0:Evangelium
  language: pt
  reason: The words for "Vos autem" are missing.
  find: de oração, fizestes dela caverna de ladrões
  replace: de oração; mas vós fizestes dela caverna de ladrões
