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
  - { id: prayer, text: deus-qui-hanc-illustras }
  - { id: conclusion, text: per-eundem }
  - { id: conclusion-2, text: amen, mark: response }

rite/easter-vigil/epistle:
  - { id: title, text: lectio-epistolae-beati }
  - { id: citation, style: citation, la: 'Col 3:1-4' }
  - { id: reading, text: col-3-1-4, style: scripture }
  - { id: deo-gratias, text: deo-gratias, mark: response }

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
  - { id: verse, text: confitemini-domino-quoniam, style: hymn, mark: versicle }

rite/easter-vigil/one-alleluia:
  - { id: alleluia, mark: versicle, la: Allelúia., en: Alleluia., es: Aleluya., pt: Aleluia. }
  - { id: answer, mark: response, la: Allelúia., en: Alleluia., es: Aleluya., pt: Aleluia. }

rite/easter-vigil/tract:
  - { id: heading, style: heading, la: Tractus, en: Tract, es: Tracto, pt: Trato }
  - { id: citation, style: citation, la: 'Ps 116:1-2' }
  - { id: laudate, text: laudate-dominum-omnes-collaudate, style: hymn }
  - { id: verse, text: quoniam-confirmata-est-super, style: hymn, mark: versicle }

rite/easter-vigil/gospel:
  - { id: title, text: sequentia-sancti-evangelii }
  - { id: gloria-tibi, text: gloria-tibi-domine, mark: response }
  - { id: citation, style: citation, la: 'Matt 28:1-7' }
  - { id: reading, text: matth-28-1-7, style: scripture }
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
  - { id: prayer, text: suscipe-quaesumus-domine-initiata, silent: true }
  - { id: conclusion, text: per-dominum-nostrum, silent: true }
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
  - { id: prayer, text: spiritum-nobis-domine-paschalibus }
  - { id: conclusion, text: per-dominum-eiusdem }
  - { id: conclusion-2, text: amen, mark: response }
