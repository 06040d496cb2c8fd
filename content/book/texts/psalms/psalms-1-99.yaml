psalm-4:
  from: do:horas/Psalterium/Psalmorum/Psalm4
  keep: pauses
  checksum: vbewslip
  rows:
    cum-invocarem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 1 }
      es: TODO
      pt: TODO
    miserere-mei:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 2 }
      es: TODO
      pt: TODO
    filii-hominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 3 }
      es: TODO
      pt: TODO
    et-scitote:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 4 }
      es: TODO
      pt: TODO
    irascimini-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 5 }
      es: TODO
      pt: TODO
    sacrificate-sacrificium:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 6 }
      es: TODO
      pt: TODO
    signatum-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 7 }
      es: TODO
      pt: TODO
    a-fructu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 8 }
      es: TODO
      pt: TODO
    in-pace:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 9 }
      es: TODO
      pt: TODO
    quoniam-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm4, lines: 10 }
      es: TODO
      pt: TODO

psalm-8:
  from: do:horas/Psalterium/Psalmorum/Psalm8
  keep: pauses
  checksum: igmkehoz
  rows:
    domine-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 1 }
      es: TODO
      pt: TODO
    quoniam-elevata:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 2 }
      es: TODO
      pt: TODO
    ex-ore:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 3 }
      es: TODO
      pt: TODO
    quoniam-videbo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 4 }
      es: TODO
      pt: TODO
    quid-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 5 }
      es: TODO
      pt: TODO
    minuisti-eum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 6 }
      es: TODO
      pt: TODO
    omnia-subiecisti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 7 }
      es: TODO
      pt: TODO
    volucres-caeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 8 }
      es: TODO
      pt: TODO
    domine-dominus-noster:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm8, lines: 9 }
      es: TODO
      pt: TODO

psalm-18:
  from: do:horas/Psalterium/Psalmorum/Psalm18
  keep: pauses
  checksum: wtydyrtp
  rows:
    caeli-enarrant:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 1 }
      es: TODO
      pt: TODO
    dies-diei:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 2 }
      es: TODO
      pt: TODO
    non-sunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 3 }
      es: TODO
      pt: TODO
    in-omnem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 4 }
      es: TODO
      pt: TODO
    in-sole:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 5 }
      es: TODO
      pt: TODO
    exsultavit-ut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 6 }
      es: TODO
      pt: TODO
    et-occursus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 7 }
      es: TODO
      pt: TODO
    lex-domini:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 8 }
      es: TODO
      pt: TODO
    iustitiae-domini:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 9 }
      es: TODO
      pt: TODO
    timor-domini:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 10 }
      es: TODO
      pt: TODO
    desiderabilia-super:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 11 }
      es: TODO
      pt: TODO
    etenim-servus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 12 }
      es: TODO
      pt: TODO
    delicta-quis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 13 }
      es: TODO
      pt: TODO
    si-mei:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 14 }
      es: TODO
      pt: TODO
    et-erunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 15 }
      es: TODO
      pt: TODO
    domine-adiutor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm18, lines: 16 }
      es: TODO
      pt: TODO

psalm-23:
  from: do:horas/Psalterium/Psalmorum/Psalm23
  keep: pauses
  checksum: zbygscxd
  rows:
    domini-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 1 }
      es: TODO
      pt: TODO
    quia-ipse:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 2 }
      es: TODO
      pt: TODO
    quis-ascendet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 3 }
      es: TODO
      pt: TODO
    innocens-manibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 4 }
      es: TODO
      pt: TODO
    hic-accipiet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 5 }
      es: TODO
      pt: TODO
    haec-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 6 }
      es: TODO
      pt: TODO
    attollite-portas:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 7 }
      es: TODO
      pt: TODO
    quis-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 8 }
      es: TODO
      pt: TODO
    attollite-portas-principes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 9 }
      es: TODO
      pt: TODO
    quis-est-iste:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 10 }
      es: TODO
      pt: TODO

psalm-44:
  from: do:horas/Psalterium/Psalmorum/Psalm44
  keep: pauses
  checksum: ffuoxxqb
  rows:
    eructavit-cor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 1 }
      es: TODO
      pt: TODO
    lingua-mea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 2 }
      es: TODO
      pt: TODO
    speciosus-forma:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 3 }
      es: TODO
      pt: TODO
    accingere-gladio:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 4 }
      es: TODO
      pt: TODO
    specie-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 5 }
      es: TODO
      pt: TODO
    propter-veritatem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 6 }
      es: TODO
      pt: TODO
    sagittae-tuae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 7 }
      es: TODO
      pt: TODO
    sedes-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 8 }
      es: TODO
      pt: TODO
    dilexisti-iustitiam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 9 }
      es: TODO
      pt: TODO
    myrrha-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 10 }
      es: TODO
      pt: TODO
    astitit-regina:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 11 }
      es: TODO
      pt: TODO
    audi-filia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 12 }
      es: TODO
      pt: TODO
    et-concupiscet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 13 }
      es: TODO
      pt: TODO
    et-filiae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 14 }
      es: TODO
      pt: TODO
    omnis-gloria:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 15 }
      es: TODO
      pt: TODO
    adducentur-regi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 16 }
      es: TODO
      pt: TODO
    afferentur-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 17 }
      es: TODO
      pt: TODO
    pro-patribus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 18 }
      es: TODO
      pt: TODO
    memores-erunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 19 }
      es: TODO
      pt: TODO
    propterea-populi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm44, lines: 20 }
      es: TODO
      pt: TODO

psalm-45:
  from: do:horas/Psalterium/Psalmorum/Psalm45
  keep: pauses
  checksum: krwefobt
  rows:
    deus-noster:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 1 }
      es: TODO
      pt: TODO
    propterea-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 2 }
      es: TODO
      pt: TODO
    sonuerunt-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 3 }
      es: TODO
      pt: TODO
    fluminis-impetus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 4 }
      es: TODO
      pt: TODO
    deus-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 5 }
      es: TODO
      pt: TODO
    conturbatae-sunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 6 }
      es: TODO
      pt: TODO
    dominus-virtutum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 7 }
      es: TODO
      pt: TODO
    venite-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 8 }
      es: TODO
      pt: TODO
    arcum-conteret:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 9 }
      es: TODO
      pt: TODO
    vacate-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 10 }
      es: TODO
      pt: TODO
    dominus-virtutum-nobiscum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm45, lines: 11 }
      es: TODO
      pt: TODO

psalm-50:
  from: do:horas/Psalterium/Psalmorum/Psalm50
  keep: pauses
  checksum: camrhfib
  rows:
    miserere-mei:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 1 }
      es: TODO
      pt: TODO
    et-secundum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 2 }
      es: TODO
      pt: TODO
    amplius-lava:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 3 }
      es: TODO
      pt: TODO
    quoniam-iniquitatem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 4 }
      es: TODO
      pt: TODO
    tibi-soli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 5 }
      es: TODO
      pt: TODO
    ecce-enim:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 6 }
      es: TODO
      pt: TODO
    ecce-enim-veritatem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 7 }
      es: TODO
      pt: TODO
    asperges-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 8 }
      es: TODO
      pt: TODO
    auditui-meo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 9 }
      es: TODO
      pt: TODO
    averte-faciem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 10 }
      es: TODO
      pt: TODO
    cor-mundum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 11 }
      es: TODO
      pt: TODO
    ne-proicias:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 12 }
      es: TODO
      pt: TODO
    redde-mihi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 13 }
      es: TODO
      pt: TODO
    docebo-iniquos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 14 }
      es: TODO
      pt: TODO
    libera-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 15 }
      es: TODO
      pt: TODO
    domine-labia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 16 }
      es: TODO
      pt: TODO
    quoniam-si:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 17 }
      es: TODO
      pt: TODO
    sacrificium-deo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 18 }
      es: TODO
      pt: TODO
    benigne-fac:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 19 }
      es: TODO
      pt: TODO
    tunc-acceptabis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm50, lines: 20 }
      es: TODO
      pt: TODO

psalm-53:
  from: do:horas/Psalterium/Psalmorum/Psalm53
  keep: pauses
  checksum: jqniosqn
  rows:
    deus-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 1 }
      es: TODO
      pt: TODO
    deus-exaudi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 2 }
      es: TODO
      pt: TODO
    quoniam-alieni:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 3 }
      es: TODO
      pt: TODO
    ecce-enim:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 4 }
      es: TODO
      pt: TODO
    averte-mala:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 5 }
      es: TODO
      pt: TODO
    voluntarie-sacrificabo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 6 }
      es: TODO
      pt: TODO
    quoniam-ex:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm53, lines: 7 }
      es: TODO
      pt: TODO

psalm-62:
  from: do:horas/Psalterium/Psalmorum/Psalm62
  keep: pauses
  checksum: uxbvdoqg
  rows:
    deus-deus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 1 }
      es: TODO
      pt: TODO
    sitivit-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 2 }
      es: TODO
      pt: TODO
    in-terra:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 3 }
      es: TODO
      pt: TODO
    quoniam-melior:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 4 }
      es: TODO
      pt: TODO
    sic-benedicam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 5 }
      es: TODO
      pt: TODO
    sicut-adipe:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 6 }
      es: TODO
      pt: TODO
    si-memor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 7 }
      es: TODO
      pt: TODO
    et-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 8 }
      es: TODO
      pt: TODO
    ipsi-vero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 9 }
      es: TODO
      pt: TODO
    rex-vero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm62, lines: 10 }
      es: TODO
      pt: TODO

psalm-84:
  from: do:horas/Psalterium/Psalmorum/Psalm84
  keep: pauses
  checksum: zawouvsi
  rows:
    benedixisti-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 1 }
      es: TODO
      pt: TODO
    remisisti-iniquitatem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 2 }
      es: TODO
      pt: TODO
    mitigasti-omnem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 3 }
      es: TODO
      pt: TODO
    converte-nos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 4 }
      es: TODO
      pt: TODO
    numquid-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 5 }
      es: TODO
      pt: TODO
    deus-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 6 }
      es: TODO
      pt: TODO
    ostende-nobis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 7 }
      es: TODO
      pt: TODO
    audiam-quid:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 8 }
      es: TODO
      pt: TODO
    et-super:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 9 }
      es: TODO
      pt: TODO
    verumtamen-prope:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 10 }
      es: TODO
      pt: TODO
    misericordia-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 11 }
      es: TODO
      pt: TODO
    veritas-de:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 12 }
      es: TODO
      pt: TODO
    etenim-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 13 }
      es: TODO
      pt: TODO
    iustitia-ante:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm84, lines: 14 }
      es: TODO
      pt: TODO

psalm-86:
  from: do:horas/Psalterium/Psalmorum/Psalm86
  keep: pauses
  checksum: jpfsmvkn
  rows:
    fundamenta-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 1 }
      es: TODO
      pt: TODO
    gloriosa-dicta:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 2 }
      es: TODO
      pt: TODO
    memor-ero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 3 }
      es: TODO
      pt: TODO
    ecce-alienigenae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 4 }
      es: TODO
      pt: TODO
    numquid-sion:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 5 }
      es: TODO
      pt: TODO
    dominus-narrabit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 6 }
      es: TODO
      pt: TODO
    sicut-laetantium:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm86, lines: 7 }
      es: TODO
      pt: TODO

psalm-90:
  from: do:horas/Psalterium/Psalmorum/Psalm90
  keep: pauses
  checksum: cadebubh
  rows:
    qui-habitat:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 1 }
      es: TODO
      pt: TODO
    dicet-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 2 }
      es: TODO
      pt: TODO
    quoniam-ipse:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 3 }
      es: TODO
      pt: TODO
    scapulis-suis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 4 }
      es: TODO
      pt: TODO
    scuto-circumdabit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 5 }
      es: TODO
      pt: TODO
    a-sagitta:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 6 }
      es: TODO
      pt: TODO
    cadent-a:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 7 }
      es: TODO
      pt: TODO
    verumtamen-oculis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 8 }
      es: TODO
      pt: TODO
    quoniam-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 9 }
      es: TODO
      pt: TODO
    non-accedet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 10 }
      es: TODO
      pt: TODO
    quoniam-angelis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 11 }
      es: TODO
      pt: TODO
    in-manibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 12 }
      es: TODO
      pt: TODO
    super-aspidem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 13 }
      es: TODO
      pt: TODO
    quoniam-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 14 }
      es: TODO
      pt: TODO
    clamabit-ad:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 15 }
      es: TODO
      pt: TODO
    longitudine-dierum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm90, lines: 16 }
      es: TODO
      pt: TODO

psalm-92:
  from: do:horas/Psalterium/Psalmorum/Psalm92
  keep: pauses
  checksum: eiqucavm
  rows:
    dominus-regnavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 1 }
      es: TODO
      pt: TODO
    etenim-firmavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 2 }
      es: TODO
      pt: TODO
    parata-sedes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 3 }
      es: TODO
      pt: TODO
    elevaverunt-flumina:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 4 }
      es: TODO
      pt: TODO
    elevaverunt-flumina-fluctus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 5 }
      es: TODO
      pt: TODO
    mirabiles-elationes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 6 }
      es: TODO
      pt: TODO
    testimonia-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm92, lines: 7 }
      es: TODO
      pt: TODO

psalm-95:
  from: do:horas/Psalterium/Psalmorum/Psalm95
  keep: pauses
  checksum: atehvrfs
  rows:
    cantate-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 1 }
      es: TODO
      pt: TODO
    cantate-domino-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 2 }
      es: TODO
      pt: TODO
    annuntiate-inter:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 3 }
      es: TODO
      pt: TODO
    quoniam-magnus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 4 }
      es: TODO
      pt: TODO
    quoniam-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 5 }
      es: TODO
      pt: TODO
    confessio-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 6 }
      es: TODO
      pt: TODO
    afferte-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 7 }
      es: TODO
      pt: TODO
    tollite-hostias:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 8 }
      es: TODO
      pt: TODO
    commoveatur-a:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 9 }
      es: TODO
      pt: TODO
    etenim-correxit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 10 }
      es: TODO
      pt: TODO
    laetentur-caeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 11 }
      es: TODO
      pt: TODO
    tunc-exsultabunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 12 }
      es: TODO
      pt: TODO
    iudicabit-orbem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm95, lines: 13 }
      es: TODO
      pt: TODO

psalm-96:
  from: do:horas/Psalterium/Psalmorum/Psalm96
  keep: pauses
  checksum: wyinzhau
  rows:
    dominus-regnavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 1 }
      es: TODO
      pt: TODO
    nubes-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 2 }
      es: TODO
      pt: TODO
    ignis-ante:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 3 }
      es: TODO
      pt: TODO
    illuxerunt-fulgura:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 4 }
      es: TODO
      pt: TODO
    montes-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 5 }
      es: TODO
      pt: TODO
    annuntiaverunt-caeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 6 }
      es: TODO
      pt: TODO
    confundantur-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 7 }
      es: TODO
      pt: TODO
    adorate-eum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 8 }
      es: TODO
      pt: TODO
    et-exsultaverunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 9 }
      es: TODO
      pt: TODO
    quoniam-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 10 }
      es: TODO
      pt: TODO
    qui-diligitis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 11 }
      es: TODO
      pt: TODO
    lux-orta:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 12 }
      es: TODO
      pt: TODO
    laetamini-iusti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm96, lines: 13 }
      es: TODO
      pt: TODO

psalm-97:
  from: do:horas/Psalterium/Psalmorum/Psalm97
  keep: pauses
  checksum: bxccajnb
  rows:
    cantate-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 1 }
      es: TODO
      pt: TODO
    salvavit-sibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 2 }
      es: TODO
      pt: TODO
    notum-fecit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 3 }
      es: TODO
      pt: TODO
    recordatus-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 4 }
      es: TODO
      pt: TODO
    viderunt-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 5 }
      es: TODO
      pt: TODO
    iubilate-deo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 6 }
      es: TODO
      pt: TODO
    psallite-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 7 }
      es: TODO
      pt: TODO
    iubilate-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 8 }
      es: TODO
      pt: TODO
    flumina-plaudent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 9 }
      es: TODO
      pt: TODO
    iudicabit-orbem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm97, lines: 10 }
      es: TODO
      pt: TODO

psalm-99:
  from: do:horas/Psalterium/Psalmorum/Psalm99
  keep: pauses
  checksum: tutxhxti
  rows:
    iubilate-deo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm99, lines: 1 }
      es: TODO
      pt: TODO
    introite-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm99, lines: 2 }
      es: TODO
      pt: TODO
    scitote-quoniam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm99, lines: 3 }
      es: TODO
      pt: TODO
    populus-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm99, lines: 4 }
      es: TODO
      pt: TODO
    laudate-nomen:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm99, lines: 5 }
      es: TODO
      pt: TODO

psalm-21:
  from: do:horas/Psalterium/Psalmorum/Psalm21
  keep: pauses
  checksum: ktnqvmcj
  rows:
    deus-deus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 1 }
      es: TODO
      pt: TODO
    deus-meus-clamabo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 2 }
      es: TODO
      pt: TODO
    tu-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 3 }
      es: TODO
      pt: TODO
    in-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 4 }
      es: TODO
      pt: TODO
    ad-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 5 }
      es: TODO
      pt: TODO
    ego-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 6 }
      es: TODO
      pt: TODO
    omnes-videntes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 7 }
      es: TODO
      pt: TODO
    speravit-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 8 }
      es: TODO
      pt: TODO
    quoniam-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 9 }
      es: TODO
      pt: TODO
    de-ventre-matris:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 10 }
      es: TODO
      pt: TODO
    quoniam-tribulatio:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 11 }
      es: TODO
      pt: TODO
    circumdederunt-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 12 }
      es: TODO
      pt: TODO
    aperuerunt-super:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 13 }
      es: TODO
      pt: TODO
    sicut-aqua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 14 }
      es: TODO
      pt: TODO
    factum-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 15 }
      es: TODO
      pt: TODO
    aruit-tamquam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 16 }
      es: TODO
      pt: TODO
    quoniam-circumdederunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 17 }
      es: TODO
      pt: TODO
    foderunt-manus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 18 }
      es: TODO
      pt: TODO
    ipsi-vero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 19 }
      es: TODO
      pt: TODO
    tu-autem-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 20 }
      es: TODO
      pt: TODO
    erue-a:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 21 }
      es: TODO
      pt: TODO
    salva-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 22 }
      es: TODO
      pt: TODO
    narrabo-nomen:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 23 }
      es: TODO
      pt: TODO
    qui-timetis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 24 }
      es: TODO
      pt: TODO
    timeat-eum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 25 }
      es: TODO
      pt: TODO
    nec-avertit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 26 }
      es: TODO
      pt: TODO
    apud-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 27 }
      es: TODO
      pt: TODO
    edent-pauperes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 28 }
      es: TODO
      pt: TODO
    reminiscentur-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 29 }
      es: TODO
      pt: TODO
    et-adorabunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 30 }
      es: TODO
      pt: TODO
    quoniam-domini:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 31 }
      es: TODO
      pt: TODO
    manducaverunt-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 32 }
      es: TODO
      pt: TODO
    et-anima:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 33 }
      es: TODO
      pt: TODO
    annuntiabitur-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm21, lines: 34 }
      es: TODO
      pt: TODO

psalm-22:
  from: do:horas/Psalterium/Psalmorum/Psalm22
  keep: pauses
  checksum: uicxkbeb
  rows:
    dominus-regit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 1 }
      es: TODO
      pt: TODO
    super-aquam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 2 }
      es: TODO
      pt: TODO
    deduxit-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 3 }
      es: TODO
      pt: TODO
    nam-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 4 }
      es: TODO
      pt: TODO
    virga-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 5 }
      es: TODO
      pt: TODO
    parasti-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 6 }
      es: TODO
      pt: TODO
    impinguasti-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 7 }
      es: TODO
      pt: TODO
    et-misericordia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 8 }
      es: TODO
      pt: TODO
    et-ut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm22, lines: 9 }
      es: TODO
      pt: TODO

psalm-71:
  from: do:horas/Psalterium/Psalmorum/Psalm71
  keep: pauses
  checksum: czthmozy
  rows:
    deus-iudicium:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 1 }
      es: TODO
      pt: TODO
    iudicare-populum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 2 }
      es: TODO
      pt: TODO
    suscipiant-montes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 3 }
      es: TODO
      pt: TODO
    iudicabit-pauperes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 4 }
      es: TODO
      pt: TODO
    et-permanebit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 5 }
      es: TODO
      pt: TODO
    descendet-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 6 }
      es: TODO
      pt: TODO
    orietur-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 7 }
      es: TODO
      pt: TODO
    et-dominabitur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 8 }
      es: TODO
      pt: TODO
    coram-illo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 9 }
      es: TODO
      pt: TODO
    reges-tharsis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 10 }
      es: TODO
      pt: TODO
    et-adorabunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 11 }
      es: TODO
      pt: TODO
    quia-liberabit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 12 }
      es: TODO
      pt: TODO
    parcet-pauperi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 13 }
      es: TODO
      pt: TODO
    ex-usuris:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 14 }
      es: TODO
      pt: TODO
    et-vivet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 15 }
      es: TODO
      pt: TODO
    et-erit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 16 }
      es: TODO
      pt: TODO
    sit-nomen:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 17 }
      es: TODO
      pt: TODO
    et-benedicentur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 18 }
      es: TODO
      pt: TODO
    benedictus-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 19 }
      es: TODO
      pt: TODO
    et-benedictum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 20 }
      es: TODO
      pt: TODO

domini-est-terra-fundavit:
  from: do:horas/Psalterium/Psalmorum/Psalm23
  keep: pauses
  checksum: odqghdps
  rows:
    domini-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 1 }
      es: TODO
      pt: TODO
    quia-ipse:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 2 }
      es: TODO
      pt: TODO

attollite-portas-principes:
  from: do:horas/Psalterium/Psalmorum/Psalm23
  keep: pauses
  checksum: vmzoozln
  rows:
    attollite-portas:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 7 }
      es: TODO
      pt: TODO
    quis-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 8 }
      es: TODO
      pt: TODO

attollite-portas-principes-elevamini:
  from: do:horas/Psalterium/Psalmorum/Psalm23
  line: 9
  keep: pauses
  checksum: eqrwdbqs
  rows:
    attollite-portas:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 7 }
      es: TODO
      pt: TODO
    quis-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm23, lines: 10 }
      es: TODO
      pt: TODO

psalm-46:
  from: do:horas/Psalterium/Psalmorum/Psalm46
  keep: pauses
  checksum: nutakdef
  rows:
    omnes-gentes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 1 }
      es: TODO
      pt: TODO
    quoniam-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 2 }
      es: TODO
      pt: TODO

subiecit-populos-nobis:
  from: do:horas/Psalterium/Psalmorum/Psalm46
  keep: pauses
  checksum: ijegpdqe
  rows:
    subiecit-populos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 3 }
      es: TODO
      pt: TODO
    elegit-nobis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 4 }
      es: TODO
      pt: TODO

ascendit-deus-in-iubilo:
  from: do:horas/Psalterium/Psalmorum/Psalm46
  keep: pauses
  checksum: tlpsgwgr
  rows:
    ascendit-deus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 5 }
      es: TODO
      pt: TODO
    psallite-deo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 6 }
      es: TODO
      pt: TODO

quoniam-rex-omnis:
  from: do:horas/Psalterium/Psalmorum/Psalm46
  keep: pauses
  checksum: bszcylow
  rows:
    quoniam-rex:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 7 }
      es: TODO
      pt: TODO
    regnabit-deus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 8 }
      es: TODO
      pt: TODO

principes-populorum-congregati:
  from: do:horas/Psalterium/Psalmorum/Psalm46
  keep: pauses
  checksum: idhnznkt
  rows:
    principes-populorum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm46, lines: 9 }
      es: TODO
      pt: TODO
