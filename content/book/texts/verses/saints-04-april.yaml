narraverunt-mihi-iniqui:
  from: do:missa/Sancti/04-14:Introitus
  checksum: ckduyliz
  rows:
    narraverunt-mihi:
      en: TODO
      es: TODO
      pt: TODO

sapientia-huius-mundi:
  from: do:missa/Sancti/04-14:Graduale
  checksum: uyotlhdg
  rows:
    sapientia-huius:
      en: TODO
      es: TODO
      pt: TODO

perdam-sapientiam-sapientium:
  from: do:missa/Sancti/04-14:Graduale
  checksum: grvjuned
  rows:
    perdam-sapientiam:
      en: TODO
      es: TODO
      pt: TODO

verumtamen-existimo-omnia:
  from: do:missa/Sancti/04-14:Graduale
  checksum: zxusfdau
  rows:
    verumtamen-existimo:
      ends: mei
      en: TODO
      es: TODO
      pt: TODO

non-iudicavi-me-scire:
  from: do:missa/Sancti/04-14:Tractus
  checksum: rvqohljq
  rows:
    non-iudicavi:
      en: TODO
      es: TODO
      pt: TODO

loquimur-dei-sapientiam:
  from: do:missa/Sancti/04-14:Tractus
  checksum: jipvffhv
  rows:
    loquimur-dei:
      ends: nostram
      en: TODO
      es: TODO
      pt: TODO

quam-nemo-principum:
  from: do:missa/Sancti/04-14:Tractus
  checksum: iwwkjber
  rows:
    quam-nemo:
      en: TODO
      es: TODO
      pt: TODO

non-enim-iudicavi:
  from: do:missa/Sancti/04-14:Offertorium
  checksum: icvjvjhg
  rows:
    non-enim:
      en: TODO
      es: TODO
      pt: TODO

reposita-est-mihi:
  from: do:missa/Sancti/04-14:Communio
  checksum: oqgvhomp
  rows:
    reposita-est:
      en: TODO
      es: TODO
      pt: TODO

christo-confixus-sum-cruci-vivo:
  from: do:missa/Sancti/04-28:Introitus
  checksum: yrdqvdcz
  rows:
    christo-confixus:
      ends: pro me
      en: TODO
      es: TODO
      pt: TODO

pro-omnibus-mortuus:
  from: do:missa/Sancti/04-28:Graduale
  checksum: zuqrspre
  rows:
    pro-omnibus:
      ends: resurrexit
      en: TODO
      es: TODO
      pt: TODO

si-filii-et-heredes:
  from: do:missa/Sancti/04-28:Graduale
  checksum: esewuyal
  rows:
    si-filii:
      ends: conglorificemur
      en: TODO
      es: TODO
      pt: TODO

christo-igitur-passo:
  from: do:missa/Sancti/04-28:Tractus
  checksum: bqxsluso
  rows:
    christo-igitur:
      en: TODO
      es: TODO
      pt: TODO

semper-mortificationem-iesu:
  from: do:missa/Sancti/04-28:Tractus
  checksum: xjgotgai
  rows:
    semper-mortificationem:
      en: TODO
      es: TODO
      pt: TODO

aspicientes-in-auctorem:
  from: do:missa/Sancti/04-28:Tractus
  checksum: vugwhtff
  rows:
    aspicientes-in:
      en: TODO
      es: TODO
      pt: TODO

ambulate-in-dilectione:
  from: do:missa/Sancti/04-28:Offertorium
  checksum: smbdgvgj
  rows:
    ambulate-in:
      ends: suavitatis
      en: TODO
      es: TODO
      pt: TODO

communicantes-christi-passionibus:
  from: do:missa/Sancti/04-28:Communio
  checksum: junpbikl
  rows:
    communicantes-christi:
      ends: exsultantes
      en: TODO
      es: TODO
      pt: TODO

christus-passus-est:
  from: do:missa/Sancti/04-28:Graduale1
  checksum: emtakvdk
  rows:
    christus-passus:
      ends: eius
      en: TODO
      es: TODO
      pt: TODO
