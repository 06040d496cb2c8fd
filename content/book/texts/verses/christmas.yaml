deus-firmavit-orbem:
  from: do:missa/Tempora/Nat1-0:Offertorium
  checksum: ghjkglon
  rows:
    deus-firmavit:
      en: 'God hath made firm the world, which shall not be shaken: Thy throne, O God, is prepared from of old; from everlasting Thou art.'
      es: Dios afianzó el orbe de la tierra, que no vacilará; preparado está tu trono, oh Dios, desde entonces; desde la eternidad Tú existes.
      pt: Deus firmou o orbe da terra, que não será abalado; preparado está o vosso trono, ó Deus, desde então; desde a eternidade Vós existis.

puer-natus-est-nobis:
  from: do:missa/Tempora/Nat30:Introitus
  checksum: lgygywzv
  rows:
    puer-natus:
      en: 'A Child is born to us, and a Son is given to us, whose dominion is upon His shoulder: and His name shall be called the Angel of great counsel.'
      es: Un Niño nos ha nacido, y un Hijo se nos ha dado, que lleva el imperio sobre su hombro; y tendrá por nombre Ángel del gran consejo.
      pt: Um Menino nasceu para nós, e um Filho nos foi dado, que traz o império sobre o seu ombro; e terá por nome Anjo do grande conselho.

cantate-domino-canticum:
  from: do:missa/Tempora/Nat30:Introitus
  checksum: tvqsttfq
  rows:
    cantate-domino:
      en: Sing to the Lord a new song, for He hath done wonders.
      es: Cantad al Señor un cántico nuevo, porque ha hecho maravillas.
      pt: Cantai ao Senhor um cântico novo, porque Ele fez maravilhas.

tui-sunt-caeli:
  from: do:missa/Tempora/Nat30:Offertorium
  checksum: hhycwste
  rows:
    tui-sunt:
      en: 'Thine are the heavens, and Thine is the earth: Thou hast founded the world and its fullness: justice and judgement are the foundation of Thy throne.'
      es: Tuyos son los cielos y tuya es la tierra; Tú fundaste el orbe y cuanto lo llena; la justicia y el derecho son la base de tu trono.
      pt: Vossos são os céus e vossa é a terra; Vós fundastes o mundo e tudo o que ele contém; a justiça e o direito são a base do vosso trono.

viderunt-omnes-fines:
  from: do:missa/Tempora/Nat30:Communio
  checksum: kpaizvpv
  rows:
    viderunt-omnes:
      en: All the ends of the earth have seen the salvation of our God.
      es: Todos los confines de la tierra han visto la salvación de nuestro Dios.
      pt: Todos os confins da terra viram a salvação do nosso Deus.

dum-medium-silentium:
  from: do:missa/Tempora/Nat1-0:Introitus
  checksum: mqodhvpe
  rows:
    dum-medium:
      en: While all things kept deep silence, and night in her course was midway on her journey, Thine almighty Word, O Lord, came from heaven, from the royal throne.
      es: Mientras todas las cosas guardaban profundo silencio, y la noche en su curso llegaba a la mitad del camino, tu Palabra todopoderosa, Señor, vino de los cielos, desde el trono real.
      pt: Enquanto todas as coisas guardavam profundo silêncio, e a noite no seu curso chegava ao meio do caminho, a vossa Palavra onipotente, Senhor, veio dos céus, do trono real.

dominus-regnavit-decorem:
  from: do:missa/Tempora/Nat1-0:Introitus
  checksum: npwgdare
  rows:
    dominus-regnavit:
      en: 'The Lord hath reigned, He is clothed in beauty: the Lord is clothed in strength, and hath girded Himself.'
      es: El Señor ha reinado, se ha vestido de belleza; el Señor se ha vestido de fortaleza y se ha ceñido.
      pt: O Senhor reinou, revestiu-se de beleza; o Senhor revestiu-se de fortaleza e cingiu-se.

speciosus-forma-prae:
  from: do:missa/Tempora/Nat1-0:Graduale
  checksum: hodonwme
  rows:
    speciosus-forma:
      en: 'Fair in form art Thou above the sons of men: grace is poured out upon Thy lips.'
      es: Eres más hermoso de aspecto que los hijos de los hombres; la gracia se ha derramado en tus labios.
      pt: Sois mais formoso de aspecto que os filhos dos homens; a graça se derramou nos vossos lábios.

eructavit-cor-meum:
  from: do:missa/Tempora/Nat1-0:Graduale
  checksum: pkjeyeho
  rows:
    eructavit-cor:
      ends: scribentis
      en: 'My heart hath poured forth a good word; I tell my works to the King: my tongue is the pen of a scribe who writeth swiftly.'
      es: De mi corazón ha brotado una palabra buena; yo digo mis obras al Rey; mi lengua es pluma de escribano que escribe veloz.
      pt: Do meu coração brotou uma boa palavra; eu digo ao Rei as minhas obras; a minha língua é pena de escriba que escreve veloz.

dominus-regnavit-decorem-praecinxit:
  from: do:missa/Tempora/Nat1-0:Graduale
  checksum: oooeyfll
  rows:
    dominus-regnavit:
      ends: virtute
      en: 'The Lord hath reigned, He hath put on beauty: the Lord hath put on strength, and hath girded Himself with might.'
      es: El Señor ha reinado, se ha vestido de belleza; el Señor se ha vestido de fortaleza y se ha ceñido de poder.
      pt: O Senhor reinou, revestiu-se de beleza; o Senhor revestiu-se de fortaleza e cingiu-se de poder.

tolle-puerum-et-matrem:
  from: do:missa/Tempora/Nat1-0:Communio
  checksum: lwahqnul
  rows:
    tolle-puerum:
      en: 'Take the Child and His Mother, and go into the land of Israel: for they who sought the Child’s life are dead.'
      es: Toma al Niño y a su Madre, y ve a la tierra de Israel, porque han muerto los que atentaban contra la vida del Niño.
      pt: Toma o Menino e sua Mãe, e vai para a terra de Israel, porque morreram os que atentavam contra a vida do Menino.

in-nomine-iesu:
  from: do:missa/Tempora/Nat2-0:Introitus
  checksum: zddwbctf
  rows:
    in-nomine:
      en: 'At the name of Jesus let every knee bend, of those in heaven, on earth and under the earth: and let every tongue confess that the Lord Jesus Christ is in the glory of God the Father.'
      es: Al nombre de Jesús se doble toda rodilla, en los cielos, en la tierra y en los infiernos; y toda lengua confiese que el Señor Jesucristo está en la gloria de Dios Padre.
      pt: Ao nome de Jesus se dobre todo joelho, nos céus, na terra e nos infernos; e toda língua confesse que o Senhor Jesus Cristo está na glória de Deus Pai.

domine-dominus-noster:
  from: do:missa/Tempora/Nat2-0:Introitus
  checksum: gdpgsylq
  rows:
    domine-dominus:
      en: O Lord, our Lord, how wonderful is Thy name in all the earth!
      es: Señor, Señor nuestro, ¡qué admirable es tu nombre en toda la tierra!
      pt: Senhor, Senhor nosso, como é admirável o vosso nome em toda a terra!

salvos-fac-nos-domine:
  from: do:missa/Tempora/Nat2-0:Graduale
  checksum: kbkvadtv
  rows:
    salvos-fac:
      en: Save us, O Lord our God, and gather us from among the nations, that we may give praise to Thy holy name, and may glory in Thy glory.
      es: Sálvanos, Señor, Dios nuestro, y reúnenos de entre las naciones, para que alabemos tu santo nombre y nos gloriemos en tu gloria.
      pt: Salvai-nos, Senhor, nosso Deus, e reuni-nos dentre as nações, para que louvemos o vosso santo nome e nos gloriemos na vossa glória.

tu-domine-pater:
  from: do:missa/Tempora/Nat2-0:Graduale
  checksum: mmjbretn
  rows:
    tu-domine:
      ends: tuum
      en: 'Thou, O Lord, art our Father and our Redeemer: Thy name is from everlasting.'
      es: Tú, Señor, eres nuestro Padre y nuestro Redentor; tu nombre es desde la eternidad.
      pt: Vós, Senhor, sois o nosso Pai e o nosso Redentor; o vosso nome é desde a eternidade.

exaltabo-te-deus:
  from: do:missa/Tempora/Nat2-0:GradualeP
  checksum: kwtniaxp
  rows:
    exaltabo-te:
      ends: saeculi
      en: I will exalt Thee, O my God and King, and I will bless Thy holy name, O Jesus, for ever, and unto ages of ages.
      es: Te ensalzaré, Dios mío y Rey, y bendeciré tu santo nombre, oh Jesús, para siempre, y por los siglos de los siglos.
      pt: Eu Vos exaltarei, meu Deus e Rei, e bendirei o vosso santo nome, ó Jesus, para sempre, e pelos séculos dos séculos.

domine-deus-virtutum-sonet:
  from: do:missa/Tempora/Nat2-0:Tractus
  checksum: himkfobv
  rows:
    domine-deus:
      en: 'O Lord, God of hosts, convert us, and show Thy face, and we shall be saved: let Thy voice sound in my ears. For Thy voice is sweet, and Thy face exceedingly fair.'
      es: Señor, Dios de los ejércitos, conviértenos, y muestra tu rostro, y seremos salvos; suene tu voz en mis oídos. Porque tu voz es dulce, y tu rostro sobremanera hermoso.
      pt: Senhor, Deus dos exércitos, convertei-nos, e mostrai a vossa face, e seremos salvos; ressoe a vossa voz aos meus ouvidos. Porque a vossa voz é doce, e a vossa face imensamente bela.

oleum-effusum-nomen:
  from: do:missa/Tempora/Nat2-0:Tractus
  checksum: virohgxx
  rows:
    oleum-effusum:
      en: 'Thy name, O Jesus, is oil poured out: therefore the young maidens have loved Thee.'
      es: Óleo derramado es tu nombre, oh Jesús; por eso te amaron las doncellas.
      pt: Óleo derramado é o vosso nome, ó Jesus; por isso as donzelas Vos amaram.

confitebor-tibi-domine:
  from: do:missa/Tempora/Nat2-0:Offertorium
  checksum: xkwvivop
  rows:
    confitebor-tibi:
      ends: te
      en: 'I will give praise to Thee, O Lord my God, with my whole heart, and will glorify Thy name for ever: for Thou, O Lord, art sweet and gentle, and of great mercy to all who call upon Thee.'
      es: Te alabaré, Señor, Dios mío, con todo mi corazón, y glorificaré tu nombre para siempre; porque Tú, Señor, eres suave y manso, y de gran misericordia con todos los que te invocan.
      pt: Eu Vos louvarei, Senhor, meu Deus, de todo o meu coração, e glorificarei o vosso nome para sempre; porque Vós, Senhor, sois suave e manso, e de grande misericórdia para com todos os que Vos invocam.

omnes-gentes-quascumque:
  from: do:missa/Tempora/Nat2-0:Communio
  checksum: gjsykmsp
  rows:
    omnes-gentes:
      ends: solus
      en: 'All the nations that Thou hast made shall come and adore before Thee, O Lord, and shall glorify Thy name: for Thou art great, and workest wonders: Thou alone art God.'
      es: 'Todas las naciones que has hecho vendrán y se postrarán ante Ti, Señor, y glorificarán tu nombre; porque Tú eres grande y haces maravillas: solo Tú eres Dios.'
      pt: 'Todas as nações que fizestes virão e se prostrarão diante de Vós, Senhor, e glorificarão o vosso nome; porque Vós sois grande e fazeis maravilhas: só Vós sois Deus.'

exsultat-gaudio-pater:
  from: do:missa/Tempora/Epi1-0:Introitus
  checksum: ttbdghsq
  rows:
    exsultat-gaudio:
      en: 'The father of the Just One exulteth with joy: let Thy father and Thy Mother rejoice, and let her who bore Thee exult.'
      es: Salta de gozo el padre del Justo; alégrense tu padre y tu Madre, y regocíjese la que te dio a luz.
      pt: Exulta de alegria o pai do Justo; alegrem-se o vosso pai e a vossa Mãe, e exulte aquela que Vos deu à luz.

quam-dilecta-tabernacula:
  from: do:missa/Tempora/Epi1-0:Introitus
  checksum: knaxcdkr
  rows:
    quam-dilecta:
      en: How beloved are Thy tabernacles, O Lord of hosts! My soul yearneth and fainteth for the courts of the Lord.
      es: ¡Qué amables son tus tabernáculos, Señor de los ejércitos! Mi alma suspira y desfallece por los atrios del Señor.
      pt: Como são amáveis os vossos tabernáculos, Senhor dos exércitos! A minha alma suspira e desfalece pelos átrios do Senhor.

unam-petii-a-domino:
  from: do:missa/Tempora/Epi1-0:Graduale
  checksum: devsltfr
  rows:
    unam-petii:
      en: 'One thing I have asked of the Lord, this will I seek: that I may dwell in the house of the Lord all the days of my life.'
      es: 'Una sola cosa he pedido al Señor, y esta buscaré: habitar en la casa del Señor todos los días de mi vida.'
      pt: 'Uma só coisa pedi ao Senhor, e esta buscarei: habitar na casa do Senhor todos os dias da minha vida.'

beati-qui-habitant:
  from: do:missa/Tempora/Epi1-0:Graduale
  checksum: gqlzuytd
  rows:
    beati-qui:
      ends: te
      en: 'Blessed are they who dwell in Thy house, O Lord: they shall praise Thee for ever and ever.'
      es: 'Bienaventurados los que habitan en tu casa, Señor: te alabarán por los siglos de los siglos.'
      pt: 'Bem-aventurados os que habitam na vossa casa, Senhor: eles Vos louvarão pelos séculos dos séculos.'

vere-tu-es-rex-absconditus:
  from: do:missa/Tempora/Epi1-0:Graduale
  checksum: ovdewhma
  rows:
    vere-tu:
      ends: salvator
      en: Truly Thou art a hidden King, the God of Israel, the Saviour.
      es: Verdaderamente Tú eres un Rey escondido, Dios de Israel, Salvador.
      pt: Verdadeiramente Vós sois um Rei escondido, Deus de Israel, Salvador.

beatus-homo-qui-audit:
  from: do:missa/Tempora/Epi1-0:GradualeP
  checksum: cisilwxe
  rows:
    beatus-homo:
      ends: mei
      en: Blessed is the man who heareth me, and who watcheth daily at my gates, and waiteth at the posts of my door.
      es: Bienaventurado el hombre que me escucha, y que vela cada día a mis puertas, y aguarda junto a los postes de mi entrada.
      pt: Bem-aventurado o homem que me ouve, e que vela cada dia às minhas portas, e aguarda junto aos umbrais da minha entrada.

vita-nostra-est-abscondita:
  from: do:missa/Tempora/Epi1-0:GradualeP
  checksum: mzpigffb
  rows:
    vita-nostra:
      ends: deo
      en: Our life is hidden with Christ in God.
      es: Nuestra vida está escondida con Cristo en Dios.
      pt: A nossa vida está escondida com Cristo em Deus.

hostiam-et-oblationem:
  from: do:missa/Tempora/Epi1-0:Tractus
  checksum: rfmuazyi
  rows:
    hostiam-et:
      en: Sacrifice and offering Thou didst not desire, but Thou hast fitted a body for Me.
      es: No quisiste víctima ni ofrenda, pero me preparaste un cuerpo.
      pt: Não quisestes vítima nem oferenda, mas me preparastes um corpo.

holocaustum-et-pro-peccato:
  from: do:missa/Tempora/Epi1-0:Tractus
  checksum: wdboauhx
  rows:
    holocaustum-et:
      en: 'Holocaust and sin offering Thou didst not ask: then I said: Behold, I come.'
      es: 'No pediste holocausto ni sacrificio por el pecado; entonces dije: He aquí que vengo.'
      pt: 'Não pedistes holocausto nem sacrifício pelo pecado; então eu disse: Eis que venho.'

in-capite-libri:
  from: do:missa/Tempora/Epi1-0:Tractus
  checksum: wkryefrs
  rows:
    in-capite:
      en: At the head of the book it is written of Me, that I should do Thy will, O God.
      es: Al principio del libro está escrito de mí que he de hacer, oh Dios, tu voluntad.
      pt: No princípio do livro está escrito de mim que hei de fazer, ó Deus, a vossa vontade.

tulerunt-iesum-parentes:
  from: do:missa/Tempora/Epi1-0:Offertorium
  checksum: lsvlvgty
  rows:
    tulerunt-iesum:
      en: The parents of Jesus took Him to Jerusalem, to present Him to the Lord.
      es: Los padres de Jesús lo llevaron a Jerusalén para presentarlo al Señor.
      pt: Os pais de Jesus o levaram a Jerusalém para apresentá-lo ao Senhor.

descendit-iesus-cum-eis-et:
  from: do:missa/Tempora/Epi1-0:Communio
  checksum: dzghoyca
  rows:
    descendit-iesus:
      en: Jesus went down with them, and came to Nazareth, and was subject to them.
      es: Jesús bajó con ellos y vino a Nazaret, y les estaba sujeto.
      pt: Jesus desceu com eles e veio para Nazaré, e lhes era submisso.

in-excelso-throno:
  from: do:missa/Tempora/Epi1-0a:Introitus
  checksum: penqjdeq
  rows:
    in-excelso:
      en: 'On a lofty throne I saw a Man seated, whom a multitude of Angels adore, singing with one voice: Behold Him whose dominion hath a name for ever.'
      es: 'En un trono excelso vi sentado a un Varón, a quien adora una multitud de ángeles, cantando a una voz: He aquí Aquel cuyo imperio tiene un nombre eterno.'
      pt: 'Num trono excelso vi sentado um Homem, a quem uma multidão de anjos adora, cantando a uma só voz: Eis Aquele cujo império tem um nome eterno.'

iubilate-deo-omnis:
  from: do:missa/Tempora/Epi1-0a:Introitus
  checksum: vzzhjvjm
  rows:
    iubilate-deo:
      en: 'Shout for joy to God, all the earth: serve the Lord with gladness.'
      es: Aclamad a Dios, tierra entera; servid al Señor con alegría.
      pt: Aclamai a Deus, terra inteira; servi ao Senhor com alegria.

benedictus-dominus-deus:
  from: do:missa/Tempora/Epi1-0a:Graduale
  checksum: daecdyam
  rows:
    benedictus-dominus:
      en: Blessed be the Lord, the God of Israel, who alone worketh great wonders from everlasting.
      es: Bendito sea el Señor, Dios de Israel, el único que hace grandes maravillas desde siempre.
      pt: Bendito seja o Senhor, Deus de Israel, o único que faz grandes maravilhas desde sempre.

suscipiant-montes-pacem:
  from: do:missa/Tempora/Epi1-0a:Graduale
  checksum: qgdhfjgt
  rows:
    suscipiant-montes:
      ends: iustitiam
      en: Let the mountains receive peace for Thy people, and the hills justice.
      es: Reciban los montes la paz para tu pueblo, y los collados la justicia.
      pt: Recebam os montes a paz para o vosso povo, e as colinas a justiça.

iubilate-deo-omnis-intrate:
  from: do:missa/Tempora/Epi1-0a:Offertorium
  checksum: jecubqwg
  rows:
    iubilate-deo:
      en: 'Shout for joy to God, all the earth; serve the Lord with gladness: enter into His presence with exultation: for the Lord Himself is God.'
      es: Aclamad a Dios, tierra entera; servid al Señor con alegría; entrad en su presencia con regocijo, porque el Señor mismo es Dios.
      pt: Aclamai a Deus, terra inteira; servi ao Senhor com alegria; entrai na sua presença com exultação, porque o Senhor mesmo é Deus.

fili-quid-fecisti:
  from: do:missa/Tempora/Epi1-0a:Communio
  checksum: jmmsuihj
  rows:
    fili-quid:
      en: Son, why hast Thou dealt so with us? Thy father and I were seeking Thee in sorrow.
      es: Hijo, ¿por qué has obrado así con nosotros? Tu padre y yo te buscábamos afligidos.
      pt: Filho, por que procedestes assim conosco? Vosso pai e eu Vos procurávamos aflitos.
    et-quid:
      en: And why is it that you were seeking Me? Did you not know that I must be about the things that are My Father’s?
      es: ¿Y por qué me buscabais? ¿No sabíais que debo estar en las cosas de mi Padre?
      pt: E por que me procuráveis? Não sabíeis que devo ocupar-me das coisas de meu Pai?

omnis-terra-adoret:
  from: do:missa/Tempora/Epi2-0:Introitus
  checksum: zohuexox
  rows:
    omnis-terra:
      en: 'Let all the earth adore Thee, O God, and sing to Thee: let it sing a psalm to Thy name, O Most High.'
      es: Que toda la tierra te adore, oh Dios, y te cante; que entone un salmo a tu nombre, oh Altísimo.
      pt: Que toda a terra Vos adore, ó Deus, e Vos cante; que entoe um salmo ao vosso nome, ó Altíssimo.

iubilate-deo-omnis-laudi:
  from: do:missa/Tempora/Epi2-0:Introitus
  checksum: kzzykjnq
  rows:
    iubilate-deo:
      en: 'Shout for joy to God, all the earth; sing a psalm to His name: give glory to His praise.'
      es: Aclamad a Dios, tierra entera; entonad un salmo a su nombre; haced gloriosa su alabanza.
      pt: Aclamai a Deus, terra inteira; entoai um salmo ao seu nome; tornai glorioso o seu louvor.

misit-dominus-verbum:
  from: do:missa/Tempora/Epi2-0:Graduale
  checksum: zlrekvef
  rows:
    misit-dominus:
      en: The Lord sent His word, and healed them, and rescued them from their destruction.
      es: El Señor envió su palabra y los sanó, y los libró de su perdición.
      pt: O Senhor enviou a sua palavra e os curou, e os livrou da sua perdição.

confiteantur-domino-misericordiae:
  from: do:missa/Tempora/Epi2-0:Graduale
  checksum: zkdhinez
  rows:
    confiteantur-domino:
      ends: hominum
      en: Let the Lord’s mercies give Him praise, and His wonders towards the sons of men.
      es: Alaben al Señor sus misericordias, y sus maravillas en favor de los hijos de los hombres.
      pt: Louvem ao Senhor as suas misericórdias, e as suas maravilhas em favor dos filhos dos homens.

laudate-dominum-omnes:
  from: do:missa/Tempora/Epi2-0:Graduale
  checksum: nghbthar
  rows:
    laudate-dominum:
      ends: virtutes eius
      en: 'Praise the Lord, all ye His Angels: praise Him, all ye His hosts.'
      es: Alabad al Señor, todos sus ángeles; alabadlo, todos sus ejércitos.
      pt: Louvai o Senhor, todos os seus anjos; louvai-o, todos os seus exércitos.

iubilate-deo-universa:
  from: do:missa/Tempora/Epi2-0:Offertorium
  checksum: qsngzefh
  rows:
    iubilate-deo:
      ends: meae
      en: 'Shout for joy to God, all the earth: sing a psalm to His name: come and hear, all ye who fear God, and I will tell you what great things the Lord hath done for my soul.'
      es: Aclamad a Dios, tierra entera; entonad un salmo a su nombre; venid y escuchad, todos los que teméis a Dios, y os contaré cuánto ha hecho el Señor por mi alma.
      pt: Aclamai a Deus, terra inteira; entoai um salmo ao seu nome; vinde e ouvi, todos vós que temeis a Deus, e eu vos contarei quanto o Senhor fez pela minha alma.

dicit-dominus-implete:
  from: do:missa/Tempora/Epi2-0:Communio
  checksum: oymlkhqk
  rows:
    dicit-dominus:
      en: 'The Lord saith: Fill the jars with water, and carry it to the chief steward.'
      es: 'Dice el Señor: Llenad de agua las tinajas y llevadla al maestresala.'
      pt: 'Diz o Senhor: Enchei de água as talhas e levai-a ao mestre-sala.'
    cum-gustasset:
      en: 'When the chief steward had tasted the water made wine, he saith to the bridegroom: Thou hast kept the good wine until now.'
      es: 'Habiendo probado el maestresala el agua convertida en vino, dice al esposo: Has guardado el buen vino hasta ahora.'
      pt: 'Tendo provado a água transformada em vinho, o mestre-sala diz ao esposo: Guardaste o bom vinho até agora.'
    hoc-signum:
      en: This was the first sign that Jesus worked before His disciples.
      es: Este fue el primer milagro que hizo Jesús ante sus discípulos.
      pt: Este foi o primeiro milagre que Jesus fez diante dos seus discípulos.

adorate-deum-omnes:
  from: do:missa/Tempora/Epi3-0:Introitus
  checksum: dnyydztf
  rows:
    adorate-deum:
      en: 'Adore God, all ye His Angels: Sion heard and was glad, and the daughters of Juda exulted.'
      es: Adorad a Dios, todos sus ángeles; Sion lo oyó y se alegró, y se regocijaron las hijas de Judá.
      pt: Adorai a Deus, todos os seus anjos; Sião ouviu e se alegrou, e exultaram as filhas de Judá.

dominus-regnavit-exsultet:
  from: do:missa/Tempora/Epi3-0:Introitus
  checksum: tjtbmjnw
  rows:
    dominus-regnavit:
      en: 'The Lord hath reigned, let the earth exult: let the many islands be glad.'
      es: 'El Señor ha reinado: regocíjese la tierra; alégrense las muchas islas.'
      pt: 'O Senhor reinou: exulte a terra; alegrem-se as muitas ilhas.'

timebunt-gentes-nomen:
  from: do:missa/Tempora/Epi3-0:Graduale
  checksum: bfkwkuma
  rows:
    timebunt-gentes:
      en: The nations shall fear Thy name, O Lord, and all the kings of the earth Thy glory.
      es: Las naciones temerán tu nombre, Señor, y todos los reyes de la tierra tu gloria.
      pt: As nações temerão o vosso nome, Senhor, e todos os reis da terra a vossa glória.

quoniam-aedificavit-dominus:
  from: do:missa/Tempora/Epi3-0:Graduale
  checksum: vsotanac
  rows:
    quoniam-aedificavit:
      ends: sua
      en: For the Lord hath built up Sion, and He shall be seen in His majesty.
      es: Porque el Señor ha edificado Sion, y será visto en su majestad.
      pt: Porque o Senhor edificou Sião, e será visto na sua majestade.

dextera-domini-fecit:
  from: do:missa/Tempora/Epi3-0:Offertorium
  checksum: dfvcnzqp
  rows:
    dextera-domini:
      en: 'The Lord’s right hand hath done mightily, the Lord’s right hand hath exalted me: I shall not die, but shall live, and shall tell the works of the Lord.'
      es: La diestra del Señor ha obrado con poder, la diestra del Señor me ha exaltado; no moriré, sino que viviré, y contaré las obras del Señor.
      pt: A destra do Senhor agiu com poder, a destra do Senhor me exaltou; não morrerei, mas viverei, e contarei as obras do Senhor.

mirabantur-omnes-de-his-quae:
  from: do:missa/Tempora/Epi3-0:Communio
  checksum: noqwtgyv
  rows:
    mirabantur-omnes:
      en: All marvelled at the things that came forth from the mouth of God.
      es: Todos se admiraban de lo que salía de la boca de Dios.
      pt: Todos se admiravam do que saía da boca de Deus.

hodie-scietis-quia:
  from: do:missa/Sancti/12-24:Introitus
  checksum: plbitpsz
  rows:
    hodie-scietis:
      en: 'Today you shall know that the Lord will come and will save us: and in the morning you shall see His glory.'
      es: Hoy sabréis que vendrá el Señor y nos salvará; y por la mañana veréis su gloria.
      pt: Hoje sabereis que o Senhor virá e nos salvará; e pela manhã vereis a sua glória.

domini-est-terra:
  from: do:missa/Sancti/12-24:Introitus
  checksum: merjajqi
  rows:
    domini-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 1, reword: { ' *': '' } }
      es: Del Señor es la tierra y cuanto la llena, el orbe y todos los que en él habitan.
      pt: Do Senhor é a terra e tudo o que ela contém, o mundo e todos os que nele habitam.

crastina-die-delebitur:
  from: do:missa/Sancti/12-24s:Graduale
  checksum: mcthuffz
  rows:
    crastina-die:
      ends: mundi
      en: Tomorrow the iniquity of the earth shall be blotted out, and the Saviour of the world shall reign over us.
      es: Mañana será borrada la iniquidad de la tierra, y reinará sobre nosotros el Salvador del mundo.
      pt: Amanhã será apagada a iniquidade da terra, e reinará sobre nós o Salvador do mundo.

revelabitur-gloria-domini:
  from: do:missa/Sancti/12-24:Communio
  checksum: uyemvvti
  rows:
    revelabitur-gloria:
      en: The glory of the Lord shall be revealed, and all flesh shall see the salvation of our God.
      es: Se revelará la gloria del Señor, y toda carne verá la salvación de nuestro Dios.
      pt: A glória do Senhor se revelará, e toda a carne verá a salvação do nosso Deus.

dominus-dixit-ad-me-filius:
  from: do:missa/Sancti/12-25m1:Introitus
  checksum: vmzgjagw
  rows:
    dominus-dixit:
      en: 'The Lord said to Me: Thou art My Son; today I have begotten Thee.'
      es: 'El Señor me dijo: Tú eres mi Hijo; yo te he engendrado hoy.'
      pt: 'O Senhor me disse: Tu és meu Filho; eu hoje te gerei.'

quare-fremuerunt-gentes:
  from: do:missa/Sancti/12-25m1:Introitus
  checksum: doazejdz
  rows:
    quare-fremuerunt:
      en: Why have the nations raged, and the peoples pondered vain things?
      es: ¿Por qué se han embravecido las naciones, y los pueblos han meditado cosas vanas?
      pt: Por que se enfureceram as nações, e os povos meditaram coisas vãs?

tecum-principium-in-die-virtutis:
  from: do:missa/Sancti/12-25m1:Graduale
  checksum: iypfhnig
  rows:
    tecum-principium:
      en: 'With Thee is the sovereignty in the day of Thy might: amid the splendours of the Saints, from the womb, before the morning star, I have begotten Thee.'
      es: Contigo está el principado en el día de tu poder; entre los esplendores de los santos, de mi seno, antes del lucero, te engendré.
      pt: Contigo está o principado no dia do teu poder; entre os esplendores dos santos, do meu seio, antes da estrela da manhã, eu te gerei.

dixit-dominus-domino:
  from: do:missa/Sancti/12-25m1:Graduale
  checksum: lvfacnlo
  rows:
    dixit-dominus:
      ends: tuorum
      en: 'The Lord said to my Lord: Sit at My right hand, until I make Thine enemies a stool for Thy feet.'
      es: 'Dijo el Señor a mi Señor: Siéntate a mi derecha, hasta que ponga a tus enemigos por escabel de tus pies.'
      pt: 'Disse o Senhor ao meu Senhor: Senta-te à minha direita, até que eu ponha os teus inimigos por escabelo dos teus pés.'

laetentur-caeli-et-exsultet:
  from: do:missa/Sancti/12-25m1:Offertorium
  checksum: mxmgigwc
  rows:
    laetentur-caeli:
      en: 'Let the heavens be glad, and let the earth exult before the face of the Lord: for He is come.'
      es: Alégrense los cielos y regocíjese la tierra ante la faz del Señor, porque ha venido.
      pt: Alegrem-se os céus e exulte a terra diante da face do Senhor, porque Ele veio.

in-splendoribus-sanctorum:
  from: do:missa/Sancti/12-25m1:Communio
  checksum: qwhhfcrv
  rows:
    in-splendoribus:
      en: Amid the splendours of the Saints, from the womb, before the morning star, I have begotten Thee.
      es: Entre los esplendores de los santos, de mi seno, antes del lucero, te engendré.
      pt: Entre os esplendores dos santos, do meu seio, antes da estrela da manhã, eu te gerei.

lux-fulgebit-hodie:
  from: do:missa/Sancti/12-25m2:Introitus
  checksum: soojutzb
  rows:
    lux-fulgebit:
      en: 'A light shall shine upon us today, for the Lord is born to us: and He shall be called Wonderful, God, Prince of peace, Father of the age to come, of whose kingdom there shall be no end.'
      es: Una luz brillará hoy sobre nosotros, porque nos ha nacido el Señor; y será llamado Admirable, Dios, Príncipe de la paz, Padre del siglo futuro, cuyo reino no tendrá fin.
      pt: Uma luz brilhará hoje sobre nós, porque nasceu para nós o Senhor; e será chamado Admirável, Deus, Príncipe da paz, Pai do século futuro, cujo reino não terá fim.

a-domino-factum:
  from: do:missa/Sancti/12-25m2:Graduale
  checksum: uozmmisl
  rows:
    a-domino:
      en: By the Lord hath this been done, and it is wonderful in our eyes.
      es: El Señor es quien ha hecho esto, y es admirable a nuestros ojos.
      pt: Foi o Senhor quem fez isto, e é admirável aos nossos olhos.

exsulta-filia-sion:
  from: do:missa/Sancti/12-25m2:Communio
  checksum: ktpjzwvw
  rows:
    exsulta-filia:
      en: 'Exult, O daughter of Sion; give praise, O daughter of Jerusalem: behold, thy King cometh, the Holy One and the Saviour of the world.'
      es: 'Regocíjate, hija de Sion; canta alabanzas, hija de Jerusalén: he aquí que viene tu Rey, santo y Salvador del mundo.'
      pt: 'Exulta, filha de Sião; canta louvores, filha de Jerusalém: eis que vem o teu Rei, santo e Salvador do mundo.'

viderunt-omnes-fines-iubilate:
  from: do:missa/Sancti/12-25m3:Graduale
  checksum: vzlreifu
  rows:
    viderunt-omnes:
      en: 'All the ends of the earth have seen the salvation of our God: shout for joy to God, all the earth.'
      es: Todos los confines de la tierra han visto la salvación de nuestro Dios; aclamad a Dios, tierra entera.
      pt: Todos os confins da terra viram a salvação do nosso Deus; aclamai a Deus, terra inteira.

notum-fecit-dominus:
  from: do:missa/Sancti/12-25m3:Graduale
  checksum: hxgdfbhe
  rows:
    notum-fecit:
      ends: suam
      en: 'The Lord hath made known His salvation: in the sight of the nations He hath revealed His justice.'
      es: El Señor ha dado a conocer su salvación; a la vista de las naciones ha revelado su justicia.
      pt: O Senhor deu a conhecer a sua salvação; à vista das nações revelou a sua justiça.

dies-sanctificatus-illuxit:
  from: do:missa/Sancti/12-25m3:Graduale
  checksum: bqlzozyk
  rows:
    dies-sanctificatus:
      ends: terram
      en: 'A hallowed day hath dawned for us: come, ye nations, and adore the Lord: for today a great light hath come down upon the earth.'
      es: Un día santificado ha amanecido para nosotros; venid, naciones, y adorad al Señor, porque hoy ha descendido una gran luz sobre la tierra.
      pt: Um dia santificado raiou para nós; vinde, nações, e adorai o Senhor, porque hoje desceu uma grande luz sobre a terra.

multifarie-olim-deus:
  from: do:missa/Sancti/01-01:Graduale
  checksum: jazwxzzs
  rows:
    multifarie-olim:
      ends: filio
      en: God, who of old spoke in many ways to the fathers through the Prophets, hath last of all, in these days, spoken to us through His Son.
      es: Dios, que en otro tiempo habló de muchas maneras a los padres por los profetas, por último, en estos días, nos ha hablado por su Hijo.
      pt: Deus, que outrora falou de muitos modos aos pais pelos profetas, por fim, nestes dias, nos falou pelo seu Filho.

ecce-advenit-dominator:
  from: do:missa/Sancti/01-06:Introitus
  checksum: zhjhqpgu
  rows:
    ecce-advenit:
      en: 'Behold, the Lord, the Ruler, is come: and in His hand are kingdom and power and dominion.'
      es: He aquí que ha llegado el Señor soberano; y en su mano están el reino, el poder y el imperio.
      pt: Eis que chegou o Senhor soberano; e na sua mão estão o reino, o poder e o império.

deus-iudicium-tuum:
  from: do:missa/Sancti/01-06:Introitus
  checksum: uwqikrad
  rows:
    deus-iudicium:
      en:
        from: do:horas/Psalterium/Psalmorum/Psalm71
        lines: 1
        reword: { ' *': '', thy: Thy, king: King, son: Son, 'justice:': justice. }
      es: Oh Dios, da tu juicio al Rey, y tu justicia al Hijo del Rey.
      pt: Ó Deus, dai o vosso juízo ao Rei, e a vossa justiça ao Filho do Rei.

omnes-de-saba:
  from: do:missa/Sancti/01-06:Graduale
  checksum: xwdzwfii
  rows:
    omnes-de:
      en: All shall come from Saba, bearing gold and frankincense, and proclaiming praise to the Lord.
      es: Todos vendrán de Sabá, trayendo oro e incienso, y proclamando alabanzas al Señor.
      pt: Todos virão de Sabá, trazendo ouro e incenso, e proclamando louvores ao Senhor.

surge-et-illuminare:
  from: do:missa/Sancti/01-06:Graduale
  checksum: fmzlfwjn
  rows:
    surge-et:
      ends: est
      en: 'Arise and be filled with light, O Jerusalem: for the glory of the Lord hath risen upon thee.'
      es: Levántate y llénate de luz, Jerusalén, porque la gloria del Señor ha amanecido sobre ti.
      pt: Levanta-te e enche-te de luz, Jerusalém, porque a glória do Senhor raiou sobre ti.

vidimus-stellam-eius:
  from: do:missa/Sancti/01-06:Graduale
  checksum: hbaydang
  rows:
    vidimus-stellam:
      ends: dominum
      en: We have seen His star in the East, and have come with gifts to adore the Lord.
      es: Hemos visto su estrella en Oriente, y hemos venido con dones a adorar al Señor.
      pt: Vimos a sua estrela no Oriente, e viemos com presentes adorar o Senhor.

reges-tharsis-et-insulae:
  from: do:missa/Sancti/01-06:Offertorium
  checksum: xenihofc
  rows:
    reges-tharsis:
      en: 'The kings of Tharsis and the islands shall offer presents: the kings of the Arabs and of Saba shall bring gifts: and all the kings of the earth shall adore Him, all nations shall serve Him.'
      es: Los reyes de Tarsis y las islas ofrecerán presentes; los reyes de los árabes y de Sabá traerán dones; y lo adorarán todos los reyes de la tierra, todas las naciones le servirán.
      pt: Os reis de Társis e as ilhas oferecerão presentes; os reis dos árabes e de Sabá trarão dons; e todos os reis da terra o adorarão, todas as nações o servirão.
