deus-qui-abreptos:
  from: do:missa/Sancti/09-09n:Oratio
  checksum: pwekoomx
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

caritatis-victima-quam:
  from: do:missa/Sancti/09-09n:Secreta
  checksum: wbjouktu
  conclusion: per-eundem
  rows:
    caritatis-victima:
      en: TODO
      es: TODO
      pt: TODO
    et-beati:
      en: TODO
      es: TODO
      pt: TODO

crescat-in-nobis:
  from: do:missa/Sancti/09-09n:Postcommunio
  checksum: typuktjl
  conclusion: per-dominum
  rows:
    crescat-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-caelesti:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-primitias:
  from: do:missa/Sancti/09-26n:Oratio
  checksum: prtdvzjg
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-eorum:
      en: TODO
      es: TODO
      pt: TODO

immaculatam-hostiam-fac-nos-domine:
  from: do:missa/Sancti/09-26n:Secreta
  checksum: edpgdhkf
  conclusion: per-dominum
  rows:
    immaculatam-hostiam:
      en: TODO
      es: TODO
      pt: TODO
    quam-sanctis:
      en: TODO
      es: TODO
      pt: TODO

fortium-pane-refectis:
  from: do:missa/Sancti/09-26n:Postcommunio
  checksum: eqqltdhi
  conclusion: per-dominum
  rows:
    fortium-pane:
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

da-nobis-quaesumus:
  from: do:missa/Sancti/10-25n:Oratio
  checksum: orqbauip
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    sed-eius:
      en: TODO
      es: TODO
      pt: TODO

propitiare-domine-supplicationibus-isidoro:
  from: do:horas/Sancti/aliquibus locis/05-15-Isidorus:Secreta
  checksum: azcygnyo
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

sit-nobis-domine:
  from: do:horas/Sancti/aliquibus locis/05-15-Isidorus:Postcommunio
  checksum: hgcibmhi
  conclusion: per-dominum
  rows:
    sit-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-xaveriam:
  from: do:horas/Sancti/11-13n:Oratio
  checksum: cqtipxdd
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    per-amplissimas:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-ipsa:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-sub-beatissimae:
  from: do:missa/Sancti/12-12n:Oratio
  checksum: rnzhvtpf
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

acceptae-sint-tibi:
  from: do:horas/Sancti/Brasilia/08-30:Secreta
  checksum: cwijfrum
  conclusion: per-dominum
  rows:
    acceptae-sint:
      en: TODO
      es: TODO
      pt: TODO
    ut-illi:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-effundens:
  from: do:horas/Tempora/Brasilia/Pent03-4-EucharisticiCordisDNJC:Oratio
  checksum: dyoaldrr
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    ut-amantissimum:
      en: TODO
      es: TODO
      pt: TODO

tuere-nos-domine:
  from: do:missa/Tempora/Pent02-5o:Secreta
  checksum: iujqrygt
  conclusion: qui-vivis
  rows:
    tuere-nos:
      en: TODO
      es: TODO
      pt: TODO
    ad-quae:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-fidem:
  from: do:horas/Sancti/Brasilia/02-04-JoannisdeBritto:Oratio
  checksum: fyqwpxch
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ipsius-meritis:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-munera:
  from: do:horas/Sancti/Brasilia/02-04-JoannisdeBritto:Secreta
  checksum: jyhytchk
  conclusion: qui-tecum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-passioni:
      en: TODO
      es: TODO
      pt: TODO

redemptionis-humanae-pignore:
  from: do:horas/Sancti/Brasilia/02-04-JoannisdeBritto:Postcommunio
  checksum: iolsuhcy
  conclusion: per-dominum
  rows:
    redemptionis-humanae:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-in-praeclara:
  from: do:missa/Sancti/05-03:Oratio
  checksum: zbgjveug
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-vitalis:
      en: TODO
      es: TODO
      pt: TODO

sacrificium-domine-quod-conterendas:
  from: do:missa/Sancti/05-03:Secreta
  checksum: hfhvfugv
  conclusion: per-eundem
  rows:
    sacrificium-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-ab:
      en: TODO
      es: TODO
      pt: TODO
    ad-conterendas:
      en: TODO
      es: TODO
      pt: TODO

repleti-alimonia-caelesti-poculo:
  from: do:missa/Sancti/05-03:Postcommunio
  checksum: wckdficl
  conclusion: per-eundem
  rows:
    repleti-alimonia:
      en: TODO
      es: TODO
      pt: TODO
    ut-ab:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-aeterne-deus-brasiliae:
  from: do:horas/Sancti/Brasilia/07-15-Ignatius-et-Socii:Oratio
  checksum: leudqujv
  conclusion: per-dominum
  rows:
    omnipotens-aeterne:
      en: TODO
      es: TODO
      pt: TODO
    ad-praedicandam:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-acceptissimum:
  from: tf:missal/santos/07-15-portugal:3
  checksum: aqhnmesj
  conclusion: per-eundem
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    ac-beato:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      ends: ferventes
      en: TODO
      es: TODO
      pt: TODO

fidem-in-nobis:
  from: tf:missal/santos/07-15-portugal:5
  checksum: qznorbqy
  conclusion: per-dominum
  rows:
    fidem-in:
      en: TODO
      es: TODO
      pt: TODO
    nosque-ad:
      ends: confirment
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-mediatricem:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Oratio
  checksum: ylkvecgv
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    qui-beatissimam:
      en: TODO
      es: TODO
      pt: TODO
    ut-quisquis:
      en: TODO
      es: TODO
      pt: TODO

matris-tuae-ac-mediatricis:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Secreta
  checksum: pvvjuhoh
  conclusion: qui-vivis
  rows:
    matris-tuae:
      en: TODO
      es: TODO
      pt: TODO
    haec-hostiarum:
      en: TODO
      es: TODO
      pt: TODO

subveniat-nobis-domine-mediatricis:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Postcommunio
  checksum: oxrgqrwi
  conclusion: qui-vivis
  rows:
    subveniat-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-immaculatam-maternis:
  from: do:horas/Sancti/Brasilia/10-12-BMVApparecida:Oratio
  checksum: tngxrghv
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

auge-in-nobis:
  from: do:horas/Sancti/aliquibus locis/11-05-Reliquiae:Oratio
  checksum: aiyyaqdb
  conclusion: per-dominum
  rows:
    auge-in:
      en: TODO
      es: TODO
      pt: TODO
    et-fac:
      en: TODO
      es: TODO
      pt: TODO

imploramus-domine-clementiam-reliquias:
  from: do:horas/Sancti/aliquibus locis/11-05-Reliquiae:Secreta
  checksum: mmpefmkp
  conclusion: per-dominum
  rows:
    imploramus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-sanctorum:
      en: TODO
      es: TODO
      pt: TODO

multiplica-super-nos-quaesumus:
  from: do:horas/Sancti/aliquibus locis/11-05-Reliquiae:Postcommunio
  checksum: hansosbx
  conclusion: per-dominum
  rows:
    multiplica-super:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-eorum:
      en: TODO
      es: TODO
      pt: TODO

deus-omnipotens-qui-beatos:
  from: do:horas/Sancti/Brasilia/11-17-Rochus-et-Socii:Oratio
  checksum: iclzjltn
  conclusion: per-dominum
  rows:
    deus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
    ut-quam:
      ends: fateamur
      en: TODO
      es: TODO
      pt: TODO

deus-qui-inter:
  from: do:horas/Sancti/Urbis/02-05-Philippus:Oratio
  checksum: isrvqytu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    triplicique-lancea:
      en: TODO
      es: TODO
      pt: TODO
    ut-eiusdem:
      en: TODO
      es: TODO
      pt: TODO
