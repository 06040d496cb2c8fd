adoramus-te-christe-benedicimus:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ksybykgw
  rows:
    adoramus-te:
      en: We adore Thee, O Christ, and we bless Thee, because by Thy Cross Thou hast redeemed the world.
      es: Te adoramos, oh Cristo, y te bendecimos, porque por tu Cruz redimiste al mundo.
      pt: Nós Vos adoramos, ó Cristo, e Vos bendizemos, porque pela vossa Cruz remistes o mundo.

per-lignum-servi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: xhpspmxc
  rows:
    per-lignum:
      en: 'By a tree we were made slaves, and by the holy Cross we were set free: the fruit of a tree beguiled us, the Son of God redeemed us.'
      es: 'Por un madero fuimos hechos esclavos, y por la santa Cruz fuimos liberados: el fruto de un árbol nos sedujo, el Hijo de Dios nos redimió.'
      pt: 'Por um lenho fomos feitos escravos, e pela santa Cruz fomos libertados: o fruto de uma árvore nos seduziu, o Filho de Deus nos remiu.'

salvator-mundi-salva:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: hvxrmxkw
  rows:
    salvator-mundi:
      en: 'O Saviour of the world, save us: Thou who by Thy Cross and Blood hast redeemed us, help us, we entreat Thee, our God.'
      es: 'Salvador del mundo, sálvanos: Tú que por tu Cruz y tu Sangre nos redimiste, auxílianos, te lo suplicamos, Dios nuestro.'
      pt: 'Salvador do mundo, salvai-nos: Vós que pela vossa Cruz e pelo vosso Sangue nos remistes, auxiliai-nos, nós Vos suplicamos, ó nosso Deus.'

praeceptis-salutaribus-moniti:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: njpwkopv
  rows:
    praeceptis-salutaribus:
      en: 'Admonished by saving precepts, and formed by divine instruction, we dare to say:'
      es: 'Exhortados por preceptos saludables y formados por la enseñanza divina, nos atrevemos a decir:'
      pt: 'Exortados por preceitos salutares e formados pelo ensinamento divino, ousamos dizer:'

indulgentiam-absolutionem-et-remissionem-vestrorum:
  from: do:missa/Ordo/Communio
  checksum: vfmvtbiq
  rows:
    indulgentiam-absolutionem:
      en: May the almighty and merciful Lord grant you pardon, ✠ absolution and remission of your sins.
      es: El Señor todopoderoso y misericordioso os conceda el perdón, ✠ la absolución y la remisión de vuestros pecados.
      pt: O Senhor onipotente e misericordioso vos conceda o perdão, ✠ a absolvição e a remissão dos vossos pecados.

super-populum-tuum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: wrjsamld
  rows:
    super-populum:
      en: Upon Thy people, we beseech Thee, O Lord, who with devout minds have recalled the Passion and death of Thy Son,
      es: Te rogamos, Señor, que sobre tu pueblo, que ha recordado con alma devota la pasión y muerte de tu Hijo,
      pt: Nós Vos pedimos, Senhor, que sobre o vosso povo, que recordou com alma devota a paixão e a morte do vosso Filho,
    benedictio-copiosa:
      en: may a plentiful blessing descend, may pardon come, may consolation be given, may holy faith grow, may everlasting redemption be made sure.
      es: descienda copiosa bendición, venga el perdón, se otorgue el consuelo, crezca la santa fe y se afiance la redención eterna.
      pt: desça copiosa bênção, venha o perdão, seja dada a consolação, cresça a santa fé e se firme a redenção eterna.
    per-eundem:
      en: Through the same Christ our Lord.
      es: Por el mismo Cristo, nuestro Señor.
      pt: Pelo mesmo Cristo, nosso Senhor.

omnipotens-et-misericors:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 326
  checksum: vyiguxor
  rows:
    omnipotens-et:
      en: Almighty and merciful God, who hast restored us by the blessed Passion and death of Thy Christ,
      es: 'Dios todopoderoso y misericordioso, que nos has restaurado por la bienaventurada pasión y muerte de tu Cristo:'
      pt: 'Deus onipotente e misericordioso, que nos restaurastes pela bem-aventurada paixão e morte do vosso Cristo:'
    conserva-in:
      en: preserve in us the work of Thy mercy,
      es: conserva en nosotros la obra de tu misericordia,
      pt: conservai em nós a obra da vossa misericórdia,
    ut-huius:
      en: that by partaking of this mystery we may live in unfailing devotion.
      es: para que, por la participación de este misterio, vivamos en perpetua devoción.
      pt: para que, pela participação neste mistério, vivamos em perpétua devoção.
    per-eundem:
      en: Through the same Christ our Lord.
      es: Por el mismo Cristo, nuestro Señor.
      pt: Pelo mesmo Cristo, nosso Senhor.

reminiscere-miserationum-tuarum-instituit:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: mgzyfogl
  rows:
    reminiscere-miserationum:
      en: Remember Thy tender mercies, O Lord, and sanctify with eternal protection Thy servants,
      es: Acuérdate de tus misericordias, Señor, y santifica con eterna protección a tus siervos,
      pt: Lembrai-Vos das vossas misericórdias, Senhor, e santificai com eterna proteção os vossos servos,
    pro-quibus:
      en: for whom Christ, Thy Son, through His Blood instituted the paschal mystery.
      es: por quienes Cristo, tu Hijo, instituyó con su Sangre el misterio pascual.
      pt: pelos quais Cristo, vosso Filho, instituiu com o seu Sangue o mistério pascal.
    per-eundem:
      en: Through the same Christ our Lord.
      es: Por el mismo Cristo, nuestro Señor.
      pt: Pelo mesmo Cristo, nosso Senhor.

ecce-lignum-crucis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: jmklxmdp
  rows:
    ecce-lignum:
      en: Behold the wood of the Cross, on which hung the salvation of the world.
      es: He aquí el madero de la Cruz, del que estuvo colgada la salvación del mundo.
      pt: Eis o lenho da Cruz, do qual pendeu a salvação do mundo.
    venite-adoremus:
      mark: response
      en: Come, let us adore.
      es: Venid, adoremos.
      pt: Vinde, adoremos.

popule-meus-quid-contristavi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: qdctajzo
  rows:
    popule-meus:
      en: O My people, what have I done to thee? Or in what have I grieved thee? Answer Me.
      es: Pueblo mío, ¿qué te he hecho? ¿O en qué te he contristado? Respóndeme.
      pt: Povo meu, que te fiz? Ou em que te entristeci? Responde-me.

quia-eduxi-te-de-terra:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ypepsner
  rows:
    quia-eduxi:
      en: Because I led thee out of the land of Egypt, thou hast prepared a Cross for thy Saviour.
      es: Porque te saqué de la tierra de Egipto, preparaste una Cruz a tu Salvador.
      pt: Porque te tirei da terra do Egito, preparaste uma Cruz para o teu Salvador.

quia-eduxi-te-per-desertum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 195
  checksum: eumojcmo
  rows:
    quia-eduxi:
      en: Because I led thee through the desert forty years, and fed thee with manna, and brought thee into a very good land, thou hast prepared a Cross for thy Saviour.
      es: Porque te conduje por el desierto cuarenta años, y te alimenté con maná, y te introduje en una tierra muy buena, preparaste una Cruz a tu Salvador.
      pt: Porque te conduzi pelo deserto durante quarenta anos, e te alimentei com maná, e te introduzi numa terra muito boa, preparaste uma Cruz para o teu Salvador.

quid-ultra-debui:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: mxdcpati
  rows:
    quid-ultra:
      en: What more ought I to have done for thee, and have not done? I indeed planted thee as My fairest vineyard,
      es: ¿Qué más debí hacer por ti, y no lo hice? Yo, en verdad, te planté como mi viña más hermosa,
      pt: Que mais devia eu fazer por ti, e não fiz? Eu, na verdade, te plantei como a minha vinha mais formosa,
    et-tu:
      en: 'and thou hast become exceedingly bitter to Me: for in My thirst thou gavest Me vinegar to drink, and with a lance thou didst pierce thy Saviour’s side.'
      es: 'y tú te has vuelto para mí sobremanera amarga: pues en mi sed me diste a beber vinagre, y con una lanza traspasaste el costado de tu Salvador.'
      pt: 'e tu te tornaste para mim amarga demais: pois na minha sede me deste a beber vinagre, e com uma lança transpassaste o lado do teu Salvador.'

ego-propter-te-flagellavi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: msfqhqwn
  rows:
    ego-propter:
      en: 'For thy sake I scourged Egypt with its firstborn: and thou didst scourge Me and deliver Me up.'
      es: Yo por ti azoté a Egipto junto con sus primogénitos, y tú me entregaste azotado.
      pt: Eu por ti flagelei o Egito junto com os seus primogênitos, e tu me entregaste flagelado.

ego-eduxi-te-de-aegypto:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: qklnvrkn
  rows:
    ego-eduxi:
      en: 'I led thee out of Egypt, drowning Pharao in the Red Sea: and thou didst deliver Me to the chief priests.'
      es: Yo te saqué de Egipto, hundiendo al faraón en el mar Rojo, y tú me entregaste a los príncipes de los sacerdotes.
      pt: Eu te tirei do Egito, submergindo o faraó no mar Vermelho, e tu me entregaste aos príncipes dos sacerdotes.

ego-ante-te-aperui:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: dcziipdb
  rows:
    ego-ante:
      en: 'I opened the sea before thee: and thou didst open My side with a lance.'
      es: Yo abrí el mar delante de ti, y tú abriste con una lanza mi costado.
      pt: Eu abri o mar diante de ti, e tu abriste com uma lança o meu lado.

ego-ante-te-praeivi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 215
  checksum: vsggfyde
  rows:
    ego-ante:
      en: 'I went before thee in a pillar of cloud: and thou didst lead Me to the judgement hall of Pilate.'
      es: Yo fui delante de ti en una columna de nube, y tú me llevaste al pretorio de Pilato.
      pt: Eu fui à tua frente numa coluna de nuvem, e tu me levaste ao pretório de Pilatos.

ego-te-pavi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: cvwzjhbh
  rows:
    ego-te-pavi:
      en: 'I fed thee with manna through the desert: and thou didst strike Me with blows and scourges.'
      es: Yo te alimenté con maná por el desierto, y tú me heriste con bofetadas y azotes.
      pt: Eu te alimentei com maná pelo deserto, e tu me feriste com bofetadas e açoites.

ego-te-potavi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ljghscca
  rows:
    ego-te-potavi:
      en: 'I gave thee the water of salvation to drink from the rock: and thou gavest Me gall and vinegar to drink.'
      es: Yo te di a beber de la roca el agua de la salvación, y tú me diste a beber hiel y vinagre.
      pt: Eu te dei a beber da rocha a água da salvação, e tu me deste a beber fel e vinagre.

ego-propter-te-chananaeorum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 221
  checksum: vghupjud
  rows:
    ego-propter:
      en: 'For thy sake I struck the kings of the Chanaanites: and thou didst strike My head with a reed.'
      es: Yo por ti herí a los reyes de los cananeos, y tú heriste mi cabeza con una caña.
      pt: Eu por ti feri os reis dos cananeus, e tu feriste a minha cabeça com uma cana.

ego-dedi-tibi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: oxiatckm
  rows:
    ego-dedi:
      en: 'I gave thee a royal sceptre: and thou gavest My head a crown of thorns.'
      es: Yo te di un cetro real, y tú diste a mi cabeza una corona de espinas.
      pt: Eu te dei um cetro real, e tu deste à minha cabeça uma coroa de espinhos.

ego-te-exaltavi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ofesxszs
  rows:
    ego-te-exaltavi:
      en: 'I lifted thee up with great power: and thou didst hang Me on the gibbet of the Cross.'
      es: Yo te exalté con gran poder, y tú me colgaste en el patíbulo de la Cruz.
      pt: Eu te exaltei com grande poder, e tu me suspendeste no patíbulo da Cruz.

agios-o-theos:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: qeiolgqc
  rows:
    agios-o:
      en: O holy God!
      es: ¡Santo Dios!
      pt: Santo Deus!
    sanctus-deus:
      en: O holy God!
      es: ¡Santo Dios!
      pt: Santo Deus!
    agios-ischyros:
      en: O holy, mighty One!
      es: ¡Santo fuerte!
      pt: Santo forte!
    sanctus-fortis:
      en: O holy, mighty One!
      es: ¡Santo fuerte!
      pt: Santo forte!
    agios-athanatos:
      en: O holy, immortal One, have mercy on us.
      es: Santo inmortal, ten piedad de nosotros.
      pt: Santo imortal, tende piedade de nós.
    sanctus-immortalis:
      en: O holy, immortal One, have mercy on us.
      es: Santo inmortal, ten piedad de nosotros.
      pt: Santo imortal, tende piedade de nós.

crucem-tuam-adoramus:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: wnexnauk
  rows:
    crucem-tuam:
      en: 'We adore Thy Cross, O Lord, and we praise and glorify Thy holy resurrection: for behold, because of the Tree joy hath come into the whole world.'
      es: 'Adoramos tu Cruz, Señor, y alabamos y glorificamos tu santa resurrección: pues he aquí que por el madero vino el gozo al mundo entero.'
      pt: 'Adoramos a vossa Cruz, Senhor, e louvamos e glorificamos a vossa santa ressurreição: pois eis que pelo lenho veio a alegria ao mundo inteiro.'

crux-fidelis-inter:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: pauses
  checksum: ifttlvsr
  rows:
    crux-fidelis:
      en: Faithful Cross, the one noble tree among all! No forest bringeth forth its like in leaf, in flower, in fruit. * The sweet wood beareth sweet nails, a sweet burden.
      es: ¡Cruz fiel, entre todos el único árbol noble! Ningún bosque produce otro igual en hojas, en flor y en fruto. * El dulce leño sostiene dulces clavos, un dulce peso.
      pt: Cruz fiel, entre todas a única árvore nobre! Nenhuma floresta produz outra igual em folhagem, em flor e em fruto. * O doce lenho sustenta doces cravos, um doce peso.

crux-fidelis-inter-silva:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 238
  checksum: rmvgtlvf
  rows:
    crux-fidelis:
      en: Faithful Cross, the one noble tree among all! No forest bringeth forth its like in leaf, in flower, in fruit.
      es: ¡Cruz fiel, entre todos el único árbol noble! Ningún bosque produce otro igual en hojas, en flor y en fruto.
      pt: Cruz fiel, entre todas a única árvore nobre! Nenhuma floresta produz outra igual em folhagem, em flor e em fruto.

dulce-lignum-dulces-clavos:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 245
  checksum: kfxqhkxn
  rows:
    dulce-lignum:
      en: The sweet wood beareth sweet nails, a sweet burden.
      es: El dulce leño sostiene dulces clavos, un dulce peso.
      pt: O doce lenho sustenta doces cravos, um doce peso.

deus-qui-peccati:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: luwqlmst
  rows:
    deus-qui:
      en: O God, who by the Passion of Thy Christ, our Lord, hast undone the death inherited from the ancient sin, which had passed to all posterity,
      es: 'Oh Dios, que por la pasión de tu Cristo, nuestro Señor, destruiste la muerte heredada del antiguo pecado, que había pasado a toda la posteridad:'
      pt: 'Ó Deus, que pela paixão do vosso Cristo, nosso Senhor, destruístes a morte herdada do antigo pecado, que havia passado a toda a posteridade:'
    da-ut:
      en: grant that, being made like to Him,
      es: concede que, hechos semejantes a Él,
      pt: concedei que, tornados semelhantes a Ele,
    sicut-imaginem:
      en: as of necessity we have borne the image of earthly nature, so by sanctification we may bear the image of heavenly grace.
      es: así como hemos llevado por necesidad la imagen de la naturaleza terrena, así llevemos por la santificación la imagen de la gracia celestial.
      pt: assim como trouxemos por necessidade a imagem da natureza terrena, assim tragamos pela santificação a imagem da graça celeste.
    per-eundem:
      ends: nostrum
      en: Through the same Christ our Lord.
      es: Por el mismo Cristo, nuestro Señor.
      pt: Pelo mesmo Cristo, nosso Senhor.

domine-audivi-auditum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: wfrnhctt
  rows:
    domine-audivi:
      en: 'O Lord, I have heard Thy tidings, and was afraid: I have considered Thy works, and trembled.'
      es: Señor, oí tu anuncio, y temí; consideré tus obras, y me estremecí.
      pt: Senhor, ouvi o vosso anúncio, e temi; considerei as vossas obras, e estremeci.

in-medio-duorum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: syffgfmv
  rows:
    in-medio:
      en: 'In the midst of two living creatures Thou shalt be made known: when the years draw near, Thou shalt be acknowledged: when the time is come, Thou shalt be shown forth.'
      es: En medio de dos animales te darás a conocer; cuando se acerquen los años, serás conocido; cuando llegue el tiempo, te mostrarás.
      pt: No meio de dois animais Vos dareis a conhecer; quando se aproximarem os anos, sereis conhecido; quando chegar o tempo, Vós Vos mostrareis.
    in-eo:
      mark: versicle
      en: 'In that hour, when my soul is troubled: in wrath Thou wilt remember mercy.'
      es: Entonces, cuando mi alma esté turbada, en la ira te acordarás de la misericordia.
      pt: Então, quando a minha alma estiver perturbada, na ira Vos lembrareis da misericórdia.
    deus-a:
      mark: versicle
      en: God will come from Libanus, and the Holy One from the shady and thickly wooded mountain.
      es: Dios vendrá del Líbano, y el Santo, del monte umbroso y frondoso.
      pt: Deus virá do Líbano, e o Santo, do monte sombreado e frondoso.
    operuit-caelos:
      mark: versicle
      en: 'His majesty hath covered the heavens: and the earth is full of His praise.'
      es: Su majestad cubrió los cielos, y la tierra está llena de su alabanza.
      pt: A sua majestade cobriu os céus, e a terra está cheia do seu louvor.

eripe-me-domine-iniquo:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: wglcnshk
  rows:
    eripe-me:
      en: 'Rescue me, O Lord, from the evil man: deliver me from the unjust man.'
      es: Líbrame, Señor, del hombre malo; libérame del varón inicuo.
      pt: Livrai-me, Senhor, do homem mau; libertai-me do homem iníquo.

qui-cogitaverunt-malitias:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: iboptusv
  rows:
    qui-cogitaverunt:
      en: 'They have devised wickedness in their heart: all the day long they prepared battles.'
      es: Ellos tramaron maldades en su corazón; todo el día preparaban combates.
      pt: Eles tramaram maldades no coração; o dia todo preparavam combates.
    acuerunt-linguas:
      mark: versicle
      en: 'They have sharpened their tongues like a serpent’s: the venom of asps is under their lips.'
      es: Aguzaron sus lenguas como la de la serpiente; veneno de áspides hay bajo sus labios.
      pt: Aguçaram as suas línguas como a da serpente; há veneno de áspides debaixo dos seus lábios.
    custodi-me:
      mark: versicle
      en: 'Keep me, O Lord, from the hand of the sinner: and deliver me from unjust men.'
      es: Guárdame, Señor, de la mano del pecador, y líbrame de los hombres inicuos.
      pt: Guardai-me, Senhor, da mão do pecador, e livrai-me dos homens iníquos.
    qui-cogitaverunt-supplantare:
      mark: versicle
      en: 'They have thought to trip up my steps: the proud have hidden a snare for me.'
      es: Ellos tramaron hacer tropezar mis pasos; los soberbios me escondieron un lazo.
      pt: Eles tramaram fazer tropeçar os meus passos; os soberbos esconderam um laço para mim.
    et-funes:
      mark: versicle
      en: 'And they have stretched out cords as a snare for my feet: by the wayside they have laid a stumbling block for me.'
      es: Y tendieron cuerdas como lazo para mis pies; junto al camino me pusieron tropiezo.
      pt: E estenderam cordas como laço para os meus pés; junto ao caminho me puseram tropeço.
    dixi-domino:
      mark: versicle
      en: 'I said to the Lord: Thou art my God: hear, O Lord, the voice of my prayer.'
      es: 'Dije al Señor: Tú eres mi Dios; escucha, Señor, la voz de mi oración.'
      pt: 'Eu disse ao Senhor: Vós sois o meu Deus; ouvi, Senhor, a voz da minha oração.'
    domine-domine:
      mark: versicle
      en: 'O Lord, Lord, the strength of my salvation: overshadow my head in the day of battle.'
      es: Señor, Señor, fuerza de mi salvación, cubre con tu sombra mi cabeza en el día de la batalla.
      pt: Senhor, Senhor, força da minha salvação, cobri com a vossa sombra a minha cabeça no dia da batalha.
    ne-tradas:
      mark: versicle
      en: 'Give me not up to the sinner against my desire: they have plotted against me: do not forsake me, lest they should ever be exalted.'
      es: No me entregues, contra mi deseo, al pecador; han tramado contra mí; no me abandones, no sea que alguna vez se engrían.
      pt: Não me entregueis, contra o meu desejo, ao pecador; tramaram contra mim; não me abandoneis, para que nunca se exaltem.
    caput-circuitus:
      mark: versicle
      en: 'As for the head of those who surround me: the labour of their own lips shall overwhelm them.'
      es: En cuanto a la cabeza de los que me cercan, la obra de sus propios labios los cubrirá.
      pt: Quanto à cabeça dos que me cercam, a obra dos seus próprios lábios os cobrirá.
    verumtamen-iusti:
      mark: versicle
      en: 'But the just shall give praise to Thy name: and the upright shall dwell before Thy face.'
      es: Pero los justos alabarán tu nombre, y los rectos habitarán ante tu rostro.
      pt: Mas os justos louvarão o vosso nome, e os retos habitarão diante da vossa face.

dominus-sit-in-cordibus:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: hirqosrz
  rows:
    dominus-sit:
      en: May the Lord be in your hearts and on your lips.
      es: El Señor esté en vuestros corazones y en vuestros labios.
      pt: O Senhor esteja nos vossos corações e nos vossos lábios.

passio-domini-nostri:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: izsertbs
  rows:
    passio-domini:
      en: The Passion of our Lord Jesus Christ according to John.
      es: Pasión de nuestro Señor Jesucristo según san Juan.
      pt: Paixão de nosso Senhor Jesus Cristo segundo São João.

oremus-dilectissimi-nobis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: ngnlugaj
  rows:
    oremus-dilectissimi:
      en: 'Let us pray, dearly beloved, for the holy Church of God:'
      es: 'Oremos, amadísimos, por la santa Iglesia de Dios:'
      pt: 'Oremos, caríssimos, pela santa Igreja de Deus:'
    ut-eam:
      en: that our God and Lord may vouchsafe to give her peace, to unite her and to guard her throughout the world,
      es: para que nuestro Dios y Señor se digne darle la paz, unirla y guardarla en todo el orbe de la tierra,
      pt: para que o nosso Deus e Senhor se digne dar-lhe a paz, uni-la e guardá-la por toda a terra,
    subiciens-ei:
      en: making principalities and powers subject to her;
      es: sometiéndole los principados y las potestades;
      pt: submetendo-lhe os principados e as potestades;
    detque-nobis:
      en: and may grant us, leading a quiet and tranquil life, to glorify God the Father almighty.
      es: y nos conceda que, llevando una vida sosegada y tranquila, glorifiquemos a Dios Padre todopoderoso.
      pt: e nos conceda que, levando uma vida sossegada e tranquila, glorifiquemos a Deus Pai onipotente.

omnipotens-sempiterne-deus-stabili:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: owdqesap
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who in Christ hast revealed Thy glory to all nations,
      es: 'Dios todopoderoso y eterno, que en Cristo revelaste tu gloria a todas las naciones:'
      pt: 'Deus onipotente e eterno, que em Cristo revelastes a vossa glória a todas as nações:'
    custodi-opera:
      en: guard the works of Thy mercy,
      es: guarda las obras de tu misericordia,
      pt: guardai as obras da vossa misericórdia,
    ut-ecclesia:
      ends: perseveret
      en: that Thy Church, spread throughout the world, may persevere with steadfast faith in the confession of Thy name.
      es: para que tu Iglesia, extendida por todo el orbe, persevere con fe firme en la confesión de tu nombre.
      pt: para que a vossa Igreja, espalhada por todo o mundo, persevere com fé firme na confissão do vosso nome.

oremus-et-pro-beatissimo:
  from: do:missa/Tempora/Quad6-5r:Prelude
  checksum: zydyukwj
  rows:
    oremus-et:
      en: Let us pray also for our most blessed Pope N., that our God and Lord,
      es: Oremos también por nuestro beatísimo Papa N., para que nuestro Dios y Señor,
      pt: Oremos também pelo nosso beatíssimo Papa N., para que o nosso Deus e Senhor,
    qui-elegit:
      en: who hath chosen him in the order of bishops, may keep him safe and unharmed for His holy Church, to rule the holy people of God.
      es: que lo eligió en el orden del episcopado, lo guarde sano y salvo para su santa Iglesia, a fin de que gobierne al pueblo santo de Dios.
      pt: que o escolheu na ordem do episcopado, o guarde são e salvo para a sua santa Igreja, a fim de que governe o povo santo de Deus.

omnipotens-sempiterne-deus-fundantur:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 137
  checksum: hmvldjdw
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, on whose judgement all things are founded,
      es: 'Dios todopoderoso y eterno, en cuyo juicio se fundan todas las cosas:'
      pt: 'Deus onipotente e eterno, em cujo juízo se fundam todas as coisas:'
    respice-propitius:
      en: look graciously upon our prayers, and in Thy loving-kindness preserve the Bishop chosen for us,
      es: mira propicio nuestras preces, y conserva con tu bondad al prelado elegido para nosotros,
      pt: olhai propício para as nossas preces, e conservai com a vossa bondade o prelado escolhido para nós,
    ut-christiana:
      ends: augeatur
      en: that the Christian people, who are governed by Thine authority, may under so great a Pontiff increase in the merits of their faith.
      es: a fin de que el pueblo cristiano, gobernado por tu autoridad, crezca bajo tan gran pontífice en los méritos de su fe.
      pt: a fim de que o povo cristão, governado pela vossa autoridade, cresça, sob tão grande pontífice, nos méritos da sua fé.

oremus-et-pro-omnibus:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 139
  checksum: vfbzlfky
  rows:
    oremus-et:
      en: Let us pray also for all bishops, priests, deacons, subdeacons, acolytes, exorcists, lectors, porters, confessors, virgins and widows,
      es: Oremos también por todos los obispos, presbíteros, diáconos, subdiáconos, acólitos, exorcistas, lectores, ostiarios, confesores, vírgenes y viudas,
      pt: Oremos também por todos os bispos, presbíteros, diáconos, subdiáconos, acólitos, exorcistas, leitores, ostiários, confessores, virgens e viúvas,
    et-pro-omni:
      en: and for all the holy people of God.
      es: y por todo el pueblo santo de Dios.
      pt: e por todo o povo santo de Deus.

omnipotens-sempiterne-deus-sanctificatur:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 143
  checksum: dlanrhez
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, by whose Spirit the whole body of the Church is sanctified and ruled,
      es: 'Dios todopoderoso y eterno, cuyo Espíritu santifica y gobierna todo el cuerpo de la Iglesia:'
      pt: 'Deus onipotente e eterno, cujo Espírito santifica e governa todo o corpo da Igreja:'
    exaudi-nos:
      en: hear us as we pray for all her orders,
      es: escúchanos cuando te suplicamos por todos sus órdenes,
      pt: ouvi-nos quando Vos suplicamos por todas as suas ordens,
    ut-gratiae:
      ends: serviatur
      en: that by the gift of Thy grace those of every rank may serve Thee faithfully.
      es: para que, por el don de tu gracia, seas fielmente servido en todos sus grados.
      pt: para que, pelo dom da vossa graça, sejais fielmente servido em todos os seus graus.

oremus-et-pro-omnibus-eorumque:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 145
  checksum: kcvuumcq
  rows:
    oremus-et:
      en: Let us pray also for all who govern states, and for their ministries and authorities,
      es: Oremos también por todos los que gobiernan los Estados, y por sus ministerios y autoridades,
      pt: Oremos também por todos os que governam os Estados, e pelos seus ministérios e autoridades,
    ut-deus:
      en: that our God and Lord may direct their minds and hearts according to His will, for our lasting peace.
      es: a fin de que nuestro Dios y Señor dirija sus mentes y sus corazones según su voluntad, para nuestra perpetua paz.
      pt: a fim de que o nosso Deus e Senhor lhes dirija a mente e o coração segundo a sua vontade, para a nossa perpétua paz.

omnipotens-sempiterne-deus-securitas:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 149
  checksum: xqtlmxzp
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, in whose hand are the powers of all and the rights of all peoples,
      es: 'Dios todopoderoso y eterno, en cuya mano están los poderes de todos y los derechos de todos los pueblos:'
      pt: 'Deus onipotente e eterno, em cuja mão estão os poderes de todos e os direitos de todos os povos:'
    respice-benignus:
      en: look kindly upon those who rule us with authority,
      es: mira benigno a los que nos gobiernan con autoridad,
      pt: olhai benigno para os que nos governam com autoridade,
    ut-ubique:
      ends: consistat
      en: that everywhere on earth, under the protection of Thy right hand, both the integrity of religion and the security of the homeland may endure without ceasing.
      es: para que en toda la tierra, bajo la protección de tu diestra, se mantengan sin cesar la integridad de la religión y la seguridad de la patria.
      pt: a fim de que em toda a terra, sob a proteção da vossa destra, se mantenham sem cessar a integridade da religião e a segurança da pátria.

oremus-et-pro-catechumenis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 151
  checksum: ynwrnfro
  rows:
    oremus-et:
      en: 'Let us pray also for our catechumens:'
      es: 'Oremos también por nuestros catecúmenos:'
      pt: 'Oremos também pelos nossos catecúmenos:'
    ut-deus:
      en: that our God and Lord may open the ears of their hearts, and the door of mercy,
      es: para que nuestro Dios y Señor les abra los oídos del corazón y la puerta de la misericordia,
      pt: para que o nosso Deus e Senhor lhes abra os ouvidos do coração e a porta da misericórdia,
    ut-per:
      en: so that, having received the remission of all their sins through the washing of regeneration, they too may be found in Christ Jesus our Lord.
      es: a fin de que, recibida por el baño de la regeneración la remisión de todos los pecados, también ellos se hallen en Cristo Jesús, nuestro Señor.
      pt: a fim de que, recebida pelo banho da regeneração a remissão de todos os pecados, também eles se encontrem em Cristo Jesus, nosso Senhor.

omnipotens-sempiterne-deus-auge:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 155
  checksum: nujraocy
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who dost ever make Thy Church fruitful with new offspring,
      es: 'Dios todopoderoso y eterno, que haces siempre fecunda a tu Iglesia con nueva prole:'
      pt: 'Deus onipotente e eterno, que tornais sempre fecunda a vossa Igreja com nova prole:'
    auge-fidem:
      en: increase faith and understanding in our catechumens,
      es: aumenta la fe y el entendimiento de nuestros catecúmenos,
      pt: aumentai a fé e o entendimento dos nossos catecúmenos,
    ut-renati:
      ends: aggregentur
      en: that, reborn in the font of baptism, they may be joined to the children of Thine adoption.
      es: para que, renacidos en la fuente del bautismo, sean agregados a tus hijos de adopción.
      pt: para que, renascidos na fonte do batismo, sejam agregados aos vossos filhos de adoção.

oremus-dilectissimi-nobis-morbos:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 157
  checksum: pblmfxce
  rows:
    oremus-dilectissimi:
      en: Let us pray, dearly beloved, to God the Father almighty,
      es: Oremos, amadísimos, a Dios Padre todopoderoso,
      pt: Oremos, caríssimos, a Deus Pai onipotente,
    ut-cunctis:
      en: that He may cleanse the world of all errors, take away diseases, drive off famine, open prisons, loose chains,
      es: para que limpie el mundo de todos los errores, quite las enfermedades, aleje el hambre, abra las cárceles, suelte las cadenas,
      pt: para que purifique o mundo de todos os erros, tire as doenças, afaste a fome, abra as prisões, solte as correntes,
    peregrinantibus-reditum:
      en: and grant to travellers their return, to the sick their health, and to those at sea a haven of safety.
      es: y conceda a los viajeros el regreso, a los enfermos la salud y a los navegantes un puerto de salvación.
      pt: e conceda aos viajantes o regresso, aos enfermos a saúde e aos navegantes um porto de salvação.

omnipotens-sempiterne-deus-maestorum:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 161
  checksum: vmcqazld
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, comfort of the sorrowful, strength of those who toil,
      es: 'Dios todopoderoso y eterno, consuelo de los tristes, fortaleza de los fatigados:'
      pt: 'Deus onipotente e eterno, consolação dos tristes, fortaleza dos fatigados:'
    perveniant-ad:
      en: may the prayers of those who cry out in any tribulation come to Thee,
      es: lleguen a Ti las preces de los que claman desde cualquier tribulación,
      pt: cheguem a Vós as preces dos que clamam em qualquer tribulação,
    ut-omnes:
      ends: affuisse
      en: that all may rejoice that Thy mercy hath been with them in their needs.
      es: para que todos se alegren de que tu misericordia los haya asistido en sus necesidades.
      pt: para que todos se alegrem de que a vossa misericórdia os tenha socorrido nas suas necessidades.

oremus-et-pro-haereticis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 163
  checksum: oknvqrri
  rows:
    oremus-et:
      en: 'Let us pray also for heretics and schismatics:'
      es: 'Oremos también por los herejes y los cismáticos:'
      pt: 'Oremos também pelos hereges e cismáticos:'
    ut-deus:
      en: that our God and Lord may rescue them from all their errors,
      es: para que nuestro Dios y Señor los saque de todos sus errores
      pt: para que o nosso Deus e Senhor os arranque de todos os seus erros
    et-ad:
      en: and vouchsafe to call them back to holy Mother Church, Catholic and Apostolic.
      es: y se digne llamarlos de nuevo a la santa madre Iglesia, católica y apostólica.
      pt: e se digne chamá-los de volta à santa mãe Igreja, católica e apostólica.

omnipotens-sempiterne-deus-perire:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 167
  checksum: ozotdzjf
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who savest all, and willest that none should perish,
      es: 'Dios todopoderoso y eterno, que salvas a todos y no quieres que nadie perezca:'
      pt: 'Deus onipotente e eterno, que salvais a todos e não quereis que ninguém pereça:'
    respice-ad:
      en: look upon the souls deceived by the guile of the devil,
      es: mira a las almas seducidas por el engaño del demonio,
      pt: olhai para as almas seduzidas pelo engano do demônio,
    ut-omni:
      ends: unitatem
      en: that the hearts of those who stray may lay aside all heretical perversity, come to their senses, and return to the unity of Thy truth.
      es: para que, depuesta toda perversidad herética, recapaciten los corazones de los extraviados y vuelvan a la unidad de tu verdad.
      pt: a fim de que, abandonada toda perversidade herética, os corações dos extraviados caiam em si e voltem à unidade da vossa verdade.

oremus-et-pro-iudaeis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 169
  checksum: cvboufeg
  rows:
    oremus-et:
      en: 'Let us pray also for the Jews:'
      es: 'Oremos también por los judíos:'
      pt: 'Oremos também pelos judeus:'
    ut-deus:
      en: that our God and Lord may enlighten their hearts, so that they may acknowledge Jesus Christ as the Saviour of all men.
      es: para que nuestro Dios y Señor ilumine sus corazones, a fin de que reconozcan a Jesucristo como Salvador de todos los hombres.
      pt: para que o nosso Deus e Senhor ilumine os seus corações, a fim de que reconheçam Jesus Cristo como Salvador de todos os homens.

omnipotens-sempiterne-deus-intrante:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 173
  checksum: hmeedzgd
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who willest that all men be saved and come to the knowledge of the truth,
      es: 'Dios todopoderoso y eterno, que quieres que todos los hombres se salven y lleguen al conocimiento de la verdad:'
      pt: 'Deus onipotente e eterno, que quereis que todos os homens se salvem e cheguem ao conhecimento da verdade:'
    concede-propitius:
      ends: fiat
      en: graciously grant that, as the fullness of the nations entereth Thy Church, all Israel may be saved.
      es: concede propicio que, al entrar en tu Iglesia la plenitud de las naciones, todo Israel se salve.
      pt: concedei propício que, ao entrar na vossa Igreja a plenitude das nações, todo o Israel seja salvo.

oremus-et-pro-paganis:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 175
  checksum: yzaqlefm
  rows:
    oremus-et:
      en: 'Let us pray also for the pagans:'
      es: 'Oremos también por los paganos:'
      pt: 'Oremos também pelos pagãos:'
    ut-deus:
      en: that almighty God may take away iniquity from their hearts,
      es: para que Dios todopoderoso quite la iniquidad de sus corazones,
      pt: para que Deus onipotente tire a iniquidade dos seus corações,
    ut-relictis:
      en: so that, leaving their idols, they may turn to the living and true God,
      es: a fin de que, dejando sus ídolos, se conviertan al Dios vivo y verdadero,
      pt: a fim de que, deixando os seus ídolos, se convertam ao Deus vivo e verdadeiro,
    et-unicum:
      en: and to His only Son, Jesus Christ, our God and Lord.
      es: y a su único Hijo, Jesucristo, nuestro Dios y Señor.
      pt: e ao seu único Filho, Jesus Cristo, nosso Deus e Senhor.

omnipotens-sempiterne-deus-inquiris:
  from: do:missa/Tempora/Quad6-5r:Prelude
  line: 179
  checksum: jkpqraje
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who dost ever seek not the death of sinners, but their life,
      es: 'Dios todopoderoso y eterno, que no buscas la muerte de los pecadores, sino siempre su vida:'
      pt: 'Deus onipotente e eterno, que não buscais a morte dos pecadores, mas sempre a sua vida:'
    suscipe-propitius:
      en: graciously receive our prayer, and free them from the worship of idols,
      es: recibe propicio nuestra oración, y líbralos del culto de los ídolos,
      pt: recebei propício a nossa oração, e livrai-os do culto dos ídolos,
    et-aggrega:
      ends: tui
      en: and gather them into Thy holy Church, to the praise and glory of Thy name.
      es: y agrégalos a tu santa Iglesia, para alabanza y gloria de tu nombre.
      pt: e agregai-os à vossa santa Igreja, para louvor e glória do vosso nome.
