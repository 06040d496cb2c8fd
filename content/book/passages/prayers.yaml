# The common prayers, in their customary wording. Said together, the leader has the first part and all have the second.

prayers/sign-of-the-cross:
  - id: words
    style: people
    from: 'em:practices/sign-of-cross/manifest.json:flow.sections[0].inline'
    es: { from: &spanish 'mr:devocionario.html:#rosario_cast', lines: 3 }
    checksum: bywwxres

prayers/apostles-creed:
  - id: father
    from: &creed 'em:practices/apostles-creed/manifest.json:flow.sections[0].inline'
    lines: 1
    es: { from: &spanish-creed 'pr:rosary:prayers.symbolumApostolorum', lines: 1 }
    checksum: ahpvgubi
  - {
      id: son,
      from: *creed,
      lines: 2-4,
      join: true,
      es: { from: *spanish-creed, lines: 2-4, join: true },
      checksum: oorsoedp,
    }
  - {
      id: resurrection,
      from: *creed,
      lines: 5-7,
      join: true,
      es: { from: *spanish-creed, lines: 5-7, join: true },
      checksum: zeysdjds,
    }
  - id: holy-spirit
    style: people
    from: *creed
    lines: 8-13
    join: true
    es: { from: *spanish-creed, lines: 8-9, join: true }
    checksum: ztdocxkw

prayers/our-father:
  - id: first-part
    from: &our-father 'em:practices/our-father/manifest.json:flow.sections[0].inline'
    lines: 1-4
    join: true
    es: { from: *spanish, lines: 9 }
    checksum: azenfljq
  - id: second-part
    style: people
    from: *our-father
    lines: 5-10
    join: true
    es: { from: *spanish, lines: 10 }
    checksum: lvnnahaw

prayers/hail-mary:
  - id: first-part
    from: &hail-mary 'em:practices/hail-mary/manifest.json:flow.sections[0].inline'
    lines: 1-3
    join: true
    es: { from: *spanish, lines: 12 }
    checksum: byrxyhna
  - id: second-part
    style: people
    from: *hail-mary
    lines: 4-7
    join: true
    es: { from: *spanish, lines: 13 }
    checksum: wpzsvika

prayers/glory-be:
  - id: first-part
    from: &glory-be 'em:practices/glory-be/manifest.json:flow.sections[0].inline'
    lines: 1
    es: { from: &spanish-glory-be 'pr:rosary:prayers.invitatoryBodyLent', lines: 3 }
    checksum: qmltaocx
  - id: second-part
    style: people
    from: *glory-be
    lines: 2-4
    join: true
    es: { from: *spanish-glory-be, lines: 4-5, join: true }
    pt: { lines: 2-3 }
    checksum: azqjvtkv

prayers/o-my-jesus:
  - id: words
    style: people
    from: 'em:practices/fatima-prayer/manifest.json:flow.sections[0].inline'
    join: true
    es: { from: 'pr:rosary:prayers.oratioFatimae' }
    checksum: kogfmbmd

prayers/salve-regina:
  - id: salve
    style: people
    from: &salve 'em:practices/hail-holy-queen/manifest.json:flow.sections[0].inline'
    lines: 1-2
    join: true
    es: { from: *spanish, lines: 52, before: A ti llamamos }
    checksum: ejmkeoyd
  - id: ad-te
    style: people
    from: *salve
    lines: 3-5
    join: true
    es: { from: *spanish, lines: 52, starts: A ti llamamos, before: 'Ea, pues' }
    checksum: evualtyd
  - id: eia-ergo
    style: people
    from: *salve
    lines: 6-9
    join: true
    es: { from: *spanish, lines: 52, starts: 'Ea, pues', before: ¡Oh clem }
    checksum: emmvdrxs
  - {
      id: o-clemens,
      style: people,
      from: *salve,
      lines: 10,
      es: { from: *spanish, lines: 52, starts: ¡Oh clem },
      checksum: tlmglvcp,
    }

prayers/ora-pro-nobis:
  - { id: versicle, text: ora-pro-nobis-genetrix, mark: versicle }
  - { id: versicle-2, text: ut-digni-efficiamur, mark: response }
