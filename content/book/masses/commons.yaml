requiem:
  pieces:
    introit: introit-requiem-aeternam-dona
    collect: fidelium-deus-omnium
    epistle: apoc-14-13
    gradual: gradual-requiem-aeternam-dona
    tract: tract-absolve-domine-animas
    sequence: dies-irae-dies
    gospel: ioann-6-51-55
    offertory: offertory-domine-iesu-christe
    secret: hostias-quaesumus-domine-christianae
    communion: communion-lux-aeterna-luceat
    postcommunion: animabus-quaesumus-domine
