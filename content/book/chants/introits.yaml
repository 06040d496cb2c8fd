introit-accipite-iucunditatem-gloriae:
  - { text: accipite-iucunditatem-gloriae, citation: 4 Esdr 2:36-37, alleluias: 3 }
  - { text: attendite-popule-meus, citation: Ps 77:1 }

introit-ad-te-levavi:
  - { text: ad-te-levavi, citation: Ps 24:1-3 }
  - { text: vias-tuas-domine, citation: Ps 24:4 }

introit-adeamus-cum-fiducia:
  - { text: adeamus-cum-fiducia, citation: Hebr 4:16 }
  - { text: eructavit-cor-meum-regi, citation: Ps 44:2 }

introit-adeamus-cum-fiducia-levavi-oculos:
  - { text: adeamus-cum-fiducia, citation: Hebr 4:16 }
  - { text: levavi-oculos-meos, citation: Ps 120:1 }

introit-adiutor-et-protector:
  - { text: adiutor-et-protector, citation: Ps 32:20-21 }
  - { text: qui-regis-israel, citation: Ps 79:2 }

introit-adorate-deum-omnes:
  - { text: adorate-deum-omnes, citation: Ps 96:7-8 }
  - { text: dominus-regnavit-exsultet, citation: Ps 96:1 }

introit-aqua-sapientiae-potavit:
  - { text: aqua-sapientiae-potavit, citation: Eccli 15:3-4, alleluias: 2 }
  - { text: confitemini-domino-et-invocate, citation: Ps 104:1 }

introit-audivit-dominus-et-misertus:
  - { text: audivit-dominus-et-misertus, citation: Ps 29:11 }
  - { text: exaltabo-te-domine-delectasti, citation: Ps 29:2 }

introit-benedicite-dominum-omnes:
  - { text: benedicite-dominum-omnes, citation: Ps 102:20 }
  - { text: benedic-anima-mea-domino-intra, citation: Ps 102:1 }

introit-benedicta-sit-sancta:
  - { text: benedicta-sit-sancta, citation: Tob 12:6 }
  - { text: domine-dominus-noster, citation: Ps 8:2 }

introit-cantate-domino-canticum-revelavit:
  - { text: cantate-domino-canticum-revelavit, citation: Ps 97:1-2, alleluias: 3 }
  - { text: salvavit-sibi-dextera, citation: Ps 97:1 }

introit-caritas-dei-diffusa:
  - { text: caritas-dei-diffusa, citation: Rom 5:5, alleluias: 2 }
  - { text: benedic-anima-mea-domino-intra, citation: Ps 102:1 }

introit-caritas-dei-diffusa-inhabitantem:
  - { text: caritas-dei-diffusa-inhabitantem, citation: Rom 5:5 }
  - { text: benedic-anima-mea-domino-intra, citation: Ps 102:1 }

introit-christo-confixus-sum-cruci-vivo:
  - { text: christo-confixus-sum-cruci-vivo, citation: Gal 2:19-20, alleluias: 2 }
  - { text: beatus-qui-intellegit, citation: Ps 40:2 }

introit-cibavit-eos-ex-adipe:
  - { text: cibavit-eos-ex-adipe, citation: Ps 80:17, alleluias: 2 }
  - { text: exsultate-deo-adiutori, citation: Ps 80:2 }

introit-cibavit-eos-ex-adipe-alleluia:
  - { text: cibavit-eos-ex-adipe, citation: Ps 80:17, alleluias: 3 }
  - { text: exsultate-deo-adiutori, citation: Ps 80:2 }

introit-circumdederunt-me-gemitus:
  - { text: circumdederunt-me-gemitus, citation: Ps 17:5-7 }
  - { text: diligam-te-domine, citation: Ps 17:2-3 }

introit-clamaverunt-ad-te-domine:
  - { text: clamaverunt-ad-te-domine, citation: 2 Esdr 9:27, alleluias: 2 }
  - { text: exsultate-iusti-in-domino, citation: Ps 32:1 }

introit-clamaverunt-iusti-et-dominus:
  - { text: clamaverunt-iusti-et-dominus, citation: Ps 33:18 }
  - { text: benedicam-dominum-in-omni, citation: Ps 33:2 }

introit-cogitationes-cordis-eius:
  - { text: cogitationes-cordis-eius, citation: 'Ps 32:11, 19' }
  - { text: exsultate-iusti-in-domino, citation: Ps 32:1 }

introit-cognovi-domine-quia:
  - { text: cognovi-domine-quia, citation: 'Ps 118:75, 120' }
  - { text: beati-immaculati-in-via-qui, citation: Ps 118:1 }

introit-confessio-et-pulchritudo:
  - { text: confessio-et-pulchritudo, citation: Ps 95:6 }
  - { text: cantate-domino-canticum-cantate, citation: Ps 95:1 }

introit-cum-clamarem-ad-dominum:
  - { text: cum-clamarem-ad-dominum, citation: 'Ps 54:17-20, 23' }
  - { text: exaudi-deus-orationem, citation: Ps 54:2-3 }

introit-cum-sanctificatus-fuero:
  - { text: cum-sanctificatus-fuero, citation: Ezech 36:23-26 }
  - { text: benedicam-dominum-in-omni, citation: Ps 33:2 }

introit-cum-sanctificatus-fuero-alleluia:
  - { text: cum-sanctificatus-fuero, citation: Ezech 36:23-26, alleluias: 2 }
  - { text: benedicam-dominum-in-omni, citation: Ps 33:2 }

introit-da-pacem-domine:
  - { text: da-pacem-domine, citation: Eccli 36:18 }
  - { text: laetatus-sum-in-his-quae, citation: Ps 121:1 }

introit-de-necessitatibus-meis:
  - { text: de-necessitatibus-meis, citation: Ps 24:17-18 }
  - { text: ad-te-domine-confido, citation: Ps 24:1-2 }

introit-de-ventre-matris:
  - { text: de-ventre-matris, citation: Isai 49:1-2 }
  - { text: bonum-est-confiteri, citation: Ps 91:2 }

introit-dedit-illi-deus:
  - { text: dedit-illi-deus, citation: 3 Reg 4:29 }
  - { text: laudate-pueri-dominum, citation: Ps 112:1 }

introit-deus-dum-egredereris:
  - { text: deus-dum-egredereris, citation: Ps 67:8-9, alleluias: 2 }
  - { text: exsurgat-deus-et-dissipentur, citation: Ps 67:2 }

introit-deus-in-adiutorium:
  - { text: deus-in-adiutorium, citation: Ps 69:2-3 }
  - { text: avertantur-retrorsum-et-erubescant, citation: Ps 69:4 }

introit-deus-in-loco:
  - { text: deus-in-loco, citation: 'Ps 67:6-7, 36' }
  - { text: exsurgat-deus-et-dissipentur, citation: Ps 67:2 }

introit-deus-in-nomine:
  - { text: deus-in-nomine, citation: Ps 53:3-4 }
  - { text: quoniam-alieni-insurrexerunt, citation: Ps 53:5 }

introit-deus-israel-coniungat:
  - { text: deus-israel-coniungat, citation: Tob 7:15; 8:19 }
  - { text: beati-omnes-qui-timent, citation: Ps 127:1 }

introit-deus-misereatur-nostri-cognoscamus:
  - { text: deus-misereatur-nostri-cognoscamus, citation: Ps 66:2-3 }
  - { text: confiteantur-tibi-populi, citation: Ps 66:4 }

introit-dicit-dominus-ego-cogito:
  - { text: dicit-dominus-ego-cogito, citation: 'Ier 29:11-12, 14' }
  - { text: benedixisti-domine-terram, citation: Ps 84:2 }

introit-dicit-dominus-petro:
  - { text: dicit-dominus-petro, citation: Ioann 21:18-19 }
  - { text: caeli-enarrant-gloriam, citation: Ps 18:2 }

introit-dicit-dominus-sermones:
  - { text: dicit-dominus-sermones, citation: Isai 59:21; 56:7 }
  - { text: beatus-vir-qui-timet, citation: Ps 111:1 }

introit-dignus-est-agnus:
  - { text: dignus-est-agnus, citation: Apoc 5:12; 1:6 }
  - { text: deus-iudicium-tuum, citation: Ps 71:2 }

introit-dilectio-dei-honorabilis:
  - { text: dilectio-dei-honorabilis, citation: Eccli 1:14-15 }
  - { text: quam-dilecta-tabernacula, citation: Ps 83:2-3 }

introit-dilexisti-iustitiam-et-odisti:
  - { text: dilexisti-iustitiam-et-odisti, citation: Ps 44:8 }
  - { text: eructavit-cor-meum-regi, citation: Ps 44:2 }

introit-dispersit-dedit-pauperibus-exaltabitur:
  - { text: dispersit-dedit-pauperibus-exaltabitur, citation: Ps 111:9 }
  - { text: beatus-vir-qui-timet, citation: Ps 111:1 }

introit-domine-in-tua-misericordia:
  - { text: domine-in-tua-misericordia, citation: Ps 12:6 }
  - { text: usquequo-domine-oblivisceris, citation: Ps 12:1 }

introit-domine-ne-longe:
  - { text: domine-ne-longe, citation: 'Ps 21:20, 22' }
  - { text: deus-deus-meus, citation: Ps 21:2 }

introit-domine-refugium-factus:
  - { text: domine-refugium-factus, citation: Ps 89:1-2 }
  - { text: priusquam-montes-fierent, citation: Ps 89:2 }

introit-dominus-dixit-ad-me-filius:
  - { text: dominus-dixit-ad-me-filius, citation: Ps 2:7 }
  - { text: quare-fremuerunt-gentes, citation: Ps 2:1 }

introit-dominus-fortitudo-plebis:
  - { text: dominus-fortitudo-plebis, citation: Ps 27:8-9 }
  - { text: ad-te-domine-taceas, citation: Ps 27:1 }

introit-dominus-illuminatio-mea-et-salus-trepidabo:
  - { text: dominus-illuminatio-mea-et-salus-trepidabo, citation: Ps 26:1-2 }
  - { text: si-consistant-adversum, citation: Ps 26:3 }

introit-dominus-secus-mare:
  - { text: dominus-secus-mare, citation: Matth 4:18-19 }
  - { text: caeli-enarrant-gloriam, citation: Ps 18:2 }

introit-dum-clamarem-ad-dominum:
  - { text: dum-clamarem-ad-dominum, citation: 'Ps 54:17-20, 23' }
  - { text: exaudi-deus-orationem, citation: Ps 54:2-3 }

introit-dum-medium-silentium:
  - { text: dum-medium-silentium, citation: Sap 18:14-15 }
  - { text: dominus-regnavit-decorem, citation: Ps 92:1 }

introit-ecce-advenit-dominator:
  - { text: ecce-advenit-dominator, citation: Malach 3:1; 1 Par 29:12 }
  - { text: deus-iudicium-tuum, citation: Ps 71:2 }

introit-ecce-deus-adiuvat:
  - { text: ecce-deus-adiuvat, citation: Ps 53:6-7 }
  - { text: deus-in-nomine-salvum, citation: Ps 53:3 }

introit-ecce-oculi-domini:
  - { text: ecce-oculi-domini, citation: Ps 32:18-20, alleluias: 2 }
  - { text: exsultate-iusti-in-domino, citation: Ps 32:1 }

introit-ecce-virgo-concipiet:
  - { text: ecce-virgo-concipiet, citation: Isai 7:14 }
  - { text: cantate-domino-canticum, citation: Ps 97:1 }

introit-eduxit-dominus-populum:
  - { text: eduxit-dominus-populum, citation: Ps 104:43, alleluias: 2 }
  - { text: confitemini-domino-et-invocate, citation: Ps 104:1 }

introit-eduxit-eos-dominus:
  - { text: eduxit-eos-dominus, citation: Ps 77:53, alleluias: 3 }
  - { text: attendite-popule-meus, citation: Ps 77:1 }

introit-effusum-est-in-terra:
  - { text: effusum-est-in-terra, citation: Thren 2:11 }
  - { text: laudate-pueri-dominum, citation: Ps 112:1 }

introit-ego-autem-cum-iustitia:
  - { text: ego-autem-cum-iustitia, citation: Ps 16:15 }
  - { text: exaudi-domine-iustitiam, citation: Ps 16:1 }

introit-ego-autem-in-domino:
  - { text: ego-autem-in-domino, citation: Ps 30:7-8 }
  - { text: in-te-domine, citation: Ps 30:2 }

introit-ego-autem-in-domino-gaudebo:
  - { text: ego-autem-in-domino-gaudebo, citation: Habac 3:18-19 }
  - { text: exsultate-deo-adiutori, citation: Ps 80:2 }

introit-ego-clamavi-quoniam:
  - { text: ego-clamavi-quoniam, citation: 'Ps 16:6, 8' }
  - { text: exaudi-domine-iustitiam-deprecationem, citation: Ps 16:1 }

introit-esto-mihi-in-deum:
  - { text: esto-mihi-in-deum, citation: Ps 30:3-4 }
  - { text: in-te-domine, citation: Ps 30:2 }

introit-ex-ore-infantium:
  - { text: ex-ore-infantium, citation: Ps 8:3 }
  - { text: domine-dominus-noster, citation: Ps 8:2 }

introit-exaudi-deus-orationem-despexeris:
  - { text: exaudi-deus-orationem-despexeris, citation: Ps 54:2-3 }
  - { text: contristatus-sum-in-exercitatione, citation: Ps 54:3-4 }

introit-exaudi-domine-vocem:
  - { text: exaudi-domine-vocem, citation: Ps 26:7-9, alleluias: 2 }
  - { text: dominus-illuminatio-mea-et-salus, citation: Ps 26:1 }

introit-exaudi-domine-vocem-derelinquas:
  - { text: exaudi-domine-vocem-derelinquas, citation: 'Ps 26:7, 9' }
  - { text: dominus-illuminatio-mea-et-salus, citation: Ps 26:1 }

introit-exaudivit-de-templo:
  - { text: exaudivit-de-templo, citation: Ps 17:7, alleluias: none }
  - { text: diligam-te-domine-liberator, citation: Ps 17:2-3 }

introit-exspecta-dominum-viriliter:
  - { text: exspecta-dominum-viriliter, citation: Ps 26:14 }
  - { text: dominus-illuminatio-mea-et-salus, citation: Ps 26:1 }

introit-exsultabo-in-ierusalem:
  - { text: exsultabo-in-ierusalem, citation: 'Isai 65:19, 23' }
  - { text: deus-auribus-nostris-narraverunt, citation: Ps 43:2 }

introit-exsultate-deo-adiutori-sumite:
  - { text: exsultate-deo-adiutori-sumite, citation: Ps 80:2-5 }
  - { text: testimonium-in-ioseph, citation: Ps 80:6 }

introit-exsultat-gaudio-pater:
  - { text: exsultat-gaudio-pater, citation: Prov 23:24-25 }
  - { text: quam-dilecta-tabernacula, citation: Ps 83:2-3 }

introit-exsurge-quare-obdormis:
  - { text: exsurge-quare-obdormis, citation: Ps 43:23-26 }
  - { text: deus-auribus-nostris, citation: Ps 43:2 }

introit-extuli-electum-de-populo:
  - { text: extuli-electum-de-populo, citation: Ps 88:20-22 }
  - { text: gratias-domini-in-aeternum, citation: Ps 88:2 }

introit-fac-mecum-domine:
  - { text: fac-mecum-domine, citation: Ps 85:17 }
  - { text: inclina-domine-aurem, citation: Ps 85:1 }

introit-factum-est-cor-meum:
  - { text: factum-est-cor-meum, citation: Ps 21:15; 68:10 }
  - { text: quam-bonus-israel-recto, citation: Ps 72:1 }

introit-factus-est-dominus-latitudinem:
  - { text: factus-est-dominus-latitudinem, citation: Ps 17:19-20 }
  - { text: diligam-te-domine-liberator, citation: Ps 17:2-3 }

introit-gaudeamus-omnes-in-domino:
  - gaudeamus-omnes-in-domino
  - { text: eructavit-cor-meum-regi, citation: Ps 44:2 }

introit-gaudeamus-omnes-in-domino-annae:
  - gaudeamus-omnes-in-domino-annae
  - { text: eructavit-cor-meum-regi, citation: Ps 44:2 }

introit-gaudeamus-omnes-in-domino-collaudant:
  - gaudeamus-omnes-in-domino-collaudant
  - { text: eructavit-cor-meum-regi, citation: Ps 44:2 }

introit-gaudeamus-omnes-in-domino-gaudent:
  - gaudeamus-omnes-in-domino-gaudent
  - { text: exsultate-iusti-in-domino, citation: Ps 32:1 }

introit-gaudeamus-omnes-in-domino-iosaphat:
  - gaudeamus-omnes-in-domino-iosaphat
  - { text: exsultate-iusti-in-domino, citation: Ps 32:1 }

introit-gaudeamus-omnes-in-domino-reginae:
  - gaudeamus-omnes-in-domino-reginae
  - { text: effundit-cor-meum, citation: Ps 44:2 }

introit-gaudeamus-omnes-in-domino-rosae:
  - gaudeamus-omnes-in-domino-rosae
  - { text: eructavit-cor-meum-regi, citation: Ps 44:2 }

introit-gaudeamus-omnes-in-domino-thomae:
  - gaudeamus-omnes-in-domino-thomae
  - { text: exsultate-iusti-in-domino, citation: Ps 32:1 }

introit-gaudens-gaudebo-in-domino:
  - { text: gaudens-gaudebo-in-domino, citation: Isai 61:10 }
  - { text: exaltabo-te-domine-delectasti, citation: Ps 29:2 }

introit-gaudete-in-domino:
  - { text: gaudete-in-domino, citation: Philipp 4:4-6 }
  - { text: benedixisti-domine-terram, citation: Ps 84:2 }

introit-hi-sunt-qui-venerunt-dealbaverunt:
  - { text: hi-sunt-qui-venerunt-dealbaverunt, citation: Apoc 7:14 }
  - { text: laudate-dominum-omnes-laudate, citation: Ps 116:1 }

introit-hodie-scietis-quia:
  - { text: hodie-scietis-quia, citation: Exod 16:6-7 }
  - { text: domini-est-terra, citation: Ps 23:1 }

introit-humiliavit-semetipsum-dominus:
  - { text: humiliavit-semetipsum-dominus, citation: Philipp 2:8-9 }
  - { text: misericordias-domini-in-aeternum-cantabo, citation: Ps 88:2 }

introit-illumina-oculos-meos:
  - { text: illumina-oculos-meos, citation: Ps 12:4-5 }
  - { text: usquequo-domine-oblivisceris, citation: Ps 12:1 }

introit-illuxerunt-coruscationes-tuae:
  - { text: illuxerunt-coruscationes-tuae, citation: Ps 76:19 }
  - { text: quam-dilecta-tabernacula, citation: Ps 83:2-3 }

introit-in-deo-laudabo:
  - { text: in-deo-laudabo, citation: Ps 55:11 }
  - { text: miserere-mei-deus-conculcavit, citation: Ps 55:2 }

introit-in-excelso-throno:
  - in-excelso-throno
  - { text: iubilate-deo-omnis, citation: Ps 99:2 }

introit-in-medio-ecclesiae:
  - { text: in-medio-ecclesiae, citation: Eccli 15:5 }
  - { text: bonum-est-confiteri, citation: Ps 91:2 }

introit-in-medio-ecclesiae-alleluia:
  - { text: in-medio-ecclesiae, citation: Eccli 15:5, alleluias: 2 }
  - { text: bonum-est-confiteri, citation: Ps 91:2 }

introit-in-nomine-iesu:
  - { text: in-nomine-iesu, citation: Philipp 2:10-11 }
  - { text: domine-dominus-noster, citation: Ps 8:2 }

introit-in-nomine-iesu-benedic-anima:
  - { text: in-nomine-iesu, citation: Philipp 2:10-11 }
  - { text: benedic-anima-mea-domino-intra, citation: Ps 102:1 }

introit-in-nomine-iesu-gloriabuntur-in:
  - { text: in-nomine-iesu, citation: Philipp 2:10-11 }
  - { text: gloriabuntur-in-te-omnes-benedices, citation: Ps 5:12-13 }

introit-in-nomine-iesu-infernorum:
  - { text: in-nomine-iesu-infernorum, citation: 'Philipp 2:10, 8, 11' }
  - { text: domine-exaudi-orationem, citation: Ps 101:2 }

introit-in-sermonibus-domini:
  - { text: in-sermonibus-domini, citation: Eccli 42:15-16 }
  - { text: cantate-domino-canticum-cantate, citation: Ps 95:1 }

introit-in-virtute-tua-domine:
  - { text: in-virtute-tua-domine, citation: Ps 20:2-3 }
  - { text: quoniam-praevenisti-eum-in-benedictionibus, citation: Ps 20:4 }

introit-in-voluntate-tua-domine:
  - { text: in-voluntate-tua-domine, citation: Esth 13:9-11 }
  - { text: beati-immaculati-in-via-qui, citation: Ps 118:1 }

introit-inclina-domine-aurem-sperantem:
  - { text: inclina-domine-aurem-sperantem, citation: Ps 85:1-3 }
  - { text: laetifica-animam-servi, citation: Ps 85:4 }

introit-intret-in-conspectu:
  - { text: intret-in-conspectu, citation: 'Ps 78:11-12, 10' }
  - { text: deus-venerunt-gentes, citation: Ps 78:1 }

introit-intret-oratio-mea-in-conspectu:
  - { text: intret-oratio-mea-in-conspectu, citation: Ps 87:3 }
  - { text: domine-deus-salutis, citation: Ps 87:2 }

introit-introduxit-vos-dominus:
  - { text: introduxit-vos-dominus, citation: 'Exod 13:5, 9', alleluias: 2 }
  - { text: confitemini-domino-et-invocate, citation: Ps 104:1 }

introit-invocabit-me-et-ego-exaudiam:
  - { text: invocabit-me-et-ego-exaudiam, citation: Ps 90:15-16 }
  - { text: qui-habitat-in-adiutorio, citation: Ps 90:1 }

introit-iubilate-deo-omnis-psalmum:
  - { text: iubilate-deo-omnis-psalmum, citation: Ps 65:1-2, alleluias: 3 }
  - { text: dicite-deo-quam, citation: Ps 65:3 }

introit-iudica-domine-nocentes:
  - { text: iudica-domine-nocentes, citation: Ps 34:1-2 }
  - { text: effunde-frameam-et-conclude, citation: Ps 34:3 }

introit-iudica-me-deus:
  - { text: iudica-me-deus, citation: Ps 42:1-2 }
  - { text: emitte-lucem-tuam, citation: Ps 42:3 }

introit-iuravit-dominus-et-non-paenitebit:
  - { text: iuravit-dominus-et-non-paenitebit, citation: Ps 109:4 }
  - { text: dixit-dominus-domino-sede, citation: Ps 109:1 }

introit-iusti-decantaverunt-domine:
  - { text: iusti-decantaverunt-domine, citation: Sap 10:20-21 }
  - { text: domine-dominus-noster, citation: Ps 8:2 }

introit-iusti-epulentur-et-exsultent:
  - { text: iusti-epulentur-et-exsultent, citation: Ps 67:4 }
  - { text: exsurgat-deus-et-dissipentur, citation: Ps 67:2 }

introit-iustus-es-domine:
  - { text: iustus-es-domine, citation: 'Ps 118:137, 124' }
  - { text: beati-immaculati-in-via-qui, citation: Ps 118:1 }

introit-iustus-ut-palma-plantatus:
  - { text: iustus-ut-palma-plantatus, citation: Ps 91:13-14 }
  - { text: bonum-est-confiteri, citation: Ps 91:2 }

introit-laetabitur-iustus-in-domino:
  - { text: laetabitur-iustus-in-domino, citation: Ps 63:11 }
  - { text: exaudi-deus-orationem-deprecor, citation: Ps 63:2 }

introit-laetare-ierusalem-et-conventum:
  - { text: laetare-ierusalem-et-conventum, citation: Isai 66:10-11 }
  - { text: laetatus-sum-in-his-quae, citation: Ps 121:1 }

introit-laetetur-cor-quaerentium:
  - { text: laetetur-cor-quaerentium, citation: Ps 104:3-4 }
  - { text: confitemini-domino-et-invocate, citation: Ps 104:1 }

introit-laudate-pueri-dominum-sterilem:
  - { text: laudate-pueri-dominum-sterilem, citation: 'Ps 112:1, 9' }
  - { text: sit-nomen-domini, citation: Ps 112:2 }

introit-lex-domini-irreprehensibilis:
  - { text: lex-domini-irreprehensibilis, citation: Ps 18:8 }
  - { text: caeli-enarrant-gloriam, citation: Ps 18:2 }

introit-lex-veritatis-fuit:
  - { text: lex-veritatis-fuit, citation: Malach 2:6 }
  - { text: attendite-popule-meus, citation: Ps 77:1 }

introit-liberator-meus-de-gentibus:
  - { text: liberator-meus-de-gentibus, citation: Ps 17:48-49 }
  - { text: diligam-te-domine-liberator, citation: Ps 17:2-3 }

introit-loquebar-de-testimoniis:
  - { text: loquebar-de-testimoniis, citation: Ps 118:46-47 }
  - { text: beati-immaculati-in-via-qui, citation: Ps 118:1 }

introit-loquebar-de-testimoniis-bonum-est:
  - { text: loquebar-de-testimoniis, citation: Ps 118:46-47 }
  - { text: bonum-est-confiteri, citation: Ps 91:2 }

introit-loquebar-de-testimoniis-laudate-dominum:
  - { text: loquebar-de-testimoniis, citation: Ps 118:46-47 }
  - { text: laudate-dominum-omnes-confirmata, citation: Ps 116:1-2 }

introit-loquetur-dominus-pacem:
  - { text: loquetur-dominus-pacem, citation: Ps 84:9 }
  - { text: benedixisti-domine-terram, citation: Ps 84:2 }

introit-lux-fulgebit-hodie:
  - { text: lux-fulgebit-hodie, citation: 'Isai 9:2, 6' }
  - { text: dominus-regnavit-decorem, citation: Ps 92:1 }

introit-maiorem-hac-dilectionem:
  - { text: maiorem-hac-dilectionem, citation: Ioann 15:13 }
  - { text: beatus-qui-intellegit, citation: Ps 40:2 }

introit-me-exspectaverunt-peccatores:
  - { text: me-exspectaverunt-peccatores, citation: Ps 118:95-96 }
  - { text: beati-immaculati-in-via-qui, citation: Ps 118:1 }

introit-meditatio-cordis-mei-in-conspectu:
  - { text: meditatio-cordis-mei-in-conspectu, citation: Ps 18:15 }
  - { text: caeli-enarrant-gloriam, citation: Ps 18:2 }

introit-mihi-autem-absit:
  - { text: mihi-autem-absit, citation: Gal 6:14 }
  - { text: memento-domine-david, citation: Ps 131:1 }

introit-mihi-autem-absit-voce-mea:
  - { text: mihi-autem-absit, citation: Gal 6:14 }
  - { text: voce-mea-ad-dominum, citation: Ps 141:2 }

introit-mihi-autem-nimis:
  - { text: mihi-autem-nimis, citation: Ps 138:17 }
  - { text: domine-probasti-me-et-cognovisti, citation: Ps 138:1-2 }

introit-minuisti-eum-paulo:
  - { text: minuisti-eum-paulo, citation: Ps 8:6 }
  - { text: laudate-dominum-omnes, citation: Ps 148:2 }

introit-miseratio-hominis-circa:
  - { text: miseratio-hominis-circa, citation: Eccli 18:12-13 }
  - { text: beatus-vir-qui-non-abiit, citation: Ps 1:1 }

introit-miserere-mihi-domine:
  - { text: miserere-mihi-domine, citation: Ps 55:2 }
  - { text: conculcaverunt-me-inimici, citation: Ps 55:3 }

introit-miserere-mihi-domine-copiosus:
  - { text: miserere-mihi-domine-copiosus, citation: 'Ps 85:3, 5' }
  - { text: inclina-domine-aurem-inops, citation: Ps 85:1 }

introit-miserere-mihi-domine-tribulor:
  - { text: miserere-mihi-domine-tribulor, citation: 'Ps 30:10, 16, 18' }
  - { text: in-te-domine-speravi, citation: Ps 30:2 }

introit-misereris-omnium-domine:
  - { text: misereris-omnium-domine, citation: 'Sap 11:24-25, 27' }
  - { text: miserere-mei-deus, citation: Ps 56:2 }

introit-misericordia-domini-plena:
  - { text: misericordia-domini-plena, citation: Ps 32:5-6, alleluias: 2 }
  - { text: exsultate-iusti-in-domino, citation: Ps 32:1 }

introit-multae-tribulationes-iustorum:
  - { text: multae-tribulationes-iustorum, citation: Ps 33:20-21 }
  - { text: benedicam-dominum-in-omni, citation: Ps 33:2 }

introit-narraverunt-mihi-iniqui:
  - { text: narraverunt-mihi-iniqui, citation: 'Ps 118:85, 46' }
  - { text: beati-immaculati-in-via-qui, citation: Ps 118:1 }

introit-ne-derelinquas-me-domine:
  - { text: ne-derelinquas-me-domine, citation: Ps 37:22-23 }
  - { text: domine-ne-in-furore, citation: Ps 37:2 }

introit-ne-timeas-zacharia:
  - { text: ne-timeas-zacharia, citation: 'Luc 1:13, 15, 14' }
  - { text: domine-in-virtute, citation: Ps 20:2 }

introit-nos-autem-gloriari:
  - { text: nos-autem-gloriari, citation: Gal 6:14 }
  - { text: deus-misereatur-nostri, citation: Ps 66:2 }

introit-nunc-scio-vere:
  - { text: nunc-scio-vere, citation: Act 12:11 }
  - { text: domine-probasti-me-et-cognovisti, citation: Ps 138:1-2 }

introit-oculi-mei-semper:
  - { text: oculi-mei-semper, citation: Ps 24:15-16 }
  - { text: ad-te-domine-confido, citation: Ps 24:1-2 }

introit-oculus-dei-respexit:
  - { text: oculus-dei-respexit, citation: Eccli 11:13 }
  - { text: quam-bonus-israel-recto, citation: Ps 72:1 }

introit-omnes-gentes-plaudite:
  - { text: omnes-gentes-plaudite, citation: Ps 46:2 }
  - { text: quoniam-dominus-excelsus, citation: Ps 46:3 }

introit-omnia-quae-fecisti:
  - { text: omnia-quae-fecisti, citation: 'Dan 3:31, 29, 35' }
  - { text: beati-immaculati-in-via-qui, citation: Ps 118:1 }

introit-omnis-terra-adoret:
  - { text: omnis-terra-adoret, citation: Ps 65:4 }
  - { text: iubilate-deo-omnis-laudi, citation: Ps 65:1-2 }

introit-os-iusti-meditabitur-loquetur:
  - { text: os-iusti-meditabitur-loquetur, citation: Ps 36:30-31 }
  - { text: noli-aemulari-in-malignantibus, citation: Ps 36:1 }

introit-populus-sion-ecce:
  - { text: populus-sion-ecce, citation: Isai 30:30 }
  - { text: qui-regis-israel, citation: Ps 79:2 }

introit-prope-es-tu-domine:
  - { text: prope-es-tu-domine, citation: Ps 118:151-152 }
  - { text: beati-immaculati-in-via-qui, citation: Ps 118:1 }

introit-protector-noster-aspice-melior:
  - { text: protector-noster-aspice-melior, citation: Ps 83:10-11 }
  - { text: quam-dilecta-tabernacula, citation: Ps 83:2-3 }

introit-protexisti-me-deus:
  - { text: protexisti-me-deus, citation: Ps 63:3, alleluias: none }
  - { text: exaudi-deus-orationem-deprecor, citation: Ps 63:2 }

introit-protexisti-me-deus-alleluia:
  - { text: protexisti-me-deus, citation: Ps 63:3, alleluias: 2 }
  - { text: exaudi-deus-orationem-deprecor, citation: Ps 63:2 }

introit-puer-natus-est-nobis:
  - { text: puer-natus-est-nobis, citation: Isai 9:6 }
  - { text: cantate-domino-canticum, citation: Ps 97:1 }

introit-quasi-modo-geniti:
  - { text: quasi-modo-geniti, citation: 1 Petr 2:2, alleluias: 3 }
  - { text: exsultate-deo-adiutori, citation: Ps 80:2 }

introit-recordare-domine-testamenti:
  - { text: recordare-domine-testamenti, citation: 2 Reg 24:16 }
  - { text: qui-regis-israel, citation: Ps 79:2 }

introit-redemisti-nos-domine:
  - { text: redemisti-nos-domine, citation: Apoc 5:9-10 }
  - { text: misericordias-domini-in-aeternum, citation: Ps 88:2 }

introit-redime-me-domine:
  - { text: redime-me-domine, citation: Ps 25:11-12 }
  - { text: iudica-me-domine, citation: Ps 25:1 }

introit-reminiscere-miserationum-tuarum:
  - { text: reminiscere-miserationum-tuarum, citation: 'Ps 24:6, 3, 22' }
  - { text: ad-te-domine-confido, citation: Ps 24:1-2 }

introit-repleatur-os-meum:
  - { text: repleatur-os-meum, citation: 'Ps 70:8, 23', alleluias: 2 }
  - { text: in-te-domine, citation: Ps 70:1-2 }

introit-requiem-aeternam-dona:
  - { text: requiem-aeternam-dona, citation: 4 Esdr 2:34-35 }
  - { text: te-decet-hymnus-reddetur, citation: Ps 64:2-3 }

introit-respice-domine-in-testamentum-obliviscaris:
  - { text: respice-domine-in-testamentum-obliviscaris, citation: 'Ps 73:20, 19, 22-23' }
  - { text: ut-quid-deus, citation: Ps 73:1 }

introit-respice-in-me-et-miserere:
  - { text: respice-in-me-et-miserere, citation: 'Ps 24:16, 18' }
  - { text: ad-te-domine-confido, citation: Ps 24:1-2 }

introit-resurrexi-et-adhuc:
  - { text: resurrexi-et-adhuc, citation: 'Ps 138:18, 5-6', alleluias: 2 }
  - { text: domine-probasti-me-et-cognovisti, citation: Ps 138:1-2 }

introit-rorate-caeli-desuper:
  - { text: rorate-caeli-desuper, citation: Isai 45:8 }
  - { text: caeli-enarrant-gloriam, citation: Ps 18:2 }

introit-rorate-caeli-desuper-benedixisti-domine:
  - { text: rorate-caeli-desuper, citation: Isai 45:8 }
  - { text: benedixisti-domine-terram, citation: Ps 84:2 }

introit-sacerdotes-dei-benedicite:
  - { text: sacerdotes-dei-benedicite, citation: 'Dan 3:84, 87' }
  - { text: benedicite-omnia-opera, citation: Dan 3:57 }

introit-sacerdotes-tui-domine:
  - { text: sacerdotes-tui-domine, citation: Ps 131:9-10 }
  - { text: memento-domine-david, citation: Ps 131:1 }

introit-salus-autem-iustorum:
  - { text: salus-autem-iustorum, citation: Ps 36:39 }
  - { text: noli-aemulari-in-malignantibus, citation: Ps 36:1 }

introit-salus-populi-ego-sum-dicit:
  - salus-populi-ego-sum-dicit
  - { text: attendite-popule-meus, citation: Ps 77:1 }

introit-salve-sancta-parens:
  - salve-sancta-parens
  - { text: eructavit-cor-meum-regi, citation: Ps 44:2 }

introit-salvos-nos-fac-domine:
  - { text: salvos-nos-fac-domine, citation: Ps 105:47 }
  - { text: confitemini-domino-quoniam, citation: Ps 105:1 }

introit-sancti-tui-domine-benedicent:
  - { text: sancti-tui-domine-benedicent, citation: Ps 144:10-11 }
  - { text: exaltabo-te-deus-benedicam, citation: Ps 144:1 }

introit-sapientia-reddidit-iustis:
  - { text: sapientia-reddidit-iustis, citation: Sap 10:17, alleluias: 2 }
  - { text: nisi-dominus-aedificaverit, citation: Ps 126:1 }

introit-sapientiam-sanctorum-narrent:
  - { text: sapientiam-sanctorum-narrent, citation: 'Eccli 44:15, 14' }
  - { text: exsultate-iusti-in-domino, citation: Ps 32:1 }

introit-satiavit-dominus-animam:
  - { text: satiavit-dominus-animam, citation: Ps 106:9-10 }
  - { text: confiteantur-domino-misericordiae, citation: Ps 106:8 }

introit-sciens-iesus-quia:
  - { text: sciens-iesus-quia, citation: Ioann 13:1, alleluias: 2 }
  - { text: cantate-domino-canticum, citation: Ps 97:1 }

introit-scio-cui-credidi:
  - { text: scio-cui-credidi, citation: 2 Tim 1:12 }
  - { text: domine-probasti-me-et-cognovisti, citation: Ps 138:1-2 }

introit-sederunt-principes-et-adversum:
  - { text: sederunt-principes-et-adversum, citation: 'Ps 118:23, 86, 23' }
  - { text: beati-immaculati-in-via-qui, citation: Ps 118:1 }

introit-sermo-meus-et-praedicatio:
  - { text: sermo-meus-et-praedicatio, citation: 1 Cor 2:4 }
  - { text: confitebor-tibi-domine-congregatione, citation: Ps 110:1 }

introit-si-diligis-me-simon:
  - { text: si-diligis-me-simon, citation: Ioann 21:15-17 }
  - { text: exaltabo-te-domine-delectasti, citation: Ps 29:2 }

introit-si-iniquitates-observaveris-sustinebit:
  - { text: si-iniquitates-observaveris-sustinebit, citation: Ps 129:3-4 }
  - { text: de-profundis-clamavi, citation: Ps 129:1-2 }

introit-sicut-oculi-servorum:
  - { text: sicut-oculi-servorum, citation: Ps 122:2 }
  - { text: ad-te-levavi-habitas, citation: Ps 122:1 }

introit-signum-magnum-apparuit:
  - { text: signum-magnum-apparuit, citation: Apoc 12:1 }
  - { text: cantate-domino-canticum, citation: Ps 97:1 }

introit-sitientes-venite-ad-aquas:
  - { text: sitientes-venite-ad-aquas, citation: Isai 55:1 }
  - { text: attendite-popule-meus, citation: Ps 77:1 }

introit-spiritus-domini-replevit:
  - { text: spiritus-domini-replevit, citation: Sap 1:7, alleluias: 3 }
  - { text: exsurgat-deus-et-dissipentur, citation: Ps 67:2 }

introit-spiritus-domini-super:
  - { text: spiritus-domini-super, citation: Luc 4:18 }
  - { text: attendite-popule-meus, citation: Ps 77:1 }

introit-stabant-iuxta-crucem:
  - { text: stabant-iuxta-crucem, citation: Ioann 19:25 }
  - { text: mulier-ecce-filius, citation: Ioann 19:26-27 }

introit-statuit-ei-dominus:
  - { text: statuit-ei-dominus, citation: Eccli 45:30 }
  - { text: memento-domine-david, citation: Ps 131:1 }

introit-sub-umbra-illius:
  - { text: sub-umbra-illius, citation: Cant 2:3 }
  - { text: quam-dilecta-tabernacula, citation: Ps 83:2-3 }

introit-suscepimus-deus-misericordiam:
  - { text: suscepimus-deus-misericordiam, citation: Ps 47:10-11 }
  - { text: magnus-dominus-et-laudabilis, citation: Ps 47:2 }

introit-suscitabo-mihi-sacerdotem:
  - { text: suscitabo-mihi-sacerdotem, citation: 1 Reg 2:35 }
  - { text: memento-domine-david, citation: Ps 131:1 }

introit-tenuisti-manum-dexteram-deduxisti:
  - { text: tenuisti-manum-dexteram-deduxisti, citation: Ps 72:24 }
  - { text: quam-bonus-israel-recto, citation: Ps 72:1 }

introit-terribilis-est-locus:
  - { text: terribilis-est-locus, citation: Gen 28:17 }
  - { text: quam-dilecta-tabernacula, citation: Ps 83:2-3 }

introit-tibi-dixit-cor-meum:
  - { text: tibi-dixit-cor-meum, citation: Ps 26:8-9 }
  - { text: dominus-illuminatio-mea-et-salus, citation: Ps 26:1 }

introit-timete-dominum-omnes:
  - { text: timete-dominum-omnes, citation: Ps 33:10-11 }
  - { text: benedicam-dominum-in-omni, citation: Ps 33:2 }

introit-veni-de-libano:
  - { text: veni-de-libano, citation: Cant 4:8-9 }
  - { text: laudate-pueri-dominum, citation: Ps 112:1 }

introit-veni-et-ostende:
  - { text: veni-et-ostende, citation: 'Ps 79:4, 2' }
  - { text: qui-regis-israel, citation: Ps 79:2 }

introit-venite-adoremus-deum:
  - { text: venite-adoremus-deum, citation: Ps 94:6-7 }
  - { text: venite-exsultemus-domino, citation: Ps 94:1 }

introit-venite-benedicti-patris:
  - { text: venite-benedicti-patris, citation: Matth 25:34, alleluias: 3 }
  - { text: cantate-domino-canticum-cantate, citation: Ps 95:1 }

introit-venite-filii-audite:
  - { text: venite-filii-audite, citation: Ps 33:12 }
  - { text: benedicam-dominum-in-omni, citation: Ps 33:2 }

introit-verba-mea-auribus:
  - { text: verba-mea-auribus, citation: Ps 5:2-3 }
  - { text: quoniam-ad-te-orabo, citation: Ps 5:4 }

introit-victricem-manum-tuam:
  - { text: victricem-manum-tuam, citation: Sap 10:20-21, alleluias: 2 }
  - { text: cantate-domino-canticum, citation: Ps 97:1 }

introit-vidi-civitatem-sanctam:
  - { text: vidi-civitatem-sanctam, citation: Apoc 21:2 }
  - { text: eructavit-cor-meum-regi, citation: Ps 44:2 }

introit-viri-galilaei-quid:
  - { text: viri-galilaei-quid, citation: Act 1:11, alleluias: 3 }
  - { text: omnes-gentes-plaudite, citation: Ps 46:2 }

introit-vocem-iucunditatis-annuntiate:
  - { text: vocem-iucunditatis-annuntiate, citation: Isai 48:20, alleluias: 2 }
  - { text: iubilate-deo-omnis-laudi, citation: Ps 65:1-2 }

introit-vultum-tuum-deprecabuntur:
  - { text: vultum-tuum-deprecabuntur, citation: 'Ps 44:13, 15-16' }
  - { text: eructavit-cor-meum-regi, citation: Ps 44:2 }
