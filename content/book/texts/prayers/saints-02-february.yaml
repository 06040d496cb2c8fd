deus-qui-beato-clavibus:
  from: do:missa/Sancti/02-22:Oratio Petri
  checksum: iefodfbz
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who, bestowing on blessed Peter, Thine Apostle, the keys of the heavenly kingdom, didst give him the pontifical power of binding and loosing: grant'
      es: 'Oh Dios, que, al entregar al bienaventurado Pedro, tu apóstol, las llaves del reino celestial, le diste la potestad pontificia de atar y desatar: concede'
      pt: 'Ó Deus, que, ao entregar ao bem-aventurado Pedro, vosso apóstolo, as chaves do reino celeste, lhe destes o poder pontifício de ligar e desligar: concedei'
    ut-intercessionis:
      en: 'that by the help of his intercession we may be freed from the bonds of our sins:'
      es: 'que, con el auxilio de su intercesión, seamos librados de las ataduras de nuestros pecados:'
      pt: 'que, com o auxílio da sua intercessão, sejamos libertados dos laços dos nossos pecados:'

ecclesiae-tuae-quaesumus-prosit:
  from: do:missa/Sancti/02-22:Secreta Petri
  checksum: efavjogt
  conclusion: per-dominum
  rows:
    ecclesiae-tuae:
      en: May the prayer of blessed Peter the Apostle, we beseech Thee, O Lord, commend the petitions and offerings of Thy Church,
      es: Te rogamos, Señor, que la oración del bienaventurado apóstol Pedro recomiende las súplicas y las ofrendas de tu Iglesia,
      pt: Nós Vos pedimos, Senhor, que a oração do bem-aventurado apóstolo Pedro recomende as preces e as oferendas da vossa Igreja,
    ut-quod:
      en: that what we celebrate for his glory may avail for our pardon.
      es: a fin de que lo que celebramos para gloria suya nos aproveche para el perdón.
      pt: a fim de que o que celebramos para a sua glória nos sirva para o perdão.

laetificet-nos-domine:
  from: do:missa/Sancti/02-22:Postcommunio Petri
  checksum: vzoovmeu
  conclusion: per-dominum
  rows:
    laetificet-nos:
      en: May the gift which we have offered gladden us, O Lord,
      es: Que nos alegre, Señor, el don ofrecido,
      pt: Alegre-nos, Senhor, o dom oferecido,
    ut-sicut:
      en: that, as we proclaim Thee wonderful in Thine Apostle Peter,
      es: para que, así como te proclamamos admirable en tu apóstol Pedro,
      pt: para que, assim como Vos proclamamos admirável no vosso apóstolo Pedro,
    sic-per:
      en: so through him we may receive the abundance of Thy forgiveness.
      es: recibamos también por él la abundancia de tu perdón.
      pt: também por ele recebamos a abundância do vosso perdão.

deus-qui-multitudinem-praedicatione:
  from: do:missa/Sancti/02-22:Oratio Pauli
  checksum: tgajncxd
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst teach the multitude of the Gentiles by the preaching of blessed Paul the Apostle: grant us, we beseech Thee,'
      es: 'Oh Dios, que instruiste a la multitud de los gentiles con la predicación del bienaventurado apóstol Pablo: concédenos, te rogamos,'
      pt: 'Ó Deus, que instruístes a multidão dos gentios com a pregação do bem-aventurado apóstolo Paulo: concedei-nos, nós Vos pedimos,'
    ut-cuius:
      en: that we who keep his commemoration may feel his patronage with Thee.
      es: que quienes celebramos su conmemoración sintamos su patrocinio ante Ti.
      pt: que, celebrando a sua comemoração, sintamos o seu patrocínio junto de Vós.

apostoli-tui-pauli:
  from: do:missa/Sancti/02-22:Secreta Pauli
  checksum: koyspusa
  conclusion: per-dominum
  rows:
    apostoli-tui:
      en: By the prayers of Thine Apostle Paul, O Lord, sanctify the gifts of Thy people,
      es: Santifica, Señor, por los ruegos de tu apóstol Pablo, los dones de tu pueblo,
      pt: Santificai, Senhor, pelas preces do vosso apóstolo Paulo, os dons do vosso povo,
    ut-quae:
      en: that, being pleasing to Thee by Thine own institution, they may become more pleasing by the patronage of him who entreateth Thee.
      es: para que, siéndote gratos por haberlos instituido Tú, lo sean más por el patrocinio de quien te suplica.
      pt: para que, sendo-Vos agradáveis porque os instituístes, ainda mais o sejam pelo patrocínio daquele que Vos suplica.

sanctificati-domine-salutari-gubernari:
  from: do:missa/Sancti/02-22:Postcommunio Pauli
  checksum: mpyecpnu
  conclusion: per-dominum
  rows:
    sanctificati-domine:
      en: Sanctified by the saving mystery, we beseech Thee, O Lord,
      es: Santificados por el misterio de salvación, te rogamos, Señor,
      pt: Santificados pelo mistério salutar, nós Vos pedimos, Senhor,
    ut-nobis:
      en: that we may not lack the prayer of him by whose patronage Thou hast granted us to be guided.
      es: que no nos falte la oración de aquel por cuyo patrocinio nos concediste ser guiados.
      pt: que não nos falte a oração daquele por cujo patrocínio nos concedestes ser guiados.

omnipotens-sempiterne-deus-praesentatus:
  from: do:missa/Sancti/02-02:Oratio
  checksum: cgoscjhc
  conclusion: per-eundem
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, we humbly entreat Thy majesty
      es: Dios todopoderoso y eterno, suplicamos humildemente a tu majestad
      pt: Deus onipotente e eterno, humildemente suplicamos à vossa majestade
    ut-sicut:
      en: that, as Thine only-begotten Son was this day presented in the temple in the substance of our flesh,
      es: que, así como tu Hijo unigénito fue presentado hoy en el templo con la sustancia de nuestra carne,
      pt: que, assim como o vosso Filho unigênito foi hoje apresentado no templo com a substância da nossa carne,
    ita-nos:
      en: so Thou wouldst cause us to be presented to Thee with purified minds.
      es: hagas que también nosotros te seamos presentados con el alma purificada.
      pt: façais que também nós Vos sejamos apresentados com a alma purificada.

exaudi-domine-preces-impende:
  from: do:missa/Sancti/02-02:Secreta
  checksum: fkeenrlt
  conclusion: per-dominum
  rows:
    exaudi-domine:
      en: Hear our prayers, O Lord,
      es: Escucha, Señor, nuestras preces,
      pt: Ouvi, Senhor, as nossas preces,
    et-ut:
      en: and, that the gifts which we offer before the eyes of Thy majesty may be worthy, bestow on us the help of Thy loving-kindness.
      es: y, a fin de que los dones que ofrecemos a la mirada de tu majestad sean dignos, préstanos el socorro de tu bondad.
      pt: e, para que sejam dignos os dons que oferecemos aos olhos da vossa majestade, concedei-nos o auxílio da vossa bondade.

quaesumus-domine-deus-reparationis:
  from: do:missa/Sancti/02-02:Postcommunio
  checksum: umggjyul
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord our God,
      es: Te rogamos, Señor, Dios nuestro,
      pt: Nós Vos pedimos, Senhor, nosso Deus,
    ut-sacrosancta:
      en: to make the most holy mysteries, which Thou hast given as the safeguard of our restoration,
      es: que hagas de los sacrosantos misterios, que nos diste como salvaguarda de nuestra restauración,
      pt: que façais dos sacrossantos mistérios, que nos destes como salvaguarda da nossa restauração,
    intercedente-beata:
      en: our remedy both now and hereafter, through the intercession of blessed Mary ever Virgin.
      es: nuestro remedio presente y futuro, por intercesión de la bienaventurada siempre Virgen María.
      pt: o nosso remédio presente e futuro, pela intercessão da bem-aventurada sempre Virgem Maria.

deus-qui-in-ecclesia:
  from: do:missa/Sancti/02-04:Oratio
  checksum: fdgnacbd
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost ever raise up in Thy Church new examples of virtue:'
      es: 'Oh Dios, que suscitas siempre en tu Iglesia nuevos ejemplos de virtudes:'
      pt: 'Ó Deus, que sempre suscitais na vossa Igreja novos exemplos de virtudes:'
    da-populo:
      en: grant Thy people so to follow the footsteps of blessed Andrew, Thy Confessor and Bishop,
      es: concede a tu pueblo seguir de tal modo las huellas del bienaventurado Andrés, tu confesor y obispo,
      pt: concedei ao vosso povo seguir de tal modo os passos do bem-aventurado André, vosso confessor e bispo,
    ut-assequatur:
      en: that they may also attain his rewards.
      es: que alcance también sus premios.
      pt: que alcance também os seus prêmios.

deus-qui-beatum-titum:
  from: do:missa/Sancti/02-06:Oratio
  checksum: ffornktz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst adorn blessed Titus, Thy Confessor and Bishop, with apostolic virtues:'
      es: 'Oh Dios, que adornaste con virtudes apostólicas al bienaventurado Tito, tu confesor y obispo:'
      pt: 'Ó Deus, que ornastes de virtudes apostólicas o bem-aventurado Tito, vosso confessor e bispo:'
    eius-meritis:
      en: grant by his merits and intercession
      es: concede por sus méritos e intercesión
      pt: concedei, pelos seus méritos e intercessão,
    ut-iuste:
      en: that, living justly and devoutly in this world, we may be worthy to reach our heavenly homeland.
      es: que, viviendo justa y piadosamente en este mundo, merezcamos llegar a la patria celestial.
      pt: que, vivendo justa e piedosamente neste mundo, mereçamos chegar à pátria celeste.

deus-qui-per-sanctum:
  from: do:missa/Sancti/02-08:Oratio
  checksum: ubpbgmdn
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who through Saint John didst vouchsafe to found from heaven the Order of the Most Holy Trinity, to ransom captives from the power of the Saracens: grant, we beseech Thee,'
      es: 'Oh Dios, que por medio de san Juan te dignaste instituir desde el cielo la Orden de la Santísima Trinidad para redimir a los cautivos del poder de los sarracenos: concede, te rogamos,'
      pt: 'Ó Deus, que por meio de São João Vos dignastes instituir, do alto do céu, a Ordem da Santíssima Trindade para resgatar os cativos do poder dos sarracenos: concedei, nós Vos pedimos,'
    ut-eius:
      en: that by the pleading of his merits, and with Thy help, we may be delivered from captivity of body and soul.
      es: que, por el sufragio de sus méritos y con tu ayuda, seamos librados del cautiverio del cuerpo y del alma.
      pt: que, pelo sufrágio dos seus méritos e com a vossa ajuda, sejamos libertados do cativeiro do corpo e da alma.

deus-qui-beatum-maternitatis:
  from: do:missa/Sancti/02-09:Oratio
  checksum: zuixnabz
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who didst make blessed Cyril, Thy Confessor and Bishop, the unconquered champion of the divine motherhood of the most blessed Virgin Mary: grant, through his intercession,'
      es: 'Oh Dios, que hiciste del bienaventurado Cirilo, tu confesor y obispo, defensor invicto de la divina maternidad de la beatísima Virgen María: concede, por intercesión de él,'
      pt: 'Ó Deus, que fizestes do bem-aventurado Cirilo, vosso confessor e bispo, defensor invicto da divina maternidade da beatíssima Virgem Maria: concedei, pela intercessão dele,'
    ut-qui:
      en: that we who believe her to be truly the Mother of God may be saved by her motherly protection.
      es: que quienes la creemos verdaderamente Madre de Dios seamos salvados por su maternal protección.
      pt: que nós, que a cremos verdadeiramente Mãe de Deus, sejamos salvos pela sua maternal proteção.

munera-nostra-omnipotens:
  from: do:missa/Sancti/02-09:Secreta
  checksum: mzjcqwvy
  conclusion: qui-tecum
  rows:
    munera-nostra:
      en: Look kindly upon our gifts, almighty God,
      es: Mira benigno nuestros dones, Dios todopoderoso,
      pt: Olhai benigno para os nossos dons, Deus onipotente,
    et-intercedente:
      en: and grant, through the intercession of blessed Cyril,
      es: y concede, por intercesión del bienaventurado Cirilo,
      pt: e concedei, pela intercessão do bem-aventurado Cirilo,
    ut-unigenitum:
      en: 'that we may deserve to receive worthily into our hearts Thine Only-begotten, Jesus Christ our Lord, co-eternal with Thee in Thy glory:'
      es: 'que merezcamos recibir dignamente en nuestros corazones a tu Unigénito, Jesucristo, nuestro Señor, coeterno contigo en tu gloria:'
      pt: 'que mereçamos receber dignamente em nossos corações o vosso Unigênito, Jesus Cristo, nosso Senhor, coeterno convosco na vossa glória:'

divinis-domine-refecti:
  from: do:missa/Sancti/02-09:Postcommunio
  checksum: bjbxcnoq
  conclusion: qui-tecum
  rows:
    divinis-domine:
      en: Refreshed by the divine mysteries, we humbly entreat Thee, O Lord,
      es: Confortados con los divinos misterios, te suplicamos humildemente, Señor,
      pt: Revigorados pelos divinos mistérios, humildemente Vos suplicamos, Senhor,
    ut-exemplis:
      en: 'that, helped by the example and merits of the blessed Bishop Cyril, we may be able worthily to serve the most holy Mother of Thine Only-begotten:'
      es: 'que, ayudados por los ejemplos y méritos del bienaventurado obispo Cirilo, podamos servir dignamente a la santísima Madre de tu Unigénito:'
      pt: 'que, ajudados pelos exemplos e méritos do bem-aventurado bispo Cirilo, possamos servir dignamente à santíssima Mãe do vosso Unigênito:'

deus-qui-animam:
  from: do:missa/Sancti/02-10:Oratio
  checksum: rhkuwnsp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who, to show the way of innocence, didst cause the soul of Thy blessed Virgin Scholastica to enter heaven in the form of a dove:'
      es: 'Oh Dios, que, para mostrar el camino de la inocencia, hiciste entrar en el cielo en forma de paloma el alma de tu bienaventurada virgen Escolástica:'
      pt: 'Ó Deus, que, para mostrar o caminho da inocência, fizestes entrar no céu em forma de pomba a alma da vossa bem-aventurada virgem Escolástica:'
    da-nobis:
      en: grant us by her merits and prayers to live so innocently
      es: concédenos por sus méritos y ruegos vivir con tal inocencia
      pt: concedei-nos, pelos seus méritos e preces, viver com tal inocência
    ut-ad:
      en: that we may be worthy to come to eternal joys.
      es: que merezcamos llegar a los gozos eternos.
      pt: que mereçamos chegar às alegrias eternas.

deus-qui-per-immaculatam:
  from: do:missa/Sancti/02-11:Oratio
  checksum: loshwrit
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who by the Immaculate Conception of the Virgin didst prepare a worthy dwelling for Thy Son:'
      es: 'Oh Dios, que por la Inmaculada Concepción de la Virgen preparaste a tu Hijo una digna morada:'
      pt: 'Ó Deus, que pela Imaculada Conceição da Virgem preparastes para o vosso Filho uma digna morada:'
    supplices-a:
      en: we humbly beseech Thee
      es: te rogamos humildemente
      pt: humildemente Vos pedimos
    ut-eiusdem:
      en: that, celebrating the Apparition of the same Virgin, we may obtain health of soul and body.
      es: que, al celebrar la Aparición de la misma Virgen, alcancemos la salud del alma y del cuerpo.
      pt: que, celebrando a Aparição da mesma Virgem, alcancemos a saúde da alma e do corpo.

hostia-laudis-quam:
  from: do:missa/Sancti/02-11:Secreta
  checksum: ymjloapj
  conclusion: per-dominum
  rows:
    hostia-laudis:
      en: May the sacrifice of praise which we offer Thee, O Lord, through the merits of the glorious and immaculate Virgin, be to Thee an odour of sweetness,
      es: Que la hostia de alabanza que te ofrecemos, Señor, por los méritos de la gloriosa e inmaculada Virgen, sea para Ti olor de suavidad
      pt: Que a hóstia de louvor que Vos oferecemos, Senhor, pelos méritos da gloriosa e imaculada Virgem, seja para Vós odor de suavidade
    et-nobis:
      en: and bring us the health of body and soul which we desire.
      es: y nos conceda la deseada salud del cuerpo y del alma.
      pt: e nos conceda a desejada saúde do corpo e da alma.

quos-caelesti-domine-sublevet:
  from: do:missa/Sancti/02-11:Postcommunio
  checksum: vndtazzr
  conclusion: qui-vivis
  rows:
    quos-caelesti:
      en: May the right hand of Thine immaculate Mother raise up those whom Thou hast filled, O Lord, with heavenly food,
      es: Que la diestra de tu Madre inmaculada sostenga, Señor, a quienes has saciado con el alimento celestial,
      pt: Que a destra da vossa Mãe imaculada ampare, Senhor, aqueles que saciastes com o alimento celeste,
    ut-ad:
      en: 'that with her help we may be worthy to reach our eternal homeland:'
      es: 'para que con su ayuda merezcamos llegar a la patria eterna:'
      pt: 'para que, com a sua ajuda, mereçamos chegar à pátria eterna:'

domine-iesu-christe-recolendam:
  from: do:missa/Sancti/02-12:Oratio
  checksum: qraygfad
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, who, to keep alive the memory of the sorrows of Thy most holy Mother,
      es: Señor Jesucristo, que, para honrar la memoria de los dolores de tu santísima Madre,
      pt: Senhor Jesus Cristo, que, para honrar a memória das dores da vossa santíssima Mãe,
    per-septem:
      en: 'didst through the seven blessed Fathers make Thy Church fruitful with the new family of her Servants: graciously grant'
      es: 'por medio de los siete bienaventurados Padres hiciste fecunda tu Iglesia con la nueva familia de sus Siervos: concédenos propicio'
      pt: 'por meio dos sete bem-aventurados Pais tornastes fecunda a vossa Igreja com a nova família dos seus Servos: concedei propício'
    ita-nos:
      en: 'that we may so share in their weeping as also to enjoy their gladness:'
      es: 'asociarnos de tal modo al llanto de ellos que disfrutemos también de sus gozos:'
      pt: 'que de tal modo nos associemos ao pranto deles que desfrutemos também das suas alegrias:'

accipe-quaesumus-domine-inflammemur:
  from: do:missa/Sancti/02-12:Secreta
  checksum: ggzvsygk
  conclusion: per-eundem
  rows:
    accipe-quaesumus:
      en: Accept, we beseech Thee, O Lord, the offerings which we make to Thee, and grant
      es: Acepta, te rogamos, Señor, las ofrendas que te presentamos, y concede
      pt: Aceitai, nós Vos pedimos, Senhor, as oferendas que Vos apresentamos, e concedei
    ut-intercedentibus:
      en: that, through the intercession of Thy Saints, we may serve Thee with a free mind and be inflamed with love of the most sorrowful Virgin, the Mother of Thy Son.
      es: que, por intercesión de tus santos, te sirvamos con alma libre y nos inflamemos en amor a la dolorosísima Virgen, Madre de tu Hijo.
      pt: que, pela intercessão dos vossos santos, Vos sirvamos de alma livre e nos inflamemos de amor à dolorosíssima Virgem, Mãe do vosso Filho.

caelestibus-refecti-mysteriis:
  from: do:missa/Sancti/02-12:Postcommunio
  checksum: tqcmqzmb
  conclusion: per-eundem
  rows:
    caelestibus-refecti:
      en: Refreshed by the heavenly mysteries, we entreat Thee, O Lord,
      es: Confortados con los misterios celestiales, te suplicamos, Señor,
      pt: Revigorados pelos mistérios celestes, nós Vos suplicamos, Senhor,
    ut-quorum:
      en: that, imitating the example of those whose feast we keep,
      es: que, imitando los ejemplos de aquellos cuya fiesta celebramos,
      pt: que, imitando os exemplos daqueles cuja festa celebramos,
    iuxta-crucem:
      en: we may stand faithfully by the Cross of Jesus with Mary His Mother, and be worthy to receive the fruit of His redemption.
      es: permanezcamos fielmente junto a la Cruz de Jesús con María, su Madre, y merezcamos recibir el fruto de la redención que Él obró.
      pt: permaneçamos fielmente junto à Cruz de Jesus com Maria, sua Mãe, e mereçamos receber o fruto da redenção que Ele operou.

praesta-quaesumus-omnipotens-valentini:
  from: do:missa/Sancti/02-14:Oratio
  checksum: vllwhxxf
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the heavenly birthday of blessed Valentine, Thy Martyr, may by his intercession be delivered from all the evils that threaten us.
      es: que quienes celebramos el nacimiento al cielo del bienaventurado Valentín, tu mártir, seamos librados por su intercesión de todos los males que nos amenazan.
      pt: que, celebrando o nascimento para o céu do bem-aventurado Valentim, vosso mártir, sejamos libertados, pela sua intercessão, de todos os males que nos ameaçam.

suscipe-quaesumus-domine-valentini:
  from: do:missa/Sancti/02-14:Secreta
  checksum: showekvv
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: Graciously receive, we beseech Thee, O Lord, the gifts which we have offered,
      es: Dígnate recibir, te rogamos, Señor, los dones ofrecidos,
      pt: Dignai-Vos receber, nós Vos pedimos, Senhor, os dons oferecidos,
    et-beati:
      en: and, by the pleading of the merits of blessed Valentine, Thy Martyr, grant that they may become a help to our salvation.
      es: y, por el sufragio de los méritos del bienaventurado Valentín, tu mártir, concede que sirvan de auxilio para nuestra salvación.
      pt: e, pelo sufrágio dos méritos do bem-aventurado Valentim, vosso mártir, concedei que sirvam de auxílio para a nossa salvação.

sit-nobis-domine-valentino:
  from: do:missa/Sancti/02-14:Postcommunio
  checksum: cxldvidk
  conclusion: per-dominum
  rows:
    sit-nobis:
      en: May the heavenly mystery be for us, O Lord, the restoration of soul and body,
      es: Que el misterio celestial sea para nosotros, Señor, restauración del alma y del cuerpo,
      pt: Que o mistério celeste seja para nós, Senhor, restauração da alma e do corpo,
    ut-cuius:
      en: that, through the intercession of blessed Valentine, Thy Martyr, we may feel the effect of that which we celebrate.
      es: para que, por intercesión del bienaventurado Valentín, tu mártir, sintamos el efecto de lo que celebramos.
      pt: para que, pela intercessão do bem-aventurado Valentim, vosso mártir, sintamos o efeito daquilo que celebramos.

concede-nos-quaesumus:
  from: do:missa/Sancti/02-23r:Oratio
  checksum: fqdpggpm
  conclusion: per-dominum
  rows:
    concede-nos:
      en: Grant us, we beseech Thee, almighty God,
      es: Concédenos, te rogamos, Dios todopoderoso,
      pt: Concedei-nos, nós Vos pedimos, Deus onipotente,
    beati-petri:
      en: to follow the counsels and example of blessed Peter, Thy Confessor and Bishop,
      es: seguir los consejos y ejemplos del bienaventurado Pedro, tu confesor y obispo,
      pt: seguir os conselhos e exemplos do bem-aventurado Pedro, vosso confessor e bispo,
    ut-per:
      en: that by despising earthly things we may attain eternal joys.
      es: para que, por el desprecio de las cosas terrenas, alcancemos los gozos eternos.
      pt: para que, pelo desprezo das coisas terrenas, alcancemos as alegrias eternas.

deus-qui-beatum-collegio:
  from: do:missa/Sancti/02-24:Oratio
  checksum: bpsnikjp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst join blessed Matthias to the company of Thine Apostles: grant, we beseech Thee,'
      es: 'Oh Dios, que agregaste al bienaventurado Matías al colegio de tus apóstoles: concede, te rogamos,'
      pt: 'Ó Deus, que associastes o bem-aventurado Matias ao colégio dos vossos apóstolos: concedei, nós Vos pedimos,'
    ut-eius:
      en: that by his intercession we may ever feel the tenderness of Thy loving-kindness towards us.
      es: que por su intercesión sintamos siempre tu entrañable bondad para con nosotros.
      pt: que, pela sua intercessão, sintamos sempre a ternura da vossa bondade para conosco.

hostias-tibi-domine-matthiae:
  from: do:missa/Sancti/02-24:Secreta
  checksum: pmdrdrph
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: May the offerings which we bring Thee, O Lord, to be consecrated to Thy name, be accompanied by the prayer of Saint Matthias, Thine Apostle;
      es: Que a las ofrendas que te presentamos, Señor, para ser consagradas a tu nombre, las acompañe la oración de san Matías, tu apóstol;
      pt: Que as oferendas que Vos apresentamos, Senhor, para serem consagradas ao vosso nome, sejam acompanhadas pela oração de São Matias, vosso apóstolo;
    per-quam:
      en: and through it do Thou cause us to be cleansed and defended.
      es: haz que por ella seamos purificados y defendidos.
      pt: fazei que por ela sejamos purificados e defendidos.

praesta-quaesumus-omnipotens-matthia:
  from: do:missa/Sancti/02-24:Postcommunio
  checksum: tbwwcaiq
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-per:
      en: that by these holy things which we have received we may, through the intercession of blessed Matthias, Thine Apostle, obtain pardon and peace.
      es: que por estos santos dones que hemos recibido alcancemos, por intercesión del bienaventurado Matías, tu apóstol, el perdón y la paz.
      pt: que, por estes santos dons que recebemos, alcancemos, pela intercessão do bem-aventurado Matias, vosso apóstolo, o perdão e a paz.

deus-qui-beatum-miraculorum:
  from: do:missa/Sancti/02-27:Oratio
  checksum: rzgrneuu
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: O God, who didst teach blessed Gabriel to dwell constantly on the sorrows of Thy most sweet Mother,
      es: Oh Dios, que enseñaste al bienaventurado Gabriel a meditar asiduamente los dolores de tu dulcísima Madre,
      pt: Ó Deus, que ensinastes o bem-aventurado Gabriel a meditar assiduamente as dores da vossa dulcíssima Mãe,
    ac-per:
      en: 'and through her didst exalt him with the glory of holiness and of miracles:'
      es: 'y por ella lo ensalzaste con la gloria de la santidad y de los milagros:'
      pt: 'e por ela o exaltastes com a glória da santidade e dos milagres:'
    da-nobis:
      en: grant us, by his intercession and example,
      es: concédenos, por su intercesión y ejemplo,
      pt: concedei-nos, pela intercessão e exemplo dele,
    ita-genetricis:
      en: 'so to share in Thy Mother’s weeping that we may be saved by her motherly protection:'
      es: 'asociarnos de tal modo al llanto de tu Madre que seamos salvados por su maternal protección:'
      pt: 'que de tal modo nos associemos ao pranto da vossa Mãe que sejamos salvos pela sua maternal proteção:'

salutarem-hostiam-in-memoriam:
  from: do:missa/Sancti/02-27:Secreta
  checksum: yccdspnv
  conclusion: qui-vivis
  rows:
    salutarem-hostiam:
      en: As we offer Thee, O Lord, the saving victim in memory of Saint Gabriel, make us duly call to mind the sacrifice of Thy death,
      es: Haz, Señor, que, al ofrecerte la hostia de salvación en memoria de san Gabriel, recordemos debidamente el sacrificio de tu muerte
      pt: Fazei, Senhor, que, oferecendo-Vos a hóstia salutar em memória de São Gabriel, recordemos devidamente o sacrifício da vossa morte
    ac-meritis:
      en: 'and, by the merits of the most sorrowful Virgin, abundantly receive the fruit of the same sacrifice:'
      es: 'y, por los méritos de la dolorosísima Virgen, recibamos en abundancia el fruto del mismo sacrificio:'
      pt: 'e, pelos méritos da dolorosíssima Virgem, recebamos em abundância o fruto do mesmo sacrifício:'

quas-tibi-domine:
  from: do:missa/Sancti/02-27:Postcommunio
  checksum: enndzcms
  conclusion: qui-vivis
  rows:
    quas-tibi:
      en: The thanks which we give Thee, O Lord, on the feast of Saint Gabriel, Thy Confessor, for the gifts bestowed on us,
      es: Las gracias que te damos, Señor, en la festividad de san Gabriel, tu confesor, por los dones otorgados,
      pt: As graças que Vos damos, Senhor, na festa de São Gabriel, vosso confessor, pelos dons concedidos,
    suscipe-propitius:
      en: do Thou graciously receive by the hands of the glorious Mary ever Virgin,
      es: recíbelas propicio por manos de la gloriosa siempre Virgen María,
      pt: recebei-as propício pelas mãos da gloriosa sempre Virgem Maria,
    ex-qua:
      en: 'from whom Thou didst take that flesh whose sweetness we have been found worthy to taste in this saving banquet:'
      es: 'de quien tomaste aquella carne cuya dulzura hemos merecido gustar en este banquete de salvación:'
      pt: 'de quem assumistes aquela carne cuja doçura merecemos saborear neste banquete salutar:'

auxilientur-nobis-domine-agatha:
  from: do:missa/Commune/C6:Postcommunio
  reword: { fáciant protectióne gaudére: protectióne confírment }
  checksum: hkcbexwr
  conclusion: per-dominum
  rows:
    auxilientur-nobis:
      en: May the mysteries which we have received help us, O Lord,
      es: Que nos auxilien, Señor, los misterios recibidos,
      pt: Que nos auxiliem, Senhor, os mistérios recebidos,
    et-intercedente:
      en: and, through the intercession of blessed N., Thy Virgin and Martyr, strengthen us with everlasting protection.
      es: y, por intercesión de la bienaventurada N., tu virgen y mártir, nos fortalezcan con eterna protección.
      pt: e, pela intercessão da bem-aventurada N., vossa virgem e mártir, nos fortaleçam com eterna proteção.
