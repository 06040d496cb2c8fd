# Misprints in the antiphons and chants.

- in: do:missa/Commune/C10b:Graduale
  language: pt
  reason: A misprint.
  find: mais bela
  replace: mais belo
- in: do:missa/Commune/C3a-1:Graduale
  language: pt
  reason: A misprint.
  find: o senhor
  replace: o Senhor
- in: do:missa/Sancti/01-06:Graduale
  language: pt
  reason: A misprint.
  find: ouro em incenso
  replace: ouro e incenso
- in: do:missa/Sancti/01-06:Introitus
  language: pt
  reason: A misprint.
  find: apareceu soberano
  replace: apareceu o soberano
- in: do:missa/Sancti/05-26:Graduale
  language: pt
  reason: A misprint.
  find: enviou e fogo
  replace: enviou o fogo
- in: do:missa/Sancti/05-26:GradualeP
  language: pt
  reason: A misprint.
  find: enviou e fogo
  replace: enviou o fogo
- in: do:missa/Sancti/10-09:Graduale
  language: pt
  reason: A misprint.
  find: corno um
  replace: como um
- in: do:missa/Sancti/12-08:Graduale
  language: pt
  reason: A misprint.
  find: ó V. Maria
  replace: ó Virgem Maria
- in: do:missa/Sancti/12-25m1:Graduale
  language: pt
  reason: A misprint.
  find: os meus inimigos
  replace: os vossos inimigos
- in: do:missa/Tempora/093-3:Offertorium
  language: pt
  reason: A misprint.
  find: 'minhas mão '
  replace: 'minhas mãos '
- in: do:missa/Tempora/Adv2-0:Graduale
  language: pt
  reason: A misprint.
  find: Reuniu em
  replace: Reuni em
- in: do:missa/Tempora/Adv3-6:GradualeL2
  language: pt
  reason: A misprint.
  find: no solo
  replace: no sol
- in: do:missa/Tempora/Adv3-6:Offertorium
  language: pt
  reason: A misprint.
  find: Rei o Santo
  replace: Rei, o Santo
- in: do:missa/Tempora/Pasc0-0:Graduale
  language: pt
  reason: A misprint.
  find: alegremo-nos n’Ele
  replace: alegremo-nos nele
- in: do:missa/Tempora/Pasc0-1:Graduale
  language: pt
  reason: A misprint.
  find: '-Senhor'
  replace: Senhor
- in: do:missa/Tempora/Pasc7-1:Graduale
  language: pt
  reason: A misprint.
  find: Geuflecte
  replace: Genuflecte
- in: do:missa/Tempora/Quad2-2:Introitus
  language: pt
  reason: A misprint.
  find: v. a vossa parte
  replace: v. Da vossa parte
- in: do:missa/Tempora/Quad2-5:Graduale
  language: pt
  reason: A misprint.
  find: da. língua
  replace: da língua
- in: do:missa/Tempora/Quad3-3:Graduale
  language: pt
  reason: A misprint.
  find: Meus Ossos
  replace: Meus ossos
- in: do:missa/Tempora/Quadp3-0:Graduale
  language: pt
  reason: A misprint.
  find: vosso povo os
  replace: vosso povo, os
- in: do:missa/Commune/C2p:Offertorium
  language: pt
  reason: Misprint.
  find: que, a vossa verdade seja
  replace: que a vossa verdade seja
- in: do:missa/Commune/C3:Offertorium
  language: pt
  reason: Misprint.
  find: Santos. Deus de
  replace: Santos. O Deus de
- in: do:missa/Commune/C3a:Graduale
  language: pt
  reason: Misprint.
  find: pássaro do
  replace: pássaro, do
- in: do:missa/Commune/C5b:Graduale
  language: pt
  reason: Misprint.
  find: escolhidas as
  replace: escolhidas, as
- in: do:missa/Commune/C7a:Tractus
  language: pt
  reason: Misprint.
  find: de preferências
  replace: de preferência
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
  reason: Misprint.
  find: que vieste ao
  replace: que viestes ao
- in: do:missa/Commune/C9:Sequentia
  language: pt
  reason: Misprint.
  find: suplicio
  replace: suplício
- in: do:missa/Sancti/01-25:Graduale
  language: pt
  reason: Misprint.
  find: e Conheceram
  replace: e conheceram
- in: do:missa/Sancti/01-25:Introitus
  language: pt
  reason: Misprint.
  find: quem acreditar
  replace: quem acreditei
- in: do:missa/Sancti/01-31:Communio
  language: pt
  reason: Misprint.
  find: como o que
  replace: conforme o que
- in: do:missa/Sancti/02-12:Communio
  language: pt
  reason: Misprint.
  find: escolhi no mundo
  replace: escolhi do mundo
- in: do:missa/Sancti/02-27:Communio
  language: pt
  reason: Misprint.
  find: ele será comigo
  replace: ele comigo
- in: do:missa/Sancti/02-27:Introitus
  language: pt
  reason: Misprint.
  find: Deus, fitou-o
  replace: Deus fitou-o
- in: do:missa/Sancti/03-10:Communio
  language: pt
  reason: Misprint in the punctuation.
  find: é para mim, meu irmão
  replace: é para mim meu irmão
- in: do:missa/Sancti/03-25:Tractus
  language: pt
  reason: Misprint.
  find: virgens serão apresentados
  replace: virgens serão apresentadas
- in: do:missa/Sancti/05-01r:Communio
  language: pt
  reason: Misprint.
  find: Donde vem tal sabedoria
  replace: Donde Lhe vem tal sabedoria
- in: do:missa/Sancti/05-01r:Introitus
  language: pt
  reason: Misprint.
  find: recompensa nos seus trabalhos
  replace: recompensa dos seus trabalhos
- in: do:missa/Sancti/05-26:Graduale
  language: pt
  reason: Misprint.
  find: Aproximai-Vos d’Ele e ficareis
  replace: Aproximai-vos d’Ele e ficareis
- in: do:missa/Sancti/06-04:Introitus
  language: pt
  reason: Misprint.
  find: com Israel! e para
  replace: com Israel e para
- in: do:missa/Sancti/06-05:Introitus
  language: pt
  reason: Misprint.
  find: Exultarei tem Jerusalém
  replace: Exultarei em Jerusalém
- in: do:missa/Sancti/06-21:Communio
  language: pt
  reason: Misprint.
  find: Deu-lhe o
  replace: Deu-lhes o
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
- in: do:missa/Sancti/07-05:Introitus
  language: pt
  reason: Misprint.
  find: Senhor, eu vos louvarei de todo meu coração no conselho
  replace: Senhor, eu Vos louvarei de todo meu coração no conselho
- in: do:missa/Sancti/07-18:Communio
  language: pt
  reason: Misprint.
  find: que fizerdes isto mesmo a um destes meus irmãos
  replace: que fizestes isto mesmo a um destes meus irmãos
- in: do:missa/Sancti/07-20:Offertorium
  language: pt
  reason: Misprint in the punctuation.
  find: durante a noite eu apresentei
  replace: durante a noite, eu apresentei
- in: do:missa/Sancti/07-30:Communio
  language: pt
  reason: Misprint.
  find: braço Conservai
  replace: braço conservai
- in: do:missa/Sancti/08-01r:Communio
  language: pt
  reason: Misprint in the punctuation.
  find: 'a vós meus amigos: não'
  replace: 'a vós, meus amigos: não'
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
- in: do:missa/Sancti/09-21:Communio
  language: pt
  reason: Misprint.
  find: a sua glória que
  replace: a glória que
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
- in: do:missa/Sancti/10-18:Graduale
  language: pt
  reason: Misprint.
  find: para que ir e
  replace: para que vades e
- in: do:missa/Sancti/12-25m2:Graduale
  language: pt
  reason: Misprint.
  find: Senhor reina e
  replace: O Senhor reina e
- in: do:missa/Tempora/093-3:Communio
  language: pt
  reason: Misprint.
  find: nada tiveram
  replace: nada tiverem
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
- in: do:missa/Tempora/093-5:Communio
  language: pt
  reason: Misprint.
  find: cumpri so vossos
  replace: cumpri os vossos
- in: do:missa/Tempora/Adv3-0:Communio
  language: pt
  reason: Misprint in the punctuation.
  find: Dizei:«
  replace: 'Dizei: «'
- in: do:missa/Tempora/Adv3-0:Introitus
  language: pt
  reason: Misprint.
  find: modéstia, Pois
  replace: modéstia, pois
- in: do:missa/Tempora/Adv3-0:Offertorium
  language: pt
  reason: Misprint in the punctuation.
  find: Abençoastes Senhor
  replace: Abençoastes, Senhor
- in: do:missa/Tempora/Epi1-0:Introitus
  language: pt
  reason: Misprint.
  find: que te gerou
  replace: que Vos gerou
- in: do:missa/Tempora/Epi3-0:Offertorium
  language: pt
  reason: Misprint.
  find: nanarei
  replace: narrarei
- in: do:missa/Tempora/Nat2-0:Graduale
  language: pt
  reason: Misprint.
  find: todos no meio das
  replace: todos do meio das
- in: do:missa/Tempora/Pasc0-0:Graduale
  language: pt
  reason: Misprint.
  find: Cristo nossa Páscoa, foi
  replace: Cristo, nossa Páscoa, foi
- in: do:missa/Tempora/Pasc0-4:Communio
  language: pt
  reason: Misprint.
  find: aleluia, Foi Ele
  replace: aleluia. Foi Ele
- in: do:missa/Tempora/Pasc0-6:Offertorium
  language: pt
  reason: Misprint.
  find: casa do Senhor Vos bendizemos
  replace: casa do Senhor vos bendizemos
- in: do:missa/Tempora/Pasc1-0:Introitus
  language: pt
  reason: Misprint.
  find: honra de Deus de Jac
  replace: honra do Deus de Jac
- in: do:missa/Tempora/Pasc4-0:Communio
  language: pt
  reason: Misprint.
  find: Quando o Consolador Espírito da verdade vier
  replace: Quando o Consolador, Espírito da verdade, vier
- in: do:missa/Tempora/Pasc5-0:Introitus
  language: pt
  reason: Misprint.
  find: o Senhor libertou o povo, al
  replace: o Senhor libertou o seu povo, al
- in: do:missa/Tempora/Pasc6-0:Graduale
  language: pt
  reason: Misprint.
  find: todos Os povos
  replace: todos os povos
- in: do:missa/Tempora/Pasc6-0:Graduale
  language: pt
  reason: Misprint.
  find: trono Sagrado
  replace: trono sagrado
- in: do:missa/Tempora/Pasc6-0:Introitus
  language: pt
  reason: Misprint.
  find: Ó Senhor é a minha luz
  replace: O Senhor é a minha luz
- in: do:missa/Tempora/Pasc7-5:Graduale
  language: pt
  reason: Misprint in the punctuation.
  find: Vinde ó Espírito
  replace: Vinde, ó Espírito
- in: do:missa/Tempora/Pasc7-6:Communio
  language: pt
  reason: Misprint.
  find: donde Ele Vem
  replace: donde Ele vem
- in: do:missa/Tempora/Pasc7-6:Offertorium
  language: pt
  reason: Misprint.
  find: noite tenha clamado
  replace: noite tenho clamado
- in: do:missa/Tempora/Pent01-0r:Communio
  language: pt
  reason: Misprint.
  find: Bendizemos Deus do céu
  replace: Bendizemos o Deus do céu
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
  reason: Misprint.
  find: Quem O receba uma só
  replace: Quer O receba uma só
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: Misprint in the punctuation.
  find: Alimentai-nos, defendei-nos do mal
  replace: Alimentai-nos, defendei-nos do mal,
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: Misprint.
  find: Companheiros dos habitantes
  replace: E companheiros dos habitantes
- in: do:missa/Tempora/Pent07-0:Graduale
  language: pt
  reason: Misprint.
  find: Aproximai-Vos d’Ele e ficareis
  replace: Aproximai-vos d’Ele e ficareis
- in: do:missa/Tempora/Pent07-0:Offertorium
  language: pt
  reason: Misprint.
  find: que confiam em vós, Senhor, não
  replace: que confiam em Vós, Senhor, não
- in: do:missa/Tempora/Pent10-0:Graduale
  language: pt
  reason: Misprint.
  find: pupila olhos
  replace: pupila dos olhos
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
- in: do:missa/Tempora/Pent13-0:Graduale
  language: pt
  reason: Misprint.
  find: Senhor tendes
  replace: Senhor, tendes
- in: do:missa/Tempora/Pent20-0:Introitus
  language: pt
  reason: Misprint.
  find: não Obedecemos
  replace: não obedecemos
- in: do:missa/Tempora/Quad1-0:Graduale
  language: pt
  reason: Misprint.
  find: de Deus do
  replace: do Deus do
- in: do:missa/Tempora/Quad1-0:Graduale
  language: pt
  reason: Misprint.
  find: pois, conhece
  replace: pois conhece
- in: do:missa/Tempora/Quad1-0:Introitus
  language: pt
  reason: Misprint.
  find: de Deus do
  replace: do Deus do
- in: do:missa/Tempora/Quad3-5:Introitus
  language: pt
  reason: Misprint.
  find: confundidos; Pois Vós
  replace: confundidos; pois Vós
- in: do:missa/Tempora/Quad3-6:Introitus
  language: pt
  reason: Misprint.
  find: a Vós Orarei
  replace: a Vós orarei
- in: do:missa/Tempora/Quad4-1:Introitus
  language: pt
  reason: Misprint.
  find: ouvidos às orações dos meus lábios
  replace: ouvidos às palavras dos meus lábios
- in: do:missa/Tempora/Quad5-1:Introitus
  language: pt
  reason: Misprint.
  find: pois São muitos
  replace: pois são muitos
- in: do:missa/Tempora/Quad6-0:Graduale
  language: pt
  reason: Two lines of print were scanned out of order.
  find: Meu rei durante o dia e não me ouvi Deus, clama reis;
  replace: Meu Deus, clamarei durante o dia e não me ouvireis;
- in: do:missa/Tempora/Quad6-0:Graduale
  language: pt
  reason: Misprint.
  find: ó Vós, que O temeis
  replace: ó vós, que O temeis
- in: do:missa/Tempora/Quad6-0:Graduale
  language: pt
  reason: Misprint.
  find: o Senhor O fez aparecer
  replace: o Senhor o fez aparecer
- in: do:missa/Tempora/Quad6-1:Introitus
  language: pt
  reason: Misprint.
  find: Direi à minha alma
  replace: Dizei à minha alma
- in: do:missa/Tempora/Quad6-2:Graduale
  language: pt
  reason: Misprint.
  find: expurgai aqueles que me combatem
  replace: expugnai aqueles que me combatem
- in: do:missa/Tempora/Quad6-2:Introitus
  language: pt
  reason: Misprint.
  find: ressurreição, Por Ele
  replace: ressurreição. Por Ele
- in: do:missa/Tempora/Quad6-3:Communio
  language: pt
  reason: Misprint.
  find: o tempo que deveis
  replace: o tempo em que deveis
- in: do:missa/Tempora/Quadp3-0:Graduale
  language: pt
  reason: Misprint.
  find: pois sabeis que
  replace: sabei que
- in: do:missa/Tempora/Quadp3-3:Offertorium
  language: pt
  reason: Misprint.
  find: me escolhestes
  replace: me acolhestes
- in: do:missa/Tempora/Quadp3-4:Communio
  language: pt
  reason: Misprint.
  find: Recebeis
  replace: Recebereis
- in: do:missa/Tempora/Quadp3-4:Offertorium
  language: pt
  reason: Misprint.
  find: Vós, não serão
  replace: Vós não serão
