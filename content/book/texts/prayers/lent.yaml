praesta-domine-fidelibus:
  from: do:missa/Tempora/Quadp3-3:Oratio
  checksum: hkzntbkt
  conclusion: per-dominum
  rows:
    praesta-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-ieiuniorum:
      en: TODO
      es: TODO
      pt: TODO

fac-nos-quaesumus-offerendis:
  from: do:missa/Tempora/Quadp3-3:Secreta
  checksum: agslfibs
  conclusion: per-dominum
  rows:
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO
    quibus-ipsius:
      en: TODO
      es: TODO
      pt: TODO

percepta-nobis-domine:
  from: do:missa/Tempora/Quadp3-3:Postcommunio
  checksum: lkqlkozn
  conclusion: per-dominum
  rows:
    percepta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-tibi:
      en: TODO
      es: TODO
      pt: TODO

inclinantes-se-domine:
  from: do:missa/Tempora/Quadp3-3:Super populum
  checksum: ybwuajzw
  conclusion: per-dominum
  rows:
    inclinantes-se:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-culpa:
  from: do:missa/Tempora/Quadp3-4:Oratio
  checksum: ivrdzwgl
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    preces-populi:
      en: TODO
      es: TODO
      pt: TODO
    et-flagella:
      en: TODO
      es: TODO
      pt: TODO

sacrificiis-praesentibus-domine:
  from: do:missa/Tempora/Quadp3-4:Secreta
  checksum: cxfxbtkf
  conclusion: per-dominum
  rows:
    sacrificiis-praesentibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-et:
      en: TODO
      es: TODO
      pt: TODO

caelestis-doni-benedictione:
  from: do:missa/Tempora/Quadp3-4:Postcommunio
  checksum: zqfkekcr
  conclusion: per-dominum
  rows:
    caelestis-doni:
      en: TODO
      es: TODO
      pt: TODO
    supplices-te:
      en: TODO
      es: TODO
      pt: TODO
    ut-hoc:
      en: TODO
      es: TODO
      pt: TODO

parce-domine-parce:
  from: do:missa/Tempora/Quadp3-4:Super populum
  checksum: qynkibfa
  conclusion: per-dominum
  rows:
    parce-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-dignis:
      en: TODO
      es: TODO
      pt: TODO

inchoata-ieiunia-quaesumus:
  from: do:missa/Tempora/Quadp3-5:Oratio
  checksum: jgzdifsx
  conclusion: per-dominum
  rows:
    inchoata-ieiunia:
      en: TODO
      es: TODO
      pt: TODO
    ut-observantiam:
      en: TODO
      es: TODO
      pt: TODO

sacrificium-domine-observantiae:
  from: do:missa/Tempora/Quadp3-5:Secreta
  checksum: izrwvktv
  conclusion: per-dominum
  rows:
    sacrificium-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-tibi:
      en: TODO
      es: TODO
      pt: TODO

spiritum-nobis-domine-concordes:
  from: do:missa/Tempora/Quadp3-5:Postcommunio
  checksum: shamocph
  conclusion: per-dominum-eiusdem
  rows:
    spiritum-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO

tuere-domine-populum:
  from: do:missa/Tempora/Quadp3-5:Super populum
  checksum: suhwlbgl
  conclusion: per-dominum
  rows:
    tuere-domine:
      en: TODO
      es: TODO
      pt: TODO
    quia-nulla:
      en: TODO
      es: TODO
      pt: TODO

adesto-domine-supplicationibus-corporibusque:
  from: do:missa/Tempora/Quadp3-6:Oratio
  checksum: ayndswri
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-hoc:
      en: TODO
      es: TODO
      pt: TODO

suscipe-domine-sacrificium:
  from: do:missa/Tempora/Quadp3-6:Secreta
  checksum: tktylekz
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-huius:
      en: TODO
      es: TODO
      pt: TODO

caelestis-vitae-munere:
  from: do:missa/Tempora/Quadp3-6:Postcommunio
  checksum: bmkwytzm
  conclusion: per-dominum
  rows:
    caelestis-vitae:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ecclesiam-observatione:
  from: do:missa/Tempora/Quad1-0:Oratio
  checksum: kyyoeylo
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

sacrificium-quadragesimalis-initii:
  from: do:missa/Tempora/Quad1-0:Secreta
  checksum: moprysqk
  conclusion: per-dominum
  rows:
    sacrificium-quadragesimalis:
      en: TODO
      es: TODO
      pt: TODO
    ut-cum:
      en: TODO
      es: TODO
      pt: TODO

converte-nos-deus-quadragesimale:
  from: do:missa/Tempora/Quad1-1:Oratio
  checksum: vctwdnjb
  conclusion: per-dominum
  rows:
    converte-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-ut:
      en: TODO
      es: TODO
      pt: TODO

munera-tibi-domine-nosque:
  from: do:missa/Tempora/Quad1-1:Secreta
  checksum: oecwzlam
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: TODO
      es: TODO
      pt: TODO

salutaris-tui-domine-renovemur:
  from: do:missa/Tempora/Quad1-1:Postcommunio
  checksum: bvntsghn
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

absolve-quaesumus-domine:
  from: do:missa/Tempora/Quad1-1:Super populum
  checksum: vxghmuof
  conclusion: per-dominum
  rows:
    absolve-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-quidquid:
      en: TODO
      es: TODO
      pt: TODO

respice-domine-familiam:
  from: do:missa/Tempora/Quad1-2:Oratio
  checksum: lmbkbcfz
  conclusion: per-dominum
  rows:
    respice-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-apud:
      en: TODO
      es: TODO
      pt: TODO

oblatis-quaesumus-domine-placare:
  from: do:missa/Tempora/Quad1-2:Secreta
  checksum: acupvvtr
  conclusion: per-dominum
  rows:
    oblatis-quaesumus:
      en: TODO
      es: TODO
      pt: TODO

ascendant-ad-te-domine:
  from: do:missa/Tempora/Quad1-2:Super populum
  checksum: glltcmhw
  conclusion: per-dominum
  rows:
    ascendant-ad:
      en: TODO
      es: TODO
      pt: TODO
    et-ab:
      en: TODO
      es: TODO
      pt: TODO

preces-nostras-quaesumus-adversantia:
  from: do:missa/Tempora/Quad1-3:Oratio
  checksum: pmpwrckg
  conclusion: per-dominum
  rows:
    preces-nostras:
      en: TODO
      es: TODO
      pt: TODO
    et-contra:
      en: TODO
      es: TODO
      pt: TODO

devotionem-populi-tui-quaesumus:
  from: do:missa/Tempora/Quad1-3:OratioL1
  checksum: ujsqweyj
  conclusion: per-dominum
  rows:
    devotionem-populi:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

tui-domine-perceptione:
  from: do:missa/Tempora/Quad1-3:Postcommunio
  checksum: skoxjqbw
  conclusion: per-dominum
  rows:
    tui-domine:
      en: TODO
      es: TODO
      pt: TODO

mentes-nostras-quaesumus-agenda:
  from: do:missa/Tempora/Quad1-3:Super populum
  checksum: xietqdsr
  conclusion: per-dominum
  rows:
    mentes-nostras:
      en: TODO
      es: TODO
      pt: TODO
    ut-videre:
      en: TODO
      es: TODO
      pt: TODO
    et-quae:
      en: TODO
      es: TODO
      pt: TODO

sacrificia-domine-quaesumus:
  from: do:missa/Tempora/Quad1-4:Secreta
  checksum: rqgglheq
  conclusion: per-dominum
  rows:
    sacrificia-domine:
      en: TODO
      es: TODO
      pt: TODO

tuorum-nos-domine:
  from: do:missa/Tempora/Quad1-4:Postcommunio
  checksum: dyxnhiur
  conclusion: per-dominum
  rows:
    tuorum-nos:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-domine-profitentur:
  from: do:missa/Tempora/Quad1-4:Super populum
  checksum: avcbidln
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-quae:
      en: TODO
      es: TODO
      pt: TODO

esto-domine-propitius:
  from: do:missa/Tempora/Quad1-5:Oratio
  checksum: ngarrssq
  conclusion: per-dominum
  rows:
    esto-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-quam:
      en: TODO
      es: TODO
      pt: TODO

suscipe-quaesumus-domine-servitiis:
  from: do:missa/Tempora/Quad1-5:Secreta
  checksum: psqlshkm
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-tua:
      en: TODO
      es: TODO
      pt: TODO

exaudi-nos-misericors:
  from: do:missa/Tempora/Quad1-5:Super populum
  checksum: drqmvpsu
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO

populum-tuum-quaesumus:
  from: do:missa/Tempora/Quad1-6:Oratio
  checksum: xawbqtjc
  conclusion: per-dominum
  rows:
    populum-tuum:
      en: TODO
      es: TODO
      pt: TODO
    atque-ab:
      en: TODO
      es: TODO
      pt: TODO

protector-noster-aspice-famulemur:
  from: do:missa/Tempora/Quad1-6:OratioL1
  checksum: pwebvtgi
  conclusion: per-dominum
  rows:
    protector-noster:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

adesto-quaesumus-domine:
  from: do:missa/Tempora/Quad1-6:OratioL2
  checksum: ayhrncvx
  conclusion: per-dominum
  rows:
    adesto-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-esse:
      en: TODO
      es: TODO
      pt: TODO

actiones-nostras-quaesumus:
  from: do:missa/Tempora/Quad1-6:OratioL4
  checksum: pzkifcrl
  conclusion: per-dominum
  rows:
    actiones-nostras:
      en: TODO
      es: TODO
      pt: TODO
    ut-cuncta:
      en: TODO
      es: TODO
      pt: TODO

praesentibus-sacrificiis-quaesumus:
  from: do:missa/Tempora/Quad1-6:Secreta
  checksum: epqaeclu
  conclusion: per-dominum
  rows:
    praesentibus-sacrificiis:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

sanctificationibus-tuis-omnipotens:
  from: do:missa/Tempora/Quad1-6:Postcommunio
  checksum: cwtprtte
  conclusion: per-dominum
  rows:
    sanctificationibus-tuis:
      en: TODO
      es: TODO
      pt: TODO

fideles-tuos-deus:
  from: do:missa/Tempora/Quad1-6:Super populum
  checksum: btazhunc
  conclusion: per-dominum
  rows:
    fideles-tuos:
      en: TODO
      es: TODO
      pt: TODO
    quae-eos:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-conspicis-destitui:
  from: do:missa/Tempora/Quad2-0:Oratio
  checksum: dvhystiq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-ab:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-affligendo:
  from: do:missa/Tempora/Quad2-1:Oratio
  checksum: qckdddbv
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-familia:
      en: TODO
      es: TODO
      pt: TODO
    sectando-iustitiam:
      en: TODO
      es: TODO
      pt: TODO

haec-hostia-domine-efficiat:
  from: do:missa/Tempora/Quad2-1:Secreta
  checksum: etpqpmpq
  conclusion: per-dominum
  rows:
    haec-hostia:
      en: TODO
      es: TODO
      pt: TODO

haec-nos-communio-remedii:
  from: do:missa/Tempora/Quad2-1:Postcommunio
  checksum: lsphchrx
  conclusion: per-dominum
  rows:
    haec-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-caelestis:
      en: TODO
      es: TODO
      pt: TODO

adesto-supplicationibus-nostris:
  from: do:missa/Tempora/Quad2-1:Super populum
  checksum: ditffkar
  conclusion: per-dominum
  rows:
    adesto-supplicationibus:
      en: TODO
      es: TODO
      pt: TODO
    et-quibus:
      en: TODO
      es: TODO
      pt: TODO
    consuetae-misericordiae:
      en: TODO
      es: TODO
      pt: TODO

perfice-quaesumus-domine:
  from: do:missa/Tempora/Quad2-2:Oratio
  checksum: rppqvyya
  conclusion: per-dominum
  rows:
    perfice-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

sanctificationem-tuam-nobis:
  from: do:missa/Tempora/Quad2-2:Secreta
  checksum: vsbicqol
  conclusion: per-dominum
  rows:
    sanctificationem-tuam:
      en: TODO
      es: TODO
      pt: TODO
    quae-nos:
      en: TODO
      es: TODO
      pt: TODO

ut-sacris-domine:
  from: do:missa/Tempora/Quad2-2:Postcommunio
  checksum: hrvfrdec
  conclusion: per-dominum
  rows:
    ut-sacris:
      en: TODO
      es: TODO
      pt: TODO
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO

propitiare-domine-supplicationibus-medere:
  from: do:missa/Tempora/Quad2-2:Super populum
  checksum: dwpkrgpb
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-remissione:
      en: TODO
      es: TODO
      pt: TODO

populum-tuum-quaesumus-cessare:
  from: do:missa/Tempora/Quad2-3:Oratio
  checksum: ixpaoeah
  conclusion: per-dominum
  rows:
    populum-tuum:
      en: TODO
      es: TODO
      pt: TODO
    et-quos:
      en: TODO
      es: TODO
      pt: TODO

hostias-domine-quas-commercia:
  from: do:missa/Tempora/Quad2-3:Secreta
  checksum: henremyl
  conclusion: per-dominum
  rows:
    hostias-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-per:
      en: TODO
      es: TODO
      pt: TODO

sumptis-domine-sacramentis:
  from: do:missa/Tempora/Quad2-3:Postcommunio
  checksum: qlwbylyi
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: TODO
      es: TODO
      pt: TODO

deus-innocentiae-restitutor:
  from: do:missa/Tempora/Quad2-3:Super populum
  checksum: rmlhxjnq
  conclusion: per-dominum
  rows:
    deus-innocentiae:
      en: TODO
      es: TODO
      pt: TODO
    ut-spiritus:
      en: TODO
      es: TODO
      pt: TODO

praesta-nobis-quaesumus-intenti:
  from: do:missa/Tempora/Quad2-4:Oratio
  checksum: ztpjphzf
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-ieiuniis:
      en: TODO
      es: TODO
      pt: TODO

praesenti-sacrificio-nomini:
  from: do:missa/Tempora/Quad2-4:Secreta
  checksum: dxocuzlo
  conclusion: per-dominum
  rows:
    praesenti-sacrificio:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

gratia-tua-nos-quaesumus:
  from: do:missa/Tempora/Quad2-4:Postcommunio
  checksum: bpljskgk
  conclusion: per-dominum
  rows:
    gratia-tua:
      en: TODO
      es: TODO
      pt: TODO
    quae-et:
      en: TODO
      es: TODO
      pt: TODO

adesto-domine-famulis:
  from: do:missa/Tempora/Quad2-4:Super populum
  checksum: zowgelnw
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-iis:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-omnipotens-purificante:
  from: do:missa/Tempora/Quad2-5:Oratio
  checksum: bqjeeikm
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-sacro:
      en: TODO
      es: TODO
      pt: TODO

haec-in-nobis:
  from: do:missa/Tempora/Quad2-5:Secreta
  checksum: nwiuersb
  conclusion: per-dominum
  rows:
    haec-in:
      en: TODO
      es: TODO
      pt: TODO

fac-nos-quaesumus-pignore:
  from: do:missa/Tempora/Quad2-5:Postcommunio
  checksum: ezbzphzi
  conclusion: per-dominum
  rows:
    fac-nos:
      en: TODO
      es: TODO
      pt: TODO
    accepto-pignore:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO

da-quaesumus-domine-inhaerendo:
  from: do:missa/Tempora/Quad2-5:Super populum
  checksum: naankiym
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

da-quaesumus-domine-castigatio:
  from: do:missa/Tempora/Quad2-6:Oratio
  checksum: ryumsvhz
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-castigatio:
      en: TODO
      es: TODO
      pt: TODO

his-sacrificiis-domine:
  from: do:missa/Tempora/Quad2-6:Secreta
  checksum: isctdneo
  conclusion: per-dominum
  rows:
    his-sacrificiis:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

sacramenti-tui-domine:
  from: do:missa/Tempora/Quad2-6:Postcommunio
  checksum: ergshjwj
  conclusion: per-dominum
  rows:
    sacramenti-tui:
      en: TODO
      es: TODO
      pt: TODO
    et-sui:
      en: TODO
      es: TODO
      pt: TODO

familiam-tuam-quaesumus-muniatur:
  from: do:missa/Tempora/Quad2-6:Super populum
  checksum: xdddekfb
  conclusion: per-dominum
  rows:
    familiam-tuam:
      en: TODO
      es: TODO
      pt: TODO
    ut-quae:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-defensionem:
  from: do:missa/Tempora/Quad3-0:Oratio
  checksum: aaamklab
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
    atque-ad:
      en: TODO
      es: TODO
      pt: TODO

a-cunctis-nos-quaesumus:
  from: do:missa/Tempora/Quad3-0:Postcommunio
  checksum: krtlknej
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

cordibus-nostris-quaesumus:
  from: do:missa/Tempora/Quad3-1:Oratio
  checksum: vavhidvg
  conclusion: per-dominum
  rows:
    cordibus-nostris:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-sensus:
      en: TODO
      es: TODO
      pt: TODO

munus-quod-tibi:
  from: do:missa/Tempora/Quad3-1:Secreta
  checksum: duwizmoi
  conclusion: per-dominum
  rows:
    munus-quod:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-contingimus:
  from: do:missa/Tempora/Quad3-1:Postcommunio
  checksum: awilrgmt
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      en: TODO
      es: TODO
      pt: TODO

subveniat-nobis-domine:
  from: do:missa/Tempora/Quad3-1:Super populum
  checksum: xftpbrca
  conclusion: per-dominum
  rows:
    subveniat-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-ab:
      en: TODO
      es: TODO
      pt: TODO

exaudi-nos-omnipotens:
  from: do:missa/Tempora/Quad3-2:Oratio
  checksum: ozjuepul
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-continentiae:
      en: TODO
      es: TODO
      pt: TODO

per-haec-veniat:
  from: do:missa/Tempora/Quad3-2:Secreta
  checksum: pcodfrxp
  conclusion: per-dominum
  rows:
    per-haec:
      en: TODO
      es: TODO
      pt: TODO
    qui-nos:
      en: TODO
      es: TODO
      pt: TODO

sacris-domine-mysteriis:
  from: do:missa/Tempora/Quad3-2:Postcommunio
  checksum: ujtffgmg
  conclusion: per-dominum
  rows:
    sacris-domine:
      en: TODO
      es: TODO
      pt: TODO

tua-nos-domine-iniquitate:
  from: do:missa/Tempora/Quad3-2:Super populum
  checksum: jfmvbget
  conclusion: per-dominum
  rows:
    tua-nos:
      en: TODO
      es: TODO
      pt: TODO

praesta-nobis-quaesumus-eruditi:
  from: do:missa/Tempora/Quad3-3:Oratio
  checksum: eajfcurw
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-salutaribus:
      en: TODO
      es: TODO
      pt: TODO

suscipe-quaesumus-domine-hostiarum:
  from: do:missa/Tempora/Quad3-3:Secreta
  checksum: miqindgo
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-tua:
      en: TODO
      es: TODO
      pt: TODO

sanctificet-nos-domine:
  from: do:missa/Tempora/Quad3-3:Postcommunio
  checksum: tnnqskpe
  conclusion: per-dominum
  rows:
    sanctificet-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-a:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-quaerimus:
  from: do:missa/Tempora/Quad3-3:Super populum
  checksum: fipfvxjn
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

magnificet-te-domine:
  from: do:missa/Tempora/Quad3-4:Oratio
  checksum: ddzxbkvi
  conclusion: per-dominum
  rows:
    magnificet-te:
      en: TODO
      es: TODO
      pt: TODO
    qua-et:
      en: TODO
      es: TODO
      pt: TODO

in-tuorum-domine:
  from: do:missa/Tempora/Quad3-4:Secreta
  checksum: hqjqbpmf
  conclusion: per-dominum
  rows:
    in-tuorum:
      en: TODO
      es: TODO
      pt: TODO

sit-nobis-domine-salvatio:
  from: do:missa/Tempora/Quad3-4:Postcommunio
  checksum: nnskzjkm
  conclusion: per-dominum
  rows:
    sit-nobis:
      en: TODO
      es: TODO
      pt: TODO
    quae-cum:
      en: TODO
      es: TODO
      pt: TODO

subiectum-tibi-populum:
  from: do:missa/Tempora/Quad3-4:Super populum
  checksum: gxbbpbfh
  conclusion: per-dominum
  rows:
    subiectum-tibi:
      en: TODO
      es: TODO
      pt: TODO
    et-tuis:
      en: TODO
      es: TODO
      pt: TODO

ieiunia-nostra-quaesumus:
  from: do:missa/Tempora/Quad3-5:Oratio
  checksum: uqwihewr
  conclusion: per-dominum
  rows:
    ieiunia-nostra:
      en: TODO
      es: TODO
      pt: TODO
    ut-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ita-a:
      en: TODO
      es: TODO
      pt: TODO

respice-quaesumus-domine-sacramus:
  from: do:missa/Tempora/Quad3-5:Secreta
  checksum: wxbbtgdf
  conclusion: per-dominum
  rows:
    respice-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-tibi:
      en: TODO
      es: TODO
      pt: TODO

huius-nos-domine:
  from: do:missa/Tempora/Quad3-5:Postcommunio
  checksum: zhbjzdmb
  conclusion: per-dominum
  rows:
    huius-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-vincamus:
  from: do:missa/Tempora/Quad3-5:Super populum
  checksum: qkiadkrl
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

praesta-quaesumus-omnipotens-abstinent:
  from: do:missa/Tempora/Quad3-6:Oratio
  checksum: yionftnm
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
    sectando-iustitiam:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-numeremur:
  from: do:missa/Tempora/Quad3-6:Postcommunio
  checksum: oukcrppi
  conclusion: qui-tecum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO

praetende-domine-fidelibus:
  from: do:missa/Tempora/Quad3-6:Super populum
  checksum: tvohyyqn
  conclusion: per-dominum
  rows:
    praetende-domine:
      en: TODO
      es: TODO
      pt: TODO
    ut-te:
      en: TODO
      es: TODO
      pt: TODO
    et-quae:
      en: TODO
      es: TODO
      pt: TODO

concede-quaesumus-omnipotens-respiremus:
  from: do:missa/Tempora/Quad4-0:Oratio
  checksum: dwwyyttb
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-explemur:
  from: do:missa/Tempora/Quad4-0:Postcommunio
  checksum: costqzxc
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-sancta:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-observationes:
  from: do:missa/Tempora/Quad4-1:Oratio
  checksum: msoqxkcr
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-observationes:
      en: TODO
      es: TODO
      pt: TODO

sumptis-domine-salutaribus:
  from: do:missa/Tempora/Quad4-1:Postcommunio
  checksum: gkgmijva
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: TODO
      es: TODO
      pt: TODO

deprecationem-nostram-quaesumus:
  from: do:missa/Tempora/Quad4-1:Super populum
  checksum: nostlmgw
  conclusion: per-dominum
  rows:
    deprecationem-nostram:
      en: TODO
      es: TODO
      pt: TODO
    et-quibus:
      en: TODO
      es: TODO
      pt: TODO

sacrae-nobis-quaesumus:
  from: do:missa/Tempora/Quad4-2:Oratio
  checksum: vupcakrr
  conclusion: per-dominum
  rows:
    sacrae-nobis:
      en: TODO
      es: TODO
      pt: TODO
    et-piae:
      en: TODO
      es: TODO
      pt: TODO

miserere-domine-populo:
  from: do:missa/Tempora/Quad4-2:Super populum
  checksum: qfsrntmv
  conclusion: per-dominum
  rows:
    miserere-domine:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-et-iustis:
  from: do:missa/Tempora/Quad4-3:Oratio
  checksum: ffttgkwz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-reatus:
      en: TODO
      es: TODO
      pt: TODO

praesta-quaesumus-omnipotens-castigant:
  from: do:missa/Tempora/Quad4-3:OratioL1
  checksum: pqnxzgfw
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    ut-quos:
      en: TODO
      es: TODO
      pt: TODO
    ut-terrenis:
      en: TODO
      es: TODO
      pt: TODO

supplices-te-rogamus-mundentur:
  from: do:missa/Tempora/Quad4-3:Secreta
  checksum: grxrstng
  conclusion: per-dominum
  rows:
    supplices-te:
      en: TODO
      es: TODO
      pt: TODO
    ut-his:
      en: TODO
      es: TODO
      pt: TODO
    quia-tunc:
      en: TODO
      es: TODO
      pt: TODO

sacramenta-quae-sumpsimus-repleant:
  from: do:missa/Tempora/Quad4-3:Postcommunio
  checksum: bmguezfl
  conclusion: per-dominum
  rows:
    sacramenta-quae:
      en: TODO
      es: TODO
      pt: TODO
    et-spiritualibus:
      en: TODO
      es: TODO
      pt: TODO

pateant-aures-misericordiae:
  from: do:missa/Tempora/Quad4-3:Super populum
  checksum: bmulgvcm
  conclusion: per-dominum
  rows:
    pateant-aures:
      en: TODO
      es: TODO
      pt: TODO
    et-ut:
      en: TODO
      es: TODO
      pt: TODO
    fac-eos:
      en: TODO
      es: TODO
      pt: TODO

purifica-nos-misericors:
  from: do:missa/Tempora/Quad4-4:Secreta
  checksum: xprovfps
  conclusion: per-dominum
  rows:
    purifica-nos:
      en: TODO
      es: TODO
      pt: TODO
    ut-ecclesiae:
      en: TODO
      es: TODO
      pt: TODO

caelestia-dona-capientibus:
  from: do:missa/Tempora/Quad4-4:Postcommunio
  checksum: ticmenjw
  conclusion: per-dominum
  rows:
    caelestia-dona:
      en: TODO
      es: TODO
      pt: TODO
    non-ad:
      en: TODO
      es: TODO
      pt: TODO

populi-tui-deus:
  from: do:missa/Tempora/Quad4-4:Super populum
  checksum: isrskxkb
  conclusion: per-dominum
  rows:
    populi-tui:
      en: TODO
      es: TODO
      pt: TODO
    ut-semper:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-ineffabilibus:
  from: do:missa/Tempora/Quad4-5:Oratio
  checksum: akwgqllq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-ecclesia:
      en: TODO
      es: TODO
      pt: TODO

munera-nos-domine:
  from: do:missa/Tempora/Quad4-5:Secreta
  checksum: ovxjoeav
  conclusion: per-dominum
  rows:
    munera-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-te:
      en: TODO
      es: TODO
      pt: TODO

haec-nos-quaesumus:
  from: do:missa/Tempora/Quad4-5:Postcommunio
  checksum: fksagtdr
  conclusion: per-dominum
  rows:
    haec-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-a:
      en: TODO
      es: TODO
      pt: TODO

da-nobis-quaesumus-conscii:
  from: do:missa/Tempora/Quad4-5:Super populum
  checksum: cydcscjx
  conclusion: per-dominum
  rows:
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

fiat-domine-quaesumus:
  from: do:missa/Tempora/Quad4-6:Oratio
  checksum: tnpfizuu
  conclusion: per-dominum
  rows:
    fiat-domine:
      en: TODO
      es: TODO
      pt: TODO
    quia-tunc:
      en: TODO
      es: TODO
      pt: TODO

oblationibus-nostris-quaesumus:
  from: do:missa/Tempora/Quad4-6:Secreta
  checksum: cgocntsw
  conclusion: per-dominum
  rows:
    oblationibus-nostris:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO

tua-nos-quaesumus:
  from: do:missa/Tempora/Quad4-6:Postcommunio
  checksum: aiykixgh
  conclusion: per-dominum
  rows:
    tua-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-operatione:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-sperantibus:
  from: do:missa/Tempora/Quad4-6:Super populum
  checksum: useurppo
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
    ut-tuae:
      en: TODO
      es: TODO
      pt: TODO
