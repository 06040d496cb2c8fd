# From the dismissal to the prayers after Low Mass.

mass/dismissal-heading:
  - { id: heading, style: heading, la: Dimíssio, en: Dismissal, es: Despedida, pt: Despedida }

mass/dismissal/ite:
  - { id: dismissal, from: 'do:missa/Ordo/Prayers:IteMissa', lines: 1-2 }

mass/dismissal/ite-alleluia:
  - { id: dismissal, from: 'do:missa/Ordo/Prayers:IteMissa', lines: 3-4 }

mass/dismissal/benedicamus:
  - { id: dismissal, from: 'do:missa/Ordo/Prayers:IteMissa', lines: 5-6 }

mass/dismissal/requiescant:
  - { id: dismissal, from: 'do:missa/Ordo/Prayers:IteMissa', lines: 7-8 }

mass/placeat:
  - id: rubric
    style: rubric
    la: Sacérdos inclinátus orat ut sacrifícium sit accéptum.
    en: Bowing, the priest prays that the sacrifice may be accepted.
    es: Inclinado, el sacerdote pide que el sacrificio sea aceptado.
    pt: Inclinado, o sacerdote pede que o sacrifício seja aceito.
  - id: placeat
    from: 'do:missa/Ordo/Ordo:62'
    silent: true
    la: { splitAt: [et præsta, mihíque] }
    en: { splitAt: [and grant, and through Thy] }
    es: { splitAt: [y haced, y os pido] }
    pt: { splitAt: [a fim de, 'e, pela vossa'] }

mass/blessing-heading:
  - { id: heading, style: subheading, la: Benedíctio, en: Blessing, es: Bendición, pt: Bênção }

mass/blessing:
  - id: benedicat
    from: 'do:missa/Ordo/Ordo:63'
    lines: 1
    join: true
    mark: versicle
    la: { lines: 1-2 }
    es: { lines: 1-2 }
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
  - { id: initium, from: 'do:missa/Ordo/Prayers:Ultima Evangelium', lines: 1 }
  - { id: gloria-tibi, from: 'do:missa/Ordo/Prayers:Gloria tibi' }
  - { id: citation, style: citation, la: 'Ioann 1:1-14' }

mass/in-principio:
  - id: in-principio
    from: 'do:missa/Ordo/Prayers:Ultima Evangelium'
    style: scripture
    la:
      lines: 2-4
      before: Et Verbum caro
      splitAt: [Omnia per, in ipso vita, Non erat, In mundo, Quotquot, qui non ex]
    en:
      lines: 2
      before: And the Word was made
      splitAt:
        - All things
        - in Him was life
        - There was a man
        - He was not
        - That was the true
        - He was in the world
        - But as many
        - who are born
    es:
      lines: 2-4
      before: Y el Verbo se hizo
      splitAt: [Por Él fueron, En Él estaba, No era él, En el mundo, Pero a todos, Los cuales]
    pt:
      lines: 2-5
      before: E o Verbo se fez
      splitAt: [Todas as coisas, N’Ele, Estava no mundo, Mas a todos, os quais]

mass/et-verbum-caro:
  - id: et-verbum-caro
    from: 'do:missa/Ordo/Prayers:Ultima Evangelium'
    style: scripture
    la: { starts: Et Verbum caro, before: et habitávit }
    en: { starts: And the Word was made, before: and dwelt }
    es: { starts: Y el Verbo se hizo, before: y habitó }
    pt: { starts: E o Verbo se fez, before: e habitou }

mass/et-habitavit:
  - id: et-habitavit
    from: 'do:missa/Ordo/Prayers:Ultima Evangelium'
    style: scripture
    la: { starts: et habitávit }
    en: { starts: and dwelt }
    es: { starts: y habitó }
    pt: { starts: e habitou }

mass/last-gospel-response:
  - { id: deo-gratias, from: 'do:missa/Ordo/Prayers:Deo gratias' }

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
  - { id: ave-maria, from: 'do:missa/Ordo/Ordo:66', lines: 1-6 }
  - id: salve-regina
    from: 'do:missa/Ordo/Ordo:66'
    lines: 7
    style: people
    mark: none
    la: { splitAt: [Ad te clamámus, Eia ergo, Et Jesum] }
    en: { splitAt: [To thee do we cry, Turn then, And after] }
    es: { splitAt: [A ti llamamos, 'Ea, pues', y después] }
    pt: { splitAt: [A Vós bradamos, 'Eia, pois', 'E, depois'] }
  - { id: ora-pro-nobis, from: 'do:missa/Ordo/Ordo:66', lines: 8-9 }
  - id: deus-refugium
    from: 'do:missa/Ordo/Ordo:66'
    lines: 10
    mark: none
    la: { before: Amen, splitAt: [et intercedénte, quas pro] }
    en: { before: Amen, splitAt: [and by the intercession, in mercy and goodness] }
    es: { before: Amén, splitAt: ['y, por la intercesión', escucha] }
    pt: { before: Amém, splitAt: ['e, pela intercessão', ouvi] }
  - { id: response, use: common/amen }
  - id: sancte-michael
    from: 'do:missa/Ordo/Ordo:66'
    lines: 11
    style: people
    mark: none
    la: { splitAt: [Imperet, tuque] }
    en: { splitAt: [May God, and do thou] }
    es: { splitAt: [Reprímalo, y tú] }
    pt: { splitAt: [Instantemente, e vós] }
  - { id: cor-iesu, from: 'do:missa/Ordo/Ordo:66', lines: 12-17 }

mass/recession-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos cum minístris ab altári discédit.
    en: The priest leaves the altar with the servers.
    es: El sacerdote se retira del altar con los acólitos.
    pt: O sacerdote retira-se do altar com os acólitos.
