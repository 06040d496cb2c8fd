2-cor-13-11-13:
  from: tf:missal/votivas/santissimatrindade:1
  checksum: iqaybgnu
  title: corinth
  citation: 2 Cor 13:11, 13
  opening: fratres
  rows:
    gaudete-perfecti:
      verse: 2 Cor 13:11
      en: { starts: rejoice }
      es: Alegraos, sed perfectos, exhortaos, tened un mismo sentir, vivid en paz, y el Dios de la paz y del amor estará con vosotros.
      pt: { starts: alegrai-vos }
    gratia-domini:
      verse: 2 Cor 13:13
      es: La gracia de nuestro Señor Jesucristo, y la caridad de Dios, y la comunión del Espíritu Santo estén con todos vosotros. Amén.

apoc-5-11-14:
  from: mm:Angels:Lectio
  checksum: zodeknhl
  title: apocal
  citation: Apoc 5:11-14
  opening: in-diebus-illis
  rows:
    audivi-vocem:
      verse: Apoc 5:11
      en: { starts: I heard }
      es: Oí la voz de muchos ángeles alrededor del trono, y de los vivientes, y de los ancianos; y su número era de millares de millares,
      pt: { starts: ouvi a voz }
    dicentium-voce:
      verse: Apoc 5:12
      es: 'que decían con gran voz: Digno es el Cordero, que fue inmolado, de recibir el poder, y la divinidad, y la sabiduría, y la fortaleza, y el honor, y la gloria, y la bendición.'
      pt: { reword: { Que diziam: que diziam, a virtude: o poder } }
    et-omnem:
      verse: Apoc 5:13
      es: 'Y a toda criatura que está en el cielo, y sobre la tierra, y debajo de la tierra, y a las que están en el mar, y a cuanto hay en él, a todas las oí decir: Al que está sentado en el trono, y al Cordero, la bendición, y el honor, y la gloria, y el poder por los siglos de los siglos.'
    et-quatuor:
      verse: Apoc 5:14
      es: 'Y los cuatro vivientes decían: Amén. Y los veinticuatro ancianos cayeron sobre sus rostros, y adoraron al que vive por los siglos de los siglos.'
      pt: { reword: { respondiam: diziam } }

gen-49-22-26:
  from: do:missa/Tempora/Pasc2-3:Lectio
  checksum: tzxhrlrn
  title: genesis
  citation: Gen 49:22-26
  rows:
    filius-accrescens:
      verse: Gen 49:22
      es: Hijo que crece es José, hijo que crece, y de hermoso aspecto; las doncellas corrieron sobre el muro.
      pt:
        reword:
          discorreram: correram
          vai sempre crescendo, e vai sempre aumentando-se: é filho que cresce, filho que cresce
          formoso, e agradável: formoso
    sed-exasperaverunt:
      verse: Gen 49:23
      es: Pero lo exasperaron, y riñeron con él, y lo envidiaron los que tenían dardos.
      pt:
        reword:
          dardos, o picaram: dardos o provocaram
          lhe cobraram uma inveja mortal: lhe tiveram inveja
    sedit-in:
      verse: Gen 49:24
      es: Su arco se apoyó en el Fuerte, y las ataduras de sus brazos y de sus manos fueron desatadas por las manos del Poderoso de Jacob; de allí salió como pastor, piedra de Israel.
      pt:
        reword:
          a força de: a pedra de
          teve-se no forte: apoiou-se no forte
          prisões: cadeias
          pela mão do Todo-Poderoso: pelas mãos do Poderoso
          ele para ser o pastor, e: o pastor,
    deus-patris:
      verse: Gen 49:25
      es: El Dios de tu padre será tu auxilio, y el Todopoderoso te bendecirá con bendiciones de lo alto del cielo, con bendiciones del abismo que yace abajo, con bendiciones de los pechos y del seno materno.
      pt: { reword: { e do seio: e do ventre, das águas de cá de baixo: que jaz embaixo } }
    benedictiones-patris:
      verse: Gen 49:26
      es: Las bendiciones de tu padre han sido reforzadas con las bendiciones de sus padres, hasta que venga el Deseo de los collados eternos; recaigan sobre la cabeza de José, y sobre la coronilla del nazareo entre sus hermanos.
      pt:
        reword:
          excedem as que: são reforçadas pelas que
          Nazareno: nazireu
          bênçãos, que teu pai te dá,: bênçãos de teu pai
          'que ele recebeu de seus maiores: e elas durarão': dos pais dele,
          seja cumprido o desejo: venha o Desejo
          daquele, que é como um: do

hebr-5-1-11:
  from: tf:missal/votivas/jesuseternosacerdote:3
  checksum: mjweynhb
  title: hebr
  citation: Hebr 5:1-11
  opening: fratres
  rows:
    omnis-pontifex:
      verse: Hebr 5:1
      en: { starts: every }
      es: Todo pontífice, tomado de entre los hombres, es constituido en favor de los hombres en lo que se refiere a Dios, para ofrecer dones y sacrificios por los pecados;
      pt: { starts: todo o, reword: { 'assunto de entre os homens,': tomado dentre os homens } }
    qui-condolere:
      verse: Hebr 5:2
      es: y puede compadecerse de los que ignoran y yerran, porque también él está rodeado de flaqueza;
    et-propterea:
      verse: Hebr 5:3
      es: y por eso debe hacer ofrenda por los pecados, tanto por el pueblo como también por sí mismo.
    nec-quisquam:
      verse: Hebr 5:4
      es: Y nadie toma para sí este honor, sino el que es llamado por Dios, como Aarón.
    sic-et:
      verse: Hebr 5:5
      es: 'Así tampoco Cristo se glorificó a sí mismo para ser hecho pontífice, sino que lo glorificó el que le dijo: Tú eres mi Hijo, yo te he engendrado hoy.'
    quemadmodum-et:
      verse: Hebr 5:6
      es: 'Como dice también en otro lugar: Tú eres sacerdote para siempre, según el orden de Melquisedec.'
    qui-in:
      verse: Hebr 5:7
      es: Él, en los días de su carne, ofreciendo con fuerte clamor y lágrimas ruegos y súplicas al que podía salvarlo de la muerte, fue escuchado por su reverencia.
      pt: { reword: { mortalidade: carne } }
    et-quidem:
      verse: Hebr 5:8
      es: Y en verdad, aun siendo Hijo de Dios, aprendió la obediencia por lo que padeció;
    et-consummatus:
      verse: Hebr 5:9
      es: y, llegado a la consumación, vino a ser causa de salvación eterna para todos los que le obedecen,
      pt: { reword: { o Autor: a causa } }
    appellatus-a:
      verse: Hebr 5:10
      es: proclamado por Dios pontífice según el orden de Melquisedec.
    de-quo:
      verse: Hebr 5:11
      en: { before: because you }
      es: Acerca de Él tenemos mucho que decir, y difícil de explicar con palabras.
      pt: { before: porque sois }

philipp-2-8-11:
  from: tf:missal/votivas/santacruz:3
  checksum: zhueeirp
  title: philipp
  citation: Philipp 2:8-11
  opening: fratres
  rows:
    christus-factus:
      verse: Philipp 2:8
      en: { reword: { 'He humbled himself, becoming': Christ became for us } }
      es: Cristo se hizo por nosotros obediente hasta la muerte, y muerte de cruz.
      pt: { reword: { 'Humilhou-se a si mesmo, feito': Cristo se fez por nós } }
    propter-quod:
      verse: Philipp 2:9
      es: Por lo cual también Dios lo exaltó, y le dio el nombre que está sobre todo nombre,
    ut-in:
      verse: Philipp 2:10
      cue: genuflect
      es: para que al nombre de Jesús se doble toda rodilla en los cielos, en la tierra y en los infiernos,
    et-omnis:
      verse: Philipp 2:11
      cue: sit
      es: y toda lengua confiese que el Señor Jesucristo está en la gloria de Dios Padre.

zach-12-10-11:
  from: do:horas/Commune/Votiva/V6:Lectio
  checksum: nedtnjiy
  title: zachar
  citation: Zach 12:10-11; 13:6-7
  opening: haec-dicit-dominus
  ending: ait-dominus-omnipotens
  rows:
    effundam-super:
      verse: Zach 12:10
      en: { starts: I will pour }
      es: Derramaré sobre la casa de David y sobre los habitantes de Jerusalén un espíritu de gracia y de súplicas; y me mirarán a mí, a quien traspasaron, y lo llorarán con llanto como por un hijo único, y se dolerán por él como suele uno dolerse en la muerte del primogénito.
      pt: { starts: eu derramarei, reword: { terão dele um sentimento: terão por ele uma dor } }
    in-die:
      verse: Zach 12:11
      en: { before: the lamentation of, reword: { Jerusalem like: 'Jerusalem,' } }
      es: En aquel día habrá un gran llanto en Jerusalén,
      pt: { before: assim como }
    et-dicetur:
      verse: Zach 13:6
      en: { reword: { 'say to him:': 'say:' } }
      es: 'y se dirá: ¿Qué llagas son esas en medio de tus manos? Y él dirá: Con estas fui llagado en la casa de los que me amaban.'
      pt: { reword: { Então se lhe fará: e se fará } }
    framea-suscitare:
      ends: oves
      verse: Zach 13:7
      en: { before: and I will turn }
      es: Espada, despierta contra mi pastor, y contra el varón que está unido a mí, dice el Señor de los ejércitos; hiere al pastor, y se dispersarán las ovejas.
      pt:
        before: e eu voltarei
        reword: { desarranjar-se-ão: dispersar-se-ão, sempre anda adito: está unido }

hebr-4-16-5-7:
  from: tf:missal/votivas/eleicaopapa:3
  checksum: scayxwqn
  title: hebr
  citation: Hebr 4:16; 5:1-7
  opening: fratres
  rows:
    adeamus-cum:
      verse: Hebr 4:16
      en: { reword: { go therefore: go } }
      es: Acerquémonos con confianza al trono de la gracia, para alcanzar misericordia y hallar gracia en el auxilio oportuno.
      pt: { reword: { Cheguemo-nos pois: Cheguemo-nos } }
    omnis-namque:
      verse: Hebr 5:1
      es: Porque todo pontífice, tomado de entre los hombres, es constituido en favor de los hombres en lo que se refiere a Dios, para ofrecer dones y sacrificios por los pecados;
      pt: { reword: { 'assunto de entre os homens,': tomado dentre os homens } }
    qui-condolere:
      verse: Hebr 5:2
      es: y puede compadecerse de los que ignoran y yerran, porque también él está rodeado de flaqueza;
    et-propterea:
      verse: Hebr 5:3
      es: y por eso debe hacer ofrenda por los pecados, tanto por el pueblo como también por sí mismo.
    nec-quisquam:
      verse: Hebr 5:4
      es: Y nadie toma para sí este honor, sino el que es llamado por Dios, como Aarón.
    sic-et:
      verse: Hebr 5:5
      es: 'Así tampoco Cristo se glorificó a sí mismo para ser hecho pontífice, sino que lo glorificó el que le dijo: Tú eres mi Hijo, yo te he engendrado hoy.'
    quemadmodum-et:
      verse: Hebr 5:6
      es: 'Como dice también en otro lugar: Tú eres sacerdote para siempre, según el orden de Melquisedec.'
    qui-in:
      verse: Hebr 5:7
      es: Él, en los días de su carne, ofreciendo con fuerte clamor y lágrimas ruegos y súplicas al que podía salvarlo de la muerte, fue escuchado por su reverencia.
      pt: { reword: { mortalidade: carne } }

1-reg-3-1-10:
  from: mm:AdVocationes:Lectio
  checksum: zfogfjab
  title: regum
  citation: 1 Reg 3:1-10
  opening: in-diebus-illis
  rows:
    ministrabat-puer:
      verse: 1 Reg 3:1
      en: { starts: the child }
      es: 'El niño Samuel servía al Señor delante de Helí, y la palabra del Señor era preciosa en aquellos días: no había visión manifiesta.'
      pt: { starts: o menino }
    factum-est:
      verse: 1 Reg 3:2
      es: Sucedió, pues, cierto día, que Helí estaba acostado en su lugar, y sus ojos se habían oscurecido, y no podía ver;
    lucerna-dei:
      verse: 1 Reg 3:3
      es: antes de que se apagara la lámpara de Dios, Samuel dormía en el templo del Señor, donde estaba el arca de Dios.
    et-vocavit:
      verse: 1 Reg 3:4
      es: 'Y el Señor llamó: Samuel. Él, respondiendo, dijo: Aquí estoy.'
    et-cucurrit:
      verse: 1 Reg 3:5
      es: 'Y corrió a Helí y dijo: Aquí estoy, pues me has llamado. Él dijo: No he llamado; vuelve y duerme. Y se fue y se durmió.'
    et-adiecit:
      verse: 1 Reg 3:6
      es: 'Y volvió el Señor a llamar otra vez a Samuel. Y Samuel, levantándose, fue a Helí y dijo: Aquí estoy, porque me has llamado. Él respondió: No te he llamado, hijo mío; vuelve y duerme.'
    porro-samuel:
      verse: 1 Reg 3:7
      es: Ahora bien, Samuel aún no conocía al Señor, ni le había sido revelada la palabra del Señor.
      pt: { reword: { porque lhe não tinha: nem lhe tinha } }
    et-adiecit-dominus:
      verse: 1 Reg 3:8
      es: Y volvió el Señor a llamar a Samuel todavía por tercera vez. Él, levantándose, fue a Helí,
    et-ait:
      verse: 1 Reg 3:9
      es: 'y dijo: Aquí estoy, porque me has llamado. Comprendió entonces Helí que el Señor llamaba al niño, y dijo a Samuel: Ve y duerme; y si te llama de nuevo, dirás: Habla, Señor, porque tu siervo escucha. Se fue, pues, Samuel, y se durmió en su lugar.'
      pt: { reword: { se te chamarem: se te chamar } }
    et-venit:
      verse: 1 Reg 3:10
      es: 'Y vino el Señor, y se detuvo, y llamó como había llamado, por dos veces: ¡Samuel, Samuel! Y dijo Samuel: Habla, Señor, porque tu siervo escucha.'

ephes-4-1-7:
  from: tf:missal/votivas/unidadecrista:3
  checksum: ilrdnfcj
  title: ephes
  citation: Ephes 4:1-7, 13-21
  opening: fratres
  rows:
    obsecro-vos:
      verse: Ephes 4:1
      en: { reword: { 'I therefore, a prisoner in the Lord,': I } }
      es: Os ruego que caminéis de manera digna de la vocación con que habéis sido llamados,
      pt: { reword: { 'E assim vos rogo eu, o prisioneiro no Senhor,': Rogo-vos } }
    cum-omni:
      verse: Ephes 4:2
      es: con toda humildad y mansedumbre, con paciencia, soportándoos unos a otros en la caridad,
    solliciti-servare:
      verse: Ephes 4:3
      es: solícitos por conservar la unidad del espíritu en el vínculo de la paz.
    unum-corpus:
      verse: Ephes 4:4
      es: Un solo cuerpo y un solo espíritu, como habéis sido llamados en una sola esperanza de vuestra vocación.
    unus-dominus:
      verse: Ephes 4:5
      es: Un solo Señor, una sola fe, un solo bautismo.
    unus-deus:
      verse: Ephes 4:6
      es: Un solo Dios y Padre de todos, que está sobre todos, y por todas las cosas, y en todos nosotros.
    unicuique-autem:
      verse: Ephes 4:7
      en: { reword: { giving of Christ.: 'giving of Christ,' } }
      es: Pero a cada uno de nosotros le ha sido dada la gracia según la medida del don de Cristo,
      pt: { reword: { dom de Cristo.: 'dom de Cristo,' } }
    donec-occurramus:
      verse: Ephes 4:13
      es: hasta que lleguemos todos a la unidad de la fe y del conocimiento del Hijo de Dios, al varón perfecto, a la medida de la edad de la plenitud de Cristo;
    ut-iam:
      verse: Ephes 4:14
      es: para que ya no seamos niños que fluctúan, ni nos dejemos llevar de acá para allá por todo viento de doctrina, por la malicia de los hombres, por la astucia para envolver en el error.
      pt: { reword: { meninos flutuantes: meninos inconstantes, em roda de todo: em roda por todo } }
    veritatem-autem:
      verse: Ephes 4:15
      es: Antes bien, obrando la verdad en la caridad, crezcamos en todo en Aquel que es la cabeza, Cristo,
    ex-quo:
      verse: Ephes 4:16
      es: por quien todo el cuerpo, trabado y unido por todas las junturas que lo sustentan, según la actividad proporcionada a cada miembro, realiza el crecimiento del cuerpo para su propia edificación en la caridad.
      pt:
        reword:
          por onde se lhe subministra o alimento: que o servem
          aumento dum corpo perfeito: o seu aumento
    hoc-igitur:
      verse: Ephes 4:17
      es: 'Esto, pues, digo y atestiguo en el Señor: que ya no caminéis como caminan también los gentiles, en la vanidad de su pensamiento,'
      pt: { reword: { requeiro: testifico, sentido: pensamento } }
    tenebris-obscuratum:
      verse: Ephes 4:18
      es: teniendo el entendimiento oscurecido por las tinieblas, ajenos a la vida de Dios por la ignorancia que hay en ellos, a causa de la ceguera de su corazón;
      pt: { reword: { Tendo o entendimento: tendo o entendimento } }
    qui-desperantes:
      verse: Ephes 4:19
      es: los cuales, perdida la esperanza, se entregaron a sí mismos a la impudicia, a la práctica de toda impureza, a la avaricia.
      pt: { reword: { Que desesperando: que desesperando } }
    vos-autem:
      verse: Ephes 4:20
      es: Pero vosotros no habéis aprendido así a Cristo,
    si-tamen:
      verse: Ephes 4:21
      en: { reword: { in Jesus: in Christ Jesus our Lord } }
      es: si es que lo habéis oído y en Él habéis sido instruidos, conforme está la verdad en Cristo Jesús, nuestro Señor.
      pt: { reword: { em Jesus: 'em Cristo Jesus, nosso Senhor', Se é que: se é que } }

ier-42-1-12:
  from: tf:missal/votivas/duranteguerra:3
  checksum: dnotfjgk
  title: ieremi
  citation: Ier 42:1-2, 7-12
  opening: in-diebus-illis
  ending: dicit-dominus-omnipotens
  rows:
    accesserunt-omnes:
      verse: Ier 42:1
      en: 'All the captains of the warriors came near:'
      es: Se acercaron todos los jefes de los guerreros,
      pt: { starts: vieram, before: e Joanã }
    dixeruntque-ad:
      verse: Ier 42:2
      en:
        reword: { 'Let our supplication fall before thee: and pray': Pray, thy God for: thy God. }
        before: all this remnant
      es: 'y dijeron al profeta Jeremías: Ruega por nosotros al Señor, tu Dios.'
      pt:
        reword:
          'Seja aceita a nossa súplica na tua presença: e faze': Faze
          teu Deus,: teu Deus.
          E disseram ao profeta: e disseram ao profeta
        before: por todo este
    et-factum:
      verse: Ier 42:7
      en: { reword: { 'Now after ten days,': And } }
      es: Y vino la palabra del Señor a Jeremías.
      pt: { reword: { 'havendo-se cumprido dez dias, foi': foi } }
    vocavitque-omnes:
      verse: Ier 42:8
      en: { reword: { 'Johanan the son of Caree, and all': all, 'men that were with him,': 'men,' } }
      es: Y él llamó a todos los jefes de los guerreros, y a todo el pueblo, desde el más pequeño hasta el más grande.
      pt:
        reword: { 'a Joanã, filho de Careia, e a todos': a todos, 'guerra, que estavam com ele,': 'guerra,' }
    et-dixit:
      verse: Ier 42:9
      es: 'Y les dijo: Esto dice el Señor, Dios de Israel, a quien me enviasteis para que presentara humildemente vuestras súplicas ante Él:'
      pt: { reword: { expusesse os vossos humildes: depusesse os vossos } }
    si-quiescentes:
      verse: Ier 42:10
      es: Si permanecéis tranquilos en esta tierra, os edificaré, y no os destruiré; os plantaré, y no os arrancaré; porque ya estoy aplacado en cuanto al mal que os hice.
    nolite-timere:
      verse: Ier 42:11
      es: No temáis ante el rey de Babilonia, de quien, despavoridos, tenéis miedo; no lo temáis, dice el Señor, porque yo estoy con vosotros para salvaros y libraros de su mano.
      pt: { reword: { espantados: apavorados } }
    et-dabo:
      ends: vestra
      verse: Ier 42:12
      es: Y os concederé misericordias, y me compadeceré de vosotros, y os haré habitar en vuestra tierra.

2-mach-1-1-5:
  from: tf:missal/votivas/pelapaz:3
  checksum: vqeeewxq
  title: machab
  citation: 2 Mach 1:1-5
  rows:
    fratribus-qui:
      verse: 2 Mach 1:1
      es: A los hermanos judíos que están por Egipto, los hermanos judíos que están en Jerusalén y los de la región de Judea les desean salud y buena paz.
    benefaciat-vobis:
      verse: 2 Mach 1:2
      es: Que Dios os haga bien, y se acuerde de su alianza, que declaró a Abrahán, a Isaac y a Jacob, sus siervos fieles;
    et-det:
      verse: 2 Mach 1:3
      es: y os dé a todos corazón para adorarlo y hacer su voluntad con corazón grande y ánimo dispuesto.
      pt: { reword: { um mesmo coração: um coração, fervoroso: bem disposto } }
    adaperiat-cor:
      verse: 2 Mach 1:4
      es: Que abra vuestro corazón a su ley y a sus preceptos, y conceda la paz.
    exaudiat-orationes:
      verse: 2 Mach 1:5
      en: { reword: { May he hear: May the Lord our God hear } }
      es: Que el Señor, nuestro Dios, escuche vuestras oraciones, y se reconcilie con vosotros, y no os abandone en el tiempo malo.
      pt: { reword: { Ele escute: O Senhor nosso Deus escute } }

2-reg-24-15-19:
  from: mm:TemporeMortalitatis:Lectio
  checksum: gzpyhvdf
  title: regum
  citation: 2 Reg 24:15-19, 25
  opening: in-diebus-illis
  rows:
    immisit-dominus:
      verse: 2 Reg 24:15
      en: { starts: the Lord sent }
      es: El Señor envió la peste sobre Israel, desde la mañana hasta el tiempo señalado, y murieron del pueblo, desde Dan hasta Bersabé, setenta mil hombres.
      pt: { reword: { Mandou pois: Mandou } }
    cumque-extendisset:
      verse: 2 Reg 24:16
      es: 'Y cuando el ángel del Señor extendió su mano sobre Jerusalén para destruirla, el Señor se compadeció de aquella aflicción, y dijo al ángel que hería al pueblo: Basta; detén ahora tu mano. Y el ángel del Señor estaba junto a la era de Areuna el jebuseo.'
      pt: { reword: { exterminador do: que feria o } }
    dixitque-david:
      verse: 2 Reg 24:17
      es: 'Y dijo David al Señor, cuando vio al ángel que hería al pueblo: Yo soy el que he pecado, yo he obrado inicuamente; estos, que son las ovejas, ¿qué han hecho? Vuélvase, te ruego, tu mano contra mí y contra la casa de mi padre.'
      pt: { reword: { não são senão umas: são as } }
    venit-autem:
      verse: 2 Reg 24:18
      en: { reword: { And Gad came: And Gad the prophet came } }
      es: 'Y vino el profeta Gad a David aquel día, y le dijo: Sube, y levanta un altar al Señor en la era de Areuna el jebuseo.'
      pt: { reword: { veio Gad: veio o profeta Gad, 'Vai,': 'Sobe,' } }
    et-ascendit:
      verse: 2 Reg 24:19
      es: Y subió David conforme a la palabra de Gad, que el Señor le había mandado.
    et-aedificavit:
      verse: 2 Reg 24:25
      en: { reword: { David built there: he built } }
      es: Y edificó un altar al Señor, y ofreció holocaustos y sacrificios pacíficos; y el Señor se mostró propicio a la tierra, y la plaga fue apartada de Israel.
      pt: { reword: { edificou ali: edificou, que assolava a: em, hóstias: vítimas } }

rom-7-22-25:
  from: tf:missal/votivas/remissaopecados:3
  checksum: ughlnfbj
  title: romanos
  citation: Rom 7:22-25
  opening: fratres
  rows:
    condelector-legi:
      verse: Rom 7:22
      en: { starts: I am delighted }
      es: Me deleito en la ley de Dios según el hombre interior;
      pt: { starts: eu me deleito }
    video-autem:
      verse: Rom 7:23
      es: pero veo en mis miembros otra ley, que lucha contra la ley de mi mente, y me hace cautivo de la ley del pecado, que está en mis miembros.
      pt: { reword: { sinto: vejo, repugna: se opõe } }
    infelix-ego:
      verse: Rom 7:24
      es: ¡Qué hombre tan infeliz soy! ¿Quién me librará del cuerpo de esta muerte?
    gratia-dei:
      verse: Rom 7:25
      en: { before: Therefore }
      es: La gracia de Dios, por Jesucristo, nuestro Señor.
      pt: { before: Assim que }

gen-28-10-22:
  from: tf:missal/votivas/peregrinosviajantes:3
  checksum: eknzvuup
  title: genesis
  citation: Gen 28:10-15, 18, 20-22
  opening: in-diebus-illis
  rows:
    egressus-iacob:
      verse: Gen 28:10
      en: { starts: Jacob being }
      es: Habiendo salido Jacob de Bersabé, se dirigía a Harán.
      pt: { reword: { Jacó pois tendo: 'Jacó, tendo' } }
    cumque-venisset:
      verse: Gen 28:11
      es: Y habiendo llegado a cierto lugar, y queriendo descansar en él después de la puesta del sol, tomó una de las piedras que había en el suelo y, poniéndola debajo de su cabeza, durmió en aquel mismo lugar.
      pt: { reword: { passar a noite: descansar } }
    viditque-in:
      verse: Gen 28:12
      en: { before: a ladder }
      es: Y vio en sueños
      pt: { before: uma escada }
    dominum-dicentem:
      verse: Gen 28:13
      en: { reword: { And the Lord leaning upon the ladder: the Lord } }
      es: 'al Señor, que le decía: Yo soy el Señor, el Dios de Abrahán, tu padre, y el Dios de Isaac; la tierra en que duermes te la daré a ti y a tu descendencia.'
      pt: { reword: { 'Viu também ao Senhor firmado no cimo da escada,': 'ao Senhor,' } }
    eritque-semen:
      verse: Gen 28:14
      es: Y será tu descendencia como el polvo de la tierra; te extenderás al occidente y al oriente, al norte y al sur; y en ti y en tu descendencia serán bendecidas todas las tribus de la tierra.
      pt:
        reword:
          será numerosa,: será
          Meio-Dia: Sul
          Setentrião: Norte
          naquele, que sairá de ti: na tua descendência
    et-ero:
      verse: Gen 28:15
      es: Y seré tu guardián adondequiera que vayas, y te haré volver a esta tierra; y no te dejaré hasta haber cumplido todo lo que he dicho.
      pt:
        reword: { condutor: guarda, menos que não: enquanto não, tenha executado: tiver executado }
    surgens-ergo:
      verse: Gen 28:18
      es: Levantándose, pues, Jacob de mañana, tomó la piedra que había puesto debajo de su cabeza, y la erigió como monumento, derramando aceite encima.
      pt: { reword: { pois levantado: pois Jacó levantado, padrão: monumento } }
    vovit-etiam:
      verse: Gen 28:20
      es: 'Hizo también un voto, diciendo: Si Dios está conmigo, y me guarda en el camino por el que ando, y me da pan para comer y ropa para vestirme,'
      pt:
        reword:
          ele Jacó este: ele este
          Ao mesmo tempo fez ele este voto a Deus: Fez também um voto
          pano para me cobrir: roupa para me vestir
    reversusque-fuero:
      verse: Gen 28:21
      es: y vuelvo felizmente a la casa de mi padre, el Señor será mi Dios,
    et-lapis:
      verse: Gen 28:22
      es: y esta piedra, que he erigido como monumento, se llamará casa de Dios; y de todo lo que me des te ofreceré los diezmos.
      pt:
        reword:
          esta Pedra, que erigi em Título: esta pedra, que erigi em padrão
          padrão: monumento
          vós me derdes, vos: me deres, te

iac-5-13-16:
  from: tf:missal/votivas/enfermos:3
  checksum: suvdtyko
  title: epistol-iacobi
  citation: Iac 5:13-16
  opening: carissimi
  rows:
    tristatur-aliquis:
      verse: Iac 5:13
      es: ¿Está triste alguno de vosotros? Que ore. ¿Está de buen ánimo? Que cante salmos.
      pt: { reword: { louvores a Deus: salmos } }
    infirmatur-quis:
      verse: Iac 5:14
      es: ¿Está enfermo alguno entre vosotros? Que haga venir a los presbíteros de la Iglesia, y oren sobre él, ungiéndolo con óleo en el nombre del Señor;
    et-oratio:
      verse: Iac 5:15
      es: y la oración de la fe salvará al enfermo, y el Señor lo aliviará; y si está en pecados, le serán perdonados.
    confitemini-ergo:
      verse: Iac 5:16
      en: { before: For the continual }
      es: Confesaos, pues, unos a otros vuestros pecados, y orad los unos por los otros, para que seáis salvos.
      pt: { before: porque a oração }

rom-14-7-12:
  from: tf:missal/votivas/boamorte:3
  checksum: pqreoauh
  title: romanos
  citation: Rom 14:7-12
  opening: fratres
  rows:
    nemo-nostrum:
      verse: Rom 14:7
      en: { starts: none of us }
      es: Ninguno de nosotros vive para sí, y ninguno muere para sí.
      pt: { starts: nenhum de nós vive }
    sive-enim:
      verse: Rom 14:8
      es: Pues si vivimos, para el Señor vivimos; y si morimos, para el Señor morimos. Así que, ya vivamos, ya muramos, del Señor somos.
      pt: { reword: { sempre somos: somos } }
    in-hoc:
      verse: Rom 14:9
      es: 'Porque para esto murió Cristo y resucitó: para ser Señor de muertos y de vivos.'
    tu-autem:
      verse: Rom 14:10
      es: Y tú, ¿por qué juzgas a tu hermano? O tú, ¿por qué desprecias a tu hermano? Pues todos compareceremos ante el tribunal de Cristo.
    scriptum-est:
      verse: Rom 14:11
      es: 'Porque está escrito: Vivo yo, dice el Señor, que ante mí se doblará toda rodilla, y toda lengua alabará a Dios.'
    itaque-unusquisque:
      verse: Rom 14:12
      es: Así pues, cada uno de nosotros dará cuenta de sí a Dios.

ier-14-7-9:
  from: tf:missal/votivas/qualquernecessidade:3
  checksum: nscrhhcm
  title: ieremi
  citation: Ier 14:7-9
  rows:
    si-iniquitates:
      verse: Ier 14:7
      es: 'Si nuestras iniquidades dan testimonio contra nosotros, Señor, obra por amor de tu nombre, porque muchas son nuestras rebeldías: contra Ti hemos pecado.'
      pt: { reword: { usa conosco de clemência: age } }
    exspectatio-israel:
      verse: Ier 14:8
      en: { before: why wilt }
      es: Oh esperanza de Israel, su salvador en el tiempo de la tribulación.
      pt: { before: por que hás }
    tu-autem:
      verse: Ier 14:9
      en:
        starts: but thou
        reword: { 'called upon by us, forsake us not': 'called upon us, forsake us not, O Lord our God' }
      es: Pero Tú estás entre nosotros, Señor, y tu nombre ha sido invocado sobre nosotros; no nos abandones, Señor, Dios nuestro.
      pt: { starts: mas tu, reword: { desampares: 'desampares, Senhor nosso Deus' } }

iac-5-16-20:
  from: do:missa/Tempora/Pasc5-1:Lectio
  checksum: lrmmftmp
  title: epistol-iacobi
  citation: Iac 5:16-20
  opening: carissimi
  rows:
    confitemini-alterutrum:
      verse: Iac 5:16
      en: { reword: { Confess therefore: Confess } }
      es: Confesaos unos a otros vuestros pecados, y orad los unos por los otros, para que seáis salvos; porque mucho puede la oración asidua del justo.
      pt: { reword: { Confessai pois: Confessai, sendo fervorosa: sendo assídua } }
    elias-homo:
      verse: Iac 5:17
      es: Elías era un hombre semejante a nosotros, sujeto a padecer; y oró con insistencia para que no lloviera sobre la tierra, y no llovió durante tres años y seis meses.
    et-rursum:
      verse: Iac 5:18
      es: Y oró de nuevo; y el cielo dio lluvia, y la tierra dio su fruto.
    fratres-mei:
      verse: Iac 5:19
      es: Hermanos míos, si alguno de vosotros se desvía de la verdad, y otro lo convierte,
      pt: { reword: { o meter a caminho: o converter } }
    scire-debet:
      verse: Iac 5:20
      es: debe saber que quien haga que un pecador se convierta del error de su camino salvará de la muerte el alma de este, y cubrirá multitud de pecados.
      pt: { reword: { descaminho: caminho } }

1-thess-4-13-18:
  from: tf:ritual/requiem:2
  checksum: hsrkpalj
  title: thessal
  citation: 1 Thess 4:13-18
  opening: fratres
  rows:
    nolumus-vos:
      verse: 1 Thess 4:13
      en: { from: bible:1 Thess 4:12, starts: we will not, reword: { 'ignorant, brethren,': ignorant } }
      es: No queremos que estéis en la ignorancia acerca de los que duermen, para que no os entristezcáis como los demás, que no tienen esperanza.
      pt:
        from: bible:1 Thess 4:12
        starts: não queremos
        reword: { 'queremos, irmãos,': queremos, ignoreis coisa alguma: fiqueis na ignorância }
    si-enim:
      verse: 1 Thess 4:14
      en: { from: bible:1 Thess 4:13 }
      es: Porque si creemos que Jesús murió y resucitó, así también Dios llevará con Él a los que durmieron por Jesús.
      pt: { from: bible:1 Thess 4:13 }
    hoc-enim:
      verse: 1 Thess 4:15
      en: { from: bible:1 Thess 4:14 }
      es: 'Pues esto os decimos con palabra del Señor: que nosotros, los que vivimos, los que quedamos hasta la venida del Señor, no nos adelantaremos a los que durmieron.'
      pt: { from: bible:1 Thess 4:14, reword: { Senhor não preveniremos: 'Senhor, não precederemos' } }
    quoniam-ipse:
      verse: 1 Thess 4:16
      en: { from: bible:1 Thess 4:15 }
      es: Porque el Señor mismo, a una orden, y a la voz del arcángel, y al son de la trompeta de Dios, descenderá del cielo; y los muertos que están en Cristo resucitarán primero.
      pt:
        from: bible:1 Thess 4:15
        reword: { o mesmo Senhor com mandato: 'o próprio Senhor, a uma ordem,' }
    deinde-nos:
      verse: 1 Thess 4:17
      en: { from: bible:1 Thess 4:16 }
      es: Después nosotros, los que vivimos, los que quedamos, seremos arrebatados juntamente con ellos en las nubes al encuentro de Cristo en el aire, y así estaremos siempre con el Señor.
      pt: { from: bible:1 Thess 4:16 }
    itaque-consolamini:
      verse: 1 Thess 4:18
      en: { from: bible:1 Thess 4:17 }
      es: Consolaos, pues, unos a otros con estas palabras.
      pt: { from: bible:1 Thess 4:17 }

ephes-5-22-33:
  from: tf:ritual/matrimonio:6
  checksum: slksefxw
  title: ephes
  citation: Ephes 5:22-33
  opening: fratres
  rows:
    mulieres-viris:
      verse: Ephes 5:22
      es: Las mujeres estén sujetas a sus maridos, como al Señor;
    quoniam-vir:
      verse: Ephes 5:23
      es: 'porque el marido es cabeza de la mujer, como Cristo es cabeza de la Iglesia: Él, el salvador de su cuerpo.'
      pt: { reword: { 'que é o seu corpo, do qual é o Salvador': é o Salvador do seu corpo } }
    sed-sicut:
      verse: Ephes 5:24
      es: Mas, como la Iglesia está sujeta a Cristo, así también las mujeres a sus maridos en todo.
    viri-diligite:
      verse: Ephes 5:25
      es: Maridos, amad a vuestras esposas, como también Cristo amó a la Iglesia y se entregó a sí mismo por ella,
    ut-illam:
      verse: Ephes 5:26
      es: para santificarla, purificándola con el baño del agua en la palabra de vida,
      pt: { reword: { batismo: banho } }
    ut-exhiberet:
      verse: Ephes 5:27
      es: para presentar Él ante sí mismo una Iglesia gloriosa, que no tenga mancha, ni arruga, ni cosa semejante, sino que sea santa e inmaculada.
      pt: { reword: { Para a apresentar: para a apresentar, mas santa: mas para que seja santa } }
    ita-et:
      verse: Ephes 5:28
      es: Así también los maridos deben amar a sus esposas como a sus propios cuerpos. El que ama a su esposa se ama a sí mismo.
    nemo-enim:
      verse: Ephes 5:29
      es: Porque nadie aborreció jamás su propia carne, sino que la alimenta y la cuida, como también Cristo a la Iglesia;
      pt: { reword: { aborreceu: odiou, fomenta: dela cuida } }
    quia-membra:
      verse: Ephes 5:30
      es: pues somos miembros de su cuerpo, de su carne y de sus huesos.
    propter-hoc:
      verse: Ephes 5:31
      es: Por esto dejará el hombre a su padre y a su madre, y se unirá a su esposa, y serán dos en una sola carne.
    sacramentum-hoc:
      verse: Ephes 5:32
      es: Grande es este sacramento, mas yo lo digo respecto a Cristo y a la Iglesia.
    verumtamen-et:
      verse: Ephes 5:33
      es: Con todo, que también cada uno de vosotros en particular ame a su esposa como a sí mismo; y que la esposa reverencie a su marido.

isai-58-6-10:
  from: do:missa/Sancti/09-09n:Lectio
  checksum: yoqmiwsq
  title: isai
  citation: Isai 58:6-10
  opening: haec-dicit-dominus
  rows:
    dissolve-colligationes:
      verse: Isai 58:6
      en: { starts: loose the bands }
      es: Suelta las ataduras de la impiedad, desata los fardos que oprimen, deja ir libres a los quebrantados, y rompe toda carga.
      pt: { starts: Rompe as, reword: { feixinhos que deprimem: feixes que oprimem } }
    frange-esurienti:
      verse: Isai 58:7
      es: Parte tu pan con el hambriento, y haz entrar en tu casa a los pobres y a los que no tienen techo; cuando veas a un desnudo, cúbrelo, y no desprecies tu propia carne.
    tunc-erumpet:
      verse: Isai 58:8
      es: Entonces despuntará tu luz como la mañana, y muy pronto brotará tu salud, y tu justicia irá delante de ti, y la gloria del Señor te acogerá.
    tunc-invocabis:
      verse: Isai 58:9
      en: { before: If thou wilt }
      es: 'Entonces invocarás, y el Señor te escuchará; clamarás, y dirá: Aquí estoy.'
      pt: { before: se tirares, reword: { aqui;: aqui. } }
    cum-effuderis:
      verse: Isai 58:10
      es: Cuando abras tu alma al hambriento y sacies al alma afligida, nacerá tu luz en las tinieblas, y tus tinieblas serán como el mediodía.

2-cor-12-11-15:
  from: do:missa/Sancti/09-26n:Lectio
  checksum: aimuyioi
  title: corinth
  citation: 2 Cor 12:11-15
  opening: fratres
  rows:
    ego-a:
      verse: 2 Cor 12:11
      en: { starts: I ought }
      es: Yo debía ser recomendado por vosotros, pues en nada fui inferior a los que son apóstoles en grado sumo, aunque nada soy.
      pt: { starts: eu devia }
    signa-tamen:
      verse: 2 Cor 12:12
      es: Con todo, las señales de mi apostolado se realizaron entre vosotros con toda paciencia, con signos, prodigios y milagros.
      pt: { reword: { tolerância: paciência } }
    quid-est:
      verse: 2 Cor 12:13
      es: Pues ¿qué habéis tenido de menos que las demás iglesias, sino que yo mismo no os fui gravoso? Perdonadme este agravio.
      pt: { reword: { em nada vos quis eu mesmo ser: eu mesmo não vos fui } }
    ecce-tertio:
      verse: 2 Cor 12:14
      es: He aquí que por tercera vez estoy dispuesto a ir a vosotros; y no os seré gravoso. Porque no busco lo vuestro, sino a vosotros; pues no deben los hijos atesorar para los padres, sino los padres para los hijos.
      pt:
        reword:
          pronto terceira vez: pronto pela terceira vez
          vos não gravarei: não vos serei pesado
    ego-autem:
      verse: 2 Cor 12:15
      en: { reword: { most gladly: gladly } }
      es: Y yo de buena gana gastaré, y me gastaré además a mí mismo por vuestras almas, aunque, amándoos más, sea menos amado.
      pt: { reword: { de mui boa: de boa } }

iac-5-7-18:
  from: do:horas/Sancti/aliquibus locis/05-15-Isidorus:Lectio
  checksum: albeppzz
  title: epistol-iacobi
  citation: Iac 5:7-8, 11, 16-18
  rows:
    patientes-estote:
      verse: Iac 5:7
      en: { reword: { 'patient therefore,': 'patient,' } }
      es: 'Tened paciencia, hermanos, hasta la venida del Señor. Mirad: el labrador espera el precioso fruto de la tierra, aguardando con paciencia hasta recibir la lluvia temprana y la tardía.'
      pt: { reword: { Tende pois: Tende, Vós bem vedes como: Eis que } }
    patientes-igitur:
      verse: Iac 5:8
      es: Tened, pues, paciencia también vosotros, y fortaleced vuestros corazones, porque la venida del Señor está cerca.
    ecce-beatificamus:
      verse: Iac 5:11
      es: 'Mirad: llamamos bienaventurados a los que perseveraron. Habéis oído de la paciencia de Job, y habéis visto el fin que le dio el Señor, porque el Señor es misericordioso y compasivo.'
      pt: { reword: { sofreram: suportaram } }
    confitemini-ergo:
      verse: Iac 5:16
      es: Confesaos, pues, unos a otros vuestros pecados, y orad los unos por los otros, para que seáis salvos; porque mucho puede la oración asidua del justo.
      pt: { reword: { sendo fervorosa: sendo assídua } }
    elias-homo:
      verse: Iac 5:17
      es: Elías era un hombre semejante a nosotros, sujeto a padecer; y oró con insistencia para que no lloviera sobre la tierra, y no llovió durante tres años y seis meses.
    et-rursum:
      verse: Iac 5:18
      es: Y oró de nuevo; y el cielo dio lluvia, y la tierra dio su fruto.

ephes-3-8-19:
  from: bible:Ephes 3:8-19
  checksum: fidxbzul
  title: ephes
  citation: Ephes 3:8-19
  opening: fratres
  rows:
    mihi-omnium:
      verse: Ephes 3:8
      es: 'A mí, el menor de todos los santos, me ha sido dada esta gracia: anunciar entre los gentiles las inescrutables riquezas de Cristo,'
    et-illuminare:
      verse: Ephes 3:9
      es: e iluminar a todos sobre cuál es la dispensación del misterio escondido desde los siglos en Dios, que creó todas las cosas;
    ut-innotescat:
      verse: Ephes 3:10
      es: para que la multiforme sabiduría de Dios se dé a conocer, por medio de la Iglesia, a los principados y potestades en los cielos,
    secundum-praefinitionem:
      verse: Ephes 3:11
      es: según el designio eterno que realizó en Cristo Jesús, nuestro Señor,
    in-quo:
      verse: Ephes 3:12
      es: en quien tenemos seguridad y acceso confiado por la fe en Él.
    propter-quod:
      verse: Ephes 3:13
      es: Por lo cual os ruego que no desfallezcáis por las tribulaciones que paso por vosotros, que son vuestra gloria.
    huius-rei:
      verse: Ephes 3:14
      es: Por esta causa doblo mis rodillas ante el Padre de nuestro Señor Jesucristo,
    ex-quo:
      verse: Ephes 3:15
      es: de quien toma nombre toda paternidad en los cielos y en la tierra,
    ut-det:
      verse: Ephes 3:16
      es: para que os conceda, según las riquezas de su gloria, ser fortalecidos con poder por su Espíritu en el hombre interior,
    christum-habitare:
      verse: Ephes 3:17
      es: y que Cristo habite por la fe en vuestros corazones, estando arraigados y cimentados en la caridad,
    ut-possitis:
      verse: Ephes 3:18
      es: para que podáis comprender con todos los santos cuál es la anchura y la longitud, la altura y la profundidad,
    scire-etiam:
      verse: Ephes 3:19
      es: y conocer también la caridad de Cristo, que supera toda ciencia, para que seáis colmados hasta toda la plenitud de Dios.

isai-55-1-3:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Lectio
  checksum: zjguutkf
  title: isai
  citation: Isai 55:1-3, 5
  rows:
    omnes-sitientes:
      verse: Isai 55:1
      es: Todos los sedientos, venid a las aguas; y los que no tenéis dinero, apresuraos, comprad y comed; venid, comprad sin dinero y sin pago alguno vino y leche.
      pt: { reword: { comutação: troca } }
    quare-appenditis:
      verse: Isai 55:2
      es: ¿Por qué gastáis el dinero en lo que no es pan, y vuestro trabajo en lo que no sacia? Escuchadme con atención, y comed lo bueno, y vuestra alma se deleitará con manjares sustanciosos.
      pt: { reword: { o suco nutritivo dele: a abundância } }
    inclinate-aurem:
      verse: Isai 55:3
      en: { before: and I will make, reword: { 'live,': live. } }
      es: Inclinad vuestro oído y venid a mí; escuchad, y vivirá vuestra alma.
      pt: { before: e farei, reword: { 'viverá,': viverá. } }
    ecce-gentem:
      verse: Isai 55:5
      es: He aquí que llamarás a una nación que no conocías; y naciones que no te conocieron correrán a ti por causa del Señor, tu Dios, y del Santo de Israel, porque te ha glorificado.

apoc-12-1-16:
  from: bible:Apoc 12:1-16
  reword: { 'locum suum,': locum suum. }
  checksum: wmivfjtg
  title: apocal
  citation: Apoc 12:1, 5, 14-16
  rows:
    signum-magnum:
      ends: duodecim
      verse: Apoc 12:1
      en: { starts: a great sign }
      es: 'Apareció en el cielo una gran señal: una mujer vestida del sol, con la luna bajo sus pies, y en su cabeza una corona de doce estrellas.'
      pt: { reword: { Apareceu outrossim: Apareceu } }
    et-peperit:
      ends: thronum eius
      verse: Apoc 12:5
      es: Y dio a luz un hijo varón, que había de regir a todas las naciones con vara de hierro; y su hijo fue arrebatado hacia Dios y hacia su trono,
    et-datae:
      ends: suum
      verse: Apoc 12:14
      en: { before: where she, reword: { 'place,': place. } }
      es: y le fueron dadas a la mujer dos alas de un águila grande, para que volara al desierto, a su lugar.
      pt: { before: onde é, reword: { 'retiro,': retiro., lugar do seu retiro: seu lugar } }
    et-misit:
      verse: Apoc 12:15
      es: Y la serpiente arrojó de su boca, detrás de la mujer, agua como un río, para hacer que fuera arrastrada por el río.
      pt: { reword: { arrebatada da corrente: arrebatada pela corrente } }
    et-adiuvit:
      verse: Apoc 12:16
      es: Y la tierra ayudó a la mujer, y abrió la tierra su boca, y se tragó el río que el dragón había arrojado de su boca.
      pt: { reword: { Porém: E } }
