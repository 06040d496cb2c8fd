advent-1:
  pieces:
    introit: introit-ad-te-levavi
    collect: excita-quaesumus-domine-liberante
    epistle: rom-13-11-14
    gradual: gradual-universi-qui-te-exspectant
    alleluia: alleluia-ostende-nobis-domine
    gospel: luc-21-25-33
    offertory: offertory-ad-te-levavi
    secret: haec-sacra-nos-domine
    communion: communion-dominus-dabit-benignitatem
    postcommunion: suscipiamus-domine-misericordiam

advent-2:
  pieces:
    introit: introit-populus-sion-ecce
    collect: excita-domine-corda
    epistle: rom-15-4-13
    gradual: gradual-ex-sion-species
    alleluia: alleluia-laetatus-sum-in-his-quae
    gospel: matth-11-2-10
    offertory: offertory-deus-tu-conversus
    secret: placare-quaesumus-domine
    communion: communion-ierusalem-surge-et-sta-in
    postcommunion: repleti-cibo-spiritualis

advent-3:
  pieces:
    introit: introit-gaudete-in-domino
    collect: aurem-tuam-quaesumus
    epistle: philipp-4-4-7
    gradual: gradual-qui-sedes-domine
    alleluia: alleluia-excita-domine-potentiam
    gospel: ioann-1-19-28
    offertory: offertory-benedixisti-domine-terram-remisisti
    secret: devotionis-nostrae-tibi
    communion: communion-dicite-pusillanimes-confortamini
    postcommunion: imploramus-domine-clementiam

advent-ember-wednesday:
  pieces:
    introit: introit-rorate-caeli-desuper
    collect: praesta-quaesumus-omnipotens-largiatur
    lesson-1: isai-2-2-5
    lesson-1-chant: gradual-tollite-portas-principes
    lesson-1-prayer: festina-quaesumus-domine
    epistle: isai-7-10-15
    gradual: gradual-prope-est-dominus
    gospel: luc-1-26-38
    offertory: offertory-confortamini-et-iam-nolite
    secret: accepta-tibi-sint-expiando
    communion: communion-ecce-virgo-concipiet
    postcommunion: salutaris-tui-domine-gustu

advent-ember-friday:
  pieces:
    introit: introit-prope-es-tu-domine
    collect: excita-quaesumus-domine-liberentur
    epistle: isai-11-1-5
    gradual: gradual-ostende-nobis-domine
    gospel: luc-1-39-47
    offertory: offertory-deus-tu-conversus
    secret: muneribus-nostris-quaesumus
    communion: communion-ecce-dominus-veniet
    postcommunion: tui-nos-domine

advent-ember-saturday:
  pieces:
    introit: introit-veni-et-ostende
    collect: deus-qui-conspicis-pravitate
    lesson-1: isai-19-20-22
    lesson-1-chant: gradual-a-summo-caelo
    lesson-1-prayer: concede-quaesumus-omnipotens-deprimimur
    lesson-2: isai-35-1-7
    lesson-2-chant: gradual-in-sole-posuit
    lesson-2-prayer: indignos-nos-quaesumus
    lesson-3: isai-40-9-11
    lesson-3-chant: gradual-domine-deus-virtutum
    lesson-3-prayer: praesta-quaesumus-omnipotens-concedat
    lesson-4: isai-45-1-8
    lesson-4-chant: gradual-excita-domine-potentiam
    lesson-4-prayer: preces-populi-tui-quaesumus-consolemur
    lesson-5: dan-3-47-51
    lesson-5-chant: gradual-benedictus-es-domine
    lesson-5-prayer: deus-qui-tribus
    epistle: 2-thess-2-1-8
    tract: tract-qui-regis-israel
    gospel: luc-3-1-6
    offertory: offertory-exsulta-satis-filia
    secret: sacrificiis-praesentibus-quaesumus-devotioni
    communion: communion-exsultavit-ut-gigas
    postcommunion: quaesumus-domine-deus-munimine

advent-4:
  pieces:
    introit: introit-rorate-caeli-desuper
    collect: excita-quaesumus-domine-praepediunt
    epistle: 1-cor-4-1-5
    gradual: gradual-prope-est-dominus
    alleluia: alleluia-veni-domine-et-noli
    gospel: luc-3-1-6
    offertory: offertory-ave-maria-gratia
    secret: sacrificiis-praesentibus-quaesumus-devotioni
    communion: communion-ecce-virgo-concipiet
    postcommunion: sumptis-muneribus-quaesumus
