ego-coniungo-vos:
  from: tf:ritual/matrimonio:1
  checksum: dgueopiw
  rows:
    ego-coniungo:
      en: TODO
      es: TODO
      pt: TODO

benedic-domine-anulum:
  from: tf:ritual/matrimonio:2
  checksum: jeaeuzaw
  rows:
    benedic-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO
    in-pace:
      ends: vivat
      en: TODO
      es: TODO
      pt: TODO

confirma-hoc-deus-sancto:
  from: tf:ritual/matrimonio:3
  checksum: oxfjvhse
  rows:
    confirma-hoc:
      en: TODO
      es: TODO
      pt: TODO
    a-templo:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

esto-eis-domine-turris:
  from: tf:ritual/matrimonio:3
  checksum: qrivnulk
  rows:
    esto-eis:
      en: TODO
      es: TODO
      pt: TODO
    a-facie:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

respice-quaesumus-domine-institutis:
  from: tf:ritual/matrimonio:3
  checksum: vicnpxkj
  rows:
    respice-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-institutis:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      ends: serventur
      en: TODO
      es: TODO
      pt: TODO

propitiare-domine-supplicationibus-institutis:
  from: tf:ritual/matrimonio:13
  checksum: tqigrffl
  rows:
    propitiare-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-institutis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      ends: servetur
      en: TODO
      es: TODO
      pt: TODO

deus-qui-potestate:
  from: tf:ritual/matrimonio:14
  checksum: dasvawsm
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    qui-dispositis:
      en: TODO
      es: TODO
      pt: TODO
    ut-femineo:
      en: TODO
      es: TODO
      pt: TODO
    deus-qui-tam:
      en: TODO
      es: TODO
      pt: TODO
    deus-per:
      en: TODO
      es: TODO
      pt: TODO
    quae-sola:
      en: TODO
      es: TODO
      pt: TODO
    respice-propitius:
      en: TODO
      es: TODO
      pt: TODO
    sit-in:
      en: TODO
      es: TODO
      pt: TODO
    sit-amabilis:
      en: TODO
      es: TODO
      pt: TODO
    nihil-in:
      en: TODO
      es: TODO
      pt: TODO
    uni-thoro:
      en: TODO
      es: TODO
      pt: TODO
    sit-verecundia:
      en: TODO
      es: TODO
      pt: TODO
    sit-fecunda:
      en: TODO
      es: TODO
      pt: TODO
    et-videant:
      ends: senectutem
      en: TODO
      es: TODO
      pt: TODO

deus-abraham-deus-isaac:
  from: tf:ritual/matrimonio:17
  checksum: esjlyvag
  rows:
    deus-abraham:
      en: TODO
      es: TODO
      pt: TODO
    ut-videatis:
      en: TODO
      es: TODO
      pt: TODO
    adiuvante-domino:
      en: TODO
      es: TODO
      pt: TODO
