omnipotens-sempiterne-deus-cultu:
  from: do:missa/Sancti/07-01:Oratio
  checksum: ylovsfmq
  conclusion: per-eundem
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    atque-a:
      en: TODO
      es: TODO
      pt: TODO
    ut-fructu:
      en: TODO
      es: TODO
      pt: TODO

per-haec-divina:
  from: do:missa/Sancti/07-01:Secreta
  checksum: vevqfhjc
  conclusion: per-eundem
  rows:
    per-haec:
      en: TODO
      es: TODO
      pt: TODO
    et-super:
      en: TODO
      es: TODO
      pt: TODO

ad-sacram-domine:
  from: do:missa/Sancti/07-01:Postcommunio
  checksum: ffxjrcsf
  conclusion: qui-tecum
  rows:
    ad-sacram:
      en: TODO
      es: TODO
      pt: TODO
    sanguis-eius:
      en: TODO
      es: TODO
      pt: TODO

famulis-tuis-quaesumus:
  from: do:missa/Sancti/07-02:Oratio
  checksum: yfcvuhpl
  conclusion: per-dominum
  rows:
    famulis-tuis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quibus:
      en: TODO
      es: TODO
      pt: TODO
    visitationis-eius:
      en: TODO
      es: TODO
      pt: TODO

unigeniti-tui-domine:
  from: do:missa/Sancti/07-02:Secreta
  checksum: ipcxgyqz
  conclusion: qui-tecum
  rows:
    unigeniti-tui:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    in-visitationis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-sanctorum:
  from: do:missa/Sancti/07-02cc:Oratio
  checksum: jnuljtwu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-preces:
  from: do:missa/Sancti/07-02cc:Secreta
  checksum: tcpiwsao
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    quae-ut:
      en: TODO
      es: TODO
      pt: TODO

corporis-sacri-et-pretiosi:
  from: do:missa/Sancti/07-02cc:Postcommunio
  checksum: qjhuopom
  conclusion: per-eundem
  rows:
    corporis-sacri:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

fac-nos-domine:
  from: do:missa/Sancti/07-05:Oratio
  checksum: arekalsd
  conclusion: per-eundem
  rows:
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO
    qua-beatus:
      en: TODO
      es: TODO
      pt: TODO

ad-mensam-caelestis:
  from: do:missa/Sancti/07-05:Secreta
  checksum: koohwfem
  conclusion: per-dominum
  rows:
    ad-mensam:
      en: TODO
      es: TODO
      pt: TODO
    qua-beatus:
      en: TODO
      es: TODO
      pt: TODO

caelesti-dape-qua-pasti:
  from: do:missa/Sancti/07-05:Postcommunio
  checksum: rfoilqbk
  conclusion: qui-vivis
  rows:
    caelesti-dape:
      en: TODO
      es: TODO
      pt: TODO
    quo-beatus:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-slavoniae:
  from: do:missa/Sancti/07-07:Oratio
  dropAsides: true
  checksum: aqbwlutd
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

preces-nostras-quaesumus-gratae:
  from: do:missa/Sancti/07-07:Secreta
  checksum: jnekuwsa
  conclusion: per-dominum
  rows:
    preces-nostras:
      en: TODO
      es: TODO
      pt: TODO
    ut-tibi:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-praebere:
  from: do:missa/Sancti/07-07:Postcommunio
  checksum: fjhyooaz
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO

clementissime-deus-qui-beatam:
  from: do:missa/Sancti/07-08:Oratio
  checksum: vnwxhlmv
  conclusion: per-dominum
  rows:
    clementissime-deus:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    post-mortalis:
      en: TODO
      es: TODO
      pt: TODO

sacrificiis-praesentibus-quaesumus-saluti:
  from: do:missa/Sancti/07-10:Secreta
  checksum: hbfvidow
  conclusion: per-dominum
  rows:
    sacrificiis-praesentibus:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-pignus:
  from: do:missa/Sancti/07-10:Postcommunio
  checksum: ghoodlbt
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
    cuius-per:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-domine-deserunt:
  from: do:missa/Sancti/07-12o:Oratio
  checksum: ydfamacj
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ita-iugiter:
      en: TODO
      es: TODO
      pt: TODO

munera-plebis-tuae:
  from: do:missa/Sancti/07-12o:Secreta
  checksum: pvzuzaxu
  conclusion: per-dominum
  rows:
    munera-plebis:
      en: TODO
      es: TODO
      pt: TODO
    et-quorum:
      en: TODO
      es: TODO
      pt: TODO

nataliciis-sanctorum-tuorum:
  from: do:missa/Sancti/07-12o:Postcommunio
  checksum: uhcujqda
  conclusion: per-dominum
  rows:
    nataliciis-sanctorum:
      en: TODO
      es: TODO
      pt: TODO
    ut-sacramenti:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-hodierna-henricum:
  from: do:missa/Sancti/07-15:Oratio
  checksum: crzaaopa
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-nos:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatissimae:
  from: do:missa/Sancti/07-16:Oratio
  checksum: apzrckbc
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

sanctifica-domine-quaesumus:
  from: do:missa/Sancti/07-16:Secreta
  checksum: coqmoahu
  conclusion: per-eundem
  rows:
    sanctifica-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-beatae:
      en: TODO
      es: TODO
      pt: TODO

adiuvet-nos-quaesumus:
  from: do:missa/Sancti/07-16:Postcommunio
  checksum: ucxpnhsh
  conclusion: qui-vivis
  rows:
    adiuvet-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-sanctum-camillum:
  from: do:missa/Sancti/07-18:Oratio
  checksum: qwctgite
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

hostia-immaculata-qua-illud:
  from: do:missa/Sancti/07-18:Secreta
  checksum: rxosfohs
  conclusion: per-eundem
  rows:
    hostia-immaculata:
      en: TODO
      es: TODO
      pt: TODO
    sancto-camillo:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO

per-haec-caelestia:
  from: do:missa/Sancti/07-18:Postcommunio
  checksum: cavvhgpu
  conclusion: qui-vivis
  rows:
    per-haec:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO
    in-sinum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-evangelizandum:
  from: do:missa/Sancti/07-19:Oratio
  checksum: teiymacc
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

deus-misericordiarum-pater:
  from: do:missa/Sancti/07-20:Oratio
  checksum: hjkrgkvf
  conclusion: per-dominum
  rows:
    deus-misericordiarum:
      en: TODO
      es: TODO
      pt: TODO
    ut-spiritum:
      en: TODO
      es: TODO
      pt: TODO

clementissime-deus-qui-veteri:
  from: do:missa/Sancti/07-20:Secreta
  checksum: fzzjncwq
  conclusion: per-dominum
  rows:
    clementissime-deus:
      en: TODO
      es: TODO
      pt: TODO
    da-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-nos:
      en: TODO
      es: TODO
      pt: TODO

angelorum-pane-refecti:
  from: do:missa/Sancti/07-20:Postcommunio
  checksum: qnzhttop
  conclusion: per-dominum
  rows:
    angelorum-pane:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    eiusdem-etiam:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-ardua:
  from: do:missa/Sancti/07-21r:Oratio
  checksum: wkfzriaf
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-cognita:
      en: TODO
      es: TODO
      pt: TODO

beatae-mariae-magdalenae:
  from: do:missa/Sancti/07-22:Oratio
  checksum: tmfztxsn
  conclusion: qui-vivis
  rows:
    beatae-mariae:
      en: TODO
      es: TODO
      pt: TODO
    cuius-precibus:
      en: TODO
      es: TODO
      pt: TODO

munera-nostra-quaesumus-impensum:
  from: do:missa/Sancti/07-22:Secreta
  checksum: ckstmzfj
  conclusion: qui-tecum
  rows:
    munera-nostra:
      en: TODO
      es: TODO
      pt: TODO
    cuius-oblationis:
      en: TODO
      es: TODO
      pt: TODO

sumpto-quaesumus-domine:
  from: do:missa/Sancti/07-22:Postcommunio
  checksum: jlwnwjsn
  conclusion: qui-vivis
  rows:
    sumpto-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ab-omnibus:
      en: TODO
      es: TODO
      pt: TODO

deus-fidelium-remunerator-apollinaris:
  from: do:missa/Sancti/07-23:Oratio
  checksum: tnyhkbsy
  conclusion: per-dominum
  rows:
    deus-fidelium:
      en: TODO
      es: TODO
      pt: TODO
    tribue-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

respice-domine-propitius:
  from: do:missa/Sancti/07-23:Secreta
  checksum: ifkszzsv
  conclusion: per-dominum
  rows:
    respice-domine:
      en: TODO
      es: TODO
      pt: TODO
    quae-pro:
      en: TODO
      es: TODO
      pt: TODO

tua-sancta-sumentes:
  from: do:missa/Sancti/07-23:Postcommunio
  checksum: cjzzwcjv
  conclusion: per-dominum
  rows:
    tua-sancta:
      en: TODO
      es: TODO
      pt: TODO
    quia-non:
      en: TODO
      es: TODO
      pt: TODO

esto-domine-plebi:
  from: do:missa/Sancti/07-25:Oratio
  checksum: wkgwcgzv
  conclusion: per-dominum
  rows:
    esto-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-apostoli:
      en: TODO
      es: TODO
      pt: TODO

oblationes-populi-tui-quaesumus:
  from: do:missa/Sancti/07-25:Secreta
  checksum: pjppssze
  conclusion: per-dominum
  rows:
    oblationes-populi:
      en: TODO
      es: TODO
      pt: TODO
    et-quae:
      en: TODO
      es: TODO
      pt: TODO

beati-apostoli-tui-iacobi:
  from: do:missa/Sancti/07-25:Postcommunio
  checksum: fswpiwsw
  conclusion: per-dominum
  rows:
    beati-apostoli:
      en: TODO
      es: TODO
      pt: TODO
    pro-cuius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatae:
  from: do:missa/Sancti/07-26:Oratio
  checksum: cieoslfp
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-genetricis:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

sacrificiis-praesentibus-quaesumus-annae:
  from: do:missa/Sancti/07-26:Secreta
  checksum: aqijqzme
  conclusion: per-eundem
  rows:
    sacrificiis-praesentibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO
    et-devotioni:
      en: TODO
      es: TODO
      pt: TODO

caelestibus-sacramentis-vegetati:
  from: do:missa/Sancti/07-26:Postcommunio
  checksum: kqptxkkh
  conclusion: per-eundem
  rows:
    caelestibus-sacramentis:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercessione:
      en: TODO
      es: TODO
      pt: TODO

sanctorum-tuorum-nos-domine:
  from: do:missa/Sancti/07-28:Oratio
  checksum: hdoqzcmc
  conclusion: per-dominum
  rows:
    sanctorum-tuorum:
      en: TODO
      es: TODO
      pt: TODO
    et-fragilitati:
      en: TODO
      es: TODO
      pt: TODO

concede-nobis-omnipotens:
  from: do:missa/Sancti/07-28:Secreta
  checksum: ejgwxypw
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-his:
      en: TODO
      es: TODO
      pt: TODO
    et-te:
      en: TODO
      es: TODO
      pt: TODO

sanctorum-nazarii-celsi:
  from: do:missa/Sancti/07-28:Postcommunio
  checksum: mvitjoyi
  conclusion: per-dominum
  rows:
    sanctorum-nazarii:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-domine-christianus:
  from: do:missa/Sancti/07-29cc:Oratio
  checksum: xygxxyrs
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-quod:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-simplicii:
  from: do:missa/Sancti/07-29cc:Secreta
  checksum: ixpensfd
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-indulgentiam:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-simplicii:
  from: do:missa/Sancti/07-29cc:Postcommunio
  checksum: ridxdlai
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sanctorum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-sanctis:
  from: do:missa/Sancti/07-30:Oratio
  checksum: errmtzdr
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-famulis:
      en: TODO
      es: TODO
      pt: TODO
    ut-sanctorum:
      en: TODO
      es: TODO
      pt: TODO

per-huius-domine-abdon:
  from: do:missa/Sancti/07-30:Postcommunio
  checksum: qntuctvz
  conclusion: per-dominum
  rows:
    per-huius:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-maiorem:
  from: do:missa/Sancti/07-31:Oratio
  checksum: ozmomwzd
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

adsint-domine-deus:
  from: do:missa/Sancti/07-31:Secreta
  checksum: phhaxbrt
  conclusion: per-dominum
  rows:
    adsint-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-sacrosancta:
      en: TODO
      es: TODO
      pt: TODO

laudis-hostia-domine:
  from: do:missa/Sancti/07-31:Postcommunio
  checksum: xaxhdmkw
  conclusion: per-dominum
  rows:
    laudis-hostia:
      en: TODO
      es: TODO
      pt: TODO
    ad-perpetuam:
      en: TODO
      es: TODO
      pt: TODO
