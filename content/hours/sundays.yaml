# Where Divinum Officium keeps the offices that are said on a Sunday. `like` and `pieces` are as in little-office.yaml.
#   files   searched in order, under the upstream's usual section names
#   season  the upstream's name for the season, where a text depends on it
# A day that is not listed has its whole office in a file of the same name as its Mass.

# What the Sundays of a season share
sunday:
  pieces:
    lauds/antiphon: Psalterium/Psalmi/Psalmi major:Day0 Laudes1
    lauds/chapter: Psalterium/Special/Major Special:Dominica Laudes
    lauds/hymn: Psalterium/Special/Major Special:Hymnus Day0 Laudes
    lauds/versicle: Psalterium/Special/Major Special:Dominica Versum 2
    vespers/antiphon: Psalterium/Psalmi/Psalmi major:Day0 Vespera
    vespers/chapter: Psalterium/Special/Major Special:Dominica Vespera
    vespers/hymn: Psalterium/Special/Major Special:Hymnus Day0 Vespera
    vespers/versicle: Psalterium/Special/Major Special:Dominica Versum 3
    compline/hymn: Psalterium/Special/Minor Special:Hymnus Completorium
    compline/chapter: Psalterium/Special/Minor Special:Completorium
    compline/versicle: Psalterium/Special/Minor Special:Versum 4
    compline/canticle-antiphon: Psalterium/Special/Minor Special:Ant 4
sunday-in-winter:
  like: sunday
  pieces:
    lauds/hymn: Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis
sunday-in-septuagesima:
  like: sunday-in-winter
  pieces:
    lauds/versicle: Tempora/Quadp1-0:Versum 2
sunday-in-advent:
  pieces:
    lauds/hymn: Psalterium/Special/Major Special:Hymnus Adv Laudes
    lauds/versicle: Psalterium/Special/Major Special:Adv Versum 2
    vespers/hymn: Psalterium/Special/Major Special:Hymnus Adv Vespera
    vespers/versicle: Psalterium/Special/Major Special:Adv Versum 3
sunday-in-lent:
  like: sunday
  pieces:
    lauds/hymn: Psalterium/Special/Major Special:Hymnus Quad Laudes
    lauds/versicle: Psalterium/Special/Major Special:Quad Versum 2
    vespers/hymn: Psalterium/Special/Major Special:Hymnus Quad Vespera
    vespers/versicle: Psalterium/Special/Major Special:Quad Versum 3
sunday-in-passiontide:
  like: sunday
  season: Passionis
  pieces:
    lauds/hymn: Psalterium/Special/Major Special:Hymnus Quad5 Laudes
    lauds/versicle: Psalterium/Special/Major Special:Quad5 Versum 2
    vespers/hymn: Psalterium/Special/Major Special:Hymnus Quad5 Vespera
    vespers/versicle: Psalterium/Special/Major Special:Quad5 Versum 3
sunday-in-easter:
  pieces:
    lauds/hymn: Psalterium/Special/Major Special:Hymnus Pasch Laudes
    lauds/versicle: Psalterium/Special/Major Special:Pasch Versum 2
    vespers/hymn: Psalterium/Special/Major Special:Hymnus Pasch Vespera
    vespers/versicle: Psalterium/Special/Major Special:Pasch Versum 3
sunday-in-ascension:
  files: [Tempora/Pasc6-0, Tempora/Pasc5-4]

# The antiphons of the last days of Advent
december-17:
  pieces:
    vespers/canticle-antiphon: Psalterium/Special/Major Special:Adv Ant 17
december-18:
  pieces:
    vespers/canticle-antiphon: Psalterium/Special/Major Special:Adv Ant 18
december-19:
  pieces:
    vespers/canticle-antiphon: Psalterium/Special/Major Special:Adv Ant 19
december-20:
  pieces:
    vespers/canticle-antiphon: Psalterium/Special/Major Special:Adv Ant 20
december-21:
  pieces:
    lauds/canticle-antiphon: Psalterium/Special/Major Special:Adv Ant 21L
    vespers/canticle-antiphon: Psalterium/Special/Major Special:Adv Ant 21
december-22:
  pieces:
    vespers/canticle-antiphon: Psalterium/Special/Major Special:Adv Ant 22
december-23:
  pieces:
    lauds/canticle-antiphon: Psalterium/Special/Major Special:Adv Ant 23L
    vespers/canticle-antiphon: Psalterium/Special/Major Special:Adv Ant 23

easter:
  files: [Tempora/Pasc0-0]
  pieces:
    haec-dies: Tempora/Pasc0-0:Versum 2

# Days that draw on a Common or on another feast
immaculate-conception: { files: [Sancti/12-08, Commune/C11] }
christmas-eve: { files: [Sancti/12-24s], like: sunday-in-advent }
christmas: { files: [Sancti/12-25] }
sunday-after-christmas: { files: [Tempora/Nat1-0, Sancti/12-25] }
octave-day-of-christmas: { files: [Sancti/01-01, Sancti/12-25] }
purification: { files: [Sancti/02-02, Commune/C11] }
peter-and-paul: { files: [Sancti/06-29, Commune/C1] }
assumption: { files: [Sancti/08-15, Commune/C11] }
holy-cross: { files: [Sancti/09-14, Sancti/05-03] }
michael: { files: [Sancti/09-29, Sancti/05-08] }
all-saints: { files: [Sancti/11-01, Commune/C3] }
dedication-of-the-lateran: { files: [Sancti/11-09, Commune/C8] }

# Sundays after Epiphany that are said in November
epiphany-4-resumed: { like: epiphany-4 }
epiphany-5-resumed: { like: epiphany-5 }
epiphany-6-resumed: { like: epiphany-6 }
