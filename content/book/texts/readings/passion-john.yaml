ioann-18-1-40:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: owotxfnv
  citation: Ioann 18:1-40; 19:1-42
  opening: in-illo-tempore
  rows:
    egressus-est:
      verse: Ioann 18:1
      mark: narrator
      en: { starts: he went forth, reword: { he went forth: Jesus went forth } }
      es: { starts: marchó }
      pt: { starts: saiu com, reword: { saiu com: Saiu Jesus com } }
    sciebat-autem: { verse: Ioann 18:2 }
    iudas-ergo: { verse: Ioann 18:3 }
    iesus-itaque:
      verse: Ioann 18:4
      en: { before: Whom seek }
      es: { before: ¿A quién }
      pt: { before: A quem }
    quem-quaeritis:
      verse: Ioann 18:4
      mark: christ
      en: { starts: Whom seek }
      es: { starts: ¿A quién }
      pt: { starts: A quem }
    responderunt-ei:
      verse: Ioann 18:5
      mark: narrator
      en: { before: Jesus of }
      es: { before: A Jesús }
      pt: { before: A Jesus }
    iesum-nazarenum:
      verse: Ioann 18:5
      mark: others
      en: { starts: Jesus of, before: Jesus saith }
      es: { starts: A Jesús, before: Díceles }
      pt: { starts: A Jesus, before: Disse-lhes }
    dicit-eis:
      verse: Ioann 18:5
      mark: narrator
      en: { starts: Jesus saith, before: I am he }
      es: { starts: Díceles, before: Yo soy }
      pt: { starts: Disse-lhes, before: Eu sou }
    ego-sum:
      verse: Ioann 18:5
      mark: christ
      en: { starts: I am he, before: And Judas }
      es: { starts: Yo soy, before: Estaba }
      pt: { starts: Eu sou, before: E Judas }
    stabat-autem:
      verse: Ioann 18:5
      mark: narrator
      en: { starts: And Judas }
      es: { starts: Estaba }
      pt: { starts: E Judas }
    ut-ergo: { verse: Ioann 18:6 }
    iterum-ergo:
      verse: Ioann 18:7
      en: { before: Whom seek }
      es: { before: ¿A quién }
      pt: { before: A quem }
    quem-quaeritis-2:
      verse: Ioann 18:7
      mark: christ
      en: { starts: Whom seek, before: And they }
      es: { starts: ¿A quién, before: Y ellos }
      pt: { starts: A quem, before: E responderam }
    illi-autem:
      verse: Ioann 18:7
      mark: narrator
      en: { starts: And they, before: Jesus of }
      es: { starts: Y ellos, before: A Jesús }
      pt: { starts: E responderam, before: A Jesus }
    iesum-nazarenum-2:
      verse: Ioann 18:7
      mark: others
      en: { starts: Jesus of }
      es: { starts: A Jesús }
      pt: { starts: A Jesus }
    respondit-iesus:
      verse: Ioann 18:8
      mark: narrator
      en: { before: I have told }
      es: { before: Ya os }
      pt: { before: Já vos }
    dixi-vobis:
      verse: Ioann 18:8
      mark: christ
      en: { starts: I have told }
      es: { starts: Ya os }
      pt: { starts: Já vos }
    ut-impleretur: { verse: Ioann 18:9, mark: narrator }
    simon-ergo: { verse: Ioann 18:10 }
    dixit-ergo:
      verse: Ioann 18:11
      en: { before: Put up }
      es: { before: Mete }
      pt: { before: Mete }
    mitte-gladium:
      verse: Ioann 18:11
      mark: christ
      en: { starts: Put up }
      es: { starts: Mete }
      pt: { starts: Mete }
    cohors-ergo: { verse: Ioann 18:12, mark: narrator }
    et-adduxerunt: { verse: Ioann 18:13 }
    erat-autem: { verse: Ioann 18:14 }
    sequebatur-autem: { verse: Ioann 18:15 }
    petrus-autem: { verse: Ioann 18:16 }
    dicit-ergo:
      verse: Ioann 18:17
      en: { before: Art not }
      es: { before: ¿No eres }
      pt: { before: Não és }
    numquid-et:
      verse: Ioann 18:17
      mark: others
      en: { starts: Art not, before: He saith }
      es: { starts: ¿No eres, before: Él le }
      pt: { starts: Não és, before: Respondeu }
    dicit-ille:
      verse: Ioann 18:17
      mark: narrator
      en: { starts: He saith, before: I am not }
      es: { starts: Él le, before: No lo soy }
      pt: { starts: Respondeu, before: Não sou }
    non-sum:
      verse: Ioann 18:17
      mark: others
      en: { starts: I am not }
      es: { starts: No lo soy }
      pt: { starts: Não sou }
    stabant-autem: { verse: Ioann 18:18, mark: narrator }
    pontifex-ergo: { verse: Ioann 18:19 }
    respondit-ei:
      verse: Ioann 18:20
      en: { before: I have spoken openly }
      es: { before: Yo he }
      pt: { before: Eu falei }
    ego-palam:
      verse: Ioann 18:20
      mark: christ
      en: { starts: I have spoken openly }
      es: { starts: Yo he }
      pt: { starts: Eu falei }
    quid-me: { verse: Ioann 18:21 }
    haec-autem:
      verse: Ioann 18:22
      mark: narrator
      en: { before: Answerest }
      es: { before: ¿Así }
      pt: { before: Assim é }
    sic-respondes:
      verse: Ioann 18:22
      mark: others
      en: { starts: Answerest }
      es: { starts: ¿Así }
      pt: { starts: Assim é }
    respondit-ei-iesus:
      verse: Ioann 18:23
      mark: narrator
      en: { before: If I have }
      es: { before: Si yo }
      pt: { before: Se eu }
    si-male:
      verse: Ioann 18:23
      mark: christ
      en: { starts: If I have }
      es: { starts: Si yo }
      pt: { starts: Se eu }
    et-misit:
      verse: Ioann 18:24
      mark: narrator
      es: { reword: { Habíale enviado: Y le envió } }
    erat-autem-simon:
      verse: Ioann 18:25
      en: { before: Art not }
      es: { before: ¿No eres }
      pt: { before: Não és }
    numquid-et-tu:
      verse: Ioann 18:25
      mark: others
      en: { starts: Art not, before: He denied }
      es: { starts: ¿No eres, before: Él lo }
      pt: { starts: Não és, before: Negou }
    negavit-ille:
      verse: Ioann 18:25
      mark: narrator
      en: { starts: He denied, before: I am not }
      es: { starts: Él lo, before: No lo soy }
      pt: { starts: Negou, before: Não sou }
    non-sum-2:
      verse: Ioann 18:25
      mark: others
      en: { starts: I am not }
      es: { starts: No lo soy }
      pt: { starts: Não sou }
    dicit-ei:
      verse: Ioann 18:26
      mark: narrator
      en: { before: Did I }
      es: { before: ¿No te }
      pt: { before: Não é }
    nonne-ego:
      verse: Ioann 18:26
      mark: others
      en: { starts: Did I }
      es: { starts: ¿No te }
      pt: { starts: Não é }
    iterum-ergo-negavit: { verse: Ioann 18:27, mark: narrator }
    adducunt-ergo: { verse: Ioann 18:28 }
    exivit-ergo:
      verse: Ioann 18:29
      en: { before: What accusation }
      es: { before: ¿Qué }
      pt: { before: Que acusação }
    quam-accusationem:
      verse: Ioann 18:29
      mark: others
      en: { starts: What accusation }
      es: { starts: ¿Qué }
      pt: { starts: Que acusação }
    responderunt-et:
      verse: Ioann 18:30
      mark: narrator
      en: { before: If he }
      es: { before: Si este }
      pt: { before: Se este }
    si-non:
      verse: Ioann 18:30
      mark: others
      en: { starts: If he }
      es: { starts: Si este }
      pt: { starts: Se este }
    dixit-ergo-eis:
      verse: Ioann 18:31
      mark: narrator
      en: { before: Take him }
      es: { before: Pues tomadle }
      pt: { before: Tomai-o }
    accipite-eum:
      verse: Ioann 18:31
      mark: others
      en: { starts: Take him, before: The Jews }
      es: { starts: Pues tomadle, before: Los judíos }
      pt: { starts: Tomai-o, before: E os judeus }
    dixerunt-ergo:
      verse: Ioann 18:31
      mark: narrator
      en: { starts: The Jews, before: It is not }
      es: { starts: Los judíos, before: A nosotros }
      pt: { starts: E os judeus, before: A nós }
    nobis-non:
      verse: Ioann 18:31
      mark: others
      en: { starts: It is not, reword: { death;: death. } }
      es: { starts: A nosotros }
      pt: { starts: A nós }
    ut-sermo: { verse: Ioann 18:32, mark: narrator }
    introivit-ergo:
      verse: Ioann 18:33
      en: { before: Art thou }
      es: { before: ¿Eres }
      pt: { before: Tu és }
    tu-es:
      verse: Ioann 18:33
      mark: others
      en: { starts: Art thou }
      es: { starts: ¿Eres }
      pt: { starts: Tu és }
    respondit-iesus-2:
      verse: Ioann 18:34
      mark: narrator
      en: { before: Sayest }
      es: { before: ¿Dices }
      pt: { before: Tu dizes }
    a-temetipso:
      verse: Ioann 18:34
      mark: christ
      en: { starts: Sayest }
      es: { starts: ¿Dices }
      pt: { starts: Tu dizes }
    respondit-pilatus:
      verse: Ioann 18:35
      mark: narrator
      en: { before: Am I }
      es: { before: ¿Acaso }
      pt: { before: Porventura }
    numquid-ego:
      verse: Ioann 18:35
      mark: others
      en: { starts: Am I }
      es: { starts: ¿Acaso }
      pt: { starts: Porventura }
    respondit-iesus-3:
      verse: Ioann 18:36
      mark: narrator
      en: { before: My kingdom }
      es: { before: Mi reino }
      pt: { before: O meu reino }
    regnum-meum:
      verse: Ioann 18:36
      mark: christ
      en: { starts: My kingdom }
      es: { starts: Mi reino }
      pt: { starts: O meu reino }
    dixit-itaque:
      verse: Ioann 18:37
      mark: narrator
      en: { before: Art thou }
      es: { before: ¿Conque }
      pt: { before: Logo tu }
    ergo-rex:
      verse: Ioann 18:37
      mark: others
      en: { starts: Art thou, before: Jesus answered }
      es: { starts: ¿Conque, before: Respondió }
      pt: { starts: Logo tu, before: Respondeu }
    respondit-iesus-4:
      verse: Ioann 18:37
      mark: narrator
      en: { starts: Jesus answered, before: Thou sayest }
      es: { starts: Respondió, before: Tú dices }
      pt: { starts: Respondeu, before: Tu o dizes }
    tu-dicis:
      verse: Ioann 18:37
      mark: christ
      en: { starts: Thou sayest }
      es: { starts: Tú dices }
      pt: { starts: Tu o dizes }
    dicit-ei-pilatus:
      verse: Ioann 18:38
      mark: narrator
      en: { before: What is }
      es: { before: ¿Qué es }
      pt: { before: Que coisa }
    quid-est:
      verse: Ioann 18:38
      mark: others
      en: { starts: What is, before: And when }
      es: { starts: ¿Qué es, before: Y dicho }
      pt: { starts: Que coisa, before: E dito }
    et-cum:
      verse: Ioann 18:38
      mark: narrator
      en: { starts: And when, before: I find }
      es: { starts: Y dicho, before: Yo ningún }
      pt: { starts: E dito, before: Eu não }
    ego-nullam:
      verse: Ioann 18:38
      mark: others
      en: { starts: I find }
      es: { starts: Yo ningún }
      pt: { starts: Eu não }
    est-autem: { verse: Ioann 18:39 }
    clamaverunt-ergo:
      verse: Ioann 18:40
      mark: narrator
      en: { before: Not this }
      es: { before: No a ese }
      pt: { before: Não a este }
    non-hunc:
      verse: Ioann 18:40
      mark: others
      en: { starts: Not this, before: Now Barabbas }
      es: { starts: No a ese, before: Este Barrabás }
      pt: { starts: Não a este, before: 'Ora,' }
    erat-autem-barabbas:
      verse: Ioann 18:40
      mark: narrator
      en: { starts: Now Barabbas }
      es: { starts: Este Barrabás }
      pt: { starts: 'Ora,' }
    tunc-ergo: { verse: Ioann 19:1 }
    et-milites: { verse: Ioann 19:2 }
    et-veniebant:
      verse: Ioann 19:3
      en: { before: Hail }
      es: { before: Salve }
      pt: { before: Salve }
    ave-rex:
      verse: Ioann 19:3
      mark: others
      en: { starts: Hail, before: and they gave, reword: { Jews;: Jews. } }
      es: { starts: Salve, before: y dábanle }
      pt: { starts: Salve, before: e davam, reword: { 'judeus:': judeus. } }
    et-dabant:
      verse: Ioann 19:3
      mark: narrator
      en: { starts: and they gave, reword: { and they: And they } }
      es: { starts: y dábanle, reword: { y dábanle: Y dábanle } }
      pt: { starts: e davam, reword: { e davam: E davam } }
    exivit-ergo-iterum:
      verse: Ioann 19:4
      en: { before: Behold }
      es: { before: He aquí }
      pt: { before: Eis aqui }
    ecce-adduco:
      verse: Ioann 19:4
      mark: others
      en: { starts: Behold }
      es: { starts: He aquí }
      pt: { starts: Eis aqui }
    exivit-ergo-iesus:
      verse: Ioann 19:5
      mark: narrator
      en: { before: Behold }
      es: { before: Ved aquí }
      pt: { before: Eis aqui }
    ecce-homo:
      verse: Ioann 19:5
      mark: others
      en: { starts: Behold }
      es: { starts: Ved aquí }
      pt: { starts: Eis aqui }
    cum-ergo:
      verse: Ioann 19:6
      mark: narrator
      en: { before: Crucify }
      es: { before: Crucifícale }
      pt: { before: Crucifica-o }
    crucifige-crucifige:
      verse: Ioann 19:6
      mark: others
      en: { starts: Crucify, before: Pilate saith }
      es: { starts: Crucifícale, before: Díceles }
      pt: { starts: Crucifica-o, before: Disse-lhes }
    dicit-eis-pilatus:
      verse: Ioann 19:6
      mark: narrator
      en: { starts: Pilate saith, before: Take him }
      es: { starts: Díceles, before: Tomadle }
      pt: { starts: Disse-lhes, before: Tomai-o }
    accipite-eum-vos:
      verse: Ioann 19:6
      mark: others
      en: { starts: Take him }
      es: { starts: Tomadle }
      pt: { starts: Tomai-o }
    responderunt-ei-iudaei:
      verse: Ioann 19:7
      mark: narrator
      en: { before: We have }
      es: { before: Nosotros }
      pt: { before: Nós temos }
    nos-legem:
      verse: Ioann 19:7
      mark: others
      en: { starts: We have }
      es: { starts: Nosotros }
      pt: { starts: Nós temos }
    cum-ergo-audisset: { verse: Ioann 19:8, mark: narrator }
    et-ingressus:
      verse: Ioann 19:9
      en: { before: Whence }
      es: { before: ¿De dónde }
      pt: { before: Donde }
    unde-es:
      verse: Ioann 19:9
      mark: others
      en: { starts: Whence, before: But Jesus }
      es: { starts: ¿De dónde, before: Mas Jesús }
      pt: { starts: Donde, before: Mas Jesus }
    iesus-autem:
      verse: Ioann 19:9
      mark: narrator
      en: { starts: But Jesus }
      es: { starts: Mas Jesús }
      pt: { starts: Mas Jesus }
    dicit-ergo-ei:
      verse: Ioann 19:10
      en: { before: Speakest }
      es: { before: ¿A mí }
      pt: { before: Tu não }
    mihi-non:
      verse: Ioann 19:10
      mark: others
      en: { starts: Speakest }
      es: { starts: ¿A mí }
      pt: { starts: Tu não }
    respondit-iesus-5:
      verse: Ioann 19:11
      mark: narrator
      en: { before: Thou shouldst }
      es: { before: No tendrías }
      pt: { before: Tu não }
    non-haberes:
      verse: Ioann 19:11
      mark: christ
      en: { starts: Thou shouldst }
      es: { starts: No tendrías }
      pt: { starts: Tu não }
    et-exinde:
      verse: Ioann 19:12
      mark: narrator
      en: { before: If thou }
      es: { before: Si sueltas }
      pt: { before: Tu se }
    si-hunc:
      verse: Ioann 19:12
      mark: others
      en: { starts: If thou }
      es: { starts: Si sueltas }
      pt: { starts: Tu se }
    pilatus-autem: { verse: Ioann 19:13, mark: narrator }
    erat-autem-parasceve:
      verse: Ioann 19:14
      en: { before: Behold }
      es: { before: Aquí }
      pt: { before: Eis aqui }
    ecce-rex:
      verse: Ioann 19:14
      mark: others
      en: { starts: Behold }
      es: { starts: Aquí }
      pt: { starts: Eis aqui }
    illi-autem-clamabant:
      verse: Ioann 19:15
      mark: narrator
      en: { before: Away with }
      es: { before: 'Quita,' }
      pt: { before: Tira-o }
    tolle-tolle:
      verse: Ioann 19:15
      mark: others
      en: { starts: Away with, before: Pilate saith }
      es: { starts: 'Quita,', before: Díceles }
      pt: { starts: Tira-o, before: Disse-lhes }
    dicit-eis-pilatus-2:
      verse: Ioann 19:15
      mark: narrator
      en: { starts: Pilate saith, before: Shall I }
      es: { starts: Díceles, before: ¿A vuestro }
      pt: { starts: Disse-lhes, before: Pois eu }
    regem-vestrum:
      verse: Ioann 19:15
      mark: others
      en: { starts: Shall I, before: The chief }
      es: { starts: ¿A vuestro, before: Respondieron }
      pt: { starts: Pois eu, before: Responderam }
    responderunt-pontifices:
      verse: Ioann 19:15
      mark: narrator
      en: { starts: The chief, before: We have }
      es: { starts: Respondieron, before: No tenemos }
      pt: { starts: Responderam, before: Nós não }
    non-habemus:
      verse: Ioann 19:15
      mark: others
      en: { starts: We have }
      es: { starts: No tenemos }
      pt: { starts: Nós não }
    tunc-ergo-tradidit:
      verse: Ioann 19:16
      mark: narrator
      pt: { reword: { Então porém: 'Então, pois,' } }
    et-baiulans: { verse: Ioann 19:17 }
    ubi-crucifixerunt: { verse: Ioann 19:18 }
    scripsit-autem: { verse: Ioann 19:19 }
    hunc-ergo: { verse: Ioann 19:20 }
    dicebant-ergo:
      verse: Ioann 19:21
      en: { before: Write not }
      es: { before: No has }
      pt: { before: Não escrevas }
    noli-scribere:
      verse: Ioann 19:21
      mark: others
      en: { starts: Write not }
      es: { starts: No has }
      pt: { starts: Não escrevas, reword: { ele diz: ele disse } }
    respondit-pilatus-2:
      verse: Ioann 19:22
      mark: narrator
      en: { before: What I }
      es: { before: Lo que }
      pt: { before: O que }
    quod-scripsi:
      verse: Ioann 19:22
      mark: others
      en: { starts: What I }
      es: { starts: Lo que }
      pt: { starts: O que }
    milites-ergo: { verse: Ioann 19:23, mark: narrator }
    dixerunt-ergo-ad:
      verse: Ioann 19:24
      en: { before: Let us not }
      es: { before: No la }
      pt: { before: Não a }
    non-scindamus:
      verse: Ioann 19:24
      mark: others
      en: { starts: Let us not, before: that the scripture, reword: { be;: be. } }
      es: { starts: No la, before: Para que }
      pt: { starts: Não a, before: Para se }
    ut-scriptura:
      verse: Ioann 19:24
      mark: narrator
      en: { starts: that the scripture, reword: { that the scripture: That the scripture } }
      es: { starts: Para que }
      pt: { starts: Para se }
    stabant-autem-iuxta: { verse: Ioann 19:25 }
    cum-vidisset:
      verse: Ioann 19:26
      en: { before: Woman }
      es: { before: Mujer }
      pt: { before: Mulher }
    mulier-ecce:
      verse: Ioann 19:26
      mark: christ
      en: { starts: Woman }
      es: { starts: Mujer }
      pt: { starts: Mulher }
    deinde-dicit:
      verse: Ioann 19:27
      mark: narrator
      en: { before: Behold }
      es: { before: Ahí }
      pt: { before: Eis aí }
    ecce-mater:
      verse: Ioann 19:27
      mark: christ
      en: { starts: Behold, before: And from }
      es: { starts: Ahí, before: Y desde }
      pt: { starts: Eis aí, before: E desta }
    et-ex:
      verse: Ioann 19:27
      mark: narrator
      en: { starts: And from }
      es: { starts: Y desde }
      pt: { starts: E desta }
    postea-sciens:
      verse: Ioann 19:28
      en: { before: I thirst }
      es: { before: Tengo }
      pt: { before: Tenho }
    sitio:
      verse: Ioann 19:28
      mark: christ
      en: { starts: I thirst }
      es: { starts: Tengo }
      pt: { starts: Tenho }
    vas-ergo:
      verse: Ioann 19:29
      mark: narrator
      es: { reword: { envolviéndola a: envolviéndola en } }
    cum-ergo-accepisset:
      verse: Ioann 19:30
      en: { before: It is }
      es: { before: Todo está, reword: { chupó: tomó } }
      pt: { before: Tudo está }
    consummatum-est:
      verse: Ioann 19:30
      mark: christ
      en: { starts: It is, before: And bowing }
      es: { starts: Todo está, before: E inclinando }
      pt: { starts: Tudo está, before: E abaixando }
    et-inclinato:
      verse: Ioann 19:30
      mark: narrator
      en: { starts: And bowing }
      es: { starts: E inclinando }
      pt: { starts: E abaixando }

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
    ibi-ergo:
      verse: Ioann 19:42
      es: { reword: { víspera del sábado: Preparación } }
