canticle-benedicite:
  from: do:horas/Psalterium/Psalmorum/Psalm210
  keep: pauses
  checksum: vgpeohwj
  rows:
    benedicite-omnia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 1 }
      es: TODO
      pt: TODO
    benedicite-angeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 2 }
      es: TODO
      pt: TODO
    benedicite-aquae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 3 }
      es: TODO
      pt: TODO
    benedicite-sol:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 4 }
      es: TODO
      pt: TODO
    benedicite-omnis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 5 }
      es: TODO
      pt: TODO
    benedicite-ignis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 6 }
      es: TODO
      pt: TODO
    benedicite-rores:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 7 }
      es: TODO
      pt: TODO
    benedicite-glacies:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 8 }
      es: TODO
      pt: TODO
    benedicite-lux:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 9 }
      es: TODO
      pt: TODO
    benedicat-terra:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 10 }
      es: TODO
      pt: TODO
    benedicite-montes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 11 }
      es: TODO
      pt: TODO
    benedicite-fontes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 12 }
      es: TODO
      pt: TODO
    benedicite-cete:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 13 }
      es: TODO
      pt: TODO
    benedicite-omnes-bestiae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 14 }
      es: TODO
      pt: TODO
    benedicat-israel:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 15 }
      es: TODO
      pt: TODO
    benedicite-sacerdotes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 16 }
      es: TODO
      pt: TODO
    benedicite-spiritus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 17 }
      es: TODO
      pt: TODO
    benedicite-anania:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 18 }
      es: TODO
      pt: TODO
    benedicamus-patrem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 19 }
      es: TODO
      pt: TODO
    benedictus-es:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm210, lines: 20 }
      es: TODO
      pt: TODO

canticle-benedictus:
  from: do:horas/Psalterium/Psalmorum/Psalm231
  keep: pauses
  checksum: ezvjidmk
  rows:
    benedictus-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 1 }
      es: TODO
      pt: TODO
    et-erexit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 2 }
      es: TODO
      pt: TODO
    sicut-locutus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 3 }
      es: TODO
      pt: TODO
    salutem-ex:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 4 }
      es: TODO
      pt: TODO
    ad-faciendam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 5 }
      es: TODO
      pt: TODO
    iusiurandum-quod:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 6 }
      es: TODO
      pt: TODO
    ut-sine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 7 }
      es: TODO
      pt: TODO
    in-sanctitate:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 8 }
      es: TODO
      pt: TODO
    et-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 9 }
      es: TODO
      pt: TODO
    ad-dandam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 10 }
      es: TODO
      pt: TODO
    per-viscera:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 11 }
      es: TODO
      pt: TODO
    illuminare-his:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm231, lines: 12 }
      es: TODO
      pt: TODO

canticle-benedictus-es:
  from: do:horas/Psalterium/Psalmorum/Psalm220
  keep: pauses
  checksum: rewmbbom
  rows:
    benedictus-es:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 1 }
      es: TODO
      pt: TODO
    et-benedictum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 2 }
      es: TODO
      pt: TODO
    benedictus-es-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 3 }
      es: TODO
      pt: TODO
    benedictus-es-in-throno:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 4 }
      es: TODO
      pt: TODO
    benedictus-es-qui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 5 }
      es: TODO
      pt: TODO
    benedictus-es-in-firmamento:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 6 }
      es: TODO
      pt: TODO
    benedicite-omnia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm220, lines: 7 }
      es: TODO
      pt: TODO

canticle-magnificat:
  from: do:horas/Psalterium/Psalmorum/Psalm232
  keep: pauses
  checksum: ftrgrxgm
  rows:
    magnificat-anima:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 1 }
      es: TODO
      pt: TODO
    et-exsultavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 2 }
      es: TODO
      pt: TODO
    quia-respexit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 3 }
      es: TODO
      pt: TODO
    quia-fecit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 4 }
      es: TODO
      pt: TODO
    et-misericordia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 5 }
      es: TODO
      pt: TODO
    fecit-potentiam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 6 }
      es: TODO
      pt: TODO
    deposuit-potentes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 7 }
      es: TODO
      pt: TODO
    esurientes-implevit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 8 }
      es: TODO
      pt: TODO
    suscepit-israel:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 9 }
      es: TODO
      pt: TODO
    sicut-locutus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm232, lines: 10 }
      es: TODO
      pt: TODO

canticle-nunc-dimittis:
  from: do:horas/Psalterium/Psalmorum/Psalm233
  keep: pauses
  checksum: lgtolqfo
  rows:
    nunc-dimittis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm233, lines: 1 }
      es: TODO
      pt: TODO
    quia-viderunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm233, lines: 2 }
      es: TODO
      pt: TODO
    quod-parasti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm233, lines: 3 }
      es: TODO
      pt: TODO
    lumen-ad:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm233, lines: 4 }
      es: TODO
      pt: TODO
