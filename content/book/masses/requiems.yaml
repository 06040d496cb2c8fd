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

funeral:
  name: { en: N., es: N., pt: N. }
  pieces:
    introit: introit-requiem-aeternam-dona
    collect: { text: deus-cui-proprium-famuli, name: N. }
    epistle: 1-thess-4-13-18
    gradual: gradual-requiem-aeternam-dona
    tract: tract-absolve-domine-animas
    sequence: dies-irae-dies
    gospel: ioann-11-21-27
    offertory: offertory-domine-iesu-christe
    secret: { text: propitiare-quaesumus-domine-famuli, name: N. }
    communion: communion-lux-aeterna-luceat
    postcommunion: { text: praesta-quaesumus-omnipotens-famuli, name: N. }

funeral-of-a-woman:
  name: { en: N., es: N., pt: N. }
  pieces:
    collect: { text: deus-cui-proprium-famulae, name: N. }
    secret: { text: propitiare-quaesumus-domine-famulae, name: N. }
    postcommunion: { text: praesta-quaesumus-omnipotens-famulae, name: N. }

third-day:
  name: { en: N., es: N., pt: N. }
  pieces:
    collect: { text: quaesumus-domine-tertium-famuli, name: N. }
    secret: { text: munera-quaesumus-domine-famuli, name: N. }
    postcommunion: { text: suscipe-domine-preces-famuli, name: N. }

third-day-of-a-woman:
  name: { en: N., es: N., pt: N. }
  pieces:
    collect: { text: quaesumus-domine-tertium-famulae, name: N. }
    secret: { text: munera-quaesumus-domine-famulae, name: N. }
    postcommunion: { text: suscipe-domine-preces-famulae, name: N. }

seventh-day:
  name: { en: N., es: N., pt: N. }
  pieces:
    collect: { text: quaesumus-domine-septimum-famuli, name: N. }
    secret: { text: munera-quaesumus-domine-famuli, name: N. }
    postcommunion: { text: suscipe-domine-preces-famuli, name: N. }

seventh-day-of-a-woman:
  name: { en: N., es: N., pt: N. }
  pieces:
    collect: { text: quaesumus-domine-septimum-famulae, name: N. }
    secret: { text: munera-quaesumus-domine-famulae, name: N. }
    postcommunion: { text: suscipe-domine-preces-famulae, name: N. }

thirtieth-day:
  name: { en: N., es: N., pt: N. }
  pieces:
    collect: { text: quaesumus-domine-trigesimum-famuli, name: N. }
    secret: { text: munera-quaesumus-domine-famuli, name: N. }
    postcommunion: { text: suscipe-domine-preces-famuli, name: N. }

thirtieth-day-of-a-woman:
  name: { en: N., es: N., pt: N. }
  pieces:
    collect: { text: quaesumus-domine-trigesimum-famulae, name: N. }
    secret: { text: munera-quaesumus-domine-famulae, name: N. }
    postcommunion: { text: suscipe-domine-preces-famulae, name: N. }

anniversary:
  name: { en: N., es: N., pt: N. }
  pieces:
    introit: introit-requiem-aeternam-dona
    collect: { text: deus-indulgentiarum-domine-famuli, name: N. }
    epistle: 2-mach-12-43-46
    gradual: gradual-requiem-aeternam-dona
    tract: tract-absolve-domine-animas
    sequence: dies-irae-dies
    gospel: ioann-6-37-40
    offertory: offertory-domine-iesu-christe
    secret: { text: propitiare-domine-supplicationibus-famuli, name: N. }
    communion: communion-lux-aeterna-luceat
    postcommunion: { text: praesta-quaesumus-domine-famuli, name: N. }

anniversary-of-a-woman:
  name: { en: N., es: N., pt: N. }
  pieces:
    collect: { text: deus-indulgentiarum-domine-famulae, name: N. }
    secret: { text: propitiare-domine-supplicationibus-famulae, name: N. }
    postcommunion: { text: praesta-quaesumus-domine-famulae, name: N. }
