# Where Divinum Officium keeps each piece of the Little Office, in each of its forms.
#   like    the office that supplies whatever this one does not name
#   pieces  the file and section of a piece, by its hour; a piece with no hour serves every hour that names none

little-office-year:
  pieces:
    hymn: Commune/C12:Hymnus minor

    matins/invitatory: Commune/C12:Invit
    matins/hymn: Commune/C11:Hymnus Matutinum
    matins/antiphon: Commune/C11:Ant Matutinum
    matins/versicle: Commune/C11:Versum 2
    matins/lesson-1: Commune/C12:Lectio1
    matins/lesson-2: Commune/C12:Lectio2
    matins/lesson-3: Commune/C12:Lectio3
    matins/responsory-1: Commune/C11:Responsory1
    matins/responsory-2: Commune/C12:Responsory2
    matins/responsory-3: Commune/C12:Responsory3
    matins/collect: Commune/C12:Oratio 2

    lauds/antiphon: Commune/C12:Ant Laudes
    lauds/chapter: Commune/C12:Capitulum Laudes
    lauds/hymn: Commune/C11:Hymnus Laudes
    lauds/versicle: Commune/C10:Versum 2
    lauds/canticle-antiphon: Commune/C10:Ant 2
    lauds/collect: Commune/C12:Oratio 2

    prime/chapter: Commune/C12:Capitulum Prima
    prime/versicle: Commune/C11:Versum 1
    prime/collect: Commune/C12:Oratio Prima

    terce/chapter: Commune/C12:Capitulum Tertia
    terce/versicle: Commune/C11:Versum 2
    terce/collect: Sancti/01-01:Oratio

    sext/chapter: Commune/C12:Capitulum Sexta
    sext/versicle: Commune/C10:Versum 2
    sext/collect: Commune/C12:Oratio Sexta

    none/chapter: Commune/C12:Capitulum Nona
    none/versicle: Commune/C12:Verse Nona
    none/collect: Commune/C12:Oratio Nona

    vespers/antiphon: Commune/C11:Ant Vespera
    vespers/chapter: Commune/C12:Capitulum Vespera
    vespers/hymn: Commune/C11:Hymnus Vespera
    vespers/versicle: Commune/C11:Versum 2
    vespers/canticle-antiphon: Commune/C10:Ant 1
    vespers/collect: Commune/C11:Oratio

    compline/chapter: Commune/C12:Capitulum Completorium
    compline/versicle: Commune/C10:Versum 0
    compline/canticle-antiphon: Commune/C12:Ant Completorium
    compline/collect: Commune/C12:Oratio Completorium

little-office-paschaltide:
  like: little-office-year
  pieces:
    canticle-antiphon: Commune/C10:Ant 1_Pasch

little-office-christmas:
  like: little-office-year
  pieces:
    collect: Sancti/01-01:Oratio
    canticle-antiphon: Sancti/01-01:Ant 3
    lauds/antiphon: Sancti/01-01:Ant Vespera
    lauds/canticle-antiphon: Sancti/01-01:Ant 2
    vespers/antiphon: Sancti/01-01:Ant Vespera

little-office-advent:
  like: little-office-year
  pieces:
    collect: Commune/C12:Oratio 2
    canticle-antiphon: Tempora/Adv1-0:Ant 2

    matins/antiphon-9: Commune/C12A:Ant Matutinum 9
    matins/lesson-1: Commune/C12A:Lectio1
    matins/lesson-2: Commune/C12A:Lectio2
    matins/lesson-3: Commune/C12A:Lectio3
    matins/responsory-1: Commune/C12A:Responsory1
    matins/responsory-2: Commune/C12A:Responsory2
    matins/responsory-3: Sancti/03-25:Responsory3

    lauds/antiphon: Sancti/03-25:Ant Vespera
    lauds/chapter: Sancti/03-25:Lectio Prima
    prime/chapter: Sancti/03-25:Capitulum Laudes
    terce/chapter: Sancti/03-25:Lectio Prima
    sext/chapter: Sancti/03-25:Capitulum Sexta
    none/chapter: Sancti/03-25:Capitulum Laudes
    none/versicle: Psalterium/Mariaant:Advent
    vespers/antiphon: Sancti/03-25:Ant Vespera
    vespers/chapter: Sancti/03-25:Lectio Prima
    compline/chapter: Sancti/03-25:Capitulum Laudes
    compline/versicle: Psalterium/Mariaant:Advent

little-office-annunciation:
  like: little-office-advent
