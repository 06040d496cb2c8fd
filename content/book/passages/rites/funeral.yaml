# A funeral: the body is met before Mass, and absolved and borne out after it.

rite/funeral/subvenite:
  - id: heading
    style: heading
    la: Ingréssus in ecclésiam
    en: Receiving the Body
    es: Recibimiento del cuerpo
    pt: Recepção do corpo
  - { id: stand, posture: stand }
  - id: rubric
    style: rubric
    la: 'Sacérdos córpori occúrrit illúdque aqua benedícta aspérgit. Dum in ecclésiam infértur, cantátur:'
    en: 'The priest meets the coffin and sprinkles it with holy water. As it is borne into the church, the choir sings:'
    es: 'El sacerdote recibe el féretro y lo rocía con agua bendita. Mientras es llevado al interior de la iglesia, se canta:'
    pt: 'O sacerdote recebe o caixão e o asperge com água benta. Enquanto é levado para dentro da igreja, canta-se:'
  - { id: subvenite, text: subvenite-sancti-dei, style: hymn, mark: response }
  - { id: suscipientes, text: suscipientes-animam-eius, style: hymn }
  - { id: offerentes, text: offerentes-eam-in-conspectu, style: hymn }
  - { id: suscipiat, text: suscipiat-te-christus, style: hymn, mark: versicle }
  - { id: suscipientes-2, text: suscipientes-animam-eius, style: hymn, mark: response }
  - { id: offerentes-2, text: offerentes-eam-in-conspectu, style: hymn }
  - { id: requiem, text: requiem-aeternam-dona-ei, style: hymn, mark: versicle }
  - { id: offerentes-3, text: offerentes-eam-in-conspectu, style: hymn, mark: response }

rite/funeral/non-intres:
  - { id: heading, style: heading, la: Absolútio, en: Absolution, es: Absolución, pt: Absolvição }
  - { id: stand, posture: stand }
  - id: rubric
    style: rubric
    la: 'Omísso último Evangélio, sacérdos, pluviáli nigro indútus, ad féretrum accédit et dicit:'
    en: 'There is no Last Gospel. The priest puts on a black cope, goes to the coffin and says:'
    es: 'No hay último Evangelio. El sacerdote se pone la capa pluvial negra, va junto al féretro y dice:'
    pt: 'Não há último Evangelho. O sacerdote veste o pluvial preto, vai até o caixão e diz:'
  - { id: non-intres, text: non-intres-in-iudicium }
  - { id: conclusion, text: qui-vivis-et-regnas }
  - { id: non-intres, use: common/amen }

rite/funeral/libera-me:
  - { id: heading, style: heading, la: Líbera me, en: Libera me, es: Libera me, pt: Libera me }
  - { id: libera-me, text: libera-me-domine-de-morte, style: hymn, mark: response }
  - { id: tremens, text: tremens-factus-sum, style: hymn, mark: versicle }
  - { id: quando, text: quando-caeli-movendi, style: hymn, mark: response }
  - { id: dies-illa, text: dies-illa-dies-irae, style: hymn, mark: versicle }
  - { id: dum-veneris, text: dum-veneris-iudicare, style: hymn, mark: response }
  - { id: requiem, text: requiem-aeternam-dona, style: hymn, mark: versicle }
  - { id: libera-me-again, text: libera-me-domine-de-morte, style: hymn, mark: response }

rite/funeral/absolution:
  - id: heading
    style: heading
    la: Aspérsio et incensátio
    en: Sprinkling and Incensing
    es: Aspersión e incensación
    pt: Aspersão e incensação
  - { id: short, use: common/kyrie }
  - id: rubric
    style: rubric
    la: Sacérdos íncipit Pater noster, quod omnes secréto prosequúntur. Ínterim féretrum aspérgit et incénsat.
    en: The priest begins the Our Father, and all go on in silence. Meanwhile he sprinkles the coffin and incenses it.
    es: El sacerdote comienza el Padrenuestro, y todos lo siguen en silencio. Entretanto rocía e inciensa el féretro.
    pt: O sacerdote começa o Pai-Nosso, e todos o continuam em silêncio. Enquanto isso, asperge e incensa o caixão.
  - { id: pater-noster, use: common/et-ne-nos }
  - { id: a-porta, text: a-porta-inferi, mark: versicle }
  - { id: a-porta-2, text: erue-domine-animam, mark: response }
  - { id: requiescat, text: requiescat-in-pace, mark: versicle }
  - { id: requiescat, use: common/amen }
  - { id: closing, use: hours/domine-exaudi }
  - { id: greeting, use: common/dominus-vobiscum }

# The two have the same ids, so that the place is kept when the choice is changed.
rite/funeral/prayer-for-a-man:
  - { id: prayer, use: rite/funeral/prayer-heading }
  - { id: prayer, text: deus-cui-proprium-famuli }
  - { id: prayer, use: common/per-christum }
  - { id: prayer, use: common/amen }

rite/funeral/prayer-for-a-woman:
  - { id: prayer, use: rite/funeral/prayer-heading }
  - { id: prayer, text: deus-cui-proprium-famulae }
  - { id: prayer, use: common/per-christum }
  - { id: prayer, use: common/amen }

rite/funeral/prayer-heading:
  - { id: heading, style: heading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: oremus, text: oremus }

rite/funeral/in-paradisum:
  - { id: heading, style: heading, la: In paradísum, en: In paradisum, es: In paradisum, pt: In paradisum }
  - id: rubric
    style: rubric
    la: 'Dum corpus ad sepúlcrum defértur, cantátur:'
    en: 'As the body is borne out to the grave, the choir sings:'
    es: 'Mientras se lleva el cuerpo a la sepultura, se canta:'
    pt: 'Enquanto o corpo é levado à sepultura, canta-se:'
  - { id: in-paradisum, text: in-paradisum-deducant, style: hymn, mark: antiphon }
  - { id: chorus, text: chorus-angelorum-te-suscipiat, style: hymn }
