gaudeamus-omnes-in-domino-gaudent:
  from: do:missa/Sancti/11-01:Introitus
  checksum: eqzfdbzz
  rows:
    gaudeamus-omnes:
      en: TODO
      es: TODO
      pt: TODO

timete-dominum-omnes-deest:
  from: do:missa/Sancti/11-01:Graduale
  checksum: dfzbgvrr
  rows:
    timete-dominum:
      en: TODO
      es: TODO
      pt: TODO

inquirentes-autem-dominum:
  from: do:missa/Sancti/11-01:Graduale
  checksum: khhtjscx
  rows:
    inquirentes-autem:
      ends: bono
      en: TODO
      es: TODO
      pt: TODO

venite-ad-me-omnes:
  from: do:missa/Sancti/11-01:Graduale
  checksum: pbdlxafn
  rows:
    venite-ad:
      ends: vos
      en: TODO
      es: TODO
      pt: TODO

beati-mundo-corde:
  from: do:missa/Sancti/11-01:Communio
  checksum: jchagnww
  rows:
    beati-mundo:
      en: TODO
      es: TODO
      pt: TODO

beatus-vir-sanctus:
  from: do:missa/Sancti/11-11:Graduale
  checksum: hjomabng
  rows:
    beatus-vir:
      ends: virtutes
      en: TODO
      es: TODO
      pt: TODO

gaudeamus-omnes-in-domino-iosaphat:
  from: do:missa/Sancti/11-14:Introitus
  checksum: bjgxisby
  rows:
    gaudeamus-omnes:
      en: TODO
      es: TODO
      pt: TODO

maiorem-caritatem-nemo:
  from: do:missa/Sancti/11-14:Offertorium
  checksum: siewplaq
  rows:
    maiorem-caritatem:
      en: TODO
      es: TODO
      pt: TODO

dicit-dominus-sermones:
  from: do:missa/Sancti/11-23:Introitus
  checksum: genzccyh
  rows:
    dicit-dominus:
      en: TODO
      es: TODO
      pt: TODO

dilexit-andream-dominus:
  from: do:missa/Sancti/11-30:Graduale
  checksum: viobhmpn
  rows:
    dilexit-andream:
      ends: suavitatis
      en: TODO
      es: TODO
      pt: TODO

venite-post-me-faciam:
  from: do:missa/Sancti/11-30:Communio
  checksum: qbfvyesw
  rows:
    venite-post:
      en: TODO
      es: TODO
      pt: TODO
