quicumque-fecerit-voluntatem:
  from: do:missa/Sancti/03-10:Communio
  checksum: fgtbkjxf
  rows:
    quicumque-fecerit:
      en: TODO
      es: TODO
      pt: TODO

ioseph-fili-david:
  from: do:missa/Sancti/03-19:Communio
  checksum: hggjvrzj
  rows:
    ioseph-fili:
      en: TODO
      es: TODO
      pt: TODO

benedicite-dominum-omnes:
  from: do:missa/Sancti/03-24:Introitus
  checksum: tpfmkjja
  rows:
    benedicite-dominum:
      en: TODO
      es: TODO
      pt: TODO

benedicite-dominum-omnes-potentes:
  from: do:missa/Sancti/03-24:Graduale
  checksum: qodpxvuy
  rows:
    benedicite-dominum:
      en: TODO
      es: TODO
      pt: TODO

benedic-anima-mea-dominum:
  from: do:missa/Sancti/03-24:Graduale
  checksum: jtvvpmyj
  rows:
    benedic-anima:
      en: TODO
      es: TODO
      pt: TODO

benedicite-domino-omnes:
  from: do:missa/Sancti/03-24:Graduale
  checksum: bmkgemtw
  rows:
    benedicite-domino:
      ends: voluntatem eius
      en: TODO
      es: TODO
      pt: TODO

qui-facit-angelos:
  from: do:missa/Sancti/03-24:GradualeP
  checksum: rfxihltz
  rows:
    qui-facit:
      en: TODO
      es: TODO
      pt: TODO

ave-maria-gratia-tecum:
  from: do:missa/Sancti/03-24:Tractus
  checksum: pvvmxntr
  rows:
    ave-maria:
      en: TODO
      es: TODO
      pt: TODO

benedicta-tu-in-mulieribus:
  from: do:missa/Sancti/03-24:Tractus
  checksum: qenghylr
  rows:
    benedicta-tu:
      en: TODO
      es: TODO
      pt: TODO

ecce-concipies-et-paries:
  from: do:missa/Sancti/03-24:Tractus
  checksum: wcamdhcd
  rows:
    ecce-concipies:
      en: TODO
      es: TODO
      pt: TODO

spiritus-sanctus-superveniet:
  from: do:missa/Sancti/03-24:Tractus
  checksum: fdjbeyvp
  rows:
    spiritus-sanctus:
      en: TODO
      es: TODO
      pt: TODO

ideoque-et-quod:
  from: do:missa/Sancti/03-24:Tractus
  checksum: diotlrol
  rows:
    ideoque-et:
      en: TODO
      es: TODO
      pt: TODO

stetit-angelus-iuxta:
  from: do:missa/Sancti/03-24:Offertorium
  checksum: njyozziz
  rows:
    stetit-angelus:
      en: TODO
      es: TODO
      pt: TODO

benedicite-omnes-angeli:
  from: do:missa/Sancti/03-24:Communio
  checksum: gcamyddb
  rows:
    benedicite-omnes:
      en: TODO
      es: TODO
      pt: TODO

benedicite-omnes-angeli-domino:
  from: do:missa/Sancti/03-24:Communio
  reword: { Dóminum: Dómino }
  checksum: wmezhxgt
  rows:
    benedicite-omnes:
      en: TODO
      es: TODO
      pt: TODO

adducentur-in-laetitia:
  from: do:missa/Sancti/03-25:Tractus
  checksum: yhlcnlpc
  rows:
    adducentur-in:
      en: TODO
      es: TODO
      pt: TODO

tenuisti-manum-dexteram-deduxisti:
  from: do:missa/Sancti/03-27:Introitus
  checksum: pkjvhgga
  rows:
    tenuisti-manum:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-praecinxit:
  from: do:missa/Sancti/03-27:Graduale
  checksum: trifdabx
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO

qui-docet-manus:
  from: do:missa/Sancti/03-27:Graduale
  checksum: labcsvir
  rows:
    qui-docet:
      en: TODO
      es: TODO
      pt: TODO

dedisti-mihi-protectionem:
  from: do:missa/Sancti/03-27:Graduale
  checksum: nobtiult
  rows:
    dedisti-mihi:
      ends: me
      en: TODO
      es: TODO
      pt: TODO

dominus-salvavit-manum:
  from: do:missa/Sancti/03-27:GradualeP
  checksum: bazpnwxv
  rows:
    dominus-salvavit:
      ends: proeliaris
      en: TODO
      es: TODO
      pt: TODO

benedictus-dominus-deus-proelium:
  from: do:missa/Sancti/03-27:GradualeP
  checksum: eigfabzx
  rows:
    benedictus-dominus:
      ends: bellum
      en: TODO
      es: TODO
      pt: TODO

persequar-inimicos-meos:
  from: do:missa/Sancti/03-27:Tractus
  checksum: sofbrvtc
  rows:
    persequar-inimicos:
      en: TODO
      es: TODO
      pt: TODO

confringam-illos-nec-poterunt:
  from: do:missa/Sancti/03-27:Tractus
  checksum: smvgqvni
  rows:
    confringam-illos:
      en: TODO
      es: TODO
      pt: TODO

propterea-confitebor-in-nationibus:
  from: do:missa/Sancti/03-27:Tractus
  checksum: ovwifndb
  rows:
    propterea-confitebor:
      en: TODO
      es: TODO
      pt: TODO

lignum-habet-spem:
  from: do:missa/Sancti/03-27:Offertorium
  checksum: wtsmvrht
  rows:
    lignum-habet:
      en: TODO
      es: TODO
      pt: TODO

brachia-peccatorum-conterentur:
  from: do:missa/Sancti/03-27:Communio
  checksum: rrekyxcj
  rows:
    brachia-peccatorum:
      en: TODO
      es: TODO
      pt: TODO

ego-autem-in-domino-gaudebo:
  from: do:missa/Sancti/03-28:Introitus
  checksum: jldjllia
  rows:
    ego-autem:
      en: TODO
      es: TODO
      pt: TODO

qui-timetis-dominum-glorificate:
  from: do:missa/Sancti/03-28:Graduale
  checksum: bllpxooi
  rows:
    qui-timetis:
      en: TODO
      es: TODO
      pt: TODO

timeat-eum-omne:
  from: do:missa/Sancti/03-28:Graduale
  checksum: kespaatm
  rows:
    timeat-eum:
      en: TODO
      es: TODO
      pt: TODO

ego-autem-cantabo:
  from: do:missa/Sancti/03-28:Graduale
  checksum: ookskldk
  rows:
    ego-autem:
      ends: misericordiam tuam
      en: TODO
      es: TODO
      pt: TODO

quia-factus-es-susceptor:
  from: do:missa/Sancti/03-28:GradualeP
  checksum: cjbkfrjn
  rows:
    quia-factus:
      ends: meae
      en: TODO
      es: TODO
      pt: TODO

fortitudo-mea-et-laus:
  from: do:missa/Sancti/03-28:Tractus
  checksum: fxsqreol
  rows:
    fortitudo-mea:
      en: TODO
      es: TODO
      pt: TODO

dominus-quasi-vir-pugnator:
  from: do:missa/Sancti/03-28:Tractus
  checksum: brrhhxns
  rows:
    dominus-quasi:
      en: TODO
      es: TODO
      pt: TODO

dominus-conterens-bella:
  from: do:missa/Sancti/03-28:Tractus
  checksum: nmeftoaj
  rows:
    dominus-conterens:
      en: TODO
      es: TODO
      pt: TODO

invocavit-altissimum-potentem:
  from: do:missa/Sancti/03-28:Offertorium
  checksum: mihobslw
  rows:
    invocavit-altissimum:
      en: TODO
      es: TODO
      pt: TODO

decantaverunt-domine-nomen:
  from: do:missa/Sancti/03-28:Communio
  checksum: xczqjqhj
  rows:
    decantaverunt-domine:
      en: TODO
      es: TODO
      pt: TODO
