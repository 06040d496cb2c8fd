gratiam-tuam-quaesumus-incarnationem:
  from: do:horas/Psalterium/Mariaant:Advent
  checksum: ksxqtbnz
  rows:
    gratiam-tuam:
      en:
        from: em:practices/angelus/flow.json:sections[0].options[0].sections[16].inline
        before: that we,
      es: Infunde, te rogamos, Señor, tu gracia en nuestras almas,
      pt:
        from: em:practices/angelus/flow.json:sections[0].options[0].sections[16].inline
        before: para que
        reword: { nós vos: nós Vos }
    ut-qui:
      en:
        from: em:practices/angelus/flow.json:sections[0].options[0].sections[16].inline
        starts: that we,
        before: may by
      es: para que quienes, por el anuncio del ángel, hemos conocido la encarnación de Cristo, tu Hijo,
      pt:
        from: em:practices/angelus/flow.json:sections[0].options[0].sections[16].inline
        starts: para que
        before: cheguemos
    per-passionem:
      en:
        from: em:practices/angelus/flow.json:sections[0].options[0].sections[16].inline
        starts: may by
        before: Through the
      es: seamos conducidos por su pasión y su cruz a la gloria de la resurrección.
      pt:
        from: em:practices/angelus/flow.json:sections[0].options[0].sections[16].inline
        starts: cheguemos
        before: Pelo mesmo
    per-eundem:
      en: Through the same Christ our Lord. Amen.
      es: Por el mismo Cristo, nuestro Señor. Amén.
      pt: Pelo mesmo Cristo, nosso Senhor. Amém.

deus-qui-salutis-ipsam:
  from: do:horas/Psalterium/Mariaant:Nativiti
  checksum: vvwcgcjy
  rows:
    deus-qui:
      en: 'O God, who through the fruitful virginity of blessed Mary didst bestow on mankind the rewards of eternal salvation:'
      es: 'Oh Dios, que por la fecunda virginidad de la bienaventurada María otorgaste al género humano los premios de la salvación eterna:'
      pt: 'Ó Deus, que pela fecunda virgindade da bem-aventurada Maria destes ao gênero humano os prêmios da salvação eterna:'
    tribue-quaesumus:
      en: grant, we beseech Thee, that we may feel on our behalf the intercession of her
      es: concédenos, te rogamos, sentir que intercede por nosotros aquella
      pt: concedei, nós Vos pedimos, que sintamos interceder por nós aquela
    per-quam:
      en: through whom we were made worthy to receive the Author of life, our Lord Jesus Christ, Thy Son. Amen.
      es: por quien merecimos recibir al autor de la vida, nuestro Señor Jesucristo, tu Hijo. Amén.
      pt: por quem merecemos receber o autor da vida, nosso Senhor Jesus Cristo, vosso Filho. Amém.

concede-misericors-deus:
  from: do:horas/Psalterium/Mariaant:Quadragesimae
  checksum: cknpxigv
  rows:
    concede-misericors:
      en: Grant, O merciful God, protection to our frailty,
      es: Concede, Dios misericordioso, amparo a nuestra fragilidad,
      pt: Concedei, Deus misericordioso, amparo à nossa fragilidade,
    ut-qui:
      en: that we who keep the memory of the holy Mother of God
      es: para que quienes celebramos la memoria de la santa Madre de Dios
      pt: para que nós, que celebramos a memória da santa Mãe de Deus,
    intercessionis-eius:
      en: may, by the help of her intercession, rise again from our iniquities.
      es: nos levantemos de nuestras iniquidades con el auxilio de su intercesión.
      pt: nos levantemos das nossas iniquidades com o auxílio da sua intercessão.
    per-eundem:
      en: Through the same Christ our Lord. Amen.
      es: Por el mismo Cristo, nuestro Señor. Amén.
      pt: Pelo mesmo Cristo, nosso Senhor. Amém.

regina-caeli-laetare-meruisti:
  from: do:horas/Psalterium/Mariaant:Paschalis
  checksum: lnatkqyy
  rows:
    regina-caeli:
      en: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline', lines: 1 }
      es: Reina del cielo, alégrate, aleluya,
      pt: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline', lines: 1 }
    quia-quem:
      en: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline', lines: 2 }
      es: Porque Aquel a quien mereciste llevar en tu seno, aleluya,
      pt: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline', lines: 2 }
    resurrexit-sicut:
      en: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline', lines: 3 }
      es: Ha resucitado, como dijo, aleluya.
      pt: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline', lines: 3 }
    ora-pro:
      en: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline', lines: 4 }
      es: Ruega por nosotros a Dios, aleluya.
      pt: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline', lines: 4 }

gaude-et-laetare:
  from: do:horas/Psalterium/Mariaant:Paschalis
  checksum: ixrnfrvn
  rows:
    gaude-et:
      en: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[5].verses', lines: 1 }
      es: Gózate y alégrate, Virgen María, aleluya.
      pt: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[5].verses', lines: 1 }
    quia-surrexit:
      mark: response
      en: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[5].verses', lines: 2 }
      es: Porque verdaderamente ha resucitado el Señor, aleluya.
      pt: { from: 'em:practices/angelus/flow.json:sections[0].options[1].sections[5].verses', lines: 2 }

deus-qui-per-resurrectionem:
  from: do:horas/Psalterium/Mariaant:Paschalis
  checksum: lhghxuew
  rows:
    deus-qui:
      en: 'O God, who through the Resurrection of Thy Son, our Lord Jesus Christ, didst vouchsafe to gladden the world:'
      es: 'Oh Dios, que por la resurrección de tu Hijo, nuestro Señor Jesucristo, te dignaste alegrar al mundo:'
      pt: 'Ó Deus, que pela ressurreição do vosso Filho, nosso Senhor Jesus Cristo, Vos dignastes alegrar o mundo:'
    praesta-quaesumus:
      en: grant, we beseech Thee, that through His Mother, the Virgin Mary, we may attain the joys of everlasting life.
      es: concédenos, te rogamos, que por su Madre, la Virgen María, alcancemos los gozos de la vida eterna.
      pt: concedei, nós Vos pedimos, que por sua Mãe, a Virgem Maria, alcancemos as alegrias da vida eterna.
    per-eundem:
      en: Through the same Christ our Lord. Amen.
      es: Por el mismo Cristo, nuestro Señor. Amén.
      pt: Pelo mesmo Cristo, nosso Senhor. Amém.

omnipotens-sempiterne-deus-instantibus:
  from: do:horas/Psalterium/Mariaant:Postpentecost
  checksum: cwidckgt
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who didst prepare the body and soul of the glorious Virgin Mother Mary,
      es: Dios todopoderoso y eterno, que preparaste el cuerpo y el alma de la gloriosa Virgen y Madre María,
      pt: Deus onipotente e eterno, que preparastes o corpo e a alma da gloriosa Virgem e Mãe Maria,
    ut-dignum:
      en: 'the Holy Ghost working with Thee, that she might deserve to become a worthy dwelling for Thy Son:'
      es: 'con la cooperación del Espíritu Santo, para que mereciera ser digna morada de tu Hijo:'
      pt: 'com a cooperação do Espírito Santo, para que merecesse tornar-se digna morada do vosso Filho:'
    da-ut:
      en: grant that we who rejoice in her commemoration
      es: concede que quienes nos alegramos con su conmemoración
      pt: concedei que nós, que nos alegramos com a comemoração dela,
    eius-pia:
      en: may by her loving intercession be delivered from present evils and from everlasting death.
      es: seamos librados, por su piadosa intercesión, de los males presentes y de la muerte eterna.
      pt: sejamos libertados, pela sua piedosa intercessão, dos males presentes e da morte eterna.
    per-eundem:
      en: Through the same Christ our Lord. Amen.
      es: Por el mismo Cristo, nuestro Señor. Amén.
      pt: Pelo mesmo Cristo, nosso Senhor. Amém.

panem-de-caelo-praestitisti:
  from: em:practices/tantum-ergo/manifest.json:flow.sections[0].inline
  checksum: chiueivp
  rows:
    panem-de:
      en: Thou hast given them bread from heaven.
      es: Les diste pan del cielo.
      pt: Do céu lhes destes o pão.

omne-delectamentum-in-se:
  from: em:practices/tantum-ergo/manifest.json:flow.sections[0].inline
  checksum: jnkqwmjg
  rows:
    omne-delectamentum:
      en: Having in itself every delight.
      es: Que contiene en sí todo deleite.
      pt: Que contém em si toda a delícia.

qui-vivis-et-regnas:
  from: em:practices/tantum-ergo/manifest.json:flow.sections[0].inline
  checksum: gpmgdkgf
  rows:
    qui-vivis:
      ends: saeculorum
      en: Who livest and reignest, world without end.
      es: Tú que vives y reinas por los siglos de los siglos.
      pt: Vós que viveis e reinais pelos séculos dos séculos.
