# From the Introit to the Creed.

mass/introit-heading:
  - { id: heading, style: heading, la: Intróitus, en: Introit, es: Introito, pt: Introito }

mass/introit-rubric/low:
  - id: rubric
    style: rubric
    la: Sacérdos in látere Epístolæ Intróitum legit.
    en: The priest goes to the missal, at the right of the altar.
    es: El sacerdote va al misal, a la derecha del altar.
    pt: O sacerdote vai ao missal, à direita do altar.

mass/introit-rubric/sung:
  - id: rubric
    style: rubric
    la: Dum sacérdos ad altáre accédit et Missam íncipit, schola cantat.
    en: The choir sings while the priest comes to the altar and begins the Mass.
    es: El coro canta mientras el sacerdote llega al altar y comienza la Misa.
    pt: O coro canta enquanto o sacerdote chega ao altar e começa a Missa.

mass/introit-read-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos in látere Epístolæ Intróitum submíssa voce legit.
    en: The priest reads the Introit quietly, at the right of the altar.
    es: El sacerdote lee el Introito en voz baja, a la derecha del altar.
    pt: O sacerdote lê o Introito em voz baixa, à direita do altar.

mass/kyrie-heading:
  - { id: heading, style: heading, la: Kýrie, en: Kyrie, es: Kyrie, pt: Kyrie }

mass/kyrie-rubric/low:
  - id: rubric
    style: rubric
    la: In médio altáris sacérdos cum minístris altérnat.
    en: At the middle of the altar the priest alternates with the servers.
    es: En el centro del altar, el sacerdote alterna con los acólitos.
    pt: No meio do altar, o sacerdote alterna com os acólitos.

mass/kyrie-rubric/sung:
  - id: rubric
    style: rubric
    la: Schola et pópulus cantant, dum sacérdos cum minístris altérnat.
    en: The choir and people sing, while the priest alternates with the servers.
    es: El coro y el pueblo cantan, mientras el sacerdote alterna con los acólitos.
    pt: O coro e o povo cantam, enquanto o sacerdote alterna com os acólitos.

mass/kyrie:
  - { id: kyrie, text: kyrie-eleison, mark: versicle }
  - { id: kyrie-2, text: kyrie-eleison, mark: response }
  - { id: kyrie-3, text: kyrie-eleison, mark: versicle }
  - { id: kyrie-4, text: christe-eleison, mark: response }
  - { id: kyrie-5, text: christe-eleison, mark: versicle }
  - { id: kyrie-6, text: christe-eleison, mark: response }
  - { id: kyrie-7, text: kyrie-eleison, mark: versicle }
  - { id: kyrie-8, text: kyrie-eleison, mark: response }
  - { id: kyrie-9, text: kyrie-eleison, mark: versicle }

mass/gloria-heading:
  - { id: heading, style: heading, la: Glória, en: Gloria, es: Gloria, pt: Glória }

mass/gloria-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos íntonat, schola proséquitur. Sedénte sacerdóte, omnes sedent.
    en: The priest intones and the choir continues. Sit while the priest sits.
    es: El sacerdote entona y el coro continúa. Todos se sientan mientras él está sentado.
    pt: O sacerdote entoa e o coro continua. Todos se sentam enquanto ele está sentado.

mass/gloria:
  - { id: gloria, text: gloria-in-excelsis-deo }

mass/collect-heading:
  - { id: heading, style: heading, la: Orátio, en: Collect, es: Colecta, pt: Coleta }

mass/collect-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos vota Ecclésiæ in oratióne diéi cólligit.
    en: The priest gathers the petitions of the Church in the prayer of the day.
    es: El sacerdote reúne las súplicas de la Iglesia en la oración del día.
    pt: O sacerdote reúne as súplicas da Igreja na oração do dia.

mass/epistle-heading:
  - { id: heading, style: heading, la: Epístola, en: Epistle, es: Epístola, pt: Epístola }

mass/munda-cor-heading:
  - id: heading
    style: subheading
    la: Ante Evangélium
    en: Before the Gospel
    es: Antes del Evangelio
    pt: Antes do Evangelho

mass/gospel-incense:
  - id: rubric
    style: rubric
    la: Ubi thus adhibétur, sacérdos illud impónit et benedícit.
    en: Where incense is used, the priest puts it into the thurible and blesses it.
    es: Donde se usa incienso, el sacerdote lo pone en el incensario y lo bendice.
    pt: Onde se usa incenso, o sacerdote o põe no turíbulo e o abençoa.
  - { id: ab-illo, text: ab-illo-bene, silent: true }

mass/munda-cor:
  - id: rubric
    style: rubric
    la: Dum missále transfértur, sacérdos in médio inclinátus orat.
    en: The missal is carried to the left, while the priest bows and prays.
    es: Se lleva el misal a la izquierda, mientras el sacerdote ora inclinado.
    pt: O missal é levado para a esquerda, enquanto o sacerdote reza inclinado.
  - { id: munda-cor, text: munda-cor-meum, silent: true }

mass/iube-domine:
  - { id: iube-domine, text: iube-domine-benedicere, silent: true }
  - { id: iube-domine-2, text: dominus-sit-in-corde, silent: true }

mass/gospel-heading:
  - { id: heading, style: heading, la: Evangélium, en: Gospel, es: Evangelio, pt: Evangelho }

mass/passion-heading:
  - { id: heading, style: heading, la: Pássio, en: Passion, es: Pasión, pt: Paixão }

mass/gospel-rubric/plain:
  - id: rubric
    style: rubric
    la: Ad títulum Evangélii omnes frontem, os et pectus signant.
    en: As the Gospel is announced, sign your forehead, lips and breast.
    es: Al anunciarse el Evangelio, todos se signan en la frente, los labios y el pecho.
    pt: Ao anúncio do Evangelho, todos se persignam na fronte, nos lábios e no peito.

mass/gospel-rubric/incense:
  - { id: sign, use: mass/gospel-rubric/plain }
  - id: incense-rubric
    style: rubric
    la: Sacérdos librum incénsat et Evangélium cantat.
    en: The priest incenses the book and sings the Gospel.
    es: El sacerdote inciensa el libro y canta el Evangelio.
    pt: O sacerdote incensa o livro e canta o Evangelho.

mass/sermon-heading:
  - { id: heading, style: heading, la: Homilía, en: Sermon, es: Sermón, pt: Sermão }

mass/sermon-rubric:
  - id: rubric
    style: rubric
    la: Si habénda est homilía, nunc fit.
    en: If there is a sermon, it is preached now.
    es: Si hay sermón, se predica ahora.
    pt: Se houver sermão, é feito agora.

mass/creed-heading:
  - { id: heading, style: heading, la: Credo, en: Creed, es: Credo, pt: Credo }

mass/creed-rubric/low:
  - id: rubric
    style: rubric
    la: Sacérdos in médio altáris fidem profitétur.
    en: At the middle of the altar the priest professes the faith.
    es: En el centro del altar, el sacerdote profesa la fe.
    pt: No meio do altar, o sacerdote professa a fé.

mass/creed-rubric/sung:
  - { id: sung, use: mass/gloria-rubric }

mass/creed:
  - { id: credo, text: credo-in-unum }

mass/et-incarnatus:
  - { id: et-incarnatus, text: et-incarnatus-est-de-spiritu }

mass/crucifixus:
  - { id: crucifixus, text: crucifixus-etiam-pro-nobis }
