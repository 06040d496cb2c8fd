rom-13-11-14:
  from: do:missa/Tempora/Adv1-0:Lectio
  checksum: wathaipn
  title: romanos
  citation: Rom 13:11-14
  opening: fratres
  rows:
    scientes-quia:
      verse: Rom 13:11
      en: { starts: knowing, reword: { knowing the season; that: know that } }
      es: Sabed que ya es hora de que nos levantemos del sueño. Porque ahora está más cerca nuestra salvación que cuando creímos.
      pt: { starts: sabendo, reword: { 'sabendo que é chegado o tempo, que': sabei que } }
    nox-praecessit:
      verse: Rom 13:12
      es: La noche ha pasado, y el día se ha acercado. Desechemos, pues, las obras de las tinieblas, y vistámonos las armas de la luz.
    sicut-in:
      verse: Rom 13:13
      es: 'Andemos honestamente, como de día: no en comilonas y embriagueces, no en lujurias e impurezas, no en contiendas y envidias;'
    sed-induimini:
      verse: Rom 13:14
      en: { before: and make }
      es: antes bien, revestíos del Señor Jesucristo.
      pt: { before: e não façais }

rom-15-4-13:
  from: do:missa/Tempora/Adv2-0:Lectio
  checksum: ibirkjwa
  title: romanos
  citation: Rom 15:4-13
  opening: fratres
  rows:
    quaecumque-scripta:
      verse: Rom 15:4
      en: { starts: what things }
      es: Todo lo que fue escrito, para nuestra enseñanza fue escrito, a fin de que por la paciencia y el consuelo de las Escrituras tengamos esperanza.
      pt: { starts: tudo }
    deus-autem:
      verse: Rom 15:5
      es: Y el Dios de la paciencia y del consuelo os conceda tener un mismo sentir unos con otros, según Jesucristo,
    ut-unanimes:
      verse: Rom 15:6
      es: para que unánimes, con una sola boca, honréis al Dios y Padre de nuestro Señor Jesucristo.
    propter-quod:
      verse: Rom 15:7
      es: Por eso, acogeos unos a otros, como también Cristo os acogió para honra de Dios.
    dico-enim:
      verse: Rom 15:8
      es: Porque digo que Cristo Jesús fue ministro de la circuncisión por la verdad de Dios, para confirmar las promesas hechas a los padres;
    gentes-autem:
      verse: Rom 15:9
      es: 'y que los gentiles honran a Dios por su misericordia, como está escrito: Por eso te alabaré entre los gentiles, Señor, y cantaré a tu nombre.'
    et-iterum:
      verse: Rom 15:10
      es: 'Y otra vez dice: Alegraos, gentiles, con su pueblo.'
    et-iterum-laudate:
      verse: Rom 15:11
      es: 'Y otra vez: Alabad al Señor, todos los gentiles, y engrandecedlo, todos los pueblos.'
    et-rursus:
      verse: Rom 15:12
      es: 'Y de nuevo dice Isaías: Habrá una raíz de Jesé, y en el que se levante para regir a los gentiles, en Él esperarán los gentiles.'
    deus-autem-spei:
      verse: Rom 15:13
      es: Y el Dios de la esperanza os llene de todo gozo y paz en el creer, para que abundéis en la esperanza y en la fuerza del Espíritu Santo.

1-cor-4-1-5:
  from: do:missa/Tempora/Adv4-0:Lectio
  checksum: rkcswbid
  title: corinth
  citation: 1 Cor 4:1-5
  opening: fratres
  rows:
    sic-nos:
      verse: 1 Cor 4:1
      es: Que nos tengan los hombres por ministros de Cristo y dispensadores de los misterios de Dios.
    hic-iam:
      verse: 1 Cor 4:2
      es: Ahora bien, lo que se pide a los dispensadores es que cada uno sea hallado fiel.
    mihi-autem:
      verse: 1 Cor 4:3
      es: A mí muy poco me importa ser juzgado por vosotros o por un tribunal humano; ni siquiera me juzgo a mí mismo.
    nihil-enim:
      verse: 1 Cor 4:4
      es: 'Porque de nada me acusa la conciencia, mas no por eso estoy justificado: el que me juzga es el Señor.'
    itaque-nolite:
      verse: 1 Cor 4:5
      es: Así pues, no juzguéis antes de tiempo, hasta que venga el Señor, que iluminará lo escondido en las tinieblas y manifestará los designios de los corazones; y entonces cada uno tendrá de Dios su alabanza.

rom-12-1-5:
  from: do:missa/Tempora/Epi1-0a:Lectio
  checksum: gwcuidtl
  title: romanos
  citation: Rom 12:1-5
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    obsecro-vos:
      verse: Rom 12:1
      en: { reword: { 'you therefore, brethren,': 'you,' } }
      es: 'Os ruego, por la misericordia de Dios, que presentéis vuestros cuerpos como hostia viva, santa, agradable a Dios: este es vuestro culto racional.'
      pt: { starts: pela misericórdia, reword: { 'rogo, irmãos,': rogo } }
    et-nolite:
      verse: Rom 12:2
      es: Y no os amoldéis a este mundo, sino transformaos por la renovación de vuestra mente, para que discernáis cuál es la voluntad de Dios, buena, agradable y perfecta.
    dico-enim:
      verse: Rom 12:3
      es: Digo, pues, por la gracia que me ha sido dada, a todos los que están entre vosotros, que no sepan más de lo que conviene saber, sino que sepan con sobriedad, y según la medida de fe que Dios repartió a cada uno.
    sicut-enim:
      verse: Rom 12:4
      es: Porque, así como en un solo cuerpo tenemos muchos miembros, y no todos los miembros tienen la misma función,
    ita-multi:
      ends: membra
      verse: Rom 12:5
      es: así nosotros, siendo muchos, somos un solo cuerpo en Cristo, y todos miembros los unos de los otros.

rom-12-6-16:
  from: do:missa/Tempora/Epi2-0:Lectio
  checksum: tiiggvst
  title: romanos
  citation: Rom 12:6-16
  opening: fratres
  rows:
    habentes-donationes:
      verse: Rom 12:6
      en: { starts: having }
      es: 'Tenemos dones diferentes, según la gracia que nos ha sido dada: sea la profecía, según la norma de la fe;'
      pt: { starts: temos }
    sive-ministerium:
      verse: Rom 12:7
      es: sea el ministerio, en servir; o el que enseña, en la doctrina;
    qui-exhortatur:
      verse: Rom 12:8
      es: el que exhorta, en exhortar; el que reparte, con sencillez; el que preside, con solicitud; el que hace misericordia, con alegría.
    dilectio-sine:
      verse: Rom 12:9
      es: El amor sea sin fingimiento. Aborreced el mal, adheríos al bien;
    caritate-fraternitatis:
      verse: Rom 12:10
      es: amaos unos a otros con caridad fraterna; adelantaos a honraros unos a otros;
    sollicitudine-non:
      verse: Rom 12:11
      es: en la solicitud, no seáis perezosos; sed fervientes de espíritu; servid al Señor;
    spe-gaudentes:
      verse: Rom 12:12
      es: sed alegres en la esperanza, pacientes en la tribulación, perseverantes en la oración;
    necessitatibus-sanctorum:
      verse: Rom 12:13
      es: compartid las necesidades de los santos; practicad la hospitalidad.
    benedicite-persequentibus:
      verse: Rom 12:14
      es: Bendecid a los que os persiguen; bendecid, y no maldigáis.
    gaudere-cum:
      verse: Rom 12:15
      es: Alegraos con los que se alegran, llorad con los que lloran;
    idipsum-invicem:
      verse: Rom 12:16
      en: { before: Be not wise }
      es: tened un mismo sentir unos con otros; no aspiréis a grandezas, sino aveníos con los humildes.
      pt: { before: não sejais }

rom-12-16-21:
  from: do:missa/Tempora/Epi3-0:Lectio
  checksum: duhhxobr
  title: romanos
  citation: Rom 12:16-21
  opening: fratres
  rows:
    nolite-esse:
      verse: Rom 12:16
      en: { starts: Be not wise }
      es: No seáis sabios a vuestros propios ojos;
      pt: { starts: não sejais }
    nulli-malum:
      verse: Rom 12:17
      es: a nadie devolváis mal por mal; procurad el bien, no solo ante Dios, sino también ante todos los hombres.
    si-fieri:
      verse: Rom 12:18
      es: Si es posible, en cuanto de vosotros depende, tened paz con todos los hombres.
    non-vosmetipsos:
      verse: Rom 12:19
      es: 'No os venguéis vosotros mismos, amadísimos, sino dejad lugar a la ira. Porque está escrito: Mía es la venganza; yo daré el pago, dice el Señor.'
    sed-si:
      verse: Rom 12:20
      es: Antes bien, si tu enemigo tiene hambre, dale de comer; si tiene sed, dale de beber; porque, haciendo esto, amontonarás carbones encendidos sobre su cabeza.
    noli-vinci:
      verse: Rom 12:21
      es: No te dejes vencer por el mal, sino vence el mal con el bien.

rom-13-8-10:
  from: do:missa/Tempora/Epi4-0:Lectio
  checksum: hugxgasr
  title: romanos
  citation: Rom 13:8-10
  opening: fratres
  rows:
    nemini-quidquam:
      verse: Rom 13:8
      es: A nadie debáis nada, sino el amaros unos a otros; porque el que ama al prójimo ha cumplido la ley.
    nam-non:
      verse: Rom 13:9
      es: 'Porque: No cometerás adulterio, no matarás, no hurtarás, no dirás falso testimonio, no codiciarás, y cualquier otro mandamiento que haya, se resume en esta palabra: Amarás a tu prójimo como a ti mismo.'
    dilectio-proximi:
      verse: Rom 13:10
      es: El amor al prójimo no obra el mal. La plenitud de la ley es, pues, el amor.
      pt: { reword: { o complemento: a plenitude } }

1-cor-9-24-27:
  from: do:missa/Tempora/Quadp1-0:Lectio
  checksum: wbhfepbm
  title: corinth
  citation: 1 Cor 9:24-27; 10:1-5
  opening: fratres
  rows:
    nescitis-quod:
      verse: 1 Cor 9:24
      es: ¿No sabéis que los que corren en el estadio, todos corren, pero uno solo recibe el premio? Corred de modo que lo alcancéis.
    omnis-autem:
      verse: 1 Cor 9:25
      es: Y todo el que lucha en el certamen se abstiene de todo; y ellos, para recibir una corona corruptible; nosotros, en cambio, una incorruptible.
    ego-igitur:
      verse: 1 Cor 9:26
      es: Yo, pues, corro así, no como a la ventura; lucho así, no como quien golpea el aire;
    sed-castigo:
      verse: 1 Cor 9:27
      es: sino que castigo mi cuerpo y lo reduzco a servidumbre, no sea que, habiendo predicado a otros, yo mismo sea reprobado.
    nolo-enim:
      verse: 1 Cor 10:1
      es: Porque no quiero que ignoréis, hermanos, que nuestros padres estuvieron todos bajo la nube, y todos atravesaron el mar,
    et-omnes-in:
      verse: 1 Cor 10:2
      es: y todos fueron bautizados en Moisés, en la nube y en el mar;
    et-omnes:
      verse: 1 Cor 10:3
      es: y todos comieron el mismo alimento espiritual,
    et-omnes-eundem:
      verse: 1 Cor 10:4
      es: y todos bebieron la misma bebida espiritual; pues bebían de la roca espiritual que los seguía, y la roca era Cristo.
      pt: { reword: { misteriosa: espiritual } }
    sed-non:
      verse: 1 Cor 10:5
      en: { before: for they }
      es: Pero en la mayoría de ellos no se complació Dios.
      pt: { before: pelo que }

2-cor-11-19-33:
  from: do:missa/Tempora/Quadp2-0:Lectio
  checksum: snijjepb
  title: corinth
  citation: 2 Cor 11:19-33; 12:1-9
  opening: fratres
  rows:
    libenter-suffertis:
      verse: 2 Cor 11:19
      en: { starts: you gladly }
      es: De buena gana soportáis a los insensatos, siendo vosotros sensatos.
      pt: { starts: vós }
    sustinetis-enim:
      verse: 2 Cor 11:20
      es: Porque aguantáis si alguno os esclaviza, si alguno os devora, si alguno os despoja, si alguno se engríe, si alguno os golpea en el rostro.
    secundum-ignobilitatem:
      verse: 2 Cor 11:21
      es: Para deshonra lo digo, como si nosotros hubiéramos sido débiles en este punto. En lo que alguno se atreve (hablo con insensatez), también yo me atrevo.
    hebraei-sunt:
      verse: 2 Cor 11:22
      es: Son hebreos; también yo. Son israelitas; también yo. Son descendencia de Abrahán; también yo.
    ministri-christi:
      verse: 2 Cor 11:23
      es: 'Son ministros de Cristo (hablo como poco sensato); más yo: en muchísimos trabajos, en cárceles mucho más, en azotes sin medida, en peligros de muerte con frecuencia.'
    a-iudaeis:
      verse: 2 Cor 11:24
      es: De los judíos recibí cinco veces cuarenta azotes menos uno.
    ter-virgis:
      verse: 2 Cor 11:25
      es: Tres veces fui azotado con varas, una vez fui apedreado, tres veces naufragué, una noche y un día estuve en lo profundo del mar;
    in-itineribus:
      verse: 2 Cor 11:26
      es: en viajes, muchas veces; en peligros de ríos, peligros de ladrones, peligros de parte de mi linaje, peligros de parte de los gentiles, peligros en la ciudad, peligros en despoblado, peligros en el mar, peligros entre falsos hermanos;
    in-labore:
      verse: 2 Cor 11:27
      es: en trabajo y fatiga, en muchas vigilias, en hambre y sed, en muchos ayunos, en frío y desnudez;
    praeter-illa:
      verse: 2 Cor 11:28
      es: y, además de estas cosas, que son exteriores, mi apremio de cada día, la solicitud por todas las iglesias.
    quis-infirmatur:
      verse: 2 Cor 11:29
      es: ¿Quién desfallece sin que yo desfallezca? ¿Quién sufre escándalo sin que yo me abrase?
    si-gloriari:
      verse: 2 Cor 11:30
      es: Si hay que gloriarse, me gloriaré de lo que es propio de mi flaqueza.
    deus-et:
      verse: 2 Cor 11:31
      es: El Dios y Padre de nuestro Señor Jesucristo, que es bendito por los siglos, sabe que no miento.
    damasci-praepositus:
      verse: 2 Cor 11:32
      es: En Damasco, el gobernador de la nación puesto por el rey Aretas tenía vigilada la ciudad de los damascenos para prenderme;
    et-per:
      verse: 2 Cor 11:33
      es: y por una ventana fui descolgado en una cesta por el muro, y así escapé de sus manos.
    si-gloriari-oportet:
      verse: 2 Cor 12:1
      es: Si hay que gloriarse (no conviene, ciertamente), pasaré a las visiones y revelaciones del Señor.
    scio-hominem:
      verse: 2 Cor 12:2
      es: 'Sé de un hombre en Cristo que hace catorce años (si en el cuerpo, no lo sé; si fuera del cuerpo, no lo sé: Dios lo sabe) fue arrebatado hasta el tercer cielo.'
    et-scio:
      verse: 2 Cor 12:3
      es: 'Y sé de este hombre (si en el cuerpo o fuera del cuerpo, no lo sé: Dios lo sabe)'
    quoniam-raptus:
      verse: 2 Cor 12:4
      es: que fue arrebatado al paraíso, y oyó palabras secretas, que no le es lícito al hombre pronunciar.
    pro-huiusmodi:
      verse: 2 Cor 12:5
      es: De ese tal me gloriaré; mas de mí no me gloriaré en nada, sino en mis flaquezas.
    nam-et:
      verse: 2 Cor 12:6
      es: Pues, aunque quisiera gloriarme, no sería insensato, porque diría la verdad; pero me abstengo, para que nadie me estime por encima de lo que ve en mí u oye de mí.
    et-ne:
      verse: 2 Cor 12:7
      es: Y para que la grandeza de las revelaciones no me engría, me fue dado un aguijón de mi carne, un ángel de Satanás, que me abofetee.
    propter-quod:
      verse: 2 Cor 12:8
      es: Por eso rogué tres veces al Señor que aquel se apartara de mí;
    et-dixit:
      verse: 2 Cor 12:9
      es: 'y me dijo: Te basta mi gracia, porque la fuerza se perfecciona en la flaqueza. De buena gana, pues, me gloriaré en mis flaquezas, para que habite en mí la fuerza de Cristo.'

1-cor-13-1-13:
  from: do:missa/Tempora/Quadp3-0:Lectio
  checksum: iylkgpem
  title: corinth
  citation: 1 Cor 13:1-13
  opening: fratres
  rows:
    si-linguis:
      verse: 1 Cor 13:1
      es: Si hablo las lenguas de los hombres y de los ángeles, pero no tengo caridad, soy como bronce que suena o címbalo que retiñe.
    et-si:
      verse: 1 Cor 13:2
      es: Y si tengo la profecía, y conozco todos los misterios y toda la ciencia; y si tengo toda la fe, hasta trasladar montes, pero no tengo caridad, nada soy.
    et-si-distribuero:
      verse: 1 Cor 13:3
      es: Y si reparto todos mis bienes para alimento de los pobres, y si entrego mi cuerpo para arder, pero no tengo caridad, de nada me sirve.
    caritas-patiens:
      verse: 1 Cor 13:4
      es: La caridad es paciente, es benigna; la caridad no tiene envidia, no obra torcidamente, no se engríe,
    non-est:
      verse: 1 Cor 13:5
      es: no es ambiciosa, no busca lo suyo, no se irrita, no piensa mal,
    non-gaudet:
      verse: 1 Cor 13:6
      es: no se alegra de la iniquidad, sino que se alegra con la verdad;
    omnia-suffert:
      verse: 1 Cor 13:7
      es: todo lo sufre, todo lo cree, todo lo espera, todo lo soporta.
    caritas-numquam:
      verse: 1 Cor 13:8
      es: La caridad nunca acaba, aunque desaparezcan las profecías, o cesen las lenguas, o sea destruida la ciencia.
    ex-parte:
      verse: 1 Cor 13:9
      es: Porque en parte conocemos, y en parte profetizamos.
    cum-autem:
      verse: 1 Cor 13:10
      es: Mas cuando venga lo que es perfecto, desaparecerá lo que es en parte.
    cum-essem:
      verse: 1 Cor 13:11
      es: Cuando yo era niño, hablaba como niño, sentía como niño, pensaba como niño. Mas cuando me hice hombre, dejé las cosas de niño.
    videmus-nunc:
      verse: 1 Cor 13:12
      es: Ahora vemos por un espejo, en enigma; mas entonces, cara a cara. Ahora conozco en parte; mas entonces conoceré como también yo soy conocido.
    nunc-autem:
      verse: 1 Cor 13:13
      es: Ahora permanecen la fe, la esperanza y la caridad, estas tres; pero la mayor de ellas es la caridad.

2-cor-6-1-10:
  from: do:missa/Tempora/Quad1-0:Lectio
  checksum: kbgtcuaj
  title: corinth
  citation: 2 Cor 6:1-10
  opening: fratres
  rows:
    exhortamur-vos:
      verse: 2 Cor 6:1
      en: { starts: we helping, reword: { we helping: we } }
      es: Os exhortamos a que no recibáis en vano la gracia de Dios.
      pt: { starts: nós como, reword: { nós como coadjutores: nós } }
    ait-enim:
      verse: 2 Cor 6:2
      es: 'Porque dice: En el tiempo favorable te escuché, y en el día de la salvación te ayudé. He aquí ahora el tiempo favorable, he aquí ahora el día de la salvación.'
    nemini-dantes:
      verse: 2 Cor 6:3
      es: A nadie demos ocasión alguna de tropiezo, para que no sea vituperado nuestro ministerio;
    sed-in:
      verse: 2 Cor 6:4
      es: 'antes bien, mostrémonos en todo como ministros de Dios: en mucha paciencia, en tribulaciones, en necesidades, en angustias,'
    in-plagis:
      verse: 2 Cor 6:5
      es: en azotes, en cárceles, en tumultos, en trabajos, en vigilias, en ayunos,
    in-castitate:
      verse: 2 Cor 6:6
      es: en castidad, en ciencia, en longanimidad, en dulzura, en el Espíritu Santo, en caridad no fingida,
    in-verbo:
      verse: 2 Cor 6:7
      es: en la palabra de la verdad, en el poder de Dios, con las armas de la justicia a derecha y a izquierda;
      pt: { reword: { 'na prosperidade, e na adversidade': à direita e à esquerda } }
    per-gloriam:
      verse: 2 Cor 6:8
      es: en gloria y en deshonra, en mala y en buena fama; como engañadores, siendo veraces; como desconocidos, siendo conocidos;
    quasi-morientes:
      verse: 2 Cor 6:9
      es: como moribundos, y he aquí que vivimos; como castigados, mas no muertos;
      pt: { reword: { amortecidos: mortos } }
    quasi-tristes:
      verse: 2 Cor 6:10
      es: como tristes, pero siempre alegres; como necesitados, pero enriqueciendo a muchos; como quienes nada tienen, y todo lo poseen.

1-cor-11-20-32:
  from: do:missa/Tempora/Quad6-4:Lectio
  checksum: luybktis
  title: corinth
  citation: 1 Cor 11:20-32
  opening: fratres
  rows:
    convenientibus-vobis:
      verse: 1 Cor 11:20
      en: { reword: { come therefore: come } }
      es: Cuando os reunís, eso ya no es comer la cena del Señor.
      pt: { starts: quando }
    unusquisque-enim:
      verse: 1 Cor 11:21
      es: Porque cada uno se adelanta a comer su propia cena. Y uno pasa hambre, mientras otro está ebrio.
      pt: { reword: { mui fartos: embriagados } }
    numquid-domos:
      verse: 1 Cor 11:22
      es: ¿Acaso no tenéis casas para comer y beber? ¿O despreciáis a la Iglesia de Dios, y avergonzáis a los que no tienen? ¿Qué os diré? ¿Os alabo? En esto no os alabo.
    ego-enim:
      verse: 1 Cor 11:23
      es: 'Porque yo recibí del Señor lo que también os transmití: que el Señor Jesús, la noche en que era entregado, tomó pan,'
    et-gratias:
      verse: 1 Cor 11:24
      es: 'y, dando gracias, lo partió y dijo: Tomad y comed: esto es mi cuerpo, que será entregado por vosotros; haced esto en memoria mía.'
    similiter-et:
      verse: 1 Cor 11:25
      es: 'Del mismo modo también el cáliz, después de haber cenado, diciendo: Este cáliz es el nuevo testamento en mi sangre; haced esto, cuantas veces lo bebáis, en memoria mía.'
    quotiescumque-enim:
      verse: 1 Cor 11:26
      es: Porque cuantas veces comáis este pan y bebáis el cáliz, anunciaréis la muerte del Señor, hasta que venga.
    itaque-quicumque:
      verse: 1 Cor 11:27
      es: Así pues, quien coma este pan o beba el cáliz del Señor indignamente será reo del cuerpo y de la sangre del Señor.
    probet-autem:
      verse: 1 Cor 11:28
      es: Examínese, pues, el hombre a sí mismo, y así coma de ese pan y beba del cáliz.
    qui-enim:
      verse: 1 Cor 11:29
      es: Porque el que come y bebe indignamente, come y bebe su propia condenación, por no discernir el cuerpo del Señor.
    ideo-inter:
      verse: 1 Cor 11:30
      es: Por eso hay entre vosotros muchos enfermos y débiles, y muchos duermen.
    quod-si:
      verse: 1 Cor 11:31
      es: Si nos juzgáramos a nosotros mismos, ciertamente no seríamos juzgados.
    dum-iudicamur:
      verse: 1 Cor 11:32
      es: Mas cuando somos juzgados, somos corregidos por el Señor, para no ser condenados con este mundo.

1-cor-5-7-8:
  from: do:missa/Tempora/Pasc0-0:Lectio
  checksum: cunhuweb
  title: corinth
  citation: 1 Cor 5:7-8
  opening: fratres
  rows:
    expurgate-vetus:
      verse: 1 Cor 5:7
      es: Limpiaos de la vieja levadura, para que seáis masa nueva, como ázimos que sois. Porque Cristo, nuestra Pascua, ha sido inmolado.
    itaque-epulemur:
      verse: 1 Cor 5:8
      es: Celebremos, pues, el banquete, no con levadura vieja, ni con levadura de malicia y de maldad, sino con ázimos de sinceridad y de verdad.
      pt: { reword: { convite: banquete } }

rom-5-1-5:
  from: do:missa/Tempora/Pasc7-6:Lectio
  checksum: shksqmlo
  title: romanos
  citation: Rom 5:1-5
  opening: fratres
  rows:
    iustificati-ex:
      verse: Rom 5:1
      en: { reword: { justified therefore: justified } }
      es: Justificados por la fe, tengamos paz con Dios por nuestro Señor Jesucristo,
      pt: { reword: { Justificados pois: Justificados } }
    per-quem:
      verse: Rom 5:2
      es: por quien tenemos también acceso, mediante la fe, a esta gracia en la que estamos firmes, y nos gloriamos en la esperanza de la gloria de los hijos de Dios.
    non-solum:
      verse: Rom 5:3
      es: Y no solo esto, sino que nos gloriamos también en las tribulaciones, sabiendo que la tribulación produce la paciencia;
    patientia-autem:
      verse: Rom 5:4
      es: la paciencia, la prueba; y la prueba, la esperanza;
    spes-autem:
      verse: Rom 5:5
      es: y la esperanza no defrauda, porque la caridad de Dios ha sido derramada en nuestros corazones por el Espíritu Santo, que nos ha sido dado.

rom-11-33-36:
  from: do:missa/Tempora/Pent01-0r:Lectio
  checksum: ksurdmhc
  title: romanos
  citation: Rom 11:33-36
  rows:
    o-altitudo:
      verse: Rom 11:33
      es: ¡Oh profundidad de las riquezas de la sabiduría y de la ciencia de Dios! ¡Cuán incomprensibles son sus juicios, e inescrutables sus caminos!
    quis-enim:
      verse: Rom 11:34
      es: Porque ¿quién conoció la mente del Señor? ¿O quién fue su consejero?
    aut-quis-prior:
      verse: Rom 11:35
      es: ¿O quién le dio primero, para que se le haya de retribuir?
    quoniam-ex:
      verse: Rom 11:36
      es: 'Porque de Él y por Él y en Él son todas las cosas: a Él la gloria por los siglos. Amén.'

1-cor-11-23-29:
  from: do:missa/Tempora/Pent01-4:Lectio
  checksum: vjpmrvvg
  title: corinth
  citation: 1 Cor 11:23-29
  opening: fratres
  rows:
    ego-enim:
      verse: 1 Cor 11:23
      es: 'Porque yo recibí del Señor lo que también os transmití: que el Señor Jesús, la noche en que era entregado, tomó pan,'
    et-gratias:
      verse: 1 Cor 11:24
      es: 'y, dando gracias, lo partió y dijo: Tomad y comed: esto es mi cuerpo, que será entregado por vosotros; haced esto en memoria mía.'
    similiter-et:
      verse: 1 Cor 11:25
      es: 'Del mismo modo también el cáliz, después de haber cenado, diciendo: Este cáliz es el nuevo testamento en mi sangre. Haced esto, cuantas veces lo bebáis, en memoria mía.'
    quotiescumque-enim:
      verse: 1 Cor 11:26
      es: Porque cuantas veces comáis este pan y bebáis el cáliz, anunciaréis la muerte del Señor, hasta que venga.
    itaque-quicumque:
      verse: 1 Cor 11:27
      es: Así pues, quien coma este pan o beba el cáliz del Señor indignamente será reo del cuerpo y de la sangre del Señor.
    probet-autem:
      verse: 1 Cor 11:28
      es: Examínese, pues, el hombre a sí mismo, y así coma de ese pan y beba del cáliz.
    qui-enim:
      verse: 1 Cor 11:29
      es: Porque el que come y bebe indignamente, come y bebe su propia condenación, por no discernir el cuerpo del Señor.

rom-8-18-23:
  from: do:missa/Tempora/Pent04-0:Lectio
  checksum: hzcircyg
  title: romanos
  citation: Rom 8:18-23
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    existimo-quod:
      verse: Rom 8:18
      en: { starts: I reckon }
      es: Estimo que los padecimientos de este tiempo no son comparables con la gloria futura que se revelará en nosotros.
      pt: { starts: eu tenho }
    nam-exspectatio:
      verse: Rom 8:19
      es: Porque el anhelo de la creación aguarda la revelación de los hijos de Dios.
    vanitati-enim:
      verse: Rom 8:20
      es: Pues la creación fue sometida a la vanidad, no de su grado, sino por causa de aquel que la sometió, con esperanza;
    quia-et:
      verse: Rom 8:21
      es: porque también la creación misma será liberada de la servidumbre de la corrupción, para la libertad de la gloria de los hijos de Dios.
    scimus-enim:
      verse: Rom 8:22
      es: Pues sabemos que toda la creación gime y está con dolores de parto hasta ahora.
    non-solum:
      ends: corporis nostri
      verse: Rom 8:23
      es: Y no solo ella, sino también nosotros, que tenemos las primicias del Espíritu, también nosotros gemimos en nuestro interior, aguardando la adopción de hijos de Dios, la redención de nuestro cuerpo.

rom-6-3-11:
  from: do:missa/Tempora/Pent06-0:Lectio
  checksum: kbknhucr
  title: romanos
  citation: Rom 6:3-11
  opening: fratres
  rows:
    quicumque-baptizati:
      verse: Rom 6:3
      en: { starts: all we, reword: { death?: death. } }
      es: Cuantos hemos sido bautizados en Cristo Jesús, en su muerte hemos sido bautizados.
      pt: { starts: todos os, reword: { morte?: morte. } }
    consepulti-enim:
      verse: Rom 6:4
      es: Porque fuimos sepultados con Él por el bautismo en la muerte, para que, como Cristo resucitó de entre los muertos por la gloria del Padre, así también nosotros caminemos en una vida nueva.
    si-enim:
      verse: Rom 6:5
      es: Porque, si hemos sido plantados con Él en la semejanza de su muerte, lo seremos también en la de su resurrección.
    hoc-scientes:
      verse: Rom 6:6
      es: 'Esto sabemos: que nuestro hombre viejo fue crucificado con Él, para que sea destruido el cuerpo del pecado, y no sirvamos más al pecado.'
    qui-enim:
      verse: Rom 6:7
      es: Porque el que ha muerto está justificado del pecado.
    si-autem:
      verse: Rom 6:8
      es: Y si hemos muerto con Cristo, creemos que también viviremos juntamente con Cristo,
    scientes-quod:
      verse: Rom 6:9
      es: sabiendo que Cristo, resucitado de entre los muertos, ya no muere; la muerte no tendrá más dominio sobre Él.
    quod-enim:
      verse: Rom 6:10
      es: Porque, en cuanto que murió al pecado, murió una sola vez; mas en cuanto que vive, vive para Dios.
    ita-et:
      verse: Rom 6:11
      es: Así también vosotros, consideraos muertos al pecado, pero vivos para Dios, en Cristo Jesús, nuestro Señor.

rom-6-19-23:
  from: do:missa/Tempora/Pent07-0:Lectio
  checksum: kkxurfld
  title: romanos
  citation: Rom 6:19-23
  opening: fratres
  rows:
    humanum-dico:
      verse: Rom 6:19
      es: 'Hablo al modo humano, por la flaqueza de vuestra carne: pues, así como ofrecisteis vuestros miembros para servir a la impureza y a la iniquidad, para la iniquidad, así ahora ofreced vuestros miembros para servir a la justicia, para la santificación.'
    cum-enim:
      verse: Rom 6:20
      es: Porque, cuando erais siervos del pecado, estabais libres de la justicia.
    quem-ergo:
      verse: Rom 6:21
      es: ¿Qué fruto tuvisteis, pues, entonces de aquellas cosas de las que ahora os avergonzáis? Porque su fin es la muerte.
    nunc-vero:
      verse: Rom 6:22
      es: Mas ahora, liberados del pecado y hechos siervos de Dios, tenéis vuestro fruto en la santificación, y como fin, la vida eterna.
    stipendia-enim:
      verse: Rom 6:23
      es: Porque la paga del pecado es la muerte. Mas la gracia de Dios es la vida eterna, en Cristo Jesús, nuestro Señor.

rom-8-12-17:
  from: do:missa/Tempora/Pent08-0:Lectio
  checksum: rqtobfpi
  title: romanos
  citation: Rom 8:12-17
  opening: fratres
  rows:
    debitores-sumus:
      verse: Rom 8:12
      en: { starts: we are }
      es: Somos deudores, no de la carne, para vivir según la carne.
      pt: { starts: somos }
    si-enim:
      verse: Rom 8:13
      es: Porque, si vivís según la carne, moriréis; mas si con el espíritu hacéis morir las obras de la carne, viviréis.
    quicumque-enim:
      verse: Rom 8:14
      es: Porque todos los que son movidos por el Espíritu de Dios, esos son hijos de Dios.
    non-enim:
      verse: Rom 8:15
      es: 'Pues no habéis recibido un espíritu de servidumbre, para estar de nuevo en el temor, sino que habéis recibido el espíritu de adopción de hijos, en el que clamamos: Abba, Padre.'
    ipse-enim:
      verse: Rom 8:16
      es: Porque el Espíritu mismo da testimonio a nuestro espíritu de que somos hijos de Dios.
    si-autem:
      verse: Rom 8:17
      en: { before: yet so }
      es: 'Y si hijos, también herederos: herederos de Dios y coherederos de Cristo.'
      pt: { before: se é que }

1-cor-10-6-13:
  from: do:missa/Tempora/Pent09-0:Lectio
  checksum: mvoiocje
  title: corinth
  citation: 1 Cor 10:6-13
  opening: fratres
  rows:
    non-simus:
      verse: 1 Cor 10:6
      en: { starts: we should, reword: { we should not: let us not } }
      es: No seamos codiciosos de cosas malas, como ellos las codiciaron.
      pt: { starts: não sejamos }
    neque-idololatrae:
      verse: 1 Cor 10:7
      es: 'Ni os hagáis idólatras, como algunos de ellos, según está escrito: Se sentó el pueblo a comer y a beber, y se levantaron a divertirse.'
    neque-fornicemur:
      verse: 1 Cor 10:8
      es: Ni forniquemos, como algunos de ellos fornicaron, y cayeron en un solo día veintitrés mil.
    neque-tentemus:
      verse: 1 Cor 10:9
      es: Ni tentemos a Cristo, como algunos de ellos lo tentaron, y perecieron por las serpientes.
    neque-murmuraveritis:
      verse: 1 Cor 10:10
      es: Ni murmuréis, como algunos de ellos murmuraron, y perecieron a manos del exterminador.
    haec-autem:
      verse: 1 Cor 10:11
      es: Todas estas cosas les sucedían en figura, y fueron escritas para corregirnos a nosotros, a quienes ha llegado el fin de los siglos.
    itaque-qui:
      verse: 1 Cor 10:12
      es: Así pues, el que cree estar en pie, mire que no caiga.
    tentatio-vos:
      verse: 1 Cor 10:13
      es: Que no os alcance tentación que no sea humana; y fiel es Dios, que no permitirá que seáis tentados por encima de lo que podéis, sino que con la tentación dará también la salida, para que podáis resistir.
      pt: { reword: { Vós ainda não experimentastes: Não vos sobrevenham } }

1-cor-12-2-11:
  from: do:missa/Tempora/Pent10-0:Lectio
  checksum: iwdprsbd
  title: corinth
  citation: 1 Cor 12:2-11
  opening: fratres
  rows:
    scitis-quoniam:
      verse: 1 Cor 12:2
      es: Sabéis que, cuando erais gentiles, ibais a los ídolos mudos, según os llevaban.
    ideo-notum:
      verse: 1 Cor 12:3
      es: 'Por eso os hago saber que nadie, hablando en el Espíritu de Dios, dice anatema a Jesús. Y nadie puede decir: Señor Jesús, sino en el Espíritu Santo.'
    divisiones-vero:
      verse: 1 Cor 12:4
      es: Hay diversidad de gracias, pero el Espíritu es el mismo.
    et-divisiones:
      verse: 1 Cor 12:5
      es: Y hay diversidad de ministerios, pero el Señor es el mismo.
    et-divisiones-operationum:
      verse: 1 Cor 12:6
      es: Y hay diversidad de operaciones, pero es el mismo Dios, que obra todo en todos.
    unicuique-autem:
      verse: 1 Cor 12:7
      es: Y a cada uno se le da la manifestación del Espíritu para provecho.
    alii-quidem:
      verse: 1 Cor 12:8
      es: A uno se le da por el Espíritu palabra de sabiduría; a otro, palabra de ciencia, según el mismo Espíritu;
    alteri-fides:
      verse: 1 Cor 12:9
      es: a otro, fe, en el mismo Espíritu; a otro, gracia de curaciones, en el único Espíritu;
    alii-operatio:
      verse: 1 Cor 12:10
      es: a otro, obrar milagros; a otro, profecía; a otro, discernimiento de espíritus; a otro, diversos géneros de lenguas; a otro, interpretación de palabras.
    haec-autem:
      verse: 1 Cor 12:11
      es: Pero todas estas cosas las obra un solo y mismo Espíritu, repartiendo a cada uno como quiere.

1-cor-15-1-10:
  from: do:missa/Tempora/Pent11-0:Lectio
  checksum: aiouxlyy
  title: corinth
  citation: 1 Cor 15:1-10
  opening: fratres
  rows:
    notum-vobis:
      verse: 1 Cor 15:1
      en: { starts: I make, reword: { 'you, brethren,': you } }
      es: Os doy a conocer el Evangelio que os prediqué, que también recibisteis, y en el que estáis firmes,
      pt: { reword: { 'pois presente, irmãos,': presente } }
    per-quod:
      verse: 1 Cor 15:2
      es: por el cual también os salváis, si lo retenéis tal como os lo prediqué, a no ser que hayáis creído en vano.
    tradidi-enim:
      verse: 1 Cor 15:3
      es: 'Porque os transmití en primer lugar lo que también yo recibí: que Cristo murió por nuestros pecados, según las Escrituras;'
    et-quia:
      verse: 1 Cor 15:4
      es: y que fue sepultado, y que resucitó al tercer día, según las Escrituras;
    et-quia-visus:
      verse: 1 Cor 15:5
      es: y que se apareció a Cefas, y después de esto a los once.
    deinde-visus:
      verse: 1 Cor 15:6
      es: Luego se apareció a más de quinientos hermanos a la vez, de los cuales muchos viven todavía, y algunos han muerto.
    deinde-visus-est:
      verse: 1 Cor 15:7
      es: Luego se apareció a Santiago, luego a todos los apóstoles;
    novissime-autem:
      verse: 1 Cor 15:8
      es: y después de todos, como a un abortivo, se me apareció también a mí.
    ego-enim:
      verse: 1 Cor 15:9
      es: Porque yo soy el menor de los apóstoles, que no soy digno de ser llamado apóstol, porque perseguí a la Iglesia de Dios.
    gratia-autem:
      verse: 1 Cor 15:10
      en: { before: but I have }
      es: Mas por la gracia de Dios soy lo que soy, y su gracia no ha sido vana en mí.
      pt: { before: antes tenho }

2-cor-3-4-9:
  from: do:missa/Tempora/Pent12-0:Lectio
  checksum: fbqfqeys
  title: corinth
  citation: 2 Cor 3:4-9
  opening: fratres
  rows:
    fiduciam-talem:
      verse: 2 Cor 3:4
      en: { starts: such }
      es: 'Tal confianza tenemos ante Dios por Cristo:'
      pt: { starts: temos }
    non-quod:
      verse: 2 Cor 3:5
      es: no que seamos capaces de pensar algo por nosotros, como si viniera de nosotros, sino que nuestra capacidad viene de Dios,
    qui-et:
      verse: 2 Cor 3:6
      es: que también nos hizo ministros idóneos del nuevo testamento, no por la letra, sino por el espíritu; porque la letra mata, pero el espíritu da vida.
    quod-si:
      verse: 2 Cor 3:7
      es: Y si el ministerio de la muerte, grabado con letras en piedras, fue glorioso, tanto que los hijos de Israel no podían fijar la vista en el rostro de Moisés, por la gloria de su semblante, que se desvanece,
    quomodo-non:
      verse: 2 Cor 3:8
      es: ¿cómo no será más glorioso el ministerio del Espíritu?
    nam-si:
      verse: 2 Cor 3:9
      es: Porque, si el ministerio de la condenación es gloria, mucho más abunda en gloria el ministerio de la justicia.

1-cor-1-4-8:
  from: do:missa/Tempora/Pent18-0:Lectio
  checksum: unmsuouo
  title: corinth
  citation: 1 Cor 1:4-8
  opening: fratres
  rows:
    gratias-ago:
      verse: 1 Cor 1:4
      es: Doy gracias siempre a mi Dios por vosotros, por la gracia de Dios que os ha sido dada en Cristo Jesús;
    quod-in:
      verse: 1 Cor 1:5
      es: porque en todo habéis sido enriquecidos en Él, en toda palabra y en toda ciencia,
    sicut-testimonium:
      verse: 1 Cor 1:6
      es: según se ha confirmado en vosotros el testimonio de Cristo;
    ita-ut:
      verse: 1 Cor 1:7
      es: de modo que nada os falta en gracia alguna, mientras aguardáis la revelación de nuestro Señor Jesucristo,
    qui-et:
      verse: 1 Cor 1:8
      es: que también os confirmará hasta el fin, sin culpa, en el día de la venida de nuestro Señor Jesucristo.

1-cor-4-9-14:
  from: do:missa/Commune/C5-1:Lectio
  checksum: dsdjbhvm
  title: corinth
  citation: 1 Cor 4:9-14
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    spectaculum-facti:
      verse: 1 Cor 4:9
      en: { starts: we are made }
      es: Hemos sido hechos espectáculo para el mundo, y para los ángeles y los hombres.
      pt: { starts: somos feitos }
    nos-stulti:
      verse: 1 Cor 4:10
      es: Nosotros, necios por Cristo, y vosotros, prudentes en Cristo; nosotros, débiles, y vosotros, fuertes; vosotros, nobles, y nosotros, despreciados.
    usque-in:
      verse: 1 Cor 4:11
      es: Hasta esta hora pasamos hambre y sed, y estamos desnudos, y somos abofeteados, y no tenemos morada fija,
    et-laboramus:
      verse: 1 Cor 4:12
      es: y nos fatigamos trabajando con nuestras manos; nos maldicen, y bendecimos; padecemos persecución, y la soportamos;
    blasphemamur-et:
      verse: 1 Cor 4:13
      es: nos injurian, y rogamos; hemos venido a ser como la basura de este mundo, el desecho de todos, hasta ahora.
    non-ut:
      ends: moneo
      verse: 1 Cor 4:14
      es: No escribo esto para avergonzaros, sino que os amonesto como a hijos míos amadísimos.

2-cor-10-17-18:
  from: do:missa/Commune/C6a:Lectio
  checksum: wvrkjzfx
  title: corinth
  citation: 2 Cor 10:17-18; 11:1-2
  opening: fratres
  rows:
    qui-gloriatur:
      verse: 2 Cor 10:17
      en: { starts: he that }
      es: El que se gloría, gloríese en el Señor.
      pt: { reword: { Aquele pois: Aquele } }
    non-enim:
      verse: 2 Cor 10:18
      es: Porque no es aprobado el que se recomienda a sí mismo, sino aquel a quien Dios recomienda.
    utinam-sustineretis:
      verse: 2 Cor 11:1
      es: 'Ojalá soportarais un poco de mi insensatez; pero sí, soportadme:'
    aemulor-enim:
      verse: 2 Cor 11:2
      es: porque estoy celoso de vosotros con celo de Dios. Pues os he desposado con un solo esposo, para presentaros a Cristo como virgen casta.

2-cor-1-3-7:
  from: do:missa/Commune/C2-1:Lectio
  checksum: jwmvlpcj
  title: corinth
  citation: 2 Cor 1:3-7
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    benedictus-deus:
      verse: 2 Cor 1:3
      es: Bendito sea el Dios y Padre de nuestro Señor Jesucristo, Padre de las misericordias y Dios de todo consuelo,
    qui-consolatur:
      verse: 2 Cor 1:4
      es: que nos consuela en toda nuestra tribulación, para que también nosotros podamos consolar a los que están en cualquier aflicción, con el aliento con que nosotros mismos somos alentados por Dios.
    quoniam-sicut:
      verse: 2 Cor 1:5
      es: Porque, así como abundan en nosotros los padecimientos de Cristo, así también por Cristo abunda nuestro consuelo.
    sive-autem:
      verse: 2 Cor 1:6
      es: Y si somos atribulados, es para vuestro aliento y salvación; si somos consolados, es para vuestro consuelo; si somos alentados, es para vuestro aliento y salvación, la cual hace soportar los mismos padecimientos que también nosotros padecemos;
    ut-spes:
      ends: consolationis
      verse: 2 Cor 1:7
      es: para que sea firme nuestra esperanza por vosotros, sabiendo que, como sois compañeros en los padecimientos, así lo seréis también en el consuelo.

1-cor-7-25-34:
  from: do:missa/Commune/C6a-1:Lectio
  checksum: pqsxcypc
  title: corinth
  citation: 1 Cor 7:25-34
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    de-virginibus:
      verse: 1 Cor 7:25
      en: { starts: concerning }
      es: Acerca de las vírgenes no tengo precepto del Señor; pero doy un consejo, como quien ha alcanzado del Señor misericordia para ser fiel.
      pt: { reword: { Quanto porém: Quanto } }
    existimo-ergo:
      verse: 1 Cor 7:26
      es: 'Pienso, pues, que esto es bueno a causa de la necesidad que apremia: que es bueno para el hombre estar así.'
    alligatus-es:
      verse: 1 Cor 7:27
      es: ¿Estás ligado a una mujer? No busques desligarte. ¿Estás libre de mujer? No busques mujer.
    si-autem:
      verse: 1 Cor 7:28
      es: Pero si tomas mujer, no has pecado. Y si la virgen se casa, no ha pecado; sin embargo, los tales tendrán tribulación de la carne. Mas yo soy indulgente con vosotros.
    hoc-itaque:
      verse: 1 Cor 7:29
      es: 'Esto, pues, digo, hermanos: El tiempo es breve; resta que los que tienen mujer vivan como si no la tuvieran;'
    et-qui-flent:
      verse: 1 Cor 7:30
      es: y los que lloran, como si no lloraran; y los que se alegran, como si no se alegraran; y los que compran, como si no poseyeran;
    et-qui-utuntur:
      verse: 1 Cor 7:31
      es: y los que usan de este mundo, como si no usaran de él; porque pasa la figura de este mundo.
    volo-autem:
      verse: 1 Cor 7:32
      es: Y quiero que estéis sin inquietud. El que está sin mujer se preocupa de las cosas del Señor, de cómo agradar a Dios.
    qui-autem:
      verse: 1 Cor 7:33
      es: Mas el que está con mujer se preocupa de las cosas del mundo, de cómo agradar a su mujer, y está dividido.
    et-mulier:
      ends: spiritu
      verse: 1 Cor 7:34
      en: { before: But she }
      es: Y la mujer no casada, y la virgen, piensa en las cosas del Señor, para ser santa en el cuerpo y en el espíritu.
      pt: { before: Mas a que }

rom-1-1-6:
  from: do:missa/Sancti/12-24:Lectio
  checksum: cnmkwmvt
  title: romanos
  citation: Rom 1:1-6
  rows:
    paulus-servus:
      verse: Rom 1:1
      es: Pablo, siervo de Jesucristo, llamado a ser apóstol, apartado para el Evangelio de Dios,
    quod-ante:
      verse: Rom 1:2
      es: que Él había prometido antes por sus profetas en las santas Escrituras,
    de-filio:
      verse: Rom 1:3
      es: acerca de su Hijo, que le nació del linaje de David según la carne;
      pt: { reword: { Filho Jesus Cristo Senhor nosso: Filho } }
    qui-praedestinatus:
      verse: Rom 1:4
      es: que fue predestinado Hijo de Dios con poder, según el espíritu de santificación, por la resurrección de entre los muertos de Jesucristo, nuestro Señor;
      pt: { reword: { ressurreição dentre: 'ressurreição de Jesus Cristo, Senhor nosso, dentre' } }
    per-quem:
      verse: Rom 1:5
      es: por quien hemos recibido la gracia y el apostolado, para que se obedezca a la fe en todas las naciones por su nombre,
    in-quibus:
      verse: Rom 1:6
      en: { reword: { Jesus Christ: Jesus Christ our Lord } }
      es: entre las cuales estáis también vosotros, los llamados de Jesucristo, nuestro Señor.
      pt: { reword: { Jesus Cristo: 'Jesus Cristo, nosso Senhor', os quais: as quais } }

rom-8-35-39:
  from: do:missa/Sancti/02-01:Lectio
  checksum: gwvvebgk
  title: romanos
  citation: Rom 8:35-39
  opening: fratres
  rows:
    quis-nos:
      verse: Rom 8:35
      en: { reword: { Who then: Who } }
      es: ¿Quién nos separará de la caridad de Cristo? ¿La tribulación, o la angustia, o el hambre, o la desnudez, o el peligro, o la persecución, o la espada?
      pt: { reword: { separará pois: separará } }
    sicut-scriptum:
      verse: Rom 8:36
      es: 'Como está escrito: Por tu causa nos dan muerte todo el día; somos tenidos como ovejas de matadero.'
    sed-in:
      verse: Rom 8:37
      es: Pero en todas estas cosas vencemos por Aquel que nos amó.
    certus-sum:
      verse: Rom 8:38
      es: Porque estoy seguro de que ni la muerte, ni la vida, ni los ángeles, ni los principados, ni las virtudes, ni lo presente, ni lo futuro, ni la fuerza,
    neque-altitudo:
      verse: Rom 8:39
      es: ni la altura, ni la profundidad, ni otra criatura alguna podrá separarnos de la caridad de Dios, que está en Cristo Jesús, nuestro Señor.

1-cor-1-26-31:
  from: do:missa/Sancti/02-05:Lectio
  checksum: lfereuxb
  title: corinth
  citation: 1 Cor 1:26-31
  opening: fratres
  rows:
    videte-vocationem:
      verse: 1 Cor 1:26
      en: { starts: see your, reword: { 'vocation, brethren,': 'vocation,' } }
      es: 'Mirad vuestra vocación: que no hay muchos sabios según la carne, ni muchos poderosos, ni muchos nobles;'
      pt: { reword: { 'Vede pois, irmãos,': Vede } }
    sed-quae:
      verse: 1 Cor 1:27
      es: sino que Dios eligió lo necio del mundo para confundir a los sabios; y Dios eligió lo débil del mundo para confundir lo fuerte;
    et-ignobilia:
      verse: 1 Cor 1:28
      es: y Dios eligió lo vil del mundo y lo despreciable, y lo que no es, para destruir lo que es;
    ut-non:
      verse: 1 Cor 1:29
      es: para que ninguna carne se gloríe en su presencia.
    ex-ipso:
      verse: 1 Cor 1:30
      es: Y por Él estáis vosotros en Cristo Jesús, que ha sido hecho por Dios para nosotros sabiduría, y justicia, y santificación, y redención;
    ut-quemadmodum:
      verse: 1 Cor 1:31
      es: 'para que, como está escrito: El que se gloría, gloríese en el Señor.'

1-cor-1-18-25:
  from: do:missa/Sancti/04-14:Lectio
  checksum: gangzpib
  title: corinth
  citation: 1 Cor 1:18-25, 30
  opening: fratres
  rows:
    verbum-crucis:
      verse: 1 Cor 1:18
      en: { starts: the word }
      es: La palabra de la cruz es necedad para los que se pierden; mas para los que se salvan, esto es, para nosotros, es fuerza de Dios.
      pt: { starts: a palavra }
    scriptum-est:
      verse: 1 Cor 1:19
      es: 'Porque está escrito: Destruiré la sabiduría de los sabios, y reprobaré la prudencia de los prudentes.'
    ubi-sapiens:
      verse: 1 Cor 1:20
      es: ¿Dónde está el sabio? ¿Dónde el escriba? ¿Dónde el indagador de este siglo? ¿No ha vuelto Dios necia la sabiduría de este mundo?
    nam-quia:
      verse: 1 Cor 1:21
      es: Pues ya que, en la sabiduría de Dios, el mundo no conoció a Dios por la sabiduría, agradó a Dios salvar a los creyentes por la necedad de la predicación.
    quoniam-et:
      verse: 1 Cor 1:22
      es: Porque los judíos piden señales, y los griegos buscan sabiduría;
    nos-autem:
      verse: 1 Cor 1:23
      es: 'mas nosotros predicamos a Cristo crucificado: escándalo para los judíos, y necedad para los gentiles;'
    ipsis-autem:
      verse: 1 Cor 1:24
      es: pero para los llamados, judíos y griegos, Cristo, fuerza de Dios y sabiduría de Dios;
    quia-quod:
      verse: 1 Cor 1:25
      es: porque lo necio de Dios es más sabio que los hombres, y lo débil de Dios es más fuerte que los hombres.
    ex-ipso:
      verse: 1 Cor 1:30
      es: Y por Él estáis vosotros en Cristo Jesús, que ha sido hecho por Dios para nosotros sabiduría, y justicia, y santificación, y redención;

1-cor-1-17-25:
  from: do:missa/Sancti/04-28:Lectio
  checksum: mkulrjto
  title: corinth
  citation: 1 Cor 1:17-25
  opening: fratres
  rows:
    non-misit:
      verse: 1 Cor 1:17
      en: { starts: Christ sent }
      es: No me envió Cristo a bautizar, sino a evangelizar; y no con sabiduría de palabra, para que no quede sin efecto la cruz de Cristo.
      pt: { starts: não me }
    verbum-enim:
      verse: 1 Cor 1:18
      es: Porque la palabra de la cruz es necedad para los que se pierden; mas para los que se salvan, esto es, para nosotros, es fuerza de Dios.
    scriptum-est:
      verse: 1 Cor 1:19
      es: 'Porque está escrito: Destruiré la sabiduría de los sabios, y reprobaré la prudencia de los prudentes.'
    ubi-sapiens:
      verse: 1 Cor 1:20
      es: ¿Dónde está el sabio? ¿Dónde el escriba? ¿Dónde el indagador de este siglo? ¿No ha vuelto Dios necia la sabiduría de este mundo?
    nam-quia:
      verse: 1 Cor 1:21
      es: Pues ya que, en la sabiduría de Dios, el mundo no conoció a Dios por la sabiduría, agradó a Dios salvar a los creyentes por la necedad de la predicación.
    quoniam-et:
      verse: 1 Cor 1:22
      es: Porque los judíos piden señales, y los griegos buscan sabiduría;
    nos-autem:
      verse: 1 Cor 1:23
      es: 'mas nosotros predicamos a Cristo crucificado: escándalo para los judíos, y necedad para los gentiles;'
    ipsis-autem:
      verse: 1 Cor 1:24
      es: pero para los llamados, judíos y griegos, Cristo, fuerza de Dios y sabiduría de Dios;
    quia-quod:
      verse: 1 Cor 1:25
      es: porque lo necio de Dios es más sabio que los hombres, y lo débil de Dios es más fuerte que los hombres.

2-cor-4-5-14:
  from: do:missa/Sancti/05-02:Lectio
  checksum: eaclgpcq
  title: corinth
  citation: 2 Cor 4:5-14
  opening: fratres
  rows:
    non-nosmetipsos:
      verse: 2 Cor 4:5
      en: { starts: we preach }
      es: No nos predicamos a nosotros mismos, sino a Jesucristo, nuestro Señor; y a nosotros, como siervos vuestros por Jesús;
      pt: { starts: não nos }
    quoniam-deus:
      verse: 2 Cor 4:6
      es: porque Dios, que dijo que de las tinieblas resplandeciera la luz, Él mismo ha brillado en nuestros corazones, para la iluminación del conocimiento de la gloria de Dios en el rostro de Cristo Jesús.
    habemus-autem:
      verse: 2 Cor 4:7
      es: Pero tenemos este tesoro en vasos de barro, para que la grandeza sea del poder de Dios, y no venga de nosotros.
    in-omnibus:
      verse: 2 Cor 4:8
      es: En todo padecemos tribulación, pero no nos angustiamos; estamos en apuros, pero no desamparados;
    persecutionem-patimur:
      verse: 2 Cor 4:9
      es: padecemos persecución, pero no somos abandonados; somos derribados, pero no perecemos;
    semper-mortificationem:
      verse: 2 Cor 4:10
      es: llevando siempre por todas partes en nuestro cuerpo el morir de Jesús, para que también la vida de Jesús se manifieste en nuestros cuerpos.
    semper-enim:
      verse: 2 Cor 4:11
      es: Porque nosotros, los que vivimos, somos siempre entregados a la muerte por Jesús, para que también la vida de Jesús se manifieste en nuestra carne mortal.
    ergo-mors:
      verse: 2 Cor 4:12
      es: Así pues, la muerte obra en nosotros, y la vida en vosotros.
    habentes-autem:
      verse: 2 Cor 4:13
      es: 'Pero, teniendo el mismo espíritu de fe, como está escrito: Creí, por eso hablé, también nosotros creemos, y por eso también hablamos,'
    scientes-quoniam:
      verse: 2 Cor 4:14
      es: sabiendo que el que resucitó a Jesús nos resucitará también a nosotros con Jesús, y nos colocará con vosotros.

2-cor-8-9-15:
  from: do:missa/Sancti/06-22:Lectio
  checksum: jalcpcek
  title: corinth
  citation: 2 Cor 8:9-15
  opening: fratres
  rows:
    scitis-gratiam:
      verse: 2 Cor 8:9
      en: { starts: you know }
      es: Conocéis la gracia de nuestro Señor Jesucristo, que, siendo rico, por vosotros se hizo pobre, para que con su pobreza vosotros fuerais ricos.
      pt: { starts: sabeis, reword: { graça não foi: graça foi } }
    et-consilium:
      verse: 2 Cor 8:10
      es: Y en esto doy un consejo, porque esto os conviene a vosotros, que desde el año pasado comenzasteis no solo a hacerlo, sino también a quererlo;
    nunc-vero:
      verse: 2 Cor 8:11
      es: ahora, pues, llevadlo también a cabo de hecho, para que, como está pronto el ánimo para querer, así lo esté también para cumplir, según lo que tenéis.
    si-enim:
      verse: 2 Cor 8:12
      es: Porque, si la voluntad está pronta, es aceptada según lo que tiene, no según lo que no tiene.
    non-enim:
      verse: 2 Cor 8:13
      es: Pues no se trata de que haya alivio para otros, y para vosotros tribulación, sino de igualdad.
    in-praesenti:
      verse: 2 Cor 8:14
      en:
        - {}
        - { from: bible:2 Cor 8:15, before: He that had much, reword: { As it: as it } }
      es: 'En el tiempo presente, supla vuestra abundancia la escasez de ellos, para que también su abundancia supla vuestra escasez, y haya igualdad, como está escrito:'
    qui-multum:
      verse: 2 Cor 8:15
      en: { starts: He that had much }
      es: Al que tenía mucho, no le sobró; y al que tenía poco, no le faltó.
      pt: { reword: { dele colheu: colheu } }

1-cor-4-9-15:
  from: do:missa/Sancti/07-25:Lectio
  checksum: sdrpkzts
  title: corinth
  citation: 1 Cor 4:9-15
  opening: fratres
  rows:
    puto-quod:
      verse: 1 Cor 4:9
      en: { starts: I think }
      es: Pienso que Dios nos ha mostrado a nosotros, los apóstoles, como los últimos, como destinados a la muerte; porque hemos sido hechos espectáculo para el mundo, y para los ángeles y los hombres.
      pt:
        starts: entendo
        reword: { posto pelos últimos dos Apóstolos: 'posto a nós, os Apóstolos, pelos últimos' }
    nos-stulti:
      verse: 1 Cor 4:10
      es: Nosotros, necios por Cristo, y vosotros, prudentes en Cristo; nosotros, débiles, y vosotros, fuertes; vosotros, nobles, y nosotros, despreciados.
    usque-in:
      verse: 1 Cor 4:11
      es: Hasta esta hora pasamos hambre y sed, y estamos desnudos, y somos abofeteados, y no tenemos morada fija,
    et-laboramus:
      verse: 1 Cor 4:12
      es: y nos fatigamos trabajando con nuestras manos; nos maldicen, y bendecimos; padecemos persecución, y la soportamos;
    blasphemamur-et:
      verse: 1 Cor 4:13
      es: nos injurian, y rogamos; hemos venido a ser como la basura de este mundo, el desecho de todos, hasta ahora.
    non-ut:
      verse: 1 Cor 4:14
      es: No escribo esto para avergonzaros, sino que os amonesto como a hijos míos amadísimos.
    nam-si:
      verse: 1 Cor 4:15
      es: Porque, aunque tengáis diez mil pedagogos en Cristo, no tenéis muchos padres. Pues yo os engendré en Cristo Jesús por el Evangelio.
      pt: { reword: { teríeis: tereis } }

2-cor-6-4-10:
  from: do:missa/Sancti/07-30:Lectio
  checksum: vyffyzyh
  title: corinth
  citation: 2 Cor 6:4-10
  opening: fratres
  rows:
    exhibeamus-nosmetipsos:
      verse: 2 Cor 6:4
      en: { starts: let us }
      es: 'Mostrémonos como ministros de Dios: en mucha paciencia, en tribulaciones, en necesidades, en angustias,'
      pt: { starts: nos portemos, reword: { nos portemos: portemo-nos } }
    in-plagis:
      verse: 2 Cor 6:5
      es: en azotes, en cárceles, en tumultos, en trabajos, en vigilias, en ayunos,
    in-castitate:
      verse: 2 Cor 6:6
      es: en castidad, en ciencia, en longanimidad, en dulzura, en el Espíritu Santo, en caridad no fingida,
    in-verbo:
      verse: 2 Cor 6:7
      es: en la palabra de la verdad, en el poder de Dios, con las armas de la justicia a derecha y a izquierda;
      pt: { reword: { 'na prosperidade, e na adversidade': à direita e à esquerda } }
    per-gloriam:
      verse: 2 Cor 6:8
      es: en gloria y en deshonra, en mala y en buena fama; como engañadores, siendo veraces; como desconocidos, siendo conocidos;
    quasi-morientes:
      verse: 2 Cor 6:9
      es: como moribundos, y he aquí que vivimos; como castigados, mas no muertos;
      pt: { reword: { amortecidos: mortos } }
    quasi-tristes:
      verse: 2 Cor 6:10
      es: como tristes, pero siempre alegres; como necesitados, pero enriqueciendo a muchos; como quienes nada tienen, y todo lo poseen.

2-cor-9-6-10:
  from: do:missa/Sancti/08-10:Lectio
  checksum: nshthqhx
  title: corinth
  citation: 2 Cor 9:6-10
  opening: fratres
  rows:
    qui-parce:
      verse: 2 Cor 9:6
      en: { starts: He who }
      es: El que siembra con escasez, con escasez también segará; y el que siembra en bendiciones, de bendiciones también segará.
      pt: { starts: aquele que, reword: { e que aquele: e aquele } }
    unusquisque-prout:
      verse: 2 Cor 9:7
      es: Dé cada uno según resolvió en su corazón, no con tristeza ni por necesidad; porque Dios ama al que da con alegría.
    potens-est:
      verse: 2 Cor 9:8
      es: Y poderoso es Dios para hacer abundar en vosotros toda gracia, a fin de que, teniendo siempre en todas las cosas todo lo suficiente, abundéis para toda obra buena,
    sicut-scriptum:
      verse: 2 Cor 9:9
      es: 'como está escrito: Repartió, dio a los pobres; su justicia permanece por los siglos de los siglos.'
    qui-autem:
      verse: 2 Cor 9:10
      es: Y el que da semilla al sembrador dará también pan para comer, y multiplicará vuestra semilla, y acrecentará los frutos de vuestra justicia.

1-cor-12-27-31:
  from: do:missa/Sancti/08-24:Lectio
  checksum: yhiuosoc
  title: corinth
  citation: 1 Cor 12:27-31
  opening: fratres
  rows:
    vos-estis:
      verse: 1 Cor 12:27
      en: { starts: you are }
      es: Vosotros sois el cuerpo de Cristo, y miembros unos de otros.
      pt: { reword: { outros pois: outros } }
    et-quosdam:
      verse: 1 Cor 12:28
      es: 'Y Dios puso a algunos en la Iglesia: primero, apóstoles; segundo, profetas; tercero, doctores; después, milagros; luego, gracias de curaciones, socorros, gobiernos, diversos géneros de lenguas, interpretaciones de palabras.'
    numquid-omnes:
      verse: 1 Cor 12:29
      es: ¿Acaso son todos apóstoles? ¿Acaso todos profetas? ¿Acaso todos doctores?
    numquid-omnes-virtutes:
      verse: 1 Cor 12:30
      es: ¿Acaso hacen todos milagros? ¿Acaso tienen todos la gracia de curaciones? ¿Acaso hablan todos en lenguas? ¿Acaso interpretan todos?
    aemulamini-autem:
      verse: 1 Cor 12:31
      en: { before: And I show }
      es: Aspirad, pues, a los dones mejores.
      pt: { before: Mas eu }

1-cor-13-1-8:
  from: do:missa/Sancti/09-18:Lectio
  checksum: qulybhxx
  title: corinth
  citation: 1 Cor 13:1-8
  opening: fratres
  rows:
    si-linguis:
      verse: 1 Cor 13:1
      es: Si hablo las lenguas de los hombres y de los ángeles, pero no tengo caridad, soy como bronce que suena o címbalo que retiñe.
    et-si:
      verse: 1 Cor 13:2
      es: Y si tengo la profecía, y conozco todos los misterios y toda la ciencia; y si tengo toda la fe, hasta trasladar montes, pero no tengo caridad, nada soy.
    et-si-distribuero:
      verse: 1 Cor 13:3
      es: Y si reparto todos mis bienes para alimento de los pobres, y si entrego mi cuerpo para arder, pero no tengo caridad, de nada me sirve.
    caritas-patiens:
      verse: 1 Cor 13:4
      es: La caridad es paciente, es benigna; la caridad no tiene envidia, no obra torcidamente, no se engríe,
    non-est:
      verse: 1 Cor 13:5
      es: no es ambiciosa, no busca lo suyo, no se irrita, no piensa mal,
    non-gaudet:
      verse: 1 Cor 13:6
      es: no se alegra de la iniquidad, sino que se alegra con la verdad;
    omnia-suffert:
      verse: 1 Cor 13:7
      es: todo lo sufre, todo lo cree, todo lo espera, todo lo soporta.
    caritas-numquam:
      verse: 1 Cor 13:8
      es: La caridad nunca acaba, aunque desaparezcan las profecías, o cesen las lenguas, o sea destruida la ciencia.

2-cor-4-1-6:
  from: do:missa/Sancti/10-09:Lectio
  checksum: duyalxan
  title: corinth
  citation: 2 Cor 4:1-6, 15-18
  opening: fratres
  rows:
    habentes-administrationem:
      verse: 2 Cor 4:1
      en: { starts: seeing }
      es: Teniendo este ministerio, conforme a la misericordia que hemos alcanzado, no desfallecemos,
      pt: { starts: tendo, reword: { administração e segundo: 'administração, segundo' } }
    sed-abdicamus:
      verse: 2 Cor 4:2
      es: sino que renunciamos a lo que por vergüenza se oculta, no procediendo con astucia ni adulterando la palabra de Dios, sino recomendándonos, por la manifestación de la verdad, a toda conciencia humana delante de Dios.
    quod-si:
      verse: 2 Cor 4:3
      es: Y si todavía está velado nuestro Evangelio, está velado para los que se pierden,
    in-quibus:
      verse: 2 Cor 4:4
      es: para los incrédulos, cuyas mentes cegó el dios de este mundo, para que no brille para ellos la luz del Evangelio de la gloria de Cristo, que es imagen de Dios.
    non-enim:
      verse: 2 Cor 4:5
      es: Porque no nos predicamos a nosotros mismos, sino a Jesucristo, nuestro Señor; y a nosotros, como siervos vuestros por Jesús;
    quoniam-deus:
      verse: 2 Cor 4:6
      es: porque Dios, que dijo que de las tinieblas resplandeciera la luz, Él mismo ha brillado en nuestros corazones, para la iluminación del conocimiento de la gloria de Dios en el rostro de Cristo Jesús.
    omnia-enim:
      verse: 2 Cor 4:15
      es: Porque todo es por vosotros, para que la gracia, abundando por medio de muchos en acción de gracias, redunde en gloria de Dios.
    propter-quod:
      verse: 2 Cor 4:16
      es: Por eso no desfallecemos; antes bien, aunque nuestro hombre exterior se va corrompiendo, el interior se renueva de día en día.
    id-enim:
      verse: 2 Cor 4:17
      es: Porque lo que al presente es momentáneo y leve en nuestra tribulación produce en nosotros, sobre toda medida y en grado sublime, un peso eterno de gloria,
    non-contemplantibus:
      verse: 2 Cor 4:18
      es: no mirando nosotros las cosas que se ven, sino las que no se ven. Porque las que se ven son temporales, mas las que no se ven son eternas.

2-cor-8-16-24:
  from: do:missa/Sancti/10-18:Lectio
  checksum: tnksgygu
  title: corinth
  citation: 2 Cor 8:16-24
  opening: fratres
  rows:
    gratias-ago:
      verse: 2 Cor 8:16
      en: { reword: { And thanks be: I give thanks } }
      es: Doy gracias a Dios, que puso en el corazón de Tito la misma solicitud por vosotros,
      pt: { reword: { E graças: Dou graças } }
    quoniam-exhortationem:
      verse: 2 Cor 8:17
      es: porque acogió, sí, la exhortación; pero, siendo aún más solícito, partió hacia vosotros por su propia voluntad.
      pt: { reword: { mas indo ele estando: mas estando ele } }
    misimus-etiam:
      verse: 2 Cor 8:18
      es: Hemos enviado también con él al hermano que es alabado a causa del Evangelio en todas las iglesias;
    non-solum:
      verse: 2 Cor 8:19
      es: y no solo eso, sino que además fue designado por las iglesias como compañero de nuestro viaje para esta gracia, que nosotros administramos para gloria del Señor y muestra de nuestra decidida voluntad;
    devitantes-hoc:
      verse: 2 Cor 8:20
      es: evitando así que alguien nos censure por esta abundancia que administramos.
    providemus-enim:
      verse: 2 Cor 8:21
      es: Porque procuramos el bien, no solo ante Dios, sino también ante los hombres.
    misimus-autem:
      verse: 2 Cor 8:22
      es: Y con ellos hemos enviado también a nuestro hermano, cuya solicitud hemos comprobado muchas veces en muchas cosas, y que ahora es mucho más solícito por su gran confianza en vosotros,
    sive-pro:
      verse: 2 Cor 8:23
      es: ya se trate de Tito, que es mi compañero y colaborador entre vosotros, ya de nuestros hermanos, apóstoles de las iglesias, gloria de Cristo.
    ostensionem-ergo:
      verse: 2 Cor 8:24
      es: Dadles, pues, a la vista de las iglesias, la prueba de vuestra caridad y de lo que nos gloriamos de vosotros.

1-cor-15-51-57:
  from: do:missa/Sancti/11-02m1:Lectio
  checksum: gbrfnsgy
  title: corinth
  citation: 1 Cor 15:51-57
  opening: fratres
  rows:
    ecce-mysterium:
      verse: 1 Cor 15:51
      es: 'He aquí que os digo un misterio: Todos ciertamente resucitaremos, pero no todos seremos transformados.'
    in-momento:
      verse: 1 Cor 15:52
      es: En un momento, en un abrir y cerrar de ojos, a la última trompeta; porque sonará la trompeta, y los muertos resucitarán incorruptos, y nosotros seremos transformados.
      pt: { reword: { uma trombeta: a trombeta } }
    oportet-enim:
      verse: 1 Cor 15:53
      es: Porque es preciso que esto corruptible se vista de incorrupción, y que esto mortal se vista de inmortalidad.
    cum-autem:
      verse: 1 Cor 15:54
      es: 'Y cuando esto mortal se haya vestido de inmortalidad, entonces se cumplirá la palabra que está escrita: La muerte ha sido absorbida en la victoria.'
    ubi-est:
      verse: 1 Cor 15:55
      es: ¿Dónde está, muerte, tu victoria? ¿Dónde está, muerte, tu aguijón?
    stimulus-autem:
      verse: 1 Cor 15:56
      es: El aguijón de la muerte es el pecado, y la fuerza del pecado es la ley.
    deo-autem:
      verse: 1 Cor 15:57
      es: Pero gracias a Dios, que nos ha dado la victoria por nuestro Señor Jesucristo.

rom-10-10-18:
  from: do:missa/Sancti/11-30:Lectio
  checksum: zfwctbzz
  title: romanos
  citation: Rom 10:10-18
  opening: fratres
  rows:
    corde-enim:
      verse: Rom 10:10
      es: Porque con el corazón se cree para la justicia, y con la boca se confiesa para la salvación.
    dicit-enim:
      verse: Rom 10:11
      es: 'Pues dice la Escritura: Nadie que crea en Él será confundido.'
    non-enim:
      verse: Rom 10:12
      es: Porque no hay distinción entre judío y griego, pues uno mismo es el Señor de todos, rico para todos los que lo invocan.
    omnis-enim:
      verse: Rom 10:13
      es: Porque todo el que invoque el nombre del Señor se salvará.
    quomodo-ergo:
      verse: Rom 10:14
      es: ¿Cómo invocarán, pues, a Aquel en quien no han creído? ¿O cómo creerán a Aquel a quien no han oído? ¿Y cómo oirán sin quien predique?
    quomodo-vero:
      verse: Rom 10:15
      es: '¿Y cómo predicarán, si no son enviados? Como está escrito: ¡Qué hermosos los pies de los que anuncian la paz, de los que anuncian los bienes!'
    sed-non:
      verse: Rom 10:16
      es: 'Pero no todos obedecen al Evangelio. Porque Isaías dice: Señor, ¿quién ha creído nuestro anuncio?'
    ergo-fides:
      verse: Rom 10:17
      es: Luego la fe viene del oír, y el oír, por la palabra de Cristo.
    sed-dico:
      verse: Rom 10:18
      es: 'Pero digo: ¿Acaso no han oído? Sí, ciertamente: a toda la tierra ha salido su voz, y hasta los confines del orbe sus palabras.'

rom-13-11:
  from: do:horas/Tempora/Adv1-0:Capitulum Laudes
  checksum: efahqfak
  citation: Rom 13:11
  opening: fratres
  rows:
    hora-est:
      verse: Rom 13:11
      en: { starts: it is now }
      es: Ya es hora de que nos levantemos del sueño, porque ahora está más cerca nuestra salvación que cuando creímos.
      pt: { starts: é já hora }

rom-15-4:
  from: do:horas/Tempora/Adv2-0:Capitulum Laudes
  checksum: geepniil
  citation: Rom 15:4
  opening: fratres
  rows:
    quaecumque-scripta:
      verse: Rom 15:4
      en: { starts: what things }
      es: Todo lo que fue escrito, para nuestra enseñanza fue escrito, a fin de que por la paciencia y el consuelo de las Escrituras tengamos esperanza.
      pt: { starts: tudo }

1-cor-4-1-2:
  from: do:horas/Tempora/Adv4-0:Capitulum Laudes
  checksum: vjzvuozj
  citation: 1 Cor 4:1-2
  opening: fratres
  rows:
    sic-nos:
      verse: 1 Cor 4:1
      es: Que nos tengan los hombres por ministros de Cristo y dispensadores de los misterios de Dios.
    hic-iam:
      verse: 1 Cor 4:2
      es: Ahora bien, lo que se pide a los dispensadores es que cada uno sea hallado fiel.

rom-1-1-3:
  from: do:horas/Sancti/12-24:Capitulum Laudes
  checksum: uilpbexc
  citation: Rom 1:1-3
  rows:
    paulus-servus:
      verse: Rom 1:1
      es: Pablo, siervo de Jesucristo, llamado a ser apóstol, apartado para el Evangelio de Dios,
    quod-ante:
      verse: Rom 1:2
      es: que Él había prometido antes por sus profetas en las santas Escrituras,
    de-filio:
      verse: Rom 1:3
      es: acerca de su Hijo, que le nació del linaje de David según la carne;
      pt: { reword: { Filho Jesus Cristo Senhor nosso: Filho } }

2-cor-6-1-2:
  from: do:horas/Tempora/Quad1-0:Capitulum Laudes
  checksum: drequqdg
  citation: 2 Cor 6:1-2
  opening: fratres
  rows:
    hortamur-vos:
      verse: 2 Cor 6:1
      en: { starts: we helping, reword: { we helping: we } }
      es: Os exhortamos a que no recibáis en vano la gracia de Dios.
      pt: { starts: nós como, reword: { nós como coadjutores: nós } }
    ait-enim:
      verse: 2 Cor 6:2
      en: { before: Behold }
      es: 'Porque dice: En el tiempo favorable te escuché, y en el día de la salvación te ayudé.'
      pt: { before: Eis aqui }

1-cor-13-1:
  from: do:horas/Tempora/Quadp3-0:Capitulum Laudes
  checksum: uwhjjwjx
  citation: 1 Cor 13:1
  opening: fratres
  rows:
    si-linguis:
      verse: 1 Cor 13:1
      es: Si hablo las lenguas de los hombres y de los ángeles, pero no tengo caridad, soy como bronce que suena o címbalo que retiñe.

1-cor-9-24:
  from: do:horas/Tempora/Quadp1-0:Capitulum Laudes
  checksum: oovequmd
  citation: 1 Cor 9:24
  opening: fratres
  rows:
    nescitis-quod:
      verse: 1 Cor 9:24
      es: ¿No sabéis que los que corren en el estadio, todos corren, pero uno solo recibe el premio? Corred de modo que lo alcancéis.

2-cor-11-19-20:
  from: do:horas/Tempora/Quadp2-0:Capitulum Laudes
  checksum: esxnjwfs
  citation: 2 Cor 11:19-20
  opening: fratres
  rows:
    libenter-suffertis:
      verse: 2 Cor 11:19
      en: { starts: you gladly }
      es: De buena gana soportáis a los insensatos, siendo vosotros sensatos.
      pt: { starts: vós }
    sustinetis-enim:
      verse: 2 Cor 11:20
      es: Porque aguantáis si alguno os esclaviza, si alguno os devora, si alguno os despoja, si alguno se engríe, si alguno os golpea en el rostro.

2-cor-1-3-4:
  from: do:horas/Psalterium/Special/Major Special:Dominica Vespera_
  checksum: pdziwiix
  citation: 2 Cor 1:3-4
  rows:
    benedictus-deus:
      verse: 2 Cor 1:3
      es: Bendito sea el Dios y Padre de nuestro Señor Jesucristo, Padre de las misericordias y Dios de todo consuelo,
    qui-consolatur:
      verse: 2 Cor 1:4
      en: { before: that we also }
      es: que nos consuela en toda nuestra tribulación.
      pt: { before: para que }

rom-11-33:
  from: do:horas/Tempora/Pent01-0:Capitulum Laudes
  checksum: qfuyqfbs
  citation: Rom 11:33
  rows:
    o-altitudo:
      verse: Rom 11:33
      es: ¡Oh profundidad de las riquezas de la sabiduría y de la ciencia de Dios! ¡Cuán incomprensibles son sus juicios, e inescrutables sus caminos!
