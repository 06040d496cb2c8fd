votive-trinity:
  pieces:
    introit: introit-benedicta-sit-sancta
    collect: omnipotens-sempiterne-deus-firmitate
    epistle: 2-cor-13-11-13
    gradual: gradual-benedictus-es-domine-intueris
    alleluia: alleluia-benedictus-es-domine-patrum-plain
    paschal-alleluia: alleluia-benedictus-es-domine-patrum-benedicamus-patrem
    tract: tract-te-deum-patrem-ingenitum
    gospel: ioann-15-26-27
    offertory: offertory-benedictus-sit-deus
    secret: sanctifica-quaesumus-domine-oblationis
    communion: communion-benedicimus-deum-caeli
    postcommunion: proficiat-nobis-ad-salutem

votive-angels:
  pieces:
    introit: introit-benedicite-dominum-omnes
    collect: deus-qui-miro
    epistle: apoc-5-11-14
    gradual: gradual-laudate-dominum-de-caelis-excelsis
    alleluia: alleluia-in-conspectu-angelorum-plain
    paschal-alleluia: alleluia-in-conspectu-angelorum
    tract: tract-benedicite-dominum-omnes-potentes
    gospel: ioann-1-47-51
    offertory: offertory-stetit-angelus-iuxta
    secret: hostias-tibi-domine-easdem
    communion: communion-angeli-archangeli-throni-seraphim
    postcommunion: repleti-domine-benedictione-archangelorum

votive-joseph:
  pieces:
    introit: introit-adiutor-et-protector
    collect: deus-qui-ineffabili-sponsum
    epistle: gen-49-22-26
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-fac-nos-innocuam
    paschal-alleluia: alleluia-de-quacumque-tribulatione
    tract: tract-beatus-vir-qui-timet
    gospel: luc-3-21-23
    offertory: offertory-lauda-ierusalem-dominum
    secret: sanctissimae-genetricis-tuae-suffulti
    communion: communion-iacob-autem-genuit
    postcommunion: divini-muneris-fonte

votive-peter-and-paul:
  pieces:
    introit: introit-mihi-autem-nimis
    collect: deus-cuius-dextera
    epistle: act-5-12-16
    gradual: gradual-constitues-eos-principes
    alleluia: alleluia-nimis-honorati-sunt
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-19-27-29
    offertory: offertory-in-omnem-terram
    secret: offerimus-tibi-domine-petri
    communion: communion-vos-qui-secuti
    postcommunion: protege-domine-populum
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

votive-apostles:
  pieces:
    introit: introit-mihi-autem-nimis
    collect: deus-qui-nos-per-beatos-celebrando
    epistle: ephes-4-7-13
    gradual: gradual-constitues-eos-principes
    alleluia: alleluia-nimis-honorati-sunt
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia-ego-vos
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-19-27-29
    offertory: offertory-in-omnem-terram
    secret: gloriam-domine-sanctorum-dignius
    communion: communion-vos-qui-secuti
    postcommunion: perceptis-domine-sacramentis
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-constitues-eos-principes-progenie-alleluia
    communion: communion-in-omnem-terram

votive-holy-ghost:
  pieces:
    introit: introit-spiritus-domini-replevit
    collect: deus-qui-corda
    epistle: act-8-14-17
    gradual: gradual-beata-gens-cuius
    alleluia: alleluia-veni-sancte-spiritus
    paschal-alleluia: alleluia-emitte-spiritum-tuum-creabuntur
    tract: tract-emitte-spiritum-tuum-creabuntur
    gospel: ioann-14-23-31
    offertory: offertory-confirma-hoc-deus-plain
    secret: munera-quaesumus-domine
    communion: communion-factus-est-repente-plain
    postcommunion: sancti-spiritus-domine
  paschal:
    communion: communion-factus-est-repente

votive-blessed-sacrament:
  pieces:
    introit: introit-cibavit-eos-ex-adipe-alleluia
    collect: deus-qui-nobis-reliquisti
    epistle: 1-cor-11-23-29
    gradual: gradual-oculi-omnium-in-te-sperant
    alleluia: alleluia-caro-mea-vere
    paschal-alleluia: alleluia-cognoverunt-discipuli-dominum-caro-mea
    tract: tract-ab-ortu-solis
    gospel: ioann-6-56-59
    offertory: offertory-sacerdotes-domini-incensum-plain
    secret: ecclesiae-tuae-quaesumus-designantur
    communion: communion-quotiescumque-manducabitis-panem-plain
    postcommunion: fac-nos-quaesumus-fruitione

votive-high-priest:
  pieces:
    introit: introit-iuravit-dominus-et-non-paenitebit
    collect: deus-qui-ad-maiestatis
    epistle: hebr-5-1-11
    gradual: gradual-spiritus-domini-super-unxit
    alleluia: alleluia-iesus-autem-eo-quod
    paschal-alleluia: alleluia-iesus-autem-eo-quod-spiritus-domini
    tract: tract-exsurge-domine-deus
    gospel: luc-22-14-20
    offertory: offertory-christus-unam-pro-peccatis
    secret: haec-munera-domine
    communion: communion-hoc-corpus-quod
    postcommunion: vivificet-nos-quaesumus-coniuncti

votive-cross:
  pieces:
    introit: introit-nos-autem-gloriari
    collect: deus-qui-unigeniti
    epistle: philipp-2-8-11
    gradual: gradual-christus-factus-est-pro-nobis
    alleluia: alleluia-dulce-lignum-dulces
    paschal-alleluia: alleluia-dicite-in-gentibus-dulce-lignum
    tract: tract-adoramus-te-christe-benedicimus
    gospel: matth-20-17-19
    offertory: offertory-protege-domine-plebem-plain
    secret: haec-oblatio-domine
    communion: communion-per-signum-crucis
    postcommunion: adesto-nobis-domine-laetari
  paschal:
    collect: deus-qui-pro-nobis

votive-passion:
  pieces:
    introit: introit-humiliavit-semetipsum-dominus
    collect: domine-iesu-christe-descendisti
    epistle: zach-12-10-11
    gradual: gradual-improperium-exspectavit-cor-meum-miseriam
    alleluia: alleluia-ave-rex-noster-errores
    paschal-alleluia: alleluia-ave-rex-noster-errores-tibi-gloria
    tract: tract-vere-languores-nostros
    gospel: ioann-19-28-35
    offertory: offertory-insurrexerunt-in-me-viri
    secret: oblatum-tibi-domine-vivificet
    communion: communion-foderunt-manus-meas
    postcommunion: domine-iesu-christe-ascendisti

our-lady-in-advent:
  pieces:
    introit: introit-rorate-caeli-desuper-benedixisti-domine
    collect: deus-qui-de-beatae
    epistle: isai-7-10-15
    gradual: gradual-tollite-portas-principes
    alleluia: alleluia-ave-maria-gratia-plena-short
    gospel: luc-1-26-38
    offertory: offertory-ave-maria-gratia
    secret: in-mentibus-nostris
    communion: communion-ecce-virgo-concipiet
    postcommunion: gratiam-tuam-quaesumus

for-the-grace-of-the-holy-ghost:
  pieces:
    collect: deus-cui-omne
    secret: haec-oblatio-quaesumus
    postcommunion: concede-quaesumus-omnipotens

in-thanksgiving:
  pieces:
    collect: deus-cuius-misericordiae-piissimae
    secret: odorem-domine-sacrificii
    postcommunion: deus-qui-neminem

for-electing-a-pope:
  pieces:
    introit: introit-suscitabo-mihi-sacerdotem
    collect: supplici-domine-humilitate
    epistle: hebr-4-16-5-7
    gradual: gradual-pontifex-sacerdos-magnus
    alleluia: alleluia-sacerdos-sit-sanctus
    paschal-alleluia: alleluia-sacerdos-sit-sanctus-ego-sum
    tract: tract-surge-domine-in-requiem
    gospel: ioann-14-15-21
    offertory: offertory-non-participentur-sancta
    secret: tuae-nobis-domine
    communion: communion-veste-sancta-utetur
    postcommunion: pretiosi-corporis-et-sanguinis-refectos

for-the-pope:
  name: { en: N., es: N., pt: N. }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: { text: deus-omnium-fidelium, name: N. }
    epistle: 1-petr-1-1-7
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-confiteantur-domino-misericordiae
    tract: tract-tu-es-petrus
    gospel: matth-16-13-19
    offertory: offertory-tu-es-petrus-praevalebunt
    secret: { text: oblatis-quaesumus-domine, name: N. }
    communion: communion-tu-es-petrus
    postcommunion: { text: haec-nos-quaesumus-commisso, name: N. }

for-vocations:
  pieces:
    introit: introit-dominus-secus-mare
    collect: mitte-quaesumus-domine
    epistle: 1-reg-3-1-10
    gradual: gradual-unam-petii-a-domino-ut-videam
    alleluia: alleluia-beati-qui-habitant
    paschal-alleluia: alleluia-beati-qui-habitant-florete-flores
    tract: tract-quam-dilecta-tabernacula
    gospel: ioann-1-35-51
    offertory: offertory-dominus-pars-hereditatis
    secret: munus-quod-offerimus
    communion: communion-venite-audite-et-narrabo
    postcommunion: caelestibus-repleti-mysteriis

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

for-the-church:
  pieces:
    introit: introit-exsurge-quare-obdormis
    collect: omnipotens-sempiterne-deus-regnorum
    epistle: esth-13-8-11
    gradual: gradual-sciant-gentes-quoniam
    alleluia: alleluia-excita-domine-potentiam
    paschal-alleluia: alleluia-excita-domine-potentiam-deus-virtutum
    tract: tract-adiuva-nos-deus-esto
    gospel: luc-11-5-13
    offertory: offertory-populum-humilem-salvum
    secret: sacrificium-domine-quod-eruas
    communion: communion-in-salutari-tuo-anima
    postcommunion: protector-noster-aspice-submota

for-unity:
  pieces:
    introit: introit-salvos-nos-fac-domine
    collect: deus-qui-errata
    epistle: ephes-4-1-7
    gradual: gradual-rogate-quae-ad-pacem
    alleluia: alleluia-lauda-ierusalem-dominum-lauda
    paschal-alleluia: alleluia-lauda-ierusalem-dominum-lauda-qui-posuit
    tract: tract-notus-in-iudaea
    gospel: ioann-17-11-23
    offertory: offertory-det-vobis-deus
    secret: munera-haec-pro-unione
    communion: communion-unus-panis-et-unum
    postcommunion: haec-tua-domine

in-time-of-war:
  pieces:
    introit: introit-reminiscere-miserationum-tuarum
    collect: deus-qui-conteris
    epistle: ier-42-1-12
    gradual: gradual-tu-es-deus
    alleluia: alleluia-eripe-me-de-inimicis-insurgentibus
    paschal-alleluia: alleluia-eripe-me-de-inimicis-insurgentibus-ego-autem
    tract: tract-domine-non-secundum-domine-ne
    gospel: matth-24-3-8
    offertory: offertory-populum-humilem-salvum
    secret: sacrificium-domine-quod-bellorum
    communion: communion-inclina-aurem-tuam-accelera
    postcommunion: deus-regnorum-omnium

for-peace:
  pieces:
    introit: introit-da-pacem-domine
    collect: deus-a-quo-sancta
    epistle: 2-mach-1-1-5
    gradual: gradual-rogate-quae-ad-pacem
    alleluia: alleluia-lauda-ierusalem-dominum-lauda
    paschal-alleluia: alleluia-lauda-ierusalem-dominum-lauda-qui-posuit
    tract: tract-notus-in-iudaea
    gospel: ioann-20-19-23
    offertory: offertory-laudate-dominum-quia
    secret: deus-qui-credentes
    communion: communion-pacem-relinquo-vobis-pacem
    postcommunion: deus-auctor-pacis-hostilitatis

in-time-of-pestilence:
  pieces:
    introit: introit-recordare-domine-testamenti
    collect: deus-qui-non-mortem-revertentem
    epistle: 2-reg-24-15-19
    gradual: gradual-misit-dominus-verbum-sanavit
    alleluia: alleluia-salvum-me-fac-deus-intraverunt
    paschal-alleluia: alleluia-salvum-me-fac-deus-intraverunt-salvabo-populum
    tract: tract-domine-non-secundum-domine-ne
    gospel: luc-4-38-44
    offertory: offertory-stetit-pontifex-inter
    secret: subveniat-nobis-quaesumus
    communion: communion-multitudo-languentium-et-qui-vexabantur
    postcommunion: exaudi-nos-deus

for-forgiveness:
  pieces:
    introit: introit-misereris-omnium-domine
    collect: exaudi-quaesumus-domine-confitentium
    epistle: rom-7-22-25
    gradual: gradual-propitius-esto-domine
    alleluia: alleluia-deus-iudex-iustus-irascetur
    paschal-alleluia: alleluia-deus-iudex-iustus-irascetur-auditui-meo
    tract: tract-de-profundis-clamavi
    gospel: luc-11-9-13
    offertory: offertory-domine-exaudi-orationem-clamor
    secret: hostias-tibi-domine
    communion: communion-petite-et-accipietis-pulsate
    postcommunion: praesta-nobis-aeterne

for-travellers:
  pieces:
    introit: introit-redime-me-domine
    collect: adesto-domine-supplicationibus
    epistle: gen-28-10-22
    gradual: gradual-si-ambulem-in-medio
    alleluia: alleluia-gressus-meos-dirige-dominetur
    paschal-alleluia: alleluia-gressus-meos-dirige-dominetur-laetatus-sum
    tract: tract-angelis-suis-deus
    gospel: matth-10-7-14
    offertory: offertory-perfice-gressus-meos-moveantur
    secret: propitiare-domine-supplicationibus
    communion: communion-tu-mandasti-mandata
    postcommunion: tua-domine-sacramenta

for-the-sick:
  pieces:
    introit: introit-exaudi-deus-orationem-despexeris
    collect: omnipotens-sempiterne-deus-reddita
    epistle: iac-5-13-16
    gradual: gradual-miserere-mihi-domine-infirmus
    alleluia: alleluia-domine-exaudi-orationem-clamor
    paschal-alleluia: alleluia-domine-exaudi-orationem-clamor-in-deo
    tract: tract-miserere-mei-domine-conturbatus
    gospel: matth-8-5-13
    offertory: offertory-exaudi-deus-orationem-despexeris
    secret: deus-cuius-nutibus
    communion: communion-illumina-faciem-tuam
    postcommunion: deus-infirmitatis-humanae

for-a-good-death:
  pieces:
    introit: introit-illumina-oculos-meos
    collect: omnipotens-et-misericors-creatori
    epistle: rom-14-7-12
    gradual: gradual-si-ambulem-in-medio
    alleluia: alleluia-in-te-domine-accelera
    paschal-alleluia: alleluia-in-exitu-israel-paratum-cor
    tract: tract-de-necessitatibus-meis
    gospel: luc-21-34-36
    offertory: offertory-in-te-speravi
    secret: suscipe-quaesumus-domine
    communion: communion-domine-memorabor-iustitiae
    postcommunion: quaesumus-clementiam-tuam

for-any-need:
  pieces:
    introit: introit-salus-populi-ego-sum-dicit
    collect: ineffabilem-misericordiam-tuam
    epistle: ier-14-7-9
    gradual: gradual-liberasti-nos-domine
    alleluia: alleluia-propitius-esto-domine
    paschal-alleluia: alleluia-propitius-esto-domine-exsultabo-et
    tract: tract-de-necessitatibus-meis
    gospel: marc-11-22-26
    offertory: offertory-si-ambulavero-in-medio
    secret: purificet-nos-domine
    communion: communion-memento-verbi-tui-servo
    postcommunion: praesta-quaesumus-domine

rogation:
  pieces:
    introit: introit-exaudivit-de-templo
    collect: praesta-quaesumus-omnipotens-afflictione
    epistle: iac-5-16-20
    gradual: gradual-liberasti-nos-domine
    alleluia: alleluia-propitius-esto-domine
    paschal-alleluia: alleluia-propitius-esto-domine-exsultabo-et
    tract: tract-de-necessitatibus-meis
    gospel: luc-11-5-13
    offertory: offertory-confitebor-domino-nimis
    secret: haec-munera-quaesumus
    communion: communion-petite-et-accipietis-pulsate
    postcommunion: vota-nostra-quaesumus

nuptial:
  pieces:
    introit: introit-deus-israel-coniungat
    collect: exaudi-nos-omnipotens-ministratur
    epistle: ephes-5-22-33
    gradual: gradual-uxor-tua-sicut
    alleluia: alleluia-mittat-vobis-dominus
    paschal-alleluia: alleluia-mittat-vobis-dominus-benedicat-vobis
    tract: tract-ecce-sic-benedicetur
    gospel: matth-19-3-6
    offertory: offertory-in-te-speravi
    secret: suscipe-quaesumus-domine-conubii
    communion: communion-ecce-sic-benedicetur-videas
    postcommunion: quaesumus-omnipotens-deus
