ioann-1-19-28:
  from: do:missa/Tempora/Adv3-0:Evangelium
  checksum: qlryhsah
  title: sequentia-ioannem
  citation: Ioann 1:19-28
  opening: in-illo-tempore
  rows:
    miserunt-iudaei:
      verse: Ioann 1:19
      en: { starts: the Jews sent, reword: { 'to him, to ask': 'to John, to ask' } }
      es: { starts: los judíos le, reword: { le enviaron: enviaron, 'levitas,': 'levitas a Juan,' } }
      pt: { starts: os judeus, reword: { lhe enviaram: enviaram, levitas a: 'levitas a João, a' } }
    et-confessus:
      verse: Ioann 1:20
      pt: { reword: { Porque ele: E ele } }
    et-interrogaverunt: { verse: Ioann 1:21 }
    dixerunt-ergo: { verse: Ioann 1:22 }
    ait-ego: { verse: Ioann 1:23 }
    et-qui: { verse: Ioann 1:24 }
    et-interrogaverunt-eum: { verse: Ioann 1:25 }
    respondit-eis: { verse: Ioann 1:26 }
    ipse-est: { verse: Ioann 1:27 }
    haec-in: { verse: Ioann 1:28 }

ioann-2-1-11:
  from: do:missa/Tempora/Epi2-0:Evangelium
  checksum: sgkusqcp
  title: sequentia-ioannem
  citation: Ioann 2:1-11
  opening: in-illo-tempore
  rows:
    nuptiae-factae:
      verse: Ioann 2:1
      en: { starts: there was a }
      es: { starts: se celebraron }
      pt: { starts: se celebraram, reword: { se celebraram: Celebraram-se } }
    vocatus-est: { verse: Ioann 2:2 }
    et-deficiente: { verse: Ioann 2:3 }
    et-dicit: { verse: Ioann 2:4 }
    dicit-mater: { verse: Ioann 2:5 }
    erant-autem: { verse: Ioann 2:6 }
    dicit-eis: { verse: Ioann 2:7 }
    et-dicit-eis: { verse: Ioann 2:8 }
    ut-autem: { verse: Ioann 2:9 }
    et-dicit-ei:
      verse: Ioann 2:10
      es: { reword: { para lo último: hasta ahora } }
    hoc-fecit: { verse: Ioann 2:11 }

ioann-5-1-15:
  from: do:missa/Tempora/Quad1-5:Evangelium
  checksum: jdzociaf
  title: sequentia-ioannem
  citation: Ioann 5:1-15
  opening: in-illo-tempore
  rows:
    erat-dies:
      verse: Ioann 5:1
      en: { reword: { After these things was: There was } }
      es: { starts: siendo }
      pt: { starts: era dia }
    est-autem: { verse: Ioann 5:2 }
    in-his: { verse: Ioann 5:3 }
    angelus-autem: { verse: Ioann 5:4 }
    erat-autem: { verse: Ioann 5:5 }
    hunc-cum:
      verse: Ioann 5:6
      es: { reword: { ser de edad avanzada: que llevaba ya mucho tiempo } }
    respondit-ei:
      verse: Ioann 5:7
      es: { reword: { 'por lo cual,': pues } }
    dicit-ei: { verse: Ioann 5:8 }
    et-statim: { verse: Ioann 5:9 }
    dicebant-ergo: { verse: Ioann 5:10 }
    respondit-eis: { verse: Ioann 5:11 }
    interrogaverunt-ergo: { verse: Ioann 5:12 }
    is-autem: { verse: Ioann 5:13 }
    postea-invenit: { verse: Ioann 5:14 }
    abiit-ille: { verse: Ioann 5:15 }

ioann-8-21-29:
  from: do:missa/Tempora/Quad2-1:Evangelium
  checksum: fqvjooei
  title: sequentia-ioannem
  citation: Ioann 8:21-29
  opening: dixit-iesus-turbis-iudaeorum
  rows:
    ego-vado:
      verse: Ioann 8:21
      en: { starts: 'I go, and' }
      es: { starts: Yo me voy }
      pt: { starts: Eu retiro }
    dicebant-ergo: { verse: Ioann 8:22 }
    et-dicebat: { verse: Ioann 8:23 }
    dixi-ergo: { verse: Ioann 8:24 }
    dicebant-ergo-ei: { verse: Ioann 8:25 }
    multa-habeo: { verse: Ioann 8:26 }
    et-non: { verse: Ioann 8:27 }
    dixit-ergo: { verse: Ioann 8:28 }
    et-qui: { verse: Ioann 8:29 }

ioann-4-5-42:
  from: do:missa/Tempora/Quad3-5:Evangelium
  checksum: hsiwfmxn
  title: sequentia-ioannem
  citation: Ioann 4:5-42
  opening: in-illo-tempore
  rows:
    venit-iesus:
      verse: Ioann 4:5
      en: { reword: { He cometh therefore: Jesus cometh } }
      es: { reword: { Llegó pues: Llegó Jesús } }
      pt: { reword: { Veio pois: Veio Jesus } }
    erat-autem: { verse: Ioann 4:6 }
    venit-mulier: { verse: Ioann 4:7 }
    discipuli-enim: { verse: Ioann 4:8 }
    dicit-ergo: { verse: Ioann 4:9 }
    respondit-iesus: { verse: Ioann 4:10 }
    dicit-ei: { verse: Ioann 4:11 }
    numquid-tu: { verse: Ioann 4:12 }
    respondit-iesus-et: { verse: Ioann 4:13 }
    sed-aqua: { verse: Ioann 4:14 }
    dicit-ad: { verse: Ioann 4:15 }
    dicit-ei-iesus: { verse: Ioann 4:16 }
    respondit-mulier: { verse: Ioann 4:17 }
    quinque-enim: { verse: Ioann 4:18 }
    dicit-ei-mulier: { verse: Ioann 4:19 }
    patres-nostri: { verse: Ioann 4:20 }
    dicit-ei-iesus-mulier: { verse: Ioann 4:21 }
    vos-adoratis: { verse: Ioann 4:22 }
    sed-venit: { verse: Ioann 4:23 }
    spiritus-est: { verse: Ioann 4:24 }
    dicit-ei-mulier-scio: { verse: Ioann 4:25 }
    dicit-ei-iesus-ego: { verse: Ioann 4:26 }
    et-continuo: { verse: Ioann 4:27 }
    reliquit-ergo: { verse: Ioann 4:28 }
    venite-et: { verse: Ioann 4:29 }
    exierunt-ergo: { verse: Ioann 4:30 }
    interea-rogabant: { verse: Ioann 4:31 }
    ille-autem: { verse: Ioann 4:32 }
    dicebant-ergo: { verse: Ioann 4:33 }
    dicit-eis: { verse: Ioann 4:34 }
    nonne-vos: { verse: Ioann 4:35 }
    et-qui: { verse: Ioann 4:36 }
    in-hoc: { verse: Ioann 4:37 }
    ego-misi: { verse: Ioann 4:38 }
    ex-civitate: { verse: Ioann 4:39 }
    cum-venissent: { verse: Ioann 4:40 }
    et-multo: { verse: Ioann 4:41 }
    et-mulieri: { verse: Ioann 4:42 }

ioann-8-1-11:
  from: do:missa/Tempora/Quad3-6:Evangelium
  checksum: unrwzrtg
  title: sequentia-ioannem
  citation: Ioann 8:1-11
  opening: in-illo-tempore
  rows:
    perrexit-iesus:
      verse: Ioann 8:1
      en: { starts: Jesus }
      pt: { starts: foi Jesus }
    et-diluculo: { verse: Ioann 8:2 }
    adducunt-autem: { verse: Ioann 8:3 }
    et-dixerunt: { verse: Ioann 8:4 }
    in-lege: { verse: Ioann 8:5 }
    hoc-autem: { verse: Ioann 8:6 }
    cum-ergo: { verse: Ioann 8:7 }
    et-iterum: { verse: Ioann 8:8 }
    audientes-autem: { verse: Ioann 8:9 }
    erigens-autem: { verse: Ioann 8:10 }
    quae-dixit: { verse: Ioann 8:11 }

ioann-6-1-15:
  from: do:missa/Tempora/Quad4-0:Evangelium
  checksum: mqewcqnf
  title: sequentia-ioannem
  citation: Ioann 6:1-15
  opening: in-illo-tempore
  rows:
    abiit-iesus:
      verse: Ioann 6:1
      en: { starts: Jesus }
      es: { starts: pasó }
      pt: { starts: passou }
    et-sequebatur: { verse: Ioann 6:2 }
    subiit-ergo: { verse: Ioann 6:3 }
    erat-autem: { verse: Ioann 6:4 }
    cum-sublevasset:
      verse: Ioann 6:5
      pt: { reword: { Com que compraremos: Onde compraremos } }
    hoc-autem: { verse: Ioann 6:6 }
    respondit-ei: { verse: Ioann 6:7 }
    dicit-ei: { verse: Ioann 6:8 }
    est-puer: { verse: Ioann 6:9 }
    dixit-ergo:
      verse: Ioann 6:10
      pt: { reword: { pessoas: homens } }
    accepit-ergo: { verse: Ioann 6:11 }
    ut-autem: { verse: Ioann 6:12 }
    collegerunt-ergo: { verse: Ioann 6:13 }
    illi-ergo: { verse: Ioann 6:14 }
    iesus-ergo: { verse: Ioann 6:15 }

ioann-2-13-25:
  from: do:missa/Tempora/Quad4-1:Evangelium
  checksum: xhqmphkq
  title: sequentia-ioannem
  citation: Ioann 2:13-25
  opening: in-illo-tempore
  rows:
    prope-erat:
      verse: Ioann 2:13
      en: { starts: the pasch }
      pt: { starts: como estava }
    et-invenit: { verse: Ioann 2:14 }
    et-cum: { verse: Ioann 2:15 }
    et-his: { verse: Ioann 2:16 }
    recordati-sunt: { verse: Ioann 2:17 }
    responderunt-ergo: { verse: Ioann 2:18 }
    respondit-iesus: { verse: Ioann 2:19 }
    dixerunt-ergo:
      verse: Ioann 2:20
      es: { reword: { reedificación: edificación } }
    ille-autem: { verse: Ioann 2:21 }
    cum-ergo: { verse: Ioann 2:22 }
    cum-autem: { verse: Ioann 2:23 }
    ipse-autem: { verse: Ioann 2:24 }
    et-quia: { verse: Ioann 2:25 }

ioann-7-14-31:
  from: do:missa/Tempora/Quad4-2:Evangelium
  checksum: wnxgncbe
  title: sequentia-ioannem
  citation: Ioann 7:14-31
  opening: in-illo-tempore
  rows:
    iam-die:
      verse: Ioann 7:14
      es: { starts: hacia }
      pt: { starts: estando }
    et-mirabantur: { verse: Ioann 7:15 }
    respondit-eis: { verse: Ioann 7:16 }
    si-quis:
      verse: Ioann 7:17
      es: { reword: { la voluntad de este: su voluntad } }
    qui-a: { verse: Ioann 7:18 }
    nonne-moyses: { verse: Ioann 7:19 }
    quid-me: { verse: Ioann 7:20 }
    respondit-iesus:
      verse: Ioann 7:21
      es: { reword: { lo habéis extrañado: os maravilláis } }
    propterea-moyses: { verse: Ioann 7:22 }
    si-circumcisionem: { verse: Ioann 7:23 }
    nolite-iudicare: { verse: Ioann 7:24 }
    dicebant-ergo: { verse: Ioann 7:25 }
    et-ecce:
      verse: Ioann 7:26
      pt: { reword: { senadores: príncipes } }
    sed-hunc: { verse: Ioann 7:27 }
    clamabat-ergo: { verse: Ioann 7:28 }
    ego-scio: { verse: Ioann 7:29 }
    quaerebant-ergo: { verse: Ioann 7:30 }
    de-turba:
      verse: Ioann 7:31
      en: { before: and said }
      es: { before: y decían }
      pt: { before: e diziam }

ioann-9-1-38:
  from: do:missa/Tempora/Quad4-3:Evangelium
  checksum: lvmpboyn
  title: sequentia-ioannem
  citation: Ioann 9:1-38
  opening: in-illo-tempore
  rows:
    praeteriens-iesus:
      verse: Ioann 9:1
      en: { starts: Jesus }
      pt: { starts: passando }
    et-interrogaverunt: { verse: Ioann 9:2 }
    respondit-iesus: { verse: Ioann 9:3 }
    me-oportet: { verse: Ioann 9:4 }
    quamdiu-sum: { verse: Ioann 9:5 }
    haec-cum: { verse: Ioann 9:6 }
    et-dixit: { verse: Ioann 9:7 }
    itaque-vicini: { verse: Ioann 9:8 }
    alii-autem: { verse: Ioann 9:9 }
    dicebant-ergo: { verse: Ioann 9:10 }
    respondit-ille: { verse: Ioann 9:11 }
    et-dixerunt: { verse: Ioann 9:12 }
    adducunt-eum: { verse: Ioann 9:13 }
    erat-autem: { verse: Ioann 9:14 }
    iterum-ergo: { verse: Ioann 9:15 }
    dicebant-ergo-ex: { verse: Ioann 9:16 }
    dicunt-ergo: { verse: Ioann 9:17 }
    non-crediderunt: { verse: Ioann 9:18 }
    et-interrogaverunt-eos: { verse: Ioann 9:19 }
    responderunt-eis: { verse: Ioann 9:20 }
    quomodo-autem: { verse: Ioann 9:21 }
    haec-dixerunt: { verse: Ioann 9:22 }
    propterea-parentes: { verse: Ioann 9:23 }
    vocaverunt-ergo: { verse: Ioann 9:24 }
    dixit-ergo: { verse: Ioann 9:25 }
    dixerunt-ergo: { verse: Ioann 9:26 }
    respondit-eis: { verse: Ioann 9:27 }
    maledixerunt-ergo: { verse: Ioann 9:28 }
    nos-scimus: { verse: Ioann 9:29 }
    respondit-ille-homo: { verse: Ioann 9:30 }
    scimus-autem: { verse: Ioann 9:31 }
    a-saeculo: { verse: Ioann 9:32 }
    nisi-esset: { verse: Ioann 9:33 }
    responderunt-et:
      verse: Ioann 9:34
      es: { reword: { Saliste del vientre de tu madre envuelto: Naciste todo } }
    audivit-iesus: { verse: Ioann 9:35 }
    respondit-ille-et: { verse: Ioann 9:36 }
    et-dixit-ei: { verse: Ioann 9:37 }
    at-ille:
      verse: Ioann 9:38
      en: { before: And falling }
      es: { before: Y postrándose }
      pt: { before: E prostrando }
    et-procidens:
      verse: Ioann 9:38
      cue: genuflect
      cueAfter: stand
      en: { starts: And falling }
      es: { starts: Y postrándose }
      pt: { starts: E prostrando }

ioann-11-1-45:
  from: do:missa/Tempora/Quad4-5:Evangelium
  checksum: ztbohycq
  title: sequentia-ioannem
  citation: Ioann 11:1-45
  opening: in-illo-tempore
  rows:
    erat-quidam:
      verse: Ioann 11:1
      en: { starts: there was }
      es: { reword: { Marta sus hermanas: Marta su hermana } }
      pt: { reword: { Estava pois: Estava, suas irmãs: sua irmã } }
    maria-autem: { verse: Ioann 11:2 }
    miserunt-ergo: { verse: Ioann 11:3 }
    audiens-autem:
      verse: Ioann 11:4
      es: { reword: { Oyendo: Oyéndolo } }
    diligebat-autem: { verse: Ioann 11:5 }
    ut-ergo: { verse: Ioann 11:6 }
    deinde-post: { verse: Ioann 11:7 }
    dicunt-ei: { verse: Ioann 11:8 }
    respondit-iesus: { verse: Ioann 11:9 }
    si-autem: { verse: Ioann 11:10 }
    haec-ait: { verse: Ioann 11:11 }
    dixerunt-ergo: { verse: Ioann 11:12 }
    dixerat-autem: { verse: Ioann 11:13 }
    tunc-ergo: { verse: Ioann 11:14 }
    et-gaudeo: { verse: Ioann 11:15 }
    dixit-ergo: { verse: Ioann 11:16 }
    venit-itaque: { verse: Ioann 11:17 }
    erat-autem: { verse: Ioann 11:18 }
    multi-autem: { verse: Ioann 11:19 }
    martha-ergo: { verse: Ioann 11:20 }
    dixit-ergo-martha: { verse: Ioann 11:21 }
    sed-et: { verse: Ioann 11:22 }
    dicit-illi: { verse: Ioann 11:23 }
    dicit-ei: { verse: Ioann 11:24 }
    dixit-ei: { verse: Ioann 11:25 }
    et-omnis: { verse: Ioann 11:26 }
    ait-illi: { verse: Ioann 11:27 }
    et-cum: { verse: Ioann 11:28 }
    illa-ut: { verse: Ioann 11:29 }
    nondum-enim: { verse: Ioann 11:30 }
    iudaei-ergo: { verse: Ioann 11:31 }
    maria-ergo: { verse: Ioann 11:32 }
    iesus-ergo: { verse: Ioann 11:33 }
    et-dixit: { verse: Ioann 11:34 }
    et-lacrimatus: { verse: Ioann 11:35 }
    dixerunt-ergo-iudaei: { verse: Ioann 11:36 }
    quidam-autem: { verse: Ioann 11:37 }
    iesus-ergo-rursum: { verse: Ioann 11:38 }
    ait-iesus: { verse: Ioann 11:39 }
    dicit-ei-iesus: { verse: Ioann 11:40 }
    tulerunt-ergo: { verse: Ioann 11:41 }
    ego-autem: { verse: Ioann 11:42 }
    haec-cum: { verse: Ioann 11:43 }
    et-statim: { verse: Ioann 11:44 }
    multi-ergo: { verse: Ioann 11:45 }

ioann-8-12-20:
  from: do:missa/Tempora/Quad4-6:Evangelium
  checksum: imcvvrdc
  title: sequentia-ioannem
  citation: Ioann 8:12-20
  opening: in-illo-tempore
  rows:
    locutus-est:
      verse: Ioann 8:12
      en: { starts: Jesus spoke, reword: { to them: to the multitudes of the Jews } }
      es:
        reword:
          Y volviendo Jesús a hablar al pueblo, dijo: Habló Jesús a la multitud de los judíos, diciendo
      pt: { starts: falou, reword: { 'Jesus,': 'Jesus às multidões dos judeus,' } }
    dixerunt-ergo:
      verse: Ioann 8:13
      es: { reword: { idóneo: verdadero } }
    respondit-iesus: { verse: Ioann 8:14 }
    vos-secundum: { verse: Ioann 8:15 }
    et-si:
      verse: Ioann 8:16
      es: { reword: { idóneo: verdadero } }
    et-in:
      verse: Ioann 8:17
      es: { reword: { idóneo: verdadero } }
    ego-sum: { verse: Ioann 8:18 }
    dicebant-ergo: { verse: Ioann 8:19 }
    haec-verba: { verse: Ioann 8:20 }

ioann-8-46-59:
  from: do:missa/Tempora/Quad5-0:Evangelium
  checksum: pqvivmgn
  title: sequentia-ioannem
  citation: Ioann 8:46-59
  opening: dicebat-iesus-turbis-iudaeorum
  rows:
    quis-ex: { verse: Ioann 8:46 }
    qui-ex: { verse: Ioann 8:47 }
    responderunt-ergo: { verse: Ioann 8:48 }
    respondit-iesus: { verse: Ioann 8:49 }
    ego-autem:
      verse: Ioann 8:50
      es: { reword: { y él me vindicará: y juzga } }
    amen-amen: { verse: Ioann 8:51 }
    dixerunt-ergo: { verse: Ioann 8:52 }
    numquid-tu: { verse: Ioann 8:53 }
    respondit-iesus-si:
      verse: Ioann 8:54
      pt: { reword: { eu glorifico: eu me glorifico } }
    et-non: { verse: Ioann 8:55 }
    abraham-pater: { verse: Ioann 8:56 }
    dixerunt-ergo-iudaei: { verse: Ioann 8:57 }
    dixit-eis: { verse: Ioann 8:58 }
    tulerunt-ergo: { verse: Ioann 8:59 }

ioann-7-32-39:
  from: do:missa/Tempora/Quad5-1:Evangelium
  checksum: prxlfowm
  title: sequentia-ioannem
  citation: Ioann 7:32-39
  opening: in-illo-tempore
  rows:
    miserunt-principes:
      verse: Ioann 7:32
      en: { starts: the rulers, reword: { apprehend him: apprehend Jesus } }
      es:
        starts: los príncipes
        reword: { 'de los sacerdotes,': y los fariseos, prenderle: prender a Jesús }
      pt:
        starts: os príncipes
        reword: { o prenderem: prenderem a Jesus, 'príncipes dos sacerdotes, e os': príncipes e os }
    dixit-ergo: { verse: Ioann 7:33 }
    quaeretis-me:
      verse: Ioann 7:34
      es: { reword: { voy a estar: estoy } }
    dixerunt-ergo: { verse: Ioann 7:35 }
    quis-est:
      verse: Ioann 7:36
      es: { reword: { voy a estar: estoy } }
    in-novissimo: { verse: Ioann 7:37 }
    qui-credit: { verse: Ioann 7:38 }
    hoc-autem:
      verse: Ioann 7:39
      en: { before: for as yet }
      es: { before: pues aun }
      pt: { before: porque ainda }

ioann-7-1-13:
  from: do:missa/Tempora/Quad5-2:Evangelium
  checksum: dpdxfaxb
  title: sequentia-ioannem
  citation: Ioann 7:1-13
  opening: in-illo-tempore
  rows:
    ambulabat-iesus:
      verse: Ioann 7:1
      en: { starts: Jesus }
      es: { starts: andaba }
      pt: { starts: andava }
    erat-autem: { verse: Ioann 7:2 }
    dixerunt-autem: { verse: Ioann 7:3 }
    nemo-quippe: { verse: Ioann 7:4 }
    neque-enim: { verse: Ioann 7:5 }
    dicit-ergo: { verse: Ioann 7:6 }
    non-potest: { verse: Ioann 7:7 }
    vos-ascendite: { verse: Ioann 7:8 }
    haec-cum: { verse: Ioann 7:9 }
    ut-autem: { verse: Ioann 7:10 }
    iudaei-ergo: { verse: Ioann 7:11 }
    et-murmur: { verse: Ioann 7:12 }
    nemo-tamen:
      verse: Ioann 7:13
      es: { reword: { osaba declararse públicamente a favor suyo: hablaba públicamente de él } }

ioann-10-22-38:
  from: do:missa/Tempora/Quad5-3:Evangelium
  checksum: dhpmiohs
  title: sequentia-ioannem
  citation: Ioann 10:22-38
  opening: in-illo-tempore
  rows:
    facta-sunt:
      verse: Ioann 10:22
      en: { starts: it was the feast }
      pt: { starts: em Jerusalém }
    et-ambulabat: { verse: Ioann 10:23 }
    circumdederunt-ergo: { verse: Ioann 10:24 }
    respondit-eis: { verse: Ioann 10:25 }
    sed-vos: { verse: Ioann 10:26 }
    oves-meae: { verse: Ioann 10:27 }
    et-ego-vitam: { verse: Ioann 10:28 }
    pater-meus: { verse: Ioann 10:29 }
    ego-et: { verse: Ioann 10:30 }
    sustulerunt-ergo: { verse: Ioann 10:31 }
    respondit-eis-iesus: { verse: Ioann 10:32 }
    responderunt-ei: { verse: Ioann 10:33 }
    respondit-eis-iesus-nonne: { verse: Ioann 10:34 }
    si-illos: { verse: Ioann 10:35 }
    quem-pater: { verse: Ioann 10:36 }
    si-non: { verse: Ioann 10:37 }
    si-autem: { verse: Ioann 10:38 }

ioann-11-47-54:
  from: do:missa/Tempora/Quad5-5Feria:Evangelium
  checksum: xtltmxqr
  title: sequentia-ioannem
  citation: Ioann 11:47-54
  opening: in-illo-tempore
  rows:
    collegerunt-pontifices:
      verse: Ioann 11:47
      en:
        reword:
          priests therefore, and the Pharisees,: priests and the Pharisees
          council: council against Jesus
      es: { starts: los pontífices, reword: { consejo: consejo contra Jesús } }
      pt:
        starts: se ajuntaram
        reword: { se ajuntaram: Ajuntaram-se, conselho: conselho contra Jesus }
    si-dimittimus:
      verse: Ioann 11:48
      es: { reword: { 'arruinarán nuestra ciudad,': nos quitarán nuestro lugar } }
    unus-autem: { verse: Ioann 11:49 }
    nec-cogitatis: { verse: Ioann 11:50 }
    hoc-autem: { verse: Ioann 11:51 }
    et-non: { verse: Ioann 11:52 }
    ab-illo: { verse: Ioann 11:53 }
    iesus-ergo: { verse: Ioann 11:54 }

ioann-12-10-36:
  from: do:missa/Tempora/Quad5-6:Evangelium
  checksum: cmzewnse
  title: sequentia-ioannem
  citation: Ioann 12:10-36
  opening: in-illo-tempore
  rows:
    cogitaverunt-principes:
      verse: Ioann 12:10
      en: { starts: the chief }
      es: { starts: los príncipes }
      pt: { starts: os príncipes }
    quia-multi: { verse: Ioann 12:11 }
    in-crastinum: { verse: Ioann 12:12 }
    acceperunt-ramos: { verse: Ioann 12:13 }
    et-invenit: { verse: Ioann 12:14 }
    noli-timere: { verse: Ioann 12:15 }
    haec-non: { verse: Ioann 12:16 }
    testimonium-ergo: { verse: Ioann 12:17 }
    propterea-et: { verse: Ioann 12:18 }
    pharisaei-ergo: { verse: Ioann 12:19 }
    erant-autem: { verse: Ioann 12:20 }
    hi-ergo: { verse: Ioann 12:21 }
    venit-philippus: { verse: Ioann 12:22 }
    iesus-autem: { verse: Ioann 12:23 }
    amen-amen:
      verse: Ioann 12:24
      es: { before: queda infecundo }
    ipsum-solum:
      verse: Ioann 12:25
      es:
        - { from: gospel:Ioann 12:24, starts: queda infecundo, reword: { infecundo: solo } }
        - { from: gospel:Ioann 12:25 }
    si-quis: { verse: Ioann 12:26 }
    nunc-anima: { verse: Ioann 12:27 }
    pater-clarifica: { verse: Ioann 12:28 }
    turba-ergo: { verse: Ioann 12:29 }
    respondit-iesus: { verse: Ioann 12:30 }
    nunc-iudicium: { verse: Ioann 12:31 }
    et-ego: { verse: Ioann 12:32 }
    hoc-autem: { verse: Ioann 12:33 }
    respondit-ei: { verse: Ioann 12:34 }
    dixit-ergo: { verse: Ioann 12:35 }
    dum-lucem-habetis-credite: { verse: Ioann 12:36 }

ioann-12-1-9:
  from: do:missa/Tempora/Quad6-1:Evangelium
  checksum: lhddrbkd
  title: sequentia-ioannem
  citation: Ioann 12:1-9
  rows:
    ante-sex:
      verse: Ioann 12:1
      en: { starts: six days, reword: { came to: Jesus came to } }
      pt: { reword: { dias pois: dias, a que Jesus: a quem Jesus } }
    fecerunt-autem: { verse: Ioann 12:2 }
    maria-ergo: { verse: Ioann 12:3 }
    dixit-ergo: { verse: Ioann 12:4 }
    quare-hoc: { verse: Ioann 12:5 }
    dixit-autem: { verse: Ioann 12:6 }
    dixit-ergo-iesus:
      verse: Ioann 12:7
      es: { reword: { emplee: guarde } }
    pauperes-enim: { verse: Ioann 12:8 }
    cognovit-ergo: { verse: Ioann 12:9 }

ioann-13-1-15:
  from: do:missa/Tempora/Quad6-4:Evangelium
  checksum: vubnbwzc
  title: sequentia-ioannem
  citation: Ioann 13:1-15
  rows:
    ante-diem: { verse: Ioann 13:1 }
    et-cena: { verse: Ioann 13:2 }
    sciens-quia: { verse: Ioann 13:3 }
    surgit-a: { verse: Ioann 13:4 }
    deinde-mittit: { verse: Ioann 13:5 }
    venit-ergo: { verse: Ioann 13:6 }
    respondit-iesus: { verse: Ioann 13:7 }
    dicit-ei: { verse: Ioann 13:8 }
    dicit-ei-simon: { verse: Ioann 13:9 }
    dicit-ei-iesus: { verse: Ioann 13:10 }
    sciebat-enim: { verse: Ioann 13:11 }
    postquam-ergo: { verse: Ioann 13:12 }
    vos-vocatis: { verse: Ioann 13:13 }
    si-ergo: { verse: Ioann 13:14 }
    exemplum-enim: { verse: Ioann 13:15 }

ioann-21-1-14:
  from: do:missa/Tempora/Pasc0-3:Evangelium
  checksum: wwatarpc
  title: sequentia-ioannem
  citation: Ioann 21:1-14
  opening: in-illo-tempore
  rows:
    manifestavit-se:
      verse: Ioann 21:1
      en: { starts: Jesus }
      es: { starts: Jesús }
      pt: { starts: tornou }
    erant-simul: { verse: Ioann 21:2 }
    dicit-eis: { verse: Ioann 21:3 }
    mane-autem: { verse: Ioann 21:4 }
    dixit-ergo: { verse: Ioann 21:5 }
    dicit-eis-mittite: { verse: Ioann 21:6 }
    dixit-ergo-discipulus: { verse: Ioann 21:7 }
    alii-autem: { verse: Ioann 21:8 }
    ut-ergo: { verse: Ioann 21:9 }
    dicit-eis-iesus: { verse: Ioann 21:10 }
    ascendit-simon:
      verse: Ioann 21:11
      pt: { reword: { sendo tão grandes: sendo tantos } }
    dicit-eis-iesus-venite: { verse: Ioann 21:12 }
    et-venit: { verse: Ioann 21:13 }
    hoc-iam: { verse: Ioann 21:14 }

ioann-20-11-18:
  from: do:missa/Tempora/Pasc0-4:Evangelium
  checksum: sgxgjxcl
  title: sequentia-ioannem
  citation: Ioann 20:11-18
  opening: in-illo-tempore
  rows:
    maria-stabat:
      verse: Ioann 20:11
      en: { starts: Mary }
      es: { starts: María }
      pt: { starts: Maria }
    et-vidit: { verse: Ioann 20:12 }
    dicunt-ei: { verse: Ioann 20:13 }
    haec-cum: { verse: Ioann 20:14 }
    dicit-ei: { verse: Ioann 20:15 }
    dicit-ei-iesus: { verse: Ioann 20:16 }
    dicit-ei-iesus-noli: { verse: Ioann 20:17 }
    venit-maria:
      verse: Ioann 20:18
      es: { reword: { esto y esto: estas cosas } }

ioann-20-1-9:
  from: do:missa/Tempora/Pasc0-6:Evangelium
  checksum: auyvcubi
  title: sequentia-ioannem
  citation: Ioann 20:1-9
  opening: in-illo-tempore
  rows:
    una-sabbati:
      verse: Ioann 20:1
      en: { starts: on the first }
      pt: { reword: { dia porém: dia } }
    cucurrit-ergo: { verse: Ioann 20:2 }
    exiit-ergo: { verse: Ioann 20:3 }
    currebant-autem: { verse: Ioann 20:4 }
    et-cum: { verse: Ioann 20:5 }
    venit-ergo: { verse: Ioann 20:6 }
    et-sudarium: { verse: Ioann 20:7 }
    tunc-ergo: { verse: Ioann 20:8 }
    nondum-enim: { verse: Ioann 20:9 }

ioann-20-19-31:
  from: do:missa/Tempora/Pasc1-0:Evangelium
  checksum: lbvfnpvu
  title: sequentia-ioannem
  citation: Ioann 20:19-31
  opening: in-illo-tempore
  rows:
    cum-sero:
      verse: Ioann 20:19
      en: { starts: when it was }
      pt: { reword: { Chegada porém: Chegada } }
    et-cum: { verse: Ioann 20:20 }
    dixit-ergo: { verse: Ioann 20:21 }
    haec-cum: { verse: Ioann 20:22 }
    quorum-remiseritis: { verse: Ioann 20:23 }
    thomas-autem: { verse: Ioann 20:24 }
    dixerunt-ergo: { verse: Ioann 20:25 }
    et-post:
      verse: Ioann 20:26
      es: { reword: { en el mismo lugar: dentro } }
    deinde-dicit: { verse: Ioann 20:27 }
    respondit-thomas: { verse: Ioann 20:28 }
    dixit-ei-iesus: { verse: Ioann 20:29 }
    multa-quidem: { verse: Ioann 20:30 }
    haec-autem: { verse: Ioann 20:31 }

ioann-10-11-16:
  from: do:missa/Tempora/Pasc2-0:Evangelium
  checksum: wlkqzkvs
  title: sequentia-ioannem
  citation: Ioann 10:11-16
  opening: dixit-iesus-pharisaeis
  rows:
    ego-sum: { verse: Ioann 10:11 }
    mercenarius-autem: { verse: Ioann 10:12 }
    mercenarius-autem-fugit: { verse: Ioann 10:13 }
    ego-sum-pastor: { verse: Ioann 10:14 }
    sicut-novit: { verse: Ioann 10:15 }
    et-alias: { verse: Ioann 10:16 }

ioann-16-16-22:
  from: do:missa/Tempora/Pasc3-0r:Evangelium
  checksum: qpvwzzpa
  title: sequentia-ioannem
  citation: Ioann 16:16-22
  opening: dixit-iesus-discipulis-suis
  rows:
    modicum-et: { verse: Ioann 16:16 }
    dixerunt-ergo: { verse: Ioann 16:17 }
    dicebant-ergo: { verse: Ioann 16:18 }
    cognovit-autem: { verse: Ioann 16:19 }
    amen-amen: { verse: Ioann 16:20 }
    mulier-cum: { verse: Ioann 16:21 }
    et-vos: { verse: Ioann 16:22 }

ioann-16-5-14:
  from: do:missa/Tempora/Pasc4-0:Evangelium
  checksum: bvnmpklm
  title: sequentia-ioannem
  citation: Ioann 16:5-14
  opening: dixit-iesus-discipulis-suis
  rows:
    vado-ad:
      verse: Ioann 16:5
      en: { starts: I go to }
      es: { starts: me voy }
      pt: { starts: vou eu }
    sed-quia: { verse: Ioann 16:6 }
    sed-ego: { verse: Ioann 16:7 }
    et-cum: { verse: Ioann 16:8 }
    de-peccato-quidem: { verse: Ioann 16:9 }
    de-iustitia: { verse: Ioann 16:10 }
    de-iudicio: { verse: Ioann 16:11 }
    adhuc-multa:
      verse: Ioann 16:12
      es: { reword: { comprenderlas: sobrellevarlas } }
    cum-autem: { verse: Ioann 16:13 }
    ille-me: { verse: Ioann 16:14 }

ioann-16-23-30:
  from: do:missa/Tempora/Pasc5-0:Evangelium
  checksum: jjtajsnz
  title: sequentia-ioannem
  citation: Ioann 16:23-30
  opening: dixit-iesus-discipulis-suis
  rows:
    amen-amen:
      verse: Ioann 16:23
      en: { starts: 'Amen, amen' }
      es: { starts: En verdad }
      pt: { starts: Em verdade }
    usque-modo: { verse: Ioann 16:24 }
    haec-in: { verse: Ioann 16:25 }
    in-illo: { verse: Ioann 16:26 }
    ipse-enim: { verse: Ioann 16:27 }
    exivi-a: { verse: Ioann 16:28 }
    dicunt-ei: { verse: Ioann 16:29 }
    nunc-scimus: { verse: Ioann 16:30 }

ioann-17-1-11:
  from: do:missa/Tempora/Pasc5-3:Evangelium
  checksum: jjzasymf
  title: sequentia-ioannem
  citation: Ioann 17:1-11
  opening: in-illo-tempore
  rows:
    sublevatis-iesus:
      verse: Ioann 17:1
      en: { starts: lifting, reword: { he said: Jesus said } }
      es: { starts: levantando, reword: { levantando: Levantando Jesús } }
      pt: { starts: levantando, reword: { levantando: Levantando Jesus } }
    sicut-dedisti:
      verse: Ioann 17:2
      es: { reword: { señalado: dado } }
    haec-est: { verse: Ioann 17:3 }
    ego-te: { verse: Ioann 17:4 }
    et-nunc: { verse: Ioann 17:5 }
    manifestavi-nomen: { verse: Ioann 17:6 }
    nunc-cognoverunt: { verse: Ioann 17:7 }
    quia-verba: { verse: Ioann 17:8 }
    ego-pro: { verse: Ioann 17:9 }
    et-mea: { verse: Ioann 17:10 }
    et-iam:
      verse: Ioann 17:11
      en: { before: Holy Father }
      es: { before: ¡Oh Padre }
      pt: { before: Padre Santo, reword: { não estou jamais: já não estou } }

ioann-15-26-27:
  from: do:missa/Tempora/Pasc6-0:Evangelium
  checksum: cvvialgi
  title: sequentia-ioannem
  citation: Ioann 15:26-27; 16:1-4
  opening: dixit-iesus-discipulis-suis
  rows:
    cum-venerit:
      verse: Ioann 15:26
      en: { starts: when the }
      es: { starts: cuando }
      pt: { reword: { Quando porém: Quando } }
    et-vos: { verse: Ioann 15:27 }
    haec-locutus: { verse: Ioann 16:1 }
    absque-synagogis: { verse: Ioann 16:2 }
    et-haec: { verse: Ioann 16:3 }
    sed-haec: { verse: Ioann 16:4 }

ioann-14-15-21:
  from: do:missa/Tempora/Pasc6-6r:Evangelium
  checksum: wargzeab
  title: sequentia-ioannem
  citation: Ioann 14:15-21
  opening: dixit-iesus-discipulis-suis
  rows:
    si-diligitis: { verse: Ioann 14:15 }
    et-ego: { verse: Ioann 14:16 }
    spiritum-veritatis: { verse: Ioann 14:17 }
    non-relinquam: { verse: Ioann 14:18 }
    adhuc-modicum: { verse: Ioann 14:19 }
    in-illo: { verse: Ioann 14:20 }
    qui-habet: { verse: Ioann 14:21 }

ioann-14-23-31:
  from: do:missa/Tempora/Pasc7-0:Evangelium
  checksum: lnxsjpkf
  title: sequentia-ioannem
  citation: Ioann 14:23-31
  opening: dixit-iesus-discipulis-suis
  rows:
    si-quis:
      verse: Ioann 14:23
      en: { starts: If any }
      es: { starts: Cualquiera }
      pt: { starts: Se algum }
    qui-non: { verse: Ioann 14:24 }
    haec-locutus: { verse: Ioann 14:25 }
    paraclitus-autem: { verse: Ioann 14:26 }
    pacem-relinquo: { verse: Ioann 14:27 }
    audistis-quia: { verse: Ioann 14:28 }
    et-nunc:
      verse: Ioann 14:29
      es: { reword: { os confirméis en la fe: creáis } }
    iam-non: { verse: Ioann 14:30 }
    sed-ut:
      verse: Ioann 14:31
      en: { before: Arise }
      es:
        before: levantaos
        reword: { y que cumplo con lo que me ha mandado: cumplo con lo que el Padre me ha mandado }
      pt: { before: levantai, reword: { e que faço como ele: faço como o Pai } }

ioann-3-16-21:
  from: do:missa/Tempora/Pasc7-1:Evangelium
  checksum: xoudxpfn
  title: sequentia-ioannem
  citation: Ioann 3:16-21
  opening: dixit-iesus-nicodemo
  rows:
    sic-deus:
      verse: Ioann 3:16
      en: { starts: God so }
      es: { starts: amó tanto }
      pt: { starts: assim amou }
    non-enim: { verse: Ioann 3:17 }
    qui-credit: { verse: Ioann 3:18 }
    hoc-est: { verse: Ioann 3:19 }
    omnis-enim: { verse: Ioann 3:20 }
    qui-autem: { verse: Ioann 3:21 }

ioann-10-1-10:
  from: do:missa/Tempora/Pasc7-2:Evangelium
  checksum: tqvjifpc
  title: sequentia-ioannem
  citation: Ioann 10:1-10
  opening: dixit-iesus-pharisaeis
  rows:
    amen-amen: { verse: Ioann 10:1 }
    qui-autem: { verse: Ioann 10:2 }
    huic-ostiarius: { verse: Ioann 10:3 }
    et-cum: { verse: Ioann 10:4 }
    alienum-autem: { verse: Ioann 10:5 }
    hoc-proverbium: { verse: Ioann 10:6 }
    dixit-ergo: { verse: Ioann 10:7 }
    omnes-quotquot: { verse: Ioann 10:8 }
    ego-sum: { verse: Ioann 10:9 }
    fur-non: { verse: Ioann 10:10 }

ioann-6-44-52:
  from: do:missa/Tempora/Pasc7-3:Evangelium
  checksum: lbcyifau
  title: sequentia-ioannem
  citation: Ioann 6:44-52
  opening: dixit-iesus-turbis-iudaeorum
  rows:
    nemo-potest:
      verse: Ioann 6:44
      pt: { reword: { o não trouxer: o não atrair } }
    est-scriptum: { verse: Ioann 6:45 }
    non-quia: { verse: Ioann 6:46 }
    amen-amen: { verse: Ioann 6:47 }
    ego-sum: { verse: Ioann 6:48 }
    patres-vestri: { verse: Ioann 6:49 }
    hic-est:
      verse: Ioann 6:50
      pt: { reword: { desceu: desce } }
    ego-sum-panis:
      verse: Ioann 6:51
      es: { before: Quien comiere }
    si-quis:
      verse: Ioann 6:52
      es: { from: gospel:Ioann 6:51, starts: Quien comiere }

ioann-6-56-59:
  from: do:missa/Tempora/Pent01-4:Evangelium
  checksum: augkqbrg
  title: sequentia-ioannem
  citation: Ioann 6:56-59
  opening: dixit-iesus-turbis-iudaeorum
  rows:
    caro-mea:
      verse: Ioann 6:56
      en: { starts: my flesh }
      es: { from: gospel:Ioann 6:55, starts: mi carne }
      pt: { starts: a minha carne }
    qui-manducat:
      verse: Ioann 6:57
      es: { from: gospel:Ioann 6:56 }
    sicut-misit:
      verse: Ioann 6:58
      es: { from: gospel:Ioann 6:57 }
    hic-est:
      verse: Ioann 6:59
      es: { from: gospel:Ioann 6:58 }

ioann-19-31-37:
  from: do:missa/Tempora/Pent02-5:Evangelium
  checksum: cxdvuewv
  title: sequentia-ioannem
  citation: Ioann 19:31-37
  opening: in-illo-tempore
  rows:
    iudaei-quoniam:
      verse: Ioann 19:31
      en: { starts: the Jews }
      pt: { starts: os judeus }
    venerunt-ergo: { verse: Ioann 19:32 }
    ad-iesum: { verse: Ioann 19:33 }
    sed-unus: { verse: Ioann 19:34 }
    et-qui: { verse: Ioann 19:35 }
    facta-sunt: { verse: Ioann 19:36 }
    et-iterum: { verse: Ioann 19:37 }

ioann-4-46-53:
  from: do:missa/Tempora/Pent20-0:Evangelium
  checksum: vmgtyynh
  title: sequentia-ioannem
  citation: Ioann 4:46-53
  opening: in-illo-tempore
  rows:
    erat-quidam:
      verse: Ioann 4:46
      en: { starts: there was a }
      es: { starts: Había en }
      pt: { starts: Havia, reword: { Havia porém ali: Havia } }
    hic-cum: { verse: Ioann 4:47 }
    dixit-ergo: { verse: Ioann 4:48 }
    dicit-ad: { verse: Ioann 4:49 }
    dicit-ei: { verse: Ioann 4:50 }
    iam-autem:
      verse: Ioann 4:51
      es: { reword: { Yendo ya: Bajando ya } }
    interrogabat-ergo:
      verse: Ioann 4:52
      es: { reword: { las siete: la hora séptima } }
    cognovit-ergo: { verse: Ioann 4:53 }

ioann-19-25-27:
  from: do:missa/Commune/C10Pasc:Evangelium
  checksum: ajleaypd
  title: sequentia-ioannem
  citation: Ioann 19:25-27
  opening: in-illo-tempore
  rows:
    stabant-iuxta:
      verse: Ioann 19:25
      en: { starts: there stood }
      pt: { starts: estavam }
    cum-vidisset: { verse: Ioann 19:26 }
    deinde-dicit: { verse: Ioann 19:27 }

ioann-6-51-55:
  from: do:missa/Commune/C9:Evangelium
  checksum: ealiytwz
  title: sequentia-ioannem
  citation: Ioann 6:51-55
  opening: dixit-iesus-turbis-iudaeorum
  rows:
    ego-sum:
      verse: Ioann 6:51
      es: { before: Quien comiere }
    si-quis:
      verse: Ioann 6:52
      es: { from: gospel:Ioann 6:51, starts: Quien comiere }
    litigabant-ergo:
      verse: Ioann 6:53
      es: { from: gospel:Ioann 6:52 }
    dixit-ergo:
      verse: Ioann 6:54
      es: { from: gospel:Ioann 6:53 }
    qui-manducat:
      verse: Ioann 6:55
      es: { from: gospel:Ioann 6:54 }

ioann-15-1-7:
  from: do:missa/Commune/C2p:Evangelium
  checksum: apcvwsmt
  title: sequentia-ioannem
  citation: Ioann 15:1-7
  opening: dixit-iesus-discipulis-suis
  rows:
    ego-sum: { verse: Ioann 15:1 }
    omnem-palmitem: { verse: Ioann 15:2 }
    iam-vos: { verse: Ioann 15:3 }
    manete-in: { verse: Ioann 15:4 }
    ego-sum-vitis: { verse: Ioann 15:5 }
    si-quis: { verse: Ioann 15:6 }
    si-manseritis: { verse: Ioann 15:7 }

ioann-15-5-11:
  from: do:missa/Commune/C3p:Evangelium
  checksum: ktxmecrf
  title: sequentia-ioannem
  citation: Ioann 15:5-11
  opening: dixit-iesus-discipulis-suis
  rows:
    ego-sum: { verse: Ioann 15:5 }
    si-quis: { verse: Ioann 15:6 }
    si-manseritis: { verse: Ioann 15:7 }
    in-hoc: { verse: Ioann 15:8 }
    sicut-dilexit: { verse: Ioann 15:9 }
    si-praecepta: { verse: Ioann 15:10 }
    haec-locutus: { verse: Ioann 15:11 }

ioann-15-12-16:
  from: do:missa/Commune/C1v:Evangelium
  checksum: dtloogtv
  title: sequentia-ioannem
  citation: Ioann 15:12-16
  opening: dixit-iesus-discipulis-suis
  rows:
    hoc-est: { verse: Ioann 15:12 }
    maiorem-hac: { verse: Ioann 15:13 }
    vos-amici: { verse: Ioann 15:14 }
    iam-non: { verse: Ioann 15:15 }
    non-vos: { verse: Ioann 15:16 }

ioann-1-1-14:
  from: do:missa/Sancti/12-25m3:Evangelium
  checksum: zvklefpe
  title: initium-ioannem
  citation: Ioann 1:1-14
  rows:
    in-principio: { verse: Ioann 1:1 }
    hoc-erat: { verse: Ioann 1:2 }
    omnia-per: { verse: Ioann 1:3 }
    in-ipso: { verse: Ioann 1:4 }
    et-lux: { verse: Ioann 1:5 }
    fuit-homo: { verse: Ioann 1:6 }
    hic-venit: { verse: Ioann 1:7 }
    non-erat: { verse: Ioann 1:8 }
    erat-lux: { verse: Ioann 1:9 }
    in-mundo: { verse: Ioann 1:10 }
    in-propria: { verse: Ioann 1:11 }
    quotquot-autem: { verse: Ioann 1:12 }
    qui-non: { verse: Ioann 1:13 }
    et-verbum:
      verse: Ioann 1:14
      cue: genuflect
      en: { before: and dwelt }
      es: { before: y habitó }
      pt: { before: e habitou }
    et-habitavit:
      verse: Ioann 1:14
      cue: stand
      en: { starts: and dwelt }
      es: { starts: y habitó }
      pt: { starts: e habitou }

ioann-18-33-37:
  from: do:missa/Sancti/10-DU:Evangelium
  checksum: mjemtume
  title: sequentia-ioannem
  citation: Ioann 18:33-37
  opening: dixit-pilatus-ad-iesum
  rows:
    tu-es:
      verse: Ioann 18:33
      en: { starts: Art thou }
      es: { starts: ¿Eres }
      pt: { starts: Tu és }
    respondit-iesus: { verse: Ioann 18:34 }
    respondit-pilatus: { verse: Ioann 18:35 }
    respondit-iesus-regnum: { verse: Ioann 18:36 }
    dixit-itaque: { verse: Ioann 18:37 }

ioann-1-29-34:
  from: do:missa/Sancti/01-13:Evangelium
  checksum: ufcsdufw
  title: sequentia-ioannem
  citation: Ioann 1:29-34
  opening: in-illo-tempore
  rows:
    vidit-ioannes:
      verse: Ioann 1:29
      en: { starts: John saw }
      es: { starts: vio Juan, reword: { los pecados: el pecado } }
      pt: { starts: viu João }
    hic-est: { verse: Ioann 1:30 }
    et-ego: { verse: Ioann 1:31 }
    et-testimonium: { verse: Ioann 1:32 }
    et-ego-nesciebam: { verse: Ioann 1:33 }
    et-ego-vidi: { verse: Ioann 1:34 }

ioann-12-24-26:
  from: do:missa/Sancti/02-01:Evangelium
  checksum: swmxgguk
  title: sequentia-ioannem
  citation: Ioann 12:24-26
  opening: dixit-iesus-discipulis-suis
  rows:
    amen-amen:
      verse: Ioann 12:24
      es: { before: queda infecundo }
    ipsum-solum:
      verse: Ioann 12:25
      es:
        - { from: gospel:Ioann 12:24, starts: queda infecundo, reword: { infecundo: solo } }
        - { from: gospel:Ioann 12:25 }
    si-quis: { verse: Ioann 12:26 }

ioann-14-1-13:
  from: do:missa/Sancti/05-01:Evangelium
  checksum: qezumhxa
  title: sequentia-ioannem
  citation: Ioann 14:1-13
  opening: dixit-iesus-discipulis-suis
  rows:
    non-turbetur: { verse: Ioann 14:1 }
    in-domo: { verse: Ioann 14:2 }
    et-si: { verse: Ioann 14:3 }
    et-quo: { verse: Ioann 14:4 }
    dicit-ei: { verse: Ioann 14:5 }
    dicit-ei-iesus: { verse: Ioann 14:6 }
    si-cognovissetis: { verse: Ioann 14:7 }
    dicit-ei-philippus: { verse: Ioann 14:8 }
    dicit-ei-iesus-tanto: { verse: Ioann 14:9 }
    non-creditis: { verse: Ioann 14:10 }
    non-creditis-quia: { verse: Ioann 14:11 }
    alioquin-propter:
      verse: Ioann 14:12
      en:
        - { reword: { shall he do.: 'shall he do:' } }
        - from: bible:Ioann 14:13
          before: and whatsoever
          reword: { 'Because I go to the Father:': because I go to the Father. }
    et-quodcumque:
      verse: Ioann 14:13
      en:
        starts: and whatsoever
        before: that the Father may
        reword: { and whatsoever: And whatsoever }
      es: { before: a fin que }
      pt: { before: para que o Pai }

ioann-21-15-19:
  from: do:missa/Sancti/06-28r:Evangelium
  checksum: qbujvnky
  title: sequentia-ioannem
  citation: Ioann 21:15-19
  opening: in-illo-tempore
  rows:
    dixit-iesus:
      verse: Ioann 21:15
      en: { starts: Jesus saith }
      es: { starts: dice Jesús }
      pt: { starts: perguntou }
    dicit-ei-iterum: { verse: Ioann 21:16 }
    dicit-ei-tertio: { verse: Ioann 21:17 }
    amen-amen: { verse: Ioann 21:18 }
    hoc-autem:
      verse: Ioann 21:19
      en: { before: And when he }
      es: { before: Y después }
      pt: { before: E depois }

ioann-19-30-35:
  from: do:missa/Sancti/07-01:Evangelium
  checksum: oxqkqagi
  title: sequentia-ioannem
  citation: Ioann 19:30-35
  opening: in-illo-tempore
  rows:
    cum-accepisset:
      verse: Ioann 19:30
      en: { reword: { 'Jesus therefore,': 'Jesus,' } }
      es: { reword: { chupó: tomó } }
      pt: { reword: { Jesus porém: 'Jesus,' } }
    iudaei-ergo: { verse: Ioann 19:31 }
    venerunt-ergo: { verse: Ioann 19:32 }
    ad-iesum: { verse: Ioann 19:33 }
    sed-unus: { verse: Ioann 19:34 }
    et-qui:
      verse: Ioann 19:35
      en: { before: And he knoweth }
      es: { before: Y él sabe }
      pt: { before: E ele sabe }

ioann-21-15-17:
  from: do:missa/Sancti/09-03:Evangelium
  checksum: gulmxlvw
  title: sequentia-ioannem
  citation: Ioann 21:15-17
  opening: in-illo-tempore
  rows:
    dixit-iesus:
      verse: Ioann 21:15
      en: { starts: Jesus saith }
      es: { starts: dice Jesús }
      pt: { starts: perguntou }
    dicit-ei-iterum: { verse: Ioann 21:16 }
    dicit-ei-tertio: { verse: Ioann 21:17 }

ioann-12-31-36:
  from: do:missa/Sancti/09-14:Evangelium
  checksum: qjhvhvyj
  title: sequentia-ioannem
  citation: Ioann 12:31-36
  opening: dixit-iesus-turbis-iudaeorum
  rows:
    nunc-iudicium: { verse: Ioann 12:31 }
    et-ego: { verse: Ioann 12:32 }
    hoc-autem: { verse: Ioann 12:33 }
    respondit-ei: { verse: Ioann 12:34 }
    dixit-ergo: { verse: Ioann 12:35 }
    dum-lucem-habetis-credite:
      verse: Ioann 12:36
      en: { before: These things }
      es: { before: Estas cosas }
      pt: { before: Isto disse }

ioann-5-1-4:
  from: do:missa/Sancti/10-24:Evangelium
  checksum: panvkqed
  title: sequentia-ioannem
  citation: Ioann 5:1-4
  opening: in-illo-tempore
  rows:
    erat-dies:
      verse: Ioann 5:1
      en: { reword: { After these things was: There was } }
      es: { starts: siendo }
      pt: { starts: era dia }
    est-autem: { verse: Ioann 5:2 }
    in-his: { verse: Ioann 5:3 }
    angelus-autem: { verse: Ioann 5:4 }

ioann-15-17-25:
  from: do:missa/Sancti/10-28:Evangelium
  checksum: aeppvjke
  title: sequentia-ioannem
  citation: Ioann 15:17-25
  opening: dixit-iesus-discipulis-suis
  rows:
    haec-mando: { verse: Ioann 15:17 }
    si-mundus: { verse: Ioann 15:18 }
    si-de: { verse: Ioann 15:19 }
    mementote-sermonis:
      verse: Ioann 15:20
      es: { reword: { como han guardado: si han guardado } }
    sed-haec: { verse: Ioann 15:21 }
    si-non: { verse: Ioann 15:22 }
    qui-me: { verse: Ioann 15:23 }
    si-opera: { verse: Ioann 15:24 }
    sed-ut: { verse: Ioann 15:25 }

ioann-5-25-29:
  from: do:missa/Sancti/11-02m1:Evangelium
  checksum: oofofxww
  title: sequentia-ioannem
  citation: Ioann 5:25-29
  opening: dixit-iesus-turbis-iudaeorum
  rows:
    amen-amen: { verse: Ioann 5:25 }
    sicut-enim: { verse: Ioann 5:26 }
    et-potestatem: { verse: Ioann 5:27 }
    nolite-mirari: { verse: Ioann 5:28 }
    et-procedent: { verse: Ioann 5:29 }

ioann-6-37-40:
  from: do:missa/Sancti/11-02m2:Evangelium
  checksum: jkpanjbj
  title: sequentia-ioannem
  citation: Ioann 6:37-40
  opening: dixit-iesus-turbis-iudaeorum
  rows:
    omne-quod: { verse: Ioann 6:37 }
    quia-descendi: { verse: Ioann 6:38 }
    haec-est: { verse: Ioann 6:39 }
    haec-est-autem: { verse: Ioann 6:40 }

ioann-20-24-29:
  from: do:missa/Sancti/12-21:Evangelium
  checksum: mvmrzzlw
  title: sequentia-ioannem
  citation: Ioann 20:24-29
  opening: in-illo-tempore
  rows:
    thomas-unus:
      verse: Ioann 20:24
      en: { starts: Thomas }
      es: { reword: { Tomás empero: Tomás } }
      pt: { starts: Tomé }
    dixerunt-ergo: { verse: Ioann 20:25 }
    et-post:
      verse: Ioann 20:26
      es: { reword: { en el mismo lugar: dentro } }
    deinde-dicit: { verse: Ioann 20:27 }
    respondit-thomas: { verse: Ioann 20:28 }
    dixit-ei-iesus: { verse: Ioann 20:29 }

ioann-21-19-24:
  from: do:missa/Sancti/12-27:Evangelium
  checksum: hamlghtw
  title: sequentia-ioannem
  citation: Ioann 21:19-24
  opening: dixit-iesus-petro
  rows:
    sequere-me:
      verse: Ioann 21:19
      en: { starts: Follow me }
      es: { starts: Sígueme }
      pt: { starts: Segue-me }
    conversus-petrus:
      verse: Ioann 21:20
      pt: { reword: { Voltando Pedro: Voltando-se Pedro } }
    hunc-ergo: { verse: Ioann 21:21 }
    dicit-ei: { verse: Ioann 21:22 }
    exiit-ergo: { verse: Ioann 21:23 }
    hic-est: { verse: Ioann 21:24 }

ioann-1-1-14-sunt:
  from: do:missa/Ordo/Prayers:Ultima Evangelium
  checksum: ezmvefew
  citation: Ioann 1:1-14
  rows:
    in-principio: { verse: Ioann 1:1 }
    hoc-erat: { verse: Ioann 1:2 }
    omnia-per: { verse: Ioann 1:3 }
    in-ipso: { verse: Ioann 1:4 }
    et-lux: { verse: Ioann 1:5 }
    fuit-homo: { verse: Ioann 1:6 }
    hic-venit: { verse: Ioann 1:7 }
    non-erat: { verse: Ioann 1:8 }
    erat-lux: { verse: Ioann 1:9 }
    in-mundo: { verse: Ioann 1:10 }
    in-propria: { verse: Ioann 1:11 }
    quotquot-autem: { verse: Ioann 1:12 }
    qui-non: { ends: sunt, verse: Ioann 1:13 }

ioann-1-1-14-est:
  from: do:missa/Ordo/Prayers:Ultima Evangelium
  checksum: vxvycakp
  rows:
    et-verbum-caro:
      ends: est
      verse: Ioann 1:14
      en: { before: and dwelt }
      es: { before: y habitó }
      pt: { before: e habitou }

ioann-1-1-14-veritatis:
  from: do:missa/Ordo/Prayers:Ultima Evangelium
  checksum: vbkhdjxy
  rows:
    et-habitavit:
      verse: Ioann 1:14
      en: { starts: and dwelt }
      es: { starts: y habitó }
      pt: { starts: e habitou }
