isai-2-2-5:
  from: do:missa/Tempora/Adv3-3:LectioL1
  checksum: knmhkksr
  title: isai
  citation: Isai 2:2-5
  opening: dixit-isaias-propheta
  rows:
    erit-in:
      verse: Isai 2:2
      en: { starts: in the last }
      es: En los últimos días estará preparado el monte de la casa del Señor en la cumbre de los montes, y se elevará sobre las colinas, y a él afluirán todas las naciones.
      pt: { starts: nos últimos }
    et-ibunt:
      verse: Isai 2:3
      es: 'E irán muchos pueblos y dirán: Venid y subamos al monte del Señor y a la casa del Dios de Jacob, y Él nos enseñará sus caminos, y andaremos por sus sendas; porque de Sion saldrá la ley, y de Jerusalén la palabra del Señor.'
    et-iudicabit:
      verse: Isai 2:4
      es: Y juzgará a las naciones y reprenderá a muchos pueblos; y de sus espadas forjarán arados, y de sus lanzas, hoces. No alzará la espada nación contra nación, ni se adiestrarán más para la guerra.
    domus-iacob:
      verse: Isai 2:5
      en: { reword: { Lord.: Lord our God. } }
      es: Casa de Jacob, venid, y caminemos a la luz del Señor, nuestro Dios.
      pt: { reword: { Senhor.: Senhor nosso Deus. } }

isai-7-10-15:
  from: do:missa/Tempora/Adv3-3:Lectio
  checksum: qirgdxag
  title: isai
  citation: Isai 7:10-15
  opening: in-diebus-illis
  rows:
    locutus-est:
      verse: Isai 7:10
      en: { starts: the Lord, reword: { spoke again: spoke } }
      es: 'Habló el Señor a Acaz, diciendo:'
      pt: { reword: { E continuou o Senhor a falar com: Falou o Senhor a } }
    pete-tibi:
      verse: Isai 7:11
      es: Pide para ti una señal al Señor, tu Dios, en lo profundo del abismo o arriba en lo alto.
    et-dixit:
      verse: Isai 7:12
      es: 'Y dijo Acaz: No la pediré, y no tentaré al Señor.'
    et-dixit-audite:
      verse: Isai 7:13
      es: 'Y él dijo: Oíd, pues, casa de David: ¿Acaso os parece poco ser molestos a los hombres, que sois molestos también a mi Dios?'
    propter-hoc:
      verse: Isai 7:14
      es: Por eso el Señor mismo os dará una señal. He aquí que la Virgen concebirá y dará a luz un hijo, y su nombre será Emmanuel.
      pt: { reword: { o mesmo Senhor vos dará este: o próprio Senhor vos dará um } }
    butyrum-et:
      verse: Isai 7:15
      es: Comerá mantequilla y miel, para que sepa rechazar el mal y elegir el bien.
      pt: { reword: { até que: para que } }

isai-11-1-5:
  from: do:missa/Tempora/Adv3-5:Lectio
  checksum: yzywfklk
  title: isai
  citation: Isai 11:1-5
  opening: haec-dicit-dominus-deus
  rows:
    egredietur-virga:
      verse: Isai 11:1
      en: { starts: there shall }
      es: Saldrá una vara de la raíz de Jesé, y de su raíz subirá una flor.
      pt: { starts: sairá }
    et-requiescet:
      verse: Isai 11:2
      es: 'Y reposará sobre Él el espíritu del Señor: espíritu de sabiduría y de entendimiento, espíritu de consejo y de fortaleza, espíritu de ciencia y de piedad;'
    et-replebit:
      verse: Isai 11:3
      es: y lo llenará el espíritu del temor del Señor. No juzgará por lo que ven los ojos, ni reprenderá por lo que oyen los oídos,
    sed-iudicabit:
      verse: Isai 11:4
      es: sino que juzgará con justicia a los pobres, y reprenderá con equidad en favor de los mansos de la tierra; y herirá la tierra con la vara de su boca, y con el soplo de sus labios dará muerte al impío.
    et-erit:
      verse: Isai 11:5
      es: Y la justicia será el cinturón de sus lomos, y la fidelidad, el ceñidor de su cintura.

isai-19-20-22:
  from: do:missa/Tempora/Adv3-6:LectioL1
  checksum: dbrzbxio
  title: isai
  citation: Isai 19:20-22
  rows:
    in-diebus:
      verse: Isai 19:20
      en: { starts: they shall cry, reword: { they shall cry: 'In those days: They shall cry' } }
      es: 'En aquellos días: Clamarán al Señor a causa del opresor, y Él les enviará un salvador y defensor que los libre.'
      pt: { starts: clamarão, reword: { clamarão: 'Naqueles dias: Clamarão' } }
    et-cognoscetur:
      verse: Isai 19:21
      es: Y el Señor será conocido por Egipto, y los egipcios conocerán al Señor en aquel día; y lo honrarán con víctimas y con ofrendas; y harán votos al Señor, y los cumplirán.
    et-percutiet:
      verse: Isai 19:22
      en: { reword: { and heal them: and the Lord our God shall heal them } }
      es: Y el Señor herirá a Egipto con una plaga, y lo sanará; y se volverán al Señor, y Él se aplacará con ellos, y los sanará el Señor, nuestro Dios.
      pt: { reword: { aplacado e os: 'aplacado, e o Senhor nosso Deus os', e a sarará: e o sarará } }

isai-35-1-7:
  from: do:missa/Tempora/Adv3-6:LectioL2
  checksum: jbzpsdwq
  title: isai
  citation: Isai 35:1-7
  opening: haec-dicit-dominus
  ending: ait-dominus-omnipotens
  rows:
    laetabitur-deserta:
      verse: Isai 35:1
      es: Se alegrará la tierra desierta y sin caminos, y exultará la soledad, y florecerá como el lirio.
    germinans-germinabit:
      verse: Isai 35:2
      es: Brotará en abundancia, y exultará con júbilo y alabanzas; se le ha dado la gloria del Líbano, la hermosura del Carmelo y de Sarón; ellos verán la gloria del Señor y la hermosura de nuestro Dios.
      pt: { reword: { os seus mesmos habitantes: eles mesmos } }
    confortate-manus:
      verse: Isai 35:3
      es: Fortaleced las manos caídas, y afirmad las rodillas débiles.
    dicite-pusillanimis:
      verse: Isai 35:4
      es: 'Decid a los de ánimo apocado: Cobrad fuerzas y no temáis; mirad, vuestro Dios traerá la venganza de la retribución; Dios mismo vendrá y os salvará.'
      pt: { reword: { o mesmo Deus: o próprio Deus } }
    tunc-aperientur:
      verse: Isai 35:5
      es: Entonces se abrirán los ojos de los ciegos, y se destaparán los oídos de los sordos.
    tunc-saliet:
      verse: Isai 35:6
      es: Entonces saltará el cojo como un ciervo, y se soltará la lengua de los mudos; porque han brotado aguas en el desierto, y torrentes en la soledad.
    et-quae:
      ends: aquarum
      verse: Isai 35:7
      en: { before: In the dens }
      es: Y la tierra que era árida se volverá estanque, y la sedienta, manantiales de agua.
      pt: { before: Nas cavernas }

isai-40-9-11:
  from: do:missa/Tempora/Adv3-6:LectioL3
  checksum: yujxspio
  title: isai
  citation: Isai 40:9-11
  opening: haec-dicit-dominus
  rows:
    super-montem:
      verse: Isai 40:9
      es: 'Sube a un monte alto, tú que anuncias la buena nueva a Sion; alza con fuerza tu voz, tú que anuncias la buena nueva a Jerusalén; álzala, no temas. Di a las ciudades de Judá: Aquí está vuestro Dios.'
    ecce-dominus:
      verse: Isai 40:10
      es: He aquí que el Señor Dios vendrá con poder, y su brazo dominará; he aquí que su recompensa viene con Él, y su obra va delante de Él.
    sicut-pastor:
      verse: Isai 40:11
      en: { before: and he himself, reword: { and shall take: and the Lord our God shall take } }
      es: Como pastor apacentará su rebaño; con su brazo reunirá a los corderos, y los alzará en su regazo el Señor, nuestro Dios.
      pt: { before: ele mesmo levará, reword: { 'seio,': seio o Senhor nosso Deus. } }

isai-45-1-8:
  from: do:missa/Tempora/Adv3-6:LectioL4
  checksum: egduetjq
  title: isai
  citation: Isai 45:1-8
  rows:
    haec-dicit:
      verse: Isai 45:1
      es: Esto dice el Señor a Ciro, mi ungido, cuya diestra he tomado para someter ante él las naciones, y hacer volver la espalda a los reyes, y abrir delante de él las entradas, y las puertas no se cerrarán.
      pt: { reword: { Ciro meu Cristo: 'Ciro, meu ungido' } }
    ego-ante:
      verse: Isai 45:2
      es: Yo iré delante de ti, y humillaré a los gloriosos de la tierra; romperé las puertas de bronce y quebraré los cerrojos de hierro.
    et-dabo:
      verse: Isai 45:3
      es: Y te daré los tesoros escondidos y las riquezas más secretas, para que sepas que yo soy el Señor, el Dios de Israel, que te llamo por tu nombre.
    propter-servum:
      verse: Isai 45:4
      es: Por mi siervo Jacob y por Israel, mi elegido, te llamé por tu nombre; tracé tu imagen, y tú no me conociste.
      pt: { reword: { e te chamei: te chamei } }
    ego-dominus:
      verse: Isai 45:5
      es: Yo soy el Señor, y no hay otro; fuera de mí no hay Dios; yo te ceñí, y tú no me conociste,
    ut-sciant:
      verse: Isai 45:6
      es: para que sepan los del nacimiento del sol y los del occidente que no hay nadie fuera de mí. Yo soy el Señor, y no hay otro,
    formans-lucem:
      verse: Isai 45:7
      es: yo, que formo la luz y creo las tinieblas, que hago la paz y creo la desgracia; yo soy el Señor, que hago todas estas cosas.
    rorate-caeli:
      verse: Isai 45:8
      es: Destilad, cielos, el rocío de lo alto, y lluevan las nubes al Justo; ábrase la tierra y haga brotar al Salvador, y nazca juntamente la justicia; yo, el Señor, lo he creado.

dan-3-47-51:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: muotehks
  title: daniel
  citation: Dan 3:47-51
  opening: in-diebus-illis
  rows:
    angelus-domini:
      verse: Dan 3:49
      en: { starts: the angel }
      es: El ángel del Señor bajó al horno con Azarías y sus compañeros, y arrojó fuera del horno la llama del fuego,
      pt: { reword: { 'Senhor, porém,': Senhor } }
    et-fecit:
      verse: Dan 3:50
      en: { before: and the fire, reword: { 'dew,': dew. } }
      es: e hizo que en medio del horno soplara como un viento de rocío.
      pt: { before: e o fogo, reword: { 'orvalho,': orvalho. } }
    flamma-autem:
      verse: Dan 3:47
      es: Y la llama se extendía cuarenta y nueve codos por encima del horno;
    et-erupit:
      verse: Dan 3:48
      en: { reword: { furnace.: 'furnace, the king’s servants who were heating it.' } }
      es: y se lanzó fuera y abrasó a los caldeos que halló junto al horno, los servidores del rey que lo encendían.
      pt: { reword: { fornalha.: 'fornalha, os servos do rei que a acendiam.' } }
    et-non:
      verse: Dan 3:50
      en: { starts: and the fire, reword: { and the fire: And the fire } }
      es: Y a ellos el fuego no los tocó en absoluto, ni los afligió, ni les causó molestia alguna.
      pt: { starts: e o fogo, reword: { e o fogo: E o fogo } }
    tunc-hi:
      verse: Dan 3:51
      es: 'Entonces los tres, como con una sola boca, alababan y glorificaban y bendecían a Dios en el horno, diciendo:'

ioel-2-12-19:
  from: do:missa/Tempora/Quadp3-3:Lectio
  checksum: cbchiffu
  title: ioel
  citation: Ioël 2:12-19
  ending: dicit-dominus-omnipotens
  rows:
    haec-dicit:
      verse: Ioël 2:12
      en: { reword: { Now therefore: Thus } }
      es: 'Esto dice el Señor: Convertíos a mí de todo vuestro corazón, con ayuno, con llanto y con lamento.'
      pt: { reword: { 'Agora, pois,': Assim } }
    et-scindite:
      verse: Ioël 2:13
      es: Y rasgad vuestros corazones, y no vuestros vestidos, y convertíos al Señor, vuestro Dios; porque es benigno y misericordioso, paciente y de mucha misericordia, y pronto a desistir del castigo.
    quis-scit:
      verse: Ioël 2:14
      es: ¿Quién sabe si se volverá y perdonará, y dejará tras de sí una bendición, sacrificio y libación para el Señor, vuestro Dios?
    canite-tuba:
      verse: Ioël 2:15
      es: Tocad la trompeta en Sion, santificad un ayuno, convocad la reunión,
    congregate-populum:
      verse: Ioël 2:16
      es: congregad al pueblo, santificad la asamblea, reunid a los ancianos, congregad a los pequeños y a los niños de pecho; salga el esposo de su alcoba, y la esposa de su tálamo.
    inter-vestibulum:
      verse: Ioël 2:17
      es: 'Entre el vestíbulo y el altar llorarán los sacerdotes, ministros del Señor, y dirán: Perdona, Señor, perdona a tu pueblo, y no entregues tu heredad al oprobio, para que los dominen las naciones. ¿Por qué dicen entre los pueblos: Dónde está su Dios?'
    zelatus-est:
      verse: Ioël 2:18
      es: El Señor tuvo celo por su tierra, y perdonó a su pueblo.
    et-respondit:
      ends: gentibus
      verse: Ioël 2:19
      es: 'Y respondió el Señor y dijo a su pueblo: Mirad, yo os enviaré trigo, vino y aceite, y os saciaréis de ellos; y no os entregaré más al oprobio entre las naciones.'

isai-38-1-6:
  from: do:missa/Tempora/Quadp3-4:Lectio
  checksum: uasampbi
  title: isai
  citation: Isai 38:1-6
  opening: in-diebus-illis
  ending: ait-dominus-omnipotens
  rows:
    aegrotavit-ezechias:
      verse: Isai 38:1
      en: { starts: Ezechias }
      es: 'Ezequías enfermó de muerte; y entró a verlo el profeta Isaías, hijo de Amós, y le dijo: Esto dice el Señor: Pon en orden tu casa, porque vas a morir, y no vivirás.'
      pt: { starts: adoeceu }
    et-convertit:
      verse: Isai 38:2
      es: Y Ezequías volvió su rostro hacia la pared, y oró al Señor,
    et-dixit:
      verse: Isai 38:3
      es: 'y dijo: Te suplico, Señor, acuérdate, te ruego, de cómo he caminado delante de Ti con verdad y con corazón perfecto, y he hecho lo que es bueno a tus ojos. Y lloró Ezequías con gran llanto.'
    et-factum:
      verse: Isai 38:4
      es: 'Y vino la palabra del Señor a Isaías, diciendo:'
    vade-et:
      verse: Isai 38:5
      es: 'Ve y di a Ezequías: Esto dice el Señor, Dios de David, tu padre: He oído tu oración y he visto tus lágrimas; mira, yo añadiré quince años a tus días;'
    et-de:
      ends: eam
      verse: Isai 38:6
      es: y de la mano del rey de los asirios te libraré a ti y a esta ciudad, y la protegeré.

isai-58-1-9:
  from: do:missa/Tempora/Quadp3-5:Lectio
  checksum: bhnaehyo
  title: isai
  citation: Isai 58:1-9
  opening: haec-dicit-dominus-deus
  rows:
    clama-ne:
      verse: Isai 58:1
      es: Clama, no ceses; alza tu voz como una trompeta, y anuncia a mi pueblo sus delitos, y a la casa de Jacob sus pecados.
    me-etenim:
      verse: Isai 58:2
      es: Porque día tras día me buscan, y quieren conocer mis caminos, como un pueblo que hubiera practicado la justicia y no hubiera abandonado la ley de su Dios; me piden juicios justos, quieren acercarse a Dios.
    quare-ieiunavimus:
      verse: Isai 58:3
      es: ¿Por qué ayunamos, y no lo miraste; humillamos nuestras almas, y no te diste por enterado? Mirad, en el día de vuestro ayuno se halla vuestra propia voluntad, y apremiáis a todos vuestros deudores.
    ecce-ad:
      verse: Isai 58:4
      es: Mirad, ayunáis para pleitos y contiendas, y golpeáis sin piedad con el puño. No ayunéis como hasta hoy, para que se oiga en lo alto vuestro clamor.
    numquid-tale:
      verse: Isai 58:5
      es: ¿Acaso es ese el ayuno que yo elegí, que el hombre aflija su alma por un día? ¿Acaso que doble su cabeza como un aro, y se tienda sobre sayal y ceniza? ¿Acaso llamarás a eso ayuno y día agradable al Señor?
    nonne-hoc:
      verse: Isai 58:6
      es: ¿No es más bien este el ayuno que yo elegí? Suelta las ataduras de la impiedad, desata los fardos que oprimen, deja ir libres a los quebrantados, y rompe toda carga.
      pt: { reword: { feixinhos que deprimem: feixes que oprimem } }
    frange-esurienti:
      verse: Isai 58:7
      es: Parte tu pan con el hambriento, y haz entrar en tu casa a los pobres y a los que no tienen techo; cuando veas a un desnudo, cúbrelo, y no desprecies tu propia carne.
    tunc-erumpet:
      verse: Isai 58:8
      es: Entonces despuntará tu luz como la mañana, y muy pronto brotará tu salud, y tu justicia irá delante de ti, y la gloria del Señor te acogerá.
    tunc-invocabis:
      verse: Isai 58:9
      en:
        before: If thou wilt
        reword: { Here I am.: 'Here I am. For I, the Lord thy God, am merciful.' }
      es: 'Entonces invocarás, y el Señor te escuchará; clamarás, y dirá: Aquí estoy. Porque yo, el Señor, tu Dios, soy misericordioso.'
      pt:
        before: se tirares
        reword: { aqui;: 'aqui. Porque eu, o Senhor teu Deus, sou misericordioso.' }

isai-58-9-14:
  from: do:missa/Tempora/Quadp3-6:Lectio
  checksum: pgwqkuib
  title: isai
  citation: Isai 58:9-14
  opening: haec-dicit-dominus-deus
  rows:
    si-abstuleris:
      verse: Isai 58:9
      en: { starts: If thou wilt }
      es: Si quitas de en medio de ti la cadena, y dejas de extender el dedo y de hablar lo que no aprovecha;
      pt: { starts: se tirares }
    cum-effuderis:
      verse: Isai 58:10
      es: cuando abras tu alma al hambriento y sacies al alma afligida, nacerá tu luz en las tinieblas, y tus tinieblas serán como el mediodía.
    et-requiem:
      verse: Isai 58:11
      es: Y el Señor te dará siempre descanso, y llenará tu alma de resplandores, y librará tus huesos; y serás como un huerto regado, y como un manantial cuyas aguas no faltarán.
    et-aedificabuntur:
      verse: Isai 58:12
      es: Y se reedificará en ti lo que estuvo desierto por siglos; levantarás los cimientos de generaciones y generaciones; y serás llamado constructor de cercas, que vuelve tranquilas las sendas.
    si-averteris:
      verse: Isai 58:13
      es: Si por el sábado apartas tu pie de hacer tu voluntad en mi día santo, y llamas al sábado delicioso, y día santo y glorioso del Señor, y lo glorificas, no siguiendo tus caminos, ni buscando tu voluntad, ni hablando por hablar,
      pt: { reword: { 'pé, o fazer': 'pé, deixando de fazer', delicado: delicioso } }
    tunc-delectaberis:
      verse: Isai 58:14
      es: entonces te deleitarás en el Señor; y te elevaré sobre las alturas de la tierra, y te alimentaré con la heredad de Jacob, tu padre. Porque ha hablado la boca del Señor.

ezech-34-11-16:
  from: do:missa/Tempora/Quad1-1:Lectio
  checksum: wslcitwk
  title: ezech
  citation: Ezech 34:11-16
  rows:
    haec-dicit:
      verse: Ezech 34:11
      en: { starts: thus }
      es: 'Esto dice el Señor Dios: Mirad, yo mismo buscaré a mis ovejas y las visitaré.'
      pt: { starts: isto }
    sicut-visitat:
      verse: Ezech 34:12
      es: Como el pastor visita su rebaño el día en que está en medio de sus ovejas dispersas, así visitaré yo a mis ovejas, y las libraré de todos los lugares por donde fueron dispersadas en día de nubes y de oscuridad.
    et-educam:
      verse: Ezech 34:13
      es: Y las sacaré de entre los pueblos, y las reuniré de los países, y las llevaré a su tierra; y las apacentaré en los montes de Israel, junto a los arroyos y en todos los lugares habitados del país.
    in-pascuis:
      verse: Ezech 34:14
      es: En pastos muy fértiles las apacentaré, y en los altos montes de Israel estarán sus pastizales; allí descansarán sobre la verde hierba, y en pastos abundantes pacerán sobre los montes de Israel.
    ego-pascam:
      verse: Ezech 34:15
      es: Yo apacentaré a mis ovejas, y yo las haré reposar, dice el Señor Dios.
    quod-perierat:
      verse: Ezech 34:16
      en: { reword: { judgment.: 'judgment, saith the Lord almighty.' } }
      es: Buscaré la que se había perdido, y haré volver la descarriada, y vendaré la quebrada, y fortaleceré la débil, y guardaré la gorda y fuerte; y las apacentaré con justicia, dice el Señor todopoderoso.
      pt: { reword: { justiça.: 'justiça, diz o Senhor onipotente.' } }

isai-55-6-11:
  from: do:missa/Tempora/Quad1-2:Lectio
  checksum: euossqzw
  title: isai
  citation: Isai 55:6-11
  opening: locutus-est-isaias-propheta-dicens
  ending: ait-dominus-omnipotens
  rows:
    quaerite-dominum:
      verse: Isai 55:6
      es: Buscad al Señor mientras puede ser hallado; invocadlo mientras está cerca.
    derelinquat-impius:
      verse: Isai 55:7
      es: Deje el impío su camino, y el hombre inicuo sus pensamientos, y vuelva al Señor, que se apiadará de él, y a nuestro Dios, porque es generoso en perdonar.
    non-enim:
      verse: Isai 55:8
      es: Porque mis pensamientos no son vuestros pensamientos, ni vuestros caminos son mis caminos, dice el Señor.
    quia-sicut:
      verse: Isai 55:9
      es: Porque, como se elevan los cielos sobre la tierra, así se elevan mis caminos sobre vuestros caminos, y mis pensamientos sobre vuestros pensamientos.
    et-quomodo:
      verse: Isai 55:10
      es: Y como bajan del cielo la lluvia y la nieve, y ya no vuelven allá, sino que empapan la tierra, y la riegan, y la hacen germinar, y dan semilla al que siembra y pan al que come,
    sic-erit:
      ends: illud
      verse: Isai 55:11
      es: 'así será mi palabra, la que salga de mi boca: no volverá a mí vacía, sino que hará cuanto yo he querido, y prosperará en aquello para lo que la envié.'

ezech-18-1-9:
  from: do:missa/Tempora/Quad1-4:Lectio
  checksum: obioptvt
  title: ezech
  citation: Ezech 18:1-9
  opening: in-diebus-illis
  rows:
    factus-est:
      verse: Ezech 18:1
      en: { starts: the word, before: What is }
      es: 'Vino a mí la palabra del Señor, diciendo:'
      pt: { starts: foi-me }
    quid-est:
      verse: Ezech 18:2
      en: { reword: { That you use: What is the meaning that you use, edge.: edge? } }
      es: '¿Por qué convertís entre vosotros esta parábola en proverbio en la tierra de Israel, diciendo: Los padres comieron uvas agrias, y los dientes de los hijos sufren la dentera?'
    vivo-ego:
      verse: Ezech 18:3
      es: Vivo yo, dice el Señor Dios, que esta parábola no os servirá más de proverbio en Israel.
    ecce-omnes:
      verse: Ezech 18:4
      es: 'Mirad, todas las almas son mías: como el alma del padre, así también el alma del hijo es mía; el alma que peque, esa morirá.'
    et-vir:
      verse: Ezech 18:5
      es: Y si un hombre es justo, y practica el derecho y la justicia;
    in-montibus:
      verse: Ezech 18:6
      es: si no come en los montes, ni alza sus ojos a los ídolos de la casa de Israel; si no deshonra a la mujer de su prójimo, ni se acerca a una mujer en su menstruación;
      pt: { reword: { ofender: desonrar } }
    et-hominem:
      verse: Ezech 18:7
      es: si no aflige a nadie, devuelve la prenda al deudor, nada arrebata por la fuerza, da su pan al hambriento y cubre con un vestido al desnudo;
    ad-usuram:
      verse: Ezech 18:8
      es: si no presta con usura, ni cobra de más; si aparta su mano de la iniquidad, y juzga con verdad entre hombre y hombre;
    in-praeceptis:
      verse: Ezech 18:9
      en: { reword: { Lord God: Lord almighty } }
      es: 'si camina en mis preceptos y guarda mis leyes, para obrar la verdad: ese es justo, y ciertamente vivirá, dice el Señor todopoderoso.'
      pt: { reword: { Senhor Deus: Senhor onipotente } }

ezech-18-20-28:
  from: do:missa/Tempora/Quad1-5:Lectio
  checksum: jalcygym
  title: ezech
  citation: Ezech 18:20-28
  opening: haec-dicit-dominus-deus
  rows:
    anima-quae:
      verse: Ezech 18:20
      es: El alma que peque, esa morirá; el hijo no cargará con la iniquidad del padre, ni el padre cargará con la iniquidad del hijo; la justicia del justo estará sobre él, y la impiedad del impío estará sobre él.
    si-autem:
      verse: Ezech 18:21
      es: Pero si el impío hace penitencia de todos los pecados que cometió, y guarda todos mis preceptos, y practica el derecho y la justicia, ciertamente vivirá, y no morirá.
    omnium-iniquitatum:
      verse: Ezech 18:22
      es: No me acordaré de ninguna de las iniquidades que cometió; por la justicia que ha practicado, vivirá.
    numquid-voluntatis:
      verse: Ezech 18:23
      es: ¿Acaso es mi voluntad la muerte del impío, dice el Señor Dios, y no que se convierta de sus caminos y viva?
    si-autem-averterit:
      verse: Ezech 18:24
      es: Pero si el justo se aparta de su justicia, y comete la iniquidad según todas las abominaciones que suele hacer el impío, ¿acaso vivirá? No se recordará ninguna de las obras justas que había hecho; por la prevaricación en que cayó y por el pecado que cometió, por ellos morirá.
      pt: { reword: { nestas mesmas circunstâncias: neles } }
    et-dixistis:
      verse: Ezech 18:25
      es: 'Y habéis dicho: No es justo el camino del Señor. Oíd, pues, casa de Israel: ¿Acaso es mi camino el que no es justo, y no son más bien vuestros caminos los torcidos?'
    cum-enim:
      verse: Ezech 18:26
      es: Porque, cuando el justo se aparte de su justicia y cometa la iniquidad, morirá en ella; por la injusticia que cometió, morirá.
    et-cum:
      verse: Ezech 18:27
      es: Y cuando el impío se aparte de la impiedad que cometió, y practique el derecho y la justicia, él mismo dará vida a su alma.
    considerans-enim:
      verse: Ezech 18:28
      en: { reword: { not die.: 'not die, saith the Lord almighty.' } }
      es: Porque, si recapacita y se aparta de todas las iniquidades que cometió, ciertamente vivirá, y no morirá, dice el Señor todopoderoso.
      pt:
        reword:
          morrerá.: morrerá, diz o Senhor onipotente.
          considerando o estado em que se acha: refletindo

dan-9-15-19:
  from: do:missa/Tempora/Quad2-1:Lectio
  checksum: vbqyrtdm
  title: daniel
  citation: Dan 9:15-19
  opening: oravit-daniel-dominum-dicens
  rows:
    domine-deus:
      verse: Dan 9:15
      en: { starts: O Lord }
      es: 'Señor, Dios nuestro, que sacaste a tu pueblo de la tierra de Egipto con mano fuerte, y te hiciste un nombre como el que hoy tienes: hemos pecado, hemos cometido iniquidad,'
      pt: { starts: Senhor nosso }
    domine-in:
      verse: Dan 9:16
      es: Señor, contra toda tu justicia. Apártense, te suplico, tu ira y tu furor de tu ciudad de Jerusalén y de tu monte santo. Porque, a causa de nuestros pecados y de las iniquidades de nuestros padres, Jerusalén y tu pueblo son objeto de oprobio para todos los que nos rodean.
    nunc-ergo:
      verse: Dan 9:17
      es: Ahora, pues, escucha, Dios nuestro, la oración de tu siervo y sus súplicas; y, por amor de Ti mismo, muestra tu rostro sobre tu santuario, que está desierto.
    inclina-deus:
      verse: Dan 9:18
      es: Inclina, Dios mío, tu oído y escucha; abre tus ojos y mira nuestra desolación y la ciudad sobre la que ha sido invocado tu nombre; porque no ponemos nuestras súplicas ante tu rostro fiados en nuestras obras justas, sino en tus muchas misericordias.
    exaudi-domine:
      verse: Dan 9:19
      en: { reword: { people.: 'people, O Lord our God.' } }
      es: Escucha, Señor; aplácate, Señor; atiende y obra; no tardes, por amor de Ti mismo, Dios mío; porque tu nombre ha sido invocado sobre la ciudad y sobre tu pueblo, Señor, Dios nuestro.
      pt: { reword: { nome.: 'nome, Senhor nosso Deus.' } }

ier-17-5-10:
  from: do:missa/Tempora/Quad2-4:Lectio
  checksum: ctytzwxg
  title: ieremi
  citation: Ier 17:5-10
  ending: dicit-dominus-omnipotens
  rows:
    haec-dicit:
      verse: Ier 17:5
      en: { reword: { 'the Lord:': 'the Lord God:' } }
      es: 'Esto dice el Señor Dios: Maldito el hombre que confía en el hombre, y hace de la carne su brazo, y cuyo corazón se aparta del Señor.'
      pt: { reword: { 'o Senhor:': 'o Senhor Deus:' } }
    erit-enim:
      verse: Ier 17:6
      es: Porque será como el tamarisco en el desierto, y no verá el bien cuando llegue, sino que habitará en la sequedad del desierto, en tierra salobre e inhabitable.
    benedictus-vir:
      verse: Ier 17:7
      es: Bendito el varón que confía en el Señor, y el Señor será su confianza.
    et-erit-quasi:
      verse: Ier 17:8
      es: Y será como árbol trasplantado junto a las aguas, que extiende sus raíces hacia la humedad, y no temerá cuando llegue el calor. Y su hoja estará verde, y en tiempo de sequía no se inquietará, ni dejará jamás de dar fruto.
    pravum-est:
      verse: Ier 17:9
      es: 'Perverso es el corazón de todos, e inescrutable: ¿quién lo conocerá?'
    ego-dominus:
      ends: suarum
      verse: Ier 17:10
      es: Yo soy el Señor, que escudriño el corazón y examino las entrañas, que doy a cada uno según su camino y según el fruto de sus designios.

ier-7-1-7:
  from: do:missa/Tempora/Quad3-4:Lectio
  checksum: kjitnfrr
  title: ieremi
  citation: Ier 7:1-7
  opening: factum-est-verbum-domini-ad-me-dicens
  ending: ait-dominus-omnipotens
  rows:
    sta-in:
      verse: Ier 7:2
      es: 'Ponte a la puerta de la casa del Señor, y proclama allí esta palabra, y di: Oíd la palabra del Señor, todos los de Judá, que entráis por estas puertas para adorar al Señor.'
    haec-dicit:
      verse: Ier 7:3
      es: 'Esto dice el Señor de los ejércitos, el Dios de Israel: Enmendad vuestros caminos y vuestras intenciones, y habitaré con vosotros en este lugar.'
    nolite-confidere:
      verse: Ier 7:4
      es: 'No confiéis en palabras de mentira, diciendo: Templo del Señor, templo del Señor, templo del Señor es este.'
    quoniam-si:
      verse: Ier 7:5
      es: Porque, si enderezáis bien vuestros caminos y vuestras intenciones; si hacéis justicia entre un hombre y su prójimo;
    advenae-et:
      verse: Ier 7:6
      es: si no oprimís al extranjero, al huérfano y a la viuda, ni derramáis sangre inocente en este lugar, ni andáis tras dioses ajenos para vuestro propio mal,
      pt: { reword: { pupilo: órfão } }
    habitabo-vobiscum:
      ends: saeculum
      verse: Ier 7:7
      es: habitaré con vosotros en este lugar, en la tierra que di a vuestros padres desde siempre y para siempre.

dan-13-1-9:
  from: do:missa/Tempora/Quad3-6:Lectio
  checksum: edavtvpb
  title: daniel
  citation: Dan 13:1-9, 15-17, 19-30, 33-62
  opening: in-diebus-illis
  rows:
    erat-vir:
      verse: Dan 13:1
      en: { starts: there was }
      es: Había un hombre que vivía en Babilonia, y su nombre era Joaquín;
      pt: { reword: { Havia também: Havia } }
    et-accepit:
      verse: Dan 13:2
      es: y tomó por esposa a una mujer llamada Susana, hija de Helcías, muy hermosa y temerosa de Dios;
    parentes-enim:
      verse: Dan 13:3
      es: porque sus padres, que eran justos, habían educado a su hija según la ley de Moisés.
    erat-autem:
      verse: Dan 13:4
      es: Joaquín era muy rico, y tenía un huerto junto a su casa; y a él acudían los judíos, porque era el más respetado de todos.
    et-constituti:
      verse: Dan 13:5
      es: 'Y aquel año fueron nombrados jueces dos ancianos del pueblo, de quienes dijo el Señor: La iniquidad salió de Babilonia, de los jueces ancianos que parecían gobernar al pueblo.'
    isti-frequentabant:
      verse: Dan 13:6
      es: Estos frecuentaban la casa de Joaquín, y acudían a ellos todos los que tenían pleitos.
    cum-autem:
      verse: Dan 13:7
      es: Y cuando el pueblo se retiraba al mediodía, entraba Susana y se paseaba por el huerto de su marido.
    et-videbant:
      verse: Dan 13:8
      es: Y los ancianos la veían cada día entrar y pasearse, y se encendieron en deseo de ella;
    et-everterunt:
      verse: Dan 13:9
      es: y pervirtieron su mente, y desviaron sus ojos para no ver el cielo ni acordarse de los justos juicios.
    factum-est:
      verse: Dan 13:15
      es: Y sucedió que, mientras ellos acechaban un día oportuno, entró ella una vez, como los días anteriores, con solo dos doncellas, y quiso bañarse en el huerto, porque hacía calor;
      pt: { reword: { calma: calor } }
    et-non:
      verse: Dan 13:16
      es: y no había allí nadie, fuera de los dos ancianos, que estaban escondidos y la contemplaban.
    dixit-ergo:
      verse: Dan 13:17
      es: 'Dijo, pues, a las doncellas: Traedme aceite y ungüentos, y cerrad las puertas del huerto, para que me bañe.'
    cum-autem-egressae:
      verse: Dan 13:19
      es: 'Y cuando salieron las doncellas, se levantaron los dos ancianos, corrieron hacia ella y dijeron:'
    ecce-ostia:
      verse: Dan 13:20
      es: Mira, las puertas del huerto están cerradas, y nadie nos ve, y nosotros te deseamos; así que consiente y únete a nosotros.
    quod-si:
      verse: Dan 13:21
      es: Y si no quieres, daremos testimonio contra ti de que un joven estaba contigo, y de que por eso despediste a las doncellas.
    ingemuit-susanna:
      verse: Dan 13:22
      es: 'Gimió Susana y dijo: Por todas partes me cerca la angustia; porque, si hago esto, es la muerte para mí; y si no lo hago, no escaparé de vuestras manos.'
    sed-melius:
      verse: Dan 13:23
      es: Pero es mejor para mí caer en vuestras manos sin haberlo hecho que pecar en la presencia del Señor.
    et-exclamavit:
      verse: Dan 13:24
      es: Y gritó Susana con fuerte voz; pero gritaron también los ancianos contra ella.
    et-cucurrit:
      verse: Dan 13:25
      es: Y uno corrió a las puertas del huerto y las abrió.
    cum-ergo:
      verse: Dan 13:26
      es: Cuando los criados de la casa oyeron los gritos en el huerto, se precipitaron por la puerta trasera para ver qué ocurría.
      pt: { reword: { travessa: dos fundos } }
    postquam-autem:
      verse: Dan 13:27
      es: Y después que hablaron los ancianos, los siervos se avergonzaron mucho, porque nunca se había dicho cosa semejante de Susana. Y llegó el día siguiente.
    cumque-venisset:
      verse: Dan 13:28
      es: Y cuando el pueblo acudió a casa de Joaquín, su marido, vinieron también los dos ancianos, llenos de inicuos designios contra Susana, para darle muerte.
    et-dixerunt:
      verse: Dan 13:29
      es: 'Y dijeron delante del pueblo: Mandad a buscar a Susana, hija de Helcías, mujer de Joaquín. Y al punto mandaron a buscarla.'
    et-venit:
      verse: Dan 13:30
      es: Y ella vino con sus padres, sus hijos y todos sus parientes.
    flebant-igitur:
      verse: Dan 13:33
      es: Lloraban, pues, los suyos y todos los que la conocían.
    consurgentes-autem:
      verse: Dan 13:34
      es: Y los dos ancianos, levantándose en medio del pueblo, pusieron las manos sobre la cabeza de ella.
    quae-flens:
      verse: Dan 13:35
      es: Ella, llorando, alzó los ojos al cielo, porque su corazón tenía confianza en el Señor.
    et-dixerunt-seniores:
      verse: Dan 13:36
      es: 'Y dijeron los ancianos: Mientras nos paseábamos solos por el huerto, entró esta con dos doncellas, y cerró las puertas del huerto, y despidió a las doncellas.'
    venitque-ad:
      verse: Dan 13:37
      es: Y vino a ella un joven que estaba escondido, y se acostó con ella.
    porro-nos:
      verse: Dan 13:38
      es: Nosotros, que estábamos en un rincón del huerto, al ver la iniquidad corrimos hacia ellos, y los vimos unirse.
    et-illum:
      verse: Dan 13:39
      es: A él no pudimos prenderlo, porque era más fuerte que nosotros, y, abriendo las puertas, escapó;
    hanc-autem:
      verse: Dan 13:40
      es: pero a esta la detuvimos, y le preguntamos quién era el joven, y no quiso decírnoslo. De esto somos testigos.
      pt: { reword: { deste sucesso: deste fato } }
    credidit-eis:
      verse: Dan 13:41
      es: La multitud les creyó, por ser ancianos y jueces del pueblo, y la condenaron a muerte.
    exclamavit-autem:
      verse: Dan 13:42
      es: 'Entonces Susana exclamó con fuerte voz y dijo: Dios eterno, que conoces lo escondido, que sabes todas las cosas antes de que sucedan,'
    tu-scis:
      verse: Dan 13:43
      es: Tú sabes que han levantado contra mí un falso testimonio; y he aquí que muero sin haber hecho nada de lo que estos han tramado maliciosamente contra mí.
    exaudivit-autem:
      verse: Dan 13:44
      es: Y el Señor escuchó su voz.
    cumque-duceretur:
      verse: Dan 13:45
      es: Y cuando la llevaban a la muerte, suscitó el Señor el santo espíritu de un muchacho muy joven, llamado Daniel.
    et-exclamavit-voce:
      verse: Dan 13:46
      es: 'Y él gritó con fuerte voz: Yo estoy limpio de la sangre de esta mujer.'
    et-conversus:
      verse: Dan 13:47
      es: 'Y todo el pueblo, volviéndose hacia él, dijo: ¿Qué significa eso que has dicho?'
    qui-cum:
      verse: Dan 13:48
      es: 'Él, de pie en medio de ellos, dijo: ¿Tan necios sois, hijos de Israel, que, sin juzgar ni conocer la verdad, habéis condenado a una hija de Israel?'
    revertimini-ad:
      verse: Dan 13:49
      es: Volved al tribunal, porque han dicho falso testimonio contra ella.
    reversus-est:
      verse: Dan 13:50
      en: { before: and the old men, reword: { 'haste,': haste. } }
      es: Volvió, pues, el pueblo a toda prisa.
      pt: { before: e os velhos, reword: { 'apressadamente,': apressadamente. } }
    et-dixit:
      verse: Dan 13:51
      es: 'Y Daniel les dijo: Separadlos lejos el uno del otro, y yo los examinaré.'
    cum-ergo-divisi:
      verse: Dan 13:52
      es: 'Cuando estuvieron separados el uno del otro, llamó a uno de ellos y le dijo: Envejecido en días de maldad, ahora han caído sobre ti los pecados que antes cometías,'
    iudicans-iudicia:
      verse: Dan 13:53
      es: 'dictando sentencias injustas, oprimiendo a los inocentes y absolviendo a los culpables, cuando el Señor dice: No matarás al inocente y al justo.'
    nunc-ergo:
      verse: Dan 13:54
      es: 'Ahora, pues, si la viste, di bajo qué árbol los viste hablando entre sí. Él respondió: Bajo un lentisco.'
    dixit-autem:
      verse: Dan 13:55
      es: 'Y dijo Daniel: Bien has mentido contra tu propia cabeza. Porque he aquí que el ángel de Dios, recibida de Él la sentencia, te partirá por la mitad.'
    et-amoto:
      verse: Dan 13:56
      es: 'Y, después de apartarlo, mandó venir al otro y le dijo: Raza de Canaán, y no de Judá, la hermosura te sedujo, y la concupiscencia pervirtió tu corazón;'
    sic-faciebatis:
      verse: Dan 13:57
      es: así hacíais con las hijas de Israel, y ellas, por miedo, hablaban con vosotros; pero una hija de Judá no ha tolerado vuestra iniquidad.
      pt: { reword: { tu fazias: vós fazíeis } }
    nunc-ergo-dic:
      verse: Dan 13:58
      es: 'Ahora, pues, dime bajo qué árbol los sorprendiste hablando entre sí. Él respondió: Bajo una encina.'
    dixit-autem-ei:
      verse: Dan 13:59
      es: 'Y Daniel le dijo: Bien has mentido tú también contra tu propia cabeza; porque el ángel del Señor aguarda, espada en mano, para cortarte por la mitad y daros muerte.'
    exclamavit-itaque:
      verse: Dan 13:60
      es: Entonces toda la asamblea clamó con fuerte voz, y bendijeron a Dios, que salva a los que esperan en Él.
    et-consurrexerunt:
      verse: Dan 13:61
      es: Y se levantaron contra los dos ancianos (pues Daniel les había probado por su propia boca que habían dado falso testimonio), y les hicieron el mismo mal que ellos habían tramado contra su prójimo;
    et-interfecerunt:
      verse: Dan 13:62
      en: { starts: and they put }
      es: y les dieron muerte, y aquel día se salvó la sangre inocente.
      pt: { starts: eles os mataram, reword: { eles os mataram: 'e os mataram,' } }

ezech-36-23-28:
  from: do:missa/Tempora/Quad4-3:LectioL1
  checksum: wabxkklf
  title: ezech
  citation: Ezech 36:23-28
  opening: haec-dicit-dominus-deus
  ending: dicit-dominus-omnipotens
  rows:
    sanctificabo-nomen:
      verse: Ezech 36:23
      en: { starts: I will sanctify, reword: { 'Lord, saith the Lord of hosts,': 'Lord,' } }
      es: Santificaré mi gran nombre, que ha sido profanado entre las naciones, que vosotros profanasteis en medio de ellas, para que sepan las naciones que yo soy el Señor, cuando sea santificado en vosotros delante de ellas.
      pt: { starts: eu santificarei, reword: { 'Senhor, diz o Senhor dos exércitos,': 'Senhor,' } }
    tollam-quippe:
      verse: Ezech 36:24
      es: Porque os tomaré de entre las naciones, y os reuniré de todos los países, y os llevaré a vuestra tierra.
    et-effundam:
      verse: Ezech 36:25
      es: Y derramaré sobre vosotros agua pura, y quedaréis limpios de todas vuestras manchas, y de todos vuestros ídolos os limpiaré.
    et-dabo:
      verse: Ezech 36:26
      es: Y os daré un corazón nuevo, y pondré en medio de vosotros un espíritu nuevo; y quitaré de vuestra carne el corazón de piedra, y os daré un corazón de carne.
    et-spiritum-meum:
      verse: Ezech 36:27
      es: Y pondré mi espíritu en medio de vosotros, y haré que caminéis en mis preceptos, y que guardéis mis leyes y las pongáis por obra.
    et-habitabitis:
      ends: deum
      verse: Ezech 36:28
      es: Y habitaréis en la tierra que di a vuestros padres; y vosotros seréis mi pueblo, y yo seré vuestro Dios.

isai-1-16-19:
  from: do:missa/Tempora/Quad4-3:Lectio
  checksum: nayagdqa
  title: isai
  citation: Isai 1:16-19
  opening: haec-dicit-dominus-deus
  ending: dicit-dominus-omnipotens
  rows:
    lavamini-mundi:
      verse: Isai 1:16
      es: Lavaos, quedad limpios, quitad de delante de mis ojos la maldad de vuestros pensamientos; dejad de obrar perversamente,
    discite-benefacere:
      verse: Isai 1:17
      es: aprended a hacer el bien; buscad lo justo, socorred al oprimido, haced justicia al huérfano, defended a la viuda.
    et-venite:
      verse: Isai 1:18
      es: 'Y venid y argüid conmigo, dice el Señor: aunque vuestros pecados sean como la grana, quedarán blancos como la nieve; y aunque sean rojos como el carmesí, serán blancos como la lana.'
      pt: { reword: { roxos: vermelhos } }
    si-volueritis:
      ends: comedetis
      verse: Isai 1:19
      es: Si queréis y me escucháis, comeréis los bienes de la tierra.

isai-49-8-15:
  from: do:missa/Tempora/Quad4-6:Lectio
  checksum: uvogxjjg
  title: isai
  citation: Isai 49:8-15
  ending: dicit-dominus-omnipotens
  rows:
    haec-dicit:
      verse: Isai 49:8
      es: 'Esto dice el Señor: En el tiempo favorable te escuché, y en el día de la salvación te auxilié; y te guardé, y te puse por alianza del pueblo, para que levantaras la tierra y poseyeras las heredades devastadas;'
    ut-diceres:
      verse: Isai 49:9
      es: 'para que dijeras a los que están encadenados: Salid; y a los que están en tinieblas: Mostraos. Pacerán junto a los caminos, y en todas las llanuras estarán sus pastos.'
    non-esurient:
      verse: Isai 49:10
      es: No tendrán hambre ni sed, y no los herirá el calor ni el sol; porque el que se apiada de ellos los guiará, y les dará de beber en los manantiales de agua.
      pt: { reword: { a calma: o calor } }
    et-ponam:
      verse: Isai 49:11
      es: Y convertiré en camino todos mis montes, y mis sendas serán levantadas.
    ecce-isti:
      verse: Isai 49:12
      es: Mirad, estos vendrán de lejos; y mirad, aquellos, del norte y del mar, y estos otros, de la tierra del sur.
      pt: { reword: { Meio-Dia: Sul } }
    laudate-caeli:
      verse: Isai 49:13
      es: Alabad, cielos, y exulta, tierra; cantad, montes, alabanzas con júbilo; porque el Señor ha consolado a su pueblo, y se apiadará de sus pobres.
    et-dixit:
      verse: Isai 49:14
      es: 'Y dijo Sion: Me ha abandonado el Señor, y el Señor se ha olvidado de mí.'
    numquid-oblivisci:
      ends: tui
      verse: Isai 49:15
      es: ¿Acaso puede una mujer olvidarse de su niño, y no compadecerse del hijo de sus entrañas? Pues aunque ella se olvide, yo no me olvidaré de ti.

ion-3-1-10:
  from: do:missa/Tempora/Quad5-1:Lectio
  checksum: mhlkhnqe
  title: iona
  citation: Ion 3:1-10
  opening: in-diebus-illis
  rows:
    factum-est:
      verse: Ion 3:1
      en: { starts: the word, reword: { Jonas: Jonas the prophet } }
      es: 'Vino la palabra del Señor al profeta Jonás por segunda vez, diciendo:'
      pt: { starts: foi dirigida, reword: { a Jonas: ao profeta Jonas } }
    surge-et:
      verse: Ion 3:2
      es: Levántate y ve a Nínive, la gran ciudad, y predica en ella el mensaje que yo te digo.
    et-surrexit:
      verse: Ion 3:3
      es: Y se levantó Jonás, y fue a Nínive, según la palabra del Señor. Y Nínive era una ciudad grande, de tres días de camino.
      pt: { reword: { que eram necessários para se andar três: de três, levantou logo: levantou } }
    et-coepit:
      verse: Ion 3:4
      es: 'Y comenzó Jonás a adentrarse en la ciudad, caminando una jornada; y clamó y dijo: Cuarenta días más, y Nínive será destruida.'
    et-crediderunt:
      verse: Ion 3:5
      es: Y los hombres de Nínive creyeron en Dios; y proclamaron un ayuno, y se vistieron de sayal, desde el mayor hasta el menor.
    et-pervenit:
      verse: Ion 3:6
      es: Y llegó la noticia al rey de Nínive; y se levantó de su trono, y arrojó de sí su vestidura, y se vistió de sayal, y se sentó en la ceniza.
    et-clamavit:
      verse: Ion 3:7
      es: 'E hizo pregonar y decir en Nínive, por orden del rey y de sus príncipes: Hombres y bestias, bueyes y ovejas, no prueben nada, ni salgan a pastar, ni beban agua.'
      pt: { reword: { dele rei: do rei } }
    et-operiantur:
      verse: Ion 3:8
      es: Y cúbranse de sayal los hombres y las bestias, y clamen al Señor con fuerza, y conviértase cada uno de su mal camino y de la iniquidad que hay en sus manos.
    quis-scit:
      verse: Ion 3:9
      es: ¿Quién sabe si Dios se volverá y perdonará, y desistirá del furor de su ira, y no pereceremos?
    et-vidit:
      verse: Ion 3:10
      en: { before: with regard, reword: { God had mercy: the Lord our God had mercy on his people. } }
      es: Y vio Dios sus obras, cómo se habían convertido de su mal camino; y se apiadó de su pueblo el Señor, nuestro Dios.
      pt: { before: para lhes, reword: { 'deles,': do seu povo o Senhor nosso Deus. } }

dan-14-27-42:
  from: do:missa/Tempora/Quad5-2:Lectio
  checksum: ydbbuakq
  title: daniel
  citation: Dan 14:27-42
  opening: in-diebus-illis
  rows:
    congregati-sunt:
      verse: Dan 14:28
      en: 'The Babylonians gathered together before the king, and said to him: Deliver to us Daniel, who hath destroyed Bel and slain the dragon, or else we will slay thee and thy house.'
      es: 'Se reunieron los babilonios ante el rey y le dijeron: Entréganos a Daniel, que destruyó a Bel y mató al dragón; de lo contrario, te mataremos a ti y a tu casa.'
      pt: 'Reuniram-se os babilônios diante do rei, e lhe disseram: Entrega-nos Daniel, que destruiu Bel e matou o dragão; do contrário, mataremos a ti e à tua casa.'
    vidit-ergo:
      verse: Dan 14:29
      es: Vio, pues, el rey que arremetían contra él con violencia, y, forzado por la necesidad, les entregó a Daniel.
    qui-miserunt:
      verse: Dan 14:30
      es: Ellos lo arrojaron al foso de los leones, y estuvo allí seis días.
      pt: { reword: { no lago: na cova, estava ali havia: esteve ali } }
    porro-in:
      verse: Dan 14:31
      es: Había en el foso siete leones, y cada día se les daban dos cuerpos y dos ovejas; pero entonces no se los dieron, para que devoraran a Daniel.
      pt: { reword: { no lago: na cova } }
    erat-autem:
      verse: Dan 14:32
      es: Estaba en Judea el profeta Habacuc, que había cocido un guiso y desmenuzado panes en una cazuela, e iba al campo a llevarlo a los segadores.
      pt: { reword: { feito um molho: cozido um caldo } }
    dixitque-angelus:
      verse: Dan 14:33
      es: 'Y el ángel del Señor dijo a Habacuc: Lleva la comida que tienes a Babilonia, a Daniel, que está en el foso de los leones.'
      pt: { reword: { no lago: na cova } }
    et-dixit:
      verse: Dan 14:34
      es: 'Y dijo Habacuc: Señor, no he visto Babilonia, y no conozco el foso.'
      pt: { reword: { o lago: a cova } }
    et-apprehendit:
      verse: Dan 14:35
      es: Y el ángel del Señor lo tomó por la coronilla, y lo llevó por los cabellos de su cabeza, y lo puso en Babilonia, sobre el foso, con el ímpetu de su espíritu.
      pt: { reword: { o lago: a cova } }
    et-clamavit:
      verse: Dan 14:36
      es: 'Y gritó Habacuc, diciendo: Daniel, siervo de Dios, toma la comida que Dios te ha enviado.'
    et-ait:
      verse: Dan 14:37
      es: 'Y dijo Daniel: Te has acordado de mí, oh Dios, y no has abandonado a los que te aman.'
    surgensque-daniel:
      verse: Dan 14:38
      es: Y Daniel se levantó y comió. Y el ángel del Señor devolvió al instante a Habacuc a su lugar.
    venit-ergo:
      verse: Dan 14:39
      es: Al séptimo día vino el rey para llorar a Daniel; y llegó al foso y miró dentro, y allí estaba Daniel, sentado en medio de los leones.
      pt: { reword: { ao lago: à cova } }
    et-exclamavit:
      verse: Dan 14:40
      es: 'Y exclamó el rey con fuerte voz, diciendo: Grande eres, Señor, Dios de Daniel. Y lo sacó del foso de los leones.'
      pt: { reword: { do lago: da cova } }
    porro-illos:
      verse: Dan 14:41
      es: Y a los que habían sido causa de su perdición los arrojó al foso, y fueron devorados en un momento delante de él.
      pt: { reword: { no mesmo lago: na mesma cova } }
    tunc-rex:
      verse: Dan 14:42
      es: 'Entonces dijo el rey: Teman al Dios de Daniel todos los habitantes de la tierra entera; porque Él es el salvador, que hace señales y maravillas en la tierra, el que libró a Daniel del foso de los leones.'
      pt: { reword: { do lago: da cova } }

dan-3-25:
  from: do:missa/Tempora/Quad5-4:Lectio
  checksum: xujlhfji
  title: daniel
  citation: Dan 3:25, 34-45
  opening: oravit-azarias-dominum-dicens
  rows:
    domine-deus:
      verse: Dan 3:34
      en: { reword: { Deliver us: 'O Lord our God, deliver us' } }
      es: 'Señor, Dios nuestro: no nos entregues para siempre, te rogamos, por tu nombre, y no deshagas tu alianza;'
      pt: { reword: { Não nos entregues: 'Senhor nosso Deus, não nos entregues' } }
    neque-auferas:
      verse: Dan 3:35
      es: ni apartes de nosotros tu misericordia, por Abrahán, tu amado, y por Isaac, tu siervo, y por Israel, tu santo,
    quibus-locutus:
      verse: Dan 3:36
      es: a quienes hablaste, prometiendo que multiplicarías su descendencia como las estrellas del cielo y como la arena que hay en la orilla del mar;
    quia-domine:
      verse: Dan 3:37
      es: porque, Señor, hemos quedado más reducidos que todas las naciones, y hoy estamos humillados en toda la tierra a causa de nuestros pecados.
      pt: { reword: { 'mais pequeno número,': menor número } }
    et-non:
      verse: Dan 3:38
      es: Y no hay en este tiempo príncipe, ni caudillo, ni profeta, ni holocausto, ni sacrificio, ni ofrenda, ni incienso, ni lugar donde presentar ante Ti las primicias,
    ut-possimus:
      verse: Dan 3:39
      es: para que podamos hallar tu misericordia; pero seamos acogidos con ánimo contrito y espíritu de humildad.
    sicut-in:
      verse: Dan 3:40
      es: Como un holocausto de carneros y de toros, y como millares de corderos cebados, así sea hoy nuestro sacrificio en tu presencia, para que te agrade; porque no hay confusión para los que confían en Ti.
      pt: { reword: { se consume: se faça } }
    et-nunc:
      verse: Dan 3:41
      es: Y ahora te seguimos de todo corazón, y te tememos, y buscamos tu rostro.
    ne-confundas:
      verse: Dan 3:42
      es: No nos confundas, sino trátanos conforme a tu mansedumbre y según la abundancia de tu misericordia.
    et-erue:
      verse: Dan 3:43
      es: Y líbranos con tus maravillas, y da gloria a tu nombre, Señor;
    et-confundantur:
      verse: Dan 3:44
      es: y queden confundidos todos los que hacen sufrir males a tus siervos; queden confundidos por todo tu poder, y sea quebrantada su fuerza;
    et-sciant:
      verse: Dan 3:45
      en: { reword: { world.: 'world, O Lord our God.' } }
      es: y sepan que Tú eres el Señor, el único Dios, y glorioso sobre el orbe de la tierra, Señor, Dios nuestro.
      pt: { reword: { terra.: 'terra, Senhor nosso Deus.' } }

ier-17-13-18:
  from: do:missa/Tempora/Quad5-5Feria:Lectio
  checksum: invpvsak
  title: ieremi
  citation: Ier 17:13-18
  opening: dixit-ieremias
  rows:
    domine-omnes:
      verse: Ier 17:13
      en: { reword: { 'O Lord the hope of Israel:': 'O Lord,' } }
      es: Señor, todos los que te abandonan serán confundidos; los que se apartan de Ti serán escritos en la tierra, porque abandonaron al Señor, manantial de aguas vivas.
      pt: { reword: { 'tu és a esperança de Israel: todos': todos } }
    sana-me:
      verse: Ier 17:14
      es: Sáname, Señor, y quedaré sano; sálvame, y seré salvo; porque Tú eres mi alabanza.
    ecce-ipsi:
      verse: Ier 17:15
      es: 'Mira que ellos me dicen: ¿Dónde está la palabra del Señor? Que venga.'
    et-ego:
      verse: Ier 17:16
      es: Y yo no me he turbado, siguiéndote como a mi pastor; y no he deseado el día del hombre, Tú lo sabes. Lo que salió de mis labios fue recto en tu presencia.
    non-sis:
      verse: Ier 17:17
      es: No seas para mí causa de espanto, Tú, mi esperanza en el día de la aflicción.
    confundantur-qui:
      verse: Ier 17:18
      en: { reword: { destroy them.: 'destroy them, O Lord our God.' } }
      es: Queden confundidos los que me persiguen, y no quede confundido yo; tiemblen ellos, y no tiemble yo. Trae sobre ellos el día de la aflicción, y quebrántalos con doble quebranto, Señor, Dios nuestro.
      pt: { reword: { 'esmigalha:': 'esmigalha, Senhor nosso Deus.' } }

ier-18-18-23:
  from: do:missa/Tempora/Quad5-6:Lectio
  checksum: rcozgrrg
  title: ieremi
  citation: Ier 18:18-23
  opening: in-diebus-illis
  rows:
    dixerunt-impii:
      verse: Ier 18:18
      en: { reword: { And they said: The wicked Jews said one to another, Jeremias: the just } }
      es: 'Los judíos impíos se dijeron unos a otros: Venid, y tramemos planes contra el justo; porque no faltará la ley al sacerdote, ni el consejo al sabio, ni la palabra al profeta; venid, e hirámoslo con la lengua, y no hagamos caso de ninguna de sus palabras.'
      pt:
        reword:
          E disseram: Disseram entre si os judeus ímpios
          Jeremias: o justo
          perecerá a lei por falta de: faltará a lei ao
    attende-domine:
      verse: Ier 18:19
      es: Atiéndeme, Señor, y oye la voz de mis adversarios.
    numquid-redditur:
      verse: Ier 18:20
      es: ¿Acaso se paga mal por bien, pues han cavado una fosa para mi alma? Recuerda que estuve en tu presencia para hablar en favor de ellos y apartar de ellos tu indignación.
    propterea-da:
      verse: Ier 18:21
      es: Por eso, entrega sus hijos al hambre, y ponlos a merced de la espada; queden sus mujeres sin hijos y viudas, y sus maridos sean heridos de muerte; sean sus jóvenes traspasados por la espada en el combate.
    audiatur-clamor:
      verse: Ier 18:22
      es: Óigase el clamor desde sus casas, pues traerás de repente sobre ellos al salteador; porque cavaron una fosa para atraparme, y escondieron lazos para mis pies.
    tu-autem:
      verse: Ier 18:23
      en: { reword: { destroy them.: 'destroy them, O Lord our God.' } }
      es: Pero Tú, Señor, conoces todo su designio de muerte contra mí; no perdones su iniquidad, y no se borre su pecado de delante de tu rostro. Caigan derribados en tu presencia; en el tiempo de tu furor acaba con ellos, Señor, Dios nuestro.
      pt: { reword: { furor.: 'furor, Senhor nosso Deus.' } }

isai-50-5-10:
  from: do:missa/Tempora/Quad6-1:Lectio
  checksum: gfedsdxw
  title: isai
  citation: Isai 50:5-10
  opening: dixit-isaias
  rows:
    dominus-deus:
      verse: Isai 50:5
      es: El Señor Dios me abrió el oído, y yo no lo contradigo; no me he echado atrás.
    corpus-meum:
      verse: Isai 50:6
      es: Entregué mi cuerpo a los que me golpeaban, y mis mejillas a los que me arrancaban la barba; no aparté mi rostro de los que me injuriaban y me escupían.
    dominus-deus-auxiliator:
      verse: Isai 50:7
      es: El Señor Dios es mi auxilio, por eso no he quedado confundido; por eso puse mi rostro como piedra durísima, y sé que no seré confundido.
    iuxta-est:
      verse: Isai 50:8
      es: 'Cerca está el que me justifica: ¿quién me contradirá? Comparezcamos juntos: ¿quién es mi adversario? Que se acerque a mí.'
    ecce-dominus:
      verse: Isai 50:9
      es: 'Mirad, el Señor Dios es mi auxilio: ¿quién hay que me condene? Mirad, todos se gastarán como un vestido; la polilla los comerá.'
    quis-ex:
      verse: Isai 50:10
      es: ¿Quién de vosotros teme al Señor y escucha la voz de su siervo? El que ha caminado en tinieblas y no tiene luz, espere en el nombre del Señor y apóyese en su Dios.

ier-11-18-20:
  from: do:missa/Tempora/Quad6-2:Lectio
  checksum: wiubzrdx
  title: ieremi
  citation: Ier 11:18-20
  opening: dixit-ieremias
  rows:
    domine-demonstrasti:
      verse: Ier 11:18
      en: { starts: 'thou, O Lord' }
      es: Señor, Tú me lo hiciste ver, y lo supe; entonces me mostraste sus intenciones.
      pt: { starts: 'tu, Senhor' }
    et-ego:
      verse: Ier 11:19
      es: 'Y yo era como un manso cordero que es llevado al sacrificio; y no sabía que tramaban planes contra mí, diciendo: Echemos leño en su pan, y borrémoslo de la tierra de los vivientes, y no se recuerde más su nombre.'
      pt: { reword: { o pau: o lenho } }
    tu-autem:
      verse: Ier 11:20
      en: { reword: { cause.: 'cause, O Lord my God.' } }
      es: Pero Tú, Señor de los ejércitos, que juzgas con justicia y examinas las entrañas y los corazones, haz que yo vea tu venganza sobre ellos; porque a Ti he expuesto mi causa, Señor, Dios mío.
      pt: { reword: { causa.: 'causa, Senhor meu Deus.' } }

isai-63-1-7:
  from: do:missa/Tempora/Quad6-3:LectioL1
  checksum: rtkmswht
  title: isai
  citation: Isai 62:11; 63:1-7
  opening: haec-dicit-dominus-deus
  rows:
    dicite-filiae:
      verse: Isai 62:11
      en: { starts: tell the, before: and his work, reword: { 'with him,': with him. } }
      es: 'Decid a la hija de Sion: Mira, viene tu Salvador; mira, su recompensa viene con Él.'
      pt: { starts: dizei, before: e a sua obra, reword: { 'com ele,': com ele. } }
    quis-est:
      verse: Isai 63:1
      es: ¿Quién es este que viene de Edom, de Bosra, con los vestidos teñidos? Este, hermoso en su vestidura, que avanza en la grandeza de su fuerza. Soy yo, que hablo justicia y combato para salvar.
    quare-ergo:
      verse: Isai 63:2
      es: ¿Por qué, pues, es rojo tu vestido, y tus ropas como las de los que pisan en el lagar?
    torcular-calcavi:
      verse: Isai 63:3
      es: Yo solo he pisado el lagar, y de las naciones no hay nadie conmigo; los pisé en mi furor y los hollé en mi ira; y su sangre salpicó mis vestidos, y manché todas mis ropas.
    dies-enim:
      verse: Isai 63:4
      es: Porque el día de la venganza está en mi corazón; ha llegado el año de mi redención.
    circumspexi-et:
      verse: Isai 63:5
      es: Miré alrededor, y no había quien auxiliara; busqué, y no hubo quien ayudara; y me salvó mi brazo, y mi propia indignación me auxilió.
    et-conculcavi:
      verse: Isai 63:6
      es: Y hollé a los pueblos en mi furor, y los embriagué en mi indignación, y eché por tierra su poder.
    miserationum-domini:
      verse: Isai 63:7
      en: { before: and for the multitude, reword: { Lord hath bestowed: Lord our God hath bestowed } }
      es: Recordaré las misericordias del Señor, la alabanza del Señor por todo lo que nos ha concedido el Señor, nuestro Dios.
      pt: { before: e pela multidão, reword: { mesmo Senhor: Senhor nosso Deus } }

isai-53-1-12:
  from: do:missa/Tempora/Quad6-3:Lectio
  checksum: pzzbsfzh
  title: isai
  citation: Isai 53:1-12
  opening: dixit-isaias
  rows:
    domine-quis:
      verse: Isai 53:1
      en: { reword: { Who hath: 'Lord, who hath' } }
      es: Señor, ¿quién ha creído nuestro anuncio? ¿Y a quién se ha revelado el brazo del Señor?
      pt: { reword: { Quem deu: 'Senhor, quem deu' } }
    et-ascendet:
      verse: Isai 53:2
      es: 'Y subirá como un retoño delante de Él, y como raíz de tierra sedienta; no tiene belleza ni hermosura; y lo vimos, y no tenía aspecto para que lo deseáramos:'
      pt:
        reword: { 'parecença do que era, e por isso nós o estranhamos': aparência para que o desejássemos }
    despectum-et:
      verse: Isai 53:3
      es: despreciado y el último de los hombres, varón de dolores y conocedor de la flaqueza; y su rostro estaba como escondido y despreciado, por lo que no lo tuvimos en cuenta.
    vere-languores:
      verse: Isai 53:4
      es: Verdaderamente Él llevó nuestras dolencias, y Él cargó con nuestros dolores; y nosotros lo tuvimos por leproso, herido por Dios y humillado.
    ipse-autem:
      verse: Isai 53:5
      es: Pero Él fue herido por nuestras iniquidades, fue triturado por nuestros crímenes; el castigo que nos trajo la paz cayó sobre Él, y por sus llagas hemos sido sanados.
    omnes-nos:
      verse: Isai 53:6
      es: Todos nosotros nos descarriamos como ovejas, cada uno se desvió por su camino; y el Señor puso sobre Él la iniquidad de todos nosotros.
    oblatus-est:
      verse: Isai 53:7
      es: Fue ofrecido porque Él mismo lo quiso, y no abrió su boca; como oveja será llevado al matadero, y como cordero ante el que lo esquila enmudecerá, y no abrirá su boca.
    de-angustia:
      verse: Isai 53:8
      es: De la angustia y del juicio fue arrebatado; su generación, ¿quién la contará? Porque fue arrancado de la tierra de los vivientes; por el crimen de mi pueblo lo herí.
    et-dabit:
      verse: Isai 53:9
      es: Y dará a los impíos por su sepultura, y al rico por su muerte; porque no cometió iniquidad, ni hubo engaño en su boca.
    et-dominus:
      verse: Isai 53:10
      es: Y el Señor quiso quebrantarlo en la flaqueza; si entrega su vida por el pecado, verá una descendencia duradera, y la voluntad del Señor prosperará en su mano.
    pro-eo:
      verse: Isai 53:11
      es: Por lo que padeció su alma, verá y se saciará; con su conocimiento, Él, el justo, mi siervo, justificará a muchos, y Él cargará con las iniquidades de ellos.
      pt: { reword: { as suas iniquidades: as iniquidades deles } }
    ideo-dispertiam:
      verse: Isai 53:12
      es: Por eso le daré en herencia una multitud, y repartirá los despojos de los fuertes, porque entregó su vida a la muerte y fue contado entre los malhechores; y Él llevó los pecados de muchos, y rogó por los transgresores.

ioel-2-23-24:
  from: do:missa/Tempora/Pasc7-5:Lectio
  checksum: lkbndvbh
  title: ioel
  citation: Ioël 2:23-24, 26-27
  opening: haec-dicit-dominus-deus
  ending: ait-dominus-omnipotens
  rows:
    exsultate-filii:
      verse: Ioël 2:23
      en: { starts: O children }
      es: Exultad, hijos de Sion, y alegraos en el Señor, vuestro Dios; porque os ha dado un maestro de justicia, y hará bajar sobre vosotros la lluvia temprana y la tardía, como al principio.
      pt: { starts: filhos de Sião }
    et-implebuntur:
      verse: Ioël 2:24
      es: Y las eras se llenarán de trigo, y los lagares rebosarán de vino y de aceite.
    et-comedetis:
      verse: Ioël 2:26
      es: Y comeréis en abundancia y os saciaréis, y alabaréis el nombre del Señor, vuestro Dios, que hizo maravillas con vosotros; y mi pueblo no será confundido jamás.
    et-scietis:
      ends: aeternum
      verse: Ioël 2:27
      es: Y sabréis que yo estoy en medio de Israel, y que yo soy el Señor, vuestro Dios, y no hay otro; y mi pueblo no será confundido jamás.

ioel-2-28-32:
  from: do:missa/Tempora/Pasc7-6:LectioL1
  checksum: rrjsxulw
  title: ioel
  citation: Ioël 2:28-32
  opening: haec-dicit-dominus-deus
  rows:
    effundam-spiritum:
      verse: Ioël 2:28
      en: { starts: I will pour }
      es: Derramaré mi Espíritu sobre toda carne, y profetizarán vuestros hijos y vuestras hijas; vuestros ancianos soñarán sueños, y vuestros jóvenes verán visiones.
      pt: { starts: Eu derramarei }
    sed-et:
      verse: Ioël 2:29
      es: Y también sobre mis siervos y mis siervas derramaré mi Espíritu en aquellos días.
    et-dabo:
      verse: Ioël 2:30
      es: 'Y haré prodigios en el cielo y en la tierra: sangre, fuego y vapor de humo.'
    sol-convertetur:
      verse: Ioël 2:31
      es: El sol se convertirá en tinieblas y la luna en sangre, antes de que venga el día del Señor, grande y terrible.
    et-erit:
      verse: Ioël 2:32
      en: { before: for in mount }
      es: Y sucederá que todo el que invoque el nombre del Señor será salvo.
      pt: { before: porque a salvação }

amos-9-13-15:
  from: do:missa/Tempora/093-3:LectioL1
  checksum: ktlhpzxa
  title: amos
  citation: Amos 9:13-15
  opening: haec-dicit-dominus-deus
  rows:
    ecce-dies:
      verse: Amos 9:13
      en: { reword: { 'come, saith the Lord,': 'come,' } }
      es: Mirad, vienen días en que el que ara alcanzará al segador, y el que pisa la uva, al que esparce la semilla; y los montes destilarán dulzura, y todas las colinas serán cultivadas.
      pt: { reword: { 'dias, diz o Senhor:': 'dias:' } }
    et-convertam:
      verse: Amos 9:14
      es: Y haré volver del cautiverio a mi pueblo Israel; y reedificarán las ciudades desiertas y las habitarán; y plantarán viñas y beberán su vino; y harán huertos y comerán sus frutos.
    et-plantabo:
      verse: Amos 9:15
      es: Y los plantaré en su suelo, y ya no los arrancaré de su tierra, la que yo les di, dice el Señor, tu Dios.

osee-14-2-10:
  from: do:missa/Tempora/093-5:Lectio
  checksum: hpptrony
  title: osee
  citation: Osee 14:2-10
  opening: haec-dicit-dominus-deus
  rows:
    convertere-israel:
      verse: Osee 14:2
      es: Conviértete, Israel, al Señor, tu Dios, porque has caído por tu iniquidad.
    tollite-vobiscum:
      verse: Osee 14:3
      es: 'Llevad con vosotros palabras, y convertíos al Señor, y decidle: Quita toda iniquidad, acepta lo bueno; y te ofreceremos los novillos de nuestros labios.'
    assur-non:
      verse: Osee 14:4
      es: 'Asiria no nos salvará, no montaremos a caballo, ni diremos más: Dioses nuestros son las obras de nuestras manos; porque Tú te apiadarás del huérfano que se acoge a Ti.'
      pt: { reword: { pupilo: órfão, jamais: mais } }
    sanabo-contritiones:
      verse: Osee 14:5
      es: Sanaré sus heridas, los amaré de buen grado, porque mi furor se ha apartado de ellos.
    ero-quasi:
      verse: Osee 14:6
      es: Seré como el rocío; Israel florecerá como el lirio, y brotará su raíz como la del Líbano.
      pt: { reword: { 'romperá em lançamentos, como as plantas': irromperá como a } }
    ibunt-rami:
      verse: Osee 14:7
      es: Se extenderán sus ramas, y su gloria será como la del olivo, y su aroma, como el del Líbano.
    convertentur-sedentes:
      verse: Osee 14:8
      es: Volverán los que se sientan a su sombra; vivirán del trigo, y brotarán como la vid; su memoria será como el vino del Líbano.
      pt: { reword: { nomeada recenderá: memória será } }
    ephraim-quid:
      verse: Osee 14:9
      es: Efraín, ¿qué tengo yo ya que ver con los ídolos? Yo lo escucharé, y yo lo haré crecer derecho como un abeto verde; de mí procede tu fruto.
      pt: { reword: { uma viçosa faia: um viçoso abeto, 'Depois disto dirá Efraim: Que': 'Efraim, que' } }
    quis-sapiens:
      verse: Osee 14:10
      es: ¿Quién es sabio para entender estas cosas, inteligente para conocerlas? Porque los caminos del Señor son rectos, y los justos andarán por ellos; pero los prevaricadores caerán en ellos.

mich-7-14:
  from: do:missa/Tempora/093-6:LectioL3
  checksum: njmvqajw
  title: mich
  citation: Mich 7:14, 16, 18-20
  rows:
    domine-deus:
      verse: Mich 7:14
      en:
        reword: { Feed thy: 'O Lord our God, feed thy', 'forest,': 'forest, according to the days of old.' }
        before: in the midst
      es: Señor, Dios nuestro, apacienta con tu cayado a tu pueblo, el rebaño de tu heredad, a los que habitan solos en el bosque, como en los días antiguos.
      pt:
        reword: { Apascenta: 'Senhor nosso Deus, apascenta', 'bosque,': 'bosque, como nos dias antigos.' }
        before: no meio do
    videbunt-gentes:
      verse: Mich 7:16
      en: { before: they shall put, reword: { 'strength:': strength. } }
      es: Lo verán las naciones, y se avergonzarán de todo su poder.
      pt: { before: os povos, reword: { gentes as verão: gentes verão, 'fortaleza:': fortaleza. } }
    quis-deus:
      verse: Mich 7:18
      es: ¿Qué Dios hay semejante a Ti, que quitas la iniquidad y pasas por alto el pecado del resto de tu heredad? No descargará más su furor, porque ama la misericordia.
      pt: { reword: { das relíquias: do resto } }
    revertetur-et:
      verse: Mich 7:19
      es: Volverá y se apiadará de nosotros; apartará nuestras iniquidades, y arrojará al fondo del mar todos nuestros pecados.
    dabis-veritatem:
      verse: Mich 7:20
      en: { reword: { of old.: 'of old, O Lord our God.' } }
      es: Mostrarás tu fidelidad a Jacob, tu misericordia a Abrahán, como juraste a nuestros padres desde los días antiguos, Señor, Dios nuestro.
      pt: { reword: { antigos.: 'antigos, Senhor nosso Deus.' } }

zach-8-14-19:
  from: do:missa/Tempora/093-6:LectioL4
  checksum: tvenfjjx
  title: zachar
  citation: Zach 8:14-19
  opening: factum-est-verbum-domini-ad-me-dicens
  rows:
    haec-dicit:
      verse: Zach 8:14
      en: { starts: thus }
      es: 'Esto dice el Señor de los ejércitos: Así como pensé afligiros, cuando vuestros padres me provocaron a ira, dice el Señor,'
      pt: { starts: isto }
    et-non:
      verse: Zach 8:15
      es: y no me apiadé, así, volviéndome, he pensado en estos días hacer bien a la casa de Judá y a Jerusalén; no temáis.
    haec-sunt:
      verse: Zach 8:16
      es: 'Estas son, pues, las cosas que haréis: Decid la verdad, cada uno a su prójimo; juzgad en vuestras puertas con verdad y con juicio de paz.'
    et-unusquisque:
      verse: Zach 8:17
      es: Y ninguno de vosotros trame el mal en su corazón contra su amigo, y no améis el juramento falso; porque todas estas son cosas que aborrezco, dice el Señor.
    et-factum:
      verse: Zach 8:18
      es: 'Y vino a mí la palabra del Señor de los ejércitos, diciendo:'
    haec-dicit-dominus:
      verse: Zach 8:19
      en: { reword: { and peace.: 'and peace, saith the Lord of hosts.' } }
      es: 'Esto dice el Señor de los ejércitos: El ayuno del cuarto mes, y el ayuno del quinto, y el ayuno del séptimo, y el ayuno del décimo serán para la casa de Judá gozo y alegría y solemnidades espléndidas; tan solo amad la verdad y la paz, dice el Señor de los ejércitos.'
      pt: { reword: { a paz.: 'a paz, diz o Senhor dos exércitos.' } }

isai-60-1-6:
  from: do:missa/Sancti/01-06:Lectio
  checksum: xyaktndp
  title: isai
  citation: Isai 60:1-6
  rows:
    surge-illuminare:
      verse: Isai 60:1
      es: Levántate, resplandece, Jerusalén, porque ha llegado tu luz, y la gloria del Señor ha amanecido sobre ti.
    quia-ecce:
      verse: Isai 60:2
      es: Porque he aquí que las tinieblas cubrirán la tierra, y la oscuridad, los pueblos; pero sobre ti amanecerá el Señor, y su gloria se verá en ti.
    et-ambulabunt:
      verse: Isai 60:3
      es: Y caminarán las naciones a tu luz, y los reyes al resplandor de tu aurora.
    leva-in:
      verse: Isai 60:4
      es: 'Alza tus ojos alrededor y mira: todos estos se han reunido, han venido a ti; tus hijos vendrán de lejos, y tus hijas se levantarán a tu lado.'
    tunc-videbis:
      verse: Isai 60:5
      es: Entonces verás y estarás en la abundancia; se asombrará y se ensanchará tu corazón, cuando se vuelva hacia ti la multitud del mar, y venga a ti la fuerza de las naciones.
    inundatio-camelorum:
      verse: Isai 60:6
      es: Te cubrirá una inundación de camellos, dromedarios de Madián y de Efá; todos vendrán de Sabá, trayendo oro e incienso, y proclamando la alabanza del Señor.

malach-3-1-4:
  from: do:missa/Sancti/02-02:Lectio
  checksum: srzdsjkt
  title: malach
  citation: Malach 3:1-4
  opening: haec-dicit-dominus-deus
  rows:
    ecce-ego:
      verse: Malach 3:1
      es: Mirad, yo envío a mi ángel, y él preparará el camino delante de mí. Y enseguida vendrá a su templo el Dominador a quien vosotros buscáis, y el Ángel de la alianza a quien vosotros deseáis. Mirad que viene, dice el Señor de los ejércitos;
    et-quis:
      verse: Malach 3:2
      es: ¿y quién podrá imaginar el día de su venida, y quién se mantendrá en pie para verlo? Porque Él es como fuego que funde y como hierba de lavanderos;
    et-sedebit:
      verse: Malach 3:3
      es: y se sentará a fundir y a limpiar la plata, y purificará a los hijos de Leví, y los acrisolará como el oro y como la plata; y ellos ofrecerán al Señor sacrificios con justicia.
    et-placebit:
      verse: Malach 3:4
      en: { reword: { years.: 'years, saith the Lord almighty.' } }
      es: Y agradará al Señor el sacrificio de Judá y de Jerusalén, como en los días de antaño y como en los años antiguos, dice el Señor todopoderoso.
      pt:
        reword: { anos.: 'anos, diz o Senhor onipotente.', os dos primeiros anos: como nos anos antigos }

dan-9-21-26:
  from: do:missa/Sancti/03-24:Lectio
  checksum: zwvulmzn
  title: daniel
  citation: Dan 9:21-26
  opening: in-diebus-illis
  rows:
    ecce-vir:
      verse: Dan 9:21
      en: { starts: behold }
      es: He aquí que el varón Gabriel, a quien yo había visto al principio en la visión, volando veloz, me tocó a la hora del sacrificio de la tarde.
      pt: { starts: eis que }
    et-docuit:
      verse: Dan 9:22
      es: 'Y me instruyó y me habló, y dijo: Daniel, ahora he salido para instruirte y para que entiendas.'
    ab-exordio:
      verse: Dan 9:23
      es: Desde el comienzo de tus súplicas salió la palabra; y yo he venido para dártela a conocer, porque eres varón de deseos; atiende, pues, a la palabra, y entiende la visión.
      pt: { reword: { foi dada esta ordem: saiu a palavra } }
    septuaginta-hebdomades:
      verse: Dan 9:24
      es: Setenta semanas se han abreviado sobre tu pueblo y sobre tu ciudad santa, para que se acabe la prevaricación, y tenga fin el pecado, y sea borrada la iniquidad, y sea traída la justicia eterna, y se cumplan la visión y la profecía, y sea ungido el Santo de los santos.
      pt: { reword: { se consuma: seja consumada, se unja: seja ungido } }
    scito-ergo:
      verse: Dan 9:25
      es: 'Sabe, pues, y advierte: Desde que salga la orden de reedificar Jerusalén hasta Cristo, el príncipe, habrá siete semanas y sesenta y dos semanas; y de nuevo se edificarán la plaza y los muros en tiempos de angustia.'
    et-post:
      verse: Dan 9:26
      es: Y después de las sesenta y dos semanas se dará muerte a Cristo; y no será suyo el pueblo que lo ha de negar. Y un pueblo, con el caudillo que ha de venir, destruirá la ciudad y el santuario; y su fin será la devastación, y tras el fin de la guerra, la desolación decretada.

ezech-1-10-14:
  from: do:missa/Sancti/04-25:Lectio
  checksum: fykqetsr
  title: ezech
  citation: Ezech 1:10-14
  rows:
    similitudo-vultus:
      verse: Ezech 1:10
      en: { starts: as for, reword: { their faces: the faces of the four living creatures } }
      es: 'Esta era la figura del rostro de los cuatro vivientes: cara de hombre y cara de león a la derecha de los cuatro; cara de buey a la izquierda de los cuatro, y cara de águila por encima de los cuatro.'
      pt: { starts: a semelhança, reword: { deles: dos quatro animais } }
    facies-eorum:
      verse: Ezech 1:11
      es: Sus caras y sus alas se extendían hacia arriba; dos alas de cada uno se juntaban, y dos cubrían sus cuerpos;
    et-unumquodque:
      verse: Ezech 1:12
      es: y cada uno de ellos caminaba de frente; adonde los llevaba el ímpetu del espíritu, allá iban, y no se volvían al caminar.
    et-similitudo:
      verse: Ezech 1:13
      es: 'Y en cuanto a la figura de los vivientes, su aspecto era como de brasas de fuego ardientes y como aspecto de antorchas. Esta era la visión que corría en medio de los vivientes: un resplandor de fuego, y del fuego salían relámpagos.'
      pt: { reword: { discorria: corria } }
    et-animalia:
      verse: Ezech 1:14
      es: Y los vivientes iban y volvían a semejanza del relámpago que centellea.

ier-1-4-10:
  from: do:missa/Sancti/06-23:Lectio
  checksum: lwlywdsa
  title: ieremi
  citation: Ier 1:4-10
  opening: in-diebus-illis
  ending: dicit-dominus-omnipotens
  rows:
    factum-est:
      verse: Ier 1:4
      en: { starts: the word }
      es: 'Vino a mí la palabra del Señor, diciendo:'
      pt: { reword: { E me foi: Foi-me } }
    priusquam-te:
      verse: Ier 1:5
      es: Antes de formarte en el vientre, te conocí; y antes de que salieras del seno, te santifiqué, y te puse por profeta entre las naciones.
    et-dixi:
      verse: Ier 1:6
      es: 'Y dije: ¡Ah, ah, ah, Señor Dios! Mira que no sé hablar, porque soy un niño.'
    et-dixit:
      verse: Ier 1:7
      es: 'Y el Señor me dijo: No digas: Soy un niño; porque irás a todo aquello a lo que yo te envíe, y dirás todo cuanto yo te mande.'
    ne-timeas:
      verse: Ier 1:8
      es: No temas delante de ellos, porque yo estoy contigo para librarte, dice el Señor.
    et-misit:
      verse: Ier 1:9
      es: 'Y el Señor extendió su mano y tocó mi boca; y me dijo el Señor: Mira, he puesto mis palabras en tu boca;'
    ecce-constitui:
      ends: plantes
      verse: Ier 1:10
      es: mira, hoy te he constituido sobre las naciones y sobre los reinos, para que arranques y destruyas, y arruines y derribes, y edifiques y plantes.

isai-49-1-3:
  from: do:missa/Sancti/06-24:Lectio
  checksum: fahcdhro
  title: isai
  citation: Isai 49:1-3, 5-7
  rows:
    audite-insulae:
      verse: Isai 49:1
      es: 'Oíd, islas, y atended, pueblos lejanos: El Señor me llamó desde el seno; desde el vientre de mi madre se acordó de mi nombre.'
    et-posuit:
      verse: Isai 49:2
      es: E hizo mi boca como espada afilada; a la sombra de su mano me protegió, y me hizo como saeta escogida; en su aljaba me escondió.
    et-dixit:
      verse: Isai 49:3
      es: 'Y me dijo: Tú eres mi siervo, Israel, porque en ti me gloriaré.'
    et-nunc:
      verse: Isai 49:5
      en: { before: that I may, reword: { 'servant,': 'servant:' } }
      es: 'Y ahora dice el Señor, que me formó desde el seno para ser su siervo:'
      pt: { before: que eu hei, reword: { me diz: 'me diz:' } }
    ecce-dedi:
      verse: Isai 49:6
      en: { starts: Behold }
      es: Mira, te he puesto por luz de las naciones, para que seas mi salvación hasta el extremo de la tierra.
      pt: { starts: Eis aqui }
    reges-videbunt:
      verse: Isai 49:7
      en: { starts: Kings, reword: { 'sake, because he is faithful,': 'sake,' } }
      es: Los reyes lo verán, y se levantarán los príncipes, y adorarán a causa del Señor y del Santo de Israel, que te eligió.
      pt: { starts: Os reis, reword: { 'Senhor, pois é fiel,': 'Senhor,' } }

isai-58-7-11:
  from: do:missa/Sancti/07-20:Lectio
  checksum: umtebqox
  title: isai
  citation: Isai 58:7-11
  opening: haec-dicit-dominus
  rows:
    frange-esurienti:
      verse: Isai 58:7
      es: Parte tu pan con el hambriento, y haz entrar en tu casa a los pobres y a los que no tienen techo; cuando veas a un desnudo, cúbrelo, y no desprecies tu propia carne.
    tunc-erumpet:
      verse: Isai 58:8
      es: Entonces despuntará tu luz como la mañana, y muy pronto brotará tu salud, y tu justicia irá delante de ti, y la gloria del Señor te acogerá.
    tunc-invocabis:
      verse: Isai 58:9
      es: 'Entonces invocarás, y el Señor te escuchará; clamarás, y dirá: Aquí estoy. Si quitas de en medio de ti la cadena, y dejas de extender el dedo y de hablar lo que no aprovecha;'
    cum-effuderis:
      verse: Isai 58:10
      es: cuando abras tu alma al hambriento y sacies al alma afligida, nacerá tu luz en las tinieblas, y tus tinieblas serán como el mediodía.
    et-requiem:
      verse: Isai 58:11
      es: Y el Señor te dará siempre descanso, y llenará tu alma de resplandores, y librará tus huesos; y serás como un huerto regado, y como un manantial cuyas aguas no faltarán.

ier-1-17-19:
  from: do:missa/Sancti/08-29:Lectio
  checksum: mnnladib
  title: ieremi
  citation: Ier 1:17-19
  opening: factum-est-verbum-domini-ad-me-dicens
  rows:
    accinge-lumbos:
      verse: Ier 1:17
      en: { starts: gird up, reword: { to them all: to Juda all } }
      es: Ciñe tu cintura, y levántate, y di a Judá todo lo que yo te mando. No tiembles delante de ellos, porque yo haré que no temas su rostro.
      pt: { starts: cinge, reword: { dize-lhes: dize a Judá } }
    ego-quippe:
      verse: Ier 1:18
      es: Porque yo te he puesto hoy como ciudad fortificada, y como columna de hierro, y como muro de bronce, sobre toda la tierra, frente a los reyes de Judá, a sus príncipes, a los sacerdotes y al pueblo del país.
    et-bellabunt:
      verse: Ier 1:19
      es: Y lucharán contra ti, y no prevalecerán; porque yo estoy contigo, dice el Señor, para librarte.

isai-66-12-14:
  from: do:missa/Sancti/10-03:Lectio
  checksum: jwxzrjfs
  title: isai
  citation: Isai 66:12-14
  rows:
    haec-dicit:
      verse: Isai 66:12
      en: { starts: thus }
      es: 'Esto dice el Señor: Mirad, yo haré correr sobre ella como un río de paz, y como un torrente desbordado la gloria de las naciones, de la que os amamantaréis; seréis llevados al pecho, y sobre las rodillas os acariciarán.'
      pt: { starts: o Senhor diz, reword: { 'chupareis,': 'sugareis:' } }
    quomodo-si:
      verse: Isai 66:13
      es: Como a quien su madre acaricia, así os consolaré yo, y en Jerusalén seréis consolados.
    videbitis-et:
      verse: Isai 66:14
      en: { before: and he shall be angry }
      es: Lo veréis, y se alegrará vuestro corazón, y vuestros huesos reverdecerán como la hierba, y la mano del Señor se dará a conocer a sus siervos.
      pt: { before: e ele se indignará }

isai-4-2-6:
  from: do:missa/Tempora/Quad6-6r:Prelude
  line: 56
  checksum: rfktoril
  citation: Isai 4:2-6
  rows:
    in-die:
      verse: Isai 4:2
      es: En aquel día el retoño del Señor estará en magnificencia y gloria, y el fruto de la tierra será excelso, y será el júbilo de los que se hayan salvado de Israel.
    et-erit:
      verse: Isai 4:3
      es: Y sucederá que todo el que quede en Sion y permanezca en Jerusalén será llamado santo, todo el que está inscrito para la vida en Jerusalén,
    si-abluerit:
      verse: Isai 4:4
      es: cuando el Señor haya limpiado las manchas de las hijas de Sion, y haya lavado la sangre de Jerusalén de en medio de ella, con espíritu de juicio y con espíritu de ardor.
    et-creabit:
      verse: Isai 4:5
      es: Y creará el Señor sobre todo lugar del monte Sion, y donde ha sido invocado, una nube durante el día, y humo y resplandor de fuego llameante por la noche; porque sobre toda gloria habrá protección.
    et-tabernaculum:
      verse: Isai 4:6
      es: Y habrá un tabernáculo para dar sombra de día contra el calor, y para seguridad y refugio contra el torbellino y la lluvia.
      pt: { reword: { a calma: o calor } }

osee-6-1-6:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ibapofey
  citation: Osee 6:1-6
  opening: haec-dicit-dominus
  rows:
    in-tribulatione:
      verse: Osee 6:1
      es: 'En su tribulación madrugarán para acudir a mí: Venid, y volvamos al Señor;'
    quia-ipse:
      verse: Osee 6:2
      es: porque Él nos apresó, y nos sanará; nos herirá, y nos curará.
    vivificabit-nos:
      verse: Osee 6:3
      en: { before: We shall know }
      es: Nos dará la vida después de dos días; al tercer día nos resucitará, y viviremos en su presencia.
      pt: { before: Nós entraremos, reword: { em dois dias: depois de dois dias } }
    sciemus-sequemurque:
      verse: Osee 6:3
      en: { starts: We shall know }
      es: Conoceremos, y seguiremos adelante para conocer al Señor; como la aurora está preparada su salida, y vendrá a nosotros como la lluvia temprana y la tardía a la tierra.
      pt: { starts: Nós entraremos }
    quid-faciam:
      verse: Osee 6:4
      es: ¿Qué haré contigo, Efraín? ¿Qué haré contigo, Judá? Vuestra misericordia es como nube de la mañana, y como rocío que pasa al amanecer.
    propter-hoc:
      verse: Osee 6:5
      es: Por eso los labré por medio de los profetas, los maté con las palabras de mi boca; y tus juicios saldrán como la luz.
    quia-misericordiam:
      verse: Osee 6:6
      es: Porque quise misericordia, y no sacrificio, y conocimiento de Dios más que holocaustos.

isai-60-1:
  from: do:horas/Sancti/01-06:Capitulum Laudes
  checksum: xiuygbyt
  citation: Isai 60:1
  rows:
    surge-illuminare:
      verse: Isai 60:1
      es: Levántate, resplandece, Jerusalén, porque ha llegado tu luz, y la gloria del Señor ha amanecido sobre ti.

isai-49-1:
  from: do:horas/Sancti/06-24:Capitulum Laudes
  checksum: lngiggeo
  citation: Isai 49:1
  rows:
    audite-insulae:
      verse: Isai 49:1
      es: 'Oíd, islas, y atended, pueblos lejanos: El Señor me llamó desde el seno; desde el vientre de mi madre se acordó de mi nombre.'

isai-7-14-15:
  from: do:horas/Sancti/03-25:Capitulum Laudes
  checksum: suhuhonn
  citation: Isai 7:14-15
  rows:
    ecce-virgo:
      verse: Isai 7:14
      en: { starts: Behold }
      es: He aquí que la Virgen concebirá y dará a luz un hijo, y su nombre será Emmanuel.
      pt: { starts: Eis que }
    butyrum-et:
      verse: Isai 7:15
      es: Comerá mantequilla y miel, para que sepa rechazar el mal y elegir el bien.
      pt: { reword: { até que: para que } }

isai-11-1-2:
  from: do:horas/Sancti/03-25:Lectio Prima
  checksum: gkrolkii
  citation: Isai 11:1-2
  rows:
    egredietur-virga:
      verse: Isai 11:1
      en: { starts: there shall }
      es: Saldrá una vara de la raíz de Jesé, y de su raíz subirá una flor.
      pt: { starts: sairá }
    et-requiescet:
      verse: Isai 11:2
      en: { before: the spirit of wisdom }
      es: Y reposará sobre Él el Espíritu del Señor.
      pt: { before: espírito de sabedoria }

malach-3-1:
  from: do:horas/Sancti/02-02:Capitulum Laudes
  checksum: mldrcqvu
  citation: Malach 3:1
  rows:
    ecce-ego:
      verse: Malach 3:1
      en: { before: Behold he cometh, reword: { his temple: his holy temple } }
      es: Mirad, yo envío a mi ángel, y él preparará el camino delante de mí. Y enseguida vendrá a su santo templo el Dominador a quien vosotros buscáis, y el Ángel de la alianza a quien vosotros deseáis.
      pt: { before: Ei-lo, reword: { seu templo: seu santo templo } }

ier-14-9:
  from: do:horas/Psalterium/Special/Minor Special:Completorium_
  checksum: zoyecpgh
  citation: Ier 14:9
  rows:
    tu-autem:
      verse: Ier 14:9
      en:
        starts: but thou
        reword:
          name is called upon by us,: 'holy name is invoked upon us:'
          us not.: us not, O Lord our God.
      es: Pero Tú estás entre nosotros, Señor, y tu santo nombre ha sido invocado sobre nosotros; no nos abandones, Señor, Dios nuestro.
      pt:
        starts: mas tu
        reword:
          teu nome: teu santo nome
          nós, não nos desampares.: 'nós: não nos desampares, Senhor nosso Deus.'
