# Holy Thursday: the procession to the place of repose, and the stripping of the altars.

rite/holy-thursday/procession:
  - id: heading
    style: heading
    la: Translátio Sacraménti
    en: Procession to the Altar of Repose
    es: Traslado del Santísimo al monumento
    pt: Transladação do Santíssimo
  - { id: kneel, posture: kneel }
  - id: rubric
    style: rubric
    la: Omíssis benedictióne et último Evangélio, sacérdos Sacraméntum in crástinum servándum ad locum repositiónis defert.
    en: There is no blessing or Last Gospel. The priest carries the Blessed Sacrament to the altar where it is kept for tomorrow.
    es: No hay bendición ni último Evangelio. El sacerdote lleva el Santísimo al monumento, donde se reserva para mañana.
    pt: Não há bênção nem último Evangelho. O sacerdote leva o Santíssimo ao altar da reposição, onde fica guardado para amanhã.
  - { id: pange-lingua, text: pange-lingua-gloriosi-sanguinisque, style: hymn }
  - { id: nobis-datus, text: nobis-datus-nobis, style: hymn }
  - { id: in-supremae, text: in-supremae-nocte, style: hymn }
  - { id: verbum-caro, text: verbum-caro-panem, style: hymn }
  - id: arrival
    style: rubric
    la: 'Hæ strophæ, si opus est, repetúntur. In loco repositiónis Sacraméntum incensátur, dum cánitur:'
    en: 'These verses are repeated if need be. At the altar of repose the Sacrament is incensed, while all sing:'
    es: 'Estas estrofas se repiten si hace falta. En el monumento se inciensa el Santísimo mientras se canta:'
    pt: 'Repetem-se estas estrofes, se for preciso. No altar da reposição, incensa-se o Santíssimo enquanto se canta:'
  - { id: tantum-ergo, text: tantum-ergo-sacramentum, style: hymn }
  - { id: genitori, text: genitori-genitoque-laus, style: hymn }
  - id: adoration
    style: rubric
    la: Sacraméntum in tabernáculo repónitur, et omnes aliquámdiu in siléntio adórant.
    en: The Sacrament is placed in the tabernacle, and all adore for a while in silence.
    es: Se reserva el Santísimo en el sagrario, y todos lo adoran un rato en silencio.
    pt: O Santíssimo é posto no sacrário, e todos O adoram por algum tempo em silêncio.

rite/holy-thursday/stripping:
  - id: heading
    style: heading
    la: Denudátio altárium
    en: Stripping of the Altars
    es: Despojo de los altares
    pt: Desnudação dos altares
  - { id: stand, posture: stand }
  - id: rubric
    style: rubric
    la: Sacérdos, stola violácea indútus, altária denúdat, dum psalmus recitátur.
    en: The priest returns in a violet stole and strips the altars, while the psalm is recited.
    es: El sacerdote vuelve con estola morada y despoja los altares, mientras se reza el salmo.
    pt: O sacerdote volta de estola roxa e desnuda os altares, enquanto se reza o salmo.
  - { id: before-psalm, use: rite/holy-thursday/diviserunt }
  - { id: citation, style: citation, la: 'Ps 21:2-32' }
  - { id: psalm, use: rite/holy-thursday/psalm-21 }
  - { id: after-psalm, use: rite/holy-thursday/diviserunt }
  - id: watching
    style: rubric
    la: In loco repositiónis adorátio saltem usque ad médiam noctem protráhitur.
    en: Adoration goes on at the altar of repose until midnight at least.
    es: La adoración continúa ante el monumento al menos hasta la medianoche.
    pt: A adoração continua no altar da reposição pelo menos até a meia-noite.

rite/holy-thursday/diviserunt:
  - { id: antiphon, text: diviserunt-sibi-vestimenta, style: hymn, mark: antiphon }

rite/holy-thursday/psalm-21:
  - { id: verse, text: psalm-21, style: hymn }
