# Holy Thursday: the washing of feet.

rite/holy-thursday/washing:
  - id: heading
    style: heading
    la: Lótio pedum
    en: Washing of the Feet
    es: Lavatorio de los pies
    pt: Lava-pés
  - id: rubric
    style: rubric
    la: Post homilíam sacérdos pedes duódecim virórum laváre potest. Ínterim cantántur hæ antíphonæ, omnes vel áliquæ.
    en: After the homily the priest may wash the feet of twelve men, while all or some of these antiphons are sung.
    es: Tras la homilía el sacerdote puede lavar los pies a doce varones, mientras se cantan estas antífonas, todas o algunas.
    pt: Após a homilia, o sacerdote pode lavar os pés de doze homens, enquanto se cantam estas antífonas, todas ou algumas.
  - { id: mandatum-citation, style: citation, la: 'Ioann 13:34; Ps 118:1' }
  - { id: mandatum, text: mandatum-novum-do-vobis, style: hymn, mark: antiphon }
  - { id: mandatum-2, text: beati-immaculati-in-via-qui, style: hymn }
  - { id: mandatum-3, text: mandatum-novum-do-vobis, style: hymn, mark: antiphon }
  - { id: postquam-citation, style: citation, la: 'Ioann 13:4-5, 15; Ps 47:2' }
  - { id: postquam, text: postquam-surrexit-dominus, style: hymn, mark: antiphon }
  - { id: postquam-2, text: magnus-dominus-et-laudabilis, style: hymn }
  - { id: postquam-3, text: postquam-surrexit-dominus, style: hymn, mark: antiphon }
  - { id: dominus-iesus-citation, style: citation, la: 'Ioann 13:12-13, 15; Ps 84:2' }
  - { id: dominus-iesus, text: dominus-iesus-postquam, style: hymn, mark: antiphon }
  - { id: dominus-iesus-2, text: benedixisti-domine-terram, style: hymn }
  - { id: dominus-iesus-3, text: dominus-iesus-postquam, style: hymn, mark: antiphon }
  - { id: domine-citation, style: citation, la: 'Ioann 13:6-8' }
  - { id: domine, text: domine-tu-mihi, style: hymn, mark: antiphon }
  - { id: domine-2, text: venit-ergo-ad-simonem, style: hymn, mark: versicle }
  - { id: domine-3, text: domine-tu-mihi, style: hymn, mark: antiphon }
  - { id: domine-4, text: quod-ego-facio, style: hymn, mark: versicle }
  - { id: domine-5, text: domine-tu-mihi, style: hymn, mark: antiphon }
  - { id: si-ego-citation, style: citation, la: 'Ioann 13:14; Ps 48:2' }
  - { id: si-ego, text: si-ego-dominus, style: hymn, mark: antiphon }
  - { id: si-ego-2, text: audite-haec-omnes, style: hymn }
  - { id: si-ego-3, text: si-ego-dominus, style: hymn, mark: antiphon }
  - { id: in-hoc-citation, style: citation, la: 'Ioann 13:35' }
  - { id: in-hoc, text: in-hoc-cognoscent, style: hymn, mark: antiphon }
  - { id: in-hoc-2, text: dixit-iesus-discipulis, style: hymn, mark: versicle }
  - { id: in-hoc-3, text: in-hoc-cognoscent, style: hymn, mark: antiphon }
  - { id: maneant-citation, style: citation, la: '1 Cor 13:13' }
  - { id: maneant, text: maneant-in-vobis, style: hymn, mark: antiphon }
  - { id: maneant-2, text: nunc-autem-manent, style: hymn, mark: versicle }
  - { id: maneant-3, text: maneant-in-vobis, style: hymn, mark: antiphon }
  - id: ubi-caritas-rubric
    style: rubric
    la: 'Lotióne ad finem vergénte, semper cantátur:'
    en: 'Towards the end of the washing, this is always sung:'
    es: 'Hacia el final del lavatorio se canta siempre:'
    pt: 'Perto do fim do lava-pés, canta-se sempre:'
  - { id: before-congregavit, use: rite/holy-thursday/ubi-caritas }
  - { id: congregavit, text: congregavit-nos-in-unum, style: hymn }
  - { id: before-simul-ergo, use: rite/holy-thursday/ubi-caritas }
  - { id: simul-ergo, text: simul-ergo-cum-in-unum, style: hymn }
  - { id: before-simul-quoque, use: rite/holy-thursday/ubi-caritas }
  - { id: simul-quoque, text: simul-quoque-cum-beatis, style: hymn }

  - { id: stand, posture: stand }
  - id: closing-rubric
    style: rubric
    la: Sacérdos ad altáre revérsus íncipit «Pater noster», quod secréto proséquitur.
    en: Back at the altar, the priest begins the Our Father aloud and goes on in silence.
    es: De vuelta en el altar, el sacerdote comienza el Padrenuestro en voz alta y lo prosigue en secreto.
    pt: De volta ao altar, o sacerdote começa o Pai-nosso em voz alta e o prossegue em silêncio.
  - { id: pater-noster, text: pater-noster-qui-es-in-cotidianum, silent: true }
  - { id: et-ne-nos, text: et-ne-nos-inducas, mark: versicle }
  - { id: et-ne-nos-2, text: sed-libera-nos-a-malo, mark: response }
  - { id: versicles, text: tu-mandasti-mandata-lavasti, mark: versicle }
  - { id: domine-exaudi, text: domine-exaudi-orationem-meam, mark: versicle }
  - { id: domine-exaudi-2, text: et-clamor-meus, mark: response }
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: closing, use: common/oremus }
  - { id: closing-prayer, text: adesto-domine-quaesumus }
  - { id: closing, use: common/amen }

rite/holy-thursday/ubi-caritas:
  - { id: refrain, text: ubi-caritas-et-amor, style: people, mark: antiphon }
