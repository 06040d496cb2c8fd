benedictus-es-domine:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: gpsskcfy
  rows:
    benedictus-es:
      en: Blessed art Thou, O Lord, God of our fathers. And worthy of praise and glorious for ever.
      es: Bendito eres, Señor, Dios de nuestros padres. Y digno de alabanza y glorioso por los siglos.
      pt: Bendito sois, Senhor, Deus dos nossos pais. E digno de louvor e glorioso pelos séculos.

et-benedictum-nomen:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: fyavsqqe
  rows:
    et-benedictum:
      en: And blessed is the name of Thy glory, which is holy. And worthy of praise and glorious for ever.
      es: Y bendito es el nombre de tu gloria, que es santo. Y digno de alabanza y glorioso por los siglos.
      pt: E bendito é o nome da vossa glória, que é santo. E digno de louvor e glorioso pelos séculos.

benedictus-es-in-templo:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: ngezlcuz
  rows:
    benedictus-es-in:
      en: Blessed art Thou in the holy temple of Thy glory. And worthy of praise and glorious for ever.
      es: Bendito eres en el templo santo de tu gloria. Y digno de alabanza y glorioso por los siglos.
      pt: Bendito sois no templo santo da vossa glória. E digno de louvor e glorioso pelos séculos.

benedictus-es-super:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: dscqounb
  rows:
    benedictus-es-super:
      en: Blessed art Thou upon the holy throne of Thy kingdom. And worthy of praise and glorious for ever.
      es: Bendito eres sobre el trono santo de tu reino. Y digno de alabanza y glorioso por los siglos.
      pt: Bendito sois sobre o trono santo do vosso reino. E digno de louvor e glorioso pelos séculos.

benedictus-es-super-sceptrum:
  from: do:missa/Tempora/093-6:LectioL5
  line: 7
  checksum: pgqmptdp
  rows:
    benedictus-es:
      en: Blessed art Thou for the sceptre of Thy Godhead. And worthy of praise and glorious for ever.
      es: Bendito eres por el cetro de tu divinidad. Y digno de alabanza y glorioso por los siglos.
      pt: Bendito sois pelo cetro da vossa divindade. E digno de louvor e glorioso pelos séculos.

benedictus-es-qui-sedes:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: hsodrkhy
  rows:
    benedictus-es-qui:
      en: Blessed art Thou, who sittest above the Cherubim, beholding the depths. And worthy of praise and glorious for ever.
      es: Bendito eres Tú, que te sientas sobre los querubines, contemplando los abismos. Y digno de alabanza y glorioso por los siglos.
      pt: Bendito sois Vós, que estais sentado sobre os querubins, contemplando os abismos. E digno de louvor e glorioso pelos séculos.

benedictus-es-qui-ambulas:
  from: do:missa/Tempora/093-6:LectioL5
  line: 9
  checksum: nbfdisgi
  rows:
    benedictus-es:
      en: Blessed art Thou, who walkest upon the wings of the winds, and upon the waves of the sea. And worthy of praise and glorious for ever.
      es: Bendito eres Tú, que caminas sobre las alas de los vientos y sobre las olas del mar. Y digno de alabanza y glorioso por los siglos.
      pt: Bendito sois Vós, que caminhais sobre as asas dos ventos e sobre as ondas do mar. E digno de louvor e glorioso pelos séculos.

benedicant-te-omnes:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: lnpiqtuq
  rows:
    benedicant-te:
      en: Let all Thine Angels and Saints bless Thee. And let them praise and glorify Thee for ever.
      es: Que te bendigan todos tus ángeles y santos. Y te alaben y glorifiquen por los siglos.
      pt: Que Vos bendigam todos os vossos anjos e santos. E Vos louvem e glorifiquem pelos séculos.

benedicant-te-caeli:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: jbbcablh
  rows:
    benedicant-te-caeli:
      en: Let the heavens, the earth, the sea, and all things that are in them, bless Thee. And let them praise and glorify Thee for ever.
      es: Que te bendigan los cielos, la tierra, el mar y todo lo que hay en ellos. Y te alaben y glorifiquen por los siglos.
      pt: Que Vos bendigam os céus, a terra, o mar e tudo o que neles há. E Vos louvem e glorifiquem pelos séculos.

gloria-patri-et-filio:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: ccqcigcr
  rows:
    gloria-patri:
      en:
        - from: em:practices/glory-be/manifest.json:flow.sections[0].inline
          lines: 1
          reword: { Holy Spirit: Holy Ghost }
        - To Him who is worthy of praise and glorious for ever.
      es:
        - { from: pr:rosary:prayers.invitatoryBodyLent, lines: 3 }
        - Al que es digno de alabanza y glorioso por los siglos.
      pt:
        - { from: 'em:practices/glory-be/manifest.json:flow.sections[0].inline', lines: 1 }
        - Ao que é digno de louvor e glorioso pelos séculos.

sicut-erat-in-principio:
  from: do:missa/Tempora/093-6:LectioL5
  checksum: jmurwlba
  rows:
    sicut-erat:
      en:
        - { from: 'em:practices/glory-be/manifest.json:flow.sections[0].inline', lines: 2-4 }
        - To Him who is worthy of praise and glorious for ever.
      es:
        - { from: pr:rosary:prayers.invitatoryBodyLent, lines: 4-5 }
        - Al que es digno de alabanza y glorioso por los siglos.
      pt:
        - from: em:practices/glory-be/manifest.json:flow.sections[0].inline
          lines: 2-3
          reword: { sempre.: 'sempre, e pelos séculos dos séculos.' }
        - Ao que é digno de louvor e glorioso pelos séculos.

perfice-gressus-meos:
  from: do:missa/Tempora/Pent06-0:Offertorium
  checksum: wyzluwkq
  rows:
    perfice-gressus:
      en: 'Perfect my steps in Thy paths, that my footsteps may not falter: incline Thine ear, and hear my words: make wonderful Thy mercies, O Lord, who savest those who hope in Thee.'
      es: Afianza mis pasos en tus sendas, para que no vacilen mis pisadas; inclina tu oído y escucha mis palabras; haz admirables tus misericordias, Tú que salvas a los que esperan en Ti, Señor.
      pt: Firmai os meus passos nas vossas veredas, para que não vacilem os meus pés; inclinai o vosso ouvido e escutai as minhas palavras; tornai admiráveis as vossas misericórdias, Vós que salvais os que em Vós esperam, Senhor.

qui-manducat-meam:
  from: do:missa/Tempora/Pent09-0:Communio
  checksum: tbeovgpw
  rows:
    qui-manducat:
      en: He who eateth My flesh and drinketh My blood abideth in Me, and I in him, saith the Lord.
      es: El que come mi carne y bebe mi sangre permanece en mí, y yo en él, dice el Señor.
      pt: Quem come a minha carne e bebe o meu sangue permanece em mim, e eu nele, diz o Senhor.

iustitiae-domini-rectae:
  from: do:missa/Tempora/Pent09-0:Offertorium
  checksum: fkasqtgr
  rows:
    iustitiae-domini:
      en: 'The Lord’s just decrees are right, gladdening hearts, and His judgements are sweeter than honey and the comb: for Thy servant also keepeth them.'
      es: Los justos decretos del Señor son rectos y alegran los corazones, y sus juicios son más dulces que la miel y el panal; pues también tu siervo los guarda.
      pt: Os justos decretos do Senhor são retos e alegram os corações, e os seus juízos são mais doces que o mel e o favo; pois também o vosso servo os guarda.

populum-humilem-salvum:
  from: do:missa/Tempora/Pent08-0:Offertorium
  checksum: wuyfqrsh
  rows:
    populum-humilem:
      en: 'Thou wilt save a humble people, O Lord, and wilt bring low the eyes of the proud: for who is God but Thou, O Lord?'
      es: Salvarás, Señor, al pueblo humilde, y humillarás los ojos de los soberbios; porque ¿quién es Dios fuera de Ti, Señor?
      pt: Salvareis, Senhor, o povo humilde, e humilhareis os olhos dos soberbos; pois quem é Deus além de Vós, Senhor?

benedicta-sit-sancta:
  from: do:missa/Tempora/Pent01-0r:Introitus
  checksum: nffaqlgi
  rows:
    benedicta-sit:
      en: 'Blessed be the holy Trinity and undivided Unity: we will give praise to Him, for He hath shown us His mercy.'
      es: Bendita sea la santa Trinidad e indivisa Unidad; la alabaremos, porque ha usado con nosotros de su misericordia.
      pt: Bendita seja a santa Trindade e indivisa Unidade; nós a louvaremos, porque usou conosco da sua misericórdia.

benedictus-es-domine-intueris:
  from: do:missa/Tempora/Pent01-0r:Graduale
  checksum: pfxtwsmu
  rows:
    benedictus-es:
      en: Blessed art Thou, O Lord, who beholdest the depths, and sittest above the Cherubim.
      es: Bendito eres, Señor, que contemplas los abismos y te sientas sobre los querubines.
      pt: Bendito sois, Senhor, que contemplais os abismos e estais sentado sobre os querubins.

benedictus-es-domine-firmamento:
  from: do:missa/Tempora/Pent01-0r:Graduale
  line: 2
  checksum: tilsuovl
  rows:
    benedictus-es:
      ends: saecula
      en: Blessed art Thou, O Lord, in the firmament of heaven, and worthy of praise for ever.
      es: Bendito eres, Señor, en el firmamento del cielo, y digno de alabanza por los siglos.
      pt: Bendito sois, Senhor, no firmamento do céu, e digno de louvor pelos séculos.

benedictus-sit-deus:
  from: do:missa/Tempora/Pent01-0r:Offertorium
  checksum: aucnpnjd
  rows:
    benedictus-sit:
      en: 'Blessed be God the Father, and the only-begotten Son of God, and also the Holy Ghost: for He hath shown us His mercy.'
      es: Bendito sea Dios Padre, y el Hijo unigénito de Dios, y también el Espíritu Santo, porque ha usado con nosotros de su misericordia.
      pt: Bendito seja Deus Pai, e o Filho unigênito de Deus, e também o Espírito Santo, porque usou conosco da sua misericórdia.

benedicimus-deum-caeli:
  from: do:missa/Tempora/Pent01-0r:Communio
  checksum: lcldjdhg
  rows:
    benedicimus-deum:
      en: 'We bless the God of heaven, and before all the living we will give praise to Him: for He hath shown us His mercy.'
      es: Bendecimos al Dios del cielo, y lo alabaremos ante todos los vivientes, porque ha usado con nosotros de su misericordia.
      pt: Bendizemos o Deus do céu, e o louvaremos diante de todos os viventes, porque usou conosco da sua misericórdia.

caro-mea-vere:
  from: do:missa/Tempora/Pent01-4:Graduale
  checksum: jesafblp
  rows:
    caro-mea:
      ends: eo
      en: 'My flesh is truly food, and My blood is truly drink: he who eateth My flesh and drinketh My blood abideth in Me, and I in him.'
      es: Mi carne es verdaderamente comida, y mi sangre es verdaderamente bebida; el que come mi carne y bebe mi sangre permanece en mí, y yo en él.
      pt: A minha carne é verdadeiramente comida, e o meu sangue é verdadeiramente bebida; quem come a minha carne e bebe o meu sangue permanece em mim, e eu nele.

sacerdotes-domini-incensum:
  from: do:missa/Tempora/Pent01-4:Offertorium
  checksum: dwjdnfzv
  rows:
    sacerdotes-domini:
      ends: eius
      en: 'The priests of the Lord offer incense and loaves to God: and therefore they shall be holy to their God, and shall not defile His name.'
      es: Los sacerdotes del Señor ofrecen a Dios incienso y panes; y por eso serán santos para su Dios, y no profanarán su nombre.
      pt: Os sacerdotes do Senhor oferecem a Deus incenso e pães; e por isso serão santos para o seu Deus, e não profanarão o seu nome.

quotiescumque-manducabitis-panem:
  from: do:missa/Tempora/Pent01-4:Communio
  checksum: utshtdue
  rows:
    quotiescumque-manducabitis:
      en: 'As often as you shall eat this bread and drink the chalice, you shall proclaim the death of the Lord, until He come:'
      es: Cuantas veces comáis este pan y bebáis el cáliz, anunciaréis la muerte del Señor, hasta que venga;
      pt: Todas as vezes que comerdes este pão e beberdes o cálice, anunciareis a morte do Senhor, até que Ele venha;
    itaque-quicumque:
      ends: sanguinis domini
      en: therefore whoever shall eat the bread or drink the chalice of the Lord unworthily shall be guilty of the body and blood of the Lord.
      es: así pues, quien coma el pan o beba el cáliz del Señor indignamente será reo del cuerpo y de la sangre del Señor.
      pt: portanto, quem comer o pão ou beber o cálice do Senhor indignamente será réu do corpo e do sangue do Senhor.

cogitationes-cordis-eius:
  from: do:missa/Tempora/Pent02-5:Introitus
  checksum: zndxlwcc
  rows:
    cogitationes-cordis:
      en: 'The thoughts of His Heart are from generation to generation: to rescue their souls from death, and to feed them in famine.'
      es: 'Los pensamientos de su Corazón perduran de generación en generación: para librar de la muerte sus almas y alimentarlos en el hambre.'
      pt: 'Os pensamentos do seu Coração perduram de geração em geração: para livrar da morte as suas almas e alimentá-los na fome.'

dulcis-et-rectus:
  from: do:missa/Tempora/Pent02-5:Graduale
  checksum: wwkddemy
  rows:
    dulcis-et:
      en: 'Sweet and upright is the Lord: therefore He will give a law to those who go astray in the way.'
      es: Dulce y recto es el Señor; por eso dará una ley a los que yerran en el camino.
      pt: Doce e reto é o Senhor; por isso dará uma lei aos que erram no caminho.

diriget-mansuetos-in-iudicio:
  from: do:missa/Tempora/Pent02-5:Graduale
  checksum: uplswlwj
  rows:
    diriget-mansuetos:
      ends: suas
      en: He will guide the meek in judgement; He will teach the gentle His ways.
      es: Guiará a los mansos en la rectitud; enseñará a los apacibles sus caminos.
      pt: Guiará os mansos na retidão; ensinará aos dóceis os seus caminhos.

tollite-iugum-meum:
  from: do:missa/Tempora/Pent02-5:Graduale
  checksum: fcaxuudj
  rows:
    tollite-iugum:
      ends: vestris
      en: Take My yoke upon you, and learn from Me, for I am meek and humble of Heart, and you shall find rest for your souls.
      es: Tomad mi yugo sobre vosotros, y aprended de mí, que soy manso y humilde de Corazón, y hallaréis descanso para vuestras almas.
      pt: Tomai sobre vós o meu jugo, e aprendei de mim, que sou manso e humilde de Coração, e achareis descanso para as vossas almas.

misericors-et-miserator:
  from: do:missa/Tempora/Pent02-5:Tractus
  checksum: rypjhxah
  rows:
    misericors-et:
      en: Merciful and compassionate is the Lord, long-suffering and very merciful.
      es: Misericordioso y compasivo es el Señor, paciente y muy misericordioso.
      pt: Misericordioso e compassivo é o Senhor, paciente e muito misericordioso.

non-in-perpetuum:
  from: do:missa/Tempora/Pent02-5:Tractus
  checksum: zfabxjwy
  rows:
    non-in:
      en: He will not be angry always, nor will He threaten for ever.
      es: No estará airado perpetuamente, ni amenazará para siempre.
      pt: Não ficará irado perpetuamente, nem ameaçará para sempre.

non-secundum-peccata:
  from: do:missa/Tempora/Pent02-5:Tractus
  checksum: kgehnjxe
  rows:
    non-secundum:
      en: He hath not dealt with us according to our sins, nor repaid us according to our iniquities.
      es: No nos ha tratado según nuestros pecados, ni nos ha pagado según nuestras iniquidades.
      pt: Não nos tratou segundo os nossos pecados, nem nos retribuiu segundo as nossas iniquidades.

improperium-exspectavit-cor-meum-miseriam:
  from: do:missa/Tempora/Pent02-5:Offertorium
  checksum: cepaimza
  rows:
    improperium-exspectavit:
      en: 'My Heart hath looked for reproach and misery: and I waited for one to grieve together with Me, and there was none: I sought one to comfort Me, and found none.'
      es: Mi Corazón esperó el oprobio y la miseria; y aguardé a quien se entristeciera conmigo, y no lo hubo; busqué quien me consolara, y no lo hallé.
      pt: O meu Coração esperou o opróbrio e a miséria; e aguardei quem se entristecesse comigo, e não houve ninguém; procurei quem me consolasse, e não encontrei.

holocaustum-et-pro-peccato-postulasti:
  from: do:missa/Tempora/Pent02-5:OffertoriumP
  checksum: exlansak
  rows:
    holocaustum-et:
      en: 'Holocaust and sin offering Thou didst not ask; then I said: Behold, I come.'
      es: 'No pediste holocausto ni sacrificio por el pecado; entonces dije: He aquí que vengo.'
      pt: 'Não pedistes holocausto nem sacrifício pelo pecado; então eu disse: Eis que venho.'
    in-capite:
      en: 'At the head of the book it is written of Me that I should do Thy will:'
      es: 'Al principio del libro está escrito de mí que había de hacer tu voluntad:'
      pt: 'No princípio do livro está escrito de mim que eu havia de fazer a vossa vontade:'
    deus-meus:
      ends: mei
      en: My God, I have willed it, and Thy law is in the midst of My Heart.
      es: Dios mío, así lo he querido, y tengo tu ley en medio de mi Corazón.
      pt: meu Deus, assim o quis, e tenho a vossa lei no meio do meu Coração.

unus-militum-lancea:
  from: do:missa/Tempora/Pent02-5:Communio
  checksum: aomwkyce
  rows:
    unus-militum:
      en: One of the soldiers opened His side with a lance, and at once there came forth blood and water.
      es: Uno de los soldados le abrió el costado con una lanza, y al instante salió sangre y agua.
      pt: Um dos soldados abriu-lhe o lado com uma lança, e imediatamente saiu sangue e água.

si-quis-sitit:
  from: do:missa/Tempora/Pent02-5:CommunioP
  checksum: cmglvvvc
  rows:
    si-quis:
      ends: bibat
      en: If anyone thirsteth, let him come to Me and drink.
      es: Si alguno tiene sed, venga a mí y beba.
      pt: Se alguém tem sede, venha a mim e beba.

exsultate-deo-adiutori-sumite:
  from: do:missa/Tempora/093-3:Introitus
  checksum: caicitlr
  rows:
    exsultate-deo:
      en: 'Exult before God, our helper: shout for joy to the God of Jacob: take up a joyful psalm with the harp: sound the trumpet at the beginning of the month, for it is a precept in Israel, and a judgement of the God of Jacob.'
      es: Regocijaos ante Dios, nuestro auxilio; aclamad al Dios de Jacob; entonad un salmo alegre con la cítara; tocad la trompeta al comienzo del mes, porque es precepto en Israel y decreto del Dios de Jacob.
      pt: Exultai diante de Deus, nosso auxílio; aclamai o Deus de Jacó; entoai um salmo alegre com a cítara; tocai a trombeta no começo do mês, porque é preceito em Israel e decreto do Deus de Jacó.

testimonium-in-ioseph:
  from: do:missa/Tempora/093-3:Introitus
  checksum: fkewtkpm
  rows:
    testimonium-in:
      en: 'He set it as a testimony in Joseph, when he went out of the land of Egypt: he heard a tongue that he knew not.'
      es: 'Lo puso como testimonio en José, cuando este salió de la tierra de Egipto: oyó una lengua que no conocía.'
      pt: 'Ele o pôs como testemunho em José, quando este saiu da terra do Egito: ouviu uma língua que não conhecia.'

quis-sicut-dominus:
  from: do:missa/Tempora/093-3:GradualeL1
  checksum: uiuzduuz
  rows:
    quis-sicut:
      en: Who is like the Lord our God, who dwelleth in the heights, and looketh upon lowly things in heaven and on earth?
      es: ¿Quién como el Señor, nuestro Dios, que habita en las alturas, y mira lo humilde en el cielo y en la tierra?
      pt: Quem é como o Senhor, nosso Deus, que habita nas alturas, e olha para o que é humilde no céu e na terra?

suscitans-a-terra:
  from: do:missa/Tempora/093-3:GradualeL1
  checksum: jsxdrddc
  rows:
    suscitans-a:
      en: He raiseth the needy from the earth, and lifteth the poor man from the dunghill.
      es: Él levanta de la tierra al desvalido, y alza del estiércol al pobre.
      pt: Ele levanta da terra o desvalido, e ergue do esterco o pobre.

comedite-pinguia-et-bibite:
  from: do:missa/Tempora/093-3:Communio
  checksum: qpkfpgoz
  rows:
    comedite-pinguia:
      en: 'Eat rich food and drink sweet wine, and send portions to those who have prepared nothing for themselves: for it is the Lord’s holy day; be not saddened: for the joy of the Lord is our strength.'
      es: Comed manjares suculentos y bebed vino dulce, y enviad porciones a los que nada prepararon para sí; porque es el día santo del Señor, no os entristezcáis, pues el gozo del Señor es nuestra fortaleza.
      pt: Comei manjares suculentos e bebei vinho doce, e mandai porções aos que nada prepararam para si; porque é o dia santo do Senhor, não vos entristeçais, pois a alegria do Senhor é a nossa fortaleza.

aufer-a-me-opprobrium:
  from: do:missa/Tempora/093-5:Communio
  checksum: brvbojkf
  rows:
    aufer-a:
      en: 'Take from me reproach and contempt, because I have sought out Thy commandments, O Lord: for Thy testimonies also are my meditation.'
      es: Aparta de mí el oprobio y el desprecio, porque he buscado tus mandamientos, Señor; pues también tus testimonios son mi meditación.
      pt: Afastai de mim o opróbrio e o desprezo, porque busquei os vossos mandamentos, Senhor; pois também os vossos testemunhos são a minha meditação.

venite-adoremus-deum:
  from: do:missa/Tempora/093-6:Introitus
  checksum: wnjyobba
  rows:
    venite-adoremus:
      en: 'Come, let us adore God, and fall down before the Lord; let us weep before Him who made us: for He is the Lord our God.'
      es: Venid, adoremos a Dios y postrémonos ante el Señor; lloremos ante Aquel que nos hizo, porque Él es el Señor, nuestro Dios.
      pt: Vinde, adoremos a Deus e prostremo-nos diante do Senhor; choremos diante daquele que nos fez, porque Ele é o Senhor, nosso Deus.

venite-exsultemus-domino:
  from: do:missa/Tempora/093-6:Introitus
  checksum: tbhiawmk
  rows:
    venite-exsultemus:
      en: 'Come, let us exult before the Lord: let us shout for joy to God our Saviour.'
      es: Venid, regocijémonos ante el Señor; aclamemos a Dios, nuestro Salvador.
      pt: Vinde, exultemos diante do Senhor; aclamemos a Deus, nosso Salvador.

mense-septimo-festa:
  from: do:missa/Tempora/093-6:Communio
  checksum: gpqmlidr
  rows:
    mense-septimo:
      en: 'In the seventh month you shall keep the feast, since I made the children of Israel dwell in tents when I led them out of the land of Egypt: I, the Lord your God.'
      es: 'En el mes séptimo celebraréis la fiesta, porque hice habitar en tiendas a los hijos de Israel cuando los saqué de la tierra de Egipto: yo, el Señor, vuestro Dios.'
      pt: 'No sétimo mês celebrareis a festa, porque fiz habitar em tendas os filhos de Israel quando os tirei da terra do Egito: eu, o Senhor, vosso Deus.'

domine-in-tua-misericordia:
  from: do:missa/Tempora/Pent01-0a:Introitus
  checksum: lmcqokci
  rows:
    domine-in:
      en: 'O Lord, in Thy mercy I have hoped: my heart hath exulted in Thy salvation: I will sing to the Lord, who hath bestowed good things on me.'
      es: Señor, en tu misericordia he esperado; mi corazón se ha regocijado en tu salvación; cantaré al Señor, que me ha otorgado beneficios.
      pt: Senhor, na vossa misericórdia esperei; o meu coração exultou na vossa salvação; cantarei ao Senhor, que me concedeu benefícios.

usquequo-domine-oblivisceris:
  from: do:missa/Tempora/Pent01-0a:Introitus
  checksum: nzhgwtjl
  rows:
    usquequo-domine:
      en: How long, O Lord, wilt Thou utterly forget me? How long dost Thou turn Thy face from me?
      es: ¿Hasta cuándo, Señor, me olvidarás del todo? ¿Hasta cuándo apartarás de mí tu rostro?
      pt: Até quando, Senhor, me esquecereis de todo? Até quando desviareis de mim a vossa face?

ego-dixi-domine:
  from: do:missa/Tempora/Pent01-0a:Graduale
  checksum: ynazjfta
  rows:
    ego-dixi:
      en: 'I said: O Lord, have mercy on me: heal my soul, for I have sinned against Thee.'
      es: 'Yo dije: Señor, ten piedad de mí; sana mi alma, porque he pecado contra Ti.'
      pt: 'Eu disse: Senhor, tende piedade de mim; curai a minha alma, porque pequei contra Vós.'

beatus-qui-intellegit:
  from: do:missa/Tempora/Pent01-0a:Graduale
  checksum: ssdsecwu
  rows:
    beatus-qui:
      ends: dominus
      en: 'Blessed is he who hath understanding for the needy and the poor: in the evil day the Lord will deliver him.'
      es: 'Bienaventurado el que piensa en el necesitado y en el pobre: en el día malo lo librará el Señor.'
      pt: 'Bem-aventurado quem pensa no necessitado e no pobre: no dia mau o Senhor o livrará.'

verba-mea-auribus-intellege:
  from: do:missa/Tempora/Pent01-0a:Graduale
  checksum: ukiiluuv
  rows:
    verba-mea:
      ends: meum
      en: 'Give ear to my words, O Lord: understand my cry.'
      es: Presta oído, Señor, a mis palabras; comprende mi clamor.
      pt: Dai ouvidos, Senhor, às minhas palavras; compreendei o meu clamor.

factus-est-dominus-latitudinem:
  from: do:missa/Tempora/Pent02-0:Introitus
  checksum: kesepevu
  rows:
    factus-est:
      en: 'The Lord became my protector, and led me out into a broad place: He saved me, because He delighted in me.'
      es: El Señor se hizo mi protector, y me sacó a un lugar espacioso; me salvó, porque me quiso.
      pt: O Senhor se fez o meu protetor, e me conduziu a um lugar espaçoso; salvou-me, porque me quis bem.

domine-deus-meus-persequentibus:
  from: do:missa/Tempora/Pent02-0:Graduale
  checksum: yphhothk
  rows:
    domine-deus:
      ends: libera me
      en: 'O Lord my God, in Thee I have hoped: save me from all who persecute me, and deliver me.'
      es: Señor, Dios mío, en Ti he esperado; sálvame de todos los que me persiguen, y líbrame.
      pt: Senhor, meu Deus, em Vós esperei; salvai-me de todos os que me perseguem, e livrai-me.

cantabo-domino-qui-bona:
  from: do:missa/Tempora/Pent02-0:Communio
  checksum: upmxzdil
  rows:
    cantabo-domino:
      en: 'I will sing to the Lord, who hath bestowed good things on me: and I will sing psalms to the name of the Lord most high.'
      es: Cantaré al Señor, que me ha otorgado beneficios, y entonaré salmos al nombre del Señor altísimo.
      pt: Cantarei ao Senhor, que me concedeu benefícios, e entoarei salmos ao nome do Senhor altíssimo.

respice-in-me-et-miserere:
  from: do:missa/Tempora/Pent03-0r:Introitus
  checksum: wukonizv
  rows:
    respice-in:
      en: 'Look upon me, and have mercy on me, O Lord, for I am alone and poor: see my lowliness and my toil, and forgive all my sins, O my God.'
      es: Mírame y ten piedad de mí, Señor, porque estoy solo y soy pobre; mira mi humillación y mi fatiga, y perdona todos mis pecados, Dios mío.
      pt: Olhai para mim e tende piedade de mim, Senhor, porque estou só e sou pobre; vede a minha humilhação e a minha fadiga, e perdoai todos os meus pecados, meu Deus.

deus-iudex-iustus:
  from: do:missa/Tempora/Pent03-0r:Graduale
  checksum: qikjfmth
  rows:
    deus-iudex:
      ends: dies
      en: 'God is a just judge, strong and patient: is He angry day after day?'
      es: 'Dios es juez justo, fuerte y paciente: ¿acaso se enoja todos los días?'
      pt: 'Deus é juiz justo, forte e paciente: acaso se ira todos os dias?'

sperent-in-te-omnes-derelinquis:
  from: do:missa/Tempora/Pent03-0r:Offertorium
  checksum: mecosrxj
  rows:
    sperent-in:
      en: 'Let all who know Thy name hope in Thee, O Lord: for Thou dost not forsake those who seek Thee: sing psalms to the Lord, who dwelleth in Sion: for He hath not forgotten the prayer of the poor.'
      es: Esperen en Ti todos los que conocen tu nombre, Señor, porque no abandonas a los que te buscan; cantad salmos al Señor, que habita en Sion, porque no ha olvidado la oración de los pobres.
      pt: Esperem em Vós todos os que conhecem o vosso nome, Senhor, porque não abandonais os que Vos procuram; cantai salmos ao Senhor, que habita em Sião, porque Ele não esqueceu a oração dos pobres.

dico-vobis-gaudium:
  from: do:missa/Tempora/Pent03-0r:Communio
  checksum: cffzprsk
  rows:
    dico-vobis:
      en: 'I say to you: The Angels of God have joy over one sinner who doth penance.'
      es: 'Os digo: Hay gozo entre los ángeles de Dios por un solo pecador que hace penitencia.'
      pt: 'Eu vos digo: Há alegria entre os anjos de Deus por um só pecador que faz penitência.'

dominus-illuminatio-mea-et-salus-trepidabo:
  from: do:missa/Tempora/Pent04-0:Introitus
  checksum: ozewkzpt
  rows:
    dominus-illuminatio:
      en: 'The Lord is my light and my salvation: whom shall I fear? The Lord is the defender of my life: before whom shall I tremble? My enemies who afflict me have themselves grown weak, and have fallen.'
      es: 'El Señor es mi luz y mi salvación: ¿a quién temeré? El Señor es el defensor de mi vida: ¿ante quién temblaré? Mis enemigos, que me atribulan, ellos mismos flaquearon y cayeron.'
      pt: 'O Senhor é a minha luz e a minha salvação: a quem temerei? O Senhor é o defensor da minha vida: diante de quem tremerei? Os meus inimigos, que me atribulam, eles mesmos fraquejaram e caíram.'

si-consistant-adversum:
  from: do:missa/Tempora/Pent04-0:Introitus
  checksum: hslezuvz
  rows:
    si-consistant:
      en: Though armies encamp against me, my heart shall not fear.
      es: Aunque acampen ejércitos contra mí, no temerá mi corazón.
      pt: Ainda que exércitos acampem contra mim, o meu coração não temerá.

deus-qui-sedes:
  from: do:missa/Tempora/Pent04-0:Graduale
  checksum: ijfttcnj
  rows:
    deus-qui:
      ends: tribulatione
      en: O God, who sittest upon the throne and judgest with equity, be the refuge of the poor in tribulation.
      es: Oh Dios, que te sientas en el trono y juzgas con equidad, sé el refugio de los pobres en la tribulación.
      pt: Ó Deus, que estais sentado no trono e julgais com equidade, sede o refúgio dos pobres na tribulação.

dominus-firmamentum-meum:
  from: do:missa/Tempora/Pent04-0:Communio
  checksum: girsapaa
  rows:
    dominus-firmamentum:
      en: 'The Lord is my support, and my refuge, and my deliverer: my God is my helper.'
      es: El Señor es mi apoyo, mi refugio y mi libertador; mi Dios es mi auxilio.
      pt: O Senhor é o meu apoio, o meu refúgio e o meu libertador; o meu Deus é o meu auxílio.

exaudi-domine-vocem-derelinquas:
  from: do:missa/Tempora/Pent05-0:Introitus
  checksum: qjvtozzk
  rows:
    exaudi-domine:
      en: 'Hear, O Lord, my voice, with which I have cried to Thee: be Thou my helper; forsake me not, nor despise me, O God my Saviour.'
      es: Escucha, Señor, mi voz, con la que he clamado a Ti; sé mi auxilio, no me abandones ni me desprecies, oh Dios, Salvador mío.
      pt: Ouvi, Senhor, a minha voz, com que clamei a Vós; sede o meu auxílio, não me abandoneis nem me desprezeis, ó Deus, meu Salvador.

domine-in-virtute:
  from: do:missa/Tempora/Pent05-0:Graduale
  checksum: xjseegrm
  rows:
    domine-in:
      ends: vehementer
      en: O Lord, in Thy might the king shall be glad, and in Thy salvation he shall greatly exult.
      es: Señor, en tu poder se alegrará el rey, y por tu salvación se regocijará en gran manera.
      pt: Senhor, no vosso poder se alegrará o rei, e pela vossa salvação exultará grandemente.

benedicam-dominum-qui-tribuit-providebam:
  from: do:missa/Tempora/Pent05-0:Offertorium
  checksum: sfwyocew
  rows:
    benedicam-dominum:
      en: 'I will bless the Lord, who hath granted me understanding: I kept God always in my sight: for He is at my right hand, that I may not be shaken.'
      es: Bendeciré al Señor, que me ha dado entendimiento; tenía siempre a Dios ante mis ojos, porque está a mi derecha para que yo no vacile.
      pt: Bendirei o Senhor, que me deu entendimento; eu tinha sempre Deus diante dos meus olhos, porque Ele está à minha direita para que eu não seja abalado.

dominus-fortitudo-plebis:
  from: do:missa/Tempora/Pent06-0:Introitus
  checksum: mejpkbnt
  rows:
    dominus-fortitudo:
      en: 'The Lord is the strength of His people, and the protector of the salvation of His anointed: save Thy people, O Lord, and bless Thine inheritance, and rule them for ever.'
      es: El Señor es la fortaleza de su pueblo, y el protector que salva a su ungido; salva a tu pueblo, Señor, y bendice tu heredad, y gobiérnalos para siempre.
      pt: O Senhor é a fortaleza do seu povo, e o protetor que salva o seu ungido; salvai o vosso povo, Senhor, e abençoai a vossa herança, e governai-os para sempre.

ad-te-domine-taceas:
  from: do:missa/Tempora/Pent06-0:Introitus
  checksum: ukedjdgs
  rows:
    ad-te:
      en: 'To Thee, O Lord, will I cry; my God, be not silent towards me: lest, if ever Thou hold Thy peace towards me, I become like those who go down into the pit.'
      es: A Ti, Señor, clamaré; Dios mío, no guardes silencio conmigo; no sea que, si no me respondes, me vuelva como los que bajan a la fosa.
      pt: A Vós, Senhor, clamarei; meu Deus, não fiqueis em silêncio para comigo; não suceda que, se não me responderdes, eu me torne como os que descem à cova.

in-te-domine-accelera:
  from: do:missa/Tempora/Pent06-0:Graduale
  checksum: nuanaeae
  rows:
    in-te:
      ends: eripias me
      en: 'In Thee, O Lord, I have hoped; let me never be put to shame: in Thy justice deliver me and rescue me: incline Thine ear to me; make haste to rescue me.'
      es: 'En Ti, Señor, he esperado: no quede yo confundido para siempre; por tu justicia líbrame y rescátame; inclina hacia mí tu oído, date prisa en rescatarme.'
      pt: 'Em Vós, Senhor, esperei: não seja eu confundido para sempre; pela vossa justiça livrai-me e resgatai-me; inclinai para mim o vosso ouvido, apressai-Vos em me resgatar.'

circuibo-et-immolabo:
  from: do:missa/Tempora/Pent06-0:Communio
  checksum: wfkhtcou
  rows:
    circuibo-et:
      en: 'I will go round, and will offer in His tabernacle a sacrifice of jubilation: I will sing, and will say a psalm to the Lord.'
      es: Andaré en torno y ofreceré en su tabernáculo un sacrificio de júbilo; cantaré y entonaré un salmo al Señor.
      pt: Andarei ao redor e oferecerei no seu tabernáculo um sacrifício de júbilo; cantarei e entoarei um salmo ao Senhor.

quoniam-dominus-excelsus:
  from: do:missa/Tempora/Pent07-0:Introitus
  checksum: ygarvoha
  rows:
    quoniam-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 2, reword: { ' *': '', king: King } }
      es: Porque el Señor es excelso y temible, Rey grande sobre toda la tierra.
      pt: Porque o Senhor é excelso e temível, grande Rei sobre toda a terra.

sicut-in-holocaustis:
  from: do:missa/Tempora/Pent07-0:Offertorium
  checksum: kvevruhv
  rows:
    sicut-in:
      en: As with holocausts of rams and bulls, and as with thousands of fat lambs,
      es: Como en los holocaustos de carneros y de toros, y como en los millares de corderos cebados,
      pt: Como nos holocaustos de carneiros e de touros, e como nos milhares de cordeiros gordos,
    sic-fiat:
      en: 'so let our sacrifice be made in Thy sight today, that it may please Thee:'
      es: así sea hoy nuestro sacrificio en tu presencia, para que te agrade;
      pt: assim seja hoje o nosso sacrifício na vossa presença, para que Vos agrade;
    quia-non:
      en: for there is no shame for those who trust in Thee, O Lord.
      es: porque no hay vergüenza para los que confían en Ti, Señor.
      pt: porque não há vergonha para os que confiam em Vós, Senhor.

inclina-aurem-tuam:
  from: do:missa/Tempora/Pent07-0:Communio
  checksum: srdoxfwd
  rows:
    inclina-aurem:
      en: Incline Thine ear; make haste to rescue me.
      es: Inclina tu oído, date prisa en rescatarme.
      pt: Inclinai o vosso ouvido, apressai-Vos em me resgatar.

suscepimus-deus-misericordiam:
  from: do:missa/Tempora/Pent08-0:Introitus
  checksum: sxnzxctb
  rows:
    suscepimus-deus:
      en: 'We have received Thy mercy, O God, in the midst of Thy temple: as is Thy name, O God, so also is Thy praise to the ends of the earth: Thy right hand is full of justice.'
      es: Hemos recibido, oh Dios, tu misericordia en medio de tu templo; como tu nombre, oh Dios, así también tu alabanza llega a los confines de la tierra; llena de justicia está tu diestra.
      pt: Recebemos, ó Deus, a vossa misericórdia no meio do vosso templo; como o vosso nome, ó Deus, assim também o vosso louvor chega aos confins da terra; cheia de justiça está a vossa destra.

magnus-dominus-et-laudabilis:
  from: do:missa/Tempora/Pent08-0:Introitus
  checksum: vmklhvld
  rows:
    magnus-dominus:
      en: Great is the Lord, and most worthy of praise, in the city of our God, on His holy mountain.
      es: Grande es el Señor y muy digno de alabanza, en la ciudad de nuestro Dios, en su monte santo.
      pt: Grande é o Senhor e muito digno de louvor, na cidade do nosso Deus, no seu monte santo.

magnus-dominus-et-laudabilis-monte:
  from: do:missa/Tempora/Pent08-0:Graduale
  checksum: fcllfpvl
  rows:
    magnus-dominus:
      ends: eius
      en: Great is the Lord, and very worthy of praise, in the city of our God, on His holy mountain.
      es: Grande es el Señor y muy digno de alabanza, en la ciudad de nuestro Dios, en su monte santo.
      pt: Grande é o Senhor e muito digno de louvor, na cidade do nosso Deus, no seu monte santo.

gustate-et-videte:
  from: do:missa/Tempora/Pent08-0:Communio
  checksum: tykfjwke
  rows:
    gustate-et:
      en: 'Taste, and see that the Lord is sweet: blessed is the man who hopeth in Him.'
      es: 'Gustad y ved que el Señor es suave: bienaventurado el hombre que espera en Él.'
      pt: 'Provai e vede que o Senhor é suave: bem-aventurado o homem que nele espera.'

ecce-deus-adiuvat:
  from: do:missa/Tempora/Pent09-0:Introitus
  checksum: wlxkusjx
  rows:
    ecce-deus:
      en: 'Behold, God helpeth me, and the Lord is the upholder of my soul: turn back the evils upon my enemies, and in Thy truth destroy them, O Lord, my protector.'
      es: He aquí que Dios me ayuda, y el Señor es el amparo de mi alma; vuelve los males contra mis enemigos, y por tu verdad destrúyelos, Señor, protector mío.
      pt: Eis que Deus me ajuda, e o Senhor é o amparo da minha alma; voltai os males contra os meus inimigos, e pela vossa verdade destruí-os, Senhor, meu protetor.

quoniam-elevata-est-magnificentia:
  from: do:missa/Tempora/Pent09-0:Graduale
  checksum: ercbgqyd
  rows:
    quoniam-elevata:
      en: For Thy magnificence is lifted up above the heavens.
      es: Porque tu magnificencia se ha elevado sobre los cielos.
      pt: Porque a vossa magnificência se elevou acima dos céus.

eripe-me-de-inimicis-insurgentibus:
  from: do:missa/Tempora/Pent09-0:Graduale
  checksum: tuzzcmga
  rows:
    eripe-me:
      ends: libera me
      en: Rescue me from my enemies, O my God, and deliver me from those who rise against me.
      es: Rescátame de mis enemigos, Dios mío, y líbrame de los que se alzan contra mí.
      pt: Resgatai-me dos meus inimigos, meu Deus, e livrai-me dos que se levantam contra mim.

te-decet-hymnus:
  from: do:missa/Tempora/Pent10-0:Graduale
  checksum: usruxgmd
  rows:
    te-decet:
      ends: ierusalem
      en: A hymn befitteth Thee, O God, in Sion, and to Thee shall the vow be paid in Jerusalem.
      es: A Ti se debe el himno, oh Dios, en Sion, y a Ti se te cumplirá el voto en Jerusalén.
      pt: A Vós convém o hino, ó Deus, em Sião, e a Vós se cumprirá o voto em Jerusalém.

deus-in-loco:
  from: do:missa/Tempora/Pent11-0:Introitus
  checksum: ivuhadxl
  rows:
    deus-in:
      en: 'God is in His holy place, God who maketh those of one mind to dwell in a house: He Himself will give might and strength to His people.'
      es: Dios está en su lugar santo, el Dios que hace habitar en una casa a los que tienen un mismo sentir; Él mismo dará poder y fortaleza a su pueblo.
      pt: Deus está no seu lugar santo, o Deus que faz habitar numa casa os que têm um mesmo sentir; Ele mesmo dará poder e fortaleza ao seu povo.

exsultate-deo-adiutori-iucundum:
  from: do:missa/Tempora/Pent11-0:Graduale
  checksum: sybomdho
  rows:
    exsultate-deo:
      ends: cithara
      en: 'Exult before God, our helper; shout for joy to the God of Jacob: take up a joyful psalm with the harp.'
      es: Regocijaos ante Dios, nuestro auxilio; aclamad al Dios de Jacob; entonad un salmo alegre con la cítara.
      pt: Exultai diante de Deus, nosso auxílio; aclamai o Deus de Jacó; entoai um salmo alegre com a cítara.

honora-dominum-de-tua-substantia:
  from: do:missa/Tempora/Pent11-0:Communio
  checksum: xkdvojun
  rows:
    honora-dominum:
      en: 'Honour the Lord out of thy substance, and out of the first fruits of thy crops: and thy barns shall be filled with plenty, and thy presses shall overflow with wine.'
      es: Honra al Señor con tus bienes y con las primicias de tus frutos; y tus graneros se llenarán de abundancia, y tus lagares rebosarán de vino.
      pt: Honra o Senhor com os teus bens e com as primícias dos teus frutos; e os teus celeiros se encherão de fartura, e os teus lagares transbordarão de vinho.

in-domino-laudabitur:
  from: do:missa/Tempora/Pent12-0:Graduale
  checksum: qoryupbx
  rows:
    in-domino:
      ends: laetentur
      en: 'In the Lord my soul shall be praised: let the meek hear, and be glad.'
      es: En el Señor será alabada mi alma; óiganlo los mansos y alégrense.
      pt: No Senhor será louvada a minha alma; ouçam os mansos e alegrem-se.

precatus-est-moyses-malignitate:
  from: do:missa/Tempora/Pent12-0:Offertorium
  checksum: gweiwttv
  rows:
    precatus-est:
      en: 'Moses prayed in the presence of the Lord his God, and said: Why, O Lord, art Thou angry with Thy people? Restrain the anger of Thy soul:'
      es: 'Oró Moisés en presencia del Señor, su Dios, y dijo: ¿Por qué, Señor, te enojas contra tu pueblo? Refrena la ira de tu alma;'
      pt: 'Moisés orou na presença do Senhor, seu Deus, e disse: Por que, Senhor, Vos irais contra o vosso povo? Refreai a ira da vossa alma;'
    memento-abraham:
      en: be mindful of Abraham, Isaac and Jacob, to whom Thou didst swear to give a land flowing with milk and honey.
      es: acuérdate de Abrahán, de Isaac y de Jacob, a quienes juraste dar una tierra que mana leche y miel.
      pt: lembrai-Vos de Abraão, de Isaac e de Jacó, a quem jurastes dar uma terra que mana leite e mel.
    et-placatus:
      en: And the Lord relented of the evil that He had said He would do to His people.
      es: Y el Señor, aplacado, desistió del mal que había dicho que haría a su pueblo.
      pt: E o Senhor, aplacado, desistiu do mal que dissera que faria ao seu povo.

de-fructu-operum:
  from: do:missa/Tempora/Pent12-0:Communio
  checksum: qvvhazwi
  rows:
    de-fructu:
      en: 'With the fruit of Thy works, O Lord, the earth shall be satisfied: that Thou mayest bring forth bread from the earth, and wine may gladden the heart of man: that he may brighten his face with oil, and bread may strengthen the heart of man.'
      es: Del fruto de tus obras, Señor, se saciará la tierra; para que saques de la tierra el pan, y el vino alegre el corazón del hombre; para que él haga brillar su rostro con el aceite, y el pan fortalezca el corazón del hombre.
      pt: Do fruto das vossas obras, Senhor, se saciará a terra; para que tireis da terra o pão, e o vinho alegre o coração do homem; para que ele faça brilhar o rosto com o óleo, e o pão fortaleça o coração do homem.

respice-domine-in-testamentum-obliviscaris:
  from: do:missa/Tempora/Pent13-0:Introitus
  checksum: pvftrsrj
  rows:
    respice-domine:
      en: 'Look, O Lord, upon Thy covenant, and forsake not for ever the souls of Thy poor: arise, O Lord, and judge Thy cause, and forget not the voices of those who seek Thee.'
      es: Mira, Señor, tu alianza, y no abandones para siempre las almas de tus pobres; levántate, Señor, y juzga tu causa, y no olvides las voces de los que te buscan.
      pt: Olhai, Senhor, para a vossa aliança, e não abandoneis para sempre as almas dos vossos pobres; levantai-Vos, Senhor, e julgai a vossa causa, e não esqueçais as vozes dos que Vos procuram.

ut-quid-deus:
  from: do:missa/Tempora/Pent13-0:Introitus
  checksum: ickalovc
  rows:
    ut-quid:
      en: Why, O God, hast Thou cast us off for ever? Why is Thy fury kindled against the sheep of Thy pasture?
      es: ¿Por qué, oh Dios, nos has rechazado para siempre, y se ha encendido tu furor contra las ovejas de tus pastos?
      pt: Por que, ó Deus, nos rejeitastes para sempre, e se acendeu o vosso furor contra as ovelhas da vossa pastagem?

exsurge-domine-et-iudica:
  from: do:missa/Tempora/Pent13-0:Graduale
  checksum: ofwodlve
  rows:
    exsurge-domine:
      ends: tuorum
      en: 'Arise, O Lord, and judge Thy cause: be mindful of the reproach borne by Thy servants.'
      es: Levántate, Señor, y juzga tu causa; acuérdate del oprobio de tus siervos.
      pt: Levantai-Vos, Senhor, e julgai a vossa causa; lembrai-Vos do opróbrio dos vossos servos.

panem-de-caelo:
  from: do:missa/Tempora/Pent13-0:Communio
  checksum: nuubmzpd
  rows:
    panem-de:
      en: Thou hast given us bread from heaven, O Lord, which hath in it every delight, and every savour of sweetness.
      es: Nos diste, Señor, pan del cielo, que contiene todo deleite y todo sabor de suavidad.
      pt: Vós nos destes, Senhor, o pão do céu, que contém todo deleite e todo sabor de suavidade.

protector-noster-aspice-melior:
  from: do:missa/Tempora/Pent14-0:Introitus
  checksum: mklmdhws
  rows:
    protector-noster:
      en: 'Behold, O God our protector, and look upon the face of Thine anointed: for one day in Thy courts is better than thousands.'
      es: Mira, oh Dios, protector nuestro, y vuelve los ojos al rostro de tu ungido; porque un solo día en tus atrios vale más que millares.
      pt: Olhai, ó Deus, nosso protetor, e volvei os olhos para a face do vosso ungido; porque um só dia nos vossos átrios vale mais que milhares.

primum-quaerite-regnum:
  from: do:missa/Tempora/Pent14-0:Communio
  checksum: ltgjikvh
  rows:
    primum-quaerite:
      en: Seek first the kingdom of God, and all things shall be added to you, saith the Lord.
      es: Buscad primero el reino de Dios, y todo se os dará por añadidura, dice el Señor.
      pt: Buscai primeiro o reino de Deus, e tudo vos será acrescentado, diz o Senhor.

inclina-domine-aurem-sperantem:
  from: do:missa/Tempora/Pent15-0:Introitus
  checksum: incdktux
  rows:
    inclina-domine:
      en: 'Incline Thine ear to me, O Lord, and hear me: O my God, save Thy servant, who hopeth in Thee: have mercy on me, O Lord, for to Thee I have cried all the day.'
      es: Inclina, Señor, tu oído hacia mí y escúchame; salva, Dios mío, a tu siervo, que espera en Ti; ten piedad de mí, Señor, porque a Ti he clamado todo el día.
      pt: Inclinai, Senhor, para mim o vosso ouvido e escutai-me; salvai, meu Deus, o vosso servo, que espera em Vós; tende piedade de mim, Senhor, porque a Vós clamei o dia todo.

laetifica-animam-servi:
  from: do:missa/Tempora/Pent15-0:Introitus
  checksum: lhbqsemp
  rows:
    laetifica-animam:
      en: 'Gladden the soul of Thy servant: for to Thee, O Lord, I have lifted up my soul.'
      es: Alegra el alma de tu siervo, porque a Ti, Señor, he levantado mi alma.
      pt: Alegrai a alma do vosso servo, porque a Vós, Senhor, elevei a minha alma.

quoniam-deus-magnus:
  from: do:missa/Tempora/Pent15-0:Graduale
  checksum: jezzuldt
  rows:
    quoniam-deus:
      ends: terram
      en: For the Lord is a great God, and a great King over all the earth.
      es: Porque el Señor es Dios grande, y Rey grande sobre toda la tierra.
      pt: Porque o Senhor é grande Deus, e grande Rei sobre toda a terra.

miserere-mihi-domine-copiosus:
  from: do:missa/Tempora/Pent16-0:Introitus
  checksum: leaxmcmk
  rows:
    miserere-mihi:
      en: 'Have mercy on me, O Lord, for to Thee I have cried all the day: for Thou, O Lord, art sweet and gentle, and plentiful in mercy to all who call upon Thee.'
      es: Ten piedad de mí, Señor, porque a Ti he clamado todo el día; pues Tú, Señor, eres suave y manso, y rico en misericordia con todos los que te invocan.
      pt: Tende piedade de mim, Senhor, porque a Vós clamei o dia todo; pois Vós, Senhor, sois suave e manso, e rico em misericórdia para com todos os que Vos invocam.

inclina-domine-aurem-inops:
  from: do:missa/Tempora/Pent16-0:Introitus
  checksum: ptqtqjpv
  rows:
    inclina-domine:
      en: 'Incline Thine ear to me, O Lord, and hear me: for I am needy and poor.'
      es: Inclina, Señor, tu oído hacia mí y escúchame, porque soy desvalido y pobre.
      pt: Inclinai, Senhor, para mim o vosso ouvido e escutai-me, porque sou desvalido e pobre.

cantate-domino-canticum-mirabilia:
  from: do:missa/Tempora/Pent16-0:Graduale
  checksum: uutqukkh
  rows:
    cantate-domino:
      ends: dominus
      en: 'Sing to the Lord a new song: for the Lord hath done wonders.'
      es: Cantad al Señor un cántico nuevo, porque el Señor ha hecho maravillas.
      pt: Cantai ao Senhor um cântico novo, porque o Senhor fez maravilhas.

iustus-es-domine:
  from: do:missa/Tempora/Pent17-0:Introitus
  checksum: wecutszq
  rows:
    iustus-es:
      en: 'Just art Thou, O Lord, and right is Thy judgement: deal with Thy servant according to Thy mercy.'
      es: Justo eres, Señor, y recto es tu juicio; trata a tu siervo según tu misericordia.
      pt: Justo sois, Senhor, e reto é o vosso juízo; tratai o vosso servo segundo a vossa misericórdia.

domine-exaudi-orationem-clamor:
  from: do:missa/Tempora/Pent17-0:Graduale
  checksum: purifvnb
  rows:
    domine-exaudi:
      ends: perveniat
      en: O Lord, hear my prayer, and let my cry reach Thee.
      es: Señor, escucha mi oración, y llegue hasta Ti mi clamor.
      pt: Senhor, ouvi a minha oração, e chegue até Vós o meu clamor.

oravi-deum-meum:
  from: do:missa/Tempora/Pent17-0:Offertorium
  checksum: dakqtxpw
  rows:
    oravi-deum:
      en: 'I, Daniel, prayed to my God, saying: Hear, O Lord, the prayers of Thy servant: make Thy face shine upon Thy sanctuary: and graciously give heed to this people, upon whom Thy name hath been invoked, O God.'
      es: 'Yo, Daniel, oré a mi Dios, diciendo: Escucha, Señor, las súplicas de tu siervo; haz brillar tu rostro sobre tu santuario; y mira propicio a este pueblo, sobre el cual ha sido invocado tu nombre, oh Dios.'
      pt: 'Eu, Daniel, orei ao meu Deus, dizendo: Ouvi, Senhor, as preces do vosso servo; fazei brilhar a vossa face sobre o vosso santuário; e olhai propício para este povo, sobre o qual foi invocado o vosso nome, ó Deus.'

vovete-et-reddite:
  from: do:missa/Tempora/Pent17-0:Communio
  checksum: takbwsni
  rows:
    vovete-et:
      en: 'Make vows and pay them to the Lord your God, all ye round about Him who bring gifts: to Him who is terrible, and who taketh away the spirit of princes: to Him who is terrible among all the kings of the earth.'
      es: 'Haced votos y cumplidlos al Señor, vuestro Dios, todos los que en torno a Él traéis dones: al que es temible, al que quita el aliento a los príncipes, al que es temible para todos los reyes de la tierra.'
      pt: 'Fazei votos e cumpri-os ao Senhor, vosso Deus, todos vós que ao redor dele trazeis dons: àquele que é temível, àquele que tira o alento aos príncipes, àquele que é temível para todos os reis da terra.'

da-pacem-domine:
  from: do:missa/Tempora/Pent18-0:Introitus
  checksum: nsnmeyiu
  rows:
    da-pacem:
      en: 'Give peace, O Lord, to those who wait for Thee, that Thy prophets may be found faithful: hear the prayers of Thy servant, and of Thy people Israel.'
      es: Da la paz, Señor, a los que esperan en Ti, para que tus profetas sean hallados fieles; escucha las súplicas de tu siervo y de tu pueblo Israel.
      pt: Dai a paz, Senhor, aos que esperam em Vós, para que os vossos profetas sejam achados fiéis; ouvi as preces do vosso servo e do vosso povo Israel.

sanctificavit-moyses-altare:
  from: do:missa/Tempora/Pent18-0:Offertorium
  checksum: uqabwqju
  rows:
    sanctificavit-moyses:
      en: 'Moses hallowed an altar to the Lord, offering holocausts upon it and sacrificing victims: he made an evening sacrifice, as a sweet fragrance to the Lord God, in the sight of the children of Israel.'
      es: Moisés consagró un altar al Señor, ofreciendo sobre él holocaustos e inmolando víctimas; hizo un sacrificio vespertino, como suave fragancia para el Señor Dios, a la vista de los hijos de Israel.
      pt: Moisés consagrou um altar ao Senhor, oferecendo sobre ele holocaustos e imolando vítimas; fez um sacrifício vespertino, como suave perfume para o Senhor Deus, à vista dos filhos de Israel.

paratum-cor-meum:
  from: do:missa/Tempora/Pent20-0:Graduale
  checksum: kviauaha
  rows:
    paratum-cor:
      ends: mea
      en: 'Ready is my heart, O God, ready is my heart: I will sing, and will chant psalms to Thee, my glory.'
      es: Dispuesto está mi corazón, oh Dios, dispuesto está mi corazón; cantaré y te entonaré salmos, gloria mía.
      pt: Pronto está o meu coração, ó Deus, pronto está o meu coração; cantarei e Vos entoarei salmos, ó minha glória.

in-voluntate-tua-domine:
  from: do:missa/Tempora/Pent21-0:Introitus
  checksum: jkmzysmw
  rows:
    in-voluntate:
      en: 'All things are placed in Thy will, O Lord, and there is none who can resist Thy will:'
      es: En tu voluntad, Señor, están puestas todas las cosas, y no hay quien pueda resistir a tu voluntad;
      pt: Na vossa vontade, Senhor, estão postas todas as coisas, e não há quem possa resistir à vossa vontade;
    tu-enim:
      en: 'for Thou hast made all things, heaven and earth, and all that is contained within the compass of heaven: Thou art the Lord of all.'
      es: 'porque Tú lo hiciste todo, el cielo y la tierra y todo cuanto se contiene en el ámbito del cielo: Tú eres el Señor de todas las cosas.'
      pt: 'porque Vós fizestes tudo, o céu e a terra e tudo quanto se contém no âmbito do céu: Vós sois o Senhor de todas as coisas.'

in-exitu-israel:
  from: do:missa/Tempora/Pent21-0:Graduale
  checksum: tgiigbqy
  rows:
    in-exitu:
      ends: barbaro
      en: When Israel came out of Egypt, the house of Jacob from a barbarous people.
      es: Cuando Israel salió de Egipto, y la casa de Jacob de un pueblo bárbaro.
      pt: Quando Israel saiu do Egito, e a casa de Jacó do meio de um povo bárbaro.

vir-erat-in-terra:
  from: do:missa/Tempora/Pent21-0:Offertorium
  checksum: rokmkifc
  rows:
    vir-erat:
      en: 'There was a man in the land of Hus, Job by name, simple and upright, and fearing God, whom Satan asked leave to tempt:'
      es: Había en la tierra de Hus un varón llamado Job, sencillo, recto y temeroso de Dios, y Satanás pidió licencia para tentarlo;
      pt: Havia na terra de Hus um homem chamado Jó, simples, reto e temente a Deus, e Satanás pediu licença para tentá-lo;
    et-data:
      en: 'and power was given him by the Lord over his possessions and over his flesh: and he destroyed all his substance and his children: his flesh also he wounded with a grievous sore.'
      es: y recibió del Señor poder sobre sus bienes y sobre su carne; y destruyó toda su hacienda y a sus hijos, e hirió también su carne con una grave úlcera.
      pt: e recebeu do Senhor poder sobre os bens e sobre a carne dele; e destruiu-lhe todas as posses e os filhos, e feriu-lhe também a carne com uma grave úlcera.

in-salutari-tuo-anima:
  from: do:missa/Tempora/Pent21-0:Communio
  checksum: bwcrctvj
  rows:
    in-salutari:
      en: 'My soul is set on Thy salvation, and in Thy word I have hoped: when wilt Thou do judgement on those who persecute me? The wicked have persecuted me; help me, O Lord my God.'
      es: 'En tu salvación está puesta mi alma, y en tu palabra he esperado; ¿cuándo harás justicia contra los que me persiguen? Los inicuos me han perseguido: ayúdame, Señor, Dios mío.'
      pt: 'Na vossa salvação está posta a minha alma, e na vossa palavra esperei; quando fareis justiça contra os que me perseguem? Os iníquos me perseguiram: ajudai-me, Senhor, meu Deus.'

si-iniquitates-observaveris-sustinebit:
  from: do:missa/Tempora/Pent22-0:Introitus
  checksum: epbahufi
  rows:
    si-iniquitates:
      en: If Thou take account of iniquities, O Lord, who, O Lord, shall endure? For with Thee is forgiveness, O God of Israel.
      es: Si tienes en cuenta las iniquidades, Señor, ¿quién, Señor, resistirá? Porque en Ti está el perdón, Dios de Israel.
      pt: Se levardes em conta as iniquidades, Senhor, quem, Senhor, resistirá? Porque em Vós está o perdão, Deus de Israel.

ecce-quam-bonum:
  from: do:missa/Tempora/Pent22-0:Graduale
  checksum: qzcahgtq
  rows:
    ecce-quam:
      en: Behold how good and how delightful it is for brethren to dwell as one!
      es: ¡Ved qué bueno y qué agradable es que los hermanos habiten unidos!
      pt: Vede como é bom e como é agradável que os irmãos habitem unidos!

sicut-unguentum-in-capite:
  from: do:missa/Tempora/Pent22-0:Graduale
  checksum: fbwqqodm
  rows:
    sicut-unguentum:
      en: It is like ointment on the head, which runneth down upon the beard, the beard of Aaron.
      es: Es como el ungüento sobre la cabeza, que baja por la barba, la barba de Aarón.
      pt: É como o unguento sobre a cabeça, que desce pela barba, a barba de Aarão.

qui-timent-dominum:
  from: do:missa/Tempora/Pent22-0:Graduale
  checksum: wzlehwer
  rows:
    qui-timent:
      ends: est
      en: 'Let those who fear the Lord hope in Him: He is their helper and protector.'
      es: 'Los que temen al Señor esperen en Él: Él es su auxilio y su protector.'
      pt: 'Os que temem o Senhor esperem nele: Ele é o auxílio e o protetor deles.'

recordare-mei-domine:
  from: do:missa/Tempora/Pent22-0:Offertorium
  checksum: zcxsppkb
  rows:
    recordare-mei:
      en: 'Remember me, O Lord, who rulest over every power: and put right speech in my mouth, that my words may be pleasing in the sight of the prince.'
      es: Acuérdate de mí, Señor, que dominas sobre todo poder; y pon en mi boca un discurso recto, para que mis palabras sean gratas en presencia del príncipe.
      pt: Lembrai-Vos de mim, Senhor, que dominais sobre todo poder; e ponde na minha boca um discurso reto, para que as minhas palavras agradem na presença do príncipe.

ego-clamavi-quoniam-exaudisti:
  from: do:missa/Tempora/Pent22-0:Communio
  checksum: ppqijaes
  rows:
    ego-clamavi:
      en: 'I have cried out, for Thou hast heard me, O God: incline Thine ear, and hear my words.'
      es: Yo he clamado, porque me has escuchado, oh Dios; inclina tu oído y escucha mis palabras.
      pt: Eu clamei, porque me ouvistes, ó Deus; inclinai o vosso ouvido e escutai as minhas palavras.

dicit-dominus-ego-cogito:
  from: do:missa/Tempora/Pent23-0:Introitus
  checksum: dnmotuda
  rows:
    dicit-dominus:
      en: 'The Lord saith: I think thoughts of peace, and not of affliction: you shall call upon Me, and I will hear you: and I will bring back your captives from every place.'
      es: 'Dice el Señor: Yo tengo pensamientos de paz, y no de aflicción; me invocaréis, y yo os escucharé; y haré volver a vuestros cautivos de todos los lugares.'
      pt: 'Diz o Senhor: Eu tenho pensamentos de paz, e não de aflição; vós me invocareis, e eu vos ouvirei; e farei voltar os vossos cativos de todos os lugares.'

liberasti-nos-domine:
  from: do:missa/Tempora/Pent23-0:Graduale
  checksum: qkprjzed
  rows:
    liberasti-nos:
      en: Thou hast delivered us, O Lord, from those who afflict us, and hast put to shame those who hate us.
      es: Nos has librado, Señor, de los que nos afligen, y has confundido a los que nos odian.
      pt: Vós nos livrastes, Senhor, dos que nos afligem, e confundistes os que nos odeiam.

in-deo-laudabimur:
  from: do:missa/Tempora/Pent23-0:Graduale
  checksum: fnkmxqcj
  rows:
    in-deo:
      ends: saecula
      en: In God we shall glory all the day, and in Thy name we will give praise for ever.
      es: En Dios nos gloriaremos todo el día, y en tu nombre cantaremos alabanzas por los siglos.
      pt: Em Deus nos gloriaremos o dia todo, e em vosso nome cantaremos louvores pelos séculos.

de-profundis-clamavi-orationem:
  from: do:missa/Tempora/Pent23-0:Graduale
  checksum: jrubrfwd
  rows:
    de-profundis:
      ends: meam
      en: 'From the depths I have cried to Thee, O Lord: O Lord, hear my prayer.'
      es: Desde lo profundo clamé a Ti, Señor; Señor, escucha mi oración.
      pt: Das profundezas clamei a Vós, Senhor; Senhor, ouvi a minha oração.

de-profundis-clamavi-profundis:
  from: do:missa/Tempora/Pent23-0:Offertorium
  checksum: ehmnglnx
  rows:
    de-profundis:
      en: 'From the depths I have cried to Thee, O Lord: O Lord, hear my prayer: from the depths I have cried to Thee, O Lord.'
      es: Desde lo profundo clamé a Ti, Señor; Señor, escucha mi oración; desde lo profundo clamé a Ti, Señor.
      pt: Das profundezas clamei a Vós, Senhor; Senhor, ouvi a minha oração; das profundezas clamei a Vós, Senhor.

amen-dico-vobis-petitis:
  from: do:missa/Tempora/Pent23-0:Communio
  checksum: ufjndjrl
  rows:
    amen-dico:
      en: 'Amen, I say to you: Whatever you ask in prayer, believe that you shall receive it, and it shall be done for you.'
      es: 'En verdad os digo: Todo cuanto pidáis en la oración, creed que lo recibiréis, y se os concederá.'
      pt: 'Em verdade vos digo: Tudo quanto pedirdes na oração, crede que o recebereis, e vos será concedido.'

cum-clamarem-ad-dominum:
  from: do:missa/Tempora/Quadp3-4:Introitus
  reword: { Dum clamárem: Cum clamárem }
  checksum: mhlqibjt
  rows:
    dum-clamarem:
      en: 'When I cried to the Lord, He heard my voice against those who draw near to me, and He humbled them, He who is before the ages and abideth for ever:'
      es: Cuando clamé al Señor, escuchó mi voz frente a los que se me acercan, y los humilló Él, que existe antes de los siglos y permanece para siempre;
      pt: Quando clamei ao Senhor, Ele ouviu a minha voz contra os que se aproximam de mim, e os humilhou, Ele que existe antes dos séculos e permanece para sempre;
    iacta-cogitatum:
      en: cast thy care upon the Lord, and He Himself will nourish thee.
      es: descarga en el Señor tus cuidados, y Él mismo te sustentará.
      pt: lança sobre o Senhor os teus cuidados, e Ele mesmo te sustentará.
