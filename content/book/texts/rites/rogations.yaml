exsurge-domine-adiuva:
  from: do:missa/Sancti/02-02:Prelude (rubrica 1570 aut rubrica divino)
  checksum: obzajfqp
  rows:
    exsurge-domine:
      en: TODO
      es: TODO
      pt: TODO

sancte-iacobe-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: dzirzcfb
  rows:
    sancte-iacobe:
      en: TODO
      es: TODO
      pt: TODO

sancte-thoma-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: tzjmnxxe
  rows:
    sancte-thoma:
      en: TODO
      es: TODO
      pt: TODO
    sancte-iacobe:
      en: TODO
      es: TODO
      pt: TODO
    sancte-philippe:
      en: TODO
      es: TODO
      pt: TODO
    sancte-bartholomaee:
      en: TODO
      es: TODO
      pt: TODO
    sancte-matthaee:
      en: TODO
      es: TODO
      pt: TODO
    sancte-simon:
      en: TODO
      es: TODO
      pt: TODO
    sancte-thaddaee:
      en: TODO
      es: TODO
      pt: TODO
    sancte-matthia:
      en: TODO
      es: TODO
      pt: TODO
    sancte-barnaba:
      en: TODO
      es: TODO
      pt: TODO
    sancte-luca:
      en: TODO
      es: TODO
      pt: TODO
    sancte-marce:
      en: TODO
      es: TODO
      pt: TODO

omnes-sancti-innocentes:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: afekygqr
  rows:
    omnes-sancti-innocentes:
      en: TODO
      es: TODO
      pt: TODO

sancti-fabiane-et-sebastiane:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: tdblfzcc
  rows:
    sancti-fabiane:
      en: TODO
      es: TODO
      pt: TODO
    sancti-ioannes:
      en: TODO
      es: TODO
      pt: TODO
    sancti-cosma:
      en: TODO
      es: TODO
      pt: TODO
    sancti-gervasi:
      en: TODO
      es: TODO
      pt: TODO

sancte-ambrosi-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: cmuobsxs
  rows:
    sancte-ambrosi:
      en: TODO
      es: TODO
      pt: TODO

sancte-hieronyme-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: vzhogupd
  rows:
    sancte-hieronyme:
      en: TODO
      es: TODO
      pt: TODO
    sancte-martine:
      en: TODO
      es: TODO
      pt: TODO
    sancte-nicolae:
      en: TODO
      es: TODO
      pt: TODO

sancte-bernarde-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: xrkpfcmt
  rows:
    sancte-bernarde:
      en: TODO
      es: TODO
      pt: TODO

sancta-lucia-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: xfyxerqn
  rows:
    sancta-lucia:
      en: TODO
      es: TODO
      pt: TODO

sancta-catharina-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: qzulyfbp
  rows:
    sancta-catharina:
      en: TODO
      es: TODO
      pt: TODO

ab-ira-tua-libera:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: kpkqtghs
  rows:
    ab-ira:
      en: TODO
      es: TODO
      pt: TODO
    a-subitanea:
      en: TODO
      es: TODO
      pt: TODO
    ab-insidiis:
      en: TODO
      es: TODO
      pt: TODO
    ab-ira-et:
      en: TODO
      es: TODO
      pt: TODO
    a-spiritu:
      en: TODO
      es: TODO
      pt: TODO
    a-fulgure:
      en: TODO
      es: TODO
      pt: TODO
    a-flagello:
      en: TODO
      es: TODO
      pt: TODO
    a-peste:
      en: TODO
      es: TODO
      pt: TODO

ut-nobis-indulgeas:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: sfmocfee
  rows:
    ut-nobis-indulgeas:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO

ut-cuncto-populo:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: dbxaxdxj
  rows:
    ut-cuncto:
      en: TODO
      es: TODO
      pt: TODO
    ut-omnes:
      en: TODO
      es: TODO
      pt: TODO

ut-mentes-nostras:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: pmobpnup
  rows:
    ut-mentes:
      en: TODO
      es: TODO
      pt: TODO

ut-animas-nostras:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: oigtifyq
  rows:
    ut-animas:
      en: TODO
      es: TODO
      pt: TODO

fili-dei-te-rogamus:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: elrbmcbn
  rows:
    fili-dei:
      en: TODO
      es: TODO
      pt: TODO

psalm-69:
  from: do:horas/Psalterium/Psalmorum/Psalm69
  keep: pauses
  checksum: jcdqdrdy
  rows:
    deus-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 1 }
      es: TODO
      pt: TODO
    confundantur-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 2 }
      es: TODO
      pt: TODO
    avertantur-retrorsum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 3 }
      es: TODO
      pt: TODO
    avertantur-statim:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 4 }
      es: TODO
      pt: TODO
    exsultent-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 5 }
      es: TODO
      pt: TODO
    ego-vero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 6 }
      es: TODO
      pt: TODO
    adiutor-meus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 7 }
      es: TODO
      pt: TODO

salvos-fac-servos:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: jfphbank
  rows:
    salvos-fac:
      en: TODO
      es: TODO
      pt: TODO
    deus-meus:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

esto-nobis-domine-turris:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: qnynwwcg
  rows:
    esto-nobis:
      en: TODO
      es: TODO
      pt: TODO
    a-facie:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

nihil-proficiat-inimicus:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: murthsjm
  rows:
    nihil-proficiat:
      en: TODO
      es: TODO
      pt: TODO
    et-filius:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

domine-non-secundum-facias:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: jfhzjaut
  rows:
    domine-non:
      en: TODO
      es: TODO
      pt: TODO
    neque-secundum:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

oremus-pro-pontifice:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: jtvzrysi
  rows:
    oremus-pro:
      en: TODO
      es: TODO
      pt: TODO
    dominus-conservet:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

oremus-pro-benefactoribus:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: cqskjrxz
  rows:
    oremus-pro-benefactoribus:
      en: TODO
      es: TODO
      pt: TODO
    retribuere-dignare:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

oremus-pro-fidelibus-defunctis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: bbcqngfx
  rows:
    oremus-pro-fidelibus:
      en: TODO
      es: TODO
      pt: TODO

pro-fratribus-nostris:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: wfxrbtwh
  rows:
    pro-fratribus:
      en: TODO
      es: TODO
      pt: TODO
    salvos-fac:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

mitte-eis-domine:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: texjbxcc
  rows:
    mitte-eis:
      en: TODO
      es: TODO
      pt: TODO
    et-de:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

exaudiat-nos-omnipotens:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: tlcnyjcj
  rows:
    exaudiat-nos:
      en: TODO
      es: TODO
      pt: TODO

deus-cui-proprium-catena:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: cwpalkpg
  rows:
    deus-cui:
      en: TODO
      es: TODO
      pt: TODO
    suscipe-deprecationem:
      en: TODO
      es: TODO
      pt: TODO
    quos-delictorum:
      en: TODO
      es: TODO
      pt: TODO

ineffabilem-nobis-domine:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: bceadfmc
  rows:
    ineffabilem-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-simul:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-pontifici:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: uvgcsqnu
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    et-dirige:
      en: TODO
      es: TODO
      pt: TODO
    ut-te:
      en: TODO
      es: TODO
      pt: TODO

ure-igne-sancti:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: kxusaerb
  rows:
    ure-igne:
      en: TODO
      es: TODO
      pt: TODO
    ut-tibi:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-vivorum:
  from: do:horas/Psalterium/Special/Preces:Litania
  line: 154
  checksum: onlmuplr
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    omniumque-misereris:
      en: TODO
      es: TODO
      pt: TODO
    te-supplices:
      en: TODO
      es: TODO
      pt: TODO
    quosque-vel:
      en: TODO
      es: TODO
      pt: TODO
    intercedentibus-omnibus:
      en: TODO
      es: TODO
      pt: TODO
