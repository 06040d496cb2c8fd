praesta-quaesumus-omnipotens-afflictione:
  from: do:missa/Sancti/04-25:Commemoratio Oratio
  checksum: mlzacacm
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
    contra-adversa:
      en: TODO
      es: TODO
      pt: TODO

vota-nostra-quaesumus:
  from: do:missa/Sancti/04-25:Commemoratio Postcommunio
  checksum: iiglusap
  conclusion: per-dominum
  rows:
    vota-nostra:
      en: TODO
      es: TODO
      pt: TODO
    ut-dum:
      en: TODO
      es: TODO
      pt: TODO

deus-humilium-celsitudo:
  from: do:missa/Sancti/04-02:Oratio
  checksum: qgawmzlo
  conclusion: per-dominum
  rows:
    deus-humilium:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

haec-dona-devotae:
  from: do:missa/Sancti/04-02:Secreta
  checksum: ncpuqkxq
  conclusion: per-dominum
  rows:
    haec-dona:
      en: TODO
      es: TODO
      pt: TODO

sumpta-domine-sacramenta:
  from: do:missa/Sancti/04-02:Postcommunio
  checksum: hdjhiagh
  conclusion: per-dominum
  rows:
    sumpta-domine:
      en: TODO
      es: TODO
      pt: TODO
    beato-francisco:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ecclesiam-vincentii:
  from: do:missa/Sancti/04-05:Oratio
  checksum: jcdoykgt
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-hermenegildum:
  from: do:missa/Sancti/04-13:Oratio
  checksum: wnjflvrl
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-exemplo:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-stultitiam:
  from: do:missa/Sancti/04-14:Oratio
  checksum: gedzbzin
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-errorum:
      en: TODO
      es: TODO
      pt: TODO

munera-nostra-domine:
  from: do:missa/Sancti/04-14:Secreta
  checksum: pkktqxxc
  conclusion: per-dominum
  rows:
    munera-nostra:
      en: TODO
      es: TODO
      pt: TODO
    quorum-mirabile:
      en: TODO
      es: TODO
      pt: TODO

caelesti-alimonia-refecti:
  from: do:missa/Sancti/04-14:Postcommunio
  checksum: mzpgajdq
  conclusion: per-dominum
  rows:
    caelesti-alimonia:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-valeriani:
  from: do:missa/Sancti/04-14t:Oratio
  checksum: iijtgswg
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
    eorum-etiam:
      en: TODO
      es: TODO
      pt: TODO

haec-hostia-quaesumus-absolvat:
  from: do:missa/Sancti/04-14t:Secreta
  checksum: qkfkzsny
  conclusion: per-dominum
  rows:
    haec-hostia:
      en: TODO
      es: TODO
      pt: TODO
    et-vincula:
      en: TODO
      es: TODO
      pt: TODO

sacro-munere-satiati:
  from: do:missa/Sancti/04-14t:Postcommunio
  checksum: vrdxoltz
  conclusion: per-dominum
  rows:
    sacro-munere:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-beati-georgii:
  from: do:missa/Sancti/04-23:Oratio
  checksum: uanfdojq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

munera-domine-oblata-georgio:
  from: do:missa/Sancti/04-23:Secreta
  checksum: sjgfqyym
  conclusion: per-dominum
  rows:
    munera-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

supplices-te-rogamus-georgio:
  from: do:missa/Sancti/04-23:Postcommunio
  checksum: lwewmznv
  conclusion: per-dominum
  rows:
    supplices-te:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-seraphico:
  from: do:missa/Sancti/04-24:Oratio
  checksum: daycildz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    in-verae:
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

deus-qui-beatum-evangelistam:
  from: do:missa/Sancti/04-25:Oratio
  checksum: qngdmntc
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eius-nos:
      en: TODO
      es: TODO
      pt: TODO

beati-marci-evangelistae:
  from: do:missa/Sancti/04-25:Secreta
  checksum: wxmfmewd
  conclusion: per-dominum
  rows:
    beati-marci:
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

tribuant-nobis-quaesumus:
  from: do:missa/Sancti/04-25:Postcommunio
  checksum: wplouvuw
  conclusion: per-dominum
  rows:
    tribuant-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quo-beati:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-tuendam:
  from: do:missa/Sancti/04-27:Oratio
  checksum: tchytcdv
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

domine-iesu-christe-praedicandum:
  from: do:missa/Sancti/04-28:Oratio
  checksum: fdaqtneb
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO
    ipsius-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-passionem:
      en: TODO
      es: TODO
      pt: TODO

caelestem-nobis-domine:
  from: do:missa/Sancti/04-28:Secreta
  checksum: hffizpqp
  conclusion: qui-vivis
  rows:
    caelestem-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quo-sanctus:
      en: TODO
      es: TODO
      pt: TODO

sumpsimus-domine-divinum:
  from: do:missa/Sancti/04-28:Postcommunio
  checksum: rsvomqkx
  conclusion: qui-vivis
  rows:
    sumpsimus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-sancti:
      en: TODO
      es: TODO
      pt: TODO
    et-tuam:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-dilatatione:
  from: do:missa/Sancti/04-29:Oratio
  checksum: wcbhlhpp
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO
    qui-pro:
      en: TODO
      es: TODO
      pt: TODO

preces-quas-tibi:
  from: do:missa/Sancti/04-29:Secreta
  checksum: ndfmargo
  conclusion: per-dominum
  rows:
    preces-quas:
      en: TODO
      es: TODO
      pt: TODO
    et-propugnatores:
      en: TODO
      es: TODO
      pt: TODO

fideles-tuos-domine:
  from: do:missa/Sancti/04-29:Postcommunio
  checksum: pdxqgnks
  conclusion: per-dominum
  rows:
    fideles-tuos:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-tantae:
  from: do:missa/Sancti/04-30:Oratio
  checksum: uxnrjxme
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
    et-annua:
      en: TODO
      es: TODO
      pt: TODO

ascendant-ad-te-domine-fragrans:
  from: do:missa/Sancti/04-30:Secreta
  checksum: objgfryc
  conclusion: per-dominum
  rows:
    ascendant-ad:
      en: TODO
      es: TODO
      pt: TODO

aeternitatem-nobis-domine:
  from: do:missa/Sancti/04-30:Postcommunio
  checksum: edtvlbjd
  conclusion: per-dominum
  rows:
    aeternitatem-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quae-beatae:
      en: TODO
      es: TODO
      pt: TODO
