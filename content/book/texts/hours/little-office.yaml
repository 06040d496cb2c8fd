angelus-domini-nuntiavit:
  from: do:horas/Psalterium/Mariaant:Advent
  checksum: depjyoyc
  rows:
    angelus-domini:
      en: TODO
      es: TODO
      pt: TODO

et-concepit-de-spiritu:
  from: do:horas/Psalterium/Mariaant:Advent
  checksum: enhtbggt
  rows:
    et-concepit:
      en: TODO
      es: TODO
      pt: TODO

missus-est-gabriel:
  from: do:horas/Sancti/03-25:Ant Vespera
  checksum: kkzsanjb
  rows:
    missus-est:
      en: TODO
      es: TODO
      pt: TODO

ne-timeas-maria-invenisti:
  from: do:horas/Sancti/03-25:Ant Vespera
  checksum: vphaxhys
  rows:
    ne-timeas:
      en: TODO
      es: TODO
      pt: TODO

dabit-ei-dominus:
  from: do:horas/Sancti/03-25:Ant Vespera
  checksum: jtgveumy
  rows:
    dabit-ei:
      en: TODO
      es: TODO
      pt: TODO

ecce-ancilla-domini:
  from: do:horas/Sancti/03-25:Ant Vespera
  checksum: wvfybqbv
  rows:
    ecce-ancilla:
      en: TODO
      es: TODO
      pt: TODO

benedicta-tu-in-mulieribus-2:
  from: do:horas/Commune/C10:Versum 2
  checksum: ubhbuizb
  rows:
    benedicta-tu:
      en: TODO
      es: TODO
      pt: TODO

et-benedictus-fructus:
  from: do:horas/Commune/C10:Versum 2
  checksum: tdtsdfii
  rows:
    et-benedictus:
      en: TODO
      es: TODO
      pt: TODO

sicut-myrrha-electa:
  from: do:horas/Commune/C11:Ant Matutinum
  checksum: okbpmowh
  rows:
    sicut-myrrha:
      en: TODO
      es: TODO
      pt: TODO

ante-torum-huius:
  from: do:horas/Commune/C11:Ant Matutinum
  checksum: rtorkcpc
  rows:
    ante-torum:
      en: TODO
      es: TODO
      pt: TODO

sicut-laetantium-omnium:
  from: do:horas/Commune/C11:Ant Matutinum
  checksum: ctxmncqo
  rows:
    sicut-laetantium:
      en: TODO
      es: TODO
      pt: TODO

gaude-maria-virgo-cunctas:
  from: do:horas/Commune/C11:Ant Matutinum
  checksum: usvzsjro
  rows:
    gaude-maria:
      en: TODO
      es: TODO
      pt: TODO

dignare-me-laudare:
  from: do:horas/Commune/C11:Ant Matutinum
  checksum: gpputfep
  rows:
    dignare-me:
      en: TODO
      es: TODO
      pt: TODO

angelus-domini-nuntiavit-concepit:
  from: do:horas/Commune/C12A:Ant Matutinum 9
  checksum: tsmpashz
  rows:
    angelus-domini:
      en: TODO
      es: TODO
      pt: TODO

ave-maria-invitatory:
  from: do:horas/Commune/C10:Invit
  checksum: vkpejsyn
  rows:
    ave-maria:
      en: TODO
      es: TODO
      pt: TODO
    dominus-tecum:
      en: TODO
      es: TODO
      pt: TODO

venite-exsultemus:
  from: do:horas/Psalterium/Invitatorium
  checksum: uhkueswg
  rows:
    venite-exsultemus:
      en: TODO
      es: TODO
      pt: TODO
    quoniam-deus:
      en: TODO
      es: TODO
      pt: TODO
    quoniam-ipsius:
      en: TODO
      es: TODO
      pt: TODO
    hodie-si:
      en: TODO
      es: TODO
      pt: TODO
    quadraginta-annis:
      en: TODO
      es: TODO
      pt: TODO

spiritus-sanctus-superveniet-nascetur:
  from: do:horas/Sancti/03-25:Responsory2
  checksum: pmixkkdh
  rows:
    spiritus-sanctus:
      en: TODO
      es: TODO
      pt: TODO

ut-benedicta-dicaris:
  from: do:horas/Sancti/03-25:Responsory3
  checksum: gaaxiote
  rows:
    ut-benedicta:
      en: TODO
      es: TODO
      pt: TODO

missus-est-gabriel-nuntians:
  from: do:horas/Sancti/03-25:Responsory1
  keep: pauses
  checksum: efjlmfqa
  rows:
    missus-est:
      en: TODO
      es: TODO
      pt: TODO
    ecce-concipies:
      en: TODO
      es: TODO
      pt: TODO

dabit-ei-dominus-regnabit:
  from: do:horas/Sancti/03-25:Responsory1
  checksum: yaztqoap
  rows:
    dabit-ei:
      en: TODO
      es: TODO
      pt: TODO

ecce-concipies-et-paries-altissimi:
  from: do:horas/Sancti/03-25:Responsory1
  checksum: cvyspgkj
  rows:
    ecce-concipies:
      en: TODO
      es: TODO
      pt: TODO

ave-maria-gratia-superveniet:
  from: do:horas/Sancti/03-25:Responsory2
  keep: pauses
  checksum: zumhqzih
  rows:
    ave-maria:
      ends: dei
      en: TODO
      es: TODO
      pt: TODO

quomodo-fiet-istud:
  from: do:horas/Sancti/03-25:Responsory2
  checksum: arxfwkem
  rows:
    quomodo-fiet:
      en: TODO
      es: TODO
      pt: TODO

suscipe-verbum-virgo:
  from: do:horas/Sancti/03-25:Responsory3
  keep: pauses
  checksum: teqvcidp
  rows:
    suscipe-verbum:
      ends: mulieres
      en: TODO
      es: TODO
      pt: TODO

paries-quidem-filium:
  from: do:horas/Sancti/03-25:Responsory3
  checksum: priomtft
  rows:
    paries-quidem:
      en: TODO
      es: TODO
      pt: TODO

diffusa-est-gratia-tuis:
  from: do:horas/Commune/C6:Versum 2
  checksum: qondagfu
  rows:
    diffusa-est:
      en: TODO
      es: TODO
      pt: TODO

propterea-benedixit-te-deus:
  from: do:horas/Commune/C6:Versum 2
  checksum: puhnemhx
  rows:
    propterea-benedixit:
      en: TODO
      es: TODO
      pt: TODO

dignare-me-laudare-sacrata:
  from: do:horas/Commune/C11:Versum 1
  checksum: xxlevrzn
  rows:
    dignare-me:
      en: TODO
      es: TODO
      pt: TODO

da-mihi-virtutem:
  from: do:horas/Commune/C11:Versum 1
  checksum: httvugxe
  rows:
    da-mihi:
      en: TODO
      es: TODO
      pt: TODO

magnum-hereditatis-mysterium:
  from: do:horas/Sancti/01-01:Ant 3
  checksum: qulkzpav
  rows:
    magnum-hereditatis:
      en: TODO
      es: TODO
      pt: TODO

ora-pro-nobis-genetrix:
  from: do:horas/Psalterium/Mariaant:Postpentecost
  checksum: ogwdikit
  rows:
    ora-pro:
      en: Pray for us, O holy Mother of God.
      es: Ruega por nosotros, santa Madre de Dios.
      pt: Rogai por nós, santa Mãe de Deus.

ut-digni-efficiamur:
  from: do:horas/Commune/C11:Versum 0
  checksum: auvyqblt
  rows:
    ut-digni:
      en: That we may be made worthy of the promises of Christ.
      es: Para que seamos dignos de las promesas de Cristo.
      pt: Para que sejamos dignos das promessas de Cristo.

o-admirabile-commercium:
  from: do:horas/Sancti/01-01:Ant Vespera
  checksum: kdzjjxri
  rows:
    o-admirabile:
      en: TODO
      es: TODO
      pt: TODO

quando-natus-es-ineffabiliter:
  from: do:horas/Sancti/01-01:Ant Vespera
  checksum: ymylwehj
  rows:
    quando-natus:
      en: TODO
      es: TODO
      pt: TODO

rubum-quem-viderat:
  from: do:horas/Sancti/01-01:Ant Vespera
  checksum: agpokwrk
  rows:
    rubum-quem:
      en: TODO
      es: TODO
      pt: TODO

germinavit-radix-iesse:
  from: do:horas/Sancti/01-01:Ant Vespera
  checksum: qvzcdwif
  rows:
    germinavit-radix:
      en: TODO
      es: TODO
      pt: TODO

ecce-maria-genuit:
  from: do:horas/Sancti/01-01:Ant Vespera
  checksum: tnupzytr
  rows:
    ecce-maria:
      ends: mundi
      en: TODO
      es: TODO
      pt: TODO

mirabile-mysterium-declaratur:
  from: do:horas/Sancti/01-01:Ant 2
  checksum: vbnuvfif
  rows:
    mirabile-mysterium:
      en: TODO
      es: TODO
      pt: TODO

genuisti-qui-te-fecit:
  from: do:horas/Commune/C12:Responsory2
  checksum: yncscdfn
  rows:
    genuisti-qui:
      en: TODO
      es: TODO
      pt: TODO

christus-deus-noster:
  from: do:horas/Commune/C12:Responsory3
  line: 5
  checksum: grmblhcb
  rows:
    christus-deus:
      en: TODO
      es: TODO
      pt: TODO

sancta-et-immaculata:
  from: do:horas/Commune/C11:Responsory1
  keep: pauses
  checksum: bctldyly
  rows:
    sancta-et:
      ends: contulisti
      en: TODO
      es: TODO
      pt: TODO

quia-quem-caeli:
  from: do:horas/Commune/C11:Responsory1
  checksum: rdavoomm
  rows:
    quia-quem:
      en: TODO
      es: TODO
      pt: TODO

beata-es-virgo-portasti:
  from: do:horas/Commune/C12:Responsory2
  keep: pauses
  checksum: najgnizr
  rows:
    beata-es:
      ends: permanes virgo
      en: TODO
      es: TODO
      pt: TODO

felix-namque-es-sacra-dignissima:
  from: do:horas/Commune/C12:Responsory3
  keep: pauses
  checksum: kqovystz
  rows:
    felix-namque:
      ends: noster
      en: TODO
      es: TODO
      pt: TODO

ora-pro-populo:
  from: do:horas/Commune/C12:Responsory3
  checksum: hbsirenw
  rows:
    ora-pro:
      en: TODO
      es: TODO
      pt: TODO

quia-ex-te-ortus:
  from: do:horas/Commune/C12:Responsory3
  line: 4
  checksum: josfrinx
  rows:
    quia-ex:
      en: TODO
      es: TODO
      pt: TODO

post-partum-virgo-permansisti:
  from: do:horas/Commune/C12:Verse Nona
  checksum: xnistygv
  rows:
    post-partum:
      en: TODO
      es: TODO
      pt: TODO

regina-caeli-laetare:
  from: do:horas/Commune/C10:Ant 1_Pasch
  checksum: khsqdvsd
  rows:
    regina-caeli:
      ends: deum
      en: TODO
      es: TODO
      pt: TODO

dum-esset-rex-in-accubitu:
  from: do:horas/Commune/C11:Ant Vespera
  checksum: odoeyeua
  rows:
    dum-esset:
      en: TODO
      es: TODO
      pt: TODO

laeva-eius-sub-capite:
  from: do:horas/Commune/C11:Ant Vespera
  checksum: cesqkfqz
  rows:
    laeva-eius:
      en: TODO
      es: TODO
      pt: TODO

nigra-sum-sed-formosa:
  from: do:horas/Commune/C11:Ant Vespera
  checksum: jswcfael
  rows:
    nigra-sum:
      en: TODO
      es: TODO
      pt: TODO

iam-hiems-transiit-recessit:
  from: do:horas/Commune/C11:Ant Vespera
  checksum: goxjhzeg
  rows:
    iam-hiems:
      en: TODO
      es: TODO
      pt: TODO

speciosa-facta-es-et-suavis:
  from: do:horas/Commune/C11:Ant Vespera
  checksum: zhfnebfj
  rows:
    speciosa-facta:
      en: TODO
      es: TODO
      pt: TODO

sub-tuum-praesidium:
  from: do:horas/Commune/C12:Ant Completorium_
  checksum: rafpombg
  rows:
    sub-tuum:
      en: TODO
      es: TODO
      pt: TODO

beata-dei-genetrix:
  from: do:horas/Commune/C10:Ant 2_
  checksum: aqrrodzc
  rows:
    beata-dei:
      en: TODO
      es: TODO
      pt: TODO

beata-mater-et-intacta:
  from: do:horas/Commune/C10:Ant 1_
  checksum: lgjoajxr
  rows:
    beata-mater:
      en: TODO
      es: TODO
      pt: TODO
