# Pange, lingua, gloriósi láuream, with the two halves of its refrain in turn. The Spanish is that of the Office.

rite/good-friday/hymn:
  - id: heading
    style: heading
    la: Crux fidélis
    en: 'Hymn: Faithful Cross'
    es: 'Himno: Crux fidelis'
    pt: 'Hino: Crux fidelis'
  - id: refrain
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 233
    en: { lines: 235 }
    es: { from: 'do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes', lines: 13-18, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 237 }
  - id: pange-lingua
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 234-239
    join: true
    en: { lines: 236-241 }
    es: { from: 'do:horas/Psalterium/Special/Matutinum Special:Hymnus Quad5', lines: 1-6, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 238-243, join: true }
  - { id: after-pange-lingua, use: rite/good-friday/crux-fidelis }
  - id: de-parentis
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 241-246
    join: true
    en: { lines: 243-248 }
    es: { from: 'do:horas/Psalterium/Special/Matutinum Special:Hymnus Quad5', lines: 7-12, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 245-250, join: true }
  - { id: after-de-parentis, use: rite/good-friday/dulce-lignum }
  - id: hoc-opus
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 248-253
    join: true
    en: { lines: 250-255 }
    es: { from: 'do:horas/Psalterium/Special/Matutinum Special:Hymnus Quad5', lines: 13-18, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 252-257, join: true }
  - { id: after-hoc-opus, use: rite/good-friday/crux-fidelis }
  - id: quando-venit
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 255-260
    join: true
    en: { lines: 257-262 }
    es: { from: 'do:horas/Psalterium/Special/Matutinum Special:Hymnus Quad5', lines: 19-24, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 259-264, join: true }
  - { id: after-quando-venit, use: rite/good-friday/dulce-lignum }
  - id: vagit-infans
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 262-267
    join: true
    en: { lines: 264-269 }
    es: { from: 'do:horas/Psalterium/Special/Matutinum Special:Hymnus Quad5', lines: 25-30, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 266-271, join: true }
  - { id: after-vagit-infans, use: rite/good-friday/crux-fidelis }
  - id: lustra-sex
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 269-274
    join: true
    en: { lines: 271-276 }
    es: { from: 'do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes', lines: 1-6, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 273-278, join: true }
  - { id: after-lustra-sex, use: rite/good-friday/dulce-lignum }
  - id: felle-potus
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 276-281
    join: true
    en: { lines: 278-283 }
    es: { from: 'do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes', lines: 7-12, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 280-285, join: true }
  - { id: after-felle-potus, use: rite/good-friday/crux-fidelis }
  - id: flecte-ramos
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 283-288
    join: true
    en: { lines: 285-290 }
    es: { from: 'do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes', lines: 19-24, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 287-292, join: true }
  - { id: after-flecte-ramos, use: rite/good-friday/dulce-lignum }
  - id: sola-digna
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 290-295
    join: true
    en: { lines: 292-297 }
    es: { from: 'do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes', lines: 25-30, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 294-299, join: true }
  - { id: after-sola-digna, use: rite/good-friday/crux-fidelis }
  - id: doxology
    style: rubric
    la: Conclúsio numquam omíttitur.
    en: The last stanza is always sung.
    es: La última estrofa se canta siempre.
    pt: A última estrofe é sempre cantada.
  - id: sempiterna
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 297-303
    join: true
    en: { lines: 299-305 }
    es: { from: 'do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes', lines: 31-37, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 301-307, join: true }
  - { id: after-sempiterna, use: rite/good-friday/dulce-lignum }

rite/good-friday/crux-fidelis:
  - id: refrain
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 240
    en: { lines: 242 }
    es: { from: 'do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes', lines: 13-16, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 244 }

rite/good-friday/dulce-lignum:
  - id: refrain
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 247
    en: { lines: 249 }
    es: { from: 'do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes', lines: 17-18, join: true }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 251 }
