resurrexi-et-adhuc:
  from: do:missa/Tempora/Pasc0-0:Introitus
  checksum: sdxbjygs
  rows:
    resurrexi-et:
      ends: tua
      en: 'I have risen, and am still with Thee, alleluia: Thou hast laid Thy hand upon Me, alleluia: Thy knowledge hath become wonderful.'
      es: He resucitado, y aún estoy contigo, aleluya; has puesto sobre mí tu mano, aleluya; admirable se ha mostrado tu ciencia.
      pt: Ressuscitei, e ainda estou convosco, aleluia; pusestes sobre mim a vossa mão, aleluia; admirável se mostrou a vossa ciência.

domine-probasti-me-et-cognovisti:
  from: do:missa/Tempora/Pasc0-0:Introitus
  checksum: apatnsdo
  rows:
    domine-probasti:
      en: 'O Lord, Thou hast tried me and known me: Thou hast known my sitting down and my rising again.'
      es: Señor, me has probado y me has conocido; Tú has conocido mi reposo y mi resurrección.
      pt: Senhor, Vós me provastes e me conhecestes; Vós conhecestes o meu repouso e a minha ressurreição.

haec-dies-quam:
  from: do:missa/Tempora/Pasc0-0:Graduale
  checksum: dqopowlc
  rows:
    haec-dies:
      en: 'This is the day that the Lord hath made: let us exult and be glad in it.'
      es: 'Este es el día que hizo el Señor: regocijémonos y alegrémonos en él.'
      pt: 'Este é o dia que o Senhor fez: exultemos e alegremo-nos nele.'

pascha-nostrum-immolatus:
  from: do:missa/Tempora/Pasc0-0:Graduale
  checksum: tnghudcl
  rows:
    pascha-nostrum:
      en: Christ, our Pasch, hath been sacrificed.
      es: Cristo, nuestra Pascua, ha sido inmolado.
      pt: Cristo, nossa Páscoa, foi imolado.

terra-tremuit-et-quievit:
  from: do:missa/Tempora/Pasc0-0:Offertorium
  checksum: kgvwvzfn
  rows:
    terra-tremuit:
      ends: deus
      en: The earth trembled and grew still, when God rose again in judgement.
      es: La tierra tembló y se aquietó, cuando Dios resurgió para juzgar.
      pt: A terra tremeu e se aquietou, quando Deus ressurgiu para julgar.

pascha-nostrum-immolatus-azymis:
  from: do:missa/Tempora/Pasc0-0:Communio
  checksum: ffnttmnc
  rows:
    pascha-nostrum:
      ends: veritatis
      en: 'Christ, our Pasch, hath been sacrificed, alleluia: let us therefore feast with the unleavened bread of sincerity and truth.'
      es: Cristo, nuestra Pascua, ha sido inmolado, aleluya; celebremos, pues, el banquete con los ázimos de la sinceridad y de la verdad.
      pt: Cristo, nossa Páscoa, foi imolado, aleluia; celebremos, pois, o banquete com os ázimos da sinceridade e da verdade.

introduxit-vos-dominus:
  from: do:missa/Tempora/Pasc0-1:Introitus
  checksum: fodmpddk
  rows:
    introduxit-vos:
      ends: vestro
      en: 'The Lord hath brought you into a land flowing with milk and honey, alleluia: and this, that the law of the Lord may be ever in your mouth.'
      es: El Señor os ha introducido en una tierra que mana leche y miel, aleluya; y ello para que la ley del Señor esté siempre en vuestra boca.
      pt: O Senhor vos introduziu numa terra que mana leite e mel, aleluia; e isso para que a lei do Senhor esteja sempre na vossa boca.

dicat-nunc-israel-bonus:
  from: do:missa/Tempora/Pasc0-1:Graduale
  checksum: ktcjznvd
  rows:
    dicat-nunc:
      en: Let Israel now say that He is good, that His mercy endureth for ever.
      es: Diga ahora Israel que Él es bueno, que su misericordia dura para siempre.
      pt: Diga agora Israel que Ele é bom, que a sua misericórdia dura para sempre.

angelus-domini-descendit:
  from: do:missa/Tempora/Pasc0-1:Graduale
  checksum: sgcnjrqr
  rows:
    angelus-domini:
      en: An Angel of the Lord came down from heaven, and drawing near, rolled back the stone, and sat upon it.
      es: Un ángel del Señor bajó del cielo y, acercándose, removió la piedra, y estaba sentado sobre ella.
      pt: Um anjo do Senhor desceu do céu e, aproximando-se, removeu a pedra, e estava sentado sobre ela.

angelus-domini-descendit-quaeritis:
  from: do:missa/Tempora/Pasc0-1:Offertorium
  checksum: vlzbdcxv
  rows:
    angelus-domini:
      ends: sicut dixit
      en: 'An Angel of the Lord came down from heaven, and said to the women: He whom you seek is risen, as He said.'
      es: 'Un ángel del Señor bajó del cielo y dijo a las mujeres: Aquel a quien buscáis ha resucitado, como dijo.'
      pt: 'Um anjo do Senhor desceu do céu e disse às mulheres: Aquele que procurais ressuscitou, como disse.'

surrexit-dominus-et-apparuit:
  from: do:missa/Tempora/Pasc0-1:Communio
  checksum: hvrqfbdq
  rows:
    surrexit-dominus:
      ends: petro
      en: The Lord is risen, and hath appeared to Peter.
      es: El Señor ha resucitado y se ha aparecido a Pedro.
      pt: O Senhor ressuscitou e apareceu a Pedro.

aqua-sapientiae-potavit:
  from: do:missa/Tempora/Pasc0-2:Introitus
  checksum: ixbqmack
  rows:
    aqua-sapientiae:
      ends: aeternum
      en: 'He gave them the water of wisdom to drink, alleluia: it shall be made firm in them, and shall not be bent, alleluia: and it shall exalt them for ever.'
      es: Les dio a beber el agua de la sabiduría, aleluya; ella se afianzará en ellos y no se doblegará, aleluya; y los exaltará para siempre.
      pt: Deu-lhes a beber a água da sabedoria, aleluia; ela se firmará neles e não se dobrará, aleluia; e os exaltará para sempre.

dicant-nunc-qui-redempti:
  from: do:missa/Tempora/Pasc0-2:Graduale
  checksum: whenckwb
  rows:
    dicant-nunc:
      en: Let them now say so who have been redeemed by the Lord, whom He hath redeemed from the hand of the enemy, and gathered out of the lands.
      es: Díganlo ahora los que han sido redimidos por el Señor, los que Él redimió de la mano del enemigo y reunió de entre las regiones.
      pt: Digam-no agora os que foram resgatados pelo Senhor, os que Ele resgatou da mão do inimigo e reuniu dentre as regiões.

surrexit-dominus-de-sepulcro:
  from: do:missa/Tempora/Pasc0-2:Graduale
  checksum: pigyosud
  rows:
    surrexit-dominus:
      en: The Lord, who for us hung upon the tree, is risen from the tomb.
      es: Ha resucitado del sepulcro el Señor, que por nosotros estuvo colgado del madero.
      pt: Ressuscitou do sepulcro o Senhor, que por nós pendeu do madeiro.

intonuit-de-caelo:
  from: do:missa/Tempora/Pasc0-2:Offertorium
  checksum: iuvoutwh
  rows:
    intonuit-de:
      ends: aquarum
      en: 'The Lord thundered from heaven, and the Most High gave forth His voice: and the springs of waters appeared.'
      es: Tronó el Señor desde el cielo, y el Altísimo hizo oír su voz; y aparecieron las fuentes de las aguas.
      pt: O Senhor trovejou do céu, e o Altíssimo fez ouvir a sua voz; e apareceram as fontes das águas.

si-consurrexistis-cum-christo:
  from: do:missa/Tempora/Pasc0-2:Communio
  checksum: gifhabff
  rows:
    si-consurrexistis:
      ends: sapite
      en: 'If you have risen with Christ, seek the things that are above, where Christ is seated at the right hand of God, alleluia: savour the things that are above.'
      es: Si habéis resucitado con Cristo, buscad las cosas de arriba, donde Cristo está sentado a la derecha de Dios, aleluya; saboread las cosas de arriba.
      pt: Se ressuscitastes com Cristo, buscai as coisas do alto, onde Cristo está sentado à direita de Deus, aleluia; saboreai as coisas do alto.

venite-benedicti-patris:
  from: do:missa/Tempora/Pasc0-3:Introitus
  checksum: nmclyehp
  rows:
    venite-benedicti:
      ends: mundi
      en: Come, ye blessed of My Father, receive the kingdom, alleluia, which hath been prepared for you from the beginning of the world.
      es: Venid, benditos de mi Padre, recibid el reino, aleluya, que os está preparado desde el origen del mundo.
      pt: Vinde, benditos de meu Pai, recebei o reino, aleluia, que vos está preparado desde a origem do mundo.

dextera-domini-fecit-exaltavit:
  from: do:missa/Tempora/Pasc0-3:Graduale
  checksum: szjbgwpp
  rows:
    dextera-domini:
      en: The Lord’s right hand hath done mightily, the Lord’s right hand hath exalted me.
      es: La diestra del Señor ha obrado con poder, la diestra del Señor me ha exaltado.
      pt: A destra do Senhor agiu com poder, a destra do Senhor me exaltou.

surrexit-dominus-vere:
  from: do:missa/Tempora/Pasc0-3:Graduale
  checksum: nvhsytlh
  rows:
    surrexit-dominus:
      en: The Lord is truly risen, and hath appeared to Peter.
      es: Verdaderamente ha resucitado el Señor, y se ha aparecido a Pedro.
      pt: O Senhor ressuscitou verdadeiramente, e apareceu a Pedro.

portas-caeli-aperuit:
  from: do:missa/Tempora/Pasc0-3:Offertorium
  checksum: cmacgdxr
  rows:
    portas-caeli:
      ends: homo
      en: 'The Lord opened the gates of heaven, and rained manna upon them, that they might eat: He gave them the bread of heaven: man ate the bread of Angels.'
      es: 'El Señor abrió las puertas del cielo, e hizo llover sobre ellos maná para que comieran; les dio pan del cielo: el hombre comió el pan de los ángeles.'
      pt: 'O Senhor abriu as portas do céu, e fez chover sobre eles o maná para que comessem; deu-lhes o pão do céu: o homem comeu o pão dos anjos.'

christus-resurgens-ex-mortuis:
  from: do:missa/Tempora/Pasc0-3:Communio
  checksum: qycztpkx
  rows:
    christus-resurgens:
      ends: dominabitur
      en: 'Christ, rising from the dead, now dieth no more, alleluia: death shall have mastery over Him no longer.'
      es: Cristo, resucitado de entre los muertos, ya no muere, aleluya; la muerte no tendrá más dominio sobre Él.
      pt: Cristo, ressuscitado dentre os mortos, já não morre, aleluia; a morte não terá mais domínio sobre Ele.

victricem-manum-tuam:
  from: do:missa/Tempora/Pasc0-4:Introitus
  checksum: lrxtqvqg
  rows:
    victricem-manum:
      ends: disertas
      en: 'With one accord they praised Thy conquering hand, O Lord, alleluia: for wisdom opened the mouth that was mute, and made the tongues of infants eloquent.'
      es: Alabaron a una, Señor, tu mano vencedora, aleluya; porque la sabiduría abrió la boca muda, e hizo elocuentes las lenguas de los niños.
      pt: Louvaram juntos, Senhor, a vossa mão vencedora, aleluia; porque a sabedoria abriu a boca muda, e tornou eloquentes as línguas das crianças.

lapidem-quem-reprobaverunt:
  from: do:missa/Tempora/Pasc0-4:Graduale
  checksum: lvttuhgb
  rows:
    lapidem-quem:
      en: 'The stone that the builders rejected, this hath become the head of the corner: by the Lord hath this been done, and it is wonderful in our eyes.'
      es: La piedra que desecharon los constructores, esa ha venido a ser la piedra angular; el Señor es quien ha hecho esto, y es admirable a nuestros ojos.
      pt: A pedra que os construtores rejeitaram, essa se tornou a pedra angular; foi o Senhor quem fez isto, e é admirável aos nossos olhos.

surrexit-christus-qui-creavit:
  from: do:missa/Tempora/Pasc0-4:Graduale
  checksum: aivqaylu
  rows:
    surrexit-christus:
      en: Christ is risen, who created all things, and He hath had mercy on the human race.
      es: Ha resucitado Cristo, que creó todas las cosas, y ha tenido piedad del género humano.
      pt: Ressuscitou Cristo, que criou todas as coisas, e teve piedade do gênero humano.

in-die-sollemnitatis:
  from: do:missa/Tempora/Pasc0-4:Offertorium
  checksum: ndbaykyv
  rows:
    in-die:
      ends: mel
      en: On the day of your solemnity, saith the Lord, I will bring you into a land flowing with milk and honey.
      es: En el día de vuestra solemnidad, dice el Señor, os introduciré en una tierra que mana leche y miel.
      pt: No dia da vossa solenidade, diz o Senhor, eu vos introduzirei numa terra que mana leite e mel.

populus-acquisitionis-annuntiate:
  from: do:missa/Tempora/Pasc0-4:Communio
  checksum: nglrzrps
  rows:
    populus-acquisitionis:
      ends: suum
      en: O purchased people, proclaim the mighty deeds of Him, alleluia, who hath called you out of darkness into His wonderful light.
      es: Pueblo adquirido, anunciad las grandezas de Aquel, aleluya, que os llamó de las tinieblas a su luz admirable.
      pt: Povo adquirido, anunciai as grandezas daquele, aleluia, que vos chamou das trevas à sua luz admirável.

eduxit-eos-dominus:
  from: do:missa/Tempora/Pasc0-5:Introitus
  checksum: tbcabgmu
  rows:
    eduxit-eos:
      ends: mare
      en: 'The Lord led them out in hope, alleluia: and the sea covered their enemies.'
      es: El Señor los sacó llenos de esperanza, aleluya; y el mar cubrió a sus enemigos.
      pt: O Senhor os fez sair cheios de esperança, aleluia; e o mar cobriu os seus inimigos.

benedictus-qui-venit:
  from: do:missa/Tempora/Pasc0-5:Graduale
  checksum: jhbqjnze
  rows:
    benedictus-qui:
      en: 'Blessed is He who cometh in the name of the Lord: the Lord is God, and He hath shone upon us.'
      es: Bendito el que viene en el nombre del Señor; el Señor es Dios, y nos ha iluminado.
      pt: Bendito o que vem em nome do Senhor; o Senhor é Deus, e nos iluminou.

dicite-in-gentibus:
  from: do:missa/Tempora/Pasc0-5:Graduale
  checksum: epppbdyv
  rows:
    dicite-in:
      en: Say among the nations that the Lord hath reigned from the tree.
      es: Decid entre las naciones que el Señor ha reinado desde el madero.
      pt: Dizei entre as nações que o Senhor reinou do alto do madeiro.

erit-vobis-haec:
  from: do:missa/Tempora/Pasc0-5:Offertorium
  checksum: nkcnfeuu
  rows:
    erit-vobis:
      ends: sempiternum diem
      en: 'This day shall be a memorial for you, alleluia: and you shall keep it as a solemn feast to the Lord throughout your generations, a day ordained for ever.'
      es: Este día será para vosotros un memorial, aleluya; y lo celebraréis como fiesta solemne para el Señor a lo largo de vuestras generaciones, día establecido por ley para siempre.
      pt: Este dia será para vós um memorial, aleluia; e o celebrareis como festa solene para o Senhor ao longo das vossas gerações, dia estabelecido por lei para sempre.

data-est-mihi:
  from: do:missa/Tempora/Pasc0-5:Communio
  checksum: dbikquqe
  rows:
    data-est:
      ends: sancti
      en: 'All power hath been given to Me in heaven and on earth, alleluia: go, and teach all nations, baptising them in the name of the Father, and of the Son, and of the Holy Ghost.'
      es: Se me ha dado todo poder en el cielo y en la tierra, aleluya; id y enseñad a todas las naciones, bautizándolas en el nombre del Padre, y del Hijo, y del Espíritu Santo.
      pt: Todo o poder me foi dado no céu e na terra, aleluia; ide e ensinai todas as nações, batizando-as em nome do Pai, e do Filho, e do Espírito Santo.

eduxit-dominus-populum:
  from: do:missa/Tempora/Pasc0-6:Introitus
  checksum: eivyzrsh
  rows:
    eduxit-dominus:
      ends: laetitia
      en: The Lord led out His people with exultation, alleluia, and His chosen ones with gladness.
      es: El Señor sacó a su pueblo con regocijo, aleluya, y a sus elegidos con alegría.
      pt: O Senhor fez sair o seu povo com exultação, aleluia, e os seus eleitos com alegria.

laudate-pueri-dominum:
  from: do:missa/Tempora/Pasc0-6:Graduale
  checksum: jojrgcnp
  rows:
    laudate-pueri:
      en: Praise the Lord, ye children; praise the name of the Lord.
      es: Alabad, niños, al Señor; alabad el nombre del Señor.
      pt: Louvai, meninos, o Senhor; louvai o nome do Senhor.

benedictus-qui-venit-benediximus:
  from: do:missa/Tempora/Pasc0-6:Offertorium
  checksum: kkwibgwl
  rows:
    benedictus-qui:
      ends: nobis
      en: 'Blessed is He who cometh in the name of the Lord: we have blessed you from the house of the Lord: the Lord is God, and He hath shone upon us.'
      es: Bendito el que viene en el nombre del Señor; os hemos bendecido desde la casa del Señor; el Señor es Dios, y nos ha iluminado.
      pt: Bendito o que vem em nome do Senhor; da casa do Senhor nós vos abençoamos; o Senhor é Deus, e nos iluminou.

omnes-qui-in-christo:
  from: do:missa/Tempora/Pasc0-6:Communio
  checksum: lvrukxjq
  rows:
    omnes-qui:
      ends: induistis
      en: All you who have been baptised in Christ have put on Christ.
      es: Todos los que habéis sido bautizados en Cristo os habéis revestido de Cristo.
      pt: Todos vós que fostes batizados em Cristo vos revestistes de Cristo.

quasi-modo-geniti:
  from: do:missa/Tempora/Pasc1-0:Introitus
  checksum: retdpaku
  rows:
    quasi-modo:
      ends: concupiscite
      en: Like infants newly born, alleluia, long for the spiritual milk that is without guile.
      es: Como niños recién nacidos, aleluya, ansiad la leche espiritual y sin engaño.
      pt: Como crianças recém-nascidas, aleluia, desejai o leite espiritual e sem engano.

exsultate-deo-adiutori:
  from: do:missa/Tempora/Pasc1-0:Introitus
  checksum: fnewerje
  rows:
    exsultate-deo:
      en: 'Exult before God, our helper: shout for joy to the God of Jacob.'
      es: Regocijaos ante Dios, nuestro auxilio; aclamad al Dios de Jacob.
      pt: Exultai diante de Deus, nosso auxílio; aclamai o Deus de Jacó.

in-die-resurrectionis:
  from: do:missa/Tempora/Pasc1-0:Graduale
  checksum: swalmqyq
  rows:
    in-die:
      ends: galilaeam
      en: On the day of My resurrection, saith the Lord, I will go before you into Galilee.
      es: En el día de mi resurrección, dice el Señor, iré delante de vosotros a Galilea.
      pt: No dia da minha ressurreição, diz o Senhor, irei adiante de vós para a Galileia.

post-dies-octo:
  from: do:missa/Tempora/Pasc1-0:Graduale
  checksum: znxsnkvf
  rows:
    post-dies:
      ends: vobis
      en: 'After eight days, the doors being shut, Jesus stood in the midst of His disciples, and said: Peace be to you.'
      es: 'Ocho días después, estando cerradas las puertas, Jesús se puso en medio de sus discípulos y dijo: La paz sea con vosotros.'
      pt: 'Oito dias depois, estando fechadas as portas, Jesus se pôs no meio dos seus discípulos e disse: A paz esteja convosco.'

mitte-manum-tuam:
  from: do:missa/Tempora/Pasc1-0:Communio
  checksum: hljvclfo
  rows:
    mitte-manum:
      ends: fidelis
      en: 'Put in thy hand, and know the places of the nails, alleluia: and be not unbelieving, but faithful.'
      es: Mete tu mano y reconoce los lugares de los clavos, aleluya; y no seas incrédulo, sino fiel.
      pt: Põe a tua mão e reconhece os lugares dos cravos, aleluia; e não sejas incrédulo, mas fiel.

misericordia-domini-plena:
  from: do:missa/Tempora/Pasc2-0:Introitus
  checksum: gvmmoirg
  rows:
    misericordia-domini:
      ends: sunt
      en: 'The earth is full of the Lord’s mercy, alleluia: by the word of the Lord the heavens were made firm.'
      es: De la misericordia del Señor está llena la tierra, aleluya; por la palabra del Señor fueron afianzados los cielos.
      pt: Da misericórdia do Senhor está cheia a terra, aleluia; pela palavra do Senhor foram firmados os céus.

exsultate-iusti-in-domino:
  from: do:missa/Tempora/Pasc2-0:Introitus
  checksum: pkyjqwna
  rows:
    exsultate-iusti:
      en: 'Exult in the Lord, ye just: praise befitteth the upright.'
      es: 'Regocijaos, justos, en el Señor: a los rectos conviene la alabanza.'
      pt: 'Exultai, justos, no Senhor: aos retos convém o louvor.'

cognoverunt-discipuli-dominum:
  from: do:missa/Tempora/Pasc2-0:Graduale
  checksum: dydtdrfx
  rows:
    cognoverunt-discipuli:
      ends: panis
      en: The disciples knew the Lord Jesus in the breaking of the bread.
      es: Los discípulos reconocieron al Señor Jesús en la fracción del pan.
      pt: Os discípulos reconheceram o Senhor Jesus na fração do pão.

ego-sum-pastor:
  from: do:missa/Tempora/Pasc2-0:Graduale
  checksum: fgxuqunu
  rows:
    ego-sum:
      ends: meae
      en: 'I am the good shepherd: and I know My sheep, and Mine know Me.'
      es: Yo soy el buen pastor, y conozco a mis ovejas, y las mías me conocen a mí.
      pt: Eu sou o bom pastor, e conheço as minhas ovelhas, e as minhas me conhecem.

deus-deus-meus-vigilo:
  from: do:missa/Tempora/Pasc2-0:Offertorium
  checksum: dmycvrrk
  rows:
    deus-deus:
      ends: meas
      en: 'O God, my God, for Thee I watch from the first light: and in Thy name I will lift up my hands.'
      es: Oh Dios, Dios mío, por Ti velo desde la aurora, y en tu nombre levantaré mis manos.
      pt: Ó Deus, meu Deus, por Vós velo desde a aurora, e em vosso nome levantarei as minhas mãos.

ego-sum-pastor-cognoscunt:
  from: do:missa/Tempora/Pasc2-0:Communio
  checksum: kwnnkkoc
  rows:
    ego-sum:
      ends: meae
      en: 'I am the good shepherd, alleluia: and I know My sheep, and Mine know Me.'
      es: Yo soy el buen pastor, aleluya, y conozco a mis ovejas, y las mías me conocen a mí.
      pt: Eu sou o bom pastor, aleluia, e conheço as minhas ovelhas, e as minhas me conhecem.

iubilate-deo-omnis-psalmum:
  from: do:missa/Tempora/Pasc3-0:Introitus
  checksum: vxfkvcch
  rows:
    iubilate-deo:
      ends: laudi eius
      en: 'Shout for joy to God, all the earth, alleluia: sing a psalm to His name, alleluia: give glory to His praise.'
      es: Aclamad a Dios, tierra entera, aleluya; entonad un salmo a su nombre, aleluya; haced gloriosa su alabanza.
      pt: Aclamai a Deus, terra inteira, aleluia; entoai um salmo ao seu nome, aleluia; tornai glorioso o seu louvor.

dicite-deo-quam:
  from: do:missa/Tempora/Pasc3-0:Introitus
  checksum: dndznzen
  rows:
    dicite-deo:
      en: 'Say to God: How terrible are Thy works, O Lord! In the greatness of Thy might Thine enemies shall lie to Thee.'
      es: 'Decid a Dios: ¡Qué terribles son tus obras, Señor! Ante la grandeza de tu poder te mentirán tus enemigos.'
      pt: 'Dizei a Deus: Como são terríveis as vossas obras, Senhor! Diante da grandeza do vosso poder os vossos inimigos Vos mentirão.'

redemptionem-misit-dominus:
  from: do:missa/Tempora/Pasc3-0r:Graduale
  checksum: vooxsieu
  rows:
    redemptionem-misit:
      ends: suo
      en: The Lord hath sent redemption to His people.
      es: El Señor ha enviado la redención a su pueblo.
      pt: O Senhor enviou a redenção ao seu povo.

oportebat-pati-christum:
  from: do:missa/Tempora/Pasc3-0r:Graduale
  checksum: finmpgug
  rows:
    oportebat-pati:
      ends: suam
      en: It was needful that Christ should suffer, and rise from the dead, and so enter into His glory.
      es: Era necesario que Cristo padeciera y resucitara de entre los muertos, y así entrara en su gloria.
      pt: Era necessário que Cristo padecesse e ressuscitasse dentre os mortos, e assim entrasse na sua glória.

lauda-anima-mea-dominum:
  from: do:missa/Tempora/Pasc3-0r:Offertorium
  checksum: kbgracqr
  rows:
    lauda-anima:
      ends: ero
      en: 'Praise the Lord, O my soul: I will praise the Lord throughout my life: I will sing psalms to my God as long as I shall be.'
      es: Alaba, alma mía, al Señor; alabaré al Señor durante mi vida; cantaré salmos a mi Dios mientras yo exista.
      pt: Louva, ó minha alma, o Senhor; louvarei o Senhor durante a minha vida; cantarei salmos ao meu Deus enquanto eu existir.

modicum-et-non-videbitis:
  from: do:missa/Tempora/Pasc3-0r:Communio
  checksum: jugmnjoj
  rows:
    modicum-et:
      ends: patrem
      en: 'A little while, and you shall not see Me, alleluia: again a little while, and you shall see Me, because I go to the Father.'
      es: Un poco, y no me veréis, aleluya; otro poco, y me veréis, porque voy al Padre.
      pt: Um pouco, e não me vereis, aleluia; outra vez um pouco, e me vereis, porque vou para o Pai.

cantate-domino-canticum-revelavit:
  from: do:missa/Tempora/Pasc4-0:Introitus
  checksum: pfvbdtie
  rows:
    cantate-domino:
      ends: suam
      en: 'Sing to the Lord a new song, alleluia: for the Lord hath done wonders, alleluia: in the sight of the nations He hath revealed His justice.'
      es: Cantad al Señor un cántico nuevo, aleluya, porque el Señor ha hecho maravillas, aleluya; a la vista de las naciones ha revelado su justicia.
      pt: Cantai ao Senhor um cântico novo, aleluia, porque o Senhor fez maravilhas, aleluia; à vista das nações revelou a sua justiça.

salvavit-sibi-dextera:
  from: do:missa/Tempora/Pasc4-0:Introitus
  checksum: wsnuhrnb
  rows:
    salvavit-sibi:
      en: His right hand and His holy arm have wrought salvation for Him.
      es: Su diestra ha obrado para Él la salvación, y también su santo brazo.
      pt: A sua destra operou para Ele a salvação, e também o seu santo braço.

christus-resurgens-ex-mortuis-dominabitur:
  from: do:missa/Tempora/Pasc4-0:Graduale
  checksum: qgaqbbqx
  rows:
    christus-resurgens:
      ends: dominabitur
      en: 'Christ, rising from the dead, now dieth no more: death shall have mastery over Him no longer.'
      es: Cristo, resucitado de entre los muertos, ya no muere; la muerte no tendrá más dominio sobre Él.
      pt: Cristo, ressuscitado dentre os mortos, já não morre; a morte não terá mais domínio sobre Ele.

cum-venerit-paraclitus:
  from: do:missa/Tempora/Pasc4-0:Communio
  checksum: kfavcteh
  rows:
    cum-venerit:
      ends: iudicio
      en: When the Paraclete is come, the Spirit of truth, He will convince the world of sin, and of justice, and of judgement.
      es: Cuando venga el Paráclito, el Espíritu de la verdad, Él convencerá al mundo en cuanto al pecado, a la justicia y al juicio.
      pt: Quando vier o Paráclito, o Espírito da verdade, Ele convencerá o mundo do pecado, da justiça e do juízo.

vocem-iucunditatis-annuntiate:
  from: do:missa/Tempora/Pasc5-0:Introitus
  checksum: dglxvmui
  rows:
    vocem-iucunditatis:
      ends: suum
      en: 'Proclaim the cry of joy, and let it be heard, alleluia: proclaim it even to the end of the earth: the Lord hath delivered His people.'
      es: 'Anunciad con voz de júbilo, y que se oiga, aleluya; anunciadlo hasta el extremo de la tierra: el Señor ha liberado a su pueblo.'
      pt: 'Anunciai com voz de júbilo, e que se ouça, aleluia; anunciai até o extremo da terra: o Senhor libertou o seu povo.'

surrexit-christus-et-illuxit:
  from: do:missa/Tempora/Pasc5-0:Graduale
  checksum: wsuvngel
  rows:
    surrexit-christus:
      ends: suo
      en: Christ is risen, and hath shone upon us, whom He redeemed with His blood.
      es: Cristo ha resucitado, y nos ha iluminado a nosotros, a quienes redimió con su sangre.
      pt: Cristo ressuscitou, e brilhou sobre nós, a quem resgatou com o seu sangue.

exivi-a-patre:
  from: do:missa/Tempora/Pasc5-0:Graduale
  checksum: axutdnps
  rows:
    exivi-a:
      ends: patrem
      en: 'I came forth from the Father, and have come into the world: again I leave the world, and go to the Father.'
      es: Salí del Padre y vine al mundo; de nuevo dejo el mundo y voy al Padre.
      pt: Saí do Pai e vim ao mundo; de novo deixo o mundo e vou para o Pai.

cantate-domino-alleluia:
  from: do:missa/Tempora/Pasc5-0:Communio
  checksum: esgqfsom
  rows:
    cantate-domino:
      ends: salutare eius
      en: 'Sing to the Lord, alleluia: sing to the Lord, and bless His name: tell from day to day the good news of His salvation.'
      es: Cantad al Señor, aleluya; cantad al Señor y bendecid su nombre; anunciad de día en día la buena nueva de su salvación.
      pt: Cantai ao Senhor, aleluia; cantai ao Senhor e bendizei o seu nome; anunciai dia após dia a boa-nova da sua salvação.

viri-galilaei-quid:
  from: do:missa/Tempora/Pasc5-4:Introitus
  checksum: rwdbgjld
  rows:
    viri-galilaei:
      ends: veniet
      en: Ye men of Galilee, why do you marvel, gazing into heaven? Alleluia. As you have seen Him ascending into heaven, so will He come.
      es: Varones de Galilea, ¿por qué os asombráis mirando al cielo? Aleluya. Como lo habéis visto subir al cielo, así vendrá.
      pt: Homens da Galileia, por que vos admirais olhando para o céu? Aleluia. Como o vistes subir ao céu, assim Ele virá.

omnes-gentes-plaudite:
  from: do:missa/Tempora/Pasc5-4:Introitus
  checksum: ryinpvbr
  rows:
    omnes-gentes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 1, reword: { ' *': '', 'joy,': joy. } }
      es: Naciones todas, batid palmas; aclamad a Dios con voces de regocijo.
      pt: Nações todas, batei palmas; aclamai a Deus com vozes de exultação.

ascendit-deus-in-iubilatione:
  from: do:missa/Tempora/Pasc5-4:Graduale
  checksum: ccskwair
  rows:
    ascendit-deus:
      ends: tubae
      en: God hath ascended amid shouts of joy, and the Lord with the sound of the trumpet.
      es: Dios ha subido entre aclamaciones, y el Señor al son de la trompeta.
      pt: Deus subiu entre aclamações, e o Senhor ao som da trombeta.

dominus-in-sina:
  from: do:missa/Tempora/Pasc5-4:Graduale
  checksum: bjxlxvow
  rows:
    dominus-in-sina:
      ends: captivitatem
      en: The Lord is on Sinai, in the holy place; ascending on high, He hath led captivity captive.
      es: El Señor está en el Sinaí, en el santuario; subiendo a lo alto, llevó cautiva a la cautividad.
      pt: O Senhor está no Sinai, no santuário; subindo ao alto, levou cativo o cativeiro.

psallite-domino-qui-ascendit:
  from: do:missa/Tempora/Pasc5-4:Communio
  checksum: uegmuoos
  rows:
    psallite-domino:
      ends: orientem
      en: Sing psalms to the Lord, who hath ascended above the heavens of heavens, towards the East.
      es: Cantad salmos al Señor, que ha subido sobre los cielos de los cielos, hacia el Oriente.
      pt: Cantai salmos ao Senhor, que subiu acima dos céus dos céus, para o Oriente.

exaudi-domine-vocem:
  from: do:missa/Tempora/Pasc6-0:Introitus
  checksum: pvuswxda
  rows:
    exaudi-domine:
      ends: me
      en: 'Hear, O Lord, my voice, with which I have cried to Thee, alleluia: my heart hath said to Thee: I have sought Thy countenance; Thy countenance, O Lord, will I seek: turn not Thy face from me.'
      es: 'Escucha, Señor, mi voz, con la que he clamado a Ti, aleluya; a Ti te dijo mi corazón: He buscado tu rostro; tu rostro buscaré, Señor; no apartes de mí tu faz.'
      pt: 'Ouvi, Senhor, a minha voz, com que clamei a Vós, aleluia; a Vós disse o meu coração: Busquei o vosso rosto; o vosso rosto buscarei, Senhor; não desvieis de mim a vossa face.'

regnavit-dominus-super:
  from: do:missa/Tempora/Pasc6-0:Graduale
  checksum: hujwsdjz
  rows:
    regnavit-dominus:
      ends: suam
      en: 'The Lord hath reigned over all the nations: God sitteth upon His holy throne.'
      es: El Señor ha reinado sobre todas las naciones; Dios está sentado en su santo trono.
      pt: O Senhor reinou sobre todas as nações; Deus está sentado no seu santo trono.

non-vos-relinquam:
  from: do:missa/Tempora/Pasc6-0:Graduale
  checksum: rdqelgcg
  rows:
    non-vos:
      ends: vestrum
      en: 'I will not leave you orphans: I go, and I come to you, and your heart shall rejoice.'
      es: No os dejaré huérfanos; me voy, y vengo a vosotros, y se alegrará vuestro corazón.
      pt: Não vos deixarei órfãos; eu vou, e venho a vós, e o vosso coração se alegrará.

pater-cum-essem:
  from: do:missa/Tempora/Pasc6-0:Communio
  checksum: twoxsbwx
  rows:
    pater-cum:
      ends: malo
      en: 'Father, while I was with them, I kept those whom Thou gavest Me, alleluia: but now I come to Thee: I ask not that Thou take them out of the world, but that Thou keep them from evil.'
      es: Padre, cuando estaba con ellos, yo guardaba a los que me diste, aleluya; pero ahora voy a Ti; no te ruego que los saques del mundo, sino que los guardes del mal.
      pt: Pai, quando estava com eles, eu guardava os que me destes, aleluia; mas agora vou para Vós; não peço que os tireis do mundo, mas que os guardeis do mal.

emitte-spiritum-tuum:
  from: do:missa/Tempora/Pasc6-6r:Offertorium
  checksum: godkpkrl
  rows:
    emitte-spiritum:
      ends: saecula
      en: 'Send forth Thy Spirit, and they shall be created, and Thou wilt renew the face of the earth: may the glory of the Lord be for ever.'
      es: Envía tu Espíritu, y serán creados, y renovarás la faz de la tierra; sea la gloria del Señor por los siglos.
      pt: Enviai o vosso Espírito, e serão criados, e renovareis a face da terra; seja a glória do Senhor pelos séculos.

ultimo-festivitatis-die-dicebat:
  from: do:missa/Tempora/Pasc6-6r:Communio
  checksum: xnjvulrj
  rows:
    ultimo-festivitatis:
      ends: eum
      en: 'On the last day of the feast Jesus said: If anyone believeth in Me, rivers of living water shall flow from within him. And this He said of the Spirit, whom those who believed in Him were to receive.'
      es: 'El último día de la fiesta decía Jesús: Del seno de quien cree en mí correrán ríos de agua viva. Y esto lo dijo del Espíritu que habían de recibir los que creyeran en Él.'
      pt: 'No último dia da festa, Jesus dizia: Do seio de quem crê em mim correrão rios de água viva. E isto Ele disse do Espírito que haviam de receber os que nele cressem.'

spiritus-domini-replevit:
  from: do:missa/Tempora/Pasc7-0:Introitus
  checksum: twlmbbys
  rows:
    spiritus-domini:
      ends: vocis
      en: 'The Spirit of the Lord hath filled the whole world, alleluia: and that which holdeth all things together hath knowledge of the voice.'
      es: El Espíritu del Señor ha llenado el orbe de la tierra, aleluya; y el que todo lo contiene tiene conocimiento de la voz.
      pt: O Espírito do Senhor encheu o orbe da terra, aleluia; e Aquele que tudo contém tem conhecimento da voz.

exsurgat-deus-et-dissipentur:
  from: do:missa/Tempora/Pasc7-0:Introitus
  checksum: ycoumrgi
  rows:
    exsurgat-deus:
      en: 'Let God arise, and let His enemies be scattered: and let those who hate Him flee before His face.'
      es: Levántese Dios, y sean dispersados sus enemigos; y huyan de su presencia los que lo odian.
      pt: Levante-se Deus, e sejam dispersos os seus inimigos; e fujam da sua face os que o odeiam.

emitte-spiritum-tuum-creabuntur:
  from: do:missa/Tempora/Pasc7-0:Graduale
  checksum: dtaukeoy
  rows:
    emitte-spiritum:
      ends: terrae
      en: Send forth Thy Spirit, and they shall be created, and Thou wilt renew the face of the earth.
      es: Envía tu Espíritu, y serán creados, y renovarás la faz de la tierra.
      pt: Enviai o vosso Espírito, e serão criados, e renovareis a face da terra.

veni-sancte-spiritus:
  from: do:missa/Tempora/Pasc7-0:Graduale
  checksum: jegqtvmz
  rows:
    veni-sancte:
      en: Come, Holy Ghost, fill the hearts of Thy faithful, and kindle in them the fire of Thy love.
      es: Ven, Espíritu Santo, llena los corazones de tus fieles, y enciende en ellos el fuego de tu amor.
      pt: Vinde, Espírito Santo, enchei os corações dos vossos fiéis, e acendei neles o fogo do vosso amor.

confirma-hoc-deus:
  from: do:missa/Tempora/Pasc7-0:Offertorium
  checksum: xgtamefm
  rows:
    confirma-hoc:
      ends: munera
      en: 'Confirm, O God, this which Thou hast wrought in us: from Thy temple, which is in Jerusalem, kings shall offer gifts to Thee.'
      es: Confirma, oh Dios, lo que has obrado en nosotros; desde tu templo, que está en Jerusalén, los reyes te ofrecerán dones.
      pt: Confirmai, ó Deus, o que operastes em nós; do vosso templo, que está em Jerusalém, os reis Vos oferecerão dons.

factus-est-repente:
  from: do:missa/Tempora/Pasc7-0:Communio
  checksum: jzflavlm
  rows:
    factus-est:
      ends: dei
      en: 'Suddenly there came from heaven a sound, as of a mighty wind approaching, where they were sitting, alleluia: and they were all filled with the Holy Ghost, speaking of the great works of God.'
      es: De repente vino del cielo un ruido, como de un viento impetuoso que llega, allí donde estaban sentados, aleluya; y todos quedaron llenos del Espíritu Santo, y proclamaban las grandezas de Dios.
      pt: De repente veio do céu um ruído, como de um vento impetuoso que chega, ali onde estavam sentados, aleluia; e todos ficaram cheios do Espírito Santo, e proclamavam as grandezas de Deus.

cibavit-eos-ex-adipe:
  from: do:missa/Tempora/Pasc7-1:Introitus
  checksum: voccvtod
  rows:
    cibavit-eos:
      ends: saturavit eos
      en: 'He fed them with the richness of wheat, alleluia: and with honey from the rock He satisfied them.'
      es: Los alimentó con la flor del trigo, aleluya; y los sació con miel de la roca.
      pt: Ele os alimentou com a flor do trigo, aleluia; e os saciou com mel do rochedo.

loquebantur-variis-linguis:
  from: do:missa/Tempora/Pasc7-1:Graduale
  checksum: eyxxvtso
  rows:
    loquebantur-variis:
      ends: dei
      en: The Apostles spoke in various tongues of the great works of God.
      es: Los apóstoles proclamaban en diversas lenguas las grandezas de Dios.
      pt: Os apóstolos proclamavam em diversas línguas as grandezas de Deus.

spiritus-sanctus-docebit:
  from: do:missa/Tempora/Pasc7-1:Communio
  checksum: esztstiz
  rows:
    spiritus-sanctus:
      ends: vobis
      en: The Holy Ghost will teach you, alleluia, whatever I shall have said to you.
      es: El Espíritu Santo os enseñará, aleluya, todo cuanto yo os haya dicho.
      pt: O Espírito Santo vos ensinará, aleluia, tudo quanto eu vos tiver dito.

accipite-iucunditatem-gloriae:
  from: do:missa/Tempora/Pasc7-2:Introitus
  checksum: nzedbeae
  rows:
    accipite-iucunditatem:
      ends: vocavit
      en: Receive the joy of your glory, alleluia, giving thanks to God, alleluia, who hath called you to the heavenly kingdom.
      es: Recibid el gozo de vuestra gloria, aleluya, dando gracias a Dios, aleluya, que os ha llamado al reino celestial.
      pt: Recebei a alegria da vossa glória, aleluia, dando graças a Deus, aleluia, que vos chamou ao reino celeste.

spiritus-sanctus-docebit-dixero:
  from: do:missa/Tempora/Pasc7-2:Graduale
  checksum: byxmpgje
  rows:
    spiritus-sanctus:
      ends: vobis
      en: The Holy Ghost will teach you whatever I shall have said to you.
      es: El Espíritu Santo os enseñará todo cuanto yo os haya dicho.
      pt: O Espírito Santo vos ensinará tudo quanto eu vos tiver dito.

spiritus-qui-a-patre:
  from: do:missa/Tempora/Pasc7-2:Communio
  checksum: axljlgtf
  rows:
    spiritus-qui:
      ends: clarificabit
      en: The Spirit who proceedeth from the Father, alleluia, He will glorify Me.
      es: El Espíritu que procede del Padre, aleluya, Él me glorificará.
      pt: O Espírito que procede do Pai, aleluia, Ele me glorificará.

deus-dum-egredereris:
  from: do:missa/Tempora/Pasc7-3:Introitus
  checksum: jchehqkc
  rows:
    deus-dum:
      ends: distillaverunt
      en: O God, when Thou wentest forth before Thy people, making a way for them, dwelling among them, alleluia, the earth was shaken, the heavens dropped rain.
      es: Oh Dios, cuando salías al frente de tu pueblo, abriéndoles camino, habitando entre ellos, aleluya, la tierra se estremeció, los cielos destilaron.
      pt: Ó Deus, quando saíeis à frente do vosso povo, abrindo-lhes caminho, habitando entre eles, aleluia, a terra estremeceu, os céus gotejaram.

pacem-relinquo-vobis:
  from: do:missa/Tempora/Pasc7-3:Communio
  checksum: shlsscmh
  rows:
    pacem-relinquo:
      ends: do vobis
      en: 'Peace I leave with you, alleluia: My peace I give to you.'
      es: La paz os dejo, aleluya; mi paz os doy.
      pt: Deixo-vos a paz, aleluia; dou-vos a minha paz.

repleatur-os-meum:
  from: do:missa/Tempora/Pasc7-5:Introitus
  checksum: kbbckkyf
  rows:
    repleatur-os:
      ends: tibi
      en: 'Let my mouth be filled with Thy praise, alleluia, that I may be able to sing, alleluia: my lips shall rejoice when I sing to Thee.'
      es: Llénese mi boca de tu alabanza, aleluya, para que pueda cantar, aleluya; se alegrarán mis labios cuando te cante.
      pt: Encha-se a minha boca do vosso louvor, aleluia, para que eu possa cantar, aleluia; os meus lábios se alegrarão quando eu cantar para Vós.

o-quam-bonus:
  from: do:missa/Tempora/Pasc7-5:Graduale
  checksum: nmitocts
  rows:
    o-quam:
      ends: nobis
      en: O how good and sweet, O Lord, is Thy Spirit within us!
      es: ¡Oh, qué bueno y suave es, Señor, tu Espíritu en nosotros!
      pt: Oh, como é bom e suave, Senhor, o vosso Espírito em nós!

non-vos-relinquam-orphanos:
  from: do:missa/Tempora/Pasc7-5:Communio
  checksum: abfaxund
  rows:
    non-vos:
      ends: vestrum
      en: 'I will not leave you orphans: I will come to you again, alleluia: and your heart shall rejoice.'
      es: No os dejaré huérfanos; vendré de nuevo a vosotros, aleluya, y se alegrará vuestro corazón.
      pt: Não vos deixarei órfãos; virei de novo a vós, aleluia, e o vosso coração se alegrará.

caritas-dei-diffusa:
  from: do:missa/Tempora/Pasc7-6:Introitus
  checksum: tsettjgh
  rows:
    caritas-dei:
      ends: nobis
      en: The charity of God hath been poured out in our hearts, alleluia, by His Spirit dwelling within us.
      es: La caridad de Dios ha sido derramada en nuestros corazones, aleluya, por su Espíritu, que habita en nosotros.
      pt: A caridade de Deus foi derramada nos nossos corações, aleluia, pelo seu Espírito, que habita em nós.

benedic-anima-mea-domino-intra:
  from: do:missa/Tempora/Pasc7-6:Introitus
  checksum: ujqgkues
  rows:
    benedic-anima:
      en: Bless the Lord, O my soul, and all that is within me, bless His holy name.
      es: Bendice, alma mía, al Señor, y todo lo que hay en mí bendiga su santo nombre.
      pt: Bendize, ó minha alma, o Senhor, e tudo o que há dentro de mim bendiga o seu santo nome.

spiritus-est-qui-vivificat:
  from: do:missa/Tempora/Pasc7-6:GradualeL1
  checksum: riydtblj
  rows:
    spiritus-est:
      en: 'It is the Spirit who giveth life: but the flesh availeth nothing.'
      es: El Espíritu es el que da vida; pero la carne de nada aprovecha.
      pt: O Espírito é que dá a vida; mas a carne de nada serve.

spiritus-eius-ornavit:
  from: do:missa/Tempora/Pasc7-6:GradualeL2
  checksum: jxqmblwf
  rows:
    spiritus-eius:
      en: His Spirit hath adorned the heavens.
      es: Su Espíritu adornó los cielos.
      pt: O seu Espírito adornou os céus.

cum-complerentur-dies:
  from: do:missa/Tempora/Pasc7-6:GradualeL3
  checksum: abmzymud
  rows:
    cum-complerentur:
      en: When the days of Pentecost were being fulfilled, they were all sitting together.
      es: Al cumplirse los días de Pentecostés, estaban todos sentados juntos.
      pt: Ao se completarem os dias de Pentecostes, estavam todos sentados juntos.

benedictus-es-domine-patrum:
  from: do:missa/Tempora/Pasc7-6:GradualeL5
  checksum: jnxtemsy
  rows:
    benedictus-es:
      en: Blessed art Thou, O Lord, God of our fathers, and worthy of praise for ever.
      es: Bendito eres, Señor, Dios de nuestros padres, y digno de alabanza por los siglos.
      pt: Bendito sois, Senhor, Deus dos nossos pais, e digno de louvor pelos séculos.

spiritus-ubi-vult:
  from: do:missa/Tempora/Pasc7-6:Communio
  checksum: tfugzjju
  rows:
    spiritus-ubi:
      ends: vadat
      en: 'The Spirit breatheth where He will, and thou hearest His voice, alleluia, alleluia: but thou knowest not whence He cometh, or whither He goeth.'
      es: El Espíritu sopla donde quiere, y oyes su voz, aleluya, aleluya; pero no sabes de dónde viene ni adónde va.
      pt: O Espírito sopra onde quer, e ouves a sua voz, aleluia, aleluia; mas não sabes de onde vem nem para onde vai.
