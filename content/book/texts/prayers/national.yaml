deus-qui-abreptos:
  from: do:missa/Sancti/09-09n:Oratio
  checksum: pwekoomx
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who, being about to call to the knowledge of Thy name the Africans carried off into slavery, didst strengthen blessed Peter with wondrous charity and patience in helping them:'
      es: 'Oh Dios, que, para llamar al conocimiento de tu nombre a los africanos arrastrados a la esclavitud, fortaleciste al bienaventurado Pedro con admirable caridad y paciencia en socorrerlos:'
      pt: 'Ó Deus, que, para chamar ao conhecimento do vosso nome os africanos arrastados para a escravidão, fortalecestes o bem-aventurado Pedro com admirável caridade e paciência em socorrê-los:'
    eius-nobis:
      en: grant us by his intercession
      es: concédenos por su intercesión
      pt: concedei-nos pela sua intercessão
    ut-quae:
      en: that, seeking the things that are Jesus Christ’s, we may love our neighbours in deed and in truth.
      es: que, buscando las cosas de Jesucristo, amemos al prójimo con obras y de verdad.
      pt: que, buscando as coisas de Jesus Cristo, amemos o próximo com obras e em verdade.

caritatis-victima-quam:
  from: do:missa/Sancti/09-09n:Secreta
  checksum: wbjouktu
  conclusion: per-eundem
  rows:
    caritatis-victima:
      en: May the Victim of charity, which we offer in sacrifice, be by Thy mercy, O Lord, a propitiation for us,
      es: Que la víctima de caridad que ofrecemos en sacrificio nos sirva, Señor, de propiciación por tu misericordia,
      pt: Que a vítima de caridade que oferecemos em sacrifício nos sirva, Senhor, de propiciação pela vossa misericórdia,
    et-beati:
      en: and, by the prayers and merits of blessed Peter, be effectual and salutary for obtaining an increase of patience and charity.
      es: y, por los ruegos y méritos del bienaventurado Pedro, sea eficaz y saludable para obtener un aumento de paciencia y de caridad.
      pt: e, pelas preces e méritos do bem-aventurado Pedro, seja eficaz e salutar para obtermos um aumento de paciência e de caridade.

crescat-in-nobis:
  from: do:missa/Sancti/09-09n:Postcommunio
  checksum: typuktjl
  conclusion: per-dominum
  rows:
    crescat-in:
      en: May the saving effect of Thy loving-kindness grow in us, O Lord,
      es: Que crezca en nosotros, Señor, el efecto saludable de tu bondad,
      pt: Que cresça em nós, Senhor, o efeito salutar da vossa bondade,
    ut-caelesti:
      en: that, nourished with heavenly food, we may, through the intercession of blessed Peter, happily attain the crown of eternal life.
      es: para que, nutridos con el alimento celestial, alcancemos felizmente, por intercesión del bienaventurado Pedro, la corona de la vida eterna.
      pt: para que, nutridos com o alimento celeste, tenhamos a felicidade de alcançar, pela intercessão do bem-aventurado Pedro, a coroa da vida eterna.

deus-qui-primitias:
  from: do:missa/Sancti/09-26n:Oratio
  checksum: prtdvzjg
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst consecrate the first fruits of the faith in the vast regions of North America by the preaching and blood of Thy holy Martyrs John, Isaac and their Companions: graciously grant'
      es: 'Oh Dios, que consagraste las primicias de la fe en las vastísimas regiones de América del Norte con la predicación y la sangre de tus santos mártires Juan, Isaac y sus compañeros: concede propicio'
      pt: 'Ó Deus, que consagrastes as primícias da fé nas vastíssimas regiões da América do Norte com a pregação e o sangue dos vossos santos mártires João, Isaac e seus companheiros: concedei propício'
    ut-eorum:
      en: that by their intercession the flourishing harvest of Christians may everywhere increase from day to day.
      es: que, por su intercesión, la floreciente mies de los cristianos aumente de día en día en todas partes.
      pt: que, pela sua intercessão, a florescente seara dos cristãos aumente dia a dia em toda parte.

immaculatam-hostiam-fac-nos-domine:
  from: do:missa/Sancti/09-26n:Secreta
  checksum: edpgdhkf
  conclusion: per-dominum
  rows:
    immaculatam-hostiam:
      en: Make us, O Lord, offer Thee with pure minds the spotless Victim,
      es: Haz, Señor, que te ofrezcamos con alma pura la Hostia inmaculada,
      pt: Fazei, Senhor, que Vos ofereçamos com alma pura a Hóstia imaculada,
    quam-sanctis:
      en: which for Thy holy Martyrs was made a most sweet banquet by their unsullied purity of life and their constant zeal for mortification.
      es: que el candor intacto de la vida y el constante afán de mortificación convertían para tus santos mártires en manjar suavísimo.
      pt: que a candura ilibada da vida e o constante empenho na mortificação tornavam para os vossos santos mártires um manjar suavíssimo.

fortium-pane-refectis:
  from: do:missa/Sancti/09-26n:Postcommunio
  checksum: eqqltdhi
  conclusion: per-dominum
  rows:
    fortium-pane:
      en: Grant, almighty God, to us who are refreshed with the bread of the strong,
      es: Concédenos, Dios todopoderoso, a los que hemos sido alimentados con el pan de los fuertes,
      pt: Concedei, Deus onipotente, a nós, alimentados com o pão dos fortes,
    ut-sicut:
      en: that, as Thy holy Martyrs John, Isaac and their Companions, strengthened by the same, did not hesitate to lay down their life for their brethren,
      es: que, así como tus santos mártires Juan, Isaac y sus compañeros, fortalecidos con ese mismo pan, no dudaron en dar la vida por sus hermanos,
      pt: que, assim como os vossos santos mártires João, Isaac e seus companheiros, fortalecidos por esse mesmo pão, não hesitaram em dar a vida pelos irmãos,
    ita-nos:
      en: so we, bearing one another’s burdens, may love our neighbours in deed and in truth.
      es: así nosotros, llevando unos las cargas de los otros, amemos a nuestro prójimo con obras y de verdad.
      pt: assim nós, levando os fardos uns dos outros, amemos o nosso próximo com obras e em verdade.

da-nobis-quaesumus:
  from: do:missa/Sancti/10-25n:Oratio
  checksum: orqbauip
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, O merciful God, through the intercession of blessed Isidore the Farmer, Thy Confessor, not to be proud of mind,
      es: Danos, te rogamos, Dios misericordioso, por intercesión del bienaventurado Isidro Labrador, tu confesor, no abrigar sentimientos de soberbia,
      pt: Dai-nos, nós Vos pedimos, Deus misericordioso, pela intercessão do bem-aventurado Isidoro Lavrador, vosso confessor, não ter sentimentos de soberba,
    sed-eius:
      en: but by his merits and example ever to serve Thee with the humility that pleaseth Thee.
      es: sino, por sus méritos y ejemplos, servirte siempre con la humildad que te agrada.
      pt: mas, pelos seus méritos e exemplos, servir-Vos sempre com a humildade que Vos agrada.

propitiare-domine-supplicationibus-isidoro:
  from: do:horas/Sancti/aliquibus locis/05-15-Isidorus:Secreta
  checksum: azcygnyo
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: Be gracious, O Lord, to our supplications, and in Thy kindness receive these offerings of Thy people,
      es: Sé propicio, Señor, a nuestras súplicas, y recibe benigno estas ofrendas de tu pueblo,
      pt: Sede propício, Senhor, às nossas súplicas, e recebei benigno estas oferendas do vosso povo,
    ut-intercedente:
      en: that, through the intercession of blessed Isidore, Thy Confessor, what we ask with faith we may indeed obtain.
      es: para que, por intercesión del bienaventurado Isidro, tu confesor, alcancemos eficazmente lo que pedimos con fe.
      pt: para que, pela intercessão do bem-aventurado Isidoro, vosso confessor, alcancemos eficazmente o que pedimos com fé.

sit-nobis-domine:
  from: do:horas/Sancti/aliquibus locis/05-15-Isidorus:Postcommunio
  checksum: hgcibmhi
  conclusion: per-dominum
  rows:
    sit-nobis:
      en: May the heavenly mystery be for us, O Lord, the restoration of soul and body; and grant
      es: Que el misterio celestial sea para nosotros, Señor, restauración del alma y del cuerpo; y concede
      pt: Que o mistério celeste seja para nós, Senhor, restauração da alma e do corpo; e concedei
    ut-cuius:
      en: that, through the intercession of Saint Isidore, Thy Confessor, we may feel the effect of that which we celebrate.
      es: que, por intercesión de san Isidro, tu confesor, sintamos el efecto de lo que celebramos.
      pt: que, pela intercessão de Santo Isidoro, vosso confessor, sintamos o efeito daquilo que celebramos.

domine-iesu-christe-xaveriam:
  from: do:horas/Sancti/11-13n:Oratio
  checksum: cqtipxdd
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, who didst kindle the holy Virgin Frances Xavier with the fire of Thy most Sacred Heart,
      es: Señor Jesucristo, que a la santa virgen Francisca Javiera, encendida en el fuego de tu Sacratísimo Corazón,
      pt: Senhor Jesus Cristo, que abrasastes a santa virgem Francisca Xavier no fogo do vosso Sacratíssimo Coração,
    per-amplissimas:
      en: and lead her through vast regions of the world to win souls for Thee,
      es: la condujiste por vastísimas regiones del mundo para ganarte almas,
      pt: e a conduzistes por vastíssimas regiões do mundo a fim de ganhar almas para Vós,
    et-per:
      en: 'and through her didst raise up in Thy Church a new family of Virgins: we beseech Thee'
      es: 'y por ella suscitaste en tu Iglesia una nueva familia de vírgenes: te rogamos'
      pt: 'e por ela suscitastes na vossa Igreja uma nova família de virgens: nós Vos pedimos'
    ut-ipsa:
      en: 'that through her intercession we may be clothed with the virtues of that same Heart of Thine, and be worthy to reach the eternal haven of blessedness:'
      es: 'que, por su intercesión, nos revistamos de las virtudes de ese mismo Corazón tuyo y merezcamos llegar al puerto eterno de la bienaventuranza:'
      pt: 'que, pela sua intercessão, nos revistamos das virtudes desse mesmo Coração vosso e mereçamos chegar ao porto eterno da bem-aventurança:'

deus-qui-sub-beatissimae:
  from: do:missa/Sancti/12-12n:Oratio
  checksum: rnzhvtpf
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who hast willed that we, placed under the singular patronage of the most blessed Virgin Mary, should be laden with unending benefits: grant to us Thy suppliants'
      es: 'Oh Dios, que has querido que, puestos bajo el singular patrocinio de la santísima Virgen María, fuéramos colmados de perpetuos beneficios: concede a los que te suplicamos'
      pt: 'Ó Deus, que quisestes que, postos sob o singular patrocínio da santíssima Virgem Maria, fôssemos cumulados de perpétuos benefícios: concedei a nós, que Vos suplicamos,'
    ut-cuius:
      en: that we may enjoy in heaven the sight of her in whose commemoration we this day rejoice on earth.
      es: que gocemos en el cielo de la vista de aquella cuya conmemoración hoy nos alegra en la tierra.
      pt: desfrutar no céu da visão daquela cuja comemoração hoje nos alegra na terra.

acceptae-sint-tibi:
  from: do:horas/Sancti/Brasilia/08-30:Secreta
  checksum: cwijfrum
  conclusion: per-dominum
  rows:
    acceptae-sint:
      en: May the offerings of praise which we humbly sacrifice be acceptable to Thee, O Lord, steeped as they are in the fragrance of blessed Rose the Virgin,
      es: Que te sean gratas, Señor, las hostias de alabanza que humildemente inmolamos, impregnadas de la fragancia de la bienaventurada virgen Rosa,
      pt: Que Vos sejam agradáveis, Senhor, as hóstias de louvor que humildemente imolamos, impregnadas da fragrância da bem-aventurada virgem Rosa,
    ut-illi:
      en: that they may add to her honour, and become a propitiation for our salvation.
      es: para que redunden en honor de ella y nos sirvan de propiciación para la salvación.
      pt: para que redundem em sua honra e nos sirvam de propiciação para a salvação.

domine-iesu-christe-effundens:
  from: do:horas/Tempora/Brasilia/Pent03-4-EucharisticiCordisDNJC:Oratio
  checksum: dyoaldrr
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: 'O Lord Jesus Christ, who, pouring out the riches of Thy love for men, didst institute the Sacrament of the Eucharist: grant us, we beseech Thee,'
      es: 'Señor Jesucristo, que, derramando las riquezas de tu amor a los hombres, instituiste el sacramento de la Eucaristía: concédenos, te rogamos,'
      pt: 'Senhor Jesus Cristo, que, derramando as riquezas do vosso amor pelos homens, instituístes o sacramento da Eucaristia: concedei-nos, nós Vos pedimos,'
    ut-amantissimum:
      en: 'that we may be able to love Thy most loving Heart, and ever to make worthy use of so great a Sacrament:'
      es: 'que podamos amar tu amantísimo Corazón y usar siempre dignamente de tan gran sacramento:'
      pt: 'que possamos amar o vosso amantíssimo Coração e usar sempre dignamente de tão grande sacramento:'

tuere-nos-domine:
  from: do:missa/Tempora/Pent02-5o:Secreta
  checksum: iujqrygt
  conclusion: qui-vivis
  rows:
    tuere-nos:
      en: Defend us, O Lord, as we offer Thee Thine own holocausts;
      es: Protégenos, Señor, a los que te ofrecemos tus holocaustos;
      pt: Protegei-nos, Senhor, a nós que Vos oferecemos os vossos holocaustos;
    ad-quae:
      en: 'and enkindle our hearts with the flames of Thy divine charity, that they may be more fervently prepared for them:'
      es: 'y, para que nuestros corazones se preparen a ellos con más fervor, abrásalos con las llamas de tu divina caridad:'
      pt: 'e, para que os nossos corações se preparem para eles com mais fervor, abrasai-os com as chamas da vossa divina caridade:'

deus-qui-ad-fidem:
  from: do:horas/Sancti/Brasilia/02-04-JoannisdeBritto:Oratio
  checksum: fyqwpxch
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst strengthen blessed John, Thy Martyr, with unconquered constancy to spread the Catholic faith among the peoples of India:'
      es: 'Oh Dios, que fortaleciste con invicta constancia al bienaventurado Juan, tu mártir, para propagar la fe católica entre los pueblos de la India:'
      pt: 'Ó Deus, que fortalecestes com invicta constância o bem-aventurado João, vosso mártir, para propagar a fé católica entre os povos da Índia:'
    ipsius-meritis:
      en: grant by his merits and intercession
      es: concede por sus méritos e intercesión
      pt: concedei pelos seus méritos e intercessão
    ut-qui:
      en: that we who recall the memory of his triumph may also imitate the example of his faith.
      es: que quienes celebramos la memoria de su triunfo imitemos también los ejemplos de su fe.
      pt: que nós, que celebramos a memória do seu triunfo, imitemos também os exemplos da sua fé.

suscipe-domine-munera:
  from: do:horas/Sancti/Brasilia/02-04-JoannisdeBritto:Secreta
  checksum: jyhytchk
  conclusion: qui-tecum
  rows:
    suscipe-domine:
      en: Graciously receive, O Lord, the gifts that we have offered, and grant, by the pleading of the merits of blessed John, Thy Martyr,
      es: Recibe benignamente, Señor, los dones ofrecidos, y concede, por el sufragio de los méritos del bienaventurado Juan, tu mártir,
      pt: Recebei benignamente, Senhor, os dons oferecidos, e concedei, pelo sufrágio dos méritos do bem-aventurado João, vosso mártir,
    ut-passioni:
      en: 'that, conformed to the Passion and death of Thine only-begotten Son, we may be worthy to be made sharers also in His Resurrection and glory:'
      es: 'que, configurados con la pasión y la muerte de tu Hijo unigénito, merezcamos ser hechos partícipes también de su resurrección y de su gloria:'
      pt: 'que, configurados à paixão e à morte do vosso Filho unigênito, mereçamos tornar-nos participantes também da sua ressurreição e da sua glória:'

redemptionis-humanae-pignore:
  from: do:horas/Sancti/Brasilia/02-04-JoannisdeBritto:Postcommunio
  checksum: iolsuhcy
  conclusion: per-dominum
  rows:
    redemptionis-humanae:
      en: Refreshed through these mysteries with the sacred pledge of man’s redemption, we humbly entreat Thee, O Lord,
      es: Alimentados por estos misterios con la prenda sagrada de la redención humana, te suplicamos humildemente, Señor,
      pt: Alimentados por estes mistérios com o penhor sagrado da redenção humana, humildemente Vos suplicamos, Senhor,
    ut-qui:
      en: that we who are pressed down by the weight of our sins may, through the intercession of blessed John, Thy Martyr, obtain pardon and peace.
      es: que quienes estamos oprimidos por el peso de nuestros pecados alcancemos, por intercesión del bienaventurado Juan, tu mártir, el perdón y la paz.
      pt: que nós, oprimidos pelo peso dos nossos pecados, alcancemos, pela intercessão do bem-aventurado João, vosso mártir, o perdão e a paz.

deus-qui-in-praeclara:
  from: do:missa/Sancti/05-03:Oratio
  checksum: zbgjveug
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who in the glorious Finding of the saving Cross didst renew the wonders of Thy Passion: grant'
      es: 'Oh Dios, que en el glorioso hallazgo de la cruz salvadora renovaste los prodigios de tu pasión: concede'
      pt: 'Ó Deus, que no glorioso encontro da cruz salvadora renovastes os prodígios da vossa paixão: concedei'
    ut-vitalis:
      en: 'that by the price paid on the tree of life we may obtain the help that leadeth to eternal life:'
      es: 'que, por el precio pagado en el árbol de la vida, alcancemos los auxilios para la vida eterna:'
      pt: 'que, pelo preço pago na árvore da vida, alcancemos os auxílios para a vida eterna:'

sacrificium-domine-quod-conterendas:
  from: do:missa/Sancti/05-03:Secreta
  checksum: hfhvfugv
  conclusion: per-eundem
  rows:
    sacrificium-domine:
      en: Be appeased, O Lord, and look upon the sacrifice which we offer Thee,
      es: Mira aplacado, Señor, el sacrificio que te inmolamos,
      pt: Olhai aplacado, Senhor, para o sacrifício que Vos imolamos,
    ut-ab:
      en: that it may rescue us from all the wickedness of wars, and, through the standard of the holy Cross of Thy Son,
      es: a fin de que nos libre de toda la maldad de las guerras y, por el estandarte de la santa cruz de tu Hijo,
      pt: a fim de que ele nos livre de toda a maldade das guerras e, pelo estandarte da santa cruz do vosso Filho,
    ad-conterendas:
      en: may set us in the safety of Thy protection, to crush the snares of the hostile power.
      es: nos ponga en la seguridad de tu protección para deshacer las asechanzas del poder enemigo.
      pt: nos ponha na segurança da vossa proteção, para desfazermos as ciladas do poder inimigo.

repleti-alimonia-caelesti-poculo:
  from: do:missa/Sancti/05-03:Postcommunio
  checksum: wckdficl
  conclusion: per-eundem
  rows:
    repleti-alimonia:
      en: Filled with heavenly food and refreshed with spiritual drink, we beseech Thee, almighty God,
      es: Saciados con el alimento celestial y reanimados con la bebida espiritual, te rogamos, Dios todopoderoso,
      pt: Saciados com o alimento celeste e reanimados com a bebida espiritual, nós Vos pedimos, Deus onipotente,
    ut-ab:
      en: to defend from the wicked enemy those whom Thou hast bidden to triumph through the wood of the holy Cross of Thy Son, the weapon of justice for the salvation of the world.
      es: que defiendas del enemigo maligno a quienes mandaste triunfar por el madero de la santa cruz de tu Hijo, arma de justicia para la salvación del mundo.
      pt: que defendais do inimigo maligno aqueles que mandastes triunfar pelo lenho da santa cruz do vosso Filho, arma de justiça para a salvação do mundo.

omnipotens-aeterne-deus-brasiliae:
  from: do:horas/Sancti/Brasilia/07-15-Ignatius-et-Socii:Oratio
  checksum: leudqujv
  conclusion: per-dominum
  rows:
    omnipotens-aeterne:
      en: Almighty and eternal God, who in blessed Ignatius and his Companions,
      es: Dios todopoderoso y eterno, que en el bienaventurado Ignacio y sus compañeros,
      pt: Deus onipotente e eterno, que no bem-aventurado Inácio e nos seus companheiros,
    ad-praedicandam:
      en: 'sent to preach the Catholic faith to the peoples of Brazil, dost give us to venerate the palms of forty Martyrs in one solemnity: graciously grant'
      es: 'enviados a predicar la fe católica a los pueblos del Brasil, nos otorgas venerar en una sola solemnidad las palmas de cuarenta mártires: concede propicio'
      pt: 'enviados a pregar a fé católica aos povos do Brasil, nos dais venerar numa só solenidade as palmas de quarenta mártires: concedei propício'
    ut-quorum:
      en: that we may emulate the unconquered constancy in the faith of those to whose glory in heaven we joyfully look up.
      es: que emulemos la invicta constancia en la fe de aquellos cuya gloria en el cielo contemplamos con alegría.
      pt: que imitemos a invicta constância na fé daqueles cuja glória no céu contemplamos com alegria.

suscipe-domine-acceptissimum:
  from: tf:missal/santos/07-15-portugal:3
  checksum: aqhnmesj
  conclusion: per-eundem
  rows:
    suscipe-domine:
      en: Receive, O Lord, the most acceptable sacrifice of Thine Only-begotten,
      es: Recibe, Señor, el gratísimo sacrificio de tu Unigénito,
      pt: Recebei, Senhor, o sacrifício sumamente agradável do vosso Unigênito,
    ac-beato:
      en: and grant, through the intercession of blessed Ignatius and his Companions,
      es: y concede, por intercesión del bienaventurado Ignacio y de sus compañeros,
      pt: e concedei, pela intercessão do bem-aventurado Inácio e dos seus companheiros,
    ut-quod:
      ends: ferventes
      en: that what strengthened them for the fight may make us fervent in Thy service and love.
      es: que lo que a ellos los fortaleció para el combate nos haga a nosotros fervientes en tu servicio y en tu amor.
      pt: que aquilo que os fortaleceu para o combate nos torne fervorosos no vosso serviço e no vosso amor.

fidem-in-nobis:
  from: tf:missal/santos/07-15-portugal:5
  checksum: qznorbqy
  conclusion: per-dominum
  rows:
    fidem-in:
      en: May these holy mysteries increase in us, O Lord, the faith which we have received by the gift of Thy merciful grace;
      es: Que estos santos misterios aumenten en nosotros, Señor, la fe que recibimos por don de tu gracia misericordiosa;
      pt: Que estes santos mistérios aumentem em nós, Senhor, a fé que recebemos por dom da vossa graça misericordiosa;
    nosque-ad:
      ends: confirment
      en: and may the example of blessed Ignatius and his Companions strengthen us to profess it, as we wrestle against the spirits of wickedness.
      es: y que los ejemplos de los bienaventurados Ignacio y sus compañeros nos fortalezcan para profesarla, mientras luchamos contra los espíritus del mal.
      pt: e que os exemplos dos bem-aventurados Inácio e seus companheiros nos fortaleçam para professá-la, enquanto lutamos contra os espíritos do mal.

domine-iesu-christe-mediatricem:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Oratio
  checksum: ylkvecgv
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, our Mediator with the Father,
      es: Señor Jesucristo, nuestro mediador ante el Padre,
      pt: Senhor Jesus Cristo, nosso mediador junto do Pai,
    qui-beatissimam:
      en: 'who hast vouchsafed to appoint the most blessed Virgin, Thy Mother, to be our mother also, and our mediatrix with Thee: graciously grant'
      es: 'que te has dignado constituir a la santísima Virgen, tu Madre, también madre nuestra y mediadora ante Ti: concede propicio'
      pt: 'que Vos dignastes constituir a santíssima Virgem, vossa Mãe, também nossa mãe e medianeira junto de Vós: concedei propício'
    ut-quisquis:
      en: 'that whoever shall come to Thee to ask for benefits may rejoice to have obtained them all through her:'
      es: 'que todo el que se acerque a Ti a pedir beneficios se alegre de haberlos obtenido todos por medio de ella:'
      pt: 'que todo aquele que se aproximar de Vós para pedir benefícios se alegre por tê-los obtido todos por meio dela:'

matris-tuae-ac-mediatricis:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Secreta
  checksum: pvvjuhoh
  conclusion: qui-vivis
  rows:
    matris-tuae:
      en: By the prayers of Thy Mother and our mediatrix, we beseech Thee, O Lord,
      es: Por las preces de tu Madre y mediadora nuestra, te rogamos, Señor,
      pt: Pelas preces da vossa Mãe e nossa medianeira, nós Vos pedimos, Senhor,
    haec-hostiarum:
      en: 'may this offering of sacrifices, by the bounty of Thy grace, make of our very selves an eternal gift to Thee:'
      es: 'que esta oblación de las ofrendas, por la generosidad de tu gracia, haga de nosotros mismos un don eterno para Ti:'
      pt: 'que esta oblação das oferendas, pela generosidade da vossa graça, faça de nós mesmos um dom eterno para Vós:'

subveniat-nobis-domine-mediatricis:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Postcommunio
  checksum: oxrgqrwi
  conclusion: qui-vivis
  rows:
    subveniat-nobis:
      en: May the prayer of blessed Mary, Thy Mother and our mediatrix, come to our aid, O Lord,
      es: Que nos socorra, Señor, la oración de la bienaventurada María, tu Madre y mediadora nuestra,
      pt: Que nos socorra, Senhor, a oração da bem-aventurada Maria, vossa Mãe e nossa medianeira,
    ut-per:
      en: 'that through this most holy exchange, by the bounty of Thy grace, we may advance towards an increase of eternal redemption:'
      es: 'para que, mediante este sacrosanto intercambio, por don de tu gracia, avancemos hacia un aumento de la redención eterna:'
      pt: 'para que, mediante este sacrossanto intercâmbio, por dom da vossa graça, avancemos para um aumento da redenção eterna:'

deus-qui-per-immaculatam-maternis:
  from: do:horas/Sancti/Brasilia/10-12-BMVApparecida:Oratio
  checksum: tngxrghv
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who through the immaculate Mother of Thine Only-begotten dost multiply the gifts of Thy grace upon us Thy servants: graciously grant'
      es: 'Oh Dios, que por la inmaculada Madre de tu Unigénito multiplicas sobre nosotros, tus siervos, los dones de tu gracia: concede propicio'
      pt: 'Ó Deus, que pela imaculada Mãe do vosso Unigênito multiplicais sobre nós, vossos servos, os dons da vossa graça: concedei propício'
    ut-qui:
      en: that we who celebrate the praises of the same Virgin on earth may by her motherly prayers be worthy to obtain our reward in heaven.
      es: que quienes celebramos en la tierra las alabanzas de la misma Virgen merezcamos, por sus ruegos maternales, alcanzar los premios en el cielo.
      pt: que nós, que celebramos na terra os louvores da mesma Virgem, mereçamos, pelas suas preces maternais, alcançar os prêmios no céu.

auge-in-nobis:
  from: do:horas/Sancti/aliquibus locis/11-05-Reliquiae:Oratio
  checksum: aiyyaqdb
  conclusion: per-dominum
  rows:
    auge-in:
      en: Increase in us faith in the resurrection, O Lord, who workest wonders in the relics of Thy Saints;
      es: Aumenta en nosotros la fe en la resurrección, Señor, Tú que obras maravillas en las reliquias de tus santos;
      pt: Aumentai em nós a fé na ressurreição, Senhor, Vós que operais maravilhas nas relíquias dos vossos santos;
    et-fac:
      en: and make us partakers of the immortal glory whose pledges we venerate in their ashes.
      es: y haznos partícipes de la gloria inmortal, cuyas prendas veneramos en sus cenizas.
      pt: e fazei-nos participantes da glória imortal, cujos penhores veneramos nas suas cinzas.

imploramus-domine-clementiam-reliquias:
  from: do:horas/Sancti/aliquibus locis/11-05-Reliquiae:Secreta
  checksum: mmpefmkp
  conclusion: per-dominum
  rows:
    imploramus-domine:
      en: We implore Thy clemency, O Lord,
      es: Imploramos, Señor, tu clemencia,
      pt: Imploramos, Senhor, a vossa clemência,
    ut-sanctorum:
      en: that, by the pleading of the merits of Thy Saints whose relics we venerate, the sacrifice which we offer may be the expiation of our sins.
      es: para que, por el sufragio de los méritos de tus santos, cuyas reliquias veneramos, la hostia que ofrecemos sea expiación de nuestros pecados.
      pt: para que, pelo sufrágio dos méritos dos vossos santos, cujas relíquias veneramos, a hóstia que oferecemos seja expiação dos nossos pecados.

multiplica-super-nos-quaesumus:
  from: do:horas/Sancti/aliquibus locis/11-05-Reliquiae:Postcommunio
  checksum: hansosbx
  conclusion: per-dominum
  rows:
    multiplica-super:
      en: Multiply Thy mercy upon us, we beseech Thee, O Lord, through these holy gifts which we have received,
      es: Multiplica sobre nosotros tu misericordia, te rogamos, Señor, por estos santos dones que hemos recibido,
      pt: Multiplicai sobre nós a vossa misericórdia, nós Vos pedimos, Senhor, por estes santos dons que recebemos,
    ut-sicut:
      en: that, as we rejoice with loving devotion in the solemnity of Thy Saints whose relics we honour,
      es: para que, así como nos alegramos con piadosa devoción en la solemnidad de tus santos, cuyas reliquias honramos,
      pt: para que, assim como nos alegramos com piedosa devoção na solenidade dos vossos santos, cujas relíquias honramos,
    ita-eorum:
      en: so by Thy bounty we may enjoy their fellowship for ever.
      es: así también, por tu generosidad, gocemos de su perpetua compañía.
      pt: assim também, pela vossa generosidade, desfrutemos da sua perpétua companhia.

deus-omnipotens-qui-beatos:
  from: do:horas/Sancti/Brasilia/11-17-Rochus-et-Socii:Oratio
  checksum: iclzjltn
  conclusion: per-dominum
  rows:
    deus-omnipotens:
      en: 'Almighty God, who didst make Thy blessed Martyrs Roch, Alphonsus and John valiant heralds of Thy Gospel: grant, we beseech Thee,'
      es: 'Dios todopoderoso, que hiciste de tus bienaventurados mártires Roque, Alfonso y Juan valerosos pregoneros de tu Evangelio: concede, te rogamos,'
      pt: 'Deus onipotente, que fizestes dos vossos bem-aventurados mártires Roque, Afonso e João valorosos arautos do vosso Evangelho: concedei, nós Vos pedimos,'
    ut-quam:
      ends: fateamur
      en: that we too may confess by our conduct and our tongue the same faith which they spread by their word and their blood.
      es: que también nosotros confesemos con las costumbres y con la lengua la misma fe que ellos propagaron con la palabra y con la sangre.
      pt: que também nós confessemos com os costumes e com a língua a mesma fé que eles propagaram com a palavra e com o sangue.

deus-qui-inter:
  from: do:horas/Sancti/Urbis/02-05-Philippus:Oratio
  checksum: isrvqytu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who among the first Martyrs of Japan didst give to blessed Philip, bound to a cross
      es: Oh Dios, que, entre los primeros mártires del Japón, al bienaventurado Felipe, atado a una cruz
      pt: Ó Deus, que, entre os primeiros mártires do Japão, destes ao bem-aventurado Filipe, atado a uma cruz
    triplicique-lancea:
      en: 'and pierced with three lances, the crown of martyrdom before all the rest: graciously grant'
      es: 'y traspasado por tres lanzas, lo coronaste el primero de todos con el martirio: concede propicio'
      pt: 'e transpassado por três lanças, a coroa do martírio antes de todos os outros: concedei propício'
    ut-eiusdem:
      en: that we, upheld by his patronage, may be crowned together with him in heaven.
      es: que, sostenidos por su patrocinio, seamos coronados juntamente con él en el cielo.
      pt: que, amparados pelo seu patrocínio, sejamos coroados juntamente com ele no céu.
