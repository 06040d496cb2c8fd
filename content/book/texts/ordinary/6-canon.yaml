te-igitur-clementissime:
  from: do:missa/Ordo/Ordo:28
  checksum: pyzqvgwe
  rows:
    te-igitur:
      en: Therefore, most merciful Father, through Jesus Christ, Thy Son, our Lord, we humbly ask and entreat Thee
      es: A Ti, pues, Padre clementísimo, por Jesucristo, tu Hijo, nuestro Señor, humildemente te rogamos y pedimos
      pt: A Vós, pois, Pai clementíssimo, por Jesus Cristo, vosso Filho, nosso Senhor, humildemente rogamos e pedimos
    uti-accepta:
      en: to accept and bless these ✠ gifts, these ✠ offerings, these ✠ holy and unblemished sacrifices,
      es: que aceptes y bendigas estos ✠ dones, estas ✠ ofrendas, estos ✠ sacrificios santos y sin mancha,
      pt: que aceiteis e abençoeis estes ✠ dons, estas ✠ oferendas, estes ✠ sacrifícios santos e sem mancha,
    in-primis:
      en: 'which we offer Thee first of all for Thy holy Catholic Church:'
      es: 'que te ofrecemos, ante todo, por tu santa Iglesia católica:'
      pt: 'que Vos oferecemos, antes de tudo, pela vossa santa Igreja católica:'
    quam-pacificare:
      en: vouchsafe to give her peace, to guard, unite and govern her throughout the world,
      es: dígnate darle la paz, guardarla, unirla y gobernarla por toda la tierra,
      pt: dignai-Vos dar-lhe a paz, guardá-la, uni-la e governá-la por toda a terra,
    una-cum:
      en: together with Thy servant N., our Pope, and N., our Bishop,
      es: juntamente con tu siervo, nuestro papa N., y nuestro obispo N.,
      pt: juntamente com o vosso servo, o nosso papa N., e o nosso bispo N.,
    et-omnibus:
      en: and all who are true in belief and cherish the catholic and apostolic faith.
      es: y todos los que, fieles a la recta doctrina, cultivan la fe católica y apostólica.
      pt: e todos os que, fiéis à reta doutrina, cultivam a fé católica e apostólica.

memento-domine-famulorum:
  from: do:missa/Ordo/Ordo:29
  checksum: yvgtemcq
  rows:
    memento-domine:
      en: Remember, O Lord, Thy servants and handmaids N. and N., and all here present,
      es: Acuérdate, Señor, de tus siervos y siervas N. y N., y de todos los presentes,
      pt: Lembrai-Vos, Senhor, dos vossos servos e servas N. e N., e de todos os presentes,
    quorum-tibi:
      en: whose faith is known to Thee and whose devotion is manifest;
      es: cuya fe te es conocida y cuya devoción te es manifiesta;
      pt: cuja fé Vos é conhecida e cuja devoção Vos é manifesta;
    pro-quibus:
      en: for whom we offer Thee, or who themselves offer Thee, this sacrifice of praise,
      es: por ellos te ofrecemos, o ellos mismos te ofrecen, este sacrificio de alabanza,
      pt: por eles Vos oferecemos, ou eles mesmos Vos oferecem, este sacrifício de louvor,
    pro-se:
      en: for themselves and all their own, for the redemption of their souls,
      es: por sí y por todos los suyos, por la redención de sus almas,
      pt: por si e por todos os seus, pela redenção das suas almas,
    pro-spe:
      en: for the hope of their salvation and safety;
      es: por la esperanza de su salvación y seguridad;
      pt: pela esperança da sua salvação e segurança;
    tibique-reddunt:
      en: and who pay their vows to Thee, the eternal, living and true God.
      es: y te cumplen sus votos a Ti, Dios eterno, vivo y verdadero.
      pt: e cumprem os seus votos a Vós, Deus eterno, vivo e verdadeiro.

communicantes-et-memoriam:
  from: do:missa/Ordo/Prefationes:C-common1962
  checksum: hqjmlyyy
  rows:
    communicantes-et:
      en: United in communion, we venerate the memory, first of all, of the glorious ever Virgin Mary,
      es: Unidos en comunión, veneramos la memoria, ante todo, de la gloriosa siempre Virgen María,
      pt: Unidos em comunhão, veneramos a memória, antes de tudo, da gloriosa sempre Virgem Maria,
    genetricis-dei:
      ends: christi
      en: Mother of Jesus Christ, our God and Lord;
      es: Madre de Jesucristo, nuestro Dios y Señor;
      pt: Mãe de Jesus Cristo, nosso Deus e Senhor;

communicantes-et-diem:
  from: do:missa/Ordo/Prefationes:C-Nat1962
  checksum: nynigxjf
  rows:
    communicantes-et:
      en: United in communion, and celebrating the most sacred day on which the inviolate virginity of blessed Mary brought forth the Saviour for this world,
      es: Unidos en comunión, y celebrando el día sacratísimo en que la virginidad intacta de la bienaventurada María dio a este mundo el Salvador,
      pt: Unidos em comunhão, e celebrando o dia sacratíssimo em que a virgindade intacta da bem-aventurada Maria deu a este mundo o Salvador,
    sed-et:
      en: we also venerate the memory, first of all, of the same glorious ever Virgin Mary,
      es: veneramos además la memoria, ante todo, de la misma gloriosa siempre Virgen María,
      pt: veneramos ainda a memória, antes de tudo, da mesma gloriosa sempre Virgem Maria,
    genetricis-eiusdem:
      ends: christi
      en: Mother of the same Jesus Christ, our God and Lord;
      es: Madre del mismo Jesucristo, nuestro Dios y Señor;
      pt: Mãe do mesmo Jesus Cristo, nosso Deus e Senhor;

communicantes-et-diem-coaeternus:
  from: do:missa/Ordo/Prefationes:C-Epi1962
  checksum: osdajleu
  rows:
    communicantes-et:
      en: United in communion, and celebrating the most sacred day
      es: Unidos en comunión, y celebrando el día sacratísimo
      pt: Unidos em comunhão, e celebrando o dia sacratíssimo
    quo-unigenitus:
      en: on which Thine Only-begotten, co-eternal with Thee in Thy glory,
      es: en que tu Unigénito, coeterno contigo en tu gloria,
      pt: em que o vosso Unigênito, coeterno convosco na vossa glória,
    in-veritate:
      ends: apparuit
      en: appeared visibly and bodily in the truth of our flesh,
      es: apareció visible y corporalmente en la verdad de nuestra carne,
      pt: apareceu visível e corporalmente na verdade da nossa carne,

sed-et-memoriam:
  from: do:missa/Ordo/Prefationes:C-Epi1962
  checksum: oarwzjfc
  rows:
    sed-et:
      en: we also venerate the memory, first of all, of the glorious ever Virgin Mary,
      es: veneramos además la memoria, ante todo, de la gloriosa siempre Virgen María,
      pt: veneramos ainda a memória, antes de tudo, da gloriosa sempre Virgem Maria,
    genetricis-eiusdem:
      ends: christi
      en: Mother of the same Jesus Christ, our God and Lord;
      es: Madre del mismo Jesucristo, nuestro Dios y Señor;
      pt: Mãe do mesmo Jesus Cristo, nosso Deus e Senhor;

communicantes-et-diem-sacratissimum:
  from: do:missa/Ordo/Prefationes:C-Pasc1962
  checksum: yhjwifwh
  rows:
    communicantes-et:
      ends: carnem
      en: United in communion, and celebrating the most sacred day of the Resurrection of our Lord Jesus Christ according to the flesh,
      es: Unidos en comunión, y celebrando el día sacratísimo de la resurrección de nuestro Señor Jesucristo según la carne,
      pt: Unidos em comunhão, e celebrando o dia sacratíssimo da ressurreição de nosso Senhor Jesus Cristo segundo a carne,

communicantes-et-diem-unitam:
  from: do:missa/Ordo/Prefationes:C-Asc1962
  checksum: srrjpklb
  rows:
    communicantes-et:
      en: United in communion, and celebrating the most sacred day
      es: Unidos en comunión, y celebrando el día sacratísimo
      pt: Unidos em comunhão, e celebrando o dia sacratíssimo
    quo-dominus:
      en: on which our Lord, Thine only-begotten Son,
      es: en que nuestro Señor, tu Hijo unigénito,
      pt: em que nosso Senhor, vosso Filho unigênito,
    unitam-sibi:
      ends: collocavit
      en: set at the right hand of Thy glory our frail nature, which He had united to Himself,
      es: colocó a la diestra de tu gloria nuestra frágil naturaleza, que había unido a sí,
      pt: colocou à direita da vossa glória a nossa frágil natureza, que havia unido a si,

communicantes-et-diem-innumeris:
  from: do:missa/Ordo/Prefationes:C-Pent1962
  checksum: jqqussls
  rows:
    communicantes-et:
      en: United in communion, and celebrating the most sacred day of Pentecost, on which the Holy Ghost appeared to the Apostles in countless tongues,
      es: Unidos en comunión, y celebrando el día sacratísimo de Pentecostés, en que el Espíritu Santo se apareció a los apóstoles en innumerables lenguas,
      pt: Unidos em comunhão, e celebrando o dia sacratíssimo de Pentecostes, em que o Espírito Santo apareceu aos apóstolos em inúmeras línguas,
    sed-et:
      en: we also venerate the memory, first of all, of the glorious ever Virgin Mary,
      es: veneramos además la memoria, ante todo, de la gloriosa siempre Virgen María,
      pt: veneramos ainda a memória, antes de tudo, da gloriosa sempre Virgem Maria,
    genetricis-dei:
      ends: christi
      en: Mother of Jesus Christ, our God and Lord;
      es: Madre de Jesucristo, nuestro Dios y Señor;
      pt: Mãe de Jesus Cristo, nosso Deus e Senhor;

sed-et-beati:
  from: do:missa/Ordo/Prefationes:C-common1962
  checksum: alzptoja
  rows:
    sed-et:
      en: and likewise of blessed Joseph, Spouse of the same Virgin,
      es: y también la del bienaventurado José, esposo de la misma Virgen,
      pt: e também a do bem-aventurado José, esposo da mesma Virgem,

et-beatorum-apostolorum:
  from: do:missa/Ordo/Ordo:30
  checksum: bbuxppib
  rows:
    et-beatorum:
      en: and of Thy blessed Apostles and Martyrs,
      es: y la de tus bienaventurados apóstoles y mártires
      pt: e a dos vossos bem-aventurados apóstolos e mártires
    petri-et:
      en: Peter and Paul, Andrew, James, John, Thomas, James, Philip, Bartholomew, Matthew, Simon and Thaddeus;
      es: Pedro y Pablo, Andrés, Santiago, Juan, Tomás, Santiago, Felipe, Bartolomé, Mateo, Simón y Tadeo;
      pt: Pedro e Paulo, André, Tiago, João, Tomé, Tiago, Filipe, Bartolomeu, Mateus, Simão e Tadeu;
    lini-cleti:
      en: Linus, Cletus, Clement, Sixtus, Cornelius, Cyprian, Lawrence, Chrysogonus, John and Paul, Cosmas and Damian;
      es: Lino, Cleto, Clemente, Sixto, Cornelio, Cipriano, Lorenzo, Crisógono, Juan y Pablo, Cosme y Damián;
      pt: Lino, Cleto, Clemente, Sisto, Cornélio, Cipriano, Lourenço, Crisógono, João e Paulo, Cosme e Damião;
    et-omnium:
      en: and of all Thy Saints.
      es: y la de todos tus santos.
      pt: e a de todos os vossos santos.
    quorum-meritis:
      en: By their merits and prayers grant that in all things we may be defended by the help of Thy protection.
      es: Por sus méritos y ruegos, concédenos ser defendidos en todo con el auxilio de tu protección.
      pt: Pelos seus méritos e preces, concedei que em tudo sejamos defendidos com o auxílio da vossa proteção.
    per-eundem:
      en: Through the same Christ our Lord. Amen.
      es: Por el mismo Cristo, nuestro Señor. Amén.
      pt: Pelo mesmo Cristo, nosso Senhor. Amém.

hanc-igitur-oblationem:
  from: do:missa/Ordo/Ordo:31
  checksum: ejaedwmn
  rows:
    hanc-igitur:
      en: This oblation, therefore, from us Thy servants, and also from all Thy household,
      es: Esta oblación, pues, de nosotros, tus siervos, y también de toda tu familia,
      pt: Esta oblação, pois, de nós, vossos servos, e também de toda a vossa família,

quam-tibi-offerimus:
  from: do:missa/Ordo/Prefationes:H-Pent
  checksum: lhyuhsys
  rows:
    quam-tibi:
      en: which we offer Thee for these also,
      es: que te ofrecemos asimismo por aquellos
      pt: que Vos oferecemos igualmente por aqueles
    quos-regenerare:
      en: whom Thou hast vouchsafed to bring to new birth of water and the Holy Ghost,
      es: a quienes te has dignado hacer renacer del agua y del Espíritu Santo,
      pt: que Vos dignastes fazer renascer da água e do Espírito Santo,
    tribuens-eis:
      en: granting them the remission of all their sins,
      es: otorgándoles la remisión de todos sus pecados,
      pt: concedendo-lhes a remissão de todos os pecados,

quaesumus-domine-ut-placatus:
  from: do:missa/Ordo/Ordo:31
  checksum: dosizbuh
  rows:
    quaesumus-domine:
      en: do Thou accept, we beseech Thee, O Lord, and be appeased;
      es: te rogamos, Señor, que la recibas aplacado;
      pt: nós Vos pedimos, Senhor, que a recebais aplacado;
    diesque-nostros:
      en: order our days in Thy peace,
      es: que dispongas en tu paz nuestros días,
      pt: que disponhais na vossa paz os nossos dias,
    atque-ab:
      en: and command that we be rescued from eternal damnation and numbered in the flock of Thine elect.
      es: y mandes que seamos librados de la condenación eterna y contados en el rebaño de tus elegidos.
      pt: e mandeis que sejamos arrancados da condenação eterna e contados no rebanho dos vossos eleitos.
    per-christum:
      en: Through Christ our Lord. Amen.
      es: Por Cristo, nuestro Señor. Amén.
      pt: Por Cristo, nosso Senhor. Amém.

quam-oblationem-tu-deus:
  from: do:missa/Ordo/Ordo:32
  checksum: svadghfx
  rows:
    quam-oblationem:
      en: And this oblation, we beseech Thee, O God, do Thou in every way
      es: Y esta oblación, oh Dios, te rogamos que en todo
      pt: E esta oblação, ó Deus, nós Vos pedimos que em tudo
    bene-dictam:
      en: vouchsafe to make ✠ blessed, ✠ approved, ✠ ratified, spiritual and acceptable,
      es: te dignes hacerla ✠ bendita, ✠ aprobada, ✠ ratificada, espiritual y aceptable,
      pt: Vos digneis torná-la ✠ abençoada, ✠ aprovada, ✠ ratificada, espiritual e aceitável,
    ut-nobis:
      en: that it may become for us the ✠ Body and ✠ Blood of Thy most beloved Son, our Lord Jesus Christ.
      es: a fin de que se convierta para nosotros en el ✠ Cuerpo y la ✠ Sangre de tu amadísimo Hijo, nuestro Señor Jesucristo.
      pt: a fim de que se torne para nós o ✠ Corpo e o ✠ Sangue do vosso amadíssimo Filho, nosso Senhor Jesus Cristo.

qui-pridie-quam:
  from: do:missa/Ordo/Ordo:33
  checksum: vdpnhkkm
  rows:
    qui-pridie:
      en: Who, the day before He suffered, took bread into His holy and venerable hands,
      es: Él, el día antes de padecer, tomó el pan en sus santas y venerables manos
      pt: Ele, na véspera de padecer, tomou o pão nas suas santas e veneráveis mãos
    et-elevatis:
      en: and, with His eyes lifted up to heaven, to Thee, God, His almighty Father,
      es: y, levantando los ojos al cielo, a Ti, Dios, su Padre todopoderoso,
      pt: e, erguendo os olhos ao céu, a Vós, Deus, seu Pai onipotente,
    tibi-gratias:
      en: 'giving thanks to Thee, ✠ blessed it, broke it, and gave it to His disciples, saying:'
      es: 'dándote gracias, lo ✠ bendijo, lo partió y lo dio a sus discípulos, diciendo:'
      pt: 'dando-Vos graças, ✠ abençoou-o, partiu-o e deu-o aos seus discípulos, dizendo:'
    accipite-et:
      en: Take, and eat of this, all of you.
      es: Tomad y comed todos de él.
      pt: Tomai e comei dele todos.

hoc-est-enim:
  from: do:missa/Ordo/Ordo:34
  checksum: xqnjfocn
  rows:
    hoc-est:
      en: FOR THIS IS MY BODY.
      es: PORQUE ESTO ES MI CUERPO.
      pt: PORQUE ISTO É O MEU CORPO.

simili-modo-postquam:
  from: do:missa/Ordo/Ordo:35
  checksum: xczdsudr
  rows:
    simili-modo:
      en: In like manner, after the supper,
      es: De igual modo, acabada la cena,
      pt: De igual modo, terminada a ceia,
    accipiens-et:
      en: taking also this glorious Chalice into His holy and venerable hands,
      es: tomando también este glorioso Cáliz en sus santas y venerables manos,
      pt: tomando também este glorioso Cálice nas suas santas e veneráveis mãos,
    item-tibi:
      en: 'again giving thanks to Thee, He ✠ blessed it and gave it to His disciples, saying:'
      es: 'dándote de nuevo gracias, lo ✠ bendijo y lo dio a sus discípulos, diciendo:'
      pt: 'dando-Vos de novo graças, ✠ abençoou-o e deu-o aos seus discípulos, dizendo:'
    accipite-et:
      en: Take, and drink of it, all of you.
      es: Tomad y bebed todos de él.
      pt: Tomai e bebei dele todos.

hic-est-enim:
  from: do:missa/Ordo/Ordo:36
  checksum: pfwvhasj
  rows:
    hic-est:
      en: FOR THIS IS THE CHALICE OF MY BLOOD, OF THE NEW AND ETERNAL TESTAMENT, THE MYSTERY OF FAITH,
      es: PORQUE ESTE ES EL CÁLIZ DE MI SANGRE, DEL NUEVO Y ETERNO TESTAMENTO, MISTERIO DE LA FE,
      pt: PORQUE ESTE É O CÁLICE DO MEU SANGUE, DO NOVO E ETERNO TESTAMENTO, MISTÉRIO DA FÉ,
    qui-pro:
      en: WHICH SHALL BE SHED FOR YOU AND FOR MANY UNTO THE REMISSION OF SINS.
      es: QUE POR VOSOTROS Y POR MUCHOS SERÁ DERRAMADA PARA LA REMISIÓN DE LOS PECADOS.
      pt: QUE POR VÓS E POR MUITOS SERÁ DERRAMADO PARA A REMISSÃO DOS PECADOS.

haec-quotiescumque-feceritis:
  from: do:missa/Ordo/Ordo:36
  checksum: zjyobsif
  rows:
    haec-quotiescumque:
      en: As often as you do these things, you shall do them in memory of Me.
      es: Cuantas veces hagáis esto, lo haréis en memoria de mí.
      pt: Todas as vezes que fizerdes isto, vós o fareis em memória de mim.

unde-et-memores:
  from: do:missa/Ordo/Ordo:37
  checksum: ehfphycp
  rows:
    unde-et:
      en: Wherefore, O Lord, we Thy servants, and also Thy holy people, being mindful
      es: Por eso, Señor, nosotros, tus siervos, y también tu pueblo santo, haciendo memoria
      pt: Por isso, Senhor, nós, vossos servos, e também o vosso povo santo, fazendo memória
    eiusdem-christi:
      en: of the most blessed Passion of the same Christ, Thy Son, our Lord,
      es: de la tan bienaventurada pasión del mismo Cristo, tu Hijo, nuestro Señor,
      pt: da tão bem-aventurada paixão do mesmo Cristo, vosso Filho, nosso Senhor,
    nec-non:
      en: and of His Resurrection from the dead, and also of His glorious Ascension into heaven,
      es: así como de su resurrección de entre los muertos y de su gloriosa ascensión a los cielos,
      pt: bem como da sua ressurreição dentre os mortos e da sua gloriosa ascensão aos céus,
    offerimus-praeclarae:
      en: offer to Thy sublime majesty, from Thine own gifts and bounty,
      es: ofrecemos a tu excelsa majestad, de tus propios dones y dádivas,
      pt: oferecemos à vossa excelsa majestade, dos vossos próprios dons e dádivas,
    hostiam-puram:
      en: a pure ✠ Victim, a holy ✠ Victim, a spotless ✠ Victim,
      es: la Hostia ✠ pura, la Hostia ✠ santa, la Hostia ✠ inmaculada,
      pt: a Hóstia ✠ pura, a Hóstia ✠ santa, a Hóstia ✠ imaculada,
    panem-sanctum:
      en: the holy ✠ Bread of eternal life, and the Chalice ✠ of everlasting salvation.
      es: el Pan ✠ santo de la vida eterna y el Cáliz ✠ de la salvación perpetua.
      pt: o Pão ✠ santo da vida eterna e o Cálice ✠ da salvação perpétua.

supra-quae-propitio:
  from: do:missa/Ordo/Ordo:38
  checksum: onjobxva
  rows:
    supra-quae:
      en: Vouchsafe to look upon them with a gracious and serene countenance, and to accept them,
      es: Dígnate mirarlos con rostro propicio y sereno, y aceptarlos,
      pt: Dignai-Vos olhar para eles com rosto propício e sereno, e aceitá-los,
    sicuti-accepta:
      en: as Thou didst vouchsafe to accept the gifts of Thy just servant Abel,
      es: como te dignaste aceptar los dones de tu siervo, el justo Abel,
      pt: como Vos dignastes aceitar os dons do vosso servo, o justo Abel,
    et-sacrificium:
      en: and the sacrifice of our Patriarch Abraham,
      es: y el sacrificio de nuestro patriarca Abrahán,
      pt: e o sacrifício do nosso patriarca Abraão,
    et-quod:
      en: and that which Thy high priest Melchisedech offered Thee, a holy sacrifice, a spotless victim.
      es: y el que te ofreció tu sumo sacerdote Melquisedec, sacrificio santo, hostia inmaculada.
      pt: e o que Vos ofereceu o vosso sumo sacerdote Melquisedeque, sacrifício santo, hóstia imaculada.

supplices-te-rogamus:
  from: do:missa/Ordo/Ordo:39
  checksum: rniassde
  rows:
    supplices-te:
      en: 'We humbly entreat Thee, almighty God:'
      es: 'Te suplicamos humildemente, Dios todopoderoso:'
      pt: 'Humildemente Vos suplicamos, Deus onipotente:'
    iube-haec:
      en: bid these gifts be borne by the hands of Thy holy Angel
      es: manda que estos dones sean llevados por manos de tu santo ángel
      pt: mandai que estes dons sejam levados pelas mãos do vosso santo anjo
    in-sublime:
      en: to Thine altar on high, in the sight of Thy divine majesty,
      es: a tu sublime altar, ante tu divina majestad,
      pt: ao vosso sublime altar, diante da vossa divina majestade,
    ut-quotquot:
      en: that all of us who, by this partaking of the altar, shall receive the most sacred ✠ Body and ✠ Blood of Thy Son
      es: para que cuantos, participando de este altar, recibamos el sacrosanto ✠ Cuerpo y la ✠ Sangre de tu Hijo
      pt: para que todos nós que, participando deste altar, recebermos o sacrossanto ✠ Corpo e ✠ Sangue do vosso Filho
    omni-benedictione:
      en: may be filled with every heavenly blessing and grace.
      es: seamos colmados de toda bendición celestial y de toda gracia.
      pt: sejamos cumulados de toda bênção celeste e de toda graça.
    per-eundem:
      en: Through the same Christ our Lord. Amen.
      es: Por el mismo Cristo, nuestro Señor. Amén.
      pt: Pelo mesmo Cristo, nosso Senhor. Amém.

memento-etiam-domine:
  from: do:missa/Ordo/Ordo:40
  checksum: plxigrvw
  rows:
    memento-etiam:
      en: Remember also, O Lord, Thy servants and handmaids N. and N.,
      es: Acuérdate también, Señor, de tus siervos y siervas N. y N.,
      pt: Lembrai-Vos também, Senhor, dos vossos servos e servas N. e N.,
    qui-nos:
      en: who have gone before us with the sign of faith, and sleep the sleep of peace.
      es: que nos precedieron con la señal de la fe y duermen el sueño de la paz.
      pt: que nos precederam com o sinal da fé e dormem o sono da paz.
    ipsis-domine:
      en: To them, O Lord, and to all who rest in Christ,
      es: A ellos, Señor, y a todos los que descansan en Cristo,
      pt: A eles, Senhor, e a todos os que descansam em Cristo,
    locum-refrigerii:
      en: grant, we entreat Thee, a place of refreshment, light and peace.
      es: te suplicamos que les concedas el lugar del alivio, de la luz y de la paz.
      pt: nós Vos suplicamos que concedais o lugar do refrigério, da luz e da paz.
    per-eundem:
      en: Through the same Christ our Lord. Amen.
      es: Por el mismo Cristo, nuestro Señor. Amén.
      pt: Pelo mesmo Cristo, nosso Senhor. Amém.

nobis-quoque-peccatoribus:
  from: do:missa/Ordo/Ordo:41
  checksum: cdbjhjti
  rows:
    nobis-quoque:
      ends: peccatoribus
      en: To us sinners also,
      es: También a nosotros, pecadores,
      pt: Também a nós, pecadores,

famulis-tuis-de-multitudine:
  from: do:missa/Ordo/Ordo:41
  checksum: aynpphar
  rows:
    famulis-tuis:
      en: Thy servants, who hope in the multitude of Thy mercies,
      es: siervos tuyos, que esperamos en la multitud de tus misericordias,
      pt: vossos servos, que esperamos na multidão das vossas misericórdias,
    partem-aliquam:
      en: 'vouchsafe to give some part and fellowship with Thy holy Apostles and Martyrs:'
      es: 'dígnate darnos alguna parte y comunión con tus santos apóstoles y mártires:'
      pt: 'dignai-Vos dar alguma parte e comunhão com os vossos santos apóstolos e mártires:'
    cum-ioanne:
      en: with John, Stephen, Matthias, Barnabas, Ignatius, Alexander, Marcellinus, Peter,
      es: con Juan, Esteban, Matías, Bernabé, Ignacio, Alejandro, Marcelino, Pedro,
      pt: com João, Estêvão, Matias, Barnabé, Inácio, Alexandre, Marcelino, Pedro,
    felicitate-perpetua:
      en: Felicity, Perpetua, Agatha, Lucy, Agnes, Cecilia, Anastasia, and all Thy Saints.
      es: Felicidad, Perpetua, Águeda, Lucía, Inés, Cecilia, Anastasia y todos tus santos.
      pt: Felicidade, Perpétua, Águeda, Luzia, Inês, Cecília, Anastácia e todos os vossos santos.
    intra-quorum:
      en: Admit us into their company, we beseech Thee, not weighing our merit, but bestowing pardon.
      es: Admítenos en su compañía, te rogamos, no como quien pesa el mérito, sino como quien otorga el perdón.
      pt: Admiti-nos na companhia deles, nós Vos pedimos, não como quem pesa o mérito, mas como quem concede o perdão.
    per-christum:
      en: Through Christ our Lord.
      es: Por Cristo, nuestro Señor.
      pt: Por Cristo, nosso Senhor.

per-quem-haec:
  from: do:missa/Ordo/Ordo:42
  checksum: ycgagcbw
  rows:
    per-quem:
      en: Through Him, O Lord, Thou dost ever create all these good things, ✠ sanctify them, ✠ give them life, ✠ bless them and bestow them on us.
      es: Por Él, Señor, creas siempre todos estos bienes, los ✠ santificas, los ✠ vivificas, los ✠ bendices y nos los das.
      pt: Por Ele, Senhor, sempre criais todos estes bens, os ✠ santificais, os ✠ vivificais, os ✠ abençoais e os concedeis a nós.

per-ip-sum-et-cum:
  from: do:missa/Ordo/Ordo:42
  checksum: ansujvrc
  rows:
    per-ip:
      en: Through ✠ Him, and with ✠ Him, and in ✠ Him,
      es: Por ✠ Él, y con ✠ Él, y en ✠ Él,
      pt: Por ✠ Ele, e com ✠ Ele, e ✠ nele,
    est-tibi:
      en: to Thee, God the Father ✠ almighty, in the unity of the Holy ✠ Ghost,
      es: es para Ti, Dios Padre ✠ todopoderoso, en la unidad del Espíritu ✠ Santo,
      pt: é para Vós, Deus Pai ✠ onipotente, na unidade do Espírito ✠ Santo,
    omnis-honor:
      en: is all honour and glory.
      es: todo honor y gloria.
      pt: toda a honra e glória.
