# The short Lauds of Easter, which stand in place of the Communion antiphon.

rite/easter-vigil/lauds:
  - { id: heading, style: heading, la: Laudes, en: Lauds of Easter, es: Laudes de Pascua, pt: Laudes da Páscoa }
  - { id: stand, posture: stand }
  - id: in-place
    style: rubric
    la: Loco antíphonæ ad Communiónem cantántur Laudes.
    en: Lauds are sung in place of the Communion antiphon.
    es: En lugar de la antífona de Comunión se cantan las Laudes.
    pt: Em lugar da antífona da Comunhão, cantam-se as Laudes.
  - id: antiphon
    mark: antiphon
    style: hymn
    la: Allelúia, allelúia, allelúia.
    en: Alleluia, alleluia, alleluia.
    es: Aleluya, aleluya, aleluya.
    pt: Aleluia, aleluia, aleluia.
  - { id: citation, style: citation, la: 'Ps 150:1-6' }
  - { id: psalm, text: psalm-150, style: hymn }
  - { id: doxology, use: common/gloria-patri, style: hymn }
  - id: repeated
    mark: antiphon
    style: hymn
    la: Allelúia, allelúia, allelúia.
    en: Alleluia, alleluia, alleluia.
    es: Aleluya, aleluya, aleluya.
    pt: Aleluia, aleluia, aleluia.

rite/easter-vigil/benedictus:
  - { id: heading, style: heading, la: Benedíctus, en: Benedictus, es: Benedictus, pt: Benedictus }
  - { id: antiphon, text: et-valde-mane-orto, style: hymn, mark: antiphon }
  - id: incense
    style: rubric
    la: Ínterim altáre incensátur.
    en: The altar is incensed during the canticle.
    es: Durante el cántico se inciensa el altar.
    pt: Durante o cântico, o altar é incensado.
  - { id: citation, style: citation, la: 'Luc 1:68-79' }
  - { id: canticle, text: canticle-benedictus, style: hymn }
  - { id: doxology, use: common/gloria-patri, style: hymn }
  - { id: repeated, text: et-valde-mane-orto, style: hymn, mark: antiphon }
