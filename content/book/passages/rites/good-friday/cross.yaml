# The unveiling of the Cross, and the Reproaches and antiphon that are sung during its adoration.

rite/good-friday/unveiling:
  - id: heading
    style: heading
    la: Detéctio Crucis
    en: Unveiling of the Cross
    es: Descubrimiento de la Cruz
    pt: Descobrimento da Cruz
  - id: top
    style: rubric
    la: Crux veláta e sacristía affértur. Sacérdos summitátem eius détegit.
    en: The veiled Cross is brought from the sacristy. The priest uncovers the top of it.
    es: Traen de la sacristía la Cruz velada. El sacerdote descubre la parte superior.
    pt: A Cruz velada é trazida da sacristia. O sacerdote descobre a parte de cima.
  - { id: first, use: rite/good-friday/ecce-lignum }
  - id: arm
    style: rubric
    la: Bráchium déxterum détegit, et áltius cantat.
    en: He uncovers the right arm, and sings on a higher note.
    es: Descubre el brazo derecho y canta en tono más alto.
    pt: Descobre o braço direito e canta em tom mais alto.
  - { id: second, use: rite/good-friday/ecce-lignum }
  - id: whole
    style: rubric
    la: In médio altáris totam Crucem détegit et élevat.
    en: At the middle of the altar he uncovers the whole Cross and lifts it up.
    es: En el centro del altar descubre toda la Cruz y la eleva.
    pt: No meio do altar, descobre toda a Cruz e a eleva.
  - { id: third, use: rite/good-friday/ecce-lignum }

rite/good-friday/ecce-lignum:
  - { id: ecce-lignum, text: ecce-lignum-crucis, mark: versicle }
  - { id: kneel, posture: kneel }
  - id: silence
    style: rubric
    la: Omnes parúmper in siléntio adórant.
    en: All adore for a moment in silence.
    es: Todos adoran un momento en silencio.
    pt: Todos adoram por um momento em silêncio.
  - { id: stand, posture: stand }

rite/good-friday/adoration:
  - id: heading
    style: heading
    la: Adorátio Crucis
    en: Adoration of the Cross
    es: Adoración de la Cruz
    pt: Adoração da Cruz
  - { id: sit, posture: sit }
  - id: kiss
    style: rubric
    la: Post clerum fidéles accédunt, semel genufléctunt et pedes Crucifíxi osculántur.
    en: After the clergy, the people come forward, genuflect once and kiss the feet of the Crucified.
    es: Tras el clero, los fieles se acercan, hacen una genuflexión y besan los pies del Crucificado.
    pt: Depois do clero, os fiéis se aproximam, fazem uma genuflexão e beijam os pés do Crucificado.
  - id: chants
    style: rubric
    la: Cantus prodúcitur quámdiu durat adorátio.
    en: The choir sings as much of what follows as the adoration needs.
    es: El coro canta lo que sigue mientras dure la adoración.
    pt: O coro canta o que segue enquanto durar a adoração.

rite/good-friday/reproaches:
  - { id: heading, style: heading, la: Impropéria, en: The Reproaches, es: Improperios, pt: Impropérios }
  - { id: popule-meus, text: popule-meus-quid-contristavi, style: hymn, mark: versicle }
  - { id: popule-meus-2, text: quia-eduxi-te-de-terra, style: hymn, mark: versicle }
  - { id: first-trisagion, use: rite/good-friday/trisagion }
  - { id: desert, text: quia-eduxi-te-per-desertum, style: hymn, mark: versicle }
  - { id: second-trisagion, use: rite/good-friday/trisagion }
  - { id: vineyard, text: quid-ultra-debui, style: hymn, mark: versicle }
  - { id: third-trisagion, use: rite/good-friday/trisagion }
  - { id: firstborn, text: ego-propter-te-flagellavi, style: hymn, mark: versicle }
  - { id: firstborn-refrain, use: rite/good-friday/popule-meus }
  - { id: pharaoh, text: ego-eduxi-te-de-aegypto, style: hymn, mark: versicle }
  - { id: pharaoh-refrain, use: rite/good-friday/popule-meus }
  - { id: sea, text: ego-ante-te-aperui, style: hymn, mark: versicle }
  - { id: sea-refrain, use: rite/good-friday/popule-meus }
  - { id: cloud, text: ego-ante-te-praeivi, style: hymn, mark: versicle }
  - { id: cloud-refrain, use: rite/good-friday/popule-meus }
  - { id: manna, text: ego-te-pavi, style: hymn, mark: versicle }
  - { id: manna-refrain, use: rite/good-friday/popule-meus }
  - { id: rock, text: ego-te-potavi, style: hymn, mark: versicle }
  - { id: rock-refrain, use: rite/good-friday/popule-meus }
  - { id: kings, text: ego-propter-te-chananaeorum, style: hymn, mark: versicle }
  - { id: kings-refrain, use: rite/good-friday/popule-meus }
  - { id: sceptre, text: ego-dedi-tibi, style: hymn, mark: versicle }
  - { id: sceptre-refrain, use: rite/good-friday/popule-meus }
  - { id: gibbet, text: ego-te-exaltavi, style: hymn, mark: versicle }
  - { id: gibbet-refrain, use: rite/good-friday/popule-meus }

rite/good-friday/trisagion:
  # One choir sings in Greek, and the other answers in Latin.
  - { id: holy, text: agios-o-theos, style: hymn }

rite/good-friday/popule-meus:
  - { id: popule-meus, text: popule-meus-quid-contristavi, style: hymn, mark: response }

rite/good-friday/crucem-tuam:
  - { id: title, style: subheading, la: Antíphona, en: Antiphon, es: Antífona, pt: Antífona }
  - { id: antiphon, text: crucem-tuam-adoramus, style: hymn, mark: antiphon }
  - { id: citation, style: citation, la: 'Ps 66:2' }
  - { id: psalm, text: deus-misereatur-nostri, style: hymn, mark: versicle }
  - { id: repeated, text: crucem-tuam-adoramus, style: hymn, mark: antiphon }
