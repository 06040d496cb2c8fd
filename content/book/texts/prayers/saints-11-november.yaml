omnipotens-sempiterne-deus-desideratam:
  from: do:missa/Sancti/11-01:Oratio
  checksum: mtfnwibk
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, who hast granted us to venerate the merits of all Thy Saints in one celebration: we beseech Thee'
      es: 'Dios todopoderoso y eterno, que nos has concedido venerar en una sola celebración los méritos de todos tus santos: te rogamos'
      pt: 'Deus onipotente e eterno, que nos concedestes venerar numa só celebração os méritos de todos os vossos santos: nós Vos pedimos'
    ut-desideratam:
      en: that, as our intercessors are multiplied, Thou wouldst bestow on us the abundance of Thy mercy for which we long.
      es: que, multiplicados los intercesores, nos otorgues la deseada abundancia de tu misericordia.
      pt: que, multiplicados os intercessores, nos deis a desejada abundância da vossa misericórdia.

da-quaesumus-domine-laetari:
  from: do:missa/Sancti/11-01:Postcommunio
  checksum: hizmarbe
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, O Lord, that Thy faithful peoples may ever rejoice in venerating all the Saints,
      es: Concede, te rogamos, Señor, a los pueblos fieles alegrarse siempre en la veneración de todos los santos
      pt: Concedei, nós Vos pedimos, Senhor, aos povos fiéis que se alegrem sempre na veneração de todos os santos
    et-eorum:
      en: and be defended by their unceasing supplication.
      es: y ser defendidos por su perpetua súplica.
      pt: e sejam defendidos pela sua perpétua súplica.

deus-indulgentiarum-domine:
  from: do:missa/Sancti/11-02m2:Oratio
  checksum: ojkdxcgs
  conclusion: per-dominum
  rows:
    deus-indulgentiarum:
      en: 'O God, the Lord of forgiveness:'
      es: 'Oh Dios, Señor del perdón:'
      pt: 'Ó Deus, Senhor do perdão:'
    da-animabus:
      en: give to the souls of Thy servants and handmaids
      es: da a las almas de tus siervos y siervas
      pt: dai às almas dos vossos servos e servas
    refrigerii-sedem:
      en: a place of refreshment, the blessedness of rest and the brightness of light.
      es: el lugar del alivio, la bienaventuranza del descanso y la claridad de la luz.
      pt: o lugar do refrigério, a bem-aventurança do descanso e a claridade da luz.

propitiare-domine-supplicationibus-sociare:
  from: do:missa/Sancti/11-02m2:Secreta
  checksum: hprnhgqx
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: Be favourable, O Lord, to our supplications for the souls of Thy servants and handmaids, for whom we offer Thee the sacrifice of praise,
      es: Sé propicio, Señor, a nuestras súplicas por las almas de tus siervos y siervas, por quienes te ofrecemos el sacrificio de alabanza,
      pt: Sede propício, Senhor, às nossas súplicas pelas almas dos vossos servos e servas, por quem Vos oferecemos o sacrifício de louvor,
    ut-eas:
      en: that Thou mayest vouchsafe to join them to the fellowship of Thy Saints.
      es: para que te dignes unirlas a la compañía de tus santos.
      pt: para que Vos digneis uni-las à companhia dos vossos santos.

praesta-quaesumus-domine-purgatae:
  from: do:missa/Sancti/11-02m2:Postcommunio
  checksum: hfegknre
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, O Lord,
      es: Concede, te rogamos, Señor,
      pt: Concedei, nós Vos pedimos, Senhor,
    ut-animae:
      en: that the souls of Thy servants and handmaids, cleansed by these sacrifices,
      es: que las almas de tus siervos y siervas, purificadas por estos sacrificios,
      pt: que as almas dos vossos servos e servas, purificadas por estes sacrifícios,
    indulgentiam-pariter:
      en: may obtain both pardon and everlasting rest.
      es: alcancen a la vez el perdón y el descanso eterno.
      pt: alcancem ao mesmo tempo o perdão e o descanso eterno.

deus-veniae-largitor:
  from: do:missa/Sancti/11-02m3:Oratio
  checksum: cshkhbpn
  conclusion: per-dominum
  rows:
    deus-veniae:
      en: 'O God, giver of pardon and lover of man’s salvation: we beseech Thy clemency'
      es: 'Oh Dios, que otorgas el perdón y amas la salvación de los hombres: rogamos a tu clemencia'
      pt: 'Ó Deus, que dais o perdão e amais a salvação dos homens: pedimos à vossa clemência'
    ut-animas:
      en: to grant that the souls of Thy servants and handmaids, who have passed out of this world,
      es: que a las almas de tus siervos y siervas que han salido de este mundo
      pt: que às almas dos vossos servos e servas que partiram deste mundo
    beata-maria:
      en: may, through the intercession of blessed Mary ever Virgin with all Thy Saints, come to the fellowship of everlasting blessedness.
      es: les concedas, por intercesión de la bienaventurada siempre Virgen María y de todos tus santos, llegar a participar de la bienaventuranza perpetua.
      pt: concedais, pela intercessão da bem-aventurada sempre Virgem Maria e de todos os vossos santos, chegar a participar da bem-aventurança perpétua.

deus-cuius-misericordiae:
  from: do:missa/Sancti/11-02m3:Secreta
  checksum: iymamdhf
  conclusion: per-dominum
  rows:
    deus-cuius:
      en: O God, whose mercy is beyond reckoning, graciously receive our humble prayers;
      es: Oh Dios, cuya misericordia no tiene medida, recibe propicio nuestras humildes súplicas,
      pt: Ó Deus, cuja misericórdia não tem medida, recebei propício as nossas humildes preces,
    et-animabus:
      en: and to the souls of all the faithful departed, whom Thou didst enable to confess Thy name,
      es: y a las almas de todos los fieles difuntos, a quienes concediste confesar tu nombre,
      pt: e às almas de todos os fiéis defuntos, a quem concedestes confessar o vosso nome,
    per-haec:
      en: grant through these sacraments of our salvation the remission of all their sins.
      es: otórgales por estos sacramentos de nuestra salvación la remisión de todos sus pecados.
      pt: dai, por estes sacramentos da nossa salvação, a remissão de todos os seus pecados.

praesta-quaesumus-omnipotens-expiatae:
  from: do:missa/Sancti/11-02m3:Postcommunio
  checksum: bzsbjpiz
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty and merciful God,
      es: Concede, te rogamos, Dios todopoderoso y misericordioso,
      pt: Concedei, nós Vos pedimos, Deus onipotente e misericordioso,
    ut-animae:
      en: that the souls of Thy servants and handmaids, for whom we have offered this sacrifice of praise to Thy majesty,
      es: que las almas de tus siervos y siervas, por quienes hemos ofrecido a tu majestad este sacrificio de alabanza,
      pt: que as almas dos vossos servos e servas, por quem oferecemos à vossa majestade este sacrifício de louvor,
    per-huius:
      en: may be cleansed from all sins by the power of this sacrament, and through Thy mercy receive the blessedness of perpetual light.
      es: purificadas de todos los pecados por la virtud de este sacramento, reciban por tu misericordia la bienaventuranza de la luz perpetua.
      pt: purificadas de todos os pecados pela virtude deste sacramento, recebam, por vossa misericórdia, a bem-aventurança da luz perpétua.

ecclesiam-tuam-domine-caroli:
  from: do:missa/Sancti/11-04:Oratio
  checksum: kkbwoxal
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
      en: Guard Thy Church, O Lord, by the continual protection of Saint Charles, Thy Confessor and Bishop,
      es: Guarda a tu Iglesia, Señor, con la continua protección de san Carlos, tu confesor y obispo,
      pt: Guardai a vossa Igreja, Senhor, com a contínua proteção de São Carlos, vosso confessor e bispo,
    ut-sicut:
      en: that, as his pastoral care made him glorious,
      es: para que, así como la solicitud pastoral lo hizo glorioso,
      pt: para que, assim como a solicitude pastoral o tornou glorioso,
    ita-nos:
      en: so his intercession may make us ever fervent in Thy love.
      es: también su intercesión nos haga siempre fervientes en tu amor.
      pt: também a sua intercessão nos faça sempre fervorosos no vosso amor.

praesta-quaesumus-omnipotens-vitalis:
  from: do:missa/Sancti/11-04cc:Oratio
  checksum: kornmprg
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the solemnity of Thy holy Martyrs Vitalis and Agricola may be helped by their intercession with Thee.
      es: que quienes celebramos la solemnidad de tus santos mártires Vidal y Agrícola seamos ayudados por su intercesión ante Ti.
      pt: que, celebrando a solenidade dos vossos santos mártires Vital e Agrícola, sejamos ajudados pela sua intercessão junto de Vós.

benedictio-tua-domine:
  from: do:missa/Sancti/11-08r:Secreta
  checksum: xfkatydi
  conclusion: per-dominum
  rows:
    benedictio-tua:
      en: May Thine abundant blessing come down, O Lord;
      es: Descienda, Señor, tu abundante bendición;
      pt: Desça, Senhor, a vossa abundante bênção;
    quae-et:
      en: may it both render our gifts acceptable to Thee at the entreaty of Thy holy Martyrs, and make them for us the sacrament of redemption.
      es: que ella, por la súplica de tus santos mártires, te haga gratos nuestros dones y los convierta para nosotros en sacramento de redención.
      pt: que ela, pela súplica dos vossos santos mártires, Vos torne agradáveis os nossos dons e faça deles para nós sacramento de redenção.

caelestibus-refecti-sacramentis-triumphis:
  from: do:missa/Sancti/11-08r:Postcommunio
  checksum: zecuhsap
  conclusion: per-dominum
  rows:
    caelestibus-refecti:
      en: Refreshed with heavenly sacraments and joys,
      es: Confortados con los sacramentos y gozos celestiales,
      pt: Revigorados pelos sacramentos e alegrias celestes,
    supplices-te:
      en: we humbly entreat Thee, O Lord,
      es: te suplicamos humildemente, Señor,
      pt: humildemente Vos suplicamos, Senhor,
    ut-quorum:
      en: that we may be protected by the help of those in whose triumphs we glory.
      es: que nos protejan los auxilios de aquellos de cuyos triunfos nos gloriamos.
      pt: que nos protejam os auxílios daqueles de cujos triunfos nos gloriamos.

deus-qui-nos-beati-theodori:
  from: do:missa/Sancti/11-09cc:Oratio
  checksum: irjrfhja
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost surround and protect us with the glorious confession of blessed Theodore, Thy Martyr:'
      es: 'Oh Dios, que nos rodeas y proteges con la gloriosa confesión del bienaventurado Teodoro, tu mártir:'
      pt: 'Ó Deus, que nos cercais e protegeis com a gloriosa confissão do bem-aventurado Teodoro, vosso mártir:'
    praesta-nobis:
      en: grant us to profit by imitating him, and to be upheld by his prayer.
      es: concédenos progresar imitándolo y ser sostenidos por su oración.
      pt: concedei-nos progredir imitando-o e ser sustentados pela sua oração.

suscipe-domine-fidelium-theodoro:
  from: do:missa/Sancti/11-09cc:Secreta
  checksum: cosvbfje
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, the prayers of the faithful with the sacrifices they offer;
      es: Recibe, Señor, las preces de los fieles con la oblación de estas ofrendas,
      pt: Recebei, Senhor, as preces dos fiéis com a oblação destas oferendas,
    et-intercedente:
      en: and, by the intercession of blessed Theodore, Thy Martyr, may we through this service of loving devotion pass over to heavenly glory.
      es: y que, por intercesión del bienaventurado Teodoro, tu mártir, pasemos a la gloria celestial mediante estos actos de piadosa devoción.
      pt: e que, pela intercessão do bem-aventurado Teodoro, vosso mártir, passemos à glória celeste mediante estes atos de piedosa devoção.

praesta-nobis-quaesumus-theodoro:
  from: do:missa/Sancti/11-09cc:Postcommunio
  checksum: iapphgpl
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: Grant us, we beseech Thee, O Lord,
      es: Concédenos, te rogamos, Señor,
      pt: Concedei-nos, nós Vos pedimos, Senhor,
    intercedente-beato:
      en: through the intercession of blessed Theodore, Thy Martyr,
      es: por intercesión del bienaventurado Teodoro, tu mártir,
      pt: pela intercessão do bem-aventurado Teodoro, vosso mártir,
    ut-quod:
      en: that what we touch with our lips we may receive with a pure mind.
      es: que recibamos con alma pura lo que tocamos con la boca.
      pt: que recebamos com alma pura o que tocamos com a boca.

deus-qui-in-corde:
  from: do:missa/Sancti/11-10:Oratio
  checksum: kwlgptnb
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who in the heart of blessed Andrew, Thy Confessor,
      es: Oh Dios, que en el corazón del bienaventurado Andrés, tu confesor,
      pt: Ó Deus, que no coração do bem-aventurado André, vosso confessor,
    per-arduum:
      en: 'didst prepare wondrous ascents to Thee through his arduous vow of advancing daily in virtue:'
      es: 'dispusiste admirables ascensiones hacia Ti por su arduo voto de progresar cada día en las virtudes:'
      pt: 'dispusestes admiráveis ascensões até Vós pelo seu árduo voto de progredir a cada dia nas virtudes:'
    concede-nobis:
      en: grant us, by his merits and intercession, so to become partakers of the same grace
      es: concédenos, por sus méritos e intercesión, participar de tal modo de la misma gracia
      pt: concedei-nos, pelos seus méritos e intercessão, participar de tal modo da mesma graça
    ut-perfectiora:
      en: that, ever doing what is more perfect, we may be happily brought to the height of Thy glory.
      es: que, practicando siempre lo más perfecto, seamos conducidos felizmente a la cumbre de tu gloria.
      pt: que, praticando sempre o que é mais perfeito, sejamos ditosamente conduzidos ao cume da vossa glória.

fac-nos-quaesumus-tryphonis:
  from: do:missa/Sancti/11-10o:Oratio
  checksum: qfttafte
  conclusion: per-dominum
  rows:
    fac-nos:
      en: Make us, we beseech Thee, O Lord, ever keep the feast of Thy holy Martyrs Tryphon, Respicius and Nympha,
      es: Haz, te rogamos, Señor, que celebremos siempre la fiesta de tus santos mártires Trifón, Respicio y Ninfa,
      pt: Fazei, nós Vos pedimos, Senhor, que celebremos sempre a festa dos vossos santos mártires Trifão, Respício e Ninfa,
    quorum-suffragiis:
      en: that by their prayers we may feel the gifts of Thy protection.
      es: para que por sus ruegos sintamos los dones de tu protección.
      pt: para que, pelas suas preces, sintamos os dons da vossa proteção.

deus-qui-conspicis-subsistimus:
  from: do:missa/Sancti/11-11:Oratio
  checksum: ebivoqxz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who seest that we stand by no strength of our own: graciously grant'
      es: 'Oh Dios, que ves que no nos sostenemos por ninguna fuerza nuestra: concede propicio'
      pt: 'Ó Deus, que vedes que não nos sustentamos por nenhuma força nossa: concedei propício'
    ut-intercessione:
      en: that, by the intercession of blessed Martin, Thy Confessor and Bishop, we may be fortified against all adversity.
      es: que, por intercesión del bienaventurado Martín, tu confesor y obispo, seamos fortalecidos contra toda adversidad.
      pt: que, pela intercessão do bem-aventurado Martinho, vosso confessor e bispo, sejamos fortalecidos contra toda adversidade.

sanctifica-quaesumus-domine-antistitis:
  from: do:missa/Sancti/11-11:Secreta
  checksum: nrcsppkc
  conclusion: per-dominum
  rows:
    sanctifica-quaesumus:
      en: Sanctify, we beseech Thee, O Lord God, these gifts, which we offer on the solemnity of Thy holy Bishop Martin,
      es: Santifica, te rogamos, Señor Dios, estos dones que ofrecemos en la solemnidad de tu santo obispo Martín,
      pt: Santificai, nós Vos pedimos, Senhor Deus, estes dons que oferecemos na solenidade do vosso santo bispo Martinho,
    ut-per:
      en: that by them our life may everywhere be guided in adversity and in prosperity.
      es: para que por ellos nuestra vida sea guiada en todas partes, en la adversidad y en la prosperidad.
      pt: para que por eles a nossa vida seja guiada em toda parte, na adversidade e na prosperidade.

praesta-quaesumus-domine-reddantur:
  from: do:missa/Sancti/11-11:Postcommunio
  checksum: xoolbmqv
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, O Lord our God,
      es: Concede, te rogamos, Señor, Dios nuestro,
      pt: Concedei, nós Vos pedimos, Senhor, nosso Deus,
    ut-quorum:
      en: that the sacraments may bring us salvation by the intercession of those on whose feast they are offered.
      es: que los sacramentos nos sean saludables por la intercesión de aquellos en cuya festividad se ofrecen.
      pt: que os sacramentos se tornem salutares para nós pela intercessão daqueles em cuja festa são oferecidos.

omnipotens-sempiterne-deus-didaci:
  from: do:missa/Sancti/11-13:Oratio
  checksum: xtvznism
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, who by a wondrous design choosest the weak things of the world to confound all that is strong:'
      es: 'Dios todopoderoso y eterno, que con admirable designio eliges lo débil del mundo para confundir todo lo fuerte:'
      pt: 'Deus onipotente e eterno, que por admirável desígnio escolheis o que é fraco no mundo para confundir tudo o que é forte:'
    concede-propitius:
      en: graciously grant to our lowliness
      es: concede propicio a nuestra pequeñez
      pt: concedei propício à nossa pequenez
    ut-piis:
      en: that, by the loving prayers of blessed Didacus, Thy Confessor, we may be worthy to be raised to unending glory in heaven.
      es: que, por los piadosos ruegos del bienaventurado Diego, tu confesor, merezcamos ser elevados a la gloria perenne en el cielo.
      pt: que, pelas piedosas preces do bem-aventurado Diogo, vosso confessor, mereçamos ser elevados à glória perene no céu.

excita-quaesumus-domine-vereamur:
  from: do:missa/Sancti/11-14:Oratio
  checksum: ibaiqxer
  conclusion: per-dominum-eiusdem
  rows:
    excita-quaesumus:
      en: Stir up in Thy Church, we beseech Thee, O Lord, the Spirit
      es: Suscita en tu Iglesia, te rogamos, Señor, el Espíritu
      pt: Suscitai na vossa Igreja, nós Vos pedimos, Senhor, o Espírito
    quo-repletus:
      en: who filled blessed Josaphat, Thy Martyr and Bishop, when he laid down his life for the sheep,
      es: del que estaba lleno el bienaventurado Josafat, tu mártir y obispo, cuando dio su vida por las ovejas,
      pt: de que estava cheio o bem-aventurado Josafá, vosso mártir e bispo, quando deu a sua vida pelas ovelhas,
    ut-eo:
      en: that, through his intercession, we too, moved and strengthened by the same Spirit, may not fear to lay down our life for the brethren.
      es: para que, por su intercesión, también nosotros, movidos y fortalecidos por el mismo Espíritu, no temamos dar nuestra vida por los hermanos.
      pt: para que, pela sua intercessão, também nós, movidos e fortalecidos pelo mesmo Espírito, não temamos dar a nossa vida pelos irmãos.

clementissime-deus-munera:
  from: do:missa/Sancti/11-14:Secreta
  checksum: ekfyocrs
  conclusion: per-dominum
  rows:
    clementissime-deus:
      en: Most merciful God, pour out Thy blessing upon these gifts, and confirm us in the faith
      es: Dios clementísimo, derrama tu bendición sobre estos dones y confírmanos en la fe
      pt: Deus clementíssimo, derramai a vossa bênção sobre estes dons e confirmai-nos na fé
    quam-sanctus:
      en: which Saint Josaphat, Thy Martyr and Bishop, upheld by the shedding of his blood.
      es: que san Josafat, tu mártir y obispo, defendió con la efusión de su sangre.
      pt: que São Josafá, vosso mártir e bispo, defendeu com a efusão do seu sangue.

spiritum-domine-fortitudinis:
  from: do:missa/Sancti/11-14:Postcommunio
  checksum: essuhuzu
  conclusion: per-dominum
  rows:
    spiritum-domine:
      en: May the spirit of fortitude be given us, O Lord, by this heavenly table,
      es: Que el espíritu de fortaleza nos sea dado, Señor, por esta mesa celestial,
      pt: Que o espírito de fortaleza nos seja dado, Senhor, por esta mesa celeste,
    quae-sancti:
      en: which continually nourished the life of Saint Josaphat, Thy Martyr and Bishop, unto victory for the honour of the Church.
      es: que sustentó sin cesar la vida de san Josafat, tu mártir y obispo, hasta la victoria por el honor de la Iglesia.
      pt: que sustentou sem cessar a vida de São Josafá, vosso mártir e bispo, até a vitória pela honra da Igreja.

deus-qui-beatum-albertum:
  from: do:missa/Sancti/11-15:Oratio
  checksum: wwacegcm
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst make blessed Albert, Thy Bishop and Doctor, great in subjecting human wisdom to divine faith: grant us, we beseech Thee,'
      es: 'Oh Dios, que hiciste grande al bienaventurado Alberto, tu obispo y doctor, en someter la sabiduría humana a la fe divina: concédenos, te rogamos,'
      pt: 'Ó Deus, que fizestes o bem-aventurado Alberto, vosso bispo e doutor, grande em submeter a sabedoria humana à fé divina: concedei-nos, nós Vos pedimos,'
    ita-eius:
      en: so to keep to the path of his teaching that we may enjoy perfect light in heaven.
      es: seguir tan de cerca las huellas de su magisterio que gocemos de la luz perfecta en el cielo.
      pt: seguir tão de perto os passos do seu magistério que desfrutemos da luz perfeita no céu.

sacrificiis-praesentibus-domine-alberti:
  from: do:missa/Sancti/11-15:Secreta
  checksum: ahwpsmut
  conclusion: per-eundem
  rows:
    sacrificiis-praesentibus:
      en: Be appeased, O Lord, we beseech Thee, and look upon these present sacrifices,
      es: Mira aplacado, te rogamos, Señor, los presentes sacrificios,
      pt: Olhai aplacado, nós Vos pedimos, Senhor, para os presentes sacrifícios,
    ut-quod:
      en: that what we perform in the mystery of the Passion of Thy Son, our Lord, we may, by the intercession and example of blessed Albert, attain with devout affection.
      es: para que, por la intercesión y el ejemplo del bienaventurado Alberto, alcancemos con piadoso afecto lo que realizamos en el misterio de la pasión de tu Hijo, nuestro Señor.
      pt: a fim de que, pela intercessão e pelo exemplo do bem-aventurado Alberto, alcancemos com piedoso afeto o que realizamos no mistério da paixão do vosso Filho, nosso Senhor.

per-haec-sancta:
  from: do:missa/Sancti/11-15:Postcommunio
  checksum: lsfqkspc
  conclusion: per-dominum
  rows:
    per-haec:
      en: By these holy things which we have received, defend us, O Lord, from the assault of our enemies,
      es: Por estos santos dones que hemos recibido, defiéndenos, Señor, del ataque de los enemigos,
      pt: Por estes santos dons que recebemos, defendei-nos, Senhor, do ataque dos inimigos,
    et-intercedente:
      en: and, through the intercession of blessed Albert, Thy Confessor and Bishop, grant us to breathe freely in perpetual peace.
      es: y, por intercesión del bienaventurado Alberto, tu confesor y obispo, concédenos respirar en perpetua paz.
      pt: e, pela intercessão do bem-aventurado Alberto, vosso confessor e bispo, concedei-nos respirar em perpétua paz.

deus-qui-in-corde-gertrudis:
  from: do:missa/Sancti/11-16:Oratio
  checksum: eqwkdqsk
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst prepare for Thyself a pleasant dwelling in the heart of blessed Gertrude the Virgin:'
      es: 'Oh Dios, que te preparaste una grata morada en el corazón de la bienaventurada virgen Gertrudis:'
      pt: 'Ó Deus, que preparastes para Vós uma agradável morada no coração da bem-aventurada virgem Gertrudes:'
    ipsius-meritis:
      en: by her merits and intercession,
      es: por sus méritos e intercesión,
      pt: pelos seus méritos e intercessão,
    cordis-nostri:
      en: mercifully wipe away the stains of our heart, and grant us to rejoice in her fellowship.
      es: limpia con clemencia las manchas de nuestro corazón y concédenos gozar de su compañía.
      pt: limpai com clemência as manchas do nosso coração e concedei-nos desfrutar da sua companhia.

tuorum-corda-fidelium:
  from: do:missa/Sancti/11-19:Oratio
  checksum: dykptzey
  conclusion: per-dominum
  rows:
    tuorum-corda:
      en: Enlighten the hearts of Thy faithful, O God of mercy,
      es: Ilumina, Dios misericordioso, los corazones de tus fieles,
      pt: Iluminai, Deus misericordioso, os corações dos vossos fiéis,
    et-beatae:
      en: and, by the glorious prayers of blessed Elizabeth,
      es: y, por los gloriosos ruegos de la bienaventurada Isabel,
      pt: e, pelas gloriosas preces da bem-aventurada Isabel,
    fac-nos:
      en: make us despise the prosperity of the world and ever rejoice in heavenly consolation.
      es: haz que despreciemos las prosperidades del mundo y gocemos siempre del consuelo celestial.
      pt: fazei que desprezemos as prosperidades do mundo e nos alegremos sempre com a consolação celeste.

deus-qui-beatum-eremo:
  from: do:missa/Sancti/11-20:Oratio
  checksum: qaqlglmj
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who by a summons from heaven didst vouchsafe to call blessed Felix, Thy Confessor, out of the desert to the work of ransoming captives: grant, we beseech Thee,'
      es: 'Oh Dios, que por inspiración celestial te dignaste llamar del desierto al bienaventurado Félix, tu confesor, a la misión de redimir a los cautivos: concede, te rogamos,'
      pt: 'Ó Deus, que por inspiração do céu Vos dignastes chamar do deserto o bem-aventurado Félix, vosso confessor, para a missão de resgatar os cativos: concedei, nós Vos pedimos,'
    ut-per:
      en: that, freed by Thy grace, at his intercession, from the captivity of our sins, we may be brought to our heavenly homeland.
      es: que, librados por tu gracia, mediante su intercesión, del cautiverio de nuestros pecados, seamos conducidos a la patria celestial.
      pt: que, libertados pela vossa graça, mediante a sua intercessão, do cativeiro dos nossos pecados, sejamos conduzidos à pátria celeste.

deus-qui-beatam-praesentari:
  from: do:missa/Sancti/11-21:Oratio
  checksum: tewsslxt
  conclusion: per-dominum-eiusdem
  rows:
    deus-qui:
      en: 'O God, who didst will that blessed Mary ever Virgin, the dwelling of the Holy Ghost, should this day be presented in the temple: grant, we beseech Thee,'
      es: 'Oh Dios, que quisiste que la bienaventurada siempre Virgen María, morada del Espíritu Santo, fuera presentada en este día en el templo: concede, te rogamos,'
      pt: 'Ó Deus, que quisestes que a bem-aventurada sempre Virgem Maria, morada do Espírito Santo, fosse neste dia apresentada no templo: concedei, nós Vos pedimos,'
    ut-eius:
      en: that by her intercession we may be worthy to be presented in the temple of Thy glory.
      es: que por su intercesión merezcamos ser presentados en el templo de tu gloria.
      pt: que, pela sua intercessão, mereçamos ser apresentados no templo da vossa glória.

deus-qui-nos-annua-caeciliae:
  from: do:missa/Sancti/11-22:Oratio
  checksum: mnpbjgvs
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost gladden us with the yearly solemnity of blessed Cecilia, Thy Virgin and Martyr:'
      es: 'Oh Dios, que nos alegras con la solemnidad anual de la bienaventurada Cecilia, tu virgen y mártir:'
      pt: 'Ó Deus, que nos alegrais com a solenidade anual da bem-aventurada Cecília, vossa virgem e mártir:'
    da-ut:
      en: grant that, as we venerate her by this service, we may also follow the example of her godly life.
      es: concede que, así como la veneramos con este culto, sigamos también el ejemplo de su piadosa vida.
      pt: concedei que, assim como a veneramos com este culto, sigamos também o exemplo da sua piedosa vida.

haec-hostia-domine-propitiatione:
  from: do:missa/Sancti/11-22:Secreta
  checksum: vsaogrnk
  conclusion: per-dominum
  rows:
    haec-hostia:
      en: We beseech Thee, O Lord, that this sacrifice of atonement and praise
      es: Te rogamos, Señor, que esta hostia de propiciación y de alabanza,
      pt: Nós Vos pedimos, Senhor, que esta hóstia de propiciação e de louvor,
    ut-intercedente:
      en: may, through the intercession of blessed Cecilia, Thy Virgin and Martyr, ever make us worthy of Thy mercy.
      es: por intercesión de la bienaventurada Cecilia, tu virgen y mártir, nos haga siempre dignos de tu misericordia.
      pt: pela intercessão da bem-aventurada Cecília, vossa virgem e mártir, nos torne sempre dignos da vossa misericórdia.

praesta-quaesumus-omnipotens-felicitatis:
  from: do:missa/Sancti/11-23cc:Oratio
  checksum: diebfctk
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-beatae:
      en: that, as we keep the solemnity of blessed Felicity, Thy Martyr, we may be protected by her merits and prayers.
      es: que, al celebrar la solemnidad de la bienaventurada Felicidad, tu mártir, seamos protegidos por sus méritos y ruegos.
      pt: que, celebrando a solenidade da bem-aventurada Felicidade, vossa mártir, sejamos protegidos pelos seus méritos e preces.

vota-populi-tui-domine:
  from: do:missa/Sancti/11-23cc:Secreta
  checksum: eeiclqmq
  conclusion: per-dominum
  rows:
    vota-populi:
      en: Look graciously, O Lord, upon the offerings of Thy people,
      es: Mira propicio, Señor, las ofrendas de tu pueblo,
      pt: Olhai propício, Senhor, para as oferendas do vosso povo,
    et-cuius:
      en: and make us rejoice in the prayers of her whose solemnity Thou grantest us to celebrate.
      es: y haz que gocemos de los sufragios de aquella cuya solemnidad nos concedes celebrar.
      pt: e fazei que nos alegremos com os sufrágios daquela cuja solenidade nos concedeis celebrar.

supplices-te-rogamus-multiplices:
  from: do:missa/Sancti/11-23cc:Postcommunio
  checksum: bwjfbspb
  conclusion: per-dominum
  rows:
    supplices-te:
      en: We humbly ask Thee, almighty God,
      es: Te rogamos humildemente, Dios todopoderoso,
      pt: Humildemente Vos rogamos, Deus onipotente,
    ut-intercedentibus:
      en: through the intercession of Thy Saints, both to multiply Thy gifts in us and to order our days.
      es: que, por intercesión de tus santos, multipliques en nosotros tus dones y ordenes nuestros días.
      pt: que, pela intercessão dos vossos santos, multipliqueis em nós os vossos dons e ordeneis os nossos dias.

deus-qui-sanctum-abnegationis:
  from: do:missa/Sancti/11-24:Oratio_
  checksum: mokopvnw
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst make Saint John, Thy Confessor and Doctor, an outstanding lover of perfect self-denial and of the Cross: grant'
      es: 'Oh Dios, que hiciste que san Juan, tu confesor y doctor, amara de modo extraordinario la perfecta abnegación de sí mismo y la Cruz: concede'
      pt: 'Ó Deus, que fizestes São João, vosso confessor e doutor, amar de modo extraordinário a perfeita abnegação de si mesmo e a Cruz: concedei'
    ut-eius:
      en: that, persevering continually in imitating him, we may attain eternal glory.
      es: que, perseverando sin cesar en su imitación, alcancemos la gloria eterna.
      pt: que, perseverando sem cessar na sua imitação, alcancemos a glória eterna.

adesto-domine-supplicationibus-reos:
  from: do:missa/Sancti/11-24o:Oratio
  checksum: qraejrmf
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: Attend, O Lord, to our supplications,
      es: Atiende, Señor, nuestras súplicas,
      pt: Atendei, Senhor, às nossas súplicas,
    ut-qui:
      en: that we who know ourselves to be guilty by reason of our iniquity may be delivered by the intercession of blessed Chrysogonus, Thy Martyr.
      es: para que quienes nos reconocemos culpables por nuestra iniquidad seamos librados por la intercesión del bienaventurado Crisógono, tu mártir.
      pt: para que nós, que nos reconhecemos culpados pela nossa iniquidade, sejamos libertados pela intercessão do bem-aventurado Crisógono, vosso mártir.

oblatis-quaesumus-domine-chrysogono:
  from: do:missa/Sancti/11-24o:Secreta
  checksum: yjjwiqyd
  conclusion: per-dominum
  rows:
    oblatis-quaesumus:
      en: Be appeased, we beseech Thee, O Lord, by the gifts which we have offered,
      es: Aplácate, te rogamos, Señor, con los dones ofrecidos,
      pt: Aplacai-Vos, nós Vos pedimos, Senhor, com os dons oferecidos,
    et-intercedente:
      en: and, through the intercession of blessed Chrysogonus, Thy Martyr, defend us from all dangers.
      es: y, por intercesión del bienaventurado Crisógono, tu mártir, defiéndenos de todos los peligros.
      pt: e, pela intercessão do bem-aventurado Crisógono, vosso mártir, defendei-nos de todos os perigos.

deus-qui-dedisti:
  from: do:missa/Sancti/11-25:Oratio
  checksum: brqhtdcd
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: O God, who didst give the law to Moses on the summit of Mount Sinai,
      es: Oh Dios, que diste la ley a Moisés en la cumbre del monte Sinaí,
      pt: Ó Deus, que destes a lei a Moisés no cume do monte Sinai,
    et-in:
      en: 'and in the same place, by Thy holy Angels, didst wondrously lay the body of blessed Catherine, Thy Virgin and Martyr: grant, we beseech Thee,'
      es: 'y en el mismo lugar colocaste admirablemente, por medio de tus santos ángeles, el cuerpo de la bienaventurada Catalina, tu virgen y mártir: concede, te rogamos,'
      pt: 'e no mesmo lugar colocastes admiravelmente, por meio dos vossos santos anjos, o corpo da bem-aventurada Catarina, vossa virgem e mártir: concedei, nós Vos pedimos,'
    ut-eius:
      en: 'that by her merits and intercession we may be able to reach the mountain which is Christ:'
      es: 'que por sus méritos e intercesión podamos llegar al monte que es Cristo:'
      pt: 'que, pelos seus méritos e intercessão, possamos chegar ao monte que é Cristo:'

clementissime-deus-qui-sanctum:
  from: do:missa/Sancti/11-26:Oratio
  checksum: xnwtvrww
  conclusion: per-dominum
  rows:
    clementissime-deus:
      en: Most merciful God, who, as the holy Abbot Sylvester devoutly pondered the vanity of this world at an open tomb,
      es: Dios clementísimo, que, cuando el santo abad Silvestre meditaba piadosamente ante un sepulcro abierto la vanidad de este mundo,
      pt: Deus clementíssimo, que, quando o santo abade Silvestre meditava piedosamente, diante de um túmulo aberto, na vaidade deste mundo,
    ad-eremum:
      en: 'didst vouchsafe to call him to the desert and to adorn him with the shining merits of his life: we humbly entreat Thee'
      es: 'te dignaste llamarlo al desierto y adornarlo con insignes méritos de vida: te suplicamos humildemente'
      pt: 'Vos dignastes chamá-lo ao deserto e orná-lo de insignes méritos de vida: humildemente Vos suplicamos'
    ut-eius:
      en: that, despising earthly things after his example, we may enjoy eternal fellowship with Thee.
      es: que, despreciando lo terreno a ejemplo suyo, disfrutemos de tu eterna compañía.
      pt: que, desprezando a seu exemplo as coisas terrenas, desfrutemos da vossa eterna companhia.

quaesumus-domine-ut-dum-haec:
  from: do:missa/Sancti/11-26:Secreta
  checksum: qbdgkcpo
  conclusion: qui-tecum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord, that, as we reverently offer these gifts to Thy divine majesty,
      es: Te rogamos, Señor, que, al ofrecer con reverencia estos dones a tu divina majestad,
      pt: Nós Vos pedimos, Senhor, que, ao oferecermos com reverência estes dons à vossa divina majestade,
    pia-mentis:
      en: 'we may become imitators of the blessed Abbot Sylvester in devout preparation of mind and purity of heart, and be worthy to receive in holiness the Body and Blood of Thy Son:'
      es: 'hechos imitadores del bienaventurado abad Silvestre en la piadosa preparación del alma y la pureza de corazón, merezcamos recibir santamente el Cuerpo y la Sangre de tu Hijo:'
      pt: 'feitos imitadores do bem-aventurado abade Silvestre na piedosa preparação da alma e na pureza de coração, mereçamos receber santamente o Corpo e o Sangue do vosso Filho:'

divina-dape-refectis:
  from: do:missa/Sancti/11-26:Postcommunio
  checksum: rtbgzwff
  conclusion: per-dominum
  rows:
    divina-dape:
      en: Grant, we beseech Thee, O Lord, to us who have been refreshed by the divine feast,
      es: A los que hemos sido confortados con el divino manjar, concédenos, te rogamos, Señor,
      pt: A nós, revigorados pelo divino manjar, concedei, Senhor, nós Vos pedimos,
    sancti-silvestri:
      en: so to keep to the footsteps of the holy Abbot Sylvester
      es: seguir tan de cerca las huellas del santo abad Silvestre
      pt: seguir tão de perto os passos do santo abade Silvestre
    ut-copiosam:
      en: that we may have an abundant reward with the Saints in the kingdom of Thy glory.
      es: que tengamos con los santos una copiosa recompensa en el reino de tu gloria.
      pt: que tenhamos com os santos uma copiosa recompensa no reino da vossa glória.

deus-qui-nos-beati-saturnini:
  from: do:missa/Sancti/11-29r:Oratio
  checksum: tgqwanum
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who grantest us to enjoy the heavenly birthday of blessed Saturninus, Thy Martyr:'
      es: 'Oh Dios, que nos concedes gozar del nacimiento al cielo del bienaventurado Saturnino, tu mártir:'
      pt: 'Ó Deus, que nos dais a alegria do nascimento para o céu do bem-aventurado Saturnino, vosso mártir:'
    eius-nos:
      en: grant that we may be helped by his merits.
      es: otórganos ser ayudados por sus méritos.
      pt: concedei que sejamos ajudados pelos seus méritos.

munera-domine-tibi:
  from: do:missa/Sancti/11-29r:Secreta
  checksum: jumpkhwa
  conclusion: per-dominum
  rows:
    munera-domine:
      en: Sanctify, O Lord, the gifts dedicated to Thee,
      es: Santifica, Señor, los dones a Ti dedicados,
      pt: Santificai, Senhor, os dons a Vós dedicados,
    et-intercedente:
      en: and, through the intercession of blessed Saturninus, Thy Martyr, be appeased by these same gifts and look upon us.
      es: y, por intercesión del bienaventurado Saturnino, tu mártir, míranos aplacado por estos mismos dones.
      pt: e, pela intercessão do bem-aventurado Saturnino, vosso mártir, olhai para nós, aplacado por estes mesmos dons.

sanctificet-nos-quaesumus:
  from: do:missa/Sancti/11-29r:Postcommunio
  checksum: wqpzrvfk
  conclusion: per-dominum
  rows:
    sanctificet-nos:
      en: May the receiving of Thy sacrament sanctify us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la recepción de tu sacramento nos santifique
      pt: Nós Vos pedimos, Senhor, que a recepção do vosso sacramento nos santifique
    et-intercessione:
      en: and by the intercession of Thy Saints render us acceptable to Thee.
      es: y, por intercesión de tus santos, nos haga gratos a Ti.
      pt: e, pela intercessão dos vossos santos, nos torne agradáveis a Vós.

maiestatem-tuam-domine-perpetuus:
  from: do:missa/Sancti/11-30:Oratio
  checksum: nslpntdv
  conclusion: per-dominum
  rows:
    maiestatem-tuam:
      en: We humbly entreat Thy majesty, O Lord,
      es: Suplicamos humildemente a tu majestad, Señor,
      pt: Humildemente suplicamos à vossa majestade, Senhor,
    ut-sicut:
      en: that, as blessed Andrew the Apostle was a preacher and ruler of Thy Church,
      es: que, así como el bienaventurado apóstol Andrés fue predicador y guía de tu Iglesia,
      pt: que, assim como o bem-aventurado apóstolo André foi pregador e guia da vossa Igreja,
    ita-apud:
      en: so he may be our perpetual intercessor with Thee.
      es: sea también nuestro perpetuo intercesor ante Ti.
      pt: seja também nosso perpétuo intercessor junto de Vós.

sacrificium-nostrum-tibi-precatio:
  from: do:missa/Sancti/11-30:Secreta
  checksum: vmcghrwx
  conclusion: per-dominum
  rows:
    sacrificium-nostrum:
      en: May the holy prayer of blessed Andrew the Apostle commend our sacrifice to Thee, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la santa plegaria del bienaventurado apóstol Andrés te recomiende nuestro sacrificio,
      pt: Nós Vos pedimos, Senhor, que a santa prece do bem-aventurado apóstolo André Vos recomende o nosso sacrifício,
    ut-in:
      en: that it may be made acceptable by the merits of him in whose honour it is solemnly offered.
      es: para que sea grato por los méritos de aquel en cuyo honor se ofrece solemnemente.
      pt: para que se torne agradável pelos méritos daquele em cuja honra é solenemente oferecido.

sumpsimus-domine-divina-prodesse:
  from: do:missa/Sancti/11-30:Postcommunio
  checksum: qnkjhygp
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: 'We have received the divine mysteries, O Lord, rejoicing in the feast of blessed Andrew:'
      es: 'Hemos recibido, Señor, los divinos misterios, gozosos por la festividad del bienaventurado Andrés:'
      pt: 'Recebemos, Senhor, os divinos mistérios, alegrando-nos com a festa do bem-aventurado André:'
    quae-sicut:
      en: as they avail for the glory of Thy Saints, so make them, we beseech Thee, avail for our pardon.
      es: haz, te rogamos, que, así como aprovechan a tus santos para la gloria, nos aprovechen a nosotros para el perdón.
      pt: fazei, nós Vos pedimos, que, assim como servem para a glória dos vossos santos, sirvam também para o nosso perdão.

munera-tibi-domine-cunctorum:
  from: do:missa/Commune/C3a:Secreta
  reword: { pro tuórum: pro cunctórum }
  checksum: ksqullge
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: 'We offer Thee, O Lord, the gifts of our devotion:'
      es: 'Te ofrecemos, Señor, los dones de nuestra devoción:'
      pt: 'Nós Vos oferecemos, Senhor, os dons da nossa devoção:'
    quae-et:
      en: may they both be pleasing to Thee in honour of all the Just, and through Thy mercy bring us salvation.
      es: que te sean gratos en honor de todos los justos y, por tu misericordia, resulten saludables para nosotros.
      pt: que eles Vos sejam agradáveis em honra de todos os justos e, por vossa misericórdia, se tornem salutares para nós.
