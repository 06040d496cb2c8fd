oremus-praeceptis-salutaribus:
  from: do:missa/Ordo/Ordo:43
  checksum: pefwfnjl
  rows:
    oremus-praeceptis:
      en: TODO
      es: TODO
      pt: TODO

pater-noster-qui-es-in:
  from: do:missa/Ordo/Ordo:43
  checksum: rbdglqec
  rows:
    pater-noster:
      en: TODO
      es: TODO
      pt: TODO
    adveniat-regnum:
      en: TODO
      es: TODO
      pt: TODO
    panem-nostrum:
      en: TODO
      es: TODO
      pt: TODO
    et-dimitte:
      en: TODO
      es: TODO
      pt: TODO
    et-ne:
      en: TODO
      es: TODO
      pt: TODO

sed-libera-nos-a-malo:
  from: do:missa/Ordo/Ordo:43
  checksum: qkeepfzw
  rows:
    sed-libera:
      en: TODO
      es: TODO
      pt: TODO

libera-nos-quaesumus:
  from: do:missa/Ordo/Ordo:44
  checksum: hrxijlsn
  rows:
    libera-nos:
      en: TODO
      es: TODO
      pt: TODO
    et-intercedente:
      en: TODO
      es: TODO
      pt: TODO
    cum-beatis:
      en: TODO
      es: TODO
      pt: TODO
    da-propitius:
      en: TODO
      es: TODO
      pt: TODO
    ut-ope:
      en: TODO
      es: TODO
      pt: TODO

per-eundem-dominum:
  from: do:missa/Ordo/Ordo:44
  checksum: uvjzsrju
  rows:
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO
    qui-tecum:
      en: TODO
      es: TODO
      pt: TODO

pax-domini-sit-semper:
  from: do:missa/Ordo/Ordo:44
  checksum: sipmynbw
  rows:
    pax-domini:
      en: TODO
      es: TODO
      pt: TODO

haec-commixtio-et-consecratio:
  from: do:missa/Ordo/Ordo:45
  checksum: iycdqfxa
  rows:
    haec-commixtio:
      en: TODO
      es: TODO
      pt: TODO

agnus-dei-qui-tollis:
  from: do:missa/Ordo/Ordo:46
  checksum: niwfiyhd
  rows:
    agnus-dei:
      en: TODO
      es: TODO
      pt: TODO

agnus-dei-qui-tollis-pacem:
  from: do:missa/Ordo/Ordo:46
  line: 3
  checksum: iiggzhhs
  rows:
    agnus-dei:
      en: TODO
      es: TODO
      pt: TODO

agnus-dei-qui-tollis-requiem:
  from: do:missa/Ordo/Ordo:47
  checksum: bujcsmbo
  rows:
    agnus-dei:
      en: TODO
      es: TODO
      pt: TODO

agnus-dei-qui-tollis-sempiternam:
  from: do:missa/Ordo/Ordo:47
  line: 3
  checksum: kpoqfumq
  rows:
    agnus-dei:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-respicias:
  from: do:missa/Ordo/Ordo:48
  checksum: sdceedik
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    pacem-relinquo:
      en: TODO
      es: TODO
      pt: TODO
    ne-respicias:
      en: TODO
      es: TODO
      pt: TODO
    eamque-secundum:
      en: TODO
      es: TODO
      pt: TODO
    qui-vivis:
      en: TODO
      es: TODO
      pt: TODO

domine-iesu-christe-vivificasti:
  from: do:missa/Ordo/Ordo:51
  checksum: yavzdewp
  rows:
    domine-iesu:
      en: TODO
      es: TODO
      pt: TODO
    qui-ex:
      en: TODO
      es: TODO
      pt: TODO
    libera-me:
      en: TODO
      es: TODO
      pt: TODO
    et-fac:
      en: TODO
      es: TODO
      pt: TODO
    qui-cum:
      en: TODO
      es: TODO
      pt: TODO

panem-caelestem-accipiam:
  from: do:missa/Ordo/Ordo:53
  checksum: nkdyqyav
  rows:
    panem-caelestem:
      en: TODO
      es: TODO
      pt: TODO

corpus-domini-nostri:
  from: do:missa/Ordo/Ordo:54
  checksum: suezxqvr
  rows:
    corpus-domini:
      en: TODO
      es: TODO
      pt: TODO

quid-retribuam-domino:
  from: do:missa/Ordo/Ordo:55
  checksum: ylqbewvt
  rows:
    quid-retribuam:
      en: TODO
      es: TODO
      pt: TODO
    calicem-salutaris:
      en: TODO
      es: TODO
      pt: TODO
    laudans-invocabo:
      en: TODO
      es: TODO
      pt: TODO

sanguis-domini-nostri:
  from: do:missa/Ordo/Ordo:55
  checksum: jcjvvdjh
  rows:
    sanguis-domini:
      en: TODO
      es: TODO
      pt: TODO

perceptio-corporis-tui-domine:
  from: do:missa/Ordo/Ordo:52
  checksum: igvpmqyp
  rows:
    perceptio-corporis:
      en: TODO
      es: TODO
      pt: TODO
    non-mihi:
      en: TODO
      es: TODO
      pt: TODO
    sed-pro:
      en: TODO
      es: TODO
      pt: TODO
    qui-vivis:
      en: TODO
      es: TODO
      pt: TODO

domine-non-sum-dignus:
  from: do:missa/Ordo/Ordo:53
  checksum: wpnkseep
  rows:
    domine-non:
      ends: dignus
      en: TODO
      es: TODO
      pt: TODO

ut-intres-sub-tectum:
  from: do:missa/Ordo/Ordo:53
  checksum: gngumxha
  rows:
    ut-intres:
      en: TODO
      es: TODO
      pt: TODO
    sed-tantum:
      en: TODO
      es: TODO
      pt: TODO

corpus-domini-nostri-custodiat:
  from: do:missa/Ordo/Communio
  checksum: izqnizjh
  rows:
    corpus-domini:
      en: TODO
      es: TODO
      pt: TODO

ecce-agnus-dei-ecce:
  from: do:missa/Ordo/Communio
  checksum: itrvbegp
  rows:
    ecce-agnus:
      en: TODO
      es: TODO
      pt: TODO

domine-non-sum-dignus-intres:
  from: do:missa/Ordo/Ordo:53
  checksum: nlzkoyxk
  rows:
    domine-non:
      en: TODO
      es: TODO
      pt: TODO
    sed-tantum:
      en: TODO
      es: TODO
      pt: TODO

corpus-tuum-domine:
  from: do:missa/Ordo/Ordo:57
  checksum: rltfrica
  rows:
    corpus-tuum:
      en: TODO
      es: TODO
      pt: TODO
    et-praesta:
      en: TODO
      es: TODO
      pt: TODO
    qui-vivis:
      en: TODO
      es: TODO
      pt: TODO
