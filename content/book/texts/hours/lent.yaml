cor-mundum-crea:
  from: do:horas/Tempora/Quad1-0:Ant Laudes
  checksum: vrdzyxsg
  rows:
    cor-mundum:
      en: Create a clean heart in me, O God, and renew a right spirit within my bowels.
      es: Crea en mí, oh Dios, un corazón limpio, y renueva en mis entrañas un espíritu recto.
      pt: Criai em mim, ó Deus, um coração puro, e renovai nas minhas entranhas um espírito reto.

o-domine-salvum:
  from: do:horas/Tempora/Quad1-0:Ant Laudes
  checksum: hddpbxuf
  rows:
    o-domine:
      en: O Lord, save me; O Lord, give good success.
      es: Oh Señor, sálvame; oh Señor, da prosperidad.
      pt: Ó Senhor, salvai-me; ó Senhor, dai prosperidade.

sic-benedicam-te-in-vita:
  from: do:horas/Tempora/Quad1-0:Ant Laudes
  checksum: ofgebcut
  rows:
    sic-benedicam:
      en: Thus will I bless Thee all my life long, O Lord, and in Thy name I will lift up my hands.
      es: Así te bendeciré durante mi vida, Señor, y en tu nombre levantaré mis manos.
      pt: Assim Vos bendirei durante a minha vida, Senhor, e em vosso nome levantarei as minhas mãos.

in-spiritu-humilitatis:
  from: do:horas/Tempora/Quad1-0:Ant Laudes
  checksum: kllwfgiw
  rows:
    in-spiritu:
      en: In a spirit of humility and with a contrite heart may we be received by Thee, O Lord; and may our sacrifice be so made, that it may be received by Thee this day, and be pleasing to Thee, O Lord God.
      es: Con espíritu de humildad y corazón contrito seamos recibidos por Ti, Señor; y de tal modo se haga nuestro sacrificio, que sea hoy recibido por Ti y te agrade, Señor Dios.
      pt: Em espírito de humildade e com o coração contrito sejamos recebidos por Vós, Senhor; e de tal modo se faça o nosso sacrifício, que seja hoje recebido por Vós e Vos agrade, Senhor Deus.

laudate-deum-caeli:
  from: do:horas/Tempora/Quad1-0:Ant Laudes
  checksum: ctimyoqq
  rows:
    laudate-deum:
      en: Praise God, ye heavens of heavens, and all ye waters.
      es: Alabad a Dios, cielos de los cielos y aguas todas.
      pt: Louvai a Deus, céus dos céus e águas todas.

ductus-est-iesus:
  from: do:horas/Tempora/Quad1-0:Ant 2
  checksum: fouxmqau
  rows:
    ductus-est:
      en: Jesus was led by the Spirit into the desert, to be tempted by the devil; and when He had fasted forty days and forty nights, afterwards He was hungry.
      es: Jesús fue llevado por el Espíritu al desierto, para ser tentado por el diablo; y habiendo ayunado cuarenta días y cuarenta noches, después tuvo hambre.
      pt: Jesus foi conduzido pelo Espírito ao deserto, para ser tentado pelo diabo; e, tendo jejuado quarenta dias e quarenta noites, depois teve fome.

ecce-nunc-tempus:
  from: do:horas/Tempora/Quad1-0:Ant 3_
  checksum: frppmevl
  rows:
    ecce-nunc:
      en: 'Behold, now is the acceptable time; behold, now is the day of salvation: in these days, therefore, let us show ourselves as the ministers of God, in much patience, in fastings, in watchings, and in charity unfeigned.'
      es: 'He aquí ahora el tiempo favorable, he aquí ahora el día de la salvación: en estos días, pues, mostrémonos como ministros de Dios, con mucha paciencia, con ayunos, con vigilias y con caridad no fingida.'
      pt: 'Eis agora o tempo favorável, eis agora o dia da salvação: nestes dias, pois, mostremo-nos como ministros de Deus, com muita paciência, com jejuns, com vigílias e com caridade não fingida.'

domine-labia-mea-aperies:
  from: do:horas/Tempora/Quad2-0:Ant Laudes
  checksum: vdgaaaki
  rows:
    domine-labia:
      en: O Lord, Thou wilt open my lips, and my mouth shall declare Thy praise.
      es: Señor, Tú abrirás mis labios, y mi boca anunciará tu alabanza.
      pt: Senhor, Vós abrireis os meus lábios, e a minha boca anunciará o vosso louvor.

factus-est-adiutor:
  from: do:horas/Tempora/Quad2-0:Ant Laudes
  checksum: vxhaxkfd
  rows:
    factus-est:
      en: My God is become my helper.
      es: Mi Dios se ha hecho mi auxilio.
      pt: O meu Deus se fez o meu auxílio.

trium-puerorum-cantemus:
  from: do:horas/Tempora/Quad2-0:Ant Laudes
  checksum: mbqgrtlp
  rows:
    trium-puerorum:
      en: Let us sing the hymn of the three children, which they sang in the furnace of fire, blessing the Lord.
      es: Cantemos el himno de los tres jóvenes, el que cantaban en el horno de fuego, bendiciendo al Señor.
      pt: Cantemos o hino dos três jovens, que eles cantavam na fornalha de fogo, bendizendo o Senhor.

statuit-ea-in-aeternum:
  from: do:horas/Tempora/Quad2-0:Ant Laudes
  checksum: bgxokuap
  rows:
    statuit-ea:
      en: 'He hath established them for ever, and for ages of ages: He hath made a decree, and it shall not pass away.'
      es: Los estableció para siempre y por los siglos de los siglos; puso un precepto, y no pasará.
      pt: Estabeleceu-os para sempre e pelos séculos dos séculos; deu um preceito, que não passará.

assumpsit-iesus-discipulos:
  from: do:horas/Tempora/Quad2-0:Ant 2
  checksum: vuvxvkdt
  rows:
    assumpsit-iesus:
      en: Jesus took His disciples, and went up into a mountain, and was transfigured before them.
      es: Tomó Jesús a sus discípulos, y subió al monte, y se transfiguró ante ellos.
      pt: Jesus tomou consigo os seus discípulos, e subiu ao monte, e transfigurou-se diante deles.

fac-benigne-in-bona:
  from: do:horas/Tempora/Quad3-0:Ant Laudes
  checksum: hmmlyoac
  rows:
    fac-benigne:
      en: Deal favourably in Thy good will, O Lord, that the walls of Jerusalem may be built up.
      es: Obra benignamente, Señor, en tu buena voluntad, para que se edifiquen los muros de Jerusalén.
      pt: Agi benignamente, Senhor, na vossa boa vontade, para que se edifiquem os muros de Jerusalém.

dominus-mihi-adiutor:
  from: do:horas/Tempora/Quad3-0:Ant Laudes
  checksum: wbjfmpnq
  rows:
    dominus-mihi:
      en: 'The Lord is my helper: I will not fear what man can do unto me.'
      es: El Señor es mi auxilio; no temeré lo que pueda hacerme el hombre.
      pt: O Senhor é o meu auxílio; não temerei o que me possa fazer o homem.

adhaesit-anima-mea-post:
  from: do:horas/Tempora/Quad3-0:Ant Laudes
  checksum: uxqfjfad
  rows:
    adhaesit-anima:
      en: My soul hath stuck close to Thee, O my God.
      es: Mi alma se ha apegado a Ti, Dios mío.
      pt: A minha alma se apegou a Vós, meu Deus.

vim-virtutis-suae:
  from: do:horas/Tempora/Quad3-0:Ant Laudes
  checksum: xohzvglp
  rows:
    vim-virtutis:
      en: The fire forgot the force of its own power, that Thy servants might be delivered unharmed.
      es: El fuego olvidó la fuerza de su poder, para que tus siervos fueran librados ilesos.
      pt: O fogo esqueceu a força do seu poder, para que os vossos servos fossem libertados ilesos.

sol-et-luna:
  from: do:horas/Tempora/Quad3-0:Ant Laudes
  checksum: cyiosttv
  rows:
    sol-et:
      en: O sun and moon, praise God, for His name alone is exalted.
      es: Sol y luna, alabad a Dios, porque solo su nombre ha sido ensalzado.
      pt: Sol e lua, louvai a Deus, porque só o seu nome foi exaltado.

cum-fortis-armatus:
  from: do:horas/Tempora/Quad3-0:Ant 2
  checksum: jdefbhsv
  rows:
    cum-fortis:
      en: When a strong man armed keepeth his court, all the things that he possesseth are in peace.
      es: Cuando un hombre fuerte y armado guarda su atrio, está en paz todo lo que posee.
      pt: Quando um homem forte e armado guarda o seu átrio, está em paz tudo o que possui.

extollens-vocem-quaedam:
  from: do:horas/Tempora/Quad3-0:Ant 3
  checksum: ycgkelgp
  rows:
    extollens-vocem:
      en: 'A certain woman from the crowd, lifting up her voice, said: Blessed is the womb that bore Thee, and the breasts that gave Thee suck. But Jesus said to her: Yea rather, blessed are they who hear the word of God, and keep it.'
      es: 'Una mujer de la multitud, alzando la voz, dijo: Bienaventurado el vientre que te llevó, y los pechos que te amamantaron. Pero Jesús le dijo: Bienaventurados más bien los que oyen la palabra de Dios y la guardan.'
      pt: 'Uma mulher da multidão, levantando a voz, disse: Bem-aventurado o ventre que Vos trouxe, e os seios que Vos amamentaram. Mas Jesus lhe disse: Antes, bem-aventurados os que ouvem a palavra de Deus e a guardam.'

tunc-acceptabis-sacrificium:
  from: do:horas/Tempora/Quad4-0:Ant Laudes
  checksum: biotlouh
  rows:
    tunc-acceptabis:
      en: Then shalt Thou accept the sacrifice of justice, if Thou turn away Thy face from my sins.
      es: Entonces aceptarás el sacrificio de justicia, si apartas tu rostro de mis pecados.
      pt: Então aceitareis o sacrifício de justiça, se desviardes a vossa face dos meus pecados.

me-suscepit-dextera:
  from: do:horas/Tempora/Quad4-0:Ant Laudes
  checksum: pwsgoaag
  rows:
    me-suscepit:
      en: Thy right hand hath received me, O Lord.
      es: Tu diestra me ha sostenido, Señor.
      pt: A vossa destra me amparou, Senhor.

potens-es-domine:
  from: do:horas/Tempora/Quad4-0:Ant Laudes
  checksum: zwajprdk
  rows:
    potens-es:
      en: 'Thou art able, O Lord, to rescue us from the mighty hand: deliver us, O our God.'
      es: 'Poderoso eres, Señor, para arrancarnos de la mano fuerte: líbranos, Dios nuestro.'
      pt: 'Poderoso sois, Senhor, para nos arrancar da mão forte: livrai-nos, ó nosso Deus.'

reges-terrae-et-omnes:
  from: do:horas/Tempora/Quad4-0:Ant Laudes
  checksum: ktxwyohf
  rows:
    reges-terrae:
      en: Kings of the earth and all peoples, praise God.
      es: Reyes de la tierra y pueblos todos, alabad a Dios.
      pt: Reis da terra e povos todos, louvai a Deus.

cum-sublevasset-oculos:
  from: do:horas/Tempora/Quad4-0:Ant 2
  checksum: ayzbxkyj
  rows:
    cum-sublevasset:
      en: 'When Jesus had lifted up His eyes, and had seen a very great multitude coming to Him, He said to Philip: Whence shall we buy bread, that these may eat?'
      es: 'Habiendo Jesús levantado los ojos y visto una grandísima multitud que venía hacia Él, dijo a Felipe: ¿Dónde compraremos panes para que coman estos?'
      pt: 'Tendo Jesus levantado os olhos e visto uma imensa multidão que vinha até Ele, disse a Filipe: Onde compraremos pães para que estes comam?'
    hoc-autem:
      en: And this He said to try him; for He Himself knew what He would do.
      es: Y decía esto para probarlo, pues Él sabía lo que iba a hacer.
      pt: E dizia isto para pô-lo à prova, pois Ele sabia o que ia fazer.

subiit-ergo-in-montem:
  from: do:horas/Tempora/Quad4-0:Ant 3
  checksum: cnxsvnfc
  rows:
    subiit-ergo:
      en: Jesus therefore went up into a mountain, and there He sat with His disciples.
      es: Subió, pues, Jesús al monte, y allí estaba sentado con sus discípulos.
      pt: Jesus subiu, pois, ao monte, e ali estava sentado com os seus discípulos.
