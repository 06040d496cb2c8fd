marc-14-32-72:
  from: do:missa/Tempora/Quad6-2:Evangelium
  checksum: stybchnn
  title: passio-marcum
  citation: Marc 14:32-72; 15:1-46
  opening: in-illo-tempore
  rows:
    iesus-et-discipuli:
      verse: Marc 14:32
      mark: narrator
      en: { before: Sit you, reword: { And they came: Jesus and his disciples came } }
      es: { before: Sentaos, reword: { En esto llegan: Jesús y sus discípulos llegan } }
      pt:
        before: Assentai
        reword: { Vieram depois: Jesus e seus discípulos vieram, Então Jesus disse: Então disse }
    sedete-hic:
      verse: Marc 14:32
      mark: christ
      en: { starts: Sit you }
      es: { starts: Sentaos }
      pt: { starts: Assentai }
    et-assumit: { verse: Marc 14:33, mark: narrator }
    et-ait:
      verse: Marc 14:34
      en: { before: My soul }
      es: { before: Mi alma }
      pt: { before: A minha alma }
    tristis-est:
      verse: Marc 14:34
      mark: christ
      en: { starts: My soul }
      es: { starts: Mi alma }
      pt: { starts: A minha alma }
    et-cum: { verse: Marc 14:35, mark: narrator }
    et-dixit:
      verse: Marc 14:36
      en: { before: Abba }
      es: 'Y decía:'
      pt: { before: Abba }
    abba-pater:
      verse: Marc 14:36
      mark: christ
      en: { starts: Abba }
      es: { starts: ¡Oh Padre, reword: { '¡Oh Padre, Padre! y decía,': 'Abba, Padre,' } }
      pt: { starts: Abba }
    et-venit:
      verse: Marc 14:37
      mark: narrator
      en: { before: Simon }
      es: { before: Simón }
      pt: { before: Simão }
    simon-dormis:
      verse: Marc 14:37
      mark: christ
      en: { starts: Simon }
      es: { starts: Simón }
      pt: { starts: Simão }
    vigilate-et: { verse: Marc 14:38 }
    et-iterum: { verse: Marc 14:39, mark: narrator }
    et-reversus: { verse: Marc 14:40 }
    et-venit-tertio:
      verse: Marc 14:41
      en: { before: Sleep ye }
      es: { before: Dormid }
      pt: { before: Dormi agora }
    dormite-iam:
      verse: Marc 14:41
      mark: christ
      en: { starts: Sleep ye }
      es: { starts: Dormid }
      pt: { starts: Dormi agora }
    surgite-eamus: { verse: Marc 14:42 }
    et-adhuc: { verse: Marc 14:43, mark: narrator }
    dederat-autem:
      verse: Marc 14:44
      en: { before: Whomsoever }
      es: { before: A quien }
      pt: { before: Aquele }
    quemcumque-osculatus:
      verse: Marc 14:44
      mark: others
      en: { starts: Whomsoever }
      es: { starts: A quien }
      pt: { starts: Aquele }
    et-cum-venisset:
      verse: Marc 14:45
      mark: narrator
      en: { before: Hail }
      es: { before: Maestro }
      pt: { before: Deus te }
    ave-rabbi:
      verse: Marc 14:45
      mark: others
      en: { starts: Hail, before: and he kissed }
      es: { starts: Maestro, before: y besole }
      pt: { starts: Deus te, before: e deu-lhe }
    et-osculatus:
      verse: Marc 14:45
      mark: narrator
      en: { starts: and he kissed }
      es: { starts: y besole }
      pt: { starts: e deu-lhe }
    at-illi: { verse: Marc 14:46 }
    unus-autem: { verse: Marc 14:47 }
    et-respondens:
      verse: Marc 14:48
      en: { before: Are you }
      es: { before: ¿Como si }
      pt: { before: Como se }
    tamquam-ad:
      verse: Marc 14:48
      mark: christ
      en: { starts: Are you }
      es: { starts: ¿Como si }
      pt: { starts: Como se }
    cotidie-eram: { verse: Marc 14:49 }
    tunc-discipuli: { verse: Marc 14:50, mark: narrator }
    adolescens-autem: { verse: Marc 14:51 }
    at-ille: { verse: Marc 14:52 }
    et-adduxerunt: { verse: Marc 14:53 }
    petrus-autem: { verse: Marc 14:54 }
    summi-vero: { verse: Marc 14:55 }
    multi-enim:
      verse: Marc 14:56
      es: { reword: { dado que: aunque } }
    et-quidam: { verse: Marc 14:57 }
    quoniam-nos: { verse: Marc 14:58, mark: others }
    et-non: { verse: Marc 14:59, mark: narrator }
    et-exsurgens:
      verse: Marc 14:60
      en: { before: Answerest }
      es: { before: ¿No respondes }
      pt: { before: Não respondes }
    non-respondes:
      verse: Marc 14:60
      mark: others
      en: { starts: Answerest }
      es: { starts: ¿No respondes }
      pt: { starts: Não respondes }
    ille-autem:
      verse: Marc 14:61
      mark: narrator
      en: { before: Art thou }
      es: { before: ¿Eres }
      pt: { before: És tu }
    tu-es:
      verse: Marc 14:61
      mark: others
      en: { starts: Art thou }
      es: { starts: ¿Eres }
      pt: { starts: És tu }
    iesus-autem:
      verse: Marc 14:62
      mark: narrator
      en: { before: I am }
      es: { before: Yo soy }
      pt: { before: Eu o sou }
    ego-sum:
      verse: Marc 14:62
      mark: christ
      en: { starts: I am }
      es: { starts: Yo soy }
      pt: { starts: Eu o sou }
    summus-autem:
      verse: Marc 14:63
      mark: narrator
      en: { before: What need }
      es: { before: ¿Qué }
      pt: { before: Para que }
    quid-adhuc:
      verse: Marc 14:63
      mark: others
      en: { starts: What need }
      es: { starts: ¿Qué }
      pt: { starts: Para que }
    audistis-blasphemiam:
      verse: Marc 14:64
      en: { before: Who all }
      es: { before: Y todos }
      pt: { before: A sentença }
    qui-omnes:
      verse: Marc 14:64
      mark: narrator
      en: { starts: Who all }
      es: { starts: Y todos }
      pt: { starts: A sentença }
    et-coeperunt:
      verse: Marc 14:65
      en: { before: Prophesy }
      es: { before: Profetiza }
      pt: { before: Profetiza }
    prophetiza:
      verse: Marc 14:65
      mark: others
      en: { starts: Prophesy, before: and the servants }
      es: { starts: Profetiza, before: y los criados }
      pt: { starts: Profetiza, before: e os servidores }
    et-ministri:
      verse: Marc 14:65
      mark: narrator
      en: { starts: and the servants }
      es: { starts: y los criados }
      pt: { starts: e os servidores }
    et-cum-esset: { verse: Marc 14:66 }
    et-cum-vidisset:
      verse: Marc 14:67
      en: { before: Thou also }
      es: { before: Tú también }
      pt: { before: Tu também }
    et-tu:
      verse: Marc 14:67
      mark: others
      en: { starts: Thou also }
      es: { starts: Tú también }
      pt: { starts: Tu também }
    at-ille-negavit:
      verse: Marc 14:68
      mark: narrator
      en: { before: I neither }
      es: { before: Ni sé }
      pt: { before: Nem sei }
    neque-scio:
      verse: Marc 14:68
      mark: others
      en: { starts: I neither, before: And he went }
      es: { starts: Ni sé, before: Y salió }
      pt: { starts: Nem sei, before: E saiu }
    et-exiit:
      verse: Marc 14:68
      mark: narrator
      en: { starts: And he went }
      es: { starts: Y salió }
      pt: { starts: E saiu }
    rursus-autem: { verse: Marc 14:69 }
    at-ille-iterum:
      verse: Marc 14:70
      en: { before: Surely }
      es: { before: Seguramente }
      pt: { before: Verdadeiramente }
    vere-ex:
      verse: Marc 14:70
      mark: others
      en: { starts: Surely }
      es: { starts: Seguramente, reword: { Seguramente: Verdaderamente } }
      pt: { starts: Verdadeiramente }
    ille-autem-coepit: { verse: Marc 14:71, mark: narrator }
    et-statim: { verse: Marc 14:72 }
    et-confestim: { verse: Marc 15:1 }
    et-interrogavit:
      verse: Marc 15:2
      en: { before: Art thou }
      es: { before: ¿Eres }
      pt: { before: Tu és }
    tu-es-rex:
      verse: Marc 15:2
      mark: others
      en: { starts: Art thou, before: But he }
      es: { starts: ¿Eres, before: A que }
      pt: { starts: Tu és, before: E ele }
    at-ille-respondens:
      verse: Marc 15:2
      mark: narrator
      en: { starts: But he, before: Thou sayest }
      es: { starts: A que, before: Tú lo }
      pt: { starts: E ele, before: Tu o dizes }
    tu-dicis:
      verse: Marc 15:2
      mark: christ
      en: { starts: Thou sayest }
      es: { starts: Tú lo }
      pt: { starts: Tu o dizes }
    et-accusabant: { verse: Marc 15:3, mark: narrator }
    pilatus-autem:
      verse: Marc 15:4
      en: { before: Answerest }
      es: { before: ¿No respondes }
      pt: { before: Tu não }
    non-respondes-quidquam:
      verse: Marc 15:4
      mark: others
      en: { starts: Answerest }
      es: { starts: ¿No respondes }
      pt: { starts: Tu não }
    iesus-autem-amplius: { verse: Marc 15:5, mark: narrator }
    per-diem: { verse: Marc 15:6 }
    erat-autem: { verse: Marc 15:7 }
    et-cum-ascendisset: { verse: Marc 15:8 }
    pilatus-autem-respondit:
      verse: Marc 15:9
      en: { before: Will you }
      es: { before: ¿Queréis }
      pt: { before: Quereis }
    vultis-dimittam:
      verse: Marc 15:9
      mark: others
      en: { starts: Will you }
      es: { starts: ¿Queréis }
      pt: { starts: Quereis }
    sciebat-enim: { verse: Marc 15:10, mark: narrator }
    pontifices-autem: { verse: Marc 15:11 }
    pilatus-autem-iterum:
      verse: Marc 15:12
      en: { before: What will }
      es: { before: ¿Pues }
      pt: { before: Pois que }
    quid-ergo:
      verse: Marc 15:12
      mark: others
      en: { starts: What will }
      es: { starts: ¿Pues }
      pt: { starts: Pois que }
    at-illi-iterum:
      verse: Marc 15:13
      mark: narrator
      en: { before: Crucify }
      es: { before: Crucifícale }
      pt: { before: Crucifica-o }
    crucifige-eum:
      verse: Marc 15:13
      mark: others
      en: { starts: Crucify }
      es: { starts: Crucifícale }
      pt: { starts: Crucifica-o }
    pilatus-vero:
      verse: Marc 15:14
      mark: narrator
      en: { before: Why }
      es: { before: ¿Pues, reword: { Y les: Y Pilato les } }
      pt: { before: Pois que }
    quid-enim:
      verse: Marc 15:14
      mark: others
      en: { starts: Why, before: But they }
      es: { starts: ¿Pues, before: Mas ellos }
      pt: { starts: Pois que, before: E eles }
    at-illi-magis:
      verse: Marc 15:14
      mark: narrator
      en: { starts: But they, before: Crucify }
      es: { starts: Mas ellos, before: Crucifícale }
      pt: { starts: E eles, before: Crucifica-o }
    crucifige-eum-2:
      verse: Marc 15:14
      mark: others
      en: { starts: Crucify }
      es: { starts: Crucifícale }
      pt: { starts: Crucifica-o }
    pilatus-autem-volens: { verse: Marc 15:15, mark: narrator }
    milites-autem: { verse: Marc 15:16 }
    et-induunt: { verse: Marc 15:17 }
    et-coeperunt-salutare:
      verse: Marc 15:18
      en: { before: Hail }
      es: { before: Salve }
      pt: { before: Deus te }
    ave-rex:
      verse: Marc 15:18
      mark: others
      en: { starts: Hail }
      es: { starts: Salve }
      pt: { starts: Deus te }
    et-percutiebant: { verse: Marc 15:19, mark: narrator }
    et-postquam: { verse: Marc 15:20 }
    et-angariaverunt:
      verse: Marc 15:21
      es: { reword: { Al paso alquilaron a un hombre que: Requirieron a un hombre que pasaba y } }
    et-perducunt: { verse: Marc 15:22 }
    et-dabant: { verse: Marc 15:23 }
    et-crucifigentes: { verse: Marc 15:24 }
    erat-autem-hora: { verse: Marc 15:25 }
    et-erat: { verse: Marc 15:26 }
    et-cum-eo: { verse: Marc 15:27 }
    et-impleta: { verse: Marc 15:28 }
    et-praetereuntes:
      verse: Marc 15:29
      en: { before: Vah }
      es: { before: ¡Hola }
      pt: { before: Olá }
    vah-qui:
      verse: Marc 15:29
      mark: others
      en: { starts: Vah }
      es: { starts: ¡Hola, reword: { ¡Hola!: 'Ah,' } }
      pt: { starts: Olá, reword: { Olá: Ah } }
    salvum-fac: { verse: Marc 15:30 }
    similiter-et:
      verse: Marc 15:31
      mark: narrator
      en: { before: He saved }
      es: { before: A otros }
      pt: { before: Ele salvou }
    alios-salvos:
      verse: Marc 15:31
      mark: others
      en: { starts: He saved }
      es: { starts: A otros }
      pt: { starts: Ele salvou }
    christus-rex:
      verse: Marc 15:32
      en: { before: And they that }
      es: { before: También los }
      pt: { before: Também os }
    et-qui:
      verse: Marc 15:32
      mark: narrator
      en: { starts: And they that }
      es: { starts: También los }
      pt: { starts: Também os }
    et-facta: { verse: Marc 15:33 }
    et-hora:
      verse: Marc 15:34
      en: { before: 'Eloi, Eloi' }
      es: { before: 'Eloí, Eloí' }
      pt: { before: 'Eloí, Eloí' }
    eloi-eloi:
      verse: Marc 15:34
      mark: christ
      en: { starts: 'Eloi, Eloi', before: Which is }
      es: { starts: 'Eloí, Eloí', before: que significa }
      pt: { starts: 'Eloí, Eloí', before: que quer }
    quod-est:
      verse: Marc 15:34
      mark: narrator
      en: { starts: Which is, before: 'My God, my' }
      es: { starts: que significa, before: 'Dios mío, Dios' }
      pt: { starts: que quer, before: 'Deus meu, Deus' }
    deus-meus:
      verse: Marc 15:34
      mark: christ
      en: { starts: 'My God, my' }
      es: { starts: 'Dios mío, Dios' }
      pt: { starts: 'Deus meu, Deus' }
    et-quidam-de:
      verse: Marc 15:35
      mark: narrator
      en: { before: Behold }
      es: { before: Ved }
      pt: { before: Vede }
    ecce-eliam:
      verse: Marc 15:35
      mark: others
      en: { starts: Behold }
      es: { starts: Ved }
      pt: { starts: Vede }
    currens-autem:
      verse: Marc 15:36
      mark: narrator
      en: { before: Stay }
      es: { before: Dejad }
      pt: { before: Deixai }
    sinite-videamus:
      verse: Marc 15:36
      mark: others
      en: { starts: Stay }
      es: { starts: Dejad }
      pt: { starts: Deixai }
    iesus-autem-emissa: { verse: Marc 15:37, mark: narrator }
    et-velum: { verse: Marc 15:38, mark: narrator, cue: pause }
    videns-autem:
      verse: Marc 15:39
      en: { before: Indeed }
      es: { before: Verdaderamente }
      pt: { before: Verdadeiramente }
    vere-hic:
      verse: Marc 15:39
      mark: others
      en: { starts: Indeed }
      es: { starts: Verdaderamente }
      pt: { starts: Verdadeiramente }
    erant-autem: { verse: Marc 15:40, mark: narrator }
    et-cum-esset-in: { verse: Marc 15:41 }
    et-cum-iam: { verse: Marc 15:42 }
    venit-ioseph: { verse: Marc 15:43 }
    pilatus-autem-mirabatur: { verse: Marc 15:44 }
    et-cum-cognovisset: { verse: Marc 15:45 }
    ioseph-autem: { verse: Marc 15:46 }
