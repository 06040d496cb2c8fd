# One stanza for each station, in order, and the last stanza to close.

stations/condemnation/stabat-mater:
  - id: stanza
    style: hymn
    from: &stabat-mater 'do:missa/Sancti/09-15:Sequentia'
    lines: 1-3
    join: true
    pt: { lines: 1 }

stations/cross/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 4-6, join: true, pt: { lines: 2 } }

stations/first-fall/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 7-9, join: true, pt: { lines: 3 } }

stations/mother/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 10-12, join: true, pt: { lines: 4 } }

stations/simon/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 13-15, join: true, pt: { lines: 5 } }

stations/veronica/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 16-18, join: true, pt: { lines: 6 } }

stations/second-fall/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 19-21, join: true, pt: { lines: 7 } }

stations/women/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 22-24, join: true, pt: { lines: 8 } }

stations/third-fall/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 25-27, join: true, pt: { lines: 9 } }

stations/stripping/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 28-30, join: true, pt: { lines: 10 } }

stations/nailing/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 31-33, join: true, pt: { lines: 11 } }

stations/death/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 34-36, join: true, pt: { lines: 12 } }

stations/deposition/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 37-39, join: true, pt: { lines: 13 } }

stations/burial/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 40-42, join: true, pt: { lines: 14 } }

stations/closing/stabat-mater:
  - { id: stanza, style: hymn, from: *stabat-mater, lines: 58-60, join: true, pt: { lines: 20 } }
