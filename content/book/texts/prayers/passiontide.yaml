quaesumus-omnipotens-deus-regatur:
  from: do:missa/Tempora/Quad5-0:Oratio
  checksum: agristvc
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
    ut-te:
      en: TODO
      es: TODO
      pt: TODO
    et-te:
      en: TODO
      es: TODO
      pt: TODO

haec-munera-quaesumus:
  from: do:missa/Tempora/Quad5-0:Secreta
  checksum: qvhipnux
  conclusion: per-dominum
  rows:
    haec-munera:
      en: TODO
      es: TODO
      pt: TODO

adesto-nobis-domine-recreasti:
  from: do:missa/Tempora/Quad5-0:Postcommunio
  checksum: qigkosnb
  conclusion: per-dominum
  rows:
    adesto-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-quos:
      en: TODO
      es: TODO
      pt: TODO

sanctifica-quaesumus-domine-cunctarum:
  from: do:missa/Tempora/Quad5-1:Oratio
  checksum: aerhimrn
  conclusion: per-dominum
  rows:
    sanctifica-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-cunctarum:
      en: TODO
      es: TODO
      pt: TODO

concede-nobis-domine-purgatio:
  from: do:missa/Tempora/Quad5-1:Secreta
  checksum: oswinxce
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-haec:
      en: TODO
      es: TODO
      pt: TODO

sacramenti-tui-quaesumus:
  from: do:missa/Tempora/Quad5-1:Postcommunio
  checksum: lqwhftns
  conclusion: per-dominum
  rows:
    sacramenti-tui:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-domine-mereatur:
  from: do:missa/Tempora/Quad5-1:Super populum
  checksum: retaewqz
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-bonis:
      en: TODO
      es: TODO
      pt: TODO

nostra-tibi-domine:
  from: do:missa/Tempora/Quad5-2:Oratio
  checksum: fvtilvkp
  conclusion: per-dominum
  rows:
    nostra-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quae-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine-immolandas:
  from: do:missa/Tempora/Quad5-2:Secreta
  checksum: jgpssskd
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quae-temporalem:
      en: TODO
      es: TODO
      pt: TODO
    ut-promissa:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-propinquare:
  from: do:missa/Tempora/Quad5-2:Postcommunio
  checksum: fkgelenl
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-perseverantem:
  from: do:missa/Tempora/Quad5-2:Super populum
  checksum: nevludxv
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    perseverantem-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

sanctificato-hoc-ieiunio:
  from: do:missa/Tempora/Quad5-3:Oratio
  checksum: iegfitvr
  conclusion: per-dominum
  rows:
    sanctificato-hoc:
      en: TODO
      es: TODO
      pt: TODO
    et-quibus:
      en: TODO
      es: TODO
      pt: TODO

annue-misericors-deus:
  from: do:missa/Tempora/Quad5-3:Secreta
  checksum: erskbpwg
  conclusion: per-dominum
  rows:
    annue-misericors:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-immoderantiam:
  from: do:missa/Tempora/Quad5-4:Oratio
  checksum: jsygqgvu
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-dignitas:
      en: TODO
      es: TODO
      pt: TODO

domine-deus-noster-dicanda:
  from: do:missa/Tempora/Quad5-4:Secreta
  checksum: eopuotnm
  conclusion: per-dominum
  rows:
    domine-deus:
      en: TODO
      es: TODO
      pt: TODO
    quas-ad:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

quod-ore-sumpsimus:
  from: do:missa/Tempora/Quad5-4:Postcommunio
  checksum: hbuomsye
  conclusion: per-dominum
  rows:
    quod-ore:
      en: What we have taken with our mouth, O Lord, may we receive with a pure mind;
      es: Que recibamos, Señor, con alma pura lo que hemos tomado con la boca;
      pt: Que acolhamos, Senhor, com alma pura o que recebemos com a boca;
    et-de:
      en: and from a temporal gift may it become for us an everlasting remedy.
      es: y que, de don temporal, se convierta para nosotros en remedio eterno.
      pt: e que, de dom temporal, se torne para nós remédio eterno.

esto-quaesumus-domine:
  from: do:missa/Tempora/Quad5-4:Super populum
  checksum: zuwpbieh
  conclusion: per-dominum
  rows:
    esto-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO
    tuorum-potius:
      en: TODO
      es: TODO
      pt: TODO

cordibus-nostris-quaesumus-castigatione:
  from: do:missa/Tempora/Quad5-5Feria:Oratio
  checksum: rquurptn
  conclusion: per-dominum
  rows:
    cordibus-nostris:
      en: TODO
      es: TODO
      pt: TODO
    ut-peccata:
      en: TODO
      es: TODO
      pt: TODO

praesta-nobis-misericors:
  from: do:missa/Tempora/Quad5-5Feria:Secreta
  checksum: gyoynrcs
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-digne:
      en: TODO
      es: TODO
      pt: TODO
    et-eorum:
      en: TODO
      es: TODO
      pt: TODO

sumpti-sacrificii-domine:
  from: do:missa/Tempora/Quad5-5Feria:Postcommunio
  checksum: qsekzgxh
  conclusion: per-dominum
  rows:
    sumpti-sacrificii:
      en: TODO
      es: TODO
      pt: TODO
    et-noxia:
      en: TODO
      es: TODO
      pt: TODO

proficiat-quaesumus-domine:
  from: do:missa/Tempora/Quad5-6:Oratio
  checksum: nnsjxggd
  conclusion: per-dominum
  rows:
    proficiat-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sacris:
      en: TODO
      es: TODO
      pt: TODO

a-cunctis-nos-quaesumus-reatibus:
  from: do:missa/Tempora/Quad5-6:Secreta
  checksum: mbtmfcqs
  conclusion: per-dominum
  rows:
    a-cunctis:
      en: TODO
      es: TODO
      pt: TODO
    quos-tanti:
      en: TODO
      es: TODO
      pt: TODO

divini-muneris-largitate-satiati:
  from: do:missa/Tempora/Quad5-6:Postcommunio
  checksum: hhnnjids
  conclusion: per-dominum
  rows:
    divini-muneris:
      en: TODO
      es: TODO
      pt: TODO
    ut-huius:
      en: TODO
      es: TODO
      pt: TODO

tueatur-quaesumus-domine:
  from: do:missa/Tempora/Quad5-6:Super populum
  checksum: pldvedoc
  conclusion: per-dominum
  rows:
    tueatur-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-purificatum:
      en: TODO
      es: TODO
      pt: TODO
    ut-consolatione:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-imitandum:
  from: do:missa/Tempora/Quad6-0r:Oratio
  checksum: gpasavpz
  conclusion: per-eundem
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ad-imitandum:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-domine:
  from: do:missa/Tempora/Quad6-0r:Secreta
  checksum: vtbykdab
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-gratiam:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-respiremus:
  from: do:missa/Tempora/Quad6-1:Oratio
  checksum: lsdjsxoq
  conclusion: qui-tecum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    intercedente-unigeniti:
      en: TODO
      es: TODO
      pt: TODO

haec-sacrificia-nos-omnipotens:
  from: do:missa/Tempora/Quad6-1:Secreta
  checksum: rinwgwtm
  conclusion: per-dominum
  rows:
    haec-sacrificia:
      en: TODO
      es: TODO
      pt: TODO

praebeant-nobis-domine:
  from: do:missa/Tempora/Quad6-1:Postcommunio
  checksum: hakntgwb
  conclusion: per-dominum
  rows:
    praebeant-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quo-eorum:
      en: TODO
      es: TODO
      pt: TODO

adiuva-nos-deus-recolenda:
  from: do:missa/Tempora/Quad6-1:Super populum
  checksum: pglpdour
  conclusion: per-dominum
  rows:
    adiuva-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-peragere:
  from: do:missa/Tempora/Quad6-2:Oratio
  checksum: ghngsafw
  conclusion: per-eundem
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    ut-indulgentiam:
      en: TODO
      es: TODO
      pt: TODO

sacrificia-nos-quaesumus:
  from: do:missa/Tempora/Quad6-2:Secreta
  checksum: fjzjjcwv
  conclusion: per-dominum
  rows:
    sacrificia-nos:
      en: TODO
      es: TODO
      pt: TODO
    quae-medicinalibus:
      en: TODO
      es: TODO
      pt: TODO

sanctificationibus-tuis-omnipotens-curentur:
  from: do:missa/Tempora/Quad6-2:Postcommunio
  checksum: rdrwscyj
  conclusion: per-dominum
  rows:
    sanctificationibus-tuis:
      en: TODO
      es: TODO
      pt: TODO
    et-vitia:
      en: TODO
      es: TODO
      pt: TODO

tua-nos-misericordia:
  from: do:missa/Tempora/Quad6-2:Super populum
  checksum: pccdurys
  conclusion: per-dominum
  rows:
    tua-nos:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-excessibus:
  from: do:missa/Tempora/Quad6-3:Oratio
  checksum: ptbtqacx
  conclusion: qui-tecum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-pro-nobis:
  from: do:missa/Tempora/Quad6-3:OratioL1
  checksum: mcfuzgms
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    concede-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-resurrectionis:
      en: TODO
      es: TODO
      pt: TODO

suscipe-quaesumus-domine-affectibus:
  from: do:missa/Tempora/Quad6-3:Secreta
  checksum: tekzkpon
  conclusion: per-eundem
  rows:
    suscipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

largire-sensibus-nostris:
  from: do:missa/Tempora/Quad6-3:Postcommunio
  checksum: gtscjbro
  conclusion: per-eundem
  rows:
    largire-sensibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO

respice-quaesumus-domine-dubitavit:
  from: do:missa/Tempora/Quad6-3:Super populum
  checksum: blkykctt
  conclusion: qui-tecum
  rows:
    respice-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    pro-qua:
      en: TODO
      es: TODO
      pt: TODO

deus-a-quo-et-iudas:
  from: do:missa/Tempora/Quad6-4:Oratio
  checksum: wbpknrjq
  conclusion: qui-tecum
  rows:
    deus-a:
      en: TODO
      es: TODO
      pt: TODO
    et-confessionis:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-nobis:
      en: TODO
      es: TODO
      pt: TODO

ipse-tibi-quaesumus:
  from: do:missa/Tempora/Quad6-4:Secreta
  checksum: xjmkaxjm
  conclusion: qui-tecum
  rows:
    ipse-tibi:
      en: TODO
      es: TODO
      pt: TODO
    qui-discipulis:
      en: TODO
      es: TODO
      pt: TODO

refecti-vitalibus-alimentis:
  from: do:missa/Tempora/Quad6-4:Postcommunio
  checksum: mwxsrpwo
  conclusion: per-dominum
  rows:
    refecti-vitalibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

deus-in-cuius:
  from: do:missa/Tempora/Quad5-5Feria:Commemoratio Oratio
  checksum: nucaxjbk
  conclusion: qui-vivis
  rows:
    deus-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

offerimus-tibi-preces:
  from: do:missa/Tempora/Quad5-5Feria:Commemoratio Secreta
  checksum: agtfquma
  conclusion: qui-vivis
  rows:
    offerimus-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    suo-suorumque:
      en: TODO
      es: TODO
      pt: TODO

sacrificia-quae-sumpsimus:
  from: do:missa/Tempora/Quad5-5Feria:Commemoratio Postcommunio
  checksum: ubjjmjsi
  conclusion: qui-vivis
  rows:
    sacrificia-quae:
      en: TODO
      es: TODO
      pt: TODO
    nobis-impetrent:
      en: TODO
      es: TODO
      pt: TODO
