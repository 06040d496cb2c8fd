gradual-a-summo-caelo:
  - { text: a-summo-caelo, citation: 'Ps 18:7, 2' }
  - caeli-enarrant-gloriam

gradual-ab-occultis-meis:
  - { text: ab-occultis-meis, citation: Ps 18:13-14 }
  - si-mei-non-fuerint

gradual-ad-dominum-cum-tribularer:
  - { text: ad-dominum-cum-tribularer, citation: Ps 119:1-2 }
  - domine-libera-animam

gradual-adiutor-in-opportunitatibus:
  - { text: adiutor-in-opportunitatibus, citation: 'Ps 9:10-11, 19-20' }
  - quoniam-non-in-finem

gradual-adiutor-meus-et-liberator:
  - { text: adiutor-meus-et-liberator, citation: 'Ps 69:6, 3' }
  - confundantur-et-revereantur

gradual-adiuvabit-eam-deus:
  - { text: adiuvabit-eam-deus, citation: 'Ps 45:6, 5' }
  - fluminis-impetus-laetificat

gradual-angelis-suis-deus:
  - { text: angelis-suis-deus, citation: Ps 90:11-12 }
  - in-manibus-portabunt

gradual-angelus-domini-raphael:
  - { text: angelus-domini-raphael, citation: Tob 8:3 }
  - { text: magnus-dominus-noster, citation: Ps 146:5 }

gradual-anima-nostra-sicut:
  - { text: anima-nostra-sicut, citation: Ps 123:7-8 }
  - laqueus-contritus-est-et-nos

gradual-annuntiavi-iustitiam-in-coetu:
  - { text: annuntiavi-iustitiam-in-coetu, citation: Ps 39:10-11 }
  - iustitiam-tuam-non-abscondi-narravi

gradual-aquae-multae-non-potuerunt:
  - { text: aquae-multae-non-potuerunt, citation: Cant 8:7 }
  - { text: defecit-caro-mea-et-cor, citation: Ps 72:26 }

gradual-audi-filia-et-vide:
  - { text: audi-filia-et-vide, citation: Ps 44:11-12 }
  - { text: specie-tua-et-pulchritudine, citation: Ps 44:5 }

gradual-audi-filia-et-vide-pulchritudinem:
  - { text: audi-filia-et-vide-pulchritudinem, citation: 'Ps 44:11-12, 14' }
  - tota-decora-ingreditur

gradual-beata-gens-cuius:
  - { text: beata-gens-cuius, citation: 'Ps 32:12, 6' }
  - verbo-domini-caeli

gradual-beatus-quicumque-times:
  - { text: beatus-quicumque-times, citation: Ps 127:1-2 }
  - laborem-manuum-tuarum

gradual-beatus-vir-qui-timet:
  - { text: beatus-vir-qui-timet, citation: Ps 111:1-2 }
  - potens-in-terra

gradual-benedic-anima-mea-domino-retributiones:
  - { text: benedic-anima-mea-domino-retributiones, citation: Ps 102:2-3 }
  - qui-propitiatur-omnibus

gradual-benedicam-dominum-in-omni:
  - { text: benedicam-dominum-in-omni, citation: Ps 33:2-3 }
  - in-domino-laudabitur

gradual-benedicite-dominum-omnes-potentes:
  - { text: benedicite-dominum-omnes-potentes, citation: 'Ps 102:20, 1' }
  - benedic-anima-mea-dominum

gradual-benedicta-es-tu-virgo:
  - { text: benedicta-es-tu-virgo, citation: Iudith 13:23 }
  - { text: tu-gloria-ierusalem, citation: Iudith 15:10 }

gradual-benedicta-et-venerabilis:
  - benedicta-et-venerabilis
  - virgo-dei-genetrix

gradual-benedictus-dominus-deus:
  - { text: benedictus-dominus-deus, citation: 'Ps 71:18, 3' }
  - suscipiant-montes-pacem

gradual-benedictus-es-domine:
  - { text: benedictus-es-domine, citation: Dan 3:52-56 }
  - et-benedictum-nomen
  - benedictus-es-in-templo
  - benedictus-es-super
  - benedictus-es-super-sceptrum
  - benedictus-es-qui-sedes
  - benedictus-es-qui-ambulas
  - benedicant-te-omnes
  - benedicant-te-caeli
  - gloria-patri-et-filio
  - sicut-erat-in-principio
  - benedictus-es-domine

gradual-benedictus-es-domine-intueris:
  - { text: benedictus-es-domine-intueris, citation: Dan 3:55-56 }
  - benedictus-es-domine-firmamento

gradual-benedictus-qui-venit:
  - { text: benedictus-qui-venit, citation: 'Ps 117:26-27, 23' }
  - a-domino-factum

gradual-bonum-est-confidere:
  - { text: bonum-est-confidere, citation: Ps 117:8-9 }
  - bonum-est-sperare

gradual-bonum-est-confiteri:
  - { text: bonum-est-confiteri, citation: Ps 91:2-3 }
  - ad-annuntiandum-mane

gradual-christus-factus-est-pro-nobis:
  - { text: christus-factus-est-pro-nobis, citation: Philipp 2:8-9 }
  - propter-quod-et-deus

gradual-clamaverunt-iusti-et-dominus:
  - { text: clamaverunt-iusti-et-dominus, citation: Ps 33:18-19 }
  - iuxta-est-dominus

gradual-communicantes-christi-passionibus:
  - { text: communicantes-christi-passionibus, citation: 1 Petr 4:13-14 }
  - si-exprobramini-in-nomine

gradual-concupivit-rex-decorem:
  - { text: concupivit-rex-decorem, citation: 'Ps 44:12, 11' }
  - audi-filia-et-vide-inclina

gradual-confiteantur-domino-misericordiae:
  - { text: confiteantur-domino-misericordiae, citation: Ps 106:8-9 }
  - quia-satiavit-animam

gradual-confiteantur-tibi-populi-confiteantur:
  - { text: confiteantur-tibi-populi-confiteantur, citation: Ps 66:6-8 }
  - benedicat-nos-deus

gradual-confitebuntur-caeli-mirabilia:
  - { text: confitebuntur-caeli-mirabilia, citation: 'Ps 88:6, 2' }
  - misericordias-tuas-domine

gradual-confiteor-tibi-pater:
  - { text: confiteor-tibi-pater, citation: Matth 11:25 }
  - { text: domine-spes-mea-a-iuventute-2, citation: Ps 70:5 }

gradual-constitues-eos-principes:
  - { text: constitues-eos-principes, citation: Ps 44:17-18 }
  - pro-patribus-tuis

gradual-convertere-domine-aliquantulum:
  - { text: convertere-domine-aliquantulum, citation: 'Ps 89:13, 1' }
  - domine-refugium-factus-progenie

gradual-custodi-me-domine:
  - { text: custodi-me-domine, citation: 'Ps 16:8, 2' }
  - de-vultu-tuo-iudicium

gradual-deriventur-fontes-tui-foras:
  - { text: deriventur-fontes-tui-foras, citation: Prov 5:16 }
  - { text: iucundus-homo-qui-miseretur, citation: Ps 111:5-6 }

gradual-deus-exaudi-orationem:
  - { text: deus-exaudi-orationem, citation: 'Ps 53:4, 3' }
  - deus-in-nomine-salvum

gradual-deus-qui-praecinxit:
  - { text: deus-qui-praecinxit, citation: 'Ps 17:33, 35' }
  - qui-docet-manus

gradual-deus-qui-praecinxit-qui-perfecit:
  - { text: deus-qui-praecinxit, citation: Ps 17:33-34 }
  - qui-perfecit-pedes

gradual-deus-vitam-meam:
  - { text: deus-vitam-meam, citation: 'Ps 55:9, 2' }
  - miserere-mei-domine-conculcavit

gradual-diffusa-est-gratia-labiis:
  - { text: diffusa-est-gratia-labiis, citation: 'Ps 44:3, 5' }
  - propter-veritatem-et-mansuetudinem

gradual-dilexisti-iustitiam-et-odisti-iniquitatem:
  - { text: dilexisti-iustitiam-et-odisti-iniquitatem, citation: Ps 44:8 }
  - propterea-unxit-te-deus

gradual-dirigatur-oratio-mea-sicut:
  - { text: dirigatur-oratio-mea-sicut, citation: Ps 140:2 }
  - elevatio-manuum-mearum

gradual-discerne-causam-meam:
  - { text: discerne-causam-meam, citation: 'Ps 42:1, 3' }
  - emitte-lucem-tuam-deduxerunt

gradual-dispersit-dedit-pauperibus:
  - { text: dispersit-dedit-pauperibus, citation: 'Ps 111:9, 2' }
  - potens-in-terra

gradual-dolorosa-et-lacrimabilis:
  - dolorosa-et-lacrimabilis
  - virgo-dei-genetrix-supplicium

gradual-dominabitur-a-mari:
  - { text: dominabitur-a-mari, citation: 'Ps 71:8, 11' }
  - et-adorabunt-eum-omnes

gradual-domine-deus-virtutum:
  - { text: domine-deus-virtutum, citation: 'Ps 79:20, 3' }
  - excita-domine-potentiam

gradual-domine-dominus-noster:
  - { text: domine-dominus-noster, citation: Ps 8:2 }
  - quoniam-elevata-est-magnificentia

gradual-domine-praevenisti-eum-in-benedictionibus:
  - { text: domine-praevenisti-eum-in-benedictionibus, citation: Ps 20:4-5 }
  - vitam-petiit-a-te-et

gradual-domine-praevenisti-eum-in-benedictionibus-vitam-petiit:
  - { text: domine-praevenisti-eum-in-benedictionibus, citation: Ps 20:4-5 }
  - vitam-petiit-a-te-et-longitudinem

gradual-domine-refugium-factus-progenie:
  - { text: domine-refugium-factus-progenie, citation: Ps 89:1-2 }
  - priusquam-montes-fierent

gradual-domine-spes-mea-a-iuventute:
  - { text: domine-spes-mea-a-iuventute, citation: Ps 70:5-6 }
  - { text: me-autem-propter, citation: Ps 40:13 }

gradual-dulcis-et-rectus:
  - { text: dulcis-et-rectus, citation: Ps 24:8-9 }
  - diriget-mansuetos-in-iudicio

gradual-ecce-quam-bonum:
  - { text: ecce-quam-bonum, citation: Ps 132:1-2 }
  - sicut-unguentum-in-capite

gradual-ecce-sacerdos-magnus:
  - { text: ecce-sacerdos-magnus, citation: Eccli 44:16 }
  - { text: non-est-inventus, citation: Eccli 44:20 }

gradual-ego-autem-dum-mihi:
  - { text: ego-autem-dum-mihi, citation: 'Ps 34:13, 1-2' }
  - iudica-domine-nocentes-expugna

gradual-ego-dixi-domine:
  - { text: ego-dixi-domine, citation: 'Ps 40:5, 2' }
  - beatus-qui-intellegit

gradual-egredietur-virga-de-radice:
  - { text: egredietur-virga-de-radice, citation: Isai 11:1-2 }
  - et-requiescet-super

gradual-electi-mei-non-laborabunt:
  - { text: electi-mei-non-laborabunt, citation: Isai 65:23 }
  - { text: corpora-ipsorum-in-pace, citation: Eccli 44:14 }

gradual-eripe-me-domine:
  - { text: eripe-me-domine, citation: Ps 142:9-10 }
  - { text: liberator-meus-domine, citation: Ps 17:48-49 }

gradual-esto-mihi-in-deum-protectorem:
  - { text: esto-mihi-in-deum-protectorem, citation: Ps 30:3 }
  - { text: deus-in-te-speravi, citation: Ps 70:1 }

gradual-ex-sion-species:
  - { text: ex-sion-species, citation: 'Ps 49:2-3, 5' }
  - congregate-illi-sanctos

gradual-exaltabo-te-domine-delectasti:
  - { text: exaltabo-te-domine-delectasti, citation: Ps 29:2-4 }
  - domine-deus-meus-abstraxisti

gradual-exaltent-eum-in-ecclesia:
  - { text: exaltent-eum-in-ecclesia, citation: 'Ps 106:32, 31' }
  - confiteantur-domino-misericordiae

gradual-excita-domine-potentiam:
  - { text: excita-domine-potentiam, citation: 'Ps 79:3, 2-3' }
  - qui-regis-israel-deducis

gradual-exiit-sermo-inter:
  - { text: exiit-sermo-inter, citation: 'Ioann 21:23, 19' }
  - sed-sic-eum-volo

gradual-exsulta-et-lauda:
  - { text: exsulta-et-lauda, citation: 'Isai 12:6, 4' }
  - notas-facite-in-populis

gradual-exsultabit-cor-meum:
  - { text: exsultabit-cor-meum, citation: Ps 12:6 }
  - { text: memores-erunt-nominis, citation: Ps 44:18 }

gradual-exsultabunt-sancti-in-gloria-laetabuntur:
  - { text: exsultabunt-sancti-in-gloria-laetabuntur, citation: 'Ps 149:5, 1' }
  - cantate-domino-canticum-laus

gradual-exsurge-domine-et-intende:
  - { text: exsurge-domine-et-intende, citation: 'Ps 34:23, 3' }
  - effunde-frameam-et-conclude-persequuntur

gradual-exsurge-domine-fer-opem:
  - { text: exsurge-domine-fer-opem, citation: 'Ps 43:26, 2' }
  - deus-auribus-nostris-annuntiaverunt

gradual-exsurge-domine-non-praevaleat:
  - { text: exsurge-domine-non-praevaleat, citation: 'Ps 9:20, 4' }
  - in-convertendo-inimicum

gradual-flores-apparuerunt-in-terra:
  - { text: flores-apparuerunt-in-terra, citation: Cant 2:12 }
  - { text: surge-amica-mea-speciosa, citation: Cant 2:13-14 }

gradual-fuit-homo-missus:
  - { text: fuit-homo-missus, citation: Ioann 1:6-7 }
  - hic-venit-ut-testimonium

gradual-gloria-et-honore-coronasti:
  - { text: gloria-et-honore-coronasti, citation: Ps 8:6-7 }
  - et-constituisti-eum-super

gradual-gloriosus-deus-in-sanctis:
  - { text: gloriosus-deus-in-sanctis, citation: Exod 15:11 }
  - { text: dextera-tua-domine, citation: Exod 15:6 }

gradual-haec-dies-quam:
  - { text: haec-dies-quam, citation: 'Ps 117:24, 1' }
  - confitemini-domino-quoniam

gradual-haec-dies-quam-benedictus-qui:
  - { text: haec-dies-quam, citation: 'Ps 117:24, 26-27' }
  - benedictus-qui-venit

gradual-haec-dies-quam-dextera-domini:
  - { text: haec-dies-quam, citation: 'Ps 117:24, 16' }
  - dextera-domini-fecit-exaltavit

gradual-haec-dies-quam-dicant-nunc:
  - { text: haec-dies-quam, citation: Ps 117:24 }
  - { text: dicant-nunc-qui-redempti, citation: Ps 106:2 }

gradual-haec-dies-quam-dicat-nunc:
  - { text: haec-dies-quam, citation: 'Ps 117:24, 2' }
  - dicat-nunc-israel-bonus

gradual-haec-dies-quam-lapidem-quem:
  - { text: haec-dies-quam, citation: 'Ps 117:24, 22-23' }
  - lapidem-quem-reprobaverunt

gradual-hic-est-qui-venit:
  - { text: hic-est-qui-venit, citation: 1 Ioann 5:6-8 }
  - tres-sunt-qui-testimonium

gradual-hodie-scietis-quia:
  - { text: hodie-scietis-quia, citation: Exod 16:6-7 }
  - { text: qui-regis-israel-deducis, citation: Ps 79:2-3 }

gradual-iacta-cogitatum-tuum:
  - { text: iacta-cogitatum-tuum, citation: 'Ps 54:23, 17-19' }
  - dum-clamarem-ad-dominum-appropinquant

gradual-improperium-exspectavit-cor-meum-miseriam:
  - { text: improperium-exspectavit-cor-meum-miseriam, citation: Ps 68:21-22 }
  - dederunt-in-escam

gradual-in-deo-speravit:
  - { text: in-deo-speravit, citation: 'Ps 27:7, 1' }
  - ad-te-domine-discedas

gradual-in-me-gratia-viae:
  - { text: in-me-gratia-viae, citation: Eccli 24:25-26 }
  - transite-ad-me-omnes

gradual-in-omnem-terram:
  - { text: in-omnem-terram, citation: 'Ps 18:5, 2' }
  - caeli-enarrant-gloriam

gradual-in-sole-posuit:
  - { text: in-sole-posuit, citation: Ps 18:6-7 }
  - a-summo-caelo

gradual-inflammatum-est-cor-meum:
  - { text: inflammatum-est-cor-meum, citation: Ps 72:21; 68:10 }
  - { text: posuit-os-meum, citation: Isai 49:2 }

gradual-inveni-david-servum:
  - { text: inveni-david-servum, citation: Ps 88:21-23 }
  - nihil-proficiet-inimicus

gradual-ipse-habet-in-vestimento:
  - { text: ipse-habet-in-vestimento, citation: Apoc 19:16 }
  - { text: regina-astat-ad-dexteram, citation: Ps 44:10 }

gradual-iustorum-animae-in-manu-tanget:
  - { text: iustorum-animae-in-manu-tanget, citation: Sap 3:1-3 }
  - visi-sunt-oculis

gradual-iustus-cum-ceciderit:
  - { text: iustus-cum-ceciderit, citation: Ps 36:24 }
  - { text: tota-die-miseretur, citation: Ps 36:26 }

gradual-iustus-ut-palma-multiplicabitur:
  - { text: iustus-ut-palma-multiplicabitur, citation: Ps 91:13-14 }
  - { text: ad-annuntiandum-mane, citation: Ps 91:3 }

gradual-laetatus-sum-in-his-quae:
  - { text: laetatus-sum-in-his-quae, citation: 'Ps 121:1, 7' }
  - fiat-pax-in-virtute

gradual-laudate-dominum-de-caelis-excelsis:
  - { text: laudate-dominum-de-caelis-excelsis, citation: Ps 148:1-2 }
  - laudate-eum-omnes

gradual-liberabit-pauperem-a-potente:
  - { text: liberabit-pauperem-a-potente, citation: Ps 71:12-14 }
  - ex-usuris-et-iniquitate

gradual-liberasti-nos-domine:
  - { text: liberasti-nos-domine, citation: Ps 43:8-9 }
  - in-deo-laudabimur

gradual-locus-iste-a-deo-factus:
  - locus-iste-a-deo-factus
  - deus-cui-astat

gradual-memor-fui-iudiciorum:
  - { text: memor-fui-iudiciorum, citation: Ps 118:52-53 }
  - { text: iustitiam-tuam-non-abscondi, citation: Ps 39:11 }

gradual-mihi-autem-absit:
  - { text: mihi-autem-absit, citation: Gal 6:14 }
  - { text: non-iudicavi-me-scire, citation: 1 Cor 2:2 }

gradual-miserere-mei-deus:
  - { text: miserere-mei-deus, citation: 'Ps 56:2, 4' }
  - misit-de-caelo

gradual-miserere-mei-domine-infirmus:
  - { text: miserere-mei-domine-infirmus, citation: Ps 6:3-4 }
  - conturbata-sunt-omnia

gradual-miserere-mihi-domine-infirmus:
  - { text: miserere-mihi-domine-infirmus, citation: Ps 6:3-4 }
  - conturbata-sunt-omnia

gradual-misit-dominus-verbum:
  - { text: misit-dominus-verbum, citation: Ps 106:20-21 }
  - confiteantur-domino-misericordiae

gradual-misit-dominus-verbum-sanavit:
  - { text: misit-dominus-verbum-sanavit, citation: Ps 106:20-21 }
  - confiteantur-domino-misericordiae

gradual-ne-avertas-faciem:
  - { text: ne-avertas-faciem, citation: 'Ps 68:18, 2-3' }
  - salvum-me-fac-deus

gradual-nimis-honorati-sunt:
  - { text: nimis-honorati-sunt, citation: Ps 138:17-18 }
  - dinumerabo-eos-et-super

gradual-oculi-omnium-in-te-sperant:
  - { text: oculi-omnium-in-te-sperant, citation: Ps 144:15-16 }
  - aperis-tu-manum

gradual-omnes-de-saba:
  - { text: omnes-de-saba, citation: 'Isai 60:6, 1' }
  - surge-et-illuminare

gradual-os-iusti-meditabitur:
  - { text: os-iusti-meditabitur, citation: Ps 36:30-31 }
  - lex-dei-eius

gradual-ostende-nobis-domine:
  - { text: ostende-nobis-domine, citation: 'Ps 84:8, 2' }
  - benedixisti-domine-terram

gradual-pacifice-loquebantur-mihi:
  - { text: pacifice-loquebantur-mihi, citation: 'Ps 34:20, 22' }
  - vidisti-domine-ne-sileas

gradual-pontifex-sacerdos-magnus:
  - { text: pontifex-sacerdos-magnus, citation: Levit 21:10 }
  - { text: ut-misericors-fieret, citation: Hebr 2:17 }

gradual-priusquam-te-formarem:
  - { text: priusquam-te-formarem, citation: 'Ier 1:5, 9' }
  - misit-dominus-manum

gradual-probasti-domine-cor-meum:
  - { text: probasti-domine-cor-meum, citation: Ps 16:3 }
  - igne-me-examinasti

gradual-prope-est-dominus:
  - { text: prope-est-dominus, citation: 'Ps 144:18, 21' }
  - laudem-domini-loquetur

gradual-propitius-esto-domine:
  - { text: propitius-esto-domine, citation: Ps 78:9-10 }
  - adiuva-nos-deus-honorem

gradual-propter-fratres-meos:
  - { text: propter-fratres-meos, citation: Ps 121:8 }
  - { text: custodi-innocentiam-et-vide, citation: Ps 36:37 }

gradual-propter-veritatem-et-mansuetudinem:
  - { text: propter-veritatem-et-mansuetudinem, citation: 'Ps 44:5, 11-12' }
  - audi-filia-et-vide

gradual-protector-noster-aspice:
  - { text: protector-noster-aspice, citation: 'Ps 83:10, 9' }
  - domine-deus-virtutum-servorum

gradual-quae-est-ista-progreditur:
  - { text: quae-est-ista-progreditur, citation: Cant 6:9 }
  - { text: quasi-arcus-refulgens, citation: Eccli 50:8 }

gradual-quam-magna-multitudo:
  - { text: quam-magna-multitudo, citation: Ps 30:20 }
  - perfecisti-eis-qui-sperant

gradual-quemadmodum-desiderat-cervus:
  - { text: quemadmodum-desiderat-cervus, citation: Ps 41:2 }
  - { text: sitivit-anima-mea-ad-deum, citation: Ps 41:3 }

gradual-qui-operatus-est-petro:
  - { text: qui-operatus-est-petro, citation: Gal 2:8-9 }
  - { text: gratia-dei-in-me-vacua, citation: 1 Cor 15:10 }

gradual-qui-sedes-domine:
  - { text: qui-sedes-domine, citation: 'Ps 79:2-3, 2' }
  - qui-regis-israel

gradual-qui-timetis-dominum-glorificate:
  - { text: qui-timetis-dominum-glorificate, citation: Ps 21:24-25 }
  - timeat-eum-omne

gradual-quis-sicut-dominus:
  - { text: quis-sicut-dominus, citation: Ps 112:5-7 }
  - suscitans-a-terra

gradual-requiem-aeternam-dona:
  - { text: requiem-aeternam-dona, citation: 4 Esdr 2:34-35 }
  - { text: in-memoria-aeterna, citation: Ps 111:7 }

gradual-respice-domine-in-testamentum:
  - { text: respice-domine-in-testamentum, citation: 'Ps 73:20, 19, 22' }
  - exsurge-domine-iudica

gradual-respice-domine-in-testamentum-exsurge-domine:
  - { text: respice-domine-in-testamentum, citation: 'Ps 73:20, 19, 22' }
  - exsurge-domine-et-iudica

gradual-rogate-quae-ad-pacem:
  - { text: rogate-quae-ad-pacem, citation: Ps 121:6-7 }
  - fiat-pax-in-virtute

gradual-sacerdotes-eius-induam:
  - { text: sacerdotes-eius-induam, citation: Ps 131:16-17 }
  - illuc-producam-cornu

gradual-salvos-fac-nos-domine:
  - { text: salvos-fac-nos-domine, citation: Ps 105:47 }
  - { text: tu-domine-pater, citation: Isai 63:16 }

gradual-salvum-fac-populum:
  - { text: salvum-fac-populum, citation: 'Ps 27:9, 1' }
  - ad-te-domine-sileas

gradual-salvum-fac-servum:
  - { text: salvum-fac-servum, citation: 'Ps 85:2, 6' }
  - auribus-percipe-domine

gradual-sapientia-huius-mundi:
  - { text: sapientia-huius-mundi, citation: 1 Cor 3:19-20 }
  - { text: perdam-sapientiam-sapientium, citation: 1 Cor 1:19 }

gradual-sciant-gentes-quoniam:
  - { text: sciant-gentes-quoniam, citation: 'Ps 82:19, 14' }
  - deus-meus-pone

gradual-sederunt-principes-et-adversum-iniqui:
  - { text: sederunt-principes-et-adversum-iniqui, citation: 'Ps 118:23, 86' }
  - { text: adiuva-me-domine, citation: Ps 108:26 }

gradual-si-ambulem-in-medio:
  - { text: si-ambulem-in-medio, citation: Ps 22:4 }
  - virga-tua-et-baculus

gradual-specie-tua-et-pulchritudine:
  - { text: specie-tua-et-pulchritudine, citation: Ps 44:5 }
  - propter-veritatem-et-mansuetudinem

gradual-speciosus-forma-prae:
  - { text: speciosus-forma-prae, citation: 'Ps 44:3, 2' }
  - eructavit-cor-meum

gradual-speciosus-forma-prae-eructavit-cor:
  - { text: speciosus-forma-prae, citation: 'Ps 44:3, 2' }
  - eructavit-cor-meum-regi

gradual-spera-in-domino:
  - { text: spera-in-domino, citation: Ps 36:3-5 }
  - delectare-in-domino

gradual-spiritus-domini-super-unxit:
  - { text: spiritus-domini-super-unxit, citation: Luc 4:18 }
  - evangelizare-pauperibus-misit

gradual-suscepimus-deus-misericordiam-templi:
  - { text: suscepimus-deus-misericordiam-templi, citation: 'Ps 47:10-11, 9' }
  - sicut-audivimus-ita-et-vidimus

gradual-tecum-principium-in-die-virtutis:
  - { text: tecum-principium-in-die-virtutis, citation: 'Ps 109:3, 1' }
  - dixit-dominus-domino

gradual-tenuisti-manum-dexteram:
  - { text: tenuisti-manum-dexteram, citation: 'Ps 72:24, 1-3' }
  - quam-bonus-israel

gradual-testis-mihi-est-deus:
  - { text: testis-mihi-est-deus, citation: Philipp 1:8-9 }
  - { text: ut-probetis-potiora, citation: Philipp 1:10 }

gradual-tibi-domine-derelictus:
  - { text: tibi-domine-derelictus, citation: 'Ps 9:35, 22-23' }
  - ut-quid-domine

gradual-timebunt-gentes-nomen:
  - { text: timebunt-gentes-nomen, citation: Ps 101:16-17 }
  - quoniam-aedificavit-dominus

gradual-timete-dominum-omnes-deest:
  - { text: timete-dominum-omnes-deest, citation: Ps 33:10-11 }
  - inquirentes-autem-dominum

gradual-tollite-hostias-et-introite:
  - { text: tollite-hostias-et-introite, citation: Ps 95:8-9 }
  - { text: revelabit-dominus-condensa, citation: Ps 28:9 }

gradual-tollite-portas-principes:
  - { text: tollite-portas-principes, citation: 'Ps 23:7, 3-4' }
  - quis-ascendet-in-montem

gradual-tribulationes-cordis-mei-dilatatae:
  - { text: tribulationes-cordis-mei-dilatatae, citation: Ps 24:17-18 }
  - vide-humilitatem-meam

gradual-tu-es-deus:
  - { text: tu-es-deus, citation: Ps 76:15-16 }
  - liberasti-in-brachio

gradual-unam-petii-a-domino:
  - { text: unam-petii-a-domino, citation: Ps 26:4 }
  - { text: beati-qui-habitant, citation: Ps 83:5 }

gradual-unam-petii-a-domino-inhabitem:
  - { text: unam-petii-a-domino-inhabitem, citation: Ps 26:4 }
  - ut-videam-voluptatem

gradual-unam-petii-a-domino-ut-videam:
  - { text: unam-petii-a-domino, citation: Ps 26:4 }
  - ut-videam-voluptatem-visitem

gradual-universi-qui-te-exspectant:
  - { text: universi-qui-te-exspectant, citation: Ps 24:3-4 }
  - vias-tuas-domine-edoce

gradual-uxor-tua-sicut:
  - { text: uxor-tua-sicut, citation: Ps 127:3 }
  - filii-tui-sicut

gradual-venite-filii-audite:
  - { text: venite-filii-audite, citation: 'Ps 33:12, 6' }
  - accedite-ad-eum-et-illuminamini

gradual-viderunt-omnes-fines-iubilate:
  - { text: viderunt-omnes-fines-iubilate, citation: 'Ps 97:3-4, 2' }
  - notum-fecit-dominus

gradual-vindica-domine-sanguinem:
  - { text: vindica-domine-sanguinem, citation: 'Ps 78:10, 2' }
  - posuerunt-mortalia-servorum
