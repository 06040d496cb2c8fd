rerum-conditor-deus:
  from: do:missa/Sancti/05-01r:Oratio
  checksum: olujlmfg
  conclusion: per-dominum
  rows:
    rerum-conditor:
      en: 'O God, Creator of all things, who didst lay down for the human race the law of labour: graciously grant'
      es: 'Oh Dios, Creador de todas las cosas, que estableciste para el género humano la ley del trabajo: concede propicio'
      pt: 'Ó Deus, Criador de todas as coisas, que estabelecestes para o gênero humano a lei do trabalho: concedei propício'
    ut-sancti:
      en: that, by the example and patronage of Saint Joseph, we may accomplish the works which Thou commandest and attain the rewards which Thou dost promise.
      es: que, con el ejemplo y patrocinio de san José, cumplamos las obras que mandas y alcancemos los premios que prometes.
      pt: que, pelo exemplo e patrocínio de São José, cumpramos as obras que mandais e alcancemos os prêmios que prometeis.

quas-tibi-domine-interposito:
  from: do:missa/Sancti/05-01r:Secreta
  checksum: mjwrqvlz
  conclusion: per-dominum
  rows:
    quas-tibi:
      en: The offerings which we bring Thee, O Lord, from the works of our hands,
      es: Haz, Señor, que las ofrendas que te presentamos del trabajo de nuestras manos
      pt: Fazei, Senhor, que as oferendas que Vos apresentamos do trabalho das nossas mãos
    sancti-ioseph:
      en: do Thou, at the pleading of Saint Joseph, make for us a pledge of unity and peace.
      es: sean para nosotros, mediante el ruego de san José, prenda de unidad y de paz.
      pt: sejam para nós, mediante a prece de São José, penhor de unidade e de paz.

haec-sancta-quae:
  from: do:missa/Sancti/05-01r:Postcommunio
  checksum: ifoxxvgw
  conclusion: per-dominum
  rows:
    haec-sancta:
      en: Through the intercession of blessed Joseph, O Lord, may these holy things which we have received
      es: Que, por intercesión del bienaventurado José, Señor, estos santos dones que hemos recibido
      pt: Que, pela intercessão do bem-aventurado José, Senhor, estes santos dons que recebemos
    et-operationem:
      en: both complete our work and make our rewards sure.
      es: completen nuestro trabajo y nos aseguren los premios.
      pt: completem o nosso trabalho e nos assegurem os prêmios.

praesta-quaesumus-omnipotens-eventii:
  from: do:missa/Sancti/05-03r:Oratio
  checksum: jtgyvybr
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the heavenly birthday of Thy Saints Alexander, Eventius, Theodulus and Juvenal
      es: que quienes celebramos el nacimiento al cielo de tus santos Alejandro, Evencio, Teódulo y Juvenal
      pt: que, celebrando o nascimento para o céu dos vossos santos Alexandre, Evêncio, Teódulo e Juvenal,
    a-cunctis:
      en: may by their intercession be delivered from all the evils that threaten us.
      es: seamos librados por su intercesión de todos los males que nos amenazan.
      pt: sejamos libertados, pela sua intercessão, de todos os males que nos ameaçam.

super-has-hostias:
  from: do:missa/Sancti/05-03r:Secreta
  checksum: wkhjnjqw
  conclusion: per-dominum
  rows:
    super-has:
      en: May an abundant blessing, we beseech Thee, O Lord, come down upon these offerings,
      es: Descienda sobre estas ofrendas, te rogamos, Señor, una copiosa bendición,
      pt: Desça sobre estas oferendas, nós Vos pedimos, Senhor, uma copiosa bênção,
    quae-et:
      en: both mercifully to work our sanctification and to gladden us with the solemnity of the Saints.
      es: que obre con clemencia nuestra santificación y nos alegre con la solemnidad de los santos.
      pt: que opere com clemência a nossa santificação e nos alegre com a solenidade dos santos.

refecti-participatione-muneris-eventio:
  from: do:missa/Sancti/05-03r:Postcommunio
  checksum: tvimmxlq
  conclusion: per-dominum
  rows:
    refecti-participatione:
      en: Refreshed by partaking of the sacred gift, we beseech Thee, O Lord our God,
      es: Confortados con la participación del don sagrado, te rogamos, Señor, Dios nuestro,
      pt: Revigorados pela participação no dom sagrado, nós Vos pedimos, Senhor, nosso Deus,
    ut-cuius:
      en: that, through the intercession of Thy Saints Alexander, Eventius, Theodulus and Juvenal, we may feel the effect of that which we celebrate.
      es: que, por intercesión de tus santos Alejandro, Evencio, Teódulo y Juvenal, sintamos el efecto de lo que celebramos.
      pt: que, pela intercessão dos vossos santos Alexandre, Evêncio, Teódulo e Juvenal, sintamos o efeito daquilo que celebramos.

deus-maerentium-consolator:
  from: do:missa/Sancti/05-04:Oratio
  checksum: gkourbsd
  conclusion: per-dominum
  rows:
    deus-maerentium:
      en: O God, comforter of those who mourn and salvation of those who hope in Thee,
      es: Oh Dios, consolador de los afligidos y salvación de los que esperan en Ti,
      pt: Ó Deus, consolador dos aflitos e salvação dos que esperam em Vós,
    qui-beatae:
      en: 'who didst mercifully accept the loving tears of blessed Monica for the conversion of her son Augustine:'
      es: 'que acogiste con misericordia las piadosas lágrimas de la bienaventurada Mónica por la conversión de su hijo Agustín:'
      pt: 'que acolhestes com misericórdia as piedosas lágrimas da bem-aventurada Mônica pela conversão de seu filho Agostinho:'
    da-nobis:
      en: grant us, by the intercession of them both,
      es: concédenos, por la intercesión de ambos,
      pt: concedei-nos, pela intercessão de ambos,
    peccata-nostra:
      en: to weep for our sins and to find the pardon of Thy grace.
      es: llorar nuestros pecados y hallar el perdón de tu gracia.
      pt: chorar os nossos pecados e encontrar o perdão da vossa graça.

deus-qui-ad-conterendos:
  from: do:missa/Sancti/05-05:Oratio
  checksum: fxmmdouf
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst vouchsafe to choose blessed Pius as Supreme Pontiff, to crush the enemies of Thy Church and to restore divine worship:'
      es: 'Oh Dios, que te dignaste elegir sumo pontífice al bienaventurado Pío para abatir a los enemigos de tu Iglesia y restaurar el culto divino:'
      pt: 'Ó Deus, que Vos dignastes escolher o bem-aventurado Pio como sumo pontífice, para abater os inimigos da vossa Igreja e restaurar o culto divino:'
    fac-nos:
      en: cause us to be defended by his protection and so to cleave to Thy service
      es: haz que seamos defendidos por su protección y nos entreguemos de tal modo a tu servicio
      pt: fazei que sejamos defendidos pela sua proteção e de tal modo nos dediquemos ao vosso serviço
    ut-omnium:
      en: that, having overcome the snares of all our foes, we may rejoice in perpetual peace.
      es: que, vencidas las asechanzas de todos los enemigos, gocemos de perpetua paz.
      pt: que, vencidas as ciladas de todos os inimigos, nos alegremos com perpétua paz.

deus-pro-cuius:
  from: do:missa/Sancti/05-07:Oratio
  checksum: grlkesyq
  conclusion: per-dominum
  rows:
    deus-pro:
      en: 'O God, for whose honour the glorious Bishop Stanislaus fell by the swords of the ungodly: grant, we beseech Thee,'
      es: 'Oh Dios, por cuyo honor sucumbió el glorioso obispo Estanislao bajo las espadas de los impíos: concede, te rogamos,'
      pt: 'Ó Deus, por cuja honra o glorioso bispo Estanislau tombou sob as espadas dos ímpios: concedei, nós Vos pedimos,'
    ut-omnes:
      en: that all who implore his help may obtain the saving effect of their petition.
      es: que todos los que imploran su auxilio alcancen el efecto saludable de su petición.
      pt: que todos os que imploram o seu auxílio alcancem o efeito salutar do que pedem.

sancti-antonini-domine:
  from: do:missa/Sancti/05-10:Oratio
  checksum: unqsokkq
  conclusion: per-dominum
  rows:
    sancti-antonini:
      en: May we be helped, O Lord, by the merits of Saint Antoninus, Thy Confessor and Bishop,
      es: Que nos ayuden, Señor, los méritos de san Antonino, tu confesor y obispo,
      pt: Ajudem-nos, Senhor, os méritos de Santo Antonino, vosso confessor e bispo,
    ut-sicut:
      en: that, as we proclaim Thee wonderful in him, so we may glory that Thou hast been merciful to us.
      es: para que, así como te proclamamos admirable en él, nos gloriemos también de que has sido misericordioso con nosotros.
      pt: para que, assim como Vos proclamamos admirável nele, também nos gloriemos de terdes sido misericordioso para conosco.

da-quaesumus-omnipotens-gordiani:
  from: do:missa/Sancti/05-10o:Oratio
  checksum: izehkhzs
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the solemnity of Thy blessed Martyrs Gordian and Epimachus may be helped by their intercession with Thee.
      es: que quienes celebramos la solemnidad de tus bienaventurados mártires Gordiano y Epímaco seamos ayudados por su intercesión ante Ti.
      pt: que, celebrando a solenidade dos vossos bem-aventurados mártires Gordiano e Epímaco, sejamos ajudados pela sua intercessão junto de Vós.

hostias-tibi-domine-gordiani:
  from: do:missa/Sancti/05-10o:Secreta
  checksum: pcdxkryu
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: Receive in Thy kindness, O Lord, the offerings dedicated to Thee through the merits of Thy blessed Martyrs Gordian and Epimachus,
      es: Acepta benigno, Señor, las ofrendas a Ti dedicadas por los méritos de tus bienaventurados mártires Gordiano y Epímaco,
      pt: Aceitai benigno, Senhor, as oferendas a Vós dedicadas pelos méritos dos vossos bem-aventurados mártires Gordiano e Epímaco,
    et-ad:
      en: and grant that they may become for us a perpetual help.
      es: y concede que nos sirvan de perpetuo auxilio.
      pt: e concedei que nos sirvam de perpétuo auxílio.

quaesumus-omnipotens-deus-gordiano:
  from: do:missa/Sancti/05-10o:Postcommunio
  checksum: xrkivgfe
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that we who have received heavenly food may, through the intercession of Thy holy Martyrs Gordian and Epimachus,
      es: Te rogamos, Dios todopoderoso, que quienes hemos recibido los alimentos celestiales seamos, por intercesión de tus santos mártires Gordiano y Epímaco,
      pt: Nós Vos pedimos, Deus onipotente, que, tendo recebido os alimentos celestes, sejamos, pela intercessão dos vossos santos mártires Gordiano e Epímaco,
    per-haec:
      en: be fortified by it against all adversity.
      es: fortalecidos con ellos contra toda adversidad.
      pt: fortalecidos por eles contra toda adversidade.

deus-qui-nos-annua-instruamur:
  from: do:missa/Sancti/05-01:Oratio
  checksum: utaywceu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost gladden us with the yearly solemnity of Thine Apostles Philip and James: grant, we beseech Thee,'
      es: 'Oh Dios, que nos alegras con la solemnidad anual de tus apóstoles Felipe y Santiago: concede, te rogamos,'
      pt: 'Ó Deus, que nos alegrais com a solenidade anual dos vossos apóstolos Filipe e Tiago: concedei, nós Vos pedimos,'
    ut-quorum:
      en: that we who rejoice in their merits may be taught by their example.
      es: que quienes nos gozamos en sus méritos seamos instruidos por sus ejemplos.
      pt: que, regozijando-nos com os seus méritos, sejamos instruídos pelos seus exemplos.

munera-domine-quae:
  from: do:missa/Sancti/05-01:Secreta
  checksum: lnonnfkp
  conclusion: per-dominum
  rows:
    munera-domine:
      en: Graciously receive, O Lord, the gifts which we bring for the solemnity of Thine Apostles Philip and James,
      es: Recibe propicio, Señor, los dones que presentamos por la solemnidad de tus apóstoles Felipe y Santiago,
      pt: Recebei propício, Senhor, os dons que trazemos pela solenidade dos vossos apóstolos Filipe e Tiago,
    et-mala:
      en: and turn away all the evils which we deserve.
      es: y aparta todos los males que merecemos.
      pt: e afastai todos os males que merecemos.

semper-nos-domine:
  from: do:missa/Sancti/05-12:Oratio
  checksum: ceqspomy
  conclusion: per-dominum
  rows:
    semper-nos:
      en: May the blessed solemnity of Thy Martyrs Nereus, Achilleus, Domitilla and Pancras ever comfort us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que nos aliente siempre la dichosa solemnidad de tus mártires Nereo, Aquileo, Domitila y Pancracio,
      pt: Nós Vos pedimos, Senhor, que sempre nos conforte a ditosa solenidade dos vossos mártires Nereu, Aquileu, Domitila e Pancrácio,
    et-tuo:
      en: and make us worthy of Thy service.
      es: y nos haga dignos de tu servicio.
      pt: e nos torne dignos do vosso serviço.

sanctorum-martyrum-tuorum-nerei:
  from: do:missa/Sancti/05-12:Secreta
  checksum: vxghxbht
  conclusion: per-dominum
  rows:
    sanctorum-martyrum:
      en: May the confession of Thy holy Martyrs Nereus, Achilleus, Domitilla and Pancras be pleasing to Thee, we beseech Thee, O Lord;
      es: Te rogamos, Señor, que te sea grata la confesión de tus santos mártires Nereo, Aquileo, Domitila y Pancracio;
      pt: Nós Vos pedimos, Senhor, que Vos seja agradável a confissão dos vossos santos mártires Nereu, Aquileu, Domitila e Pancrácio;
    quae-et:
      en: may it both commend our gifts and ever implore for us Thy pardon.
      es: que ella recomiende nuestros dones e implore siempre para nosotros tu perdón.
      pt: que ela recomende os nossos dons e implore sempre para nós o vosso perdão.

quaesumus-domine-ut-beatorum:
  from: do:missa/Sancti/05-12:Postcommunio
  checksum: jhrcoqqu
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord, that by the entreaties of Thy blessed Martyrs Nereus, Achilleus, Domitilla and Pancras,
      es: Te rogamos, Señor, que, por las súplicas de tus bienaventurados mártires Nereo, Aquileo, Domitila y Pancracio,
      pt: Nós Vos pedimos, Senhor, que, pelas súplicas dos vossos bem-aventurados mártires Nereu, Aquileu, Domitila e Pancrácio,
    sacramenta-sancta:
      en: the holy sacraments which we have received may avail to increase Thy favour towards us.
      es: los santos sacramentos que hemos recibido nos sirvan para tenerte cada vez más propicio.
      pt: os santos sacramentos que recebemos nos sirvam para Vos tornar cada vez mais propício.

deus-qui-ad-errorum:
  from: do:missa/Sancti/05-13:Oratio
  checksum: lrecjied
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst adorn blessed Robert, Thy Bishop and Doctor, with wondrous learning and virtue, to repel the snares of error and to defend the rights of the Apostolic See:'
      es: 'Oh Dios, que adornaste con admirable ciencia y virtud al bienaventurado Roberto, tu obispo y doctor, para rechazar las asechanzas de los errores y defender los derechos de la Sede Apostólica:'
      pt: 'Ó Deus, que ornastes de admirável ciência e virtude o bem-aventurado Roberto, vosso bispo e doutor, para repelir as ciladas dos erros e defender os direitos da Sé Apostólica:'
    eius-meritis:
      en: grant by his merits and intercession
      es: concede por sus méritos e intercesión
      pt: concedei, pelos seus méritos e intercessão,
    ut-nos:
      en: that we may grow in love of the truth, and that the hearts of those who stray may return to the unity of Thy Church.
      es: que nosotros crezcamos en el amor a la verdad y que los corazones de los extraviados vuelvan a la unidad de tu Iglesia.
      pt: que cresçamos no amor à verdade e que os corações dos que erram voltem à unidade da vossa Igreja.

hostias-tibi-domine-roberti:
  from: do:missa/Sancti/05-13:Secreta
  checksum: rpdjnodf
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: 'We bring Thee offerings, O Lord, for an odour of sweetness: and do Thou grant'
      es: 'Te presentamos, Señor, las ofrendas en olor de suavidad: concede'
      pt: 'Nós Vos apresentamos, Senhor, as oferendas em odor de suavidade: concedei'
    ut-beati:
      en: that, taught by the counsels and example of blessed Robert, we may run along the path of Thy commandments with hearts opened wide.
      es: que, instruidos por los consejos y ejemplos del bienaventurado Roberto, corramos con el corazón ensanchado por la senda de tus mandamientos.
      pt: que, instruídos pelos conselhos e exemplos do bem-aventurado Roberto, corramos de coração dilatado pela senda dos vossos mandamentos.

sacramenta-quae-sumpsimus-ardorem:
  from: do:missa/Sancti/05-13:Postcommunio
  checksum: imuigyri
  conclusion: per-dominum
  rows:
    sacramenta-quae:
      en: May the sacraments which we have received, O Lord our God, foster in us that fire of charity
      es: Que los sacramentos que hemos recibido, Señor, Dios nuestro, aviven en nosotros aquel ardor de caridad
      pt: Que os sacramentos que recebemos, Senhor, nosso Deus, avivem em nós aquele ardor de caridade
    quo-beatus:
      en: with which blessed Robert burned so ardently as he spent himself unceasingly for Thy Church.
      es: que abrasaba intensamente al bienaventurado Roberto y lo hacía entregarse sin cesar por tu Iglesia.
      pt: que abrasava intensamente o bem-aventurado Roberto e o fazia consumir-se sem cessar pela vossa Igreja.

da-quaesumus-omnipotens-bonifatii:
  from: do:missa/Sancti/05-14:Oratio
  checksum: nsqlqfte
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the solemnity of blessed Boniface, Thy Martyr, may be helped by his intercession with Thee.
      es: que quienes celebramos la solemnidad del bienaventurado Bonifacio, tu mártir, seamos ayudados por su intercesión ante Ti.
      pt: que, celebrando a solenidade do bem-aventurado Bonifácio, vosso mártir, sejamos ajudados pela sua intercessão junto de Vós.

deus-qui-ad-christianam:
  from: do:missa/Sancti/05-15:Oratio
  checksum: yzaserap
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who didst raise up Saint John Baptist the Confessor for the Christian education of the poor and to strengthen the young in the way of truth,
      es: Oh Dios, que suscitaste a san Juan Bautista, confesor, para la educación cristiana de los pobres y para afianzar a la juventud en el camino de la verdad,
      pt: Ó Deus, que suscitastes São João Batista, confessor, para a educação cristã dos pobres e para firmar a juventude no caminho da verdade,
    et-novam:
      en: 'and through him didst gather a new family in the Church: graciously grant'
      es: 'y por él reuniste en la Iglesia una nueva familia: concede propicio'
      pt: 'e por ele reunistes na Igreja uma nova família: concedei propício'
    ut-eius:
      en: that by his intercession and example, burning with zeal for Thy glory in the salvation of souls, we may be able to share his crown in heaven.
      es: que, por su intercesión y ejemplo, ardiendo en celo de tu gloria en la salvación de las almas, podamos participar de su corona en el cielo.
      pt: que, pela sua intercessão e exemplo, ardendo de zelo pela vossa glória na salvação das almas, possamos participar da sua coroa no céu.

auxilium-tuum-nobis:
  from: do:missa/Sancti/05-16:Oratio
  checksum: bwtwswno
  conclusion: per-dominum
  rows:
    auxilium-tuum:
      en: Be appeased, we beseech Thee, O Lord, and bestow on us Thy help,
      es: Otórganos aplacado tu auxilio, te rogamos, Señor,
      pt: Concedei-nos aplacado o vosso auxílio, nós Vos pedimos, Senhor,
    et-intercessione:
      en: and, by the intercession of blessed Ubald, Thy Confessor and Bishop, stretch out over us the right hand of Thy mercy against all the wickedness of the devil.
      es: y, por intercesión del bienaventurado Ubaldo, tu confesor y obispo, extiende sobre nosotros la diestra de tu misericordia contra todas las maldades del diablo.
      pt: e, pela intercessão do bem-aventurado Ubaldo, vosso confessor e bispo, estendei sobre nós a destra da vossa misericórdia contra todas as maldades do demônio.

deus-qui-beatum-percepit:
  from: do:missa/Sancti/05-17:Oratio
  checksum: eafefuan
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who didst adorn blessed Paschal, Thy Confessor, with a wondrous love for the sacred mysteries of Thy Body and Blood: graciously grant'
      es: 'Oh Dios, que adornaste al bienaventurado Pascual, tu confesor, con un admirable amor a los sagrados misterios de tu Cuerpo y de tu Sangre: concede propicio'
      pt: 'Ó Deus, que ornastes o bem-aventurado Pascoal, vosso confessor, de um admirável amor aos sagrados mistérios do vosso Corpo e Sangue: concedei propício'
    ut-quam:
      en: 'that we too may be worthy to receive the same richness of spirit which he received from this divine banquet:'
      es: 'que también nosotros merezcamos recibir la misma abundancia de espíritu que él recibió de este divino banquete:'
      pt: 'que também nós mereçamos receber a mesma abundância de espírito que ele recebeu deste divino banquete:'

deus-qui-hunc:
  from: do:missa/Sancti/05-18:Oratio
  checksum: vnmfioan
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst hallow this day by the triumph of blessed Venantius, Thy Martyr:'
      es: 'Oh Dios, que consagraste este día con el triunfo del bienaventurado Venancio, tu mártir:'
      pt: 'Ó Deus, que consagrastes este dia com o triunfo do bem-aventurado Venâncio, vosso mártir:'
    exaudi-preces:
      en: hear the prayers of Thy people, and grant
      es: escucha las preces de tu pueblo, y concede
      pt: ouvi as preces do vosso povo e concedei
    ut-qui:
      en: that we who venerate his merits may imitate the constancy of his faith.
      es: que quienes veneramos sus méritos imitemos la constancia de su fe.
      pt: que, venerando os seus méritos, imitemos a constância da sua fé.

hanc-oblationem-omnipotens:
  from: do:missa/Sancti/05-18:Secreta
  checksum: bdxnnpuj
  conclusion: per-dominum
  rows:
    hanc-oblationem:
      en: May the merits of blessed Venantius, almighty God, make this oblation acceptable to Thee,
      es: Que los méritos del bienaventurado Venancio te hagan grata esta oblación, Dios todopoderoso,
      pt: Que os méritos do bem-aventurado Venâncio Vos tornem agradável esta oblação, Deus onipotente,
    ut-ipsius:
      en: that, helped by his support, we may be made sharers in his glory.
      es: para que, ayudados con su socorro, lleguemos a ser partícipes de su gloria.
      pt: para que, ajudados pelo seu socorro, venhamos a ser participantes da sua glória.

sumpsimus-domine-aeternae:
  from: do:missa/Sancti/05-18:Postcommunio
  checksum: lvnbwyse
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: We have received, O Lord, the sacraments of eternal life, humbly entreating Thee
      es: Hemos recibido, Señor, los sacramentos de la vida eterna, y te suplicamos humildemente
      pt: Recebemos, Senhor, os sacramentos da vida eterna, e humildemente Vos suplicamos
    ut-beato:
      en: that, as blessed Venantius, Thy Martyr, prayeth for us, they may win for us pardon and grace.
      es: que, rogando por nosotros el bienaventurado Venancio, tu mártir, nos obtengan el perdón y la gracia.
      pt: que, rogando por nós o bem-aventurado Venâncio, vosso mártir, eles nos obtenham o perdão e a graça.

deus-qui-beatum-caelestinum:
  from: do:missa/Sancti/05-19:Oratio
  checksum: uuuxcgaz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst raise blessed Peter Celestine to the height of the supreme pontificate, and didst teach him to put humility before it: graciously grant'
      es: 'Oh Dios, que elevaste al bienaventurado Pedro Celestino a la cumbre del sumo pontificado y le enseñaste a anteponer a ella la humildad: concede propicio'
      pt: 'Ó Deus, que elevastes o bem-aventurado Pedro Celestino ao ápice do sumo pontificado e o ensinastes a pôr acima dele a humildade: concedei propício'
    ut-eius:
      en: that after his example we may be worthy to despise all the things of the world, and happily to reach the rewards promised to the humble.
      es: que, a ejemplo suyo, merezcamos despreciar todas las cosas del mundo y llegar felizmente a los premios prometidos a los humildes.
      pt: que, a seu exemplo, mereçamos desprezar todas as coisas do mundo e chegar ditosamente aos prêmios prometidos aos humildes.

domine-iesu-qui-beato:
  from: do:missa/Sancti/05-20:Oratio
  checksum: jedtnvea
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: 'O Lord Jesus, who didst give to blessed Bernardine, Thy Confessor, a surpassing love of Thy holy name:'
      es: 'Señor Jesús, que otorgaste al bienaventurado Bernardino, tu confesor, un extraordinario amor a tu santo nombre:'
      pt: 'Senhor Jesus, que concedestes ao bem-aventurado Bernardino, vosso confessor, um extraordinário amor ao vosso santo nome:'
    eius-quaesumus:
      en: 'by his merits and intercession, we beseech Thee, in Thy kindness pour into us the spirit of Thy love:'
      es: 'por sus méritos e intercesión, te rogamos, infúndenos benigno el espíritu de tu amor:'
      pt: 'pelos seus méritos e intercessão, nós Vos pedimos, infundi benigno em nós o espírito do vosso amor:'

deus-in-te-sperantium-tuenda:
  from: do:missa/Sancti/05-25:Oratio
  checksum: paucbnhb
  conclusion: per-dominum
  rows:
    deus-in:
      en: O God, the strength of those who hope in Thee,
      es: Oh Dios, fortaleza de los que esperan en Ti,
      pt: Ó Deus, fortaleza dos que esperam em Vós,
    qui-beatum:
      en: 'who didst fortify blessed Gregory, Thy Confessor and Bishop, with the virtue of constancy to defend the freedom of the Church:'
      es: 'que robusteciste con la virtud de la constancia al bienaventurado Gregorio, tu confesor y obispo, para defender la libertad de la Iglesia:'
      pt: 'que robustecestes com a virtude da constância o bem-aventurado Gregório, vosso confessor e bispo, para defender a liberdade da Igreja:'
    da-nobis:
      en: grant us, by his example and intercession, bravely to overcome all that opposeth us.
      es: concédenos, por su ejemplo e intercesión, superar con valor todas las adversidades.
      pt: concedei-nos, pelo seu exemplo e intercessão, superar com coragem todas as adversidades.

deus-qui-beatum-sublimasti:
  from: do:missa/Sancti/05-26:Oratio
  checksum: kdpvygas
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst raise blessed Philip, Thy Confessor, to the glory of Thy Saints: graciously grant'
      es: 'Oh Dios, que ensalzaste al bienaventurado Felipe, tu confesor, con la gloria de tus santos: concede propicio'
      pt: 'Ó Deus, que exaltastes o bem-aventurado Filipe, vosso confessor, com a glória dos vossos santos: concedei propício'
    ut-cuius:
      en: that we who rejoice in his solemnity may profit by the example of his virtues.
      es: que quienes nos alegramos con su solemnidad progresemos con el ejemplo de sus virtudes.
      pt: que, alegrando-nos com a sua solenidade, progridamos com o exemplo das suas virtudes.

sacrificiis-praesentibus-quaesumus-penetravit:
  from: do:missa/Sancti/05-26:Secreta
  checksum: eaugkqxi
  conclusion: per-dominum-eiusdem
  rows:
    sacrificiis-praesentibus:
      en: Be appeased, we beseech Thee, O Lord, and look upon these present sacrifices; and grant
      es: Mira aplacado, te rogamos, Señor, los presentes sacrificios, y concede
      pt: Olhai aplacado, nós Vos pedimos, Senhor, para os presentes sacrifícios, e concedei
    ut-illo:
      en: that the Holy Ghost may inflame us with that fire with which He wondrously pierced the heart of blessed Philip.
      es: que el Espíritu Santo nos inflame con aquel fuego con que penetró admirablemente el corazón del bienaventurado Felipe.
      pt: que o Espírito Santo nos inflame com aquele fogo com que penetrou admiravelmente o coração do bem-aventurado Filipe.

caelestibus-domine-pasti-appetamus:
  from: do:missa/Sancti/05-26:Postcommunio
  checksum: itvgzgbv
  conclusion: per-dominum
  rows:
    caelestibus-domine:
      en: Fed with heavenly delights, we beseech Thee, O Lord,
      es: Alimentados con las delicias celestiales, te rogamos, Señor,
      pt: Alimentados com as delícias celestes, nós Vos pedimos, Senhor,
    ut-beati:
      en: that, by the merits of blessed Philip, Thy Confessor, and by imitating him, we may ever long for those same things by which we truly live.
      es: que, por los méritos del bienaventurado Felipe, tu confesor, y a imitación suya, deseemos siempre estos mismos bienes por los que verdaderamente vivimos.
      pt: que, pelos méritos do bem-aventurado Filipe, vosso confessor, e à sua imitação, desejemos sempre estes mesmos bens pelos quais verdadeiramente vivemos.

deus-qui-ecclesiam-illustrari:
  from: do:missa/Sancti/05-27:Oratio
  checksum: dllqlgul
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost make Thy Church illustrious by the learning of blessed Bede, Thy Confessor and Doctor:'
      es: 'Oh Dios, que das esplendor a tu Iglesia con la ciencia del bienaventurado Beda, tu confesor y doctor:'
      pt: 'Ó Deus, que dais esplendor à vossa Igreja com a ciência do bem-aventurado Beda, vosso confessor e doutor:'
    concede-propitius:
      en: graciously grant to Thy servants
      es: concede propicio a tus siervos
      pt: concedei propício aos vossos servos
    eius-semper:
      en: ever to be enlightened by his wisdom and helped by his merits.
      es: ser siempre iluminados por su sabiduría y ayudados por sus méritos.
      pt: que sejam sempre iluminados pela sua sabedoria e ajudados pelos seus méritos.

deus-qui-anglorum:
  from: do:missa/Sancti/05-28:Oratio
  checksum: bdfjomal
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who by the preaching and miracles of blessed Augustine, Thy Confessor and Bishop, didst vouchsafe to shed the light of the true faith upon the English peoples: grant'
      es: 'Oh Dios, que por la predicación y los milagros del bienaventurado Agustín, tu confesor y obispo, te dignaste iluminar a los pueblos ingleses con la luz de la verdadera fe: concede'
      pt: 'Ó Deus, que, pela pregação e pelos milagres do bem-aventurado Agostinho, vosso confessor e bispo, Vos dignastes iluminar os povos ingleses com a luz da verdadeira fé: concedei'
    ut-ipso:
      en: that through his intercession the hearts of those who stray may return to the unity of Thy truth, and we may be of one heart in Thy will.
      es: que, por su intercesión, los corazones de los extraviados vuelvan a la unidad de tu verdad, y nosotros estemos concordes en tu voluntad.
      pt: que, pela sua intercessão, os corações dos que erram voltem à unidade da vossa verdade, e nós sejamos concordes na vossa vontade.

sacrificium-tibi-offerimus:
  from: do:missa/Sancti/05-28:Secreta
  checksum: uqodxpey
  conclusion: per-dominum
  rows:
    sacrificium-tibi:
      en: We offer Thee sacrifice, O Lord, on the solemnity of blessed Augustine, Thy Bishop and Confessor, humbly entreating
      es: Te ofrecemos el sacrificio, Señor, en la solemnidad del bienaventurado Agustín, tu obispo y confesor, suplicándote humildemente
      pt: Nós Vos oferecemos o sacrifício, Senhor, na solenidade do bem-aventurado Agostinho, vosso bispo e confessor, suplicando humildemente
    ut-oves:
      en: that the sheep which are lost may return to the one fold and be nourished with this saving food.
      es: que las ovejas perdidas vuelvan al único redil y se nutran de este alimento de salvación.
      pt: que as ovelhas perdidas voltem ao único redil e se nutram deste alimento salutar.

hostia-salutari-refecti:
  from: do:missa/Sancti/05-28:Postcommunio
  checksum: qhvucwpn
  conclusion: per-dominum
  rows:
    hostia-salutari:
      en: Refreshed by the saving victim, we humbly entreat Thee, O Lord,
      es: Confortados con la hostia de salvación, te suplicamos humildemente, Señor,
      pt: Revigorados pela hóstia salutar, humildemente Vos suplicamos, Senhor,
    ut-eadem:
      en: that, through the pleading of blessed Augustine, the same may be offered unceasingly to Thy name in every place.
      es: que, mediante el ruego del bienaventurado Agustín, esta misma hostia sea inmolada sin cesar a tu nombre en todo lugar.
      pt: que, mediante a prece do bem-aventurado Agostinho, esta mesma hóstia seja imolada sem cessar ao vosso nome em todo lugar.

deus-virginitatis-amator:
  from: do:missa/Sancti/05-29:Oratio
  checksum: crojgqwc
  conclusion: per-dominum
  rows:
    deus-virginitatis:
      en: 'O God, lover of virginity, who didst adorn with heavenly gifts blessed Mary Magdalene, a Virgin on fire with love of Thee: grant'
      es: 'Oh Dios, que amas la virginidad y adornaste con dones celestiales a la bienaventurada María Magdalena, virgen, encendida en tu amor: concede'
      pt: 'Ó Deus, que amais a virgindade e ornastes de dons celestes a bem-aventurada Maria Madalena, virgem, abrasada no vosso amor: concedei'
    ut-quam:
      en: that we who venerate her with this festal celebration may imitate her in purity and charity.
      es: que quienes la veneramos con festiva celebración la imitemos en la pureza y en la caridad.
      pt: que, venerando-a com festiva celebração, a imitemos na pureza e na caridade.

concede-nobis-quaesumus-praesidio:
  from: do:missa/Sancti/05-31:Oratio
  checksum: orvjtung
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: Grant us, we beseech Thee, O Lord,
      es: Concédenos, te rogamos, Señor,
      pt: Concedei-nos, nós Vos pedimos, Senhor,
    ut-qui:
      en: that we who celebrate the solemnity of the blessed Virgin Mary, our Queen,
      es: que quienes celebramos la solemnidad de la bienaventurada Virgen María, nuestra Reina,
      pt: que, ao celebrarmos a solenidade da bem-aventurada Virgem Maria, nossa Rainha,
    eius-muniti:
      en: may, defended by her protection, be worthy to obtain peace in the present and glory in the time to come.
      es: defendidos por su protección, merezcamos alcanzar la paz en el presente y la gloria en el futuro.
      pt: defendidos pela sua proteção, mereçamos alcançar a paz no presente e a glória no futuro.

accipe-quaesumus-domine-laetantis:
  from: do:missa/Sancti/05-31:Secreta
  checksum: aoiyoluu
  conclusion: per-dominum
  rows:
    accipe-quaesumus:
      en: Accept, we beseech Thee, O Lord, the gifts of the Church in her joy,
      es: Acepta, te rogamos, Señor, los dones de la Iglesia gozosa,
      pt: Aceitai, nós Vos pedimos, Senhor, os dons da Igreja jubilosa,
    et-beatae:
      en: and, by the pleading of the merits of the blessed Virgin Mary, the Queen, grant that they may become a help to our salvation.
      es: y, por el sufragio de los méritos de la bienaventurada Virgen María Reina, concede que sirvan de auxilio para nuestra salvación.
      pt: e, pelo sufrágio dos méritos da bem-aventurada Virgem Maria Rainha, concedei que sirvam de auxílio para a nossa salvação.

celebratis-sollemniis-domine:
  from: do:missa/Sancti/05-31:Postcommunio
  dropAsides: true
  checksum: xokaqfuc
  conclusion: per-dominum
  rows:
    celebratis-sollemniis:
      en: Having celebrated, O Lord, the solemn rites which we have performed for the feast of holy Mary, our Queen,
      es: Celebrados, Señor, los ritos solemnes que hemos realizado por la festividad de santa María, nuestra Reina,
      pt: Celebrados, Senhor, os ritos solenes que realizamos pela festa de Santa Maria, nossa Rainha,
    eius-quaesumus:
      en: we beseech Thee that they may bring us salvation by the intercession of her
      es: te rogamos que nos sean saludables por la intercesión de aquella
      pt: nós Vos pedimos que nos sejam salutares pela intercessão daquela
    in-cuius:
      en: in whose honour they have been joyfully fulfilled.
      es: en cuyo honor se han cumplido con júbilo.
      pt: em cuja honra foram cumpridos com júbilo.

deus-qui-miro:
  from: do:missa/Sancti/05-08:Oratio
  checksum: afturqes
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost assign in wondrous order the ministries of Angels and of men: graciously grant'
      es: 'Oh Dios, que distribuyes con orden admirable los ministerios de los ángeles y de los hombres: concede propicio'
      pt: 'Ó Deus, que distribuís com ordem admirável os ministérios dos anjos e dos homens: concedei propício'
    ut-a:
      en: that our life on earth may be guarded by those who ever stand before Thee, ministering to Thee in heaven.
      es: que protejan nuestra vida en la tierra aquellos que en el cielo están siempre ante Ti para servirte.
      pt: que a nossa vida seja protegida na terra por aqueles que no céu estão sempre diante de Vós para Vos servir.

hostias-tibi-domine-easdem:
  from: do:missa/Sancti/05-08:Secreta
  checksum: hicztuge
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: We offer Thee, O Lord, sacrifices of praise, humbly entreating
      es: Te ofrecemos, Señor, hostias de alabanza, suplicándote humildemente
      pt: Nós Vos oferecemos, Senhor, hóstias de louvor, suplicando humildemente
    ut-easdem:
      en: that, through the angelic pleading on our behalf, Thou wouldst be appeased and accept them, and grant that they may avail for our salvation.
      es: que, mediante la intercesión angélica en favor nuestro, las recibas aplacado y concedas que sirvan para nuestra salvación.
      pt: que, mediante a intercessão angélica em nosso favor, as recebais aplacado e concedais que sirvam para a nossa salvação.

beati-archangeli-tui-michaelis:
  from: do:missa/Sancti/05-08:Postcommunio
  checksum: clswdxnw
  conclusion: per-dominum
  rows:
    beati-archangeli:
      en: Upheld by the intercession of Thy blessed Archangel Michael,
      es: Sostenidos por la intercesión de tu bienaventurado arcángel Miguel,
      pt: Amparados pela intercessão do vosso bem-aventurado arcanjo Miguel,
    supplices-te:
      en: we humbly entreat Thee, O Lord,
      es: te suplicamos humildemente, Señor,
      pt: humildemente Vos suplicamos, Senhor,
    ut-quod:
      en: that what we utter with our lips we may also attain with our souls.
      es: que lo que expresamos con la boca lo alcancemos también con el alma.
      pt: que alcancemos também com a alma o que exprimimos com a boca.
