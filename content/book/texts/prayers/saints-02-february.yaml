deus-qui-beato-clavibus:
  from: do:missa/Sancti/02-22:Oratio Petri
  checksum: iefodfbz
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercessionis:
      en: TODO
      es: TODO
      pt: TODO

ecclesiae-tuae-quaesumus-prosit:
  from: do:missa/Sancti/02-22:Secreta Petri
  checksum: efavjogt
  conclusion: per-dominum
  rows:
    ecclesiae-tuae:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

laetificet-nos-domine:
  from: do:missa/Sancti/02-22:Postcommunio Petri
  checksum: vzoovmeu
  conclusion: per-dominum
  rows:
    laetificet-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    sic-per:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-multitudinem-praedicatione:
  from: do:missa/Sancti/02-22:Oratio Pauli
  checksum: tgajncxd
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

apostoli-tui-pauli:
  from: do:missa/Sancti/02-22:Secreta Pauli
  checksum: koyspusa
  conclusion: per-dominum
  rows:
    apostoli-tui:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

sanctificati-domine-salutari-gubernari:
  from: do:missa/Sancti/02-22:Postcommunio Pauli
  checksum: mpyecpnu
  conclusion: per-dominum
  rows:
    sanctificati-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-nobis:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-praesentatus:
  from: do:missa/Sancti/02-02:Oratio
  checksum: cgoscjhc
  conclusion: per-eundem
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-nos:
      en: TODO
      es: TODO
      pt: TODO

exaudi-domine-preces-impende:
  from: do:missa/Sancti/02-02:Secreta
  checksum: fkeenrlt
  conclusion: per-dominum
  rows:
    exaudi-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-ut:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-deus-reparationis:
  from: do:missa/Sancti/02-02:Postcommunio
  checksum: ufhzsbot
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-sacrosancta:
      en: TODO
      es: TODO
      pt: TODO
    et-praesens:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-in-ecclesia:
  from: do:missa/Sancti/02-04:Oratio
  checksum: fdgnacbd
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-populo:
      en: TODO
      es: TODO
      pt: TODO
    ut-assequatur:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-titum:
  from: do:missa/Sancti/02-06:Oratio
  checksum: ffornktz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-meritis:
      en: TODO
      es: TODO
      pt: TODO
    ut-iuste:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-sanctum:
  from: do:missa/Sancti/02-08:Oratio
  checksum: ubpbgmdn
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-maternitatis:
  from: do:missa/Sancti/02-09:Oratio
  checksum: zuixnabz
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

munera-nostra-omnipotens:
  from: do:missa/Sancti/02-09:Secreta
  checksum: vilfypiv
  conclusion: qui-tecum
  rows:
    munera-nostra:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO
    ut-unigenitum:
      en: TODO
      es: TODO
      pt: TODO
    in-cordibus:
      en: TODO
      es: TODO
      pt: TODO

divinis-domine-refecti:
  from: do:missa/Sancti/02-09:Postcommunio
  checksum: bjbxcnoq
  conclusion: qui-tecum
  rows:
    divinis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-exemplis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-animam:
  from: do:missa/Sancti/02-10:Oratio
  checksum: rhkuwnsp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-immaculatam:
  from: do:missa/Sancti/02-11:Oratio
  checksum: loshwrit
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    supplices-a:
      en: TODO
      es: TODO
      pt: TODO
    ut-eiusdem:
      en: TODO
      es: TODO
      pt: TODO

hostia-laudis-quam:
  from: do:missa/Sancti/02-11:Secreta
  checksum: ymjloapj
  conclusion: per-dominum
  rows:
    hostia-laudis:
      en: TODO
      es: TODO
      pt: TODO
    et-nobis:
      en: TODO
      es: TODO
      pt: TODO

quos-caelesti-domine-sublevet:
  from: do:missa/Sancti/02-11:Postcommunio
  checksum: vndtazzr
  conclusion: qui-vivis
  rows:
    quos-caelesti:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-recolendam:
  from: do:missa/Sancti/02-12:Oratio
  checksum: qraygfad
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    per-septem:
      en: TODO
      es: TODO
      pt: TODO
    ita-nos:
      en: TODO
      es: TODO
      pt: TODO

accipe-quaesumus-domine-inflammemur:
  from: do:missa/Sancti/02-12:Secreta
  checksum: ggzvsygk
  conclusion: per-eundem
  rows:
    accipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

caelestibus-refecti-mysteriis:
  from: do:missa/Sancti/02-12:Postcommunio
  checksum: tqcmqzmb
  conclusion: per-eundem
  rows:
    caelestibus-refecti:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO
    iuxta-crucem:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-valentini:
  from: do:missa/Sancti/02-14:Oratio
  checksum: vllwhxxf
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

suscipe-quaesumus-domine-valentini:
  from: do:missa/Sancti/02-14:Secreta
  checksum: showekvv
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-beati:
      en: TODO
      es: TODO
      pt: TODO

sit-nobis-domine-valentino:
  from: do:missa/Sancti/02-14:Postcommunio
  checksum: cxldvidk
  conclusion: per-dominum
  rows:
    sit-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

concede-nos-quaesumus:
  from: do:missa/Sancti/02-23r:Oratio
  checksum: fqdpggpm
  conclusion: per-dominum
  rows:
    concede-nos:
      en: TODO
      es: TODO
      pt: TODO
    beati-petri:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-collegio:
  from: do:missa/Sancti/02-24:Oratio
  checksum: bpsnikjp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-matthiae:
  from: do:missa/Sancti/02-24:Secreta
  checksum: pmdrdrph
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    per-quam:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-matthia:
  from: do:missa/Sancti/02-24:Postcommunio
  checksum: tbwwcaiq
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-miraculorum:
  from: do:missa/Sancti/02-27:Oratio
  checksum: rzgrneuu
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ac-per:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ita-genetricis:
      en: TODO
      es: TODO
      pt: TODO

salutarem-hostiam-in-memoriam:
  from: do:missa/Sancti/02-27:Secreta
  checksum: yccdspnv
  conclusion: qui-vivis
  rows:
    salutarem-hostiam:
      en: TODO
      es: TODO
      pt: TODO
    ac-meritis:
      en: TODO
      es: TODO
      pt: TODO

quas-tibi-domine:
  from: do:missa/Sancti/02-27:Postcommunio
  checksum: enndzcms
  conclusion: qui-vivis
  rows:
    quas-tibi:
      en: TODO
      es: TODO
      pt: TODO
    suscipe-propitius:
      en: TODO
      es: TODO
      pt: TODO
    ex-qua:
      en: TODO
      es: TODO
      pt: TODO

auxilientur-nobis-domine-agatha:
  from: do:missa/Commune/C6:Postcommunio
  reword: { fáciant protectióne gaudére: protectióne confírment }
  checksum: hkcbexwr
  conclusion: per-dominum
  rows:
    auxilientur-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO
