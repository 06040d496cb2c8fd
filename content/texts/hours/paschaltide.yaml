# What the Sunday hours say only at Easter, or from Easter to Pentecost.

hours/threefold-alleluia:
  - id: antiphon
    style: people
    mark: antiphon
    la: Allelúia, allelúia, allelúia.
    en: Alleluia, alleluia, alleluia.
    es: Aleluya, aleluya, aleluya.
    pt: Aleluia, aleluia, aleluia.

hours/fourfold-alleluia:
  - id: antiphon
    style: people
    mark: antiphon
    la: Allelúia, allelúia, allelúia, allelúia.
    en: Alleluia, alleluia, alleluia, alleluia.
    es: Aleluya, aleluya, aleluya, aleluya.
    pt: Aleluia, aleluia, aleluia, aleluia.

hours/haec-dies-rubric:
  - { id: heading, style: heading, la: Hæc dies, en: Haec dies, es: Haec dies, pt: Haec dies }
  - id: rubric
    style: rubric
    la: Hæc antíphona dícitur loco capítuli, hymni et versus.
    en: This antiphon takes the place of the chapter, hymn and versicle.
    es: Esta antífona sustituye a la capítula, al himno y al versículo.
    pt: Esta antífona substitui o capítulo, o hino e o versículo.

hours/easter-benedicamus:
  - { id: benedicamus, from: 'do:horas/Psalterium/Common/Prayers:Benedicamus Domino1' }

hours/paschal-in-manus-tuas:
  - { id: first, use: hours/paschal-in-manus-tuas-refrain }
  - { id: repeated, use: hours/paschal-in-manus-tuas-refrain }
  - { id: verse, from: 'do:horas/Psalterium/Special/Minor Special:Responsory Completorium', lines: 3 }
  - { id: alleluia, from: 'do:horas/Psalterium/Common/Prayers:Alleluia Duplex', mark: response }

hours/paschal-in-manus-tuas-refrain:
  - id: refrain
    mark: response
    la: In manus tuas, Dómine, comméndo spíritum meum. * Allelúia, allelúia.
    en: Into thy hands, O Lord, I commend my spirit. * Alleluia, alleluia.
    es: A tus manos, Señor, encomiendo mi espíritu. * Aleluya, aleluya.
    pt: Senhor, em vossas mãos eu entrego o meu espírito. * Aleluia, aleluia.

hours/paschal-custodi-nos:
  - id: versicle
    from: 'do:horas/Psalterium/Special/Minor Special:Versum 4'
    reword:
      la: { '.': ', allelúia.' }
      en: { '.': ', alleluia.' }
      es: { '.': ', aleluya.' }
      pt: { '.': ', aleluia.' }
