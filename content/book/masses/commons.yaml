requiem:
  pieces:
    introit: introit-requiem-aeternam-dona
    collect: fidelium-deus-omnium
    epistle: apoc-14-13
    gradual: gradual-requiem-aeternam-dona
    tract: tract-absolve-domine-animas
    gospel: ioann-6-51-55
    offertory: offertory-domine-iesu-christe
    secret: hostias-quaesumus-domine-christianae
    communion: communion-lux-aeterna-luceat
    postcommunion: animabus-quaesumus-domine

propagation-of-the-faith:
  pieces:
    introit: introit-deus-misereatur-nostri-cognoscamus
    collect: deus-qui-omnes
    epistle: eccli-36-1-10-saeculorum
    gradual: gradual-confiteantur-tibi-populi-confiteantur
    alleluia: alleluia-iubilate-deo-omnis-introite
    paschal-alleluia: alleluia-iubilate-deo-omnis-introite-scitote-quoniam
    tract: tract-annuntiate-inter-gentes
    gospel: matth-9-35-38
    offertory: offertory-afferte-domino-patriae
    secret: protector-noster-aspice-magnificetur
    communion: communion-laudate-dominum-omnes-confirmata
    postcommunion: redemptionis-nostrae-munere
