haec-nos-communio-genetrice:
  from: do:missa/Commune/C10b:Postcommunio
  checksum: xvxcycbs
  conclusion: per-eundem
  rows:
    haec-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

tua-domine-propitiatione:
  from: do:missa/Commune/C11:Secreta
  checksum: zsonwqvm
  conclusion: per-dominum
  rows:
    tua-domine:
      en: TODO
      es: TODO
      pt: TODO
    ad-perpetuam:
      en: TODO
      es: TODO
      pt: TODO

concede-nos-famulos:
  from: do:missa/Commune/C11:Oratio
  checksum: ztixupnl
  conclusion: per-dominum
  rows:
    concede-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-gloriosa:
      en: TODO
      es: TODO
      pt: TODO

sumptis-domine-salutis:
  from: do:missa/Commune/C11:Postcommunio
  checksum: wrmvrulu
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: TODO
      es: TODO
      pt: TODO
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    in-cuius:
      en: TODO
      es: TODO
      pt: TODO

in-mentibus-nostris:
  from: do:missa/Commune/C10a:Secreta
  checksum: hdyapngr
  conclusion: per-eundem
  rows:
    in-mentibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    per-eius:
      en: TODO
      es: TODO
      pt: TODO

beatae-et-gloriosae:
  from: do:horas/Commune/C12:Oratio Completorium
  checksum: xjwdvpey
  conclusion: per-dominum
  rows:
    beatae-et:
      en: TODO
      es: TODO
      pt: TODO

famulorum-tuorum-quaesumus:
  from: do:horas/Commune/C12:Oratio Nona
  checksum: xqlnxuhy
  conclusion: qui-tecum
  rows:
    famulorum-tuorum:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    genetricis-filii:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-virginalem-commemorationi:
  from: do:horas/Commune/C12:Oratio Prima
  checksum: exzxgsdl
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-sua:
      en: TODO
      es: TODO
      pt: TODO

concede-misericors-deus-resurgamus:
  from: do:horas/Commune/C12:Oratio Sexta
  checksum: lmezyfxm
  conclusion: per-eundem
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
