domine-sancte-pater:
  from: do:missa/Sancti/02-02:Prelude
  checksum: btclqfth
  rows:
    domine-sancte:
      en: Holy Lord, almighty Father, eternal God, who didst create all things out of nothing,
      es: Señor santo, Padre todopoderoso, Dios eterno, que creaste de la nada todas las cosas,
      pt: Senhor santo, Pai onipotente, Deus eterno, que criastes do nada todas as coisas,
    et-iussu:
      en: and by Thy command, through the labour of bees, didst bring this liquid to the perfection of a waxen candle;
      es: y por tu mandato, mediante el trabajo de las abejas, hiciste que este líquido llegara a la perfección del cirio;
      pt: e por vossa ordem, mediante o trabalho das abelhas, fizestes que este líquido chegasse à perfeição do círio;
    et-qui:
      en: 'and who on this day didst fulfil the petition of the just Simeon:'
      es: 'y que en este día cumpliste la petición del justo Simeón:'
      pt: 'e que neste dia cumpristes o pedido do justo Simeão:'
    te-humiliter:
      en: we humbly entreat Thee for these candles, that for the use of men and the health of bodies and souls, whether on land or on the waters,
      es: 'te suplicamos humildemente por estas candelas: que, para uso de los hombres y salud de los cuerpos y de las almas, ya en la tierra, ya en las aguas,'
      pt: 'humildemente Vos suplicamos por estas velas: que, para uso dos homens e saúde dos corpos e das almas, quer na terra, quer nas águas,'
    per-invocationem:
      en: through the invocation of Thy most holy name, and through the intercession of blessed Mary ever Virgin, whose feast is devoutly kept today,
      es: por la invocación de tu santísimo nombre, por la intercesión de la bienaventurada siempre Virgen María, cuya fiesta se celebra hoy devotamente,
      pt: pela invocação do vosso santíssimo nome, pela intercessão da bem-aventurada sempre Virgem Maria, cuja festa hoje se celebra devotamente,
    et-per-preces:
      en: and through the prayers of all Thy Saints, Thou wouldst vouchsafe to ✠ bless and ✠ sanctify them;
      es: y por los ruegos de todos tus santos, te dignes ✠ bendecirlas y ✠ santificarlas;
      pt: e pelas preces de todos os vossos santos, Vos digneis ✠ abençoá-las e ✠ santificá-las;
    et-huius:
      en: and that, as these Thy people desire to carry them with honour in their hands and to praise Thee in song,
      es: y que, pues este pueblo tuyo desea llevarlas con honor en sus manos y alabarte con cantos,
      pt: e que, como este vosso povo deseja levá-las com honra nas mãos e louvar-Vos com cânticos,
    exaudias-voces:
      en: Thou wouldst hear their voices from Thy holy heaven and from the throne of Thy majesty,
      es: escuches sus voces desde tu santo cielo y desde el trono de tu majestad,
      pt: ouçais, do vosso santo céu e do trono da vossa majestade, as suas vozes,
    et-propitius:
      ends: tui
      en: 'and be gracious to all who cry to Thee, whom Thou hast redeemed with the precious Blood of Thy Son:'
      es: 'y seas propicio a todos los que claman a Ti, a quienes redimiste con la preciosa Sangre de tu Hijo:'
      pt: 'e sejais propício a todos os que clamam a Vós, a quem remistes com o precioso Sangue do vosso Filho:'

qui-tecum-vivit:
  from: do:horas/Psalterium/Common/Prayers:Qui tecum in
  checksum: simppntx
  rows:
    qui-tecum:
      en: Who liveth and reigneth with Thee, world without end.
      es: Él, que contigo vive y reina por los siglos de los siglos.
      pt: Ele, que convosco vive e reina pelos séculos dos séculos.

omnipotens-sempiterne-deus-ulnis:
  from: do:missa/Sancti/02-02:Prelude
  checksum: hxlygnjh
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who on this day didst present Thine Only-begotten in Thy holy temple, to be received in the arms of holy Simeon,
      es: 'Dios todopoderoso y eterno, que en este día presentaste a tu Unigénito en tu santo templo, para que lo recibiera en sus brazos el santo Simeón:'
      pt: 'Deus onipotente e eterno, que neste dia apresentastes o vosso Unigênito no vosso santo templo, para ser recebido nos braços do santo Simeão:'
    tuam-supplices:
      en: we humbly entreat Thy clemency
      es: suplicamos humildemente a tu clemencia
      pt: humildemente suplicamos à vossa clemência
    ut-has:
      en: for these candles, which we Thy servants receive to magnify Thy name,
      es: por estas candelas, que nosotros, tus siervos, recibimos para engrandecer tu nombre
      pt: por estas velas, que nós, vossos servos, recebemos para engrandecer o vosso nome
    gestare-cupimus:
      en: 'and desire to carry alight: vouchsafe to ✠ bless and ✠ sanctify them, and to kindle them with the light of Thy blessing from on high,'
      es: 'y deseamos llevar encendidas: dígnate ✠ bendecirlas y ✠ santificarlas, y encenderlas con la luz de la bendición de lo alto,'
      pt: 'e desejamos levar acesas: dignai-Vos ✠ abençoá-las e ✠ santificá-las, e acendê-las com a luz da bênção do alto,'
    quatenus-eas:
      en: so that, made worthy by offering them to Thee, the Lord our God,
      es: para que, hechos dignos al ofrecértelas a Ti, Señor, Dios nuestro,
      pt: para que, tornados dignos ao oferecê-las a Vós, Senhor, nosso Deus,
    et-sancto:
      en: and inflamed with the holy fire of Thy most sweet charity, we may deserve to be presented in the holy temple of Thy glory.
      es: e inflamados con el santo fuego de tu dulcísima caridad, merezcamos ser presentados en el santo templo de tu gloria.
      pt: e inflamados com o santo fogo da vossa dulcíssima caridade, mereçamos ser apresentados no santo templo da vossa glória.
    per-eundem:
      en: Through the same Christ our Lord.
      es: Por el mismo Cristo, nuestro Señor.
      pt: Pelo mesmo Cristo, nosso Senhor.

domine-iesu-christe-illuminas:
  from: do:missa/Sancti/02-02:Prelude
  checksum: vdotkuel
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, the true Light, who enlightenest every man that cometh into this world,
      es: 'Señor Jesucristo, Luz verdadera, que iluminas a todo hombre que viene a este mundo:'
      pt: 'Senhor Jesus Cristo, Luz verdadeira, que iluminais todo homem que vem a este mundo:'
    effunde-bene:
      en: pour out Thy ✠ blessing upon these candles, and ✠ sanctify them with the light of Thy grace;
      es: derrama tu ✠ bendición sobre estos cirios, y ✠ santifícalos con la luz de tu gracia;
      pt: derramai a vossa ✠ bênção sobre estes círios, e ✠ santificai-os com a luz da vossa graça;
    et-concede:
      en: and graciously grant that, as these lights, kindled with visible fire, drive away the darkness of night,
      es: y concede propicio que, así como estas luces, encendidas con fuego visible, ahuyentan las tinieblas de la noche,
      pt: e concedei propício que, assim como estas luzes, acesas com fogo visível, afugentam as trevas da noite,
    ita-corda:
      en: so our hearts, enlightened by an invisible fire, that is, by the splendour of the Holy Ghost, may be free from the blindness of every vice;
      es: así nuestros corazones, iluminados por un fuego invisible, esto es, por el resplandor del Espíritu Santo, estén libres de la ceguera de todos los vicios;
      pt: assim os nossos corações, iluminados por um fogo invisível, isto é, pelo resplendor do Espírito Santo, fiquem livres da cegueira de todos os vícios;
    ut-purgato:
      en: that, with the eye of our mind made clean, we may be able to discern what is pleasing to Thee and profitable for our salvation;
      es: para que, purificados los ojos del alma, podamos ver lo que te agrada y es útil a nuestra salvación;
      pt: para que, purificados os olhos da alma, possamos ver o que Vos agrada e é útil à nossa salvação;
    quatenus-post:
      en: so that, after the dark perils of this world, we may be worthy to come to the light that never faileth.
      es: de modo que, tras los tenebrosos peligros de este mundo, merezcamos llegar a la luz que no se extingue.
      pt: de modo que, depois dos tenebrosos perigos deste mundo, mereçamos chegar à luz que não se extingue.
    per-te:
      en: Through Thee, Christ Jesus, Saviour of the world, who in perfect Trinity livest and reignest, God, world without end.
      es: Por Ti, Cristo Jesús, Salvador del mundo, que en la Trinidad perfecta vives y reinas, y eres Dios, por los siglos de los siglos.
      pt: Por Vós, Cristo Jesus, Salvador do mundo, que na Trindade perfeita viveis e reinais, e sois Deus, pelos séculos dos séculos.

omnipotens-sempiterne-deus-famulum:
  from: do:missa/Sancti/02-02:Prelude
  line: 9
  checksum: nvpsitsc
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who through Moses Thy servant didst command the purest oil to be prepared, to keep the lamps burning continually in Thy sight,
      es: 'Dios todopoderoso y eterno, que por medio de Moisés, tu siervo, mandaste preparar aceite purísimo para alimentar sin cesar las lámparas en tu presencia:'
      pt: 'Deus onipotente e eterno, que por meio de Moisés, vosso servo, mandastes preparar azeite puríssimo para alimentar sem cessar as lâmpadas na vossa presença:'
    bene-dictionis:
      en: in Thy kindness pour the grace of Thy ✠ blessing upon these candles,
      es: derrama benigno la gracia de tu ✠ bendición sobre estos cirios,
      pt: derramai benigno a graça da vossa ✠ bênção sobre estes círios,
    quatenus-sic:
      ends: interius
      en: so that, while they give light outwardly, the light of Thy Spirit may, by Thy gift, not be lacking inwardly to our minds.
      es: para que de tal modo den luz por fuera que, por don tuyo, no falte por dentro a nuestras almas la luz de tu Espíritu.
      pt: para que de tal modo deem luz por fora que, por dom vosso, não falte por dentro às nossas almas a luz do vosso Espírito.

domine-iesu-christe-irradiatus:
  from: do:missa/Sancti/02-02:Prelude
  line: 11
  checksum: mctltwjf
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, who on this day,
      es: Señor Jesucristo, que en este día,
      pt: Senhor Jesus Cristo, que neste dia,
    in-nostrae:
      en: appearing among men in the substance of our flesh, wast presented by Thy parents in the temple;
      es: apareciendo entre los hombres en la sustancia de nuestra carne, fuiste presentado por tus padres en el templo;
      pt: aparecendo entre os homens na substância da nossa carne, fostes apresentado por vossos pais no templo;
    quem-simeon:
      en: 'whom Simeon, that venerable old man, illumined by the light of Thy Spirit, recognised, received and blessed:'
      es: 'a quien el venerable anciano Simeón, alumbrado por la luz de tu Espíritu, reconoció, recibió y bendijo:'
      pt: 'a quem o venerável ancião Simeão, banhado pela luz do vosso Espírito, reconheceu, recebeu e bendisse:'
    praesta-propitius:
      en: 'graciously grant that, enlightened and taught by the grace of the same Holy Ghost, we may truly know Thee and faithfully love Thee:'
      es: 'concede propicio que, iluminados e instruidos por la gracia del mismo Espíritu Santo, te reconozcamos de verdad y te amemos fielmente:'
      pt: 'concedei propício que, iluminados e instruídos pela graça do mesmo Espírito Santo, Vos reconheçamos de verdade e Vos amemos fielmente:'
    qui-cum:
      en: Who with God the Father, in the unity of the same Holy Ghost, livest and reignest, God, world without end.
      es: Tú que con Dios Padre, en la unidad del mismo Espíritu Santo, vives y reinas, y eres Dios, por los siglos de los siglos.
      pt: Vós que com Deus Pai, na unidade do mesmo Espírito Santo, viveis e reinais, e sois Deus, pelos séculos dos séculos.

exaudi-quaesumus-domine:
  from: do:missa/Sancti/02-02:Prelude
  checksum: fjymfofc
  rows:
    exaudi-quaesumus:
      en: Hear Thy people, we beseech Thee, O Lord,
      es: Escucha a tu pueblo, te rogamos, Señor,
      pt: Ouvi o vosso povo, nós Vos pedimos, Senhor,
    et-quae:
      en: and grant that what Thou dost allow them to honour outwardly with yearly devotion they may attain inwardly by the light of Thy grace.
      es: y concédele alcanzar interiormente, con la luz de tu gracia, lo que le permites venerar exteriormente con devoción cada año.
      pt: e concedei-lhe alcançar interiormente, com a luz da vossa graça, o que lhe permitis venerar exteriormente com devoção a cada ano.
    per-christum:
      en: Through Christ our Lord.
      es: Por Cristo, nuestro Señor.
      pt: Por Cristo, nosso Senhor.

procedamus-in-pace:
  from: do:missa/Sancti/02-02:Prelude
  checksum: zsthkqrx
  rows:
    procedamus-in:
      en: Let us go forth in peace.
      es: Avancemos en paz.
      pt: Avancemos em paz.

in-nomine-christi:
  from: do:missa/Sancti/02-02:Prelude
  checksum: nhcdkmtm
  rows:
    in-nomine:
      en: In the name of Christ. Amen.
      es: En el nombre de Cristo. Amén.
      pt: Em nome de Cristo. Amém.

adorna-thalamum-tuum:
  from: do:missa/Sancti/02-02:Prelude
  checksum: nemouoyq
  rows:
    adorna-thalamum:
      en: 'Adorn thy bridal chamber, O Sion, and receive Christ the King: embrace Mary, who is the gate of heaven: for she herself beareth the glorious King of the new light.'
      es: Adorna tu tálamo, Sion, y recibe a Cristo Rey; abraza a María, que es la puerta del cielo, pues ella misma lleva al Rey glorioso de la nueva luz.
      pt: Adorna o teu tálamo, Sião, e recebe o Cristo Rei; abraça Maria, que é a porta do céu, pois ela mesma traz o Rei glorioso da nova luz.
    subsistit-virgo:
      en: 'The Virgin standeth, bringing in her hands the Son begotten before the day star: and Simeon, taking Him into his arms, proclaimed to the peoples that He is the Lord of life and of death, and the Saviour of the world.'
      es: Se detiene la Virgen, trayendo en sus manos al Hijo engendrado antes del lucero; y Simeón, tomándolo en sus brazos, anunció a los pueblos que Él es el Señor de la vida y de la muerte, y el Salvador del mundo.
      pt: Detém-se a Virgem, trazendo nas mãos o Filho gerado antes da estrela da manhã; e Simeão, tomando-o nos braços, anunciou aos povos que Ele é o Senhor da vida e da morte, e o Salvador do mundo.

responsum-accepit-simeon-facerent:
  from: do:missa/Sancti/02-02:Prelude
  checksum: ucvsdast
  rows:
    responsum-accepit:
      en: 'Simeon received an answer from the Holy Ghost, that he would not see death until he had seen the Christ of the Lord:'
      es: Simeón recibió del Espíritu Santo la respuesta de que no vería la muerte sin haber visto al Cristo del Señor;
      pt: Simeão recebeu do Espírito Santo a resposta de que não veria a morte sem ter visto o Cristo do Senhor;
    et-cum:
      en: 'and when they brought the Child into the temple, he took Him into his arms, and blessed God, and said: Now Thou dost dismiss Thy servant, O Lord, in peace.'
      es: 'y cuando entraban con el Niño en el templo, lo tomó en sus brazos, bendijo a Dios y dijo: Ahora, Señor, dejas ir a tu siervo en paz.'
      pt: 'e, quando entravam com o Menino no templo, tomou-o nos braços, bendisse a Deus e disse: Agora, Senhor, deixais ir o vosso servo em paz.'
    cum-inducerent-puerum-iesum:
      mark: versicle
      en: When His parents brought in the child Jesus, to do for Him according to the custom of the law, he took Him into his arms.
      es: Cuando entraban con el niño Jesús sus padres, para hacer por Él según la costumbre de la ley, él lo tomó en sus brazos.
      pt: Quando os pais entravam com o menino Jesus, para fazerem por Ele segundo o costume da lei, ele o tomou nos braços.

obtulerunt-pro-eo-domino-turturum:
  from: do:missa/Sancti/02-02:Prelude
  keep: pauses
  checksum: rqgqhbrs
  rows:
    obtulerunt-pro:
      en: 'They offered for Him to the Lord a pair of turtle doves, or two young pigeons: * As it is written in the law of the Lord.'
      es: 'Ofrecieron por Él al Señor un par de tórtolas o dos pichones: * Como está escrito en la ley del Señor.'
      pt: 'Ofereceram por Ele ao Senhor um par de rolinhas ou dois pombinhos: * Como está escrito na lei do Senhor.'

postquam-impleti-sunt:
  from: do:missa/Sancti/02-02:Prelude
  keep: pauses
  checksum: uebhugjs
  rows:
    postquam-impleti:
      en: After the days of Mary’s purification were accomplished, according to the law of Moses, they carried Jesus to Jerusalem, to present Him to the Lord. * As it is written in the law of the Lord.
      es: Cumplidos los días de la purificación de María, según la ley de Moisés, llevaron a Jesús a Jerusalén para presentarlo al Señor. * Como está escrito en la ley del Señor.
      pt: Completados os dias da purificação de Maria, segundo a lei de Moisés, levaram Jesus a Jerusalém para apresentá-lo ao Senhor. * Como está escrito na lei do Senhor.

sicut-scriptum-est-in-lege:
  from: do:missa/Sancti/02-02:Prelude
  line: 35
  checksum: niqmpxbg
  rows:
    sicut-scriptum:
      en: As it is written in the law of the Lord.
      es: Como está escrito en la ley del Señor.
      pt: Como está escrito na lei do Senhor.
