# Chants whose verses are divided or labelled otherwise than they are sung.

- in: do:missa/Commune/C2a:Introitus
  language: pt
  reason: A sign has run into the verse.
  find: Ps. Com efeito
  replace: Com efeito
- in: do:missa/Commune/C3a:Graduale
  language: pt
  reason: Two verses share a line.
  find: ' O laço quebrou'
  replace: "\nO laço quebrou"
- in: do:missa/Sancti/02-11:Tractus
  language: pt
  reason: The Latin has the Gradual before the Tract.
  find: '!Jdt'
  replace: "@:Graduale:1-3\n!Jdt"
- in: do:missa/Sancti/04-14:GradualeP
  language: pt
  reason: The two Paschal verses are filed after the Gradual.
  modelTranslation: '@:Graduale:5-7'
- in: do:missa/Sancti/04-28:Graduale
  language: pt
  reason: The Gospel has run into the chant. A chant ends at a heading.
  find: Continuação ++
  replace: '#Continuação'
- in: do:missa/Sancti/05-31:Graduale
  language: pt
  reason: The sign is doubled.
  find: V. V.
  replace: V.
- in: do:missa/Sancti/06-30:Graduale
  language: pt
  reason: Half a verse stands with its neighbour.
  find: 'E eles conheceram a graça de Deus que me foi dada. '
  replace: ''
- in: do:missa/Sancti/06-30:Graduale
  language: pt
  reason: Half a verse stands with its neighbour.
  find: Apóstolo dos gentios
  replace: Apóstolo dos gentios. E eles conheceram a graça de Deus que me foi dada.
- in: do:missa/Sancti/10-DU:Graduale
  language: pt
  reason: Two verses share a line.
  find: ' V. Adorá'
  replace: "\nAdorá"
- in: do:missa/Sancti/12-25m1:Graduale
  language: pt
  reason: Half a verse stands with its neighbour.
  find: 'Eu Vos gerei no meu seio, antes da aurora. '
  replace: ''
- in: do:missa/Sancti/12-25m1:Graduale
  language: pt
  reason: Half a verse stands with its neighbour.
  find: dos escolhidos.
  replace: dos escolhidos. Eu Vos gerei no meu seio, antes da aurora.
- in: do:missa/Tempora/093-6:LectioL1
  language: pt
  reason: The citation's line is faulty.
  find: Lev. 23
  replace: '!Lev. 23'
- in: do:missa/Tempora/Epi1-0:Graduale
  language: pt
  reason: A citation has run into the verse.
  find: 'Ps 83:5 '
  replace: ''
- in: do:missa/Tempora/Epi3-0:Graduale
  language: pt
  reason: A citation has run into the verse.
  find: 'Ps 96:1 '
  replace: ''
- in: do:missa/Tempora/Nat1-0:Graduale
  language: pt
  reason: A citation has run into the verse.
  find: 'Ps 92:1 '
  replace: ''
- in: do:missa/Tempora/Pasc0-5:Graduale
  language: pt
  reason: Two verses share a line.
  find: ' Bendito seja'
  replace: "\nBendito seja"
- in: do:missa/Tempora/Pent03-0r:Graduale
  language: pt
  reason: A citation has run into the verse.
  find: Sl. 7:12. eus
  replace: Deus
- in: do:missa/Tempora/Pent13-0:Introitus
  language: pt
  reason: Half a verse stands with its neighbour.
  find: ' Porque, ó Deus, nos repelistes para sempre?'
  replace: ''
- in: do:missa/Tempora/Quad4-2:Introitus
  language: pt
  reason: Half a verse stands with its neighbour.
  find: ' Estou amargurado, por causa do sofrimento que me aflige!'
  replace: ''
- in: do:missa/Tempora/Quad4-2:Introitus
  language: pt
  reason: Half a verse stands with its neighbour.
  find: Estou perturbado
  replace: Estou amargurado, por causa do sofrimento que me aflige! Estou perturbado
- in: do:missa/Tempora/Quad4-6:Introitus
  language: pt
  reason: Half a verse stands with its neighbour.
  find: ' Escutai a minha lei, ó meu povo!'
  replace: ''
- in: do:missa/Tempora/Quad5-1:Graduale
  language: pt
  reason: A citation has run into the verse.
  find: 'Sl 78:8-9 '
  replace: ''
- in: do:missa/Tempora/Quad5-4:Graduale
  language: pt
  reason: A citation has run into the verse.
  find: 'Sl 28:9 '
  replace: ''
- in: do:missa/Tempora/Quadp1-0:Graduale
  language: pt
  reason: Two verses share a line.
  find: ' O infeliz'
  replace: "\nO infeliz"
- in: do:missa/Tempora/Quadp3-5:Graduale
  language: pt
  reason: A citation has run into the verse.
  find: 'Ps 78:8-9 '
  replace: ''
