regina-mundi-dignissima:
  from: do:missa/Sancti/07-16:Communio
  checksum: ogjcsgci
  rows:
    regina-mundi:
      en: Most worthy Queen of the world, Mary ever Virgin, intercede for our peace and salvation, thou who didst bear Christ the Lord, the Saviour of all.
      es: Dignísima Reina del mundo, María siempre Virgen, intercede por nuestra paz y salvación, tú que diste a luz a Cristo, el Señor, Salvador de todos.
      pt: Digníssima Rainha do mundo, Maria sempre Virgem, intercedei pela nossa paz e salvação, vós que destes à luz Cristo, o Senhor, Salvador de todos.

redemisti-nos-domine:
  from: do:missa/Sancti/07-01:Introitus
  checksum: rgtvprxm
  rows:
    redemisti-nos:
      en: Thou hast redeemed us, O Lord, in Thy blood, out of every tribe and tongue and people and nation, and hast made us a kingdom for our God.
      es: Nos redimiste, Señor, con tu sangre, de entre toda tribu, lengua, pueblo y nación, e hiciste de nosotros un reino para nuestro Dios.
      pt: Vós nos resgatastes, Senhor, com o vosso sangue, de toda tribo, língua, povo e nação, e fizestes de nós um reino para o nosso Deus.

misericordias-domini-in-aeternum:
  from: do:missa/Sancti/07-01:Introitus
  checksum: conadwhu
  rows:
    misericordias-domini:
      en: 'Of the mercies of the Lord I will sing for ever: from generation to generation I will proclaim Thy truth with my mouth.'
      es: Cantaré eternamente las misericordias del Señor; de generación en generación anunciaré con mi boca tu verdad.
      pt: Cantarei eternamente as misericórdias do Senhor; de geração em geração anunciarei com a minha boca a vossa verdade.

hic-est-qui-venit:
  from: do:missa/Sancti/07-01:Graduale
  checksum: emnsywqf
  rows:
    hic-est:
      en: 'This is He who came through water and blood, Jesus Christ: not in water only, but in water and blood.'
      es: 'Este es el que vino por el agua y la sangre, Jesucristo: no solo con el agua, sino con el agua y la sangre.'
      pt: 'Este é o que veio pela água e pelo sangue, Jesus Cristo: não só com a água, mas com a água e o sangue.'

tres-sunt-qui-testimonium:
  from: do:missa/Sancti/07-01:Graduale
  checksum: kwrsqskf
  rows:
    tres-sunt:
      en: 'There are three who bear witness in heaven: the Father, the Word and the Holy Ghost; and these three are one.'
      es: 'Tres son los que dan testimonio en el cielo: el Padre, el Verbo y el Espíritu Santo; y estos tres son uno.'
      pt: 'Três são os que dão testemunho no céu: o Pai, o Verbo e o Espírito Santo; e estes três são um.'
    et-tres:
      ends: unum sunt
      en: 'And there are three that bear witness on earth: the Spirit, the water and the blood; and these three are one.'
      es: 'Y tres son los que dan testimonio en la tierra: el Espíritu, el agua y la sangre; y estos tres son uno.'
      pt: 'E três são os que dão testemunho na terra: o Espírito, a água e o sangue; e estes três são um.'

si-testimonium-hominum:
  from: do:missa/Sancti/07-01:Graduale
  checksum: uzaqexef
  rows:
    si-testimonium:
      ends: est
      en: If we accept the witness of men, the witness of God is greater.
      es: Si aceptamos el testimonio de los hombres, mayor es el testimonio de Dios.
      pt: Se aceitamos o testemunho dos homens, maior é o testemunho de Deus.

dignus-es-domine:
  from: do:missa/Sancti/07-01:GradualeP
  checksum: pjuxlrkq
  rows:
    dignus-es:
      en: 'Worthy art Thou, O Lord, to take the book, and to open its seals: for Thou wast slain, and hast redeemed us for God in Thy blood.'
      es: Digno eres, Señor, de tomar el libro y de abrir sus sellos, porque fuiste inmolado y nos redimiste para Dios con tu sangre.
      pt: Digno sois, Senhor, de tomar o livro e de abrir os seus selos, porque fostes morto e nos resgatastes para Deus com o vosso sangue.

erit-autem-sanguis:
  from: do:missa/Sancti/07-01:GradualeP
  checksum: mdckrsnj
  rows:
    erit-autem:
      ends: disperdens
      en: 'And the blood shall be a sign for you: and I shall see the blood, and will pass over you, and there shall be no destroying plague among you.'
      es: Y la sangre os servirá de señal; y yo veré la sangre y pasaré de largo ante vosotros, y no habrá entre vosotros plaga exterminadora.
      pt: E o sangue vos servirá de sinal; e eu verei o sangue e passarei ao largo de vós, e não haverá entre vós praga exterminadora.

gratificavit-nos-deus:
  from: do:missa/Sancti/07-01:Tractus
  checksum: jiuhocab
  rows:
    gratificavit-nos:
      en: God hath graced us in His beloved Son, in whom we have redemption through His blood.
      es: Dios nos ha agraciado en su amado Hijo, en quien tenemos la redención por su sangre.
      pt: Deus nos agraciou no seu amado Filho, em quem temos a redenção pelo seu sangue.

remissionem-peccatorum-secundum:
  from: do:missa/Sancti/07-01:Tractus
  checksum: sohqwtrv
  rows:
    remissionem-peccatorum:
      en: The forgiveness of sins, according to the riches of His grace, which hath overflowed in us.
      es: La remisión de los pecados, según las riquezas de su gracia, que sobreabundó en nosotros.
      pt: A remissão dos pecados, segundo as riquezas da sua graça, que superabundou em nós.

iustificati-gratis-per-gratiam:
  from: do:missa/Sancti/07-01:Tractus
  checksum: rrehvbil
  rows:
    iustificati-gratis:
      en: Being justified freely by His grace, through the redemption that is in Christ Jesus.
      es: Justificados gratuitamente por su gracia, mediante la redención que está en Cristo Jesús.
      pt: Justificados gratuitamente pela sua graça, mediante a redenção que está em Cristo Jesus.

quem-proposuit-deus:
  from: do:missa/Sancti/07-01:Tractus
  checksum: ckiskczw
  rows:
    quem-proposuit:
      en: Whom God hath set forth as a propitiation, through faith in His blood.
      es: A quien Dios propuso como propiciación, mediante la fe en su sangre.
      pt: A quem Deus propôs como propiciação, mediante a fé no seu sangue.

calix-benedictionis-cui-benedicimus:
  from: do:missa/Sancti/07-01:Offertorium
  checksum: hghafumd
  rows:
    calix-benedictionis:
      en: Is not the chalice of blessing, which we bless, a communion in the blood of Christ? And is not the bread that we break a sharing in the body of the Lord?
      es: El cáliz de bendición que bendecimos, ¿no es la comunión de la sangre de Cristo? Y el pan que partimos, ¿no es la participación del cuerpo del Señor?
      pt: O cálice de bênção que abençoamos não é a comunhão do sangue de Cristo? E o pão que partimos não é a participação do corpo do Senhor?

christus-semel-oblatus:
  from: do:missa/Sancti/07-01:Communio
  checksum: xoowxrqy
  rows:
    christus-semel:
      en: 'Christ was offered once, to take away the sins of many: a second time He will appear, without sin, to those who await Him, for their salvation.'
      es: Cristo fue ofrecido una sola vez para quitar los pecados de muchos; por segunda vez se aparecerá, sin pecado, a los que lo esperan, para salvarlos.
      pt: Cristo foi oferecido uma só vez para tirar os pecados de muitos; pela segunda vez aparecerá, sem pecado, aos que o esperam, para a salvação deles.

felix-es-sacra-dignissima:
  from: do:missa/Sancti/07-02:Graduale
  checksum: drwvfeft
  rows:
    felix-es:
      ends: noster
      en: 'Happy art thou, O holy Virgin Mary, and most worthy of all praise: because from thee hath risen the Sun of justice, Christ our God.'
      es: Dichosa eres, sagrada Virgen María, y dignísima de toda alabanza, porque de ti nació el Sol de justicia, Cristo, nuestro Dios.
      pt: Feliz sois, sagrada Virgem Maria, e digníssima de todo louvor, porque de vós nasceu o Sol da justiça, Cristo, nosso Deus.

sermo-meus-et-praedicatio:
  from: do:missa/Sancti/07-05:Introitus
  checksum: wilmrkea
  rows:
    sermo-meus:
      en: My speech and my preaching were not in the persuasive words of human wisdom, but in the showing of spirit and of power.
      es: Mi lenguaje y mi predicación no consistieron en persuasivas palabras de sabiduría humana, sino en la manifestación del espíritu y del poder.
      pt: A minha linguagem e a minha pregação não consistiram em palavras persuasivas de sabedoria humana, mas na manifestação do espírito e do poder.

confitebor-tibi-domine-congregatione:
  from: do:missa/Sancti/07-05:Introitus
  checksum: fyjrslvi
  rows:
    confitebor-tibi:
      en: I will give praise to Thee, O Lord, with my whole heart, in the council of the just and in the congregation.
      es: Te alabaré, Señor, con todo mi corazón, en el consejo de los justos y en la asamblea.
      pt: Eu Vos louvarei, Senhor, de todo o meu coração, no conselho dos justos e na assembleia.

testis-mihi-est-deus:
  from: do:missa/Sancti/07-05:Graduale
  checksum: kbpvdkfp
  rows:
    testis-mihi:
      en: 'God is my witness how I long for you all in the heart of Jesus Christ. And this I pray: that your charity may abound more and more in knowledge and in all discernment.'
      es: 'Dios me es testigo de cómo os añoro a todos en las entrañas de Jesucristo. Y esto pido: que vuestra caridad abunde más y más en conocimiento y en todo discernimiento.'
      pt: 'Deus é minha testemunha de como anseio por todos vós nas entranhas de Jesus Cristo. E isto peço: que a vossa caridade cresça mais e mais em conhecimento e em todo o discernimento.'

ut-probetis-potiora:
  from: do:missa/Sancti/07-05:Graduale
  checksum: kgcakmfp
  rows:
    ut-probetis:
      en: That you may approve the better things, that you may be sincere and without offence for the day of Christ.
      es: Para que apreciéis lo mejor, para que seáis sinceros y sin tropiezo hasta el día de Cristo.
      pt: Para que aprecieis o que é melhor, para que sejais sinceros e sem tropeço até o dia de Cristo.

repleti-fructu-iustitiae:
  from: do:missa/Sancti/07-05:Graduale
  checksum: hdwkxubl
  rows:
    repleti-fructu:
      ends: dei
      en: Filled with the fruit of justice through Jesus Christ, to the glory and praise of God.
      es: Llenos del fruto de la justicia por Jesucristo, para gloria y alabanza de Dios.
      pt: Cheios do fruto da justiça por Jesus Cristo, para glória e louvor de Deus.

repletus-sum-consolatione:
  from: do:missa/Sancti/07-05:GradualeP
  checksum: tsssadff
  rows:
    repletus-sum:
      ends: nostra
      en: I am filled with consolation, I overflow with joy in all our tribulation.
      es: Estoy lleno de consuelo, reboso de gozo en todas nuestras tribulaciones.
      pt: Estou cheio de consolação, transbordo de alegria em toda a nossa tribulação.

tamquam-filiis-dico:
  from: do:missa/Sancti/07-05:GradualeP
  checksum: irohcxgw
  rows:
    tamquam-filiis:
      ends: vos
      en: 'I speak as to my children: open wide your own hearts also.'
      es: 'Como a hijos os hablo: ensanchad también vosotros el corazón.'
      pt: 'Como a filhos vos falo: dilatai também vós o coração.'

qui-gloriatur-in-domino:
  from: do:missa/Sancti/07-05:Tractus
  checksum: eirkplpy
  rows:
    qui-gloriatur:
      en: 'Let him who glorieth glory in the Lord: for it is not he who commendeth himself that is approved, but he whom God commendeth.'
      es: El que se gloría, gloríese en el Señor; pues no es aprobado el que se recomienda a sí mismo, sino aquel a quien Dios recomienda.
      pt: Quem se gloria, glorie-se no Senhor; pois não é aprovado quem se recomenda a si mesmo, mas aquele que Deus recomenda.

mihi-vivere-christus:
  from: do:missa/Sancti/07-05:Tractus
  checksum: gpdnfklv
  rows:
    mihi-vivere:
      en: For me, to live is Christ, and to die is gain.
      es: Para mí, vivir es Cristo, y morir es ganancia.
      pt: Para mim, viver é Cristo, e morrer é lucro.

in-conspectu-angelorum:
  from: do:missa/Sancti/07-05:Offertorium
  checksum: luddhgat
  rows:
    in-conspectu:
      en: 'In the sight of the Angels I will sing psalms to Thee: I will adore towards Thy holy temple, and will give praise to Thy name.'
      es: En presencia de los ángeles te cantaré salmos; adoraré vuelto hacia tu santo templo, y alabaré tu nombre.
      pt: Na presença dos anjos Vos cantarei salmos; adorarei voltado para o vosso santo templo, e louvarei o vosso nome.

imitatores-mei-estote:
  from: do:missa/Sancti/07-05:Communio
  checksum: qgcxciwl
  rows:
    imitatores-mei:
      en: Be imitators of me, brethren, and observe those who walk according to the pattern that you have in us.
      es: Sed imitadores míos, hermanos, y observad a los que caminan según el modelo que tenéis en nosotros.
      pt: Sede meus imitadores, irmãos, e observai os que caminham segundo o modelo que tendes em nós.

laudate-pueri-dominum-sterilem:
  from: do:missa/Sancti/07-10:Introitus
  checksum: cqaesopx
  rows:
    laudate-pueri:
      en: Praise the Lord, ye children; praise the name of the Lord, who maketh the barren woman to dwell in a house, a glad mother of sons.
      es: Alabad, niños, al Señor; alabad el nombre del Señor, que hace habitar a la estéril en su casa, como madre gozosa de hijos.
      pt: Louvai, meninos, o Senhor; louvai o nome do Senhor, que faz a estéril habitar na sua casa, como alegre mãe de filhos.

sit-nomen-domini:
  from: do:missa/Sancti/07-10:Introitus
  checksum: uolpuprl
  rows:
    sit-nomen:
      en: May the name of the Lord be blessed, from this time forth and for ever.
      es: Bendito sea el nombre del Señor, desde ahora y para siempre.
      pt: Bendito seja o nome do Senhor, desde agora e para sempre.

gaudeamus-omnes-in-domino-collaudant:
  from: do:missa/Sancti/07-16:Introitus
  checksum: ovszxhmo
  rows:
    gaudeamus-omnes:
      en: Let us all rejoice in the Lord, keeping a feast day in honour of the blessed Virgin Mary, at whose solemnity the Angels rejoice, and together praise the Son of God.
      es: Alegrémonos todos en el Señor, celebrando un día de fiesta en honor de la bienaventurada Virgen María, de cuya solemnidad se alegran los ángeles, y alaban a una al Hijo de Dios.
      pt: Alegremo-nos todos no Senhor, celebrando um dia de festa em honra da bem-aventurada Virgem Maria, por cuja solenidade os anjos se alegram e juntos louvam o Filho de Deus.

per-te-dei-genetrix:
  from: do:missa/Sancti/07-16:Graduale
  checksum: yacngcgp
  rows:
    per-te:
      ends: salvatorem
      en: 'Through thee, O Mother of God, the life that was lost hath been given to us: for thou didst receive thine offspring from heaven, and bear a Saviour for the world.'
      es: 'Por ti, Madre de Dios, nos fue dada la vida perdida: tú recibiste del cielo a tu Hijo, y diste a luz para el mundo al Salvador.'
      pt: 'Por vós, Mãe de Deus, nos foi dada a vida perdida: vós recebestes do céu o vosso Filho, e destes à luz para o mundo o Salvador.'

recordare-virgo-mater:
  from: do:missa/Sancti/07-16:Offertorium
  checksum: hwshmqaf
  rows:
    recordare-virgo:
      en: Remember, O Virgin Mother, in the presence of God, to speak good things for us, that He may turn His indignation away from us.
      es: Acuérdate, Virgen Madre, de hablar en favor nuestro en la presencia de Dios, para que aparte de nosotros su indignación.
      pt: Lembrai-vos, Virgem Mãe, de falar em nosso favor na presença de Deus, para que Ele afaste de nós a sua indignação.

maiorem-hac-dilectionem:
  from: do:missa/Sancti/07-18:Introitus
  checksum: dgccfymx
  rows:
    maiorem-hac:
      en: No one hath greater love than this, that a man lay down his life for his friends.
      es: 'Nadie tiene mayor amor que este: que uno dé su vida por sus amigos.'
      pt: 'Ninguém tem maior amor do que este: dar alguém a sua vida pelos seus amigos.'

infirmus-fui-et-visitastis:
  from: do:missa/Sancti/07-18:Communio
  checksum: vmakvldy
  rows:
    infirmus-fui:
      en: 'I was sick, and you visited Me. Amen, amen, I say to you: Whenever you did it to one of these My least brethren, you did it to Me.'
      es: 'Estuve enfermo, y me visitasteis. En verdad, en verdad os digo: Siempre que lo hicisteis a uno de estos mis hermanos más pequeños, a mí me lo hicisteis.'
      pt: 'Estive enfermo, e me visitastes. Em verdade, em verdade vos digo: Sempre que o fizestes a um destes meus irmãos mais pequeninos, a mim o fizestes.'

effusum-est-in-terra:
  from: do:missa/Sancti/07-20:Introitus
  checksum: ubwnuvmc
  rows:
    effusum-est:
      en: My liver is poured out on the earth for the ruin of the daughter of my people, when the little child and the suckling fainted in the streets of the town.
      es: Mis entrañas se han derramado por tierra ante el quebranto de la hija de mi pueblo, cuando el niño y el lactante desfallecían en las plazas de la ciudad.
      pt: As minhas entranhas se derramaram por terra diante da ruína da filha do meu povo, quando o pequenino e a criança de peito desfaleciam nas praças da cidade.

deriventur-fontes-tui-foras:
  from: do:missa/Sancti/07-20:Graduale
  checksum: xsreqsft
  rows:
    deriventur-fontes:
      en: Let thy springs flow abroad, and share out thy waters in the streets.
      es: Corran hacia fuera tus fuentes, y reparte tus aguas en las plazas.
      pt: Corram para fora as tuas fontes, e reparte as tuas águas nas praças.

iucundus-homo-qui-miseretur:
  from: do:missa/Sancti/07-20:Graduale
  checksum: tgecfbmt
  rows:
    iucundus-homo:
      ends: commovebitur
      en: 'Joyful is the man who showeth mercy and lendeth: he shall order his words with judgement, for he shall never be shaken.'
      es: Dichoso el hombre que se compadece y presta; dispondrá sus palabras con juicio, porque jamás vacilará.
      pt: Feliz o homem que se compadece e empresta; disporá as suas palavras com juízo, porque jamais será abalado.

quando-orabas-cum-lacrimis:
  from: do:missa/Sancti/07-20:Offertorium
  checksum: istspklp
  rows:
    quando-orabas:
      en: When thou didst pray with tears, and bury the dead, and leave thy meal, and hide the dead by day in thy house, and bury them by night, I offered thy prayer to the Lord.
      es: Cuando orabas con lágrimas, y sepultabas a los muertos, y dejabas tu comida, y de día escondías a los muertos en tu casa, y de noche los sepultabas, yo presenté tu oración al Señor.
      pt: Quando oravas com lágrimas, e sepultavas os mortos, e deixavas a tua refeição, e de dia escondias os mortos na tua casa, e de noite os sepultavas, eu apresentei a tua oração ao Senhor.

religio-munda-et-immaculata:
  from: do:missa/Sancti/07-20:Communio
  checksum: filjfdbj
  rows:
    religio-munda:
      en: 'This is religion pure and spotless before God and the Father: to visit orphans and widows in their tribulation, and to keep oneself unspotted from this world.'
      es: 'La religión pura y sin mancha ante el que es Dios y Padre es esta: visitar a los huérfanos y a las viudas en su tribulación, y guardarse sin mancha de este mundo.'
      pt: 'A religião pura e sem mancha diante daquele que é Deus e Pai é esta: visitar os órfãos e as viúvas na sua tribulação, e guardar-se sem mancha deste mundo.'

domine-quinque-talenta:
  from: do:missa/Sancti/07-23:Communio
  checksum: ubcbwami
  rows:
    domine-quinque:
      en: Lord, Thou didst hand me five talents; behold, I have gained five more besides.
      es: Señor, cinco talentos me entregaste; he aquí que he ganado otros cinco más.
      pt: Senhor, cinco talentos me entregastes; eis que lucrei outros cinco a mais.
    euge-serve:
      en: 'Well done, good and faithful servant: because thou hast been faithful in a few things, I will set thee over many; enter into the joy of thy Lord.'
      es: 'Muy bien, siervo bueno y fiel: porque has sido fiel en lo poco, te pondré al frente de mucho; entra en el gozo de tu Señor.'
      pt: 'Muito bem, servo bom e fiel: porque foste fiel no pouco, eu te porei à frente de muito; entra na alegria do teu Senhor.'

gaudeamus-omnes-in-domino-annae:
  from: do:missa/Sancti/07-26:Introitus
  checksum: fhgedgvj
  rows:
    gaudeamus-omnes:
      en: Let us all rejoice in the Lord, keeping a feast day in honour of blessed Anne, at whose solemnity the Angels rejoice, and together praise the Son of God.
      es: Alegrémonos todos en el Señor, celebrando un día de fiesta en honor de la bienaventurada Ana, de cuya solemnidad se alegran los ángeles, y alaban a una al Hijo de Dios.
      pt: Alegremo-nos todos no Senhor, celebrando um dia de festa em honra da bem-aventurada Ana, por cuja solenidade os anjos se alegram e juntos louvam o Filho de Deus.

gloriabuntur-in-te-omnes-benedices:
  from: do:missa/Sancti/07-31:Introitus
  checksum: lxdynxdf
  rows:
    gloriabuntur-in:
      en: 'All who love Thy name shall glory in Thee: for Thou wilt bless the just man.'
      es: En Ti se gloriarán todos los que aman tu nombre, porque Tú bendecirás al justo.
      pt: Em Vós se gloriarão todos os que amam o vosso nome, porque Vós abençoareis o justo.

ignem-veni-mittere:
  from: do:missa/Sancti/07-31:Communio
  checksum: qiavimee
  rows:
    ignem-veni:
      en: 'I have come to cast fire upon the earth: and what do I will, but that it be kindled?'
      es: Fuego he venido a traer a la tierra, ¿y qué quiero sino que se encienda?
      pt: Vim lançar fogo à terra, e que quero senão que ele se acenda?
