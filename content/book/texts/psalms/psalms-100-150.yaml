psalm-109:
  from: do:horas/Psalterium/Psalmorum/Psalm109
  keep: pauses
  checksum: husssutu
  rows:
    dixit-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 1 }
      es: TODO
      pt: TODO
    donec-ponam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 2 }
      es: TODO
      pt: TODO
    virgam-virtutis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 3 }
      es: TODO
      pt: TODO
    tecum-principium:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 4 }
      es: TODO
      pt: TODO
    iuravit-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 5 }
      es: TODO
      pt: TODO
    dominus-a:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 6 }
      es: TODO
      pt: TODO
    iudicabit-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 7 }
      es: TODO
      pt: TODO
    de-torrente:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 8 }
      es: TODO
      pt: TODO

psalm-110:
  from: do:horas/Psalterium/Psalmorum/Psalm110
  keep: pauses
  checksum: muuhrhmm
  rows:
    confitebor-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 1 }
      es: TODO
      pt: TODO
    magna-opera:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 2 }
      es: TODO
      pt: TODO
    confessio-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 3 }
      es: TODO
      pt: TODO
    memoriam-fecit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 4 }
      es: TODO
      pt: TODO
    memor-erit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 5 }
      es: TODO
      pt: TODO
    ut-det:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 6 }
      es: TODO
      pt: TODO
    fidelia-omnia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 7 }
      es: TODO
      pt: TODO
    redemptionem-misit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 8 }
      es: TODO
      pt: TODO
    sanctum-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 9 }
      es: TODO
      pt: TODO
    intellectus-bonus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 10 }
      es: TODO
      pt: TODO

psalm-111:
  from: do:horas/Psalterium/Psalmorum/Psalm111
  keep: pauses
  checksum: qixxsrmg
  rows:
    beatus-vir:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 1 }
      es: TODO
      pt: TODO
    potens-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 2 }
      es: TODO
      pt: TODO
    gloria-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 3 }
      es: TODO
      pt: TODO
    exortum-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 4 }
      es: TODO
      pt: TODO
    iucundus-homo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 5 }
      es: TODO
      pt: TODO
    in-memoria:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 6 }
      es: TODO
      pt: TODO
    paratum-cor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 7 }
      es: TODO
      pt: TODO
    dispersit-dedit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 8 }
      es: TODO
      pt: TODO
    peccator-videbit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 9 }
      es: TODO
      pt: TODO

psalm-112:
  from: do:horas/Psalterium/Psalmorum/Psalm112
  keep: pauses
  checksum: zfoyrusz
  rows:
    laudate-pueri:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 1 }
      es: TODO
      pt: TODO
    sit-nomen:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 2 }
      es: TODO
      pt: TODO
    a-solis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 3 }
      es: TODO
      pt: TODO
    excelsus-super:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 4 }
      es: TODO
      pt: TODO
    quis-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 5 }
      es: TODO
      pt: TODO
    suscitans-a:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 6 }
      es: TODO
      pt: TODO
    ut-collocet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 7 }
      es: TODO
      pt: TODO
    qui-habitare:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 8 }
      es: TODO
      pt: TODO

psalm-113:
  from: do:horas/Psalterium/Psalmorum/Psalm113
  keep: pauses
  checksum: hjngjlbq
  rows:
    in-exitu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 1 }
      es: TODO
      pt: TODO
    facta-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 2 }
      es: TODO
      pt: TODO
    mare-vidit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 3 }
      es: TODO
      pt: TODO
    montes-exsultaverunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 4 }
      es: TODO
      pt: TODO
    quid-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 5 }
      es: TODO
      pt: TODO
    montes-exsultastis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 6 }
      es: TODO
      pt: TODO
    a-facie:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 7 }
      es: TODO
      pt: TODO
    qui-convertit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 8 }
      es: TODO
      pt: TODO
    non-nobis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 9 }
      es: TODO
      pt: TODO
    super-misericordia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 10 }
      es: TODO
      pt: TODO
    deus-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 11 }
      es: TODO
      pt: TODO
    simulacra-gentium:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 12 }
      es: TODO
      pt: TODO
    os-habent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 13 }
      es: TODO
      pt: TODO
    aures-habent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 14 }
      es: TODO
      pt: TODO
    manus-habent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 15 }
      es: TODO
      pt: TODO
    similes-illis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 16 }
      es: TODO
      pt: TODO
    domus-israel:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 17 }
      es: TODO
      pt: TODO
    domus-aaron:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 18 }
      es: TODO
      pt: TODO
    qui-timent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 19 }
      es: TODO
      pt: TODO
    dominus-memor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 20 }
      es: TODO
      pt: TODO
    benedixit-domui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 21 }
      es: TODO
      pt: TODO
    benedixit-omnibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 22 }
      es: TODO
      pt: TODO
    adiciat-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 23 }
      es: TODO
      pt: TODO
    benedicti-vos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 24 }
      es: TODO
      pt: TODO
    caelum-caeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 25 }
      es: TODO
      pt: TODO
    non-mortui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 26 }
      es: TODO
      pt: TODO
    sed-nos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 27 }
      es: TODO
      pt: TODO

psalm-115:
  from: do:horas/Psalterium/Psalmorum/Psalm115
  keep: pauses
  checksum: zviabirl
  rows:
    credidi-propter:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 1 }
      es: TODO
      pt: TODO
    ego-dixi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 2 }
      es: TODO
      pt: TODO
    quid-retribuam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 3 }
      es: TODO
      pt: TODO
    calicem-salutaris:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 4 }
      es: TODO
      pt: TODO
    vota-mea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 5 }
      es: TODO
      pt: TODO
    o-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 6 }
      es: TODO
      pt: TODO
    dirupisti-vincula:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 7 }
      es: TODO
      pt: TODO
    vota-mea-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 8 }
      es: TODO
      pt: TODO

psalm-116:
  from: do:horas/Psalterium/Psalmorum/Psalm116
  keep: pauses
  checksum: tabaaoin
  rows:
    laudate-dominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm116, lines: 1 }
      es: TODO
      pt: TODO
    quoniam-confirmata:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm116, lines: 2 }
      es: TODO
      pt: TODO

psalm-117:
  from: do:horas/Psalterium/Psalmorum/Psalm117
  keep: pauses
  checksum: pksykpsj
  rows:
    confitemini-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 1 }
      es: TODO
      pt: TODO
    dicat-nunc:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 2 }
      es: TODO
      pt: TODO
    dicat-nunc-domus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 3 }
      es: TODO
      pt: TODO
    dicant-nunc:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 4 }
      es: TODO
      pt: TODO
    de-tribulatione:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 5 }
      es: TODO
      pt: TODO
    dominus-mihi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 6 }
      es: TODO
      pt: TODO
    dominus-mihi-adiutor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 7 }
      es: TODO
      pt: TODO
    bonum-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 8 }
      es: TODO
      pt: TODO
    bonum-est-sperare:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 9 }
      es: TODO
      pt: TODO
    omnes-gentes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 10 }
      es: TODO
      pt: TODO
    circumdantes-circumdederunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 11 }
      es: TODO
      pt: TODO
    circumdederunt-me-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 12 }
      es: TODO
      pt: TODO
    impulsus-eversus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 13 }
      es: TODO
      pt: TODO
    fortitudo-mea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 14 }
      es: TODO
      pt: TODO
    vox-exsultationis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 15 }
      es: TODO
      pt: TODO
    dextera-domini:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 16 }
      es: TODO
      pt: TODO
    non-moriar:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 17 }
      es: TODO
      pt: TODO
    castigans-castigavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 18 }
      es: TODO
      pt: TODO
    aperite-mihi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 19 }
      es: TODO
      pt: TODO
    confitebor-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 20 }
      es: TODO
      pt: TODO
    lapidem-quem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 21 }
      es: TODO
      pt: TODO
    a-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 22 }
      es: TODO
      pt: TODO
    haec-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 23 }
      es: TODO
      pt: TODO
    o-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 24 }
      es: TODO
      pt: TODO
    benediximus-vobis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 25 }
      es: TODO
      pt: TODO
    constituite-diem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 26 }
      es: TODO
      pt: TODO
    deus-meus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 27 }
      es: TODO
      pt: TODO
    confitebor-tibi-quoniam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 28 }
      es: TODO
      pt: TODO
    confitemini-domino-quoniam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 29 }
      es: TODO
      pt: TODO

psalm-119:
  from: do:horas/Psalterium/Psalmorum/Psalm119
  keep: pauses
  checksum: plflqcme
  rows:
    ad-dominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 1 }
      es: TODO
      pt: TODO
    domine-libera:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 2 }
      es: TODO
      pt: TODO
    quid-detur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 3 }
      es: TODO
      pt: TODO
    sagittae-potentis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 4 }
      es: TODO
      pt: TODO
    heu-mihi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 5 }
      es: TODO
      pt: TODO
    cum-his:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 6 }
      es: TODO
      pt: TODO

psalm-120:
  from: do:horas/Psalterium/Psalmorum/Psalm120
  keep: pauses
  checksum: jlsvgfow
  rows:
    levavi-oculos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 1 }
      es: TODO
      pt: TODO
    auxilium-meum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 2 }
      es: TODO
      pt: TODO
    non-det:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 3 }
      es: TODO
      pt: TODO
    ecce-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 4 }
      es: TODO
      pt: TODO
    dominus-custodit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 5 }
      es: TODO
      pt: TODO
    per-diem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 6 }
      es: TODO
      pt: TODO
    dominus-custodit-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 7 }
      es: TODO
      pt: TODO
    dominus-custodiat:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 8 }
      es: TODO
      pt: TODO

psalm-121:
  from: do:horas/Psalterium/Psalmorum/Psalm121
  keep: pauses
  checksum: ujbsrfgf
  rows:
    laetatus-sum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 1 }
      es: TODO
      pt: TODO
    stantes-erant:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 2 }
      es: TODO
      pt: TODO
    ierusalem-quae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 3 }
      es: TODO
      pt: TODO
    illuc-enim:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 4 }
      es: TODO
      pt: TODO
    quia-illic:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 5 }
      es: TODO
      pt: TODO
    rogate-quae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 6 }
      es: TODO
      pt: TODO
    fiat-pax:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 7 }
      es: TODO
      pt: TODO
    propter-fratres:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 8 }
      es: TODO
      pt: TODO
    propter-domum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 9 }
      es: TODO
      pt: TODO

psalm-122:
  from: do:horas/Psalterium/Psalmorum/Psalm122
  keep: pauses
  checksum: uaubksnr
  rows:
    ad-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm122, lines: 1 }
      es: TODO
      pt: TODO
    ecce-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm122, lines: 2 }
      es: TODO
      pt: TODO
    sicut-oculi-ancillae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm122, lines: 3 }
      es: TODO
      pt: TODO
    miserere-nostri:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm122, lines: 4 }
      es: TODO
      pt: TODO
    quia-multum-repleta:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm122, lines: 5 }
      es: TODO
      pt: TODO

psalm-123:
  from: do:horas/Psalterium/Psalmorum/Psalm123
  keep: pauses
  checksum: kqvayxgr
  rows:
    nisi-quia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 1 }
      es: TODO
      pt: TODO
    cum-exsurgerent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 2 }
      es: TODO
      pt: TODO
    cum-irasceretur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 3 }
      es: TODO
      pt: TODO
    torrentem-pertransivit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 4 }
      es: TODO
      pt: TODO
    benedictus-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 5 }
      es: TODO
      pt: TODO
    anima-nostra:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 6 }
      es: TODO
      pt: TODO
    laqueus-contritus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 7 }
      es: TODO
      pt: TODO
    adiutorium-nostrum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 8 }
      es: TODO
      pt: TODO

psalm-124:
  from: do:horas/Psalterium/Psalmorum/Psalm124
  keep: pauses
  checksum: uyckjodn
  rows:
    qui-confidunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm124, lines: 1 }
      es: TODO
      pt: TODO
    montes-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm124, lines: 2 }
      es: TODO
      pt: TODO
    quia-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm124, lines: 3 }
      es: TODO
      pt: TODO
    benefac-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm124, lines: 4 }
      es: TODO
      pt: TODO
    declinantes-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm124, lines: 5 }
      es: TODO
      pt: TODO

psalm-125:
  from: do:horas/Psalterium/Psalmorum/Psalm125
  keep: pauses
  checksum: fhzjayjc
  rows:
    in-convertendo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 1 }
      es: TODO
      pt: TODO
    tunc-repletum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 2 }
      es: TODO
      pt: TODO
    tunc-dicent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 3 }
      es: TODO
      pt: TODO
    magnificavit-dominus-facere-nobiscum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 4 }
      es: TODO
      pt: TODO
    converte-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 5 }
      es: TODO
      pt: TODO
    qui-seminant:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 6 }
      es: TODO
      pt: TODO
    euntes-ibant:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 7 }
      es: TODO
      pt: TODO
    venientes-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 8 }
      es: TODO
      pt: TODO

psalm-126:
  from: do:horas/Psalterium/Psalmorum/Psalm126
  keep: pauses
  checksum: lrjgkcpl
  rows:
    nisi-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 1 }
      es: TODO
      pt: TODO
    nisi-dominus-custodierit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 2 }
      es: TODO
      pt: TODO
    vanum-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 3 }
      es: TODO
      pt: TODO
    cum-dederit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 4 }
      es: TODO
      pt: TODO
    sicut-sagittae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 5 }
      es: TODO
      pt: TODO
    beatus-vir:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 6 }
      es: TODO
      pt: TODO

psalm-127:
  from: do:horas/Psalterium/Psalmorum/Psalm127
  keep: pauses
  checksum: szyuqohc
  rows:
    beati-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 1 }
      es: TODO
      pt: TODO
    labores-manuum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 2 }
      es: TODO
      pt: TODO
    uxor-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 3 }
      es: TODO
      pt: TODO
    filii-tui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 4 }
      es: TODO
      pt: TODO
    ecce-sic:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 5 }
      es: TODO
      pt: TODO
    benedicat-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 6 }
      es: TODO
      pt: TODO
    et-videas-filios:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 7 }
      es: TODO
      pt: TODO

psalm-128:
  from: do:horas/Psalterium/Psalmorum/Psalm128
  keep: pauses
  checksum: siucigau
  rows:
    saepe-expugnaverunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 1 }
      es: TODO
      pt: TODO
    saepe-expugnaverunt-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 2 }
      es: TODO
      pt: TODO
    supra-dorsum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 3 }
      es: TODO
      pt: TODO
    dominus-iustus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 4 }
      es: TODO
      pt: TODO
    fiant-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 5 }
      es: TODO
      pt: TODO
    de-quo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 6 }
      es: TODO
      pt: TODO
    et-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 7 }
      es: TODO
      pt: TODO

psalm-129:
  from: do:horas/Psalterium/Psalmorum/Psalm129
  keep: pauses
  checksum: cxlvecbd
  rows:
    de-profundis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 1 }
      es: TODO
      pt: TODO
    fiant-aures:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 2 }
      es: TODO
      pt: TODO
    si-iniquitates:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 3 }
      es: TODO
      pt: TODO
    quia-apud:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 4 }
      es: TODO
      pt: TODO
    sustinuit-anima:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 5 }
      es: TODO
      pt: TODO
    a-custodia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 6 }
      es: TODO
      pt: TODO
    quia-apud-dominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 7 }
      es: TODO
      pt: TODO
    et-ipse:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 8 }
      es: TODO
      pt: TODO

psalm-130:
  from: do:horas/Psalterium/Psalmorum/Psalm130
  keep: pauses
  checksum: prpuzjdd
  rows:
    domine-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm130, lines: 1 }
      es: TODO
      pt: TODO
    neque-ambulavi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm130, lines: 2 }
      es: TODO
      pt: TODO
    si-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm130, lines: 3 }
      es: TODO
      pt: TODO
    sicut-ablactatus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm130, lines: 4 }
      es: TODO
      pt: TODO
    speret-israel:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm130, lines: 5 }
      es: TODO
      pt: TODO

psalm-131:
  from: do:horas/Psalterium/Psalmorum/Psalm131
  keep: pauses
  checksum: fjllnueq
  rows:
    memento-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 1 }
      es: TODO
      pt: TODO
    sicut-iuravit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 2 }
      es: TODO
      pt: TODO
    si-introiero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 3 }
      es: TODO
      pt: TODO
    si-dedero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 4 }
      es: TODO
      pt: TODO
    et-requiem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 5 }
      es: TODO
      pt: TODO
    ecce-audivimus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 6 }
      es: TODO
      pt: TODO
    introibimus-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 7 }
      es: TODO
      pt: TODO
    surge-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 8 }
      es: TODO
      pt: TODO
    sacerdotes-tui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 9 }
      es: TODO
      pt: TODO
    propter-david:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 10 }
      es: TODO
      pt: TODO
    iuravit-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 11 }
      es: TODO
      pt: TODO
    si-custodierint:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 12 }
      es: TODO
      pt: TODO
    et-filii:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 13 }
      es: TODO
      pt: TODO
    quoniam-elegit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 14 }
      es: TODO
      pt: TODO
    haec-requies:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 15 }
      es: TODO
      pt: TODO
    viduam-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 16 }
      es: TODO
      pt: TODO
    sacerdotes-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 17 }
      es: TODO
      pt: TODO
    illuc-producam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 18 }
      es: TODO
      pt: TODO
    inimicos-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 19 }
      es: TODO
      pt: TODO

psalm-133:
  from: do:horas/Psalterium/Psalmorum/Psalm133
  keep: pauses
  checksum: xpanuwhf
  rows:
    ecce-nunc:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm133, lines: 1 }
      es: TODO
      pt: TODO
    qui-statis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm133, lines: 2 }
      es: TODO
      pt: TODO
    in-noctibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm133, lines: 3 }
      es: TODO
      pt: TODO
    benedicat-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm133, lines: 4 }
      es: TODO
      pt: TODO

psalm-137:
  from: do:horas/Psalterium/Psalmorum/Psalm137
  keep: pauses
  checksum: xthlysmq
  rows:
    confitebor-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 1 }
      es: TODO
      pt: TODO
    in-conspectu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 2 }
      es: TODO
      pt: TODO
    super-misericordia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 3 }
      es: TODO
      pt: TODO
    in-quacumque:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 4 }
      es: TODO
      pt: TODO
    confiteantur-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 5 }
      es: TODO
      pt: TODO
    et-cantent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 6 }
      es: TODO
      pt: TODO
    quoniam-excelsus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 7 }
      es: TODO
      pt: TODO
    si-ambulavero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 8 }
      es: TODO
      pt: TODO
    dominus-retribuet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 9 }
      es: TODO
      pt: TODO

psalm-138:
  from: do:horas/Psalterium/Psalmorum/Psalm138
  keep: pauses
  checksum: pzlgpnuk
  rows:
    domine-probasti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 1 }
      es: TODO
      pt: TODO
    intellexisti-cogitationes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 2 }
      es: TODO
      pt: TODO
    et-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 3 }
      es: TODO
      pt: TODO
    ecce-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 4 }
      es: TODO
      pt: TODO
    mirabilis-facta:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 5 }
      es: TODO
      pt: TODO
    quo-ibo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 6 }
      es: TODO
      pt: TODO
    si-ascendero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 7 }
      es: TODO
      pt: TODO
    si-sumpsero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 8 }
      es: TODO
      pt: TODO
    etenim-illuc:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 9 }
      es: TODO
      pt: TODO
    et-dixi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 10 }
      es: TODO
      pt: TODO
    quia-tenebrae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 11 }
      es: TODO
      pt: TODO
    quia-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 12 }
      es: TODO
      pt: TODO
    confitebor-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 13 }
      es: TODO
      pt: TODO
    non-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 14 }
      es: TODO
      pt: TODO
    imperfectum-meum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 15 }
      es: TODO
      pt: TODO
    mihi-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 16 }
      es: TODO
      pt: TODO
    dinumerabo-eos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 17 }
      es: TODO
      pt: TODO
    si-occideris:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 18 }
      es: TODO
      pt: TODO
    quia-dicitis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 19 }
      es: TODO
      pt: TODO
    nonne-qui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 20 }
      es: TODO
      pt: TODO
    perfecto-odio:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 21 }
      es: TODO
      pt: TODO
    proba-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 22 }
      es: TODO
      pt: TODO
    et-vide:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 23 }
      es: TODO
      pt: TODO

psalm-147:
  from: do:horas/Psalterium/Psalmorum/Psalm147
  keep: pauses
  checksum: rvabdubz
  rows:
    lauda-ierusalem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 1 }
      es: TODO
      pt: TODO
    quoniam-confortavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 2 }
      es: TODO
      pt: TODO
    qui-posuit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 3 }
      es: TODO
      pt: TODO
    qui-emittit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 4 }
      es: TODO
      pt: TODO
    qui-dat:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 5 }
      es: TODO
      pt: TODO
    mittit-crystallum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 6 }
      es: TODO
      pt: TODO
    emittet-verbum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 7 }
      es: TODO
      pt: TODO
    qui-annuntiat:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 8 }
      es: TODO
      pt: TODO
    non-fecit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 9 }
      es: TODO
      pt: TODO

psalm-148:
  from: do:horas/Psalterium/Psalmorum/Psalm148
  keep: pauses
  checksum: pcghmjxf
  rows:
    laudate-dominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 1 }
      es: TODO
      pt: TODO
    laudate-eum-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 2 }
      es: TODO
      pt: TODO
    laudate-eum-sol:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 3 }
      es: TODO
      pt: TODO
    laudate-eum-caeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 4 }
      es: TODO
      pt: TODO
    quia-ipse:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 5 }
      es: TODO
      pt: TODO
    statuit-ea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 6 }
      es: TODO
      pt: TODO
    laudate-dominum-de:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 7 }
      es: TODO
      pt: TODO
    ignis-grando:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 8 }
      es: TODO
      pt: TODO
    montes-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 9 }
      es: TODO
      pt: TODO
    bestiae-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 10 }
      es: TODO
      pt: TODO
    reges-terrae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 11 }
      es: TODO
      pt: TODO
    iuvenes-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 12 }
      es: TODO
      pt: TODO
    confessio-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 13 }
      es: TODO
      pt: TODO
    hymnus-omnibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 14 }
      es: TODO
      pt: TODO

psalm-150:
  from: do:horas/Psalterium/Psalmorum/Psalm150
  keep: pauses
  checksum: sharbaer
  rows:
    laudate-dominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm150, lines: 1 }
      es: TODO
      pt: TODO
    laudate-eum-in-virtutibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm150, lines: 2 }
      es: TODO
      pt: TODO
    laudate-eum-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm150, lines: 3 }
      es: TODO
      pt: TODO
    laudate-eum-in-tympano:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm150, lines: 4 }
      es: TODO
      pt: TODO
    laudate-eum-in-cymbalis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm150, lines: 5 }
      es: TODO
      pt: TODO

psalm-103:
  from: do:horas/Psalterium/Psalmorum/Psalm103
  keep: pauses
  checksum: bzjtqyww
  rows:
    benedic-anima:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 1 }
      es: TODO
      pt: TODO
    confessionem-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 2 }
      es: TODO
      pt: TODO
    extendens-caelum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 3 }
      es: TODO
      pt: TODO
    qui-ponis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 4 }
      es: TODO
      pt: TODO
    qui-facis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 5 }
      es: TODO
      pt: TODO
    qui-fundasti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 6 }
      es: TODO
      pt: TODO
    abyssus-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 7 }
      es: TODO
      pt: TODO
    ab-increpatione:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 8 }
      es: TODO
      pt: TODO
    ascendunt-montes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 9 }
      es: TODO
      pt: TODO
    terminum-posuisti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 10 }
      es: TODO
      pt: TODO
    qui-emittis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 11 }
      es: TODO
      pt: TODO
    potabunt-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 12 }
      es: TODO
      pt: TODO
    super-ea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 13 }
      es: TODO
      pt: TODO
    rigans-montes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 14 }
      es: TODO
      pt: TODO
    producens-faenum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 15 }
      es: TODO
      pt: TODO
    ut-educas:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 16 }
      es: TODO
      pt: TODO
    ut-exhilaret:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 17 }
      es: TODO
      pt: TODO
    saturabuntur-ligna:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 18 }
      es: TODO
      pt: TODO
    herodii-domus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 19 }
      es: TODO
      pt: TODO
    fecit-lunam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 20 }
      es: TODO
      pt: TODO
    posuisti-tenebras:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 21 }
      es: TODO
      pt: TODO
    catuli-leonum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 22 }
      es: TODO
      pt: TODO
    ortus-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 23 }
      es: TODO
      pt: TODO
    exibit-homo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 24 }
      es: TODO
      pt: TODO
    quam-magnificata:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 25 }
      es: TODO
      pt: TODO
    hoc-mare:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 26 }
      es: TODO
      pt: TODO
    animalia-pusilla:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 27 }
      es: TODO
      pt: TODO
    draco-iste:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 28 }
      es: TODO
      pt: TODO
    dante-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 29 }
      es: TODO
      pt: TODO
    avertente-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 30 }
      es: TODO
      pt: TODO
    emittes-spiritum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 31 }
      es: TODO
      pt: TODO
    sit-gloria:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 32 }
      es: TODO
      pt: TODO
    qui-respicit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 33 }
      es: TODO
      pt: TODO
    cantabo-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 34 }
      es: TODO
      pt: TODO
    iucundum-sit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 35 }
      es: TODO
      pt: TODO
    deficiant-peccatores:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 36 }
      es: TODO
      pt: TODO

psalm-102:
  from: do:horas/Psalterium/Psalmorum/Psalm102
  keep: pauses
  checksum: solzlbpw
  rows:
    benedic-anima:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 1 }
      es: TODO
      pt: TODO
    benedic-anima-mea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 2 }
      es: TODO
      pt: TODO
    qui-propitiatur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 3 }
      es: TODO
      pt: TODO
    qui-redimit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 4 }
      es: TODO
      pt: TODO
    qui-replet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 5 }
      es: TODO
      pt: TODO
    faciens-misericordias:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 6 }
      es: TODO
      pt: TODO
    notas-fecit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 7 }
      es: TODO
      pt: TODO
    miserator-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 8 }
      es: TODO
      pt: TODO
    non-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 9 }
      es: TODO
      pt: TODO
    non-secundum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 10 }
      es: TODO
      pt: TODO
    quoniam-secundum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 11 }
      es: TODO
      pt: TODO
    quantum-distat:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 12 }
      es: TODO
      pt: TODO
    quomodo-miseretur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 13 }
      es: TODO
      pt: TODO
    recordatus-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 14 }
      es: TODO
      pt: TODO
    quoniam-spiritus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 15 }
      es: TODO
      pt: TODO

misericordia-autem-domini:
  from: do:horas/Psalterium/Psalmorum/Psalm102
  keep: pauses
  checksum: hnqeizpo
  rows:
    misericordia-autem:
      ends: ea
      en: TODO
      es: TODO
      pt: TODO

dominus-in-caelo-dominationis:
  from: do:horas/Psalterium/Psalmorum/Psalm102
  keep: pauses
  checksum: ctmpmlst
  rows:
    dominus-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 19 }
      es: TODO
      pt: TODO
    benedicite-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 20 }
      es: TODO
      pt: TODO
    benedicite-domino-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 21 }
      es: TODO
      pt: TODO
    benedicite-domino-omnia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 22 }
      es: TODO
      pt: TODO
