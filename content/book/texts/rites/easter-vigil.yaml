iube-domne-benedicere:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: fnmloikk
  rows:
    iube-domne:
      en: TODO
      es: TODO
      pt: TODO

dominus-sit-in-corde-annunties:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: pjbbtzuh
  rows:
    dominus-sit:
      en: TODO
      es: TODO
      pt: TODO
    in-nomine:
      en: TODO
      es: TODO
      pt: TODO

exsultet-iam-angelica:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: zvsseecw
  rows:
    exsultet-iam:
      en: TODO
      es: TODO
      pt: TODO
    et-pro:
      en: TODO
      es: TODO
      pt: TODO
    gaudeat-et:
      en: TODO
      es: TODO
      pt: TODO
    et-aeterni:
      en: TODO
      es: TODO
      pt: TODO
    laetetur-et:
      en: TODO
      es: TODO
      pt: TODO
    et-magnis:
      en: TODO
      es: TODO
      pt: TODO
    quapropter-astantes:
      en: TODO
      es: TODO
      pt: TODO
    ut-qui:
      en: TODO
      es: TODO
      pt: TODO
    luminis-sui:
      en: TODO
      es: TODO
      pt: TODO
    per-dominum:
      en: TODO
      es: TODO
      pt: TODO
    qui-cum:
      en: TODO
      es: TODO
      pt: TODO

vere-dignum-et-iustum-invisibilem:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: jowuxeqq
  rows:
    vere-dignum:
      en: TODO
      es: TODO
      pt: TODO
    dominum-nostrum:
      en: TODO
      es: TODO
      pt: TODO
    qui-pro:
      en: TODO
      es: TODO
      pt: TODO
    et-veteris:
      en: TODO
      es: TODO
      pt: TODO
    haec-sunt:
      en: TODO
      es: TODO
      pt: TODO
    haec-nox:
      ends: fecisti
      en: TODO
      es: TODO
      pt: TODO

haec-igitur-nox-est-quae:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: ipnkpxvf
  rows:
    haec-igitur:
      ends: purgavit
      en: TODO
      es: TODO
      pt: TODO

haec-nox-est-quae:
  from: do:missa/Tempora/Quad6-6r:Prelude
  line: 39
  checksum: znqaehzb
  rows:
    haec-nox-est-quae:
      en: TODO
      es: TODO
      pt: TODO
    haec-nox:
      ends: ascendit
      en: TODO
      es: TODO
      pt: TODO

nihil-enim-nobis:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: wrvfuodq
  rows:
    nihil-enim:
      ends: profuisset
      en: TODO
      es: TODO
      pt: TODO

o-mira-circa:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: hdhrmrep
  rows:
    o-mira:
      en: TODO
      es: TODO
      pt: TODO
    o-inaestimabilis:
      en: TODO
      es: TODO
      pt: TODO
    ut-servum:
      en: TODO
      es: TODO
      pt: TODO
    o-certe:
      en: TODO
      es: TODO
      pt: TODO
    o-felix:
      en: TODO
      es: TODO
      pt: TODO
    o-vere:
      en: TODO
      es: TODO
      pt: TODO
    haec-nox:
      en: TODO
      es: TODO
      pt: TODO
    et-nox:
      en: TODO
      es: TODO
      pt: TODO
    et-nox-illuminatio:
      en: TODO
      es: TODO
      pt: TODO
    huius-igitur:
      en: TODO
      es: TODO
      pt: TODO
    et-reddit:
      en: TODO
      es: TODO
      pt: TODO
    fugat-odia:
      en: TODO
      es: TODO
      pt: TODO

in-huius-igitur:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: pxtvwrld
  rows:
    in-huius:
      en: TODO
      es: TODO
      pt: TODO
    quod-tibi:
      en: TODO
      es: TODO
      pt: TODO
    sed-iam:
      en: TODO
      es: TODO
      pt: TODO
    qui-licet:
      en: TODO
      es: TODO
      pt: TODO
    alitur-enim:
      ends: eduxit
      en: TODO
      es: TODO
      pt: TODO

o-vere-beata:
  from: do:missa/Tempora/Quad6-6r:Prelude
  line: 40
  checksum: eakfcsck
  rows:
    o-vere:
      en: TODO
      es: TODO
      pt: TODO
    nox-in:
      en: TODO
      es: TODO
      pt: TODO

oramus-ergo-te-domine:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: kqdedccz
  rows:
    oramus-ergo:
      en: TODO
      es: TODO
      pt: TODO
    ut-cereus:
      en: TODO
      es: TODO
      pt: TODO
    et-in:
      en: TODO
      es: TODO
      pt: TODO
    flammas-eius:
      en: TODO
      es: TODO
      pt: TODO
    ille-inquam:
      en: TODO
      es: TODO
      pt: TODO
    ille-qui:
      ends: illuxit
      en: TODO
      es: TODO
      pt: TODO

precamur-ergo-te-domine:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: jtgrgdjk
  rows:
    precamur-ergo:
      en: TODO
      es: TODO
      pt: TODO
    ut-nos:
      en: TODO
      es: TODO
      pt: TODO
    una-cum:
      en: TODO
      es: TODO
      pt: TODO
    in-his:
      ends: digneris
      en: TODO
      es: TODO
      pt: TODO

respice-etiam-ad-eos-qui:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: plfjclui
  rows:
    respice-etiam:
      en: TODO
      es: TODO
      pt: TODO
    et-ineffabili:
      en: TODO
      es: TODO
      pt: TODO
    ut-de:
      ends: tuo
      en: TODO
      es: TODO
      pt: TODO

et-valde-mane-orto:
  from: do:horas/Tempora/Pasc0-0:Ant 2
  keep: pauses
  checksum: rzetmegv
  rows:
    et-valde:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-mirabiliter:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: wwfxdcan
  rows:
    deus-qui-mirabiliter:
      en: TODO
      es: TODO
      pt: TODO
    da-nobis:
      en: TODO
      es: TODO
      pt: TODO
    ut-mereamur:
      en: TODO
      es: TODO
      pt: TODO

cantemus-domino-gloriose:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: nhgptkue
  rows:
    cantemus-domino:
      en: TODO
      es: TODO
      pt: TODO
    hic-deus:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO

deus-cuius-antiqua:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: hfhfmwdq
  rows:
    deus-cuius:
      en: TODO
      es: TODO
      pt: TODO
    dum-quod:
      en: TODO
      es: TODO
      pt: TODO
    ut-in:
      en: TODO
      es: TODO
      pt: TODO

vinea-facta-est-dilecto:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: avymbuyi
  rows:
    vinea-facta:
      en: TODO
      es: TODO
      pt: TODO
    et-maceriam:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    et-torcular:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO

deus-qui-in-omnibus:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: yudsldcq
  rows:
    deus-qui-in:
      en: TODO
      es: TODO
      pt: TODO
    in-omni:
      en: TODO
      es: TODO
      pt: TODO
    tribue-populis:
      en: TODO
      es: TODO
      pt: TODO
    ut-spinarum:
      en: TODO
      es: TODO
      pt: TODO

attende-caelum-et-loquar:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: plkmvwpv
  rows:
    attende-caelum:
      en: TODO
      es: TODO
      pt: TODO
    exspectetur-sicut:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    et-sicut:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    date-magnitudinem:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    deus-fidelis:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO

deus-celsitudo-humilium:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: tosakonb
  rows:
    deus-celsitudo:
      en: TODO
      es: TODO
      pt: TODO
    ita-erudire:
      en: TODO
      es: TODO
      pt: TODO
    excita-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-omnium:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-per-filium:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: rcfdohke
  rows:
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    productum-e:
      en: TODO
      es: TODO
      pt: TODO
    et-concede:
      en: TODO
      es: TODO
      pt: TODO
    ut-ad:
      en: TODO
      es: TODO
      pt: TODO
    per-eundem:
      en: TODO
      es: TODO
      pt: TODO

christus-heri-et-hodie:
  from: do:missa/Tempora/Quad6-6r:Prelude
  dropAsides: true
  checksum: cjlubvkm
  rows:
    christus-heri:
      ends: omega
      en: TODO
      es: TODO
      pt: TODO

ipsius-sunt-tempora:
  from: do:missa/Tempora/Quad6-6r:Prelude
  dropAsides: true
  checksum: igimpocl
  rows:
    ipsius-sunt:
      en: TODO
      es: TODO
      pt: TODO
    ipsi-gloria:
      ends: amen
      en: TODO
      es: TODO
      pt: TODO

per-sua-sancta:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: xploqwnn
  rows:
    per-sua:
      ends: amen
      en: TODO
      es: TODO
      pt: TODO

lumen-christi-gloriose:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: bgcpwjau
  rows:
    lumen-christi:
      ends: mentis
      en: TODO
      es: TODO
      pt: TODO

veniat-quaesumus-omnipotens:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: owixcotp
  rows:
    veniat-quaesumus:
      en: TODO
      es: TODO
      pt: TODO
    et-hunc:
      en: TODO
      es: TODO
      pt: TODO
    ut-non:
      en: TODO
      es: TODO
      pt: TODO
    sed-in:
      en: TODO
      es: TODO
      pt: TODO
    per-christum:
      en: TODO
      es: TODO
      pt: TODO

lumen-christi:
  from: do:missa/Tempora/Quad6-6r:Prelude
  line: 22
  checksum: vonvwjfj
  rows:
    lumen-christi:
      en: TODO
      es: TODO
      pt: TODO

christe-audi-nos:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: orcivwvw
  rows:
    christe-audi:
      en: TODO
      es: TODO
      pt: TODO

christe-exaudi-nos:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: yfeknacp
  rows:
    christe-exaudi:
      en: TODO
      es: TODO
      pt: TODO

pater-de-caelis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: zlephfsd
  rows:
    pater-de:
      en: TODO
      es: TODO
      pt: TODO
    fili-redemptor:
      en: TODO
      es: TODO
      pt: TODO
    spiritus-sancte:
      en: TODO
      es: TODO
      pt: TODO
    sancta-trinitas:
      en: TODO
      es: TODO
      pt: TODO

sancta-maria-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: plaqctcq
  rows:
    sancta-maria:
      en: TODO
      es: TODO
      pt: TODO
    sancta-dei:
      en: TODO
      es: TODO
      pt: TODO
    sancta-virgo:
      en: TODO
      es: TODO
      pt: TODO

sancte-michael-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: hglqdppk
  rows:
    sancte-michael:
      en: TODO
      es: TODO
      pt: TODO
    sancte-gabriel:
      en: TODO
      es: TODO
      pt: TODO
    sancte-raphael:
      en: TODO
      es: TODO
      pt: TODO
    omnes-sancti:
      en: TODO
      es: TODO
      pt: TODO
    omnes-sancti-beatorum:
      en: TODO
      es: TODO
      pt: TODO

sancte-ioannes-baptista:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: tvftltpc
  rows:
    sancte-ioannes:
      en: TODO
      es: TODO
      pt: TODO
    sancte-ioseph:
      en: TODO
      es: TODO
      pt: TODO
    omnes-sancti:
      en: TODO
      es: TODO
      pt: TODO

sancte-petre-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: lggfcyhe
  rows:
    sancte-petre:
      en: TODO
      es: TODO
      pt: TODO
    sancte-paule:
      en: TODO
      es: TODO
      pt: TODO
    sancte-andrea:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO
    sancte-ioannes:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO
    omnes-sancti:
      en: TODO
      es: TODO
      pt: TODO
    omnes-sancti-discipuli:
      en: TODO
      es: TODO
      pt: TODO

sancte-stephane-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: dsqdpvgg
  rows:
    sancte-stephane:
      en: TODO
      es: TODO
      pt: TODO
    sancte-laurenti:
      en: TODO
      es: TODO
      pt: TODO
    sancte-vincenti:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO
    omnes-sancti:
      en: TODO
      es: TODO
      pt: TODO

sancte-silvester-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: dfqmijfe
  rows:
    sancte-silvester:
      en: TODO
      es: TODO
      pt: TODO
    sancte-gregori:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO
    sancte-augustine:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO
    omnes-sancti:
      en: TODO
      es: TODO
      pt: TODO
    omnes-sancti-doctores:
      en: TODO
      es: TODO
      pt: TODO

sancte-antoni-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: xampkvdr
  rows:
    sancte-antoni:
      en: TODO
      es: TODO
      pt: TODO
    sancte-benedicte:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO
    sancte-dominice:
      en: TODO
      es: TODO
      pt: TODO
    sancte-francisce:
      en: TODO
      es: TODO
      pt: TODO
    omnes-sancti:
      en: TODO
      es: TODO
      pt: TODO
    omnes-sancti-monachi:
      en: TODO
      es: TODO
      pt: TODO

sancta-maria-magdalena:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: imxnummr
  rows:
    sancta-maria-magdalena:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO
    sancta-agnes:
      en: TODO
      es: TODO
      pt: TODO
    sancta-caecilia:
      en: TODO
      es: TODO
      pt: TODO

sancta-agatha-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: ghbieemh
  rows:
    sancta-agatha:
      ends: nobis
      en: TODO
      es: TODO
      pt: TODO
    sancta-anastasia:
      en: TODO
      es: TODO
      pt: TODO
    omnes-sanctae:
      en: TODO
      es: TODO
      pt: TODO

omnes-sancti-et-sanctae:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: qpnqfwdt
  rows:
    omnes-sancti-et:
      en: TODO
      es: TODO
      pt: TODO

propitius-esto-parce:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: cwrzshmz
  rows:
    propitius-esto:
      en: TODO
      es: TODO
      pt: TODO
    propitius-esto-exaudi:
      en: TODO
      es: TODO
      pt: TODO

ab-omni-malo:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: illoocku
  rows:
    ab-omni:
      en: TODO
      es: TODO
      pt: TODO
    ab-omni-peccato:
      ends: domine
      en: TODO
      es: TODO
      pt: TODO
    a-morte:
      en: TODO
      es: TODO
      pt: TODO
    per-mysterium:
      en: TODO
      es: TODO
      pt: TODO
    per-adventum:
      en: TODO
      es: TODO
      pt: TODO
    per-nativitatem:
      en: TODO
      es: TODO
      pt: TODO
    per-baptismum:
      en: TODO
      es: TODO
      pt: TODO
    per-crucem:
      en: TODO
      es: TODO
      pt: TODO
    per-mortem:
      en: TODO
      es: TODO
      pt: TODO
    per-sanctam:
      en: TODO
      es: TODO
      pt: TODO
    per-admirabilem:
      en: TODO
      es: TODO
      pt: TODO
    per-adventum-spiritus:
      en: TODO
      es: TODO
      pt: TODO
    in-die:
      en: TODO
      es: TODO
      pt: TODO

peccatores-te-rogamus:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: khjiigzk
  rows:
    peccatores-te:
      en: TODO
      es: TODO
      pt: TODO
    ut-nobis:
      ends: nos
      en: TODO
      es: TODO
      pt: TODO
    ut-ecclesiam:
      en: TODO
      es: TODO
      pt: TODO
    ut-domnum:
      en: TODO
      es: TODO
      pt: TODO
    ut-inimicos:
      en: TODO
      es: TODO
      pt: TODO
    ut-regibus:
      ends: nos
      en: TODO
      es: TODO
      pt: TODO
    ut-nosmetipsos:
      ends: nos
      en: TODO
      es: TODO
      pt: TODO
    ut-omnibus:
      ends: nos
      en: TODO
      es: TODO
      pt: TODO
    ut-fructus:
      en: TODO
      es: TODO
      pt: TODO
    ut-omnibus-fidelibus:
      en: TODO
      es: TODO
      pt: TODO
    ut-nos:
      en: TODO
      es: TODO
      pt: TODO

agnus-dei-qui-tollis-tollis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: iiouaqbv
  rows:
    agnus-dei:
      en: TODO
      es: TODO
      pt: TODO
    agnus-dei-qui:
      en: TODO
      es: TODO
      pt: TODO

deus-qui-hanc-illustras:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: vcmveblf
  rows:
    deus-qui-hanc:
      en: TODO
      es: TODO
      pt: TODO
    conserva-in:
      en: TODO
      es: TODO
      pt: TODO
    ut-corpore:
      en: TODO
      es: TODO
      pt: TODO

lectio-epistolae-beati:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: hvcryzcx
  rows:
    lectio-epistolae:
      en: TODO
      es: TODO
      pt: TODO

per-dominum-nostrum:
  from: do:missa/Ordo/Prayers:Per Dominum
  checksum: hmikhuhv
  rows:
    per-dominum:
      en: TODO
      es: TODO
      pt: TODO
    qui-tecum:
      ends: deus
      en: TODO
      es: TODO
      pt: TODO

hac-sacratissima-nocte:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: awpwdsjv
  rows:
    hac-sacratissima:
      en: TODO
      es: TODO
      pt: TODO
    et-celebrans:
      en: TODO
      es: TODO
      pt: TODO
    quoniam-vero:
      en: TODO
      es: TODO
      pt: TODO
    ita-et:
      en: TODO
      es: TODO
      pt: TODO
    scientes-veterem:
      en: TODO
      es: TODO
      pt: TODO
    existimemus-ergo:
      en: TODO
      es: TODO
      pt: TODO
    quapropter-fratres:
      en: TODO
      es: TODO
      pt: TODO
    sicut-et:
      en: TODO
      es: TODO
      pt: TODO
    et-deo:
      ends: itaque
      en: TODO
      es: TODO
      pt: TODO

abrenuntiatis-satanae:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: czafpjxo
  rows:
    abrenuntiatis-satanae:
      en: TODO
      es: TODO
      pt: TODO

abrenuntiamus:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: kxpidsky
  rows:
    abrenuntiamus:
      en: TODO
      es: TODO
      pt: TODO

et-omnibus-operibus:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: slicuezy
  rows:
    et-omnibus:
      en: TODO
      es: TODO
      pt: TODO

et-omnibus-pompis:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: zijoacfa
  rows:
    et-omnibus-pompis:
      en: TODO
      es: TODO
      pt: TODO

creditis-in-deum:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: ldorxcqf
  rows:
    creditis-in:
      en: TODO
      es: TODO
      pt: TODO

credimus:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: iuxkrajy
  rows:
    credimus:
      en: TODO
      es: TODO
      pt: TODO

creditis-in-iesum:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: frghfers
  rows:
    creditis-in-iesum:
      en: TODO
      es: TODO
      pt: TODO

creditis-et-in-spiritum:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: vylbqmev
  rows:
    creditis-et:
      en: TODO
      es: TODO
      pt: TODO

nunc-autem-una-simul:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: dkjfpqdi
  rows:
    nunc-autem:
      en: TODO
      es: TODO
      pt: TODO

pater-noster-qui-es-in-adveniat:
  from: do:missa/Ordo/Prayers:Pater noster
  checksum: tenrjqdk
  rows:
    pater-noster:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 1-2 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 9, before: venga }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 1-2 }
    adveniat-regnum:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 3-4 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 9, starts: venga }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 3-4 }
    panem-nostrum:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 5 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 10, before: perdona }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 5 }
    et-dimitte:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 6-7 }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 10
        starts: perdona
        before: no nos dejes
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 6-7 }
    et-ne:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 8 }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 10
        starts: no nos dejes
        before: y líbranos
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 8 }
    sed-libera:
      ends: malo
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 9 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 10, starts: y líbranos, before: Amén }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 9 }

et-deus-omnipotens:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: vkdskaob
  rows:
    et-deus:
      en: TODO
      es: TODO
      pt: TODO
    quique-nobis:
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-magnae:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: eibjzovj
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    et-ad:
      en: TODO
      es: TODO
      pt: TODO
    ut-quod:
      ends: effectu
      en: TODO
      es: TODO
      pt: TODO

vere-dignum-et-iustum-indigni:
  from: do:missa/Tempora/Quad6-6:Prelude
  line: 122
  checksum: trkrfxjb
  rows:
    vere-dignum:
      en: TODO
      es: TODO
      pt: TODO
    qui-invisibili:
      en: TODO
      es: TODO
      pt: TODO
    et-licet:
      en: TODO
      es: TODO
      pt: TODO
    tu-tamen:
      en: TODO
      es: TODO
      pt: TODO
    deus-cuius:
      en: TODO
      es: TODO
      pt: TODO
    ut-iam:
      en: TODO
      es: TODO
      pt: TODO
    deus-qui:
      en: TODO
      es: TODO
      pt: TODO
    ut-unius:
      en: TODO
      es: TODO
      pt: TODO
    respice-domine:
      en: TODO
      es: TODO
      pt: TODO
    et-multiplica:
      en: TODO
      es: TODO
      pt: TODO
    fontemque-baptismatis:
      en: TODO
      es: TODO
      pt: TODO
    ut-tuae:
      en: TODO
      es: TODO
      pt: TODO

qui-hanc-aquam:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: equxlcok
  rows:
    qui-hanc:
      en: TODO
      es: TODO
      pt: TODO
    ut-sanctificatione:
      en: TODO
      es: TODO
      pt: TODO
    et-quos:
      en: TODO
      es: TODO
      pt: TODO
    procul-ergo:
      en: TODO
      es: TODO
      pt: TODO
    procul-tota:
      en: TODO
      es: TODO
      pt: TODO
    nihil-hic:
      en: TODO
      es: TODO
      pt: TODO

sit-haec-sancta:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: xclopyfr
  rows:
    sit-haec:
      en: TODO
      es: TODO
      pt: TODO
    sit-fons:
      en: TODO
      es: TODO
      pt: TODO
    ut-omnes:
      en: TODO
      es: TODO
      pt: TODO

unde-benedico-te-creatura:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: yukufdka
  rows:
    unde-benedico:
      en: TODO
      es: TODO
      pt: TODO
    per-deum-qui:
      en: TODO
      es: TODO
      pt: TODO
    cuius-spiritus:
      en: TODO
      es: TODO
      pt: TODO

qui-te-de-paradisi:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: seuycmfm
  rows:
    qui-te-de:
      en: TODO
      es: TODO
      pt: TODO
    qui-te:
      en: TODO
      es: TODO
      pt: TODO
    bene-dico:
      en: TODO
      es: TODO
      pt: TODO
    qui-te-in:
      en: TODO
      es: TODO
      pt: TODO
    qui-pedibus:
      en: TODO
      es: TODO
      pt: TODO
    et-a:
      en: TODO
      es: TODO
      pt: TODO
    qui-te-una:
      en: TODO
      es: TODO
      pt: TODO
    et-discipulis:
      en: TODO
      es: TODO
      pt: TODO
    ite-docete:
      en: TODO
      es: TODO
      pt: TODO

haec-nobis-praecepta:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: xjaiwsps
  rows:
    haec-nobis:
      en: TODO
      es: TODO
      pt: TODO

tu-has-simplices:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: ftakufcj
  rows:
    tu-has:
      en: TODO
      es: TODO
      pt: TODO
    ut-praeter:
      en: TODO
      es: TODO
      pt: TODO

descendat-in-hanc:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: flrfwovu
  rows:
    descendat-in:
      en: TODO
      es: TODO
      pt: TODO

totamque-huius-aquae:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: kdtbhray
  rows:
    totamque-huius:
      en: TODO
      es: TODO
      pt: TODO

hic-omnium-peccatorum:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: qgnfhwvp
  rows:
    hic-omnium:
      en: TODO
      es: TODO
      pt: TODO
    hic-natura:
      en: TODO
      es: TODO
      pt: TODO
    ut-omnis:
      en: TODO
      es: TODO
      pt: TODO
    per-dominum:
      en: TODO
      es: TODO
      pt: TODO
    qui-venturus:
      ends: ignem
      en: TODO
      es: TODO
      pt: TODO

sanctificetur-et-fecundetur:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: vddlrzbr
  rows:
    sanctificetur-et:
      en: TODO
      es: TODO
      pt: TODO

infusio-chrismatis-domini:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: fqubaefv
  rows:
    infusio-chrismatis:
      en: TODO
      es: TODO
      pt: TODO

commixtio-chrismatis-sanctificationis:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: dlvuvpbm
  rows:
    commixtio-chrismatis:
      en: TODO
      es: TODO
      pt: TODO
    et-aquae:
      en: TODO
      es: TODO
      pt: TODO

sicut-cervus-desiderat:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: rfjqctkk
  rows:
    sicut-cervus:
      en: TODO
      es: TODO
      pt: TODO
    sitivit-anima:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO
    fuerunt-mihi:
      mark: versicle
      en: TODO
      es: TODO
      pt: TODO

omnipotens-sempiterne-deus-renascentis:
  from: do:missa/Tempora/Quad6-6r:Prelude
  line: 158
  checksum: esympfia
  rows:
    omnipotens-sempiterne:
      en: TODO
      es: TODO
      pt: TODO
    qui-sicut:
      en: TODO
      es: TODO
      pt: TODO
    ut-fidei:
      ends: sanctificet
      en: TODO
      es: TODO
      pt: TODO
