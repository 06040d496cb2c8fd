sapientia-reddidit-iustis:
  from: do:missa/Sancti/05-01r:Introitus
  checksum: ukuuswhk
  rows:
    sapientia-reddidit:
      ends: noctem
      en: TODO
      es: TODO
      pt: TODO

nisi-dominus-aedificaverit:
  from: do:missa/Sancti/05-01r:Introitus
  checksum: snxgokaq
  rows:
    nisi-dominus:
      en: TODO
      es: TODO
      pt: TODO

de-quacumque-tribulatione:
  from: do:missa/Sancti/05-01r:Graduale
  checksum: djtuvshf
  rows:
    de-quacumque:
      ends: semper
      en: TODO
      es: TODO
      pt: TODO

fac-nos-innocuam:
  from: do:missa/Sancti/05-01r:Graduale
  checksum: nwekjafu
  rows:
    fac-nos:
      ends: patrocinio
      en: TODO
      es: TODO
      pt: TODO

bonitas-domini-dei-nostri:
  from: do:missa/Sancti/05-01r:Offertorium
  checksum: huuuqvfw
  rows:
    bonitas-domini:
      ends: nobis et opus manuum nostrarum secunda
      en: TODO
      es: TODO
      pt: TODO

unde-huic-sapientia:
  from: do:missa/Sancti/05-01r:Communio
  checksum: mvcwntwb
  rows:
    unde-huic:
      ends: maria
      en: TODO
      es: TODO
      pt: TODO

clamaverunt-ad-te-domine:
  from: do:missa/Sancti/05-01:Introitus
  checksum: zmcsbazo
  rows:
    clamaverunt-ad:
      ends: eos
      en: TODO
      es: TODO
      pt: TODO

tanto-tempore-vobiscum:
  from: do:missa/Sancti/05-01:Graduale
  checksum: lkjeigod
  rows:
    tanto-tempore:
      ends: meum
      en: TODO
      es: TODO
      pt: TODO

tanto-tempore-vobiscum-philippe:
  from: do:missa/Sancti/05-01:Communio
  checksum: dunjovob
  rows:
    tanto-tempore:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

ecce-oculi-domini:
  from: do:missa/Sancti/05-12:Introitus
  checksum: klpmrqwk
  rows:
    ecce-oculi:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

haec-est-vera:
  from: do:missa/Sancti/05-12:Graduale
  checksum: ubizqthz
  rows:
    haec-est:
      ends: caelestia
      en: TODO
      es: TODO
      pt: TODO

qui-ad-iustitiam:
  from: do:missa/Sancti/05-13:Graduale
  checksum: eaqjujnq
  rows:
    qui-ad:
      ends: aeternitates
      en: TODO
      es: TODO
      pt: TODO

qui-docti-fuerint:
  from: do:missa/Sancti/05-13:GradualeP
  checksum: jlzricvk
  rows:
    qui-docti:
      ends: firmamenti
      en: TODO
      es: TODO
      pt: TODO

quia-delectasti-me-domine:
  from: do:missa/Sancti/05-13:Tractus
  checksum: qbsyubcl
  rows:
    quia-delectasti:
      en: TODO
      es: TODO
      pt: TODO

mihi-autem-adhaerere:
  from: do:missa/Sancti/05-13:Offertorium
  checksum: dtentlpc
  rows:
    mihi-autem:
      ends: sion
      en: TODO
      es: TODO
      pt: TODO

vos-estis-lux-mundi:
  from: do:missa/Sancti/05-13:Communio
  checksum: kjwirdhr
  rows:
    vos-estis:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

caritas-dei-diffusa-inhabitantem:
  from: do:missa/Sancti/05-26:Introitus
  checksum: nwqtbkub
  rows:
    caritas-dei:
      en: TODO
      es: TODO
      pt: TODO

de-excelso-misit:
  from: do:missa/Sancti/05-26:Graduale
  checksum: hywofsxn
  rows:
    de-excelso:
      ends: me
      en: TODO
      es: TODO
      pt: TODO

concaluit-cor-meum:
  from: do:missa/Sancti/05-26:GradualeP
  checksum: ztedrkth
  rows:
    concaluit-cor:
      ends: ignis
      en: TODO
      es: TODO
      pt: TODO

viam-mandatorum-tuorum:
  from: do:missa/Sancti/05-26:Offertorium
  checksum: qtxyyjdv
  rows:
    viam-mandatorum:
      en: TODO
      es: TODO
      pt: TODO

cor-meum-et-caro:
  from: do:missa/Sancti/05-26:Communio
  checksum: hldyuidf
  rows:
    cor-meum:
      en: TODO
      es: TODO
      pt: TODO

gaudeamus-omnes-in-domino-reginae:
  from: do:missa/Sancti/05-31:Introitus
  checksum: ilyttpsa
  rows:
    gaudeamus-omnes:
      en: TODO
      es: TODO
      pt: TODO

effundit-cor-meum:
  from: do:missa/Sancti/05-31:Introitus
  checksum: hpixostk
  rows:
    effundit-cor:
      en: TODO
      es: TODO
      pt: TODO

ipse-habet-in-vestimento:
  from: do:missa/Sancti/05-31:Graduale
  checksum: ghscvypo
  rows:
    ipse-habet:
      en: TODO
      es: TODO
      pt: TODO

regina-astat-ad-dexteram:
  from: do:missa/Sancti/05-31:Graduale
  checksum: lrlozrhb
  rows:
    regina-astat:
      ends: ophir
      en: TODO
      es: TODO
      pt: TODO

salve-regina-misericordiae:
  from: do:missa/Sancti/05-31:Graduale
  checksum: kqajbmwc
  rows:
    salve-regina:
      ends: suscipe
      en: TODO
      es: TODO
      pt: TODO

beata-es-virgo-sustinuisti:
  from: do:missa/Sancti/05-31:GradualeP
  checksum: uwbabdat
  rows:
    beata-es:
      ends: sustinuisti
      en: TODO
      es: TODO
      pt: TODO

nunc-cum-eo-regnas:
  from: do:missa/Sancti/05-31:GradualeP
  checksum: wyklxgcm
  rows:
    nunc-cum:
      ends: aeternum
      en: TODO
      es: TODO
      pt: TODO

regali-ex-progenie:
  from: do:missa/Sancti/05-31:Offertorium
  checksum: nuxeuivu
  rows:
    regali-ex:
      en: TODO
      es: TODO
      pt: TODO

concussum-est-mare:
  from: do:missa/Sancti/05-08:Graduale
  checksum: qwfuqtcb
  rows:
    concussum-est:
      ends: caelo
      en: TODO
      es: TODO
      pt: TODO
