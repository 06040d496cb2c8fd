greater-litanies:
  pieces:
    collect: praesta-quaesumus-omnipotens-afflictione
    secret: haec-munera-quaesumus
    postcommunion: vota-nostra-quaesumus

francis-of-paola:
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: deus-humilium-celsitudo
    epistle: philipp-3-7-12
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-timet
    paschal-alleluia: alleluia-beatus-vir-qui-timet-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-32-34
    offertory: offertory-in-virtute-tua-domine
    secret: haec-dona-devotae
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: sumpta-domine-sacramenta

isidore:
  name: { en: Isidore, es: Isidoro, pt: Isidoro }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: { text: deus-qui-populo-intercessorem, name: Isidórum }
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-pontificis-tui-atque, name: Isidóri }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-egregius, name: Isidórus }

vincent-ferrer:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-ecclesiam-vincentii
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

leo-the-great:
  name: { en: Leo, es: León, pt: Leão }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-pastorem, name: Leónem }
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

hermenegild:
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: deus-qui-beatum-hermenegildum
    epistle: sap-10-10-14
    gradual: gradual-beatus-vir-qui-timet
    alleluia: alleluia-posuisti-domine-super
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: luc-14-26-33
    offertory: offertory-gloria-et-honore
    secret: muneribus-nostris-quaesumus
    communion: communion-qui-vult-venire
    postcommunion: da-quaesumus-domine-gratulamur
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

justin:
  pieces:
    introit: introit-narraverunt-mihi-iniqui
    collect: deus-qui-per-stultitiam
    epistle: 1-cor-1-18-25
    gradual: gradual-sapientia-huius-mundi
    alleluia: alleluia-verumtamen-existimo-omnia
    paschal-alleluia: alleluia-sapientia-huius-mundi
    tract: tract-non-iudicavi-me-scire
    gospel: luc-12-2-8
    offertory: offertory-non-enim-iudicavi
    secret: munera-nostra-domine
    communion: communion-reposita-est-mihi
    postcommunion: caelesti-alimonia-refecti

tiburtius-and-companions:
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: praesta-quaesumus-omnipotens-valeriani
    epistle: sap-5-1-5
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: ioann-15-1-7
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: haec-hostia-quaesumus-absolvat
    communion: communion-dico-autem-vobis
    postcommunion: sacro-munere-satiati
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

anicetus:
  name: { en: Anicetus, es: Aniceto, pt: Aniceto }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Anicétum }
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

anselm:
  name: { en: Anselm, es: Anselmo, pt: Anselmo }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: { text: deus-qui-populo-intercessorem, name: Ansélmum }
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-pontificis-tui-atque, name: Ansélmi }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-egregius, name: Ansélmus }

soter-and-caius:
  name: { en: Soter and Caius, es: Sotero y Cayo, pt: Sotero e Caio }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-summos, name: Sotérem et Caium }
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

george:
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: deus-qui-nos-beati-georgii
    epistle: 2-tim-2-8-10
    gradual: gradual-beatus-vir-qui-timet
    alleluia: alleluia-posuisti-domine-super
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: matth-10-34-42
    offertory: offertory-gloria-et-honore
    secret: munera-domine-oblata-georgio
    communion: communion-qui-vult-venire
    postcommunion: supplices-te-rogamus-georgio
  paschal:
    introit: introit-protexisti-me-deus
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

fidelis:
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: deus-qui-beatum-seraphico
    epistle: sap-10-10-14
    gradual: gradual-beatus-vir-qui-timet
    alleluia: alleluia-posuisti-domine-super
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: matth-10-34-42
    offertory: offertory-gloria-et-honore
    secret: muneribus-nostris-quaesumus
    communion: communion-qui-vult-venire
    postcommunion: da-quaesumus-domine-gratulamur
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

mark:
  pieces:
    introit: introit-protexisti-me-deus-alleluia
    collect: deus-qui-beatum-evangelistam
    epistle: ezech-1-10-14
    gradual: { text: gradual-in-omnem-terram, inferred: true }
    alleluia: { text: alleluia-ego-vos-elegi, inferred: true }
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: { text: tract-desiderium-animae-eius, inferred: true }
    gospel: luc-10-1-9
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem-plain
    secret: beati-marci-evangelistae
    communion: communion-laetabitur-iustus-in-domino-plain
    postcommunion: tribuant-nobis-quaesumus
  paschal:
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

cletus-and-marcellinus:
  name: { en: Cletus and Marcellinus, es: Cleto y Marcelino, pt: Cleto e Marcelino }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-summos, name: Cletum et Marcellínum }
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

peter-canisius:
  name: { en: Peter, es: Pedro, pt: Pedro }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-ad-tuendam
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-confessoris-tui-atque, name: Petri }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-confessor, name: Petrus }

paul-of-the-cross:
  pieces:
    introit: introit-christo-confixus-sum-cruci-vivo
    collect: domine-iesu-christe-praedicandum
    epistle: 1-cor-1-17-25
    gradual: gradual-mihi-autem-absit
    alleluia: alleluia-christus-passus-est
    paschal-alleluia: alleluia-pro-omnibus-mortuus
    tract: tract-christo-igitur-passo
    gospel: luc-10-1-9
    offertory: offertory-ambulate-in-dilectione
    secret: caelestem-nobis-domine
    communion: communion-communicantes-christi-passionibus
    postcommunion: sumpsimus-domine-divinum

peter-of-verona:
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: praesta-quaesumus-omnipotens-dilatatione
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-cum-ceciderit
    alleluia: alleluia-qui-sequitur-me-non-ambulat
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: preces-quas-tibi
    communion: communion-qui-mihi-ministrat
    postcommunion: fideles-tuos-domine
  paschal:
    introit: introit-protexisti-me-deus
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

catherine-of-siena:
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: da-quaesumus-omnipotens-tantae
    epistle: 2-cor-10-17-18
    gradual: gradual-specie-tua-et-pulchritudine
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-audi-filia-et-vide
    gospel: matth-25-1-13
    offertory: offertory-filiae-regum-in-honore
    secret: ascendant-ad-te-domine-fragrans
    communion: communion-quinque-prudentes-virgines
    postcommunion: aeternitatem-nobis-domine
