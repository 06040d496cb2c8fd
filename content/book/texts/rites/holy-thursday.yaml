diviserunt-sibi-vestimenta:
  from: do:missa/Tempora/Quad6-4rm2:Post Missam
  checksum: iawmlfjk
  rows:
    diviserunt-sibi:
      en: They parted My garments among them, and upon My vesture they cast lots.
      es: Se repartieron mis vestidos, y sobre mi túnica echaron suertes.
      pt: Repartiram entre si as minhas vestes, e sobre a minha túnica lançaram sortes.

mandatum-novum-do-vobis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: gwnxibvd
  rows:
    mandatum-novum:
      en: 'A new commandment I give unto you: that you love one another, as I have loved you, saith the Lord.'
      es: 'Un mandamiento nuevo os doy: que os améis unos a otros, como yo os he amado, dice el Señor.'
      pt: 'Eu vos dou um novo mandamento: que vos ameis uns aos outros, como eu vos amei, diz o Senhor.'

postquam-surrexit-dominus:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: nqfnbqek
  rows:
    postquam-surrexit:
      en: 'After the Lord had risen from supper, He put water into a basin, and began to wash the feet of His disciples: this example He left them.'
      es: 'Después de levantarse de la cena, el Señor echó agua en un lebrillo y comenzó a lavar los pies de sus discípulos: este ejemplo les dejó.'
      pt: 'Depois de se levantar da ceia, o Senhor pôs água numa bacia e começou a lavar os pés dos seus discípulos: este exemplo lhes deixou.'

domine-tu-mihi:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: yrkzrrwp
  rows:
    domine-tu:
      en: 'Lord, dost Thou wash my feet? Jesus answered and said to him: If I wash not thy feet, thou shalt have no part with Me.'
      es: 'Señor, ¿Tú me lavas a mí los pies? Respondió Jesús y le dijo: Si no te lavo los pies, no tendrás parte conmigo.'
      pt: 'Senhor, Vós me lavais os pés? Respondeu Jesus e disse-lhe: Se eu não te lavar os pés, não terás parte comigo.'

venit-ergo-ad-simonem:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: ennksydh
  rows:
    venit-ergo:
      en: 'He came therefore to Simon Peter, and Peter said to Him:'
      es: 'Llegó, pues, a Simón Pedro, y Pedro le dijo:'
      pt: 'Chegou, pois, a Simão Pedro, e Pedro lhe disse:'

quod-ego-facio:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: gwfypnin
  rows:
    quod-ego:
      en: What I do thou knowest not now, but thou shalt know hereafter.
      es: Lo que yo hago, tú no lo entiendes ahora; pero lo entenderás después.
      pt: O que eu faço, tu não o sabes agora; mas o saberás depois.

si-ego-dominus:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: zvkbznzn
  rows:
    si-ego:
      en: If I, your Lord and Master, have washed your feet, how much more ought you to wash one another’s feet?
      es: Si yo, vuestro Señor y Maestro, os he lavado los pies, ¿cuánto más debéis vosotros lavaros los pies unos a otros?
      pt: Se eu, vosso Senhor e Mestre, vos lavei os pés, quanto mais deveis vós lavar os pés uns aos outros?

audite-haec-omnes:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: wdbclnam
  rows:
    audite-haec:
      en: 'Hear these things, all ye nations: give ear, ye who dwell in the world.'
      es: Oíd esto, naciones todas; prestad oído, los que habitáis el orbe.
      pt: Ouvi isto, todas as nações; prestai ouvidos, vós que habitais o mundo.

in-hoc-cognoscent:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: yofpoloa
  rows:
    in-hoc:
      en: By this shall all men know that you are My disciples, if you have love one for another.
      es: 'En esto conocerán todos que sois mis discípulos: si os tenéis amor unos a otros.'
      pt: 'Nisto conhecerão todos que sois meus discípulos: se tiverdes amor uns aos outros.'

dixit-iesus-discipulis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: znezumgu
  rows:
    dixit-iesus:
      en: 'Jesus said to His disciples:'
      es: 'Dijo Jesús a sus discípulos:'
      pt: 'Disse Jesus aos seus discípulos:'

maneant-in-vobis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: zvbejclm
  rows:
    maneant-in:
      en: 'May faith, hope and charity, these three, remain in you: but the greatest of these is charity.'
      es: Permanezcan en vosotros la fe, la esperanza y la caridad, estas tres; pero la mayor de ellas es la caridad.
      pt: Permaneçam em vós a fé, a esperança e a caridade, estas três; mas a maior delas é a caridade.

nunc-autem-manent:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: ynlirroh
  rows:
    nunc-autem:
      en: 'And now there remain faith, hope and charity, these three: the greatest of these is charity.'
      es: Ahora, pues, permanecen la fe, la esperanza y la caridad, estas tres; la mayor de ellas es la caridad.
      pt: Agora, pois, permanecem a fé, a esperança e a caridade, estas três; a maior delas é a caridade.

congregavit-nos-in-unum:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: uhnhsqii
  rows:
    congregavit-nos:
      en: The love of Christ hath gathered us into one.
      es: El amor de Cristo nos ha congregado en la unidad.
      pt: O amor de Cristo nos congregou na unidade.
    exsultemus-et:
      en: Let us exult, and be glad in Him.
      es: Exultemos y alegrémonos en Él.
      pt: Exultemos e alegremo-nos nele.
    timeamus-et:
      en: Let us fear and love the living God.
      es: Temamos y amemos al Dios vivo.
      pt: Temamos e amemos o Deus vivo.
    et-ex:
      en: And let us love one another from a sincere heart.
      es: Y amémonos con corazón sincero.
      pt: E amemo-nos de coração sincero.

simul-ergo-cum-in-unum:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: qwbeqdge
  rows:
    simul-ergo:
      en: Therefore, when we are gathered together into one,
      es: Así pues, cuando nos reunimos todos en la unidad,
      pt: Portanto, quando juntos nos congregamos na unidade,
    ne-nos:
      en: let us take heed that we be not divided in mind.
      es: cuidemos de no estar divididos en el alma.
      pt: cuidemos de não nos dividir na alma.
    cessent-iurgia:
      en: Let spiteful quarrels cease, let strife cease.
      es: Cesen las riñas malignas, cesen los pleitos.
      pt: Cessem as rixas malignas, cessem as contendas.
    et-in:
      en: And may Christ our God be in our midst.
      es: Y esté en medio de nosotros Cristo Dios.
      pt: E esteja no meio de nós Cristo Deus.

simul-quoque-cum-beatis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: kbyxgmyj
  rows:
    simul-quoque:
      en: And together with the Blessed may we also see
      es: Que junto con los bienaventurados veamos también
      pt: Que junto com os bem-aventurados vejamos também
    glorianter-vultum:
      en: 'Thy face in glory, O Christ our God:'
      es: 'tu rostro en la gloria, oh Cristo Dios:'
      pt: 'o vosso rosto na glória, ó Cristo Deus:'
    gaudium-quod:
      en: a joy that is boundless and pure,
      es: gozo que es inmenso y puro,
      pt: alegria que é imensa e pura,
    saecula-per:
      en: through endless ages of ages. Amen.
      es: por los infinitos siglos de los siglos. Amén.
      pt: pelos infinitos séculos dos séculos. Amém.

pater-noster-qui-es-in-cotidianum:
  from: do:horas/Psalterium/Common/Prayers:Pater noster Et
  checksum: ltmzwupo
  rows:
    pater-noster:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 1-2 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 9, before: venga }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 1-2 }
    adveniat-regnum:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 3-4 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 9, starts: venga }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 3-4 }
    panem-nostrum:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 5 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 10, before: perdona }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 5 }
    et-dimitte:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 6-7 }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 10
        starts: perdona
        before: no nos dejes
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 6-7 }

et-ne-nos-inducas:
  from: do:horas/Psalterium/Common/Prayers:Pater noster Et
  checksum: oemwaqko
  rows:
    et-ne:
      en:
        from: em:practices/our-father/manifest.json:flow.sections[0].inline
        lines: 8
        reword: { ',': . }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 10
        starts: no nos dejes
        before: y líbranos
        reword: { no nos: No nos, tentación: tentación. }
      pt:
        from: em:practices/our-father/manifest.json:flow.sections[0].inline
        lines: 8
        reword: { ',': . }

tu-mandasti-mandata-lavasti:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: auocsohf
  rows:
    tu-mandasti:
      en: Thou hast commanded Thy commandments, O Lord,
      es: Tú promulgaste tus mandamientos, Señor.
      pt: Vós promulgastes os vossos mandamentos, Senhor.
    custodiri-nimis:
      mark: response
      en: To be kept most diligently.
      es: Para que se guarden con todo cuidado.
      pt: Para que sejam guardados com todo o cuidado.
    tu-lavasti:
      mark: versicle
      en: Thou didst wash the feet of Thy disciples.
      es: Tú lavaste los pies de tus discípulos.
      pt: Vós lavastes os pés dos vossos discípulos.
    opera-manuum:
      mark: response
      en: Despise not the works of Thy hands.
      es: No desprecies las obras de tus manos.
      pt: Não desprezeis as obras das vossas mãos.

adesto-domine-quaesumus:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: iupuvezj
  rows:
    adesto-domine:
      en: Be present, O Lord, we beseech Thee, at this office of our service;
      es: Asiste, te rogamos, Señor, a este oficio de nuestro servicio;
      pt: Assisti, nós Vos pedimos, Senhor, a este ofício do nosso serviço;
    et-quia:
      en: and, since Thou didst vouchsafe to wash the feet of Thy disciples,
      es: y, pues Tú te dignaste lavar los pies a tus discípulos,
      pt: e, já que Vos dignastes lavar os pés aos vossos discípulos,
    ne-despicias:
      en: despise not the works of Thy hands, which Thou hast commanded us to continue;
      es: no desprecies las obras de tus manos, que nos mandaste conservar;
      pt: não desprezeis as obras das vossas mãos, que nos mandastes conservar;
    ut-sicut:
      en: that, as here outward stains are washed away for us and by us,
      es: para que, así como aquí son lavadas, en nosotros y por nosotros, las manchas exteriores,
      pt: para que, assim como aqui são lavadas, em nós e por nós, as manchas exteriores,
    sic-a:
      en: so the inward sins of us all may be washed away by Thee.
      es: así sean lavados por Ti los pecados interiores de todos nosotros.
      pt: assim sejam lavados por Vós os pecados interiores de todos nós.
    quod-ipse:
      en: This do Thou Thyself vouchsafe to grant, who livest and reignest, God,
      es: Dígnate concederlo Tú mismo, que vives y reinas, y eres Dios,
      pt: Dignai-Vos concedê-lo Vós mesmo, que viveis e reinais, e sois Deus,
    per-omnia:
      en: world without end.
      es: por todos los siglos de los siglos.
      pt: por todos os séculos dos séculos.

ubi-caritas-et-amor:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: jbrkrvzz
  rows:
    ubi-caritas:
      en: Where charity and love are, God is there.
      es: Donde hay caridad y amor, allí está Dios.
      pt: Onde há caridade e amor, aí está Deus.

communicantes-et-diem-traditus:
  from: do:missa/Tempora/Quad6-4rm2:Communicantes
  reword: { 'Christi: sed': 'Christi:' }
  checksum: xubpddmm
  rows:
    communicantes-et:
      en: United in communion, and celebrating the most sacred day on which our Lord Jesus Christ was delivered up for us,
      es: Unidos en comunión, y celebrando el día sacratísimo en que nuestro Señor Jesucristo fue entregado por nosotros,
      pt: Unidos em comunhão, e celebrando o dia sacratíssimo em que nosso Senhor Jesus Cristo foi entregue por nós,
    sed-et:
      en: we also venerate the memory, first of all, of the glorious ever Virgin Mary,
      es: veneramos además la memoria, ante todo, de la gloriosa siempre Virgen María,
      pt: veneramos ainda a memória, antes de tudo, da gloriosa sempre Virgem Maria,
    genetricis-eiusdem:
      en: Mother of the same Jesus Christ, our God and Lord;
      es: Madre del mismo Jesucristo, nuestro Dios y Señor;
      pt: Mãe do mesmo Jesus Cristo, nosso Deus e Senhor;

quam-tibi-offerimus-celebranda:
  from: do:missa/Tempora/Quad6-4rm2:Communicantes
  checksum: oybomoiz
  rows:
    quam-tibi:
      en: which we offer Thee for the day
      es: que te ofrecemos con motivo del día
      pt: que Vos oferecemos em razão do dia
    in-qua:
      ends: celebranda
      en: on which our Lord Jesus Christ gave His disciples the mysteries of His Body and Blood to celebrate,
      es: en que nuestro Señor Jesucristo confió a sus discípulos la celebración de los misterios de su Cuerpo y de su Sangre,
      pt: em que nosso Senhor Jesus Cristo confiou aos seus discípulos a celebração dos mistérios do seu Corpo e do seu Sangue,

quaesumus-domine-ut-placatus-diesque:
  from: do:missa/Ordo/Ordo:31
  reword: { Per Christum: Per eúndem Christum }
  checksum: jrugwdoz
  rows:
    quaesumus-domine:
      en: do Thou accept, we beseech Thee, O Lord, and be appeased;
      es: te rogamos, Señor, que la recibas aplacado;
      pt: nós Vos pedimos, Senhor, que a recebais aplacado;
    diesque-nostros:
      en: order our days in Thy peace,
      es: que dispongas en tu paz nuestros días,
      pt: que disponhais na vossa paz os nossos dias,
    atque-ab:
      en: and command that we be rescued from eternal damnation and numbered in the flock of Thine elect.
      es: y mandes que seamos librados de la condenación eterna y contados en el rebaño de tus elegidos.
      pt: e mandeis que sejamos arrancados da condenação eterna e contados no rebanho dos vossos eleitos.
    per-christum:
      en: Through the same Christ our Lord. Amen.
      es: Por el mismo Cristo, nuestro Señor. Amén.
      pt: Pelo mesmo Cristo, nosso Senhor. Amém.
