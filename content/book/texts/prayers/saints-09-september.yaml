mysteria-tua-domine-tractemus:
  from: do:missa/Sancti/09-01cc:Secreta
  checksum: kflzgfxh
  conclusion: per-dominum
  rows:
    mysteria-tua:
      en: TODO
      es: TODO
      pt: TODO
    quibus-nobis:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-ecclesiae:
  from: do:missa/Sancti/09-02:Oratio
  checksum: tlaatrfj
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-beatum:
      en: TODO
      es: TODO
      pt: TODO

respice-quas-offerimus:
  from: do:missa/Sancti/09-02:Secreta
  checksum: cqbvtgie
  conclusion: per-eundem
  rows:
    respice-quas:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-stephani:
  from: do:missa/Sancti/09-02:Postcommunio
  checksum: xehakiop
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO
    qui-pro:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-tuendam-instauranda:
  from: do:missa/Sancti/09-03:Oratio
  checksum: vootqnnz
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-universa:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

oblationibus-nostris-quaesumus-fideli:
  from: do:missa/Sancti/09-03:Secreta
  checksum: dicovzuv
  conclusion: per-dominum
  rows:
    oblationibus-nostris:
      en: TODO
      es: TODO
      pt: TODO
    ut-haec:
      en: TODO
      es: TODO
      pt: TODO

mensae-caelestis-virtute:
  from: do:missa/Sancti/09-03:Postcommunio
  checksum: juffobjc
  conclusion: per-dominum
  rows:
    mensae-caelestis:
      en: TODO
      es: TODO
      pt: TODO
    ut-interveniente:
      en: TODO
      es: TODO
      pt: TODO
    fortes-efficiamur:
      en: TODO
      es: TODO
      pt: TODO

famulis-tuis-quaesumus-impertire:
  from: do:missa/Sancti/09-08:Oratio
  checksum: zgcnpiry
  conclusion: per-dominum
  rows:
    famulis-tuis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quibus:
      en: TODO
      es: TODO
      pt: TODO
    nativitatis-eius:
      en: TODO
      es: TODO
      pt: TODO

unigeniti-tui-domine-succurrat:
  from: do:missa/Sancti/09-08:Secreta
  checksum: ldotzlqc
  conclusion: qui-tecum
  rows:
    unigeniti-tui:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    in-nativitatis:
      en: TODO
      es: TODO
      pt: TODO

sanctus-tuus-domine:
  from: do:missa/Sancti/09-09:Oratio
  checksum: cjwqouta
  conclusion: per-dominum
  rows:
    sanctus-tuus:
      en: TODO
      es: TODO
      pt: TODO
    et-pia:
      en: TODO
      es: TODO
      pt: TODO

grata-tibi-sit-domine:
  from: do:missa/Sancti/09-09:Secreta
  checksum: rvyqenjh
  conclusion: per-dominum
  rows:
    grata-tibi:
      en: TODO
      es: TODO
      pt: TODO
    pro-qua:
      en: TODO
      es: TODO
      pt: TODO

familiam-tuam-deus:
  from: do:missa/Sancti/09-09:Postcommunio
  checksum: ispberxz
  conclusion: qui-tecum
  rows:
    familiam-tuam:
      en: TODO
      es: TODO
      pt: TODO
    quae-in:
      en: TODO
      es: TODO
      pt: TODO

beatorum-martyrum-tuorum:
  from: do:missa/Sancti/09-11:Oratio
  checksum: odmgjvdq
  conclusion: per-dominum
  rows:
    beatorum-martyrum:
      en: TODO
      es: TODO
      pt: TODO
    et-pia:
      en: TODO
      es: TODO
      pt: TODO

pro-sanctorum-martyrum:
  from: do:missa/Sancti/09-11:Secreta
  checksum: fyfifjyv
  conclusion: per-dominum
  rows:
    pro-sanctorum:
      en: TODO
      es: TODO
      pt: TODO
    ut-remedium:
      en: TODO
      es: TODO
      pt: TODO

ut-percepta-nos-domine:
  from: do:missa/Sancti/09-11:Postcommunio
  checksum: leyivujg
  conclusion: per-dominum
  rows:
    ut-percepta:
      en: TODO
      es: TODO
      pt: TODO
    beatorum-martyrum:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-laetantur:
  from: do:missa/Sancti/09-12:Oratio
  checksum: awmkuitd
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-fideles:
      en: TODO
      es: TODO
      pt: TODO
    eius-pia:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-hodierna:
  from: do:missa/Sancti/09-14:Oratio
  checksum: muoykemm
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

iesu-christi-domini:
  from: do:missa/Sancti/09-14:Secreta
  checksum: aftyhchm
  conclusion: per-eundem
  rows:
    iesu-christi:
      en: TODO
      es: TODO
      pt: TODO
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO

adesto-nobis-domine-laetari:
  from: do:missa/Sancti/09-14:Postcommunio
  checksum: vrnewmbv
  conclusion: per-dominum
  rows:
    adesto-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-quos:
      en: TODO
      es: TODO
      pt: TODO

deus-in-cuius-dulcissimam:
  from: do:missa/Sancti/09-15:Oratio
  checksum: skoeikyc
  conclusion: qui-vivis
  rows:
    deus-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

adesto-domine-populo:
  from: do:missa/Sancti/09-15cc:Oratio
  checksum: fexeabkd
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-munera-nicomedis:
  from: do:missa/Sancti/09-15cc:Secreta
  checksum: msgvxqct
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    quae-maiestati:
      en: TODO
      es: TODO
      pt: TODO

purificent-nos-domine:
  from: do:missa/Sancti/09-15cc:Postcommunio
  checksum: nhrhjpuc
  conclusion: per-dominum
  rows:
    purificent-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

praesta-domine-precibus:
  from: do:missa/Sancti/09-16cc:Oratio
  checksum: jxypepui
  conclusion: per-dominum
  rows:
    praesta-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-sanctorum:
      en: TODO
      es: TODO
      pt: TODO

vota-populi-tui-quaesumus:
  from: do:missa/Sancti/09-16cc:Secreta
  checksum: comhrjab
  conclusion: per-dominum
  rows:
    vota-populi:
      en: TODO
      es: TODO
      pt: TODO
    et-quorum:
      en: TODO
      es: TODO
      pt: TODO

exaudi-domine-preces-foveamur:
  from: do:missa/Sancti/09-16cc:Postcommunio
  checksum: adebptux
  conclusion: per-dominum
  rows:
    exaudi-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-sanctorum:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-frigescente:
  from: do:missa/Sancti/09-17:Oratio
  checksum: xoleckvf
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    in-carne:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

munera-tibi-domine-culparum:
  from: do:missa/Sancti/09-17:Secreta
  checksum: tqzgklie
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-mira:
  from: do:missa/Sancti/09-17:Postcommunio
  checksum: ewtythpe
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    devotionis-suae:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-unigenitum:
  from: do:missa/Sancti/09-18:Oratio
  checksum: dfibgpqj
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-meritis:
      en: TODO
      es: TODO
      pt: TODO

beati-apostoli-et-evangelistae:
  from: do:missa/Sancti/09-21:Oratio
  checksum: tfknxhiq
  conclusion: per-dominum
  rows:
    beati-apostoli:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

supplicationibus-beati-matthaei:
  from: do:missa/Sancti/09-21:Secreta
  checksum: xsyxgdvc
  conclusion: per-dominum
  rows:
    supplicationibus-beati:
      en: TODO
      es: TODO
      pt: TODO
    cuius-magnificis:
      en: TODO
      es: TODO
      pt: TODO

perceptis-domine-sacramentis-matthaeo:
  from: do:missa/Sancti/09-21:Postcommunio
  checksum: qcuzpaey
  conclusion: per-dominum
  rows:
    perceptis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-insignis:
  from: do:missa/Sancti/09-22:Oratio
  checksum: hwhxsbpt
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

annue-quaesumus-omnipotens:
  from: do:missa/Sancti/09-22o:Oratio
  checksum: ckkhznrh
  conclusion: per-dominum
  rows:
    annue-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sanctorum:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

respice-quaesumus-domine-mauritii:
  from: do:missa/Sancti/09-22o:Secreta
  checksum: opvlldmk
  conclusion: per-dominum
  rows:
    respice-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

caelestibus-refecti-sacramentis:
  from: do:missa/Sancti/09-22o:Postcommunio
  checksum: smhmdoli
  conclusion: per-dominum
  rows:
    caelestibus-refecti:
      en: TODO
      es: TODO
      pt: TODO
    supplices-te:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-theclae:
  from: do:missa/Sancti/09-23cc:Oratio
  checksum: modtlcpo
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

deus-qui-per-gloriosissimam:
  from: do:missa/Sancti/09-24:Oratio
  checksum: howdcxrp
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ad-liberandos:
      en: TODO
      es: TODO
      pt: TODO
    ut-quam:
      en: TODO
      es: TODO
      pt: TODO

beatorum-martyrum-cypriani:
  from: do:missa/Sancti/09-26:Oratio
  checksum: wvrlmwxj
  conclusion: per-dominum
  rows:
    beatorum-martyrum:
      en: TODO
      es: TODO
      pt: TODO
    quia-non:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-cosmae:
  from: do:missa/Sancti/09-27:Oratio
  checksum: yfsinrgq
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

sanctorum-tuorum-nobis:
  from: do:missa/Sancti/09-27:Secreta
  checksum: kmqssewo
  conclusion: per-dominum
  rows:
    sanctorum-tuorum:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

protegat-quaesumus-domine:
  from: do:missa/Sancti/09-27:Postcommunio
  checksum: kldaeush
  conclusion: per-dominum
  rows:
    protegat-quaesumus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-wenceslaum:
  from: do:missa/Sancti/09-28:Oratio
  checksum: zabtkqxu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-precibus:
      en: TODO
      es: TODO
      pt: TODO
    et-eiusdem:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ecclesiae:
  from: do:missa/Sancti/09-30:Oratio
  checksum: ceenfjaj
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

donis-caelestibus-da-nobis:
  from: do:missa/Sancti/09-30:Secreta
  checksum: uynvdrbl
  conclusion: per-dominum
  rows:
    donis-caelestibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-munera:
      en: TODO
      es: TODO
      pt: TODO

repleti-alimonia-caelesti-hieronymo:
  from: do:missa/Sancti/09-30:Postcommunio
  checksum: bkmpsosw
  conclusion: per-dominum
  rows:
    repleti-alimonia:
      en: TODO
      es: TODO
      pt: TODO
    ut-interveniente:
      en: TODO
      es: TODO
      pt: TODO
