ad-te-levavi:
  from: do:missa/Tempora/Adv1-0:Introitus
  checksum: joqfnxqc
  rows:
    ad-te:
      en: TODO
      es: TODO
      pt: TODO

vias-tuas-domine:
  from: do:missa/Tempora/Adv1-0:Introitus
  checksum: lhahdkxm
  rows:
    vias-tuas:
      en: TODO
      es: TODO
      pt: TODO

universi-qui-te-exspectant:
  from: do:missa/Tempora/Adv1-0:Graduale
  checksum: cahdrzad
  rows:
    universi-qui:
      en: TODO
      es: TODO
      pt: TODO

vias-tuas-domine-edoce:
  from: do:missa/Tempora/Adv1-0:Graduale
  checksum: ylabbbhe
  rows:
    vias-tuas:
      ends: me
      en: TODO
      es: TODO
      pt: TODO

ostende-nobis-domine:
  from: do:missa/Tempora/Adv1-0:Graduale
  checksum: pnmprond
  rows:
    ostende-nobis:
      ends: da nobis
      en: TODO
      es: TODO
      pt: TODO

dominus-dabit-benignitatem:
  from: do:missa/Tempora/Adv1-0:Communio
  checksum: qkypzdww
  rows:
    dominus-dabit:
      en: TODO
      es: TODO
      pt: TODO

populus-sion-ecce:
  from: do:missa/Tempora/Adv2-0:Introitus
  checksum: dkhydzny
  rows:
    populus-sion:
      en: TODO
      es: TODO
      pt: TODO

qui-regis-israel:
  from: do:missa/Tempora/Adv2-0:Introitus
  checksum: rzcmxwrh
  rows:
    qui-regis:
      en: TODO
      es: TODO
      pt: TODO

ex-sion-species:
  from: do:missa/Tempora/Adv2-0:Graduale
  checksum: jhbhsyee
  rows:
    ex-sion:
      en: TODO
      es: TODO
      pt: TODO

congregate-illi-sanctos:
  from: do:missa/Tempora/Adv2-0:Graduale
  checksum: hltdpdrw
  rows:
    congregate-illi:
      ends: sacrificia
      en: TODO
      es: TODO
      pt: TODO

laetatus-sum-in-his-quae:
  from: do:missa/Tempora/Adv2-0:Graduale
  checksum: ztrmyhqp
  rows:
    laetatus-sum:
      ends: ibimus
      en: TODO
      es: TODO
      pt: TODO

deus-tu-conversus:
  from: do:missa/Tempora/Adv2-0:Offertorium
  checksum: pvwzftof
  rows:
    deus-tu:
      en: TODO
      es: TODO
      pt: TODO

ierusalem-surge-et-sta-in:
  from: do:missa/Tempora/Adv2-0:Communio
  checksum: zgsrhljh
  rows:
    ierusalem-surge:
      en: TODO
      es: TODO
      pt: TODO

gaudete-in-domino:
  from: do:missa/Tempora/Adv3-0:Introitus
  checksum: lmgzsboh
  rows:
    gaudete-in:
      en: TODO
      es: TODO
      pt: TODO

benedixisti-domine-terram:
  from: do:missa/Tempora/Adv3-0:Introitus
  checksum: mteozlrd
  rows:
    benedixisti-domine:
      en: TODO
      es: TODO
      pt: TODO

qui-sedes-domine:
  from: do:missa/Tempora/Adv3-0:Graduale
  checksum: wuixyrtb
  rows:
    qui-sedes:
      en: TODO
      es: TODO
      pt: TODO

excita-domine-potentiam:
  from: do:missa/Tempora/Adv3-0:Graduale
  checksum: bfhevmaz
  rows:
    excita-domine:
      ends: nos
      en: TODO
      es: TODO
      pt: TODO

benedixisti-domine-terram-remisisti:
  from: do:missa/Tempora/Adv3-0:Offertorium
  checksum: yegocozq
  rows:
    benedixisti-domine:
      en: TODO
      es: TODO
      pt: TODO

dicite-pusillanimes-confortamini:
  from: do:missa/Tempora/Adv3-0:Communio
  checksum: fohzvdfl
  rows:
    dicite-pusillanimes:
      en: TODO
      es: TODO
      pt: TODO

rorate-caeli-desuper:
  from: do:missa/Tempora/Adv3-3:Introitus
  checksum: jhltrqyk
  rows:
    rorate-caeli:
      en: TODO
      es: TODO
      pt: TODO

caeli-enarrant-gloriam:
  from: do:missa/Tempora/Adv3-3:Introitus
  checksum: khitrgzv
  rows:
    caeli-enarrant:
      en: TODO
      es: TODO
      pt: TODO

tollite-portas-principes:
  from: do:missa/Tempora/Adv3-3:GradualeL1
  checksum: ejepvuuj
  rows:
    tollite-portas:
      en: TODO
      es: TODO
      pt: TODO

quis-ascendet-in-montem:
  from: do:missa/Tempora/Adv3-3:GradualeL1
  checksum: njrfmhow
  rows:
    quis-ascendet:
      en: TODO
      es: TODO
      pt: TODO

prope-est-dominus:
  from: do:missa/Tempora/Adv3-3:Graduale
  checksum: kvetiuek
  rows:
    prope-est:
      en: TODO
      es: TODO
      pt: TODO

laudem-domini-loquetur:
  from: do:missa/Tempora/Adv3-3:Graduale
  checksum: mumjgkkn
  rows:
    laudem-domini:
      en: TODO
      es: TODO
      pt: TODO

confortamini-et-iam-nolite:
  from: do:missa/Tempora/Adv3-3:Offertorium
  checksum: cxpesqmz
  rows:
    confortamini-et:
      en: TODO
      es: TODO
      pt: TODO

prope-es-tu-domine:
  from: do:missa/Tempora/Adv3-5:Introitus
  checksum: jzhoefic
  rows:
    prope-es:
      en: TODO
      es: TODO
      pt: TODO

beati-immaculati-in-via-qui:
  from: do:missa/Tempora/Adv3-5:Introitus
  checksum: lpskhmet
  rows:
    beati-immaculati:
      en: TODO
      es: TODO
      pt: TODO

ecce-dominus-veniet:
  from: do:missa/Tempora/Adv3-5:Communio
  checksum: ggtjegfj
  rows:
    ecce-dominus:
      en: TODO
      es: TODO
      pt: TODO

veni-et-ostende:
  from: do:missa/Tempora/Adv3-6:Introitus
  checksum: pgwoulji
  rows:
    veni-et:
      en: TODO
      es: TODO
      pt: TODO

a-summo-caelo:
  from: do:missa/Tempora/Adv3-6:GradualeL1
  checksum: rkuzbicm
  rows:
    a-summo:
      en: TODO
      es: TODO
      pt: TODO

in-sole-posuit:
  from: do:missa/Tempora/Adv3-6:GradualeL2
  checksum: hzmyllhm
  rows:
    in-sole:
      en: TODO
      es: TODO
      pt: TODO

domine-deus-virtutum:
  from: do:missa/Tempora/Adv3-6:GradualeL3
  checksum: gcovxgoc
  rows:
    domine-deus:
      en: TODO
      es: TODO
      pt: TODO

qui-regis-israel-deducis:
  from: do:missa/Tempora/Adv3-6:GradualeL4
  checksum: wagzujyz
  rows:
    qui-regis:
      en: TODO
      es: TODO
      pt: TODO

qui-sedes-super:
  from: do:missa/Tempora/Adv3-6:Graduale
  checksum: xmgjiygw
  rows:
    qui-sedes:
      en: TODO
      es: TODO
      pt: TODO

exsulta-satis-filia:
  from: do:missa/Tempora/Adv3-6:Offertorium
  checksum: uprwedvj
  rows:
    exsulta-satis:
      en: TODO
      es: TODO
      pt: TODO

exsultavit-ut-gigas:
  from: do:missa/Tempora/Adv3-6:Communio
  checksum: mfqjyslz
  rows:
    exsultavit-ut:
      en: TODO
      es: TODO
      pt: TODO

veni-domine-et-noli:
  from: do:missa/Tempora/Adv4-0:Graduale
  checksum: wxfkpwvi
  rows:
    veni-domine:
      ends: israel
      en: TODO
      es: TODO
      pt: TODO

ave-maria-gratia:
  from: do:missa/Tempora/Adv4-0:Offertorium
  checksum: grhupiwd
  rows:
    ave-maria:
      en: TODO
      es: TODO
      pt: TODO
