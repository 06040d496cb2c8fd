philipp-4-4-7:
  from: do:missa/Tempora/Adv3-0:Lectio
  checksum: okdtguwv
  title: philipp
  citation: Philipp 4:4-7
  opening: fratres
  rows:
    gaudete-in:
      verse: Philipp 4:4
      es: TODO
    modestia-vestra:
      verse: Philipp 4:5
      es: TODO
    nihil-solliciti:
      verse: Philipp 4:6
      es: TODO
    et-pax:
      verse: Philipp 4:7
      es: TODO

2-thess-2-1-8:
  from: do:missa/Tempora/Adv3-6:Lectio
  checksum: ogjqzjph
  title: thessal
  citation: 2 Thess 2:1-8
  opening: fratres
  rows:
    rogamus-vos:
      verse: 2 Thess 2:1
      es: TODO
    ut-non:
      verse: 2 Thess 2:2
      es: TODO
    ne-quis:
      verse: 2 Thess 2:3
      es: TODO
    qui-adversatur:
      verse: 2 Thess 2:4
      es: TODO
    non-retinetis:
      verse: 2 Thess 2:5
      es: TODO
    et-nunc:
      verse: 2 Thess 2:6
      es: TODO
    nam-mysterium:
      verse: 2 Thess 2:7
      es: TODO
    et-tunc:
      verse: 2 Thess 2:8
      es: TODO

gal-4-1-7:
  from: do:missa/Tempora/Nat1-0:Lectio
  checksum: gfmeupru
  title: galatas
  citation: Gal 4:1-7
  opening: fratres
  rows:
    quanto-tempore:
      verse: Gal 4:1
      es: TODO
    sed-sub:
      verse: Gal 4:2
      es: TODO
    ita-et:
      verse: Gal 4:3
      es: TODO
    at-ubi:
      verse: Gal 4:4
      es: TODO
    ut-eos:
      verse: Gal 4:5
      es: TODO
    quoniam-autem:
      verse: Gal 4:6
      es: TODO
    itaque-iam:
      verse: Gal 4:7
      es: TODO

col-3-12-17:
  from: do:missa/Tempora/Epi1-0:Lectio
  checksum: frrbkneh
  title: coloss
  citation: Col 3:12-17
  opening: fratres
  rows:
    induite-vos:
      verse: Col 3:12
      es: TODO
    supportantes-invicem:
      verse: Col 3:13
      es: TODO
    super-omnia:
      verse: Col 3:14
      es: TODO
    et-pax:
      verse: Col 3:15
      es: TODO
    verbum-christi:
      verse: Col 3:16
      es: TODO
    omne-quodcumque:
      verse: Col 3:17
      es: TODO

1-thess-1-2-10:
  from: do:missa/Tempora/Epi6-0:Lectio
  checksum: vuxefksq
  title: thessal
  citation: 1 Thess 1:2-10
  opening: fratres
  rows:
    gratias-agimus:
      verse: 1 Thess 1:2
      es: TODO
    memores-operis:
      verse: 1 Thess 1:3
      es: TODO
    scientes-fratres:
      verse: 1 Thess 1:4
      es: TODO
    quia-evangelium:
      verse: 1 Thess 1:5
      es: TODO
    et-vos:
      verse: 1 Thess 1:6
      es: TODO
    ita-ut:
      verse: 1 Thess 1:7
      es: TODO
    a-vobis:
      verse: 1 Thess 1:8
      es: TODO
    ipsi-enim:
      verse: 1 Thess 1:9
      es: TODO
    et-exspectare:
      verse: 1 Thess 1:10
      es: TODO

1-thess-5-14-23:
  from: do:missa/Tempora/Quad1-6:Lectio
  checksum: krbywhvq
  title: thessal
  citation: 1 Thess 5:14-23
  opening: fratres
  rows:
    rogamus-vos:
      verse: 1 Thess 5:14
      es: TODO
    videte-ne:
      verse: 1 Thess 5:15
      es: TODO
    semper-gaudete:
      verse: 1 Thess 5:16
      es: TODO
    sine-intermissione:
      verse: 1 Thess 5:17
      es: TODO
    in-omnibus:
      verse: 1 Thess 5:18
      es: TODO
    spiritum-nolite:
      verse: 1 Thess 5:19
      es: TODO
    prophetias-nolite:
      verse: 1 Thess 5:20
      es: TODO
    omnia-autem:
      verse: 1 Thess 5:21
      es: TODO
    ab-omni:
      verse: 1 Thess 5:22
      es: TODO
    ipse-autem:
      verse: 1 Thess 5:23
      es: TODO

1-thess-4-1-7:
  from: do:missa/Tempora/Quad2-0:Lectio
  checksum: babrqqpe
  title: thessal
  citation: 1 Thess 4:1-7
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    rogamus-vos:
      verse: 1 Thess 4:1
      es: TODO
    scitis-enim:
      verse: 1 Thess 4:2
      es: TODO
    haec-est:
      verse: 1 Thess 4:3
      es: TODO
    ut-sciat:
      verse: 1 Thess 4:4
      es: TODO
    non-in:
      verse: 1 Thess 4:5
      es: TODO
    et-ne:
      verse: 1 Thess 4:6
      es: TODO
    non-enim:
      ends: sanctificationem
      verse: 1 Thess 4:7
      es: TODO

ephes-5-1-9:
  from: do:missa/Tempora/Quad3-0:Lectio
  checksum: kvgwhcau
  title: ephes
  citation: Ephes 5:1-9
  opening: fratres
  rows:
    estote-imitatores:
      verse: Ephes 5:1
      es: TODO
    et-ambulate:
      verse: Ephes 5:2
      es: TODO
    fornicatio-autem:
      verse: Ephes 5:3
      es: TODO
    aut-turpitudo:
      verse: Ephes 5:4
      es: TODO
    hoc-enim:
      verse: Ephes 5:5
      es: TODO
    nemo-vos:
      verse: Ephes 5:6
      es: TODO
    nolite-ergo:
      verse: Ephes 5:7
      es: TODO
    eratis-enim:
      verse: Ephes 5:8
      es: TODO
    fructus-enim:
      verse: Ephes 5:9
      es: TODO

gal-4-22-31:
  from: do:missa/Tempora/Quad4-0:Lectio
  checksum: ldwvfava
  title: galatas
  citation: Gal 4:22-31
  opening: fratres
  rows:
    scriptum-est:
      verse: Gal 4:22
      es: TODO
    sed-qui:
      verse: Gal 4:23
      es: TODO
    quae-sunt:
      verse: Gal 4:24
      es: TODO
    sina-enim:
      verse: Gal 4:25
      es: TODO
    illa-autem:
      verse: Gal 4:26
      es: TODO
    scriptum-est-enim:
      verse: Gal 4:27
      es: TODO
    nos-autem:
      verse: Gal 4:28
      es: TODO
    sed-quomodo:
      verse: Gal 4:29
      es: TODO
    sed-quid:
      verse: Gal 4:30
      es: TODO
    itaque-fratres:
      verse: Gal 4:31
      es: TODO

hebr-9-11-15:
  from: do:missa/Tempora/Quad5-0:Lectio
  checksum: eqwuyxcl
  title: hebr
  citation: Hebr 9:11-15
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    christus-assistens:
      verse: Hebr 9:11
      es: TODO
    neque-per:
      verse: Hebr 9:12
      es: TODO
    si-enim:
      verse: Hebr 9:13
      es: TODO
    quanto-magis:
      verse: Hebr 9:14
      es: TODO
    et-ideo:
      ends: hereditatis
      verse: Hebr 9:15
      es: TODO

philipp-2-5-11:
  from: do:missa/Tempora/Quad6-0r:Lectio
  checksum: wbrlbsas
  title: philipp
  citation: Philipp 2:5-11
  opening: fratres
  rows:
    hoc-enim:
      verse: Philipp 2:5
      es: TODO
    qui-cum:
      verse: Philipp 2:6
      es: TODO
    sed-semetipsum:
      verse: Philipp 2:7
      es: TODO
    humiliavit-semetipsum:
      verse: Philipp 2:8
      es: TODO
    propter-quod:
      verse: Philipp 2:9
      es: TODO
    ut-in:
      verse: Philipp 2:10
      cue: genuflect
      es: TODO
    et-omnis:
      verse: Philipp 2:11
      cue: sit
      es: TODO

ephes-4-7-13:
  from: do:missa/Tempora/Pasc5-3:Lectio
  checksum: hmulycyj
  title: ephes
  citation: Ephes 4:7-13
  opening: fratres
  rows:
    unicuique-nostrum:
      verse: Ephes 4:7
      es: TODO
    propter-quod:
      verse: Ephes 4:8
      es: TODO
    quod-autem:
      verse: Ephes 4:9
      es: TODO
    qui-descendit:
      verse: Ephes 4:10
      es: TODO
    et-ipse:
      verse: Ephes 4:11
      es: TODO
    ad-consummationem:
      verse: Ephes 4:12
      es: TODO
    donec-occurramus:
      verse: Ephes 4:13
      es: TODO

ephes-3-8-12:
  from: do:missa/Tempora/Pent02-5:Lectio
  checksum: pgcfjqki
  title: ephes
  citation: Ephes 3:8-12, 14-19
  opening: fratres
  rows:
    mihi-omnium:
      verse: Ephes 3:8
      es: TODO
    et-illuminare:
      verse: Ephes 3:9
      es: TODO
    ut-innotescat:
      verse: Ephes 3:10
      es: TODO
    secundum-praefinitionem:
      verse: Ephes 3:11
      es: TODO
    in-quo:
      verse: Ephes 3:12
      es: TODO
    huius-rei:
      verse: Ephes 3:14
      es: TODO
    ex-quo:
      verse: Ephes 3:15
      es: TODO
    ut-det:
      verse: Ephes 3:16
      es: TODO
    christum-habitare:
      verse: Ephes 3:17
      es: TODO
    ut-possitis:
      verse: Ephes 3:18
      es: TODO
    scire-etiam:
      verse: Ephes 3:19
      es: TODO

hebr-9-2-12:
  from: do:missa/Tempora/093-6:Lectio
  checksum: oeejyueg
  title: hebr
  citation: Hebr 9:2-12
  opening: fratres
  rows:
    tabernaculum-factum:
      verse: Hebr 9:2
      es: TODO
    post-velamentum:
      verse: Hebr 9:3
      es: TODO
    aureum-habens:
      verse: Hebr 9:4
      es: TODO
    superque-eam:
      verse: Hebr 9:5
      es: TODO
    his-vero:
      verse: Hebr 9:6
      es: TODO
    in-secundo:
      verse: Hebr 9:7
      es: TODO
    hoc-significante:
      verse: Hebr 9:8
      es: TODO
    quae-parabola:
      verse: Hebr 9:9
      es: TODO
    et-variis:
      verse: Hebr 9:10
      es: TODO
    christus-autem:
      verse: Hebr 9:11
      es: TODO
    neque-per:
      verse: Hebr 9:12
      es: TODO

gal-3-16-22:
  from: do:missa/Tempora/Pent13-0:Lectio
  checksum: icxyvxzv
  title: galatas
  citation: Gal 3:16-22
  opening: fratres
  rows:
    abrahae-dictae:
      verse: Gal 3:16
      es: TODO
    hoc-autem:
      verse: Gal 3:17
      es: TODO
    nam-si:
      verse: Gal 3:18
      es: TODO
    quid-igitur:
      verse: Gal 3:19
      es: TODO
    mediator-autem:
      verse: Gal 3:20
      es: TODO
    lex-ergo:
      verse: Gal 3:21
      es: TODO
    sed-conclusit:
      verse: Gal 3:22
      es: TODO

gal-5-16-24:
  from: do:missa/Tempora/Pent14-0:Lectio
  checksum: zucbhgls
  title: galatas
  citation: Gal 5:16-24
  opening: fratres
  rows:
    spiritu-ambulate:
      verse: Gal 5:16
      es: TODO
    caro-enim:
      verse: Gal 5:17
      es: TODO
    quod-si:
      verse: Gal 5:18
      es: TODO
    manifesta-sunt:
      verse: Gal 5:19
      es: TODO
    idolorum-servitus:
      verse: Gal 5:20
      es: TODO
    invidiae-homicidia:
      verse: Gal 5:21
      es: TODO
    fructus-autem:
      verse: Gal 5:22
      es: TODO
    mansuetudo-fides:
      verse: Gal 5:23
      es: TODO
    qui-autem:
      verse: Gal 5:24
      es: TODO

gal-5-25-26:
  from: do:missa/Tempora/Pent15-0:Lectio
  checksum: oibccvde
  title: galatas
  citation: Gal 5:25-26; 6:1-10
  opening: fratres
  rows:
    si-spiritu:
      verse: Gal 5:25
      es: TODO
    non-efficiamur:
      verse: Gal 5:26
      es: TODO
    fratres-et:
      verse: Gal 6:1
      es: TODO
    alter-alterius:
      verse: Gal 6:2
      es: TODO
    nam-si:
      verse: Gal 6:3
      es: TODO
    opus-autem:
      verse: Gal 6:4
      es: TODO
    unusquisque-enim:
      verse: Gal 6:5
      es: TODO
    communicet-autem:
      verse: Gal 6:6
      es: TODO
    nolite-errare:
      verse: Gal 6:7
      es: TODO
    quae-enim:
      verse: Gal 6:8
      es: TODO
    bonum-autem:
      verse: Gal 6:9
      es: TODO
    ergo-dum:
      verse: Gal 6:10
      es: TODO

ephes-3-13-21:
  from: do:missa/Tempora/Pent16-0:Lectio
  checksum: cjbandey
  title: ephes
  citation: Ephes 3:13-21
  opening: fratres
  rows:
    obsecro-vos:
      verse: Ephes 3:13
      es: TODO
    huius-rei:
      verse: Ephes 3:14
      es: TODO
    ex-quo:
      verse: Ephes 3:15
      es: TODO
    ut-det:
      verse: Ephes 3:16
      es: TODO
    christum-habitare:
      verse: Ephes 3:17
      es: TODO
    ut-possitis:
      verse: Ephes 3:18
      es: TODO
    scire-etiam:
      verse: Ephes 3:19
      es: TODO
    ei-autem:
      verse: Ephes 3:20
      es: TODO
    ipsi-gloria:
      verse: Ephes 3:21
      es: TODO

ephes-4-1-6:
  from: do:missa/Tempora/Pent17-0:Lectio
  checksum: rqwddaik
  title: ephes
  citation: Ephes 4:1-6
  opening: fratres
  rows:
    obsecro-vos:
      verse: Ephes 4:1
      es: TODO
    cum-omni:
      verse: Ephes 4:2
      es: TODO
    solliciti-servare:
      verse: Ephes 4:3
      es: TODO
    unum-corpus:
      verse: Ephes 4:4
      es: TODO
    unus-dominus:
      verse: Ephes 4:5
      es: TODO
    unus-deus:
      verse: Ephes 4:6
      es: TODO

ephes-4-23-28:
  from: do:missa/Tempora/Pent19-0:Lectio
  checksum: qflycyzu
  title: ephes
  citation: Ephes 4:23-28
  opening: fratres
  rows:
    renovamini-spiritu:
      verse: Ephes 4:23
      es: TODO
    et-induite:
      verse: Ephes 4:24
      es: TODO
    propter-quod:
      verse: Ephes 4:25
      es: TODO
    irascimini-et:
      verse: Ephes 4:26
      es: TODO
    nolite-locum:
      verse: Ephes 4:27
      es: TODO
    qui-furabatur:
      verse: Ephes 4:28
      es: TODO

ephes-5-15-21:
  from: do:missa/Tempora/Pent20-0:Lectio
  checksum: dnlpvdjs
  title: ephes
  citation: Ephes 5:15-21
  opening: fratres
  rows:
    videte-quomodo:
      verse: Ephes 5:15
      es: TODO
    sed-ut:
      verse: Ephes 5:16
      es: TODO
    propterea-nolite:
      verse: Ephes 5:17
      es: TODO
    et-nolite:
      verse: Ephes 5:18
      es: TODO
    loquentes-vobismetipsis:
      verse: Ephes 5:19
      es: TODO
    gratias-agentes:
      verse: Ephes 5:20
      es: TODO
    subiecti-invicem:
      verse: Ephes 5:21
      es: TODO

ephes-6-10-17:
  from: do:missa/Tempora/Pent21-0:Lectio
  checksum: hxkjehnw
  title: ephes
  citation: Ephes 6:10-17
  opening: fratres
  rows:
    confortamini-in:
      verse: Ephes 6:10
      es: TODO
    induite-vos:
      verse: Ephes 6:11
      es: TODO
    quoniam-non:
      verse: Ephes 6:12
      es: TODO
    propterea-accipite:
      verse: Ephes 6:13
      es: TODO
    state-ergo:
      verse: Ephes 6:14
      es: TODO
    et-calceati:
      verse: Ephes 6:15
      es: TODO
    in-omnibus:
      verse: Ephes 6:16
      es: TODO
    et-galeam:
      verse: Ephes 6:17
      es: TODO

philipp-1-6-11:
  from: do:missa/Tempora/Pent22-0:Lectio
  checksum: efjxrmtn
  title: philipp
  citation: Philipp 1:6-11
  opening: fratres
  rows:
    confidimus-in:
      verse: Philipp 1:6
      es: TODO
    sicut-est:
      verse: Philipp 1:7
      es: TODO
    testis-enim:
      verse: Philipp 1:8
      es: TODO
    et-hoc:
      verse: Philipp 1:9
      es: TODO
    ut-probetis:
      verse: Philipp 1:10
      es: TODO
    repleti-fructu:
      verse: Philipp 1:11
      es: TODO

philipp-3-17-21:
  from: do:missa/Tempora/Pent23-0:Lectio
  checksum: isvydamq
  title: philipp
  citation: Philipp 3:17-21; 4:1-3
  opening: fratres
  rows:
    imitatores-mei:
      verse: Philipp 3:17
      es: TODO
    multi-enim:
      verse: Philipp 3:18
      es: TODO
    quorum-finis:
      verse: Philipp 3:19
      es: TODO
    nostra-autem:
      verse: Philipp 3:20
      es: TODO
    qui-reformabit:
      verse: Philipp 3:21
      es: TODO
    itaque-fratres:
      verse: Philipp 4:1
      es: TODO
    evodiam-rogo:
      verse: Philipp 4:2
      es: TODO
    etiam-rogo:
      verse: Philipp 4:3
      es: TODO

col-1-9-14:
  from: do:missa/Tempora/Pent24-0:Lectio
  checksum: ncqyxjwq
  title: coloss
  citation: Col 1:9-14
  opening: fratres
  rows:
    non-cessamus:
      verse: Col 1:9
      es: TODO
    ut-ambuletis:
      verse: Col 1:10
      es: TODO
    in-omni-virtute:
      verse: Col 1:11
      es: TODO
    gratias-agentes:
      verse: Col 1:12
      es: TODO
    qui-eripuit:
      verse: Col 1:13
      es: TODO
    in-quo:
      verse: Col 1:14
      es: TODO

2-tim-4-1-8:
  from: do:missa/Commune/C4a:Lectio
  checksum: hfduotly
  title: timoth
  citation: 2 Tim 4:1-8
  opening: carissime
  rows:
    testificor-coram:
      verse: 2 Tim 4:1
      es: TODO
    praedica-verbum:
      verse: 2 Tim 4:2
      es: TODO
    erit-enim:
      verse: 2 Tim 4:3
      es: TODO
    et-a:
      verse: 2 Tim 4:4
      es: TODO
    tu-vero:
      verse: 2 Tim 4:5
      es: TODO
    ego-enim:
      verse: 2 Tim 4:6
      es: TODO
    bonum-certamen:
      verse: 2 Tim 4:7
      es: TODO
    in-reliquo:
      verse: 2 Tim 4:8
      es: TODO

hebr-10-32-38:
  from: do:missa/Commune/C3a-1:Lectio
  checksum: erqdgqzf
  title: hebr
  citation: Hebr 10:32-38
  opening: fratres
  rows:
    rememoramini-pristinos:
      verse: Hebr 10:32
      es: TODO
    et-in:
      verse: Hebr 10:33
      es: TODO
    nam-et:
      verse: Hebr 10:34
      es: TODO
    nolite-itaque:
      verse: Hebr 10:35
      es: TODO
    patientia-enim:
      verse: Hebr 10:36
      es: TODO
    adhuc-enim:
      verse: Hebr 10:37
      es: TODO
    iustus-autem:
      verse: Hebr 10:38
      es: TODO

2-tim-2-8-10:
  from: do:missa/Commune/C2a-1:Lectio
  checksum: vhzoyybq
  title: timoth
  citation: 2 Tim 2:8-10; 3:10-12
  opening: carissime
  rows:
    memor-esto:
      verse: 2 Tim 2:8
      es: TODO
    in-quo:
      verse: 2 Tim 2:9
      es: TODO
    ideo-omnia:
      verse: 2 Tim 2:10
      es: TODO
    tu-autem:
      verse: 2 Tim 3:10
      es: TODO
    persecutiones-passiones:
      verse: 2 Tim 3:11
      es: TODO
    et-omnes:
      verse: 2 Tim 3:12
      es: TODO

1-tim-5-3-10:
  from: do:missa/Commune/C7a:Lectio in 2 loco
  checksum: lopyeerx
  title: timoth
  citation: 1 Tim 5:3-10
  opening: carissime
  rows:
    viduas-honora:
      verse: 1 Tim 5:3
      es: TODO
    si-qua:
      verse: 1 Tim 5:4
      es: TODO
    quae-autem:
      verse: 1 Tim 5:5
      es: TODO
    nam-quae:
      verse: 1 Tim 5:6
      es: TODO
    et-hoc:
      verse: 1 Tim 5:7
      es: TODO
    si-quis:
      verse: 1 Tim 5:8
      es: TODO
    vidua-eligatur:
      verse: 1 Tim 5:9
      es: TODO
    in-operibus:
      verse: 1 Tim 5:10
      es: TODO

hebr-7-23-27:
  from: do:missa/Commune/C4-1:Lectio
  checksum: nrovhzbp
  title: hebr
  citation: Hebr 7:23-27
  opening: fratres
  rows:
    plures-facti:
      verse: Hebr 7:23
      es: TODO
    iesus-autem:
      verse: Hebr 7:24
      es: TODO
    unde-et:
      verse: Hebr 7:25
      es: TODO
    talis-enim:
      verse: Hebr 7:26
      es: TODO
    qui-non:
      verse: Hebr 7:27
      es: TODO

tit-2-11-15:
  from: do:missa/Sancti/01-01:Lectio
  checksum: qzpdhxxq
  title: titum
  citation: Tit 2:11-15
  opening: carissime
  ending: in-christo-iesu-domino-nostro
  rows:
    apparuit-gratia:
      verse: Tit 2:11
      es: TODO
    erudiens-nos:
      verse: Tit 2:12
      es: TODO
    exspectantes-beatam:
      verse: Tit 2:13
      es: TODO
    qui-dedit:
      verse: Tit 2:14
      es: TODO
    haec-loquere:
      ends: exhortare
      verse: Tit 2:15
      es: TODO

tit-3-4-7:
  from: do:missa/Sancti/12-25m2:Lectio
  checksum: bjcfbzfp
  title: titum
  citation: Tit 3:4-7
  opening: carissime
  ending: in-christo-iesu-domino-nostro
  rows:
    apparuit-benignitas:
      verse: Tit 3:4
      es: TODO
    non-ex:
      verse: Tit 3:5
      es: TODO
    quem-effudit:
      verse: Tit 3:6
      es: TODO
    ut-iustificati:
      ends: aeternae
      verse: Tit 3:7
      es: TODO

hebr-1-1-12:
  from: do:missa/Sancti/12-25m3:Lectio
  checksum: vsveazyv
  title: hebr
  citation: Hebr 1:1-12
  rows:
    multifariam-multisque:
      verse: Hebr 1:1
      es: TODO
    novissime-diebus:
      verse: Hebr 1:2
      es: TODO
    qui-cum:
      verse: Hebr 1:3
      es: TODO
    tanto-melior:
      verse: Hebr 1:4
      es: TODO
    cui-enim:
      verse: Hebr 1:5
      es: TODO
    et-cum:
      verse: Hebr 1:6
      es: TODO
    et-ad:
      verse: Hebr 1:7
      es: TODO
    ad-filium:
      verse: Hebr 1:8
      es: TODO
    dilexisti-iustitiam:
      verse: Hebr 1:9
      es: TODO
    et-tu:
      verse: Hebr 1:10
      es: TODO
    ipsi-peribunt:
      verse: Hebr 1:11
      es: TODO
    et-velut:
      verse: Hebr 1:12
      es: TODO

col-1-12-20:
  from: do:missa/Sancti/10-DU:Lectio
  checksum: qxdergrc
  title: coloss
  citation: Col 1:12-20
  opening: fratres
  ending: in-christo-iesu-domino-nostro
  rows:
    gratias-agimus:
      verse: Col 1:12
      es: TODO
    qui-eripuit:
      verse: Col 1:13
      es: TODO
    in-quo:
      verse: Col 1:14
      es: TODO
    qui-est:
      verse: Col 1:15
      es: TODO
    quoniam-in:
      verse: Col 1:16
      es: TODO
    et-ipse:
      verse: Col 1:17
      es: TODO
    et-ipse-est:
      verse: Col 1:18
      es: TODO
    quia-in:
      verse: Col 1:19
      es: TODO
    et-per:
      ends: sunt
      verse: Col 1:20
      es: TODO

philipp-3-7-12:
  from: do:missa/Sancti/01-15:Lectio
  checksum: uboureir
  title: philipp
  citation: Philipp 3:7-12
  opening: fratres
  rows:
    quae-mihi:
      verse: Philipp 3:7
      es: TODO
    verumtamen-existimo:
      verse: Philipp 3:8
      es: TODO
    et-inveniar:
      verse: Philipp 3:9
      es: TODO
    ad-cognoscendum:
      verse: Philipp 3:10
      es: TODO
    si-quo:
      verse: Philipp 3:11
      es: TODO
    non-quod:
      verse: Philipp 3:12
      es: TODO

hebr-11-33-39:
  from: do:missa/Sancti/01-20:Lectio
  checksum: vwhcnoqp
  title: hebr
  citation: Hebr 11:33-39
  opening: fratres
  rows:
    sancti-per:
      verse: Hebr 11:33
      es: TODO
    exstinxerunt-impetum:
      verse: Hebr 11:34
      es: TODO
    acceperunt-mulieres:
      verse: Hebr 11:35
      es: TODO
    alii-vero:
      verse: Hebr 11:36
      es: TODO
    lapidati-sunt:
      verse: Hebr 11:37
      es: TODO
    quibus-dignus:
      verse: Hebr 11:38
      es: TODO
    et-hi:
      verse: Hebr 11:39
      es: TODO

1-tim-6-11-16:
  from: do:missa/Sancti/01-24:Lectio
  checksum: swefxjar
  title: timoth
  citation: 1 Tim 6:11-16
  opening: carissime
  rows:
    sectare-iustitiam:
      verse: 1 Tim 6:11
      es: TODO
    certa-bonum:
      verse: 1 Tim 6:12
      es: TODO
    praecipio-tibi:
      verse: 1 Tim 6:13
      es: TODO
    ut-serves:
      verse: 1 Tim 6:14
      es: TODO
    quem-suis:
      verse: 1 Tim 6:15
      es: TODO
    qui-solus:
      verse: 1 Tim 6:16
      es: TODO

philipp-4-4-9:
  from: do:missa/Sancti/01-31:Lectio
  checksum: hzsbwpfd
  title: philipp
  citation: Philipp 4:4-9
  opening: fratres
  rows:
    gaudete-in:
      verse: Philipp 4:4
      es: TODO
    modestia-vestra:
      verse: Philipp 4:5
      es: TODO
    nihil-solliciti:
      verse: Philipp 4:6
      es: TODO
    et-pax:
      verse: Philipp 4:7
      es: TODO
    de-cetero:
      verse: Philipp 4:8
      es: TODO
    quae-et:
      verse: Philipp 4:9
      es: TODO

col-3-14-15:
  from: do:missa/Sancti/05-01r:Lectio
  checksum: eadztfci
  title: coloss
  citation: Col 3:14-15, 17, 23-24
  opening: fratres
  rows:
    caritatem-habete:
      verse: Col 3:14
      es: TODO
    et-pax:
      verse: Col 3:15
      es: TODO
    omne-quodcumque:
      verse: Col 3:17
      es: TODO
    quodcumque-facitis-ex:
      verse: Col 3:23
      es: TODO
    scientes-quod:
      verse: Col 3:24
      es: TODO

1-thess-2-2-9:
  from: do:missa/Sancti/05-28:Lectio
  checksum: ngthczjd
  title: thessal
  citation: 1 Thess 2:2-9
  opening: fratres
  rows:
    fiduciam-habuimus:
      verse: 1 Thess 2:2
      es: TODO
    exhortatio-enim:
      verse: 1 Thess 2:3
      es: TODO
    sed-sicut:
      verse: 1 Thess 2:4
      es: TODO
    neque-enim:
      verse: 1 Thess 2:5
      es: TODO
    nec-quaerentes:
      verse: 1 Thess 2:6
      es: TODO
    cum-possemus:
      verse: 1 Thess 2:7
      es: TODO
    ita-desiderantes:
      verse: 1 Thess 2:8
      es: TODO
    memores-enim:
      verse: 1 Thess 2:9
      es: TODO

gal-1-11-20:
  from: do:missa/Sancti/06-30:Lectio
  checksum: dutekwpk
  title: galatas
  citation: Gal 1:11-20
  opening: fratres
  rows:
    notum-vobis:
      verse: Gal 1:11
      es: TODO
    neque-enim:
      verse: Gal 1:12
      es: TODO
    audistis-enim:
      verse: Gal 1:13
      es: TODO
    et-proficiebam:
      verse: Gal 1:14
      es: TODO
    cum-autem:
      verse: Gal 1:15
      es: TODO
    ut-revelaret:
      verse: Gal 1:16
      es: TODO
    neque-veni:
      verse: Gal 1:17
      es: TODO
    deinde-post:
      verse: Gal 1:18
      es: TODO
    alium-autem:
      verse: Gal 1:19
      es: TODO
    quae-autem:
      verse: Gal 1:20
      es: TODO

2-tim-3-14-17:
  from: do:missa/Sancti/06-28:Lectio
  checksum: oviyopsn
  title: timoth
  citation: 2 Tim 3:14-17; 4:1-5
  opening: carissime
  rows:
    permane-in:
      verse: 2 Tim 3:14
      es: TODO
    et-quia:
      verse: 2 Tim 3:15
      es: TODO
    omnis-scriptura:
      verse: 2 Tim 3:16
      es: TODO
    ut-perfectus:
      verse: 2 Tim 3:17
      es: TODO
    testificor-coram:
      verse: 2 Tim 4:1
      es: TODO
    praedica-verbum:
      verse: 2 Tim 4:2
      es: TODO
    erit-enim:
      verse: 2 Tim 4:3
      es: TODO
    et-a:
      verse: 2 Tim 4:4
      es: TODO
    tu-vero:
      verse: 2 Tim 4:5
      es: TODO

1-tim-4-8-16:
  from: do:missa/Sancti/07-05:Lectio
  checksum: ahkjbrxe
  title: timoth
  citation: 1 Tim 4:8-16
  opening: carissime
  rows:
    pietas-ad:
      verse: 1 Tim 4:8
      es: TODO
    fidelis-sermo:
      verse: 1 Tim 4:9
      es: TODO
    in-hoc:
      verse: 1 Tim 4:10
      es: TODO
    praecipe-haec:
      verse: 1 Tim 4:11
      es: TODO
    nemo-adolescentiam:
      verse: 1 Tim 4:12
      es: TODO
    dum-venio:
      verse: 1 Tim 4:13
      es: TODO
    noli-neglegere:
      verse: 1 Tim 4:14
      es: TODO
    haec-meditare:
      verse: 1 Tim 4:15
      es: TODO
    attende-tibi:
      verse: 1 Tim 4:16
      es: TODO

1-tim-6-6-12:
  from: do:missa/Sancti/07-17:Lectio
  checksum: qcjfqztw
  title: timoth
  citation: 1 Tim 6:6-12
  opening: carissime
  rows:
    est-quaestus:
      verse: 1 Tim 6:6
      es: TODO
    nihil-enim:
      verse: 1 Tim 6:7
      es: TODO
    habentes-autem:
      verse: 1 Tim 6:8
      es: TODO
    nam-qui:
      verse: 1 Tim 6:9
      es: TODO
    radix-enim:
      verse: 1 Tim 6:10
      es: TODO
    tu-autem:
      verse: 1 Tim 6:11
      es: TODO
    certa-bonum:
      verse: 1 Tim 6:12
      es: TODO

2-tim-2-1-7:
  from: do:missa/Sancti/08-02:Lectio
  checksum: qddnrgir
  title: timoth
  citation: 2 Tim 2:1-7
  opening: carissime
  rows:
    confortare-in:
      verse: 2 Tim 2:1
      es: TODO
    et-quae:
      verse: 2 Tim 2:2
      es: TODO
    labora-sicut:
      verse: 2 Tim 2:3
      es: TODO
    nemo-militans:
      verse: 2 Tim 2:4
      es: TODO
    nam-et:
      verse: 2 Tim 2:5
      es: TODO
    laborantem-agricolam:
      verse: 2 Tim 2:6
      es: TODO
    intellege-quae:
      verse: 2 Tim 2:7
      es: TODO

1-thess-2-13-16:
  from: do:missa/Sancti/08-08:Lectio
  checksum: idlmcgtx
  title: thessal
  citation: 1 Thess 2:13-16
  opening: fratres
  rows:
    gratias-agimus:
      verse: 1 Thess 2:13
      es: TODO
    vos-enim:
      verse: 1 Thess 2:14
      es: TODO
    qui-et:
      verse: 1 Thess 2:15
      es: TODO
    prohibentes-nos:
      verse: 1 Thess 2:16
      es: TODO

1-thess-2-2-8:
  from: do:missa/Sancti/09-03:Lectio
  checksum: xwbaaywp
  title: thessal
  citation: 1 Thess 2:2-8
  opening: fratres
  rows:
    fiduciam-habuimus:
      verse: 1 Thess 2:2
      es: TODO
    exhortatio-enim:
      verse: 1 Thess 2:3
      es: TODO
    sed-sicut:
      verse: 1 Thess 2:4
      es: TODO
    neque-enim:
      verse: 1 Thess 2:5
      es: TODO
    nec-quaerentes:
      verse: 1 Thess 2:6
      es: TODO
    cum-possemus:
      verse: 1 Thess 2:7
      es: TODO
    ita-desiderantes:
      verse: 1 Thess 2:8
      es: TODO

gal-6-14-18:
  from: do:missa/Sancti/09-17:Lectio
  checksum: jvfridlo
  title: galatas
  citation: Gal 6:14-18
  opening: fratres
  rows:
    mihi-autem:
      verse: Gal 6:14
      es: TODO
    in-christo:
      verse: Gal 6:15
      es: TODO
    et-quicumque:
      verse: Gal 6:16
      es: TODO
    de-cetero:
      verse: Gal 6:17
      es: TODO
    gratia-domini:
      verse: Gal 6:18
      es: TODO

ephes-3-8-9:
  from: do:missa/Sancti/10-17:Lectio
  checksum: tsdwafkn
  title: ephes
  citation: Ephes 3:8-9, 14-19
  opening: fratres
  rows:
    mihi-omnium:
      verse: Ephes 3:8
      es: TODO
    et-illuminare:
      verse: Ephes 3:9
      es: TODO
    huius-rei:
      verse: Ephes 3:14
      es: TODO
    ex-quo:
      verse: Ephes 3:15
      es: TODO
    ut-det:
      verse: Ephes 3:16
      es: TODO
    christum-habitare:
      verse: Ephes 3:17
      es: TODO
    ut-possitis:
      verse: Ephes 3:18
      es: TODO
    scire-etiam:
      verse: Ephes 3:19
      es: TODO

hebr-5-1-6:
  from: do:missa/Sancti/11-14:Lectio
  checksum: fzdntmjr
  title: hebr
  citation: Hebr 5:1-6
  opening: fratres
  rows:
    omnis-pontifex:
      verse: Hebr 5:1
      es: TODO
    qui-condolere:
      verse: Hebr 5:2
      es: TODO
    et-propterea:
      verse: Hebr 5:3
      es: TODO
    nec-quisquam:
      verse: Hebr 5:4
      es: TODO
    sic-et:
      verse: Hebr 5:5
      es: TODO
    quemadmodum-et:
      verse: Hebr 5:6
      es: TODO

hebr-13-7-17:
  from: do:missa/Sancti/12-06:Lectio
  checksum: ejgvfwcb
  title: hebr
  citation: Hebr 13:7-17
  opening: fratres
  rows:
    mementote-praepositorum:
      verse: Hebr 13:7
      es: TODO
    iesus-christus:
      verse: Hebr 13:8
      es: TODO
    doctrinis-variis:
      verse: Hebr 13:9
      es: TODO
    habemus-altare:
      verse: Hebr 13:10
      es: TODO
    quorum-enim:
      verse: Hebr 13:11
      es: TODO
    propter-quod:
      verse: Hebr 13:12
      es: TODO
    exeamus-igitur:
      verse: Hebr 13:13
      es: TODO
    non-enim:
      verse: Hebr 13:14
      es: TODO
    per-ipsum:
      verse: Hebr 13:15
      es: TODO
    beneficentiae-autem:
      verse: Hebr 13:16
      es: TODO
    oboedite-praepositis:
      verse: Hebr 13:17
      es: TODO

ephes-2-19-22:
  from: do:missa/Sancti/12-21:Lectio
  checksum: gahpoifl
  title: ephes
  citation: Ephes 2:19-22
  opening: fratres
  rows:
    iam-non:
      verse: Ephes 2:19
      es: TODO
    superaedificati-super:
      verse: Ephes 2:20
      es: TODO
    in-quo:
      verse: Ephes 2:21
      es: TODO
    in-quo-et:
      verse: Ephes 2:22
      es: TODO

col-3-1-4:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: mloosqjm
  citation: Col 3:1-4
  opening: fratres
  rows:
    si-consurrexistis:
      verse: Col 3:1
      es: TODO
    quae-sursum-sunt-sapite:
      verse: Col 3:2
      es: TODO
    mortui-enim:
      verse: Col 3:3
      es: TODO
    cum-christus:
      verse: Col 3:4
      es: TODO

philipp-4-4-5:
  from: do:horas/Tempora/Adv3-0:Capitulum Laudes
  checksum: qffhkfql
  citation: Philipp 4:4-5
  opening: fratres
  rows:
    gaudete-in:
      verse: Philipp 4:4
      es: TODO
    modestia-vestra:
      verse: Philipp 4:5
      es: TODO

col-1-12-13:
  from: do:horas/Sancti/10-DU:Capitulum Laudes
  checksum: aatfzdjn
  citation: Col 1:12-13
  opening: fratres
  rows:
    gratias-agimus:
      verse: Col 1:12
      es: TODO
    qui-eripuit:
      verse: Col 1:13
      es: TODO

tit-3-4-5:
  from: do:horas/Sancti/12-25:Capitulum Vespera 1
  checksum: hmijinev
  citation: Tit 3:4-5
  rows:
    apparuit-benignitas:
      verse: Tit 3:4
      es: TODO
    non-ex:
      verse: Tit 3:5
      es: TODO

hebr-1-1-2:
  from: do:horas/Sancti/12-25:Capitulum Laudes
  checksum: njsbsfvl
  citation: Hebr 1:1-2
  rows:
    multifariam-multisque:
      verse: Hebr 1:1
      es: TODO
    novissime-diebus:
      verse: Hebr 1:2
      es: TODO

philipp-2-5-7:
  from: do:horas/Sancti/05-03:Capitulum Laudes
  checksum: zmrhflxm
  citation: Philipp 2:5-7
  opening: fratres
  rows:
    hoc-enim:
      verse: Philipp 2:5
      es: TODO
    qui-cum:
      verse: Philipp 2:6
      es: TODO
    sed-semetipsum:
      verse: Philipp 2:7
      es: TODO

philipp-2-8-10:
  from: do:horas/Tempora/Nat2-0:Capitulum Laudes
  checksum: txuerfsg
  citation: Philipp 2:8-10
  opening: fratres
  rows:
    christus-humiliavit:
      verse: Philipp 2:8
      es: TODO
    propter-quod:
      verse: Philipp 2:9
      es: TODO
    ut-in:
      verse: Philipp 2:10
      es: TODO

col-3-14-15-estote:
  from: do:horas/Sancti/05-01r:Capitulum Laudes
  checksum: tduqwuyh
  citation: Col 3:14-15
  opening: fratres
  rows:
    caritatem-habete:
      verse: Col 3:14
      es: TODO
    et-pax:
      verse: Col 3:15
      es: TODO

1-thess-4-1:
  from: do:horas/Tempora/Quad2-0:Capitulum Laudes
  checksum: kariadtm
  citation: 1 Thess 4:1
  opening: fratres
  rows:
    rogamus-vos:
      verse: 1 Thess 4:1
      es: TODO

ephes-5-1-2:
  from: do:horas/Tempora/Quad3-0:Capitulum Laudes
  checksum: fompvrwk
  citation: Ephes 5:1-2
  opening: fratres
  rows:
    estote-imitatores:
      verse: Ephes 5:1
      es: TODO
    et-ambulate:
      verse: Ephes 5:2
      es: TODO

gal-4-22-24:
  from: do:horas/Tempora/Quad4-0:Capitulum Laudes
  checksum: dmpxsamm
  citation: Gal 4:22-24
  opening: fratres
  rows:
    scriptum-est:
      verse: Gal 4:22
      es: TODO
    sed-qui:
      verse: Gal 4:23
      es: TODO
    quae-sunt:
      verse: Gal 4:24
      es: TODO

tit-2-11-12:
  from: do:horas/Sancti/01-01:Capitulum Laudes
  checksum: uausrdya
  citation: Tit 2:11-12
  rows:
    apparuit-gratia:
      verse: Tit 2:11
      es: TODO
    erudiens-nos:
      verse: Tit 2:12
      es: TODO

hebr-9-11-12:
  from: do:horas/Tempora/Quad5-0:Capitulum Laudes
  checksum: tglkpyvs
  citation: Hebr 9:11-12
  opening: fratres
  rows:
    christus-assistens:
      verse: Hebr 9:11
      es: TODO
    neque-per:
      verse: Hebr 9:12
      es: TODO

hebr-9-11-12-inventa:
  from: do:horas/Sancti/07-01:Capitulum Laudes
  checksum: ighzrphn
  citation: Hebr 9:11-12
  opening: fratres
  rows:
    christus-assistens:
      verse: Hebr 9:11
      es: TODO
    neque-per:
      verse: Hebr 9:12
      es: TODO

gal-4-1-2:
  from: do:horas/Tempora/Nat1-0:Capitulum Laudes
  checksum: ttzyarrl
  citation: Gal 4:1-2
  opening: fratres
  rows:
    quanto-tempore:
      verse: Gal 4:1
      es: TODO
    sed-sub:
      verse: Gal 4:2
      es: TODO

philipp-3-20-21:
  from: do:horas/Sancti/08-06:Capitulum Laudes
  checksum: tfdksmff
  citation: Philipp 3:20-21
  rows:
    salvatorem-exspectamus:
      verse: Philipp 3:20
      es: TODO
    qui-reformabit:
      verse: Philipp 3:21
      es: TODO

col-3-12-17-ipsum:
  from: do:missa/Tempora/Epi1-0:Lectio
  reword: { 'per Iesum Christum, Dóminum nostrum': per ipsum }
  checksum: nluslacw
  title: coloss
  citation: Col 3:12-17
  opening: fratres
  rows:
    induite-vos:
      verse: Col 3:12
      es: TODO
    supportantes-invicem:
      verse: Col 3:13
      es: TODO
    super-omnia:
      verse: Col 3:14
      es: TODO
    et-pax:
      verse: Col 3:15
      es: TODO
    verbum-christi:
      verse: Col 3:16
      es: TODO
    omne-quodcumque:
      verse: Col 3:17
      es: TODO
