victimae-paschali-laudes:
  from: do:missa/Tempora/Pasc0-0:Sequentia
  keep: lines
  checksum: kecqvken
  rows:
    victimae-paschali:
      en: { from: do:missa/Tempora/Pasc0-0:Sequentia, lines: 1 }
      es: TODO
      pt: TODO
    agnus-redemit:
      en: { from: do:missa/Tempora/Pasc0-0:Sequentia, lines: 2 }
      es: TODO
      pt: TODO
    mors-et:
      en: { from: do:missa/Tempora/Pasc0-0:Sequentia, lines: 3 }
      es: TODO
      pt: TODO
    dic-nobis:
      en: { from: do:missa/Tempora/Pasc0-0:Sequentia, lines: 4 }
      es: TODO
      pt: TODO
    sepulcrum-christi:
      en: { from: do:missa/Tempora/Pasc0-0:Sequentia, lines: 5 }
      es: TODO
      pt: TODO
    angelicos-testes:
      en: { from: do:missa/Tempora/Pasc0-0:Sequentia, lines: 6 }
      es: TODO
      pt: TODO
    surrexit-christus:
      en: { from: do:missa/Tempora/Pasc0-0:Sequentia, lines: 7 }
      es: TODO
      pt: TODO
    scimus-christum:
      ends: amen
      en: { from: do:missa/Tempora/Pasc0-0:Sequentia, lines: 8 }
      es: TODO
      pt: TODO

veni-sancte-spiritus-radium:
  from: do:missa/Tempora/Pasc7-0:Sequentia
  keep: lines
  checksum: hazhyrhj
  rows:
    veni-sancte:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 1-3 }
      es: TODO
      pt: TODO
    veni-pater:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 4-6 }
      es: TODO
      pt: TODO
    consolator-optime:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 7-9 }
      es: TODO
      pt: TODO
    in-labore:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 10-12 }
      es: TODO
      pt: TODO
    o-lux:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 13-15 }
      es: TODO
      pt: TODO
    sine-tuo:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 16-18 }
      es: TODO
      pt: TODO
    lava-quod:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 19-21 }
      es: TODO
      pt: TODO
    flecte-quod:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 22-24 }
      es: TODO
      pt: TODO
    da-tuis:
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 25-27 }
      es: TODO
      pt: TODO
    da-virtutis:
      ends: amen
      en: { from: do:missa/Tempora/Pasc7-0:Sequentia, lines: 28-30 }
      es: TODO
      pt: TODO

lauda-sion-salvatorem:
  from: do:missa/Tempora/Pent01-4:Sequentia
  keep: lines
  checksum: anrhombe
  rows:
    lauda-sion:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 1-3 }
      es: TODO
      pt: TODO
    quantum-potes:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 4-6 }
      es: TODO
      pt: TODO
    laudis-thema:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 7-9 }
      es: TODO
      pt: TODO
    quem-in:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 10-12 }
      es: TODO
      pt: TODO
    sit-laus:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 13-15 }
      es: TODO
      pt: TODO
    dies-enim:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 16-18 }
      es: TODO
      pt: TODO
    in-hac:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 19-21 }
      es: TODO
      pt: TODO
    vetustatem-novitas:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 22-24 }
      es: TODO
      pt: TODO
    quod-in:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 25-27 }
      es: TODO
      pt: TODO
    docti-sacris:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 28-30 }
      es: TODO
      pt: TODO
    dogma-datur:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 31-33 }
      es: TODO
      pt: TODO
    quod-non:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 34-36 }
      es: TODO
      pt: TODO
    sub-diversis:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 37-39 }
      es: TODO
      pt: TODO
    caro-cibus:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 40-42 }
      es: TODO
      pt: TODO
    a-sumente:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 43-45 }
      es: TODO
      pt: TODO
    sumit-unus:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 46-48 }
      es: TODO
      pt: TODO
    sumunt-boni:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 49-51 }
      es: TODO
      pt: TODO
    mors-est:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 52-54 }
      es: TODO
      pt: TODO
    fracto-demum:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 55-58 }
      es: TODO
      pt: TODO
    nulla-rei:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 59-62 }
      es: TODO
      pt: TODO
    ecce-panis:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 63-66 }
      es: TODO
      pt: TODO
    in-figuris:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 67-70 }
      es: TODO
      pt: TODO
    bone-pastor:
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 71-75 }
      es: TODO
      pt: TODO
    tu-qui:
      ends: amen
      en: { from: do:missa/Tempora/Pent01-4:Sequentia, lines: 76-80 }
      es: TODO
      pt: TODO

dies-irae-dies:
  from: do:missa/Commune/C9:Sequentia
  keep: lines
  checksum: jrebplsq
  rows:
    dies-irae:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 1-3 }
      es: TODO
      pt: TODO
    quantus-tremor:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 4-6 }
      es: TODO
      pt: TODO
    tuba-mirum:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 7-9 }
      es: TODO
      pt: TODO
    mors-stupebit:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 10-12 }
      es: TODO
      pt: TODO
    liber-scriptus:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 13-15 }
      es: TODO
      pt: TODO
    iudex-ergo:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 16-18 }
      es: TODO
      pt: TODO
    quid-sum:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 19-21 }
      es: TODO
      pt: TODO
    rex-tremendae:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 22-24 }
      es: TODO
      pt: TODO
    recordare-iesu:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 25-27 }
      es: TODO
      pt: TODO
    quaerens-me:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 28-30 }
      es: TODO
      pt: TODO
    iuste-iudex:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 31-33 }
      es: TODO
      pt: TODO
    ingemisco-tamquam:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 34-36 }
      es: TODO
      pt: TODO
    qui-mariam:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 37-39 }
      es: TODO
      pt: TODO
    preces-meae:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 40-42 }
      es: TODO
      pt: TODO
    inter-oves:
      en: { from: do:missa/Commune/C9:Sequentia, lines: 43-45 }
      es: TODO
      pt: TODO
    confutatis-maledictis:
      en: { from: do:missa/Commune/C9:Sequentia, lines: 46-48 }
      es: TODO
      pt: TODO
    oro-supplex:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 49-51 }
      es: TODO
      pt: TODO
    lacrimosa-dies:
      en: { from: do:horas/Commune/C9:Sequentia, lines: 52-54 }
      es: TODO
      pt: TODO
    huic-ergo:
      ends: amen
      en: { from: do:horas/Commune/C9:Sequentia, lines: 55-58 }
      es: TODO
      pt: TODO

stabat-mater-dolorosa:
  from: do:missa/Sancti/09-15:Sequentia
  keep: lines
  checksum: sfcvfuvf
  rows:
    stabat-mater:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 1-3 }
      es: TODO
      pt: TODO
    cuius-animam:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 4-6 }
      es: TODO
      pt: TODO
    o-quam:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 7-9 }
      es: TODO
      pt: TODO
    quae-maerebat:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 10-12 }
      es: TODO
      pt: TODO
    quis-est:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 13-15 }
      es: TODO
      pt: TODO
    quis-non:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 16-18 }
      es: TODO
      pt: TODO
    pro-peccatis:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 19-21 }
      es: TODO
      pt: TODO
    vidit-suum:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 22-24 }
      es: TODO
      pt: TODO
    eia-mater:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 25-27 }
      es: TODO
      pt: TODO
    fac-ut-ardeat:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 28-30 }
      es: TODO
      pt: TODO
    sancta-mater:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 31-33 }
      es: TODO
      pt: TODO
    tui-nati:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 34-36 }
      es: TODO
      pt: TODO
    fac-me:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 37-39 }
      es: TODO
      pt: TODO
    iuxta-crucem:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 40-42 }
      es: TODO
      pt: TODO
    virgo-virginum:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 43-45 }
      es: TODO
      pt: TODO
    fac-ut:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 46-48 }
      es: TODO
      pt: TODO
    fac-me-plagis:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 49-51 }
      es: TODO
      pt: TODO
    flammis-ne:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 52-54 }
      es: TODO
      pt: TODO
    christe-cum:
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 55-57 }
      es: TODO
      pt: TODO
    quando-corpus:
      ends: amen
      en: { from: do:missa/Tempora/Quad5-5:Sequentia, lines: 58-61 }
      es: TODO
      pt: TODO
