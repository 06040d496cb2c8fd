extuli-electum-de-populo:
  from: do:missa/Sancti/09-03:Introitus
  checksum: qtaehinj
  rows:
    extuli-electum:
      en: TODO
      es: TODO
      pt: TODO

gratias-domini-in-aeternum:
  from: do:missa/Sancti/09-03:Introitus
  checksum: tkuijyqo
  rows:
    gratias-domini:
      en: TODO
      es: TODO
      pt: TODO

annuntiavi-iustitiam-in-coetu:
  from: do:missa/Sancti/09-03:Graduale
  checksum: pvjcgqfn
  rows:
    annuntiavi-iustitiam:
      en: TODO
      es: TODO
      pt: TODO

iustitiam-tuam-non-abscondi-narravi:
  from: do:missa/Sancti/09-03:Graduale
  checksum: ftsqeeub
  rows:
    iustitiam-tuam-non:
      ends: narravi
      en: TODO
      es: TODO
      pt: TODO

paras-mihi-mensam:
  from: do:missa/Sancti/09-03:Graduale
  checksum: npxaonvp
  rows:
    paras-mihi:
      ends: est
      en: TODO
      es: TODO
      pt: TODO

domine-diligo-habitaculum:
  from: do:missa/Sancti/09-03:GradualeP
  checksum: ulwguusn
  rows:
    domine-diligo:
      ends: gloriae tuae
      en: TODO
      es: TODO
      pt: TODO

sacerdotes-eius-induam-exsultantes:
  from: do:missa/Sancti/09-03:Tractus
  checksum: sgenqyfa
  rows:
    sacerdotes-eius:
      en: TODO
      es: TODO
      pt: TODO

illic-david-suscitabo:
  from: do:missa/Sancti/09-03:Tractus
  checksum: iwsyebuk
  rows:
    illic-david:
      en: TODO
      es: TODO
      pt: TODO

inimicos-eius-induam:
  from: do:missa/Sancti/09-03:Tractus
  checksum: mvackgpn
  rows:
    inimicos-eius:
      en: TODO
      es: TODO
      pt: TODO

caro-mea-vere-illo:
  from: do:missa/Sancti/09-03:Communio
  checksum: enfjwgbd
  rows:
    caro-mea:
      en: TODO
      es: TODO
      pt: TODO

dulce-lignum-dulces:
  from: do:missa/Sancti/09-14:Graduale
  checksum: fgrzkjlh
  rows:
    dulce-lignum:
      ends: dominum
      en: TODO
      es: TODO
      pt: TODO

protege-domine-plebem:
  from: do:missa/Sancti/09-14:Offertorium
  checksum: pfchthbk
  rows:
    protege-domine:
      ends: nostrum
      en: TODO
      es: TODO
      pt: TODO

per-signum-crucis:
  from: do:missa/Sancti/09-14:Communio
  checksum: slyrfsie
  rows:
    per-signum:
      en: TODO
      es: TODO
      pt: TODO

dolorosa-et-lacrimabilis:
  from: do:missa/Sancti/09-15:Graduale
  checksum: xzjbnxeb
  rows:
    dolorosa-et:
      en: TODO
      es: TODO
      pt: TODO

virgo-dei-genetrix-supplicium:
  from: do:missa/Sancti/09-15:Graduale
  checksum: cafbgbls
  rows:
    virgo-dei:
      ends: homo
      en: TODO
      es: TODO
      pt: TODO

stabat-sancta-maria:
  from: do:missa/Sancti/09-15:Graduale
  checksum: jncinrxb
  rows:
    stabat-sancta:
      en: TODO
      es: TODO
      pt: TODO

voce-mea-ad-dominum:
  from: do:missa/Sancti/09-17:Introitus
  checksum: pujvkppn
  rows:
    voce-mea:
      en: TODO
      es: TODO
      pt: TODO

franciscus-pauper-et-humilis:
  from: do:missa/Sancti/09-17:Graduale
  checksum: zhkacifk
  rows:
    franciscus-pauper:
      ends: honoratur
      en: TODO
      es: TODO
      pt: TODO

dilectio-dei-honorabilis:
  from: do:missa/Sancti/09-18:Introitus
  checksum: wxsfcrzq
  rows:
    dilectio-dei:
      en: TODO
      es: TODO
      pt: TODO

vitam-petiit-a-te-et-longitudinem:
  from: do:missa/Sancti/09-18:Graduale
  checksum: uvcxlhjh
  rows:
    vitam-petiit:
      ends: saeculi
      en: TODO
      es: TODO
      pt: TODO

oculus-dei-respexit-erexit:
  from: do:missa/Sancti/09-18:Graduale
  checksum: sotfpala
  rows:
    oculus-dei:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO

ego-autem-cum-mihi-induebar:
  from: do:missa/Sancti/09-18:Offertorium
  checksum: qfjlazyu
  rows:
    ego-autem:
      en: TODO
      es: TODO
      pt: TODO

ego-sum-pauper:
  from: do:missa/Sancti/09-18:Communio
  checksum: mxxagphn
  rows:
    ego-sum:
      en: TODO
      es: TODO
      pt: TODO

sancte-michael-archangele:
  from: do:missa/Sancti/09-29:Graduale
  checksum: fqypvyzp
  rows:
    sancte-michael:
      ends: iudicio
      en: TODO
      es: TODO
      pt: TODO

o-vos-omnes:
  from: do:missa/Tempora/Quad5-5:Graduale
  checksum: sqhhevbw
  rows:
    o-vos:
      en: TODO
      es: TODO
      pt: TODO

recordare-virgo-mater-dei:
  from: do:missa/Sancti/07-16:Offertorium
  reword: { 'Mater, in conspéctu Dei': 'Mater Dei, dum stéteris in conspéctu Dómini' }
  checksum: pdryiqpj
  rows:
    recordare-virgo:
      en: TODO
      es: TODO
      pt: TODO
