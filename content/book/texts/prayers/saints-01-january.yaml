deus-cuius-unigenitus-reformari:
  from: do:missa/Sancti/01-13:Oratio
  checksum: qygxlesc
  conclusion: qui-tecum
  rows:
    deus-cuius:
      en: 'O God, whose Only-begotten appeared in the substance of our flesh: grant, we beseech Thee,'
      es: 'Oh Dios, cuyo Unigénito apareció en la sustancia de nuestra carne: concede, te rogamos,'
      pt: 'Ó Deus, cujo Unigênito apareceu na substância da nossa carne: concedei, nós Vos pedimos,'
    ut-per:
      en: 'that, through Him whom we have known as like us outwardly, we may be worthy to be fashioned anew within:'
      es: 'que, por Aquel a quien hemos reconocido semejante a nosotros en lo exterior, merezcamos ser renovados en lo interior:'
      pt: 'que, por Aquele que reconhecemos semelhante a nós no exterior, mereçamos ser renovados no interior:'

hostias-tibi-domine-apparitione:
  from: do:missa/Sancti/01-13:Secreta
  checksum: dvkhrhvn
  conclusion: qui-tecum
  rows:
    hostias-tibi:
      en: We bring Thee offerings, O Lord, for the appearing of Thy new-born Son, humbly entreating
      es: Te presentamos ofrendas, Señor, por la manifestación de tu Hijo recién nacido, suplicándote humildemente
      pt: Nós Vos trazemos oferendas, Senhor, pela manifestação do vosso Filho recém-nascido, suplicando humildemente
    ut-sicut:
      en: 'that, as He is Himself the author of our gifts, so He may Himself also mercifully receive them, Jesus Christ our Lord:'
      es: 'que, así como Él mismo es el autor de nuestros dones, sea también Él quien los reciba misericordioso, Jesucristo, nuestro Señor:'
      pt: 'que, assim como Ele mesmo é o autor dos nossos dons, seja também Ele quem os receba misericordioso, Jesus Cristo, nosso Senhor:'

caelesti-lumine-quaesumus:
  from: do:missa/Sancti/01-13:Postcommunio
  checksum: gedfzorv
  conclusion: per-dominum
  rows:
    caelesti-lumine:
      en: Go before us, we beseech Thee, O Lord, always and everywhere with heavenly light,
      es: Precédenos, te rogamos, Señor, siempre y en todas partes con la luz celestial,
      pt: Precedei-nos, nós Vos pedimos, Senhor, sempre e em toda parte com a luz celeste,
    ut-mysterium:
      en: that we may both discern with a pure gaze and receive with worthy affection the mystery of which Thou hast willed us to be partakers.
      es: para que contemplemos con mirada pura y recibamos con digno afecto el misterio del que quisiste hacernos partícipes.
      pt: para que contemplemos com olhar puro e recebamos com digno afeto o mistério de que nos quisestes fazer participantes.

concede-quaesumus-omnipotens-provocent:
  from: do:missa/Sancti/01-14cc:Oratio
  checksum: nxhsvtnd
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-ad:
      en: that the examples of Thy Saints may spur us to a better life,
      es: que los ejemplos de tus santos nos impulsen a una vida mejor,
      pt: que os exemplos dos vossos santos nos incitem a uma vida melhor,
    quatenus-quorum:
      en: so that we may also imitate the deeds of those whose solemnities we keep.
      es: de modo que imitemos también las obras de aquellos cuyas solemnidades celebramos.
      pt: de modo que imitemos também as ações daqueles cujas solenidades celebramos.

hostias-tibi-domine-felicis:
  from: do:missa/Sancti/01-14cc:Secreta
  checksum: bttflguv
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: Receive in Thy kindness, O Lord, the offerings dedicated to Thee through the merits of blessed Felix, Thy Martyr,
      es: Acepta benigno, Señor, las ofrendas a Ti dedicadas por los méritos del bienaventurado Félix, tu mártir,
      pt: Aceitai benigno, Senhor, as oferendas a Vós dedicadas pelos méritos do bem-aventurado Félix, vosso mártir,
    et-ad:
      en: and grant that they may become for us a perpetual help.
      es: y concede que nos sirvan de perpetuo auxilio.
      pt: e concedei que nos sirvam de perpétuo auxílio.

quaesumus-domine-salutaribus-felicis:
  from: do:missa/Sancti/01-14cc:Postcommunio
  checksum: kedrctcg
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: Filled with the saving mysteries, we beseech Thee, O Lord,
      es: Colmados de los misterios de salvación, te rogamos, Señor,
      pt: Saciados com os mistérios da salvação, nós Vos pedimos, Senhor,
    ut-beati:
      en: that we may be helped by the prayers of blessed Felix, Thy Martyr, whose solemnity we celebrate.
      es: que nos ayuden las oraciones del bienaventurado Félix, tu mártir, cuya solemnidad celebramos.
      pt: que nos ajudem as orações do bem-aventurado Félix, vosso mártir, cuja solenidade celebramos.

preces-populi-tui-quaesumus-marcelli:
  from: do:missa/Sancti/01-16:Oratio
  checksum: hhowmszu
  conclusion: per-dominum
  rows:
    preces-populi:
      en: Mercifully hear the prayers of Thy people, we beseech Thee, O Lord,
      es: Escucha con clemencia, te rogamos, Señor, las preces de tu pueblo,
      pt: Ouvi com clemência, nós Vos pedimos, Senhor, as preces do vosso povo,
    ut-beati:
      en: that we may be helped by the merits of blessed Marcellus, Thy Martyr and Bishop, in whose passion we rejoice.
      es: para que nos ayuden los méritos del bienaventurado Marcelo, tu mártir y obispo, de cuyo martirio nos alegramos.
      pt: para que nos ajudem os méritos do bem-aventurado Marcelo, vosso mártir e bispo, com cujo martírio nos alegramos.

da-quaesumus-omnipotens-priscae:
  from: do:missa/Sancti/01-18r:Oratio
  checksum: srilurzq
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the heavenly birthday of blessed Prisca, Thy Virgin and Martyr,
      es: que quienes celebramos el nacimiento al cielo de la bienaventurada Prisca, tu virgen y mártir,
      pt: que, celebrando o nascimento para o céu da bem-aventurada Prisca, vossa virgem e mártir,
    et-annua:
      en: may both rejoice in the yearly solemnity and profit by the example of so great a faith.
      es: nos alegremos con su solemnidad anual y progresemos con el ejemplo de una fe tan grande.
      pt: nos alegremos com a sua solenidade anual e progridamos com o exemplo de tão grande fé.

haec-hostia-quaesumus:
  from: do:missa/Sancti/01-18r:Secreta
  checksum: lnhtmqdr
  conclusion: per-dominum
  rows:
    haec-hostia:
      en: May this sacrifice, we beseech Thee, O Lord, which we offer in remembrance of the heavenly birthday of Thy Saints,
      es: Te rogamos, Señor, que esta hostia, que ofrecemos al recordar el nacimiento al cielo de tus santos,
      pt: Nós Vos pedimos, Senhor, que esta hóstia, que oferecemos ao recordar o nascimento dos vossos santos para o céu,
    et-vincula:
      en: both loose the bonds of our wickedness and win for us the gifts of Thy mercy.
      es: desate los lazos de nuestra maldad y nos obtenga los dones de tu misericordia.
      pt: desate os laços da nossa maldade e nos obtenha os dons da vossa misericórdia.

quaesumus-domine-salutaribus-adiuvemur:
  from: do:missa/Sancti/01-18r:Postcommunio
  checksum: rsfwssfu
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: Filled with the saving mysteries, we beseech Thee, O Lord,
      es: Colmados de los misterios de salvación, te rogamos, Señor,
      pt: Saciados com os mistérios da salvação, nós Vos pedimos, Senhor,
    ut-cuius:
      en: that we may be helped by the prayers of her whose solemnity we celebrate.
      es: que nos ayuden las oraciones de aquella cuya solemnidad celebramos.
      pt: que nos ajudem as orações daquela cuja solenidade celebramos.

exaudi-domine-populum:
  from: do:missa/Sancti/01-19:Oratio
  checksum: ecthkits
  conclusion: per-dominum
  rows:
    exaudi-domine:
      en: Hear, O Lord, Thy people, who make supplication under the patronage of Thy Saints,
      es: Escucha, Señor, a tu pueblo, que te suplica con el patrocinio de tus santos,
      pt: Ouvi, Senhor, o vosso povo, que Vos suplica com o patrocínio dos vossos santos,
    ut-et:
      en: that Thou mayest grant us both to enjoy peace in this temporal life
      es: para que nos concedas gozar de paz en la vida temporal
      pt: para que nos concedais desfrutar de paz na vida temporal
    et-aeternae:
      en: and to find help for life eternal.
      es: y hallar auxilio para la eterna.
      pt: e encontrar auxílio para a eterna.

preces-domine-tuorum:
  from: do:missa/Sancti/01-19:Secreta
  checksum: kgwomeas
  conclusion: per-dominum
  rows:
    preces-domine:
      en: Look, O Lord, upon the prayers and offerings of Thy faithful,
      es: Mira, Señor, las súplicas y las ofrendas de tus fieles,
      pt: Olhai, Senhor, para as preces e as oferendas dos vossos fiéis,
    ut-et:
      en: that they may both be pleasing to Thee for the feast of Thy Saints and bring us the help of Thy mercy.
      es: para que te sean gratas por la festividad de tus santos y nos alcancen el auxilio de tu misericordia.
      pt: a fim de que Vos sejam agradáveis pela festa dos vossos santos e nos alcancem o auxílio da vossa misericórdia.

sanctorum-tuorum-domine:
  from: do:missa/Sancti/01-19:Postcommunio
  checksum: daoiuvjz
  conclusion: per-dominum
  rows:
    sanctorum-tuorum:
      en: Appeased by the intercession of Thy Saints, O Lord, grant, we beseech Thee,
      es: Aplacado, Señor, por la intercesión de tus santos, concede, te rogamos,
      pt: Aplacado, Senhor, pela intercessão dos vossos santos, concedei, nós Vos pedimos,
    ut-quae:
      en: that what we celebrate by an act in time we may possess in everlasting salvation.
      es: que lo que celebramos con una acción temporal lo alcancemos en la salvación perpetua.
      pt: que alcancemos na salvação perpétua o que celebramos com uma ação temporal.

deus-qui-ad-illustrandam:
  from: do:missa/Sancti/01-19o:Oratio
  checksum: holekyms
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who, to give lustre to Thy Church, didst vouchsafe to adorn the blessed king Canute with the palm of martyrdom and with glorious miracles: graciously grant'
      es: 'Oh Dios, que para dar esplendor a tu Iglesia te dignaste honrar al bienaventurado rey Canuto con la palma del martirio y con gloriosos milagros: concede propicio'
      pt: 'Ó Deus, que, para dar esplendor à vossa Igreja, Vos dignastes honrar o bem-aventurado rei Canuto com a palma do martírio e com gloriosos milagres: concedei propício'
    ut-sicut:
      en: that, as he was an imitator of the Lord’s Passion,
      es: que, así como él fue imitador de la pasión del Señor,
      pt: que, assim como ele foi imitador da paixão do Senhor,
    ita-nos:
      en: so we, walking in his footsteps, may be worthy to come to everlasting joys.
      es: también nosotros, siguiendo sus huellas, merezcamos llegar a los gozos eternos.
      pt: também nós, seguindo os seus passos, mereçamos chegar às alegrias eternas.

infirmitatem-nostram-respice-fabiani:
  from: do:missa/Sancti/01-20:Oratio
  checksum: pkboxonp
  conclusion: per-dominum
  rows:
    infirmitatem-nostram:
      en: Look upon our weakness, almighty God,
      es: Mira nuestra flaqueza, Dios todopoderoso,
      pt: Olhai para a nossa fraqueza, Deus onipotente,
    et-quia:
      en: and, since the weight of our own deeds lieth heavy on us, may the glorious intercession of Thy blessed Martyrs Fabian and Sebastian protect us.
      es: y, pues nos agobia el peso de nuestras propias obras, protéjanos la gloriosa intercesión de tus bienaventurados mártires Fabián y Sebastián.
      pt: e, já que nos oprime o peso das nossas próprias obras, proteja-nos a gloriosa intercessão dos vossos bem-aventurados mártires Fabiano e Sebastião.

hostias-tibi-domine-fabiani:
  from: do:missa/Sancti/01-20:Secreta
  checksum: mfizavzd
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: Receive in Thy kindness, O Lord, the offerings dedicated to Thee through the merits of Thy blessed Martyrs Fabian and Sebastian,
      es: Acepta benigno, Señor, las ofrendas a Ti dedicadas por los méritos de tus bienaventurados mártires Fabián y Sebastián,
      pt: Aceitai benigno, Senhor, as oferendas a Vós dedicadas pelos méritos dos vossos bem-aventurados mártires Fabiano e Sebastião,
    et-ad:
      en: and grant that they may become for us a perpetual help.
      es: y concede que nos sirvan de perpetuo auxilio.
      pt: e concedei que nos sirvam de perpétuo auxílio.

refecti-participatione-muneris-fabiano:
  from: do:missa/Sancti/01-20:Postcommunio
  checksum: yfmehhar
  conclusion: per-dominum
  rows:
    refecti-participatione:
      en: Refreshed by partaking of the sacred gift, we beseech Thee, O Lord our God,
      es: Confortados con la participación del don sagrado, te rogamos, Señor, Dios nuestro,
      pt: Revigorados pela participação no dom sagrado, nós Vos pedimos, Senhor, nosso Deus,
    ut-cuius:
      en: that, through the intercession of Thy holy Martyrs Fabian and Sebastian, we may feel the effect of that which we celebrate.
      es: que, por intercesión de tus santos mártires Fabián y Sebastián, sintamos el efecto de lo que celebramos.
      pt: que, pela intercessão dos vossos santos mártires Fabiano e Sebastião, sintamos o efeito daquilo que celebramos.

omnipotens-sempiterne-deus-agnetis:
  from: do:missa/Sancti/01-21:Oratio
  checksum: bvydgrna
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, who choosest the weak things of the world to confound all that is strong: graciously grant'
      es: 'Dios todopoderoso y eterno, que eliges lo débil del mundo para confundir todo lo fuerte: concede propicio'
      pt: 'Deus onipotente e eterno, que escolheis o que é fraco no mundo para confundir tudo o que é forte: concedei propício'
    ut-qui:
      en: that we who keep the solemnity of blessed Agnes, Thy Virgin and Martyr, may feel her patronage with Thee.
      es: que quienes celebramos la solemnidad de la bienaventurada Inés, tu virgen y mártir, sintamos su patrocinio ante Ti.
      pt: que, celebrando a solenidade da bem-aventurada Inês, vossa virgem e mártir, sintamos o seu patrocínio junto de Vós.

hostias-domine-quas-agnete:
  from: do:missa/Sancti/01-21:Secreta
  checksum: vljqzqxj
  conclusion: per-dominum
  rows:
    hostias-domine:
      en: Graciously receive, O Lord, the offerings which we make to Thee,
      es: Recibe propicio, Señor, las ofrendas que te presentamos,
      pt: Recebei propício, Senhor, as oferendas que Vos apresentamos,
    et-intercedente:
      en: and, through the intercession of blessed Agnes, Thy Virgin and Martyr, loose the bonds of our sins.
      es: y, por intercesión de la bienaventurada Inés, tu virgen y mártir, desata los lazos de nuestros pecados.
      pt: e, pela intercessão da bem-aventurada Inês, vossa virgem e mártir, desatai os laços dos nossos pecados.

adesto-domine-supplicationibus-anastasii:
  from: do:missa/Sancti/01-22:Oratio
  checksum: elmwrtiq
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: Attend, O Lord, to our supplications,
      es: Atiende, Señor, nuestras súplicas,
      pt: Atendei, Senhor, às nossas súplicas,
    ut-qui:
      en: that we who know ourselves to be guilty by reason of our iniquity may be delivered by the intercession of Thy blessed Martyrs Vincent and Anastasius.
      es: para que quienes nos reconocemos culpables por nuestra iniquidad seamos librados por la intercesión de tus bienaventurados mártires Vicente y Anastasio.
      pt: para que nós, que nos reconhecemos culpados pela nossa iniquidade, sejamos libertados pela intercessão dos vossos bem-aventurados mártires Vicente e Anastácio.

quaesumus-omnipotens-deus-anastasio:
  from: do:missa/Sancti/01-22:Postcommunio
  checksum: sjtiofry
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that we who have received heavenly food may, through the intercession of Thy blessed Martyrs Vincent and Anastasius,
      es: Te rogamos, Dios todopoderoso, que quienes hemos recibido los alimentos celestiales seamos, por intercesión de tus bienaventurados mártires Vicente y Anastasio,
      pt: Nós Vos pedimos, Deus onipotente, que, tendo recebido os alimentos celestes, sejamos, pela intercessão dos vossos bem-aventurados mártires Vicente e Anastácio,
    per-haec:
      en: be fortified by it against all adversity.
      es: fortalecidos con ellos contra toda adversidad.
      pt: fortalecidos por eles contra toda adversidade.

deus-qui-beatum-traduxisti:
  from: do:missa/Sancti/01-23:Oratio
  checksum: mwsfulhq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst choose blessed Raymond to be an eminent minister of the sacrament of penance, and didst wondrously lead him across the waves of the sea: grant'
      es: 'Oh Dios, que elegiste al bienaventurado Raimundo como insigne ministro del sacramento de la penitencia y lo condujiste admirablemente a través de las olas del mar: concede'
      pt: 'Ó Deus, que escolhestes o bem-aventurado Raimundo para insigne ministro do sacramento da penitência e o conduzistes admiravelmente através das ondas do mar: concedei'
    ut-eius:
      en: that by his intercession we may be able to bring forth worthy fruits of penance and to reach the haven of eternal salvation.
      es: que por su intercesión podamos dar frutos dignos de penitencia y llegar al puerto de la salvación eterna.
      pt: que, pela sua intercessão, possamos produzir dignos frutos de penitência e chegar ao porto da salvação eterna.

deus-qui-universum:
  from: do:missa/Sancti/01-25:Oratio
  checksum: sdgyjlgl
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst teach the whole world by the preaching of blessed Paul the Apostle: grant us, we beseech Thee,'
      es: 'Oh Dios, que instruiste al mundo entero con la predicación del bienaventurado apóstol Pablo: concédenos, te rogamos,'
      pt: 'Ó Deus, que instruístes o mundo inteiro com a pregação do bem-aventurado apóstolo Paulo: concedei-nos, nós Vos pedimos,'
    ut-qui:
      en: that we who this day celebrate his Conversion may walk towards Thee by following his example.
      es: que quienes hoy celebramos su Conversión caminemos hacia Ti siguiendo sus ejemplos.
      pt: que, celebrando hoje a sua Conversão, caminhemos para Vós seguindo os seus exemplos.

ecclesiam-tuam-quaesumus:
  from: do:missa/Sancti/01-27:Oratio
  checksum: fayuadnj
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
      en: May heavenly grace, we beseech Thee, O Lord, enlarge Thy Church,
      es: Te rogamos, Señor, que la gracia celestial engrandezca a tu Iglesia,
      pt: Nós Vos pedimos, Senhor, que a graça celeste engrandeça a vossa Igreja,
    quam-beati:
      en: which Thou didst will to enlighten by the glorious merits and teachings of blessed John Chrysostom, Thy Confessor and Bishop.
      es: a la que quisiste iluminar con los gloriosos méritos y enseñanzas del bienaventurado Juan Crisóstomo, tu confesor y obispo.
      pt: que quisestes iluminar com os gloriosos méritos e ensinamentos do bem-aventurado João Crisóstomo, vosso confessor e bispo.

deus-qui-in-tuae:
  from: do:missa/Sancti/01-28:Oratio
  checksum: nwdmxsrb
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who, as an example of Thy charity, didst divinely teach Saint Peter to make Thy Church fruitful with new offspring for the ransom of the faithful:'
      es: 'Oh Dios, que, para ejemplo de tu caridad, enseñaste por divina inspiración a san Pedro a hacer fecunda tu Iglesia con una nueva prole para la redención de los fieles:'
      pt: 'Ó Deus, que, para exemplo da vossa caridade, ensinastes São Pedro, por inspiração divina, a tornar fecunda a vossa Igreja com uma nova prole para o resgate dos fiéis:'
    ipsius-nobis:
      en: grant us by his intercession
      es: concédenos por su intercesión
      pt: concedei-nos, pela sua intercessão,
    a-peccati:
      en: 'that, freed from the bondage of sin, we may enjoy everlasting liberty in our heavenly homeland:'
      es: 'que, libres de la esclavitud del pecado, gocemos de perpetua libertad en la patria celestial:'
      pt: 'que, livres da escravidão do pecado, desfrutemos de perpétua liberdade na pátria celeste:'

deus-qui-nos-annua-agnetis:
  from: do:missa/Sancti/01-28t:Oratio
  checksum: rrhqyira
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost gladden us with the yearly solemnity of blessed Agnes, Thy Virgin and Martyr: grant, we beseech Thee,'
      es: 'Oh Dios, que nos alegras con la solemnidad anual de la bienaventurada Inés, tu virgen y mártir: concede, te rogamos,'
      pt: 'Ó Deus, que nos alegrais com a solenidade anual da bem-aventurada Inês, vossa virgem e mártir: concedei, nós Vos pedimos,'
    ut-quam:
      en: that, as we venerate her by this service, we may also follow the example of her godly life.
      es: que, así como la veneramos con este culto, sigamos también el ejemplo de su piadosa vida.
      pt: que, assim como a veneramos com este culto, sigamos também o exemplo da sua piedosa vida.

super-has-quaesumus:
  from: do:missa/Sancti/01-28t:Secreta
  checksum: dvsxihuy
  conclusion: per-dominum
  rows:
    super-has:
      en: May an abundant blessing, we beseech Thee, O Lord, come down upon these offerings,
      es: Descienda sobre estas ofrendas, te rogamos, Señor, una copiosa bendición,
      pt: Desça sobre estas oferendas, nós Vos pedimos, Senhor, uma copiosa bênção,
    quae-et:
      en: both mercifully to work our sanctification and to gladden us with the solemnity of the Martyrs.
      es: que obre con clemencia nuestra santificación y nos alegre con la solemnidad de los mártires.
      pt: que opere com clemência a nossa santificação e nos alegre com a solenidade dos mártires.

sumpsimus-domine-celebritatis:
  from: do:missa/Sancti/01-28t:Postcommunio
  checksum: xmeveiku
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: 'We have received, O Lord, the votive sacraments of this yearly celebration: grant, we beseech Thee,'
      es: 'Hemos recibido, Señor, los sacramentos ofrecidos en esta celebración anual: concede, te rogamos,'
      pt: 'Recebemos, Senhor, os sacramentos oferecidos nesta celebração anual: concedei, nós Vos pedimos,'
    ut-et:
      en: that they may bring us remedies both for this temporal life and for life eternal.
      es: que nos den remedios para la vida temporal y para la eterna.
      pt: que nos deem remédios para a vida temporal e para a eterna.

deus-qui-ad-animarum-perfusi:
  from: do:missa/Sancti/01-29:Oratio
  checksum: vwzdokmh
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who for the salvation of souls didst will that blessed Francis, Thy Confessor and Bishop, should become all things to all men: graciously grant'
      es: 'Oh Dios, que para la salvación de las almas quisiste que el bienaventurado Francisco, tu confesor y obispo, se hiciera todo para todos: concede propicio'
      pt: 'Ó Deus, que, para a salvação das almas, quisestes que o bem-aventurado Francisco, vosso confessor e bispo, se fizesse tudo para todos: concedei propício'
    ut-caritatis:
      en: that, steeped in the sweetness of Thy charity, guided by his counsels and aided by his merits, we may attain eternal joys.
      es: que, inundados de la dulzura de tu caridad, guiados por sus consejos y ayudados por sus méritos, alcancemos los gozos eternos.
      pt: que, inundados da doçura da vossa caridade, guiados pelos seus conselhos e ajudados pelos seus méritos, alcancemos as alegrias eternas.

deus-qui-sanctum-adolescentium:
  from: do:missa/Sancti/01-31:Oratio
  checksum: sxkomxle
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who didst raise up Saint John, Thy Confessor, to be a father and teacher of the young,
      es: Oh Dios, que suscitaste a san Juan, tu confesor, como padre y maestro de los jóvenes,
      pt: Ó Deus, que suscitastes São João, vosso confessor, como pai e mestre dos jovens,
    ac-per:
      en: 'and didst will that through him, with the help of the Virgin Mary, new families should flourish in Thy Church: grant, we beseech Thee,'
      es: 'y por medio de él, con el auxilio de la Virgen María, quisiste que florecieran nuevas familias en tu Iglesia: concede, te rogamos,'
      pt: 'e por meio dele, com o auxílio da Virgem Maria, quisestes que florescessem novas famílias na vossa Igreja: concedei, nós Vos pedimos,'
    ut-eodem:
      en: that, kindled with the same fire of charity, we may be able to seek souls and to serve Thee alone.
      es: que, encendidos en el mismo fuego de caridad, podamos buscar las almas y servirte solo a Ti.
      pt: que, abrasados no mesmo fogo de caridade, possamos buscar as almas e servir somente a Vós.

suscipe-domine-oblationem:
  from: do:missa/Sancti/01-31:Secreta
  checksum: rgvyjook
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, the pure oblation of the saving Victim, and grant
      es: Recibe, Señor, la oblación pura de la Hostia de salvación, y concede
      pt: Recebei, Senhor, a oblação pura da Hóstia salutar, e concedei
    ut-te:
      en: that, loving Thee in all things and above all things, we may be worthy to live to the praise of Thy glory.
      es: que, amándote en todo y sobre todas las cosas, merezcamos vivir para alabanza de tu gloria.
      pt: que, amando-Vos em tudo e acima de tudo, mereçamos viver para louvor da vossa glória.

corporis-et-sanguinis:
  from: do:missa/Sancti/01-31:Postcommunio
  checksum: gutsrhbl
  conclusion: qui-vivis
  rows:
    corporis-et:
      en: Grant, we beseech Thee, O Lord, to us who have been filled with the mystery of Thy Body and Blood,
      es: A los que hemos sido saciados con el misterio de tu Cuerpo y de tu Sangre, concédenos, te rogamos, Señor,
      pt: A nós, saciados com o mistério do vosso Corpo e Sangue, concedei, Senhor, nós Vos pedimos,
    ut-intercedente:
      en: 'that, through the intercession of Saint John, Thy Confessor, we may ever abide in thanksgiving:'
      es: 'que, por intercesión de san Juan, tu confesor, permanezcamos siempre en acción de gracias:'
      pt: 'que, pela intercessão de São João, vosso confessor, permaneçamos sempre em ação de graças:'

preces-domine-tuorum-grata:
  from: do:missa/Sancti/01-19:Secreta
  reword: { gratæ sint: grata sint }
  checksum: xdddbywu
  conclusion: per-dominum
  rows:
    preces-domine:
      en: Look, O Lord, upon the prayers and offerings of Thy faithful,
      es: Mira, Señor, las súplicas y las ofrendas de tus fieles,
      pt: Olhai, Senhor, para as preces e as oferendas dos vossos fiéis,
    ut-et:
      en: that they may both be pleasing to Thee for the feast of Thy Saints and bring us the help of Thy mercy.
      es: para que te sean gratas por la festividad de tus santos y nos alcancen el auxilio de tu misericordia.
      pt: a fim de que Vos sejam agradáveis pela festa dos vossos santos e nos alcancem o auxílio da vossa misericórdia.
