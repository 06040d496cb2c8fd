# One stanza for each station, in order, and the last stanza to close.

stations/condemnation/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: stabat-mater, style: hymn }

stations/cross/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: cuius-animam, style: hymn }

stations/first-fall/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: o-quam, style: hymn }

stations/mother/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: quae-maerebat, style: hymn }

stations/simon/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: quis-est, style: hymn }

stations/veronica/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: quis-non, style: hymn }

stations/second-fall/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: pro-peccatis, style: hymn }

stations/women/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: vidit-suum, style: hymn }

stations/third-fall/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: eia-mater, style: hymn }

stations/stripping/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: fac-ut-ardeat, style: hymn }

stations/nailing/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: sancta-mater, style: hymn }

stations/death/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: tui-nati, style: hymn }

stations/deposition/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: fac-me, style: hymn }

stations/burial/stabat-mater:
  - { id: stanza, text: stabat-mater-dolorosa, row: iuxta-crucem, style: hymn }

stations/closing/stabat-mater:
  - { id: stanza, text: quando-corpus-morietur, style: hymn }
