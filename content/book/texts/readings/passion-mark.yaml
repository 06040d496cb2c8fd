marc-14-32-72:
  from: do:missa/Tempora/Quad6-2:Evangelium
  checksum: stybchnn
  title: passio-marcum
  citation: Marc 14:32-72; 15:1-46
  opening: in-illo-tempore
  rows:
    iesus-et-discipuli: { verse: Marc 14:32, mark: narrator }
    sedete-hic: { verse: Marc 14:32, mark: christ }
    et-assumit: { verse: Marc 14:33, mark: narrator }
    et-ait: { verse: Marc 14:34 }
    tristis-est: { verse: Marc 14:34, mark: christ }
    et-cum: { verse: Marc 14:35, mark: narrator }
    et-dixit: { verse: Marc 14:36 }
    abba-pater: { verse: Marc 14:36, mark: christ }
    et-venit: { verse: Marc 14:37, mark: narrator }
    simon-dormis: { verse: Marc 14:37, mark: christ }
    vigilate-et: { verse: Marc 14:38 }
    et-iterum: { verse: Marc 14:39, mark: narrator }
    et-reversus: { verse: Marc 14:40 }
    et-venit-tertio: { verse: Marc 14:41 }
    dormite-iam: { verse: Marc 14:41, mark: christ }
    surgite-eamus: { verse: Marc 14:42 }
    et-adhuc: { verse: Marc 14:43, mark: narrator }
    dederat-autem: { verse: Marc 14:44 }
    quemcumque-osculatus: { verse: Marc 14:44, mark: others }
    et-cum-venisset: { verse: Marc 14:45, mark: narrator }
    ave-rabbi: { verse: Marc 14:45, mark: others }
    et-osculatus: { verse: Marc 14:45, mark: narrator }
    at-illi: { verse: Marc 14:46 }
    unus-autem: { verse: Marc 14:47 }
    et-respondens: { verse: Marc 14:48 }
    tamquam-ad: { verse: Marc 14:48, mark: christ }
    cotidie-eram: { verse: Marc 14:49 }
    tunc-discipuli: { verse: Marc 14:50, mark: narrator }
    adolescens-autem: { verse: Marc 14:51 }
    at-ille: { verse: Marc 14:52 }
    et-adduxerunt: { verse: Marc 14:53 }
    petrus-autem: { verse: Marc 14:54 }
    summi-vero: { verse: Marc 14:55 }
    multi-enim: { verse: Marc 14:56 }
    et-quidam: { verse: Marc 14:57 }
    quoniam-nos: { verse: Marc 14:58, mark: others }
    et-non: { verse: Marc 14:59, mark: narrator }
    et-exsurgens: { verse: Marc 14:60 }
    non-respondes: { verse: Marc 14:60, mark: others }
    ille-autem: { verse: Marc 14:61, mark: narrator }
    tu-es: { verse: Marc 14:61, mark: others }
    iesus-autem: { verse: Marc 14:62, mark: narrator }
    ego-sum: { verse: Marc 14:62, mark: christ }
    summus-autem: { verse: Marc 14:63, mark: narrator }
    quid-adhuc: { verse: Marc 14:63, mark: others }
    audistis-blasphemiam: { verse: Marc 14:64 }
    qui-omnes: { verse: Marc 14:64, mark: narrator }
    et-coeperunt: { verse: Marc 14:65 }
    prophetiza: { verse: Marc 14:65, mark: others }
    et-ministri: { verse: Marc 14:65, mark: narrator }
    et-cum-esset: { verse: Marc 14:66 }
    et-cum-vidisset: { verse: Marc 14:67 }
    et-tu: { verse: Marc 14:67, mark: others }
    at-ille-negavit: { verse: Marc 14:68, mark: narrator }
    neque-scio: { verse: Marc 14:68, mark: others }
    et-exiit: { verse: Marc 14:68, mark: narrator }
    rursus-autem: { verse: Marc 14:69 }
    at-ille-iterum: { verse: Marc 14:70 }
    vere-ex: { verse: Marc 14:70, mark: others }
    ille-autem-coepit: { verse: Marc 14:71, mark: narrator }
    et-statim: { verse: Marc 14:72 }
    et-confestim: { verse: Marc 15:1 }
    et-interrogavit: { verse: Marc 15:2 }
    tu-es-rex: { verse: Marc 15:2, mark: others }
    at-ille-respondens: { verse: Marc 15:2, mark: narrator }
    tu-dicis: { verse: Marc 15:2, mark: christ }
    et-accusabant: { verse: Marc 15:3, mark: narrator }
    pilatus-autem: { verse: Marc 15:4 }
    non-respondes-quidquam: { verse: Marc 15:4, mark: others }
    iesus-autem-amplius: { verse: Marc 15:5, mark: narrator }
    per-diem: { verse: Marc 15:6 }
    erat-autem: { verse: Marc 15:7 }
    et-cum-ascendisset: { verse: Marc 15:8 }
    pilatus-autem-respondit: { verse: Marc 15:9 }
    vultis-dimittam: { verse: Marc 15:9, mark: others }
    sciebat-enim: { verse: Marc 15:10, mark: narrator }
    pontifices-autem: { verse: Marc 15:11 }
    pilatus-autem-iterum: { verse: Marc 15:12 }
    quid-ergo: { verse: Marc 15:12, mark: others }
    at-illi-iterum: { verse: Marc 15:13, mark: narrator }
    crucifige-eum: { verse: Marc 15:13, mark: others }
    pilatus-vero: { verse: Marc 15:14, mark: narrator }
    quid-enim: { verse: Marc 15:14, mark: others }
    at-illi-magis: { verse: Marc 15:14, mark: narrator }
    crucifige-eum-2: { verse: Marc 15:14, mark: others }
    pilatus-autem-volens: { verse: Marc 15:15, mark: narrator }
    milites-autem: { verse: Marc 15:16 }
    et-induunt: { verse: Marc 15:17 }
    et-coeperunt-salutare: { verse: Marc 15:18 }
    ave-rex: { verse: Marc 15:18, mark: others }
    et-percutiebant: { verse: Marc 15:19, mark: narrator }
    et-postquam: { verse: Marc 15:20 }
    et-angariaverunt: { verse: Marc 15:21 }
    et-perducunt: { verse: Marc 15:22 }
    et-dabant: { verse: Marc 15:23 }
    et-crucifigentes: { verse: Marc 15:24 }
    erat-autem-hora: { verse: Marc 15:25 }
    et-erat: { verse: Marc 15:26 }
    et-cum-eo: { verse: Marc 15:27 }
    et-impleta: { verse: Marc 15:28 }
    et-praetereuntes: { verse: Marc 15:29 }
    vah-qui: { verse: Marc 15:29, mark: others }
    salvum-fac: { verse: Marc 15:30 }
    similiter-et: { verse: Marc 15:31, mark: narrator }
    alios-salvos: { verse: Marc 15:31, mark: others }
    christus-rex: { verse: Marc 15:32 }
    et-qui: { verse: Marc 15:32, mark: narrator }
    et-facta: { verse: Marc 15:33 }
    et-hora: { verse: Marc 15:34 }
    eloi-eloi: { verse: Marc 15:34, mark: christ }
    quod-est: { verse: Marc 15:34, mark: narrator }
    deus-meus: { verse: Marc 15:34, mark: christ }
    et-quidam-de: { verse: Marc 15:35, mark: narrator }
    ecce-eliam: { verse: Marc 15:35, mark: others }
    currens-autem: { verse: Marc 15:36, mark: narrator }
    sinite-videamus: { verse: Marc 15:36, mark: others }
    iesus-autem-emissa: { verse: Marc 15:37, mark: narrator }
    et-velum: { verse: Marc 15:38, mark: narrator, cue: pause }
    videns-autem: { verse: Marc 15:39 }
    vere-hic: { verse: Marc 15:39, mark: others }
    erant-autem: { verse: Marc 15:40, mark: narrator }
    et-cum-esset-in: { verse: Marc 15:41 }
    et-cum-iam: { verse: Marc 15:42 }
    venit-ioseph: { verse: Marc 15:43 }
    pilatus-autem-mirabatur: { verse: Marc 15:44 }
    et-cum-cognovisset: { verse: Marc 15:45 }
    ioseph-autem: { verse: Marc 15:46 }
