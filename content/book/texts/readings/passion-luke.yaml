luc-22-39-71:
  from: do:missa/Tempora/Quad6-3:Evangelium
  checksum: bkuwjmem
  title: passio-lucam
  citation: Luc 22:39-71; 23:1-53
  opening: in-illo-tempore
  rows:
    egressus-iesus: { verse: Luc 22:39, mark: narrator }
    et-cum: { verse: Luc 22:40 }
    orate-ne: { verse: Luc 22:40, mark: christ }
    et-ipse: { verse: Luc 22:41, mark: narrator }
    dicens: { verse: Luc 22:42 }
    pater-si: { verse: Luc 22:42, mark: christ }
    apparuit-autem: { verse: Luc 22:43, mark: narrator }
    et-factus-est: { verse: Luc 22:44 }
    et-cum-surrexisset: { verse: Luc 22:45 }
    et-ait: { ends: illis, verse: Luc 22:46 }
    quid-dormitis: { verse: Luc 22:46, mark: christ }
    adhuc-eo: { verse: Luc 22:47, mark: narrator }
    iesus-autem: { verse: Luc 22:48 }
    iuda-osculo: { verse: Luc 22:48, mark: christ }
    videntes-autem: { verse: Luc 22:49, mark: narrator }
    domine-si: { verse: Luc 22:49, mark: others }
    et-percussit: { verse: Luc 22:50, mark: narrator }
    respondens-autem: { verse: Luc 22:51 }
    sinite-usque: { verse: Luc 22:51, mark: christ }
    et-cum-tetigisset: { verse: Luc 22:51, mark: narrator }
    dixit-autem: { verse: Luc 22:52 }
    quasi-ad: { verse: Luc 22:52, mark: christ }
    cum-cotidie: { verse: Luc 22:53 }
    comprehendentes-autem: { verse: Luc 22:54, mark: narrator }
    accenso-autem: { verse: Luc 22:55 }
    quem-cum: { verse: Luc 22:56 }
    et-hic: { verse: Luc 22:56, mark: others }
    at-ille: { verse: Luc 22:57, mark: narrator }
    mulier-non: { verse: Luc 22:57, mark: others }
    et-post: { verse: Luc 22:58, mark: narrator }
    et-tu: { verse: Luc 22:58, mark: others }
    petrus-vero: { verse: Luc 22:58, mark: narrator }
    o-homo: { verse: Luc 22:58, mark: others }
    et-intervallo: { verse: Luc 22:59, mark: narrator }
    vere-et: { verse: Luc 22:59, mark: others }
    et-ait-petrus: { verse: Luc 22:60, mark: narrator }
    homo-nescio: { verse: Luc 22:60, mark: others }
    et-continuo: { verse: Luc 22:60, mark: narrator }
    et-conversus: { verse: Luc 22:61 }
    et-egressus: { verse: Luc 22:62 }
    et-viri: { verse: Luc 22:63 }
    et-velaverunt: { verse: Luc 22:64 }
    prophetiza-quis: { verse: Luc 22:64, mark: others }
    et-alia: { verse: Luc 22:65, mark: narrator }
    et-ut: { verse: Luc 22:66 }
    si-tu: { verse: Luc 22:66, mark: others }
    et-ait-illis: { verse: Luc 22:67, mark: narrator }
    si-vobis: { verse: Luc 22:67, mark: christ }
    si-autem: { verse: Luc 22:68 }
    ex-hoc: { verse: Luc 22:69 }
    dixerunt-autem: { verse: Luc 22:70, mark: narrator }
    tu-ergo: { verse: Luc 22:70, mark: others }
    qui-ait: { verse: Luc 22:70, mark: narrator }
    vos-dicitis: { verse: Luc 22:70, mark: christ }
    at-illi: { verse: Luc 22:71, mark: narrator }
    quid-adhuc: { verse: Luc 22:71, mark: others }
    et-surgens: { verse: Luc 23:1, mark: narrator }
    coeperunt-autem: { verse: Luc 23:2 }
    hunc-invenimus: { verse: Luc 23:2, mark: others }
    pilatus-autem: { verse: Luc 23:3, mark: narrator }
    tu-es: { verse: Luc 23:3, mark: others }
    at-ille-respondens: { verse: Luc 23:3, mark: narrator }
    tu-dicis: { verse: Luc 23:3, mark: christ }
    ait-autem: { verse: Luc 23:4, mark: narrator }
    nihil-invenio: { verse: Luc 23:4, mark: others }
    at-illi-invalescebant: { verse: Luc 23:5, mark: narrator }
    commovet-populum: { verse: Luc 23:5, mark: others }
    pilatus-autem-audiens: { verse: Luc 23:6, mark: narrator }
    et-ut-cognovit: { verse: Luc 23:7 }
    herodes-autem: { verse: Luc 23:8 }
    interrogabat-autem: { verse: Luc 23:9 }
    stabant-autem: { verse: Luc 23:10 }
    sprevit-autem: { verse: Luc 23:11 }
    et-facti: { verse: Luc 23:12 }
    pilatus-autem-convocatis: { verse: Luc 23:13 }
    dixit-ad: { verse: Luc 23:14 }
    obtulistis-mihi: { verse: Luc 23:14, mark: others }
    sed-neque: { verse: Luc 23:15 }
    emendatum-ergo: { verse: Luc 23:16 }
    necesse-autem: { verse: Luc 23:17, mark: narrator }
    exclamavit-autem: { verse: Luc 23:18 }
    tolle-hunc: { verse: Luc 23:18, mark: others }
    qui-erat: { verse: Luc 23:19, mark: narrator }
    iterum-autem: { verse: Luc 23:20 }
    at-illi-succlamabant: { verse: Luc 23:21 }
    crucifige-crucifige: { verse: Luc 23:21, mark: others }
    ille-autem: { verse: Luc 23:22, mark: narrator }
    quid-enim: { verse: Luc 23:22, mark: others }
    at-illi-instabant: { verse: Luc 23:23, mark: narrator }
    et-pilatus: { verse: Luc 23:24 }
    dimisit-autem: { verse: Luc 23:25 }
    et-cum-ducerent: { verse: Luc 23:26 }
    sequebatur-autem: { verse: Luc 23:27 }
    conversus-autem: { verse: Luc 23:28 }
    filiae-ierusalem: { verse: Luc 23:28, mark: christ }
    quoniam-ecce: { verse: Luc 23:29 }
    tunc-incipient: { verse: Luc 23:30 }
    quia-si: { verse: Luc 23:31 }
    ducebantur-autem: { verse: Luc 23:32, mark: narrator }
    et-postquam: { verse: Luc 23:33 }
    iesus-autem-dicebat: { verse: Luc 23:34 }
    pater-dimitte: { verse: Luc 23:34, mark: christ }
    dividentes-vero: { verse: Luc 23:34, mark: narrator }
    et-stabat: { verse: Luc 23:35 }
    alios-salvos: { verse: Luc 23:35, mark: others }
    illudebant-autem: { verse: Luc 23:36, mark: narrator }
    et-dicentes: { verse: Luc 23:37 }
    si-tu-es: { verse: Luc 23:37, mark: others }
    erat-autem: { verse: Luc 23:38, mark: narrator }
    unus-autem: { verse: Luc 23:39 }
    si-tu-es-christus: { verse: Luc 23:39, mark: others }
    respondens-autem-alter: { verse: Luc 23:40, mark: narrator }
    neque-tu: { verse: Luc 23:40, mark: others }
    et-nos: { verse: Luc 23:41 }
    et-dicebat: { verse: Luc 23:42, mark: narrator }
    domine-memento: { verse: Luc 23:42, mark: others }
    et-dixit: { verse: Luc 23:43, mark: narrator }
    amen-dico: { verse: Luc 23:43, mark: christ }
    erat-autem-fere: { verse: Luc 23:44, mark: narrator }
    et-obscuratus: { verse: Luc 23:45 }
    et-clamans: { verse: Luc 23:46 }
    pater-in: { verse: Luc 23:46, mark: christ }
    et-haec: { verse: Luc 23:46, mark: narrator }
    videns-autem: { verse: Luc 23:47, mark: narrator, cue: pause }
    vere-hic: { verse: Luc 23:47, mark: others }
    et-omnis: { verse: Luc 23:48, mark: narrator }
    stabant-autem-omnes: { verse: Luc 23:49 }
    et-ecce: { verse: Luc 23:50 }
    hic-non: { verse: Luc 23:51 }
    hic-accessit: { verse: Luc 23:52 }
    et-depositum: { verse: Luc 23:53 }
