trinity:
  pieces:
    introit: introit-benedicta-sit-sancta
    collect: omnipotens-sempiterne-deus-firmitate
    epistle: rom-11-33-36
    gradual: gradual-benedictus-es-domine-intueris
    alleluia: alleluia-benedictus-es-domine-patrum-plain
    paschal-alleluia: alleluia-benedictus-es-domine-patrum-benedicamus-patrem
    tract: tract-te-deum-patrem-ingenitum
    gospel: matth-28-18-20
    offertory: offertory-benedictus-sit-deus
    secret: sanctifica-quaesumus-domine-oblationis
    communion: communion-benedicimus-deum-caeli
    postcommunion: proficiat-nobis-ad-salutem

corpus-christi:
  pieces:
    introit: introit-cibavit-eos-ex-adipe-alleluia
    collect: deus-qui-nobis-reliquisti
    epistle: 1-cor-11-23-29
    gradual: gradual-oculi-omnium-in-te-sperant
    alleluia: alleluia-caro-mea-vere
    paschal-alleluia: alleluia-cognoverunt-discipuli-dominum-caro-mea
    tract: tract-ab-ortu-solis
    sequence: lauda-sion-salvatorem
    gospel: ioann-6-56-59
    offertory: offertory-sacerdotes-domini-incensum
    secret: ecclesiae-tuae-quaesumus-designantur
    communion: communion-quotiescumque-manducabitis-panem
    postcommunion: fac-nos-quaesumus-fruitione

sacred-heart:
  pieces:
    introit: introit-cogitationes-cordis-eius
    collect: deus-qui-nobis-vulnerato
    epistle: ephes-3-8-12
    gradual: gradual-dulcis-et-rectus
    alleluia: alleluia-tollite-iugum-meum
    paschal-alleluia: alleluia-tollite-iugum-meum-venite-ad
    tract: tract-misericors-et-miserator
    gospel: ioann-19-31-37
    offertory: offertory-improperium-exspectavit-cor-meum-miseriam
    secret: respice-quaesumus-domine-ineffabilem
    communion: communion-unus-militum-lancea
    postcommunion: praebeant-nobis-domine-dulcissimi
  paschal:
    offertory: offertory-holocaustum-et-pro-peccato-postulasti
    communion: communion-si-quis-sitit

september-ember-wednesday:
  pieces:
    introit: introit-exsultate-deo-adiutori-sumite
    collect: misericordiae-tuae-remediis
    lesson-1: amos-9-13-15
    lesson-1-chant: gradual-quis-sicut-dominus
    lesson-1-prayer: praesta-quaesumus-domine-ieiunet
    epistle: 2-esdr-8-1-10
    gradual: gradual-beata-gens-cuius
    gospel: marc-9-16-28
    offertory: offertory-meditabor-in-mandatis
    secret: haec-hostia-domine-emundet
    communion: communion-comedite-pinguia-et-bibite
    postcommunion: sumentes-domine-dona

september-ember-friday:
  pieces:
    introit: introit-laetetur-cor-quaerentium
    collect: praesta-quaesumus-omnipotens-observationes
    epistle: osee-14-2-10
    gradual: gradual-convertere-domine-aliquantulum
    gospel: luc-7-36-50
    offertory: offertory-benedic-anima-mea-domino
    secret: accepta-tibi-sint-ieiunii
    communion: communion-aufer-a-me-opprobrium
    postcommunion: quaesumus-omnipotens-deus-exhibentes

september-ember-saturday:
  pieces:
    introit: introit-venite-adoremus-deum
    collect: omnipotens-sempiterne-deus-continentiam
    lesson-1: levit-23-26-32
    lesson-1-chant: gradual-propitius-esto-domine
    lesson-1-prayer: da-nobis-quaesumus-ieiunando
    lesson-2: levit-23-39-43
    lesson-2-chant: gradual-protector-noster-aspice
    lesson-2-prayer: tuere-quaesumus-domine
    lesson-3: mich-7-14
    lesson-3-chant: gradual-convertere-domine-aliquantulum
    lesson-3-prayer: praesta-quaesumus-domine-epulis
    lesson-4: zach-8-14-19
    lesson-4-chant: gradual-dirigatur-oratio-mea-sicut
    lesson-4-prayer: ut-nobis-domine-deferre
    lesson-5: dan-3-47-51
    lesson-5-chant: gradual-benedictus-es-domine
    lesson-5-prayer: deus-qui-tribus
    epistle: hebr-9-2-12
    tract: tract-laudate-dominum-omnes-collaudate
    gospel: luc-13-6-17
    offertory: offertory-domine-deus-salutis-intret
    secret: concede-quaesumus-omnipotens-acquirat
    communion: communion-mense-septimo-festa
    postcommunion: perficiant-in-nobis

pentecost-1:
  pieces:
    introit: introit-domine-in-tua-misericordia
    collect: deus-in-te-sperantium
    epistle: 1-ioann-4-8-21
    gradual: gradual-ego-dixi-domine
    alleluia: alleluia-verba-mea-auribus-intellege
    gospel: luc-6-36-42
    offertory: offertory-intende-voci-orationis
    secret: hostias-nostras-quaesumus
    communion: communion-narrabo-omnia-mirabilia
    postcommunion: tantis-domine-repleti

pentecost-2:
  pieces:
    introit: introit-factus-est-dominus-latitudinem
    collect: sancti-nominis-tui-domine
    epistle: 1-ioann-3-13-18
    gradual: gradual-ad-dominum-cum-tribularer
    alleluia: alleluia-domine-deus-meus-persequentibus
    gospel: luc-14-16-24
    offertory: offertory-domine-convertere-et-eripe
    secret: oblatio-nos-domine
    communion: communion-cantabo-domino-qui-bona
    postcommunion: sumptis-muneribus-sacris

pentecost-3:
  pieces:
    introit: introit-respice-in-me-et-miserere
    collect: protector-in-te-sperantium
    epistle: 1-petr-5-6-11
    gradual: gradual-iacta-cogitatum-tuum
    alleluia: alleluia-deus-iudex-iustus
    gospel: luc-15-1-10
    offertory: offertory-sperent-in-te-omnes-derelinquis
    secret: respice-domine-munera
    communion: communion-dico-vobis-gaudium
    postcommunion: sancta-tua-nos-domine

pentecost-4:
  pieces:
    introit: introit-dominus-illuminatio-mea-et-salus-trepidabo
    collect: da-nobis-quaesumus-cursus
    epistle: rom-8-18-23
    gradual: gradual-propitius-esto-domine
    alleluia: alleluia-deus-qui-sedes
    gospel: luc-5-1-11
    offertory: offertory-illumina-oculos-meos
    secret: oblationibus-nostris-quaesumus
    communion: communion-dominus-firmamentum-meum
    postcommunion: mysteria-nos-domine

pentecost-5:
  pieces:
    introit: introit-exaudi-domine-vocem-derelinquas
    collect: deus-qui-diligentibus
    epistle: 1-petr-3-8-15
    gradual: gradual-protector-noster-aspice
    alleluia: alleluia-domine-in-virtute
    gospel: matth-5-20-24
    offertory: offertory-benedicam-dominum-qui-tribuit-providebam
    secret: propitiare-domine-supplicationibus-singuli
    communion: communion-unam-petii-a-domino
    postcommunion: quos-caelesti-domine-occultis

pentecost-6:
  pieces:
    introit: introit-dominus-fortitudo-plebis
    collect: deus-virtutum-cuius
    epistle: rom-6-3-11
    gradual: gradual-convertere-domine-aliquantulum
    alleluia: alleluia-in-te-domine-accelera
    gospel: marc-8-1-9
    offertory: offertory-perfice-gressus-meos
    secret: propitiare-domine-supplicationibus-postulatio
    communion: communion-circuibo-et-immolabo
    postcommunion: repleti-sumus-domine

pentecost-7:
  pieces:
    introit: introit-omnes-gentes-plaudite
    collect: deus-cuius-providentia
    epistle: rom-6-19-23
    gradual: gradual-venite-filii-audite
    alleluia: alleluia-omnes-gentes-plaudite
    gospel: matth-7-15-21
    offertory: offertory-sicut-in-holocaustis
    secret: deus-qui-legalium
    communion: communion-inclina-aurem-tuam
    postcommunion: tua-nos-domine-perversitatibus

pentecost-8:
  pieces:
    introit: introit-suscepimus-deus-misericordiam
    collect: largire-nobis-quaesumus
    epistle: rom-8-12-17
    gradual: gradual-esto-mihi-in-deum-protectorem
    alleluia: alleluia-magnus-dominus-et-laudabilis-monte
    gospel: luc-16-1-9
    offertory: offertory-populum-humilem-salvum
    secret: suscipe-quaesumus-domine-conversatione
    communion: communion-gustate-et-videte
    postcommunion: sit-nobis-domine-reparatio

pentecost-9:
  pieces:
    introit: introit-ecce-deus-adiuvat
    collect: pateant-aures-misericordiae
    epistle: 1-cor-10-6-13
    gradual: gradual-domine-dominus-noster
    alleluia: alleluia-eripe-me-de-inimicis-insurgentibus
    gospel: luc-19-41-47
    offertory: offertory-iustitiae-domini-rectae
    secret: concede-nobis-quaesumus-exercetur
    communion: communion-qui-manducat-meam
    postcommunion: tui-nobis-quaesumus

pentecost-10:
  pieces:
    introit: introit-cum-clamarem-ad-dominum
    collect: deus-qui-omnipotentiam
    epistle: 1-cor-12-2-11
    gradual: gradual-custodi-me-domine
    alleluia: alleluia-te-decet-hymnus
    gospel: luc-18-9-14
    offertory: offertory-ad-te-domine
    secret: tibi-domine-sacrificia
    communion: communion-acceptabis-sacrificium-iustitiae
    postcommunion: quaesumus-domine-deus-reparare

pentecost-11:
  pieces:
    introit: introit-deus-in-loco
    collect: omnipotens-sempiterne-deus-excedis
    epistle: 1-cor-15-1-10
    gradual: gradual-in-deo-speravit
    alleluia: alleluia-exsultate-deo-adiutori-iucundum
    gospel: marc-7-31-37
    offertory: offertory-exaltabo-te-domine
    secret: respice-domine-quaesumus
    communion: communion-honora-dominum-de-tua-substantia
    postcommunion: sentiamus-quaesumus-domine

pentecost-12:
  pieces:
    introit: introit-deus-in-adiutorium
    collect: omnipotens-et-misericors-laudabiliter
    epistle: 2-cor-3-4-9
    gradual: gradual-benedicam-dominum-in-omni
    alleluia: alleluia-domine-deus-salutis
    gospel: luc-10-23-37
    offertory: offertory-precatus-est-moyses-malignitate
    secret: hostias-quaesumus-domine-largiendo
    communion: communion-de-fructu-operum
    postcommunion: vivificet-nos-quaesumus

pentecost-13:
  pieces:
    introit: introit-respice-domine-in-testamentum-obliviscaris
    collect: omnipotens-sempiterne-deus-assequi
    epistle: gal-3-16-22
    gradual: gradual-respice-domine-in-testamentum-exsurge-domine
    alleluia: alleluia-domine-refugium-factus-progenie
    gospel: luc-17-11-19
    offertory: offertory-in-te-speravi
    secret: propitiare-domine-populo
    communion: communion-panem-de-caelo
    postcommunion: sumptis-domine-caelestibus

pentecost-14:
  pieces:
    introit: introit-protector-noster-aspice-melior
    collect: custodi-domine-quaesumus
    epistle: gal-5-16-24
    gradual: gradual-bonum-est-confidere
    alleluia: alleluia-venite-exsultemus-domino
    gospel: matth-6-24-33
    offertory: offertory-immittet-angelus-domini
    secret: concede-nobis-domine-potestatis
    communion: communion-primum-quaerite-regnum
    postcommunion: purificent-semper-et-muniant

pentecost-15:
  pieces:
    introit: introit-inclina-domine-aurem-sperantem
    collect: ecclesiam-tuam-domine-consistere
    epistle: gal-5-25-26
    gradual: gradual-bonum-est-confiteri
    alleluia: alleluia-quoniam-deus-magnus
    gospel: luc-7-11-16
    offertory: offertory-exspectans-exspectavi-dominum
    secret: tua-nos-domine-diabolicos
    communion: communion-panis-quem-ego-dedero
    postcommunion: mentes-nostras-et-corpora

pentecost-16:
  pieces:
    introit: introit-miserere-mihi-domine-copiosus
    collect: tua-nos-quaesumus-praeveniat
    epistle: ephes-3-13-21
    gradual: gradual-timebunt-gentes-nomen
    alleluia: alleluia-cantate-domino-canticum-mirabilia
    gospel: luc-14-1-11
    offertory: offertory-domine-in-auxilium
    secret: munda-nos-quaesumus
    communion: communion-domine-memorabor-iustitiae
    postcommunion: purifica-quaesumus-domine

pentecost-17:
  pieces:
    introit: introit-iustus-es-domine
    collect: da-quaesumus-domine-contagia
    epistle: ephes-4-1-6
    gradual: gradual-beata-gens-cuius
    alleluia: alleluia-domine-exaudi-orationem-clamor
    gospel: matth-22-34-46
    offertory: offertory-oravi-deum-meum
    secret: maiestatem-tuam-domine-exuant
    communion: communion-vovete-et-reddite
    postcommunion: sanctificationibus-tuis-omnipotens

pentecost-18:
  pieces:
    introit: introit-da-pacem-domine
    collect: dirigat-corda-nostra
    epistle: 1-cor-1-4-8
    gradual: gradual-laetatus-sum-in-his-quae
    alleluia: alleluia-timebunt-gentes-nomen
    gospel: matth-9-1-8
    offertory: offertory-sanctificavit-moyses-altare
    secret: deus-qui-nos-per-huius-summae
    communion: communion-tollite-hostias-et-introite
    postcommunion: gratias-tibi-referimus

pentecost-19:
  pieces:
    introit: introit-salus-populi-ego-sum-dicit
    collect: omnipotens-et-misericors-exclude
    epistle: ephes-4-23-28
    gradual: gradual-dirigatur-oratio-mea-sicut
    alleluia: alleluia-confitemini-domino-et-invocate
    gospel: matth-22-1-14
    offertory: offertory-si-ambulavero-in-medio
    secret: haec-munera-quaesumus-salutaria
    communion: communion-tu-mandasti-mandata
    postcommunion: tua-nos-domine-medicinalis

pentecost-20:
  pieces:
    introit: introit-omnia-quae-fecisti
    collect: largire-quaesumus-domine
    epistle: ephes-5-15-21
    gradual: gradual-oculi-omnium-in-te-sperant
    alleluia: alleluia-paratum-cor-meum
    gospel: ioann-4-46-53
    offertory: offertory-super-flumina-babylonis
    secret: caelestem-nobis-praebeant
    communion: communion-memento-verbi-tui-servo
    postcommunion: ut-sacris-domine-reddamur

pentecost-21:
  pieces:
    introit: introit-in-voluntate-tua-domine
    collect: familiam-tuam-quaesumus-actibus
    epistle: ephes-6-10-17
    gradual: gradual-domine-refugium-factus-progenie
    alleluia: alleluia-in-exitu-israel
    gospel: matth-18-23-35
    offertory: offertory-vir-erat-in-terra
    secret: suscipe-domine-propitius
    communion: communion-in-salutari-tuo-anima
    postcommunion: immortalitatis-alimoniam-consecuti

pentecost-22:
  pieces:
    introit: introit-si-iniquitates-observaveris-sustinebit
    collect: deus-refugium-nostrum
    epistle: philipp-1-6-11
    gradual: gradual-ecce-quam-bonum
    alleluia: alleluia-qui-timent-dominum
    gospel: matth-22-15-21
    offertory: offertory-recordare-mei-domine
    secret: da-misericors-deus
    communion: communion-ego-clamavi-quoniam-exaudisti
    postcommunion: sumpsimus-domine-sacri

pentecost-23:
  pieces:
    introit: introit-dicit-dominus-ego-cogito
    collect: absolve-quaesumus-domine-contraximus
    epistle: philipp-3-17-21
    gradual: gradual-liberasti-nos-domine
    alleluia: alleluia-de-profundis-clamavi-orationem
    gospel: matth-9-18-26
    offertory: offertory-de-profundis-clamavi-profundis
    secret: pro-nostrae-servitutis
    communion: communion-amen-dico-vobis-petitis
    postcommunion: quaesumus-omnipotens-deus-sinas

epiphany-3-resumed:
  pieces:
    introit: introit-dicit-dominus-ego-cogito
    collect: omnipotens-sempiterne-deus-protegendum
    epistle: rom-12-16-21
    gradual: gradual-liberasti-nos-domine
    alleluia: alleluia-de-profundis-clamavi-orationem
    gospel: matth-8-1-13
    offertory: offertory-de-profundis-clamavi-profundis
    secret: haec-hostia-domine-emundet
    communion: communion-amen-dico-vobis-petitis
    postcommunion: quos-tantis-domine

epiphany-4-resumed:
  pieces:
    introit: introit-dicit-dominus-ego-cogito
    collect: deus-qui-nos-in-tantis
    epistle: rom-13-8-10
    gradual: gradual-liberasti-nos-domine
    alleluia: alleluia-de-profundis-clamavi-orationem
    gospel: matth-8-23-27
    offertory: offertory-de-profundis-clamavi-profundis
    secret: concede-quaesumus-omnipotens-fragilitatem
    communion: communion-amen-dico-vobis-petitis
    postcommunion: munera-tua-nos-deus

epiphany-5-resumed:
  pieces:
    introit: introit-dicit-dominus-ego-cogito
    collect: familiam-tuam-quaesumus-innititur
    epistle: col-3-12-17
    gradual: gradual-liberasti-nos-domine
    alleluia: alleluia-de-profundis-clamavi-orationem
    gospel: matth-13-24-30
    offertory: offertory-de-profundis-clamavi-profundis
    secret: hostias-tibi-domine-absolvas
    communion: communion-amen-dico-vobis-petitis
    postcommunion: quaesumus-omnipotens-deus-accepimus

epiphany-6-resumed:
  pieces:
    introit: introit-dicit-dominus-ego-cogito
    collect: praesta-quaesumus-omnipotens-rationabilia
    epistle: 1-thess-1-2-10
    gradual: gradual-liberasti-nos-domine
    alleluia: alleluia-de-profundis-clamavi-orationem
    gospel: matth-13-31-35
    offertory: offertory-de-profundis-clamavi-profundis
    secret: haec-nos-oblatio
    communion: communion-amen-dico-vobis-petitis
    postcommunion: caelestibus-domine-pasti

last-sunday-after-pentecost:
  pieces:
    introit: introit-dicit-dominus-ego-cogito
    collect: excita-quaesumus-domine-maiora
    epistle: col-1-9-14
    gradual: gradual-liberasti-nos-domine
    alleluia: alleluia-de-profundis-clamavi-orationem
    gospel: matth-24-15-35
    offertory: offertory-de-profundis-clamavi-profundis
    secret: propitius-esto-domine-cupiditatibus
    communion: communion-amen-dico-vobis-petitis
    postcommunion: concede-nobis-quaesumus-vitiosum
