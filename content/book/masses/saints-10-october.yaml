christ-the-king:
  pieces:
    introit: introit-dignus-est-agnus
    collect: omnipotens-sempiterne-deus-disgregatae
    epistle: col-1-12-20
    gradual: gradual-dominabitur-a-mari
    alleluia: alleluia-potestas-eius-potestas
    paschal-alleluia: alleluia-potestas-eius-potestas-habet-in
    tract: tract-ipse-invocabit-me-pater
    gospel: ioann-18-33-37
    offertory: offertory-postula-a-me-et-dabo
    secret: hostiam-tibi-domine
    communion: communion-sedebit-dominus-rex-in-aeternum
    postcommunion: immortalitatis-alimoniam-consecuti-vexillis

remigius:
  name: { en: Remigius, es: Remigio, pt: Remígio }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: { text: da-quaesumus-omnipotens-augeat, name: Remígii }
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Remígio }

guardian-angels:
  pieces:
    introit: introit-benedicite-dominum-omnes
    collect: deus-qui-ineffabili
    epistle: exod-23-20-23
    gradual: gradual-angelis-suis-deus
    alleluia: alleluia-benedicite-domino-omnes
    paschal-alleluia: alleluia-in-conspectu-angelorum
    tract: tract-benedicite-dominum-omnes-potentes
    gospel: matth-18-1-10
    offertory: offertory-benedicite-dominum-omnes-audiendam
    secret: suscipe-domine-munera-perveniamus
    communion: communion-benedicite-omnes-angeli
    postcommunion: sumpsimus-domine-divina

therese-of-the-child-jesus:
  feminine: true
  pieces:
    introit: introit-veni-de-libano
    collect: domine-qui-dixisti
    epistle: isai-66-12-14
    gradual: gradual-confiteor-tibi-pater
    alleluia: alleluia-quasi-rosa-plantata
    paschal-alleluia: alleluia-quasi-rosa-plantata-gustate-et
    tract: tract-iam-hiems-transiit
    gospel: matth-18-1-4
    offertory: offertory-magnificat-anima-mea-dominum-respexit
    secret: sacrificium-nostrum-tibi
    communion: communion-circumduxit-eam-et-docuit
    postcommunion: illo-nos-domine

francis-of-assisi:
  pieces:
    introit: introit-mihi-autem-absit-voce-mea
    collect: deus-qui-ecclesiam-prolis
    epistle: gal-6-14-18
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-franciscus-pauper-et-humilis
    paschal-alleluia: alleluia-franciscus-pauper-et-humilis-beatus-vir
    tract: tract-beatus-vir-qui-timet
    gospel: matth-11-25-30
    offertory: offertory-veritas-mea-et-misericordia
    secret: munera-tibi-domine-culparum
    communion: communion-fidelis-servus-et-prudens
    postcommunion: ecclesiam-tuam-quaesumus-amplificet

placid-and-companions:
  name: { en: Placid and his companions, es: Plácido y sus compañeros, pt: Plácido e seus companheiros }
  pieces:
    introit: introit-salus-autem-iustorum
    collect: { text: deus-qui-nos-concedis-colere, name: Plácidi et Sociórum eius }
    epistle: hebr-10-32-38
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-te-martyrum-candidatus
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-iustorum-animae-in-manu
    secret: munera-tibi-domine-reddantur
    communion: communion-quod-dico-vobis
    postcommunion: { text: praesta-nobis-quaesumus-contingimus, name: Plácido et Sóciis eius }
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

bruno:
  name: { en: Bruno, es: Bruno, pt: Bruno }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: sancti-brunonis-confessoris
    epistle: eccli-31-8-11
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-35-40
    offertory: offertory-veritas-mea-et-misericordia
    secret: laudis-tibi-domine
    communion: communion-beatus-servus-quem
    postcommunion: { text: quaesumus-omnipotens-deus-percepimus, name: Brunóne }

our-lady-of-the-rosary:
  feminine: true
  pieces:
    introit: introit-gaudeamus-omnes-in-domino-collaudant
    collect: deus-cuius-unigenitus-comparavit
    epistle: prov-8-22-24
    gradual: gradual-propter-veritatem-et-mansuetudinem
    alleluia: alleluia-sollemnitas-gloriosae-virginis
    paschal-alleluia: alleluia-virga-iesse-floruit-ave-maria
    tract: tract-gaude-maria-virgo
    gospel: luc-1-26-38
    offertory: offertory-in-me-gratia
    secret: fac-nos-quaesumus-aptari
    communion: communion-florete-flores-quasi
    postcommunion: sanctissimae-genetricis-tuae-rosarium

mark-the-pope:
  name: { en: Mark, es: Marcos, pt: Marcos }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-pastorem, name: Marcum }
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

bridget:
  feminine: true
  pieces:
    introit: introit-cognovi-domine-quia
    collect: domine-deus-noster-birgittae
    epistle: 1-tim-5-3-10
    gradual: gradual-diffusa-est-gratia-labiis
    alleluia: alleluia-specie-tua-et-pulchritudine-short
    paschal-alleluia: alleluia-specie-tua-et-pulchritudine
    tract: tract-veni-sponsa-christi-praeparavit
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: accepta-tibi-sit-domine
    communion: communion-dilexisti-iustitiam-et-odisti
    postcommunion: satiasti-domine-familiam

sergius-and-companions:
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: sanctorum-martyrum-tuorum-prosequantur
    epistle: sap-5-16-20
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: maiestatem-tuam-nobis
    communion: communion-dico-autem-vobis
    postcommunion: sacramentis-domine-muniamur
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

john-leonardi:
  pieces:
    introit: introit-in-sermonibus-domini
    collect: deus-qui-beatum-excitare
    epistle: 2-cor-4-1-6
    gradual: gradual-inflammatum-est-cor-meum
    alleluia: alleluia-tamquam-prodigium-factus
    paschal-alleluia: alleluia-sicut-oliva-fructifera
    tract: tract-contristatus-sum-in-exercitatione
    gospel: luc-10-1-9
    offertory: offertory-christi-factus-sum-ego-minister
    secret: suscipe-domine-oblationem-offeratur
    communion: communion-quae-mihi-fuerunt
    postcommunion: pretiosi-corporis-et-sanguinis

denis-and-companions:
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: deus-qui-hodierna-dionysium
    epistle: act-17-22-34
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: oblata-tibi-domine
    communion: communion-dico-autem-vobis
    postcommunion: sumptis-domine-sacramentis-dionysio
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

francis-borgia:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: domine-iesu-christe-contemptu
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: sacris-altaribus-domine-franciscus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: protegat-nos-domine-franciscus

motherhood-of-mary:
  feminine: true
  pieces:
    introit: introit-ecce-virgo-concipiet
    collect: deus-qui-de-beatae
    epistle: eccli-24-23-31
    gradual: gradual-egredietur-virga-de-radice
    alleluia: alleluia-virgo-dei-genetrix
    paschal-alleluia: alleluia-virga-iesse-floruit-ave-maria
    tract: tract-gaude-maria-virgo
    gospel: luc-2-43-51
    offertory: offertory-cum-esset-desponsata
    secret: tua-domine-propitiatione-unigeniti
    communion: communion-beata-viscera-mariae
    postcommunion: haec-nos-communio-genetrice

edward:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-beatum-eduardum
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

callistus:
  pieces:
    introit: introit-si-diligis-me-simon
    collect: deus-qui-nos-conspicis
    epistle: 1-petr-5-1-4
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: mystica-nobis-domine
    communion: communion-tu-es-petrus
    postcommunion: quaesumus-omnipotens-deus-vivendi

teresa-of-avila:
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: exaudi-nos-deus-nutriamur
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

hedwig:
  feminine: true
  pieces:
    introit: introit-cognovi-domine-quia
    collect: deus-qui-beatam-hedwigem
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

margaret-mary:
  feminine: true
  pieces:
    introit: introit-sub-umbra-illius
    collect: domine-iesu-christe-iugem
    epistle: ephes-3-8-9
    gradual: gradual-aquae-multae-non-potuerunt
    alleluia: alleluia-ego-dilecto-meo-et-ad
    paschal-alleluia: alleluia-venite-comedite-panem
    tract: tract-cor-meum-et-caro
    gospel: matth-11-25-30
    offertory: offertory-quid-bonum-eius
    secret: accepta-tibi-sint-emisso
    communion: communion-ego-dilecto-meo-et-dilectus
    postcommunion: corporis-et-sanguinis-vanitatibus

luke:
  pieces:
    introit: introit-mihi-autem-nimis
    collect: interveniat-pro-nobis
    epistle: 2-cor-8-16-24
    gradual: gradual-in-omnem-terram
    alleluia: alleluia-ego-vos-elegi
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: luc-10-1-9
    offertory: offertory-mihi-autem-nimis
    secret: donis-caelestibus-da-nobis-luca
    communion: communion-vos-qui-secuti
    postcommunion: praesta-quaesumus-omnipotens-lucae
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

peter-of-alcantara:
  name: { en: Peter, es: Pedro, pt: Pedro }
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: deus-qui-beatum-altissimae
    epistle: philipp-3-7-12
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-timet
    paschal-alleluia: alleluia-beatus-vir-qui-timet-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-32-34
    offertory: offertory-in-virtute-tua-domine
    secret: praesta-nobis-quaesumus-purificet
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: { text: quaesumus-omnipotens-deus-percepimus, name: Petro }

john-cantius:
  pieces:
    introit: introit-miseratio-hominis-circa
    collect: da-quaesumus-omnipotens-proficientes
    epistle: iac-2-12-17
    gradual: gradual-confiteantur-domino-misericordiae
    alleluia: alleluia-manum-suam-aperuit
    paschal-alleluia: alleluia-manum-suam-aperuit-beatus-vir
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-35-40
    offertory: offertory-iustitia-indutus-sum-et-vestivi
    secret: has-quaesumus-domine
    communion: communion-date-et-dabitur
    postcommunion: pretiosi-corporis-et-sanguinis-effecti

hilarion:
  name: { en: Hilarion, es: Hilarión, pt: Hilarião }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: intercessio-nos-quaesumus-valemus, name: Hilariónis }
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: { text: sacris-altaribus-domine-superpositas, name: Hilárion }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: protegat-nos-domine-intercedendo, name: Hilárion }

ursula-and-companions:
  name: { en: Ursula and her companions, es: Úrsula y sus compañeras, pt: Úrsula e suas companheiras }
  feminine: true
  pieces:
    introit: introit-loquebar-de-testimoniis
    collect: { text: da-nobis-quaesumus-incessabili, name: Úrsulæ et Sociárum eius }
    epistle: eccli-51-1-8
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-veni-sponsa-christi
    gospel: matth-25-1-13
    offertory: offertory-afferentur-regi-virgines
    secret: { text: intende-quaesumus-domine-proposita, name: Úrsulæ et Sociárum eius }
    communion: communion-confundantur-superbi-quia
    postcommunion: { text: praesta-nobis-quaesumus-virginibus, name: Úrsula et Sociábus eius }

anthony-mary-claret:
  name: { en: Anthony Mary, es: Antonio María, pt: Antônio Maria }
  pieces:
    introit: introit-sacerdotes-tui-domine
    collect: deus-qui-beatum-antonium
    epistle: hebr-7-23-27
    gradual: gradual-sacerdotes-eius-induam
    alleluia: alleluia-iuravit-dominus-et-non-paenitebit
    paschal-alleluia: alleluia-iuravit-dominus-et-non-paenitebit-amavit-eum
    tract: tract-beatus-vir-qui-timet
    gospel: matth-24-42-47
    offertory: offertory-veritas-mea-et-misericordia
    secret: { text: sancti-confessoris-tui-atque-pietati, name: Antónii Maríæ }
    communion: communion-beatus-servus-quem
    postcommunion: { text: deus-fidelium-remunerator-venerandam, name: Antónii Maríæ }

raphael:
  pieces:
    introit: introit-benedicite-dominum-omnes
    collect: deus-qui-beatum-comitem
    epistle: tob-12-7-15
    gradual: gradual-angelus-domini-raphael
    alleluia: alleluia-in-conspectu-angelorum-adorabo
    paschal-alleluia: alleluia-benedic-anima-mea-dominum
    tract: tract-laudate-dominum-omnes
    gospel: ioann-5-1-4
    offertory: offertory-stetit-angelus-iuxta
    secret: hostias-tibi-domine-easdem
    communion: communion-benedicite-omnes-angeli
    postcommunion: dirigere-dignare-domine

chrysanthus-and-daria:
  pieces:
    introit: introit-intret-in-conspectu
    collect: beatorum-martyrum-tuorum-chrysanthi
    epistle: 2-cor-6-4-10
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-corpora-sanctorum-in-pace
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-11-47-51
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: populi-tui-quaesumus
    communion: communion-et-si-coram
    postcommunion: mysticis-domine-repleti-chrysanthi
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

evaristus:
  name: { en: Evaristus, es: Evaristo, pt: Evaristo }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Evarístum }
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

simon-and-jude:
  pieces:
    introit: introit-mihi-autem-nimis
    collect: deus-qui-nos-per-beatos
    epistle: ephes-4-7-13
    gradual: gradual-constitues-eos-principes
    alleluia: alleluia-nimis-honorati-sunt
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-qui-seminant-in-lacrimis
    gospel: ioann-15-17-25
    offertory: offertory-in-omnem-terram
    secret: gloriam-domine-sanctorum
    communion: communion-vos-qui-secuti
    postcommunion: perceptis-domine-sacramentis-simone
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino
