sancte-paule-apostole:
  from: do:missa/Sancti/06-30:GradualeP
  checksum: bbjqnxtc
  rows:
    sancte-paule:
      ends: nobis
      en: Saint Paul the Apostle, preacher of the truth and teacher of the Gentiles, intercede for us.
      es: San Pablo apóstol, predicador de la verdad y doctor de los gentiles, intercede por nosotros.
      pt: São Paulo apóstolo, pregador da verdade e doutor dos gentios, intercedei por nós.

tu-es-vas-electionis:
  from: do:missa/Sancti/06-30:Tractus
  checksum: ikxwuriq
  rows:
    tu-es:
      en: 'Thou art a vessel of election, O Saint Paul the Apostle: truly thou art worthy to be glorified.'
      es: 'Tú eres vaso de elección, san Pablo apóstol: verdaderamente eres digno de ser glorificado.'
      pt: 'Vós sois vaso de eleição, São Paulo apóstolo: verdadeiramente sois digno de ser glorificado.'

praedicator-veritatis-et-doctor:
  from: do:missa/Sancti/06-30:Tractus
  checksum: suzvzuvj
  rows:
    praedicator-veritatis:
      en: A preacher of the truth, and teacher of the Gentiles in faith and truth.
      es: Predicador de la verdad y doctor de los gentiles en la fe y en la verdad.
      pt: Pregador da verdade e doutor dos gentios na fé e na verdade.

per-te-omnes:
  from: do:missa/Sancti/06-30:Tractus
  checksum: kzogpipt
  rows:
    per-te:
      en: Through thee all nations have known the grace of God.
      es: Por ti conocieron todas las naciones la gracia de Dios.
      pt: Por vós todas as nações conheceram a graça de Deus.

intercede-pro-nobis:
  from: do:missa/Sancti/06-30:Tractus
  checksum: gmveyafm
  rows:
    intercede-pro:
      en: Intercede for us with God, who chose thee.
      es: Intercede por nosotros ante Dios, que te eligió.
      pt: Intercedei por nós junto a Deus, que vos escolheu.

factum-est-cor-meum:
  from: do:missa/Sancti/06-04:Introitus
  checksum: exgnmsbv
  rows:
    factum-est:
      en: 'My heart hath become like wax melting in the midst of my body: for zeal for Thy house hath consumed me.'
      es: Mi corazón se ha vuelto como cera que se derrite en medio de mis entrañas, porque el celo de tu casa me ha devorado.
      pt: O meu coração tornou-se como cera que se derrete no meio das minhas entranhas, porque o zelo da vossa casa me devorou.

quemadmodum-desiderat-cervus:
  from: do:missa/Sancti/06-04:Graduale
  checksum: blfbignd
  rows:
    quemadmodum-desiderat:
      en: As the hart longeth for the springs of water, so longeth my soul for Thee, O God.
      es: Como el ciervo anhela las fuentes de las aguas, así te anhela mi alma, oh Dios.
      pt: Como o cervo anseia pelas fontes das águas, assim a minha alma anseia por Vós, ó Deus.

sitivit-anima-mea-ad-deum:
  from: do:missa/Sancti/06-04:Graduale
  checksum: qdqbdwym
  rows:
    sitivit-anima:
      en: My soul hath thirsted for the strong, the living God.
      es: Mi alma ha tenido sed del Dios fuerte y vivo.
      pt: A minha alma teve sede do Deus forte e vivo.

defecit-caro-mea-et-cor:
  from: do:missa/Sancti/06-04:Graduale
  checksum: qglndwpm
  rows:
    defecit-caro:
      ends: aeternum
      en: 'My flesh and my heart have fainted away: God is the God of my heart, and my portion for ever.'
      es: Han desfallecido mi carne y mi corazón; Dios es el Dios de mi corazón y mi porción para siempre.
      pt: Desfaleceram a minha carne e o meu coração; Deus é o Deus do meu coração e a minha porção para sempre.

beatus-quem-elegisti:
  from: do:missa/Sancti/06-04:GradualeP
  checksum: vgpviyrd
  rows:
    beatus-quem:
      ends: tuis
      en: 'Blessed is he whom Thou hast chosen and taken to Thyself: he shall dwell in Thy courts.'
      es: 'Bienaventurado aquel a quien elegiste y tomaste para Ti: habitará en tus atrios.'
      pt: 'Bem-aventurado aquele que escolhestes e tomastes para Vós: habitará nos vossos átrios.'

dispersit-dedit-pauperibus:
  from: do:missa/Sancti/06-04:GradualeP
  checksum: zlngitye
  rows:
    dispersit-dedit:
      ends: saeculi
      en: 'He hath scattered abroad, he hath given to the poor: his justice abideth for ever and ever.'
      es: Repartió, dio a los pobres; su justicia permanece por los siglos de los siglos.
      pt: Distribuiu, deu aos pobres; a sua justiça permanece pelos séculos dos séculos.

exsultabo-in-ierusalem:
  from: do:missa/Sancti/06-05:Introitus
  checksum: dogtslks
  rows:
    exsultabo-in:
      en: 'I will exult in Jerusalem, and will rejoice in My people:'
      es: Me regocijaré en Jerusalén y me alegraré en mi pueblo;
      pt: Exultarei em Jerusalém e me alegrarei no meu povo;
    et-non:
      en: and the voice of weeping and the voice of crying shall be heard among them no more.
      es: y no se oirá más en él voz de llanto ni voz de clamor.
      pt: e nele não se ouvirá mais voz de pranto nem voz de clamor.
    electi-mei:
      en: 'My elect shall not toil in vain, nor beget children in trouble:'
      es: Mis elegidos no trabajarán en vano, ni engendrarán en la turbación;
      pt: Os meus eleitos não trabalharão em vão, nem gerarão na perturbação;
    quia-semen:
      en: for they are the seed of the Lord’s blessed ones, and their descendants with them.
      es: porque son linaje de los benditos del Señor, y sus descendientes con ellos.
      pt: porque são a linhagem dos benditos do Senhor, e os seus descendentes com eles.

deus-auribus-nostris-narraverunt:
  from: do:missa/Sancti/06-05:Introitus
  checksum: agzbuvcj
  rows:
    deus-auribus:
      en: 'O God, with our own ears we have heard: our fathers have recounted the work that Thou didst in their days.'
      es: Oh Dios, con nuestros oídos lo hemos oído; nuestros padres narraron la obra que realizaste en sus días.
      pt: Ó Deus, com os nossos ouvidos ouvimos; os nossos pais narraram a obra que realizastes nos seus dias.

si-exprobramini-in-nomine:
  from: do:missa/Sancti/06-05:Graduale
  checksum: kmcclufx
  rows:
    si-exprobramini:
      ends: requiescet
      en: 'If you are reviled for the name of Christ, you shall be blessed: for that which belongeth to the honour, glory and might of God, and He who is His Spirit, shall rest upon you.'
      es: Si sois ultrajados por el nombre de Cristo, seréis bienaventurados; porque reposará sobre vosotros cuanto hay de honor, de gloria y de poder de Dios, y el que es su Espíritu.
      pt: Se sois ultrajados pelo nome de Cristo, sereis bem-aventurados; porque repousará sobre vós o que há de honra, de glória e de poder de Deus, e Aquele que é o seu Espírito.

declinabo-super-eum-quasi:
  from: do:missa/Sancti/06-05:Graduale
  checksum: fecynqig
  rows:
    declinabo-super:
      ends: gloriam
      en: I will turn upon him as it were a river of peace, and glory like an overflowing torrent.
      es: Haré correr sobre él como un río de paz, y la gloria como un torrente desbordado.
      pt: Farei correr sobre ele como que um rio de paz, e a glória como uma torrente que transborda.

laetamini-cum-ierusalem:
  from: do:missa/Sancti/06-05:GradualeP
  checksum: vmhfdgdi
  rows:
    laetamini-cum:
      ends: dominum
      en: Be glad with Jerusalem, and exult in her, all ye who love the Lord.
      es: Alegraos con Jerusalén y regocijaos en ella, todos los que amáis al Señor.
      pt: Alegrai-vos com Jerusalém e exultai nela, todos vós que amais o Senhor.

videbitis-et-gaudebit:
  from: do:missa/Sancti/06-05:GradualeP
  checksum: wwlypesa
  rows:
    videbitis-et:
      ends: eius
      en: 'You shall see, and your heart shall rejoice: the hand of the Lord shall be known to His servants.'
      es: Lo veréis, y se alegrará vuestro corazón; la mano del Señor se dará a conocer a sus siervos.
      pt: Vós vereis, e o vosso coração se alegrará; a mão do Senhor se dará a conhecer aos seus servos.

qui-vicerit-dabo:
  from: do:missa/Sancti/06-05:Communio
  checksum: amafwxto
  rows:
    qui-vicerit:
      en: To him who shall conquer I will grant to sit with Me on My throne, as I also have conquered, and have sat down with My Father on His throne.
      es: Al que venza le concederé sentarse conmigo en mi trono, como también yo vencí y me senté con mi Padre en su trono.
      pt: Ao que vencer concederei sentar-se comigo no meu trono, como também eu venci e me sentei com meu Pai no seu trono.

misericordias-tuas-domine:
  from: do:missa/Sancti/06-09:Graduale
  checksum: jajnzwbs
  rows:
    misericordias-tuas:
      ends: progenie
      en: Of Thy mercies, O Lord, I will sing for ever, from generation to generation.
      es: Cantaré eternamente, Señor, tus misericordias, de generación en generación.
      pt: Cantarei eternamente, Senhor, as vossas misericórdias, de geração em geração.

in-omnem-terram:
  from: do:missa/Sancti/06-11:Graduale
  checksum: evkpyigo
  rows:
    in-omnem:
      en: Their sound hath gone out into all the earth, and their words to the ends of the world.
      es: Por toda la tierra se ha extendido su voz, y sus palabras hasta los confines del orbe.
      pt: Por toda a terra se espalhou a sua voz, e as suas palavras até os confins do mundo.

vindica-domine-sanguinem:
  from: do:missa/Sancti/06-12o:Graduale
  checksum: hfztampi
  rows:
    vindica-domine:
      en: Avenge, O Lord, the blood of Thy Saints, which hath been shed.
      es: Toma venganza, Señor, por la sangre de tus santos, que ha sido derramada.
      pt: Vingai, Senhor, o sangue dos vossos santos, que foi derramado.

posuerunt-mortalia-servorum:
  from: do:missa/Sancti/06-12o:Graduale
  checksum: ecmwfcns
  rows:
    posuerunt-mortalia:
      en: They have made the dead bodies of Thy servants food for the birds of the air, the flesh of Thy Saints for the beasts of the earth.
      es: Dieron los restos mortales de tus siervos por comida a las aves del cielo, y las carnes de tus santos a las bestias de la tierra.
      pt: Deram os restos mortais dos vossos servos por comida às aves do céu, e as carnes dos vossos santos às feras da terra.

posuerunt-mortalia-servorum-brachii:
  from: do:missa/Sancti/06-12o:Communio
  checksum: ptbjlfkh
  rows:
    posuerunt-mortalia:
      en: 'They have made the dead bodies of Thy servants, O Lord, food for the birds of the air, the flesh of Thy Saints for the beasts of the earth: according to the greatness of Thine arm, take for Thine own the children of those punished with death.'
      es: Dieron los restos mortales de tus siervos, Señor, por comida a las aves del cielo, y las carnes de tus santos a las bestias de la tierra; según la grandeza de tu brazo, toma por tuyos a los hijos de los castigados con la muerte.
      pt: Deram os restos mortais dos vossos servos, Senhor, por comida às aves do céu, e as carnes dos vossos santos às feras da terra; segundo a grandeza do vosso braço, tomai por vossos os filhos dos que foram punidos com a morte.

inveni-david-servum-unxi:
  from: do:missa/Sancti/06-14:Graduale
  checksum: huqkgbgk
  rows:
    inveni-david:
      ends: eum
      en: I have found David My servant; I have anointed him with My holy oil.
      es: He hallado a David, mi siervo; lo he ungido con mi óleo santo.
      pt: Encontrei Davi, meu servo; ungi-o com o meu óleo santo.

multae-tribulationes-iustorum:
  from: do:missa/Sancti/06-15:Introitus
  checksum: tfrxlpjf
  rows:
    multae-tribulationes:
      en: 'Many are the tribulations of the just, and from them all the Lord hath delivered them: the Lord guardeth all their bones: not one of them shall be broken.'
      es: 'Muchas son las tribulaciones de los justos, y de todas ellas los libró el Señor; el Señor guarda todos sus huesos: ni uno solo de ellos será quebrado.'
      pt: 'Muitas são as tribulações dos justos, e de todas elas o Senhor os livrou; o Senhor guarda todos os seus ossos: nem um só deles será quebrado.'

exsultabunt-sancti-in-gloria-laetabuntur:
  from: do:missa/Sancti/06-15:Graduale
  checksum: bhhuyoqg
  rows:
    exsultabunt-sancti:
      en: 'The Saints shall exult in glory: they shall be glad upon their couches.'
      es: Los santos se regocijarán en la gloria, se alegrarán en sus lechos.
      pt: Os santos exultarão na glória e se alegrarão nos seus leitos.

cantate-domino-canticum-laus:
  from: do:missa/Sancti/06-15:Graduale
  checksum: qxbruvqk
  rows:
    cantate-domino:
      en: 'Sing to the Lord a new song: let His praise be in the assembly of the saints.'
      es: Cantad al Señor un cántico nuevo; resuene su alabanza en la asamblea de los santos.
      pt: Cantai ao Senhor um cântico novo; ressoe o seu louvor na assembleia dos santos.

haec-est-vera-violari:
  from: do:missa/Sancti/06-18t:Graduale
  checksum: gqnrwldq
  rows:
    haec-est:
      ends: dominum
      en: 'This is the true brotherhood, which could never be broken in the contest: they shed their blood, and followed the Lord.'
      es: 'Esta es la verdadera fraternidad, que nunca pudo ser quebrantada en el combate: ellos, derramada su sangre, siguieron al Señor.'
      pt: 'Esta é a verdadeira fraternidade, que nunca pôde ser rompida no combate: eles, derramado o seu sangue, seguiram o Senhor.'

loquetur-dominus-pacem:
  from: do:missa/Sancti/06-19o:Introitus
  checksum: cjqcqjzl
  rows:
    loquetur-dominus:
      en: The Lord will speak peace to His people, and over His saints, and to those who turn to Him.
      es: El Señor hablará de paz a su pueblo, y a sus santos, y a los que se convierten a Él.
      pt: O Senhor falará de paz ao seu povo, e aos seus santos, e aos que a Ele se convertem.

minuisti-eum-paulo:
  from: do:missa/Sancti/06-21:Introitus
  checksum: njkpvncm
  rows:
    minuisti-eum:
      en: 'Thou hast made him a little less than the Angels: with glory and honour Thou hast crowned him.'
      es: Lo hiciste poco inferior a los ángeles; de gloria y honor lo coronaste.
      pt: Vós o fizestes pouco inferior aos anjos; de glória e de honra o coroastes.

domine-spes-mea-a-iuventute:
  from: do:missa/Sancti/06-21:Graduale
  checksum: glcihhrh
  rows:
    domine-spes:
      en: 'O Lord, my hope from my youth: in Thee I have been made firm from the womb: from my mother’s womb Thou art my protector.'
      es: 'Señor, esperanza mía desde mi juventud: en Ti fui afianzado desde el seno materno; desde el vientre de mi madre Tú eres mi protector.'
      pt: 'Senhor, minha esperança desde a minha juventude: em Vós fui firmado desde o seio materno; desde o ventre de minha mãe Vós sois o meu protetor.'

me-autem-propter:
  from: do:missa/Sancti/06-21:Graduale
  checksum: jzcrrpjv
  rows:
    me-autem:
      en: But Thou hast upheld me because of my innocence, and hast made me firm in Thy sight for ever.
      es: Mas a mí me amparaste por mi inocencia, y me afianzaste en tu presencia para siempre.
      pt: Mas Vós me amparastes por causa da minha inocência, e me firmastes na vossa presença para sempre.

deus-docuisti-me-a-iuventute:
  from: do:missa/Sancti/06-21:GradualeP
  checksum: mwkxaqff
  rows:
    deus-docuisti:
      ends: tua
      en: O God, Thou hast taught me from my youth, and even until now will I declare Thy wonders.
      es: Oh Dios, me has enseñado desde mi juventud, y aun ahora proclamaré tus maravillas.
      pt: Ó Deus, Vós me ensinastes desde a minha juventude, e ainda agora proclamarei as vossas maravilhas.

panem-caeli-dedit:
  from: do:missa/Sancti/06-21:Communio
  checksum: naicrddj
  rows:
    panem-caeli:
      en: 'He gave them the bread of heaven: man ate the bread of Angels.'
      es: 'Les dio pan del cielo: el hombre comió el pan de los ángeles.'
      pt: 'Deu-lhes o pão do céu: o homem comeu o pão dos anjos.'

ne-timeas-zacharia:
  from: do:missa/Sancti/06-23:Introitus
  checksum: gykrclyt
  rows:
    ne-timeas:
      en: 'Fear not, Zachary, thy prayer hath been heard: and Elizabeth thy wife shall bear thee a son, and thou shalt call his name John: and he shall be great before the Lord:'
      es: No temas, Zacarías, tu oración ha sido escuchada; e Isabel, tu mujer, te dará a luz un hijo, y le pondrás por nombre Juan; y será grande ante el Señor;
      pt: Não temas, Zacarias, a tua oração foi ouvida; e Isabel, tua mulher, te dará à luz um filho, e lhe porás o nome de João; e ele será grande diante do Senhor;
    et-spiritu:
      en: 'and he shall be filled with the Holy Ghost even from his mother’s womb: and many shall rejoice at his birth.'
      es: y será lleno del Espíritu Santo ya desde el seno de su madre; y muchos se alegrarán en su nacimiento.
      pt: e ficará cheio do Espírito Santo já desde o seio de sua mãe; e muitos se alegrarão com o seu nascimento.

fuit-homo-missus:
  from: do:missa/Sancti/06-23:Graduale
  checksum: czssesdi
  rows:
    fuit-homo:
      en: There was a man sent by God, whose name was John.
      es: Hubo un hombre enviado por Dios, cuyo nombre era Juan.
      pt: Houve um homem enviado por Deus, cujo nome era João.

hic-venit-ut-testimonium:
  from: do:missa/Sancti/06-23:Graduale
  checksum: xqttxouo
  rows:
    hic-venit:
      en: This man came to bear witness of the light, to make ready for the Lord a perfect people.
      es: Este vino para dar testimonio de la luz, para preparar al Señor un pueblo perfecto.
      pt: Este veio para dar testemunho da luz, para preparar ao Senhor um povo perfeito.

de-ventre-matris:
  from: do:missa/Sancti/06-24:Introitus
  checksum: xukcmusd
  rows:
    de-ventre:
      en: 'From my mother’s womb the Lord called me by my name, and made my mouth like a sharp sword: under the cover of His hand He protected me, and made me like a chosen arrow.'
      es: Desde el vientre de mi madre me llamó el Señor por mi nombre, e hizo mi boca como una espada afilada; me protegió al abrigo de su mano, y me hizo como una flecha escogida.
      pt: Desde o ventre de minha mãe o Senhor me chamou pelo meu nome, e fez a minha boca como uma espada afiada; protegeu-me ao abrigo da sua mão, e fez de mim como que uma flecha escolhida.

priusquam-te-formarem:
  from: do:missa/Sancti/06-24:Graduale
  checksum: xpxctsyk
  rows:
    priusquam-te:
      en: 'Before I formed thee in the womb, I knew thee: and before thou camest forth from the womb, I sanctified thee.'
      es: Antes de formarte en el seno materno, te conocí; y antes de que salieras del vientre, te santifiqué.
      pt: Antes de te formar no seio materno, eu te conheci; e antes que saísses do ventre, eu te santifiquei.

misit-dominus-manum:
  from: do:missa/Sancti/06-24:Graduale
  checksum: pwhgwqce
  rows:
    misit-dominus:
      en: The Lord put forth His hand, and touched my mouth, and spoke to me.
      es: El Señor extendió su mano, y tocó mi boca, y me habló.
      pt: O Senhor estendeu a sua mão, e tocou a minha boca, e me falou.

tu-puer-propheta:
  from: do:missa/Sancti/06-24:Graduale
  checksum: fmbzykkj
  rows:
    tu-puer:
      ends: eius
      en: 'Thou, child, shalt be called the Prophet of the Most High: thou shalt go before the Lord to make ready His ways.'
      es: Tú, niño, serás llamado profeta del Altísimo; irás delante del Señor a preparar sus caminos.
      pt: Tu, menino, serás chamado profeta do Altíssimo; irás adiante do Senhor para preparar os seus caminhos.

tu-puer-propheta-praeibis:
  from: do:missa/Sancti/06-24:Communio
  checksum: ogvvnujb
  rows:
    tu-puer:
      en: 'Thou, child, shalt be called the Prophet of the Most High: for thou shalt go before the face of the Lord to make ready His ways.'
      es: Tú, niño, serás llamado profeta del Altísimo, porque irás ante la faz del Señor a preparar sus caminos.
      pt: Tu, menino, serás chamado profeta do Altíssimo, porque irás diante da face do Senhor para preparar os seus caminhos.

gloriabuntur-in-te-omnes:
  from: do:missa/Sancti/06-26:Offertorium
  checksum: gabrtwmr
  rows:
    gloriabuntur-in:
      en: 'All who love Thy name shall glory in Thee: for Thou, O Lord, wilt bless the just man: O Lord, Thou hast crowned us as with the shield of Thy good will.'
      es: En Ti se gloriarán todos los que aman tu nombre, porque Tú, Señor, bendecirás al justo; Señor, nos has coronado como con el escudo de tu buena voluntad.
      pt: Em Vós se gloriarão todos os que amam o vosso nome, porque Vós, Senhor, abençoareis o justo; Senhor, Vós nos coroastes como que com o escudo da vossa boa vontade.

dicit-dominus-petro:
  from: do:missa/Sancti/06-28r:Introitus
  checksum: vzirskqu
  rows:
    dicit-dominus:
      en: 'The Lord saith to Peter: When thou wast younger, thou didst gird thyself, and walk where thou wouldst:'
      es: 'Dice el Señor a Pedro: Cuando eras más joven, tú mismo te ceñías y andabas por donde querías;'
      pt: 'Diz o Senhor a Pedro: Quando eras mais jovem, tu mesmo te cingias e andavas por onde querias;'
    cum-autem:
      en: but when thou hast grown old, thou shalt stretch out thy hands, and another shall gird thee, and lead thee whither thou wouldst not.
      es: pero cuando hayas envejecido, extenderás tus manos, y otro te ceñirá y te llevará adonde tú no quieres.
      pt: mas, quando envelheceres, estenderás as tuas mãos, e outro te cingirá e te levará para onde tu não queres.
    hoc-autem:
      en: And this He said to signify by what death he was to glorify God.
      es: Y esto lo dijo indicando con qué muerte había de glorificar a Dios.
      pt: E disse isto indicando com que morte ele havia de glorificar a Deus.

simon-ioannis-diligis:
  from: do:missa/Sancti/06-28r:Communio
  checksum: qpwxgxuk
  rows:
    simon-ioannis:
      en: 'Simon, son of John, lovest thou Me more than these do? Lord, Thou knowest all things: Thou knowest, Lord, that I love Thee.'
      es: Simón, hijo de Juan, ¿me amas más que estos? Señor, Tú lo sabes todo; Tú sabes, Señor, que te amo.
      pt: Simão, filho de João, tu me amas mais do que estes? Senhor, Vós sabeis tudo; Vós sabeis, Senhor, que eu Vos amo.

nunc-scio-vere:
  from: do:missa/Sancti/06-29:Introitus
  checksum: kbqjhfhy
  rows:
    nunc-scio:
      en: Now I know truly that the Lord hath sent His Angel, and hath rescued me from the hand of Herod, and from all the expectation of the people of the Jews.
      es: Ahora sé verdaderamente que el Señor ha enviado a su ángel, y me ha librado de la mano de Herodes y de todo lo que esperaba el pueblo de los judíos.
      pt: Agora sei verdadeiramente que o Senhor enviou o seu anjo, e me livrou da mão de Herodes e de tudo o que esperava o povo dos judeus.

pro-patribus-tuis:
  from: do:missa/Sancti/06-29:Graduale
  checksum: bzenrbea
  rows:
    pro-patribus:
      ends: confitebuntur tibi
      en: 'In place of thy fathers, sons are born to thee: therefore the peoples shall give thee praise.'
      es: En lugar de tus padres te han nacido hijos; por eso los pueblos te alabarán.
      pt: Em lugar de teus pais, nasceram-te filhos; por isso os povos te louvarão.

lex-veritatis-fuit:
  from: do:missa/Sancti/06-28:Introitus
  checksum: iwesgcjq
  rows:
    lex-veritatis:
      en: 'The law of truth was in his mouth, and iniquity was not found on his lips: in peace and in equity he walked with Me, and he turned many away from iniquity.'
      es: La ley de la verdad estuvo en su boca, y no se halló iniquidad en sus labios; en paz y en equidad caminó conmigo, y a muchos apartó de la iniquidad.
      pt: A lei da verdade esteve na sua boca, e não se achou iniquidade nos seus lábios; em paz e em equidade caminhou comigo, e a muitos afastou da iniquidade.

propter-fratres-meos:
  from: do:missa/Sancti/06-28:Graduale
  checksum: ddjiules
  rows:
    propter-fratres:
      en: For the sake of my brethren and my neighbours, I spoke peace concerning thee.
      es: Por amor de mis hermanos y de mis prójimos, decía de ti palabras de paz.
      pt: Por amor dos meus irmãos e dos meus próximos, eu dizia de ti palavras de paz.

custodi-innocentiam-et-vide:
  from: do:missa/Sancti/06-28:Graduale
  checksum: itqvvdqm
  rows:
    custodi-innocentiam:
      en: 'Keep innocence, and look to equity: for there is a posterity for the man of peace.'
      es: Guarda la inocencia y atiende a la equidad, porque hay posteridad para el hombre pacífico.
      pt: Guarda a inocência e atende à equidade, porque há posteridade para o homem pacífico.

in-multitudine-presbyterorum:
  from: do:missa/Sancti/06-28:Graduale
  checksum: noejzwcr
  rows:
    in-multitudine:
      ends: audire
      en: Stand among the multitude of prudent elders, and join thyself from the heart to their wisdom, that thou mayest be able to hear every discourse about God.
      es: Permanece entre la multitud de los ancianos prudentes, y únete de corazón a su sabiduría, para que puedas oír todo lo que se cuenta de Dios.
      pt: Permanece entre a multidão dos anciãos prudentes, e une-te de coração à sua sabedoria, para que possas ouvir tudo o que se conta de Deus.

apud-dominum-gressus:
  from: do:missa/Sancti/06-28:Tractus
  checksum: vdtvgpvq
  rows:
    apud-dominum:
      en: With the Lord the steps of a man shall be directed, and He will delight in his way.
      es: Por el Señor serán dirigidos los pasos del hombre, y Él se complacerá en su camino.
      pt: Pelo Senhor serão dirigidos os passos do homem, e Ele se agradará do seu caminho.

doctrinam-quasi-ante:
  from: do:missa/Sancti/06-28:Offertorium
  checksum: apouidzz
  rows:
    doctrinam-quasi:
      en: I make doctrine shine for all like the light of dawn, and I will tell it forth even afar off.
      es: Hago brillar para todos la doctrina como la luz del alba, y la proclamaré hasta muy lejos.
      pt: Faço brilhar para todos a doutrina como a luz da alvorada, e a proclamarei até bem longe.

videte-quoniam-non-soli:
  from: do:missa/Sancti/06-28:Communio
  checksum: mrcfbvtc
  rows:
    videte-quoniam:
      en: See that I have toiled not for myself alone, but for all who search for the truth.
      es: Ved que no he trabajado solo para mí, sino para todos los que buscan la verdad.
      pt: Vede que não trabalhei só para mim, mas para todos os que buscam a verdade.
