omnipotens-sempiterne-deus-disgregatae:
  from: do:missa/Sancti/10-DU:Oratio
  checksum: ohjhadig
  conclusion: qui-tecum
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, who hast willed to restore all things in Thy beloved Son, the King of all: graciously grant'
      es: 'Dios todopoderoso y eterno, que quisiste restaurar todas las cosas en tu amado Hijo, Rey del universo: concede propicio'
      pt: 'Deus onipotente e eterno, que quisestes restaurar todas as coisas no vosso amado Filho, Rei do universo: concedei propício'
    ut-cunctae:
      en: 'that all the families of the nations, scattered by the wound of sin, may be brought under His most gentle rule:'
      es: 'que todas las familias de las naciones, disgregadas por la herida del pecado, se sometan a su suavísimo imperio:'
      pt: 'que todas as famílias das nações, desagregadas pela ferida do pecado, se submetam ao seu suavíssimo império:'

hostiam-tibi-domine:
  from: do:missa/Sancti/10-DU:Secreta
  checksum: ctdtajng
  conclusion: qui-tecum
  rows:
    hostiam-tibi:
      en: 'We offer Thee, O Lord, the victim of man’s reconciliation: grant, we beseech Thee,'
      es: 'Te ofrecemos, Señor, la hostia de la reconciliación de los hombres: concede, te rogamos,'
      pt: 'Nós Vos oferecemos, Senhor, a hóstia da reconciliação dos homens: concedei, nós Vos pedimos,'
    ut-quem:
      en: 'that He whom we immolate in these present sacrifices may Himself bestow on all nations the gifts of unity and peace, Jesus Christ, Thy Son, our Lord:'
      es: 'que Aquel a quien inmolamos en los presentes sacrificios otorgue Él mismo a todas las naciones los dones de la unidad y de la paz, Jesucristo, tu Hijo, nuestro Señor:'
      pt: 'que Aquele que imolamos nos presentes sacrifícios dê Ele mesmo a todas as nações os dons da unidade e da paz, Jesus Cristo, vosso Filho, nosso Senhor:'

immortalitatis-alimoniam-consecuti-vexillis:
  from: do:missa/Sancti/10-DU:Postcommunio
  checksum: tmrluxfr
  conclusion: qui-tecum
  rows:
    immortalitatis-alimoniam:
      en: Having obtained the food of immortality, we beseech Thee, O Lord,
      es: Después de alcanzar el sustento de la inmortalidad, te rogamos, Señor,
      pt: Tendo obtido o alimento da imortalidade, nós Vos pedimos, Senhor,
    ut-qui:
      en: 'that we who glory in fighting under the banners of Christ the King may be able to reign with Him for ever in the heavenly abode:'
      es: 'que quienes nos gloriamos de militar bajo los estandartes de Cristo Rey podamos reinar sin fin con Él en la morada celestial:'
      pt: 'que, gloriando-nos de militar sob os estandartes de Cristo Rei, possamos reinar com Ele sem fim na morada celeste:'

deus-qui-ineffabili:
  from: do:missa/Sancti/10-02:Oratio
  checksum: kwiipuqy
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who in Thine ineffable providence dost vouchsafe to send Thy holy Angels to guard us: grant to Thy suppliants'
      es: 'Oh Dios, que con inefable providencia te dignas enviar a tus santos ángeles para nuestra custodia: concede a quienes te suplican'
      pt: 'Ó Deus, que com inefável providência Vos dignais enviar os vossos santos anjos para nos guardar: concedei aos que Vos suplicam'
    et-eorum:
      en: both ever to be defended by their protection and to rejoice in their eternal fellowship.
      es: ser siempre defendidos por su protección y gozar de su eterna compañía.
      pt: que sejam sempre defendidos pela proteção deles e desfrutem da sua eterna companhia.

suscipe-domine-munera-perveniamus:
  from: do:missa/Sancti/10-02:Secreta
  checksum: vhiotgng
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, the gifts which we bring in veneration of Thy holy Angels, and graciously grant
      es: Recibe, Señor, los dones que presentamos en veneración de tus santos ángeles, y concede propicio
      pt: Recebei, Senhor, os dons que trazemos em veneração dos vossos santos anjos, e concedei propício
    ut-perpetuis:
      en: that by their unfailing protection we may be delivered from present dangers and come to life eternal.
      es: que, por su perpetua protección, seamos librados de los peligros presentes y lleguemos a la vida eterna.
      pt: que, pela sua perpétua proteção, sejamos libertados dos perigos presentes e cheguemos à vida eterna.

sumpsimus-domine-divina:
  from: do:missa/Sancti/10-02:Postcommunio
  checksum: cpgdhuvx
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: 'We have received the divine mysteries, O Lord, rejoicing in the feast of Thy holy Angels: we beseech Thee'
      es: 'Hemos recibido, Señor, los divinos misterios, gozosos por la festividad de tus santos ángeles: te rogamos'
      pt: 'Recebemos, Senhor, os divinos mistérios, alegrando-nos com a festa dos vossos santos anjos: nós Vos pedimos'
    ut-eorum:
      en: that by their protection we may be continually delivered from the snares of our enemies, and fortified against all adversity.
      es: que, por su protección, seamos sin cesar librados de las asechanzas de los enemigos y fortalecidos contra toda adversidad.
      pt: que, pela sua proteção, sejamos sem cessar libertados das ciladas dos inimigos e fortalecidos contra toda adversidade.

domine-qui-dixisti:
  from: do:missa/Sancti/10-03:Oratio
  checksum: oiuiyvuv
  conclusion: qui-vivis
  rows:
    domine-qui:
      en: 'O Lord, who hast said: “Unless you become as little children, you shall not enter the kingdom of heaven”: grant us, we beseech Thee,'
      es: 'Señor, que dijiste: «Si no os hacéis como niños, no entraréis en el reino de los cielos»: concédenos, te rogamos,'
      pt: 'Senhor, que dissestes: “Se não vos tornardes como crianças, não entrareis no reino dos céus”: concedei-nos, nós Vos pedimos,'
    ita-sanctae:
      en: 'so to follow the footsteps of Saint Thérèse the Virgin in humility and simplicity of heart that we may attain eternal rewards:'
      es: 'seguir de tal modo las huellas de santa Teresa, virgen, en humildad y sencillez de corazón, que alcancemos los premios eternos:'
      pt: 'seguir de tal modo os passos de Santa Teresinha, virgem, na humildade e na simplicidade de coração, que alcancemos os prêmios eternos:'

sacrificium-nostrum-tibi:
  from: do:missa/Sancti/10-03:Secreta
  checksum: kgsjnuqf
  conclusion: per-dominum
  rows:
    sacrificium-nostrum:
      en: May the holy prayer of Saint Thérèse, Thy Virgin, commend our sacrifice to Thee, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la santa plegaria de santa Teresa, tu virgen, te recomiende nuestro sacrificio,
      pt: Nós Vos pedimos, Senhor, que a santa prece de Santa Teresinha, vossa virgem, Vos recomende o nosso sacrifício,
    ut-in:
      en: that it may be made acceptable by the merits of her in whose honour it is solemnly offered.
      es: para que sea grato por los méritos de aquella en cuyo honor se ofrece solemnemente.
      pt: para que se torne agradável pelos méritos daquela em cuja honra é solenemente oferecido.

illo-nos-domine:
  from: do:missa/Sancti/10-03:Postcommunio
  checksum: cijdpjig
  conclusion: per-dominum
  rows:
    illo-nos:
      en: May the heavenly mystery inflame us, O Lord, with that fire of love
      es: Que el misterio celestial nos inflame, Señor, con aquel fuego de amor
      pt: Que o mistério celeste nos inflame, Senhor, com aquele fogo de amor
    quo-sancta:
      en: with which Saint Thérèse, Thy Virgin, vowed herself to Thee as a victim of charity for mankind.
      es: con que santa Teresa, tu virgen, se consagró a Ti como víctima de caridad por los hombres.
      pt: com que Santa Teresinha, vossa virgem, se consagrou a Vós como vítima de caridade pelos homens.

deus-qui-ecclesiam-prolis:
  from: do:missa/Sancti/10-04:Oratio
  checksum: yqbwkfea
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who by the merits of blessed Francis dost enlarge Thy Church with the birth of new offspring: grant us,'
      es: 'Oh Dios, que por los méritos del bienaventurado Francisco acrecientas tu Iglesia con el nacimiento de una nueva prole: concédenos,'
      pt: 'Ó Deus, que, pelos méritos do bem-aventurado Francisco, aumentais a vossa Igreja com o nascimento de uma nova prole: concedei-nos,'
    ex-eius:
      en: in imitation of him, to despise earthly things and ever to rejoice in partaking of heavenly gifts.
      es: a imitación suya, despreciar lo terreno y gozar siempre de la participación de los dones celestiales.
      pt: à sua imitação, desprezar as coisas terrenas e desfrutar sempre da participação nos dons celestes.

ecclesiam-tuam-quaesumus-amplificet:
  from: do:missa/Sancti/10-04:Postcommunio
  checksum: zjdywmva
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
      en: May heavenly grace, we beseech Thee, O Lord, enlarge Thy Church,
      es: Te rogamos, Señor, que la gracia celestial engrandezca a tu Iglesia,
      pt: Nós Vos pedimos, Senhor, que a graça celeste engrandeça a vossa Igreja,
    quam-beati:
      en: which Thou didst will to enlighten by the glorious merits and example of blessed Francis, Thy Confessor.
      es: a la que quisiste iluminar con los gloriosos méritos y ejemplos del bienaventurado Francisco, tu confesor.
      pt: que quisestes iluminar com os gloriosos méritos e exemplos do bem-aventurado Francisco, vosso confessor.

sancti-brunonis-confessoris:
  from: do:missa/Sancti/10-06:Oratio
  checksum: edmcctbp
  conclusion: per-dominum
  rows:
    sancti-brunonis:
      en: May we be helped, we beseech Thee, O Lord, by the intercession of Saint Bruno, Thy Confessor,
      es: Te rogamos, Señor, que nos ayude la intercesión de san Bruno, tu confesor,
      pt: Nós Vos pedimos, Senhor, que nos ajude a intercessão de São Bruno, vosso confessor,
    ut-qui:
      en: that we who by sinning have grievously offended Thy majesty may by his merits and prayers obtain the pardon of our sins.
      es: para que quienes, pecando, hemos ofendido gravemente a tu majestad alcancemos por sus méritos y ruegos el perdón de nuestros pecados.
      pt: para que nós, que com as nossas faltas ofendemos gravemente a vossa majestade, alcancemos pelos seus méritos e preces o perdão dos nossos pecados.

deus-cuius-unigenitus-comparavit:
  from: do:missa/Sancti/10-07:Oratio
  checksum: mbdqjbhj
  conclusion: per-eundem
  rows:
    deus-cuius:
      en: 'O God, whose Only-begotten by His life, death and resurrection hath won for us the rewards of eternal salvation: grant, we beseech Thee,'
      es: 'Oh Dios, cuyo Unigénito nos adquirió con su vida, muerte y resurrección los premios de la salvación eterna: concede, te rogamos,'
      pt: 'Ó Deus, cujo Unigênito nos adquiriu com a sua vida, morte e ressurreição os prêmios da salvação eterna: concedei, nós Vos pedimos,'
    ut-haec:
      en: that, recalling these mysteries in the most holy Rosary of the blessed Virgin Mary, we may both imitate what they contain and attain what they promise.
      es: que, recordando estos misterios en el sacratísimo Rosario de la bienaventurada Virgen María, imitemos lo que contienen y alcancemos lo que prometen.
      pt: que, recordando estes mistérios no sacratíssimo Rosário da bem-aventurada Virgem Maria, imitemos o que eles contêm e alcancemos o que prometem.

fac-nos-quaesumus-aptari:
  from: do:missa/Sancti/10-07:Secreta
  checksum: xjewytoc
  conclusion: qui-tecum
  rows:
    fac-nos:
      en: Cause us, we beseech Thee, O Lord, to be duly prepared to offer these gifts,
      es: Haz, te rogamos, Señor, que nos dispongamos debidamente a ofrecer estos dones,
      pt: Fazei, nós Vos pedimos, Senhor, que nos disponhamos devidamente a oferecer estes dons,
    et-per:
      en: and through the mysteries of the most holy Rosary so to recall the life, Passion and glory of Thine Only-begotten
      es: y que por los misterios del sacratísimo Rosario recordemos de tal modo la vida, la pasión y la gloria de tu Unigénito
      pt: e que, pelos mistérios do sacratíssimo Rosário, recordemos de tal modo a vida, a paixão e a glória do vosso Unigênito
    ut-eius:
      en: 'that we may be made worthy of His promises:'
      es: 'que lleguemos a ser dignos de sus promesas:'
      pt: 'que nos tornemos dignos das suas promessas:'

sanctissimae-genetricis-tuae-rosarium:
  from: do:missa/Sancti/10-07:Postcommunio
  checksum: xvqkufyk
  conclusion: qui-vivis
  rows:
    sanctissimae-genetricis:
      en: May we be helped, we beseech Thee, O Lord, by the prayers of Thy most holy Mother, whose Rosary we celebrate,
      es: Te rogamos, Señor, que nos ayuden las súplicas de tu santísima Madre, cuyo Rosario celebramos,
      pt: Nós Vos pedimos, Senhor, que nos ajudem as preces da vossa santíssima Mãe, cujo Rosário celebramos,
    ut-et:
      en: that we may both feel the power of the mysteries which we honour
      es: para que percibamos la virtud de los misterios que veneramos
      pt: para que experimentemos a força dos mistérios que veneramos
    et-sacramentorum:
      en: 'and obtain the effect of the sacraments which we have received:'
      es: 'y obtengamos el efecto de los sacramentos que hemos recibido:'
      pt: 'e obtenhamos o efeito dos sacramentos que recebemos:'

domine-deus-noster-birgittae:
  from: do:missa/Sancti/10-08:Oratio
  checksum: ymjnvori
  conclusion: per-eundem
  rows:
    domine-deus:
      en: 'O Lord our God, who through Thine only-begotten Son didst reveal heavenly secrets to blessed Bridget:'
      es: 'Señor, Dios nuestro, que por tu Hijo unigénito revelaste secretos celestiales a la bienaventurada Brígida:'
      pt: 'Senhor, nosso Deus, que pelo vosso Filho unigênito revelastes segredos celestes à bem-aventurada Brígida:'
    ipsius-pia:
      en: by her loving intercession grant to us Thy servants
      es: por su piadosa intercesión concédenos a nosotros, tus siervos,
      pt: pela sua piedosa intercessão, concedei a nós, vossos servos,
    in-revelatione:
      en: to rejoice and be glad in the revelation of Thine everlasting glory.
      es: gozar llenos de alegría en la revelación de tu gloria eterna.
      pt: exultar de alegria na revelação da vossa glória eterna.

sanctorum-martyrum-tuorum-prosequantur:
  from: do:missa/Sancti/10-07cc:Oratio
  checksum: ogmqkpyp
  conclusion: per-dominum
  rows:
    sanctorum-martyrum:
      en: May the blessed merits of Thy holy Martyrs Sergius, Bacchus, Marcellus and Apuleius accompany us, O Lord,
      es: Que nos acompañen, Señor, los dichosos méritos de tus santos mártires Sergio, Baco, Marcelo y Apuleyo,
      pt: Acompanhem-nos, Senhor, os ditosos méritos dos vossos santos mártires Sérgio, Baco, Marcelo e Apuleio,
    et-tuo:
      en: and make us ever fervent in Thy love.
      es: y nos hagan siempre fervientes en tu amor.
      pt: e façam-nos sempre fervorosos no vosso amor.

maiestatem-tuam-nobis:
  from: do:missa/Sancti/10-07cc:Secreta
  checksum: tsuaiimu
  conclusion: per-dominum
  rows:
    maiestatem-tuam:
      en: May this victim which is to be offered, we beseech Thee, O Lord, render Thy majesty favourable to us, by the worthy petition of Thy Saints.
      es: Te rogamos, Señor, que esta hostia que va a ser inmolada nos vuelva propicia tu majestad, por la digna súplica de tus santos.
      pt: Nós Vos pedimos, Senhor, que esta hóstia que vai ser imolada nos torne propícia a vossa majestade, pela digna súplica dos vossos santos.

sacramentis-domine-muniamur:
  from: do:missa/Sancti/10-07cc:Postcommunio
  checksum: qdxgdren
  conclusion: per-dominum
  rows:
    sacramentis-domine:
      en: May we be fortified, O Lord, by the sacraments which we have received,
      es: Que nos fortalezcan, Señor, los sacramentos recibidos,
      pt: Que nos fortaleçam, Senhor, os sacramentos recebidos,
    et-sanctorum:
      en: and, by the intercession of Thy holy Martyrs Sergius, Bacchus, Marcellus and Apuleius, be protected with heavenly arms against every onslaught of wickedness.
      es: y, por intercesión de tus santos mártires Sergio, Baco, Marcelo y Apuleyo, nos protejan las armas celestiales contra todas las maldades que nos asaltan.
      pt: e, pela intercessão dos vossos santos mártires Sérgio, Baco, Marcelo e Apuleio, nos protejam as armas celestes contra todas as maldades que nos assaltam.

deus-qui-beatum-excitare:
  from: do:missa/Sancti/10-09:Oratio
  checksum: xoojdhtg
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who didst vouchsafe wondrously to stir up blessed John, Thy Confessor, to spread the faith among the nations,
      es: Oh Dios, que te dignaste impulsar admirablemente al bienaventurado Juan, tu confesor, a propagar la fe entre los gentiles,
      pt: Ó Deus, que Vos dignastes impelir admiravelmente o bem-aventurado João, vosso confessor, a propagar a fé entre os gentios,
    ac-per:
      en: 'and through him didst gather in Thy Church a new family for the instruction of the faithful:'
      es: 'y por él reuniste en tu Iglesia una nueva familia para instruir a los fieles:'
      pt: 'e por ele reunistes na vossa Igreja uma nova família para instruir os fiéis:'
    da-nobis:
      en: grant to us Thy servants
      es: concédenos a nosotros, tus siervos,
      pt: concedei a nós, vossos servos,
    ita-eius:
      en: so to profit by his teachings that we may attain eternal rewards.
      es: progresar de tal modo con sus enseñanzas que alcancemos los premios eternos.
      pt: progredir de tal modo com os seus ensinamentos que alcancemos os prêmios eternos.

suscipe-domine-oblationem-offeratur:
  from: do:missa/Sancti/10-09:Secreta
  checksum: zpdhmgsu
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, the pure oblation of the saving victim, and grant
      es: Recibe, Señor, la oblación pura de la hostia de salvación, y concede
      pt: Recebei, Senhor, a oblação pura da hóstia salutar, e concedei
    ut-intercedente:
      en: that, through the intercession of blessed John, Thy Confessor, it may be offered unceasingly among all nations.
      es: que, por intercesión del bienaventurado Juan, tu confesor, se ofrezca sin cesar en todas las naciones.
      pt: que, pela intercessão do bem-aventurado João, vosso confessor, ela seja oferecida sem cessar em todas as nações.

pretiosi-corporis-et-sanguinis:
  from: do:missa/Sancti/10-09:Postcommunio
  checksum: invytrdb
  conclusion: qui-vivis
  rows:
    pretiosi-corporis:
      en: Refreshed by the sacred mysteries of Thy precious Body and Blood, we pray, O Lord,
      es: Confortados con los sagrados misterios de tu Cuerpo y de tu Sangre preciosos, te pedimos, Señor,
      pt: Revigorados pelos sagrados mistérios do vosso precioso Corpo e Sangue, nós Vos rogamos, Senhor,
    ut-beati:
      en: 'that, after the example of blessed John, Thy Confessor, we may strive to confess what he believed and to practise in deed what he taught:'
      es: 'que, a ejemplo del bienaventurado Juan, tu confesor, procuremos confesar lo que él creyó y poner por obra lo que enseñó:'
      pt: 'que, a exemplo do bem-aventurado João, vosso confessor, procuremos confessar aquilo em que ele creu e pôr em prática o que ensinou:'

deus-qui-hodierna-dionysium:
  from: do:missa/Sancti/10-09t:Oratio
  checksum: wolpqkbp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who on this day didst strengthen blessed Denis, Thy Martyr and Bishop, with the virtue of constancy in his passion,
      es: Oh Dios, que en este día fortaleciste al bienaventurado Dionisio, tu mártir y obispo, con la virtud de la constancia en su pasión,
      pt: Ó Deus, que neste dia fortalecestes o bem-aventurado Dionísio, vosso mártir e bispo, com a virtude da constância na sua paixão,
    quique-illi:
      en: 'and didst vouchsafe to join Rusticus and Eleutherius with him to preach Thy glory to the nations: grant us, we beseech Thee,'
      es: 'y te dignaste darle por compañeros a Rústico y Eleuterio para predicar tu gloria a los gentiles: concédenos, te rogamos,'
      pt: 'e Vos dignastes dar-lhe por companheiros Rústico e Eleutério para pregar a vossa glória aos gentios: concedei-nos, nós Vos pedimos,'
    eorum-imitatione:
      en: in imitation of them, to despise the prosperity of the world for love of Thee, and to fear none of its adversities.
      es: a imitación de ellos, despreciar por tu amor las prosperidades del mundo y no temer ninguna de sus adversidades.
      pt: à imitação deles, desprezar por vosso amor as prosperidades do mundo e não temer nenhuma das suas adversidades.

oblata-tibi-domine:
  from: do:missa/Sancti/10-09t:Secreta
  checksum: clcoemlo
  conclusion: per-dominum
  rows:
    oblata-tibi:
      en: Graciously receive, we beseech Thee, O Lord, the gifts of Thy people, offered to Thee in honour of Thy Saints,
      es: Recibe propicio, te rogamos, Señor, los dones de tu pueblo, ofrecidos a Ti en honor de tus santos,
      pt: Recebei propício, nós Vos pedimos, Senhor, os dons do vosso povo, a Vós oferecidos em honra dos vossos santos,
    et-eorum:
      en: and sanctify us by their intercession.
      es: y santifícanos por su intercesión.
      pt: e santificai-nos pela sua intercessão.

sumptis-domine-sacramentis-dionysio:
  from: do:missa/Sancti/10-09t:Postcommunio
  checksum: vgncgkap
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: Having received the sacraments, we beseech Thee, O Lord,
      es: Recibidos los sacramentos, te rogamos, Señor,
      pt: Recebidos os sacramentos, nós Vos pedimos, Senhor,
    ut-intercedentibus:
      en: that, through the intercession of Thy blessed Martyrs Denis, Rusticus and Eleutherius, we may advance more and more towards eternal redemption.
      es: que, por intercesión de tus bienaventurados mártires Dionisio, Rústico y Eleuterio, avancemos más y más hacia la redención eterna.
      pt: que, pela intercessão dos vossos bem-aventurados mártires Dionísio, Rústico e Eleutério, avancemos mais e mais para a redenção eterna.

domine-iesu-christe-contemptu:
  from: do:missa/Sancti/10-10:Oratio
  checksum: komcdvdj
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: 'O Lord Jesus Christ, both the pattern and the reward of true humility: we beseech Thee'
      es: 'Señor Jesucristo, modelo y premio de la verdadera humildad: te rogamos'
      pt: 'Senhor Jesus Cristo, modelo e prêmio da verdadeira humildade: nós Vos pedimos'
    ut-sicut:
      en: that, as Thou didst make blessed Francis Thy glorious imitator in despising earthly honour,
      es: que, así como hiciste al bienaventurado Francisco glorioso imitador tuyo en el desprecio del honor terreno,
      pt: que, assim como fizestes do bem-aventurado Francisco vosso glorioso imitador no desprezo da honra terrena,
    ita-nos:
      en: 'so Thou wouldst grant us to share in that same imitation and glory:'
      es: 'nos concedas también participar de esa misma imitación y gloria:'
      pt: 'também nos concedais participar dessa mesma imitação e glória:'

sacris-altaribus-domine-franciscus:
  from: do:missa/Sancti/10-10:Secreta
  checksum: msrfnvzr
  conclusion: per-dominum
  rows:
    sacris-altaribus:
      en: May Saint Francis, we beseech Thee, O Lord, entreat that the offerings laid upon the sacred altars may avail for our salvation.
      es: Te rogamos, Señor, que san Francisco implore que las ofrendas puestas sobre los sagrados altares sirvan para nuestra salvación.
      pt: Nós Vos pedimos, Senhor, que São Francisco implore que as oferendas postas sobre os sagrados altares sirvam para a nossa salvação.

protegat-nos-domine-franciscus:
  from: do:missa/Sancti/10-10:Postcommunio
  checksum: zhksukfj
  conclusion: per-dominum
  rows:
    protegat-nos:
      en: Together with the receiving of Thy sacrament, O Lord, may blessed Francis protect us by interceding for us,
      es: Que, junto con la recepción de tu sacramento, nos proteja, Señor, el bienaventurado Francisco, intercediendo por nosotros,
      pt: Que, juntamente com a recepção do vosso sacramento, nos proteja, Senhor, o bem-aventurado Francisco, intercedendo por nós,
    ut-et:
      en: that we may both know in ourselves the virtues that marked his life and receive the help of his intercession.
      es: para que experimentemos las virtudes que distinguieron su vida y recibamos el auxilio de su intercesión.
      pt: para que experimentemos as virtudes que distinguiram a sua vida e recebamos o auxílio da sua intercessão.

deus-qui-beatum-eduardum:
  from: do:missa/Sancti/10-13:Oratio
  checksum: fjnzncgs
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who hast crowned the blessed king Edward, Thy Confessor, with the glory of eternity: make us, we beseech Thee,'
      es: 'Oh Dios, que coronaste con la gloria de la eternidad al bienaventurado rey Eduardo, tu confesor: haz, te rogamos,'
      pt: 'Ó Deus, que coroastes com a glória da eternidade o bem-aventurado rei Eduardo, vosso confessor: fazei, nós Vos pedimos,'
    ita-eum:
      en: so venerate him on earth that we may be able to reign with him in heaven.
      es: que lo veneremos de tal modo en la tierra que podamos reinar con él en el cielo.
      pt: que de tal modo o veneremos na terra que possamos reinar com ele no céu.

deus-qui-nos-conspicis:
  from: do:missa/Sancti/10-14:Oratio
  checksum: nuvjvnlg
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who seest that we fail through our own weakness:'
      es: 'Oh Dios, que nos ves desfallecer por nuestra flaqueza:'
      pt: 'Ó Deus, que nos vedes desfalecer por nossa fraqueza:'
    ad-amorem:
      en: mercifully restore us to Thy love by the examples of Thy Saints.
      es: restáuranos misericordiosamente en tu amor por los ejemplos de tus santos.
      pt: restaurai-nos misericordiosamente no vosso amor pelos exemplos dos vossos santos.

mystica-nobis-domine:
  from: do:missa/Sancti/10-14:Secreta
  checksum: djfhkafm
  conclusion: per-dominum
  rows:
    mystica-nobis:
      en: May the mystical oblation profit us, O Lord;
      es: Que nos aproveche, Señor, la mística oblación;
      pt: Seja-nos proveitosa, Senhor, a mística oblação;
    quae-nos:
      en: may it both free us from our guilt and strengthen us with everlasting salvation.
      es: que ella nos libre de nuestras culpas y nos afiance con la salvación perpetua.
      pt: que ela nos livre das nossas culpas e nos firme com a salvação perpétua.

quaesumus-omnipotens-deus-vivendi:
  from: do:missa/Sancti/10-14:Postcommunio
  checksum: buejajsv
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that the consecrated gifts may purge away our guilt, and bring about in us an upright life.
      es: Te rogamos, Dios todopoderoso, que los dones consagrados limpien nuestras culpas y produzcan en nosotros el efecto de una vida recta.
      pt: Nós Vos pedimos, Deus onipotente, que os dons consagrados nos purifiquem das nossas culpas e produzam em nós o efeito de uma vida reta.

exaudi-nos-deus-nutriamur:
  from: do:missa/Sancti/10-15:Oratio
  checksum: knjsztsi
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: Hear us, O God our Saviour,
      es: Escúchanos, oh Dios, Salvador nuestro,
      pt: Ouvi-nos, ó Deus, nosso Salvador,
    ut-sicut:
      en: that, as we rejoice in the feast of blessed Teresa, Thy Virgin,
      es: para que, así como nos alegramos con la festividad de la bienaventurada Teresa, tu virgen,
      pt: para que, assim como nos alegramos com a festa da bem-aventurada Teresa, vossa virgem,
    ita-caelestis:
      en: so we may be nourished with the food of her heavenly teaching, and schooled in the spirit of loving devotion.
      es: seamos también nutridos con el alimento de su celestial doctrina e instruidos en el afecto de una piadosa devoción.
      pt: também sejamos nutridos com o alimento da sua celeste doutrina e instruídos no afeto de uma piedosa devoção.

deus-qui-beatam-hedwigem:
  from: do:missa/Sancti/10-16:Oratio
  checksum: pfylzsss
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who didst teach blessed Hedwig to turn with her whole heart from the pomp of the world to the humble following of Thy Cross: grant'
      es: 'Oh Dios, que enseñaste a la bienaventurada Eduvigis a pasar de todo corazón de la pompa del siglo al humilde seguimiento de tu Cruz: concede'
      pt: 'Ó Deus, que ensinastes a bem-aventurada Edwiges a passar de todo o coração da pompa do século ao humilde seguimento da vossa Cruz: concedei'
    ut-eius:
      en: that by her merits and example we may learn to tread underfoot the perishable delights of the world,
      es: que, por sus méritos y ejemplo, aprendamos a hollar las delicias perecederas del mundo
      pt: que, pelos seus méritos e exemplo, aprendamos a calcar as delícias perecíveis do mundo
    et-in:
      en: 'and in the embrace of Thy Cross to overcome all that opposeth us:'
      es: 'y, abrazados a tu Cruz, a vencer todo lo que nos es adverso:'
      pt: 'e, abraçados à vossa Cruz, a vencer tudo o que nos é adverso:'

domine-iesu-christe-iugem:
  from: do:missa/Sancti/10-17:Oratio
  checksum: lukbtbil
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: 'O Lord Jesus Christ, who didst wondrously reveal the unsearchable riches of Thy Heart to blessed Margaret Mary the Virgin:'
      es: 'Señor Jesucristo, que revelaste admirablemente a la bienaventurada virgen Margarita María las insondables riquezas de tu Corazón:'
      pt: 'Senhor Jesus Cristo, que revelastes admiravelmente à bem-aventurada virgem Margarida Maria as insondáveis riquezas do vosso Coração:'
    da-nobis:
      en: grant us, by her merits and in imitation of her,
      es: concédenos, por sus méritos y a imitación suya,
      pt: concedei-nos, pelos seus méritos e à sua imitação,
    ut-te:
      en: 'that, loving Thee in all things and above all things, we may be worthy to have an abiding dwelling in that same Heart of Thine:'
      es: 'que, amándote en todo y sobre todas las cosas, merezcamos tener morada perpetua en ese mismo Corazón tuyo:'
      pt: 'que, amando-Vos em tudo e acima de tudo, mereçamos ter morada perpétua nesse vosso mesmo Coração:'

accepta-tibi-sint-emisso:
  from: do:missa/Sancti/10-17:Secreta
  checksum: tbjcxats
  conclusion: per-eundem
  rows:
    accepta-tibi:
      en: May the gifts of Thy people be acceptable to Thee, O Lord; and grant
      es: Que te sean gratos, Señor, los dones de tu pueblo; y concede
      pt: Sejam-Vos agradáveis, Senhor, os dons do vosso povo; e concedei
    ut-ignis:
      en: that we may be inflamed by that divine fire, sent forth from the Heart of Thy Son, with which blessed Margaret Mary so ardently burned.
      es: que nos inflame aquel fuego divino, brotado del Corazón de tu Hijo, en el que ardió intensamente la bienaventurada Margarita María.
      pt: que nos inflame aquele fogo divino, saído do Coração do vosso Filho, no qual ardeu intensamente a bem-aventurada Margarida Maria.

corporis-et-sanguinis-vanitatibus:
  from: do:missa/Sancti/10-17:Postcommunio
  checksum: ttoyrqba
  conclusion: qui-vivis
  rows:
    corporis-et:
      en: Now that we have received the mysteries of Thy Body and Blood, O Lord Jesus,
      es: Recibidos, Señor Jesús, los misterios de tu Cuerpo y de tu Sangre,
      pt: Recebidos, Senhor Jesus, os mistérios do vosso Corpo e Sangue,
    concede-nobis:
      en: grant us, we beseech Thee, through the intercession of blessed Margaret Mary the Virgin,
      es: concédenos, te rogamos, por intercesión de la bienaventurada virgen Margarita María,
      pt: concedei-nos, nós Vos pedimos, pela intercessão da bem-aventurada virgem Margarida Maria,
    ut-superbis:
      en: 'that, putting off the proud vanities of the world, we may be worthy to put on the meekness and humility of Thy Heart:'
      es: 'que, despojados de las soberbias vanidades del siglo, merezcamos revestirnos de la mansedumbre y humildad de tu Corazón:'
      pt: 'que, despojados das soberbas vaidades do século, mereçamos revestir-nos da mansidão e da humildade do vosso Coração:'

interveniat-pro-nobis:
  from: do:missa/Sancti/10-18:Oratio
  checksum: quhkrfkv
  conclusion: per-dominum
  rows:
    interveniat-pro:
      en: May Thy holy Evangelist Luke intercede for us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que interceda por nosotros tu santo evangelista Lucas,
      pt: Nós Vos pedimos, Senhor, que interceda por nós o vosso santo evangelista Lucas,
    qui-crucis:
      en: he who for the honour of Thy name bore continually in his body the mortification of the cross.
      es: que por el honor de tu nombre llevó sin cesar en su cuerpo la mortificación de la cruz.
      pt: que, pela honra do vosso nome, trouxe sem cessar em seu corpo a mortificação da cruz.

donis-caelestibus-da-nobis-luca:
  from: do:missa/Sancti/10-18:Secreta
  checksum: chrkrrei
  conclusion: per-dominum
  rows:
    donis-caelestibus:
      en: Grant us by the heavenly gifts, we beseech Thee, O Lord, to serve Thee with a free mind,
      es: Concédenos por los dones celestiales, te rogamos, Señor, servirte con alma libre,
      pt: Concedei-nos pelos dons celestes, nós Vos pedimos, Senhor, servir-Vos de alma livre,
    ut-munera:
      en: that the offerings which we bring may, through the intercession of Thy blessed Evangelist Luke, work for us both healing and glory.
      es: para que las ofrendas que presentamos nos procuren, por intercesión de tu bienaventurado evangelista Lucas, el remedio y la gloria.
      pt: para que as oferendas que trazemos nos alcancem, pela intercessão do vosso bem-aventurado evangelista Lucas, a cura e a glória.

praesta-quaesumus-omnipotens-lucae:
  from: do:missa/Sancti/10-18:Postcommunio
  checksum: bsyndkiv
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-quod:
      en: that what we have received from Thy holy altar may, by the prayers of Thy blessed Evangelist Luke, sanctify our souls, so that through it we may be safe.
      es: que lo que hemos recibido de tu santo altar santifique nuestras almas por los ruegos de tu bienaventurado evangelista Lucas, y que por ello podamos estar seguros.
      pt: que aquilo que recebemos do vosso santo altar santifique as nossas almas, pelas preces do vosso bem-aventurado evangelista Lucas, e que assim possamos estar seguros.

deus-qui-beatum-altissimae:
  from: do:missa/Sancti/10-19:Oratio
  checksum: nurofelu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst vouchsafe to make blessed Peter, Thy Confessor, illustrious by the gift of admirable penance and the loftiest contemplation: grant us, we beseech Thee,'
      es: 'Oh Dios, que te dignaste hacer ilustre al bienaventurado Pedro, tu confesor, con el don de una admirable penitencia y de una altísima contemplación: concédenos, te rogamos,'
      pt: 'Ó Deus, que Vos dignastes tornar ilustre o bem-aventurado Pedro, vosso confessor, com o dom de uma admirável penitência e de uma altíssima contemplação: concedei-nos, nós Vos pedimos,'
    ut-eius:
      en: that by the pleading of his merits, being mortified in the flesh, we may more readily lay hold of heavenly things.
      es: que, por el sufragio de sus méritos, mortificados en la carne, alcancemos más fácilmente lo celestial.
      pt: que, pelo sufrágio dos seus méritos, mortificados na carne, alcancemos mais facilmente as coisas celestes.

da-quaesumus-omnipotens-proficientes:
  from: do:missa/Sancti/10-20:Oratio
  checksum: vzfcediv
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-sancti:
      en: that, advancing in the science of the Saints and showing mercy to others after the example of Saint John the Confessor,
      es: que, progresando en la ciencia de los santos y mostrando misericordia a los demás a ejemplo de san Juan, confesor,
      pt: que, progredindo na ciência dos santos e usando de misericórdia para com os outros, a exemplo de São João, confessor,
    eius-meritis:
      en: we may by his merits obtain pardon from Thee.
      es: alcancemos por sus méritos el perdón ante Ti.
      pt: alcancemos pelos seus méritos o perdão junto de Vós.

has-quaesumus-domine:
  from: do:missa/Sancti/10-20:Secreta
  checksum: qyqebgho
  conclusion: per-dominum
  rows:
    has-quaesumus:
      en: Receive these offerings in Thy kindness, we beseech Thee, O Lord, through the merits of Saint John, Thy Confessor, and grant
      es: Acepta benigno estas ofrendas, te rogamos, Señor, por los méritos de san Juan, tu confesor, y concede
      pt: Aceitai benigno estas oferendas, nós Vos pedimos, Senhor, pelos méritos de São João, vosso confessor, e concedei
    ut-te:
      en: that, loving Thee above all things, and all men for Thy sake, we may please Thee in heart and in deed.
      es: que, amándote a Ti sobre todas las cosas y a todos por Ti, te agrademos de corazón y de obra.
      pt: que, amando a Vós acima de tudo e a todos por causa de Vós, Vos agrademos com o coração e com as obras.

pretiosi-corporis-et-sanguinis-effecti:
  from: do:missa/Sancti/10-20:Postcommunio
  checksum: trveeixa
  conclusion: qui-vivis
  rows:
    pretiosi-corporis:
      en: Fed with the delights of Thy precious Body and Blood, O Lord, we humbly entreat Thy clemency
      es: Alimentados, Señor, con las delicias de tu Cuerpo y de tu Sangre preciosos, suplicamos humildemente a tu clemencia
      pt: Alimentados, Senhor, com as delícias do vosso precioso Corpo e Sangue, humildemente suplicamos à vossa clemência
    ut-sancti:
      en: 'that, by the merits and example of Saint John, Thy Confessor, we may be made imitators of his charity, and be sharers also in his glory:'
      es: 'que, por los méritos y ejemplos de san Juan, tu confesor, hechos imitadores de su caridad, seamos también partícipes de su gloria:'
      pt: 'que, pelos méritos e exemplos de São João, vosso confessor, feitos imitadores da sua caridade, sejamos também participantes da sua glória:'

deus-qui-beatum-antonium:
  from: do:missa/Sancti/10-23r:Oratio
  checksum: upslqvli
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who didst exalt blessed Anthony Mary, Thy Confessor and Bishop, with apostolic virtues,
      es: Oh Dios, que ensalzaste con virtudes apostólicas al bienaventurado Antonio María, tu confesor y obispo,
      pt: Ó Deus, que exaltastes com virtudes apostólicas o bem-aventurado Antônio Maria, vosso confessor e bispo,
    et-per:
      en: 'and through him didst gather in the Church new families of clerics and of virgins: grant, we beseech Thee,'
      es: 'y por él reuniste en la Iglesia nuevas familias de clérigos y de vírgenes: concede, te rogamos,'
      pt: 'e por ele reunistes na Igreja novas famílias de clérigos e de virgens: concedei, nós Vos pedimos,'
    ut-eius:
      en: that, guided by his counsels and aided by his merits, we may strive continually to seek the salvation of souls.
      es: que, guiados por sus consejos y ayudados por sus méritos, nos esforcemos sin cesar en buscar la salvación de las almas.
      pt: que, guiados pelos seus conselhos e ajudados pelos seus méritos, nos empenhemos sem cessar em buscar a salvação das almas.

deus-qui-beatum-comitem:
  from: do:missa/Sancti/10-24:Oratio
  checksum: btvskotx
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst give the blessed Archangel Raphael to Thy servant Tobias as a companion on his journey:'
      es: 'Oh Dios, que diste a tu siervo Tobías por compañero de camino al bienaventurado arcángel Rafael:'
      pt: 'Ó Deus, que destes o bem-aventurado arcanjo Rafael ao vosso servo Tobias como companheiro de viagem:'
    concede-nobis:
      en: grant to us Thy servants
      es: concédenos a nosotros, tus siervos,
      pt: concedei a nós, vossos servos,
    ut-eiusdem:
      en: that we may ever be protected by his watchful care and strengthened by his help.
      es: ser siempre protegidos por su custodia y fortalecidos por su auxilio.
      pt: que sejamos sempre protegidos pela sua guarda e fortalecidos pelo seu auxílio.

dirigere-dignare-domine:
  from: do:missa/Sancti/10-24:Postcommunio
  checksum: swxtgzkr
  conclusion: per-dominum
  rows:
    dirigere-dignare:
      en: Vouchsafe, O Lord God, to send the holy Archangel Raphael to our aid;
      es: Dígnate, Señor Dios, enviar en nuestra ayuda al santo arcángel Rafael;
      pt: Dignai-Vos, Senhor Deus, enviar em nosso auxílio o santo arcanjo Rafael;
    et-quem:
      en: and may he who, as we believe, ever standeth before Thy majesty, present our poor prayers to Thee for Thy blessing.
      es: y que él, de quien creemos que está siempre ante tu majestad, te presente nuestras pobres súplicas para que las bendigas.
      pt: e que ele, que cremos estar sempre diante da vossa majestade, Vos apresente as nossas pobres preces para que as abençoeis.

beatorum-martyrum-tuorum-chrysanthi:
  from: do:missa/Sancti/10-25:Oratio
  checksum: tfhkiegs
  conclusion: per-dominum
  rows:
    beatorum-martyrum:
      en: May the prayer of Thy blessed Martyrs Chrysanthus and Daria assist us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que nos asista la oración de tus bienaventurados mártires Crisanto y Daría,
      pt: Nós Vos pedimos, Senhor, que nos assista a oração dos vossos bem-aventurados mártires Crisanto e Daria,
    ut-quos:
      en: that we may continually experience the loving help of those whom we venerate with our homage.
      es: para que experimentemos sin cesar el piadoso auxilio de aquellos a quienes veneramos con nuestro homenaje.
      pt: para que experimentemos sem cessar o piedoso auxílio daqueles que veneramos com a nossa homenagem.

populi-tui-quaesumus:
  from: do:missa/Sancti/10-25:Secreta
  checksum: vasragqj
  conclusion: per-dominum
  rows:
    populi-tui:
      en: May the sacrifice of Thy people be pleasing to Thee, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que te sea grata la hostia de tu pueblo,
      pt: Nós Vos pedimos, Senhor, que Vos seja agradável a hóstia do vosso povo,
    quae-in:
      en: as it is solemnly offered on the heavenly birthday of Thy holy Martyrs Chrysanthus and Daria.
      es: que es solemnemente inmolada en el nacimiento al cielo de tus santos mártires Crisanto y Daría.
      pt: que é solenemente imolada no nascimento para o céu dos vossos santos mártires Crisanto e Daria.

mysticis-domine-repleti-chrysanthi:
  from: do:missa/Sancti/10-25:Postcommunio
  checksum: korcwlik
  conclusion: per-dominum
  rows:
    mysticis-domine:
      en: 'We have been filled, O Lord, with mystical offerings and joys: grant, we beseech Thee,'
      es: 'Hemos sido colmados, Señor, de místicos dones y gozos: concede, te rogamos,'
      pt: 'Fomos cumulados, Senhor, de místicos dons e alegrias: concedei, nós Vos pedimos,'
    ut-intercessionibus:
      en: that by the intercession of Thy holy Martyrs Chrysanthus and Daria we may obtain in spirit what we celebrate in time.
      es: que por la intercesión de tus santos mártires Crisanto y Daría alcancemos espiritualmente lo que celebramos en el tiempo.
      pt: que, pela intercessão dos vossos santos mártires Crisanto e Daria, alcancemos espiritualmente o que celebramos no tempo.

deus-qui-nos-per-beatos:
  from: do:missa/Sancti/10-28:Oratio
  checksum: hqymxdhr
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who through Thy blessed Apostles Simon and Jude hast granted us to come to the knowledge of Thy name:'
      es: 'Oh Dios, que por tus bienaventurados apóstoles Simón y Judas nos otorgaste llegar al conocimiento de tu nombre:'
      pt: 'Ó Deus, que pelos vossos bem-aventurados apóstolos Simão e Judas nos concedestes chegar ao conhecimento do vosso nome:'
    da-nobis:
      en: grant us both to celebrate their everlasting glory by our progress, and to make progress by celebrating it.
      es: concédenos celebrar su gloria eterna progresando, y progresar celebrándola.
      pt: dai-nos celebrar a sua glória eterna progredindo, e progredir celebrando-a.

gloriam-domine-sanctorum:
  from: do:missa/Sancti/10-28:Secreta
  checksum: rekfmgys
  conclusion: per-dominum
  rows:
    gloriam-domine:
      en: As we venerate the everlasting glory of Thy holy Apostles Simon and Jude, we beseech Thee, O Lord,
      es: Al venerar la gloria perpetua de tus santos apóstoles Simón y Judas, te rogamos, Señor,
      pt: Venerando a glória perpétua dos vossos santos apóstolos Simão e Judas, nós Vos pedimos, Senhor,
    ut-eam:
      en: that, cleansed by the sacred mysteries, we may celebrate it more worthily.
      es: que, purificados por los sagrados misterios, la celebremos más dignamente.
      pt: que, purificados pelos sagrados mistérios, a celebremos mais dignamente.

perceptis-domine-sacramentis-simone:
  from: do:missa/Sancti/10-28:Postcommunio
  checksum: skwilczm
  conclusion: per-dominum
  rows:
    perceptis-domine:
      en: Having received the sacraments, O Lord, we humbly entreat
      es: Recibidos, Señor, los sacramentos, te suplicamos humildemente
      pt: Recebidos, Senhor, os sacramentos, humildemente Vos suplicamos
    ut-intercedentibus:
      en: that, through the intercession of Thy blessed Apostles Simon and Jude,
      es: que, por intercesión de tus bienaventurados apóstoles Simón y Judas,
      pt: que, pela intercessão dos vossos bem-aventurados apóstolos Simão e Judas,
    quae-pro:
      en: what we perform in honour of their venerable passion may avail for our healing.
      es: lo que realizamos en honor de su venerable martirio nos sirva de remedio.
      pt: aquilo que realizamos em honra do seu venerável martírio nos sirva de remédio.

tua-domine-propitiatione-unigeniti:
  from: do:missa/Commune/C11:Secreta
  reword: { Vírginis: 'Vírginis, Unigéniti tui Matris,' }
  checksum: gsukmvgf
  conclusion: per-eundem
  rows:
    tua-domine:
      en: By Thy mercy, O Lord, and by the intercession of blessed Mary ever Virgin, the Mother of Thine Only-begotten,
      es: Por tu misericordia, Señor, y por la intercesión de la bienaventurada siempre Virgen María, Madre de tu Unigénito,
      pt: Pela vossa misericórdia, Senhor, e pela intercessão da bem-aventurada sempre Virgem Maria, Mãe do vosso Unigênito,
    ad-perpetuam:
      en: may this offering avail for our prosperity and peace, both now and for ever.
      es: sirva esta ofrenda para nuestra prosperidad y paz, ahora y para siempre.
      pt: sirva esta oferenda para a nossa prosperidade e paz, agora e para sempre.
