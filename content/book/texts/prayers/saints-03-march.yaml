deus-qui-inter-casimirum:
  from: do:missa/Sancti/03-04:Oratio
  checksum: qxytepqp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who amid royal delights and the allurements of the world didst strengthen Saint Casimir with the virtue of constancy: we beseech Thee'
      es: 'Oh Dios, que entre las delicias de la realeza y los halagos del mundo fortaleciste a san Casimiro con la virtud de la constancia: te rogamos'
      pt: 'Ó Deus, que, entre as delícias da realeza e as seduções do mundo, fortalecestes São Casimiro com a virtude da constância: nós Vos pedimos'
    ut-eius:
      en: that by his intercession Thy faithful may despise the things of earth and ever aspire to those of heaven.
      es: que por su intercesión tus fieles desprecien lo terreno y aspiren siempre a lo celestial.
      pt: que, pela sua intercessão, os vossos fiéis desprezem as coisas terrenas e aspirem sempre às celestes.

mysticis-domine-repleti:
  from: do:missa/Sancti/03-06:Postcommunio
  checksum: qifpjrlt
  conclusion: per-dominum
  rows:
    mysticis-domine:
      en: 'We have been filled, O Lord, with mystical offerings and joys: grant, we beseech Thee,'
      es: 'Hemos sido colmados, Señor, de místicos dones y gozos: concede, te rogamos,'
      pt: 'Fomos cumulados, Senhor, de místicos dons e alegrias: concedei, nós Vos pedimos,'
    ut-intercessionibus:
      en: that by the intercession of Thy holy Martyrs Perpetua and Felicity we may obtain in spirit what we celebrate in time.
      es: que por la intercesión de tus santas mártires Perpetua y Felicidad alcancemos espiritualmente lo que celebramos en el tiempo.
      pt: que, pela intercessão das vossas santas mártires Perpétua e Felicidade, alcancemos espiritualmente o que celebramos no tempo.

deus-qui-ecclesiam-conspicere:
  from: do:missa/Sancti/03-07:Oratio
  checksum: kpulrubq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who dost make Thy Church illustrious by the wondrous learning of blessed Thomas, Thy Confessor,
      es: Oh Dios, que das esplendor a tu Iglesia con la admirable ciencia del bienaventurado Tomás, tu confesor,
      pt: Ó Deus, que dais esplendor à vossa Igreja com a admirável ciência do bem-aventurado Tomás, vosso confessor,
    et-sancta:
      en: 'and fruitful by his holy works: grant us, we beseech Thee,'
      es: 'y la haces fecunda con sus santas obras: concédenos, te rogamos,'
      pt: 'e a tornais fecunda com as suas santas obras: concedei-nos, nós Vos pedimos,'
    et-quae:
      en: both to see with understanding what he taught, and to fulfil by imitation what he did.
      es: penetrar con el entendimiento lo que enseñó y cumplir, imitándolo, lo que practicó.
      pt: penetrar com a inteligência o que ele ensinou e cumprir, imitando-o, o que praticou.

deus-qui-beatum-incedere:
  from: do:missa/Sancti/03-08:Oratio
  checksum: prpqbyfz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who didst cause blessed John, on fire with love of Thee, to walk unharmed amid the flames,
      es: Oh Dios, que hiciste que el bienaventurado Juan, encendido en tu amor, caminara ileso entre las llamas,
      pt: Ó Deus, que fizestes o bem-aventurado João, abrasado no vosso amor, caminhar ileso entre as chamas,
    et-per:
      en: 'and through him didst make Thy Church fruitful with new offspring:'
      es: 'y por él hiciste fecunda tu Iglesia con una nueva prole:'
      pt: 'e por ele tornastes fecunda a vossa Igreja com uma nova prole:'
    praesta-ipsius:
      en: grant, by the pleading of his merits,
      es: concede, por el sufragio de sus méritos,
      pt: concedei, pelo sufrágio dos seus méritos,
    ut-igne:
      en: that our vices may be cured by the fire of Thy charity, and eternal remedies may be ours.
      es: que el fuego de tu caridad cure nuestros vicios y nos lleguen los remedios eternos.
      pt: que o fogo da vossa caridade cure os nossos vícios e nos venham os remédios eternos.

deus-qui-beatam-famulam:
  from: do:missa/Sancti/03-09:Oratio
  checksum: xnmhepdh
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who among the other gifts of Thy grace didst honour blessed Frances, Thy handmaid, with the familiar companionship of an Angel: grant, we beseech Thee,'
      es: 'Oh Dios, que, entre los demás dones de tu gracia, honraste a la bienaventurada Francisca, tu sierva, con el trato familiar de un ángel: concede, te rogamos,'
      pt: 'Ó Deus, que, entre os demais dons da vossa graça, honrastes a bem-aventurada Francisca, vossa serva, com o convívio familiar de um anjo: concedei, nós Vos pedimos,'
    ut-intercessionis:
      en: that by the help of her intercession we may be worthy to attain the fellowship of the Angels.
      es: que con el auxilio de su intercesión merezcamos alcanzar la compañía de los ángeles.
      pt: que, com o auxílio da sua intercessão, mereçamos alcançar a companhia dos anjos.

praesta-quaesumus-omnipotens-pios:
  from: do:missa/Sancti/03-10:Oratio
  checksum: sdljvihk
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who have known the glorious Martyrs to be valiant in their confession may find them loving in their intercession for us with Thee.
      es: que quienes hemos conocido la fortaleza de los gloriosos mártires en su confesión sintamos su bondad cuando interceden ante Ti por nosotros.
      pt: que, tendo conhecido a fortaleza dos gloriosos mártires na sua confissão, sintamos a sua bondade ao intercederem por nós junto de Vós.

deus-qui-animae:
  from: do:missa/Sancti/03-12:Oratio
  checksum: gwugcvhr
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who hast bestowed on the soul of Thy servant Gregory the rewards of eternal blessedness: graciously grant'
      es: 'Oh Dios, que otorgaste al alma de tu siervo Gregorio los premios de la eterna bienaventuranza: concede propicio'
      pt: 'Ó Deus, que destes à alma do vosso servo Gregório os prêmios da eterna bem-aventurança: concedei propício'
    ut-qui:
      en: that we who are pressed down by the weight of our sins may be lifted up by his prayers to Thee.
      es: que quienes estamos oprimidos por el peso de nuestros pecados seamos aliviados por sus ruegos ante Ti.
      pt: que nós, oprimidos pelo peso dos nossos pecados, sejamos aliviados pelas suas preces junto de Vós.

annue-nobis-quaesumus:
  from: do:missa/Sancti/03-12:Secreta
  checksum: wdzcjcaj
  conclusion: per-dominum
  rows:
    annue-nobis:
      en: Grant us, we beseech Thee, O Lord,
      es: Concédenos, te rogamos, Señor,
      pt: Concedei-nos, nós Vos pedimos, Senhor,
    ut-intercessione:
      en: that through the intercession of blessed Gregory we may profit by this oblation, by whose offering Thou didst grant that the sins of the whole world should be forgiven.
      es: que por intercesión del bienaventurado Gregorio nos aproveche esta oblación, por cuya inmolación otorgaste que fueran perdonados los pecados del mundo entero.
      pt: que, pela intercessão do bem-aventurado Gregório, nos seja proveitosa esta oblação, por cuja imolação concedestes que fossem perdoados os pecados do mundo inteiro.

deus-qui-beatum-coaequasti:
  from: do:missa/Sancti/03-12:Postcommunio
  checksum: pooatrlc
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst make the blessed Pontiff Gregory equal in merit to Thy Saints: graciously grant'
      es: 'Oh Dios, que igualaste al bienaventurado pontífice Gregorio en méritos con tus santos: concede propicio'
      pt: 'Ó Deus, que igualastes em méritos aos vossos santos o bem-aventurado pontífice Gregório: concedei propício'
    ut-qui:
      en: that we who keep the feast of his commemoration may also imitate the example of his life.
      es: que quienes celebramos la fiesta de su conmemoración imitemos también los ejemplos de su vida.
      pt: que, celebrando a festa da sua comemoração, imitemos também os exemplos da sua vida.

deus-qui-ad-praedicandam:
  from: do:missa/Sancti/03-17:Oratio
  checksum: ajayzdmo
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst vouchsafe to send blessed Patrick, Confessor and Bishop, to preach Thy glory to the nations:'
      es: 'Oh Dios, que te dignaste enviar al bienaventurado Patricio, confesor y obispo, a predicar tu gloria a los gentiles:'
      pt: 'Ó Deus, que Vos dignastes enviar o bem-aventurado Patrício, confessor e bispo, para pregar a vossa glória aos gentios:'
    eius-meritis:
      en: grant by his merits and intercession
      es: concede por sus méritos e intercesión
      pt: concedei, pelos seus méritos e intercessão,
    ut-quae:
      en: that through Thy mercy we may be able to fulfil what Thou commandest us to do.
      es: que, con tu misericordia, podamos cumplir lo que nos mandas hacer.
      pt: que, com a vossa misericórdia, possamos cumprir o que nos mandais fazer.

da-nobis-quaesumus-connumerari:
  from: do:missa/Sancti/03-18:Oratio
  checksum: dlmqoyno
  conclusion: per-eundem
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, almighty God, through the intercession of the blessed Bishop Cyril,
      es: Concédenos, te rogamos, Dios todopoderoso, por intercesión del bienaventurado obispo Cirilo,
      pt: Concedei-nos, nós Vos pedimos, Deus onipotente, pela intercessão do bem-aventurado bispo Cirilo,
    te-solum:
      en: so to know Thee, the only true God, and Jesus Christ whom Thou hast sent,
      es: conocerte de tal modo a Ti, único Dios verdadero, y a Jesucristo, a quien enviaste,
      pt: conhecer de tal modo a Vós, único Deus verdadeiro, e a Jesus Cristo, que enviastes,
    ut-inter:
      en: that we may be worthy to be numbered for ever among the sheep that hear His voice.
      es: que merezcamos ser contados para siempre entre las ovejas que oyen su voz.
      pt: que mereçamos ser contados para sempre entre as ovelhas que ouvem a sua voz.

respice-domine-immaculatam:
  from: do:missa/Sancti/03-18:Secreta
  checksum: bhgueayk
  conclusion: per-dominum
  rows:
    respice-domine:
      en: Look, O Lord, upon the spotless victim which we offer Thee, and grant
      es: Mira, Señor, la hostia inmaculada que te ofrecemos, y concede
      pt: Olhai, Senhor, para a hóstia imaculada que Vos oferecemos, e concedei
    ut-meritis:
      en: that, by the merits of blessed Cyril, Thy Bishop and Confessor, we may strive to receive it with a clean heart.
      es: que, por los méritos del bienaventurado Cirilo, tu obispo y confesor, procuremos recibirla con corazón limpio.
      pt: que, pelos méritos do bem-aventurado Cirilo, vosso bispo e confessor, procuremos recebê-la de coração puro.

sacramenta-corporis-et-sanguinis:
  from: do:missa/Sancti/03-18:Postcommunio
  checksum: qzfxsfkw
  conclusion: qui-vivis
  rows:
    sacramenta-corporis:
      en: O Lord Jesus Christ, may the sacraments of Thy Body and Blood, which we have received,
      es: Señor Jesucristo, que los sacramentos de tu Cuerpo y de tu Sangre, que hemos recibido,
      pt: Senhor Jesus Cristo, que os sacramentos do vosso Corpo e Sangue, que recebemos,
    beati-cyrilli:
      en: sanctify our minds and hearts by the prayers of the blessed Bishop Cyril,
      es: santifiquen nuestras mentes y corazones por los ruegos del bienaventurado obispo Cirilo,
      pt: santifiquem as nossas mentes e corações pelas preces do bem-aventurado bispo Cirilo,
    ut-divinae:
      en: 'that we may be worthy to be made partakers of the divine nature:'
      es: 'para que merezcamos ser hechos partícipes de la naturaleza divina:'
      pt: 'para que mereçamos tornar-nos participantes da natureza divina:'

sanctissimae-genetricis-tuae:
  from: do:missa/Sancti/03-19:Oratio
  checksum: kzfftbdf
  conclusion: qui-vivis
  rows:
    sanctissimae-genetricis:
      en: May we be helped, we beseech Thee, O Lord, by the merits of the Spouse of Thy most holy Mother,
      es: Te rogamos, Señor, que nos ayuden los méritos del Esposo de tu santísima Madre,
      pt: Nós Vos pedimos, Senhor, que nos ajudem os méritos do Esposo da vossa santíssima Mãe,
    ut-quod:
      en: 'that what our own power cannot obtain may be given us by his intercession:'
      es: 'para que se nos conceda por su intercesión lo que nuestras fuerzas no alcanzan:'
      pt: 'para que nos seja dado pela sua intercessão o que as nossas forças não alcançam:'

debitum-tibi-domine:
  from: do:missa/Sancti/03-19:Secreta
  checksum: skiefaix
  conclusion: per-eundem
  rows:
    debitum-tibi:
      en: We render Thee, O Lord, the service which we owe, humbly entreating
      es: Te rendimos, Señor, el tributo de nuestro servicio, suplicándote humildemente
      pt: Nós Vos rendemos, Senhor, o tributo do nosso serviço, suplicando humildemente
    ut-suffragiis:
      en: that, by the prayers of blessed Joseph, Spouse of the Mother of Thy Son Jesus Christ our Lord,
      es: que, por los ruegos del bienaventurado José, Esposo de la Madre de tu Hijo Jesucristo, nuestro Señor,
      pt: que, pelas preces do bem-aventurado José, Esposo da Mãe do vosso Filho Jesus Cristo, nosso Senhor,
    in-nobis:
      en: Thou wouldst guard Thy gifts in us, since for his venerable feast we offer Thee sacrifices of praise.
      es: guardes en nosotros tus dones, pues por su venerable festividad te inmolamos hostias de alabanza.
      pt: guardeis em nós os vossos dons, pois pela sua venerável festa Vos imolamos hóstias de louvor.

adesto-nobis-quaesumus:
  from: do:missa/Sancti/03-19:Postcommunio
  checksum: xyutvzvg
  conclusion: per-dominum
  rows:
    adesto-nobis:
      en: Be near to us, we beseech Thee, O merciful God,
      es: Asístenos, te rogamos, Dios misericordioso,
      pt: Assisti-nos, nós Vos pedimos, Deus misericordioso,
    et-intercedente:
      en: and, as blessed Joseph the Confessor intercedeth for us, graciously preserve Thy gifts to us.
      es: y, por la intercesión del bienaventurado confesor José en favor nuestro, conserva propicio en nosotros tus dones.
      pt: e, pela intercessão do bem-aventurado confessor José em nosso favor, conservai propício em nós os vossos dons.

deus-qui-inter-patrocinium:
  from: do:missa/Sancti/03-24:Oratio
  dropAsides: true
  checksum: lvchnlqk
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who from among the other Angels didst choose the Archangel Gabriel to announce the mystery of Thine Incarnation: graciously grant'
      es: 'Oh Dios, que entre los demás ángeles elegiste al arcángel Gabriel para anunciar el misterio de tu encarnación: concede propicio'
      pt: 'Ó Deus, que entre os demais anjos escolhestes o arcanjo Gabriel para anunciar o mistério da vossa encarnação: concedei propício'
    ut-qui:
      en: 'that we who celebrate his feast on earth may feel his patronage in heaven:'
      es: 'que quienes celebramos su fiesta en la tierra sintamos su patrocinio en el cielo:'
      pt: 'que, celebrando a sua festa na terra, sintamos o seu patrocínio no céu:'

acceptum-fiat-in-conspectu:
  from: do:missa/Sancti/03-24:Secreta
  checksum: iwrkloux
  conclusion: per-dominum
  rows:
    acceptum-fiat:
      en: May the gift of our service and the prayer of the blessed Archangel Gabriel be acceptable in Thy sight, O Lord,
      es: Sean gratos en tu presencia, Señor, el don de nuestro servicio y la oración del bienaventurado arcángel Gabriel,
      pt: Sejam aceitos na vossa presença, Senhor, o dom do nosso serviço e a oração do bem-aventurado arcanjo Gabriel,
    ut-qui:
      en: that he who is venerated by us on earth may be our advocate with Thee in heaven.
      es: para que aquel a quien veneramos en la tierra sea nuestro abogado ante Ti en el cielo.
      pt: para que aquele que veneramos na terra seja nosso advogado junto de Vós no céu.

corporis-tui-et-sanguinis:
  from: do:missa/Sancti/03-24:Postcommunio
  checksum: jhgidasl
  conclusion: qui-vivis
  rows:
    corporis-tui:
      en: Having received the mysteries of Thy Body and Blood, we entreat Thy clemency, O Lord our God,
      es: Recibidos los misterios de tu Cuerpo y de tu Sangre, suplicamos a tu clemencia, Señor, Dios nuestro,
      pt: Recebidos os mistérios do vosso Corpo e Sangue, suplicamos à vossa clemência, Senhor, nosso Deus,
    ut-sicut:
      en: that, as by the message of Gabriel we have known Thine Incarnation,
      es: que, así como por el anuncio de Gabriel hemos conocido tu encarnación,
      pt: que, assim como pelo anúncio de Gabriel conhecemos a vossa encarnação,
    ita-ipso:
      en: 'so by his help we may obtain the benefits of the same Incarnation:'
      es: 'también con su ayuda alcancemos los beneficios de la misma encarnación:'
      pt: 'também com a sua ajuda alcancemos os benefícios da mesma encarnação:'

deus-qui-de-beatae:
  from: do:missa/Sancti/03-25:Oratio
  checksum: ryblqlks
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who didst will that Thy Word, at the message of an Angel, should take flesh from the womb of the blessed Virgin Mary: grant to us Thy suppliants'
      es: 'Oh Dios, que quisiste que tu Verbo, al anuncio del ángel, tomara carne del seno de la bienaventurada Virgen María: concédenos a quienes te suplicamos'
      pt: 'Ó Deus, que quisestes que o vosso Verbo, ao anúncio do anjo, tomasse carne do seio da bem-aventurada Virgem Maria: concedei a nós, que Vos suplicamos,'
    ut-qui:
      en: that we who believe her to be truly the Mother of God may be helped by her intercession with Thee.
      es: que, pues la creemos verdaderamente Madre de Dios, seamos ayudados por su intercesión ante Ti.
      pt: que, crendo ser ela verdadeiramente Mãe de Deus, sejamos ajudados pela sua intercessão junto de Vós.

gratiam-tuam-quaesumus:
  from: do:missa/Sancti/03-25:Postcommunio
  checksum: htkmwabz
  conclusion: per-eundem
  rows:
    gratiam-tuam:
      en: Pour Thy grace into our souls, we beseech Thee, O Lord,
      es: Infunde, te rogamos, Señor, tu gracia en nuestras almas,
      pt: Infundi, Senhor, nós Vos pedimos, a vossa graça nas nossas almas,
    ut-qui:
      en: that we, who by the message of the Angel have known the Incarnation of Christ Thy Son,
      es: para que quienes, por el anuncio del ángel, hemos conocido la encarnación de Cristo, tu Hijo,
      pt: para que nós, que pelo anúncio do anjo conhecemos a encarnação de Cristo, vosso Filho,
    per-passionem:
      en: may through His Passion and Cross be brought to the glory of the resurrection.
      es: seamos conducidos por su pasión y su cruz a la gloria de la resurrección.
      pt: sejamos conduzidos pela sua paixão e cruz à glória da ressurreição.

omnipotens-sempiterne-deus-imaginum:
  from: do:missa/Sancti/03-27:Oratio
  checksum: kkcmbxen
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, who didst fill blessed John with heavenly learning and admirable strength of spirit to uphold the veneration of sacred images:'
      es: 'Dios todopoderoso y eterno, que llenaste al bienaventurado Juan de doctrina celestial y de admirable fortaleza de espíritu para defender el culto de las sagradas imágenes:'
      pt: 'Deus onipotente e eterno, que enchestes o bem-aventurado João de doutrina celeste e de admirável fortaleza de espírito para defender o culto das sagradas imagens:'
    concede-nobis:
      en: grant us by his intercession and example
      es: concédenos por su intercesión y ejemplo
      pt: concedei-nos, pela sua intercessão e exemplo,
    ut-quorum:
      en: to imitate the virtues and feel the patronage of those whose images we honour.
      es: imitar las virtudes y sentir el patrocinio de aquellos cuyas imágenes veneramos.
      pt: imitar as virtudes e sentir o patrocínio daqueles cujas imagens veneramos.

ut-quae-tibi:
  from: do:missa/Sancti/03-27:Secreta
  checksum: jejghsyj
  conclusion: per-dominum
  rows:
    ut-quae:
      en: That the gifts which we offer Thee, O Lord, may be worthy of Thy sight,
      es: Para que los dones que te ofrecemos, Señor, sean dignos de tu presencia,
      pt: Para que os dons que Vos oferecemos, Senhor, sejam dignos da vossa presença,
    beati-ioannis:
      en: may the loving prayer of blessed John unite with that of the Saints who, through his labours, are set before us in our churches for our veneration.
      es: únase la piadosa intercesión del bienaventurado Juan a la de los santos que, gracias a su labor, veneramos expuestos en los templos.
      pt: una-se a piedosa intercessão do bem-aventurado João à dos santos que, graças ao seu empenho, veneramos expostos nos templos.

sumpta-nos-quaesumus:
  from: do:missa/Sancti/03-27:Postcommunio
  checksum: tdamrlmt
  conclusion: per-dominum
  rows:
    sumpta-nos:
      en: May the gifts which we have received, we beseech Thee, O Lord, defend us with heavenly arms,
      es: Te rogamos, Señor, que los dones recibidos nos defiendan con armas celestiales,
      pt: Nós Vos pedimos, Senhor, que os dons recebidos nos defendam com armas celestes,
    et-beati:
      en: and may the patronage of blessed John surround us, increased by the united pleading of the Saints,
      es: y que nos rodee el patrocinio del bienaventurado Juan, acrecentado por el ruego unánime de los santos,
      pt: e que nos envolva o patrocínio do bem-aventurado João, acrescido da prece unânime dos santos,
    quorum-imagines:
      en: whose images, as he triumphantly proved, are to be venerated in the Church.
      es: cuyas imágenes demostró victoriosamente que debían ser veneradas en la Iglesia.
      pt: cujas imagens ele provou vitoriosamente que deviam ser veneradas na Igreja.

deus-qui-per-beatum-triumphare:
  from: do:missa/Sancti/03-28:Oratio
  checksum: fdguhsct
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who through blessed John didst make Thy faithful triumph over the enemies of the Cross in the power of the most holy name of Jesus: grant, we beseech Thee,'
      es: 'Oh Dios, que por medio del bienaventurado Juan hiciste triunfar a tus fieles sobre los enemigos de la Cruz con el poder del santísimo nombre de Jesús: concede, te rogamos,'
      pt: 'Ó Deus, que por meio do bem-aventurado João fizestes os vossos fiéis triunfar dos inimigos da Cruz pelo poder do santíssimo nome de Jesus: concedei, nós Vos pedimos,'
    ut-spiritualium:
      en: that, having overcome by his intercession the snares of our spiritual foes, we may be worthy to receive from Thee the crown of justice.
      es: que, vencidas por su intercesión las asechanzas de los enemigos espirituales, merezcamos recibir de Ti la corona de justicia.
      pt: que, vencidas pela sua intercessão as ciladas dos inimigos espirituais, mereçamos receber de Vós a coroa da justiça.

sacrificium-domine-quod:
  from: do:missa/Sancti/03-28:Secreta
  checksum: mvroktvm
  conclusion: per-dominum
  rows:
    sacrificium-domine:
      en: Be appeased, O Lord, and look upon the sacrifice which we offer,
      es: Mira aplacado, Señor, el sacrificio que inmolamos,
      pt: Olhai aplacado, Senhor, para o sacrifício que imolamos,
    ut-intercedente:
      en: that, through the intercession of blessed John, Thy Confessor, it may set us in the safety of Thy protection, to crush the snares of our enemies.
      es: a fin de que, por intercesión del bienaventurado Juan, tu confesor, nos ponga en la seguridad de tu protección para deshacer las asechanzas de los enemigos.
      pt: a fim de que, pela intercessão do bem-aventurado João, vosso confessor, ele nos ponha na segurança da vossa proteção, para desfazermos as ciladas dos inimigos.

repleti-alimonia-caelesti:
  from: do:missa/Sancti/03-28:Postcommunio
  checksum: cuxvjlnu
  conclusion: per-dominum
  rows:
    repleti-alimonia:
      en: Filled with heavenly food and refreshed with spiritual drink, we beseech Thee, almighty God,
      es: Saciados con el alimento celestial y reanimados con la bebida espiritual, te rogamos, Dios todopoderoso,
      pt: Saciados com o alimento celeste e reanimados com a bebida espiritual, nós Vos pedimos, Deus onipotente,
    ut-intercedente:
      en: through the intercession of blessed John, Thy Confessor, to defend us from the wicked enemy and to keep Thy Church in perpetual peace.
      es: que, por intercesión del bienaventurado Juan, tu confesor, nos defiendas del enemigo maligno y guardes a tu Iglesia en perpetua paz.
      pt: que, pela intercessão do bem-aventurado João, vosso confessor, nos defendais do inimigo maligno e guardeis a vossa Igreja em perpétua paz.
