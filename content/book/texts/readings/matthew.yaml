matth-11-2-10:
  from: do:missa/Tempora/Adv2-0:Evangelium
  checksum: rqiblndo
  title: sequentia-matth
  citation: Matth 11:2-10
  opening: in-illo-tempore
  rows:
    cum-audisset:
      verse: Matth 11:2
      en: { starts: when John, before: he said to, reword: { disciples: 'disciples,' } }
      es: { starts: Juan, before: a preguntarle }
      pt: { starts: como João }
    ait-illi:
      verse: Matth 11:3
      en:
        - { from: bible:Matth 11:2, starts: he said to }
        - { from: bible:Matth 11:3 }
      es:
        - { from: gospel:Matth 11:2, starts: a preguntarle }
        - { from: gospel:Matth 11:3 }
    et-respondens: { verse: Matth 11:4 }
    caeci-vident: { verse: Matth 11:5 }
    et-beatus: { verse: Matth 11:6 }
    illis-autem: { verse: Matth 11:7 }
    sed-quid: { verse: Matth 11:8 }
    sed-quid-existis: { verse: Matth 11:9 }
    hic-est: { verse: Matth 11:10 }

matth-8-1-13:
  from: do:missa/Tempora/Epi3-0:Evangelium
  checksum: dbdxjmkl
  title: sequentia-matth
  citation: Matth 8:1-13
  opening: in-illo-tempore
  rows:
    cum-descendisset:
      verse: Matth 8:1
      en: { starts: when he, reword: { when he: when Jesus } }
      pt: { starts: depois que }
    et-ecce: { verse: Matth 8:2 }
    et-extendens: { verse: Matth 8:3 }
    et-ait: { verse: Matth 8:4 }
    cum-autem: { verse: Matth 8:5 }
    et-dicens: { verse: Matth 8:6 }
    et-ait-illi: { verse: Matth 8:7 }
    et-respondens: { verse: Matth 8:8 }
    nam-et: { verse: Matth 8:9 }
    audiens-autem: { verse: Matth 8:10 }
    dico-autem: { verse: Matth 8:11 }
    filii-autem: { verse: Matth 8:12 }
    et-dixit: { verse: Matth 8:13 }

matth-8-23-27:
  from: do:missa/Tempora/Epi4-0:Evangelium
  checksum: wqjcsmsu
  title: sequentia-matth
  citation: Matth 8:23-27
  opening: in-illo-tempore
  rows:
    ascendente-iesu:
      verse: Matth 8:23
      en: { starts: when he, reword: { when he: when Jesus } }
      es: { reword: { pues: Jesús } }
      pt: { starts: entrando, reword: { entrando ele: entrando Jesus } }
    et-ecce: { verse: Matth 8:24 }
    et-accesserunt:
      verse: Matth 8:25
      en: { reword: { And they came: And his disciples came } }
    et-dicit: { verse: Matth 8:26 }
    porro-homines: { verse: Matth 8:27 }

matth-13-24-30:
  from: do:missa/Tempora/Epi5-0:Evangelium
  checksum: wacgiovp
  title: sequentia-matth
  citation: Matth 13:24-30
  opening: dixit-iesus-turbis-parabolam-hanc
  rows:
    simile-factum:
      verse: Matth 13:24
      en: { starts: The kingdom }
      es: { starts: El reino }
      pt: { starts: O reino }
    cum-autem: { verse: Matth 13:25 }
    cum-autem-crevisset: { verse: Matth 13:26 }
    accedentes-autem: { verse: Matth 13:27 }
    et-ait: { verse: Matth 13:28 }
    et-ait-non: { verse: Matth 13:29 }
    sinite-utraque: { verse: Matth 13:30 }

matth-13-31-35:
  from: do:missa/Tempora/Epi6-0:Evangelium
  checksum: xkxuimii
  title: sequentia-matth
  citation: Matth 13:31-35
  opening: dixit-iesus-turbis-parabolam-hanc
  rows:
    simile-est:
      verse: Matth 13:31
      en: { starts: The kingdom }
      es: { starts: El reino }
      pt: { starts: O reino }
    quod-minimum: { verse: Matth 13:32 }
    aliam-parabolam: { verse: Matth 13:33 }
    haec-omnia: { verse: Matth 13:34 }
    ut-impleretur: { verse: Matth 13:35 }

matth-20-1-16:
  from: do:missa/Tempora/Quadp1-0:Evangelium
  checksum: pgodifkz
  title: sequentia-matth
  citation: Matth 20:1-16
  opening: dixit-iesus-discipulis-suis-parabolam-hanc
  rows:
    simile-est:
      verse: Matth 20:1
      es: { starts: el reino }
    conventione-autem: { verse: Matth 20:2 }
    et-egressus: { verse: Matth 20:3 }
    et-dixit: { verse: Matth 20:4 }
    illi-autem: { verse: Matth 20:5 }
    circa-undecimam: { verse: Matth 20:6 }
    dicunt-ei: { verse: Matth 20:7 }
    cum-sero: { verse: Matth 20:8 }
    cum-venissent: { verse: Matth 20:9 }
    venientes-autem: { verse: Matth 20:10 }
    et-accipientes: { verse: Matth 20:11 }
    dicentes-hi: { verse: Matth 20:12 }
    at-ille: { verse: Matth 20:13 }
    tolle-quod: { verse: Matth 20:14 }
    aut-non: { verse: Matth 20:15 }
    sic-erunt:
      verse: Matth 20:16
      es: { reword: { muchos empero: porque muchos } }

matth-6-16-21:
  from: do:missa/Tempora/Quadp3-3:Evangelium
  checksum: mlfwqbau
  title: sequentia-matth
  citation: Matth 6:16-21
  opening: dixit-iesus-discipulis-suis
  rows:
    cum-ieiunatis:
      verse: Matth 6:16
      en: { starts: when you }
      pt: { starts: quando jejuais }
    tu-autem: { verse: Matth 6:17 }
    ne-videaris: { verse: Matth 6:18 }
    nolite-thesaurizare: { verse: Matth 6:19 }
    thesaurizate-autem: { verse: Matth 6:20 }
    ubi-enim: { verse: Matth 6:21 }

matth-8-5-13:
  from: do:missa/Tempora/Quadp3-4:Evangelium
  checksum: yncrgxyl
  title: sequentia-matth
  citation: Matth 8:5-13
  opening: in-illo-tempore
  rows:
    cum-introisset:
      verse: Matth 8:5
      en: { starts: when he, reword: { when he: when Jesus } }
      es: { starts: al entrar, reword: { entrar: entrar Jesús } }
      pt: { reword: { porém: Jesus } }
    et-dicens: { verse: Matth 8:6 }
    et-ait: { verse: Matth 8:7 }
    et-respondens: { verse: Matth 8:8 }
    nam-et: { verse: Matth 8:9 }
    audiens-autem: { verse: Matth 8:10 }
    dico-autem: { verse: Matth 8:11 }
    filii-autem: { verse: Matth 8:12 }
    et-dixit: { verse: Matth 8:13 }

matth-5-43-48:
  from: do:missa/Tempora/Quadp3-5:Evangelium
  checksum: itrsnplr
  title: sequentia-matth
  citation: Matth 5:43-48; 6:1-4
  opening: dixit-iesus-discipulis-suis
  rows:
    audistis-quia: { verse: Matth 5:43 }
    ego-autem: { verse: Matth 5:44 }
    ut-sitis: { verse: Matth 5:45 }
    si-enim: { verse: Matth 5:46 }
    et-si: { verse: Matth 5:47 }
    estote-ergo: { verse: Matth 5:48 }
    attendite-ne: { verse: Matth 6:1 }
    cum-ergo: { verse: Matth 6:2 }
    te-autem: { verse: Matth 6:3 }
    ut-sit: { verse: Matth 6:4 }

matth-4-1-11:
  from: do:missa/Tempora/Quad1-0:Evangelium
  checksum: ttgbwboo
  title: sequentia-matth
  citation: Matth 4:1-11
  opening: in-illo-tempore
  rows:
    ductus-est:
      verse: Matth 4:1
      en: { starts: Jesus was }
      es: { starts: Jesús fue }
      pt: { starts: foi levado }
    et-cum: { verse: Matth 4:2 }
    et-accedens: { verse: Matth 4:3 }
    qui-respondens: { verse: Matth 4:4 }
    tunc-assumpsit: { verse: Matth 4:5 }
    et-dixit: { verse: Matth 4:6 }
    ait-illi: { verse: Matth 4:7 }
    iterum-assumpsit: { verse: Matth 4:8 }
    et-dixit-ei: { verse: Matth 4:9 }
    tunc-dicit: { verse: Matth 4:10 }
    tunc-reliquit: { verse: Matth 4:11 }

matth-25-31-46:
  from: do:missa/Tempora/Quad1-1:Evangelium
  checksum: lvejjosp
  title: sequentia-matth
  citation: Matth 25:31-46
  opening: dixit-iesus-discipulis-suis
  rows:
    cum-venerit:
      verse: Matth 25:31
      en: { starts: when the Son }
      es: { reword: { venga pues: venga } }
      pt: { starts: quando vier }
    et-congregabuntur: { verse: Matth 25:32 }
    et-statuet: { verse: Matth 25:33 }
    tunc-dicet: { verse: Matth 25:34 }
    esurivi-enim: { verse: Matth 25:35 }
    nudus-et: { verse: Matth 25:36 }
    tunc-respondebunt: { verse: Matth 25:37 }
    quando-autem: { verse: Matth 25:38 }
    aut-quando: { verse: Matth 25:39 }
    et-respondens: { verse: Matth 25:40 }
    tunc-dicet-et: { verse: Matth 25:41 }
    esurivi-enim-et: { verse: Matth 25:42 }
    hospes-eram: { verse: Matth 25:43 }
    tunc-respondebunt-ei: { verse: Matth 25:44 }
    tunc-respondebit: { verse: Matth 25:45 }
    et-ibunt: { verse: Matth 25:46 }

matth-21-10-17:
  from: do:missa/Tempora/Quad1-2:Evangelium
  checksum: ibbhvfjr
  title: sequentia-matth
  citation: Matth 21:10-17
  opening: in-illo-tempore
  rows:
    cum-intrasset:
      verse: Matth 21:10
      en: { starts: when he, reword: { when he: when Jesus } }
      es: { reword: { hubo: hubo Jesús } }
      pt: { starts: quando entrou, reword: { quando: quando Jesus } }
    populi-autem: { verse: Matth 21:11 }
    et-intravit: { verse: Matth 21:12 }
    et-dicit: { verse: Matth 21:13 }
    et-accesserunt: { verse: Matth 21:14 }
    videntes-autem: { verse: Matth 21:15 }
    et-dixerunt: { verse: Matth 21:16 }
    et-relictis: { verse: Matth 21:17 }

matth-12-38-50:
  from: do:missa/Tempora/Quad1-3:Evangelium
  checksum: mbgaxcmw
  title: sequentia-matth
  citation: Matth 12:38-50
  opening: in-illo-tempore
  rows:
    responderunt-iesu:
      verse: Matth 12:38
      en: { starts: some of, reword: { answered him: answered Jesus } }
      es: { starts: algunos, reword: { le hablaron: hablaron a Jesús } }
      pt: { starts: lhe tornaram, reword: { lhe tornaram: responderam a Jesus } }
    qui-respondens: { verse: Matth 12:39 }
    sicut-enim: { verse: Matth 12:40 }
    viri-ninivitae: { verse: Matth 12:41 }
    regina-austri: { verse: Matth 12:42 }
    cum-autem: { verse: Matth 12:43 }
    tunc-dicit: { verse: Matth 12:44 }
    tunc-vadit: { verse: Matth 12:45 }
    adhuc-eo: { verse: Matth 12:46 }
    dixit-autem: { verse: Matth 12:47 }
    at-ipse: { verse: Matth 12:48 }
    et-extendens: { verse: Matth 12:49 }
    quicumque-enim: { verse: Matth 12:50 }

matth-15-21-28:
  from: do:missa/Tempora/Quad1-4:Evangelium
  checksum: bmstndji
  title: sequentia-matth
  citation: Matth 15:21-28
  opening: in-illo-tempore
  rows:
    egressus-iesus:
      verse: Matth 15:21
      en: { starts: Jesus went, reword: { from thence: forth } }
      es: { reword: { Partido de aquí: Habiendo salido } }
      pt: { starts: tendo saído, reword: { saído daquele lugar: saído } }
    et-ecce: { verse: Matth 15:22 }
    qui-non: { verse: Matth 15:23 }
    ipse-autem: { verse: Matth 15:24 }
    at-illa: { verse: Matth 15:25 }
    qui-respondens: { verse: Matth 15:26 }
    at-illa-dixit:
      verse: Matth 15:27
      es: { reword: { pero los perritos: pero también los perritos } }
    tunc-respondens: { verse: Matth 15:28 }

matth-17-1-9:
  from: do:missa/Tempora/Quad2-0:Evangelium
  checksum: borhvcnz
  title: sequentia-matth
  citation: Matth 17:1-9
  opening: in-illo-tempore
  rows:
    assumpsit-iesus:
      verse: Matth 17:1
      en: { starts: Jesus taketh, reword: { taketh: took, bringeth: brought } }
      es: { starts: tomó }
      pt: { starts: toma Jesus, reword: { toma: tomou, leva: levou } }
    et-transfiguratus: { verse: Matth 17:2 }
    et-ecce: { verse: Matth 17:3 }
    respondens-autem: { verse: Matth 17:4 }
    adhuc-eo: { verse: Matth 17:5 }
    et-audientes: { verse: Matth 17:6 }
    et-accessit: { verse: Matth 17:7 }
    levantes-autem: { verse: Matth 17:8 }
    et-descendentibus: { verse: Matth 17:9 }

matth-23-1-12:
  from: do:missa/Tempora/Quad2-2:Evangelium
  checksum: ufvdinfx
  title: sequentia-matth
  citation: Matth 23:1-12
  opening: in-illo-tempore
  rows:
    locutus-est:
      verse: Matth 23:1
      en: { starts: Jesus }
      es: { starts: dirigiendo }
      pt: { starts: falou }
    dicens-super: { verse: Matth 23:2 }
    omnia-ergo: { verse: Matth 23:3 }
    alligant-enim: { verse: Matth 23:4 }
    omnia-vero: { verse: Matth 23:5 }
    amant-autem: { verse: Matth 23:6 }
    et-salutationes: { verse: Matth 23:7 }
    vos-autem: { verse: Matth 23:8 }
    et-patrem: { verse: Matth 23:9 }
    nec-vocemini: { verse: Matth 23:10 }
    qui-maior: { verse: Matth 23:11 }
    qui-autem: { verse: Matth 23:12 }

matth-20-17-28:
  from: do:missa/Tempora/Quad2-3:Evangelium
  checksum: jviuaymi
  title: sequentia-matth
  citation: Matth 20:17-28
  opening: in-illo-tempore
  rows:
    ascendens-iesus:
      verse: Matth 20:17
      en: { starts: Jesus going }
      pt: { starts: subindo }
    ecce-ascendimus: { verse: Matth 20:18 }
    et-tradent: { verse: Matth 20:19 }
    tunc-accessit: { verse: Matth 20:20 }
    qui-dixit: { verse: Matth 20:21 }
    respondens-autem: { verse: Matth 20:22 }
    ait-illis: { verse: Matth 20:23 }
    et-audientes: { verse: Matth 20:24 }
    iesus-autem: { verse: Matth 20:25 }
    non-ita: { verse: Matth 20:26 }
    et-qui: { verse: Matth 20:27 }
    sicut-filius: { verse: Matth 20:28 }

matth-21-33-46:
  from: do:missa/Tempora/Quad2-5:Evangelium
  checksum: bylniscf
  title: sequentia-matth
  citation: Matth 21:33-46
  opening: dixit-iesus-turbis-iudaeorum-et-principibus-sacerdotum-parabolam-hanc
  rows:
    homo-erat:
      verse: Matth 21:33
      en: { starts: There was }
      es: { starts: Érase }
      pt: { starts: Era um }
    cum-autem: { verse: Matth 21:34 }
    et-agricolae: { verse: Matth 21:35 }
    iterum-misit: { verse: Matth 21:36 }
    novissime-autem: { verse: Matth 21:37 }
    agricolae-autem: { verse: Matth 21:38 }
    et-apprehensum: { verse: Matth 21:39 }
    cum-ergo: { verse: Matth 21:40 }
    aiunt-illi: { verse: Matth 21:41 }
    dicit-illis:
      verse: Matth 21:42
      es: { reword: { fabricantes: que edificaban } }
    ideo-dico: { verse: Matth 21:43 }
    et-qui: { verse: Matth 21:44 }
    et-cum: { verse: Matth 21:45 }
    et-quaerentes: { verse: Matth 21:46 }

matth-18-15-22:
  from: do:missa/Tempora/Quad3-2:Evangelium
  checksum: wvitcrqt
  title: sequentia-matth
  citation: Matth 18:15-22
  opening: dixit-iesus-discipulis-suis
  rows:
    si-peccaverit:
      verse: Matth 18:15
      en: { starts: if thy }
      es: { starts: si tu }
      pt: { starts: se teu }
    si-autem: { verse: Matth 18:16 }
    quod-si: { verse: Matth 18:17 }
    amen-dico: { verse: Matth 18:18 }
    iterum-dico: { verse: Matth 18:19 }
    ubi-enim: { verse: Matth 18:20 }
    tunc-accedens: { verse: Matth 18:21 }
    dicit-illi: { verse: Matth 18:22 }

matth-15-1-20:
  from: do:missa/Tempora/Quad3-3:Evangelium
  checksum: gdubufmr
  title: sequentia-matth
  citation: Matth 15:1-20
  opening: in-illo-tempore
  rows:
    accesserunt-ad:
      verse: Matth 15:1
      en: { reword: { Then came to him: There came to Jesus } }
      es: { starts: ciertos, reword: { le dijeron: dijeron a Jesús } }
      pt: { starts: chegaram, reword: { a ele: a Jesus } }
    quare-discipuli: { verse: Matth 15:2 }
    ipse-autem: { verse: Matth 15:3 }
    honora-patrem: { verse: Matth 15:4 }
    vos-autem: { verse: Matth 15:5 }
    et-non: { verse: Matth 15:6 }
    hypocritae-bene: { verse: Matth 15:7 }
    populus-hic: { verse: Matth 15:8 }
    sine-causa: { verse: Matth 15:9 }
    et-convocatis: { verse: Matth 15:10 }
    non-quod: { verse: Matth 15:11 }
    tunc-accedentes: { verse: Matth 15:12 }
    at-ille: { verse: Matth 15:13 }
    sinite-illos: { verse: Matth 15:14 }
    respondens-autem: { verse: Matth 15:15 }
    at-ille-dixit: { verse: Matth 15:16 }
    non-intellegitis: { verse: Matth 15:17 }
    quae-autem: { verse: Matth 15:18 }
    de-corde-enim: { verse: Matth 15:19 }
    haec-sunt: { verse: Matth 15:20 }

matth-28-16-20:
  from: do:missa/Tempora/Pasc0-5:Evangelium
  checksum: mwwfmrmj
  title: sequentia-matth
  citation: Matth 28:16-20
  opening: in-illo-tempore
  rows:
    undecim-discipuli:
      verse: Matth 28:16
      en: { starts: the eleven }
      es: { starts: los once }
      pt: { reword: { Partiram pois: Partiram } }
    et-videntes: { verse: Matth 28:17 }
    et-accedens: { verse: Matth 28:18 }
    euntes-ergo: { verse: Matth 28:19 }
    docentes-eos: { verse: Matth 28:20 }

matth-28-18-20:
  from: do:missa/Tempora/Pent01-0:Evangelium
  checksum: hqxugkxi
  title: sequentia-matth
  citation: Matth 28:18-20
  opening: dixit-iesus-discipulis-suis
  rows:
    data-est:
      verse: Matth 28:18
      en: { starts: All power }
      es: { starts: A mí se }
      pt: { starts: Tem-se }
    euntes-ergo: { verse: Matth 28:19 }
    docentes-eos: { verse: Matth 28:20 }

matth-5-20-24:
  from: do:missa/Tempora/Pent05-0:Evangelium
  checksum: erefhxzr
  title: sequentia-matth
  citation: Matth 5:20-24
  opening: dixit-iesus-discipulis-suis
  rows:
    nisi-abundaverit:
      verse: Matth 5:20
      en: { starts: unless }
      es: { starts: si vuestra }
      pt: { starts: se a vossa }
    audistis-quia: { verse: Matth 5:21 }
    ego-autem: { verse: Matth 5:22 }
    si-ergo: { verse: Matth 5:23 }
    relinque-ibi: { verse: Matth 5:24 }

matth-7-15-21:
  from: do:missa/Tempora/Pent07-0:Evangelium
  checksum: nzwuxsrb
  title: sequentia-matth
  citation: Matth 7:15-21
  opening: dixit-iesus-discipulis-suis
  rows:
    attendite-a: { verse: Matth 7:15 }
    a-fructibus: { verse: Matth 7:16 }
    sic-omnis: { verse: Matth 7:17 }
    non-potest: { verse: Matth 7:18 }
    omnis-arbor: { verse: Matth 7:19 }
    igitur-ex: { verse: Matth 7:20 }
    non-omnis: { verse: Matth 7:21 }

matth-6-24-33:
  from: do:missa/Tempora/Pent14-0:Evangelium
  checksum: reohzyhb
  title: sequentia-matth
  citation: Matth 6:24-33
  opening: dixit-iesus-discipulis-suis
  rows:
    nemo-potest: { verse: Matth 6:24 }
    ideo-dico: { verse: Matth 6:25 }
    respicite-volatilia: { verse: Matth 6:26 }
    quis-autem: { verse: Matth 6:27 }
    et-de: { verse: Matth 6:28 }
    dico-autem: { verse: Matth 6:29 }
    si-autem: { verse: Matth 6:30 }
    nolite-ergo: { verse: Matth 6:31 }
    haec-enim: { verse: Matth 6:32 }
    quaerite-ergo: { verse: Matth 6:33 }

matth-22-34-46:
  from: do:missa/Tempora/Pent17-0:Evangelium
  checksum: czjnrayy
  title: sequentia-matth
  citation: Matth 22:34-46
  opening: in-illo-tempore
  rows:
    accesserunt-ad:
      verse: Matth 22:35
      en:
        - 'The Pharisees came to Jesus: and'
        - { starts: one of them }
      es:
        - Se acercaron a Jesús los fariseos; y
        - { starts: uno de ellos }
      pt:
        - 'Os fariseus chegaram-se a Jesus: e'
        - { starts: um deles }
    magister-quod: { verse: Matth 22:36 }
    ait-illi: { verse: Matth 22:37 }
    hoc-est: { verse: Matth 22:38 }
    secundum-autem: { verse: Matth 22:39 }
    in-his: { verse: Matth 22:40 }
    congregatis-autem: { verse: Matth 22:41 }
    dicens-quid: { verse: Matth 22:42 }
    ait-illis: { verse: Matth 22:43 }
    dixit-dominus: { verse: Matth 22:44 }
    si-ergo: { verse: Matth 22:45 }
    et-nemo: { verse: Matth 22:46 }

matth-9-1-8:
  from: do:missa/Tempora/Pent18-0:Evangelium
  checksum: nzhnitip
  title: sequentia-matth
  citation: Matth 9:1-8
  opening: in-illo-tempore
  rows:
    ascendens-iesus:
      verse: Matth 9:1
      en: { starts: entering, reword: { he passed: Jesus passed } }
      es: { starts: subiendo, reword: { subiendo: subiendo Jesús } }
      pt: { reword: { Entrando: Entrando Jesus } }
    et-ecce: { verse: Matth 9:2 }
    et-ecce-quidam: { verse: Matth 9:3 }
    et-cum: { verse: Matth 9:4 }
    quid-est: { verse: Matth 9:5 }
    ut-autem: { verse: Matth 9:6 }
    et-surrexit: { verse: Matth 9:7 }
    videntes-autem: { verse: Matth 9:8 }

matth-22-1-14:
  from: do:missa/Tempora/Pent19-0:Evangelium
  checksum: mmqtbwcr
  title: sequentia-matth
  citation: Matth 22:1-14
  opening: loquebatur-iesus-principibus-sacerdotum-et-pharisaeis-in-parabolis-dicens
  rows:
    simile-factum: { verse: Matth 22:2 }
    et-misit: { verse: Matth 22:3 }
    iterum-misit: { verse: Matth 22:4 }
    illi-autem: { verse: Matth 22:5 }
    reliqui-vero: { verse: Matth 22:6 }
    rex-autem: { verse: Matth 22:7 }
    tunc-ait: { verse: Matth 22:8 }
    ite-ergo: { verse: Matth 22:9 }
    et-egressi: { verse: Matth 22:10 }
    intravit-autem: { verse: Matth 22:11 }
    et-ait: { verse: Matth 22:12 }
    tunc-dixit: { verse: Matth 22:13 }
    multi-enim: { verse: Matth 22:14 }

matth-18-23-35:
  from: do:missa/Tempora/Pent21-0:Evangelium
  checksum: edjrqjtj
  title: sequentia-matth
  citation: Matth 18:23-35
  opening: dixit-iesus-discipulis-suis-parabolam-hanc
  rows:
    assimilatum-est:
      verse: Matth 18:23
      en: { reword: { Therefore is the kingdom of heaven: The kingdom of heaven is } }
      es: { starts: el reino }
      pt: { starts: o reino }
    et-cum: { verse: Matth 18:24 }
    cum-autem: { verse: Matth 18:25 }
    procidens-autem: { verse: Matth 18:26 }
    misertus-autem: { verse: Matth 18:27 }
    egressus-autem: { verse: Matth 18:28 }
    et-procidens: { verse: Matth 18:29 }
    ille-autem: { verse: Matth 18:30 }
    videntes-autem: { verse: Matth 18:31 }
    tunc-vocavit: { verse: Matth 18:32 }
    nonne-ergo: { verse: Matth 18:33 }
    et-iratus: { verse: Matth 18:34 }
    sic-et: { verse: Matth 18:35 }

matth-22-15-21:
  from: do:missa/Tempora/Pent22-0:Evangelium
  checksum: hdmyxegk
  title: sequentia-matth
  citation: Matth 22:15-21
  opening: in-illo-tempore
  rows:
    abeuntes-pharisaei:
      verse: Matth 22:15
      en: { starts: the Pharisees, reword: { ensnare him: ensnare Jesus } }
      es: { starts: los fariseos, reword: { sorprenderle: sorprender a Jesús } }
      pt: { starts: retirando, reword: { o surpreenderiam: surpreenderiam a Jesus } }
    et-mittunt: { verse: Matth 22:16 }
    dic-ergo: { verse: Matth 22:17 }
    cognita-autem: { verse: Matth 22:18 }
    ostendite-mihi: { verse: Matth 22:19 }
    et-ait: { verse: Matth 22:20 }
    dicunt-ei: { verse: Matth 22:21 }

matth-9-18-26:
  from: do:missa/Tempora/Pent23-0:Evangelium
  checksum: rlcbtdxt
  title: sequentia-matth
  citation: Matth 9:18-26
  opening: in-illo-tempore
  rows:
    loquente-iesu:
      verse: Matth 9:18
      en: { reword: { he was speaking these things unto them: Jesus was speaking to the multitudes } }
      es:
        reword:
          En esta conversación estaba: Estaba Jesús hablando a las gentes
          está a punto de: acaba de
      pt: { reword: { Dizendo-lhes ele estas coisas: Falando Jesus às turbas } }
    et-surgens: { verse: Matth 9:19 }
    et-ecce: { verse: Matth 9:20 }
    dicebat-enim: { verse: Matth 9:21 }
    at-iesus: { verse: Matth 9:22 }
    et-cum:
      verse: Matth 9:23
      en:
        - {}
        - { from: bible:Matth 9:24, before: Give place, reword: { He said: he said } }
    recedite-non:
      verse: Matth 9:24
      en: { starts: Give place }
    et-cum-eiecta: { verse: Matth 9:25 }
    et-exiit: { verse: Matth 9:26 }

matth-24-15-35:
  from: do:missa/Tempora/Pent24-0:Evangelium
  checksum: fjvqlpmd
  title: sequentia-matth
  citation: Matth 24:15-35
  opening: dixit-iesus-discipulis-suis
  rows:
    cum-videritis:
      verse: Matth 24:15
      en: { reword: { When therefore: When } }
      es: { starts: cuando }
      pt: { reword: { vós pois: vós } }
    tunc-qui: { verse: Matth 24:16 }
    et-qui: { verse: Matth 24:17 }
    et-qui-in: { verse: Matth 24:18 }
    vae-autem: { verse: Matth 24:19 }
    orate-autem: { verse: Matth 24:20 }
    erit-enim: { verse: Matth 24:21 }
    et-nisi: { verse: Matth 24:22 }
    tunc-si: { verse: Matth 24:23 }
    surgent-enim: { verse: Matth 24:24 }
    ecce-praedixi: { verse: Matth 24:25 }
    si-ergo: { verse: Matth 24:26 }
    sicut-enim: { verse: Matth 24:27 }
    ubicumque-fuerit: { verse: Matth 24:28 }
    statim-autem: { verse: Matth 24:29 }
    et-tunc: { verse: Matth 24:30 }
    et-mittet: { verse: Matth 24:31 }
    ab-arbore: { verse: Matth 24:32 }
    ita-et: { verse: Matth 24:33 }
    amen-dico: { verse: Matth 24:34 }
    caelum-et: { verse: Matth 24:35 }

matth-9-35-38:
  from: do:missa/Commune/Propaganda:Evangelium
  checksum: uftgtngd
  title: sequentia-matth
  citation: Matth 9:35-38
  opening: in-illo-tempore
  rows:
    circuibat-iesus:
      verse: Matth 9:35
      en: { starts: Jesus }
      es: { starts: Jesús }
      pt: { starts: ia Jesus }
    videns-autem: { verse: Matth 9:36 }
    tunc-dicit: { verse: Matth 9:37 }
    rogate-ergo: { verse: Matth 9:38 }

matth-16-13-19:
  from: do:missa/Commune/Coronatio:Evangelium
  checksum: vzutyrfs
  title: sequentia-matth
  citation: Matth 16:13-19
  opening: in-illo-tempore
  rows:
    venit-iesus:
      verse: Matth 16:13
      en: { starts: Jesus came }
      es: { reword: { Viniendo después: Viniendo } }
      pt: { starts: veio }
    at-illi: { verse: Matth 16:14 }
    dicit-illis: { verse: Matth 16:15 }
    respondens-simon: { verse: Matth 16:16 }
    respondens-autem:
      verse: Matth 16:17
      pt: { reword: { filho de João: filho de Jonas } }
    et-ego: { verse: Matth 16:18 }
    et-tibi: { verse: Matth 16:19 }

matth-5-13-19:
  from: do:missa/Commune/C4a:Evangelium
  checksum: zeecwsxc
  title: sequentia-matth
  citation: Matth 5:13-19
  opening: dixit-iesus-discipulis-suis
  rows:
    vos-estis: { verse: Matth 5:13 }
    vos-estis-lux: { verse: Matth 5:14 }
    neque-accendunt: { verse: Matth 5:15 }
    sic-luceat: { verse: Matth 5:16 }
    nolite-putare: { verse: Matth 5:17 }
    amen-quippe: { verse: Matth 5:18 }
    qui-ergo: { verse: Matth 5:19 }

matth-10-34-42:
  from: do:missa/Commune/C2a:Evangelium
  checksum: dlbguqjs
  title: sequentia-matth
  citation: Matth 10:34-42
  opening: dixit-iesus-discipulis-suis
  rows:
    nolite-arbitrari:
      verse: Matth 10:34
      es: { reword: { la guerra: la espada } }
    veni-enim: { verse: Matth 10:35 }
    et-inimici: { verse: Matth 10:36 }
    qui-amat: { verse: Matth 10:37 }
    et-qui-non: { verse: Matth 10:38 }
    qui-invenit: { verse: Matth 10:39 }
    qui-recipit: { verse: Matth 10:40 }
    qui-recipit-prophetam: { verse: Matth 10:41 }
    et-quicumque: { verse: Matth 10:42 }

matth-19-27-29:
  from: do:missa/Commune/C5b:Evangelium
  checksum: gsnrrzwg
  title: sequentia-matth
  citation: Matth 19:27-29
  opening: dixit-petrus-ad-iesum
  rows:
    ecce-nos:
      verse: Matth 19:27
      en: { starts: Behold }
      es: { starts: Bien ves }
      pt: { starts: Eis aqui }
    iesus-autem: { verse: Matth 19:28 }
    et-omnis:
      verse: Matth 19:29
      es: { reword: { habrá dejado: haya dejado } }

matth-13-44-52:
  from: do:missa/Commune/C6-1:Evangelium
  checksum: pnhhyeod
  title: sequentia-matth
  citation: Matth 13:44-52
  opening: dixit-iesus-discipulis-suis-parabolam-hanc
  rows:
    simile-est:
      verse: Matth 13:44
      es: { reword: { Es también: Es } }
    iterum-simile: { verse: Matth 13:45 }
    inventa-autem: { verse: Matth 13:46 }
    iterum-simile-est: { verse: Matth 13:47 }
    quam-cum: { verse: Matth 13:48 }
    sic-erit: { verse: Matth 13:49 }
    et-mittent: { verse: Matth 13:50 }
    intellexistis-haec: { verse: Matth 13:51 }
    ait-illis:
      verse: Matth 13:52
      es: { reword: { repuesto: tesoro } }

matth-16-24-27:
  from: do:missa/Commune/C2-1:Evangelium
  checksum: rbycoiog
  title: sequentia-matth
  citation: Matth 16:24-27
  opening: in-illo-tempore
  rows:
    dixit-iesus:
      verse: Matth 16:24
      en: { starts: Jesus said }
      es: { starts: dijo }
      pt: { starts: disse }
    qui-enim: { verse: Matth 16:25 }
    quid-enim: { verse: Matth 16:26 }
    filius-enim: { verse: Matth 16:27 }

matth-25-1-13:
  from: do:missa/Commune/C6:Evangelium
  checksum: tfvxcbpd
  title: sequentia-matth
  citation: Matth 25:1-13
  opening: dixit-iesus-discipulis-suis-parabolam-hanc
  rows:
    simile-erit:
      verse: Matth 25:1
      en: { reword: { Then shall the kingdom of heaven: The kingdom of heaven shall } }
      es: { starts: el reino }
      pt: { starts: será }
    quinque-autem: { verse: Matth 25:2 }
    sed-quinque: { verse: Matth 25:3 }
    prudentes-vero: { verse: Matth 25:4 }
    moram-autem: { verse: Matth 25:5 }
    media-autem: { verse: Matth 25:6 }
    tunc-surrexerunt: { verse: Matth 25:7 }
    fatuae-autem: { verse: Matth 25:8 }
    responderunt-prudentes: { verse: Matth 25:9 }
    dum-autem: { verse: Matth 25:10 }
    novissime-vero: { verse: Matth 25:11 }
    at-ille: { verse: Matth 25:12 }
    vigilate-itaque: { verse: Matth 25:13 }

matth-10-26-32:
  from: do:missa/Commune/C2a-1:Evangelium
  checksum: vduykooj
  title: sequentia-matth
  citation: Matth 10:26-32
  opening: dixit-iesus-discipulis-suis
  rows:
    nihil-est:
      verse: Matth 10:26
      en: { starts: nothing is }
      es: { starts: nada está }
      pt: { starts: nada há }
    quod-dico: { verse: Matth 10:27 }
    et-nolite: { verse: Matth 10:28 }
    nonne-duo: { verse: Matth 10:29 }
    vestri-autem: { verse: Matth 10:30 }
    nolite-ergo: { verse: Matth 10:31 }
    omnis-ergo: { verse: Matth 10:32 }

matth-25-14-23:
  from: do:missa/Commune/C4:Evangelium
  checksum: xybgrhyc
  title: sequentia-matth
  citation: Matth 25:14-23
  opening: dixit-iesus-discipulis-suis-parabolam-hanc
  rows:
    homo-peregre:
      verse: Matth 25:14
      en: { starts: a man }
      es: { starts: un hombre, reword: { hombre que: 'hombre,' } }
      pt: { starts: um homem, reword: { 'homem que,': 'homem,' } }
    et-uni: { verse: Matth 25:15 }
    abiit-autem: { verse: Matth 25:16 }
    similiter-et: { verse: Matth 25:17 }
    qui-autem: { verse: Matth 25:18 }
    post-multum: { verse: Matth 25:19 }
    et-accedens: { verse: Matth 25:20 }
    ait-illi: { verse: Matth 25:21 }
    accessit-autem: { verse: Matth 25:22 }
    ait-illi-dominus: { verse: Matth 25:23 }

matth-19-3-12:
  from: do:missa/Commune/C6-1:Evangelium in 2 loco
  checksum: wqbnuaoo
  title: sequentia-matth
  citation: Matth 19:3-12
  opening: in-illo-tempore
  rows:
    accesserunt-ad:
      verse: Matth 19:3
      en: { starts: there came, reword: { came to him: came to Jesus } }
      es: { starts: se llegaron, reword: { a él: a Jesús } }
      pt: { starts: chegaram, reword: { a ele: a Jesus } }
    qui-respondens: { verse: Matth 19:4 }
    propter-hoc: { verse: Matth 19:5 }
    itaque-iam: { verse: Matth 19:6 }
    dicunt-illi: { verse: Matth 19:7 }
    ait-illis: { verse: Matth 19:8 }
    dico-autem: { verse: Matth 19:9 }
    dicunt-ei: { verse: Matth 19:10 }
    qui-dixit: { verse: Matth 19:11 }
    sunt-enim: { verse: Matth 19:12 }

matth-1-18-21:
  from: do:missa/Sancti/03-19:Evangelium
  checksum: wlqwfxpj
  title: sequentia-matth
  citation: Matth 1:18-21
  rows:
    cum-esset:
      verse: Matth 1:18
      en: { starts: When as, reword: { When as his mother Mary: 'When Mary, the mother of Jesus,' } }
      es: { starts: Estando, reword: { su madre María: 'María, la madre de Jesús,' } }
      pt: { starts: estando, reword: { sua mãe: mãe de Jesus } }
    ioseph-autem: { verse: Matth 1:19 }
    haec-autem: { verse: Matth 1:20 }
    pariet-autem: { verse: Matth 1:21 }

matth-2-1-12:
  from: do:missa/Sancti/01-06:Evangelium
  checksum: urchuthv
  title: sequentia-matth
  citation: Matth 2:1-12
  rows:
    cum-natus:
      verse: Matth 2:1
      en: { reword: { Jesus therefore: Jesus } }
      es: { reword: { Habiendo pues: Habiendo } }
      pt: { reword: { Tendo pois: Tendo } }
    dicentes-ubi: { verse: Matth 2:2 }
    audiens-autem: { verse: Matth 2:3 }
    et-congregans: { verse: Matth 2:4 }
    at-illi: { verse: Matth 2:5 }
    et-tu: { verse: Matth 2:6 }
    tunc-herodes: { verse: Matth 2:7 }
    et-mittens: { verse: Matth 2:8 }
    qui-cum: { verse: Matth 2:9 }
    videntes-autem: { verse: Matth 2:10 }
    et-intrantes:
      verse: Matth 2:11
      en: { before: and falling }
      es: { before: y postrándose }
      pt: { before: e prostrando }
    et-procidentes:
      verse: Matth 2:11
      cue: genuflect
      en: { starts: and falling, before: and opening }
      es: { starts: y postrándose, before: y abiertos }
      pt: { starts: e prostrando, before: e abrindo }
    et-apertis:
      verse: Matth 2:11
      cue: stand
      en: { starts: and opening }
      es: { starts: y abiertos }
      pt: { starts: e abrindo }
    et-responso: { verse: Matth 2:12 }

matth-11-25-30:
  from: do:missa/Sancti/02-24:Evangelium
  checksum: rqoeyztk
  title: sequentia-matth
  citation: Matth 11:25-30
  opening: in-illo-tempore
  rows:
    respondens-iesus:
      verse: Matth 11:25
      en: { starts: Jesus answered }
      es: { starts: respondió }
      pt: { starts: respondendo }
    ita-pater: { verse: Matth 11:26 }
    omnia-mihi: { verse: Matth 11:27 }
    venite-ad: { verse: Matth 11:28 }
    tollite-iugum: { verse: Matth 11:29 }
    iugum-enim: { verse: Matth 11:30 }

matth-24-3-13:
  from: do:missa/Sancti/01-19:Evangelium
  checksum: urpycrki
  title: sequentia-matth
  citation: Matth 24:3-13
  opening: in-illo-tempore
  rows:
    sedente-iesu:
      verse: Matth 24:3
      en: { starts: when he, reword: { when he: when Jesus } }
      es: { starts: estando, reword: { después: Jesús } }
      pt: { starts: estando, reword: { estando ele: estando Jesus } }
    et-respondens: { verse: Matth 24:4 }
    multi-enim: { verse: Matth 24:5 }
    audituri-enim: { verse: Matth 24:6 }
    consurget-enim: { verse: Matth 24:7 }
    haec-autem: { verse: Matth 24:8 }
    tunc-tradent: { verse: Matth 24:9 }
    et-tunc: { verse: Matth 24:10 }
    et-multi: { verse: Matth 24:11 }
    et-quoniam: { verse: Matth 24:12 }
    qui-autem: { verse: Matth 24:13 }

matth-18-1-5:
  from: do:missa/Sancti/01-31:Evangelium
  checksum: mdllkntv
  title: sequentia-matth
  citation: Matth 18:1-5
  opening: in-illo-tempore
  rows:
    accesserunt-discipuli:
      verse: Matth 18:1
      en: { starts: the disciples }
      es: { starts: se acercaron }
      pt: { starts: chegaram }
    et-advocans: { verse: Matth 18:2 }
    et-dixit: { verse: Matth 18:3 }
    quicumque-ergo: { verse: Matth 18:4 }
    et-qui: { verse: Matth 18:5 }

matth-10-23-28:
  from: do:missa/Sancti/03-18:Evangelium
  checksum: kiyapekq
  title: sequentia-matth
  citation: Matth 10:23-28
  opening: dixit-iesus-discipulis-suis
  rows:
    cum-persequentur:
      verse: Matth 10:23
      en: { starts: when they }
      es: { starts: cuando en, reword: { acabaréis: acabaréis de recorrer } }
      pt: { reword: { Quando porém: Quando } }
    non-est: { verse: Matth 10:24 }
    sufficit-discipulo: { verse: Matth 10:25 }
    ne-ergo: { verse: Matth 10:26 }
    quod-dico: { verse: Matth 10:27 }
    et-nolite: { verse: Matth 10:28 }

matth-13-54-58:
  from: do:missa/Sancti/05-01r:Evangelium
  checksum: navyptvu
  title: sequentia-matth
  citation: Matth 13:54-58
  opening: in-illo-tempore
  rows:
    veniens-iesus:
      verse: Matth 13:54
      en: { starts: coming, reword: { he taught: Jesus taught } }
      es: { starts: pasando, reword: { pasando: pasando Jesús } }
      pt: { starts: vindo, reword: { vindo: vindo Jesus, ele os: os } }
    nonne-hic: { verse: Matth 13:55 }
    et-sorores: { verse: Matth 13:56 }
    et-scandalizabantur: { verse: Matth 13:57 }
    et-non:
      verse: Matth 13:58
      es: { reword: { hizo aquí muy pocos: no hizo allí muchos } }

matth-5-1-12:
  from: do:missa/Sancti/11-01:Evangelium
  checksum: odpfyvmh
  title: sequentia-matth
  citation: Matth 5:1-12
  opening: in-illo-tempore
  rows:
    videns-iesus:
      verse: Matth 5:1
      en: { starts: seeing, reword: { he went: Jesus went } }
      es: { starts: viendo }
      pt: { starts: vendo }
    et-aperiens: { verse: Matth 5:2 }
    beati-pauperes: { verse: Matth 5:3 }
    beati-mites:
      verse: Matth 5:4
      es: { from: gospel:Matth 5:5 }
    beati-qui:
      verse: Matth 5:5
      es: { from: gospel:Matth 5:4 }
    beati-qui-esuriunt: { verse: Matth 5:6 }
    beati-misericordes: { verse: Matth 5:7 }
    beati-mundo: { verse: Matth 5:8 }
    beati-pacifici: { verse: Matth 5:9 }
    beati-qui-persecutionem: { verse: Matth 5:10 }
    beati-estis: { verse: Matth 5:11 }
    gaudete-et:
      verse: Matth 5:12
      en: { before: For so they }
      es: { before: del mismo }
      pt: { before: pois assim }

matth-10-16-22:
  from: do:missa/Sancti/06-11:Evangelium
  checksum: iuqzmhzo
  title: sequentia-matth
  citation: Matth 10:16-22
  opening: dixit-iesus-discipulis-suis
  rows:
    ecce-ego: { verse: Matth 10:16 }
    cavete-autem: { verse: Matth 10:17 }
    et-ad: { verse: Matth 10:18 }
    cum-autem: { verse: Matth 10:19 }
    non-enim: { verse: Matth 10:20 }
    tradet-autem: { verse: Matth 10:21 }
    et-eritis: { verse: Matth 10:22 }

matth-22-29-40:
  from: do:missa/Sancti/06-21:Evangelium
  checksum: bporfcmi
  title: sequentia-matth
  citation: Matth 22:29-40
  opening: in-illo-tempore
  rows:
    respondens-iesus:
      verse: Matth 22:29
      en: { starts: Jesus, reword: { to them: to the Sadducees } }
      es: { starts: Jesús, reword: { les respondió: respondió a los saduceos } }
      pt: { starts: respondendo, reword: { lhes disse: disse aos saduceus } }
    in-resurrectione: { verse: Matth 22:30 }
    de-resurrectione: { verse: Matth 22:31 }
    ego-sum: { verse: Matth 22:32 }
    et-audientes: { verse: Matth 22:33 }
    pharisaei-autem: { verse: Matth 22:34 }
    et-interrogavit: { verse: Matth 22:35 }
    magister-quod: { verse: Matth 22:36 }
    ait-illi: { verse: Matth 22:37 }
    hoc-est: { verse: Matth 22:38 }
    secundum-autem: { verse: Matth 22:39 }
    in-his: { verse: Matth 22:40 }

matth-10-28-33:
  from: do:missa/Sancti/06-28:Evangelium
  checksum: dvimuwic
  title: sequentia-matth
  citation: Matth 10:28-33
  opening: dixit-iesus-discipulis-suis
  rows:
    nolite-timere:
      verse: Matth 10:28
      en: { starts: fear ye not }
      pt: { starts: não temais }
    nonne-duo: { verse: Matth 10:29 }
    vestri-autem: { verse: Matth 10:30 }
    nolite-ergo: { verse: Matth 10:31 }
    omnis-ergo: { verse: Matth 10:32 }
    qui-autem: { verse: Matth 10:33 }

matth-12-46-50:
  from: do:missa/Sancti/07-10:Evangelium
  checksum: hmctzhvf
  title: sequentia-matth
  citation: Matth 12:46-50
  opening: in-illo-tempore
  rows:
    loquente-iesu:
      verse: Matth 12:46
      en: { reword: { he was yet: Jesus was } }
      es: { reword: { Todavía estaba él: Estaba Jesús } }
      pt: { reword: { ele ainda: Jesus } }
    dixit-autem: { verse: Matth 12:47 }
    at-ipse: { verse: Matth 12:48 }
    et-extendens: { verse: Matth 12:49 }
    quicumque-enim: { verse: Matth 12:50 }

matth-5-43-48-est:
  from: do:missa/Sancti/07-12:Evangelium
  checksum: otqphajh
  title: sequentia-matth
  citation: Matth 5:43-48
  opening: dixit-iesus-discipulis-suis
  rows:
    audistis-quia: { verse: Matth 5:43 }
    ego-autem: { verse: Matth 5:44 }
    ut-sitis: { verse: Matth 5:45 }
    si-enim: { verse: Matth 5:46 }
    et-si: { verse: Matth 5:47 }
    estote-ergo: { verse: Matth 5:48 }

matth-19-13-21:
  from: do:missa/Sancti/07-20:Evangelium
  checksum: aooumqip
  title: sequentia-matth
  citation: Matth 19:13-21
  opening: in-illo-tempore
  rows:
    oblati-sunt:
      verse: Matth 19:13
      en:
        reword: { Then were little children presented to him: Little children were presented to Jesus }
      es: { starts: le presentaron, reword: { le presentaron: presentaron a Jesús } }
      pt: { starts: lhe foram, reword: { lhe foram apresentados: foram apresentados a Jesus } }
    iesus-vero: { verse: Matth 19:14 }
    et-cum: { verse: Matth 19:15 }
    et-ecce: { verse: Matth 19:16 }
    qui-dixit:
      verse: Matth 19:17
      es: { reword: { me llamas bueno: me preguntas acerca de lo bueno } }
    dicit-illi: { verse: Matth 19:18 }
    honora-patrem:
      verse: Matth 19:19
      es: { reword: { Honra a tu: honra a tu } }
    dicit-illi-adolescens: { verse: Matth 19:20 }
    ait-illi: { verse: Matth 19:21 }

matth-20-20-23:
  from: do:missa/Sancti/07-25:Evangelium
  checksum: gwaikmsj
  title: sequentia-matth
  citation: Matth 20:20-23
  opening: in-illo-tempore
  rows:
    accessit-ad:
      verse: Matth 20:20
      en: { reword: { Then came to him: There came to Jesus } }
      es: { starts: la madre, reword: { se le acerca: se acerca a Jesús } }
      pt: { starts: se chegou, reword: { se chegou a ele: chegou-se a Jesus } }
    qui-dixit: { verse: Matth 20:21 }
    respondens-autem: { verse: Matth 20:22 }
    ait-illis: { verse: Matth 20:23 }

matth-1-1-16:
  from: do:missa/Sancti/09-08:Evangelium
  checksum: stekecut
  title: initium-matth
  citation: Matth 1:1-16
  rows:
    liber-generationis: { verse: Matth 1:1 }
    abraham-genuit: { verse: Matth 1:2 }
    iudas-autem: { verse: Matth 1:3 }
    aram-autem: { verse: Matth 1:4 }
    salmon-autem:
      verse: Matth 1:5
      en:
        - {}
        - { from: bible:Matth 1:6, before: And David }
    david-autem:
      verse: Matth 1:6
      en: { starts: And David }
    salomon-autem: { verse: Matth 1:7 }
    asa-autem: { verse: Matth 1:8 }
    ozias-autem: { verse: Matth 1:9 }
    ezechias-autem: { verse: Matth 1:10 }
    iosias-autem: { verse: Matth 1:11 }
    et-post: { verse: Matth 1:12 }
    zorobabel-autem: { verse: Matth 1:13 }
    azor-autem: { verse: Matth 1:14 }
    eliud-autem: { verse: Matth 1:15 }
    iacob-autem: { verse: Matth 1:16 }

matth-9-9-13:
  from: do:missa/Sancti/09-21:Evangelium
  checksum: qahqtgzi
  title: sequentia-matth
  citation: Matth 9:9-13
  opening: in-illo-tempore
  rows:
    vidit-iesus:
      verse: Matth 9:9
      en: { starts: Jesus, reword: { 'passed on from hence, he saw': saw } }
      es: { starts: Jesús, reword: { 'Jesús, vio': Jesús vio } }
      pt: { starts: Jesus, reword: { 'dali, viu': viu } }
    et-factum: { verse: Matth 9:10 }
    et-videntes: { verse: Matth 9:11 }
    at-iesus: { verse: Matth 9:12 }
    euntes-autem: { verse: Matth 9:13 }

matth-18-1-10:
  from: do:missa/Sancti/05-08:Evangelium
  checksum: smdhbjjy
  title: sequentia-matth
  citation: Matth 18:1-10
  opening: in-illo-tempore
  rows:
    accesserunt-discipuli:
      verse: Matth 18:1
      en: { starts: the disciples }
      es: { starts: se acercaron }
      pt: { starts: chegaram }
    et-advocans: { verse: Matth 18:2 }
    et-dixit: { verse: Matth 18:3 }
    quicumque-ergo: { verse: Matth 18:4 }
    et-qui: { verse: Matth 18:5 }
    qui-autem: { verse: Matth 18:6 }
    vae-mundo: { verse: Matth 18:7 }
    si-autem: { verse: Matth 18:8 }
    et-si: { verse: Matth 18:9 }
    videte-ne: { verse: Matth 18:10 }

matth-18-1-4:
  from: do:missa/Sancti/10-03:Evangelium
  checksum: nkwzbjdb
  title: sequentia-matth
  citation: Matth 18:1-4
  opening: in-illo-tempore
  rows:
    accesserunt-discipuli:
      verse: Matth 18:1
      en: { starts: the disciples }
      es: { starts: se acercaron }
      pt: { starts: chegaram }
    et-advocans: { verse: Matth 18:2 }
    et-dixit: { verse: Matth 18:3 }
    quicumque-ergo: { verse: Matth 18:4 }

matth-24-42-47:
  from: do:missa/Sancti/10-23r:Evangelium
  checksum: csfxzgvc
  title: sequentia-matth
  citation: Matth 24:42-47
  opening: dixit-iesus-discipulis-suis
  rows:
    vigilate-quia:
      verse: Matth 24:42
      en: { reword: { ye therefore: ye } }
      es: { reword: { Velad pues: Velad } }
      pt: { reword: { Velai pois: Velai } }
    illud-autem: { verse: Matth 24:43 }
    ideo-et: { verse: Matth 24:44 }
    quis-putas: { verse: Matth 24:45 }
    beatus-ille:
      verse: Matth 24:46
      es: { reword: { cumpliendo: obrando } }
    amen-dico: { verse: Matth 24:47 }

matth-4-18-22:
  from: do:missa/Sancti/11-30:Evangelium
  checksum: uislsgbb
  title: sequentia-matth
  citation: Matth 4:18-22
  opening: in-illo-tempore
  rows:
    ambulans-iesus:
      verse: Matth 4:18
      en: { starts: Jesus }
      pt: { starts: caminhando }
    et-ait: { verse: Matth 4:19 }
    at-illi: { verse: Matth 4:20 }
    et-procedens: { verse: Matth 4:21 }
    illi-autem: { verse: Matth 4:22 }

matth-23-34-39:
  from: do:missa/Sancti/12-26:Evangelium
  checksum: vszqjmac
  title: sequentia-matth
  citation: Matth 23:34-39
  opening: dicebat-iesus-scribis-et-pharisaeis
  rows:
    ecce-ego:
      verse: Matth 23:34
      en: { starts: behold }
      es: { starts: he aquí, reword: { degollaréis: mataréis } }
      pt: { starts: eis aqui }
    ut-veniat: { verse: Matth 23:35 }
    amen-dico: { verse: Matth 23:36 }
    ierusalem-ierusalem: { verse: Matth 23:37 }
    ecce-relinquetur: { verse: Matth 23:38 }
    dico-enim: { verse: Matth 23:39 }

matth-2-13-18:
  from: do:missa/Sancti/12-28:Evangelium
  checksum: orwobclu
  title: sequentia-matth
  citation: Matth 2:13-18
  opening: in-illo-tempore
  rows:
    angelus-domini:
      verse: Matth 2:13
      en: { starts: an angel }
      es: { starts: un ángel }
      pt: { starts: apareceu }
    qui-consurgens:
      verse: Matth 2:14
      en: { before: and he was there }
    et-erat:
      verse: Matth 2:15
      en:
        - { from: bible:Matth 2:14, starts: and he was there }
        - { from: bible:Matth 2:15, reword: { That it: that it } }
    tunc-herodes: { verse: Matth 2:16 }
    tunc-adimpletum: { verse: Matth 2:17 }
    vox-in: { verse: Matth 2:18 }

matth-21-1-9:
  from: do:missa/Tempora/Quad6-0r:Prelude
  checksum: vlsrkhwj
  citation: Matth 21:1-9
  opening: in-illo-tempore
  rows:
    cum-appropinquasset:
      verse: Matth 21:1
      en:
        starts: when they
        reword:
          when they: when Jesus
          were come: was come
          then Jesus sent two: then he sent two of his
      es:
        reword:
          Acercándose: Acercándose Jesús
          llegaron: llegó
          despachó Jesús a dos: despachó a dos de sus
      pt:
        reword: { eles pois se avizinharam: Jesus se avizinhou, chegaram: chegou, então Jesus: então }
    dicens-eis: { verse: Matth 21:2 }
    et-si: { verse: Matth 21:3 }
    hoc-autem: { verse: Matth 21:4 }
    dicite-filiae: { verse: Matth 21:5 }
    euntes-autem: { verse: Matth 21:6 }
    et-adduxerunt: { verse: Matth 21:7 }
    plurima-autem: { verse: Matth 21:8 }
    turbae-autem:
      verse: Matth 21:9
      en: { before: Hosanna in the }
      es: { before: hosanna en }
      pt: { before: Hosana nas }

matth-28-1-7:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: cxwhxwgq
  citation: Matth 28:1-7
  rows:
    vespere-autem: { verse: Matth 28:1 }
    et-ecce:
      verse: Matth 28:2
      pt: { reword: { revoltou: revolveu } }
    erat-autem: { verse: Matth 28:3 }
    prae-timore: { verse: Matth 28:4 }
    respondens-autem: { verse: Matth 28:5 }
    non-est: { verse: Matth 28:6 }
    et-cito: { verse: Matth 28:7 }
