philipp-4-4-7:
  from: do:missa/Tempora/Adv3-0:Lectio
  checksum: okdtguwv
  title: philipp
  citation: Philipp 4:4-7
  opening: fratres
  rows:
    gaudete-in:
      verse: Philipp 4:4
      es: 'Alegraos siempre en el Señor; de nuevo lo digo: alegraos.'
    modestia-vestra:
      verse: Philipp 4:5
      es: 'Vuestra modestia sea conocida de todos los hombres: el Señor está cerca.'
    nihil-solliciti:
      verse: Philipp 4:6
      es: Por nada os inquietéis, sino que en toda oración y súplica, con acción de gracias, sean conocidas vuestras peticiones ante Dios.
    et-pax:
      verse: Philipp 4:7
      en: { reword: { Christ Jesus: Christ Jesus our Lord } }
      es: Y la paz de Dios, que supera todo entendimiento, guarde vuestros corazones y vuestras inteligencias en Cristo Jesús, nuestro Señor.
      pt: { reword: { Jesus Cristo: 'Jesus Cristo, nosso Senhor' } }

2-thess-2-1-8:
  from: do:missa/Tempora/Adv3-6:Lectio
  checksum: ogjqzjph
  title: thessal
  citation: 2 Thess 2:1-8
  opening: fratres
  rows:
    rogamus-vos:
      verse: 2 Thess 2:1
      en: { starts: we beseech, reword: { 'you, brethren,': 'you,' } }
      es: Os rogamos, por la venida de nuestro Señor Jesucristo y por nuestra reunión con Él,
      pt: { starts: nós vos, reword: { 'rogamos, irmãos,': 'rogamos,' } }
    ut-non:
      verse: 2 Thess 2:2
      es: que no os dejéis apartar fácilmente de vuestro sentir, ni os alarméis, ni por espíritu, ni por palabra, ni por carta supuestamente enviada por nosotros, como si fuera inminente el día del Señor.
    ne-quis:
      verse: 2 Thess 2:3
      es: Que nadie os engañe de ningún modo; porque no llegará sin que venga primero la apostasía y se manifieste el hombre del pecado, el hijo de la perdición,
    qui-adversatur:
      verse: 2 Thess 2:4
      es: que se opone y se alza sobre todo lo que se llama Dios o es adorado, hasta sentarse en el templo de Dios, mostrándose como si fuera Dios.
    non-retinetis:
      verse: 2 Thess 2:5
      es: ¿No recordáis que, estando todavía entre vosotros, os decía estas cosas?
    et-nunc:
      verse: 2 Thess 2:6
      es: Y ahora sabéis qué es lo que lo detiene, para que se manifieste a su tiempo.
    nam-mysterium:
      verse: 2 Thess 2:7
      es: Porque el misterio de la iniquidad ya está obrando; solo falta que el que ahora retiene siga reteniendo, hasta que sea quitado de en medio.
      pt:
        reword:
          tem, tenha, até que este homem seja destruído: retém, retenha, até que seja tirado do meio
    et-tunc:
      verse: 2 Thess 2:8
      en: { before: 'him,' }
      es: Y entonces se manifestará aquel inicuo, a quien el Señor Jesús matará con el soplo de su boca y destruirá con el resplandor de su venida.

gal-4-1-7:
  from: do:missa/Tempora/Nat1-0:Lectio
  checksum: gfmeupru
  title: galatas
  citation: Gal 4:1-7
  opening: fratres
  rows:
    quanto-tempore:
      verse: Gal 4:1
      en: { starts: as long }
      es: Mientras el heredero es niño, en nada se diferencia de un siervo, aunque es señor de todo,
      pt: { starts: quanto tempo, reword: { quanto tempo: enquanto } }
    sed-sub:
      verse: Gal 4:2
      es: sino que está bajo tutores y administradores hasta el tiempo fijado por el padre;
    ita-et:
      verse: Gal 4:3
      es: así también nosotros, cuando éramos niños, servíamos bajo los elementos del mundo.
    at-ubi:
      verse: Gal 4:4
      es: Mas cuando llegó la plenitud del tiempo, envió Dios a su Hijo, nacido de mujer, nacido bajo la ley,
    ut-eos:
      verse: Gal 4:5
      es: para redimir a los que estaban bajo la ley, para que recibiéramos la adopción de hijos.
    quoniam-autem:
      verse: Gal 4:6
      es: 'Y porque sois hijos, envió Dios a vuestros corazones el Espíritu de su Hijo, que clama: Abba, Padre.'
      pt: { reword: { 'Pai, Pai': 'Abba, Pai' } }
    itaque-iam:
      verse: Gal 4:7
      es: Así pues, ya no es siervo, sino hijo; y si hijo, también heredero por Dios.

col-3-12-17:
  from: do:missa/Tempora/Epi1-0:Lectio
  checksum: frrbkneh
  title: coloss
  citation: Col 3:12-17
  opening: fratres
  rows:
    induite-vos:
      verse: Col 3:12
      en: { reword: { 'on therefore,': 'on,' } }
      es: Revestíos, como elegidos de Dios, santos y amados, de entrañas de misericordia, de benignidad, de humildad, de modestia, de paciencia,
      pt: { reword: { Vós pois: 'Vós,' } }
    supportantes-invicem:
      verse: Col 3:13
      es: 'soportándoos unos a otros, y perdonándoos mutuamente si alguno tiene queja contra otro: como el Señor os perdonó, así también vosotros.'
    super-omnia:
      verse: Col 3:14
      es: Y sobre todas estas cosas, tened caridad, que es el vínculo de la perfección;
    et-pax:
      verse: Col 3:15
      es: y exulte en vuestros corazones la paz de Cristo, en la que también fuisteis llamados en un solo cuerpo; y sed agradecidos.
    verbum-christi:
      verse: Col 3:16
      es: La palabra de Cristo habite en vosotros con abundancia, en toda sabiduría; enseñaos y amonestaos unos a otros con salmos, himnos y cánticos espirituales, cantando a Dios con gracia en vuestros corazones.
    omne-quodcumque:
      verse: Col 3:17
      en: { reword: { by him: by Jesus Christ our Lord } }
      es: Todo cuanto hacéis, de palabra o de obra, hacedlo todo en el nombre del Señor Jesucristo, dando gracias a Dios Padre por Jesucristo, nuestro Señor.
      pt: { reword: { por ele graças a Deus e Pai: 'graças a Deus e Pai por Jesus Cristo, nosso Senhor' } }

1-thess-1-2-10:
  from: do:missa/Tempora/Epi6-0:Lectio
  checksum: vuxefksq
  title: thessal
  citation: 1 Thess 1:2-10
  opening: fratres
  rows:
    gratias-agimus:
      verse: 1 Thess 1:2
      en: { starts: We give }
      es: Damos siempre gracias a Dios por todos vosotros, haciendo memoria de vosotros sin cesar en nuestras oraciones,
      pt: { starts: Sempre }
    memores-operis:
      verse: 1 Thess 1:3
      es: acordándonos, ante Dios, nuestro Padre, de la obra de vuestra fe, y del trabajo, y de la caridad, y de la constancia de la esperanza en nuestro Señor Jesucristo;
    scientes-fratres:
      verse: 1 Thess 1:4
      es: conociendo, hermanos amados de Dios, vuestra elección;
      pt:
        reword:
          sabemos, amados irmãos, que a vossa eleição é de Deus: conhecemos, irmãos amados de Deus, a vossa eleição
    quia-evangelium:
      verse: 1 Thess 1:5
      es: porque nuestro Evangelio no llegó a vosotros solo con palabras, sino también con poder, y con el Espíritu Santo, y con gran plenitud, como sabéis de qué modo estuvimos entre vosotros por vuestro bien.
    et-vos:
      verse: 1 Thess 1:6
      es: Y vosotros os hicisteis imitadores nuestros y del Señor, acogiendo la palabra en medio de mucha tribulación, con gozo del Espíritu Santo,
    ita-ut:
      verse: 1 Thess 1:7
      es: de modo que habéis llegado a ser modelo para todos los creyentes en Macedonia y en Acaya.
    a-vobis:
      verse: 1 Thess 1:8
      es: Porque desde vosotros se ha difundido la palabra del Señor; y no solo en Macedonia y en Acaya, sino que a todo lugar ha llegado vuestra fe en Dios, de modo que no necesitamos decir nada.
      pt: { reword: { com grande boato por: por } }
    ipsi-enim:
      verse: 1 Thess 1:9
      es: Pues ellos mismos cuentan de nosotros qué entrada tuvimos entre vosotros, y cómo os convertisteis de los ídolos a Dios, para servir al Dios vivo y verdadero,
    et-exspectare:
      verse: 1 Thess 1:10
      es: y esperar de los cielos a su Hijo, a quien resucitó de entre los muertos, a Jesús, que nos libró de la ira venidera.

1-thess-5-14-23:
  from: do:missa/Tempora/Quad1-6:Lectio
  checksum: krbywhvq
  title: thessal
  citation: 1 Thess 5:14-23
  opening: fratres
  rows:
    rogamus-vos:
      verse: 1 Thess 5:14
      en: { starts: we beseech, reword: { 'you, brethren,': 'you,' } }
      es: 'Os rogamos: corregid a los inquietos, consolad a los pusilánimes, sostened a los débiles, sed pacientes con todos.'
      pt: { reword: { 'vos também, irmãos,': vos } }
    videte-ne:
      verse: 1 Thess 5:15
      es: Mirad que nadie devuelva a otro mal por mal; antes bien, buscad siempre el bien, unos con otros y con todos.
    semper-gaudete:
      verse: 1 Thess 5:16
      es: Estad siempre alegres.
    sine-intermissione:
      verse: 1 Thess 5:17
      es: Orad sin cesar.
    in-omnibus:
      verse: 1 Thess 5:18
      es: En todo dad gracias, porque esta es la voluntad de Dios en Cristo Jesús para todos vosotros.
    spiritum-nolite:
      verse: 1 Thess 5:19
      es: No apaguéis el Espíritu.
    prophetias-nolite:
      verse: 1 Thess 5:20
      es: No despreciéis las profecías.
    omnia-autem:
      verse: 1 Thess 5:21
      es: Examinadlo todo; quedaos con lo bueno.
    ab-omni:
      verse: 1 Thess 5:22
      es: Absteneos de toda apariencia de mal.
    ipse-autem:
      verse: 1 Thess 5:23
      es: Y el mismo Dios de la paz os santifique en todo, para que vuestro espíritu entero, y el alma y el cuerpo, se conserven sin reproche en la venida de nuestro Señor Jesucristo.

1-thess-4-1-7:
  from: do:missa/Tempora/Quad2-0:Lectio
  checksum: babrqqpe
  title: thessal
  citation: 1 Thess 4:1-7
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    rogamus-vos:
      verse: 1 Thess 4:1
      en: { starts: we pray }
      es: Os rogamos y suplicamos en el Señor Jesús que, según aprendisteis de nosotros cómo debéis caminar y agradar a Dios, así caminéis, para que abundéis más.
      pt: { starts: 'nós, irmãos', reword: { 'nós, irmãos,': nós } }
    scitis-enim:
      verse: 1 Thess 4:2
      es: Porque sabéis qué preceptos os di por el Señor Jesús.
    haec-est:
      verse: 1 Thess 4:3
      es: 'Pues esta es la voluntad de Dios, vuestra santificación: que os abstengáis de la fornicación;'
    ut-sciat:
      verse: 1 Thess 4:4
      es: que cada uno de vosotros sepa poseer su propio cuerpo en santificación y honor,
    non-in:
      verse: 1 Thess 4:5
      es: no con la pasión del deseo, como los gentiles, que no conocen a Dios;
      pt: { reword: { efeito: paixão } }
    et-ne:
      verse: 1 Thess 4:6
      es: y que nadie atropelle ni engañe a su hermano en los negocios; porque el Señor es vengador de todas estas cosas, como ya os dijimos y atestiguamos.
    non-enim:
      ends: sanctificationem
      verse: 1 Thess 4:7
      es: Porque no nos llamó Dios a la impureza, sino a la santificación.

ephes-5-1-9:
  from: do:missa/Tempora/Quad3-0:Lectio
  checksum: rwqumrla
  title: ephes
  citation: Ephes 5:1-9
  opening: fratres
  rows:
    estote-imitatores:
      verse: Ephes 5:1
      en: { reword: { ye therefore: ye } }
      es: Sed imitadores de Dios, como hijos amadísimos;
      pt: { reword: { Sede pois: Sede } }
    et-ambulate:
      verse: Ephes 5:2
      es: y caminad en el amor, como también Cristo nos amó y se entregó a sí mismo por nosotros, como oblación y hostia a Dios en olor de suavidad.
    fornicatio-autem:
      verse: Ephes 5:3
      es: Y la fornicación, y toda impureza o avaricia, ni se nombre entre vosotros, como conviene a los santos;
    aut-turpitudo:
      verse: Ephes 5:4
      es: ni la indecencia, ni las palabras necias, ni las bufonadas, que no vienen al caso; sino más bien la acción de gracias.
    hoc-enim:
      verse: Ephes 5:5
      es: 'Porque sabed y entended esto: que ningún fornicador, o impuro, o avaro (lo cual es servir a los ídolos), tiene herencia en el reino de Cristo y de Dios.'
      pt: { reword: { 'ídolos, não tem': 'ídolos, tem' } }
    nemo-vos:
      verse: Ephes 5:6
      es: Que nadie os engañe con palabras vanas, pues por estas cosas viene la ira de Dios sobre los hijos de la incredulidad.
    nolite-ergo:
      verse: Ephes 5:7
      es: No tengáis, pues, parte con ellos.
    eratis-enim:
      verse: Ephes 5:8
      es: Porque en otro tiempo erais tinieblas, mas ahora sois luz en el Señor. Caminad como hijos de la luz;
    fructus-enim:
      verse: Ephes 5:9
      es: porque el fruto de la luz está en toda bondad y justicia y verdad.

gal-4-22-31:
  from: do:missa/Tempora/Quad4-0:Lectio
  checksum: ldwvfava
  title: galatas
  citation: Gal 4:22-31
  opening: fratres
  rows:
    scriptum-est:
      verse: Gal 4:22
      en: { starts: it is written }
      es: 'Está escrito que Abrahán tuvo dos hijos: uno de la esclava y otro de la libre.'
      pt: { starts: está escrito }
    sed-qui:
      verse: Gal 4:23
      es: Pero el de la esclava nació según la carne; y el de la libre, en virtud de la promesa;
    quae-sunt:
      verse: Gal 4:24
      es: lo cual está dicho en alegoría. Porque estos son los dos testamentos. Uno, en el monte Sinaí, que engendra para la servidumbre, y es Agar;
    sina-enim:
      verse: Gal 4:25
      es: pues el Sinaí es un monte de Arabia, que corresponde a la Jerusalén de ahora, la cual es esclava con sus hijos.
    illa-autem:
      verse: Gal 4:26
      es: Mas la Jerusalén de arriba es libre, y ella es nuestra madre.
    scriptum-est-enim:
      verse: Gal 4:27
      es: 'Porque está escrito: Alégrate, estéril, que no das a luz; prorrumpe y clama, tú que no tienes dolores de parto; porque son muchos los hijos de la abandonada, más que los de la que tiene marido.'
    nos-autem:
      verse: Gal 4:28
      es: Y nosotros, hermanos, somos, como Isaac, hijos de la promesa.
    sed-quomodo:
      verse: Gal 4:29
      es: Pero, así como entonces el que había nacido según la carne perseguía al nacido según el espíritu, así también ahora.
    sed-quid:
      verse: Gal 4:30
      es: Mas ¿qué dice la Escritura? Echa a la esclava y a su hijo, porque no será heredero el hijo de la esclava con el hijo de la libre.
    itaque-fratres:
      verse: Gal 4:31
      es: Así pues, hermanos, no somos hijos de la esclava, sino de la libre, con la libertad con que Cristo nos ha liberado.

hebr-9-11-15:
  from: do:missa/Tempora/Quad5-0:Lectio
  checksum: eqwuyxcl
  title: hebr
  citation: Hebr 9:11-15
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    christus-assistens:
      verse: Hebr 9:11
      en: { starts: Christ }
      es: Cristo, presentándose como pontífice de los bienes futuros, a través de un tabernáculo más amplio y más perfecto, no hecho por mano de hombre, esto es, no de esta creación,
      pt: { starts: estando }
    neque-per:
      verse: Hebr 9:12
      es: y no por sangre de machos cabríos o de becerros, sino por su propia sangre, entró una sola vez en el Santuario, habiendo obtenido una redención eterna.
    si-enim:
      verse: Hebr 9:13
      es: Porque, si la sangre de machos cabríos y de toros, y la ceniza de una becerra, rociada, santifican a los manchados para la purificación de la carne,
    quanto-magis:
      verse: Hebr 9:14
      es: ¿cuánto más la sangre de Cristo, que por el Espíritu Santo se ofreció a sí mismo inmaculado a Dios, purificará nuestra conciencia de las obras muertas, para servir al Dios vivo?
    et-ideo:
      ends: hereditatis
      verse: Hebr 9:15
      es: 'Y por eso es mediador del nuevo testamento: para que, interviniendo la muerte para redención de las transgresiones que había bajo el primer testamento, los que han sido llamados reciban la promesa de la herencia eterna.'

philipp-2-5-11:
  from: do:missa/Tempora/Quad6-0r:Lectio
  checksum: wbrlbsas
  title: philipp
  citation: Philipp 2:5-11
  opening: fratres
  rows:
    hoc-enim:
      verse: Philipp 2:5
      es: Tened, pues, en vosotros el mismo sentir que hubo en Cristo Jesús,
      pt: { reword: { E haja entre: 'Haja, pois, entre' } }
    qui-cum:
      verse: Philipp 2:6
      es: el cual, existiendo en forma de Dios, no consideró usurpación el ser igual a Dios,
    sed-semetipsum:
      verse: Philipp 2:7
      es: sino que se anonadó a sí mismo, tomando forma de siervo, hecho semejante a los hombres, y hallado en su porte como hombre.
    humiliavit-semetipsum:
      verse: Philipp 2:8
      es: Se humilló a sí mismo, hecho obediente hasta la muerte, y muerte de cruz.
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

ephes-4-7-13:
  from: do:missa/Tempora/Pasc5-3:Lectio
  checksum: hmulycyj
  title: ephes
  citation: Ephes 4:7-13
  opening: fratres
  rows:
    unicuique-nostrum:
      verse: Ephes 4:7
      en: { starts: to every }
      es: A cada uno de nosotros le ha sido dada la gracia según la medida del don de Cristo.
      pt: { starts: a cada }
    propter-quod:
      verse: Ephes 4:8
      es: 'Por lo cual dice: Subiendo a lo alto, llevó cautiva la cautividad; dio dones a los hombres.'
    quod-autem:
      verse: Ephes 4:9
      es: Y eso de que subió, ¿qué es, sino que también bajó primero a las partes inferiores de la tierra?
    qui-descendit:
      verse: Ephes 4:10
      es: El que bajó es el mismo que subió sobre todos los cielos, para llenarlo todo.
    et-ipse:
      verse: Ephes 4:11
      es: Y Él mismo dio a unos como apóstoles, a otros como profetas, a otros como evangelistas, a otros como pastores y doctores,
    ad-consummationem:
      verse: Ephes 4:12
      es: para la perfección de los santos, para la obra del ministerio, para la edificación del cuerpo de Cristo,
    donec-occurramus:
      verse: Ephes 4:13
      es: hasta que lleguemos todos a la unidad de la fe y del conocimiento del Hijo de Dios, al varón perfecto, a la medida de la edad de la plenitud de Cristo.

ephes-3-8-12:
  from: do:missa/Tempora/Pent02-5:Lectio
  checksum: pgcfjqki
  title: ephes
  citation: Ephes 3:8-12, 14-19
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

hebr-9-2-12:
  from: do:missa/Tempora/093-6:Lectio
  checksum: oeejyueg
  title: hebr
  citation: Hebr 9:2-12
  opening: fratres
  rows:
    tabernaculum-factum:
      verse: Hebr 9:2
      en: { starts: there was }
      es: Se construyó un primer tabernáculo, en el que estaban los candelabros, y la mesa, y los panes de la proposición; es el que se llama el Santo.
      pt: { starts: no Tab }
    post-velamentum:
      verse: Hebr 9:3
      es: Y tras el segundo velo, el tabernáculo que se llama el Santo de los Santos,
    aureum-habens:
      verse: Hebr 9:4
      es: que tenía un incensario de oro, y el arca de la alianza, cubierta de oro por todas partes, en la que estaba una urna de oro con el maná, y la vara de Aarón, que había reverdecido, y las tablas de la alianza;
    superque-eam:
      verse: Hebr 9:5
      es: y sobre ella estaban los querubines de la gloria, que cubrían con su sombra el propiciatorio; de lo cual no hay que hablar ahora en detalle.
    his-vero:
      verse: Hebr 9:6
      es: Dispuestas así estas cosas, en el primer tabernáculo entraban siempre los sacerdotes, cumpliendo los oficios de los sacrificios;
    in-secundo:
      verse: Hebr 9:7
      es: pero en el segundo, solo el pontífice, una vez al año, no sin sangre, que ofrece por su ignorancia y por la del pueblo;
    hoc-significante:
      verse: Hebr 9:8
      es: dando a entender con esto el Espíritu Santo que aún no se había manifestado el camino del Santuario, mientras seguía en pie el primer tabernáculo.
    quae-parabola:
      verse: Hebr 9:9
      es: 'Lo cual es una parábola del tiempo presente: según ella se ofrecen dones y víctimas que no pueden hacer perfecto en la conciencia al que da culto, pues consisten solo en comidas y en bebidas,'
    et-variis:
      verse: Hebr 9:10
      es: y en diversas abluciones, y en preceptos de la carne, impuestos hasta el tiempo de la corrección.
    christus-autem:
      verse: Hebr 9:11
      es: Pero Cristo, presentándose como pontífice de los bienes futuros, a través de un tabernáculo más amplio y más perfecto, no hecho por mano de hombre, esto es, no de esta creación,
    neque-per:
      verse: Hebr 9:12
      es: y no por sangre de machos cabríos o de becerros, sino por su propia sangre, entró una sola vez en el Santuario, habiendo obtenido una redención eterna.

gal-3-16-22:
  from: do:missa/Tempora/Pent13-0:Lectio
  checksum: icxyvxzv
  title: galatas
  citation: Gal 3:16-22
  opening: fratres
  rows:
    abrahae-dictae:
      verse: Gal 3:16
      es: 'A Abrahán fueron hechas las promesas, y a su descendencia. No dice: Y a las descendencias, como de muchos; sino como de uno solo: Y a tu descendencia, que es Cristo.'
    hoc-autem:
      verse: Gal 3:17
      es: 'Y digo esto: a un testamento confirmado por Dios no lo anula la ley, hecha cuatrocientos treinta años después, hasta dejar sin efecto la promesa.'
    nam-si:
      verse: Gal 3:18
      es: Porque, si la herencia viene de la ley, ya no viene de la promesa. Pero a Abrahán se la dio Dios por la promesa.
      pt: { reword: { a esperança: a herança } }
    quid-igitur:
      verse: Gal 3:19
      es: ¿Para qué, pues, la ley? Fue puesta a causa de las transgresiones, hasta que viniera la descendencia a quien había hecho la promesa, y fue dispuesta por medio de ángeles en mano de un mediador.
    mediator-autem:
      verse: Gal 3:20
      es: Ahora bien, el mediador no lo es de uno solo; y Dios es uno solo.
    lex-ergo:
      verse: Gal 3:21
      es: ¿Va, pues, la ley contra las promesas de Dios? De ningún modo. Porque, si se hubiera dado una ley que pudiera dar vida, verdaderamente la justicia vendría de la ley.
    sed-conclusit:
      verse: Gal 3:22
      es: Pero la Escritura lo encerró todo bajo el pecado, para que la promesa se diera a los creyentes por la fe en Jesucristo.

gal-5-16-24:
  from: do:missa/Tempora/Pent14-0:Lectio
  checksum: zucbhgls
  title: galatas
  citation: Gal 5:16-24
  opening: fratres
  rows:
    spiritu-ambulate:
      verse: Gal 5:16
      en: { starts: walk }
      es: Caminad según el espíritu, y no cumpliréis los deseos de la carne.
      pt: { starts: Andai }
    caro-enim:
      verse: Gal 5:17
      es: Porque la carne desea contra el espíritu, y el espíritu contra la carne; pues estos se oponen entre sí, para que no hagáis todo lo que queréis.
    quod-si:
      verse: Gal 5:18
      es: Pero si sois guiados por el espíritu, no estáis bajo la ley.
    manifesta-sunt:
      verse: Gal 5:19
      es: 'Manifiestas son las obras de la carne, que son: fornicación, impureza, deshonestidad, lujuria,'
    idolorum-servitus:
      verse: Gal 5:20
      es: idolatría, hechicerías, enemistades, contiendas, celos, iras, riñas, disensiones, sectas,
    invidiae-homicidia:
      verse: Gal 5:21
      es: envidias, homicidios, embriagueces, comilonas y cosas semejantes; sobre las cuales os prevengo, como ya os previne, que los que tales cosas hacen no alcanzarán el reino de Dios.
    fructus-autem:
      verse: Gal 5:22
      es: 'Mas el fruto del Espíritu es: caridad, gozo, paz, paciencia, benignidad, bondad, longanimidad,'
    mansuetudo-fides:
      verse: Gal 5:23
      es: mansedumbre, fe, modestia, continencia, castidad. Contra tales cosas no hay ley.
    qui-autem:
      verse: Gal 5:24
      es: Y los que son de Cristo han crucificado su carne con los vicios y las concupiscencias.

gal-5-25-26:
  from: do:missa/Tempora/Pent15-0:Lectio
  checksum: oibccvde
  title: galatas
  citation: Gal 5:25-26; 6:1-10
  opening: fratres
  rows:
    si-spiritu:
      verse: Gal 5:25
      es: Si vivimos por el espíritu, caminemos también según el espíritu.
    non-efficiamur:
      verse: Gal 5:26
      es: No nos hagamos codiciosos de vanagloria, provocándonos unos a otros, envidiándonos unos a otros.
    fratres-et:
      verse: Gal 6:1
      es: Hermanos, aun si un hombre es sorprendido en alguna falta, vosotros, que sois espirituales, instruidlo con espíritu de mansedumbre, mirándote a ti mismo, no sea que también tú seas tentado.
    alter-alterius:
      verse: Gal 6:2
      es: Llevad los unos las cargas de los otros, y así cumpliréis la ley de Cristo.
    nam-si:
      verse: Gal 6:3
      es: Porque, si alguno cree ser algo, no siendo nada, él mismo se engaña.
    opus-autem:
      verse: Gal 6:4
      es: Examine cada uno su obra, y así tendrá gloria solo en sí mismo, y no en otro.
    unusquisque-enim:
      verse: Gal 6:5
      es: Porque cada uno llevará su propia carga.
    communicet-autem:
      verse: Gal 6:6
      es: Y el que es instruido en la palabra comparta todos sus bienes con el que lo instruye.
    nolite-errare:
      verse: Gal 6:7
      es: 'No os engañéis: de Dios nadie se burla.'
    quae-enim:
      verse: Gal 6:8
      es: Porque lo que el hombre siembre, eso también segará. Pues el que siembra en su carne, de la carne segará corrupción; mas el que siembra en el espíritu, del espíritu segará vida eterna.
    bonum-autem:
      verse: Gal 6:9
      es: No desfallezcamos en hacer el bien, porque a su tiempo segaremos, si no desfallecemos.
    ergo-dum:
      verse: Gal 6:10
      es: Así pues, mientras tenemos tiempo, hagamos el bien a todos, pero sobre todo a los de la familia de la fe.

ephes-3-13-21:
  from: do:missa/Tempora/Pent16-0:Lectio
  checksum: cjbandey
  title: ephes
  citation: Ephes 3:13-21
  opening: fratres
  rows:
    obsecro-vos:
      verse: Ephes 3:13
      en: { starts: I pray }
      es: Os ruego que no desfallezcáis por las tribulaciones que paso por vosotros, que son vuestra gloria.
      pt: { starts: eu vos }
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
    ei-autem:
      verse: Ephes 3:20
      es: Y a Aquel que es poderoso para hacerlo todo mucho más abundantemente de lo que pedimos o entendemos, según el poder que obra en nosotros,
    ipsi-gloria:
      verse: Ephes 3:21
      es: a Él la gloria en la Iglesia y en Cristo Jesús, por todas las generaciones de los siglos de los siglos. Amén.

ephes-4-1-6:
  from: do:missa/Tempora/Pent17-0:Lectio
  checksum: rqwddaik
  title: ephes
  citation: Ephes 4:1-6
  opening: fratres
  rows:
    obsecro-vos:
      verse: Ephes 4:1
      en: { reword: { 'I therefore,': 'I,' } }
      es: Os ruego yo, prisionero en el Señor, que caminéis de manera digna de la vocación con que habéis sido llamados,
      pt: { starts: vos rogo, reword: { vos rogo: rogo-vos } }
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
      en: { reword: { in us all.: in us all. Who is blessed for ever and ever. Amen. } }
      es: Un solo Dios y Padre de todos, que está sobre todos, y a través de todas las cosas, y en todos nosotros. Él es bendito por los siglos de los siglos. Amén.
      pt: { reword: { todos nós.: todos nós. O qual é bendito pelos séculos dos séculos. Amém. } }

ephes-4-23-28:
  from: do:missa/Tempora/Pent19-0:Lectio
  checksum: qflycyzu
  title: ephes
  citation: Ephes 4:23-28
  opening: fratres
  rows:
    renovamini-spiritu:
      verse: Ephes 4:23
      en: { starts: be renewed }
      es: Renovaos en el espíritu de vuestra mente,
      pt: { reword: { vos pois: vos } }
    et-induite:
      verse: Ephes 4:24
      es: y revestíos del hombre nuevo, que ha sido creado según Dios en la justicia y en la santidad de la verdad.
    propter-quod:
      verse: Ephes 4:25
      es: Por eso, dejando la mentira, hablad la verdad cada uno con su prójimo, porque somos miembros unos de otros.
    irascimini-et:
      verse: Ephes 4:26
      es: Airaos, y no pequéis; no se ponga el sol sobre vuestra ira.
    nolite-locum:
      verse: Ephes 4:27
      es: No deis lugar al diablo.
    qui-furabatur:
      verse: Ephes 4:28
      es: El que robaba, no robe más; antes bien, trabaje, haciendo con sus manos lo que es bueno, para tener qué dar al que padece necesidad.

ephes-5-15-21:
  from: do:missa/Tempora/Pent20-0:Lectio
  checksum: dnlpvdjs
  title: ephes
  citation: Ephes 5:15-21
  opening: fratres
  rows:
    videte-quomodo:
      verse: Ephes 5:15
      en: { reword: { 'See therefore, brethren,': See } }
      es: 'Cuidad de caminar con cautela: no como necios,'
      pt: { starts: vede, reword: { 'vede, irmãos,': vede } }
    sed-ut:
      verse: Ephes 5:16
      es: sino como sabios, redimiendo el tiempo, porque los días son malos.
    propterea-nolite:
      verse: Ephes 5:17
      es: Por eso no seáis imprudentes, sino entended cuál es la voluntad de Dios.
    et-nolite:
      verse: Ephes 5:18
      es: Y no os embriaguéis con vino, en el que hay lujuria, sino llenaos del Espíritu Santo,
    loquentes-vobismetipsis:
      verse: Ephes 5:19
      es: hablando entre vosotros con salmos e himnos y cánticos espirituales, cantando y salmodiando al Señor en vuestros corazones,
    gratias-agentes:
      verse: Ephes 5:20
      es: dando siempre gracias por todo a Dios Padre, en el nombre de nuestro Señor Jesucristo.
    subiecti-invicem:
      verse: Ephes 5:21
      es: Estad sujetos unos a otros en el temor de Cristo.

ephes-6-10-17:
  from: do:missa/Tempora/Pent21-0:Lectio
  checksum: hxkjehnw
  title: ephes
  citation: Ephes 6:10-17
  opening: fratres
  rows:
    confortamini-in:
      verse: Ephes 6:10
      en: { starts: be strengthened }
      es: Fortaleceos en el Señor y en el poder de su fuerza.
      pt: { starts: fortalecei }
    induite-vos:
      verse: Ephes 6:11
      es: Revestíos de la armadura de Dios, para que podáis manteneros firmes contra las asechanzas del diablo.
    quoniam-non:
      verse: Ephes 6:12
      es: Porque nuestra lucha no es contra la carne y la sangre, sino contra los príncipes y las potestades, contra los que rigen el mundo de estas tinieblas, contra los espíritus de maldad en las alturas.
    propterea-accipite:
      verse: Ephes 6:13
      es: Por eso, tomad la armadura de Dios, para que podáis resistir en el día malo y manteneros firmes, perfectos en todo.
    state-ergo:
      verse: Ephes 6:14
      es: Estad, pues, firmes, ceñida vuestra cintura con la verdad, y revestidos de la coraza de la justicia,
    et-calceati:
      verse: Ephes 6:15
      es: y calzados los pies con la preparación del Evangelio de la paz;
    in-omnibus:
      verse: Ephes 6:16
      es: tomando en todo el escudo de la fe, con el que podáis apagar todos los dardos encendidos del maligno;
    et-galeam:
      verse: Ephes 6:17
      es: y tomad el yelmo de la salvación, y la espada del espíritu, que es la palabra de Dios.

philipp-1-6-11:
  from: do:missa/Tempora/Pent22-0:Lectio
  checksum: efjxrmtn
  title: philipp
  citation: Philipp 1:6-11
  opening: fratres
  rows:
    confidimus-in:
      verse: Philipp 1:6
      en: { reword: { Being confident of this very thing: We are confident in the Lord Jesus } }
      es: Tenemos en el Señor Jesús la confianza de que el que comenzó en vosotros la obra buena la llevará a término hasta el día de Cristo Jesús.
      pt: { reword: { 'Tendo por certo isto mesmo,': Confiamos no Senhor Jesus } }
    sicut-est:
      verse: Philipp 1:7
      es: Y es justo que yo sienta esto de todos vosotros, porque os tengo en el corazón, y porque en mis cadenas, y en la defensa y confirmación del Evangelio, todos vosotros sois partícipes de mi gozo.
    testis-enim:
      verse: Philipp 1:8
      es: Porque Dios me es testigo de cómo os anhelo a todos en las entrañas de Jesucristo.
    et-hoc:
      verse: Philipp 1:9
      es: 'Y esto pido: que vuestra caridad abunde más y más en ciencia y en todo discernimiento,'
    ut-probetis:
      verse: Philipp 1:10
      es: para que aprobéis lo mejor, para que seáis sinceros y sin tropiezo para el día de Cristo,
    repleti-fructu:
      verse: Philipp 1:11
      es: llenos del fruto de la justicia por Jesucristo, para gloria y alabanza de Dios.

philipp-3-17-21:
  from: do:missa/Tempora/Pent23-0:Lectio
  checksum: isvydamq
  title: philipp
  citation: Philipp 3:17-21; 4:1-3
  opening: fratres
  rows:
    imitatores-mei:
      verse: Philipp 3:17
      en: { reword: { 'me, brethren,': 'me,' } }
      es: Sed imitadores míos, y fijaos en los que caminan según el modelo que tenéis en nosotros.
      pt: { reword: { 'imitadores, irmãos,': 'imitadores,' } }
    multi-enim:
      verse: Philipp 3:18
      es: Porque hay muchos que caminan, como os decía a menudo y ahora lo digo también llorando, como enemigos de la cruz de Cristo;
    quorum-finis:
      verse: Philipp 3:19
      es: 'su fin es la perdición, su dios es el vientre, y su gloria está en su vergüenza: ellos gustan de lo terreno.'
    nostra-autem:
      verse: Philipp 3:20
      es: Mas nuestra morada está en los cielos, de donde también esperamos al Salvador, nuestro Señor Jesucristo,
      pt: { reword: { conversação: morada } }
    qui-reformabit:
      verse: Philipp 3:21
      es: que transformará el cuerpo de nuestra bajeza, haciéndolo conforme al cuerpo de su gloria, según la fuerza con que puede también someter a sí todas las cosas.
    itaque-fratres:
      verse: Philipp 4:1
      es: 'Así pues, hermanos míos amadísimos y deseadísimos, gozo mío y corona mía: manteneos así firmes en el Señor, amadísimos.'
    evodiam-rogo:
      verse: Philipp 4:2
      es: Ruego a Evodia y suplico a Síntique que tengan un mismo sentir en el Señor.
    etiam-rogo:
      verse: Philipp 4:3
      es: 'También te ruego a ti, fiel compañero: ayuda a las que trabajaron conmigo en el Evangelio, con Clemente y mis demás colaboradores, cuyos nombres están en el libro de la vida.'

col-1-9-14:
  from: do:missa/Tempora/Pent24-0:Lectio
  checksum: ncqyxjwq
  title: coloss
  citation: Col 1:9-14
  opening: fratres
  rows:
    non-cessamus:
      verse: Col 1:9
      en:
        - We
        - { starts: cease not, reword: { his will: the will of God } }
      es: No cesamos de orar por vosotros y de pedir que seáis llenos del conocimiento de la voluntad de Dios, con toda sabiduría e inteligencia espiritual,
      pt: { starts: não cessamos, reword: { sua vontade: vontade de Deus } }
    ut-ambuletis:
      verse: Col 1:10
      es: para que caminéis de manera digna de Dios, agradándole en todo, fructificando en toda obra buena y creciendo en la ciencia de Dios;
    in-omni-virtute:
      verse: Col 1:11
      es: fortalecidos con toda fuerza, según el poder de su gloria, en toda paciencia y longanimidad, con gozo,
    gratias-agentes:
      verse: Col 1:12
      es: dando gracias a Dios Padre, que nos hizo dignos de tener parte en la herencia de los santos en la luz;
    qui-eripuit:
      verse: Col 1:13
      es: que nos arrancó del poder de las tinieblas y nos trasladó al reino del Hijo de su amor,
    in-quo:
      verse: Col 1:14
      es: en quien tenemos, por su sangre, la redención, el perdón de los pecados.

2-tim-4-1-8:
  from: do:missa/Commune/C4a:Lectio
  checksum: hfduotly
  title: timoth
  citation: 2 Tim 4:1-8
  opening: carissime
  rows:
    testificor-coram:
      verse: 2 Tim 4:1
      es: 'Te conjuro ante Dios y ante Jesucristo, que ha de juzgar a vivos y muertos, por su venida y por su reino:'
    praedica-verbum:
      verse: 2 Tim 4:2
      es: predica la palabra, insiste a tiempo y a destiempo; reprende, ruega, increpa con toda paciencia y doctrina.
    erit-enim:
      verse: 2 Tim 4:3
      es: Porque vendrá un tiempo en que no soportarán la sana doctrina, sino que, con comezón de oír, acumularán para sí maestros conforme a sus deseos,
    et-a:
      verse: 2 Tim 4:4
      es: y apartarán el oído de la verdad, y se volverán a las fábulas.
    tu-vero:
      verse: 2 Tim 4:5
      es: Mas tú vigila, trabaja en todo, haz obra de evangelista, cumple tu ministerio. Sé sobrio.
    ego-enim:
      verse: 2 Tim 4:6
      es: Porque yo ya estoy siendo ofrecido en libación, y el tiempo de mi partida es inminente.
    bonum-certamen:
      verse: 2 Tim 4:7
      es: He combatido el buen combate, he acabado la carrera, he guardado la fe.
    in-reliquo:
      verse: 2 Tim 4:8
      en: { before: Make haste }
      es: Por lo demás, me está reservada la corona de la justicia, que me dará en aquel día el Señor, justo juez; y no solo a mí, sino también a los que aman su venida.
      pt: { before: Procura }

hebr-10-32-38:
  from: do:missa/Commune/C3a-1:Lectio
  checksum: erqdgqzf
  title: hebr
  citation: Hebr 10:32-38
  opening: fratres
  rows:
    rememoramini-pristinos:
      verse: Hebr 10:32
      en: { starts: call to }
      es: 'Recordad los días primeros, en los que, una vez iluminados, sostuvisteis un gran combate de padecimientos:'
      pt: { reword: { Trazei pois: Trazei } }
    et-in:
      verse: Hebr 10:33
      es: por una parte, hechos espectáculo con oprobios y tribulaciones; por otra, hechos compañeros de los que así vivían.
    nam-et:
      verse: Hebr 10:34
      es: Porque os compadecisteis de los presos, y aceptasteis con gozo el despojo de vuestros bienes, sabiendo que tenéis una riqueza mejor y permanente.
    nolite-itaque:
      verse: Hebr 10:35
      es: No perdáis, pues, vuestra confianza, que tiene una gran recompensa.
    patientia-enim:
      verse: Hebr 10:36
      es: Porque os es necesaria la paciencia, para que, haciendo la voluntad de Dios, alcancéis la promesa.
    adhuc-enim:
      verse: Hebr 10:37
      es: Pues todavía un poco, muy poco, y el que ha de venir vendrá, y no tardará.
    iustus-autem:
      verse: Hebr 10:38
      en: { before: but if he }
      es: Y mi justo vive de la fe.
      pt: { before: porém se }

2-tim-2-8-10:
  from: do:missa/Commune/C2a-1:Lectio
  checksum: vhzoyybq
  title: timoth
  citation: 2 Tim 2:8-10; 3:10-12
  opening: carissime
  rows:
    memor-esto:
      verse: 2 Tim 2:8
      es: Acuérdate de que el Señor Jesucristo, del linaje de David, resucitó de entre los muertos, según mi Evangelio,
    in-quo:
      verse: 2 Tim 2:9
      es: por el cual sufro hasta las cadenas, como un malhechor; pero la palabra de Dios no está encadenada.
    ideo-omnia:
      verse: 2 Tim 2:10
      es: Por eso todo lo soporto por los elegidos, para que también ellos alcancen la salvación, que está en Cristo Jesús, con la gloria celestial.
    tu-autem:
      verse: 2 Tim 3:10
      es: Mas tú has seguido de cerca mi doctrina, mi conducta, mi propósito, mi fe, mi longanimidad, mi amor, mi paciencia,
    persecutiones-passiones:
      verse: 2 Tim 3:11
      es: 'mis persecuciones, mis padecimientos, como los que me sobrevinieron en Antioquía, en Iconio y en Listra: qué persecuciones soporté, y de todas me libró el Señor.'
    et-omnes:
      verse: 2 Tim 3:12
      es: Y todos los que quieren vivir piadosamente en Cristo Jesús padecerán persecución.

1-tim-5-3-10:
  from: do:missa/Commune/C7a:Lectio in 2 loco
  checksum: lopyeerx
  title: timoth
  citation: 1 Tim 5:3-10
  opening: carissime
  rows:
    viduas-honora:
      verse: 1 Tim 5:3
      es: Honra a las viudas que son verdaderamente viudas.
    si-qua:
      verse: 1 Tim 5:4
      es: Pero si alguna viuda tiene hijos o nietos, aprenda primero a gobernar su casa y a corresponder a sus padres; porque esto es agradable ante Dios.
    quae-autem:
      verse: 1 Tim 5:5
      es: Mas la que es verdaderamente viuda y está desamparada, espere en Dios, y persevere en súplicas y oraciones noche y día.
    nam-quae:
      verse: 1 Tim 5:6
      es: Porque la que vive entre placeres, viviendo está muerta.
    et-hoc:
      verse: 1 Tim 5:7
      es: Y manda esto, para que sean irreprensibles.
    si-quis:
      verse: 1 Tim 5:8
      es: Y si alguno no cuida de los suyos, y sobre todo de los de su casa, ha negado la fe, y es peor que un infiel.
    vidua-eligatur:
      verse: 1 Tim 5:9
      es: Sea elegida la viuda de no menos de sesenta años, que haya sido mujer de un solo marido,
    in-operibus:
      verse: 1 Tim 5:10
      es: 'que tenga el testimonio de buenas obras: si educó a sus hijos, si dio hospitalidad, si lavó los pies a los santos, si socorrió a los que padecían tribulación, si se dedicó a toda obra buena.'

hebr-7-23-27:
  from: do:missa/Commune/C4-1:Lectio
  checksum: nrovhzbp
  title: hebr
  citation: Hebr 7:23-27
  opening: fratres
  rows:
    plures-facti:
      verse: Hebr 7:23
      en: { reword: { And the others indeed were made many priests: Many were made priests } }
      es: Muchos fueron hechos sacerdotes, porque la muerte les impedía permanecer;
      pt:
        starts: foram feitos
        reword: { foram feitos sacerdotes em maior número: muitos foram feitos sacerdotes }
    iesus-autem:
      verse: Hebr 7:24
      en: { reword: { 'But this,': 'But Jesus,' } }
      es: mas Jesús, porque permanece para siempre, tiene un sacerdocio eterno.
      pt: { reword: { Mas este: Mas Jesus } }
    unde-et:
      verse: Hebr 7:25
      es: Por eso puede también salvar para siempre a los que por Él se acercan a Dios, pues vive siempre para interceder por nosotros.
    talis-enim:
      verse: Hebr 7:26
      es: 'Porque convenía que tuviéramos tal pontífice: santo, inocente, sin mancha, apartado de los pecadores y hecho más alto que los cielos;'
    qui-non:
      verse: Hebr 7:27
      en: { reword: { offering himself: 'offering himself, Jesus Christ our Lord' } }
      es: que no tiene necesidad cada día, como los sacerdotes, de ofrecer víctimas primero por sus propios delitos, y luego por los del pueblo; porque esto lo hizo una sola vez, ofreciéndose a sí mismo, Jesucristo, nuestro Señor.
      pt:
        reword:
          vez oferecendo-se a si mesmo: vez, oferecendo-se a si mesmo, Jesus Cristo, nosso Senhor

tit-2-11-15:
  from: do:missa/Sancti/01-01:Lectio
  checksum: qzpdhxxq
  title: titum
  citation: Tit 2:11-15
  opening: carissime
  ending: in-christo-iesu-domino-nostro
  rows:
    apparuit-gratia:
      verse: Tit 2:11
      en: { starts: the grace }
      es: Ha aparecido a todos los hombres la gracia de Dios, nuestro Salvador,
      pt: { starts: a graça }
    erudiens-nos:
      verse: Tit 2:12
      es: enseñándonos que, renunciando a la impiedad y a los deseos mundanos, vivamos sobria, justa y piadosamente en este mundo,
    exspectantes-beatam:
      verse: Tit 2:13
      es: aguardando la bienaventurada esperanza y la venida de la gloria del gran Dios y Salvador nuestro Jesucristo,
    qui-dedit:
      verse: Tit 2:14
      es: que se dio a sí mismo por nosotros, para redimirnos de toda iniquidad y purificar para sí un pueblo agradable, seguidor de buenas obras.
    haec-loquere:
      ends: exhortare
      verse: Tit 2:15
      en: { before: and rebuke }
      es: Di estas cosas y exhorta.
      pt: { before: e repreende }

tit-3-4-7:
  from: do:missa/Sancti/12-25m2:Lectio
  checksum: bjcfbzfp
  title: titum
  citation: Tit 3:4-7
  opening: carissime
  ending: in-christo-iesu-domino-nostro
  rows:
    apparuit-benignitas:
      verse: Tit 3:4
      en: { starts: the goodness }
      es: 'Ha aparecido la benignidad y la humanidad de Dios, nuestro Salvador:'
      pt: { starts: apareceu }
    non-ex:
      verse: Tit 3:5
      es: no por obras de justicia que hubiéramos hecho nosotros, sino según su misericordia nos salvó, por el baño de regeneración y de renovación del Espíritu Santo,
    quem-effudit:
      verse: Tit 3:6
      es: que derramó sobre nosotros en abundancia por Jesucristo, nuestro Salvador,
    ut-iustificati:
      ends: aeternae
      verse: Tit 3:7
      es: para que, justificados por su gracia, seamos herederos, según la esperanza, de la vida eterna.

hebr-1-1-12:
  from: do:missa/Sancti/12-25m3:Lectio
  checksum: vsveazyv
  title: hebr
  citation: Hebr 1:1-12
  rows:
    multifariam-multisque:
      verse: Hebr 1:1
      en: { before: last of all }
      es: Dios, que muchas veces y de muchas maneras habló en otro tiempo a los padres por los profetas,
    novissime-diebus:
      verse: Hebr 1:2
      en:
        - { from: bible:Hebr 1:1, starts: last of all }
        - { from: bible:Hebr 1:2, reword: { In these: in these } }
      es: por último, en estos días, nos ha hablado por el Hijo, a quien constituyó heredero de todas las cosas, por quien hizo también los siglos;
    qui-cum:
      verse: Hebr 1:3
      es: el cual, siendo resplandor de su gloria y figura de su sustancia, y sosteniéndolo todo con la palabra de su poder, hecha la purificación de los pecados, está sentado a la diestra de la majestad en las alturas,
    tanto-melior:
      verse: Hebr 1:4
      es: hecho tanto mejor que los ángeles cuanto más excelente que el de ellos es el nombre que ha heredado.
    cui-enim:
      verse: Hebr 1:5
      es: 'Porque ¿a cuál de los ángeles dijo jamás: Tú eres mi Hijo, yo te he engendrado hoy? ¿Y de nuevo: Yo seré para Él padre, y Él será para mí hijo?'
    et-cum:
      verse: Hebr 1:6
      es: 'Y cuando otra vez introduce al Primogénito en el orbe de la tierra, dice: Y adórenlo todos los ángeles de Dios.'
    et-ad:
      verse: Hebr 1:7
      es: 'Y de los ángeles dice: El que hace a sus ángeles espíritus, y a sus ministros llama de fuego.'
    ad-filium:
      verse: Hebr 1:8
      es: 'Mas al Hijo: Tu trono, oh Dios, es por los siglos de los siglos; cetro de equidad es el cetro de tu reino.'
    dilexisti-iustitiam:
      verse: Hebr 1:9
      es: Amaste la justicia y odiaste la iniquidad; por eso te ungió Dios, tu Dios, con óleo de alegría más que a tus compañeros.
    et-tu:
      verse: Hebr 1:10
      es: 'Y: Tú, Señor, en el principio fundaste la tierra, y obra de tus manos son los cielos.'
    ipsi-peribunt:
      verse: Hebr 1:11
      es: Ellos perecerán, pero Tú permanecerás; y todos envejecerán como un vestido;
    et-velut:
      verse: Hebr 1:12
      es: y como un manto los cambiarás, y serán cambiados; pero Tú eres el mismo, y tus años no se acabarán.

col-1-12-20:
  from: do:missa/Sancti/10-DU:Lectio
  checksum: qxdergrc
  title: coloss
  citation: Col 1:12-20
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    gratias-agimus:
      verse: Col 1:12
      en: { reword: { Giving thanks: We give thanks } }
      es: Damos gracias a Dios Padre, que nos hizo dignos de tener parte en la herencia de los santos en la luz;
      pt: { reword: { dando: damos } }
    qui-eripuit:
      verse: Col 1:13
      es: que nos arrancó del poder de las tinieblas y nos trasladó al reino del Hijo de su amor,
    in-quo:
      verse: Col 1:14
      es: en quien tenemos, por su sangre, la redención, el perdón de los pecados.
    qui-est:
      verse: Col 1:15
      es: Él es la imagen del Dios invisible, el primogénito de toda criatura;
    quoniam-in:
      verse: Col 1:16
      es: 'porque en Él fueron creadas todas las cosas en los cielos y en la tierra, las visibles y las invisibles, sean tronos, o dominaciones, o principados, o potestades: todo fue creado por Él y en Él;'
    et-ipse:
      verse: Col 1:17
      es: y Él es antes que todos, y todas las cosas subsisten en Él.
    et-ipse-est:
      verse: Col 1:18
      es: Y Él es la cabeza del cuerpo de la Iglesia, Él que es el principio, el primogénito de entre los muertos, para que en todo tenga Él la primacía;
    quia-in:
      verse: Col 1:19
      es: porque fue del agrado de Dios que en Él habitara toda la plenitud,
    et-per:
      ends: sunt
      verse: Col 1:20
      es: y reconciliar por Él todas las cosas consigo, pacificando por la sangre de su cruz tanto las que están en la tierra como las que están en los cielos.

philipp-3-7-12:
  from: do:missa/Sancti/01-15:Lectio
  checksum: uboureir
  title: philipp
  citation: Philipp 3:7-12
  opening: fratres
  rows:
    quae-mihi:
      verse: Philipp 3:7
      en: { starts: the things }
      es: Lo que para mí era ganancia, lo he tenido por pérdida a causa de Cristo.
      pt: { starts: as coisas }
    verumtamen-existimo:
      verse: Philipp 3:8
      es: Más aún, todo lo estimo pérdida por el eminente conocimiento de Jesucristo, mi Señor, por quien lo he perdido todo, y lo tengo por estiércol, para ganar a Cristo
    et-inveniar:
      verse: Philipp 3:9
      es: y ser hallado en Él, no teniendo mi justicia, que viene de la ley, sino la que viene de la fe de Cristo Jesús, la justicia que viene de Dios en la fe,
    ad-cognoscendum:
      verse: Philipp 3:10
      es: para conocerlo a Él, y el poder de su resurrección, y la comunión en sus padecimientos, hecho conforme a su muerte,
    si-quo:
      verse: Philipp 3:11
      es: por si de algún modo llego a la resurrección de entre los muertos;
    non-quod:
      verse: Philipp 3:12
      es: no que ya lo haya recibido, o que ya sea perfecto; sino que sigo adelante, por si de algún modo alcanzo aquello para lo que también fui alcanzado por Cristo Jesús.

hebr-11-33-39:
  from: do:missa/Sancti/01-20:Lectio
  checksum: vwhcnoqp
  title: hebr
  citation: Hebr 11:33-39
  opening: fratres
  rows:
    sancti-per:
      verse: Hebr 11:33
      en: { reword: { Who by: The saints by } }
      es: Los santos, por la fe, vencieron reinos, obraron la justicia, alcanzaron las promesas, cerraron bocas de leones,
      pt: { reword: { Que pela: Os santos pela } }
    exstinxerunt-impetum:
      verse: Hebr 11:34
      es: apagaron el ímpetu del fuego, escaparon del filo de la espada, se repusieron de la enfermedad, se hicieron fuertes en la guerra, pusieron en fuga ejércitos de extranjeros;
    acceperunt-mulieres:
      verse: Hebr 11:35
      es: las mujeres recobraron resucitados a sus muertos; y otros fueron estirados en el tormento, sin aceptar el rescate, para hallar una resurrección mejor;
    alii-vero:
      verse: Hebr 11:36
      es: otros sufrieron escarnios y azotes, y además cadenas y cárceles;
    lapidati-sunt:
      verse: Hebr 11:37
      es: fueron apedreados, fueron aserrados, fueron tentados, murieron a golpe de espada; anduvieron errantes con pieles de oveja, con pieles de cabra, necesitados, angustiados, afligidos;
    quibus-dignus:
      verse: Hebr 11:38
      es: ellos, de quienes no era digno el mundo, vagaban por los desiertos, por los montes y las cuevas, y por las cavernas de la tierra.
    et-hi:
      verse: Hebr 11:39
      en: { reword: { received not the promise: were found in Christ Jesus our Lord } }
      es: Y todos estos, aprobados por el testimonio de la fe, fueron hallados en Cristo Jesús, nuestro Señor.
      pt: { before: contudo, reword: { ainda: 'foram achados em Jesus Cristo, nosso Senhor' } }

1-tim-6-11-16:
  from: do:missa/Sancti/01-24:Lectio
  checksum: swefxjar
  title: timoth
  citation: 1 Tim 6:11-16
  opening: carissime
  rows:
    sectare-iustitiam:
      verse: 1 Tim 6:11
      en: { starts: pursue }
      es: Sigue la justicia, la piedad, la fe, la caridad, la paciencia, la mansedumbre.
      pt: { starts: segue }
    certa-bonum:
      verse: 1 Tim 6:12
      es: Combate el buen combate de la fe, conquista la vida eterna, a la que fuiste llamado, habiendo hecho una buena confesión ante muchos testigos.
    praecipio-tibi:
      verse: 1 Tim 6:13
      es: Te mando ante Dios, que da vida a todas las cosas, y ante Cristo Jesús, que dio testimonio bajo Poncio Pilato con una buena confesión,
    ut-serves:
      verse: 1 Tim 6:14
      es: que guardes el mandamiento sin mancha, irreprensible, hasta la venida de nuestro Señor Jesucristo,
    quem-suis:
      verse: 1 Tim 6:15
      es: que a su tiempo mostrará el bienaventurado y único poderoso, Rey de reyes y Señor de los que dominan;
    qui-solus:
      verse: 1 Tim 6:16
      es: el único que tiene la inmortalidad y habita una luz inaccesible; a quien ningún hombre ha visto ni puede ver; a Él el honor y el imperio eterno. Amén.

philipp-4-4-9:
  from: do:missa/Sancti/01-31:Lectio
  checksum: sweakvvb
  title: philipp
  citation: Philipp 4:4-9
  opening: fratres
  rows:
    gaudete-in:
      verse: Philipp 4:4
      es: 'Alegraos siempre en el Señor; de nuevo lo digo: alegraos.'
    modestia-vestra:
      verse: Philipp 4:5
      es: 'Vuestra modestia sea conocida de todos los hombres: el Señor está cerca.'
    nihil-solliciti:
      verse: Philipp 4:6
      es: Por nada os inquietéis, sino que en toda oración y súplica, con acción de gracias, sean conocidas vuestras peticiones ante Dios.
    et-pax:
      verse: Philipp 4:7
      es: Y la paz de Dios, que supera todo entendimiento, guarde vuestros corazones y vuestras inteligencias en Cristo Jesús.
    de-cetero:
      verse: Philipp 4:8
      es: Por lo demás, hermanos, todo lo que es verdadero, todo lo honesto, todo lo justo, todo lo santo, todo lo amable, todo lo que es de buena fama, si hay alguna virtud, si hay alguna conducta digna de alabanza, en esto pensad.
    quae-et:
      verse: Philipp 4:9
      es: Lo que aprendisteis, y recibisteis, y oísteis, y visteis en mí, eso practicad; y el Dios de la paz estará con vosotros.

col-3-14-15:
  from: do:missa/Sancti/05-01r:Lectio
  checksum: eadztfci
  title: coloss
  citation: Col 3:14-15, 17, 23-24
  opening: fratres
  rows:
    caritatem-habete:
      verse: Col 3:14
      en: { starts: have charity }
      es: Tened caridad, que es el vínculo de la perfección,
      pt: { starts: tende }
    et-pax:
      verse: Col 3:15
      es: y exulte en vuestros corazones la paz de Cristo, en la que también fuisteis llamados en un solo cuerpo; y sed agradecidos.
    omne-quodcumque:
      verse: Col 3:17
      es: Todo cuanto hacéis, de palabra o de obra, hacedlo todo en el nombre del Señor Jesucristo, dando gracias a Dios Padre por Él.
    quodcumque-facitis-ex:
      verse: Col 3:23
      es: Todo lo que hacéis, hacedlo de corazón, como para el Señor y no para los hombres,
    scientes-quod:
      verse: Col 3:24
      es: sabiendo que del Señor recibiréis la recompensa de la herencia. Servid a Cristo, el Señor.

1-thess-2-2-9:
  from: do:missa/Sancti/05-28:Lectio
  checksum: ngthczjd
  title: thessal
  citation: 1 Thess 2:2-9
  opening: fratres
  rows:
    fiduciam-habuimus:
      verse: 1 Thess 2:2
      en: { starts: we had }
      es: Tuvimos confianza en nuestro Dios para anunciaros el Evangelio de Dios con mucha solicitud.
      pt: { starts: tivemos }
    exhortatio-enim:
      verse: 1 Thess 2:3
      es: Porque nuestra exhortación no procede de error, ni de impureza, ni se hace con engaño,
    sed-sicut:
      verse: 1 Thess 2:4
      es: sino que, así como fuimos aprobados por Dios para que se nos confiara el Evangelio, así hablamos, no como quienes agradan a los hombres, sino a Dios, que prueba nuestros corazones.
    neque-enim:
      verse: 1 Thess 2:5
      es: 'Porque nunca usamos palabras de adulación, como sabéis, ni pretextos de avaricia: Dios es testigo;'
    nec-quaerentes:
      verse: 1 Thess 2:6
      es: ni buscamos gloria de los hombres, ni de vosotros ni de otros,
    cum-possemus:
      verse: 1 Thess 2:7
      es: aunque podíamos seros gravosos como apóstoles de Cristo; antes bien, nos hicimos pequeños en medio de vosotros, como una madre que cría y acaricia a sus hijos.
    ita-desiderantes:
      verse: 1 Thess 2:8
      es: Así, en nuestro afecto por vosotros, queríamos con ansia entregaros no solo el Evangelio de Dios, sino también nuestras vidas, porque llegasteis a sernos amadísimos.
    memores-enim:
      verse: 1 Thess 2:9
      es: 'Pues recordáis, hermanos, nuestro trabajo y fatiga: trabajando noche y día, para no ser gravosos a ninguno de vosotros, predicamos entre vosotros el Evangelio de Dios.'

gal-1-11-20:
  from: do:missa/Sancti/06-30:Lectio
  checksum: dutekwpk
  title: galatas
  citation: Gal 1:11-20
  opening: fratres
  rows:
    notum-vobis:
      verse: Gal 1:11
      en: { starts: I give, reword: { 'understand, brethren,': understand } }
      es: Os hago saber que el Evangelio anunciado por mí no es según el hombre;
      pt: { starts: vos faço, reword: { 'vos faço saber, irmãos,': faço-vos saber } }
    neque-enim:
      verse: Gal 1:12
      es: porque yo no lo recibí ni lo aprendí de un hombre, sino por revelación de Jesucristo.
    audistis-enim:
      verse: Gal 1:13
      es: 'Pues habéis oído cuál fue mi conducta en otro tiempo en el judaísmo: que perseguía sobremanera a la Iglesia de Dios y la combatía,'
    et-proficiebam:
      verse: Gal 1:14
      es: y aventajaba en el judaísmo a muchos de mi edad en mi linaje, siendo mucho más celoso de las tradiciones de mis padres.
    cum-autem:
      verse: Gal 1:15
      es: Mas cuando Aquel que me apartó desde el seno de mi madre, y me llamó por su gracia, tuvo a bien
    ut-revelaret:
      verse: Gal 1:16
      es: revelar en mí a su Hijo, para que lo anunciara entre los gentiles, al instante, sin atender a la carne ni a la sangre,
    neque-veni:
      verse: Gal 1:17
      es: ni ir a Jerusalén a los que eran apóstoles antes que yo, me fui a Arabia, y de nuevo volví a Damasco;
    deinde-post:
      verse: Gal 1:18
      es: luego, pasados tres años, fui a Jerusalén a ver a Pedro, y permanecí con él quince días;
    alium-autem:
      verse: Gal 1:19
      es: y no vi a ningún otro de los apóstoles, sino a Santiago, el hermano del Señor.
    quae-autem:
      verse: Gal 1:20
      es: Y en lo que os escribo, he aquí que, delante de Dios, no miento.

2-tim-3-14-17:
  from: do:missa/Sancti/06-28:Lectio
  checksum: oviyopsn
  title: timoth
  citation: 2 Tim 3:14-17; 4:1-5
  opening: carissime
  rows:
    permane-in:
      verse: 2 Tim 3:14
      en: { starts: continue }
      es: Permanece en lo que has aprendido y te ha sido confiado, sabiendo de quién lo aprendiste,
      pt: { starts: persevera }
    et-quia:
      verse: 2 Tim 3:15
      es: y que desde la infancia conoces las sagradas letras, que pueden instruirte para la salvación, por la fe que está en Cristo Jesús.
    omnis-scriptura:
      verse: 2 Tim 3:16
      es: Toda Escritura divinamente inspirada es útil para enseñar, para reprender, para corregir, para educar en la justicia,
    ut-perfectus:
      verse: 2 Tim 3:17
      es: a fin de que el hombre de Dios sea perfecto, preparado para toda obra buena.
    testificor-coram:
      verse: 2 Tim 4:1
      es: 'Te conjuro ante Dios y ante Jesucristo, que ha de juzgar a vivos y muertos, por su venida y por su reino:'
    praedica-verbum:
      verse: 2 Tim 4:2
      es: predica la palabra, insiste a tiempo y a destiempo; reprende, ruega, increpa con toda paciencia y doctrina.
    erit-enim:
      verse: 2 Tim 4:3
      es: Porque vendrá un tiempo en que no soportarán la sana doctrina, sino que, con comezón de oír, acumularán para sí maestros conforme a sus deseos,
    et-a:
      verse: 2 Tim 4:4
      es: y apartarán el oído de la verdad, y se volverán a las fábulas.
    tu-vero:
      verse: 2 Tim 4:5
      en: { before: Be sober }
      es: Mas tú vigila, trabaja en todo, haz obra de evangelista, cumple tu ministerio.
      pt: { before: Sê sóbrio }

1-tim-4-8-16:
  from: do:missa/Sancti/07-05:Lectio
  checksum: ahkjbrxe
  title: timoth
  citation: 1 Tim 4:8-16
  opening: carissime
  rows:
    pietas-ad:
      verse: 1 Tim 4:8
      en: { starts: godliness }
      es: La piedad es útil para todo, pues tiene la promesa de la vida presente y de la futura.
      pt: { starts: a piedade }
    fidelis-sermo:
      verse: 1 Tim 4:9
      es: Palabra fiel y digna de toda aceptación.
    in-hoc:
      verse: 1 Tim 4:10
      es: 'Pues por esto trabajamos y somos maldecidos: porque esperamos en el Dios vivo, que es Salvador de todos los hombres, sobre todo de los fieles.'
    praecipe-haec:
      verse: 1 Tim 4:11
      es: Manda estas cosas y enséñalas.
    nemo-adolescentiam:
      verse: 1 Tim 4:12
      es: Que nadie desprecie tu juventud; antes bien, sé ejemplo de los fieles en la palabra, en la conducta, en la caridad, en la fe, en la castidad.
    dum-venio:
      verse: 1 Tim 4:13
      es: Mientras llego, aplícate a la lectura, a la exhortación y a la enseñanza.
    noli-neglegere:
      verse: 1 Tim 4:14
      es: No descuides la gracia que hay en ti, que te fue dada por profecía, con la imposición de las manos del presbiterio.
    haec-meditare:
      verse: 1 Tim 4:15
      es: Medita estas cosas, ocúpate en ellas, para que tu progreso sea manifiesto a todos.
    attende-tibi:
      verse: 1 Tim 4:16
      es: Cuida de ti mismo y de la doctrina; persevera en ello. Porque, haciendo esto, te salvarás a ti mismo y a los que te oyen.

1-tim-6-6-12:
  from: do:missa/Sancti/07-17:Lectio
  checksum: qcjfqztw
  title: timoth
  citation: 1 Tim 6:6-12
  opening: carissime
  rows:
    est-quaestus:
      verse: 1 Tim 6:6
      en: { starts: godliness }
      es: Gran ganancia es la piedad con lo suficiente.
      pt: { starts: a piedade }
    nihil-enim:
      verse: 1 Tim 6:7
      es: Porque nada trajimos a este mundo, y sin duda tampoco podemos llevarnos nada.
    habentes-autem:
      verse: 1 Tim 6:8
      en: { reword: { we are content: let us be content } }
      es: Teniendo, pues, alimento y con qué cubrirnos, estemos contentos con esto.
    nam-qui:
      verse: 1 Tim 6:9
      es: Porque los que quieren hacerse ricos caen en la tentación y en el lazo del diablo, y en muchos deseos inútiles y dañinos, que hunden a los hombres en la ruina y la perdición.
    radix-enim:
      verse: 1 Tim 6:10
      es: Pues la raíz de todos los males es la codicia; por ir tras ella, algunos se desviaron de la fe y se enredaron en muchos dolores.
    tu-autem:
      verse: 1 Tim 6:11
      es: Mas tú, oh hombre de Dios, huye de estas cosas, y sigue la justicia, la piedad, la fe, la caridad, la paciencia, la mansedumbre.
    certa-bonum:
      verse: 1 Tim 6:12
      en: { before: whereunto }
      es: Combate el buen combate de la fe, conquista la vida eterna.
      pt: { before: para a qual }

2-tim-2-1-7:
  from: do:missa/Sancti/08-02:Lectio
  checksum: qddnrgir
  title: timoth
  citation: 2 Tim 2:1-7
  opening: carissime
  rows:
    confortare-in:
      verse: 2 Tim 2:1
      en: { starts: be strong }
      es: Fortalécete en la gracia que está en Cristo Jesús;
      pt: { starts: fortifica }
    et-quae:
      verse: 2 Tim 2:2
      es: y lo que me oíste ante muchos testigos, confíalo a hombres fieles, que sean idóneos para enseñar también a otros.
    labora-sicut:
      verse: 2 Tim 2:3
      es: Trabaja como buen soldado de Cristo Jesús.
    nemo-militans:
      verse: 2 Tim 2:4
      es: Nadie que milita para Dios se enreda en los negocios del mundo, a fin de agradar a Aquel con quien se alistó.
    nam-et:
      verse: 2 Tim 2:5
      es: Pues tampoco el que lucha en el certamen es coronado, si no ha luchado según las reglas.
    laborantem-agricolam:
      verse: 2 Tim 2:6
      es: El labrador que trabaja debe ser el primero en recibir de los frutos.
    intellege-quae:
      verse: 2 Tim 2:7
      es: Entiende lo que digo, porque el Señor te dará inteligencia en todo.

1-thess-2-13-16:
  from: do:missa/Sancti/08-08:Lectio
  checksum: idlmcgtx
  title: thessal
  citation: 1 Thess 2:13-16
  opening: fratres
  rows:
    gratias-agimus:
      verse: 1 Thess 2:13
      en: { starts: we also, reword: { we also: we } }
      es: Damos gracias a Dios sin cesar, porque, cuando recibisteis de nosotros la palabra de Dios que oísteis, la recibisteis no como palabra de hombres, sino, como es en verdad, como palabra de Dios, que obra en vosotros, los que habéis creído.
      pt: { starts: damos }
    vos-enim:
      verse: 1 Thess 2:14
      es: Porque vosotros, hermanos, os habéis hecho imitadores de las iglesias de Dios que están en Judea en Cristo Jesús; pues también vosotros habéis padecido de vuestros compatriotas lo mismo que ellos de los judíos,
    qui-et:
      verse: 1 Thess 2:15
      es: los cuales mataron al Señor Jesús y a los profetas, y nos han perseguido a nosotros, y no agradan a Dios, y se oponen a todos los hombres,
    prohibentes-nos:
      verse: 1 Thess 2:16
      es: impidiéndonos hablar a los gentiles para que se salven, de modo que colman siempre sus pecados; porque la ira de Dios ha llegado sobre ellos hasta el fin.

1-thess-2-2-8:
  from: do:missa/Sancti/09-03:Lectio
  checksum: xwbaaywp
  title: thessal
  citation: 1 Thess 2:2-8
  opening: fratres
  rows:
    fiduciam-habuimus:
      verse: 1 Thess 2:2
      en: { starts: we had }
      es: Tuvimos confianza en nuestro Dios para anunciaros el Evangelio de Dios con mucha solicitud.
      pt: { starts: tivemos }
    exhortatio-enim:
      verse: 1 Thess 2:3
      es: Porque nuestra exhortación no procede de error, ni de impureza, ni se hace con engaño,
    sed-sicut:
      verse: 1 Thess 2:4
      es: sino que, así como fuimos aprobados por Dios para que se nos confiara el Evangelio, así hablamos, no como quienes agradan a los hombres, sino a Dios, que prueba nuestros corazones.
    neque-enim:
      verse: 1 Thess 2:5
      es: 'Porque nunca usamos palabras de adulación, como sabéis, ni pretextos de avaricia: Dios es testigo;'
    nec-quaerentes:
      verse: 1 Thess 2:6
      es: ni buscamos gloria de los hombres, ni de vosotros ni de otros,
    cum-possemus:
      verse: 1 Thess 2:7
      es: aunque podíamos seros gravosos como apóstoles de Cristo; antes bien, nos hicimos pequeños en medio de vosotros, como una madre que cría y acaricia a sus hijos.
    ita-desiderantes:
      verse: 1 Thess 2:8
      es: Así, en nuestro afecto por vosotros, queríamos con ansia entregaros no solo el Evangelio de Dios, sino también nuestras vidas, porque llegasteis a sernos amadísimos.

gal-6-14-18:
  from: do:missa/Sancti/09-17:Lectio
  checksum: jvfridlo
  title: galatas
  citation: Gal 6:14-18
  opening: fratres
  rows:
    mihi-autem:
      verse: Gal 6:14
      es: Mas lejos de mí el gloriarme, si no es en la cruz de nuestro Señor Jesucristo, por quien el mundo está crucificado para mí, y yo para el mundo.
    in-christo:
      verse: Gal 6:15
      es: Porque en Cristo Jesús ni la circuncisión vale nada, ni la incircuncisión, sino la nueva criatura.
    et-quicumque:
      verse: Gal 6:16
      es: Y sobre cuantos sigan esta regla, paz y misericordia, y sobre el Israel de Dios.
    de-cetero:
      verse: Gal 6:17
      es: En adelante, que nadie me moleste, porque yo llevo en mi cuerpo los estigmas del Señor Jesús.
    gratia-domini:
      verse: Gal 6:18
      es: La gracia de nuestro Señor Jesucristo esté con vuestro espíritu, hermanos. Amén.

ephes-3-8-9:
  from: do:missa/Sancti/10-17:Lectio
  checksum: tsdwafkn
  title: ephes
  citation: Ephes 3:8-9, 14-19
  opening: fratres
  rows:
    mihi-omnium:
      verse: Ephes 3:8
      es: 'A mí, el menor de todos los santos, me ha sido dada esta gracia: anunciar entre los gentiles las inescrutables riquezas de Cristo,'
    et-illuminare:
      verse: Ephes 3:9
      es: e iluminar a todos sobre cuál es la dispensación del misterio escondido desde los siglos en Dios, que creó todas las cosas.
      pt: { reword: { 'criou,': criou. } }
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

hebr-5-1-6:
  from: do:missa/Sancti/11-14:Lectio
  checksum: fzdntmjr
  title: hebr
  citation: Hebr 5:1-6
  opening: fratres
  rows:
    omnis-pontifex:
      verse: Hebr 5:1
      en: { starts: every high }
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

hebr-13-7-17:
  from: do:missa/Sancti/12-06:Lectio
  checksum: ejgvfwcb
  title: hebr
  citation: Hebr 13:7-17
  opening: fratres
  rows:
    mementote-praepositorum:
      verse: Hebr 13:7
      es: Acordaos de vuestros prelados, que os anunciaron la palabra de Dios; y, considerando el fin de su vida, imitad su fe.
      pt: { reword: { conversação: vida } }
    iesus-christus:
      verse: Hebr 13:8
      es: Jesucristo ayer y hoy; el mismo también por los siglos.
    doctrinis-variis:
      verse: Hebr 13:9
      es: No os dejéis llevar por doctrinas diversas y extrañas. Porque lo mejor es afianzar el corazón con la gracia, no con alimentos, que no aprovecharon a los que anduvieron en ellos.
    habemus-altare:
      verse: Hebr 13:10
      es: Tenemos un altar del que no tienen derecho a comer los que sirven al tabernáculo.
    quorum-enim:
      verse: Hebr 13:11
      es: Porque los cuerpos de los animales cuya sangre introduce el pontífice en el Santuario por el pecado son quemados fuera del campamento.
    propter-quod:
      verse: Hebr 13:12
      es: Por eso también Jesús, para santificar al pueblo con su sangre, padeció fuera de la puerta.
    exeamus-igitur:
      verse: Hebr 13:13
      es: Salgamos, pues, hacia Él fuera del campamento, llevando su oprobio.
    non-enim:
      verse: Hebr 13:14
      es: Porque no tenemos aquí ciudad permanente, sino que buscamos la futura.
    per-ipsum:
      verse: Hebr 13:15
      es: Por Él, pues, ofrezcamos siempre a Dios un sacrificio de alabanza, esto es, el fruto de los labios que confiesan su nombre.
    beneficentiae-autem:
      verse: Hebr 13:16
      es: Y no os olvidéis de hacer el bien y de compartir, porque con tales sacrificios se gana el favor de Dios.
    oboedite-praepositis:
      verse: Hebr 13:17
      en: { before: that they may }
      es: Obedeced a vuestros prelados y estadles sujetos. Porque ellos velan como quienes han de dar cuenta de vuestras almas.
      pt: { before: para que façam }

ephes-2-19-22:
  from: do:missa/Sancti/12-21:Lectio
  checksum: gahpoifl
  title: ephes
  citation: Ephes 2:19-22
  opening: fratres
  rows:
    iam-non:
      verse: Ephes 2:19
      en: { reword: { Now therefore: Now } }
      es: Ya no sois huéspedes ni forasteros, sino que sois conciudadanos de los santos y miembros de la familia de Dios,
      pt: { starts: já não }
    superaedificati-super:
      verse: Ephes 2:20
      es: edificados sobre el fundamento de los apóstoles y de los profetas, siendo la suprema piedra angular el mismo Cristo Jesús,
    in-quo:
      verse: Ephes 2:21
      es: en quien todo el edificio, bien trabado, crece hasta ser templo santo en el Señor,
    in-quo-et:
      verse: Ephes 2:22
      es: en quien también vosotros sois juntamente edificados para morada de Dios en el Espíritu.
      pt: { reword: { pelo Espírito Santo: no Espírito } }

col-3-1-4:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: mloosqjm
  citation: Col 3:1-4
  opening: fratres
  rows:
    si-consurrexistis:
      verse: Col 3:1
      en: { starts: if you }
      es: Si habéis resucitado con Cristo, buscad las cosas de arriba, donde Cristo está sentado a la diestra de Dios;
      pt: { starts: se ress }
    quae-sursum-sunt-sapite:
      verse: Col 3:2
      es: gustad las cosas de arriba, no las de la tierra.
    mortui-enim:
      verse: Col 3:3
      es: Porque habéis muerto, y vuestra vida está escondida con Cristo en Dios.
    cum-christus:
      verse: Col 3:4
      es: Cuando aparezca Cristo, vuestra vida, entonces también vosotros apareceréis con Él en gloria.

philipp-4-4-5:
  from: do:horas/Tempora/Adv3-0:Capitulum Laudes
  checksum: qffhkfql
  citation: Philipp 4:4-5
  opening: fratres
  rows:
    gaudete-in:
      verse: Philipp 4:4
      es: 'Alegraos siempre en el Señor; de nuevo lo digo: alegraos.'
    modestia-vestra:
      verse: Philipp 4:5
      en: { reword: { The Lord: For the Lord } }
      es: Vuestra modestia sea conocida de todos los hombres, porque el Señor está cerca.
      pt: { reword: { o Senhor: porque o Senhor } }

col-1-12-13:
  from: do:horas/Sancti/10-DU:Capitulum Laudes
  checksum: aatfzdjn
  citation: Col 1:12-13
  opening: fratres
  rows:
    gratias-agimus:
      verse: Col 1:12
      en: { reword: { Giving thanks: We give thanks } }
      es: Damos gracias a Dios Padre, que nos hizo dignos de tener parte en la herencia de los santos en la luz;
      pt: { reword: { dando: damos } }
    qui-eripuit:
      verse: Col 1:13
      es: que nos arrancó del poder de las tinieblas y nos trasladó al reino del Hijo de su amor,

tit-3-4-5:
  from: do:horas/Sancti/12-25:Capitulum Vespera 1
  checksum: hmijinev
  citation: Tit 3:4-5
  rows:
    apparuit-benignitas:
      verse: Tit 3:4
      en: { starts: the goodness }
      es: 'Ha aparecido la benignidad y la humanidad de Dios, nuestro Salvador:'
      pt: { starts: apareceu }
    non-ex:
      verse: Tit 3:5
      en: { before: by the laver }
      es: no por obras de justicia que hubiéramos hecho nosotros, sino según su misericordia nos salvó.
      pt: { before: pelo banho }

hebr-1-1-2:
  from: do:horas/Sancti/12-25:Capitulum Laudes
  checksum: njsbsfvl
  citation: Hebr 1:1-2
  rows:
    multifariam-multisque:
      verse: Hebr 1:1
      en: { before: last of all }
      es: Dios, que muchas veces y de muchas maneras habló en otro tiempo a los padres por los profetas,
    novissime-diebus:
      verse: Hebr 1:2
      en:
        - { from: bible:Hebr 1:1, starts: last of all }
        - { from: bible:Hebr 1:2, reword: { In these: in these } }
      es: por último, en estos días, nos ha hablado por el Hijo, a quien constituyó heredero de todas las cosas, por quien hizo también los siglos.

philipp-2-5-7:
  from: do:horas/Sancti/05-03:Capitulum Laudes
  checksum: zmrhflxm
  citation: Philipp 2:5-7
  opening: fratres
  rows:
    hoc-enim:
      verse: Philipp 2:5
      es: Tened, pues, en vosotros el mismo sentir que hubo en Cristo Jesús,
      pt: { reword: { E haja entre: 'Haja, pois, entre' } }
    qui-cum:
      verse: Philipp 2:6
      es: el cual, existiendo en forma de Dios, no consideró usurpación el ser igual a Dios,
    sed-semetipsum:
      verse: Philipp 2:7
      es: sino que se anonadó a sí mismo, tomando forma de siervo, hecho semejante a los hombres, y hallado en su porte como hombre.

philipp-2-8-10:
  from: do:horas/Tempora/Nat2-0:Capitulum Laudes
  checksum: txuerfsg
  citation: Philipp 2:8-10
  opening: fratres
  rows:
    christus-humiliavit:
      verse: Philipp 2:8
      en: { reword: { He humbled: Christ humbled } }
      es: Cristo se humilló a sí mismo, hecho obediente hasta la muerte, y muerte de cruz.
      pt: { reword: { Humilhou-se: Cristo humilhou-se } }
    propter-quod:
      verse: Philipp 2:9
      es: Por lo cual también Dios lo exaltó, y le dio el nombre que está sobre todo nombre,
    ut-in:
      verse: Philipp 2:10
      en: { before: of those }
      es: para que al nombre de Jesús se doble toda rodilla.
      pt: { before: dos que }

col-3-14-15-estote:
  from: do:horas/Sancti/05-01r:Capitulum Laudes
  checksum: tduqwuyh
  citation: Col 3:14-15
  opening: fratres
  rows:
    caritatem-habete:
      verse: Col 3:14
      en: { starts: have charity }
      es: Tened caridad, que es el vínculo de la perfección,
      pt: { starts: tende }
    et-pax:
      verse: Col 3:15
      en: { reword: { ', wherein also you are called in one body:': ':' } }
      es: y exulte en vuestros corazones la paz de Cristo, y sed agradecidos.
      pt: { reword: { ', na qual também fostes chamados num mesmo corpo:': ':' } }

1-thess-4-1:
  from: do:horas/Tempora/Quad2-0:Capitulum Laudes
  checksum: kariadtm
  citation: 1 Thess 4:1
  opening: fratres
  rows:
    rogamus-vos:
      verse: 1 Thess 4:1
      en: { starts: we pray }
      es: Os rogamos y suplicamos en el Señor Jesús que, según aprendisteis de nosotros cómo debéis caminar y agradar a Dios, así caminéis, para que abundéis más.
      pt: { starts: 'nós, irmãos', reword: { 'nós, irmãos,': nós } }

ephes-5-1-2:
  from: do:horas/Tempora/Quad3-0:Capitulum Laudes
  checksum: fompvrwk
  citation: Ephes 5:1-2
  opening: fratres
  rows:
    estote-imitatores:
      verse: Ephes 5:1
      en: { reword: { ye therefore: ye } }
      es: Sed imitadores de Dios, como hijos amadísimos;
      pt: { reword: { Sede pois: Sede } }
    et-ambulate:
      verse: Ephes 5:2
      es: y caminad en el amor, como también Cristo nos amó y se entregó a sí mismo por nosotros, como oblación y hostia a Dios en olor de suavidad.

gal-4-22-24:
  from: do:horas/Tempora/Quad4-0:Capitulum Laudes
  checksum: dmpxsamm
  citation: Gal 4:22-24
  opening: fratres
  rows:
    scriptum-est:
      verse: Gal 4:22
      en: { starts: it is written }
      es: 'Está escrito que Abrahán tuvo dos hijos: uno de la esclava y otro de la libre.'
      pt: { starts: está escrito }
    sed-qui:
      verse: Gal 4:23
      es: Pero el de la esclava nació según la carne; y el de la libre, en virtud de la promesa;
    quae-sunt:
      verse: Gal 4:24
      en: { before: For these }
      es: lo cual está dicho en alegoría.
      pt: { before: Porque estes }

tit-2-11-12:
  from: do:horas/Sancti/01-01:Capitulum Laudes
  checksum: uausrdya
  citation: Tit 2:11-12
  rows:
    apparuit-gratia:
      verse: Tit 2:11
      en: { starts: the grace }
      es: Ha aparecido a todos los hombres la gracia de Dios, nuestro Salvador,
      pt: { starts: a graça }
    erudiens-nos:
      verse: Tit 2:12
      es: enseñándonos que, renunciando a la impiedad y a los deseos mundanos, vivamos sobria, justa y piadosamente en este mundo.

hebr-9-11-12:
  from: do:horas/Tempora/Quad5-0:Capitulum Laudes
  checksum: tglkpyvs
  citation: Hebr 9:11-12
  opening: fratres
  rows:
    christus-assistens:
      verse: Hebr 9:11
      en: { starts: Christ }
      es: Cristo, presentándose como pontífice de los bienes futuros, a través de un tabernáculo más amplio y más perfecto, no hecho por mano de hombre, esto es, no de esta creación,
      pt: { starts: estando }
    neque-per:
      verse: Hebr 9:12
      es: y no por sangre de machos cabríos o de becerros, sino por su propia sangre, entró una sola vez en el Santuario, habiendo obtenido una redención eterna.

hebr-9-11-12-inventa:
  from: do:horas/Sancti/07-01:Capitulum Laudes
  checksum: ighzrphn
  citation: Hebr 9:11-12
  opening: fratres
  rows:
    christus-assistens:
      verse: Hebr 9:11
      en: { starts: Christ }
      es: Cristo, presentándose como pontífice de los bienes futuros, a través de un tabernáculo más amplio y más perfecto, no hecho por mano de hombre, esto es, no de esta creación,
      pt: { starts: estando }
    neque-per:
      verse: Hebr 9:12
      es: y no por sangre de machos cabríos o de becerros, sino por su propia sangre, entró una sola vez en el Santuario, habiendo obtenido una redención eterna.

gal-4-1-2:
  from: do:horas/Tempora/Nat1-0:Capitulum Laudes
  checksum: ttzyarrl
  citation: Gal 4:1-2
  opening: fratres
  rows:
    quanto-tempore:
      verse: Gal 4:1
      en: { starts: as long }
      es: Mientras el heredero es niño, en nada se diferencia de un siervo, aunque es señor de todo,
      pt: { starts: quanto tempo, reword: { quanto tempo: enquanto } }
    sed-sub:
      verse: Gal 4:2
      es: sino que está bajo tutores y administradores hasta el tiempo fijado por el padre;

philipp-3-20-21:
  from: do:horas/Sancti/08-06:Capitulum Laudes
  checksum: tfdksmff
  citation: Philipp 3:20-21
  rows:
    salvatorem-exspectamus:
      verse: Philipp 3:20
      en: { starts: we look }
      es: Esperamos al Salvador, nuestro Señor Jesucristo,
      pt: { starts: esperamos }
    qui-reformabit:
      verse: Philipp 3:21
      en: { before: according to }
      es: que transformará el cuerpo de nuestra bajeza, haciéndolo conforme al cuerpo de su gloria.
      pt: { before: segundo a }

col-3-12-17-ipsum:
  from: do:missa/Tempora/Epi1-0:Lectio
  reword: { 'per Iesum Christum, Dóminum nostrum': per ipsum }
  checksum: nluslacw
  title: coloss
  citation: Col 3:12-17
  opening: fratres
  rows:
    induite-vos:
      verse: Col 3:12
      en: { reword: { 'on therefore,': 'on,' } }
      es: Revestíos, como elegidos de Dios, santos y amados, de entrañas de misericordia, de benignidad, de humildad, de modestia, de paciencia,
      pt: { reword: { Vós pois: 'Vós,' } }
    supportantes-invicem:
      verse: Col 3:13
      es: 'soportándoos unos a otros, y perdonándoos mutuamente si alguno tiene queja contra otro: como el Señor os perdonó, así también vosotros.'
    super-omnia:
      verse: Col 3:14
      es: Y sobre todas estas cosas, tened caridad, que es el vínculo de la perfección;
    et-pax:
      verse: Col 3:15
      es: y exulte en vuestros corazones la paz de Cristo, en la que también fuisteis llamados en un solo cuerpo; y sed agradecidos.
    verbum-christi:
      verse: Col 3:16
      es: La palabra de Cristo habite en vosotros con abundancia, en toda sabiduría; enseñaos y amonestaos unos a otros con salmos, himnos y cánticos espirituales, cantando a Dios con gracia en vuestros corazones.
    omne-quodcumque:
      verse: Col 3:17
      es: Todo cuanto hacéis, de palabra o de obra, hacedlo todo en el nombre del Señor Jesucristo, dando gracias a Dios Padre por Él.
