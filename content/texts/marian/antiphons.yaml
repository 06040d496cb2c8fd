marian/alma-redemptoris:
  # The translations are free, so they pair with the Latin only as a whole.
  - id: antiphon
    style: hymn
    from: 'do:horas/Psalterium/Mariaant:Advent'
    lines: 1-6
    join: true
    es: { from: 'pr:rosary:prayers.almaRedemptorisMater', join: true }

marian/alma-redemptoris/collect:
  - { id: prayer, from: 'do:horas/Psalterium/Mariaant:Advent', lines: 7-10, es: { lines: 6-9 } }

marian/alma-redemptoris/christmas-collect:
  - { id: prayer, from: 'do:horas/Psalterium/Mariaant:Nativiti', lines: 7-10, es: { lines: 6-9 } }

marian/ave-regina:
  - { id: ave, style: hymn, from: 'do:horas/Psalterium/Mariaant:Quadragesimae', lines: 1-4, join: true }
  - { id: gaude, style: hymn, from: 'do:horas/Psalterium/Mariaant:Quadragesimae', lines: 5-8, join: true }

marian/ave-regina/collect:
  - { id: prayer, from: 'do:horas/Psalterium/Mariaant:Quadragesimae', lines: 9-12 }

marian/regina-caeli:
  - { id: antiphon, style: hymn, from: 'do:horas/Psalterium/Mariaant:Paschalis', lines: 1-4 }

marian/regina-caeli/collect:
  - { id: prayer, from: 'do:horas/Psalterium/Mariaant:Paschalis', lines: 5-8 }

marian/salve-regina:
  - { id: antiphon, use: prayers/salve-regina }

marian/salve-regina/collect:
  - { id: prayer, from: 'do:horas/Psalterium/Mariaant:Postpentecost', lines: 11-14 }
