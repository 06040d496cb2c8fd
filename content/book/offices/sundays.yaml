advent-1:
  lauds/antiphon-1: { text: in-illa-die-stillabunt, alleluias: 1 }
  lauds/antiphon-2: { text: iucundare-filia-sion, alleluias: 1 }
  lauds/antiphon-3: { text: ecce-dominus-veniet, alleluias: 1 }
  lauds/antiphon-4: { text: omnes-sitientes-venite, alleluias: 1 }
  lauds/antiphon-5: { text: ecce-veniet-propheta, alleluias: 1 }
  lauds/canticle-antiphon: { text: spiritus-sanctus-in-te-descendet, alleluias: 1 }
  lauds/chapter: rom-13-11
  vespers/antiphon-1: { text: in-illa-die-stillabunt, alleluias: 1 }
  vespers/antiphon-2: { text: iucundare-filia-sion, alleluias: 1 }
  vespers/antiphon-3: { text: ecce-dominus-veniet, alleluias: 1 }
  vespers/antiphon-4: { text: omnes-sitientes-venite, alleluias: 1 }
  vespers/antiphon-5: { text: ecce-veniet-propheta, alleluias: 1 }
  vespers/canticle-antiphon: { text: ne-timeas-maria, alleluias: 1 }
  vespers/chapter: rom-13-11

advent-2:
  lauds/antiphon-1: { text: ecce-in-nubibus, alleluias: 1 }
  lauds/antiphon-2: { text: urbs-fortitudinis-nostrae, alleluias: 1 }
  lauds/antiphon-3: { text: ecce-apparebit-dominus, alleluias: 1 }
  lauds/antiphon-4: { text: montes-et-colles, alleluias: 2 }
  lauds/antiphon-5: { text: ecce-dominus-noster, alleluias: 1 }
  lauds/canticle-antiphon: ioannes-autem-cum-audisset
  lauds/chapter: rom-15-4
  vespers/antiphon-1: { text: ecce-in-nubibus, alleluias: 1 }
  vespers/antiphon-2: { text: urbs-fortitudinis-nostrae, alleluias: 1 }
  vespers/antiphon-3: { text: ecce-apparebit-dominus, alleluias: 1 }
  vespers/antiphon-4: { text: montes-et-colles, alleluias: 2 }
  vespers/antiphon-5: { text: ecce-dominus-noster, alleluias: 1 }
  vespers/canticle-antiphon: { text: tu-es-qui-venturus, alleluias: 1 }
  vespers/chapter: rom-15-4

advent-3:
  lauds/antiphon-1: { text: veniet-dominus-et-non-tardabit, alleluias: 1 }
  lauds/antiphon-2: { text: ierusalem-gaude-gaudio, alleluias: 1 }
  lauds/antiphon-3: { text: dabo-in-sion, alleluias: 1 }
  lauds/antiphon-4: { text: montes-et-omnes, alleluias: 1 }
  lauds/antiphon-5: iuste-et-pie-vivamus
  lauds/canticle-antiphon: { text: super-solium-david, alleluias: 1 }
  lauds/chapter: philipp-4-4-5
  vespers/antiphon-1: { text: veniet-dominus-et-non-tardabit, alleluias: 1 }
  vespers/antiphon-2: { text: ierusalem-gaude-gaudio, alleluias: 1 }
  vespers/antiphon-3: { text: dabo-in-sion, alleluias: 1 }
  vespers/antiphon-4: { text: montes-et-omnes, alleluias: 1 }
  vespers/antiphon-5: iuste-et-pie-vivamus
  vespers/canticle-antiphon: { text: beata-es-maria, alleluias: 1 }
  vespers/chapter: philipp-4-4-5

advent-4:
  lauds/antiphon-1: { text: canite-tuba-in-sion, alleluias: 2 }
  lauds/antiphon-2: { text: ecce-veniet-desideratus, alleluias: 1 }
  lauds/antiphon-3: { text: erunt-prava-in-directa, alleluias: 1 }
  lauds/antiphon-4: { text: dominus-veniet-occurrite, alleluias: 2 }
  lauds/antiphon-5: { text: omnipotens-sermo-tuus, alleluias: 1 }
  lauds/canticle-antiphon: { text: ave-maria-gratia-plena, alleluias: 1 }
  lauds/chapter: 1-cor-4-1-2
  vespers/antiphon-1: { text: canite-tuba-in-sion, alleluias: 2 }
  vespers/antiphon-2: { text: ecce-veniet-desideratus, alleluias: 1 }
  vespers/antiphon-3: { text: erunt-prava-in-directa, alleluias: 1 }
  vespers/antiphon-4: { text: dominus-veniet-occurrite, alleluias: 2 }
  vespers/antiphon-5: { text: omnipotens-sermo-tuus, alleluias: 1 }
  vespers/chapter: 1-cor-4-1-2

easter-2:
  lauds/canticle-antiphon: { text: ego-sum-pastor-ovium, alleluias: 2 }
  lauds/chapter: 1-petr-2-21-22
  vespers/canticle-antiphon: { text: ego-sum-pastor-pasco, alleluias: 1 }
  vespers/chapter: 1-petr-2-21-22

easter-3:
  lauds/canticle-antiphon: { text: modicum-et-non-videbitis-videbitis, alleluias: 2 }
  lauds/chapter: 1-petr-2-11
  vespers/canticle-antiphon: { text: amen-dico-vobis-plorabitis, alleluias: 1 }
  vespers/chapter: 1-petr-2-11

easter-4:
  lauds/canticle-antiphon: { text: vado-ad-eum-qui-misit, alleluias: 2 }
  lauds/chapter: iac-1-17
  vespers/canticle-antiphon: { text: vado-ad-eum-qui-misit-tristitia, alleluias: 1 }
  vespers/chapter: iac-1-17

easter-5:
  lauds/canticle-antiphon: { text: usque-modo-non-petistis, alleluias: 1 }
  lauds/chapter: iac-1-22-24
  vespers/canticle-antiphon: { text: petite-et-accipietis, alleluias: 1 }
  vespers/chapter: iac-1-22-24

easter:
  compline/haec-dies: haec-dies-quam
  lauds/antiphon-1: { text: angelus-autem-domini, alleluias: 2 }
  lauds/antiphon-2: { text: et-ecce-terraemotus, alleluias: 1 }
  lauds/antiphon-3: { text: erat-autem-aspectus, alleluias: 2 }
  lauds/antiphon-4: { text: prae-timore-autem, alleluias: 1 }
  lauds/antiphon-5: { text: respondens-autem-angelus, alleluias: 1 }
  lauds/canticle-antiphon: { text: et-valde-mane, alleluias: 1 }
  lauds/haec-dies: haec-dies-quam
  vespers/antiphon-1: { text: angelus-autem-domini, alleluias: 2 }
  vespers/antiphon-2: { text: et-ecce-terraemotus, alleluias: 1 }
  vespers/antiphon-3: { text: erat-autem-aspectus, alleluias: 2 }
  vespers/antiphon-4: { text: prae-timore-autem, alleluias: 1 }
  vespers/antiphon-5: { text: respondens-autem-angelus, alleluias: 1 }
  vespers/canticle-antiphon: { text: et-respicientes-viderunt, alleluias: 1 }
  vespers/haec-dies: haec-dies-quam

epiphany-2:
  lauds/canticle-antiphon: nuptiae-factae-sunt
  vespers/canticle-antiphon: { text: deficiente-vino-iussit, alleluias: 1 }

epiphany-3:
  lauds/canticle-antiphon: cum-descendisset-iesus
  vespers/canticle-antiphon: domine-si-vis-potes

epiphany-4-resumed:
  lauds/canticle-antiphon: ascendente-iesu-in-naviculam
  vespers/canticle-antiphon: domine-salva-nos-perimus

epiphany-4:
  lauds/canticle-antiphon: ascendente-iesu-in-naviculam
  vespers/canticle-antiphon: domine-salva-nos-perimus

epiphany-5-resumed:
  lauds/canticle-antiphon: domine-nonne-bonum
  vespers/canticle-antiphon: colligite-primum-zizania

epiphany-5:
  lauds/canticle-antiphon: domine-nonne-bonum
  vespers/canticle-antiphon: colligite-primum-zizania

epiphany-6-resumed:
  lauds/canticle-antiphon: simile-est-regnum-grano
  vespers/canticle-antiphon: simile-est-regnum-fermentatum

epiphany-6:
  lauds/canticle-antiphon: simile-est-regnum-grano
  vespers/canticle-antiphon: simile-est-regnum-fermentatum

holy-family:
  lauds/antiphon-1: post-triduum-invenerunt
  lauds/antiphon-2: dixit-mater-iesu
  lauds/antiphon-3: descendit-iesus-cum-eis-et
  lauds/antiphon-4: et-iesus-proficiebat
  lauds/antiphon-5: et-dicebant-unde
  lauds/canticle-antiphon: illumina-nos-domine
  lauds/chapter: luc-2-51
  lauds/hymn: o-gente-felix
  lauds/versicle: [ponam-universos-filios, et-multitudinem-pacis]
  vespers/antiphon-1: post-triduum-invenerunt
  vespers/antiphon-2: dixit-mater-iesu
  vespers/antiphon-3: descendit-iesus-cum-eis-et
  vespers/antiphon-4: et-iesus-proficiebat
  vespers/antiphon-5: et-dicebant-unde
  vespers/canticle-antiphon: maria-autem-conservabat
  vespers/chapter: luc-2-51
  vespers/hymn: o-lux-beata
  vespers/versicle: [ponam-universos-filios, et-multitudinem-pacis]

holy-name:
  lauds/antiphon-1: oleum-effusum-nomen-adolescentulae
  lauds/antiphon-2: scitote-quia-dominus
  lauds/antiphon-3: sitivit-anima-mea-ad-nomen
  lauds/antiphon-4: benedictum-nomen-gloriae
  lauds/antiphon-5: iuvenes-et-virgines
  lauds/canticle-antiphon: { text: dedit-se-ut-liberaret, alleluias: 1 }
  lauds/chapter: philipp-2-8-10
  lauds/hymn: iesu-decus-angelicum
  lauds/versicle: [adiutorium-nostrum-in-nomine, qui-fecit-caelum]
  vespers/antiphon-1: omnis-qui-invocaverit
  vespers/antiphon-2: sanctum-et-terribile
  vespers/antiphon-3: ego-autem-in-domino-exsultabo
  vespers/antiphon-4: a-solis-ortu
  vespers/antiphon-5: sacrificabo-hostiam-laudis
  vespers/canticle-antiphon: { text: vocabis-nomen-eius, alleluias: 1 }
  vespers/chapter: philipp-2-8-10
  vespers/hymn: iesu-dulcis-memoria
  vespers/versicle:
    - { text: sit-nomen-domini-benedictum, alleluias: 1 }
    - { text: ex-hoc-nunc, alleluias: 1 }

last-sunday-after-pentecost:
  lauds/canticle-antiphon: cum-videritis-abominationem
  vespers/canticle-antiphon: amen-dico-vobis-transibunt

lent-1:
  lauds/antiphon-1: cor-mundum-crea
  lauds/antiphon-2: o-domine-salvum
  lauds/antiphon-3: sic-benedicam-te-in-vita
  lauds/antiphon-4: in-spiritu-humilitatis
  lauds/antiphon-5: laudate-deum-caeli
  lauds/canticle-antiphon: ductus-est-iesus
  lauds/chapter: 2-cor-6-1-2
  vespers/canticle-antiphon: ecce-nunc-tempus
  vespers/chapter: 2-cor-6-1-2

lent-2:
  lauds/antiphon-1: domine-labia-mea-aperies
  lauds/antiphon-2: dextera-domini-fecit-exaltavit
  lauds/antiphon-3: factus-est-adiutor
  lauds/antiphon-4: trium-puerorum-cantemus
  lauds/antiphon-5: statuit-ea-in-aeternum
  lauds/canticle-antiphon: assumpsit-iesus-discipulos
  lauds/chapter: 1-thess-4-1
  vespers/canticle-antiphon: visionem-quam-vidistis
  vespers/chapter: 1-thess-4-1

lent-3:
  lauds/antiphon-1: fac-benigne-in-bona
  lauds/antiphon-2: dominus-mihi-adiutor
  lauds/antiphon-3: adhaesit-anima-mea-post
  lauds/antiphon-4: vim-virtutis-suae
  lauds/antiphon-5: sol-et-luna
  lauds/canticle-antiphon: cum-fortis-armatus
  lauds/chapter: ephes-5-1-2
  vespers/canticle-antiphon: extollens-vocem-quaedam
  vespers/chapter: ephes-5-1-2

lent-4:
  lauds/antiphon-1: tunc-acceptabis-sacrificium
  lauds/antiphon-2: bonum-est-sperare
  lauds/antiphon-3: me-suscepit-dextera
  lauds/antiphon-4: potens-es-domine
  lauds/antiphon-5: reges-terrae-et-omnes
  lauds/canticle-antiphon: cum-sublevasset-oculos
  lauds/chapter: gal-4-22-24
  vespers/canticle-antiphon: subiit-ergo-in-montem
  vespers/chapter: gal-4-22-24

low-sunday:
  lauds/canticle-antiphon: { text: cum-esset-sero, alleluias: 1 }
  lauds/chapter: 1-ioann-5-4
  vespers/canticle-antiphon: { text: post-dies-octo-clausis, alleluias: 2 }
  vespers/chapter: 1-ioann-5-4

palm-sunday:
  lauds/antiphon-1: dominus-deus-auxiliator
  lauds/antiphon-2: circumdantes-circumdederunt-me-et-in
  lauds/antiphon-3: iudica-causam-meam
  lauds/antiphon-4: cum-angelis-et-pueris
  lauds/antiphon-5: confundantur-qui-me-persequuntur
  lauds/canticle-antiphon: turba-multa-quae
  lauds/chapter: philipp-2-5-7
  vespers/canticle-antiphon: scriptum-est-enim
  vespers/chapter: philipp-2-5-7

passion-sunday:
  lauds/antiphon-1: vide-domine-afflictionem
  lauds/antiphon-2: in-tribulatione-invocavi
  lauds/antiphon-3: iudicasti-domine-causam
  lauds/antiphon-4: popule-meus-quid
  lauds/antiphon-5: numquid-redditur-pro-bono
  lauds/canticle-antiphon: dicebat-iesus-turbis
  lauds/chapter: hebr-9-11-12
  vespers/canticle-antiphon: abraham-pater-vester
  vespers/chapter: hebr-9-11-12

pentecost-2:
  lauds/canticle-antiphon: { text: homo-quidam-fecit, alleluias: 1 }
  vespers/canticle-antiphon: { text: exi-cito-in-plateas, alleluias: 1 }

pentecost-3:
  lauds/canticle-antiphon: { text: quis-ex-vobis, alleluias: 1 }
  vespers/canticle-antiphon: quae-mulier-habens

pentecost-4:
  lauds/canticle-antiphon: { text: ascendens-iesus-in-navim, alleluias: 1 }
  vespers/canticle-antiphon: praeceptor-per-totam

pentecost-5:
  lauds/canticle-antiphon: audistis-quia-dictum
  vespers/canticle-antiphon: { text: si-offers-munus, alleluias: 1 }

pentecost-6:
  lauds/canticle-antiphon: { text: cum-turba-multa, alleluias: 1 }
  vespers/canticle-antiphon: { text: misereor-super-turbam, alleluias: 1 }

pentecost-7:
  lauds/canticle-antiphon: { text: attendite-a-falsis, alleluias: 1 }
  vespers/canticle-antiphon: { text: non-potest-arbor, alleluias: 1 }

pentecost-8:
  lauds/canticle-antiphon: { text: ait-dominus-villico, alleluias: 1 }
  vespers/canticle-antiphon: quid-faciam-quia

pentecost-9:
  lauds/canticle-antiphon: { text: cum-appropinquaret-dominus, alleluias: 1 }
  vespers/canticle-antiphon: scriptum-est-enim-speluncam

pentecost-10:
  lauds/canticle-antiphon: stans-a-longe
  vespers/canticle-antiphon: descendit-hic-iustificatus

pentecost-11:
  lauds/canticle-antiphon: cum-transisset-dominus
  vespers/canticle-antiphon: bene-omnia-fecit

pentecost-12:
  lauds/canticle-antiphon: { text: magister-quid-faciendo, alleluias: 1 }
  vespers/canticle-antiphon: homo-quidam-descendebat

pentecost-13:
  lauds/canticle-antiphon: cum-transiret-iesus
  vespers/canticle-antiphon: { text: unus-autem-ex-illis, alleluias: 1 }

pentecost-14:
  lauds/canticle-antiphon: { text: nolite-solliciti-esse, alleluias: 1 }
  vespers/canticle-antiphon: { text: quaerite-primum-regnum, alleluias: 1 }

pentecost-15:
  lauds/canticle-antiphon: ibat-iesus-in-civitatem
  vespers/canticle-antiphon: propheta-magnus-surrexit

pentecost-16:
  lauds/canticle-antiphon: cum-intraret-iesus
  vespers/canticle-antiphon: { text: cum-vocatus-fueris, alleluias: 1 }

pentecost-17:
  lauds/canticle-antiphon: { text: magister-quod-est-mandatum, alleluias: 1 }
  vespers/canticle-antiphon: quid-vobis-videtur

pentecost-18:
  lauds/canticle-antiphon: dixit-dominus-paralytico
  vespers/canticle-antiphon: tulit-ergo-paralyticus

pentecost-19:
  lauds/canticle-antiphon: { text: dicite-invitatis-ecce, alleluias: 1 }
  vespers/canticle-antiphon: intravit-autem-rex-ut-videret

pentecost-20:
  lauds/canticle-antiphon: erat-quidam-regulus
  vespers/canticle-antiphon: cognovit-autem-pater

pentecost-21:
  lauds/canticle-antiphon: dixit-autem-dominus
  vespers/canticle-antiphon: { text: serve-nequam-omne, alleluias: 1 }

pentecost-22:
  lauds/canticle-antiphon: { text: magister-scimus-quia, alleluias: 1 }
  vespers/canticle-antiphon: { text: reddite-ergo-quae, alleluias: 1 }

pentecost-23:
  lauds/canticle-antiphon: dicebat-enim-intra
  vespers/canticle-antiphon: { text: at-iesus-conversus, alleluias: 1 }

pentecost:
  lauds/antiphon-1: { text: cum-complerentur-dies-pentecostes, alleluias: 1 }
  lauds/antiphon-2: { text: spiritus-domini-replevit-orbem, alleluias: 1 }
  lauds/antiphon-3: { text: repleti-sunt-omnes, alleluias: 2 }
  lauds/antiphon-4: { text: fontes-et-omnia, alleluias: 1 }
  lauds/antiphon-5: { text: loquebantur-variis-linguis, alleluias: 3 }
  lauds/canticle-antiphon: { text: accipite-spiritum-sanctum, alleluias: 1 }
  lauds/chapter: act-2-1-2
  lauds/hymn: beata-nobis-gaudia
  lauds/versicle:
    - { text: repleti-sunt-omnes-sancto, alleluias: 1 }
    - { text: et-coeperunt-loqui, alleluias: 1 }
  vespers/antiphon-1: { text: cum-complerentur-dies-pentecostes, alleluias: 1 }
  vespers/antiphon-2: { text: spiritus-domini-replevit-orbem, alleluias: 1 }
  vespers/antiphon-3: { text: repleti-sunt-omnes, alleluias: 2 }
  vespers/antiphon-4: { text: fontes-et-omnia, alleluias: 1 }
  vespers/antiphon-5: { text: loquebantur-variis-linguis, alleluias: 3 }
  vespers/canticle-antiphon: { text: hodie-completi-sunt, alleluias: 1 }
  vespers/chapter: act-2-1-2
  vespers/hymn: veni-creator-spiritus
  vespers/versicle:
    - { text: loquebantur-variis-linguis-apostoli, alleluias: 1 }
    - { text: magnalia-dei, alleluias: 1 }

quinquagesima:
  lauds/antiphon-1: secundum-multitudinem-miserationum
  lauds/antiphon-2: deus-meus-es-tu-et
  lauds/antiphon-3: ad-te-de-luce
  lauds/antiphon-4: hymnum-dicite-et-superexaltate
  lauds/antiphon-5: omnes-angeli-eius-laudate
  lauds/canticle-antiphon: ecce-ascendimus-ierosolymam
  lauds/chapter: 1-cor-13-1
  vespers/canticle-antiphon: stans-autem-iesus
  vespers/chapter: 1-cor-13-1

septuagesima:
  lauds/antiphon-1: miserere-mei-deus-delicto
  lauds/antiphon-2: confitebor-tibi-quoniam
  lauds/antiphon-3: deus-deus-meus-luce
  lauds/antiphon-4: benedictus-es-in-firmamento
  lauds/antiphon-5: laudate-dominum-de-caelis
  lauds/canticle-antiphon: simile-est-regnum-conducere
  lauds/chapter: 1-cor-9-24
  vespers/canticle-antiphon: dixit-paterfamilias-operariis
  vespers/chapter: 1-cor-9-24

sexagesima:
  lauds/antiphon-1: secundum-magnam-misericordiam
  lauds/antiphon-2: si-mihi-dominus
  lauds/antiphon-3: in-velamento-clamavi
  lauds/antiphon-4: hymnum-dicamus-domino
  lauds/antiphon-5: in-excelsis-laudate
  lauds/canticle-antiphon: cum-turba-plurima
  lauds/chapter: 2-cor-11-19-20
  vespers/canticle-antiphon: vobis-datum-est-nosse
  vespers/chapter: 2-cor-11-19-20

sunday-after-ascension:
  lauds/canticle-antiphon: { text: cum-venerit-paraclitus-perhibebit, alleluias: 1 }
  lauds/chapter: 1-petr-4-7-8
  vespers/canticle-antiphon: { text: haec-locutus-sum-vobis, alleluias: 1 }
  vespers/chapter: 1-petr-4-7-8

sunday-after-christmas:
  lauds/antiphon-1: { text: quem-vidistis-pastores, alleluias: 2 }
  lauds/antiphon-2: { text: genuit-puerpera-regem, alleluias: 1 }
  lauds/antiphon-3: { text: angelus-ad-pastores, alleluias: 1 }
  lauds/antiphon-4: { text: facta-est-cum-angelo, alleluias: 1 }
  lauds/antiphon-5: { text: parvulus-filius-hodie, alleluias: 2 }
  lauds/canticle-antiphon: { text: dum-medium-silentium-tenerent, alleluias: 1 }
  lauds/chapter: gal-4-1-2
  lauds/hymn: a-solis-ortus
  lauds/versicle:
    - { text: verbum-caro-factum, alleluias: 1 }
    - { text: et-habitavit-in-nobis, alleluias: 1 }
  vespers/antiphon-1: tecum-principium-in-die-virtutis
  vespers/antiphon-2: redemptionem-misit-dominus-mandavit
  vespers/antiphon-3: exortum-est-in-tenebris
  vespers/antiphon-4: apud-dominum-misericordia
  vespers/antiphon-5: de-fructu-ventris
  vespers/canticle-antiphon: puer-iesus-proficiebat
  vespers/chapter: gal-4-1-2
  vespers/hymn: iesu-redemptor-omnium
  vespers/versicle:
    - { text: verbum-caro-factum, alleluias: 1 }
    - { text: et-habitavit-in-nobis, alleluias: 1 }

trinity:
  lauds/antiphon-1: gloria-tibi-trinitas
  lauds/antiphon-2: laus-et-perennis
  lauds/antiphon-3: gloria-laudis-resonet
  lauds/antiphon-4: laus-deo-patri
  lauds/antiphon-5: ex-quo-omnia
  lauds/canticle-antiphon: benedicta-sit-sancta-creatrix
  lauds/chapter: rom-11-33
  lauds/hymn: tu-trinitatis-unitas
  lauds/versicle: [benedicamus-patrem-et-filium, laudemus-et-superexaltemus]
  vespers/antiphon-1: gloria-tibi-trinitas
  vespers/antiphon-2: laus-et-perennis
  vespers/antiphon-3: gloria-laudis-resonet
  vespers/antiphon-4: laus-deo-patri
  vespers/antiphon-5: ex-quo-omnia
  vespers/canticle-antiphon: te-deum-patrem
  vespers/chapter: rom-11-33
  vespers/hymn: iam-sol-recedit
  vespers/versicle: [benedictus-es-domine-caeli, et-laudabilis-et-gloriosus]
