deus-qui-novum:
  from: do:missa/Sancti/06-01:Oratio
  checksum: bemgvgtv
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
    ut-terrenis:
      en: TODO
      es: TODO
      pt: TODO

hostia-domine-quam:
  from: do:missa/Sancti/06-01:Secreta
  checksum: mlglskzw
  conclusion: per-dominum
  rows:
    hostia-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-nostrae:
      en: TODO
      es: TODO
      pt: TODO

caelesti-alimonia-refecti-angelae:
  from: do:missa/Sancti/06-01:Postcommunio
  checksum: gvmfhium
  conclusion: per-dominum
  rows:
    caelesti-alimonia:
      en: TODO
      es: TODO
      pt: TODO
    ut-beatae:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-annua-marcellini:
  from: do:missa/Sancti/06-02:Oratio
  checksum: itbvhuxd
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

deus-qui-beatum-institutorem:
  from: do:missa/Sancti/06-04:Oratio
  checksum: vxwikdkz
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
    ut-semper:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-clementissime:
  from: do:missa/Sancti/06-04:Secreta
  checksum: prihuwcj
  conclusion: qui-vivis
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-praeclara:
      en: TODO
      es: TODO
      pt: TODO
    ac-ille:
      en: TODO
      es: TODO
      pt: TODO

sacrosancti-sacrificii-quaesumus:
  from: do:missa/Sancti/06-04:Postcommunio
  checksum: nvtppsrx
  conclusion: per-dominum
  rows:
    sacrosancti-sacrificii:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-multitudinem-zelo:
  from: do:missa/Sancti/06-05:Oratio
  checksum: gwofqfuc
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ad-agnitionem:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

super-has-hostias-bonifatii:
  from: do:missa/Sancti/06-05:Secreta
  checksum: idkwdler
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
    et-de:
      en: TODO
      es: TODO
      pt: TODO

sanctificati-domine-salutari-bonifatii:
  from: do:missa/Sancti/06-05:Postcommunio
  checksum: uczkllkr
  conclusion: per-dominum
  rows:
    sanctificati-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-nobis:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-norbertum:
  from: do:missa/Sancti/06-06:Oratio
  checksum: kwuunply
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-eiusdem:
      en: TODO
      es: TODO
      pt: TODO

fac-nos-quaesumus-feliciani:
  from: do:missa/Sancti/06-09:Oratio
  checksum: seeptsgx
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

fiat-tibi-quaesumus:
  from: do:missa/Sancti/06-09:Secreta
  checksum: dykehvac
  conclusion: per-dominum
  rows:
    fiat-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-feliciani:
  from: do:missa/Sancti/06-09:Postcommunio
  checksum: smlrgceb
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatam-margaritam:
  from: do:missa/Sancti/06-10:Oratio
  checksum: mduudqvb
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

deus-qui-nos-beati-barnabae:
  from: do:missa/Sancti/06-11:Oratio
  checksum: wtmgahjt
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

munera-domine-oblata-barnaba:
  from: do:missa/Sancti/06-11:Secreta
  checksum: xcntsfjk
  conclusion: per-dominum
  rows:
    munera-domine:
      en: TODO
      es: TODO
      pt: TODO

supplices-te-rogamus-barnaba:
  from: do:missa/Sancti/06-11:Postcommunio
  checksum: rfwdekrr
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

deus-auctor-pacis:
  from: do:missa/Sancti/06-12:Oratio
  checksum: ukouaivi
  conclusion: per-dominum
  rows:
    deus-auctor:
      en: TODO
      es: TODO
      pt: TODO
    eius-meritis:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

sanctorum-martyrum-tuorum-resplendeant:
  from: do:missa/Sancti/06-12o:Oratio
  checksum: vwnvhzex
  conclusion: per-dominum
  rows:
    sanctorum-martyrum:
      en: TODO
      es: TODO
      pt: TODO
    et-quod:
      en: TODO
      es: TODO
      pt: TODO

pro-sanctorum-tuorum:
  from: do:missa/Sancti/06-12o:Secreta
  checksum: rjklfrdr
  conclusion: per-dominum
  rows:
    pro-sanctorum:
      en: TODO
      es: TODO
      pt: TODO
    per-quem:
      en: TODO
      es: TODO
      pt: TODO

semper-domine-sanctorum:
  from: do:missa/Sancti/06-12o:Postcommunio
  checksum: phjtbfgd
  conclusion: per-dominum
  rows:
    semper-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-eorum:
      en: TODO
      es: TODO
      pt: TODO

ecclesiam-tuam-deus:
  from: do:missa/Sancti/06-13:Oratio_
  checksum: wpgjiars
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
      en: TODO
      es: TODO
      pt: TODO
    ut-spiritualibus:
      en: TODO
      es: TODO
      pt: TODO

praesens-oblatio-fiat:
  from: do:missa/Sancti/06-13:Secreta
  checksum: jxcmghjw
  conclusion: qui-cum-eodem
  rows:
    praesens-oblatio:
      en: TODO
      es: TODO
      pt: TODO
    pro-quo:
      en: TODO
      es: TODO
      pt: TODO

divinis-domine-muneribus:
  from: do:missa/Sancti/06-13:Postcommunio_
  checksum: idiebzdf
  conclusion: per-dominum
  rows:
    divinis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-beati:
      en: TODO
      es: TODO
      pt: TODO

da-ecclesiae-tuae:
  from: do:missa/Sancti/06-15:Oratio
  checksum: rtanzvjf
  conclusion: per-dominum
  rows:
    da-ecclesiae:
      en: TODO
      es: TODO
      pt: TODO
    ut-prava:
      en: TODO
      es: TODO
      pt: TODO

sicut-gloriam-divinae:
  from: do:missa/Sancti/06-15:Secreta
  checksum: ullzcomx
  conclusion: per-dominum
  rows:
    sicut-gloriam:
      en: TODO
      es: TODO
      pt: TODO
    sic-nobis:
      en: TODO
      es: TODO
      pt: TODO

repleti-domine-benedictione:
  from: do:missa/Sancti/06-15:Postcommunio
  checksum: gyqccmpr
  conclusion: per-dominum
  rows:
    repleti-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatum-pastorali:
  from: do:missa/Sancti/06-17r:Oratio
  checksum: vdvtopjq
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

deus-qui-ecclesiam-erroris:
  from: do:missa/Sancti/06-18:Oratio
  checksum: mfgviebh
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

praesta-quaesumus-omnipotens-marcelliani:
  from: do:missa/Sancti/06-18t:Oratio
  checksum: ditijpux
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

munera-tibi-domine-marco:
  from: do:missa/Sancti/06-18t:Secreta
  checksum: ignuaoam
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

salutaris-tui-domine-marco:
  from: do:missa/Sancti/06-18t:Postcommunio
  checksum: zonwarjp
  conclusion: per-dominum
  rows:
    salutaris-tui:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beatam-iulianam:
  from: do:missa/Sancti/06-19:Oratio
  checksum: aelhhqbt
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-eius:
      en: TODO
      es: TODO
      pt: TODO

caelestium-donorum-distributor:
  from: do:missa/Sancti/06-21:Oratio
  checksum: ejsojujk
  conclusion: per-dominum
  rows:
    caelestium-donorum:
      en: TODO
      es: TODO
      pt: TODO
    eius-meritis:
      en: TODO
      es: TODO
      pt: TODO
    ut-innocentem:
      en: TODO
      es: TODO
      pt: TODO

caelesti-convivio-fac-nos-domine:
  from: do:missa/Sancti/06-21:Secreta
  checksum: sxhkzgsg
  conclusion: per-dominum
  rows:
    caelesti-convivio:
      en: TODO
      es: TODO
      pt: TODO
    quam-beati:
      en: TODO
      es: TODO
      pt: TODO

angelorum-esca-nutritos:
  from: do:missa/Sancti/06-21:Postcommunio
  checksum: drzxusku
  conclusion: per-dominum
  rows:
    angelorum-esca:
      en: TODO
      es: TODO
      pt: TODO
    et-eius:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-omnia:
  from: do:missa/Sancti/06-22:Oratio
  checksum: gnhxophk
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-sancti:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-domine:
  from: do:missa/Sancti/06-22:Secreta
  checksum: hgyfiook
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-beneficentiae:
      en: TODO
      es: TODO
      pt: TODO

tribue-nobis-per-haec:
  from: do:missa/Sancti/06-22:Postcommunio
  checksum: qlzmljua
  conclusion: per-dominum
  rows:
    tribue-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quem-ex:
      en: TODO
      es: TODO
      pt: TODO
    et-ipsius:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-incedat:
  from: do:missa/Sancti/06-23:Oratio
  checksum: qvlrnkbt
  conclusion: qui-tecum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-familia:
      en: TODO
      es: TODO
      pt: TODO
    et-beati:
      en: TODO
      es: TODO
      pt: TODO
    quem-praedixit:
      en: TODO
      es: TODO
      pt: TODO

munera-domine-oblata-baptista:
  from: do:missa/Sancti/06-23:Secreta
  checksum: mlyfdvkc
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

beati-ioannis-baptistae:
  from: do:missa/Sancti/06-23:Postcommunio
  checksum: rotdniot
  conclusion: qui-tecum
  rows:
    beati-ioannis:
      en: TODO
      es: TODO
      pt: TODO
    et-quem:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-praesentem:
  from: do:missa/Sancti/06-24:Oratio
  checksum: fnvemtpy
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-populis:
      en: TODO
      es: TODO
      pt: TODO
    et-omnium:
      en: TODO
      es: TODO
      pt: TODO

tua-domine-muneribus:
  from: do:missa/Sancti/06-24:Secreta
  checksum: tqmbtzay
  conclusion: qui-tecum
  rows:
    tua-domine:
      en: TODO
      es: TODO
      pt: TODO
    illius-nativitatem:
      en: TODO
      es: TODO
      pt: TODO

sumat-ecclesia-tua-deus:
  from: do:missa/Sancti/06-24:Postcommunio
  checksum: mrjncgwy
  conclusion: qui-tecum
  rows:
    sumat-ecclesia:
      en: TODO
      es: TODO
      pt: TODO
    per-quem:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-infirmitati:
  from: do:missa/Sancti/06-25:Oratio
  checksum: donfffsr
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
    ut-eiusdem:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-geminata:
  from: do:missa/Sancti/06-26:Oratio
  checksum: iicabbzc
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
    quae-de:
      en: TODO
      es: TODO
      pt: TODO
    quos-eadem:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-perpetuum:
  from: do:missa/Sancti/06-26:Secreta
  checksum: cpuqporq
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

sumpsimus-domine-sanctorum:
  from: do:missa/Sancti/06-26:Postcommunio
  checksum: vkweuonw
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-perturbationibus:
  from: do:missa/Sancti/06-28r:Oratio
  checksum: tpwjyjvx
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-nullis:
      en: TODO
      es: TODO
      pt: TODO
    quos-in:
      en: TODO
      es: TODO
      pt: TODO

munus-populi-tui-quaesumus:
  from: do:missa/Sancti/06-28r:Secreta
  checksum: ecazydpy
  conclusion: per-dominum
  rows:
    munus-populi:
      en: TODO
      es: TODO
      pt: TODO
    nosque-a:
      en: TODO
      es: TODO
      pt: TODO

quos-caelesti-domine-alimento:
  from: do:missa/Sancti/06-29:Postcommunio
  checksum: vddidkib
  conclusion: per-dominum
  rows:
    quos-caelesti:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-hodiernam:
  from: do:missa/Sancti/06-29:Oratio
  checksum: tfchrgmy
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-ecclesiae:
      en: TODO
      es: TODO
      pt: TODO
    per-quos:
      en: TODO
      es: TODO
      pt: TODO

hostias-domine-quas-sacrandas:
  from: do:missa/Sancti/06-29:Secreta
  checksum: hfaeapmy
  conclusion: per-dominum
  rows:
    hostias-domine:
      en: TODO
      es: TODO
      pt: TODO
    per-quam:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-multitudinem-patrocinia:
  from: do:missa/Sancti/06-30:Oratio
  checksum: gfpxxbey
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

perceptis-domine-sacramentis-celebrata:
  from: do:missa/Sancti/06-30:Postcommunio
  checksum: bhazregg
  conclusion: per-dominum
  rows:
    perceptis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-beato-irenaeo:
  from: do:missa/Sancti/06-28:Oratio
  checksum: jaffhejc
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-pacem:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-credentes:
  from: do:missa/Sancti/06-28:Secreta
  checksum: dtcsdsan
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    dignare-preces:
      en: TODO
      es: TODO
      pt: TODO
    ut-pax:
      en: TODO
      es: TODO
      pt: TODO

deus-auctor-pacis-impugnationibus:
  from: do:missa/Sancti/06-28:Postcommunio
  checksum: exbazdvl
  conclusion: per-dominum
  rows:
    deus-auctor:
      en: TODO
      es: TODO
      pt: TODO
    protege-ab:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

oblatis-quaesumus-domine-martyribus:
  from: do:missa/Commune/C3a-1:Secreta
  reword: { tuis N. et N.: tuis }
  checksum: djyoimrg
  conclusion: per-dominum
  rows:
    oblatis-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO
