oremus-praeceptis-salutaribus:
  from: do:missa/Ordo/Ordo:43
  checksum: pefwfnjl
  rows:
    oremus-praeceptis:
      en: 'Let us pray. Admonished by saving precepts, and formed by divine instruction, we dare to say:'
      es: 'Oremos. Exhortados por preceptos saludables y formados por la enseñanza divina, nos atrevemos a decir:'
      pt: 'Oremos. Exortados por preceitos salutares e formados pelo ensinamento divino, ousamos dizer:'

pater-noster-qui-es-in:
  from: do:missa/Ordo/Ordo:43
  checksum: hgejsdjb
  rows:
    pater-noster:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 1-2 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 9, before: venga }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 1-2 }
    adveniat-regnum:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 3-4 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 9, starts: venga }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 3-4 }
    panem-nostrum:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 5 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 10, before: perdona }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 5 }
    et-dimitte:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 6-7 }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 10
        starts: perdona
        before: no nos dejes
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 6-7 }
    et-ne:
      en:
        from: em:practices/our-father/manifest.json:flow.sections[0].inline
        lines: 8
        reword: { ',': . }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 10
        starts: no nos dejes
        before: y líbranos
        reword: { tentación: tentación. }
      pt:
        from: em:practices/our-father/manifest.json:flow.sections[0].inline
        lines: 8
        reword: { ',': . }

sed-libera-nos-a-malo:
  from: do:missa/Ordo/Ordo:43
  checksum: cgrsasdc
  rows:
    sed-libera:
      en:
        from: em:practices/our-father/manifest.json:flow.sections[0].inline
        lines: 9
        reword: { but: But }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 10
        starts: y líbranos
        before: Amén
        reword: { y líbranos: Y líbranos }
      pt:
        from: em:practices/our-father/manifest.json:flow.sections[0].inline
        lines: 9
        reword: { mas: Mas }

libera-nos-quaesumus:
  from: do:missa/Ordo/Ordo:44
  checksum: sxqovbha
  rows:
    libera-nos:
      en: Deliver us, we beseech Thee, O Lord, from all evils, past, present and to come;
      es: Líbranos, te rogamos, Señor, de todos los males, pasados, presentes y futuros;
      pt: Livrai-nos, Senhor, nós Vos pedimos, de todos os males, passados, presentes e futuros;
    et-intercedente:
      en: and through the intercession of the blessed and glorious ever Virgin Mary, Mother of God,
      es: y, por intercesión de la bienaventurada y gloriosa siempre Virgen María, Madre de Dios,
      pt: e, pela intercessão da bem-aventurada e gloriosa sempre Virgem Maria, Mãe de Deus,
    cum-beatis:
      en: with Thy blessed Apostles Peter and Paul, and Andrew, and all the Saints,
      es: con tus bienaventurados apóstoles Pedro y Pablo, y Andrés, y todos los santos,
      pt: com os vossos bem-aventurados apóstolos Pedro e Paulo, e André, e todos os santos,
    da-propitius:
      en: graciously give peace in our days,
      es: concede propicio la paz en nuestros días,
      pt: dai, propício, a paz em nossos dias,
    ut-ope:
      en: that, aided by the help of Thy mercy,
      es: para que, ayudados con el auxilio de tu misericordia,
      pt: para que, ajudados pelo auxílio da vossa misericórdia,
    et-a-peccato:
      en: we may be always free from sin and safe from all disquiet.
      es: estemos siempre libres de pecado y a salvo de toda perturbación.
      pt: estejamos sempre livres do pecado e a salvo de toda perturbação.

per-eundem-dominum:
  from: do:missa/Ordo/Ordo:44
  checksum: uvjzsrju
  rows:
    per-eundem:
      en: Through the same Jesus Christ, Thy Son, our Lord,
      es: Por el mismo Jesucristo, tu Hijo, nuestro Señor,
      pt: Pelo mesmo Jesus Cristo, vosso Filho, nosso Senhor,
    qui-tecum:
      en: who liveth and reigneth with Thee in the unity of the Holy Ghost, God.
      es: que contigo vive y reina en la unidad del Espíritu Santo, y es Dios.
      pt: que convosco vive e reina na unidade do Espírito Santo, e é Deus.

pax-domini-sit-semper:
  from: do:missa/Ordo/Ordo:44
  checksum: sipmynbw
  rows:
    pax-domini:
      en: The peace ✠ of the Lord be ✠ always ✠ with you.
      es: La paz ✠ del Señor esté ✠ siempre ✠ con vosotros.
      pt: A paz ✠ do Senhor esteja ✠ sempre ✠ convosco.

haec-commixtio-et-consecratio:
  from: do:missa/Ordo/Ordo:45
  checksum: wjstzyft
  rows:
    haec-commixtio:
      en: May this mingling and consecration of the Body and Blood of our Lord Jesus Christ
      es: Que esta mezcla y consagración del Cuerpo y de la Sangre de nuestro Señor Jesucristo
      pt: Que esta mistura e consagração do Corpo e do Sangue de nosso Senhor Jesus Cristo
    fiat-accipientibus:
      en: avail us who receive it unto eternal life. Amen.
      es: nos sirva, a quienes la recibimos, para la vida eterna. Amén.
      pt: sirva, a nós que a recebemos, para a vida eterna. Amém.

agnus-dei-qui-tollis:
  from: do:missa/Ordo/Ordo:46
  checksum: niwfiyhd
  rows:
    agnus-dei:
      en: Lamb of God, who takest away the sins of the world, have mercy on us.
      es: Cordero de Dios, que quitas los pecados del mundo, ten piedad de nosotros.
      pt: Cordeiro de Deus, que tirais os pecados do mundo, tende piedade de nós.

agnus-dei-qui-tollis-pacem:
  from: do:missa/Ordo/Ordo:46
  line: 3
  checksum: iiggzhhs
  rows:
    agnus-dei:
      en: Lamb of God, who takest away the sins of the world, grant us peace.
      es: Cordero de Dios, que quitas los pecados del mundo, danos la paz.
      pt: Cordeiro de Deus, que tirais os pecados do mundo, dai-nos a paz.

agnus-dei-qui-tollis-requiem:
  from: do:missa/Ordo/Ordo:47
  checksum: bujcsmbo
  rows:
    agnus-dei:
      en: Lamb of God, who takest away the sins of the world, grant them rest.
      es: Cordero de Dios, que quitas los pecados del mundo, dales el descanso.
      pt: Cordeiro de Deus, que tirais os pecados do mundo, dai-lhes o descanso.

agnus-dei-qui-tollis-sempiternam:
  from: do:missa/Ordo/Ordo:47
  line: 3
  checksum: kpoqfumq
  rows:
    agnus-dei:
      en: Lamb of God, who takest away the sins of the world, grant them everlasting rest.
      es: Cordero de Dios, que quitas los pecados del mundo, dales el descanso eterno.
      pt: Cordeiro de Deus, que tirais os pecados do mundo, dai-lhes o descanso eterno.

domine-iesu-christe-respicias:
  from: do:missa/Ordo/Ordo:48
  checksum: sdceedik
  rows:
    domine-iesu:
      en: 'O Lord Jesus Christ, who didst say to Thine Apostles:'
      es: 'Señor Jesucristo, que dijiste a tus apóstoles:'
      pt: 'Senhor Jesus Cristo, que dissestes aos vossos apóstolos:'
    pacem-relinquo:
      en: “Peace I leave with you, My peace I give to you”,
      es: «La paz os dejo, mi paz os doy»,
      pt: “Deixo-vos a paz, dou-vos a minha paz”,
    ne-respicias:
      en: look not upon my sins, but upon the faith of Thy Church;
      es: no mires mis pecados, sino la fe de tu Iglesia;
      pt: não olheis para os meus pecados, mas para a fé da vossa Igreja;
    eamque-secundum:
      en: and vouchsafe to give her peace and unity according to Thy will.
      es: y dígnate darle la paz y la unidad según tu voluntad.
      pt: e dignai-Vos dar-lhe a paz e a unidade segundo a vossa vontade.
    qui-vivis:
      en: Who livest and reignest, God, world without end. Amen.
      es: Tú que vives y reinas, y eres Dios, por todos los siglos de los siglos. Amén.
      pt: Vós que viveis e reinais, e sois Deus, por todos os séculos dos séculos. Amém.

domine-iesu-christe-vivificasti:
  from: do:missa/Ordo/Ordo:51
  checksum: ihzjlneb
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, Son of the living God,
      es: Señor Jesucristo, Hijo de Dios vivo,
      pt: Senhor Jesus Cristo, Filho do Deus vivo,
    qui-ex:
      en: 'who by the will of the Father, the Holy Ghost working with Thee, didst give life to the world through Thy death:'
      es: 'que por voluntad del Padre, con la cooperación del Espíritu Santo, diste vida al mundo por tu muerte:'
      pt: 'que por vontade do Pai, com a cooperação do Espírito Santo, destes vida ao mundo pela vossa morte:'
    libera-me:
      en: deliver me, by this Thy most sacred Body and Blood,
      es: líbrame, por este tu sacrosanto Cuerpo y Sangre,
      pt: livrai-me, por este vosso sacrossanto Corpo e Sangue,
    ab-omnibus:
      en: from all my iniquities and from every evil;
      es: de todas mis iniquidades y de todos los males;
      pt: de todas as minhas iniquidades e de todos os males;
    et-fac:
      en: make me always cleave to Thy commandments, and never permit me to be parted from Thee.
      es: haz que me mantenga siempre fiel a tus mandamientos, y no permitas que me separe nunca de Ti.
      pt: fazei que eu me apegue sempre aos vossos mandamentos, e nunca permitais que me separe de Vós.
    qui-cum:
      en: Who with the same God the Father and the Holy Ghost livest and reignest, God,
      es: Tú que con el mismo Dios Padre y el Espíritu Santo vives y reinas, y eres Dios,
      pt: Vós que com o mesmo Deus Pai e o Espírito Santo viveis e reinais, e sois Deus,
    in-saecula:
      en: world without end. Amen.
      es: por los siglos de los siglos. Amén.
      pt: pelos séculos dos séculos. Amém.

panem-caelestem-accipiam:
  from: do:missa/Ordo/Ordo:53
  checksum: nkdyqyav
  rows:
    panem-caelestem:
      en: I will take the Bread of heaven, and will call upon the name of the Lord.
      es: Tomaré el Pan celestial e invocaré el nombre del Señor.
      pt: Tomarei o Pão celeste e invocarei o nome do Senhor.

corpus-domini-nostri:
  from: do:missa/Ordo/Ordo:54
  checksum: suezxqvr
  rows:
    corpus-domini:
      en: May the Body of our Lord Jesus Christ keep my soul unto eternal life. Amen.
      es: El Cuerpo de nuestro Señor Jesucristo guarde mi alma para la vida eterna. Amén.
      pt: O Corpo de nosso Senhor Jesus Cristo guarde a minha alma para a vida eterna. Amém.

quid-retribuam-domino:
  from: do:missa/Ordo/Ordo:55
  checksum: ylqbewvt
  rows:
    quid-retribuam:
      en: What shall I render to the Lord for all that He hath rendered to me?
      es: ¿Con qué pagaré al Señor todo lo que me ha dado?
      pt: Que retribuirei ao Senhor por tudo o que Ele me deu?
    calicem-salutaris:
      en: I will take the chalice of salvation, and will call upon the name of the Lord.
      es: Tomaré el cáliz de la salvación e invocaré el nombre del Señor.
      pt: Tomarei o cálice da salvação e invocarei o nome do Senhor.
    laudans-invocabo:
      en: With praise I will call upon the Lord, and I shall be saved from my enemies.
      es: Con alabanzas invocaré al Señor, y quedaré a salvo de mis enemigos.
      pt: Com louvores invocarei o Senhor, e serei salvo dos meus inimigos.

sanguis-domini-nostri:
  from: do:missa/Ordo/Ordo:55
  checksum: jcjvvdjh
  rows:
    sanguis-domini:
      en: May the Blood of our Lord Jesus Christ keep my soul unto eternal life. Amen.
      es: La Sangre de nuestro Señor Jesucristo guarde mi alma para la vida eterna. Amén.
      pt: O Sangue de nosso Senhor Jesus Cristo guarde a minha alma para a vida eterna. Amém.

perceptio-corporis-tui-domine:
  from: do:missa/Ordo/Ordo:52
  checksum: dydvrdpn
  rows:
    perceptio-corporis:
      en: May the receiving of Thy Body, O Lord Jesus Christ, which I, though unworthy, presume to take,
      es: Que la comunión de tu Cuerpo, Señor Jesucristo, que yo, indigno, me atrevo a recibir,
      pt: Que a comunhão do vosso Corpo, Senhor Jesus Cristo, que eu, indigno, ouso receber,
    non-mihi:
      en: not turn to my judgement and condemnation;
      es: no se convierta para mí en juicio y condenación;
      pt: não se torne para mim juízo e condenação;
    sed-pro:
      en: but through Thy loving-kindness may it avail me as a safeguard of soul and body, and bring me healing.
      es: antes bien, por tu piedad, me sirva de defensa del alma y del cuerpo, y me alcance la curación.
      pt: mas, pela vossa bondade, me sirva de defesa da alma e do corpo, e me alcance a cura.
    qui-vivis:
      en: Who livest and reignest with God the Father, in the unity of the Holy Ghost, God,
      es: Tú que vives y reinas con Dios Padre en la unidad del Espíritu Santo, y eres Dios,
      pt: Vós que viveis e reinais com Deus Pai na unidade do Espírito Santo, e sois Deus,
    per-omnia:
      en: world without end. Amen.
      es: por todos los siglos de los siglos. Amén.
      pt: por todos os séculos dos séculos. Amém.

domine-non-sum-dignus:
  from: do:missa/Ordo/Ordo:53
  checksum: wpnkseep
  rows:
    domine-non:
      ends: dignus
      en: Lord, I am not worthy
      es: Señor, no soy digno
      pt: Senhor, eu não sou digno

ut-intres-sub-tectum:
  from: do:missa/Ordo/Ordo:53
  checksum: gngumxha
  rows:
    ut-intres:
      en: that Thou shouldst enter under my roof;
      es: de que entres bajo mi techo;
      pt: de que entreis sob o meu teto;
    sed-tantum:
      en: but only say the word, and my soul shall be healed.
      es: pero di tan solo una palabra, y mi alma quedará sana.
      pt: mas dizei somente uma palavra, e a minha alma será curada.

corpus-domini-nostri-custodiat:
  from: do:missa/Ordo/Communio
  checksum: izqnizjh
  rows:
    corpus-domini:
      en: May the Body of our Lord Jesus Christ keep thy soul unto eternal life. Amen.
      es: El Cuerpo de nuestro Señor Jesucristo guarde tu alma para la vida eterna. Amén.
      pt: O Corpo de nosso Senhor Jesus Cristo guarde a tua alma para a vida eterna. Amém.

ecce-agnus-dei-ecce:
  from: do:missa/Ordo/Communio
  checksum: itrvbegp
  rows:
    ecce-agnus:
      en: Behold the Lamb of God, behold Him who taketh away the sins of the world.
      es: He aquí el Cordero de Dios, he aquí el que quita los pecados del mundo.
      pt: Eis o Cordeiro de Deus, eis Aquele que tira os pecados do mundo.

domine-non-sum-dignus-intres:
  from: do:missa/Ordo/Ordo:53
  checksum: nlzkoyxk
  rows:
    domine-non:
      en: Lord, I am not worthy that Thou shouldst enter under my roof;
      es: Señor, no soy digno de que entres bajo mi techo;
      pt: Senhor, eu não sou digno de que entreis sob o meu teto;
    sed-tantum:
      en: but only say the word, and my soul shall be healed.
      es: pero di tan solo una palabra, y mi alma quedará sana.
      pt: mas dizei somente uma palavra, e a minha alma será curada.

corpus-tuum-domine:
  from: do:missa/Ordo/Ordo:57
  checksum: rltfrica
  rows:
    corpus-tuum:
      en: May Thy Body, O Lord, which I have received, and Thy Blood, which I have drunk, cleave to my inmost being;
      es: Que tu Cuerpo, Señor, que he recibido, y tu Sangre, que he bebido, se adhieran a mis entrañas;
      pt: Que o vosso Corpo, Senhor, que recebi, e o vosso Sangue, que bebi, se unam às minhas entranhas;
    et-praesta:
      en: and grant that no stain of sin may remain in me, whom these pure and holy sacraments have refreshed.
      es: y concede que no quede mancha de pecado en mí, a quien han alimentado estos puros y santos sacramentos.
      pt: e concedei que não fique mancha de pecado em mim, que fui alimentado por estes puros e santos sacramentos.
    qui-vivis:
      en: Who livest and reignest, world without end. Amen.
      es: Tú que vives y reinas por los siglos de los siglos. Amén.
      pt: Vós que viveis e reinais pelos séculos dos séculos. Amém.
