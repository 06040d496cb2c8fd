quem-perdito-hominum:
  from: do:missa/Ordo/Prefationes:Adv_
  checksum: lcfttnet
  rows:
    quem-perdito:
      en: TODO
      es: TODO
      pt: TODO
    cuius-veritas:
      en: TODO
      es: TODO
      pt: TODO
    dum-ergo:
      en: TODO
      es: TODO
      pt: TODO
    in-hac:
      ends: exsultamus
      en: TODO
      es: TODO
      pt: TODO

qui-remotis-carnalium:
  from: do:missa/Ordo/Prefationes:Sacramento
  checksum: pdsnifdc
  rows:
    qui-remotis:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO
    in-hoc:
      en: TODO
      es: TODO
      pt: TODO
    idipsum-quod:
      en: TODO
      es: TODO
      pt: TODO
    et-nos:
      en: TODO
      es: TODO
      pt: TODO
    in-quo:
      ends: datur
      en: TODO
      es: TODO
      pt: TODO

qui-glorificaris-in-concilio:
  from: do:missa/Ordo/Prefationes:Sanctis
  checksum: ahxiuagt
  rows:
    qui-glorificaris:
      en: TODO
      es: TODO
      pt: TODO
    qui-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-tantam:
      en: TODO
      es: TODO
      pt: TODO
    et-cum:
      en: TODO
      es: TODO
      pt: TODO
    per-iesum:
      en: TODO
      es: TODO
      pt: TODO
    per-quem:
      ends: concelebrant
      en: TODO
      es: TODO
      pt: TODO

qui-hanc-orationis-domum:
  from: do:missa/Ordo/Prefationes:Dedicatio
  checksum: owoewrfe
  rows:
    qui-hanc:
      en: TODO
      es: TODO
      pt: TODO
    et-ecclesiam:
      en: TODO
      es: TODO
      pt: TODO
    haec-est:
      en: TODO
      es: TODO
      pt: TODO
    templum-habitationis:
      en: TODO
      es: TODO
      pt: TODO
    haec-est-arca:
      en: TODO
      es: TODO
      pt: TODO
    haec-est-dilecta:
      en: TODO
      es: TODO
      pt: TODO
    cuius-in:
      en: TODO
      es: TODO
      pt: TODO
    haec-fideliter:
      ends: triumphat
      en: TODO
      es: TODO
      pt: TODO
