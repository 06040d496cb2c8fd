marian/alma-redemptoris/title:
  - id: heading
    style: heading
    la: Alma Redemptóris Mater
    en: Alma Redemptoris Mater
    es: Alma Redemptoris Mater
    pt: Alma Redemptoris Mater

marian/alma-redemptoris:
  # The translations are free, so they pair with the Latin only as a whole.
  - { id: antiphon, text: alma-redemptoris-mater, style: hymn }

marian/alma-redemptoris/collect:
  - { id: prayer, text: angelus-domini-nuntiavit, mark: versicle }
  - { id: prayer-2, text: et-concepit-de-spiritu, mark: response }
  - { id: prayer-3, text: oremus }
  - { id: prayer-4, text: gratiam-tuam-quaesumus-incarnationem }

marian/alma-redemptoris/christmas-collect:
  - { id: prayer, text: post-partum-virgo-permansisti, mark: versicle }
  - { id: prayer-2, text: dei-genetrix-intercede, mark: response }
  - { id: prayer-3, text: oremus }
  - { id: prayer-4, text: deus-qui-salutis-ipsam }

marian/ave-regina/title:
  - id: heading
    style: heading
    la: Ave Regína cælórum
    en: Ave Regina Caelorum
    es: Ave Regina Caelorum
    pt: Ave Regina Caelorum

marian/ave-regina:
  - { id: ave, text: ave-regina-caelorum, style: hymn }
  - { id: gaude, text: gaude-virgo-gloriosa, style: hymn }

marian/ave-regina/collect:
  - { id: prayer, text: dignare-me-laudare-sacrata, mark: versicle }
  - { id: prayer-2, text: da-mihi-virtutem, mark: response }
  - { id: prayer-3, text: oremus }
  - { id: prayer-4, text: concede-misericors-deus }

marian/regina-caeli/title:
  - id: heading
    style: heading
    la: Regína cæli
    en: Regina Caeli
    es: Regina Caeli
    pt: Regina Caeli

marian/regina-caeli:
  - { id: antiphon, text: regina-caeli-laetare-meruisti, style: hymn }

marian/regina-caeli/collect:
  - { id: prayer, text: gaude-et-laetare, mark: versicle }
  - { id: prayer-3, text: oremus }
  - { id: prayer-4, text: deus-qui-per-resurrectionem }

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
  - { id: prayer, text: ora-pro-nobis-genetrix, mark: versicle }
  - { id: prayer-2, text: ut-digni-efficiamur, mark: response }
  - { id: prayer-3, text: oremus }
  - { id: prayer-4, text: omnipotens-sempiterne-deus-instantibus }
