precious-blood:
  pieces:
    introit: introit-redemisti-nos-domine
    collect: omnipotens-sempiterne-deus-cultu
    epistle: hebr-9-11-15
    gradual: gradual-hic-est-qui-venit
    alleluia: alleluia-si-testimonium-hominum
    paschal-alleluia: alleluia-dignus-es-domine
    tract: tract-gratificavit-nos-deus
    gospel: ioann-19-30-35
    offertory: offertory-calix-benedictionis-cui-benedicimus
    secret: per-haec-divina
    communion: communion-christus-semel-oblatus
    postcommunion: ad-sacram-domine

visitation:
  feminine: true
  pieces:
    introit: introit-salve-sancta-parens
    collect: famulis-tuis-quaesumus
    epistle: cant-2-8-14
    gradual: gradual-benedicta-et-venerabilis
    alleluia: alleluia-felix-es-sacra-dignissima
    paschal-alleluia: alleluia-virga-iesse-floruit-ave-maria
    tract: tract-gaude-maria-virgo
    gospel: luc-1-39-47
    offertory: offertory-beata-es-virgo
    secret: unigeniti-tui-domine
    communion: communion-beata-viscera-mariae
    postcommunion: sumpsimus-domine-celebritatis

processus-and-martinian:
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: deus-qui-nos-sanctorum
    epistle: hebr-10-32-38
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-16-24-27
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: suscipe-domine-preces
    communion: communion-dico-autem-vobis
    postcommunion: corporis-sacri-et-pretiosi
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

irenaeus:
  pieces:
    introit: introit-lex-veritatis-fuit
    collect: deus-qui-beato-irenaeo
    epistle: 2-tim-3-14-17
    gradual: gradual-propter-fratres-meos
    alleluia: alleluia-in-multitudine-presbyterorum
    paschal-alleluia: alleluia-custodi-innocentiam-et-vide
    tract: tract-apud-dominum-gressus
    gospel: matth-10-28-33
    offertory: offertory-doctrinam-quasi-ante
    secret: deus-qui-credentes
    communion: communion-videte-quoniam-non-soli
    postcommunion: deus-auctor-pacis-impugnationibus

anthony-mary-zaccaria:
  pieces:
    introit: introit-sermo-meus-et-praedicatio
    collect: fac-nos-domine
    epistle: 1-tim-4-8-16
    gradual: gradual-testis-mihi-est-deus
    alleluia: alleluia-repleti-fructu-iustitiae
    paschal-alleluia: alleluia-repletus-sum-consolatione
    tract: tract-qui-gloriatur-in-domino
    gospel: marc-10-15-21
    offertory: offertory-in-conspectu-angelorum
    secret: ad-mensam-caelestis
    communion: communion-imitatores-mei-estote
    postcommunion: caelesti-dape-qua-pasti

cyril-and-methodius:
  pieces:
    introit: introit-sacerdotes-tui-domine
    collect: omnipotens-sempiterne-deus-slavoniae
    epistle: hebr-7-23-27
    gradual: gradual-sacerdotes-eius-induam
    alleluia: alleluia-iuravit-dominus-et-non-paenitebit
    paschal-alleluia: alleluia-iuravit-dominus-et-non-paenitebit-amavit-eum
    tract: tract-beatus-vir-qui-timet
    gospel: luc-10-1-9
    offertory: offertory-mirabilis-deus-in-sanctis-plain
    secret: preces-nostras-quaesumus-gratae
    communion: communion-quod-dico-vobis
    postcommunion: quaesumus-omnipotens-deus-praebere

elizabeth-of-portugal:
  feminine: true
  pieces:
    introit: introit-cognovi-domine-quia
    collect: clementissime-deus-qui-beatam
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

seven-brothers:
  pieces:
    introit: introit-laudate-pueri-dominum-sterilem
    collect: praesta-quaesumus-omnipotens-pios
    epistle: prov-31-10-31
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-haec-est-vera-short
    paschal-alleluia: alleluia-haec-est-vera
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-12-46-50
    offertory: offertory-anima-nostra-sicut-erepta
    secret: sacrificiis-praesentibus-quaesumus-saluti
    communion: communion-quicumque-fecerit-voluntatem
    postcommunion: quaesumus-omnipotens-deus-pignus

pius-i:
  name: { en: Pius, es: Pío, pt: Pio }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Pium }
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

john-gualbert:
  name: { en: John, es: Juan, pt: João }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: intercessio-nos-quaesumus-valemus, name: Ioánnis }
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-43-48-est
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: { text: sacris-altaribus-domine-superpositas, name: Ioánnes }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: protegat-nos-domine-intercedendo, name: Ioánnes }

nabor-and-felix:
  pieces:
    introit: introit-salus-autem-iustorum
    collect: praesta-quaesumus-domine-deserunt
    epistle: hebr-10-32-38
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-te-martyrum-candidatus
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-iustorum-animae-in-manu
    secret: munera-plebis-tuae
    communion: communion-quod-dico-vobis
    postcommunion: nataliciis-sanctorum-tuorum
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

bonaventure:
  name: { en: Bonaventure, es: Buenaventura, pt: Boaventura }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: { text: deus-qui-populo-intercessorem, name: Bonaventúram }
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-iuravit-dominus-et-non-paenitebit
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-veritas-mea-et-misericordia
    secret: { text: sancti-confessoris-tui-atque-pietati, name: Bonaventúræ }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: deus-fidelium-remunerator-venerandam, name: Bonaventúræ }

henry:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-hodierna-henricum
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

our-lady-of-mount-carmel:
  feminine: true
  pieces:
    introit: introit-gaudeamus-omnes-in-domino-collaudant
    collect: deus-qui-beatissimae
    epistle: eccli-24-23-31
    gradual: gradual-benedicta-et-venerabilis
    alleluia: alleluia-per-te-dei-genetrix
    paschal-alleluia: alleluia-virga-iesse-floruit-ave-maria
    tract: tract-gaude-maria-virgo
    gospel: luc-11-27-28
    offertory: offertory-recordare-virgo-mater
    secret: sanctifica-domine-quaesumus
    communion: communion-regina-mundi-dignissima
    postcommunion: adiuvet-nos-quaesumus

alexius:
  name: { en: Alexius, es: Alejo, pt: Aleixo }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: deus-qui-nos-beati-actiones, name: Aléxii }
    epistle: 1-tim-6-6-12
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-veritas-mea-et-misericordia
    secret: laudis-tibi-domine
    communion: communion-beatus-servus-quem
    postcommunion: refecti-cibo-potuque

camillus:
  pieces:
    introit: introit-maiorem-hac-dilectionem
    collect: deus-qui-sanctum-camillum
    epistle: 1-ioann-3-13-18
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-timet
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: ioann-15-12-16
    offertory: offertory-in-virtute-tua-domine
    secret: hostia-immaculata-qua-illud
    communion: communion-infirmus-fui-et-visitastis
    postcommunion: per-haec-caelestia

symphorosa-and-sons:
  name: { en: Symphorosa and her sons, es: Sinforosa y sus hijos, pt: Sinforosa e seus filhos }
  pieces:
    introit: introit-clamaverunt-iusti-et-dominus
    collect: { text: deus-qui-nos-concedis-colere, name: Symphorósæ et filiórum eius }
    epistle: hebr-11-33-39
    gradual: gradual-ecce-quam-bonum
    alleluia: alleluia-haec-est-vera-short
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-laetamini-in-domino-plain
    secret: munera-tibi-domine-reddantur
    communion: communion-quicumque-fecerit-voluntatem
    postcommunion: { text: praesta-nobis-quaesumus-contingimus, name: Symphorósa et fíliis eius }

vincent-de-paul:
  name: { en: Vincent, es: Vicente, pt: Vicente }
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: deus-qui-ad-evangelizandum
    epistle: 1-cor-4-9-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-timet
    paschal-alleluia: alleluia-beatus-vir-qui-timet-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: luc-10-1-9
    offertory: offertory-in-virtute-tua-domine
    secret: praesta-nobis-quaesumus-purificet
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: { text: quaesumus-omnipotens-deus-percepimus, name: Vincéntio }

jerome-emiliani:
  pieces:
    introit: introit-effusum-est-in-terra
    collect: deus-misericordiarum-pater
    epistle: isai-58-7-11
    gradual: gradual-deriventur-fontes-tui-foras
    alleluia: alleluia-dispersit-dedit-pauperibus
    paschal-alleluia: alleluia-beatus-vir-qui-timet-dispersit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-13-21
    offertory: offertory-quando-orabas-cum-lacrimis
    secret: clementissime-deus-qui-veteri
    communion: communion-religio-munda-et-immaculata
    postcommunion: angelorum-pane-refecti

margaret-of-antioch:
  name: { en: Margaret, es: Margarita, pt: Margarida }
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: { text: indulgentiam-nobis-quaesumus-castitatis, name: Margaríta }
    epistle: eccli-51-13-17
    gradual: gradual-adiuvabit-eam-deus
    alleluia: alleluia-haec-est-virgo
    paschal-alleluia: alleluia-haec-est-virgo-o-quam
    tract: tract-veni-sponsa-christi
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: { text: hostias-tibi-domine-dicatas, name: Margarítæ }
    communion: communion-feci-iudicium-et-iustitiam
    postcommunion: { text: divini-muneris-largitate-vivamus, name: Margaríta }

lawrence-of-brindisi:
  name: { en: Lawrence, es: Lorenzo, pt: Lourenço }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-ad-ardua
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-confessoris-tui-atque, name: Lauréntii }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-confessor, name: Lauréntius }

praxedes:
  name: { en: Praxedes, es: Práxedes, pt: Praxedes }
  feminine: true
  pieces:
    introit: introit-loquebar-de-testimoniis
    collect: { text: exaudi-nos-deus-erudiamur, name: Praxédis }
    epistle: 1-cor-7-25-34
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-specie-tua-et-pulchritudine-short
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-audi-filia-et-vide
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: accepta-tibi-sit-domine
    communion: communion-simile-est-regnum
    postcommunion: satiasti-domine-familiam

mary-magdalene:
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: beatae-mariae-magdalenae
    epistle: cant-3-2-5
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-diffusa-est-gratia-labiis
    paschal-alleluia: alleluia-specie-tua-et-pulchritudine
    tract: tract-veni-sponsa-christi-praeparavit
    gospel: luc-7-36-50
    offertory: offertory-filiae-regum-in-honore
    secret: munera-nostra-quaesumus-impensum
    communion: communion-feci-iudicium-et-iustitiam
    postcommunion: sumpto-quaesumus-domine

apollinaris:
  pieces:
    introit: introit-sacerdotes-dei-benedicite
    collect: deus-fidelium-remunerator-apollinaris
    epistle: 1-petr-5-1-11
    gradual: gradual-inveni-david-servum
    alleluia: alleluia-iuravit-dominus-et-non-paenitebit
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: luc-22-24-30
    offertory: offertory-veritas-mea-et-misericordia
    secret: respice-domine-propitius
    communion: communion-domine-quinque-talenta
    postcommunion: tua-sancta-sumentes

liborius:
  name: { en: Liborius, es: Liborio, pt: Libório }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: { text: da-quaesumus-omnipotens-augeat, name: Libórii }
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Libório }

christina:
  name: { en: Christina, es: Cristina, pt: Cristina }
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: { text: indulgentiam-nobis-quaesumus-castitatis, name: Christína }
    epistle: eccli-51-13-17
    gradual: gradual-adiuvabit-eam-deus
    alleluia: alleluia-haec-est-virgo
    paschal-alleluia: alleluia-haec-est-virgo-o-quam
    tract: tract-veni-sponsa-christi
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: { text: hostias-tibi-domine-dicatas, name: Christínæ }
    communion: communion-feci-iudicium-et-iustitiam
    postcommunion: { text: divini-muneris-largitate-vivamus, name: Christína }

james:
  pieces:
    introit: introit-mihi-autem-nimis
    collect: esto-domine-plebi
    epistle: 1-cor-4-9-15
    gradual: gradual-constitues-eos-principes
    alleluia: alleluia-ego-vos-elegi
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: matth-20-20-23
    offertory: offertory-in-omnem-terram
    secret: oblationes-populi-tui-quaesumus
    communion: communion-vos-qui-secuti
    postcommunion: beati-apostoli-tui-iacobi
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

christopher:
  name: { en: Christopher, es: Cristóbal, pt: Cristóvão }
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: { text: praesta-quaesumus-omnipotens-roboremur, name: Christóphori }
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

anne:
  feminine: true
  pieces:
    introit: introit-gaudeamus-omnes-in-domino-annae
    collect: deus-qui-beatae
    epistle: prov-31-10-31
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-diffusa-est-gratia-labiis
    paschal-alleluia: alleluia-specie-tua-et-pulchritudine
    tract: tract-veni-sponsa-christi-praeparavit
    gospel: matth-13-44-52
    offertory: offertory-filiae-regum-in-honore
    secret: sacrificiis-praesentibus-quaesumus-annae
    communion: communion-diffusa-est-gratia
    postcommunion: caelestibus-sacramentis-vegetati

pantaleon:
  name: { en: Pantaleon, es: Pantaleón, pt: Pantaleão }
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: { text: praesta-quaesumus-omnipotens-pravis, name: Pantaleóne }
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-cum-ceciderit
    alleluia: alleluia-qui-sequitur-me-non-ambulat
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: accepta-sit-in-conspectu
    communion: communion-qui-mihi-ministrat
    postcommunion: { text: refecti-participatione-muneris-cultum, name: Pantaleóne }
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

nazarius-and-companions:
  pieces:
    introit: introit-intret-in-conspectu
    collect: sanctorum-tuorum-nos-domine
    epistle: sap-10-17-20
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-corpora-sanctorum-in-pace
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-21-9-19
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: concede-nobis-omnipotens
    communion: communion-et-si-coram
    postcommunion: sanctorum-nazarii-celsi
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

martha:
  name: { en: Martha, es: Marta, pt: Marta }
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: { text: exaudi-nos-deus-erudiamur, name: Marthæ }
    epistle: 2-cor-10-17-18
    gradual: gradual-specie-tua-et-pulchritudine
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-audi-filia-et-vide
    gospel: luc-10-38-42
    offertory: offertory-filiae-regum-in-honore
    secret: accepta-tibi-sit-domine
    communion: communion-quinque-prudentes-virgines
    postcommunion: satiasti-domine-familiam

felix-and-companions:
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: praesta-quaesumus-domine-christianus
    epistle: sap-5-16-20
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: hostias-tibi-domine-simplicii
    communion: communion-dico-autem-vobis
    postcommunion: praesta-quaesumus-omnipotens-simplicii
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

abdon-and-sennen:
  pieces:
    introit: introit-intret-in-conspectu
    collect: deus-qui-sanctis
    epistle: 2-cor-6-4-10
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-iustorum-animae-in-manu-tanget
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-5-1-12
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: haec-hostia-quaesumus-absolvat
    communion: communion-posuerunt-mortalia-servorum-brachii
    postcommunion: per-huius-domine-abdon

ignatius-of-loyola:
  pieces:
    introit: introit-in-nomine-iesu-gloriabuntur-in
    collect: deus-qui-ad-maiorem
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: luc-10-1-9
    offertory: offertory-veritas-mea-et-misericordia
    secret: adsint-domine-deus
    communion: communion-ignem-veni-mittere
    postcommunion: laudis-hostia-domine
