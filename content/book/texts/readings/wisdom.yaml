eccli-36-1-10:
  from: do:missa/Tempora/Quad1-6:LectioL4
  checksum: dfqquemw
  title: sapient
  citation: Eccli 36:1-10
  rows:
    miserere-nostri:
      verse: Eccli 36:1
      es: TODO
    et-immitte:
      verse: Eccli 36:2
      es: TODO
    alleva-manum:
      verse: Eccli 36:3
      es: TODO
    sicut-enim:
      verse: Eccli 36:4
      es: TODO
    ut-cognoscant:
      verse: Eccli 36:5
      es: TODO
    innova-signa:
      verse: Eccli 36:6
      es: TODO
    glorifica-manum:
      verse: Eccli 36:7
      es: TODO
    excita-furorem:
      verse: Eccli 36:8
      es: TODO
    tolle-adversarium:
      verse: Eccli 36:9
      es: TODO
    festina-tempus:
      verse: Eccli 36:10
      es: TODO

eccli-24-14-16:
  from: do:missa/Commune/C11:Lectio
  checksum: ffuusadx
  title: sapient
  citation: Eccli 24:14-16
  rows:
    ab-initio:
      verse: Eccli 24:14
      es: TODO
    et-sic:
      verse: Eccli 24:15
      es: TODO
    et-radicavi:
      verse: Eccli 24:16
      es: TODO

eccli-36-1-10-saeculorum:
  from: do:missa/Commune/Propaganda:Lectio
  checksum: ovlavevw
  title: sapient
  citation: Eccli 36:1-10, 17-19
  rows:
    miserere-nostri:
      verse: Eccli 36:1
      es: TODO
    et-immitte:
      verse: Eccli 36:2
      es: TODO
    alleva-manum:
      verse: Eccli 36:3
      es: TODO
    sicut-enim:
      verse: Eccli 36:4
      es: TODO
    ut-cognoscant:
      verse: Eccli 36:5
      es: TODO
    innova-signa:
      verse: Eccli 36:6
      es: TODO
    glorifica-manum:
      verse: Eccli 36:7
      es: TODO
    excita-furorem:
      verse: Eccli 36:8
      es: TODO
    tolle-adversarium:
      verse: Eccli 36:9
      es: TODO
    festina-tempus:
      verse: Eccli 36:10
      es: TODO
    da-testimonium:
      verse: Eccli 36:17
      es: TODO
    da-mercedem:
      verse: Eccli 36:18
      es: TODO
    secundum-benedictionem:
      verse: Eccli 36:19
      es: TODO

sap-10-10-14:
  from: do:missa/Commune/C2a:Lectio
  checksum: zamqrbcw
  title: sapient
  citation: Sap 10:10-14
  rows:
    iustum-deduxit:
      verse: Sap 10:10
      es: TODO
    in-fraude:
      verse: Sap 10:11
      es: TODO
    custodivit-illum:
      verse: Sap 10:12
      es: TODO
    haec-venditum:
      verse: Sap 10:13
      es: TODO
    et-in:
      verse: Sap 10:14
      es: TODO

sap-5-1-5:
  from: do:missa/Commune/C2p:Lectio
  checksum: utjivzds
  title: sapient
  citation: Sap 5:1-5
  rows:
    stabunt-iusti:
      verse: Sap 5:1
      es: TODO
    videntes-turbabuntur:
      verse: Sap 5:2
      es: TODO
    dicentes-intra:
      verse: Sap 5:3
      es: TODO
    nos-insensati:
      verse: Sap 5:4
      es: TODO
    ecce-quomodo:
      verse: Sap 5:5
      es: TODO

eccli-45-1-6:
  from: do:missa/Commune/C5b:Lectio
  checksum: udmjhhmk
  title: sapient
  citation: Eccli 45:1-6
  rows:
    dilectus-deo:
      verse: Eccli 45:1
      es: TODO
    similem-illum:
      verse: Eccli 45:2
      es: TODO
    glorificavit-illum:
      verse: Eccli 45:3
      es: TODO
    in-fide:
      verse: Eccli 45:4
      es: TODO
    audivit-enim:
      verse: Eccli 45:5
      es: TODO
    et-dedit:
      verse: Eccli 45:6
      es: TODO

eccli-51-13-17:
  from: do:missa/Commune/C6-1:Lectio
  checksum: yafqumdm
  title: sapient
  citation: Eccli 51:13-17
  rows:
    domine-deus:
      verse: Eccli 51:13
      es: TODO
    invocavi-dominum:
      verse: Eccli 51:14
      es: TODO
    laudabo-nomen:
      verse: Eccli 51:15
      es: TODO
    et-liberasti:
      verse: Eccli 51:16
      es: TODO
    propterea-confitebor:
      verse: Eccli 51:17
      es: TODO

eccli-51-1-8:
  from: do:missa/Commune/C6:Lectio
  checksum: flxurrcu
  title: sapient
  citation: Eccli 51:1-8, 12
  rows:
    confitebor-tibi:
      verse: Eccli 51:1
      es: TODO
    confitebor-nomini:
      verse: Eccli 51:2
      es: TODO
    et-liberasti:
      verse: Eccli 51:3
      es: TODO
    et-liberasti-me:
      verse: Eccli 51:4
      es: TODO
    de-manibus:
      verse: Eccli 51:5
      es: TODO
    a-pressura:
      verse: Eccli 51:6
      es: TODO
    de-altitudine:
      verse: Eccli 51:7
      es: TODO
    laudabit-usque:
      verse: Eccli 51:8
      es: TODO
    quoniam-eruis:
      verse: Eccli 51:12
      es: TODO

sap-3-1-8:
  from: do:missa/Commune/C3:Lectio
  checksum: xpyawied
  title: sapient
  citation: Sap 3:1-8
  rows:
    iustorum-animae:
      verse: Sap 3:1
      es: TODO
    visi-sunt:
      verse: Sap 3:2
      es: TODO
    et-quod:
      verse: Sap 3:3
      es: TODO
    et-si:
      verse: Sap 3:4
      es: TODO
    in-paucis:
      verse: Sap 3:5
      es: TODO
    tamquam-aurum:
      verse: Sap 3:6
      es: TODO
    fulgebunt-iusti:
      verse: Sap 3:7
      es: TODO
    iudicabunt-nationes:
      verse: Sap 3:8
      es: TODO

eccli-31-8-11:
  from: do:missa/Commune/C5:Lectio
  checksum: fzkvhhjl
  title: sapient
  citation: Eccli 31:8-11
  rows:
    beatus-vir:
      verse: Eccli 31:8
      es: TODO
    quis-est:
      verse: Eccli 31:9
      es: TODO
    qui-probatus:
      verse: Eccli 31:10
      es: TODO
    ideo-stabilita:
      verse: Eccli 31:11
      es: TODO

eccli-44-16-27:
  from: do:missa/Commune/C4:Lectio
  checksum: ekdtsske
  title: sapient
  citation: Eccli 44:16-27; 45:3-20
  rows:
    ecce-sacerdos:
      verse: Eccli 44:16
      es: TODO
    inventus-est:
      verse: Eccli 44:17
      es: TODO
    non-est:
      verse: Eccli 44:20
      es: TODO
    ideo-iureiurando:
      verse: Eccli 44:22
      es: TODO
    benedictionem-omnium:
      verse: Eccli 44:25
      es: TODO
    agnovit-eum:
      verse: Eccli 44:26
      es: TODO
    conservavit-illi:
      verse: Eccli 44:27
      es: TODO
    magnificavit-eum:
      verse: Eccli 45:2
      es: TODO
    in-conspectu:
      verse: Eccli 45:3
      es: TODO
    et-dedit:
      verse: Eccli 45:6
      es: TODO
    statuit-illi:
      verse: Eccli 45:8
      es: TODO
    fungi-sacerdotio:
      verse: Eccli 45:19
      es: TODO
    et-offerre:
      verse: Eccli 45:21
      es: TODO

prov-31-10-31:
  from: do:missa/Commune/C7a:Lectio
  checksum: dlsmxkha
  title: sapient
  citation: Prov 31:10-31
  rows:
    mulierem-fortem:
      verse: Prov 31:10
      es: TODO
    confidit-in:
      verse: Prov 31:11
      es: TODO
    reddet-ei:
      verse: Prov 31:12
      es: TODO
    quaesivit-lanam:
      verse: Prov 31:13
      es: TODO
    facta-est:
      verse: Prov 31:14
      es: TODO
    et-de:
      verse: Prov 31:15
      es: TODO
    consideravit-agrum:
      verse: Prov 31:16
      es: TODO
    accinxit-fortitudine:
      verse: Prov 31:17
      es: TODO
    gustavit-et:
      verse: Prov 31:18
      es: TODO
    manum-suam:
      verse: Prov 31:19
      es: TODO
    manum-suam-aperuit:
      verse: Prov 31:20
      es: TODO
    non-timebit:
      verse: Prov 31:21
      es: TODO
    stragulatam-vestem:
      verse: Prov 31:22
      es: TODO
    nobilis-in:
      verse: Prov 31:23
      es: TODO
    sindonem-fecit:
      verse: Prov 31:24
      es: TODO
    fortitudo-et:
      verse: Prov 31:25
      es: TODO
    os-suum:
      verse: Prov 31:26
      es: TODO
    consideravit-semitas:
      verse: Prov 31:27
      es: TODO
    surrexerunt-filii:
      verse: Prov 31:28
      es: TODO
    multae-filiae:
      verse: Prov 31:29
      es: TODO
    fallax-gratia:
      verse: Prov 31:30
      es: TODO
    date-ei:
      verse: Prov 31:31
      es: TODO

eccli-39-6-14:
  from: do:missa/Commune/C4a:Lectio in 2 loco
  checksum: vzzpxhup
  title: sapient
  citation: Eccli 39:6-14
  rows:
    iustus-cor:
      verse: Eccli 39:6
      es: TODO
    aperiet-os:
      verse: Eccli 39:7
      es: TODO
    si-enim:
      verse: Eccli 39:8
      es: TODO
    et-ipse:
      verse: Eccli 39:9
      es: TODO
    et-ipse-diriget:
      verse: Eccli 39:10
      es: TODO
    ipse-palam:
      verse: Eccli 39:11
      es: TODO
    collaudabunt-multi:
      verse: Eccli 39:12
      es: TODO
    non-recedet:
      verse: Eccli 39:13
      es: TODO
    sapientiam-eius:
      verse: Eccli 39:14
      es: TODO

sap-5-16-20:
  from: do:missa/Commune/C3a:Lectio
  checksum: gzuntaoq
  title: sapient
  citation: Sap 5:16-20
  rows:
    iusti-autem:
      verse: Sap 5:16
      es: TODO
    ideo-accipient:
      verse: Sap 5:17
      es: TODO
    accipiet-armaturam:
      verse: Sap 5:18
      es: TODO
    induet-pro:
      verse: Sap 5:19
      es: TODO
    sumet-scutum:
      verse: Sap 5:20
      es: TODO

eccli-44-1-15:
  from: do:missa/Sancti/02-12:Lectio
  checksum: vnlprwkv
  title: sapient
  citation: Eccli 44:1-15
  rows:
    laudemus-viros:
      verse: Eccli 44:1
      es: TODO
    multam-gloriam:
      verse: Eccli 44:2
      es: TODO
    dominantes-in:
      verse: Eccli 44:3
      es: TODO
    et-imperantes:
      verse: Eccli 44:4
      es: TODO
    in-peritia:
      verse: Eccli 44:5
      es: TODO
    homines-divites:
      verse: Eccli 44:6
      es: TODO
    omnes-isti:
      verse: Eccli 44:7
      es: TODO
    qui-de:
      verse: Eccli 44:8
      es: TODO
    et-sunt:
      verse: Eccli 44:9
      es: TODO
    sed-illi:
      verse: Eccli 44:10
      es: TODO
    cum-semine:
      verse: Eccli 44:11
      es: TODO
    hereditas-sancta:
      verse: Eccli 44:12
      es: TODO
    et-filii:
      verse: Eccli 44:13
      es: TODO
    corpora-ipsorum:
      verse: Eccli 44:14
      es: TODO
    sapientiam-ipsorum:
      verse: Eccli 44:15
      es: TODO

sap-7-7-14:
  from: do:missa/Sancti/03-07:Lectio
  checksum: snzzfcwn
  title: sapient
  citation: Sap 7:7-14
  rows:
    optavi-et:
      verse: Sap 7:7
      es: TODO
    et-praeposui:
      verse: Sap 7:8
      es: TODO
    nec-comparavi:
      verse: Sap 7:9
      es: TODO
    super-salutem:
      verse: Sap 7:10
      es: TODO
    venerunt-autem:
      verse: Sap 7:11
      es: TODO
    et-laetatus:
      verse: Sap 7:12
      es: TODO
    quam-sine:
      verse: Sap 7:13
      es: TODO
    infinitus-enim:
      verse: Sap 7:14
      es: TODO

eccli-24-5:
  from: do:missa/Sancti/05-31:Lectio
  checksum: etfngtmm
  title: sapient
  citation: Eccli 24:5, 7, 9-11, 30-31
  rows:
    ego-ex:
      verse: Eccli 24:5
      es: TODO
    ego-in:
      verse: Eccli 24:7
      es: TODO
    in-omni:
      verse: Eccli 24:9
      es: TODO
    et-in-omni-gente:
      verse: Eccli 24:10
      es: TODO
    et-omnium:
      verse: Eccli 24:11
      es: TODO
    qui-audit:
      verse: Eccli 24:30
      es: TODO
    qui-elucidant:
      verse: Eccli 24:31
      es: TODO

sap-4-7-14:
  from: do:missa/Sancti/06-04:Lectio
  checksum: dqunmmuy
  title: sapient
  citation: Sap 4:7-14
  rows:
    iustus-si:
      verse: Sap 4:7
      es: TODO
    senectus-enim:
      verse: Sap 4:8
      es: TODO
    et-aetas:
      verse: Sap 4:9
      es: TODO
    placens-deo:
      verse: Sap 4:10
      es: TODO
    raptus-est:
      verse: Sap 4:11
      es: TODO
    fascinatio-enim:
      verse: Sap 4:12
      es: TODO
    consummatus-in:
      verse: Sap 4:13
      es: TODO
    placita-enim:
      verse: Sap 4:14
      es: TODO

eccli-44-10-15:
  from: do:missa/Sancti/06-26:Lectio
  checksum: hpisliau
  title: sapient
  citation: Eccli 44:10-15
  rows:
    hi-viri:
      verse: Eccli 44:10
      es: TODO
    cum-semine:
      verse: Eccli 44:11
      es: TODO
    hereditas-sancta:
      verse: Eccli 44:12
      es: TODO
    et-filii:
      verse: Eccli 44:13
      es: TODO
    corpora-ipsorum:
      verse: Eccli 44:14
      es: TODO
    sapientiam-ipsorum:
      verse: Eccli 44:15
      es: TODO

cant-2-8-14:
  from: do:missa/Sancti/07-02:Lectio
  checksum: cotstngb
  title: sapient
  citation: Cant 2:8-14
  rows:
    ecce-iste:
      verse: Cant 2:8
      es: TODO
    similis-est:
      verse: Cant 2:9
      es: TODO
    en-dilectus:
      verse: Cant 2:10
      es: TODO
    iam-enim:
      verse: Cant 2:11
      es: TODO
    flores-apparuerunt:
      verse: Cant 2:12
      es: TODO
    ficus-protulit:
      verse: Cant 2:13
      es: TODO
    columba-mea:
      verse: Cant 2:14
      es: TODO

eccli-24-23-31:
  from: do:missa/Sancti/07-16:Lectio
  checksum: bcvkexpg
  title: sapient
  citation: Eccli 24:23-31
  rows:
    ego-quasi:
      verse: Eccli 24:23
      es: TODO
    ego-mater:
      verse: Eccli 24:24
      es: TODO
    in-me:
      verse: Eccli 24:25
      es: TODO
    transite-ad:
      verse: Eccli 24:26
      es: TODO
    spiritus-enim:
      verse: Eccli 24:27
      es: TODO
    memoria-mea:
      verse: Eccli 24:28
      es: TODO
    qui-edunt:
      verse: Eccli 24:29
      es: TODO
    qui-audit:
      verse: Eccli 24:30
      es: TODO
    qui-elucidant:
      verse: Eccli 24:31
      es: TODO

cant-3-2-5:
  from: do:missa/Sancti/07-22:Lectio
  checksum: phyqfktw
  title: sapient
  citation: Cant 3:2-5; 8:6-7
  rows:
    surgam-et:
      verse: Cant 3:2
      es: TODO
    invenerunt-me:
      verse: Cant 3:3
      es: TODO
    paululum-cum:
      verse: Cant 3:4
      es: TODO
    adiuro-vos:
      verse: Cant 3:5
      es: TODO
    pone-me:
      verse: Cant 8:6
      es: TODO
    aquae-multae:
      verse: Cant 8:7
      es: TODO

sap-10-17-20:
  from: do:missa/Sancti/07-28:Lectio
  checksum: runsjrwu
  title: sapient
  citation: Sap 10:17-20
  rows:
    reddidit-deus:
      verse: Sap 10:17
      es: TODO
    transtulit-illos:
      verse: Sap 10:18
      es: TODO
    inimicos-autem:
      verse: Sap 10:19
      es: TODO
    et-decantaverunt:
      verse: Sap 10:20
      es: TODO

prov-8-22-35:
  from: do:missa/Sancti/09-08:Lectio
  checksum: veiwaslf
  title: sapient
  citation: Prov 8:22-35
  rows:
    dominus-possedit:
      verse: Prov 8:22
      es: TODO
    ab-aeterno:
      verse: Prov 8:23
      es: TODO
    nondum-erant:
      verse: Prov 8:24
      es: TODO
    necdum-montes:
      verse: Prov 8:25
      es: TODO
    adhuc-terram:
      verse: Prov 8:26
      es: TODO
    quando-praeparabat:
      verse: Prov 8:27
      es: TODO
    quando-aethera:
      verse: Prov 8:28
      es: TODO
    quando-circumdabat:
      verse: Prov 8:29
      es: TODO
    cum-eo:
      verse: Prov 8:30
      es: TODO
    ludens-in:
      verse: Prov 8:31
      es: TODO
    nunc-ergo:
      verse: Prov 8:32
      es: TODO
    audite-disciplinam:
      verse: Prov 8:33
      es: TODO
    beatus-homo:
      verse: Prov 8:34
      es: TODO
    qui-me:
      verse: Prov 8:35
      es: TODO

prov-8-22-24:
  from: do:missa/Sancti/10-07:Lectio
  checksum: hoiugpns
  title: sapient
  citation: Prov 8:22-24, 32-35
  rows:
    dominus-possedit:
      verse: Prov 8:22
      es: TODO
    ab-aeterno:
      verse: Prov 8:23
      es: TODO
    nondum-erant:
      verse: Prov 8:24
      es: TODO
    nunc-ergo:
      verse: Prov 8:32
      es: TODO
    audite-disciplinam:
      verse: Prov 8:33
      es: TODO
    beatus-homo:
      verse: Prov 8:34
      es: TODO
    qui-me:
      verse: Prov 8:35
      es: TODO

eccli-15-1-6:
  from: do:missa/Sancti/12-27:Lectio
  checksum: szubrwnm
  title: sapient
  citation: Eccli 15:1-6
  rows:
    qui-timet:
      verse: Eccli 15:1
      es: TODO
    et-obviabit:
      verse: Eccli 15:2
      es: TODO
    cibabit-illum:
      verse: Eccli 15:3
      es: TODO
    et-continebit:
      verse: Eccli 15:4
      es: TODO
    et-in:
      verse: Eccli 15:5
      es: TODO
    iucunditatem-et:
      verse: Eccli 15:6
      es: TODO

prov-8-22-24-eram:
  from: do:horas/Sancti/12-08:Capitulum Laudes
  checksum: flzhbmdc
  citation: Prov 8:22-24
  rows:
    dominus-possedit:
      verse: Prov 8:22
      es: TODO
    ab-aeterno:
      verse: Prov 8:23
      es: TODO
    nondum-erant:
      verse: Prov 8:24
      es: TODO

eccli-24-24:
  from: do:horas/Commune/C12:Capitulum Completorium_
  checksum: euituqno
  citation: Eccli 24:24
  rows:
    ego-mater:
      verse: Eccli 24:24
      es: TODO

cant-6-8:
  from: do:horas/Commune/C12:Capitulum Laudes
  checksum: zdotlqqq
  citation: Cant 6:8
  rows:
    viderunt-eam:
      verse: Cant 6:8
      es: TODO

eccli-24-11-13:
  from: do:horas/Commune/C12:Lectio1
  checksum: pojtcqdq
  citation: Eccli 24:11-13
  rows:
    in-omnibus:
      verse: Eccli 24:11
      es: TODO
    tunc-praecepit:
      verse: Eccli 24:12
      es: TODO
    et-dixit-mihi-in:
      verse: Eccli 24:13
      es: TODO

eccli-24-15-16:
  from: do:horas/Commune/C12:Lectio2
  checksum: qpaxegia
  citation: Eccli 24:15-16
  rows:
    et-sic:
      verse: Eccli 24:15
      es: TODO
    et-radicavi:
      verse: Eccli 24:16
      es: TODO

eccli-24-17-20:
  from: do:horas/Commune/C12:Lectio3
  checksum: ewsskmav
  citation: Eccli 24:17-20
  rows:
    quasi-cedrus:
      verse: Eccli 24:17
      es: TODO
    quasi-palma:
      verse: Eccli 24:18
      es: TODO
    quasi-oliva:
      verse: Eccli 24:19
      es: TODO
    sicut-cinnamomum:
      verse: Eccli 24:20
      es: TODO

eccli-24-19-20:
  from: do:horas/Commune/C12:Capitulum Nona
  checksum: tyfutkuf
  citation: Eccli 24:19-20
  rows:
    in-plateis:
      verse: Eccli 24:19
      es: TODO
    sicut-cinnamomum:
      verse: Eccli 24:20
      es: TODO

cant-6-9:
  from: do:horas/Commune/C12:Capitulum Prima
  checksum: utkpsdnk
  citation: Cant 6:9
  rows:
    quae-est:
      verse: Cant 6:9
      es: TODO

eccli-24-16:
  from: do:horas/Commune/C12:Capitulum Sexta
  checksum: tlunuzua
  citation: Eccli 24:16
  rows:
    et-radicavi:
      verse: Eccli 24:16
      es: TODO

eccli-24-15:
  from: do:horas/Commune/C12:Capitulum Tertia
  checksum: tdyzarzw
  citation: Eccli 24:15
  rows:
    et-sic:
      verse: Eccli 24:15
      es: TODO

eccli-24-14:
  from: do:horas/Commune/C11:Capitulum Laudes
  checksum: gtktszoj
  citation: Eccli 24:14
  rows:
    ab-initio:
      verse: Eccli 24:14
      es: TODO

sap-10-10-17:
  from: bible:Sap 10:10-17
  reword: { deduxit per: deduxit Dóminus per }
  checksum: jmnbavkm
  title: sapient
  citation: Sap 10:10-17
  rows:
    iustum-deduxit:
      verse: Sap 10:10
      es: TODO
    in-fraude:
      verse: Sap 10:11
      es: TODO
    custodivit-illum:
      verse: Sap 10:12
      es: TODO
    haec-venditum:
      verse: Sap 10:13
      es: TODO
    et-in:
      verse: Sap 10:14
      es: TODO
    haec-populum:
      verse: Sap 10:15
      es: TODO
    intravit-in:
      verse: Sap 10:16
      es: TODO
    et-reddidit:
      ends: suorum
      verse: Sap 10:17
      es: TODO
