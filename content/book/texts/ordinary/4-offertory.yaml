suscipe-sancte-pater:
  from: do:missa/Ordo/Ordo:19
  checksum: udeafbpb
  rows:
    suscipe-sancte:
      en: Receive, O holy Father, almighty and eternal God, this spotless victim,
      es: Recibe, Padre santo, Dios todopoderoso y eterno, esta hostia inmaculada,
      pt: Recebei, Pai santo, Deus onipotente e eterno, esta hóstia imaculada,
    quam-ego:
      en: which I, Thine unworthy servant, offer to Thee, my living and true God,
      es: que yo, indigno siervo tuyo, te ofrezco a Ti, mi Dios vivo y verdadero,
      pt: que eu, vosso indigno servo, ofereço a Vós, meu Deus vivo e verdadeiro,
    pro-innumerabilibus:
      en: for my countless sins, offences and negligences, and for all here present,
      es: por mis innumerables pecados, ofensas y negligencias, y por todos los presentes,
      pt: pelos meus inumeráveis pecados, ofensas e negligências, e por todos os presentes,
    sed-et:
      en: and also for all faithful Christians, living and dead,
      es: y también por todos los fieles cristianos, vivos y difuntos,
      pt: e também por todos os fiéis cristãos, vivos e falecidos,
    ut-mihi:
      en: that it may avail me and them for salvation unto eternal life. Amen.
      es: a fin de que a mí y a ellos nos sirva de salvación para la vida eterna. Amén.
      pt: a fim de que a mim e a eles sirva de salvação para a vida eterna. Amém.

deus-qui-humanae:
  from: do:missa/Ordo/Ordo:20
  checksum: yqiufqtm
  rows:
    deus-qui:
      en: 'O God, ✠ who didst wonderfully create the dignity of human nature, and more wonderfully restore it:'
      es: 'Oh Dios, ✠ que admirablemente creaste la dignidad de la naturaleza humana, y más admirablemente la restauraste:'
      pt: 'Ó Deus, ✠ que admiravelmente criastes a dignidade da natureza humana, e mais admiravelmente a restaurastes:'
    da-nobis:
      en: grant us, through the mystery of this water and wine, to share in the divinity of Him
      es: danos, por el misterio de esta agua y de este vino, tener parte en la divinidad de Aquel
      pt: dai-nos, pelo mistério desta água e deste vinho, ter parte na divindade daquele
    qui-humanitatis:
      en: who vouchsafed to become a partaker of our humanity, Jesus Christ, Thy Son, our Lord,
      es: que se dignó hacerse partícipe de nuestra humanidad, Jesucristo, tu Hijo, nuestro Señor,
      pt: que se dignou participar da nossa humanidade, Jesus Cristo, vosso Filho, nosso Senhor,
    qui-tecum:
      en: who liveth and reigneth with Thee in the unity of the Holy Ghost, God,
      es: que contigo vive y reina en la unidad del Espíritu Santo, y es Dios,
      pt: que convosco vive e reina na unidade do Espírito Santo, e é Deus,
    per-omnia:
      en: world without end. Amen.
      es: por todos los siglos de los siglos. Amén.
      pt: por todos os séculos dos séculos. Amém.

offerimus-tibi-domine:
  from: do:missa/Ordo/Ordo:22
  checksum: rugjjlhu
  rows:
    offerimus-tibi:
      en: We offer Thee, O Lord, the chalice of salvation, entreating Thy clemency
      es: Te ofrecemos, Señor, el cáliz de la salvación, implorando tu clemencia,
      pt: Nós Vos oferecemos, Senhor, o cálice da salvação, implorando a vossa clemência,
    ut-in:
      en: that, in the sight of Thy divine majesty,
      es: para que, ante tu divina majestad,
      pt: para que, diante da vossa divina majestade,
    pro-nostra:
      en: it may rise with a sweet fragrance, for our salvation and that of the whole world. Amen.
      es: suba con suave fragancia, por nuestra salvación y la del mundo entero. Amén.
      pt: ele suba com suave perfume, pela nossa salvação e pela do mundo inteiro. Amém.

in-spiritu-humilitatis-suscipiamur:
  from: do:missa/Ordo/Ordo:22
  checksum: oswoerfw
  rows:
    in-spiritu:
      en: In a spirit of humility and with a contrite heart may we be received by Thee, O Lord;
      es: Con espíritu de humildad y corazón contrito seamos recibidos por Ti, Señor;
      pt: Com espírito de humildade e coração contrito sejamos acolhidos por Vós, Senhor;
    et-sic:
      en: and may our sacrifice be so made in Thy sight this day as to please Thee, O Lord God.
      es: y de tal modo se haga hoy nuestro sacrificio en tu presencia, que te agrade, Señor Dios.
      pt: e de tal modo se faça hoje o nosso sacrifício na vossa presença, que Vos agrade, Senhor Deus.

veni-sanctificator-omnipotens:
  from: do:missa/Ordo/Ordo:22
  checksum: iohtdshn
  rows:
    veni-sanctificator:
      en: Come, O Sanctifier, almighty and eternal God,
      es: Ven, santificador, Dios todopoderoso y eterno,
      pt: Vinde, santificador, Deus onipotente e eterno,
    et-bene:
      en: and ✠ bless this sacrifice, prepared for Thy holy name.
      es: y ✠ bendice este sacrificio, preparado para tu santo nombre.
      pt: e ✠ abençoai este sacrifício, preparado para o vosso santo nome.

per-intercessionem-beati:
  from: do:missa/Ordo/Ordo:23
  checksum: tkcsauew
  rows:
    per-intercessionem:
      en: Through the intercession of blessed Michael the Archangel, who standeth at the right of the altar of incense, and that of all His elect,
      es: Por intercesión del bienaventurado Miguel Arcángel, que está de pie a la derecha del altar del incienso, y por la de todos sus elegidos,
      pt: Pela intercessão do bem-aventurado Miguel Arcanjo, que está de pé à direita do altar do incenso, e pela de todos os seus eleitos,
    incensum-istud:
      en: may the Lord vouchsafe to ✠ bless this incense, and to receive it as a sweet fragrance.
      es: dígnese el Señor ✠ bendecir este incienso y recibirlo como suave fragancia.
      pt: digne-se o Senhor ✠ abençoar este incenso e recebê-lo como suave perfume.
    per-christum:
      en: Through Christ our Lord. Amen.
      es: Por Cristo, nuestro Señor. Amén.
      pt: Por Cristo, nosso Senhor. Amém.

incensum-istud-a-te-benedictum:
  from: do:missa/Ordo/Ordo:23
  checksum: jipqrhtm
  rows:
    incensum-istud-a:
      en: May this incense, blessed by Thee, rise to Thee, O Lord,
      es: Suba hasta Ti, Señor, este incienso que has bendecido,
      pt: Suba até Vós, Senhor, este incenso que abençoastes,
    et-descendat:
      en: and may Thy mercy come down upon us.
      es: y descienda sobre nosotros tu misericordia.
      pt: e desça sobre nós a vossa misericórdia.

dirigatur-domine-oratio-circumstantiae:
  from: do:missa/Ordo/Ordo:23
  checksum: rsmrkmio
  rows:
    dirigatur-domine:
      en: Let my prayer, O Lord, be directed as incense in Thy sight;
      es: Suba, Señor, mi oración como incienso en tu presencia;
      pt: Suba, Senhor, a minha oração como incenso à vossa presença;
    elevatio-manuum:
      en: let the lifting up of my hands be an evening sacrifice.
      es: sea la elevación de mis manos un sacrificio vespertino.
      pt: seja a elevação das minhas mãos um sacrifício vespertino.
    pone-domine:
      en: Set a guard, O Lord, upon my mouth, and a door round about my lips,
      es: Pon, Señor, una guardia a mi boca, y una puerta que cerque mis labios,
      pt: Ponde, Senhor, uma guarda à minha boca, e uma porta que cerque os meus lábios,
    ut-non:
      en: that my heart may not turn aside to words of malice, to make excuses for sins.
      es: para que no se incline mi corazón a palabras de malicia, a buscar excusas para los pecados.
      pt: para que o meu coração não se incline a palavras de malícia, a buscar desculpas para os pecados.

accendat-in-nobis:
  from: do:missa/Ordo/Ordo:23
  checksum: mvpigtho
  rows:
    accendat-in:
      en: May the Lord kindle in us the fire of His love and the flame of eternal charity. Amen.
      es: Encienda el Señor en nosotros el fuego de su amor y la llama de la eterna caridad. Amén.
      pt: O Senhor acenda em nós o fogo do seu amor e a chama da eterna caridade. Amém.

lavabo-inter-innocentes-circumdabo:
  from: do:missa/Ordo/Ordo:24
  checksum: tfctonsb
  rows:
    lavabo-inter:
      en: I will wash my hands among the innocent, and will go about Thine altar, O Lord,
      es: Lavaré mis manos entre los inocentes y rodearé tu altar, Señor,
      pt: Lavarei as minhas mãos entre os inocentes e rodearei o vosso altar, Senhor,
    ut-audiam:
      en: that I may hear the voice of praise, and tell of all Thy wonders.
      es: para oír la voz de la alabanza y contar todas tus maravillas.
      pt: para ouvir a voz do louvor e contar todas as vossas maravilhas.
    domine-dilexi:
      en: O Lord, I have loved the beauty of Thy house, and the place where Thy glory dwelleth.
      es: Señor, he amado la hermosura de tu casa y el lugar donde habita tu gloria.
      pt: Senhor, amei a beleza da vossa casa e o lugar onde habita a vossa glória.
    ne-perdas:
      en: Destroy not my soul with the wicked, O God, nor my life with men of blood,
      es: No hagas perecer, oh Dios, mi alma con los impíos, ni mi vida con los hombres sanguinarios,
      pt: Não façais perecer, ó Deus, a minha alma com os ímpios, nem a minha vida com os homens sanguinários,
    in-quorum:
      en: in whose hands are iniquities; their right hand is filled with bribes.
      es: en cuyas manos hay iniquidades; su diestra está llena de sobornos.
      pt: em cujas mãos há iniquidades; a sua direita está cheia de subornos.
    ego-autem:
      en: But I have walked in my innocence; redeem me, and have mercy on me.
      es: Mas yo he caminado en mi inocencia; redímeme y ten piedad de mí.
      pt: Eu, porém, andei na minha inocência; resgatai-me e tende piedade de mim.
    pes-meus:
      en: My foot hath stood in the straight way; in the assemblies I will bless Thee, O Lord.
      es: Mi pie se ha mantenido en el camino recto; en las asambleas te bendeciré, Señor.
      pt: O meu pé se manteve no caminho reto; nas assembleias eu Vos bendirei, Senhor.

suscipe-sancta-trinitas:
  from: do:missa/Ordo/Ordo:25
  checksum: jdtooluq
  rows:
    suscipe-sancta:
      en: Receive, O holy Trinity, this oblation, which we offer Thee
      es: Recibe, Trinidad santa, esta oblación que te ofrecemos
      pt: Recebei, Trindade santa, esta oblação que Vos oferecemos
    ob-memoriam:
      en: in memory of the Passion, Resurrection and Ascension of Jesus Christ our Lord,
      es: en memoria de la pasión, resurrección y ascensión de Jesucristo, nuestro Señor,
      pt: em memória da paixão, ressurreição e ascensão de Jesus Cristo, nosso Senhor,
    et-in-honorem:
      en: and in honour of blessed Mary ever Virgin, and of blessed John the Baptist,
      es: y en honor de la bienaventurada siempre Virgen María, del bienaventurado Juan Bautista,
      pt: e em honra da bem-aventurada sempre Virgem Maria, do bem-aventurado João Batista,
    et-sanctorum:
      en: and of the holy Apostles Peter and Paul, and of these and all the Saints,
      es: de los santos apóstoles Pedro y Pablo, de estos y de todos los santos,
      pt: dos santos apóstolos Pedro e Paulo, destes e de todos os santos,
    ut-illis:
      en: that it may avail for their honour and for our salvation,
      es: para que a ellos les sirva de honor, y a nosotros de salvación,
      pt: para que a eles sirva de honra, e a nós de salvação,
    et-illi:
      en: and that they whose memory we keep on earth may vouchsafe to intercede for us in heaven.
      es: y se dignen interceder por nosotros en el cielo aquellos cuya memoria celebramos en la tierra.
      pt: e se dignem interceder por nós no céu aqueles cuja memória celebramos na terra.
    per-eundem:
      en: Through the same Christ our Lord. Amen.
      es: Por el mismo Cristo, nuestro Señor. Amén.
      pt: Pelo mesmo Cristo, nosso Senhor. Amém.

orate-fratres:
  from: do:missa/Ordo/Ordo:26
  checksum: iwvjvvfc
  rows:
    orate-fratres:
      ends: fratres
      en: Pray, brethren,
      es: Orad, hermanos,
      pt: Orai, irmãos,

ut-meum-ac-vestrum:
  from: do:missa/Ordo/Ordo:26
  checksum: rwefbhbz
  rows:
    ut-meum:
      en: that my sacrifice and yours may be acceptable before God the Father almighty.
      es: para que el sacrificio mío y vuestro sea aceptable ante Dios Padre todopoderoso.
      pt: para que o meu e vosso sacrifício seja aceitável diante de Deus Pai onipotente.

suscipiat-dominus-sacrificium:
  from: do:missa/Ordo/Ordo:26
  checksum: thkmclta
  rows:
    suscipiat-dominus:
      en: May the Lord receive the sacrifice from thy hands, to the praise and glory of His name,
      es: Reciba el Señor de tus manos el sacrificio, para alabanza y gloria de su nombre,
      pt: Receba o Senhor das tuas mãos o sacrifício, para louvor e glória do seu nome,
    ad-utilitatem:
      en: for our good also, and that of all His holy Church.
      es: y también para provecho nuestro y de toda su santa Iglesia.
      pt: e também para proveito nosso e de toda a sua santa Igreja.
