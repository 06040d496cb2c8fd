deus-omnium-largitor:
  from: do:missa/Sancti/12-02:Oratio
  checksum: ejhvsdqy
  conclusion: per-dominum
  rows:
    deus-omnium:
      en: TODO
      es: TODO
      pt: TODO
    mentes-nostras:
      en: TODO
      es: TODO
      pt: TODO
    ut-amotis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-indiarum:
  from: do:missa/Sancti/12-03:Oratio
  checksum: tcdiurha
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

deus-qui-beatum-chrysologum:
  from: do:missa/Sancti/12-04:Oratio
  checksum: kxewkoua
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ad-regendam:
      en: TODO
      es: TODO
      pt: TODO
    ut-quem:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-nicolaum:
  from: do:missa/Sancti/12-06:Oratio
  checksum: xdrnnovz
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

sanctifica-quaesumus-domine-nicolai:
  from: do:missa/Sancti/12-06:Secreta
  checksum: xixflgda
  conclusion: per-dominum
  rows:
    sanctifica-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

sacrificia-quae-sumpsimus-conservent:
  from: do:missa/Sancti/12-06:Postcommunio
  checksum: soytaaph
  conclusion: per-dominum
  rows:
    sacrificia-quae:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-ambrosii:
  from: do:missa/Sancti/12-07:Secreta
  checksum: tptltnuf
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    per-intercessionem:
      en: TODO
      es: TODO
      pt: TODO

sacramenta-salutis-nostrae:
  from: do:missa/Sancti/12-07:Postcommunio
  checksum: bsxtcvik
  conclusion: per-dominum
  rows:
    sacramenta-salutis:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO
    in-cuius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-immaculatam-praevisa:
  from: do:missa/Sancti/12-08:Oratio
  checksum: jbrquuuc
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

salutarem-hostiam-quam:
  from: do:missa/Sancti/12-08:Secreta
  checksum: nvlxpzgh
  conclusion: per-dominum
  rows:
    salutarem-hostiam:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-eius:
      en: TODO
      es: TODO
      pt: TODO

sacramenta-quae-sumpsimus-reparent:
  from: do:missa/Sancti/12-08:Postcommunio
  checksum: iqymylpo
  conclusion: per-dominum
  rows:
    sacramenta-quae:
      en: TODO
      es: TODO
      pt: TODO
    illius-in:
      en: TODO
      es: TODO
      pt: TODO
    a-qua:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-sublevemur:
  from: do:missa/Sancti/12-21:Oratio
  checksum: xzqatrro
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO
    et-fidem:
      en: TODO
      es: TODO
      pt: TODO

debitum-tibi-domine-honoranda:
  from: do:missa/Sancti/12-21:Secreta
  checksum: bgdezccg
  conclusion: per-dominum
  rows:
    debitum-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-suffragiis:
      en: TODO
      es: TODO
      pt: TODO

adesto-nobis-misericors:
  from: do:missa/Sancti/12-21:Postcommunio
  checksum: ccqpqxca
  conclusion: per-dominum
  rows:
    adesto-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-persecutoribus:
  from: do:missa/Sancti/12-26:Oratio
  checksum: eigotufg
  conclusion: qui-tecum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-discamus:
      en: TODO
      es: TODO
      pt: TODO
    quia-eius:
      en: TODO
      es: TODO
      pt: TODO

ecclesiam-tuam-domine-illuminata:
  from: do:missa/Sancti/12-27:Oratio
  checksum: ysxpygau
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

deus-cuius-hodierna:
  from: do:missa/Sancti/12-28:Oratio
  checksum: scedkfkl
  conclusion: per-dominum
  rows:
    deus-cuius:
      en: TODO
      es: TODO
      pt: TODO
    omnia-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-fidem:
      en: TODO
      es: TODO
      pt: TODO

sanctorum-tuorum-domine-obtineat:
  from: do:missa/Sancti/12-28:Secreta
  checksum: xqsrrmes
  conclusion: per-dominum
  rows:
    sanctorum-tuorum:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

votiva-domine-dona:
  from: do:missa/Sancti/12-28:Postcommunio
  checksum: fxkgzkzv
  conclusion: per-dominum
  rows:
    votiva-domine:
      en: TODO
      es: TODO
      pt: TODO
    quae-sanctorum:
      en: TODO
      es: TODO
      pt: TODO

deus-pro-cuius-occubuit:
  from: do:missa/Sancti/12-29:Oratio
  checksum: uffsipkt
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

refecti-cibo-potuque-deprecamur:
  from: do:missa/Commune/C5:Postcommunio
  reword: { exorámus: deprecámur }
  checksum: ncfkgsec
  conclusion: per-dominum
  rows:
    refecti-cibo:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO
