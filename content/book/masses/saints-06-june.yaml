angela-merici:
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: deus-qui-novum
    epistle: 2-cor-10-17-18
    gradual: gradual-specie-tua-et-pulchritudine
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-audi-filia-et-vide
    gospel: matth-25-1-13
    offertory: offertory-filiae-regum-in-honore
    secret: hostia-domine-quam
    communion: communion-quinque-prudentes-virgines
    postcommunion: caelesti-alimonia-refecti-angelae

marcellinus-and-companions:
  pieces:
    introit: introit-clamaverunt-iusti-et-dominus
    collect: deus-qui-nos-annua-marcellini
    epistle: rom-8-18-23
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-ego-vos-elegi
    paschal-alleluia: alleluia-ego-vos-elegi-pretiosa-in
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-21-9-19
    offertory: offertory-laetamini-in-domino-plain
    secret: haec-hostia-quaesumus-absolvat
    communion: communion-iustorum-animae-in-manu
    postcommunion: sacro-munere-satiati
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

francis-caracciolo:
  pieces:
    introit: introit-factum-est-cor-meum
    collect: deus-qui-beatum-institutorem
    epistle: sap-4-7-14
    gradual: gradual-quemadmodum-desiderat-cervus
    alleluia: alleluia-defecit-caro-mea-et-cor
    paschal-alleluia: alleluia-beatus-quem-elegisti
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-35-40
    offertory: offertory-iustus-ut-palma-cedrus
    secret: da-nobis-clementissime
    communion: communion-quam-magna-multitudo
    postcommunion: sacrosancti-sacrificii-quaesumus

boniface:
  pieces:
    introit: introit-exsultabo-in-ierusalem
    collect: deus-qui-multitudinem-zelo
    epistle: eccli-44-1-15
    gradual: gradual-communicantes-christi-passionibus
    alleluia: alleluia-declinabo-super-eum-quasi
    paschal-alleluia: alleluia-laetamini-cum-ierusalem
    tract: tract-desiderium-animae-eius
    gospel: matth-5-1-12
    offertory: offertory-benedicam-dominum-qui-tribuit-providebam
    secret: super-has-hostias-bonifatii
    communion: communion-qui-vicerit-dabo
    postcommunion: sanctificati-domine-salutari-bonifatii

norbert:
  name: { en: Norbert, es: Norberto, pt: Norberto }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: deus-qui-beatum-norbertum
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Norbérto }

primus-and-felician:
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: fac-nos-quaesumus-feliciani
    epistle: sap-5-16-20
    gradual: gradual-confitebuntur-caeli-mirabilia
    alleluia: alleluia-haec-est-vera-short
    paschal-alleluia: alleluia-haec-est-vera
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-11-25-30
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: fiat-tibi-quaesumus
    communion: communion-ego-vos-elegi
    postcommunion: quaesumus-omnipotens-deus-feliciani
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

margaret-of-scotland:
  feminine: true
  pieces:
    introit: introit-cognovi-domine-quia
    collect: deus-qui-beatam-margaritam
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

barnabas:
  pieces:
    introit: introit-mihi-autem-nimis
    collect: deus-qui-nos-beati-barnabae
    epistle: act-11-21-26
    gradual: gradual-in-omnem-terram
    alleluia: alleluia-ego-vos-elegi
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: { text: tract-desiderium-animae-eius, inferred: true }
    gospel: matth-10-16-22
    offertory: offertory-constitues-eos-principes-progenie
    secret: munera-domine-oblata-barnaba
    communion: communion-vos-qui-secuti
    postcommunion: supplices-te-rogamus-barnaba
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

john-of-sahagun:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-auctor-pacis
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

basilides-and-companions:
  pieces:
    introit: introit-intret-in-conspectu
    collect: sanctorum-martyrum-tuorum-resplendeant
    epistle: hebr-10-32-38
    gradual: gradual-vindica-domine-sanguinem
    alleluia: alleluia-corpora-sanctorum-in-pace
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-24-3-13
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: pro-sanctorum-tuorum
    communion: communion-posuerunt-mortalia-servorum-brachii
    postcommunion: semper-domine-sanctorum
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

anthony-of-padua:
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: ecclesiam-tuam-deus
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: praesens-oblatio-fiat
    communion: communion-fidelis-servus-et-prudens
    postcommunion: divinis-domine-muneribus

basil:
  name: { en: Basil, es: Basilio, pt: Basílio }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: { text: exaudi-quaesumus-domine-famulari, name: Basilíi }
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-inveni-david-servum-unxi
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: luc-14-26-35
    offertory: offertory-veritas-mea-et-misericordia
    secret: { text: sancti-confessoris-tui-atque-pietati, name: Basilíi }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: deus-fidelium-remunerator-venerandam, name: Basilíi }

vitus-and-companions:
  pieces:
    introit: introit-multae-tribulationes-iustorum
    collect: da-ecclesiae-tuae
    epistle: sap-3-1-8
    gradual: gradual-exsultabunt-sancti-in-gloria-laetabuntur
    alleluia: alleluia-sancti-tui-domine-benedicent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-10-16-20
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: sicut-gloriam-divinae
    communion: communion-iustorum-animae-in-manu
    postcommunion: repleti-domine-benedictione
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

gregory-barbarigo:
  name: { en: Gregory, es: Gregorio, pt: Gregório }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: deus-qui-beatum-pastorali
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Gregório }

ephrem:
  name: { en: Ephrem, es: Efrén, pt: Efrém }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-ecclesiam-erroris
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-confessoris-tui-atque, name: Ephræm }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-confessor, name: Ephræm }

mark-and-marcellian:
  pieces:
    introit: introit-salus-autem-iustorum
    collect: praesta-quaesumus-omnipotens-marcelliani
    epistle: rom-5-1-5
    gradual: gradual-iustorum-animae-in-manu-tanget
    alleluia: alleluia-haec-est-vera-violari
    paschal-alleluia: alleluia-haec-est-vera-violari-te-martyrum
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-11-47-51
    offertory: offertory-anima-nostra-sicut-erepta
    secret: munera-tibi-domine-marco
    communion: communion-amen-dico-vobis
    postcommunion: salutaris-tui-domine-marco
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

juliana-falconieri:
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: deus-qui-beatam-iulianam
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

gervase-and-protase:
  name: { en: Gervase and Protase, es: Gervasio y Protasio, pt: Gervásio e Protásio }
  pieces:
    introit: introit-loquetur-dominus-pacem
    collect: { text: deus-qui-nos-annua-accendamur, name: Gervásii et Protásii }
    epistle: 1-petr-4-13-19
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-haec-est-vera-short
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-laetamini-in-domino-plain
    secret: oblatis-quaesumus-domine-martyribus
    communion: communion-posuerunt-mortalia-servorum-brachii
    postcommunion: { text: haec-nos-communio-crimine, name: Gervásio et Protásio }

silverius:
  name: { en: Silverius, es: Silverio, pt: Silvério }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Silvérium }
    epistle: iud-1-17-21
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: oblatis-muneribus-quaesumus
    communion: communion-tu-es-petrus
    postcommunion: refectione-sancta-enutritam

aloysius-gonzaga:
  pieces:
    introit: introit-minuisti-eum-paulo
    collect: caelestium-donorum-distributor
    epistle: eccli-31-8-11
    gradual: gradual-domine-spes-mea-a-iuventute
    alleluia: alleluia-beatus-quem-elegisti-short
    paschal-alleluia: alleluia-beatus-quem-elegisti-deus-docuisti
    tract: tract-beatus-vir-qui-timet
    gospel: matth-22-29-40
    offertory: offertory-quis-ascendet-in-montem
    secret: caelesti-convivio-fac-nos-domine
    communion: communion-panem-caeli-dedit
    postcommunion: angelorum-esca-nutritos

paulinus:
  pieces:
    introit: introit-sacerdotes-tui-domine
    collect: deus-qui-omnia
    epistle: 2-cor-8-9-15
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-32-34
    offertory: offertory-inveni-david-servum
    secret: da-nobis-domine
    communion: communion-fidelis-servus-et-prudens
    postcommunion: tribue-nobis-per-haec

vigil-of-john-the-baptist:
  pieces:
    introit: introit-ne-timeas-zacharia
    collect: praesta-quaesumus-omnipotens-incedat
    epistle: ier-1-4-10
    gradual: gradual-fuit-homo-missus
    gospel: luc-1-5-17
    offertory: offertory-gloria-et-honore
    secret: munera-domine-oblata-baptista
    communion: communion-magna-est-gloria
    postcommunion: beati-ioannis-baptistae

john-the-baptist:
  pieces:
    introit: introit-de-ventre-matris
    collect: deus-qui-praesentem
    epistle: isai-49-1-3
    gradual: gradual-priusquam-te-formarem
    alleluia: alleluia-tu-puer-propheta
    paschal-alleluia: alleluia-tu-puer-propheta-iustus-germinabit
    tract: { text: tract-desiderium-animae-eius, inferred: true }
    gospel: luc-1-57-68
    offertory: offertory-iustus-ut-palma
    secret: tua-domine-muneribus
    communion: communion-tu-puer-propheta-praeibis
    postcommunion: sumat-ecclesia-tua-deus

william:
  name: { en: William, es: Guillermo, pt: Guilherme }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-infirmitati
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: { text: sacris-altaribus-domine-superpositas, name: Guliélmus }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: protegat-nos-domine-intercedendo, name: Guliélmus }

john-and-paul:
  pieces:
    introit: introit-multae-tribulationes-iustorum
    collect: quaesumus-omnipotens-deus-geminata
    epistle: eccli-44-10-15
    gradual: gradual-ecce-quam-bonum
    alleluia: alleluia-haec-est-vera-short
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-gloriabuntur-in-te-omnes
    secret: hostias-tibi-domine-perpetuum
    communion: communion-et-si-coram
    postcommunion: sumpsimus-domine-sanctorum

vigil-of-peter-and-paul:
  pieces:
    introit: introit-dicit-dominus-petro
    collect: praesta-quaesumus-omnipotens-perturbationibus
    epistle: act-3-1-10
    gradual: gradual-in-omnem-terram
    gospel: ioann-21-15-19
    offertory: offertory-mihi-autem-nimis
    secret: munus-populi-tui-quaesumus
    communion: communion-simon-ioannis-diligis
    postcommunion: quos-caelesti-domine-alimento

peter-and-paul:
  pieces:
    introit: introit-nunc-scio-vere
    collect: deus-qui-hodiernam
    epistle: act-12-1-11
    gradual: gradual-constitues-eos-principes
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-tu-es-petrus
    gospel: matth-16-13-19
    offertory: offertory-constitues-eos-principes-progenie
    secret: hostias-domine-quas-sacrandas
    communion: communion-tu-es-petrus
    postcommunion: quos-caelesti-domine-alimento
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

commemoration-of-paul:
  pieces:
    introit: introit-scio-cui-credidi
    collect: deus-qui-multitudinem-patrocinia
    epistle: gal-1-11-20
    gradual: gradual-qui-operatus-est-petro
    alleluia: alleluia-sancte-paule-apostole
    paschal-alleluia: alleluia-confiteantur-domino-misericordiae-sancte-paule
    tract: tract-tu-es-vas-electionis
    gospel: matth-10-16-22
    offertory: offertory-mihi-autem-nimis
    secret: apostoli-tui-pauli
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: perceptis-domine-sacramentis-celebrata
