kyrie-eleison:
  from: do:missa/Ordo/Ordo:9
  checksum: lhoihmpq
  rows:
    kyrie-eleison:
      en: Lord, have mercy.
      es: Señor, ten piedad.
      pt: Senhor, tende piedade.

christe-eleison:
  from: do:missa/Ordo/Ordo:9
  checksum: tbtjuyhx
  rows:
    christe-eleison:
      en: Christ, have mercy.
      es: Cristo, ten piedad.
      pt: Cristo, tende piedade.

gloria-in-excelsis-deo:
  from: do:missa/Ordo/Ordo:10
  checksum: kbaghfpy
  rows:
    gloria-in:
      bowAt: Deo
      en: Glory to God in the highest.
      es: Gloria a Dios en las alturas.
      pt: Glória a Deus nas alturas.
    et-in:
      en: And on earth peace to men of good will.
      es: Y en la tierra paz a los hombres de buena voluntad.
      pt: E na terra paz aos homens de boa vontade.
    laudamus-te:
      en: We praise Thee. We bless Thee.
      es: Te alabamos. Te bendecimos.
      pt: Nós Vos louvamos. Nós Vos bendizemos.
    adoramus-te:
      bowAt: Adorámus te
      en: We adore Thee. We glorify Thee.
      es: Te adoramos. Te glorificamos.
      pt: Nós Vos adoramos. Nós Vos glorificamos.
    gratias-agimus:
      bowAt: Grátias ágimus tibi
      en: We give Thee thanks for Thy great glory.
      es: Te damos gracias por tu gran gloria.
      pt: Nós Vos damos graças pela vossa grande glória.
    domine-deus:
      en: O Lord God, heavenly King, God the Father almighty.
      es: Señor Dios, Rey celestial, Dios Padre todopoderoso.
      pt: Senhor Deus, Rei celeste, Deus Pai onipotente.
    domine-fili:
      bowAt: Iesu Christe
      en: O Lord, the only-begotten Son, Jesus Christ.
      es: Señor, Hijo unigénito, Jesucristo.
      pt: Senhor, Filho unigênito, Jesus Cristo.
    domine-deus-agnus:
      en: O Lord God, Lamb of God, Son of the Father.
      es: Señor Dios, Cordero de Dios, Hijo del Padre.
      pt: Senhor Deus, Cordeiro de Deus, Filho do Pai.
    qui-tollis:
      en: Thou who takest away the sins of the world, have mercy on us.
      es: Tú que quitas los pecados del mundo, ten piedad de nosotros.
      pt: Vós que tirais os pecados do mundo, tende piedade de nós.
    qui-tollis-peccata:
      bowAt: súscipe
      en: Thou who takest away the sins of the world, receive our entreaty.
      es: Tú que quitas los pecados del mundo, recibe nuestra súplica.
      pt: Vós que tirais os pecados do mundo, recebei a nossa súplica.
    qui-sedes:
      en: Thou who sittest at the right hand of the Father, have mercy on us.
      es: Tú que estás sentado a la diestra del Padre, ten piedad de nosotros.
      pt: Vós que estais sentado à direita do Pai, tende piedade de nós.
    quoniam-tu:
      bowAt: Iesu Christe
      en: For Thou alone art holy. Thou alone art the Lord. Thou alone art the Most High, O Jesus Christ,
      es: Porque solo Tú eres santo. Solo Tú, el Señor. Solo Tú, el Altísimo, Jesucristo,
      pt: Porque só Vós sois santo. Só Vós, o Senhor. Só Vós, o Altíssimo, Jesus Cristo,
    cum-sancto:
      en: with the Holy Ghost, ✠ in the glory of God the Father. Amen.
      es: con el Espíritu Santo, ✠ en la gloria de Dios Padre. Amén.
      pt: com o Espírito Santo, ✠ na glória de Deus Pai. Amém.

munda-cor-meum:
  from: do:missa/Ordo/Ordo:16
  checksum: lxlthrss
  rows:
    munda-cor:
      en: Cleanse my heart and my lips, almighty God,
      es: Purifica mi corazón y mis labios, Dios todopoderoso,
      pt: Purificai o meu coração e os meus lábios, Deus onipotente,
    qui-labia:
      en: who didst cleanse the lips of the Prophet Isaias with a burning coal;
      es: que purificaste los labios del profeta Isaías con un carbón encendido;
      pt: que purificastes os lábios do profeta Isaías com uma brasa ardente;
    ita-me:
      en: in Thy gracious mercy vouchsafe so to cleanse me
      es: dígnate, por tu benigna misericordia, purificarme de tal modo
      pt: dignai-Vos, pela vossa benigna misericórdia, purificar-me de tal modo
    ut-sanctum:
      en: that I may be able worthily to proclaim Thy holy Gospel.
      es: que pueda anunciar dignamente tu santo Evangelio.
      pt: que eu possa anunciar dignamente o vosso santo Evangelho.
    per-christum:
      en: Through Christ our Lord. Amen.
      es: Por Cristo, nuestro Señor. Amén.
      pt: Por Cristo, nosso Senhor. Amém.

iube-domine-benedicere:
  from: do:missa/Ordo/Ordo:15
  checksum: nxdqzzcy
  rows:
    iube-domine:
      ends: benedicere
      en: Be pleased, O Lord, to give Thy blessing.
      es: Dígnate, Señor, dar tu bendición.
      pt: Dignai-Vos, Senhor, dar a vossa bênção.

dominus-sit-in-corde:
  from: do:missa/Ordo/Ordo:15
  checksum: zmktvwme
  rows:
    dominus-sit:
      en: May the Lord be in my heart and on my lips,
      es: El Señor esté en mi corazón y en mis labios,
      pt: O Senhor esteja no meu coração e nos meus lábios,
    ut-digne:
      en: that I may proclaim His Gospel worthily and fittingly. Amen.
      es: para que yo anuncie digna y debidamente su Evangelio. Amén.
      pt: para que eu anuncie digna e devidamente o seu Evangelho. Amém.

credo-in-unum:
  from: do:missa/Ordo/Ordo:17
  checksum: ezbliibs
  rows:
    credo-in:
      bowAt: Deum
      en: I believe in one God,
      es: Creo en un solo Dios,
      pt: Creio em um só Deus,
    patrem-omnipotentem:
      en: the Father almighty,
      es: Padre todopoderoso,
      pt: Pai onipotente,
    factorem-caeli:
      en: maker of heaven and earth, of all things visible and invisible.
      es: hacedor del cielo y de la tierra, de todas las cosas visibles e invisibles.
      pt: criador do céu e da terra, de todas as coisas visíveis e invisíveis.
    et-in-unum:
      bowAt: Iesum Christum
      en: And in one Lord, Jesus Christ, the only-begotten Son of God,
      es: Y en un solo Señor, Jesucristo, Hijo unigénito de Dios,
      pt: E em um só Senhor, Jesus Cristo, Filho unigênito de Deus,
    et-ex:
      en: born of the Father before all ages;
      es: y nacido del Padre antes de todos los siglos;
      pt: e nascido do Pai antes de todos os séculos;
    deum-de:
      en: God from God, light from light, true God from true God;
      es: Dios de Dios, luz de luz, Dios verdadero de Dios verdadero;
      pt: Deus de Deus, luz de luz, Deus verdadeiro de Deus verdadeiro;
    genitum-non:
      en: begotten, not made, consubstantial with the Father; through Him all things were made.
      es: engendrado, no hecho, consustancial al Padre; por Él fueron hechas todas las cosas.
      pt: gerado, não feito, consubstancial ao Pai; por Ele foram feitas todas as coisas.
    qui-propter:
      ends: caelis
      en: For us men, and for our salvation, He came down from heaven.
      es: Por nosotros, los hombres, y por nuestra salvación, descendió de los cielos.
      pt: Por nós, homens, e pela nossa salvação, desceu dos céus.

et-incarnatus-est-de-spiritu:
  from: do:missa/Ordo/Ordo:17
  checksum: ykejidro
  rows:
    et-incarnatus:
      en: And by the Holy Ghost He took flesh of the Virgin Mary,
      es: Y por obra del Espíritu Santo se encarnó de la Virgen María,
      pt: E, por obra do Espírito Santo, tomou carne da Virgem Maria,
    et-homo:
      ends: est
      en: and was made man.
      es: y se hizo hombre.
      pt: e se fez homem.

crucifixus-etiam-pro-nobis:
  from: do:missa/Ordo/Ordo:17
  checksum: dsxkierm
  rows:
    crucifixus-etiam:
      en: He was also crucified for us; under Pontius Pilate He suffered, and was buried.
      es: Fue también crucificado por nosotros; padeció bajo Poncio Pilato y fue sepultado.
      pt: Foi também crucificado por nós; padeceu sob Pôncio Pilatos e foi sepultado.
    et-resurrexit:
      en: And He rose again on the third day, according to the Scriptures.
      es: Y resucitó al tercer día, según las Escrituras.
      pt: E ressuscitou ao terceiro dia, segundo as Escrituras.
    et-ascendit:
      en: And He ascended into heaven; He sitteth at the right hand of the Father.
      es: Y subió al cielo; está sentado a la diestra del Padre.
      pt: E subiu ao céu; está sentado à direita do Pai.
    et-iterum:
      en: And He shall come again with glory to judge the living and the dead;
      es: Y de nuevo ha de venir con gloria a juzgar a los vivos y a los muertos;
      pt: E de novo há de vir com glória para julgar os vivos e os mortos;
    cuius-regni:
      en: of His kingdom there shall be no end.
      es: su reino no tendrá fin.
      pt: o seu reino não terá fim.
    et-in-spiritum:
      en: And I believe in the Holy Ghost, the Lord and giver of life,
      es: Y creo en el Espíritu Santo, Señor y vivificador,
      pt: E creio no Espírito Santo, Senhor e vivificador,
    qui-ex:
      en: who proceedeth from the Father and the Son;
      es: que procede del Padre y del Hijo;
      pt: que procede do Pai e do Filho;
    qui-cum:
      bowAt: simul adorátur
      en: who together with the Father and the Son is adored and glorified;
      es: que juntamente con el Padre y el Hijo es adorado y glorificado;
      pt: que juntamente com o Pai e o Filho é adorado e glorificado;
    qui-locutus:
      en: who spoke through the Prophets.
      es: que habló por los profetas.
      pt: que falou pelos profetas.
    et-unam:
      en: And in one, holy, catholic and apostolic Church.
      es: Y en la Iglesia, una, santa, católica y apostólica.
      pt: E na Igreja, una, santa, católica e apostólica.
    confiteor-unum:
      en: I confess one baptism for the remission of sins.
      es: Confieso un solo bautismo para la remisión de los pecados.
      pt: Confesso um só batismo para a remissão dos pecados.
    et-exspecto:
      en: And I await the resurrection of the dead,
      es: Y espero la resurrección de los muertos
      pt: E espero a ressurreição dos mortos
    et-vitam:
      en: and the life ✠ of the world to come. Amen.
      es: y la vida ✠ del mundo venidero. Amén.
      pt: e a vida ✠ do mundo que há de vir. Amém.
