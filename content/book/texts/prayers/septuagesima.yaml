preces-populi-tui-quaesumus-affligimur:
  from: do:missa/Tempora/Quadp1-0:Oratio
  checksum: qjnatjum
  conclusion: per-dominum
  rows:
    preces-populi:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO

fideles-tui-deus:
  from: do:missa/Tempora/Quadp1-0:Postcommunio
  checksum: wehwdasx
  conclusion: per-dominum
  rows:
    fideles-tui:
      en: TODO
      es: TODO
      pt: TODO
    ut-eadem:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-conspicis-nulla:
  from: do:missa/Tempora/Quadp2-0:Oratio
  checksum: srodymxf
  conclusion: per-dominum
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-contra:
      en: TODO
      es: TODO
      pt: TODO

preces-nostras-quaesumus-absolutos:
  from: do:missa/Tempora/Quadp3-0:Oratio
  checksum: juezsmzp
  conclusion: per-dominum
  rows:
    preces-nostras:
      en: TODO
      es: TODO
      pt: TODO
    atque-a:
      en: TODO
      es: TODO
      pt: TODO

quaesumus-omnipotens-deus-alimenta:
  from: do:missa/Tempora/Quadp3-0:Postcommunio
  checksum: gjjfbbcq
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: TODO
      es: TODO
      pt: TODO
