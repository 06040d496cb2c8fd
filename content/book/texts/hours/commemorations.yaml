vos-qui-reliquistis-possidebitis:
  from: do:horas/Commune/C1:Ant 2
  checksum: fjssezaf
  rows:
    vos-qui:
      en: You who have left all things and have followed Me shall receive a hundredfold, and shall possess life everlasting.
      es: Vosotros, que lo habéis dejado todo y me habéis seguido, recibiréis el ciento por uno y poseeréis la vida eterna.
      pt: Vós, que deixastes tudo e me seguistes, recebereis o cêntuplo e possuireis a vida eterna.

filiae-ierusalem-venite:
  from: do:horas/Commune/C1p:Ant 2
  checksum: cbowqgyq
  rows:
    filiae-ierusalem:
      ends: laetitiae
      en: O ye daughters of Jerusalem, come and see the Martyrs with the crowns wherewith the Lord hath crowned them in the day of solemnity and gladness.
      es: Hijas de Jerusalén, venid y ved a los mártires con las coronas con que los coronó el Señor en el día de la solemnidad y de la alegría.
      pt: Filhas de Jerusalém, vinde e vede os mártires com as coroas com que o Senhor os coroou no dia da solenidade e da alegria.

pretiosa-in-conspectu-domini:
  from: do:horas/Commune/C1p:Versum 2
  checksum: ydqwljqi
  rows:
    pretiosa-in:
      ends: domini
      en: Precious in the sight of the Lord.
      es: Preciosa es a los ojos del Señor.
      pt: Preciosa é aos olhos do Senhor.

mors-sanctorum-eius:
  from: do:horas/Commune/C1p:Versum 2
  checksum: znhoijga
  rows:
    mors-sanctorum:
      ends: eius
      en: Is the death of His Saints.
      es: La muerte de sus santos.
      pt: A morte dos seus santos.

laetamini-in-domino-iusti:
  from: do:horas/Commune/C3:Versum 1
  checksum: gswdixyc
  rows:
    laetamini-in:
      en: Be glad in the Lord, and rejoice, ye just.
      es: Alegraos en el Señor y regocijaos, justos.
      pt: Alegrai-vos no Senhor e exultai, ó justos.

et-gloriamini-omnes:
  from: do:horas/Commune/C3:Versum 1
  checksum: qdlbqaaw
  rows:
    et-gloriamini:
      en: And glory, all ye upright of heart.
      es: Y gloriaos, todos los rectos de corazón.
      pt: E gloriai-vos, todos os retos de coração.

date-ei-de-fructu:
  from: do:horas/Commune/C7a:Ant 2
  checksum: ohqtekeo
  rows:
    date-ei:
      en: Give her of the fruit of her hands, and let her works praise her in the gates.
      es: Dadle del fruto de sus manos, y que sus obras la alaben en las puertas.
      pt: Dai-lhe do fruto das suas mãos, e que as suas obras a louvem às portas.

exaltent-eum-in-ecclesia-plebis:
  from: do:horas/Sancti/02-22:Versum 2
  checksum: ebuhaicj
  rows:
    exaltent-eum:
      en: Let them exalt him in the assembly of the people.
      es: Ensálcenlo en la asamblea del pueblo.
      pt: Exaltem-no na assembleia do povo.

et-in-cathedra-seniorum:
  from: do:horas/Sancti/02-22:Versum 2
  checksum: xahndyxg
  rows:
    et-in:
      en: And let them praise him in the chair of the ancients.
      es: Y alábenlo en la cátedra de los ancianos.
      pt: E louvem-no na cátedra dos anciãos.

exsurgens-ioseph-a-somno:
  from: do:horas/Sancti/03-19:Ant 1
  checksum: ommallgc
  rows:
    exsurgens-ioseph:
      en: Joseph, rising up from sleep, did as the Angel of the Lord had commanded him, and took unto him his wife.
      es: Levantándose José del sueño, hizo como le había mandado el ángel del Señor, y recibió a su esposa.
      pt: Levantando-se do sono, José fez como o anjo do Senhor lhe havia mandado, e recebeu a sua esposa.

constituit-eum-dominum:
  from: do:horas/Sancti/03-19:Versum 1
  checksum: qzmatvjh
  rows:
    constituit-eum:
      en: He made him master of His house.
      es: Lo constituyó señor de su casa.
      pt: Ele o constituiu senhor da sua casa.

et-principem-omnis:
  from: do:horas/Sancti/03-19:Versum 1
  checksum: yuexdgou
  rows:
    et-principem:
      en: And ruler of all His possessions.
      es: Y príncipe de todas sus posesiones.
      pt: E príncipe de todos os seus bens.

spiritus-sanctus-in-te-obumbrabit:
  from: do:horas/Sancti/03-25:Ant 1
  checksum: znmkxpcm
  rows:
    spiritus-sanctus:
      en: The Holy Ghost shall come down upon thee, O Mary, and the power of the Most High shall overshadow thee.
      es: El Espíritu Santo descenderá sobre ti, María, y el poder del Altísimo te cubrirá con su sombra.
      pt: O Espírito Santo descerá sobre vós, Maria, e o poder do Altíssimo vos cobrirá com a sua sombra.

ave-maria-gratia-plena-versicle:
  from: do:horas/Sancti/03-25:Versum 1
  checksum: zzcvugtm
  rows:
    ave-maria:
      en: Hail Mary, full of grace.
      es: Dios te salve, María, llena de gracia.
      pt: Ave, Maria, cheia de graça.

dominus-tecum:
  from: do:horas/Sancti/03-25:Versum 1
  checksum: qlkmzfcs
  rows:
    dominus-tecum:
      en: The Lord is with thee.
      es: El Señor es contigo.
      pt: O Senhor é convosco.

ego-sum-via-nemo:
  from: do:horas/Sancti/05-11r:Ant 2
  checksum: zacdutnq
  rows:
    ego-sum:
      ends: me
      en: 'I am the way, the truth, and the life: no man cometh to the Father but by Me.'
      es: 'Yo soy el camino, la verdad y la vida: nadie viene al Padre sino por mí.'
      pt: 'Eu sou o caminho, a verdade e a vida: ninguém vem ao Pai senão por mim.'

maria-virgo-caelos:
  from: do:horas/Sancti/05-31:Versum 2
  checksum: hinlesco
  rows:
    maria-virgo:
      en: The Virgin Mary hath gone up to the heavens.
      es: La Virgen María ha subido a los cielos.
      pt: A Virgem Maria subiu aos céus.

cum-christo-regnat:
  from: do:horas/Sancti/05-31:Versum 2
  checksum: hkklodqk
  rows:
    cum-christo:
      en: She reigneth with Christ for ever.
      es: Con Cristo reina para siempre.
      pt: Com Cristo reina para sempre.

cum-audisset-salutationem:
  from: do:horas/Sancti/07-02:Ant 2
  checksum: rikdoyoj
  rows:
    cum-audisset:
      ends: me
      en: 'When Elizabeth had heard the greeting of Mary, she cried out with a loud voice and said: Whence is this to me, that the Mother of my Lord should come to me?'
      es: 'Al oír Isabel el saludo de María, exclamó con gran voz y dijo: ¿De dónde me viene esto, que venga a mí la Madre de mi Señor?'
      pt: 'Ao ouvir a saudação de Maria, Isabel exclamou em alta voz e disse: De onde me vem isto, que venha a mim a Mãe do meu Senhor?'

in-craticula-te-deum:
  from: do:horas/Sancti/08-10:Ant 2
  checksum: phkyqddc
  rows:
    in-craticula:
      en: 'On the gridiron I denied Thee not, O God, and when put to the fire I confessed Thee, O Christ: Thou hast proved my heart, and visited it by night; Thou hast tried me by fire, and iniquity hath not been found in me.'
      es: 'En la parrilla no te negué, oh Dios, y puesto al fuego te confesé, oh Cristo: probaste mi corazón y lo visitaste de noche; me examinaste con fuego, y no se halló en mí iniquidad.'
      pt: 'Na grelha não Vos neguei, ó Deus, e posto ao fogo Vos confessei, ó Cristo: provastes o meu coração e o visitastes de noite; com fogo me examinastes, e não se achou em mim iniquidade.'

dispersit-dedit-pauperibus-versicle:
  from: do:horas/Sancti/08-10:Versum 2
  checksum: yjmwhjwu
  rows:
    dispersit-dedit:
      en: He hath distributed, he hath given to the poor.
      es: Repartió, dio a los pobres.
      pt: Repartiu, deu aos pobres.

iustitia-eius-manet:
  from: do:horas/Sancti/08-10:Versum 2
  checksum: fgqdwwrj
  rows:
    iustitia-eius:
      en: His justice remaineth for ever and ever.
      es: Su justicia permanece por los siglos de los siglos.
      pt: A sua justiça permanece pelos séculos dos séculos.

laudemus-virum-gloriosum:
  from: do:horas/Sancti/08-16:Ant 2
  checksum: nullwdbb
  rows:
    laudemus-virum:
      en: Let us praise a man glorious in his generation, for the Lord gave him the blessing of all nations, and confirmed His covenant upon his head.
      es: Alabemos a un varón glorioso en su generación, porque el Señor le dio la bendición de todas las naciones y confirmó su alianza sobre su cabeza.
      pt: Louvemos um homem glorioso na sua geração, porque o Senhor lhe deu a bênção de todas as nações e confirmou a sua aliança sobre a cabeça dele.

potens-in-terra-semen:
  from: do:horas/Sancti/08-16:Versum 2
  checksum: puwtmyjx
  rows:
    potens-in:
      en: His seed shall be mighty upon earth.
      es: Poderosa será en la tierra su descendencia.
      pt: Poderosa será na terra a sua descendência.

generatio-rectorum-benedicetur:
  from: do:horas/Sancti/08-16:Versum 2
  checksum: fimhsfrm
  rows:
    generatio-rectorum:
      en: The generation of the righteous shall be blessed.
      es: La generación de los rectos será bendecida.
      pt: A geração dos retos será abençoada.

o-beata-virgo-maria:
  from: do:horas/Sancti/08-22:Ant 2
  checksum: mngbzxpy
  rows:
    o-beata:
      en: O blessed Virgin Mary, thou Mother of grace, thou hope of the world, hear us, thy children, who cry to thee.
      es: 'Oh bienaventurada Virgen María: tú, Madre de la gracia, tú, esperanza del mundo, escúchanos a nosotros, tus hijos, que clamamos a ti.'
      pt: 'Ó bem-aventurada Virgem Maria: vós, Mãe da graça, vós, esperança do mundo, ouvi-nos, a nós, vossos filhos, que a vós clamamos.'

nativitatem-hodiernam-perpetuae:
  from: do:horas/Sancti/09-08:Ant 2
  checksum: bfdzzifg
  rows:
    nativitatem-hodiernam:
      ends: processit
      en: Let us solemnly celebrate this day’s Nativity of Mary, ever Virgin, Mother of God, whereby the lofty throne came forth.
      es: Celebremos solemnemente hoy la Natividad de María, siempre Virgen, Madre de Dios, con la que apareció el trono excelso.
      pt: Celebremos solenemente hoje a Natividade de Maria, sempre Virgem, Mãe de Deus, com a qual surgiu o trono excelso.

nativitas-est-hodie:
  from: do:horas/Sancti/09-08:Versum 2
  checksum: pbgpziws
  rows:
    nativitas-est:
      en: Today is the Nativity of the holy Virgin Mary.
      es: Hoy es la Natividad de santa María Virgen.
      pt: Hoje é a Natividade da santa Virgem Maria.

cuius-vita-inclita:
  from: do:horas/Sancti/09-08:Versum 2
  checksum: pupscvgu
  rows:
    cuius-vita:
      en: Whose glorious life giveth light to all the churches.
      es: Cuya vida gloriosa ilumina a todas las iglesias.
      pt: Cuja vida gloriosa ilumina todas as igrejas.

venite-ascendamus-ad-montem:
  from: do:horas/Sancti/09-15:Ant 2
  checksum: tukvtter
  rows:
    venite-ascendamus:
      en: Come, let us go up to the mountain of the Lord, and see if there be any sorrow like to my sorrow.
      es: Venid, subamos al monte del Señor, y ved si hay dolor como mi dolor.
      pt: Vinde, subamos ao monte do Senhor, e vede se há dor como a minha dor.

maria-virgo-per-virtutem:
  from: do:horas/Sancti/09-15:Versum 2
  checksum: jjhbqrav
  rows:
    maria-virgo:
      en: O Virgin Mary, by the power of so many sorrows.
      es: Virgen María, por la virtud de tantos dolores.
      pt: Virgem Maria, pela virtude de tantas dores.

fac-nos-gaudere:
  from: do:horas/Sancti/09-15:Versum 2
  checksum: axqhznlk
  rows:
    fac-nos:
      en: Make us rejoice in the kingdom of heaven.
      es: Haz que gocemos en el reino de los cielos.
      pt: Fazei que nos alegremos no reino dos céus.

sollemnitatem-hodiernam-sacratissimi:
  from: do:horas/Sancti/10-07:Ant 2
  checksum: vozelgit
  rows:
    sollemnitatem-hodiernam:
      en: Let us devoutly celebrate this day’s solemnity of the most holy Rosary of Mary, Mother of God, that she herself may intercede for us with the Lord Jesus Christ.
      es: Celebremos hoy con devoción la solemnidad del santísimo Rosario de María, Madre de Dios, para que ella misma interceda por nosotros ante el Señor Jesucristo.
      pt: Celebremos hoje com devoção a solenidade do santíssimo Rosário de Maria, Mãe de Deus, para que ela mesma interceda por nós junto ao Senhor Jesus Cristo.

elegit-eam-deus:
  from: do:horas/Sancti/10-07:Versum 2
  checksum: vgjpxbth
  rows:
    elegit-eam:
      en: God hath chosen her, and chosen her before all.
      es: Dios la eligió, y la prefirió a todas.
      pt: Deus a escolheu, e a preferiu a todas.

et-habitare-eam-fecit:
  from: do:horas/Sancti/10-07:Versum 2
  checksum: aftvgvam
  rows:
    et-habitare:
      en: And hath made her to dwell in His tabernacle.
      es: Y la hizo habitar en su tabernáculo.
      pt: E a fez habitar no seu tabernáculo.

sancta-maria-succurre-maternitatem:
  from: do:horas/Sancti/10-11:Ant 2
  checksum: kjwqiuqq
  rows:
    sancta-maria:
      en: 'Holy Mary, succour the wretched, help the faint-hearted, comfort those who weep, pray for the people, plead for the clergy, intercede for women vowed to God: may all feel thy help, whosoever celebrate thy wondrous Motherhood.'
      es: 'Santa María, socorre a los desdichados, ayuda a los pusilánimes, consuela a los que lloran, ruega por el pueblo, aboga por el clero, intercede por las mujeres consagradas: sientan tu auxilio todos cuantos celebran tu admirable Maternidad.'
      pt: 'Santa Maria, socorrei os infelizes, ajudai os desanimados, consolai os que choram, rogai pelo povo, intervinde pelo clero, intercedei pelas mulheres consagradas: sintam o vosso auxílio todos quantos celebram a vossa admirável Maternidade.'

germinavit-radix-iesse-versicle:
  from: do:horas/Sancti/10-11:Versum 2
  checksum: dcdyvgne
  rows:
    germinavit-radix:
      en: The root of Jesse hath budded; a star hath risen out of Jacob.
      es: Ha brotado la raíz de Jesé; ha nacido una estrella de Jacob.
      pt: Brotou a raiz de Jessé; nasceu uma estrela de Jacó.

virgo-peperit-salvatorem:
  from: do:horas/Sancti/10-11:Versum 2
  checksum: thfthfeh
  rows:
    virgo-peperit:
      en: 'The Virgin hath brought forth the Saviour: we praise Thee, O our God.'
      es: 'La Virgen ha dado a luz al Salvador: te alabamos, Dios nuestro.'
      pt: 'A Virgem deu à luz o Salvador: nós Vos louvamos, ó nosso Deus.'

angeli-archangeli-throni-anachoritae:
  from: do:horas/Sancti/11-01:Ant 1
  checksum: wrpfyqoq
  rows:
    angeli-archangeli:
      en: O ye Angels, Archangels, Thrones and Dominations, Principalities and Powers, Virtues of the heavens, Cherubim and Seraphim, Patriarchs and Prophets, holy Doctors of the law, Apostles, all ye Martyrs of Christ, holy Confessors, Virgins of the Lord, Anchorites, and all ye Saints, intercede for us.
      es: Ángeles, arcángeles, tronos y dominaciones, principados y potestades, virtudes de los cielos, querubines y serafines, patriarcas y profetas, santos doctores de la ley, apóstoles, mártires todos de Cristo, santos confesores, vírgenes del Señor, anacoretas y santos todos, interceded por nosotros.
      pt: Anjos, arcanjos, tronos e dominações, principados e potestades, virtudes dos céus, querubins e serafins, patriarcas e profetas, santos doutores da lei, apóstolos, todos os mártires de Cristo, santos confessores, virgens do Senhor, anacoretas e todos os santos, intercedei por nós.

stephanus-autem-plenus:
  from: do:horas/Sancti/12-26:Ant 2
  checksum: fkkcsnls
  rows:
    stephanus-autem:
      en: And Stephen, full of grace and fortitude, did great signs among the people.
      es: Y Esteban, lleno de gracia y de fortaleza, hacía grandes señales entre el pueblo.
      pt: E Estêvão, cheio de graça e de fortaleza, fazia grandes sinais entre o povo.

sepelierunt-stephanum-viri:
  from: do:horas/Sancti/12-26:Versum 2
  checksum: phphhdnt
  rows:
    sepelierunt-stephanum:
      en: God-fearing men buried Stephen.
      es: Unos varones temerosos de Dios sepultaron a Esteban.
      pt: Homens tementes a Deus sepultaram Estêvão.

et-fecerunt-planctum:
  from: do:horas/Sancti/12-26:Versum 2
  checksum: kencpkww
  rows:
    et-fecerunt:
      en: And made great mourning over him.
      es: E hicieron gran duelo por él.
      pt: E fizeram grande pranto por ele.

iste-est-ioannes:
  from: do:horas/Sancti/12-27:Ant 2
  checksum: sadndjep
  rows:
    iste-est:
      en: 'This is John, who leaned on the Lord’s breast at the supper: the blessed Apostle to whom heavenly secrets were revealed.'
      es: 'Este es Juan, que en la cena se recostó sobre el pecho del Señor: el bienaventurado apóstol a quien fueron revelados los secretos celestiales.'
      pt: 'Este é João, que na ceia se reclinou sobre o peito do Senhor: o bem-aventurado apóstolo a quem foram revelados os segredos celestes.'

hic-est-discipulus-perhibet:
  from: do:horas/Sancti/12-27:Versum 2
  checksum: zsfvnyry
  rows:
    hic-est:
      en: This is that disciple who giveth testimony of these things.
      es: Este es aquel discípulo que da testimonio de estas cosas.
      pt: Este é aquele discípulo que dá testemunho destas coisas.

et-scimus-quia-verum:
  from: do:horas/Sancti/12-27:Versum 2
  checksum: wzrxaelp
  rows:
    et-scimus:
      en: And we know that his testimony is true.
      es: Y sabemos que su testimonio es verdadero.
      pt: E sabemos que o seu testemunho é verdadeiro.

hi-sunt-qui-cum-mulieribus:
  from: do:horas/Sancti/12-28:Ant 2
  checksum: dktsraal
  rows:
    hi-sunt:
      en: 'These are they who were not defiled with women: for they are virgins, and follow the Lamb whithersoever He goeth.'
      es: Estos son los que no se mancharon con mujeres, porque son vírgenes, y siguen al Cordero adondequiera que va.
      pt: Estes são os que não se mancharam com mulheres, porque são virgens, e seguem o Cordeiro aonde quer que Ele vá.

herodes-iratus-occidit:
  from: do:horas/Sancti/12-28:Versum 2
  checksum: qmjgosko
  rows:
    herodes-iratus:
      en: Herod in his anger slew many children.
      es: Herodes, airado, mató a muchos niños.
      pt: Herodes, irado, matou muitos meninos.

in-bethlehem-iudae:
  from: do:horas/Sancti/12-28:Versum 2
  checksum: uwowkwnr
  rows:
    in-bethlehem:
      en: In Bethlehem of Juda, the city of David.
      es: En Belén de Judá, la ciudad de David.
      pt: Em Belém de Judá, a cidade de Davi.
