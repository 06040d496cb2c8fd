marian/alma-redemptoris/title:
  - id: heading
    style: heading
    la: Alma Redemptóris Mater
    en: Alma Redemptoris Mater
    es: Alma Redemptoris Mater
    pt: Alma Redemptoris Mater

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

marian/ave-regina/title:
  - id: heading
    style: heading
    la: Ave Regína cælórum
    en: Ave Regina Caelorum
    es: Ave Regina Caelorum
    pt: Ave Regina Caelorum

marian/ave-regina:
  - { id: ave, style: hymn, from: 'do:horas/Psalterium/Mariaant:Quadragesimae', lines: 1-4, join: true }
  - { id: gaude, style: hymn, from: 'do:horas/Psalterium/Mariaant:Quadragesimae', lines: 5-8, join: true }

marian/ave-regina/collect:
  - { id: prayer, from: 'do:horas/Psalterium/Mariaant:Quadragesimae', lines: 9-12 }

marian/regina-caeli/title:
  - id: heading
    style: heading
    la: Regína cæli
    en: Regina Caeli
    es: Regina Caeli
    pt: Regina Caeli

marian/regina-caeli:
  - { id: antiphon, style: hymn, from: 'do:horas/Psalterium/Mariaant:Paschalis', lines: 1-4 }

marian/regina-caeli/collect:
  - { id: prayer, from: 'do:horas/Psalterium/Mariaant:Paschalis', lines: 5-8 }

marian/salve-regina/title:
  - id: heading
    style: heading
    la: Salve Regína
    en: Salve Regina
    es: Salve Regina
    pt: Salve Regina

marian/salve-regina:
  - { id: antiphon, use: prayers/salve-regina, style: hymn }

marian/salve-regina/collect:
  - { id: prayer, from: 'do:horas/Psalterium/Mariaant:Postpentecost', lines: 11-14 }
