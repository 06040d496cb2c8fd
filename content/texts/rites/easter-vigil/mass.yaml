# The Propers of the Vigil Mass, and the rubrics that say how it differs from other Masses.

rite/easter-vigil/mass:
  - id: heading
    style: heading
    la: Missa Vigíliæ paschális
    en: Mass of the Easter Vigil
    es: Misa de la Vigilia pascual
    pt: Missa da Vigília pascal
  - { id: stand, posture: stand }
  - id: beginning
    style: rubric
    la: Omíssis précibus ad gradus altáris et Intróitu, sacérdos statim altáre ascéndit et osculátur.
    en: The priest goes straight up and kisses the altar. There are no prayers at its foot, and no Introit.
    es: El sacerdote sube al altar y lo besa. No hay oraciones al pie del altar ni Introito.
    pt: O sacerdote sobe logo ao altar e o beija. Não há orações ao pé do altar nem Introito.

rite/easter-vigil/bells:
  - id: bells
    style: rubric
    la: Pulsántur campánæ, et imágines discooperiúntur.
    en: The bells ring out, and the statues are unveiled.
    es: Repican las campanas y se descubren las imágenes.
    pt: Tocam os sinos, e as imagens são descobertas.

rite/easter-vigil/collect:
  - { id: bidding, use: common/oremus }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 231
    en: { lines: 238, before: Through our }
    es: { lines: 39, starts: Oh Dios, before: Por el mismo }
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 286, starts: Ó Deus }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per eundem' }

rite/easter-vigil/epistle:
  - id: title
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 234
    en: { lines: 240 }
    es: { lines: 40, before: '!Col' }
    pt: Leitura da Epístola do Apóstolo São Paulo aos Colossenses.
  - { id: citation, style: citation, la: 'Col 3:1-4' }
  - id: reading
    style: scripture
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 235
    en: { lines: 241 }
    es: { lines: 40, starts: Hermanos }
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 290 }
  - { id: deo-gratias, from: 'do:missa/Ordo/Prayers:Deo gratias' }

rite/easter-vigil/alleluia:
  - { id: heading, style: heading, la: Allelúia, en: Alleluia, es: Aleluya, pt: Aleluia }
  - { id: stand, posture: stand }
  - id: thrice
    style: rubric
    la: Sacérdos ter Allelúia cantat, vocem gradátim élevans; omnes répetunt.
    en: The priest sings Alleluia three times, each on a higher note, and all repeat it.
    es: El sacerdote canta tres veces el Aleluya, cada vez más alto, y todos lo repiten.
    pt: O sacerdote canta três vezes o Aleluia, cada vez mais alto, e todos o repetem.
  - { id: first, use: rite/easter-vigil/one-alleluia }
  - { id: second, use: rite/easter-vigil/one-alleluia }
  - { id: third, use: rite/easter-vigil/one-alleluia }
  - { id: citation, style: citation, la: 'Ps 117:1' }
  - id: verse
    style: hymn
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 243
    en: { lines: 249 }
    es: { from: 'do:missa/Tempora/Pasc6-6r:Graduale', lines: 2 }
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 295 }

rite/easter-vigil/one-alleluia:
  - { id: alleluia, mark: versicle, la: Allelúia., en: Alleluia., es: Aleluya., pt: Aleluia. }
  - { id: answer, mark: response, la: Allelúia., en: Alleluia., es: Aleluya., pt: Aleluia. }

rite/easter-vigil/tract:
  - { id: heading, style: heading, la: Tractus, en: Tract, es: Tracto, pt: Trato }
  - { id: citation, style: citation, la: 'Ps 116:1-2' }
  - id: laudate
    mark: none
    style: hymn
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 244
    en: { lines: 250 }
    es: { from: 'do:missa/Tempora/Pasc6-6r:Graduale', lines: 3 }
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 296 }
  - id: verse
    style: hymn
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 245
    en: { lines: 251 }
    es: { from: 'do:missa/Tempora/Pasc6-6r:Graduale', lines: 4 }
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 297 }

rite/easter-vigil/gospel:
  - id: title
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 251
    en: { lines: 258 }
    es: Continuación ✠ del santo Evangelio según San Mateo.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 303 }
  - { id: gloria-tibi, from: 'do:missa/Ordo/Prayers:Gloria tibi' }
  - { id: citation, style: citation, la: 'Matt 28:1-7' }
  - id: reading
    style: scripture
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 253
    la: { splitAt: [Et ecce terr, Præ timóre, Respóndens, Et cito] }
    en: { lines: 259, splitAt: [And behold there, And for fear, And the Angel, And going] }
    es: { lines: 42, splitAt: [Y he aquí que hubo, De miedo, Mas el Ángel, E id pronto] }
    pt:
      from: 'do:missa/Tempora/Quad6-6:Prelude'
      lines: 304
      splitAt: [Houve então, Os guardas, E o Anjo, Ide depressa]
  - { id: response, use: proper/laus-tibi }
  - { id: kiss, use: proper/per-evangelica-dicta }

rite/easter-vigil/offertory:
  - { id: bidding, use: common/oremus }
  - id: no-antiphon
    style: rubric
    la: Hac nocte Credo et antíphona ad Offertórium non dicúntur.
    en: Tonight there is no Creed and no Offertory antiphon.
    es: Esta noche no hay Credo ni antífona del Ofertorio.
    pt: Nesta noite não há Credo nem antífona do Ofertório.

rite/easter-vigil/secret:
  - id: prayer
    silent: true
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 273
    en: { from: 'do:missa/Tempora/Pasc0-0:Secreta', lines: 1 }
    es: { from: 'do:missa/Tempora/Pasc0-0:Secreta', lines: 1 }
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 326 }
  - id: conclusion
    silent: true
    from: 'do:missa/Ordo/Prayers:Per Dominum'
    lines: 1
    la: { before: per ómnia }
    en: { before: world without }
    es: { before: por todos }
    pt: { before: por todos }
  - { id: aloud, use: proper/end-of-secret }

rite/easter-vigil/no-agnus-dei:
  - id: omitted
    style: rubric
    la: Hac nocte Agnus Dei et orátio pro pace omittúntur, nec datur pax.
    en: Tonight there is no Agnus Dei, prayer for peace or kiss of peace.
    es: Esta noche no hay Agnus Dei, ni oración por la paz, ni ósculo de paz.
    pt: Nesta noite não há Agnus Dei, nem oração pela paz, nem ósculo da paz.

rite/easter-vigil/postcommunion:
  - { id: bidding, use: common/oremus }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 357
    en: { lines: 360 }
    es: { from: 'do:missa/Tempora/Pasc0-0:Postcommunio', lines: 1 }
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 406 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum eiusdem' }
