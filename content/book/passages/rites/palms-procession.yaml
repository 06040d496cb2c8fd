# Palm Sunday: the procession.

rite/palms/procession:
  - id: heading
    style: heading
    la: Procéssio cum ramis
    en: Procession with Palms
    es: Procesión de los ramos
    pt: Procissão dos ramos
  - { id: procedamus, text: procedamus-in-pace, mark: versicle }
  - { id: procedamus-2, text: in-nomine-christi, mark: response }
  - id: rubric
    style: rubric
    la: Fidéles ramos gestántes sacerdótem sequúntur. Cantántur hæ antíphonæ, omnes vel áliquæ.
    en: Follow the priest, carrying your palm. All or some of these antiphons are sung.
    es: Los fieles siguen al sacerdote con los ramos. Se cantan estas antífonas, todas o algunas.
    pt: Os fiéis seguem o sacerdote com os ramos. Cantam-se estas antífonas, todas ou algumas.
  - { id: occurrunt, text: occurrunt-turbae-cum-floribus, style: hymn, mark: antiphon }
  - { id: cum-angelis, text: cum-angelis-et-pueris, style: hymn, mark: antiphon }
  - { id: turba-multa, text: turba-multa-quae, style: hymn, mark: antiphon }
  - { id: coeperunt-citation, style: citation, la: 'Luc 19:37-38' }
  - { id: coeperunt, text: coeperunt-omnes-turbae, style: hymn, mark: antiphon }

  - id: hymn-heading
    style: subheading
    la: Hymnus ad Christum Regem
    en: Hymn to Christ the King
    es: Himno a Cristo Rey
    pt: Hino a Cristo Rei
  - { id: gloria-laus, text: gloria-laus-et-honor, style: hymn }
  - { id: gloria-laus, use: rite/palms/gloria-laus }
  - { id: israel, text: israel-es-tu-rex-davidis, style: hymn }
  - { id: israel, use: rite/palms/gloria-laus }
  - { id: coetus, text: coetus-in-excelsis, style: hymn }
  - { id: coetus, use: rite/palms/gloria-laus }
  - { id: plebs-hebraea, text: plebs-hebraea-tibi, style: hymn }
  - { id: plebs-hebraea, use: rite/palms/gloria-laus }
  - { id: hi-tibi, text: hi-tibi-passuro, style: hymn }
  - { id: hi-tibi, use: rite/palms/gloria-laus }
  - { id: hi-placuere, text: hi-placuere-tibi, style: hymn }
  - { id: hi-placuere, use: rite/palms/gloria-laus }

  - { id: before-psalm, use: rite/palms/omnes-collaudant }
  - { id: psalm-citation, style: citation, la: 'Ps 147:12-20' }
  - { id: psalm, text: psalm-147, style: hymn }
  - { id: doxology, style: hymn, use: common/gloria-patri }
  - { id: after-psalm, use: rite/palms/omnes-collaudant }
  - { id: fulgentibus, text: fulgentibus-palmis-prosternimur, style: hymn, mark: antiphon }
  - { id: ave-rex, text: ave-rex-noster, style: hymn, mark: antiphon }
  - { id: te-enim, text: te-enim-ad-salutarem, style: hymn }
  - id: christus-vincit
    style: rubric
    la: Addi potest «Christus vincit» vel álius cantus in honórem Christi Regis.
    en: “Christus vincit” or another hymn to Christ the King may be added.
    es: Puede añadirse «Christus vincit» u otro canto a Cristo Rey.
    pt: Pode-se acrescentar «Christus vincit» ou outro canto a Cristo Rei.

  - id: entering
    style: rubric
    la: 'Dum sacérdos ecclésiam ingréditur:'
    en: 'As the priest comes in by the church door:'
    es: 'Al entrar el sacerdote en la iglesia:'
    pt: 'Quando o sacerdote entra na igreja:'
  - { id: ingrediente, text: ingrediente-domino-in-sanctam, style: hymn, mark: antiphon }
  - { id: ingrediente, use: rite/palms/cum-ramis }
  - { id: cum-audisset, text: cum-audisset-populus, style: hymn, mark: versicle }
  - { id: cum-audisset, use: rite/palms/cum-ramis }

  - id: closing-rubric
    style: rubric
    la: Sacérdos ad altáre, versus pópulum, processiónem conclúdit.
    en: At the altar the priest faces the people and ends the procession.
    es: En el altar, de cara al pueblo, el sacerdote concluye la procesión.
    pt: No altar, voltado para o povo, o sacerdote conclui a procissão.
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: closing, use: common/oremus }
  - { id: closing-prayer, text: domine-iesu-christe-decantavimus }
  - { id: closing, use: common/amen }

rite/palms/gloria-laus:
  - { id: refrain, text: gloria-laus-et-honor, style: people, mark: response }

rite/palms/omnes-collaudant:
  - { id: antiphon, text: omnes-collaudant-nomen, style: hymn, mark: antiphon }

rite/palms/cum-ramis:
  - { id: cum-ramis, text: cum-ramis-palmarum, style: hymn, mark: response }
