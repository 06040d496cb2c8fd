giles:
  name: { en: Giles, es: Gil, pt: Egídio }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: intercessio-nos-quaesumus-valemus, name: Ægídii }
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: { text: sacris-altaribus-domine-superpositas, name: Ægídius }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: protegat-nos-domine-intercedendo, name: Ægídius }

twelve-brothers:
  pieces:
    introit: introit-clamaverunt-iusti-et-dominus
    collect: fraterna-nos-domine
    epistle: hebr-11-33-39
    gradual: gradual-ecce-quam-bonum
    alleluia: alleluia-haec-est-vera-short
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-laetamini-in-domino-plain
    secret: mysteria-tua-domine-tractemus
    communion: communion-quicumque-fecerit-voluntatem
    postcommunion: praesta-quaesumus-omnipotens-proficiendo

stephen-of-hungary:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: concede-quaesumus-ecclesiae
    epistle: eccli-31-8-11
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: luc-19-12-26
    offertory: offertory-veritas-mea-et-misericordia
    secret: respice-quas-offerimus
    communion: communion-beatus-servus-quem
    postcommunion: praesta-quaesumus-omnipotens-stephani

pius-x:
  pieces:
    introit: introit-extuli-electum-de-populo
    collect: deus-qui-ad-tuendam-instauranda
    epistle: 1-thess-2-2-8
    gradual: gradual-annuntiavi-iustitiam-in-coetu
    alleluia: alleluia-paras-mihi-mensam
    paschal-alleluia: alleluia-paras-mihi-mensam-domine-diligo
    tract: tract-sacerdotes-eius-induam-exsultantes
    gospel: ioann-21-15-17
    offertory: offertory-venite-filii-audite
    secret: oblationibus-nostris-quaesumus-fideli
    communion: communion-caro-mea-vere-illo
    postcommunion: mensae-caelestis-virtute

lawrence-justinian:
  name: { en: Lawrence, es: Lorenzo, pt: Lourenço }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: { text: da-quaesumus-omnipotens-augeat, name: Lauréntii }
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Lauréntio }

birth-of-mary:
  feminine: true
  pieces:
    introit: introit-salve-sancta-parens
    collect: famulis-tuis-quaesumus-impertire
    epistle: prov-8-22-35
    gradual: gradual-benedicta-et-venerabilis
    alleluia: alleluia-felix-es-sacra-dignissima
    paschal-alleluia: alleluia-virga-iesse-floruit-ave-maria
    tract: tract-gaude-maria-virgo
    gospel: matth-1-1-16
    offertory: offertory-beata-es-virgo
    secret: unigeniti-tui-domine-succurrat
    communion: communion-beata-viscera-mariae
    postcommunion: sumpsimus-domine-celebritatis

adrian:
  name: { en: Adrian, es: Adrián, pt: Adriano }
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: { text: praesta-quaesumus-omnipotens-roboremur, name: Hadriáni }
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

gorgonius:
  pieces:
    introit: introit-laetabitur-iustus-in-domino
    collect: sanctus-tuus-domine
    epistle: 2-tim-2-8-10
    gradual: gradual-iustus-cum-ceciderit
    alleluia: alleluia-qui-sequitur-me-non-ambulat
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-26-32
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: grata-tibi-sit-domine
    communion: communion-qui-mihi-ministrat
    postcommunion: familiam-tuam-deus
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

nicholas-of-tolentino:
  name: { en: Nicholas, es: Nicolás, pt: Nicolau }
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: { text: adesto-domine-supplicationibus-placuit, name: Nicolái }
    epistle: 1-cor-4-9-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-beatus-vir-qui-timet
    paschal-alleluia: alleluia-beatus-vir-qui-timet-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: luc-12-32-34
    offertory: offertory-in-virtute-tua-domine
    secret: praesta-nobis-quaesumus-purificet
    communion: communion-amen-dico-vobis-reliquistis
    postcommunion: { text: quaesumus-omnipotens-deus-percepimus, name: Nicoláo }

protus-and-hyacinth:
  pieces:
    introit: introit-salus-autem-iustorum
    collect: beatorum-martyrum-tuorum
    epistle: hebr-10-32-38
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-te-martyrum-candidatus
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-iustorum-animae-in-manu
    secret: pro-sanctorum-martyrum
    communion: communion-quod-dico-vobis
    postcommunion: ut-percepta-nos-domine
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

holy-name-of-mary:
  feminine: true
  pieces:
    introit: introit-vultum-tuum-deprecabuntur
    collect: concede-quaesumus-omnipotens-laetantur
    epistle: eccli-24-23-31
    gradual: gradual-benedicta-et-venerabilis
    alleluia: alleluia-post-partum-virgo
    paschal-alleluia: alleluia-virga-iesse-floruit-ave-maria
    tract: tract-gaude-maria-virgo
    gospel: luc-1-26-38
    offertory: offertory-ave-maria-gratia
    secret: tua-domine-propitiatione
    communion: communion-beata-viscera-mariae
    postcommunion: sumptis-domine-salutis

holy-cross:
  pieces:
    introit: introit-nos-autem-gloriari
    collect: deus-qui-nos-hodierna
    epistle: philipp-2-5-11
    gradual: gradual-christus-factus-est-pro-nobis
    alleluia: alleluia-dulce-lignum-dulces
    paschal-alleluia: alleluia-dicite-in-gentibus-dulce-lignum
    tract: tract-adoramus-te-christe-benedicimus
    gospel: ioann-12-31-36
    offertory: offertory-protege-domine-plebem
    secret: iesu-christi-domini
    communion: communion-per-signum-crucis
    postcommunion: adesto-nobis-domine-laetari

seven-sorrows:
  feminine: true
  pieces:
    introit: introit-stabant-iuxta-crucem
    collect: deus-in-cuius-dulcissimam
    epistle: iudith-13-22-25
    gradual: gradual-dolorosa-et-lacrimabilis
    alleluia: alleluia-stabat-sancta-maria
    paschal-alleluia: alleluia-stabat-sancta-maria-o-vos
    tract: tract-stabat-sancta-maria
    sequence: stabat-mater-dolorosa
    gospel: ioann-19-25-27
    offertory: offertory-recordare-virgo-mater-dei
    secret: offerimus-tibi-preces
    communion: communion-felices-sensus-beatae
    postcommunion: sacrificia-quae-sumpsimus

nicomedes:
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: adesto-domine-populo
    epistle: sap-10-10-14
    gradual: gradual-beatus-vir-qui-timet
    alleluia: alleluia-posuisti-domine-super
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: matth-10-34-42
    offertory: offertory-gloria-et-honore
    secret: suscipe-domine-munera-nicomedis
    communion: communion-qui-vult-venire
    postcommunion: purificent-nos-domine
  paschal:
    introit: introit-protexisti-me-deus
    epistle: sap-5-1-5
    gospel: ioann-15-1-7
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

cornelius-and-cyprian:
  name: { en: Cornelius and Cyprian, es: Cornelio y Cipriano, pt: Cornélio e Cipriano }
  pieces:
    introit: introit-intret-in-conspectu
    collect: { text: beatorum-martyrum-pariterque, name: Cornélii et Cypriáni }
    epistle: sap-3-1-8
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-corpora-sanctorum-in-pace
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-21-9-19
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: adesto-domine-supplicationibus-placuerunt
    communion: communion-et-si-coram
    postcommunion: quaesumus-domine-salutaribus-orationibus
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

euphemia-and-companions:
  pieces:
    introit: introit-intret-in-conspectu
    collect: praesta-domine-precibus
    epistle: sap-3-1-8
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-corpora-sanctorum-in-pace
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: vota-populi-tui-quaesumus
    communion: communion-et-si-coram
    postcommunion: exaudi-domine-preces-foveamur
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

stigmata-of-francis:
  pieces:
    introit: introit-mihi-autem-absit-voce-mea
    collect: domine-iesu-christe-frigescente
    epistle: gal-6-14-18
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-franciscus-pauper-et-humilis
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: matth-16-24-27
    offertory: offertory-veritas-mea-et-misericordia
    secret: munera-tibi-domine-culparum
    communion: communion-fidelis-servus-et-prudens
    postcommunion: deus-qui-mira

joseph-of-cupertino:
  pieces:
    introit: introit-dilectio-dei-honorabilis
    collect: deus-qui-ad-unigenitum
    epistle: 1-cor-13-1-8
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus-vitam-petiit
    alleluia: alleluia-oculus-dei-respexit-erexit
    paschal-alleluia: alleluia-oculus-dei-respexit-erexit-amavit-eum
    tract: tract-beatus-vir-qui-timet
    gospel: matth-22-1-14
    offertory: offertory-ego-autem-cum-mihi-induebar
    secret: laudis-tibi-domine
    communion: communion-ego-sum-pauper
    postcommunion: refecti-cibo-potuque

januarius-and-companions:
  name: { en: Januarius and his companions, es: Jenaro y sus compañeros, pt: Januário e seus companheiros }
  pieces:
    introit: introit-salus-autem-iustorum
    collect: { text: deus-qui-nos-annua-accendamur, name: Ianuárii et Sociórum eius }
    epistle: hebr-10-32-38
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-te-martyrum-candidatus
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: matth-24-3-13
    offertory: offertory-iustorum-animae-in-manu
    secret: { text: oblatis-quaesumus-domine-defende, name: Ianuário et Sóciis eius }
    communion: communion-quod-dico-vobis
    postcommunion: { text: haec-nos-communio-crimine, name: Ianuário et Sóciis eius }
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

eustace-and-companions:
  name: { en: Eustace and his companions, es: Eustaquio y sus compañeros, pt: Eustáquio e seus companheiros }
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: { text: deus-qui-nos-concedis-colere, name: Eustáchii et Sociórum eius }
    epistle: sap-5-16-20
    gradual: gradual-anima-nostra-sicut
    alleluia: alleluia-iusti-epulentur-et-exsultent
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-exsultabunt-sancti-in-gloria
    secret: munera-tibi-domine-reddantur
    communion: communion-dico-autem-vobis
    postcommunion: { text: praesta-nobis-quaesumus-contingimus, name: Eustáchio et Sóciis eius }
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

matthew:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: beati-apostoli-et-evangelistae
    epistle: ezech-1-10-14
    gradual: gradual-beatus-vir-qui-timet
    alleluia: alleluia-te-gloriosus-apostolorum
    paschal-alleluia: alleluia-confitebuntur-caeli-mirabilia
    tract: tract-desiderium-animae-eius
    gospel: matth-9-9-13
    offertory: offertory-posuisti-domine-in-capite-lapide
    secret: supplicationibus-beati-matthaei
    communion: communion-magna-est-gloria
    postcommunion: perceptis-domine-sacramentis-matthaeo
  paschal:
    introit: introit-protexisti-me-deus-alleluia
    offertory: offertory-confitebuntur-caeli-mirabilia-veritatem
    communion: communion-laetabitur-iustus-in-domino

thomas-of-villanova:
  name: { en: Thomas, es: Tomás, pt: Tomás }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: deus-qui-beatum-insignis
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: { text: sancti-confessoris-tui-atque-pietati, name: Thomæ }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: deus-fidelium-remunerator-venerandam, name: Thomæ }

maurice-and-companions:
  pieces:
    introit: introit-intret-in-conspectu
    collect: annue-quaesumus-omnipotens
    epistle: apoc-7-13-17
    gradual: gradual-gloriosus-deus-in-sanctis
    alleluia: alleluia-corpora-sanctorum-in-pace
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-21-9-19
    offertory: offertory-mirabilis-deus-in-sanctis
    secret: respice-quaesumus-domine-mauritii
    communion: communion-et-si-coram
    postcommunion: caelestibus-refecti-sacramentis
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

linus:
  name: { en: Linus, es: Lino, pt: Lino }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Linum }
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

thecla:
  name: { en: Thecla, es: Tecla, pt: Tecla }
  feminine: true
  pieces:
    introit: introit-loquebar-de-testimoniis
    collect: da-quaesumus-omnipotens-theclae
    epistle: eccli-51-1-8
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-adducentur-regi-virgines
    paschal-alleluia: alleluia-adducentur-regi-virgines-specie-tua
    tract: tract-veni-sponsa-christi
    gospel: matth-25-1-13
    offertory: offertory-afferentur-regi-virgines
    secret: { text: suscipe-domine-munera-liberari, name: Theclæ }
    communion: communion-confundantur-superbi-quia
    postcommunion: { text: auxilientur-nobis-domine-sumpta, name: Thecla }

our-lady-of-ransom:
  feminine: true
  pieces:
    introit: introit-salve-sancta-parens
    collect: deus-qui-per-gloriosissimam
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

cyprian-and-justina:
  name: { en: Cyprian and Justina, es: Cipriano y Justina, pt: Cipriano e Justina }
  pieces:
    introit: introit-salus-autem-iustorum
    collect: beatorum-martyrum-cypriani
    epistle: hebr-10-32-38
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-te-martyrum-candidatus
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-12-1-8
    offertory: offertory-iustorum-animae-in-manu
    secret: munera-tibi-domine-reddantur
    communion: communion-quod-dico-vobis
    postcommunion: { text: praesta-nobis-quaesumus-contingimus, name: Cypriáno et Iustína }
  paschal:
    introit: introit-sancti-tui-domine-benedicent
    epistle: 1-petr-1-3-7
    gospel: ioann-15-5-11
    offertory: offertory-laetamini-in-domino
    communion: communion-gaudete-iusti-in-domino

cosmas-and-damian:
  pieces:
    introit: introit-sapientiam-sanctorum-narrent
    collect: praesta-quaesumus-omnipotens-cosmae
    epistle: sap-5-16-20
    gradual: gradual-clamaverunt-iusti-et-dominus
    alleluia: alleluia-haec-est-vera-short
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-gloriabuntur-in-te-omnes
    secret: sanctorum-tuorum-nobis
    communion: communion-posuerunt-mortalia-servorum-brachii
    postcommunion: protegat-quaesumus-domine

wenceslaus:
  pieces:
    introit: introit-in-virtute-tua-domine
    collect: deus-qui-beatum-wenceslaum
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

michael:
  pieces:
    introit: introit-benedicite-dominum-omnes
    collect: deus-qui-miro
    epistle: apoc-1-1-5
    gradual: gradual-benedicite-dominum-omnes-potentes
    alleluia: alleluia-sancte-michael-archangele
    paschal-alleluia: alleluia-sancte-michael-archangele-concussum-est
    tract: tract-benedicite-dominum-omnes-potentes
    gospel: matth-18-1-10
    offertory: offertory-stetit-angelus-iuxta-alleluia
    secret: hostias-tibi-domine-easdem
    communion: communion-benedicite-omnes-angeli
    postcommunion: beati-archangeli-tui-michaelis

jerome:
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-ecclesiae
    epistle: 2-tim-4-1-8
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: donis-caelestibus-da-nobis
    communion: communion-fidelis-servus-et-prudens
    postcommunion: repleti-alimonia-caelesti-hieronymo
