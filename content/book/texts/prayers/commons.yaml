fidelium-deus-omnium:
  from: do:missa/Commune/C9:Oratio
  checksum: qrvlszhw
  conclusion: qui-vivis
  rows:
    fidelium-deus:
      en: O God, Creator and Redeemer of all the faithful,
      es: Oh Dios, Creador y Redentor de todos los fieles,
      pt: Ó Deus, Criador e Redentor de todos os fiéis,
    animabus-famulorum:
      en: grant to the souls of Thy servants and handmaids the remission of all their sins,
      es: concede a las almas de tus siervos y siervas la remisión de todos sus pecados,
      pt: concedei às almas dos vossos servos e servas a remissão de todos os pecados,
    ut-indulgentiam:
      en: 'that through devout supplications they may obtain the pardon for which they have always longed:'
      es: 'para que, por las piadosas súplicas, alcancen el perdón que siempre desearon:'
      pt: 'para que, pelas piedosas súplicas, alcancem o perdão que sempre desejaram:'

hostias-quaesumus-domine-christianae:
  from: do:missa/Commune/C9:Secreta
  checksum: rcffxxzd
  conclusion: per-dominum
  rows:
    hostias-quaesumus:
      en: Look graciously, we beseech Thee, O Lord, upon the offerings which we make to Thee for the souls of Thy servants and handmaids,
      es: Mira propicio, te rogamos, Señor, las ofrendas que te presentamos por las almas de tus siervos y siervas,
      pt: Olhai propício, nós Vos pedimos, Senhor, para as oferendas que Vos apresentamos pelas almas dos vossos servos e servas,
    ut-quibus:
      en: that to those on whom Thou didst bestow the merit of Christian faith Thou mayest give its reward also.
      es: para que a quienes otorgaste el mérito de la fe cristiana les des también el premio.
      pt: para que, àqueles a quem concedestes o mérito da fé cristã, deis também o prêmio.

animabus-quaesumus-domine:
  from: do:missa/Commune/C9:Postcommunio
  checksum: kmjuoyoa
  conclusion: qui-vivis
  rows:
    animabus-quaesumus:
      en: May the prayer of those who entreat Thee profit the souls of Thy servants and handmaids, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la oración de quienes te suplican aproveche a las almas de tus siervos y siervas,
      pt: Nós Vos pedimos, Senhor, que a oração dos que Vos suplicam aproveite às almas dos vossos servos e servas,
    ut-eas:
      en: 'that Thou mayest both free them from all their sins and make them partakers of Thy redemption:'
      es: 'para que las libres de todos sus pecados y las hagas partícipes de tu redención:'
      pt: 'para que as livreis de todos os pecados e as torneis participantes da vossa redenção:'

deus-qui-omnes:
  from: do:missa/Commune/Propaganda:Oratio
  checksum: qxmxeudf
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: O God, who willest that all men be saved and come to the knowledge of the truth,
      es: 'Oh Dios, que quieres que todos los hombres se salven y lleguen al conocimiento de la verdad:'
      pt: 'Ó Deus, que quereis que todos os homens se salvem e cheguem ao conhecimento da verdade:'
    mitte-quaesumus:
      en: send, we beseech Thee, labourers into Thy harvest, and grant them to speak Thy word with all confidence,
      es: envía, te rogamos, obreros a tu mies, y concédeles anunciar con toda confianza tu palabra,
      pt: enviai, nós Vos pedimos, operários à vossa messe, e dai-lhes anunciar com toda a confiança a vossa palavra,
    ut-sermo:
      en: that Thy message may run and be glorified, and all nations may know Thee, the only true God,
      es: para que tu mensaje corra y sea glorificado, y todas las naciones te conozcan a Ti, único Dios verdadero,
      pt: para que a vossa mensagem corra e seja glorificada, e todas as nações Vos conheçam a Vós, único Deus verdadeiro,
    et-quem:
      en: 'and Him whom Thou hast sent, Jesus Christ, Thy Son, our Lord:'
      es: 'y al que enviaste, Jesucristo, tu Hijo, nuestro Señor:'
      pt: 'e àquele que enviastes, Jesus Cristo, vosso Filho, nosso Senhor:'

protector-noster-aspice-magnificetur:
  from: do:missa/Commune/Propaganda:Secreta
  checksum: wfenhbmg
  conclusion: per-eundem
  rows:
    protector-noster:
      en: Behold, O God, our protector, and look upon the face of Thy Christ, who gave Himself a redemption for all;
      es: Mira, oh Dios, protector nuestro, y pon los ojos en el rostro de tu Cristo, que se dio a sí mismo en rescate por todos;
      pt: Olhai, ó Deus, nosso protetor, e ponde os olhos na face do vosso Cristo, que se deu a si mesmo em resgate por todos;
    et-fac:
      en: and grant that from the rising of the sun to its setting Thy name may be magnified among the nations,
      es: y haz que desde la salida del sol hasta el ocaso sea engrandecido tu nombre entre las naciones,
      pt: e fazei que, do nascer do sol até o ocaso, o vosso nome seja engrandecido entre as nações,
    ac-in:
      en: and that in every place a clean oblation may be sacrificed and offered to Thy name.
      es: y en todo lugar se sacrifique y se ofrezca a tu nombre una oblación pura.
      pt: e em todo lugar se sacrifique e se ofereça ao vosso nome uma oblação pura.

gregem-tuum-pastor-martyrem:
  from: do:missa/Commune/C2b:Oratio
  checksum: rjfsftwg
  conclusion: per-dominum
  rows:
    gregem-tuum:
      en: Be appeased, O eternal Shepherd, and look upon Thy flock,
      es: Mira aplacado a tu rebaño, Pastor eterno,
      pt: Olhai aplacado para o vosso rebanho, Pastor eterno,
    et-per:
      en: and keep it under Thy perpetual protection through blessed N., Thy Martyr and Supreme Pontiff,
      es: y guárdalo con perpetua protección por medio del bienaventurado N., tu mártir y sumo pontífice,
      pt: e guardai-o com perpétua proteção por meio do bem-aventurado N., vosso mártir e sumo pontífice,
    quem-totius:
      en: whom Thou didst appoint to be shepherd of the whole Church.
      es: a quien constituiste pastor de toda la Iglesia.
      pt: a quem constituístes pastor de toda a Igreja.

oblatis-muneribus-quaesumus:
  from: do:missa/Commune/C4b:Secreta
  checksum: hlprxlsm
  conclusion: per-dominum
  rows:
    oblatis-muneribus:
      en: By the gifts we have offered, we beseech Thee, O Lord, in Thy kindness enlighten Thy Church,
      es: Por los dones ofrecidos, te rogamos, Señor, ilumina benigno a tu Iglesia,
      pt: Pelos dons oferecidos, nós Vos pedimos, Senhor, iluminai benigno a vossa Igreja,
    ut-et:
      en: that Thy flock may everywhere prosper and advance, and its shepherds, under Thy guidance, may become pleasing to Thy name.
      es: para que en todas partes crezca la prosperidad de tu rebaño, y los pastores, gobernados por Ti, sean gratos a tu nombre.
      pt: para que em toda parte cresça a prosperidade do vosso rebanho, e os pastores, governados por Vós, se tornem agradáveis ao vosso nome.

refectione-sancta-enutritam:
  from: do:missa/Commune/C4b:Postcommunio
  checksum: qkfnzwvk
  conclusion: per-dominum
  rows:
    refectione-sancta:
      en: Be appeased, we beseech Thee, O Lord, and govern Thy Church, which hath been nourished by this holy repast,
      es: Gobierna aplacado, te rogamos, Señor, a tu Iglesia, nutrida con el santo alimento,
      pt: Governai aplacado, nós Vos pedimos, Senhor, a vossa Igreja, nutrida com o santo alimento,
    ut-potenti:
      en: that, guided by Thy mighty rule, she may both receive an increase of freedom and persevere in the integrity of religion.
      es: para que, dirigida por tu poderoso gobierno, reciba aumento de libertad y persevere en la integridad de la religión.
      pt: para que, dirigida pelo vosso poderoso governo, receba aumento de liberdade e persevere na integridade da religião.

deus-qui-populo-intercessorem:
  from: do:missa/Commune/C4a:Oratio
  checksum: nkqprcwp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who didst give blessed N. to Thy people as a minister of eternal salvation, grant, we beseech Thee,
      es: 'Oh Dios, que diste a tu pueblo al bienaventurado N. como ministro de la salvación eterna: concede, te rogamos,'
      pt: 'Ó Deus, que destes ao vosso povo o bem-aventurado N. como ministro da salvação eterna: concedei, nós Vos pedimos,'
    ut-quem:
      en: that we may be worthy to have as our intercessor in heaven him whom we had as a teacher of life on earth.
      es: que merezcamos tener por intercesor en el cielo a quien tuvimos por doctor de vida en la tierra.
      pt: que mereçamos ter por intercessor no céu aquele que tivemos por doutor da vida na terra.

sancti-pontificis-tui-atque:
  from: do:missa/Commune/C4a:Secreta
  checksum: vllnvosb
  conclusion: per-dominum
  rows:
    sancti-n:
      en: May the loving prayer of Saint N., Thy Bishop and Doctor, not fail us, O Lord;
      es: No nos falte, Señor, la piadosa oración de tu santo obispo y doctor N.;
      pt: Não nos falte, Senhor, a piedosa oração do vosso santo bispo e doutor N.;
    quae-et:
      en: may it both make our gifts acceptable
      es: que ella haga gratos nuestros dones
      pt: que ela torne agradáveis os nossos dons
    et-tuam:
      en: and ever obtain for us Thy pardon.
      es: y nos obtenga siempre tu perdón.
      pt: e nos obtenha sempre o vosso perdão.

ut-nobis-domine-egregius:
  from: do:missa/Commune/C4a:Postcommunio
  checksum: qpkhvsuq
  conclusion: per-dominum
  rows:
    ut-nobis:
      en: That Thy sacrifices, O Lord, may give us salvation,
      es: Para que tus sacrificios, Señor, nos den la salvación,
      pt: Para que os vossos sacrifícios, Senhor, nos deem a salvação,
    beatus-n:
      en: may blessed N., Thy Bishop and illustrious Doctor, come to plead for us, we beseech Thee.
      es: te rogamos que acuda como intercesor el bienaventurado N., tu obispo y doctor insigne.
      pt: nós Vos pedimos que se apresente como intercessor o bem-aventurado N., vosso bispo e doutor insigne.

deus-qui-nos-beati-actiones:
  from: do:missa/Commune/C5:Oratio
  checksum: eixtgerq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who dost gladden us with the yearly solemnity of blessed N., Thy Confessor, graciously grant
      es: 'Oh Dios, que nos alegras con la solemnidad anual del bienaventurado N., tu confesor: concede propicio'
      pt: 'Ó Deus, que nos alegrais com a solenidade anual do bem-aventurado N., vosso confessor: concedei propício'
    ut-cuius:
      en: that we may also imitate the deeds of him whose heavenly birthday we keep.
      es: que imitemos también las obras de aquel cuyo nacimiento al cielo celebramos.
      pt: que imitemos também as obras daquele cujo nascimento para o céu celebramos.

laudis-tibi-domine:
  from: do:missa/Commune/C5:Secreta
  checksum: hkbjxyrk
  conclusion: per-dominum
  rows:
    laudis-tibi:
      en: We offer Thee sacrifices of praise, O Lord, in commemoration of Thy Saints,
      es: Te inmolamos, Señor, en conmemoración de tus santos, hostias de alabanza,
      pt: Nós Vos imolamos, Senhor, em comemoração dos vossos santos, hóstias de louvor,
    quibus-nos:
      en: and by these we trust to be freed from evils both present and to come.
      es: por las cuales confiamos en vernos libres de los males presentes y futuros.
      pt: pelas quais confiamos ser libertados dos males presentes e futuros.

refecti-cibo-potuque:
  from: do:missa/Commune/C5:Postcommunio
  checksum: becyeyeu
  conclusion: per-dominum
  rows:
    refecti-cibo:
      en: Refreshed with heavenly food and drink, we humbly entreat Thee, our God,
      es: Confortados con el alimento y la bebida celestiales, te suplicamos humildemente, Dios nuestro,
      pt: Revigorados com o alimento e a bebida celestes, humildemente Vos suplicamos, ó nosso Deus,
    ut-in:
      en: that we may also be defended by the prayers of him in whose commemoration we have received them.
      es: que nos defiendan también los ruegos de aquel en cuya conmemoración los hemos recibido.
      pt: que nos defendam também as preces daquele em cuja comemoração os recebemos.
      feminine:
        en: that we may also be defended by the prayers of her in whose commemoration we have received them.
        es: que nos defiendan también los ruegos de aquella en cuya conmemoración los hemos recibido.
        pt: que nos defendam também as preces daquela em cuja comemoração os recebemos.

intercessio-nos-quaesumus-valemus:
  from: do:missa/Commune/C5b:Oratio
  checksum: ihsqszpt
  conclusion: per-dominum
  rows:
    intercessio-nos:
      en: May the intercession of the blessed Abbot N. commend us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que nos sirva de recomendación la intercesión del bienaventurado abad N.,
      pt: Nós Vos pedimos, Senhor, que nos sirva de recomendação a intercessão do bem-aventurado abade N.,
    ut-quod:
      en: that what we cannot obtain by our own merits we may gain by his patronage.
      es: para que alcancemos por su patrocinio lo que no podemos por nuestros méritos.
      pt: para que alcancemos pelo seu patrocínio o que não podemos pelos nossos méritos.

sacris-altaribus-domine-superpositas:
  from: do:missa/Commune/C5b:Secreta
  checksum: hltdeguq
  conclusion: per-dominum
  rows:
    sacris-altaribus:
      en: We beseech Thee, O Lord, may the holy Abbot N. entreat that the offerings laid upon the sacred altars may avail for our salvation.
      es: Te rogamos, Señor, que el santo abad N. implore que las ofrendas puestas sobre los sagrados altares sirvan para nuestra salvación.
      pt: Nós Vos pedimos, Senhor, que o santo abade N. implore que as oferendas postas sobre os sagrados altares sirvam para a nossa salvação.

protegat-nos-domine-intercedendo:
  from: do:missa/Commune/C5b:Postcommunio
  checksum: atdwcnoj
  conclusion: per-dominum
  rows:
    protegat-nos:
      en: Together with the receiving of Thy sacrament, O Lord, may the blessed Abbot N. protect us by interceding for us,
      es: Junto con la recepción de tu sacramento, Señor, protéjanos el bienaventurado abad N., intercediendo por nosotros,
      pt: Junto com a recepção do vosso sacramento, Senhor, proteja-nos o bem-aventurado abade N., intercedendo por nós,
    ut-et:
      en: that we may both know in ourselves the virtues that marked his life and receive the help of his intercession.
      es: para que experimentemos las virtudes que distinguieron su vida y recibamos el auxilio de su intercesión.
      pt: para que experimentemos as virtudes que distinguiram a sua vida e recebamos o auxílio da sua intercessão.

da-quaesumus-domine-gratulamur:
  from: do:missa/Commune/C2a:Postcommunio
  checksum: ooekclkf
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, O Lord our God,
      es: Concede, te rogamos, Señor, Dios nuestro,
      pt: Concedei, nós Vos pedimos, Senhor, nosso Deus,
    ut-sicut:
      en: that, as we rejoice to commemorate Thy Saints with our service in time,
      es: que, así como nos gozamos en conmemorar a tus santos con este culto temporal,
      pt: que, assim como nos regozijamos em comemorar os vossos santos com este culto temporal,
    ita-perpetuo:
      en: so we may be gladdened by the sight of them for ever.
      es: así nos alegremos de contemplarlos perpetuamente.
      pt: assim nos alegremos em contemplá-los perpetuamente.

munera-tibi-domine-reddantur:
  from: do:missa/Commune/C3a:Secreta
  checksum: jyzmjcja
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: 'We offer Thee, O Lord, the gifts of our devotion:'
      es: 'Te ofrecemos, Señor, los dones de nuestra devoción:'
      pt: 'Nós Vos oferecemos, Senhor, os dons da nossa devoção:'
    quae-et:
      en: may they both be pleasing to Thee in honour of Thy just ones and, by Thy mercy, be made a means of salvation to us.
      es: que te sean gratos en honor de tus justos y, por tu misericordia, resulten saludables para nosotros.
      pt: que eles Vos sejam agradáveis em honra dos vossos justos e, pela vossa misericórdia, se tornem salutares para nós.

indulgentiam-nobis-quaesumus-castitatis:
  from: do:missa/Commune/C6-1:Oratio
  checksum: zqwynhwn
  conclusion: per-dominum
  rows:
    indulgentiam-nobis:
      en: We beseech Thee, O Lord, may pardon be implored for us by blessed N., Virgin and Martyr,
      es: Te rogamos, Señor, que implore para nosotros el perdón la bienaventurada N., virgen y mártir,
      pt: Nós Vos pedimos, Senhor, que implore para nós o perdão a bem-aventurada N., virgem e mártir,
    quae-tibi:
      en: who was ever pleasing to Thee, both by the merit of her chastity and by her profession of Thy power.
      es: que siempre te fue grata por el mérito de la castidad y por la confesión de tu poder.
      pt: que sempre Vos foi agradável pelo mérito da castidade e pela confissão do vosso poder.

hostias-tibi-domine-dicatas:
  from: do:missa/Commune/C6-1:Secreta
  checksum: shfjnktw
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: In Thy kindness receive, O Lord, the offerings dedicated to Thee through the merits of blessed N., Thy Virgin and Martyr,
      es: Recibe benigno, Señor, las ofrendas a Ti dedicadas por los méritos de la bienaventurada N., tu virgen y mártir,
      pt: Recebei benigno, Senhor, as oferendas a Vós dedicadas pelos méritos da bem-aventurada N., vossa virgem e mártir,
    et-ad:
      en: and grant that they may become for us a perpetual help.
      es: y concede que nos sirvan de perpetuo auxilio.
      pt: e concedei que nos sirvam de perpétuo auxílio.

divini-muneris-largitate-vivamus:
  from: do:missa/Commune/C6-1:Postcommunio
  checksum: awlnuose
  conclusion: per-dominum
  rows:
    divini-muneris:
      en: Filled with the bounty of the divine gift, we beseech Thee, O Lord our God,
      es: Saciados con la abundancia del don divino, te rogamos, Señor, Dios nuestro,
      pt: Saciados com a abundância do dom divino, nós Vos pedimos, Senhor, nosso Deus,
    ut-intercedente:
      en: that, through the intercession of blessed N., Thy Virgin and Martyr, we may ever live as partakers of it.
      es: que, por intercesión de la bienaventurada N., tu virgen y mártir, vivamos siempre participando de él.
      pt: que, pela intercessão da bem-aventurada N., vossa virgem e mártir, vivamos sempre participando dele.

infirmitatem-nostram-respice-gravat:
  from: do:missa/Commune/C2:Oratio
  checksum: qktqqbmq
  conclusion: per-dominum
  rows:
    infirmitatem-nostram:
      en: Look upon our weakness, almighty God,
      es: Mira nuestra flaqueza, Dios todopoderoso,
      pt: Olhai para a nossa fraqueza, Deus onipotente,
    et-quia:
      en: and, since the weight of our own deeds lieth heavy on us, may the glorious intercession of blessed N., Thy Martyr and Bishop, protect us.
      es: y, pues nos agobia el peso de nuestras propias obras, protéjanos la gloriosa intercesión del bienaventurado N., tu mártir y obispo.
      pt: e, já que nos oprime o peso das nossas próprias obras, proteja-nos a gloriosa intercessão do bem-aventurado N., vosso mártir e bispo.

hostias-tibi-domine-assume:
  from: do:missa/Commune/C2:Secreta
  checksum: nqdlunze
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: In Thy kindness receive, O Lord, the offerings dedicated to Thee through the merits of blessed N., Thy Martyr and Bishop,
      es: Recibe benigno, Señor, las ofrendas a Ti dedicadas por los méritos del bienaventurado N., tu mártir y obispo,
      pt: Recebei benigno, Senhor, as oferendas a Vós dedicadas pelos méritos do bem-aventurado N., vosso mártir e bispo,
    et-ad:
      en: and grant that they may become for us a perpetual help.
      es: y concede que nos sirvan de perpetuo auxilio.
      pt: e concedei que nos sirvam de perpétuo auxílio.

refecti-participatione-muneris-exsequimur:
  from: do:missa/Commune/C2:Postcommunio
  checksum: mlkvknlj
  conclusion: per-dominum
  rows:
    refecti-participatione:
      en: Refreshed by partaking of the sacred gift, we beseech Thee, O Lord our God,
      es: Confortados con la participación del don sagrado, te rogamos, Señor, Dios nuestro,
      pt: Revigorados pela participação no dom sagrado, nós Vos pedimos, Senhor, nosso Deus,
    ut-cuius:
      en: that, through the intercession of blessed N., Thy Martyr and Bishop, we may feel the effect of that which we celebrate.
      es: que, por intercesión del bienaventurado N., tu mártir y obispo, sintamos el efecto de lo que celebramos.
      pt: que, pela intercessão do bem-aventurado N., vosso mártir e bispo, sintamos o efeito daquilo que celebramos.

deus-qui-nos-beati-gaudeamus:
  from: do:missa/Commune/C2-1:Oratio
  checksum: lbernytn
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who dost gladden us with the yearly solemnity of blessed N., Thy Martyr and Bishop, graciously grant
      es: 'Oh Dios, que nos alegras con la solemnidad anual del bienaventurado N., tu mártir y obispo: concede propicio'
      pt: 'Ó Deus, que nos alegrais com a solenidade anual do bem-aventurado N., vosso mártir e bispo: concedei propício'
    ut-cuius:
      en: that we may also rejoice in the protection of him whose heavenly birthday we keep.
      es: que gocemos también de la protección de aquel mismo cuyo nacimiento al cielo celebramos.
      pt: que nos alegremos também com a proteção daquele mesmo cujo nascimento para o céu celebramos.

munera-tibi-domine-dicata:
  from: do:missa/Commune/C2-1:Secreta
  checksum: uerntlyq
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: Sanctify, O Lord, the gifts dedicated to Thee,
      es: Santifica, Señor, los dones a Ti dedicados
      pt: Santificai, Senhor, os dons a Vós dedicados
    et-intercedente:
      en: and, through the intercession of blessed N., Thy Martyr and Bishop, be appeased by these same gifts and look upon us.
      es: y, por intercesión del bienaventurado N., tu mártir y obispo, míranos aplacado por estos mismos dones.
      pt: e, pela intercessão do bem-aventurado N., vosso mártir e bispo, olhai para nós, aplacado por estes mesmos dons.

deus-qui-inter-fragili:
  from: do:missa/Commune/C6:Oratio
  checksum: mucvccnk
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who among the other wonders of Thy power hast bestowed the victory of martyrdom even on the weaker sex, graciously grant
      es: 'Oh Dios, que, entre las demás maravillas de tu poder, otorgaste también al sexo frágil la victoria del martirio: concede propicio'
      pt: 'Ó Deus, que, entre as demais maravilhas do vosso poder, destes também ao sexo frágil a vitória do martírio: concedei propício'
    ut-qui:
      en: that we who keep the heavenly birthday of blessed N., Thy Virgin and Martyr, may by her example walk towards Thee.
      es: que quienes celebramos el nacimiento al cielo de la bienaventurada N., tu virgen y mártir, caminemos hacia Ti siguiendo sus ejemplos.
      pt: que nós, que celebramos o nascimento para o céu da bem-aventurada N., vossa virgem e mártir, caminhemos para Vós seguindo os seus exemplos.

suscipe-domine-munera-liberari:
  from: do:missa/Commune/C6:Secreta
  checksum: vbiuajtl
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, the gifts which we bring on the solemnity of blessed N., Thy Virgin and Martyr,
      es: Recibe, Señor, los dones que presentamos en la solemnidad de la bienaventurada N., tu virgen y mártir,
      pt: Recebei, Senhor, os dons que apresentamos na solenidade da bem-aventurada N., vossa virgem e mártir,
    cuius-nos:
      en: by whose patronage we trust to be delivered.
      es: por cuyo patrocinio confiamos en ser librados.
      pt: por cujo patrocínio confiamos ser libertados.

auxilientur-nobis-domine-sumpta:
  from: do:missa/Commune/C6:Postcommunio
  checksum: jrfbgkne
  conclusion: per-dominum
  rows:
    auxilientur-nobis:
      en: May the mysteries we have received help us, O Lord,
      es: Que nos auxilien, Señor, los misterios recibidos
      pt: Que nos auxiliem, Senhor, os mistérios recebidos
    et-intercedente:
      en: and, through the intercession of blessed N., Thy Virgin and Martyr, make us rejoice in everlasting protection.
      es: y, por intercesión de la bienaventurada N., tu virgen y mártir, nos hagan gozar de eterna protección.
      pt: e, pela intercessão da bem-aventurada N., vossa virgem e mártir, nos façam desfrutar de eterna proteção.

haec-nos-communio-purget:
  from: do:missa/Commune/C2-1:Postcommunio
  checksum: ybfobtra
  conclusion: per-dominum
  rows:
    haec-nos:
      en: May this communion, O Lord, cleanse us from guilt
      es: Que esta comunión, Señor, nos limpie de culpa
      pt: Que esta comunhão, Senhor, nos purifique da culpa
    et-intercedente:
      en: and, through the intercession of blessed N., Thy Martyr and Bishop, make us sharers in the heavenly remedy.
      es: y, por intercesión del bienaventurado N., tu mártir y obispo, nos haga partícipes del remedio celestial.
      pt: e, pela intercessão do bem-aventurado N., vosso mártir e bispo, nos torne participantes do remédio celeste.

sancti-tui-quaesumus:
  from: do:missa/Commune/C4:Secreta
  checksum: ijmrnbjc
  conclusion: per-dominum
  rows:
    sancti-tui:
      en: May Thy Saints, we beseech Thee, O Lord, everywhere gladden us,
      es: Te rogamos, Señor, que tus santos nos alegren en todo lugar,
      pt: Nós Vos pedimos, Senhor, que os vossos santos nos alegrem em toda parte,
    ut-dum:
      en: that, while we recall their merits, we may feel their patronage.
      es: para que, al recordar sus méritos, sintamos su patrocinio.
      pt: para que, ao recordarmos os seus méritos, sintamos o seu patrocínio.

praesta-quaesumus-omnipotens-exhibentes:
  from: do:missa/Commune/C4:Postcommunio
  checksum: efuyivxv
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-de:
      en: that, giving thanks for the gifts we have received, we may, through the intercession of blessed N., Thy Confessor and Bishop, obtain yet greater benefits.
      es: que, al dar gracias por los dones recibidos, alcancemos, por intercesión del bienaventurado N., tu confesor y obispo, mayores beneficios.
      pt: que, dando graças pelos dons recebidos, alcancemos, pela intercessão do bem-aventurado N., vosso confessor e bispo, maiores benefícios.

accepta-tibi-sit-domine:
  from: do:missa/Commune/C6a:Secreta
  checksum: kcnvgxol
  conclusion: per-dominum
  rows:
    accepta-tibi:
      en: May the offering of Thy consecrated people be acceptable to Thee, O Lord, in honour of Thy Saints,
      es: Séate grata, Señor, la ofrenda que tu pueblo consagrado hace en honor de tus santos,
      pt: Seja-Vos agradável, Senhor, a oferenda que o vosso povo consagrado faz em honra dos vossos santos,
    quorum-se:
      en: by whose merits they know that they have received help in tribulation.
      es: por cuyos méritos reconoce haber recibido auxilio en la tribulación.
      pt: por cujos méritos reconhece ter recebido auxílio na tribulação.

satiasti-domine-familiam:
  from: do:missa/Commune/C6a:Postcommunio
  checksum: oubzebbq
  conclusion: per-dominum
  rows:
    satiasti-domine:
      en: 'Thou hast filled Thy household, O Lord, with sacred gifts:'
      es: 'Has saciado, Señor, a tu familia con los dones sagrados:'
      pt: 'Saciastes, Senhor, a vossa família com os dons sagrados:'
    eius-quaesumus:
      en: ever comfort us, we beseech Thee, by the intercession of him whose solemnity we celebrate.
      es: confórtanos siempre, te rogamos, por la intercesión de aquel cuya solemnidad celebramos.
      pt: confortai-nos sempre, nós Vos pedimos, pela intercessão daquele cuja solenidade celebramos.
      feminine:
        en: ever comfort us, we beseech Thee, by the intercession of her whose solemnity we celebrate.
        es: confórtanos siempre, te rogamos, por la intercesión de aquella cuya solemnidad celebramos.
        pt: confortai-nos sempre, nós Vos pedimos, pela intercessão daquela cuja solenidade celebramos.

deus-qui-nos-annua-accendamur:
  from: do:missa/Commune/C3a-1:Oratio
  checksum: eeeupwiw
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who dost gladden us with the yearly solemnity of Thy holy Martyrs N., graciously grant
      es: 'Oh Dios, que nos alegras con la solemnidad anual de tus santos mártires N.: concede propicio'
      pt: 'Ó Deus, que nos alegrais com a solenidade anual dos vossos santos mártires N.: concedei propício'
    ut-quorum:
      en: that we who rejoice in their merits may be enkindled by their example.
      es: que quienes nos gozamos en sus méritos seamos inflamados por sus ejemplos.
      pt: que, regozijando-nos com os seus méritos, sejamos inflamados pelos seus exemplos.

adesto-domine-supplicationibus-placuerunt:
  from: do:missa/Commune/C3:Secreta
  checksum: ehewabbg
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: Attend, O Lord, to our supplications, which we bring in commemoration of Thy Saints,
      es: Atiende, Señor, nuestras súplicas, que presentamos en la conmemoración de tus santos,
      pt: Atendei, Senhor, às nossas súplicas, que apresentamos na comemoração dos vossos santos,
    ut-qui:
      en: that we who have no trust in our own justice may be helped by the merits of those who have pleased Thee.
      es: para que quienes no confiamos en nuestra justicia seamos ayudados por los méritos de aquellos que te agradaron.
      pt: para que nós, que não confiamos na nossa justiça, sejamos ajudados pelos méritos daqueles que Vos agradaram.

quaesumus-domine-salutaribus-orationibus:
  from: do:missa/Commune/C3:Postcommunio
  checksum: nqpadqzl
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: Filled with the saving mysteries, we beseech Thee, O Lord,
      es: Colmados de los misterios de salvación, te rogamos, Señor,
      pt: Saciados com os mistérios da salvação, nós Vos pedimos, Senhor,
    ut-quorum:
      en: that we may be helped by the prayers of those whose solemnity we celebrate.
      es: que nos ayuden las oraciones de aquellos cuya solemnidad celebramos.
      pt: que nos ajudem as orações daqueles cuja solenidade celebramos.

da-nobis-quaesumus-frequentemus:
  from: do:missa/Commune/C7b:Oratio
  checksum: ihlctzgg
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, O Lord our God, to venerate with unceasing devotion the triumphs of Thy holy Martyrs N.,
      es: Concédenos, te rogamos, Señor, Dios nuestro, venerar con incesante devoción los triunfos de tus santas mártires N.,
      pt: Concedei-nos, nós Vos pedimos, Senhor, nosso Deus, venerar com incessante devoção os triunfos das vossas santas mártires N.,
    ut-quas:
      en: that, though we cannot celebrate them with a worthy mind, we may at least attend them with humble homage.
      es: para que honremos al menos con humildes homenajes a quienes no podemos celebrar con alma digna.
      pt: para que honremos ao menos com humildes homenagens aquelas que não podemos celebrar com alma digna.

intende-quaesumus-domine:
  from: do:missa/Commune/C7b:Secreta
  checksum: ceinekzn
  conclusion: per-dominum
  rows:
    intende-quaesumus:
      en: Look, we beseech Thee, O Lord, upon the gifts set on Thine altars for the feast of Thy holy Martyrs N.,
      es: Mira, te rogamos, Señor, los dones puestos en tus altares por la festividad de tus santas mártires N.,
      pt: Olhai, nós Vos pedimos, Senhor, para os dons postos nos vossos altares pela festa das vossas santas mártires N.,
    ut-sicut:
      en: that, as through these blessed mysteries Thou didst confer glory on them,
      es: para que, así como por estos bienaventurados misterios les diste a ellas la gloria,
      pt: para que, assim como por estes bem-aventurados mistérios destes a elas a glória,
    ita-nobis:
      en: so Thou mayest bestow pardon on us.
      es: así nos otorgues a nosotros el perdón.
      pt: assim concedais a nós o perdão.

sancti-confessoris-tui-atque:
  from: do:missa/Commune/C5a:Secreta
  checksum: kjfteghs
  conclusion: per-dominum
  rows:
    sancti-n:
      en: May the loving prayer of Saint N., Thy Confessor and Doctor, not fail us, O Lord;
      es: No nos falte, Señor, la piadosa oración de tu santo confesor y doctor N.;
      pt: Não nos falte, Senhor, a piedosa oração do vosso santo confessor e doutor N.;
    quae-et:
      en: may it both make our gifts acceptable
      es: que ella haga gratos nuestros dones
      pt: que ela torne agradáveis os nossos dons
    et-tuam:
      en: and ever obtain for us Thy pardon.
      es: y nos obtenga siempre tu perdón.
      pt: e nos obtenha sempre o vosso perdão.

ut-nobis-domine-confessor:
  from: do:missa/Commune/C5a:Postcommunio
  checksum: qgencmgu
  conclusion: per-dominum
  rows:
    ut-nobis:
      en: That Thy sacrifices, O Lord, may give us salvation,
      es: Para que tus sacrificios, Señor, nos den la salvación,
      pt: Para que os vossos sacrifícios, Senhor, nos deem a salvação,
    beatus-n:
      en: may blessed N., Thy Confessor and illustrious Doctor, come to plead for us, we beseech Thee.
      es: te rogamos que acuda como intercesor el bienaventurado N., tu confesor y doctor insigne.
      pt: nós Vos pedimos que se apresente como intercessor o bem-aventurado N., vosso confessor e doutor insigne.

gregem-tuum-pastor-pastorem:
  from: do:missa/Commune/C4b:Oratio
  checksum: afmtiwgr
  conclusion: per-dominum
  rows:
    gregem-tuum:
      en: Be appeased, O eternal Shepherd, and look upon Thy flock,
      es: Mira aplacado a tu rebaño, Pastor eterno,
      pt: Olhai aplacado para o vosso rebanho, Pastor eterno,
    et-per:
      en: and keep it under Thy perpetual protection through blessed N., the Supreme Pontiff,
      es: y guárdalo con perpetua protección por medio del bienaventurado N., sumo pontífice,
      pt: e guardai-o com perpétua proteção por meio do bem-aventurado N., sumo pontífice,
    quem-totius:
      en: whom Thou didst appoint to be shepherd of the whole Church.
      es: a quien constituiste pastor de toda la Iglesia.
      pt: a quem constituístes pastor de toda a Igreja.

gregem-tuum-pastor-summos:
  from: do:missa/Commune/C3b:Oratio
  checksum: cepbfspo
  conclusion: per-dominum
  rows:
    gregem-tuum:
      en: Be appeased, O eternal Shepherd, and look upon Thy flock,
      es: Mira aplacado a tu rebaño, Pastor eterno,
      pt: Olhai aplacado para o vosso rebanho, Pastor eterno,
    et-per:
      en: and keep it under Thy perpetual protection through blessed N., Thy Martyrs and Supreme Pontiffs,
      es: y guárdalo con perpetua protección por medio de los bienaventurados N., tus mártires y sumos pontífices,
      pt: e guardai-o com perpétua proteção por meio dos bem-aventurados N., vossos mártires e sumos pontífices,
    quos-totius:
      en: whom Thou didst appoint to be shepherds of the whole Church.
      es: a quienes constituiste pastores de toda la Iglesia.
      pt: a quem constituístes pastores de toda a Igreja.

exaudi-quaesumus-domine-famulari:
  from: do:missa/Commune/C4-1:Oratio
  checksum: ausdvdeh
  conclusion: per-dominum
  rows:
    exaudi-quaesumus:
      en: Hear, we beseech Thee, O Lord, our prayers, which we bring on the solemnity of blessed N., Thy Confessor and Bishop,
      es: Escucha, te rogamos, Señor, nuestras preces, que presentamos en la solemnidad del bienaventurado N., tu confesor y obispo,
      pt: Ouvi, nós Vos pedimos, Senhor, as nossas preces, que apresentamos na solenidade do bem-aventurado N., vosso confessor e bispo,
    et-qui:
      en: and, through the interceding merits of him who deserved to serve Thee worthily, absolve us from all our sins.
      es: y, por la intercesión de los méritos de quien mereció servirte dignamente, absuélvenos de todos los pecados.
      pt: e, pela intercessão dos méritos daquele que mereceu servir-Vos dignamente, absolvei-nos de todos os pecados.

sancti-confessoris-tui-atque-pietati:
  from: do:missa/Commune/C4-1:Secreta
  checksum: sgwyqxap
  conclusion: per-dominum
  rows:
    sancti-n:
      en: May the yearly solemnity of Saint N., Thy Confessor and Bishop, make us acceptable to Thy loving-kindness, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la solemnidad anual de tu santo confesor y obispo N. nos haga gratos a tu bondad,
      pt: Nós Vos pedimos, Senhor, que a solenidade anual do vosso santo confessor e bispo N. nos torne agradáveis à vossa bondade,
    ut-per:
      en: that, through this service of devout atonement, a blessed reward may attend him, and he may win for us the gifts of Thy grace.
      es: para que, por este culto de piadosa propiciación, a él lo acompañe la bienaventurada recompensa, y a nosotros nos alcance él los dones de tu gracia.
      pt: para que, por este culto de piedosa propiciação, a bem-aventurada recompensa o acompanhe, e ele nos alcance os dons da vossa graça.

deus-fidelium-remunerator-venerandam:
  from: do:missa/Commune/C4-1:Postcommunio
  checksum: zkgwszfn
  conclusion: per-dominum
  rows:
    deus-fidelium:
      en: O God, rewarder of faithful souls, grant
      es: 'Oh Dios, remunerador de las almas fieles: concede'
      pt: 'Ó Deus, que recompensais as almas fiéis: concedei'
    ut-beati:
      en: that we may obtain pardon by the prayers of blessed N., Thy Confessor and Bishop, whose venerable feast we celebrate.
      es: que alcancemos el perdón por los ruegos del bienaventurado N., tu confesor y obispo, cuya venerable festividad celebramos.
      pt: que alcancemos o perdão pelas preces do bem-aventurado N., vosso confessor e bispo, cuja venerável festa celebramos.

refecti-participatione-muneris-cultum:
  from: do:missa/Commune/C2a-1:Postcommunio
  checksum: tsqelbtp
  conclusion: per-dominum
  rows:
    refecti-participatione:
      en: Refreshed by partaking of the sacred gift, we beseech Thee, O Lord our God,
      es: Confortados con la participación del don sagrado, te rogamos, Señor, Dios nuestro,
      pt: Revigorados pela participação no dom sagrado, nós Vos pedimos, Senhor, nosso Deus,
    ut-cuius:
      en: that, through the intercession of blessed N., Thy Martyr, we may feel the effect of that which we celebrate.
      es: que, por intercesión del bienaventurado N., tu mártir, sintamos el efecto de lo que celebramos.
      pt: que, pela intercessão do bem-aventurado N., vosso mártir, sintamos o efeito daquilo que celebramos.

exaudi-nos-deus-erudiamur:
  from: do:missa/Commune/C6a:Oratio
  checksum: qzognqsy
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: Hear us, O God our Saviour,
      es: Escúchanos, oh Dios, Salvador nuestro,
      pt: Ouvi-nos, ó Deus, nosso Salvador,
    ut-sicut:
      en: that, as we rejoice in the feast of blessed N., Thy Virgin,
      es: para que, así como nos alegramos por la festividad de la bienaventurada N., tu virgen,
      pt: para que, assim como nos alegramos com a festa da bem-aventurada N., vossa virgem,
    ita-piae:
      en: so we may be schooled in a spirit of loving devotion.
      es: así seamos instruidos en el afecto de una piadosa devoción.
      pt: assim sejamos instruídos no afeto de uma piedosa devoção.

munera-quae-tibi:
  from: do:missa/Commune/C4b:Secreta pro commemoratio
  checksum: rzoohwpv
  conclusion: per-dominum
  rows:
    munera-quae:
      en: In Thy kindness receive, O Lord, the gifts which we joyfully offer Thee, and grant
      es: Recibe benigno, Señor, los dones que con alegría te ofrecemos, y concede
      pt: Recebei benigno, Senhor, os dons que com alegria Vos oferecemos, e concedei
    ut-intercedente:
      en: that, through the intercession of blessed N., Thy Church may both rejoice in the integrity of her faith and ever exult in times of peace.
      es: que, por intercesión del bienaventurado N., tu Iglesia se alegre por la integridad de la fe y exulte siempre por la tranquilidad de los tiempos.
      pt: que, pela intercessão do bem-aventurado N., a vossa Igreja se alegre com a integridade da fé e exulte sempre com a tranquilidade dos tempos.

multiplica-quaesumus-domine:
  from: do:missa/Commune/C2b:Postcommunio pro commemoratio
  checksum: jekownyo
  conclusion: per-dominum
  rows:
    multiplica-quaesumus:
      en: Multiply in Thy Church, we beseech Thee, O Lord, the spirit of grace which Thou hast given,
      es: Multiplica en tu Iglesia, te rogamos, Señor, el espíritu de gracia que le diste,
      pt: Multiplicai na vossa Igreja, nós Vos pedimos, Senhor, o espírito de graça que lhe destes,
    ut-beati:
      en: that, by the prayer of blessed N., Thy Martyr and Supreme Pontiff, the shepherd may not lack the obedience of the flock, nor the flock the care of the shepherd.
      es: para que, por los ruegos del bienaventurado N., tu mártir y sumo pontífice, no falte al pastor la obediencia del rebaño, ni al rebaño el cuidado del pastor.
      pt: para que, pelas preces do bem-aventurado N., vosso mártir e sumo pontífice, não falte ao pastor a obediência do rebanho, nem ao rebanho o cuidado do pastor.

oblatis-quaesumus-domine-defende:
  from: do:missa/Commune/C3a-1:Secreta
  checksum: okjprxcx
  conclusion: per-dominum
  rows:
    oblatis-quaesumus:
      en: Be appeased, we beseech Thee, O Lord, by the gifts we have offered,
      es: Aplácate, te rogamos, Señor, con los dones ofrecidos
      pt: Aplacai-Vos, nós Vos pedimos, Senhor, com os dons oferecidos
    et-intercedentibus:
      en: and, through the intercession of Thy holy Martyrs N., defend us from all dangers.
      es: y, por intercesión de tus santos mártires N., defiéndenos de todos los peligros.
      pt: e, pela intercessão dos vossos santos mártires N., defendei-nos de todos os perigos.

haec-nos-communio-crimine:
  from: do:missa/Commune/C3a-1:Postcommunio
  checksum: zcssscdi
  conclusion: per-dominum
  rows:
    haec-nos:
      en: May this communion, O Lord, cleanse us from guilt
      es: Que esta comunión, Señor, nos limpie de culpa
      pt: Que esta comunhão, Senhor, nos purifique da culpa
    et-intercedentibus:
      en: and, through the intercession of Thy holy Martyrs N., make us sharers in the heavenly remedy.
      es: y, por intercesión de tus santos mártires N., nos haga partícipes del remedio celestial.
      pt: e, pela intercessão dos vossos santos mártires N., nos torne participantes do remédio celeste.

deus-qui-nos-concedis-colere:
  from: do:missa/Commune/C3a:Oratio
  checksum: uakizsia
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who dost allow us to keep the heavenly birthday of Thy holy Martyrs N.,
      es: 'Oh Dios, que nos concedes celebrar el nacimiento al cielo de tus santos mártires N.:'
      pt: 'Ó Deus, que nos concedeis celebrar o nascimento para o céu dos vossos santos mártires N.:'
    da-nobis:
      en: grant us to rejoice in their company in eternal blessedness.
      es: danos gozar de su compañía en la eterna bienaventuranza.
      pt: dai-nos desfrutar da sua companhia na eterna bem-aventurança.

praesta-nobis-quaesumus-contingimus:
  from: do:missa/Commune/C3a:Postcommunio
  checksum: ixjdichn
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: Grant us, we beseech Thee, O Lord,
      es: Concédenos, te rogamos, Señor,
      pt: Concedei-nos, nós Vos pedimos, Senhor,
    intercedentibus-sanctis:
      en: through the intercession of Thy holy Martyrs N.,
      es: por intercesión de tus santos mártires N.,
      pt: pela intercessão dos vossos santos mártires N.,
    ut-quod:
      en: that what we touch with our lips we may receive with a pure mind.
      es: que recibamos con alma pura lo que tocamos con la boca.
      pt: que recebamos com alma pura o que tocamos com a boca.

praesta-nobis-quaesumus-purificet:
  from: do:missa/Commune/C5-1:Secreta
  checksum: uihfempm
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: Grant us, we beseech Thee, almighty God,
      es: Concédenos, te rogamos, Dios todopoderoso,
      pt: Concedei-nos, nós Vos pedimos, Deus onipotente,
    ut-nostrae:
      en: that the offering of our lowliness may both be pleasing to Thee in honour of Thy Saints
      es: que la ofrenda de nuestra humildad te sea grata en honor de tus santos
      pt: que a oferenda da nossa humildade Vos seja agradável em honra dos vossos santos
    et-nos:
      en: and purify us in body and soul alike.
      es: y nos purifique a la vez en el cuerpo y en el alma.
      pt: e nos purifique igualmente no corpo e na alma.

quaesumus-omnipotens-deus-percepimus:
  from: do:missa/Commune/C5-1:Postcommunio
  checksum: zmcypmud
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that we who have received heavenly food may, through the intercession of blessed N., Thy Confessor,
      es: Te rogamos, Dios todopoderoso, que quienes hemos recibido los alimentos celestiales seamos, por intercesión del bienaventurado N., tu confesor,
      pt: Nós Vos pedimos, Deus onipotente, que, tendo recebido os alimentos celestes, sejamos, pela intercessão do bem-aventurado N., vosso confessor,
    per-haec:
      en: be fortified by it against all adversity.
      es: fortalecidos con ellos contra toda adversidad.
      pt: fortalecidos por eles contra toda adversidade.

da-quaesumus-omnipotens-augeat:
  from: do:missa/Commune/C4:Oratio
  checksum: sqslhawz
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-beati:
      en: that the venerable solemnity of blessed N., Thy Confessor and Bishop, may bring us an increase both of devotion and of salvation.
      es: que la venerable solemnidad del bienaventurado N., tu confesor y obispo, acreciente en nosotros la devoción y la salvación.
      pt: que a venerável solenidade do bem-aventurado N., vosso confessor e bispo, faça crescer em nós a devoção e a salvação.

praesta-quaesumus-omnipotens-roboremur:
  from: do:missa/Commune/C2a:Oratio
  checksum: rnekpsfy
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the heavenly birthday of blessed N., Thy Martyr, may by his intercession be strengthened in the love of Thy name.
      es: que quienes celebramos el nacimiento al cielo del bienaventurado N., tu mártir, seamos, por su intercesión, fortalecidos en el amor de tu nombre.
      pt: que, celebrando o nascimento para o céu do bem-aventurado N., vosso mártir, sejamos, pela sua intercessão, fortalecidos no amor do vosso nome.

praesta-quaesumus-omnipotens-pravis:
  from: do:missa/Commune/C2a-1:Oratio
  checksum: opogjjle
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-intercedente:
      en: that, through the intercession of blessed N., Thy Martyr, we may be both delivered from all adversities in body
      es: que, por intercesión del bienaventurado N., tu mártir, nos veamos libres de todas las adversidades en el cuerpo
      pt: que, pela intercessão do bem-aventurado N., vosso mártir, sejamos libertados de todas as adversidades no corpo
    et-a-pravis:
      en: and cleansed from evil thoughts in mind.
      es: y limpios de malos pensamientos en el alma.
      pt: e purificados dos maus pensamentos na alma.

accepta-sit-in-conspectu:
  from: do:missa/Commune/C2a-1:Secreta
  checksum: akcgpyjb
  conclusion: per-dominum
  rows:
    accepta-sit:
      en: May our devotion be acceptable in Thy sight, O Lord,
      es: Sea grata en tu presencia, Señor, nuestra devoción,
      pt: Seja agradável na vossa presença, Senhor, a nossa devoção,
    et-eius:
      en: and may it bring us salvation through the supplication of him for whose solemnity it is offered.
      es: y resulte saludable para nosotros por la súplica de aquel en cuya solemnidad se ofrece.
      pt: e torne-se salutar para nós pela súplica daquele em cuja solenidade é oferecida.

deus-qui-inter-cetera:
  from: do:missa/Commune/C7:Oratio
  checksum: ftzoatum
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who among the other wonders of Thy power hast bestowed the victory of martyrdom even on the weaker sex, graciously grant
      es: 'Oh Dios, que, entre las demás maravillas de tu poder, otorgaste también al sexo frágil la victoria del martirio: concede propicio'
      pt: 'Ó Deus, que, entre as demais maravilhas do vosso poder, destes também ao sexo frágil a vitória do martírio: concedei propício'
    ut-qui:
      en: that we who keep the heavenly birthday of blessed N., Thy Martyr, may by her example walk towards Thee.
      es: que quienes celebramos el nacimiento al cielo de la bienaventurada N., tu mártir, caminemos hacia Ti siguiendo sus ejemplos.
      pt: que nós, que celebramos o nascimento para o céu da bem-aventurada N., vossa mártir, caminhemos para Vós seguindo os seus exemplos.

adesto-domine-supplicationibus-placuit:
  from: do:missa/Commune/C5-1:Oratio
  checksum: rwsdecmn
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: Attend, O Lord, to our supplications, which we bring on the solemnity of blessed N., Thy Confessor,
      es: Atiende, Señor, nuestras súplicas, que presentamos en la solemnidad del bienaventurado N., tu confesor,
      pt: Atendei, Senhor, às nossas súplicas, que apresentamos na solenidade do bem-aventurado N., vosso confessor,
    ut-qui:
      en: that we who have no trust in our own justice may be helped by the prayers of him who hath pleased Thee.
      es: para que quienes no confiamos en nuestra justicia seamos ayudados por los ruegos de aquel que te agradó.
      pt: para que nós, que não confiamos na nossa justiça, sejamos ajudados pelas preces daquele que Vos agradou.

beatorum-martyrum-pariterque:
  from: do:missa/Commune/C3:Oratio
  checksum: khwswvle
  conclusion: per-dominum
  rows:
    beatorum-martyrum:
      en: May the feast of blessed N., who were both Martyrs and Bishops, protect us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que nos proteja la fiesta de los bienaventurados N., a la vez mártires y obispos,
      pt: Nós Vos pedimos, Senhor, que nos proteja a festa dos bem-aventurados N., ao mesmo tempo mártires e bispos,
    et-eorum:
      en: and may their venerable prayer commend us.
      es: y que nos sirva de recomendación su venerable oración.
      pt: e que nos sirva de recomendação a sua venerável oração.

da-nobis-quaesumus-incessabili:
  from: do:missa/Commune/C6b:Oratio
  checksum: crchgwvt
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, O Lord our God, to venerate with unceasing devotion the triumphs of Thy holy Virgins and Martyrs N.,
      es: Concédenos, te rogamos, Señor, Dios nuestro, venerar con incesante devoción los triunfos de tus santas vírgenes y mártires N.,
      pt: Concedei-nos, nós Vos pedimos, Senhor, nosso Deus, venerar com incessante devoção os triunfos das vossas santas virgens e mártires N.,
    ut-quas:
      en: that, though we cannot celebrate them with a worthy mind, we may at least attend them with humble homage.
      es: para que honremos al menos con humildes homenajes a quienes no podemos celebrar con alma digna.
      pt: para que honremos ao menos com humildes homenagens aquelas que não podemos celebrar com alma digna.

intende-quaesumus-domine-proposita:
  from: do:missa/Commune/C6b:Secreta
  checksum: xrjwgaju
  conclusion: per-dominum
  rows:
    intende-quaesumus:
      en: Look, we beseech Thee, O Lord, upon the gifts set on Thine altars for the feast of Thy holy Virgins and Martyrs N.,
      es: Mira, te rogamos, Señor, los dones puestos en tus altares por la festividad de tus santas vírgenes y mártires N.,
      pt: Olhai, nós Vos pedimos, Senhor, para os dons postos nos vossos altares pela festa das vossas santas virgens e mártires N.,
    ut-sicut:
      en: that, as through these blessed mysteries Thou didst confer glory on them,
      es: para que, así como por estos bienaventurados misterios les diste a ellas la gloria,
      pt: para que, assim como por estes bem-aventurados mistérios destes a elas a glória,
    ita-nobis:
      en: so Thou mayest bestow pardon on us.
      es: así nos otorgues a nosotros el perdón.
      pt: assim concedais a nós o perdão.

praesta-nobis-quaesumus-virginibus:
  from: do:missa/Commune/C6b:Postcommunio
  checksum: xqrpndmw
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: Grant us, we beseech Thee, O Lord, through the intercession of Thy holy Virgins and Martyrs N.,
      es: Concédenos, te rogamos, Señor, por intercesión de tus santas vírgenes y mártires N.,
      pt: Concedei-nos, nós Vos pedimos, Senhor, pela intercessão das vossas santas virgens e mártires N.,
    ut-quod:
      en: that what we touch with our lips we may receive with a pure mind.
      es: que recibamos con alma pura lo que tocamos con la boca.
      pt: que recebamos com alma pura o que tocamos com a boca.

deus-qui-nobis-consecrationis:
  from: do:missa/Commune/C8:Oratio
  checksum: uzmszcqq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who year by year dost renew for us the day of the consecration of this Thy holy temple,
      es: Oh Dios, que cada año renuevas para nosotros el día de la consagración de este tu santo templo,
      pt: Ó Deus, que a cada ano renovais para nós o dia da consagração deste vosso santo templo,
    et-sacris:
      en: and dost ever bring us back in safety to the sacred mysteries,
      es: 'y siempre nos vuelves a traer sanos y salvos a los sagrados misterios:'
      pt: 'e sempre nos reconduzis sãos e salvos aos sagrados mistérios:'
    exaudi-preces:
      en: hear the prayers of Thy people, and grant
      es: escucha las preces de tu pueblo, y concede
      pt: ouvi as preces do vosso povo, e concedei
    ut-quisquis:
      en: that whoever entereth this temple to ask for blessings may rejoice to have obtained them all.
      es: que todo el que entre en este templo a pedir beneficios se alegre de haberlos alcanzado todos.
      pt: que todo aquele que entrar neste templo para pedir benefícios se alegre por tê-los alcançado todos.

deus-qui-de-vivis:
  from: do:missa/Commune/C8:Postcommunio
  checksum: pzmfbzil
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who out of living and chosen stones dost prepare an eternal dwelling for Thy majesty,
      es: 'Oh Dios, que con piedras vivas y escogidas preparas una morada eterna a tu majestad:'
      pt: 'Ó Deus, que com pedras vivas e escolhidas preparais uma morada eterna para a vossa majestade:'
    auxiliare-populo:
      en: help Thy suppliant people,
      es: auxilia a tu pueblo suplicante,
      pt: auxiliai o vosso povo suplicante,
    ut-quod:
      en: that what Thy Church gaineth in material space may be enlarged by spiritual increase.
      es: para que lo que tu Iglesia gana en espacios materiales se amplíe con aumentos espirituales.
      pt: para que aquilo que a vossa Igreja ganha em espaços materiais se amplie com progressos espirituais.

annue-quaesumus-domine:
  from: do:missa/Commune/C8:Secreta
  checksum: vxqlnxqb
  conclusion: per-dominum
  rows:
    annue-quaesumus:
      en: Look with favour on our prayers, we beseech Thee, O Lord,
      es: Accede, te rogamos, Señor, a nuestras preces,
      pt: Atendei, nós Vos pedimos, Senhor, às nossas preces,
    ut-dum:
      en: that, as we render these present vows, we may be worthy, with Thy help, to reach the eternal rewards.
      es: para que, al cumplir estos votos presentes, merezcamos llegar con tu ayuda a los premios eternos.
      pt: para que, ao cumprirmos estes votos presentes, mereçamos chegar, com a vossa ajuda, aos prêmios eternos.

exaudi-nos-deus-martyris:
  from: do:missa/Commune/C7a:Oratio
  reword: { N.: N. Vírginis et Mártyris tuæ }
  checksum: lxbzpvrt
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: Hear us, O God our Saviour,
      es: Escúchanos, oh Dios, Salvador nuestro,
      pt: Ouvi-nos, ó Deus, nosso Salvador,
    ut-sicut:
      en: that, as we rejoice in the feast of blessed N., Thy Virgin and Martyr,
      es: para que, así como nos alegramos por la festividad de la bienaventurada N., tu virgen y mártir,
      pt: para que, assim como nos alegramos com a festa da bem-aventurada N., vossa virgem e mártir,
    ita-piae:
      en: so we may be schooled in a spirit of loving devotion.
      es: así seamos instruidos en el afecto de una piadosa devoción.
      pt: assim sejamos instruídos no afeto de uma piedosa devoção.
