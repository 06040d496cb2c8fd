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
  - { id: benedicamus, text: benedicamus-domino-alleluia, mark: versicle }
  - { id: benedicamus-2, text: deo-gratias-alleluia, mark: response }

hours/paschal-in-manus-tuas:
  - { id: first, use: hours/paschal-in-manus-tuas-refrain }
  - { id: repeated, use: hours/paschal-in-manus-tuas-refrain }
  - { id: verse, text: redemisti-nos-domine-veritatis, mark: versicle }
  - { id: alleluia, text: alleluia-alleluia, mark: response }

hours/paschal-in-manus-tuas-refrain:
  - id: refrain
    mark: response
    la: In manus tuas, Dómine, comméndo spíritum meum. * Allelúia, allelúia.
    en: Into Thy hands, O Lord, I commend my spirit. * Alleluia, alleluia.
    es: En tus manos, Señor, encomiendo mi espíritu. * Aleluya, aleluya.
    pt: Nas vossas mãos, Senhor, entrego o meu espírito. * Aleluia, aleluia.

hours/paschal-custodi-nos:
  - { id: versicle, text: custodi-nos-domine-pupillam, mark: versicle }
  - { id: versicle-2, text: sub-umbra-alarum-protege, mark: response }
