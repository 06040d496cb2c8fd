act-4-8-12:
  from: do:missa/Tempora/Nat2-0:Lectio
  checksum: dcepkbdf
  title: actuum
  citation: Act 4:8-12
  opening: in-diebus-illis
  rows:
    petrus-repletus:
      verse: Act 4:8
      es: TODO
    si-nos:
      verse: Act 4:9
      es: TODO
    notum-sit:
      verse: Act 4:10
      es: TODO
    hic-est:
      verse: Act 4:11
      es: TODO
    et-non:
      verse: Act 4:12
      es: TODO

act-10-37-43:
  from: do:missa/Tempora/Pasc0-1:Lectio
  checksum: oiwvkqrv
  title: actuum
  citation: Act 10:37-43
  opening: in-diebus-illis
  rows:
    stans-petrus:
      verse: Act 10:37
      es: TODO
    iesum-a:
      verse: Act 10:38
      es: TODO
    et-nos:
      verse: Act 10:39
      es: TODO
    hunc-deus:
      verse: Act 10:40
      es: TODO
    non-omni:
      verse: Act 10:41
      es: TODO
    et-praecepit:
      verse: Act 10:42
      es: TODO
    huic-omnes:
      verse: Act 10:43
      es: TODO

act-13-16:
  from: do:missa/Tempora/Pasc0-2:Lectio
  checksum: gjjkymsw
  title: actuum
  citation: Act 13:16, 26-33
  opening: in-diebus-illis
  rows:
    surgens-paulus:
      verse: Act 13:16
      es: TODO
    viri-fratres:
      verse: Act 13:26
      es: TODO
    qui-enim:
      verse: Act 13:27
      es: TODO
    et-nullam:
      verse: Act 13:28
      es: TODO
    cumque-consummassent:
      verse: Act 13:29
      es: TODO
    deus-vero:
      verse: Act 13:30
      es: TODO
    qui-simul:
      verse: Act 13:31
      es: TODO
    et-nos:
      verse: Act 13:32
      es: TODO
    quoniam-hanc:
      verse: Act 13:33
      es: TODO

act-3-13-15:
  from: do:missa/Tempora/Pasc0-3:Lectio
  checksum: ycahmzly
  title: actuum
  citation: Act 3:13-15, 17-19
  opening: in-diebus-illis
  rows:
    aperiens-petrus:
      verse: Act 3:12
      es: TODO
    deus-abraham:
      verse: Act 3:13
      es: TODO
    vos-autem:
      verse: Act 3:14
      es: TODO
    auctorem-vero:
      verse: Act 3:15
      es: TODO
    et-nunc:
      verse: Act 3:17
      es: TODO
    deus-autem:
      verse: Act 3:18
      es: TODO
    paenitemini-igitur:
      verse: Act 3:19
      es: TODO

act-8-26-40:
  from: do:missa/Tempora/Pasc0-4:Lectio
  checksum: crtdpmes
  title: actuum
  citation: Act 8:26-40
  opening: in-diebus-illis
  rows:
    angelus-domini:
      verse: Act 8:26
      es: TODO
    et-surgens:
      verse: Act 8:27
      es: TODO
    et-revertebatur:
      verse: Act 8:28
      es: TODO
    dixit-autem:
      verse: Act 8:29
      es: TODO
    accurrens-autem:
      verse: Act 8:30
      es: TODO
    qui-ait:
      verse: Act 8:31
      es: TODO
    locus-autem:
      verse: Act 8:32
      es: TODO
    in-humilitate:
      verse: Act 8:33
      es: TODO
    respondens-autem:
      verse: Act 8:34
      es: TODO
    aperiens-autem:
      verse: Act 8:35
      es: TODO
    et-dum:
      verse: Act 8:36
      es: TODO
    dixit-autem-philippus:
      verse: Act 8:37
      es: TODO
    et-iussit:
      verse: Act 8:38
      es: TODO
    cum-autem:
      verse: Act 8:39
      es: TODO
    philippus-autem:
      verse: Act 8:40
      es: TODO

act-1-1-11:
  from: do:missa/Tempora/Pasc5-4:Lectio
  checksum: bqvjgwed
  title: actuum
  citation: Act 1:1-11
  rows:
    primum-quidem:
      verse: Act 1:1
      es: TODO
    usque-in:
      verse: Act 1:2
      es: TODO
    quibus-et:
      verse: Act 1:3
      es: TODO
    et-convescens:
      verse: Act 1:4
      es: TODO
    quia-ioannes:
      verse: Act 1:5
      es: TODO
    igitur-qui:
      verse: Act 1:6
      es: TODO
    dixit-autem:
      verse: Act 1:7
      es: TODO
    sed-accipietis:
      verse: Act 1:8
      es: TODO
    et-cum:
      verse: Act 1:9
      es: TODO
    cumque-intuerentur:
      verse: Act 1:10
      es: TODO
    qui-et:
      verse: Act 1:11
      es: TODO

act-19-1-8:
  from: do:missa/Tempora/Pasc6-6r:Lectio
  checksum: gmzkvdtv
  title: actuum
  citation: Act 19:1-8
  opening: in-diebus-illis
  rows:
    factum-est:
      verse: Act 19:1
      es: TODO
    dixitque-ad:
      verse: Act 19:2
      es: TODO
    ille-vero:
      verse: Act 19:3
      es: TODO
    dixit-autem:
      verse: Act 19:4
      es: TODO
    his-auditis:
      verse: Act 19:5
      es: TODO
    et-cum:
      verse: Act 19:6
      es: TODO
    erant-autem:
      verse: Act 19:7
      es: TODO
    introgressus-autem:
      verse: Act 19:8
      es: TODO

act-2-1-11:
  from: do:missa/Tempora/Pasc7-0:Lectio
  checksum: haqebvcx
  title: actuum
  citation: Act 2:1-11
  rows:
    cum-complerentur:
      verse: Act 2:1
      es: TODO
    et-factus:
      verse: Act 2:2
      es: TODO
    et-apparuerunt:
      verse: Act 2:3
      es: TODO
    et-repleti:
      verse: Act 2:4
      es: TODO
    erant-autem:
      verse: Act 2:5
      es: TODO
    facta-autem:
      verse: Act 2:6
      es: TODO
    stupebant-autem:
      verse: Act 2:7
      es: TODO
    et-quomodo:
      verse: Act 2:8
      es: TODO
    parthi-et:
      verse: Act 2:9
      es: TODO
    phrygiam-et:
      verse: Act 2:10
      es: TODO
    iudaei-quoque:
      verse: Act 2:11
      es: TODO

act-10-34:
  from: do:missa/Tempora/Pasc7-1:Lectio
  checksum: tvvlwajy
  title: actuum
  citation: Act 10:34, 42-48
  opening: in-diebus-illis
  rows:
    aperiens-petrus:
      verse: Act 10:34
      es: TODO
    viri-fratres:
      verse: Act 10:42
      es: TODO
    huic-omnes:
      verse: Act 10:43
      es: TODO
    adhuc-loquente:
      verse: Act 10:44
      es: TODO
    et-obstupuerunt:
      verse: Act 10:45
      es: TODO
    audiebant-enim:
      verse: Act 10:46
      es: TODO
    tunc-respondit:
      verse: Act 10:47
      es: TODO
    et-iussit:
      verse: Act 10:48
      es: TODO

act-8-14-17:
  from: do:missa/Tempora/Pasc7-2:Lectio
  checksum: hrputemd
  title: actuum
  citation: Act 8:14-17
  opening: in-diebus-illis
  rows:
    cum-audissent:
      verse: Act 8:14
      es: TODO
    qui-cum:
      verse: Act 8:15
      es: TODO
    nondum-enim:
      verse: Act 8:16
      es: TODO
    tunc-imponebant:
      verse: Act 8:17
      es: TODO

act-2-14-21:
  from: do:missa/Tempora/Pasc7-3:LectioL1
  checksum: iwblrigf
  title: actuum
  citation: Act 2:14-21
  opening: in-diebus-illis
  rows:
    stans-petrus:
      verse: Act 2:14
      es: TODO
    non-enim:
      verse: Act 2:15
      es: TODO
    sed-hoc:
      verse: Act 2:16
      es: TODO
    et-erit:
      verse: Act 2:17
      es: TODO
    et-quidem:
      verse: Act 2:18
      es: TODO
    et-dabo:
      verse: Act 2:19
      es: TODO
    sol-convertetur:
      verse: Act 2:20
      es: TODO
    et-erit-omnis:
      verse: Act 2:21
      es: TODO

act-5-12-16:
  from: do:missa/Tempora/Pasc7-3:Lectio
  checksum: cfnyiqaa
  title: actuum
  citation: Act 5:12-16
  opening: in-diebus-illis
  rows:
    per-manus:
      verse: Act 5:12
      es: TODO
    ceterorum-autem:
      verse: Act 5:13
      es: TODO
    magis-autem:
      verse: Act 5:14
      es: TODO
    ita-ut:
      verse: Act 5:15
      es: TODO
    concurrebat-autem:
      verse: Act 5:16
      es: TODO

act-8-5-8:
  from: do:missa/Tempora/Pasc7-4:Lectio
  checksum: evkradqr
  title: actuum
  citation: Act 8:5-8
  opening: in-diebus-illis
  rows:
    philippus-descendens:
      verse: Act 8:5
      es: TODO
    intendebant-autem:
      verse: Act 8:6
      es: TODO
    multi-enim:
      verse: Act 8:7
      es: TODO
    factum-est:
      verse: Act 8:8
      es: TODO

act-9-1-22:
  from: do:missa/Sancti/01-25:Lectio
  checksum: llwtsger
  title: actuum
  citation: Act 9:1-22
  opening: in-diebus-illis
  rows:
    saulus-adhuc:
      verse: Act 9:1
      es: TODO
    et-petiit:
      verse: Act 9:2
      es: TODO
    et-cum:
      verse: Act 9:3
      es: TODO
    et-cadens:
      verse: Act 9:4
      es: TODO
    qui-dixit:
      verse: Act 9:5
      es: TODO
    et-tremens:
      verse: Act 9:6
      es: TODO
    et-dominus:
      verse: Act 9:7
      es: TODO
    surrexit-autem:
      verse: Act 9:8
      es: TODO
    et-erat:
      verse: Act 9:9
      es: TODO
    erat-autem:
      verse: Act 9:10
      es: TODO
    et-dominus-ad:
      verse: Act 9:11
      es: TODO
    et-vidit:
      verse: Act 9:12
      es: TODO
    respondit-autem:
      verse: Act 9:13
      es: TODO
    et-hic:
      verse: Act 9:14
      es: TODO
    dixit-autem:
      verse: Act 9:15
      es: TODO
    ego-enim:
      verse: Act 9:16
      es: TODO
    et-abiit:
      verse: Act 9:17
      es: TODO
    et-confestim:
      verse: Act 9:18
      es: TODO
    et-cum-accepisset:
      verse: Act 9:19
      es: TODO
    et-continuo:
      verse: Act 9:20
      es: TODO
    stupebant-autem:
      verse: Act 9:21
      es: TODO
    saulus-autem:
      verse: Act 9:22
      es: TODO

act-1-15-26:
  from: do:missa/Sancti/02-24:Lectio
  checksum: fcqsushb
  title: actuum
  citation: Act 1:15-26
  rows:
    in-diebus:
      verse: Act 1:15
      es: TODO
    viri-fratres:
      verse: Act 1:16
      es: TODO
    qui-connumeratus:
      verse: Act 1:17
      es: TODO
    et-hic:
      verse: Act 1:18
      es: TODO
    et-notum:
      verse: Act 1:19
      es: TODO
    scriptum-est:
      verse: Act 1:20
      es: TODO
    oportet-ergo:
      verse: Act 1:21
      es: TODO
    incipiens-a:
      verse: Act 1:22
      es: TODO
    et-statuerunt:
      verse: Act 1:23
      es: TODO
    et-orantes:
      verse: Act 1:24
      es: TODO
    accipere-locum:
      verse: Act 1:25
      es: TODO
    et-dederunt:
      verse: Act 1:26
      es: TODO

act-11-21-26:
  from: do:missa/Sancti/06-11:Lectio
  checksum: upimvufd
  title: actuum
  citation: Act 11:21-26; 13:1-3
  opening: in-diebus-illis
  rows:
    multus-numerus:
      verse: Act 11:21
      es: TODO
    pervenit-autem:
      verse: Act 11:22
      es: TODO
    qui-cum:
      verse: Act 11:23
      es: TODO
    quia-erat:
      verse: Act 11:24
      es: TODO
    profectus-est:
      verse: Act 11:25
      es: TODO
    et-annum:
      verse: Act 11:26
      es: TODO
    erant-autem:
      verse: Act 13:1
      es: TODO
    ministrantibus-autem:
      verse: Act 13:2
      es: TODO
    tunc-ieiunantes:
      verse: Act 13:3
      es: TODO

act-3-1-10:
  from: do:missa/Sancti/06-28r:Lectio
  checksum: tcjzvscn
  title: actuum
  citation: Act 3:1-10
  opening: in-diebus-illis
  rows:
    petrus-et:
      verse: Act 3:1
      es: TODO
    et-quidam:
      verse: Act 3:2
      es: TODO
    is-cum:
      verse: Act 3:3
      es: TODO
    intuens-autem:
      verse: Act 3:4
      es: TODO
    at-ille:
      verse: Act 3:5
      es: TODO
    petrus-autem:
      verse: Act 3:6
      es: TODO
    et-apprehensa:
      verse: Act 3:7
      es: TODO
    et-exsiliens:
      verse: Act 3:8
      es: TODO
    et-vidit:
      verse: Act 3:9
      es: TODO
    cognoscebant-autem:
      verse: Act 3:10
      es: TODO

act-12-1-11:
  from: do:missa/Sancti/06-29:Lectio
  checksum: olyknsbf
  title: actuum
  citation: Act 12:1-11
  opening: in-diebus-illis
  rows:
    misit-herodes:
      verse: Act 12:1
      es: TODO
    occidit-autem:
      verse: Act 12:2
      es: TODO
    videns-autem:
      verse: Act 12:3
      es: TODO
    quem-cum:
      verse: Act 12:4
      es: TODO
    et-petrus:
      verse: Act 12:5
      es: TODO
    cum-autem:
      verse: Act 12:6
      es: TODO
    et-ecce:
      verse: Act 12:7
      es: TODO
    dixit-autem:
      verse: Act 12:8
      es: TODO
    et-exiens:
      verse: Act 12:9
      es: TODO
    transeuntes-autem:
      verse: Act 12:10
      es: TODO
    et-petrus-ad:
      verse: Act 12:11
      es: TODO

act-17-22-34:
  from: do:missa/Sancti/10-09t:Lectio
  checksum: tmhtoylq
  title: actuum
  citation: Act 17:22-34
  opening: in-diebus-illis
  rows:
    stans-paulus:
      verse: Act 17:22
      es: TODO
    praeteriens-enim:
      verse: Act 17:23
      es: TODO
    deus-qui:
      verse: Act 17:24
      es: TODO
    nec-manibus:
      verse: Act 17:25
      es: TODO
    fecitque-ex:
      verse: Act 17:26
      es: TODO
    quaerere-deum:
      verse: Act 17:27
      es: TODO
    in-ipso:
      verse: Act 17:28
      es: TODO
    genus-ergo:
      verse: Act 17:29
      es: TODO
    et-tempora:
      verse: Act 17:30
      es: TODO
    eo-quod:
      verse: Act 17:31
      es: TODO
    cum-audissent:
      verse: Act 17:32
      es: TODO
    sic-paulus:
      verse: Act 17:33
      es: TODO
    quidam-vero:
      verse: Act 17:34
      es: TODO

act-6-8-10:
  from: do:missa/Sancti/08-03:Lectio
  checksum: nawceywe
  title: actuum
  citation: Act 6:8-10; 7:54-59
  rows:
    in-diebus:
      verse: Act 6:8
      es: TODO
    surrexerunt-autem:
      verse: Act 6:9
      es: TODO
    et-non:
      verse: Act 6:10
      es: TODO
    audientes-autem:
      verse: Act 7:54
      es: TODO
    cum-autem:
      verse: Act 7:55
      es: TODO
    exclamantes-autem:
      verse: Act 7:56
      es: TODO
    et-eiicientes:
      verse: Act 7:57
      es: TODO
    et-lapidabant:
      verse: Act 7:58
      es: TODO
    positis-autem:
      verse: Act 7:59
      es: TODO

act-2-1-2:
  from: do:horas/Tempora/Pasc7-0:Capitulum Laudes
  checksum: kworhfja
  citation: Act 2:1-2
  rows:
    cum-complerentur:
      verse: Act 2:1
      es: TODO
    et-factus:
      verse: Act 2:2
      es: TODO

act-12-1-3:
  from: do:horas/Sancti/06-29:Capitulum Laudes
  checksum: pyogcuto
  citation: Act 12:1-3
  rows:
    misit-herodes:
      verse: Act 12:1
      es: TODO
    occidit-autem:
      verse: Act 12:2
      es: TODO
    videns-autem:
      verse: Act 12:3
      es: TODO
