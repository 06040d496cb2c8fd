# Readings that say more, less or other than the Latin.

- in: do:missa/Commune/C2:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: sua cruz não
  replace: sua cruz e não vem após mim não
- in: do:missa/Commune/C2a-1:Evangelium
  language: pt
  reason: It is Christ who speaks in the dark.
  find: que dizeis nas trevas
  replace: que vos digo nas trevas
- in: do:missa/Commune/C2a-1:Evangelium
  language: pt
  reason: The disciples hear, and do not say.
  find: que dizeis ao ouvido
  replace: que escutais ao ouvido
- in: do:missa/Commune/C2a:Evangelium
  language: pt
  reason: The Latin means his household, not his servants.
  find: os seus próprios criados
  replace: os da sua própria casa
- in: do:missa/Commune/C2p:Evangelium
  language: pt
  reason: The opening words of the Missal are left out or changed.
  find: Eu sou a verdadeira vinha
  replace: 'Naquele tempo, disse Jesus aos seus discípulos: Eu sou a verdadeira vinha'
- in: do:missa/Commune/C2p:Evangelium
  language: pt
  reason: It is the branch that is cut off, not the vine.
  find: Toda a videira que não der
  replace: Toda a vide que não der
- in: do:missa/Commune/C2p:Evangelium
  language: pt
  reason: The Latin speaks of the branch, not the vine.
  find: Assim como a videira não pode
  replace: Assim como a vide não pode
- in: do:missa/Commune/C2p:Lectio
  language: pt
  reason: It was the oppressors who robbed the just.
  find: e a quem arrebatavam o fruto
  replace: e lhes arrebatavam o fruto
- in: do:missa/Commune/C3a:Evangelium
  language: pt
  reason: It mistakes the sense of the Latin.
  find: homens se aborrecem
  replace: homens vos expulsam
- in: do:missa/Commune/C4a:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: omitirá na Lei
  replace: omitirá na Lei, sem que tudo se cumpra
- in: do:missa/Commune/C4b:Lectio
  language: pt
  reason: The greeting is missing.
  find: Aos sacerdotes que
  replace: 'Caríssimos: Aos sacerdotes que'
- in: do:missa/Commune/C5b:Evangelium
  language: pt
  reason: The sisters and children are missing.
  find: ou os seus campos, ou o seu pai
  replace: ou as suas irmãs, ou o seu pai
- in: do:missa/Commune/C5b:Evangelium
  language: pt
  reason: The sisters and children are missing.
  find: sua mulher por
  replace: sua mulher, ou os seus filhos, ou os seus campos por
- in: do:missa/Commune/C5b:Lectio
  language: pt
  reason: He is feared, not fearful.
  find: temeroso e
  replace: temível e
- in: do:missa/Commune/C6-1:Evangelium
  language: pt
  reason: The Latin has weeping, not fire.
  find: senão fogo e
  replace: senão choro e
- in: do:missa/Commune/C6-1:Evangelium
  language: pt
  reason: The Latin has pearls.
  find: pedras preciosas
  replace: pérolas preciosas
- in: do:missa/Sancti/01-24:Lectio
  language: pt
  reason: The charge itself is missing.
  find: Pilatos, que
  replace: Pilatos, que guardeis o mandamento sem mácula e irrepreensível até à vinda de Nosso Senhor Jesus Cristo, que
- in: do:missa/Sancti/01-31:Lectio
  language: pt
  reason: Modesty is made joy, and the next sentence is missing.
  find: vossa alegria. Não
  replace: vossa modéstia. O Senhor está perto. Não
- in: do:missa/Sancti/01-31:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: súplicas todas vossas
  replace: súplicas, com ação de graças, todas as vossas
- in: do:missa/Sancti/02-01:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: Se o grão
  replace: 'Em verdade, em verdade vos digo: se o grão'
- in: do:missa/Sancti/02-01:Lectio
  language: pt
  reason: The greeting is missing.
  find: Quem nos separará
  replace: 'Meus irmãos: Quem nos separará'
- in: do:missa/Sancti/02-05:Lectio
  language: pt
  reason: The greeting is missing.
  find: Examinai a vossa
  replace: 'Meus irmãos: Examinai a vossa'
- in: do:missa/Sancti/02-06:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: nem saco, nem
  replace: nem saco, nem calçado, nem
- in: do:missa/Sancti/02-06:Evangelium
  language: pt
  reason: The Latin has a city, not a house.
  find: casa em que entrardes e vos
  replace: cidade em que entrardes e vos
- in: do:missa/Sancti/02-24:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: espalhando-se pelo chão
  replace: espalhando-se todas as suas entranhas
- in: do:missa/Sancti/02-24:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: Judas se afastou
  replace: Judas se afastou para ir para o seu lugar
- in: do:missa/Sancti/02-27:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: Tudo isso tenho
  replace: Mestre, tudo isso tenho
- in: do:missa/Sancti/02-27:Lectio
  language: pt
  reason: The greeting is missing.
  find: Escrevo-vos
  replace: 'Caríssimos: Escrevo-vos'
- in: do:missa/Sancti/05-01:Lectio
  language: pt
  reason: It was the oppressors who robbed the just.
  find: e a quem arrebatavam o fruto
  replace: e lhes arrebatavam o fruto
- in: do:missa/Sancti/06-04:Lectio
  language: pt
  reason: A "not" reverses the sense.
  find: do homem não são os seus sentimentos
  replace: do homem são os seus sentimentos
- in: do:missa/Sancti/06-04:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: e a inconstância transtorna
  replace: e a inconstância da concupiscência transtorna
- in: do:missa/Sancti/06-14:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: a sua cruz não
  replace: a sua cruz e não me segue não
- in: do:missa/Sancti/06-14:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: lançado fora
  replace: lançado fora. Quem tem ouvidos para ouvir, ouça
- in: do:missa/Sancti/06-22:Lectio
  language: pt
  reason: A clause is missing.
  find: as necessidades dos outros, de sorte
  replace: as necessidades dos outros, para que também a abundância deles supra as vossas, de sorte
- in: do:missa/Sancti/06-23:Evangelium
  language: pt
  reason: Elizabeth's name is missing.
  find: 'ouvida: tua mulher dará'
  replace: 'ouvida: Isabel, tua mulher, dará'
- in: do:missa/Sancti/06-23:Lectio
  language: pt
  reason: Two of the six verbs are missing.
  find: para arrancares e destruíres, para plantares e edificares
  replace: para arrancares e destruíres, para arruinares e dissipares, para edificares e plantares
- in: do:missa/Sancti/06-28:Lectio
  language: pt
  reason: Scripture is "divinely" inspired, not "duly".
  find: devidamente inspirada
  replace: divinamente inspirada
- in: do:missa/Sancti/06-28:Lectio
  language: pt
  reason: A clause is given twice.
  find: Cristo, pela sua vinda e pelo seu reino, que deve
  replace: Cristo, que deve
- in: do:missa/Sancti/06-28r:Evangelium
  language: pt
  reason: '"Dico tibi" is said to Peter alone.'
  find: verdade vos digo
  replace: verdade te digo
- in: do:missa/Sancti/06-28r:Lectio
  language: pt
  reason: The Missal's opening words are dropped.
  find: Como Pedro e João
  replace: Naqueles dias, como Pedro e João
- in: do:missa/Sancti/07-01:Lectio
  language: pt
  reason: A word is dropped.
  find: maior e mais que não
  replace: maior e mais perfeito, que não
- in: do:missa/Sancti/07-01:Lectio
  language: pt
  reason: Hereditas is inheritance, not covenant.
  find: eterna aliança prometida
  replace: eterna herança prometida
- in: do:missa/Sancti/07-03r:Lectio
  language: pt
  reason: Scripture is "divinely" inspired, not "duly".
  find: devidamente inspirada
  replace: divinamente inspirada
- in: do:missa/Sancti/07-03r:Lectio
  language: pt
  reason: A clause is given twice.
  find: Cristo, pela sua vinda e pelo seu reino, que deve
  replace: Cristo, que deve
- in: do:missa/Sancti/07-05:Lectio
  language: pt
  reason: A clause is missing.
  find: tendo a promessa certa e digna
  replace: tendo a promessa da vida presente e da futura. Esta palavra é certa e digna
- in: do:missa/Sancti/07-20:Evangelium
  language: pt
  reason: It gives the words of St Mark, not of St Matthew.
  find: Porque me chamais bom? Só
  replace: Por que me perguntas sobre o que é bom? Só
- in: do:missa/Sancti/07-23:Lectio
  language: pt
  reason: Two clauses are missing.
  find: inquietações, pois o dem
  replace: inquietações, porque Ele cuida de vós. Sede sóbrios e vigiai, pois o dem
- in: do:missa/Sancti/07-29:Evangelium
  language: pt
  reason: '"Castellum" means a village.'
  find: em um castelo
  replace: em uma aldeia
- in: do:missa/Sancti/07-29:Evangelium
  language: pt
  reason: It bids Martha be anxious, where the Latin says that she is.
  find: inquietai-vos e embaraçai-vos
  replace: inquietais-vos e embaraçais-vos
- in: do:missa/Sancti/08-08:Evangelium
  language: pt
  reason: '"Serpentes tollent" is garbled.'
  find: tirarão com suas serpentes
  replace: pegarão em serpentes
- in: do:missa/Sancti/08-24:Lectio
  language: pt
  reason: Makes the body of Christ plural.
  find: os corpos de Cristo
  replace: o corpo de Cristo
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
- in: do:missa/Sancti/09-15:Lectio
  language: pt
  reason: Mistranslates "virtútis".
  find: sempre do nome do
  replace: sempre do poder do
- in: do:missa/Sancti/09-21:Evangelium
  language: pt
  reason: Names Levi where the Gospel names Matthew.
  find: chamado Levi
  replace: chamado Mateus
- in: do:missa/Sancti/10-03:Lectio
  language: pt
  reason: Mistranslates "consolabímini".
  find: serei a vossa alegria em
  replace: sereis consolados em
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
- in: do:missa/Sancti/10-07:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: no princípio, antes
  replace: no princípio. Desde a eternidade fui constituída, antes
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
- in: do:missa/Sancti/10-28:Evangelium
  language: pt
  reason: '"In eis" means among them.'
  find: no meio de vós
  replace: no meio deles
- in: do:missa/Sancti/10-DU:Lectio
  language: pt
  reason: Mistranslates "ex mórtuis".
  find: de todos os mortais
  replace: de entre os mortos
- in: do:missa/Sancti/11-02m3:Evangelium
  language: pt
  reason: The Latin is in the future.
  find: pão que dou
  replace: pão que darei
- in: do:missa/Sancti/11-02m3:Lectio
  language: pt
  reason: It mistakes the sense of the Latin.
  find: descansar no Senhor
  replace: descansar dos seus trabalhos
- in: do:missa/Sancti/11-17:Evangelium
  language: pt
  reason: '"Evenient vobis" is mistranslated.'
  find: alcançareis e vereis
  replace: alcançareis, e vos será concedido
- in: do:missa/Sancti/11-30:Lectio
  language: pt
  reason: '"Speciosi" means beautiful.'
  find: são preciosos os pés
  replace: são formosos os pés
- in: do:missa/Sancti/12-21:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: não estava com eles
  replace: não estava com eles quando veio Jesus
- in: do:missa/Sancti/12-24:Lectio
  language: pt
  reason: The closing words are dropped.
  find: fostes chamados, fazeis
  replace: fostes chamados por Jesus Cristo, nosso Senhor, fazeis
- in: do:missa/Sancti/12-25m1:Evangelium
  language: pt
  reason: The Latin has "Angelus Domini".
  find: Anjo do céu lhes
  replace: Anjo do Senhor lhes
- in: do:missa/Sancti/12-25m3:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: da carne, mas somente da vontade de Deus
  replace: da carne, nem da vontade do homem, mas de Deus
- in: do:missa/Sancti/12-25m3:Lectio
  language: pt
  reason: A gloss stands in the text.
  find: Deus (o Pai) Vos
  replace: Deus Vos
- in: do:missa/Sancti/12-26:Lectio
  language: pt
  reason: The witnesses lay down their own garments, not Stephen's.
  find: os vestidos dele
  replace: os seus vestidos
- in: do:missa/Sancti/12-27:Evangelium
  language: pt
  reason: It is Peter who turns round.
  find: voltando-se para Pedro
  replace: voltando-se Pedro
- in: do:missa/Tempora/093-5:Lectio
  language: pt
  reason: A gloss stands in the text.
  find: 'ramos (de Israel) '
  replace: 'ramos '
- in: do:missa/Tempora/093-5:Lectio
  language: pt
  reason: The words are not in the Latin.
  find: perfume, como o vinho do
  replace: perfume, como o do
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
- in: do:missa/Tempora/Adv3-0:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: modéstia. Não
  replace: modéstia. O Senhor está perto. Não
- in: do:missa/Tempora/Adv3-0:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: súplicas todas vossas
  replace: súplicas, com ação de graças, todas as vossas
- in: do:missa/Tempora/Adv3-6:Evangelium
  language: pt
  reason: '"Vallis implebitur" is said of a valley, not a plain.'
  find: toda a planície será elevada
  replace: todo o vale será aterrado
- in: do:missa/Tempora/Adv3-6:LectioL4
  language: pt
  reason: '"Creavi eum" is mistranslated.'
  find: que criou tudo quanto existe
  replace: que o criei
- in: do:missa/Tempora/Epi1-0a:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: com os costumes;
  replace: com os costumes deste mundo;
- in: do:missa/Tempora/Epi1-0a:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: a medida que
  replace: a medida da fé que
- in: do:missa/Tempora/Epi2-0:Lectio
  language: pt
  reason: The greeting is missing.
  find: Visto que todos
  replace: 'Meus irmãos: Visto que todos'
- in: do:missa/Tempora/Epi2-0:Lectio
  language: pt
  reason: Two gifts are run into one.
  find: ministério do ensino, exerça-o;
  replace: ministério, exerça-o; aquele que ensina, ensine;
- in: do:missa/Tempora/Epi3-0:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: admirado e disse
  replace: admirado e disse aos que O seguiam
- in: do:missa/Tempora/Epi4-0:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: de Jesus, dizendo
  replace: de Jesus e acordaram-n'O, dizendo
- in: do:missa/Tempora/Pasc0-0:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: não com o fermento da malícia
  replace: não com o fermento velho, nem com o fermento da malícia
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: pt
  reason: The Latin speaks of Angels, not one.
  find: visto um Anjo que lhes dissera
  replace: visto Anjos que lhes disseram
- in: do:missa/Tempora/Pasc0-2:Lectio
  language: pt
  reason: It was the rulers, not the disciples, who condemned Him.
  find: Jerusalém e seus discípulos, havendo
  replace: Jerusalém e seus príncipes, havendo
- in: do:missa/Tempora/Pasc0-4:Evangelium
  language: pt
  reason: He has just said that He has not yet ascended.
  find: 'dizei-lhes: eu subi a meu Pai'
  replace: 'diz-lhes: eu subo a meu Pai'
- in: do:missa/Tempora/Pasc1-0:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: Dídimo, não estava com eles.
  replace: Dídimo, não estava com eles quando veio Jesus.
- in: do:missa/Tempora/Pasc5-3:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: todas minhas coisas são vossas, e sou
  replace: todas as minhas coisas são vossas, e as vossas são minhas, e sou
- in: do:missa/Tempora/Pasc7-1:Lectio
  language: pt
  reason: The Latin has "as we", not "as you".
  find: recusar e Baptismo àqueles que, como vós
  replace: recusar o Batismo àqueles que, como nós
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
- in: do:missa/Tempora/Pasc7-5:Evangelium
  language: pt
  reason: Two clauses are missing.
  find: ficaram atónitos, dizendo
  replace: ficaram atônitos e glorificavam a Deus; e encheram-se de temor, dizendo
- in: do:missa/Tempora/Pasc7-6:Evangelium
  language: pt
  reason: Quia gives the reason for the silence.
  find: deixava dizer que sabiam que Jesus
  replace: deixava falar, porque sabiam que Jesus
- in: do:missa/Tempora/Pasc7-6:LectioL2
  language: pt
  reason: The Latin has two tenths, not two tens.
  find: duas dezenas da flor
  replace: dois décimos de flor
- in: do:missa/Tempora/Pasc7-6:LectioL4
  language: pt
  reason: A clause is missing.
  find: no meio de vós. Andarei
  replace: no meio de vós, e a minha alma não vos rejeitará. Andarei
- in: do:missa/Tempora/Pent02-5:Evangelium
  language: pt
  reason: The Latin has his bones, not mine.
  find: quebrareis nenhum dos meus ossos
  replace: quebrareis nenhum dos seus ossos
- in: do:missa/Tempora/Pent05-0:Evangelium
  language: pt
  reason: An editor's gloss stands in the text.
  find: conselho (Sinédrio);
  replace: conselho;
- in: do:missa/Tempora/Pent06-0:Lectio
  language: pt
  reason: The Latin has "per gloriam".
  find: dos mortos para a glória do Pai
  replace: dos mortos pela glória do Pai
- in: do:missa/Tempora/Pent06-0:Lectio
  language: pt
  reason: A clause is missing.
  find: uma só vez, para destruir o pecado.
  replace: uma só vez, para destruir o pecado; mas agora, que vive, vive para Deus.
- in: do:missa/Tempora/Pent09-0:Evangelium
  language: pt
  reason: The words for "Vos autem" are missing.
  find: de oração, fizestes dela caverna de ladrões
  replace: de oração; mas vós fizestes dela caverna de ladrões
- in: do:missa/Tempora/Pent10-0:Lectio
  language: pt
  reason: Mistranslates "in ómnibus".
  find: as coisas em nós
  replace: as coisas em todos
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: pt
  reason: Says "speak" for "do".
  find: Fale assim
  replace: Faze assim
- in: do:missa/Tempora/Pent14-0:Lectio
  language: pt
  reason: Mistranslates "fornicátio".
  find: a cópula
  replace: a fornicação
- in: do:missa/Tempora/Pent21-0:Evangelium
  language: pt
  reason: Drops "Serve nequam".
  find: Perdoei-te toda
  replace: Servo mau, perdoei-te toda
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
- in: do:missa/Tempora/Pent23-0:Lectio
  language: pt
  reason: '"Illas" means the two women.'
  find: auxilieis aqueles
  replace: auxilieis aquelas
- in: do:missa/Tempora/Pent24-0:Lectio
  language: pt
  reason: 'It is God who carries us over: "transtulit".'
  find: para nos transportarmos
  replace: para nos transportar
- in: do:missa/Tempora/Quad1-3:LectioL1
  language: pt
  reason: Moses is called up to the Lord, not with him.
  find: Sobe comigo ao monte
  replace: Sobe a mim ao monte
- in: do:missa/Tempora/Quad1-4:Evangelium
  language: pt
  reason: Jesus withdraws to Tyre and Sidon, not from them.
  find: retirou-se dos lados de Tiro
  replace: retirou-se para os lados de Tiro
- in: do:missa/Tempora/Quad1-6:Lectio
  language: pt
  reason: The hearers are to do good themselves, not to see that others do.
  find: procurai sempre com ardor que os vossos irmãos pratiquem o bem
  replace: procurai sempre com ardor praticar o bem
- in: do:missa/Tempora/Quad1-6:LectioL2
  language: pt
  reason: The desert and Lebanon are two bounds, not one.
  find: desde o deserto do Líbano e do grande
  replace: desde o deserto e o Líbano, desde o grande
- in: do:missa/Tempora/Quad2-6:Evangelium
  language: pt
  reason: It is the father who runs to the son and kisses him.
  find: Logo o filho correu para o pai, lançou-se-lhe ao pescoço, beijou-o e disse-lhe
  replace: Logo correu para ele, lançou-se-lhe ao pescoço e beijou-o. E o filho disse-lhe
- in: do:missa/Tempora/Quad3-0:Evangelium
  language: pt
  reason: Gathering with Christ is turned into saving money.
  find: quem não economiza, dissipa
  replace: quem não recolhe comigo, dispersa
- in: do:missa/Tempora/Quad3-1:Lectio
  language: pt
  reason: Abana and Pharphar are themselves the rivers of Damascus.
  find: Pharphar e as dos rios de Damasco
  replace: Pharphar, rios de Damasco,
- in: do:missa/Tempora/Quad3-3:Lectio
  language: pt
  reason: The maidservant is dropped.
  find: nem o seu servo, nem o seu boi
  replace: nem o seu servo, nem a sua serva, nem o seu boi
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: pt
  reason: Opus is work, not will.
  find: para que se cumpra a sua vontade. Não dizeis
  replace: para que se cumpra a sua obra. Não dizeis
- in: do:missa/Tempora/Quad3-6:Evangelium
  language: pt
  reason: It is Jesus who sits down, not the people.
  find: Ele, sentando-se. E Jesus ensinava
  replace: Ele. E Jesus, sentando-se, ensinava
- in: do:missa/Tempora/Quad3-6:Lectio
  language: pt
  reason: Her kindred are dropped.
  find: filhos e todos que a conheciam, chorando todos.
  replace: filhos e todos os parentes. Choravam os seus e todos os que a conheciam.
- in: do:missa/Tempora/Quad4-0:Evangelium
  language: pt
  reason: Puer is a boy.
  find: um homem que tem cinco
  replace: um menino que tem cinco
- in: do:missa/Tempora/Quad4-0:Evangelium
  language: pt
  reason: The loaves are of barley, not oats.
  find: pães de aveia
  replace: pães de cevada
- in: do:missa/Tempora/Quad4-0:Evangelium
  language: pt
  reason: A sentence is dropped.
  find: Assentaram-se eles, sendo
  replace: Havia muita relva naquele lugar. Assentaram-se eles, sendo
- in: do:missa/Tempora/Quad4-3:Lectio
  language: pt
  reason: Lavamini is wash, not rise.
  find: Levantai-vos, purificai-vos, afastai diante
  replace: Lavai-vos, purificai-vos, afastai de diante
- in: do:missa/Tempora/Quad4-3:Lectio
  language: pt
  reason: A garbled gloss stands in the text.
  find: procederdes, se for Eu não misericordioso, vinde
  replace: procederdes, vinde
- in: do:missa/Tempora/Quad4-3:LectioL1
  language: pt
  reason: Coram eis is in the nations' sight, not God's.
  find: de vós, diante dos meus olhos, vos tirarei
  replace: de vós, diante dos olhos deles, vos tirarei
- in: do:missa/Tempora/Quad5-0:Lectio
  language: pt
  reason: A word is dropped.
  find: maior e mais que não
  replace: maior e mais perfeito, que não
- in: do:missa/Tempora/Quad5-0:Lectio
  language: pt
  reason: Hereditas is inheritance, not covenant.
  find: eterna aliança prometida
  replace: eterna herança prometida
- in: do:missa/Tempora/Quad5-1:Lectio
  language: pt
  reason: The three days are the city's size, not its distance.
  find: cidade, a três dias de caminho
  replace: cidade, de três dias de caminho
- in: do:missa/Tempora/Quad5-1:Lectio
  language: pt
  reason: The hope that God will relent is reversed.
  find: se não arrependerá de nos perdoar e não voltará ao furor
  replace: não se voltará para nos perdoar e não desistirá do furor
- in: do:missa/Tempora/Quad5-1:Lectio
  language: pt
  reason: The hope of not perishing is reversed.
  find: de modo que todos pereçamos?
  replace: de modo que não pereçamos?»
- in: do:missa/Tempora/Quad5-3:Evangelium
  language: pt
  reason: Credatis is believe.
  find: saibais e conheçais que o Pai
  replace: conheçais e acrediteis que o Pai
- in: do:missa/Tempora/Quad5-5Feria:Evangelium
  language: pt
  reason: The Latin says that the nation would perish, and no more.
  find: padeça toda a nação, por causa d’Ele?
  replace: pereça toda a nação?
- in: do:missa/Tempora/Quad5-5Feria:Lectio
  language: pt
  reason: The next clause is repeated in place of this one.
  find: Senhor, todos os que se afastaram de Vós serão
  replace: Senhor, todos os que Vos abandonam serão
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: pt
  reason: He was coming to Jerusalem, not already there.
  find: Jesus se encontrava em Jerusalém
  replace: Jesus vinha a Jerusalém
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: pt
  reason: They went to meet Him, not before Him.
  find: e iam adiante dele, gritando
  replace: e saíram ao seu encontro, gritando
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: pt
  reason: He is lifted up from the earth.
  find: sido elevado na terra
  replace: sido elevado da terra
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: pt
  reason: The words are not in the Latin.
  find: seja elevado na terra
  replace: seja elevado
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: pt
  reason: The Latin says that Christ abides.
  find: Cristo apareceria eternamente
  replace: Cristo permanece eternamente
- in: do:missa/Tempora/Quad6-1:Lectio
  language: pt
  reason: The Latin says "justifies", not "will judge".
  find: Aquele que me julgará está
  replace: Aquele que me justifica está
- in: do:missa/Tempora/Quad6-3:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: de ter sido julgado! Foi
  replace: de ter sido julgado! Quem contará a sua geração? Foi
- in: do:missa/Tempora/Quad6-3:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: entregou-se voluntariamente; foi
  replace: entregou-se voluntariamente à morte; foi
- in: do:missa/Tempora/Quad6-4:Lectio
  language: pt
  reason: The Latin says "when we are judged".
  find: pois, enquanto nos julgamos, o Senhor nos corrigirá
  replace: mas, quando somos julgados, o Senhor nos corrige
- in: do:missa/Tempora/Quadp1-0:Evangelium
  language: pt
  reason: It mistakes the sense of the Latin.
  find: o meu é bom
  replace: eu sou bom
- in: do:missa/Tempora/Quadp1-0:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: 'seus discípulos:'
  replace: 'seus discípulos esta parábola:'
- in: do:missa/Tempora/Quadp1-0:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: mesma bebida.
  replace: mesma bebida espiritual.
- in: do:missa/Tempora/Quadp2-0:Evangelium
  language: pt
  reason: Two words are run together, and the mystery is missing.
  find: Avós respondeu Ele, é dado conhecer o reino
  replace: A vós, respondeu Ele, é dado conhecer o mistério do reino
- in: do:missa/Tempora/Quadp2-0:Evangelium
  language: pt
  reason: The end of the sentence is missing.
  find: e sejam A
  replace: e sejam salvos. A
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: pt
  reason: The words are out of order.
  find: chicotadas, em cinco quarenta vezes
  replace: cinco vezes quarenta chicotadas
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: pt
  reason: The question is translated twice.
  find: 'Quem adoece, e me não vê doente? '
  replace: ''
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: um homem que há
  replace: um homem em Cristo que há
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: se foi só no corpo
  replace: se no corpo ou fora do corpo
- in: do:missa/Tempora/Quadp3-4:Lectio
  language: pt
  reason: It mistakes the sense of the Latin.
  find: esta terra
  replace: esta cidade
