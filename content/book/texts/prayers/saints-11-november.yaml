omnipotens-sempiterne-deus-desideratam:
  from: do:missa/Sancti/11-01:Oratio
  checksum: mtfnwibk
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-desideratam:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-domine-laetari:
  from: do:missa/Sancti/11-01:Postcommunio
  checksum: hizmarbe
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-eorum:
      en: TODO
      es: TODO
      pt: TODO

deus-indulgentiarum-domine:
  from: do:missa/Sancti/11-02m2:Oratio
  checksum: ysohakdq
  conclusion: per-dominum
  rows:
    deus-indulgentiarum:
      en: TODO
      es: TODO
      pt: TODO

propitiare-domine-supplicationibus-sociare:
  from: do:missa/Sancti/11-02m2:Secreta
  checksum: hprnhgqx
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-eas:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-domine-purgatae:
  from: do:missa/Sancti/11-02m2:Postcommunio
  checksum: fltihscw
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO

deus-veniae-largitor:
  from: do:missa/Sancti/11-02m3:Oratio
  checksum: cshkhbpn
  conclusion: per-dominum
  rows:
    deus-veniae:
      en: TODO
      es: TODO
      pt: TODO
    ut-animas:
      en: TODO
      es: TODO
      pt: TODO
    beata-maria:
      en: TODO
      es: TODO
      pt: TODO

deus-cuius-misericordiae:
  from: do:missa/Sancti/11-02m3:Secreta
  checksum: iymamdhf
  conclusion: per-dominum
  rows:
    deus-cuius:
      en: TODO
      es: TODO
      pt: TODO
    et-animabus:
      en: TODO
      es: TODO
      pt: TODO
    per-haec:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-expiatae:
  from: do:missa/Sancti/11-02m3:Postcommunio
  checksum: bzsbjpiz
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-animae:
      en: TODO
      es: TODO
      pt: TODO
    per-huius:
      en: TODO
      es: TODO
      pt: TODO

ecclesiam-tuam-domine-caroli:
  from: do:missa/Sancti/11-04:Oratio
  checksum: kkbwoxal
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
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

praesta-quaesumus-omnipotens-vitalis:
  from: do:missa/Sancti/11-04cc:Oratio
  checksum: kornmprg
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

benedictio-tua-domine:
  from: do:missa/Sancti/11-08r:Secreta
  checksum: xfkatydi
  conclusion: per-dominum
  rows:
    benedictio-tua:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

caelestibus-refecti-sacramentis-triumphis:
  from: do:missa/Sancti/11-08r:Postcommunio
  checksum: zecuhsap
  conclusion: per-dominum
  rows:
    caelestibus-refecti:
      en: TODO
      es: TODO
      pt: TODO
    supplices-te:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-beati-theodori:
  from: do:missa/Sancti/11-09cc:Oratio
  checksum: irjrfhja
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-fidelium-theodoro:
  from: do:missa/Sancti/11-09cc:Secreta
  checksum: cosvbfje
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

praesta-nobis-quaesumus-theodoro:
  from: do:missa/Sancti/11-09cc:Postcommunio
  checksum: iapphgpl
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    intercedente-beato:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-in-corde:
  from: do:missa/Sancti/11-10:Oratio
  checksum: kwlgptnb
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    per-arduum:
      en: TODO
      es: TODO
      pt: TODO
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-perfectiora:
      en: TODO
      es: TODO
      pt: TODO

fac-nos-quaesumus-tryphonis:
  from: do:missa/Sancti/11-10o:Oratio
  checksum: qfttafte
  conclusion: per-dominum
  rows:
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO
    quorum-suffragiis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-conspicis-subsistimus:
  from: do:missa/Sancti/11-11:Oratio
  checksum: ebivoqxz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercessione:
      en: TODO
      es: TODO
      pt: TODO

sanctifica-quaesumus-domine-antistitis:
  from: do:missa/Sancti/11-11:Secreta
  checksum: nrcsppkc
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

praesta-quaesumus-domine-reddantur:
  from: do:missa/Sancti/11-11:Postcommunio
  checksum: xoolbmqv
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quorum:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-didaci:
  from: do:missa/Sancti/11-13:Oratio
  checksum: xtvznism
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    concede-propitius:
      en: TODO
      es: TODO
      pt: TODO
    ut-piis:
      en: TODO
      es: TODO
      pt: TODO

excita-quaesumus-domine-vereamur:
  from: do:missa/Sancti/11-14:Oratio
  checksum: ibaiqxer
  conclusion: per-dominum-eiusdem
  rows:
    excita-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    quo-repletus:
      en: TODO
      es: TODO
      pt: TODO
    ut-eo:
      en: TODO
      es: TODO
      pt: TODO

clementissime-deus-munera:
  from: do:missa/Sancti/11-14:Secreta
  checksum: ekfyocrs
  conclusion: per-dominum
  rows:
    clementissime-deus:
      en: TODO
      es: TODO
      pt: TODO
    quam-sanctus:
      en: TODO
      es: TODO
      pt: TODO

spiritum-domine-fortitudinis:
  from: do:missa/Sancti/11-14:Postcommunio
  checksum: essuhuzu
  conclusion: per-dominum
  rows:
    spiritum-domine:
      en: TODO
      es: TODO
      pt: TODO
    quae-sancti:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-albertum:
  from: do:missa/Sancti/11-15:Oratio
  checksum: wwacegcm
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ita-eius:
      en: TODO
      es: TODO
      pt: TODO

sacrificiis-praesentibus-domine-alberti:
  from: do:missa/Sancti/11-15:Secreta
  checksum: ahwpsmut
  conclusion: per-eundem
  rows:
    sacrificiis-praesentibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

per-haec-sancta:
  from: do:missa/Sancti/11-15:Postcommunio
  checksum: lsfqkspc
  conclusion: per-dominum
  rows:
    per-haec:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-in-corde-gertrudis:
  from: do:missa/Sancti/11-16:Oratio
  checksum: eqwkdqsk
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ipsius-meritis:
      en: TODO
      es: TODO
      pt: TODO
    cordis-nostri:
      en: TODO
      es: TODO
      pt: TODO

tuorum-corda-fidelium:
  from: do:missa/Sancti/11-19:Oratio
  checksum: dykptzey
  conclusion: per-dominum
  rows:
    tuorum-corda:
      en: TODO
      es: TODO
      pt: TODO
    et-beatae:
      en: TODO
      es: TODO
      pt: TODO
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-eremo:
  from: do:missa/Sancti/11-20:Oratio
  checksum: qaqlglmj
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatam-praesentari:
  from: do:missa/Sancti/11-21:Oratio
  checksum: tewsslxt
  conclusion: per-dominum-eiusdem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-annua-caeciliae:
  from: do:missa/Sancti/11-22:Oratio
  checksum: mnpbjgvs
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-ut:
      en: TODO
      es: TODO
      pt: TODO

haec-hostia-domine-propitiatione:
  from: do:missa/Sancti/11-22:Secreta
  checksum: vsaogrnk
  conclusion: per-dominum
  rows:
    haec-hostia:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedente:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-felicitatis:
  from: do:missa/Sancti/11-23cc:Oratio
  checksum: diebfctk
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-beatae:
      en: TODO
      es: TODO
      pt: TODO

vota-populi-tui-domine:
  from: do:missa/Sancti/11-23cc:Secreta
  checksum: eeiclqmq
  conclusion: per-dominum
  rows:
    vota-populi:
      en: TODO
      es: TODO
      pt: TODO
    et-cuius:
      en: TODO
      es: TODO
      pt: TODO

supplices-te-rogamus-multiplices:
  from: do:missa/Sancti/11-23cc:Postcommunio
  checksum: bwjfbspb
  conclusion: per-dominum
  rows:
    supplices-te:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-sanctum-abnegationis:
  from: do:missa/Sancti/11-24:Oratio_
  checksum: mokopvnw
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

adesto-domine-supplicationibus-reos:
  from: do:missa/Sancti/11-24o:Oratio
  checksum: qraejrmf
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

oblatis-quaesumus-domine-chrysogono:
  from: do:missa/Sancti/11-24o:Secreta
  checksum: yjjwiqyd
  conclusion: per-dominum
  rows:
    oblatis-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-dedisti:
  from: do:missa/Sancti/11-25:Oratio
  checksum: brqhtdcd
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

clementissime-deus-qui-sanctum:
  from: do:missa/Sancti/11-26:Oratio
  checksum: xnwtvrww
  conclusion: per-dominum
  rows:
    clementissime-deus:
      en: TODO
      es: TODO
      pt: TODO
    ad-eremum:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-ut-dum-haec:
  from: do:missa/Sancti/11-26:Secreta
  checksum: qbdgkcpo
  conclusion: qui-tecum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    pia-mentis:
      en: TODO
      es: TODO
      pt: TODO

divina-dape-refectis:
  from: do:missa/Sancti/11-26:Postcommunio
  checksum: rtbgzwff
  conclusion: per-dominum
  rows:
    divina-dape:
      en: TODO
      es: TODO
      pt: TODO
    sancti-silvestri:
      en: TODO
      es: TODO
      pt: TODO
    ut-copiosam:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-beati-saturnini:
  from: do:missa/Sancti/11-29r:Oratio
  checksum: tgqwanum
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

munera-domine-tibi:
  from: do:missa/Sancti/11-29r:Secreta
  checksum: jumpkhwa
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

sanctificet-nos-quaesumus:
  from: do:missa/Sancti/11-29r:Postcommunio
  checksum: wqpzrvfk
  conclusion: per-dominum
  rows:
    sanctificet-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-intercessione:
      en: TODO
      es: TODO
      pt: TODO

maiestatem-tuam-domine-perpetuus:
  from: do:missa/Sancti/11-30:Oratio
  checksum: nslpntdv
  conclusion: per-dominum
  rows:
    maiestatem-tuam:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-apud:
      en: TODO
      es: TODO
      pt: TODO

sacrificium-nostrum-tibi-precatio:
  from: do:missa/Sancti/11-30:Secreta
  checksum: vmcghrwx
  conclusion: per-dominum
  rows:
    sacrificium-nostrum:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

sumpsimus-domine-divina-prodesse:
  from: do:missa/Sancti/11-30:Postcommunio
  checksum: qnkjhygp
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: TODO
      es: TODO
      pt: TODO
    quae-sicut:
      en: TODO
      es: TODO
      pt: TODO

munera-tibi-domine-cunctorum:
  from: do:missa/Commune/C3a:Secreta
  reword: { pro tuórum: pro cunctórum }
  checksum: ksqullge
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO
