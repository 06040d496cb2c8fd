extuli-electum-de-populo:
  from: do:missa/Sancti/09-03:Introitus
  checksum: qtaehinj
  rows:
    extuli-electum:
      en: 'I have raised up one chosen from the people; I have anointed him with My holy oil: that My hand may be always with him, and My arm may make him firm.'
      es: He ensalzado a un elegido de entre el pueblo; lo he ungido con mi óleo santo, para que mi mano esté siempre con él y mi brazo lo fortalezca.
      pt: Exaltei um escolhido dentre o povo; ungi-o com o meu óleo santo, para que a minha mão esteja sempre com ele e o meu braço o fortaleça.

gratias-domini-in-aeternum:
  from: do:missa/Sancti/09-03:Introitus
  checksum: tkuijyqo
  rows:
    gratias-domini:
      en: 'Of the graces of the Lord I will sing for ever: through all generations I will proclaim Thy faithfulness with my mouth.'
      es: Cantaré eternamente las gracias del Señor; por todas las generaciones anunciaré con mi boca tu fidelidad.
      pt: Cantarei eternamente as graças do Senhor; por todas as gerações anunciarei com a minha boca a vossa fidelidade.

annuntiavi-iustitiam-in-coetu:
  from: do:missa/Sancti/09-03:Graduale
  checksum: pvjcgqfn
  rows:
    annuntiavi-iustitiam:
      en: 'I have proclaimed justice in the great assembly; behold, I have not restrained my lips: O Lord, Thou knowest it.'
      es: 'He anunciado la justicia en la gran asamblea; he aquí que no he contenido mis labios: Señor, Tú lo sabes.'
      pt: 'Anunciei a justiça na grande assembleia; eis que não contive os meus lábios: Senhor, Vós o sabeis.'

iustitiam-tuam-non-abscondi-narravi:
  from: do:missa/Sancti/09-03:Graduale
  checksum: ftsqeeub
  rows:
    iustitiam-tuam-non:
      ends: narravi
      en: Thy justice I have not hidden in my heart; I have told of Thy faithfulness and Thy help.
      es: No he escondido tu justicia en mi corazón; he narrado tu fidelidad y tu auxilio.
      pt: Não escondi a vossa justiça no meu coração; narrei a vossa fidelidade e o vosso auxílio.

paras-mihi-mensam:
  from: do:missa/Sancti/09-03:Graduale
  checksum: npxaonvp
  rows:
    paras-mihi:
      ends: est
      en: Thou spreadest a table for me, Thou anointest my head with oil, my chalice is full to the brim.
      es: Me preparas una mesa, unges con óleo mi cabeza, mi cáliz está rebosante.
      pt: Vós me preparais uma mesa, ungis com óleo a minha cabeça, o meu cálice está transbordante.

domine-diligo-habitaculum:
  from: do:missa/Sancti/09-03:GradualeP
  checksum: ulwguusn
  rows:
    domine-diligo:
      ends: gloriae tuae
      en: O Lord, I love the dwelling of Thy house, and the place of the tabernacle of Thy glory.
      es: Señor, amo la morada de tu casa y el lugar del tabernáculo de tu gloria.
      pt: Senhor, eu amo a morada da vossa casa e o lugar do tabernáculo da vossa glória.

sacerdotes-eius-induam-exsultantes:
  from: do:missa/Sancti/09-03:Tractus
  checksum: sgenqyfa
  rows:
    sacerdotes-eius:
      en: Her priests I will clothe with salvation, and her saints shall exult with great joy.
      es: A sus sacerdotes los revestiré de salvación, y sus santos se regocijarán con gran júbilo.
      pt: Revestirei de salvação os seus sacerdotes, e os seus santos exultarão com grande júbilo.

illic-david-suscitabo:
  from: do:missa/Sancti/09-03:Tractus
  checksum: iwsyebuk
  rows:
    illic-david:
      en: There will I raise up a horn for David; I will make ready a lamp for My anointed.
      es: Allí suscitaré el poder de David; prepararé una lámpara para mi ungido.
      pt: Ali suscitarei o poder de Davi; prepararei uma lâmpada para o meu ungido.

inimicos-eius-induam:
  from: do:missa/Sancti/09-03:Tractus
  checksum: mvackgpn
  rows:
    inimicos-eius:
      en: His enemies I will clothe with shame, but upon him My diadem shall shine.
      es: A sus enemigos los cubriré de vergüenza, pero sobre él brillará mi diadema.
      pt: Cobrirei de vergonha os seus inimigos, mas sobre ele brilhará o meu diadema.

caro-mea-vere-illo:
  from: do:missa/Sancti/09-03:Communio
  checksum: enfjwgbd
  rows:
    caro-mea:
      en: My flesh is truly food, and My blood is truly drink; he who eateth My flesh and drinketh My blood abideth in Me, and I in him.
      es: Mi carne es verdaderamente comida, y mi sangre es verdaderamente bebida; el que come mi carne y bebe mi sangre permanece en mí, y yo en él.
      pt: A minha carne é verdadeiramente comida, e o meu sangue é verdadeiramente bebida; quem come a minha carne e bebe o meu sangue permanece em mim, e eu nele.

dulce-lignum-dulces:
  from: do:missa/Sancti/09-14:Graduale
  checksum: fgrzkjlh
  rows:
    dulce-lignum:
      ends: dominum
      en: O sweet wood, bearing sweet nails and a sweet burden, thou alone wast worthy to hold up the King and Lord of the heavens.
      es: 'Dulce madero, que llevas dulces clavos y dulce peso: solo tú fuiste digno de sostener al Rey y Señor de los cielos.'
      pt: 'Doce madeiro, que trazes doces cravos e doce peso: só tu foste digno de sustentar o Rei e Senhor dos céus.'

protege-domine-plebem:
  from: do:missa/Sancti/09-14:Offertorium
  checksum: pfchthbk
  rows:
    protege-domine:
      ends: nostrum
      en: 'Protect Thy people, O Lord, by the sign of the holy Cross, from all the snares of all their enemies: that we may render Thee a pleasing service, and our sacrifice may be made acceptable.'
      es: Protege, Señor, a tu pueblo, por la señal de la santa Cruz, de todas las asechanzas de todos sus enemigos, para que te prestemos un servicio grato y sea aceptable nuestro sacrificio.
      pt: Protegei, Senhor, o vosso povo, pelo sinal da santa Cruz, de todas as ciladas de todos os inimigos, para que Vos prestemos um serviço agradável e seja aceito o nosso sacrifício.

per-signum-crucis:
  from: do:missa/Sancti/09-14:Communio
  checksum: slyrfsie
  rows:
    per-signum:
      en: By the sign of the Cross deliver us from our enemies, O our God.
      es: Por la señal de la Cruz, líbranos de nuestros enemigos, Dios nuestro.
      pt: Pelo sinal da Cruz, livrai-nos dos nossos inimigos, ó nosso Deus.

dolorosa-et-lacrimabilis:
  from: do:missa/Sancti/09-15:Graduale
  checksum: xzjbnxeb
  rows:
    dolorosa-et:
      en: Sorrowful and tearful art thou, O Virgin Mary, standing beside the Cross of the Lord Jesus, thy Son, the Redeemer.
      es: Dolorosa y llorosa estás, Virgen María, de pie junto a la Cruz del Señor Jesús, tu Hijo, el Redentor.
      pt: Dolorosa e lacrimosa estais, Virgem Maria, de pé junto à Cruz do Senhor Jesus, vosso Filho, o Redentor.

virgo-dei-genetrix-supplicium:
  from: do:missa/Sancti/09-15:Graduale
  checksum: cafbgbls
  rows:
    virgo-dei:
      ends: homo
      en: O Virgin Mother of God, He whom the whole world cannot hold, the author of life made man, beareth this torment of the cross.
      es: Oh Virgen, Madre de Dios, Aquel a quien el orbe entero no puede contener, el autor de la vida hecho hombre, sufre este suplicio de la cruz.
      pt: Ó Virgem, Mãe de Deus, Aquele que o mundo inteiro não pode conter, o autor da vida feito homem, sofre este suplício da cruz.

stabat-sancta-maria:
  from: do:missa/Sancti/09-15:Graduale
  checksum: jncinrxb
  rows:
    stabat-sancta:
      en: Holy Mary, Queen of heaven and Lady of the world, stood sorrowing beside the Cross of our Lord Jesus Christ.
      es: Santa María, Reina del cielo y Señora del mundo, estaba de pie, llena de dolor, junto a la Cruz de nuestro Señor Jesucristo.
      pt: Santa Maria, Rainha do céu e Senhora do mundo, estava de pé, cheia de dor, junto à Cruz de nosso Senhor Jesus Cristo.

voce-mea-ad-dominum:
  from: do:missa/Sancti/09-17:Introitus
  checksum: pujvkppn
  rows:
    voce-mea:
      en: 'With my voice I cried to the Lord: with my voice I entreated the Lord.'
      es: Con mi voz clamé al Señor; con mi voz supliqué al Señor.
      pt: Com a minha voz clamei ao Senhor; com a minha voz supliquei ao Senhor.

franciscus-pauper-et-humilis:
  from: do:missa/Sancti/09-17:Graduale
  checksum: zhkacifk
  rows:
    franciscus-pauper:
      ends: honoratur
      en: Francis, poor and humble, entereth heaven rich, and is honoured with heavenly hymns.
      es: Francisco, pobre y humilde, entra rico en el cielo, y es honrado con himnos celestiales.
      pt: Francisco, pobre e humilde, entra rico no céu, e é honrado com hinos celestes.

dilectio-dei-honorabilis:
  from: do:missa/Sancti/09-18:Introitus
  checksum: wxsfcrzq
  rows:
    dilectio-dei:
      en: 'The love of God is honourable wisdom: and they to whose sight she hath appeared love her on seeing her, and on coming to know her great works.'
      es: El amor de Dios es sabiduría digna de honor; y aquellos a cuya vista se muestra la aman al verla y al conocer sus grandezas.
      pt: O amor de Deus é sabedoria digna de honra; e aqueles a cuja vista ela se mostra amam-na ao vê-la e ao conhecer as suas grandezas.

vitam-petiit-a-te-et-longitudinem:
  from: do:missa/Sancti/09-18:Graduale
  checksum: uvcxlhjh
  rows:
    vitam-petiit:
      ends: saeculi
      en: He asked Thee for life, and Thou hast granted him length of days for ever, and unto ages of ages.
      es: Te pidió vida, y le concediste largos días para siempre, y por los siglos de los siglos.
      pt: Ele Vos pediu a vida, e lhe concedestes longos dias para sempre, e pelos séculos dos séculos.

oculus-dei-respexit-erexit:
  from: do:missa/Sancti/09-18:Graduale
  checksum: sotfpala
  rows:
    oculus-dei:
      ends: eius
      en: The eye of God looked upon him for good, and raised him from his lowliness, and lifted up his head.
      es: El ojo de Dios lo miró con bondad, y lo levantó de su humillación, y exaltó su cabeza.
      pt: O olhar de Deus pousou sobre ele com bondade, e o ergueu da sua humilhação, e exaltou a sua cabeça.

ego-autem-cum-mihi-induebar:
  from: do:missa/Sancti/09-18:Offertorium
  checksum: qfjlazyu
  rows:
    ego-autem:
      en: 'But I, when they harassed me, was clothed in haircloth. I humbled my soul with fasting: and my prayer shall return into my bosom.'
      es: Pero yo, cuando me hostigaban, me vestía de cilicio. Humillaba mi alma con el ayuno; y mi oración volverá a mi seno.
      pt: Mas eu, quando me hostilizavam, vestia-me de cilício. Humilhava a minha alma com o jejum; e a minha oração voltará ao meu seio.

ego-sum-pauper:
  from: do:missa/Sancti/09-18:Communio
  checksum: mxxagphn
  rows:
    ego-sum:
      en: 'I am poor and sorrowing: Thy salvation, O God, hath upheld me. I will praise the name of God with a song, and will magnify Him with praise.'
      es: Yo soy pobre y estoy afligido; tu salvación, oh Dios, me ha amparado. Alabaré el nombre de Dios con un cántico, y lo engrandeceré con alabanzas.
      pt: Eu sou pobre e sofredor; a vossa salvação, ó Deus, me amparou. Louvarei o nome de Deus com um cântico, e o engrandecerei com louvores.

sancte-michael-archangele:
  from: do:missa/Sancti/09-29:Graduale
  checksum: fqypvyzp
  rows:
    sancte-michael:
      ends: iudicio
      en: Saint Michael the Archangel, defend us in the battle, that we may not perish in the dread judgement.
      es: San Miguel arcángel, defiéndenos en el combate, para que no perezcamos en el tremendo juicio.
      pt: São Miguel arcanjo, defendei-nos no combate, para que não pereçamos no tremendo juízo.

o-vos-omnes:
  from: do:missa/Tempora/Quad5-5:Graduale
  checksum: sqhhevbw
  rows:
    o-vos:
      en: O all ye who pass along the way, give heed, and see if there is a sorrow like my sorrow.
      es: Oh vosotros todos, los que pasáis por el camino, atended y ved si hay dolor como mi dolor.
      pt: Ó vós todos que passais pelo caminho, atendei e vede se há dor como a minha dor.

recordare-virgo-mater-dei:
  from: do:missa/Sancti/07-16:Offertorium
  reword: { 'Mater, in conspéctu Dei': 'Mater Dei, dum stéteris in conspéctu Dómini' }
  checksum: pdryiqpj
  rows:
    recordare-virgo:
      en: Remember, O Virgin Mother of God, when thou standest in the presence of the Lord, to speak good things for us, that He may turn His indignation away from us.
      es: Acuérdate, Virgen Madre de Dios, cuando estés en la presencia del Señor, de hablar en favor nuestro, para que aparte de nosotros su indignación.
      pt: Lembrai-vos, Virgem Mãe de Deus, quando estiverdes na presença do Senhor, de falar em nosso favor, para que Ele afaste de nós a sua indignação.
