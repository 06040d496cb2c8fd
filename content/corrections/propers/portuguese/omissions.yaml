# Passages that leave out words of the Missal, or add to them.

- in: do:missa/Commune/C5b:Postcommunio
  language: pt
  reason: It leaves out words of the Latin.
  find: Senhor, unida às
  replace: Fazei, Senhor, que a recepção do vosso sacramento, unida às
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
- in: do:missa/Sancti/09-16cc:Postcommunio
  language: pt
  reason: It leaves out words of the Latin.
  find: daqueles cuja
  replace: dos vossos santos Mártires Eufêmia, Lúcia e Geminiano, cuja
- in: do:missa/Sancti/10-10:Postcommunio
  language: pt
  reason: It leaves out words of the Latin.
  find: Senhor, unida às
  replace: Fazei, Senhor, que a recepção do vosso sacramento, unida às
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
- in: do:missa/Tempora/Pent22-0:Graduale
  language: pt
  reason: It leaves out the Alleluia verse.
  find: de Aarão!
  replace: "de Aarão!\nOs que temem o Senhor esperem nEle: Ele é o seu auxílio e o seu protetor."
- in: do:missa/Tempora/Quad1-0:Introitus
  language: pt
  reason: It leaves out "ego" and the subject, and its five mesoclises are hard to read in Brazil.
  find: 'Invocar-me-á, e ouvi-lo-ei: livrá-lo-ei, e glorificá-lo-ei: conceder-lhe-ei'
  replace: Ele me invocará, e Eu o ouvirei; Eu o livrarei e o glorificarei, e lhe concederei
