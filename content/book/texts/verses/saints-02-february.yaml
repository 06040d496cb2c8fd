mihi-autem-absit:
  from: do:missa/Sancti/02-01:Introitus
  checksum: hxtypaye
  rows:
    mihi-autem:
      en: But far be it from me to glory, except in the Cross of our Lord Jesus Christ, through whom the world is crucified to me, and I to the world.
      es: Pero lejos de mí el gloriarme, si no es en la Cruz de nuestro Señor Jesucristo, por quien el mundo está crucificado para mí, y yo para el mundo.
      pt: Mas longe de mim gloriar-me, a não ser na Cruz de nosso Senhor Jesus Cristo, por quem o mundo está crucificado para mim, e eu para o mundo.

christo-confixus-sum-cruci:
  from: do:missa/Sancti/02-01:Graduale
  checksum: vpxqdpkr
  rows:
    christo-confixus:
      ends: christus
      en: 'With Christ I am fastened to the Cross: I live, now not I, but Christ liveth in me.'
      es: Con Cristo estoy clavado en la Cruz; vivo yo, mas ya no yo, sino que Cristo vive en mí.
      pt: 'Com Cristo estou pregado na Cruz; eu vivo, mas já não eu: é Cristo que vive em mim.'

frumentum-christi-sum-dentibus:
  from: do:missa/Sancti/02-01:Communio
  checksum: snxjveho
  rows:
    frumentum-christi:
      en: 'I am the wheat of Christ: let me be ground by the teeth of beasts, that I may be found pure bread.'
      es: 'Soy trigo de Cristo: sea yo molido por los dientes de las fieras, para ser hallado pan puro.'
      pt: 'Sou trigo de Cristo: seja eu moído pelos dentes das feras, para ser achado pão puro.'

suscepimus-deus-misericordiam-templi:
  from: do:missa/Sancti/02-02:Graduale
  checksum: ilhsmpah
  rows:
    suscepimus-deus:
      en: 'We have received Thy mercy, O God, in the midst of Thy temple: as is Thy name, O God, so also is Thy praise to the ends of the earth.'
      es: Hemos recibido, oh Dios, tu misericordia en medio de tu templo; como tu nombre, oh Dios, así también tu alabanza llega a los confines de la tierra.
      pt: Recebemos, ó Deus, a vossa misericórdia no meio do vosso templo; como o vosso nome, ó Deus, assim também o vosso louvor chega aos confins da terra.

sicut-audivimus-ita-et-vidimus:
  from: do:missa/Sancti/02-02:Graduale
  checksum: giekpluj
  rows:
    sicut-audivimus:
      en: As we have heard, so also have we seen, in the city of our God, on His holy mountain.
      es: Como lo oímos, así también lo hemos visto en la ciudad de nuestro Dios, en su monte santo.
      pt: Como ouvimos, assim também vimos na cidade do nosso Deus, no seu monte santo.

senex-puerum-portabat:
  from: do:missa/Sancti/02-02:Graduale
  checksum: qytggbhm
  rows:
    senex-puerum:
      ends: regebat
      en: 'The old man carried the Child: but the Child guided the old man.'
      es: El anciano llevaba al Niño, pero el Niño guiaba al anciano.
      pt: O ancião levava o Menino, mas o Menino guiava o ancião.

nunc-dimittis-servum:
  from: do:missa/Sancti/02-02:Tractus
  checksum: dbrqfrlk
  rows:
    nunc-dimittis:
      en: Now, O Lord, Thou lettest Thy servant go in peace, according to Thy word.
      es: Ahora, Señor, dejas ir a tu siervo en paz, según tu palabra.
      pt: Agora, Senhor, deixais ir o vosso servo em paz, segundo a vossa palavra.

quia-viderunt-oculi:
  from: do:missa/Sancti/02-02:Tractus
  checksum: xpvhjsow
  rows:
    quia-viderunt:
      en: For my eyes have seen Thy salvation.
      es: Porque mis ojos han visto tu salvación.
      pt: Porque os meus olhos viram a vossa salvação.

quod-parasti-ante:
  from: do:missa/Sancti/02-02:Tractus
  checksum: jjcasfkm
  rows:
    quod-parasti:
      en: Which Thou hast made ready before the face of all peoples.
      es: Que has preparado ante la faz de todos los pueblos.
      pt: Que preparastes diante da face de todos os povos.

lumen-ad-revelationem:
  from: do:missa/Sancti/02-02:Tractus
  checksum: kcxizfod
  rows:
    lumen-ad:
      en: A light for revelation to the Gentiles, and the glory of Thy people Israel.
      es: Luz para revelación a los gentiles, y gloria de tu pueblo Israel.
      pt: Luz para revelação aos gentios, e glória do vosso povo Israel.

responsum-accepit-simeon:
  from: do:missa/Sancti/02-02:Communio
  checksum: sstsuynk
  rows:
    responsum-accepit:
      en: Simeon received an answer from the Holy Ghost, that he would not see death until he had seen the Christ of the Lord.
      es: Simeón recibió del Espíritu Santo la respuesta de que no vería la muerte sin haber visto al Cristo del Señor.
      pt: Simeão recebeu do Espírito Santo a resposta de que não veria a morte sem ter visto o Cristo do Senhor.

gaudeamus-omnes-in-domino:
  from: do:missa/Sancti/02-05:Introitus
  checksum: kenzudcm
  rows:
    gaudeamus-omnes:
      en: Let us all rejoice in the Lord, keeping a feast day in honour of blessed Agatha, Virgin and Martyr, at whose passion the Angels rejoice, and together praise the Son of God.
      es: Alegrémonos todos en el Señor, celebrando un día de fiesta en honor de la bienaventurada Águeda, virgen y mártir, de cuya pasión se alegran los ángeles, y alaban a una al Hijo de Dios.
      pt: Alegremo-nos todos no Senhor, celebrando um dia de festa em honra da bem-aventurada Águeda, virgem e mártir, por cuja paixão os anjos se alegram e juntos louvam o Filho de Deus.

loquebar-de-testimoniis-confundebar:
  from: do:missa/Sancti/02-05:Graduale
  checksum: yjwwqnwu
  rows:
    loquebar-de:
      ends: confundebar
      en: I spoke of Thy testimonies in the presence of kings, and was not put to shame.
      es: Hablaba de tus testimonios en presencia de los reyes, y no me avergonzaba.
      pt: Eu falava dos vossos testemunhos na presença dos reis, e não me envergonhava.

afferentur-regi-virgines-proximae:
  from: do:missa/Sancti/02-05:Offertorium
  checksum: ckmcnwkh
  rows:
    afferentur-regi:
      en: 'Virgins shall be brought to the King after her: her companions shall be brought to Thee.'
      es: Tras ella serán llevadas vírgenes al Rey; sus compañeras serán llevadas a Ti.
      pt: Após ela serão levadas virgens ao Rei; as suas companheiras serão levadas a Vós.

qui-me-dignatus:
  from: do:missa/Sancti/02-05:Communio
  checksum: jkcfizju
  rows:
    qui-me:
      en: Upon Him who hath vouchsafed to heal me of every wound, and to restore my breast to my bosom, upon Him do I call, the living God.
      es: Al que se dignó curarme de toda herida y restituir mi seno a mi pecho, a Él invoco, al Dios vivo.
      pt: Àquele que se dignou curar-me de toda ferida e restituir o meu seio ao meu peito, a Ele invoco, ao Deus vivo.

vidi-civitatem-sanctam:
  from: do:missa/Sancti/02-11:Introitus
  checksum: ecwjxrsf
  rows:
    vidi-civitatem:
      en: I saw the holy city, the new Jerusalem, coming down from heaven, from God, made ready like a bride adorned for her husband.
      es: Vi la ciudad santa, la nueva Jerusalén, que bajaba del cielo, de junto a Dios, preparada como una esposa engalanada para su esposo.
      pt: Vi a cidade santa, a nova Jerusalém, que descia do céu, de junto de Deus, preparada como uma esposa adornada para o seu esposo.

flores-apparuerunt-in-terra:
  from: do:missa/Sancti/02-11:Graduale
  checksum: tvrlytkv
  rows:
    flores-apparuerunt:
      en: Flowers have appeared in our land, the time of pruning is come, the voice of the turtledove hath been heard in our land.
      es: Han aparecido las flores en nuestra tierra, ha llegado el tiempo de la poda, se ha oído la voz de la tórtola en nuestra tierra.
      pt: Apareceram as flores na nossa terra, chegou o tempo da poda, ouviu-se a voz da rolinha na nossa terra.

surge-amica-mea-speciosa:
  from: do:missa/Sancti/02-11:Graduale
  checksum: brnlcphp
  rows:
    surge-amica:
      en: 'Arise, my beloved, my fair one, and come: my dove in the clefts of the rock, in the hollow of the wall.'
      es: Levántate, amiga mía, hermosa mía, y ven; paloma mía, que estás en las hendiduras de la roca, en el hueco del muro.
      pt: Levanta-te, minha amiga, minha formosa, e vem; pomba minha, que estás nas fendas da rocha, na cavidade do muro.

ostende-mihi-faciem:
  from: do:missa/Sancti/02-11:Graduale
  checksum: jhpjegjn
  rows:
    ostende-mihi:
      ends: decora
      en: 'Show me thy face, let thy voice sound in my ears: for thy voice is sweet, and thy face is fair.'
      es: Muéstrame tu rostro, suene tu voz en mis oídos; porque tu voz es dulce, y tu rostro hermoso.
      pt: Mostra-me a tua face, ressoe a tua voz aos meus ouvidos; porque a tua voz é doce, e a tua face é bela.

tu-gloria-ierusalem:
  from: do:missa/Sancti/02-11:Tractus
  checksum: erdfcect
  rows:
    tu-gloria:
      en: Thou art the glory of Jerusalem, thou the gladness of Israel, thou the honour of our people.
      es: Tú eres la gloria de Jerusalén, tú la alegría de Israel, tú la honra de nuestro pueblo.
      pt: Vós sois a glória de Jerusalém, vós a alegria de Israel, vós a honra do nosso povo.

tota-pulchra-es-maria:
  from: do:missa/Sancti/02-11:Tractus
  checksum: ojisltom
  rows:
    tota-pulchra:
      en: Thou art all fair, O Mary, and the original stain is not in thee.
      es: Toda hermosa eres, María, y no hay en ti mancha original.
      pt: Toda bela sois, Maria, e não há em vós a mancha original.

felix-es-sacra:
  from: do:missa/Sancti/02-11:Tractus
  checksum: ogisljnz
  rows:
    felix-es:
      en: Happy art thou, O holy Virgin Mary, and most worthy of all praise, who with thy virgin foot didst crush the serpent’s head.
      es: Dichosa eres, sagrada Virgen María, y dignísima de toda alabanza, tú que con pie virginal aplastaste la cabeza de la serpiente.
      pt: Feliz sois, sagrada Virgem Maria, e digníssima de todo louvor, vós que com pé virginal esmagastes a cabeça da serpente.

ave-gratia-plena:
  from: do:missa/Sancti/02-11:Offertorium
  checksum: lobfirxg
  rows:
    ave-gratia:
      en: 'Hail, full of grace; the Lord is with thee: blessed art thou among women.'
      es: Dios te salve, llena de gracia; el Señor es contigo; bendita tú entre las mujeres.
      pt: Ave, cheia de graça; o Senhor é convosco; bendita sois vós entre as mulheres.

visitasti-terram-et-inebriasti:
  from: do:missa/Sancti/02-11:Communio
  checksum: vpuuosyu
  rows:
    visitasti-terram:
      en: 'Thou hast visited the earth, and made it drink deep: in many ways hast Thou enriched it.'
      es: Visitaste la tierra y la embriagaste; de muchas maneras la enriqueciste.
      pt: Visitastes a terra e a inebriastes; de muitos modos a enriquecestes.

iusti-decantaverunt-domine:
  from: do:missa/Sancti/02-12:Introitus
  checksum: bwadjsyl
  rows:
    iusti-decantaverunt:
      en: 'The just sang Thy holy name, O Lord, and with one accord they praised Thy conquering hand: for wisdom opened the mouth that was mute, and made the tongues of infants eloquent.'
      es: Los justos cantaron, Señor, tu santo nombre, y alabaron a una tu mano vencedora; porque la sabiduría abrió la boca muda, e hizo elocuentes las lenguas de los niños.
      pt: Os justos cantaram, Senhor, o vosso santo nome, e louvaram juntos a vossa mão vencedora; porque a sabedoria abriu a boca muda, e tornou eloquentes as línguas das crianças.

electi-mei-non-laborabunt:
  from: do:missa/Sancti/02-12:Graduale
  checksum: vynoxkhp
  rows:
    electi-mei:
      en: 'My elect shall not toil in vain, nor bear offspring in trouble: for they are the seed of the Lord’s blessed ones, and their descendants with them.'
      es: Mis elegidos no trabajarán en vano, ni engendrarán en la turbación; porque son linaje de los benditos del Señor, y sus descendientes con ellos.
      pt: Os meus eleitos não trabalharão em vão, nem gerarão na perturbação; porque são a linhagem dos benditos do Senhor, e os seus descendentes com eles.

corpora-ipsorum-in-pace:
  from: do:missa/Sancti/02-12:Graduale
  checksum: rmguyila
  rows:
    corpora-ipsorum:
      ends: et generationem
      en: Their bodies have been buried in peace, and their name liveth from generation to generation.
      es: Sus cuerpos fueron sepultados en paz, y su nombre vive de generación en generación.
      pt: Os seus corpos foram sepultados em paz, e o seu nome vive de geração em geração.

sapientiam-ipsorum-narrent:
  from: do:missa/Sancti/02-12:Graduale
  checksum: tccknntb
  rows:
    sapientiam-ipsorum:
      ends: ecclesia
      en: Let the peoples tell of their wisdom, and the Church proclaim their praise.
      es: Narren los pueblos su sabiduría, y anuncie la Iglesia su alabanza.
      pt: Narrem os povos a sua sabedoria, e anuncie a Igreja o seu louvor.

non-derelinquet-dominus:
  from: do:missa/Sancti/02-12:GradualeP
  checksum: csuldbck
  rows:
    non-derelinquet:
      ends: conservabuntur
      en: 'The Lord will not forsake His saints: they shall be kept safe for ever.'
      es: 'El Señor no abandonará a sus santos: serán guardados para siempre.'
      pt: 'O Senhor não abandonará os seus santos: serão guardados para sempre.'

qui-seminant-in-lacrimis-metent:
  from: do:missa/Sancti/02-12:Tractus
  checksum: sqnlomee
  rows:
    qui-seminant:
      en: They who sow in tears shall reap in exultation.
      es: Los que siembran con lágrimas segarán con regocijo.
      pt: Os que semeiam com lágrimas ceifarão com exultação.

adducam-eos-in-montem:
  from: do:missa/Sancti/02-12:Offertorium
  checksum: bnvhqzkz
  rows:
    adducam-eos:
      en: 'I will lead them to My holy mountain, and will gladden them in My house of prayer: their holocausts and their victims shall please Me upon My altar.'
      es: Los conduciré a mi monte santo, y los alegraré en mi casa de oración; sus holocaustos y sus víctimas me serán gratos sobre mi altar.
      pt: Eu os conduzirei ao meu monte santo, e os alegrarei na minha casa de oração; os seus holocaustos e as suas vítimas me agradarão sobre o meu altar.

ego-vos-elegi:
  from: do:missa/Sancti/02-12:Communio
  checksum: lzzksqds
  rows:
    ego-vos:
      en: I have chosen you out of the world, that you may go and bear fruit, and that your fruit may abide.
      es: Yo os he elegido del mundo, para que vayáis y deis fruto, y vuestro fruto permanezca.
      pt: Eu vos escolhi do mundo, para que vades e deis fruto, e o vosso fruto permaneça.

et-portae-inferi:
  from: do:missa/Sancti/02-22:Tractus
  checksum: tcubrfcs
  rows:
    et-portae:
      en: 'And the gates of hell shall not prevail against her: and to thee I will give the keys of the kingdom of heaven.'
      es: Y las puertas del infierno no prevalecerán contra ella; y a ti te daré las llaves del reino de los cielos.
      pt: E as portas do inferno não prevalecerão contra ela; e a ti darei as chaves do reino dos céus.

quodcumque-ligaveris-super:
  from: do:missa/Sancti/02-22:Tractus
  checksum: otjigxfh
  rows:
    quodcumque-ligaveris:
      en: Whatever thou shalt bind upon earth shall be bound in heaven also.
      es: Todo lo que ates sobre la tierra quedará atado también en los cielos.
      pt: Tudo o que ligares sobre a terra será ligado também nos céus.

et-quodcumque-solveris:
  from: do:missa/Sancti/02-22:Tractus
  checksum: shpawijr
  rows:
    et-quodcumque:
      en: And whatever thou shalt loose upon earth shall be loosed in heaven also.
      es: Y todo lo que desates sobre la tierra quedará desatado también en los cielos.
      pt: E tudo o que desligares sobre a terra será desligado também nos céus.

nimis-honorati-sunt:
  from: do:missa/Sancti/02-24:Graduale
  checksum: rvgoecav
  rows:
    nimis-honorati:
      en: 'Thy friends, O God, are greatly honoured: their princedom is greatly strengthened.'
      es: Muy dignos de honor son tus amigos, oh Dios; en gran manera se ha fortalecido su principado.
      pt: Sumamente honrados são os vossos amigos, ó Deus; sumamente se fortaleceu o seu principado.

dinumerabo-eos-et-super:
  from: do:missa/Sancti/02-24:Graduale
  checksum: ithampxk
  rows:
    dinumerabo-eos:
      en: I will count them, and they shall be multiplied beyond the sand.
      es: Los contaré, y se multiplicarán más que la arena.
      pt: Eu os contarei, e eles se multiplicarão mais que a areia.

constitues-eos-principes-progenie:
  from: do:missa/Sancti/02-24:Offertorium
  checksum: ytoodqzl
  rows:
    constitues-eos:
      en: 'Thou wilt set them as princes over all the earth: they shall be mindful of Thy name, O Lord, in every age and generation.'
      es: Los constituirás príncipes sobre toda la tierra; se acordarán de tu nombre, Señor, en toda descendencia y generación.
      pt: Vós os constituireis príncipes sobre toda a terra; eles se lembrarão do vosso nome, Senhor, em toda descendência e geração.

vos-qui-secuti:
  from: do:missa/Sancti/02-24:Communio
  checksum: jllhfjsu
  rows:
    vos-qui:
      en: You who have followed Me shall sit upon thrones, judging the twelve tribes of Israel.
      es: Vosotros, que me habéis seguido, os sentaréis en tronos, juzgando a las doce tribus de Israel.
      pt: Vós, que me seguistes, vos sentareis em tronos, julgando as doze tribos de Israel.

oculus-dei-respexit:
  from: do:missa/Sancti/02-27:Introitus
  checksum: okwuoruz
  rows:
    oculus-dei:
      en: 'The eye of God looked upon him for good, and raised him from his lowliness, and lifted up his head: and many marvelled at him, and honoured God.'
      es: El ojo de Dios lo miró con bondad, y lo levantó de su humillación, y exaltó su cabeza; y muchos se admiraron de él y honraron a Dios.
      pt: O olhar de Deus pousou sobre ele com bondade, e o ergueu da sua humilhação, e exaltou a sua cabeça; e muitos se admiraram dele e honraram a Deus.

quam-bonus-israel-recto:
  from: do:missa/Sancti/02-27:Introitus
  checksum: vemwmnxz
  rows:
    quam-bonus:
      en: How good is God to Israel, to those who are upright of heart!
      es: ¡Qué bueno es Dios para Israel, para los que son rectos de corazón!
      pt: Como Deus é bom para Israel, para os que são retos de coração!

quam-magna-multitudo:
  from: do:missa/Sancti/02-27:Graduale
  checksum: gnzcpqvm
  rows:
    quam-magna:
      en: How great is the abundance of Thy sweetness, O Lord, which Thou hast hidden away for those who fear Thee!
      es: ¡Qué grande es, Señor, la abundancia de tu dulzura, que has escondido para los que te temen!
      pt: Como é grande, Senhor, a abundância da vossa doçura, que escondestes para os que Vos temem!

perfecisti-eis-qui-sperant:
  from: do:missa/Sancti/02-27:Graduale
  checksum: womtkvzw
  rows:
    perfecisti-eis:
      ends: hominum
      en: Thou hast made it perfect for those who hope in Thee, in the sight of the sons of men.
      es: La has llevado a plenitud para los que esperan en Ti, a la vista de los hijos de los hombres.
      pt: Vós a levastes à plenitude para os que em Vós esperam, à vista dos filhos dos homens.

minuisti-eum-domine:
  from: do:missa/Sancti/02-27:Graduale
  checksum: hnrkqltn
  rows:
    minuisti-eum:
      ends: tuarum
      en: 'Thou hast made him, O Lord, a little less than the Angels: with glory and honour Thou hast crowned him, and hast set him over the works of Thy hands.'
      es: Lo hiciste, Señor, poco inferior a los ángeles; de gloria y honor lo coronaste, y lo constituiste sobre las obras de tus manos.
      pt: Vós o fizestes, Senhor, pouco inferior aos anjos; de glória e de honra o coroastes, e o constituístes sobre as obras das vossas mãos.

benedictio-dei-in-mercedem:
  from: do:missa/Sancti/02-27:GradualeP
  checksum: dzaaayyv
  rows:
    benedictio-dei:
      ends: fructificat
      en: The blessing of God hasteneth to reward the just man, and in a swift hour his progress beareth fruit.
      es: La bendición de Dios se apresura a recompensar al justo, y en breve tiempo da fruto su progreso.
      pt: A bênção de Deus se apressa em recompensar o justo, e em breve tempo o seu progresso dá fruto.

beatus-vir-cuius:
  from: do:missa/Sancti/02-27:Tractus
  checksum: pngdgbln
  rows:
    beatus-vir:
      en: 'Blessed is the man whose help is from Thee: in his heart he hath planned his ascents, in the vale of tears, in the place that he hath appointed.'
      es: 'Bienaventurado el hombre cuyo auxilio viene de Ti: ha dispuesto en su corazón las subidas, en el valle de lágrimas, en el lugar que se ha fijado.'
      pt: 'Bem-aventurado o homem cujo auxílio vem de Vós: dispôs no seu coração as subidas, no vale de lágrimas, no lugar que fixou.'

elegi-abiectus-esse:
  from: do:missa/Sancti/02-27:Tractus
  checksum: hlsexejo
  rows:
    elegi-abiectus:
      en: I have chosen to be of no account in the house of my God, rather than to dwell in the tents of sinners.
      es: He preferido ser despreciado en la casa de mi Dios antes que habitar en las tiendas de los pecadores.
      pt: Preferi ser desprezado na casa do meu Deus a habitar nas tendas dos pecadores.

non-privabit-bonis:
  from: do:missa/Sancti/02-27:Tractus
  checksum: wksngdos
  rows:
    non-privabit:
      en: 'He will not withhold good things from those who walk in innocence: O Lord of hosts, blessed is the man who hopeth in Thee.'
      es: No privará de bienes a los que caminan en la inocencia; Señor de los ejércitos, bienaventurado el hombre que espera en Ti.
      pt: Ele não privará de bens os que caminham na inocência; Senhor dos exércitos, bem-aventurado o homem que espera em Vós.

o-domine-quia:
  from: do:missa/Sancti/02-27:Offertorium
  checksum: zyihsaut
  rows:
    o-domine:
      en: 'O Lord, because I am Thy servant, I am Thy servant and the son of Thy handmaid, Thou hast broken my bonds: to Thee I will offer a sacrifice of praise.'
      es: Oh Señor, porque yo soy tu siervo, yo soy tu siervo e hijo de tu sierva, rompiste mis cadenas; te ofreceré un sacrificio de alabanza.
      pt: Ó Senhor, porque eu sou vosso servo, eu sou vosso servo e filho da vossa serva, rompestes as minhas cadeias; eu Vos oferecerei um sacrifício de louvor.

ecce-sto-ad-ostium:
  from: do:missa/Sancti/02-27:Communio
  checksum: iebtwvwq
  rows:
    ecce-sto:
      en: 'Behold, I stand at the door and knock: if anyone shall hear My voice, and open the door to Me, I will come in to him, and will sup with him, and he with Me.'
      es: He aquí que estoy a la puerta y llamo; si alguno oye mi voz y me abre la puerta, entraré en su casa y cenaré con él, y él conmigo.
      pt: Eis que estou à porta e bato; se alguém ouvir a minha voz e me abrir a porta, entrarei em sua casa e cearei com ele, e ele comigo.

flores-apparuerunt:
  from: do:missa/Sancti/02-11:Graduale
  checksum: lfraxhdh
  rows:
    flores-apparuerunt:
      ends: nostra
      en: Flowers have appeared in our land.
      es: Han aparecido las flores en nuestra tierra.
      pt: Apareceram as flores na nossa terra.

vox-turturis-audita:
  from: do:missa/Sancti/02-11:Graduale
  checksum: dlpdtzen
  rows:
    vox-turturis:
      ends: est
      en: The voice of the turtledove hath been heard.
      es: Se ha oído la voz de la tórtola.
      pt: Ouviu-se a voz da rolinha.
