ite-missa-est:
  from: do:missa/Ordo/Prayers:IteMissa
  checksum: pdepmvvy
  rows:
    ite-missa:
      en: TODO
      es: TODO
      pt: TODO

ite-missa-est-alleluia:
  from: do:missa/Ordo/Prayers:IteMissa
  line: 3
  checksum: gfdtfzlm
  rows:
    ite-missa:
      en: TODO
      es: TODO
      pt: TODO

deo-gratias-alleluia:
  from: do:missa/Ordo/Prayers:IteMissa
  checksum: cstxsnac
  rows:
    deo-gratias-alleluia:
      en: TODO
      es: TODO
      pt: TODO

benedicamus-domino:
  from: do:missa/Ordo/Prayers:IteMissa
  checksum: crmlkbja
  rows:
    benedicamus-domino:
      en: TODO
      es: TODO
      pt: TODO

requiescant-in-pace:
  from: do:missa/Ordo/Prayers:IteMissa
  checksum: pbxxiaem
  rows:
    requiescant-in:
      en: TODO
      es: TODO
      pt: TODO

placeat-tibi-sancta:
  from: do:missa/Ordo/Ordo:62
  checksum: paoupqro
  rows:
    placeat-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-praesta:
      en: TODO
      es: TODO
      pt: TODO
    mihique-et:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

benedicat-vos-omnipotens:
  from: do:missa/Ordo/Ordo:63
  checksum: opuriiob
  rows:
    benedicat-vos:
      ends: sanctus
      en: TODO
      es: TODO
      pt: TODO

initium-sancti-evangelii:
  from: do:missa/Ordo/Prayers:Ultima Evangelium
  checksum: zrrceptd
  rows:
    initium-sancti:
      en: TODO
      es: TODO
      pt: TODO

ave-maria-gratia-ventris:
  from: do:missa/Ordo/Ordo:66
  checksum: zcizifrh
  rows:
    ave-maria:
      en: TODO
      es: TODO
      pt: TODO

sancta-maria-mater:
  from: do:missa/Ordo/Ordo:66
  checksum: whjqelef
  rows:
    sancta-maria:
      en: TODO
      es: TODO
      pt: TODO

salve-regina-mater:
  from: do:missa/Ordo/Ordo:66
  checksum: kxaxuzto
  rows:
    salve-regina:
      en: TODO
      es: TODO
      pt: TODO
    ad-te:
      en: TODO
      es: TODO
      pt: TODO
    ad-te-suspiramus:
      en: TODO
      es: TODO
      pt: TODO
    eia-ergo:
      en: TODO
      es: TODO
      pt: TODO
    et-iesum:
      en: TODO
      es: TODO
      pt: TODO
    o-clemens:
      en: TODO
      es: TODO
      pt: TODO

oremus-deus-refugium:
  from: do:missa/Ordo/Ordo:66
  checksum: ultyytgm
  rows:
    oremus-deus:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO
    ac-beatis:
      en: TODO
      es: TODO
      pt: TODO
    quas-pro:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      ends: nostrum
      en: TODO
      es: TODO
      pt: TODO

sancte-michael-archangele-imperet:
  from: do:missa/Ordo/Ordo:66
  checksum: nqreqmmu
  rows:
    sancte-michael:
      en: TODO
      es: TODO
      pt: TODO
    contra-nequitiam:
      en: TODO
      es: TODO
      pt: TODO
    imperet-illi:
      en: TODO
      es: TODO
      pt: TODO
    tuque-princeps:
      en: TODO
      es: TODO
      pt: TODO
    qui-ad:
      en: TODO
      es: TODO
      pt: TODO

cor-iesu-sacratissimum:
  from: do:missa/Ordo/Ordo:66
  checksum: tazgogyb
  rows:
    cor-iesu:
      en: TODO
      es: TODO
      pt: TODO

miserere-nobis:
  from: do:missa/Ordo/Ordo:66
  checksum: vgyrhagb
  rows:
    miserere-nobis:
      en: TODO
      es: TODO
      pt: TODO
