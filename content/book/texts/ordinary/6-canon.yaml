te-igitur-clementissime:
  from: do:missa/Ordo/Ordo:28
  checksum: iyhexufc
  rows:
    te-igitur:
      en: TODO
      es: TODO
      pt: TODO
    uti-accepta:
      en: TODO
      es: TODO
      pt: TODO
    in-primis:
      en: TODO
      es: TODO
      pt: TODO
    quam-pacificare:
      en: TODO
      es: TODO
      pt: TODO
    una-cum:
      en: TODO
      es: TODO
      pt: TODO
    atque-catholicae:
      en: TODO
      es: TODO
      pt: TODO

memento-domine-famulorum:
  from: do:missa/Ordo/Ordo:29
  checksum: pqfgnpqs
  rows:
    memento-domine:
      en: TODO
      es: TODO
      pt: TODO
    quorum-tibi:
      en: TODO
      es: TODO
      pt: TODO
    pro-quibus:
      en: TODO
      es: TODO
      pt: TODO
    vel-qui:
      en: TODO
      es: TODO
      pt: TODO
    pro-redemptione:
      en: TODO
      es: TODO
      pt: TODO
    tibique-reddunt:
      en: TODO
      es: TODO
      pt: TODO

communicantes-et-memoriam:
  from: do:missa/Ordo/Prefationes:C-common1962
  checksum: zznvqmje
  rows:
    communicantes-et:
      ends: christi
      en: TODO
      es: TODO
      pt: TODO

communicantes-et-diem:
  from: do:missa/Ordo/Prefationes:C-Nat1962
  checksum: lpodlkof
  rows:
    communicantes-et:
      en: TODO
      es: TODO
      pt: TODO
    sed-et:
      ends: christi
      en: TODO
      es: TODO
      pt: TODO

communicantes-et-diem-coaeternus:
  from: do:missa/Ordo/Prefationes:C-Epi1962
  checksum: cpixenvs
  rows:
    communicantes-et:
      en: TODO
      es: TODO
      pt: TODO
    in-tua:
      ends: apparuit
      en: TODO
      es: TODO
      pt: TODO

sed-et-memoriam:
  from: do:missa/Ordo/Prefationes:C-Epi1962
  checksum: ovvthzzn
  rows:
    sed-et:
      ends: christi
      en: TODO
      es: TODO
      pt: TODO

communicantes-et-diem-sacratissimum:
  from: do:missa/Ordo/Prefationes:C-Pasc1962
  checksum: yhjwifwh
  rows:
    communicantes-et:
      ends: carnem
      en: TODO
      es: TODO
      pt: TODO

communicantes-et-diem-unitam:
  from: do:missa/Ordo/Prefationes:C-Asc1962
  checksum: dykpzrut
  rows:
    communicantes-et:
      ends: collocavit
      en: TODO
      es: TODO
      pt: TODO

communicantes-et-diem-innumeris:
  from: do:missa/Ordo/Prefationes:C-Pent1962
  checksum: awnrfatu
  rows:
    communicantes-et:
      en: TODO
      es: TODO
      pt: TODO
    sed-et:
      ends: christi
      en: TODO
      es: TODO
      pt: TODO

sed-et-beati:
  from: do:missa/Ordo/Prefationes:C-common1962
  checksum: alzptoja
  rows:
    sed-et:
      en: TODO
      es: TODO
      pt: TODO

et-beatorum-apostolorum:
  from: do:missa/Ordo/Ordo:30
  checksum: aawslllm
  rows:
    et-beatorum:
      en: TODO
      es: TODO
      pt: TODO
    lini-cleti:
      en: TODO
      es: TODO
      pt: TODO
    et-omnium:
      en: TODO
      es: TODO
      pt: TODO
    quorum-meritis:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

hanc-igitur-oblationem:
  from: do:missa/Ordo/Ordo:31
  checksum: ejaedwmn
  rows:
    hanc-igitur:
      en: TODO
      es: TODO
      pt: TODO

quam-tibi-offerimus:
  from: do:missa/Ordo/Prefationes:H-Pent
  checksum: aeslgyzj
  rows:
    quam-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quos-regenerare:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-ut-placatus:
  from: do:missa/Ordo/Ordo:31
  checksum: jsrtyjup
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    diesque-nostros:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

quam-oblationem-tu-deus:
  from: do:missa/Ordo/Ordo:32
  checksum: cxmjwgpp
  rows:
    quam-oblationem:
      en: TODO
      es: TODO
      pt: TODO
    ut-nobis:
      en: TODO
      es: TODO
      pt: TODO

qui-pridie-quam:
  from: do:missa/Ordo/Ordo:33
  checksum: vdpnhkkm
  rows:
    qui-pridie:
      en: TODO
      es: TODO
      pt: TODO
    et-elevatis:
      en: TODO
      es: TODO
      pt: TODO
    tibi-gratias:
      en: TODO
      es: TODO
      pt: TODO
    accipite-et:
      en: TODO
      es: TODO
      pt: TODO

hoc-est-enim:
  from: do:missa/Ordo/Ordo:34
  checksum: xqnjfocn
  rows:
    hoc-est:
      en: TODO
      es: TODO
      pt: TODO

simili-modo-postquam:
  from: do:missa/Ordo/Ordo:35
  checksum: mfjuiluu
  rows:
    simili-modo:
      en: TODO
      es: TODO
      pt: TODO
    item-tibi:
      en: TODO
      es: TODO
      pt: TODO
    accipite-et:
      en: TODO
      es: TODO
      pt: TODO

hic-est-enim:
  from: do:missa/Ordo/Ordo:36
  checksum: pfwvhasj
  rows:
    hic-est:
      en: TODO
      es: TODO
      pt: TODO
    qui-pro:
      en: TODO
      es: TODO
      pt: TODO

haec-quotiescumque-feceritis:
  from: do:missa/Ordo/Ordo:36
  checksum: zjyobsif
  rows:
    haec-quotiescumque:
      en: TODO
      es: TODO
      pt: TODO

unde-et-memores:
  from: do:missa/Ordo/Ordo:37
  checksum: qjsacgbb
  rows:
    unde-et:
      en: TODO
      es: TODO
      pt: TODO
    sed-et:
      en: TODO
      es: TODO
      pt: TODO
    nec-non:
      en: TODO
      es: TODO
      pt: TODO
    offerimus-praeclarae:
      en: TODO
      es: TODO
      pt: TODO
    hostiam-puram:
      en: TODO
      es: TODO
      pt: TODO

supra-quae-propitio:
  from: do:missa/Ordo/Ordo:38
  checksum: whavzzon
  rows:
    supra-quae:
      en: TODO
      es: TODO
      pt: TODO
    sicuti-accepta:
      en: TODO
      es: TODO
      pt: TODO
    et-quod:
      en: TODO
      es: TODO
      pt: TODO

supplices-te-rogamus:
  from: do:missa/Ordo/Ordo:39
  checksum: aeuhynoy
  rows:
    supplices-te:
      en: TODO
      es: TODO
      pt: TODO
    iube-haec:
      en: TODO
      es: TODO
      pt: TODO
    ut-quotquot:
      en: TODO
      es: TODO
      pt: TODO
    omni-benedictione:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

memento-etiam-domine:
  from: do:missa/Ordo/Ordo:40
  checksum: joonfifb
  rows:
    memento-etiam:
      en: TODO
      es: TODO
      pt: TODO
    qui-nos:
      en: TODO
      es: TODO
      pt: TODO
    ipsis-domine:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

nobis-quoque-peccatoribus:
  from: do:missa/Ordo/Ordo:41
  checksum: cdbjhjti
  rows:
    nobis-quoque:
      ends: peccatoribus
      en: TODO
      es: TODO
      pt: TODO

famulis-tuis-de-multitudine:
  from: do:missa/Ordo/Ordo:41
  checksum: awbcydun
  rows:
    famulis-tuis:
      en: TODO
      es: TODO
      pt: TODO
    cum-tuis:
      en: TODO
      es: TODO
      pt: TODO
    cum-ioanne:
      en: TODO
      es: TODO
      pt: TODO
    intra-quorum:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

per-quem-haec:
  from: do:missa/Ordo/Ordo:42
  checksum: ycgagcbw
  rows:
    per-quem:
      en: TODO
      es: TODO
      pt: TODO

per-ip-sum-et-cum:
  from: do:missa/Ordo/Ordo:42
  checksum: rmsagzbi
  rows:
    per-ip:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO
