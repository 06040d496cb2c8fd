rerum-conditor-deus:
  from: do:missa/Sancti/05-01r:Oratio
  checksum: olujlmfg
  conclusion: per-dominum
  rows:
    rerum-conditor:
      en: TODO
      es: TODO
      pt: TODO
    ut-sancti:
      en: TODO
      es: TODO
      pt: TODO

quas-tibi-domine-interposito:
  from: do:missa/Sancti/05-01r:Secreta
  checksum: hugpknxz
  conclusion: per-dominum
  rows:
    quas-tibi:
      en: TODO
      es: TODO
      pt: TODO

haec-sancta-quae:
  from: do:missa/Sancti/05-01r:Postcommunio
  checksum: ifoxxvgw
  conclusion: per-dominum
  rows:
    haec-sancta:
      en: TODO
      es: TODO
      pt: TODO
    et-operationem:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-eventii:
  from: do:missa/Sancti/05-03r:Oratio
  checksum: jtgyvybr
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    a-cunctis:
      en: TODO
      es: TODO
      pt: TODO

super-has-hostias:
  from: do:missa/Sancti/05-03r:Secreta
  checksum: wkhjnjqw
  conclusion: per-dominum
  rows:
    super-has:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

refecti-participatione-muneris-eventio:
  from: do:missa/Sancti/05-03r:Postcommunio
  checksum: tvimmxlq
  conclusion: per-dominum
  rows:
    refecti-participatione:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

deus-maerentium-consolator:
  from: do:missa/Sancti/05-04:Oratio
  checksum: gkourbsd
  conclusion: per-dominum
  rows:
    deus-maerentium:
      en: TODO
      es: TODO
      pt: TODO
    qui-beatae:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    peccata-nostra:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-conterendos:
  from: do:missa/Sancti/05-05:Oratio
  checksum: fxmmdouf
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-omnium:
      en: TODO
      es: TODO
      pt: TODO

deus-pro-cuius:
  from: do:missa/Sancti/05-07:Oratio
  checksum: grlkesyq
  conclusion: per-dominum
  rows:
    deus-pro:
      en: TODO
      es: TODO
      pt: TODO
    ut-omnes:
      en: TODO
      es: TODO
      pt: TODO

sancti-antonini-domine:
  from: do:missa/Sancti/05-10:Oratio
  checksum: unqsokkq
  conclusion: per-dominum
  rows:
    sancti-antonini:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-gordiani:
  from: do:missa/Sancti/05-10o:Oratio
  checksum: izehkhzs
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-gordiani:
  from: do:missa/Sancti/05-10o:Secreta
  checksum: pcdxkryu
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-gordiano:
  from: do:missa/Sancti/05-10o:Postcommunio
  checksum: xrkivgfe
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
    per-haec:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-annua-instruamur:
  from: do:missa/Sancti/05-01:Oratio
  checksum: utaywceu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

munera-domine-quae:
  from: do:missa/Sancti/05-01:Secreta
  checksum: lnonnfkp
  conclusion: per-dominum
  rows:
    munera-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-mala:
      en: TODO
      es: TODO
      pt: TODO

semper-nos-domine:
  from: do:missa/Sancti/05-12:Oratio
  checksum: ceqspomy
  conclusion: per-dominum
  rows:
    semper-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-tuo:
      en: TODO
      es: TODO
      pt: TODO

sanctorum-martyrum-tuorum-nerei:
  from: do:missa/Sancti/05-12:Secreta
  checksum: vxghxbht
  conclusion: per-dominum
  rows:
    sanctorum-martyrum:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-ut-beatorum:
  from: do:missa/Sancti/05-12:Postcommunio
  checksum: zamnwmpj
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    quae-sumpsimus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-errorum:
  from: do:missa/Sancti/05-13:Oratio
  checksum: lrecjied
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-meritis:
      en: TODO
      es: TODO
      pt: TODO
    ut-nos:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-roberti:
  from: do:missa/Sancti/05-13:Secreta
  checksum: rpdjnodf
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

sacramenta-quae-sumpsimus-ardorem:
  from: do:missa/Sancti/05-13:Postcommunio
  checksum: imuigyri
  conclusion: per-dominum
  rows:
    sacramenta-quae:
      en: TODO
      es: TODO
      pt: TODO
    quo-beatus:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-bonifatii:
  from: do:missa/Sancti/05-14:Oratio
  checksum: nsqlqfte
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-christianam:
  from: do:missa/Sancti/05-15:Oratio
  checksum: yzaserap
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-novam:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

auxilium-tuum-nobis:
  from: do:missa/Sancti/05-16:Oratio
  checksum: bwtwswno
  conclusion: per-dominum
  rows:
    auxilium-tuum:
      en: TODO
      es: TODO
      pt: TODO
    et-intercessione:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-percepit:
  from: do:missa/Sancti/05-17:Oratio
  checksum: eafefuan
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-quam:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-hunc:
  from: do:missa/Sancti/05-18:Oratio
  checksum: vnmfioan
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    exaudi-preces:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

hanc-oblationem-omnipotens:
  from: do:missa/Sancti/05-18:Secreta
  checksum: bdxnnpuj
  conclusion: per-dominum
  rows:
    hanc-oblationem:
      en: TODO
      es: TODO
      pt: TODO
    ut-ipsius:
      en: TODO
      es: TODO
      pt: TODO

sumpsimus-domine-aeternae:
  from: do:missa/Sancti/05-18:Postcommunio
  checksum: lvnbwyse
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-beato:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-caelestinum:
  from: do:missa/Sancti/05-19:Oratio
  checksum: uuuxcgaz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-qui-beato:
  from: do:missa/Sancti/05-20:Oratio
  checksum: jedtnvea
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    eius-quaesumus:
      en: TODO
      es: TODO
      pt: TODO

deus-in-te-sperantium-tuenda:
  from: do:missa/Sancti/05-25:Oratio
  checksum: jeuajeuu
  conclusion: per-dominum
  rows:
    deus-in:
      en: TODO
      es: TODO
      pt: TODO
    pro-tuenda:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-sublimasti:
  from: do:missa/Sancti/05-26:Oratio
  checksum: kdpvygas
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

sacrificiis-praesentibus-quaesumus-penetravit:
  from: do:missa/Sancti/05-26:Secreta
  checksum: eaugkqxi
  conclusion: per-dominum-eiusdem
  rows:
    sacrificiis-praesentibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-illo:
      en: TODO
      es: TODO
      pt: TODO

caelestibus-domine-pasti-appetamus:
  from: do:missa/Sancti/05-26:Postcommunio
  checksum: itvgzgbv
  conclusion: per-dominum
  rows:
    caelestibus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ecclesiam-illustrari:
  from: do:missa/Sancti/05-27:Oratio
  checksum: dllqlgul
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    concede-propitius:
      en: TODO
      es: TODO
      pt: TODO
    eius-semper:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-anglorum:
  from: do:missa/Sancti/05-28:Oratio
  checksum: bdfjomal
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-ipso:
      en: TODO
      es: TODO
      pt: TODO

sacrificium-tibi-offerimus:
  from: do:missa/Sancti/05-28:Secreta
  checksum: uqodxpey
  conclusion: per-dominum
  rows:
    sacrificium-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-oves:
      en: TODO
      es: TODO
      pt: TODO

hostia-salutari-refecti:
  from: do:missa/Sancti/05-28:Postcommunio
  checksum: qhvucwpn
  conclusion: per-dominum
  rows:
    hostia-salutari:
      en: TODO
      es: TODO
      pt: TODO
    ut-eadem:
      en: TODO
      es: TODO
      pt: TODO

deus-virginitatis-amator:
  from: do:missa/Sancti/05-29:Oratio
  checksum: crojgqwc
  conclusion: per-dominum
  rows:
    deus-virginitatis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quam:
      en: TODO
      es: TODO
      pt: TODO

concede-nobis-quaesumus-praesidio:
  from: do:missa/Sancti/05-31:Oratio
  checksum: orvjtung
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-muniti:
      en: TODO
      es: TODO
      pt: TODO

accipe-quaesumus-domine-laetantis:
  from: do:missa/Sancti/05-31:Secreta
  checksum: aoiyoluu
  conclusion: per-dominum
  rows:
    accipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-beatae:
      en: TODO
      es: TODO
      pt: TODO

celebratis-sollemniis-domine:
  from: do:missa/Sancti/05-31:Postcommunio
  dropAsides: true
  checksum: xokaqfuc
  conclusion: per-dominum
  rows:
    celebratis-sollemniis:
      en: TODO
      es: TODO
      pt: TODO
    eius-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    in-cuius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-miro:
  from: do:missa/Sancti/05-08:Oratio
  checksum: afturqes
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-a:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-easdem:
  from: do:missa/Sancti/05-08:Secreta
  checksum: hicztuge
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-easdem:
      en: TODO
      es: TODO
      pt: TODO

beati-archangeli-tui-michaelis:
  from: do:missa/Sancti/05-08:Postcommunio
  checksum: clswdxnw
  conclusion: per-dominum
  rows:
    beati-archangeli:
      en: TODO
      es: TODO
      pt: TODO
    supplices-te:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO
