exod-24-12-18:
  from: do:missa/Tempora/Quad1-3:LectioL1
  checksum: oyejzduz
  title: exodi
  citation: Exod 24:12-18
  opening: in-diebus-illis
  rows:
    dixit-dominus:
      verse: Exod 24:12
      es: TODO
    surrexerunt-moyses:
      verse: Exod 24:13
      es: TODO
    senioribus-ait:
      verse: Exod 24:14
      es: TODO
    cumque-ascendisset:
      verse: Exod 24:15
      es: TODO
    et-habitavit:
      verse: Exod 24:16
      es: TODO
    erat-autem:
      verse: Exod 24:17
      es: TODO
    ingressusque-moyses:
      verse: Exod 24:18
      es: TODO

3-reg-19-3-8:
  from: do:missa/Tempora/Quad1-3:Lectio
  checksum: zlmukvjh
  title: regum
  citation: 3 Reg 19:3-8
  opening: in-diebus-illis
  rows:
    venit-elias:
      verse: 3 Reg 19:3
      es: TODO
    et-perrexit:
      verse: 3 Reg 19:4
      es: TODO
    proiecitque-se:
      verse: 3 Reg 19:5
      es: TODO
    respexit-et:
      verse: 3 Reg 19:6
      es: TODO
    reversusque-est:
      verse: 3 Reg 19:7
      es: TODO
    qui-cum:
      verse: 3 Reg 19:8
      es: TODO

deut-26-12-19:
  from: do:missa/Tempora/Quad1-6:LectioL1
  checksum: lzqptfsl
  title: deuter
  citation: Deut 26:12-19
  opening: locutus-est-moyses-ad-populum-dicens
  rows:
    quando-compleveris:
      verse: Deut 26:12
      es: TODO
    loqueris-in:
      verse: Deut 26:13
      es: TODO
    oboedivi-voci:
      verse: Deut 26:14
      es: TODO
    respice-de:
      verse: Deut 26:15
      es: TODO
    hodie-dominus:
      verse: Deut 26:16
      es: TODO
    dominum-elegisti:
      verse: Deut 26:17
      es: TODO
    et-dominus:
      verse: Deut 26:18
      es: TODO
    et-faciat:
      verse: Deut 26:19
      es: TODO

deut-11-22-25:
  from: do:missa/Tempora/Quad1-6:LectioL2
  checksum: uavqhwsl
  title: deuter
  citation: Deut 11:22-25
  opening: dixit-moyses-filiis-israel
  rows:
    si-custodieritis:
      verse: Deut 11:22
      es: TODO
    disperdet-dominus:
      verse: Deut 11:23
      es: TODO
    omnis-locus:
      verse: Deut 11:24
      es: TODO
    nullus-stabit:
      verse: Deut 11:25
      es: TODO

2-mach-1-23-27:
  from: do:missa/Tempora/Quad1-6:LectioL3
  checksum: rmrksvfr
  title: machab
  citation: 2 Mach 1:23-27
  opening: in-diebus-illis
  rows:
    orationem-faciebant:
      verse: 2 Mach 1:23
      es: TODO
    et-nehemiae:
      verse: 2 Mach 1:24
      es: TODO
    solus-praestans:
      verse: 2 Mach 1:25
      es: TODO
    accipe-sacrificium:
      verse: 2 Mach 1:26
      es: TODO
    ut-sciant:
      verse: 2 Mach 1:27
      es: TODO

3-reg-17-8-16:
  from: do:missa/Tempora/Quad2-2:Lectio
  checksum: bsdhhqto
  title: regum
  citation: 3 Reg 17:8-16
  opening: in-diebus-illis
  rows:
    factus-est:
      verse: 3 Reg 17:8
      es: TODO
    surge-et:
      verse: 3 Reg 17:9
      es: TODO
    surrexit-et:
      verse: 3 Reg 17:10
      es: TODO
    cumque-illa:
      verse: 3 Reg 17:11
      es: TODO
    quae-respondit:
      verse: 3 Reg 17:12
      es: TODO
    ad-quam:
      verse: 3 Reg 17:13
      es: TODO
    haec-autem:
      verse: 3 Reg 17:14
      es: TODO
    quae-abiit:
      verse: 3 Reg 17:15
      es: TODO
    hydria-farinae:
      verse: 3 Reg 17:16
      es: TODO

esth-13-8-11:
  from: do:missa/Tempora/Quad2-3:Lectio
  checksum: gfwbqnqq
  title: esther
  citation: Esth 13:8-11, 15-17
  opening: oravit-mardochaeus-ad-dominum-dicens
  rows:
    domine-domine:
      verse: Esth 13:9
      es: TODO
    tu-fecisti:
      verse: Esth 13:10
      es: TODO
    dominus-omnium:
      verse: Esth 13:11
      es: TODO
    et-nunc:
      verse: Esth 13:15
      es: TODO
    ne-despicias:
      verse: Esth 13:16
      es: TODO
    exaudi-deprecationem:
      verse: Esth 13:17
      es: TODO

gen-37-6-22:
  from: do:missa/Tempora/Quad2-5:Lectio
  checksum: ervfenuu
  title: genesis
  citation: Gen 37:6-22
  opening: in-diebus-illis
  rows:
    dixit-ioseph:
      verse: Gen 37:5
      es: TODO
    audite-somnium:
      verse: Gen 37:6
      es: TODO
    putabam-nos:
      verse: Gen 37:7
      es: TODO
    responderunt-fratres:
      verse: Gen 37:8
      es: TODO
    aliud-quoque:
      verse: Gen 37:9
      es: TODO
    quod-cum:
      verse: Gen 37:10
      es: TODO
    invidebant-ei:
      verse: Gen 37:11
      es: TODO
    cumque-fratres:
      verse: Gen 37:12
      es: TODO
    dixit-ad:
      verse: Gen 37:13
      es: TODO
    praesto-sum:
      verse: Gen 37:14
      es: TODO
    invenitque-eum:
      verse: Gen 37:15
      es: TODO
    at-ille:
      verse: Gen 37:16
      es: TODO
    dixitque-ei:
      verse: Gen 37:17
      es: TODO
    qui-cum:
      verse: Gen 37:18
      es: TODO
    et-mutuo:
      verse: Gen 37:19
      es: TODO
    venite-occidamus:
      verse: Gen 37:20
      es: TODO
    audiens-autem:
      verse: Gen 37:21
      es: TODO
    non-interficiatis:
      verse: Gen 37:22
      es: TODO

gen-27-6-40:
  from: do:missa/Tempora/Quad2-6:Lectio
  checksum: xipyzoxo
  title: genesis
  citation: Gen 27:6-40
  opening: in-diebus-illis
  rows:
    dixit-rebecca:
      verse: Gen 27:6
      es: TODO
    affer-mihi:
      verse: Gen 27:7
      es: TODO
    nunc-ergo:
      verse: Gen 27:8
      es: TODO
    et-pergens:
      verse: Gen 27:9
      es: TODO
    quas-cum:
      verse: Gen 27:10
      es: TODO
    cui-ille:
      verse: Gen 27:11
      es: TODO
    si-attrectaverit:
      verse: Gen 27:12
      es: TODO
    ad-quem:
      verse: Gen 27:13
      es: TODO
    abiit-et:
      verse: Gen 27:14
      es: TODO
    et-vestibus:
      verse: Gen 27:15
      es: TODO
    pelliculasque-haedorum:
      verse: Gen 27:16
      es: TODO
    deditque-pulmentum:
      verse: Gen 27:17
      es: TODO
    quibus-illatis:
      verse: Gen 27:18
      es: TODO
    dixitque-iacob:
      verse: Gen 27:19
      es: TODO
    rursumque-isaac:
      verse: Gen 27:20
      es: TODO
    dixitque-isaac:
      verse: Gen 27:21
      es: TODO
    accessit-ille:
      verse: Gen 27:22
      es: TODO
    et-non:
      verse: Gen 27:23
      es: TODO
    ait-tu:
      verse: Gen 27:24
      es: TODO
    at-ille:
      verse: Gen 27:25
      es: TODO
    dixit-ad:
      verse: Gen 27:26
      es: TODO
    accessit-et:
      verse: Gen 27:27
      es: TODO
    det-tibi:
      verse: Gen 27:28
      es: TODO
    et-serviant:
      verse: Gen 27:29
      es: TODO
    vix-isaac:
      verse: Gen 27:30
      es: TODO
    coctosque-de:
      verse: Gen 27:31
      es: TODO
    dixitque-illi:
      verse: Gen 27:32
      es: TODO
    expavit-isaac:
      verse: Gen 27:33
      es: TODO
    auditis-esau:
      verse: Gen 27:34
      es: TODO
    qui-ait:
      verse: Gen 27:35
      es: TODO
    at-ille-subiunxit:
      verse: Gen 27:36
      es: TODO
    respondit-isaac:
      verse: Gen 27:37
      es: TODO
    cui-esau:
      verse: Gen 27:38
      es: TODO
    motus-isaac:
      verse: Gen 27:39
      es: TODO

4-reg-5-1-15:
  from: do:missa/Tempora/Quad3-1:Lectio
  checksum: tfbedcta
  title: regum
  citation: 4 Reg 5:1-15
  opening: in-diebus-illis
  rows:
    naaman-princeps:
      verse: 4 Reg 5:1
      es: TODO
    porro-de:
      verse: 4 Reg 5:2
      es: TODO
    quae-ait:
      verse: 4 Reg 5:3
      es: TODO
    ingressus-est:
      verse: 4 Reg 5:4
      es: TODO
    dixitque-ei:
      verse: 4 Reg 5:5
      es: TODO
    detulit-litteras:
      verse: 4 Reg 5:6
      es: TODO
    cumque-legisset:
      verse: 4 Reg 5:7
      es: TODO
    quod-cum:
      verse: 4 Reg 5:8
      es: TODO
    venit-ergo:
      verse: 4 Reg 5:9
      es: TODO
    misitque-ad:
      verse: 4 Reg 5:10
      es: TODO
    iratus-naaman:
      verse: 4 Reg 5:11
      es: TODO
    numquid-non:
      verse: 4 Reg 5:12
      es: TODO
    accesserunt-ad:
      verse: 4 Reg 5:13
      es: TODO
    descendit-et:
      verse: 4 Reg 5:14
      es: TODO
    reversusque-ad:
      verse: 4 Reg 5:15
      es: TODO

4-reg-4-1-7:
  from: do:missa/Tempora/Quad3-2:Lectio
  checksum: zdxflenr
  title: regum
  citation: 4 Reg 4:1-7
  opening: in-diebus-illis
  rows:
    mulier-quaedam:
      verse: 4 Reg 4:1
      es: TODO
    cui-dixit:
      verse: 4 Reg 4:2
      es: TODO
    cui-ait:
      verse: 4 Reg 4:3
      es: TODO
    et-ingredere:
      verse: 4 Reg 4:4
      es: TODO
    ivit-itaque:
      verse: 4 Reg 4:5
      es: TODO
    cumque-plena:
      verse: 4 Reg 4:6
      es: TODO
    venit-autem:
      verse: 4 Reg 4:7
      es: TODO

exod-20-12-24:
  from: do:missa/Tempora/Quad3-3:Lectio
  checksum: vezlwezv
  title: exodi
  citation: Exod 20:12-24
  opening: haec-dicit-dominus-deus
  rows:
    honora-patrem:
      verse: Exod 20:12
      es: TODO
    non-occides:
      verse: Exod 20:13
      es: TODO
    non-moechaberis:
      verse: Exod 20:14
      es: TODO
    non-furtum:
      verse: Exod 20:15
      es: TODO
    non-loqueris:
      verse: Exod 20:16
      es: TODO
    non-concupisces:
      verse: Exod 20:17
      es: TODO
    cunctus-autem:
      verse: Exod 20:18
      es: TODO
    dicentes-moysi:
      verse: Exod 20:19
      es: TODO
    et-ait:
      verse: Exod 20:20
      es: TODO
    stetitque-populus:
      verse: Exod 20:21
      es: TODO
    dixit-praeterea:
      verse: Exod 20:22
      es: TODO
    non-facietis:
      verse: Exod 20:23
      es: TODO
    altare-de:
      verse: Exod 20:24
      es: TODO

num-20-1:
  from: do:missa/Tempora/Quad3-5:Lectio
  checksum: ckfcbdzk
  title: numeri
  citation: Num 20:1, 3, 6-13
  opening: in-diebus-illis
  rows:
    convenerunt-filii:
      verse: Num 20:1
      es: TODO
    adversum-moysen:
      verse: Num 20:2
      es: TODO
    et-versi:
      verse: Num 20:3
      es: TODO
    ingressusque-moyses:
      verse: Num 20:6
      es: TODO
    locutusque-est:
      verse: Num 20:7
      es: TODO
    tolle-virgam:
      verse: Num 20:8
      es: TODO
    tulit-igitur:
      verse: Num 20:9
      es: TODO
    congregata-multitudine:
      verse: Num 20:10
      es: TODO
    cumque-elevasset:
      verse: Num 20:11
      es: TODO
    dixitque-dominus:
      verse: Num 20:12
      es: TODO
    haec-est:
      verse: Num 20:13
      es: TODO

3-reg-3-16-28:
  from: do:missa/Tempora/Quad4-1:Lectio
  checksum: epazmdao
  title: regum
  citation: 3 Reg 3:16-28
  opening: in-diebus-illis
  rows:
    venerunt-duae:
      verse: 3 Reg 3:16
      es: TODO
    quarum-una:
      verse: 3 Reg 3:17
      es: TODO
    tertia-autem:
      verse: 3 Reg 3:18
      es: TODO
    mortuus-est:
      verse: 3 Reg 3:19
      es: TODO
    et-consurgens:
      verse: 3 Reg 3:20
      es: TODO
    cumque-surrexissem:
      verse: 3 Reg 3:21
      es: TODO
    responditque-altera:
      verse: 3 Reg 3:22
      es: TODO
    tunc-rex:
      verse: 3 Reg 3:23
      es: TODO
    dixit-ergo:
      verse: 3 Reg 3:24
      es: TODO
    dividite-inquit:
      verse: 3 Reg 3:25
      es: TODO
    dixit-autem:
      verse: 3 Reg 3:26
      es: TODO
    respondit-rex:
      verse: 3 Reg 3:27
      es: TODO
    audivit-itaque:
      verse: 3 Reg 3:28
      es: TODO

exod-32-7-14:
  from: do:missa/Tempora/Quad4-2:Lectio
  checksum: yuiwshdt
  title: exodi
  citation: Exod 32:7-14
  opening: in-diebus-illis
  rows:
    locutus-est:
      verse: Exod 32:7
      es: TODO
    recesserunt-cito:
      verse: Exod 32:8
      es: TODO
    rursumque-ait:
      verse: Exod 32:9
      es: TODO
    dimitte-me:
      verse: Exod 32:10
      es: TODO
    moyses-autem:
      verse: Exod 32:11
      es: TODO
    ne-quaeso:
      verse: Exod 32:12
      es: TODO
    recordare-abraham:
      verse: Exod 32:13
      es: TODO
    placatusque-est:
      verse: Exod 32:14
      es: TODO

4-reg-4-25-38:
  from: do:missa/Tempora/Quad4-4:Lectio
  checksum: pqrxdliu
  title: regum
  citation: 4 Reg 4:25-38
  opening: in-diebus-illis
  rows:
    venit-mulier:
      verse: 4 Reg 4:25
      es: TODO
    vade-ergo:
      verse: 4 Reg 4:26
      es: TODO
    cumque-venisset:
      verse: 4 Reg 4:27
      es: TODO
    quae-dixit:
      verse: 4 Reg 4:28
      es: TODO
    et-ille:
      verse: 4 Reg 4:29
      es: TODO
    porro-mater:
      verse: 4 Reg 4:30
      es: TODO
    giezi-autem:
      verse: 4 Reg 4:31
      es: TODO
    ingressus-est:
      verse: 4 Reg 4:32
      es: TODO
    ingressusque-clausit:
      verse: 4 Reg 4:33
      es: TODO
    et-ascendit:
      verse: 4 Reg 4:34
      es: TODO
    at-ille:
      verse: 4 Reg 4:35
      es: TODO
    at-ille-vocavit:
      verse: 4 Reg 4:36
      es: TODO
    venit-illa:
      verse: 4 Reg 4:37
      es: TODO
    et-eliseus:
      verse: 4 Reg 4:38
      es: TODO

3-reg-17-17-24:
  from: do:missa/Tempora/Quad4-5:Lectio
  checksum: ekbjrzvf
  title: regum
  citation: 3 Reg 17:17-24
  opening: in-diebus-illis
  rows:
    aegrotavit-filius:
      verse: 3 Reg 17:17
      es: TODO
    dixit-ergo:
      verse: 3 Reg 17:18
      es: TODO
    et-ait:
      verse: 3 Reg 17:19
      es: TODO
    et-clamavit:
      verse: 3 Reg 17:20
      es: TODO
    et-expandit:
      verse: 3 Reg 17:21
      es: TODO
    et-exaudivit:
      verse: 3 Reg 17:22
      es: TODO
    tulitque-elias:
      verse: 3 Reg 17:23
      es: TODO
    dixitque-mulier:
      verse: 3 Reg 17:24
      es: TODO

levit-19-1-2:
  from: do:missa/Tempora/Quad5-3:Lectio
  checksum: yagdmujx
  title: levit
  citation: Levit 19:1-2, 11-19, 25
  opening: in-diebus-illis
  rows:
    locutus-est:
      verse: Levit 19:1
      es: TODO
    loquere-ad:
      verse: Levit 19:2
      es: TODO
    ego-dominus:
      verse: Levit 19:10
      es: TODO
    non-facietis:
      verse: Levit 19:11
      es: TODO
    non-periurabis:
      verse: Levit 19:12
      es: TODO
    non-facies:
      verse: Levit 19:13
      es: TODO
    non-maledices:
      verse: Levit 19:14
      es: TODO
    non-facies-quod:
      verse: Levit 19:15
      es: TODO
    non-eris:
      verse: Levit 19:16
      es: TODO
    non-oderis:
      verse: Levit 19:17
      es: TODO
    non-quaeras:
      verse: Levit 19:18
      es: TODO
    leges-meas:
      verse: Levit 19:19
      es: TODO
    ego-enim:
      verse: Levit 19:25
      es: TODO

levit-23-9-11:
  from: do:missa/Tempora/Pasc7-6:LectioL2
  checksum: pxsxmjyt
  title: levit
  citation: Levit 23:9-11, 15-17, 21
  opening: in-diebus-illis
  ending: dicit-dominus-omnipotens
  rows:
    locutus-est:
      verse: Levit 23:9
      es: TODO
    loquere-filiis:
      verse: Levit 23:10
      es: TODO
    qui-elevabit:
      verse: Levit 23:11
      es: TODO
    numerabitis-ergo:
      verse: Levit 23:15
      es: TODO
    usque-ad:
      verse: Levit 23:16
      es: TODO
    ex-omnibus:
      verse: Levit 23:17
      es: TODO
    et-vocabitis:
      ends: vestris
      verse: Levit 23:21
      es: TODO

deut-26-1-3:
  from: do:missa/Tempora/Pasc7-6:LectioL3
  checksum: pvtowbjl
  title: deuter
  citation: Deut 26:1-3, 7-11
  opening: dixit-moyses-filiis-israel
  rows:
    audi-israel:
      verse: Deut 26:1
      es: TODO
    tolles-de:
      verse: Deut 26:2
      es: TODO
    accedesque-ad:
      verse: Deut 26:3
      es: TODO
    qui-exaudivit:
      verse: Deut 26:7
      es: TODO
    et-eduxit:
      verse: Deut 26:8
      es: TODO
    et-introduxit:
      verse: Deut 26:9
      es: TODO
    et-idcirco:
      verse: Deut 26:10
      es: TODO
    et-epulaberis:
      verse: Deut 26:11
      es: TODO

levit-26-3-12:
  from: do:missa/Tempora/Pasc7-6:LectioL4
  checksum: xpfvuhsd
  title: levit
  citation: Levit 26:3-12
  opening: dixit-dominus-ad-moysen
  rows:
    loquere-filiis:
      verse: Levit 26:2
      es: TODO
    si-in:
      verse: Levit 26:3
      es: TODO
    et-terra:
      verse: Levit 26:4
      es: TODO
    apprehendet-messium:
      verse: Levit 26:5
      es: TODO
    dabo-pacem:
      verse: Levit 26:6
      es: TODO
    persequemini-inimicos:
      verse: Levit 26:7
      es: TODO
    persequentur-quinque:
      verse: Levit 26:8
      es: TODO
    respiciam-vos:
      verse: Levit 26:9
      es: TODO
    comedetis-vetustissima:
      verse: Levit 26:10
      es: TODO
    ponam-tabernaculum:
      verse: Levit 26:11
      es: TODO
    ambulabo-inter:
      verse: Levit 26:12
      es: TODO

2-esdr-8-1-10:
  from: do:missa/Tempora/093-3:Lectio
  checksum: cvaetyjy
  title: esdr
  citation: 2 Esdr 8:1-10
  opening: in-diebus-illis
  rows:
    congregatus-est:
      verse: 2 Esdr 8:1
      es: TODO
    attulit-ergo:
      verse: 2 Esdr 8:2
      es: TODO
    et-legit:
      verse: 2 Esdr 8:3
      es: TODO
    stetit-autem:
      verse: 2 Esdr 8:4
      es: TODO
    aperuit-librum:
      verse: 2 Esdr 8:5
      es: TODO
    et-benedixit:
      verse: 2 Esdr 8:6
      es: TODO
    porro-levitae:
      verse: 2 Esdr 8:7
      es: TODO
    et-legerunt:
      verse: 2 Esdr 8:8
      es: TODO
    dixit-autem:
      verse: 2 Esdr 8:9
      es: TODO
    et-dixit:
      verse: 2 Esdr 8:10
      es: TODO

levit-23-26-32:
  from: do:missa/Tempora/093-6:LectioL1
  checksum: iasbhgis
  title: levit
  citation: Levit 23:26-32
  opening: in-diebus-illis
  ending: dicit-dominus-omnipotens
  rows:
    locutus-est:
      verse: Levit 23:26
      es: TODO
    decimo-die:
      verse: Levit 23:27
      es: TODO
    omne-opus:
      verse: Levit 23:28
      es: TODO
    omnis-anima:
      verse: Levit 23:29
      es: TODO
    et-quae:
      verse: Levit 23:30
      es: TODO
    nihil-ergo:
      verse: Levit 23:31
      es: TODO
    sabbatum-requietionis:
      ends: vestra
      verse: Levit 23:32
      es: TODO

levit-23-39-43:
  from: do:missa/Tempora/093-6:LectioL2
  checksum: geuavjsr
  title: levit
  citation: Levit 23:39-43
  opening: in-diebus-illis
  rows:
    locutus-est:
      verse: Levit 23:33
      es: TODO
    a-quintodecimo:
      verse: Levit 23:39
      es: TODO
    sumetisque-vobis:
      verse: Levit 23:40
      es: TODO
    celebrabitisque-sollemnitatem:
      verse: Levit 23:41
      es: TODO
    et-habitabitis:
      verse: Levit 23:42
      es: TODO
    ut-discant:
      verse: Levit 23:43
      es: TODO

iudith-13-22-25:
  from: do:missa/Tempora/Quad5-5:Lectio
  checksum: nrtjgzhj
  title: iudith
  citation: Iudith 13:22-25
  rows:
    benedixit-te:
      verse: Iudith 13:22
      es: TODO
    benedicta-es:
      verse: Iudith 13:23
      es: TODO
    benedictus-dominus:
      verse: Iudith 13:24
      es: TODO
    quia-hodie:
      verse: Iudith 13:25
      es: TODO

iudith-13-22-25-nostri:
  from: do:missa/Sancti/08-15:Lectio
  checksum: qrswkdmt
  title: iudith
  citation: Iudith 13:22-25; 15:10
  rows:
    benedixit-te:
      verse: Iudith 13:22
      es: TODO
    benedicta-es:
      verse: Iudith 13:23
      es: TODO
    benedictus-dominus:
      verse: Iudith 13:24
      es: TODO
    quia-hodie:
      verse: Iudith 13:25
      es: TODO
    tu-gloria:
      verse: Iudith 15:10
      es: TODO

exod-23-20-23:
  from: do:missa/Sancti/10-02:Lectio
  checksum: xbcrlrei
  title: exodi
  citation: Exod 23:20-23
  opening: haec-dicit-dominus-deus
  rows:
    ecce-ego:
      verse: Exod 23:20
      es: TODO
    observa-eum:
      verse: Exod 23:21
      es: TODO
    quod-si:
      verse: Exod 23:22
      es: TODO
    praecedetque-te:
      verse: Exod 23:23
      es: TODO

tob-12-7-15:
  from: do:missa/Sancti/10-24:Lectio
  checksum: xvvghfyy
  title: tobi
  citation: Tob 12:7-15
  opening: dixit-angelus-raphael-ad-tobiam
  rows:
    sacramentum-regis:
      verse: Tob 12:7
      es: TODO
    bona-est:
      verse: Tob 12:8
      es: TODO
    quoniam-eleemosyna:
      verse: Tob 12:9
      es: TODO
    qui-autem:
      verse: Tob 12:10
      es: TODO
    manifesto-ergo:
      verse: Tob 12:11
      es: TODO
    quando-orabas:
      verse: Tob 12:12
      es: TODO
    et-quia:
      verse: Tob 12:13
      es: TODO
    et-nunc:
      verse: Tob 12:14
      es: TODO
    ego-enim:
      verse: Tob 12:15
      es: TODO

2-mach-12-43-46:
  from: do:missa/Sancti/11-02m2:Lectio
  checksum: atfdicmg
  title: machab
  citation: 2 Mach 12:43-46
  opening: in-diebus-illis
  rows:
    vir-fortissimus:
      verse: 2 Mach 12:42
      es: TODO
    facta-collatione:
      verse: 2 Mach 12:43
      es: TODO
    nisi-enim:
      verse: 2 Mach 12:44
      es: TODO
    et-quia:
      verse: 2 Mach 12:45
      es: TODO
    sancta-ergo:
      verse: 2 Mach 12:46
      es: TODO

gen-1-1-31:
  from: do:missa/Tempora/Quad6-6:Prelude
  checksum: fearkxlg
  citation: Gen 1:1-31; 2:1-2
  rows:
    in-principio:
      verse: Gen 1:1
      es: TODO
    terra-autem:
      verse: Gen 1:2
      es: TODO
    dixitque-deus:
      verse: Gen 1:3
      es: TODO
    et-vidit:
      verse: Gen 1:4
      es: TODO
    appellavitque-lucem:
      verse: Gen 1:5
      es: TODO
    dixit-quoque:
      verse: Gen 1:6
      es: TODO
    et-fecit:
      verse: Gen 1:7
      es: TODO
    vocavitque-deus:
      verse: Gen 1:8
      es: TODO
    dixit-vero:
      verse: Gen 1:9
      es: TODO
    et-vocavit:
      verse: Gen 1:10
      es: TODO
    et-ait:
      verse: Gen 1:11
      es: TODO
    et-protulit:
      verse: Gen 1:12
      es: TODO
    et-factum:
      verse: Gen 1:13
      es: TODO
    dixit-autem:
      verse: Gen 1:14
      es: TODO
    ut-luceant:
      verse: Gen 1:15
      es: TODO
    fecitque-deus:
      verse: Gen 1:16
      es: TODO
    et-posuit:
      verse: Gen 1:17
      es: TODO
    et-praeessent:
      verse: Gen 1:18
      es: TODO
    et-factum-est:
      verse: Gen 1:19
      es: TODO
    dixit-etiam:
      verse: Gen 1:20
      es: TODO
    creavitque-deus:
      verse: Gen 1:21
      es: TODO
    benedixitque-eis:
      verse: Gen 1:22
      es: TODO
    et-factum-est-vespere:
      verse: Gen 1:23
      es: TODO
    dixit-quoque-deus:
      verse: Gen 1:24
      es: TODO
    et-fecit-deus:
      verse: Gen 1:25
      es: TODO
    et-vidit-deus:
      verse: Gen 1:25
      es: TODO
    et-ait-faciamus:
      verse: Gen 1:26
      es: TODO
    et-creavit:
      verse: Gen 1:27
      es: TODO
    benedixitque-illis:
      verse: Gen 1:28
      es: TODO
    dixitque-deus-ecce:
      verse: Gen 1:29
      es: TODO
    et-cunctis:
      verse: Gen 1:30
      es: TODO
    viditque-deus:
      verse: Gen 1:31
      es: TODO
    igitur-perfecti:
      verse: Gen 2:1
      es: TODO
    complevitque-deus:
      verse: Gen 2:2
      es: TODO

exod-14-24-31:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: otzyuigu
  citation: Exod 14:24-31; 15:1
  opening: in-diebus-illis
  rows:
    factum-est-in:
      verse: Exod 14:24
      es: TODO
    et-subvertit:
      verse: Exod 14:25
      es: TODO
    dixerunt-ergo:
      verse: Exod 14:25
      es: TODO
    et-ait:
      verse: Exod 14:26
      es: TODO
    cumque-extendisset:
      verse: Exod 14:27
      es: TODO
    reversaeque-sunt:
      verse: Exod 14:28
      es: TODO
    filii-autem:
      verse: Exod 14:29
      es: TODO
    liberavitque-dominus:
      verse: Exod 14:30
      es: TODO
    et-viderunt:
      verse: Exod 14:31
      es: TODO
    tunc-cecinit:
      verse: Exod 15:1
      es: TODO

deut-31-22-30:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: szoprtaq
  citation: Deut 31:22-30
  opening: in-diebus-illis
  rows:
    scripsit-moyses:
      verse: Deut 31:22
      es: TODO
    praecepitque-dominus:
      verse: Deut 31:23
      es: TODO
    postquam-ergo:
      verse: Deut 31:24
      es: TODO
    praecepit-levitis:
      verse: Deut 31:25
      es: TODO
    tollite-librum:
      verse: Deut 31:26
      es: TODO
    ego-enim:
      verse: Deut 31:27
      es: TODO
    congregate-ad:
      verse: Deut 31:28
      es: TODO
    novi-enim:
      verse: Deut 31:29
      es: TODO
    locutus-est:
      verse: Deut 31:30
      es: TODO

exod-12-1-11:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: dmiseqip
  citation: Exod 12:1-11
  opening: in-diebus-illis
  rows:
    dixit-dominus:
      verse: Exod 12:1
      es: TODO
    mensis-iste:
      verse: Exod 12:2
      es: TODO
    loquimini-ad:
      verse: Exod 12:3
      es: TODO
    sin-autem:
      verse: Exod 12:4
      es: TODO
    erit-autem:
      verse: Exod 12:5
      es: TODO
    et-servabitis:
      verse: Exod 12:6
      es: TODO
    et-sument:
      verse: Exod 12:7
      es: TODO
    et-edent:
      verse: Exod 12:8
      es: TODO
    non-comedetis:
      verse: Exod 12:9
      es: TODO
    nec-remanebit:
      verse: Exod 12:10
      es: TODO
    sic-autem:
      verse: Exod 12:11
      es: TODO

iudith-13-22-23:
  from: do:horas/Sancti/08-15:Capitulum Laudes
  checksum: hvwuphgv
  citation: Iudith 13:22-23
  rows:
    benedixit-te:
      verse: Iudith 13:22
      es: TODO
    benedicta-es:
      verse: Iudith 13:23
      es: TODO
