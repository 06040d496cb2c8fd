maccabees:
  pieces:
    introit: introit-clamaverunt-iusti-et-dominus
    collect: fraterna-nos-domine
    epistle: hebr-11-33-39
    gradual: gradual-ecce-quam-bonum
    alleluia: alleluia-haec-est-vera-short
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: mysteria-tua-domine
    communion: communion-dico-autem-vobis
    postcommunion: praesta-quaesumus-omnipotens-proficiendo

alphonsus-liguori:
  pieces:
    introit: introit-spiritus-domini-super
    collect: deus-qui-per-beatum-alfonsum
    epistle: 2-tim-2-1-7
    gradual: gradual-memor-fui-iudiciorum
    alleluia: alleluia-ipse-est-directus
    paschal-alleluia: alleluia-ecce-quam-bonum-unguentum
    tract: tract-ego-autem-cum-mihi
    gospel: luc-10-1-9
    offertory: offertory-honora-dominum-de-tua-substantia-primitiis
    secret: caelesti-domine-iesu
    communion: communion-sacerdos-magnus-qui-in-vita
    postcommunion: deus-qui-beatum-dispensatorem

stephen-i:
  name: { en: Stephen, es: Esteban, pt: Estêvão }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Stéphanum }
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

dominic:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-ecclesiam-incrementis
    epistle: 2-tim-4-1-8
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-iustus-germinabit-sicut
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-35-40
    offertory: offertory-veritas-mea-et-misericordia
    secret: munera-tibi-domine-dominici
    communion: communion-fidelis-servus-et-prudens
    postcommunion: concede-quaesumus-omnipotens-pondere

our-lady-of-the-snows:
  feminine: true
  pieces:
    introit: introit-salve-sancta-parens
    collect: concede-nos-famulos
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

transfiguration:
  pieces:
    introit: introit-illuxerunt-coruscationes-tuae
    collect: deus-qui-fidei
    epistle: 2-petr-1-16-19
    gradual: gradual-speciosus-forma-prae-eructavit-cor
    alleluia: alleluia-candor-est-lucis
    gospel: matth-17-1-9
    offertory: offertory-gloria-et-divitiae
    secret: oblata-quaesumus-domine
    communion: communion-visionem-quam-vidistis
    postcommunion: praesta-quaesumus-omnipotens-transfigurationis

sixtus-and-companions:
  name:
    en: Sixtus, Felicissimus and Agapitus
    es: Sixto, Felicísimo y Agapito
    pt: Sisto, Felicíssimo e Agapito
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: { text: deus-qui-nos-concedis-colere, name: 'Xysti, Felicíssimi et Agapíti' }
    epistle: sap-5-16-20
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: munera-tibi-domine-reddantur
    communion: communion-dico-autem-vobis
    postcommunion: { text: praesta-nobis-quaesumus-contingimus, name: 'Xysto, Felicíssimo et Agapíto' }
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

cajetan:
  name: { en: Cajetan, es: Cayetano, pt: Caetano }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-beato-caietano
    epistle: eccli-31-8-11
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: matth-6-24-33
    offertory: offertory-veritas-mea-et-misericordia
    secret: praesta-nobis-quaesumus-purificet
    communion: communion-beatus-servus-quem
    postcommunion: { text: quaesumus-omnipotens-deus-percepimus, name: Caietáno }

donatus:
  pieces:
    introit: introit-sacerdotes-dei-benedicite
    collect: deus-tuorum-gloria
    epistle: iac-1-2-12
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-iustus-non-conturbabitur
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: marc-13-33-37
    offertory: offertory-inveni-david-servum
    secret: praesta-quaesumus-domine-honoramus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: omnipotens-et-misericors-donato

john-vianney:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: omnipotens-et-misericors-lucrari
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

cyriacus-and-companions:
  name: { en: 'Cyriacus, Largus and Smaragdus', es: 'Ciriaco, Largo y Esmaragdo', pt: 'Ciríaco, Largo e Esmaragdo' }
  pieces:
    introit: introit-timete-dominum-omnes
    collect: { text: deus-qui-nos-annua-passionis, name: 'Cyríaci, Largi et Smarágdi' }
    epistle: 1-thess-2-13-16
    gradual: gradual-timete-dominum-omnes-deest
    alleluia: alleluia-fulgebunt-iusti-et-tamquam
    paschal-alleluia: alleluia-fulgebunt-iusti-et-tamquam-scintillae
    tract: tract-qui-seminant-in-lacrimis
    gospel: marc-16-15-18
    offertory: offertory-laetamini-in-domino-plain
    secret: accepta-sit-in-conspectu-defertur
    communion: communion-signa-autem-eos-qui-in
    postcommunion: refecti-participatione-muneris-cyriaco

vigil-of-lawrence:
  pieces:
    introit: introit-dispersit-dedit-pauperibus-exaltabitur
    collect: adesto-domine-supplicationibus-praevenimus
    epistle: eccli-51-1-8
    gradual: gradual-dispersit-dedit-pauperibus
    gospel: matth-16-24-27
    offertory: offertory-oratio-mea-munda
    secret: hostias-domine-quas-laurentio
    communion: communion-qui-vult-venire
    postcommunion: da-quaesumus-domine-aspectu

romanus:
  name: { en: Romanus, es: Román, pt: Romão }
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: { text: praesta-quaesumus-omnipotens-pravis, name: Románo }
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-cum-ceciderit
    alleluia: alleluia-qui-sequitur-me-non-ambulat
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: muneribus-nostris-quaesumus
    communion: communion-qui-mihi-ministrat
    postcommunion: quaesumus-omnipotens-deus-romano
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

lawrence:
  pieces:
    introit: introit-confessio-et-pulchritudo
    collect: da-nobis-quaesumus-incendia
    epistle: 2-cor-9-6-10
    gradual: gradual-probasti-domine-cor-meum
    alleluia: alleluia-levita-laurentius-bonum
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: ioann-12-24-26
    offertory: offertory-confessio-et-pulchritudo
    secret: accipe-quaesumus-domine-laurentii
    communion: communion-qui-mihi-ministrat-sequatur
    postcommunion: sacro-munere-satiati-debitae

tiburtius-and-susanna:
  pieces:
    introit: introit-salus-autem-iustorum
    collect: sanctorum-martyrum-tuorum-susannae
    epistle: hebr-11-33-39
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-te-martyrum-candidatus
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-iustorum-animae-in-manu
    secret: adesto-domine-precibus
    communion: communion-quod-dico-vobis
    postcommunion: sumpsimus-domine-pignus
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

clare:
  name: { en: Clare, es: Clara, pt: Clara }
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: { text: exaudi-nos-deus-erudiamur, name: Claræ }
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

hippolytus-and-cassian:
  pieces:
    introit: introit-salus-autem-iustorum
    collect: da-quaesumus-omnipotens-hippolyti
    epistle: hebr-10-32-38
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-te-martyrum-candidatus
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-iustorum-animae-in-manu
    secret: respice-domine-munera-testificatio
    communion: communion-quod-dico-vobis
    postcommunion: sacramentorum-tuorum-domine
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

vigil-of-assumption:
  feminine: true
  pieces:
    introit: introit-vultum-tuum-deprecabuntur
    collect: deus-qui-virginalem
    epistle: eccli-24-23-31
    gradual: gradual-benedicta-et-venerabilis
    gospel: luc-11-27-28
    offertory: offertory-beata-es-virgo
    secret: munera-nostra-domine-fiducialiter
    communion: communion-beata-viscera-mariae
    postcommunion: concede-misericors-deus-praevenimus

eusebius-of-rome:
  name: { en: Eusebius, es: Eusebio, pt: Eusébio }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: deus-qui-nos-beati-gradiamur, name: Eusébii }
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

assumption:
  feminine: true
  pieces:
    introit: introit-signum-magnum-apparuit
    collect: omnipotens-sempiterne-deus-superna
    epistle: iudith-13-22-25-nostri
    gradual: gradual-audi-filia-et-vide-pulchritudinem
    alleluia: alleluia-assumpta-est-maria
    paschal-alleluia: alleluia-virga-iesse-floruit-ave-maria
    tract: tract-gaude-maria-virgo
    gospel: luc-1-41-50
    offertory: offertory-inimicitias-ponam-inter
    secret: ascendat-ad-te-domine
    communion: communion-beatam-me-dicent
    postcommunion: sumptis-domine-salutaribus-assumptae

joachim:
  pieces:
    introit: introit-dispersit-dedit-pauperibus-exaltabitur
    collect: deus-qui-prae
    epistle: eccli-31-8-11
    gradual: gradual-dispersit-dedit-pauperibus
    alleluia: alleluia-o-ioachim-sanctae
    paschal-alleluia: alleluia-potens-in-terra
    tract: tract-desiderium-animae-eius
    gospel: matth-1-1-16
    offertory: offertory-gloria-et-honore
    secret: suscipe-clementissime-deus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: quaesumus-omnipotens-deus-ioachim

hyacinth:
  name: { en: Hyacinth, es: Jacinto, pt: Jacinto }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: deus-qui-nos-beati-actiones, name: Hyacínthi }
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

agapitus:
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: laetetur-ecclesia-tua-deus
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-cum-ceciderit
    alleluia: alleluia-qui-sequitur-me-non-ambulat
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: ioann-12-24-26
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: suscipe-domine-munera-confidimus
    communion: communion-qui-mihi-ministrat
    postcommunion: satiasti-domine-familiam
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

john-eudes:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-beatum-sacrorum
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

bernard:
  name: { en: Bernard, es: Bernardo, pt: Bernardo }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: { text: deus-qui-populo-intercessorem, name: Bernárdum }
    epistle: eccli-39-6-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-confessoris-tui-atque, name: Bernárdi }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-confessor, name: Bernárdus }

jane-frances-de-chantal:
  feminine: true
  pieces:
    introit: introit-cognovi-domine-quia
    collect: omnipotens-et-misericors-ioannam
    epistle: prov-31-10-31
    gradual: gradual-diffusa-est-gratia-labiis
    alleluia: alleluia-specie-tua-et-pulchritudine-short
    paschal-alleluia: alleluia-specie-tua-et-pulchritudine
    tract: tract-veni-sponsa-christi-praeparavit
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: illo-nos-amoris
    communion: communion-dilexisti-iustitiam-et-odisti
    postcommunion: spiritum-nobis-domine-ioanna

immaculate-heart:
  feminine: true
  pieces:
    introit: introit-adeamus-cum-fiducia
    collect: omnipotens-sempiterne-deus-immaculati
    epistle: eccli-24-23-31
    gradual: gradual-exsultabit-cor-meum
    alleluia: alleluia-magnificat-anima-mea-dominum
    paschal-alleluia: alleluia-magnificat-anima-mea-dominum-beatam-me
    tract: tract-nunc-ergo-filii
    gospel: ioann-19-25-27
    offertory: offertory-exsultavit-spiritus-meus
    secret: maiestati-tuae-domine
    communion: communion-dixit-iesus-matri
    postcommunion: divinis-refecti-muneribus

timothy-and-companions:
  pieces:
    introit: introit-salus-autem-iustorum
    collect: auxilium-tuum-nobis-hippolyto
    epistle: hebr-10-32-38
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-te-martyrum-candidatus
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-iustorum-animae-in-manu
    secret: accepta-tibi-sit-domine
    communion: communion-quod-dico-vobis
    postcommunion: divini-muneris-largitate-hippolyto
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

philip-benizi:
  name: { en: Philip, es: Felipe, pt: Filipe }
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: deus-qui-per-beatum-inquirere
    epistle: 1-cor-4-9-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-timet
    paschal-alleluia: alleluia-beatus-vir-qui-timet-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-32-34
    offertory: offertory-in-virtute-tua-domine
    secret: praesta-nobis-quaesumus-purificet
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: { text: quaesumus-omnipotens-deus-percepimus, name: Philíppo }

bartholomew:
  pieces:
    introit: introit-mihi-autem-nimis
    collect: omnipotens-sempiterne-deus-sanctamque
    epistle: 1-cor-12-27-31
    gradual: gradual-constitues-eos-principes
    alleluia: alleluia-te-gloriosus-apostolorum
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: luc-6-12-19
    offertory: offertory-mihi-autem-nimis
    secret: beati-apostoli-tui-bartholomaei
    communion: communion-vos-qui-secuti
    postcommunion: sumptum-domine-pignus
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

louis:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-beatum-ludovicum
    epistle: sap-10-10-14
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: luc-19-12-26
    offertory: offertory-veritas-mea-et-misericordia
    secret: praesta-quaesumus-omnipotens-ludovicus
    communion: communion-beatus-servus-quem
    postcommunion: deus-qui-beatum-mirificasti

zephyrinus:
  name: { en: Zephyrinus, es: Ceferino, pt: Zeferino }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Zephyrínum }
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

joseph-calasanz:
  pieces:
    introit: introit-venite-filii-audite
    collect: deus-qui-per-sanctum-iosephum
    epistle: sap-10-10-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: matth-18-1-5
    offertory: offertory-desiderium-pauperum-exaudivit
    secret: altare-tuum-domine
    communion: communion-sinite-parvulos-venire
    postcommunion: sanctificati-domine-salutari-iosepho

augustine:
  name: { en: Augustine, es: Agustín, pt: Agostinho }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: adesto-supplicationibus-nostris-augustino
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-inveni-david-servum-unxi
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-pontificis-tui-atque, name: Augustíni }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-egregius, name: Augustínus }

hermes:
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: deus-qui-beatum-hermetem
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-cum-ceciderit
    alleluia: alleluia-qui-sequitur-me-non-ambulat
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: sacrificium-tibi-domine
    communion: communion-qui-mihi-ministrat
    postcommunion: repleti-domine-benedictione-hermete
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

beheading-of-john-the-baptist:
  pieces:
    introit: introit-loquebar-de-testimoniis-bonum-est
    collect: sancti-ioannis-baptistae
    epistle: ier-1-17-19
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-iustus-germinabit-sicut
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: marc-6-17-29
    offertory: offertory-in-virtute-tua-domine
    secret: munera-quae-tibi-obtentu
    communion: communion-posuisti-domine-in-capite
    postcommunion: conferat-nobis-domine

sabina:
  name: { en: Sabina, es: Sabina, pt: Sabina }
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: { text: deus-qui-inter-cetera, name: Sabínæ }
    epistle: eccli-51-1-8
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-specie-tua-et-pulchritudine-short
    paschal-alleluia: alleluia-specie-tua-et-pulchritudine
    tract: tract-veni-sponsa-christi
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: { text: hostias-tibi-domine-subsidium, name: Sabínæ }
    communion: communion-principes-persecuti-sunt
    postcommunion: { text: divini-muneris-largitate-participatione, name: Sabína }

rose-of-lima:
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: bonorum-omnium-largitor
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

felix-and-adauctus:
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: maiestatem-tuam-domine-defendas
    epistle: sap-10-17-20
    gradual: gradual-iustorum-animae-in-manu-tanget
    alleluia: alleluia-fulgebunt-iusti-et-tamquam
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-10-16-20
    offertory: offertory-laetamini-in-domino-plain
    secret: hostias-domine-tuae
    communion: communion-quod-dico-vobis
    postcommunion: repleti-domine-muneribus-maneamus

raymond-nonnatus:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-in-liberandis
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
