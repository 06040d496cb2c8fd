rom-13-11-14:
  from: do:missa/Tempora/Adv1-0:Lectio
  checksum: wathaipn
  title: romanos
  citation: Rom 13:11-14
  opening: fratres
  rows:
    scientes-quia:
      verse: Rom 13:11
      es: TODO
    nox-praecessit:
      verse: Rom 13:12
      es: TODO
    sicut-in:
      verse: Rom 13:13
      es: TODO
    sed-induimini:
      verse: Rom 13:14
      es: TODO

rom-15-4-13:
  from: do:missa/Tempora/Adv2-0:Lectio
  checksum: ibirkjwa
  title: romanos
  citation: Rom 15:4-13
  opening: fratres
  rows:
    quaecumque-scripta:
      verse: Rom 15:4
      es: TODO
    deus-autem:
      verse: Rom 15:5
      es: TODO
    ut-unanimes:
      verse: Rom 15:6
      es: TODO
    propter-quod:
      verse: Rom 15:7
      es: TODO
    dico-enim:
      verse: Rom 15:8
      es: TODO
    gentes-autem:
      verse: Rom 15:9
      es: TODO
    et-iterum:
      verse: Rom 15:10
      es: TODO
    et-iterum-laudate:
      verse: Rom 15:11
      es: TODO
    et-rursus:
      verse: Rom 15:12
      es: TODO
    deus-autem-spei:
      verse: Rom 15:13
      es: TODO

1-cor-4-1-5:
  from: do:missa/Tempora/Adv4-0:Lectio
  checksum: rkcswbid
  title: corinth
  citation: 1 Cor 4:1-5
  opening: fratres
  rows:
    sic-nos:
      verse: 1 Cor 4:1
      es: TODO
    hic-iam:
      verse: 1 Cor 4:2
      es: TODO
    mihi-autem:
      verse: 1 Cor 4:3
      es: TODO
    nihil-enim:
      verse: 1 Cor 4:4
      es: TODO
    itaque-nolite:
      verse: 1 Cor 4:5
      es: TODO

rom-12-1-5:
  from: do:missa/Tempora/Epi1-0a:Lectio
  checksum: gwcuidtl
  title: romanos
  citation: Rom 12:1-5
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    obsecro-vos:
      verse: Rom 12:1
      es: TODO
    et-nolite:
      verse: Rom 12:2
      es: TODO
    dico-enim:
      verse: Rom 12:3
      es: TODO
    sicut-enim:
      verse: Rom 12:4
      es: TODO
    ita-multi:
      ends: membra
      verse: Rom 12:5
      es: TODO

rom-12-6-16:
  from: do:missa/Tempora/Epi2-0:Lectio
  checksum: tiiggvst
  title: romanos
  citation: Rom 12:6-16
  opening: fratres
  rows:
    habentes-donationes:
      verse: Rom 12:6
      es: TODO
    sive-ministerium:
      verse: Rom 12:7
      es: TODO
    qui-exhortatur:
      verse: Rom 12:8
      es: TODO
    dilectio-sine:
      verse: Rom 12:9
      es: TODO
    caritate-fraternitatis:
      verse: Rom 12:10
      es: TODO
    sollicitudine-non:
      verse: Rom 12:11
      es: TODO
    spe-gaudentes:
      verse: Rom 12:12
      es: TODO
    necessitatibus-sanctorum:
      verse: Rom 12:13
      es: TODO
    benedicite-persequentibus:
      verse: Rom 12:14
      es: TODO
    gaudere-cum:
      verse: Rom 12:15
      es: TODO
    idipsum-invicem:
      verse: Rom 12:16
      es: TODO

rom-12-16-21:
  from: do:missa/Tempora/Epi3-0:Lectio
  checksum: duhhxobr
  title: romanos
  citation: Rom 12:16-21
  opening: fratres
  rows:
    nolite-esse:
      verse: Rom 12:16
      es: TODO
    nulli-malum:
      verse: Rom 12:17
      es: TODO
    si-fieri:
      verse: Rom 12:18
      es: TODO
    non-vosmetipsos:
      verse: Rom 12:19
      es: TODO
    sed-si:
      verse: Rom 12:20
      es: TODO
    noli-vinci:
      verse: Rom 12:21
      es: TODO

rom-13-8-10:
  from: do:missa/Tempora/Epi4-0:Lectio
  checksum: hugxgasr
  title: romanos
  citation: Rom 13:8-10
  opening: fratres
  rows:
    nemini-quidquam:
      verse: Rom 13:8
      es: TODO
    nam-non:
      verse: Rom 13:9
      es: TODO
    dilectio-proximi:
      verse: Rom 13:10
      es: TODO

1-cor-9-24-27:
  from: do:missa/Tempora/Quadp1-0:Lectio
  checksum: wbhfepbm
  title: corinth
  citation: 1 Cor 9:24-27; 10:1-5
  opening: fratres
  rows:
    nescitis-quod:
      verse: 1 Cor 9:24
      es: TODO
    omnis-autem:
      verse: 1 Cor 9:25
      es: TODO
    ego-igitur:
      verse: 1 Cor 9:26
      es: TODO
    sed-castigo:
      verse: 1 Cor 9:27
      es: TODO
    nolo-enim:
      verse: 1 Cor 10:1
      es: TODO
    et-omnes-in:
      verse: 1 Cor 10:2
      es: TODO
    et-omnes:
      verse: 1 Cor 10:3
      es: TODO
    et-omnes-eundem:
      verse: 1 Cor 10:4
      es: TODO
    sed-non:
      verse: 1 Cor 10:5
      es: TODO

2-cor-11-19-33:
  from: do:missa/Tempora/Quadp2-0:Lectio
  checksum: snijjepb
  title: corinth
  citation: 2 Cor 11:19-33; 12:1-9
  opening: fratres
  rows:
    libenter-suffertis:
      verse: 2 Cor 11:19
      es: TODO
    sustinetis-enim:
      verse: 2 Cor 11:20
      es: TODO
    secundum-ignobilitatem:
      verse: 2 Cor 11:21
      es: TODO
    hebraei-sunt:
      verse: 2 Cor 11:22
      es: TODO
    ministri-christi:
      verse: 2 Cor 11:23
      es: TODO
    a-iudaeis:
      verse: 2 Cor 11:24
      es: TODO
    ter-virgis:
      verse: 2 Cor 11:25
      es: TODO
    in-itineribus:
      verse: 2 Cor 11:26
      es: TODO
    in-labore:
      verse: 2 Cor 11:27
      es: TODO
    praeter-illa:
      verse: 2 Cor 11:28
      es: TODO
    quis-infirmatur:
      verse: 2 Cor 11:29
      es: TODO
    si-gloriari:
      verse: 2 Cor 11:30
      es: TODO
    deus-et:
      verse: 2 Cor 11:31
      es: TODO
    damasci-praepositus:
      verse: 2 Cor 11:32
      es: TODO
    et-per:
      verse: 2 Cor 11:33
      es: TODO
    si-gloriari-oportet:
      verse: 2 Cor 12:1
      es: TODO
    scio-hominem:
      verse: 2 Cor 12:2
      es: TODO
    et-scio:
      verse: 2 Cor 12:3
      es: TODO
    quoniam-raptus:
      verse: 2 Cor 12:4
      es: TODO
    pro-huiusmodi:
      verse: 2 Cor 12:5
      es: TODO
    nam-et:
      verse: 2 Cor 12:6
      es: TODO
    et-ne:
      verse: 2 Cor 12:7
      es: TODO
    propter-quod:
      verse: 2 Cor 12:8
      es: TODO
    et-dixit:
      verse: 2 Cor 12:9
      es: TODO

1-cor-13-1-13:
  from: do:missa/Tempora/Quadp3-0:Lectio
  checksum: iylkgpem
  title: corinth
  citation: 1 Cor 13:1-13
  opening: fratres
  rows:
    si-linguis:
      verse: 1 Cor 13:1
      es: TODO
    et-si:
      verse: 1 Cor 13:2
      es: TODO
    et-si-distribuero:
      verse: 1 Cor 13:3
      es: TODO
    caritas-patiens:
      verse: 1 Cor 13:4
      es: TODO
    non-est:
      verse: 1 Cor 13:5
      es: TODO
    non-gaudet:
      verse: 1 Cor 13:6
      es: TODO
    omnia-suffert:
      verse: 1 Cor 13:7
      es: TODO
    caritas-numquam:
      verse: 1 Cor 13:8
      es: TODO
    ex-parte:
      verse: 1 Cor 13:9
      es: TODO
    cum-autem:
      verse: 1 Cor 13:10
      es: TODO
    cum-essem:
      verse: 1 Cor 13:11
      es: TODO
    videmus-nunc:
      verse: 1 Cor 13:12
      es: TODO
    nunc-autem:
      verse: 1 Cor 13:13
      es: TODO

2-cor-6-1-10:
  from: do:missa/Tempora/Quad1-0:Lectio
  checksum: kbgtcuaj
  title: corinth
  citation: 2 Cor 6:1-10
  opening: fratres
  rows:
    exhortamur-vos:
      verse: 2 Cor 6:1
      es: TODO
    ait-enim:
      verse: 2 Cor 6:2
      es: TODO
    nemini-dantes:
      verse: 2 Cor 6:3
      es: TODO
    sed-in:
      verse: 2 Cor 6:4
      es: TODO
    in-plagis:
      verse: 2 Cor 6:5
      es: TODO
    in-castitate:
      verse: 2 Cor 6:6
      es: TODO
    in-verbo:
      verse: 2 Cor 6:7
      es: TODO
    per-gloriam:
      verse: 2 Cor 6:8
      es: TODO
    quasi-morientes:
      verse: 2 Cor 6:9
      es: TODO
    quasi-tristes:
      verse: 2 Cor 6:10
      es: TODO

1-cor-11-20-32:
  from: do:missa/Tempora/Quad6-4:Lectio
  checksum: qiadguck
  title: corinth
  citation: 1 Cor 11:20-32
  opening: fratres
  rows:
    convenientibus-vobis:
      verse: 1 Cor 11:20
      es: TODO
    unusquisque-enim:
      verse: 1 Cor 11:21
      es: TODO
    numquid-domos:
      verse: 1 Cor 11:22
      es: TODO
    ego-enim:
      verse: 1 Cor 11:23
      es: TODO
    et-gratias:
      verse: 1 Cor 11:24
      es: TODO
    similiter-et:
      verse: 1 Cor 11:25
      es: TODO
    quotiescumque-enim:
      verse: 1 Cor 11:26
      es: TODO
    itaque-quicumque:
      verse: 1 Cor 11:27
      es: TODO
    probet-autem:
      verse: 1 Cor 11:28
      es: TODO
    qui-enim:
      verse: 1 Cor 11:29
      es: TODO
    ideo-inter:
      verse: 1 Cor 11:30
      es: TODO
    quod-si:
      verse: 1 Cor 11:31
      es: TODO
    dum-iudicamur:
      verse: 1 Cor 11:32
      es: TODO

1-cor-5-7-8:
  from: do:missa/Tempora/Pasc0-0:Lectio
  checksum: cunhuweb
  title: corinth
  citation: 1 Cor 5:7-8
  opening: fratres
  rows:
    expurgate-vetus:
      verse: 1 Cor 5:7
      es: TODO
    itaque-epulemur:
      verse: 1 Cor 5:8
      es: TODO

rom-5-1-5:
  from: do:missa/Tempora/Pasc7-6:Lectio
  checksum: shksqmlo
  title: romanos
  citation: Rom 5:1-5
  opening: fratres
  rows:
    iustificati-ex:
      verse: Rom 5:1
      es: TODO
    per-quem:
      verse: Rom 5:2
      es: TODO
    non-solum:
      verse: Rom 5:3
      es: TODO
    patientia-autem:
      verse: Rom 5:4
      es: TODO
    spes-autem:
      verse: Rom 5:5
      es: TODO

rom-11-33-36:
  from: do:missa/Tempora/Pent01-0r:Lectio
  checksum: ksurdmhc
  title: romanos
  citation: Rom 11:33-36
  rows:
    o-altitudo:
      verse: Rom 11:33
      es: TODO
    quis-enim:
      verse: Rom 11:34
      es: TODO
    aut-quis-prior:
      verse: Rom 11:35
      es: TODO
    quoniam-ex:
      verse: Rom 11:36
      es: TODO

1-cor-11-23-29:
  from: do:missa/Tempora/Pent01-4:Lectio
  checksum: vjpmrvvg
  title: corinth
  citation: 1 Cor 11:23-29
  opening: fratres
  rows:
    ego-enim:
      verse: 1 Cor 11:23
      es: TODO
    et-gratias:
      verse: 1 Cor 11:24
      es: TODO
    similiter-et:
      verse: 1 Cor 11:25
      es: TODO
    quotiescumque-enim:
      verse: 1 Cor 11:26
      es: TODO
    itaque-quicumque:
      verse: 1 Cor 11:27
      es: TODO
    probet-autem:
      verse: 1 Cor 11:28
      es: TODO
    qui-enim:
      verse: 1 Cor 11:29
      es: TODO

rom-8-18-23:
  from: do:missa/Tempora/Pent04-0:Lectio
  checksum: qdhkaztj
  title: romanos
  citation: Rom 8:18-23
  opening: fratres
  rows:
    existimo-quod:
      verse: Rom 8:18
      es: TODO
    nam-exspectatio:
      verse: Rom 8:19
      es: TODO
    vanitati-enim:
      verse: Rom 8:20
      es: TODO
    quia-et:
      verse: Rom 8:21
      es: TODO
    scimus-enim:
      verse: Rom 8:22
      es: TODO
    non-solum:
      verse: Rom 8:23
      es: TODO
    in-christo:
      verse: Rom 8:39
      es: TODO

rom-6-3-11:
  from: do:missa/Tempora/Pent06-0:Lectio
  checksum: kbknhucr
  title: romanos
  citation: Rom 6:3-11
  opening: fratres
  rows:
    quicumque-baptizati:
      verse: Rom 6:3
      es: TODO
    consepulti-enim:
      verse: Rom 6:4
      es: TODO
    si-enim:
      verse: Rom 6:5
      es: TODO
    hoc-scientes:
      verse: Rom 6:6
      es: TODO
    qui-enim:
      verse: Rom 6:7
      es: TODO
    si-autem:
      verse: Rom 6:8
      es: TODO
    scientes-quod:
      verse: Rom 6:9
      es: TODO
    quod-enim:
      verse: Rom 6:10
      es: TODO
    ita-et:
      verse: Rom 6:11
      es: TODO

rom-6-19-23:
  from: do:missa/Tempora/Pent07-0:Lectio
  checksum: kkxurfld
  title: romanos
  citation: Rom 6:19-23
  opening: fratres
  rows:
    humanum-dico:
      verse: Rom 6:19
      es: TODO
    cum-enim:
      verse: Rom 6:20
      es: TODO
    quem-ergo:
      verse: Rom 6:21
      es: TODO
    nunc-vero:
      verse: Rom 6:22
      es: TODO
    stipendia-enim:
      verse: Rom 6:23
      es: TODO

rom-8-12-17:
  from: do:missa/Tempora/Pent08-0:Lectio
  checksum: rqtobfpi
  title: romanos
  citation: Rom 8:12-17
  opening: fratres
  rows:
    debitores-sumus:
      verse: Rom 8:12
      es: TODO
    si-enim:
      verse: Rom 8:13
      es: TODO
    quicumque-enim:
      verse: Rom 8:14
      es: TODO
    non-enim:
      verse: Rom 8:15
      es: TODO
    ipse-enim:
      verse: Rom 8:16
      es: TODO
    si-autem:
      verse: Rom 8:17
      es: TODO

1-cor-10-6-13:
  from: do:missa/Tempora/Pent09-0:Lectio
  checksum: mvoiocje
  title: corinth
  citation: 1 Cor 10:6-13
  opening: fratres
  rows:
    non-simus:
      verse: 1 Cor 10:6
      es: TODO
    neque-idololatrae:
      verse: 1 Cor 10:7
      es: TODO
    neque-fornicemur:
      verse: 1 Cor 10:8
      es: TODO
    neque-tentemus:
      verse: 1 Cor 10:9
      es: TODO
    neque-murmuraveritis:
      verse: 1 Cor 10:10
      es: TODO
    haec-autem:
      verse: 1 Cor 10:11
      es: TODO
    itaque-qui:
      verse: 1 Cor 10:12
      es: TODO
    tentatio-vos:
      verse: 1 Cor 10:13
      es: TODO

1-cor-12-2-11:
  from: do:missa/Tempora/Pent10-0:Lectio
  checksum: iwdprsbd
  title: corinth
  citation: 1 Cor 12:2-11
  opening: fratres
  rows:
    scitis-quoniam:
      verse: 1 Cor 12:2
      es: TODO
    ideo-notum:
      verse: 1 Cor 12:3
      es: TODO
    divisiones-vero:
      verse: 1 Cor 12:4
      es: TODO
    et-divisiones:
      verse: 1 Cor 12:5
      es: TODO
    et-divisiones-operationum:
      verse: 1 Cor 12:6
      es: TODO
    unicuique-autem:
      verse: 1 Cor 12:7
      es: TODO
    alii-quidem:
      verse: 1 Cor 12:8
      es: TODO
    alteri-fides:
      verse: 1 Cor 12:9
      es: TODO
    alii-operatio:
      verse: 1 Cor 12:10
      es: TODO
    haec-autem:
      verse: 1 Cor 12:11
      es: TODO

1-cor-15-1-10:
  from: do:missa/Tempora/Pent11-0:Lectio
  checksum: aiouxlyy
  title: corinth
  citation: 1 Cor 15:1-10
  opening: fratres
  rows:
    notum-vobis:
      verse: 1 Cor 15:1
      es: TODO
    per-quod:
      verse: 1 Cor 15:2
      es: TODO
    tradidi-enim:
      verse: 1 Cor 15:3
      es: TODO
    et-quia:
      verse: 1 Cor 15:4
      es: TODO
    et-quia-visus:
      verse: 1 Cor 15:5
      es: TODO
    deinde-visus:
      verse: 1 Cor 15:6
      es: TODO
    deinde-visus-est:
      verse: 1 Cor 15:7
      es: TODO
    novissime-autem:
      verse: 1 Cor 15:8
      es: TODO
    ego-enim:
      verse: 1 Cor 15:9
      es: TODO
    gratia-autem:
      verse: 1 Cor 15:10
      es: TODO

2-cor-3-4-9:
  from: do:missa/Tempora/Pent12-0:Lectio
  checksum: fbqfqeys
  title: corinth
  citation: 2 Cor 3:4-9
  opening: fratres
  rows:
    fiduciam-talem:
      verse: 2 Cor 3:4
      es: TODO
    non-quod:
      verse: 2 Cor 3:5
      es: TODO
    qui-et:
      verse: 2 Cor 3:6
      es: TODO
    quod-si:
      verse: 2 Cor 3:7
      es: TODO
    quomodo-non:
      verse: 2 Cor 3:8
      es: TODO
    nam-si:
      verse: 2 Cor 3:9
      es: TODO

1-cor-1-4-8:
  from: do:missa/Tempora/Pent18-0:Lectio
  checksum: unmsuouo
  title: corinth
  citation: 1 Cor 1:4-8
  opening: fratres
  rows:
    gratias-ago:
      verse: 1 Cor 1:4
      es: TODO
    quod-in:
      verse: 1 Cor 1:5
      es: TODO
    sicut-testimonium:
      verse: 1 Cor 1:6
      es: TODO
    ita-ut:
      verse: 1 Cor 1:7
      es: TODO
    qui-et:
      verse: 1 Cor 1:8
      es: TODO

1-cor-4-9-14:
  from: do:missa/Commune/C5-1:Lectio
  checksum: krpbrfbi
  title: corinth
  citation: 1 Cor 4:9-14
  opening: fratres
  rows:
    spectaculum-facti:
      verse: 1 Cor 4:9
      es: TODO
    nos-stulti:
      verse: 1 Cor 4:10
      es: TODO
    usque-in:
      verse: 1 Cor 4:11
      es: TODO
    et-laboramus:
      verse: 1 Cor 4:12
      es: TODO
    blasphemamur-et:
      verse: 1 Cor 4:13
      es: TODO
    non-ut:
      verse: 1 Cor 4:14
      es: TODO
    in-christo:
      verse: 1 Cor 4:15
      es: TODO

2-cor-10-17-18:
  from: do:missa/Commune/C6a:Lectio
  checksum: wvrkjzfx
  title: corinth
  citation: 2 Cor 10:17-18; 11:1-2
  opening: fratres
  rows:
    qui-gloriatur:
      verse: 2 Cor 10:17
      es: TODO
    non-enim:
      verse: 2 Cor 10:18
      es: TODO
    utinam-sustineretis:
      verse: 2 Cor 11:1
      es: TODO
    aemulor-enim:
      verse: 2 Cor 11:2
      es: TODO

2-cor-1-3-7:
  from: do:missa/Commune/C2-1:Lectio
  checksum: jwmvlpcj
  title: corinth
  citation: 2 Cor 1:3-7
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    benedictus-deus:
      verse: 2 Cor 1:3
      es: TODO
    qui-consolatur:
      verse: 2 Cor 1:4
      es: TODO
    quoniam-sicut:
      verse: 2 Cor 1:5
      es: TODO
    sive-autem:
      verse: 2 Cor 1:6
      es: TODO
    ut-spes:
      ends: consolationis
      verse: 2 Cor 1:7
      es: TODO

1-cor-7-25-34:
  from: do:missa/Commune/C6a-1:Lectio
  checksum: pqsxcypc
  title: corinth
  citation: 1 Cor 7:25-34
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    de-virginibus:
      verse: 1 Cor 7:25
      es: TODO
    existimo-ergo:
      verse: 1 Cor 7:26
      es: TODO
    alligatus-es:
      verse: 1 Cor 7:27
      es: TODO
    si-autem:
      verse: 1 Cor 7:28
      es: TODO
    hoc-itaque:
      verse: 1 Cor 7:29
      es: TODO
    et-qui-flent:
      verse: 1 Cor 7:30
      es: TODO
    et-qui-utuntur:
      verse: 1 Cor 7:31
      es: TODO
    volo-autem:
      verse: 1 Cor 7:32
      es: TODO
    qui-autem:
      verse: 1 Cor 7:33
      es: TODO
    et-mulier:
      ends: spiritu
      verse: 1 Cor 7:34
      es: TODO

rom-1-1-6:
  from: do:missa/Sancti/12-24:Lectio
  checksum: cnmkwmvt
  title: romanos
  citation: Rom 1:1-6
  rows:
    paulus-servus:
      verse: Rom 1:1
      es: TODO
    quod-ante:
      verse: Rom 1:2
      es: TODO
    de-filio:
      verse: Rom 1:3
      es: TODO
    qui-praedestinatus:
      verse: Rom 1:4
      es: TODO
    per-quem:
      verse: Rom 1:5
      es: TODO
    in-quibus:
      verse: Rom 1:6
      es: TODO

rom-8-35-39:
  from: do:missa/Sancti/02-01:Lectio
  checksum: gwvvebgk
  title: romanos
  citation: Rom 8:35-39
  opening: fratres
  rows:
    quis-nos:
      verse: Rom 8:35
      es: TODO
    sicut-scriptum:
      verse: Rom 8:36
      es: TODO
    sed-in:
      verse: Rom 8:37
      es: TODO
    certus-sum:
      verse: Rom 8:38
      es: TODO
    neque-altitudo:
      verse: Rom 8:39
      es: TODO

1-cor-1-26-31:
  from: do:missa/Sancti/02-05:Lectio
  checksum: lfereuxb
  title: corinth
  citation: 1 Cor 1:26-31
  opening: fratres
  rows:
    videte-vocationem:
      verse: 1 Cor 1:26
      es: TODO
    sed-quae:
      verse: 1 Cor 1:27
      es: TODO
    et-ignobilia:
      verse: 1 Cor 1:28
      es: TODO
    ut-non:
      verse: 1 Cor 1:29
      es: TODO
    ex-ipso:
      verse: 1 Cor 1:30
      es: TODO
    ut-quemadmodum:
      verse: 1 Cor 1:31
      es: TODO

1-cor-1-18-25:
  from: do:missa/Sancti/04-14:Lectio
  checksum: gangzpib
  title: corinth
  citation: 1 Cor 1:18-25, 30
  opening: fratres
  rows:
    verbum-crucis:
      verse: 1 Cor 1:18
      es: TODO
    scriptum-est:
      verse: 1 Cor 1:19
      es: TODO
    ubi-sapiens:
      verse: 1 Cor 1:20
      es: TODO
    nam-quia:
      verse: 1 Cor 1:21
      es: TODO
    quoniam-et:
      verse: 1 Cor 1:22
      es: TODO
    nos-autem:
      verse: 1 Cor 1:23
      es: TODO
    ipsis-autem:
      verse: 1 Cor 1:24
      es: TODO
    quia-quod:
      verse: 1 Cor 1:25
      es: TODO
    ex-ipso:
      verse: 1 Cor 1:30
      es: TODO

1-cor-1-17-25:
  from: do:missa/Sancti/04-28:Lectio
  checksum: mkulrjto
  title: corinth
  citation: 1 Cor 1:17-25
  opening: fratres
  rows:
    non-misit:
      verse: 1 Cor 1:17
      es: TODO
    verbum-enim:
      verse: 1 Cor 1:18
      es: TODO
    scriptum-est:
      verse: 1 Cor 1:19
      es: TODO
    ubi-sapiens:
      verse: 1 Cor 1:20
      es: TODO
    nam-quia:
      verse: 1 Cor 1:21
      es: TODO
    quoniam-et:
      verse: 1 Cor 1:22
      es: TODO
    nos-autem:
      verse: 1 Cor 1:23
      es: TODO
    ipsis-autem:
      verse: 1 Cor 1:24
      es: TODO
    quia-quod:
      verse: 1 Cor 1:25
      es: TODO

2-cor-4-5-14:
  from: do:missa/Sancti/05-02:Lectio
  checksum: eaclgpcq
  title: corinth
  citation: 2 Cor 4:5-14
  opening: fratres
  rows:
    non-nosmetipsos:
      verse: 2 Cor 4:5
      es: TODO
    quoniam-deus:
      verse: 2 Cor 4:6
      es: TODO
    habemus-autem:
      verse: 2 Cor 4:7
      es: TODO
    in-omnibus:
      verse: 2 Cor 4:8
      es: TODO
    persecutionem-patimur:
      verse: 2 Cor 4:9
      es: TODO
    semper-mortificationem:
      verse: 2 Cor 4:10
      es: TODO
    semper-enim:
      verse: 2 Cor 4:11
      es: TODO
    ergo-mors:
      verse: 2 Cor 4:12
      es: TODO
    habentes-autem:
      verse: 2 Cor 4:13
      es: TODO
    scientes-quoniam:
      verse: 2 Cor 4:14
      es: TODO

2-cor-8-9-15:
  from: do:missa/Sancti/06-22:Lectio
  checksum: jalcpcek
  title: corinth
  citation: 2 Cor 8:9-15
  opening: fratres
  rows:
    scitis-gratiam:
      verse: 2 Cor 8:9
      es: TODO
    et-consilium:
      verse: 2 Cor 8:10
      es: TODO
    nunc-vero:
      verse: 2 Cor 8:11
      es: TODO
    si-enim:
      verse: 2 Cor 8:12
      es: TODO
    non-enim:
      verse: 2 Cor 8:13
      es: TODO
    in-praesenti:
      verse: 2 Cor 8:14
      es: TODO
    qui-multum:
      verse: 2 Cor 8:15
      es: TODO

1-cor-4-9-15:
  from: do:missa/Sancti/07-25:Lectio
  checksum: sdrpkzts
  title: corinth
  citation: 1 Cor 4:9-15
  opening: fratres
  rows:
    puto-quod:
      verse: 1 Cor 4:9
      es: TODO
    nos-stulti:
      verse: 1 Cor 4:10
      es: TODO
    usque-in:
      verse: 1 Cor 4:11
      es: TODO
    et-laboramus:
      verse: 1 Cor 4:12
      es: TODO
    blasphemamur-et:
      verse: 1 Cor 4:13
      es: TODO
    non-ut:
      verse: 1 Cor 4:14
      es: TODO
    nam-si:
      verse: 1 Cor 4:15
      es: TODO

2-cor-6-4-10:
  from: do:missa/Sancti/07-30:Lectio
  checksum: vyffyzyh
  title: corinth
  citation: 2 Cor 6:4-10
  opening: fratres
  rows:
    exhibeamus-nosmetipsos:
      verse: 2 Cor 6:4
      es: TODO
    in-plagis:
      verse: 2 Cor 6:5
      es: TODO
    in-castitate:
      verse: 2 Cor 6:6
      es: TODO
    in-verbo:
      verse: 2 Cor 6:7
      es: TODO
    per-gloriam:
      verse: 2 Cor 6:8
      es: TODO
    quasi-morientes:
      verse: 2 Cor 6:9
      es: TODO
    quasi-tristes:
      verse: 2 Cor 6:10
      es: TODO

2-cor-9-6-10:
  from: do:missa/Sancti/08-10:Lectio
  checksum: nshthqhx
  title: corinth
  citation: 2 Cor 9:6-10
  opening: fratres
  rows:
    qui-parce:
      verse: 2 Cor 9:6
      es: TODO
    unusquisque-prout:
      verse: 2 Cor 9:7
      es: TODO
    potens-est:
      verse: 2 Cor 9:8
      es: TODO
    sicut-scriptum:
      verse: 2 Cor 9:9
      es: TODO
    qui-autem:
      verse: 2 Cor 9:10
      es: TODO

1-cor-12-27-31:
  from: do:missa/Sancti/08-24:Lectio
  checksum: yhiuosoc
  title: corinth
  citation: 1 Cor 12:27-31
  opening: fratres
  rows:
    vos-estis:
      verse: 1 Cor 12:27
      es: TODO
    et-quosdam:
      verse: 1 Cor 12:28
      es: TODO
    numquid-omnes:
      verse: 1 Cor 12:29
      es: TODO
    numquid-omnes-virtutes:
      verse: 1 Cor 12:30
      es: TODO
    aemulamini-autem:
      verse: 1 Cor 12:31
      es: TODO

1-cor-13-1-8:
  from: do:missa/Sancti/09-18:Lectio
  checksum: qulybhxx
  title: corinth
  citation: 1 Cor 13:1-8
  opening: fratres
  rows:
    si-linguis:
      verse: 1 Cor 13:1
      es: TODO
    et-si:
      verse: 1 Cor 13:2
      es: TODO
    et-si-distribuero:
      verse: 1 Cor 13:3
      es: TODO
    caritas-patiens:
      verse: 1 Cor 13:4
      es: TODO
    non-est:
      verse: 1 Cor 13:5
      es: TODO
    non-gaudet:
      verse: 1 Cor 13:6
      es: TODO
    omnia-suffert:
      verse: 1 Cor 13:7
      es: TODO
    caritas-numquam:
      verse: 1 Cor 13:8
      es: TODO

2-cor-4-1-6:
  from: do:missa/Sancti/10-09:Lectio
  checksum: duyalxan
  title: corinth
  citation: 2 Cor 4:1-6, 15-18
  opening: fratres
  rows:
    habentes-administrationem:
      verse: 2 Cor 4:1
      es: TODO
    sed-abdicamus:
      verse: 2 Cor 4:2
      es: TODO
    quod-si:
      verse: 2 Cor 4:3
      es: TODO
    in-quibus:
      verse: 2 Cor 4:4
      es: TODO
    non-enim:
      verse: 2 Cor 4:5
      es: TODO
    quoniam-deus:
      verse: 2 Cor 4:6
      es: TODO
    omnia-enim:
      verse: 2 Cor 4:15
      es: TODO
    propter-quod:
      verse: 2 Cor 4:16
      es: TODO
    id-enim:
      verse: 2 Cor 4:17
      es: TODO
    non-contemplantibus:
      verse: 2 Cor 4:18
      es: TODO

2-cor-8-16-24:
  from: do:missa/Sancti/10-18:Lectio
  checksum: tnksgygu
  title: corinth
  citation: 2 Cor 8:16-24
  opening: fratres
  rows:
    gratias-ago:
      verse: 2 Cor 8:16
      es: TODO
    quoniam-exhortationem:
      verse: 2 Cor 8:17
      es: TODO
    misimus-etiam:
      verse: 2 Cor 8:18
      es: TODO
    non-solum:
      verse: 2 Cor 8:19
      es: TODO
    devitantes-hoc:
      verse: 2 Cor 8:20
      es: TODO
    providemus-enim:
      verse: 2 Cor 8:21
      es: TODO
    misimus-autem:
      verse: 2 Cor 8:22
      es: TODO
    sive-pro:
      verse: 2 Cor 8:23
      es: TODO
    ostensionem-ergo:
      verse: 2 Cor 8:24
      es: TODO

1-cor-15-51-57:
  from: do:missa/Sancti/11-02m1:Lectio
  checksum: gbrfnsgy
  title: corinth
  citation: 1 Cor 15:51-57
  opening: fratres
  rows:
    ecce-mysterium:
      verse: 1 Cor 15:51
      es: TODO
    in-momento:
      verse: 1 Cor 15:52
      es: TODO
    oportet-enim:
      verse: 1 Cor 15:53
      es: TODO
    cum-autem:
      verse: 1 Cor 15:54
      es: TODO
    ubi-est:
      verse: 1 Cor 15:55
      es: TODO
    stimulus-autem:
      verse: 1 Cor 15:56
      es: TODO
    deo-autem:
      verse: 1 Cor 15:57
      es: TODO

rom-10-10-18:
  from: do:missa/Sancti/11-30:Lectio
  checksum: zfwctbzz
  title: romanos
  citation: Rom 10:10-18
  opening: fratres
  rows:
    corde-enim:
      verse: Rom 10:10
      es: TODO
    dicit-enim:
      verse: Rom 10:11
      es: TODO
    non-enim:
      verse: Rom 10:12
      es: TODO
    omnis-enim:
      verse: Rom 10:13
      es: TODO
    quomodo-ergo:
      verse: Rom 10:14
      es: TODO
    quomodo-vero:
      verse: Rom 10:15
      es: TODO
    sed-non:
      verse: Rom 10:16
      es: TODO
    ergo-fides:
      verse: Rom 10:17
      es: TODO
    sed-dico:
      verse: Rom 10:18
      es: TODO

rom-13-11:
  from: do:horas/Tempora/Adv1-0:Capitulum Laudes
  checksum: efahqfak
  citation: Rom 13:11
  opening: fratres
  rows:
    hora-est:
      verse: Rom 13:11
      es: TODO

rom-15-4:
  from: do:horas/Tempora/Adv2-0:Capitulum Laudes
  checksum: geepniil
  citation: Rom 15:4
  opening: fratres
  rows:
    quaecumque-scripta:
      verse: Rom 15:4
      es: TODO

1-cor-4-1-2:
  from: do:horas/Tempora/Adv4-0:Capitulum Laudes
  checksum: vjzvuozj
  citation: 1 Cor 4:1-2
  opening: fratres
  rows:
    sic-nos:
      verse: 1 Cor 4:1
      es: TODO
    hic-iam:
      verse: 1 Cor 4:2
      es: TODO

rom-1-1-3:
  from: do:horas/Sancti/12-24:Capitulum Laudes
  checksum: uilpbexc
  citation: Rom 1:1-3
  rows:
    paulus-servus:
      verse: Rom 1:1
      es: TODO
    quod-ante:
      verse: Rom 1:2
      es: TODO
    de-filio:
      verse: Rom 1:3
      es: TODO

2-cor-6-1-2:
  from: do:horas/Tempora/Quad1-0:Capitulum Laudes
  checksum: drequqdg
  citation: 2 Cor 6:1-2
  opening: fratres
  rows:
    hortamur-vos:
      verse: 2 Cor 6:1
      es: TODO
    ait-enim:
      verse: 2 Cor 6:2
      es: TODO

1-cor-13-1:
  from: do:horas/Tempora/Quadp3-0:Capitulum Laudes
  checksum: uwhjjwjx
  citation: 1 Cor 13:1
  opening: fratres
  rows:
    si-linguis:
      verse: 1 Cor 13:1
      es: TODO

1-cor-9-24:
  from: do:horas/Tempora/Quadp1-0:Capitulum Laudes
  checksum: oovequmd
  citation: 1 Cor 9:24
  opening: fratres
  rows:
    nescitis-quod:
      verse: 1 Cor 9:24
      es: TODO

2-cor-11-19-20:
  from: do:horas/Tempora/Quadp2-0:Capitulum Laudes
  checksum: esxnjwfs
  citation: 2 Cor 11:19-20
  opening: fratres
  rows:
    libenter-suffertis:
      verse: 2 Cor 11:19
      es: TODO
    sustinetis-enim:
      verse: 2 Cor 11:20
      es: TODO

2-cor-1-3-4:
  from: do:horas/Psalterium/Special/Major Special:Dominica Vespera_
  checksum: pdziwiix
  citation: 2 Cor 1:3-4
  rows:
    benedictus-deus:
      verse: 2 Cor 1:3
      es: TODO
    qui-consolatur:
      verse: 2 Cor 1:4
      es: TODO

rom-11-33:
  from: do:horas/Tempora/Pent01-0:Capitulum Laudes
  checksum: qfuyqfbs
  citation: Rom 11:33
  rows:
    o-altitudo:
      verse: Rom 11:33
      es: TODO
