sursum-corda-habemus:
  from: do:missa/Ordo/Ordo:27
  checksum: vghdujwa
  rows:
    sursum-corda:
      en: TODO
      es: TODO
      pt: TODO
    habemus-ad:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

gratias-agamus-domino:
  from: do:missa/Ordo/Ordo:27
  checksum: nihiatos
  rows:
    gratias-agamus:
      en: TODO
      es: TODO
      pt: TODO
    dignum-et:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

vere-dignum-et-iustum:
  from: do:missa/Ordo/Prefationes:Quad
  checksum: epapofkv
  rows:
    vere-dignum:
      en: TODO
      es: TODO
      pt: TODO
    domine-sancte:
      ends: deus
      en: TODO
      es: TODO
      pt: TODO

per-quem-maiestatem:
  from: do:missa/Ordo/Prefationes:Quad
  checksum: texzkdua
  rows:
    per-quem:
      en: TODO
      es: TODO
      pt: TODO
    caeli-caelorumque:
      en: TODO
      es: TODO
      pt: TODO
    cum-quibus:
      en: TODO
      es: TODO
      pt: TODO

et-ideo-cum-angelis:
  from: do:missa/Ordo/Prefationes:Nat
  checksum: xxwuyamr
  rows:
    et-ideo:
      en: TODO
      es: TODO
      pt: TODO
    hymnum-gloriae:
      en: TODO
      es: TODO
      pt: TODO

per-christum-dominum:
  from: do:missa/Ordo/Prefationes:Communis
  checksum: mnpmjcuq
  rows:
    per-christum:
      ends: nostrum
      en: through Christ our Lord.
      es: por Cristo, nuestro Señor.
      pt: por Cristo, nosso Senhor.

qui-cum-unigenito:
  from: do:missa/Ordo/Prefationes:Trinitate
  checksum: ccmcfsyl
  rows:
    qui-cum:
      en: TODO
      es: TODO
      pt: TODO
    non-in:
      en: TODO
      es: TODO
      pt: TODO
    quod-enim:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO
    et-in-essentia:
      en: TODO
      es: TODO
      pt: TODO
    quam-laudant:
      en: TODO
      es: TODO
      pt: TODO
    qui-non:
      en: TODO
      es: TODO
      pt: TODO

quia-per-incarnati:
  from: do:missa/Ordo/Prefationes:Nat
  checksum: afjifete
  rows:
    quia-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-dum:
      ends: rapiamur
      en: TODO
      es: TODO
      pt: TODO

quia-cum-unigenitus:
  from: do:missa/Ordo/Prefationes:Epi
  checksum: sbnksnpd
  rows:
    quia-cum:
      ends: reparavit
      en: TODO
      es: TODO
      pt: TODO

qui-corporali-ieiunio:
  from: do:missa/Ordo/Prefationes:Quad
  checksum: bnangpkn
  rows:
    qui-corporali:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      ends: nostrum
      en: TODO
      es: TODO
      pt: TODO

qui-salutem-humani:
  from: do:missa/Ordo/Prefationes:Quad5
  checksum: qdkuhsti
  rows:
    qui-salutem:
      en: TODO
      es: TODO
      pt: TODO
    ut-unde:
      en: TODO
      es: TODO
      pt: TODO
    et-qui:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      ends: nostrum
      en: TODO
      es: TODO
      pt: TODO

vere-dignum-et-iustum-resurgendo:
  from: do:missa/Ordo/Prefationes:Pasch
  checksum: apujvzmr
  rows:
    vere-dignum:
      en: TODO
      es: TODO
      pt: TODO
    te-quidem:
      en: TODO
      es: TODO
      pt: TODO
    ipse-enim:
      en: TODO
      es: TODO
      pt: TODO
    qui-mortem:
      ends: reparavit
      en: TODO
      es: TODO
      pt: TODO

qui-post-resurrectionem:
  from: do:missa/Ordo/Prefationes:Asc
  checksum: yqezoppa
  rows:
    qui-post:
      en: TODO
      es: TODO
      pt: TODO
    ut-nos:
      ends: participes
      en: TODO
      es: TODO
      pt: TODO

qui-ascendens-super:
  from: do:missa/Ordo/Prefationes:Spiritu
  checksum: pfpkaiiv
  rows:
    qui-ascendens:
      en: TODO
      es: TODO
      pt: TODO
    quapropter-profusis:
      en: TODO
      es: TODO
      pt: TODO
    sed-et:
      en: TODO
      es: TODO
      pt: TODO

qui-unigenitum-tuum:
  from: do:missa/Ordo/Prefationes:Cord
  checksum: kndbebki
  rows:
    qui-unigenitum:
      en: TODO
      es: TODO
      pt: TODO
    ut-apertum:
      en: TODO
      es: TODO
      pt: TODO
    et-quod:
      ends: refugium
      en: TODO
      es: TODO
      pt: TODO

qui-unigenitum-filium:
  from: do:missa/Ordo/Prefationes:Regis
  checksum: zkbhoxnx
  rows:
    qui-unigenitum:
      en: TODO
      es: TODO
      pt: TODO
    ut-seipsum:
      en: TODO
      es: TODO
      pt: TODO
    et-suo:
      en: TODO
      es: TODO
      pt: TODO
    regnum-veritatis:
      en: TODO
      es: TODO
      pt: TODO
    regnum-sanctitatis:
      en: TODO
      es: TODO
      pt: TODO
    regnum-iustitiae:
      ends: pacis
      en: TODO
      es: TODO
      pt: TODO

et-te-in-festivitate:
  from: do:missa/Ordo/Prefationes:Maria
  checksum: gwmhidbx
  rows:
    et-te:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO
    et-virginitatis:
      ends: nostrum
      en: TODO
      es: TODO
      pt: TODO

et-te-in-festivitate-paterna:
  from: do:missa/Ordo/Prefationes:Joseph
  checksum: wdfnmbpx
  rows:
    et-te:
      en: TODO
      es: TODO
      pt: TODO
    qui-et:
      en: TODO
      es: TODO
      pt: TODO
    et-fidelis:
      en: TODO
      es: TODO
      pt: TODO
    ut-unigenitum:
      ends: nostrum
      en: TODO
      es: TODO
      pt: TODO

vere-dignum-et-iustum-deseras:
  from: do:missa/Ordo/Prefationes:Apostolis
  checksum: enpxxhzg
  rows:
    vere-dignum:
      en: TODO
      es: TODO
      pt: TODO
    te-domine:
      en: TODO
      es: TODO
      pt: TODO
    sed-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-iisdem:
      ends: pastores
      en: TODO
      es: TODO
      pt: TODO

per-christum-dominum-effulsit:
  from: do:missa/Ordo/Prefationes:Defunctorum
  checksum: ulbguijm
  rows:
    per-christum:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO
    tuis-enim:
      en: TODO
      es: TODO
      pt: TODO
    et-dissoluta:
      ends: comparatur
      en: TODO
      es: TODO
      pt: TODO

sanctus-sanctus-sanctus:
  from: do:missa/Ordo/Ordo:27
  checksum: thypdcij
  rows:
    sanctus-sanctus:
      ends: sabaoth
      en: TODO
      es: TODO
      pt: TODO

pleni-sunt-caeli:
  from: do:missa/Ordo/Ordo:27
  checksum: czvqhdic
  rows:
    pleni-sunt:
      en: TODO
      es: TODO
      pt: TODO
    benedictus-qui:
      en: TODO
      es: TODO
      pt: TODO
