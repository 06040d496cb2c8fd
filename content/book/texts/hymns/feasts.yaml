salutis-aeternae-dator:
  from: do:horas/Sancti/11-01:Hymnus Laudes
  keep: lines
  checksum: uonyicmx
  rows:
    salutis-aeternae:
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 1-4 }
      es: |-
        Dador de la salvación eterna,
        Jesús, socorre a los redimidos;
        Virgen, Madre de clemencia,
        da la salvación a tus humildes siervos.
      pt: |-
        Doador da salvação eterna,
        Jesus, socorrei os redimidos;
        Virgem, Mãe de clemência,
        dai a salvação aos vossos humildes servos.
    vos-angelorum:
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 5-8 }
      es: |-
        Vosotros, millares de ángeles,
        asamblea de los patriarcas, huestes
        melodiosas de los profetas, para los culpables
        implorad el perdón.
      pt: |-
        Vós, milhares de anjos,
        assembleia dos patriarcas, legiões
        melodiosas dos profetas, para os culpados
        implorai o perdão.
    baptista-christi:
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 9-12 }
      es: |-
        Que el Bautista, precursor de Cristo,
        y el que guarda las llaves del alto cielo,
        con los demás apóstoles,
        desaten los lazos de los pecados.
      pt: |-
        Que o Batista, precursor de Cristo,
        e aquele que guarda as chaves do alto céu,
        com os demais apóstolos,
        desatem os laços dos pecados.
    cohors-triumphans:
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 13-16 }
      es: |-
        Que la legión triunfante de los mártires,
        el santo coro de los sacerdotes
        y la castidad de las vírgenes
        laven nuestras culpas.
      pt: |-
        Que o exército triunfante dos mártires,
        o santo coro dos sacerdotes
        e a castidade das virgens
        lavem as nossas culpas.
    quicumque-in:
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 17-20 }
      es: |-
        Cuantos en el alto palacio de los astros
        reináis como príncipes,
        favoreced los ruegos de los que, suplicantes,
        imploran los dones del cielo.
      pt: |-
        Vós todos que no alto palácio dos astros
        reinais como príncipes,
        favorecei as preces dos que, suplicantes,
        imploram os dons do céu.
    virtus-honor:
      ends: amen
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 21-25 }
      es: |-
        Poder, honor, alabanza y gloria
        a Dios Padre, con el Hijo,
        y juntamente al Santo Paráclito,
        por los siglos de los siglos.
        Amén.
      pt: |-
        Poder, honra, louvor e glória
        a Deus Pai, com o Filho,
        e juntamente ao Santo Paráclito,
        pelos séculos dos séculos.
        Amém.

placare-christe-servulis:
  from: do:horas/Sancti/11-01:Hymnus Vespera
  keep: lines
  checksum: kjzjciom
  rows:
    placare-christe:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 1-4 }
      es: |-
        Aplácate, oh Cristo, con tus humildes siervos,
        para quienes la Virgen, su abogada,
        ante el tribunal de tu gracia,
        pide la clemencia del Padre.
      pt: |-
        Aplacai-Vos, ó Cristo, com os vossos humildes servos,
        para os quais a Virgem, sua advogada,
        ante o tribunal da vossa graça,
        pede a clemência do Pai.
    et-vos:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 5-8 }
      es: |-
        Y vosotros, ejércitos bienaventurados,
        distribuidos en nueve círculos,
        alejad los males pasados,
        los presentes y los futuros.
      pt: |-
        E vós, exércitos bem-aventurados,
        distribuídos em nove círculos,
        afastai os males passados,
        os presentes e os futuros.
    apostoli-cum:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 9-12 }
      es: |-
        Apóstoles y profetas,
        ante el severo Juez,
        para los culpables que de verdad lloran
        implorad el perdón.
      pt: |-
        Apóstolos e profetas,
        junto ao severo Juiz,
        para os culpados que de verdade choram
        implorai o perdão.
    vos-purpurati:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 13-16 }
      es: |-
        Vosotros, mártires vestidos de púrpura,
        vosotros, vestidos de blanco en premio
        de vuestra confesión, a los desterrados
        llamadnos a la patria.
      pt: |-
        Vós, mártires vestidos de púrpura,
        vós, vestidos de branco em prêmio
        da vossa confissão, a nós, desterrados,
        chamai-nos para a pátria.
    chorea-casta:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 17-20 }
      es: |-
        Casto coro de las vírgenes,
        y vosotros, moradores que el desierto
        envió a los astros, dadnos un lugar
        en los tronos de los bienaventurados.
      pt: |-
        Casto coro das virgens,
        e vós, moradores que o deserto
        enviou aos astros, dai-nos um lugar
        nos tronos dos bem-aventurados.
    auferte-gentem:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 21-24 }
      es: |-
        Apartad a la gente infiel
        de las tierras de los creyentes,
        para que a todos, como único rebaño,
        nos gobierne un solo Pastor.
      pt: |-
        Afastai a gente infiel
        das terras dos que creem,
        para que a todos, como único rebanho,
        nos governe um só Pastor.
    deo-patri:
      ends: amen
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 25-29 }
      es: |-
        Gloria sea a Dios Padre,
        y al Hijo único del Padre,
        y juntamente al Santo Paráclito,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória seja a Deus Pai,
        e ao Filho único do Pai,
        e juntamente ao Santo Paráclito,
        pelos séculos eternos.
        Amém.

o-prima-virgo:
  from: do:horas/Sancti/08-15:Hymnus Vespera
  keep: lines
  checksum: exdtxauu
  rows:
    o-prima:
      en: |-
        O Virgin, first to come forth
        From the breath of the Creator,
        Predestined to bear in thy womb
        The Son of the Most High;
      es: |-
        Oh Virgen, la primera en salir
        del aliento del Creador,
        predestinada a llevar en tu seno
        al Hijo del Altísimo;
      pt: |-
        Ó Virgem, a primeira a sair
        do sopro do Criador,
        predestinada a trazer no seio
        o Filho do Altíssimo;
    tu-perpes:
      en: |-
        Thou, the woman foretold
        As the devil’s perpetual foe,
        Alone art filled with grace,
        Unstained in thine origin.
      es: |-
        tú, la mujer anunciada
        como perpetua enemiga del demonio,
        tú sola eres colmada de gracia,
        sin mancha en tu origen.
      pt: |-
        vós, a mulher anunciada
        como perpétua inimiga do demônio,
        só vós sois cumulada de graça,
        sem mancha na vossa origem.
    tu-ventre:
      en: |-
        Thou conceivest Life in thy womb,
        And the life that Adam lost
        Thou restorest, giving flesh
        To the divine Victim who is to be offered.
      es: |-
        Tú concibes en tu vientre a la Vida,
        y la vida perdida por Adán
        la restauras, al dar carne
        a la divina Víctima que ha de ser inmolada.
      pt: |-
        Vós concebeis no ventre a Vida,
        e a vida perdida por Adão
        vós a restaurais, dando carne
        à divina Vítima que há de ser imolada.
    merces-piaclo:
      en: |-
        Death, the wages due to sin,
        Is vanquished and forsaketh thee,
        And sharing the lot of thy gracious Son,
        Thou art borne in the body to the stars.
      es: |-
        La muerte, paga debida al pecado,
        vencida, te abandona,
        y, compartiendo la suerte de tu santo Hijo,
        eres llevada en cuerpo hasta los astros.
      pt: |-
        A morte, salário devido ao pecado,
        vencida, vos abandona,
        e, partilhando a sorte do vosso santo Filho,
        sois levada em corpo até os astros.
    tanta-coruscans:
      en: |-
        As thou shinest with so great a glory,
        All nature is exalted,
        Being called in thee to touch
        The summit of all beauty.
      es: |-
        Al resplandecer tú con tanta gloria,
        toda la naturaleza es enaltecida,
        llamada en ti a tocar
        la cumbre de toda hermosura.
      pt: |-
        Ao resplandecerdes com tanta glória,
        toda a natureza é enaltecida,
        chamada em vós a tocar
        o cume de toda beleza.
    ad-nos:
      en: |-
        In thy triumph, upon us exiles,
        O Queen, turn thine eyes,
        That, under thy protection, we may reach
        The blessed homeland of heaven.
      es: |-
        En tu triunfo, a nosotros, desterrados,
        vuelve, oh Reina, tus ojos,
        para que, bajo tu amparo, alcancemos
        la patria bienaventurada del cielo.
      pt: |-
        No vosso triunfo, a nós, desterrados,
        volvei, ó Rainha, os olhos,
        para que, sob o vosso amparo, alcancemos
        a pátria bem-aventurada do céu.
    iesu-tibi:
      ends: amen
      en: |-
        O Jesus, glory be to Thee,
        Who wast born of the Virgin,
        With the Father and the gracious Spirit,
        For everlasting ages.
        Amen.
      es: |-
        Gloria a Ti, oh Jesús,
        que naciste de la Virgen,
        con el Padre y el Espíritu vivificador,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória a Vós, ó Jesus,
        que nascestes da Virgem,
        com o Pai e o Espírito vivificador,
        pelos séculos eternos.
        Amém.

solis-o-virgo:
  from: do:horas/Sancti/08-15:Hymnus Laudes
  keep: lines
  checksum: yjcmxamb
  rows:
    solis-o:
      en: |-
        O Virgin, clothed with the rays of the sun,
        Thy head encircled with twice six stars,
        To whose feet the moon offereth a footstool,
        Thou shinest in glory.
      es: |-
        Oh Virgen, vestida con los rayos del sol,
        ceñida la cabeza con doce estrellas,
        a cuyos pies la luna sirve de estrado,
        gloriosa resplandeces.
      pt: |-
        Ó Virgem, vestida com os raios do sol,
        a cabeça cingida de doze estrelas,
        a cujos pés a lua serve de escabelo,
        gloriosa resplandeceis.
    mortis-inferni:
      en: |-
        Vanquisher of death, of hell and of sin,
        Thou sittest beside Christ, full of care for us,
        And earth and heaven celebrate thee
        As their mighty Queen.
      es: |-
        Vencedora de la muerte, del infierno y de la culpa,
        te sientas junto a Cristo, solícita por nosotros,
        y como Reina poderosa te celebran
        la tierra y el cielo.
      pt: |-
        Vencedora da morte, do inferno e da culpa,
        estais sentada junto a Cristo, solícita por nós,
        e como Rainha poderosa vos celebram
        a terra e o céu.
    damna-sed:
      en: |-
        But the dread serpent still threateneth harm
        To the children once entrusted to thee;
        O Mother, come hither in thy clemency, and crush
        The neck of the evil one.
      es: |-
        Mas la cruel serpiente sigue amenazando con males
        a los hijos que un día te fueron confiados;
        Madre, acude aquí clemente, y del maligno
        quebranta el cuello.
      pt: |-
        Mas a cruel serpente continua a ameaçar com males
        os filhos que outrora vos foram confiados;
        ó Mãe, vinde aqui, clemente, e do maligno
        esmagai a cerviz.
    asseclas-diae:
      en: |-
        Protect the followers of the divine faith,
        Bring deserters to the sacred fold;
        The nations which the shadow of death hath long covered,
        Gather from every side.
      es: |-
        Protege a los que siguen la fe divina,
        trae a los desertores al sagrado redil;
        a las naciones que desde antiguo cubre la sombra de la muerte,
        reúnelas de todas partes.
      pt: |-
        Protegei os que seguem a fé divina,
        trazei os desertores ao sagrado redil;
        as nações que há muito a sombra da morte cobre,
        reuni-as de toda parte.
    sontibus-mitis:
      en: |-
        In thy gentleness, beg pardon for the guilty,
        Help the weeping, the needy and the sick;
        Shine upon all, amid the hardships of life,
        As a sure hope of salvation.
      es: |-
        Pide, benigna, el perdón para los culpables,
        ayuda a los que lloran, a los pobres y a los enfermos;
        brilla para todos, en las asperezas de la vida,
        como esperanza cierta de salvación.
      pt: |-
        Pedi, benigna, o perdão para os culpados,
        ajudai os que choram, os pobres e os enfermos;
        brilhai para todos, nas asperezas da vida,
        como esperança certa de salvação.
    laus-sit:
      ends: amen
      en: |-
        Unending praise be to the most high Trinity,
        Who hath bestowed on thee, O Virgin, the crown,
        And in His providence hath made thee Queen,
        And our Mother.
        Amen.
      es: |-
        Alabanza perenne sea a la excelsa Trinidad,
        que te otorgó, oh Virgen, la corona,
        y, providente, te constituyó Reina
        y Madre nuestra.
        Amén.
      pt: |-
        Louvor perene seja à excelsa Trindade,
        que vos concedeu, ó Virgem, a coroa,
        e, providente, vos constituiu Rainha
        e nossa Mãe.
        Amém.

ave-maris-stella:
  from: do:horas/Commune/C11:Hymnus Vespera
  keep: lines
  checksum: mpizrseo
  rows:
    ave-maris:
      cue: kneeling-stanza
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 1-4 }
      es: |-
        Salve, estrella del mar,
        santa Madre de Dios
        y siempre Virgen,
        feliz puerta del cielo.
      pt: |-
        Ave, estrela do mar,
        santa Mãe de Deus
        e sempre Virgem,
        feliz porta do céu.
    sumens-illud:
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 5-8 }
      es: |-
        Tú que recibes aquel Ave
        de la boca de Gabriel,
        afiánzanos en la paz,
        cambiando el nombre de Eva.
      pt: |-
        Recebendo aquele Ave
        da boca de Gabriel,
        firmai-nos na paz,
        mudando o nome de Eva.
    solve-vincla:
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 9-12 }
      es: |-
        Suelta las cadenas a los culpables,
        da luz a los ciegos,
        aleja nuestros males,
        pide todos los bienes.
      pt: |-
        Soltai as cadeias dos culpados,
        dai luz aos cegos,
        afastai os nossos males,
        pedi todos os bens.
    monstra-te:
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 13-16 }
      es: |-
        Muestra que eres madre:
        reciba por ti las súplicas
        el que, nacido por nosotros,
        aceptó ser tuyo.
      pt: |-
        Mostrai que sois mãe:
        receba por vós as preces
        aquele que, nascido por nós,
        aceitou ser vosso.
    virgo-singularis:
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 17-20 }
      es: |-
        Virgen singular,
        mansa entre todas,
        a nosotros, libres de culpas,
        haznos mansos y castos.
      pt: |-
        Virgem singular,
        mansa entre todas,
        a nós, livres das culpas,
        tornai-nos mansos e castos.
    vitam-praesta:
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 21-24 }
      es: |-
        Concede una vida pura,
        prepara un camino seguro,
        para que, viendo a Jesús,
        nos alegremos juntos por siempre.
      pt: |-
        Concedei uma vida pura,
        preparai um caminho seguro,
        para que, vendo Jesus,
        juntos nos alegremos para sempre.
    sit-laus:
      ends: amen
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 25-29 }
      es: |-
        Alabanza sea a Dios Padre,
        gloria a Cristo soberano
        y al Espíritu Santo:
        a los Tres un solo honor.
        Amén.
      pt: |-
        Louvor seja a Deus Pai,
        glória a Cristo soberano
        e ao Espírito Santo:
        aos Três uma só honra.
        Amém.

vexilla-christus-inclita:
  from: do:horas/Sancti/10-DU:Hymnus Laudes
  keep: lines
  checksum: snmbytyv
  rows:
    vexilla-christus:
      en: |-
        Christ in triumph unfurleth
        His glorious banners far and wide:
        Draw near, O ye nations, as suppliants,
        And applaud the King of kings.
      es: |-
        Cristo, triunfante, despliega
        por doquier sus gloriosos estandartes:
        venid, naciones, suplicantes,
        y aplaudid al Rey de reyes.
      pt: |-
        Cristo, triunfante, desfralda
        por toda parte os seus gloriosos estandartes:
        vinde, nações, suplicantes,
        e aplaudi o Rei dos reis.
    non-ille:
      en: |-
        Not by slaughter hath He subdued kingdoms,
        Not by force or fear:
        Lifted up on the high tree,
        He hath drawn all things by love.
      es: |-
        No sometió Él los reinos con matanzas,
        ni por la fuerza y el miedo:
        levantado en el alto madero,
        todo lo atrajo por el amor.
      pt: |-
        Ele não submeteu os reinos com matanças,
        nem pela força e pelo medo:
        levantado no alto madeiro,
        tudo atraiu pelo amor.
    o-ter:
      en: |-
        O thrice blessed the state
        Over which Christ duly ruleth,
        Which goeth on to fulfil the commands
        Proclaimed from heaven to the world!
      es: |-
        ¡Oh tres veces dichosa la ciudad
        en la que Cristo impera como es debido,
        la que persevera en cumplir los mandatos
        promulgados al mundo desde el cielo!
      pt: |-
        Ó três vezes feliz a cidade
        em que Cristo impera como é devido,
        que persevera em cumprir as ordens
        promulgadas do céu ao mundo!
    non-arma:
      en: |-
        No impious warfare blazeth,
        Peace ever maketh treaties firm,
        Concord smileth also,
        And civil order standeth secure.
      es: |-
        No arden las armas impías,
        la paz afianza siempre los pactos,
        sonríe también la concordia,
        el orden civil se mantiene seguro.
      pt: |-
        Não ardem as armas ímpias,
        a paz firma sempre os pactos,
        sorri também a concórdia,
        a ordem civil se mantém segura.
    servat-fides:
      en: |-
        Faithfulness guardeth marriage,
        Youth groweth up unblemished,
        And chaste homes flourish
        With household virtues.
      es: |-
        La fidelidad guarda los matrimonios,
        la juventud crece íntegra,
        los hogares castos florecen
        en virtudes domésticas.
      pt: |-
        A fidelidade guarda os matrimônios,
        a juventude cresce íntegra,
        os lares castos florescem
        em virtudes domésticas.
    optata-nobis:
      en: |-
        May this longed-for light
        Shine upon us, O sweetest King:
        Having gained fair peace,
        May the world submit and adore Thee.
      es: |-
        Brille para nosotros
        esta luz deseada, Rey dulcísimo:
        alcanzada la paz radiante,
        que el orbe, sumiso, te adore.
      pt: |-
        Brilhe para nós
        esta luz desejada, Rei dulcíssimo:
        alcançada a paz radiante,
        que o mundo, submisso, Vos adore.
    iesu-tibi:
      ends: amen
      en: |-
        O Jesus, glory be to Thee,
        Who governest the sceptres of the world,
        With the Father and the gracious Spirit,
        For everlasting ages.
        Amen.
      es: |-
        Gloria a Ti, oh Jesús,
        que gobiernas los cetros del mundo,
        con el Padre y el Espíritu vivificador,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória a Vós, ó Jesus,
        que governais os cetros do mundo,
        com o Pai e o Espírito vivificador,
        pelos séculos eternos.
        Amém.

te-saeculorum-principem:
  from: do:horas/Sancti/10-DU:Hymnus Vespera
  keep: lines
  checksum: lcgpdmfu
  rows:
    te-saeculorum:
      en: |-
        Thee we confess to be Prince of the ages,
        Thee, O Christ, King of the nations,
        Thee of minds, Thee of hearts
        The one and only Ruler.
      es: |-
        A Ti, Príncipe de los siglos,
        a Ti, oh Cristo, Rey de las naciones,
        a Ti te confesamos único árbitro
        de las mentes y de los corazones.
      pt: |-
        A Vós, Príncipe dos séculos,
        a Vós, ó Cristo, Rei das nações,
        a Vós confessamos único árbitro
        das mentes e dos corações.
    scelesta-turba:
      en: |-
        The wicked throng crieth out:
        We will not have Christ to reign;
        But we, rejoicing, call Thee
        The supreme King of all.
      es: |-
        La turba malvada vocifera:
        No queremos que Cristo reine;
        nosotros, jubilosos, te llamamos
        Rey supremo de todos.
      pt: |-
        A turba perversa vocifera:
        Não queremos que Cristo reine;
        nós, jubilosos, Vos chamamos
        Rei supremo de todos.
    o-christe:
      en: |-
        O Christ, Prince who bringest peace,
        Subdue rebellious minds,
        And by Thy love gather those who stray
        Into the one fold.
      es: |-
        Oh Cristo, Príncipe que traes la paz,
        somete las mentes rebeldes,
        y con tu amor a los extraviados
        congrégalos en un solo redil.
      pt: |-
        Ó Cristo, Príncipe que trazeis a paz,
        submetei as mentes rebeldes,
        e com o vosso amor congregai
        os transviados num só redil.
    ad-hoc:
      en: |-
        For this, from the bloodstained tree
        Thou hangest with open arms,
        And showest Thy Heart, pierced by the cruel spear
        And burning with fire.
      es: |-
        Para esto, del árbol ensangrentado
        pendes con los brazos abiertos,
        y muestras, traspasado por cruel lanza,
        tu Corazón que arde en llamas.
      pt: |-
        Para isto, da árvore ensanguentada
        pendeis de braços abertos,
        e mostrais, transpassado por cruel lança,
        o Coração que arde em chamas.
    ad-hoc-in:
      en: |-
        For this, on the altars Thou art hidden
        Under the form of wine and food,
        Pouring out salvation for Thy children
        From Thy transfixed breast.
      es: |-
        Para esto te ocultas en los altares
        bajo la figura de vino y de manjar,
        derramando de tu pecho atravesado
        la salvación para tus hijos.
      pt: |-
        Para isto Vos ocultais nos altares
        sob a figura de vinho e de alimento,
        derramando do peito atravessado
        a salvação para os vossos filhos.
    te-nationum:
      en: |-
        May the rulers of the nations
        Exalt Thee with public honour;
        May teachers and judges worship Thee,
        And laws and arts show Thee forth.
      es: |-
        Que los gobernantes de las naciones
        te ensalcen con público honor;
        que te veneren los maestros y los jueces,
        que te reflejen las leyes y las artes.
      pt: |-
        Que os governantes das nações
        Vos exaltem com honra pública;
        que Vos venerem os mestres e os juízes,
        que Vos exprimam as leis e as artes.
    submissa-regum:
      en: |-
        May the ensigns of kings shine,
        Lowered and dedicated to Thee;
        And to Thy gentle sceptre subject our country
        And the homes of its people.
      es: |-
        Resplandezcan, sometidas
        y consagradas a Ti, las insignias de los reyes;
        y sujeta a tu suave cetro la patria
        y los hogares de los ciudadanos.
      pt: |-
        Resplandeçam, submetidas
        e consagradas a Vós, as insígnias dos reis;
        e sujeitai ao vosso suave cetro a pátria
        e os lares dos cidadãos.
    iesu-tibi:
      ends: amen
      en: |-
        O Jesus, glory be to Thee,
        Who governest the sceptres of the world,
        With the Father and the gracious Spirit,
        For everlasting ages.
        Amen.
      es: |-
        Gloria a Ti, oh Jesús,
        que gobiernas los cetros del mundo,
        con el Padre y el Espíritu vivificador,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória a Vós, ó Jesus,
        que governais os cetros do mundo,
        com o Pai e o Espírito vivificador,
        pelos séculos eternos.
        Amém.

alto-ex-olympi:
  from: do:horas/Commune/C8:Hymnus Laudes
  keep: lines
  checksum: tqdbmzto
  rows:
    alto-ex:
      en: { from: do:horas/Commune/C8:Hymnus Laudes, lines: 1-6 }
      es: |-
        Desde la alta cumbre del cielo,
        el Hijo del Padre supremo,
        como piedra desprendida del monte
        que cae a lo más bajo de la tierra,
        de la casa de arriba y de la de abajo
        unió ambos ángulos.
      pt: |-
        Do alto cume do céu,
        o Filho do Pai supremo,
        como pedra desprendida do monte
        que cai ao mais baixo da terra,
        da casa do alto e da de baixo
        uniu ambos os ângulos.
    sed-illa:
      en: { from: do:horas/Commune/C8:Hymnus Laudes, lines: 7-12 }
      es: |-
        Mas aquella morada de los bienaventurados
        resuena siempre con alabanzas,
        y a Dios trino y uno
        proclama con canto incesante;
        a ella nos unimos cantando,
        émulos de la santa Sion.
      pt: |-
        Mas aquela morada dos bem-aventurados
        ressoa sempre com louvores,
        e a Deus trino e uno
        proclama com canto incessante;
        a ela nos unimos cantando,
        êmulos da santa Sião.
    haec-templa:
      en: { from: do:horas/Commune/C8:Hymnus Laudes, lines: 13-18 }
      es: |-
        Llena este templo, Rey de los cielos,
        de tu luz benigna;
        ven aquí, cuando te invoquen,
        y recibe los votos del pueblo,
        e inunda sin cesar nuestros corazones
        con la gracia del cielo.
      pt: |-
        Enchei este templo, Rei dos céus,
        da vossa luz benigna;
        vinde aqui, quando invocado,
        e recebei os votos do povo,
        e inundai sem cessar os nossos corações
        com a graça do céu.
    hic-impetrent:
      en: { from: do:horas/Commune/C8:Hymnus Laudes, lines: 19-24 }
      es: |-
        Alcancen aquí las voces de los fieles
        y las plegarias de los que suplican
        los bienes de la casa bienaventurada,
        y gocen ellos de los dones obtenidos,
        hasta que, libres del cuerpo,
        ocupen los tronos bienaventurados.
      pt: |-
        Alcancem aqui as vozes dos fiéis
        e as preces dos que suplicam
        os bens da casa bem-aventurada,
        e eles se alegrem com os dons obtidos,
        até que, livres do corpo,
        ocupem os tronos bem-aventurados.
    decus-parenti:
      ends: amen
      en: { from: do:horas/Commune/C8:Hymnus Laudes, lines: 25-31 }
      es: |-
        Sea dada en todas partes
        la honra debida al Padre Altísimo,
        y al Hijo único del Padre,
        y al glorioso Paráclito,
        a quien sea la alabanza, el poder y la gloria
        por los siglos eternos.
        Amén.
      pt: |-
        Seja dada em toda parte
        a honra devida ao Pai Altíssimo,
        e ao Filho único do Pai,
        e ao glorioso Paráclito,
        a quem seja o louvor, o poder e a glória
        pelos séculos eternos.
        Amém.

caelestis-urbs-ierusalem:
  from: do:horas/Commune/C8:Hymnus Vespera
  keep: lines
  checksum: yrmbahgu
  rows:
    caelestis-urbs:
      en: { from: do:horas/Commune/C8:Hymnus Vespera, lines: 1-6 }
      es: |-
        Jerusalén, ciudad celestial,
        dichosa visión de paz,
        que, hecha de piedras vivas,
        te alzas excelsa hasta los astros,
        y, a manera de esposa, estás ceñida
        de mil millares de ángeles.
      pt: |-
        Jerusalém, cidade celeste,
        ditosa visão de paz,
        que, feita de pedras vivas,
        te ergues excelsa até os astros,
        e, à maneira de esposa, estás cingida
        de mil milhares de anjos.
    o-sorte:
      en: { from: do:horas/Commune/C8:Hymnus Vespera, lines: 7-12 }
      es: |-
        Oh desposada con próspera suerte,
        dotada con la gloria del Padre,
        rociada con la gracia del Esposo,
        reina hermosísima,
        unida a Cristo, el Príncipe,
        resplandeciente ciudad del cielo.
      pt: |-
        Ó desposada com próspera sorte,
        dotada com a glória do Pai,
        aspergida com a graça do Esposo,
        rainha formosíssima,
        unida a Cristo, o Príncipe,
        resplandecente cidade do céu.
    hic-margaritis:
      en: { from: do:horas/Commune/C8:Hymnus Vespera, lines: 13-18 }
      es: |-
        Aquí brillan con perlas
        y están abiertas a todos las puertas;
        pues, precedido por la virtud,
        es conducido allá todo mortal
        que, movido por el amor de Cristo,
        soporta los tormentos.
      pt: |-
        Aqui brilham com pérolas
        e estão abertas a todos as portas;
        pois, precedido pela virtude,
        para lá é conduzido todo mortal
        que, movido pelo amor de Cristo,
        suporta os tormentos.
    scalpri-salubris:
      en: { from: do:horas/Commune/C8:Hymnus Vespera, lines: 19-24 }
      es: |-
        Con los cortes del cincel saludable
        y con repetido golpear,
        pulidas por el martillo del artífice,
        las piedras levantan este gran edificio,
        y, unidas con justas trabazones,
        son colocadas en lo más alto.
      pt: |-
        Com os golpes do cinzel salutar
        e com repetidas pancadas,
        polidas pelo martelo do artífice,
        as pedras erguem este grande edifício,
        e, unidas em justos encaixes,
        são colocadas no mais alto.
    decus-parenti:
      ends: amen
      en: { from: do:horas/Commune/C8:Hymnus Vespera, lines: 25-31 }
      es: |-
        Sea dada en todas partes
        la honra debida al Padre Altísimo,
        y al Hijo único del Padre,
        y al glorioso Paráclito,
        a quien sea la alabanza, el poder y la gloria
        por los siglos eternos.
        Amén.
      pt: |-
        Seja dada em toda parte
        a honra devida ao Pai Altíssimo,
        e ao Filho único do Pai,
        e ao glorioso Paráclito,
        a quem seja o louvor, o poder e a glória
        pelos séculos eternos.
        Amém.

lustra-sex-qui-iam-peregit:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes
  keep: lines
  checksum: vnwpaxrj
  rows:
    lustra-sex:
      en: |-
        Having now lived thirty years,
        Fulfilling His time in the body,
        The Redeemer, of His own free will
        Given over to His Passion,
        Is lifted up as the Lamb
        To be sacrificed on the tree of the Cross.
      es: |-
        Cumplidos ya seis lustros,
        al completar el tiempo de su vida corporal,
        el Redentor, por libre voluntad
        entregado a la Pasión,
        como Cordero es levantado
        en el madero de la Cruz para ser inmolado.
      pt: |-
        Cumpridos já seis lustros,
        ao completar o tempo da sua vida corporal,
        o Redentor, por livre vontade
        entregue à Paixão,
        como Cordeiro é levantado
        no madeiro da Cruz para ser imolado.
    felle-potus:
      en: |-
        Behold, given gall to drink, He groweth faint;
        Thorn, nails and lance
        Have pierced His gentle body;
        Water floweth forth, and blood:
        Earth, sea, stars and world,
        In what a river are they washed!
      es: |-
        Vedlo desfallecer, con hiel por bebida;
        las espinas, los clavos, la lanza
        traspasaron su manso cuerpo;
        manan agua y sangre:
        la tierra, el mar, los astros, el mundo,
        ¡en qué río son lavados!
      pt: |-
        Eis que desfalece, com fel por bebida;
        os espinhos, os cravos, a lança
        transpassaram o seu manso corpo;
        manam água e sangue:
        a terra, o mar, os astros, o mundo,
        em que rio são lavados!
    crux-fidelis:
      en: |-
        Faithful Cross, the one
        Noble tree among all:
        No forest bringeth forth its like
        In leaf, in flower, in fruit.
        Sweet iron and sweet wood
        Bear a sweet burden.
      es: |-
        Cruz fiel, entre todos
        el único árbol noble:
        ningún bosque produce otro igual
        en hojas, en flor y en fruto.
        Dulce hierro, dulce leño
        un dulce peso sostienen.
      pt: |-
        Cruz fiel, entre todas
        a única árvore nobre:
        nenhuma floresta produz outra igual
        em folhagem, em flor e em fruto.
        Doce ferro, doce lenho
        um doce peso sustentam.
    flecte-ramos:
      en: |-
        Bend thy branches, O lofty tree,
        Loosen thy taut fibres,
        And let that hardness soften
        Which thy birth gave thee;
        And stretch the limbs of the heavenly King
        Upon a gentle trunk.
      es: |-
        Inclina tus ramas, árbol excelso,
        afloja tus tensas entrañas,
        y ablándese aquella rigidez
        que te dio el nacimiento;
        y los miembros del Rey celestial
        extiéndelos en un tronco suave.
      pt: |-
        Inclina os ramos, árvore excelsa,
        afrouxa as tuas tensas entranhas,
        e abrande-se aquela rigidez
        que o nascimento te deu;
        e os membros do Rei celeste,
        estende-os num tronco suave.
    sola-digna:
      en: |-
        Thou alone wast worthy
        To bear the Victim of the world,
        And, as an ark, to prepare
        A harbour for the shipwrecked world,
        Thou whom the sacred blood anointed,
        Shed from the body of the Lamb.
      es: |-
        Solo tú fuiste digno
        de llevar a la Víctima del mundo,
        y de preparar, como arca,
        un puerto al mundo náufrago,
        tú, a quien ungió la sangre sagrada
        vertida del cuerpo del Cordero.
      pt: |-
        Só tu foste digna
        de carregar a Vítima do mundo,
        e de preparar, como arca,
        um porto ao mundo náufrago,
        tu, a quem ungiu o sangue sagrado
        derramado do corpo do Cordeiro.
    sempiterna-sit:
      ends: amen
      en: |-
        To the blessed Trinity
        Be everlasting glory:
        The same to the Father and the Son,
        Equal honour to the Paraclete;
        Let the universe praise
        The name of Him who is One and Three.
        Amen.
      es: |-
        Sea dada a la bienaventurada
        Trinidad gloria sempiterna:
        la misma al Padre y al Hijo,
        igual honor al Paráclito;
        que el universo alabe
        el nombre del que es Uno y Trino.
        Amén.
      pt: |-
        Seja dada à bem-aventurada
        Trindade glória sempiterna:
        a mesma ao Pai e ao Filho,
        igual honra ao Paráclito;
        que o universo louve
        o nome do que é Uno e Trino.
        Amém.

vexilla-regis-prodeunt:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera
  keep: lines
  checksum: rwogqfds
  rows:
    vexilla-regis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 1-4 }
      es: |-
        Avanzan los estandartes del Rey;
        resplandece el misterio de la Cruz,
        en la que la Vida sufrió la muerte,
        y con su muerte dio la vida.
      pt: |-
        Avançam os estandartes do Rei;
        resplandece o mistério da Cruz,
        na qual a Vida sofreu a morte,
        e com a morte deu a vida.
    quae-vulnerata:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 5-8 }
      es: |-
        Herida por la punta cruel
        de la lanza, para lavarnos
        de las manchas de los pecados,
        manó agua y sangre.
      pt: |-
        Ferida pela ponta cruel
        da lança, para nos lavar
        das manchas dos pecados,
        ela verteu água e sangue.
    impleta-sunt:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 9-12 }
      es: |-
        Se ha cumplido lo que cantó
        David en fiel cántico,
        diciendo a las naciones:
        Dios reinó desde el madero.
      pt: |-
        Cumpriu-se o que cantou
        Davi em fiel cântico,
        dizendo às nações:
        Deus reinou do alto do madeiro.
    arbor-decora:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 13-16 }
      es: |-
        Árbol hermoso y refulgente,
        adornado con la púrpura del Rey,
        elegido, por tu digno tronco,
        para tocar miembros tan santos.
      pt: |-
        Árvore bela e refulgente,
        ornada com a púrpura do Rei,
        escolhida, pelo teu digno tronco,
        para tocar membros tão santos.
    beata-cuius:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 17-20 }
      es: |-
        Dichoso tú, de cuyos brazos
        pendió el precio del mundo;
        fuiste hecho balanza de aquel cuerpo,
        y arrebataste la presa del infierno.
      pt: |-
        Ditosa és tu, de cujos braços
        pendeu o preço do mundo;
        foste feita balança daquele corpo,
        e arrebataste a presa do inferno.
    o-crux:
      cue: kneeling-stanza
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 21-24 }
      es: |-
        Salve, oh Cruz, única esperanza:
        en esta gloria de tu triunfo,
        aumenta la gracia a los piadosos
        y borra los pecados de los culpables.
      pt: |-
        Salve, ó Cruz, única esperança:
        nesta glória do teu triunfo,
        aumenta a graça aos piedosos
        e apaga os pecados dos culpados.
    te-fons:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 25-29 }
      es: |-
        A Ti, Trinidad, fuente de salvación,
        te alabe todo espíritu;
        a quienes das la victoria de la Cruz,
        añádeles el premio.
        Amén.
      pt: |-
        A Vós, Trindade, fonte de salvação,
        louve todo espírito;
        àqueles a quem dais a vitória da Cruz,
        acrescentai o prêmio.
        Amém.

o-gloriosa-virginum:
  from: do:horas/Commune/C11:Hymnus Laudes
  keep: lines
  checksum: whvgbove
  rows:
    o-gloriosa:
      en: |-
        O glorious among virgins,
        Exalted amid the stars,
        Him who created thee, now a little child,
        Thou feedest with the milk of thy breast.
      es: |-
        Oh gloriosa entre las vírgenes,
        sublime entre los astros,
        al que te creó, hecho niño,
        lo alimentas con la leche de tu pecho.
      pt: |-
        Ó gloriosa entre as virgens,
        sublime entre os astros,
        aquele que vos criou, feito menino,
        vós o nutris com o leite do vosso peito.
    quod-heva:
      en: |-
        What unhappy Eve took away,
        Thou restorest by thy gracious Offspring:
        That those who weep may enter the starry heights,
        Thou openest the gates of heaven.
      es: |-
        Lo que la triste Eva quitó,
        tú lo devuelves con tu santo fruto;
        para que los que lloran entren en las alturas,
        abres las puertas del cielo.
      pt: |-
        O que a triste Eva tirou,
        vós o devolveis com o vosso santo fruto;
        para que os que choram entrem nas alturas,
        abris as portas do céu.
    tu-regis:
      en: |-
        Thou art the door of the high King
        And the shining palace of light:
        O ye ransomed nations, applaud
        The life given through the Virgin.
      es: |-
        Tú eres la puerta del Rey excelso
        y el palacio refulgente de la luz:
        aplaudid, naciones redimidas,
        la vida dada por medio de la Virgen.
      pt: |-
        Vós sois a porta do Rei excelso
        e o palácio refulgente da luz:
        aplaudi, nações redimidas,
        a vida dada por meio da Virgem.
    iesu-tibi:
      ends: amen
      en: |-
        O Jesus, glory be to Thee,
        Who wast born of the Virgin,
        With the Father and the gracious Spirit,
        For everlasting ages.
        Amen.
      es: |-
        Gloria a Ti, oh Jesús,
        que naciste de la Virgen,
        con el Padre y el Espíritu vivificador,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória a Vós, ó Jesus,
        que nascestes da Virgem,
        com o Pai e o Espírito vivificador,
        pelos séculos eternos.
        Amém.

ut-queant-laxis:
  from: do:horas/Sancti/06-24:Hymnus Vespera
  keep: lines
  checksum: xalpppfb
  rows:
    ut-queant:
      en: { from: do:horas/Sancti/06-24:Hymnus Vespera, lines: 1-4 }
      es: |-
        Para que con voz libre puedan cantar
        tus siervos las maravillas de tus hechos,
        absuelve la culpa de los labios manchados,
        oh san Juan.
      pt: |-
        Para que com voz livre possam cantar
        os vossos servos as maravilhas dos vossos feitos,
        absolvei a culpa dos lábios manchados,
        ó São João.
    nuntius-celso:
      en: { from: do:horas/Sancti/06-24:Hymnus Vespera, lines: 5-8 }
      es: |-
        Un mensajero venido del alto cielo
        revela a tu padre, punto por punto,
        que has de nacer y ser grande, tu nombre
        y el curso de la vida que has de llevar.
      pt: |-
        Um mensageiro vindo do alto céu
        revela a vosso pai, ponto por ponto,
        que haveis de nascer e ser grande, o vosso nome
        e o curso da vida que haveis de levar.
    ille-promissi:
      en: { from: do:horas/Sancti/06-24:Hymnus Vespera, lines: 9-12 }
      es: |-
        Él, dudando de la promesa celestial,
        perdió el uso de su fácil palabra;
        mas tú, al nacer, restauraste los órganos
        de la voz extinguida.
      pt: |-
        Ele, duvidando da promessa celeste,
        perdeu o uso da sua pronta fala;
        mas vós, ao nascer, restaurastes os órgãos
        da voz extinta.
    ventris-obstruso:
      en: { from: do:horas/Sancti/06-24:Hymnus Vespera, lines: 13-16 }
      es: |-
        Recostado en el lecho oculto del vientre,
        sentiste al Rey que moraba en su tálamo;
        por eso ambos padres, por los méritos del hijo,
        revelan lo escondido.
      pt: |-
        Reclinado no leito oculto do ventre,
        sentistes o Rei que morava no seu tálamo;
        por isso ambos os pais, pelos méritos do filho,
        revelam o que estava escondido.
    sit-decus:
      ends: amen
      en: { from: do:horas/Sancti/06-24:Hymnus Vespera, lines: 17-21 }
      es: |-
        Honor sea al Padre, y al Hijo engendrado,
        y a Ti, poder igual de uno y otro,
        oh Espíritu, por siempre, un solo Dios
        en toda la duración de los tiempos.
        Amén.
      pt: |-
        Honra seja ao Pai, e ao Filho gerado,
        e a Vós, poder igual de um e de outro,
        ó Espírito, para sempre, um só Deus
        por toda a duração dos tempos.
        Amém.

o-nimis-felix:
  from: do:horas/Sancti/06-24:Hymnus Laudes
  keep: lines
  checksum: srknjrow
  rows:
    o-nimis:
      en: { from: do:horas/Sancti/06-24:Hymnus Laudes, lines: 1-4 }
      es: |-
        Oh sobremanera feliz y de mérito excelso,
        que no conoces mancha en tu pureza de nieve,
        mártir poderosísimo y morador de los bosques,
        el mayor de los profetas.
      pt: |-
        Ó sobremaneira feliz e de mérito excelso,
        que não conheceis mancha na vossa pureza de neve,
        mártir poderosíssimo e morador dos bosques,
        o maior dos profetas.
    serta-ter:
      en: { from: do:horas/Sancti/06-24:Hymnus Laudes, lines: 5-8 }
      es: |-
        A unos los coronan guirnaldas enriquecidas
        con treinta frutos; a otros, con el doble;
        a ti, triples y colmadas con el ciento por uno,
        te adornan con sus lazos.
      pt: |-
        A uns coroam grinaldas enriquecidas
        com trinta frutos; a outros, com o dobro;
        a vós, tríplices e cumuladas com cem por um,
        elas adornam com os seus laços.
    nunc-potens:
      en: { from: do:horas/Sancti/06-24:Hymnus Laudes, lines: 9-12 }
      es: |-
        Ahora, poderoso por tus copiosos méritos,
        arranca las duras piedras de nuestro pecho,
        allanando el camino áspero, y endereza
        las sendas torcidas,
      pt: |-
        Agora, poderoso pelos vossos copiosos méritos,
        arrancai as duras pedras do nosso peito,
        aplainando o caminho áspero, e endireitai
        as veredas tortuosas,
    ut-pius:
      en: { from: do:horas/Sancti/06-24:Hymnus Laudes, lines: 13-16 }
      es: |-
        para que el piadoso Creador y Redentor del mundo,
        en almas puras, sin mancha de culpa,
        se digne, al venir, poner como conviene
        sus benditos pasos.
      pt: |-
        para que o bondoso Criador e Redentor do mundo,
        em almas puras, sem mancha de culpa,
        se digne, ao vir, pôr como convém
        os seus benditos passos.
    laudibus-cives:
      ends: amen
      en: { from: do:horas/Sancti/06-24:Hymnus Laudes, lines: 17-21 }
      es: |-
        Que los ciudadanos del cielo te celebren con alabanzas,
        oh Dios simple y a la vez trino;
        también nosotros, suplicantes, pedimos indulgencia:
        perdona a los redimidos.
        Amén.
      pt: |-
        Que os cidadãos do céu Vos celebrem com louvores,
        ó Deus simples e ao mesmo tempo trino;
        também nós, suplicantes, pedimos perdão:
        poupai os redimidos.
        Amém.

te-ioseph-celebrent:
  from: do:horas/Sancti/03-19:Hymnus Vespera
  keep: lines
  checksum: cwenttii
  rows:
    te-ioseph:
      en: { from: do:horas/Sancti/03-19:Hymnus Vespera, lines: 1-4 }
      es: |-
        Que te celebren, José, los ejércitos celestiales,
        que te canten todos los coros de los cristianos,
        a ti que, ilustre en méritos, fuiste unido
        en casta alianza a la gloriosa Virgen.
      pt: |-
        Que vos celebrem, José, os exércitos celestes,
        que vos cantem todos os coros dos cristãos,
        a vós que, ilustre em méritos, fostes unido
        em casta aliança à gloriosa Virgem.
    almo-cum:
      en: { from: do:horas/Sancti/03-19:Hymnus Vespera, lines: 5-8 }
      es: |-
        Cuando, asombrado al ver a tu esposa encinta del santo fruto,
        te sientes angustiado por la duda,
        un ángel te enseña que, por el soplo del Espíritu divino,
        ha sido concebido el Niño.
      pt: |-
        Quando, admirado ao ver a esposa grávida do santo fruto,
        vos sentis angustiado pela dúvida,
        um anjo vos ensina que, pelo sopro do Espírito divino,
        foi concebido o Menino.
    tu-natum:
      en: { from: do:horas/Sancti/03-19:Hymnus Vespera, lines: 9-12 }
      es: |-
        Tú estrechas al Señor recién nacido; a las tierras
        extranjeras de Egipto lo sigues en su huida;
        perdido en Jerusalén, lo buscas y lo hallas,
        mezclando el gozo con el llanto.
      pt: |-
        Vós abraçais o Senhor recém-nascido; às terras
        estrangeiras do Egito o seguis na sua fuga;
        perdido em Jerusalém, vós o buscais e o encontrais,
        misturando a alegria com o pranto.
    post-mortem:
      en: { from: do:horas/Sancti/03-19:Hymnus Vespera, lines: 13-16 }
      es: |-
        A los demás, tras la muerte, los consagra una suerte santa,
        y la gloria los recibe cuando han ganado la palma;
        tú, en vida, igual a los del cielo, gozas de Dios,
        más dichoso por tu admirable suerte.
      pt: |-
        Aos demais, após a morte, consagra-os uma sorte santa,
        e a glória os recebe quando mereceram a palma;
        vós, em vida, igual aos do céu, desfrutais de Deus,
        mais ditoso pela vossa admirável sorte.
    nobis-summa:
      ends: amen
      en: { from: do:horas/Sancti/03-19:Hymnus Vespera, lines: 17-21 }
      es: |-
        Perdónanos, Trinidad suprema, a los que te rogamos;
        concédenos, por los méritos de José, subir a los astros,
        para que al fin podamos entonarte por siempre
        un cántico agradecido.
        Amén.
      pt: |-
        Perdoai-nos, Trindade suprema, a nós que Vos rogamos;
        dai-nos, pelos méritos de José, subir aos astros,
        para que enfim possamos entoar-Vos para sempre
        um cântico agradecido.
        Amém.

aurora-solis-nuntia:
  from: do:horas/Sancti/05-01r:Hymnus Laudes
  keep: lines
  checksum: cefhjwvl
  rows:
    aurora-solis:
      en: |-
        The dawn, herald of the sun
        And forerunner of the month of flowers,
        Greeteth the house of Nazareth,
        Resounding with the craftsman’s hammer.
      es: |-
        La aurora, mensajera del sol
        y precursora del mes de las flores,
        saluda la casa de Nazaret,
        donde resuena el martillo del artesano.
      pt: |-
        A aurora, mensageira do sol
        e precursora do mês das flores,
        saúda a casa de Nazaré,
        onde ressoa o martelo do artesão.
    salve-caput:
      en: |-
        Hail, head of the household,
        Under whom the supreme Craftsman,
        Bedewed with salt sweat,
        Plieth His father’s trade.
      es: |-
        Salve, cabeza del hogar,
        bajo quien el supremo Artífice,
        bañado en salado sudor,
        ejerce el oficio paterno.
      pt: |-
        Salve, chefe do lar,
        sob quem o supremo Artífice,
        banhado em salgado suor,
        exerce o ofício paterno.
    altis-locatus:
      en: |-
        Set upon a lofty throne,
        And nearest to thine exalted Spouse,
        Come now to the aid of those in thy care
        Who are troubled by want.
      es: |-
        Colocado en alto trono
        y el más cercano a tu excelsa Esposa,
        asiste ahora a tus protegidos,
        a quienes aflige la indigencia.
      pt: |-
        Colocado em alto trono
        e o mais próximo da vossa excelsa Esposa,
        assisti agora os vossos protegidos,
        a quem a indigência aflige.
    absintque-vis:
      en: |-
        May violence and strife be far away,
        And all fraud be far from wages;
        May frugality alone measure out
        The abundance of sustenance and food.
      es: |-
        Lejos estén la violencia y las contiendas,
        lejos de los salarios todo fraude;
        que la abundancia de sustento y de alimento
        la mida solo la sobriedad.
      pt: |-
        Longe estejam a violência e as contendas,
        longe dos salários toda fraude;
        que só a sobriedade meça
        a abundância de sustento e de alimento.
    o-trinitatis:
      ends: amen
      en: |-
        O Unity of the Trinity,
        At Joseph’s prayer, we beseech Thee,
        Direct in peace the steps
        And the way of us all.
        Amen.
      es: |-
        Oh Unidad de la Trinidad,
        por las súplicas de José, te rogamos,
        dirige en la paz los pasos
        y el camino de todos nosotros.
        Amén.
      pt: |-
        Ó Unidade da Trindade,
        pelas súplicas de José, nós Vos pedimos,
        dirigi na paz os passos
        e o caminho de todos nós.
        Amém.

te-splendor-et-virtus:
  from: do:horas/Sancti/05-08:Hymnus Vespera
  keep: lines
  checksum: hkapfsoe
  rows:
    te-splendor:
      en: |-
        Thee, O splendour and might of the Father,
        Thee, O Jesus, life of our hearts,
        We praise among the Angels,
        Who hang upon Thy lips.
      es: |-
        A Ti, esplendor y poder del Padre,
        a Ti, Jesús, vida de los corazones,
        te alabamos entre los ángeles,
        que están pendientes de tus labios.
      pt: |-
        A Vós, esplendor e poder do Pai,
        a Vós, Jesus, vida dos corações,
        louvamos entre os anjos,
        que pendem dos vossos lábios.
    tibi-mille:
      en: |-
        For Thee fighteth a close-ranked ring
        Of a thousand thousand captains;
        But Michael, the standard-bearer of salvation,
        Victorious, unfurleth the Cross.
      es: |-
        Por Ti milita una apretada corona
        de mil millares de capitanes;
        mas, victorioso, despliega la Cruz
        Miguel, abanderado de la salvación.
      pt: |-
        Por Vós milita uma cerrada coroa
        de mil milhares de capitães;
        mas, vitorioso, desfralda a Cruz
        Miguel, porta-estandarte da salvação.
    draconis-hic:
      en: |-
        He driveth the dragon’s dreadful head
        Into the depths of hell,
        And the leader with his rebels
        He hurleth like lightning from the citadel of heaven.
      es: |-
        Él arroja la horrible cabeza del dragón
        a lo más hondo del infierno,
        y al caudillo, con sus rebeldes,
        lo fulmina desde el alcázar celestial.
      pt: |-
        Ele lança a horrível cabeça do dragão
        ao mais fundo do inferno,
        e o chefe, com os seus rebeldes,
        ele o fulmina da cidadela celeste.
    contra-ducem:
      en: |-
        Against the captain of pride
        Let us follow this prince,
        That from the throne of the Lamb
        A crown of glory may be given us.
      es: |-
        Contra el caudillo de la soberbia
        sigamos nosotros a este príncipe,
        para que desde el trono del Cordero
        se nos dé la corona de gloria.
      pt: |-
        Contra o chefe da soberba
        sigamos nós este príncipe,
        para que do trono do Cordeiro
        nos seja dada a coroa de glória.
    deo-patri:
      ends: amen
      en: |-
        To God the Father be glory;
        And those whom the Son hath redeemed
        And the Holy Ghost hath anointed,
        May He guard by His Angels.
        Amen.
      es: |-
        Gloria sea a Dios Padre;
        y a los que el Hijo redimió
        y el Espíritu Santo ungió,
        guárdelos Él por medio de sus ángeles.
        Amén.
      pt: |-
        Glória seja a Deus Pai;
        e aqueles que o Filho redimiu
        e o Espírito Santo ungiu,
        que Ele os guarde por meio dos seus anjos.
        Amém.

christe-sanctorum-decus:
  from: do:horas/Sancti/05-08:Hymnus Laudes
  keep: lines
  checksum: yyatbdmj
  rows:
    christe-sanctorum:
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 1-4 }
      es: |-
        Oh Cristo, gloria de los santos ángeles,
        Creador y Redentor del género humano,
        concédenos subir a las dichosas
        moradas de los bienaventurados.
      pt: |-
        Ó Cristo, glória dos santos anjos,
        Criador e Redentor do gênero humano,
        concedei-nos subir às ditosas
        moradas dos bem-aventurados.
    angelus-pacis:
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 5-8 }
      es: |-
        Que Miguel, ángel de la paz,
        venga del cielo a nuestras casas,
        para que, autor de serena paz, destierre al infierno
        las guerras, causa de llanto.
      pt: |-
        Que Miguel, anjo da paz,
        venha do céu às nossas casas,
        para que, autor de serena paz, desterre para o inferno
        as guerras, causa de pranto.
    angelus-fortis:
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 9-12 }
      es: |-
        Venga Gabriel, el ángel fuerte, para ahuyentar
        a los antiguos enemigos y visitar de nuevo
        los templos amados del cielo
        que, triunfador, estableció por el orbe.
      pt: |-
        Venha Gabriel, o anjo forte, para afugentar
        os antigos inimigos e visitar de novo
        os templos amados do céu
        que, triunfador, estabeleceu pelo mundo.
    angelus-nostrae:
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 13-16 }
      es: |-
        Que Rafael, ángel médico de nuestra salud,
        acuda desde el cielo, para sanar
        a todos los enfermos y dirigir
        los actos inciertos de la vida.
      pt: |-
        Que Rafael, anjo médico da nossa saúde,
        acuda do céu, para curar
        todos os enfermos e dirigir
        os atos incertos da vida.
    virgo-dux:
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 17-20 }
      es: |-
        Que la Virgen, guía de la paz y Madre de la luz,
        y el sagrado coro de los ángeles
        nos asistan siempre, junto con la corte
        del cielo resplandeciente.
      pt: |-
        Que a Virgem, guia da paz e Mãe da luz,
        e o sagrado coro dos anjos
        nos assistam sempre, junto com a corte
        do céu resplandecente.
    praestet-hoc:
      ends: amen
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 21-25 }
      es: |-
        Concédanos esto la bienaventurada Deidad
        del Padre, y del Hijo, e igualmente
        del Espíritu Santo, cuya gloria resuena
        por todo el mundo.
        Amén.
      pt: |-
        Conceda-nos isto a bem-aventurada Divindade
        do Pai, e do Filho, e igualmente
        do Espírito Santo, cuja glória ressoa
        por todo o mundo.
        Amém.

decora-lux-aeternitatis:
  from: do:horas/Sancti/06-29:Hymnus Vespera
  keep: lines
  checksum: hjssobud
  rows:
    decora-lux:
      en: { from: do:horas/Sancti/06-29:Hymnus Vespera, lines: 1-4 }
      es: |-
        La hermosa luz de la eternidad
        ha bañado con dichosos fulgores el día dorado
        que corona a los príncipes de los apóstoles
        y abre a los culpables libre camino hacia los astros.
      pt: |-
        A bela luz da eternidade
        banhou com ditosos fulgores o dia dourado
        que coroa os príncipes dos apóstolos
        e abre aos culpados livre caminho para os astros.
    mundi-magister:
      en: { from: do:horas/Sancti/06-29:Hymnus Vespera, lines: 5-8 }
      es: |-
        El maestro del mundo y el portero del cielo,
        padres de Roma y jueces de las naciones,
        vencedores al morir, aquel por la espada, este por la cruz,
        ocupan, coronados de laurel, el senado de la vida.
      pt: |-
        O mestre do mundo e o porteiro do céu,
        pais de Roma e juízes das nações,
        vencedores ao morrer, aquele pela espada, este pela cruz,
        ocupam, coroados de louros, o senado da vida.
    o-roma:
      en: { from: do:horas/Sancti/06-29:Hymnus Vespera, lines: 9-12 }
      es: |-
        ¡Oh Roma feliz, que has sido consagrada
        con la sangre gloriosa de los dos príncipes!
        Teñida con la púrpura de su sangre,
        tú sola superas las demás bellezas del orbe.
      pt: |-
        Ó Roma feliz, que foste consagrada
        com o sangue glorioso dos dois príncipes!
        Tingida com a púrpura do seu sangue,
        só tu superas as demais belezas do mundo.
    sit-trinitati:
      ends: amen
      en: { from: do:horas/Sancti/06-29:Hymnus Vespera, lines: 13-17 }
      es: |-
        Sea a la Trinidad gloria sempiterna,
        honor, poder y júbilo,
        en la unidad que gobierna todas las cosas,
        por todos los siglos de los siglos.
        Amén.
      pt: |-
        Seja à Trindade glória sempiterna,
        honra, poder e júbilo,
        na unidade que governa todas as coisas,
        por todos os séculos dos séculos.
        Amém.

beate-pastor-petre:
  from: do:horas/Sancti/06-29:Hymnus Laudes
  keep: lines
  checksum: ezipuqyr
  rows:
    beate-pastor:
      en: { from: do:horas/Sancti/06-29:Hymnus Laudes, lines: 1-4 }
      es: |-
        Pedro, pastor bienaventurado, acoge clemente
        las voces de los que ruegan, y desata con tu palabra
        las cadenas de los pecados, tú a quien fue dado el poder
        de abrir el cielo a la tierra y, abierto, cerrarlo.
      pt: |-
        Pedro, pastor bem-aventurado, acolhei clemente
        as vozes dos que rogam, e desatai com a vossa palavra
        as cadeias dos pecados, vós a quem foi dado o poder
        de abrir o céu à terra e, aberto, fechá-lo.
    egregie-doctor:
      en: { from: do:horas/Sancti/06-29:Hymnus Laudes, lines: 5-8 }
      es: |-
        Pablo, doctor egregio, forma nuestras costumbres,
        y atrae contigo al cielo nuestros corazones,
        hasta que la fe, ahora velada, contemple el mediodía,
        y, como el sol, reine sola la caridad.
      pt: |-
        Paulo, doutor egrégio, formai os nossos costumes,
        e atraí convosco ao céu os nossos corações,
        até que a fé, agora velada, contemple o meio-dia,
        e, como o sol, reine sozinha a caridade.
    sit-trinitati:
      ends: amen
      en: { from: do:horas/Sancti/06-29:Hymnus Laudes, lines: 9-13 }
      es: |-
        Sea a la Trinidad gloria sempiterna,
        honor, poder y júbilo,
        en la unidad que gobierna todas las cosas,
        por todos los siglos de la eternidad.
        Amén.
      pt: |-
        Seja à Trindade glória sempiterna,
        honra, poder e júbilo,
        na unidade que governa todas as coisas,
        por todos os séculos da eternidade.
        Amém.

festivis-resonent-compita:
  from: do:horas/Sancti/07-01:Hymnus Vespera
  keep: lines
  checksum: hlxiovbb
  rows:
    festivis-resonent:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 1-4 }
      es: |-
        Resuenen las calles con voces de fiesta,
        muestren los ciudadanos la alegría en sus frentes,
        y, provistos de antorchas encendidas,
        avancen en orden niños y ancianos.
      pt: |-
        Ressoem as ruas com vozes de festa,
        mostrem os cidadãos a alegria nas frontes,
        e, munidos de tochas acesas,
        avancem em ordem meninos e anciãos.
    quem-dura:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 5-8 }
      es: |-
        Mientras veneramos, recordando lo sucedido,
        la sangre que Cristo, al morir en el duro árbol,
        derramó por sus muchas heridas, es justo
        que al menos derramemos lágrimas.
      pt: |-
        Enquanto veneramos, lembrados do que aconteceu,
        o sangue que Cristo, ao morrer na dura árvore,
        derramou por suas muitas feridas, é justo
        que ao menos derramemos lágrimas.
    humano-generi:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 9-12 }
      es: |-
        Grave ruina sobrevino al género humano
        por el pecado del viejo Adán;
        la integridad y la piedad del nuevo Adán
        devolvieron a todos la vida.
      pt: |-
        Grave ruína sobreveio ao gênero humano
        pelo pecado do velho Adão;
        a integridade e a piedade do novo Adão
        devolveram a todos a vida.
    clamorem-validum:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 13-16 }
      es: |-
        Si el Padre supremo oyó desde el cielo
        el fuerte clamor de su Hijo que desfallecía,
        más aún debió aplacarse por su sangre
        y darnos el perdón.
      pt: |-
        Se o Pai supremo ouviu do céu
        o forte clamor do Filho que desfalecia,
        mais ainda devia aplacar-se pelo seu sangue
        e dar-nos o perdão.
    hoc-quicumque:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 17-20 }
      es: |-
        Todo el que lava su túnica en esta sangre
        limpia sus manchas, y recibe una hermosura de rosa
        con la que al instante se hace semejante a los ángeles
        y agrada al Rey.
      pt: |-
        Todo aquele que lava a sua túnica neste sangue
        limpa as manchas, e recebe uma beleza de rosa
        com a qual logo se torna semelhante aos anjos
        e agrada ao Rei.
    a-recto:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 21-24 }
      es: |-
        Que en adelante nadie, inconstante,
        se aparte del recto sendero, sino que se alcance
        la meta final; otorgará un noble premio
        Dios, que ayuda en la carrera.
      pt: |-
        Que doravante ninguém, inconstante,
        se afaste da reta vereda, mas que se alcance
        a meta final; concederá um nobre prêmio
        Deus, que ajuda na corrida.
    nobis-propitius:
      ends: amen
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 25-29 }
      es: |-
        Sé propicio con nosotros, Padre poderoso,
        para que a los que con la sangre de tu Hijo unigénito
        compraste, y con tu apacible Espíritu renuevas,
        los lleves a las cumbres del cielo.
        Amén.
      pt: |-
        Sede-nos propício, Pai poderoso,
        para que aqueles que com o sangue do Filho unigênito
        comprastes, e com o vosso sereno Espírito renovais,
        Vós os leveis aos cumes do céu.
        Amém.

salvete-christi-vulnera:
  from: do:horas/Sancti/07-01:Hymnus Laudes
  keep: lines
  checksum: mxznbsqb
  rows:
    salvete-christi:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 1-4 }
      es: |-
        Salve, llagas de Cristo,
        prendas de un amor inmenso,
        de las que manan perennes arroyos
        de roja sangre.
      pt: |-
        Salve, chagas de Cristo,
        penhores de um amor imenso,
        das quais manam perenes regatos
        de rubro sangue.
    nitore-stellas:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 5-8 }
      es: |-
        Vencéis en brillo a las estrellas,
        en aroma a las rosas y a los bálsamos,
        en precio a las piedras de la India,
        en dulzura a los panales de miel.
      pt: |-
        Venceis em brilho as estrelas,
        em aroma as rosas e os bálsamos,
        em preço as pedras da Índia,
        em doçura os favos de mel.
    per-vos:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 9-12 }
      es: |-
        Por vosotras se abre un gratísimo
        asilo para nuestras almas;
        jamás penetra aquí el furor
        de los enemigos que amenazan.
      pt: |-
        Por vós se abre um gratíssimo
        refúgio para as nossas almas;
        jamais penetra aqui o furor
        dos inimigos que ameaçam.
    quot-iesus:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 13-16 }
      es: |-
        ¡Cuántos azotes recibe Jesús,
        desnudo, en el pretorio!
        ¡Cuántas gotas de sangre destila
        su piel, por todas partes desgarrada!
      pt: |-
        Quantos açoites recebe Jesus,
        despido, no pretório!
        Quantas gotas de sangue destila
        a sua pele, por toda parte rasgada!
    frontem-venustam:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 17-20 }
      es: |-
        ¡Oh dolor! Una corona de espinas
        punza su hermosa frente;
        clavos de punta roma
        le traspasan los pies y las manos.
      pt: |-
        Ó dor! Uma coroa de espinhos
        fere a sua formosa fronte;
        cravos de ponta embotada
        lhe transpassam os pés e as mãos.
    postquam-sed:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 21-24 }
      es: |-
        Mas, después de entregar Él
        con amor y de buen grado su espíritu,
        su pecho es herido por la lanza,
        y brota un doble raudal.
      pt: |-
        Mas, depois de Ele entregar
        com amor e de bom grado o espírito,
        o seu peito é ferido pela lança,
        e jorra uma dupla torrente.
    ut-plena:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 25-28 }
      es: |-
        Para que sea plena la redención,
        Él es prensado en el lagar;
        y Jesús, olvidado de sí,
        nada se reserva de su sangre.
      pt: |-
        Para que seja plena a redenção,
        Ele é prensado no lagar;
        e Jesus, esquecido de si,
        nada reserva para si do seu sangue.
    venite-quotquot:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 29-32 }
      es: |-
        Venid, cuantos estáis contaminados
        por la funesta mancha de los pecados;
        el que se lava en este baño de salvación
        quedará limpio.
      pt: |-
        Vinde, vós todos a quem contamina
        a funesta mancha dos pecados;
        quem se lava neste banho de salvação
        ficará limpo.
    summi-ad:
      ends: amen
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 33-37 }
      es: |-
        Al que está sentado a la derecha
        del Padre supremo se han de dar gracias,
        al que nos redimió con su sangre
        y nos fortalece con el Espíritu Santo.
        Amén.
      pt: |-
        Àquele que está sentado à direita
        do Pai supremo devem-se dar graças,
        a Ele que nos redimiu com o seu sangue
        e nos fortalece com o Espírito Santo.
        Amém.

lux-alma-iesu:
  from: do:horas/Sancti/08-06:Hymnus Laudes
  keep: lines
  checksum: jgvmxrrb
  rows:
    lux-alma:
      en: { from: do:horas/Sancti/08-06:Hymnus Laudes, lines: 1-4 }
      es: |-
        Jesús, luz bienhechora de las almas,
        cuando reconfortas nuestros corazones,
        ahuyentas la oscuridad de la culpa
        y nos llenas de dulzura.
      pt: |-
        Jesus, luz benfazeja das almas,
        quando reconfortais os nossos corações,
        afugentais a escuridão da culpa
        e nos encheis de doçura.
    quam-laetus:
      en: { from: do:horas/Sancti/08-06:Hymnus Laudes, lines: 5-8 }
      es: |-
        ¡Cuán alegre está aquel a quien visitas!
        Tú que compartes la diestra del Padre,
        Tú eres la dulce luz de la patria,
        negada a los sentidos de la carne.
      pt: |-
        Como é alegre aquele que visitais!
        Vós que partilhais a destra do Pai,
        Vós sois a doce luz da pátria,
        negada aos sentidos da carne.
    splendor-paternae:
      en: { from: do:horas/Sancti/08-06:Hymnus Laudes, lines: 9-12 }
      es: |-
        Esplendor de la gloria del Padre,
        caridad incomprensible,
        danos abundancia de amor
        con tu presencia.
      pt: |-
        Esplendor da glória do Pai,
        caridade incompreensível,
        dai-nos abundância de amor
        pela vossa presença.
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/08-06:Hymnus Laudes, lines: 13-17 }
      es: |-
        Gloria a Ti, oh Jesús,
        que te revelas a los pequeños,
        con el Padre y el Espíritu vivificador,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória a Vós, ó Jesus,
        que Vos revelais aos pequeninos,
        com o Pai e o Espírito vivificador,
        pelos séculos eternos.
        Amém.

quicumque-christum-quaeritis:
  from: do:horas/Sancti/08-06:Hymnus Vespera
  keep: lines
  checksum: tgogngkd
  rows:
    quicumque-christum:
      en: { from: do:horas/Sancti/08-06:Hymnus Vespera, lines: 1-4 }
      es: |-
        Cuantos buscáis a Cristo,
        levantad los ojos a lo alto:
        allí podréis contemplar
        la señal de la gloria perenne.
      pt: |-
        Vós todos que buscais a Cristo,
        levantai os olhos para o alto:
        ali podereis contemplar
        o sinal da glória perene.
    illustre-quiddam:
      en: { from: do:horas/Sancti/08-06:Hymnus Vespera, lines: 5-8 }
      es: |-
        Vemos algo resplandeciente,
        que no puede tener fin,
        sublime, excelso, sin límites,
        más antiguo que el cielo y el caos.
      pt: |-
        Vemos algo resplandecente,
        que não pode ter fim,
        sublime, excelso, sem limites,
        mais antigo que o céu e o caos.
    hic-ille:
      en: { from: do:horas/Sancti/08-06:Hymnus Vespera, lines: 9-12 }
      es: |-
        Este es aquel Rey de las naciones
        y Rey del pueblo judío,
        prometido al padre Abrahán
        y a su descendencia para siempre.
      pt: |-
        Este é aquele Rei das nações
        e Rei do povo judeu,
        prometido ao pai Abraão
        e à sua descendência para sempre.
    hunc-et:
      en: { from: do:horas/Sancti/08-06:Hymnus Vespera, lines: 13-16 }
      es: |-
        Con los profetas por testigos,
        que asimismo ponen su sello,
        también el Padre, dando testimonio, nos manda
        escucharlo y creerle.
      pt: |-
        Tendo os profetas por testemunhas,
        que igualmente põem o seu selo,
        também o Pai, dando testemunho, nos manda
        ouvi-lo e crer nele.
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/08-06:Hymnus Vespera, lines: 17-21 }
      es: |-
        Gloria a Ti, oh Jesús,
        que te revelas a los pequeños,
        con el Padre y el Espíritu vivificador,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória a Vós, ó Jesus,
        que Vos revelais aos pequeninos,
        com o Pai e o Espírito vivificador,
        pelos séculos eternos.
        Amém.
