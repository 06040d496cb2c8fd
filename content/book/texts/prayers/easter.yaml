deus-qui-hodierna-aditum:
  from: do:missa/Tempora/Pasc0-0:Oratio
  checksum: ukosmipc
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    vota-nostra:
      en: TODO
      es: TODO
      pt: TODO

suscipe-quaesumus-domine-initiata:
  from: do:missa/Tempora/Pasc0-0:Secreta
  checksum: taatypjs
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-paschalibus:
      en: TODO
      es: TODO
      pt: TODO

spiritum-nobis-domine-paschalibus:
  from: do:missa/Tempora/Pasc0-0:Postcommunio
  checksum: ekbzjdpe
  conclusion: per-dominum-eiusdem
  rows:
    spiritum-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-sollemnitate:
  from: do:missa/Tempora/Pasc0-1:Oratio
  checksum: ceczktrm
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    populum-tuum:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ecclesiam-multiplicas:
  from: do:missa/Tempora/Pasc0-2:Oratio
  checksum: ulpzgdec
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-sacramentum:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-fidelium:
  from: do:missa/Tempora/Pasc0-2:Secreta
  checksum: xgfedlgu
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-perseveret:
  from: do:missa/Tempora/Pasc0-2:Postcommunio
  checksum: rmmeojfb
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-paschalis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-resurrectionis:
  from: do:missa/Tempora/Pasc0-3:Oratio
  checksum: gotlgfno
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

sacrificia-domine-paschalibus:
  from: do:missa/Tempora/Pasc0-3:Secreta
  checksum: vcfapnce
  conclusion: per-dominum
  rows:
    sacrificia-domine:
      en: TODO
      es: TODO
      pt: TODO
    quibus-ecclesia:
      en: TODO
      es: TODO
      pt: TODO

ab-omni-nos-quaesumus:
  from: do:missa/Tempora/Pasc0-3:Postcommunio
  checksum: dbkzukek
  conclusion: qui-vivis
  rows:
    ab-omni:
      en: TODO
      es: TODO
      pt: TODO
    sacramenti-tui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-diversitatem:
  from: do:missa/Tempora/Pasc0-4:Oratio
  checksum: zbhmskhu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-ut:
      en: TODO
      es: TODO
      pt: TODO

suscipe-quaesumus-domine-baptismate:
  from: do:missa/Tempora/Pasc0-4:Secreta
  checksum: ymlsugws
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-confessione:
      en: TODO
      es: TODO
      pt: TODO

exaudi-domine-preces-concilient:
  from: do:missa/Tempora/Pasc0-4:Postcommunio
  checksum: xfxeayib
  conclusion: per-dominum
  rows:
    exaudi-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-redemptionis:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-foedere:
  from: do:missa/Tempora/Pasc0-5:Oratio
  checksum: yorpqlwk
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

hostias-quaesumus-domine-renatorum:
  from: do:missa/Tempora/Pasc0-5:Secreta
  checksum: ldzjvrqc
  conclusion: per-dominum
  rows:
    hostias-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    quas-et:
      en: TODO
      es: TODO
      pt: TODO

respice-quaesumus-domine-renovare:
  from: do:missa/Tempora/Pasc0-5:Postcommunio
  checksum: jyteonlk
  conclusion: per-dominum
  rows:
    respice-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-quem:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-contingere:
  from: do:missa/Tempora/Pasc0-6:Oratio
  checksum: oxeqfffy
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

concede-quaesumus-domine-gratulari:
  from: do:missa/Tempora/Pasc0-6:Secreta
  checksum: uxrdhtcv
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-continua:
      en: TODO
      es: TODO
      pt: TODO

redemptionis-nostrae-munere:
  from: do:missa/Tempora/Pasc0-6:Postcommunio
  checksum: kyagviro
  conclusion: per-dominum
  rows:
    redemptionis-nostrae:
      en: TODO
      es: TODO
      pt: TODO
    ut-hoc:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-peregimus:
  from: do:missa/Tempora/Pasc1-0:Oratio
  checksum: zkcpyhgq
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

suscipe-munera-domine:
  from: do:missa/Tempora/Pasc1-0:Secreta
  checksum: yjaqiufq
  conclusion: per-dominum
  rows:
    suscipe-munera:
      en: TODO
      es: TODO
      pt: TODO
    et-cui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-in-filii:
  from: do:missa/Tempora/Pasc2-0:Oratio
  checksum: qiuncsph
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    fidelibus-tuis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO

benedictionem-nobis-domine:
  from: do:missa/Tempora/Pasc2-0:Secreta
  checksum: huzgikwe
  conclusion: per-dominum
  rows:
    benedictionem-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

praesta-nobis-quaesumus-vivificationis:
  from: do:missa/Tempora/Pasc2-0:Postcommunio
  checksum: wbwvhpib
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-vivificationis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-errantibus:
  from: do:missa/Tempora/Pasc3-0r:Oratio
  checksum: stdmkfvi
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-cunctis:
      en: TODO
      es: TODO
      pt: TODO
    et-ea:
      en: TODO
      es: TODO
      pt: TODO

his-nobis-domine:
  from: do:missa/Tempora/Pasc3-0r:Secreta
  checksum: btvurtjc
  conclusion: per-dominum
  rows:
    his-nobis:
      en: TODO
      es: TODO
      pt: TODO

sacramenta-quae-sumpsimus-instaurent:
  from: do:missa/Tempora/Pasc3-0r:Postcommunio
  checksum: sspictmo
  conclusion: per-dominum
  rows:
    sacramenta-quae:
      en: TODO
      es: TODO
      pt: TODO
    et-spiritualibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-fidelium:
  from: do:missa/Tempora/Pasc4-0:Oratio
  checksum: uuxqxrwm
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-populis:
      en: TODO
      es: TODO
      pt: TODO
    ut-inter:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-per-huius:
  from: do:missa/Tempora/Pasc4-0:Secreta
  checksum: rsgntqcn
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO

adesto-nobis-domine-purgemur:
  from: do:missa/Tempora/Pasc4-0:Postcommunio
  checksum: mbgptjmy
  conclusion: per-dominum
  rows:
    adesto-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

deus-a-quo-bona:
  from: do:missa/Tempora/Pasc5-0:Oratio
  checksum: mkskenfl
  conclusion: per-dominum
  rows:
    deus-a:
      en: TODO
      es: TODO
      pt: TODO
    ut-cogitemus:
      en: TODO
      es: TODO
      pt: TODO
    et-te:
      en: TODO
      es: TODO
      pt: TODO

tribue-nobis-domine:
  from: do:missa/Tempora/Pasc5-0:Postcommunio
  checksum: hxvhoydz
  conclusion: per-dominum
  rows:
    tribue-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-desiderare:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-ascendisse:
  from: do:missa/Tempora/Pasc5-4:Oratio
  checksum: dzkaxbve
  conclusion: per-eundem
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    ipsi-quoque:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-munera-ascensione:
  from: do:missa/Tempora/Pasc5-4:Secreta
  checksum: kdacgasv
  conclusion: per-eundem
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-a:
      en: TODO
      es: TODO
      pt: TODO

praesta-nobis-quaesumus-visibilibus:
  from: do:missa/Tempora/Pasc5-4:Postcommunio
  checksum: avyorkba
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-gerere:
  from: do:missa/Tempora/Pasc6-0:Oratio
  checksum: kvpywnaw
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    et-maiestati:
      en: TODO
      es: TODO
      pt: TODO

sacrificia-nos-domine:
  from: do:missa/Tempora/Pasc6-0:Secreta
  checksum: skdpqtjo
  conclusion: per-dominum
  rows:
    sacrificia-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-mentibus:
      en: TODO
      es: TODO
      pt: TODO

repleti-domine-muneribus:
  from: do:missa/Tempora/Pasc6-0:Postcommunio
  checksum: depykamv
  conclusion: per-dominum
  rows:
    repleti-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-effulgeat:
  from: do:missa/Tempora/Pasc6-6r:Oratio
  checksum: bdevotfi
  conclusion: per-dominum-eiusdem
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-claritatis:
      en: TODO
      es: TODO
      pt: TODO
    et-lux:
      en: TODO
      es: TODO
      pt: TODO

munera-quaesumus-domine:
  from: do:missa/Tempora/Pasc6-6r:Secreta
  checksum: nsgxqkiw
  conclusion: per-dominum-eiusdem
  rows:
    munera-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-corda:
      en: TODO
      es: TODO
      pt: TODO

sancti-spiritus-domine:
  from: do:missa/Tempora/Pasc6-6r:Postcommunio
  checksum: iiojgofn
  conclusion: per-dominum-eiusdem
  rows:
    sancti-spiritus:
      en: TODO
      es: TODO
      pt: TODO
    et-sui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-hodierna-illustratione:
  from: do:missa/Tempora/Pasc7-0:Oratio
  checksum: tqivgayx
  conclusion: per-dominum-eiusdem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-de:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-apostolis:
  from: do:missa/Tempora/Pasc7-1:Oratio
  checksum: aoxkefvm
  conclusion: per-dominum-eiusdem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    concede-plebi:
      en: TODO
      es: TODO
      pt: TODO
    ut-quibus:
      en: TODO
      es: TODO
      pt: TODO

propitius-domine-quaesumus:
  from: do:missa/Tempora/Pasc7-1:Secreta
  checksum: cmecqotg
  conclusion: per-dominum
  rows:
    propitius-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-hostiae:
      en: TODO
      es: TODO
      pt: TODO

adesto-quaesumus-domine-imbuisti:
  from: do:missa/Tempora/Pasc7-1:Postcommunio
  checksum: eljldrph
  conclusion: per-dominum
  rows:
    adesto-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-quem:
      en: TODO
      es: TODO
      pt: TODO

adsit-nobis-quaesumus:
  from: do:missa/Tempora/Pasc7-2:Oratio
  checksum: dpimggyl
  conclusion: per-dominum-eiusdem
  rows:
    adsit-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

purificet-nos-quaesumus:
  from: do:missa/Tempora/Pasc7-2:Secreta
  checksum: ybdtceyu
  conclusion: per-dominum
  rows:
    purificet-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-dignos:
      en: TODO
      es: TODO
      pt: TODO

mentes-nostras-quaesumus-reparet:
  from: do:missa/Tempora/Pasc7-2:Postcommunio
  checksum: vsciptkf
  conclusion: per-dominum-eiusdem
  rows:
    mentes-nostras:
      en: TODO
      es: TODO
      pt: TODO
    quia-ipse:
      en: TODO
      es: TODO
      pt: TODO

mentes-nostras-quaesumus-inducat:
  from: do:missa/Tempora/Pasc7-3:Oratio
  checksum: jpwjofxe
  conclusion: qui-tecum-eiusdem
  rows:
    mentes-nostras:
      en: TODO
      es: TODO
      pt: TODO
    et-inducat:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-adveniens:
  from: do:missa/Tempora/Pasc7-3:OratioL1
  checksum: cqmiyhlc
  conclusion: per-dominum-eiusdem
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-spiritus:
      en: TODO
      es: TODO
      pt: TODO

accipe-quaesumus-domine-effectibus:
  from: do:missa/Tempora/Pasc7-3:Secreta
  checksum: ehffobtn
  conclusion: per-dominum
  rows:
    accipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

sumentes-domine-caelestia:
  from: do:missa/Tempora/Pasc7-3:Postcommunio
  checksum: ahhtbztt
  conclusion: per-dominum
  rows:
    sumentes-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-ecclesiae:
  from: do:missa/Tempora/Pasc7-5:Oratio
  checksum: lkhfybee
  conclusion: per-dominum-eiusdem
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sancto:
      en: TODO
      es: TODO
      pt: TODO

sacrificia-domine-tuis:
  from: do:missa/Tempora/Pasc7-5:Secreta
  checksum: ioghojlo
  conclusion: per-eundem-eiusdem
  rows:
    sacrificia-domine:
      en: TODO
      es: TODO
      pt: TODO
    qui-discipulorum:
      en: TODO
      es: TODO
      pt: TODO

sumpsimus-domine-sacri:
  from: do:missa/Tempora/Pasc7-5:Postcommunio
  checksum: qymmfevb
  conclusion: qui-vivis
  rows:
    sumpsimus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

mentibus-nostris-quaesumus:
  from: do:missa/Tempora/Pasc7-6:Oratio
  checksum: hqjnsrwp
  conclusion: per-dominum-eiusdem
  rows:
    mentibus-nostris:
      en: TODO
      es: TODO
      pt: TODO
    cuius-et:
      en: TODO
      es: TODO
      pt: TODO

illo-nos-igne:
  from: do:missa/Tempora/Pasc7-6:OratioL1
  checksum: nsmrezeh
  conclusion: qui-tecum-eiusdem
  rows:
    illo-nos:
      en: TODO
      es: TODO
      pt: TODO
    quem-dominus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-animarum:
  from: do:missa/Tempora/Pasc7-6:OratioL2
  checksum: xjhbevhj
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-mente:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-eruditi:
  from: do:missa/Tempora/Pasc7-6:OratioL3
  checksum: jukoljbs
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-salutaribus:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-epulis:
  from: do:missa/Tempora/Pasc7-6:OratioL4
  checksum: nmsnerar
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    sic-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-a:
      en: TODO
      es: TODO
      pt: TODO

ut-accepta-tibi:
  from: do:missa/Tempora/Pasc7-6:Secreta
  checksum: hujzkzoi
  conclusion: per-dominum
  rows:
    ut-accepta:
      en: TODO
      es: TODO
      pt: TODO
    huius-munere:
      en: TODO
      es: TODO
      pt: TODO
