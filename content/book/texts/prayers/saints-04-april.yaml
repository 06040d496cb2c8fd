praesta-quaesumus-omnipotens-afflictione:
  from: do:missa/Sancti/04-25:Commemoratio Oratio
  checksum: mlzacacm
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who in our affliction trust in Thy loving-kindness
      es: que quienes en nuestra aflicción confiamos en tu bondad
      pt: que nós, que em nossa aflição confiamos na vossa bondade,
    contra-adversa:
      en: may ever be defended by Thy protection against all adversity.
      es: seamos siempre defendidos por tu protección contra toda adversidad.
      pt: sejamos sempre defendidos pela vossa proteção contra toda adversidade.

vota-nostra-quaesumus:
  from: do:missa/Sancti/04-25:Commemoratio Postcommunio
  checksum: iiglusap
  conclusion: per-dominum
  rows:
    vota-nostra:
      en: Attend our prayers, we beseech Thee, O Lord, with Thy loving favour,
      es: Acoge nuestras súplicas, te rogamos, Señor, con bondadoso favor,
      pt: Acolhei as nossas súplicas, nós Vos pedimos, Senhor, com bondoso favor,
    ut-dum:
      en: that, receiving Thy gifts in tribulation, we may by our consolation grow in Thy love.
      es: para que, al recibir tus dones en la tribulación, nuestro consuelo nos haga crecer en tu amor.
      pt: para que, ao recebermos os vossos dons na tribulação, a nossa consolação nos faça crescer no vosso amor.

deus-humilium-celsitudo:
  from: do:missa/Sancti/04-02:Oratio
  checksum: qgawmzlo
  conclusion: per-dominum
  rows:
    deus-humilium:
      en: 'O God, the exaltation of the humble, who didst raise blessed Francis the Confessor to the glory of Thy Saints: grant, we beseech Thee,'
      es: 'Oh Dios, grandeza de los humildes, que ensalzaste al bienaventurado confesor Francisco con la gloria de tus santos: concede, te rogamos,'
      pt: 'Ó Deus, grandeza dos humildes, que exaltastes o bem-aventurado confessor Francisco com a glória dos vossos santos: concedei, nós Vos pedimos,'
    ut-eius:
      en: that by his merits and by imitating him we may happily attain the rewards promised to the humble.
      es: que, por sus méritos y a imitación suya, alcancemos felizmente los premios prometidos a los humildes.
      pt: que, pelos seus méritos e à sua imitação, tenhamos a felicidade de alcançar os prêmios prometidos aos humildes.

haec-dona-devotae:
  from: do:missa/Sancti/04-02:Secreta
  checksum: bumkwqqa
  conclusion: per-dominum
  rows:
    haec-dona:
      en: May these gifts of Thy devout people, O Lord, with which we heap Thine altars,
      es: Que estos dones del pueblo devoto, Señor, con los que colmamos tus altares,
      pt: Que estes dons do povo devoto, Senhor, com que cumulamos os vossos altares,
    beati-francisci:
      en: by the merits of blessed Francis and through Thy mercy be made pleasing to Thee and a means of salvation to us.
      es: por los méritos del bienaventurado Francisco y por tu misericordia lleguen a ser gratos a Ti y saludables para nosotros.
      pt: pelos méritos do bem-aventurado Francisco e pela vossa misericórdia se tornem agradáveis a Vós e salutares para nós.

sumpta-domine-sacramenta:
  from: do:missa/Sancti/04-02:Postcommunio
  checksum: hdjhiagh
  conclusion: per-dominum
  rows:
    sumpta-domine:
      en: Having received the heavenly sacraments, O Lord,
      es: Recibidos, Señor, los sacramentos celestiales,
      pt: Recebidos, Senhor, os sacramentos celestes,
    beato-francisco:
      en: we pray, through the intercession of blessed Francis, Thy Confessor,
      es: te pedimos, por intercesión del bienaventurado Francisco, tu confesor,
      pt: nós Vos rogamos, pela intercessão do bem-aventurado Francisco, vosso confessor,
    ut-et:
      en: that they may bring us help both for this temporal life and for life eternal.
      es: que nos den auxilios para la vida temporal y para la eterna.
      pt: que eles nos deem auxílios para a vida temporal e para a eterna.

deus-qui-ecclesiam-vincentii:
  from: do:missa/Sancti/04-05:Oratio
  checksum: jcdoykgt
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst vouchsafe to enlighten Thy Church by the merits and preaching of blessed Vincent, Thy Confessor:'
      es: 'Oh Dios, que te dignaste iluminar a tu Iglesia con los méritos y la predicación del bienaventurado Vicente, tu confesor:'
      pt: 'Ó Deus, que Vos dignastes iluminar a vossa Igreja com os méritos e a pregação do bem-aventurado Vicente, vosso confessor:'
    concede-nobis:
      en: grant to us Thy servants
      es: concédenos a nosotros, tus siervos,
      pt: concedei a nós, vossos servos,
    ut-et:
      en: that we may both be taught by his example and be delivered by his patronage from all adversity.
      es: ser instruidos por sus ejemplos y librados de toda adversidad por su patrocinio.
      pt: que sejamos instruídos pelos seus exemplos e libertados de toda adversidade pelo seu patrocínio.

deus-qui-beatum-hermenegildum:
  from: do:missa/Sancti/04-13:Oratio
  checksum: wnjflvrl
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst teach blessed Hermenegild, Thy Martyr, to put the heavenly kingdom before an earthly one: grant us, we beseech Thee,'
      es: 'Oh Dios, que enseñaste al bienaventurado Hermenegildo, tu mártir, a anteponer el reino celestial al terreno: concédenos, te rogamos,'
      pt: 'Ó Deus, que ensinastes o bem-aventurado Hermenegildo, vosso mártir, a preferir o reino celeste ao terreno: concedei-nos, nós Vos pedimos,'
    eius-exemplo:
      en: after his example to despise the things that perish and to pursue those that are eternal.
      es: despreciar a ejemplo suyo lo caduco y buscar lo eterno.
      pt: a seu exemplo, desprezar o que perece e buscar o que é eterno.

deus-qui-per-stultitiam:
  from: do:missa/Sancti/04-14:Oratio
  checksum: gedzbzin
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who by the foolishness of the Cross didst wondrously teach blessed Justin the Martyr the surpassing knowledge of Jesus Christ:'
      es: 'Oh Dios, que por la locura de la Cruz enseñaste admirablemente al bienaventurado mártir Justino la eminente ciencia de Jesucristo:'
      pt: 'Ó Deus, que pela loucura da Cruz ensinastes admiravelmente ao bem-aventurado mártir Justino a eminente ciência de Jesus Cristo:'
    eius-nobis:
      en: grant us by his intercession
      es: concédenos por su intercesión
      pt: concedei-nos, pela sua intercessão,
    ut-errorum:
      en: that, rejecting the deceits of error, we may attain firmness of faith.
      es: que, rechazado el engaño de los errores, alcancemos la firmeza de la fe.
      pt: que, repelida a sedução dos erros, alcancemos a firmeza da fé.

munera-nostra-domine:
  from: do:missa/Sancti/04-14:Secreta
  checksum: pkktqxxc
  conclusion: per-dominum
  rows:
    munera-nostra:
      en: Receive our gifts in Thy kindness, O Lord God,
      es: Recibe benigno, Señor Dios, nuestros dones,
      pt: Recebei benigno, Senhor Deus, os nossos dons,
    quorum-mirabile:
      en: the wondrous mystery of which the holy Martyr Justin stoutly defended against the slanders of the ungodly.
      es: cuyo admirable misterio defendió con valentía el santo mártir Justino contra las calumnias de los impíos.
      pt: cujo admirável mistério o santo mártir Justino defendeu com valentia contra as calúnias dos ímpios.

caelesti-alimonia-refecti:
  from: do:missa/Sancti/04-14:Postcommunio
  checksum: mzpgajdq
  conclusion: per-dominum
  rows:
    caelesti-alimonia:
      en: Refreshed with heavenly food, we humbly entreat Thee, O Lord,
      es: Confortados con el alimento celestial, te suplicamos humildemente, Señor,
      pt: Revigorados pelo alimento celeste, humildemente Vos suplicamos, Senhor,
    ut-beati:
      en: that, following the counsels of blessed Justin, Thy Martyr, we may ever abide in thanksgiving for the gifts which we have received.
      es: que, siguiendo los consejos del bienaventurado Justino, tu mártir, permanezcamos siempre en acción de gracias por los dones recibidos.
      pt: que, seguindo os conselhos do bem-aventurado Justino, vosso mártir, permaneçamos sempre em ação de graças pelos dons recebidos.

praesta-quaesumus-omnipotens-valeriani:
  from: do:missa/Sancti/04-14t:Oratio
  checksum: iijtgswg
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the solemnity of Thy holy Martyrs Tiburtius, Valerian and Maximus
      es: que quienes celebramos la solemnidad de tus santos mártires Tiburcio, Valeriano y Máximo
      pt: que, celebrando a solenidade dos vossos santos mártires Tibúrcio, Valeriano e Máximo,
    eorum-etiam:
      en: may also imitate their virtues.
      es: imitemos también sus virtudes.
      pt: imitemos também as suas virtudes.

haec-hostia-quaesumus-absolvat:
  from: do:missa/Sancti/04-14t:Secreta
  checksum: qkfkzsny
  conclusion: per-dominum
  rows:
    haec-hostia:
      en: May this sacrifice, we beseech Thee, O Lord, which we offer in remembrance of the heavenly birthday of Thy holy Martyrs,
      es: Te rogamos, Señor, que esta hostia, que ofrecemos al recordar el nacimiento al cielo de tus santos mártires,
      pt: Nós Vos pedimos, Senhor, que esta hóstia, que oferecemos ao recordar o nascimento dos vossos santos mártires para o céu,
    et-vincula:
      en: both loose the bonds of our wickedness and win for us the gifts of Thy mercy.
      es: desate los lazos de nuestra maldad y nos obtenga los dones de tu misericordia.
      pt: desate os laços da nossa maldade e nos obtenha os dons da vossa misericórdia.

sacro-munere-satiati:
  from: do:missa/Sancti/04-14t:Postcommunio
  checksum: vrdxoltz
  conclusion: per-dominum
  rows:
    sacro-munere:
      en: Filled with the sacred gift, we humbly entreat Thee, O Lord,
      es: Saciados con el don sagrado, te suplicamos humildemente, Señor,
      pt: Saciados com o dom sagrado, humildemente Vos suplicamos, Senhor,
    ut-quod:
      en: that in what we celebrate as the duty of our bounden service we may feel an increase of Thy salvation.
      es: que en lo que celebramos como homenaje del servicio que te debemos sintamos el aumento de tu salvación.
      pt: que, naquilo que celebramos como homenagem do serviço que Vos devemos, sintamos o aumento da vossa salvação.

deus-qui-nos-beati-georgii:
  from: do:missa/Sancti/04-23:Oratio
  checksum: uanfdojq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost gladden us by the merits and intercession of blessed George, Thy Martyr: graciously grant'
      es: 'Oh Dios, que nos alegras con los méritos y la intercesión del bienaventurado Jorge, tu mártir: concede propicio'
      pt: 'Ó Deus, que nos alegrais com os méritos e a intercessão do bem-aventurado Jorge, vosso mártir: concedei propício'
    ut-qui:
      en: that we who ask for Thy benefits through him may obtain them by the gift of Thy grace.
      es: que quienes pedimos por medio de él tus beneficios los alcancemos por el don de tu gracia.
      pt: que, pedindo por meio dele os vossos benefícios, os alcancemos pelo dom da vossa graça.

munera-domine-oblata-georgio:
  from: do:missa/Sancti/04-23:Secreta
  checksum: sjgfqyym
  conclusion: per-dominum
  rows:
    munera-domine:
      en: Sanctify, O Lord, the gifts which we have offered,
      es: Santifica, Señor, los dones ofrecidos,
      pt: Santificai, Senhor, os dons oferecidos,
    et-intercedente:
      en: and, through the intercession of blessed George, Thy Martyr, cleanse us by them from the stains of our sins.
      es: y, por intercesión del bienaventurado Jorge, tu mártir, límpianos con ellos de las manchas de nuestros pecados.
      pt: e, pela intercessão do bem-aventurado Jorge, vosso mártir, purificai-nos com eles das manchas dos nossos pecados.

supplices-te-rogamus-georgio:
  from: do:missa/Sancti/04-23:Postcommunio
  checksum: lwewmznv
  conclusion: per-dominum
  rows:
    supplices-te:
      en: We humbly ask Thee, almighty God,
      es: Te rogamos humildemente, Dios todopoderoso,
      pt: Humildemente Vos rogamos, Deus onipotente,
    ut-quos:
      en: graciously to grant, through the intercession of blessed George, Thy Martyr, that those whom Thou dost refresh with Thy sacraments may also serve Thee by a life pleasing to Thee.
      es: que, por intercesión del bienaventurado Jorge, tu mártir, te dignes conceder a quienes reconfortas con tus sacramentos servirte también con una conducta que te agrade.
      pt: que, pela intercessão do bem-aventurado Jorge, vosso mártir, Vos digneis conceder aos que revigorais com os vossos sacramentos que também Vos sirvam com uma conduta do vosso agrado.

deus-qui-beatum-seraphico:
  from: do:missa/Sancti/04-24:Oratio
  checksum: ltouvvit
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst vouchsafe to adorn blessed Fidelis, on fire with seraphic ardour of spirit, with the palm of martyrdom and with glorious miracles in the spreading of the true faith:'
      es: 'Oh Dios, que al bienaventurado Fidel, encendido en seráfico ardor de espíritu, te dignaste honrarlo con la palma del martirio y con gloriosos milagros en la propagación de la verdadera fe:'
      pt: 'Ó Deus, que Vos dignastes honrar o bem-aventurado Fidélis, abrasado em seráfico ardor de espírito, com a palma do martírio e com gloriosos milagres na propagação da verdadeira fé:'
    eius-quaesumus:
      en: by his merits and intercession, we beseech Thee, so strengthen us through Thy grace in faith and charity
      es: por sus méritos e intercesión, te rogamos, confírmanos de tal modo con tu gracia en la fe y en la caridad
      pt: pelos seus méritos e intercessão, nós Vos pedimos, confirmai-nos de tal modo com a vossa graça na fé e na caridade
    ut-in:
      en: that we may be worthy to be found faithful in Thy service even unto death.
      es: que merezcamos ser hallados fieles en tu servicio hasta la muerte.
      pt: que mereçamos ser encontrados fiéis no vosso serviço até a morte.

deus-qui-beatum-evangelistam:
  from: do:missa/Sancti/04-25:Oratio
  checksum: qngdmntc
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst exalt blessed Mark, Thine Evangelist, by the grace of preaching the Gospel: grant, we beseech Thee,'
      es: 'Oh Dios, que ensalzaste al bienaventurado Marcos, tu evangelista, con la gracia de la predicación evangélica: concede, te rogamos,'
      pt: 'Ó Deus, que exaltastes o bem-aventurado Marcos, vosso evangelista, com a graça da pregação evangélica: concedei, nós Vos pedimos,'
    eius-nos:
      en: that we may ever both profit by his teaching and be defended by his prayer.
      es: que siempre progresemos con su enseñanza y seamos defendidos por su oración.
      pt: que sempre progridamos com o seu ensinamento e sejamos defendidos pela sua oração.

beati-marci-evangelistae:
  from: do:missa/Sancti/04-25:Secreta
  checksum: wxmfmewd
  conclusion: per-dominum
  rows:
    beati-marci:
      en: Bringing Thee gifts on the solemnity of blessed Mark, Thine Evangelist, we beseech Thee, O Lord,
      es: Al presentarte estos dones en la solemnidad del bienaventurado Marcos, tu evangelista, te rogamos, Señor,
      pt: Trazendo-Vos os dons na solenidade do bem-aventurado Marcos, vosso evangelista, nós Vos pedimos, Senhor,
    ut-sicut:
      en: that, as the preaching of the Gospel made him glorious,
      es: que, así como la predicación evangélica lo hizo glorioso,
      pt: que, assim como a pregação evangélica o fez glorioso,
    ita-nos:
      en: so his intercession may render us acceptable to Thee both in word and in deed.
      es: también su intercesión nos haga gratos a Ti de palabra y de obra.
      pt: também a sua intercessão nos torne agradáveis a Vós em palavras e obras.

tribuant-nobis-quaesumus:
  from: do:missa/Sancti/04-25:Postcommunio
  checksum: wplouvuw
  conclusion: per-dominum
  rows:
    tribuant-nobis:
      en: May Thy holy things, we beseech Thee, O Lord, afford us continual protection,
      es: Te rogamos, Señor, que tus santos dones nos den continuo amparo,
      pt: Nós Vos pedimos, Senhor, que os vossos santos dons nos deem contínuo amparo,
    quo-beati:
      en: and thereby, through the prayers of blessed Mark, Thine Evangelist, ever guard us from all adversity.
      es: con el cual, por los ruegos del bienaventurado Marcos, tu evangelista, nos guarden siempre de toda adversidad.
      pt: com o qual, pelas preces do bem-aventurado Marcos, vosso evangelista, nos guardem sempre de toda adversidade.

deus-qui-ad-tuendam:
  from: do:missa/Sancti/04-27:Oratio
  checksum: tchytcdv
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who for the defence of the Catholic faith didst strengthen blessed Peter, Thy Confessor, with virtue and learning: graciously grant'
      es: 'Oh Dios, que para la defensa de la fe católica fortaleciste con virtud y doctrina al bienaventurado Pedro, tu confesor: concede propicio'
      pt: 'Ó Deus, que, para a defesa da fé católica, fortalecestes com virtude e doutrina o bem-aventurado Pedro, vosso confessor: concedei propício'
    ut-eius:
      en: that by his example and counsels those who stray may repent unto salvation, and the faithful may persevere in confessing the truth.
      es: que, por sus ejemplos y consejos, los extraviados recapaciten para su salvación y los fieles perseveren en la confesión de la verdad.
      pt: que, pelos seus exemplos e conselhos, os que erram caiam em si para a salvação e os fiéis perseverem na confissão da verdade.

domine-iesu-christe-praedicandum:
  from: do:missa/Sancti/04-28:Oratio
  checksum: fdaqtneb
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, who didst endow Saint Paul with singular charity to preach the mystery of the Cross,
      es: Señor Jesucristo, que dotaste a san Pablo de singular caridad para predicar el misterio de la Cruz,
      pt: Senhor Jesus Cristo, que dotastes São Paulo de singular caridade para pregar o mistério da Cruz,
    et-per:
      en: 'and didst will that through him a new family should flourish in the Church:'
      es: 'y quisiste que por él floreciera en la Iglesia una nueva familia:'
      pt: 'e quisestes que por ele florescesse na Igreja uma nova família:'
    ipsius-nobis:
      en: grant us by his intercession
      es: concédenos por su intercesión
      pt: concedei-nos, pela sua intercessão,
    ut-passionem:
      en: 'that, constantly recalling Thy Passion on earth, we may be worthy to obtain its fruit in heaven:'
      es: 'que, recordando sin cesar tu pasión en la tierra, merezcamos alcanzar su fruto en el cielo:'
      pt: 'que, recordando sem cessar a vossa paixão na terra, mereçamos alcançar o fruto dela no céu:'

caelestem-nobis-domine:
  from: do:missa/Sancti/04-28:Secreta
  checksum: hffizpqp
  conclusion: qui-vivis
  rows:
    caelestem-nobis:
      en: May these mysteries of Thy Passion and death, O Lord, give us that heavenly fervour
      es: Que estos misterios de tu pasión y muerte nos den, Señor, aquel fervor celestial
      pt: Que estes mistérios da vossa paixão e morte nos deem, Senhor, aquele fervor celeste
    quo-sanctus:
      en: 'with which Saint Paul, in offering them, presented his body as a living sacrifice, holy and pleasing to Thee:'
      es: 'con que san Pablo, al ofrecerlos, presentó su cuerpo como hostia viva, santa y agradable a Ti:'
      pt: 'com que São Paulo, ao oferecê-los, apresentou o seu corpo como hóstia viva, santa e agradável a Vós:'

sumpsimus-domine-divinum:
  from: do:missa/Sancti/04-28:Postcommunio
  checksum: rsvomqkx
  conclusion: qui-vivis
  rows:
    sumpsimus-domine:
      en: 'We have received, O Lord, the divine sacrament, the perpetual memorial of Thy boundless charity: grant, we beseech Thee,'
      es: 'Hemos recibido, Señor, el divino sacramento, memorial perpetuo de tu inmensa caridad: concede, te rogamos,'
      pt: 'Recebemos, Senhor, o divino sacramento, memorial perpétuo da vossa imensa caridade: concedei, nós Vos pedimos,'
    ut-sancti:
      en: that, by the merits of Saint Paul and by imitating him, we may draw from Thy fountains the water that springeth up into life eternal,
      es: que, por los méritos de san Pablo y a imitación suya, saquemos de tus fuentes el agua que salta hasta la vida eterna,
      pt: que, pelos méritos de São Paulo e à sua imitação, tiremos das vossas fontes a água que jorra para a vida eterna,
    et-tuam:
      en: 'and by our conduct and life keep Thy most sacred Passion imprinted on our hearts:'
      es: 'y con nuestra conducta y vida mantengamos tu sacratísima pasión impresa en nuestros corazones:'
      pt: 'e, pela conduta e pela vida, conservemos a vossa sacratíssima paixão gravada em nossos corações:'

praesta-quaesumus-omnipotens-dilatatione:
  from: do:missa/Sancti/04-29:Oratio
  checksum: wcbhlhpp
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-beati:
      en: that we may follow with fitting devotion the faith of blessed Peter, Thy Martyr,
      es: que sigamos con la debida devoción la fe del bienaventurado Pedro, tu mártir,
      pt: que sigamos com a devida devoção a fé do bem-aventurado Pedro, vosso mártir,
    qui-pro:
      en: who for the spreading of that same faith was worthy to win the palm of martyrdom.
      es: que por la propagación de esa misma fe mereció obtener la palma del martirio.
      pt: que, pela propagação dessa mesma fé, mereceu obter a palma do martírio.

preces-quas-tibi:
  from: do:missa/Sancti/04-29:Secreta
  checksum: ndfmargo
  conclusion: per-dominum
  rows:
    preces-quas:
      en: Mercifully heed, O Lord, through the intercession of blessed Peter, Thy Martyr, the prayers which we offer Thee,
      es: Atiende con clemencia, Señor, por intercesión del bienaventurado Pedro, tu mártir, las súplicas que te ofrecemos,
      pt: Atendei com clemência, Senhor, pela intercessão do bem-aventurado Pedro, vosso mártir, às preces que Vos oferecemos,
    et-propugnatores:
      en: and keep the champions of the faith under Thy protection.
      es: y guarda bajo tu protección a los defensores de la fe.
      pt: e guardai sob a vossa proteção os defensores da fé.

fideles-tuos-domine:
  from: do:missa/Sancti/04-29:Postcommunio
  checksum: pdxqgnks
  conclusion: per-dominum
  rows:
    fideles-tuos:
      en: May the sacraments which we have received guard Thy faithful, O Lord,
      es: Que los sacramentos que hemos recibido guarden, Señor, a tus fieles,
      pt: Que os sacramentos que recebemos guardem, Senhor, os vossos fiéis,
    et-intercedente:
      en: and, through the intercession of blessed Peter, Thy Martyr, defend them against every hostile assault.
      es: y, por intercesión del bienaventurado Pedro, tu mártir, los defiendan contra todo ataque enemigo.
      pt: e, pela intercessão do bem-aventurado Pedro, vosso mártir, os defendam contra todo ataque inimigo.

da-quaesumus-omnipotens-tantae:
  from: do:missa/Sancti/04-30:Oratio
  checksum: uxnrjxme
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the heavenly birthday of blessed Catherine, Thy Virgin,
      es: que quienes celebramos el nacimiento al cielo de la bienaventurada Catalina, tu virgen,
      pt: que, celebrando o nascimento para o céu da bem-aventurada Catarina, vossa virgem,
    et-annua:
      en: may both rejoice in the yearly solemnity and profit by the example of so great a virtue.
      es: nos alegremos con su solemnidad anual y progresemos con el ejemplo de una virtud tan grande.
      pt: nos alegremos com a sua solenidade anual e progridamos com o exemplo de tão grande virtude.

ascendant-ad-te-domine-fragrans:
  from: do:missa/Sancti/04-30:Secreta
  checksum: objgfryc
  conclusion: per-dominum
  rows:
    ascendant-ad:
      en: May the prayers which we offer on the solemnity of blessed Catherine rise up to Thee, O Lord, and with them the saving victim, fragrant with the perfume of virginity.
      es: Suban a Ti, Señor, las súplicas que ofrecemos en la solemnidad de la bienaventurada Catalina, y la hostia de salvación, fragante de aroma virginal.
      pt: Subam a Vós, Senhor, as preces que oferecemos na solenidade da bem-aventurada Catarina, e a hóstia salutar, perfumada de aroma virginal.

aeternitatem-nobis-domine:
  from: do:missa/Sancti/04-30:Postcommunio
  checksum: edtvlbjd
  conclusion: per-dominum
  rows:
    aeternitatem-nobis:
      en: May eternity be given us, O Lord, by the heavenly table at which we have been fed,
      es: Que la eternidad nos sea dada, Señor, por la mesa celestial en que hemos sido alimentados,
      pt: Que a eternidade nos seja dada, Senhor, pela mesa celeste em que fomos alimentados,
    quae-beatae:
      en: which sustained even the temporal life of the blessed Virgin Catherine.
      es: la cual sustentó incluso la vida temporal de la bienaventurada virgen Catalina.
      pt: a qual sustentou até mesmo a vida temporal da bem-aventurada virgem Catarina.
