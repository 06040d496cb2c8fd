passion-sunday:
  pieces:
    introit: introit-iudica-me-deus
    collect: quaesumus-omnipotens-deus-regatur
    epistle: hebr-9-11-15
    gradual: gradual-eripe-me-domine
    tract: tract-saepe-expugnaverunt-me-a-iuventute
    gospel: ioann-8-46-59
    offertory: offertory-confitebor-tibi-domine-retribue
    secret: haec-munera-quaesumus
    communion: communion-hoc-corpus-quod
    postcommunion: adesto-nobis-domine-recreasti

passion-week-monday:
  pieces:
    introit: introit-miserere-mihi-domine
    collect: sanctifica-quaesumus-domine-cunctarum
    epistle: ion-3-1-10
    gradual: gradual-deus-exaudi-orationem
    tract: tract-domine-non-secundum
    gospel: ioann-7-32-39
    offertory: offertory-domine-convertere-et-eripe
    secret: concede-nobis-domine-purgatio
    communion: communion-dominus-virtutum-ipse
    postcommunion: sacramenti-tui-quaesumus
    prayer-over-people: da-quaesumus-domine-mereatur

passion-week-tuesday:
  pieces:
    introit: introit-exspecta-dominum-viriliter
    collect: nostra-tibi-domine
    epistle: dan-14-27-42
    gradual: gradual-discerne-causam-meam
    gospel: ioann-7-1-13
    offertory: offertory-sperent-in-te-omnes
    secret: hostias-tibi-domine-immolandas
    communion: communion-redime-me-deus
    postcommunion: da-quaesumus-omnipotens-propinquare
    prayer-over-people: da-nobis-quaesumus-perseverantem

passion-week-wednesday:
  pieces:
    introit: introit-liberator-meus-de-gentibus
    collect: sanctificato-hoc-ieiunio
    epistle: levit-19-1-2
    gradual: gradual-exaltabo-te-domine-delectasti
    tract: tract-domine-non-secundum
    gospel: ioann-10-22-38
    offertory: offertory-eripe-me-de-inimicis
    secret: annue-misericors-deus
    communion: communion-lavabo-inter-innocentes
    postcommunion: caelestis-doni-benedictione
    prayer-over-people: adesto-supplicationibus-nostris

passion-week-thursday:
  pieces:
    introit: introit-omnia-quae-fecisti
    collect: praesta-quaesumus-omnipotens-immoderantiam
    epistle: dan-3-25
    gradual: gradual-tollite-hostias-et-introite
    gospel: luc-7-36-50
    offertory: offertory-super-flumina-babylonis
    secret: domine-deus-noster-dicanda
    communion: communion-memento-verbi-tui-servo
    postcommunion: quod-ore-sumpsimus
    prayer-over-people: esto-quaesumus-domine

passion-week-friday:
  pieces:
    introit: introit-miserere-mihi-domine-tribulor
    collect: cordibus-nostris-quaesumus-castigatione
    epistle: ier-17-13-18
    gradual: gradual-pacifice-loquebantur-mihi
    tract: tract-domine-non-secundum
    gospel: ioann-11-47-54
    offertory: offertory-benedictus-es-domine-respondebo
    secret: praesta-nobis-misericors
    communion: communion-ne-tradideris-me-domine
    postcommunion: sumpti-sacrificii-domine
    prayer-over-people: concede-quaesumus-omnipotens-quaerimus

passion-week-saturday:
  pieces:
    introit: introit-miserere-mihi-domine-tribulor
    collect: proficiat-quaesumus-domine
    epistle: ier-18-18-23
    gradual: gradual-pacifice-loquebantur-mihi
    gospel: ioann-12-10-36
    offertory: offertory-benedictus-es-domine-respondebo
    secret: a-cunctis-nos-quaesumus-reatibus
    communion: communion-ne-tradideris-me-domine
    postcommunion: divini-muneris-largitate-satiati
    prayer-over-people: tueatur-quaesumus-domine

palm-sunday:
  pieces:
    introit: introit-domine-ne-longe
    collect: omnipotens-sempiterne-deus-imitandum
    epistle: philipp-2-5-11
    gradual: gradual-tenuisti-manum-dexteram
    tract: tract-deus-deus-meus-dereliquisti
    gospel: matth-26-36-75
    offertory: offertory-improperium-exspectavit-cor-meum
    secret: concede-quaesumus-domine
    communion: communion-pater-si-non-potest
    postcommunion: per-huius-domine

holy-week-monday:
  pieces:
    introit: introit-iudica-domine-nocentes
    collect: da-quaesumus-omnipotens-respiremus
    epistle: isai-50-5-10
    gradual: gradual-exsurge-domine-et-intende
    tract: tract-domine-non-secundum
    gospel: ioann-12-1-9
    offertory: offertory-eripe-me-de-inimicis-confugi
    secret: haec-sacrificia-nos-omnipotens
    communion: communion-erubescant-et-revereantur
    postcommunion: praebeant-nobis-domine
    prayer-over-people: adiuva-nos-deus-recolenda

holy-week-tuesday:
  pieces:
    introit: introit-nos-autem-gloriari
    collect: omnipotens-sempiterne-deus-peragere
    epistle: ier-11-18-20
    gradual: gradual-ego-autem-dum-mihi
    gospel: marc-14-32-72
    offertory: offertory-custodi-me-domine-peccatoris
    secret: sacrificia-nos-quaesumus
    communion: communion-adversum-me-exercebantur
    postcommunion: sanctificationibus-tuis-omnipotens-curentur
    prayer-over-people: tua-nos-misericordia

holy-week-wednesday:
  pieces:
    introit: introit-in-nomine-iesu-infernorum
    collect: praesta-quaesumus-omnipotens-excessibus
    lesson-1: isai-63-1-7
    lesson-1-chant: gradual-ne-avertas-faciem
    lesson-1-prayer: deus-qui-pro-nobis
    epistle: isai-53-1-12
    tract: tract-domine-exaudi-orationem
    gospel: luc-22-39-71
    offertory: offertory-domine-exaudi-orationem-perveniat
    secret: suscipe-quaesumus-domine-affectibus
    communion: communion-potum-meum-cum-fletu
    postcommunion: largire-sensibus-nostris
    prayer-over-people: respice-quaesumus-domine-dubitavit

holy-thursday:
  pieces:
    introit: introit-nos-autem-gloriari
    collect: deus-a-quo-et-iudas
    epistle: 1-cor-11-20-32
    gradual: gradual-christus-factus-est-pro-nobis
    gospel: ioann-13-1-15
    offertory: offertory-dextera-domini-fecit
    secret: ipse-tibi-quaesumus
    communion: communion-dominus-iesus-postquam
    postcommunion: refecti-vitalibus-alimentis

seven-sorrows-in-passiontide:
  feminine: true
  pieces:
    introit: introit-stabant-iuxta-crucem
    collect: deus-in-cuius
    epistle: iudith-13-22-25
    gradual: gradual-dolorosa-et-lacrimabilis
    alleluia: alleluia-stabat-sancta-maria
    paschal-alleluia: alleluia-stabat-sancta-maria-o-vos
    tract: tract-stabat-sancta-maria
    sequence: stabat-mater-dolorosa
    gospel: ioann-19-25-27
    offertory: offertory-recordare-virgo-mater-dei
    secret: offerimus-tibi-preces
    communion: communion-felices-sensus-beatae
    postcommunion: sacrificia-quae-sumpsimus
