pange-lingua-gloriosi:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: lines
  checksum: tqtffdrz
  rows:
    pange-lingua:
      ends: vicerit
      en: { from: do:missa/Tempora/Quad6-5r:Prelude, lines: 136-141 }
      es: TODO
      pt: TODO

de-parentis-protoplasti:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: lines
  checksum: qjrsjxds
  rows:
    de-parentis:
      ends: solveret
      en: { from: do:missa/Tempora/Quad6-5r:Prelude, lines: 144-149 }
      es: TODO
      pt: TODO

hoc-opus-nostrae:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: lines
  checksum: jfjvstix
  rows:
    hoc-opus:
      ends: laeserat
      en: { from: do:missa/Tempora/Quad6-5r:Prelude, lines: 152-157 }
      es: TODO
      pt: TODO

quando-venit-ergo:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: lines
  checksum: swnhajdk
  rows:
    quando-venit:
      ends: prodiit
      en: { from: do:missa/Tempora/Quad6-5r:Prelude, lines: 160-165 }
      es: TODO
      pt: TODO

vagit-infans-inter:
  from: do:missa/Tempora/Quad6-5r:Prelude
  keep: lines
  checksum: nsbuovgz
  rows:
    vagit-infans:
      ends: fascia
      en: { from: do:missa/Tempora/Quad6-5r:Prelude, lines: 168-173 }
      es: TODO
      pt: TODO

pange-lingua-gloriosi-sanguinisque:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: dsvvjkya
  rows:
    pange-lingua:
      ends: gentium
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 1-6 }
      es: TODO
      pt: TODO

nobis-datus-nobis:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: kvcleysu
  rows:
    nobis-datus:
      ends: ordine
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 7-12 }
      es: TODO
      pt: TODO

in-supremae-nocte:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: uhearvup
  rows:
    in-supremae:
      ends: manibus
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 13-18 }
      es: TODO
      pt: TODO

verbum-caro-panem:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: fpxobdax
  rows:
    verbum-caro:
      ends: sufficit
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 19-24 }
      es: TODO
      pt: TODO

tantum-ergo-sacramentum:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: voezacfy
  rows:
    tantum-ergo:
      ends: defectui
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 25-30 }
      es: TODO
      pt: TODO

genitori-genitoque-laus:
  from: do:horas/Tempora/Pent01-4:Hymnus Vespera
  keep: lines
  checksum: dvairfir
  rows:
    genitori-genitoque:
      ends: amen
      en: { from: do:horas/Tempora/Pent01-4:Hymnus Vespera, lines: 31-37 }
      es: TODO
      pt: TODO

o-salutaris-hostia:
  from: do:horas/Tempora/Pent01-4:Hymnus Laudes
  keep: lines
  checksum: gdsbjyhj
  rows:
    o-salutaris:
      ends: auxilium
      en: { from: 'em:practices/o-salutaris-hostia/manifest.json:flow.sections[0].inline', lines: 1-4 }
      es: TODO
      pt: { from: 'em:practices/o-salutaris-hostia/manifest.json:flow.sections[0].inline', lines: 1-4 }

uni-trinoque-domino:
  from: do:horas/Tempora/Pent01-4:Hymnus Laudes
  keep: lines
  checksum: tbdzmwri
  rows:
    uni-trinoque:
      ends: amen
      en: { from: 'em:practices/o-salutaris-hostia/manifest.json:flow.sections[0].inline', lines: 5-8 }
      es: TODO
      pt: { from: 'em:practices/o-salutaris-hostia/manifest.json:flow.sections[0].inline', lines: 5-8 }

alma-redemptoris-mater:
  from: do:horas/Psalterium/Mariaant:Advent
  keep: lines
  checksum: eaqzxija
  rows:
    alma-redemptoris:
      ends: miserere
      en: { from: do:horas/Psalterium/Mariaant:Advent, lines: 1-6 }
      es: { from: pr:rosary:prayers.almaRedemptorisMater }
      pt: TODO

ave-regina-caelorum:
  from: do:horas/Psalterium/Mariaant:Quadragesimae
  keep: lines
  checksum: ywxbjmib
  rows:
    ave-regina:
      ends: orta
      en: { from: do:horas/Psalterium/Mariaant:Quadragesimae, lines: 1-4 }
      es: TODO
      pt: TODO

gaude-virgo-gloriosa:
  from: do:horas/Psalterium/Mariaant:Quadragesimae
  keep: lines
  checksum: lkgsftlz
  rows:
    gaude-virgo:
      ends: exora
      en: { from: do:horas/Psalterium/Mariaant:Quadragesimae, lines: 5-8 }
      es: TODO
      pt: TODO

quando-corpus-morietur:
  from: do:missa/Sancti/09-15:Sequentia
  keep: lines
  checksum: tmhroeov
  rows:
    quando-corpus:
      ends: gloria
      en: { from: do:missa/Sancti/09-15:Sequentia, lines: 58-60 }
      es: TODO
      pt: TODO
