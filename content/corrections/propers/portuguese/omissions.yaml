# Passages that leave out words of the Missal, or add to them.

- in: do:missa/Commune/C10b:Graduale
  language: pt
  reason: It leaves out words of the Latin.
  find: Virgem Imaculada.
  replace: 'Virgem Imaculada: Mãe de Deus, intercedei por nós.'
- in: do:missa/Commune/C4a:Graduale
  language: pt
  reason: It leaves out words of the Latin.
  find: Senhor e revestiu-o
  replace: Senhor, ornou-o e revestiu-o
- in: do:missa/Commune/C5b:Postcommunio
  language: pt
  reason: It leaves out words of the Latin.
  find: Senhor, unida às
  replace: Fazei, Senhor, que a recepção do vosso sacramento, unida às
- in: do:missa/Sancti/02-02:Tractus
  language: pt
  reason: It leaves out words of the Latin.
  find: paz o vosso servo
  replace: paz o vosso servo, segundo a vossa palavra
- in: do:missa/Sancti/02-27:Secreta
  language: pt
  reason: It leaves out words of the Latin.
  find: e de receberem
  replace: e de, pelos méritos da Virgem dolorosa, receberem
- in: do:missa/Sancti/03-07:Lectio
  language: pt
  reason: It leaves out words of the Latin.
  find: minha luz, pois a
  replace: minha luz, porque o seu brilho não se extingue. Com ela me vieram todos os bens, e das suas mãos recebi inumeráveis riquezas; e de tudo me alegrei, pois a
- in: do:missa/Sancti/05-02:Communio
  language: pt
  reason: It leaves out words of the Latin.
  find: Aquilo que vos digo ao ouvido
  replace: O que vos digo nas trevas, dizei-o à luz, diz o Senhor; e o que escutais ao ouvido,
- in: do:missa/Sancti/06-05:Postcommunio
  language: pt
  reason: It leaves out words of the Latin.
  find: orações daquele que
  replace: orações de São Bonifácio, vosso Mártir e Pontífice, que
- in: do:missa/Sancti/06-23:Oratio
  language: pt
  reason: It leaves out words of the Latin.
  find: 'ele anunciou:'
  replace: 'ele anunciou, Nosso Senhor Jesus Cristo, vosso Filho:'
- in: do:missa/Sancti/06-23:Postcommunio
  language: pt
  reason: It leaves out words of the Latin.
  find: 'ele profetizou:'
  replace: 'ele profetizou, Nosso Senhor Jesus Cristo, vosso Filho:'
- in: do:missa/Sancti/06-28:Evangelium
  language: pt
  reason: It leaves out words of the Latin.
  find: que está nos céus»
  replace: que está nos céus. Mas a quem me negar diante dos homens, também Eu o negarei diante de meu Pai, que está nos céus»
- in: do:missa/Sancti/06-30:Graduale
  language: pt
  reason: It leaves out words of the Latin.
  find: S. Paulo,
  replace: Apóstolo São Paulo,
- in: do:missa/Sancti/09-16cc:Postcommunio
  language: pt
  reason: It leaves out words of the Latin.
  find: daqueles cuja
  replace: dos vossos santos Mártires Eufêmia, Lúcia e Geminiano, cuja
- in: do:missa/Sancti/09-18:Introitus
  language: pt
  reason: It leaves out words of the Latin.
  find: dos exércitos!
  replace: dos exércitos! A minha alma suspira e desfalece pelos átrios do Senhor.
- in: do:missa/Sancti/10-03:Evangelium
  language: pt
  reason: It leaves out words of the Latin.
  find: não entrareis no reino dos céus
  replace: não entrareis no reino dos céus. Aquele, pois, que se humilhar como este pequenino, esse é o maior no reino dos céus
- in: do:missa/Sancti/10-10:Postcommunio
  language: pt
  reason: It leaves out words of the Latin.
  find: Senhor, unida às
  replace: Fazei, Senhor, que a recepção do vosso sacramento, unida às
- in: do:missa/Sancti/10-17:Lectio
  language: pt
  reason: It has words that the Missal does not read.
  find: ', a fim de que, por meio da Igreja, os potentados e as potestades nos céus'
  replace: ''
- in: do:missa/Sancti/10-17:Lectio
  language: pt
  reason: It has words that the Missal does not read.
  find: ' conheçam a sabedoria infinitamente variada de Deus, segundo o desígnio eterno que Ele realizou'
  replace: ''
- in: do:missa/Sancti/10-17:Lectio
  language: pt
  reason: It has words that the Missal does not read.
  find: ' por Jesus Cristo, Nosso Senhor, em quem, pela fé que n’Ele depositamos,'
  replace: ''
- in: do:missa/Sancti/10-17:Lectio
  language: pt
  reason: It has words that the Missal does not read.
  find: ' temos a franca segurança de nos aproximarmos de Deus com confiança'
  replace: ''
- in: do:missa/Sancti/12-24:Offertorium
  language: pt
  reason: It leaves out words of the Latin.
  find: Abri-vos inteiramente, ó portas,
  replace: Levantai, ó príncipes, as vossas portas; erguei-vos, ó portas eternas,
- in: do:missa/Sancti/12-25m1:Oratio
  language: pt
  reason: It breaks off.
  find: as delícias de que é origem Aquele que
  replace: 'as suas delícias:'
- in: do:missa/Tempora/Epi4-0:Secreta
  language: pt
  reason: It leaves out words of the Latin.
  find: Vos suplicamos, fazei
  replace: Ó Deus onipotente, Vos suplicamos, fazei
- in: do:missa/Tempora/Pasc7-5:Graduale
  language: pt
  reason: It leaves out words of the Latin.
  find: vosso Espírito!
  replace: vosso Espírito em nós!
- in: do:missa/Tempora/Pent13-0:Introitus
  language: pt
  reason: It leaves out words of the Latin.
  find: Porque, ó Deus, cresceu
  replace: Por que, ó Deus, nos rejeitastes para sempre? Por que cresceu
- in: do:missa/Tempora/Pent15-0:Graduale
  language: pt
  reason: It leaves out words of the Latin.
  find: Senhor é o excelso Deus
  replace: Porque o Senhor é o excelso Deus
- in: do:missa/Tempora/Pent22-0:Graduale
  language: pt
  reason: It leaves out the Alleluia verse.
  find: de Aarão!
  replace: "de Aarão!\nOs que temem o Senhor esperem nEle: Ele é o seu auxílio e o seu protetor."
- in: do:missa/Tempora/Quad4-6:Introitus
  language: pt
  reason: It leaves out words of the Latin.
  find: Inclinai os vossos
  replace: 'Escutai, meu povo, a minha lei: inclinai os vossos'
- in: do:missa/Tempora/Quad5-1:Graduale
  language: pt
  reason: It leaves out words of the Latin.
  find: Nome, perdoai-nos os nossos pecados, Senhor!
  replace: Nome, livrai-nos, Senhor, e perdoai-nos os nossos pecados, por causa do vosso Nome.
- in: do:missa/Tempora/Quad6-4:Introitus
  language: pt
  reason: It leaves out words of the Latin.
  find: abençoe; e se
  replace: abençoe; faça resplandecer sobre nós a sua face e se
- in: do:missa/Tempora/Quadp2-0:Secreta
  language: pt
  reason: It leaves out words of the Latin.
  find: vivifique sempre
  replace: vivifique e defenda sempre
- in: do:missa/Tempora/Quadp3-0:Graduale
  language: pt
  reason: It leaves out words of the Latin.
  find: a Deus com júbilo
  replace: 'a Deus com júbilo: servi ao Senhor com alegria'
- in: do:missa/Tempora/Quadp3-4:Introitus
  language: pt
  reason: It leaves out words of the Latin.
  find: humilde súplica.
  replace: 'humilde súplica: atendei-me e ouvi-me.'
