septuagesima:
  pieces:
    introit: introit-circumdederunt-me-gemitus
    collect: preces-populi-tui-quaesumus-affligimur
    epistle: 1-cor-9-24-27
    gradual: gradual-adiutor-in-opportunitatibus
    tract: tract-de-profundis-clamavi
    gospel: matth-20-1-16
    offertory: offertory-bonum-est-confiteri
    secret: muneribus-nostris-quaesumus
    communion: communion-illumina-faciem-tuam
    postcommunion: fideles-tui-deus

sexagesima:
  pieces:
    introit: introit-exsurge-quare-obdormis
    collect: deus-qui-conspicis-nulla
    epistle: 2-cor-11-19-33
    gradual: gradual-sciant-gentes-quoniam
    tract: tract-commovisti-domine-terram
    gospel: luc-8-4-15
    offertory: offertory-perfice-gressus-meos
    secret: oblatum-tibi-domine
    communion: communion-introibo-ad-altare
    postcommunion: supplices-te-rogamus-placitis

quinquagesima:
  pieces:
    introit: introit-esto-mihi-in-deum
    collect: preces-nostras-quaesumus-absolutos
    epistle: 1-cor-13-1-13
    gradual: gradual-tu-es-deus
    tract: tract-iubilate-deo-omnis
    gospel: luc-18-31-43
    offertory: offertory-benedictus-es-domine-pronuntiavi
    secret: haec-hostia-domine-emundet
    communion: communion-manducaverunt-et-saturati
    postcommunion: quaesumus-omnipotens-deus-alimenta
