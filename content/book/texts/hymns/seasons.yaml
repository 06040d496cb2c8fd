en-clara-vox-redarguit:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes
  keep: lines
  checksum: gbktbblu
  rows:
    en-clara:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes, lines: 1-4 }
      es: |-
        He aquí que una voz clara, resonando,
        reprende todo lo oscuro:
        sean ahuyentados lejos los sueños,
        Jesús resplandece desde lo alto.
      pt: |-
        Eis que uma voz clara, ressoando,
        repreende tudo o que é obscuro:
        sejam afugentados para longe os sonhos,
        Jesus resplandece do alto.
    mens-iam:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes, lines: 5-8 }
      es: |-
        Levántese ya el alma, y no yazga más
        entorpecida en el suelo:
        brilla ya un astro nuevo
        para quitar todo lo dañino.
      pt: |-
        Levante-se já a alma, e não fique mais
        entorpecida no chão:
        já brilha um astro novo
        para tirar tudo o que é nocivo.
    en-agnus:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes, lines: 9-12 }
      es: |-
        He aquí que nos es enviado el Cordero
        para perdonar gratuitamente la deuda:
        todos juntos, con lágrimas,
        pidamos indulgencia,
      pt: |-
        Eis que nos é enviado o Cordeiro
        para perdoar gratuitamente a dívida:
        todos juntos, com lágrimas,
        peçamos indulgência,
    ut-cum:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes, lines: 13-16 }
      es: |-
        para que, cuando brille por segunda vez
        y envuelva al mundo en temor,
        no nos castigue según la culpa,
        sino que entonces, piadoso, nos proteja.
      pt: |-
        para que, quando brilhar pela segunda vez
        e envolver o mundo em temor,
        não nos castigue segundo a culpa,
        mas então, bondoso, nos proteja.
    virtus-honor:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes, lines: 17-21 }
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

iesu-redemptor-omnium:
  from: do:horas/Sancti/12-25:Hymnus Vespera
  keep: lines
  checksum: auldxshz
  rows:
    iesu-redemptor:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 1-4 }
      es: |-
        Jesús, Redentor de todos,
        a quien, antes del origen de la luz,
        el Padre supremo engendró
        igual a Él en la gloria.
      pt: |-
        Jesus, Redentor de todos,
        a quem, antes da origem da luz,
        o Pai supremo gerou
        igual a Ele na glória.
    tu-lumen:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 5-8 }
      es: |-
        Tú, luz y esplendor del Padre,
        Tú, esperanza perenne de todos,
        atiende las plegarias que elevan
        por el orbe tus humildes siervos.
      pt: |-
        Vós, luz e esplendor do Pai,
        Vós, esperança perene de todos,
        atendei às preces que elevam
        pelo mundo os vossos humildes servos.
    memento-rerum:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 9-12 }
      es: |-
        Acuérdate, Creador de todas las cosas,
        de que un día tomaste
        la forma de nuestro cuerpo,
        naciendo del seno sagrado de la Virgen.
      pt: |-
        Lembrai-Vos, Criador de todas as coisas,
        de que outrora tomastes
        a forma do nosso corpo,
        nascendo do seio sagrado da Virgem.
    testatur-hoc:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 13-16 }
      es: |-
        Así lo atestigua el día presente,
        que vuelve en el círculo del año:
        que Tú solo, del seno del Padre,
        viniste como salvación del mundo.
      pt: |-
        Assim o atesta o dia presente,
        que volta no ciclo do ano:
        que só Vós, do seio do Pai,
        viestes como salvação do mundo.
    hunc-astra:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 17-20 }
      es: |-
        A Él los astros, la tierra, los mares,
        a Él todo cuanto hay bajo el cielo,
        como autor de la nueva salvación,
        lo saludan con un cántico nuevo.
      pt: |-
        A Ele os astros, a terra, os mares,
        a Ele tudo o que há debaixo do céu,
        como autor da nova salvação,
        saúdam com um cântico novo.
    et-nos:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 21-24 }
      es: |-
        También nosotros, a quienes bañó
        el dichoso raudal de tu sagrada sangre,
        por el día de tu nacimiento
        te pagamos el tributo de un himno.
      pt: |-
        Também nós, a quem banhou
        a ditosa onda do vosso sagrado sangue,
        pelo dia do vosso nascimento
        pagamos o tributo de um hino.
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 25-29 }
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

a-solis-ortus:
  from: do:horas/Sancti/12-25:Hymnus Laudes
  keep: lines
  checksum: yvbyxsvc
  rows:
    a-solis:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 1-4 }
      es: |-
        Desde el punto en que nace el sol
        hasta el límite de la tierra,
        cantemos a Cristo, el Príncipe,
        nacido de María Virgen.
      pt: |-
        Desde o ponto em que nasce o sol
        até o limite da terra,
        cantemos a Cristo, o Príncipe,
        nascido da Virgem Maria.
    beatus-auctor:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 5-8 }
      es: |-
        El bienaventurado Autor del mundo
        se vistió de un cuerpo de siervo,
        para que, librando la carne con la carne,
        no perdiese a los que creó.
      pt: |-
        O bem-aventurado Autor do mundo
        revestiu-se de um corpo de servo,
        para que, libertando a carne pela carne,
        não perdesse os que criou.
    castae-parentis:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 9-12 }
      es: |-
        En las entrañas de la casta Madre
        entra la gracia celestial;
        el vientre de la Doncella lleva
        secretos que ella no conocía.
      pt: |-
        Nas entranhas da casta Mãe
        entra a graça celeste;
        o ventre da Donzela carrega
        segredos que ela não conhecia.
    domus-pudici:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 13-16 }
      es: |-
        La morada de un pecho pudoroso
        se hace de pronto templo de Dios;
        intacta, sin conocer varón,
        concibió en su seno al Hijo.
      pt: |-
        A morada de um peito puro
        torna-se de repente templo de Deus;
        intacta, sem conhecer varão,
        ela concebeu no seio o Filho.
    enititur-puerpera:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 17-20 }
      es: |-
        La Madre da a luz
        al que Gabriel había anunciado,
        al que el Bautista, saltando en el vientre materno,
        había sentido aún encerrado.
      pt: |-
        A Mãe dá à luz
        aquele que Gabriel havia anunciado,
        que o Batista, saltando no ventre materno,
        havia sentido ainda encerrado.
    faeno-iacere:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 21-24 }
      es: |-
        Soportó yacer sobre el heno,
        no desdeñó el pesebre,
        y con un poco de leche fue alimentado
        Aquel por quien ni el ave pasa hambre.
      pt: |-
        Suportou jazer sobre o feno,
        não desdenhou o presépio,
        e com um pouco de leite foi alimentado
        aquele por quem nem a ave passa fome.
    gaudet-chorus:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 25-28 }
      es: |-
        Se goza el coro celestial,
        y los ángeles cantan a Dios;
        y se manifiesta a los pastores
        el Pastor, Creador de todas las cosas.
      pt: |-
        Alegra-se o coro celeste,
        e os anjos cantam a Deus;
        e manifesta-se aos pastores
        o Pastor, Criador de todas as coisas.
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 29-33 }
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

crudelis-herodes-deum:
  from: do:horas/Sancti/01-06:Hymnus Vespera
  keep: lines
  checksum: hqoarmpq
  rows:
    crudelis-herodes:
      en: { from: do:horas/Sancti/01-06:Hymnus Vespera, lines: 1-4 }
      es: |-
        Cruel Herodes, ¿por qué temes
        que Dios venga como Rey?
        No arrebata los reinos mortales
        el que da los celestiales.
      pt: |-
        Cruel Herodes, por que temes
        que Deus venha como Rei?
        Não arrebata os reinos mortais
        aquele que dá os celestes.
    ibant-magi:
      en: { from: do:horas/Sancti/01-06:Hymnus Vespera, lines: 5-8 }
      es: |-
        Iban los magos siguiendo
        la estrella que habían visto y los precedía;
        con la luz buscan la Luz,
        con sus dones confiesan a Dios.
      pt: |-
        Iam os magos seguindo
        a estrela que tinham visto e os precedia;
        com a luz buscam a Luz,
        com os seus dons confessam a Deus.
    lavacra-puri:
      en: { from: do:horas/Sancti/01-06:Hymnus Vespera, lines: 9-12 }
      es: |-
        El Cordero celestial tocó
        el baño de la pura corriente;
        los pecados, que Él no trajo,
        los quitó al lavarnos.
      pt: |-
        O Cordeiro celeste tocou
        o banho da pura corrente;
        os pecados, que Ele não trouxe,
        tirou-os ao nos lavar.
    novum-genus:
      en: { from: do:horas/Sancti/01-06:Hymnus Vespera, lines: 13-16 }
      es: |-
        Nuevo género de poder:
        enrojecen las tinajas de agua,
        y, al mandársele verter vino,
        el agua cambió su naturaleza.
      pt: |-
        Novo gênero de poder:
        tornam-se rubras as talhas de água,
        e, à ordem de verter vinho,
        a água mudou a sua natureza.
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/01-06:Hymnus Vespera, lines: 17-21 }
      es: |-
        Gloria a Ti, oh Jesús,
        que te manifestaste a las naciones,
        con el Padre y el Espíritu vivificador,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória a Vós, ó Jesus,
        que Vos manifestastes às nações,
        com o Pai e o Espírito vivificador,
        pelos séculos eternos.
        Amém.

o-sola-magnarum:
  from: do:horas/Sancti/01-06:Hymnus Laudes
  keep: lines
  checksum: sthbbpup
  rows:
    o-sola:
      en: { from: do:horas/Sancti/01-06:Hymnus Laudes, lines: 1-4 }
      es: |-
        Oh Belén, solo tú eres mayor
        que las grandes ciudades, pues te cupo en suerte
        dar a luz al Guía de la salvación,
        venido del cielo y hecho carne.
      pt: |-
        Ó Belém, só tu és maior
        que as grandes cidades, pois te coube
        dar à luz o Guia da salvação,
        vindo do céu e feito carne.
    quem-stella:
      en: { from: do:horas/Sancti/01-06:Hymnus Laudes, lines: 5-8 }
      es: |-
        Una estrella, que al disco del sol
        vence en hermosura y en luz,
        anuncia que Él ha venido a la tierra,
        Dios con carne terrena.
      pt: |-
        Uma estrela, que vence o disco do sol
        em beleza e em luz,
        anuncia que Ele veio à terra,
        Deus com carne terrena.
    videre-postquam:
      en: { from: do:horas/Sancti/01-06:Hymnus Laudes, lines: 9-12 }
      es: |-
        Los magos, después de verlo,
        sacan sus dones de Oriente,
        y, postrados, le ofrecen con sus votos
        incienso, mirra y oro real.
      pt: |-
        Os magos, depois de vê-lo,
        apresentam os seus dons do Oriente,
        e, prostrados, oferecem com os seus votos
        incenso, mirra e ouro régio.
    regem-deumque:
      en: { from: do:horas/Sancti/01-06:Hymnus Laudes, lines: 13-16 }
      es: |-
        Lo anuncian como Rey y como Dios
        el tesoro y el fragante aroma
        del incienso de Saba, y el polvo
        de la mirra predice el sepulcro.
      pt: |-
        Anunciam-no como Rei e como Deus
        o tesouro e o fragrante aroma
        do incenso de Sabá, e o pó
        da mirra prediz o sepulcro.
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/01-06:Hymnus Laudes, lines: 17-21 }
      es: |-
        Gloria a Ti, oh Jesús,
        que te manifestaste a las naciones,
        con el Padre y el Espíritu vivificador,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória a Vós, ó Jesus,
        que Vos manifestastes às nações,
        com o Pai e o Espírito vivificador,
        pelos séculos eternos.
        Amém.

o-gente-felix:
  from: do:horas/Tempora/Epi1-0:Hymnus Laudes
  keep: lines
  checksum: pnhwaylb
  rows:
    o-gente:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 1-4 }
      es: |-
        ¡Oh feliz por la familia que hospedaste,
        augusta morada de Nazaret,
        que abrigaste y sacaste a la luz
        los santos comienzos de la Iglesia!
      pt: |-
        Ó feliz pela família que hospedaste,
        augusta morada de Nazaré,
        que abrigaste e trouxeste à luz
        os santos primórdios da Igreja!
    sol-qui:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 5-8 }
      es: |-
        El sol, que con su luz dorada
        recorre la extensión de la tierra,
        nada vio a través de los siglos
        más grato ni más santo que esta casa.
      pt: |-
        O sol, que com a sua luz dourada
        percorre a extensão da terra,
        nada viu através dos séculos
        mais amável nem mais santo que esta casa.
    ad-hanc:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 9-12 }
      es: |-
        A ella acuden volando en multitud
        los mensajeros de la corte celestial;
        este santuario de la virtud
        lo visitan, lo vuelven a visitar, lo veneran.
      pt: |-
        A ela acorrem voando em multidão
        os mensageiros da corte celeste;
        este santuário da virtude
        eles visitam, tornam a visitar, veneram.
    qua-mente:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 13-16 }
      es: |-
        ¡Con qué ánimo, con qué mano
        realiza Jesús los deseos de su padre!
        ¡Con qué gozo se afana la Virgen
        por cumplir los oficios de madre!
      pt: |-
        Com que ânimo, com que mão
        Jesus realiza os desejos do pai!
        Com que alegria se empenha a Virgem
        em cumprir os deveres de mãe!
    adest-amoris:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 17-20 }
      es: |-
        Junto a su esposa está José,
        partícipe de su amor y de sus cuidados;
        los une con mil lazos
        la gracia, autora de la virtud.
      pt: |-
        Junto à esposa está José,
        participante do seu amor e dos seus cuidados;
        une-os com mil laços
        a graça, autora da virtude.
    hi-diligentes:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 21-24 }
      es: |-
        Ellos, amándose el uno al otro,
        confluyen en el amor de Jesús,
        y a ambos da Jesús
        los premios de una caridad correspondida.
      pt: |-
        Eles, amando-se um ao outro,
        confluem no amor de Jesus,
        e a ambos Jesus dá
        os prêmios de uma caridade correspondida.
    sic-fiat:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 25-28 }
      es: |-
        ¡Que así también la caridad
        nos una en alianza perenne,
        y, alimentando la paz del hogar,
        suavice las amarguras de la vida!
      pt: |-
        Que assim também a caridade
        nos una em aliança perene,
        e, alimentando a paz do lar,
        suavize as amarguras da vida!
    iesu-tuis:
      ends: amen
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 29-33 }
      es: |-
        Jesús, que te hiciste
        obediente a tus padres,
        con el Padre supremo y el Espíritu,
        a Ti sea siempre la gloria.
        Amén.
      pt: |-
        Jesus, que Vos fizestes
        obediente aos vossos pais,
        com o Pai supremo e o Espírito,
        a Vós seja sempre a glória.
        Amém.

o-lux-beata:
  from: do:horas/Tempora/Epi1-0:Hymnus Vespera
  keep: lines
  checksum: ijrsuboo
  rows:
    o-lux:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 1-4 }
      es: |-
        Oh luz dichosa de los bienaventurados
        y suprema esperanza de los mortales,
        oh Jesús, a quien al nacer
        sonrió el amor del hogar;
      pt: |-
        Ó luz ditosa dos bem-aventurados
        e suprema esperança dos mortais,
        ó Jesus, a quem ao nascer
        sorriu o amor do lar;
    maria-dives:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 5-8 }
      es: |-
        María, rica en gracia,
        oh tú, la única que puedes
        abrigar a Jesús en tu casto pecho,
        dándole besos junto con la leche;
      pt: |-
        Maria, rica em graça,
        ó vós, a única que podeis
        aconchegar Jesus ao casto peito,
        dando-lhe beijos junto com o leite;
    tuque-ex:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 9-12 }
      es: |-
        y tú, de entre los antiguos padres
        escogido como custodio de la Virgen,
        a quien con el dulce nombre de padre
        invoca el Hijo divino:
      pt: |-
        e vós, dentre os antigos pais
        escolhido como guarda da Virgem,
        a quem com o doce nome de pai
        invoca o Filho divino:
    de-stirpe:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 13-16 }
      es: |-
        nacidos de la noble estirpe de Jesé
        para salvación de las naciones,
        escuchadnos a los que, suplicantes,
        nos presentamos ante vuestros altares.
      pt: |-
        nascidos da nobre estirpe de Jessé
        para a salvação das nações,
        ouvi-nos, a nós que, suplicantes,
        nos apresentamos diante dos vossos altares.
    dum-sol:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 17-20 }
      es: |-
        Mientras el sol, volviendo al ocaso,
        quita a las cosas su brillo,
        nosotros, permaneciendo aquí, de lo íntimo
        del corazón elevamos nuestros ruegos.
      pt: |-
        Enquanto o sol, voltando ao ocaso,
        tira às coisas o seu brilho,
        nós, permanecendo aqui, do íntimo
        do coração elevamos as nossas preces.
    qua-vestra:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 21-24 }
      es: |-
        Aquella gracia de toda virtud
        con que floreció vuestra morada,
        séanos dado poder reflejarla
        en las costumbres del hogar.
      pt: |-
        Aquela graça de toda virtude
        com que floresceu a vossa morada,
        seja-nos dado poder refleti-la
        nos costumes do lar.
    iesu-tuis:
      ends: amen
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 25-29 }
      es: |-
        Jesús, que te hiciste
        obediente a tus padres,
        con el Padre supremo y el Espíritu,
        a Ti sea siempre la gloria.
        Amén.
      pt: |-
        Jesus, que Vos fizestes
        obediente aos vossos pais,
        com o Pai supremo e o Espírito,
        a Vós seja sempre a glória.
        Amém.

iesu-decus-angelicum:
  from: do:horas/Tempora/Nat2-0:Hymnus Laudes
  keep: lines
  checksum: wqkvontq
  rows:
    iesu-decus:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Laudes, lines: 1-4 }
      es: |-
        Jesús, gloria de los ángeles,
        dulce cántico en el oído,
        miel maravillosa en la boca,
        néctar celestial en el corazón.
      pt: |-
        Jesus, glória dos anjos,
        doce cântico no ouvido,
        mel maravilhoso na boca,
        néctar celeste no coração.
    qui-te:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Laudes, lines: 5-8 }
      es: |-
        Los que te saborean tienen hambre;
        los que te beben aún tienen sed;
        no saben desear
        sino a Jesús, a quien aman.
      pt: |-
        Os que Vos saboreiam têm fome;
        os que Vos bebem ainda têm sede;
        nada sabem desejar
        senão Jesus, a quem amam.
    o-iesu:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Laudes, lines: 9-12 }
      es: |-
        ¡Oh Jesús mío dulcísimo,
        esperanza del alma que suspira!
        A Ti te buscan las piadosas lágrimas,
        a Ti el clamor de lo íntimo del alma.
      pt: |-
        Ó meu Jesus dulcíssimo,
        esperança da alma que suspira!
        A Vós buscam as piedosas lágrimas,
        a Vós o clamor do íntimo da alma.
    mane-nobiscum:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Laudes, lines: 13-16 }
      es: |-
        Quédate con nosotros, Señor,
        e ilumínanos con tu luz;
        disipada la oscuridad del alma,
        llena el mundo de dulzura.
      pt: |-
        Ficai conosco, Senhor,
        e iluminai-nos com a vossa luz;
        dissipada a escuridão da alma,
        enchei o mundo de doçura.
    iesu-flos:
      ends: amen
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Laudes, lines: 17-21 }
      es: |-
        Jesús, flor de la Virgen Madre,
        amor que eres nuestra dulzura,
        a Ti la alabanza, el honor del nombre,
        el reino de la bienaventuranza.
        Amén.
      pt: |-
        Jesus, flor da Virgem Mãe,
        amor que sois a nossa doçura,
        a Vós o louvor, a honra do nome,
        o reino da bem-aventurança.
        Amém.

iesu-dulcis-memoria:
  from: do:horas/Tempora/Nat2-0:Hymnus Vespera
  keep: lines
  checksum: yoqwkowu
  rows:
    iesu-dulcis:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Vespera, lines: 1-4 }
      es: |-
        Dulce es el recuerdo de Jesús,
        que da los verdaderos gozos del corazón;
        pero más que la miel y que todo
        es dulce su presencia.
      pt: |-
        Doce é a lembrança de Jesus,
        que dá as verdadeiras alegrias do coração;
        porém mais que o mel e que tudo
        é doce a sua presença.
    nil-canitur:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Vespera, lines: 5-8 }
      es: |-
        Nada se canta más suave,
        nada se oye más grato,
        nada se piensa más dulce
        que Jesús, el Hijo de Dios.
      pt: |-
        Nada se canta de mais suave,
        nada se ouve de mais agradável,
        nada se pensa de mais doce
        que Jesus, o Filho de Deus.
    iesu-spes:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Vespera, lines: 9-12 }
      es: |-
        Jesús, esperanza de los penitentes,
        ¡cuán piadoso eres con los que piden!
        ¡Cuán bueno con los que te buscan!
        Pero ¿qué serás para los que te hallan?
      pt: |-
        Jesus, esperança dos penitentes,
        como sois compassivo com os que pedem!
        Como sois bom com os que Vos buscam!
        Mas que sereis para os que Vos encontram?
    nec-lingua:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Vespera, lines: 13-16 }
      es: |-
        Ni la lengua alcanza a decirlo,
        ni la letra a expresarlo:
        quien lo ha probado puede creer
        lo que es amar a Jesús.
      pt: |-
        Nem a língua consegue dizê-lo,
        nem a letra exprimi-lo:
        quem o experimentou pode crer
        o que é amar a Jesus.
    sis-iesu:
      ends: amen
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Vespera, lines: 17-21 }
      es: |-
        Sé, Jesús, nuestro gozo,
        Tú que has de ser nuestro premio;
        esté en Ti nuestra gloria
        siempre, por todos los siglos.
        Amén.
      pt: |-
        Sede, Jesus, a nossa alegria,
        Vós que haveis de ser o nosso prêmio;
        esteja em Vós a nossa glória
        sempre, por todos os séculos.
        Amém.

beata-nobis-gaudia:
  from: do:horas/Tempora/Pasc7-0:Hymnus Laudes
  keep: lines
  checksum: zowxkdhs
  rows:
    beata-nobis:
      en: |-
        The circle of the year hath brought back
        To us the blessed joys
        Of the time when the Spirit, the Paraclete,
        Came down upon the Apostles.
      es: |-
        El curso del año nos ha traído de nuevo
        los gozos bienaventurados
        de cuando el Espíritu Paráclito
        descendió sobre los apóstoles.
      pt: |-
        O curso do ano nos trouxe de novo
        as alegrias bem-aventuradas
        de quando o Espírito Paráclito
        desceu sobre os apóstolos.
    ignis-vibrante:
      en: |-
        The fire, with quivering light,
        Took on the shape of a tongue,
        That they might be fluent in words
        And fervent in charity.
      es: |-
        El fuego, con vibrante luz,
        tomó figura de lengua,
        para que fuesen elocuentes en palabras
        y fervientes en caridad.
      pt: |-
        O fogo, com vibrante luz,
        tomou a forma de língua,
        para que fossem eloquentes nas palavras
        e fervorosos na caridade.
    linguis-loquuntur:
      en: |-
        They speak in the tongues of all;
        The crowds of the Gentiles are afraid,
        And think them drunk with new wine
        Whom the Spirit had filled.
      es: |-
        Hablan en las lenguas de todos;
        se espantan las turbas de los gentiles,
        y tienen por ebrios de mosto
        a los que el Espíritu había llenado.
      pt: |-
        Falam nas línguas de todos;
        espantam-se as multidões dos gentios,
        e julgam ébrios de mosto
        aqueles que o Espírito havia enchido.
    patrata-sunt:
      en: |-
        These things were wrought in mystery
        When the Paschal time was ended,
        In that sacred round of days
        In which, by the law, remission is made.
      es: |-
        Esto se realizó místicamente,
        cumplido el tiempo de la Pascua,
        en el sagrado ciclo de días
        en que, por la ley, se da la remisión.
      pt: |-
        Isto se realizou misticamente,
        cumprido o tempo da Páscoa,
        no sagrado ciclo de dias
        em que, pela lei, se dá a remissão.
    te-nunc:
      en: |-
        Thee now, O most loving God,
        We entreat with faces bowed:
        Bestow on us the Spirit’s gifts
        That came down from heaven.
      es: |-
        A Ti ahora, Dios piadosísimo,
        te rogamos con el rostro inclinado:
        otórganos los dones del Espíritu,
        bajados del cielo.
      pt: |-
        A Vós agora, Deus de suma bondade,
        rogamos com o rosto inclinado:
        concedei-nos os dons do Espírito,
        descidos do céu.
    dudum-sacrata:
      en: |-
        Of old Thou didst fill
        Those hallowed hearts with Thy grace:
        Forgive our sins,
        And give us quiet times.
      es: |-
        En otro tiempo llenaste
        con tu gracia aquellos corazones consagrados:
        perdona nuestros pecados
        y danos tiempos tranquilos.
      pt: |-
        Outrora enchestes
        com a vossa graça aqueles corações consagrados:
        perdoai os nossos pecados
        e dai-nos tempos tranquilos.
    deo-patri:
      ends: amen
      en: |-
        To God the Father be glory,
        And to the Son, who from the dead
        Is risen, and to the Paraclete,
        For ever and ever.
        Amen.
      es: |-
        Gloria sea a Dios Padre,
        y al Hijo, que de entre los muertos
        resucitó, y al Paráclito,
        por los siglos de los siglos.
        Amén.
      pt: |-
        Glória seja a Deus Pai,
        e ao Filho, que dos mortos
        ressuscitou, e ao Paráclito,
        pelos séculos dos séculos.
        Amém.

veni-creator-spiritus:
  from: do:horas/Psalterium/Special/Minor Special:Hymnus Pasc7 Tertia
  keep: lines
  checksum: vguyivng
  rows:
    veni-creator:
      en: |-
        Come, Creator Spirit,
        Visit the souls of Thine own;
        Fill with grace from on high
        The hearts which Thou hast created.
      es: |-
        Ven, Espíritu Creador,
        visita las almas de los tuyos,
        llena de la gracia de lo alto
        los corazones que Tú creaste.
      pt: |-
        Vinde, Espírito Criador,
        visitai as almas dos vossos,
        enchei da graça do alto
        os corações que Vós criastes.
    qui-diceris:
      en: |-
        Thou art called the Paraclete,
        The gift of God most high,
        The living fountain, fire, charity,
        And spiritual anointing.
      es: |-
        Tú eres llamado Paráclito,
        don del Dios altísimo,
        fuente viva, fuego, caridad
        y unción espiritual.
      pt: |-
        Vós sois chamado Paráclito,
        dom do Deus altíssimo,
        fonte viva, fogo, caridade
        e unção espiritual.
    tu-septiformis:
      en: |-
        Thou art sevenfold in Thy gifts,
        The finger of the Father’s right hand;
        Thou art truly the Father’s promise,
        Enriching tongues with speech.
      es: |-
        Tú eres septiforme en tus dones,
        dedo de la diestra del Padre,
        Tú, fiel promesa del Padre,
        que enriqueces los labios con la palabra.
      pt: |-
        Vós sois septiforme nos vossos dons,
        dedo da destra do Pai,
        Vós, fiel promessa do Pai,
        que enriqueceis os lábios com a palavra.
    accende-lumen:
      en: |-
        Kindle a light in our senses,
        Pour love into our hearts,
        Strengthening the weakness of our body
        With unfailing power.
      es: |-
        Enciende la luz en los sentidos,
        infunde el amor en los corazones,
        fortaleciendo con perpetuo vigor
        la flaqueza de nuestro cuerpo.
      pt: |-
        Acendei a luz nos sentidos,
        infundi o amor nos corações,
        fortalecendo com perpétuo vigor
        a fraqueza do nosso corpo.
    hostem-repellas:
      en: |-
        Drive the enemy far away,
        And give us peace without delay:
        Thus, with Thee going before as guide,
        May we shun all that is harmful.
      es: |-
        Rechaza lejos al enemigo,
        y danos pronto la paz;
        que así, yendo Tú delante como guía,
        evitemos todo lo dañino.
      pt: |-
        Repeli para longe o inimigo,
        e dai-nos logo a paz;
        que assim, indo Vós à frente como guia,
        evitemos tudo o que é nocivo.
    per-te:
      en: |-
        Grant that through Thee we may know the Father,
        And may know also the Son,
        And in Thee, the Spirit of both,
        May believe at all times.
      es: |-
        Haz que por Ti conozcamos al Padre,
        y conozcamos también al Hijo,
        y que en Ti, Espíritu de ambos,
        creamos en todo tiempo.
      pt: |-
        Fazei que por Vós conheçamos o Pai,
        e conheçamos também o Filho,
        e que em Vós, Espírito de ambos,
        creiamos em todo tempo.
    deo-patri:
      ends: amen
      en: |-
        To God the Father be glory,
        And to the Son, who from the dead
        Is risen, and to the Paraclete,
        For ever and ever.
        Amen.
      es: |-
        Gloria sea a Dios Padre,
        y al Hijo, que de entre los muertos
        resucitó, y al Paráclito,
        por los siglos de los siglos.
        Amén.
      pt: |-
        Glória seja a Deus Pai,
        e ao Filho, que dos mortos
        ressuscitou, e ao Paráclito,
        pelos séculos dos séculos.
        Amém.

creator-alme-siderum:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera
  keep: lines
  checksum: gpsqopzi
  rows:
    creator-alme:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 1-4 }
      es: |-
        Benigno Creador de los astros,
        luz eterna de los creyentes,
        Jesús, Redentor de todos,
        atiende los ruegos de los que suplican.
      pt: |-
        Benigno Criador dos astros,
        luz eterna dos que creem,
        Jesus, Redentor de todos,
        atendei às preces dos que suplicam.
    qui-daemonis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 5-8 }
      es: |-
        Tú, para que por los engaños del demonio
        no pereciera el orbe, llevado
        del ímpetu del amor, te hiciste
        medicina del mundo enfermo.
      pt: |-
        Vós, para que pelos enganos do demônio
        não perecesse a terra, levado
        pelo ímpeto do amor, Vos fizestes
        remédio do mundo enfermo.
    commune-qui:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 9-12 }
      es: |-
        Tú, para expiar el crimen común del mundo,
        sales del santuario de la Virgen
        hacia la cruz,
        como víctima sin mancha.
      pt: |-
        Vós, para expiar o crime comum do mundo,
        saís do santuário da Virgem
        para a cruz,
        como vítima sem mancha.
    cuius-potestas:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 13-16 }
      es: |-
        Apenas resuenan
        el poder de tu gloria y tu nombre,
        los del cielo y los del abismo
        se inclinan con rodilla temblorosa.
      pt: |-
        Assim que ressoam
        o poder da vossa glória e o vosso nome,
        os do céu e os do abismo
        se curvam com joelho trêmulo.
    te-deprecamur:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 17-20 }
      es: |-
        Te suplicamos a Ti,
        gran Juez del último día:
        con las armas de la gracia de lo alto
        defiéndenos de los enemigos.
      pt: |-
        Nós Vos suplicamos,
        grande Juiz do último dia:
        com as armas da graça do alto
        defendei-nos dos inimigos.
    virtus-honor:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 21-25 }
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

salutis-humanae-sator:
  from: do:horas/Tempora/Pasc5-4:Hymnus Vespera
  keep: lines
  checksum: vwboypne
  rows:
    salutis-humanae:
      en: { from: do:horas/Tempora/Pasc5-4:Hymnus Vespera, lines: 1-4 }
      es: |-
        Autor de la salvación humana,
        Jesús, deleite de los corazones,
        Creador del mundo redimido
        y casta luz de los que te aman:
      pt: |-
        Autor da salvação humana,
        Jesus, delícia dos corações,
        Criador do mundo redimido
        e casta luz dos que Vos amam:
    qua-victus:
      en: { from: do:horas/Tempora/Pasc5-4:Hymnus Vespera, lines: 5-8 }
      es: |-
        ¿qué clemencia te venció
        para que llevaras nuestros pecados
        y, siendo inocente, sufrieras la muerte
        para arrancarnos de la muerte?
      pt: |-
        que clemência Vos venceu
        para que carregásseis os nossos pecados
        e, sendo inocente, sofrêsseis a morte
        para nos arrancar da morte?
    perrumpis-infernum:
      en: { from: do:horas/Tempora/Pasc5-4:Hymnus Vespera, lines: 9-12 }
      es: |-
        Irrumpes en el abismo infernal,
        quitas las cadenas a los cautivos;
        vencedor en noble triunfo,
        te sientas a la derecha del Padre.
      pt: |-
        Irrompeis no abismo infernal,
        tirais as cadeias aos cativos;
        vencedor em nobre triunfo,
        estais sentado à direita do Pai.
    te-cogat:
      en: { from: do:horas/Tempora/Pasc5-4:Hymnus Vespera, lines: 13-16 }
      es: |-
        Que tu indulgencia te obligue
        a reparar nuestros daños,
        y, dándonos gozar de tu rostro,
        a enriquecernos con tu luz dichosa.
      pt: |-
        Que a vossa indulgência Vos obrigue
        a reparar os nossos danos,
        e, dando-nos contemplar a vossa face,
        a enriquecer-nos com a luz ditosa.
    tu-dux:
      ends: amen
      en: { from: do:horas/Tempora/Pasc5-4:Hymnus Vespera, lines: 17-21 }
      es: |-
        Tú, guía y senda hacia los astros,
        sé la meta de nuestros corazones,
        sé el gozo de nuestras lágrimas,
        sé el dulce premio de la vida.
        Amén.
      pt: |-
        Vós, guia e vereda para os astros,
        sede a meta dos nossos corações,
        sede a alegria das nossas lágrimas,
        sede o doce prêmio da vida.
        Amém.

aurora-caelum-purpurat:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes
  keep: lines
  checksum: uqppimwa
  rows:
    aurora-caelum:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 1-4 }
      es: |-
        La aurora tiñe de púrpura el cielo,
        el aire resuena con alabanzas,
        el mundo, triunfante, se regocija,
        el infierno brama de espanto,
      pt: |-
        A aurora tinge de púrpura o céu,
        os ares ressoam com louvores,
        o mundo, triunfante, rejubila,
        o inferno brame de horror,
    rex-ille:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 5-8 }
      es: |-
        mientras aquel Rey fortísimo
        saca de la honda caverna de la muerte,
        ya libre, al senado de los patriarcas
        hacia el resplandor de la vida.
      pt: |-
        enquanto aquele Rei fortíssimo
        conduz da funda caverna da morte,
        já livre, o senado dos patriarcas
        para o esplendor da vida.
    cuius-sepulcrum:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 9-12 }
      es: |-
        Aquel cuyo sepulcro, con numerosa
        guardia, sellaba una piedra,
        triunfa vencedor, y en su propio
        sepulcro entierra a la muerte.
      pt: |-
        Aquele cujo sepulcro, com numerosa
        guarda, uma pedra selava,
        triunfa vencedor, e no seu próprio
        sepulcro enterra a morte.
    sat-funeri:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 13-16 }
      es: |-
        Basta de duelo, basta de lágrimas,
        bastante se ha dado a los dolores:
        ha resucitado el destructor de la muerte,
        clama el ángel resplandeciente.
      pt: |-
        Basta de luto, basta de lágrimas,
        bastante já se deu às dores:
        ressuscitou o destruidor da morte,
        clama o anjo resplandecente.
    ut-sis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 17-20 }
      es: |-
        Para que seas, Jesús, para las almas
        perenne gozo pascual,
        libra de la muerte cruel de los pecados
        a los renacidos a la vida.
      pt: |-
        Para que sejais, Jesus, para as almas
        perene alegria pascal,
        livrai da morte cruel dos pecados
        os renascidos para a vida.
    deo-patri:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 21-25 }
      es: |-
        Gloria sea a Dios Padre,
        y al Hijo, que de entre los muertos
        resucitó, y al Paráclito,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória seja a Deus Pai,
        e ao Filho, que dos mortos
        ressuscitou, e ao Paráclito,
        pelos séculos eternos.
        Amém.

ad-regias-agni:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera
  keep: lines
  checksum: efmdynlx
  rows:
    ad-regias:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 1-4 }
      es: |-
        En el regio banquete del Cordero,
        vestidos con blancas túnicas,
        después del paso del mar Rojo,
        cantemos a Cristo, el Príncipe,
      pt: |-
        No régio banquete do Cordeiro,
        vestidos de túnicas brancas,
        após a passagem do mar Vermelho,
        cantemos a Cristo, o Príncipe,
    divina-cuius:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 5-8 }
      es: |-
        cuya divina caridad
        da a beber su sagrada sangre;
        y el amor, como sacerdote, inmola
        los miembros de su santo cuerpo.
      pt: |-
        cuja divina caridade
        dá a beber o seu sagrado sangue;
        e o amor, como sacerdote, imola
        os membros do seu santo corpo.
    sparsum-cruorem:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 9-12 }
      es: |-
        La sangre rociada en las jambas
        espanta al ángel exterminador;
        y huye el mar, dividido;
        los enemigos se hunden en las olas.
      pt: |-
        O sangue aspergido nos umbrais
        apavora o anjo exterminador;
        e foge o mar, dividido;
        os inimigos afundam nas ondas.
    iam-pascha:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 13-16 }
      es: |-
        Ya nuestra Pascua es Cristo,
        Él mismo es la víctima pascual,
        y, para las almas puras,
        puro ázimo de sinceridad.
      pt: |-
        Agora a nossa Páscoa é Cristo,
        Ele mesmo é a vítima pascal,
        e, para as almas puras,
        puro ázimo de sinceridade.
    o-vera:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 17-20 }
      es: |-
        ¡Oh verdadera víctima del cielo,
        por quien fue sometido el infierno,
        desatadas las cadenas de la muerte,
        recobrados los premios de la vida!
      pt: |-
        Ó verdadeira vítima do céu,
        por quem foi submetido o inferno,
        desatadas as cadeias da morte,
        recobrados os prêmios da vida!
    victor-subactis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 21-24 }
      es: |-
        Vencedor, subyugados los infiernos,
        Cristo despliega sus trofeos,
        y, abierto el cielo, arrastra
        sometido al rey de las tinieblas.
      pt: |-
        Vencedor, subjugados os infernos,
        Cristo ostenta os seus troféus,
        e, aberto o céu, arrasta
        submetido o rei das trevas.
    ut-sis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 25-28 }
      es: |-
        Para que seas, Jesús, para las almas
        perenne gozo pascual,
        libra de la muerte cruel de los pecados
        a los renacidos a la vida.
      pt: |-
        Para que sejais, Jesus, para as almas
        perene alegria pascal,
        livrai da morte cruel dos pecados
        os renascidos para a vida.
    deo-patri:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 29-33 }
      es: |-
        Gloria sea a Dios Padre,
        y al Hijo, que de entre los muertos
        resucitó, y al Paráclito,
        por los siglos eternos.
        Amén.
      pt: |-
        Glória seja a Deus Pai,
        e ao Filho, que dos mortos
        ressuscitou, e ao Paráclito,
        pelos séculos eternos.
        Amém.

o-sol-salutis:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes
  keep: lines
  checksum: lwsysxyy
  rows:
    o-sol:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes, lines: 1-4 }
      es: |-
        Oh Jesús, sol de salvación,
        resplandece en lo íntimo de las almas,
        mientras, ahuyentada la noche, más grato
        renace el día para el mundo.
      pt: |-
        Ó Jesus, sol de salvação,
        resplandecei no íntimo das almas,
        enquanto, afugentada a noite, mais agradável
        renasce o dia para o mundo.
    dans-tempus:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes, lines: 5-8 }
      es: |-
        Tú que das el tiempo favorable,
        concédenos lavar con arroyos de lágrimas
        la víctima del corazón,
        para que la consuma, gozosa, la caridad.
      pt: |-
        Vós que dais o tempo favorável,
        dai-nos lavar com regatos de lágrimas
        a vítima do coração,
        para que a consuma, alegre, a caridade.
    quo-fonte:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes, lines: 9-12 }
      es: |-
        De la fuente de donde manó el pecado
        correrán lágrimas perennes,
        si la vara de la penitencia
        quebranta la dureza del corazón.
      pt: |-
        Da fonte de onde manou o pecado
        correrão lágrimas perenes,
        se a vara da penitência
        quebrar a dureza do coração.
    dies-venit:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes, lines: 13-16 }
      es: |-
        Llega el día, tu día,
        en que todo reflorece;
        alegrémonos también nosotros,
        devueltos al camino por tu diestra.
      pt: |-
        Chega o dia, o vosso dia,
        em que tudo refloresce;
        alegremo-nos também nós,
        reconduzidos ao caminho pela vossa destra.
    te-prona:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes, lines: 17-21 }
      es: |-
        Que, postrado, el universo entero
        te adore, Trinidad clemente,
        y nosotros, hechos nuevos por la gracia,
        cantemos un cántico nuevo.
        Amén.
      pt: |-
        Que, prostrado, o universo inteiro
        Vos adore, Trindade clemente,
        e nós, feitos novos pela graça,
        cantemos um cântico novo.
        Amém.

audi-benigne-conditor:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera
  keep: lines
  checksum: qvblhyql
  rows:
    audi-benigne:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera, lines: 1-4 }
      es: |-
        Escucha, benigno Creador,
        nuestras plegarias, que con llanto
        derramamos en este sagrado
        ayuno de cuarenta días.
      pt: |-
        Ouvi, benigno Criador,
        as nossas preces, que com pranto
        derramamos neste sagrado
        jejum de quarenta dias.
    scrutator-alme:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera, lines: 5-8 }
      es: |-
        Tú que, bondadoso, escudriñas los corazones,
        conoces la flaqueza de nuestras fuerzas;
        a los que han vuelto a Ti, concédeles
        la gracia del perdón.
      pt: |-
        Vós que, bondoso, sondais os corações,
        conheceis a fraqueza das nossas forças;
        aos que voltaram para Vós, concedei
        a graça do perdão.
    multum-quidem:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera, lines: 9-12 }
      es: |-
        Mucho, en verdad, hemos pecado,
        pero perdona a los que lo confiesan;
        para alabanza de tu nombre,
        da el remedio a los enfermos.
      pt: |-
        Muito, na verdade, pecamos,
        mas perdoai aos que o confessam;
        para louvor do vosso nome,
        dai o remédio aos enfermos.
    concede-nostrum:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera, lines: 13-16 }
      es: |-
        Concede que nuestro cuerpo
        sea mortificado por la abstinencia,
        para que dejen el alimento de la culpa
        los corazones, ayunos de pecados.
      pt: |-
        Concedei que o nosso corpo
        seja mortificado pela abstinência,
        para que deixem o alimento da culpa
        os corações, em jejum de pecados.
    praesta-beata:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera, lines: 17-21 }
      es: |-
        Otorga, bienaventurada Trinidad,
        concede, Unidad simple,
        que sean fructuosas para los tuyos
        las ofrendas de los ayunos.
        Amén.
      pt: |-
        Dai, bem-aventurada Trindade,
        concedei, Unidade simples,
        que sejam frutuosas para os vossos
        as oferendas dos jejuns.
        Amém.

vexilla-regis-in-passiontide:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera
  keep: lines
  reword: { In hac triúmphi glória: Hoc Passiónis témpore }
  checksum: krilcwif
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
      en:
        from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera
        lines: 21-24
        reword: { On this triumphant day: This holy Passiontide }
      es: |-
        Salve, oh Cruz, única esperanza:
        en este tiempo de Pasión,
        aumenta la gracia a los piadosos
        y borra los pecados de los culpables.
      pt: |-
        Salve, ó Cruz, única esperança:
        neste tempo da Paixão,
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

aeterne-rerum-conditor:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis
  keep: lines
  checksum: wzmmhcga
  rows:
    aeterne-rerum:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 1-4 }
      es: |-
        Eterno Creador de todas las cosas,
        Tú riges la noche y el día,
        y das a los tiempos su sucesión
        para aliviar el hastío.
      pt: |-
        Eterno Criador de todas as coisas,
        Vós regeis a noite e o dia,
        e dais aos tempos a sua sucessão
        para aliviar o tédio.
    nocturna-lux:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 5-8 }
      es: |-
        Luz nocturna para los caminantes,
        que separa una parte de la noche de otra,
        ya suena el heraldo del día
        y llama al resplandor del sol.
      pt: |-
        Luz noturna para os caminhantes,
        que separa uma parte da noite da outra,
        já soa o arauto do dia
        e chama o esplendor do sol.
    hoc-excitatus:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 9-12 }
      es: |-
        Despertado por él, el lucero
        libra al cielo de la oscuridad;
        por él toda la banda de merodeadores
        abandona el camino del mal.
      pt: |-
        Despertada por ele, a estrela da manhã
        livra o céu da escuridão;
        por ele todo o bando dos errantes
        abandona o caminho do mal.
    hoc-nauta:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 13-16 }
      es: |-
        Por él recobra fuerzas el marinero,
        y se amansan las olas del mar;
        al cantar él, la misma Piedra de la Iglesia
        lava su culpa.
      pt: |-
        Por ele o marinheiro recobra as forças,
        e se amansam as ondas do mar;
        ao seu canto, a própria Pedra da Igreja
        lava a sua culpa.
    surgamus-ergo:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 17-20 }
      es: |-
        Levantémonos, pues, con brío:
        el gallo despierta a los que yacen
        y reprende a los soñolientos;
        el gallo acusa a los que niegan.
      pt: |-
        Levantemo-nos, pois, com vigor:
        o galo desperta os que estão deitados
        e repreende os sonolentos;
        o galo acusa os que negam.
    gallo-canente:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 21-24 }
      es: |-
        Al canto del gallo vuelve la esperanza,
        se devuelve la salud a los enfermos,
        se envaina el puñal del ladrón,
        retorna la fe a los caídos.
      pt: |-
        Ao canto do galo volta a esperança,
        devolve-se a saúde aos enfermos,
        embainha-se o punhal do ladrão,
        retorna a fé aos que caíram.
    iesu-labantes:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 25-28 }
      es: |-
        Jesús, mira a los que vacilan,
        y con tu mirada corrígenos;
        si Tú miras, caen las manchas,
        y con el llanto se deshace la culpa.
      pt: |-
        Jesus, olhai para os que vacilam,
        e com o vosso olhar corrigi-nos;
        se olhais, caem as manchas,
        e com o pranto se desfaz a culpa.
    tu-lux:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 29-32 }
      es: |-
        Tú, luz, resplandece en los sentidos,
        y sacude el sueño del alma;
        a Ti primero cante nuestra voz,
        y a Ti cumplamos nuestros votos.
      pt: |-
        Vós, luz, resplandecei nos sentidos,
        e sacudi o sono da alma;
        a Vós primeiro cante a nossa voz,
        e a Vós cumpramos os nossos votos.
    deo-patri:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 33-37 }
      es: |-
        Gloria sea a Dios Padre,
        y a su único Hijo,
        con el Espíritu Paráclito,
        ahora y por todos los siglos.
        Amén.
      pt: |-
        Glória seja a Deus Pai,
        e ao seu único Filho,
        com o Espírito Paráclito,
        agora e por todos os séculos.
        Amém.

lucis-creator-optime:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera
  keep: lines
  checksum: clppexfo
  rows:
    lucis-creator:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera, lines: 1-4 }
      es: |-
        Creador bondadosísimo de la luz,
        que produces la luz de los días,
        y con los comienzos de la luz nueva
        preparas el origen del mundo;
      pt: |-
        Boníssimo Criador da luz,
        que produzis a luz dos dias,
        e com os primórdios da luz nova
        preparais a origem do mundo;
    qui-mane:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera, lines: 5-8 }
      es: |-
        Tú que mandas que la mañana, unida a la tarde,
        sea llamada día:
        desciende el tenebroso caos,
        escucha nuestras plegarias y llantos.
      pt: |-
        Vós que mandais que a manhã, unida à tarde,
        seja chamada dia:
        desce o tenebroso caos,
        ouvi as nossas preces e prantos.
    ne-mens:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera, lines: 9-12 }
      es: |-
        Que el alma, cargada de pecado,
        no quede desterrada del don de la vida,
        mientras nada eterno piensa
        y se enreda en las culpas.
      pt: |-
        Que a alma, carregada de pecado,
        não fique desterrada do dom da vida,
        enquanto em nada de eterno pensa
        e se enreda nas culpas.
    caeleste-pulset:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera, lines: 13-16 }
      es: |-
        Llame ella a la puerta del cielo,
        alcance el premio de la vida;
        evitemos todo lo dañino,
        purifiquémonos de toda maldad.
      pt: |-
        Bata ela à porta do céu,
        alcance o prêmio da vida;
        evitemos tudo o que é nocivo,
        purifiquemo-nos de toda maldade.
    praesta-pater:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera, lines: 17-21 }
      es: |-
        Concédelo, Padre piadosísimo,
        y Tú, Unigénito igual al Padre,
        que con el Espíritu Paráclito
        reinas por todos los siglos.
        Amén.
      pt: |-
        Concedei-o, Pai de suma bondade,
        e Vós, Unigênito igual ao Pai,
        que com o Espírito Paráclito
        reinais por todos os séculos.
        Amém.

te-lucis-ante:
  from: do:horas/Psalterium/Special/Minor Special:Hymnus Completorium
  keep: lines
  checksum: pabcbefq
  rows:
    te-lucis:
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Completorium, lines: 1-4 }
      es: |-
        Antes que termine la luz,
        te pedimos, Creador de todas las cosas,
        que, por tu clemencia,
        seas nuestro protector y custodio.
      pt: |-
        Antes que termine a luz,
        nós Vos pedimos, Criador de todas as coisas,
        que, pela vossa clemência,
        sejais o nosso protetor e guarda.
    procul-recedant:
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Completorium, lines: 5-8 }
      es: |-
        Retírense lejos los sueños
        y los fantasmas de las noches;
        y reprime a nuestro enemigo,
        para que no se manchen los cuerpos.
      pt: |-
        Retirem-se para longe os sonhos
        e os fantasmas das noites;
        e reprimi o nosso inimigo,
        para que não se manchem os corpos.
    praesta-pater:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Completorium, lines: 9-13 }
      es: |-
        Concédelo, Padre piadosísimo,
        y Tú, Unigénito igual al Padre,
        que con el Espíritu Paráclito
        reinas por todos los siglos.
        Amén.
      pt: |-
        Concedei-o, Pai de suma bondade,
        e Vós, Unigênito igual ao Pai,
        que com o Espírito Paráclito
        reinais por todos os séculos.
        Amém.

ecce-iam-noctis:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes
  keep: lines
  checksum: nkvmjjkp
  rows:
    ecce-iam:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes, lines: 1-4 }
      es: |-
        He aquí que ya se atenúa la sombra de la noche,
        y brilla rutilante la luz de la aurora;
        suplicantes, al Señor de todas las cosas
        roguemos con voz melodiosa,
      pt: |-
        Eis que já se atenua a sombra da noite,
        e brilha rutilante a luz da aurora;
        suplicantes, ao Senhor de todas as coisas
        roguemos com voz melodiosa,
    ut-reos:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes, lines: 5-8 }
      es: |-
        para que, compadecido de los reos de culpa,
        aleje toda angustia, otorgue la salud,
        y nos dé también los buenos dones
        de la paz sempiterna.
      pt: |-
        para que, compadecido dos réus de culpa,
        afaste toda angústia, conceda a saúde,
        e nos dê também as boas dádivas
        da paz sempiterna.
    praestet-hoc:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes, lines: 9-13 }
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

tu-trinitatis-unitas:
  from: do:horas/Tempora/Pent01-0:Hymnus Laudes
  keep: lines
  checksum: befvysrz
  rows:
    tu-trinitatis:
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Laudes, lines: 1-4 }
      es: |-
        Tú, Unidad de la Trinidad,
        que riges con poder el orbe,
        atiende el cántico de alabanza
        que entonamos en vela.
      pt: |-
        Vós, Unidade da Trindade,
        que regeis com poder o mundo,
        atendei ao cântico de louvor
        que entoamos em vigília.
    ortus-refulget:
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Laudes, lines: 5-8 }
      es: |-
        Ya salido, resplandece el lucero,
        y precede al sol como mensajero;
        caen las tinieblas de la noche:
        que la luz santa nos ilumine.
      pt: |-
        Já nascida, resplandece a estrela da manhã,
        e precede o sol como mensageira;
        caem as trevas da noite:
        que a luz santa nos ilumine.
    deo-patri:
      ends: amen
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Laudes, lines: 9-13 }
      es: |-
        Gloria sea a Dios Padre,
        y a su único Hijo,
        con el Espíritu Paráclito,
        ahora y por todos los siglos.
        Amén.
      pt: |-
        Glória seja a Deus Pai,
        e ao seu único Filho,
        com o Espírito Paráclito,
        agora e por todos os séculos.
        Amém.

iam-sol-recedit:
  from: do:horas/Tempora/Pent01-0:Hymnus Vespera
  keep: lines
  checksum: blhdnmcy
  rows:
    iam-sol:
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Vespera, lines: 1-4 }
      es: |-
        Ya se retira el sol de fuego:
        Tú, Unidad, luz perenne,
        bienaventurada Trinidad,
        infunde luz en nuestros corazones.
      pt: |-
        Já se retira o sol de fogo:
        Vós, Unidade, luz perene,
        bem-aventurada Trindade,
        infundi a luz nos nossos corações.
    te-mane:
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Vespera, lines: 5-8 }
      es: |-
        A Ti por la mañana, con canto de alabanzas,
        a Ti te rogamos por la tarde:
        dígnate hacer que los que te suplicamos
        te alabemos entre los bienaventurados.
      pt: |-
        A Vós de manhã, com canto de louvores,
        a Vós rogamos à tarde:
        dignai-Vos fazer que nós, suplicantes,
        Vos louvemos entre os bem-aventurados.
    patri-simulque:
      ends: amen
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Vespera, lines: 9-13 }
      es: |-
        Al Padre, y juntamente al Hijo,
        y a Ti, Espíritu Santo,
        como fue, así sea sin cesar
        la gloria por todos los siglos.
        Amén.
      pt: |-
        Ao Pai, e juntamente ao Filho,
        e a Vós, Espírito Santo,
        como foi, assim seja sem cessar
        a glória por todos os séculos.
        Amém.
