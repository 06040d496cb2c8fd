ecce-virgo-concipiet:
  from: do:missa/Commune/C10a:Communio
  checksum: jmqddkme
  rows:
    ecce-virgo:
      en: TODO
      es: TODO
      pt: TODO

vultum-tuum-deprecabuntur:
  from: do:missa/Commune/C10b:Introitus
  checksum: uinmpcnb
  rows:
    vultum-tuum:
      en: TODO
      es: TODO
      pt: TODO

eructavit-cor-meum-regi:
  from: do:missa/Commune/C10b:Introitus
  checksum: cnvfanos
  rows:
    eructavit-cor:
      en: TODO
      es: TODO
      pt: TODO

post-partum-virgo:
  from: do:missa/Commune/C10b:Graduale
  checksum: hryearnf
  rows:
    post-partum:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO

felix-namque-es-sacra:
  from: do:missa/Commune/C10b:Offertorium
  checksum: kqovystz
  rows:
    felix-namque:
      en: TODO
      es: TODO
      pt: TODO

beata-viscera-mariae:
  from: do:missa/Commune/C11:Communio
  checksum: xbunkbtd
  rows:
    beata-viscera:
      en: TODO
      es: TODO
      pt: TODO

salve-sancta-parens:
  from: do:missa/Commune/C11:Introitus
  checksum: xpxdhkuc
  rows:
    salve-sancta:
      en: TODO
      es: TODO
      pt: TODO

benedicta-et-venerabilis:
  from: do:missa/Commune/C10c:Graduale
  checksum: kcnpawgk
  rows:
    benedicta-et:
      en: TODO
      es: TODO
      pt: TODO

virgo-dei-genetrix:
  from: do:missa/Commune/C10c:Graduale
  checksum: fncvefoy
  rows:
    virgo-dei:
      ends: homo
      en: TODO
      es: TODO
      pt: TODO

virga-iesse-floruit:
  from: do:missa/Commune/C10c:Graduale
  checksum: mtmqhmwa
  rows:
    virga-iesse:
      ends: summis
      en: TODO
      es: TODO
      pt: TODO

gaude-maria-virgo:
  from: do:missa/Commune/C11:Tractus
  checksum: dxrzvcup
  rows:
    gaude-maria:
      en: TODO
      es: TODO
      pt: TODO

quae-gabrielis-archangeli:
  from: do:missa/Commune/C11:Tractus
  checksum: tqvbmyyi
  rows:
    quae-gabrielis:
      en: TODO
      es: TODO
      pt: TODO

dum-virgo-deum:
  from: do:missa/Commune/C11:Tractus
  checksum: ppkawfsj
  rows:
    dum-virgo:
      en: TODO
      es: TODO
      pt: TODO

dei-genetrix-intercede:
  from: do:missa/Commune/C11:Tractus
  checksum: fihymelo
  rows:
    dei-genetrix-intercede:
      en: TODO
      es: TODO
      pt: TODO

ave-maria-gratia-plena:
  from: do:missa/Commune/C11:GradualeP
  checksum: qcuicoyf
  rows:
    ave-maria:
      ends: mulieribus
      en: TODO
      es: TODO
      pt: TODO

beata-es-virgo:
  from: do:missa/Commune/C10Pasc:Offertorium
  checksum: gbyfqyga
  rows:
    beata-es:
      en: TODO
      es: TODO
      pt: TODO
