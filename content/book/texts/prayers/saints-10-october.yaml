omnipotens-sempiterne-deus-disgregatae:
  from: do:missa/Sancti/10-DU:Oratio
  checksum: ohjhadig
  conclusion: qui-tecum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-cunctae:
      en: TODO
      es: TODO
      pt: TODO

hostiam-tibi-domine:
  from: do:missa/Sancti/10-DU:Secreta
  checksum: ctdtajng
  conclusion: qui-tecum
  rows:
    hostiam-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-quem:
      en: TODO
      es: TODO
      pt: TODO

immortalitatis-alimoniam-consecuti-vexillis:
  from: do:missa/Sancti/10-DU:Postcommunio
  checksum: tmrluxfr
  conclusion: qui-tecum
  rows:
    immortalitatis-alimoniam:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ineffabili:
  from: do:missa/Sancti/10-02:Oratio
  checksum: kwiipuqy
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-eorum:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-munera-perveniamus:
  from: do:missa/Sancti/10-02:Secreta
  checksum: vhiotgng
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-perpetuis:
      en: TODO
      es: TODO
      pt: TODO

sumpsimus-domine-divina:
  from: do:missa/Sancti/10-02:Postcommunio
  checksum: cpgdhuvx
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-eorum:
      en: TODO
      es: TODO
      pt: TODO

domine-qui-dixisti:
  from: do:missa/Sancti/10-03:Oratio
  checksum: oiuiyvuv
  conclusion: qui-vivis
  rows:
    domine-qui:
      en: TODO
      es: TODO
      pt: TODO
    ita-sanctae:
      en: TODO
      es: TODO
      pt: TODO

sacrificium-nostrum-tibi:
  from: do:missa/Sancti/10-03:Secreta
  checksum: kgsjnuqf
  conclusion: per-dominum
  rows:
    sacrificium-nostrum:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

illo-nos-domine:
  from: do:missa/Sancti/10-03:Postcommunio
  checksum: cijdpjig
  conclusion: per-dominum
  rows:
    illo-nos:
      en: TODO
      es: TODO
      pt: TODO
    quo-sancta:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ecclesiam-prolis:
  from: do:missa/Sancti/10-04:Oratio
  checksum: yqbwkfea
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

ecclesiam-tuam-quaesumus-amplificet:
  from: do:missa/Sancti/10-04:Postcommunio
  checksum: zjdywmva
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

sancti-brunonis-confessoris:
  from: do:missa/Sancti/10-06:Oratio
  checksum: edmcctbp
  conclusion: per-dominum
  rows:
    sancti-brunonis:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-cuius-unigenitus-comparavit:
  from: do:missa/Sancti/10-07:Oratio
  checksum: mbdqjbhj
  conclusion: per-eundem
  rows:
    deus-cuius:
      en: TODO
      es: TODO
      pt: TODO
    ut-haec:
      en: TODO
      es: TODO
      pt: TODO

fac-nos-quaesumus-aptari:
  from: do:missa/Sancti/10-07:Secreta
  checksum: xjewytoc
  conclusion: qui-tecum
  rows:
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

sanctissimae-genetricis-tuae-rosarium:
  from: do:missa/Sancti/10-07:Postcommunio
  checksum: xvqkufyk
  conclusion: qui-vivis
  rows:
    sanctissimae-genetricis:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO
    et-sacramentorum:
      en: TODO
      es: TODO
      pt: TODO

domine-deus-noster-birgittae:
  from: do:missa/Sancti/10-08:Oratio
  checksum: ymjnvori
  conclusion: per-eundem
  rows:
    domine-deus:
      en: TODO
      es: TODO
      pt: TODO
    ipsius-pia:
      en: TODO
      es: TODO
      pt: TODO
    in-revelatione:
      en: TODO
      es: TODO
      pt: TODO

sanctorum-martyrum-tuorum-prosequantur:
  from: do:missa/Sancti/10-07cc:Oratio
  checksum: ogmqkpyp
  conclusion: per-dominum
  rows:
    sanctorum-martyrum:
      en: TODO
      es: TODO
      pt: TODO
    et-tuo:
      en: TODO
      es: TODO
      pt: TODO

maiestatem-tuam-nobis:
  from: do:missa/Sancti/10-07cc:Secreta
  checksum: tsuaiimu
  conclusion: per-dominum
  rows:
    maiestatem-tuam:
      en: TODO
      es: TODO
      pt: TODO

sacramentis-domine-muniamur:
  from: do:missa/Sancti/10-07cc:Postcommunio
  checksum: qdxgdren
  conclusion: per-dominum
  rows:
    sacramentis-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-sanctorum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-excitare:
  from: do:missa/Sancti/10-09:Oratio
  checksum: xoojdhtg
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
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ita-eius:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-oblationem-offeratur:
  from: do:missa/Sancti/10-09:Secreta
  checksum: zpdhmgsu
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

pretiosi-corporis-et-sanguinis:
  from: do:missa/Sancti/10-09:Postcommunio
  checksum: invytrdb
  conclusion: qui-vivis
  rows:
    pretiosi-corporis:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-hodierna-dionysium:
  from: do:missa/Sancti/10-09t:Oratio
  checksum: wolpqkbp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    quique-illi:
      en: TODO
      es: TODO
      pt: TODO
    eorum-imitatione:
      en: TODO
      es: TODO
      pt: TODO

oblata-tibi-domine:
  from: do:missa/Sancti/10-09t:Secreta
  checksum: clcoemlo
  conclusion: per-dominum
  rows:
    oblata-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-eorum:
      en: TODO
      es: TODO
      pt: TODO

sumptis-domine-sacramentis-dionysio:
  from: do:missa/Sancti/10-09t:Postcommunio
  checksum: vgncgkap
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-contemptu:
  from: do:missa/Sancti/10-10:Oratio
  checksum: komcdvdj
  conclusion: qui-vivis
  rows:
    domine-iesu:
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

sacris-altaribus-domine-franciscus:
  from: do:missa/Sancti/10-10:Secreta
  checksum: msrfnvzr
  conclusion: per-dominum
  rows:
    sacris-altaribus:
      en: TODO
      es: TODO
      pt: TODO

protegat-nos-domine-franciscus:
  from: do:missa/Sancti/10-10:Postcommunio
  checksum: zhksukfj
  conclusion: per-dominum
  rows:
    protegat-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-eduardum:
  from: do:missa/Sancti/10-13:Oratio
  checksum: fjnzncgs
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ita-eum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-conspicis:
  from: do:missa/Sancti/10-14:Oratio
  checksum: nuvjvnlg
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ad-amorem:
      en: TODO
      es: TODO
      pt: TODO

mystica-nobis-domine:
  from: do:missa/Sancti/10-14:Secreta
  checksum: djfhkafm
  conclusion: per-dominum
  rows:
    mystica-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quae-nos:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-vivendi:
  from: do:missa/Sancti/10-14:Postcommunio
  checksum: buejajsv
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO

exaudi-nos-deus-nutriamur:
  from: do:missa/Sancti/10-15:Oratio
  checksum: knjsztsi
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-caelestis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatam-hedwigem:
  from: do:missa/Sancti/10-16:Oratio
  checksum: pfylzsss
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-iugem:
  from: do:missa/Sancti/10-17:Oratio
  checksum: lukbtbil
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-te:
      en: TODO
      es: TODO
      pt: TODO

accepta-tibi-sint-emisso:
  from: do:missa/Sancti/10-17:Secreta
  checksum: tbjcxats
  conclusion: per-eundem
  rows:
    accepta-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-ignis:
      en: TODO
      es: TODO
      pt: TODO

corporis-et-sanguinis-vanitatibus:
  from: do:missa/Sancti/10-17:Postcommunio
  checksum: ttoyrqba
  conclusion: qui-vivis
  rows:
    corporis-et:
      en: TODO
      es: TODO
      pt: TODO
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-superbis:
      en: TODO
      es: TODO
      pt: TODO

interveniat-pro-nobis:
  from: do:missa/Sancti/10-18:Oratio
  checksum: quhkrfkv
  conclusion: per-dominum
  rows:
    interveniat-pro:
      en: TODO
      es: TODO
      pt: TODO
    qui-crucis:
      en: TODO
      es: TODO
      pt: TODO

donis-caelestibus-da-nobis-luca:
  from: do:missa/Sancti/10-18:Secreta
  checksum: chrkrrei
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

praesta-quaesumus-omnipotens-lucae:
  from: do:missa/Sancti/10-18:Postcommunio
  checksum: bsyndkiv
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-altissimae:
  from: do:missa/Sancti/10-19:Oratio
  checksum: nurofelu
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

da-quaesumus-omnipotens-proficientes:
  from: do:missa/Sancti/10-20:Oratio
  checksum: vzfcediv
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sancti:
      en: TODO
      es: TODO
      pt: TODO
    eius-meritis:
      en: TODO
      es: TODO
      pt: TODO

has-quaesumus-domine:
  from: do:missa/Sancti/10-20:Secreta
  checksum: qyqebgho
  conclusion: per-dominum
  rows:
    has-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-te:
      en: TODO
      es: TODO
      pt: TODO

pretiosi-corporis-et-sanguinis-effecti:
  from: do:missa/Sancti/10-20:Postcommunio
  checksum: trveeixa
  conclusion: qui-vivis
  rows:
    pretiosi-corporis:
      en: TODO
      es: TODO
      pt: TODO
    ut-sancti:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-antonium:
  from: do:missa/Sancti/10-23r:Oratio
  checksum: upslqvli
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-comitem:
  from: do:missa/Sancti/10-24:Oratio
  checksum: btvskotx
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-eiusdem:
      en: TODO
      es: TODO
      pt: TODO

dirigere-dignare-domine:
  from: do:missa/Sancti/10-24:Postcommunio
  checksum: swxtgzkr
  conclusion: per-dominum
  rows:
    dirigere-dignare:
      en: TODO
      es: TODO
      pt: TODO
    et-quem:
      en: TODO
      es: TODO
      pt: TODO

beatorum-martyrum-tuorum-chrysanthi:
  from: do:missa/Sancti/10-25:Oratio
  checksum: tfhkiegs
  conclusion: per-dominum
  rows:
    beatorum-martyrum:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO

populi-tui-quaesumus:
  from: do:missa/Sancti/10-25:Secreta
  checksum: vasragqj
  conclusion: per-dominum
  rows:
    populi-tui:
      en: TODO
      es: TODO
      pt: TODO
    quae-in:
      en: TODO
      es: TODO
      pt: TODO

mysticis-domine-repleti-chrysanthi:
  from: do:missa/Sancti/10-25:Postcommunio
  checksum: korcwlik
  conclusion: per-dominum
  rows:
    mysticis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercessionibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-per-beatos:
  from: do:missa/Sancti/10-28:Oratio
  checksum: hqymxdhr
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

gloriam-domine-sanctorum:
  from: do:missa/Sancti/10-28:Secreta
  checksum: rekfmgys
  conclusion: per-dominum
  rows:
    gloriam-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-eam:
      en: TODO
      es: TODO
      pt: TODO

perceptis-domine-sacramentis-simone:
  from: do:missa/Sancti/10-28:Postcommunio
  checksum: skwilczm
  conclusion: per-dominum
  rows:
    perceptis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO
    quae-pro:
      en: TODO
      es: TODO
      pt: TODO

tua-domine-propitiatione-unigeniti:
  from: do:missa/Commune/C11:Secreta
  reword: { Vírginis: 'Vírginis, Unigéniti tui Matris,' }
  checksum: gsukmvgf
  conclusion: per-eundem
  rows:
    tua-domine:
      en: TODO
      es: TODO
      pt: TODO
    ad-perpetuam:
      en: TODO
      es: TODO
      pt: TODO
