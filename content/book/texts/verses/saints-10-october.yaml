dignus-est-agnus:
  from: do:missa/Sancti/10-DU:Introitus
  checksum: vqhahkig
  rows:
    dignus-est:
      en: TODO
      es: TODO
      pt: TODO

dominabitur-a-mari:
  from: do:missa/Sancti/10-DU:Graduale
  checksum: vilohndf
  rows:
    dominabitur-a:
      en: TODO
      es: TODO
      pt: TODO

et-adorabunt-eum-omnes:
  from: do:missa/Sancti/10-DU:Graduale
  checksum: sblygeij
  rows:
    et-adorabunt:
      ends: ei
      en: TODO
      es: TODO
      pt: TODO

potestas-eius-potestas:
  from: do:missa/Sancti/10-DU:Graduale
  checksum: erdyqrtk
  rows:
    potestas-eius:
      ends: corrumpetur
      en: TODO
      es: TODO
      pt: TODO

habet-in-vestimento:
  from: do:missa/Sancti/10-DU:GradualeP
  checksum: nlulkrxy
  rows:
    habet-in:
      ends: dominantium
      en: TODO
      es: TODO
      pt: TODO

ipse-invocabit-me-pater:
  from: do:missa/Sancti/10-DU:Tractus
  checksum: fmoazphr
  rows:
    ipse-invocabit:
      en: TODO
      es: TODO
      pt: TODO

et-ego-primogenitum:
  from: do:missa/Sancti/10-DU:Tractus
  checksum: ohdnrcho
  rows:
    et-ego:
      en: TODO
      es: TODO
      pt: TODO

et-ponam-in-saeculum:
  from: do:missa/Sancti/10-DU:Tractus
  checksum: isjysoce
  rows:
    et-ponam:
      en: TODO
      es: TODO
      pt: TODO

postula-a-me-et-dabo:
  from: do:missa/Sancti/10-DU:Offertorium
  checksum: gcsqvmal
  rows:
    postula-a:
      en: TODO
      es: TODO
      pt: TODO

sedebit-dominus-rex-in-aeternum:
  from: do:missa/Sancti/10-DU:Communio
  checksum: ujdmtsgv
  rows:
    sedebit-dominus:
      en: TODO
      es: TODO
      pt: TODO

benedicite-domino-omnia:
  from: do:missa/Sancti/10-02:Tractus
  checksum: xzpyfrfn
  rows:
    benedicite-domino-omnia:
      en: TODO
      es: TODO
      pt: TODO

benedicite-dominum-omnes-audiendam:
  from: do:missa/Sancti/10-02:Offertorium
  checksum: prppsijv
  rows:
    benedicite-dominum:
      en: TODO
      es: TODO
      pt: TODO

veni-de-libano:
  from: do:missa/Sancti/10-03:Introitus
  checksum: lirzhjly
  rows:
    veni-de:
      en: TODO
      es: TODO
      pt: TODO

confiteor-tibi-pater:
  from: do:missa/Sancti/10-03:Graduale
  checksum: cgljuxmx
  rows:
    confiteor-tibi:
      en: TODO
      es: TODO
      pt: TODO

domine-spes-mea-a-iuventute-2:
  from: do:missa/Sancti/10-03:Graduale
  checksum: girkmpkl
  rows:
    domine-spes:
      en: TODO
      es: TODO
      pt: TODO

quasi-rosa-plantata:
  from: do:missa/Sancti/10-03:Graduale
  checksum: hnpxngca
  rows:
    quasi-rosa:
      en: TODO
      es: TODO
      pt: TODO
    florete-flores:
      ends: suis
      en: TODO
      es: TODO
      pt: TODO

gustate-et-videte-misericordia:
  from: do:missa/Sancti/10-03:GradualeP
  checksum: twisdwhw
  rows:
    gustate-et:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

iam-hiems-transiit:
  from: do:missa/Sancti/10-03:Tractus
  checksum: oytltqwv
  rows:
    iam-hiems:
      en: TODO
      es: TODO
      pt: TODO

in-caritate-perpetua:
  from: do:missa/Sancti/10-03:Tractus
  checksum: atqvnprh
  rows:
    in-caritate:
      en: TODO
      es: TODO
      pt: TODO

magnificat-anima-mea-dominum-respexit:
  from: do:missa/Sancti/10-03:Offertorium
  checksum: dsqdfhia
  rows:
    magnificat-anima:
      en: TODO
      es: TODO
      pt: TODO

circumduxit-eam-et-docuit:
  from: do:missa/Sancti/10-03:Communio
  checksum: tvhpncih
  rows:
    circumduxit-eam:
      en: TODO
      es: TODO
      pt: TODO

sollemnitas-gloriosae-virginis:
  from: do:missa/Sancti/10-07:Graduale
  checksum: uhmstafk
  rows:
    sollemnitas-gloriosae:
      ends: david
      en: TODO
      es: TODO
      pt: TODO

in-me-gratia:
  from: do:missa/Sancti/10-07:Offertorium
  checksum: vystjpsp
  rows:
    in-me:
      en: TODO
      es: TODO
      pt: TODO

florete-flores-quasi:
  from: do:missa/Sancti/10-07:Communio
  checksum: xmpqtpzg
  rows:
    florete-flores:
      en: TODO
      es: TODO
      pt: TODO

in-sermonibus-domini:
  from: do:missa/Sancti/10-09:Introitus
  checksum: lcpousep
  rows:
    in-sermonibus:
      en: TODO
      es: TODO
      pt: TODO

inflammatum-est-cor-meum:
  from: do:missa/Sancti/10-09:Graduale
  checksum: hpnzgqmj
  rows:
    inflammatum-est:
      en: TODO
      es: TODO
      pt: TODO

posuit-os-meum:
  from: do:missa/Sancti/10-09:Graduale
  checksum: rrcffwzh
  rows:
    posuit-os:
      ends: electam
      en: TODO
      es: TODO
      pt: TODO

tamquam-prodigium-factus:
  from: do:missa/Sancti/10-09:Graduale
  checksum: xwfpuoim
  rows:
    tamquam-prodigium:
      ends: fortis
      en: TODO
      es: TODO
      pt: TODO

sicut-oliva-fructifera:
  from: do:missa/Sancti/10-09:GradualeP
  checksum: zbsthtir
  rows:
    sicut-oliva:
      ends: saeculi
      en: TODO
      es: TODO
      pt: TODO

in-deo-salutare:
  from: do:missa/Sancti/10-09:GradualeP
  checksum: eqhohhxf
  rows:
    in-deo:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

quoniam-declinaverunt-in-me-iniquitates:
  from: do:missa/Sancti/10-09:Tractus
  checksum: eavnhfrp
  rows:
    quoniam-declinaverunt:
      en: TODO
      es: TODO
      pt: TODO

ego-autem-ad-deum:
  from: do:missa/Sancti/10-09:Tractus
  checksum: gkatfhft
  rows:
    ego-autem:
      en: TODO
      es: TODO
      pt: TODO

christi-factus-sum-ego-minister:
  from: do:missa/Sancti/10-09:Offertorium
  checksum: btahyjzu
  rows:
    christi-factus:
      en: TODO
      es: TODO
      pt: TODO

quae-mihi-fuerunt:
  from: do:missa/Sancti/10-09:Communio
  checksum: uftqvkbu
  rows:
    quae-mihi:
      en: TODO
      es: TODO
      pt: TODO

egredietur-virga-de-radice:
  from: do:missa/Sancti/10-11:Graduale
  checksum: unyrohav
  rows:
    egredietur-virga:
      en: TODO
      es: TODO
      pt: TODO

et-requiescet-super:
  from: do:missa/Sancti/10-11:Graduale
  checksum: ptillkgp
  rows:
    et-requiescet:
      en: TODO
      es: TODO
      pt: TODO

cum-esset-desponsata:
  from: do:missa/Sancti/10-11:Offertorium
  checksum: mmmzujtz
  rows:
    cum-esset:
      en: TODO
      es: TODO
      pt: TODO

sub-umbra-illius:
  from: do:missa/Sancti/10-17:Introitus
  checksum: yhszesbk
  rows:
    sub-umbra:
      en: TODO
      es: TODO
      pt: TODO

aquae-multae-non-potuerunt:
  from: do:missa/Sancti/10-17:Graduale
  checksum: hpaicitv
  rows:
    aquae-multae:
      en: TODO
      es: TODO
      pt: TODO

ego-dilecto-meo-et-ad:
  from: do:missa/Sancti/10-17:Graduale
  checksum: pcnbewij
  rows:
    ego-dilecto:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

venite-comedite-panem:
  from: do:missa/Sancti/10-17:GradualeP
  checksum: pqphepeo
  rows:
    venite-comedite:
      ends: vobis
      en: TODO
      es: TODO
      pt: TODO

etenim-passer-invenit:
  from: do:missa/Sancti/10-17:Tractus
  checksum: kmsenmdk
  rows:
    etenim-passer:
      en: TODO
      es: TODO
      pt: TODO

altaria-tua-domine:
  from: do:missa/Sancti/10-17:Tractus
  checksum: ytcudpja
  rows:
    altaria-tua:
      en: TODO
      es: TODO
      pt: TODO

quid-bonum-eius:
  from: do:missa/Sancti/10-17:Offertorium
  checksum: tgllxcip
  rows:
    quid-bonum:
      en: TODO
      es: TODO
      pt: TODO

ego-dilecto-meo-et-dilectus:
  from: do:missa/Sancti/10-17:Communio
  checksum: qulskhsq
  rows:
    ego-dilecto:
      en: TODO
      es: TODO
      pt: TODO

miseratio-hominis-circa:
  from: do:missa/Sancti/10-20:Introitus
  checksum: piljmori
  rows:
    miseratio-hominis:
      en: TODO
      es: TODO
      pt: TODO

beatus-vir-qui-non-abiit:
  from: do:missa/Sancti/10-20:Introitus
  checksum: zlsxvngu
  rows:
    beatus-vir:
      en: TODO
      es: TODO
      pt: TODO

quia-satiavit-animam:
  from: do:missa/Sancti/10-20:Graduale
  checksum: tlyfohxp
  rows:
    quia-satiavit:
      ends: bonis
      en: TODO
      es: TODO
      pt: TODO

manum-suam-aperuit:
  from: do:missa/Sancti/10-20:Graduale
  checksum: vwpfbzpg
  rows:
    manum-suam:
      ends: pauperem
      en: TODO
      es: TODO
      pt: TODO

iustitia-indutus-sum-et-vestivi:
  from: do:missa/Sancti/10-20:Offertorium
  checksum: uvhhlthr
  rows:
    iustitia-indutus:
      en: TODO
      es: TODO
      pt: TODO

date-et-dabitur:
  from: do:missa/Sancti/10-20:Communio
  checksum: crbxzppc
  rows:
    date-et:
      en: TODO
      es: TODO
      pt: TODO

angelus-domini-raphael:
  from: do:missa/Sancti/10-24:Graduale
  checksum: paxlspha
  rows:
    angelus-domini:
      en: TODO
      es: TODO
      pt: TODO

magnus-dominus-noster:
  from: do:missa/Sancti/10-24:Graduale
  checksum: xbbniaxr
  rows:
    magnus-dominus:
      en: TODO
      es: TODO
      pt: TODO

in-conspectu-angelorum-adorabo:
  from: do:missa/Sancti/10-24:Graduale
  checksum: ulraeyht
  rows:
    in-conspectu:
      ends: domine
      en: TODO
      es: TODO
      pt: TODO

missus-est-angelus:
  from: do:missa/Sancti/10-24:GradualeP
  checksum: gootqyie
  rows:
    missus-est:
      ends: semper
      en: TODO
      es: TODO
      pt: TODO

benedicite-dominum-omnes-facitis:
  from: do:missa/Sancti/10-24:Tractus
  checksum: whnlzsta
  rows:
    benedicite-dominum:
      en: TODO
      es: TODO
      pt: TODO
