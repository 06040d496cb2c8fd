# Misprints in the prayers.

- in: do:missa/Sancti/01-14cc:Oratio
  language: pt
  reason: A misprint.
  find: tambe´m
  replace: também
- in: do:missa/Sancti/01-31:Oratio
  language: pt
  reason: A misprint.
  find: só Vós servir
  replace: só a Vós servir
- in: do:missa/Sancti/01-31:Secreta
  language: pt
  reason: A misprint.
  find: e sobretudo
  replace: e sobre tudo
- in: do:missa/Sancti/02-22:Postcommunio Pauli
  language: pt
  reason: A misprint.
  find: Por nós
  replace: por nós
- in: do:missa/Sancti/03-24:Secreta
  language: pt
  reason: A misprint.
  find: de B. Gabriel
  replace: do B. Gabriel
- in: do:missa/Sancti/09-01cc:Oratio
  language: pt
  reason: A misprint.
  find: Fazei-nos, Senhor, alegrar-nos
  replace: Fazei, Senhor, que nos alegremos
- in: do:missa/Sancti/10-10:Secreta
  language: pt
  reason: A misprint.
  find: santo B.
  replace: B.
- in: do:missa/Tempora/Pasc0-5:Secreta
  language: pt
  reason: A misprint.
  find: recém-nascidos
  replace: renascidos
- in: do:missa/Commune/C2-1:Postcommunio
  language: pt
  reason: Misprint.
  find: participante do
  replace: participantes do
- in: do:missa/Commune/C2-1:Secreta
  language: pt
  reason: Misprint.
  find: N. vosso
  replace: N., vosso
- in: do:missa/Commune/C2a-1:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: N. vosso Mártir, o nosso corpo
  replace: N., vosso Mártir, o nosso corpo
- in: do:missa/Commune/C2b:Oratio
  language: pt
  reason: Misprint.
  find: N. Vosso Mártir
  replace: N., vosso Mártir
- in: do:missa/Commune/C2b:Postcommunio pro commemoratio
  language: pt
  reason: Misprint.
  find: N. Vosso Mártir
  replace: N., vosso Mártir
- in: do:missa/Commune/C4-1:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: N. vosso Confessor
  replace: N., vosso Confessor
- in: do:missa/Commune/C4b:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: N. Sumo
  replace: N., Sumo
- in: do:missa/Commune/C4b:Secreta pro commemoratio
  language: pt
  reason: Misprint.
  find: a vossa. Igreja
  replace: a vossa Igreja
- in: do:missa/Commune/C5-1:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: Confessor N. sejamos fortificados
  replace: Confessor N., sejamos fortificados
- in: do:missa/Commune/C5-1:Postcommunio
  language: pt
  reason: Misprint.
  find: fazei que, por
  replace: fazei que por
- in: do:missa/Commune/C5:Secreta
  language: pt
  reason: Misprint.
  find: esta víctimas
  replace: estas vítimas
- in: do:missa/Commune/C6-1:Secreta
  language: pt
  reason: Misprint.
  find: ela nos sirva
  replace: elas nos sirvam
- in: do:missa/Sancti/01-13:Postcommunio
  language: pt
  reason: Misprint.
  find: assim corno
  replace: assim como
- in: do:missa/Sancti/01-13:Secreta
  language: pt
  reason: Misprint.
  find: os aceites
  replace: os aceite
- in: do:missa/Sancti/01-14cc:Oratio
  language: pt
  reason: Misprint.
  find: de que modo que
  replace: de modo que
- in: do:missa/Sancti/01-19:Postcommunio
  language: pt
  reason: Misprint.
  find: Senhor pela
  replace: Senhor, pela
- in: do:missa/Sancti/01-19o:Oratio
  language: pt
  reason: Misprint.
  find: segundo os seus
  replace: seguindo os seus
- in: do:missa/Sancti/02-02:Secreta
  language: pt
  reason: Misprint.
  find: majestade, sejam
  replace: majestade sejam
- in: do:missa/Sancti/02-08:Oratio
  language: pt
  reason: Misprint.
  find: Sarracenos fazei
  replace: Sarracenos, fazei
- in: do:missa/Sancti/02-11:Secreta
  language: pt
  reason: Misprint.
  find: odor pata
  replace: odor para
- in: do:missa/Sancti/03-12:Secreta
  language: pt
  reason: Misprint.
  find: seja Proveitosa
  replace: seja proveitosa
- in: do:missa/Sancti/04-13:Oratio
  language: pt
  reason: Misprint.
  find: ensinastes o S. Hermenegildo
  replace: ensinastes o B. Hermenegildo
- in: do:missa/Sancti/04-28:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: sacramento memorial
  replace: sacramento, memorial
- in: do:missa/Sancti/04-29:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: ó Deus, omnipotente
  replace: ó Deus omnipotente
- in: do:missa/Sancti/05-01r:Oratio
  language: pt
  reason: Misprint.
  find: do trabalho concedei-nos
  replace: do trabalho, concedei-nos
- in: do:missa/Sancti/05-01r:Postcommunio
  language: pt
  reason: Misprint.
  find: completem por intercessão
  replace: completem, por intercessão
- in: do:missa/Sancti/05-02:Postcommunio
  language: pt
  reason: Misprint.
  find: Atanásio vosso Confessor
  replace: Atanásio, vosso Confessor
- in: do:missa/Sancti/05-08:Postcommunio
  language: pt
  reason: Misprint.
  find: Confiado na
  replace: Confiados na
- in: do:missa/Sancti/05-10o:Oratio
  language: pt
  reason: Misprint.
  find: intercessão junto de vós.
  replace: intercessão junto de Vós.
- in: do:missa/Sancti/05-25:Oratio
  language: pt
  reason: Misprint.
  find: em Vós, concedestes ao
  replace: em Vós, que concedestes ao
- in: do:missa/Sancti/05-25:Oratio
  language: pt
  reason: Misprint.
  find: todas as adversidade.
  replace: todas as adversidades.
- in: do:missa/Sancti/06-02:Oratio
  language: pt
  reason: Misprint.
  find: anual dos vosso Santos
  replace: anual dos vossos Santos
- in: do:missa/Sancti/06-12o:Oratio
  language: pt
  reason: Misprint.
  find: esplendor Pelos
  replace: esplendor pelos
- in: do:missa/Sancti/06-22:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: em virtude destes sacramentos aqueles
  replace: em virtude destes sacramentos, aqueles
- in: do:missa/Sancti/06-23:Secreta
  language: pt
  reason: Misprint in the punctuation.
  find: Santificai, Senhor os dons
  replace: Santificai, Senhor, os dons
- in: do:missa/Sancti/06-25:Oratio
  language: pt
  reason: Misprint.
  find: salvação no auxiliais
  replace: salvação nos auxiliais
- in: do:missa/Sancti/07-01:Secreta
  language: pt
  reason: Misprint in the punctuation.
  find: de Jesus o mediador do Novo Testamento e
  replace: de Jesus, o mediador do Novo Testamento, e
- in: do:missa/Sancti/07-02:Secreta
  language: pt
  reason: Misprint.
  find: torne agradável à nossa oferta
  replace: torne agradável a nossa oferta
- in: do:missa/Sancti/07-08:Oratio
  language: pt
  reason: Misprint.
  find: guerra, Concedei
  replace: guerra, concedei
- in: do:missa/Sancti/07-15:Oratio
  language: pt
  reason: Misprint.
  find: o nosso confessor
  replace: o vosso confessor
- in: do:missa/Sancti/07-15:Oratio
  language: pt
  reason: Misprint.
  find: de nossa graça
  replace: de vossa graça
- in: do:missa/Sancti/07-22:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: preciosíssimo permiti
  replace: preciosíssimo, permiti
- in: do:missa/Sancti/07-23:Secreta
  language: pt
  reason: Misprint.
  find: os dons que vos apresentamos em memória
  replace: os dons que Vos apresentamos em memória
- in: do:missa/Sancti/07-29cc:Secreta
  language: pt
  reason: Misprint in the punctuation.
  find: Félix. Simplício
  replace: Félix, Simplício
- in: do:missa/Sancti/07-31:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: glória do vosso nome fortalecestes
  replace: glória do vosso nome, fortalecestes
- in: do:missa/Sancti/08-02:Secreta
  language: pt
  reason: Misprint in the punctuation.
  find: Senhor Jesus Cristo acendei
  replace: Senhor Jesus Cristo, acendei
- in: do:missa/Sancti/08-04:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: potente. Vos rogamos, que, estando
  replace: potente, Vos rogamos, que, estando
- in: do:missa/Sancti/08-04:Secreta
  language: pt
  reason: Misprint in the punctuation.
  find: de remédio, às nossas
  replace: de remédio às nossas
- in: do:missa/Sancti/08-10:Oratio
  language: pt
  reason: Misprint.
  find: de extinguirdes as chamas
  replace: de extinguirmos as chamas
- in: do:missa/Sancti/08-22:Oratio
  language: pt
  reason: Misprint.
  find: concedi-nos
  replace: concedei-nos
- in: do:missa/Sancti/08-28cc:Secreta
  language: pt
  reason: Misprint.
  find: que lhe alcançou
  replace: que lhes alcançou
- in: do:missa/Sancti/08-29cc:Secreta
  language: pt
  reason: Misprint.
  find: B. e Mártir
  replace: B. Mártir
- in: do:missa/Sancti/09-03:Oratio
  language: pt
  reason: Misprint.
  find: ' pio, Sumo'
  replace: ' Pio, Sumo'
- in: do:missa/Sancti/09-08:Secreta
  language: pt
  reason: Misprint.
  find: torne agradável à nossa oferta
  replace: torne agradável a nossa oferta
- in: do:missa/Sancti/09-15cc:Secreta
  language: pt
  reason: Misprint.
  find: ' a remomende'
  replace: ' os recomende'
- in: do:missa/Sancti/09-21:Oratio
  language: pt
  reason: Misprint.
  find: preces, do
  replace: preces do
- in: do:missa/Sancti/09-21:Secreta
  language: pt
  reason: Misprint.
  find: agradáveis a
  replace: agradável a
- in: do:missa/Sancti/09-22o:Secreta
  language: pt
  reason: Misprint.
  find: e seu Companheiros
  replace: e seus Companheiros
- in: do:missa/Sancti/09-27:Postcommunio
  language: pt
  reason: Misprint.
  find: participação, do
  replace: participação do
- in: do:missa/Sancti/10-02:Oratio
  language: pt
  reason: Misprint.
  find: eternamente, a
  replace: eternamente a
- in: do:missa/Sancti/10-03:Secreta
  language: pt
  reason: Misprint.
  find: seja aceite
  replace: seja aceito
- in: do:missa/Sancti/10-15:Oratio
  language: pt
  reason: Misprint.
  find: e Consigamos
  replace: e consigamos
- in: do:missa/Sancti/10-20:Oratio
  language: pt
  reason: Misprint.
  find: . Vos suplicamos
  replace: ', Vos suplicamos'
- in: do:missa/Sancti/11-20:Oratio
  language: pt
  reason: Misprint.
  find: dos nosso pecados
  replace: dos nossos pecados
- in: do:missa/Sancti/11-30:Secreta
  language: pt
  reason: Misprint.
  find: seja aceite
  replace: seja aceito
- in: do:missa/Sancti/12-21:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: Tomé dignai
  replace: Tomé, dignai
- in: do:missa/Sancti/12-28:Oratio
  language: pt
  reason: Misprint.
  find: seja Confirmada
  replace: seja confirmada
- in: do:missa/Tempora/093-6:OratioL2
  language: pt
  reason: Misprint.
  find: liberdade
  replace: liberalidade
- in: do:missa/Tempora/Adv1-0:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: Senhor Vos suplicamos
  replace: Senhor, Vos suplicamos
- in: do:missa/Tempora/Adv3-0:Postcommunio
  language: pt
  reason: Misprint.
  find: nos Preparem
  replace: nos preparem
- in: do:missa/Tempora/Pasc0-2:Secreta
  language: pt
  reason: Misprint.
  find: alcancemos glória celestial
  replace: alcancemos a glória celestial
- in: do:missa/Tempora/Pasc1-0:Secreta
  language: pt
  reason: Misprint.
  find: gozo; concedei-lhe, também o
  replace: gozo, concedei-lhe também o
- in: do:missa/Tempora/Pasc6-6r:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: Vos suplicamos! que o esplendor
  replace: Vos suplicamos, que o esplendor
- in: do:missa/Tempora/Pasc7-6:OratioL5
  language: pt
  reason: Misprint.
  find: nós, vosso servos
  replace: nós, vossos servos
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
- in: do:missa/Tempora/Pasc7-6:Secreta
  language: pt
  reason: Misprint.
  find: Vos suplicarmos, que
  replace: Vos suplicamos, que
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
- in: do:missa/Tempora/Pent07-0:Postcommunio
  language: pt
  reason: Misprint.
  find: Senhor, que a acção medicinal
  replace: Senhor, que a vossa acção medicinal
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
- in: do:missa/Tempora/Pent10-0:Postcommunio
  language: pt
  reason: Misprint.
  find: auxílio àqueles
  replace: auxílio aqueles
- in: do:missa/Tempora/Pent10-0:Secreta
  language: pt
  reason: Misprint.
  find: Vós que permitindo
  replace: Vós que, permitindo
- in: do:missa/Tempora/Quad2-3:Secreta
  language: pt
  reason: Misprint of the holy exchange, which is no name.
  find: sagrado Cornércio
  replace: sagrado comércio
- in: do:missa/Tempora/Quad5-0:Postcommunio
  language: pt
  reason: Misprint.
  find: perpétuo auxílio aqueles a quem restaurastes
  replace: perpétuo auxílio àqueles a quem restaurastes
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Oratio
  language: pt
  reason: Misprint.
  find: profetizada por Simeão, traspassou
  replace: profetizada por Simeão traspassou
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Oratio
  language: pt
  reason: Misprint.
  find: por vossa bondade que, venerando a lembrança
  replace: por vossa bondade, que, venerando a lembrança
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Oratio
  language: pt
  reason: Misprint.
  find: colhermos dignos
  replace: colher dignos
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Secreta
  language: pt
  reason: Misprint.
  find: aos merecimentos da vossa morte
  replace: dos merecimentos da vossa morte
- in: do:missa/Tempora/Quad5-6:Postcommunio
  language: pt
  reason: Misprint.
  find: a liberdade deste divino
  replace: a liberalidade deste divino
- in: do:missa/Tempora/Quad6-2:Secreta
  language: pt
  reason: Misprint.
  find: salutares Jejuns
  replace: salutares jejuns
- in: do:missa/Tempora/Quad6-3:OratioL1
  language: pt
  reason: Misprint.
  find: a nós, que vossos servos
  replace: a nós, que somos vossos servos
