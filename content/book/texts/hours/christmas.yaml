iudaea-et-ierusalem:
  from: do:horas/Sancti/12-24:Ant Laudes
  checksum: qxqnivxu
  rows:
    iudaea-et:
      ends: vobiscum
      en: 'O Judea and Jerusalem, fear not: tomorrow you shall go forth, and the Lord will be with you.'
      es: 'Judea y Jerusalén, no temáis: mañana saldréis, y el Señor estará con vosotros.'
      pt: 'Judeia e Jerusalém, não temais: amanhã saireis, e o Senhor estará convosco.'

hodie-scietis-quia-videbitis:
  from: do:horas/Sancti/12-24:Ant Laudes
  checksum: wpjotjtu
  rows:
    hodie-scietis:
      en: This day you shall know that the Lord will come, and in the morning you shall see His glory.
      es: Hoy sabréis que vendrá el Señor, y por la mañana veréis su gloria.
      pt: Hoje sabereis que o Senhor virá, e pela manhã vereis a sua glória.

crastina-erit-vobis:
  from: do:horas/Sancti/12-24:Ant Laudes
  checksum: umzyhdgf
  rows:
    crastina-erit:
      en: Tomorrow salvation shall be yours, saith the Lord God of hosts.
      es: Mañana tendréis la salvación, dice el Señor, Dios de los ejércitos.
      pt: Amanhã tereis a salvação, diz o Senhor, Deus dos exércitos.

orietur-sicut-sol-salvator:
  from: do:horas/Sancti/12-24:Ant 2
  checksum: dslendgq
  rows:
    orietur-sicut:
      ends: gramen
      en: The Saviour of the world shall arise like the sun, and shall come down into the Virgin’s womb like a shower upon the grass.
      es: El Salvador del mundo surgirá como el sol, y descenderá al seno de la Virgen como la lluvia sobre la hierba.
      pt: O Salvador do mundo surgirá como o sol, e descerá ao seio da Virgem como a chuva sobre a relva.

crastina-die-delebitur-iniquitas:
  from: do:horas/Sancti/12-24:Versum 2
  checksum: tcwqhope
  rows:
    crastina-die:
      en: Tomorrow the iniquity of the earth shall be blotted out.
      es: Mañana será borrada la iniquidad de la tierra.
      pt: Amanhã será apagada a iniquidade da terra.

et-regnabit-super:
  from: do:horas/Sancti/12-24:Versum 2
  checksum: npcvdrox
  rows:
    et-regnabit:
      en: And the Saviour of the world shall reign over us.
      es: Y reinará sobre nosotros el Salvador del mundo.
      pt: E reinará sobre nós o Salvador do mundo.

rex-pacificus-magnificatus:
  from: do:horas/Sancti/12-25:Ant Vespera
  checksum: zzidkdfg
  rows:
    rex-pacificus:
      en: The King of peace is magnified, whose face the whole earth desireth.
      es: Ha sido engrandecido el Rey pacífico, cuyo rostro desea toda la tierra.
      pt: Foi engrandecido o Rei pacífico, cuja face toda a terra deseja.

magnificatus-est-rex-pacificus:
  from: do:horas/Sancti/12-25:Ant Vespera
  checksum: wzghdvbe
  rows:
    magnificatus-est-rex:
      en: The King of peace is magnified above all the kings of the whole earth.
      es: Ha sido engrandecido el Rey pacífico sobre todos los reyes de toda la tierra.
      pt: Foi engrandecido o Rei pacífico acima de todos os reis de toda a terra.

completi-sunt-dies:
  from: do:horas/Sancti/12-25:Ant Vespera
  checksum: zqzacndh
  rows:
    completi-sunt:
      en: Mary’s days were accomplished, that she should bring forth her firstborn Son.
      es: Se cumplieron los días de María para dar a luz a su Hijo primogénito.
      pt: Completaram-se os dias de Maria para dar à luz o seu Filho primogênito.

scitote-quia-prope:
  from: do:horas/Sancti/12-25:Ant Vespera
  checksum: wpmshabb
  rows:
    scitote-quia:
      en: 'Know that the kingdom of God is at hand: amen I say to you, that it shall not tarry.'
      es: 'Sabed que está cerca el reino de Dios: en verdad os digo que no tardará.'
      pt: 'Sabei que está próximo o reino de Deus: em verdade vos digo que não tardará.'

levate-capita-vestra:
  from: do:horas/Sancti/12-25:Ant Vespera
  checksum: gmuoxvvy
  rows:
    levate-capita:
      en: 'Lift up your heads: behold, your redemption draweth near.'
      es: 'Levantad vuestras cabezas: he aquí que se acerca vuestra redención.'
      pt: 'Levantai as vossas cabeças: eis que se aproxima a vossa redenção.'

cum-ortus-fuerit:
  from: do:horas/Sancti/12-25:Ant 1
  checksum: csntyeca
  rows:
    cum-ortus:
      en: When the sun shall have risen in the heavens, you shall see the King of kings coming forth from the Father, as a bridegroom from his bride chamber.
      es: Cuando haya salido el sol en el cielo, veréis al Rey de reyes que procede del Padre, como esposo que sale de su tálamo.
      pt: Quando o sol tiver nascido no céu, vereis o Rei dos reis que procede do Pai, como esposo que sai do seu tálamo.

quem-vidistis-pastores:
  from: do:horas/Sancti/12-25:Ant Laudes_
  checksum: vfebfums
  rows:
    quem-vidistis:
      ends: dominum
      en: 'Whom have you seen, O shepherds? Speak, declare to us: who hath appeared on earth? We have seen the newborn Child, and choirs of Angels praising the Lord together.'
      es: '¿A quién habéis visto, pastores? Decid, anunciadnos: ¿quién ha aparecido en la tierra? Hemos visto al recién nacido, y a los coros de los ángeles alabando juntos al Señor.'
      pt: 'A quem vistes, pastores? Dizei, anunciai-nos: quem apareceu na terra? Vimos o recém-nascido, e os coros dos anjos louvando juntos o Senhor.'

genuit-puerpera-regem:
  from: do:horas/Sancti/12-25:Ant Laudes_
  checksum: kwtombxz
  rows:
    genuit-puerpera:
      ends: sequentem
      en: 'The Mother hath brought forth the King whose name is eternal, having a mother’s joys together with the honour of virginity: none like her hath been seen before, nor shall be after.'
      es: 'La Madre ha dado a luz al Rey cuyo nombre es eterno, y tiene los gozos de madre con el honor de la virginidad: no se vio otra semejante antes de ella, ni la habrá después.'
      pt: 'A Mãe deu à luz o Rei cujo nome é eterno, e tem as alegrias de mãe com a honra da virgindade: não se viu outra semelhante antes dela, nem haverá depois.'

angelus-ad-pastores:
  from: do:horas/Sancti/12-25:Ant Laudes_
  checksum: djlainkk
  rows:
    angelus-ad:
      ends: mundi
      en: 'The Angel said to the shepherds: I bring you tidings of great joy, for this day is born to you the Saviour of the world.'
      es: 'El ángel dijo a los pastores: Os anuncio un gran gozo, porque hoy os ha nacido el Salvador del mundo.'
      pt: 'O anjo disse aos pastores: Eu vos anuncio uma grande alegria, porque hoje vos nasceu o Salvador do mundo.'

facta-est-cum-angelo:
  from: do:horas/Sancti/12-25:Ant Laudes_
  checksum: qnntwnyl
  rows:
    facta-est:
      ends: voluntatis
      en: 'There was with the Angel a multitude of the heavenly army, praising God and saying: Glory to God in the highest, and on earth peace to men of good will.'
      es: 'Se unió al ángel una multitud del ejército celestial, que alababa a Dios y decía: Gloria a Dios en las alturas, y en la tierra paz a los hombres de buena voluntad.'
      pt: 'Juntou-se ao anjo uma multidão do exército celeste, que louvava a Deus e dizia: Glória a Deus nas alturas, e paz na terra aos homens de boa vontade.'

parvulus-filius-hodie:
  from: do:horas/Sancti/12-25:Ant Laudes_
  checksum: exydiksy
  rows:
    parvulus-filius:
      ends: fortis
      en: A little Son is born to us this day, and He shall be called God, the Mighty.
      es: Hoy nos ha nacido un Hijo pequeñito, y será llamado Dios, Fuerte.
      pt: Hoje nos nasceu um Filho pequenino, e será chamado Deus, Forte.

gloria-in-excelsis:
  from: do:horas/Sancti/12-25:Ant 2
  checksum: odziczhh
  rows:
    gloria-in:
      ends: voluntatis
      en: Glory to God in the highest, and on earth peace to men of good will.
      es: Gloria a Dios en las alturas, y en la tierra paz a los hombres de buena voluntad.
      pt: Glória a Deus nas alturas, e paz na terra aos homens de boa vontade.

notum-fecit-dominus-2:
  from: do:horas/Sancti/12-25:Versum 2
  checksum: ffiqtlma
  rows:
    notum-fecit:
      ends: dominus
      en: The Lord hath made known.
      es: El Señor ha dado a conocer.
      pt: O Senhor deu a conhecer.

salutare-suum:
  from: do:horas/Sancti/12-25:Versum 2
  checksum: zgxaehau
  rows:
    salutare-suum:
      ends: suum
      en: His salvation.
      es: Su salvación.
      pt: A sua salvação.

redemptionem-misit-dominus-mandavit:
  from: do:horas/Sancti/12-25:Ant Vespera 3
  checksum: mvzgsrtn
  rows:
    redemptionem-misit:
      en: 'The Lord hath sent redemption to His people: He hath commanded His covenant for ever.'
      es: El Señor envió la redención a su pueblo; estableció para siempre su alianza.
      pt: O Senhor enviou a redenção ao seu povo; estabeleceu para sempre a sua aliança.

exortum-est-in-tenebris:
  from: do:horas/Sancti/12-25:Ant Vespera 3
  checksum: dnkzgnqz
  rows:
    exortum-est:
      en: 'To the upright of heart a light is risen up in darkness: the Lord, merciful, and compassionate, and just.'
      es: 'Ha nacido en las tinieblas una luz para los rectos de corazón: el Señor misericordioso, compasivo y justo.'
      pt: 'Nasceu nas trevas uma luz para os retos de coração: o Senhor misericordioso, compassivo e justo.'

apud-dominum-misericordia:
  from: do:horas/Sancti/12-25:Ant Vespera 3
  checksum: nmjswtzo
  rows:
    apud-dominum:
      en: With the Lord there is mercy, and with Him plentiful redemption.
      es: En el Señor está la misericordia, y en Él es copiosa la redención.
      pt: No Senhor está a misericórdia, e nele é copiosa a redenção.

de-fructu-ventris:
  from: do:horas/Sancti/12-25:Ant Vespera 3
  checksum: zfhyggrv
  rows:
    de-fructu:
      en: Of the fruit of thy womb I will set upon thy throne.
      es: Del fruto de tus entrañas pondré a uno sobre tu trono.
      pt: Do fruto das tuas entranhas porei alguém sobre o teu trono.

hodie-christus-natus:
  from: do:horas/Sancti/12-25:Ant 3
  checksum: zjiowirz
  rows:
    hodie-christus:
      ends: deo
      en: 'This day Christ is born; this day the Saviour hath appeared; this day the Angels sing on earth, the Archangels rejoice; this day the just exult, saying: Glory to God in the highest.'
      es: 'Hoy ha nacido Cristo; hoy ha aparecido el Salvador; hoy cantan en la tierra los ángeles, se alegran los arcángeles; hoy se regocijan los justos, diciendo: Gloria a Dios en las alturas.'
      pt: 'Hoje Cristo nasceu; hoje o Salvador apareceu; hoje cantam na terra os anjos, alegram-se os arcanjos; hoje exultam os justos, dizendo: Glória a Deus nas alturas.'

nuptiae-factae-sunt:
  from: do:horas/Tempora/Epi2-0:Ant 2
  checksum: aaxknhqa
  rows:
    nuptiae-factae:
      en: There was a marriage in Cana of Galilee, and Jesus was there with Mary, His Mother.
      es: Se celebraron unas bodas en Caná de Galilea, y estaba allí Jesús con María, su madre.
      pt: Celebraram-se bodas em Caná da Galileia, e Jesus estava ali com Maria, sua mãe.

deficiente-vino-iussit:
  from: do:horas/Tempora/Epi2-0:Ant 3
  checksum: fznuofeh
  rows:
    deficiente-vino:
      ends: est
      en: When the wine failed, Jesus commanded the water pots to be filled with water, which was changed into wine.
      es: Al faltar el vino, mandó Jesús llenar las tinajas de agua, que se convirtió en vino.
      pt: Faltando o vinho, Jesus mandou encher as talhas de água, que se converteu em vinho.

cum-descendisset-iesus:
  from: do:horas/Tempora/Epi3-0:Ant 2_
  checksum: ktkilebi
  rows:
    cum-descendisset:
      en: 'When Jesus was come down from the mountain, behold, a leper came and adored Him, saying: Lord, if Thou wilt, Thou canst make me clean. And stretching forth His hand, He touched him, saying: I will, be thou made clean.'
      es: 'Habiendo bajado Jesús del monte, he aquí que un leproso vino y lo adoraba, diciendo: Señor, si quieres, puedes limpiarme. Y Él, extendiendo la mano, lo tocó, diciendo: Quiero, queda limpio.'
      pt: 'Tendo Jesus descido do monte, eis que um leproso veio e o adorava, dizendo: Senhor, se quereis, podeis purificar-me. E Ele, estendendo a mão, tocou-o, dizendo: Quero, sê purificado.'

domine-si-vis-potes:
  from: do:horas/Tempora/Epi3-0:Ant 3
  checksum: peyrmxhy
  rows:
    domine-si:
      en: 'Lord, if Thou wilt, Thou canst make me clean. And Jesus said: I will, be thou made clean.'
      es: 'Señor, si quieres, puedes limpiarme. Y dijo Jesús: Quiero, queda limpio.'
      pt: 'Senhor, se quereis, podeis purificar-me. E Jesus disse: Quero, sê purificado.'

ascendente-iesu-in-naviculam:
  from: do:horas/Tempora/Epi4-0:Ant 2
  checksum: mfuwgltd
  rows:
    ascendente-iesu:
      en: 'When Jesus entered into the boat, behold, a great tempest arose in the sea; and His disciples awaked Him, saying: Lord, save us, we perish.'
      es: 'Al subir Jesús a la barca, he aquí que se levantó una gran tempestad en el mar; y sus discípulos lo despertaron, diciendo: Señor, sálvanos, que perecemos.'
      pt: 'Quando Jesus subiu à barca, eis que se levantou uma grande tempestade no mar; e os seus discípulos o acordaram, dizendo: Senhor, salvai-nos, que perecemos.'

domine-salva-nos-perimus:
  from: do:horas/Tempora/Epi4-0:Ant 3
  checksum: ihqpzaid
  rows:
    domine-salva:
      en: 'Lord, save us, we perish: give the command, O God, and make a calm.'
      es: 'Señor, sálvanos, que perecemos: manda, oh Dios, y haz que haya calma.'
      pt: 'Senhor, salvai-nos, que perecemos: ordenai, ó Deus, e fazei a bonança.'

domine-nonne-bonum:
  from: do:horas/Tempora/Epi5-0:Ant 2
  checksum: pnckwqzo
  rows:
    domine-nonne:
      en: 'Sir, didst thou not sow good seed in thy field? Whence then hath it cockle? And he said to them: An enemy hath done this.'
      es: 'Señor, ¿no sembraste buena semilla en tu campo? ¿De dónde, pues, tiene cizaña? Y él les dijo: Un hombre enemigo ha hecho esto.'
      pt: 'Senhor, não semeaste boa semente no teu campo? De onde lhe vem, pois, o joio? E ele lhes disse: Foi um homem inimigo que fez isto.'

colligite-primum-zizania:
  from: do:horas/Tempora/Epi5-0:Ant 3
  checksum: gpluljdo
  rows:
    colligite-primum:
      en: Gather up first the cockle, and bind it into bundles to burn; but gather the wheat into My barn, saith the Lord.
      es: Recoged primero la cizaña y atadla en manojos para quemarla; pero el trigo juntadlo en mi granero, dice el Señor.
      pt: Colhei primeiro o joio e atai-o em feixes para queimar; mas o trigo, recolhei-o no meu celeiro, diz o Senhor.

simile-est-regnum-grano:
  from: do:horas/Tempora/Epi6-0:Ant 2
  checksum: chnbymof
  rows:
    simile-est:
      en: The kingdom of heaven is like to a grain of mustard seed, which is the least of all seeds; but when it is grown up, it is greater than all herbs.
      es: El reino de los cielos es semejante a un grano de mostaza, que es la más pequeña de todas las semillas; pero cuando ha crecido, es mayor que todas las hortalizas.
      pt: O reino dos céus é semelhante a um grão de mostarda, que é a menor de todas as sementes; mas, depois de crescer, é maior que todas as hortaliças.

simile-est-regnum-fermentatum:
  from: do:horas/Tempora/Epi6-0:Ant 3
  checksum: zfgvtirr
  rows:
    simile-est:
      en: The kingdom of heaven is like to leaven, which a woman took and hid in three measures of meal, until the whole was leavened.
      es: El reino de los cielos es semejante a la levadura que una mujer tomó y escondió en tres medidas de harina, hasta que todo quedó fermentado.
      pt: O reino dos céus é semelhante ao fermento que uma mulher tomou e escondeu em três medidas de farinha, até que tudo ficou fermentado.

ante-luciferum-genitus:
  from: do:horas/Sancti/01-06:Ant Laudes
  checksum: pvfhxaaq
  rows:
    ante-luciferum:
      en: Begotten before the day star and before the ages, the Lord our Saviour hath this day appeared to the world.
      es: Engendrado antes del lucero y antes de los siglos, el Señor, nuestro Salvador, se ha manifestado hoy al mundo.
      pt: Gerado antes da estrela da manhã e antes dos séculos, o Senhor, nosso Salvador, manifestou-se hoje ao mundo.

venit-lumen-tuum:
  from: do:horas/Sancti/01-06:Ant Laudes
  checksum: krkzfqrp
  rows:
    venit-lumen:
      ends: tuo
      en: Thy light is come, O Jerusalem, and the glory of the Lord is risen upon thee, and the Gentiles shall walk in thy light.
      es: Ha llegado tu luz, Jerusalén, y la gloria del Señor ha amanecido sobre ti, y las naciones caminarán a tu luz.
      pt: Chegou a tua luz, Jerusalém, e a glória do Senhor nasceu sobre ti, e as nações caminharão à tua luz.

apertis-thesauris-suis:
  from: do:horas/Sancti/01-06:Ant Laudes
  checksum: sfouamas
  rows:
    apertis-thesauris:
      ends: myrrham
      en: Opening their treasures, the Magi offered to the Lord gold, frankincense and myrrh.
      es: Abriendo sus tesoros, los magos ofrecieron al Señor oro, incienso y mirra.
      pt: Abrindo os seus tesouros, os magos ofereceram ao Senhor ouro, incenso e mirra.

maria-et-flumina:
  from: do:horas/Sancti/01-06:Ant Laudes
  checksum: kioeaztt
  rows:
    maria-et:
      ends: fontes domino
      en: 'O ye seas and rivers, bless the Lord: O ye fountains, sing a hymn to the Lord.'
      es: Mares y ríos, bendecid al Señor; fuentes, cantad un himno al Señor.
      pt: Mares e rios, bendizei o Senhor; fontes, cantai um hino ao Senhor.

stella-ista-sicut:
  from: do:horas/Sancti/01-06:Ant Laudes
  checksum: kxapcfdg
  rows:
    stella-ista:
      en: 'This star shineth like a flame, and pointeth out God, the King of kings: the Magi saw it, and offered gifts to the great King.'
      es: 'Esta estrella resplandece como una llama, y señala a Dios, el Rey de reyes: los magos la vieron, y ofrecieron dones al gran Rey.'
      pt: 'Esta estrela resplandece como uma chama, e aponta para Deus, o Rei dos reis: os magos a viram, e ofereceram dons ao grande Rei.'

magi-videntes-stellam:
  from: do:horas/Sancti/01-06:Ant 1_
  checksum: itghvvao
  rows:
    magi-videntes:
      ends: myrrham
      en: 'The Magi, seeing the star, said one to another: This is the sign of the great King; let us go and seek Him, and offer Him gifts: gold, frankincense and myrrh.'
      es: 'Los magos, al ver la estrella, se dijeron unos a otros: Esta es la señal del gran Rey; vayamos y busquémoslo, y ofrezcámosle dones: oro, incienso y mirra.'
      pt: 'Os magos, vendo a estrela, disseram uns aos outros: Este é o sinal do grande Rei; vamos e procuremo-lo, e ofereçamos-lhe dons: ouro, incenso e mirra.'

reges-tharsis-et-insulae-offerent:
  from: do:horas/Sancti/01-06:Versum 1_
  checksum: flbtsreb
  rows:
    reges-tharsis:
      en: The kings of Tharsis and the islands shall offer presents.
      es: Los reyes de Tarsis y las islas ofrecerán presentes.
      pt: Os reis de Társis e as ilhas oferecerão presentes.

reges-arabum-et-saba:
  from: do:horas/Sancti/01-06:Versum 1_
  checksum: xaielamq
  rows:
    reges-arabum:
      en: The kings of the Arabians and of Saba shall bring gifts.
      es: Los reyes de Arabia y de Saba traerán dones.
      pt: Os reis da Arábia e de Sabá trarão dons.

hodie-caelesti-sponso:
  from: do:horas/Sancti/01-06:Ant 2
  checksum: qyjjmkno
  rows:
    hodie-caelesti:
      ends: convivae
      en: This day the Church is joined to her heavenly Bridegroom, for Christ hath washed away her sins in the Jordan; the Magi hasten with gifts to the royal marriage, and the guests are gladdened by water made wine.
      es: Hoy la Iglesia se ha unido a su celestial Esposo, porque Cristo ha lavado en el Jordán los pecados de ella; los magos corren con dones a las bodas reales, y los convidados se alegran con el agua hecha vino.
      pt: Hoje a Igreja se uniu ao seu celeste Esposo, porque Cristo lavou no Jordão os pecados dela; os magos correm com dons às bodas reais, e os convidados se alegram com a água feita vinho.

adorate-deum:
  from: do:horas/Sancti/01-06:Versum 2
  checksum: jourjscj
  rows:
    adorate-deum:
      ends: deum
      en: Adore God.
      es: Adorad a Dios.
      pt: Adorai a Deus.

omnes-angeli-eius:
  from: do:horas/Sancti/01-06:Versum 2
  checksum: cegrgyrq
  rows:
    omnes-angeli:
      ends: eius
      en: All ye His Angels.
      es: Todos sus ángeles.
      pt: Todos os seus anjos.

tribus-miraculis-ornatum:
  from: do:horas/Sancti/01-06:Ant 3
  checksum: njptxqim
  rows:
    tribus-miraculis:
      en: 'We keep a holy day adorned with three miracles: this day a star led the Magi to the manger;'
      es: 'Celebramos un día santo, adornado con tres milagros: hoy la estrella condujo a los magos al pesebre;'
      pt: 'Celebramos um dia santo, ornado de três milagres: hoje a estrela conduziu os magos ao presépio;'
    hodie-vinum:
      en: this day wine was made from water at the marriage;
      es: hoy el agua se hizo vino en las bodas;
      pt: hoje a água se fez vinho nas bodas;
    hodie-in:
      ends: nos
      en: this day Christ willed to be baptised by John in the Jordan, that He might save us.
      es: hoy quiso Cristo ser bautizado por Juan en el Jordán, para salvarnos.
      pt: hoje Cristo quis ser batizado por João no Jordão, para nos salvar.

post-triduum-invenerunt:
  from: do:horas/Tempora/Epi1-0:Ant Laudes
  checksum: ibssxxmy
  rows:
    post-triduum:
      en: After three days they found Jesus in the temple, sitting in the midst of the doctors, hearing them and asking them questions.
      es: Después de tres días hallaron a Jesús en el templo, sentado en medio de los doctores, escuchándolos y preguntándoles.
      pt: Depois de três dias encontraram Jesus no templo, sentado no meio dos doutores, ouvindo-os e interrogando-os.

dixit-mater-iesu:
  from: do:horas/Tempora/Epi1-0:Ant Laudes
  checksum: lbpfayan
  rows:
    dixit-mater:
      en: 'The Mother of Jesus said to Him: Son, why hast Thou done so to us? Behold, Thy father and I have sought Thee sorrowing.'
      es: 'La madre de Jesús le dijo: Hijo, ¿por qué has obrado así con nosotros? Mira que tu padre y yo, afligidos, te buscábamos.'
      pt: 'A mãe de Jesus lhe disse: Filho, por que procedestes assim conosco? Eis que vosso pai e eu, aflitos, Vos procurávamos.'

et-iesus-proficiebat:
  from: do:horas/Tempora/Epi1-0:Ant Laudes
  checksum: mluborqa
  rows:
    et-iesus:
      en: And Jesus advanced in wisdom, and age, and grace with God and men.
      es: Y Jesús crecía en sabiduría, en edad y en gracia ante Dios y los hombres.
      pt: E Jesus crescia em sabedoria, em idade e em graça diante de Deus e dos homens.

et-dicebant-unde:
  from: do:horas/Tempora/Epi1-0:Ant Laudes
  checksum: bbhefefa
  rows:
    et-dicebant:
      en: 'And they said: Whence hath this man this wisdom and these mighty works? Is not this the carpenter’s son?'
      es: 'Y decían: ¿De dónde le vienen a este hombre esta sabiduría y estos milagros? ¿No es este el hijo del carpintero?'
      pt: 'E diziam: De onde vêm a este homem esta sabedoria e estes milagres? Não é este o filho do carpinteiro?'

illumina-nos-domine:
  from: do:horas/Tempora/Epi1-0:Ant 2
  checksum: vmfmjijq
  rows:
    illumina-nos:
      en: Enlighten us, O Lord, by the example of Thy Family, and direct our feet into the way of peace.
      es: Ilumínanos, Señor, con los ejemplos de tu Familia, y dirige nuestros pies al camino de la paz.
      pt: Iluminai-nos, Senhor, com os exemplos da vossa Família, e dirigi os nossos pés ao caminho da paz.

ponam-universos-filios:
  from: do:horas/Tempora/Epi1-0:Versum 2
  checksum: evpdwymk
  rows:
    ponam-universos:
      en: I will make all thy children to be taught of the Lord.
      es: Haré que todos tus hijos sean enseñados por el Señor.
      pt: Farei que todos os teus filhos sejam instruídos pelo Senhor.

et-multitudinem-pacis:
  from: do:horas/Tempora/Epi1-0:Versum 2
  checksum: rlaqbjra
  rows:
    et-multitudinem:
      en: And I will give abundance of peace to thy children.
      es: Y daré abundancia de paz a tus hijos.
      pt: E darei abundância de paz aos teus filhos.

maria-autem-conservabat:
  from: do:horas/Tempora/Epi1-0:Ant 3
  checksum: splrmihf
  rows:
    maria-autem:
      en: But Mary kept all these words, pondering them in her heart.
      es: María, por su parte, conservaba todas estas palabras, meditándolas en su corazón.
      pt: Maria, porém, conservava todas estas palavras, meditando-as no seu coração.

oleum-effusum-nomen-adolescentulae:
  from: do:horas/Tempora/Nat2-0:Ant Laudes
  checksum: aqjaejfa
  rows:
    oleum-effusum:
      en: Thy name is as oil poured out; therefore young maidens have loved Thee.
      es: Óleo derramado es tu nombre; por eso te han amado las doncellas.
      pt: Óleo derramado é o vosso nome; por isso as donzelas Vos amaram.

scitote-quia-dominus:
  from: do:horas/Tempora/Nat2-0:Ant Laudes
  checksum: mkvjgvbf
  rows:
    scitote-quia:
      en: Know ye that the Lord, He is God, whose name is for ever.
      es: Sabed que el Señor es Dios, cuyo nombre es para siempre.
      pt: Sabei que o Senhor é Deus, cujo nome é para sempre.

sitivit-anima-mea-ad-nomen:
  from: do:horas/Tempora/Nat2-0:Ant Laudes
  checksum: lfxcobds
  rows:
    sitivit-anima:
      en: My soul hath thirsted for Thy holy name, O Lord.
      es: Mi alma ha tenido sed de tu santo nombre, Señor.
      pt: A minha alma teve sede do vosso santo nome, Senhor.

benedictum-nomen-gloriae:
  from: do:horas/Tempora/Nat2-0:Ant Laudes
  checksum: phxuwgfg
  rows:
    benedictum-nomen:
      en: Blessed is the holy name of Thy glory, and worthy to be praised, and exalted above all for ever.
      es: Bendito es el santo nombre de tu gloria, y digno de alabanza y ensalzado sobremanera por los siglos.
      pt: Bendito é o santo nome da vossa glória, e digno de louvor e exaltado acima de tudo pelos séculos.

iuvenes-et-virgines:
  from: do:horas/Tempora/Nat2-0:Ant Laudes
  checksum: nmkcgfmu
  rows:
    iuvenes-et:
      en: Young men and maidens, the old with the younger, praise the name of the Lord, for His name alone is exalted.
      es: Jóvenes y doncellas, ancianos con los niños, alabad el nombre del Señor, porque solo su nombre ha sido ensalzado.
      pt: Jovens e donzelas, anciãos com as crianças, louvai o nome do Senhor, porque só o seu nome foi exaltado.

dedit-se-ut-liberaret:
  from: do:horas/Tempora/Nat2-0:Ant 2
  checksum: oclvmxlf
  rows:
    dedit-se:
      ends: aeternum
      en: He gave Himself, that He might deliver His people, and win for Himself an everlasting name.
      es: Se entregó para librar a su pueblo y adquirir para sí un nombre eterno.
      pt: Ele se entregou para libertar o seu povo e adquirir para si um nome eterno.

adiutorium-nostrum-in-nomine:
  from: do:horas/Tempora/Nat2-0:Versum 2
  checksum: jhjrydky
  rows:
    adiutorium-nostrum:
      en: Our help is in the name of the Lord.
      es: Nuestro auxilio está en el nombre del Señor.
      pt: O nosso auxílio está no nome do Senhor.

qui-fecit-caelum:
  from: do:horas/Tempora/Nat2-0:Versum 2
  checksum: qflmohtx
  rows:
    qui-fecit:
      en: Who made heaven and earth.
      es: Que hizo el cielo y la tierra.
      pt: Que fez o céu e a terra.

omnis-qui-invocaverit:
  from: do:horas/Tempora/Nat2-0:Ant Vespera
  checksum: pzjfipta
  rows:
    omnis-qui:
      en: Whosoever shall call upon the name of the Lord shall be saved.
      es: Todo el que invoque el nombre del Señor será salvo.
      pt: Todo aquele que invocar o nome do Senhor será salvo.

sanctum-et-terribile:
  from: do:horas/Tempora/Nat2-0:Ant Vespera
  checksum: rzphnixp
  rows:
    sanctum-et:
      en: 'Holy and terrible is His name: the fear of the Lord is the beginning of wisdom.'
      es: Santo y temible es su nombre; el principio de la sabiduría es el temor del Señor.
      pt: Santo e temível é o seu nome; o princípio da sabedoria é o temor do Senhor.

ego-autem-in-domino-exsultabo:
  from: do:horas/Tempora/Nat2-0:Ant Vespera
  checksum: fuhbsrja
  rows:
    ego-autem:
      en: But I will rejoice in the Lord, and I will exult in God my Jesus.
      es: Mas yo me gozaré en el Señor, y me regocijaré en Dios, mi Jesús.
      pt: Eu, porém, me alegrarei no Senhor, e exultarei em Deus, meu Jesus.

a-solis-ortu:
  from: do:horas/Tempora/Nat2-0:Ant Vespera
  checksum: tkofmwvo
  rows:
    a-solis:
      en: From the rising of the sun unto the going down of the same, the name of the Lord is worthy of praise.
      es: Desde la salida del sol hasta el ocaso, digno de alabanza es el nombre del Señor.
      pt: Do nascer do sol até o ocaso, digno de louvor é o nome do Senhor.

sacrificabo-hostiam-laudis:
  from: do:horas/Tempora/Nat2-0:Ant Vespera
  checksum: amztjeda
  rows:
    sacrificabo-hostiam:
      en: I will sacrifice the sacrifice of praise, and I will call upon the name of the Lord.
      es: Ofreceré un sacrificio de alabanza e invocaré el nombre del Señor.
      pt: Oferecerei um sacrifício de louvor e invocarei o nome do Senhor.

vocabis-nomen-eius:
  from: do:horas/Tempora/Nat2-0:Ant 3
  checksum: mofxongb
  rows:
    vocabis-nomen:
      ends: eorum
      en: Thou shalt call His name Jesus; for He shall save His people from their sins.
      es: Le pondrás por nombre Jesús; pues Él salvará a su pueblo de sus pecados.
      pt: Tu lhe porás o nome de Jesus; pois Ele salvará o seu povo dos seus pecados.

sit-nomen-domini-benedictum:
  from: do:horas/Tempora/Nat2-0:Versum 1
  checksum: mwgdmobt
  rows:
    sit-nomen:
      ends: benedictum
      en: Blessed be the name of the Lord.
      es: Bendito sea el nombre del Señor.
      pt: Bendito seja o nome do Senhor.

ex-hoc-nunc:
  from: do:horas/Tempora/Nat2-0:Versum 1
  checksum: dqvzxnot
  rows:
    ex-hoc:
      ends: saeculum
      en: From henceforth now and for ever.
      es: Desde ahora y para siempre.
      pt: Desde agora e para sempre.

propter-nimiam-caritatem:
  from: do:horas/Sancti/01-01:Ant 1
  checksum: yxhlirhu
  rows:
    propter-nimiam:
      ends: peccati
      en: For His exceeding charity wherewith He loved us, God sent His Son in the likeness of sinful flesh.
      es: Por la extrema caridad con que nos amó, Dios envió a su Hijo en semejanza de carne de pecado.
      pt: Pela extrema caridade com que nos amou, Deus enviou o seu Filho em semelhança da carne do pecado.

verbum-caro-factum:
  from: do:horas/Tempora/Nat1-0:Versum 1
  checksum: fcaaduhq
  rows:
    verbum-caro:
      ends: est
      en: The Word was made flesh.
      es: El Verbo se hizo carne.
      pt: O Verbo se fez carne.

et-habitavit-in-nobis:
  from: do:horas/Tempora/Nat1-0:Versum 1
  checksum: lmyvzsag
  rows:
    et-habitavit:
      ends: nobis
      en: And dwelt among us.
      es: Y habitó entre nosotros.
      pt: E habitou entre nós.

dum-medium-silentium-tenerent:
  from: do:horas/Tempora/Nat1-0:Ant 1
  checksum: qvscxvkh
  rows:
    dum-medium:
      ends: venit
      en: While all things were in the midst of silence, and the night in its course was midway on its journey, Thine almighty Word, O Lord, came from the royal throne.
      es: Cuando todas las cosas guardaban profundo silencio, y la noche en su curso llegaba a la mitad de su camino, tu Palabra omnipotente, Señor, vino desde el trono real.
      pt: Quando todas as coisas guardavam profundo silêncio, e a noite no seu curso chegava ao meio do caminho, a vossa Palavra onipotente, Senhor, veio do trono real.

puer-iesus-proficiebat:
  from: do:horas/Tempora/Nat1-0:Ant 3
  checksum: legxfzju
  rows:
    puer-iesus:
      en: The Child Jesus advanced in age and wisdom before God and men.
      es: El Niño Jesús crecía en edad y en sabiduría ante Dios y los hombres.
      pt: O Menino Jesus crescia em idade e em sabedoria diante de Deus e dos homens.
