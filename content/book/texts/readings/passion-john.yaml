ioann-18-1-40:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: owotxfnv
  citation: Ioann 18:1-40; 19:1-42
  opening: in-illo-tempore
  rows:
    egressus-est: { verse: Ioann 18:1, mark: narrator }
    sciebat-autem: { verse: Ioann 18:2 }
    iudas-ergo: { verse: Ioann 18:3 }
    iesus-itaque: { verse: Ioann 18:4 }
    quem-quaeritis: { verse: Ioann 18:4, mark: christ }
    responderunt-ei: { verse: Ioann 18:5, mark: narrator }
    iesum-nazarenum: { verse: Ioann 18:5, mark: others }
    dicit-eis: { verse: Ioann 18:5, mark: narrator }
    ego-sum: { verse: Ioann 18:5, mark: christ }
    stabat-autem: { verse: Ioann 18:5, mark: narrator }
    ut-ergo: { verse: Ioann 18:6 }
    iterum-ergo: { verse: Ioann 18:7 }
    quem-quaeritis-2: { verse: Ioann 18:7, mark: christ }
    illi-autem: { verse: Ioann 18:7, mark: narrator }
    iesum-nazarenum-2: { verse: Ioann 18:7, mark: others }
    respondit-iesus: { verse: Ioann 18:8, mark: narrator }
    dixi-vobis: { verse: Ioann 18:8, mark: christ }
    ut-impleretur: { verse: Ioann 18:9, mark: narrator }
    simon-ergo: { verse: Ioann 18:10 }
    dixit-ergo: { verse: Ioann 18:11 }
    mitte-gladium: { verse: Ioann 18:11, mark: christ }
    cohors-ergo: { verse: Ioann 18:12, mark: narrator }
    et-adduxerunt: { verse: Ioann 18:13 }
    erat-autem: { verse: Ioann 18:14 }
    sequebatur-autem: { verse: Ioann 18:15 }
    petrus-autem: { verse: Ioann 18:16 }
    dicit-ergo: { verse: Ioann 18:17 }
    numquid-et: { verse: Ioann 18:17, mark: others }
    dicit-ille: { verse: Ioann 18:17, mark: narrator }
    non-sum: { verse: Ioann 18:17, mark: others }
    stabant-autem: { verse: Ioann 18:18, mark: narrator }
    pontifex-ergo: { verse: Ioann 18:19 }
    respondit-ei: { verse: Ioann 18:20 }
    ego-palam: { verse: Ioann 18:20, mark: christ }
    quid-me: { verse: Ioann 18:21 }
    haec-autem: { verse: Ioann 18:22, mark: narrator }
    sic-respondes: { verse: Ioann 18:22, mark: others }
    respondit-ei-iesus: { verse: Ioann 18:23, mark: narrator }
    si-male: { verse: Ioann 18:23, mark: christ }
    et-misit: { verse: Ioann 18:24, mark: narrator }
    erat-autem-simon: { verse: Ioann 18:25 }
    numquid-et-tu: { verse: Ioann 18:25, mark: others }
    negavit-ille: { verse: Ioann 18:25, mark: narrator }
    non-sum-2: { verse: Ioann 18:25, mark: others }
    dicit-ei: { verse: Ioann 18:26, mark: narrator }
    nonne-ego: { verse: Ioann 18:26, mark: others }
    iterum-ergo-negavit: { verse: Ioann 18:27, mark: narrator }
    adducunt-ergo: { verse: Ioann 18:28 }
    exivit-ergo: { verse: Ioann 18:29 }
    quam-accusationem: { verse: Ioann 18:29, mark: others }
    responderunt-et: { verse: Ioann 18:30, mark: narrator }
    si-non: { verse: Ioann 18:30, mark: others }
    dixit-ergo-eis: { verse: Ioann 18:31, mark: narrator }
    accipite-eum: { verse: Ioann 18:31, mark: others }
    dixerunt-ergo: { verse: Ioann 18:31, mark: narrator }
    nobis-non: { verse: Ioann 18:31, mark: others }
    ut-sermo: { verse: Ioann 18:32, mark: narrator }
    introivit-ergo: { verse: Ioann 18:33 }
    tu-es: { verse: Ioann 18:33, mark: others }
    respondit-iesus-2: { verse: Ioann 18:34, mark: narrator }
    a-temetipso: { verse: Ioann 18:34, mark: christ }
    respondit-pilatus: { verse: Ioann 18:35, mark: narrator }
    numquid-ego: { verse: Ioann 18:35, mark: others }
    respondit-iesus-3: { verse: Ioann 18:36, mark: narrator }
    regnum-meum: { verse: Ioann 18:36, mark: christ }
    dixit-itaque: { verse: Ioann 18:37, mark: narrator }
    ergo-rex: { verse: Ioann 18:37, mark: others }
    respondit-iesus-4: { verse: Ioann 18:37, mark: narrator }
    tu-dicis: { verse: Ioann 18:37, mark: christ }
    dicit-ei-pilatus: { verse: Ioann 18:38, mark: narrator }
    quid-est: { verse: Ioann 18:38, mark: others }
    et-cum: { verse: Ioann 18:38, mark: narrator }
    ego-nullam: { verse: Ioann 18:38, mark: others }
    est-autem: { verse: Ioann 18:39 }
    clamaverunt-ergo: { verse: Ioann 18:40, mark: narrator }
    non-hunc: { verse: Ioann 18:40, mark: others }
    erat-autem-barabbas: { verse: Ioann 18:40, mark: narrator }
    tunc-ergo: { verse: Ioann 19:1 }
    et-milites: { verse: Ioann 19:2 }
    et-veniebant: { verse: Ioann 19:3 }
    ave-rex: { verse: Ioann 19:3, mark: others }
    et-dabant: { verse: Ioann 19:3, mark: narrator }
    exivit-ergo-iterum: { verse: Ioann 19:4 }
    ecce-adduco: { verse: Ioann 19:4, mark: others }
    exivit-ergo-iesus: { verse: Ioann 19:5, mark: narrator }
    ecce-homo: { verse: Ioann 19:5, mark: others }
    cum-ergo: { verse: Ioann 19:6, mark: narrator }
    crucifige-crucifige: { verse: Ioann 19:6, mark: others }
    dicit-eis-pilatus: { verse: Ioann 19:6, mark: narrator }
    accipite-eum-vos: { verse: Ioann 19:6, mark: others }
    responderunt-ei-iudaei: { verse: Ioann 19:7, mark: narrator }
    nos-legem: { verse: Ioann 19:7, mark: others }
    cum-ergo-audisset: { verse: Ioann 19:8, mark: narrator }
    et-ingressus: { verse: Ioann 19:9 }
    unde-es: { verse: Ioann 19:9, mark: others }
    iesus-autem: { verse: Ioann 19:9, mark: narrator }
    dicit-ergo-ei: { verse: Ioann 19:10 }
    mihi-non: { verse: Ioann 19:10, mark: others }
    respondit-iesus-5: { verse: Ioann 19:11, mark: narrator }
    non-haberes: { verse: Ioann 19:11, mark: christ }
    et-exinde: { verse: Ioann 19:12, mark: narrator }
    si-hunc: { verse: Ioann 19:12, mark: others }
    pilatus-autem: { verse: Ioann 19:13, mark: narrator }
    erat-autem-parasceve: { verse: Ioann 19:14 }
    ecce-rex: { verse: Ioann 19:14, mark: others }
    illi-autem-clamabant: { verse: Ioann 19:15, mark: narrator }
    tolle-tolle: { verse: Ioann 19:15, mark: others }
    dicit-eis-pilatus-2: { verse: Ioann 19:15, mark: narrator }
    regem-vestrum: { verse: Ioann 19:15, mark: others }
    responderunt-pontifices: { verse: Ioann 19:15, mark: narrator }
    non-habemus: { verse: Ioann 19:15, mark: others }
    tunc-ergo-tradidit: { verse: Ioann 19:16, mark: narrator }
    et-baiulans: { verse: Ioann 19:17 }
    ubi-crucifixerunt: { verse: Ioann 19:18 }
    scripsit-autem: { verse: Ioann 19:19 }
    hunc-ergo: { verse: Ioann 19:20 }
    dicebant-ergo: { verse: Ioann 19:21 }
    noli-scribere: { verse: Ioann 19:21, mark: others }
    respondit-pilatus-2: { verse: Ioann 19:22, mark: narrator }
    quod-scripsi: { verse: Ioann 19:22, mark: others }
    milites-ergo: { verse: Ioann 19:23, mark: narrator }
    dixerunt-ergo-ad: { verse: Ioann 19:24 }
    non-scindamus: { verse: Ioann 19:24, mark: others }
    ut-scriptura: { verse: Ioann 19:24, mark: narrator }
    stabant-autem-iuxta: { verse: Ioann 19:25 }
    cum-vidisset: { verse: Ioann 19:26 }
    mulier-ecce: { verse: Ioann 19:26, mark: christ }
    deinde-dicit: { verse: Ioann 19:27, mark: narrator }
    ecce-mater: { verse: Ioann 19:27, mark: christ }
    et-ex: { verse: Ioann 19:27, mark: narrator }
    postea-sciens: { verse: Ioann 19:28 }
    sitio: { verse: Ioann 19:28, mark: christ }
    vas-ergo: { verse: Ioann 19:29, mark: narrator }
    cum-ergo-accepisset: { verse: Ioann 19:30 }
    consummatum-est: { verse: Ioann 19:30, mark: christ }
    et-inclinato: { verse: Ioann 19:30, mark: narrator }

ioann-18-1-40-iesum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: hudjfmaq
  citation: Ioann 18:1-40; 19:1-42
  rows:
    iudaei-ergo: { verse: Ioann 19:31, mark: narrator }
    venerunt-ergo: { verse: Ioann 19:32, mark: narrator }
    ad-iesum: { verse: Ioann 19:33 }
    sed-unus: { verse: Ioann 19:34 }
    et-qui: { verse: Ioann 19:35, mark: narrator }
    facta-sunt: { verse: Ioann 19:36 }
    et-iterum: { verse: Ioann 19:37 }
    post-haec: { verse: Ioann 19:38, mark: narrator }
    venit-autem: { verse: Ioann 19:39, mark: narrator }
    acceperunt-ergo: { verse: Ioann 19:40 }
    erat-autem: { verse: Ioann 19:41, mark: narrator }
    ibi-ergo: { verse: Ioann 19:42 }
