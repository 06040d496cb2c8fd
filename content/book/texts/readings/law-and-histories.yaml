exod-24-12-18:
  from: do:missa/Tempora/Quad1-3:LectioL1
  checksum: oyejzduz
  title: exodi
  citation: Exod 24:12-18
  opening: in-diebus-illis
  rows:
    dixit-dominus:
      verse: Exod 24:12
      en: { starts: the Lord said, reword: { teach them: teach the children of Israel } }
      es: 'Dijo el Señor a Moisés: Sube hacia mí al monte, y quédate allí; y te daré las tablas de piedra, y la ley y los mandamientos que he escrito, para que enseñes a los hijos de Israel.'
      pt: { starts: o Senhor disse, reword: { o povo: os filhos de Israel } }
    surrexerunt-moyses:
      verse: Exod 24:13
      es: Se levantaron Moisés y Josué, su ministro; y Moisés, al subir al monte de Dios,
      pt: { before: disse Moisés }
    senioribus-ait:
      verse: Exod 24:14
      es: 'dijo a los ancianos: Esperad aquí hasta que volvamos a vosotros. Tenéis con vosotros a Aarón y a Hur; si surge alguna cuestión, la llevaréis ante ellos.'
      pt: { reword: { Esperai-nos: 'disse Moisés aos anciãos: Esperai-nos', venhamos: voltemos a vós } }
    cumque-ascendisset:
      verse: Exod 24:15
      es: Y cuando Moisés hubo subido, una nube cubrió el monte,
    et-habitavit:
      verse: Exod 24:16
      es: y la gloria del Señor habitó sobre el Sinaí, cubriéndolo con la nube durante seis días; y al séptimo día lo llamó de en medio de la oscuridad.
    erat-autem:
      verse: Exod 24:17
      es: Y el aspecto de la gloria del Señor era como un fuego ardiente sobre la cumbre del monte, a la vista de los hijos de Israel.
    ingressusque-moyses:
      verse: Exod 24:18
      es: Y Moisés, entrando en medio de la niebla, subió al monte; y estuvo allí cuarenta días y cuarenta noches.

3-reg-19-3-8:
  from: do:missa/Tempora/Quad1-3:Lectio
  checksum: zlmukvjh
  title: regum
  citation: 3 Reg 19:3-8
  opening: in-diebus-illis
  rows:
    venit-elias:
      verse: 3 Reg 19:3
      en: { starts: he came to, reword: { he came: Elias came } }
      es: Llegó Elías a Bersabé de Judá, y dejó allí a su criado,
      pt: { starts: chegou, reword: { chegou: chegou Elias } }
    et-perrexit:
      verse: 3 Reg 19:4
      es: 'y se adentró en el desierto un día de camino. Y cuando llegó y se sentó bajo un enebro, pidió para sí la muerte, y dijo: Me basta, Señor; toma mi alma, pues no soy mejor que mis padres.'
    proiecitque-se:
      verse: 3 Reg 19:5
      es: 'Y se echó y se durmió a la sombra del enebro; y he aquí que un ángel del Señor lo tocó y le dijo: Levántate y come.'
    respexit-et:
      verse: 3 Reg 19:6
      es: Miró, y vio a su cabecera un pan cocido bajo la ceniza y un vaso de agua; comió, pues, y bebió, y volvió a dormirse.
    reversusque-est:
      verse: 3 Reg 19:7
      es: 'Y volvió el ángel del Señor por segunda vez, y lo tocó y le dijo: Levántate, come, porque te queda un largo camino.'
    qui-cum:
      verse: 3 Reg 19:8
      es: Él se levantó, comió y bebió, y con la fuerza de aquel alimento caminó cuarenta días y cuarenta noches, hasta el Horeb, el monte de Dios.

deut-26-12-19:
  from: do:missa/Tempora/Quad1-6:LectioL1
  checksum: lzqptfsl
  title: deuter
  citation: Deut 26:12-19
  opening: locutus-est-moyses-ad-populum-dicens
  rows:
    quando-compleveris:
      verse: Deut 26:12
      en: { before: in the third }
      es: Cuando hayas acabado de apartar el diezmo de todos tus frutos,
      pt: { before: darás no }
    loqueris-in:
      verse: Deut 26:13
      en: { starts: thou shalt }
      es: 'dirás en presencia del Señor, tu Dios: He sacado de mi casa lo que está consagrado, y lo he dado al levita y al extranjero, al huérfano y a la viuda, como me ordenaste; no he quebrantado tus mandamientos, ni he olvidado tu precepto.'
      pt: { starts: dirás }
    oboedivi-voci:
      verse: Deut 26:14
      en: { starts: I have obeyed }
      es: He obedecido la voz del Señor, mi Dios, y lo he hecho todo como me mandaste.
      pt: { starts: Obedeci }
    respice-de:
      verse: Deut 26:15
      es: Mira desde tu santuario y desde la excelsa morada de los cielos, y bendice a tu pueblo Israel y la tierra que nos diste, como juraste a nuestros padres, tierra que mana leche y miel.
    hodie-dominus:
      verse: Deut 26:16
      es: Hoy el Señor, tu Dios, te ha mandado que cumplas estos mandamientos y leyes, y que los guardes y los pongas por obra con todo tu corazón y con toda tu alma.
    dominum-elegisti:
      verse: Deut 26:17
      es: Hoy has elegido al Señor para que sea tu Dios, y para andar por sus caminos, y guardar sus ceremonias, sus mandamientos y sus leyes, y obedecer su mandato.
    et-dominus:
      verse: Deut 26:18
      es: Y el Señor te ha elegido hoy para que seas su pueblo propio, como te lo ha dicho, y guardes todos sus preceptos;
    et-faciat:
      verse: Deut 26:19
      es: y para hacerte más excelso que todas las naciones que creó, para su alabanza, su nombre y su gloria; a fin de que seas el pueblo santo del Señor, tu Dios, como Él ha dicho.

deut-11-22-25:
  from: do:missa/Tempora/Quad1-6:LectioL2
  checksum: uavqhwsl
  title: deuter
  citation: Deut 11:22-25
  opening: dixit-moyses-filiis-israel
  rows:
    si-custodieritis:
      verse: Deut 11:22
      en: { starts: if you keep }
      es: Si guardáis los mandamientos que yo os prescribo, y los cumplís, amando al Señor, vuestro Dios, y andando por todos sus caminos, unidos a Él,
      pt: { starts: se vós }
    disperdet-dominus:
      verse: Deut 11:23
      es: el Señor destruirá delante de vosotros a todas estas naciones, y las poseeréis, aunque son mayores y más fuertes que vosotros.
    omnis-locus:
      verse: Deut 11:24
      es: Todo lugar que pise vuestro pie será vuestro. Desde el desierto y desde el Líbano, desde el gran río Éufrates hasta el mar occidental, se extenderán vuestros confines.
    nullus-stabit:
      verse: Deut 11:25
      en: { reword: { as he hath: as the Lord your God hath } }
      es: Nadie resistirá ante vosotros; el Señor, vuestro Dios, infundirá terror y miedo de vosotros en toda la tierra que habéis de pisar, como os ha dicho el Señor, vuestro Dios.
      pt: { reword: { ele vo-lo prometeu: vo-lo prometeu o Senhor vosso Deus } }

2-mach-1-23-27:
  from: do:missa/Tempora/Quad1-6:LectioL3
  checksum: rmrksvfr
  title: machab
  citation: 2 Mach 1:23-27
  opening: in-diebus-illis
  rows:
    orationem-faciebant:
      verse: 2 Mach 1:23
      en: { starts: all the priests }
      es: 'Todos los sacerdotes hacían oración mientras se consumaba el sacrificio: Jonatán comenzaba, y los demás respondían.'
      pt: { starts: todos os }
    et-nehemiae:
      verse: 2 Mach 1:24
      es: 'Y la oración de Nehemías era de esta manera: Señor Dios, Creador de todas las cosas, terrible y fuerte, justo y misericordioso, que eres el único rey bueno,'
    solus-praestans:
      verse: 2 Mach 1:25
      es: 'el único excelente, el único justo, todopoderoso y eterno, que libras a Israel de todo mal, que elegiste a nuestros padres y los santificaste:'
    accipe-sacrificium:
      verse: 2 Mach 1:26
      en: { reword: { it.: 'it:' } }
      es: recibe el sacrificio por todo tu pueblo Israel, y guarda tu heredad y santifícala,
      pt: { reword: { santifica-a.: 'santifica-a,' } }
    ut-sciant:
      verse: 2 Mach 1:27
      en: { starts: that the Gentiles may }
      es: para que sepan las naciones que Tú eres nuestro Dios.
      pt: { starts: para que as nações }

3-reg-17-8-16:
  from: do:missa/Tempora/Quad2-2:Lectio
  checksum: bsdhhqto
  title: regum
  citation: 3 Reg 17:8-16
  opening: in-diebus-illis
  rows:
    factus-est:
      verse: 3 Reg 17:8
      en: { starts: the word, reword: { to him: to Elias the Thesbite } }
      es: 'Vino la palabra del Señor a Elías, el tesbita, diciendo:'
      pt: { reword: { Falou-lhe pois o Senhor: 'Falou o Senhor a Elias, o tesbita' } }
    surge-et:
      verse: 3 Reg 17:9
      es: Levántate y ve a Sarepta de los sidonios, y te quedarás allí; porque he mandado allí a una mujer viuda que te alimente.
    surrexit-et:
      verse: 3 Reg 17:10
      es: 'Se levantó y fue a Sarepta. Y cuando llegó a la puerta de la ciudad, vio a una mujer viuda que recogía leña, y la llamó y le dijo: Dame un poco de agua en un vaso, para que beba.'
    cumque-illa:
      verse: 3 Reg 17:11
      es: 'Y cuando ella iba a traerla, gritó detrás de ella, diciendo: Tráeme también, te ruego, un bocado de pan en tu mano.'
    quae-respondit:
      verse: 3 Reg 17:12
      es: 'Ella respondió: Vive el Señor, tu Dios, que no tengo pan, sino solo la harina que cabe en un puño, en la tinaja, y un poco de aceite en la vasija; mira, estoy recogiendo dos leños para entrar y prepararlo para mí y para mi hijo, para que comamos y muramos.'
      pt: { reword: { Viva o Senhor: Vive o Senhor } }
    ad-quam:
      verse: 3 Reg 17:13
      es: 'Elías le dijo: No temas; ve y haz como has dicho; pero hazme primero con ese poco de harina un panecillo cocido bajo la ceniza, y tráemelo; para ti y para tu hijo lo harás después.'
    haec-autem:
      verse: 3 Reg 17:14
      es: 'Pues esto dice el Señor, Dios de Israel: La tinaja de harina no se agotará, ni menguará la vasija de aceite, hasta el día en que el Señor dé lluvia sobre la faz de la tierra.'
    quae-abiit:
      verse: 3 Reg 17:15
      es: Ella fue e hizo según la palabra de Elías; y comieron él, ella y su casa; y desde aquel día
    hydria-farinae:
      verse: 3 Reg 17:16
      es: la tinaja de harina no se agotó, ni menguó la vasija de aceite, según la palabra que el Señor había dicho por medio de Elías.

esth-13-8-11:
  from: do:missa/Tempora/Quad2-3:Lectio
  checksum: gfwbqnqq
  title: esther
  citation: Esth 13:8-11, 15-17
  opening: oravit-mardochaeus-ad-dominum-dicens
  rows:
    domine-domine:
      verse: Esth 13:9
      en: { starts: O Lord }
      es: Señor, Señor, Rey todopoderoso, en tu dominio están puestas todas las cosas, y no hay quien pueda resistir a tu voluntad, si has decretado salvar a Israel.
      pt: { starts: 'Senhor, Senhor' }
    tu-fecisti:
      verse: Esth 13:10
      es: Tú hiciste el cielo y la tierra, y cuanto se contiene en el ámbito del cielo.
    dominus-omnium:
      verse: Esth 13:11
      es: Eres Señor de todas las cosas, y no hay quien resista a tu majestad.
    et-nunc:
      verse: Esth 13:15
      es: Y ahora, Señor y Rey, Dios de Abrahán, ten piedad de tu pueblo, porque nuestros enemigos quieren perdernos y destruir tu heredad.
      pt: { reword: { acabar e: acabar conosco e } }
    ne-despicias:
      verse: Esth 13:16
      es: No desprecies tu porción, que rescataste de Egipto para Ti.
    exaudi-deprecationem:
      verse: Esth 13:17
      en: { reword: { to thee.: 'to thee, O Lord our God.' } }
      es: Escucha mi súplica, y sé propicio a los que son tu suerte y tu heredad, y convierte nuestro duelo en gozo, para que, viviendo, alabemos tu nombre, Señor; y no cierres la boca de los que te cantan, Señor, Dios nuestro.
      pt: { reword: { louvam.: 'louvam, Senhor nosso Deus.' } }

gen-37-6-22:
  from: do:missa/Tempora/Quad2-5:Lectio
  checksum: tocymkan
  title: genesis
  citation: Gen 37:6-22
  opening: in-diebus-illis
  rows:
    dixit-ioseph:
      verse: Gen 37:6
      en: { reword: { And he said to them: Joseph said to his brethren } }
      es: 'Dijo José a sus hermanos: Oíd el sueño que he tenido:'
      pt: { reword: { Porque ele lhes disse: Disse José a seus irmãos } }
    putabam-nos:
      verse: Gen 37:7
      es: Me parecía que atábamos gavillas en el campo, y como que mi gavilla se levantaba y se quedaba en pie, y que vuestras gavillas, puestas alrededor, se postraban ante mi gavilla.
    responderunt-fratres:
      verse: Gen 37:8
      es: 'Respondieron sus hermanos: ¿Acaso serás nuestro rey, o estaremos sometidos a tu dominio? Así, este asunto de los sueños y de sus palabras dio pábulo a la envidia y al odio.'
    aliud-quoque:
      verse: Gen 37:9
      es: 'Tuvo también otro sueño, y, contándolo a sus hermanos, dijo: He visto en sueños como que el sol y la luna y once estrellas se postraban ante mí.'
    quod-cum:
      verse: Gen 37:10
      es: 'Cuando lo refirió a su padre y a sus hermanos, su padre lo reprendió y dijo: ¿Qué quiere decir ese sueño que has tenido? ¿Acaso yo, tu madre y tus hermanos nos postraremos en tierra ante ti?'
    invidebant-ei:
      verse: Gen 37:11
      es: Sus hermanos, pues, le tenían envidia; pero su padre consideraba el asunto en silencio.
    cumque-fratres:
      verse: Gen 37:12
      es: Y mientras sus hermanos estaban en Siquem, apacentando los rebaños de su padre,
    dixit-ad:
      verse: Gen 37:13
      es: 'le dijo Israel: Tus hermanos apacientan las ovejas en Siquem; ven, te enviaré a ellos. Él respondió:'
    praesto-sum:
      verse: Gen 37:14
      es: 'Estoy dispuesto. Y su padre le dijo: Ve y mira si todo va bien con tus hermanos y con los ganados, y vuelve a contarme lo que pasa. Enviado desde el valle de Hebrón, llegó a Siquem;'
      pt: { reword: { se portam bem: passam bem, de Hebron: 'do vale de Hebron,' } }
    invenitque-eum:
      verse: Gen 37:15
      es: y un hombre lo encontró errante por el campo, y le preguntó qué buscaba.
    at-ille:
      verse: Gen 37:16
      es: 'Él respondió: Busco a mis hermanos; indícame dónde apacientan los rebaños.'
      pt: { reword: { peço-te que me digas: dize-me } }
    dixitque-ei:
      verse: Gen 37:17
      es: 'Y el hombre le dijo: Se han ido de este lugar; pero les oí decir: Vamos a Dotaín. Fue, pues, José tras sus hermanos, y los encontró en Dotaín.'
    qui-cum:
      verse: Gen 37:18
      es: Ellos, al verlo de lejos, antes de que se les acercara, pensaron en matarlo,
    et-mutuo:
      verse: Gen 37:19
      es: 'y se decían unos a otros: Mirad, ahí viene el soñador;'
    venite-occidamus:
      verse: Gen 37:20
      es: 'venid, matémoslo y echémoslo en una cisterna vieja, y diremos: Una fiera terrible lo ha devorado; y entonces se verá de qué le sirven sus sueños.'
    audiens-autem:
      verse: Gen 37:21
      es: 'Pero Rubén, al oír esto, se esforzaba por librarlo de sus manos, y decía:'
    non-interficiatis:
      verse: Gen 37:22
      es: No le quitéis la vida, ni derraméis sangre; echadlo más bien en esta cisterna que está en el desierto, y conservad inocentes vuestras manos. Y decía esto porque quería arrancarlo de sus manos y devolverlo a su padre.

gen-27-6-40:
  from: do:missa/Tempora/Quad2-6:Lectio
  checksum: xipyzoxo
  title: genesis
  citation: Gen 27:6-40
  opening: in-diebus-illis
  rows:
    dixit-rebecca:
      verse: Gen 27:6
      en: { reword: { She said: Rebecca said } }
      es: 'Dijo Rebeca a su hijo Jacob: He oído a tu padre hablar con Esaú, tu hermano, y decirle:'
      pt: { reword: { disse ela: disse Rebeca } }
    affer-mihi:
      verse: Gen 27:7
      es: Tráeme de tu caza, y prepara un guiso, para que coma y te bendiga delante del Señor antes de morir.
    nunc-ergo:
      verse: Gen 27:8
      es: 'Ahora, pues, hijo mío, sigue mis consejos:'
      pt: { reword: { o conselho que te vou dizer: os meus conselhos } }
    et-pergens:
      verse: Gen 27:9
      es: ve al rebaño y tráeme dos de los mejores cabritos, para que haga con ellos a tu padre los manjares que come con gusto;
    quas-cum:
      verse: Gen 27:10
      es: para que, cuando se los hayas llevado y los haya comido, te bendiga antes de morir.
    cui-ille:
      verse: Gen 27:11
      es: 'Él le respondió: Sabes que Esaú, mi hermano, es hombre velludo, y yo, lampiño;'
    si-attrectaverit:
      verse: Gen 27:12
      es: si mi padre me palpa y lo nota, temo que piense que he querido burlarme de él, y que atraiga sobre mí una maldición en vez de la bendición.
      pt: { reword: { temo não cuide: temo que cuide, e não chame: e que chame, cuide: pense } }
    ad-quem:
      verse: Gen 27:13
      es: 'Su madre le dijo: Caiga sobre mí esa maldición, hijo mío; tú solo escucha mi voz, y ve a traer lo que he dicho.'
    abiit-et:
      verse: Gen 27:14
      es: Fue, lo trajo y se lo dio a su madre. Ella preparó los manjares como sabía que los quería el padre.
    et-vestibus:
      verse: Gen 27:15
      es: Y lo vistió con unos vestidos muy buenos de Esaú, que tenía consigo en casa;
    pelliculasque-haedorum:
      verse: Gen 27:16
      es: y le envolvió las manos con las pieles de los cabritos, y le cubrió la parte desnuda del cuello.
    deditque-pulmentum:
      verse: Gen 27:17
      es: Y le dio el guiso, y le entregó los panes que había cocido.
    quibus-illatis:
      verse: Gen 27:18
      es: 'Él los llevó y dijo: ¡Padre mío! Y este respondió: Te oigo. ¿Quién eres tú, hijo mío?'
    dixitque-iacob:
      verse: Gen 27:19
      es: 'Y dijo Jacob: Yo soy Esaú, tu primogénito; he hecho como me mandaste; levántate, siéntate y come de mi caza, para que me bendiga tu alma.'
    rursumque-isaac:
      verse: Gen 27:20
      es: 'Y de nuevo dijo Isaac a su hijo: ¿Cómo has podido hallarla tan pronto, hijo mío? Él respondió: Fue voluntad de Dios que pronto me saliera al paso lo que quería.'
    dixitque-isaac:
      verse: Gen 27:21
      es: 'Y dijo Isaac: Acércate aquí, para que te toque, hijo mío, y compruebe si tú eres mi hijo Esaú o no.'
    accessit-ille:
      verse: Gen 27:22
      es: 'Se acercó él a su padre, e Isaac, después de palparlo, dijo: La voz, ciertamente, es la voz de Jacob, pero las manos son las manos de Esaú.'
    et-non:
      verse: Gen 27:23
      es: Y no lo reconoció, porque las manos velludas lo hacían parecido al mayor. Y así, al bendecirlo,
      pt: { before: lhe disse }
    ait-tu:
      verse: Gen 27:24
      es: 'dijo: ¿Eres tú mi hijo Esaú? Respondió: Yo soy.'
      pt:
        - 'lhe disse:'
        - {}
    at-ille:
      verse: Gen 27:25
      es: 'Y él dijo: Tráeme los manjares de tu caza, hijo mío, para que te bendiga mi alma. Se los presentó, y, cuando los hubo comido, le ofreció también vino. Después de beberlo,'
      pt: { reword: { 'tua caça,': 'tua caça, meu filho,' } }
    dixit-ad:
      verse: Gen 27:26
      es: 'le dijo: Acércate a mí y dame un beso, hijo mío.'
    accessit-et:
      verse: Gen 27:27
      es: 'Se acercó y lo besó. Y apenas sintió Isaac la fragancia de sus vestidos, dijo, bendiciéndolo: He aquí que el olor de mi hijo es como el olor de un campo colmado, que el Señor ha bendecido.'
    det-tibi:
      verse: Gen 27:28
      es: Dios te dé, del rocío del cielo y de la fertilidad de la tierra, abundancia de trigo y de vino.
    et-serviant:
      verse: Gen 27:29
      es: Y que te sirvan los pueblos, y se postren ante ti las tribus; sé señor de tus hermanos, e inclínense ante ti los hijos de tu madre. El que te maldiga, sea maldito; y el que te bendiga, sea colmado de bendiciones.
      pt: { reword: { e eles se: e as tribos se } }
    vix-isaac:
      verse: Gen 27:30
      es: Apenas había acabado Isaac de hablar, y había salido Jacob, cuando llegó Esaú,
    coctosque-de:
      verse: Gen 27:31
      es: 'y llevó a su padre los manjares guisados de su caza, diciendo: Levántate, padre mío, y come de la caza de tu hijo, para que me bendiga tu alma.'
    dixitque-illi:
      verse: Gen 27:32
      es: 'Y le dijo Isaac: Pues ¿quién eres tú? Él respondió: Yo soy Esaú, tu hijo primogénito.'
    expavit-isaac:
      verse: Gen 27:33
      es: 'Isaac se estremeció con gran estupor, y, admirado más de lo que puede creerse, dijo: ¿Quién es entonces el que hace poco me trajo la caza que había cobrado, y comí de todo antes de que tú vinieras? Y lo he bendecido, y será bendito.'
    auditis-esau:
      verse: Gen 27:34
      es: 'Al oír Esaú las palabras de su padre, rugió con un gran grito, y, consternado, dijo: Bendíceme también a mí, padre mío.'
    qui-ait:
      verse: Gen 27:35
      es: 'Él dijo: Vino tu hermano con engaño, y recibió tu bendición.'
    at-ille-subiunxit:
      verse: Gen 27:36
      es: 'Y Esaú añadió: Con razón se le puso el nombre de Jacob, pues ya me ha suplantado por segunda vez: antes me quitó mi primogenitura, y ahora, de nuevo, me ha robado mi bendición. Y otra vez dijo a su padre: ¿Acaso no has reservado también para mí una bendición?'
    respondit-isaac:
      verse: Gen 27:37
      es: 'Respondió Isaac: Lo he constituido señor tuyo, y he sometido a su servicio a todos sus hermanos; lo he provisto de trigo y de vino; y después de esto, ¿qué más haré por ti, hijo mío?'
    cui-esau:
      verse: Gen 27:38
      es: 'Esaú le dijo: ¿Acaso tienes una sola bendición, padre? Te suplico que me bendigas también a mí. Y como lloraba con grandes gemidos,'
    motus-isaac:
      verse: Gen 27:39
      en: { reword: { 'above,': 'above, shall thy blessing be.' } }
      es: 'Isaac, conmovido, le dijo: En la fertilidad de la tierra y en el rocío que baja del cielo estará tu bendición.'

4-reg-5-1-15:
  from: do:missa/Tempora/Quad3-1:Lectio
  checksum: tfbedcta
  title: regum
  citation: 4 Reg 5:1-15
  opening: in-diebus-illis
  rows:
    naaman-princeps:
      verse: 4 Reg 5:1
      es: Naamán, jefe del ejército del rey de Siria, era un hombre grande y estimado ante su señor, porque por medio de él había dado el Señor la salvación a Siria; y era hombre valiente y rico, pero leproso.
    porro-de:
      verse: 4 Reg 5:2
      es: Habían salido de Siria unos salteadores, y se habían llevado cautiva de la tierra de Israel a una niña pequeña, que estaba al servicio de la mujer de Naamán.
      pt: { reword: { rapariga: menina } }
    quae-ait:
      verse: 4 Reg 5:3
      es: 'Ella dijo a su señora: Ojalá hubiera ido mi señor al profeta que está en Samaria; sin duda lo habría curado de la lepra que tiene.'
    ingressus-est:
      verse: 4 Reg 5:4
      es: 'Entró, pues, Naamán a ver a su señor, y se lo contó, diciendo: Esto y esto ha dicho la niña de la tierra de Israel.'
      pt: { reword: { rapariga: menina } }
    dixitque-ei:
      verse: 4 Reg 5:5
      es: 'Y le dijo el rey de Siria: Ve, y yo enviaré una carta al rey de Israel. Partió él, llevando consigo diez talentos de plata, seis mil monedas de oro y diez mudas de ropa,'
    detulit-litteras:
      verse: 4 Reg 5:6
      es: 'y entregó al rey de Israel la carta, que decía así: Cuando recibas esta carta, sabe que te he enviado a Naamán, mi siervo, para que lo cures de su lepra.'
    cumque-legisset:
      verse: 4 Reg 5:7
      es: 'Y cuando el rey de Israel leyó la carta, rasgó sus vestiduras y dijo: ¿Acaso soy yo Dios, para poder dar la muerte y la vida, que este me manda decir que cure a un hombre de su lepra? Reparad y ved que busca pretextos contra mí.'
    quod-cum:
      verse: 4 Reg 5:8
      es: 'Cuando Eliseo, el varón de Dios, oyó que el rey de Israel había rasgado sus vestiduras, le mandó decir: ¿Por qué has rasgado tus vestiduras? Que venga a mí, y sepa que hay un profeta en Israel.'
    venit-ergo:
      verse: 4 Reg 5:9
      es: Vino, pues, Naamán con sus caballos y sus carros, y se detuvo a la puerta de la casa de Eliseo;
      pt: { reword: { carroças: carros } }
    misitque-ad:
      verse: 4 Reg 5:10
      es: 'y Eliseo le envió un mensajero a decirle: Ve y lávate siete veces en el Jordán, y tu carne recobrará la salud, y quedarás limpio.'
    iratus-naaman:
      verse: 4 Reg 5:11
      es: 'Naamán se retiraba airado, diciendo: Yo pensaba que saldría a mi encuentro, y que, de pie, invocaría el nombre del Señor, su Dios, y tocaría con su mano el lugar de la lepra, y me curaría.'
    numquid-non:
      verse: 4 Reg 5:12
      es: ¿Acaso el Abana y el Farfar, ríos de Damasco, no son mejores que todas las aguas de Israel, para lavarme en ellos y quedar limpio? Y cuando ya se había vuelto y se iba indignado,
    accesserunt-ad:
      verse: 4 Reg 5:13
      es: 'se le acercaron sus siervos y le dijeron: Padre, aunque el profeta te hubiera mandado una cosa grande, ciertamente deberías hacerla; ¿cuánto más ahora que te ha dicho: Lávate, y quedarás limpio?'
    descendit-et:
      verse: 4 Reg 5:14
      es: Bajó y se lavó siete veces en el Jordán, según la palabra del varón de Dios, y su carne volvió a ser como la carne de un niño pequeño, y quedó limpio.
    reversusque-ad:
      verse: 4 Reg 5:15
      en: { before: I beseech }
      es: 'Y, volviendo al varón de Dios con toda su comitiva, llegó, se puso delante de él y dijo: Verdaderamente sé que no hay otro Dios en toda la tierra, sino solo en Israel.'
      pt: { before: Rogo-te }

4-reg-4-1-7:
  from: do:missa/Tempora/Quad3-2:Lectio
  checksum: zdxflenr
  title: regum
  citation: 4 Reg 4:1-7
  opening: in-diebus-illis
  rows:
    mulier-quaedam:
      verse: 4 Reg 4:1
      en:
        starts: a certain
        reword: { woman of the wives of the prophets: woman, Eliseus: Eliseus the prophet }
      es: 'Una mujer clamaba al profeta Eliseo, diciendo: Tu siervo, mi marido, ha muerto, y tú sabes que tu siervo era temeroso del Señor; y ahora viene el acreedor a llevarse a mis dos hijos para que le sirvan.'
      pt: { starts: uma mulher, reword: { que o era de um dos profetas gritou a: gritou ao profeta } }
    cui-dixit:
      verse: 4 Reg 4:2
      es: 'Eliseo le dijo: ¿Qué quieres que haga por ti? Dime, ¿qué tienes en tu casa? Y ella respondió: Yo, tu sierva, no tengo nada en mi casa, sino un poco de aceite para ungirme.'
    cui-ait:
      verse: 4 Reg 4:3
      es: 'Él le dijo: Ve, pide prestadas a todos tus vecinos vasijas vacías, y no pocas.'
    et-ingredere:
      verse: 4 Reg 4:4
      es: Y entra, y cierra tu puerta cuando estéis dentro tú y tus hijos; y echa de ese aceite en todas esas vasijas; y cuando estén llenas, las retirarás.
    ivit-itaque:
      verse: 4 Reg 4:5
      es: Fue, pues, la mujer, y cerró la puerta tras de sí y de sus hijos; ellos le acercaban las vasijas, y ella las llenaba.
    cumque-plena:
      verse: 4 Reg 4:6
      es: 'Y cuando estuvieron llenas las vasijas, dijo a su hijo: Tráeme otra vasija más. Y él respondió: No tengo. Y el aceite se detuvo.'
    venit-autem:
      verse: 4 Reg 4:7
      es: 'Fue ella y se lo contó al hombre de Dios. Y él dijo: Ve, vende el aceite y paga a tu acreedor; y tú y tus hijos vivid de lo que quede.'

exod-20-12-24:
  from: do:missa/Tempora/Quad3-3:Lectio
  checksum: vezlwezv
  title: exodi
  citation: Exod 20:12-24
  opening: haec-dicit-dominus-deus
  rows:
    honora-patrem:
      verse: Exod 20:12
      es: Honra a tu padre y a tu madre, para que vivas largo tiempo sobre la tierra que el Señor, tu Dios, te dará.
    non-occides:
      verse: Exod 20:13
      es: No matarás.
    non-moechaberis:
      verse: Exod 20:14
      es: No cometerás adulterio.
    non-furtum:
      verse: Exod 20:15
      es: No robarás.
    non-loqueris:
      verse: Exod 20:16
      es: No dirás falso testimonio contra tu prójimo.
    non-concupisces:
      verse: Exod 20:17
      es: No codiciarás la casa de tu prójimo, ni desearás a su mujer, ni a su siervo, ni a su sierva, ni su buey, ni su asno, ni nada de lo que es suyo.
    cunctus-autem:
      verse: Exod 20:18
      es: Y todo el pueblo percibía las voces, y los relámpagos, y el sonido de la trompeta, y el monte humeante; y, aterrados y sacudidos por el pavor, se quedaron lejos,
    dicentes-moysi:
      verse: Exod 20:19
      es: 'diciendo a Moisés: Háblanos tú, y escucharemos; que no nos hable el Señor, no sea que muramos.'
    et-ait:
      verse: Exod 20:20
      es: 'Y dijo Moisés al pueblo: No temáis, porque Dios ha venido para probaros, y para que su temor esté en vosotros, y no pequéis.'
    stetitque-populus:
      verse: Exod 20:21
      es: Y el pueblo se quedó lejos. Pero Moisés se acercó a la oscuridad en la que estaba Dios.
    dixit-praeterea:
      verse: Exod 20:22
      es: 'Dijo además el Señor a Moisés: Esto dirás a los hijos de Israel: Vosotros habéis visto que os he hablado desde el cielo.'
      pt: { reword: { Dirás mais: Dirás isto } }
    non-facietis:
      verse: Exod 20:23
      es: No haréis dioses de plata, ni os haréis dioses de oro.
    altare-de:
      verse: Exod 20:24
      en: { before: I will come }
      es: Me haréis un altar de tierra, y ofreceréis sobre él vuestros holocaustos y vuestras ofrendas de paz, vuestras ovejas y vuestros bueyes, en todo lugar donde se haga memoria de mi nombre.
      pt: { before: Eu virei }

num-20-1:
  from: do:missa/Tempora/Quad3-5:Lectio
  checksum: reigavdj
  title: numeri
  citation: Num 20:1, 3, 6-13
  opening: in-diebus-illis
  rows:
    convenerunt-filii:
      en: 'The children of Israel came together against Moses and Aaron: and rising in sedition, they said: Give us water, that we may drink.'
      es: 'Se juntaron los hijos de Israel contra Moisés y Aarón, y, amotinados, dijeron: Dadnos agua para que bebamos.'
      pt: 'Ajuntaram-se os filhos de Israel contra Moisés e Aarão, e, amotinados, disseram: Dai-nos água para bebermos.'
    ingressusque-moyses:
      verse: Num 20:6
      es: 'Y Moisés y Aarón, dejando a la multitud, entraron en el tabernáculo de la alianza, se postraron rostro en tierra, y clamaron al Señor, y dijeron: Señor Dios, oye el clamor de este pueblo, y ábreles tu tesoro, una fuente de agua viva, para que, una vez saciados, cese su murmuración. Y apareció sobre ellos la gloria del Señor.'
    locutusque-est:
      verse: Num 20:7
      es: 'Y habló el Señor a Moisés, diciendo:'
    tolle-virgam:
      verse: Num 20:8
      es: Toma la vara, y reúne al pueblo, tú y Aarón, tu hermano, y hablad a la roca delante de ellos, y ella dará aguas. Y cuando hayas sacado agua de la roca, beberán toda la multitud y sus ganados.
    tulit-igitur:
      verse: Num 20:9
      es: Tomó, pues, Moisés la vara que estaba en presencia del Señor, como Él le había mandado,
    congregata-multitudine:
      verse: Num 20:10
      es: 'y, reunida la multitud delante de la roca, les dijo: Oíd, rebeldes e incrédulos: ¿Acaso podremos sacaros agua de esta roca?'
    cumque-elevasset:
      verse: Num 20:11
      es: Y cuando Moisés alzó la mano y golpeó dos veces la peña con la vara, salieron aguas abundantísimas, de modo que bebieron el pueblo y los ganados.
    dixitque-dominus:
      verse: Num 20:12
      es: 'Y dijo el Señor a Moisés y a Aarón: Porque no me habéis creído, para santificarme delante de los hijos de Israel, no introduciréis a estos pueblos en la tierra que les daré.'
    haec-est:
      verse: Num 20:13
      es: Esta es el agua de la contradicción, donde los hijos de Israel contendieron con el Señor, y Él fue santificado en ellos.

3-reg-3-16-28:
  from: do:missa/Tempora/Quad4-1:Lectio
  checksum: epazmdao
  title: regum
  citation: 3 Reg 3:16-28
  opening: in-diebus-illis
  rows:
    venerunt-duae:
      verse: 3 Reg 3:16
      en: { starts: there came, reword: { the king: king Solomon } }
      es: Vinieron al rey Salomón dos mujeres prostitutas, y se presentaron ante él.
      pt: { starts: vieram, reword: { o rei: o rei Salomão } }
    quarum-una:
      verse: 3 Reg 3:17
      es: 'Una de ellas dijo: Te suplico, señor mío: esta mujer y yo vivíamos en una misma casa, y di a luz junto a ella en la habitación.'
      pt: { reword: { pari: dei à luz } }
    tertia-autem:
      verse: 3 Reg 3:18
      es: Y al tercer día de haber dado yo a luz, dio a luz también ella; y estábamos juntas, y no había nadie más con nosotras en la casa, fuera de nosotras dos.
      pt: { reword: { 'ter parido, pariu': 'eu ter dado à luz, deu à luz' } }
    mortuus-est:
      verse: 3 Reg 3:19
      es: Y el hijo de esta mujer murió de noche, porque ella, dormida, lo aplastó.
    et-consurgens:
      verse: 3 Reg 3:20
      es: Y, levantándose en el silencio de la noche cerrada, tomó a mi hijo de mi lado, mientras yo, tu sierva, dormía, y lo puso en su regazo; y a su hijo, que estaba muerto, lo puso en mi regazo.
    cumque-surrexissem:
      verse: 3 Reg 3:21
      es: Y cuando me levanté por la mañana para dar el pecho a mi hijo, lo hallé muerto; pero, mirándolo con más cuidado a plena luz, advertí que no era el mío, el que yo había dado a luz.
    responditque-altera:
      verse: 3 Reg 3:22
      es: 'Y respondió la otra mujer: No es como dices, sino que tu hijo ha muerto, y el mío vive. Aquella, por el contrario, decía: Mientes, pues mi hijo vive, y tu hijo ha muerto. Y de este modo disputaban delante del rey.'
    tunc-rex:
      verse: 3 Reg 3:23
      es: 'Entonces dijo el rey: Esta dice: Mi hijo vive, y tu hijo ha muerto. Y esa responde: No, sino que tu hijo ha muerto, y el mío vive.'
    dixit-ergo:
      verse: 3 Reg 3:24
      es: 'Dijo, pues, el rey: Traedme una espada. Y cuando trajeron la espada ante el rey,'
    dividite-inquit:
      verse: 3 Reg 3:25
      es: 'dijo: Partid en dos al niño vivo, y dad una mitad a la una, y la otra mitad a la otra.'
    dixit-autem:
      verse: 3 Reg 3:26
      es: 'Pero la mujer cuyo hijo estaba vivo dijo al rey (pues se le conmovieron las entrañas por su hijo): Os lo suplico, señor: dadle a ella el niño vivo, y no lo matéis. La otra, por el contrario, decía: No sea ni para mí ni para ti, sino que lo partan.'
    respondit-rex:
      verse: 3 Reg 3:27
      es: 'Respondió el rey y dijo: Dad a esta el niño vivo, y que no lo maten, porque esta es su madre.'
    audivit-itaque:
      verse: 3 Reg 3:28
      es: Y todo Israel oyó la sentencia que había dictado el rey, y temieron al rey, viendo que la sabiduría de Dios estaba en él para hacer justicia.

exod-32-7-14:
  from: do:missa/Tempora/Quad4-2:Lectio
  checksum: yuiwshdt
  title: exodi
  citation: Exod 32:7-14
  opening: in-diebus-illis
  rows:
    locutus-est:
      verse: Exod 32:7
      en: { starts: the Lord spoke, reword: { 'Go, get thee down': Get thee down from the mountain } }
      es: 'Habló el Señor a Moisés, diciendo: Baja del monte; ha pecado tu pueblo, el que sacaste de la tierra de Egipto.'
      pt: { starts: falou, reword: { 'Vai, desce': Desce do monte } }
    recesserunt-cito:
      verse: Exod 32:8
      es: 'Pronto se han apartado del camino que les mostraste; y se han hecho un becerro de metal fundido, y lo han adorado, e, inmolándole víctimas, han dicho: Estos son tus dioses, Israel, que te sacaron de la tierra de Egipto.'
    rursumque-ait:
      verse: Exod 32:9
      es: 'Y de nuevo dijo el Señor a Moisés: Veo que este pueblo es de dura cerviz;'
    dimitte-me:
      verse: Exod 32:10
      es: déjame, para que se encienda mi furor contra ellos y los destruya, y haré de ti una gran nación.
    moyses-autem:
      verse: Exod 32:11
      es: 'Pero Moisés oraba al Señor, su Dios, diciendo: ¿Por qué, Señor, se enciende tu furor contra tu pueblo, que sacaste de la tierra de Egipto con gran poder y con mano fuerte?'
      pt: { reword: { se acende o: 'se acende, Senhor, o' } }
    ne-quaeso:
      verse: Exod 32:12
      es: 'Que no digan los egipcios, te ruego: Con astucia los sacó, para matarlos en los montes y borrarlos de la tierra. Cálmese tu ira, y muéstrate aplacado ante la maldad de tu pueblo.'
    recordare-abraham:
      verse: Exod 32:13
      es: 'Acuérdate de Abrahán, de Isaac y de Israel, tus siervos, a quienes juraste por Ti mismo, diciendo: Multiplicaré vuestra descendencia como las estrellas del cielo; y toda esta tierra de la que he hablado la daré a vuestra descendencia, y la poseeréis para siempre.'
    placatusque-est:
      verse: Exod 32:14
      es: Y el Señor se aplacó, y no hizo el mal que había anunciado contra su pueblo.

4-reg-4-25-38:
  from: do:missa/Tempora/Quad4-4:Lectio
  checksum: pqrxdliu
  title: regum
  citation: 4 Reg 4:25-38
  opening: in-diebus-illis
  rows:
    venit-mulier:
      verse: 4 Reg 4:25
      en: { starts: came to, reword: { came to the man of God: A Sunamite woman came to Eliseus } }
      es: 'Una mujer sunamita fue a ver a Eliseo al monte Carmelo; y cuando el varón de Dios la vio venir de frente, dijo a Giezi, su criado: Ahí está aquella sunamita.'
      pt:
        starts: foi ter
        reword: { foi ter com o homem de Deus: Uma mulher sunamita foi ter com Eliseu }
    vade-ergo:
      verse: 4 Reg 4:26
      es: 'Ve, pues, a su encuentro y dile: ¿Os va bien a ti, a tu marido y a tu hijo? Ella respondió: Bien.'
    cumque-venisset:
      verse: 4 Reg 4:27
      es: 'Y cuando llegó al varón de Dios, en el monte, se abrazó a sus pies; y se acercó Giezi para apartarla. Y dijo el hombre de Dios: Déjala, porque su alma está en amargura, y el Señor me lo ha ocultado y no me lo ha dado a conocer.'
      pt: { reword: { se deitou a seus pés: abraçou-lhe os pés } }
    quae-dixit:
      verse: 4 Reg 4:28
      es: 'Ella le dijo: ¿Acaso pedí yo un hijo a mi señor? ¿Acaso no te dije: No me engañes?'
    et-ille:
      verse: 4 Reg 4:29
      es: 'Y él dijo a Giezi: Ciñe tu cintura, toma mi bastón en tu mano, y ve. Si te sale al paso un hombre, no lo saludes; y si alguien te saluda, no le respondas; y pondrás mi bastón sobre el rostro del niño.'
    porro-mater:
      verse: 4 Reg 4:30
      es: 'Pero la madre del niño dijo: Vive el Señor y vive tu alma, que no te dejaré. Él, pues, se levantó y la siguió.'
      pt: { reword: { 'Viva o Senhor, e viva': 'Vive o Senhor, e vive' } }
    giezi-autem:
      verse: 4 Reg 4:31
      es: 'Giezi se les había adelantado, y había puesto el bastón sobre el rostro del niño, y no había en él voz ni sentido; y volvió al encuentro de Eliseo, y se lo anunció, diciendo: El niño no se ha levantado.'
    ingressus-est:
      verse: 4 Reg 4:32
      es: Entró, pues, Eliseo en la casa, y he aquí que el niño yacía muerto en su cama;
    ingressusque-clausit:
      verse: 4 Reg 4:33
      es: y, una vez dentro, cerró la puerta tras de sí y del niño, y oró al Señor.
    et-ascendit:
      verse: 4 Reg 4:34
      es: Y subió y se tendió sobre el niño; y puso su boca sobre la boca de él, y sus ojos sobre sus ojos, y sus manos sobre sus manos; y se encorvó sobre él, y la carne del niño entró en calor.
    at-ille:
      verse: 4 Reg 4:35
      es: Luego se retiró y caminó por la casa, una vez de un lado a otro; y subió y se tendió sobre él; y el niño bostezó siete veces, y abrió los ojos.
    at-ille-vocavit:
      verse: 4 Reg 4:36
      es: 'Entonces él llamó a Giezi y le dijo: Llama a esa sunamita. Ella, llamada, entró donde él estaba. Y él dijo: Toma a tu hijo.'
    venit-illa:
      verse: 4 Reg 4:37
      es: Vino ella, y cayó a sus pies, y se postró en tierra; y tomó a su hijo, y salió;
    et-eliseus:
      verse: 4 Reg 4:38
      en: { before: and there was }
      es: y Eliseo volvió a Gálgala.
      pt: { before: E neste país }

3-reg-17-17-24:
  from: do:missa/Tempora/Quad4-5:Lectio
  checksum: ekbjrzvf
  title: regum
  citation: 3 Reg 17:17-24
  opening: in-diebus-illis
  rows:
    aegrotavit-filius:
      verse: 3 Reg 17:17
      en: { starts: the son of }
      es: Enfermó el hijo de una mujer, madre de familia, y la enfermedad era tan grave que no quedó en él aliento.
      pt: { starts: o filho desta, reword: { o filho desta viúva: Adoeceu o filho de uma mulher } }
    dixit-ergo:
      verse: 3 Reg 17:18
      es: 'Dijo ella entonces a Elías: ¿Qué tengo yo que ver contigo, varón de Dios? ¿Has entrado en mi casa para que se recuerden mis iniquidades, y para matar a mi hijo?'
    et-ait:
      verse: 3 Reg 17:19
      es: 'Y Elías le dijo: Dame a tu hijo. Y lo tomó de su regazo, y lo llevó al aposento alto donde él se alojaba, y lo puso sobre su cama;'
      pt: { reword: { assistia: morava } }
    et-clamavit:
      verse: 3 Reg 17:20
      es: 'y clamó al Señor y dijo: Señor, Dios mío, ¿también a la viuda en cuya casa me sustento como puedo la has afligido, hasta matar a su hijo?'
      pt: { reword: { que até: até } }
    et-expandit:
      verse: 3 Reg 17:21
      es: 'Y se tendió tres veces sobre el niño, ajustándose a su medida, y clamó al Señor y dijo: Señor, Dios mío, vuelva, te suplico, el alma de este niño a sus entrañas.'
    et-exaudivit:
      verse: 3 Reg 17:22
      es: Y el Señor escuchó la voz de Elías; y el alma del niño volvió a él, y revivió.
    tulitque-elias:
      verse: 3 Reg 17:23
      es: 'Y tomó Elías al niño, y lo bajó del aposento alto a la parte baja de la casa, y lo entregó a su madre, y le dijo: Mira, tu hijo vive.'
    dixitque-mulier:
      verse: 3 Reg 17:24
      es: 'Y la mujer dijo a Elías: Ahora conozco en esto que tú eres un varón de Dios, y que la palabra del Señor en tu boca es verdadera.'

levit-19-1-2:
  from: do:missa/Tempora/Quad5-3:Lectio
  checksum: yagdmujx
  title: levit
  citation: Levit 19:1-2, 11-19, 25
  opening: in-diebus-illis
  rows:
    locutus-est:
      verse: Levit 19:1
      es: 'Habló el Señor a Moisés, diciendo:'
    loquere-ad:
      verse: Levit 19:2
      en: { before: Be ye holy }
      es: 'Habla a toda la asamblea de los hijos de Israel, y les dirás:'
      pt: { before: Sêdes, reword: { aos filhos: a toda a assembleia dos filhos } }
    ego-dominus:
      verse: Levit 19:10
      en: { starts: I am the Lord }
      es: Yo soy el Señor, vuestro Dios.
      pt: { starts: Eu sou }
    non-facietis:
      verse: Levit 19:11
      es: No robaréis. No mentiréis, ni engañará ninguno a su prójimo.
    non-periurabis:
      verse: Levit 19:12
      es: No jurarás en falso por mi nombre, ni profanarás el nombre de tu Dios. Yo soy el Señor.
    non-facies:
      verse: Levit 19:13
      es: No calumniarás a tu prójimo, ni lo oprimirás con violencia. No quedará en tu poder hasta la mañana el salario de tu jornalero.
      pt: { reword: { jornal: salário } }
    non-maledices:
      verse: Levit 19:14
      es: No maldecirás al sordo, ni pondrás tropiezo delante del ciego, sino que temerás al Señor, tu Dios, porque yo soy el Señor.
    non-facies-quod:
      verse: Levit 19:15
      es: No harás lo que es inicuo, ni juzgarás injustamente. No hagas acepción de la persona del pobre, ni honres el rostro del poderoso. Juzga con justicia a tu prójimo.
    non-eris:
      verse: Levit 19:16
      es: No serás difamador ni murmurador entre el pueblo. No te alzarás contra la sangre de tu prójimo. Yo soy el Señor.
    non-oderis:
      verse: Levit 19:17
      es: No odies a tu hermano en tu corazón, sino repréndelo abiertamente, para que no tengas pecado por su causa.
    non-quaeras:
      verse: Levit 19:18
      es: No busques la venganza, ni te acuerdes de la injuria de tus conciudadanos. Amarás a tu amigo como a ti mismo. Yo soy el Señor.
    leges-meas:
      verse: Levit 19:19
      en: { before: Thou shalt not make }
      es: Guardad mis leyes.
      pt: { before: Não lançarás }
    ego-enim:
      verse: Levit 19:25
      en: { starts: I am the Lord, reword: { I am: For I am } }
      es: Porque yo soy el Señor, vuestro Dios.
      pt: { starts: Eu sou, reword: { Eu sou: Porque eu sou } }

levit-23-9-11:
  from: do:missa/Tempora/Pasc7-6:LectioL2
  checksum: pxsxmjyt
  title: levit
  citation: Levit 23:9-11, 15-17, 21
  opening: in-diebus-illis
  ending: dicit-dominus-omnipotens
  rows:
    locutus-est:
      verse: Levit 23:9
      en: { starts: the Lord }
      es: 'Habló el Señor a Moisés, diciendo:'
      pt: { reword: { Falou mais: Falou } }
    loquere-filiis:
      verse: Levit 23:10
      es: 'Habla a los hijos de Israel, y les dirás: Cuando hayáis entrado en la tierra que yo os daré, y hayáis segado la mies, llevaréis al sacerdote gavillas de espigas, primicias de vuestra cosecha;'
    qui-elevabit:
      verse: Levit 23:11
      es: y él, al día siguiente del sábado, elevará el manojo delante del Señor, para que sea aceptado en vuestro favor, y lo santificará.
    numerabitis-ergo:
      verse: Levit 23:15
      es: Contaréis, pues, desde el día siguiente al sábado en que ofrecisteis la gavilla de las primicias, siete semanas completas,
    usque-ad:
      verse: Levit 23:16
      es: hasta el día siguiente al término de la séptima semana, esto es, cincuenta días; y entonces ofreceréis al Señor un sacrificio nuevo,
      pt: { reword: { oferecereis: oferecereis ao Senhor } }
    ex-omnibus:
      verse: Levit 23:17
      es: 'de todas vuestras moradas: dos panes de primicias, de dos décimas de flor de harina fermentada, que coceréis como primicias del Señor.'
    et-vocabitis:
      ends: vestris
      verse: Levit 23:21
      es: Y llamaréis a este día solemnísimo y santísimo; no haréis en él ningún trabajo servil. Será ley perpetua en todas vuestras moradas y generaciones.

deut-26-1-3:
  from: do:missa/Tempora/Pasc7-6:LectioL3
  checksum: pvtowbjl
  title: deuter
  citation: Deut 26:1-3, 7-11
  opening: dixit-moyses-filiis-israel
  rows:
    audi-israel:
      verse: Deut 26:1
      en: { reword: { And when thou: 'Hear, O Israel, what I command thee this day. When thou' } }
      es: Escucha, Israel, lo que yo te mando hoy. Cuando hayas entrado en la tierra que el Señor, tu Dios, te va a dar en posesión, y la hayas ocupado, y habites en ella,
      pt:
        - Ouve, Israel, o que eu hoje te ordeno.
        - {}
    tolles-de:
      verse: Deut 26:2
      es: tomarás las primicias de todos tus frutos, y las pondrás en una cesta, e irás al lugar que el Señor, tu Dios, haya elegido para que allí se invoque su nombre;
    accedesque-ad:
      verse: Deut 26:3
      en: { before: that I am come }
      es: 'y te acercarás al sacerdote que haya en aquellos días, y le dirás: Hoy hago mi profesión delante del Señor, tu Dios,'
      pt: { before: que eu entrei }
    qui-exaudivit:
      verse: Deut 26:7
      en: { starts: who heard }
      es: que nos escuchó, y miró nuestra humillación, nuestro trabajo y nuestra angustia;
      pt: { starts: o qual }
    et-eduxit:
      verse: Deut 26:8
      es: y nos sacó de Egipto con mano fuerte y brazo extendido, con gran pavor, con señales y portentos;
    et-introduxit:
      verse: Deut 26:9
      es: y nos introdujo en este lugar, y nos entregó una tierra que mana leche y miel.
    et-idcirco:
      verse: Deut 26:10
      es: Y por eso ofrezco ahora las primicias de los frutos de la tierra que el Señor me ha dado. Y las dejarás en presencia del Señor, tu Dios, y adorarás al Señor, tu Dios.
      pt: { reword: { depois de teres adorado: adorarás } }
    et-epulaberis:
      verse: Deut 26:11
      en: { before: and thy house }
      es: Y celebrarás un banquete con todos los bienes que el Señor, tu Dios, te haya dado.
      pt: { before: e à tua casa }

levit-26-3-12:
  from: do:missa/Tempora/Pasc7-6:LectioL4
  checksum: xpfvuhsd
  title: levit
  citation: Levit 26:3-12
  opening: dixit-dominus-ad-moysen
  rows:
    loquere-filiis:
      en: 'Speak to the children of Israel, and thou shalt say to them:'
      es: 'Habla a los hijos de Israel, y les dirás:'
      pt: 'Fala aos filhos de Israel, e lhes dirás:'
    si-in:
      verse: Levit 26:3
      es: Si camináis en mis preceptos, y guardáis mis mandamientos y los cumplís, os daré las lluvias a su tiempo,
    et-terra:
      verse: Levit 26:4
      es: y la tierra producirá su fruto, y los árboles se llenarán de frutas.
    apprehendet-messium:
      verse: Levit 26:5
      es: La trilla de las mieses alcanzará a la vendimia, y la vendimia llegará hasta la siembra; y comeréis vuestro pan hasta saciaros, y habitaréis sin temor en vuestra tierra.
    dabo-pacem:
      verse: Levit 26:6
      es: Daré paz en vuestros confines; dormiréis, y no habrá quien os espante. Quitaré las bestias dañinas, y la espada no pasará por vuestras fronteras.
    persequemini-inimicos:
      verse: Levit 26:7
      es: Perseguiréis a vuestros enemigos, y caerán delante de vosotros.
    persequentur-quinque:
      verse: Levit 26:8
      es: Cinco de los vuestros perseguirán a cien extraños, y cien de vosotros, a diez mil; vuestros enemigos caerán a espada ante vuestra vista.
    respiciam-vos:
      verse: Levit 26:9
      es: Os miraré y os haré crecer; os multiplicaréis, y afirmaré mi alianza con vosotros.
    comedetis-vetustissima:
      verse: Levit 26:10
      es: Comeréis lo más añejo de las cosechas viejas, y tiraréis lo viejo al llegar lo nuevo.
    ponam-tabernaculum:
      verse: Levit 26:11
      es: Pondré mi tabernáculo en medio de vosotros, y mi alma no os rechazará.
    ambulabo-inter:
      verse: Levit 26:12
      en: { reword: { people.: 'people, saith the Lord almighty.' } }
      es: Caminaré entre vosotros, y seré vuestro Dios, y vosotros seréis mi pueblo, dice el Señor todopoderoso.
      pt: { reword: { povo.: 'povo, diz o Senhor onipotente.' } }

2-esdr-8-1-10:
  from: do:missa/Tempora/093-3:Lectio
  checksum: lihbntvx
  title: esdr
  citation: 2 Esdr 8:1-10
  opening: in-diebus-illis
  rows:
    congregatus-est:
      verse: 2 Esdr 8:1
      en: { starts: all the people }
      es: Se reunió todo el pueblo, como un solo hombre, en la plaza que está delante de la puerta de las Aguas; y dijeron al escriba Esdras que trajera el libro de la ley de Moisés, que el Señor había prescrito a Israel.
      pt: { starts: congregou-se }
    attulit-ergo:
      verse: 2 Esdr 8:2
      es: Trajo, pues, el sacerdote Esdras la ley ante la multitud de hombres y mujeres, y ante todos los que podían entender, el día primero del mes séptimo.
    et-legit:
      verse: 2 Esdr 8:3
      es: Y leyó en el libro con claridad, en la plaza que estaba delante de la puerta de las Aguas, desde la mañana hasta el mediodía, en presencia de los hombres, de las mujeres y de los que entendían; y los oídos de todo el pueblo estaban atentos al libro.
    stetit-autem:
      verse: 2 Esdr 8:4
      en: { before: and there stood, reword: { 'upon,': upon. } }
      es: Y el escriba Esdras se puso de pie sobre un estrado de madera, que había hecho para hablar.
      pt: { before: e estavam em pé, reword: { 'falar:': falar. } }
    et-aperuit:
      verse: 2 Esdr 8:5
      en: { reword: { Esdras opened: he opened } }
      es: Y abrió el libro delante de todo el pueblo, pues estaba más alto que el pueblo entero; y cuando lo abrió, todo el pueblo se puso de pie.
      pt: { reword: { abriu Esdras: abriu } }
    et-benedixit:
      verse: 2 Esdr 8:6
      es: 'Y Esdras bendijo al Señor, el gran Dios; y todo el pueblo respondió, alzando las manos: Amén, amén; y se inclinaron y adoraron a Dios, rostro en tierra.'
    porro-levitae:
      verse: 2 Esdr 8:7
      en: { starts: the Levites, reword: { 'the Levites,': Now the Levites } }
      es: Y los levitas imponían silencio al pueblo para que oyera la ley; y el pueblo estaba de pie en su sitio.
      pt: { starts: levitas, reword: { 'levitas,': E os levitas } }
    et-legerunt:
      verse: 2 Esdr 8:8
      es: Y leyeron en el libro de la ley de Dios con distinción y claridad, para que se entendiera; y lo entendieron mientras se leía.
    dixit-autem:
      verse: 2 Esdr 8:9
      en:
        before: for all the people wept
        reword: { Nehemias (he is Athersatha): 'Nehemias,', 'weep:': weep. }
      es: 'Y Nehemías, y Esdras, sacerdote y escriba, y los levitas que interpretaban para todo el pueblo, dijeron: Este día está consagrado al Señor, nuestro Dios; no hagáis duelo ni lloréis.'
      pt: { before: Porque todo, reword: { Neemias (que se chama também o Atersata): 'Neemias,' } }
    et-dixit:
      verse: 2 Esdr 8:10
      es: 'Y les dijo: Id, comed manjares sustanciosos y bebed vino dulce, y enviad porciones a los que no han preparado nada para sí, porque es el día santo del Señor; y no os entristezcáis, pues el gozo del Señor es nuestra fortaleza.'

levit-23-26-32:
  from: do:missa/Tempora/093-6:LectioL1
  checksum: iasbhgis
  title: levit
  citation: Levit 23:26-32
  opening: in-diebus-illis
  ending: dicit-dominus-omnipotens
  rows:
    locutus-est:
      verse: Levit 23:26
      en: { starts: the Lord }
      es: 'Habló el Señor a Moisés, diciendo:'
      pt: { reword: { Falou mais: Falou } }
    decimo-die:
      verse: Levit 23:27
      es: El día diez de este mes séptimo será el día solemnísimo de las expiaciones, y se llamará santo; y en él afligiréis vuestras almas, y ofreceréis un holocausto al Señor.
    omne-opus:
      verse: Levit 23:28
      es: No haréis ningún trabajo servil durante este día, porque es día de propiciación, para que os sea propicio el Señor, vuestro Dios.
    omnis-anima:
      verse: Levit 23:29
      es: Toda alma que no se aflija en este día perecerá de entre su pueblo;
    et-quae:
      verse: Levit 23:30
      es: y a la que haga algún trabajo, la borraré de su pueblo.
    nihil-ergo:
      verse: Levit 23:31
      es: No haréis, pues, en él trabajo alguno; será para vosotros ley perpetua en todas vuestras generaciones y moradas.
      pt: { reword: { assistirdes: habitardes } }
    sabbatum-requietionis:
      ends: vestra
      verse: Levit 23:32
      es: Es sábado de descanso, y afligiréis vuestras almas el día nueve del mes; de una tarde a otra tarde celebraréis vuestros sábados.

levit-23-39-43:
  from: do:missa/Tempora/093-6:LectioL2
  checksum: geuavjsr
  title: levit
  citation: Levit 23:39-43
  opening: in-diebus-illis
  rows:
    locutus-est:
      verse: Levit 23:33
      en: { starts: the Lord }
      es: 'Habló el Señor a Moisés, diciendo:'
      pt: { reword: { Falou mais: Falou } }
    a-quintodecimo:
      verse: Levit 23:39
      en: { reword: { So from: From } }
      es: Desde el día quince del mes séptimo, cuando hayáis recogido todos los frutos de vuestra tierra, celebraréis las fiestas del Señor durante siete días; el día primero y el día octavo habrá sábado, esto es, descanso.
      pt: { reword: { Assim desde: Desde } }
    sumetisque-vobis:
      verse: Levit 23:40
      es: Y el primer día tomaréis frutos del árbol más hermoso, y hojas de palmera, y ramas de árbol frondoso, y sauces del torrente, y os alegraréis delante del Señor, vuestro Dios.
      pt: { reword: { ramos mais formosos das árvores: frutos da árvore mais formosa } }
    celebrabitisque-sollemnitatem:
      verse: Levit 23:41
      es: Y celebraréis su solemnidad siete días al año; será ley perpetua en vuestras generaciones. En el mes séptimo celebraréis las fiestas,
    et-habitabitis:
      verse: Levit 23:42
      es: y habitaréis en enramadas siete días. Todo el que es del linaje de Israel morará en tiendas,
    ut-discant:
      verse: Levit 23:43
      es: para que aprendan vuestros descendientes que yo hice habitar en tiendas a los hijos de Israel, cuando los saqué de la tierra de Egipto. Yo soy el Señor, vuestro Dios.

iudith-13-22-25:
  from: do:missa/Tempora/Quad5-5:Lectio
  checksum: nrtjgzhj
  title: iudith
  citation: Iudith 13:22-25
  rows:
    benedixit-te:
      verse: Iudith 13:22
      en: { starts: The Lord hath }
      es: El Señor te ha bendecido con su poder, porque por medio de ti ha reducido a la nada a nuestros enemigos.
      pt: { starts: O Senhor te }
    benedicta-es:
      verse: Iudith 13:23
      en: { starts: Blessed }
      es: Bendita eres tú, hija, del Señor, Dios excelso, más que todas las mujeres de la tierra.
      pt: { starts: Ó filha }
    benedictus-dominus:
      verse: Iudith 13:24
      en: { before: who hath directed }
      es: Bendito el Señor, que creó el cielo y la tierra;
      pt: { before: que te dirigiu, reword: { 'terra,': 'terra:' } }
    quia-hodie:
      verse: Iudith 13:25
      es: porque hoy ha engrandecido tanto tu nombre, que tu alabanza no se apartará de la boca de los hombres que recuerden para siempre el poder del Señor; por ellos no escatimaste tu vida, ante las angustias y la tribulación de tu pueblo, sino que acudiste a impedir su ruina en la presencia de nuestro Dios.

iudith-13-22-25-nostri:
  from: do:missa/Sancti/08-15:Lectio
  checksum: qrswkdmt
  title: iudith
  citation: Iudith 13:22-25; 15:10
  rows:
    benedixit-te:
      verse: Iudith 13:22
      en: { starts: The Lord hath }
      es: El Señor te ha bendecido con su poder, porque por medio de ti ha reducido a la nada a nuestros enemigos.
      pt: { starts: O Senhor te }
    benedicta-es:
      verse: Iudith 13:23
      en: { starts: Blessed }
      es: Bendita eres tú, hija, del Señor, Dios excelso, más que todas las mujeres de la tierra.
      pt: { starts: Ó filha }
    benedictus-dominus:
      verse: Iudith 13:24
      es: Bendito el Señor, que creó el cielo y la tierra, que te guio para herir la cabeza del jefe de nuestros enemigos;
    quia-hodie:
      verse: Iudith 13:25
      es: porque hoy ha engrandecido tanto tu nombre, que tu alabanza no se apartará de la boca de los hombres que recuerden para siempre el poder del Señor; por ellos no escatimaste tu vida, ante las angustias y la tribulación de tu pueblo, sino que acudiste a impedir su ruina en la presencia de nuestro Dios.
    tu-gloria:
      verse: Iudith 15:10
      en: { starts: Thou art the glory }
      es: Tú eres la gloria de Jerusalén, tú la alegría de Israel, tú el honor de nuestro pueblo.
      pt: { starts: Tu és }

exod-23-20-23:
  from: do:missa/Sancti/10-02:Lectio
  checksum: xbcrlrei
  title: exodi
  citation: Exod 23:20-23
  opening: haec-dicit-dominus-deus
  rows:
    ecce-ego:
      verse: Exod 23:20
      es: Mira, yo enviaré a mi ángel, para que vaya delante de ti, y te guarde en el camino, y te introduzca en el lugar que he preparado.
    observa-eum:
      verse: Exod 23:21
      es: Respétalo y escucha su voz, y no pienses que puede ser despreciado; porque no te perdonará cuando peques, y mi nombre está en él.
    quod-si:
      verse: Exod 23:22
      es: Pero si escuchas su voz y haces todo lo que yo digo, seré enemigo de tus enemigos y afligiré a los que te afligen;
    praecedetque-te:
      verse: Exod 23:23
      en: { before: and shall bring }
      es: y mi ángel irá delante de ti.
      pt: { before: e ele te }

tob-12-7-15:
  from: do:missa/Sancti/10-24:Lectio
  checksum: xvvghfyy
  title: tobi
  citation: Tob 12:7-15
  opening: dixit-angelus-raphael-ad-tobiam
  rows:
    sacramentum-regis:
      verse: Tob 12:7
      en: { starts: it is good }
      es: Bueno es esconder el secreto del rey; pero es honroso revelar y proclamar las obras de Dios.
      pt: { starts: é bom }
    bona-est:
      verse: Tob 12:8
      es: Buena es la oración con el ayuno, y la limosna, más que guardar tesoros de oro;
    quoniam-eleemosyna:
      verse: Tob 12:9
      es: porque la limosna libra de la muerte, y ella es la que limpia los pecados y hace hallar misericordia y vida eterna.
    qui-autem:
      verse: Tob 12:10
      es: Pero los que cometen el pecado y la iniquidad son enemigos de su propia alma.
    manifesto-ergo:
      verse: Tob 12:11
      es: Os manifiesto, pues, la verdad, y no os esconderé lo que está oculto.
    quando-orabas:
      verse: Tob 12:12
      es: Cuando orabas con lágrimas, y enterrabas a los muertos, y dejabas tu comida, y escondías de día a los muertos en tu casa, y de noche los enterrabas, yo presenté tu oración al Señor.
    et-quia:
      verse: Tob 12:13
      es: Y porque eras grato a Dios, fue necesario que la tentación te probara.
    et-nunc:
      verse: Tob 12:14
      es: Y ahora me ha enviado el Señor para curarte, y para librar del demonio a Sara, la mujer de tu hijo.
    ego-enim:
      verse: Tob 12:15
      es: Porque yo soy el ángel Rafael, uno de los siete que estamos delante del Señor.

2-mach-12-43-46:
  from: do:missa/Sancti/11-02m2:Lectio
  checksum: ljvowcsr
  title: machab
  citation: 2 Mach 12:43-46
  opening: in-diebus-illis
  rows:
    vir-fortissimus:
      verse: 2 Mach 12:43
      en: { reword: { 'And making a gathering, he': 'The most valiant Judas, making a gathering,' } }
      es: Judas, varón valerosísimo, hecha una colecta, envió a Jerusalén doce mil dracmas de plata, para que se ofreciera un sacrificio por los pecados de los muertos, pensando recta y religiosamente acerca de la resurrección
      pt: { reword: { E tendo: 'O fortíssimo Judas, tendo' } }
    nisi-enim:
      verse: 2 Mach 12:44
      es: (pues, si no esperara que los que habían caído iban a resucitar, parecería superfluo y vano orar por los muertos);
    et-quia:
      verse: 2 Mach 12:45
      es: y porque consideraba que los que se habían dormido en la piedad tenían reservada una gracia excelente.
    sancta-ergo:
      verse: 2 Mach 12:46
      es: Es, pues, un pensamiento santo y saludable orar por los difuntos, para que sean librados de sus pecados.

gen-1-1-31:
  from: do:missa/Tempora/Quad6-6:Prelude
  checksum: fearkxlg
  citation: Gen 1:1-31; 2:1-2
  rows:
    in-principio:
      verse: Gen 1:1
      es: En el principio creó Dios el cielo y la tierra.
    terra-autem:
      verse: Gen 1:2
      es: La tierra estaba desierta y vacía, y las tinieblas estaban sobre la faz del abismo; y el Espíritu de Dios se movía sobre las aguas.
    dixitque-deus:
      verse: Gen 1:3
      es: 'Y dijo Dios: Hágase la luz. Y la luz fue hecha.'
    et-vidit:
      verse: Gen 1:4
      es: Y vio Dios que la luz era buena; y separó la luz de las tinieblas.
    appellavitque-lucem:
      verse: Gen 1:5
      es: 'Y llamó a la luz Día, y a las tinieblas, Noche; y hubo tarde y mañana: el día primero.'
    dixit-quoque:
      verse: Gen 1:6
      es: 'Dijo también Dios: Hágase un firmamento en medio de las aguas, y separe unas aguas de otras.'
    et-fecit:
      verse: Gen 1:7
      es: E hizo Dios el firmamento, y separó las aguas que estaban bajo el firmamento de las que estaban sobre el firmamento. Y así se hizo.
      pt: { reword: { cima do firmamento.: cima do firmamento. E assim se fez. } }
    vocavitque-deus:
      verse: Gen 1:8
      es: 'Y llamó Dios al firmamento Cielo; y hubo tarde y mañana: el día segundo.'
    dixit-vero:
      verse: Gen 1:9
      es: 'Y dijo Dios: Reúnanse en un solo lugar las aguas que están bajo el cielo, y aparezca lo seco. Y así se hizo.'
    et-vocavit:
      verse: Gen 1:10
      es: Y llamó Dios a lo seco Tierra, y a las aguas reunidas las llamó Mares. Y vio Dios que era bueno.
    et-ait:
      verse: Gen 1:11
      es: 'Y dijo: Haga brotar la tierra hierba verde que dé semilla, y árboles frutales que den fruto según su género, y que tengan en sí mismos su semilla sobre la tierra. Y así se hizo.'
    et-protulit:
      verse: Gen 1:12
      es: Y produjo la tierra hierba verde que da semilla según su género, y árboles que dan fruto, y que tienen cada uno su semilla según su especie. Y vio Dios que era bueno.
      pt: { reword: { em si mesmas: 'em si mesmas, cada uma segundo a sua espécie' } }
    et-factum:
      verse: Gen 1:13
      es: 'Y hubo tarde y mañana: el día tercero.'
    dixit-autem:
      verse: Gen 1:14
      es: 'Y dijo Dios: Háganse lumbreras en el firmamento del cielo, y separen el día y la noche, y sirvan de señales, y para los tiempos, los días y los años;'
      pt: { reword: { de sinalar os tempos: para os sinais } }
    ut-luceant:
      verse: Gen 1:15
      es: para que brillen en el firmamento del cielo e iluminen la tierra. Y así se hizo.
    fecitque-deus:
      verse: Gen 1:16
      es: 'E hizo Dios dos grandes lumbreras: la lumbrera mayor, para que presidiera el día, y la lumbrera menor, para que presidiera la noche; y las estrellas.'
      pt: { reword: { mais pequeno: menor } }
    et-posuit:
      verse: Gen 1:17
      es: Y las puso en el firmamento del cielo, para que brillaran sobre la tierra,
    et-praeessent:
      verse: Gen 1:18
      es: y presidieran el día y la noche, y separaran la luz y las tinieblas. Y vio Dios que era bueno.
    et-factum-est:
      verse: Gen 1:19
      es: 'Y hubo tarde y mañana: el día cuarto.'
    dixit-etiam:
      verse: Gen 1:20
      es: 'Dijo también Dios: Produzcan las aguas seres vivientes que se deslicen, y aves sobre la tierra, bajo el firmamento del cielo.'
    creavitque-deus:
      verse: Gen 1:21
      es: Y creó Dios los grandes cetáceos, y todo ser que vive y se mueve, que las aguas produjeron según sus especies, y toda ave según su género. Y vio Dios que era bueno.
    benedixitque-eis:
      verse: Gen 1:22
      es: 'Y los bendijo, diciendo: Creced y multiplicaos, y llenad las aguas del mar; y multiplíquense las aves sobre la tierra.'
    et-factum-est-vespere:
      verse: Gen 1:23
      es: 'Y hubo tarde y mañana: el día quinto.'
    dixit-quoque-deus:
      verse: Gen 1:24
      es: 'Dijo también Dios: Produzca la tierra seres vivientes según su género: ganados y reptiles, y bestias de la tierra según sus especies. Y así se hizo.'
    et-fecit-deus:
      verse: Gen 1:25
      en: { before: And God saw }
      es: E hizo Dios las bestias de la tierra según sus especies, y los ganados, y todo reptil de la tierra según su género.
      pt: { before: E viu Deus }
    et-vidit-deus:
      verse: Gen 1:25
      en: { starts: And God saw }
      es: Y vio Dios que era bueno,
      pt: { starts: E viu Deus }
    et-ait-faciamus:
      verse: Gen 1:26
      es: 'y dijo: Hagamos al hombre a nuestra imagen y semejanza; y que domine sobre los peces del mar y las aves del cielo, y sobre las bestias y la tierra entera, y sobre todo reptil que se mueve en la tierra.'
    et-creavit:
      verse: Gen 1:27
      es: Y creó Dios al hombre a su imagen; a imagen de Dios lo creó; varón y mujer los creó.
    benedixitque-illis:
      verse: Gen 1:28
      es: 'Y Dios los bendijo, y dijo: Creced y multiplicaos, y llenad la tierra y sometedla, y dominad sobre los peces del mar y las aves del cielo, y sobre todos los animales que se mueven sobre la tierra.'
    dixitque-deus-ecce:
      verse: Gen 1:29
      es: 'Y dijo Dios: Mirad, os he dado toda hierba que lleva semilla sobre la tierra, y todos los árboles que tienen en sí mismos la semilla de su género, para que os sirvan de alimento;'
    et-cunctis:
      verse: Gen 1:30
      es: y también a todos los animales de la tierra, y a toda ave del cielo, y a todos los que se mueven en la tierra y en los que hay alma viviente, para que tengan qué comer. Y así se hizo.
    viditque-deus:
      verse: Gen 1:31
      es: 'Y vio Dios todas las cosas que había hecho, y eran muy buenas. Y hubo tarde y mañana: el día sexto.'
    igitur-perfecti:
      verse: Gen 2:1
      es: Quedaron, pues, acabados los cielos y la tierra, y todo su ornato.
    complevitque-deus:
      verse: Gen 2:2
      es: Y completó Dios el día séptimo la obra que había hecho; y descansó el día séptimo de toda la obra que había realizado.
      pt: { reword: { depois de ter acabado todas as suas obras: de toda a obra que fizera } }

exod-14-24-31:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: otzyuigu
  citation: Exod 14:24-31; 15:1
  opening: in-diebus-illis
  rows:
    factum-est-in:
      verse: Exod 14:24
      en: { starts: the morning }
      es: Llegó la vigilia de la mañana, y he aquí que el Señor, mirando sobre el campamento de los egipcios a través de la columna de fuego y de nube, dio muerte a su ejército;
      pt: { starts: quando veio }
    et-subvertit:
      verse: Exod 14:25
      en: { before: And the Egyptians }
      es: y volcó las ruedas de los carros, y eran arrastrados a lo profundo.
      pt: { before: Então disseram, reword: { das carroças: dos carros } }
    dixerunt-ergo:
      verse: Exod 14:25
      en: { starts: And the Egyptians }
      es: 'Dijeron entonces los egipcios: Huyamos de Israel, porque el Señor combate por ellos contra nosotros.'
      pt: { starts: Então disseram }
    et-ait:
      verse: Exod 14:26
      es: 'Y dijo el Señor a Moisés: Extiende tu mano sobre el mar, para que vuelvan las aguas contra los egipcios, sobre sus carros y sus jinetes.'
      pt: { reword: { as suas carroças: os seus carros } }
    cumque-extendisset:
      verse: Exod 14:27
      es: Y cuando Moisés extendió la mano hacia el mar, este volvió al rayar el alba a su lugar de antes; y las aguas salieron al encuentro de los egipcios que huían, y el Señor los envolvió en medio de las olas.
    reversaeque-sunt:
      verse: Exod 14:28
      es: Y volvieron las aguas, y cubrieron los carros y a los jinetes de todo el ejército del faraón, que habían entrado en el mar persiguiéndolos; y no quedó de ellos ni uno solo.
      pt: { reword: { as carroças: os carros } }
    filii-autem:
      verse: Exod 14:29
      es: Pero los hijos de Israel avanzaron por en medio del mar seco, y las aguas eran para ellos como un muro a derecha y a izquierda;
    liberavitque-dominus:
      verse: Exod 14:30
      es: y aquel día libró el Señor a Israel de la mano de los egipcios.
    et-viderunt:
      verse: Exod 14:31
      es: Y vieron a los egipcios muertos en la orilla del mar, y la mano poderosa que el Señor había desplegado contra ellos; y el pueblo temió al Señor, y creyeron al Señor y a Moisés, su siervo.
    tunc-cecinit:
      verse: Exod 15:1
      en: { before: Let us sing }
      es: 'Entonces Moisés y los hijos de Israel cantaron este cántico al Señor, y dijeron:'
      pt: { before: Cantemos }

deut-31-22-30:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: szoprtaq
  citation: Deut 31:22-30
  opening: in-diebus-illis
  rows:
    scripsit-moyses:
      verse: Deut 31:22
      en: { reword: { Moses therefore: Moses } }
      es: Escribió Moisés el cántico, y lo enseñó a los hijos de Israel.
      pt: { reword: { Moisés pois: Moisés } }
    praecepitque-dominus:
      verse: Deut 31:23
      es: 'Y el Señor dio sus órdenes a Josué, hijo de Nun, y dijo: Ten ánimo y sé fuerte, porque tú introducirás a los hijos de Israel en la tierra que prometí, y yo estaré contigo.'
    postquam-ergo:
      verse: Deut 31:24
      es: Así pues, cuando Moisés hubo escrito en un libro las palabras de esta ley, y las hubo terminado,
    praecepit-levitis:
      verse: Deut 31:25
      es: 'mandó a los levitas que llevaban el arca de la alianza del Señor, diciendo:'
    tollite-librum:
      verse: Deut 31:26
      es: Tomad este libro, y ponedlo al lado del arca de la alianza del Señor, vuestro Dios, para que esté allí como testimonio contra ti.
    ego-enim:
      verse: Deut 31:27
      es: Porque yo conozco tu rebeldía y tu durísima cerviz. Mientras aún vivo y camino con vosotros, siempre habéis sido rebeldes contra el Señor; ¿cuánto más cuando yo haya muerto?
    congregate-ad:
      verse: Deut 31:28
      es: Reunid ante mí a todos los ancianos de vuestras tribus y a los maestros, y diré a sus oídos estas palabras, e invocaré contra ellos al cielo y a la tierra.
    novi-enim:
      verse: Deut 31:29
      es: Porque sé que después de mi muerte obraréis inicuamente, y pronto os desviaréis del camino que os he mandado; y os sobrevendrán males en el último tiempo, cuando hagáis el mal en presencia del Señor, irritándolo con las obras de vuestras manos.
    locutus-est:
      verse: Deut 31:30
      es: Pronunció, pues, Moisés, a oídos de toda la asamblea de Israel, las palabras de este cántico, y lo recitó hasta el fin.

exod-12-1-11:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: dmiseqip
  citation: Exod 12:1-11
  opening: in-diebus-illis
  rows:
    dixit-dominus:
      verse: Exod 12:1
      en: { starts: the Lord }
      es: 'Dijo el Señor a Moisés y a Aarón en la tierra de Egipto:'
      pt: { reword: { Disse também: Disse } }
    mensis-iste:
      verse: Exod 12:2
      es: Este mes será para vosotros el principio de los meses; será el primero entre los meses del año.
    loquimini-ad:
      verse: Exod 12:3
      es: 'Hablad a toda la asamblea de los hijos de Israel, y decidles: El día diez de este mes tome cada uno un cordero, por familias y por casas.'
    sin-autem:
      verse: Exod 12:4
      es: Pero si el número es menor del que basta para comer el cordero, tomará consigo al vecino que está junto a su casa, según el número de personas que basten para comer el cordero.
    erit-autem:
      verse: Exod 12:5
      es: El cordero será sin mancha, macho, de un año; y según este mismo rito tomaréis también un cabrito.
    et-servabitis:
      verse: Exod 12:6
      es: Y lo guardaréis hasta el día catorce de este mes; y toda la multitud de los hijos de Israel lo inmolará al atardecer.
    et-sument:
      verse: Exod 12:7
      es: Y tomarán de su sangre, y la pondrán sobre los dos postes y en los dinteles de las casas en que lo coman.
    et-edent:
      verse: Exod 12:8
      es: Y aquella noche comerán la carne asada al fuego, y panes ázimos con lechugas silvestres.
    non-comedetis:
      verse: Exod 12:9
      es: No comeréis de él nada crudo, ni cocido en agua, sino solo asado al fuego; comeréis la cabeza con sus patas y sus entrañas.
    nec-remanebit:
      verse: Exod 12:10
      es: Y no quedará nada de él hasta la mañana. Si sobra algo, lo quemaréis en el fuego.
    sic-autem:
      verse: Exod 12:11
      es: 'Y lo comeréis así: os ceñiréis la cintura, y tendréis el calzado en los pies y los bastones en las manos, y comeréis deprisa; porque es la Pascua (esto es, el paso) del Señor.'

iudith-13-22-23:
  from: do:horas/Sancti/08-15:Capitulum Laudes
  checksum: hvwuphgv
  citation: Iudith 13:22-23
  rows:
    benedixit-te:
      verse: Iudith 13:22
      en: { starts: The Lord hath }
      es: El Señor te ha bendecido con su poder, porque por medio de ti ha reducido a la nada a nuestros enemigos.
      pt: { starts: O Senhor te }
    benedicta-es:
      verse: Iudith 13:23
      en: { starts: Blessed }
      es: Bendita eres tú, hija, del Señor, Dios excelso, más que todas las mujeres de la tierra.
      pt: { starts: Ó filha }
