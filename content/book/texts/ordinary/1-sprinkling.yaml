asperges-me-domine:
  from: do:missa/Ordo/Prayers:Asperges me
  checksum: vmaukavn
  rows:
    asperges-me:
      en: TODO
      es: TODO
      pt: TODO
    lavabis-me:
      en: TODO
      es: TODO
      pt: TODO

miserere-mei-deus-magnam:
  from: do:missa/Ordo/Prayers:Asperges me
  checksum: zqobtyou
  rows:
    miserere-mei:
      en: TODO
      es: TODO
      pt: TODO

ostende-nobis-domine-misericordiam:
  from: do:missa/Ordo/Prayers:Asperges me
  checksum: jrdgtkqc
  rows:
    ostende-nobis:
      en: TODO
      es: TODO
      pt: TODO

et-salutare-tuum:
  from: do:missa/Ordo/Prayers:Asperges me
  checksum: lehdmccv
  rows:
    et-salutare:
      en: TODO
      es: TODO
      pt: TODO

vidi-aquam-egredientem:
  from: do:missa/Ordo/Prayers:Vidi aquam
  checksum: ovaddtyh
  rows:
    vidi-aquam:
      en: TODO
      es: TODO
      pt: TODO
    et-omnes:
      en: TODO
      es: TODO
      pt: TODO

ostende-nobis-domine-salutare:
  from: do:missa/Ordo/Prayers:Vidi aquam
  checksum: zfrdkkpp
  rows:
    ostende-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-salutare:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

domine-exaudi-orationem-meam:
  from: do:missa/Ordo/Prayers:Vidi aquam
  checksum: qyftrvzn
  rows:
    domine-exaudi:
      en: TODO
      es: TODO
      pt: TODO

et-clamor-meus:
  from: do:missa/Ordo/Prayers:Vidi aquam
  checksum: jyspaspp
  rows:
    et-clamor:
      en: TODO
      es: TODO
      pt: TODO

exaudi-nos-domine:
  from: do:missa/Ordo/Prayers:Vidi aquam
  checksum: flwpefdq
  rows:
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO
    qui-custodiat:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      ends: nostrum
      en: TODO
      es: TODO
      pt: TODO
