en-clara-vox-redarguit:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes
  keep: lines
  checksum: gbktbblu
  rows:
    en-clara:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    mens-iam:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    en-agnus:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    ut-cum:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    virtus-honor:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Laudes, lines: 17-21 }
      es: TODO
      pt: TODO

iesu-redemptor-omnium:
  from: do:horas/Sancti/12-25:Hymnus Vespera
  keep: lines
  checksum: auldxshz
  rows:
    iesu-redemptor:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    tu-lumen:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    memento-rerum:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    testatur-hoc:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    hunc-astra:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    et-nos:
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 21-24 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/12-25:Hymnus Vespera, lines: 25-29 }
      es: TODO
      pt: TODO

a-solis-ortus:
  from: do:horas/Sancti/12-25:Hymnus Laudes
  keep: lines
  checksum: yvbyxsvc
  rows:
    a-solis:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    beatus-auctor:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    castae-parentis:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    domus-pudici:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    enititur-puerpera:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 17-20 }
      es: TODO
      pt: TODO
    faeno-iacere:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 21-24 }
      es: TODO
      pt: TODO
    gaudet-chorus:
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 25-28 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/12-25:Hymnus Laudes, lines: 29-33 }
      es: TODO
      pt: TODO

crudelis-herodes-deum:
  from: do:horas/Sancti/01-06:Hymnus Vespera
  keep: lines
  checksum: hqoarmpq
  rows:
    crudelis-herodes:
      en: { from: do:horas/Sancti/01-06:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    ibant-magi:
      en: { from: do:horas/Sancti/01-06:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    lavacra-puri:
      en: { from: do:horas/Sancti/01-06:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    novum-genus:
      en: { from: do:horas/Sancti/01-06:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/01-06:Hymnus Vespera, lines: 17-21 }
      es: TODO
      pt: TODO

o-sola-magnarum:
  from: do:horas/Sancti/01-06:Hymnus Laudes
  keep: lines
  checksum: sthbbpup
  rows:
    o-sola:
      en: { from: do:horas/Sancti/01-06:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    quem-stella:
      en: { from: do:horas/Sancti/01-06:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    videre-postquam:
      en: { from: do:horas/Sancti/01-06:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    regem-deumque:
      en: { from: do:horas/Sancti/01-06:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    iesu-tibi:
      ends: amen
      en: { from: do:horas/Sancti/01-06:Hymnus Laudes, lines: 17-21 }
      es: TODO
      pt: TODO

o-gente-felix:
  from: do:horas/Tempora/Epi1-0:Hymnus Laudes
  keep: lines
  checksum: pnhwaylb
  rows:
    o-gente:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    sol-qui:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    ad-hanc:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    qua-mente:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    adest-amoris:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 17-20 }
      es: TODO
      pt: TODO
    hi-diligentes:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 21-24 }
      es: TODO
      pt: TODO
    sic-fiat:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 25-28 }
      es: TODO
      pt: TODO
    iesu-tuis:
      ends: amen
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Laudes, lines: 29-33 }
      es: TODO
      pt: TODO

o-lux-beata:
  from: do:horas/Tempora/Epi1-0:Hymnus Vespera
  keep: lines
  checksum: ijrsuboo
  rows:
    o-lux:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    maria-dives:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    tuque-ex:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    de-stirpe:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    dum-sol:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    qua-vestra:
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 21-24 }
      es: TODO
      pt: TODO
    iesu-tuis:
      ends: amen
      en: { from: do:horas/Tempora/Epi1-0:Hymnus Vespera, lines: 25-29 }
      es: TODO
      pt: TODO

iesu-decus-angelicum:
  from: do:horas/Tempora/Nat2-0:Hymnus Laudes
  keep: lines
  checksum: wqkvontq
  rows:
    iesu-decus:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    qui-te:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    o-iesu:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    mane-nobiscum:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    iesu-flos:
      ends: amen
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Laudes, lines: 17-21 }
      es: TODO
      pt: TODO

iesu-dulcis-memoria:
  from: do:horas/Tempora/Nat2-0:Hymnus Vespera
  keep: lines
  checksum: yoqwkowu
  rows:
    iesu-dulcis:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    nil-canitur:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    iesu-spes:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    nec-lingua:
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    sis-iesu:
      ends: amen
      en: { from: do:horas/Tempora/Nat2-0:Hymnus Vespera, lines: 17-21 }
      es: TODO
      pt: TODO

beata-nobis-gaudia:
  from: do:horas/Tempora/Pasc7-0:Hymnus Laudes
  keep: lines
  checksum: fntqtalk
  rows:
    beata-nobis:
      en: { from: do:horas/Tempora/Pasc7-0:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    ignis-vibrante:
      en: { from: do:horas/Tempora/Pasc7-0:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    linguis-loquuntur:
      en: { from: do:horas/Tempora/Pasc7-0:Hymnus Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    patrata-sunt:
      en: { from: do:horas/Tempora/Pasc7-0:Hymnus Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    te-nunc:
      en: { from: do:horas/Tempora/Pasc7-0:Hymnus Laudes, lines: 17-20 }
      es: TODO
      pt: TODO
    dudum-sacrata:
      en: { from: do:horas/Tempora/Pasc7-0:Hymnus Laudes, lines: 21-24 }
      es: TODO
      pt: TODO
    deo-patri:
      ends: amen
      en: { from: do:horas/Tempora/Pasc7-0:Hymnus Laudes, lines: 25-33 }
      es: TODO
      pt: TODO

veni-creator-spiritus:
  from: do:horas/Psalterium/Special/Minor Special:Hymnus Pasc7 Tertia
  keep: lines
  checksum: tqolbijy
  rows:
    veni-creator:
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Pasc7 Tertia, lines: 1-4 }
      es: TODO
      pt: TODO
    qui-diceris:
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Pasc7 Tertia, lines: 5-8 }
      es: TODO
      pt: TODO
    tu-septiformis:
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Pasc7 Tertia, lines: 9-12 }
      es: TODO
      pt: TODO
    accende-lumen:
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Pasc7 Tertia, lines: 13-16 }
      es: TODO
      pt: TODO
    hostem-repellas:
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Pasc7 Tertia, lines: 17-20 }
      es: TODO
      pt: TODO
    per-te:
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Pasc7 Tertia, lines: 21-24 }
      es: TODO
      pt: TODO
    deo-patri:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Pasc7 Tertia, lines: 25-29 }
      es: TODO
      pt: TODO

creator-alme-siderum:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera
  keep: lines
  checksum: gpsqopzi
  rows:
    creator-alme:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    qui-daemonis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    commune-qui:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    cuius-potestas:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    te-deprecamur:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    virtus-honor:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Adv Vespera, lines: 21-25 }
      es: TODO
      pt: TODO

salutis-humanae-sator:
  from: do:horas/Tempora/Pasc5-4:Hymnus Vespera
  keep: lines
  checksum: vwboypne
  rows:
    salutis-humanae:
      en: { from: do:horas/Tempora/Pasc5-4:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    qua-victus:
      en: { from: do:horas/Tempora/Pasc5-4:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    perrumpis-infernum:
      en: { from: do:horas/Tempora/Pasc5-4:Hymnus Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    te-cogat:
      en: { from: do:horas/Tempora/Pasc5-4:Hymnus Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    tu-dux:
      ends: amen
      en: { from: do:horas/Tempora/Pasc5-4:Hymnus Vespera, lines: 17-21 }
      es: TODO
      pt: TODO

aurora-caelum-purpurat:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes
  keep: lines
  checksum: uqppimwa
  rows:
    aurora-caelum:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    rex-ille:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    cuius-sepulcrum:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    sat-funeri:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    ut-sis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 17-20 }
      es: TODO
      pt: TODO
    deo-patri:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes, lines: 21-25 }
      es: TODO
      pt: TODO

ad-regias-agni:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera
  keep: lines
  checksum: efmdynlx
  rows:
    ad-regias:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    divina-cuius:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    sparsum-cruorem:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    iam-pascha:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    o-vera:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    victor-subactis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 21-24 }
      es: TODO
      pt: TODO
    ut-sis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 25-28 }
      es: TODO
      pt: TODO
    deo-patri:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera, lines: 29-33 }
      es: TODO
      pt: TODO

o-sol-salutis:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes
  keep: lines
  checksum: lwsysxyy
  rows:
    o-sol:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    dans-tempus:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    quo-fonte:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes, lines: 9-12 }
      es: TODO
      pt: TODO
    dies-venit:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes, lines: 13-16 }
      es: TODO
      pt: TODO
    te-prona:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Laudes, lines: 17-21 }
      es: TODO
      pt: TODO

audi-benigne-conditor:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera
  keep: lines
  checksum: qvblhyql
  rows:
    audi-benigne:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    scrutator-alme:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    multum-quidem:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    concede-nostrum:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    praesta-beata:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad Vespera, lines: 17-21 }
      es: TODO
      pt: TODO

vexilla-regis-in-passiontide:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera
  keep: lines
  reword: { In hac triúmphi glória: Hoc Passiónis témpore }
  checksum: krilcwif
  rows:
    vexilla-regis:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    quae-vulnerata:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    impleta-sunt:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    arbor-decora:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    beata-cuius:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 17-20 }
      es: TODO
      pt: TODO
    o-crux:
      cue: kneeling-stanza
      en:
        from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera
        lines: 21-24
        reword: { On this triumphant day: This holy Passiontide }
      es: TODO
      pt: TODO
    te-fons:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Vespera, lines: 25-29 }
      es: TODO
      pt: TODO

aeterne-rerum-conditor:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis
  keep: lines
  checksum: wzmmhcga
  rows:
    aeterne-rerum:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 1-4 }
      es: TODO
      pt: TODO
    nocturna-lux:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 5-8 }
      es: TODO
      pt: TODO
    hoc-excitatus:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 9-12 }
      es: TODO
      pt: TODO
    hoc-nauta:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 13-16 }
      es: TODO
      pt: TODO
    surgamus-ergo:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 17-20 }
      es: TODO
      pt: TODO
    gallo-canente:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 21-24 }
      es: TODO
      pt: TODO
    iesu-labantes:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 25-28 }
      es: TODO
      pt: TODO
    tu-lux:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 29-32 }
      es: TODO
      pt: TODO
    deo-patri:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis, lines: 33-37 }
      es: TODO
      pt: TODO

lucis-creator-optime:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera
  keep: lines
  checksum: clppexfo
  rows:
    lucis-creator:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    qui-mane:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    ne-mens:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera, lines: 9-12 }
      es: TODO
      pt: TODO
    caeleste-pulset:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera, lines: 13-16 }
      es: TODO
      pt: TODO
    praesta-pater:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Vespera, lines: 17-21 }
      es: TODO
      pt: TODO

te-lucis-ante:
  from: do:horas/Psalterium/Special/Minor Special:Hymnus Completorium
  keep: lines
  checksum: pabcbefq
  rows:
    te-lucis:
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Completorium, lines: 1-4 }
      es: TODO
      pt: TODO
    procul-recedant:
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Completorium, lines: 5-8 }
      es: TODO
      pt: TODO
    praesta-pater:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Minor Special:Hymnus Completorium, lines: 9-13 }
      es: TODO
      pt: TODO

ecce-iam-noctis:
  from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes
  keep: lines
  checksum: nkvmjjkp
  rows:
    ecce-iam:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    ut-reos:
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    praestet-hoc:
      ends: amen
      en: { from: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes, lines: 9-13 }
      es: TODO
      pt: TODO

tu-trinitatis-unitas:
  from: do:horas/Tempora/Pent01-0:Hymnus Laudes
  keep: lines
  checksum: befvysrz
  rows:
    tu-trinitatis:
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Laudes, lines: 1-4 }
      es: TODO
      pt: TODO
    ortus-refulget:
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Laudes, lines: 5-8 }
      es: TODO
      pt: TODO
    deo-patri:
      ends: amen
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Laudes, lines: 9-13 }
      es: TODO
      pt: TODO

iam-sol-recedit:
  from: do:horas/Tempora/Pent01-0:Hymnus Vespera
  keep: lines
  checksum: blhdnmcy
  rows:
    iam-sol:
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Vespera, lines: 1-4 }
      es: TODO
      pt: TODO
    te-mane:
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Vespera, lines: 5-8 }
      es: TODO
      pt: TODO
    patri-simulque:
      ends: amen
      en: { from: do:horas/Tempora/Pent01-0:Hymnus Vespera, lines: 9-13 }
      es: TODO
      pt: TODO
