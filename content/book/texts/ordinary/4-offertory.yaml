suscipe-sancte-pater:
  from: do:missa/Ordo/Ordo:19
  checksum: udeafbpb
  rows:
    suscipe-sancte:
      en: TODO
      es: TODO
      pt: TODO
    quam-ego:
      en: TODO
      es: TODO
      pt: TODO
    pro-innumerabilibus:
      en: TODO
      es: TODO
      pt: TODO
    sed-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-mihi:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-humanae:
  from: do:missa/Ordo/Ordo:20
  checksum: yqiufqtm
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    qui-humanitatis:
      en: TODO
      es: TODO
      pt: TODO
    qui-tecum:
      en: TODO
      es: TODO
      pt: TODO
    per-omnia:
      en: TODO
      es: TODO
      pt: TODO

offerimus-tibi-domine:
  from: do:missa/Ordo/Ordo:22
  checksum: mosgessk
  rows:
    offerimus-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

in-spiritu-humilitatis-suscipiamur:
  from: do:missa/Ordo/Ordo:22
  checksum: oswoerfw
  rows:
    in-spiritu:
      en: TODO
      es: TODO
      pt: TODO
    et-sic:
      en: TODO
      es: TODO
      pt: TODO

veni-sanctificator-omnipotens:
  from: do:missa/Ordo/Ordo:22
  checksum: iohtdshn
  rows:
    veni-sanctificator:
      en: TODO
      es: TODO
      pt: TODO
    et-bene:
      en: TODO
      es: TODO
      pt: TODO

per-intercessionem-beati:
  from: do:missa/Ordo/Ordo:23
  checksum: tkcsauew
  rows:
    per-intercessionem:
      en: TODO
      es: TODO
      pt: TODO
    incensum-istud:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

incensum-istud-a-te-benedictum:
  from: do:missa/Ordo/Ordo:23
  checksum: jipqrhtm
  rows:
    incensum-istud-a:
      en: TODO
      es: TODO
      pt: TODO
    et-descendat:
      en: TODO
      es: TODO
      pt: TODO

dirigatur-domine-oratio-circumstantiae:
  from: do:missa/Ordo/Ordo:23
  checksum: rsmrkmio
  rows:
    dirigatur-domine:
      en: TODO
      es: TODO
      pt: TODO
    elevatio-manuum:
      en: TODO
      es: TODO
      pt: TODO
    pone-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-non:
      en: TODO
      es: TODO
      pt: TODO

accendat-in-nobis:
  from: do:missa/Ordo/Ordo:23
  checksum: mvpigtho
  rows:
    accendat-in:
      en: TODO
      es: TODO
      pt: TODO

lavabo-inter-innocentes-circumdabo:
  from: do:missa/Ordo/Ordo:24
  checksum: rvklevoc
  rows:
    lavabo-inter:
      en: TODO
      es: TODO
      pt: TODO
    ut-audiam:
      en: TODO
      es: TODO
      pt: TODO
    domine-dilexi:
      en: TODO
      es: TODO
      pt: TODO
    ne-perdas:
      en: TODO
      es: TODO
      pt: TODO
    in-quorum:
      en: TODO
      es: TODO
      pt: TODO
    ego-autem:
      en: TODO
      es: TODO
      pt: TODO
    redime-me:
      en: TODO
      es: TODO
      pt: TODO
    pes-meus:
      en: TODO
      es: TODO
      pt: TODO

suscipe-sancta-trinitas:
  from: do:missa/Ordo/Ordo:25
  checksum: cculopfc
  rows:
    suscipe-sancta:
      en: TODO
      es: TODO
      pt: TODO
    et-ascensionis:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO
    et-sanctorum:
      en: TODO
      es: TODO
      pt: TODO
    ut-illis:
      en: TODO
      es: TODO
      pt: TODO
    et-illi:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

orate-fratres:
  from: do:missa/Ordo/Ordo:26
  checksum: iwvjvvfc
  rows:
    orate-fratres:
      ends: fratres
      en: TODO
      es: TODO
      pt: TODO

ut-meum-ac-vestrum:
  from: do:missa/Ordo/Ordo:26
  checksum: rwefbhbz
  rows:
    ut-meum:
      en: TODO
      es: TODO
      pt: TODO

suscipiat-dominus-sacrificium:
  from: do:missa/Ordo/Ordo:26
  checksum: thkmclta
  rows:
    suscipiat-dominus:
      en: TODO
      es: TODO
      pt: TODO
    ad-utilitatem:
      en: TODO
      es: TODO
      pt: TODO
