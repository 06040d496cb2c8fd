all-saints:
  first-vespers/canticle-antiphon: angeli-archangeli-throni-anachoritae
  first-vespers/versicle: [laetamini-in-domino-iusti, et-gloriamini-omnes]
  lauds/antiphon-1: vidi-turbam-magnam
  lauds/antiphon-2: et-omnes-angeli
  lauds/antiphon-3: redemisti-nos-domine-natione
  lauds/antiphon-4: benedicite-dominum-omnes-agite
  lauds/antiphon-5: hymnus-omnibus-sanctis
  lauds/canticle-antiphon: te-gloriosus-apostolorum-confitentur
  lauds/chapter: apoc-7-2-3
  lauds/hymn: salutis-aeternae-dator
  lauds/versicle: [exsultabunt-sancti-in-gloria-2, laetabuntur-in-cubilibus]
  vespers/antiphon-1: vidi-turbam-magnam
  vespers/antiphon-2: et-omnes-angeli
  vespers/antiphon-3: redemisti-nos-domine-natione
  vespers/antiphon-4: benedicite-dominum-omnes-agite
  vespers/antiphon-5: hymnus-omnibus-sanctis
  vespers/canticle-antiphon: o-quam-gloriosum
  vespers/chapter: apoc-7-2-3
  vespers/hymn: placare-christe-servulis
  vespers/versicle: [exsultabunt-sancti-in-gloria-2, laetabuntur-in-cubilibus]

assumption:
  first-vespers/antiphon-1: assumpta-est-maria-benedicunt
  first-vespers/antiphon-2: maria-virgo-assumpta
  first-vespers/antiphon-3: in-odorem-unguentorum
  first-vespers/antiphon-4: benedicta-filia-tu-a-domino
  first-vespers/antiphon-5: pulchra-es-et-decora
  first-vespers/canticle-antiphon: virgo-prudentissima-quo-progrederis
  first-vespers/chapter: iudith-13-22-23
  first-vespers/hymn: o-prima-virgo
  first-vespers/versicle: [exaltata-est-sancta, super-choros-angelorum]
  lauds/antiphon-1: assumpta-est-maria-benedicunt
  lauds/antiphon-2: maria-virgo-assumpta
  lauds/antiphon-3: in-odorem-unguentorum
  lauds/antiphon-4: benedicta-filia-tu-a-domino
  lauds/antiphon-5: pulchra-es-et-decora
  lauds/canticle-antiphon: quae-est-ista
  lauds/chapter: iudith-13-22-23
  lauds/hymn: solis-o-virgo
  lauds/versicle: [exaltata-est-sancta, super-choros-angelorum]
  vespers/antiphon-1: assumpta-est-maria-benedicunt
  vespers/antiphon-2: maria-virgo-assumpta
  vespers/antiphon-3: in-odorem-unguentorum
  vespers/antiphon-4: benedicta-filia-tu-a-domino
  vespers/antiphon-5: pulchra-es-et-decora
  vespers/canticle-antiphon: hodie-maria-virgo
  vespers/chapter: iudith-13-22-23
  vespers/hymn: ave-maris-stella
  vespers/versicle: [exaltata-est-sancta, super-choros-angelorum]

christ-the-king:
  lauds/antiphon-1: suscitabit-deus-caeli
  lauds/antiphon-2: dedit-ei-dominus
  lauds/antiphon-3: exibunt-aquae-vivae
  lauds/antiphon-4: magnificabitur-usque-ad-terminos
  lauds/antiphon-5: gens-et-regnum
  lauds/canticle-antiphon: { text: fecit-nos-deo-et-patri, alleluias: 1 }
  lauds/chapter: col-1-12-13
  lauds/hymn: vexilla-christus-inclita
  lauds/versicle: [multiplicabitur-eius-imperium, et-pacis-non-erit]
  vespers/antiphon-1: pacificus-vocabitur-et-thronus
  vespers/antiphon-2: regnum-eius-regnum
  vespers/antiphon-3: ecce-vir-oriens
  vespers/antiphon-4: dominus-iudex-noster
  vespers/antiphon-5: ecce-dedi-te-in-lucem
  vespers/canticle-antiphon: habet-in-vestimento-femore
  vespers/chapter: col-1-12-13
  vespers/hymn: te-saeculorum-principem
  vespers/versicle: [multiplicabitur-eius-imperium, et-pacis-non-erit]

christmas-eve:
  lauds/antiphon-1: { text: iudaea-et-ierusalem, alleluias: 1 }
  lauds/antiphon-2: hodie-scietis-quia-videbitis
  lauds/antiphon-3: crastina-die-delebitur
  lauds/antiphon-4: { text: dominus-veniet-occurrite, alleluias: 1 }
  lauds/antiphon-5: crastina-erit-vobis
  lauds/canticle-antiphon: { text: orietur-sicut-sol-salvator, alleluias: 1 }
  lauds/chapter: rom-1-1-3
  lauds/hymn: en-clara-vox-redarguit
  lauds/versicle: [crastina-die-delebitur-iniquitas, et-regnabit-super]

christmas:
  first-vespers/antiphon-1: rex-pacificus-magnificatus
  first-vespers/antiphon-2: magnificatus-est-rex-pacificus
  first-vespers/antiphon-3: completi-sunt-dies
  first-vespers/antiphon-4: scitote-quia-prope
  first-vespers/antiphon-5: levate-capita-vestra
  first-vespers/canticle-antiphon: cum-ortus-fuerit
  first-vespers/chapter: tit-3-4-5
  first-vespers/hymn: iesu-redemptor-omnium
  first-vespers/versicle: [crastina-die-delebitur-iniquitas, et-regnabit-super]
  lauds/antiphon-1: { text: quem-vidistis-pastores, alleluias: 2 }
  lauds/antiphon-2: { text: genuit-puerpera-regem, alleluias: 1 }
  lauds/antiphon-3: { text: angelus-ad-pastores, alleluias: 1 }
  lauds/antiphon-4: { text: facta-est-cum-angelo, alleluias: 1 }
  lauds/antiphon-5: { text: parvulus-filius-hodie, alleluias: 2 }
  lauds/canticle-antiphon: { text: gloria-in-excelsis, alleluias: 2 }
  lauds/chapter: hebr-1-1-2
  lauds/hymn: a-solis-ortus
  lauds/versicle: [{ text: notum-fecit-dominus-2, alleluias: 1 }, { text: salutare-suum, alleluias: 1 }]
  vespers/antiphon-1: tecum-principium-in-die-virtutis
  vespers/antiphon-2: redemptionem-misit-dominus-mandavit
  vespers/antiphon-3: exortum-est-in-tenebris
  vespers/antiphon-4: apud-dominum-misericordia
  vespers/antiphon-5: de-fructu-ventris
  vespers/canticle-antiphon: { text: hodie-christus-natus, alleluias: 1 }
  vespers/chapter: hebr-1-1-2
  vespers/hymn: iesu-redemptor-omnium
  vespers/versicle: [{ text: notum-fecit-dominus-2, alleluias: 1 }, { text: salutare-suum, alleluias: 1 }]

dedication-of-the-lateran:
  lauds/antiphon-1: domum-tuam-domine
  lauds/antiphon-2: domus-mea-domus-orationis
  lauds/antiphon-3: haec-est-domus
  lauds/antiphon-4: bene-fundata-est-domus
  lauds/antiphon-5: lapides-pretiosi-omnes
  lauds/canticle-antiphon: { text: zachaee-festinans-descende, alleluias: 1 }
  lauds/chapter: apoc-21-2
  lauds/hymn: alto-ex-olympi
  lauds/versicle: [haec-est-domus-aedificata, bene-fundata-est-supra]
  vespers/antiphon-1: domum-tuam-domine
  vespers/antiphon-2: domus-mea-domus-orationis
  vespers/antiphon-3: haec-est-domus
  vespers/antiphon-4: bene-fundata-est-domus
  vespers/antiphon-5: lapides-pretiosi-omnes
  vespers/canticle-antiphon: o-quam-metuendus
  vespers/chapter: apoc-21-2
  vespers/hymn: caelestis-urbs-ierusalem
  vespers/versicle: [domum-tuam-domine-sanctitudo, in-longitudinem-dierum]

epiphany:
  first-vespers/antiphon-1: ante-luciferum-genitus
  first-vespers/antiphon-2: { text: venit-lumen-tuum, alleluias: 1 }
  first-vespers/antiphon-3: { text: apertis-thesauris-suis, alleluias: 1 }
  first-vespers/antiphon-4: { text: maria-et-flumina, alleluias: 1 }
  first-vespers/antiphon-5: stella-ista-sicut
  first-vespers/canticle-antiphon: { text: magi-videntes-stellam, alleluias: 1 }
  first-vespers/chapter: isai-60-1
  first-vespers/hymn: crudelis-herodes-deum
  first-vespers/versicle: [reges-tharsis-et-insulae-offerent, reges-arabum-et-saba]
  lauds/antiphon-1: ante-luciferum-genitus
  lauds/antiphon-2: { text: venit-lumen-tuum, alleluias: 1 }
  lauds/antiphon-3: { text: apertis-thesauris-suis, alleluias: 1 }
  lauds/antiphon-4: { text: maria-et-flumina, alleluias: 1 }
  lauds/antiphon-5: stella-ista-sicut
  lauds/canticle-antiphon: { text: hodie-caelesti-sponso, alleluias: 1 }
  lauds/chapter: isai-60-1
  lauds/hymn: o-sola-magnarum
  lauds/versicle: [{ text: adorate-deum, alleluias: 1 }, { text: omnes-angeli-eius, alleluias: 1 }]
  vespers/antiphon-1: ante-luciferum-genitus
  vespers/antiphon-2: { text: venit-lumen-tuum, alleluias: 1 }
  vespers/antiphon-3: { text: apertis-thesauris-suis, alleluias: 1 }
  vespers/antiphon-4: { text: maria-et-flumina, alleluias: 1 }
  vespers/antiphon-5: stella-ista-sicut
  vespers/canticle-antiphon: { text: tribus-miraculis-ornatum, alleluias: 1 }
  vespers/chapter: isai-60-1
  vespers/hymn: crudelis-herodes-deum
  vespers/versicle: [reges-tharsis-et-insulae-offerent, reges-arabum-et-saba]

holy-cross:
  lauds/antiphon-1: o-magnum-pietatis
  lauds/antiphon-2: salva-nos-christe
  lauds/antiphon-3: { text: ecce-crucem-domini, alleluias: 1 }
  lauds/antiphon-4: nos-autem-gloriari-cruce
  lauds/antiphon-5: per-signum-crucis
  lauds/canticle-antiphon: super-omnia-ligna
  lauds/chapter: philipp-2-5-7
  lauds/hymn: lustra-sex-qui-iam-peregit
  lauds/versicle: [adoramus-te-christe, quia-per-crucem]
  vespers/antiphon-1: o-magnum-pietatis
  vespers/antiphon-2: salva-nos-christe
  vespers/antiphon-3: { text: ecce-crucem-domini, alleluias: 1 }
  vespers/antiphon-4: nos-autem-gloriari-cruce
  vespers/antiphon-5: per-signum-crucis
  vespers/canticle-antiphon: { text: o-crux-benedicta, alleluias: 1 }
  vespers/chapter: philipp-2-5-7
  vespers/hymn: vexilla-regis-prodeunt
  vespers/versicle: [hoc-signum-crucis, cum-dominus-ad-iudicandum]

immaculate-conception:
  first-vespers/canticle-antiphon: { text: beatam-me-dicent, alleluias: 1 }
  first-vespers/versicle: [immaculata-conceptio-est-hodie, quae-serpentis-caput]
  lauds/antiphon-1: tota-pulchra-es-maria
  lauds/antiphon-2: vestimentum-tuum-candidum
  lauds/antiphon-3: tu-gloria-ierusalem
  lauds/antiphon-4: benedicta-es-tu-virgo
  lauds/antiphon-5: trahe-nos-virgo
  lauds/canticle-antiphon: { text: ait-dominus-deus, alleluias: 1 }
  lauds/chapter: prov-8-22-24-eram
  lauds/hymn: o-gloriosa-virginum
  lauds/versicle: [immaculata-conceptio-est-hodie, quae-serpentis-caput]
  vespers/antiphon-1: tota-pulchra-es-maria
  vespers/antiphon-2: vestimentum-tuum-candidum
  vespers/antiphon-3: tu-gloria-ierusalem
  vespers/antiphon-4: benedicta-es-tu-virgo
  vespers/antiphon-5: trahe-nos-virgo
  vespers/canticle-antiphon: { text: hodie-egressa-est-virga, alleluias: 1 }
  vespers/chapter: prov-8-22-24-eram
  vespers/hymn: ave-maris-stella
  vespers/versicle: [immaculata-conceptio-est-hodie, quae-serpentis-caput]

john-the-baptist:
  first-vespers/antiphon-1: ipse-praeibit-ante
  first-vespers/antiphon-2: ioannes-est-nomen
  first-vespers/antiphon-3: ex-utero-senectutis
  first-vespers/antiphon-4: iste-puer-magnus
  first-vespers/antiphon-5: nazaraeus-vocabitur-puer
  first-vespers/canticle-antiphon: ingresso-zacharia-templum
  first-vespers/chapter: isai-49-1
  first-vespers/hymn: ut-queant-laxis
  first-vespers/versicle: [fuit-homo-missus-2, cui-nomen-erat]
  lauds/antiphon-1: elisabeth-zachariae-magnum
  lauds/antiphon-2: innuebant-patri-eius
  lauds/antiphon-3: ioannes-vocabitur-nomen
  lauds/antiphon-4: inter-natos-mulierum
  lauds/antiphon-5: tu-puer-propheta
  lauds/canticle-antiphon: apertum-est-os-zachariae
  lauds/chapter: isai-49-1
  lauds/hymn: o-nimis-felix
  lauds/versicle: [iste-puer-magnus-coram, nam-et-manus]
  vespers/antiphon-1: elisabeth-zachariae-magnum
  vespers/antiphon-2: innuebant-patri-eius
  vespers/antiphon-3: ioannes-vocabitur-nomen
  vespers/antiphon-4: inter-natos-mulierum
  vespers/antiphon-5: tu-puer-propheta
  vespers/canticle-antiphon: puer-qui-natus
  vespers/chapter: isai-49-1
  vespers/hymn: ut-queant-laxis
  vespers/versicle: [iste-puer-magnus-coram, nam-et-manus]

joseph-the-worker:
  first-vespers/antiphon-1: { text: deus-mundi-opifex, alleluias: 1 }
  first-vespers/antiphon-2: { text: christus-dei-filius, alleluias: 1 }
  first-vespers/antiphon-3: { text: artem-fabri-fideliter, alleluias: 1 }
  first-vespers/antiphon-4: { text: fidelis-servus-et-prudens-constituit, alleluias: 1 }
  first-vespers/antiphon-5: { text: ioseph-opifex-sancte, alleluias: 1 }
  first-vespers/canticle-antiphon: { text: christus-dominus-fabri, alleluias: 1 }
  first-vespers/chapter: col-3-14-15-estote
  first-vespers/hymn: te-ioseph-celebrent
  first-vespers/versicle:
    - { text: sollemnitas-est-hodie, alleluias: 1 }
    - { text: qui-manibus-suis, alleluias: 1 }
  lauds/antiphon-1: { text: deus-mundi-opifex, alleluias: 1 }
  lauds/antiphon-2: { text: christus-dei-filius, alleluias: 1 }
  lauds/antiphon-3: { text: artem-fabri-fideliter, alleluias: 1 }
  lauds/antiphon-4: { text: fidelis-servus-et-prudens-constituit, alleluias: 1 }
  lauds/antiphon-5: { text: ioseph-opifex-sancte, alleluias: 1 }
  lauds/canticle-antiphon: { text: descendit-iesus-cum-maria, alleluias: 1 }
  lauds/chapter: col-3-14-15-estote
  lauds/hymn: aurora-solis-nuntia
  lauds/versicle:
    - { text: ora-pro-nobis, alleluias: 1 }
    - { text: laborum-nostrorum-protector, alleluias: 1 }
  vespers/antiphon-1: { text: deus-mundi-opifex, alleluias: 1 }
  vespers/antiphon-2: { text: christus-dei-filius, alleluias: 1 }
  vespers/antiphon-3: { text: artem-fabri-fideliter, alleluias: 1 }
  vespers/antiphon-4: { text: fidelis-servus-et-prudens-constituit, alleluias: 1 }
  vespers/antiphon-5: { text: ioseph-opifex-sancte, alleluias: 1 }
  vespers/canticle-antiphon: { text: et-ipse-iesus, alleluias: 1 }
  vespers/chapter: col-3-14-15-estote
  vespers/hymn: te-ioseph-celebrent
  vespers/versicle:
    - { text: ora-pro-nobis, alleluias: 1 }
    - { text: laborum-nostrorum-protector, alleluias: 1 }

michael:
  first-vespers/antiphon-1: stetit-angelus-iuxta-aureum
  first-vespers/antiphon-2: { text: dum-praeliaretur-michael, alleluias: 1 }
  first-vespers/antiphon-3: archangele-michael-constitui
  first-vespers/antiphon-4: angeli-domini-dominum
  first-vespers/antiphon-5: { text: angeli-archangeli-throni, alleluias: 1 }
  first-vespers/canticle-antiphon: { text: dum-sacrum-mysterium, alleluias: 1 }
  first-vespers/chapter: apoc-1-1-2
  first-vespers/hymn: te-splendor-et-virtus
  first-vespers/versicle: [stetit-angelus-iuxta-aram, habens-thuribulum-aureum]
  lauds/antiphon-1: stetit-angelus-iuxta-aureum
  lauds/antiphon-2: { text: dum-praeliaretur-michael, alleluias: 1 }
  lauds/antiphon-3: archangele-michael-constitui
  lauds/antiphon-4: angeli-domini-dominum
  lauds/antiphon-5: { text: angeli-archangeli-throni, alleluias: 1 }
  lauds/canticle-antiphon: { text: factum-est-silentium, alleluias: 1 }
  lauds/chapter: apoc-1-1-2
  lauds/hymn: christe-sanctorum-decus
  lauds/versicle: [stetit-angelus-iuxta-aram, habens-thuribulum-aureum]
  vespers/antiphon-1: stetit-angelus-iuxta-aureum
  vespers/antiphon-2: { text: dum-praeliaretur-michael, alleluias: 1 }
  vespers/antiphon-3: archangele-michael-constitui
  vespers/antiphon-4: angeli-domini-dominum
  vespers/antiphon-5: { text: angeli-archangeli-throni, alleluias: 1 }
  vespers/canticle-antiphon: { text: princeps-gloriosissime-michael, alleluias: 2 }
  vespers/chapter: apoc-1-1-2
  vespers/hymn: te-splendor-et-virtus
  vespers/versicle: [in-conspectu-angelorum-psallam, adorabo-ad-templum]

octave-day-of-christmas:
  first-vespers/antiphon-1: o-admirabile-commercium
  first-vespers/antiphon-2: quando-natus-es-ineffabiliter
  first-vespers/antiphon-3: rubum-quem-viderat
  first-vespers/antiphon-4: germinavit-radix-iesse
  first-vespers/antiphon-5: { text: ecce-maria-genuit, alleluias: 1 }
  first-vespers/canticle-antiphon: { text: propter-nimiam-caritatem, alleluias: 1 }
  first-vespers/chapter: tit-2-11-12
  first-vespers/hymn: iesu-redemptor-omnium
  first-vespers/versicle:
    - { text: verbum-caro-factum, alleluias: 1 }
    - { text: et-habitavit-in-nobis, alleluias: 1 }
  lauds/antiphon-1: o-admirabile-commercium
  lauds/antiphon-2: quando-natus-es-ineffabiliter
  lauds/antiphon-3: rubum-quem-viderat
  lauds/antiphon-4: germinavit-radix-iesse
  lauds/antiphon-5: { text: ecce-maria-genuit, alleluias: 1 }
  lauds/canticle-antiphon: mirabile-mysterium-declaratur
  lauds/chapter: tit-2-11-12
  lauds/hymn: a-solis-ortus
  lauds/versicle:
    - { text: verbum-caro-factum, alleluias: 1 }
    - { text: et-habitavit-in-nobis, alleluias: 1 }
  vespers/antiphon-1: o-admirabile-commercium
  vespers/antiphon-2: quando-natus-es-ineffabiliter
  vespers/antiphon-3: rubum-quem-viderat
  vespers/antiphon-4: germinavit-radix-iesse
  vespers/antiphon-5: { text: ecce-maria-genuit, alleluias: 1 }
  vespers/canticle-antiphon: magnum-hereditatis-mysterium
  vespers/chapter: tit-2-11-12
  vespers/hymn: iesu-redemptor-omnium
  vespers/versicle:
    - { text: verbum-caro-factum, alleluias: 1 }
    - { text: et-habitavit-in-nobis, alleluias: 1 }

peter-and-paul:
  first-vespers/antiphon-1: petrus-et-ioannes
  first-vespers/antiphon-2: argentum-et-aurum
  first-vespers/antiphon-3: dixit-angelus-ad-petrum
  first-vespers/antiphon-4: { text: misit-dominus-angelum, alleluias: 1 }
  first-vespers/antiphon-5: tu-es-petrus
  first-vespers/canticle-antiphon: tu-es-pastor
  first-vespers/chapter: act-12-1-3
  first-vespers/hymn: decora-lux-aeternitatis
  first-vespers/versicle: [in-omnem-terram-sonus, et-in-fines]
  lauds/antiphon-1: petrus-et-ioannes
  lauds/antiphon-2: argentum-et-aurum
  lauds/antiphon-3: dixit-angelus-ad-petrum
  lauds/antiphon-4: { text: misit-dominus-angelum, alleluias: 1 }
  lauds/antiphon-5: tu-es-petrus
  lauds/canticle-antiphon: quodcumque-ligaveris-super-solveris
  lauds/chapter: act-12-1-3
  lauds/hymn: beate-pastor-petre
  lauds/versicle: [annuntiaverunt-opera-dei, et-facta-eius]
  vespers/antiphon-1: iuravit-dominus-et-non-paenitebit-sacerdos
  vespers/antiphon-2: collocet-eum-dominus
  vespers/antiphon-3: dirupisti-domine-vincula
  vespers/antiphon-4: euntes-ibant-et-flebant
  vespers/antiphon-5: confortatus-est-principatus
  vespers/canticle-antiphon: { text: hodie-simon-petrus, alleluias: 1 }
  vespers/chapter: act-12-1-3
  vespers/hymn: decora-lux-aeternitatis
  vespers/versicle: [annuntiaverunt-opera-dei, et-facta-eius]

precious-blood:
  first-vespers/antiphon-1: quis-est-iste
  first-vespers/antiphon-2: ego-qui-loquor
  first-vespers/antiphon-3: vestitus-erat-veste
  first-vespers/antiphon-4: quare-ergo-rubrum
  first-vespers/antiphon-5: torcular-calcavi-solus
  first-vespers/canticle-antiphon: accessistis-ad-sion
  first-vespers/chapter: hebr-9-11-12-inventa
  first-vespers/hymn: festivis-resonent-compita
  first-vespers/versicle: [redemisti-nos-domine-sanguine, et-fecisti-nos-deo-nostro]
  lauds/antiphon-1: hi-qui-amicti
  lauds/antiphon-2: hi-sunt-qui-venerunt
  lauds/antiphon-3: ideo-sunt-ante
  lauds/antiphon-4: et-ipsi-vicerunt
  lauds/antiphon-5: beati-qui-lavant
  lauds/canticle-antiphon: erit-sanguis-agni
  lauds/chapter: hebr-9-11-12-inventa
  lauds/hymn: salvete-christi-vulnera
  lauds/versicle: [iustificati-in-sanguine, salvi-erimus-ab-ira-per]
  vespers/antiphon-1: quis-est-iste
  vespers/antiphon-2: ego-qui-loquor
  vespers/antiphon-3: vestitus-erat-veste
  vespers/antiphon-4: quare-ergo-rubrum
  vespers/antiphon-5: torcular-calcavi-solus
  vespers/canticle-antiphon: habebitis-autem-hunc
  vespers/chapter: hebr-9-11-12-inventa
  vespers/hymn: festivis-resonent-compita
  vespers/versicle: [te-ergo-quaesumus, quos-pretioso-sanguine]

purification:
  lauds/antiphon-1: simeon-iustus-et-timoratus
  lauds/antiphon-2: responsum-accepit-simeon-visurum
  lauds/antiphon-3: accipiens-simeon-puerum
  lauds/antiphon-4: lumen-ad-revelationem
  lauds/antiphon-5: obtulerunt-pro-eo-domino
  lauds/canticle-antiphon: cum-inducerent-puerum
  lauds/chapter: malach-3-1
  lauds/hymn: o-gloriosa-virginum
  lauds/versicle: [diffusa-est-gratia-tuis, propterea-benedixit-te-deus]
  vespers/antiphon-1: simeon-iustus-et-timoratus
  vespers/antiphon-2: responsum-accepit-simeon-visurum
  vespers/antiphon-3: accipiens-simeon-puerum
  vespers/antiphon-4: lumen-ad-revelationem
  vespers/antiphon-5: obtulerunt-pro-eo-domino
  vespers/canticle-antiphon: hodie-beata-virgo
  vespers/chapter: malach-3-1
  vespers/hymn: ave-maris-stella
  vespers/versicle: [responsum-accepit-simeon-sancto, non-visurum-se-mortem]

transfiguration:
  lauds/antiphon-1: assumpsit-iesus-petrum
  lauds/antiphon-2: { text: resplenduit-facies-eius, alleluias: 1 }
  lauds/antiphon-3: et-ecce-apparuerunt
  lauds/antiphon-4: respondens-autem-petrus
  lauds/antiphon-5: adhuc-eo-loquente
  lauds/canticle-antiphon: { text: et-ecce-vox-de-nube, alleluias: 1 }
  lauds/chapter: philipp-3-20-21
  lauds/hymn: lux-alma-iesu
  lauds/versicle: [corona-aurea-super, expressa-signo-sanctitatis]
  vespers/antiphon-1: assumpsit-iesus-petrum
  vespers/antiphon-2: { text: resplenduit-facies-eius, alleluias: 1 }
  vespers/antiphon-3: et-ecce-apparuerunt
  vespers/antiphon-4: respondens-autem-petrus
  vespers/antiphon-5: adhuc-eo-loquente
  vespers/canticle-antiphon: { text: et-audientes-discipuli, alleluias: 1 }
  vespers/chapter: philipp-3-20-21
  vespers/hymn: quicumque-christum-quaeritis
  vespers/versicle: [gloriosus-apparuisti-in-conspectu, propterea-decorem-induit]
