joseph-the-worker:
  pieces:
    introit: introit-sapientia-reddidit-iustis
    collect: rerum-conditor-deus
    epistle: col-3-14-15
    gradual: gradual-beatus-quicumque-times
    alleluia: alleluia-fac-nos-innocuam
    paschal-alleluia: alleluia-de-quacumque-tribulatione
    tract: tract-beatus-vir-qui-timet-delectatur
    gospel: matth-13-54-58
    offertory: offertory-bonitas-domini-dei-nostri
    secret: quas-tibi-domine-interposito
    communion: communion-unde-huic-sapientia
    postcommunion: haec-sancta-quae

athanasius:
  name: { en: Athanasius, es: Atanasio, pt: Atanásio }
  pieces:
    introit: introit-in-medio-ecclesiae-alleluia
    collect: { text: exaudi-quaesumus-domine-famulari, name: Athanásii }
    epistle: 2-cor-4-5-14
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-tu-es-sacerdos-beatus-vir
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-23-28
    offertory: offertory-inveni-david-servum
    secret: { text: sancti-confessoris-tui-atque-pietati, name: Athanásii }
    communion: communion-quod-dico-vobis
    postcommunion: { text: deus-fidelium-remunerator-venerandam, name: Athanásii }

alexander-and-companions:
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: praesta-quaesumus-omnipotens-eventii
    epistle: sap-5-16-20
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: super-has-hostias
    communion: communion-dico-autem-vobis
    postcommunion: refecti-participatione-muneris-eventio
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

monica:
  feminine: true
  pieces:
    introit: introit-cognovi-domine-quia
    collect: deus-maerentium-consolator
    epistle: 1-tim-5-3-10
    gradual: gradual-diffusa-est-gratia-labiis
    alleluia: alleluia-specie-tua-et-pulchritudine-short
    paschal-alleluia: alleluia-specie-tua-et-pulchritudine
    tract: tract-veni-sponsa-christi-praeparavit
    gospel: luc-7-11-16
    offertory: offertory-diffusa-est-gratia
    secret: accepta-tibi-sit-domine
    communion: communion-dilexisti-iustitiam-et-odisti
    postcommunion: satiasti-domine-familiam

pius-v:
  pieces:
    introit: introit-si-diligis-me-simon
    collect: deus-qui-ad-conterendos
    epistle: 1-petr-5-1-4
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: oblatis-muneribus-quaesumus
    communion: communion-tu-es-petrus
    postcommunion: refectione-sancta-enutritam

stanislaus:
  name: { en: Stanislaus, es: Estanislao, pt: Estanislau }
  pieces:
    introit: introit-sacerdotes-dei-benedicite
    collect: deus-pro-cuius
    epistle: 2-cor-1-3-7
    gradual: gradual-gloria-et-honore-coronasti
    alleluia: alleluia-hic-est-sacerdos
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-16-24-27
    offertory: offertory-inveni-david-servum
    secret: { text: munera-tibi-domine-dicata, name: Stanisláo }
    communion: communion-posuisti-domine-in-capite
    postcommunion: { text: haec-nos-communio-purget, name: Stanisláo }
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

gregory-nazianzen:
  name: { en: Gregory, es: Gregorio, pt: Gregório }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: { text: deus-qui-populo-intercessorem, name: Gregórium }
    epistle: eccli-39-6-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-pontificis-tui-atque, name: Gregórii }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-egregius, name: Gregórius }

antoninus:
  name: { en: Antoninus, es: Antonino, pt: Antonino }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: sancti-antonini-domine
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Antoníno }

gordian-and-epimachus:
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: da-quaesumus-omnipotens-gordiani
    epistle: { text: sap-5-16-20, inferred: true }
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: hostias-tibi-domine-gordiani
    communion: communion-dico-autem-vobis
    postcommunion: quaesumus-omnipotens-deus-gordiano
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: apoc-19-1-9
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

philip-and-james:
  pieces:
    introit: introit-clamaverunt-ad-te-domine
    collect: deus-qui-nos-annua-instruamur
    epistle: sap-5-1-5
    gradual: gradual-constitues-eos-principes
    alleluia: alleluia-tanto-tempore-vobiscum
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia-tanto-tempore
    tract: tract-qui-seminant-in-lacrimis
    gospel: ioann-14-1-13
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem-plain
    secret: munera-domine-quae
    communion: communion-tanto-tempore-vobiscum-philippe-plain
    postcommunion: quaesumus-domine-salutaribus-orationibus
  paschal:
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-tanto-tempore-vobiscum-philippe

nereus-and-companions:
  pieces:
    introit: introit-ecce-oculi-domini
    collect: semper-nos-domine
    epistle: 1-petr-4-13-19
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-haec-est-vera-short
    paschal-alleluia: alleluia-haec-est-vera
    tract: tract-qui-seminant-in-lacrimis
    gospel: ioann-4-46-53
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem-plain
    secret: sanctorum-martyrum-tuorum-nerei
    communion: communion-gaudete-iusti-in-domino
    postcommunion: quaesumus-domine-ut-beatorum
  paschal:
    epistle: sap-5-1-5
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem

robert-bellarmine:
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-ad-errorum
    epistle: sap-7-7-14
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-qui-docti-fuerint-short
    paschal-alleluia: alleluia-qui-docti-fuerint
    tract: tract-bonum-est-confiteri
    gospel: matth-5-13-19
    offertory: offertory-mihi-autem-adhaerere
    secret: hostias-tibi-domine-roberti
    communion: communion-vos-estis-lux-mundi
    postcommunion: sacramenta-quae-sumpsimus-ardorem

boniface-of-tarsus:
  name: { en: Boniface, es: Bonifacio, pt: Bonifácio }
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: da-quaesumus-omnipotens-bonifatii
    epistle: sap-10-10-14
    gradual: gradual-beatus-vir-qui-timet
    alleluia: alleluia-posuisti-domine-super
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: matth-10-34-42
    offertory: offertory-gloria-et-honore
    secret: muneribus-nostris-quaesumus
    communion: communion-qui-vult-venire
    postcommunion: { text: refecti-participatione-muneris-cultum, name: Bonifátio }
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

john-baptist-de-la-salle:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-ad-christianam
    epistle: eccli-31-8-11
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: matth-18-1-5
    offertory: offertory-veritas-mea-et-misericordia
    secret: laudis-tibi-domine
    communion: communion-beatus-servus-quem
    postcommunion: refecti-cibo-potuque

ubald:
  name: { en: Ubald, es: Ubaldo, pt: Ubaldo }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: auxilium-tuum-nobis
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Ubáldo }

paschal-baylon:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-beatum-percepit
    epistle: eccli-31-8-11
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-35-40
    offertory: offertory-veritas-mea-et-misericordia
    secret: laudis-tibi-domine
    communion: communion-beatus-servus-quem
    postcommunion: refecti-cibo-potuque

venantius:
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: deus-qui-hunc
    epistle: sap-10-10-14
    gradual: gradual-beatus-vir-qui-timet
    alleluia: alleluia-posuisti-domine-super
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: luc-14-26-33
    offertory: offertory-gloria-et-honore
    secret: hanc-oblationem-omnipotens
    communion: communion-qui-vult-venire
    postcommunion: sumpsimus-domine-aeternae
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

peter-celestine:
  pieces:
    introit: introit-si-diligis-me-simon
    collect: deus-qui-beatum-caelestinum
    epistle: 1-petr-5-1-4
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: oblatis-muneribus-quaesumus
    communion: communion-tu-es-petrus
    postcommunion: refectione-sancta-enutritam

pudentiana:
  name: { en: Pudentiana, es: Pudenciana, pt: Pudenciana }
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: { text: exaudi-nos-deus-erudiamur, name: Pudentiánæ }
    epistle: 2-cor-10-17-18
    gradual: gradual-specie-tua-et-pulchritudine
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-audi-filia-et-vide
    gospel: matth-25-1-13
    offertory: offertory-filiae-regum-in-honore
    secret: accepta-tibi-sit-domine
    communion: communion-quinque-prudentes-virgines
    postcommunion: satiasti-domine-familiam

bernardine-of-siena:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: domine-iesu-qui-beato
    epistle: eccli-31-8-11
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-veritas-mea-et-misericordia
    secret: laudis-tibi-domine
    communion: communion-beatus-servus-quem
    postcommunion: refecti-cibo-potuque

gregory-vii:
  pieces:
    introit: introit-si-diligis-me-simon
    collect: deus-in-te-sperantium-tuenda
    epistle: 1-petr-5-1-4
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: oblatis-muneribus-quaesumus
    communion: communion-tu-es-petrus
    postcommunion: refectione-sancta-enutritam

urban:
  name: { en: Urban, es: Urbano, pt: Urbano }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Urbánum }
    epistle: 1-petr-5-1-4
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: { text: munera-quae-tibi, name: Urbáno }
    communion: communion-tu-es-petrus
    postcommunion: { text: multiplica-quaesumus-domine, name: Urbáni }

philip-neri:
  pieces:
    introit: introit-caritas-dei-diffusa-inhabitantem
    collect: deus-qui-beatum-sublimasti
    epistle: sap-7-7-14
    gradual: gradual-venite-filii-audite
    alleluia: alleluia-de-excelso-misit
    paschal-alleluia: alleluia-de-excelso-misit-concaluit-cor
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-35-40
    offertory: offertory-viam-mandatorum-tuorum
    secret: sacrificiis-praesentibus-quaesumus-penetravit
    communion: communion-cor-meum-et-caro
    postcommunion: caelestibus-domine-pasti-appetamus

eleutherius:
  name: { en: Eleutherius, es: Eleuterio, pt: Eleutério }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Eleuthérium }
    epistle: 1-petr-5-1-4
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: oblatis-muneribus-quaesumus
    communion: communion-tu-es-petrus
    postcommunion: refectione-sancta-enutritam

bede:
  name: { en: Bede, es: Beda, pt: Beda }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-ecclesiam-illustrari
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-confessoris-tui-atque, name: Bedæ }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-confessor, name: Beda }

john-i:
  name: { en: John, es: Juan, pt: João }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Ioánnem }
    epistle: 1-petr-5-1-4
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: oblatis-muneribus-quaesumus
    communion: communion-tu-es-petrus
    postcommunion: refectione-sancta-enutritam

augustine-of-canterbury:
  pieces:
    introit: introit-sacerdotes-tui-domine
    collect: deus-qui-anglorum
    epistle: 1-thess-2-2-9
    gradual: gradual-sacerdotes-eius-induam
    alleluia: alleluia-iuravit-dominus-et-non-paenitebit
    paschal-alleluia: alleluia-iuravit-dominus-et-non-paenitebit-amavit-eum
    tract: tract-beatus-vir-qui-timet
    gospel: luc-10-1-9
    offertory: offertory-veritas-mea-et-misericordia
    secret: sacrificium-tibi-offerimus
    communion: communion-beatus-servus-quem
    postcommunion: hostia-salutari-refecti

mary-magdalene-de-pazzi:
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: deus-virginitatis-amator
    epistle: 2-cor-10-17-18
    gradual: gradual-specie-tua-et-pulchritudine
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-audi-filia-et-vide
    gospel: matth-25-1-13
    offertory: offertory-filiae-regum-in-honore
    secret: accepta-tibi-sit-domine
    communion: communion-quinque-prudentes-virgines
    postcommunion: satiasti-domine-familiam

felix-i:
  name: { en: Felix, es: Félix, pt: Félix }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Felícem }
    epistle: 1-petr-5-1-4
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: oblatis-muneribus-quaesumus
    communion: communion-tu-es-petrus
    postcommunion: refectione-sancta-enutritam

queenship-of-mary:
  feminine: true
  pieces:
    introit: introit-gaudeamus-omnes-in-domino-reginae
    collect: concede-nobis-quaesumus-praesidio
    epistle: eccli-24-5
    gradual: gradual-ipse-habet-in-vestimento
    alleluia: alleluia-salve-regina-misericordiae
    paschal-alleluia: alleluia-beata-es-virgo-sustinuisti
    tract: tract-gaude-maria-virgo
    gospel: luc-1-26-33
    offertory: offertory-regali-ex-progenie
    secret: accipe-quaesumus-domine-laetantis
    communion: communion-regina-mundi-dignissima
    postcommunion: celebratis-sollemniis-domine

petronilla:
  name: { en: Petronilla, es: Petronila, pt: Petronila }
  feminine: true
  pieces:
    introit: introit-vultum-tuum-deprecabuntur
    collect: { text: exaudi-nos-deus-erudiamur, name: Petroníllæ }
    epistle: 1-cor-7-25-34
    gradual: gradual-concupivit-rex-decorem
    alleluia: alleluia-haec-est-virgo
    paschal-alleluia: alleluia-haec-est-virgo-o-quam
    tract: tract-quia-concupivit-rex-speciem
    gospel: matth-13-44-52
    offertory: offertory-afferentur-regi-virgines
    secret: accepta-tibi-sit-domine
    communion: communion-simile-est-regnum
    postcommunion: satiasti-domine-familiam
