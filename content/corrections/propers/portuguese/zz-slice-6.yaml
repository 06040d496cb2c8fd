# Faults in the Masses from mid-November to the Christmas octave, and in some feasts of other seasons.

- in: do:missa/Sancti/11-14:Oratio
  language: pt
  reason: Words of the Latin are left out.
  find: vosso Mártir, estava
  replace: vosso Mártir e Pontífice, estava
- in: do:missa/Sancti/11-14:Graduale
  language: pt
  reason: The enemy is not "my" enemy in the Latin.
  find: Meu inimigo nada
  replace: O inimigo nada
- in: do:missa/Sancti/11-17:Evangelium
  language: pt
  reason: '"Evenient vobis" is mistranslated.'
  find: alcançareis e vereis
  replace: alcançareis, e vos será concedido
- in: do:missa/Tempora/Pent23-0:Lectio
  language: pt
  reason: Misprint.
  find: a Sintiquene
  replace: a Síntique
- in: do:missa/Tempora/Pent23-0:Lectio
  language: pt
  reason: '"Illas" means the two women.'
  find: auxilieis aqueles
  replace: auxilieis aquelas
- in: do:missa/Tempora/Pent23-0:Evangelium
  language: pt
  reason: Misprint.
  find: Jesus segui-o
  replace: Jesus seguiu-o
- in: do:missa/Sancti/11-20:Oratio
  language: pt
  reason: Misprint.
  find: dos nosso pecados
  replace: dos nossos pecados
- in: do:missa/Tempora/Pent24-0:Lectio
  language: pt
  reason: 'It is God who carries us over: "transtulit".'
  find: para nos transportarmos
  replace: para nos transportar
- in: do:missa/Tempora/Pent24-0:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: 'ser mães: ou'
  replace: ser mães ou
- in: do:missa/Tempora/Pent24-0:Evangelium
  language: pt
  reason: Misprint.
  find: no Inverno
  replace: no inverno
- in: do:missa/Sancti/11-30:Oratio
  language: pt
  reason: Words of the Latin are left out.
  find: suplicamos à vossa
  replace: suplicamos, Senhor, à vossa
- in: do:missa/Sancti/11-30:Lectio
  language: pt
  reason: '"Speciosi" means beautiful.'
  find: são preciosos os pés
  replace: são formosos os pés
- in: do:missa/Sancti/11-30:Secreta
  language: pt
  reason: Misprint.
  find: seja aceite
  replace: seja aceito
- in: do:missa/Tempora/Adv1-0:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: Senhor Vos suplicamos
  replace: Senhor, Vos suplicamos
- in: do:missa/Sancti/08-08:Evangelium
  language: pt
  reason: '"Serpentes tollent" is garbled.'
  find: tirarão com suas serpentes
  replace: pegarão em serpentes
- in: do:missa/Sancti/12-06:Lectio
  language: pt
  reason: Misprint.
  find: Obedeci aos
  replace: Obedecei aos
- in: do:missa/Tempora/Adv2-0:Lectio
  language: pt
  reason: Misprint in the punctuation.
  find: de Deus, Pois
  replace: de Deus. Pois
- in: do:missa/Tempora/Adv2-0:Graduale
  language: pt
  reason: '"In his quæ dicta sunt" means the words, not the speakers.'
  find: com aqueles que me
  replace: com aquilo que me
- in: do:horas/Sancti/12-13r:Name
  language: pt
  reason: The prayer has already said "vossa".
  find: Luzia, vossa Virgem
  replace: Luzia, Virgem
- in: do:missa/Tempora/Adv3-0:Introitus
  language: pt
  reason: Misprint.
  find: modéstia, Pois
  replace: modéstia, pois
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
- in: do:missa/Tempora/Adv3-0:Evangelium
  language: pt
  reason: Misprint.
  find: caminho de Senhor
  replace: caminho do Senhor
- in: do:missa/Tempora/Adv3-0:Offertorium
  language: pt
  reason: Misprint in the punctuation.
  find: Abençoastes Senhor
  replace: Abençoastes, Senhor
- in: do:missa/Tempora/Adv3-0:Postcommunio
  language: pt
  reason: Misprint.
  find: nos Preparem
  replace: nos preparem
- in: do:missa/Tempora/Adv3-3:LectioL1
  language: pt
  reason: Misprint.
  find: casa de Deus de
  replace: casa do Deus de
- in: do:missa/Tempora/Adv3-3:Secreta
  language: pt
  reason: '"Accepta tibi" means pleasing to God.'
  find: Sejam-nos propícios
  replace: Sejam-Vos agradáveis
- in: do:missa/Sancti/12-21:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: não estava com eles
  replace: não estava com eles quando veio Jesus
- in: do:missa/Sancti/12-21:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: Tomé dignai
  replace: Tomé, dignai
- in: do:missa/Tempora/Adv3-6:LectioL2
  language: pt
  reason: Misprint.
  find: vem o nosso Deus
  replace: vem o vosso Deus
- in: do:missa/Tempora/Adv3-6:LectioL3
  language: pt
  reason: Misprint.
  find: Eis o nosso Deus
  replace: Eis o vosso Deus
- in: do:missa/Tempora/Adv3-6:LectioL4
  language: pt
  reason: '"Creavi eum" is mistranslated.'
  find: que criou tudo quanto existe
  replace: que o criei
- in: do:missa/Tempora/Adv3-6:GradualeL4
  language: pt
  reason: Words of the Latin are left out.
  find: Mostrai o vosso poder
  replace: Mostrai, Senhor, o vosso poder
- in: do:missa/Tempora/Adv3-6:OratioL4
  language: pt
  reason: Words of the Latin are left out.
  find: estamos aflitos com os nossos
  replace: somos justamente afligidos pelos nossos
- in: do:missa/Tempora/Adv3-6:OratioL4
  language: pt
  reason: Words of the Latin are left out.
  find: Dignai-Vos ouvir
  replace: Dignai-Vos, Senhor, ouvir
- in: do:missa/Tempora/Adv3-6:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: César sendo
  replace: César, sendo
- in: do:missa/Tempora/Adv3-6:Evangelium
  language: pt
  reason: '"Vallis implebitur" is said of a valley, not a plain.'
  find: toda a planície será elevada
  replace: todo o vale será aterrado
- in: do:missa/Tempora/Adv4-0:Graduale
  language: pt
  reason: '"Omnis caro" means all flesh.'
  find: toda minha pessoa
  replace: toda a carne
- in: do:missa/Sancti/12-24:Lectio
  language: pt
  reason: The closing words are dropped.
  find: fostes chamados, fazeis
  replace: fostes chamados por Jesus Cristo, nosso Senhor, fazeis
- in: do:missa/Sancti/12-24s:Graduale
  language: pt
  reason: '"Qui regis Israel" is God, not the shepherds.'
  find: ó pastores de Israel
  replace: ó Pastor de Israel
- in: do:missa/Sancti/12-25m1:Evangelium
  language: pt
  reason: Misprint.
  find: estava próximo a dar
  replace: estava prestes a dar
- in: do:missa/Sancti/12-25m1:Evangelium
  language: pt
  reason: The Latin has "Angelus Domini".
  find: Anjo do céu lhes
  replace: Anjo do Senhor lhes
- in: do:missa/Sancti/12-25m1:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: ', E no mesmo instante'
  replace: . E no mesmo instante
- in: do:missa/Sancti/12-25m2:Graduale
  language: pt
  reason: Misprint.
  find: Senhor reina e
  replace: O Senhor reina e
- in: do:missa/Sancti/12-25m2:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: a verdade, do que
  replace: a verdade do que
- in: do:missa/Sancti/12-25m2:Secreta
  language: pt
  reason: A gloss stands in the text.
  find: Substância terrena (o pão e o vinho)
  replace: substância terrena
- in: do:missa/Sancti/12-25m3:Lectio
  language: pt
  reason: A gloss stands in the text.
  find: Deus (o Pai) Vos
  replace: Deus Vos
- in: do:missa/Sancti/12-25m3:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: da carne, mas somente da vontade de Deus
  replace: da carne, nem da vontade do homem, mas de Deus
- in: do:missa/Sancti/12-26:Lectio
  language: pt
  reason: The witnesses lay down their own garments, not Stephen's.
  find: os vestidos dele
  replace: os seus vestidos
- in: do:missa/Sancti/12-26:Evangelium
  language: pt
  reason: Misprint.
  find: desde sangue
  replace: desde o sangue
- in: do:missa/Sancti/12-27:Evangelium
  language: pt
  reason: It is Peter who turns round.
  find: voltando-se para Pedro
  replace: voltando-se Pedro
- in: do:missa/Sancti/12-28:Introitus
  language: pt
  reason: Words of the Latin are left out.
  find: de peito fazeis
  replace: de peito, ó Deus, fazeis
- in: do:missa/Sancti/12-28:Oratio
  language: pt
  reason: Misprint.
  find: seja Confirmada
  replace: seja confirmada
- in: do:missa/Sancti/12-28:Graduale
  language: pt
  reason: '"Adjutorium" means help.'
  find: A nossa esperança está
  replace: O nosso auxílio está
- in: do:missa/Tempora/Nat1-0:Evangelium
  language: pt
  reason: Misprint.
  find: a profetiza
  replace: a profetisa
- in: do:missa/Sancti/01-14cc:Oratio
  language: pt
  reason: Misprint.
  find: de que modo que
  replace: de modo que
- in: do:missa/Sancti/02-11:Graduale
  language: pt
  reason: '"Putationis" means pruning.'
  find: tempo em que podemos cantar
  replace: tempo da poda
- in: do:missa/Sancti/02-11:Secreta
  language: pt
  reason: Misprint.
  find: odor pata
  replace: odor para
- in: do:missa/Tempora/Quad2-1:Evangelium
  language: pt
  reason: Misprint.
  find: sois debaixo
  replace: sois de baixo
- in: do:missa/Sancti/03-18:Oratio
  language: pt
  reason: '"Vocem ejus" is the voice of Christ.'
  find: escutam a vossa voz
  replace: escutam a sua voz
- in: do:missa/Tempora/Quad3-1:Evangelium
  language: pt
  reason: Misprint.
  find: 'o siro '
  replace: 'o sírio '
- in: do:missa/Sancti/04-29:Oratio
  language: pt
  reason: '"Dilatatione" means spreading.'
  find: pela manifestação
  replace: pela propagação
- in: do:missa/Sancti/05-13:Offertorium
  language: pt
  reason: '"Tuas" means your.'
  find: todos seus louvores
  replace: todos os vossos louvores
- in: do:missa/Sancti/05-31:Secreta
  language: pt
  reason: '"Suffragantibus meritis" is mistranslated.'
  find: pelos preclaros votos
  replace: pelos méritos e sufrágios
- in: do:missa/Sancti/06-11:Graduale
  language: pt
  reason: Words of the Latin are left out.
  find: escolhi para
  replace: escolhi do mundo para
- in: do:missa/Sancti/06-12o:Oratio
  language: pt
  reason: Misprint.
  find: esplendor Pelos
  replace: esplendor pelos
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
- in: do:missa/Sancti/06-15:Graduale
  language: pt
  reason: Words of the Latin are left out.
  find: Vos bendigam
  replace: Vos bendigam, Senhor
- in: do:missa/Sancti/06-28r:Lectio
  language: pt
  reason: The Missal's opening words are dropped.
  find: Como Pedro e João
  replace: Naqueles dias, como Pedro e João
- in: do:missa/Sancti/06-28r:Evangelium
  language: pt
  reason: '"Dico tibi" is said to Peter alone.'
  find: verdade vos digo
  replace: verdade te digo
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
- in: do:missa/Sancti/07-29cc:Secreta
  language: pt
  reason: Misprint in the punctuation.
  find: Félix. Simplício
  replace: Félix, Simplício
- in: do:missa/Sancti/09-16cc:Oratio
  language: pt
  reason: '"Precibus nostris proventum" is mistranslated.'
  find: aos vossos servos, Senhor, um jubiloso socorro
  replace: às nossas preces, Senhor, um jubiloso fruto
- in: do:missa/Tempora/093-5:Introitus
  language: pt
  reason: '"Confirmamini" is mistranslated.'
  find: Senhor; procurai-o incessantemente
  replace: Senhor e sede fortes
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
- in: do:missa/Tempora/093-5:Lectio
  language: pt
  reason: Misprint.
  find: do Assiriano
  replace: do Assírio
- in: do:missa/Tempora/093-5:Offertorium
  language: pt
  reason: '"Aquilæ" is the eagle, not water.'
  find: a da água
  replace: a da águia
- in: do:missa/Tempora/093-5:Communio
  language: pt
  reason: Misprint.
  find: cumpri so vossos
  replace: cumpri os vossos
- in: do:missa/Sancti/10-07:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: no princípio, antes
  replace: no princípio. Desde a eternidade fui constituída, antes
- in: do:missa/Sancti/10-07:Lectio
  language: pt
  reason: Misprint.
  find: fui concebido
  replace: fui concebida
- in: do:missa/Sancti/10-28:Graduale
  language: pt
  reason: '"Amici" means friends.'
  find: vossos filhos
  replace: vossos amigos
- in: do:missa/Sancti/10-28:Evangelium
  language: pt
  reason: '"In eis" means among them.'
  find: no meio de vós
  replace: no meio deles
- in: do:missa/Sancti/01-31:Tractus
  language: pt
  reason: Words of the Latin are left out.
  find: 'minha esperança:'
  replace: 'minha esperança, Senhor:'
- in: do:missa/Commune/C5:Tractus
  language: pt
  reason: Words of the Latin are left out.
  find: e a justiça subsistirá
  replace: e a sua justiça subsistirá
- in: do:missa/Sancti/03-25:GradualeP
  language: pt
  reason: Words of the Latin are left out.
  find: 'Ave, Maria: o'
  replace: 'Ave, Maria, cheia de graça: o'
- in: do:missa/Sancti/04-28:Postcommunio
  language: pt
  reason: Misprint in the punctuation.
  find: sacramento memorial
  replace: sacramento, memorial
- in: do:missa/Sancti/06-30:Lectio
  language: pt
  reason: Misprint.
  find: nenhum Outro
  replace: nenhum outro
- in: do:missa/Sancti/06-30:Lectio
  language: pt
  reason: Misprint in the punctuation.
  find: nações logo
  replace: nações, logo
- in: do:missa/Sancti/06-30:Graduale
  language: pt
  reason: Words of the Latin are left out.
  find: estéril em mim
  replace: estéril em mim; mas a sua graça permanece sempre em mim
- in: do:missa/Sancti/06-30:Postcommunio Pauli
  language: pt
  reason: '"Illius gloria" is the Apostle''s.'
  find: em vossa honra
  replace: em sua honra
- in: do:missa/Sancti/09-22o:Secreta
  language: pt
  reason: Misprint.
  find: e seu Companheiros
  replace: e seus Companheiros
- in: do:missa/Sancti/06-21:Evangelium
  language: pt
  reason: Misprint.
  find: Eu son o
  replace: Eu sou o
- in: do:missa/Sancti/06-21:Communio
  language: pt
  reason: Misprint.
  find: Deu-lhe o
  replace: Deu-lhes o
- in: do:missa/Commune/C7a:Tractus
  language: pt
  reason: Misprint.
  find: de preferências
  replace: de preferência
- in: do:missa/Commune/C4b:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: N. Sumo
  replace: N., Sumo
- in: do:missa/Tempora/Adv2-0:Oratio
  language: pt
  reason: '"Tibi servire" is said to the Father.'
  find: mereçamos servi-l’O
  replace: mereçamos servir-Vos
- in: do:missa/Tempora/Adv3-0:Communio
  language: pt
  reason: Misprint in the punctuation.
  find: Dizei:«
  replace: 'Dizei: «'
- in: do:missa/Sancti/12-24:Secreta
  language: pt
  reason: The prayer breaks off in mid-sentence.
  find: os dons eternos d’Aquele que,
  replace: os seus dons eternos.
- in: do:missa/Sancti/12-25m1:Introitus
  language: pt
  reason: The words are not in the Latin.
  find: projectos contra mim
  replace: projectos
- in: do:missa/Tempora/Quad3-1:Lectio
  language: pt
  reason: Abana and Pharphar are themselves the rivers of Damascus.
  find: Pharphar e as dos rios de Damasco
  replace: Pharphar, rios de Damasco,
- in: do:missa/Sancti/04-29:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: ó Deus, omnipotente
  replace: ó Deus omnipotente
- in: do:missa/Sancti/06-09:Secreta
  language: pt
  reason: '"Martyrii" means martyrdom.'
  find: precioso mystério
  replace: precioso martírio
- in: do:missa/Commune/C4-1:Oratio
  language: pt
  reason: Misprint in the punctuation.
  find: N. vosso Confessor
  replace: N., vosso Confessor
- in: do:missa/Sancti/10-03:Secreta
  language: pt
  reason: Misprint.
  find: seja aceite
  replace: seja aceito
