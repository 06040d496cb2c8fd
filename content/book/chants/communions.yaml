communion-ab-occultis-meis:
  - { text: ab-occultis-meis, citation: Ps 18:13-14 }

communion-acceptabis-sacrificium-iustitiae:
  - { text: acceptabis-sacrificium-iustitiae, citation: Ps 50:21 }

communion-adversum-me-exercebantur:
  - { text: adversum-me-exercebantur, citation: Ps 68:13-14 }

communion-amen-dico-vobis:
  - { text: amen-dico-vobis, citation: 'Matth 25:40, 34' }

communion-amen-dico-vobis-petitis:
  - { text: amen-dico-vobis-petitis, citation: Marc 11:24 }

communion-amen-dico-vobis-reliquistis:
  - { text: amen-dico-vobis-reliquistis, citation: Matth 19:28-29 }

communion-angeli-archangeli-throni-seraphim:
  - angeli-archangeli-throni-seraphim

communion-aufer-a-me-opprobrium:
  - { text: aufer-a-me-opprobrium, citation: 'Ps 118:22, 24' }

communion-beata-viscera-mariae:
  - beata-viscera-mariae

communion-beatam-me-dicent:
  - { text: beatam-me-dicent, citation: Luc 1:48-49 }

communion-beati-mundo-corde:
  - { text: beati-mundo-corde, citation: Matth 5:8-10 }

communion-beatus-servus-quem:
  - { text: beatus-servus-quem, citation: Matth 24:46-47 }

communion-benedicimus-deum-caeli:
  - { text: benedicimus-deum-caeli, citation: Tob 12:6 }

communion-benedicite-omnes-angeli:
  - { text: benedicite-omnes-angeli, citation: Dan 3:58 }

communion-benedicite-omnes-angeli-domino:
  - { text: benedicite-omnes-angeli-domino, citation: Dan 3:58 }

communion-brachia-peccatorum-conterentur:
  - { text: brachia-peccatorum-conterentur, citation: Ps 36:17 }

communion-cantabo-domino-qui-bona:
  - { text: cantabo-domino-qui-bona, citation: Ps 12:6 }

communion-cantate-domino-alleluia:
  - { text: cantate-domino-alleluia, citation: Ps 95:2, alleluias: 2 }

communion-caro-mea-vere-illo:
  - { text: caro-mea-vere-illo, citation: Ioann 6:56-57 }

communion-christus-resurgens-ex-mortuis:
  - { text: christus-resurgens-ex-mortuis, citation: Rom 6:9, alleluias: 2 }

communion-christus-semel-oblatus:
  - { text: christus-semel-oblatus, citation: Hebr 9:28 }

communion-circuibo-et-immolabo:
  - { text: circuibo-et-immolabo, citation: Ps 26:6 }

communion-circumduxit-eam-et-docuit:
  - { text: circumduxit-eam-et-docuit, citation: Deut 32:10-12 }

communion-comedite-pinguia-et-bibite:
  - { text: comedite-pinguia-et-bibite, citation: 2 Esdr 8:10 }

communion-communicantes-christi-passionibus:
  - { text: communicantes-christi-passionibus, citation: 1 Petr 4:13 }

communion-confundantur-superbi-quia:
  - { text: confundantur-superbi-quia, citation: 'Ps 118:78, 80' }

communion-contra-spem-in-spem:
  - { text: contra-spem-in-spem, citation: Rom 4:18 }

communion-cor-meum-et-caro:
  - { text: cor-meum-et-caro, citation: Ps 83:3 }

communion-cum-invocarem-te-exaudisti:
  - { text: cum-invocarem-te-exaudisti, citation: Ps 4:2 }

communion-cum-venerit-paraclitus:
  - { text: cum-venerit-paraclitus, citation: Ioann 16:8, alleluias: 2 }

communion-data-est-mihi:
  - { text: data-est-mihi, citation: Matth 28:18-19, alleluias: 2 }

communion-date-et-dabitur:
  - { text: date-et-dabitur, citation: Luc 6:38 }

communion-de-fructu-operum:
  - { text: de-fructu-operum, citation: Ps 103:13-15 }

communion-decantaverunt-domine-nomen:
  - { text: decantaverunt-domine-nomen, citation: Sap 10:20 }

communion-descendit-iesus-cum-eis-et:
  - { text: descendit-iesus-cum-eis-et, citation: Luc 2:51 }

communion-dicit-dominus-implete:
  - { text: dicit-dominus-implete, citation: Ioann 2:7-11 }

communion-dicite-pusillanimes-confortamini:
  - { text: dicite-pusillanimes-confortamini, citation: Isai 35:4 }

communion-dico-autem-vobis:
  - { text: dico-autem-vobis, citation: Luc 12:4 }

communion-dico-vobis-gaudium:
  - { text: dico-vobis-gaudium, citation: Luc 15:10 }

communion-diffusa-est-gratia:
  - { text: diffusa-est-gratia, citation: Ps 44:3 }

communion-dilexisti-iustitiam-et-odisti:
  - { text: dilexisti-iustitiam-et-odisti, citation: Ps 44:8 }

communion-dixit-iesus-matri:
  - { text: dixit-iesus-matri, citation: Ioann 19:26-27 }

communion-domine-deus-meus:
  - { text: domine-deus-meus, citation: Ps 7:2 }

communion-domine-dominus-noster:
  - { text: domine-dominus-noster, citation: Ps 8:2 }

communion-domine-memorabor-iustitiae:
  - { text: domine-memorabor-iustitiae, citation: Ps 70:16-18 }

communion-domine-quinque-talenta:
  - { text: domine-quinque-talenta, citation: Matth 25:20-21 }

communion-domine-quis-habitabit:
  - { text: domine-quis-habitabit, citation: Ps 14:1-2 }

communion-dominus-dabit-benignitatem:
  - { text: dominus-dabit-benignitatem, citation: Ps 84:13 }

communion-dominus-firmamentum-meum:
  - { text: dominus-firmamentum-meum, citation: Ps 17:3 }

communion-dominus-iesus-postquam:
  - { text: dominus-iesus-postquam, citation: 'Ioann 13:12-13, 15' }

communion-dominus-regit-me-et-nihil:
  - { text: dominus-regit-me-et-nihil, citation: Ps 22:1-2 }

communion-dominus-virtutum-ipse:
  - { text: dominus-virtutum-ipse, citation: Ps 23:10 }

communion-domus-mea-domus:
  - { text: domus-mea-domus, citation: Matth 21:13; 7:8 }

communion-ecce-dominus-veniet:
  - { text: ecce-dominus-veniet, citation: Zach 14:5-6 }

communion-ecce-ego-vobiscum:
  - { text: ecce-ego-vobiscum, citation: Matth 28:20, alleluias: 1 }

communion-ecce-sic-benedicetur-videas:
  - { text: ecce-sic-benedicetur-videas, citation: 'Ps 127:4, 6' }

communion-ecce-sto-ad-ostium:
  - { text: ecce-sto-ad-ostium, citation: Apoc 3:20 }

communion-ecce-virgo-concipiet:
  - { text: ecce-virgo-concipiet, citation: Isai 7:14 }

communion-ego-clamavi-quoniam-exaudisti:
  - { text: ego-clamavi-quoniam-exaudisti, citation: Ps 16:6 }

communion-ego-dilecto-meo-et-dilectus:
  - { text: ego-dilecto-meo-et-dilectus, citation: Cant 6:2 }

communion-ego-pascam-oves:
  - { text: ego-pascam-oves, citation: Ezech 34:15-16 }

communion-ego-sum-pastor-cognoscunt:
  - { text: ego-sum-pastor-cognoscunt, citation: Ioann 10:14, alleluias: 2 }

communion-ego-sum-pastor-cognoscunt-plain:
  - { text: ego-sum-pastor-cognoscunt, citation: Ioann 10:14, alleluias: none }

communion-ego-sum-pauper:
  - { text: ego-sum-pauper, citation: Ps 68:30-31 }

communion-ego-vos-elegi:
  - { text: ego-vos-elegi, citation: Ioann 15:16 }

communion-erubescant-et-conturbentur:
  - { text: erubescant-et-conturbentur, citation: Ps 6:11 }

communion-erubescant-et-revereantur:
  - { text: erubescant-et-revereantur, citation: Ps 34:26 }

communion-et-si-coram:
  - { text: et-si-coram, citation: Sap 3:4-6 }

communion-exiit-sermo-inter-manere:
  - { text: exiit-sermo-inter-manere, citation: Ioann 21:23 }

communion-exsulta-filia-sion:
  - { text: exsulta-filia-sion, citation: Zach 9:9 }

communion-exsultavit-ut-gigas:
  - { text: exsultavit-ut-gigas, citation: Ps 18:6-7 }

communion-factus-est-repente:
  - { text: factus-est-repente, citation: 'Act 2:2, 4', alleluias: 2 }

communion-factus-est-repente-plain:
  - { text: factus-est-repente, citation: 'Act 2:2, 4', alleluias: none }

communion-feci-iudicium-et-iustitiam:
  - { text: feci-iudicium-et-iustitiam, citation: 'Ps 118:121-122, 128' }

communion-felices-sensus-beatae:
  - felices-sensus-beatae

communion-fidelis-servus-et-prudens:
  - { text: fidelis-servus-et-prudens, citation: Luc 12:42 }

communion-fili-quid-fecisti:
  - { text: fili-quid-fecisti, citation: Luc 2:48-49 }

communion-florete-flores-quasi:
  - { text: florete-flores-quasi, citation: Eccli 39:19 }

communion-florete-flores-quasi-collaudate:
  - { text: florete-flores-quasi-collaudate, citation: Eccli 39:19 }

communion-foderunt-manus-meas:
  - { text: foderunt-manus-meas, citation: Ps 21:17-18 }

communion-frumentum-christi-sum-dentibus:
  - frumentum-christi-sum-dentibus

communion-gaudete-iusti-in-domino:
  - { text: gaudete-iusti-in-domino, citation: Ps 32:1, alleluias: none }

communion-gaudete-iusti-in-domino-rectos:
  - { text: gaudete-iusti-in-domino-rectos, citation: Ps 32:1 }

communion-gloriosa-dicta-sunt-potens:
  - { text: gloriosa-dicta-sunt-potens, citation: Ps 86:3; Luc 1:49 }

communion-gustate-et-videte:
  - { text: gustate-et-videte, citation: Ps 33:9 }

communion-hoc-corpus-quod:
  - { text: hoc-corpus-quod, citation: 1 Cor 11:24-25 }

communion-honora-dominum-de-tua-substantia:
  - { text: honora-dominum-de-tua-substantia, citation: Prov 3:9-10 }

communion-iacob-autem-genuit:
  - { text: iacob-autem-genuit, citation: Matth 1:16 }

communion-ierusalem-quae-aedificatur:
  - { text: ierusalem-quae-aedificatur, citation: Ps 121:3-4 }

communion-ierusalem-surge-et-sta-in:
  - { text: ierusalem-surge-et-sta-in, citation: Bar 5:5; 4:36 }

communion-ignem-veni-mittere:
  - { text: ignem-veni-mittere, citation: Luc 12:49 }

communion-illumina-faciem-tuam:
  - { text: illumina-faciem-tuam, citation: Ps 30:17-18 }

communion-imitatores-mei-estote:
  - { text: imitatores-mei-estote, citation: Philipp 3:17 }

communion-in-omnem-terram:
  - { text: in-omnem-terram, citation: Ps 18:5, alleluias: 2 }

communion-in-salutari-tuo-anima:
  - { text: in-salutari-tuo-anima, citation: 'Ps 118:81, 84, 86' }

communion-in-splendoribus-sanctorum:
  - { text: in-splendoribus-sanctorum, citation: Ps 109:3 }

communion-inclina-aurem-tuam:
  - { text: inclina-aurem-tuam, citation: Ps 30:3 }

communion-inclina-aurem-tuam-accelera:
  - { text: inclina-aurem-tuam-accelera, citation: Ps 30:3 }

communion-infirmus-fui-et-visitastis:
  - { text: infirmus-fui-et-visitastis, citation: 'Matth 25:36, 40' }

communion-intellege-clamorem-meum:
  - { text: intellege-clamorem-meum, citation: Ps 5:2-4 }

communion-introibo-ad-altare:
  - { text: introibo-ad-altare, citation: Ps 42:4 }

communion-ioseph-fili-david:
  - { text: ioseph-fili-david, citation: Matth 1:20 }

communion-iustorum-animae-in-manu:
  - { text: iustorum-animae-in-manu, citation: Sap 3:1-3 }

communion-iustus-dominus-et-iustitiam:
  - { text: iustus-dominus-et-iustitiam, citation: Ps 10:8 }

communion-laetabimur-in-salutari:
  - { text: laetabimur-in-salutari, citation: Ps 19:6 }

communion-laetabitur-iustus-in-domino:
  - { text: laetabitur-iustus-in-domino, citation: Ps 63:11, alleluias: 2 }

communion-laetabitur-iustus-in-domino-plain:
  - { text: laetabitur-iustus-in-domino, citation: Ps 63:11 }

communion-laudate-dominum-omnes-confirmata:
  - { text: laudate-dominum-omnes-confirmata, citation: Ps 116:1-2 }

communion-lavabo-inter-innocentes:
  - { text: lavabo-inter-innocentes, citation: Ps 25:6-7 }

communion-lutum-fecit-ex-sputo:
  - { text: lutum-fecit-ex-sputo, citation: 'Ioann 9:6, 11' }

communion-lux-aeterna-luceat:
  - { text: lux-aeterna-luceat, citation: '4 Esdr 2:35, 34' }
  - requiem-aeternam-dona-pius

communion-magna-est-gloria:
  - { text: magna-est-gloria, citation: Ps 20:6 }

communion-magnificabitur-christus-in-corpore:
  - { text: magnificabitur-christus-in-corpore, citation: Philipp 1:20-21 }

communion-manducaverunt-et-saturati:
  - { text: manducaverunt-et-saturati, citation: Ps 77:29-30 }

communion-memento-verbi-tui-servo:
  - { text: memento-verbi-tui-servo, citation: Ps 118:49-50 }

communion-mense-septimo-festa:
  - { text: mense-septimo-festa, citation: 'Levit 23:41, 43' }

communion-mirabantur-omnes-de-his-quae:
  - { text: mirabantur-omnes-de-his-quae, citation: Luc 4:22 }

communion-mitte-manum-tuam:
  - { text: mitte-manum-tuam, citation: Ioann 20:27, alleluias: 2 }

communion-mitte-manum-tuam-plain:
  - { text: mitte-manum-tuam, citation: Ioann 20:27, alleluias: none }

communion-modicum-et-non-videbitis:
  - { text: modicum-et-non-videbitis, citation: Ioann 16:16, alleluias: 2 }

communion-multitudo-languentium-et-qui-vexabantur:
  - { text: multitudo-languentium-et-qui-vexabantur, citation: Luc 6:18-19 }

communion-narrabo-omnia-mirabilia:
  - { text: narrabo-omnia-mirabilia, citation: Ps 9:2-3 }

communion-ne-tradideris-me-domine:
  - { text: ne-tradideris-me-domine, citation: Ps 26:12 }

communion-nemo-te-condemnavit:
  - { text: nemo-te-condemnavit, citation: Ioann 8:10-11 }

communion-non-fecit-taliter:
  - { text: non-fecit-taliter, citation: Ps 147:20 }

communion-non-vos-relinquam-orphanos:
  - { text: non-vos-relinquam-orphanos, citation: Ioann 14:18, alleluias: 1 }

communion-notas-mihi-fecisti:
  - { text: notas-mihi-fecisti, citation: Ps 15:10 }

communion-omnes-gentes-quascumque:
  - { text: omnes-gentes-quascumque, citation: Ps 85:9-10, alleluias: 1 }

communion-omnes-qui-in-christo:
  - { text: omnes-qui-in-christo, citation: Gal 3:27, alleluias: 1 }

communion-oportet-te-fili:
  - { text: oportet-te-fili, citation: Luc 15:32 }

communion-pacem-relinquo-vobis:
  - { text: pacem-relinquo-vobis, citation: Ioann 14:27, alleluias: 2 }

communion-pacem-relinquo-vobis-pacem:
  - { text: pacem-relinquo-vobis-pacem, citation: Ioann 14:27 }

communion-panem-caeli-dedit:
  - { text: panem-caeli-dedit, citation: Ps 77:24-25 }

communion-panem-de-caelo:
  - { text: panem-de-caelo, citation: Sap 16:20 }

communion-panis-quem-ego-dedero:
  - { text: panis-quem-ego-dedero, citation: Ioann 6:52 }

communion-pascha-nostrum-immolatus-azymis:
  - { text: pascha-nostrum-immolatus-azymis, citation: 1 Cor 5:7-8, alleluias: 3 }

communion-passer-invenit-sibi:
  - { text: passer-invenit-sibi, citation: Ps 83:4-5 }

communion-pater-cum-essem:
  - { text: pater-cum-essem, citation: 'Ioann 17:12-13, 15', alleluias: 2 }

communion-pater-si-non-potest:
  - { text: pater-si-non-potest, citation: Matth 26:42 }

communion-per-signum-crucis:
  - per-signum-crucis

communion-petite-et-accipietis-pulsate:
  - { text: petite-et-accipietis-pulsate, citation: Luc 11:9-10 }

communion-populus-acquisitionis-annuntiate:
  - { text: populus-acquisitionis-annuntiate, citation: 1 Petr 2:9, alleluias: 1 }

communion-posuerunt-mortalia-servorum-brachii:
  - { text: posuerunt-mortalia-servorum-brachii, citation: 'Ps 78:2, 11' }

communion-posuisti-domine-in-capite:
  - { text: posuisti-domine-in-capite, citation: Ps 20:4 }

communion-potum-meum-cum-fletu:
  - { text: potum-meum-cum-fletu, citation: Ps 101:10-14 }

communion-primum-quaerite-regnum:
  - { text: primum-quaerite-regnum, citation: Matth 6:33 }

communion-principes-persecuti-sunt:
  - { text: principes-persecuti-sunt-formidavit, citation: Ps 118:161-162 }

communion-psallite-domino-qui-ascendit:
  - { text: psallite-domino-qui-ascendit, citation: Ps 67:33-34, alleluias: 1 }

communion-quae-mihi-fuerunt:
  - { text: quae-mihi-fuerunt, citation: Philipp 3:7 }

communion-quam-magna-multitudo:
  - { text: quam-magna-multitudo, citation: Ps 30:20 }

communion-qui-biberit-aquam:
  - { text: qui-biberit-aquam, citation: Ioann 4:13-14 }

communion-qui-manducat-meam:
  - { text: qui-manducat-meam, citation: Ioann 6:57 }

communion-qui-me-dignatus:
  - qui-me-dignatus

communion-qui-meditabitur-in-lege:
  - { text: qui-meditabitur-in-lege, citation: Ps 1:2-3 }

communion-qui-mihi-ministrat:
  - { text: qui-mihi-ministrat, citation: Ioann 12:26 }

communion-qui-mihi-ministrat-sequatur:
  - { text: qui-mihi-ministrat-sequatur, citation: Ioann 12:26 }

communion-qui-vicerit-dabo:
  - { text: qui-vicerit-dabo, citation: Apoc 3:21 }

communion-qui-vult-venire:
  - { text: qui-vult-venire, citation: Matth 16:24 }

communion-quicumque-fecerit-voluntatem:
  - { text: quicumque-fecerit-voluntatem, citation: Matth 12:50 }

communion-quinque-prudentes-virgines:
  - { text: quinque-prudentes-virgines, citation: 'Matth 25:4, 6' }

communion-quis-dabit-ex-sion:
  - { text: quis-dabit-ex-sion, citation: Ps 13:7 }

communion-quod-dico-vobis:
  - { text: quod-dico-vobis, citation: Matth 10:27 }

communion-quotiescumque-manducabitis-panem:
  - { text: quotiescumque-manducabitis-panem, citation: 1 Cor 11:26-27, alleluias: 1 }

communion-quotiescumque-manducabitis-panem-plain:
  - { text: quotiescumque-manducabitis-panem, citation: 1 Cor 11:26-27 }

communion-redime-me-deus:
  - { text: redime-me-deus, citation: Ps 24:22 }

communion-regina-mundi-dignissima:
  - regina-mundi-dignissima

communion-religio-munda-et-immaculata:
  - { text: religio-munda-et-immaculata, citation: Iac 1:27 }

communion-reposita-est-mihi:
  - { text: reposita-est-mihi, citation: 2 Tim 4:8 }

communion-responsum-accepit-simeon:
  - { text: responsum-accepit-simeon, citation: Luc 2:26 }

communion-revelabitur-gloria-domini:
  - { text: revelabitur-gloria-domini, citation: Isai 40:5 }

communion-sacerdos-magnus-qui-in-vita:
  - { text: sacerdos-magnus-qui-in-vita, citation: 'Eccli 50:1, 9' }

communion-scapulis-suis-obumbrabit-pennis:
  - { text: scapulis-suis-obumbrabit-pennis, citation: Ps 90:4-5 }

communion-sedebit-dominus-rex-in-aeternum:
  - { text: sedebit-dominus-rex-in-aeternum, citation: Ps 28:10-11 }

communion-semel-iuravi-in-sancto:
  - { text: semel-iuravi-in-sancto, citation: Ps 88:36-38 }

communion-servite-domino-in-timore:
  - { text: servite-domino-in-timore, citation: Ps 2:11-12 }

communion-si-consurrexistis-cum-christo:
  - { text: si-consurrexistis-cum-christo, citation: Col 3:1-2, alleluias: 1 }

communion-si-quis-sitit:
  - { text: si-quis-sitit, citation: Ioann 7:37, alleluias: 2 }

communion-signa-autem-eos-qui-in:
  - { text: signa-autem-eos-qui-in, citation: Marc 16:17-18 }

communion-simile-est-regnum:
  - { text: simile-est-regnum, citation: Matth 13:45-46 }

communion-simon-ioannis-diligis:
  - { text: simon-ioannis-diligis, citation: 'Ioann 21:15, 17' }

communion-sinite-parvulos-venire:
  - { text: sinite-parvulos-venire, citation: Marc 10:14 }

communion-spiritus-qui-a-patre:
  - { text: spiritus-qui-a-patre, citation: Ioann 15:26; 16:14, alleluias: 2 }

communion-spiritus-sanctus-docebit:
  - { text: spiritus-sanctus-docebit, citation: Ioann 14:26, alleluias: 2 }

communion-spiritus-ubi-vult:
  - { text: spiritus-ubi-vult, citation: Ioann 3:8, alleluias: 3 }

communion-surrexit-dominus-et-apparuit:
  - { text: surrexit-dominus-et-apparuit, citation: Luc 24:34, alleluias: 1 }

communion-tanto-tempore-vobiscum-philippe:
  - { text: tanto-tempore-vobiscum-philippe, citation: Ioann 14:9-10, alleluias: 2 }

communion-tanto-tempore-vobiscum-philippe-plain:
  - { text: tanto-tempore-vobiscum-philippe, citation: Ioann 14:9-10, alleluias: none }

communion-tolle-puerum-et-matrem:
  - { text: tolle-puerum-et-matrem, citation: Matth 2:20 }

communion-tollite-hostias-et-introite:
  - { text: tollite-hostias-et-introite, citation: Ps 95:8-9 }

communion-tu-domine-servabis:
  - { text: tu-domine-servabis, citation: Ps 11:8 }

communion-tu-es-petrus:
  - { text: tu-es-petrus, citation: Matth 16:18 }

communion-tu-mandasti-mandata:
  - { text: tu-mandasti-mandata, citation: Ps 118:4-5 }

communion-tu-puer-propheta-praeibis:
  - { text: tu-puer-propheta-praeibis, citation: Luc 1:76 }

communion-ultimo-festivitatis-die-dicebat:
  - { text: ultimo-festivitatis-die-dicebat, citation: Ioann 7:37-39, alleluias: 2 }

communion-unam-petii-a-domino:
  - { text: unam-petii-a-domino, citation: Ps 26:4 }

communion-unde-huic-sapientia:
  - { text: unde-huic-sapientia, citation: Matth 13:54-55 }

communion-unus-militum-lancea:
  - { text: unus-militum-lancea, citation: Ioann 19:34 }

communion-unus-panis-et-unum:
  - { text: unus-panis-et-unum, citation: 1 Cor 10:17 }

communion-valde-mirabilis-es-o-maria:
  - { text: valde-mirabilis-es-o-maria, citation: Esth 15:17 }

communion-venite-ad-me-omnes:
  - { text: venite-ad-me-omnes, citation: Matth 11:28 }

communion-venite-audite-et-narrabo:
  - { text: venite-audite-et-narrabo, citation: Ps 65:16 }

communion-venite-post-me-faciam:
  - { text: venite-post-me-faciam, citation: Matth 4:19-20 }

communion-veste-sancta-utetur:
  - { text: veste-sancta-utetur, citation: Exod 29:29-30 }

communion-videns-dominus-flentes:
  - { text: videns-dominus-flentes, citation: 'Ioann 11:33, 35, 43-44, 39' }

communion-video-caelos-apertos-statuas:
  - { text: video-caelos-apertos-statuas, citation: 'Act 7:55, 58-59' }

communion-viderunt-omnes-fines:
  - { text: viderunt-omnes-fines, citation: Ps 97:3 }

communion-videte-quoniam-non-soli:
  - { text: videte-quoniam-non-soli, citation: Eccli 24:47 }

communion-vidimus-stellam-eius:
  - { text: vidimus-stellam-eius, citation: Matth 2:2 }

communion-visionem-quam-vidistis:
  - { text: visionem-quam-vidistis, citation: Matth 17:9 }

communion-visitasti-terram-et-inebriasti:
  - { text: visitasti-terram-et-inebriasti, citation: Ps 64:10 }

communion-vos-estis-lux-mundi:
  - { text: vos-estis-lux-mundi, citation: 'Matth 5:14, 16' }

communion-vos-qui-secuti:
  - { text: vos-qui-secuti, citation: Matth 19:28 }

communion-vovete-et-reddite:
  - { text: vovete-et-reddite, citation: Ps 75:12-13 }

communion-vox-in-rama:
  - { text: vox-in-rama, citation: Matth 2:18 }
