iudaea-et-ierusalem:
  from: do:horas/Sancti/12-24:Ant Laudes
  checksum: qxqnivxu
  rows:
    iudaea-et:
      ends: vobiscum
      en: TODO
      es: TODO
      pt: TODO

hodie-scietis-quia-videbitis:
  from: do:horas/Sancti/12-24:Ant Laudes
  checksum: wpjotjtu
  rows:
    hodie-scietis:
      en: TODO
      es: TODO
      pt: TODO

crastina-erit-vobis:
  from: do:horas/Sancti/12-24:Ant Laudes
  checksum: umzyhdgf
  rows:
    crastina-erit:
      en: TODO
      es: TODO
      pt: TODO

orietur-sicut-sol-salvator:
  from: do:horas/Sancti/12-24:Ant 2
  checksum: dslendgq
  rows:
    orietur-sicut:
      ends: gramen
      en: TODO
      es: TODO
      pt: TODO

crastina-die-delebitur-iniquitas:
  from: do:horas/Sancti/12-24:Versum 2
  checksum: tcwqhope
  rows:
    crastina-die:
      en: TODO
      es: TODO
      pt: TODO

et-regnabit-super:
  from: do:horas/Sancti/12-24:Versum 2
  checksum: npcvdrox
  rows:
    et-regnabit:
      en: TODO
      es: TODO
      pt: TODO

rex-pacificus-magnificatus:
  from: do:horas/Sancti/12-25:Ant Vespera
  checksum: zzidkdfg
  rows:
    rex-pacificus:
      en: TODO
      es: TODO
      pt: TODO

magnificatus-est-rex-pacificus:
  from: do:horas/Sancti/12-25:Ant Vespera
  checksum: wzghdvbe
  rows:
    magnificatus-est-rex:
      en: TODO
      es: TODO
      pt: TODO

completi-sunt-dies:
  from: do:horas/Sancti/12-25:Ant Vespera
  checksum: zqzacndh
  rows:
    completi-sunt:
      en: TODO
      es: TODO
      pt: TODO

scitote-quia-prope:
  from: do:horas/Sancti/12-25:Ant Vespera
  checksum: wpmshabb
  rows:
    scitote-quia:
      en: TODO
      es: TODO
      pt: TODO

levate-capita-vestra:
  from: do:horas/Sancti/12-25:Ant Vespera
  checksum: gmuoxvvy
  rows:
    levate-capita:
      en: TODO
      es: TODO
      pt: TODO

cum-ortus-fuerit:
  from: do:horas/Sancti/12-25:Ant 1
  checksum: csntyeca
  rows:
    cum-ortus:
      en: TODO
      es: TODO
      pt: TODO

quem-vidistis-pastores:
  from: do:horas/Sancti/12-25:Ant Laudes_
  checksum: vfebfums
  rows:
    quem-vidistis:
      ends: dominum
      en: TODO
      es: TODO
      pt: TODO

genuit-puerpera-regem:
  from: do:horas/Sancti/12-25:Ant Laudes_
  checksum: kwtombxz
  rows:
    genuit-puerpera:
      ends: sequentem
      en: TODO
      es: TODO
      pt: TODO

angelus-ad-pastores:
  from: do:horas/Sancti/12-25:Ant Laudes_
  checksum: djlainkk
  rows:
    angelus-ad:
      ends: mundi
      en: TODO
      es: TODO
      pt: TODO

facta-est-cum-angelo:
  from: do:horas/Sancti/12-25:Ant Laudes_
  checksum: qnntwnyl
  rows:
    facta-est:
      ends: voluntatis
      en: TODO
      es: TODO
      pt: TODO

parvulus-filius-hodie:
  from: do:horas/Sancti/12-25:Ant Laudes_
  checksum: exydiksy
  rows:
    parvulus-filius:
      ends: fortis
      en: TODO
      es: TODO
      pt: TODO

gloria-in-excelsis:
  from: do:horas/Sancti/12-25:Ant 2
  checksum: odziczhh
  rows:
    gloria-in:
      ends: voluntatis
      en: TODO
      es: TODO
      pt: TODO

notum-fecit-dominus-2:
  from: do:horas/Sancti/12-25:Versum 2
  checksum: ffiqtlma
  rows:
    notum-fecit:
      ends: dominus
      en: TODO
      es: TODO
      pt: TODO

salutare-suum:
  from: do:horas/Sancti/12-25:Versum 2
  checksum: zgxaehau
  rows:
    salutare-suum:
      ends: suum
      en: TODO
      es: TODO
      pt: TODO

redemptionem-misit-dominus-mandavit:
  from: do:horas/Sancti/12-25:Ant Vespera 3
  checksum: mvzgsrtn
  rows:
    redemptionem-misit:
      en: TODO
      es: TODO
      pt: TODO

exortum-est-in-tenebris:
  from: do:horas/Sancti/12-25:Ant Vespera 3
  checksum: dnkzgnqz
  rows:
    exortum-est:
      en: TODO
      es: TODO
      pt: TODO

apud-dominum-misericordia:
  from: do:horas/Sancti/12-25:Ant Vespera 3
  checksum: nmjswtzo
  rows:
    apud-dominum:
      en: TODO
      es: TODO
      pt: TODO

de-fructu-ventris:
  from: do:horas/Sancti/12-25:Ant Vespera 3
  checksum: zfhyggrv
  rows:
    de-fructu:
      en: TODO
      es: TODO
      pt: TODO

hodie-christus-natus:
  from: do:horas/Sancti/12-25:Ant 3
  checksum: zjiowirz
  rows:
    hodie-christus:
      ends: deo
      en: TODO
      es: TODO
      pt: TODO

nuptiae-factae-sunt:
  from: do:horas/Tempora/Epi2-0:Ant 2
  checksum: aaxknhqa
  rows:
    nuptiae-factae:
      en: TODO
      es: TODO
      pt: TODO

deficiente-vino-iussit:
  from: do:horas/Tempora/Epi2-0:Ant 3
  checksum: fznuofeh
  rows:
    deficiente-vino:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

cum-descendisset-iesus:
  from: do:horas/Tempora/Epi3-0:Ant 2_
  checksum: ktkilebi
  rows:
    cum-descendisset:
      en: TODO
      es: TODO
      pt: TODO

domine-si-vis-potes:
  from: do:horas/Tempora/Epi3-0:Ant 3
  checksum: peyrmxhy
  rows:
    domine-si:
      en: TODO
      es: TODO
      pt: TODO

ascendente-iesu-in-naviculam:
  from: do:horas/Tempora/Epi4-0:Ant 2
  checksum: mfuwgltd
  rows:
    ascendente-iesu:
      en: TODO
      es: TODO
      pt: TODO

domine-salva-nos-perimus:
  from: do:horas/Tempora/Epi4-0:Ant 3
  checksum: ihqpzaid
  rows:
    domine-salva:
      en: TODO
      es: TODO
      pt: TODO

domine-nonne-bonum:
  from: do:horas/Tempora/Epi5-0:Ant 2
  checksum: pnckwqzo
  rows:
    domine-nonne:
      en: TODO
      es: TODO
      pt: TODO

colligite-primum-zizania:
  from: do:horas/Tempora/Epi5-0:Ant 3
  checksum: gpluljdo
  rows:
    colligite-primum:
      en: TODO
      es: TODO
      pt: TODO

simile-est-regnum-grano:
  from: do:horas/Tempora/Epi6-0:Ant 2
  checksum: chnbymof
  rows:
    simile-est:
      en: TODO
      es: TODO
      pt: TODO

simile-est-regnum-fermentatum:
  from: do:horas/Tempora/Epi6-0:Ant 3
  checksum: zfgvtirr
  rows:
    simile-est:
      en: TODO
      es: TODO
      pt: TODO

ante-luciferum-genitus:
  from: do:horas/Sancti/01-06:Ant Laudes
  checksum: pvfhxaaq
  rows:
    ante-luciferum:
      en: TODO
      es: TODO
      pt: TODO

venit-lumen-tuum:
  from: do:horas/Sancti/01-06:Ant Laudes
  checksum: krkzfqrp
  rows:
    venit-lumen:
      ends: tuo
      en: TODO
      es: TODO
      pt: TODO

apertis-thesauris-suis:
  from: do:horas/Sancti/01-06:Ant Laudes
  checksum: sfouamas
  rows:
    apertis-thesauris:
      ends: myrrham
      en: TODO
      es: TODO
      pt: TODO

maria-et-flumina:
  from: do:horas/Sancti/01-06:Ant Laudes
  checksum: kioeaztt
  rows:
    maria-et:
      ends: fontes domino
      en: TODO
      es: TODO
      pt: TODO

stella-ista-sicut:
  from: do:horas/Sancti/01-06:Ant Laudes
  checksum: kxapcfdg
  rows:
    stella-ista:
      en: TODO
      es: TODO
      pt: TODO

magi-videntes-stellam:
  from: do:horas/Sancti/01-06:Ant 1_
  checksum: itghvvao
  rows:
    magi-videntes:
      ends: myrrham
      en: TODO
      es: TODO
      pt: TODO

reges-tharsis-et-insulae-offerent:
  from: do:horas/Sancti/01-06:Versum 1_
  checksum: flbtsreb
  rows:
    reges-tharsis:
      en: TODO
      es: TODO
      pt: TODO

reges-arabum-et-saba:
  from: do:horas/Sancti/01-06:Versum 1_
  checksum: xaielamq
  rows:
    reges-arabum:
      en: TODO
      es: TODO
      pt: TODO

hodie-caelesti-sponso:
  from: do:horas/Sancti/01-06:Ant 2
  checksum: qyjjmkno
  rows:
    hodie-caelesti:
      ends: convivae
      en: TODO
      es: TODO
      pt: TODO

adorate-deum:
  from: do:horas/Sancti/01-06:Versum 2
  checksum: jourjscj
  rows:
    adorate-deum:
      ends: deum
      en: TODO
      es: TODO
      pt: TODO

omnes-angeli-eius:
  from: do:horas/Sancti/01-06:Versum 2
  checksum: cegrgyrq
  rows:
    omnes-angeli:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

tribus-miraculis-ornatum:
  from: do:horas/Sancti/01-06:Ant 3
  checksum: njptxqim
  rows:
    tribus-miraculis:
      en: TODO
      es: TODO
      pt: TODO
    hodie-vinum:
      en: TODO
      es: TODO
      pt: TODO
    hodie-in:
      ends: nos
      en: TODO
      es: TODO
      pt: TODO

post-triduum-invenerunt:
  from: do:horas/Tempora/Epi1-0:Ant Laudes
  checksum: ibssxxmy
  rows:
    post-triduum:
      en: TODO
      es: TODO
      pt: TODO

dixit-mater-iesu:
  from: do:horas/Tempora/Epi1-0:Ant Laudes
  checksum: lbpfayan
  rows:
    dixit-mater:
      en: TODO
      es: TODO
      pt: TODO

et-iesus-proficiebat:
  from: do:horas/Tempora/Epi1-0:Ant Laudes
  checksum: mluborqa
  rows:
    et-iesus:
      en: TODO
      es: TODO
      pt: TODO

et-dicebant-unde:
  from: do:horas/Tempora/Epi1-0:Ant Laudes
  checksum: bbhefefa
  rows:
    et-dicebant:
      en: TODO
      es: TODO
      pt: TODO

illumina-nos-domine:
  from: do:horas/Tempora/Epi1-0:Ant 2
  checksum: vmfmjijq
  rows:
    illumina-nos:
      en: TODO
      es: TODO
      pt: TODO

ponam-universos-filios:
  from: do:horas/Tempora/Epi1-0:Versum 2
  checksum: evpdwymk
  rows:
    ponam-universos:
      en: TODO
      es: TODO
      pt: TODO

et-multitudinem-pacis:
  from: do:horas/Tempora/Epi1-0:Versum 2
  checksum: rlaqbjra
  rows:
    et-multitudinem:
      en: TODO
      es: TODO
      pt: TODO

maria-autem-conservabat:
  from: do:horas/Tempora/Epi1-0:Ant 3
  checksum: splrmihf
  rows:
    maria-autem:
      en: TODO
      es: TODO
      pt: TODO

oleum-effusum-nomen-adolescentulae:
  from: do:horas/Tempora/Nat2-0:Ant Laudes
  checksum: aqjaejfa
  rows:
    oleum-effusum:
      en: TODO
      es: TODO
      pt: TODO

scitote-quia-dominus:
  from: do:horas/Tempora/Nat2-0:Ant Laudes
  checksum: mkvjgvbf
  rows:
    scitote-quia:
      en: TODO
      es: TODO
      pt: TODO

sitivit-anima-mea-ad-nomen:
  from: do:horas/Tempora/Nat2-0:Ant Laudes
  checksum: lfxcobds
  rows:
    sitivit-anima:
      en: TODO
      es: TODO
      pt: TODO

benedictum-nomen-gloriae:
  from: do:horas/Tempora/Nat2-0:Ant Laudes
  checksum: phxuwgfg
  rows:
    benedictum-nomen:
      en: TODO
      es: TODO
      pt: TODO

iuvenes-et-virgines:
  from: do:horas/Tempora/Nat2-0:Ant Laudes
  checksum: nmkcgfmu
  rows:
    iuvenes-et:
      en: TODO
      es: TODO
      pt: TODO

dedit-se-ut-liberaret:
  from: do:horas/Tempora/Nat2-0:Ant 2
  checksum: oclvmxlf
  rows:
    dedit-se:
      ends: aeternum
      en: TODO
      es: TODO
      pt: TODO

adiutorium-nostrum-in-nomine:
  from: do:horas/Tempora/Nat2-0:Versum 2
  checksum: jhjrydky
  rows:
    adiutorium-nostrum:
      en: Our help is in the name of the Lord.
      es: Nuestro auxilio está en el nombre del Señor.
      pt: O nosso auxílio está no nome do Senhor.

qui-fecit-caelum:
  from: do:horas/Tempora/Nat2-0:Versum 2
  checksum: qflmohtx
  rows:
    qui-fecit:
      en: Who made heaven and earth.
      es: Que hizo el cielo y la tierra.
      pt: Que fez o céu e a terra.

omnis-qui-invocaverit:
  from: do:horas/Tempora/Nat2-0:Ant Vespera
  checksum: pzjfipta
  rows:
    omnis-qui:
      en: TODO
      es: TODO
      pt: TODO

sanctum-et-terribile:
  from: do:horas/Tempora/Nat2-0:Ant Vespera
  checksum: rzphnixp
  rows:
    sanctum-et:
      en: TODO
      es: TODO
      pt: TODO

ego-autem-in-domino-exsultabo:
  from: do:horas/Tempora/Nat2-0:Ant Vespera
  checksum: fuhbsrja
  rows:
    ego-autem:
      en: TODO
      es: TODO
      pt: TODO

a-solis-ortu:
  from: do:horas/Tempora/Nat2-0:Ant Vespera
  checksum: tkofmwvo
  rows:
    a-solis:
      en: TODO
      es: TODO
      pt: TODO

sacrificabo-hostiam-laudis:
  from: do:horas/Tempora/Nat2-0:Ant Vespera
  checksum: amztjeda
  rows:
    sacrificabo-hostiam:
      en: TODO
      es: TODO
      pt: TODO

vocabis-nomen-eius:
  from: do:horas/Tempora/Nat2-0:Ant 3
  checksum: mofxongb
  rows:
    vocabis-nomen:
      ends: eorum
      en: TODO
      es: TODO
      pt: TODO

sit-nomen-domini-benedictum:
  from: do:horas/Tempora/Nat2-0:Versum 1
  checksum: mwgdmobt
  rows:
    sit-nomen:
      ends: benedictum
      en: TODO
      es: TODO
      pt: TODO

ex-hoc-nunc:
  from: do:horas/Tempora/Nat2-0:Versum 1
  checksum: dqvzxnot
  rows:
    ex-hoc:
      ends: saeculum
      en: TODO
      es: TODO
      pt: TODO

propter-nimiam-caritatem:
  from: do:horas/Sancti/01-01:Ant 1
  checksum: yxhlirhu
  rows:
    propter-nimiam:
      ends: peccati
      en: TODO
      es: TODO
      pt: TODO

verbum-caro-factum:
  from: do:horas/Tempora/Nat1-0:Versum 1
  checksum: fcaaduhq
  rows:
    verbum-caro:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

et-habitavit-in-nobis:
  from: do:horas/Tempora/Nat1-0:Versum 1
  checksum: lmyvzsag
  rows:
    et-habitavit:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO

dum-medium-silentium-tenerent:
  from: do:horas/Tempora/Nat1-0:Ant 1
  checksum: qvscxvkh
  rows:
    dum-medium:
      ends: venit
      en: TODO
      es: TODO
      pt: TODO

puer-iesus-proficiebat:
  from: do:horas/Tempora/Nat1-0:Ant 3
  checksum: legxfzju
  rows:
    puer-iesus:
      en: TODO
      es: TODO
      pt: TODO
