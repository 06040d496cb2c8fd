matth-26-36-75:
  from: do:missa/Tempora/Quad6-0r:Evangelium
  checksum: fkabjzmq
  title: passio-matth
  citation: Matth 26:36-75; 27:1-60
  opening: in-illo-tempore
  rows:
    venit-iesus: { verse: Matth 26:36, mark: narrator }
    sedete-hic: { verse: Matth 26:36, mark: christ }
    et-assumpto: { verse: Matth 26:37, mark: narrator }
    tunc-ait: { verse: Matth 26:38 }
    tristis-est: { verse: Matth 26:38, mark: christ }
    et-progressus: { verse: Matth 26:39, mark: narrator }
    pater-mi: { verse: Matth 26:39, mark: christ }
    et-venit: { verse: Matth 26:40, mark: narrator }
    sic-non: { verse: Matth 26:40, mark: christ }
    vigilate-et: { verse: Matth 26:41 }
    iterum-secundo: { verse: Matth 26:42, mark: narrator }
    pater-mi-si: { verse: Matth 26:42, mark: christ }
    et-venit-iterum: { verse: Matth 26:43, mark: narrator }
    et-relictis: { verse: Matth 26:44 }
    tunc-venit-ad: { verse: Matth 26:45 }
    dormite-iam: { verse: Matth 26:45, mark: christ }
    surgite-eamus: { verse: Matth 26:46 }
    adhuc-eo: { verse: Matth 26:47, mark: narrator }
    qui-autem: { verse: Matth 26:48 }
    quemcumque-osculatus: { verse: Matth 26:48, mark: others }
    et-confestim: { verse: Matth 26:49, mark: narrator }
    ave-rabbi: { verse: Matth 26:49, mark: others }
    et-osculatus: { verse: Matth 26:49, mark: narrator }
    dixitque-illi: { verse: Matth 26:50 }
    amice-ad: { verse: Matth 26:50, mark: christ }
    tunc-accesserunt: { verse: Matth 26:50, mark: narrator }
    et-ecce: { verse: Matth 26:51 }
    tunc-ait-illi: { verse: Matth 26:52 }
    converte-gladium: { verse: Matth 26:52, mark: christ }
    an-putas: { verse: Matth 26:53 }
    quomodo-ergo: { verse: Matth 26:54 }
    in-illa: { verse: Matth 26:55, mark: narrator }
    tamquam-ad: { verse: Matth 26:55, mark: christ }
    hoc-autem: { verse: Matth 26:56, mark: narrator }
    at-illi: { verse: Matth 26:57 }
    petrus-autem: { verse: Matth 26:58 }
    principes-autem: { verse: Matth 26:59 }
    et-non: { verse: Matth 26:60 }
    et-dixerunt: { verse: Matth 26:61 }
    hic-dixit: { verse: Matth 26:61, mark: others }
    et-surgens: { verse: Matth 26:62, mark: narrator }
    nihil-respondes: { verse: Matth 26:62, mark: others }
    iesus-autem: { verse: Matth 26:63, mark: narrator }
    adiuro-te: { verse: Matth 26:63, mark: others }
    dicit-illi: { verse: Matth 26:64, mark: narrator }
    tu-dixisti: { verse: Matth 26:64, mark: christ }
    tunc-princeps: { verse: Matth 26:65, mark: narrator }
    blasphemavit-quid: { verse: Matth 26:65, mark: others }
    quid-vobis: { verse: Matth 26:66 }
    at-illi-respondentes: { verse: Matth 26:66, mark: narrator }
    reus-est: { verse: Matth 26:66, mark: others }
    tunc-exspuerunt: { verse: Matth 26:67, mark: narrator }
    dicentes: { verse: Matth 26:68 }
    prophetiza-nobis: { verse: Matth 26:68, mark: others }
    petrus-vero: { verse: Matth 26:69, mark: narrator }
    et-tu: { verse: Matth 26:69, mark: others }
    at-ille: { verse: Matth 26:70, mark: narrator }
    nescio-quid: { verse: Matth 26:70, mark: others }
    exeunte-autem: { verse: Matth 26:71, mark: narrator }
    et-hic: { verse: Matth 26:71, mark: others }
    et-iterum: { verse: Matth 26:72, mark: narrator }
    quia-non: { verse: Matth 26:72, mark: others }
    et-post: { verse: Matth 26:73, mark: narrator }
    vere-et: { verse: Matth 26:73, mark: others }
    tunc-coepit: { verse: Matth 26:74, mark: narrator }
    et-recordatus: { verse: Matth 26:75 }
    mane-autem: { verse: Matth 27:1 }
    et-vinctum: { verse: Matth 27:2 }
    tunc-videns: { verse: Matth 27:3 }
    dicens: { verse: Matth 27:4 }
    peccavi-tradens: { verse: Matth 27:4, mark: others }
    at-illi-dixerunt: { verse: Matth 27:4, mark: narrator }
    quid-ad: { verse: Matth 27:4, mark: others }
    et-proiectis: { verse: Matth 27:5, mark: narrator }
    principes-autem-sacerdotum: { verse: Matth 27:6 }
    non-licet: { verse: Matth 27:6, mark: others }
    consilio-autem: { verse: Matth 27:7, mark: narrator }
    propter-hoc: { verse: Matth 27:8 }
    tunc-impletum: { verse: Matth 27:9 }
    et-dederunt: { verse: Matth 27:10 }
    iesus-autem-stetit: { verse: Matth 27:11 }
    tu-es: { verse: Matth 27:11, mark: others }
    dicit-illi-iesus: { verse: Matth 27:11, mark: narrator }
    tu-dicis: { verse: Matth 27:11, mark: christ }
    et-cum: { verse: Matth 27:12, mark: narrator }
    tunc-dicit: { verse: Matth 27:13 }
    non-audis: { verse: Matth 27:13, mark: others }
    et-non-respondit: { verse: Matth 27:14, mark: narrator }
    per-diem: { verse: Matth 27:15 }
    habebat-autem: { verse: Matth 27:16 }
    congregatis-ergo: { verse: Matth 27:17 }
    quem-vultis: { verse: Matth 27:17, mark: others }
    sciebat-enim: { verse: Matth 27:18, mark: narrator }
    sedente-autem: { verse: Matth 27:19 }
    nihil-tibi: { verse: Matth 27:19, mark: others }
    principes-autem-sacerdotum-et: { verse: Matth 27:20, mark: narrator }
    respondens-autem: { verse: Matth 27:21 }
    quem-vultis-vobis: { verse: Matth 27:21, mark: others }
    at-illi-dixerunt-2: { verse: Matth 27:21, mark: narrator }
    barabbam: { verse: Matth 27:21, mark: others }
    dicit-illis: { verse: Matth 27:22, mark: narrator }
    quid-igitur: { verse: Matth 27:22, mark: others }
    dicunt-omnes: { verse: Matth 27:22, mark: narrator }
    crucifigatur: { verse: Matth 27:22, mark: others }
    ait-illis: { verse: Matth 27:23, mark: narrator }
    quid-enim: { verse: Matth 27:23, mark: others }
    at-illi-magis: { verse: Matth 27:23, mark: narrator }
    crucifigatur-2: { verse: Matth 27:23, mark: others }
    videns-autem: { verse: Matth 27:24, mark: narrator }
    innocens-ego: { verse: Matth 27:24, mark: others }
    et-respondens: { verse: Matth 27:25, mark: narrator }
    sanguis-eius: { verse: Matth 27:25, mark: others }
    tunc-dimisit: { verse: Matth 27:26, mark: narrator }
    tunc-milites: { verse: Matth 27:27 }
    et-exuentes: { verse: Matth 27:28 }
    et-plectentes: { verse: Matth 27:29 }
    ave-rex: { verse: Matth 27:29, mark: others }
    et-exspuentes: { verse: Matth 27:30, mark: narrator }
    et-postquam: { verse: Matth 27:31 }
    exeuntes-autem: { verse: Matth 27:32 }
    et-venerunt: { verse: Matth 27:33 }
    et-dederunt-ei: { verse: Matth 27:34 }
    postquam-autem: { verse: Matth 27:35 }
    et-sedentes: { verse: Matth 27:36 }
    et-imposuerunt: { verse: Matth 27:37 }
    tunc-crucifixi: { verse: Matth 27:38 }
    praetereuntes-autem: { verse: Matth 27:39 }
    et-dicentes: { verse: Matth 27:40 }
    vah-qui: { verse: Matth 27:40, mark: others }
    similiter-et: { verse: Matth 27:41, mark: narrator }
    alios-salvos: { verse: Matth 27:42, mark: others }
    confidit-in: { verse: Matth 27:43 }
    idipsum-autem: { verse: Matth 27:44, mark: narrator }
    a-sexta: { verse: Matth 27:45 }
    et-circa: { verse: Matth 27:46 }
    eli-eli: { verse: Matth 27:46, mark: christ }
    hoc-est: { verse: Matth 27:46, mark: narrator }
    deus-meus: { verse: Matth 27:46, mark: christ }
    quidam-autem: { verse: Matth 27:47, mark: narrator }
    eliam-vocat: { verse: Matth 27:47, mark: others }
    et-continuo: { verse: Matth 27:48, mark: narrator }
    ceteri-vero: { verse: Matth 27:49 }
    sine-videamus: { verse: Matth 27:49, mark: others }
    iesus-autem-iterum: { verse: Matth 27:50, mark: narrator }
    et-ecce-velum: { verse: Matth 27:51, mark: narrator, cue: pause }
    et-monumenta: { verse: Matth 27:52 }
    et-exeuntes: { verse: Matth 27:53 }
    centurio-autem: { verse: Matth 27:54 }
    vere-filius: { verse: Matth 27:54, mark: others }
    erant-autem: { verse: Matth 27:55, mark: narrator }
    inter-quas: { verse: Matth 27:56 }
    cum-autem: { verse: Matth 27:57 }
    hic-accessit: { verse: Matth 27:58 }
    et-accepto: { verse: Matth 27:59 }
    et-posuit: { verse: Matth 27:60 }
