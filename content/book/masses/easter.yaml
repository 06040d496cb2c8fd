easter:
  pieces:
    introit: introit-resurrexi-et-adhuc
    collect: deus-qui-hodierna-aditum
    epistle: 1-cor-5-7-8
    gradual: gradual-haec-dies-quam
    alleluia: alleluia-pascha-nostrum-immolatus
    sequence: victimae-paschali-laudes
    gospel: marc-16-1-7
    offertory: offertory-terra-tremuit-et-quievit
    secret: suscipe-quaesumus-domine-initiata
    communion: communion-pascha-nostrum-immolatus-azymis
    postcommunion: spiritum-nobis-domine-paschalibus

easter-monday:
  pieces:
    introit: introit-introduxit-vos-dominus
    collect: deus-qui-sollemnitate
    epistle: act-10-37-43
    gradual: gradual-haec-dies-quam-dicat-nunc
    alleluia: alleluia-angelus-domini-descendit
    sequence: victimae-paschali-laudes
    gospel: luc-24-13-35
    offertory: offertory-angelus-domini-descendit-quaeritis
    secret: suscipe-quaesumus-domine-initiata
    communion: communion-surrexit-dominus-et-apparuit
    postcommunion: spiritum-nobis-domine-paschalibus

easter-tuesday:
  pieces:
    introit: introit-aqua-sapientiae-potavit
    collect: deus-qui-ecclesiam-multiplicas
    epistle: act-13-16
    gradual: gradual-haec-dies-quam-dicant-nunc
    alleluia: alleluia-surrexit-dominus-de-sepulcro
    sequence: victimae-paschali-laudes
    gospel: luc-24-36-47
    offertory: offertory-intonuit-de-caelo
    secret: suscipe-domine-fidelium
    communion: communion-si-consurrexistis-cum-christo
    postcommunion: concede-quaesumus-omnipotens-perseveret

easter-wednesday:
  pieces:
    introit: introit-venite-benedicti-patris
    collect: deus-qui-nos-resurrectionis
    epistle: act-3-13-15
    gradual: gradual-haec-dies-quam-dextera-domini
    alleluia: alleluia-surrexit-dominus-vere
    sequence: victimae-paschali-laudes
    gospel: ioann-21-1-14
    offertory: offertory-portas-caeli-aperuit
    secret: sacrificia-domine-paschalibus
    communion: communion-christus-resurgens-ex-mortuis
    postcommunion: ab-omni-nos-quaesumus

easter-thursday:
  pieces:
    introit: introit-victricem-manum-tuam
    collect: deus-qui-diversitatem
    epistle: act-8-26-40
    gradual: gradual-haec-dies-quam-lapidem-quem
    alleluia: alleluia-surrexit-christus-qui-creavit
    sequence: victimae-paschali-laudes
    gospel: ioann-20-11-18
    offertory: offertory-in-die-sollemnitatis
    secret: suscipe-quaesumus-domine-baptismate
    communion: communion-populus-acquisitionis-annuntiate
    postcommunion: exaudi-domine-preces-concilient

easter-friday:
  pieces:
    introit: introit-eduxit-eos-dominus
    collect: omnipotens-sempiterne-deus-foedere
    epistle: 1-petr-3-18-22
    gradual: gradual-haec-dies-quam-benedictus-qui
    alleluia: alleluia-dicite-in-gentibus
    sequence: victimae-paschali-laudes
    gospel: matth-28-16-20
    offertory: offertory-erit-vobis-haec
    secret: hostias-quaesumus-domine-renatorum
    communion: communion-data-est-mihi
    postcommunion: respice-quaesumus-domine-renovare

easter-saturday:
  pieces:
    introit: introit-eduxit-dominus-populum
    collect: concede-quaesumus-omnipotens-contingere
    epistle: 1-petr-2-1-10
    paschal-alleluia: alleluia-haec-dies-quam
    sequence: victimae-paschali-laudes
    gospel: ioann-20-1-9
    offertory: offertory-benedictus-qui-venit-benediximus
    secret: concede-quaesumus-domine-gratulari
    communion: communion-omnes-qui-in-christo
    postcommunion: redemptionis-nostrae-munere

low-sunday:
  pieces:
    introit: introit-quasi-modo-geniti
    collect: praesta-quaesumus-omnipotens-peregimus
    epistle: 1-ioann-5-4-10
    paschal-alleluia: alleluia-in-die-resurrectionis
    gospel: ioann-20-19-31
    offertory: offertory-angelus-domini-descendit-quaeritis
    secret: suscipe-munera-domine
    communion: communion-mitte-manum-tuam
    postcommunion: quaesumus-domine-deus-munimine

easter-2:
  pieces:
    introit: introit-misericordia-domini-plena
    collect: deus-qui-in-filii
    epistle: 1-petr-2-21-25
    paschal-alleluia: alleluia-cognoverunt-discipuli-dominum
    gospel: ioann-10-11-16
    offertory: offertory-deus-deus-meus-vigilo
    secret: benedictionem-nobis-domine
    communion: communion-ego-sum-pastor-cognoscunt
    postcommunion: praesta-nobis-quaesumus-vivificationis

easter-3:
  pieces:
    introit: introit-iubilate-deo-omnis-psalmum
    collect: deus-qui-errantibus
    epistle: 1-petr-2-11-19
    paschal-alleluia: alleluia-redemptionem-misit-dominus
    gospel: ioann-16-16-22
    offertory: offertory-lauda-anima-mea-dominum
    secret: his-nobis-domine
    communion: communion-modicum-et-non-videbitis
    postcommunion: sacramenta-quae-sumpsimus-instaurent

easter-4:
  pieces:
    introit: introit-cantate-domino-canticum-revelavit
    collect: deus-qui-fidelium
    epistle: iac-1-17-21
    paschal-alleluia: alleluia-dextera-domini-fecit-exaltavit
    gospel: ioann-16-5-14
    offertory: offertory-iubilate-deo-universa
    secret: deus-qui-nos-per-huius
    communion: communion-cum-venerit-paraclitus
    postcommunion: adesto-nobis-domine-purgemur

easter-5:
  pieces:
    introit: introit-vocem-iucunditatis-annuntiate
    collect: deus-a-quo-bona
    epistle: iac-1-22-27
    paschal-alleluia: alleluia-surrexit-christus-et-illuxit
    gospel: ioann-16-23-30
    offertory: offertory-benedicite-gentes-dominum-alleluia
    secret: suscipe-domine-fidelium
    communion: communion-cantate-domino-alleluia
    postcommunion: tribue-nobis-domine

vigil-of-ascension:
  pieces:
    introit: introit-vocem-iucunditatis-annuntiate
    collect: deus-a-quo-bona
    epistle: ephes-4-7-13
    paschal-alleluia: alleluia-surrexit-christus-et-illuxit
    gospel: ioann-17-1-11
    offertory: offertory-benedicite-gentes-dominum-alleluia
    secret: suscipe-domine-fidelium
    communion: communion-cantate-domino-alleluia
    postcommunion: tribue-nobis-domine

ascension:
  pieces:
    introit: introit-viri-galilaei-quid
    collect: concede-quaesumus-omnipotens-ascendisse
    epistle: act-1-1-11
    paschal-alleluia: alleluia-ascendit-deus-in-iubilatione
    gospel: marc-16-14-20
    offertory: offertory-ascendit-deus-in-iubilatione
    secret: suscipe-domine-munera-ascensione
    communion: communion-psallite-domino-qui-ascendit
    postcommunion: praesta-nobis-quaesumus-visibilibus

sunday-after-ascension:
  pieces:
    introit: introit-exaudi-domine-vocem
    collect: omnipotens-sempiterne-deus-gerere
    epistle: 1-petr-4-7-11
    paschal-alleluia: alleluia-regnavit-dominus-super
    gospel: ioann-15-26-27
    offertory: offertory-ascendit-deus-in-iubilatione
    secret: sacrificia-nos-domine
    communion: communion-pater-cum-essem
    postcommunion: repleti-domine-muneribus

vigil-of-pentecost:
  pieces:
    introit: introit-cum-sanctificatus-fuero-alleluia
    collect: praesta-quaesumus-omnipotens-effulgeat
    epistle: act-19-1-8
    alleluia: alleluia-confitemini-domino-quoniam
    tract: tract-laudate-dominum-omnes-collaudate
    gospel: ioann-14-15-21
    offertory: offertory-emitte-spiritum-tuum
    secret: munera-quaesumus-domine
    communion: communion-ultimo-festivitatis-die-dicebat
    postcommunion: sancti-spiritus-domine

pentecost:
  pieces:
    introit: introit-spiritus-domini-replevit
    collect: deus-qui-hodierna-illustratione
    epistle: act-2-1-11
    paschal-alleluia: alleluia-emitte-spiritum-tuum-creabuntur
    sequence: veni-sancte-spiritus-radium
    gospel: ioann-14-23-31
    offertory: offertory-confirma-hoc-deus
    secret: munera-quaesumus-domine
    communion: communion-factus-est-repente
    postcommunion: sancti-spiritus-domine

pentecost-monday:
  pieces:
    introit: introit-cibavit-eos-ex-adipe
    collect: deus-qui-apostolis
    epistle: act-10-34
    paschal-alleluia: alleluia-loquebantur-variis-linguis
    sequence: veni-sancte-spiritus-radium
    gospel: ioann-3-16-21
    offertory: offertory-intonuit-de-caelo
    secret: propitius-domine-quaesumus
    communion: communion-spiritus-sanctus-docebit
    postcommunion: adesto-quaesumus-domine-imbuisti

pentecost-tuesday:
  pieces:
    introit: introit-accipite-iucunditatem-gloriae
    collect: adsit-nobis-quaesumus
    epistle: act-8-14-17
    paschal-alleluia: alleluia-spiritus-sanctus-docebit-dixero
    sequence: veni-sancte-spiritus-radium
    gospel: ioann-10-1-10
    offertory: offertory-portas-caeli-aperuit
    secret: purificet-nos-quaesumus
    communion: communion-spiritus-qui-a-patre
    postcommunion: mentes-nostras-quaesumus-reparet

pentecost-ember-wednesday:
  pieces:
    introit: introit-deus-dum-egredereris
    collect: mentes-nostras-quaesumus-inducat
    lesson-1: act-2-14-21
    lesson-1-chant: alleluia-verbo-domini-caeli
    lesson-1-prayer: praesta-quaesumus-omnipotens-adveniens
    epistle: act-5-12-16
    paschal-alleluia: alleluia-veni-sancte-spiritus
    sequence: veni-sancte-spiritus-radium
    gospel: ioann-6-44-52
    offertory: offertory-meditabor-in-mandatis-alleluia
    secret: accipe-quaesumus-domine-effectibus
    communion: communion-pacem-relinquo-vobis
    postcommunion: sumentes-domine-caelestia

pentecost-thursday:
  pieces:
    introit: introit-spiritus-domini-replevit
    collect: deus-qui-hodierna-illustratione
    epistle: act-8-5-8
    paschal-alleluia: alleluia-emitte-spiritum-tuum-creabuntur
    sequence: veni-sancte-spiritus-radium
    gospel: luc-9-1-6
    offertory: offertory-confirma-hoc-deus
    secret: munera-quaesumus-domine
    communion: communion-factus-est-repente
    postcommunion: sancti-spiritus-domine

pentecost-ember-friday:
  pieces:
    introit: introit-repleatur-os-meum
    collect: da-quaesumus-ecclesiae
    epistle: ioel-2-23-24
    paschal-alleluia: alleluia-o-quam-bonus
    sequence: veni-sancte-spiritus-radium
    gospel: luc-5-17-26
    offertory: offertory-lauda-anima-mea-dominum
    secret: sacrificia-domine-tuis
    communion: communion-non-vos-relinquam-orphanos
    postcommunion: sumpsimus-domine-sacri

pentecost-ember-saturday:
  pieces:
    introit: introit-caritas-dei-diffusa
    collect: mentibus-nostris-quaesumus
    lesson-1: ioel-2-28-32
    lesson-1-chant: alleluia-spiritus-est-qui-vivificat
    lesson-1-prayer: illo-nos-igne
    lesson-2: levit-23-9-11
    lesson-2-chant: alleluia-spiritus-eius-ornavit
    lesson-2-prayer: deus-qui-ad-animarum
    lesson-3: deut-26-1-3
    lesson-3-chant: alleluia-cum-complerentur-dies
    lesson-3-prayer: praesta-quaesumus-omnipotens-eruditi
    lesson-4: levit-26-3-12
    lesson-4-chant: alleluia-veni-sancte-spiritus-alleluia
    lesson-4-prayer: praesta-quaesumus-omnipotens-epulis
    lesson-5: dan-3-47-51
    lesson-5-chant: alleluia-benedictus-es-domine-patrum
    lesson-5-prayer: deus-qui-tribus
    epistle: rom-5-1-5
    tract: tract-laudate-dominum-omnes-collaudate
    sequence: veni-sancte-spiritus-radium
    gospel: luc-4-38-44
    offertory: offertory-domine-deus-salutis-intret-alleluia
    secret: ut-accepta-tibi
    communion: communion-spiritus-ubi-vult
    postcommunion: praebeant-nobis-domine
