# Chants whose verses are divided or labelled otherwise than they are sung.

- in: do:missa/Commune/C3:Tractus
  language: la
  reason: The Tract has no label.
  find: '!Ps 125'
  replace: "!Tractus\n!Ps 125"
- in: do:missa/Commune/C4a:Tractus
  language: la
  reason: The Tract has no label.
  find: '!Ps 111'
  replace: "!Tractus\n!Ps 111"
- in: do:missa/Sancti/02-02:Tractus
  language: la
  reason: The Tract has no label.
  find: '!Luc'
  replace: "!Tractus\n!Luc"
- in: do:missa/Sancti/02-12:Tractus
  language: la
  reason: The Tract has no label.
  find: '!Ps 125'
  replace: "!Tractus\n!Ps 125"
- in: do:missa/Tempora/Adv3-6:Graduale
  language: la
  reason: The Tract has no label.
  find: '!Ps:79'
  replace: "!Tractus\n!Ps 79"
- in: do:missa/Tempora/Pent02-5:Graduale
  language: la
  reason: The alleluias that end the Gradual stand after the next citation.
  find: vias suas.
  replace: vias suas. Allelúja, allelúja.
- in: do:missa/Tempora/Pent20-0:Graduale
  language: la
  reason: Two verses share a line.
  find: opportúno.~
  replace: opportúno.
- in: do:missa/Tempora/Quad1-3:Graduale
  language: la
  reason: The Tract has no label.
  find: '!Ps 24'
  replace: "!Tractus\n!Ps 24"
- in: do:missa/Tempora/Quad1-6:Graduale
  language: la
  reason: The Tract has no label.
  find: '!Ps 116'
  replace: "!Tractus\n!Ps 116"
- in: do:missa/Tempora/Quad3-5:Graduale
  language: la
  reason: One verse is broken over two lines.
  find: "memíneris\n"
  replace: 'memíneris '
- in: do:missa/Tempora/Quad4-3:Graduale
  language: la
  reason: One verse is broken over two lines.
  find: "memíneris\n"
  replace: 'memíneris '
- in: do:missa/Tempora/Quad6-0r:Graduale
  language: la
  reason: The Tract has no label.
  find: '!Tractus 21'
  replace: "!Tractus\n!Ps 21"
- in: do:missa/Tempora/Quad6-3:Graduale
  language: la
  reason: The Tract has no label.
  find: '!Ps. 101'
  replace: "!Tractus\n!Ps 101"
- in: do:missa/Tempora/Quadp3-5:Graduale
  language: la
  reason: The Tract has no label.
  find: '!Ps 102'
  replace: "!Tractus\n!Ps 102"
