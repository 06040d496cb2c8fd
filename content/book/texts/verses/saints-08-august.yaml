spiritus-domini-super:
  from: do:missa/Sancti/08-02:Introitus
  checksum: ajnfdbar
  rows:
    spiritus-domini:
      en: 'The Spirit of the Lord is upon me, wherefore He hath anointed me: He hath sent me to bring good tidings to the poor, to heal the broken of heart.'
      es: El Espíritu del Señor está sobre mí, por lo cual me ha ungido; me ha enviado a evangelizar a los pobres, a sanar a los de corazón contrito.
      pt: O Espírito do Senhor está sobre mim, e por isso me ungiu; enviou-me para evangelizar os pobres, para curar os de coração contrito.

memor-fui-iudiciorum:
  from: do:missa/Sancti/08-02:Graduale
  checksum: cqotkfdp
  rows:
    memor-fui:
      en: 'I was mindful of Thy judgements from of old, O Lord, and was comforted: faintness took hold of me because of the sinners who forsake Thy law.'
      es: Me acordé, Señor, de tus juicios de antaño, y quedé consolado; el desfallecimiento se apoderó de mí a causa de los pecadores que abandonan tu ley.
      pt: Lembrei-me, Senhor, dos vossos juízos de outrora, e fiquei consolado; o desfalecimento apoderou-se de mim por causa dos pecadores que abandonam a vossa lei.

ipse-est-directus:
  from: do:missa/Sancti/08-02:Graduale
  checksum: jnvkfooy
  rows:
    ipse-est:
      ends: pietatem
      en: 'He was directed by God for the repentance of the nation, and he took away the abominations of ungodliness: and he steered his heart towards the Lord, and in the days of sinners he strengthened godliness.'
      es: Él fue dirigido por Dios para llevar a la nación a la penitencia, y quitó las abominaciones de la impiedad; y encaminó su corazón hacia el Señor, y en los días de los pecadores fortaleció la piedad.
      pt: Ele foi dirigido por Deus para levar a nação à penitência, e tirou as abominações da impiedade; e encaminhou o seu coração para o Senhor, e nos dias dos pecadores fortaleceu a piedade.

ecce-quam-bonum-unguentum:
  from: do:missa/Sancti/08-02:GradualeP
  checksum: aqfdlooi
  rows:
    ecce-quam:
      ends: aaron
      en: Behold how good and how delightful it is for brethren to dwell as one! It is like ointment on the head, which runneth down upon the beard, the beard of Aaron.
      es: ¡Ved qué bueno y qué agradable es que los hermanos habiten unidos! Es como el ungüento sobre la cabeza, que baja por la barba, la barba de Aarón.
      pt: Vede como é bom e como é agradável que os irmãos habitem unidos! É como o unguento sobre a cabeça, que desce pela barba, a barba de Aarão.

posui-vos-ut-eatis:
  from: do:missa/Sancti/08-02:GradualeP
  checksum: yaknyjxm
  rows:
    posui-vos:
      ends: maneat
      en: I have appointed you, that you may go and bear fruit, and that your fruit may abide.
      es: Os he destinado para que vayáis y deis fruto, y vuestro fruto permanezca.
      pt: Eu vos designei para que vades e deis fruto, e o vosso fruto permaneça.

parasti-in-conspectu:
  from: do:missa/Sancti/08-02:Tractus
  checksum: ahdbpgxs
  rows:
    parasti-in:
      en: 'Thou hast spread a table in my sight against those who afflict me: Thou hast richly anointed my head with oil, and how splendid is my inebriating chalice!'
      es: Preparaste ante mí una mesa frente a los que me atribulan; bañaste de óleo mi cabeza, y mi cáliz que embriaga, ¡qué espléndido es!
      pt: Preparastes diante de mim uma mesa em face dos que me atribulam; banhastes de óleo a minha cabeça, e o meu cálice que inebria, como é esplêndido!

factus-sum-infirmis:
  from: do:missa/Sancti/08-02:Tractus
  checksum: wpteegax
  rows:
    factus-sum:
      en: To the weak I became weak, that I might win the weak.
      es: Me hice débil con los débiles, para ganar a los débiles.
      pt: Fiz-me fraco com os fracos, para ganhar os fracos.

honora-dominum-de-tua-substantia-primitiis:
  from: do:missa/Sancti/08-02:Offertorium
  checksum: iyfpgwbl
  rows:
    honora-dominum:
      en: 'Honour the Lord out of thy substance, and give Him of the first fruits of all thy crops. Hinder not from doing good him who is able: if thou canst, do good thyself also.'
      es: Honra al Señor con tus bienes, y dale de las primicias de todos tus frutos. No impidas que haga el bien quien puede; si eres capaz, hazlo también tú.
      pt: Honra o Senhor com os teus bens, e dá-lhe das primícias de todos os teus frutos. Não impeças de fazer o bem aquele que pode; se és capaz, faze-o também tu.

sacerdos-magnus-qui-in-vita:
  from: do:missa/Sancti/08-02:Communio
  checksum: xyzklgma
  rows:
    sacerdos-magnus:
      en: A great priest, who in his life upheld the house, and in his days strengthened the temple, like a blazing fire, and like incense burning in the fire.
      es: Gran sacerdote, que en su vida sostuvo la casa y en sus días fortaleció el templo, como fuego resplandeciente y como incienso que arde en el fuego.
      pt: Grande sacerdote, que na sua vida sustentou a casa e nos seus dias fortaleceu o templo, como fogo resplandecente e como incenso que arde no fogo.

illuxerunt-coruscationes-tuae:
  from: do:missa/Sancti/08-06:Introitus
  checksum: qsklbfig
  rows:
    illuxerunt-coruscationes:
      en: 'Thy lightnings shone upon the world: the earth was shaken, and trembled.'
      es: Tus relámpagos alumbraron el orbe; se estremeció y tembló la tierra.
      pt: Os vossos relâmpagos iluminaram o mundo; a terra se abalou e tremeu.

candor-est-lucis:
  from: do:missa/Sancti/08-06:Graduale
  checksum: stzislae
  rows:
    candor-est:
      ends: illius
      en: He is the brightness of eternal light, a mirror without spot, and the image of His goodness.
      es: Él es el resplandor de la luz eterna, espejo sin mancha e imagen de su bondad.
      pt: Ele é o resplendor da luz eterna, espelho sem mancha e imagem da sua bondade.

visionem-quam-vidistis:
  from: do:missa/Sancti/08-06:Communio
  checksum: kjlemdio
  rows:
    visionem-quam:
      en: Tell no one the vision that you have seen, until the Son of man rise from the dead.
      es: A nadie contéis la visión que habéis tenido, hasta que el Hijo del hombre resucite de entre los muertos.
      pt: A ninguém conteis a visão que tivestes, até que o Filho do homem ressuscite dentre os mortos.

iustus-non-conturbabitur:
  from: do:missa/Sancti/08-07o:Graduale
  checksum: eizzpdit
  rows:
    iustus-non:
      ends: eius
      en: The just man shall not be troubled, for the Lord maketh firm his hand.
      es: El justo no se turbará, porque el Señor sostiene su mano.
      pt: O justo não se perturbará, porque o Senhor lhe firma a mão.

timete-dominum-omnes:
  from: do:missa/Sancti/08-08:Introitus
  checksum: ocxhodig
  rows:
    timete-dominum:
      en: 'Fear the Lord, all ye His saints, for nothing is lacking to those who fear Him: the rich have been needy and hungry: but they who seek the Lord shall not want for any good.'
      es: Temed al Señor, todos sus santos, porque nada falta a los que lo temen; los ricos pasaron necesidad y hambre, pero los que buscan al Señor no carecerán de bien alguno.
      pt: Temei o Senhor, todos os seus santos, porque nada falta aos que o temem; os ricos passaram necessidade e fome, mas os que buscam o Senhor não carecerão de bem algum.

fulgebunt-iusti-et-tamquam-scintillae:
  from: do:missa/Sancti/08-08:GradualeP
  checksum: znbbfepj
  rows:
    fulgebunt-iusti:
      en: The just shall shine, and shall dart about like sparks among the reeds, for ever.
      es: Brillarán los justos, y correrán como chispas por un cañaveral, para siempre.
      pt: Os justos brilharão, e correrão como centelhas por um canavial, para sempre.

signa-autem-eos-qui-in:
  from: do:missa/Sancti/08-08:Communio
  checksum: ygdrpuub
  rows:
    signa-autem:
      en: 'And these signs shall follow those who believe in Me: they shall cast out demons: they shall lay hands upon the sick, and these shall be well.'
      es: 'Y estas señales acompañarán a los que creen en mí: expulsarán demonios; impondrán las manos sobre los enfermos, y estos sanarán.'
      pt: 'E estes sinais acompanharão os que creem em mim: expulsarão demônios; imporão as mãos sobre os enfermos, e estes ficarão curados.'

dispersit-dedit-pauperibus-exaltabitur:
  from: do:missa/Sancti/08-09t:Introitus
  checksum: npzpocpf
  rows:
    dispersit-dedit:
      en: 'He hath scattered abroad, he hath given to the poor: his justice abideth for ever and ever: his horn shall be exalted in glory.'
      es: Repartió, dio a los pobres; su justicia permanece por los siglos de los siglos; su poder será exaltado en la gloria.
      pt: Repartiu, deu aos pobres; a sua justiça permanece pelos séculos dos séculos; o seu poder será exaltado na glória.

oratio-mea-munda:
  from: do:missa/Sancti/08-09t:Offertorium
  checksum: fwehkwse
  rows:
    oratio-mea:
      en: 'My prayer is pure: and therefore I ask that a place be given to my voice in heaven: for there is my judge, and He who knoweth my conscience is on high: let my entreaty ascend to the Lord.'
      es: 'Mi oración es pura; y por eso pido que se dé lugar a mi voz en el cielo, porque allí está mi juez, y en las alturas el que conoce mi conciencia: suba al Señor mi súplica.'
      pt: 'A minha oração é pura; e por isso peço que se dê lugar à minha voz no céu, porque ali está o meu juiz, e nas alturas Aquele que conhece a minha consciência: suba ao Senhor a minha súplica.'

probasti-domine-cor-meum:
  from: do:missa/Sancti/08-10:Graduale
  checksum: peypdxxc
  rows:
    probasti-domine:
      en: Thou hast tried my heart, O Lord, and hast visited it by night.
      es: Has probado, Señor, mi corazón, y lo has visitado de noche.
      pt: Provastes, Senhor, o meu coração, e o visitastes de noite.

igne-me-examinasti:
  from: do:missa/Sancti/08-10:Graduale
  checksum: nexwnojm
  rows:
    igne-me:
      en: With fire Thou hast tested me, and no iniquity hath been found in me.
      es: Con fuego me has examinado, y no se ha hallado en mí iniquidad.
      pt: Com fogo me examinastes, e não se achou em mim iniquidade.

levita-laurentius-bonum:
  from: do:missa/Sancti/08-10:Graduale
  checksum: viyzvgma
  rows:
    levita-laurentius:
      ends: illuminavit
      en: The Levite Lawrence wrought a good work, for by the sign of the cross he gave light to the blind.
      es: 'El levita Lorenzo hizo una buena obra: con la señal de la cruz dio la vista a los ciegos.'
      pt: 'O levita Lourenço fez uma boa obra: com o sinal da cruz deu a vista aos cegos.'

qui-mihi-ministrat-sequatur:
  from: do:missa/Sancti/08-10:Communio
  checksum: vhqzrurl
  rows:
    qui-mihi:
      en: 'He who serveth Me, let him follow Me: and where I am, there shall My servant be also.'
      es: El que me sirve, que me siga; y donde yo estoy, allí estará también mi servidor.
      pt: Quem me serve, siga-me; e onde eu estou, ali estará também o meu servidor.

signum-magnum-apparuit:
  from: do:missa/Sancti/08-15:Introitus
  checksum: ocsplxmq
  rows:
    signum-magnum:
      en: 'A great sign appeared in heaven: a woman robed in the sun, and the moon beneath her feet, and on her head a crown of twelve stars.'
      es: 'Una gran señal apareció en el cielo: una mujer vestida del sol, con la luna bajo sus pies, y en su cabeza una corona de doce estrellas.'
      pt: 'Um grande sinal apareceu no céu: uma mulher vestida de sol, com a lua debaixo dos pés, e na cabeça uma coroa de doze estrelas.'

audi-filia-et-vide-pulchritudinem:
  from: do:missa/Sancti/08-15:Graduale
  checksum: swgkqxhv
  rows:
    audi-filia:
      en: Hear, O daughter, and see, and incline thine ear, and the King shall desire thy beauty.
      es: Escucha, hija, y mira, e inclina tu oído, y el Rey se prendará de tu belleza.
      pt: Ouve, filha, e vê, e inclina o teu ouvido, e o Rei se enamorará da tua beleza.

tota-decora-ingreditur:
  from: do:missa/Sancti/08-15:Graduale
  checksum: iuahceuq
  rows:
    tota-decora:
      en: All beautiful the King’s daughter entereth; her robes are of woven gold.
      es: Toda hermosa entra la hija del Rey; tejidos de oro son sus vestidos.
      pt: Toda formosa entra a filha do Rei; tecidos de ouro são as suas vestes.

assumpta-est-maria:
  from: do:missa/Sancti/08-15:Graduale
  checksum: lxutjxul
  rows:
    assumpta-est:
      ends: angelorum
      en: 'Mary hath been taken up into heaven: the host of Angels rejoiceth.'
      es: 'María ha sido asunta al cielo: se alegra el ejército de los ángeles.'
      pt: 'Maria foi assunta ao céu: alegra-se o exército dos anjos.'

inimicitias-ponam-inter:
  from: do:missa/Sancti/08-15:Offertorium
  checksum: melqolxl
  rows:
    inimicitias-ponam:
      en: I will set enmities between thee and the woman, and between thy seed and her seed.
      es: Pondré enemistades entre ti y la mujer, y entre tu descendencia y la suya.
      pt: Porei inimizades entre ti e a mulher, e entre a tua descendência e a dela.

beatam-me-dicent:
  from: do:missa/Sancti/08-15:Communio
  checksum: unlexcbv
  rows:
    beatam-me:
      en: All generations shall call me blessed, for He who is mighty hath done great things for me.
      es: Bienaventurada me llamarán todas las generaciones, porque ha hecho en mí cosas grandes el que es poderoso.
      pt: Todas as gerações me chamarão bem-aventurada, porque fez em mim grandes coisas Aquele que é poderoso.

o-ioachim-sanctae:
  from: do:missa/Sancti/08-16:Graduale
  checksum: ljhkpmai
  rows:
    o-ioachim:
      ends: opem
      en: O Joachim, husband of Saint Anne, father of the gracious Virgin, bring here to thy servants the help of salvation.
      es: Oh Joaquín, esposo de santa Ana, padre de la bondadosa Virgen, trae aquí a tus siervos el auxilio de la salvación.
      pt: Ó Joaquim, esposo de Santa Ana, pai da bondosa Virgem, trazei aqui aos vossos servos o auxílio da salvação.

adeamus-cum-fiducia:
  from: do:missa/Sancti/08-22:Introitus
  checksum: thjymsao
  rows:
    adeamus-cum:
      en: Let us draw near with confidence to the throne of grace, that we may obtain mercy, and find grace for timely help.
      es: Acerquémonos con confianza al trono de la gracia, a fin de alcanzar misericordia y hallar gracia para un auxilio oportuno.
      pt: Aproximemo-nos com confiança do trono da graça, a fim de alcançar misericórdia e achar graça para um auxílio oportuno.

exsultabit-cor-meum:
  from: do:missa/Sancti/08-22:Graduale
  checksum: gotszzip
  rows:
    exsultabit-cor:
      en: 'My heart shall exult in Thy salvation: I will sing to the Lord, who hath bestowed good things on me: and I will sing psalms to the name of the Lord most high.'
      es: Mi corazón se regocijará en tu salvación; cantaré al Señor, que me ha otorgado beneficios, y entonaré salmos al nombre del Señor altísimo.
      pt: O meu coração exultará na vossa salvação; cantarei ao Senhor, que me concedeu benefícios, e entoarei salmos ao nome do Senhor altíssimo.

memores-erunt-nominis:
  from: do:missa/Sancti/08-22:Graduale
  checksum: ccnfdkrh
  rows:
    memores-erunt:
      ends: aeternum
      en: 'They shall be mindful of thy name through all generations: therefore the peoples shall give thee praise for ever.'
      es: Se acordarán de tu nombre por todas las generaciones; por eso los pueblos te alabarán para siempre.
      pt: Eles se lembrarão do teu nome por todas as gerações; por isso os povos te louvarão para sempre.

magnificat-anima-mea-dominum:
  from: do:missa/Sancti/08-22:Graduale
  checksum: ynjbokfx
  rows:
    magnificat-anima:
      ends: meo
      en: My soul magnifieth the Lord, and my spirit hath exulted in God my Saviour.
      es: Mi alma engrandece al Señor, y mi espíritu se ha regocijado en Dios, mi Salvador.
      pt: A minha alma engrandece o Senhor, e o meu espírito exultou em Deus, meu Salvador.

beatam-me-dicent-ancillam:
  from: do:missa/Sancti/08-22:GradualeP
  checksum: pueqcess
  rows:
    beatam-me:
      ends: deus
      en: All generations shall call me blessed, for God hath looked upon His lowly handmaid.
      es: Bienaventurada me llamarán todas las generaciones, porque Dios ha mirado a su humilde sierva.
      pt: Todas as gerações me chamarão bem-aventurada, porque Deus olhou para a sua humilde serva.

nunc-ergo-filii:
  from: do:missa/Sancti/08-22:Tractus
  checksum: rbjboatb
  rows:
    nunc-ergo:
      en: 'Now therefore, children, listen to me: Blessed are they who keep my ways.'
      es: 'Ahora, pues, hijos, escuchadme: Bienaventurados los que guardan mis caminos.'
      pt: 'Agora, pois, filhos, ouvi-me: Bem-aventurados os que guardam os meus caminhos.'

audite-disciplinam-et-estote:
  from: do:missa/Sancti/08-22:Tractus
  checksum: jieabsvo
  rows:
    audite-disciplinam:
      en: Listen to instruction, and be wise, and cast it not away.
      es: Escuchad la instrucción y sed sabios, y no la desechéis.
      pt: Ouvi a instrução e sede sábios, e não a rejeiteis.

qui-me-invenerit:
  from: do:missa/Sancti/08-22:Tractus
  checksum: hqkjuwce
  rows:
    qui-me:
      en: He who findeth me shall find life, and shall draw salvation from the Lord.
      es: El que me halle hallará la vida, y obtendrá del Señor la salvación.
      pt: Quem me encontrar encontrará a vida, e obterá do Senhor a salvação.

exsultavit-spiritus-meus:
  from: do:missa/Sancti/08-22:Offertorium
  checksum: wmnqzjxs
  rows:
    exsultavit-spiritus:
      en: My spirit hath exulted in God my Saviour; for He who is mighty hath done great things for me, and holy is His name.
      es: Mi espíritu se ha regocijado en Dios, mi Salvador; porque ha hecho en mí cosas grandes el que es poderoso, y santo es su nombre.
      pt: O meu espírito exultou em Deus, meu Salvador; porque fez em mim grandes coisas Aquele que é poderoso, e santo é o seu nome.

dixit-iesus-matri:
  from: do:missa/Sancti/08-22:Communio
  checksum: pvcusjtu
  rows:
    dixit-iesus:
      en: 'Jesus said to His mother: Woman, behold thy son. Then He said to the disciple: Behold thy mother. And from that hour the disciple took her into his own home.'
      es: 'Dijo Jesús a su madre: Mujer, he ahí a tu hijo. Después dijo al discípulo: He ahí a tu madre. Y desde aquella hora el discípulo la recibió en su casa.'
      pt: 'Disse Jesus à sua mãe: Mulher, eis o teu filho. Depois disse ao discípulo: Eis a tua mãe. E desde aquela hora o discípulo a recebeu em sua casa.'

te-gloriosus-apostolorum:
  from: do:missa/Sancti/08-24:Graduale
  checksum: gdcwgolg
  rows:
    te-gloriosus:
      ends: domine
      en: The glorious choir of the Apostles praiseth Thee, O Lord.
      es: A Ti te alaba, Señor, el glorioso coro de los apóstoles.
      pt: A Vós louva, Senhor, o glorioso coro dos apóstolos.

desiderium-pauperum-exaudivit:
  from: do:missa/Sancti/08-27:Offertorium
  checksum: ngadhhvl
  rows:
    desiderium-pauperum:
      en: 'The Lord hath heard the desire of the poor: Thine ear hath heard the readiness of their heart.'
      es: El Señor escuchó el deseo de los pobres; tu oído atendió a la disposición de su corazón.
      pt: O Senhor ouviu o desejo dos pobres; o vosso ouvido atendeu à disposição do coração deles.

sinite-parvulos-venire:
  from: do:missa/Sancti/08-27:Communio
  checksum: vgwcrykw
  rows:
    sinite-parvulos:
      en: 'Let the little children come to Me, and hinder them not: for of such is the kingdom of God.'
      es: Dejad que los niños vengan a mí, y no se lo impidáis, porque de los que son como ellos es el reino de Dios.
      pt: Deixai vir a mim os pequeninos, e não os impeçais, porque dos que são como eles é o reino de Deus.

sederunt-principes-et-adversum:
  from: do:missa/Sancti/08-03:Introitus
  checksum: oregrnwm
  rows:
    sederunt-principes:
      en: 'Princes sat, and spoke against me, and the wicked persecuted me: help me, O Lord my God, for Thy servant exercised himself in Thine ordinances.'
      es: Se sentaron los príncipes y hablaban contra mí, y los inicuos me persiguieron; ayúdame, Señor, Dios mío, porque tu siervo se ejercitaba en tus preceptos.
      pt: Sentaram-se os príncipes e falavam contra mim, e os iníquos me perseguiram; ajudai-me, Senhor, meu Deus, porque o vosso servo se exercitava nos vossos preceitos.

elegerunt-apostoli-stephanum:
  from: do:missa/Sancti/08-03:Offertorium
  checksum: sxbmxkcp
  rows:
    elegerunt-apostoli:
      ends: meum
      en: 'The Apostles chose Stephen as a Levite, a man full of faith and of the Holy Ghost, whom the Jews stoned while he prayed, and said: Lord Jesus, receive my spirit.'
      es: 'Los apóstoles eligieron como levita a Esteban, lleno de fe y del Espíritu Santo, a quien los judíos apedrearon mientras oraba y decía: Señor Jesús, recibe mi espíritu.'
      pt: 'Os apóstolos escolheram como levita a Estêvão, cheio de fé e do Espírito Santo, a quem os judeus apedrejaram enquanto orava e dizia: Senhor Jesus, recebei o meu espírito.'

video-caelos-apertos-statuas:
  from: do:missa/Sancti/08-03:Communio
  checksum: wvpaggog
  rows:
    video-caelos:
      en: 'I see the heavens opened, and Jesus standing at the right hand of the power of God: Lord Jesus, receive my spirit, and hold not this sin against them.'
      es: Veo los cielos abiertos, y a Jesús de pie a la derecha del poder de Dios; Señor Jesús, recibe mi espíritu, y no les tengas en cuenta este pecado.
      pt: Vejo os céus abertos, e Jesus de pé à direita do poder de Deus; Senhor Jesus, recebei o meu espírito, e não lhes imputeis este pecado.
