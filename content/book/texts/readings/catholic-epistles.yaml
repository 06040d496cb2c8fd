1-petr-3-18-22:
  from: do:missa/Tempora/Pasc0-5:Lectio
  checksum: nginigpu
  title: epistol-petri
  citation: 1 Petr 3:18-22
  opening: carissimi
  rows:
    christus-semel:
      verse: 1 Petr 3:18
      en: { starts: Christ, reword: { Christ also: Christ } }
      es: Cristo murió una sola vez por nuestros pecados, el justo por los injustos, para ofrecernos a Dios; muerto, sí, en la carne, pero vivificado en el espíritu.
      pt: { starts: Cristo }
    in-quo:
      verse: 1 Petr 3:19
      es: En él fue también a predicar a los espíritus que estaban en prisión,
    qui-increduli:
      verse: 1 Petr 3:20
      es: que en otro tiempo habían sido incrédulos, cuando contaban con la paciencia de Dios en los días de Noé, mientras se construía el arca, en la que unos pocos, esto es, ocho almas, se salvaron por el agua.
    quod-et:
      verse: 1 Petr 3:21
      en: { reword: { Jesus Christ.: 'Jesus Christ,' } }
      es: De forma semejante, también a vosotros os salva ahora el bautismo, que no es quitar la suciedad de la carne, sino la petición de una buena conciencia a Dios, por la resurrección de Jesucristo,
    domini-nostri:
      verse: 1 Petr 3:22
      en: { before: swallowing, reword: { Who is: 'our Lord, who is' } }
      es: nuestro Señor, que está a la diestra de Dios.
      pt:
        - nosso Senhor,
        - { before: depois de }

1-petr-2-1-10:
  from: do:missa/Tempora/Pasc0-6:Lectio
  checksum: vtjrgyze
  title: epistol-petri
  citation: 1 Petr 2:1-10
  opening: carissimi
  rows:
    deponentes-igitur:
      verse: 1 Petr 2:1
      es: Dejando, pues, toda malicia y todo engaño, los fingimientos, las envidias y todas las detracciones,
    sicut-modo:
      verse: 1 Petr 2:2
      es: como niños recién nacidos, ansiad la leche espiritual, sin engaño, para que con ella crezcáis para la salvación,
    si-tamen:
      verse: 1 Petr 2:3
      es: si es que habéis gustado que el Señor es dulce.
    ad-quem:
      verse: 1 Petr 2:4
      es: Acercándoos a Él, piedra viva, desechada, sí, por los hombres, pero escogida y honrada por Dios,
    et-ipsi:
      verse: 1 Petr 2:5
      es: también vosotros, como piedras vivas, edificaos sobre Él como casa espiritual y sacerdocio santo, para ofrecer sacrificios espirituales, agradables a Dios por Jesucristo.
    propter-quod:
      verse: 1 Petr 2:6
      es: 'Por eso dice la Escritura: He aquí que pongo en Sion una piedra principal, angular, escogida, preciosa; y el que crea en ella no será confundido.'
    vobis-igitur:
      verse: 1 Petr 2:7
      es: Para vosotros, pues, los que creéis, es el honor; mas para los que no creen, la piedra que desecharon los constructores, esa ha venido a ser cabeza del ángulo,
    et-lapis:
      verse: 1 Petr 2:8
      es: y piedra de tropiezo y roca de escándalo para los que tropiezan en la palabra y no creen en aquello para lo que fueron puestos.
    vos-autem:
      verse: 1 Petr 2:9
      es: Mas vosotros sois linaje escogido, sacerdocio real, nación santa, pueblo adquirido, para que anunciéis las grandezas de Aquel que os llamó de las tinieblas a su luz admirable.
    qui-aliquando:
      verse: 1 Petr 2:10
      es: Vosotros, que en otro tiempo no erais pueblo, ahora sois pueblo de Dios; los que no habíais alcanzado misericordia, ahora habéis alcanzado misericordia.

1-ioann-5-4-10:
  from: do:missa/Tempora/Pasc1-0:Lectio
  checksum: svzddyen
  title: epistol-ioanni
  citation: 1 Ioann 5:4-10
  opening: carissimi
  rows:
    omne-quod:
      verse: 1 Ioann 5:4
      en: { starts: whatsoever }
      es: 'Todo lo que ha nacido de Dios vence al mundo; y esta es la victoria que vence al mundo: nuestra fe.'
      pt: { starts: tudo o }
    quis-est:
      verse: 1 Ioann 5:5
      es: ¿Quién es el que vence al mundo, sino el que cree que Jesús es el Hijo de Dios?
    hic-est:
      verse: 1 Ioann 5:6
      es: 'Este es el que vino por el agua y la sangre, Jesucristo: no solo en el agua, sino en el agua y en la sangre. Y el Espíritu es el que atestigua que Cristo es la verdad.'
    quoniam-tres:
      verse: 1 Ioann 5:7
      en: { reword: { And there are: For there are } }
      es: 'Porque tres son los que dan testimonio en el cielo: el Padre, el Verbo y el Espíritu Santo; y estos tres son uno.'
    et-tres:
      verse: 1 Ioann 5:8
      es: 'Y tres son los que dan testimonio en la tierra: el Espíritu, el agua y la sangre; y estos tres son uno.'
    si-testimonium:
      verse: 1 Ioann 5:9
      es: 'Si aceptamos el testimonio de los hombres, mayor es el testimonio de Dios; porque este es el testimonio de Dios, que es mayor: que ha dado testimonio de su Hijo.'
    qui-credit:
      verse: 1 Ioann 5:10
      en: { before: He that believeth not }
      es: El que cree en el Hijo de Dios tiene en sí el testimonio de Dios.
      pt: { before: O que não }

1-petr-2-21-25:
  from: do:missa/Tempora/Pasc2-0:Lectio
  checksum: uxyqmibk
  title: epistol-petri
  citation: 1 Petr 2:21-25
  opening: carissimi
  rows:
    christus-passus:
      verse: 1 Petr 2:21
      en: { starts: Christ, reword: { Christ also: Christ } }
      es: Cristo padeció por nosotros, dejándoos ejemplo para que sigáis sus huellas.
      pt: { starts: Cristo, reword: { padeceu também: padeceu } }
    qui-peccatum:
      verse: 1 Petr 2:22
      es: Él no cometió pecado, ni se halló engaño en su boca;
    qui-cum:
      verse: 1 Petr 2:23
      es: cuando lo maldecían, no maldecía; cuando padecía, no amenazaba, sino que se entregaba al que lo juzgaba injustamente.
    qui-peccata:
      verse: 1 Petr 2:24
      es: Él mismo llevó nuestros pecados en su cuerpo sobre el madero, para que, muertos a los pecados, vivamos para la justicia; por sus llagas fuisteis sanados.
    eratis-enim:
      verse: 1 Petr 2:25
      es: Porque erais como ovejas errantes, pero ahora os habéis vuelto al pastor y obispo de vuestras almas.

1-petr-2-11-19:
  from: do:missa/Tempora/Pasc3-0r:Lectio
  checksum: ntcjqwgl
  title: epistol-petri
  citation: 1 Petr 2:11-19
  opening: carissimi
  ending: in-christo-iesu-domino-nostro
  rows:
    obsecro-vos:
      verse: 1 Petr 2:11
      en: { starts: I beseech }
      es: Os ruego, como a forasteros y peregrinos, que os abstengáis de los deseos carnales, que combaten contra el alma,
      pt: { starts: eu vos }
    conversationem-vestram:
      verse: 1 Petr 2:12
      es: llevando una buena conducta entre los gentiles, para que, en aquello mismo en que os difaman como a malhechores, al observaros por vuestras buenas obras, glorifiquen a Dios en el día de la visitación.
      pt: { reword: { conversação: conduta } }
    subiecti-igitur:
      verse: 1 Petr 2:13
      es: 'Estad, pues, sujetos a toda criatura humana por amor de Dios: ya sea al rey, como a soberano,'
    sive-ducibus:
      verse: 1 Petr 2:14
      es: ya a los gobernadores, como enviados por él para castigo de los malhechores y alabanza de los buenos;
    quia-sic:
      verse: 1 Petr 2:15
      es: 'porque así es la voluntad de Dios: que, obrando el bien, hagáis enmudecer la ignorancia de los hombres insensatos;'
    quasi-liberi:
      verse: 1 Petr 2:16
      es: como libres, y no como quienes tienen la libertad por velo de la malicia, sino como siervos de Dios.
    omnes-honorate:
      verse: 1 Petr 2:17
      es: Honrad a todos; amad a los hermanos; temed a Dios; honrad al rey.
    servi-subditi:
      verse: 1 Petr 2:18
      es: Siervos, estad sujetos con todo temor a vuestros señores, no solo a los buenos y moderados, sino también a los de carácter difícil.
    haec-est:
      ends: gratia
      verse: 1 Petr 2:19
      en: { before: if for }
      es: Porque esto es gracia.
      pt: { before: se algum }

iac-1-17-21:
  from: do:missa/Tempora/Pasc4-0:Lectio
  checksum: cqpztmro
  title: epistol-iacobi
  citation: Iac 1:17-21
  opening: carissimi
  rows:
    omne-datum:
      verse: Iac 1:17
      es: Toda dádiva excelente y todo don perfecto viene de lo alto y desciende del Padre de las luces, en quien no hay mudanza ni sombra de variación.
    voluntarie-enim:
      verse: Iac 1:18
      es: Porque de su voluntad nos engendró con la palabra de la verdad, para que seamos como un comienzo de su creación.
    scitis-fratres:
      verse: Iac 1:19
      es: Lo sabéis, hermanos míos amadísimos. Sea todo hombre pronto para oír, pero lento para hablar y lento para la ira.
    ira-enim:
      verse: Iac 1:20
      es: Porque la ira del hombre no obra la justicia de Dios.
    propter-quod:
      verse: Iac 1:21
      es: Por eso, desechando toda inmundicia y abundancia de malicia, recibid con mansedumbre la palabra injertada, que puede salvar vuestras almas.

iac-1-22-27:
  from: do:missa/Tempora/Pasc5-0:Lectio
  checksum: iupfhagi
  title: epistol-iacobi
  citation: Iac 1:22-27
  opening: carissimi
  rows:
    estote-factores:
      verse: Iac 1:22
      en: { starts: be ye }
      es: Sed cumplidores de la palabra, y no solo oyentes, engañándoos a vosotros mismos.
      pt: { reword: { 'Sede, pois,': Sede } }
    quia-si:
      verse: Iac 1:23
      es: 'Porque si alguno es oyente de la palabra y no cumplidor, será comparado a un hombre que contempla en un espejo el rostro con que nació:'
    consideravit-enim:
      verse: Iac 1:24
      es: pues se contempló y se fue, y al instante se olvidó de cómo era.
    qui-autem:
      verse: Iac 1:25
      es: Mas el que mire atentamente la ley perfecta de la libertad y permanezca en ella, hecho no oyente olvidadizo, sino cumplidor de la obra, ese será bienaventurado en su obrar.
    si-quis:
      verse: Iac 1:26
      es: Y si alguno se cree religioso, y no refrena su lengua, sino que engaña su corazón, su religión es vana.
    religio-munda:
      verse: Iac 1:27
      es: 'La religión pura y sin mancha ante el que es Dios y Padre es esta: visitar a los huérfanos y a las viudas en su tribulación, y guardarse sin mancha de este mundo.'

1-petr-4-7-11:
  from: do:missa/Tempora/Pasc6-0:Lectio
  checksum: dztidozq
  title: epistol-petri
  citation: 1 Petr 4:7-11
  opening: carissimi
  rows:
    estote-prudentes:
      verse: 1 Petr 4:7
      en: { starts: Be prudent, reword: { prudent therefore: prudent } }
      es: Sed prudentes y velad en oración.
      pt: { starts: sede prudentes }
    ante-omnia:
      verse: 1 Petr 4:8
      es: Pero, ante todo, tened entre vosotros una constante caridad mutua, porque la caridad cubre multitud de pecados.
    hospitales-invicem:
      verse: 1 Petr 4:9
      es: Sed hospitalarios unos con otros, sin murmuración;
    unusquisque-sicut:
      verse: 1 Petr 4:10
      es: cada uno, según la gracia que ha recibido, póngala al servicio de los demás, como buenos administradores de la multiforme gracia de Dios.
    si-quis:
      verse: 1 Petr 4:11
      en: { before: to whom is, reword: { Jesus Christ: Jesus Christ our Lord } }
      es: Si alguno habla, sean como palabras de Dios; si alguno sirve, sea como con la fuerza que Dios da; para que en todo sea Dios honrado por Jesucristo, nuestro Señor.
      pt: { before: o qual tem, reword: { Jesus Cristo: 'Jesus Cristo, nosso Senhor' } }

1-ioann-4-8-21:
  from: do:missa/Tempora/Pent01-0a:Lectio
  checksum: fhyhdvdw
  title: epistol-ioanni
  citation: 1 Ioann 4:8-21
  opening: carissimi
  rows:
    deus-caritas:
      verse: 1 Ioann 4:8
      en: { starts: God is charity }
      es: Dios es caridad.
      pt: { starts: Deus é }
    in-hoc:
      verse: 1 Ioann 4:9
      es: 'En esto se manifestó la caridad de Dios para con nosotros: en que Dios envió al mundo a su Hijo unigénito, para que vivamos por Él.'
    in-hoc-est:
      verse: 1 Ioann 4:10
      es: 'En esto está la caridad: no en que nosotros hayamos amado a Dios, sino en que Él nos amó primero, y envió a su Hijo como propiciación por nuestros pecados.'
    carissimi-si:
      verse: 1 Ioann 4:11
      es: Amadísimos, si Dios nos amó así, también nosotros debemos amarnos unos a otros.
    deum-nemo:
      verse: 1 Ioann 4:12
      es: A Dios nadie lo ha visto jamás. Si nos amamos unos a otros, Dios permanece en nosotros, y su caridad es perfecta en nosotros.
    in-hoc-cognoscimus:
      verse: 1 Ioann 4:13
      es: 'En esto conocemos que permanecemos en Él, y Él en nosotros: en que nos ha dado de su Espíritu.'
      pt: { reword: { No em que nós conhecemos: Nisto conhecemos, é em nos ter: em nos ter } }
    et-nos:
      verse: 1 Ioann 4:14
      es: Y nosotros hemos visto y atestiguamos que el Padre envió a su Hijo como Salvador del mundo.
    quisquis-confessus:
      verse: 1 Ioann 4:15
      es: Si alguno confiesa que Jesús es el Hijo de Dios, Dios permanece en él, y él en Dios.
    et-nos-cognovimus:
      verse: 1 Ioann 4:16
      es: Y nosotros hemos conocido la caridad que Dios nos tiene, y hemos creído en ella. Dios es caridad; y el que permanece en la caridad permanece en Dios, y Dios en él.
    in-hoc-perfecta:
      verse: 1 Ioann 4:17
      es: 'En esto es perfecta la caridad de Dios con nosotros: en que tengamos confianza en el día del juicio; porque, como Él es, así somos también nosotros en este mundo.'
    timor-non:
      verse: 1 Ioann 4:18
      es: No hay temor en la caridad, sino que la caridad perfecta echa fuera el temor, porque el temor lleva consigo pena. Y el que teme no es perfecto en la caridad.
    nos-ergo:
      verse: 1 Ioann 4:19
      es: Amemos, pues, nosotros a Dios, porque Dios nos amó primero.
    si-quis:
      verse: 1 Ioann 4:20
      es: 'Si alguno dice: Amo a Dios, y odia a su hermano, es un mentiroso. Porque el que no ama a su hermano, a quien ve, ¿cómo puede amar a Dios, a quien no ve?'
    et-hoc:
      verse: 1 Ioann 4:21
      es: 'Y este mandamiento tenemos de Dios: que el que ama a Dios ame también a su hermano.'

1-ioann-3-13-18:
  from: do:missa/Tempora/Pent02-0:Lectio
  checksum: xgpztufx
  title: epistol-ioanni
  citation: 1 Ioann 3:13-18
  opening: carissimi
  rows:
    nolite-mirari:
      verse: 1 Ioann 3:13
      en: { reword: { 'not, brethren, if': not if } }
      es: No os asombréis si el mundo os odia.
      pt: { reword: { 'admireis, irmãos,': admireis } }
    nos-scimus:
      verse: 1 Ioann 3:14
      es: Nosotros sabemos que hemos sido trasladados de la muerte a la vida, porque amamos a los hermanos. El que no ama permanece en la muerte;
    omnis-qui:
      verse: 1 Ioann 3:15
      es: todo el que odia a su hermano es homicida. Y sabéis que ningún homicida tiene la vida eterna permanente en sí mismo.
    in-hoc:
      verse: 1 Ioann 3:16
      es: 'En esto hemos conocido la caridad de Dios: en que Él dio su vida por nosotros; también nosotros debemos dar la vida por los hermanos.'
    qui-habuerit:
      verse: 1 Ioann 3:17
      es: Si uno tiene bienes de este mundo, y ve a su hermano pasar necesidad, y le cierra sus entrañas, ¿cómo permanece en él la caridad de Dios?
    filioli-mei:
      verse: 1 Ioann 3:18
      es: Hijitos míos, no amemos de palabra ni con la lengua, sino de obra y de verdad.

1-petr-5-6-11:
  from: do:missa/Tempora/Pent03-0r:Lectio
  checksum: ycyjevum
  title: epistol-petri
  citation: 1 Petr 5:6-11
  opening: carissimi
  rows:
    humiliamini-sub:
      verse: 1 Petr 5:6
      en: { reword: { humbled therefore: humbled } }
      es: Humillaos bajo la poderosa mano de Dios, para que os exalte en el tiempo de la visitación,
      pt: { reword: { Humilhai-vos pois: Humilhai-vos } }
    omnem-sollicitudinem:
      verse: 1 Petr 5:7
      es: echando sobre Él toda vuestra inquietud, porque Él cuida de vosotros.
    sobrii-estote:
      verse: 1 Petr 5:8
      es: Sed sobrios y velad, porque vuestro adversario, el diablo, ronda como león rugiente, buscando a quién devorar;
    cui-resistite:
      verse: 1 Petr 5:9
      es: resistidle fuertes en la fe, sabiendo que el mismo padecimiento alcanza a vuestros hermanos que están en el mundo.
    deus-autem:
      verse: 1 Petr 5:10
      es: Y el Dios de toda gracia, que nos llamó a su eterna gloria en Cristo Jesús, después que hayáis padecido un poco, Él mismo os perfeccionará, os confirmará y os consolidará.
    ipsi-gloria:
      verse: 1 Petr 5:11
      es: A Él la gloria y el imperio por los siglos de los siglos. Amén.

1-petr-3-8-15:
  from: do:missa/Tempora/Pent05-0:Lectio
  checksum: ebscrqrl
  title: epistol-petri
  citation: 1 Petr 3:8-15
  opening: carissimi
  rows:
    omnes-unanimes:
      verse: 1 Petr 3:8
      en: { starts: be ye all, reword: { one mind: one mind in prayer } }
      es: Sed todos unánimes en la oración, compasivos, amantes de los hermanos, misericordiosos, modestos, humildes;
      pt: { starts: sede todos, reword: { mesmo coração: mesmo coração na oração } }
    non-reddentes:
      verse: 1 Petr 3:9
      es: 'no devolviendo mal por mal, ni maldición por maldición, sino, al contrario, bendiciendo; porque a esto habéis sido llamados: a poseer en herencia la bendición.'
    qui-enim:
      verse: 1 Petr 3:10
      es: Pues el que quiere amar la vida y ver días buenos, refrene su lengua del mal, y sus labios no hablen engaño.
    declinet-a:
      verse: 1 Petr 3:11
      es: Apártese del mal y haga el bien; busque la paz y sígala.
    quia-oculi:
      verse: 1 Petr 3:12
      es: Porque los ojos del Señor están sobre los justos, y sus oídos, atentos a sus ruegos; mas el rostro del Señor está contra los que hacen el mal.
    et-quis:
      verse: 1 Petr 3:13
      es: ¿Y quién os hará daño, si sois celosos del bien?
    sed-et:
      verse: 1 Petr 3:14
      es: Pero, aun si padecéis algo por la justicia, sois bienaventurados. No temáis sus amenazas ni os turbéis.
    dominum-autem:
      verse: 1 Petr 3:15
      en: { before: being ready }
      es: Antes bien, santificad a Cristo, el Señor, en vuestros corazones.
      pt: { before: aparelhados }

1-petr-5-1-4:
  from: do:missa/Commune/C4b:Lectio
  checksum: ejoopdpe
  title: epistol-petri
  citation: 1 Petr 5:1-4, 10-11
  opening: carissimi
  rows:
    seniores-qui:
      verse: 1 Petr 5:1
      en: { reword: { ancients therefore: ancients } }
      es: 'A los ancianos que hay entre vosotros les ruego yo, anciano como ellos y testigo de los padecimientos de Cristo, y partícipe también de la gloria que ha de revelarse en el futuro:'
      pt: { reword: { é pois a: é a } }
    pascite-qui:
      verse: 1 Petr 5:2
      es: apacentad el rebaño de Dios que está entre vosotros, cuidando de él no a la fuerza, sino de buen grado, según Dios; ni por vergonzosa ganancia, sino con buena voluntad;
    neque-ut:
      verse: 1 Petr 5:3
      es: ni como quienes dominan sobre los que les han tocado en suerte, sino haciéndoos de corazón modelo del rebaño.
      pt: { reword: { como que quereis: como quem quer } }
    et-cum:
      verse: 1 Petr 5:4
      es: Y cuando aparezca el príncipe de los pastores, recibiréis la corona de gloria que no se marchita.
    deus-autem:
      verse: 1 Petr 5:10
      es: Y el Dios de toda gracia, que nos llamó a su eterna gloria en Cristo Jesús, después que hayáis padecido un poco, Él mismo os perfeccionará, os confirmará y os consolidará.
    ipsi-gloria:
      verse: 1 Petr 5:11
      es: A Él la gloria y el imperio por los siglos de los siglos. Amén.

1-petr-1-3-7:
  from: do:missa/Commune/C3p:Lectio
  checksum: tspfdjyj
  title: epistol-petri
  citation: 1 Petr 1:3-7
  rows:
    benedictus-deus:
      verse: 1 Petr 1:3
      es: Bendito sea el Dios y Padre de nuestro Señor Jesucristo, que según su gran misericordia nos ha regenerado para una esperanza viva, por la resurrección de Jesucristo de entre los muertos,
      pt: { reword: { a esperança da vida: uma esperança viva } }
    in-hereditatem:
      verse: 1 Petr 1:4
      es: para una herencia incorruptible, sin mancha y que no se marchita, reservada en los cielos para vosotros,
    qui-in:
      verse: 1 Petr 1:5
      es: a quienes el poder de Dios guarda por la fe para la salvación, dispuesta para revelarse en el último tiempo.
    in-quo:
      verse: 1 Petr 1:6
      es: En ello exultaréis, aunque ahora sea preciso que os entristezcáis un poco en diversas tentaciones,
    ut-probatio:
      verse: 1 Petr 1:7
      en: { reword: { Jesus Christ: Jesus Christ our Lord } }
      es: para que la prueba de vuestra fe, mucho más preciosa que el oro (que se prueba por el fuego), sea hallada digna de alabanza, gloria y honor en la revelación de Jesucristo, nuestro Señor.
      pt: { reword: { Jesus Cristo for: 'Jesus Cristo, nosso Senhor, for' } }

iac-1-12-18:
  from: do:missa/Commune/C2:Lectio
  checksum: qhkajcbm
  title: epistol-iacobi
  citation: Iac 1:12-18
  opening: carissimi
  rows:
    beatus-vir:
      verse: Iac 1:12
      es: Bienaventurado el hombre que soporta la tentación, porque, una vez probado, recibirá la corona de la vida, que Dios prometió a los que lo aman.
    nemo-cum:
      verse: Iac 1:13
      es: Nadie, cuando es tentado, diga que es tentado por Dios; porque Dios no es tentador para el mal, y Él no tienta a nadie.
    unusquisque-vero:
      verse: Iac 1:14
      es: Cada uno es tentado, más bien, por su propia concupiscencia, que lo arrastra y lo seduce.
    deinde-concupiscentia:
      verse: Iac 1:15
      es: Después la concupiscencia, cuando ha concebido, da a luz el pecado; y el pecado, una vez consumado, engendra la muerte.
    nolite-itaque:
      verse: Iac 1:16
      es: No os engañéis, pues, hermanos míos amadísimos.
    omne-datum:
      verse: Iac 1:17
      es: Toda dádiva excelente y todo don perfecto viene de lo alto y desciende del Padre de las luces, en quien no hay mudanza ni sombra de variación.
    voluntarie-enim:
      verse: Iac 1:18
      es: Porque de su voluntad nos engendró con la palabra de la verdad, para que seamos como un comienzo de su creación.

1-petr-1-1-7:
  from: do:missa/Commune/Coronatio:Lectio
  checksum: wjdirpuh
  title: epistol-petri
  citation: 1 Petr 1:1-7
  rows:
    petrus-apostolus:
      verse: 1 Petr 1:1
      es: Pedro, apóstol de Jesucristo, a los forasteros de la dispersión del Ponto, de Galacia, de Capadocia, de Asia y de Bitinia, elegidos
    secundum-praescientiam:
      verse: 1 Petr 1:2
      es: 'según la presciencia de Dios Padre, para la santificación del Espíritu, para la obediencia y la aspersión de la sangre de Jesucristo: que la gracia y la paz se os multipliquen.'
    benedictus-deus:
      verse: 1 Petr 1:3
      es: Bendito sea el Dios y Padre de nuestro Señor Jesucristo, que según su gran misericordia nos ha regenerado para una esperanza viva, por la resurrección de Jesucristo de entre los muertos,
      pt: { reword: { a esperança da vida: uma esperança viva } }
    in-hereditatem:
      verse: 1 Petr 1:4
      es: para una herencia incorruptible, sin mancha y que no se marchita, reservada en los cielos para vosotros,
    qui-in:
      verse: 1 Petr 1:5
      es: a quienes el poder de Dios guarda por la fe para la salvación, dispuesta para revelarse en el último tiempo.
    in-quo:
      verse: 1 Petr 1:6
      es: En ello exultaréis, aunque ahora sea preciso que os entristezcáis un poco en diversas tentaciones,
    ut-probatio:
      verse: 1 Petr 1:7
      en: { reword: { Jesus Christ: Jesus Christ our Lord } }
      es: para que la prueba de vuestra fe, mucho más preciosa que el oro (que se prueba por el fuego), sea hallada digna de alabanza, gloria y honor en la revelación de Jesucristo, nuestro Señor.
      pt: { reword: { Jesus Cristo for: 'Jesus Cristo, nosso Senhor, for' } }

1-ioann-3-10-16:
  from: do:missa/Sancti/01-26:Lectio
  checksum: nfsrlepb
  title: epistol-ioanni
  citation: 1 Ioann 3:10-16
  opening: carissimi
  rows:
    omnis-qui:
      verse: 1 Ioann 3:10
      en: { starts: Whosoever }
      es: Todo el que no es justo no es de Dios, ni tampoco el que no ama a su hermano;
      pt: { starts: Todo o, reword: { filho de Deus e o que: 'de Deus, nem o que' } }
    quoniam-haec:
      verse: 1 Ioann 3:11
      es: 'porque este es el anuncio que habéis oído desde el principio: que os améis unos a otros.'
    non-sicut:
      verse: 1 Ioann 3:12
      es: No como Caín, que era del maligno y mató a su hermano. ¿Y por qué lo mató? Porque sus obras eran malas, y las de su hermano, justas.
    nolite-mirari:
      verse: 1 Ioann 3:13
      es: No os asombréis, hermanos, si el mundo os odia.
    nos-scimus:
      verse: 1 Ioann 3:14
      es: Nosotros sabemos que hemos sido trasladados de la muerte a la vida, porque amamos a los hermanos. El que no ama permanece en la muerte;
    omnis-qui-odit:
      verse: 1 Ioann 3:15
      es: todo el que odia a su hermano es homicida. Y sabéis que ningún homicida tiene la vida eterna permanente en sí mismo.
    in-hoc:
      verse: 1 Ioann 3:16
      es: 'En esto hemos conocido la caridad de Dios: en que Él dio su vida por nosotros; también nosotros debemos dar la vida por los hermanos.'

1-ioann-2-14-17:
  from: do:missa/Sancti/02-27:Lectio
  checksum: clgcmcoq
  title: epistol-ioanni
  citation: 1 Ioann 2:14-17
  opening: carissimi
  rows:
    scribo-vobis:
      verse: 1 Ioann 2:14
      en: { starts: 'I write unto you, young' }
      es: Os escribo, jóvenes, porque sois fuertes, y la palabra de Dios permanece en vosotros, y habéis vencido al maligno.
      pt: { starts: 'Eu vos escrevo, moços' }
    nolite-diligere:
      verse: 1 Ioann 2:15
      es: No améis al mundo ni lo que hay en el mundo. Si alguno ama al mundo, no está en él la caridad del Padre;
    quoniam-omne:
      verse: 1 Ioann 2:16
      es: porque todo lo que hay en el mundo es concupiscencia de la carne, y concupiscencia de los ojos, y soberbia de la vida; la cual no viene del Padre, sino que viene del mundo.
    et-mundus:
      verse: 1 Ioann 2:17
      es: Y el mundo pasa, y también su concupiscencia. Mas el que hace la voluntad de Dios permanece para siempre.

1-petr-4-13-19:
  from: do:missa/Sancti/06-19o:Lectio
  checksum: ooztykoc
  title: epistol-petri
  citation: 1 Petr 4:13-19
  opening: carissimi
  rows:
    communicantes-christi:
      verse: 1 Petr 4:13
      en: { starts: if you }
      es: Alegraos de participar en los padecimientos de Cristo, para que también en la revelación de su gloria os alegréis exultantes.
      pt: { starts: alegrai-vos }
    si-exprobramini:
      verse: 1 Petr 4:14
      es: Si os ultrajan por el nombre de Cristo, seréis bienaventurados; porque cuanto hay de honor, de gloria y de poder de Dios, y su mismo Espíritu, reposa sobre vosotros.
    nemo-autem:
      verse: 1 Petr 4:15
      es: Pero que ninguno de vosotros padezca por homicida, o ladrón, o maldiciente, o codicioso de lo ajeno.
    si-autem:
      verse: 1 Petr 4:16
      es: Mas si es por cristiano, no se avergüence, sino glorifique a Dios en este nombre.
    quoniam-tempus:
      verse: 1 Petr 4:17
      es: Porque es tiempo de que comience el juicio por la casa de Dios. Y si primero por nosotros, ¿cuál será el fin de los que no creen en el Evangelio de Dios?
    et-si:
      verse: 1 Petr 4:18
      es: Y si el justo a duras penas se salvará, ¿dónde aparecerán el impío y el pecador?
      pt: { reword: { apenas: a custo } }
    itaque-et:
      verse: 1 Petr 4:19
      es: Así pues, también los que padecen según la voluntad de Dios encomienden sus almas al Creador fiel, haciendo el bien.

iud-1-17-21:
  from: do:missa/Sancti/06-20:Lectio
  checksum: blwhywku
  title: epistol-iud
  citation: Iud 1:17-21
  opening: carissimi
  rows:
    memores-estote:
      verse: Iud 1:17
      en: { starts: be mindful }
      es: Acordaos de las palabras que fueron predichas por los apóstoles de nuestro Señor Jesucristo,
      pt: { starts: lembrai-vos }
    qui-dicebant:
      verse: Iud 1:18
      es: que os decían que en el último tiempo vendrán burladores, que andarán en impiedades según sus deseos.
    hi-sunt:
      verse: Iud 1:19
      es: Estos son los que se separan a sí mismos, hombres sensuales, que no tienen el Espíritu.
      pt: { reword: { separam de si: separam a si } }
    vos-autem:
      verse: Iud 1:20
      es: Mas vosotros, amadísimos, edificándoos sobre vuestra santísima fe, orando en el Espíritu Santo,
    vosmetipsos-in:
      verse: Iud 1:21
      es: conservaos en el amor de Dios, esperando la misericordia de nuestro Señor Jesucristo para la vida eterna.

1-petr-5-1-11:
  from: do:missa/Sancti/07-23:Lectio
  checksum: aujinoif
  title: epistol-petri
  citation: 1 Petr 5:1-11
  opening: carissimi
  rows:
    seniores-qui:
      verse: 1 Petr 5:1
      en: { reword: { ancients therefore: ancients } }
      es: 'A los ancianos que hay entre vosotros les ruego yo, anciano como ellos y testigo de los padecimientos de Cristo, y partícipe también de la gloria que ha de revelarse en el futuro:'
      pt: { reword: { é pois a: é a } }
    pascite-qui:
      verse: 1 Petr 5:2
      es: apacentad el rebaño de Dios que está entre vosotros, cuidando de él no a la fuerza, sino de buen grado, según Dios; ni por vergonzosa ganancia, sino con buena voluntad;
    neque-ut:
      verse: 1 Petr 5:3
      es: ni como quienes dominan sobre los que les han tocado en suerte, sino haciéndoos de corazón modelo del rebaño.
      pt: { reword: { como que quereis: como quem quer } }
    et-cum:
      verse: 1 Petr 5:4
      es: Y cuando aparezca el príncipe de los pastores, recibiréis la corona de gloria que no se marchita.
    similiter-adolescentes:
      verse: 1 Petr 5:5
      en: { before: And do you }
      es: Igualmente vosotros, jóvenes, estad sujetos a los ancianos.
      pt: { before: E inspirai-vos }
    omnes-autem:
      verse: 1 Petr 5:6
      en:
        - { from: bible:1 Petr 5:5, starts: And do you }
        - { from: bible:1 Petr 5:6 }
      es: E inspiraos todos la humildad unos a otros, porque Dios resiste a los soberbios, pero a los humildes da su gracia. Humillaos, pues, bajo la poderosa mano de Dios, para que os exalte en el tiempo de la visitación,
      pt:
        - { from: bible:1 Petr 5:5, starts: E inspirai-vos }
        - { from: bible:1 Petr 5:6 }
    omnem-sollicitudinem:
      verse: 1 Petr 5:7
      es: echando sobre Él toda vuestra inquietud, porque Él cuida de vosotros.
    sobrii-estote:
      verse: 1 Petr 5:8
      es: Sed sobrios y velad, porque vuestro adversario, el diablo, ronda como león rugiente, buscando a quién devorar;
    cui-resistite:
      verse: 1 Petr 5:9
      es: resistidle fuertes en la fe, sabiendo que el mismo padecimiento alcanza a vuestros hermanos que están en el mundo.
    deus-autem:
      verse: 1 Petr 5:10
      es: Y el Dios de toda gracia, que nos llamó a su eterna gloria en Cristo Jesús, después que hayáis padecido un poco, Él mismo os perfeccionará, os confirmará y os consolidará.
    ipsi-gloria:
      verse: 1 Petr 5:11
      es: A Él la gloria y el imperio por los siglos de los siglos. Amén.

2-petr-1-16-19:
  from: do:missa/Sancti/08-06:Lectio
  checksum: fgbxhejt
  title: epistol-petri
  citation: 2 Petr 1:16-19
  opening: carissimi
  rows:
    non-doctas:
      verse: 2 Petr 1:16
      en: { starts: we have not }
      es: No os dimos a conocer el poder y la presencia de nuestro Señor Jesucristo siguiendo fábulas ingeniosas, sino por haber sido testigos oculares de su grandeza.
      pt: { starts: não vos }
    accipiens-enim:
      verse: 2 Petr 1:17
      es: 'Porque recibió de Dios Padre honor y gloria, cuando desde la gloria magnífica descendió a Él esta voz: Este es mi Hijo amado, en quien me he complacido; escuchadlo.'
    et-hanc:
      verse: 2 Petr 1:18
      es: Y nosotros oímos esta voz venida del cielo, cuando estábamos con Él en el monte santo.
    et-habemus:
      verse: 2 Petr 1:19
      es: Y tenemos, más firme, la palabra profética, a la que hacéis bien en atender, como a una lámpara que luce en un lugar oscuro, hasta que amanezca el día y nazca el lucero en vuestros corazones.

iac-1-2-12:
  from: do:missa/Sancti/08-07o:Lectio
  checksum: euaicfio
  title: epistol-iacobi
  citation: Iac 1:2-12
  opening: carissimi
  rows:
    omne-gaudium:
      verse: Iac 1:2
      en: { starts: count it }
      es: Tened por sumo gozo el veros en diversas tentaciones,
      pt: { starts: tende por }
    scientes-quod:
      verse: Iac 1:3
      es: sabiendo que la prueba de vuestra fe produce la paciencia.
    patientia-autem:
      verse: Iac 1:4
      es: Y la paciencia lleva consigo obra perfecta, para que seáis perfectos e íntegros, sin faltar en nada.
    si-quis:
      verse: Iac 1:5
      es: Y si alguno de vosotros carece de sabiduría, pídala a Dios, que da a todos en abundancia y no lo echa en cara, y le será dada.
    postulet-autem:
      verse: Iac 1:6
      es: Pero pida con fe, sin dudar en nada; porque el que duda es semejante a la ola del mar, que el viento mueve y lleva de un lado a otro.
    non-ergo:
      verse: Iac 1:7
      es: No piense, pues, ese hombre que recibirá algo del Señor.
    vir-duplex:
      verse: Iac 1:8
      es: El hombre de ánimo doble es inconstante en todos sus caminos.
    glorietur-autem:
      verse: Iac 1:9
      es: Gloríese el hermano humilde en su exaltación,
    dives-autem:
      verse: Iac 1:10
      es: 'y el rico en su humillación, porque pasará como la flor del heno:'
    exortus-est:
      verse: Iac 1:11
      es: pues salió el sol con su ardor y secó el heno, y cayó su flor, y pereció la hermosura de su aspecto; así también se marchitará el rico en sus caminos.
    beatus-vir:
      verse: Iac 1:12
      es: Bienaventurado el hombre que soporta la tentación, porque, una vez probado, recibirá la corona de la vida, que Dios prometió a los que lo aman.

iac-2-12-17:
  from: do:missa/Sancti/10-20:Lectio
  checksum: dflpyrgi
  title: epistol-iacobi
  citation: Iac 2:12-17
  opening: carissimi
  rows:
    sic-loquimini:
      verse: Iac 2:12
      es: Hablad y obrad como quienes van a ser juzgados por la ley de la libertad.
      pt: { reword: { 'Falai, pois, de tal sorte e': 'Falai de tal sorte, e' } }
    iudicium-enim:
      verse: Iac 2:13
      es: Porque habrá juicio sin misericordia para el que no hizo misericordia; pero la misericordia se alza por encima del juicio.
    quid-proderit:
      verse: Iac 2:14
      es: ¿De qué servirá, hermanos míos, que uno diga que tiene fe, si no tiene obras? ¿Acaso podrá la fe salvarlo?
    si-autem:
      verse: Iac 2:15
      es: Y si un hermano y una hermana están desnudos y carecen del sustento diario,
    dicat-autem:
      verse: Iac 2:16
      es: 'y alguno de vosotros les dice: Id en paz, calentaos y saciaos, pero no les dais lo necesario para el cuerpo, ¿de qué servirá?'
    sic-et:
      verse: Iac 2:17
      es: Así también la fe, si no tiene obras, está muerta en sí misma.

1-petr-5-8-9:
  from: do:horas/Psalterium/Special/Minor Special:Lectio Completorium
  checksum: zrnvjciw
  citation: 1 Petr 5:8-9
  opening: fratres
  rows:
    sobrii-estote:
      verse: 1 Petr 5:8
      es: Sed sobrios y velad, porque vuestro adversario, el diablo, ronda como león rugiente, buscando a quién devorar;
    cui-resistite:
      verse: 1 Petr 5:9
      en: { before: knowing }
      es: resistidle fuertes en la fe.
      pt: { before: sabendo }

1-petr-2-21-22:
  from: do:horas/Tempora/Pasc2-0:Capitulum Laudes
  checksum: eejgsadq
  citation: 1 Petr 2:21-22
  opening: carissimi
  rows:
    christus-passus:
      verse: 1 Petr 2:21
      en: { starts: Christ, reword: { Christ also: Christ } }
      es: Cristo padeció por nosotros, dejándoos ejemplo para que sigáis sus huellas.
      pt: { starts: Cristo, reword: { padeceu também: padeceu } }
    qui-peccatum:
      verse: 1 Petr 2:22
      es: Él no cometió pecado, ni se halló engaño en su boca;

1-petr-2-11:
  from: do:horas/Tempora/Pasc3-0:Capitulum Laudes
  checksum: uobgxeso
  citation: 1 Petr 2:11
  opening: carissimi
  rows:
    obsecro-vos:
      verse: 1 Petr 2:11
      en: { starts: I beseech }
      es: Os ruego, como a forasteros y peregrinos, que os abstengáis de los deseos carnales, que combaten contra el alma,
      pt: { starts: eu vos }

iac-1-17:
  from: do:horas/Tempora/Pasc4-0:Capitulum Laudes
  checksum: pfpluwxr
  citation: Iac 1:17
  opening: carissimi
  rows:
    omne-datum:
      verse: Iac 1:17
      es: Toda dádiva excelente y todo don perfecto viene de lo alto y desciende del Padre de las luces, en quien no hay mudanza ni sombra de variación.

iac-1-22-24:
  from: do:horas/Tempora/Pasc5-0:Capitulum Laudes
  checksum: dbowcmtm
  citation: Iac 1:22-24
  opening: carissimi
  rows:
    estote-factores:
      verse: Iac 1:22
      en: { starts: be ye }
      es: Sed cumplidores de la palabra, y no solo oyentes, engañándoos a vosotros mismos.
      pt: { reword: { 'Sede, pois,': Sede } }
    quia-si:
      verse: Iac 1:23
      es: 'Porque si alguno es oyente de la palabra y no cumplidor, será comparado a un hombre que contempla en un espejo el rostro con que nació:'
    consideravit-enim:
      verse: Iac 1:24
      es: pues se contempló y se fue, y al instante se olvidó de cómo era.

1-ioann-5-4:
  from: do:horas/Tempora/Pasc1-0:Capitulum Laudes
  checksum: lomxsdad
  citation: 1 Ioann 5:4
  opening: carissimi
  rows:
    omne-quod:
      verse: 1 Ioann 5:4
      en: { starts: whatsoever }
      es: 'Todo lo que ha nacido de Dios vence al mundo; y esta es la victoria que vence al mundo: nuestra fe.'
      pt: { starts: tudo o }

1-petr-4-7-8:
  from: do:horas/Tempora/Pasc6-0:Capitulum Laudes
  checksum: cglynfrb
  citation: 1 Petr 4:7-8
  opening: carissimi
  rows:
    estote-prudentes:
      verse: 1 Petr 4:7
      en: { starts: Be prudent, reword: { prudent therefore: prudent } }
      es: Sed prudentes y velad en oración.
      pt: { starts: sede prudentes }
    ante-omnia:
      verse: 1 Petr 4:8
      es: Pero, ante todo, tened entre vosotros una constante caridad mutua, porque la caridad cubre multitud de pecados.
