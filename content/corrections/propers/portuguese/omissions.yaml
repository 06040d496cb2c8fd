# Passages that leave out words of the Missal, or add to them.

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
