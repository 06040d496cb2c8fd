2-cor-13-11-13:
  from: tf:missal/votivas/santissimatrindade:1
  checksum: iqaybgnu
  title: corinth
  citation: 2 Cor 13:11, 13
  opening: fratres
  rows:
    gaudete-perfecti:
      verse: 2 Cor 13:11
      es: TODO
    gratia-domini:
      verse: 2 Cor 13:13
      es: TODO

apoc-5-11-14:
  from: mm:Angels:Lectio
  checksum: zodeknhl
  title: apocal
  citation: Apoc 5:11-14
  opening: in-diebus-illis
  rows:
    audivi-vocem:
      verse: Apoc 5:11
      es: TODO
    dicentium-voce:
      verse: Apoc 5:12
      es: TODO
    et-omnem:
      verse: Apoc 5:13
      es: TODO
    et-quatuor:
      verse: Apoc 5:14
      es: TODO

gen-49-22-26:
  from: do:missa/Tempora/Pasc2-3:Lectio
  checksum: tzxhrlrn
  title: genesis
  citation: Gen 49:22-26
  rows:
    filius-accrescens:
      verse: Gen 49:22
      es: TODO
    sed-exasperaverunt:
      verse: Gen 49:23
      es: TODO
    sedit-in:
      verse: Gen 49:24
      es: TODO
    deus-patris:
      verse: Gen 49:25
      es: TODO
    benedictiones-patris:
      verse: Gen 49:26
      es: TODO

hebr-5-1-11:
  from: tf:missal/votivas/jesuseternosacerdote:3
  checksum: mjweynhb
  title: hebr
  citation: Hebr 5:1-11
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
    qui-in:
      verse: Hebr 5:7
      es: TODO
    et-quidem:
      verse: Hebr 5:8
      es: TODO
    et-consummatus:
      verse: Hebr 5:9
      es: TODO
    appellatus-a:
      verse: Hebr 5:10
      es: TODO
    de-quo:
      verse: Hebr 5:11
      es: TODO

philipp-2-8-11:
  from: tf:missal/votivas/santacruz:3
  checksum: zhueeirp
  title: philipp
  citation: Philipp 2:8-11
  opening: fratres
  rows:
    christus-factus:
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

zach-12-10-11:
  from: do:horas/Commune/Votiva/V6:Lectio
  checksum: nedtnjiy
  title: zachar
  citation: Zach 12:10-11; 13:6-7
  opening: haec-dicit-dominus
  ending: ait-dominus-omnipotens
  rows:
    effundam-super:
      verse: Zach 12:10
      es: TODO
    in-die:
      verse: Zach 12:11
      es: TODO
    et-dicetur:
      verse: Zach 13:6
      es: TODO
    framea-suscitare:
      ends: oves
      verse: Zach 13:7
      es: TODO

hebr-4-16-5-7:
  from: tf:missal/votivas/eleicaopapa:3
  checksum: scayxwqn
  title: hebr
  citation: Hebr 4:16; 5:1-7
  opening: fratres
  rows:
    adeamus-cum:
      verse: Hebr 4:16
      es: TODO
    omnis-namque:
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
    qui-in:
      verse: Hebr 5:7
      es: TODO

1-reg-3-1-10:
  from: mm:AdVocationes:Lectio
  checksum: zfogfjab
  title: regum
  citation: 1 Reg 3:1-10
  opening: in-diebus-illis
  rows:
    ministrabat-puer:
      verse: 1 Reg 3:1
      es: TODO
    factum-est:
      verse: 1 Reg 3:2
      es: TODO
    lucerna-dei:
      verse: 1 Reg 3:3
      es: TODO
    et-vocavit:
      verse: 1 Reg 3:4
      es: TODO
    et-cucurrit:
      verse: 1 Reg 3:5
      es: TODO
    et-adiecit:
      verse: 1 Reg 3:6
      es: TODO
    porro-samuel:
      verse: 1 Reg 3:7
      es: TODO
    et-adiecit-dominus:
      verse: 1 Reg 3:8
      es: TODO
    et-ait:
      verse: 1 Reg 3:9
      es: TODO
    et-venit:
      verse: 1 Reg 3:10
      es: TODO

ephes-4-1-7:
  from: tf:missal/votivas/unidadecrista:3
  checksum: ilrdnfcj
  title: ephes
  citation: Ephes 4:1-7, 13-21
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
    unicuique-autem:
      verse: Ephes 4:7
      es: TODO
    donec-occurramus:
      verse: Ephes 4:13
      es: TODO
    ut-iam:
      verse: Ephes 4:14
      es: TODO
    veritatem-autem:
      verse: Ephes 4:15
      es: TODO
    ex-quo:
      verse: Ephes 4:16
      es: TODO
    hoc-igitur:
      verse: Ephes 4:17
      es: TODO
    tenebris-obscuratum:
      verse: Ephes 4:18
      es: TODO
    qui-desperantes:
      verse: Ephes 4:19
      es: TODO
    vos-autem:
      verse: Ephes 4:20
      es: TODO
    si-tamen:
      verse: Ephes 4:21
      es: TODO

ier-42-1-12:
  from: tf:missal/votivas/duranteguerra:3
  checksum: dnotfjgk
  title: ieremi
  citation: Ier 42:1-2, 7-12
  opening: in-diebus-illis
  ending: dicit-dominus-omnipotens
  rows:
    accesserunt-omnes:
      verse: Ier 42:1
      es: TODO
    dixeruntque-ad:
      verse: Ier 42:2
      es: TODO
    et-factum:
      verse: Ier 42:7
      es: TODO
    vocavitque-omnes:
      verse: Ier 42:8
      es: TODO
    et-dixit:
      verse: Ier 42:9
      es: TODO
    si-quiescentes:
      verse: Ier 42:10
      es: TODO
    nolite-timere:
      verse: Ier 42:11
      es: TODO
    et-dabo:
      ends: vestra
      verse: Ier 42:12
      es: TODO

2-mach-1-1-5:
  from: tf:missal/votivas/pelapaz:3
  checksum: vqeeewxq
  title: machab
  citation: 2 Mach 1:1-5
  rows:
    fratribus-qui:
      verse: 2 Mach 1:1
      es: TODO
    benefaciat-vobis:
      verse: 2 Mach 1:2
      es: TODO
    et-det:
      verse: 2 Mach 1:3
      es: TODO
    adaperiat-cor:
      verse: 2 Mach 1:4
      es: TODO
    exaudiat-orationes:
      verse: 2 Mach 1:5
      es: TODO

2-reg-24-15-19:
  from: mm:TemporeMortalitatis:Lectio
  checksum: gzpyhvdf
  title: regum
  citation: 2 Reg 24:15-19, 25
  opening: in-diebus-illis
  rows:
    immisit-dominus:
      verse: 2 Reg 24:15
      es: TODO
    cumque-extendisset:
      verse: 2 Reg 24:16
      es: TODO
    dixitque-david:
      verse: 2 Reg 24:17
      es: TODO
    venit-autem:
      verse: 2 Reg 24:18
      es: TODO
    et-ascendit:
      verse: 2 Reg 24:19
      es: TODO
    et-aedificavit:
      verse: 2 Reg 24:25
      es: TODO

rom-7-22-25:
  from: tf:missal/votivas/remissaopecados:3
  checksum: ughlnfbj
  title: romanos
  citation: Rom 7:22-25
  opening: fratres
  rows:
    condelector-legi:
      verse: Rom 7:22
      es: TODO
    video-autem:
      verse: Rom 7:23
      es: TODO
    infelix-ego:
      verse: Rom 7:24
      es: TODO
    gratia-dei:
      verse: Rom 7:25
      es: TODO

gen-28-10-22:
  from: tf:missal/votivas/peregrinosviajantes:3
  checksum: eknzvuup
  title: genesis
  citation: Gen 28:10-15, 18, 20-22
  opening: in-diebus-illis
  rows:
    egressus-iacob:
      verse: Gen 28:10
      es: TODO
    cumque-venisset:
      verse: Gen 28:11
      es: TODO
    viditque-in:
      verse: Gen 28:12
      es: TODO
    dominum-dicentem:
      verse: Gen 28:13
      es: TODO
    eritque-semen:
      verse: Gen 28:14
      es: TODO
    et-ero:
      verse: Gen 28:15
      es: TODO
    surgens-ergo:
      verse: Gen 28:18
      es: TODO
    vovit-etiam:
      verse: Gen 28:20
      es: TODO
    reversusque-fuero:
      verse: Gen 28:21
      es: TODO
    et-lapis:
      verse: Gen 28:22
      es: TODO

iac-5-13-16:
  from: tf:missal/votivas/enfermos:3
  checksum: suvdtyko
  title: epistol-iacobi
  citation: Iac 5:13-16
  opening: carissimi
  rows:
    tristatur-aliquis:
      verse: Iac 5:13
      es: TODO
    infirmatur-quis:
      verse: Iac 5:14
      es: TODO
    et-oratio:
      verse: Iac 5:15
      es: TODO
    confitemini-ergo:
      verse: Iac 5:16
      es: TODO

rom-14-7-12:
  from: tf:missal/votivas/boamorte:3
  checksum: pqreoauh
  title: romanos
  citation: Rom 14:7-12
  opening: fratres
  rows:
    nemo-nostrum:
      verse: Rom 14:7
      es: TODO
    sive-enim:
      verse: Rom 14:8
      es: TODO
    in-hoc:
      verse: Rom 14:9
      es: TODO
    tu-autem:
      verse: Rom 14:10
      es: TODO
    scriptum-est:
      verse: Rom 14:11
      es: TODO
    itaque-unusquisque:
      verse: Rom 14:12
      es: TODO

ier-14-7-9:
  from: tf:missal/votivas/qualquernecessidade:3
  checksum: nscrhhcm
  title: ieremi
  citation: Ier 14:7-9
  rows:
    si-iniquitates:
      verse: Ier 14:7
      es: TODO
    exspectatio-israel:
      verse: Ier 14:8
      es: TODO
    tu-autem:
      verse: Ier 14:9
      es: TODO

iac-5-16-20:
  from: do:missa/Tempora/Pasc5-1:Lectio
  checksum: lrmmftmp
  title: epistol-iacobi
  citation: Iac 5:16-20
  opening: carissimi
  rows:
    confitemini-alterutrum:
      verse: Iac 5:16
      es: TODO
    elias-homo:
      verse: Iac 5:17
      es: TODO
    et-rursum:
      verse: Iac 5:18
      es: TODO
    fratres-mei:
      verse: Iac 5:19
      es: TODO
    scire-debet:
      verse: Iac 5:20
      es: TODO

1-thess-4-13-18:
  from: tf:ritual/requiem:2
  checksum: hsrkpalj
  title: thessal
  citation: 1 Thess 4:13-18
  opening: fratres
  rows:
    nolumus-vos:
      verse: 1 Thess 4:13
      en: { from: bible:1 Thess 4:12 }
      es: TODO
      pt: { from: bible:1 Thess 4:12 }
    si-enim:
      verse: 1 Thess 4:14
      en: { from: bible:1 Thess 4:13 }
      es: TODO
      pt: { from: bible:1 Thess 4:13 }
    hoc-enim:
      verse: 1 Thess 4:15
      en: { from: bible:1 Thess 4:14 }
      es: TODO
      pt: { from: bible:1 Thess 4:14 }
    quoniam-ipse:
      verse: 1 Thess 4:16
      en: { from: bible:1 Thess 4:15 }
      es: TODO
      pt: { from: bible:1 Thess 4:15 }
    deinde-nos:
      verse: 1 Thess 4:17
      en: { from: bible:1 Thess 4:16 }
      es: TODO
      pt: { from: bible:1 Thess 4:16 }
    itaque-consolamini:
      verse: 1 Thess 4:18
      en: { from: bible:1 Thess 4:17 }
      es: TODO
      pt: { from: bible:1 Thess 4:17 }

ephes-5-22-33:
  from: tf:ritual/matrimonio:6
  checksum: slksefxw
  title: ephes
  citation: Ephes 5:22-33
  opening: fratres
  rows:
    mulieres-viris:
      verse: Ephes 5:22
      es: TODO
    quoniam-vir:
      verse: Ephes 5:23
      es: TODO
    sed-sicut:
      verse: Ephes 5:24
      es: TODO
    viri-diligite:
      verse: Ephes 5:25
      es: TODO
    ut-illam:
      verse: Ephes 5:26
      es: TODO
    ut-exhiberet:
      verse: Ephes 5:27
      es: TODO
    ita-et:
      verse: Ephes 5:28
      es: TODO
    nemo-enim:
      verse: Ephes 5:29
      es: TODO
    quia-membra:
      verse: Ephes 5:30
      es: TODO
    propter-hoc:
      verse: Ephes 5:31
      es: TODO
    sacramentum-hoc:
      verse: Ephes 5:32
      es: TODO
    verumtamen-et:
      verse: Ephes 5:33
      es: TODO

isai-58-6-10:
  from: do:missa/Sancti/09-09n:Lectio
  checksum: yoqmiwsq
  title: isai
  citation: Isai 58:6-10
  opening: haec-dicit-dominus
  rows:
    dissolve-colligationes:
      verse: Isai 58:6
      es: TODO
    frange-esurienti:
      verse: Isai 58:7
      es: TODO
    tunc-erumpet:
      verse: Isai 58:8
      es: TODO
    tunc-invocabis:
      verse: Isai 58:9
      es: TODO
    cum-effuderis:
      verse: Isai 58:10
      es: TODO

2-cor-12-11-15:
  from: do:missa/Sancti/09-26n:Lectio
  checksum: aimuyioi
  title: corinth
  citation: 2 Cor 12:11-15
  opening: fratres
  rows:
    ego-a:
      verse: 2 Cor 12:11
      es: TODO
    signa-tamen:
      verse: 2 Cor 12:12
      es: TODO
    quid-est:
      verse: 2 Cor 12:13
      es: TODO
    ecce-tertio:
      verse: 2 Cor 12:14
      es: TODO
    ego-autem:
      verse: 2 Cor 12:15
      es: TODO

iac-5-7-18:
  from: do:horas/Sancti/aliquibus locis/05-15-Isidorus:Lectio
  checksum: albeppzz
  title: epistol-iacobi
  citation: Iac 5:7-8, 11, 16-18
  rows:
    patientes-estote:
      verse: Iac 5:7
      es: TODO
    patientes-igitur:
      verse: Iac 5:8
      es: TODO
    ecce-beatificamus:
      verse: Iac 5:11
      es: TODO
    confitemini-ergo:
      verse: Iac 5:16
      es: TODO
    elias-homo:
      verse: Iac 5:17
      es: TODO
    et-rursum:
      verse: Iac 5:18
      es: TODO

ephes-3-8-19:
  from: bible:Ephes 3:8-19
  checksum: fidxbzul
  title: ephes
  citation: Ephes 3:8-19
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
    propter-quod:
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

isai-55-1-3:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Lectio
  checksum: zjguutkf
  title: isai
  citation: Isai 55:1-3, 5
  rows:
    omnes-sitientes:
      verse: Isai 55:1
      es: TODO
    quare-appenditis:
      verse: Isai 55:2
      es: TODO
    inclinate-aurem:
      verse: Isai 55:3
      es: TODO
    ecce-gentem:
      verse: Isai 55:5
      es: TODO

apoc-12-1-16:
  from: bible:Apoc 12:1-16
  reword: { 'locum suum,': locum suum. }
  checksum: wmivfjtg
  title: apocal
  citation: Apoc 12:1, 5, 14-16
  rows:
    signum-magnum:
      ends: duodecim
      verse: Apoc 12:1
      es: TODO
    et-peperit:
      ends: thronum eius
      verse: Apoc 12:5
      es: TODO
    et-datae:
      ends: suum
      verse: Apoc 12:14
      es: TODO
    et-misit:
      verse: Apoc 12:15
      es: TODO
    et-adiuvit:
      verse: Apoc 12:16
      es: TODO
