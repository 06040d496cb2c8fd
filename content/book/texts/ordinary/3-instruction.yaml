kyrie-eleison:
  from: do:missa/Ordo/Ordo:9
  checksum: lhoihmpq
  rows:
    kyrie-eleison:
      en: TODO
      es: TODO
      pt: TODO

christe-eleison:
  from: do:missa/Ordo/Ordo:9
  checksum: tbtjuyhx
  rows:
    christe-eleison:
      en: TODO
      es: TODO
      pt: TODO

gloria-in-excelsis-deo:
  from: do:missa/Ordo/Ordo:10
  checksum: kbaghfpy
  rows:
    gloria-in:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO
    laudamus-te:
      en: TODO
      es: TODO
      pt: TODO
    adoramus-te:
      en: TODO
      es: TODO
      pt: TODO
    gratias-agimus:
      en: TODO
      es: TODO
      pt: TODO
    domine-deus:
      en: TODO
      es: TODO
      pt: TODO
    domine-fili:
      en: TODO
      es: TODO
      pt: TODO
    domine-deus-agnus:
      en: TODO
      es: TODO
      pt: TODO
    qui-tollis:
      en: TODO
      es: TODO
      pt: TODO
    qui-tollis-peccata:
      en: TODO
      es: TODO
      pt: TODO
    qui-sedes:
      en: TODO
      es: TODO
      pt: TODO
    quoniam-tu:
      en: TODO
      es: TODO
      pt: TODO
    cum-sancto:
      en: TODO
      es: TODO
      pt: TODO

munda-cor-meum:
  from: do:missa/Ordo/Ordo:16
  checksum: hvoshava
  rows:
    munda-cor:
      en: TODO
      es: TODO
      pt: TODO
    ita-me:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

iube-domine-benedicere:
  from: do:missa/Ordo/Ordo:15
  checksum: nxdqzzcy
  rows:
    iube-domine:
      ends: benedicere
      en: TODO
      es: TODO
      pt: TODO

dominus-sit-in-corde:
  from: do:missa/Ordo/Ordo:15
  checksum: zmktvwme
  rows:
    dominus-sit:
      en: TODO
      es: TODO
      pt: TODO
    ut-digne:
      en: TODO
      es: TODO
      pt: TODO

credo-in-unum:
  from: do:missa/Ordo/Ordo:17
  checksum: ocfcftgl
  rows:
    credo-in:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO
    et-ex:
      en: TODO
      es: TODO
      pt: TODO
    deum-de:
      en: TODO
      es: TODO
      pt: TODO
    genitum-non:
      en: TODO
      es: TODO
      pt: TODO
    qui-propter:
      ends: caelis
      en: TODO
      es: TODO
      pt: TODO

et-incarnatus-est-de-spiritu:
  from: do:missa/Ordo/Ordo:17
  checksum: ykejidro
  rows:
    et-incarnatus:
      en: TODO
      es: TODO
      pt: TODO
    et-homo:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

crucifixus-etiam-pro-nobis:
  from: do:missa/Ordo/Ordo:17
  checksum: gqjivioi
  rows:
    crucifixus-etiam:
      en: TODO
      es: TODO
      pt: TODO
    et-resurrexit:
      en: TODO
      es: TODO
      pt: TODO
    et-ascendit:
      en: TODO
      es: TODO
      pt: TODO
    sedet-ad:
      en: TODO
      es: TODO
      pt: TODO
    et-iterum:
      en: TODO
      es: TODO
      pt: TODO
    cuius-regni:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO
    qui-ex:
      en: TODO
      es: TODO
      pt: TODO
    qui-cum:
      en: TODO
      es: TODO
      pt: TODO
    qui-locutus:
      en: TODO
      es: TODO
      pt: TODO
    et-unam:
      en: TODO
      es: TODO
      pt: TODO
    confiteor-unum:
      en: TODO
      es: TODO
      pt: TODO
    et-exspecto:
      en: TODO
      es: TODO
      pt: TODO
