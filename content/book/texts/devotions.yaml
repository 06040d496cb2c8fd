gratiam-tuam-quaesumus-incarnationem:
  from: do:horas/Psalterium/Mariaant:Advent
  checksum: ksxqtbnz
  rows:
    gratiam-tuam:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    per-passionem:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-salutis-ipsam:
  from: do:horas/Psalterium/Mariaant:Nativiti
  checksum: sjeyrqzg
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-ipsam:
      en: TODO
      es: TODO
      pt: TODO
    per-quam:
      en: TODO
      es: TODO
      pt: TODO

concede-misericors-deus:
  from: do:horas/Psalterium/Mariaant:Quadragesimae
  checksum: cknpxigv
  rows:
    concede-misericors:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    intercessionis-eius:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

regina-caeli-laetare-meruisti:
  from: do:horas/Psalterium/Mariaant:Paschalis
  checksum: ghkornzi
  rows:
    regina-caeli:
      en: TODO
      es: TODO
      pt: TODO
    quia-quem:
      en: TODO
      es: TODO
      pt: TODO
    resurrexit-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ora-pro:
      en: TODO
      es: TODO
      pt: TODO

gaude-et-laetare:
  from: do:horas/Psalterium/Mariaant:Paschalis
  checksum: fdncewkg
  rows:
    gaude-et:
      en: TODO
      es: TODO
      pt: TODO
    quia-surrexit:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-resurrectionem:
  from: do:horas/Psalterium/Mariaant:Paschalis
  checksum: qinfxwuj
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-instantibus:
  from: do:horas/Psalterium/Mariaant:Postpentecost
  checksum: fgvgybxi
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-dignum:
      en: TODO
      es: TODO
      pt: TODO
    da-ut:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO
