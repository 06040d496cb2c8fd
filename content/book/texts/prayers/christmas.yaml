omnipotens-sempiterne-deus-beneplacito:
  from: do:missa/Tempora/Nat1-0:Oratio
  checksum: fvdmyymi
  conclusion: qui-tecum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-perennitatis:
  from: do:missa/Tempora/Nat1-0:Secreta
  checksum: wwchovkt
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-oculis:
      en: TODO
      es: TODO
      pt: TODO

per-huius-domine:
  from: do:missa/Tempora/Nat1-0:Postcommunio
  checksum: suaunorh
  conclusion: per-dominum
  rows:
    per-huius:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-iugo:
  from: do:missa/Tempora/Nat30:Oratio
  checksum: yfxvaiwj
  conclusion: per-eundem
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-nos:
      en: TODO
      es: TODO
      pt: TODO
    quos-sub:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-unigenitum:
  from: do:missa/Tempora/Nat2-0:Oratio
  checksum: qosabjuj
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

benedictio-tua-clementissime:
  from: do:missa/Tempora/Nat2-0:Secreta
  checksum: epelyzjb
  conclusion: per-eundem
  rows:
    benedictio-tua:
      en: TODO
      es: TODO
      pt: TODO
    quod-ad:
      en: TODO
      es: TODO
      pt: TODO
    ut-maiestati:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-aeterne-deus:
  from: do:missa/Tempora/Nat2-0:Postcommunio
  checksum: vsvbwdzt
  conclusion: per-eundem
  rows:
    omnipotens-aeterne:
      en: TODO
      es: TODO
      pt: TODO
    et-sacrificium:
      en: TODO
      es: TODO
      pt: TODO
    ut-gratia:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-instrui:
  from: do:missa/Tempora/Epi1-0:Oratio
  checksum: sbathcth
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-consortium:
      en: TODO
      es: TODO
      pt: TODO

placationis-hostiam-offerimus:
  from: do:missa/Tempora/Epi1-0:Secreta
  checksum: blstgflx
  conclusion: per-eundem
  rows:
    placationis-hostiam:
      en: TODO
      es: TODO
      pt: TODO

quos-caelestibus-reficis:
  from: do:missa/Tempora/Epi1-0:Postcommunio
  checksum: xteathsh
  conclusion: qui-vivis
  rows:
    quos-caelestibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO
    per-te:
      en: TODO
      es: TODO
      pt: TODO

vota-quaesumus-domine:
  from: do:missa/Tempora/Epi1-0a:Oratio
  checksum: mznpprld
  conclusion: per-dominum
  rows:
    vota-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

oblatum-tibi-domine:
  from: do:missa/Tempora/Epi1-0a:Secreta
  checksum: wrfzqitk
  conclusion: per-dominum
  rows:
    oblatum-tibi:
      en: TODO
      es: TODO
      pt: TODO

supplices-te-rogamus-placitis:
  from: do:missa/Tempora/Epi1-0a:Postcommunio
  checksum: jzuucvsb
  conclusion: per-dominum
  rows:
    supplices-te:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-supplicationes:
  from: do:missa/Tempora/Epi2-0:Oratio
  checksum: kavxvyvo
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    supplicationes-populi:
      en: TODO
      es: TODO
      pt: TODO
    et-pacem:
      en: TODO
      es: TODO
      pt: TODO

oblata-domine-munera:
  from: do:missa/Tempora/Epi2-0:Secreta
  checksum: cbthouho
  conclusion: per-dominum
  rows:
    oblata-domine:
      en: TODO
      es: TODO
      pt: TODO

augeatur-in-nobis:
  from: do:missa/Tempora/Epi2-0:Postcommunio
  checksum: cyfcgwvi
  conclusion: per-dominum
  rows:
    augeatur-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-divinis:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-protegendum:
  from: do:missa/Tempora/Epi3-0:Oratio
  checksum: wpwdmpfg
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    atque-ad:
      en: TODO
      es: TODO
      pt: TODO

haec-hostia-domine-emundet:
  from: do:missa/Tempora/Epi3-0:Secreta
  checksum: crftaann
  conclusion: per-dominum
  rows:
    haec-hostia:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

quos-tantis-domine:
  from: do:missa/Tempora/Epi3-0:Postcommunio
  checksum: orphiwuh
  conclusion: per-dominum
  rows:
    quos-tantis:
      en: TODO
      es: TODO
      pt: TODO
    ut-effectibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-in-tantis:
  from: do:missa/Tempora/Epi4-0:Oratio
  checksum: nqamfhzm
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
    ut-ea:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-fragilitatem:
  from: do:missa/Tempora/Epi4-0:Secreta
  checksum: vlhefjhx
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-huius:
      en: TODO
      es: TODO
      pt: TODO

munera-tua-nos-deus:
  from: do:missa/Tempora/Epi4-0:Postcommunio
  checksum: sanefkft
  conclusion: per-dominum
  rows:
    munera-tua:
      en: TODO
      es: TODO
      pt: TODO
    et-caelestibus:
      en: TODO
      es: TODO
      pt: TODO

familiam-tuam-quaesumus-innititur:
  from: do:missa/Tempora/Epi5-0:Oratio
  checksum: hyrkqmei
  conclusion: per-dominum
  rows:
    familiam-tuam:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-absolvas:
  from: do:missa/Tempora/Epi5-0:Secreta
  checksum: tvvsytri
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-accepimus:
  from: do:missa/Tempora/Epi5-0:Postcommunio
  checksum: knmaaxts
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-rationabilia:
  from: do:missa/Tempora/Epi6-0:Oratio
  checksum: gwntepxt
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-semper:
      en: TODO
      es: TODO
      pt: TODO

haec-nos-oblatio:
  from: do:missa/Tempora/Epi6-0:Secreta
  checksum: ahvayfhw
  conclusion: per-dominum
  rows:
    haec-nos:
      en: TODO
      es: TODO
      pt: TODO

caelestibus-domine-pasti:
  from: do:missa/Tempora/Epi6-0:Postcommunio
  checksum: jxkaenml
  conclusion: per-dominum
  rows:
    caelestibus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-semper:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-redemptionis:
  from: do:missa/Sancti/12-24:Oratio
  checksum: uewqfjpz
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-unigenitum:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-adoranda:
  from: do:missa/Sancti/12-24:Secreta
  checksum: ewurswbz
  conclusion: qui-tecum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-recensita:
  from: do:missa/Sancti/12-24:Postcommunio
  checksum: hjypqlcl
  conclusion: per-eundem
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    unigeniti-filii:
      en: TODO
      es: TODO
      pt: TODO
    cuius-caelesti:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-hanc:
  from: do:missa/Sancti/12-25m1:Oratio
  checksum: bgxfyuhe
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

accepta-tibi-sit-domine-hodiernae:
  from: do:missa/Sancti/12-25m1:Secreta
  checksum: geofgoqm
  conclusion: qui-tecum
  rows:
    accepta-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-tua:
      en: TODO
      es: TODO
      pt: TODO
    in-illius:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-conversationibus:
  from: do:missa/Sancti/12-25m1:Postcommunio
  checksum: mwsfgzmk
  conclusion: qui-tecum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    dignis-conversationibus:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-perfundimur:
  from: do:missa/Sancti/12-25m2:Oratio
  checksum: zsedxurm
  conclusion: per-eundem
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    hoc-in:
      en: TODO
      es: TODO
      pt: TODO

munera-nostra-quaesumus:
  from: do:missa/Sancti/12-25m2:Secreta
  checksum: wcznrrwp
  conclusion: per-eundem
  rows:
    munera-nostra:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO

huius-nos-domine-instauret:
  from: do:missa/Sancti/12-25m2:Postcommunio
  checksum: tgvljsah
  conclusion: per-eundem
  rows:
    huius-nos:
      en: TODO
      es: TODO
      pt: TODO
    cuius-nativitas:
      en: TODO
      es: TODO
      pt: TODO

oblata-domine-munera-nosque:
  from: do:missa/Sancti/12-25m3:Secreta
  checksum: mxlsljio
  conclusion: per-eundem
  rows:
    oblata-domine:
      en: TODO
      es: TODO
      pt: TODO
    nosque-a:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-generationis:
  from: do:missa/Sancti/12-25m3:Postcommunio
  checksum: zyscdlrq
  conclusion: qui-tecum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-natus:
      en: TODO
      es: TODO
      pt: TODO
    ita-et:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-salutis:
  from: do:missa/Sancti/01-01:Oratio
  checksum: sufmxffv
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: 'O God, who through the fruitful virginity of blessed Mary didst bestow on mankind the rewards of eternal salvation:'
      es: 'Oh Dios, que por la fecunda virginidad de la bienaventurada María otorgaste al género humano los premios de la salvación eterna:'
      pt: 'Ó Deus, que pela fecunda virgindade da bem-aventurada Maria destes ao gênero humano os prêmios da salvação eterna:'
    tribue-quaesumus:
      en: grant, we beseech Thee, that we may feel on our behalf the intercession of her
      es: concédenos, te rogamos, sentir que intercede por nosotros aquella
      pt: concedei, nós Vos pedimos, que sintamos interceder por nós aquela
    per-quam:
      en: through whom we were made worthy to receive the Author of life, our Lord Jesus Christ, Thy Son.
      es: por quien merecimos recibir al autor de la vida, nuestro Señor Jesucristo, tu Hijo.
      pt: por quem merecemos receber o autor da vida, nosso Senhor Jesus Cristo, vosso Filho.

deus-qui-hodierna-contemplandam:
  from: do:missa/Sancti/01-06:Oratio
  checksum: oqyshujl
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

ecclesiae-tuae-quaesumus-intuere:
  from: do:missa/Sancti/01-06:Secreta
  checksum: ripajuvj
  conclusion: qui-tecum
  rows:
    ecclesiae-tuae:
      en: TODO
      es: TODO
      pt: TODO
    quibus-non:
      en: TODO
      es: TODO
      pt: TODO
    sed-quod:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-purificatae:
  from: do:missa/Sancti/01-06:Postcommunio
  checksum: qryrfihx
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-anastasiae:
  from: do:missa/Sancti/12-25m2:Commemoratio Oratio
  checksum: nanrpxvw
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
    eius-apud:
      en: TODO
      es: TODO
      pt: TODO

accipe-quaesumus-domine-anastasiae:
  from: do:missa/Sancti/12-25m2:Commemoratio Secreta
  checksum: lkioplld
  conclusion: per-dominum
  rows:
    accipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-beatae:
      en: TODO
      es: TODO
      pt: TODO
