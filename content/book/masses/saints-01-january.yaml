telesphorus:
  name: { en: Telesphorus, es: Telesforo, pt: Telésforo }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Telésphorum }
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

hyginus:
  name: { en: Hyginus, es: Higinio, pt: Higino }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Hygínum }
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

baptism-of-the-lord:
  pieces:
    introit: introit-ecce-advenit-dominator
    collect: deus-cuius-unigenitus-reformari
    epistle: isai-60-1-6
    gradual: gradual-omnes-de-saba
    alleluia: alleluia-vidimus-stellam-eius
    gospel: ioann-1-29-34
    offertory: offertory-reges-tharsis-et-insulae
    secret: hostias-tibi-domine-apparitione
    communion: communion-vidimus-stellam-eius
    postcommunion: caelesti-lumine-quaesumus

hilary:
  name: { en: Hilary, es: Hilario, pt: Hilário }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: { text: deus-qui-populo-intercessorem, name: Hilárium }
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-pontificis-tui-atque, name: Hilárii }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-egregius, name: Hilárius }

felix-of-nola:
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: concede-quaesumus-omnipotens-provocent
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-cum-ceciderit
    alleluia: alleluia-qui-sequitur-me-non-ambulat
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: hostias-tibi-domine-felicis
    communion: communion-qui-mihi-ministrat
    postcommunion: quaesumus-domine-salutaribus-felicis
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

paul-the-hermit:
  name: { en: Paul, es: Pablo, pt: Paulo }
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: { text: deus-qui-nos-beati-actiones, name: Pauli }
    epistle: philipp-3-7-12
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-iustus-germinabit-sicut
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: matth-11-25-30
    offertory: offertory-in-virtute-tua-domine
    secret: laudis-tibi-domine
    communion: communion-laetabitur-iustus-in-domino-plain
    postcommunion: refecti-cibo-potuque
  paschal:
    communion: communion-laetabitur-iustus-in-domino

maurus:
  name: { en: Maurus, es: Mauro, pt: Mauro }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: intercessio-nos-quaesumus-valemus, name: Mauri }
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: { text: sacris-altaribus-domine-superpositas, name: Maurus }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: protegat-nos-domine-intercedendo, name: Maurus }

marcellus:
  pieces:
    introit: introit-si-diligis-me-simon
    collect: preces-populi-tui-quaesumus-marcelli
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

antony-the-abbot:
  name: { en: Antony, es: Antonio, pt: Antão }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: intercessio-nos-quaesumus-valemus, name: Antónii }
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-35-40
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: { text: sacris-altaribus-domine-superpositas, name: Antónius }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: protegat-nos-domine-intercedendo, name: Antónius }

prisca:
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: da-quaesumus-omnipotens-priscae
    epistle: eccli-51-13-17
    gradual: gradual-adiuvabit-eam-deus
    alleluia: alleluia-haec-est-virgo
    paschal-alleluia: alleluia-haec-est-virgo-o-quam
    tract: tract-veni-sponsa-christi
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: haec-hostia-quaesumus
    communion: communion-feci-iudicium-et-iustitiam
    postcommunion: quaesumus-domine-salutaribus-adiuvemur

marius-and-companions:
  pieces:
    introit: introit-iusti-epulentur-et-exsultent
    collect: exaudi-domine-populum
    epistle: hebr-10-32-38
    gradual: gradual-iustorum-animae-in-manu-tanget
    alleluia: alleluia-mirabilis-deus-noster
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-24-3-13
    offertory: offertory-anima-nostra-sicut-erepta
    secret: preces-domine-tuorum-grata
    communion: communion-dico-autem-vobis
    postcommunion: sanctorum-tuorum-domine

canute:
  name: { en: Canute, es: Canuto, pt: Canuto }
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: deus-qui-ad-illustrandam
    epistle: sap-10-10-14
    gradual: gradual-beatus-vir-qui-timet
    alleluia: alleluia-posuisti-domine-super
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: matth-16-24-27
    offertory: offertory-gloria-et-honore
    secret: accepta-sit-in-conspectu
    communion: communion-qui-vult-venire
    postcommunion: { text: refecti-participatione-muneris-cultum, name: Canúto }
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

fabian-and-sebastian:
  pieces:
    introit: introit-intret-in-conspectu
    collect: infirmitatem-nostram-respice-fabiani
    epistle: hebr-11-33-39
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-sancti-tui-domine-benedicent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-laetamini-in-domino-plain
    secret: hostias-tibi-domine-fabiani
    communion: communion-multitudo-languentium-et-qui-vexabantur
    postcommunion: refecti-participatione-muneris-fabiano

agnes:
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: omnipotens-sempiterne-deus-agnetis
    epistle: eccli-51-1-8
    gradual: gradual-diffusa-est-gratia-labiis
    alleluia: alleluia-quinque-prudentes-virgines
    paschal-alleluia: alleluia-haec-est-virgo-o-quam
    tract: tract-veni-sponsa-christi
    gospel: matth-25-1-13
    offertory: offertory-afferentur-regi-virgines
    secret: hostias-domine-quas-agnete
    communion: communion-quinque-prudentes-virgines
    postcommunion: refecti-cibo-potuque

vincent-and-anastasius:
  pieces:
    introit: introit-intret-in-conspectu
    collect: adesto-domine-supplicationibus-anastasii
    epistle: sap-3-1-8
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-corpora-sanctorum-in-pace
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-21-9-19
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: munera-tibi-domine-reddantur
    communion: communion-et-si-coram
    postcommunion: quaesumus-omnipotens-deus-anastasio
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

raymond-of-penafort:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-beatum-traduxisti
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

emerentiana:
  name: { en: Emerentiana, es: Emerenciana, pt: Emerenciana }
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: { text: indulgentiam-nobis-quaesumus-castitatis, name: Emerentiána }
    epistle: eccli-51-13-17
    gradual: gradual-adiuvabit-eam-deus
    alleluia: alleluia-haec-est-virgo
    paschal-alleluia: alleluia-haec-est-virgo-o-quam
    tract: tract-veni-sponsa-christi
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: { text: hostias-tibi-domine-dicatas, name: Emerentiánæ }
    communion: communion-feci-iudicium-et-iustitiam
    postcommunion: { text: divini-muneris-largitate-vivamus, name: Emerentiána }

timothy:
  name: { en: Timothy, es: Timoteo, pt: Timóteo }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: { text: infirmitatem-nostram-respice-gravat, name: Timóthei }
    epistle: 1-tim-6-11-16
    gradual: gradual-inveni-david-servum
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: luc-14-26-33
    offertory: offertory-veritas-mea-et-misericordia
    secret: { text: hostias-tibi-domine-assume, name: Timóthei }
    communion: communion-semel-iuravi-in-sancto
    postcommunion: { text: refecti-participatione-muneris-exsequimur, name: Timótheo }
  paschal:
    introit: introit-protexisti-me-deus
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

conversion-of-paul:
  pieces:
    introit: introit-scio-cui-credidi
    collect: deus-qui-universum
    epistle: act-9-1-22
    gradual: gradual-qui-operatus-est-petro
    alleluia: alleluia-magnus-sanctus-paulus
    paschal-alleluia: alleluia-confiteantur-domino-misericordiae-sancte-paule
    tract: tract-tu-es-vas-electionis
    gospel: matth-19-27-29
    offertory: offertory-mihi-autem-nimis
    secret: apostoli-tui-pauli
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: sanctificati-domine-salutari-gubernari

polycarp:
  name: { en: Polycarp, es: Policarpo, pt: Policarpo }
  pieces:
    introit: introit-sacerdotes-dei-benedicite
    collect: { text: deus-qui-nos-beati-gaudeamus, name: Polycárpi }
    epistle: 1-ioann-3-10-16
    gradual: gradual-gloria-et-honore-coronasti
    alleluia: alleluia-hic-est-sacerdos
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-inveni-david-servum
    secret: { text: munera-tibi-domine-dicata, name: Polycárpo }
    communion: communion-posuisti-domine-in-capite
    postcommunion: { text: refecti-participatione-muneris-exsequimur, name: Polycárpo }

john-chrysostom:
  name: { en: John Chrysostom, es: Juan Crisóstomo, pt: João Crisóstomo }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: ecclesiam-tuam-quaesumus
    epistle: 2-tim-4-1-8
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-pontificis-tui-atque, name: Ioánnis Chrysóstomi }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-egregius, name: Ioánnes Chrysóstomus }

peter-nolasco:
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: deus-qui-in-tuae
    epistle: 1-cor-4-9-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-timet
    paschal-alleluia: alleluia-beatus-vir-qui-timet-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-32-34
    offertory: offertory-in-virtute-tua-domine
    secret: laudis-tibi-domine
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: refecti-cibo-potuque

agnes-second-feast:
  feminine: true
  pieces:
    introit: introit-vultum-tuum-deprecabuntur
    collect: deus-qui-nos-annua-agnetis
    epistle: 2-cor-10-17-18
    gradual: gradual-specie-tua-et-pulchritudine
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-haec-est-virgo-o-quam
    tract: tract-audi-filia-et-vide
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: super-has-quaesumus
    communion: communion-simile-est-regnum
    postcommunion: sumpsimus-domine-celebritatis

francis-de-sales:
  name: { en: Francis, es: Francisco, pt: Francisco }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-ad-animarum-perfusi
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-pontificis-tui-atque, name: Francísci }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-egregius, name: Francíscus }

martina:
  name: { en: Martina, es: Martina, pt: Martinha }
  feminine: true
  pieces:
    introit: introit-loquebar-de-testimoniis
    collect: { text: deus-qui-inter-fragili, name: Martínæ }
    epistle: eccli-51-1-8
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-veni-sponsa-christi
    gospel: matth-25-1-13
    offertory: offertory-afferentur-regi-virgines
    secret: { text: suscipe-domine-munera-liberari, name: Martínæ }
    communion: communion-confundantur-superbi-quia
    postcommunion: { text: auxilientur-nobis-domine-sumpta, name: Martína }

john-bosco:
  pieces:
    introit: introit-dedit-illi-deus
    collect: deus-qui-sanctum-adolescentium
    epistle: philipp-4-4-9
    gradual: gradual-spera-in-domino
    alleluia: alleluia-pauper-et-inops
    paschal-alleluia: alleluia-pauper-et-inops-inebriabuntur-ab
    tract: tract-factus-es-spes
    gospel: matth-18-1-5
    offertory: offertory-venite-filii-audite
    secret: suscipe-domine-oblationem
    communion: communion-contra-spem-in-spem
    postcommunion: corporis-et-sanguinis
