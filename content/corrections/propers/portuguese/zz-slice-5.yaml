# Faults in the Masses from the Assumption to mid-November.

- in: do:missa/Commune/C3a:Graduale
  language: pt
  reason: Misprint.
  find: pássaro do
  replace: pássaro, do
- in: do:missa/Commune/C5-1:Postcommunio
  language: pt
  reason: Misprint.
  find: fazei que, por
  replace: fazei que por
- in: do:missa/Commune/C8:Graduale
  language: pt
  reason: Misprint.
  find: os caros
  replace: os coros
- in: do:missa/Commune/C8:Offertorium
  language: pt
  reason: Misprint.
  find: Vos oferecer
  replace: Vos ofereci
- in: do:missa/Commune/C9:Sequentia
  language: pt
  reason: Reverses the sense of "vix".
  find: somente o justo está
  replace: nem o justo está
- in: do:missa/Commune/C9:Sequentia
  language: pt
  reason: Misprint.
  find: que vieste ao
  replace: que viestes ao
- in: do:missa/Commune/C9:Sequentia
  language: pt
  reason: Misprint.
  find: suplicio
  replace: suplício
- in: do:missa/Commune/C9:Sequentia
  language: pt
  reason: Drops "Gere curam mei finis".
  find: ó da morte
  replace: 'ó Senhor: cuidai de mim na hora da morte'
- in: do:missa/Commune/C9:Sequentia
  language: pt
  reason: Makes "eis" singular.
  find: concedei-lhe o
  replace: concedei-lhes o
- in: do:missa/Sancti/04-25:Lectio
  language: pt
  reason: Misprint.
  find: semelhante ao
  replace: semelhantes ao
- in: do:missa/Sancti/05-08:Evangelium
  language: pt
  reason: Misprint.
  find: esse, é
  replace: esse é
- in: do:missa/Sancti/05-08:Postcommunio
  language: pt
  reason: Misprint.
  find: Confiado na
  replace: Confiados na
- in: do:missa/Sancti/08-16:Graduale
  language: pt
  reason: Drops "fámulis".
  find: aos vossos os socorros
  replace: aos vossos servos os socorros
- in: do:missa/Sancti/08-21:Oratio
  language: pt
  reason: Mistranslates "miséricors".
  find: e eterno, que
  replace: e misericordioso, que
- in: do:missa/Sancti/08-22:Oratio
  language: pt
  reason: Misprint.
  find: concedi-nos
  replace: concedei-nos
- in: do:missa/Sancti/08-24:Graduale
  language: pt
  reason: Drops "Dómine".
  find: vossos louvores.
  replace: vossos louvores, Senhor.
- in: do:missa/Sancti/08-24:Lectio
  language: pt
  reason: Makes the body of Christ plural.
  find: os corpos de Cristo
  replace: o corpo de Cristo
- in: do:missa/Sancti/08-28cc:Secreta
  language: pt
  reason: Misprint.
  find: que lhe alcançou
  replace: que lhes alcançou
- in: do:missa/Sancti/08-29:Evangelium
  language: pt
  reason: Misprint.
  find: favorável o dia
  replace: favorável, o dia
- in: do:missa/Sancti/08-29:Evangelium
  language: pt
  reason: Misprint.
  find: Herodes em que
  replace: Herodes, em que
- in: do:missa/Sancti/08-29:Evangelium
  language: pt
  reason: Misprint.
  find: '-la enviando'
  replace: '-la, enviando'
- in: do:missa/Sancti/08-29cc:Secreta
  language: pt
  reason: Misprint.
  find: B. e Mártir
  replace: B. Mártir
- in: do:missa/Sancti/09-03:Evangelium
  language: pt
  reason: Misprint.
  find: disse-lhes Jesus
  replace: disse-lhe Jesus
- in: do:missa/Sancti/09-03:Introitus
  language: pt
  reason: Mistranslates "tuam".
  find: a sua fidelidade
  replace: a vossa fidelidade
- in: do:missa/Sancti/09-03:Lectio
  language: pt
  reason: Misprint.
  find: prescruta
  replace: perscruta
- in: do:missa/Sancti/09-03:Lectio
  language: pt
  reason: Misprint.
  find: Vimos cheios
  replace: Viemos cheios
- in: do:missa/Sancti/09-03:Lectio
  language: pt
  reason: Misprint.
  find: quer a nossa
  replace: quer a vossa
- in: do:missa/Sancti/09-03:Lectio
  language: pt
  reason: Misprint.
  find: como Apóstolo de
  replace: como Apóstolos de
- in: do:missa/Sancti/09-03:Oratio
  language: pt
  reason: Misprint.
  find: ' pio, Sumo'
  replace: ' Pio, Sumo'
- in: do:missa/Sancti/09-08:Evangelium
  language: pt
  reason: Names Aaron for Aram.
  find: Aarão. Aarão
  replace: Aram. Aram
- in: do:missa/Sancti/09-08:Lectio
  language: pt
  reason: Drops "Ab ætérno ordináta sum".
  find: Princípio, antes da origem
  replace: Princípio. Fui estabelecida desde a eternidade, desde os tempos antigos, antes da origem
- in: do:missa/Sancti/09-14:Graduale
  language: pt
  reason: Misprint.
  find: tu fostes
  replace: tu foste
- in: do:missa/Sancti/09-15:Graduale
  language: pt
  reason: Misprint.
  find: estavas junto
  replace: estáveis junto
- in: do:missa/Sancti/09-15:Graduale
  language: pt
  reason: Misprint.
  find: conter o autor da vida feito homem sofre
  replace: conter, o autor da vida feito homem, sofre
- in: do:missa/Sancti/09-15:Graduale
  language: pt
  reason: Misprint.
  find: Estava doloroso
  replace: Estava dolorosa
- in: do:missa/Sancti/09-15:Introitus
  language: pt
  reason: Misprint.
  find: Mulher disse Jesus eis
  replace: Mulher, disse Jesus, eis
- in: do:missa/Sancti/09-15:Lectio
  language: pt
  reason: Mistranslates "virtútis".
  find: sempre do nome do
  replace: sempre do poder do
- in: do:missa/Sancti/09-15cc:Secreta
  language: pt
  reason: Misprint.
  find: ' a remomende'
  replace: ' os recomende'
- in: do:missa/Sancti/09-18:Lectio
  language: pt
  reason: Misprint.
  find: aproveitará, A
  replace: aproveitará. A
- in: do:missa/Sancti/09-21:Communio
  language: pt
  reason: Misprint.
  find: a sua glória que
  replace: a glória que
- in: do:missa/Sancti/09-21:Evangelium
  language: pt
  reason: Names Levi where the Gospel names Matthew.
  find: chamado Levi
  replace: chamado Mateus
- in: do:missa/Sancti/09-21:Evangelium
  language: pt
  reason: Misprint.
  find: dele aprox
  replace: dele, aprox
- in: do:missa/Sancti/09-21:Oratio
  language: pt
  reason: Misprint.
  find: preces, do
  replace: preces do
- in: do:missa/Sancti/09-21:Oratio
  language: pt
  reason: Drops "ejus intercessióne".
  find: concedidas aquelas
  replace: concedidas por sua intercessão aquelas
- in: do:missa/Sancti/09-21:Secreta
  language: pt
  reason: Misprint.
  find: agradáveis a
  replace: agradável a
- in: do:missa/Sancti/09-27:Postcommunio
  language: pt
  reason: Misprint.
  find: participação, do
  replace: participação do
- in: do:missa/Sancti/10-02:Graduale
  language: pt
  reason: Drops "ad lápidem".
  find: não tropece.
  replace: não tropece em alguma pedra.
- in: do:missa/Sancti/10-02:Offertorium
  language: pt
  reason: Gives the Introit's words for "minístri ejus".
  find: heróis poderosos
  replace: seus ministros
- in: do:missa/Sancti/10-02:Oratio
  language: pt
  reason: Misprint.
  find: eternamente, a
  replace: eternamente a
- in: do:missa/Sancti/10-03:Communio
  language: pt
  reason: Says "knees" for "shoulders".
  find: seus joelhos
  replace: seus ombros
- in: do:missa/Sancti/10-03:Communio
  language: pt
  reason: Mistranslates "dócuit".
  find: protegeu-a
  replace: instruiu-a
- in: do:missa/Sancti/10-03:Graduale
  language: pt
  reason: Misprint.
  find: ' Pela magn'
  replace: ' pela magn'
- in: do:missa/Sancti/10-03:Introitus
  language: pt
  reason: Misprint.
  find: esposa; Vem
  replace: esposa; vem
- in: do:missa/Sancti/10-03:Lectio
  language: pt
  reason: Mistranslates "consolabímini".
  find: serei a vossa alegria em
  replace: sereis consolados em
- in: do:missa/Sancti/10-03:Offertorium
  language: pt
  reason: Drops "qui potens est".
  find: e praticou em mim
  replace: e o Poderoso praticou em mim
- in: do:missa/Sancti/10-03:Postcommunio
  language: pt
  reason: Has her offer herself to the fire.
  find: mystério, Senhor, nos abrase no fogo celestial, ao qual
  replace: mistério celestial, Senhor, nos abrase naquele fogo de amor com o qual
- in: do:missa/Sancti/10-03:Postcommunio
  language: pt
  reason: Drops "tibi".
  find: se ofereceu como
  replace: se ofereceu a Vós como
- in: do:missa/Sancti/10-04:Lectio
  language: pt
  reason: Says "heart" for "body".
  find: meu coração os
  replace: meu corpo os
- in: do:missa/Sancti/10-04:Lectio
  language: pt
  reason: Mistranslates "misericórdia".
  find: paz e consolação
  replace: paz e misericórdia
- in: do:missa/Sancti/10-04:Lectio
  language: pt
  reason: An editor's gloss stands in the text.
  find: ' (o povo) de'
  replace: ' de'
- in: do:missa/Sancti/10-08:Oratio
  language: pt
  reason: Drops her intercession.
  find: concedei-nos, já que
  replace: concedei-nos, por sua piedosa intercessão, já que
- in: do:missa/Sancti/10-11:Evangelium
  language: pt
  reason: Misprint.
  find: aflitos?!
  replace: aflitos!
- in: do:missa/Sancti/10-11:Graduale
  language: pt
  reason: Drops "Dei Génetrix".
  find: Ó Virgem, Aquele
  replace: Ó Virgem, Mãe de Deus, Aquele
- in: do:missa/Sancti/10-15:Oratio
  language: pt
  reason: Misprint.
  find: e Consigamos
  replace: e consigamos
- in: do:missa/Sancti/10-18:Graduale
  language: pt
  reason: Misprint.
  find: para que ir e
  replace: para que vades e
- in: do:missa/Sancti/10-18:Lectio
  language: pt
  reason: Mistranslates "sollicítior".
  find: cheio de trabalho
  replace: cheio de zelo
- in: do:missa/Sancti/10-20:Lectio
  language: pt
  reason: Drops "Caríssimi".
  find: Falai e procedei
  replace: 'Caríssimos: Falai e procedei'
- in: do:missa/Sancti/10-20:Oratio
  language: pt
  reason: Misprint.
  find: '. Vos suplicamos'
  replace: ', Vos suplicamos'
- in: do:missa/Sancti/10-23r:Oratio
  language: pt
  reason: The petition is not this collect's.
  find: exemplos, consigamos com felicidade unirmo-nos convosco
  replace: méritos, procuremos sem cessar a salvação das almas
- in: do:missa/Sancti/10-24:Evangelium
  language: pt
  reason: Puts the pool outside the city and drops its name.
  find: há perto de Jerusalém uma piscina que
  replace: há em Jerusalém a piscina Probática, que
- in: do:missa/Sancti/10-24:Lectio
  language: pt
  reason: Mistranslates "prándium".
  find: o vosso descanso
  replace: a vossa refeição
- in: do:missa/Sancti/10-DU:Lectio
  language: pt
  reason: Mistranslates "ex mórtuis".
  find: de todos os mortais
  replace: de entre os mortos
- in: do:missa/Sancti/10-DU:Oratio
  language: pt
  reason: Reverses the sense of "disgregátæ".
  find: livres da chaga
  replace: desagregadas pela chaga
- in: do:missa/Sancti/11-01:Graduale
  language: pt
  reason: Says "Angels" for "Saints".
  find: os seus Anjos
  replace: os seus Santos
- in: do:missa/Sancti/11-02m1:Lectio
  language: pt
  reason: Misprint.
  find: porque, então a
  replace: porque então a
- in: do:missa/Sancti/11-02m2:Evangelium
  language: pt
  reason: Misprint.
  find: mas de quem
  replace: mas a de quem
- in: do:missa/Sancti/11-02m2:Postcommunio
  language: pt
  reason: Mistranslates "réquiem".
  find: sempiterno perdão
  replace: sempiterno descanso
- in: do:missa/Tempora/093-3:Communio
  language: pt
  reason: Misprint.
  find: nada tiveram
  replace: nada tiverem
- in: do:missa/Tempora/093-3:Evangelium
  language: pt
  reason: Misprint.
  find: estiver morto
  replace: estivesse morto
- in: do:missa/Tempora/093-3:Evangelium
  language: pt
  reason: Misprint.
  find: muito diziam
  replace: muitos diziam
- in: do:missa/Tempora/093-3:Evangelium
  language: pt
  reason: Misprint.
  find: Porque não podemos nós expulsar estes espírito
  replace: Por que não pudemos nós expulsar este espírito
- in: do:missa/Tempora/093-3:GradualeL1
  language: pt
  reason: Misprint.
  find: no céus
  replace: no céu
- in: do:missa/Tempora/093-3:Introitus
  language: pt
  reason: Misprint.
  find: honra de Deus de
  replace: honra do Deus de
- in: do:missa/Tempora/093-3:Introitus
  language: pt
  reason: Misprint.
  find: por Deus de
  replace: pelo Deus de
- in: do:missa/Tempora/093-3:Lectio
  language: pt
  reason: Misprint.
  find: que prepara,
  replace: que preparara
- in: do:missa/Tempora/093-3:Lectio
  language: pt
  reason: Misprint.
  find: 'E continuaram '
  replace: 'E continuaram: '
- in: do:missa/Tempora/093-3:Lectio
  language: pt
  reason: Misprint.
  find: todos, com o rosto em terra ador
  replace: todos com o rosto em terra, ador
- in: do:missa/Tempora/093-3:Lectio
  language: pt
  reason: Misprint.
  find: nada tiveram
  replace: nada tiverem
- in: do:missa/Tempora/093-6:Communio
  language: pt
  reason: Drops the closing words.
  find: tirei do Egipto.
  replace: tirei do Egito. Eu sou o Senhor, vosso Deus.
- in: do:missa/Tempora/093-6:Evangelium
  language: pt
  reason: Misprint.
  find: há três anos, já
  replace: Há três anos, já
- in: do:missa/Tempora/093-6:Evangelium
  language: pt
  reason: Misprint.
  find: senhor, deixai
  replace: Senhor, deixai
- in: do:missa/Tempora/093-6:Lectio
  language: pt
  reason: Misprint.
  find: 'Meus irmão:'
  replace: 'Meus irmãos:'
- in: do:missa/Tempora/093-6:Lectio
  language: pt
  reason: Reverses the sense.
  find: não consite nas diversas abluções e dons carnais
  replace: consiste apenas em comidas, bebidas, diversas abluções e preceitos carnais
- in: do:missa/Tempora/093-6:Lectio
  language: pt
  reason: Mistranslates "hircórum".
  find: dos cordeiros ou
  replace: dos bodes ou
- in: do:missa/Tempora/093-6:LectioL1
  language: pt
  reason: Misprint.
  find: farei naquele
  replace: fareis naquele
- in: do:missa/Tempora/093-6:LectioL3
  language: pt
  reason: Misprint.
  find: Ó senhor
  replace: Ó Senhor
- in: do:missa/Tempora/093-6:OratioL2
  language: pt
  reason: Misprint.
  find: liberdade
  replace: liberalidade
- in: do:missa/Tempora/Pent10-0:Evangelium
  language: pt
  reason: Misprint.
  find: dois homens subiram
  replace: Dois homens subiram
- in: do:missa/Tempora/Pent10-0:Graduale
  language: pt
  reason: Misprint.
  find: pupila olhos
  replace: pupila dos olhos
- in: do:missa/Tempora/Pent10-0:Graduale
  language: pt
  reason: Drops "alárum".
  find: vossas o Senhor.
  replace: vossas asas.
- in: do:missa/Tempora/Pent10-0:Lectio
  language: pt
  reason: Mistranslates "in ómnibus".
  find: as coisas em nós
  replace: as coisas em todos
- in: do:missa/Tempora/Pent10-0:Offertorium
  language: pt
  reason: Drops "Dómine".
  find: alma. O Deus
  replace: alma, Senhor. Ó Deus
- in: do:missa/Tempora/Pent10-0:Offertorium
  language: pt
  reason: Misprint.
  find: que e confundido
  replace: que eu seja confundido
- in: do:missa/Tempora/Pent10-0:Offertorium
  language: pt
  reason: Misprint.
  find: vencido meus
  replace: vencido pelos meus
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
- in: do:missa/Tempora/Pent11-0:Evangelium
  language: pt
  reason: Misprint.
  find: tempo saindo
  replace: tempo, saindo
- in: do:missa/Tempora/Pent11-0:Graduale
  language: pt
  reason: Misprint.
  find: honra de Deus de
  replace: honra do Deus de
- in: do:missa/Tempora/Pent11-0:Offertorium
  language: pt
  reason: Misprint.
  find: escarnecem
  replace: escarnecessem
- in: do:missa/Tempora/Pent11-0:Offertorium
  language: pt
  reason: Misprint.
  find: curaste-me
  replace: curastes-me
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: pt
  reason: Misprint.
  find: amar reis
  replace: amareis
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: pt
  reason: Says "speak" for "do".
  find: Fale assim
  replace: Faze assim
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: pt
  reason: Misprint.
  find: Ora perguntou Jesus ao doutor qual
  replace: Ora, perguntou Jesus ao doutor, qual
- in: do:missa/Tempora/Pent12-0:Introitus
  language: pt
  reason: Misprint.
  find: vergonha aqueles
  replace: vergonha, aqueles
- in: do:missa/Tempora/Pent12-0:Offertorium
  language: pt
  reason: Misprint.
  find: onde. Correm
  replace: onde correm
- in: do:missa/Tempora/Pent12-0:Offertorium
  language: pt
  reason: Misprint.
  find: aplacou-se afastou
  replace: aplacou-se e afastou
- in: do:missa/Tempora/Pent12-0:Postcommunio
  language: pt
  reason: Drops "Vivíficet nos".
  find: nos sirva igualmente
  replace: nos vivifique e nos sirva igualmente
- in: do:missa/Tempora/Pent13-0:Evangelium
  language: pt
  reason: Misprint.
  find: curados, Então
  replace: curados. Então
- in: do:missa/Tempora/Pent13-0:Evangelium
  language: pt
  reason: Misprint.
  find: te salvo
  replace: te salvou
- in: do:missa/Tempora/Pent13-0:Graduale
  language: pt
  reason: Misprint.
  find: Senhor tendes
  replace: Senhor, tendes
- in: do:missa/Tempora/Pent14-0:Lectio
  language: pt
  reason: Misprint.
  find: carne; Pois
  replace: carne; pois
- in: do:missa/Tempora/Pent14-0:Lectio
  language: pt
  reason: Mistranslates "fornicátio".
  find: a cópula
  replace: a fornicação
- in: do:missa/Tempora/Pent15-0:Oratio
  language: pt
  reason: Drops "Dómine".
  find: misericórdia purifique
  replace: misericórdia, Senhor, purifique
- in: do:missa/Tempora/Pent15-0:Postcommunio
  language: pt
  reason: Mistranslates "operátio".
  find: à vontade deste
  replace: à virtude deste
- in: do:missa/Tempora/Pent16-0:Evangelium
  language: pt
  reason: Misprint.
  find: fazia, Estava
  replace: fazia. Estava
- in: do:missa/Tempora/Pent16-0:Evangelium
  language: pt
  reason: Misprint.
  find: hidrópico, Então
  replace: hidrópico. Então
- in: do:missa/Tempora/Pent16-0:Graduale
  language: pt
  reason: Drops "novum".
  find: um cântico,
  replace: um cântico novo,
- in: do:missa/Tempora/Pent17-0:Evangelium
  language: pt
  reason: Misprint.
  find: dos teu pés
  replace: dos teus pés
- in: do:missa/Tempora/Pent17-0:Evangelium
  language: pt
  reason: Misprint.
  find: Se, pois Da
  replace: Se, pois, Da
- in: do:missa/Tempora/Pent17-0:Evangelium
  language: pt
  reason: Misprint.
  find: ninguém pode resp
  replace: ninguém pôde resp
- in: do:missa/Tempora/Pent17-0:Introitus
  language: pt
  reason: Drops the verb.
  find: os que o caminho
  replace: os que seguem o caminho
- in: do:missa/Tempora/Pent18-0:Evangelium
  language: pt
  reason: Misprint.
  find: tua casal
  replace: tua casa
- in: do:missa/Tempora/Pent18-0:Secreta
  language: pt
  reason: Mistranslates "commércia".
  find: augusta mudança
  replace: augusta permuta
- in: do:missa/Tempora/Pent19-0:Evangelium
  language: pt
  reason: Misprint.
  find: que rendo
  replace: querendo
- in: do:missa/Tempora/Pent19-0:Lectio
  language: pt
  reason: Misprint.
  find: falar a cada um,
  replace: falar cada um,
- in: do:missa/Tempora/Pent20-0:Introitus
  language: pt
  reason: Misprint.
  find: não Obedecemos
  replace: não obedecemos
- in: do:missa/Tempora/Pent21-0:Communio
  language: pt
  reason: Drops "Deus meus".
  find: auxiliai-me, Senhor!
  replace: auxiliai-me, Senhor, meu Deus!
- in: do:missa/Tempora/Pent21-0:Evangelium
  language: pt
  reason: Drops "Serve nequam".
  find: Perdoei-te toda
  replace: Servo mau, perdoei-te toda
- in: do:missa/Tempora/Pent21-0:Lectio
  language: pt
  reason: Misprint.
  find: todas armas
  replace: todas as armas
- in: do:missa/Tempora/Pent21-0:Lectio
  language: pt
  reason: Says "not only" for "not".
  find: não só contra a carne e o sangue, mas também contra
  replace: não contra a carne e o sangue, mas contra
- in: do:missa/Tempora/Pent22-0:Lectio
  language: pt
  reason: Drops "in Dómino Jesu".
  find: firme confiança de
  replace: firme confiança no Senhor Jesus de
