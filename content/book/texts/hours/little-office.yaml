angelus-domini-nuntiavit:
  from: do:horas/Psalterium/Mariaant:Advent
  checksum: depjyoyc
  rows:
    angelus-domini:
      en: The Angel of the Lord declared unto Mary.
      es: El ángel del Señor anunció a María.
      pt: O anjo do Senhor anunciou a Maria.

et-concepit-de-spiritu:
  from: do:horas/Psalterium/Mariaant:Advent
  checksum: enhtbggt
  rows:
    et-concepit:
      en: And she conceived of the Holy Ghost.
      es: Y concibió por obra del Espíritu Santo.
      pt: E ela concebeu do Espírito Santo.

missus-est-gabriel:
  from: do:horas/Sancti/03-25:Ant Vespera
  checksum: kkzsanjb
  rows:
    missus-est:
      en: The Angel Gabriel was sent to the Virgin Mary, who was espoused to Joseph.
      es: El ángel Gabriel fue enviado a la Virgen María, desposada con José.
      pt: O anjo Gabriel foi enviado à Virgem Maria, desposada com José.

ne-timeas-maria-invenisti:
  from: do:horas/Sancti/03-25:Ant Vespera
  checksum: vphaxhys
  rows:
    ne-timeas:
      en: 'Fear not, Mary, thou hast found grace with the Lord: behold, thou shalt conceive and bring forth a son.'
      es: 'No temas, María, has hallado gracia ante el Señor: he aquí que concebirás y darás a luz un hijo.'
      pt: 'Não temais, Maria, achastes graça diante do Senhor: eis que concebereis e dareis à luz um filho.'

dabit-ei-dominus:
  from: do:horas/Sancti/03-25:Ant Vespera
  checksum: jtgveumy
  rows:
    dabit-ei:
      en: The Lord shall give unto Him the throne of David His father, and He shall reign for ever.
      es: El Señor le dará el trono de David, su padre, y Él reinará para siempre.
      pt: O Senhor lhe dará o trono de Davi, seu pai, e Ele reinará para sempre.

ecce-ancilla-domini:
  from: do:horas/Sancti/03-25:Ant Vespera
  checksum: wvfybqbv
  rows:
    ecce-ancilla:
      en: 'Behold the handmaid of the Lord: be it done unto me according to thy word.'
      es: 'He aquí la esclava del Señor: hágase en mí según tu palabra.'
      pt: 'Eis aqui a serva do Senhor: faça-se em mim segundo a vossa palavra.'

benedicta-tu-in-mulieribus-2:
  from: do:horas/Commune/C10:Versum 2
  checksum: ubhbuizb
  rows:
    benedicta-tu:
      en: Blessed art thou among women.
      es: Bendita tú entre las mujeres.
      pt: Bendita sois vós entre as mulheres.

et-benedictus-fructus:
  from: do:horas/Commune/C10:Versum 2
  checksum: tdtsdfii
  rows:
    et-benedictus:
      en: And blessed is the fruit of thy womb.
      es: Y bendito es el fruto de tu vientre.
      pt: E bendito é o fruto do vosso ventre.

sicut-myrrha-electa:
  from: do:horas/Commune/C11:Ant Matutinum
  checksum: okbpmowh
  rows:
    sicut-myrrha:
      en: Like choice myrrh, thou hast yielded a sweet fragrance, O holy Mother of God.
      es: Como mirra escogida, exhalaste suave olor, santa Madre de Dios.
      pt: Como mirra escolhida, exalastes suave perfume, santa Mãe de Deus.

ante-torum-huius:
  from: do:horas/Commune/C11:Ant Matutinum
  checksum: rtorkcpc
  rows:
    ante-torum:
      en: Before the couch of this Virgin, sing for us again and again the sweet songs of the drama.
      es: Ante el lecho de esta Virgen, repetidnos los dulces cánticos del drama.
      pt: Diante do leito desta Virgem, repeti para nós os doces cânticos do drama.

sicut-laetantium-omnium:
  from: do:horas/Commune/C11:Ant Matutinum
  checksum: ctxmncqo
  rows:
    sicut-laetantium:
      en: The dwelling of us all is in thee, as of those who rejoice, O holy Mother of God.
      es: Como gente llena de alegría somos todos los que habitamos en ti, santa Madre de Dios.
      pt: Como gente cheia de alegria somos todos os que habitamos em vós, santa Mãe de Deus.

gaude-maria-virgo-cunctas:
  from: do:horas/Commune/C11:Ant Matutinum
  checksum: usvzsjro
  rows:
    gaude-maria:
      en: 'Rejoice, O Virgin Mary: thou alone hast destroyed all heresies in the whole world.'
      es: 'Alégrate, Virgen María: tú sola has destruido todas las herejías en el mundo entero.'
      pt: 'Alegrai-vos, Virgem Maria: só vós destruístes todas as heresias no mundo inteiro.'

dignare-me-laudare:
  from: do:horas/Commune/C11:Ant Matutinum
  checksum: gpputfep
  rows:
    dignare-me:
      en: 'Vouchsafe that I may praise thee, O sacred Virgin: give me strength against thine enemies.'
      es: 'Dígnate permitir que yo te alabe, Virgen sagrada: dame fortaleza contra tus enemigos.'
      pt: 'Dignai-vos permitir que eu vos louve, Virgem sagrada: dai-me força contra os vossos inimigos.'

angelus-domini-nuntiavit-concepit:
  from: do:horas/Commune/C12A:Ant Matutinum 9
  checksum: tsmpashz
  rows:
    angelus-domini:
      en: The Angel of the Lord declared unto Mary, and she conceived of the Holy Ghost.
      es: El ángel del Señor anunció a María, y ella concibió por obra del Espíritu Santo.
      pt: O anjo do Senhor anunciou a Maria, e ela concebeu do Espírito Santo.

ave-maria-invitatory:
  from: do:horas/Commune/C10:Invit
  checksum: vkpejsyn
  rows:
    ave-maria:
      en: Hail Mary, full of grace,
      es: Dios te salve, María, llena de gracia,
      pt: Ave, Maria, cheia de graça,
    dominus-tecum:
      en: the Lord is with thee.
      es: el Señor es contigo.
      pt: o Senhor é convosco.

venite-exsultemus:
  from: do:horas/Psalterium/Invitatorium
  checksum: uhkueswg
  rows:
    venite-exsultemus:
      en: 'Come, let us rejoice in the Lord, let us sing joyfully to God our Saviour: let us come before His presence with praise, and sing joyfully to Him with psalms.'
      es: 'Venid, regocijémonos en el Señor, aclamemos a Dios, nuestro Salvador: acudamos presurosos a su presencia con alabanza, y aclamémoslo con salmos.'
      pt: 'Vinde, exultemos no Senhor, aclamemos a Deus, nosso Salvador: acorramos à sua presença com louvor, e aclamemo-lo com salmos.'
    quoniam-deus:
      en: For the Lord is a great God, and a great King above all gods; for the Lord will not cast off His people; for in His hand are all the ends of the earth, and He beholdeth the heights of the mountains.
      es: Porque el Señor es Dios grande, y Rey grande sobre todos los dioses; porque el Señor no rechazará a su pueblo; porque en su mano están todos los confines de la tierra, y Él contempla las alturas de los montes.
      pt: Porque o Senhor é grande Deus, e grande Rei acima de todos os deuses; porque o Senhor não rejeitará o seu povo; porque na sua mão estão todos os confins da terra, e Ele contempla as alturas dos montes.
    quoniam-ipsius:
      en: 'For the sea is His, and He made it, and His hands founded the dry land: come, let us adore and fall down before God; let us weep before the Lord who made us, for He is the Lord our God, and we are His people and the sheep of His pasture.'
      es: 'Porque suyo es el mar, y Él lo hizo, y sus manos fundaron la tierra firme: venid, adoremos y postrémonos ante Dios; lloremos delante del Señor, que nos hizo, porque Él es el Señor, nuestro Dios, y nosotros, su pueblo y ovejas de su prado.'
      pt: 'Porque dele é o mar, e Ele o fez, e as suas mãos fundaram a terra firme: vinde, adoremos e prostremo-nos diante de Deus; choremos perante o Senhor, que nos fez, porque Ele é o Senhor, nosso Deus, e nós, o seu povo e ovelhas da sua pastagem.'
    hodie-si:
      en: Today, if you shall hear His voice, harden not your hearts, as in the provocation, according to the day of temptation in the wilderness, where your fathers tempted Me, proved Me, and saw My works.
      es: Hoy, si oís su voz, no endurezcáis vuestros corazones, como en la provocación, el día de la tentación en el desierto, donde vuestros padres me tentaron, me probaron y vieron mis obras.
      pt: Hoje, se ouvirdes a sua voz, não endureçais os vossos corações, como na provocação, no dia da tentação no deserto, onde os vossos pais me tentaram, me provaram e viram as minhas obras.
    quadraginta-annis:
      en: 'Forty years was I very near to this generation, and I said: These always err in heart, and they have not known My ways; to whom I swore in My wrath: They shall not enter into My rest.'
      es: 'Cuarenta años estuve muy cerca de esta generación, y dije: Estos siempre yerran en su corazón, y no han conocido mis caminos; a ellos les juré en mi ira: No entrarán en mi descanso.'
      pt: 'Por quarenta anos estive muito perto desta geração, e disse: Estes sempre erram no coração, e não conheceram os meus caminhos; a eles jurei na minha ira: Não entrarão no meu repouso.'

spiritus-sanctus-superveniet-nascetur:
  from: do:horas/Sancti/03-25:Responsory2
  checksum: pmixkkdh
  rows:
    spiritus-sanctus:
      en: The Holy Ghost shall come upon thee, and the power of the Most High shall overshadow thee; for the Holy One that shall be born of thee shall be called the Son of God.
      es: El Espíritu Santo vendrá sobre ti, y el poder del Altísimo te cubrirá con su sombra; pues el Santo que nacerá de ti será llamado Hijo de Dios.
      pt: O Espírito Santo virá sobre vós, e o poder do Altíssimo vos cobrirá com a sua sombra; pois o Santo que nascerá de vós será chamado Filho de Deus.

ut-benedicta-dicaris:
  from: do:horas/Sancti/03-25:Responsory3
  checksum: gaaxiote
  rows:
    ut-benedicta:
      en: That thou mayest be called blessed among all women.
      es: Para que seas llamada bendita entre todas las mujeres.
      pt: Para que sejais chamada bendita entre todas as mulheres.

missus-est-gabriel-nuntians:
  from: do:horas/Sancti/03-25:Responsory1
  keep: pauses
  checksum: jusnmmjo
  rows:
    missus-est:
      en: 'The Angel Gabriel was sent to the Virgin Mary, who was espoused to Joseph, announcing the word to her; and the Virgin is afraid at the light: Fear not, Mary, thou hast found grace with the Lord: * Behold, thou shalt conceive and bring forth, and He shall be called the Son of the Most High.'
      es: 'El ángel Gabriel fue enviado a la Virgen María, desposada con José, para anunciarle la palabra; y la Virgen se asusta de la luz: No temas, María, has hallado gracia ante el Señor: * He aquí que concebirás y darás a luz, y Él será llamado Hijo del Altísimo.'
      pt: 'O anjo Gabriel foi enviado à Virgem Maria, desposada com José, para lhe anunciar a palavra; e a Virgem se assusta com a luz: Não temais, Maria, achastes graça diante do Senhor: * Eis que concebereis e dareis à luz, e Ele será chamado Filho do Altíssimo.'

dabit-ei-dominus-regnabit:
  from: do:horas/Sancti/03-25:Responsory1
  checksum: yaztqoap
  rows:
    dabit-ei:
      en: The Lord God shall give unto Him the throne of David His father, and He shall reign in the house of Jacob for ever.
      es: El Señor Dios le dará el trono de David, su padre, y Él reinará en la casa de Jacob para siempre.
      pt: O Senhor Deus lhe dará o trono de Davi, seu pai, e Ele reinará na casa de Jacó para sempre.

ecce-concipies-et-paries-altissimi:
  from: do:horas/Sancti/03-25:Responsory1
  checksum: cvyspgkj
  rows:
    ecce-concipies:
      en: Behold, thou shalt conceive and bring forth, and He shall be called the Son of the Most High.
      es: He aquí que concebirás y darás a luz, y Él será llamado Hijo del Altísimo.
      pt: Eis que concebereis e dareis à luz, e Ele será chamado Filho do Altíssimo.

ave-maria-gratia-superveniet:
  from: do:horas/Sancti/03-25:Responsory2
  keep: pauses
  checksum: zumhqzih
  rows:
    ave-maria:
      ends: dei
      en: 'Hail Mary, full of grace; the Lord is with thee: * The Holy Ghost shall come upon thee, and the power of the Most High shall overshadow thee; for the Holy One that shall be born of thee shall be called the Son of God.'
      es: 'Dios te salve, María, llena de gracia; el Señor es contigo: * El Espíritu Santo vendrá sobre ti, y el poder del Altísimo te cubrirá con su sombra; pues el Santo que nacerá de ti será llamado Hijo de Dios.'
      pt: 'Ave, Maria, cheia de graça; o Senhor é convosco: * O Espírito Santo virá sobre vós, e o poder do Altíssimo vos cobrirá com a sua sombra; pois o Santo que nascerá de vós será chamado Filho de Deus.'

quomodo-fiet-istud:
  from: do:horas/Sancti/03-25:Responsory2
  checksum: arxfwkem
  rows:
    quomodo-fiet:
      en: 'How shall this be done, because I know not man? And the Angel, answering, said to her:'
      es: '¿Cómo será esto, pues no conozco varón? Y el ángel, respondiendo, le dijo:'
      pt: 'Como se fará isto, pois não conheço varão? E o anjo, respondendo, lhe disse:'

suscipe-verbum-virgo:
  from: do:horas/Sancti/03-25:Responsory3
  keep: pauses
  checksum: teqvcidp
  rows:
    suscipe-verbum:
      ends: mulieres
      en: 'Receive, O Virgin Mary, the word which hath been sent to thee by the Lord through the Angel: thou shalt conceive and bring forth Him who is both God and man, * That thou mayest be called blessed among all women.'
      es: 'Recibe, Virgen María, la palabra que el Señor te ha transmitido por medio del ángel: concebirás y darás a luz al que es a la vez Dios y hombre, * Para que seas llamada bendita entre todas las mujeres.'
      pt: 'Recebei, Virgem Maria, a palavra que o Senhor vos transmitiu por meio do anjo: concebereis e dareis à luz aquele que é ao mesmo tempo Deus e homem, * Para que sejais chamada bendita entre todas as mulheres.'

paries-quidem-filium:
  from: do:horas/Sancti/03-25:Responsory3
  checksum: priomtft
  rows:
    paries-quidem:
      en: 'Thou shalt indeed bring forth a son, and shalt suffer no loss of virginity: thou shalt be with child, and shalt be a mother ever undefiled.'
      es: 'Darás a luz, en verdad, un hijo, y no sufrirás menoscabo en tu virginidad: quedarás encinta, y serás madre siempre intacta.'
      pt: 'Dareis à luz, na verdade, um filho, e não sofrereis dano na vossa virgindade: ficareis grávida, e sereis mãe sempre intacta.'

diffusa-est-gratia-tuis:
  from: do:horas/Commune/C6:Versum 2
  checksum: qondagfu
  rows:
    diffusa-est:
      en: Grace is poured abroad in thy lips.
      es: La gracia se ha derramado en tus labios.
      pt: A graça se derramou nos teus lábios.

propterea-benedixit-te-deus:
  from: do:horas/Commune/C6:Versum 2
  checksum: puhnemhx
  rows:
    propterea-benedixit:
      en: Therefore hath God blessed thee for ever.
      es: Por eso te bendijo Dios para siempre.
      pt: Por isso Deus te abençoou para sempre.

dignare-me-laudare-sacrata:
  from: do:horas/Commune/C11:Versum 1
  checksum: xxlevrzn
  rows:
    dignare-me:
      en: Vouchsafe that I may praise thee, O sacred Virgin.
      es: Dígnate permitir que yo te alabe, Virgen sagrada.
      pt: Dignai-vos permitir que eu vos louve, Virgem sagrada.

da-mihi-virtutem:
  from: do:horas/Commune/C11:Versum 1
  checksum: httvugxe
  rows:
    da-mihi:
      en: Give me strength against thine enemies.
      es: Dame fortaleza contra tus enemigos.
      pt: Dai-me força contra os vossos inimigos.

magnum-hereditatis-mysterium:
  from: do:horas/Sancti/01-01:Ant 3
  checksum: qulkzpav
  rows:
    magnum-hereditatis:
      en: 'Great is the mystery of the inheritance: the womb of her who knew not man is become the temple of God; taking flesh of her, He was not defiled; all nations shall come, saying: Glory be to Thee, O Lord.'
      es: 'Gran misterio de la herencia: el seno de la que no conoció varón se ha hecho templo de Dios; Él no se manchó al tomar carne de ella; todas las naciones vendrán, diciendo: Gloria a Ti, Señor.'
      pt: 'Grande mistério da herança: o seio daquela que não conheceu varão tornou-se templo de Deus; Ele não se manchou ao tomar dela a carne; todas as nações virão, dizendo: Glória a Vós, Senhor.'

ora-pro-nobis-genetrix:
  from: do:horas/Psalterium/Mariaant:Postpentecost
  checksum: ogwdikit
  rows:
    ora-pro:
      en: Pray for us, O holy Mother of God.
      es: Ruega por nosotros, santa Madre de Dios.
      pt: Rogai por nós, santa Mãe de Deus.

ut-digni-efficiamur:
  from: do:horas/Commune/C11:Versum 0
  checksum: auvyqblt
  rows:
    ut-digni:
      en: That we may be made worthy of the promises of Christ.
      es: Para que seamos dignos de las promesas de Cristo.
      pt: Para que sejamos dignos das promessas de Cristo.

o-admirabile-commercium:
  from: do:horas/Sancti/01-01:Ant Vespera
  checksum: kdzjjxri
  rows:
    o-admirabile:
      en: O wonderful exchange! The Creator of the human race, taking a body and soul, vouchsafed to be born of the Virgin; and coming forth as man without seed, He hath bestowed on us His Godhead.
      es: ¡Oh admirable intercambio! El Creador del género humano, tomando cuerpo y alma, se dignó nacer de la Virgen; y, apareciendo como hombre sin obra de varón, nos dio su divinidad.
      pt: Ó admirável intercâmbio! O Criador do gênero humano, tomando corpo e alma, dignou-se nascer da Virgem; e, surgindo como homem sem obra de varão, deu-nos a sua divindade.

quando-natus-es-ineffabiliter:
  from: do:horas/Sancti/01-01:Ant Vespera
  checksum: ymylwehj
  rows:
    quando-natus:
      en: 'When Thou wast born of the Virgin in a manner beyond words, then were the Scriptures fulfilled: Thou didst come down like rain upon the fleece, to save the human race. We praise Thee, O our God.'
      es: 'Cuando naciste inefablemente de la Virgen, entonces se cumplieron las Escrituras: descendiste como la lluvia sobre el vellón, para salvar al género humano. Te alabamos, Dios nuestro.'
      pt: 'Quando nascestes inefavelmente da Virgem, então se cumpriram as Escrituras: descestes como a chuva sobre o velo, para salvar o gênero humano. Nós Vos louvamos, ó nosso Deus.'

rubum-quem-viderat:
  from: do:horas/Sancti/01-01:Ant Vespera
  checksum: agpokwrk
  rows:
    rubum-quem:
      en: 'In the bush which Moses had seen unburnt, we have recognised thy praiseworthy virginity preserved: O Mother of God, intercede for us.'
      es: 'En la zarza que Moisés había visto sin consumirse hemos reconocido tu loable virginidad conservada: Madre de Dios, intercede por nosotros.'
      pt: 'Na sarça que Moisés tinha visto sem se consumir reconhecemos a vossa louvável virgindade conservada: Mãe de Deus, intercedei por nós.'

germinavit-radix-iesse:
  from: do:horas/Sancti/01-01:Ant Vespera
  checksum: qvzcdwif
  rows:
    germinavit-radix:
      en: 'The root of Jesse hath budded, a star hath risen out of Jacob: the Virgin hath brought forth the Saviour. We praise Thee, O our God.'
      es: 'Ha brotado la raíz de Jesé, ha nacido una estrella de Jacob: la Virgen ha dado a luz al Salvador. Te alabamos, Dios nuestro.'
      pt: 'Brotou a raiz de Jessé, nasceu uma estrela de Jacó: a Virgem deu à luz o Salvador. Nós Vos louvamos, ó nosso Deus.'

ecce-maria-genuit:
  from: do:horas/Sancti/01-01:Ant Vespera
  checksum: tnupzytr
  rows:
    ecce-maria:
      ends: mundi
      en: 'Behold, Mary hath borne us the Saviour, and John, seeing Him, cried out, saying: Behold the Lamb of God, behold Him who taketh away the sins of the world.'
      es: 'He aquí que María ha dado a luz para nosotros al Salvador, y Juan, al verlo, exclamó, diciendo: He aquí el Cordero de Dios, he aquí el que quita los pecados del mundo.'
      pt: 'Eis que Maria deu à luz para nós o Salvador, e João, ao vê-lo, exclamou, dizendo: Eis o Cordeiro de Deus, eis aquele que tira os pecados do mundo.'

mirabile-mysterium-declaratur:
  from: do:horas/Sancti/01-01:Ant 2
  checksum: vbnuvfif
  rows:
    mirabile-mysterium:
      en: 'A wondrous mystery is declared this day: natures are made new, God is made man; He remained what He was, and took on what He was not, suffering neither mingling nor division.'
      es: 'Un admirable misterio se manifiesta hoy: se renuevan las naturalezas, Dios se ha hecho hombre; siguió siendo lo que era, y asumió lo que no era, sin sufrir mezcla ni división.'
      pt: 'Um admirável mistério se manifesta hoje: renovam-se as naturezas, Deus se fez homem; permaneceu o que era, e assumiu o que não era, sem sofrer mistura nem divisão.'

genuisti-qui-te-fecit:
  from: do:horas/Commune/C12:Responsory2
  checksum: yncscdfn
  rows:
    genuisti-qui:
      en: Thou didst bring forth Him who made thee, and thou remainest a Virgin for ever.
      es: Engendraste al que te hizo, y permaneces Virgen para siempre.
      pt: Gerastes aquele que vos fez, e permaneceis Virgem para sempre.

christus-deus-noster:
  from: do:horas/Commune/C12:Responsory3
  line: 5
  checksum: grmblhcb
  rows:
    christus-deus:
      en: Christ our God.
      es: Cristo, nuestro Dios.
      pt: Cristo, nosso Deus.

sancta-et-immaculata:
  from: do:horas/Commune/C11:Responsory1
  keep: pauses
  checksum: bctldyly
  rows:
    sancta-et:
      ends: contulisti
      en: 'O holy and immaculate virginity, with what praises to extol thee I know not: * For Him whom the heavens could not contain, thou didst carry in thy bosom.'
      es: 'Santa e inmaculada virginidad, no sé con qué alabanzas ensalzarte: * Porque llevaste en tu seno al que los cielos no podían contener.'
      pt: 'Santa e imaculada virgindade, não sei com que louvores vos exaltar: * Porque trouxestes no vosso seio aquele que os céus não podiam conter.'

quia-quem-caeli:
  from: do:horas/Commune/C11:Responsory1
  checksum: rdavoomm
  rows:
    quia-quem:
      en: For Him whom the heavens could not contain, thou didst carry in thy bosom.
      es: Porque llevaste en tu seno al que los cielos no podían contener.
      pt: Porque trouxestes no vosso seio aquele que os céus não podiam conter.

beata-es-virgo-portasti:
  from: do:horas/Commune/C12:Responsory2
  keep: pauses
  checksum: najgnizr
  rows:
    beata-es:
      ends: permanes virgo
      en: 'Blessed art thou, O Virgin Mary, who didst bear the Lord, the Creator of the world: * Thou didst bring forth Him who made thee, and thou remainest a Virgin for ever.'
      es: 'Bienaventurada eres, Virgen María, que llevaste al Señor, Creador del mundo: * Engendraste al que te hizo, y permaneces Virgen para siempre.'
      pt: 'Bem-aventurada sois, Virgem Maria, que trouxestes o Senhor, Criador do mundo: * Gerastes aquele que vos fez, e permaneceis Virgem para sempre.'

felix-namque-es-sacra-dignissima:
  from: do:horas/Commune/C12:Responsory3
  keep: pauses
  checksum: kqovystz
  rows:
    felix-namque:
      ends: noster
      en: 'For thou art happy, O holy Virgin Mary, and most worthy of all praise: * Because from thee hath risen the Sun of justice, Christ our God.'
      es: 'Pues eres dichosa, sagrada Virgen María, y dignísima de toda alabanza: * Porque de ti nació el Sol de justicia, Cristo, nuestro Dios.'
      pt: 'Pois sois feliz, sagrada Virgem Maria, e digníssima de todo louvor: * Porque de vós nasceu o Sol da justiça, Cristo, nosso Deus.'

ora-pro-populo:
  from: do:horas/Commune/C12:Responsory3
  checksum: hbsirenw
  rows:
    ora-pro:
      en: 'Pray for the people, plead for the clergy, intercede for women vowed to God: may all feel thy help who celebrate thy holy commemoration.'
      es: 'Ruega por el pueblo, aboga por el clero, intercede por las mujeres consagradas: sientan tu ayuda todos cuantos celebran tu santa conmemoración.'
      pt: 'Rogai pelo povo, intervinde pelo clero, intercedei pelas mulheres consagradas: sintam o vosso auxílio todos os que celebram a vossa santa memória.'

quia-ex-te-ortus:
  from: do:horas/Commune/C12:Responsory3
  line: 4
  checksum: josfrinx
  rows:
    quia-ex:
      en: Because from thee hath risen the Sun of justice.
      es: Porque de ti nació el Sol de justicia.
      pt: Porque de vós nasceu o Sol da justiça.

post-partum-virgo-permansisti:
  from: do:horas/Commune/C12:Verse Nona
  checksum: xnistygv
  rows:
    post-partum:
      en: After childbirth, O Virgin, thou didst remain inviolate.
      es: Después del parto, oh Virgen, permaneciste intacta.
      pt: Depois do parto, ó Virgem, permanecestes inviolada.

dum-esset-rex-in-accubitu:
  from: do:horas/Commune/C11:Ant Vespera
  checksum: odoeyeua
  rows:
    dum-esset:
      en: While the King was at His repose, my spikenard sent forth a sweet fragrance.
      es: Mientras el Rey estaba en su reposo, mi nardo exhaló suave olor.
      pt: Enquanto o Rei estava no seu repouso, o meu nardo exalou suave perfume.

laeva-eius-sub-capite:
  from: do:horas/Commune/C11:Ant Vespera
  checksum: cesqkfqz
  rows:
    laeva-eius:
      en: His left hand is under my head, and His right hand shall embrace me.
      es: Su izquierda está bajo mi cabeza, y su derecha me abrazará.
      pt: A sua mão esquerda está sob a minha cabeça, e a sua direita me abraçará.

nigra-sum-sed-formosa:
  from: do:horas/Commune/C11:Ant Vespera
  checksum: jswcfael
  rows:
    nigra-sum:
      en: I am black but beautiful, O ye daughters of Jerusalem; therefore the King hath loved me, and hath brought me into His chamber.
      es: Negra soy, pero hermosa, hijas de Jerusalén; por eso me amó el Rey, y me introdujo en su aposento.
      pt: Sou negra, mas formosa, filhas de Jerusalém; por isso o Rei me amou, e me introduziu no seu aposento.

iam-hiems-transiit-recessit:
  from: do:horas/Commune/C11:Ant Vespera
  checksum: goxjhzeg
  rows:
    iam-hiems:
      en: 'Winter is now past, the rain is over and gone: arise, My love, and come.'
      es: 'Ya pasó el invierno, la lluvia cesó y se fue: levántate, amiga mía, y ven.'
      pt: 'Já passou o inverno, a chuva cessou e se foi: levanta-te, minha amiga, e vem.'

speciosa-facta-es-et-suavis:
  from: do:horas/Commune/C11:Ant Vespera
  checksum: zhfnebfj
  rows:
    speciosa-facta:
      en: Thou art become beautiful and sweet in thy delights, O holy Mother of God.
      es: Te has hecho hermosa y suave en tus delicias, santa Madre de Dios.
      pt: Vós vos tornastes formosa e suave nas vossas delícias, santa Mãe de Deus.

sub-tuum-praesidium:
  from: do:horas/Commune/C12:Ant Completorium_
  checksum: rafpombg
  rows:
    sub-tuum:
      en: 'We fly to thy protection, O holy Mother of God: despise not our petitions in our necessities, but deliver us always from all dangers, O glorious and blessed Virgin.'
      es: 'Bajo tu amparo nos acogemos, santa Madre de Dios: no desprecies nuestras súplicas en las necesidades, antes bien, líbranos siempre de todos los peligros, Virgen gloriosa y bendita.'
      pt: 'Sob a vossa proteção nos refugiamos, santa Mãe de Deus: não desprezeis as nossas súplicas nas necessidades, mas livrai-nos sempre de todos os perigos, Virgem gloriosa e bendita.'

beata-dei-genetrix:
  from: do:horas/Commune/C10:Ant 2_
  checksum: aqrrodzc
  rows:
    beata-dei:
      en: 'O blessed Mother of God, Mary, ever Virgin, temple of the Lord, sanctuary of the Holy Ghost, thou alone, without equal, hast pleased our Lord Jesus Christ: pray for the people, plead for the clergy, intercede for women vowed to God.'
      es: 'Bienaventurada Madre de Dios, María, Virgen perpetua, templo del Señor, sagrario del Espíritu Santo, tú sola, sin igual, agradaste a nuestro Señor Jesucristo: ruega por el pueblo, aboga por el clero, intercede por las mujeres consagradas.'
      pt: 'Bem-aventurada Mãe de Deus, Maria, Virgem perpétua, templo do Senhor, sacrário do Espírito Santo, só vós, sem igual, agradastes a nosso Senhor Jesus Cristo: rogai pelo povo, intervinde pelo clero, intercedei pelas mulheres consagradas.'

beata-mater-et-intacta:
  from: do:horas/Commune/C10:Ant 1_
  checksum: lgjoajxr
  rows:
    beata-mater:
      en: O blessed Mother and undefiled Virgin, glorious Queen of the world, intercede for us with the Lord.
      es: Bienaventurada Madre y Virgen intacta, gloriosa Reina del mundo, intercede por nosotros ante el Señor.
      pt: Bem-aventurada Mãe e Virgem intacta, gloriosa Rainha do mundo, intercedei por nós junto ao Senhor.
