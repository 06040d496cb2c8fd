1-petr-3-18-22:
  from: do:missa/Tempora/Pasc0-5:Lectio
  checksum: nginigpu
  title: epistol-petri
  citation: 1 Petr 3:18-22
  opening: carissimi
  rows:
    christus-semel:
      verse: 1 Petr 3:18
      es: TODO
    in-quo:
      verse: 1 Petr 3:19
      es: TODO
    qui-increduli:
      verse: 1 Petr 3:20
      es: TODO
    quod-et:
      verse: 1 Petr 3:21
      es: TODO
    domini-nostri:
      verse: 1 Petr 3:22
      es: TODO

1-petr-2-1-10:
  from: do:missa/Tempora/Pasc0-6:Lectio
  checksum: vtjrgyze
  title: epistol-petri
  citation: 1 Petr 2:1-10
  opening: carissimi
  rows:
    deponentes-igitur:
      verse: 1 Petr 2:1
      es: TODO
    sicut-modo:
      verse: 1 Petr 2:2
      es: TODO
    si-tamen:
      verse: 1 Petr 2:3
      es: TODO
    ad-quem:
      verse: 1 Petr 2:4
      es: TODO
    et-ipsi:
      verse: 1 Petr 2:5
      es: TODO
    propter-quod:
      verse: 1 Petr 2:6
      es: TODO
    vobis-igitur:
      verse: 1 Petr 2:7
      es: TODO
    et-lapis:
      verse: 1 Petr 2:8
      es: TODO
    vos-autem:
      verse: 1 Petr 2:9
      es: TODO
    qui-aliquando:
      verse: 1 Petr 2:10
      es: TODO

1-ioann-5-4-10:
  from: do:missa/Tempora/Pasc1-0:Lectio
  checksum: svzddyen
  title: epistol-ioanni
  citation: 1 Ioann 5:4-10
  opening: carissimi
  rows:
    omne-quod:
      verse: 1 Ioann 5:4
      es: TODO
    quis-est:
      verse: 1 Ioann 5:5
      es: TODO
    hic-est:
      verse: 1 Ioann 5:6
      es: TODO
    quoniam-tres:
      verse: 1 Ioann 5:7
      es: TODO
    et-tres:
      verse: 1 Ioann 5:8
      es: TODO
    si-testimonium:
      verse: 1 Ioann 5:9
      es: TODO
    qui-credit:
      verse: 1 Ioann 5:10
      es: TODO

1-petr-2-21-25:
  from: do:missa/Tempora/Pasc2-0:Lectio
  checksum: uxyqmibk
  title: epistol-petri
  citation: 1 Petr 2:21-25
  opening: carissimi
  rows:
    christus-passus:
      verse: 1 Petr 2:21
      es: TODO
    qui-peccatum:
      verse: 1 Petr 2:22
      es: TODO
    qui-cum:
      verse: 1 Petr 2:23
      es: TODO
    qui-peccata:
      verse: 1 Petr 2:24
      es: TODO
    eratis-enim:
      verse: 1 Petr 2:25
      es: TODO

1-petr-2-11-19:
  from: do:missa/Tempora/Pasc3-0r:Lectio
  checksum: ntcjqwgl
  title: epistol-petri
  citation: 1 Petr 2:11-19
  opening: carissimi
  ending: in-christo-iesu-domino-nostro
  rows:
    obsecro-vos:
      verse: 1 Petr 2:11
      es: TODO
    conversationem-vestram:
      verse: 1 Petr 2:12
      es: TODO
    subiecti-igitur:
      verse: 1 Petr 2:13
      es: TODO
    sive-ducibus:
      verse: 1 Petr 2:14
      es: TODO
    quia-sic:
      verse: 1 Petr 2:15
      es: TODO
    quasi-liberi:
      verse: 1 Petr 2:16
      es: TODO
    omnes-honorate:
      verse: 1 Petr 2:17
      es: TODO
    servi-subditi:
      verse: 1 Petr 2:18
      es: TODO
    haec-est:
      ends: gratia
      verse: 1 Petr 2:19
      es: TODO

iac-1-17-21:
  from: do:missa/Tempora/Pasc4-0:Lectio
  checksum: cqpztmro
  title: epistol-iacobi
  citation: Iac 1:17-21
  opening: carissimi
  rows:
    omne-datum:
      verse: Iac 1:17
      es: TODO
    voluntarie-enim:
      verse: Iac 1:18
      es: TODO
    scitis-fratres:
      verse: Iac 1:19
      es: TODO
    ira-enim:
      verse: Iac 1:20
      es: TODO
    propter-quod:
      verse: Iac 1:21
      es: TODO

iac-1-22-27:
  from: do:missa/Tempora/Pasc5-0:Lectio
  checksum: iupfhagi
  title: epistol-iacobi
  citation: Iac 1:22-27
  opening: carissimi
  rows:
    estote-factores:
      verse: Iac 1:22
      es: TODO
    quia-si:
      verse: Iac 1:23
      es: TODO
    consideravit-enim:
      verse: Iac 1:24
      es: TODO
    qui-autem:
      verse: Iac 1:25
      es: TODO
    si-quis:
      verse: Iac 1:26
      es: TODO
    religio-munda:
      verse: Iac 1:27
      es: TODO

1-petr-4-7-11:
  from: do:missa/Tempora/Pasc6-0:Lectio
  checksum: dztidozq
  title: epistol-petri
  citation: 1 Petr 4:7-11
  opening: carissimi
  rows:
    estote-prudentes:
      verse: 1 Petr 4:7
      es: TODO
    ante-omnia:
      verse: 1 Petr 4:8
      es: TODO
    hospitales-invicem:
      verse: 1 Petr 4:9
      es: TODO
    unusquisque-sicut:
      verse: 1 Petr 4:10
      es: TODO
    si-quis:
      verse: 1 Petr 4:11
      es: TODO

1-ioann-4-8-21:
  from: do:missa/Tempora/Pent01-0a:Lectio
  checksum: fhyhdvdw
  title: epistol-ioanni
  citation: 1 Ioann 4:8-21
  opening: carissimi
  rows:
    deus-caritas:
      verse: 1 Ioann 4:8
      es: TODO
    in-hoc:
      verse: 1 Ioann 4:9
      es: TODO
    in-hoc-est:
      verse: 1 Ioann 4:10
      es: TODO
    carissimi-si:
      verse: 1 Ioann 4:11
      es: TODO
    deum-nemo:
      verse: 1 Ioann 4:12
      es: TODO
    in-hoc-cognoscimus:
      verse: 1 Ioann 4:13
      es: TODO
    et-nos:
      verse: 1 Ioann 4:14
      es: TODO
    quisquis-confessus:
      verse: 1 Ioann 4:15
      es: TODO
    et-nos-cognovimus:
      verse: 1 Ioann 4:16
      es: TODO
    in-hoc-perfecta:
      verse: 1 Ioann 4:17
      es: TODO
    timor-non:
      verse: 1 Ioann 4:18
      es: TODO
    nos-ergo:
      verse: 1 Ioann 4:19
      es: TODO
    si-quis:
      verse: 1 Ioann 4:20
      es: TODO
    et-hoc:
      verse: 1 Ioann 4:21
      es: TODO

1-ioann-3-13-18:
  from: do:missa/Tempora/Pent02-0:Lectio
  checksum: xgpztufx
  title: epistol-ioanni
  citation: 1 Ioann 3:13-18
  opening: carissimi
  rows:
    nolite-mirari:
      verse: 1 Ioann 3:13
      es: TODO
    nos-scimus:
      verse: 1 Ioann 3:14
      es: TODO
    omnis-qui:
      verse: 1 Ioann 3:15
      es: TODO
    in-hoc:
      verse: 1 Ioann 3:16
      es: TODO
    qui-habuerit:
      verse: 1 Ioann 3:17
      es: TODO
    filioli-mei:
      verse: 1 Ioann 3:18
      es: TODO

1-petr-5-6-11:
  from: do:missa/Tempora/Pent03-0r:Lectio
  checksum: ycyjevum
  title: epistol-petri
  citation: 1 Petr 5:6-11
  opening: carissimi
  rows:
    humiliamini-sub:
      verse: 1 Petr 5:6
      es: TODO
    omnem-sollicitudinem:
      verse: 1 Petr 5:7
      es: TODO
    sobrii-estote:
      verse: 1 Petr 5:8
      es: TODO
    cui-resistite:
      verse: 1 Petr 5:9
      es: TODO
    deus-autem:
      verse: 1 Petr 5:10
      es: TODO
    ipsi-gloria:
      verse: 1 Petr 5:11
      es: TODO

1-petr-3-8-15:
  from: do:missa/Tempora/Pent05-0:Lectio
  checksum: ebscrqrl
  title: epistol-petri
  citation: 1 Petr 3:8-15
  opening: carissimi
  rows:
    omnes-unanimes:
      verse: 1 Petr 3:8
      es: TODO
    non-reddentes:
      verse: 1 Petr 3:9
      es: TODO
    qui-enim:
      verse: 1 Petr 3:10
      es: TODO
    declinet-a:
      verse: 1 Petr 3:11
      es: TODO
    quia-oculi:
      verse: 1 Petr 3:12
      es: TODO
    et-quis:
      verse: 1 Petr 3:13
      es: TODO
    sed-et:
      verse: 1 Petr 3:14
      es: TODO
    dominum-autem:
      verse: 1 Petr 3:15
      es: TODO

1-petr-5-1-4:
  from: do:missa/Commune/C4b:Lectio
  checksum: ejoopdpe
  title: epistol-petri
  citation: 1 Petr 5:1-4, 10-11
  opening: carissimi
  rows:
    seniores-qui:
      verse: 1 Petr 5:1
      es: TODO
    pascite-qui:
      verse: 1 Petr 5:2
      es: TODO
    neque-ut:
      verse: 1 Petr 5:3
      es: TODO
    et-cum:
      verse: 1 Petr 5:4
      es: TODO
    deus-autem:
      verse: 1 Petr 5:10
      es: TODO
    ipsi-gloria:
      verse: 1 Petr 5:11
      es: TODO

1-petr-1-3-7:
  from: do:missa/Commune/C3p:Lectio
  checksum: tspfdjyj
  title: epistol-petri
  citation: 1 Petr 1:3-7
  rows:
    benedictus-deus:
      verse: 1 Petr 1:3
      es: TODO
    in-hereditatem:
      verse: 1 Petr 1:4
      es: TODO
    qui-in:
      verse: 1 Petr 1:5
      es: TODO
    in-quo:
      verse: 1 Petr 1:6
      es: TODO
    ut-probatio:
      verse: 1 Petr 1:7
      es: TODO

iac-1-12-18:
  from: do:missa/Commune/C2:Lectio
  checksum: qhkajcbm
  title: epistol-iacobi
  citation: Iac 1:12-18
  opening: carissimi
  rows:
    beatus-vir:
      verse: Iac 1:12
      es: TODO
    nemo-cum:
      verse: Iac 1:13
      es: TODO
    unusquisque-vero:
      verse: Iac 1:14
      es: TODO
    deinde-concupiscentia:
      verse: Iac 1:15
      es: TODO
    nolite-itaque:
      verse: Iac 1:16
      es: TODO
    omne-datum:
      verse: Iac 1:17
      es: TODO
    voluntarie-enim:
      verse: Iac 1:18
      es: TODO

1-petr-1-1-7:
  from: do:missa/Commune/Coronatio:Lectio
  checksum: wjdirpuh
  title: epistol-petri
  citation: 1 Petr 1:1-7
  rows:
    petrus-apostolus:
      verse: 1 Petr 1:1
      es: TODO
    secundum-praescientiam:
      verse: 1 Petr 1:2
      es: TODO
    benedictus-deus:
      verse: 1 Petr 1:3
      es: TODO
    in-hereditatem:
      verse: 1 Petr 1:4
      es: TODO
    qui-in:
      verse: 1 Petr 1:5
      es: TODO
    in-quo:
      verse: 1 Petr 1:6
      es: TODO
    ut-probatio:
      verse: 1 Petr 1:7
      es: TODO

1-ioann-3-10-16:
  from: do:missa/Sancti/01-26:Lectio
  checksum: nfsrlepb
  title: epistol-ioanni
  citation: 1 Ioann 3:10-16
  opening: carissimi
  rows:
    omnis-qui:
      verse: 1 Ioann 3:10
      es: TODO
    quoniam-haec:
      verse: 1 Ioann 3:11
      es: TODO
    non-sicut:
      verse: 1 Ioann 3:12
      es: TODO
    nolite-mirari:
      verse: 1 Ioann 3:13
      es: TODO
    nos-scimus:
      verse: 1 Ioann 3:14
      es: TODO
    omnis-qui-odit:
      verse: 1 Ioann 3:15
      es: TODO
    in-hoc:
      verse: 1 Ioann 3:16
      es: TODO

1-ioann-2-14-17:
  from: do:missa/Sancti/02-27:Lectio
  checksum: clgcmcoq
  title: epistol-ioanni
  citation: 1 Ioann 2:14-17
  opening: carissimi
  rows:
    scribo-vobis:
      verse: 1 Ioann 2:14
      es: TODO
    nolite-diligere:
      verse: 1 Ioann 2:15
      es: TODO
    quoniam-omne:
      verse: 1 Ioann 2:16
      es: TODO
    et-mundus:
      verse: 1 Ioann 2:17
      es: TODO

1-petr-4-13-19:
  from: do:missa/Sancti/06-19o:Lectio
  checksum: ooztykoc
  title: epistol-petri
  citation: 1 Petr 4:13-19
  opening: carissimi
  rows:
    communicantes-christi:
      verse: 1 Petr 4:13
      es: TODO
    si-exprobramini:
      verse: 1 Petr 4:14
      es: TODO
    nemo-autem:
      verse: 1 Petr 4:15
      es: TODO
    si-autem:
      verse: 1 Petr 4:16
      es: TODO
    quoniam-tempus:
      verse: 1 Petr 4:17
      es: TODO
    et-si:
      verse: 1 Petr 4:18
      es: TODO
    itaque-et:
      verse: 1 Petr 4:19
      es: TODO

iud-1-17-21:
  from: do:missa/Sancti/06-20:Lectio
  checksum: blwhywku
  title: epistol-iud
  citation: Iud 1:17-21
  opening: carissimi
  rows:
    memores-estote:
      verse: Iud 1:17
      es: TODO
    qui-dicebant:
      verse: Iud 1:18
      es: TODO
    hi-sunt:
      verse: Iud 1:19
      es: TODO
    vos-autem:
      verse: Iud 1:20
      es: TODO
    vosmetipsos-in:
      verse: Iud 1:21
      es: TODO

1-petr-5-1-11:
  from: do:missa/Sancti/07-23:Lectio
  checksum: aujinoif
  title: epistol-petri
  citation: 1 Petr 5:1-11
  opening: carissimi
  rows:
    seniores-qui:
      verse: 1 Petr 5:1
      es: TODO
    pascite-qui:
      verse: 1 Petr 5:2
      es: TODO
    neque-ut:
      verse: 1 Petr 5:3
      es: TODO
    et-cum:
      verse: 1 Petr 5:4
      es: TODO
    similiter-adolescentes:
      verse: 1 Petr 5:5
      es: TODO
    omnes-autem:
      verse: 1 Petr 5:6
      es: TODO
    omnem-sollicitudinem:
      verse: 1 Petr 5:7
      es: TODO
    sobrii-estote:
      verse: 1 Petr 5:8
      es: TODO
    cui-resistite:
      verse: 1 Petr 5:9
      es: TODO
    deus-autem:
      verse: 1 Petr 5:10
      es: TODO
    ipsi-gloria:
      verse: 1 Petr 5:11
      es: TODO

2-petr-1-16-19:
  from: do:missa/Sancti/08-06:Lectio
  checksum: fgbxhejt
  title: epistol-petri
  citation: 2 Petr 1:16-19
  opening: carissimi
  rows:
    non-doctas:
      verse: 2 Petr 1:16
      es: TODO
    accipiens-enim:
      verse: 2 Petr 1:17
      es: TODO
    et-hanc:
      verse: 2 Petr 1:18
      es: TODO
    et-habemus:
      verse: 2 Petr 1:19
      es: TODO

iac-1-2-12:
  from: do:missa/Sancti/08-07o:Lectio
  checksum: euaicfio
  title: epistol-iacobi
  citation: Iac 1:2-12
  opening: carissimi
  rows:
    omne-gaudium:
      verse: Iac 1:2
      es: TODO
    scientes-quod:
      verse: Iac 1:3
      es: TODO
    patientia-autem:
      verse: Iac 1:4
      es: TODO
    si-quis:
      verse: Iac 1:5
      es: TODO
    postulet-autem:
      verse: Iac 1:6
      es: TODO
    non-ergo:
      verse: Iac 1:7
      es: TODO
    vir-duplex:
      verse: Iac 1:8
      es: TODO
    glorietur-autem:
      verse: Iac 1:9
      es: TODO
    dives-autem:
      verse: Iac 1:10
      es: TODO
    exortus-est:
      verse: Iac 1:11
      es: TODO
    beatus-vir:
      verse: Iac 1:12
      es: TODO

iac-2-12-17:
  from: do:missa/Sancti/10-20:Lectio
  checksum: dflpyrgi
  title: epistol-iacobi
  citation: Iac 2:12-17
  opening: carissimi
  rows:
    sic-loquimini:
      verse: Iac 2:12
      es: TODO
    iudicium-enim:
      verse: Iac 2:13
      es: TODO
    quid-proderit:
      verse: Iac 2:14
      es: TODO
    si-autem:
      verse: Iac 2:15
      es: TODO
    dicat-autem:
      verse: Iac 2:16
      es: TODO
    sic-et:
      verse: Iac 2:17
      es: TODO

1-petr-5-8-9:
  from: do:horas/Psalterium/Special/Minor Special:Lectio Completorium
  checksum: zrnvjciw
  citation: 1 Petr 5:8-9
  opening: fratres
  rows:
    sobrii-estote:
      verse: 1 Petr 5:8
      es: TODO
    cui-resistite:
      verse: 1 Petr 5:9
      es: TODO

1-petr-2-21-22:
  from: do:horas/Tempora/Pasc2-0:Capitulum Laudes
  checksum: eejgsadq
  citation: 1 Petr 2:21-22
  opening: carissimi
  rows:
    christus-passus:
      verse: 1 Petr 2:21
      es: TODO
    qui-peccatum:
      verse: 1 Petr 2:22
      es: TODO

1-petr-2-11:
  from: do:horas/Tempora/Pasc3-0:Capitulum Laudes
  checksum: uobgxeso
  citation: 1 Petr 2:11
  opening: carissimi
  rows:
    obsecro-vos:
      verse: 1 Petr 2:11
      es: TODO

iac-1-17:
  from: do:horas/Tempora/Pasc4-0:Capitulum Laudes
  checksum: pfpluwxr
  citation: Iac 1:17
  opening: carissimi
  rows:
    omne-datum:
      verse: Iac 1:17
      es: TODO

iac-1-22-24:
  from: do:horas/Tempora/Pasc5-0:Capitulum Laudes
  checksum: dbowcmtm
  citation: Iac 1:22-24
  opening: carissimi
  rows:
    estote-factores:
      verse: Iac 1:22
      es: TODO
    quia-si:
      verse: Iac 1:23
      es: TODO
    consideravit-enim:
      verse: Iac 1:24
      es: TODO

1-ioann-5-4:
  from: do:horas/Tempora/Pasc1-0:Capitulum Laudes
  checksum: lomxsdad
  citation: 1 Ioann 5:4
  opening: carissimi
  rows:
    omne-quod:
      verse: 1 Ioann 5:4
      es: TODO

1-petr-4-7-8:
  from: do:horas/Tempora/Pasc6-0:Capitulum Laudes
  checksum: cglynfrb
  citation: 1 Petr 4:7-8
  opening: carissimi
  rows:
    estote-prudentes:
      verse: 1 Petr 4:7
      es: TODO
    ante-omnia:
      verse: 1 Petr 4:8
      es: TODO
