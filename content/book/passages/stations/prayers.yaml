stations/opening:
  - { id: heading, style: heading, la: Orátio initiális, en: Opening Prayer, es: Oración inicial, pt: Oração inicial }
  - { id: kneel, posture: kneel }
  - { id: sign-of-the-cross, use: prayers/sign-of-the-cross }
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:modo-di-praticare.md'
    lines: 2
    la: null
    es: Señor mío Jesucristo, con tanto amor fuiste por este camino a morir por mí, y yo tantas veces te he vuelto la espalda; pero ahora te amo con toda mi alma y, porque te amo, me arrepiento de todo corazón de haberte ofendido. Perdóname, y permite que vaya a acompañarte en este camino. Tú vas a morir por amor a mí; yo también quiero ir contigo a morir por amor a Ti, amado Redentor mío. Jesús mío, siempre unido a Ti quiero vivir y morir.
    checksum: bxfhifxz

stations/adoramus:
  - { id: genuflect, posture: genuflect }
  - id: versicle
    mark: versicle
    from: 'pr:stationsOfTheCross:prayers.stationsAcclamation'
    lines: 1
    pt: Nós Vos adoramos, ó Cristo, e Vos bendizemos.
    checksum: mcksaxlt
  - id: response
    mark: response
    from: 'pr:stationsOfTheCross:prayers.stationsAcclamation'
    lines: 2
    pt: Porque pela vossa santa cruz remistes o mundo.
    checksum: cxearnbx

stations/prayers:
  - id: heading
    style: subheading
    la: Pater, Ave, Glória
    en: Our Father, Hail Mary, Glory Be
    es: Padrenuestro, avemaría y gloria
    pt: Pai-Nosso, Ave-Maria e Glória
  - { id: our-father, use: prayers/our-father }
  - { id: hail-mary, use: prayers/hail-mary }
  - { id: glory-be, use: prayers/glory-be }
  - { id: stabat-mater, style: subheading, la: Stabat Mater, en: Stabat Mater, es: Stabat Mater, pt: Stabat Mater }

stations/closing:
  - { id: heading, style: heading, la: Orátio finális, en: Closing Prayer, es: Oración final, pt: Oração final }
  - { id: last, use: stations/closing/stabat-mater }
  - { id: collect, use: common/oremus }
  - { id: collect, text: respice-quaesumus-domine-dubitavit }
  - { id: collect-2, text: qui-tecum }
  - { id: collect, use: common/amen }
  - { id: sign-of-the-cross, use: prayers/sign-of-the-cross }
