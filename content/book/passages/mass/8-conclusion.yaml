# From the dismissal to the prayers after Low Mass.

mass/dismissal-heading:
  - { id: heading, style: heading, la: Dimíssio, en: Dismissal, es: Despedida, pt: Despedida }

mass/dismissal/ite:
  - { id: dismissal, text: ite-missa-est, mark: versicle }
  - { id: dismissal-2, text: deo-gratias, mark: response }

mass/dismissal/ite-alleluia:
  - { id: dismissal, text: ite-missa-est-alleluia, mark: versicle }
  - { id: dismissal-2, text: deo-gratias-alleluia, mark: response }

mass/dismissal/benedicamus:
  - { id: dismissal, text: benedicamus-domino, mark: versicle }
  - { id: dismissal-2, text: deo-gratias, mark: response }

mass/dismissal/requiescant:
  - { id: dismissal, text: requiescant-in-pace, mark: versicle }
  - { id: dismissal-2, text: amen, mark: response }

mass/placeat:
  - id: rubric
    style: rubric
    la: Sacérdos inclinátus orat ut sacrifícium sit accéptum.
    en: Bowing, the priest prays that the sacrifice may be accepted.
    es: Inclinado, el sacerdote pide que el sacrificio sea aceptado.
    pt: Inclinado, o sacerdote pede que o sacrifício seja aceito.
  - { id: placeat, text: placeat-tibi-sancta, silent: true }

mass/blessing-heading:
  - { id: heading, style: heading, la: Benedíctio, en: Blessing, es: Bendición, pt: Bênção }

mass/blessing:
  - { id: benedicat, text: benedicat-vos-omnipotens, mark: versicle }
  - { id: response, use: common/amen }

mass/last-gospel-heading:
  - { id: heading, style: heading, la: Últimum Evangélium, en: Last Gospel, es: Último Evangelio, pt: Último Evangelho }

mass/last-gospel-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos in látere Evangélii legit. Omnes frontem, os et pectus signant.
    en: The priest reads at the left of the altar. Sign your forehead, lips and breast.
    es: El sacerdote lee a la izquierda del altar. Todos se signan en la frente, los labios y el pecho.
    pt: O sacerdote lê à esquerda do altar. Todos se persignam na fronte, nos lábios e no peito.

mass/last-gospel-title:
  - { id: initium, text: initium-sancti-evangelii, mark: versicle }
  - { id: gloria-tibi, text: gloria-tibi-domine, mark: response }
  - { id: citation, style: citation, la: 'Ioann 1:1-14' }

mass/in-principio:
  - { id: in-principio, text: ioann-1-1-14-sunt, style: scripture }

mass/et-verbum-caro:
  - { id: et-verbum-caro, text: ioann-1-1-14-est, style: scripture }

mass/et-habitavit:
  - { id: et-habitavit, text: ioann-1-1-14-veritatis, style: scripture }

mass/last-gospel-response:
  - { id: deo-gratias, text: deo-gratias, mark: response }

mass/leonine-prayers-heading:
  - id: heading
    style: heading
    la: Preces post Missam
    en: Prayers after Low Mass
    es: Oraciones después de la Misa rezada
    pt: Orações depois da Missa rezada

mass/leonine-prayers:
  - id: rubric
    style: rubric
    la: Ubi mos est, sacérdos ad gradus altáris genufléxus cum pópulo orat.
    en: Where it is the custom, the priest kneels at the foot of the altar and prays with the people.
    es: Donde es costumbre, el sacerdote se arrodilla al pie del altar y reza con el pueblo.
    pt: Onde é costume, o sacerdote ajoelha-se ao pé do altar e reza com o povo.
  - { id: ave-maria, text: ave-maria-gratia-ventris, mark: versicle }
  - { id: ave-maria-2, text: sancta-maria-mater, mark: response }
  - { id: ave-maria-3, text: ave-maria-gratia-ventris, mark: versicle }
  - { id: ave-maria-4, text: sancta-maria-mater, mark: response }
  - { id: ave-maria-5, text: ave-maria-gratia-ventris, mark: versicle }
  - { id: ave-maria-6, text: sancta-maria-mater, mark: response }
  - { id: salve-regina, text: salve-regina-mater, style: people }
  - { id: ora-pro-nobis, text: ora-pro-nobis-genetrix, mark: versicle }
  - { id: ora-pro-nobis-2, text: ut-digni-efficiamur, mark: response }
  - { id: deus-refugium, text: oremus-deus-refugium }
  - { id: response, use: common/amen }
  - { id: sancte-michael, text: sancte-michael-archangele-imperet, style: people }
  - { id: cor-iesu, text: cor-iesu-sacratissimum, mark: versicle }
  - { id: cor-iesu-2, text: miserere-nobis, mark: response }
  - { id: cor-iesu-3, text: cor-iesu-sacratissimum, mark: versicle }
  - { id: cor-iesu-4, text: miserere-nobis, mark: response }
  - { id: cor-iesu-5, text: cor-iesu-sacratissimum, mark: versicle }
  - { id: cor-iesu-6, text: miserere-nobis, mark: response }

mass/recession-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos cum minístris ab altári discédit.
    en: The priest leaves the altar with the servers.
    es: El sacerdote se retira del altar con los acólitos.
    pt: O sacerdote retira-se do altar com os acólitos.
