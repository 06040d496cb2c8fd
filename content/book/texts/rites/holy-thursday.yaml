diviserunt-sibi-vestimenta:
  from: do:missa/Tempora/Quad6-4rm2:Post Missam
  checksum: iawmlfjk
  rows:
    diviserunt-sibi:
      en: TODO
      es: TODO
      pt: TODO

mandatum-novum-do-vobis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: gwnxibvd
  rows:
    mandatum-novum:
      en: TODO
      es: TODO
      pt: TODO

postquam-surrexit-dominus:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: nqfnbqek
  rows:
    postquam-surrexit:
      en: TODO
      es: TODO
      pt: TODO

domine-tu-mihi:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: yrkzrrwp
  rows:
    domine-tu:
      en: TODO
      es: TODO
      pt: TODO

venit-ergo-ad-simonem:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: ennksydh
  rows:
    venit-ergo:
      en: TODO
      es: TODO
      pt: TODO

quod-ego-facio:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: gwfypnin
  rows:
    quod-ego:
      en: TODO
      es: TODO
      pt: TODO

si-ego-dominus:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: zvkbznzn
  rows:
    si-ego:
      en: TODO
      es: TODO
      pt: TODO

audite-haec-omnes:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: wdbclnam
  rows:
    audite-haec:
      en: TODO
      es: TODO
      pt: TODO

in-hoc-cognoscent:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: yofpoloa
  rows:
    in-hoc:
      en: TODO
      es: TODO
      pt: TODO

dixit-iesus-discipulis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: znezumgu
  rows:
    dixit-iesus:
      en: TODO
      es: TODO
      pt: TODO

maneant-in-vobis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: zvbejclm
  rows:
    maneant-in:
      en: TODO
      es: TODO
      pt: TODO

nunc-autem-manent:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: ynlirroh
  rows:
    nunc-autem:
      en: TODO
      es: TODO
      pt: TODO

congregavit-nos-in-unum:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: uhnhsqii
  rows:
    congregavit-nos:
      en: TODO
      es: TODO
      pt: TODO
    exsultemus-et:
      en: TODO
      es: TODO
      pt: TODO
    timeamus-et:
      en: TODO
      es: TODO
      pt: TODO
    et-ex:
      en: TODO
      es: TODO
      pt: TODO

simul-ergo-cum-in-unum:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: qwbeqdge
  rows:
    simul-ergo:
      en: TODO
      es: TODO
      pt: TODO
    ne-nos:
      en: TODO
      es: TODO
      pt: TODO
    cessent-iurgia:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO

simul-quoque-cum-beatis:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: kbyxgmyj
  rows:
    simul-quoque:
      en: TODO
      es: TODO
      pt: TODO
    glorianter-vultum:
      en: TODO
      es: TODO
      pt: TODO
    gaudium-quod:
      en: TODO
      es: TODO
      pt: TODO
    saecula-per:
      en: TODO
      es: TODO
      pt: TODO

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
      en: TODO
      es: TODO
      pt: TODO
    custodiri-nimis:
      mark: response
      en: TODO
      es: TODO
      pt: TODO
    tu-lavasti:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    opera-manuum:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

adesto-domine-quaesumus:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: iupuvezj
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-quia:
      en: TODO
      es: TODO
      pt: TODO
    ne-despicias:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    sic-a:
      en: TODO
      es: TODO
      pt: TODO
    quod-ipse:
      en: TODO
      es: TODO
      pt: TODO
    per-omnia:
      en: TODO
      es: TODO
      pt: TODO

ubi-caritas-et-amor:
  from: do:missa/Tempora/Quad6-4rm2:Maundi
  checksum: jbrkrvzz
  rows:
    ubi-caritas:
      en: TODO
      es: TODO
      pt: TODO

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
