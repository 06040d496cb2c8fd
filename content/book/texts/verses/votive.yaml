te-deum-patrem-ingenitum:
  from: tf:missal/votivas/santissimatrindade:3
  checksum: tkrdqqyd
  rows:
    te-deum:
      en: Thee, God the Father unbegotten, Thee, the only-begotten Son, Thee, the Holy Ghost, the Paraclete, holy and undivided Trinity, with our whole heart we confess, we praise and we bless.
      es: A Ti, Dios Padre ingénito, a Ti, Hijo unigénito, a Ti, Espíritu Santo Paráclito, santa e indivisa Trinidad, con todo el corazón te confesamos, te alabamos y te bendecimos.
      pt: A Vós, Deus Pai não gerado, a Vós, Filho unigênito, a Vós, Espírito Santo Paráclito, santa e indivisa Trindade, de todo o coração confessamos, louvamos e bendizemos.

quoniam-magnus-es-tu-et:
  from: tf:missal/votivas/santissimatrindade:3
  checksum: hhpxznyd
  rows:
    quoniam-magnus:
      en: 'For Thou art great, and workest wonders: Thou alone art God.'
      es: 'Porque Tú eres grande y haces maravillas: solo Tú eres Dios.'
      pt: 'Porque Vós sois grande e fazeis maravilhas: só Vós sois Deus.'

tibi-laus-tibi:
  from: tf:missal/votivas/santissimatrindade:3
  checksum: lfjhotcf
  rows:
    tibi-laus:
      en: To Thee be praise, to Thee be glory, to Thee be thanksgiving for everlasting ages, O blessed Trinity.
      es: A Ti la alabanza, a Ti la gloria, a Ti la acción de gracias por los siglos eternos, oh bienaventurada Trinidad.
      pt: A Vós o louvor, a Vós a glória, a Vós a ação de graças pelos séculos eternos, ó bem-aventurada Trindade.

laudate-dominum-de-caelis-excelsis:
  from: mm:Angels:Graduale
  checksum: swnqmzkt
  rows:
    laudate-dominum:
      en: 'Praise ye the Lord from the heavens: praise Him in the heights.'
      es: Alabad al Señor desde los cielos; alabadlo en las alturas.
      pt: Louvai o Senhor desde os céus; louvai-o nas alturas.

laudate-eum-omnes:
  from: mm:Angels:Graduale
  checksum: jhcpfomy
  rows:
    laudate-eum-omnes:
      ends: virtutes eius
      en: 'Praise Him, all ye His Angels: praise Him, all ye His hosts.'
      es: Alabadlo, todos sus ángeles; alabadlo, todos sus ejércitos.
      pt: Louvai-o, todos os seus anjos; louvai-o, todos os seus exércitos.

angeli-archangeli-throni-seraphim:
  from: tf:missal/votivas/anjos:6
  checksum: wiuyrxec
  rows:
    angeli-archangeli:
      ends: aeternum
      en: Angels, Archangels, Thrones and Dominations, Principalities and Powers, Virtues of the heavens, Cherubim and Seraphim, bless the Lord for ever.
      es: Ángeles, arcángeles, tronos y dominaciones, principados y potestades, virtudes de los cielos, querubines y serafines, bendecid al Señor eternamente.
      pt: Anjos, arcanjos, tronos e dominações, principados e potestades, virtudes dos céus, querubins e serafins, bendizei o Senhor eternamente.

adiutor-et-protector:
  from: do:missa/Tempora/Pasc2-3:Introitus
  checksum: cazutnjf
  rows:
    adiutor-et:
      ends: speravimus
      en: 'The Lord is our helper and protector: in Him shall our heart rejoice, and in His holy name we have hoped.'
      es: El Señor es nuestro auxilio y protector; en Él se alegrará nuestro corazón, y en su santo nombre hemos esperado.
      pt: O Senhor é o nosso auxílio e protetor; nele se alegrará o nosso coração, e no seu santo nome pusemos a esperança.

lauda-ierusalem-dominum:
  from: do:missa/Tempora/Pasc2-3:Offertorium
  checksum: gvbklvct
  rows:
    lauda-ierusalem:
      ends: te
      en: 'Praise the Lord, O Jerusalem: for He hath strengthened the bars of thy gates, He hath blessed thy children within thee.'
      es: Alaba, Jerusalén, al Señor, porque ha reforzado los cerrojos de tus puertas, ha bendecido a tus hijos dentro de ti.
      pt: Louva, Jerusalém, o Senhor, porque Ele reforçou as trancas das tuas portas, abençoou os teus filhos dentro de ti.

iacob-autem-genuit:
  from: do:missa/Tempora/Pasc2-3:Communio
  checksum: dhfbyjpb
  rows:
    iacob-autem:
      ends: christus
      en: And Jacob begot Joseph, the husband of Mary, of whom was born Jesus, who is called Christ.
      es: Y Jacob engendró a José, el esposo de María, de la cual nació Jesús, que es llamado Cristo.
      pt: E Jacó gerou José, o esposo de Maria, da qual nasceu Jesus, que é chamado Cristo.

ab-ortu-solis:
  from: tf:missal/votivas/santissimosacramento:1
  checksum: gypjdhjx
  rows:
    ab-ortu:
      en: From the rising of the sun even to its setting, great is My name among the nations.
      es: Desde donde sale el sol hasta el ocaso, grande es mi nombre entre las naciones.
      pt: Do nascer do sol até o poente, grande é o meu nome entre as nações.

et-in-omni:
  from: tf:missal/votivas/santissimosacramento:1
  checksum: fighfhfs
  rows:
    et-in:
      en: 'And in every place there is sacrifice, and a clean oblation is offered to My name: for great is My name among the nations.'
      es: Y en todo lugar se sacrifica y se ofrece a mi nombre una oblación pura, porque grande es mi nombre entre las naciones.
      pt: E em todo lugar se sacrifica e se oferece ao meu nome uma oblação pura, porque grande é o meu nome entre as nações.

spiritus-domini-super-unxit:
  from: mm:JesusEternalPriest:Graduale
  checksum: dvdkyrdm
  rows:
    spiritus-domini:
      en: The Spirit of the Lord is upon Me, wherefore He hath anointed Me.
      es: El Espíritu del Señor está sobre mí, por lo cual me ha ungido.
      pt: O Espírito do Senhor está sobre mim, e por isso me ungiu.

evangelizare-pauperibus-misit:
  from: mm:JesusEternalPriest:Graduale
  checksum: mnqsxwrq
  rows:
    evangelizare-pauperibus:
      ends: corde
      en: He hath sent Me to bring good tidings to the poor, to heal the broken of heart.
      es: Me ha enviado a evangelizar a los pobres, a sanar a los de corazón contrito.
      pt: Enviou-me para evangelizar os pobres, para curar os de coração contrito.

iesus-autem-eo-quod:
  from: mm:JesusEternalPriest:Graduale
  checksum: admazimc
  rows:
    iesus-autem:
      ends: sacerdotium
      en: But Jesus, because He abideth for ever, hath an everlasting priesthood.
      es: Mas Jesús, porque permanece para siempre, tiene un sacerdocio eterno.
      pt: Mas Jesus, porque permanece para sempre, tem um sacerdócio eterno.

exsurge-domine-deus:
  from: mm:JesusEternalPriest:Tractus
  checksum: fdwxipjk
  rows:
    exsurge-domine:
      en: 'Arise, O Lord God, let Thy hand be lifted up: forget not the poor.'
      es: Levántate, Señor Dios, álcese tu mano; no te olvides de los pobres.
      pt: Levantai-Vos, Senhor Deus, erga-se a vossa mão; não Vos esqueçais dos pobres.

vide-quoniam-tu-laborem:
  from: mm:JesusEternalPriest:Tractus
  checksum: anwhtqxx
  rows:
    vide-quoniam:
      en: See, for Thou regardest toil and sorrow.
      es: Mira, porque Tú consideras la fatiga y el dolor.
      pt: Vede, porque Vós considerais a fadiga e a dor.

tibi-derelictus-est-pauper:
  from: mm:JesusEternalPriest:Tractus
  checksum: lzcvvrty
  rows:
    tibi-derelictus:
      en: 'To Thee is the poor man left: Thou wilt be the orphan’s helper.'
      es: A Ti queda encomendado el pobre; Tú serás el auxilio del huérfano.
      pt: A Vós está entregue o pobre; Vós sereis o auxílio do órfão.

christus-unam-pro-peccatis:
  from: mm:JesusEternalPriest:Offertorium
  checksum: zvjcitfu
  rows:
    christus-unam:
      en: 'Christ, offering one sacrifice for sins, sitteth for ever at the right hand of God: for by one oblation He hath perfected for ever those who are sanctified.'
      es: Cristo, ofreciendo una sola hostia por los pecados, está sentado para siempre a la diestra de Dios; pues con una sola oblación hizo perfectos para siempre a los santificados.
      pt: Cristo, oferecendo uma só hóstia pelos pecados, está sentado para sempre à direita de Deus; pois com uma só oblação tornou perfeitos para sempre os santificados.

tuam-crucem-adoramus:
  from: tf:missal/votivas/santacruz:4
  checksum: eynhahaq
  rows:
    tuam-crucem:
      en: 'We adore Thy Cross, O Lord, we recall Thy glorious Passion: have mercy on us, Thou who didst suffer for us.'
      es: Adoramos tu cruz, Señor, recordamos tu gloriosa pasión; ten piedad de nosotros, Tú que padeciste por nosotros.
      pt: Adoramos a vossa cruz, Senhor, recordamos a vossa gloriosa paixão; tende piedade de nós, Vós que padecestes por nós.

humiliavit-semetipsum-dominus:
  from: tf:missal/votivas/paixao:1
  checksum: ixddedjo
  rows:
    humiliavit-semetipsum:
      ends: omne nomen
      en: 'The Lord Jesus Christ humbled Himself unto death, even the death of the Cross: wherefore God also hath exalted Him, and hath given Him the name that is above every name.'
      es: El Señor Jesucristo se humilló a sí mismo hasta la muerte, y muerte de cruz; por lo cual también Dios lo exaltó, y le dio el nombre que está sobre todo nombre.
      pt: O Senhor Jesus Cristo humilhou-se a si mesmo até a morte, e morte de cruz; por isso também Deus o exaltou, e lhe deu o nome que está acima de todo nome.

misericordias-domini-in-aeternum-cantabo:
  from: tf:missal/votivas/paixao:1
  checksum: aquomsnv
  rows:
    misericordias-domini:
      en: 'Of the mercies of the Lord I will sing for ever: from generation to generation.'
      es: Cantaré eternamente las misericordias del Señor, de generación en generación.
      pt: Cantarei eternamente as misericórdias do Senhor, de geração em geração.

dederunt-in-escam:
  from: do:horas/Commune/Votiva/V6:Graduale
  checksum: kxwqzfrn
  rows:
    dederunt-in:
      en: They gave Me gall for My food, and in My thirst they made Me drink vinegar.
      es: Me dieron hiel por comida, y en mi sed me dieron a beber vinagre.
      pt: Deram-me fel por comida, e na minha sede deram-me vinagre a beber.

ave-rex-noster-errores:
  from: do:horas/Commune/Votiva/V6:GradualeP
  checksum: fepezydz
  rows:
    ave-rex:
      ends: occisionem
      en: 'Hail, our King: Thou alone hast had pity on our errors: obedient to the Father, Thou wast led to be crucified, like a meek lamb to the slaughter.'
      es: Salve, Rey nuestro; solo Tú te compadeciste de nuestros extravíos; obediente al Padre, fuiste llevado a ser crucificado, como manso cordero al matadero.
      pt: Salve, nosso Rei; só Vós Vos compadecestes dos nossos erros; obediente ao Pai, fostes levado para ser crucificado, como manso cordeiro ao matadouro.

tibi-gloria-hosanna:
  from: do:horas/Commune/Votiva/V6:GradualeP
  checksum: hhrhvicd
  rows:
    tibi-gloria:
      ends: corona
      en: 'To Thee be glory, hosanna: to Thee triumph and victory: to Thee the crown of highest praise and honour.'
      es: A Ti la gloria, hosanna; a Ti el triunfo y la victoria; a Ti la corona de suma alabanza y honor.
      pt: A Vós a glória, hosana; a Vós o triunfo e a vitória; a Vós a coroa de sumo louvor e honra.

vere-languores-nostros:
  from: do:horas/Commune/Votiva/V6:Tractus
  checksum: ejbwjavq
  rows:
    vere-languores:
      en: Truly He Himself hath borne our infirmities, and He Himself hath carried our sorrows.
      es: Verdaderamente Él mismo tomó nuestras enfermedades, y Él mismo cargó con nuestros dolores.
      pt: Verdadeiramente Ele mesmo tomou as nossas enfermidades, e Ele mesmo carregou as nossas dores.

et-nos-putavimus:
  from: do:horas/Commune/Votiva/V6:Tractus
  checksum: zzhogexo
  rows:
    et-nos:
      en: And we thought Him as it were a leper, and one struck by God and brought low.
      es: Y nosotros lo consideramos como un leproso, herido por Dios y humillado.
      pt: E nós o consideramos como um leproso, ferido por Deus e humilhado.

ipse-autem-vulneratus:
  from: do:horas/Commune/Votiva/V6:Tractus
  checksum: tujzxtwl
  rows:
    ipse-autem:
      en: But He was wounded for our iniquities, He was bruised for our crimes.
      es: Mas Él fue llagado por nuestras iniquidades, fue quebrantado por nuestros crímenes.
      pt: Mas Ele foi ferido por causa das nossas iniquidades, foi esmagado por causa dos nossos crimes.

disciplina-pacis-nostrae:
  from: do:horas/Commune/Votiva/V6:Tractus
  checksum: ttdnhltz
  rows:
    disciplina-pacis:
      en: The chastisement that bringeth our peace was upon Him, and by His bruises we are healed.
      es: El castigo que nos trae la paz cayó sobre Él, y por sus heridas hemos sido sanados.
      pt: O castigo que nos traz a paz caiu sobre Ele, e pelas suas feridas fomos curados.

insurrexerunt-in-me-viri:
  from: do:horas/Commune/Votiva/V6:Offertorium
  checksum: gqmanykx
  rows:
    insurrexerunt-in:
      en: 'Wicked men rose up against Me: without mercy they sought to slay Me: and they did not refrain from spitting in My face: with their lances they wounded Me, and all My bones were shaken.'
      es: Se levantaron contra mí hombres inicuos; sin misericordia buscaron matarme; y no se abstuvieron de escupirme en el rostro; con sus lanzas me hirieron, y se estremecieron todos mis huesos.
      pt: Levantaram-se contra mim homens iníquos; sem misericórdia procuraram matar-me; e não se abstiveram de cuspir no meu rosto; com as suas lanças me feriram, e estremeceram todos os meus ossos.

foderunt-manus-meas:
  from: do:horas/Commune/Votiva/V6:Communio
  checksum: razwxkvb
  rows:
    foderunt-manus:
      en: 'They have pierced My hands and My feet: they have numbered all My bones.'
      es: Han traspasado mis manos y mis pies; han contado todos mis huesos.
      pt: Transpassaram as minhas mãos e os meus pés; contaram todos os meus ossos.

petite-et-accipietis-pulsate:
  from: do:missa/Tempora/Pasc5-1:Communio
  checksum: qgaqytnh
  rows:
    petite-et:
      ends: pulsanti aperietur
      en: 'Ask, and you shall receive: seek, and you shall find: knock, and it shall be opened to you: for everyone who asketh receiveth; and he who seeketh findeth; and to him who knocketh it shall be opened.'
      es: Pedid, y recibiréis; buscad, y encontraréis; llamad, y se os abrirá; porque todo el que pide recibe, y el que busca encuentra, y al que llama se le abrirá.
      pt: Pedi, e recebereis; procurai, e encontrareis; batei, e vos será aberto; porque todo o que pede recebe, e quem procura encontra, e a quem bate se abrirá.

suscitabo-mihi-sacerdotem:
  from: tf:missal/votivas/eleicaopapa:1
  checksum: nmdrdlhi
  rows:
    suscitabo-mihi:
      ends: diebus
      en: 'I will raise up for Myself a faithful priest, who shall do according to My heart and My soul: and I will build him a faithful house, and he shall walk before Mine anointed all his days.'
      es: Suscitaré para mí un sacerdote fiel, que obrará según mi corazón y mi alma; y le edificaré una casa fiel, y caminará delante de mi ungido todos los días.
      pt: Suscitarei para mim um sacerdote fiel, que agirá segundo o meu coração e a minha alma; e lhe edificarei uma casa fiel, e ele andará diante do meu ungido todos os dias.

pontifex-sacerdos-magnus:
  from: tf:missal/votivas/eleicaopapa:4
  checksum: xdpljstj
  rows:
    pontifex-sacerdos:
      en: The high priest, the great priest among his brethren, upon whose head the oil of anointing hath been poured, and whose hands have been consecrated for the priesthood, and who hath been clothed with the holy vestments, had in all things to be made like his brethren.
      es: El pontífice, el gran sacerdote entre sus hermanos, sobre cuya cabeza fue derramado el óleo de la unción, y cuyas manos fueron consagradas para el sacerdocio, y que fue revestido con las vestiduras santas, debió asemejarse en todo a sus hermanos.
      pt: O pontífice, o grande sacerdote entre os seus irmãos, sobre cuja cabeça foi derramado o óleo da unção, e cujas mãos foram consagradas para o sacerdócio, e que foi revestido das vestes santas, teve de assemelhar-se em tudo aos irmãos.

ut-misericors-fieret:
  from: tf:missal/votivas/eleicaopapa:4
  checksum: isgfftkb
  rows:
    ut-misericors:
      en: That he might become a merciful and faithful high priest before God, that he might atone for the sins of the people.
      es: Para llegar a ser un pontífice misericordioso y fiel ante Dios, para expiar los pecados del pueblo.
      pt: Para se tornar um pontífice misericordioso e fiel diante de Deus, para expiar os pecados do povo.

sacerdos-sit-sanctus:
  from: tf:missal/votivas/eleicaopapa:4
  checksum: kjktidjz
  rows:
    sacerdos-sit:
      ends: vos
      en: Let the priest be holy, as I also am holy, the Lord, who sanctify you.
      es: Sea santo el sacerdote, como también soy santo yo, el Señor, que os santifico.
      pt: Seja santo o sacerdote, como também sou santo eu, o Senhor, que vos santifico.

surge-domine-in-requiem:
  from: tf:missal/votivas/eleicaopapa:5
  checksum: hadwfrrt
  rows:
    surge-domine:
      en: 'Arise, O Lord, into Thy rest: Thou and the ark of Thy holiness.'
      es: Levántate, Señor, hacia tu descanso, Tú y el arca de tu santidad.
      pt: Levantai-Vos, Senhor, para o vosso repouso, Vós e a arca da vossa santidade.

sacerdotes-tui-induantur:
  from: tf:missal/votivas/eleicaopapa:5
  checksum: esbwldkq
  rows:
    sacerdotes-tui:
      en: Let Thy priests be clothed with justice, and let Thy saints exult.
      es: Que tus sacerdotes se revistan de justicia, y tus santos se regocijen.
      pt: Que os vossos sacerdotes se revistam de justiça, e os vossos santos exultem.

propter-david-servum:
  from: tf:missal/votivas/eleicaopapa:5
  checksum: hepxoldl
  rows:
    propter-david:
      en: For the sake of David Thy servant, turn not away the face of Thine anointed.
      es: Por amor de David, tu siervo, no rechaces el rostro de tu ungido.
      pt: Por amor de Davi, vosso servo, não rejeiteis a face do vosso ungido.

non-participentur-sancta:
  from: tf:missal/votivas/eleicaopapa:7
  checksum: mhvyjopd
  rows:
    non-participentur:
      ends: veritatem
      en: Let them not partake of the holy things, until there arise a high priest for revelation and truth.
      es: No participen de las cosas santas hasta que se levante un pontífice para revelación y verdad.
      pt: Não participem das coisas santas até que se levante um pontífice para revelação e verdade.

veste-sancta-utetur:
  from: tf:missal/votivas/eleicaopapa:9
  checksum: ciwjrddb
  rows:
    veste-sancta:
      ends: sanctuario
      en: The high priest who shall be appointed shall wear the holy vestment, and shall enter the tabernacle of the testimony, to minister in the sanctuary.
      es: El pontífice que sea constituido usará la vestidura santa, y entrará en el tabernáculo del testimonio para servir en el santuario.
      pt: O pontífice que for constituído usará a veste santa, e entrará no tabernáculo do testemunho para servir no santuário.

dominus-secus-mare:
  from: mm:AdVocationes:Introitus
  checksum: dlehlwgm
  rows:
    dominus-secus:
      en: 'By the sea of Galilee the Lord saw two brothers, Peter and Andrew, and He called them: Come after Me: I will make you become fishers of men.'
      es: 'Junto al mar de Galilea vio el Señor a dos hermanos, Pedro y Andrés, y los llamó: Venid en pos de mí; haré que seáis pescadores de hombres.'
      pt: 'Junto ao mar da Galileia o Senhor viu dois irmãos, Pedro e André, e os chamou: Vinde após mim; farei que vos torneis pescadores de homens.'

ut-videam-voluptatem-visitem:
  from: mm:AdVocationes:Graduale
  checksum: kfigjszv
  rows:
    ut-videam:
      ends: eius
      en: That I may see the delight of the Lord, and visit His temple.
      es: Para contemplar las delicias del Señor y visitar su templo.
      pt: Para contemplar as delícias do Senhor e visitar o seu templo.

etenim-passer-invenit-turtur:
  from: mm:AdVocationes:Tractus
  checksum: wwqbhrqs
  rows:
    etenim-passer:
      en: 'For the sparrow hath found itself a home, and the turtledove a nest for herself, where she may lay her young: Thine altars, O Lord of hosts, my King and my God.'
      es: 'Pues el pájaro ha hallado para sí una casa, y la tórtola un nido donde poner sus polluelos: tus altares, Señor de los ejércitos, Rey mío y Dios mío.'
      pt: 'Pois o pássaro encontrou para si uma casa, e a rolinha um ninho onde pôr os seus filhotes: os vossos altares, Senhor dos exércitos, meu Rei e meu Deus.'

dominus-pars-hereditatis:
  from: mm:AdVocationes:Offertorium
  checksum: hucdxehp
  rows:
    dominus-pars:
      en: 'The Lord is the portion of my inheritance and of my cup: it is Thou who wilt restore my inheritance to me.'
      es: El Señor es la porción de mi herencia y de mi cáliz; Tú eres quien me restituirá mi herencia.
      pt: O Senhor é a porção da minha herança e do meu cálice; sois Vós que me restituireis a minha herança.

venite-audite-et-narrabo:
  from: mm:AdVocationes:Communio
  checksum: hvodrwth
  rows:
    venite-audite:
      en: Come, hear, all ye who fear God, and I will tell what great things He hath done for my soul.
      es: Venid, escuchad, todos los que teméis a Dios, y contaré cuánto ha hecho por mi alma.
      pt: Vinde, ouvi, todos vós que temeis a Deus, e eu contarei quanto Ele fez pela minha alma.

adiuva-nos-deus-esto:
  from: tf:missal/votivas/contrapagaos:5
  checksum: fjndmeos
  rows:
    adiuva-nos:
      en: 'Help us, O God our Saviour, and for the honour of Thy name, O Lord, deliver us: and be merciful to our sins, for Thy name’s sake.'
      es: Ayúdanos, oh Dios, Salvador nuestro, y por el honor de tu nombre, Señor, líbranos; y perdona nuestros pecados, por amor de tu nombre.
      pt: Ajudai-nos, ó Deus, nosso Salvador, e pela honra do vosso nome, Senhor, livrai-nos; e perdoai os nossos pecados, por amor do vosso nome.

ne-quando-dicant:
  from: tf:missal/votivas/contrapagaos:5
  checksum: okggnkuh
  rows:
    ne-quando:
      en: 'Lest ever the nations say: Where is their God? And let Him be made known among the nations before our eyes.'
      es: 'Para que nunca digan los gentiles: ¿Dónde está su Dios? Y que Él se dé a conocer entre las naciones ante nuestros ojos.'
      pt: 'Para que nunca digam os gentios: Onde está o Deus deles? E que Ele se dê a conhecer entre as nações diante dos nossos olhos.'

vindica-sanguinem-servorum:
  from: tf:missal/votivas/contrapagaos:5
  checksum: yawmblui
  rows:
    vindica-sanguinem:
      en: 'Avenge the blood of Thy servants, which hath been shed: let the groaning of those in fetters come before Thee.'
      es: Toma venganza por la sangre de tus siervos, que ha sido derramada; llegue a tu presencia el gemido de los encadenados.
      pt: Vingai o sangue dos vossos servos, que foi derramado; chegue à vossa presença o gemido dos acorrentados.

deus-virtutum-convertere:
  from: tf:missal/votivas/contrapagaos:6
  checksum: iqupirgv
  rows:
    deus-virtutum:
      ends: tua
      en: 'O God of hosts, turn again, look down from heaven, and see, and visit this vineyard: and perfect that which Thy right hand hath planted.'
      es: Dios de los ejércitos, vuélvete, mira desde el cielo, y contempla, y visita esta viña; y perfecciona la que plantó tu diestra.
      pt: Deus dos exércitos, voltai-Vos, olhai do céu, e vede, e visitai esta vinha; e aperfeiçoai aquela que a vossa destra plantou.

lauda-ierusalem-dominum-lauda:
  from: tf:missal/votivas/pelapaz:6
  checksum: jqzfwnmq
  rows:
    lauda-ierusalem:
      ends: sion
      en: 'Praise the Lord, O Jerusalem: praise thy God, O Sion.'
      es: Alaba, Jerusalén, al Señor; alaba a tu Dios, Sion.
      pt: Louva, Jerusalém, o Senhor; louva o teu Deus, Sião.

qui-posuit-fines:
  from: tf:missal/votivas/pelapaz:6
  checksum: cpbjxxpw
  rows:
    qui-posuit:
      ends: te
      en: He hath set peace in thy borders, and filleth thee with the richness of wheat.
      es: Él ha puesto paz en tus fronteras, y te sacia con la flor del trigo.
      pt: Ele pôs a paz nas tuas fronteiras, e te sacia com a flor do trigo.

salvos-nos-fac-domine:
  from: tf:missal/votivas/unidadecrista:1
  checksum: hkcrlxeg
  rows:
    salvos-nos:
      ends: tua
      en: Save us, O Lord our God, and gather us from among the nations, that we may give praise to Thy holy name, and may glory in Thy praise.
      es: Sálvanos, Señor, Dios nuestro, y reúnenos de entre las naciones, para que alabemos tu santo nombre y nos gloriemos en tu alabanza.
      pt: Salvai-nos, Senhor, nosso Deus, e reuni-nos dentre as nações, para que louvemos o vosso santo nome e nos gloriemos no vosso louvor.

rogate-quae-ad-pacem:
  from: tf:missal/votivas/unidadecrista:4
  checksum: ibdnwhcx
  rows:
    rogate-quae:
      en: 'Ask for the things that are for the peace of Jerusalem: and may there be abundance for those who love thee.'
      es: Pedid lo que conduce a la paz de Jerusalén; y haya abundancia para los que te aman.
      pt: Pedi o que conduz à paz de Jerusalém; e haja abundância para os que te amam.

notus-in-iudaea:
  from: tf:missal/votivas/unidadecrista:5
  checksum: koyaxctq
  rows:
    notus-in:
      en: 'God is known in Judea: great is His name in Israel.'
      es: Dios es conocido en Judea; grande es su nombre en Israel.
      pt: Deus é conhecido na Judeia; grande é o seu nome em Israel.

et-factus-est-in-pace:
  from: tf:missal/votivas/unidadecrista:5
  checksum: ascgaejq
  rows:
    et-factus:
      en: And His place is established in peace, and His dwelling in Sion.
      es: Y su lugar se ha establecido en la paz, y su morada en Sion.
      pt: E o seu lugar se estabeleceu na paz, e a sua morada em Sião.

ibi-confregit-potentias:
  from: tf:missal/votivas/unidadecrista:5
  checksum: zafyrygv
  rows:
    ibi-confregit:
      en: There hath He broken the might of the bows, the shield, the sword and the battle.
      es: Allí quebró el poder de los arcos, el escudo, la espada y la guerra.
      pt: Ali quebrou o poder dos arcos, o escudo, a espada e a guerra.

det-vobis-deus:
  from: tf:missal/votivas/unidadecrista:8
  checksum: zxlnkgxh
  rows:
    det-vobis:
      ends: nostrum
      en: May God grant you to be of the same mind towards one another, that with one heart and one mouth you may honour our God.
      es: Que Dios os dé tener un mismo sentir los unos para con los otros, para que unánimes, a una sola voz, honréis a nuestro Dios.
      pt: Que Deus vos dê ter um mesmo sentir uns para com os outros, para que unânimes, a uma só voz, honreis o nosso Deus.

unus-panis-et-unum:
  from: tf:missal/votivas/unidadecrista:10
  checksum: feithnfn
  rows:
    unus-panis:
      ends: participamus
      en: We, being many, are one bread and one body, all who partake of one bread and of one chalice.
      es: Siendo muchos, somos un solo pan y un solo cuerpo todos los que participamos de un solo pan y de un solo cáliz.
      pt: Sendo muitos, somos um só pão e um só corpo, todos os que participamos de um só pão e de um só cálice.

inclina-aurem-tuam-accelera:
  from: tf:missal/votivas/duranteguerra:10
  checksum: pihfqnng
  rows:
    inclina-aurem:
      ends: nos
      en: Incline Thine ear; make haste to rescue us.
      es: Inclina tu oído, date prisa en rescatarnos.
      pt: Inclinai o vosso ouvido, apressai-Vos em nos resgatar.

pacem-relinquo-vobis-pacem:
  from: tf:missal/votivas/pelapaz:10
  checksum: cbydlqwc
  rows:
    pacem-relinquo:
      ends: dominus
      en: 'Peace I leave to you: My peace I give to you, saith the Lord.'
      es: La paz os dejo; mi paz os doy, dice el Señor.
      pt: Deixo-vos a paz; dou-vos a minha paz, diz o Senhor.

recordare-domine-testamenti:
  from: mm:TemporeMortalitatis:Introitus
  checksum: arksccnj
  rows:
    recordare-domine:
      en: 'Remember, O Lord, Thy covenant, and say to the Angel that smiteth: Let thy hand now cease, and let not the land be laid waste, and destroy not every living soul.'
      es: 'Acuérdate, Señor, de tu alianza, y di al ángel que hiere: Deténgase ya tu mano, y no quede desolada la tierra, y no destruyas toda alma viviente.'
      pt: 'Lembrai-Vos, Senhor, da vossa aliança, e dizei ao anjo que fere: Detenha-se já a tua mão, e não fique desolada a terra, e não destruas toda alma vivente.'

misit-dominus-verbum-sanavit:
  from: mm:TemporeMortalitatis:Graduale
  checksum: rvbygfaj
  rows:
    misit-dominus:
      en: The Lord sent His word, and healed them, and rescued them from their death.
      es: El Señor envió su palabra y los sanó, y los libró de su muerte.
      pt: O Senhor enviou a sua palavra e os curou, e os livrou da sua morte.

salvabo-populum-meum:
  from: mm:TemporeMortalitatis:GradualeP
  checksum: sracefrq
  rows:
    salvabo-populum:
      ends: iustitia
      en: I will save My people Israel in the evil day, and I will be their God, in truth and justice.
      es: Salvaré a mi pueblo Israel en el día malo, y seré su Dios, en verdad y en justicia.
      pt: Salvarei o meu povo Israel no dia mau, e serei o seu Deus, em verdade e em justiça.

stetit-pontifex-inter:
  from: mm:TemporeMortalitatis:Offertorium
  checksum: ldoebegc
  rows:
    stetit-pontifex:
      en: 'The high priest stood between the dead and the living, having a golden censer in his hand: and, offering the sacrifice of incense, he appeased the wrath of God, and the scourge from the Lord ceased.'
      es: El pontífice se puso entre los muertos y los vivos, con un incensario de oro en su mano; y, ofreciendo el sacrificio del incienso, aplacó la ira de Dios, y cesó el azote que venía del Señor.
      pt: O pontífice pôs-se entre os mortos e os vivos, com um turíbulo de ouro na mão; e, oferecendo o sacrifício do incenso, aplacou a ira de Deus, e cessou o flagelo que vinha do Senhor.

deus-iudex-iustus-irascetur:
  from: tf:missal/votivas/remissaopecados:6
  checksum: qqnfclnd
  rows:
    deus-iudex:
      ends: dies
      en: 'God is a just judge, strong and patient: will He be angry day after day?'
      es: 'Dios es juez justo, fuerte y paciente: ¿acaso se enojará todos los días?'
      pt: 'Deus é juiz justo, forte e paciente: acaso ficará irado todos os dias?'

auditui-meo-dabis:
  from: tf:missal/votivas/remissaopecados:6
  checksum: iqxzmhdi
  rows:
    auditui-meo:
      ends: humiliata
      en: To my hearing Thou wilt give joy and gladness, and the bones that have been humbled shall exult.
      es: Darás a mi oído gozo y alegría, y se regocijarán los huesos humillados.
      pt: Dareis ao meu ouvido júbilo e alegria, e exultarão os ossos humilhados.

gressus-meos-dirige-dominetur:
  from: tf:missal/votivas/peregrinosviajantes:4
  checksum: nkfwdzri
  rows:
    gressus-meos:
      ends: iniustitia
      en: Direct my steps according to Thy word, that no injustice may have mastery over me.
      es: Dirige mis pasos según tu palabra, para que no me domine injusticia alguna.
      pt: Dirigi os meus passos segundo a vossa palavra, para que nenhuma injustiça me domine.

perfice-gressus-meos-moveantur:
  from: tf:missal/votivas/peregrinosviajantes:8
  checksum: vdikanir
  rows:
    perfice-gressus:
      ends: domine
      en: 'Perfect my steps in Thy paths, that my footsteps may not falter: incline Thine ear to me, and hear my words: make wonderful Thy mercies, O Lord, who savest those who hope in Thee.'
      es: Afianza mis pasos en tus sendas, para que no vacilen mis pisadas; inclina hacia mí tu oído y escucha mis palabras; haz admirables tus misericordias, Tú que salvas a los que esperan en Ti, Señor.
      pt: Firmai os meus passos nas vossas veredas, para que não vacilem os meus pés; inclinai para mim o vosso ouvido e escutai as minhas palavras; tornai admiráveis as vossas misericórdias, Vós que salvais os que em Vós esperam, Senhor.

miserere-mihi-domine-infirmus:
  from: tf:missal/votivas/enfermos:4
  checksum: knjaogbl
  rows:
    miserere-mihi:
      en: 'Have mercy on me, O Lord, for I am weak: heal me, O Lord.'
      es: Ten piedad de mí, Señor, porque estoy enfermo; sáname, Señor.
      pt: Tende piedade de mim, Senhor, porque estou enfermo; curai-me, Senhor.

miserere-mei-domine-conturbatus:
  from: tf:missal/votivas/enfermos:5
  checksum: eozkoawi
  rows:
    miserere-mei:
      en: 'Have mercy on me, O Lord, for I am afflicted: my eye is troubled with wrath, my soul and my inmost parts.'
      es: Ten piedad de mí, Señor, porque estoy atribulado; se han turbado por la ira mis ojos, mi alma y mis entrañas.
      pt: Tende piedade de mim, Senhor, porque estou atribulado; perturbaram-se com a ira os meus olhos, a minha alma e as minhas entranhas.

quoniam-defecit-in-dolore:
  from: tf:missal/votivas/enfermos:5
  checksum: dhrbtqvq
  rows:
    quoniam-defecit:
      en: For my life is spent in sorrow, and my years in groanings.
      es: Porque mi vida se ha consumido en el dolor, y mis años en gemidos.
      pt: Porque a minha vida se consumiu na dor, e os meus anos em gemidos.

infirmata-est-in-paupertate:
  from: tf:missal/votivas/enfermos:5
  checksum: atyvtazc
  rows:
    infirmata-est:
      en: My strength is weakened in poverty, and my bones are troubled.
      es: Mi fuerza se ha debilitado en la pobreza, y mis huesos se han estremecido.
      pt: A minha força se enfraqueceu na pobreza, e os meus ossos estão abalados.

in-deo-speravit-adiutus:
  from: tf:missal/votivas/enfermos:6
  checksum: brgzhiuw
  rows:
    in-deo:
      ends: ei
      en: 'In God my heart hath hoped, and I have been helped: and my flesh hath flowered again, and willingly will I give praise to Him.'
      es: En Dios esperó mi corazón, y fui socorrido; y refloreció mi carne, y de buena voluntad lo alabaré.
      pt: Em Deus esperou o meu coração, e fui socorrido; e refloresceu a minha carne, e de boa vontade o louvarei.

exsultabo-et-laetabor:
  from: tf:missal/votivas/qualquernecessidade:6
  checksum: yjjxvbwn
  rows:
    exsultabo-et:
      ends: animam meam
      en: 'I will exult and be glad in Thy mercy, for Thou hast regarded my lowliness: Thou hast saved my soul from its distresses.'
      es: Me regocijaré y me alegraré en tu misericordia, porque has mirado mi humillación; has salvado mi alma de las angustias.
      pt: Exultarei e me alegrarei na vossa misericórdia, porque olhastes para a minha humilhação; salvastes das angústias a minha alma.

exaudivit-de-templo:
  from: do:missa/Tempora/Pasc5-1:Introitus
  checksum: unjnaxjb
  rows:
    exaudivit-de:
      ends: aures eius
      en: 'From His holy temple He heard my voice, alleluia: and my cry before Him entered into His ears.'
      es: Desde su santo templo escuchó mi voz, aleluya; y mi clamor en su presencia llegó a sus oídos.
      pt: Do seu santo templo Ele ouviu a minha voz, aleluia; e o meu clamor na sua presença chegou aos seus ouvidos.

confitebor-domino-nimis:
  from: do:missa/Tempora/Pasc5-1:Offertorium
  checksum: eqdfzecp
  rows:
    confitebor-domino:
      ends: meam
      en: I will give great praise to the Lord with my mouth, and in the midst of many I will praise Him, who hath stood at the right hand of the poor man, to save my soul from those who persecute it.
      es: Alabaré sobremanera al Señor con mi boca, y en medio de muchos ensalzaré a Aquel que se puso a la derecha del pobre, para salvar mi alma de los perseguidores.
      pt: Louvarei grandemente o Senhor com a minha boca, e no meio de muitos exaltarei aquele que se pôs à direita do pobre, para salvar dos perseguidores a minha alma.

beatus-vir-qui-timet-delectatur:
  from: mm:Joseph:Tractus
  checksum: wuemfbxh
  rows:
    beatus-vir:
      en: Blessed is the man who feareth the Lord, who delighteth greatly in His commandments.
      es: Bienaventurado el hombre que teme al Señor, que mucho se complace en sus mandamientos.
      pt: Bem-aventurado o homem que teme o Senhor, que muito se compraz nos seus mandamentos.

potens-in-terra-generationi:
  from: mm:Joseph:Tractus
  checksum: xfpkyshb
  rows:
    potens-in:
      en: His seed shall be mighty upon earth; the generation of the upright shall be blessed.
      es: Poderosa será en la tierra su descendencia; la generación de los rectos será bendecida.
      pt: Poderosa será na terra a sua descendência; a geração dos retos será abençoada.

opes-et-divitiae:
  from: mm:Joseph:Tractus
  checksum: bmbpbera
  rows:
    opes-et:
      en: Wealth and riches shall be in his house, and his generosity shall abide for ever.
      es: Habrá en su casa bienes y riquezas, y su generosidad permanecerá para siempre.
      pt: Haverá na sua casa bens e riquezas, e a sua generosidade permanecerá para sempre.

beatus-quicumque-times:
  from: bible:Ps 127:1
  reword: { Beati omnes qui timent: Beátus quicúmque times, ambulant: ámbulas }
  checksum: sbinenxo
  rows:
    beati-omnes:
      en: Blessed art thou, whoever thou art, who fearest the Lord, who walkest in His ways.
      es: Bienaventurado tú, quienquiera que seas, que temes al Señor, que andas por sus caminos.
      pt: Bem-aventurado és tu, quem quer que sejas, que temes o Senhor, que andas nos seus caminhos.

laborem-manuum-tuarum:
  from: bible:Ps 127:2
  reword: { Labores: Labórem, 'quia manducabis: beatus es,': manducábis }
  checksum: veawkuwo
  rows:
    labores-manuum:
      en: Thou shalt eat of the labour of thy hands, and it shall be well with thee.
      es: Comerás del trabajo de tus manos, y te irá bien.
      pt: Comerás do trabalho das tuas mãos, e tudo te irá bem.

deus-israel-coniungat:
  from: tf:ritual/matrimonio:4
  checksum: kqnohdam
  rows:
    deus-israel:
      ends: te
      en: 'May the God of Israel join you together, and may He Himself be with you, who had pity on two only children: and now, O Lord, make them bless Thee more fully.'
      es: Que el Dios de Israel os una, y esté con vosotros Él mismo, que se compadeció de dos hijos únicos; y ahora, Señor, haz que te bendigan más plenamente.
      pt: Que o Deus de Israel vos una, e esteja convosco Ele mesmo, que se compadeceu de dois filhos únicos; e agora, Senhor, fazei que eles Vos bendigam mais plenamente.

beati-omnes-qui-timent:
  from: tf:ritual/matrimonio:4
  checksum: vrcvewiv
  rows:
    beati-omnes:
      en: Blessed are all who fear the Lord, who walk in His ways.
      es: Bienaventurados todos los que temen al Señor, los que andan por sus caminos.
      pt: Bem-aventurados todos os que temem o Senhor, os que andam nos seus caminhos.

uxor-tua-sicut:
  from: tf:ritual/matrimonio:7
  checksum: txbntlmd
  rows:
    uxor-tua:
      en: Thy wife shall be like a fruitful vine on the sides of thy house.
      es: Tu esposa será como vid fecunda a los lados de tu casa.
      pt: A tua esposa será como videira fecunda junto às paredes da tua casa.

filii-tui-sicut:
  from: tf:ritual/matrimonio:7
  checksum: vtulhoxi
  rows:
    filii-tui:
      en: Thy children shall be like young olive plants round about thy table.
      es: Tus hijos, como retoños de olivo alrededor de tu mesa.
      pt: Os teus filhos, como rebentos de oliveira ao redor da tua mesa.

mittat-vobis-dominus:
  from: tf:ritual/matrimonio:9
  checksum: hmtclxvd
  rows:
    mittat-vobis:
      ends: vos
      en: May the Lord send you help from the sanctuary, and from Sion defend you.
      es: Que el Señor os envíe auxilio desde el santuario, y desde Sion os defienda.
      pt: Que o Senhor vos envie auxílio do santuário, e desde Sião vos defenda.

ecce-sic-benedicetur:
  from: tf:ritual/matrimonio:8
  checksum: ujejwdns
  rows:
    ecce-sic:
      en: Behold, thus shall every man be blessed who feareth the Lord.
      es: He aquí que así será bendecido todo hombre que teme al Señor.
      pt: Eis que assim será abençoado todo homem que teme o Senhor.

benedicat-tibi-dominus:
  from: tf:ritual/matrimonio:8
  checksum: fisjcfqt
  rows:
    benedicat-tibi:
      en: May the Lord bless thee from Sion, and mayest thou see the good things of Jerusalem all the days of thy life.
      es: Que el Señor te bendiga desde Sion, y veas los bienes de Jerusalén todos los días de tu vida.
      pt: Que o Senhor te abençoe desde Sião, e vejas os bens de Jerusalém todos os dias da tua vida.

et-videas-filios:
  from: tf:ritual/matrimonio:8
  checksum: bpyxryqf
  rows:
    et-videas-filios:
      en: 'And mayest thou see thy children’s children: peace upon Israel.'
      es: Y que veas a los hijos de tus hijos; paz sobre Israel.
      pt: E que vejas os filhos dos teus filhos; paz sobre Israel.

benedicat-vobis-dominus:
  from: tf:ritual/matrimonio:9
  checksum: eizidooa
  rows:
    benedicat-vobis:
      ends: terram
      en: May the Lord bless you from Sion, He who made heaven and earth.
      es: Que os bendiga desde Sion el Señor, que hizo el cielo y la tierra.
      pt: Que vos abençoe desde Sião o Senhor, que fez o céu e a terra.

ecce-sic-benedicetur-videas:
  from: tf:ritual/matrimonio:15
  checksum: niweqvmj
  rows:
    ecce-sic:
      ends: israel
      en: 'Behold, thus shall every man be blessed who feareth the Lord: and mayest thou see thy children’s children: peace upon Israel.'
      es: He aquí que así será bendecido todo hombre que teme al Señor; y que veas a los hijos de tus hijos; paz sobre Israel.
      pt: Eis que assim será abençoado todo homem que teme o Senhor; e que vejas os filhos dos teus filhos; paz sobre Israel.
