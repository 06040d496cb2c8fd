quicumque-fecerit-voluntatem:
  from: do:missa/Sancti/03-10:Communio
  checksum: fgtbkjxf
  rows:
    quicumque-fecerit:
      en: Whoever shall do the will of My Father, who is in heaven, he is My brother and sister and mother, saith the Lord.
      es: Todo el que haga la voluntad de mi Padre, que está en los cielos, ese es mi hermano, y mi hermana, y mi madre, dice el Señor.
      pt: Todo aquele que fizer a vontade de meu Pai, que está nos céus, esse é meu irmão, e minha irmã, e minha mãe, diz o Senhor.

ioseph-fili-david:
  from: do:missa/Sancti/03-19:Communio
  checksum: hggjvrzj
  rows:
    ioseph-fili:
      en: 'Joseph, son of David, be not afraid to take Mary thy wife: for that which is begotten in her is of the Holy Ghost.'
      es: José, hijo de David, no temas recibir a María, tu esposa, porque lo que en ella ha sido engendrado es del Espíritu Santo.
      pt: José, filho de Davi, não temas receber Maria, tua esposa, porque o que nela foi gerado é do Espírito Santo.

benedicite-dominum-omnes:
  from: do:missa/Sancti/03-24:Introitus
  checksum: tpfmkjja
  rows:
    benedicite-dominum:
      en: Bless the Lord, all ye His Angels, mighty in strength, who do His word, heeding the voice of His commands.
      es: Bendecid al Señor, todos sus ángeles, poderosos en fuerza, que cumplís su palabra, atentos a la voz de sus mandatos.
      pt: Bendizei o Senhor, todos os seus anjos, poderosos em força, que cumpris a sua palavra, atentos à voz das suas ordens.

benedicite-dominum-omnes-potentes:
  from: do:missa/Sancti/03-24:Graduale
  checksum: qodpxvuy
  rows:
    benedicite-dominum:
      en: Bless the Lord, all ye His Angels, mighty in strength, who do His word.
      es: Bendecid al Señor, todos sus ángeles, poderosos en fuerza, que cumplís su palabra.
      pt: Bendizei o Senhor, todos os seus anjos, poderosos em força, que cumpris a sua palavra.

benedic-anima-mea-dominum:
  from: do:missa/Sancti/03-24:Graduale
  checksum: jtvvpmyj
  rows:
    benedic-anima:
      en: Bless the Lord, O my soul, and all my inmost being, bless His holy name.
      es: Bendice, alma mía, al Señor, y bendiga todo mi interior su santo nombre.
      pt: Bendize, ó minha alma, o Senhor, e todo o meu íntimo bendiga o seu santo nome.

benedicite-domino-omnes:
  from: do:missa/Sancti/03-24:Graduale
  checksum: bmkgemtw
  rows:
    benedicite-domino:
      ends: voluntatem eius
      en: Bless the Lord, all ye His hosts, ye His ministers who do His will.
      es: Bendecid al Señor, todos sus ejércitos, ministros suyos que hacéis su voluntad.
      pt: Bendizei o Senhor, todos os seus exércitos, ministros seus que fazeis a sua vontade.

qui-facit-angelos:
  from: do:missa/Sancti/03-24:GradualeP
  checksum: rfxihltz
  rows:
    qui-facit:
      en: He maketh His Angels spirits, and His ministers a flame of fire.
      es: Él hace a sus ángeles espíritus, y a sus ministros llama de fuego.
      pt: Ele faz dos seus anjos espíritos, e dos seus ministros chama de fogo.

ave-maria-gratia-tecum:
  from: do:missa/Sancti/03-24:Tractus
  checksum: pvvmxntr
  rows:
    ave-maria:
      en: Hail, Mary, full of grace; the Lord is with thee.
      es: Dios te salve, María, llena de gracia; el Señor es contigo.
      pt: Ave, Maria, cheia de graça; o Senhor é convosco.

benedicta-tu-in-mulieribus:
  from: do:missa/Sancti/03-24:Tractus
  checksum: qenghylr
  rows:
    benedicta-tu:
      en: Blessed art thou among women, and blessed is the fruit of thy womb.
      es: Bendita tú entre las mujeres, y bendito el fruto de tu vientre.
      pt: Bendita sois vós entre as mulheres, e bendito é o fruto do vosso ventre.

ecce-concipies-et-paries:
  from: do:missa/Sancti/03-24:Tractus
  checksum: wcamdhcd
  rows:
    ecce-concipies:
      en: Behold, thou shalt conceive and bear a Son, and shalt call His name Emmanuel.
      es: He aquí que concebirás y darás a luz un Hijo, y le pondrás por nombre Emmanuel.
      pt: Eis que concebereis e dareis à luz um Filho, e lhe poreis o nome de Emanuel.

spiritus-sanctus-superveniet:
  from: do:missa/Sancti/03-24:Tractus
  checksum: fdjbeyvp
  rows:
    spiritus-sanctus:
      en: The Holy Ghost shall come upon thee, and the might of the Most High shall overshadow thee.
      es: El Espíritu Santo vendrá sobre ti, y el poder del Altísimo te cubrirá con su sombra.
      pt: O Espírito Santo virá sobre vós, e o poder do Altíssimo vos cobrirá com a sua sombra.

ideoque-et-quod:
  from: do:missa/Sancti/03-24:Tractus
  checksum: diotlrol
  rows:
    ideoque-et:
      en: And therefore also the Holy One that shall be born of thee shall be called the Son of God.
      es: Y por eso también el Santo que nacerá de ti será llamado Hijo de Dios.
      pt: E por isso também o Santo que nascerá de vós será chamado Filho de Deus.

stetit-angelus-iuxta:
  from: do:missa/Sancti/03-24:Offertorium
  checksum: njyozziz
  rows:
    stetit-angelus:
      en: 'An Angel stood beside the altar of the temple, holding a golden censer in his hand, and much incense was given to him: and the smoke of the spices went up in the sight of God.'
      es: Un ángel se puso de pie junto al altar del templo, con un incensario de oro en la mano, y se le dio mucho incienso; y subió el humo de los aromas a la presencia de Dios.
      pt: Um anjo se pôs de pé junto ao altar do templo, com um turíbulo de ouro na mão, e foi-lhe dado muito incenso; e subiu a fumaça dos aromas à presença de Deus.

benedicite-omnes-angeli:
  from: do:missa/Sancti/03-24:Communio
  checksum: gcamyddb
  rows:
    benedicite-omnes:
      en: 'Bless the Lord, all ye Angels of the Lord: sing a hymn, and highly exalt Him for ever.'
      es: Bendecid al Señor, ángeles todos del Señor; cantad un himno y ensalzadlo sobre todas las cosas por los siglos.
      pt: Bendizei o Senhor, todos os anjos do Senhor; cantai um hino e exaltai-o acima de tudo pelos séculos.

benedicite-omnes-angeli-domino:
  from: do:missa/Sancti/03-24:Communio
  reword: { Dóminum: Dómino }
  checksum: wmezhxgt
  rows:
    benedicite-omnes:
      en: 'Bless the Lord, all ye Angels of the Lord: sing a hymn, and highly exalt Him for ever.'
      es: Bendecid al Señor, ángeles todos del Señor; cantad un himno y ensalzadlo sobre todas las cosas por los siglos.
      pt: Bendizei o Senhor, todos os anjos do Senhor; cantai um hino e exaltai-o acima de tudo pelos séculos.

adducentur-in-laetitia:
  from: do:missa/Sancti/03-25:Tractus
  checksum: yhlcnlpc
  rows:
    adducentur-in:
      en: 'They shall be led with gladness and exultation: they shall be led into the temple of the King.'
      es: Serán conducidas con alegría y regocijo; serán conducidas al templo del Rey.
      pt: Serão conduzidas com alegria e exultação; serão conduzidas ao templo do Rei.

tenuisti-manum-dexteram-deduxisti:
  from: do:missa/Sancti/03-27:Introitus
  checksum: pkjvhgga
  rows:
    tenuisti-manum:
      en: Thou hast held my right hand, and by Thy will hast guided me, and with glory hast received me.
      es: Sostuviste mi mano derecha, y me guiaste según tu voluntad, y me recibiste con gloria.
      pt: Segurastes a minha mão direita, e me guiastes segundo a vossa vontade, e me recebestes com glória.

deus-qui-praecinxit:
  from: do:missa/Sancti/03-27:Graduale
  checksum: trifdabx
  rows:
    deus-qui:
      en: It is God who hath girded me with might, and hath made my way spotless.
      es: Dios es quien me ciñó de poder, e hizo intachable mi camino.
      pt: Foi Deus quem me cingiu de força, e tornou sem mancha o meu caminho.

qui-docet-manus:
  from: do:missa/Sancti/03-27:Graduale
  checksum: labcsvir
  rows:
    qui-docet:
      en: 'He traineth my hands for battle: and Thou hast made my arms like a bow of bronze.'
      es: Él adiestra mis manos para el combate; y Tú hiciste mis brazos como un arco de bronce.
      pt: Ele adestra as minhas mãos para o combate; e Vós fizestes os meus braços como um arco de bronze.

dedisti-mihi-protectionem:
  from: do:missa/Sancti/03-27:Graduale
  checksum: nobtiult
  rows:
    dedisti-mihi:
      ends: me
      en: Thou hast given me the protection of Thy salvation, and Thy right hand hath upheld me.
      es: Me diste la protección de tu salvación, y tu diestra me amparó.
      pt: Vós me destes a proteção da vossa salvação, e a vossa destra me amparou.

dominus-salvavit-manum:
  from: do:missa/Sancti/03-27:GradualeP
  checksum: bazpnwxv
  rows:
    dominus-salvavit:
      ends: proeliaris
      en: 'The Lord hath saved thy hand for thee: because thou fightest the battles of the Lord.'
      es: El Señor te ha salvado la mano, porque tú combates los combates del Señor.
      pt: O Senhor te salvou a mão, porque tu combates os combates do Senhor.

benedictus-dominus-deus-proelium:
  from: do:missa/Sancti/03-27:GradualeP
  checksum: eigfabzx
  rows:
    benedictus-dominus:
      ends: bellum
      en: Blessed be the Lord my God, who traineth my hands for battle, and my fingers for war.
      es: Bendito sea el Señor, mi Dios, que adiestra mis manos para el combate, y mis dedos para la guerra.
      pt: Bendito seja o Senhor, meu Deus, que adestra as minhas mãos para o combate, e os meus dedos para a guerra.

persequar-inimicos-meos:
  from: do:missa/Sancti/03-27:Tractus
  checksum: sofbrvtc
  rows:
    persequar-inimicos:
      en: I will pursue my enemies, and will seize them.
      es: Perseguiré a mis enemigos, y les daré alcance.
      pt: Perseguirei os meus inimigos, e os alcançarei.

confringam-illos-nec-poterunt:
  from: do:missa/Sancti/03-27:Tractus
  checksum: smvgqvni
  rows:
    confringam-illos:
      en: 'I will shatter them, and they shall not be able to stand: they shall fall beneath my feet.'
      es: Los quebrantaré, y no podrán tenerse en pie; caerán bajo mis pies.
      pt: Eu os destroçarei, e não poderão manter-se de pé; cairão debaixo dos meus pés.

propterea-confitebor-in-nationibus:
  from: do:missa/Sancti/03-27:Tractus
  checksum: ovwifndb
  rows:
    propterea-confitebor:
      en: Therefore I will give praise among the nations, O Lord, and will sing a psalm to Thy name.
      es: Por eso te alabaré entre las naciones, Señor, y entonaré un salmo a tu nombre.
      pt: Por isso Vos louvarei entre as nações, Senhor, e entoarei um salmo ao vosso nome.

lignum-habet-spem:
  from: do:missa/Sancti/03-27:Offertorium
  checksum: wtsmvrht
  rows:
    lignum-habet:
      en: 'A tree hath hope: if it be cut down, it groweth green again, and its branches sprout.'
      es: 'El árbol tiene esperanza: si lo cortan, de nuevo reverdece, y brotan sus ramas.'
      pt: 'A árvore tem esperança: se for cortada, de novo reverdece, e os seus ramos brotam.'

brachia-peccatorum-conterentur:
  from: do:missa/Sancti/03-27:Communio
  checksum: rrekyxcj
  rows:
    brachia-peccatorum:
      en: The arms of sinners shall be crushed, but the Lord maketh firm the just.
      es: Los brazos de los pecadores serán quebrantados, pero el Señor sostiene a los justos.
      pt: Os braços dos pecadores serão quebrados, mas o Senhor sustenta os justos.

ego-autem-in-domino-gaudebo:
  from: do:missa/Sancti/03-28:Introitus
  checksum: jldjllia
  rows:
    ego-autem:
      en: 'But I will rejoice in the Lord, and will exult in God, my Jesus: the Lord God is my strength.'
      es: Pero yo me alegraré en el Señor, y me regocijaré en Dios, mi Jesús; el Señor Dios es mi fortaleza.
      pt: Mas eu me alegrarei no Senhor, e exultarei em Deus, meu Jesus; o Senhor Deus é a minha fortaleza.

qui-timetis-dominum-glorificate:
  from: do:missa/Sancti/03-28:Graduale
  checksum: jgoaworf
  rows:
    qui-timetis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 24, reword: { ' *': '', him: Him } }
      es: Los que teméis al Señor, alabadlo; descendencia toda de Jacob, glorificadlo.
      pt: Vós que temeis o Senhor, louvai-o; toda a descendência de Jacó, glorificai-o.

timeat-eum-omne:
  from: do:missa/Sancti/03-28:Graduale
  checksum: vdgbyvvy
  rows:
    timeat-eum:
      en:
        from: do:horas/Psalterium/Psalmorum/Psalm21
        lines: 25
        reword: { ' *': '', him: Him, he hath: He hath }
      es: Témalo toda la descendencia de Israel, porque no desdeñó ni despreció la súplica del pobre.
      pt: Tema-o toda a descendência de Israel, porque Ele não desdenhou nem desprezou a súplica do pobre.

ego-autem-cantabo:
  from: do:missa/Sancti/03-28:Graduale
  checksum: ookskldk
  rows:
    ego-autem:
      ends: misericordiam tuam
      en: But I will sing of Thy strength, and in the morning will exult in Thy mercy.
      es: Pero yo cantaré tu fortaleza, y por la mañana celebraré con júbilo tu misericordia.
      pt: Mas eu cantarei a vossa fortaleza, e pela manhã celebrarei com júbilo a vossa misericórdia.

quia-factus-es-susceptor:
  from: do:missa/Sancti/03-28:GradualeP
  checksum: cjbkfrjn
  rows:
    quia-factus:
      ends: meae
      en: For Thou hast become my upholder, and my refuge in the day of my tribulation.
      es: Porque te has hecho mi amparo y mi refugio en el día de mi tribulación.
      pt: Porque Vos fizestes o meu amparo e o meu refúgio no dia da minha tribulação.

fortitudo-mea-et-laus:
  from: do:missa/Sancti/03-28:Tractus
  checksum: fxsqreol
  rows:
    fortitudo-mea:
      en: 'My strength and my praise is the Lord, and He hath become my salvation: this is my God, and I will glorify Him.'
      es: Mi fortaleza y mi alabanza es el Señor, y se ha hecho mi salvación; este es mi Dios, y lo glorificaré.
      pt: A minha fortaleza e o meu louvor é o Senhor, e Ele se fez a minha salvação; este é o meu Deus, e eu o glorificarei.

dominus-quasi-vir-pugnator:
  from: do:missa/Sancti/03-28:Tractus
  checksum: brrhhxns
  rows:
    dominus-quasi:
      en: The Lord is like a warrior; Almighty is His name.
      es: El Señor es como un guerrero; Todopoderoso es su nombre.
      pt: O Senhor é como um guerreiro; Onipotente é o seu nome.

dominus-conterens-bella:
  from: do:missa/Sancti/03-28:Tractus
  checksum: nmeftoaj
  rows:
    dominus-conterens:
      en: 'The Lord crusheth wars: the Lord is His name.'
      es: 'El Señor aniquila las guerras: el Señor es su nombre.'
      pt: 'O Senhor aniquila as guerras: o Senhor é o seu nome.'

invocavit-altissimum-potentem:
  from: do:missa/Sancti/03-28:Offertorium
  checksum: mihobslw
  rows:
    invocavit-altissimum:
      en: He called upon the Most High, the Mighty One, as he fought his enemies on every side, and the great and holy God heard him.
      es: Invocó al Altísimo, al Poderoso, mientras combatía por todas partes a los enemigos, y el Dios grande y santo lo escuchó.
      pt: Invocou o Altíssimo, o Poderoso, enquanto combatia os inimigos por todos os lados, e o Deus grande e santo o ouviu.

decantaverunt-domine-nomen:
  from: do:missa/Sancti/03-28:Communio
  checksum: xczqjqhj
  rows:
    decantaverunt-domine:
      en: They sang Thy holy name, O Lord, and praised Thy conquering hand.
      es: Cantaron, Señor, tu santo nombre, y alabaron tu mano vencedora.
      pt: Cantaram, Senhor, o vosso santo nome, e louvaram a vossa mão vencedora.
