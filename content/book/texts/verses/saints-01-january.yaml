iustorum-animae-in-manu-tanget:
  from: do:missa/Sancti/01-19:Graduale
  checksum: vqnnijgg
  rows:
    iustorum-animae:
      en: TODO
      es: TODO
      pt: TODO

visi-sunt-oculis:
  from: do:missa/Sancti/01-19:Graduale
  checksum: kszkroyg
  rows:
    visi-sunt:
      en: TODO
      es: TODO
      pt: TODO

mirabilis-deus-noster:
  from: do:missa/Sancti/01-19:Graduale
  checksum: iouoxhqo
  rows:
    mirabilis-deus:
      ends: suis
      en: TODO
      es: TODO
      pt: TODO

anima-nostra-sicut-erepta:
  from: do:missa/Sancti/01-19:Offertorium
  checksum: aziwsnlk
  rows:
    anima-nostra:
      en: TODO
      es: TODO
      pt: TODO

multitudo-languentium-et-qui-vexabantur:
  from: do:missa/Sancti/01-20:Communio
  checksum: cmjhhdbh
  rows:
    multitudo-languentium:
      en: TODO
      es: TODO
      pt: TODO

scio-cui-credidi:
  from: do:missa/Sancti/01-25:Introitus
  checksum: twyeoswn
  rows:
    scio-cui:
      en: TODO
      es: TODO
      pt: TODO

qui-operatus-est-petro:
  from: do:missa/Sancti/01-25:Graduale
  checksum: hvalfzld
  rows:
    qui-operatus:
      en: TODO
      es: TODO
      pt: TODO

gratia-dei-in-me-vacua:
  from: do:missa/Sancti/01-25:Graduale
  checksum: qlilpeej
  rows:
    gratia-dei:
      en: TODO
      es: TODO
      pt: TODO

magnus-sanctus-paulus:
  from: do:missa/Sancti/01-25:Graduale
  checksum: cqlmpqbk
  rows:
    magnus-sanctus:
      ends: possidere
      en: TODO
      es: TODO
      pt: TODO

mihi-autem-nimis:
  from: do:missa/Sancti/01-25:Offertorium
  checksum: nalsgfjk
  rows:
    mihi-autem:
      en: TODO
      es: TODO
      pt: TODO

dedit-illi-deus:
  from: do:missa/Sancti/01-31:Introitus
  checksum: khqplhep
  rows:
    dedit-illi:
      en: TODO
      es: TODO
      pt: TODO

spera-in-domino:
  from: do:missa/Sancti/01-31:Graduale
  checksum: apmtjfvx
  rows:
    spera-in:
      en: TODO
      es: TODO
      pt: TODO

delectare-in-domino:
  from: do:missa/Sancti/01-31:Graduale
  checksum: tiddzfvo
  rows:
    delectare-in:
      ends: faciet
      en: TODO
      es: TODO
      pt: TODO

pauper-et-inops:
  from: do:missa/Sancti/01-31:Graduale
  checksum: ttkrjmiw
  rows:
    pauper-et:
      ends: tuum
      en: TODO
      es: TODO
      pt: TODO

inebriabuntur-ab-ubertate:
  from: do:missa/Sancti/01-31:GradualeP
  checksum: urvarjuw
  rows:
    inebriabuntur-ab:
      ends: eos
      en: TODO
      es: TODO
      pt: TODO

factus-es-spes:
  from: do:missa/Sancti/01-31:Tractus
  checksum: gqtxgjqc
  rows:
    factus-es:
      en: TODO
      es: TODO
      pt: TODO

inhabitabo-in-tabernaculo:
  from: do:missa/Sancti/01-31:Tractus
  checksum: ffjksaay
  rows:
    inhabitabo-in:
      en: TODO
      es: TODO
      pt: TODO

quoniam-tu-deus:
  from: do:missa/Sancti/01-31:Tractus
  checksum: yoihdfmn
  rows:
    quoniam-tu:
      en: TODO
      es: TODO
      pt: TODO

contra-spem-in-spem:
  from: do:missa/Sancti/01-31:Communio
  checksum: bnmqtlgy
  rows:
    contra-spem:
      en: TODO
      es: TODO
      pt: TODO
