bibiana:
  name: { en: Bibiana, es: Bibiana, pt: Bibiana }
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: deus-omnium-largitor
    epistle: eccli-51-13-17
    gradual: gradual-adiuvabit-eam-deus
    alleluia: alleluia-haec-est-virgo
    paschal-alleluia: alleluia-haec-est-virgo-o-quam
    tract: tract-veni-sponsa-christi
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: { text: hostias-tibi-domine-dicatas, name: Bibiánæ }
    communion: communion-feci-iudicium-et-iustitiam
    postcommunion: { text: divini-muneris-largitate-vivamus, name: Bibiána }

francis-xavier:
  name: { en: Francis, es: Francisco, pt: Francisco }
  pieces:
    introit: introit-loquebar-de-testimoniis-laudate-dominum
    collect: deus-qui-indiarum
    epistle: rom-10-10-18
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: marc-16-15-18
    offertory: offertory-veritas-mea-et-misericordia
    secret: praesta-nobis-quaesumus-purificet
    communion: communion-beatus-servus-quem
    postcommunion: { text: quaesumus-omnipotens-deus-percepimus, name: Francísco }

peter-chrysologus:
  name: { en: Peter Chrysologus, es: Pedro Crisólogo, pt: Pedro Crisólogo }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-beatum-chrysologum
    epistle: 2-tim-4-1-8
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-pontificis-tui-atque, name: Petri Chrysólogi }
    communion: communion-domine-quinque-talenta
    postcommunion: { text: ut-nobis-domine-egregius, name: Petrus Chrysólogus }

barbara:
  name: { en: Barbara, es: Bárbara, pt: Bárbara }
  feminine: true
  pieces:
    introit: introit-loquebar-de-testimoniis
    collect: { text: deus-qui-inter-fragili, name: Bárbaræ }
    epistle: eccli-51-1-8
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-veni-sponsa-christi
    gospel: matth-25-1-13
    offertory: offertory-afferentur-regi-virgines
    secret: { text: suscipe-domine-munera-liberari, name: Bárbaræ }
    communion: communion-confundantur-superbi-quia
    postcommunion: { text: auxilientur-nobis-domine-sumpta, name: Bárbara }

sabbas:
  name: { en: Sabbas, es: Sabas, pt: Sabas }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: intercessio-nos-quaesumus-valemus, name: Sabbæ }
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: { text: sacris-altaribus-domine-superpositas, name: Sabbas }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: protegat-nos-domine-intercedendo, name: Sabbas }

nicholas:
  pieces:
    introit: introit-statuit-ei-dominus
    collect: deus-qui-beatum-nicolaum
    epistle: hebr-13-7-17
    gradual: gradual-inveni-david-servum
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-veritas-mea-et-misericordia
    secret: sanctifica-quaesumus-domine-nicolai
    communion: communion-semel-iuravi-in-sancto
    postcommunion: sacrificia-quae-sumpsimus-conservent

ambrose:
  name: { en: Ambrose, es: Ambrosio, pt: Ambrósio }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: { text: deus-qui-populo-intercessorem, name: Ambrósium }
    epistle: 2-tim-4-1-8
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-iuravit-dominus-et-non-paenitebit
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-veritas-mea-et-misericordia
    secret: omnipotens-sempiterne-deus-ambrosii
    communion: communion-semel-iuravi-in-sancto
    postcommunion: sacramenta-salutis-nostrae

immaculate-conception:
  feminine: true
  pieces:
    introit: introit-gaudens-gaudebo-in-domino
    collect: deus-qui-per-immaculatam-praevisa
    epistle: prov-8-22-35
    gradual: gradual-benedicta-es-tu-virgo
    alleluia: alleluia-tota-pulchra-es-maria
    paschal-alleluia: alleluia-tu-gloria-ierusalem
    tract: tract-fundamenta-eius-in-montibus
    gospel: luc-1-26-28
    offertory: offertory-ave-maria-gratia-plena
    secret: salutarem-hostiam-quam
    communion: communion-gloriosa-dicta-sunt-potens
    postcommunion: sacramenta-quae-sumpsimus-reparent

melchiades:
  name: { en: Melchiades, es: Melquíades, pt: Melquíades }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Melchíadem }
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

damasus:
  name: { en: Damasus, es: Dámaso, pt: Dâmaso }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-pastorem, name: Dámasum }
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

lucy:
  name: { en: Lucy, es: Lucía, pt: Luzia }
  feminine: true
  pieces:
    introit: introit-dilexisti-iustitiam-et-odisti
    collect: { text: exaudi-nos-deus-martyris, name: Lúciæ }
    epistle: 2-cor-10-17-18
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-diffusa-est-gratia-labiis
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-veni-sponsa-christi
    gospel: matth-13-44-52
    offertory: offertory-afferentur-regi-virgines
    secret: accepta-tibi-sit-domine
    communion: communion-principes-persecuti-sunt
    postcommunion: satiasti-domine-familiam

eusebius-of-vercelli:
  name: { en: Eusebius, es: Eusebio, pt: Eusébio }
  pieces:
    introit: introit-sacerdotes-dei-benedicite
    collect: { text: deus-qui-nos-beati-gaudeamus, name: Eusébii }
    epistle: 2-cor-1-3-7
    gradual: gradual-gloria-et-honore-coronasti
    alleluia: alleluia-hic-est-sacerdos
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-16-24-27
    offertory: offertory-inveni-david-servum
    secret: { text: munera-tibi-domine-dicata, name: Eusébio }
    communion: communion-posuisti-domine-in-capite
    postcommunion: { text: haec-nos-communio-purget, name: Eusébio }
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

thomas:
  pieces:
    introit: introit-mihi-autem-nimis
    collect: da-nobis-quaesumus-sublevemur
    epistle: ephes-2-19-22
    gradual: gradual-nimis-honorati-sunt
    alleluia: alleluia-gaudete-iusti-in-domino-rectos
    paschal-alleluia: alleluia-gaudete-iusti-in-domino-rectos-confitebuntur-caeli
    tract: tract-desiderium-animae-eius
    gospel: ioann-20-24-29
    offertory: offertory-in-omnem-terram
    secret: debitum-tibi-domine-honoranda
    communion: communion-mitte-manum-tuam-plain
    postcommunion: adesto-nobis-misericors
  paschal:
    communion: communion-mitte-manum-tuam

stephen:
  pieces:
    introit: introit-sederunt-principes-et-adversum
    collect: da-nobis-quaesumus-persecutoribus
    epistle: act-6-8-10
    gradual: gradual-sederunt-principes-et-adversum-iniqui
    alleluia: alleluia-video-caelos-apertos
    paschal-alleluia: alleluia-video-caelos-apertos-posuisti-domine
    tract: tract-desiderium-animae-eius
    gospel: matth-23-34-39
    offertory: offertory-elegerunt-apostoli-stephanum
    secret: suscipe-domine-munera-effecit
    communion: communion-video-caelos-apertos-statuas
    postcommunion: auxilientur-nobis-domine-confirment

john:
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: ecclesiam-tuam-domine-illuminata
    epistle: eccli-15-1-6
    gradual: gradual-exiit-sermo-inter
    alleluia: alleluia-hic-est-discipulus
    paschal-alleluia: alleluia-hic-est-discipulus-iustus-ut
    tract: tract-beatus-vir-qui-timet
    gospel: ioann-21-19-24
    offertory: offertory-iustus-ut-palma
    secret: suscipe-domine-munera-confidimus
    communion: communion-exiit-sermo-inter-manere
    postcommunion: refecti-cibo-potuque-deprecamur

holy-innocents:
  pieces:
    introit: introit-ex-ore-infantium
    collect: deus-cuius-hodierna
    epistle: apoc-14-1-5
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-laudate-pueri-dominum
    paschal-alleluia: alleluia-laudate-pueri-dominum-sancti-tui
    tract: tract-effuderunt-sanguinem-sanctorum
    gospel: matth-2-13-18
    offertory: offertory-anima-nostra-sicut-erepta
    secret: sanctorum-tuorum-domine-obtineat
    communion: communion-vox-in-rama
    postcommunion: votiva-domine-dona

thomas-becket:
  name: { en: Thomas, es: Tomás, pt: Tomás }
  pieces:
    introit: introit-gaudeamus-omnes-in-domino-thomae
    collect: deus-pro-cuius-occubuit
    epistle: hebr-5-1-6
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-ego-sum-pastor
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: ioann-10-11-16
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: { text: munera-tibi-domine-dicata, name: Thoma }
    communion: communion-ego-sum-pastor-cognoscunt-plain
    postcommunion: { text: haec-nos-communio-purget, name: Thoma }
  paschal:
    communion: communion-ego-sum-pastor-cognoscunt

sylvester:
  name: { en: Sylvester, es: Silvestre, pt: Silvestre }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-pastorem, name: Silvéstrum }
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
