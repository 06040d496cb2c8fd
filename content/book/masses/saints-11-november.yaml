all-saints:
  pieces:
    introit: introit-gaudeamus-omnes-in-domino-gaudent
    collect: omnipotens-sempiterne-deus-desideratam
    epistle: apoc-7-2-12
    gradual: gradual-timete-dominum-omnes-deest
    alleluia: alleluia-venite-ad-me-omnes
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-5-1-12
    offertory: offertory-iustorum-animae-in-manu
    secret: munera-tibi-domine-cunctorum
    communion: communion-beati-mundo-corde
    postcommunion: da-quaesumus-domine-laetari

all-souls:
  pieces:
    introit: introit-requiem-aeternam-dona
    collect: fidelium-deus-omnium
    epistle: 1-cor-15-51-57
    gradual: gradual-requiem-aeternam-dona
    tract: tract-absolve-domine-animas
    sequence: dies-irae-dies
    gospel: ioann-5-25-29
    offertory: offertory-domine-iesu-christe
    secret: hostias-quaesumus-domine-christianae
    communion: communion-lux-aeterna-luceat
    postcommunion: animabus-quaesumus-domine

all-souls-second:
  pieces:
    introit: introit-requiem-aeternam-dona
    collect: deus-indulgentiarum-domine
    epistle: 2-mach-12-43-46
    gradual: gradual-requiem-aeternam-dona
    tract: tract-absolve-domine-animas
    sequence: dies-irae-dies
    gospel: ioann-6-37-40
    offertory: offertory-domine-iesu-christe
    secret: propitiare-domine-supplicationibus-sociare
    communion: communion-lux-aeterna-luceat
    postcommunion: praesta-quaesumus-domine-purgatae

all-souls-third:
  pieces:
    introit: introit-requiem-aeternam-dona
    collect: deus-veniae-largitor
    epistle: apoc-14-13
    gradual: gradual-requiem-aeternam-dona
    tract: tract-absolve-domine-animas
    sequence: dies-irae-dies
    gospel: ioann-6-51-55
    offertory: offertory-domine-iesu-christe
    secret: deus-cuius-misericordiae
    communion: communion-lux-aeterna-luceat
    postcommunion: praesta-quaesumus-omnipotens-expiatae

charles-borromeo:
  name: { en: Charles, es: Carlos, pt: Carlos }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: ecclesiam-tuam-domine-caroli
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Cárolo }

vitalis-and-agricola:
  name: { en: Vitalis and Agricola, es: Vidal y Agrícola, pt: Vital e Agrícola }
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: praesta-quaesumus-omnipotens-vitalis
    epistle: hebr-10-32-38
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-16-24-27
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: { text: oblatis-quaesumus-domine-defende, name: Vitále et Agrícola }
    communion: communion-dico-autem-vobis
    postcommunion: { text: haec-nos-communio-crimine, name: Vitále et Agrícola }
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

four-crowned-martyrs:
  pieces:
    introit: introit-intret-in-conspectu
    collect: praesta-quaesumus-omnipotens-pios
    epistle: hebr-11-33-39
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-corpora-sanctorum-in-pace
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-5-1-12
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: benedictio-tua-domine
    communion: communion-et-si-coram
    postcommunion: caelestibus-refecti-sacramentis-triumphis
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

dedication-of-the-lateran:
  pieces:
    introit: introit-terribilis-est-locus
    collect: deus-qui-nobis-consecrationis
    epistle: apoc-21-2-5
    gradual: gradual-locus-iste-a-deo-factus
    alleluia: alleluia-adorabo-ad-templum
    paschal-alleluia: alleluia-adorabo-ad-templum-bene-fundata
    tract: tract-qui-confidunt-in-domino
    gospel: luc-19-1-10
    offertory: offertory-domine-deus-in-simplicitate
    secret: annue-quaesumus-domine
    communion: communion-domus-mea-domus
    postcommunion: deus-qui-de-vivis

theodore:
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: deus-qui-nos-beati-theodori
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-cum-ceciderit
    alleluia: alleluia-qui-sequitur-me-non-ambulat
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: suscipe-domine-fidelium-theodoro
    communion: communion-qui-mihi-ministrat
    postcommunion: praesta-nobis-quaesumus-theodoro
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

andrew-avellino:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-in-corde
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

tryphon-and-companions:
  name: { en: 'Tryphon, Respicius and Nympha', es: 'Trifón, Respicio y Ninfa', pt: 'Trifão, Respício e Ninfa' }
  pieces:
    introit: introit-clamaverunt-iusti-et-dominus
    collect: fac-nos-quaesumus-tryphonis
    epistle: rom-8-18-23
    gradual: gradual-vindica-domine-sanguinem
    alleluia: alleluia-pretiosa-in-conspectu
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-laetamini-in-domino-plain
    secret: munera-tibi-domine-reddantur
    communion: communion-quicumque-fecerit-voluntatem
    postcommunion: { text: praesta-nobis-quaesumus-contingimus, name: 'Tryphóne, Respício et Nympha' }

martin-of-tours:
  pieces:
    introit: introit-statuit-ei-dominus
    collect: deus-qui-conspicis-subsistimus
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-beatus-vir-sanctus
    paschal-alleluia: alleluia-beatus-vir-sanctus-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: luc-11-33-36
    offertory: offertory-veritas-mea-et-misericordia
    secret: sanctifica-quaesumus-domine-antistitis
    communion: communion-beatus-servus-quem
    postcommunion: praesta-quaesumus-domine-reddantur

mennas:
  name: { en: Mennas, es: Menas, pt: Menas }
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: { text: praesta-quaesumus-omnipotens-roboremur, name: Mennæ }
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-cum-ceciderit
    alleluia: alleluia-qui-sequitur-me-non-ambulat
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: muneribus-nostris-quaesumus
    communion: communion-qui-mihi-ministrat
    postcommunion: da-quaesumus-domine-gratulamur
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

martin-i:
  name: { en: Martin, es: Martín, pt: Martinho }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Martínum }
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

didacus:
  name: { en: Didacus, es: Diego, pt: Diogo }
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: omnipotens-sempiterne-deus-didaci
    epistle: 1-cor-4-9-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-timet
    paschal-alleluia: alleluia-beatus-vir-qui-timet-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-32-34
    offertory: offertory-in-virtute-tua-domine
    secret: praesta-nobis-quaesumus-purificet
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: { text: quaesumus-omnipotens-deus-percepimus, name: Dídaco }

josaphat:
  pieces:
    introit: introit-gaudeamus-omnes-in-domino-iosaphat
    collect: excita-quaesumus-domine-vereamur
    epistle: hebr-5-1-6
    gradual: gradual-inveni-david-servum
    alleluia: alleluia-hic-est-sacerdos
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: ioann-10-11-16
    offertory: offertory-maiorem-caritatem-nemo
    secret: clementissime-deus-munera
    communion: communion-ego-sum-pastor-cognoscunt-plain
    postcommunion: spiritum-domine-fortitudinis
  paschal:
    communion: communion-ego-sum-pastor-cognoscunt

albert-the-great:
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-beatum-albertum
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: sacrificiis-praesentibus-domine-alberti
    communion: communion-fidelis-servus-et-prudens
    postcommunion: per-haec-sancta

gertrude:
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: deus-qui-in-corde-gertrudis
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

gregory-the-wonderworker:
  name: { en: Gregory, es: Gregorio, pt: Gregório }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: { text: da-quaesumus-omnipotens-augeat, name: Gregórii }
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: marc-11-22-24
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Gregório }

basilicas-of-peter-and-paul:
  pieces:
    introit: introit-terribilis-est-locus
    collect: deus-qui-nobis-consecrationis
    epistle: apoc-21-2-5
    gradual: gradual-locus-iste-a-deo-factus
    alleluia: alleluia-adorabo-ad-templum
    paschal-alleluia: alleluia-adorabo-ad-templum-bene-fundata
    tract: tract-qui-confidunt-in-domino
    gospel: luc-19-1-10
    offertory: offertory-domine-deus-in-simplicitate
    secret: annue-quaesumus-domine
    communion: communion-domus-mea-domus
    postcommunion: deus-qui-de-vivis

elizabeth-of-hungary:
  feminine: true
  pieces:
    introit: introit-cognovi-domine-quia
    collect: tuorum-corda-fidelium
    epistle: prov-31-10-31
    gradual: gradual-diffusa-est-gratia-labiis
    alleluia: alleluia-specie-tua-et-pulchritudine-short
    paschal-alleluia: alleluia-specie-tua-et-pulchritudine
    tract: tract-veni-sponsa-christi-praeparavit
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: accepta-tibi-sit-domine
    communion: communion-dilexisti-iustitiam-et-odisti
    postcommunion: satiasti-domine-familiam

pontian:
  name: { en: Pontian, es: Ponciano, pt: Ponciano }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Pontiánum }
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

felix-of-valois:
  name: { en: Felix, es: Félix, pt: Félix }
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: deus-qui-beatum-eremo
    epistle: 1-cor-4-9-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-timet
    paschal-alleluia: alleluia-beatus-vir-qui-timet-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-32-34
    offertory: offertory-in-virtute-tua-domine
    secret: praesta-nobis-quaesumus-purificet
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: { text: quaesumus-omnipotens-deus-percepimus, name: Felíce }

presentation-of-mary:
  feminine: true
  pieces:
    introit: introit-salve-sancta-parens
    collect: deus-qui-beatam-praesentari
    epistle: eccli-24-14-16
    gradual: gradual-benedicta-et-venerabilis
    alleluia: alleluia-post-partum-virgo
    paschal-alleluia: alleluia-virga-iesse-floruit-ave-maria
    tract: tract-gaude-maria-virgo
    gospel: luc-11-27-28
    offertory: offertory-ave-maria-gratia
    secret: tua-domine-propitiatione
    communion: communion-beata-viscera-mariae
    postcommunion: sumptis-domine-salutis

cecilia:
  feminine: true
  pieces:
    introit: introit-loquebar-de-testimoniis
    collect: deus-qui-nos-annua-caeciliae
    epistle: eccli-51-13-17
    gradual: gradual-audi-filia-et-vide
    alleluia: alleluia-quinque-prudentes-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-veni-sponsa-christi
    gospel: matth-25-1-13
    offertory: offertory-afferentur-regi-virgines
    secret: haec-hostia-domine-propitiatione
    communion: communion-confundantur-superbi-quia
    postcommunion: satiasti-domine-familiam

clement:
  name: { en: Clement, es: Clemente, pt: Clemente }
  pieces:
    introit: introit-dicit-dominus-sermones
    collect: { text: gregem-tuum-pastor-martyrem, name: Cleméntem }
    epistle: philipp-3-17-21
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: oblatis-muneribus-quaesumus
    communion: communion-tu-es-petrus
    postcommunion: refectione-sancta-enutritam

felicity:
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: praesta-quaesumus-omnipotens-felicitatis
    epistle: eccli-51-1-8
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-specie-tua-et-pulchritudine-short
    paschal-alleluia: alleluia-specie-tua-et-pulchritudine
    tract: tract-veni-sponsa-christi
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: vota-populi-tui-domine
    communion: communion-principes-persecuti-sunt
    postcommunion: supplices-te-rogamus-multiplices

john-of-the-cross:
  name: { en: John, es: Juan, pt: João }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-sanctum-abnegationis
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-confessoris-tui-atque, name: Ioánnis }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-confessor, name: Ioánnes }

chrysogonus:
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: adesto-domine-supplicationibus-reos
    epistle: sap-10-10-14
    gradual: gradual-beatus-vir-qui-timet
    alleluia: alleluia-posuisti-domine-super
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: matth-10-34-42
    offertory: offertory-gloria-et-honore
    secret: oblatis-quaesumus-domine-chrysogono
    communion: communion-qui-vult-venire
    postcommunion: tui-domine-perceptione
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

catherine-of-alexandria:
  name: { en: Catherine, es: Catalina, pt: Catarina }
  feminine: true
  pieces:
    introit: introit-loquebar-de-testimoniis
    collect: deus-qui-dedisti
    epistle: eccli-51-1-8
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-veni-sponsa-christi
    gospel: matth-25-1-13
    offertory: offertory-afferentur-regi-virgines
    secret: { text: suscipe-domine-munera-liberari, name: Catharínæ }
    communion: communion-confundantur-superbi-quia
    postcommunion: { text: auxilientur-nobis-domine-sumpta, name: Catharína }

sylvester-the-abbot:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: clementissime-deus-qui-sanctum
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: quaesumus-domine-ut-dum-haec
    communion: communion-fidelis-servus-et-prudens
    postcommunion: divina-dape-refectis

peter-of-alexandria:
  name: { en: Peter, es: Pedro, pt: Pedro }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: { text: infirmitatem-nostram-respice-gravat, name: Petri }
    epistle: iac-1-12-18
    gradual: gradual-inveni-david-servum
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: luc-14-26-33
    offertory: offertory-veritas-mea-et-misericordia
    secret: { text: hostias-tibi-domine-assume, name: Petri }
    communion: communion-semel-iuravi-in-sancto
    postcommunion: { text: refecti-participatione-muneris-exsequimur, name: Petro }
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

saturninus:
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: deus-qui-nos-beati-saturnini
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-cum-ceciderit
    alleluia: alleluia-qui-sequitur-me-non-ambulat
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: munera-domine-tibi
    communion: communion-qui-mihi-ministrat
    postcommunion: sanctificet-nos-quaesumus
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

andrew:
  pieces:
    introit: introit-mihi-autem-nimis
    collect: maiestatem-tuam-domine-perpetuus
    epistle: rom-10-10-18
    gradual: gradual-constitues-eos-principes
    alleluia: alleluia-dilexit-andream-dominus
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: { text: tract-desiderium-animae-eius, inferred: true }
    gospel: matth-4-18-22
    offertory: offertory-mihi-autem-nimis
    secret: sacrificium-nostrum-tibi-precatio
    communion: communion-venite-post-me-faciam
    postcommunion: sumpsimus-domine-divina-prodesse
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino
