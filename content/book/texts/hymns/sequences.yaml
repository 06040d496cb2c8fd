victimae-paschali-laudes:
  from: do:missa/Tempora/Pasc0-0:Sequentia
  keep: lines
  checksum: urqzrtey
  rows:
    victimae-paschali:
      en: To the Paschal Victim let Christians offer a sacrifice of praise.
      es: A la Víctima pascual ofrezcan los cristianos un sacrificio de alabanzas.
      pt: À Vítima pascal ofereçam os cristãos um sacrifício de louvores.
    agnus-redemit:
      en: 'The Lamb hath redeemed the sheep: Christ, the innocent, hath reconciled sinners to the Father.'
      es: 'El Cordero redimió a las ovejas: Cristo inocente reconcilió a los pecadores con el Padre.'
      pt: 'O Cordeiro redimiu as ovelhas: Cristo inocente reconciliou os pecadores com o Pai.'
    mors-et:
      en: 'Death and life have contended in a wondrous combat: the Prince of life, who died, reigneth alive.'
      es: 'La muerte y la vida lucharon en admirable duelo: el Príncipe de la vida, que murió, reina vivo.'
      pt: 'A morte e a vida lutaram em admirável duelo: o Príncipe da vida, que morreu, reina vivo.'
    dic-nobis:
      en: Tell us, Mary, what didst thou see on the way?
      es: Dinos, María, ¿qué viste en el camino?
      pt: 'Dizei-nos, Maria: o que vistes no caminho?'
    sepulcrum-christi:
      en: I saw the sepulchre of the living Christ, and the glory of His rising;
      es: Vi el sepulcro de Cristo vivo y la gloria del Resucitado,
      pt: Vi o sepulcro de Cristo vivo e a glória do Ressuscitado,
    angelicos-testes:
      en: the angelic witnesses, the napkin and the garments.
      es: a los ángeles testigos, el sudario y los vestidos.
      pt: as testemunhas angélicas, o sudário e as vestes.
    surrexit-christus:
      en: 'Christ, my hope, is risen: He will go before you into Galilee.'
      es: 'Ha resucitado Cristo, mi esperanza: irá delante de vosotros a Galilea.'
      pt: 'Ressuscitou Cristo, minha esperança: irá adiante de vós para a Galileia.'
    scimus-christum:
      ends: amen
      en: 'We know that Christ is truly risen from the dead: do Thou, O victorious King, have mercy on us. Amen.'
      es: 'Sabemos que Cristo ha resucitado verdaderamente de entre los muertos: Tú, Rey vencedor, ten piedad de nosotros. Amén.'
      pt: 'Sabemos que Cristo ressuscitou verdadeiramente dos mortos: Vós, Rei vencedor, tende misericórdia de nós. Amém.'

veni-sancte-spiritus-radium:
  from: do:missa/Tempora/Pasc7-0:Sequentia
  keep: lines
  checksum: hazhyrhj
  rows:
    veni-sancte:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 1-3 }
      es: |-
        Ven, Espíritu Santo,
        y envía desde el cielo
        un rayo de tu luz.
      pt: |-
        Vinde, Espírito Santo,
        e enviai do céu
        um raio da vossa luz.
    veni-pater:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 4-6 }
      es: |-
        Ven, padre de los pobres;
        ven, dador de los dones;
        ven, luz de los corazones.
      pt: |-
        Vinde, pai dos pobres;
        vinde, doador dos dons;
        vinde, luz dos corações.
    consolator-optime:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 7-9 }
      es: |-
        Consolador óptimo,
        dulce huésped del alma,
        dulce refrigerio.
      pt: |-
        Consolador boníssimo,
        doce hóspede da alma,
        doce refrigério.
    in-labore:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 10-12 }
      es: |-
        En el trabajo, descanso;
        en el ardor, frescura;
        en el llanto, consuelo.
      pt: |-
        No trabalho, descanso;
        no calor, frescor;
        no pranto, consolo.
    o-lux:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 13-15 }
      es: |-
        Oh luz beatísima,
        llena lo íntimo del corazón
        de tus fieles.
      pt: |-
        Ó luz beatíssima,
        enchei o íntimo do coração
        dos vossos fiéis.
    sine-tuo:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 16-18 }
      es: |-
        Sin tu divino poder
        nada hay en el hombre,
        nada hay inocente.
      pt: |-
        Sem o vosso divino poder
        nada há no homem,
        nada há de inocente.
    lava-quod:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 19-21 }
      es: |-
        Lava lo que está manchado,
        riega lo que está árido,
        sana lo que está herido.
      pt: |-
        Lavai o que está manchado,
        regai o que está árido,
        curai o que está ferido.
    flecte-quod:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 22-24 }
      es: |-
        Doblega lo que está rígido,
        calienta lo que está frío,
        guía lo que está extraviado.
      pt: |-
        Dobrai o que está rígido,
        aquecei o que está frio,
        guiai o que está desviado.
    da-tuis:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 25-27 }
      es: |-
        Da a tus fieles,
        que en Ti confían,
        los siete sagrados dones.
      pt: |-
        Dai aos vossos fiéis,
        que em Vós confiam,
        os sete sagrados dons.
    da-virtutis:
      ends: amen
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 28-31, before: Alleluia }
      es: |-
        Dales el mérito de la virtud,
        dales al fin la salvación,
        dales el gozo perenne.
        Amén.
      pt: |-
        Dai o mérito da virtude,
        dai no fim a salvação,
        dai a alegria perene.
        Amém.

lauda-sion-salvatorem:
  from: do:missa/Tempora/Pent01-4:Sequentia
  keep: lines
  checksum: ovqhvuik
  rows:
    lauda-sion:
      en: |-
        Praise, O Sion, thy Saviour,
        Praise thy Leader and Shepherd
        In hymns and canticles.
      es: |-
        Alaba, Sion, al Salvador,
        alaba a tu guía y pastor
        con himnos y cánticos.
      pt: |-
        Louva, Sião, o Salvador,
        louva o teu guia e pastor
        com hinos e cânticos.
    quantum-potes:
      en: |-
        Dare as much as thou art able,
        For He is greater than all praise,
        Nor canst thou praise Him enough.
      es: |-
        Atrévete a cuanto puedas,
        porque Él es mayor que toda alabanza,
        y no alcanzas a alabarlo bastante.
      pt: |-
        Ousa tanto quanto podes,
        porque Ele é maior que todo louvor,
        e não consegues louvá-lo o bastante.
    laudis-thema:
      en: |-
        A special theme of praise,
        The living and life-giving Bread,
        Is set before us this day:
      es: |-
        Como tema especial de alabanza,
        el pan vivo y que da vida
        se nos propone hoy:
      pt: |-
        Como tema especial de louvor,
        o pão vivo e que dá vida
        hoje nos é proposto:
    quem-in:
      en: |-
        That Bread which, at the table of the holy supper,
        Was given, beyond all doubt,
        To the company of the twelve brethren.
      es: |-
        el que, en la mesa de la sagrada cena,
        al grupo de los doce hermanos
        fue dado, sin duda alguna.
      pt: |-
        aquele que, na mesa da sagrada ceia,
        ao grupo dos doze irmãos
        foi dado, sem dúvida alguma.
    sit-laus:
      en: |-
        Let praise be full, let it be resounding;
        Joyful and seemly
        Be the soul’s jubilation.
      es: |-
        Sea plena la alabanza, sea sonora;
        sea gozoso, sea digno
        el júbilo del alma.
      pt: |-
        Seja pleno o louvor, seja sonoro;
        seja alegre, seja digno
        o júbilo da alma.
    dies-enim:
      en: |-
        For a solemn day is being kept,
        On which is recalled the first
        Institution of this table.
      es: |-
        Pues se celebra el día solemne
        en que se recuerda la primera
        institución de esta mesa.
      pt: |-
        Pois celebra-se o dia solene
        em que se recorda a primeira
        instituição desta mesa.
    in-hac:
      en: |-
        At this table of the new King,
        The new Pasch of the new law
        Bringeth the old Passover to an end.
      es: |-
        En esta mesa del nuevo Rey,
        la nueva Pascua de la nueva ley
        pone fin a la Pascua antigua.
      pt: |-
        Nesta mesa do novo Rei,
        a nova Páscoa da nova lei
        põe fim à Páscoa antiga.
    vetustatem-novitas:
      en: |-
        The new putteth the old to flight,
        And the truth, the shadow;
        Light banisheth the night.
      es: |-
        Lo nuevo ahuyenta lo viejo,
        la verdad ahuyenta la sombra,
        la luz destierra la noche.
      pt: |-
        O novo afugenta o velho,
        a verdade afugenta a sombra,
        a luz elimina a noite.
    quod-in:
      en: |-
        What Christ did at the supper,
        This He declared should be done
        In memory of Him.
      es: |-
        Lo que Cristo realizó en la cena,
        mandó que se hiciera
        en memoria suya.
      pt: |-
        O que Cristo realizou na ceia,
        mandou que se fizesse
        em sua memória.
    docti-sacris:
      en: |-
        Taught by His sacred ordinances,
        We consecrate bread and wine
        Into the Victim of salvation.
      es: |-
        Instruidos por sus sagrados preceptos,
        consagramos el pan y el vino
        en hostia de salvación.
      pt: |-
        Instruídos pelos seus sagrados preceitos,
        consagramos o pão e o vinho
        em hóstia de salvação.
    dogma-datur:
      en: |-
        This doctrine is given to Christians:
        That bread is changed into flesh,
        And wine into blood.
      es: |-
        Se da a los cristianos este dogma:
        que el pan se convierte en carne,
        y el vino en sangre.
      pt: |-
        É dado aos cristãos este dogma:
        que o pão se converte em carne,
        e o vinho em sangue.
    quod-non:
      en: |-
        What thou dost not grasp, what thou dost not see,
        A courageous faith affirmeth,
        Beyond the order of nature.
      es: |-
        Lo que no comprendes, lo que no ves,
        lo afirma la fe animosa,
        más allá del orden de las cosas.
      pt: |-
        O que não compreendes, o que não vês,
        a fé corajosa o afirma,
        para além da ordem das coisas.
    sub-diversis:
      en: |-
        Under different species,
        Which are signs only, and not the things themselves,
        Most excellent things lie hidden.
      es: |-
        Bajo especies diferentes,
        que son solo signos, y no realidades,
        se ocultan realidades sublimes.
      pt: |-
        Sob espécies diferentes,
        que são apenas sinais, e não realidades,
        ocultam-se realidades sublimes.
    caro-cibus:
      en: |-
        His flesh is food, His blood is drink;
        Yet Christ remaineth whole
        Under each species.
      es: |-
        La carne es alimento, la sangre, bebida;
        mas Cristo permanece entero
        bajo cada una de las especies.
      pt: |-
        A carne é alimento, o sangue, bebida;
        mas Cristo permanece inteiro
        sob cada uma das espécies.
    a-sumente:
      en: |-
        By him who receiveth, He is not severed,
        Not broken, not divided:
        He is received entire.
      es: |-
        Quien lo recibe no lo parte,
        no lo quiebra, no lo divide:
        es recibido íntegro.
      pt: |-
        Quem o recebe não o parte,
        não o quebra, não o divide:
        Ele é recebido íntegro.
    sumit-unus:
      en: |-
        One receiveth, a thousand receive;
        As much as they, so much hath he;
        Nor, being received, is He consumed.
      es: |-
        Lo recibe uno, lo reciben mil;
        tanto recibe aquel como estos,
        y, recibido, no se consume.
      pt: |-
        Recebe-o um, recebem-no mil;
        tanto recebe aquele quanto estes,
        e, recebido, Ele não se consome.
    sumunt-boni:
      en: |-
        The good receive, the wicked receive,
        Yet with an unequal lot,
        Of life or of destruction.
      es: |-
        Lo reciben los buenos, lo reciben los malos,
        pero con suerte desigual:
        de vida o de perdición.
      pt: |-
        Recebem-no os bons, recebem-no os maus,
        mas com sorte desigual:
        de vida ou de perdição.
    mors-est:
      en: |-
        He is death to the wicked, life to the good:
        See, of a like receiving,
        How unlike is the outcome.
      es: |-
        Es muerte para los malos, vida para los buenos:
        mira, de una misma comunión,
        cuán distinto es el desenlace.
      pt: |-
        É morte para os maus, vida para os bons:
        vê, de uma mesma comunhão,
        como é diferente o desfecho.
    fracto-demum:
      en: |-
        When at last the Sacrament is broken,
        Waver not, but remember
        That as much is beneath a fragment
        As is hidden in the whole.
      es: |-
        Partido, en fin, el sacramento,
        no vaciles, sino recuerda
        que hay tanto bajo un fragmento
        cuanto se oculta en el todo.
      pt: |-
        Partido, enfim, o sacramento,
        não vaciles, mas lembra-te
        de que há tanto sob um fragmento
        quanto se oculta no todo.
    nulla-rei:
      en: |-
        There is no rending of the reality:
        Only the sign is broken,
        And thereby neither the state nor the stature
        Of Him who is signified is lessened.
      es: |-
        No hay división alguna de la realidad:
        solo hay fracción del signo,
        por la cual ni el estado ni la estatura
        de lo significado disminuyen.
      pt: |-
        Não há divisão alguma da realidade:
        há somente fração do sinal,
        pela qual nem o estado nem a estatura
        do que é significado diminuem.
    ecce-panis:
      en: |-
        Behold the Bread of Angels,
        Made the food of wayfarers:
        Truly the bread of the children,
        Not to be cast to dogs.
      es: |-
        He aquí el pan de los ángeles,
        hecho alimento de los caminantes;
        verdadero pan de los hijos,
        que no se ha de echar a los perros.
      pt: |-
        Eis o pão dos anjos,
        feito alimento dos caminhantes;
        verdadeiro pão dos filhos,
        que não se deve lançar aos cães.
    in-figuris:
      en: |-
        It is foreshown in figures,
        When Isaac is offered in sacrifice,
        The lamb is appointed for the Pasch,
        Manna is given to the fathers.
      es: |-
        En figuras es anunciado,
        cuando Isaac es inmolado,
        se destina el cordero para la Pascua,
        se da el maná a los padres.
      pt: |-
        Em figuras é prenunciado,
        quando Isaac é imolado,
        o cordeiro é destinado à Páscoa,
        o maná é dado aos pais.
    bone-pastor:
      en: |-
        Good Shepherd, true Bread,
        O Jesus, have mercy on us:
        Do Thou feed us and protect us,
        Do Thou make us see good things
        In the land of the living.
      es: |-
        Buen Pastor, pan verdadero,
        Jesús, ten piedad de nosotros:
        apaciéntanos Tú, protégenos,
        haznos Tú ver los bienes
        en la tierra de los vivientes.
      pt: |-
        Bom Pastor, pão verdadeiro,
        Jesus, tende misericórdia de nós:
        apascentai-nos, protegei-nos,
        fazei-nos ver os bens
        na terra dos vivos.
    tu-qui:
      ends: amen
      en: |-
        Thou who knowest and canst do all things,
        Who feedest us mortals here,
        Make us there the guests of Thy table,
        Fellow heirs and companions
        Of the holy citizens.
        Amen.
      es: |-
        Tú, que todo lo sabes y puedes,
        que aquí nos alimentas a los mortales,
        haznos allí tus comensales,
        coherederos y compañeros
        de los santos ciudadanos.
        Amén.
      pt: |-
        Vós, que tudo sabeis e podeis,
        que aqui nos alimentais, a nós, mortais,
        fazei-nos lá vossos comensais,
        coerdeiros e companheiros
        dos santos cidadãos.
        Amém.

dies-irae-dies:
  from: do:missa/Commune/C9:Sequentia
  keep: lines
  checksum: ggmttekc
  rows:
    dies-irae:
      en: |-
        The day of wrath, that day
        Shall dissolve the world in ashes,
        As David witnesseth with the Sibyl.
      es: |-
        Día de ira, aquel día
        reducirá el mundo a cenizas,
        como atestiguan David y la Sibila.
      pt: |-
        Dia de ira, aquele dia
        reduzirá o mundo a cinzas,
        como atestam Davi e a Sibila.
    quantus-tremor:
      en: |-
        How great a trembling shall there be,
        When the Judge shall come
        To sift all things strictly!
      es: |-
        ¡Cuán grande será el temblor
        cuando venga el Juez
        a examinarlo todo con rigor!
      pt: |-
        Quão grande será o tremor
        quando vier o Juiz
        para tudo examinar com rigor!
    tuba-mirum:
      en: |-
        The trumpet, spreading a wondrous sound
        Through the graves of every land,
        Shall gather all before the throne.
      es: |-
        La trompeta, esparciendo un son asombroso
        por los sepulcros de todas las regiones,
        reunirá a todos ante el trono.
      pt: |-
        A trombeta, espalhando um som assombroso
        pelos sepulcros de todas as regiões,
        reunirá todos diante do trono.
    mors-stupebit:
      en: |-
        Death and nature shall stand amazed,
        When the creature shall rise again
        To answer to the Judge.
      es: |-
        Quedarán atónitas la muerte y la naturaleza
        cuando resucite la criatura
        para responder al que juzga.
      pt: |-
        A morte e a natureza ficarão atônitas
        quando a criatura ressurgir
        para responder àquele que julga.
    liber-scriptus:
      en: |-
        The written book shall be brought forth,
        In which all is contained
        Whereby the world is to be judged.
      es: |-
        Se presentará el libro escrito,
        en el que se contiene todo
        aquello por lo que el mundo será juzgado.
      pt: |-
        Será apresentado o livro escrito,
        no qual está contido tudo
        aquilo por que o mundo será julgado.
    iudex-ergo:
      en: |-
        When therefore the Judge shall take His seat,
        Whatever is hidden shall appear:
        Nothing shall remain unpunished.
      es: |-
        Así, cuando el Juez tome asiento,
        todo lo oculto aparecerá:
        nada quedará sin castigo.
      pt: |-
        Assim, quando o Juiz se sentar,
        tudo o que está oculto aparecerá:
        nada ficará sem castigo.
    quid-sum:
      en: |-
        What shall I, poor wretch, then say?
        What advocate shall I entreat,
        When the just man is scarcely secure?
      es: |-
        ¿Qué diré entonces, pobre de mí?
        ¿A qué abogado rogaré,
        cuando el justo apenas estará seguro?
      pt: |-
        Que direi então, pobre de mim?
        A que advogado rogarei,
        quando o justo mal estará seguro?
    rex-tremendae:
      en: |-
        O King of dread majesty,
        Who freely savest those who are to be saved,
        Save me, O fount of loving-kindness.
      es: |-
        Rey de tremenda majestad,
        que salvas por gracia a los que se han de salvar,
        sálvame, fuente de piedad.
      pt: |-
        Rei de tremenda majestade,
        que salvais gratuitamente os que hão de ser salvos,
        salvai-me, fonte de bondade.
    recordare-iesu:
      en: |-
        Remember, merciful Jesus,
        That I am the cause of Thy journey:
        Let me not be lost on that day.
      es: |-
        Acuérdate, piadoso Jesús,
        de que soy la causa de tu camino:
        no me dejes perecer en aquel día.
      pt: |-
        Lembrai-Vos, piedoso Jesus,
        de que sou a causa do vosso caminho:
        não me deixeis perecer naquele dia.
    quaerens-me:
      en: |-
        Seeking me, Thou didst sit down weary;
        Thou didst redeem me, suffering the Cross:
        Let not so great a labour be in vain.
      es: |-
        Buscándome, te sentaste cansado;
        me redimiste padeciendo la Cruz:
        que tanto trabajo no sea en vano.
      pt: |-
        Buscando-me, Vós Vos sentastes cansado;
        Vós me redimistes padecendo a Cruz:
        que tanto trabalho não seja em vão.
    iuste-iudex:
      en: |-
        O just Judge of retribution,
        Grant the gift of forgiveness
        Before the day of reckoning.
      es: |-
        Justo Juez del castigo,
        concede el don del perdón
        antes del día de rendir cuentas.
      pt: |-
        Justo Juiz do castigo,
        concedei o dom do perdão
        antes do dia de prestar contas.
    ingemisco-tamquam:
      en: |-
        I groan as one who is guilty;
        My face is red with shame for my fault:
        Spare Thy suppliant, O God.
      es: |-
        Gimo como un reo;
        la culpa enrojece mi rostro:
        perdona, oh Dios, al que te suplica.
      pt: |-
        Gemo como um réu;
        a culpa enrubesce o meu rosto:
        perdoai, ó Deus, a quem Vos suplica.
    qui-mariam:
      en: |-
        Thou who didst absolve Mary,
        And didst hear the thief,
        To me also hast given hope.
      es: |-
        Tú, que absolviste a María
        y escuchaste al ladrón,
        también a mí me diste esperanza.
      pt: |-
        Vós, que absolvestes Maria
        e ouvistes o ladrão,
        também a mim destes esperança.
    preces-meae:
      en: |-
        My prayers are not worthy,
        But do Thou, who art good, deal kindly,
        Lest I burn in everlasting fire.
      es: |-
        Mis plegarias no son dignas,
        pero Tú, que eres bueno, obra con benignidad,
        para que no arda yo en el fuego eterno.
      pt: |-
        As minhas preces não são dignas,
        mas Vós, que sois bom, agi com benignidade,
        para que eu não arda no fogo eterno.
    inter-oves:
      en: |-
        Grant me a place among the sheep,
        And separate me from the goats,
        Setting me on the right hand.
      es: |-
        Dame un lugar entre las ovejas,
        y sepárame de los cabritos,
        colocándome a la derecha.
      pt: |-
        Dai-me um lugar entre as ovelhas,
        e separai-me dos cabritos,
        colocando-me à direita.
    confutatis-maledictis:
      en: |-
        When the accursed have been confounded
        And consigned to the bitter flames,
        Call me with the blessed.
      es: |-
        Confundidos los malditos
        y entregados a las llamas voraces,
        llámame con los benditos.
      pt: |-
        Confundidos os malditos
        e entregues às chamas vorazes,
        chamai-me com os benditos.
    oro-supplex:
      en: |-
        I pray, suppliant and bowed down,
        My heart crushed as it were to ashes:
        Take my last end into Thy care.
      es: |-
        Ruego, suplicante y postrado,
        con el corazón deshecho como ceniza:
        cuida Tú de mi fin.
      pt: |-
        Rogo, suplicante e prostrado,
        com o coração desfeito como cinza:
        cuidai do meu fim.
    lacrimosa-dies:
      en: |-
        Full of tears shall be that day
        When from the ashes shall arise
        Guilty man to be judged.
      es: |-
        Día de lágrimas será aquel
        en que resurja de las cenizas
        el hombre culpable para ser juzgado.
      pt: |-
        Dia de lágrimas será aquele
        em que ressurgirá das cinzas
        o homem culpado para ser julgado.
    huic-ergo:
      ends: amen
      en: |-
        Spare him therefore, O God.
        Merciful Lord Jesus,
        Give them rest.
        Amen.
      es: |-
        Perdónalo, pues, oh Dios.
        Piadoso Señor Jesús,
        dales el descanso.
        Amén.
      pt: |-
        Perdoai-lhe, pois, ó Deus.
        Piedoso Senhor Jesus,
        dai-lhes o descanso.
        Amém.

stabat-mater-dolorosa:
  from: do:missa/Sancti/09-15:Sequentia
  keep: lines
  checksum: gmufqoqc
  rows:
    stabat-mater:
      en: |-
        The sorrowful Mother stood
        Weeping beside the Cross,
        While her Son was hanging there.
      es: |-
        Estaba la Madre dolorosa
        de pie junto a la Cruz, llorando,
        mientras pendía el Hijo.
      pt: |-
        Estava a Mãe dolorosa
        de pé junto à Cruz, em lágrimas,
        enquanto o Filho pendia.
    cuius-animam:
      en: |-
        Through her groaning soul,
        Saddened and grieving,
        A sword did pass.
      es: |-
        Su alma, que gemía,
        contristada y dolorida,
        la atravesó una espada.
      pt: |-
        A sua alma, que gemia,
        contristada e dolorida,
        uma espada a transpassou.
    o-quam:
      en: |-
        O how sad and afflicted
        Was that blessed
        Mother of the Only-begotten!
      es: |-
        ¡Oh, cuán triste y afligida
        estuvo aquella bendita
        Madre del Unigénito!
      pt: |-
        Oh, como esteve triste e aflita
        aquela bendita
        Mãe do Unigênito!
    quae-maerebat:
      en: |-
        She mourned and grieved,
        The loving Mother, as she saw
        The pains of her glorious Son.
      es: |-
        Se afligía y se dolía
        la piadosa Madre, al ver
        las penas de su glorioso Hijo.
      pt: |-
        Afligia-se e sofria
        a piedosa Mãe, ao ver
        as penas do seu glorioso Filho.
    quis-est:
      en: |-
        Who is the man that would not weep,
        If he saw the Mother of Christ
        In so great a torment?
      es: |-
        ¿Qué hombre no lloraría
        si viera a la Madre de Cristo
        en tan gran suplicio?
      pt: |-
        Que homem não choraria
        se visse a Mãe de Cristo
        em tão grande suplício?
    quis-non:
      en: |-
        Who could fail to be saddened,
        Beholding the Mother of Christ
        Grieving with her Son?
      es: |-
        ¿Quién podría no entristecerse
        al contemplar a la Madre de Cristo
        sufriendo con su Hijo?
      pt: |-
        Quem poderia não se entristecer
        ao contemplar a Mãe de Cristo
        sofrendo com o Filho?
    pro-peccatis:
      en: |-
        For the sins of His people
        She saw Jesus in torments
        And subjected to the scourges.
      es: |-
        Por los pecados de su pueblo
        vio a Jesús en los tormentos
        y sometido a los azotes.
      pt: |-
        Pelos pecados do seu povo
        ela viu Jesus nos tormentos
        e submetido aos açoites.
    vidit-suum:
      en: |-
        She saw her sweet Son
        Desolate in His dying,
        As He gave up His spirit.
      es: |-
        Vio a su dulce Hijo
        morir desamparado,
        cuando entregó el espíritu.
      pt: |-
        Viu o seu doce Filho
        morrer desamparado,
        quando entregou o espírito.
    eia-mater:
      en: |-
        Ah, Mother, fount of love,
        Make me feel the force of thy sorrow,
        That I may mourn with thee.
      es: |-
        Ea, Madre, fuente de amor,
        hazme sentir la fuerza del dolor,
        para que llore contigo.
      pt: |-
        Eia, Mãe, fonte de amor,
        fazei-me sentir a força da dor,
        para que eu chore convosco.
    fac-ut-ardeat:
      en: |-
        Make my heart to burn
        In loving Christ, my God,
        That I may be pleasing to Him.
      es: |-
        Haz que arda mi corazón
        amando a Cristo Dios,
        para que yo le agrade.
      pt: |-
        Fazei que arda o meu coração
        amando a Cristo Deus,
        para que eu lhe agrade.
    sancta-mater:
      en: |-
        Holy Mother, do this:
        Fix the wounds of the Crucified
        Firmly in my heart.
      es: |-
        Santa Madre, haz esto:
        graba las llagas del Crucificado
        con fuerza en mi corazón.
      pt: |-
        Santa Mãe, fazei isto:
        gravai as chagas do Crucificado
        com força no meu coração.
    tui-nati:
      en: |-
        Share with me the pains
        Of thy wounded Son,
        Who deigned to suffer so for me.
      es: |-
        Comparte conmigo las penas
        de tu Hijo herido,
        que tanto se dignó padecer por mí.
      pt: |-
        Reparti comigo as penas
        do vosso Filho ferido,
        que tanto se dignou padecer por mim.
    fac-me:
      en: |-
        Make me weep lovingly with thee,
        And suffer with the Crucified,
        As long as I shall live.
      es: |-
        Hazme llorar piadosamente contigo,
        y condolerme del Crucificado,
        mientras yo viva.
      pt: |-
        Fazei-me chorar piedosamente convosco,
        e condoer-me do Crucificado,
        enquanto eu viver.
    iuxta-crucem:
      en: |-
        To stand with thee beside the Cross,
        And to be joined with thee
        In mourning, is my desire.
      es: |-
        Estar contigo junto a la Cruz
        y asociarme a ti
        en el llanto es mi deseo.
      pt: |-
        Estar convosco junto à Cruz
        e associar-me a vós
        no pranto é o meu desejo.
    virgo-virginum:
      en: |-
        O glorious Virgin of virgins,
        Be not bitter towards me now:
        Make me lament with thee.
      es: |-
        Virgen preclara entre las vírgenes,
        no seas ahora severa conmigo:
        hazme llorar contigo.
      pt: |-
        Virgem preclara entre as virgens,
        não sejais agora severa comigo:
        fazei-me chorar convosco.
    fac-ut:
      en: |-
        Make me bear the death of Christ,
        Make me share in His Passion
        And call to mind His wounds.
      es: |-
        Haz que lleve en mí la muerte de Cristo,
        haz que participe de su Pasión
        y recuerde sus llagas.
      pt: |-
        Fazei que eu traga em mim a morte de Cristo,
        fazei que participe da sua Paixão
        e recorde as suas chagas.
    fac-me-plagis:
      en: |-
        Let me be wounded with His wounds,
        Let me be inebriated with the Cross
        And with the blood of thy Son.
      es: |-
        Haz que me hieran sus llagas,
        haz que me embriague con la Cruz
        y con la sangre de tu Hijo.
      pt: |-
        Fazei que me firam as suas chagas,
        fazei que eu me inebrie com a Cruz
        e com o sangue do vosso Filho.
    flammis-ne:
      en: |-
        Lest I be set ablaze and burn in the flames,
        May I be defended by thee, O Virgin,
        On the day of judgement.
      es: |-
        Para que no arda abrasado en las llamas,
        sea yo defendido por ti, oh Virgen,
        en el día del juicio.
      pt: |-
        Para que eu não arda abrasado nas chamas,
        por vós, ó Virgem, seja eu defendido
        no dia do juízo.
    christe-cum:
      en: |-
        O Christ, when I must go hence,
        Grant me through Thy Mother to come
        To the palm of victory.
      es: |-
        Oh Cristo, cuando yo haya de salir de aquí,
        concédeme llegar, por tu Madre,
        a la palma de la victoria.
      pt: |-
        Ó Cristo, quando eu tiver de partir daqui,
        dai-me chegar, por vossa Mãe,
        à palma da vitória.
    quando-corpus:
      ends: amen
      en: |-
        When my body shall die,
        Grant that to my soul be given
        The glory of paradise.
        Amen.
      es: |-
        Cuando el cuerpo muera,
        haz que al alma le sea dada
        la gloria del paraíso.
        Amén.
      pt: |-
        Quando o corpo morrer,
        fazei que à alma seja dada
        a glória do paraíso.
        Amém.
