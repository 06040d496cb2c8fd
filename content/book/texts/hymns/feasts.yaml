salutis-aeternae-dator:
  from: do:horas/Sancti/11-01:Hymnus Laudes
  keep: lines
  checksum: uonyicmx
  rows:
    salutis-aeternae:
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    vos-angelorum:
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    baptista-christi:
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    cohors-triumphans:
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    quicumque-in:
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 17-20 }
      es: TODO
      pt: TODO
    virtus-honor:
      ends: amen
      en: { from: do:horas/Sancti/11-01:Hymnus Laudes, lines: 21-25 }
      es: TODO
      pt: TODO

placare-christe-servulis:
  from: do:horas/Sancti/11-01:Hymnus Vespera
  keep: lines
  checksum: kjzjciom
  rows:
    placare-christe:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    et-vos:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    apostoli-cum:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    vos-purpurati:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    chorea-casta:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    auferte-gentem:
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 21-24 }
      es: TODO
      pt: TODO
    deo-patri:
      ends: amen
      en: { from: do:horas/Sancti/11-01:Hymnus Vespera, lines: 25-29 }
      es: TODO
      pt: TODO

o-prima-virgo:
  from: do:horas/Sancti/08-15:Hymnus Vespera
  keep: lines
  checksum: fllqxgow
  rows:
    o-prima:
      en: { from: do:horas/Sancti/08-15:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    tu-perpes:
      en: { from: do:horas/Sancti/08-15:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    tu-ventre:
      en: { from: do:horas/Sancti/08-15:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    merces-piaclo:
      en: { from: do:horas/Sancti/08-15:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    tanta-coruscans:
      en: { from: do:horas/Sancti/08-15:Hymnus Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    ad-nos:
      en: { from: do:horas/Sancti/08-15:Hymnus Vespera, lines: 21-24 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/08-15:Hymnus Vespera, lines: 25-29 }
      es: TODO
      pt: TODO

solis-o-virgo:
  from: do:horas/Sancti/08-15:Hymnus Laudes
  keep: lines
  checksum: hgadksza
  rows:
    solis-o:
      en: { from: do:horas/Sancti/08-15:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    mortis-inferni:
      en: { from: do:horas/Sancti/08-15:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    damna-sed:
      en: { from: do:horas/Sancti/08-15:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    asseclas-diae:
      en: { from: do:horas/Sancti/08-15:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    sontibus-mitis:
      en: { from: do:horas/Sancti/08-15:Hymnus Laudes, lines: 17-20 }
      es: TODO
      pt: TODO
    laus-sit:
      ends: amen
      en: { from: do:horas/Sancti/08-15:Hymnus Laudes, lines: 21-25 }
      es: TODO
      pt: TODO

ave-maris-stella:
  from: do:horas/Commune/C11:Hymnus Vespera
  keep: lines
  checksum: mpizrseo
  rows:
    ave-maris:
      cue: kneeling-stanza
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    sumens-illud:
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    solve-vincla:
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    monstra-te:
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    virgo-singularis:
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    vitam-praesta:
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 21-24 }
      es: TODO
      pt: TODO
    sit-laus:
      ends: amen
      en: { from: do:horas/Commune/C11:Hymnus Vespera, lines: 25-29 }
      es: TODO
      pt: TODO

vexilla-christus-inclita:
  from: do:horas/Sancti/10-DU:Hymnus Laudes
  keep: lines
  checksum: vuozikzb
  rows:
    vexilla-christus:
      en: { from: do:horas/Sancti/10-DU:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    non-ille:
      en: { from: do:horas/Sancti/10-DU:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    o-ter:
      en: { from: do:horas/Sancti/10-DU:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    non-arma:
      en: { from: do:horas/Sancti/10-DU:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    servat-fides:
      en: { from: do:horas/Sancti/10-DU:Hymnus Laudes, lines: 17-20 }
      es: TODO
      pt: TODO
    optata-nobis:
      en: { from: do:horas/Sancti/10-DU:Hymnus Laudes, lines: 21-24 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/10-DUr:Hymnus Laudes, lines: 25-29 }
      es: TODO
      pt: TODO

te-saeculorum-principem:
  from: do:horas/Sancti/10-DU:Hymnus Vespera
  keep: lines
  checksum: vfxntqes
  rows:
    te-saeculorum:
      en: { from: do:horas/Sancti/10-DU:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    scelesta-turba:
      en: { from: do:horas/Sancti/10-DU:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    o-christe:
      en: { from: do:horas/Sancti/10-DU:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    ad-hoc:
      en: { from: do:horas/Sancti/10-DU:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    ad-hoc-in:
      en: { from: do:horas/Sancti/10-DU:Hymnus Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    te-nationum:
      en: { from: do:horas/Sancti/10-DU:Hymnus Vespera, lines: 21-24 }
      es: TODO
      pt: TODO
    submissa-regum:
      en: { from: do:horas/Sancti/10-DU:Hymnus Vespera, lines: 25-28 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/10-DU:Hymnus Vespera, lines: 29-33 }
      es: TODO
      pt: TODO

alto-ex-olympi:
  from: do:horas/Commune/C8:Hymnus Laudes
  keep: lines
  checksum: tqdbmzto
  rows:
    alto-ex:
      en: { from: do:horas/Commune/C8:Hymnus Laudes, lines: 1-6 }
      es: TODO
      pt: TODO
    sed-illa:
      en: { from: do:horas/Commune/C8:Hymnus Laudes, lines: 7-12 }
      es: TODO
      pt: TODO
    haec-templa:
      en: { from: do:horas/Commune/C8:Hymnus Laudes, lines: 13-18 }
      es: TODO
      pt: TODO
    hic-impetrent:
      en: { from: do:horas/Commune/C8:Hymnus Laudes, lines: 19-24 }
      es: TODO
      pt: TODO
    decus-parenti:
      ends: amen
      en: { from: do:horas/Commune/C8:Hymnus Laudes, lines: 25-31 }
      es: TODO
      pt: TODO

caelestis-urbs-ierusalem:
  from: do:horas/Commune/C8:Hymnus Vespera
  keep: lines
  checksum: yrmbahgu
  rows:
    caelestis-urbs:
      en: { from: do:horas/Commune/C8:Hymnus Vespera, lines: 1-6 }
      es: TODO
      pt: TODO
    o-sorte:
      en: { from: do:horas/Commune/C8:Hymnus Vespera, lines: 7-12 }
      es: TODO
      pt: TODO
    hic-margaritis:
      en: { from: do:horas/Commune/C8:Hymnus Vespera, lines: 13-18 }
      es: TODO
      pt: TODO
    scalpri-salubris:
      en: { from: do:horas/Commune/C8:Hymnus Vespera, lines: 19-24 }
      es: TODO
      pt: TODO
    decus-parenti:
      ends: amen
      en: { from: do:horas/Commune/C8:Hymnus Vespera, lines: 25-31 }
      es: TODO
      pt: TODO

lustra-sex-qui-iam-peregit:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes
  keep: lines
  checksum: izlszihm
  rows:
    lustra-sex:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes, lines: 1-6 }
      es: TODO
      pt: TODO
    felle-potus:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes, lines: 7-12 }
      es: TODO
      pt: TODO
    crux-fidelis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes, lines: 13-18 }
      es: TODO
      pt: TODO
    flecte-ramos:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes, lines: 19-24 }
      es: TODO
      pt: TODO
    sola-digna:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes, lines: 25-30 }
      es: TODO
      pt: TODO
    sempiterna-sit:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes, lines: 31-37 }
      es: TODO
      pt: TODO

vexilla-regis-prodeunt:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera
  keep: lines
  checksum: rwogqfds
  rows:
    vexilla-regis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    quae-vulnerata:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    impleta-sunt:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    arbor-decora:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    beata-cuius:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    o-crux:
      cue: kneeling-stanza
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 21-24 }
      es: TODO
      pt: TODO
    te-fons:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 25-29 }
      es: TODO
      pt: TODO

o-gloriosa-virginum:
  from: do:horas/Commune/C11:Hymnus Laudes
  keep: lines
  checksum: gtrvkgtf
  rows:
    o-gloriosa:
      en: { from: do:horas/Commune/C11:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    quod-heva:
      en: { from: do:horas/Commune/C11:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    tu-regis:
      en: { from: do:horas/Commune/C11:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Commune/C11:Hymnus Laudes, lines: 13-17 }
      es: TODO
      pt: TODO

ut-queant-laxis:
  from: do:horas/Sancti/06-24:Hymnus Vespera
  keep: lines
  checksum: xalpppfb
  rows:
    ut-queant:
      en: { from: do:horas/Sancti/06-24:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    nuntius-celso:
      en: { from: do:horas/Sancti/06-24:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    ille-promissi:
      en: { from: do:horas/Sancti/06-24:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    ventris-obstruso:
      en: { from: do:horas/Sancti/06-24:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    sit-decus:
      ends: amen
      en: { from: do:horas/Sancti/06-24:Hymnus Vespera, lines: 17-21 }
      es: TODO
      pt: TODO

o-nimis-felix:
  from: do:horas/Sancti/06-24:Hymnus Laudes
  keep: lines
  checksum: srknjrow
  rows:
    o-nimis:
      en: { from: do:horas/Sancti/06-24:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    serta-ter:
      en: { from: do:horas/Sancti/06-24:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    nunc-potens:
      en: { from: do:horas/Sancti/06-24:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    ut-pius:
      en: { from: do:horas/Sancti/06-24:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    laudibus-cives:
      ends: amen
      en: { from: do:horas/Sancti/06-24:Hymnus Laudes, lines: 17-21 }
      es: TODO
      pt: TODO

te-ioseph-celebrent:
  from: do:horas/Sancti/03-19:Hymnus Vespera
  keep: lines
  checksum: cwenttii
  rows:
    te-ioseph:
      en: { from: do:horas/Sancti/03-19:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    almo-cum:
      en: { from: do:horas/Sancti/03-19:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    tu-natum:
      en: { from: do:horas/Sancti/03-19:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    post-mortem:
      en: { from: do:horas/Sancti/03-19:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    nobis-summa:
      ends: amen
      en: { from: do:horas/Sancti/03-19:Hymnus Vespera, lines: 17-21 }
      es: TODO
      pt: TODO

aurora-solis-nuntia:
  from: do:horas/Sancti/05-01r:Hymnus Laudes
  keep: lines
  checksum: rdgmhgcy
  rows:
    aurora-solis:
      en: { from: do:horas/Sancti/05-01r:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    salve-caput:
      en: { from: do:horas/Sancti/05-01r:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    altis-locatus:
      en: { from: do:horas/Sancti/05-01r:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    absintque-vis:
      en: { from: do:horas/Sancti/05-01r:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    o-trinitatis:
      ends: amen
      en: { from: do:horas/Sancti/05-01r:Hymnus Laudes, lines: 17-21 }
      es: TODO
      pt: TODO

te-splendor-et-virtus:
  from: do:horas/Sancti/05-08:Hymnus Vespera
  keep: lines
  checksum: oufihphz
  rows:
    te-splendor:
      en: { from: do:horas/Sancti/05-08:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    tibi-mille:
      en: { from: do:horas/Sancti/05-08:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    draconis-hic:
      en: { from: do:horas/Sancti/05-08:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    contra-ducem:
      en: { from: do:horas/Sancti/05-08:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    deo-patri:
      ends: amen
      en: { from: do:horas/Sancti/05-08:Hymnus Vespera, lines: 17-21 }
      es: TODO
      pt: TODO

christe-sanctorum-decus:
  from: do:horas/Sancti/05-08:Hymnus Laudes
  keep: lines
  checksum: yyatbdmj
  rows:
    christe-sanctorum:
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    angelus-pacis:
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    angelus-fortis:
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    angelus-nostrae:
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    virgo-dux:
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 17-20 }
      es: TODO
      pt: TODO
    praestet-hoc:
      ends: amen
      en: { from: do:horas/Sancti/05-08:Hymnus Laudes, lines: 21-25 }
      es: TODO
      pt: TODO

decora-lux-aeternitatis:
  from: do:horas/Sancti/06-29:Hymnus Vespera
  keep: lines
  checksum: hjssobud
  rows:
    decora-lux:
      en: { from: do:horas/Sancti/06-29:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    mundi-magister:
      en: { from: do:horas/Sancti/06-29:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    o-roma:
      en: { from: do:horas/Sancti/06-29:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    sit-trinitati:
      ends: amen
      en: { from: do:horas/Sancti/06-29:Hymnus Vespera, lines: 13-17 }
      es: TODO
      pt: TODO

beate-pastor-petre:
  from: do:horas/Sancti/06-29:Hymnus Laudes
  keep: lines
  checksum: ezipuqyr
  rows:
    beate-pastor:
      en: { from: do:horas/Sancti/06-29:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    egregie-doctor:
      en: { from: do:horas/Sancti/06-29:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    sit-trinitati:
      ends: amen
      en: { from: do:horas/Sancti/06-29:Hymnus Laudes, lines: 9-13 }
      es: TODO
      pt: TODO

festivis-resonent-compita:
  from: do:horas/Sancti/07-01:Hymnus Vespera
  keep: lines
  checksum: hlxiovbb
  rows:
    festivis-resonent:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    quem-dura:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    humano-generi:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    clamorem-validum:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    hoc-quicumque:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    a-recto:
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 21-24 }
      es: TODO
      pt: TODO
    nobis-propitius:
      ends: amen
      en: { from: do:horas/Sancti/07-01:Hymnus Vespera, lines: 25-29 }
      es: TODO
      pt: TODO

salvete-christi-vulnera:
  from: do:horas/Sancti/07-01:Hymnus Laudes
  keep: lines
  checksum: mxznbsqb
  rows:
    salvete-christi:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    nitore-stellas:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    per-vos:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    quot-iesus:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    frontem-venustam:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 17-20 }
      es: TODO
      pt: TODO
    postquam-sed:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 21-24 }
      es: TODO
      pt: TODO
    ut-plena:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 25-28 }
      es: TODO
      pt: TODO
    venite-quotquot:
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 29-32 }
      es: TODO
      pt: TODO
    summi-ad:
      ends: amen
      en: { from: do:horas/Sancti/07-01:Hymnus Laudes, lines: 33-37 }
      es: TODO
      pt: TODO

lux-alma-iesu:
  from: do:horas/Sancti/08-06:Hymnus Laudes
  keep: lines
  checksum: jgvmxrrb
  rows:
    lux-alma:
      en: { from: do:horas/Sancti/08-06:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    quam-laetus:
      en: { from: do:horas/Sancti/08-06:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    splendor-paternae:
      en: { from: do:horas/Sancti/08-06:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/08-06:Hymnus Laudes, lines: 13-17 }
      es: TODO
      pt: TODO

quicumque-christum-quaeritis:
  from: do:horas/Sancti/08-06:Hymnus Vespera
  keep: lines
  checksum: tgogngkd
  rows:
    quicumque-christum:
      en: { from: do:horas/Sancti/08-06:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    illustre-quiddam:
      en: { from: do:horas/Sancti/08-06:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    hic-ille:
      en: { from: do:horas/Sancti/08-06:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    hunc-et:
      en: { from: do:horas/Sancti/08-06:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/08-06:Hymnus Vespera, lines: 17-21 }
      es: TODO
      pt: TODO
