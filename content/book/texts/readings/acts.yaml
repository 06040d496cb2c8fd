act-4-8-12:
  from: do:missa/Tempora/Nat2-0:Lectio
  checksum: dcepkbdf
  title: actuum
  citation: Act 4:8-12
  opening: in-diebus-illis
  rows:
    petrus-repletus:
      verse: Act 4:8
      en: { starts: Peter, reword: { said to them: said } }
      es: 'Pedro, lleno del Espíritu Santo, dijo: Príncipes del pueblo y ancianos, oíd:'
      pt: { starts: Pedro, reword: { lhes respondeu: disse } }
    si-nos:
      verse: Act 4:9
      es: Ya que hoy se nos juzga por el bien hecho a un hombre enfermo, sobre cómo ha sido este sanado,
    notum-sit:
      verse: Act 4:10
      es: sabed todos vosotros, y todo el pueblo de Israel, que en el nombre de nuestro Señor Jesucristo Nazareno, a quien vosotros crucificasteis, a quien Dios resucitó de entre los muertos, en ese nombre está este aquí sano ante vosotros.
    hic-est:
      verse: Act 4:11
      es: Él es la piedra desechada por vosotros, los constructores, que ha venido a ser cabeza del ángulo;
    et-non:
      verse: Act 4:12
      es: y en ningún otro hay salvación. Porque no hay bajo el cielo otro nombre dado a los hombres en el que hayamos de ser salvados.

act-10-37-43:
  from: do:missa/Tempora/Pasc0-1:Lectio
  checksum: oiwvkqrv
  title: actuum
  citation: Act 10:37-43
  opening: in-diebus-illis
  rows:
    stans-petrus:
      verse: Act 10:37
      en:
        - 'Peter standing in the midst of the people, said: Men, brethren,'
        - { reword: { You know: you know } }
      es: 'Pedro, de pie en medio del pueblo, dijo: Varones hermanos, vosotros conocéis la palabra que se divulgó por toda Judea, comenzando desde Galilea, después del bautismo que predicó Juan:'
      pt:
        - 'Pedro, posto em pé no meio do povo, disse: Varões irmãos,'
        - { reword: { Vós sabeis: vós sabeis } }
    iesum-a:
      verse: Act 10:38
      es: cómo a Jesús de Nazaret lo ungió Dios con el Espíritu Santo y con poder, y Él pasó haciendo el bien y sanando a todos los oprimidos por el diablo, porque Dios estaba con Él.
    et-nos:
      verse: Act 10:39
      es: Y nosotros somos testigos de todo lo que hizo en la región de los judíos y en Jerusalén; y a Él lo mataron, colgándolo de un madero.
    hunc-deus:
      verse: Act 10:40
      es: A este lo resucitó Dios al tercer día, y le concedió manifestarse,
    non-omni:
      verse: Act 10:41
      es: 'no a todo el pueblo, sino a los testigos designados de antemano por Dios: a nosotros, que comimos y bebimos con Él después que resucitó de entre los muertos.'
    et-praecepit:
      verse: Act 10:42
      es: Y nos mandó predicar al pueblo y atestiguar que Él es quien ha sido constituido por Dios juez de vivos y muertos.
    huic-omnes:
      verse: Act 10:43
      es: 'De Él dan testimonio todos los profetas: que por su nombre reciben el perdón de los pecados todos los que creen en Él.'

act-13-16:
  from: do:missa/Tempora/Pasc0-2:Lectio
  checksum: gjjkymsw
  title: actuum
  citation: Act 13:16, 26-33
  opening: in-diebus-illis
  rows:
    surgens-paulus:
      verse: Act 13:16
      en: { starts: Paul, before: Ye men }
      es: 'Levantándose Pablo y pidiendo silencio con la mano, dijo:'
      pt: { starts: levantando-se, before: Varões }
    viri-fratres:
      verse: Act 13:26
      es: 'Varones hermanos, hijos del linaje de Abrahán, y los que entre vosotros temen a Dios: a vosotros ha sido enviada la palabra de esta salvación.'
    qui-enim:
      verse: Act 13:27
      en: { reword: { knowing him: knowing Jesus } }
      es: Porque los que habitaban en Jerusalén y sus príncipes, desconociendo a Jesús y las voces de los profetas, que se leen cada sábado, las cumplieron al juzgarlo;
      pt: { reword: { a este: a Jesus } }
    et-nullam:
      verse: Act 13:28
      es: y, sin hallar en Él causa alguna de muerte, pidieron a Pilato poder matarlo.
    cumque-consummassent:
      verse: Act 13:29
      es: Y cuando hubieron cumplido todo lo que de Él estaba escrito, bajándolo del madero, lo pusieron en un sepulcro.
    deus-vero:
      verse: Act 13:30
      en:
        - {}
        - { from: bible:Act 13:31, before: who came, reword: { Who was: who was } }
      es: Pero Dios lo resucitó de entre los muertos al tercer día; y fue visto durante muchos días por aquellos
    qui-simul:
      verse: Act 13:31
      en: { starts: who came }
      es: que habían subido juntamente con Él de Galilea a Jerusalén, los cuales son hasta ahora sus testigos ante el pueblo.
    et-nos:
      verse: Act 13:32
      es: 'Y nosotros os anunciamos la promesa que fue hecha a nuestros padres:'
    quoniam-hanc:
      verse: Act 13:33
      en: { before: as in the second, reword: { Jesus: Jesus Christ our Lord } }
      es: porque Dios la ha cumplido para nuestros hijos, resucitando a Jesucristo, nuestro Señor.
      pt: { before: como também, reword: { Jesus: 'Jesus Cristo, nosso Senhor' } }

act-3-13-15:
  from: do:missa/Tempora/Pasc0-3:Lectio
  checksum: ycahmzly
  title: actuum
  citation: Act 3:13-15, 17-19
  opening: in-diebus-illis
  rows:
    aperiens-petrus:
      verse: Act 3:12
      en: 'Peter opening his mouth, said: Ye men of Israel, and you that fear God, hear.'
      es: 'Abriendo Pedro su boca, dijo: Varones israelitas, y los que teméis a Dios, oíd.'
      pt: 'Pedro, abrindo a sua boca, disse: Varões israelitas, e vós que temeis a Deus, ouvi.'
    deus-abraham:
      verse: Act 3:13
      es: El Dios de Abrahán y Dios de Isaac y Dios de Jacob, el Dios de nuestros padres, ha glorificado a su Hijo Jesús, a quien vosotros entregasteis y negasteis delante de Pilato, cuando este juzgaba que debía ser puesto en libertad.
    vos-autem:
      verse: Act 3:14
      es: Mas vosotros negasteis al Santo y al Justo, y pedisteis que se os diera un homicida;
    auctorem-vero:
      verse: Act 3:15
      es: y matasteis al autor de la vida, a quien Dios resucitó de entre los muertos, de lo cual nosotros somos testigos.
    et-nunc:
      verse: Act 3:17
      es: Y ahora, hermanos, sé que lo hicisteis por ignorancia, como también vuestros príncipes.
    deus-autem:
      verse: Act 3:18
      es: 'Pero Dios cumplió así lo que había anunciado de antemano por boca de todos los profetas: que su Cristo padecería.'
    paenitemini-igitur:
      verse: Act 3:19
      es: Arrepentíos, pues, y convertíos, para que sean borrados vuestros pecados.

act-8-26-40:
  from: do:missa/Tempora/Pasc0-4:Lectio
  checksum: crtdpmes
  title: actuum
  citation: Act 8:26-40
  opening: in-diebus-illis
  rows:
    angelus-domini:
      verse: Act 8:26
      en: { starts: an angel }
      es: 'Un ángel del Señor habló a Felipe, diciendo: Levántate y ve hacia el sur, al camino que baja de Jerusalén a Gaza, la que está desierta.'
      pt: { starts: o anjo }
    et-surgens:
      verse: Act 8:27
      es: Y, levantándose, se fue. Y he aquí que un hombre etíope, eunuco, dignatario de Candace, reina de los etíopes, el cual estaba al frente de todos sus tesoros, había venido a Jerusalén para adorar;
    et-revertebatur:
      verse: Act 8:28
      es: y volvía sentado en su carro, leyendo al profeta Isaías.
    dixit-autem:
      verse: Act 8:29
      es: 'Y dijo el Espíritu a Felipe: Acércate y júntate a ese carro.'
    accurrens-autem:
      verse: Act 8:30
      es: 'Corrió Felipe, lo oyó leer al profeta Isaías, y dijo: ¿Crees que entiendes lo que lees?'
    qui-ait:
      verse: Act 8:31
      es: 'Él dijo: ¿Y cómo voy a poder, si nadie me lo enseña? Y rogó a Felipe que subiera y se sentara con él.'
    locus-autem:
      verse: Act 8:32
      es: 'El pasaje de la Escritura que leía era este: Como oveja fue llevado al matadero; y como cordero sin voz ante el que lo esquila, así no abrió su boca.'
    in-humilitate:
      verse: Act 8:33
      es: En la humillación le fue quitado su juicio. Su generación, ¿quién la contará? Porque su vida será quitada de la tierra.
      pt: { reword: { exaltado: tirado } }
    respondens-autem:
      verse: Act 8:34
      es: 'Y, respondiendo el eunuco a Felipe, dijo: Te ruego: ¿de quién dice esto el profeta? ¿De sí mismo o de algún otro?'
    aperiens-autem:
      verse: Act 8:35
      es: Y Felipe, abriendo su boca y comenzando por esta Escritura, le anunció la buena nueva de Jesús.
    et-dum:
      verse: Act 8:36
      es: 'Y, yendo por el camino, llegaron adonde había agua; y dijo el eunuco: Aquí hay agua; ¿qué impide que yo sea bautizado?'
    dixit-autem-philippus:
      verse: Act 8:37
      es: 'Dijo Felipe: Si crees de todo corazón, puedes. Y él, respondiendo, dijo: Creo que Jesucristo es el Hijo de Dios.'
    et-iussit:
      verse: Act 8:38
      es: Y mandó parar el carro; y bajaron ambos al agua, Felipe y el eunuco, y lo bautizó.
    cum-autem:
      verse: Act 8:39
      es: Y cuando subieron del agua, el Espíritu del Señor arrebató a Felipe, y el eunuco no lo vio más. Y seguía gozoso su camino.
    philippus-autem:
      verse: Act 8:40
      en: { reword: { the gospel: the name of the Lord Jesus Christ } }
      es: Felipe, por su parte, se halló en Azoto, y a su paso anunciaba a todas las ciudades, hasta llegar a Cesarea, el nombre del Señor Jesucristo.
      pt: { reword: { o Evangelho: o nome do Senhor Jesus Cristo } }

act-1-1-11:
  from: do:missa/Tempora/Pasc5-4:Lectio
  checksum: bqvjgwed
  title: actuum
  citation: Act 1:1-11
  rows:
    primum-quidem:
      verse: Act 1:1
      es: En mi primer relato traté, oh Teófilo, de todo lo que Jesús comenzó a hacer y a enseñar,
    usque-in:
      verse: Act 1:2
      es: hasta el día en que, dando por el Espíritu Santo sus mandatos a los apóstoles que había elegido, fue llevado a lo alto.
    quibus-et:
      verse: Act 1:3
      es: A ellos se mostró también vivo después de su pasión, con muchas pruebas, apareciéndoseles durante cuarenta días y hablándoles del reino de Dios.
    et-convescens:
      verse: Act 1:4
      es: 'Y, comiendo con ellos, les mandó que no se alejaran de Jerusalén, sino que esperaran la promesa del Padre, la que oísteis, dijo, de mi boca:'
    quia-ioannes:
      verse: Act 1:5
      es: porque Juan bautizó con agua, pero vosotros seréis bautizados con el Espíritu Santo dentro de no muchos días.
    igitur-qui:
      verse: Act 1:6
      es: 'Los que se habían reunido le preguntaban, pues, diciendo: Señor, ¿es en este tiempo cuando restituirás el reino a Israel?'
    dixit-autem:
      verse: Act 1:7
      es: 'Y les dijo: No os toca a vosotros conocer los tiempos ni los momentos que el Padre ha puesto bajo su potestad;'
      pt: { reword: { Não é da vossa conta: Não vos pertence } }
    sed-accipietis:
      verse: Act 1:8
      es: pero recibiréis la fuerza del Espíritu Santo, que vendrá sobre vosotros, y seréis mis testigos en Jerusalén, y en toda Judea y Samaria, y hasta el confín de la tierra.
    et-cum:
      verse: Act 1:9
      es: Y, dicho esto, a la vista de ellos se elevó, y una nube lo recibió, ocultándolo a sus ojos.
    cumque-intuerentur:
      verse: Act 1:10
      es: Y mientras lo miraban irse al cielo, he aquí que se pusieron junto a ellos dos varones con vestiduras blancas,
    qui-et:
      verse: Act 1:11
      es: 'que dijeron: Varones galileos, ¿por qué estáis mirando al cielo? Este Jesús, que ha sido llevado de entre vosotros al cielo, vendrá así, del mismo modo que lo habéis visto irse al cielo.'

act-19-1-8:
  from: do:missa/Tempora/Pasc6-6r:Lectio
  checksum: gmzkvdtv
  title: actuum
  citation: Act 19:1-8
  opening: in-diebus-illis
  rows:
    factum-est:
      verse: Act 19:1
      en: { starts: it came }
      es: Sucedió que, estando Apolo en Corinto, Pablo, después de recorrer las regiones altas, llegó a Éfeso y encontró a algunos discípulos;
      pt: { starts: aconteceu }
    dixitque-ad:
      verse: Act 19:2
      es: 'y les dijo: ¿Recibisteis el Espíritu Santo al creer? Mas ellos le dijeron: Ni siquiera hemos oído si hay Espíritu Santo.'
    ille-vero:
      verse: Act 19:3
      es: 'Y él dijo: ¿En qué fuisteis, pues, bautizados? Ellos dijeron: En el bautismo de Juan.'
    dixit-autem:
      verse: Act 19:4
      es: 'Y dijo Pablo: Juan bautizó al pueblo con un bautismo de penitencia, diciendo que creyeran en el que había de venir después de él, esto es, en Jesús.'
    his-auditis:
      verse: Act 19:5
      es: Oído esto, fueron bautizados en el nombre del Señor Jesús.
    et-cum:
      verse: Act 19:6
      es: Y cuando Pablo les impuso las manos, vino sobre ellos el Espíritu Santo, y hablaban en lenguas y profetizaban.
    erant-autem:
      verse: Act 19:7
      es: Eran en total unos doce hombres.
    introgressus-autem:
      verse: Act 19:8
      es: Y, entrando en la sinagoga, habló con confianza durante tres meses, discutiendo y persuadiendo acerca del reino de Dios.

act-2-1-11:
  from: do:missa/Tempora/Pasc7-0:Lectio
  checksum: haqebvcx
  title: actuum
  citation: Act 2:1-11
  rows:
    cum-complerentur:
      verse: Act 2:1
      en: { starts: when the, reword: { they were all: the disciples were all } }
      es: Al cumplirse los días de Pentecostés, estaban todos los discípulos juntos en un mismo lugar;
      pt: { starts: quando, reword: { todos juntos: todos os discípulos juntos } }
    et-factus:
      verse: Act 2:2
      es: y de repente vino del cielo un ruido, como de un viento impetuoso que llega, y llenó toda la casa donde estaban sentados.
    et-apparuerunt:
      verse: Act 2:3
      es: Y se les aparecieron, repartidas, unas lenguas como de fuego, y se posó una sobre cada uno de ellos;
    et-repleti:
      verse: Act 2:4
      es: y todos quedaron llenos del Espíritu Santo, y comenzaron a hablar en diversas lenguas, según el Espíritu Santo les concedía expresarse.
    erant-autem:
      verse: Act 2:5
      es: Habitaban entonces en Jerusalén judíos, hombres religiosos de todas las naciones que hay bajo el cielo.
    facta-autem:
      verse: Act 2:6
      es: Al producirse este ruido, se reunió la multitud y quedó confusa, porque cada uno los oía hablar en su propia lengua.
    stupebant-autem:
      verse: Act 2:7
      es: 'Estaban todos atónitos y se admiraban, diciendo: Mirad, ¿no son galileos todos estos que hablan?'
    et-quomodo:
      verse: Act 2:8
      es: ¿Y cómo hemos oído nosotros cada uno nuestra lengua, en la que hemos nacido?
    parthi-et:
      verse: Act 2:9
      es: Partos, medos y elamitas, y los que habitan Mesopotamia, Judea y Capadocia, el Ponto y Asia,
    phrygiam-et:
      verse: Act 2:10
      es: Frigia y Panfilia, Egipto y las regiones de Libia que rodean a Cirene, y los forasteros romanos,
    iudaei-quoque:
      verse: Act 2:11
      es: 'también judíos y prosélitos, cretenses y árabes: los hemos oído hablar en nuestras lenguas las grandezas de Dios.'

act-10-34:
  from: do:missa/Tempora/Pasc7-1:Lectio
  checksum: tvvlwajy
  title: actuum
  citation: Act 10:34, 42-48
  opening: in-diebus-illis
  rows:
    aperiens-petrus:
      verse: Act 10:34
      en: { starts: Peter, before: In very }
      es: 'Abriendo Pedro su boca, dijo:'
      pt: { starts: Pedro, before: Tenho }
    viri-fratres:
      verse: Act 10:42
      en: { reword: { And he commanded: 'Men, brethren, the Lord commanded' } }
      es: Varones hermanos, el Señor nos mandó predicar al pueblo y atestiguar que Él es quien ha sido constituido por Dios juez de vivos y muertos.
      pt: { reword: { E nos mandou: 'Varões irmãos, o Senhor nos mandou' } }
    huic-omnes:
      verse: Act 10:43
      es: 'De Él dan testimonio todos los profetas: que por su nombre reciben el perdón de los pecados todos los que creen en Él.'
    adhuc-loquente:
      verse: Act 10:44
      es: Aún estaba Pedro diciendo estas palabras, cuando descendió el Espíritu Santo sobre todos los que oían la palabra.
    et-obstupuerunt:
      verse: Act 10:45
      es: Y se asombraron los fieles de la circuncisión que habían venido con Pedro, de que también sobre las naciones se hubiera derramado la gracia del Espíritu Santo.
    audiebant-enim:
      verse: Act 10:46
      es: Porque los oían hablar en lenguas y engrandecer a Dios.
    tunc-respondit:
      verse: Act 10:47
      es: 'Entonces respondió Pedro: ¿Acaso puede alguien negar el agua, para que no sean bautizados estos que han recibido el Espíritu Santo lo mismo que nosotros?'
    et-iussit:
      verse: Act 10:48
      en: { before: Then they }
      es: Y mandó que fueran bautizados en el nombre del Señor Jesucristo.
      pt: { before: Então }

act-8-14-17:
  from: do:missa/Tempora/Pasc7-2:Lectio
  checksum: hrputemd
  title: actuum
  citation: Act 8:14-17
  opening: in-diebus-illis
  rows:
    cum-audissent:
      verse: Act 8:14
      en: { starts: when the }
      es: Cuando los apóstoles que estaban en Jerusalén oyeron que Samaria había recibido la palabra de Dios, les enviaron a Pedro y a Juan.
      pt: { reword: { 'Apóstolos, porém,': Apóstolos } }
    qui-cum:
      verse: Act 8:15
      es: Estos, al llegar, oraron por ellos para que recibieran el Espíritu Santo;
    nondum-enim:
      verse: Act 8:16
      es: porque aún no había venido sobre ninguno de ellos, sino que solo estaban bautizados en el nombre del Señor Jesús.
    tunc-imponebant:
      verse: Act 8:17
      es: Entonces les imponían las manos, y recibían el Espíritu Santo.

act-2-14-21:
  from: do:missa/Tempora/Pasc7-3:LectioL1
  checksum: iwblrigf
  title: actuum
  citation: Act 2:14-21
  opening: in-diebus-illis
  rows:
    stans-petrus:
      verse: Act 2:14
      en: { starts: Peter }
      es: 'Pedro, de pie con los once, levantó su voz y les habló: Varones judíos, y todos los que habitáis en Jerusalén, sabed esto y prestad oído a mis palabras.'
      pt: { starts: Pedro }
    non-enim:
      verse: Act 2:15
      es: Porque estos no están ebrios, como vosotros pensáis, siendo la hora tercera del día;
    sed-hoc:
      verse: Act 2:16
      es: 'sino que esto es lo que fue dicho por el profeta Joel:'
    et-erit:
      verse: Act 2:17
      es: Y sucederá en los últimos días, dice el Señor, que derramaré de mi Espíritu sobre toda carne, y profetizarán vuestros hijos y vuestras hijas, y vuestros jóvenes verán visiones, y vuestros ancianos soñarán sueños.
    et-quidem:
      verse: Act 2:18
      es: Y aun sobre mis siervos y sobre mis siervas derramaré en aquellos días de mi Espíritu, y profetizarán;
    et-dabo:
      verse: Act 2:19
      es: 'y haré prodigios arriba en el cielo y señales abajo en la tierra: sangre y fuego y vapor de humo.'
    sol-convertetur:
      verse: Act 2:20
      es: El sol se convertirá en tinieblas y la luna en sangre, antes que venga el día del Señor, grande y manifiesto.
    et-erit-omnis:
      verse: Act 2:21
      es: Y sucederá que todo el que invoque el nombre del Señor se salvará.

act-5-12-16:
  from: do:missa/Tempora/Pasc7-3:Lectio
  checksum: cfnyiqaa
  title: actuum
  citation: Act 5:12-16
  opening: in-diebus-illis
  rows:
    per-manus:
      verse: Act 5:12
      es: Por manos de los apóstoles se hacían muchas señales y prodigios en el pueblo. Y estaban todos unánimes en el pórtico de Salomón.
    ceterorum-autem:
      verse: Act 5:13
      es: De los demás, nadie se atrevía a juntarse con ellos; pero el pueblo los ensalzaba.
    magis-autem:
      verse: Act 5:14
      es: Y crecía más la multitud de hombres y mujeres que creían en el Señor,
    ita-ut:
      verse: Act 5:15
      es: de modo que sacaban a los enfermos a las plazas y los ponían en lechos y camillas, para que, al venir Pedro, al menos su sombra cubriera a alguno de ellos, y quedaran libres de sus enfermedades.
    concurrebat-autem:
      verse: Act 5:16
      es: Acudía también a Jerusalén una multitud de las ciudades vecinas, trayendo enfermos y atormentados por espíritus inmundos; y todos eran curados.
      pt: { reword: { enxames deles: multidões } }

act-8-5-8:
  from: do:missa/Tempora/Pasc7-4:Lectio
  checksum: evkradqr
  title: actuum
  citation: Act 8:5-8
  opening: in-diebus-illis
  rows:
    philippus-descendens:
      verse: Act 8:5
      en: { starts: Philip }
      es: Felipe, bajando a la ciudad de Samaria, les predicaba a Cristo.
      pt: { starts: Filipe }
    intendebant-autem:
      verse: Act 8:6
      es: Y las multitudes atendían unánimes a lo que decía Felipe, oyendo y viendo las señales que hacía.
    multi-enim:
      verse: Act 8:7
      en:
        - {}
        - { from: bible:Act 8:8 }
      es: Porque de muchos que tenían espíritus inmundos, salían estos clamando a grandes voces. Y muchos paralíticos y cojos fueron curados.
      pt:
        - {}
        - { from: bible:Act 8:8 }
    factum-est:
      verse: Act 8:8
      en: { from: bible:Act 8:9, before: Now there }
      es: Hubo, pues, gran gozo en aquella ciudad.
      pt: { from: bible:Act 8:9, before: Havia }

act-9-1-22:
  from: do:missa/Sancti/01-25:Lectio
  checksum: llwtsger
  title: actuum
  citation: Act 9:1-22
  opening: in-diebus-illis
  rows:
    saulus-adhuc:
      verse: Act 9:1
      en: { starts: Saul }
      es: Saulo, respirando todavía amenazas y muerte contra los discípulos del Señor, se presentó al príncipe de los sacerdotes,
      pt: { reword: { 'Saulo, pois,': 'Saulo,' } }
    et-petiit:
      verse: Act 9:2
      es: y le pidió cartas para las sinagogas de Damasco, a fin de que, si hallaba hombres y mujeres de este camino, los llevara atados a Jerusalén.
    et-cum:
      verse: Act 9:3
      es: Y, yendo de viaje, sucedió que se acercaba a Damasco; y de repente lo envolvió el resplandor de una luz del cielo.
      pt: { reword: { foi coisa factível que se avizinhasse: aconteceu que se avizinhou } }
    et-cadens:
      verse: Act 9:4
      es: 'Y, cayendo en tierra, oyó una voz que le decía: Saulo, Saulo, ¿por qué me persigues?'
    qui-dixit:
      verse: Act 9:5
      es: 'Y dijo: ¿Quién eres, Señor? Y Él: Yo soy Jesús, a quien tú persigues; duro es para ti dar coces contra el aguijón.'
    et-tremens:
      verse: Act 9:6
      es: 'Y, temblando y atónito, dijo: Señor, ¿qué quieres que haga?'
    et-dominus:
      verse: Act 9:7
      es: 'Y el Señor a él: Levántate y entra en la ciudad, y allí se te dirá lo que debes hacer. Los hombres que lo acompañaban estaban parados, atónitos, oyendo, sí, la voz, pero sin ver a nadie.'
    surrexit-autem:
      verse: Act 9:8
      es: Se levantó Saulo del suelo y, con los ojos abiertos, nada veía. Y, llevándolo de la mano, lo hicieron entrar en Damasco.
    et-erat:
      verse: Act 9:9
      es: Y estuvo allí tres días sin ver, y no comió ni bebió.
    erat-autem:
      verse: Act 9:10
      es: 'Había en Damasco un discípulo llamado Ananías; y el Señor le dijo en una visión: Ananías. Y él dijo: Aquí estoy, Señor.'
    et-dominus-ad:
      verse: Act 9:11
      es: 'Y el Señor a él: Levántate y ve a la calle que se llama Recta, y busca en casa de Judas a uno de Tarso llamado Saulo; porque he aquí que está orando.'
    et-vidit:
      verse: Act 9:12
      es: (Y vio a un hombre llamado Ananías, que entraba y le imponía las manos para que recobrara la vista).
    respondit-autem:
      verse: Act 9:13
      es: 'Respondió Ananías: Señor, he oído a muchos decir de este hombre cuántos males ha hecho a tus santos en Jerusalén;'
    et-hic:
      verse: Act 9:14
      es: y aquí tiene poder de los príncipes de los sacerdotes para prender a todos los que invocan tu nombre.
    dixit-autem:
      verse: Act 9:15
      es: 'Y le dijo el Señor: Ve, porque este es para mí un vaso de elección, para llevar mi nombre ante los gentiles y los reyes y los hijos de Israel.'
    ego-enim:
      verse: Act 9:16
      es: Porque yo le mostraré cuánto ha de padecer por mi nombre.
    et-abiit:
      verse: Act 9:17
      es: 'Y fue Ananías y entró en la casa; e, imponiéndole las manos, dijo: Saulo, hermano, me ha enviado el Señor Jesús, que se te apareció en el camino por donde venías, para que veas y quedes lleno del Espíritu Santo.'
    et-confestim:
      verse: Act 9:18
      es: Y al instante cayeron de sus ojos como unas escamas, y recobró la vista; y, levantándose, fue bautizado.
    et-cum-accepisset:
      verse: Act 9:19
      es: Y, habiendo tomado alimento, recobró las fuerzas. Y estuvo algunos días con los discípulos que había en Damasco.
    et-continuo:
      verse: Act 9:20
      es: 'Y enseguida predicaba en las sinagogas a Jesús: que este es el Hijo de Dios.'
    stupebant-autem:
      verse: Act 9:21
      es: 'Se asombraban todos los que lo oían, y decían: ¿No es este el que perseguía en Jerusalén a los que invocaban ese nombre, y vino aquí para esto, para llevarlos atados a los príncipes de los sacerdotes?'
    saulus-autem:
      verse: Act 9:22
      es: Pero Saulo se fortalecía mucho más, y confundía a los judíos que habitaban en Damasco, afirmando que este es el Cristo.

act-1-15-26:
  from: do:missa/Sancti/02-24:Lectio
  checksum: fcqsushb
  title: actuum
  citation: Act 1:15-26
  rows:
    in-diebus:
      verse: Act 1:15
      es: 'En aquellos días, levantándose Pedro en medio de los hermanos (eran las personas allí reunidas unas ciento veinte), dijo:'
    viri-fratres:
      verse: Act 1:16
      es: Varones hermanos, es preciso que se cumpla la Escritura que el Espíritu Santo predijo por boca de David acerca de Judas, que fue el guía de los que prendieron a Jesús;
    qui-connumeratus:
      verse: Act 1:17
      es: él era contado entre nosotros, y le había tocado una parte en este ministerio.
    et-hic:
      verse: Act 1:18
      es: Este, pues, adquirió un campo con el salario de la iniquidad; y, habiéndose ahorcado, reventó por medio, y se derramaron todas sus entrañas.
    et-notum:
      verse: Act 1:19
      es: Y lo supieron todos los habitantes de Jerusalén, de modo que aquel campo fue llamado en su lengua Hacéldama, esto es, campo de sangre.
    scriptum-est:
      verse: Act 1:20
      es: 'Porque está escrito en el libro de los Salmos: Quede desierta su morada, y no haya quien habite en ella; y reciba otro su episcopado.'
    oportet-ergo:
      verse: Act 1:21
      es: Es preciso, pues, que de estos hombres que han estado reunidos con nosotros todo el tiempo en que el Señor Jesús entró y salió entre nosotros,
    incipiens-a:
      verse: Act 1:22
      es: comenzando desde el bautismo de Juan hasta el día en que fue llevado de entre nosotros, uno de ellos sea con nosotros testigo de su resurrección.
    et-statuerunt:
      verse: Act 1:23
      es: 'Y presentaron a dos: a José, llamado Barsabás, que tenía por sobrenombre Justo, y a Matías.'
    et-orantes:
      verse: Act 1:24
      es: 'Y, orando, dijeron: Tú, Señor, que conoces los corazones de todos, muestra a cuál de estos dos has elegido'
    accipere-locum:
      verse: Act 1:25
      es: para ocupar el puesto de este ministerio y apostolado, del que desertó Judas para irse a su lugar.
    et-dederunt:
      verse: Act 1:26
      es: Y echaron suertes entre ellos, y la suerte cayó sobre Matías, y fue contado con los once apóstoles.

act-11-21-26:
  from: do:missa/Sancti/06-11:Lectio
  checksum: upimvufd
  title: actuum
  citation: Act 11:21-26; 13:1-3
  opening: in-diebus-illis
  rows:
    multus-numerus:
      verse: Act 11:21
      en: { starts: a great, reword: { to the Lord: to the Lord at Antioch } }
      es: Un gran número de creyentes se convirtió al Señor en Antioquía.
      pt: { starts: um grande, reword: { ao Senhor: ao Senhor em Antioquia } }
    pervenit-autem:
      verse: Act 11:22
      es: Llegó la noticia de estas cosas a oídos de la iglesia que estaba en Jerusalén, y enviaron a Bernabé hasta Antioquía.
    qui-cum:
      verse: Act 11:23
      es: Cuando llegó y vio la gracia de Dios, se alegró; y exhortaba a todos a permanecer en el Señor con corazón resuelto;
    quia-erat:
      verse: Act 11:24
      es: porque era un hombre bueno, y lleno del Espíritu Santo y de fe. Y una gran multitud se agregó al Señor.
    profectus-est:
      verse: Act 11:25
      es: Partió Bernabé hacia Tarso a buscar a Saulo; y cuando lo encontró, lo llevó a Antioquía.
    et-annum:
      verse: Act 11:26
      es: Y vivieron allí un año entero en la iglesia, y enseñaron a una gran multitud, de modo que en Antioquía los discípulos fueron llamados por primera vez cristianos.
    erant-autem:
      verse: Act 13:1
      es: Había en la iglesia que estaba en Antioquía profetas y doctores, entre ellos Bernabé, y Simón, llamado Níger, y Lucio de Cirene, y Manahén, que era hermano de leche del tetrarca Herodes, y Saulo.
    ministrantibus-autem:
      verse: Act 13:2
      es: 'Y mientras ellos servían al Señor y ayunaban, les dijo el Espíritu Santo: Apartadme a Saulo y a Bernabé para la obra para la que los he tomado.'
    tunc-ieiunantes:
      verse: Act 13:3
      es: Entonces, ayunando y orando e imponiéndoles las manos, los despidieron.

act-3-1-10:
  from: do:missa/Sancti/06-28r:Lectio
  checksum: tcjzvscn
  title: actuum
  citation: Act 3:1-10
  opening: in-diebus-illis
  rows:
    petrus-et:
      verse: Act 3:1
      en: { starts: Peter }
      es: Pedro y Juan subían al templo a la hora de la oración, la de nona.
      pt: { reword: { 'Pedro, pois,': Pedro } }
    et-quidam:
      verse: Act 3:2
      es: Y llevaban a un hombre que era cojo desde el seno de su madre, al que ponían cada día a la puerta del templo llamada Hermosa, para que pidiera limosna a los que entraban en el templo.
    is-cum:
      verse: Act 3:3
      es: Este, al ver a Pedro y a Juan, que iban a entrar en el templo, les rogaba que le dieran limosna.
    intuens-autem:
      verse: Act 3:4
      es: 'Y Pedro, fijando en él la mirada junto con Juan, dijo: Míranos.'
    at-ille:
      verse: Act 3:5
      es: Y él los miraba atento, esperando recibir algo de ellos.
    petrus-autem:
      verse: Act 3:6
      es: 'Mas Pedro dijo: No tengo plata ni oro; pero lo que tengo, eso te doy: en el nombre de Jesucristo Nazareno, levántate y anda.'
    et-apprehensa:
      verse: Act 3:7
      es: Y, tomándolo de la mano derecha, lo levantó; y al instante se afirmaron sus pies y sus plantas.
    et-exsiliens:
      verse: Act 3:8
      es: Y de un salto se puso en pie, y andaba; y entró con ellos en el templo, andando y saltando y alabando a Dios.
    et-vidit:
      verse: Act 3:9
      es: Y todo el pueblo lo vio andar y alabar a Dios.
    cognoscebant-autem:
      verse: Act 3:10
      es: Y reconocían que era el mismo que se sentaba a pedir limosna a la puerta Hermosa del templo; y se llenaron de estupor y de asombro por lo que le había sucedido.

act-12-1-11:
  from: do:missa/Sancti/06-29:Lectio
  checksum: olyknsbf
  title: actuum
  citation: Act 12:1-11
  opening: in-diebus-illis
  rows:
    misit-herodes:
      verse: Act 12:1
      en: { starts: Herod }
      es: El rey Herodes echó mano a algunos de la Iglesia para maltratarlos.
      pt: { starts: enviou, reword: { enviou o rei Herodes tropas: estendeu o rei Herodes as mãos } }
    occidit-autem:
      verse: Act 12:2
      es: Y mató a espada a Santiago, el hermano de Juan.
    videns-autem:
      verse: Act 12:3
      es: Y, viendo que agradaba a los judíos, procedió a prender también a Pedro. Eran los días de los ázimos.
    quem-cum:
      verse: Act 12:4
      es: Cuando lo hubo prendido, lo metió en la cárcel, entregándolo a cuatro piquetes de cuatro soldados para que lo custodiaran, con intención de presentarlo al pueblo después de la Pascua.
    et-petrus:
      verse: Act 12:5
      es: Pedro, pues, era guardado en la cárcel. Pero la Iglesia hacía sin cesar oración a Dios por él.
    cum-autem:
      verse: Act 12:6
      es: Y cuando Herodes iba a presentarlo, aquella misma noche estaba Pedro durmiendo entre dos soldados, atado con dos cadenas; y los guardias, ante la puerta, custodiaban la cárcel.
    et-ecce:
      verse: Act 12:7
      es: 'Y he aquí que se presentó un ángel del Señor, y una luz resplandeció en la celda; y, golpeando a Pedro en el costado, lo despertó, diciendo: Levántate aprisa. Y cayeron las cadenas de sus manos.'
    dixit-autem:
      verse: Act 12:8
      es: 'Y le dijo el ángel: Cíñete y cálzate tus sandalias. Y así lo hizo. Y le dijo: Envuélvete en tu manto y sígueme.'
    et-exiens:
      verse: Act 12:9
      es: Y, saliendo, lo seguía, y no sabía que era verdad lo que se hacía por medio del ángel, sino que creía ver una visión.
    transeuntes-autem:
      verse: Act 12:10
      es: Pasando la primera y la segunda guardia, llegaron a la puerta de hierro que da a la ciudad, la cual se les abrió por sí sola. Y, saliendo, recorrieron una calle; y al instante se apartó de él el ángel.
    et-petrus-ad:
      verse: Act 12:11
      es: 'Y Pedro, vuelto en sí, dijo: Ahora sé verdaderamente que el Señor ha enviado a su ángel, y me ha librado de la mano de Herodes y de todo lo que esperaba el pueblo de los judíos.'

act-17-22-34:
  from: do:missa/Sancti/10-09t:Lectio
  checksum: tmhtoylq
  title: actuum
  citation: Act 17:22-34
  opening: in-diebus-illis
  rows:
    stans-paulus:
      verse: Act 17:22
      en: { starts: Paul }
      es: 'Pablo, de pie en medio del Areópago, dijo: Varones atenienses, en todo os veo como religiosos en exceso.'
      pt: { reword: { 'Paulo, pois,': 'Paulo,' } }
    praeteriens-enim:
      verse: Act 17:23
      es: 'Porque, al pasar y ver vuestras imágenes, hallé también un altar en el que estaba escrito: Al Dios desconocido. Pues lo que adoráis sin conocerlo, eso os anuncio yo.'
    deus-qui:
      verse: Act 17:24
      es: El Dios que hizo el mundo y todo lo que hay en él, siendo Señor del cielo y de la tierra, no habita en templos hechos por mano de hombre,
    nec-manibus:
      verse: Act 17:25
      es: ni es servido por manos humanas, como si necesitara de algo, pues Él mismo da a todos la vida y el aliento y todas las cosas;
    fecitque-ex:
      verse: Act 17:26
      es: e hizo que, a partir de uno solo, todo el género humano habitara sobre toda la faz de la tierra, fijando los tiempos señalados y los límites de su morada,
    quaerere-deum:
      verse: Act 17:27
      es: para que busquen a Dios, por si acaso lo palpan o lo encuentran, aunque no está lejos de cada uno de nosotros.
    in-ipso:
      verse: Act 17:28
      es: 'Porque en Él vivimos y nos movemos y somos, como dijeron también algunos de vuestros poetas: Porque somos también de su linaje.'
    genus-ergo:
      verse: Act 17:29
      es: Siendo, pues, linaje de Dios, no debemos pensar que la Divinidad es semejante al oro, o a la plata, o a la piedra, escultura del arte y del pensamiento del hombre.
    et-tempora:
      verse: Act 17:30
      es: Y Dios, pasando por alto los tiempos de esta ignorancia, anuncia ahora a los hombres que todos, en todas partes, hagan penitencia,
      pt: { reword: { denuncia: anuncia } }
    eo-quod:
      verse: Act 17:31
      es: porque ha fijado un día en que ha de juzgar al mundo con equidad, por medio del varón a quien ha designado, dando fe de ello a todos al resucitarlo de entre los muertos.
    cum-audissent:
      verse: Act 17:32
      es: 'Al oír lo de la resurrección de los muertos, unos se burlaban, y otros dijeron: Te oiremos sobre esto otra vez.'
    sic-paulus:
      verse: Act 17:33
      es: Así salió Pablo de en medio de ellos.
    quidam-vero:
      verse: Act 17:34
      es: Pero algunos hombres, uniéndose a él, creyeron; entre ellos, Dionisio el Areopagita, y una mujer llamada Dámaris, y otros con ellos.

act-6-8-10:
  from: do:missa/Sancti/08-03:Lectio
  checksum: wdvxuyom
  title: actuum
  citation: Act 6:8-10; 7:54-59
  opening: in-diebus-illis
  rows:
    stephanus-plenus:
      verse: Act 6:8
      en: { starts: Stephen }
      es: Esteban, lleno de gracia y de fortaleza, hacía prodigios y grandes señales en el pueblo.
      pt: { starts: Estêvão }
    surrexerunt-autem:
      verse: Act 6:9
      es: Y se levantaron algunos de la sinagoga llamada de los libertos, y de los cireneos, y de los alejandrinos, y de los que eran de Cilicia y de Asia, a disputar con Esteban;
      pt: { reword: { libertinos: libertos } }
    et-non:
      verse: Act 6:10
      es: y no podían resistir a la sabiduría y al Espíritu que hablaba.
    audientes-autem:
      verse: Act 7:54
      es: Al oír estas cosas, se les desgarraba el corazón, y rechinaban los dientes contra él.
    cum-autem:
      verse: Act 7:55
      en: { reword: { 'But he,': 'But Stephen,' } }
      es: 'Mas Esteban, lleno del Espíritu Santo, fijando los ojos en el cielo, vio la gloria de Dios, y a Jesús de pie a la diestra de Dios. Y dijo: He aquí que veo los cielos abiertos, y al Hijo del hombre de pie a la diestra de Dios.'
      pt: { reword: { como ele estava: como Estêvão estava } }
    exclamantes-autem:
      verse: Act 7:56
      es: Ellos, gritando a grandes voces, se taparon los oídos, y a una se lanzaron contra él.
    et-eiicientes:
      verse: Act 7:57
      es: Y, echándolo fuera de la ciudad, lo apedreaban; y los testigos dejaron sus vestidos a los pies de un joven que se llamaba Saulo.
    et-lapidabant:
      verse: Act 7:58
      es: 'Y apedreaban a Esteban, que oraba y decía: Señor Jesús, recibe mi espíritu.'
    positis-autem:
      verse: Act 7:59
      en: { before: And Saul }
      es: 'Y, puesto de rodillas, clamó con gran voz, diciendo: Señor, no les imputes este pecado. Y, dicho esto, se durmió en el Señor.'
      pt: { before: E Saulo }

act-2-1-2:
  from: do:horas/Tempora/Pasc7-0:Capitulum Laudes
  checksum: kworhfja
  citation: Act 2:1-2
  rows:
    cum-complerentur:
      verse: Act 2:1
      en: { starts: when the, reword: { they were all: the disciples were all } }
      es: Al cumplirse los días de Pentecostés, estaban todos los discípulos juntos en un mismo lugar;
      pt: { starts: quando, reword: { todos juntos: todos os discípulos juntos } }
    et-factus:
      verse: Act 2:2
      es: y de repente vino del cielo un ruido, como de un viento impetuoso que llega, y llenó toda la casa donde estaban sentados.

act-12-1-3:
  from: do:horas/Sancti/06-29:Capitulum Laudes
  checksum: pyogcuto
  citation: Act 12:1-3
  rows:
    misit-herodes:
      verse: Act 12:1
      en: { starts: Herod }
      es: El rey Herodes echó mano a algunos de la Iglesia para maltratarlos.
      pt: { starts: enviou, reword: { enviou o rei Herodes tropas: estendeu o rei Herodes as mãos } }
    occidit-autem:
      verse: Act 12:2
      es: Y mató a espada a Santiago, el hermano de Juan.
    videns-autem:
      verse: Act 12:3
      en: { before: Now it }
      es: Y, viendo que agradaba a los judíos, procedió a prender también a Pedro.
      pt: { before: Eram }
