regina-mundi-dignissima:
  from: do:missa/Sancti/07-16:Communio
  checksum: ogjcsgci
  rows:
    regina-mundi:
      en: TODO
      es: TODO
      pt: TODO

redemisti-nos-domine:
  from: do:missa/Sancti/07-01:Introitus
  checksum: rgtvprxm
  rows:
    redemisti-nos:
      en: TODO
      es: TODO
      pt: TODO

misericordias-domini-in-aeternum:
  from: do:missa/Sancti/07-01:Introitus
  checksum: conadwhu
  rows:
    misericordias-domini:
      en: TODO
      es: TODO
      pt: TODO

hic-est-qui-venit:
  from: do:missa/Sancti/07-01:Graduale
  checksum: emnsywqf
  rows:
    hic-est:
      en: TODO
      es: TODO
      pt: TODO

tres-sunt-qui-testimonium:
  from: do:missa/Sancti/07-01:Graduale
  checksum: kwrsqskf
  rows:
    tres-sunt:
      en: TODO
      es: TODO
      pt: TODO
    et-tres:
      ends: unum sunt
      en: TODO
      es: TODO
      pt: TODO

si-testimonium-hominum:
  from: do:missa/Sancti/07-01:Graduale
  checksum: uzaqexef
  rows:
    si-testimonium:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

dignus-es-domine:
  from: do:missa/Sancti/07-01:GradualeP
  checksum: pjuxlrkq
  rows:
    dignus-es:
      en: TODO
      es: TODO
      pt: TODO

erit-autem-sanguis:
  from: do:missa/Sancti/07-01:GradualeP
  checksum: mdckrsnj
  rows:
    erit-autem:
      ends: disperdens
      en: TODO
      es: TODO
      pt: TODO

gratificavit-nos-deus:
  from: do:missa/Sancti/07-01:Tractus
  checksum: jiuhocab
  rows:
    gratificavit-nos:
      en: TODO
      es: TODO
      pt: TODO

remissionem-peccatorum-secundum:
  from: do:missa/Sancti/07-01:Tractus
  checksum: sohqwtrv
  rows:
    remissionem-peccatorum:
      en: TODO
      es: TODO
      pt: TODO

iustificati-gratis-per-gratiam:
  from: do:missa/Sancti/07-01:Tractus
  checksum: rrehvbil
  rows:
    iustificati-gratis:
      en: TODO
      es: TODO
      pt: TODO

quem-proposuit-deus:
  from: do:missa/Sancti/07-01:Tractus
  checksum: ckiskczw
  rows:
    quem-proposuit:
      en: TODO
      es: TODO
      pt: TODO

calix-benedictionis-cui-benedicimus:
  from: do:missa/Sancti/07-01:Offertorium
  checksum: hghafumd
  rows:
    calix-benedictionis:
      en: TODO
      es: TODO
      pt: TODO

christus-semel-oblatus:
  from: do:missa/Sancti/07-01:Communio
  checksum: xoowxrqy
  rows:
    christus-semel:
      en: TODO
      es: TODO
      pt: TODO

felix-es-sacra-dignissima:
  from: do:missa/Sancti/07-02:Graduale
  checksum: drwvfeft
  rows:
    felix-es:
      ends: noster
      en: TODO
      es: TODO
      pt: TODO

sermo-meus-et-praedicatio:
  from: do:missa/Sancti/07-05:Introitus
  checksum: wilmrkea
  rows:
    sermo-meus:
      en: TODO
      es: TODO
      pt: TODO

confitebor-tibi-domine-congregatione:
  from: do:missa/Sancti/07-05:Introitus
  checksum: fyjrslvi
  rows:
    confitebor-tibi:
      en: TODO
      es: TODO
      pt: TODO

testis-mihi-est-deus:
  from: do:missa/Sancti/07-05:Graduale
  checksum: kbpvdkfp
  rows:
    testis-mihi:
      en: TODO
      es: TODO
      pt: TODO

ut-probetis-potiora:
  from: do:missa/Sancti/07-05:Graduale
  checksum: kgcakmfp
  rows:
    ut-probetis:
      en: TODO
      es: TODO
      pt: TODO

repleti-fructu-iustitiae:
  from: do:missa/Sancti/07-05:Graduale
  checksum: hdwkxubl
  rows:
    repleti-fructu:
      ends: dei
      en: TODO
      es: TODO
      pt: TODO

repletus-sum-consolatione:
  from: do:missa/Sancti/07-05:GradualeP
  checksum: tsssadff
  rows:
    repletus-sum:
      ends: nostra
      en: TODO
      es: TODO
      pt: TODO

tamquam-filiis-dico:
  from: do:missa/Sancti/07-05:GradualeP
  checksum: irohcxgw
  rows:
    tamquam-filiis:
      ends: vos
      en: TODO
      es: TODO
      pt: TODO

qui-gloriatur-in-domino:
  from: do:missa/Sancti/07-05:Tractus
  checksum: eirkplpy
  rows:
    qui-gloriatur:
      en: TODO
      es: TODO
      pt: TODO

mihi-vivere-christus:
  from: do:missa/Sancti/07-05:Tractus
  checksum: gpdnfklv
  rows:
    mihi-vivere:
      en: TODO
      es: TODO
      pt: TODO

in-conspectu-angelorum:
  from: do:missa/Sancti/07-05:Offertorium
  checksum: luddhgat
  rows:
    in-conspectu:
      en: TODO
      es: TODO
      pt: TODO

imitatores-mei-estote:
  from: do:missa/Sancti/07-05:Communio
  checksum: qgcxciwl
  rows:
    imitatores-mei:
      en: TODO
      es: TODO
      pt: TODO

laudate-pueri-dominum-sterilem:
  from: do:missa/Sancti/07-10:Introitus
  checksum: cqaesopx
  rows:
    laudate-pueri:
      en: TODO
      es: TODO
      pt: TODO

sit-nomen-domini:
  from: do:missa/Sancti/07-10:Introitus
  checksum: uolpuprl
  rows:
    sit-nomen:
      en: TODO
      es: TODO
      pt: TODO

gaudeamus-omnes-in-domino-collaudant:
  from: do:missa/Sancti/07-16:Introitus
  checksum: ovszxhmo
  rows:
    gaudeamus-omnes:
      en: TODO
      es: TODO
      pt: TODO

per-te-dei-genetrix:
  from: do:missa/Sancti/07-16:Graduale
  checksum: yacngcgp
  rows:
    per-te:
      ends: salvatorem
      en: TODO
      es: TODO
      pt: TODO

recordare-virgo-mater:
  from: do:missa/Sancti/07-16:Offertorium
  checksum: hwshmqaf
  rows:
    recordare-virgo:
      en: TODO
      es: TODO
      pt: TODO

maiorem-hac-dilectionem:
  from: do:missa/Sancti/07-18:Introitus
  checksum: dgccfymx
  rows:
    maiorem-hac:
      en: TODO
      es: TODO
      pt: TODO

infirmus-fui-et-visitastis:
  from: do:missa/Sancti/07-18:Communio
  checksum: vmakvldy
  rows:
    infirmus-fui:
      en: TODO
      es: TODO
      pt: TODO

effusum-est-in-terra:
  from: do:missa/Sancti/07-20:Introitus
  checksum: ubwnuvmc
  rows:
    effusum-est:
      en: TODO
      es: TODO
      pt: TODO

deriventur-fontes-tui-foras:
  from: do:missa/Sancti/07-20:Graduale
  checksum: xsreqsft
  rows:
    deriventur-fontes:
      en: TODO
      es: TODO
      pt: TODO

iucundus-homo-qui-miseretur:
  from: do:missa/Sancti/07-20:Graduale
  checksum: tgecfbmt
  rows:
    iucundus-homo:
      ends: commovebitur
      en: TODO
      es: TODO
      pt: TODO

quando-orabas-cum-lacrimis:
  from: do:missa/Sancti/07-20:Offertorium
  checksum: istspklp
  rows:
    quando-orabas:
      en: TODO
      es: TODO
      pt: TODO

religio-munda-et-immaculata:
  from: do:missa/Sancti/07-20:Communio
  checksum: filjfdbj
  rows:
    religio-munda:
      en: TODO
      es: TODO
      pt: TODO

domine-quinque-talenta:
  from: do:missa/Sancti/07-23:Communio
  checksum: srcrqmmv
  rows:
    domine-quinque:
      en: TODO
      es: TODO
      pt: TODO

gaudeamus-omnes-in-domino-annae:
  from: do:missa/Sancti/07-26:Introitus
  checksum: fhgedgvj
  rows:
    gaudeamus-omnes:
      en: TODO
      es: TODO
      pt: TODO

gloriabuntur-in-te-omnes-benedices:
  from: do:missa/Sancti/07-31:Introitus
  checksum: lxdynxdf
  rows:
    gloriabuntur-in:
      en: TODO
      es: TODO
      pt: TODO

ignem-veni-mittere:
  from: do:missa/Sancti/07-31:Communio
  checksum: qiavimee
  rows:
    ignem-veni:
      en: TODO
      es: TODO
      pt: TODO
