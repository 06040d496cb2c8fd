deus-cuius-unigenitus-reformari:
  from: do:missa/Sancti/01-13:Oratio
  checksum: qygxlesc
  conclusion: qui-tecum
  rows:
    deus-cuius:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-apparitione:
  from: do:missa/Sancti/01-13:Secreta
  checksum: dvkhrhvn
  conclusion: qui-tecum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO

caelesti-lumine-quaesumus:
  from: do:missa/Sancti/01-13:Postcommunio
  checksum: gedfzorv
  conclusion: per-dominum
  rows:
    caelesti-lumine:
      en: TODO
      es: TODO
      pt: TODO
    ut-mysterium:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-provocent:
  from: do:missa/Sancti/01-14cc:Oratio
  checksum: nxhsvtnd
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO
    quatenus-quorum:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-felicis:
  from: do:missa/Sancti/01-14cc:Secreta
  checksum: bttflguv
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-salutaribus-felicis:
  from: do:missa/Sancti/01-14cc:Postcommunio
  checksum: kedrctcg
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

preces-populi-tui-quaesumus-marcelli:
  from: do:missa/Sancti/01-16:Oratio
  checksum: hhowmszu
  conclusion: per-dominum
  rows:
    preces-populi:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-priscae:
  from: do:missa/Sancti/01-18r:Oratio
  checksum: srilurzq
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-annua:
      en: TODO
      es: TODO
      pt: TODO

haec-hostia-quaesumus:
  from: do:missa/Sancti/01-18r:Secreta
  checksum: lnhtmqdr
  conclusion: per-dominum
  rows:
    haec-hostia:
      en: TODO
      es: TODO
      pt: TODO
    et-vincula:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-salutaribus-adiuvemur:
  from: do:missa/Sancti/01-18r:Postcommunio
  checksum: rsfwssfu
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

exaudi-domine-populum:
  from: do:missa/Sancti/01-19:Oratio
  checksum: ecthkits
  conclusion: per-dominum
  rows:
    exaudi-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO
    et-aeternae:
      en: TODO
      es: TODO
      pt: TODO

preces-domine-tuorum:
  from: do:missa/Sancti/01-19:Secreta
  checksum: kgwomeas
  conclusion: per-dominum
  rows:
    preces-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

sanctorum-tuorum-domine:
  from: do:missa/Sancti/01-19:Postcommunio
  checksum: daoiuvjz
  conclusion: per-dominum
  rows:
    sanctorum-tuorum:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-illustrandam:
  from: do:missa/Sancti/01-19o:Oratio
  checksum: holekyms
  conclusion: per-eundem
  rows:
    deus-qui:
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

infirmitatem-nostram-respice-fabiani:
  from: do:missa/Sancti/01-20:Oratio
  checksum: pkboxonp
  conclusion: per-dominum
  rows:
    infirmitatem-nostram:
      en: TODO
      es: TODO
      pt: TODO
    et-quia:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-fabiani:
  from: do:missa/Sancti/01-20:Secreta
  checksum: mfizavzd
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

refecti-participatione-muneris-fabiano:
  from: do:missa/Sancti/01-20:Postcommunio
  checksum: yfmehhar
  conclusion: per-dominum
  rows:
    refecti-participatione:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-agnetis:
  from: do:missa/Sancti/01-21:Oratio
  checksum: bvydgrna
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

hostias-domine-quas-agnete:
  from: do:missa/Sancti/01-21:Secreta
  checksum: vljqzqxj
  conclusion: per-dominum
  rows:
    hostias-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

adesto-domine-supplicationibus-anastasii:
  from: do:missa/Sancti/01-22:Oratio
  checksum: elmwrtiq
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-anastasio:
  from: do:missa/Sancti/01-22:Postcommunio
  checksum: sjtiofry
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
    per-haec:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-traduxisti:
  from: do:missa/Sancti/01-23:Oratio
  checksum: mwsfulhq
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

deus-qui-universum:
  from: do:missa/Sancti/01-25:Oratio
  checksum: sdgyjlgl
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

ecclesiam-tuam-quaesumus:
  from: do:missa/Sancti/01-27:Oratio
  checksum: fayuadnj
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
      en: TODO
      es: TODO
      pt: TODO
    quam-beati:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-in-tuae:
  from: do:missa/Sancti/01-28:Oratio
  checksum: nwdmxsrb
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ipsius-nobis:
      en: TODO
      es: TODO
      pt: TODO
    a-peccati:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-annua-agnetis:
  from: do:missa/Sancti/01-28t:Oratio
  checksum: rrhqyira
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-quam:
      en: TODO
      es: TODO
      pt: TODO

super-has-quaesumus:
  from: do:missa/Sancti/01-28t:Secreta
  checksum: dvsxihuy
  conclusion: per-dominum
  rows:
    super-has:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

sumpsimus-domine-celebritatis:
  from: do:missa/Sancti/01-28t:Postcommunio
  checksum: xmeveiku
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-animarum-perfusi:
  from: do:missa/Sancti/01-29:Oratio
  checksum: vwzdokmh
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-caritatis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-sanctum-adolescentium:
  from: do:missa/Sancti/01-31:Oratio
  checksum: sxkomxle
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ac-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-eodem:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-oblationem:
  from: do:missa/Sancti/01-31:Secreta
  checksum: rgvyjook
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-te:
      en: TODO
      es: TODO
      pt: TODO

corporis-et-sanguinis:
  from: do:missa/Sancti/01-31:Postcommunio
  checksum: gutsrhbl
  conclusion: qui-vivis
  rows:
    corporis-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

preces-domine-tuorum-grata:
  from: do:missa/Sancti/01-19:Secreta
  reword: { gratæ sint: grata sint }
  checksum: xdddbywu
  conclusion: per-dominum
  rows:
    preces-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO
