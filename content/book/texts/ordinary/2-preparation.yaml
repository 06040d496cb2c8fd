in-nomine-patris:
  from: do:missa/Ordo/Ordo:2
  checksum: xokbnzlt
  rows:
    in-nomine:
      en: TODO
      es: TODO
      pt: TODO

introibo-ad-altare-2:
  from: do:missa/Ordo/Ordo:4
  checksum: ipkxbafy
  rows:
    introibo-ad:
      en: TODO
      es: TODO
      pt: TODO

ad-deum-qui-laetificat:
  from: do:missa/Ordo/Ordo:4
  checksum: kmaffkai
  rows:
    ad-deum:
      en: TODO
      es: TODO
      pt: TODO

iudica-me-deus-repulisti:
  from: do:missa/Ordo/Ordo:4
  checksum: abpekksc
  rows:
    iudica-me:
      en: TODO
      es: TODO
      pt: TODO
    ab-homine:
      en: TODO
      es: TODO
      pt: TODO
    quia-tu:
      mark: response
      en: TODO
      es: TODO
      pt: TODO
    quare-me:
      en: TODO
      es: TODO
      pt: TODO

et-introibo-ad-altare:
  from: do:missa/Ordo/Ordo:4
  checksum: mdfclppl
  rows:
    et-introibo:
      en: TODO
      es: TODO
      pt: TODO
    confitebor-tibi:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    quare-tristis:
      en: TODO
      es: TODO
      pt: TODO
    spera-in:
      mark: response
      en: TODO
      es: TODO
      pt: TODO
    salutare-vultus:
      en: TODO
      es: TODO
      pt: TODO

confiteor-deo-omnipotenti:
  from: do:missa/Ordo/Ordo:5
  checksum: maokvqtm
  rows:
    confiteor-deo:
      ends: archangelo
      en: TODO
      es: TODO
      pt: TODO

beato-ioanni-baptistae:
  from: do:missa/Ordo/Ordo:5
  checksum: ajzutwdm
  rows:
    beato-ioanni:
      ends: fratres
      en: TODO
      es: TODO
      pt: TODO

quia-peccavi-nimis:
  from: do:missa/Ordo/Ordo:5
  checksum: bzvhvnei
  rows:
    quia-peccavi:
      en: TODO
      es: TODO
      pt: TODO
    mea-culpa:
      ends: maxima culpa
      en: TODO
      es: TODO
      pt: TODO

ideo-precor-beatam:
  from: do:missa/Ordo/Ordo:5
  checksum: gjtdwpao
  rows:
    ideo-precor:
      ends: baptistam
      en: TODO
      es: TODO
      pt: TODO

sanctos-apostolos-petrum:
  from: do:missa/Ordo/Ordo:5
  checksum: uqtxzpkh
  rows:
    sanctos-apostolos:
      en: TODO
      es: TODO
      pt: TODO

misereatur-tui-omnipotens:
  from: do:missa/Ordo/Ordo:5
  checksum: idafazzu
  rows:
    misereatur-tui:
      en: TODO
      es: TODO
      pt: TODO

misereatur-vestri-omnipotens:
  from: do:missa/Ordo/Ordo:5
  checksum: rbekavse
  rows:
    misereatur-vestri:
      en: TODO
      es: TODO
      pt: TODO

indulgentiam-absolutionem-et-remissionem:
  from: do:missa/Ordo/Ordo:5
  checksum: degvrhyu
  rows:
    indulgentiam-absolutionem:
      en: TODO
      es: TODO
      pt: TODO

deus-tu-conversus-vivificabis:
  from: do:missa/Ordo/Ordo:6
  checksum: yfjywyjl
  rows:
    deus-tu:
      en: TODO
      es: TODO
      pt: TODO
    et-plebs:
      mark: response
      en: TODO
      es: TODO
      pt: TODO

beato-ioanni-baptistae-paulo:
  from: do:missa/Ordo/Ordo:5
  line: 6
  checksum: lsdtavju
  rows:
    beato-ioanni:
      ends: pater
      en: TODO
      es: TODO
      pt: TODO

sanctos-apostolos-petrum-paulum:
  from: do:missa/Ordo/Ordo:5
  line: 6
  checksum: cpymcngr
  rows:
    sanctos-apostolos:
      en: TODO
      es: TODO
      pt: TODO

aufer-a-nobis:
  from: do:missa/Ordo/Ordo:6
  checksum: mjxgjdrr
  rows:
    aufer-a:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

oramus-te-domine:
  from: do:missa/Ordo/Ordo:6
  checksum: rlothkrr
  rows:
    oramus-te:
      en: TODO
      es: TODO
      pt: TODO
    ut-indulgere:
      en: TODO
      es: TODO
      pt: TODO

ab-illo-bene:
  from: do:missa/Ordo/Ordo:7
  checksum: bmaouamv
  rows:
    ab-illo:
      en: TODO
      es: TODO
      pt: TODO
