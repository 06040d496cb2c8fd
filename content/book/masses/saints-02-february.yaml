peter-with-paul:
  pieces:
    collect: deus-qui-beato-clavibus
    secret: ecclesiae-tuae-quaesumus-prosit
    postcommunion: laetificet-nos-domine

paul-with-peter:
  pieces:
    collect: deus-qui-multitudinem-praedicatione
    secret: apostoli-tui-pauli
    postcommunion: sanctificati-domine-salutari-gubernari

ignatius-of-antioch:
  name: { en: Ignatius, es: Ignacio, pt: Inácio }
  pieces:
    introit: introit-mihi-autem-absit
    collect: { text: infirmitatem-nostram-respice-gravat, name: Ignátii }
    epistle: rom-8-35-39
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-christo-confixus-sum-cruci
    paschal-alleluia: alleluia-christo-confixus-sum-cruci-posuisti-domine
    tract: tract-desiderium-animae-eius
    gospel: ioann-12-24-26
    offertory: offertory-gloria-et-honore
    secret: { text: hostias-tibi-domine-assume, name: Ignátii }
    communion: communion-frumentum-christi-sum-dentibus
    postcommunion: { text: refecti-participatione-muneris-exsequimur, name: Ignátio }

purification:
  feminine: true
  pieces:
    introit: introit-suscepimus-deus-misericordiam
    collect: omnipotens-sempiterne-deus-praesentatus
    epistle: malach-3-1-4
    gradual: gradual-suscepimus-deus-misericordiam-templi
    alleluia: alleluia-senex-puerum-portabat
    paschal-alleluia: alleluia-virga-iesse-floruit-ave-maria
    tract: tract-nunc-dimittis-servum
    gospel: luc-2-22-32
    offertory: offertory-diffusa-est-gratia
    secret: exaudi-domine-preces-impende
    communion: communion-responsum-accepit-simeon
    postcommunion: quaesumus-domine-deus-reparationis

blaise:
  name: { en: Blaise, es: Blas, pt: Brás }
  pieces:
    introit: introit-sacerdotes-dei-benedicite
    collect: { text: deus-qui-nos-beati-gaudeamus, name: Blásii }
    epistle: 2-cor-1-3-7
    gradual: gradual-gloria-et-honore-coronasti
    alleluia: alleluia-hic-est-sacerdos
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-16-24-27
    offertory: offertory-inveni-david-servum
    secret: { text: munera-tibi-domine-dicata, name: Blásio }
    communion: communion-posuisti-domine-in-capite
    postcommunion: { text: haec-nos-communio-purget, name: Blásio }
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

andrew-corsini:
  name: { en: Andrew, es: Andrés, pt: André }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: deus-qui-in-ecclesia
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Andréa }

agatha:
  name: { en: Agatha, es: Águeda, pt: Águeda }
  feminine: true
  pieces:
    introit: introit-gaudeamus-omnes-in-domino
    collect: { text: deus-qui-inter-fragili, name: Ágathæ }
    epistle: 1-cor-1-26-31
    gradual: gradual-adiuvabit-eam-deus
    alleluia: alleluia-loquebar-de-testimoniis-confundebar
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-19-3-12
    offertory: offertory-afferentur-regi-virgines-proximae
    secret: { text: suscipe-domine-munera-liberari, name: Ágathæ }
    communion: communion-qui-me-dignatus
    postcommunion: { text: auxilientur-nobis-domine-agatha, name: Ágatha }

titus:
  name: { en: Titus, es: Tito, pt: Tito }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: deus-qui-beatum-titum
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: luc-10-1-9
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Tito }

dorothy:
  name: { en: Dorothy, es: Dorotea, pt: Doroteia }
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: { text: indulgentiam-nobis-quaesumus-castitatis, name: Doróthea }
    epistle: eccli-51-13-17
    gradual: gradual-adiuvabit-eam-deus
    alleluia: alleluia-haec-est-virgo
    paschal-alleluia: alleluia-haec-est-virgo-o-quam
    tract: tract-veni-sponsa-christi
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: { text: hostias-tibi-domine-dicatas, name: Dorótheæ }
    communion: communion-feci-iudicium-et-iustitiam
    postcommunion: { text: divini-muneris-largitate-vivamus, name: Doróthea }

romuald:
  name: { en: Romuald, es: Romualdo, pt: Romualdo }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: intercessio-nos-quaesumus-valemus, name: Romuáldi }
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: { text: sacris-altaribus-domine-superpositas, name: Romuáldus }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: protegat-nos-domine-intercedendo, name: Romuáldus }

john-of-matha:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-per-sanctum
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

cyril-of-alexandria:
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-beatum-maternitatis
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: munera-nostra-omnipotens
    communion: communion-fidelis-servus-et-prudens
    postcommunion: divinis-domine-refecti

apollonia:
  name: { en: Apollonia, es: Apolonia, pt: Apolônia }
  feminine: true
  pieces:
    introit: introit-loquebar-de-testimoniis
    collect: { text: deus-qui-inter-fragili, name: Apollóniæ }
    epistle: eccli-51-1-8
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-veni-sponsa-christi
    gospel: matth-25-1-13
    offertory: offertory-afferentur-regi-virgines
    secret: { text: suscipe-domine-munera-liberari, name: Apollóniæ }
    communion: communion-confundantur-superbi-quia
    postcommunion: { text: auxilientur-nobis-domine-sumpta, name: Apollónia }

scholastica:
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: deus-qui-animam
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

our-lady-of-lourdes:
  feminine: true
  pieces:
    introit: introit-vidi-civitatem-sanctam
    collect: deus-qui-per-immaculatam
    epistle: apoc-11-19
    gradual: gradual-flores-apparuerunt-in-terra
    alleluia: alleluia-ostende-mihi-faciem
    paschal-alleluia: alleluia-flores-apparuerunt
    tract: tract-tu-gloria-ierusalem
    gospel: luc-1-26-31
    offertory: offertory-ave-gratia-plena
    secret: hostia-laudis-quam
    communion: communion-visitasti-terram-et-inebriasti
    postcommunion: quos-caelesti-domine-sublevet

seven-servite-founders:
  pieces:
    introit: introit-iusti-decantaverunt-domine
    collect: domine-iesu-christe-recolendam
    epistle: eccli-44-1-15
    gradual: gradual-electi-mei-non-laborabunt
    alleluia: alleluia-sapientiam-ipsorum-narrent
    paschal-alleluia: alleluia-sapientiam-ipsorum-narrent-non-derelinquet
    tract: tract-qui-seminant-in-lacrimis-metent
    gospel: matth-19-27-29
    offertory: offertory-adducam-eos-in-montem
    secret: accipe-quaesumus-domine-inflammemur
    communion: communion-ego-vos-elegi
    postcommunion: caelestibus-refecti-mysteriis

valentine:
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: praesta-quaesumus-omnipotens-valentini
    epistle: sap-10-10-14
    gradual: gradual-beatus-vir-qui-timet
    alleluia: alleluia-posuisti-domine-super
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: matth-10-34-42
    offertory: offertory-gloria-et-honore
    secret: suscipe-quaesumus-domine-valentini
    communion: communion-qui-vult-venire
    postcommunion: sit-nobis-domine-valentino
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

faustinus-and-jovita:
  name: { en: Faustinus and Jovita, es: Faustino y Jovita, pt: Faustino e Jovita }
  pieces:
    introit: introit-salus-autem-iustorum
    collect: { text: deus-qui-nos-annua-accendamur, name: Faustíni et Iovítæ }
    epistle: hebr-10-32-38
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-te-martyrum-candidatus
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-iustorum-animae-in-manu
    secret: adesto-domine-supplicationibus-placuerunt
    communion: communion-quod-dico-vobis
    postcommunion: quaesumus-domine-salutaribus-orationibus
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

simeon:
  name: { en: Simeon, es: Simeón, pt: Simeão }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: { text: infirmitatem-nostram-respice-gravat, name: Simeónis }
    epistle: iac-1-12-18
    gradual: gradual-inveni-david-servum
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: luc-14-26-33
    offertory: offertory-veritas-mea-et-misericordia
    secret: { text: hostias-tibi-domine-assume, name: Simeónis }
    communion: communion-semel-iuravi-in-sancto
    postcommunion: { text: refecti-participatione-muneris-exsequimur, name: Simeóne }
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

chair-of-peter:
  pieces:
    introit: introit-statuit-ei-dominus
    collect: deus-qui-beato-clavibus
    epistle: 1-petr-1-1-7
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-confiteantur-domino-misericordiae
    tract: tract-tu-es-petrus
    gospel: matth-16-13-19
    offertory: offertory-tu-es-petrus-praevalebunt
    secret: ecclesiae-tuae-quaesumus-prosit
    communion: communion-tu-es-petrus
    postcommunion: laetificet-nos-domine

peter-damian:
  name: { en: Peter, es: Pedro, pt: Pedro }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: concede-nos-quaesumus
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-pontificis-tui-atque, name: Petri }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-egregius, name: Petrus }

matthias:
  pieces:
    introit: introit-mihi-autem-nimis
    collect: deus-qui-beatum-collegio
    epistle: act-1-15-26
    gradual: gradual-nimis-honorati-sunt
    alleluia: alleluia-gaudete-iusti-in-domino-rectos
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: matth-11-25-30
    offertory: offertory-constitues-eos-principes-progenie
    secret: hostias-tibi-domine-matthiae
    communion: communion-vos-qui-secuti
    postcommunion: praesta-quaesumus-omnipotens-matthia
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

gabriel-of-our-lady-of-sorrows:
  pieces:
    introit: introit-oculus-dei-respexit
    collect: deus-qui-beatum-miraculorum
    epistle: 1-ioann-2-14-17
    gradual: gradual-quam-magna-multitudo
    alleluia: alleluia-minuisti-eum-domine
    paschal-alleluia: alleluia-minuisti-eum-domine-benedictio-dei
    tract: tract-beatus-vir-cuius
    gospel: marc-10-13-21
    offertory: offertory-o-domine-quia
    secret: salutarem-hostiam-in-memoriam
    communion: communion-ecce-sto-ad-ostium
    postcommunion: quas-tibi-domine
