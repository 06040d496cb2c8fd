excita-quaesumus-domine-liberante:
  from: do:missa/Tempora/Adv1-0:Oratio
  checksum: oeggcgrn
  conclusion: qui-vivis
  rows:
    excita-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-ab:
      en: TODO
      es: TODO
      pt: TODO

haec-sacra-nos-domine:
  from: do:missa/Tempora/Adv1-0:Secreta
  checksum: qvlqdnco
  conclusion: per-dominum
  rows:
    haec-sacra:
      en: TODO
      es: TODO
      pt: TODO

suscipiamus-domine-misericordiam:
  from: do:missa/Tempora/Adv1-0:Postcommunio
  checksum: eajoaihg
  conclusion: per-dominum
  rows:
    suscipiamus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-reparationis:
      en: TODO
      es: TODO
      pt: TODO

excita-domine-corda:
  from: do:missa/Tempora/Adv2-0:Oratio
  checksum: pgssbuzq
  conclusion: qui-tecum
  rows:
    excita-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

placare-quaesumus-domine:
  from: do:missa/Tempora/Adv2-0:Secreta
  checksum: jopyccuv
  conclusion: per-dominum
  rows:
    placare-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-ubi:
      en: TODO
      es: TODO
      pt: TODO

repleti-cibo-spiritualis:
  from: do:missa/Tempora/Adv2-0:Postcommunio
  checksum: dooxyico
  conclusion: per-dominum
  rows:
    repleti-cibo:
      en: TODO
      es: TODO
      pt: TODO
    ut-huius:
      en: TODO
      es: TODO
      pt: TODO

aurem-tuam-quaesumus:
  from: do:missa/Tempora/Adv3-0:Oratio
  checksum: poxlfdtc
  conclusion: qui-vivis
  rows:
    aurem-tuam:
      en: TODO
      es: TODO
      pt: TODO
    et-mentis:
      en: TODO
      es: TODO
      pt: TODO

devotionis-nostrae-tibi:
  from: do:missa/Tempora/Adv3-0:Secreta
  checksum: lgeopbva
  conclusion: per-dominum
  rows:
    devotionis-nostrae:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

imploramus-domine-clementiam:
  from: do:missa/Tempora/Adv3-0:Postcommunio
  checksum: slpzptgu
  conclusion: per-dominum
  rows:
    imploramus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-haec:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-largiatur:
  from: do:missa/Tempora/Adv3-3:Oratio
  checksum: ygfitccg
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-redemptionis:
      en: TODO
      es: TODO
      pt: TODO

festina-quaesumus-domine:
  from: do:missa/Tempora/Adv3-3:OratioL1
  checksum: cdzytvub
  conclusion: qui-vivis
  rows:
    festina-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-adventus:
      en: TODO
      es: TODO
      pt: TODO

accepta-tibi-sint-expiando:
  from: do:missa/Tempora/Adv3-3:Secreta
  checksum: ftzrmhep
  conclusion: per-dominum
  rows:
    accepta-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

salutaris-tui-domine-gustu:
  from: do:missa/Tempora/Adv3-3:Postcommunio
  checksum: nxwwefbh
  conclusion: per-dominum
  rows:
    salutaris-tui:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

excita-quaesumus-domine-liberentur:
  from: do:missa/Tempora/Adv3-5:Oratio
  checksum: lhgwnxdo
  conclusion: qui-vivis
  rows:
    excita-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-hi:
      en: TODO
      es: TODO
      pt: TODO

muneribus-nostris-quaesumus:
  from: do:missa/Tempora/Adv3-5:Secreta
  checksum: cfwceyuk
  conclusion: per-dominum
  rows:
    muneribus-nostris:
      en: TODO
      es: TODO
      pt: TODO
    et-caelestibus:
      en: TODO
      es: TODO
      pt: TODO

tui-nos-domine:
  from: do:missa/Tempora/Adv3-5:Postcommunio
  checksum: njadcuas
  conclusion: per-dominum
  rows:
    tui-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-a:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-conspicis-pravitate:
  from: do:missa/Tempora/Adv3-6:Oratio
  checksum: magbshxi
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-ex:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-deprimimur:
  from: do:missa/Tempora/Adv3-6:OratioL1
  checksum: wzallbvm
  conclusion: qui-tecum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    exspectata-unigeniti:
      en: TODO
      es: TODO
      pt: TODO

indignos-nos-quaesumus:
  from: do:missa/Tempora/Adv3-6:OratioL2
  checksum: zuwqslgp
  conclusion: qui-tecum
  rows:
    indignos-nos:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-concedat:
  from: do:missa/Tempora/Adv3-6:OratioL3
  checksum: bzmfjlkr
  conclusion: per-eundem
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-filii:
      en: TODO
      es: TODO
      pt: TODO

preces-populi-tui-quaesumus-consolemur:
  from: do:missa/Tempora/Adv3-6:OratioL4
  checksum: jravutbv
  conclusion: qui-vivis
  rows:
    preces-populi:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

sacrificiis-praesentibus-quaesumus-devotioni:
  from: do:missa/Tempora/Adv3-6:Secreta
  checksum: safzuxsk
  conclusion: per-dominum
  rows:
    sacrificiis-praesentibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-deus-munimine:
  from: do:missa/Tempora/Adv3-6:Postcommunio
  checksum: niyreqbm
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

excita-quaesumus-domine-praepediunt:
  from: do:missa/Tempora/Adv4-0:Oratio
  checksum: izkfywkj
  conclusion: qui-vivis
  rows:
    excita-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-magna:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

sumptis-muneribus-quaesumus:
  from: do:missa/Tempora/Adv4-0:Postcommunio
  checksum: htrarwnt
  conclusion: per-dominum
  rows:
    sumptis-muneribus:
      en: TODO
      es: TODO
      pt: TODO
    ut-cum:
      en: TODO
      es: TODO
      pt: TODO
