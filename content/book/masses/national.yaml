peter-claver:
  pieces:
    introit: introit-satiavit-dominus-animam
    collect: deus-qui-abreptos
    epistle: isai-58-6-10
    gradual: gradual-liberabit-pauperem-a-potente
    alleluia: alleluia-exsurge-domine-deus-exaltetur
    paschal-alleluia: alleluia-anima-nostra-sicut-erepta-prope-timentes
    tract: tract-misit-me-dominus
    gospel: luc-10-29-37
    offertory: offertory-eo-quod-liberassem
    secret: caritatis-victima-quam
    communion: communion-ego-pascam-oves
    postcommunion: crescat-in-nobis

isaac-jogues-and-companions:
  pieces:
    introit: introit-hi-sunt-qui-venerunt-dealbaverunt
    collect: deus-qui-primitias
    epistle: 2-cor-12-11-15
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-sicut-abundant-passiones
    paschal-alleluia: alleluia-sicut-abundant-passiones-gloriosus-deus
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-tamquam-aurum-in-fornace
    secret: immaculatam-hostiam-fac-nos-domine
    communion: communion-magnificabitur-christus-in-corpore
    postcommunion: fortium-pane-refectis

isidore-the-farmer:
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: da-nobis-quaesumus
    epistle: iac-5-7-18
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-timet
    paschal-alleluia: alleluia-beatus-vir-qui-timet-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: ioann-15-1-7
    offertory: offertory-in-virtute-tua-domine
    secret: propitiare-domine-supplicationibus-isidoro
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: sit-nobis-domine

frances-cabrini:
  pieces:
    introit: introit-tenuisti-manum-dexteram-deduxisti
    collect: domine-iesu-christe-xaveriam
    epistle: 1-cor-1-26-31
    gradual: gradual-deus-qui-praecinxit-qui-perfecit
    alleluia: alleluia-omnibus-omnia-factus
    paschal-alleluia: { text: alleluia-adducentur-regi-virgines-specie-tua, inferred: true }
    tract: { text: tract-audi-filia-et-vide, inferred: true }
    gospel: matth-11-25-30
    offertory: offertory-mihi-autem-adhaerere
    secret: not-held
    communion: communion-venite-ad-me-omnes
    postcommunion: not-held

our-lady-of-guadalupe:
  pieces:
    introit: introit-salve-sancta-parens
    collect: deus-qui-sub-beatissimae
    epistle: eccli-24-23-31
    gradual: gradual-quae-est-ista-progreditur
    alleluia: alleluia-flores-apparuerunt-in-terra-putationis
    paschal-alleluia: { text: alleluia-virga-iesse-floruit-ave-maria, inferred: true }
    tract: { text: tract-gaude-maria-virgo, inferred: true }
    gospel: luc-1-39-47
    offertory: offertory-elegi-et-sanctificavi
    secret: tua-domine-propitiatione
    communion: communion-non-fecit-taliter
    postcommunion: sumptis-domine-salutis

rose-of-lima-patroness:
  pieces:
    introit: introit-gaudeamus-omnes-in-domino-rosae
    collect: bonorum-omnium-largitor
    epistle: { text: 2-cor-10-17-18, inferred: true }
    gradual: gradual-adiuvabit-eam-deus
    alleluia: alleluia-quasi-arcus-refulgens
    paschal-alleluia: { text: alleluia-adducentur-regi-virgines-specie-tua, inferred: true }
    tract: { text: tract-audi-filia-et-vide, inferred: true }
    gospel: matth-13-31-35
    offertory: offertory-obaudite-me-divini
    secret: acceptae-sint-tibi
    communion: communion-florete-flores-quasi-collaudate
    postcommunion: not-held

eucharistic-heart:
  pieces:
    introit: introit-sciens-iesus-quia
    collect: domine-iesu-christe-effundens
    epistle: ephes-3-8-19
    gradual: gradual-exsulta-et-lauda
    alleluia: alleluia-quid-bonum-eius
    gospel: luc-22-15-20
    offertory: offertory-quam-magna-multitudo
    secret: { text: tuere-nos-domine, inferred: true }
    communion: communion-ecce-ego-vobiscum
    postcommunion: not-held

john-de-britto:
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: deus-qui-ad-fidem
    epistle: { text: 2-tim-2-8-10, inferred: true }
    gradual: { text: gradual-iustus-cum-ceciderit, inferred: true }
    alleluia: { text: alleluia-qui-sequitur-me-non-ambulat, inferred: true }
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: suscipe-domine-munera
    communion: communion-qui-mihi-ministrat
    postcommunion: redemptionis-humanae-pignore
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

finding-of-the-cross:
  pieces:
    introit: introit-nos-autem-gloriari
    collect: deus-qui-in-praeclara
    epistle: philipp-2-5-11
    gradual: gradual-christus-factus-est-pro-nobis
    alleluia: alleluia-dulce-lignum-dulces
    paschal-alleluia: alleluia-dicite-in-gentibus-dulce-lignum
    tract: tract-adoramus-te-christe-benedicimus
    gospel: ioann-3-1-15
    offertory: offertory-dextera-domini-fecit
    secret: sacrificium-domine-quod-conterendas
    communion: communion-per-signum-crucis
    postcommunion: repleti-alimonia-caelesti-poculo

queen-of-peace:
  pieces:
    introit: { text: introit-salve-sancta-parens, inferred: true }
    collect: { text: concede-nos-famulos, inferred: true }
    epistle: { text: eccli-24-14-16, inferred: true }
    gradual: { text: gradual-benedicta-et-venerabilis, inferred: true }
    alleluia: { text: alleluia-post-partum-virgo, inferred: true }
    paschal-alleluia: { text: alleluia-virga-iesse-floruit-ave-maria, inferred: true }
    tract: { text: tract-gaude-maria-virgo, inferred: true }
    gospel: { text: luc-11-27-28, inferred: true }
    offertory: { text: offertory-ave-maria-gratia, inferred: true }
    secret: { text: tua-domine-propitiatione, inferred: true }
    communion: { text: communion-beata-viscera-mariae, inferred: true }
    postcommunion: { text: sumptis-domine-salutis, inferred: true }

ignatius-de-azevedo-and-companions:
  pieces:
    introit: introit-intret-in-conspectu
    collect: omnipotens-aeterne-deus-brasiliae
    epistle: sap-3-1-8
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-corpora-sanctorum-in-pace
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-21-9-19
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: suscipe-domine-acceptissimum
    communion: { text: communion-et-si-coram, inferred: true }
    postcommunion: fidem-in-nobis
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

mediatrix-of-all-graces:
  pieces:
    introit: introit-adeamus-cum-fiducia-levavi-oculos
    collect: domine-iesu-christe-mediatricem
    epistle: isai-55-1-3
    gradual: gradual-in-me-gratia-viae
    alleluia: alleluia-salve-mater-misericordiae
    paschal-alleluia: alleluia-leva-in-circuitu-filii-tui
    tract: tract-ego-sum-radix
    gospel: { text: ioann-19-25-27, inferred: true }
    offertory: offertory-recordare-virgo-mater
    secret: matris-tuae-ac-mediatricis
    communion: communion-valde-mirabilis-es-o-maria
    postcommunion: subveniat-nobis-domine-mediatricis

our-lady-aparecida:
  pieces:
    introit: introit-gaudens-gaudebo-in-domino
    collect: deus-qui-per-immaculatam-maternis
    epistle: apoc-12-1-16
    gradual: { text: gradual-benedicta-es-tu-virgo, inferred: true }
    alleluia: { text: alleluia-tota-pulchra-es-maria, inferred: true }
    paschal-alleluia: { text: alleluia-tu-gloria-ierusalem, inferred: true }
    tract: { text: tract-fundamenta-eius-in-montibus, inferred: true }
    gospel: luc-1-26-28
    offertory: { text: offertory-ave-maria-gratia-plena, inferred: true }
    secret: { text: salutarem-hostiam-quam, inferred: true }
    communion: { text: communion-gloriosa-dicta-sunt-potens, inferred: true }
    postcommunion: { text: sacramenta-quae-sumpsimus-reparent, inferred: true }

holy-relics:
  pieces:
    introit: introit-multae-tribulationes-iustorum
    collect: auge-in-nobis
    epistle: eccli-44-10-15
    gradual: gradual-exsultabunt-sancti-in-gloria-laetabuntur
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: imploramus-domine-clementiam-reliquias
    communion: communion-gaudete-iusti-in-domino-rectos
    postcommunion: multiplica-super-nos-quaesumus

roch-gonzalez-and-companions:
  pieces:
    introit: { text: introit-sapientiam-sanctorum-narrent, inferred: true }
    collect: deus-omnipotens-qui-beatos
    epistle: { text: sap-5-16-20, inferred: true }
    gradual: { text: gradual-anima-nostra-sicut, inferred: true }
    alleluia: { text: alleluia-iusti-epulentur-et-exsultent, inferred: true }
    paschal-alleluia: { text: alleluia-sancti-tui-domine, inferred: true }
    tract: { text: tract-qui-seminant-in-lacrimis, inferred: true }
    gospel: { text: luc-6-17-23, inferred: true }
    offertory: { text: offertory-exsultabunt-sancti-in-gloria, inferred: true }
    secret: not-held
    communion: { text: communion-dico-autem-vobis, inferred: true }
    postcommunion: not-held
  paschal:
    introit: { text: introit-sancti-tui-domine-benedicent, inferred: true }
    epistle: { text: 1-petr-1-3-7, inferred: true }
    gospel: { text: ioann-15-5-11, inferred: true }
    offertory: { text: offertory-laetamini-in-domino, inferred: true }
    communion: { text: communion-gaudete-iusti-in-domino, inferred: true }

philip-of-jesus:
  pieces:
    introit: introit-in-nomine-iesu-benedic-anima
    collect: deus-qui-inter
    epistle: gal-6-14-18
    gradual: gradual-benedic-anima-mea-domino-retributiones
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: { text: alleluia-confitebuntur-caeli-mirabilia, inferred: true }
    tract: tract-dextera-domini-fecit-virtutem
    gospel: matth-16-24-27
    offertory: offertory-veritas-mea-et-misericordia
    secret: not-held
    communion: communion-qui-vult-venire
    postcommunion: not-held
