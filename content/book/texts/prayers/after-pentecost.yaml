deus-qui-tribus:
  from: do:missa/Tempora/093-6:OratioL5
  checksum: ntcnolok
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who didst temper the flames of fire for the three young men, graciously grant
      es: 'Oh Dios, que mitigaste las llamas del fuego a los tres jóvenes: concede propicio'
      pt: 'Ó Deus, que abrandastes para os três jovens as chamas do fogo: concedei propício'
    ut-nos:
      en: that the flame of vice may not burn us, Thy servants.
      es: que a nosotros, tus siervos, no nos abrase la llama de los vicios.
      pt: que a nós, vossos servos, não nos queime a chama dos vícios.

omnipotens-sempiterne-deus-firmitate:
  from: do:missa/Tempora/Pent01-0r:Oratio
  checksum: vcyhxeqk
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who hast granted Thy servants, in confessing the true faith, to recognise the glory of the eternal Trinity,
      es: Dios todopoderoso y eterno, que diste a tus siervos reconocer, en la confesión de la verdadera fe, la gloria de la eterna Trinidad,
      pt: Deus onipotente e eterno, que destes aos vossos servos reconhecer, na confissão da verdadeira fé, a glória da eterna Trindade,
    et-in:
      en: and to adore the Unity in the power of its majesty, we beseech Thee
      es: 'y adorar la Unidad en el poder de la majestad: te rogamos'
      pt: 'e adorar a Unidade no poder da majestade: nós Vos pedimos'
    ut-eiusdem:
      en: that by firmness in this same faith we may ever be defended from all adversity.
      es: que, por la firmeza de esta misma fe, seamos siempre defendidos de toda adversidad.
      pt: que, pela firmeza desta mesma fé, sejamos sempre defendidos de toda adversidade.

sanctifica-quaesumus-domine-oblationis:
  from: do:missa/Tempora/Pent01-0r:Secreta
  checksum: pphzroea
  conclusion: per-dominum
  rows:
    sanctifica-quaesumus:
      en: Sanctify, we beseech Thee, O Lord our God, by the invocation of Thy holy name, the victim of this oblation,
      es: Santifica, te rogamos, Señor, Dios nuestro, por la invocación de tu santo nombre, la hostia de esta oblación,
      pt: Santificai, nós Vos pedimos, Senhor, nosso Deus, pela invocação do vosso santo nome, a hóstia desta oblação,
    et-per:
      en: and through it make of our very selves an eternal gift to Thee.
      es: y por ella haz de nosotros mismos un don eterno para Ti.
      pt: e por ela fazei de nós mesmos um dom eterno para Vós.

proficiat-nobis-ad-salutem:
  from: do:missa/Tempora/Pent01-0r:Postcommunio
  checksum: fnoufuxc
  conclusion: per-dominum
  rows:
    proficiat-nobis:
      en: May we gain health of body and soul, O Lord our God, from the receiving of this sacrament,
      es: Que nos aprovechen para la salud del cuerpo y del alma, Señor, Dios nuestro, la recepción de este sacramento
      pt: Que nos sejam proveitosas para a saúde do corpo e da alma, Senhor, nosso Deus, a recepção deste sacramento
    et-sempiternae:
      en: and from the confession of the everlasting holy Trinity, and of the undivided Unity of the same.
      es: y la confesión de la eterna y santa Trinidad y de su indivisible Unidad.
      pt: e a confissão da eterna e santa Trindade e da sua indivisível Unidade.

deus-qui-nobis-reliquisti:
  from: do:missa/Tempora/Pent01-4:Oratio
  checksum: jtrcdcoe
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who under a wonderful Sacrament hast left us a memorial of Thy Passion:'
      es: 'Oh Dios, que bajo un admirable Sacramento nos dejaste el memorial de tu pasión:'
      pt: 'Ó Deus, que sob um admirável Sacramento nos deixastes o memorial da vossa paixão:'
    tribue-quaesumus:
      en: grant us, we beseech Thee, so to venerate the sacred mysteries of Thy Body and Blood
      es: concédenos, te rogamos, venerar de tal modo los sagrados misterios de tu Cuerpo y de tu Sangre,
      pt: concedei, nós Vos pedimos, que veneremos de tal modo os sagrados mistérios do vosso Corpo e do vosso Sangue,
    ut-redemptionis:
      en: 'that we may ever feel within us the fruit of Thy redemption:'
      es: 'que sintamos sin cesar en nosotros el fruto de tu redención:'
      pt: 'que sintamos sem cessar em nós o fruto da vossa redenção:'

ecclesiae-tuae-quaesumus-designantur:
  from: do:missa/Tempora/Pent01-4:Secreta
  checksum: lsjgsckf
  conclusion: per-dominum
  rows:
    ecclesiae-tuae:
      en: Graciously grant to Thy Church, we beseech Thee, O Lord, the gifts of unity and peace,
      es: Concede propicio a tu Iglesia, te rogamos, Señor, los dones de la unidad y de la paz,
      pt: Concedei propício à vossa Igreja, nós Vos pedimos, Senhor, os dons da unidade e da paz,
    quae-sub:
      en: which are mystically signified under the offerings we have made.
      es: místicamente significados en las ofrendas presentadas.
      pt: misticamente significados nas oferendas apresentadas.

fac-nos-quaesumus-fruitione:
  from: do:missa/Tempora/Pent01-4:Postcommunio
  checksum: goiiwqlz
  conclusion: qui-vivis
  rows:
    fac-nos:
      en: Grant, we beseech Thee, O Lord, that we may be filled with the everlasting enjoyment of Thy Godhead,
      es: Haz, te rogamos, Señor, que seamos colmados del gozo eterno de tu divinidad,
      pt: Fazei, nós Vos pedimos, Senhor, que sejamos saciados com a eterna fruição da vossa divindade,
    quam-pretiosi:
      en: 'which is prefigured in this life by the receiving of Thy precious Body and Blood:'
      es: 'prefigurado por la recepción temporal de tu precioso Cuerpo y Sangre:'
      pt: 'prefigurada pela recepção temporal do vosso precioso Corpo e Sangue:'

deus-qui-nobis-vulnerato:
  from: do:missa/Tempora/Pent02-5:Oratio
  checksum: tlokxepy
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who in the Heart of Thy Son, wounded by our sins, dost mercifully vouchsafe to bestow on us infinite treasures of love, grant, we beseech Thee,
      es: 'Oh Dios, que en el Corazón de tu Hijo, herido por nuestros pecados, te dignas otorgarnos misericordiosamente infinitos tesoros de amor: concede, te rogamos,'
      pt: 'Ó Deus, que no Coração do vosso Filho, ferido pelos nossos pecados, Vos dignais dar-nos misericordiosamente infinitos tesouros de amor: concedei, nós Vos pedimos,'
    ut-illi:
      en: that, as we pay Him the devout homage of our piety, we may also fulfil the duty of worthy satisfaction.
      es: que, al rendirle el devoto homenaje de nuestra piedad, cumplamos también el deber de una digna satisfacción.
      pt: que, prestando-lhe a devota homenagem da nossa piedade, cumpramos também o dever de uma digna satisfação.

respice-quaesumus-domine-ineffabilem:
  from: do:missa/Tempora/Pent02-5:Secreta
  checksum: dwzqfgei
  conclusion: per-eundem
  rows:
    respice-quaesumus:
      en: Look, we beseech Thee, O Lord, upon the ineffable charity of the Heart of Thy beloved Son,
      es: Mira, te rogamos, Señor, la inefable caridad del Corazón de tu amado Hijo,
      pt: Olhai, nós Vos pedimos, Senhor, para a inefável caridade do Coração do vosso amado Filho,
    ut-quod:
      en: that what we offer may be a gift acceptable to Thee and an expiation of our offences.
      es: para que lo que ofrecemos sea un don grato a Ti y expiación de nuestras faltas.
      pt: a fim de que o que oferecemos seja um dom agradável a Vós e expiação das nossas faltas.

praebeant-nobis-domine-dulcissimi:
  from: do:missa/Tempora/Pent02-5:Postcommunio
  checksum: jcewkdxh
  conclusion: qui-vivis
  rows:
    praebeant-nobis:
      en: May Thy holy things, O Lord Jesus, give us a divine fervour,
      es: Que tus santos misterios, Señor Jesús, nos den un fervor divino,
      pt: Que os vossos santos mistérios, Senhor Jesus, nos deem um fervor divino,
    quo-dulcissimi:
      en: whereby, having tasted the gentleness of Thy most sweet Heart,
      es: con el que, después de gustar la suavidad de tu dulcísimo Corazón,
      pt: com o qual, depois de provar a suavidade do vosso dulcíssimo Coração,
    discamus-terrena:
      en: 'we may learn to despise the things of earth and to love those of heaven:'
      es: 'aprendamos a despreciar las cosas de la tierra y a amar las del cielo:'
      pt: 'aprendamos a desprezar as coisas da terra e a amar as do céu:'

misericordiae-tuae-remediis:
  from: do:missa/Tempora/093-3:Oratio
  checksum: kngemoup
  conclusion: per-dominum
  rows:
    misericordiae-tuae:
      en: May our frailty be upheld, we beseech Thee, O Lord, by the remedies of Thy mercy,
      es: Te rogamos, Señor, que nuestra fragilidad se sostenga con los remedios de tu misericordia,
      pt: Nós Vos pedimos, Senhor, que a nossa fragilidade se sustente com os remédios da vossa misericórdia,
    ut-quae:
      en: that what of its own nature is worn away may be restored by Thy clemency.
      es: para que, pues se desgasta por su propia condición, sea restaurada por tu clemencia.
      pt: para que ela, que se desgasta pela sua própria condição, seja restaurada pela vossa clemência.

praesta-quaesumus-domine-ieiunet:
  from: do:missa/Tempora/093-3:OratioL1
  checksum: dutjoman
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, O Lord, to Thy suppliant household
      es: Concede, te rogamos, Señor, a tu familia suplicante
      pt: Concedei, nós Vos pedimos, Senhor, à vossa família suplicante
    ut-dum:
      en: that, while it abstaineth from bodily food, it may also fast in soul from vices.
      es: que, mientras se abstiene de los alimentos corporales, ayune también de los vicios en el alma.
      pt: que, enquanto se abstém dos alimentos corporais, jejue também dos vícios na alma.

sumentes-domine-dona:
  from: do:missa/Tempora/093-3:Postcommunio
  checksum: lcblvvvb
  conclusion: per-dominum
  rows:
    sumentes-domine:
      en: As we receive the heavenly gifts, O Lord, we humbly entreat
      es: Al tomar, Señor, los dones celestiales, te suplicamos humildemente
      pt: Ao tomarmos, Senhor, os dons celestes, humildemente Vos suplicamos
    ut-quae:
      en: that, as by Thy gift we celebrate them with diligent service, so by Thy grace we may take them with worthy dispositions.
      es: que lo que por don tuyo celebramos con diligente servicio lo recibamos, por tu gracia, con dignas disposiciones.
      pt: que, pela vossa graça, recebamos com dignas disposições o que por dom vosso celebramos com diligente serviço.

accepta-tibi-sint-ieiunii:
  from: do:missa/Tempora/093-5:Secreta
  checksum: tctknbpo
  conclusion: per-dominum
  rows:
    accepta-tibi:
      en: 'May the gifts of our fast be acceptable to Thee, O Lord, we beseech Thee:'
      es: 'Te rogamos, Señor, que te sean gratos los dones de nuestro ayuno:'
      pt: 'Nós Vos pedimos, Senhor, que Vos sejam agradáveis os dons do nosso jejum:'
    quae-et:
      en: may they both make us worthy of Thy grace by purifying us, and lead us to the everlasting promises.
      es: que, purificándonos, nos hagan dignos de tu gracia y nos conduzcan a las promesas eternas.
      pt: que eles, purificando-nos, nos tornem dignos da vossa graça e nos conduzam às promessas eternas.

quaesumus-omnipotens-deus-exhibentes:
  from: do:missa/Tempora/093-5:Postcommunio
  checksum: quccmtfk
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that, giving thanks for the gifts we have received, we may obtain yet greater benefits.
      es: Te rogamos, Dios todopoderoso, que, al dar gracias por los dones recibidos, alcancemos mayores beneficios.
      pt: Nós Vos pedimos, Deus onipotente, que, dando graças pelos dons recebidos, alcancemos maiores benefícios.

omnipotens-sempiterne-deus-continentiam:
  from: do:missa/Tempora/093-6:Oratio
  checksum: hufcswem
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who by wholesome self-restraint dost heal bodies and souls,
      es: 'Dios todopoderoso y eterno, que por una saludable templanza sanas los cuerpos y las almas:'
      pt: 'Deus onipotente e eterno, que por uma salutar temperança curais os corpos e as almas:'
    maiestatem-tuam:
      en: we humbly entreat Thy majesty
      es: suplicamos humildemente a tu majestad
      pt: humildemente suplicamos à vossa majestade
    ut-pia:
      en: that, appeased by the devout prayer of those who fast, Thou wouldst grant us help both now and hereafter.
      es: que, aplacado por la piadosa plegaria de los que ayunan, nos otorgues los auxilios presentes y los futuros.
      pt: que, aplacado pela piedosa prece dos que jejuam, nos concedais os auxílios presentes e os futuros.

da-nobis-quaesumus-ieiunando:
  from: do:missa/Tempora/093-6:OratioL1
  checksum: swghztzt
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, almighty God,
      es: Concédenos, te rogamos, Dios todopoderoso,
      pt: Concedei-nos, nós Vos pedimos, Deus onipotente,
    ut-ieiunando:
      en: that by fasting we may be filled with Thy grace,
      es: que, ayunando, nos saciemos de tu gracia
      pt: que, jejuando, nos saciemos da vossa graça
    et-abstinendo:
      en: and by abstaining be made stronger than all our enemies.
      es: y, con la abstinencia, nos hagamos más fuertes que todos los enemigos.
      pt: e, pela abstinência, nos tornemos mais fortes que todos os inimigos.

tuere-quaesumus-domine:
  from: do:missa/Tempora/093-6:OratioL2
  checksum: lehdwzbg
  conclusion: per-dominum
  rows:
    tuere-quaesumus:
      en: Protect Thy household, we beseech Thee, O Lord,
      es: Protege, te rogamos, Señor, a tu familia,
      pt: Protegei, nós Vos pedimos, Senhor, a vossa família,
    ut-salutis:
      en: that the remedies of eternal salvation, which we seek by Thine inspiration, we may obtain by Thy gift.
      es: para que alcancemos por don tuyo los remedios de la salvación eterna que por inspiración tuya buscamos.
      pt: para que alcancemos por dom vosso os remédios da salvação eterna que por inspiração vossa buscamos.

praesta-quaesumus-domine-epulis:
  from: do:missa/Tempora/093-6:OratioL3
  checksum: jmyllpsx
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, O Lord, that we may so abstain from the feasting of the flesh
      es: Concede, te rogamos, Señor, que de tal modo nos abstengamos de los manjares de la carne
      pt: Concedei, nós Vos pedimos, Senhor, que de tal modo nos abstenhamos dos manjares da carne
    ut-a:
      en: as to fast likewise from the vices that assail us.
      es: que ayunemos igualmente de los vicios que nos asaltan.
      pt: que jejuemos igualmente dos vícios que nos assaltam.

ut-nobis-domine-deferre:
  from: do:missa/Tempora/093-6:OratioL4
  checksum: uckifrty
  conclusion: per-dominum
  rows:
    ut-nobis:
      en: As Thou dost grant us, O Lord, to offer Thee a solemn fast,
      es: Así como nos concedes, Señor, ofrecerte un solemne ayuno,
      pt: Assim como nos concedeis, Senhor, oferecer-Vos um solene jejum,
    sic-nobis:
      en: so give us, we beseech Thee, the help of Thy pardon.
      es: así danos, te rogamos, el auxilio de tu perdón.
      pt: assim dai-nos, nós Vos pedimos, o auxílio do vosso perdão.

concede-quaesumus-omnipotens-acquirat:
  from: do:missa/Tempora/093-6:Secreta
  checksum: qrargzav
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-oculis:
      en: that the gift offered before the eyes of Thy majesty may both obtain for us the grace of devotion and win for us the fruit of a blessed eternity.
      es: que el don ofrecido ante los ojos de tu majestad nos obtenga la gracia de la devoción y nos alcance el fruto de una bienaventurada eternidad.
      pt: que o dom oferecido aos olhos da vossa majestade nos obtenha a graça da devoção e nos alcance o fruto de uma bem-aventurada eternidade.

perficiant-in-nobis:
  from: do:missa/Tempora/093-6:Postcommunio
  checksum: gkopvkjo
  conclusion: per-dominum
  rows:
    perficiant-in:
      en: May Thy sacraments, O Lord, we beseech Thee, accomplish in us what they contain,
      es: Te rogamos, Señor, que tus sacramentos realicen en nosotros lo que contienen,
      pt: Nós Vos pedimos, Senhor, que os vossos sacramentos realizem em nós o que contêm,
    ut-quae:
      en: that what we now celebrate under signs we may receive in very truth.
      es: para que lo que ahora celebramos en figura lo recibamos en su verdadera realidad.
      pt: para que recebamos na sua verdadeira realidade o que agora celebramos em figura.

deus-in-te-sperantium:
  from: do:missa/Tempora/Pent01-0a:Oratio
  checksum: hwtwpqyi
  conclusion: per-dominum
  rows:
    deus-in:
      en: O God, the strength of those who hope in Thee, graciously attend when we call upon Thee;
      es: Oh Dios, fortaleza de los que en Ti esperan, atiende propicio nuestras invocaciones;
      pt: Ó Deus, fortaleza dos que em Vós esperam, atendei propício às nossas invocações;
    et-quia:
      en: and, since without Thee mortal weakness can do nothing, grant the help of Thy grace,
      es: y, pues sin Ti nada puede la flaqueza mortal, concede el auxilio de tu gracia,
      pt: e, já que sem Vós nada pode a fraqueza mortal, concedei o auxílio da vossa graça,
    ut-in:
      en: that in carrying out Thy commandments we may please Thee both in will and in action.
      es: para que, al cumplir tus mandamientos, te agrademos con la voluntad y con la acción.
      pt: para que, ao cumprirmos os vossos mandamentos, Vos agrademos com a vontade e com a ação.

hostias-nostras-quaesumus:
  from: do:missa/Tempora/Pent01-0a:Secreta
  checksum: akfmmrdn
  conclusion: per-dominum
  rows:
    hostias-nostras:
      en: Be appeased, we beseech Thee, O Lord, and receive our offerings, dedicated to Thee,
      es: Recibe aplacado, te rogamos, Señor, nuestras ofrendas, a Ti dedicadas,
      pt: Recebei aplacado, nós Vos pedimos, Senhor, as nossas oferendas, a Vós dedicadas,
    et-ad:
      en: and grant that they may become for us a perpetual help.
      es: y concede que nos sirvan de perpetuo auxilio.
      pt: e concedei que nos sirvam de perpétuo auxílio.

tantis-domine-repleti:
  from: do:missa/Tempora/Pent01-0a:Postcommunio
  checksum: mgbnjdqq
  conclusion: per-dominum
  rows:
    tantis-domine:
      en: Now that we are filled, O Lord, with so great a bounty, grant, we beseech Thee,
      es: 'Colmados, Señor, de tan grandes dádivas, te rogamos: concede'
      pt: 'Saciados, Senhor, com tão grandes dádivas, nós Vos pedimos: concedei'
    ut-et:
      en: that we may both receive the gifts of salvation and never cease from Thy praise.
      es: que recibamos los dones de la salvación y nunca cesemos de alabarte.
      pt: que recebamos os dons da salvação e nunca cessemos de Vos louvar.

sancti-nominis-tui-domine:
  from: do:missa/Tempora/Pent02-0:Oratio
  checksum: gqlpiwbq
  conclusion: per-dominum
  rows:
    sancti-nominis:
      en: Grant us, O Lord, to have always both fear and love of Thy holy name;
      es: Haz, Señor, que tengamos a la vez perpetuo temor y amor de tu santo nombre;
      pt: Fazei, Senhor, que tenhamos ao mesmo tempo perpétuo temor e amor ao vosso santo nome;
    quia-numquam:
      en: for Thou dost never leave without Thy guidance those whom Thou dost establish in the firmness of Thy love.
      es: porque nunca privas de tu gobierno a los que estableces en la firmeza de tu amor.
      pt: porque nunca privais do vosso governo os que estabeleceis na firmeza do vosso amor.

oblatio-nos-domine:
  from: do:missa/Tempora/Pent02-0:Secreta
  checksum: afmkpuxw
  conclusion: per-dominum
  rows:
    oblatio-nos:
      en: May the offering to be dedicated to Thy name purify us, O Lord,
      es: Que nos purifique, Señor, la ofrenda que va a dedicarse a tu nombre,
      pt: Que nos purifique, Senhor, a oferenda que vai ser dedicada ao vosso nome,
    et-de:
      en: and from day to day bring us on to the practice of a heavenly life.
      es: y nos lleve de día en día a la práctica de una vida celestial.
      pt: e nos leve, dia após dia, à prática de uma vida celeste.

sumptis-muneribus-sacris:
  from: do:missa/Tempora/Pent02-0:Postcommunio
  checksum: wkosoqcf
  conclusion: per-dominum
  rows:
    sumptis-muneribus:
      en: Having received the sacred gifts, we beseech Thee, O Lord,
      es: Recibidos los dones sagrados, te rogamos, Señor,
      pt: Recebidos os dons sagrados, nós Vos pedimos, Senhor,
    ut-cum:
      en: that, as we frequent this mystery, the work of our salvation may grow.
      es: que, con la frecuente celebración de este misterio, crezca la obra de nuestra salvación.
      pt: que, com a frequente celebração deste mistério, cresça a obra da nossa salvação.

protector-in-te-sperantium:
  from: do:missa/Tempora/Pent03-0r:Oratio
  checksum: nckqqmca
  conclusion: per-dominum
  rows:
    protector-in:
      en: O God, protector of those who hope in Thee, without whom nothing hath strength, nothing is holy,
      es: 'Oh Dios, protector de los que en Ti esperan, sin quien nada es firme, nada es santo:'
      pt: 'Ó Deus, protetor dos que em Vós esperam, sem quem nada é firme, nada é santo:'
    multiplica-super:
      en: multiply Thy mercy upon us,
      es: multiplica sobre nosotros tu misericordia,
      pt: multiplicai sobre nós a vossa misericórdia,
    ut-te:
      en: that, with Thee as ruler, with Thee as guide, we may so pass through the good things of time as not to lose those of eternity.
      es: para que, gobernados por Ti, guiados por Ti, pasemos de tal modo por los bienes temporales que no perdamos los eternos.
      pt: para que, governados por Vós, guiados por Vós, passemos de tal modo pelos bens temporais que não percamos os eternos.

respice-domine-munera:
  from: do:missa/Tempora/Pent03-0r:Secreta
  checksum: gdsocmhb
  conclusion: per-dominum
  rows:
    respice-domine:
      en: Look, O Lord, upon the gifts of Thy suppliant Church,
      es: Mira, Señor, los dones de tu Iglesia suplicante,
      pt: Olhai, Senhor, para os dons da vossa Igreja suplicante,
    et-saluti:
      en: and grant that, hallowed for ever, they may be received for the salvation of those who believe.
      es: y concede que, santificados para siempre, sean recibidos para la salvación de los creyentes.
      pt: e concedei que, santificados para sempre, sejam recebidos para a salvação dos que creem.

sancta-tua-nos-domine:
  from: do:missa/Tempora/Pent03-0r:Postcommunio
  checksum: kqczybmi
  conclusion: per-dominum
  rows:
    sancta-tua:
      en: May Thy holy things which we have received give us life, O Lord, and, having purified us, prepare us for everlasting mercy.
      es: Que tus santos dones, ya recibidos, nos vivifiquen, Señor, y, después de purificarnos, nos preparen para la misericordia eterna.
      pt: Que os vossos santos dons, já recebidos, nos vivifiquem, Senhor, e, depois de nos purificar, nos preparem para a misericórdia eterna.

da-nobis-quaesumus-cursus:
  from: do:missa/Tempora/Pent04-0:Oratio
  checksum: zucopgtw
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, O Lord,
      es: Concédenos, te rogamos, Señor,
      pt: Concedei-nos, nós Vos pedimos, Senhor,
    ut-et:
      en: both that the course of the world may be guided for us in peace by Thine ordering,
      es: que el curso del mundo sea dirigido en paz para nosotros según tu orden,
      pt: que o curso do mundo seja dirigido em paz para nós segundo a vossa ordem,
    et-ecclesia:
      en: and that Thy Church may rejoice in tranquil devotion.
      es: y que tu Iglesia se alegre en tranquila devoción.
      pt: e que a vossa Igreja se alegre em tranquila devoção.

mysteria-nos-domine:
  from: do:missa/Tempora/Pent04-0:Postcommunio
  checksum: lxrmfaow
  conclusion: per-dominum
  rows:
    mysteria-nos:
      en: May the mysteries we have received purify us, O Lord, we beseech Thee, and protect us by their grace.
      es: Te rogamos, Señor, que los misterios recibidos nos purifiquen y nos protejan con su gracia.
      pt: Nós Vos pedimos, Senhor, que os mistérios recebidos nos purifiquem e nos protejam com a sua graça.

deus-qui-diligentibus:
  from: do:missa/Tempora/Pent05-0:Oratio
  checksum: vjnshwpi
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who hast prepared good things unseen for those who love Thee,
      es: 'Oh Dios, que has preparado bienes invisibles para los que te aman:'
      pt: 'Ó Deus, que preparastes bens invisíveis para os que Vos amam:'
    infunde-cordibus:
      en: pour into our hearts the fervour of Thy love,
      es: infunde en nuestros corazones el fervor de tu amor,
      pt: infundi nos nossos corações o fervor do vosso amor,
    ut-te:
      en: that, loving Thee in all things and above all things, we may obtain Thy promises, which surpass every desire.
      es: para que, amándote en todo y sobre todo, alcancemos tus promesas, que superan todo deseo.
      pt: para que, amando-Vos em tudo e acima de tudo, alcancemos as vossas promessas, que superam todo desejo.

propitiare-domine-supplicationibus-singuli:
  from: do:missa/Tempora/Pent05-0:Secreta
  checksum: ytwvhtom
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: Be gracious, O Lord, to our supplications,
      es: Sé propicio, Señor, a nuestras súplicas,
      pt: Sede propício, Senhor, às nossas súplicas,
    et-has:
      en: and in Thy kindness receive these offerings of Thy servants and handmaids,
      es: y recibe benigno estas ofrendas de tus siervos y siervas,
      pt: e recebei benigno estas oferendas dos vossos servos e servas,
    ut-quod:
      en: that what each hath offered to the honour of Thy name may avail for the salvation of all.
      es: para que lo que cada uno ha ofrecido en honor de tu nombre aproveche a todos para la salvación.
      pt: a fim de que aquilo que cada um ofereceu em honra do vosso nome aproveite a todos para a salvação.

quos-caelesti-domine-occultis:
  from: do:missa/Tempora/Pent05-0:Postcommunio
  checksum: qrodnprp
  conclusion: per-dominum
  rows:
    quos-caelesti:
      en: To us whom Thou hast filled, O Lord, with the heavenly gift, grant, we beseech Thee,
      es: A quienes has saciado, Señor, con el don celestial, concédenos, te rogamos,
      pt: A nós, a quem saciastes, Senhor, com o dom celeste, concedei, nós Vos pedimos,
    ut-a:
      en: that we may be cleansed from our hidden faults and delivered from the snares of our enemies.
      es: que quedemos limpios de nuestras culpas ocultas y libres de las asechanzas de los enemigos.
      pt: que fiquemos limpos das nossas culpas ocultas e livres das ciladas dos inimigos.

deus-virtutum-cuius:
  from: do:missa/Tempora/Pent06-0:Oratio
  checksum: opndbxec
  conclusion: per-dominum
  rows:
    deus-virtutum:
      en: O God of hosts, to whom belongeth all that is best,
      es: 'Oh Dios de los ejércitos, de quien es todo lo mejor:'
      pt: 'Ó Deus dos exércitos, a quem pertence tudo o que há de melhor:'
    insere-pectoribus:
      en: plant in our hearts the love of Thy name, and grant in us an increase of religion,
      es: planta en nuestros corazones el amor de tu nombre, y haz crecer en nosotros la religión,
      pt: plantai nos nossos corações o amor ao vosso nome, e fazei crescer em nós a religião,
    ut-quae:
      en: that Thou mayest nourish what is good and, with loving care, guard what Thou hast nourished.
      es: para que nutras lo que es bueno y, con amoroso cuidado, guardes lo que has nutrido.
      pt: para que alimenteis o que é bom e, com amoroso cuidado, guardeis o que alimentastes.

propitiare-domine-supplicationibus-postulatio:
  from: do:missa/Tempora/Pent06-0:Secreta
  checksum: fhcdxekz
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: Be gracious, O Lord, to our supplications, and in Thy kindness receive these offerings of Thy people;
      es: Sé propicio, Señor, a nuestras súplicas, y recibe benigno estas ofrendas de tu pueblo;
      pt: Sede propício, Senhor, às nossas súplicas, e recebei benigno estas oferendas do vosso povo;
    et-ut:
      en: and, that no one’s prayer may be in vain, no one’s request be fruitless, grant
      es: y, para que no sea vano el deseo de nadie, ni infructuosa la petición de nadie, concede
      pt: e, para que não seja vão o desejo de ninguém, nem infrutífero o pedido de ninguém, concedei
    ut-quod:
      en: that what we ask with faith we may indeed obtain.
      es: que alcancemos eficazmente lo que pedimos con fe.
      pt: que alcancemos eficazmente o que pedimos com fé.

repleti-sumus-domine:
  from: do:missa/Tempora/Pent06-0:Postcommunio
  checksum: tbtwolxl
  conclusion: per-dominum
  rows:
    repleti-sumus:
      en: 'We have been filled, O Lord, with Thy gifts: grant, we beseech Thee,'
      es: 'Hemos sido colmados, Señor, de tus dones: concede, te rogamos,'
      pt: 'Fomos saciados, Senhor, com os vossos dons: concedei, nós Vos pedimos,'
    ut-eorum:
      en: that we may be both cleansed by their effect and defended by their help.
      es: que nos purifique su efecto y nos defienda su auxilio.
      pt: que nos purifique o seu efeito e nos defenda o seu auxílio.

deus-cuius-providentia:
  from: do:missa/Tempora/Pent07-0:Oratio
  checksum: znhcmpay
  conclusion: per-dominum
  rows:
    deus-cuius:
      en: O God, whose providence erreth not in its ordering, we humbly entreat Thee
      es: 'Oh Dios, cuya providencia no se engaña en sus disposiciones: te suplicamos humildemente'
      pt: 'Ó Deus, cuja providência não se engana nas suas disposições: humildemente Vos suplicamos'
    ut-noxia:
      en: to remove all that is harmful, and to grant all that will profit us.
      es: que apartes todo lo dañino y nos concedas todo lo que haya de aprovecharnos.
      pt: que afasteis tudo o que é nocivo e concedais tudo o que nos há de ser proveitoso.

deus-qui-legalium:
  from: do:missa/Tempora/Pent07-0:Secreta
  checksum: bgwjtukw
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who hast ratified the diverse victims of the Law by the perfection of one sacrifice,
      es: 'Oh Dios, que ratificaste las diversas víctimas de la Ley con la perfección de un solo sacrificio:'
      pt: 'Ó Deus, que ratificastes as diversas vítimas da Lei com a perfeição de um só sacrifício:'
    accipe-sacrificium:
      en: receive the sacrifice of Thy devoted servants, and sanctify it with the same blessing as the gifts of Abel,
      es: recibe el sacrificio de tus devotos siervos, y santifícalo con la misma bendición que los dones de Abel,
      pt: recebei o sacrifício dos vossos devotos servos, e santificai-o com a mesma bênção que destes aos dons de Abel,
    ut-quod:
      en: that what each hath offered to the honour of Thy majesty may avail for the salvation of all.
      es: para que lo que cada uno ha ofrecido en honor de tu majestad aproveche a todos para la salvación.
      pt: a fim de que aquilo que cada um ofereceu em honra da vossa majestade aproveite a todos para a salvação.

tua-nos-domine-perversitatibus:
  from: do:missa/Tempora/Pent07-0:Postcommunio
  checksum: lurutwtn
  conclusion: per-dominum
  rows:
    tua-nos:
      en: May Thy healing work, O Lord, both mercifully free us from our perverse ways
      es: Que tu acción medicinal, Señor, nos libre con clemencia de nuestras perversidades
      pt: Que a vossa ação medicinal, Senhor, nos livre com clemência das nossas perversidades
    et-ad:
      en: and lead us to the things that are right.
      es: y nos conduzca a lo que es recto.
      pt: e nos conduza ao que é reto.

largire-nobis-quaesumus:
  from: do:missa/Tempora/Pent08-0:Oratio
  checksum: ysmnfmwi
  conclusion: per-dominum
  rows:
    largire-nobis:
      en: Graciously bestow on us, we beseech Thee, O Lord, the spirit always to think and to do what is right,
      es: Otórganos propicio, te rogamos, Señor, el espíritu de pensar y de hacer siempre lo que es recto,
      pt: Concedei-nos propício, nós Vos pedimos, Senhor, o espírito de pensar e de fazer sempre o que é reto,
    ut-qui:
      en: that we who cannot exist without Thee may be able to live according to Thy will.
      es: para que quienes no podemos existir sin Ti logremos vivir según tu voluntad.
      pt: para que nós, que sem Vós não podemos existir, consigamos viver segundo a vossa vontade.

suscipe-quaesumus-domine-conversatione:
  from: do:missa/Tempora/Pent08-0:Secreta
  checksum: yrbmiklw
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: Receive, we beseech Thee, O Lord, the gifts which we bring Thee out of Thine own bounty,
      es: Recibe, te rogamos, Señor, los dones que, venidos de tu largueza, te presentamos,
      pt: Recebei, nós Vos pedimos, Senhor, os dons que, vindos da vossa generosidade, Vos apresentamos,
    ut-haec:
      en: that these most holy mysteries, through the working of the power of Thy grace,
      es: para que estos sacrosantos misterios, por obra del poder de tu gracia,
      pt: para que estes sacrossantos mistérios, por obra do poder da vossa graça,
    et-praesentis:
      en: may both sanctify us in the conduct of this present life and lead us to everlasting joys.
      es: nos santifiquen en la conducta de la vida presente y nos lleven a los gozos eternos.
      pt: nos santifiquem na conduta da vida presente e nos levem às alegrias eternas.

sit-nobis-domine-reparatio:
  from: do:missa/Tempora/Pent08-0:Postcommunio
  checksum: szgdgjsd
  conclusion: per-dominum
  rows:
    sit-nobis:
      en: May the heavenly mystery be for us, O Lord, the restoration of soul and body,
      es: Que el misterio celestial sea para nosotros, Señor, restauración del alma y del cuerpo,
      pt: Que o mistério celeste seja para nós, Senhor, restauração da alma e do corpo,
    ut-cuius:
      en: that we may feel the effect of that which we celebrate.
      es: a fin de que sintamos el efecto de lo que celebramos.
      pt: a fim de que sintamos o efeito daquilo que celebramos.

concede-nobis-quaesumus-exercetur:
  from: do:missa/Tempora/Pent09-0:Secreta
  checksum: nevteijm
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: Grant us, we beseech Thee, O Lord, to frequent these mysteries worthily;
      es: Concédenos, te rogamos, Señor, frecuentar dignamente estos misterios;
      pt: Concedei-nos, nós Vos pedimos, Senhor, frequentar dignamente estes mistérios;
    quia-quoties:
      en: for, as often as the memorial of this sacrifice is celebrated, the work of our redemption is carried out.
      es: porque, cuantas veces se celebra la conmemoración de este sacrificio, se realiza la obra de nuestra redención.
      pt: porque, todas as vezes que se celebra a comemoração deste sacrifício, realiza-se a obra da nossa redenção.

tui-nobis-quaesumus:
  from: do:missa/Tempora/Pent09-0:Postcommunio
  checksum: oxugcddv
  conclusion: per-dominum
  rows:
    tui-nobis:
      en: May the communion of Thy sacrament, we beseech Thee, O Lord, both bring us purification and give us unity.
      es: Te rogamos, Señor, que la comunión de tu sacramento nos traiga la purificación y nos otorgue la unidad.
      pt: Nós Vos pedimos, Senhor, que a comunhão do vosso sacramento nos traga a purificação e nos conceda a unidade.

deus-qui-omnipotentiam:
  from: do:missa/Tempora/Pent10-0:Oratio
  checksum: vqzkeoqf
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who dost show Thine almighty power above all by sparing and by pitying,
      es: 'Oh Dios, que manifiestas tu omnipotencia sobre todo perdonando y compadeciéndote:'
      pt: 'Ó Deus, que manifestais a vossa onipotência sobretudo perdoando e compadecendo-Vos:'
    multiplica-super:
      en: multiply Thy mercy upon us,
      es: multiplica sobre nosotros tu misericordia,
      pt: multiplicai sobre nós a vossa misericórdia,
    ut-ad:
      en: that, as we run towards Thy promises, Thou mayest make us sharers in the good things of heaven.
      es: para que a quienes corremos hacia tus promesas nos hagas partícipes de los bienes celestiales.
      pt: a fim de que, enquanto corremos para as vossas promessas, nos torneis participantes dos bens celestes.

tibi-domine-sacrificia:
  from: do:missa/Tempora/Pent10-0:Secreta
  checksum: bnkfmunb
  conclusion: per-dominum
  rows:
    tibi-domine:
      en: To Thee, O Lord, be rendered these dedicated sacrifices,
      es: Séante entregados, Señor, los sacrificios consagrados,
      pt: Sejam-Vos entregues, Senhor, os sacrifícios consagrados,
    quae-sic:
      en: which Thou hast given to be offered to the honour of Thy name, while granting that the same should become our remedy.
      es: que nos diste para ofrecerlos en honor de tu nombre, concediendo a la vez que ellos mismos fueran nuestro remedio.
      pt: que nos destes para oferecer em honra do vosso nome, concedendo ao mesmo tempo que eles próprios fossem o nosso remédio.

quaesumus-domine-deus-reparare:
  from: do:missa/Tempora/Pent10-0:Postcommunio
  checksum: ppxaikqx
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord our God,
      es: Te rogamos, Señor, Dios nuestro,
      pt: Nós Vos pedimos, Senhor, nosso Deus,
    ut-quos:
      en: that in Thy kindness Thou wouldst not leave without Thy help those whom Thou dost not cease to restore by the divine sacraments.
      es: que, en tu benignidad, no prives de tus auxilios a quienes no cesas de restaurar con los divinos sacramentos.
      pt: que, na vossa benignidade, não priveis dos vossos auxílios aqueles que não cessais de restaurar com os divinos sacramentos.

omnipotens-sempiterne-deus-excedis:
  from: do:missa/Tempora/Pent11-0:Oratio
  checksum: alnxyzdy
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who in the abundance of Thy loving-kindness dost go beyond both the merits and the desires of Thy suppliants,
      es: 'Dios todopoderoso y eterno, que por la abundancia de tu bondad sobrepasas los méritos y los deseos de quienes te suplican:'
      pt: 'Deus onipotente e eterno, que pela abundância da vossa bondade ultrapassais os méritos e os desejos dos que Vos suplicam:'
    effunde-super:
      en: pour out Thy mercy upon us,
      es: derrama sobre nosotros tu misericordia,
      pt: derramai sobre nós a vossa misericórdia,
    ut-dimittas:
      en: that Thou mayest forgive what conscience feareth, and add what prayer dareth not ask.
      es: para que perdones lo que la conciencia teme y añadas lo que la oración no se atreve a pedir.
      pt: para que perdoeis o que a consciência teme e acrescenteis o que a oração não ousa pedir.

respice-domine-quaesumus:
  from: do:missa/Tempora/Pent11-0:Secreta
  checksum: tehcyskm
  conclusion: per-dominum
  rows:
    respice-domine:
      en: Look graciously, O Lord, we beseech Thee, upon our service,
      es: Mira propicio, te rogamos, Señor, nuestro servicio,
      pt: Olhai propício, nós Vos pedimos, Senhor, para o nosso serviço,
    ut-quod:
      en: that what we offer may be a gift acceptable to Thee, and be a support to our frailty.
      es: para que lo que ofrecemos sea un don grato a Ti y sea sostén de nuestra fragilidad.
      pt: a fim de que o que oferecemos seja um dom agradável a Vós e seja amparo da nossa fragilidade.

sentiamus-quaesumus-domine:
  from: do:missa/Tempora/Pent11-0:Postcommunio
  checksum: svcwdwfm
  conclusion: per-dominum
  rows:
    sentiamus-quaesumus:
      en: By receiving Thy sacrament may we feel, we beseech Thee, O Lord, help in soul and body,
      es: Te rogamos, Señor, que por la recepción de tu sacramento sintamos auxilio en el alma y en el cuerpo,
      pt: Nós Vos pedimos, Senhor, que pela recepção do vosso sacramento sintamos auxílio na alma e no corpo,
    ut-in:
      en: that, being saved in both, we may glory in the fullness of the heavenly remedy.
      es: para que, salvados en ambos, nos gloriemos de la plenitud del remedio celestial.
      pt: para que, salvos em ambos, nos gloriemos da plenitude do remédio celeste.

omnipotens-et-misericors-laudabiliter:
  from: do:missa/Tempora/Pent12-0:Oratio
  checksum: amfexppr
  conclusion: per-dominum
  rows:
    omnipotens-et:
      en: Almighty and merciful God, by whose gift it is
      es: Dios todopoderoso y misericordioso, de cuyo don procede
      pt: Deus onipotente e misericordioso, de cujo dom provém
    ut-tibi:
      en: that Thy faithful give Thee fitting and praiseworthy service, grant us, we beseech Thee,
      es: 'que tus fieles te sirvan digna y loablemente: concédenos, te rogamos,'
      pt: 'que os vossos fiéis Vos sirvam de modo digno e louvável: concedei-nos, nós Vos pedimos,'
    ut-ad:
      en: that we may run without stumbling towards Thy promises.
      es: que corramos sin tropiezo hacia tus promesas.
      pt: que corramos sem tropeço para as vossas promessas.

hostias-quaesumus-domine-largiendo:
  from: do:missa/Tempora/Pent12-0:Secreta
  checksum: czhlwwze
  conclusion: per-dominum
  rows:
    hostias-quaesumus:
      en: Look graciously, we beseech Thee, O Lord, upon the offerings which we present on the sacred altars,
      es: Mira propicio, te rogamos, Señor, las ofrendas que presentamos en los sagrados altares,
      pt: Olhai propício, nós Vos pedimos, Senhor, para as oferendas que apresentamos nos sagrados altares,
    ut-nobis:
      en: that, by bringing us pardon, they may give honour to Thy name.
      es: para que, al otorgarnos el perdón, den honor a tu nombre.
      pt: a fim de que, trazendo-nos o perdão, deem honra ao vosso nome.

vivificet-nos-quaesumus:
  from: do:missa/Tempora/Pent12-0:Postcommunio
  checksum: nythiiaz
  conclusion: per-dominum
  rows:
    vivificet-nos:
      en: May the holy partaking of this mystery give us life, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la santa participación de este misterio nos vivifique
      pt: Nós Vos pedimos, Senhor, que a santa participação neste mistério nos vivifique
    et-pariter:
      en: and grant us both expiation and protection.
      es: y nos otorgue a la vez expiación y amparo.
      pt: e nos conceda ao mesmo tempo expiação e amparo.

omnipotens-sempiterne-deus-assequi:
  from: do:missa/Tempora/Pent13-0:Oratio
  checksum: bdllfoab
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, give us an increase of faith, hope and charity;
      es: Dios todopoderoso y eterno, danos aumento de fe, esperanza y caridad;
      pt: Deus onipotente e eterno, dai-nos aumento de fé, esperança e caridade;
    et-ut:
      en: and, that we may deserve to attain what Thou dost promise, make us love what Thou dost command.
      es: y, para que merezcamos alcanzar lo que prometes, haznos amar lo que mandas.
      pt: e, para que mereçamos alcançar o que prometeis, fazei-nos amar o que mandais.

propitiare-domine-populo:
  from: do:missa/Tempora/Pent13-0:Secreta
  checksum: cznrtmnz
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: Be gracious, O Lord, to Thy people, be gracious to their gifts,
      es: Sé propicio, Señor, a tu pueblo, sé propicio a sus dones,
      pt: Sede propício, Senhor, ao vosso povo, sede propício aos seus dons,
    ut-hac:
      en: that, appeased by this offering, Thou mayest both give us pardon and grant what we have asked.
      es: para que, aplacado con esta ofrenda, nos otorgues el perdón y nos concedas lo que pedimos.
      pt: para que, aplacado com esta oferenda, nos deis o perdão e nos concedais o que pedimos.

sumptis-domine-caelestibus:
  from: do:missa/Tempora/Pent13-0:Postcommunio
  checksum: hxdsdloc
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: Having received the heavenly sacraments, O Lord, may we advance, we beseech Thee, more and more towards eternal redemption.
      es: Recibidos, Señor, los sacramentos celestiales, te rogamos que avancemos más y más hacia la redención eterna.
      pt: Recebidos, Senhor, os sacramentos celestes, nós Vos pedimos que avancemos mais e mais para a redenção eterna.

custodi-domine-quaesumus:
  from: do:missa/Tempora/Pent14-0:Oratio
  checksum: zzpmnlqc
  conclusion: per-dominum
  rows:
    custodi-domine:
      en: Guard Thy Church, O Lord, we beseech Thee, with unfailing mercy;
      es: Guarda a tu Iglesia, te rogamos, Señor, con perpetua misericordia;
      pt: Guardai a vossa Igreja, nós Vos pedimos, Senhor, com perpétua misericórdia;
    et-quia:
      en: and, since without Thee mortal man falleth,
      es: y, pues sin Ti cae el hombre mortal,
      pt: e, já que sem Vós o homem mortal cai,
    tuis-semper:
      en: may he ever by Thy help be both drawn away from what is harmful and directed to what bringeth salvation.
      es: sea siempre por tus auxilios apartado de lo dañino y dirigido a lo que trae la salvación.
      pt: seja ele sempre, pelos vossos auxílios, afastado do que é nocivo e dirigido ao que é salutar.

concede-nobis-domine-potestatis:
  from: do:missa/Tempora/Pent14-0:Secreta
  checksum: agbatojf
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: Grant us, O Lord, we beseech Thee, that this saving Victim may become both the cleansing of our offences and the propitiation of Thy power.
      es: Concédenos, te rogamos, Señor, que esta hostia de salvación sea purificación de nuestras faltas y propiciación de tu poder.
      pt: Concedei-nos, nós Vos pedimos, Senhor, que esta hóstia salutar seja purificação das nossas faltas e propiciação do vosso poder.

purificent-semper-et-muniant:
  from: do:missa/Tempora/Pent14-0:Postcommunio
  checksum: hylruurw
  conclusion: per-dominum
  rows:
    purificent-semper:
      en: May Thy sacraments, O God, ever purify and defend us,
      es: Que tus sacramentos, oh Dios, nos purifiquen y defiendan siempre,
      pt: Que os vossos sacramentos, ó Deus, nos purifiquem e defendam sempre,
    et-ad:
      en: and lead us to the attainment of everlasting salvation.
      es: y nos lleven a alcanzar la salvación eterna.
      pt: e nos levem a alcançar a salvação eterna.

ecclesiam-tuam-domine-consistere:
  from: do:missa/Tempora/Pent15-0:Oratio
  checksum: rsdnnmmi
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
      en: May Thine unceasing compassion, O Lord, cleanse and defend Thy Church;
      es: Que tu continua misericordia, Señor, purifique y defienda a tu Iglesia;
      pt: Que a vossa contínua misericórdia, Senhor, purifique e defenda a vossa Igreja;
    et-quia:
      en: and, since without Thee she cannot stand in safety,
      es: y, pues sin Ti no puede mantenerse a salvo,
      pt: e, já que sem Vós ela não pode manter-se a salvo,
    tuo-semper:
      en: may she ever be governed by Thy grace.
      es: sea siempre gobernada por tu gracia.
      pt: seja sempre governada pela vossa graça.

tua-nos-domine-diabolicos:
  from: do:missa/Tempora/Pent15-0:Secreta
  checksum: dcgwptof
  conclusion: per-dominum
  rows:
    tua-nos:
      en: May Thy sacraments guard us, O Lord, and ever protect us against the assaults of the devil.
      es: Que tus sacramentos nos guarden, Señor, y nos protejan siempre contra los asaltos del demonio.
      pt: Que os vossos sacramentos nos guardem, Senhor, e nos protejam sempre contra os assaltos do demônio.

mentes-nostras-et-corpora:
  from: do:missa/Tempora/Pent15-0:Postcommunio
  checksum: tyztxaoa
  conclusion: per-dominum
  rows:
    mentes-nostras:
      en: May the working of the heavenly gift possess our souls and bodies, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la acción del don celestial tome posesión de nuestras almas y de nuestros cuerpos,
      pt: Nós Vos pedimos, Senhor, que a ação do dom celeste tome posse das nossas almas e dos nossos corpos,
    ut-non:
      en: that not our own inclination, but its effect, may continually prevail in us.
      es: para que no prevalezca en nosotros nuestro propio sentir, sino siempre su efecto.
      pt: para que não prevaleça em nós o nosso próprio sentir, mas sempre o seu efeito.

tua-nos-quaesumus-praeveniat:
  from: do:missa/Tempora/Pent16-0:Oratio
  checksum: tdtnboge
  conclusion: per-dominum
  rows:
    tua-nos:
      en: May Thy grace, we beseech Thee, O Lord, always both go before us and follow us,
      es: Te rogamos, Señor, que tu gracia siempre nos preceda y nos siga,
      pt: Nós Vos pedimos, Senhor, que a vossa graça sempre nos preceda e nos siga,
    ac-bonis:
      en: and make us continually intent on good works.
      es: y nos haga estar sin cesar aplicados a las buenas obras.
      pt: e nos faça estar sem cessar aplicados às boas obras.

munda-nos-quaesumus:
  from: do:missa/Tempora/Pent16-0:Secreta
  checksum: oindmanf
  conclusion: per-dominum
  rows:
    munda-nos:
      en: Cleanse us, we beseech Thee, O Lord, by the effect of this present sacrifice,
      es: Purifícanos, te rogamos, Señor, por el efecto del presente sacrificio,
      pt: Purificai-nos, nós Vos pedimos, Senhor, pelo efeito do presente sacrifício,
    et-perfice:
      en: and in Thy pity so work in us
      es: y, compadecido, obra en nosotros de tal modo
      pt: e, compadecido, agi em nós de tal modo
    ut-eius:
      en: that we may be worthy to be partakers of it.
      es: que merezcamos ser partícipes de él.
      pt: que mereçamos ser participantes dele.

purifica-quaesumus-domine:
  from: do:missa/Tempora/Pent16-0:Postcommunio
  checksum: wuolxhkh
  conclusion: per-dominum
  rows:
    purifica-quaesumus:
      en: In Thy kindness purify our souls, we beseech Thee, O Lord, and renew them by the heavenly sacraments,
      es: Purifica benigno nuestras almas, te rogamos, Señor, y renuévalas con los sacramentos celestiales,
      pt: Purificai benigno as nossas almas, nós Vos pedimos, Senhor, e renovai-as com os sacramentos celestes,
    ut-consequenter:
      en: that we may thereby receive help for our bodies also, both now and hereafter.
      es: para que así recibamos también auxilio para los cuerpos, tanto en el presente como en el futuro.
      pt: a fim de que assim recebamos também auxílio para os corpos, tanto no presente como no futuro.

da-quaesumus-domine-contagia:
  from: do:missa/Tempora/Pent17-0:Oratio
  checksum: phojzsiw
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant to Thy people, we beseech Thee, O Lord, to shun the contagion of the devil,
      es: Concede a tu pueblo, te rogamos, Señor, evitar los contagios del demonio
      pt: Concedei ao vosso povo, nós Vos pedimos, Senhor, evitar os contágios do demônio
    et-te:
      en: and with a pure mind to follow Thee, the only God.
      es: y seguirte con alma pura a Ti, único Dios.
      pt: e seguir com alma pura a Vós, único Deus.

maiestatem-tuam-domine-exuant:
  from: do:missa/Tempora/Pent17-0:Secreta
  checksum: knpbohze
  conclusion: per-dominum
  rows:
    maiestatem-tuam:
      en: We humbly entreat Thy majesty, O Lord,
      es: Suplicamos humildemente a tu majestad, Señor,
      pt: Humildemente suplicamos à vossa majestade, Senhor,
    ut-haec:
      en: that these holy things which we celebrate may free us from offences both past and to come.
      es: que estos santos misterios que celebramos nos libren de las faltas pasadas y de las futuras.
      pt: que estes santos mistérios que celebramos nos livrem das faltas passadas e das futuras.

dirigat-corda-nostra:
  from: do:missa/Tempora/Pent18-0:Oratio
  checksum: kfacozoy
  conclusion: per-dominum
  rows:
    dirigat-corda:
      en: May the working of Thy compassion direct our hearts, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la acción de tu misericordia dirija nuestros corazones,
      pt: Nós Vos pedimos, Senhor, que a ação da vossa misericórdia dirija os nossos corações,
    quia-tibi:
      en: for without Thee we cannot please Thee.
      es: porque sin Ti no podemos agradarte.
      pt: porque sem Vós não podemos agradar-Vos.

deus-qui-nos-per-huius-summae:
  from: do:missa/Tempora/Pent18-0:Secreta
  checksum: klzquinx
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who by the venerable exchange of this sacrifice dost make us partakers of the one supreme Godhead, grant, we beseech Thee,
      es: 'Oh Dios, que por el venerable intercambio de este sacrificio nos haces partícipes de la única y suprema divinidad: concede, te rogamos,'
      pt: 'Ó Deus, que pelo venerável intercâmbio deste sacrifício nos fazeis participantes da única e suprema divindade: concedei, nós Vos pedimos,'
    ut-sicut:
      en: that, as we know Thy truth, so we may attain to it by a worthy life.
      es: que, así como conocemos tu verdad, así la alcancemos con una conducta digna.
      pt: que, assim como conhecemos a vossa verdade, assim a alcancemos com uma conduta digna.

gratias-tibi-referimus:
  from: do:missa/Tempora/Pent18-0:Postcommunio
  checksum: ghzpvgwv
  conclusion: per-dominum
  rows:
    gratias-tibi:
      en: Quickened by the sacred gift, we give Thee thanks, O Lord, entreating Thy mercy,
      es: Vivificados con el don sagrado, te damos gracias, Señor, suplicando a tu misericordia
      pt: Vivificados com o dom sagrado, nós Vos damos graças, Senhor, suplicando à vossa misericórdia
    ut-dignos:
      en: that Thou wouldst make us wholly worthy to partake of it.
      es: que nos hagas plenamente dignos de participar de él.
      pt: que nos torneis plenamente dignos de participar dele.

omnipotens-et-misericors-exclude:
  from: do:missa/Tempora/Pent19-0:Oratio
  checksum: ysbvyydh
  conclusion: per-dominum
  rows:
    omnipotens-et:
      en: Almighty and merciful God, graciously shut out all that opposeth us,
      es: Dios todopoderoso y misericordioso, aleja propicio todo lo que nos es adverso,
      pt: Deus onipotente e misericordioso, afastai propício tudo o que nos é adverso,
    ut-mente:
      en: that, unhindered in soul and body alike, we may with free minds carry out the things that are Thine.
      es: para que, sin trabas en el alma ni en el cuerpo, cumplamos con libertad de espíritu lo que es de tu servicio.
      pt: para que, desimpedidos tanto na alma como no corpo, cumpramos com liberdade de espírito o que é do vosso serviço.

haec-munera-quaesumus-salutaria:
  from: do:missa/Tempora/Pent19-0:Secreta
  checksum: hozfqwqu
  conclusion: per-dominum
  rows:
    haec-munera:
      en: Grant, we beseech Thee, O Lord, that these gifts, which we offer before the eyes of Thy majesty, may be a means of salvation to us.
      es: Concede, te rogamos, Señor, que estos dones, que ofrecemos ante los ojos de tu majestad, sean saludables para nosotros.
      pt: Concedei, nós Vos pedimos, Senhor, que estes dons, que oferecemos aos olhos da vossa majestade, sejam salutares para nós.

tua-nos-domine-medicinalis:
  from: do:missa/Tempora/Pent19-0:Postcommunio
  checksum: rxkmnrex
  conclusion: per-dominum
  rows:
    tua-nos:
      en: May Thy healing work, O Lord, both mercifully free us from our perverse ways and make us ever hold fast to Thy commandments.
      es: Que tu acción medicinal, Señor, nos libre con clemencia de nuestras perversidades y nos haga adherirnos siempre a tus mandamientos.
      pt: Que a vossa ação medicinal, Senhor, nos livre com clemência das nossas perversidades e nos faça aderir sempre aos vossos mandamentos.

largire-quaesumus-domine:
  from: do:missa/Tempora/Pent20-0:Oratio
  checksum: xfayyjpv
  conclusion: per-dominum
  rows:
    largire-quaesumus:
      en: Be appeased, we beseech Thee, O Lord, and bestow on Thy faithful pardon and peace,
      es: Otorga aplacado a tus fieles, te rogamos, Señor, el perdón y la paz,
      pt: Concedei aplacado aos vossos fiéis, nós Vos pedimos, Senhor, o perdão e a paz,
    ut-pariter:
      en: that they may both be cleansed from all their offences and serve Thee with an untroubled mind.
      es: para que a la vez queden limpios de todas las ofensas y te sirvan con alma serena.
      pt: para que ao mesmo tempo fiquem limpos de todas as ofensas e Vos sirvam com a alma serena.

caelestem-nobis-praebeant:
  from: do:missa/Tempora/Pent20-0:Secreta
  checksum: opddfgln
  conclusion: per-dominum
  rows:
    caelestem-nobis:
      en: May these mysteries give us heavenly medicine, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que estos misterios nos den la medicina celestial
      pt: Nós Vos pedimos, Senhor, que estes mistérios nos deem o remédio celeste
    et-vitia:
      en: and purge away the vices of our heart.
      es: y limpien de vicios nuestro corazón.
      pt: e purifiquem dos vícios o nosso coração.

ut-sacris-domine-reddamur:
  from: do:missa/Tempora/Pent20-0:Postcommunio
  checksum: bmxyvhlo
  conclusion: per-dominum
  rows:
    ut-sacris:
      en: That we may be made worthy of the sacred gifts, O Lord,
      es: Para que nos hagamos dignos, Señor, de los dones sagrados,
      pt: Para que nos tornemos dignos, Senhor, dos dons sagrados,
    fac-nos:
      en: make us, we beseech Thee, always obey Thy commandments.
      es: haz, te rogamos, que obedezcamos siempre tus mandamientos.
      pt: fazei, nós Vos pedimos, que obedeçamos sempre aos vossos mandamentos.

familiam-tuam-quaesumus-actibus:
  from: do:missa/Tempora/Pent21-0:Oratio
  checksum: omgxnkjt
  conclusion: per-dominum
  rows:
    familiam-tuam:
      en: Guard Thy household, we beseech Thee, O Lord, with continual loving-kindness,
      es: Guarda, te rogamos, Señor, a tu familia con incesante bondad,
      pt: Guardai, nós Vos pedimos, Senhor, a vossa família com incessante bondade,
    ut-a:
      en: that under Thy protection it may be free from all adversities, and in good deeds be devoted to Thy name.
      es: para que, con tu protección, esté libre de todas las adversidades y, en las buenas obras, entregada a tu nombre.
      pt: para que, com a vossa proteção, esteja livre de todas as adversidades e, nas boas obras, seja devotada ao vosso nome.

suscipe-domine-propitius:
  from: do:missa/Tempora/Pent21-0:Secreta
  checksum: msjghvwb
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Graciously receive, O Lord, the offerings
      es: Recibe propicio, Señor, las ofrendas
      pt: Recebei propício, Senhor, as oferendas
    quibus-et:
      en: by which Thou hast willed both to be appeased and, in Thy mighty loving-kindness, to restore salvation to us.
      es: con las que quisiste ser aplacado y restituirnos, por tu poderosa bondad, la salvación.
      pt: com as quais quisestes ser aplacado e restituir-nos, pela vossa poderosa bondade, a salvação.

immortalitatis-alimoniam-consecuti:
  from: do:missa/Tempora/Pent21-0:Postcommunio
  checksum: sryeacjq
  conclusion: per-dominum
  rows:
    immortalitatis-alimoniam:
      en: Having obtained the food of immortality, we beseech Thee, O Lord,
      es: Después de alcanzar el sustento de la inmortalidad, te rogamos, Señor,
      pt: Tendo obtido o alimento da imortalidade, nós Vos pedimos, Senhor,
    ut-quod:
      en: that what we have received with our lips we may follow with a pure mind.
      es: que sigamos con alma pura lo que hemos recibido con la boca.
      pt: que sigamos com alma pura o que recebemos com a boca.

deus-refugium-nostrum:
  from: do:missa/Tempora/Pent22-0:Oratio
  checksum: cltevbyk
  conclusion: per-dominum
  rows:
    deus-refugium:
      en: O God, our refuge and strength,
      es: 'Oh Dios, refugio y fortaleza nuestra:'
      pt: 'Ó Deus, nosso refúgio e força:'
    adesto-piis:
      en: attend to the devout prayers of Thy Church, Thou who art Thyself the author of devotion, and grant
      es: atiende las piadosas preces de tu Iglesia, Tú que eres el autor mismo de la piedad, y concede
      pt: atendei às piedosas preces da vossa Igreja, Vós que sois o próprio autor da piedade, e concedei
    ut-quod:
      en: that what we ask with faith we may indeed obtain.
      es: que alcancemos eficazmente lo que pedimos con fe.
      pt: que alcancemos eficazmente o que pedimos com fé.

da-misericors-deus:
  from: do:missa/Tempora/Pent22-0:Secreta
  checksum: amusfbwd
  conclusion: per-dominum
  rows:
    da-misericors:
      en: Grant, O merciful God, that this saving offering may both free us unceasingly from our own guilt and protect us from all adversity.
      es: Concede, Dios misericordioso, que esta ofrenda saludable nos libre sin cesar de nuestras propias culpas y nos proteja de toda adversidad.
      pt: Concedei, Deus misericordioso, que esta oferenda salutar nos livre sem cessar das nossas próprias culpas e nos proteja de toda adversidade.

absolve-quaesumus-domine-contraximus:
  from: do:missa/Tempora/Pent23-0:Oratio
  checksum: rzlofmwv
  conclusion: per-dominum
  rows:
    absolve-quaesumus:
      en: Forgive, we beseech Thee, O Lord, the offences of Thy peoples,
      es: Perdona, te rogamos, Señor, las faltas de tus pueblos,
      pt: Perdoai, nós Vos pedimos, Senhor, as faltas dos vossos povos,
    ut-a:
      en: that by Thy kindness we may be freed from the bonds of the sins which we have committed through our frailty.
      es: para que por tu benignidad quedemos libres de los lazos de los pecados que por nuestra fragilidad hemos cometido.
      pt: para que pela vossa benignidade fiquemos livres dos laços dos pecados que por nossa fragilidade cometemos.

pro-nostrae-servitutis:
  from: do:missa/Tempora/Pent23-0:Secreta
  checksum: arqjjmvr
  conclusion: per-dominum
  rows:
    pro-nostrae:
      en: For the increase of our service we offer Thee, O Lord, the sacrifice of praise,
      es: Para que crezca nuestro servicio te ofrecemos, Señor, el sacrificio de alabanza,
      pt: Para que cresça o nosso serviço, nós Vos oferecemos, Senhor, o sacrifício de louvor,
    ut-quod:
      en: that Thou mayest graciously complete what Thou hast bestowed on the undeserving.
      es: a fin de que lleves a término, propicio, lo que nos diste sin que lo mereciéramos.
      pt: a fim de que leveis a termo, propício, o que nos destes sem que o merecêssemos.

quaesumus-omnipotens-deus-sinas:
  from: do:missa/Tempora/Pent23-0:Postcommunio
  checksum: exlyahmy
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that Thou wouldst not leave subject to human dangers those whom Thou dost allow to rejoice in partaking of things divine.
      es: Te rogamos, Dios todopoderoso, que no dejes sometidos a los peligros humanos a quienes concedes el gozo de participar de lo divino.
      pt: Nós Vos pedimos, Deus onipotente, que não deixeis sujeitos aos perigos humanos aqueles a quem concedeis a alegria de participar do que é divino.

excita-quaesumus-domine-maiora:
  from: do:missa/Tempora/Pent24-0:Oratio
  checksum: zhqkixkk
  conclusion: per-dominum
  rows:
    excita-quaesumus:
      en: Stir up, we beseech Thee, O Lord, the wills of Thy faithful,
      es: Despierta, te rogamos, Señor, las voluntades de tus fieles,
      pt: Despertai, nós Vos pedimos, Senhor, as vontades dos vossos fiéis,
    ut-divini:
      en: that, seeking more eagerly the fruit of the divine work,
      es: para que, buscando con más empeño el fruto de la obra divina,
      pt: para que, buscando com mais empenho o fruto da obra divina,
    pietatis-tuae:
      en: they may receive greater remedies from Thy loving-kindness.
      es: reciban mayores remedios de tu bondad.
      pt: recebam maiores remédios da vossa bondade.

propitius-esto-domine-cupiditatibus:
  from: do:missa/Tempora/Pent24-0:Secreta
  checksum: xtiejldw
  conclusion: per-dominum
  rows:
    propitius-esto:
      en: Be gracious, O Lord, to our supplications,
      es: Sé propicio, Señor, a nuestras súplicas
      pt: Sede propício, Senhor, às nossas súplicas
    et-populi:
      en: and, receiving the offerings and prayers of Thy people, turn the hearts of us all to Thee,
      es: y, acogidas las ofrendas y las preces de tu pueblo, convierte a Ti los corazones de todos nosotros,
      pt: e, acolhidas as oferendas e as preces do vosso povo, convertei a Vós os corações de todos nós,
    ut-a:
      en: that, freed from earthly cravings, we may pass on to heavenly desires.
      es: para que, libres de las codicias terrenas, pasemos a los deseos celestiales.
      pt: para que, livres das cobiças terrenas, passemos aos desejos celestes.

concede-nobis-quaesumus-vitiosum:
  from: do:missa/Tempora/Pent24-0:Postcommunio
  checksum: gqefedkk
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: Grant us, we beseech Thee, O Lord,
      es: Concédenos, te rogamos, Señor,
      pt: Concedei-nos, nós Vos pedimos, Senhor,
    ut-per:
      en: that, through these sacraments which we have received, whatever is corrupt in our soul may be cured by the gift of their healing.
      es: que, por estos sacramentos que hemos recibido, cuanto hay de vicioso en nuestra alma se cure con el don de su medicina.
      pt: que, por estes sacramentos que recebemos, tudo o que há de vicioso na nossa alma seja curado pelo dom do seu remédio.
