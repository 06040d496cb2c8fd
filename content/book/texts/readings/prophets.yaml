isai-2-2-5:
  from: do:missa/Tempora/Adv3-3:LectioL1
  checksum: knmhkksr
  title: isai
  citation: Isai 2:2-5
  opening: dixit-isaias-propheta
  rows:
    erit-in:
      verse: Isai 2:2
      es: TODO
    et-ibunt:
      verse: Isai 2:3
      es: TODO
    et-iudicabit:
      verse: Isai 2:4
      es: TODO
    domus-iacob:
      verse: Isai 2:5
      es: TODO

isai-7-10-15:
  from: do:missa/Tempora/Adv3-3:Lectio
  checksum: qirgdxag
  title: isai
  citation: Isai 7:10-15
  opening: in-diebus-illis
  rows:
    locutus-est:
      verse: Isai 7:10
      es: TODO
    pete-tibi:
      verse: Isai 7:11
      es: TODO
    et-dixit:
      verse: Isai 7:12
      es: TODO
    et-dixit-audite:
      verse: Isai 7:13
      es: TODO
    propter-hoc:
      verse: Isai 7:14
      es: TODO
    butyrum-et:
      verse: Isai 7:15
      es: TODO

isai-11-1-5:
  from: do:missa/Tempora/Adv3-5:Lectio
  checksum: yzywfklk
  title: isai
  citation: Isai 11:1-5
  opening: haec-dicit-dominus-deus
  rows:
    egredietur-virga:
      verse: Isai 11:1
      es: TODO
    et-requiescet:
      verse: Isai 11:2
      es: TODO
    et-replebit:
      verse: Isai 11:3
      es: TODO
    sed-iudicabit:
      verse: Isai 11:4
      es: TODO
    et-erit:
      verse: Isai 11:5
      es: TODO

isai-19-20-22:
  from: do:missa/Tempora/Adv3-6:LectioL1
  checksum: dbrzbxio
  title: isai
  citation: Isai 19:20-22
  rows:
    in-diebus:
      verse: Isai 19:20
      es: TODO
    et-cognoscetur:
      verse: Isai 19:21
      es: TODO
    et-percutiet:
      verse: Isai 19:22
      es: TODO

isai-35-1-7:
  from: do:missa/Tempora/Adv3-6:LectioL2
  checksum: jbzpsdwq
  title: isai
  citation: Isai 35:1-7
  opening: haec-dicit-dominus
  ending: ait-dominus-omnipotens
  rows:
    laetabitur-deserta:
      verse: Isai 35:1
      es: TODO
    germinans-germinabit:
      verse: Isai 35:2
      es: TODO
    confortate-manus:
      verse: Isai 35:3
      es: TODO
    dicite-pusillanimis:
      verse: Isai 35:4
      es: TODO
    tunc-aperientur:
      verse: Isai 35:5
      es: TODO
    tunc-saliet:
      verse: Isai 35:6
      es: TODO
    et-quae:
      ends: aquarum
      verse: Isai 35:7
      es: TODO

isai-40-9-11:
  from: do:missa/Tempora/Adv3-6:LectioL3
  checksum: yujxspio
  title: isai
  citation: Isai 40:9-11
  opening: haec-dicit-dominus
  rows:
    super-montem:
      verse: Isai 40:9
      es: TODO
    ecce-dominus:
      verse: Isai 40:10
      es: TODO
    sicut-pastor:
      verse: Isai 40:11
      es: TODO

isai-45-1-8:
  from: do:missa/Tempora/Adv3-6:LectioL4
  checksum: egduetjq
  title: isai
  citation: Isai 45:1-8
  rows:
    haec-dicit:
      verse: Isai 45:1
      es: TODO
    ego-ante:
      verse: Isai 45:2
      es: TODO
    et-dabo:
      verse: Isai 45:3
      es: TODO
    propter-servum:
      verse: Isai 45:4
      es: TODO
    ego-dominus:
      verse: Isai 45:5
      es: TODO
    ut-sciant:
      verse: Isai 45:6
      es: TODO
    formans-lucem:
      verse: Isai 45:7
      es: TODO
    rorate-caeli:
      verse: Isai 45:8
      es: TODO

dan-3-47-51:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: lpubjnza
  title: daniel
  citation: Dan 3:47-51
  opening: in-diebus-illis
  rows:
    angelus-domini:
      verse: Dan 3:49
      es: TODO
    et-fecit:
      verse: Dan 3:50
      es: TODO
    tunc-hi:
      verse: Dan 3:51
      es: TODO

ioel-2-12-19:
  from: do:missa/Tempora/Quadp3-3:Lectio
  checksum: cbchiffu
  title: ioel
  citation: Ioël 2:12-19
  ending: dicit-dominus-omnipotens
  rows:
    haec-dicit:
      verse: Ioël 2:12
      es: TODO
    et-scindite:
      verse: Ioël 2:13
      es: TODO
    quis-scit:
      verse: Ioël 2:14
      es: TODO
    canite-tuba:
      verse: Ioël 2:15
      es: TODO
    congregate-populum:
      verse: Ioël 2:16
      es: TODO
    inter-vestibulum:
      verse: Ioël 2:17
      es: TODO
    zelatus-est:
      verse: Ioël 2:18
      es: TODO
    et-respondit:
      ends: gentibus
      verse: Ioël 2:19
      es: TODO

isai-38-1-6:
  from: do:missa/Tempora/Quadp3-4:Lectio
  checksum: uasampbi
  title: isai
  citation: Isai 38:1-6
  opening: in-diebus-illis
  ending: ait-dominus-omnipotens
  rows:
    aegrotavit-ezechias:
      verse: Isai 38:1
      es: TODO
    et-convertit:
      verse: Isai 38:2
      es: TODO
    et-dixit:
      verse: Isai 38:3
      es: TODO
    et-factum:
      verse: Isai 38:4
      es: TODO
    vade-et:
      verse: Isai 38:5
      es: TODO
    et-de:
      ends: eam
      verse: Isai 38:6
      es: TODO

isai-58-1-9:
  from: do:missa/Tempora/Quadp3-5:Lectio
  checksum: bhnaehyo
  title: isai
  citation: Isai 58:1-9
  opening: haec-dicit-dominus-deus
  rows:
    clama-ne:
      verse: Isai 58:1
      es: TODO
    me-etenim:
      verse: Isai 58:2
      es: TODO
    quare-ieiunavimus:
      verse: Isai 58:3
      es: TODO
    ecce-ad:
      verse: Isai 58:4
      es: TODO
    numquid-tale:
      verse: Isai 58:5
      es: TODO
    nonne-hoc:
      verse: Isai 58:6
      es: TODO
    frange-esurienti:
      verse: Isai 58:7
      es: TODO
    tunc-erumpet:
      verse: Isai 58:8
      es: TODO
    tunc-invocabis:
      verse: Isai 58:9
      es: TODO

isai-58-9-14:
  from: do:missa/Tempora/Quadp3-6:Lectio
  checksum: pgwqkuib
  title: isai
  citation: Isai 58:9-14
  opening: haec-dicit-dominus-deus
  rows:
    si-abstuleris:
      verse: Isai 58:9
      es: TODO
    cum-effuderis:
      verse: Isai 58:10
      es: TODO
    et-requiem:
      verse: Isai 58:11
      es: TODO
    et-aedificabuntur:
      verse: Isai 58:12
      es: TODO
    si-averteris:
      verse: Isai 58:13
      es: TODO
    tunc-delectaberis:
      verse: Isai 58:14
      es: TODO

ezech-34-11-16:
  from: do:missa/Tempora/Quad1-1:Lectio
  checksum: wslcitwk
  title: ezech
  citation: Ezech 34:11-16
  rows:
    haec-dicit:
      verse: Ezech 34:11
      es: TODO
    sicut-visitat:
      verse: Ezech 34:12
      es: TODO
    et-educam:
      verse: Ezech 34:13
      es: TODO
    in-pascuis:
      verse: Ezech 34:14
      es: TODO
    ego-pascam:
      verse: Ezech 34:15
      es: TODO
    quod-perierat:
      verse: Ezech 34:16
      es: TODO

isai-55-6-11:
  from: do:missa/Tempora/Quad1-2:Lectio
  checksum: euossqzw
  title: isai
  citation: Isai 55:6-11
  opening: locutus-est-isaias-propheta-dicens
  ending: ait-dominus-omnipotens
  rows:
    quaerite-dominum:
      verse: Isai 55:6
      es: TODO
    derelinquat-impius:
      verse: Isai 55:7
      es: TODO
    non-enim:
      verse: Isai 55:8
      es: TODO
    quia-sicut:
      verse: Isai 55:9
      es: TODO
    et-quomodo:
      verse: Isai 55:10
      es: TODO
    sic-erit:
      ends: illud
      verse: Isai 55:11
      es: TODO

ezech-18-1-9:
  from: do:missa/Tempora/Quad1-4:Lectio
  checksum: obioptvt
  title: ezech
  citation: Ezech 18:1-9
  opening: in-diebus-illis
  rows:
    factus-est:
      verse: Ezech 18:1
      es: TODO
    quid-est:
      verse: Ezech 18:2
      es: TODO
    vivo-ego:
      verse: Ezech 18:3
      es: TODO
    ecce-omnes:
      verse: Ezech 18:4
      es: TODO
    et-vir:
      verse: Ezech 18:5
      es: TODO
    in-montibus:
      verse: Ezech 18:6
      es: TODO
    et-hominem:
      verse: Ezech 18:7
      es: TODO
    ad-usuram:
      verse: Ezech 18:8
      es: TODO
    in-praeceptis:
      verse: Ezech 18:9
      es: TODO

ezech-18-20-28:
  from: do:missa/Tempora/Quad1-5:Lectio
  checksum: jalcygym
  title: ezech
  citation: Ezech 18:20-28
  opening: haec-dicit-dominus-deus
  rows:
    anima-quae:
      verse: Ezech 18:20
      es: TODO
    si-autem:
      verse: Ezech 18:21
      es: TODO
    omnium-iniquitatum:
      verse: Ezech 18:22
      es: TODO
    numquid-voluntatis:
      verse: Ezech 18:23
      es: TODO
    si-autem-averterit:
      verse: Ezech 18:24
      es: TODO
    et-dixistis:
      verse: Ezech 18:25
      es: TODO
    cum-enim:
      verse: Ezech 18:26
      es: TODO
    et-cum:
      verse: Ezech 18:27
      es: TODO
    considerans-enim:
      verse: Ezech 18:28
      es: TODO

dan-9-15-19:
  from: do:missa/Tempora/Quad2-1:Lectio
  checksum: vbqyrtdm
  title: daniel
  citation: Dan 9:15-19
  opening: oravit-daniel-dominum-dicens
  rows:
    domine-deus:
      verse: Dan 9:15
      es: TODO
    domine-in:
      verse: Dan 9:16
      es: TODO
    nunc-ergo:
      verse: Dan 9:17
      es: TODO
    inclina-deus:
      verse: Dan 9:18
      es: TODO
    exaudi-domine:
      verse: Dan 9:19
      es: TODO

ier-17-5-10:
  from: do:missa/Tempora/Quad2-4:Lectio
  checksum: ctytzwxg
  title: ieremi
  citation: Ier 17:5-10
  ending: dicit-dominus-omnipotens
  rows:
    haec-dicit:
      verse: Ier 17:5
      es: TODO
    erit-enim:
      verse: Ier 17:6
      es: TODO
    benedictus-vir:
      verse: Ier 17:7
      es: TODO
    et-erit-quasi:
      verse: Ier 17:8
      es: TODO
    pravum-est:
      verse: Ier 17:9
      es: TODO
    ego-dominus:
      ends: suarum
      verse: Ier 17:10
      es: TODO

ier-7-1-7:
  from: do:missa/Tempora/Quad3-4:Lectio
  checksum: kjitnfrr
  title: ieremi
  citation: Ier 7:1-7
  opening: factum-est-verbum-domini-ad-me-dicens
  ending: ait-dominus-omnipotens
  rows:
    sta-in:
      verse: Ier 7:2
      es: TODO
    haec-dicit:
      verse: Ier 7:3
      es: TODO
    nolite-confidere:
      verse: Ier 7:4
      es: TODO
    quoniam-si:
      verse: Ier 7:5
      es: TODO
    advenae-et:
      verse: Ier 7:6
      es: TODO
    habitabo-vobiscum:
      ends: saeculum
      verse: Ier 7:7
      es: TODO

dan-13-1-9:
  from: do:missa/Tempora/Quad3-6:Lectio
  checksum: edavtvpb
  title: daniel
  citation: Dan 13:1-9, 15-17, 19-30, 33-62
  opening: in-diebus-illis
  rows:
    erat-vir:
      verse: Dan 13:1
      es: TODO
    et-accepit:
      verse: Dan 13:2
      es: TODO
    parentes-enim:
      verse: Dan 13:3
      es: TODO
    erat-autem:
      verse: Dan 13:4
      es: TODO
    et-constituti:
      verse: Dan 13:5
      es: TODO
    isti-frequentabant:
      verse: Dan 13:6
      es: TODO
    cum-autem:
      verse: Dan 13:7
      es: TODO
    et-videbant:
      verse: Dan 13:8
      es: TODO
    et-everterunt:
      verse: Dan 13:9
      es: TODO
    factum-est:
      verse: Dan 13:15
      es: TODO
    et-non:
      verse: Dan 13:16
      es: TODO
    dixit-ergo:
      verse: Dan 13:17
      es: TODO
    cum-autem-egressae:
      verse: Dan 13:19
      es: TODO
    ecce-ostia:
      verse: Dan 13:20
      es: TODO
    quod-si:
      verse: Dan 13:21
      es: TODO
    ingemuit-susanna:
      verse: Dan 13:22
      es: TODO
    sed-melius:
      verse: Dan 13:23
      es: TODO
    et-exclamavit:
      verse: Dan 13:24
      es: TODO
    et-cucurrit:
      verse: Dan 13:25
      es: TODO
    cum-ergo:
      verse: Dan 13:26
      es: TODO
    postquam-autem:
      verse: Dan 13:27
      es: TODO
    cumque-venisset:
      verse: Dan 13:28
      es: TODO
    et-dixerunt:
      verse: Dan 13:29
      es: TODO
    et-venit:
      verse: Dan 13:30
      es: TODO
    flebant-igitur:
      verse: Dan 13:33
      es: TODO
    consurgentes-autem:
      verse: Dan 13:34
      es: TODO
    quae-flens:
      verse: Dan 13:35
      es: TODO
    et-dixerunt-seniores:
      verse: Dan 13:36
      es: TODO
    venitque-ad:
      verse: Dan 13:37
      es: TODO
    porro-nos:
      verse: Dan 13:38
      es: TODO
    et-illum:
      verse: Dan 13:39
      es: TODO
    hanc-autem:
      verse: Dan 13:40
      es: TODO
    credidit-eis:
      verse: Dan 13:41
      es: TODO
    exclamavit-autem:
      verse: Dan 13:42
      es: TODO
    tu-scis:
      verse: Dan 13:43
      es: TODO
    exaudivit-autem:
      verse: Dan 13:44
      es: TODO
    cumque-duceretur:
      verse: Dan 13:45
      es: TODO
    et-exclamavit-voce:
      verse: Dan 13:46
      es: TODO
    et-conversus:
      verse: Dan 13:47
      es: TODO
    qui-cum:
      verse: Dan 13:48
      es: TODO
    revertimini-ad:
      verse: Dan 13:49
      es: TODO
    reversus-est:
      verse: Dan 13:50
      es: TODO
    et-dixit:
      verse: Dan 13:51
      es: TODO
    cum-ergo-divisi:
      verse: Dan 13:52
      es: TODO
    iudicans-iudicia:
      verse: Dan 13:53
      es: TODO
    nunc-ergo:
      verse: Dan 13:54
      es: TODO
    dixit-autem:
      verse: Dan 13:55
      es: TODO
    et-amoto:
      verse: Dan 13:56
      es: TODO
    sic-faciebatis:
      verse: Dan 13:57
      es: TODO
    nunc-ergo-dic:
      verse: Dan 13:58
      es: TODO
    dixit-autem-ei:
      verse: Dan 13:59
      es: TODO
    exclamavit-itaque:
      verse: Dan 13:60
      es: TODO
    et-consurrexerunt:
      verse: Dan 13:61
      es: TODO
    et-interfecerunt:
      verse: Dan 13:62
      es: TODO

ezech-36-23-28:
  from: do:missa/Tempora/Quad4-3:LectioL1
  checksum: ofhqyhth
  title: ezech
  citation: Ezech 36:23-28
  ending: dicit-dominus-omnipotens
  rows:
    haec-dicit:
      verse: Ezech 36:22
      es: TODO
    sanctificabo-nomen:
      verse: Ezech 36:23
      es: TODO
    tollam-quippe:
      verse: Ezech 36:24
      es: TODO
    et-effundam:
      verse: Ezech 36:25
      es: TODO
    et-dabo:
      verse: Ezech 36:26
      es: TODO
    et-spiritum-meum:
      verse: Ezech 36:27
      es: TODO
    et-habitabitis:
      ends: deum
      verse: Ezech 36:28
      es: TODO

isai-1-16-19:
  from: do:missa/Tempora/Quad4-3:Lectio
  checksum: nayagdqa
  title: isai
  citation: Isai 1:16-19
  opening: haec-dicit-dominus-deus
  ending: dicit-dominus-omnipotens
  rows:
    lavamini-mundi:
      verse: Isai 1:16
      es: TODO
    discite-benefacere:
      verse: Isai 1:17
      es: TODO
    et-venite:
      verse: Isai 1:18
      es: TODO
    si-volueritis:
      ends: comedetis
      verse: Isai 1:19
      es: TODO

isai-49-8-15:
  from: do:missa/Tempora/Quad4-6:Lectio
  checksum: uvogxjjg
  title: isai
  citation: Isai 49:8-15
  ending: dicit-dominus-omnipotens
  rows:
    haec-dicit:
      verse: Isai 49:8
      es: TODO
    ut-diceres:
      verse: Isai 49:9
      es: TODO
    non-esurient:
      verse: Isai 49:10
      es: TODO
    et-ponam:
      verse: Isai 49:11
      es: TODO
    ecce-isti:
      verse: Isai 49:12
      es: TODO
    laudate-caeli:
      verse: Isai 49:13
      es: TODO
    et-dixit:
      verse: Isai 49:14
      es: TODO
    numquid-oblivisci:
      ends: tui
      verse: Isai 49:15
      es: TODO

ion-3-1-10:
  from: do:missa/Tempora/Quad5-1:Lectio
  checksum: mhlkhnqe
  title: iona
  citation: Ion 3:1-10
  opening: in-diebus-illis
  rows:
    factum-est:
      verse: Ion 3:1
      es: TODO
    surge-et:
      verse: Ion 3:2
      es: TODO
    et-surrexit:
      verse: Ion 3:3
      es: TODO
    et-coepit:
      verse: Ion 3:4
      es: TODO
    et-crediderunt:
      verse: Ion 3:5
      es: TODO
    et-pervenit:
      verse: Ion 3:6
      es: TODO
    et-clamavit:
      verse: Ion 3:7
      es: TODO
    et-operiantur:
      verse: Ion 3:8
      es: TODO
    quis-scit:
      verse: Ion 3:9
      es: TODO
    et-vidit:
      verse: Ion 3:10
      es: TODO

dan-14-27-42:
  from: do:missa/Tempora/Quad5-2:Lectio
  checksum: ydbbuakq
  title: daniel
  citation: Dan 14:27-42
  opening: in-diebus-illis
  rows:
    congregati-sunt:
      verse: Dan 14:28
      es: TODO
    vidit-ergo:
      verse: Dan 14:29
      es: TODO
    qui-miserunt:
      verse: Dan 14:30
      es: TODO
    porro-in:
      verse: Dan 14:31
      es: TODO
    erat-autem:
      verse: Dan 14:32
      es: TODO
    dixitque-angelus:
      verse: Dan 14:33
      es: TODO
    et-dixit:
      verse: Dan 14:34
      es: TODO
    et-apprehendit:
      verse: Dan 14:35
      es: TODO
    et-clamavit:
      verse: Dan 14:36
      es: TODO
    et-ait:
      verse: Dan 14:37
      es: TODO
    surgensque-daniel:
      verse: Dan 14:38
      es: TODO
    venit-ergo:
      verse: Dan 14:39
      es: TODO
    et-exclamavit:
      verse: Dan 14:40
      es: TODO
    porro-illos:
      verse: Dan 14:41
      es: TODO
    tunc-rex:
      verse: Dan 14:42
      es: TODO

dan-3-25:
  from: do:missa/Tempora/Quad5-4:Lectio
  checksum: zyjmgvpg
  title: daniel
  citation: Dan 3:25, 34-45
  opening: oravit-azarias-dominum-dicens
  rows:
    domine-deus:
      verse: Dan 3:26
      es: TODO
    ne-quaesumus:
      verse: Dan 3:34
      es: TODO
    neque-auferas:
      verse: Dan 3:35
      es: TODO
    quibus-locutus:
      verse: Dan 3:36
      es: TODO
    quia-domine:
      verse: Dan 3:37
      es: TODO
    et-non:
      verse: Dan 3:38
      es: TODO
    ut-possimus:
      verse: Dan 3:39
      es: TODO
    sicut-in:
      verse: Dan 3:40
      es: TODO
    et-nunc:
      verse: Dan 3:41
      es: TODO
    ne-confundas:
      verse: Dan 3:42
      es: TODO
    et-erue:
      verse: Dan 3:43
      es: TODO
    et-confundantur:
      verse: Dan 3:44
      es: TODO
    et-sciant:
      verse: Dan 3:45
      es: TODO

ier-17-13-18:
  from: do:missa/Tempora/Quad5-5Feria:Lectio
  checksum: invpvsak
  title: ieremi
  citation: Ier 17:13-18
  opening: dixit-ieremias
  rows:
    domine-omnes:
      verse: Ier 17:13
      es: TODO
    sana-me:
      verse: Ier 17:14
      es: TODO
    ecce-ipsi:
      verse: Ier 17:15
      es: TODO
    et-ego:
      verse: Ier 17:16
      es: TODO
    non-sis:
      verse: Ier 17:17
      es: TODO
    confundantur-qui:
      verse: Ier 17:18
      es: TODO

ier-18-18-23:
  from: do:missa/Tempora/Quad5-6:Lectio
  checksum: rcozgrrg
  title: ieremi
  citation: Ier 18:18-23
  opening: in-diebus-illis
  rows:
    dixerunt-impii:
      verse: Ier 18:18
      es: TODO
    attende-domine:
      verse: Ier 18:19
      es: TODO
    numquid-redditur:
      verse: Ier 18:20
      es: TODO
    propterea-da:
      verse: Ier 18:21
      es: TODO
    audiatur-clamor:
      verse: Ier 18:22
      es: TODO
    tu-autem:
      verse: Ier 18:23
      es: TODO

isai-50-5-10:
  from: do:missa/Tempora/Quad6-1:Lectio
  checksum: gfedsdxw
  title: isai
  citation: Isai 50:5-10
  opening: dixit-isaias
  rows:
    dominus-deus:
      verse: Isai 50:5
      es: TODO
    corpus-meum:
      verse: Isai 50:6
      es: TODO
    dominus-deus-auxiliator:
      verse: Isai 50:7
      es: TODO
    iuxta-est:
      verse: Isai 50:8
      es: TODO
    ecce-dominus:
      verse: Isai 50:9
      es: TODO
    quis-ex:
      verse: Isai 50:10
      es: TODO

ier-11-18-20:
  from: do:missa/Tempora/Quad6-2:Lectio
  checksum: wiubzrdx
  title: ieremi
  citation: Ier 11:18-20
  opening: dixit-ieremias
  rows:
    domine-demonstrasti:
      verse: Ier 11:18
      es: TODO
    et-ego:
      verse: Ier 11:19
      es: TODO
    tu-autem:
      verse: Ier 11:20
      es: TODO

isai-63-1-7:
  from: do:missa/Tempora/Quad6-3:LectioL1
  checksum: lxvomqtr
  title: isai
  citation: Isai 63:1-7
  opening: haec-dicit-dominus-deus
  rows:
    dicite-filiae:
      verse: Isai 63:1
      es: TODO
    quare-ergo:
      verse: Isai 63:2
      es: TODO
    torcular-calcavi:
      verse: Isai 63:3
      es: TODO
    dies-enim:
      verse: Isai 63:4
      es: TODO
    circumspexi-et:
      verse: Isai 63:5
      es: TODO
    et-conculcavi:
      verse: Isai 63:6
      es: TODO
    miserationum-domini:
      verse: Isai 63:7
      es: TODO

isai-53-1-12:
  from: do:missa/Tempora/Quad6-3:Lectio
  checksum: pzzbsfzh
  title: isai
  citation: Isai 53:1-12
  opening: dixit-isaias
  rows:
    domine-quis:
      verse: Isai 53:1
      es: TODO
    et-ascendet:
      verse: Isai 53:2
      es: TODO
    despectum-et:
      verse: Isai 53:3
      es: TODO
    vere-languores:
      verse: Isai 53:4
      es: TODO
    ipse-autem:
      verse: Isai 53:5
      es: TODO
    omnes-nos:
      verse: Isai 53:6
      es: TODO
    oblatus-est:
      verse: Isai 53:7
      es: TODO
    de-angustia:
      verse: Isai 53:8
      es: TODO
    et-dabit:
      verse: Isai 53:9
      es: TODO
    et-dominus:
      verse: Isai 53:10
      es: TODO
    pro-eo:
      verse: Isai 53:11
      es: TODO
    ideo-dispertiam:
      verse: Isai 53:12
      es: TODO

ioel-2-23-24:
  from: do:missa/Tempora/Pasc7-5:Lectio
  checksum: lkbndvbh
  title: ioel
  citation: Ioël 2:23-24, 26-27
  opening: haec-dicit-dominus-deus
  ending: ait-dominus-omnipotens
  rows:
    exsultate-filii:
      verse: Ioël 2:23
      es: TODO
    et-implebuntur:
      verse: Ioël 2:24
      es: TODO
    et-comedetis:
      verse: Ioël 2:26
      es: TODO
    et-scietis:
      ends: aeternum
      verse: Ioël 2:27
      es: TODO

ioel-2-28-32:
  from: do:missa/Tempora/Pasc7-6:LectioL1
  checksum: rrjsxulw
  title: ioel
  citation: Ioël 2:28-32
  opening: haec-dicit-dominus-deus
  rows:
    effundam-spiritum:
      verse: Ioël 2:28
      es: TODO
    sed-et:
      verse: Ioël 2:29
      es: TODO
    et-dabo:
      verse: Ioël 2:30
      es: TODO
    sol-convertetur:
      verse: Ioël 2:31
      es: TODO
    et-erit:
      verse: Ioël 2:32
      es: TODO

amos-9-13-15:
  from: do:missa/Tempora/093-3:LectioL1
  checksum: ktlhpzxa
  title: amos
  citation: Amos 9:13-15
  opening: haec-dicit-dominus-deus
  rows:
    ecce-dies:
      verse: Amos 9:13
      es: TODO
    et-convertam:
      verse: Amos 9:14
      es: TODO
    et-plantabo:
      verse: Amos 9:15
      es: TODO

osee-14-2-10:
  from: do:missa/Tempora/093-5:Lectio
  checksum: hpptrony
  title: osee
  citation: Osee 14:2-10
  opening: haec-dicit-dominus-deus
  rows:
    convertere-israel:
      verse: Osee 14:2
      es: TODO
    tollite-vobiscum:
      verse: Osee 14:3
      es: TODO
    assur-non:
      verse: Osee 14:4
      es: TODO
    sanabo-contritiones:
      verse: Osee 14:5
      es: TODO
    ero-quasi:
      verse: Osee 14:6
      es: TODO
    ibunt-rami:
      verse: Osee 14:7
      es: TODO
    convertentur-sedentes:
      verse: Osee 14:8
      es: TODO
    ephraim-quid:
      verse: Osee 14:9
      es: TODO
    quis-sapiens:
      verse: Osee 14:10
      es: TODO

mich-7-14:
  from: do:missa/Tempora/093-6:LectioL3
  checksum: njmvqajw
  title: mich
  citation: Mich 7:14, 16, 18-20
  rows:
    domine-deus:
      verse: Mich 7:14
      es: TODO
    videbunt-gentes:
      verse: Mich 7:16
      es: TODO
    quis-deus:
      verse: Mich 7:18
      es: TODO
    revertetur-et:
      verse: Mich 7:19
      es: TODO
    dabis-veritatem:
      verse: Mich 7:20
      es: TODO

zach-8-14-19:
  from: do:missa/Tempora/093-6:LectioL4
  checksum: tvenfjjx
  title: zachar
  citation: Zach 8:14-19
  opening: factum-est-verbum-domini-ad-me-dicens
  rows:
    haec-dicit:
      verse: Zach 8:14
      es: TODO
    et-non:
      verse: Zach 8:15
      es: TODO
    haec-sunt:
      verse: Zach 8:16
      es: TODO
    et-unusquisque:
      verse: Zach 8:17
      es: TODO
    et-factum:
      verse: Zach 8:18
      es: TODO
    haec-dicit-dominus:
      verse: Zach 8:19
      es: TODO

isai-60-1-6:
  from: do:missa/Sancti/01-06:Lectio
  checksum: xyaktndp
  title: isai
  citation: Isai 60:1-6
  rows:
    surge-illuminare:
      verse: Isai 60:1
      es: TODO
    quia-ecce:
      verse: Isai 60:2
      es: TODO
    et-ambulabunt:
      verse: Isai 60:3
      es: TODO
    leva-in:
      verse: Isai 60:4
      es: TODO
    tunc-videbis:
      verse: Isai 60:5
      es: TODO
    inundatio-camelorum:
      verse: Isai 60:6
      es: TODO

malach-3-1-4:
  from: do:missa/Sancti/02-02:Lectio
  checksum: srzdsjkt
  title: malach
  citation: Malach 3:1-4
  opening: haec-dicit-dominus-deus
  rows:
    ecce-ego:
      verse: Malach 3:1
      es: TODO
    et-quis:
      verse: Malach 3:2
      es: TODO
    et-sedebit:
      verse: Malach 3:3
      es: TODO
    et-placebit:
      verse: Malach 3:4
      es: TODO

dan-9-21-26:
  from: do:missa/Sancti/03-24:Lectio
  checksum: zwvulmzn
  title: daniel
  citation: Dan 9:21-26
  opening: in-diebus-illis
  rows:
    ecce-vir:
      verse: Dan 9:21
      es: TODO
    et-docuit:
      verse: Dan 9:22
      es: TODO
    ab-exordio:
      verse: Dan 9:23
      es: TODO
    septuaginta-hebdomades:
      verse: Dan 9:24
      es: TODO
    scito-ergo:
      verse: Dan 9:25
      es: TODO
    et-post:
      verse: Dan 9:26
      es: TODO

ezech-1-10-14:
  from: do:missa/Sancti/04-25:Lectio
  checksum: fykqetsr
  title: ezech
  citation: Ezech 1:10-14
  rows:
    similitudo-vultus:
      verse: Ezech 1:10
      es: TODO
    facies-eorum:
      verse: Ezech 1:11
      es: TODO
    et-unumquodque:
      verse: Ezech 1:12
      es: TODO
    et-similitudo:
      verse: Ezech 1:13
      es: TODO
    et-animalia:
      verse: Ezech 1:14
      es: TODO

ier-1-4-10:
  from: do:missa/Sancti/06-23:Lectio
  checksum: lwlywdsa
  title: ieremi
  citation: Ier 1:4-10
  opening: in-diebus-illis
  ending: dicit-dominus-omnipotens
  rows:
    factum-est:
      verse: Ier 1:4
      es: TODO
    priusquam-te:
      verse: Ier 1:5
      es: TODO
    et-dixi:
      verse: Ier 1:6
      es: TODO
    et-dixit:
      verse: Ier 1:7
      es: TODO
    ne-timeas:
      verse: Ier 1:8
      es: TODO
    et-misit:
      verse: Ier 1:9
      es: TODO
    ecce-constitui:
      ends: plantes
      verse: Ier 1:10
      es: TODO

isai-49-1-3:
  from: do:missa/Sancti/06-24:Lectio
  checksum: fahcdhro
  title: isai
  citation: Isai 49:1-3, 5-7
  rows:
    audite-insulae:
      verse: Isai 49:1
      es: TODO
    et-posuit:
      verse: Isai 49:2
      es: TODO
    et-dixit:
      verse: Isai 49:3
      es: TODO
    et-nunc:
      verse: Isai 49:5
      es: TODO
    ecce-dedi:
      verse: Isai 49:6
      es: TODO
    reges-videbunt:
      verse: Isai 49:7
      es: TODO

isai-58-7-11:
  from: do:missa/Sancti/07-20:Lectio
  checksum: umtebqox
  title: isai
  citation: Isai 58:7-11
  opening: haec-dicit-dominus
  rows:
    frange-esurienti:
      verse: Isai 58:7
      es: TODO
    tunc-erumpet:
      verse: Isai 58:8
      es: TODO
    tunc-invocabis:
      verse: Isai 58:9
      es: TODO
    cum-effuderis:
      verse: Isai 58:10
      es: TODO
    et-requiem:
      verse: Isai 58:11
      es: TODO

ier-1-17-19:
  from: do:missa/Sancti/08-29:Lectio
  checksum: czrtvtgz
  title: ieremi
  citation: Ier 1:17-19
  opening: in-diebus-illis
  rows:
    factum-est:
      verse: Ier 1:11
      es: TODO
    accinge-lumbos:
      verse: Ier 1:17
      es: TODO
    ego-quippe:
      verse: Ier 1:18
      es: TODO
    et-bellabunt:
      verse: Ier 1:19
      es: TODO

isai-66-12-14:
  from: do:missa/Sancti/10-03:Lectio
  checksum: jwxzrjfs
  title: isai
  citation: Isai 66:12-14
  rows:
    haec-dicit:
      verse: Isai 66:12
      es: TODO
    quomodo-si:
      verse: Isai 66:13
      es: TODO
    videbitis-et:
      verse: Isai 66:14
      es: TODO

isai-4-2-6:
  from: do:missa/Tempora/Quad6-6r:Prelude
  line: 56
  checksum: rfktoril
  citation: Isai 4:2-6
  rows:
    in-die:
      verse: Isai 4:2
      es: TODO
    et-erit:
      verse: Isai 4:3
      es: TODO
    si-abluerit:
      verse: Isai 4:4
      es: TODO
    et-creabit:
      verse: Isai 4:5
      es: TODO
    et-tabernaculum:
      verse: Isai 4:6
      es: TODO

osee-6-1-6:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ibapofey
  citation: Osee 6:1-6
  opening: haec-dicit-dominus
  rows:
    in-tribulatione:
      verse: Osee 6:1
      es: TODO
    quia-ipse:
      verse: Osee 6:2
      es: TODO
    vivificabit-nos:
      verse: Osee 6:3
      es: TODO
    sciemus-sequemurque:
      verse: Osee 6:3
      es: TODO
    quid-faciam:
      verse: Osee 6:4
      es: TODO
    propter-hoc:
      verse: Osee 6:5
      es: TODO
    quia-misericordiam:
      verse: Osee 6:6
      es: TODO

isai-60-1:
  from: do:horas/Sancti/01-06:Capitulum Laudes
  checksum: xiuygbyt
  citation: Isai 60:1
  rows:
    surge-illuminare:
      verse: Isai 60:1
      es: TODO

isai-49-1:
  from: do:horas/Sancti/06-24:Capitulum Laudes
  checksum: lngiggeo
  citation: Isai 49:1
  rows:
    audite-insulae:
      verse: Isai 49:1
      es: TODO

isai-7-14-15:
  from: do:horas/Sancti/03-25:Capitulum Laudes
  checksum: suhuhonn
  citation: Isai 7:14-15
  rows:
    ecce-virgo:
      verse: Isai 7:14
      es: TODO
    butyrum-et:
      verse: Isai 7:15
      es: TODO

isai-11-1-2:
  from: do:horas/Sancti/03-25:Lectio Prima
  checksum: gkrolkii
  citation: Isai 11:1-2
  rows:
    egredietur-virga:
      verse: Isai 11:1
      es: TODO
    et-requiescet:
      verse: Isai 11:2
      es: TODO

malach-3-1:
  from: do:horas/Sancti/02-02:Capitulum Laudes
  checksum: mldrcqvu
  citation: Malach 3:1
  rows:
    ecce-ego:
      verse: Malach 3:1
      es: TODO

ier-14-9:
  from: do:horas/Psalterium/Special/Minor Special:Completorium_
  checksum: zoyecpgh
  citation: Ier 14:9
  rows:
    tu-autem:
      verse: Ier 14:9
      es: TODO
