ite-missa-est:
  from: do:missa/Ordo/Prayers:IteMissa
  checksum: pdepmvvy
  rows:
    ite-missa:
      en: Go, the Mass is ended.
      es: Id, la Misa ha terminado.
      pt: Ide, a Missa terminou.

ite-missa-est-alleluia:
  from: do:missa/Ordo/Prayers:IteMissa
  line: 3
  checksum: gfdtfzlm
  rows:
    ite-missa:
      en: Go, the Mass is ended, alleluia, alleluia.
      es: Id, la Misa ha terminado, aleluya, aleluya.
      pt: Ide, a Missa terminou, aleluia, aleluia.

deo-gratias-alleluia:
  from: do:missa/Ordo/Prayers:IteMissa
  checksum: cstxsnac
  rows:
    deo-gratias-alleluia:
      en: Thanks be to God, alleluia, alleluia.
      es: Demos gracias a Dios, aleluya, aleluya.
      pt: Graças a Deus, aleluia, aleluia.

benedicamus-domino:
  from: do:missa/Ordo/Prayers:IteMissa
  checksum: crmlkbja
  rows:
    benedicamus-domino:
      en: Let us bless the Lord.
      es: Bendigamos al Señor.
      pt: Bendigamos ao Senhor.

requiescant-in-pace:
  from: do:missa/Ordo/Prayers:IteMissa
  checksum: pbxxiaem
  rows:
    requiescant-in:
      en: May they rest in peace.
      es: Descansen en paz.
      pt: Descansem em paz.

placeat-tibi-sancta:
  from: do:missa/Ordo/Ordo:62
  checksum: paoupqro
  rows:
    placeat-tibi:
      en: May the homage of my service be pleasing to Thee, O holy Trinity;
      es: Que te sea grato, Trinidad santa, el homenaje de mi servicio;
      pt: Que Vos seja agradável, Trindade santa, a homenagem do meu serviço;
    et-praesta:
      en: and grant that the sacrifice which I, though unworthy, have offered before the eyes of Thy majesty may be acceptable to Thee,
      es: y concede que el sacrificio que yo, indigno, he ofrecido ante los ojos de tu majestad te sea aceptable
      pt: e concedei que o sacrifício que eu, indigno, ofereci aos olhos da vossa majestade Vos seja aceitável
    mihique-et:
      en: and, by Thy mercy, be a propitiation for me and for all for whom I have offered it.
      es: y, por tu misericordia, sea propiciatorio para mí y para todos aquellos por quienes lo he ofrecido.
      pt: e, pela vossa misericórdia, seja propiciatório para mim e para todos aqueles por quem o ofereci.
    per-christum:
      en: Through Christ our Lord. Amen.
      es: Por Cristo, nuestro Señor. Amén.
      pt: Por Cristo, nosso Senhor. Amém.

benedicat-vos-omnipotens:
  from: do:missa/Ordo/Ordo:63
  checksum: opuriiob
  rows:
    benedicat-vos:
      ends: sanctus
      en: 'May almighty God bless you: the Father, and the Son, ✠ and the Holy Ghost.'
      es: 'Que os bendiga Dios todopoderoso: el Padre, y el Hijo, ✠ y el Espíritu Santo.'
      pt: 'Abençoe-vos Deus onipotente: o Pai, e o Filho, ✠ e o Espírito Santo.'

initium-sancti-evangelii:
  from: do:missa/Ordo/Prayers:Ultima Evangelium
  checksum: zrrceptd
  rows:
    initium-sancti:
      en: The beginning ✠ of the holy Gospel according to John.
      es: Comienzo ✠ del santo Evangelio según san Juan.
      pt: Início ✠ do santo Evangelho segundo São João.

ave-maria-gratia-ventris:
  from: do:missa/Ordo/Ordo:66
  checksum: byrxyhna
  rows:
    ave-maria:
      en: { from: 'em:practices/hail-mary/manifest.json:flow.sections[0].inline', lines: 1-3 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 12 }
      pt: { from: 'em:practices/hail-mary/manifest.json:flow.sections[0].inline', lines: 1-3 }

sancta-maria-mater:
  from: do:missa/Ordo/Ordo:66
  checksum: wpzsvika
  rows:
    sancta-maria:
      en: { from: 'em:practices/hail-mary/manifest.json:flow.sections[0].inline', lines: 4-7 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 13 }
      pt: { from: 'em:practices/hail-mary/manifest.json:flow.sections[0].inline', lines: 4-7 }

salve-regina-mater:
  from: do:missa/Ordo/Ordo:66
  checksum: piqrdvhk
  rows:
    salve-regina:
      en: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 1-2 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 52, before: A ti llamamos }
      pt: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 1-2 }
    ad-te:
      en: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 3 }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 52
        starts: A ti llamamos
        before: a ti suspiramos
      pt: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 3 }
    ad-te-suspiramus:
      en: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 4-5 }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 52
        starts: a ti suspiramos
        before: Ea, pues
      pt: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 4-5 }
    eia-ergo:
      en: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 6-7 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 52, starts: 'Ea, pues', before: y después }
      pt: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 6-7 }
    et-iesum:
      en: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 8-9 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 52, starts: y después, before: ¡Oh clem }
      pt: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 8-9 }
    o-clemens:
      en: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 10 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 52, starts: ¡Oh clem }
      pt: { from: 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline', lines: 10 }

oremus-deus-refugium:
  from: do:missa/Ordo/Ordo:66
  checksum: ultyytgm
  rows:
    oremus-deus:
      en: Let us pray. O God, our refuge and strength, look graciously upon the people who cry to Thee;
      es: Oremos. Oh Dios, refugio y fortaleza nuestra, mira propicio al pueblo que clama a Ti;
      pt: Oremos. Ó Deus, nosso refúgio e nossa força, olhai propício para o povo que clama a Vós;
    et-intercedente:
      en: and through the intercession of the glorious and immaculate Virgin Mary, Mother of God, with blessed Joseph, her Spouse,
      es: y, por intercesión de la gloriosa e inmaculada Virgen María, Madre de Dios, con el bienaventurado José, su esposo,
      pt: e, pela intercessão da gloriosa e imaculada Virgem Maria, Mãe de Deus, com o bem-aventurado José, seu esposo,
    ac-beatis:
      en: and Thy blessed Apostles Peter and Paul, and all the Saints,
      es: y tus bienaventurados apóstoles Pedro y Pablo, y todos los santos,
      pt: e os vossos bem-aventurados apóstolos Pedro e Paulo, e todos os santos,
    quas-pro:
      en: in mercy and kindness hear the prayers which we pour forth for the conversion of sinners, and for the freedom and exaltation of holy Mother Church.
      es: escucha, misericordioso y benigno, las súplicas que elevamos por la conversión de los pecadores y por la libertad y exaltación de la santa Madre Iglesia.
      pt: ouvi, misericordioso e benigno, as preces que elevamos pela conversão dos pecadores e pela liberdade e exaltação da santa Mãe Igreja.
    per-eundem:
      ends: nostrum
      en: Through the same Christ our Lord.
      es: Por el mismo Cristo, nuestro Señor.
      pt: Pelo mesmo Cristo, nosso Senhor.

sancte-michael-archangele-imperet:
  from: do:missa/Ordo/Ordo:66
  checksum: mjibznwt
  rows:
    sancte-michael:
      en: { from: 'em:practices/st-michael/manifest.json:flow.sections[0].inline', before: be our }
      es: { from: pr:rosary:prayers.sanctusMichael, lines: 1 }
      pt: { from: 'em:practices/st-michael/manifest.json:flow.sections[0].inline', before: sede o }
    contra-nequitiam:
      en:
        from: em:practices/st-michael/manifest.json:flow.sections[0].inline
        starts: be our
        before: May God
      es: { from: pr:rosary:prayers.sanctusMichael, lines: 2 }
      pt:
        from: em:practices/st-michael/manifest.json:flow.sections[0].inline
        starts: sede o
        before: Ordene
    imperet-illi:
      en:
        from: em:practices/st-michael/manifest.json:flow.sections[0].inline
        starts: May God
        before: and do thou
      es: { from: pr:rosary:prayers.sanctusMichael, lines: 3 }
      pt:
        from: em:practices/st-michael/manifest.json:flow.sections[0].inline
        starts: Ordene
        before: e vós
    tuque-princeps:
      en:
        from: em:practices/st-michael/manifest.json:flow.sections[0].inline
        starts: and do thou
        before: by the power
      es: { from: pr:rosary:prayers.sanctusMichael, lines: 4, before: con el poder }
      pt:
        from: em:practices/st-michael/manifest.json:flow.sections[0].inline
        starts: e vós
        before: pela virtude
    satanam-aliosque:
      en: { from: 'em:practices/st-michael/manifest.json:flow.sections[0].inline', starts: by the power }
      es: { from: pr:rosary:prayers.sanctusMichael, lines: 4-6, starts: con el poder }
      pt: { from: 'em:practices/st-michael/manifest.json:flow.sections[0].inline', starts: pela virtude }

cor-iesu-sacratissimum:
  from: do:missa/Ordo/Ordo:66
  checksum: tazgogyb
  rows:
    cor-iesu:
      en: Most Sacred Heart of Jesus.
      es: Sacratísimo Corazón de Jesús.
      pt: Sacratíssimo Coração de Jesus.

miserere-nobis:
  from: do:missa/Ordo/Ordo:66
  checksum: vgyrhagb
  rows:
    miserere-nobis:
      en: Have mercy on us.
      es: Ten piedad de nosotros.
      pt: Tende piedade de nós.
