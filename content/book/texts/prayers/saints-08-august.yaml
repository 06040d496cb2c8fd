fraterna-nos-domine:
  from: do:missa/Sancti/08-01r:Oratio
  checksum: hddmnrmh
  conclusion: per-dominum
  rows:
    fraterna-nos:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO
    et-multiplici:
      en: TODO
      es: TODO
      pt: TODO

mysteria-tua-domine:
  from: do:missa/Sancti/08-01r:Secreta
  checksum: gaywxfgo
  conclusion: per-dominum
  rows:
    mysteria-tua:
      en: TODO
      es: TODO
      pt: TODO
    quibus-et:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-proficiendo:
  from: do:missa/Sancti/08-01r:Postcommunio
  checksum: abdtmaji
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-beatum-alfonsum:
  from: do:missa/Sancti/08-02:Oratio
  checksum: dztgrqiz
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

caelesti-domine-iesu:
  from: do:missa/Sancti/08-02:Secreta
  checksum: mrzopnxv
  conclusion: qui-vivis
  rows:
    caelesti-domine:
      en: TODO
      es: TODO
      pt: TODO
    qui-beato:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-dispensatorem:
  from: do:missa/Sancti/08-02:Postcommunio
  checksum: milrmlwr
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
    ut-fideles:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ecclesiam-incrementis:
  from: do:missa/Sancti/08-04:Oratio
  checksum: gxbfqbpa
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

munera-tibi-domine-dominici:
  from: do:missa/Sancti/08-04:Secreta
  checksum: ezxxeeqj
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-meritis:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-pondere:
  from: do:missa/Sancti/08-04:Postcommunio
  checksum: cohcvqne
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-fidei:
  from: do:missa/Sancti/08-06:Oratio
  checksum: pdxjscgt
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-adoptionem:
      en: TODO
      es: TODO
      pt: TODO
    ut-ipsius:
      en: TODO
      es: TODO
      pt: TODO

oblata-quaesumus-domine:
  from: do:missa/Sancti/08-06:Secreta
  checksum: brokfscr
  conclusion: per-eundem
  rows:
    oblata-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    nosque-a:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-transfigurationis:
  from: do:missa/Sancti/08-06:Postcommunio
  checksum: ljzmltdq
  conclusion: per-eundem
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sacrosancta:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beato-caietano:
  from: do:missa/Sancti/08-07:Oratio
  checksum: nuptmjlh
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

deus-tuorum-gloria:
  from: do:missa/Sancti/08-07o:Oratio
  checksum: tinwryti
  conclusion: per-dominum
  rows:
    deus-tuorum:
      en: TODO
      es: TODO
      pt: TODO
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-domine-honoramus:
  from: do:missa/Sancti/08-07o:Secreta
  checksum: gilcddre
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    quem-ad:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-et-misericors-donato:
  from: do:missa/Sancti/08-07o:Postcommunio
  checksum: xvnklyhh
  conclusion: per-dominum
  rows:
    omnipotens-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-et-misericors-lucrari:
  from: do:missa/Sancti/08-09:Oratio
  checksum: vpuzqfvg
  conclusion: per-eundem
  rows:
    omnipotens-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

accepta-sit-in-conspectu-defertur:
  from: do:missa/Sancti/08-08:Secreta
  checksum: duwsbzbs
  conclusion: per-dominum
  rows:
    accepta-sit:
      en: TODO
      es: TODO
      pt: TODO
    et-eorum:
      en: TODO
      es: TODO
      pt: TODO

refecti-participatione-muneris-cyriaco:
  from: do:missa/Sancti/08-08:Postcommunio
  checksum: nukuqxtf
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

adesto-domine-supplicationibus-praevenimus:
  from: do:missa/Sancti/08-09t:Oratio
  checksum: vphthtqt
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-intercessione:
      en: TODO
      es: TODO
      pt: TODO
    perpetuam-nobis:
      en: TODO
      es: TODO
      pt: TODO

hostias-domine-quas-laurentio:
  from: do:missa/Sancti/08-09t:Secreta
  checksum: nsrpqqvh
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

da-quaesumus-domine-aspectu:
  from: do:missa/Sancti/08-09t:Postcommunio
  checksum: mhwzeafw
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-perpetuo:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-romano:
  from: do:missa/Sancti/08-09cc:Postcommunio
  checksum: ubwnihxa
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

da-nobis-quaesumus-incendia:
  from: do:missa/Sancti/08-10:Oratio
  checksum: apidzokt
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    vitiorum-nostrorum:
      en: TODO
      es: TODO
      pt: TODO
    qui-beato:
      en: TODO
      es: TODO
      pt: TODO

accipe-quaesumus-domine-laurentii:
  from: do:missa/Sancti/08-10:Secreta
  checksum: qgstdpki
  conclusion: per-dominum
  rows:
    accipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-beati:
      en: TODO
      es: TODO
      pt: TODO

sacro-munere-satiati-debitae:
  from: do:missa/Sancti/08-10:Postcommunio
  checksum: tcunrmus
  conclusion: per-dominum
  rows:
    sacro-munere:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

sanctorum-martyrum-tuorum-susannae:
  from: do:missa/Sancti/08-11:Oratio
  checksum: iinkcorv
  conclusion: per-dominum
  rows:
    sanctorum-martyrum:
      en: TODO
      es: TODO
      pt: TODO
    quia-non:
      en: TODO
      es: TODO
      pt: TODO
    quos-talibus:
      en: TODO
      es: TODO
      pt: TODO

adesto-domine-precibus:
  from: do:missa/Sancti/08-11:Secreta
  checksum: fljzzwma
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

sumpsimus-domine-pignus:
  from: do:missa/Sancti/08-11:Postcommunio
  checksum: ynmovtdr
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: TODO
      es: TODO
      pt: TODO
    quod-sit:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-hippolyti:
  from: do:missa/Sancti/08-13:Oratio
  checksum: tfxvbjaa
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-beatorum:
      en: TODO
      es: TODO
      pt: TODO

respice-domine-munera-testificatio:
  from: do:missa/Sancti/08-13:Secreta
  checksum: kroubfeh
  conclusion: per-dominum
  rows:
    respice-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-tuae:
      en: TODO
      es: TODO
      pt: TODO

sacramentorum-tuorum-domine:
  from: do:missa/Sancti/08-13:Postcommunio
  checksum: slhqpklw
  conclusion: per-dominum
  rows:
    sacramentorum-tuorum:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-virginalem:
  from: do:missa/Sancti/08-14:Oratio
  checksum: soszwmpx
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

munera-nostra-domine-fiducialiter:
  from: do:missa/Sancti/08-14:Secreta
  checksum: fwituffy
  conclusion: per-eundem
  rows:
    munera-nostra:
      en: TODO
      es: TODO
      pt: TODO
    quam-idcirco:
      en: TODO
      es: TODO
      pt: TODO
    ut-pro:
      en: TODO
      es: TODO
      pt: TODO

concede-misericors-deus-praevenimus:
  from: do:missa/Sancti/08-14:Postcommunio
  checksum: jsysoemi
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

omnipotens-sempiterne-deus-superna:
  from: do:missa/Sancti/08-15:Oratio
  checksum: sxoqjqbc
  conclusion: per-eundem
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO

ascendat-ad-te-domine:
  from: do:missa/Sancti/08-15:Secreta
  checksum: gamoobfp
  conclusion: per-dominum
  rows:
    ascendat-ad:
      en: TODO
      es: TODO
      pt: TODO
    et-beatissima:
      en: TODO
      es: TODO
      pt: TODO

sumptis-domine-salutaribus-assumptae:
  from: do:missa/Sancti/08-15:Postcommunio
  checksum: zaoirayc
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-meritis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-prae:
  from: do:missa/Sancti/08-16:Oratio
  checksum: uicoqlti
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

suscipe-clementissime-deus:
  from: do:missa/Sancti/08-16:Secreta
  checksum: dzqthjjy
  conclusion: per-dominum
  rows:
    suscipe-clementissime:
      en: TODO
      es: TODO
      pt: TODO
    ut-ipso:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-ioachim:
  from: do:missa/Sancti/08-16:Postcommunio
  checksum: qdqwkqgu
  conclusion: per-eundem
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
    quae-sumpsimus:
      en: TODO
      es: TODO
      pt: TODO
    domini-nostri:
      en: TODO
      es: TODO
      pt: TODO

laetetur-ecclesia-tua-deus:
  from: do:missa/Sancti/08-18r:Oratio
  checksum: joihcghg
  conclusion: per-dominum
  rows:
    laetetur-ecclesia:
      en: TODO
      es: TODO
      pt: TODO
    atque-eius:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-munera-confidimus:
  from: do:missa/Sancti/08-18r:Secreta
  checksum: usnldyhd
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    cuius-nos:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-sacrorum:
  from: do:missa/Sancti/08-19:Oratio
  checksum: hgxfdsst
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-et-misericors-ioannam:
  from: do:missa/Sancti/08-21:Oratio
  checksum: uajqlibw
  conclusion: per-dominum
  rows:
    omnipotens-et:
      en: TODO
      es: TODO
      pt: TODO
    quique-per:
      en: TODO
      es: TODO
      pt: TODO
    eius-meritis:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

illo-nos-amoris:
  from: do:missa/Sancti/08-21:Secreta
  checksum: ckkgvtkf
  conclusion: per-dominum
  rows:
    illo-nos:
      en: TODO
      es: TODO
      pt: TODO
    quo-beatae:
      en: TODO
      es: TODO
      pt: TODO

spiritum-nobis-domine-ioanna:
  from: do:missa/Sancti/08-21:Postcommunio
  checksum: jpnjflva
  conclusion: per-dominum
  rows:
    spiritum-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO
    et-te:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-immaculati:
  from: do:missa/Sancti/08-22:Oratio
  checksum: bwvhkpum
  conclusion: per-dominum-eiusdem
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-eiusdem:
      en: TODO
      es: TODO
      pt: TODO

maiestati-tuae-domine:
  from: do:missa/Sancti/08-22:Secreta
  checksum: smckwjnr
  conclusion: per-eundem
  rows:
    maiestati-tuae:
      en: TODO
      es: TODO
      pt: TODO
    ut-corda:
      en: TODO
      es: TODO
      pt: TODO

divinis-refecti-muneribus:
  from: do:missa/Sancti/08-22:Postcommunio
  checksum: bvyhikuk
  conclusion: per-dominum
  rows:
    divinis-refecti:
      en: TODO
      es: TODO
      pt: TODO
    ut-beatae:
      en: TODO
      es: TODO
      pt: TODO

auxilium-tuum-nobis-hippolyto:
  from: do:missa/Sancti/08-22cc:Oratio
  checksum: sqamdzcg
  conclusion: per-dominum
  rows:
    auxilium-tuum:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

divini-muneris-largitate-hippolyto:
  from: do:missa/Sancti/08-22cc:Postcommunio
  checksum: wpgumwsf
  conclusion: per-dominum
  rows:
    divini-muneris:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-beatum-inquirere:
  from: do:missa/Sancti/08-23:Oratio
  checksum: xhznndiq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-famulis:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-sanctamque:
  from: do:missa/Sancti/08-24:Oratio
  checksum: irysalbr
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    da-ecclesiae:
      en: TODO
      es: TODO
      pt: TODO
    et-amare:
      en: TODO
      es: TODO
      pt: TODO

beati-apostoli-tui-bartholomaei:
  from: do:missa/Sancti/08-24:Secreta
  checksum: haxgkpnn
  conclusion: per-dominum
  rows:
    beati-apostoli:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

sumptum-domine-pignus:
  from: do:missa/Sancti/08-24:Postcommunio
  checksum: alqmworl
  conclusion: per-dominum
  rows:
    sumptum-domine:
      en: TODO
      es: TODO
      pt: TODO
    interveniente-beato:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-ludovicum:
  from: do:missa/Sancti/08-25:Oratio
  checksum: rrlqwnqf
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    regis-regum:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-ludovicus:
  from: do:missa/Sancti/08-25:Secreta
  checksum: lybrcaob
  conclusion: per-eundem
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-eius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-mirificasti:
  from: do:missa/Sancti/08-25:Postcommunio
  checksum: uckrufdb
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eundem-quaesumus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-sanctum-iosephum:
  from: do:missa/Sancti/08-27:Oratio
  checksum: uvfakggq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ad-erudiendam:
      en: TODO
      es: TODO
      pt: TODO
    nos-eius:
      en: TODO
      es: TODO
      pt: TODO

altare-tuum-domine:
  from: do:missa/Sancti/08-27:Secreta
  checksum: qbsmlgpy
  conclusion: per-dominum
  rows:
    altare-tuum:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

sanctificati-domine-salutari-iosepho:
  from: do:missa/Sancti/08-27:Postcommunio
  checksum: ssljvqbg
  conclusion: per-dominum
  rows:
    sanctificati-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

adesto-supplicationibus-nostris-augustino:
  from: do:missa/Sancti/08-28:Oratio
  checksum: pjzgwpgu
  conclusion: per-dominum
  rows:
    adesto-supplicationibus:
      en: TODO
      es: TODO
      pt: TODO
    et-quibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-hermetem:
  from: do:missa/Sancti/08-28cc:Oratio
  checksum: rltmvhpp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ex-eius:
      en: TODO
      es: TODO
      pt: TODO
    pro-amore:
      en: TODO
      es: TODO
      pt: TODO

sacrificium-tibi-domine:
  from: do:missa/Sancti/08-28cc:Secreta
  checksum: fksxdaqt
  conclusion: per-dominum
  rows:
    sacrificium-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

repleti-domine-benedictione-hermete:
  from: do:missa/Sancti/08-28cc:Postcommunio
  checksum: moaszvfe
  conclusion: per-dominum
  rows:
    repleti-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

sancti-ioannis-baptistae:
  from: do:missa/Sancti/08-29:Oratio
  checksum: wztcnack
  conclusion: qui-vivis
  rows:
    sancti-ioannis:
      en: TODO
      es: TODO
      pt: TODO
    salutaris-auxilii:
      en: TODO
      es: TODO
      pt: TODO

munera-quae-tibi-obtentu:
  from: do:missa/Sancti/08-29:Secreta
  checksum: rpkbirpy
  conclusion: per-dominum
  rows:
    munera-quae:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

conferat-nobis-domine:
  from: do:missa/Sancti/08-29:Postcommunio
  checksum: tocuosrc
  conclusion: per-dominum
  rows:
    conferat-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-subsidium:
  from: do:missa/Sancti/08-29cc:Secreta
  checksum: fgormpnu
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

divini-muneris-largitate-participatione:
  from: do:missa/Sancti/08-29cc:Postcommunio
  checksum: snnhrxss
  conclusion: per-dominum
  rows:
    divini-muneris:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

bonorum-omnium-largitor:
  from: do:missa/Sancti/08-30:Oratio
  checksum: zuystbhc
  conclusion: qui-tecum
  rows:
    bonorum-omnium:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

maiestatem-tuam-domine-defendas:
  from: do:missa/Sancti/08-30o:Oratio
  checksum: kxmuhmct
  conclusion: per-dominum
  rows:
    maiestatem-tuam:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-semper:
      en: TODO
      es: TODO
      pt: TODO

hostias-domine-tuae:
  from: do:missa/Sancti/08-30o:Secreta
  checksum: wanmpxeb
  conclusion: per-dominum
  rows:
    hostias-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-quas:
      en: TODO
      es: TODO
      pt: TODO

repleti-domine-muneribus-maneamus:
  from: do:missa/Sancti/08-30o:Postcommunio
  checksum: sllyfwri
  conclusion: per-dominum
  rows:
    repleti-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-in-liberandis:
  from: do:missa/Sancti/08-31:Oratio
  checksum: vtvfetdv
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-a:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-munera-effecit:
  from: do:missa/Sancti/08-03:Secreta
  checksum: surpptho
  conclusion: per-dominum
  rows:
    suscipe-domine:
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

auxilientur-nobis-domine-confirment:
  from: do:missa/Sancti/08-03:Postcommunio
  checksum: xiothjho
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

deus-qui-nos-annua-passionis:
  from: do:missa/Commune/C3a-1:Oratio
  reword:
    gaudémus méritis: natalícia cólimus
    accendámur exémplis: virtútem quoque passiónis imitémur
  checksum: vgebwdpt
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-beati-gradiamur:
  from: do:missa/Commune/C5:Oratio
  reword: { étiam actiónes imitémur: per eius ad te exémpla gradiámur }
  checksum: uhmdfrcg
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
