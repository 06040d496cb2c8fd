adoramus-te-christe-benedicimus:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ksybykgw
  rows:
    adoramus-te:
      en: TODO
      es: TODO
      pt: TODO

per-lignum-servi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: xhpspmxc
  rows:
    per-lignum:
      en: TODO
      es: TODO
      pt: TODO

salvator-mundi-salva:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: hvxrmxkw
  rows:
    salvator-mundi:
      en: TODO
      es: TODO
      pt: TODO

praeceptis-salutaribus-moniti:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: njpwkopv
  rows:
    praeceptis-salutaribus:
      en: TODO
      es: TODO
      pt: TODO

indulgentiam-absolutionem-et-remissionem-vestrorum:
  from: do:missa/Ordo/Communio
  checksum: vfmvtbiq
  rows:
    indulgentiam-absolutionem:
      en: TODO
      es: TODO
      pt: TODO

super-populum-tuum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: wrjsamld
  rows:
    super-populum:
      en: TODO
      es: TODO
      pt: TODO
    benedictio-copiosa:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-et-misericors:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 326
  checksum: vyiguxor
  rows:
    omnipotens-et:
      en: TODO
      es: TODO
      pt: TODO
    conserva-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-huius:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

reminiscere-miserationum-tuarum-instituit:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: mgzyfogl
  rows:
    reminiscere-miserationum:
      en: TODO
      es: TODO
      pt: TODO
    pro-quibus:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

ecce-lignum-crucis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: jmklxmdp
  rows:
    ecce-lignum:
      en: TODO
      es: TODO
      pt: TODO
    venite-adoremus:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

popule-meus-quid-contristavi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: qdctajzo
  rows:
    popule-meus:
      en: TODO
      es: TODO
      pt: TODO

quia-eduxi-te-de-terra:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ypepsner
  rows:
    quia-eduxi:
      en: TODO
      es: TODO
      pt: TODO

quia-eduxi-te-per-desertum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 195
  checksum: eumojcmo
  rows:
    quia-eduxi:
      en: TODO
      es: TODO
      pt: TODO

quid-ultra-debui:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: mxdcpati
  rows:
    quid-ultra:
      en: TODO
      es: TODO
      pt: TODO
    et-tu:
      en: TODO
      es: TODO
      pt: TODO

ego-propter-te-flagellavi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: msfqhqwn
  rows:
    ego-propter:
      en: TODO
      es: TODO
      pt: TODO

ego-eduxi-te-de-aegypto:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: qklnvrkn
  rows:
    ego-eduxi:
      en: TODO
      es: TODO
      pt: TODO

ego-ante-te-aperui:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: dcziipdb
  rows:
    ego-ante:
      en: TODO
      es: TODO
      pt: TODO

ego-ante-te-praeivi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 215
  checksum: vsggfyde
  rows:
    ego-ante:
      en: TODO
      es: TODO
      pt: TODO

ego-te-pavi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: cvwzjhbh
  rows:
    ego-te-pavi:
      en: TODO
      es: TODO
      pt: TODO

ego-te-potavi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ljghscca
  rows:
    ego-te-potavi:
      en: TODO
      es: TODO
      pt: TODO

ego-propter-te-chananaeorum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 221
  checksum: vghupjud
  rows:
    ego-propter:
      en: TODO
      es: TODO
      pt: TODO

ego-dedi-tibi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: oxiatckm
  rows:
    ego-dedi:
      en: TODO
      es: TODO
      pt: TODO

ego-te-exaltavi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ofesxszs
  rows:
    ego-te-exaltavi:
      en: TODO
      es: TODO
      pt: TODO

agios-o-theos:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: qeiolgqc
  rows:
    agios-o:
      en: TODO
      es: TODO
      pt: TODO
    sanctus-deus:
      en: TODO
      es: TODO
      pt: TODO
    agios-ischyros:
      en: TODO
      es: TODO
      pt: TODO
    sanctus-fortis:
      en: TODO
      es: TODO
      pt: TODO
    agios-athanatos:
      en: TODO
      es: TODO
      pt: TODO
    sanctus-immortalis:
      en: TODO
      es: TODO
      pt: TODO

crucem-tuam-adoramus:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: wnexnauk
  rows:
    crucem-tuam:
      en: TODO
      es: TODO
      pt: TODO

crux-fidelis-inter:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: pauses
  checksum: ifttlvsr
  rows:
    crux-fidelis:
      en: TODO
      es: TODO
      pt: TODO

crux-fidelis-inter-silva:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 238
  checksum: rmvgtlvf
  rows:
    crux-fidelis:
      en: TODO
      es: TODO
      pt: TODO

dulce-lignum-dulces-clavos:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 245
  checksum: kfxqhkxn
  rows:
    dulce-lignum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-peccati:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: fjjgakit
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    in-qua:
      en: TODO
      es: TODO
      pt: TODO
    da-ut:
      en: TODO
      es: TODO
      pt: TODO
    sicut-imaginem:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      ends: nostrum
      en: TODO
      es: TODO
      pt: TODO

domine-audivi-auditum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: wfrnhctt
  rows:
    domine-audivi:
      en: TODO
      es: TODO
      pt: TODO

in-medio-duorum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: syffgfmv
  rows:
    in-medio:
      en: TODO
      es: TODO
      pt: TODO
    in-eo:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    deus-a:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    operuit-caelos:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO

eripe-me-domine-iniquo:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: wglcnshk
  rows:
    eripe-me:
      en: TODO
      es: TODO
      pt: TODO

qui-cogitaverunt-malitias:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: iboptusv
  rows:
    qui-cogitaverunt:
      en: TODO
      es: TODO
      pt: TODO
    acuerunt-linguas:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    custodi-me:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    qui-cogitaverunt-supplantare:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    et-funes:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    dixi-domino:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    domine-domine:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    ne-tradas:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    caput-circuitus:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    verumtamen-iusti:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO

dominus-sit-in-cordibus:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: hirqosrz
  rows:
    dominus-sit:
      en: TODO
      es: TODO
      pt: TODO

passio-domini-nostri:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: izsertbs
  rows:
    passio-domini:
      en: TODO
      es: TODO
      pt: TODO

oremus-dilectissimi-nobis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ngnlugaj
  rows:
    oremus-dilectissimi:
      en: TODO
      es: TODO
      pt: TODO
    ut-eam:
      en: TODO
      es: TODO
      pt: TODO
    subiciens-ei:
      en: TODO
      es: TODO
      pt: TODO
    detque-nobis:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-stabili:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: owdqesap
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    custodi-opera:
      en: TODO
      es: TODO
      pt: TODO
    ut-ecclesia:
      ends: perseveret
      en: TODO
      es: TODO
      pt: TODO

oremus-et-pro-beatissimo:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: zydyukwj
  rows:
    oremus-et:
      en: TODO
      es: TODO
      pt: TODO
    qui-elegit:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-fundantur:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 137
  checksum: hmvldjdw
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    respice-propitius:
      en: TODO
      es: TODO
      pt: TODO
    ut-christiana:
      ends: augeatur
      en: TODO
      es: TODO
      pt: TODO

oremus-et-pro-omnibus:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 139
  checksum: vfbzlfky
  rows:
    oremus-et:
      en: TODO
      es: TODO
      pt: TODO
    et-pro-omni:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-sanctificatur:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 143
  checksum: dlanrhez
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-gratiae:
      ends: serviatur
      en: TODO
      es: TODO
      pt: TODO

oremus-et-pro-omnibus-eorumque:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 145
  checksum: kcvuumcq
  rows:
    oremus-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-deus:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-securitas:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 149
  checksum: xqtlmxzp
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    respice-benignus:
      en: TODO
      es: TODO
      pt: TODO
    ut-ubique:
      ends: consistat
      en: TODO
      es: TODO
      pt: TODO

oremus-et-pro-catechumenis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 151
  checksum: ynwrnfro
  rows:
    oremus-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-deus:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-auge:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 155
  checksum: nujraocy
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    auge-fidem:
      en: TODO
      es: TODO
      pt: TODO
    ut-renati:
      ends: aggregentur
      en: TODO
      es: TODO
      pt: TODO

oremus-dilectissimi-nobis-morbos:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 157
  checksum: pqzunstr
  rows:
    oremus-dilectissimi:
      en: TODO
      es: TODO
      pt: TODO
    ut-cunctis:
      en: TODO
      es: TODO
      pt: TODO
    navigantibus-portum:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-maestorum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 161
  checksum: vmcqazld
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    perveniant-ad:
      en: TODO
      es: TODO
      pt: TODO
    ut-omnes:
      ends: affuisse
      en: TODO
      es: TODO
      pt: TODO

oremus-et-pro-haereticis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 163
  checksum: oknvqrri
  rows:
    oremus-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-deus:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-perire:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 167
  checksum: ozotdzjf
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    respice-ad:
      en: TODO
      es: TODO
      pt: TODO
    ut-omni:
      ends: unitatem
      en: TODO
      es: TODO
      pt: TODO

oremus-et-pro-iudaeis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 169
  checksum: cvboufeg
  rows:
    oremus-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-deus:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-intrante:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 173
  checksum: hmeedzgd
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    concede-propitius:
      ends: fiat
      en: TODO
      es: TODO
      pt: TODO

oremus-et-pro-paganis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 175
  checksum: yzaqlefm
  rows:
    oremus-et:
      en: TODO
      es: TODO
      pt: TODO
    ut-deus:
      en: TODO
      es: TODO
      pt: TODO
    ut-relictis:
      en: TODO
      es: TODO
      pt: TODO
    et-unicum:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-inquiris:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 179
  checksum: jkpqraje
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    suscipe-propitius:
      en: TODO
      es: TODO
      pt: TODO
    et-aggrega:
      ends: tui
      en: TODO
      es: TODO
      pt: TODO
