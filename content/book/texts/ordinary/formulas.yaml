amen:
  from: do:missa/Ordo/Prayers:Per Dominum
  checksum: dolejzop
  rows:
    amen:
      en: TODO
      es: TODO
      pt: TODO

gloria-tibi-domine:
  from: do:missa/Ordo/Prayers:Gloria tibi
  checksum: guitplgq
  rows:
    gloria-tibi:
      en: TODO
      es: TODO
      pt: TODO

gloria-patri:
  from: do:missa/Ordo/Prayers:Gloria
  checksum: wwkmvfpi
  rows:
    gloria-patri:
      en: TODO
      es: TODO
      pt: TODO
    sicut-erat:
      en: TODO
      es: TODO
      pt: TODO

dominus-vobiscum:
  from: do:missa/Ordo/Prayers:Dominus vobiscum
  checksum: uftbacjd
  rows:
    dominus-vobiscum:
      en: TODO
      es: TODO
      pt: TODO

et-cum-spiritu:
  from: do:missa/Ordo/Prayers:Dominus vobiscum
  checksum: nocmvcmx
  rows:
    et-cum:
      en: TODO
      es: TODO
      pt: TODO

oremus:
  from: do:missa/Ordo/Prayers:Oremus
  checksum: iqzopkie
  rows:
    oremus:
      en: TODO
      es: TODO
      pt: TODO

per-omnia-saecula:
  from: do:missa/Ordo/Ordo:44
  checksum: gjmvnrnf
  rows:
    per-omnia:
      en: TODO
      es: TODO
      pt: TODO

flectamus-genua:
  from: do:missa/Ordo/Prayers:Flectamus
  checksum: fkwvevmh
  rows:
    flectamus-genua:
      en: TODO
      es: TODO
      pt: TODO

levate:
  from: do:missa/Ordo/Prayers:Flectamus
  checksum: isznuvdi
  rows:
    levate:
      en: TODO
      es: TODO
      pt: TODO

deo-gratias:
  from: do:missa/Ordo/Prayers:Deo gratias
  checksum: xzpnbcoj
  rows:
    deo-gratias:
      en: TODO
      es: TODO
      pt: TODO

laus-tibi-christe:
  from: do:missa/Ordo/Prayers:Laus tibi
  checksum: viskqosf
  rows:
    laus-tibi:
      en: TODO
      es: TODO
      pt: TODO

per-evangelica-dicta:
  from: do:missa/Ordo/Prayers:Laus tibi
  checksum: robgwokx
  rows:
    per-evangelica:
      en: TODO
      es: TODO
      pt: TODO

humiliate-capita-vestra:
  from: do:missa/Tempora/Quad1-1:Super populum
  checksum: oyjqneaa
  rows:
    humiliate-capita:
      en: TODO
      es: TODO
      pt: TODO

sequentia-sancti-evangelii:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: oiilkagc
  rows:
    sequentia-sancti:
      en: TODO
      es: TODO
      pt: TODO
