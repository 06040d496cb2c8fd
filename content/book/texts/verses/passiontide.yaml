iudica-me-deus:
  from: do:missa/Tempora/Quad5-0:Introitus
  checksum: flksrszn
  rows:
    iudica-me:
      en: 'Judge me, O God, and set my cause apart from a nation that is not holy: rescue me from the unjust and deceitful man: for Thou art my God and my strength.'
      es: Júzgame, oh Dios, y separa mi causa de la nación que no es santa; líbrame del hombre inicuo y engañador, porque Tú eres mi Dios y mi fortaleza.
      pt: Julgai-me, ó Deus, e separai a minha causa da nação que não é santa; livrai-me do homem iníquo e enganador, porque Vós sois o meu Deus e a minha fortaleza.

emitte-lucem-tuam:
  from: do:missa/Tempora/Quad5-0:Introitus
  checksum: kzfbxmau
  rows:
    emitte-lucem:
      en: 'Send forth Thy light and Thy truth:'
      es: 'Envía tu luz y tu verdad:'
      pt: 'Enviai a vossa luz e a vossa verdade:'
    ipsa-me:
      en: they have led me and brought me to Thy holy mountain, and into Thy tabernacles.
      es: ellas me guiaron y me condujeron a tu monte santo y a tus tabernáculos.
      pt: elas me guiaram e me conduziram ao vosso monte santo e aos vossos tabernáculos.

eripe-me-domine:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: zdxzylts
  rows:
    eripe-me:
      en: 'Rescue me, O Lord, from my enemies: teach me to do Thy will.'
      es: Líbrame, Señor, de mis enemigos; enséñame a hacer tu voluntad.
      pt: Livrai-me, Senhor, dos meus inimigos; ensinai-me a fazer a vossa vontade.

liberator-meus-domine:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: vychagag
  rows:
    liberator-meus:
      en: 'O Lord, my deliverer from the wrathful nations, Thou wilt exalt me above those who rise against me: from the wicked man Thou wilt rescue me.'
      es: Tú, Señor, que me liberas de las naciones iracundas, me levantarás sobre los que se alzan contra mí; me librarás del hombre inicuo.
      pt: Vós, Senhor, que me libertais das nações enfurecidas, me elevareis acima dos que se levantam contra mim; do homem iníquo me livrareis.

saepe-expugnaverunt-me-a-iuventute:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: tltjzlie
  rows:
    saepe-expugnaverunt:
      en: Often have they assailed me from my youth.
      es: Muchas veces me han combatido desde mi juventud.
      pt: Muitas vezes me combateram desde a minha juventude.

dicat-nunc-israel:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: bieetbpt
  rows:
    dicat-nunc:
      en: 'Let Israel now say: Often have they assailed me from my youth.'
      es: 'Diga ahora Israel: Muchas veces me han combatido desde mi juventud.'
      pt: 'Diga agora Israel: Muitas vezes me combateram desde a minha juventude.'

etenim-non-potuerunt:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: nrnnrlow
  rows:
    etenim-non:
      en: 'Yet they could not prevail against me: upon my back the sinners have hammered.'
      es: Pero no pudieron conmigo; sobre mi espalda martillaron los pecadores.
      pt: Mas nada puderam contra mim; sobre as minhas costas martelaram os pecadores.

prolongaverunt-iniquitates-suas:
  from: do:missa/Tempora/Quad5-0:Graduale
  checksum: lnyuvdzk
  rows:
    prolongaverunt-iniquitates:
      en: 'They have prolonged their iniquities: the just Lord hath cut through the necks of sinners.'
      es: Prolongaron sus iniquidades; el Señor, que es justo, cortó la cerviz de los pecadores.
      pt: Prolongaram as suas iniquidades; o Senhor, que é justo, cortou a cerviz dos pecadores.

confitebor-tibi-domine-retribue:
  from: do:missa/Tempora/Quad5-0:Offertorium
  checksum: guertduh
  rows:
    confitebor-tibi:
      en: 'I will give praise to Thee, O Lord, with my whole heart: reward Thy servant: I shall live, and shall keep Thy sayings: give me life according to Thy word, O Lord.'
      es: 'Te alabaré, Señor, con todo mi corazón; recompensa a tu siervo: viviré y guardaré tus palabras; dame vida según tu palabra, Señor.'
      pt: 'Eu Vos louvarei, Senhor, de todo o meu coração; recompensai o vosso servo: viverei e guardarei as vossas palavras; dai-me a vida segundo a vossa palavra, Senhor.'

hoc-corpus-quod:
  from: do:missa/Tempora/Quad5-0:Communio
  checksum: hlnekdhs
  rows:
    hoc-corpus:
      en: 'This is the body that shall be given up for you: this is the chalice of the new Testament in My blood, saith the Lord: do this, as often as you receive it, in remembrance of Me.'
      es: Este es el cuerpo que será entregado por vosotros; este es el cáliz del nuevo Testamento en mi sangre, dice el Señor; haced esto, cuantas veces lo toméis, en memoria mía.
      pt: Este é o corpo que será entregue por vós; este é o cálice do novo Testamento no meu sangue, diz o Senhor; fazei isto, todas as vezes que o tomardes, em memória de mim.

miserere-mihi-domine:
  from: do:missa/Tempora/Quad5-1:Introitus
  checksum: qdypxfif
  rows:
    miserere-mihi:
      en: 'Have mercy on me, O Lord, for man hath trampled on me: making war all the day, he hath afflicted me.'
      es: Ten piedad de mí, Señor, porque el hombre me ha pisoteado; combatiendo todo el día, me ha atribulado.
      pt: Tende piedade de mim, Senhor, porque o homem me pisou; combatendo o dia todo, ele me atribulou.

conculcaverunt-me-inimici:
  from: do:missa/Tempora/Quad5-1:Introitus
  checksum: vcfvcmqd
  rows:
    conculcaverunt-me:
      en: 'My enemies have trampled on me all the day: for many are they who make war against me.'
      es: Mis enemigos me han pisoteado todo el día, porque son muchos los que combaten contra mí.
      pt: Os meus inimigos me pisaram o dia todo, porque são muitos os que combatem contra mim.

deus-exaudi-orationem:
  from: do:missa/Tempora/Quad5-1:Graduale
  checksum: mshvkdxk
  rows:
    deus-exaudi:
      en: 'O God, hear my prayer: give ear to the words of my mouth.'
      es: Oh Dios, escucha mi oración; presta oído a las palabras de mi boca.
      pt: Ó Deus, escutai a minha oração; dai ouvidos às palavras da minha boca.

deus-in-nomine-salvum:
  from: do:missa/Tempora/Quad5-1:Graduale
  checksum: hlsetffd
  rows:
    deus-in:
      en: O God, by Thy name save me, and by Thy might deliver me.
      es: Oh Dios, sálvame por tu nombre, y líbrame por tu poder.
      pt: Ó Deus, salvai-me pelo vosso nome, e livrai-me pelo vosso poder.

domine-convertere-et-eripe:
  from: do:missa/Tempora/Quad5-1:Offertorium
  checksum: zmcnfazm
  rows:
    domine-convertere:
      en: 'Turn, O Lord, and rescue my soul: save me for Thy mercy’s sake.'
      es: Vuélvete, Señor, y libra mi alma; sálvame por tu misericordia.
      pt: Voltai-Vos, Senhor, e livrai a minha alma; salvai-me pela vossa misericórdia.

dominus-virtutum-ipse:
  from: do:missa/Tempora/Quad5-1:Communio
  checksum: zscequkw
  rows:
    dominus-virtutum:
      en: The Lord of hosts, He is the King of glory.
      es: El Señor de los ejércitos, Él es el Rey de la gloria.
      pt: O Senhor dos exércitos, Ele é o Rei da glória.

exspecta-dominum-viriliter:
  from: do:missa/Tempora/Quad5-2:Introitus
  checksum: dknezrmt
  rows:
    exspecta-dominum:
      en: 'Await the Lord, act manfully: and let thy heart be strengthened, and wait patiently for the Lord.'
      es: Espera al Señor, obra varonilmente; fortalézcase tu corazón, y aguarda con paciencia al Señor.
      pt: Espera o Senhor, age varonilmente; fortaleça-se o teu coração, e aguarda com paciência o Senhor.

discerne-causam-meam:
  from: do:missa/Tempora/Quad5-2:Graduale
  checksum: jakvwgpl
  rows:
    discerne-causam:
      en: 'Discern my cause, O Lord: rescue me from the unjust and deceitful man.'
      es: Discierne mi causa, Señor; líbrame del hombre inicuo y engañador.
      pt: Discerni a minha causa, Senhor; livrai-me do homem iníquo e enganador.

emitte-lucem-tuam-deduxerunt:
  from: do:missa/Tempora/Quad5-2:Graduale
  checksum: ynwsbzki
  rows:
    emitte-lucem:
      en: 'Send forth Thy light and Thy truth: they have led me and brought me to Thy holy mountain.'
      es: 'Envía tu luz y tu verdad: ellas me guiaron y me condujeron a tu monte santo.'
      pt: 'Enviai a vossa luz e a vossa verdade: elas me guiaram e me conduziram ao vosso monte santo.'

sperent-in-te-omnes:
  from: do:missa/Tempora/Quad5-2:Offertorium
  checksum: qqlvixea
  rows:
    sperent-in:
      en: 'Let all who know Thy name hope in Thee, O Lord: for Thou dost not forsake those who seek Thee: sing psalms to the Lord, who dwelleth in Sion: for He hath not forgotten the prayers of the poor.'
      es: Esperen en Ti todos los que conocen tu nombre, Señor, porque no abandonas a los que te buscan; cantad salmos al Señor, que habita en Sion, porque no ha olvidado las oraciones de los pobres.
      pt: Esperem em Vós todos os que conhecem o vosso nome, Senhor, porque não abandonais os que Vos procuram; cantai salmos ao Senhor, que habita em Sião, porque Ele não esqueceu as orações dos pobres.

redime-me-deus:
  from: do:missa/Tempora/Quad5-2:Communio
  checksum: rgqaatnf
  rows:
    redime-me:
      en: Redeem me, O God of Israel, from all my distresses.
      es: Redímeme, Dios de Israel, de todas mis angustias.
      pt: Resgatai-me, Deus de Israel, de todas as minhas angústias.

liberator-meus-de-gentibus:
  from: do:missa/Tempora/Quad5-3:Introitus
  checksum: tpnmolpk
  rows:
    liberator-meus:
      en: 'My deliverer from the wrathful nations, Thou wilt exalt me above those who rise against me: from the wicked man Thou wilt rescue me, O Lord.'
      es: Tú, que me liberas de las naciones iracundas, me levantarás sobre los que se alzan contra mí; me librarás del hombre inicuo, Señor.
      pt: Vós, que me libertais das nações enfurecidas, me elevareis acima dos que se levantam contra mim; do homem iníquo me livrareis, Senhor.

diligam-te-domine-liberator:
  from: do:missa/Tempora/Quad5-3:Introitus
  checksum: xhpzpzkg
  rows:
    diligam-te:
      en: 'I will love Thee, O Lord, my might: the Lord is my support, and my refuge, and my deliverer.'
      es: Te amaré, Señor, fuerza mía; el Señor es mi apoyo, mi refugio y mi libertador.
      pt: Eu Vos amarei, Senhor, minha força; o Senhor é o meu apoio, o meu refúgio e o meu libertador.

domine-deus-meus-abstraxisti:
  from: do:missa/Tempora/Quad5-3:Graduale
  checksum: kqcoatwn
  rows:
    domine-deus:
      en: 'O Lord my God, I cried to Thee, and Thou didst heal me: O Lord, Thou hast drawn my soul out of hell; Thou hast saved me from among those who go down into the pit.'
      es: Señor, Dios mío, clamé a Ti, y me sanaste; Señor, sacaste mi alma de los infiernos; me salvaste de entre los que bajan a la fosa.
      pt: Senhor, meu Deus, clamei a Vós, e me curastes; Senhor, tirastes dos infernos a minha alma; Vós me salvastes dentre os que descem à cova.

eripe-me-de-inimicis:
  from: do:missa/Tempora/Quad5-3:Offertorium
  checksum: xptcvpbn
  rows:
    eripe-me:
      en: Rescue me from my enemies, O my God, and deliver me, O Lord, from those who rise against me.
      es: Rescátame de mis enemigos, Dios mío, y líbrame, Señor, de los que se alzan contra mí.
      pt: Resgatai-me dos meus inimigos, meu Deus, e livrai-me, Senhor, dos que se levantam contra mim.

lavabo-inter-innocentes:
  from: do:missa/Tempora/Quad5-3:Communio
  checksum: inkvhbhc
  rows:
    lavabo-inter:
      en: I will wash my hands among the innocent, and will go about Thine altar, O Lord, that I may hear the voice of Thy praise, and tell of all Thy wonders.
      es: Lavaré mis manos entre los inocentes, y rodearé tu altar, Señor, para oír la voz de tu alabanza y contar todas tus maravillas.
      pt: Lavarei as minhas mãos entre os inocentes, e andarei ao redor do vosso altar, Senhor, para ouvir a voz do vosso louvor e contar todas as vossas maravilhas.

omnia-quae-fecisti:
  from: do:missa/Tempora/Quad5-4:Introitus
  checksum: efjuukiy
  rows:
    omnia-quae:
      en: 'All that Thou hast done to us, O Lord, Thou hast done in true judgement, for we have sinned against Thee, and have not obeyed Thy commandments: but give glory to Thy name, and deal with us according to the abundance of Thy mercy.'
      es: Todo lo que has hecho con nosotros, Señor, lo has hecho con recto juicio, porque hemos pecado contra Ti y no hemos obedecido tus mandamientos; pero da gloria a tu nombre, y trátanos según la abundancia de tu misericordia.
      pt: Tudo o que nos fizestes, Senhor, com reto juízo o fizestes, porque pecamos contra Vós e não obedecemos aos vossos mandamentos; mas dai glória ao vosso nome, e tratai-nos segundo a abundância da vossa misericórdia.

tollite-hostias-et-introite:
  from: do:missa/Tempora/Quad5-4:Graduale
  checksum: zieaqupj
  rows:
    tollite-hostias:
      en: 'Take up offerings, and enter His courts: adore the Lord in His holy hall.'
      es: Tomad ofrendas y entrad en sus atrios; adorad al Señor en su santa morada.
      pt: Tomai oferendas e entrai nos seus átrios; adorai o Senhor na sua santa morada.

revelabit-dominus-condensa:
  from: do:missa/Tempora/Quad5-4:Graduale
  checksum: vobpirnc
  rows:
    revelabit-dominus:
      en: The Lord will lay bare the thickets, and in His temple all shall tell His glory.
      es: El Señor pondrá al descubierto las espesuras, y en su templo todos proclamarán su gloria.
      pt: O Senhor porá a descoberto as matas espessas, e no seu templo todos proclamarão a sua glória.

super-flumina-babylonis:
  from: do:missa/Tempora/Quad5-4:Offertorium
  checksum: xoyrodrt
  rows:
    super-flumina:
      en: By the rivers of Babylon, there we sat and wept, as we remembered thee, O Sion.
      es: Junto a los ríos de Babilonia, allí nos sentamos y lloramos, al acordarnos de ti, Sion.
      pt: Junto aos rios da Babilônia, ali nos sentamos e choramos, ao nos lembrarmos de ti, Sião.

memento-verbi-tui-servo:
  from: do:missa/Tempora/Quad5-4:Communio
  checksum: txpzssuf
  rows:
    memento-verbi:
      en: 'Be mindful, O Lord, of Thy word to Thy servant, by which Thou hast given me hope: this hath comforted me in my lowliness.'
      es: 'Acuérdate, Señor, de tu palabra a tu siervo, con la que me diste esperanza: esta me ha consolado en mi humillación.'
      pt: 'Lembrai-Vos, Senhor, da vossa palavra ao vosso servo, com a qual me destes esperança: esta me consolou na minha humilhação.'

miserere-mihi-domine-tribulor:
  from: do:missa/Tempora/Quad5-5Feria:Introitus
  checksum: oetklxve
  rows:
    miserere-mihi:
      en: 'Have mercy on me, O Lord, for I am in tribulation: deliver me, and rescue me from the hands of my enemies, and from those who persecute me: O Lord, let me not be put to shame, for I have called upon Thee.'
      es: Ten piedad de mí, Señor, porque estoy atribulado; líbrame y rescátame de las manos de mis enemigos y de los que me persiguen; Señor, no quede yo confundido, porque te he invocado.
      pt: Tende piedade de mim, Senhor, porque estou atribulado; livrai-me e resgatai-me das mãos dos meus inimigos e dos que me perseguem; Senhor, não seja eu confundido, porque Vos invoquei.

in-te-domine-speravi:
  from: do:missa/Tempora/Quad5-5Feria:Introitus
  checksum: hsiurwvq
  rows:
    in-te:
      en: 'In Thee, O Lord, I have hoped; let me never be put to shame: in Thy justice deliver me.'
      es: 'En Ti, Señor, he esperado: no quede yo confundido para siempre; por tu justicia líbrame.'
      pt: 'Em Vós, Senhor, esperei: não seja eu confundido para sempre; pela vossa justiça livrai-me.'

pacifice-loquebantur-mihi:
  from: do:missa/Tempora/Quad5-5Feria:Graduale
  checksum: oepfgyha
  rows:
    pacifice-loquebantur:
      en: My enemies spoke peaceably to me, and in anger they harassed me.
      es: Mis enemigos me hablaban pacíficamente, y con ira me hostigaban.
      pt: Os meus inimigos me falavam pacificamente, e com ira me hostilizavam.

vidisti-domine-ne-sileas:
  from: do:missa/Tempora/Quad5-5Feria:Graduale
  checksum: hmwqpsde
  rows:
    vidisti-domine:
      en: 'Thou hast seen it, O Lord; be not silent: depart not from me.'
      es: 'Tú lo has visto, Señor: no guardes silencio; no te alejes de mí.'
      pt: 'Vós o vistes, Senhor: não fiqueis em silêncio; não Vos afasteis de mim.'

benedictus-es-domine-respondebo:
  from: do:missa/Tempora/Quad5-5Feria:Offertorium
  checksum: fagrcgqk
  rows:
    benedictus-es:
      en: 'Blessed art Thou, O Lord; teach me Thine ordinances, and give me not up to the proud who slander me: and I shall have a word to answer those who reproach me.'
      es: Bendito eres, Señor; enséñame tus preceptos, y no me entregues a los soberbios que me calumnian; y daré respuesta a los que me insultan.
      pt: Bendito sois, Senhor; ensinai-me os vossos preceitos, e não me entregueis aos soberbos que me caluniam; e darei resposta aos que me insultam.

ne-tradideris-me-domine:
  from: do:missa/Tempora/Quad5-5Feria:Communio
  checksum: bcvfdzfl
  rows:
    ne-tradideris:
      en: 'Give me not up, O Lord, to the will of those who persecute me: for wicked witnesses have risen against me, and iniquity hath lied to itself.'
      es: No me entregues, Señor, al arbitrio de los que me persiguen, porque se han alzado contra mí testigos inicuos, y la iniquidad se ha mentido a sí misma.
      pt: Não me entregueis, Senhor, ao arbítrio dos que me perseguem, porque se levantaram contra mim testemunhas iníquas, e a iniquidade mentiu a si mesma.

domine-ne-longe:
  from: do:missa/Tempora/Quad6-0r:Introitus
  checksum: nkwmynkj
  rows:
    domine-ne:
      en: 'O Lord, put not Thy help far from me; look to my defence: deliver me from the mouth of the lion, and my lowliness from the horns of the unicorns.'
      es: Señor, no alejes de mí tu auxilio; atiende a mi defensa; líbrame de la boca del león, y libra mi pequeñez de los cuernos de los unicornios.
      pt: Senhor, não afasteis de mim o vosso auxílio; atendei à minha defesa; livrai-me da boca do leão, e livrai a minha pequenez dos chifres dos unicórnios.

deus-deus-meus:
  from: do:missa/Tempora/Quad6-0r:Introitus
  checksum: dqzqoajo
  rows:
    deus-deus:
      en:
        from: do:horas/Psalterium/Psalmorum/Psalm21
        lines: 1
        reword: { ' *': '', thou: Thou, God my: 'God, my' }
      es: 'Oh Dios, Dios mío, mírame: ¿por qué me has abandonado? Lejos de mi salvación están las palabras de mis delitos.'
      pt: 'Ó Deus, meu Deus, olhai para mim: por que me abandonastes? Longe da minha salvação estão as palavras dos meus delitos.'

tenuisti-manum-dexteram:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: iftvvhwp
  rows:
    tenuisti-manum:
      en: Thou hast held my right hand, and by Thy will hast guided me, and with glory hast taken me up.
      es: Sostuviste mi mano derecha, y me guiaste según tu voluntad, y me acogiste con gloria.
      pt: Segurastes a minha mão direita, e me guiastes segundo a vossa vontade, e me acolhestes com glória.

quam-bonus-israel:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: yncybsea
  rows:
    quam-bonus:
      en: 'How good is God to Israel, to the upright of heart! But my feet were almost shaken, my steps almost slipped: for I envied the sinners, seeing the peace of sinners.'
      es: ¡Qué bueno es Dios para Israel, para los rectos de corazón! Pero casi vacilaron mis pies, casi resbalaron mis pasos, porque tuve envidia de los pecadores, al ver la paz de los pecadores.
      pt: Como Deus é bom para Israel, para os retos de coração! Mas os meus pés quase vacilaram, quase resvalaram os meus passos, porque tive inveja dos pecadores, ao ver a paz dos pecadores.

deus-deus-meus-dereliquisti:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: riwnmloq
  rows:
    deus-deus:
      en: 'O God, my God, look upon me: why hast Thou forsaken me?'
      es: 'Oh Dios, Dios mío, mírame: ¿por qué me has abandonado?'
      pt: 'Ó Deus, meu Deus, olhai para mim: por que me abandonastes?'

longe-a-salute:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: gznivqkg
  rows:
    longe-a:
      en: The words of my sins are far from my salvation.
      es: Lejos de mi salvación están las palabras de mis delitos.
      pt: Longe da minha salvação estão as palavras dos meus delitos.

deus-meus-clamabo:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: eafisfer
  rows:
    deus-meus-clamabo:
      en: 'O my God, I shall cry through the day, and Thou wilt not hear: and in the night, and it shall not be counted folly in me.'
      es: Dios mío, clamaré de día, y no me escucharás; y de noche, y no se me tendrá por necedad.
      pt: Meu Deus, clamarei de dia, e não me ouvireis; e de noite, e isso não me será tido por insensatez.

tu-autem-in-sancto:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: qwhaunkv
  rows:
    tu-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 3, reword: { ' *': '', thou: Thou } }
      es: Pero Tú habitas en el santuario, oh alabanza de Israel.
      pt: Mas Vós habitais no santuário, ó louvor de Israel.

in-te-speraverunt:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: zdpgrgft
  rows:
    in-te:
      en:
        from: do:horas/Psalterium/Psalmorum/Psalm21
        lines: 4
        reword: { ' *': '', thee: Thee, thou: Thou }
      es: En Ti esperaron nuestros padres; esperaron, y los libraste.
      pt: Em Vós esperaram os nossos pais; esperaram, e Vós os livrastes.

ad-te-clamaverunt:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: vaodmeqd
  rows:
    ad-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 5, reword: { ' *': '', thee: Thee } }
      es: A Ti clamaron, y fueron salvados; en Ti esperaron, y no quedaron confundidos.
      pt: A Vós clamaram, e foram salvos; em Vós esperaram, e não foram confundidos.

ego-autem-sum-vermis:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: zqpzagel
  rows:
    ego-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 6, reword: { ' *': '' } }
      es: Pero yo soy un gusano, y no un hombre; oprobio de los hombres y desecho del pueblo.
      pt: Mas eu sou um verme, e não um homem; opróbrio dos homens e refugo do povo.

omnes-qui-videbant:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: nqtipzwo
  rows:
    omnes-qui:
      en: 'All who saw me scorned me: they spoke with their lips, and shook their heads.'
      es: Todos los que me veían me despreciaban; murmuraron con los labios y menearon la cabeza.
      pt: Todos os que me viam me desprezavam; murmuraram com os lábios e menearam a cabeça.

speravit-in-domino:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: lggevyfk
  rows:
    speravit-in:
      en:
        {
          from: do:horas/Psalterium/Psalmorum/Psalm21,
          lines: 8,
          reword: { ' *': '', let him: let Him, seeing he: seeing He },
        }
      es: 'Esperó en el Señor: que Él lo libre; que lo salve, ya que lo quiere.'
      pt: 'Esperou no Senhor: que Ele o livre; que o salve, já que lhe quer bem.'

ipsi-vero-consideraverunt:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: xucsxuks
  rows:
    ipsi-vero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 19, reword: { ' *': '' } }
      es: Y ellos me miraron y me observaron; se repartieron mis vestiduras, y sobre mi túnica echaron suertes.
      pt: E eles me olharam e me observaram; repartiram entre si as minhas vestes, e sobre a minha túnica lançaram sortes.

libera-me-de-ore-leonis:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: frntzbdn
  rows:
    libera-me:
      en: Deliver me from the mouth of the lion, and my lowliness from the horns of the unicorns.
      es: Líbrame de la boca del león, y libra mi pequeñez de los cuernos de los unicornios.
      pt: Livrai-me da boca do leão, e livrai a minha pequenez dos chifres dos unicórnios.

qui-timetis-dominum:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: knnyzjpn
  rows:
    qui-timetis:
      en: 'Ye who fear the Lord, praise Him: all ye seed of Jacob, magnify Him.'
      es: Los que teméis al Señor, alabadlo; descendencia toda de Jacob, engrandecedlo.
      pt: Vós que temeis o Senhor, louvai-o; toda a descendência de Jacó, engrandecei-o.

annuntiabitur-domino-generatio:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: enxydfrm
  rows:
    annuntiabitur-domino:
      en: A generation to come shall be proclaimed to the Lord, and the heavens shall proclaim His justice.
      es: Será anunciada al Señor la generación venidera, y los cielos anunciarán su justicia.
      pt: Será anunciada ao Senhor a geração vindoura, e os céus anunciarão a sua justiça.

populo-qui-nascetur:
  from: do:missa/Tempora/Quad6-0r:Graduale
  checksum: ejbdpjxw
  rows:
    populo-qui:
      en: To a people yet to be born, whom the Lord hath made.
      es: Al pueblo que ha de nacer, al que hizo el Señor.
      pt: Ao povo que há de nascer, que o Senhor fez.

improperium-exspectavit-cor-meum:
  from: do:missa/Tempora/Quad6-0r:Offertorium
  checksum: mnlgfoby
  rows:
    improperium-exspectavit:
      en: 'My heart hath looked for reproach and misery: and I waited for one to grieve together with me, and there was none: I sought one to comfort me, and found none:'
      es: Mi corazón esperó el oprobio y la miseria; y aguardé a quien se entristeciera conmigo, y no lo hubo; busqué quien me consolara, y no lo hallé;
      pt: O meu coração esperou o opróbrio e a miséria; e aguardei quem se entristecesse comigo, e não houve ninguém; procurei quem me consolasse, e não encontrei;
    et-dederunt:
      en: and they gave me gall for my food, and in my thirst they made me drink vinegar.
      es: y me dieron hiel por comida, y en mi sed me dieron a beber vinagre.
      pt: e deram-me fel por comida, e na minha sede deram-me vinagre a beber.

pater-si-non-potest:
  from: do:missa/Tempora/Quad6-0r:Communio
  checksum: guawafap
  rows:
    pater-si:
      en: Father, if this chalice cannot pass unless I drink it, Thy will be done.
      es: Padre, si este cáliz no puede pasar sin que yo lo beba, hágase tu voluntad.
      pt: Pai, se este cálice não pode passar sem que eu o beba, faça-se a vossa vontade.

iudica-domine-nocentes:
  from: do:missa/Tempora/Quad6-1:Introitus
  checksum: uyucwkmh
  rows:
    iudica-domine:
      en: 'Judge, O Lord, those who harm me; overthrow those who assail me: take up arms and shield, and arise to help me, O Lord, the strength of my salvation.'
      es: Juzga, Señor, a los que me hacen daño; derrota a los que me combaten; toma las armas y el escudo, y levántate en mi auxilio, Señor, fuerza de mi salvación.
      pt: Julgai, Senhor, os que me fazem mal; derrotai os que me combatem; tomai as armas e o escudo, e levantai-Vos em meu auxílio, Senhor, força da minha salvação.

effunde-frameam-et-conclude:
  from: do:missa/Tempora/Quad6-1:Introitus
  checksum: sriebvcd
  rows:
    effunde-frameam:
      en: 'Draw the sword, and bar the way against those who persecute me: say to my soul: I am thy salvation.'
      es: 'Desenvaina la espada, y cierra el paso a los que me persiguen; di a mi alma: Yo soy tu salvación.'
      pt: 'Desembainhai a espada, e fechai a passagem aos que me perseguem; dizei à minha alma: Eu sou a tua salvação.'

exsurge-domine-et-intende:
  from: do:missa/Tempora/Quad6-1:Graduale
  checksum: uuaabmnm
  rows:
    exsurge-domine:
      en: Arise, O Lord, and give heed to my judgement, to my cause, my God and my Lord.
      es: Levántate, Señor, y atiende a mi juicio, a mi causa, Dios mío y Señor mío.
      pt: Levantai-Vos, Senhor, e atendei ao meu julgamento, à minha causa, meu Deus e meu Senhor.

effunde-frameam-et-conclude-persequuntur:
  from: do:missa/Tempora/Quad6-1:Graduale
  checksum: kkbshwth
  rows:
    effunde-frameam:
      en: Draw the sword, and bar the way against those who persecute me.
      es: Desenvaina la espada, y cierra el paso a los que me persiguen.
      pt: Desembainhai a espada, e fechai a passagem aos que me perseguem.

eripe-me-de-inimicis-confugi:
  from: do:missa/Tempora/Quad6-1:Offertorium
  checksum: jwhnygsp
  rows:
    eripe-me:
      en: 'Rescue me from my enemies, O Lord: I have fled to Thee; teach me to do Thy will, for Thou art my God.'
      es: 'Líbrame de mis enemigos, Señor; en Ti me he refugiado: enséñame a hacer tu voluntad, porque Tú eres mi Dios.'
      pt: 'Livrai-me dos meus inimigos, Senhor; em Vós me refugiei: ensinai-me a fazer a vossa vontade, porque Vós sois o meu Deus.'

erubescant-et-revereantur:
  from: do:missa/Tempora/Quad6-1:Communio
  checksum: ukbpugum
  rows:
    erubescant-et:
      en: 'Let those who rejoice at my ills be ashamed and abashed together: let those who speak evil against me be clothed with shame and confusion.'
      es: Queden a la vez avergonzados y abochornados los que se alegran de mis males; cúbranse de vergüenza y de confusión los que dicen maldades contra mí.
      pt: Corem e envergonhem-se juntos os que se alegram com os meus males; cubram-se de vergonha e de confusão os que dizem maldades contra mim.

nos-autem-gloriari:
  from: do:missa/Tempora/Quad6-2:Introitus
  checksum: zpczqery
  rows:
    nos-autem:
      en: But we ought to glory in the Cross of our Lord Jesus Christ, in whom is our salvation, life and resurrection, through whom we have been saved and set free.
      es: Pero nosotros debemos gloriarnos en la Cruz de nuestro Señor Jesucristo, en quien está nuestra salvación, vida y resurrección, por quien hemos sido salvados y liberados.
      pt: Nós, porém, devemos gloriar-nos na Cruz de nosso Senhor Jesus Cristo, em quem está a nossa salvação, vida e ressurreição, por quem fomos salvos e libertados.

deus-misereatur-nostri:
  from: do:missa/Tempora/Quad6-2:Introitus
  checksum: blffyxpc
  rows:
    deus-misereatur:
      en: 'May God have mercy on us and bless us: may He make His countenance shine upon us, and have mercy on us.'
      es: Que Dios tenga piedad de nosotros y nos bendiga; que haga brillar su rostro sobre nosotros y tenga piedad de nosotros.
      pt: Que Deus tenha piedade de nós e nos abençoe; que faça brilhar o seu rosto sobre nós e tenha piedade de nós.

ego-autem-dum-mihi:
  from: do:missa/Tempora/Quad6-2:Graduale
  checksum: qxjahzmu
  rows:
    ego-autem:
      en: 'But I, when they harassed me, clothed myself in haircloth, and humbled my soul with fasting: and my prayer shall return into my bosom.'
      es: Pero yo, cuando me hostigaban, me vestía de cilicio y humillaba mi alma con el ayuno; y mi oración volverá a mi seno.
      pt: Mas eu, quando me hostilizavam, vestia-me de cilício e humilhava a minha alma com o jejum; e a minha oração voltará ao meu seio.

iudica-domine-nocentes-expugna:
  from: do:missa/Tempora/Quad6-2:Graduale
  checksum: teyupsca
  rows:
    iudica-domine:
      en: 'Judge, O Lord, those who harm me; overthrow those who assail me: take up arms and shield, and arise to help me.'
      es: Juzga, Señor, a los que me hacen daño; derrota a los que me combaten; toma las armas y el escudo, y levántate en mi auxilio.
      pt: Julgai, Senhor, os que me fazem mal; derrotai os que me combatem; tomai as armas e o escudo, e levantai-Vos em meu auxílio.

custodi-me-domine-peccatoris:
  from: do:missa/Tempora/Quad6-2:Offertorium
  checksum: gjzkcpoh
  rows:
    custodi-me:
      en: Guard me, O Lord, from the hand of the sinner, and rescue me from wicked men.
      es: Guárdame, Señor, de la mano del pecador, y líbrame de los hombres inicuos.
      pt: Guardai-me, Senhor, da mão do pecador, e livrai-me dos homens iníquos.

adversum-me-exercebantur:
  from: do:missa/Tempora/Quad6-2:Communio
  checksum: zfkbnayj
  rows:
    adversum-me:
      en: 'They who sat at the gate busied themselves against me, and they who drank wine made songs against me: but as for me, my prayer is to Thee, O Lord: it is the time of favour, O God, in the abundance of Thy mercy.'
      es: 'Contra mí se afanaban los que se sentaban a la puerta, y contra mí cantaban los que bebían vino; pero yo dirijo mi oración a Ti, Señor: es el tiempo de tu benevolencia, oh Dios, en la abundancia de tu misericordia.'
      pt: 'Contra mim se agitavam os que se sentavam à porta, e contra mim cantavam os que bebiam vinho; mas eu dirijo a minha oração a Vós, Senhor: é o tempo da vossa benevolência, ó Deus, na abundância da vossa misericórdia.'

in-nomine-iesu-infernorum:
  from: do:missa/Tempora/Quad6-3:Introitus
  checksum: tlwklsxu
  rows:
    in-nomine:
      en: 'At the name of Jesus let every knee bend, of those in heaven, on earth and under the earth: for the Lord became obedient unto death, even the death of the cross: therefore the Lord Jesus Christ is in the glory of God the Father.'
      es: Al nombre de Jesús se doble toda rodilla, en los cielos, en la tierra y en los infiernos; porque el Señor se hizo obediente hasta la muerte, y muerte de cruz; por eso el Señor Jesucristo está en la gloria de Dios Padre.
      pt: Ao nome de Jesus se dobre todo joelho, nos céus, na terra e nos infernos; porque o Senhor se fez obediente até a morte, e morte de cruz; por isso o Senhor Jesus Cristo está na glória de Deus Pai.

domine-exaudi-orationem:
  from: do:missa/Tempora/Quad6-3:Introitus
  checksum: hwilaktg
  rows:
    domine-exaudi:
      en: O Lord, hear my prayer, and let my cry come to Thee.
      es: Señor, escucha mi oración, y llegue a Ti mi clamor.
      pt: Senhor, ouvi a minha oração, e chegue a Vós o meu clamor.

ne-avertas-faciem:
  from: do:missa/Tempora/Quad6-3:GradualeL1
  checksum: ayyfggjc
  rows:
    ne-avertas:
      en: 'Turn not Thy face from Thy servant, for I am in tribulation: hear me quickly.'
      es: No apartes tu rostro de tu siervo, porque estoy atribulado; escúchame pronto.
      pt: Não desvieis do vosso servo a vossa face, porque estou atribulado; ouvi-me depressa.

salvum-me-fac-deus:
  from: do:missa/Tempora/Quad6-3:GradualeL1
  checksum: rzdhfryk
  rows:
    salvum-me:
      en: 'Save me, O God, for the waters have entered even to my soul: I am stuck in the mire of the deep, and there is no foothold.'
      es: Sálvame, oh Dios, porque las aguas han entrado hasta mi alma; estoy hundido en el cieno del abismo, y no hay donde hacer pie.
      pt: Salvai-me, ó Deus, porque as águas entraram até a minha alma; estou atolado no lodo do abismo, e não há onde firmar o pé.

ne-avertas-faciem-tribulor:
  from: do:missa/Tempora/Quad6-3:Graduale
  checksum: vrmhuhzp
  rows:
    ne-avertas:
      en: 'Turn not Thy face from me: on whatever day I am in tribulation, incline Thine ear to me.'
      es: No apartes de mí tu rostro; en cualquier día en que me halle atribulado, inclina hacia mí tu oído.
      pt: Não desvieis de mim a vossa face; em qualquer dia em que eu estiver atribulado, inclinai para mim o vosso ouvido.

in-quacumque-die-invocavero:
  from: do:missa/Tempora/Quad6-3:Graduale
  line: 3
  checksum: godgdblt
  rows:
    in-quacumque:
      en: On whatever day I shall call upon Thee, hear me quickly.
      es: En cualquier día en que te invoque, escúchame pronto.
      pt: Em qualquer dia em que eu Vos invocar, ouvi-me depressa.

quia-defecerunt-sicut:
  from: do:missa/Tempora/Quad6-3:Graduale
  checksum: obspeysw
  rows:
    quia-defecerunt:
      en: For my days have faded like smoke, and my bones are scorched as in a frying pan.
      es: Porque mis días se han desvanecido como el humo, y mis huesos se han abrasado como en una sartén.
      pt: Porque os meus dias se dissiparam como fumaça, e os meus ossos se queimaram como numa frigideira.

percussus-sum-sicut:
  from: do:missa/Tempora/Quad6-3:Graduale
  checksum: gftqkxhv
  rows:
    percussus-sum:
      en: 'I am struck down like grass, and my heart hath withered: for I have forgotten to eat my bread.'
      es: He sido abatido como el heno, y mi corazón se ha secado, porque me olvidé de comer mi pan.
      pt: Fui abatido como o feno, e o meu coração secou, porque me esqueci de comer o meu pão.

tu-exsurgens-domine:
  from: do:missa/Tempora/Quad6-3:Graduale
  checksum: yazilnbr
  rows:
    tu-exsurgens:
      en: 'Thou wilt arise, O Lord, and have mercy on Sion: for the time is come to have mercy on her.'
      es: Tú te levantarás, Señor, y tendrás piedad de Sion, porque ha llegado el tiempo de apiadarte de ella.
      pt: Vós Vos levantareis, Senhor, e tereis piedade de Sião, porque chegou o tempo de ter piedade dela.

domine-exaudi-orationem-perveniat:
  from: do:missa/Tempora/Quad6-3:Offertorium
  checksum: ioyafaoh
  rows:
    domine-exaudi:
      en: 'O Lord, hear my prayer, and let my cry reach Thee: turn not Thy face from me.'
      es: Señor, escucha mi oración, y llegue hasta Ti mi clamor; no apartes de mí tu rostro.
      pt: Senhor, ouvi a minha oração, e chegue até Vós o meu clamor; não desvieis de mim a vossa face.

potum-meum-cum-fletu:
  from: do:missa/Tempora/Quad6-3:Communio
  checksum: pkmfakpq
  rows:
    potum-meum:
      en: 'I mingled my drink with weeping, for Thou hast lifted me up and dashed me down, and I have withered like grass:'
      es: Mezclaba mi bebida con llanto, porque, después de levantarme, me arrojaste por tierra, y yo me he secado como el heno;
      pt: Eu misturava com pranto a minha bebida, porque, depois de me erguerdes, me lançastes por terra, e eu sequei como o feno;
    tu-autem:
      en: 'but Thou, O Lord, abidest for ever: Thou wilt arise and have mercy on Sion, for the time is come to have mercy on her.'
      es: pero Tú, Señor, permaneces para siempre; Tú te levantarás y tendrás piedad de Sion, porque ha llegado el tiempo de apiadarte de ella.
      pt: mas Vós, Senhor, permaneceis para sempre; Vós Vos levantareis e tereis piedade de Sião, porque chegou o tempo de ter piedade dela.

christus-factus-est-pro-nobis:
  from: do:missa/Tempora/Quad6-4:Graduale
  checksum: vxhktsfp
  rows:
    christus-factus:
      en: Christ became obedient for us unto death, even the death of the cross.
      es: Cristo se hizo por nosotros obediente hasta la muerte, y muerte de cruz.
      pt: Cristo se fez por nós obediente até a morte, e morte de cruz.

propter-quod-et-deus:
  from: do:missa/Tempora/Quad6-4:Graduale
  checksum: dkkaeonn
  rows:
    propter-quod:
      en: Wherefore God also hath exalted Him, and hath given Him the name that is above every name.
      es: Por lo cual también Dios lo exaltó, y le dio el nombre que está sobre todo nombre.
      pt: Por isso também Deus o exaltou, e lhe deu o nome que está acima de todo nome.

dominus-iesus-postquam:
  from: do:missa/Tempora/Quad6-4:Communio
  checksum: sawldact
  rows:
    dominus-iesus:
      en: 'The Lord Jesus, after He had supped with His disciples, washed their feet, and said to them: Do you know what I, your Lord and Master, have done to you? I have given you an example, that you also may do likewise.'
      es: 'El Señor Jesús, después de cenar con sus discípulos, les lavó los pies y les dijo: ¿Sabéis lo que he hecho con vosotros, yo, el Señor y Maestro? Os he dado ejemplo, para que también vosotros hagáis lo mismo.'
      pt: 'O Senhor Jesus, depois de cear com os seus discípulos, lavou-lhes os pés e lhes disse: Sabeis o que vos fiz, eu, o Senhor e Mestre? Dei-vos o exemplo, para que também vós façais o mesmo.'

stabant-iuxta-crucem:
  from: do:missa/Tempora/Quad5-5:Introitus
  checksum: dqzumgvn
  rows:
    stabant-iuxta:
      en: Beside the Cross of Jesus stood His Mother, and His Mother’s sister, Mary of Cleophas, and Salome, and Mary Magdalene.
      es: Estaban de pie junto a la Cruz de Jesús su Madre, y la hermana de su Madre, María de Cleofás, y Salomé, y María Magdalena.
      pt: Estavam de pé junto à Cruz de Jesus sua Mãe, e a irmã de sua Mãe, Maria de Cléofas, e Salomé, e Maria Madalena.

mulier-ecce-filius:
  from: do:missa/Tempora/Quad5-5:Introitus
  checksum: pmggqgmd
  rows:
    mulier-ecce:
      en: 'Woman, behold thy son, said Jesus; and to the disciple: Behold thy Mother.'
      es: 'Mujer, he ahí a tu hijo, dijo Jesús; y al discípulo: He ahí a tu Madre.'
      pt: 'Mulher, eis o teu filho, disse Jesus; e ao discípulo: Eis a tua Mãe.'

felices-sensus-beatae:
  from: do:missa/Tempora/Quad5-5:Communio
  checksum: amdcufwr
  rows:
    felices-sensus:
      en: Happy the senses of the blessed Virgin Mary, which without dying merited the palm of martyrdom beneath the Cross of the Lord.
      es: Dichosos los sentidos de la bienaventurada Virgen María, que sin morir merecieron la palma del martirio al pie de la Cruz del Señor.
      pt: Felizes os sentidos da bem-aventurada Virgem Maria, que sem morrer mereceram a palma do martírio ao pé da Cruz do Senhor.
