matth-26-36-75:
  from: do:missa/Tempora/Quad6-0r:Evangelium
  checksum: fkabjzmq
  title: passio-matth
  citation: Matth 26:36-75; 27:1-60
  opening: in-illo-tempore
  rows:
    venit-iesus:
      verse: Matth 26:36
      mark: narrator
      en: { before: Sit you, starts: Jesus came, reword: { with them: with his disciples } }
      es:
        before: Sentaos
        starts: llegó
        reword: { con ellos: con sus discípulos, les dijo: dijo a sus discípulos }
      pt: { before: Assentai, starts: foi Jesus, reword: { com eles: com seus discípulos } }
    sedete-hic:
      verse: Matth 26:36
      mark: christ
      en: { starts: Sit you }
      es: { starts: Sentaos }
      pt: { starts: Assentai }
    et-assumpto: { verse: Matth 26:37, mark: narrator }
    tunc-ait:
      verse: Matth 26:38
      en: { before: My soul }
      es: { before: Mi alma }
      pt: { before: A minha alma }
    tristis-est:
      verse: Matth 26:38
      mark: christ
      en: { starts: My soul }
      es: { starts: Mi alma }
      pt: { starts: A minha alma }
    et-progressus:
      verse: Matth 26:39
      mark: narrator
      en: { before: My Father }
      es: { before: Padre mío }
      pt: { before: Pai meu }
    pater-mi:
      verse: Matth 26:39
      mark: christ
      en: { starts: My Father }
      es: { starts: Padre mío, reword: { no me hagas beber: pase de mí } }
      pt: { starts: Pai meu }
    et-venit:
      verse: Matth 26:40
      mark: narrator
      en: { before: What? }
      es: { before: ¿Es posible }
      pt: { before: Assim }
    sic-non:
      verse: Matth 26:40
      mark: christ
      en: { starts: What? }
      es: { starts: ¿Es posible }
      pt: { starts: Assim }
    vigilate-et: { verse: Matth 26:41 }
    iterum-secundo:
      verse: Matth 26:42
      mark: narrator
      en: { before: My Father }
      es: { before: Padre mío }
      pt: { before: Pai meu }
    pater-mi-si:
      verse: Matth 26:42
      mark: christ
      en: { starts: My Father }
      es: { starts: Padre mío }
      pt: { starts: Pai meu }
    et-venit-iterum: { verse: Matth 26:43, mark: narrator }
    et-relictis: { verse: Matth 26:44 }
    tunc-venit-ad:
      verse: Matth 26:45
      en: { before: Sleep ye }
      es: { before: Dormid }
      pt: { before: Dormi já }
    dormite-iam:
      verse: Matth 26:45
      mark: christ
      en: { starts: Sleep ye }
      es: { starts: Dormid }
      pt: { starts: Dormi já }
    surgite-eamus: { verse: Matth 26:46 }
    adhuc-eo:
      verse: Matth 26:47
      mark: narrator
      pt: { reword: { que eram os ministros enviados: enviada } }
    qui-autem:
      verse: Matth 26:48
      en: { before: Whomsoever }
      es: { before: Aquel a }
      pt: { before: Aquele a }
    quemcumque-osculatus:
      verse: Matth 26:48
      mark: others
      en: { starts: Whomsoever }
      es: { starts: Aquel a }
      pt: { starts: Aquele a }
    et-confestim:
      verse: Matth 26:49
      mark: narrator
      en: { before: Hail }
      es: { before: Dios te }
      pt: { before: Deus te }
    ave-rabbi:
      verse: Matth 26:49
      mark: others
      en: { starts: Hail, before: And he kissed }
      es: { starts: Dios te, before: Y le besó }
      pt: { starts: Deus te, before: E deu-lhe }
    et-osculatus:
      verse: Matth 26:49
      mark: narrator
      en: { starts: And he kissed }
      es: { starts: Y le besó }
      pt: { starts: E deu-lhe }
    dixitque-illi:
      verse: Matth 26:50
      en: { before: Friend }
      es: { before: ¡Oh amigo }
      pt: { before: Amigo }
    amice-ad:
      verse: Matth 26:50
      mark: christ
      en: { starts: Friend, before: Then they }
      es: { starts: ¡Oh amigo, before: Llegáronse }
      pt: { starts: Amigo, before: Então se }
    tunc-accesserunt:
      verse: Matth 26:50
      mark: narrator
      en: { starts: Then they }
      es: { starts: Llegáronse }
      pt: { starts: Então se }
    et-ecce: { verse: Matth 26:51 }
    tunc-ait-illi:
      verse: Matth 26:52
      en: { before: Put up }
      es: { before: Vuelve }
      pt: { before: Mete }
    converte-gladium:
      verse: Matth 26:52
      mark: christ
      en: { starts: Put up }
      es: { starts: Vuelve }
      pt: { starts: Mete }
    an-putas: { verse: Matth 26:53 }
    quomodo-ergo: { verse: Matth 26:54 }
    in-illa:
      verse: Matth 26:55
      mark: narrator
      en: { before: You are }
      es: { before: Como contra }
      pt: { before: Vós viestes }
    tamquam-ad:
      verse: Matth 26:55
      mark: christ
      en: { starts: You are }
      es: { starts: Como contra }
      pt: { starts: Vós viestes }
    hoc-autem:
      verse: Matth 26:56
      mark: narrator
      es: { reword: { Verdad es que todo esto ha sucedido: Mas todo esto sucedió, cumplan: cumpliesen } }
    at-illi: { verse: Matth 26:57 }
    petrus-autem:
      verse: Matth 26:58
      es: { reword: { el paradero: el fin } }
    principes-autem: { verse: Matth 26:59 }
    et-non: { verse: Matth 26:60 }
    et-dixerunt:
      verse: Matth 26:61
      en: { before: This man }
      es: { before: Este dijo }
      pt: { before: Este disse }
    hic-dixit:
      verse: Matth 26:61
      mark: others
      en: { starts: This man }
      es: { starts: Este dijo }
      pt: { starts: Este disse }
    et-surgens:
      verse: Matth 26:62
      mark: narrator
      en: { before: Answerest }
      es: { before: ¿No respondes }
      pt: { before: Não respondes }
    nihil-respondes:
      verse: Matth 26:62
      mark: others
      en: { starts: Answerest }
      es: { starts: ¿No respondes }
      pt: { starts: Não respondes }
    iesus-autem:
      verse: Matth 26:63
      mark: narrator
      en: { before: I adjure }
      es: { before: Yo te }
      pt: { before: Eu te }
    adiuro-te:
      verse: Matth 26:63
      mark: others
      en: { starts: I adjure }
      es: { starts: Yo te }
      pt: { starts: Eu te }
    dicit-illi:
      verse: Matth 26:64
      mark: narrator
      en: { before: Thou hast }
      es: { before: Tú lo }
      pt: { before: Tu o }
    tu-dixisti:
      verse: Matth 26:64
      mark: christ
      en: { starts: Thou hast }
      es: { starts: Tú lo }
      pt: { starts: Tu o }
    tunc-princeps:
      verse: Matth 26:65
      mark: narrator
      en: { before: He hath }
      es: { before: Blasfemado }
      pt: { before: Blasfemou }
    blasphemavit-quid:
      verse: Matth 26:65
      mark: others
      en: { starts: He hath }
      es: { starts: Blasfemado }
      pt: { starts: Blasfemou }
    quid-vobis:
      verse: Matth 26:66
      en: { before: But they }
      es: { before: A lo que }
      pt: { before: E eles respondendo }
    at-illi-respondentes:
      verse: Matth 26:66
      mark: narrator
      en: { starts: But they, before: He is guilty }
      es: { starts: A lo que, before: Reo es }
      pt: { starts: E eles respondendo, before: É réu }
    reus-est:
      verse: Matth 26:66
      mark: others
      en: { starts: He is guilty }
      es: { starts: Reo es }
      pt: { starts: É réu }
    tunc-exspuerunt: { verse: Matth 26:67, mark: narrator }
    dicentes:
      verse: Matth 26:68
      en: { before: Prophesy }
      es: { before: Cristo }
      pt: { before: Profetiza }
    prophetiza-nobis:
      verse: Matth 26:68
      mark: others
      en: { starts: Prophesy }
      es: { starts: Cristo }
      pt: { starts: Profetiza }
    petrus-vero:
      verse: Matth 26:69
      mark: narrator
      en: { before: Thou also }
      es: { before: También tú }
      pt: { before: Tu também }
    et-tu:
      verse: Matth 26:69
      mark: others
      en: { starts: Thou also }
      es: { starts: También tú }
      pt: { starts: Tu também }
    at-ille:
      verse: Matth 26:70
      mark: narrator
      en: { before: I know }
      es: { before: Yo no sé }
      pt: { before: Não sei }
    nescio-quid:
      verse: Matth 26:70
      mark: others
      en: { starts: I know }
      es: { starts: Yo no sé }
      pt: { starts: Não sei }
    exeunte-autem:
      verse: Matth 26:71
      mark: narrator
      en: { before: This man }
      es: { before: Este también, reword: { le miró otra: le vio otra } }
      pt: { before: Este também }
    et-hic:
      verse: Matth 26:71
      mark: others
      en: { starts: This man }
      es: { starts: Este también }
      pt: { starts: Este também }
    et-iterum:
      verse: Matth 26:72
      mark: narrator
      en: { before: I know }
      es: { before: No conozco }
      pt: { before: Juro que }
    quia-non:
      verse: Matth 26:72
      mark: others
      en: { starts: I know }
      es: { starts: No conozco }
      pt: { starts: Juro que, reword: { Juro que tal homem não conheço: Não conheço tal homem } }
    et-post:
      verse: Matth 26:73
      mark: narrator
      en: { before: Surely }
      es: { before: Seguramente }
      pt: { before: Tu certamente }
    vere-et:
      verse: Matth 26:73
      mark: others
      en: { starts: Surely }
      es: { starts: Seguramente, reword: { Seguramente: Verdaderamente } }
      pt: { starts: Tu certamente }
    tunc-coepit: { verse: Matth 26:74, mark: narrator }
    et-recordatus: { verse: Matth 26:75 }
    mane-autem: { verse: Matth 27:1 }
    et-vinctum: { verse: Matth 27:2 }
    tunc-videns: { verse: Matth 27:3 }
    dicens:
      verse: Matth 27:4
      en: { before: I have sinned }
      es: { before: Yo he }
      pt: { before: Pequei }
    peccavi-tradens:
      verse: Matth 27:4
      mark: others
      en: { starts: I have sinned, before: But they }
      es: { starts: Yo he, before: A lo que }
      pt: { starts: Pequei, before: Mas eles }
    at-illi-dixerunt:
      verse: Matth 27:4
      mark: narrator
      en: { starts: But they, before: What is }
      es: { starts: A lo que, before: A nosotros }
      pt: { starts: Mas eles, before: A nós }
    quid-ad:
      verse: Matth 27:4
      mark: others
      en: { starts: What is }
      es: { starts: A nosotros }
      pt: { starts: A nós }
    et-proiectis: { verse: Matth 27:5, mark: narrator }
    principes-autem-sacerdotum:
      verse: Matth 27:6
      en: { before: It is not }
      es: { before: No es lícito }
      pt: { before: Não é lícito }
    non-licet:
      verse: Matth 27:6
      mark: others
      en: { starts: It is not }
      es: { starts: No es lícito }
      pt: { starts: Não é lícito }
    consilio-autem: { verse: Matth 27:7, mark: narrator }
    propter-hoc: { verse: Matth 27:8 }
    tunc-impletum:
      verse: Matth 27:9
      pt: { reword: { puseram em preço com os filhos: puseram preço os filhos } }
    et-dederunt: { verse: Matth 27:10 }
    iesus-autem-stetit:
      verse: Matth 27:11
      en: { before: Art thou }
      es: { before: ¿Eres }
      pt: { before: Tu és }
    tu-es:
      verse: Matth 27:11
      mark: others
      en: { starts: Art thou, before: Jesus saith }
      es: { starts: ¿Eres, before: Respondiole }
      pt: { starts: Tu és, before: Respondeu-lhe }
    dicit-illi-iesus:
      verse: Matth 27:11
      mark: narrator
      en: { starts: Jesus saith, before: Thou sayest }
      es: { starts: Respondiole, before: Tú lo }
      pt: { starts: Respondeu-lhe, before: Tu o dizes }
    tu-dicis:
      verse: Matth 27:11
      mark: christ
      en: { starts: Thou sayest }
      es: { starts: Tú lo }
      pt: { starts: Tu o dizes }
    et-cum: { verse: Matth 27:12, mark: narrator }
    tunc-dicit:
      verse: Matth 27:13
      en: { before: Dost not }
      es: { before: ¿No oyes }
      pt: { before: Tu não }
    non-audis:
      verse: Matth 27:13
      mark: others
      en: { starts: Dost not }
      es: { starts: ¿No oyes }
      pt: { starts: Tu não }
    et-non-respondit: { verse: Matth 27:14, mark: narrator }
    per-diem: { verse: Matth 27:15 }
    habebat-autem:
      verse: Matth 27:16
      pt: { reword: { E naquela ocasião: e naquela ocasião } }
    congregatis-ergo:
      verse: Matth 27:17
      en: { before: Whom will }
      es: { before: ¿A quién }
      pt: { before: Qual quereis }
    quem-vultis:
      verse: Matth 27:17
      mark: others
      en: { starts: Whom will }
      es: { starts: ¿A quién }
      pt: { starts: Qual quereis }
    sciebat-enim: { verse: Matth 27:18, mark: narrator }
    sedente-autem:
      verse: Matth 27:19
      en: { before: Have thou }
      es: { before: No te }
      pt: { before: Não te }
    nihil-tibi:
      verse: Matth 27:19
      mark: others
      en: { starts: Have thou }
      es: { starts: No te }
      pt: { starts: Não te }
    principes-autem-sacerdotum-et: { verse: Matth 27:20, mark: narrator }
    respondens-autem:
      verse: Matth 27:21
      en: { before: Whether }
      es: { before: ¿A quién }
      pt: { before: Qual dos }
    quem-vultis-vobis:
      verse: Matth 27:21
      mark: others
      en: { starts: Whether, before: But they }
      es: { starts: ¿A quién, before: respondieron }
      pt: { starts: Qual dos, before: E responderam }
    at-illi-dixerunt-2:
      verse: Matth 27:21
      mark: narrator
      en: { starts: But they, before: Barabbas }
      es: { starts: respondieron, before: A Barrabás }
      pt: { starts: E responderam, before: Barrabás }
    barabbam:
      verse: Matth 27:21
      mark: others
      en: { starts: Barabbas }
      es: { starts: A Barrabás }
      pt: { starts: Barrabás }
    dicit-illis:
      verse: Matth 27:22
      mark: narrator
      en: { before: What shall }
      es: { before: ¿Pues qué }
      pt: { before: Pois que }
    quid-igitur:
      verse: Matth 27:22
      mark: others
      en: { starts: What shall, before: They say }
      es: { starts: ¿Pues qué }
      pt: { starts: Pois que }
    dicunt-omnes:
      verse: Matth 27:22
      mark: narrator
      en: { starts: They say, before: Let him }
      es: { from: gospel:Matth 27:23, before: Sea crucificado }
      pt: { from: bible:Matth 27:23, before: Seja crucificado }
    crucifigatur:
      verse: Matth 27:22
      mark: others
      en: { starts: Let him }
      es: { from: gospel:Matth 27:23, starts: Sea crucificado, before: Y el gobernador }
      pt: { from: bible:Matth 27:23, starts: Seja crucificado, before: O governador }
    ait-illis:
      verse: Matth 27:23
      mark: narrator
      en: { before: Why }
      es: { starts: Y el gobernador, before: Pero ¿, reword: { 'gobernador:': 'gobernador les dijo:' } }
      pt: { starts: O governador, before: Pois que }
    quid-enim:
      verse: Matth 27:23
      mark: others
      en: { starts: Why, before: But they }
      es: { starts: Pero ¿, before: Mas ellos }
      pt: { starts: Pois que, before: E eles }
    at-illi-magis:
      verse: Matth 27:23
      mark: narrator
      en: { starts: But they, before: Let him }
      es: { starts: Mas ellos, before: Sea crucificado }
      pt: { starts: E eles, before: Seja crucificado }
    crucifigatur-2:
      verse: Matth 27:23
      mark: others
      en: { starts: Let him }
      es: { starts: Sea crucificado, before: Y el gobernador }
      pt: { starts: Seja crucificado, before: O governador }
    videns-autem:
      verse: Matth 27:24
      mark: narrator
      en: { before: I am innocent }
      es: { before: Inocente }
      pt: { before: Eu sou }
    innocens-ego:
      verse: Matth 27:24
      mark: others
      en: { starts: I am innocent }
      es: { starts: Inocente }
      pt: { starts: Eu sou }
    et-respondens:
      verse: Matth 27:25
      mark: narrator
      en: { before: His blood }
      es: { before: Recaiga }
      pt: { before: O seu sangue }
    sanguis-eius:
      verse: Matth 27:25
      mark: others
      en: { starts: His blood }
      es: { starts: Recaiga }
      pt: { starts: O seu sangue }
    tunc-dimisit: { verse: Matth 27:26, mark: narrator }
    tunc-milites: { verse: Matth 27:27 }
    et-exuentes: { verse: Matth 27:28 }
    et-plectentes:
      verse: Matth 27:29
      en: { before: Hail }
      es: { before: Dios te }
      pt: { before: Deus te }
    ave-rex:
      verse: Matth 27:29
      mark: others
      en: { starts: Hail }
      es: { starts: Dios te }
      pt: { starts: Deus te }
    et-exspuentes:
      verse: Matth 27:30
      mark: narrator
      pt: { reword: { tomaram uma cana: tomaram a cana } }
    et-postquam: { verse: Matth 27:31 }
    exeuntes-autem:
      verse: Matth 27:32
      pt: { reword: { dele padecente: dele } }
    et-venerunt: { verse: Matth 27:33 }
    et-dederunt-ei: { verse: Matth 27:34 }
    postquam-autem: { verse: Matth 27:35 }
    et-sedentes: { verse: Matth 27:36 }
    et-imposuerunt: { verse: Matth 27:37 }
    tunc-crucifixi: { verse: Matth 27:38 }
    praetereuntes-autem:
      verse: Matth 27:39
      es: { before: y diciendo }
    et-dicentes:
      verse: Matth 27:40
      en: { before: Vah }
      es: { from: gospel:Matth 27:39, starts: y diciendo }
      pt: { before: 'Ah, tu' }
    vah-qui:
      verse: Matth 27:40
      mark: others
      en: { starts: Vah }
      es: { from: gospel:Matth 27:40, reword: { 'Hola,': 'Ah,' } }
      pt: { starts: 'Ah, tu' }
    similiter-et: { verse: Matth 27:41, mark: narrator }
    alios-salvos: { verse: Matth 27:42, mark: others }
    confidit-in:
      verse: Matth 27:43
      pt: { reword: { 'Eu, pois, sou': Eu sou } }
    idipsum-autem: { verse: Matth 27:44, mark: narrator }
    a-sexta: { verse: Matth 27:45 }
    et-circa:
      verse: Matth 27:46
      en: { before: 'Eli, Eli' }
      es: { before: 'Elí, Elí' }
      pt: { before: 'Eli, Eli' }
    eli-eli:
      verse: Matth 27:46
      mark: christ
      en: { starts: 'Eli, Eli', before: that is }
      es: { starts: 'Elí, Elí', before: esto es }
      pt: { starts: 'Eli, Eli', before: isto é }
    hoc-est:
      verse: Matth 27:46
      mark: narrator
      en: { starts: that is, before: 'My God, my' }
      es: { starts: esto es, before: 'Dios mío, Dios' }
      pt: { starts: isto é, before: 'Deus meu, Deus' }
    deus-meus:
      verse: Matth 27:46
      mark: christ
      en: { starts: 'My God, my' }
      es: { starts: 'Dios mío, Dios' }
      pt: { starts: 'Deus meu, Deus' }
    quidam-autem:
      verse: Matth 27:47
      mark: narrator
      en: { before: This man }
      es: { before: A Elías }
      pt: { before: Este chama }
    eliam-vocat:
      verse: Matth 27:47
      mark: others
      en: { starts: This man }
      es: { starts: A Elías }
      pt: { starts: Este chama }
    et-continuo: { verse: Matth 27:48, mark: narrator }
    ceteri-vero:
      verse: Matth 27:49
      en: { before: Let be }
      es: { before: Deja }
      pt: { before: Deixa }
    sine-videamus:
      verse: Matth 27:49
      mark: others
      en: { starts: Let be }
      es: { starts: Deja }
      pt: { starts: Deixa }
    iesus-autem-iterum: { verse: Matth 27:50, mark: narrator }
    et-ecce-velum: { verse: Matth 27:51, mark: narrator, cue: pause }
    et-monumenta: { verse: Matth 27:52 }
    et-exeuntes: { verse: Matth 27:53 }
    centurio-autem:
      verse: Matth 27:54
      en: { before: Indeed }
      es: { before: Verdaderamente }
      pt: { before: Na verdade }
    vere-filius:
      verse: Matth 27:54
      mark: others
      en: { starts: Indeed }
      es: { starts: Verdaderamente }
      pt: { starts: Na verdade }
    erant-autem:
      verse: Matth 27:55
      mark: narrator
      pt: { reword: { vindo de longe: de longe } }
    inter-quas: { verse: Matth 27:56 }
    cum-autem: { verse: Matth 27:57 }
    hic-accessit: { verse: Matth 27:58 }
    et-accepto: { verse: Matth 27:59 }
    et-posuit:
      verse: Matth 27:60
      es: { reword: { sepulcro suyo que: 'sepulcro suyo nuevo, que' } }
