repleti-domine-benedictione-archangelorum:
  from: mm:Angels:Postcommunio
  checksum: sslbmgok
  conclusion: per-dominum
  rows:
    repleti-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ineffabili-sponsum:
  from: do:missa/Tempora/Pasc2-3:Oratio
  checksum: aovnfmue
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-quem:
      en: TODO
      es: TODO
      pt: TODO

sanctissimae-genetricis-tuae-suffulti:
  from: do:missa/Tempora/Pasc2-3:Secreta
  checksum: zkbocavh
  conclusion: qui-vivis
  rows:
    sanctissimae-genetricis:
      en: TODO
      es: TODO
      pt: TODO
    ut-corda:
      en: TODO
      es: TODO
      pt: TODO

divini-muneris-fonte:
  from: do:missa/Tempora/Pasc2-3:Postcommunio
  checksum: xasdpukd
  conclusion: per-dominum
  rows:
    divini-muneris:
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

deus-cuius-dextera:
  from: tf:missal/votivas/pedropaulo:1
  checksum: zoezjstj
  conclusion: qui-vivis
  rows:
    deus-cuius:
      en: TODO
      es: TODO
      pt: TODO
    et-coapostolum:
      en: TODO
      es: TODO
      pt: TODO
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-amborum:
      ends: consequamur
      en: TODO
      es: TODO
      pt: TODO

offerimus-tibi-domine-petri:
  from: tf:missal/votivas/pedropaulo:6
  checksum: ltgsyser
  conclusion: per-dominum
  rows:
    offerimus-tibi:
      en: TODO
      es: TODO
      pt: TODO
    quae-ut:
      ends: adiuvemur
      en: TODO
      es: TODO
      pt: TODO

protege-domine-populum:
  from: tf:missal/votivas/pedropaulo:8
  checksum: kfoflvzl
  conclusion: per-dominum
  rows:
    protege-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-apostolorum:
      ends: conserva
      en: TODO
      es: TODO
      pt: TODO

deus-qui-nos-per-beatos-celebrando:
  from: mm:Apostles:Oratio
  checksum: vpejszkb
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

gloriam-domine-sanctorum-dignius:
  from: mm:Apostles:Secreta
  checksum: ctrpbcyb
  conclusion: per-dominum
  rows:
    gloriam-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-eam:
      en: TODO
      es: TODO
      pt: TODO

perceptis-domine-sacramentis:
  from: mm:Apostles:Postcommunio
  checksum: pclhkosc
  conclusion: per-dominum
  rows:
    perceptis-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-intercedentibus:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-corda:
  from: mm:HolySpirit:Oratio
  checksum: jpdcmurw
  conclusion: per-dominum-eiusdem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-de:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ad-maiestatis:
  from: tf:missal/votivas/jesuseternosacerdote:2
  checksum: fvsthhkv
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      ends: inveniantur
      en: TODO
      es: TODO
      pt: TODO

haec-munera-domine:
  from: tf:missal/votivas/jesuseternosacerdote:9
  checksum: yyjqohjw
  conclusion: qui-tecum
  rows:
    haec-munera:
      en: TODO
      es: TODO
      pt: TODO
    et-nos:
      ends: exhibeat
      en: TODO
      es: TODO
      pt: TODO

vivificet-nos-quaesumus-coniuncti:
  from: tf:missal/votivas/jesuseternosacerdote:11
  checksum: ntkcfyec
  conclusion: per-dominum
  rows:
    vivificet-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-perpetua:
      ends: afferamus
      en: TODO
      es: TODO
      pt: TODO

deus-qui-unigeniti:
  from: tf:missal/votivas/santacruz:1
  checksum: kasotwge
  conclusion: per-eundem
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    eos-qui:
      ends: gaudere
      en: TODO
      es: TODO
      pt: TODO

haec-oblatio-domine:
  from: tf:missal/votivas/santacruz:7
  checksum: lvfsaoor
  conclusion: per-eundem
  rows:
    haec-oblatio:
      en: TODO
      es: TODO
      pt: TODO
    quae-in:
      ends: offensam
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-descendisti:
  from: do:horas/Commune/Votiva/V6:Oratio
  checksum: xrajwwii
  conclusion: qui-cum-eodem
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    et-sanguinem:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

oblatum-tibi-domine-vivificet:
  from: do:horas/Commune/Votiva/V6:Secreta
  checksum: zcjgcgvo
  conclusion: qui-tecum
  rows:
    oblatum-tibi:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-ascendisti:
  from: do:horas/Commune/Votiva/V6:Postcommunio
  checksum: hdlgpzot
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    et-sanguinem:
      en: TODO
      es: TODO
      pt: TODO
    ut-post:
      en: TODO
      es: TODO
      pt: TODO

deus-cui-omne:
  from: tf:missal/votivas/gracaespiritosanto:1
  checksum: ymhqalju
  conclusion: per-dominum-eiusdem
  rows:
    deus-cui:
      en: TODO
      es: TODO
      pt: TODO
    purifica-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-te:
      ends: mereamur
      en: TODO
      es: TODO
      pt: TODO

haec-oblatio-quaesumus:
  from: tf:missal/votivas/gracaespiritosanto:2
  checksum: kvcmtljm
  conclusion: per-dominum-eiusdem
  rows:
    haec-oblatio:
      en: TODO
      es: TODO
      pt: TODO
    ut-sancti:
      ends: habitatio
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens:
  from: tf:missal/votivas/gracaespiritosanto:3
  checksum: mxnihslg
  conclusion: per-dominum-eiusdem
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    quatenus-eius:
      ends: mereamur
      en: TODO
      es: TODO
      pt: TODO

deus-cuius-misericordiae-piissimae:
  from: tf:missal/votivas/accaogracas:1
  checksum: syerucot
  conclusion: per-dominum
  rows:
    deus-cuius:
      en: TODO
      es: TODO
      pt: TODO
    piissimae-maiestati:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      ends: disponas
      en: TODO
      es: TODO
      pt: TODO

odorem-domine-sacrificii:
  from: tf:missal/votivas/accaogracas:2
  checksum: grtdgddw
  conclusion: per-dominum
  rows:
    odorem-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      ends: concrescant
      en: TODO
      es: TODO
      pt: TODO

deus-qui-neminem:
  from: tf:missal/votivas/accaogracas:3
  checksum: tgkuaccl
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    pro-postulationibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      ends: adversis
      en: TODO
      es: TODO
      pt: TODO

supplici-domine-humilitate:
  from: tf:missal/votivas/eleicaopapa:2
  checksum: vyicomqh
  conclusion: per-dominum
  rows:
    supplici-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-sacrosanctae:
      en: TODO
      es: TODO
      pt: TODO
    qui-et:
      en: TODO
      es: TODO
      pt: TODO
    et-tuo:
      ends: reverendus
      en: TODO
      es: TODO
      pt: TODO

tuae-nobis-domine:
  from: tf:missal/votivas/eleicaopapa:8
  checksum: wbgaficj
  conclusion: per-dominum
  rows:
    tuae-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      ends: gaudeamus
      en: TODO
      es: TODO
      pt: TODO

pretiosi-corporis-et-sanguinis-refectos:
  from: tf:missal/votivas/eleicaopapa:10
  checksum: jqnfpfpw
  conclusion: qui-vivis
  rows:
    pretiosi-corporis:
      en: TODO
      es: TODO
      pt: TODO
    qui-et:
      ends: perfundat
      en: TODO
      es: TODO
      pt: TODO

deus-omnium-fidelium:
  from: do:missa/Commune/Coronatio:Oratio
  checksum: mgyusntr
  conclusion: per-dominum
  rows:
    deus-omnium:
      en: TODO
      es: TODO
      pt: TODO
    da-ei:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO

oblatis-quaesumus-domine:
  from: do:missa/Commune/Coronatio:Secreta
  checksum: kicypmut
  conclusion: per-dominum
  rows:
    oblatis-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-famulum:
      en: TODO
      es: TODO
      pt: TODO

haec-nos-quaesumus-commisso:
  from: do:missa/Commune/Coronatio:Postcommunio
  checksum: wwfwssxm
  conclusion: per-dominum
  rows:
    haec-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-famulum:
      en: TODO
      es: TODO
      pt: TODO
    una-cum:
      en: TODO
      es: TODO
      pt: TODO

mitte-quaesumus-domine:
  from: mm:AdVocationes:Oratio
  checksum: parvevmy
  conclusion: qui-tecum
  rows:
    mitte-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-unigeniti:
      en: TODO
      es: TODO
      pt: TODO

munus-quod-offerimus:
  from: mm:AdVocationes:Secreta
  checksum: dlxfstcu
  conclusion: per-dominum
  rows:
    munus-quod:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

caelestibus-repleti-mysteriis:
  from: mm:AdVocationes:Postcommunio
  checksum: ldrbnrnd
  conclusion: per-dominum
  rows:
    caelestibus-repleti:
      en: TODO
      es: TODO
      pt: TODO
    ut-ministros:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-regnorum:
  from: tf:missal/votivas/contrapagaos:2
  checksum: wxuvwkfw
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    respice-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-gentes:
      ends: conterantur
      en: TODO
      es: TODO
      pt: TODO

sacrificium-domine-quod-eruas:
  from: tf:missal/votivas/contrapagaos:8
  checksum: btujcnmj
  conclusion: per-dominum
  rows:
    sacrificium-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-propugnatores:
      ends: constituas
      en: TODO
      es: TODO
      pt: TODO

protector-noster-aspice-submota:
  from: tf:missal/votivas/contrapagaos:10
  checksum: oygumbqj
  conclusion: per-dominum
  rows:
    protector-noster:
      en: TODO
      es: TODO
      pt: TODO
    et-propugnatores:
      en: TODO
      es: TODO
      pt: TODO
    ut-omni:
      ends: deserviant
      en: TODO
      es: TODO
      pt: TODO

deus-qui-errata:
  from: tf:missal/votivas/unidadecrista:2
  checksum: sjxankbh
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    quaesumus-super:
      en: TODO
      es: TODO
      pt: TODO
    ut-divisione:
      ends: famulari
      en: TODO
      es: TODO
      pt: TODO

munera-haec-pro-unione:
  from: tf:missal/votivas/unidadecrista:9
  checksum: rryzaosv
  conclusion: per-dominum
  rows:
    munera-haec:
      en: TODO
      es: TODO
      pt: TODO
    per-quae:
      ends: concedas
      en: TODO
      es: TODO
      pt: TODO

haec-tua-domine:
  from: tf:missal/votivas/unidadecrista:11
  checksum: jcoadjgy
  conclusion: per-dominum
  rows:
    haec-tua:
      en: TODO
      es: TODO
      pt: TODO
    sicut-fidelium:
      en: TODO
      es: TODO
      pt: TODO
    sic-in:
      ends: effectum
      en: TODO
      es: TODO
      pt: TODO

deus-qui-conteris:
  from: tf:missal/votivas/duranteguerra:2
  checksum: detnqiay
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    auxiliare-famulis:
      en: TODO
      es: TODO
      pt: TODO
    ut-inimicorum:
      ends: laudemus
      en: TODO
      es: TODO
      pt: TODO

sacrificium-domine-quod-bellorum:
  from: tf:missal/votivas/duranteguerra:9
  checksum: hmdnorbt
  conclusion: per-dominum
  rows:
    sacrificium-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-ab:
      ends: constituat
      en: TODO
      es: TODO
      pt: TODO

deus-regnorum-omnium:
  from: tf:missal/votivas/duranteguerra:11
  checksum: womokwka
  conclusion: per-dominum
  rows:
    deus-regnorum:
      en: TODO
      es: TODO
      pt: TODO
    praetende-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-tranquillitate:
      ends: utamur
      en: TODO
      es: TODO
      pt: TODO

deus-a-quo-sancta:
  from: tf:missal/votivas/pelapaz:2
  checksum: gjpvdhcl
  conclusion: per-dominum
  rows:
    deus-a:
      en: TODO
      es: TODO
      pt: TODO
    da-servis:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      ends: tranquilla
      en: TODO
      es: TODO
      pt: TODO

deus-auctor-pacis-hostilitatis:
  from: tf:missal/votivas/pelapaz:11
  checksum: bxqaeyzc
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
      ends: timeamus
      en: TODO
      es: TODO
      pt: TODO

deus-qui-non-mortem-revertentem:
  from: mm:TemporeMortalitatis:Oratio
  checksum: zzbwqbfk
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    populum-tuum:
      en: TODO
      es: TODO
      pt: TODO
    ut-dum:
      en: TODO
      es: TODO
      pt: TODO

subveniat-nobis-quaesumus:
  from: mm:TemporeMortalitatis:Secreta
  checksum: jocpncuh
  conclusion: per-dominum
  rows:
    subveniat-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quae-nos:
      en: TODO
      es: TODO
      pt: TODO

exaudi-nos-deus:
  from: mm:TemporeMortalitatis:Postcommunio
  checksum: kqabdsmu
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-populum:
      ends: securum
      en: TODO
      es: TODO
      pt: TODO

exaudi-quaesumus-domine-confitentium:
  from: tf:missal/votivas/remissaopecados:2
  checksum: vxuhzfmi
  conclusion: per-dominum
  rows:
    exaudi-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-pariter:
      ends: pacem
      en: TODO
      es: TODO
      pt: TODO

hostias-tibi-domine:
  from: tf:missal/votivas/remissaopecados:9
  checksum: hclthixp
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      ends: dirigas
      en: TODO
      es: TODO
      pt: TODO

praesta-nobis-aeterne:
  from: tf:missal/votivas/remissaopecados:11
  checksum: jyrdwrwh
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-percipientes:
      ends: vitemus
      en: TODO
      es: TODO
      pt: TODO

adesto-domine-supplicationibus:
  from: tf:missal/votivas/peregrinosviajantes:2
  checksum: iibbqgqe
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-viam:
      en: TODO
      es: TODO
      pt: TODO
    ut-inter:
      ends: auxilio
      en: TODO
      es: TODO
      pt: TODO

propitiare-domine-supplicationibus:
  from: tf:missal/votivas/peregrinosviajantes:9
  checksum: bjhaywuz
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-viam:
      en: TODO
      es: TODO
      pt: TODO
    ut-de:
      ends: gaudeamus
      en: TODO
      es: TODO
      pt: TODO

tua-domine-sacramenta:
  from: tf:missal/votivas/peregrinosviajantes:11
  checksum: dakqlfqd
  conclusion: per-dominum
  rows:
    tua-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-contra:
      ends: incursus
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-reddita:
  from: tf:missal/votivas/enfermos:2
  checksum: lznxphey
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-reddita:
      ends: actiones
      en: TODO
      es: TODO
      pt: TODO

deus-cuius-nutibus:
  from: tf:missal/votivas/enfermos:9
  checksum: nqzeybuo
  conclusion: per-dominum
  rows:
    deus-cuius:
      en: TODO
      es: TODO
      pt: TODO
    suscipe-preces:
      en: TODO
      es: TODO
      pt: TODO
    ut-de:
      ends: laetemur
      en: TODO
      es: TODO
      pt: TODO

deus-infirmitatis-humanae:
  from: tf:missal/votivas/enfermos:11
  checksum: wertaswp
  conclusion: per-dominum
  rows:
    deus-infirmitatis:
      en: TODO
      es: TODO
      pt: TODO
    auxilii-tui:
      en: TODO
      es: TODO
      pt: TODO
    ut-ope:
      ends: mereantur
      en: TODO
      es: TODO
      pt: TODO

omnipotens-et-misericors-creatori:
  from: tf:missal/votivas/boamorte:2
  checksum: heocmlzk
  conclusion: per-dominum
  rows:
    omnipotens-et:
      en: TODO
      es: TODO
      pt: TODO
    respice-propitius:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      ends: mereantur
      en: TODO
      es: TODO
      pt: TODO

suscipe-quaesumus-domine:
  from: tf:missal/votivas/boamorte:9
  checksum: hghdbmjr
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      ends: aeternam
      en: TODO
      es: TODO
      pt: TODO

quaesumus-clementiam-tuam:
  from: tf:missal/votivas/boamorte:11
  checksum: ztmgfhfo
  conclusion: per-dominum
  rows:
    quaesumus-clementiam:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO
    sed-cum:
      ends: vitam
      en: TODO
      es: TODO
      pt: TODO

ineffabilem-misericordiam-tuam:
  from: tf:missal/votivas/qualquernecessidade:2
  checksum: zrtqpwzd
  conclusion: per-dominum
  rows:
    ineffabilem-misericordiam:
      en: TODO
      es: TODO
      pt: TODO
    ut-simul:
      en: TODO
      es: TODO
      pt: TODO
    et-a-poenis:
      ends: eripias
      en: TODO
      es: TODO
      pt: TODO

purificet-nos-domine:
  from: tf:missal/votivas/qualquernecessidade:9
  checksum: zgccwvyb
  conclusion: per-dominum
  rows:
    purificet-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-dignos:
      ends: perficiat
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-domine:
  from: tf:missal/votivas/qualquernecessidade:11
  checksum: qqaadfns
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      ends: tendamus
      en: TODO
      es: TODO
      pt: TODO

deus-cui-proprium-famuli:
  from: tf:ritual/requiem:1
  dropAsides: true
  checksum: canizobi
  conclusion: per-dominum
  rows:
    deus-cui:
      en: TODO
      es: TODO
      pt: TODO
    quam-hodie:
      en: TODO
      es: TODO
      pt: TODO
    ut-non:
      en: TODO
      es: TODO
      pt: TODO
    sed-iubeas:
      en: TODO
      es: TODO
      pt: TODO
    ut-quia:
      ends: possideat
      en: TODO
      es: TODO
      pt: TODO

propitiare-quaesumus-domine-famuli:
  from: tf:ritual/requiem:4
  dropAsides: true
  checksum: tpsjaxch
  conclusion: per-dominum
  rows:
    propitiare-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      ends: sempiternam
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-famuli:
  from: tf:ritual/requiem:5
  dropAsides: true
  checksum: jbjcnhxr
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-anima:
      ends: sempiternam
      en: TODO
      es: TODO
      pt: TODO

deus-cui-proprium-famulae:
  from: tf:ritual/requiem:1
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: ssfkinvl
  conclusion: per-dominum
  rows:
    deus-cui:
      en: TODO
      es: TODO
      pt: TODO
    quam-hodie:
      en: TODO
      es: TODO
      pt: TODO
    ut-non:
      en: TODO
      es: TODO
      pt: TODO
    sed-iubeas:
      en: TODO
      es: TODO
      pt: TODO
    ut-quia:
      ends: possideat
      en: TODO
      es: TODO
      pt: TODO

propitiare-quaesumus-domine-famulae:
  from: tf:ritual/requiem:4
  dropAsides: true
  reword: { famuli tui: fámulæ tuæ }
  checksum: ypqgspit
  conclusion: per-dominum
  rows:
    propitiare-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-per:
      ends: sempiternam
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-famulae:
  from: tf:ritual/requiem:5
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: ksjhwapq
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-anima:
      ends: sempiternam
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-tertium-famuli:
  from: tf:ritual/requiem:6
  dropAsides: true
  checksum: dcflsmjd
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    cuius-depositionis:
      en: TODO
      es: TODO
      pt: TODO
    et-rorem:
      ends: infundas
      en: TODO
      es: TODO
      pt: TODO

munera-quaesumus-domine-famuli:
  from: tf:ritual/requiem:7
  dropAsides: true
  checksum: dxfvyiad
  conclusion: per-dominum
  rows:
    munera-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-remediis:
      ends: requiescat
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-preces-famuli:
  from: tf:ritual/requiem:8
  dropAsides: true
  checksum: ftefxcyc
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-si:
      ends: deleantur
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-tertium-famulae:
  from: tf:ritual/requiem:6
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: hcuhmwsm
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    cuius-depositionis:
      en: TODO
      es: TODO
      pt: TODO
    et-rorem:
      ends: infundas
      en: TODO
      es: TODO
      pt: TODO

munera-quaesumus-domine-famulae:
  from: tf:ritual/requiem:7
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: hgktxhaf
  conclusion: per-dominum
  rows:
    munera-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-remediis:
      ends: requiescat
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-preces-famulae:
  from: tf:ritual/requiem:8
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: jfmdoqaa
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-si:
      ends: deleantur
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-septimum-famuli:
  from: tf:ritual/requiem:6
  dropAsides: true
  reword: { tértium: séptimum }
  checksum: qigwpcph
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    cuius-depositionis:
      en: TODO
      es: TODO
      pt: TODO
    et-rorem:
      ends: infundas
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-septimum-famulae:
  from: tf:ritual/requiem:6
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ, tértium: séptimum }
  checksum: zruuxkco
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    cuius-depositionis:
      en: TODO
      es: TODO
      pt: TODO
    et-rorem:
      ends: infundas
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-trigesimum-famuli:
  from: tf:ritual/requiem:6
  dropAsides: true
  reword: { tértium: trigésimum }
  checksum: uznzemxe
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    cuius-depositionis:
      en: TODO
      es: TODO
      pt: TODO
    et-rorem:
      ends: infundas
      en: TODO
      es: TODO
      pt: TODO

quaesumus-domine-trigesimum-famulae:
  from: tf:ritual/requiem:6
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ, tértium: trigésimum }
  checksum: nsqblmqm
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: TODO
      es: TODO
      pt: TODO
    cuius-depositionis:
      en: TODO
      es: TODO
      pt: TODO
    et-rorem:
      ends: infundas
      en: TODO
      es: TODO
      pt: TODO

deus-indulgentiarum-domine-famuli:
  from: tf:ritual/requiem:9
  dropAsides: true
  checksum: usdrtblq
  conclusion: per-dominum
  rows:
    deus-indulgentiarum:
      en: TODO
      es: TODO
      pt: TODO
    cuius-anniversarium:
      ends: claritatem
      en: TODO
      es: TODO
      pt: TODO

propitiare-domine-supplicationibus-famuli:
  from: tf:ritual/requiem:12
  dropAsides: true
  checksum: oghldtjb
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: TODO
      es: TODO
      pt: TODO
    pro-qua:
      en: TODO
      es: TODO
      pt: TODO
    ut-eam:
      ends: digneris
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-domine-famuli:
  from: tf:ritual/requiem:13
  dropAsides: true
  checksum: biniqafl
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    his-purgata:
      ends: sempiternam
      en: TODO
      es: TODO
      pt: TODO

deus-indulgentiarum-domine-famulae:
  from: tf:ritual/requiem:9
  dropAsides: true
  reword: { famuli tui: fámulæ tuæ }
  checksum: okixjskt
  conclusion: per-dominum
  rows:
    deus-indulgentiarum:
      en: TODO
      es: TODO
      pt: TODO
    cuius-anniversarium:
      ends: claritatem
      en: TODO
      es: TODO
      pt: TODO

propitiare-domine-supplicationibus-famulae:
  from: tf:ritual/requiem:12
  dropAsides: true
  reword: { famuli tui: fámulæ tuæ }
  checksum: ofxpluft
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: TODO
      es: TODO
      pt: TODO
    pro-qua:
      en: TODO
      es: TODO
      pt: TODO
    ut-eam:
      ends: digneris
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-domine-famulae:
  from: tf:ritual/requiem:13
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: rpbivvbs
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    his-purgata:
      ends: sempiternam
      en: TODO
      es: TODO
      pt: TODO

exaudi-nos-omnipotens-ministratur:
  from: tf:ritual/matrimonio:5
  checksum: mdkijyui
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      ends: impleatur
      en: TODO
      es: TODO
      pt: TODO

suscipe-quaesumus-domine-conubii:
  from: tf:ritual/matrimonio:12
  checksum: oapumyaz
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-cuius:
      ends: dispositor
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus:
  from: tf:ritual/matrimonio:16
  checksum: znrdwsnt
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      ends: custodias
      en: TODO
      es: TODO
      pt: TODO
