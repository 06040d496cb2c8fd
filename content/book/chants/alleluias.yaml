alleluia-adducentur-regi-virgines:
  - { text: adducentur-regi-virgines, citation: Ps 44:15-16 }

alleluia-adducentur-regi-virgines-specie-tua:
  - { text: adducentur-regi-virgines, citation: Ps 44:15-16 }
  - { text: specie-tua-et-pulchritudine, citation: Ps 44:5 }

alleluia-adorabo-ad-templum:
  - { text: adorabo-ad-templum, citation: Ps 137:2 }

alleluia-adorabo-ad-templum-bene-fundata:
  - { text: adorabo-ad-templum, citation: Ps 137:2 }
  - bene-fundata-est-domus

alleluia-amavit-eum-dominus:
  - { text: amavit-eum-dominus, citation: Eccli 45:9 }

alleluia-amavit-eum-dominus-iustus-germinabit:
  - { text: amavit-eum-dominus, citation: Eccli 45:9 }
  - { text: iustus-germinabit-sicut, citation: Osee 14:6 }

alleluia-angelus-domini-descendit:
  - { text: angelus-domini-descendit, citation: Matth 28:2 }

alleluia-anima-nostra-sicut-erepta-prope-timentes:
  - { text: anima-nostra-sicut-erepta, citation: Ps 123:7 }
  - { text: prope-timentes-dominum, citation: Ps 84:10 }

alleluia-ascendit-deus-in-iubilatione:
  - { text: ascendit-deus-in-iubilatione, citation: Ps 46:6 }
  - { text: dominus-in-sina, citation: Ps 67:18-19 }

alleluia-assumpta-est-maria:
  - assumpta-est-maria

alleluia-ave-maria-gratia-plena:
  - { text: ave-maria-gratia-plena, citation: Luc 1:28 }
  - { text: virga-iesse-floruit, citation: Num 17:8 }

alleluia-ave-maria-gratia-plena-short:
  - { text: ave-maria-gratia-plena, citation: Luc 1:28 }

alleluia-ave-rex-noster-errores:
  - ave-rex-noster-errores

alleluia-ave-rex-noster-errores-tibi-gloria:
  - ave-rex-noster-errores
  - tibi-gloria-hosanna

alleluia-beata-es-virgo-sustinuisti:
  - beata-es-virgo-sustinuisti
  - nunc-cum-eo-regnas

alleluia-beati-qui-habitant:
  - { text: beati-qui-habitant, citation: Ps 83:5 }

alleluia-beati-qui-habitant-florete-flores:
  - { text: beati-qui-habitant, citation: Ps 83:5 }
  - { text: florete-flores-quasi, citation: Eccli 39:19 }

alleluia-beatus-homo-qui-audit:
  - { text: beatus-homo-qui-audit, citation: Prov 8:34 }
  - { text: vita-nostra-est-abscondita, citation: Col 3:3 }

alleluia-beatus-quem-elegisti:
  - { text: beatus-quem-elegisti, citation: Ps 64:5 }
  - { text: dispersit-dedit-pauperibus, citation: Ps 111:9 }

alleluia-beatus-quem-elegisti-deus-docuisti:
  - { text: beatus-quem-elegisti, citation: Ps 64:5 }
  - { text: deus-docuisti-me-a-iuventute, citation: Ps 70:17 }

alleluia-beatus-quem-elegisti-short:
  - { text: beatus-quem-elegisti, citation: Ps 64:5 }

alleluia-beatus-vir-qui-suffert:
  - { text: beatus-vir-qui-suffert, citation: Iac 1:12 }
  - { text: amavit-eum-dominus, citation: Eccli 45:9 }

alleluia-beatus-vir-qui-suffert-short:
  - { text: beatus-vir-qui-suffert, citation: Iac 1:12 }

alleluia-beatus-vir-qui-timet:
  - { text: beatus-vir-qui-timet, citation: Ps 111:1 }

alleluia-beatus-vir-qui-timet-dispersit:
  - { text: beatus-vir-qui-timet, citation: Ps 111:1 }
  - { text: dispersit-dedit-pauperibus, citation: Ps 111:9 }

alleluia-beatus-vir-qui-timet-iustus-germinabit:
  - { text: beatus-vir-qui-timet, citation: Ps 111:1 }
  - { text: iustus-germinabit-sicut, citation: Osee 14:6 }

alleluia-beatus-vir-sanctus:
  - beatus-vir-sanctus

alleluia-beatus-vir-sanctus-hic-est:
  - beatus-vir-sanctus
  - hic-est-sacerdos

alleluia-benedic-anima-mea-dominum:
  - { text: benedic-anima-mea-dominum, citation: Ps 102:1 }
  - { text: missus-est-angelus, citation: Tob 3:25; 5:11 }

alleluia-benedicite-domino-omnes:
  - { text: benedicite-domino-omnes, citation: Ps 102:21 }

alleluia-benedictus-es-domine-patrum:
  - { text: benedictus-es-domine-patrum, citation: Dan 3:52, alleluias: 1 }

alleluia-benedictus-es-domine-patrum-benedicamus-patrem:
  - { text: benedictus-es-domine-patrum, citation: Dan 3:52 }
  - benedicamus-patrem-et-filium

alleluia-benedictus-es-domine-patrum-plain:
  - { text: benedictus-es-domine-patrum, citation: Dan 3:52 }

alleluia-candor-est-lucis:
  - { text: candor-est-lucis, citation: Sap 7:26 }

alleluia-cantate-domino-canticum-mirabilia:
  - { text: cantate-domino-canticum-mirabilia, citation: Ps 97:1 }

alleluia-caro-mea-vere:
  - { text: caro-mea-vere, citation: Ioann 6:56-57 }

alleluia-christo-confixus-sum-cruci:
  - { text: christo-confixus-sum-cruci, citation: Gal 2:19-20 }

alleluia-christo-confixus-sum-cruci-posuisti-domine:
  - { text: christo-confixus-sum-cruci, citation: Gal 2:19-20 }
  - { text: posuisti-domine-super, citation: Ps 20:4 }

alleluia-christus-passus-est:
  - { text: christus-passus-est, citation: 1 Petr 2:21 }

alleluia-cognoverunt-discipuli-dominum:
  - { text: cognoverunt-discipuli-dominum, citation: Luc 24:35 }
  - { text: ego-sum-pastor, citation: Ioann 10:14 }

alleluia-cognoverunt-discipuli-dominum-caro-mea:
  - { text: cognoverunt-discipuli-dominum, citation: Luc 24:35 }
  - { text: caro-mea-vere, citation: Ioann 6:56-57 }

alleluia-confiteantur-domino-misericordiae:
  - { text: confiteantur-domino-misericordiae, citation: Ps 106:8 }
  - { text: tu-es-petrus, citation: Matth 16:18 }

alleluia-confiteantur-domino-misericordiae-sancte-paule:
  - { text: confiteantur-domino-misericordiae, citation: Ps 106:8 }
  - sancte-paule-apostole

alleluia-confitebuntur-caeli-mirabilia:
  - { text: confitebuntur-caeli-mirabilia, citation: Ps 88:6 }
  - { text: posuisti-domine-super, citation: Ps 20:4 }

alleluia-confitebuntur-caeli-mirabilia-ego-vos:
  - { text: confitebuntur-caeli-mirabilia, citation: Ps 88:6 }
  - { text: ego-vos-elegi, citation: Ioann 15:16 }

alleluia-confitebuntur-caeli-mirabilia-tanto-tempore:
  - { text: confitebuntur-caeli-mirabilia, citation: Ps 88:6 }
  - { text: tanto-tempore-vobiscum, citation: Ioann 14:9 }

alleluia-confitemini-domino-et-invocate:
  - { text: confitemini-domino-et-invocate, citation: Ps 104:1 }

alleluia-confitemini-domino-quoniam:
  - { text: confitemini-domino-quoniam, citation: Ps 106:1, alleluias: 1 }

alleluia-corpora-sanctorum-in-pace:
  - { text: corpora-sanctorum-in-pace, citation: Eccli 44:14 }

alleluia-crastina-die-delebitur:
  - crastina-die-delebitur

alleluia-cum-complerentur-dies:
  - { text: cum-complerentur-dies, citation: Act 2:1, alleluias: 1 }

alleluia-custodi-innocentiam-et-vide:
  - { text: custodi-innocentiam-et-vide, citation: Ps 36:37 }
  - { text: in-multitudine-presbyterorum, citation: Eccli 6:35 }

alleluia-de-excelso-misit:
  - { text: de-excelso-misit, citation: Thren 1:13 }

alleluia-de-excelso-misit-concaluit-cor:
  - { text: de-excelso-misit, citation: Thren 1:13 }
  - { text: concaluit-cor-meum, citation: Ps 38:4 }

alleluia-de-profundis-clamavi-orationem:
  - { text: de-profundis-clamavi-orationem, citation: Ps 129:1-2 }

alleluia-de-quacumque-tribulatione:
  - de-quacumque-tribulatione
  - fac-nos-innocuam

alleluia-declinabo-super-eum-quasi:
  - { text: declinabo-super-eum-quasi, citation: Isai 66:12 }

alleluia-dedisti-mihi-protectionem:
  - { text: dedisti-mihi-protectionem, citation: Ps 17:36 }

alleluia-defecit-caro-mea-et-cor:
  - { text: defecit-caro-mea-et-cor, citation: Ps 72:26 }

alleluia-deus-iudex-iustus:
  - { text: deus-iudex-iustus, citation: Ps 7:12 }

alleluia-deus-iudex-iustus-irascetur:
  - { text: deus-iudex-iustus-irascetur, citation: Ps 7:12 }

alleluia-deus-iudex-iustus-irascetur-auditui-meo:
  - { text: deus-iudex-iustus-irascetur, citation: Ps 7:12 }
  - { text: auditui-meo-dabis, citation: Ps 50:10 }

alleluia-deus-qui-sedes:
  - { text: deus-qui-sedes, citation: 'Ps 9:5, 10' }

alleluia-dextera-domini-fecit-exaltavit:
  - { text: dextera-domini-fecit-exaltavit, citation: Ps 117:16 }
  - { text: christus-resurgens-ex-mortuis-dominabitur, citation: Rom 6:9 }

alleluia-dicite-in-gentibus:
  - { text: dicite-in-gentibus, citation: Ps 95:10 }

alleluia-dicite-in-gentibus-dulce-lignum:
  - { text: dicite-in-gentibus, citation: Ps 95:10 }
  - dulce-lignum-dulces

alleluia-dies-sanctificatus-illuxit:
  - dies-sanctificatus-illuxit

alleluia-diffusa-est-gratia-labiis:
  - { text: diffusa-est-gratia-labiis, citation: Ps 44:3 }

alleluia-dignus-es-domine:
  - { text: dignus-es-domine, citation: Apoc 5:9 }
  - { text: erit-autem-sanguis, citation: Exod 12:13 }

alleluia-dilexit-andream-dominus:
  - dilexit-andream-dominus

alleluia-dispersit-dedit-pauperibus:
  - { text: dispersit-dedit-pauperibus, citation: Ps 111:9 }

alleluia-domine-deus-meus-persequentibus:
  - { text: domine-deus-meus-persequentibus, citation: Ps 7:2 }

alleluia-domine-deus-salutis:
  - { text: domine-deus-salutis, citation: Ps 87:2 }

alleluia-domine-exaudi-orationem-clamor:
  - { text: domine-exaudi-orationem-clamor, citation: Ps 101:2 }

alleluia-domine-exaudi-orationem-clamor-in-deo:
  - { text: domine-exaudi-orationem-clamor, citation: Ps 101:2 }
  - { text: in-deo-speravit-adiutus, citation: Ps 27:7 }

alleluia-domine-in-virtute:
  - { text: domine-in-virtute, citation: Ps 20:2 }

alleluia-domine-refugium-factus-progenie:
  - { text: domine-refugium-factus-progenie, citation: Ps 89:1 }

alleluia-dominus-dixit-ad-me-filius:
  - { text: dominus-dixit-ad-me-filius, citation: Ps 2:7 }

alleluia-dominus-regnavit-decorem-praecinxit:
  - { text: dominus-regnavit-decorem-praecinxit, citation: Ps 92:1 }

alleluia-dominus-regnavit-exsultet:
  - { text: dominus-regnavit-exsultet, citation: Ps 96:1 }

alleluia-dominus-salvavit-manum:
  - { text: dominus-salvavit-manum, citation: '1 Reg 25:26, 28' }
  - { text: benedictus-dominus-deus-proelium, citation: Ps 143:1 }

alleluia-dulce-lignum-dulces:
  - dulce-lignum-dulces

alleluia-ecce-quam-bonum-unguentum:
  - { text: ecce-quam-bonum-unguentum, citation: Ps 132:1-2 }
  - { text: posui-vos-ut-eatis, citation: Ioann 15:16 }

alleluia-ego-autem-cantabo:
  - { text: ego-autem-cantabo, citation: Ps 58:17 }

alleluia-ego-autem-cantabo-quia-factus:
  - { text: ego-autem-cantabo, citation: Ps 58:17 }
  - quia-factus-es-susceptor

alleluia-ego-dilecto-meo-et-ad:
  - { text: ego-dilecto-meo-et-ad, citation: Cant 7:10 }

alleluia-ego-sum-pastor:
  - { text: ego-sum-pastor, citation: Ioann 10:14 }

alleluia-ego-vos-elegi:
  - { text: ego-vos-elegi, citation: Ioann 15:16 }

alleluia-ego-vos-elegi-pretiosa-in:
  - { text: ego-vos-elegi, citation: Ioann 15:16 }
  - { text: pretiosa-in-conspectu, citation: Ps 115:15 }

alleluia-emitte-spiritum-tuum-creabuntur:
  - { text: emitte-spiritum-tuum-creabuntur, citation: Ps 103:30 }
  - { text: veni-sancte-spiritus, kneel: true }

alleluia-eripe-me-de-inimicis-insurgentibus:
  - { text: eripe-me-de-inimicis-insurgentibus, citation: Ps 58:2 }

alleluia-eripe-me-de-inimicis-insurgentibus-ego-autem:
  - { text: eripe-me-de-inimicis-insurgentibus, citation: Ps 58:2 }
  - { text: ego-autem-cantabo, citation: Ps 58:17 }

alleluia-excita-domine-potentiam:
  - { text: excita-domine-potentiam, citation: Ps 79:3 }

alleluia-excita-domine-potentiam-deus-virtutum:
  - { text: excita-domine-potentiam, citation: Ps 79:3 }
  - { text: deus-virtutum-convertere, citation: Ps 79:15-16 }

alleluia-exsultate-deo-adiutori-iucundum:
  - { text: exsultate-deo-adiutori-iucundum, citation: Ps 80:2-3 }

alleluia-exsurge-domine-deus-exaltetur:
  - { text: exsurge-domine-deus-exaltetur, citation: 'Ps 9:33, 35' }

alleluia-fac-nos-innocuam:
  - fac-nos-innocuam

alleluia-felix-es-sacra-dignissima:
  - felix-es-sacra-dignissima

alleluia-flores-apparuerunt:
  - { text: flores-apparuerunt, citation: Cant 2:12 }
  - vox-turturis-audita

alleluia-flores-apparuerunt-in-terra-putationis:
  - { text: flores-apparuerunt-in-terra-putationis, citation: Cant 2:12 }

alleluia-franciscus-pauper-et-humilis:
  - franciscus-pauper-et-humilis

alleluia-franciscus-pauper-et-humilis-beatus-vir:
  - franciscus-pauper-et-humilis
  - { text: beatus-vir-qui-timet, citation: Ps 111:1 }

alleluia-fulgebunt-iusti-et-tamquam:
  - { text: fulgebunt-iusti-et-tamquam-scintillae, citation: Sap 3:7 }

alleluia-fulgebunt-iusti-et-tamquam-scintillae:
  - { text: fulgebunt-iusti-et-tamquam-scintillae, citation: Sap 3:7 }
  - { text: confitebuntur-caeli-mirabilia, citation: Ps 88:6 }

alleluia-gaudete-iusti-in-domino-rectos:
  - { text: gaudete-iusti-in-domino-rectos, citation: Ps 32:1 }

alleluia-gaudete-iusti-in-domino-rectos-confitebuntur-caeli:
  - { text: gaudete-iusti-in-domino-rectos, citation: Ps 32:1 }
  - { text: confitebuntur-caeli-mirabilia, citation: Ps 88:6 }

alleluia-gressus-meos-dirige-dominetur:
  - { text: gressus-meos-dirige-dominetur, citation: Ps 118:133 }

alleluia-gressus-meos-dirige-dominetur-laetatus-sum:
  - { text: gressus-meos-dirige-dominetur, citation: Ps 118:133 }
  - { text: laetatus-sum-in-his-quae, citation: Ps 121:1 }

alleluia-haec-dies-quam:
  - { text: haec-dies-quam, citation: Ps 117:24 }
  - { text: laudate-pueri-dominum, citation: Ps 112:1 }

alleluia-haec-est-vera:
  - haec-est-vera
  - te-martyrum-candidatus

alleluia-haec-est-vera-short:
  - haec-est-vera

alleluia-haec-est-vera-violari:
  - haec-est-vera-violari

alleluia-haec-est-vera-violari-te-martyrum:
  - haec-est-vera-violari
  - te-martyrum-candidatus

alleluia-haec-est-virgo:
  - haec-est-virgo

alleluia-haec-est-virgo-o-quam:
  - haec-est-virgo
  - { text: o-quam-pulchra, citation: Sap 4:1 }

alleluia-hic-est-discipulus:
  - { text: hic-est-discipulus, citation: Ioann 21:24 }

alleluia-hic-est-discipulus-iustus-ut:
  - { text: hic-est-discipulus, citation: Ioann 21:24 }
  - { text: iustus-ut-palma-cedrus, citation: Ps 91:13 }

alleluia-hic-est-sacerdos:
  - hic-est-sacerdos

alleluia-iesus-autem-eo-quod:
  - { text: iesus-autem-eo-quod, citation: Hebr 7:24 }

alleluia-iesus-autem-eo-quod-spiritus-domini:
  - { text: iesus-autem-eo-quod, citation: Hebr 7:24 }
  - { text: spiritus-domini-super, citation: Luc 4:18 }

alleluia-in-conspectu-angelorum:
  - { text: in-conspectu-angelorum, citation: Ps 137:1-2 }
  - { text: angelus-domini-descendit, citation: Matth 28:2 }

alleluia-in-conspectu-angelorum-adorabo:
  - { text: in-conspectu-angelorum-adorabo, citation: Ps 137:1-2 }

alleluia-in-conspectu-angelorum-plain:
  - { text: in-conspectu-angelorum, citation: Ps 137:1-2 }

alleluia-in-die-resurrectionis:
  - { text: in-die-resurrectionis, citation: Matth 28:7 }
  - { text: post-dies-octo, citation: Ioann 20:26 }

alleluia-in-exitu-israel:
  - { text: in-exitu-israel, citation: Ps 113:1 }

alleluia-in-exitu-israel-paratum-cor:
  - { text: in-exitu-israel, citation: Ps 113:1 }
  - { text: paratum-cor-meum, citation: Ps 107:2 }

alleluia-in-multitudine-presbyterorum:
  - { text: in-multitudine-presbyterorum, citation: Eccli 6:35 }

alleluia-in-te-domine-accelera:
  - { text: in-te-domine-accelera, citation: Ps 30:2-3 }

alleluia-inveni-david-servum-unxi:
  - { text: inveni-david-servum-unxi, citation: Ps 88:21 }

alleluia-ipse-est-directus:
  - { text: ipse-est-directus, citation: Eccli 49:3-4 }

alleluia-iubilate-deo-omnis:
  - { text: iubilate-deo-omnis, citation: Ps 99:2 }

alleluia-iubilate-deo-omnis-introite:
  - { text: iubilate-deo-omnis-introite, citation: Ps 99:2 }

alleluia-iubilate-deo-omnis-introite-scitote-quoniam:
  - { text: iubilate-deo-omnis-introite, citation: Ps 99:2-3 }
  - scitote-quoniam-dominus

alleluia-iuravit-dominus-et-non-paenitebit:
  - { text: iuravit-dominus-et-non-paenitebit, citation: Ps 109:4 }

alleluia-iuravit-dominus-et-non-paenitebit-amavit-eum:
  - { text: iuravit-dominus-et-non-paenitebit, citation: Ps 109:4 }
  - { text: amavit-eum-dominus, citation: Eccli 45:9 }

alleluia-iusti-epulentur-et-exsultent:
  - { text: iusti-epulentur-et-exsultent, citation: Ps 67:4 }

alleluia-iustorum-animae-in-manu-tanget:
  - { text: iustorum-animae-in-manu-tanget, citation: Sap 3:1 }

alleluia-iustus-germinabit-sicut:
  - { text: iustus-germinabit-sicut, citation: Osee 14:6 }

alleluia-iustus-non-conturbabitur:
  - { text: iustus-non-conturbabitur, citation: Ps 36:24 }

alleluia-iustus-ut-palma-cedrus:
  - { text: iustus-ut-palma-cedrus, citation: Ps 91:13 }

alleluia-iustus-ut-palma-cedrus-iustus-germinabit:
  - { text: iustus-ut-palma-cedrus, citation: Ps 91:13 }
  - { text: iustus-germinabit-sicut, citation: Osee 14:6 }

alleluia-laetamini-cum-ierusalem:
  - { text: laetamini-cum-ierusalem, citation: 'Isai 66:10, 14' }
  - videbitis-et-gaudebit

alleluia-laetatus-sum-in-his-quae:
  - { text: laetatus-sum-in-his-quae, citation: Ps 121:1 }

alleluia-lauda-ierusalem-dominum-lauda:
  - { text: lauda-ierusalem-dominum-lauda, citation: Ps 147:12 }

alleluia-lauda-ierusalem-dominum-lauda-qui-posuit:
  - { text: lauda-ierusalem-dominum-lauda, citation: Ps 147:12 }
  - { text: qui-posuit-fines, citation: Ps 147:14 }

alleluia-laudate-dominum-omnes:
  - { text: laudate-dominum-omnes, citation: Ps 148:2 }

alleluia-laudate-pueri-dominum:
  - { text: laudate-pueri-dominum, citation: Ps 112:1 }

alleluia-laudate-pueri-dominum-sancti-tui:
  - { text: laudate-pueri-dominum, citation: Ps 112:1 }
  - { text: sancti-tui-domine, citation: Eccli 39:19 }

alleluia-laudem-domini-loquetur:
  - { text: laudem-domini-loquetur, citation: Ps 144:21 }

alleluia-laudem-domini-loquetur-exaltabo-te:
  - { text: laudem-domini-loquetur, citation: Ps 144:21 }
  - { text: exaltabo-te-deus, citation: Ps 144:1 }

alleluia-leva-in-circuitu-filii-tui:
  - { text: leva-in-circuitu, citation: Isai 60:4 }
  - filii-tui-de-longe

alleluia-levita-laurentius-bonum:
  - levita-laurentius-bonum

alleluia-loquebantur-variis-linguis:
  - { text: loquebantur-variis-linguis, citation: 'Act 2:4, 11' }
  - { text: veni-sancte-spiritus, kneel: true }

alleluia-loquebar-de-testimoniis-confundebar:
  - { text: loquebar-de-testimoniis-confundebar, citation: Ps 118:46 }

alleluia-magnificat-anima-mea-dominum:
  - { text: magnificat-anima-mea-dominum, citation: Luc 1:46-47 }

alleluia-magnificat-anima-mea-dominum-beatam-me:
  - { text: magnificat-anima-mea-dominum, citation: Luc 1:46-47 }
  - { text: beatam-me-dicent-ancillam, citation: Luc 1:48 }

alleluia-magnus-dominus-et-laudabilis-monte:
  - { text: magnus-dominus-et-laudabilis-monte, citation: Ps 47:2 }

alleluia-magnus-sanctus-paulus:
  - magnus-sanctus-paulus

alleluia-manum-suam-aperuit:
  - { text: manum-suam-aperuit, citation: Prov 31:20 }

alleluia-manum-suam-aperuit-beatus-vir:
  - { text: manum-suam-aperuit, citation: Prov 31:20 }
  - { text: beatus-vir-qui-timet, citation: Ps 111:1 }

alleluia-minuisti-eum-domine:
  - { text: minuisti-eum-domine, citation: Ps 8:6-7 }

alleluia-minuisti-eum-domine-benedictio-dei:
  - { text: minuisti-eum-domine, citation: Ps 8:6-7 }
  - { text: benedictio-dei-in-mercedem, citation: Eccli 11:24 }

alleluia-mirabilis-deus-noster:
  - { text: mirabilis-deus-noster, citation: Ps 67:36 }

alleluia-mittat-vobis-dominus:
  - { text: mittat-vobis-dominus, citation: Ps 19:3 }

alleluia-mittat-vobis-dominus-benedicat-vobis:
  - { text: mittat-vobis-dominus, citation: Ps 19:3 }
  - { text: benedicat-vobis-dominus, citation: Ps 133:3 }

alleluia-multifarie-olim-deus:
  - { text: multifarie-olim-deus, citation: Hebr 1:1-2 }

alleluia-nimis-honorati-sunt:
  - { text: nimis-honorati-sunt, citation: Ps 138:17 }

alleluia-o-ioachim-sanctae:
  - o-ioachim-sanctae

alleluia-o-quam-bonus:
  - { text: o-quam-bonus, citation: Sap 12:1 }
  - { text: veni-sancte-spiritus, kneel: true }

alleluia-oculus-dei-respexit-erexit:
  - { text: oculus-dei-respexit-erexit, citation: Eccli 11:13 }

alleluia-oculus-dei-respexit-erexit-amavit-eum:
  - { text: oculus-dei-respexit-erexit, citation: Eccli 11:13 }
  - { text: amavit-eum-dominus, citation: Eccli 45:9 }

alleluia-omnes-gentes-plaudite:
  - { text: omnes-gentes-plaudite, citation: Ps 46:2 }

alleluia-omnibus-omnia-factus:
  - { text: omnibus-omnia-factus, citation: 1 Cor 9:22 }

alleluia-ostende-mihi-faciem:
  - { text: ostende-mihi-faciem, citation: Cant 2:14 }

alleluia-ostende-nobis-domine:
  - { text: ostende-nobis-domine, citation: Ps 84:8 }

alleluia-paras-mihi-mensam:
  - { text: paras-mihi-mensam, citation: Ps 22:5 }

alleluia-paras-mihi-mensam-domine-diligo:
  - { text: paras-mihi-mensam, citation: Ps 22:5 }
  - { text: domine-diligo-habitaculum, citation: Ps 25:8 }

alleluia-paratum-cor-meum:
  - { text: paratum-cor-meum, citation: Ps 107:2 }

alleluia-pascha-nostrum-immolatus:
  - { text: pascha-nostrum-immolatus, citation: 1 Cor 5:7 }

alleluia-pauper-et-inops:
  - { text: pauper-et-inops, citation: Ps 73:21 }

alleluia-pauper-et-inops-inebriabuntur-ab:
  - { text: pauper-et-inops, citation: Ps 73:21 }
  - { text: inebriabuntur-ab-ubertate, citation: Ps 35:9 }

alleluia-per-te-dei-genetrix:
  - per-te-dei-genetrix

alleluia-post-partum-virgo:
  - post-partum-virgo

alleluia-posuisti-domine-super:
  - { text: posuisti-domine-super, citation: Ps 20:4 }

alleluia-potens-in-terra:
  - { text: potens-in-terra, citation: Ps 111:2 }
  - o-ioachim-sanctae

alleluia-potestas-eius-potestas:
  - { text: potestas-eius-potestas, citation: Dan 7:14 }

alleluia-potestas-eius-potestas-habet-in:
  - { text: potestas-eius-potestas, citation: Dan 7:14 }
  - { text: habet-in-vestimento, citation: Apoc 19:16 }

alleluia-pretiosa-in-conspectu:
  - { text: pretiosa-in-conspectu, citation: Ps 115:15 }

alleluia-pro-omnibus-mortuus:
  - { text: pro-omnibus-mortuus, citation: 2 Cor 5:15 }
  - { text: si-filii-et-heredes, citation: Rom 8:17 }

alleluia-propitius-esto-domine:
  - { text: propitius-esto-domine, citation: Ps 78:9-10 }

alleluia-propitius-esto-domine-exsultabo-et:
  - { text: propitius-esto-domine, citation: Ps 78:9-10 }
  - { text: exsultabo-et-laetabor, citation: Ps 30:8 }

alleluia-quasi-arcus-refulgens:
  - { text: quasi-arcus-refulgens, citation: Eccli 50:8 }

alleluia-quasi-rosa-plantata:
  - { text: quasi-rosa-plantata, citation: Eccli 39:17-19 }

alleluia-quasi-rosa-plantata-gustate-et:
  - { text: quasi-rosa-plantata, citation: Eccli 39:17-19 }
  - { text: gustate-et-videte-misericordia, citation: Ps 33:9; 99:5 }

alleluia-qui-docti-fuerint:
  - { text: qui-docti-fuerint, citation: Dan 12:3 }
  - { text: qui-ad-iustitiam, citation: Dan 12:3 }

alleluia-qui-docti-fuerint-short:
  - { text: qui-docti-fuerint, citation: Dan 12:3 }

alleluia-qui-facit-angelos:
  - { text: qui-facit-angelos, citation: Ps 103:4 }
  - { text: ave-maria-gratia-plena, citation: Luc 1:28 }

alleluia-qui-sequitur-me-non-ambulat:
  - { text: qui-sequitur-me-non-ambulat, citation: Ioann 8:12 }

alleluia-qui-timent-dominum:
  - { text: qui-timent-dominum, citation: Ps 113:19 }

alleluia-quid-bonum-eius:
  - { text: quid-bonum-eius, citation: Zach 9:17 }

alleluia-quinque-prudentes-virgines:
  - { text: quinque-prudentes-virgines, citation: 'Matth 25:4, 6' }

alleluia-quoniam-deus-magnus:
  - { text: quoniam-deus-magnus, citation: Ps 94:3 }

alleluia-redemptionem-misit-dominus:
  - { text: redemptionem-misit-dominus, citation: Ps 110:9 }
  - { text: oportebat-pati-christum, citation: 'Luc 24:46, 26' }

alleluia-regnavit-dominus-super:
  - { text: regnavit-dominus-super, citation: Ps 46:9 }
  - { text: non-vos-relinquam, citation: 'Ioann 14:18, 28' }

alleluia-repleti-fructu-iustitiae:
  - { text: repleti-fructu-iustitiae, citation: Philipp 1:11 }

alleluia-repletus-sum-consolatione:
  - { text: repletus-sum-consolatione, citation: 2 Cor 7:4 }
  - { text: tamquam-filiis-dico, citation: 2 Cor 6:13 }

alleluia-sacerdos-sit-sanctus:
  - { text: sacerdos-sit-sanctus, citation: Levit 21:8 }

alleluia-sacerdos-sit-sanctus-ego-sum:
  - { text: sacerdos-sit-sanctus, citation: Levit 21:8 }
  - { text: ego-sum-pastor, citation: Ioann 10:14 }

alleluia-salve-mater-misericordiae:
  - salve-mater-misericordiae

alleluia-salve-regina-misericordiae:
  - salve-regina-misericordiae

alleluia-salvum-me-fac-deus-intraverunt:
  - { text: salvum-me-fac-deus-intraverunt, citation: Ps 68:2 }

alleluia-salvum-me-fac-deus-intraverunt-salvabo-populum:
  - { text: salvum-me-fac-deus-intraverunt, citation: Ps 68:2 }
  - { text: salvabo-populum-meum, citation: Zach 8:7-8 }

alleluia-sancte-michael-archangele:
  - sancte-michael-archangele

alleluia-sancte-michael-archangele-concussum-est:
  - sancte-michael-archangele
  - concussum-est-mare

alleluia-sancte-paule-apostole:
  - sancte-paule-apostole

alleluia-sancti-tui-domine:
  - { text: sancti-tui-domine, citation: Eccli 39:19 }
  - { text: pretiosa-in-conspectu, citation: Ps 115:15 }

alleluia-sancti-tui-domine-benedicent:
  - { text: sancti-tui-domine-benedicent, citation: Ps 144:10-11 }

alleluia-sapientia-huius-mundi:
  - { text: sapientia-huius-mundi, citation: 1 Cor 3:19-20 }
  - { text: verumtamen-existimo-omnia, citation: Philipp 3:8 }

alleluia-sapientiam-ipsorum-narrent:
  - { text: sapientiam-ipsorum-narrent, citation: Eccli 44:15 }

alleluia-sapientiam-ipsorum-narrent-non-derelinquet:
  - { text: sapientiam-ipsorum-narrent, citation: Eccli 44:15 }
  - { text: non-derelinquet-dominus, citation: Ps 36:28 }

alleluia-senex-puerum-portabat:
  - senex-puerum-portabat

alleluia-si-testimonium-hominum:
  - { text: si-testimonium-hominum, citation: 1 Ioann 5:9 }

alleluia-sicut-abundant-passiones:
  - { text: sicut-abundant-passiones, citation: 2 Cor 1:5 }

alleluia-sicut-abundant-passiones-gloriosus-deus:
  - { text: sicut-abundant-passiones, citation: 2 Cor 1:5 }
  - { text: gloriosus-deus-in-sanctis, citation: Exod 15:11 }

alleluia-sicut-oliva-fructifera:
  - { text: sicut-oliva-fructifera, citation: Ps 51:10 }
  - { text: in-deo-salutare, citation: Ps 61:8 }

alleluia-sollemnitas-gloriosae-virginis:
  - sollemnitas-gloriosae-virginis

alleluia-specie-tua-et-pulchritudine:
  - { text: specie-tua-et-pulchritudine, citation: Ps 44:5 }
  - propter-veritatem-et-mansuetudinem

alleluia-specie-tua-et-pulchritudine-short:
  - { text: specie-tua-et-pulchritudine, citation: Ps 44:5 }

alleluia-spiritus-eius-ornavit:
  - { text: spiritus-eius-ornavit, citation: Iob 26:13, alleluias: 1 }

alleluia-spiritus-est-qui-vivificat:
  - { text: spiritus-est-qui-vivificat, citation: Ioann 6:64, alleluias: 1 }

alleluia-spiritus-sanctus-docebit-dixero:
  - { text: spiritus-sanctus-docebit-dixero, citation: Ioann 14:26 }
  - { text: veni-sancte-spiritus, kneel: true }

alleluia-stabat-sancta-maria:
  - stabat-sancta-maria

alleluia-stabat-sancta-maria-o-vos:
  - stabat-sancta-maria
  - { text: o-vos-omnes, citation: Thren 1:12 }

alleluia-surrexit-christus-et-illuxit:
  - surrexit-christus-et-illuxit
  - { text: exivi-a-patre, citation: Ioann 16:28 }

alleluia-surrexit-christus-qui-creavit:
  - surrexit-christus-qui-creavit

alleluia-surrexit-dominus-de-sepulcro:
  - surrexit-dominus-de-sepulcro

alleluia-surrexit-dominus-vere:
  - { text: surrexit-dominus-vere, citation: Luc 24:34 }

alleluia-tamquam-prodigium-factus:
  - { text: tamquam-prodigium-factus, citation: Ps 70:7 }

alleluia-tanto-tempore-vobiscum:
  - { text: tanto-tempore-vobiscum, citation: Ioann 14:9 }

alleluia-te-decet-hymnus:
  - { text: te-decet-hymnus, citation: Ps 64:2 }

alleluia-te-gloriosus-apostolorum:
  - te-gloriosus-apostolorum

alleluia-te-martyrum-candidatus:
  - te-martyrum-candidatus

alleluia-timebunt-gentes-nomen:
  - { text: timebunt-gentes-nomen, citation: Ps 101:16 }

alleluia-tollite-iugum-meum:
  - { text: tollite-iugum-meum, citation: Matth 11:29 }

alleluia-tollite-iugum-meum-venite-ad:
  - { text: tollite-iugum-meum, citation: Matth 11:29 }
  - { text: venite-ad-me-omnes, citation: Matth 11:28 }

alleluia-tota-pulchra-es-maria:
  - { text: tota-pulchra-es-maria, citation: Cant 4:7 }

alleluia-tu-es-petrus:
  - { text: tu-es-petrus, citation: Matth 16:18 }

alleluia-tu-es-petrus-constitues-eos:
  - { text: tu-es-petrus, citation: Matth 16:18 }
  - { text: constitues-eos-principes, citation: Ps 44:17-18 }

alleluia-tu-es-sacerdos:
  - { text: tu-es-sacerdos, citation: Ps 109:4 }

alleluia-tu-es-sacerdos-beatus-vir:
  - { text: tu-es-sacerdos, citation: Ps 109:4 }
  - { text: beatus-vir-qui-suffert, citation: Iac 1:12 }

alleluia-tu-es-sacerdos-hic-est:
  - { text: tu-es-sacerdos, citation: Ps 109:4 }
  - hic-est-sacerdos

alleluia-tu-gloria-ierusalem:
  - { text: tu-gloria-ierusalem, citation: Iudith 15:10 }
  - { text: tota-pulchra-es-maria, citation: Cant 4:7 }

alleluia-tu-puer-propheta:
  - { text: tu-puer-propheta, citation: Luc 1:76 }

alleluia-tu-puer-propheta-iustus-germinabit:
  - { text: tu-puer-propheta, citation: Luc 1:76 }
  - { text: iustus-germinabit-sicut, citation: Osee 14:6 }

alleluia-veni-domine-et-noli:
  - veni-domine-et-noli

alleluia-veni-sancte-spiritus:
  - { text: veni-sancte-spiritus, kneel: true }

alleluia-veni-sancte-spiritus-alleluia:
  - { text: veni-sancte-spiritus, kneel: true, alleluias: 1 }

alleluia-venite-ad-me-omnes:
  - { text: venite-ad-me-omnes, citation: Matth 11:28 }

alleluia-venite-comedite-panem:
  - { text: venite-comedite-panem, citation: Prov 9:5 }
  - { text: quam-magna-multitudo, citation: Ps 30:20 }

alleluia-venite-exsultemus-domino:
  - { text: venite-exsultemus-domino, citation: Ps 94:1 }

alleluia-verba-mea-auribus-intellege:
  - { text: verba-mea-auribus-intellege, citation: Ps 5:2 }

alleluia-verbo-domini-caeli:
  - { text: verbo-domini-caeli, citation: Ps 32:6, alleluias: 1 }

alleluia-vere-tu-es-rex-absconditus:
  - { text: vere-tu-es-rex-absconditus, citation: Isai 45:15 }

alleluia-verumtamen-existimo-omnia:
  - { text: verumtamen-existimo-omnia, citation: Philipp 3:8 }

alleluia-video-caelos-apertos:
  - { text: video-caelos-apertos, citation: Act 7:55 }

alleluia-video-caelos-apertos-posuisti-domine:
  - { text: video-caelos-apertos, citation: Act 7:55 }
  - { text: posuisti-domine-super, citation: Ps 20:4 }

alleluia-vidimus-stellam-eius:
  - { text: vidimus-stellam-eius, citation: Matth 2:2 }

alleluia-virga-iesse-floruit:
  - { text: virga-iesse-floruit, citation: Num 17:8 }

alleluia-virga-iesse-floruit-ave-maria:
  - { text: virga-iesse-floruit, citation: Num 17:8 }
  - { text: ave-maria-gratia-plena, citation: Luc 1:28 }

alleluia-virgo-dei-genetrix:
  - virgo-dei-genetrix
