offertory-ad-te-domine:
  - { text: ad-te-domine, citation: Ps 24:1-3 }

offertory-ad-te-levavi:
  - { text: ad-te-levavi, citation: Ps 24:1-3 }

offertory-adducam-eos-in-montem:
  - { text: adducam-eos-in-montem, citation: Isai 56:7 }

offertory-afferentur-regi-virgines:
  - { text: afferentur-regi-virgines, citation: Ps 44:15-16 }

offertory-afferentur-regi-virgines-proximae:
  - { text: afferentur-regi-virgines-proximae, citation: Ps 44:15 }

offertory-afferte-domino-patriae:
  - { text: afferte-domino-patriae, citation: Ps 95:7-9 }

offertory-ambulate-in-dilectione:
  - { text: ambulate-in-dilectione, citation: Ephes 5:2 }

offertory-angelus-domini-descendit-quaeritis:
  - { text: angelus-domini-descendit-quaeritis, citation: 'Matth 28:2, 5-6', alleluias: 1 }

offertory-anima-nostra-sicut-erepta:
  - { text: anima-nostra-sicut-erepta, citation: Ps 123:7 }

offertory-ascendit-deus-in-iubilatione:
  - { text: ascendit-deus-in-iubilatione, citation: Ps 46:6, alleluias: 1 }

offertory-ave-gratia-plena:
  - { text: ave-gratia-plena, citation: Luc 1:28 }

offertory-ave-maria-gratia:
  - { text: ave-maria-gratia, citation: 'Luc 1:28, 42' }

offertory-ave-maria-gratia-plena:
  - { text: ave-maria-gratia-plena, citation: Luc 1:28, alleluias: 1 }

offertory-beata-es-virgo:
  - beata-es-virgo

offertory-benedic-anima-mea-domino:
  - { text: benedic-anima-mea-domino, citation: 'Ps 102:2, 5' }

offertory-benedicam-dominum-qui-tribuit:
  - { text: benedicam-dominum-qui-tribuit, citation: Ps 15:7-8 }

offertory-benedicam-dominum-qui-tribuit-providebam:
  - { text: benedicam-dominum-qui-tribuit-providebam, citation: Ps 15:7-8 }

offertory-benedicite-dominum-omnes-audiendam:
  - { text: benedicite-dominum-omnes-audiendam, citation: Ps 102:20-21 }

offertory-benedicite-gentes-dominum:
  - { text: benedicite-gentes-dominum, citation: 'Ps 65:8-9, 20' }

offertory-benedicite-gentes-dominum-alleluia:
  - { text: benedicite-gentes-dominum, citation: 'Ps 65:8-9, 20', alleluias: 1 }

offertory-benedictus-es-domine-pronuntiavi:
  - { text: benedictus-es-domine-pronuntiavi, citation: Ps 118:12-13 }

offertory-benedictus-es-domine-respondebo:
  - { text: benedictus-es-domine-respondebo, citation: 'Ps 118:12, 121, 42' }

offertory-benedictus-qui-venit-benediximus:
  - { text: benedictus-qui-venit-benediximus, citation: Ps 117:26-27, alleluias: 2 }

offertory-benedictus-sit-deus:
  - { text: benedictus-sit-deus, citation: Tob 12:6 }

offertory-benedixisti-domine-terram-remisisti:
  - { text: benedixisti-domine-terram-remisisti, citation: Ps 84:2-3 }

offertory-bonitas-domini-dei-nostri:
  - { text: bonitas-domini-dei-nostri, citation: Ps 89:17 }

offertory-bonum-est-confiteri:
  - { text: bonum-est-confiteri, citation: Ps 91:2 }

offertory-calix-benedictionis-cui-benedicimus:
  - { text: calix-benedictionis-cui-benedicimus, citation: 1 Cor 10:16 }

offertory-christi-factus-sum-ego-minister:
  - { text: christi-factus-sum-ego-minister, citation: Col 1:25 }

offertory-christus-unam-pro-peccatis:
  - { text: christus-unam-pro-peccatis, citation: 'Hebr 10:12, 14' }

offertory-confessio-et-pulchritudo:
  - { text: confessio-et-pulchritudo, citation: Ps 95:6 }

offertory-confirma-hoc-deus:
  - { text: confirma-hoc-deus, citation: Ps 67:29-30, alleluias: 1 }

offertory-confirma-hoc-deus-plain:
  - { text: confirma-hoc-deus, citation: Ps 67:29-30 }

offertory-confitebor-domino-nimis:
  - { text: confitebor-domino-nimis, citation: Ps 108:30-31 }

offertory-confitebor-tibi-domine:
  - { text: confitebor-tibi-domine, citation: 'Ps 85:12, 5', alleluias: 1 }

offertory-confitebor-tibi-domine-retribue:
  - { text: confitebor-tibi-domine-retribue, citation: 'Ps 118:17, 107' }

offertory-confitebuntur-caeli-mirabilia-veritatem:
  - { text: confitebuntur-caeli-mirabilia-veritatem, citation: Ps 88:6, alleluias: 2 }

offertory-confitebuntur-caeli-mirabilia-veritatem-plain:
  - { text: confitebuntur-caeli-mirabilia-veritatem, citation: Ps 88:6 }

offertory-confortamini-et-iam-nolite:
  - { text: confortamini-et-iam-nolite, citation: Isai 35:4 }

offertory-constitues-eos-principes-progenie:
  - { text: constitues-eos-principes-progenie, citation: Ps 44:17-18 }

offertory-constitues-eos-principes-progenie-alleluia:
  - { text: constitues-eos-principes-progenie, citation: Ps 44:17-18, alleluias: 2 }

offertory-cum-esset-desponsata:
  - { text: cum-esset-desponsata, citation: Matth 1:18 }

offertory-custodi-me-domine-peccatoris:
  - { text: custodi-me-domine-peccatoris, citation: Ps 139:5 }

offertory-de-profundis-clamavi-profundis:
  - { text: de-profundis-clamavi-profundis, citation: Ps 129:1-2 }

offertory-desiderium-animae-eius-fraudasti:
  - { text: desiderium-animae-eius-fraudasti, citation: Ps 20:3-4 }

offertory-desiderium-pauperum-exaudivit:
  - { text: desiderium-pauperum-exaudivit, citation: Ps 9:38 }

offertory-det-vobis-deus:
  - { text: det-vobis-deus, citation: Rom 15:5-6 }

offertory-deus-deus-meus-vigilo:
  - { text: deus-deus-meus-vigilo, citation: 'Ps 62:2, 5', alleluias: 1 }

offertory-deus-firmavit-orbem:
  - { text: deus-firmavit-orbem, citation: Ps 92:1-2 }

offertory-deus-tu-conversus:
  - { text: deus-tu-conversus, citation: Ps 84:7-8 }

offertory-dextera-domini-fecit:
  - { text: dextera-domini-fecit, citation: Ps 117:16-17 }

offertory-diffusa-est-gratia:
  - { text: diffusa-est-gratia, citation: Ps 44:3 }

offertory-doctrinam-quasi-ante:
  - { text: doctrinam-quasi-ante, citation: Eccli 24:44 }

offertory-domine-ad-adiuvandum:
  - { text: domine-ad-adiuvandum, citation: Ps 69:2-4 }

offertory-domine-convertere-et-eripe:
  - { text: domine-convertere-et-eripe, citation: Ps 6:5 }

offertory-domine-deus-in-simplicitate:
  - { text: domine-deus-in-simplicitate, citation: 1 Par 29:17-18, alleluias: 1 }

offertory-domine-deus-salutis-intret:
  - { text: domine-deus-salutis-intret, citation: Ps 87:2-3 }

offertory-domine-deus-salutis-intret-alleluia:
  - { text: domine-deus-salutis-intret, citation: Ps 87:2-3, alleluias: 1 }

offertory-domine-exaudi-orationem-clamor:
  - { text: domine-exaudi-orationem-clamor, citation: Ps 101:2 }

offertory-domine-exaudi-orationem-perveniat:
  - { text: domine-exaudi-orationem-perveniat, citation: Ps 101:2-3 }

offertory-domine-fac-mecum:
  - { text: domine-fac-mecum, citation: Ps 108:21 }

offertory-domine-iesu-christe:
  - domine-iesu-christe
  - hostias-et-preces

offertory-domine-in-auxilium:
  - { text: domine-in-auxilium, citation: Ps 39:14-15 }

offertory-domine-vivifica-me-secundum:
  - { text: domine-vivifica-me-secundum, citation: 'Ps 118:154, 125' }

offertory-dominus-pars-hereditatis:
  - { text: dominus-pars-hereditatis, citation: Ps 15:5 }

offertory-ecce-dedi-verba:
  - { text: ecce-dedi-verba, citation: Ier 1:9-10 }

offertory-ego-autem-cum-mihi-induebar:
  - { text: ego-autem-cum-mihi-induebar, citation: Ps 34:13 }

offertory-elegerunt-apostoli-stephanum:
  - { text: elegerunt-apostoli-stephanum, citation: Act 6:5; 7:58, alleluias: 1 }

offertory-elegi-et-sanctificavi:
  - { text: elegi-et-sanctificavi, citation: 2 Par 7:16 }

offertory-emitte-spiritum-tuum:
  - { text: emitte-spiritum-tuum, citation: Ps 103:30-31, alleluias: 1 }

offertory-eo-quod-liberassem:
  - { text: eo-quod-liberassem, citation: 'Iob 29:12-13, 15-16' }

offertory-eripe-me-de-inimicis:
  - { text: eripe-me-de-inimicis, citation: Ps 58:2 }

offertory-eripe-me-de-inimicis-confugi:
  - { text: eripe-me-de-inimicis-confugi, citation: Ps 142:9-10 }

offertory-erit-vobis-haec:
  - { text: erit-vobis-haec, citation: Exod 12:14, alleluias: 3 }

offertory-exaltabo-te-domine:
  - { text: exaltabo-te-domine, citation: Ps 29:2-3 }

offertory-exaudi-deus-orationem-despexeris:
  - { text: exaudi-deus-orationem-despexeris, citation: Ps 54:2-3 }

offertory-exspectans-exspectavi-dominum:
  - { text: exspectans-exspectavi-dominum, citation: Ps 39:2-4 }

offertory-exsulta-satis-filia:
  - { text: exsulta-satis-filia, citation: Zach 9:9 }

offertory-exsultabunt-sancti-in-gloria:
  - { text: exsultabunt-sancti-in-gloria, citation: Ps 149:5-6, alleluias: 1 }

offertory-exsultavit-spiritus-meus:
  - { text: exsultavit-spiritus-meus, citation: 'Luc 1:47, 49' }

offertory-factus-est-dominus:
  - { text: factus-est-dominus, citation: Ps 17:3 }

offertory-felix-namque-es-sacra:
  - felix-namque-es-sacra

offertory-filiae-regum-in-honore:
  - { text: filiae-regum-in-honore, citation: Ps 44:10 }

offertory-gloria-et-divitiae:
  - { text: gloria-et-divitiae, citation: Ps 111:3, alleluias: 1 }

offertory-gloria-et-honore:
  - { text: gloria-et-honore, citation: Ps 8:6-7 }

offertory-gloriabuntur-in-te-omnes:
  - { text: gloriabuntur-in-te-omnes, citation: Ps 5:12-13 }

offertory-gressus-meos-dirige:
  - { text: gressus-meos-dirige, citation: Ps 118:133 }

offertory-holocaustum-et-pro-peccato-postulasti:
  - { text: holocaustum-et-pro-peccato-postulasti, citation: Ps 39:7-9, alleluias: 1 }

offertory-honora-dominum-de-tua-substantia-primitiis:
  - { text: honora-dominum-de-tua-substantia-primitiis, citation: 'Prov 3:9, 27' }

offertory-illumina-oculos-meos:
  - { text: illumina-oculos-meos, citation: Ps 12:4-5 }

offertory-immittet-angelus-domini:
  - { text: immittet-angelus-domini, citation: Ps 33:8-9 }

offertory-improperium-exspectavit-cor-meum:
  - { text: improperium-exspectavit-cor-meum, citation: Ps 68:21-22 }

offertory-improperium-exspectavit-cor-meum-miseriam:
  - { text: improperium-exspectavit-cor-meum-miseriam, citation: Ps 68:21 }

offertory-in-conspectu-angelorum:
  - { text: in-conspectu-angelorum, citation: Ps 137:1-2 }

offertory-in-die-sollemnitatis:
  - { text: in-die-sollemnitatis, citation: Exod 13:5, alleluias: 1 }

offertory-in-me-gratia:
  - { text: in-me-gratia, citation: Eccli 24:25; Eccli 39:17 }

offertory-in-omnem-terram:
  - { text: in-omnem-terram, citation: Ps 18:5 }

offertory-in-te-speravi:
  - { text: in-te-speravi, citation: Ps 30:15-16 }

offertory-in-virtute-tua-domine:
  - { text: in-virtute-tua-domine, citation: Ps 20:2-3 }

offertory-inimicitias-ponam-inter:
  - { text: inimicitias-ponam-inter, citation: Gen 3:15 }

offertory-insurrexerunt-in-me-viri:
  - insurrexerunt-in-me-viri

offertory-intende-voci-orationis:
  - { text: intende-voci-orationis, citation: Ps 5:3-4 }

offertory-intonuit-de-caelo:
  - { text: intonuit-de-caelo, citation: 'Ps 17:14, 16', alleluias: 1 }

offertory-inveni-david-servum:
  - { text: inveni-david-servum, citation: Ps 88:21-22 }

offertory-invocavit-altissimum-potentem:
  - { text: invocavit-altissimum-potentem, citation: Eccli 46:6 }

offertory-iubilate-deo-omnis-intrate:
  - { text: iubilate-deo-omnis-intrate, citation: Ps 99:2-3 }

offertory-iubilate-deo-universa:
  - { text: iubilate-deo-universa, citation: 'Ps 65:1-2, 16', alleluias: 1 }

offertory-iustitia-indutus-sum-et-vestivi:
  - { text: iustitia-indutus-sum-et-vestivi, citation: Iob 29:14-16 }

offertory-iustitiae-domini-rectae:
  - { text: iustitiae-domini-rectae, citation: Ps 18:9-12 }

offertory-iustorum-animae-in-manu:
  - { text: iustorum-animae-in-manu, citation: Sap 3:1-3, alleluias: 1 }

offertory-iustus-ut-palma:
  - { text: iustus-ut-palma, citation: Ps 91:13 }

offertory-iustus-ut-palma-cedrus:
  - { text: iustus-ut-palma-cedrus, citation: Ps 91:13 }

offertory-laetamini-in-domino:
  - { text: laetamini-in-domino, citation: Ps 31:11, alleluias: 2 }

offertory-laetamini-in-domino-plain:
  - { text: laetamini-in-domino, citation: Ps 31:11 }

offertory-laetentur-caeli-et-exsultet:
  - { text: laetentur-caeli-et-exsultet, citation: 'Ps 95:11, 13' }

offertory-lauda-anima-mea-dominum:
  - { text: lauda-anima-mea-dominum, citation: Ps 145:2, alleluias: 1 }

offertory-lauda-ierusalem-dominum:
  - { text: lauda-ierusalem-dominum, citation: Ps 147:12-13 }

offertory-laudate-dominum-quia:
  - { text: laudate-dominum-quia, citation: 'Ps 134:3, 6' }

offertory-levabo-oculos-meos:
  - { text: levabo-oculos-meos, citation: 'Ps 118:18, 26, 73' }

offertory-lignum-habet-spem:
  - { text: lignum-habet-spem, citation: Iob 14:7 }

offertory-magnificat-anima-mea-dominum-respexit:
  - { text: magnificat-anima-mea-dominum-respexit, citation: Luc 1:46-49 }

offertory-maiorem-caritatem-nemo:
  - { text: maiorem-caritatem-nemo, citation: Ioann 15:13 }

offertory-meditabor-in-mandatis:
  - { text: meditabor-in-mandatis, citation: Ps 118:47-48 }

offertory-meditabor-in-mandatis-alleluia:
  - { text: meditabor-in-mandatis, citation: Ps 118:47-48, alleluias: 1 }

offertory-mihi-autem-adhaerere:
  - { text: mihi-autem-adhaerere, citation: Ps 72:28 }

offertory-mihi-autem-nimis:
  - { text: mihi-autem-nimis, citation: Ps 138:17 }

offertory-mirabilis-deus-in-sanctis:
  - { text: mirabilis-deus-in-sanctis, citation: Ps 67:36, alleluias: 1 }

offertory-mirabilis-deus-in-sanctis-plain:
  - { text: mirabilis-deus-in-sanctis, citation: Ps 67:36 }

offertory-miserere-mei-domine:
  - { text: miserere-mei-domine, citation: Ps 50:3 }

offertory-non-enim-iudicavi:
  - { text: non-enim-iudicavi, citation: 1 Cor 2:2 }

offertory-non-participentur-sancta:
  - { text: non-participentur-sancta, citation: 3 Esdr 5:40 }

offertory-o-domine-quia:
  - { text: o-domine-quia, citation: Ps 115:16-17 }

offertory-obaudite-me-divini:
  - { text: obaudite-me-divini, citation: Eccli 39:17-18 }

offertory-oratio-mea-munda:
  - { text: oratio-mea-munda, citation: Iob 16:20 }

offertory-oravi-deum-meum:
  - { text: oravi-deum-meum, citation: Dan 9:17-19 }

offertory-perfice-gressus-meos:
  - { text: perfice-gressus-meos, citation: Ps 16:5-7 }

offertory-perfice-gressus-meos-moveantur:
  - { text: perfice-gressus-meos-moveantur, citation: Ps 16:5-7 }

offertory-populum-humilem-salvum:
  - { text: populum-humilem-salvum, citation: 'Ps 17:28, 32' }

offertory-portas-caeli-aperuit:
  - { text: portas-caeli-aperuit, citation: Ps 77:23-25, alleluias: 1 }

offertory-postula-a-me-et-dabo:
  - { text: postula-a-me-et-dabo, citation: Ps 2:8 }

offertory-posuisti-domine-in-capite-lapide:
  - { text: posuisti-domine-in-capite-lapide, citation: Ps 20:4-5, alleluias: 1 }

offertory-precatus-est-moyses:
  - { text: precatus-est-moyses, citation: 'Exod 32:11, 13-14' }

offertory-precatus-est-moyses-malignitate:
  - { text: precatus-est-moyses-malignitate, citation: 'Exod 32:11, 13-14' }

offertory-protege-domine-plebem:
  - { text: protege-domine-plebem, alleluias: 1 }

offertory-protege-domine-plebem-plain:
  - protege-domine-plebem

offertory-quam-magna-multitudo:
  - { text: quam-magna-multitudo, citation: Ps 30:20, alleluias: 1 }

offertory-quando-orabas-cum-lacrimis:
  - { text: quando-orabas-cum-lacrimis, citation: Tob 12:12 }

offertory-quid-bonum-eius:
  - { text: quid-bonum-eius, citation: Zach 9:17 }

offertory-quis-ascendet-in-montem:
  - { text: quis-ascendet-in-montem, citation: Ps 23:3-4 }

offertory-recordare-mei-domine:
  - { text: recordare-mei-domine, citation: Esth 14:12-13 }

offertory-recordare-virgo-mater:
  - { text: recordare-virgo-mater, citation: Ier 18:20 }

offertory-recordare-virgo-mater-dei:
  - { text: recordare-virgo-mater-dei, citation: Ier 18:20 }

offertory-regali-ex-progenie:
  - regali-ex-progenie

offertory-reges-tharsis-et-insulae:
  - { text: reges-tharsis-et-insulae, citation: Ps 71:10-11 }

offertory-sacerdotes-domini-incensum:
  - { text: sacerdotes-domini-incensum, citation: Levit 21:6, alleluias: 1 }

offertory-sacerdotes-domini-incensum-plain:
  - { text: sacerdotes-domini-incensum, citation: Levit 21:6 }

offertory-sanctificavit-moyses-altare:
  - { text: sanctificavit-moyses-altare, citation: Exod 24:4-5 }

offertory-scapulis-suis-obumbrabit-pennis:
  - { text: scapulis-suis-obumbrabit-pennis, citation: Ps 90:4-5 }

offertory-si-ambulavero-in-medio:
  - { text: si-ambulavero-in-medio, citation: Ps 137:7 }

offertory-sicut-in-holocaustis:
  - { text: sicut-in-holocaustis, citation: Dan 3:40 }

offertory-sperent-in-te-omnes:
  - { text: sperent-in-te-omnes, citation: Ps 9:11-13 }

offertory-sperent-in-te-omnes-derelinquis:
  - { text: sperent-in-te-omnes-derelinquis, citation: Ps 9:11-13 }

offertory-stetit-angelus-iuxta:
  - { text: stetit-angelus-iuxta, citation: Apoc 8:3-4 }

offertory-stetit-angelus-iuxta-alleluia:
  - { text: stetit-angelus-iuxta, citation: Apoc 8:3-4, alleluias: 1 }

offertory-stetit-pontifex-inter:
  - { text: stetit-pontifex-inter, citation: Num 16:48 }

offertory-super-flumina-babylonis:
  - { text: super-flumina-babylonis, citation: Ps 136:1 }

offertory-tamquam-aurum-in-fornace:
  - { text: tamquam-aurum-in-fornace, citation: Sap 3:6 }

offertory-terra-tremuit-et-quievit:
  - { text: terra-tremuit-et-quievit, citation: Ps 75:9-10, alleluias: 1 }

offertory-tollite-portas-principes:
  - { text: tollite-portas-principes, citation: Ps 23:7 }

offertory-tu-es-petrus-praevalebunt:
  - { text: tu-es-petrus-praevalebunt, citation: Matth 16:18-19 }

offertory-tui-sunt-caeli:
  - { text: tui-sunt-caeli, citation: 'Ps 88:12, 15' }

offertory-tulerunt-iesum-parentes:
  - { text: tulerunt-iesum-parentes, citation: Luc 2:22 }

offertory-venite-filii-audite:
  - { text: venite-filii-audite, citation: Ps 33:12 }

offertory-veritas-mea-et-misericordia:
  - { text: veritas-mea-et-misericordia, citation: Ps 88:25 }

offertory-viam-mandatorum-tuorum:
  - { text: viam-mandatorum-tuorum, citation: Ps 118:32 }

offertory-vir-erat-in-terra:
  - { text: vir-erat-in-terra, citation: 'Iob 1:1, 12; 2:6-7' }
