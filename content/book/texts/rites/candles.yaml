domine-sancte-pater:
  from: do:missa/Sancti/02-02:Prelude
  checksum: btclqfth
  rows:
    domine-sancte:
      en: TODO
      es: TODO
      pt: TODO
    et-iussu:
      en: TODO
      es: TODO
      pt: TODO
    et-qui:
      en: TODO
      es: TODO
      pt: TODO
    te-humiliter:
      en: TODO
      es: TODO
      pt: TODO
    per-invocationem:
      en: TODO
      es: TODO
      pt: TODO
    et-per-preces:
      en: TODO
      es: TODO
      pt: TODO
    et-huius:
      en: TODO
      es: TODO
      pt: TODO
    exaudias-voces:
      en: TODO
      es: TODO
      pt: TODO
    et-propitius:
      ends: tui
      en: TODO
      es: TODO
      pt: TODO

qui-tecum-vivit:
  from: do:horas/Psalterium/Common/Prayers:Qui tecum in
  checksum: simppntx
  rows:
    qui-tecum:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-ulnis:
  from: do:missa/Sancti/02-02:Prelude
  checksum: hxlygnjh
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    tuam-supplices:
      en: TODO
      es: TODO
      pt: TODO
    ut-has:
      en: TODO
      es: TODO
      pt: TODO
    gestare-cupimus:
      en: TODO
      es: TODO
      pt: TODO
    quatenus-eas:
      en: TODO
      es: TODO
      pt: TODO
    et-sancto:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-illuminas:
  from: do:missa/Sancti/02-02:Prelude
  checksum: vdotkuel
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    effunde-bene:
      en: TODO
      es: TODO
      pt: TODO
    et-concede:
      en: TODO
      es: TODO
      pt: TODO
    ita-corda:
      en: TODO
      es: TODO
      pt: TODO
    ut-purgato:
      en: TODO
      es: TODO
      pt: TODO
    quatenus-post:
      en: TODO
      es: TODO
      pt: TODO
    per-te:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-famulum:
  from: do:missa/Sancti/02-02:Prelude
  line: 9
  checksum: nvpsitsc
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    bene-dictionis:
      en: TODO
      es: TODO
      pt: TODO
    quatenus-sic:
      ends: interius
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-irradiatus:
  from: do:missa/Sancti/02-02:Prelude
  line: 11
  checksum: mctltwjf
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    in-nostrae:
      en: TODO
      es: TODO
      pt: TODO
    quem-simeon:
      en: TODO
      es: TODO
      pt: TODO
    praesta-propitius:
      en: TODO
      es: TODO
      pt: TODO
    qui-cum:
      en: TODO
      es: TODO
      pt: TODO

exaudi-quaesumus-domine:
  from: do:missa/Sancti/02-02:Prelude
  checksum: fjymfofc
  rows:
    exaudi-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-quae:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

procedamus-in-pace:
  from: do:missa/Sancti/02-02:Prelude
  checksum: zsthkqrx
  rows:
    procedamus-in:
      en: TODO
      es: TODO
      pt: TODO

in-nomine-christi:
  from: do:missa/Sancti/02-02:Prelude
  checksum: nhcdkmtm
  rows:
    in-nomine:
      en: TODO
      es: TODO
      pt: TODO

adorna-thalamum-tuum:
  from: do:missa/Sancti/02-02:Prelude
  checksum: nemouoyq
  rows:
    adorna-thalamum:
      en: TODO
      es: TODO
      pt: TODO
    subsistit-virgo:
      en: TODO
      es: TODO
      pt: TODO

responsum-accepit-simeon-facerent:
  from: do:missa/Sancti/02-02:Prelude
  checksum: ucvsdast
  rows:
    responsum-accepit:
      en: TODO
      es: TODO
      pt: TODO
    et-cum:
      en: TODO
      es: TODO
      pt: TODO
    cum-inducerent-puerum-iesum:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO

obtulerunt-pro-eo-domino-turturum:
  from: do:missa/Sancti/02-02:Prelude
  keep: pauses
  checksum: rqgqhbrs
  rows:
    obtulerunt-pro:
      en: TODO
      es: TODO
      pt: TODO

postquam-impleti-sunt:
  from: do:missa/Sancti/02-02:Prelude
  keep: pauses
  checksum: uebhugjs
  rows:
    postquam-impleti:
      en: TODO
      es: TODO
      pt: TODO

sicut-scriptum-est-in-lege:
  from: do:missa/Sancti/02-02:Prelude
  line: 35
  checksum: niqmpxbg
  rows:
    sicut-scriptum:
      en: TODO
      es: TODO
      pt: TODO
