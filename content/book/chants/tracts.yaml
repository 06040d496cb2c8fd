tract-ab-ortu-solis:
  - { text: ab-ortu-solis, citation: Malach 1:11 }
  - et-in-omni
  - { text: venite-comedite-panem, citation: Prov 9:5 }

tract-absolve-domine-animas:
  - absolve-domine-animas
  - et-gratia-tua-illis
  - et-lucis-aeternae

tract-ad-te-levavi-habitas:
  - { text: ad-te-levavi-habitas, citation: Ps 122:1-3 }
  - ecce-sicut-oculi
  - et-sicut-oculi
  - miserere-nobis-domine

tract-adiuva-nos-deus-esto:
  - { text: adiuva-nos-deus-esto, citation: Ps 78:9-11 }
  - ne-quando-dicant
  - vindica-sanguinem-servorum

tract-adoramus-te-christe-benedicimus:
  - adoramus-te-christe-benedicimus
  - tuam-crucem-adoramus
  - o-crux-benedicta

tract-angelis-suis-deus:
  - { text: angelis-suis-deus, citation: Ps 90:11-13 }
  - in-manibus-portabunt
  - super-aspidem-et-basiliscum

tract-annuntiate-inter-gentes:
  - { text: annuntiate-inter-gentes, citation: Ps 95:3-5 }
  - quoniam-magnus-dominus
  - quoniam-omnes-dii-gentium

tract-annuntiavi-iustitiam-tuam:
  - { text: annuntiavi-iustitiam-tuam, citation: Ps 39:10-11 }
  - iustitiam-tuam-non-abscondi
  - non-abscondi-misericordiam

tract-apud-dominum-gressus:
  - { text: apud-dominum-gressus, citation: 'Ps 36:23, 30-31' }
  - os-iusti-meditabitur
  - lex-dei-eius

tract-audi-filia-et-vide:
  - { text: audi-filia-et-vide, citation: Ps 44:11-12 }
  - { text: vultum-tuum-deprecabuntur-divites, citation: 'Ps 44:13, 10' }
  - { text: adducentur-regi-virgines-proximae, citation: Ps 44:15-16 }
  - afferentur-in-laetitia

tract-audi-filia-et-vide-adducentur-in:
  - { text: audi-filia-et-vide, citation: Ps 44:11-12 }
  - { text: vultum-tuum-deprecabuntur-divites, citation: 'Ps 44:13, 10' }
  - { text: adducentur-regi-virgines-proximae, citation: Ps 44:15-16 }
  - adducentur-in-laetitia

tract-ave-maria-gratia-tecum:
  - { text: ave-maria-gratia-tecum, citation: 'Luc 1:28, 42, 31, 35' }
  - benedicta-tu-in-mulieribus
  - ecce-concipies-et-paries
  - spiritus-sanctus-superveniet
  - ideoque-et-quod

tract-beatus-vir-cuius:
  - { text: beatus-vir-cuius, citation: 'Ps 83:6-7, 11, 13' }
  - elegi-abiectus-esse
  - non-privabit-bonis

tract-beatus-vir-qui-timet:
  - { text: beatus-vir-qui-timet, citation: Ps 111:1-3 }
  - potens-in-terra
  - gloria-et-divitiae

tract-beatus-vir-qui-timet-delectatur:
  - { text: beatus-vir-qui-timet-delectatur, citation: Ps 111:1-3 }
  - potens-in-terra-generationi
  - opes-et-divitiae

tract-benedicite-dominum-omnes-potentes:
  - { text: benedicite-dominum-omnes-potentes, citation: Ps 102:20 }
  - { text: benedicite-domino-omnes, citation: Ps 102:21-22 }
  - benedicite-domino-omnia

tract-bonum-est-confiteri:
  - { text: bonum-est-confiteri, citation: 'Ps 91:2-3, 5' }
  - ad-annuntiandum-mane
  - quia-delectasti-me-domine

tract-christo-igitur-passo:
  - { text: christo-igitur-passo, citation: 1 Petr 4:1 }
  - { text: semper-mortificationem-iesu, citation: 2 Cor 4:10 }
  - { text: aspicientes-in-auctorem, citation: Hebr 12:2 }

tract-commovisti-domine-terram:
  - { text: commovisti-domine-terram, citation: 'Ps 59:4, 6' }
  - sana-contritiones-eius
  - ut-fugiant-a-facie

tract-confitemini-domino-quoniam:
  - { text: confitemini-domino-quoniam, citation: Ps 105:1-4 }
  - quis-loquetur-potentias
  - beati-qui-custodiunt
  - memento-nostri-domine

tract-contristatus-sum-in-exercitatione:
  - { text: contristatus-sum-in-exercitatione, citation: 'Ps 54:3-4, 17' }
  - quoniam-declinaverunt-in-me-iniquitates
  - ego-autem-ad-deum

tract-cor-meum-et-caro:
  - { text: cor-meum-et-caro, citation: Ps 83:3-4 }
  - etenim-passer-invenit
  - altaria-tua-domine

tract-de-necessitatibus-meis:
  - { text: de-necessitatibus-meis, citation: 'Ps 24:17-18, 1-4' }
  - ad-te-domine-irrideant
  - etenim-universi-qui-te-exspectant

tract-de-profundis-clamavi:
  - { text: de-profundis-clamavi, citation: Ps 129:1-4 }
  - fiant-aures-tuae
  - si-iniquitates-observaveris
  - quia-apud-te-propitiatio

tract-desiderium-animae-eius:
  - { text: desiderium-animae-eius, citation: Ps 20:3-4 }
  - quoniam-praevenisti-eum-in-benedictionibus-dulcedinis
  - posuisti-in-capite

tract-deus-deus-meus-dereliquisti:
  - { text: deus-deus-meus-dereliquisti, citation: 'Ps 21:2-9, 18-19, 22, 24, 32' }
  - longe-a-salute
  - deus-meus-clamabo
  - tu-autem-in-sancto
  - in-te-speraverunt
  - ad-te-clamaverunt
  - ego-autem-sum-vermis
  - omnes-qui-videbant
  - speravit-in-domino
  - ipsi-vero-consideraverunt
  - libera-me-de-ore-leonis
  - qui-timetis-dominum
  - annuntiabitur-domino-generatio
  - populo-qui-nascetur

tract-dextera-domini-fecit-virtutem:
  - { text: dextera-domini-fecit-virtutem, citation: Ps 117:16-18 }
  - non-moriar-sed-vivam
  - castigans-castigavit-me-dominus

tract-domine-deus-virtutum-sonet:
  - { text: domine-deus-virtutum-sonet, citation: Ps 79:20; Cant 2:14 }
  - { text: oleum-effusum-nomen, citation: Cant 1:2 }

tract-domine-exaudi-orationem:
  - { text: domine-exaudi-orationem, citation: 'Ps 101:2-5, 14' }
  - ne-avertas-faciem-tribulor
  - in-quacumque-die-invocavero
  - quia-defecerunt-sicut
  - percussus-sum-sicut
  - tu-exsurgens-domine

tract-domine-non-secundum:
  - { text: domine-non-secundum, citation: Ps 102:10 }
  - { text: domine-ne-memineris, citation: Ps 78:8-9 }
  - { text: adiuva-nos-deus, kneel: true }

tract-domine-non-secundum-domine-ne:
  - { text: domine-non-secundum, citation: Ps 102:10 }
  - { text: domine-ne-memineris, citation: Ps 78:8-9 }
  - adiuva-nos-deus

tract-ecce-sic-benedicetur:
  - { text: ecce-sic-benedicetur, citation: Ps 127:4-6 }
  - benedicat-tibi-dominus
  - et-videas-filios

tract-effuderunt-sanguinem-sanctorum:
  - { text: effuderunt-sanguinem-sanctorum, citation: 'Ps 78:3, 10' }
  - et-non-erat
  - vindica-domine-sanguinem-terram

tract-ego-autem-cum-mihi:
  - { text: ego-autem-cum-mihi-induebar, citation: Ps 34:13 }
  - { text: parasti-in-conspectu, citation: Ps 22:5 }
  - { text: factus-sum-infirmis, citation: 1 Cor 9:22 }

tract-ego-sum-radix:
  - { text: ego-sum-radix, citation: Apoc 22:16-17 }
  - et-spiritus-et-sponsa
  - et-qui-sitit

tract-emitte-spiritum-tuum-creabuntur:
  - { text: emitte-spiritum-tuum-creabuntur, citation: Ps 103:30 }
  - { text: o-quam-bonus, citation: Sap 12:1 }
  - { text: veni-sancte-spiritus, kneel: true }

tract-exsurge-domine-deus:
  - { text: exsurge-domine-deus, citation: 'Ps 9:33, 35' }
  - vide-quoniam-tu-laborem
  - tibi-derelictus-est-pauper

tract-factus-es-spes:
  - { text: factus-es-spes, citation: Ps 60:4-6 }
  - inhabitabo-in-tabernaculo
  - quoniam-tu-deus

tract-fortitudo-mea-et-laus:
  - { text: fortitudo-mea-et-laus, citation: Exod 15:2-3 }
  - dominus-quasi-vir-pugnator
  - { text: dominus-conterens-bella, citation: Iudith 16:3 }

tract-fundamenta-eius-in-montibus:
  - { text: fundamenta-eius-in-montibus, citation: Ps 86:1-2 }
  - { text: gloriosa-dicta-sunt, citation: Ps 86:3 }
  - { text: homo-natus-est-in-ea, citation: Ps 86:5 }

tract-gaude-maria-virgo:
  - gaude-maria-virgo
  - quae-gabrielis-archangeli
  - dum-virgo-deum
  - dei-genetrix-intercede

tract-gratificavit-nos-deus:
  - { text: gratificavit-nos-deus, citation: Ephes 1:6-8 }
  - remissionem-peccatorum-secundum
  - { text: iustificati-gratis-per-gratiam, citation: Rom 3:24-25 }
  - quem-proposuit-deus

tract-hostiam-et-oblationem:
  - { text: hostiam-et-oblationem, citation: Hebr 10:5 }
  - { text: holocaustum-et-pro-peccato, citation: Ps 39:7-8 }
  - { text: in-capite-libri, citation: Hebr 10:7 }

tract-iam-hiems-transiit:
  - { text: iam-hiems-transiit, citation: Cant 2:11-12 }
  - flores-apparuerunt-in-terra
  - { text: in-caritate-perpetua, citation: Ier 31:3 }

tract-ipse-invocabit-me-pater:
  - { text: ipse-invocabit-me-pater, citation: 'Ps 88:27-28, 30' }
  - et-ego-primogenitum
  - et-ponam-in-saeculum

tract-iubilate-deo-omnis:
  - { text: iubilate-deo-omnis, citation: Ps 99:2-3 }
  - intrate-in-conspectu
  - ipse-fecit-nos-et-non

tract-laudate-dominum-omnes:
  - { text: laudate-dominum-omnes, citation: Ps 148:2 }
  - { text: benedicite-dominum-omnes-facitis, citation: Ps 102:21 }

tract-laudate-dominum-omnes-collaudate:
  - { text: laudate-dominum-omnes-collaudate, citation: Ps 116:1-2 }
  - quoniam-confirmata-est-super

tract-miserere-mei-domine-conturbatus:
  - { text: miserere-mei-domine-conturbatus, citation: Ps 30:10-11 }
  - quoniam-defecit-in-dolore
  - infirmata-est-in-paupertate

tract-misericors-et-miserator:
  - { text: misericors-et-miserator, citation: Ps 102:8-10 }
  - non-in-perpetuum
  - non-secundum-peccata

tract-misit-me-dominus:
  - { text: misit-me-dominus, citation: Isai 61:1 }
  - { text: factus-sum-infirmis, citation: 1 Cor 9:22 }
  - omnibus-omnia-factus

tract-non-iudicavi-me-scire:
  - { text: non-iudicavi-me-scire, citation: '1 Cor 2:2, 7-8' }
  - loquimur-dei-sapientiam
  - quam-nemo-principum

tract-notus-in-iudaea:
  - { text: notus-in-iudaea, citation: Ps 75:2-4 }
  - et-factus-est-in-pace
  - ibi-confregit-potentias

tract-nunc-dimittis-servum:
  - { text: nunc-dimittis-servum, citation: Luc 2:29-32 }
  - quia-viderunt-oculi
  - quod-parasti-ante
  - lumen-ad-revelationem

tract-nunc-ergo-filii:
  - { text: nunc-ergo-filii, citation: Prov 8:32-35 }
  - audite-disciplinam-et-estote
  - beatus-homo-qui-audit
  - qui-me-invenerit

tract-persequar-inimicos-meos:
  - { text: persequar-inimicos-meos, citation: 'Ps 17:38-39, 50' }
  - confringam-illos-nec-poterunt
  - propterea-confitebor-in-nationibus

tract-quam-dilecta-tabernacula:
  - { text: quam-dilecta-tabernacula, citation: Ps 83:2-4 }
  - cor-meum-et-caro
  - etenim-passer-invenit-turtur

tract-qui-confidunt-in-domino:
  - { text: qui-confidunt-in-domino, citation: Ps 124:1-2 }
  - montes-in-circuitu

tract-qui-gloriatur-in-domino:
  - { text: qui-gloriatur-in-domino, citation: 2 Cor 10:17-18 }
  - { text: mihi-autem-absit, citation: Gal 6:14 }
  - { text: mihi-vivere-christus, citation: Philipp 1:21 }

tract-qui-habitat-in-adiutorio:
  - { text: qui-habitat-in-adiutorio, citation: 'Ps 90:1-7, 11-16' }
  - dicet-domino-susceptor
  - quoniam-ipse-liberavit
  - scapulis-suis-obumbrabit
  - scuto-circumdabit-te-veritas
  - a-sagitta-volante
  - cadent-a-latere
  - quoniam-angelis-suis
  - in-manibus-portabunt
  - super-aspidem-et-basiliscum
  - quoniam-in-me-speravit
  - invocabit-me-et-ego-exaudiam-tribulatione
  - eripiam-eum-et-glorificabo

tract-qui-regis-israel:
  - { text: qui-regis-israel, citation: Ps 79:2-3 }
  - qui-sedes-super
  - excita-domine-potentiam

tract-qui-seminant-in-lacrimis:
  - { text: qui-seminant-in-lacrimis, citation: Ps 125:5-6 }
  - euntes-ibant-et-flebant
  - venientes-autem-venient

tract-qui-seminant-in-lacrimis-metent:
  - { text: qui-seminant-in-lacrimis-metent, citation: Ps 125:5-6 }
  - euntes-ibant-et-flebant
  - venientes-autem-venient

tract-quia-concupivit-rex-speciem:
  - { text: quia-concupivit-rex-speciem, citation: 'Ps 44:12-13, 10' }
  - vultum-tuum-deprecabuntur-divites
  - { text: adducentur-regi-virgines-proximae, citation: Ps 44:15-16 }
  - afferentur-in-laetitia

tract-sacerdotes-eius-induam-exsultantes:
  - { text: sacerdotes-eius-induam-exsultantes, citation: Ps 131:16-18 }
  - illic-david-suscitabo
  - inimicos-eius-induam

tract-saepe-expugnaverunt-me-a-iuventute:
  - { text: saepe-expugnaverunt-me-a-iuventute, citation: Ps 128:1-4 }
  - dicat-nunc-israel
  - etenim-non-potuerunt
  - prolongaverunt-iniquitates-suas

tract-stabat-sancta-maria:
  - stabat-sancta-maria
  - { text: o-vos-omnes, citation: Thren 1:12 }

tract-surge-domine-in-requiem:
  - { text: surge-domine-in-requiem, citation: Ps 131:8-10 }
  - sacerdotes-tui-induantur
  - propter-david-servum

tract-te-deum-patrem-ingenitum:
  - te-deum-patrem-ingenitum
  - quoniam-magnus-es-tu-et
  - tibi-laus-tibi

tract-tu-es-petrus:
  - { text: tu-es-petrus, citation: Matth 16:18-19 }
  - et-portae-inferi
  - quodcumque-ligaveris-super
  - et-quodcumque-solveris

tract-tu-es-vas-electionis:
  - tu-es-vas-electionis
  - praedicator-veritatis-et-doctor
  - per-te-omnes
  - intercede-pro-nobis

tract-tu-gloria-ierusalem:
  - { text: tu-gloria-ierusalem, citation: Iudith 15:10 }
  - { text: tota-pulchra-es-maria, citation: Cant 4:7 }
  - felix-es-sacra

tract-veni-sponsa-christi:
  - veni-sponsa-christi
  - { text: dilexisti-iustitiam-et-odisti, citation: 'Ps 44:8, 5' }
  - specie-tua-et-pulchritudine

tract-veni-sponsa-christi-praeparavit:
  - veni-sponsa-christi-praeparavit
  - { text: dilexisti-iustitiam-et-odisti, citation: 'Ps 44:8, 5' }
  - specie-tua-et-pulchritudine

tract-vere-languores-nostros:
  - { text: vere-languores-nostros, citation: Isai 53:4-5 }
  - et-nos-putavimus
  - ipse-autem-vulneratus
  - disciplina-pacis-nostrae
