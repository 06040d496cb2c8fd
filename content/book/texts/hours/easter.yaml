ego-sum-pastor-ovium:
  from: do:horas/Tempora/Pasc2-0:Ant 1
  checksum: aeoyeqrh
  rows:
    ego-sum:
      ends: meae
      en: I am the Shepherd of the sheep; I am the way, the truth, and the life; I am the good Shepherd, and I know My sheep, and Mine know Me.
      es: Yo soy el pastor de las ovejas; yo soy el camino, la verdad y la vida; yo soy el buen pastor, y conozco a mis ovejas, y las mías me conocen.
      pt: Eu sou o pastor das ovelhas; eu sou o caminho, a verdade e a vida; eu sou o bom pastor, e conheço as minhas ovelhas, e as minhas me conhecem.

ego-sum-pastor-pasco:
  from: do:horas/Tempora/Pasc2-0:Ant 3
  checksum: rhkulsgq
  rows:
    ego-sum:
      ends: meam
      en: I am the good Shepherd, who feed My sheep, and for My sheep I lay down My life.
      es: Yo soy el buen pastor, que apaciento mis ovejas, y por mis ovejas doy mi vida.
      pt: Eu sou o bom pastor, que apascento as minhas ovelhas, e pelas minhas ovelhas dou a minha vida.

modicum-et-non-videbitis-videbitis:
  from: do:horas/Tempora/Pasc3-0:Ant 1
  checksum: hfbrqoty
  rows:
    modicum-et:
      ends: patrem
      en: A little while, and you shall not see Me, saith the Lord; again a little while, and you shall see Me, because I go to the Father.
      es: Un poco de tiempo, y no me veréis, dice el Señor; otro poco, y me veréis, porque voy al Padre.
      pt: Um pouco de tempo, e não me vereis, diz o Senhor; outra vez um pouco, e me vereis, porque vou para o Pai.

amen-dico-vobis-plorabitis:
  from: do:horas/Tempora/Pasc3-0:Ant 3
  checksum: tdjojvkf
  rows:
    amen-dico:
      ends: gaudium
      en: Amen I say to you, that you shall lament and weep, but the world shall rejoice; and you shall be made sorrowful, but your sorrow shall be turned into joy.
      es: En verdad os digo que vosotros lloraréis y gemiréis, mas el mundo se alegrará; vosotros estaréis tristes, pero vuestra tristeza se convertirá en gozo.
      pt: Em verdade vos digo que vós chorareis e gemereis, mas o mundo se alegrará; vós ficareis tristes, mas a vossa tristeza se converterá em alegria.

vado-ad-eum-qui-misit:
  from: do:horas/Tempora/Pasc4-0:Ant 1
  checksum: rysqlkdg
  rows:
    vado-ad:
      ends: vadis
      en: 'I go to Him that sent Me, and none of you asketh Me: Whither goest Thou?'
      es: 'Voy al que me envió, y ninguno de vosotros me pregunta: ¿Adónde vas?'
      pt: 'Vou para aquele que me enviou, e nenhum de vós me pergunta: Para onde ides?'

vado-ad-eum-qui-misit-tristitia:
  from: do:horas/Tempora/Pasc4-0:Ant 3
  checksum: avujpbhv
  rows:
    vado-ad:
      ends: vestrum
      en: I go to Him that sent Me; but because I have spoken these things to you, sorrow hath filled your heart.
      es: Voy al que me envió; pero porque os he dicho estas cosas, la tristeza ha llenado vuestro corazón.
      pt: Vou para aquele que me enviou; mas, porque vos disse estas coisas, a tristeza encheu o vosso coração.

usque-modo-non-petistis:
  from: do:horas/Tempora/Pasc5-0:Ant 1
  checksum: awurmgxv
  rows:
    usque-modo:
      ends: accipietis
      en: 'Hitherto you have not asked anything in My name: ask, and you shall receive.'
      es: 'Hasta ahora no habéis pedido nada en mi nombre: pedid, y recibiréis.'
      pt: 'Até agora nada pedistes em meu nome: pedi, e recebereis.'

petite-et-accipietis:
  from: do:horas/Tempora/Pasc5-0:Ant 3
  checksum: ubtlpmmz
  rows:
    petite-et:
      ends: credidistis
      en: Ask, and you shall receive, that your joy may be full; for the Father Himself loveth you, because you have loved Me, and have believed.
      es: Pedid, y recibiréis, para que vuestro gozo sea pleno; pues el Padre mismo os ama, porque vosotros me habéis amado y habéis creído.
      pt: Pedi, e recebereis, para que a vossa alegria seja plena; pois o próprio Pai vos ama, porque vós me amastes e acreditastes.

angelus-autem-domini:
  from: do:horas/Tempora/Pasc0-0:Ant Laudes
  checksum: wtgzxygp
  rows:
    angelus-autem:
      ends: eum
      en: And an Angel of the Lord descended from heaven, and coming, rolled back the stone, and sat upon it.
      es: Y un ángel del Señor bajó del cielo, y, acercándose, removió la piedra, y estaba sentado sobre ella.
      pt: E um anjo do Senhor desceu do céu, e, aproximando-se, removeu a pedra, e estava sentado sobre ela.

et-ecce-terraemotus:
  from: do:horas/Tempora/Pasc0-0:Ant Laudes
  checksum: qrncicdg
  rows:
    et-ecce:
      ends: caelo
      en: And behold, there was a great earthquake; for an Angel of the Lord descended from heaven.
      es: Y he aquí que hubo un gran terremoto, pues un ángel del Señor bajó del cielo.
      pt: E eis que houve um grande terremoto, pois um anjo do Senhor desceu do céu.

erat-autem-aspectus:
  from: do:horas/Tempora/Pasc0-0:Ant Laudes
  checksum: zxifjjgw
  rows:
    erat-autem:
      ends: nix
      en: And his countenance was as lightning, and his raiment as snow.
      es: Y su aspecto era como el relámpago, y sus vestidos como la nieve.
      pt: E o seu aspecto era como o relâmpago, e as suas vestes como a neve.

prae-timore-autem:
  from: do:horas/Tempora/Pasc0-0:Ant Laudes
  checksum: lqonavco
  rows:
    prae-timore:
      ends: mortui
      en: And for fear of him the guards were struck with terror, and became as dead men.
      es: Y por temor a él, los guardias se aterraron y quedaron como muertos.
      pt: E, com medo dele, os guardas se apavoraram e ficaram como mortos.

respondens-autem-angelus:
  from: do:horas/Tempora/Pasc0-0:Ant Laudes
  checksum: zlngpefs
  rows:
    respondens-autem:
      ends: quaeritis
      en: 'And the Angel, answering, said to the women: Fear not, for I know that you seek Jesus.'
      es: 'Y el ángel, respondiendo, dijo a las mujeres: No temáis, pues sé que buscáis a Jesús.'
      pt: 'E o anjo, respondendo, disse às mulheres: Não temais, pois sei que procurais Jesus.'

et-valde-mane:
  from: do:horas/Tempora/Pasc0-0:Ant 2
  checksum: nazgqpkp
  rows:
    et-valde:
      ends: sole
      en: And very early in the morning, on the first day of the week, they come to the sepulchre, the sun being now risen.
      es: Y muy de mañana, el primer día de la semana, llegan al sepulcro, salido ya el sol.
      pt: E de manhã bem cedo, no primeiro dia da semana, chegam ao sepulcro, já nascido o sol.

et-respicientes-viderunt:
  from: do:horas/Tempora/Pasc0-0:Ant 3
  checksum: feflmpvq
  rows:
    et-respicientes:
      ends: valde
      en: And looking, they saw the stone rolled back; for it was very great.
      es: Y al mirar, vieron removida la piedra, que era en verdad muy grande.
      pt: E, olhando, viram removida a pedra, que era de fato muito grande.

cum-esset-sero:
  from: do:horas/Tempora/Pasc1-0:Ant 1
  checksum: adyjsaus
  rows:
    cum-esset:
      ends: vobis
      en: 'When it was late that day, the first of the week, and the doors were shut where the disciples were gathered together, Jesus stood in the midst, and said to them: Peace be to you.'
      es: 'Al atardecer de aquel día, el primero de la semana, y estando cerradas las puertas del lugar donde estaban reunidos los discípulos, se puso Jesús en medio y les dijo: La paz sea con vosotros.'
      pt: 'Ao cair da tarde daquele dia, o primeiro da semana, e estando fechadas as portas do lugar onde os discípulos estavam reunidos, Jesus se pôs no meio e lhes disse: A paz esteja convosco.'

post-dies-octo-clausis:
  from: do:horas/Tempora/Pasc1-0:Ant 3
  checksum: nrjcegqu
  rows:
    post-dies:
      ends: vobis
      en: 'After eight days, the doors being shut, the Lord came in and said to them: Peace be to you.'
      es: 'Ocho días después, estando cerradas las puertas, entró el Señor y les dijo: La paz sea con vosotros.'
      pt: 'Oito dias depois, estando fechadas as portas, o Senhor entrou e lhes disse: A paz esteja convosco.'

cum-complerentur-dies-pentecostes:
  from: do:horas/Tempora/Pasc7-0:Ant Laudes
  checksum: rcypkxpf
  rows:
    cum-complerentur:
      ends: loco
      en: When the days of Pentecost were accomplished, they were all together in the same place.
      es: Al cumplirse los días de Pentecostés, estaban todos juntos en un mismo lugar.
      pt: Quando se completavam os dias de Pentecostes, estavam todos juntos no mesmo lugar.

spiritus-domini-replevit-orbem:
  from: do:horas/Tempora/Pasc7-0:Ant Laudes
  checksum: ikmajrkh
  rows:
    spiritus-domini:
      ends: terrarum
      en: The Spirit of the Lord hath filled the whole world.
      es: El Espíritu del Señor ha llenado el orbe de la tierra.
      pt: O Espírito do Senhor encheu o orbe da terra.

repleti-sunt-omnes:
  from: do:horas/Tempora/Pasc7-0:Ant Laudes
  checksum: ehrguufx
  rows:
    repleti-sunt:
      ends: loqui
      en: They were all filled with the Holy Ghost, and began to speak.
      es: Todos quedaron llenos del Espíritu Santo, y comenzaron a hablar.
      pt: Todos ficaram cheios do Espírito Santo, e começaram a falar.

fontes-et-omnia:
  from: do:horas/Tempora/Pasc7-0:Ant Laudes
  checksum: edbgsbmw
  rows:
    fontes-et:
      ends: deo
      en: O ye fountains, and all that move in the waters, sing a hymn to God.
      es: Fuentes y todo lo que se mueve en las aguas, cantad un himno a Dios.
      pt: Fontes e tudo o que se move nas águas, cantai um hino a Deus.

accipite-spiritum-sanctum:
  from: do:horas/Tempora/Pasc7-0:Ant 2
  checksum: ffuetyfq
  rows:
    accipite-spiritum:
      ends: eis
      en: 'Receive ye the Holy Ghost: whose sins you shall forgive, they are forgiven them.'
      es: 'Recibid el Espíritu Santo: a quienes perdonéis los pecados, les son perdonados.'
      pt: 'Recebei o Espírito Santo: àqueles a quem perdoardes os pecados, eles lhes são perdoados.'

repleti-sunt-omnes-sancto:
  from: do:horas/Tempora/Pasc7-0:Versum 1
  checksum: iekggzyo
  rows:
    repleti-sunt:
      ends: sancto
      en: They were all filled with the Holy Ghost.
      es: Todos quedaron llenos del Espíritu Santo.
      pt: Todos ficaram cheios do Espírito Santo.

et-coeperunt-loqui:
  from: do:horas/Tempora/Pasc7-0:Versum 1
  checksum: fyfrfsik
  rows:
    et-coeperunt:
      ends: loqui
      en: And they began to speak.
      es: Y comenzaron a hablar.
      pt: E começaram a falar.

hodie-completi-sunt:
  from: do:horas/Tempora/Pasc7-0:Ant 3
  checksum: ehdtmgfp
  rows:
    hodie-completi:
      en: This day the days of Pentecost are accomplished, alleluia; this day the Holy Ghost appeared in fire to the disciples, and bestowed on them the gifts of grace;
      es: Hoy se han cumplido los días de Pentecostés, aleluya; hoy el Espíritu Santo se apareció en fuego a los discípulos y les otorgó los dones de los carismas;
      pt: Hoje se completaram os dias de Pentecostes, aleluia; hoje o Espírito Santo apareceu em fogo aos discípulos e lhes concedeu os dons dos carismas;
    misit-eos:
      ends: erit
      en: 'He sent them into the whole world to preach and to testify: He that believeth and is baptised shall be saved.'
      es: 'los envió al mundo entero a predicar y a dar testimonio: El que crea y sea bautizado se salvará.'
      pt: 'enviou-os ao mundo inteiro para pregar e dar testemunho: Quem crer e for batizado será salvo.'

loquebantur-variis-linguis-apostoli:
  from: do:horas/Tempora/Pasc7-0:Versum 3
  checksum: mqkiyryy
  rows:
    loquebantur-variis:
      ends: apostoli
      en: The Apostles spoke in divers tongues.
      es: Los apóstoles proclamaban en diversas lenguas.
      pt: Os apóstolos proclamavam em várias línguas.

magnalia-dei:
  from: do:horas/Tempora/Pasc7-0:Versum 3
  checksum: wodigtmh
  rows:
    magnalia-dei:
      ends: dei
      en: The wonderful works of God.
      es: Las grandezas de Dios.
      pt: As grandezas de Deus.

cum-venerit-paraclitus-perhibebit:
  from: do:horas/Tempora/Pasc6-0:Ant 1
  checksum: fptsudyu
  rows:
    cum-venerit:
      ends: me
      en: When the Paraclete cometh, whom I will send you, the Spirit of truth, who proceedeth from the Father, He shall give testimony of Me.
      es: Cuando venga el Paráclito, que yo os enviaré, el Espíritu de la verdad, que procede del Padre, Él dará testimonio de mí.
      pt: Quando vier o Paráclito, que eu vos enviarei, o Espírito da verdade, que procede do Pai, Ele dará testemunho de mim.

haec-locutus-sum-vobis:
  from: do:horas/Tempora/Pasc6-0:Ant 3
  checksum: khtjlntq
  rows:
    haec-locutus:
      ends: dixi vobis
      en: These things I have spoken to you, that when their hour shall come, you may remember that I told you.
      es: Os he dicho estas cosas para que, cuando llegue su hora, os acordéis de que yo os las dije.
      pt: Eu vos disse estas coisas para que, quando chegar a sua hora, vos lembreis de que eu as disse a vós.

ascendit-deus-in-iubilatione-2:
  from: do:horas/Tempora/Pasc5-4:Versum 1_
  checksum: smdpuhlg
  rows:
    ascendit-deus:
      ends: iubilatione
      en: God is ascended with jubilation.
      es: Subió Dios entre voces de júbilo.
      pt: Deus subiu entre vozes de júbilo.

et-dominus-in-voce:
  from: do:horas/Tempora/Pasc5-4:Versum 1_
  checksum: prdpluxt
  rows:
    et-dominus:
      ends: tubae
      en: And the Lord with the sound of the trumpet.
      es: Y el Señor al son de la trompeta.
      pt: E o Senhor ao som da trombeta.

dominus-in-caelo:
  from: do:horas/Tempora/Pasc5-4:Versum 2
  checksum: kjxcvczm
  rows:
    dominus-in:
      ends: caelo
      en: The Lord in heaven.
      es: El Señor en el cielo.
      pt: O Senhor no céu.

paravit-sedem-suam:
  from: do:horas/Tempora/Pasc5-4:Versum 2
  checksum: laxfmdog
  rows:
    paravit-sedem:
      ends: suam
      en: Hath prepared His throne.
      es: Ha preparado su trono.
      pt: Preparou o seu trono.
