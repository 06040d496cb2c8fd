satiavit-dominus-animam:
  from: do:missa/Sancti/09-09n:Introitus
  checksum: mkamgbga
  rows:
    satiavit-dominus:
      en: TODO
      es: TODO
      pt: TODO

liberabit-pauperem-a-potente:
  from: do:missa/Sancti/09-09n:Graduale
  checksum: blvgurvh
  rows:
    liberabit-pauperem:
      en: TODO
      es: TODO
      pt: TODO

ex-usuris-et-iniquitate:
  from: do:missa/Sancti/09-09n:Graduale
  checksum: hnuneoxs
  rows:
    ex-usuris:
      ends: illo
      en: TODO
      es: TODO
      pt: TODO

exsurge-domine-deus-exaltetur:
  from: do:missa/Sancti/09-09n:Graduale
  checksum: xeuxapgw
  rows:
    exsurge-domine:
      ends: adiutor
      en: TODO
      es: TODO
      pt: TODO

prope-timentes-dominum:
  from: do:missa/Sancti/09-09n:GradualeP
  checksum: josttthn
  rows:
    prope-timentes:
      ends: nostra
      en: TODO
      es: TODO
      pt: TODO

misit-me-dominus:
  from: do:missa/Sancti/09-09n:Tractus
  checksum: kxqhufkw
  rows:
    misit-me:
      en: TODO
      es: TODO
      pt: TODO

omnibus-omnia-factus:
  from: do:missa/Sancti/09-09n:Tractus
  checksum: pdaqttbx
  rows:
    omnibus-omnia:
      en: TODO
      es: TODO
      pt: TODO

eo-quod-liberassem:
  from: do:missa/Sancti/09-09n:Offertorium
  checksum: uvdpmjse
  rows:
    eo-quod:
      en: TODO
      es: TODO
      pt: TODO

ego-pascam-oves:
  from: do:missa/Sancti/09-09n:Communio
  checksum: rqqnpqff
  rows:
    ego-pascam:
      en: TODO
      es: TODO
      pt: TODO

sicut-abundant-passiones:
  from: do:missa/Sancti/09-26n:Graduale
  checksum: qgfbnnnf
  rows:
    sicut-abundant:
      ends: nostra
      en: TODO
      es: TODO
      pt: TODO

hi-sunt-qui-venerunt-dealbaverunt:
  from: do:missa/Sancti/09-26n:Introitus
  checksum: lztwxoct
  rows:
    hi-sunt:
      en: TODO
      es: TODO
      pt: TODO

laudate-dominum-omnes-laudate:
  from: do:missa/Sancti/09-26n:Introitus
  checksum: jfbdnrej
  rows:
    laudate-dominum:
      en: TODO
      es: TODO
      pt: TODO

tamquam-aurum-in-fornace:
  from: do:missa/Sancti/09-26n:Offertorium
  checksum: csufcdhc
  rows:
    tamquam-aurum:
      en: TODO
      es: TODO
      pt: TODO

magnificabitur-christus-in-corpore:
  from: do:missa/Sancti/09-26n:Communio
  checksum: wcymfclx
  rows:
    magnificabitur-christus:
      en: TODO
      es: TODO
      pt: TODO

qui-perfecit-pedes:
  from: bible:Ps 17:34
  checksum: hytxmirp
  rows:
    qui-perfecit:
      en: TODO
      es: TODO
      pt: TODO

quae-est-ista-progreditur:
  from: do:missa/Sancti/12-12n:Graduale
  checksum: tnvqcbmi
  rows:
    quae-est:
      en: TODO
      es: TODO
      pt: TODO

quasi-arcus-refulgens:
  from: do:missa/Sancti/12-12n:Graduale
  checksum: tjrunava
  rows:
    quasi-arcus:
      en: TODO
      es: TODO
      pt: TODO

flores-apparuerunt-in-terra-putationis:
  from: do:missa/Sancti/12-12n:Graduale
  checksum: jkydixjc
  rows:
    flores-apparuerunt:
      ends: advenit
      en: TODO
      es: TODO
      pt: TODO

elegi-et-sanctificavi:
  from: do:missa/Sancti/12-12n:Offertorium
  checksum: laptkrdd
  rows:
    elegi-et:
      en: TODO
      es: TODO
      pt: TODO

non-fecit-taliter:
  from: do:missa/Sancti/12-12n:Communio
  checksum: ndigusbf
  rows:
    non-fecit:
      en: TODO
      es: TODO
      pt: TODO

gaudeamus-omnes-in-domino-rosae:
  from: do:horas/Sancti/Brasilia/08-30:Introitus
  checksum: asruivdh
  rows:
    gaudeamus-omnes:
      en: TODO
      es: TODO
      pt: TODO

obaudite-me-divini:
  from: do:horas/Sancti/Brasilia/08-30:Offertorium
  checksum: lkdlhvsd
  rows:
    obaudite-me:
      en: TODO
      es: TODO
      pt: TODO

florete-flores-quasi-collaudate:
  from: do:horas/Sancti/Brasilia/08-30:Communio
  checksum: mohlapbc
  rows:
    florete-flores:
      en: TODO
      es: TODO
      pt: TODO

sciens-iesus-quia:
  from: do:horas/Tempora/Brasilia/Pent03-4-EucharisticiCordisDNJC:Ant 2
  checksum: jbehdywz
  rows:
    sciens-iesus:
      ends: eos
      en: TODO
      es: TODO
      pt: TODO

exsulta-et-lauda:
  from: bible:Isai 12:6
  checksum: xcmiumqr
  rows:
    exsulta-et:
      en: TODO
      es: TODO
      pt: TODO

notas-facite-in-populis:
  from: bible:Isai 12:4
  checksum: ldsbuuax
  rows:
    notas-facite:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

ecce-ego-vobiscum:
  from: do:horas/Tempora/Brasilia/Pent03-4-EucharisticiCordisDNJC:Ant 3
  checksum: gheiqtkd
  rows:
    ecce-ego:
      ends: dominus
      en: TODO
      es: TODO
      pt: TODO

levavi-oculos-meos:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Introitus
  checksum: gbewkciw
  rows:
    levavi-oculos:
      en: TODO
      es: TODO
      pt: TODO

in-me-gratia-viae:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Graduale
  checksum: gksjxced
  rows:
    in-me:
      en: TODO
      es: TODO
      pt: TODO

transite-ad-me-omnes:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Graduale
  checksum: babpvlbi
  rows:
    transite-ad:
      en: TODO
      es: TODO
      pt: TODO

salve-mater-misericordiae:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Graduale
  checksum: iquhvxyk
  rows:
    salve-mater:
      ends: maria
      en: TODO
      es: TODO
      pt: TODO

leva-in-circuitu:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:GradualeP
  checksum: iujczudj
  rows:
    leva-in:
      ends: tibi
      en: TODO
      es: TODO
      pt: TODO

filii-tui-de-longe:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:GradualeP
  checksum: wgugdorw
  rows:
    filii-tui:
      ends: surgent
      en: TODO
      es: TODO
      pt: TODO

ego-sum-radix:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Tractus
  checksum: kpsbmvml
  rows:
    ego-sum:
      en: TODO
      es: TODO
      pt: TODO

et-spiritus-et-sponsa:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Tractus
  checksum: ajhnheud
  rows:
    et-spiritus:
      en: TODO
      es: TODO
      pt: TODO

et-qui-sitit:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Tractus
  checksum: cmlgtubj
  rows:
    et-qui-sitit:
      en: TODO
      es: TODO
      pt: TODO

valde-mirabilis-es-o-maria:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Communio
  checksum: ijafmmkl
  rows:
    valde-mirabilis:
      en: TODO
      es: TODO
      pt: TODO

benedic-anima-mea-domino-retributiones:
  from: bible:Ps 102:2
  checksum: rpqkmakf
  rows:
    benedic-anima:
      en: TODO
      es: TODO
      pt: TODO

qui-propitiatur-omnibus:
  from: bible:Ps 102:3
  checksum: uosrbsji
  rows:
    qui-propitiatur:
      en: TODO
      es: TODO
      pt: TODO

dextera-domini-fecit-virtutem:
  from: bible:Ps 117:16
  checksum: umlhgjcp
  rows:
    dextera-domini:
      en: TODO
      es: TODO
      pt: TODO

non-moriar-sed-vivam:
  from: bible:Ps 117:17
  checksum: zcpowkro
  rows:
    non-moriar:
      en: TODO
      es: TODO
      pt: TODO

castigans-castigavit-me-dominus:
  from: bible:Ps 117:18
  checksum: bwpzddpp
  rows:
    castigans-castigavit:
      en: TODO
      es: TODO
      pt: TODO
