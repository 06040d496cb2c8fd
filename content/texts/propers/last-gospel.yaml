# The Last Gospel of Palm Sunday at a Mass with no procession before it.

proper/gospel-of-the-palms:
  - id: title
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 43-44 }
    en: { lines: 37-38 }
    es: { lines: 36-37 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 23-24 }
  - { id: citation, style: citation, la: 'Matt 21:1-9' }
  - id: reading
    style: scripture
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 45 }
    en: { lines: 39 }
    es: { lines: 38 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 25 }
