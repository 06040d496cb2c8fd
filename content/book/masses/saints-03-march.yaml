casimir:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-inter-casimirum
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

lucius:
  name: { en: Lucius, es: Lucio, pt: Lúcio }
  pieces:
    introit: introit-si-diligis-me-simon
    collect: { text: gregem-tuum-pastor-martyrem, name: Lúcium }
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

perpetua-and-felicity:
  name: { en: Perpetua and Felicity, es: Perpetua y Felicidad, pt: Perpétua e Felicidade }
  feminine: true
  pieces:
    introit: introit-me-exspectaverunt-peccatores
    collect: { text: da-nobis-quaesumus-frequentemus, name: Perpétuæ et Felicitátis }
    epistle: eccli-51-1-8
    gradual: gradual-dilexisti-iustitiam-et-odisti-iniquitatem
    alleluia: alleluia-specie-tua-et-pulchritudine-short
    paschal-alleluia: alleluia-specie-tua-et-pulchritudine
    tract: tract-veni-sponsa-christi
    gospel: matth-13-44-52
    offertory: offertory-diffusa-est-gratia
    secret: { text: intende-quaesumus-domine, name: Perpétuæ et Felicitátis }
    communion: communion-principes-persecuti-sunt
    postcommunion: mysticis-domine-repleti

thomas-aquinas:
  name: { en: Thomas, es: Tomás, pt: Tomás }
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: deus-qui-ecclesiam-conspicere
    epistle: sap-7-7-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-5-13-19
    offertory: offertory-iustus-ut-palma
    secret: { text: sancti-confessoris-tui-atque, name: Thomæ }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: ut-nobis-domine-confessor, name: Thomas }

john-of-god:
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: deus-qui-beatum-incedere
    epistle: eccli-31-8-11
    gradual: gradual-iustus-ut-palma-multiplicabitur
    alleluia: alleluia-beatus-vir-qui-suffert-short
    paschal-alleluia: alleluia-beatus-vir-qui-suffert
    tract: tract-beatus-vir-qui-timet
    gospel: matth-22-34-46
    offertory: offertory-veritas-mea-et-misericordia
    secret: laudis-tibi-domine
    communion: communion-beatus-servus-quem
    postcommunion: refecti-cibo-potuque

frances-of-rome:
  feminine: true
  pieces:
    introit: introit-cognovi-domine-quia
    collect: deus-qui-beatam-famulam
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

forty-martyrs:
  pieces:
    introit: introit-clamaverunt-iusti-et-dominus
    collect: praesta-quaesumus-omnipotens-pios
    epistle: hebr-11-33-39
    gradual: gradual-ecce-quam-bonum
    alleluia: alleluia-corpora-sanctorum-in-pace
    paschal-alleluia: alleluia-sancti-tui-domine
    tract: tract-qui-seminant-in-lacrimis
    gospel: luc-6-17-23
    offertory: offertory-laetamini-in-domino-plain
    secret: preces-domine-tuorum
    communion: communion-quicumque-fecerit-voluntatem
    postcommunion: sanctorum-tuorum-domine

gregory-the-great:
  pieces:
    introit: introit-si-diligis-me-simon
    collect: deus-qui-animae
    epistle: 1-petr-5-1-4
    gradual: gradual-exaltent-eum-in-ecclesia
    alleluia: alleluia-tu-es-petrus
    paschal-alleluia: alleluia-tu-es-petrus-constitues-eos
    tract: tract-annuntiavi-iustitiam-tuam
    gospel: matth-16-13-19
    offertory: offertory-ecce-dedi-verba
    secret: annue-nobis-quaesumus
    communion: communion-tu-es-petrus
    postcommunion: deus-qui-beatum-coaequasti

patrick:
  name: { en: Patrick, es: Patricio, pt: Patrício }
  pieces:
    introit: introit-statuit-ei-dominus
    collect: deus-qui-ad-praedicandam
    epistle: eccli-44-16-27
    gradual: gradual-ecce-sacerdos-magnus
    alleluia: alleluia-tu-es-sacerdos
    paschal-alleluia: alleluia-tu-es-sacerdos-hic-est
    tract: tract-beatus-vir-qui-timet
    gospel: matth-25-14-23
    offertory: offertory-inveni-david-servum
    secret: sancti-tui-quaesumus
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: praesta-quaesumus-omnipotens-exhibentes, name: Patrício }

cyril-of-jerusalem:
  pieces:
    introit: introit-in-medio-ecclesiae
    collect: da-nobis-quaesumus-connumerari
    epistle: eccli-39-6-14
    gradual: gradual-os-iusti-meditabitur
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-10-23-28
    offertory: offertory-iustus-ut-palma
    secret: respice-domine-immaculatam
    communion: communion-fidelis-servus-et-prudens
    postcommunion: sacramenta-corporis-et-sanguinis

joseph:
  pieces:
    introit: introit-iustus-ut-palma-plantatus
    collect: sanctissimae-genetricis-tuae
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-amavit-eum-dominus
    paschal-alleluia: alleluia-amavit-eum-dominus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-1-18-21
    offertory: offertory-veritas-mea-et-misericordia
    secret: debitum-tibi-domine
    communion: communion-ioseph-fili-david
    postcommunion: adesto-nobis-quaesumus

benedict:
  name: { en: Benedict, es: Benito, pt: Bento }
  pieces:
    introit: introit-os-iusti-meditabitur-loquetur
    collect: { text: intercessio-nos-quaesumus-valemus, name: Benedícti }
    epistle: eccli-45-1-6
    gradual: gradual-domine-praevenisti-eum-in-benedictionibus
    alleluia: alleluia-iustus-ut-palma-cedrus
    paschal-alleluia: alleluia-iustus-ut-palma-cedrus-iustus-germinabit
    tract: tract-beatus-vir-qui-timet
    gospel: matth-19-27-29
    offertory: offertory-desiderium-animae-eius-fraudasti
    secret: { text: sacris-altaribus-domine-superpositas, name: Benedíctus }
    communion: communion-fidelis-servus-et-prudens
    postcommunion: { text: protegat-nos-domine-intercedendo, name: Benedíctus }

gabriel:
  pieces:
    introit: introit-benedicite-dominum-omnes
    collect: deus-qui-inter-patrocinium
    epistle: dan-9-21-26
    gradual: gradual-benedicite-dominum-omnes-potentes
    alleluia: alleluia-benedicite-domino-omnes
    paschal-alleluia: alleluia-qui-facit-angelos
    tract: tract-ave-maria-gratia-tecum
    gospel: luc-1-26-38
    offertory: offertory-stetit-angelus-iuxta
    secret: acceptum-fiat-in-conspectu
    communion: communion-benedicite-omnes-angeli-domino
    postcommunion: corporis-tui-et-sanguinis

annunciation:
  feminine: true
  pieces:
    introit: introit-vultum-tuum-deprecabuntur
    collect: deus-qui-de-beatae
    epistle: isai-7-10-15
    gradual: gradual-diffusa-est-gratia-labiis
    alleluia: alleluia-ave-maria-gratia-plena-short
    paschal-alleluia: alleluia-ave-maria-gratia-plena
    tract: tract-audi-filia-et-vide-adducentur-in
    gospel: luc-1-26-38
    offertory: offertory-ave-maria-gratia
    secret: in-mentibus-nostris
    communion: communion-ecce-virgo-concipiet
    postcommunion: gratiam-tuam-quaesumus

john-damascene:
  pieces:
    introit: introit-tenuisti-manum-dexteram-deduxisti
    collect: omnipotens-sempiterne-deus-imaginum
    epistle: sap-10-10-17
    gradual: gradual-deus-qui-praecinxit
    alleluia: alleluia-dedisti-mihi-protectionem
    paschal-alleluia: alleluia-dominus-salvavit-manum
    tract: tract-persequar-inimicos-meos
    gospel: luc-6-6-11
    offertory: offertory-lignum-habet-spem
    secret: ut-quae-tibi
    communion: communion-brachia-peccatorum-conterentur
    postcommunion: sumpta-nos-quaesumus

john-of-capistrano:
  pieces:
    introit: introit-ego-autem-in-domino-gaudebo
    collect: deus-qui-per-beatum-triumphare
    epistle: sap-10-10-14
    gradual: gradual-qui-timetis-dominum-glorificate
    alleluia: alleluia-ego-autem-cantabo
    paschal-alleluia: alleluia-ego-autem-cantabo-quia-factus
    tract: tract-fortitudo-mea-et-laus
    gospel: luc-9-1-6
    offertory: offertory-invocavit-altissimum-potentem
    secret: sacrificium-domine-quod
    communion: communion-decantaverunt-domine-nomen
    postcommunion: repleti-alimonia-caelesti
