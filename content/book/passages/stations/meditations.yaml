# St Alphonsus wrote in Italian, so there is no Latin. The Spanish is model-translated from the English and Portuguese.

stations/condemnation:
  - id: heading
    style: heading
    la: Iesus morti damnátur
    en: Jesus Is Condemned to Death
    es: Jesús es condenado a muerte
    pt: Jesus é condenado à morte
  - { id: number, style: subheading, la: Státio prima, en: First Station, es: Primera estación, pt: Primeira estação }
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-01.md'
    lines: 3
    la: null
    en: { before: — My adored }
    es: Considera cómo Jesucristo, después de ser azotado y coronado de espinas, fue injustamente condenado por Pilato a morir en la cruz.
    pt: { before: — Adorado meu }
    checksum: xnngkxdb
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-01.md'
    lines: 3
    la: null
    en: { starts: My adored }
    es: Adorado Jesús mío, no fue Pilato, no, sino mis pecados los que te condenaron a muerte. Por el mérito de este doloroso camino, te ruego que me asistas en el que mi alma va recorriendo hacia la eternidad. Te amo, Jesús, amor mío, más que a mí mismo; me arrepiento de todo corazón de haberte ofendido. No permitas que vuelva a separarme de Ti. Haz que te ame siempre, y dispón de mí como quieras. Acepto todo lo que te plazca.
    pt: { starts: Adorado meu }
    checksum: mqiygkcl

stations/cross:
  - id: heading
    style: heading
    la: Iesus crucem súscipit
    en: Jesus Takes Up His Cross
    es: Jesús carga con la cruz
    pt: Jesus toma a cruz aos ombros
  - { id: number, style: subheading, la: Státio secúnda, en: Second Station, es: Segunda estación, pt: Segunda estação }
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-02.md'
    lines: 3
    la: null
    en: { before: — Most lovable }
    es: Considera cómo Jesucristo, andando este camino con la cruz sobre los hombros, pensaba en ti y ofrecía por ti a Dios la muerte que iba a padecer.
    pt: { before: — Amabilíssimo }
    checksum: xnngkxdb
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-02.md'
    lines: 3
    la: null
    en: { starts: Most lovable }
    es: Amabilísimo Jesús mío, abrazo todas las tribulaciones que me tienes destinadas hasta la muerte. Te ruego, por el mérito de la pena que sufriste llevando tu cruz, que me ayudes a llevar la mía con perfecta paciencia y resignación. Te amo, Jesús, amor mío. Me arrepiento de haberte ofendido. No permitas que vuelva a separarme de Ti. Haz que te ame siempre, y dispón de mí como quieras.
    pt: { starts: Amabilíssimo }
    checksum: pactjaaw

stations/first-fall:
  - id: heading
    style: heading
    la: Iesus primum cadit
    en: Jesus Falls the First Time
    es: Jesús cae por primera vez
    pt: Jesus cai pela primeira vez
  - { id: number, style: subheading, la: Státio tértia, en: Third Station, es: Tercera estación, pt: Terceira estação }
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-03.md'
    lines: 3
    la: null
    en: { before: — Beloved Jesus }
    es: Considera esta primera caída de Jesucristo bajo la cruz. Tenía las carnes desgarradas por los azotes y la cabeza coronada de espinas, y había derramado mucha sangre; estaba tan débil que apenas podía caminar. Llevaba aquel gran peso sobre los hombros, los soldados lo empujaban, y así cayó varias veces en este camino.
    pt: { before: — Amado meu }
    checksum: rxzcpffm
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-03.md'
    lines: 3
    la: null
    en: { starts: Beloved Jesus }
    es: Amado Jesús mío, no es el peso de la cruz, sino el de mis pecados, el que te hace padecer tanto. Por el mérito de esta primera caída, líbrame de caer en pecado mortal. Te amo, Jesús mío, con todo mi corazón. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame siempre, y dispón de mí como quieras.
    pt: { starts: Amado meu }
    checksum: fssoqrkh

stations/mother:
  - id: heading
    style: heading
    la: Iesus Matri occúrrit
    en: Jesus Meets His Mother
    es: Jesús encuentra a su Madre
    pt: Jesus encontra sua Mãe
  - { id: number, style: subheading, la: Státio quarta, en: Fourth Station, es: Cuarta estación, pt: Quarta estação }
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-04.md'
    lines: 3
    la: null
    en: { before: — Most beloved }
    es: Considera el encuentro del Hijo y de la Madre en este camino. Jesús y María se miraron, y sus miradas fueron como otras tantas flechas que hirieron sus Corazones amantes.
    pt: { before: — Amatíssimo }
    checksum: ipqvmsku
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-04.md'
    lines: 3
    la: null
    en: { starts: Most beloved }
    es: Amadísimo Jesús mío, por la pena que sentiste en este encuentro, concédeme la gracia de ser verdadero devoto de tu Santísima Madre. Y tú, Reina mía dolorosa, alcánzame con tu intercesión un recuerdo continuo y amoroso de la Pasión de tu Hijo. Te amo, Jesús, amor mío. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame, y dispón de mí como quieras.
    pt: { starts: Amatíssimo }
    checksum: xwugnojy

stations/simon:
  - id: heading
    style: heading
    la: Simon Iesum ádiuvat
    en: Simon of Cyrene Helps Jesus
    es: El Cirineo ayuda a Jesús
    pt: Simão Cireneu ajuda Jesus
  - { id: number, style: subheading, la: Státio quinta, en: Fifth Station, es: Quinta estación, pt: Quinta estação }
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-05.md'
    lines: 3
    la: null
    en: { before: — My sweetest }
    es: Considera cómo los verdugos, viendo que Jesús, de tan débil, parecía expirar a cada paso, y temiendo que muriese en el camino, pues querían verlo morir con la muerte infame de la cruz, obligaron a Simón de Cirene a llevar la cruz detrás del Señor.
    pt: { before: — Dulcíssimo }
    # It was the soldiers who compelled Simon (Matthew 27:27-32); see also Nostra aetate, n. 4.
    reword: { en: { the Jews: the executioners }, pt: { os judeus: os algozes } }
    checksum: oeoiqpxx
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-05.md'
    lines: 3
    la: null
    en: { starts: My sweetest }
    es: 'Dulcísimo Jesús mío, no quiero rehusar la cruz como el Cirineo: la abrazo y la acepto. Acepto en especial la muerte que me está destinada, con todas las penas que la acompañen; la uno a tu muerte y te la ofrezco. Tú moriste por amor mío; yo quiero morir por amor tuyo y para agradarte. Socórreme con tu gracia. Te amo, Jesús, amor mío. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame, y dispón de mí como quieras.'
    pt: { starts: Dulcíssimo }
    checksum: yasuvetb

stations/veronica:
  - id: heading
    style: heading
    la: Verónica fáciem Iesu abstérgit
    en: Veronica Wipes the Face of Jesus
    es: La Verónica enjuga el rostro de Jesús
    pt: Verônica enxuga o rosto de Jesus
  - { id: number, style: subheading, la: Státio sexta, en: Sixth Station, es: Sexta estación, pt: Sexta estação }
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-06.md'
    lines: 3
    la: null
    en: { before: — My dear }
    es: Considera cómo la santa mujer Verónica, al ver a Jesús tan afligido y con el rostro bañado en sudor y sangre, le ofreció un lienzo, y nuestro Señor, al enjugarse con él, dejó allí impresa su sagrada imagen.
    pt: { before: — Dileto meu }
    checksum: zwohfugw
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-06.md'
    lines: 3
    la: null
    en: { starts: My dear }
    es: 'Amado Jesús mío, tu rostro era antes hermoso; pero en este camino ya no lo parece, desfigurado del todo por las heridas y la sangre. ¡Ay de mí! También mi alma era hermosa cuando recibió tu gracia en el Bautismo, pero la he desfigurado después con mis pecados. Solo Tú, Redentor mío, puedes devolverle su antigua belleza: hazlo por el mérito de tu Pasión.'
    pt: { starts: Dileto meu }
    checksum: edifqwrq

stations/second-fall:
  - id: heading
    style: heading
    la: Iesus íterum cadit
    en: Jesus Falls the Second Time
    es: Jesús cae por segunda vez
    pt: Jesus cai pela segunda vez
  - { id: number, style: subheading, la: Státio séptima, en: Seventh Station, es: Séptima estación, pt: Sétima estação }
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-07.md'
    lines: 3
    la: null
    en: { before: — Most gentle }
    es: Considera la segunda caída de Jesús bajo la cruz, con la que se renueva en el afligido Señor el dolor de todas las heridas de su venerable cabeza y de sus demás miembros sagrados.
    pt: { before: — Mansuetíssimo }
    checksum: qjgjskgn
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-07.md'
    lines: 3
    la: null
    en: { starts: Most gentle }
    es: Mansísimo Jesús mío, ¡cuántas veces me has perdonado, y cuántas he vuelto a caer y a ofenderte! Por el mérito de esta nueva caída, ayúdame a perseverar en tu gracia hasta la muerte. Haz que, en todas las tentaciones que me asalten, me encomiende siempre a Ti. Te amo, Jesús, amor mío, con todo mi corazón. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame siempre, y dispón de mí como quieras.
    pt: { starts: Mansuetíssimo }
    checksum: smfnnmbp

stations/women:
  - id: heading
    style: heading
    la: Iesus mulíeres consolátur
    en: Jesus Speaks to the Women of Jerusalem
    es: Jesús consuela a las mujeres de Jerusalén
    pt: Jesus consola as mulheres de Jerusalém
  - { id: number, style: subheading, la: Státio octáva, en: Eighth Station, es: Octava estación, pt: Oitava estação }
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-08.md'
    lines: 3
    la: null
    en: { before: — My sorrowing }
    es: 'Considera cómo las mujeres, al ver a Jesucristo tan afligido y derramando sangre por el camino, lloraban de compasión; pero Jesús les dijo: No lloréis por mí, sino por vuestros hijos.'
    pt: { before: — Doloroso meu }
    checksum: zuwaksgc
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-08.md'
    lines: 3
    la: null
    en: { starts: My sorrowing }
    es: Afligido Jesús mío, lloro las ofensas que te he hecho, por las penas que he merecido, pero más aún por el disgusto que te he dado a Ti, que tanto me has amado. No es tanto el infierno como tu amor lo que me hace llorar mis pecados. Jesús mío, te amo más que a mí mismo. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame siempre, y dispón de mí como quieras.
    pt: { starts: Doloroso meu }
    checksum: hdtxxvok

stations/third-fall:
  - id: heading
    style: heading
    la: Iesus tértio cadit
    en: Jesus Falls the Third Time
    es: Jesús cae por tercera vez
    pt: Jesus cai pela terceira vez
  - { id: number, style: subheading, la: Státio nona, en: Ninth Station, es: Novena estación, pt: Nona estação }
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-09.md'
    lines: 3
    la: null
    en: { before: — My mistreated }
    es: Considera la tercera caída de Jesucristo. Extrema era su debilidad, y extrema la crueldad de los verdugos, que querían hacerle apresurar el paso cuando apenas tenía fuerzas para caminar.
    pt: { before: — Maltratado meu }
    checksum: jnisgeib
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-09.md'
    lines: 3
    la: null
    en: { starts: My mistreated }
    es: Maltratado Jesús mío, por el mérito de la debilidad que quisiste padecer camino del Calvario, dame la fortaleza necesaria para vencer todo respeto humano y todos mis malos apetitos, que en el pasado me llevaron a despreciar tu amistad. Te amo, Jesús, amor mío, con todo mi corazón. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame siempre, y dispón de mí como quieras.
    pt: { starts: Maltratado meu }
    checksum: gqotvedv

stations/stripping:
  - id: heading
    style: heading
    la: Iesus véstibus exúitur
    en: Jesus Is Stripped of His Garments
    es: Jesús es despojado de sus vestiduras
    pt: Jesus é despojado de suas vestes
  - { id: number, style: subheading, la: Státio décima, en: Tenth Station, es: Décima estación, pt: Décima estação }
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-10.md'
    lines: 3
    la: null
    en: { before: — My innocent }
    es: 'Considera cómo los verdugos desnudaron a Jesús con violencia y, como la túnica interior estaba pegada a las carnes desgarradas por los azotes, al arrancársela le arrancaron también la piel. Compadécete de tu Señor y dile:'
    pt: { before: — Inocente meu }
    checksum: xyvllapf
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-10.md'
    lines: 3
    la: null
    en: { starts: My innocent }
    es: Inocente Jesús mío, por el mérito del dolor que entonces sentiste, ayúdame a despojarme de todo apego a las cosas de esta tierra, para que ponga todo mi amor en Ti, que eres tan digno de ser amado. Te amo con todo mi corazón. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame, y dispón de mí como quieras.
    pt: { starts: Inocente meu }
    checksum: xhddqsji

stations/nailing:
  - id: heading
    style: heading
    la: Iesus cruci affígitur
    en: Jesus Is Nailed to the Cross
    es: Jesús es clavado en la cruz
    pt: Jesus é pregado na cruz
  - id: number
    style: subheading
    la: Státio undécima
    en: Eleventh Station
    es: Undécima estación
    pt: Décima primeira estação
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-11.md'
    lines: 3
    la: null
    en: { before: — My despised }
    es: Considera cómo Jesús, arrojado sobre la cruz, extiende las manos y ofrece al Eterno Padre el sacrificio de su vida por nuestra salvación. Aquellos hombres crueles lo clavan y después, levantando la cruz, lo dejan morir de dolor en aquel patíbulo infame.
    pt: { before: — Desprezado meu }
    checksum: xnngkxdb
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-11.md'
    lines: 3
    la: null
    en: { starts: My despised }
    es: Despreciado Jesús mío, clava mi corazón a tus pies, para que se quede allí siempre amándote y no te deje nunca más. Te amo más que a mí mismo. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame siempre, y dispón de mí como quieras.
    pt: { starts: Desprezado meu }
    checksum: lxbgcovl

stations/death:
  - id: heading
    style: heading
    la: Iesus in cruce móritur
    en: Jesus Dies on the Cross
    es: Jesús muere en la cruz
    pt: Jesus morre na cruz
  - id: number
    style: subheading
    la: Státio duodécima
    en: Twelfth Station
    es: Duodécima estación
    pt: Décima segunda estação
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-12.md'
    lines: 3
    la: null
    en: { before: — O my dead }
    es: Considera cómo tu Jesús, después de tres horas de agonía en la cruz, consumido al fin por los dolores, deja caer su cuerpo, inclina la cabeza y muere.
    pt: { before: — Ó meu Jesus }
    checksum: fesjwqdw
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-12.md'
    lines: 3
    la: null
    en: { starts: O my dead }
    es: Oh Jesús mío, ya muerto, beso enternecido esta cruz en la que moriste por mí. Por mis pecados he merecido una mala muerte; pero tu muerte es mi esperanza. Por los méritos de tu muerte, dame la gracia de morir abrazado a tus pies y ardiendo en amor por Ti. En tus manos encomiendo mi alma. Te amo con todo mi corazón. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame siempre, y dispón de mí como quieras.
    pt: { starts: Ó meu Jesus }
    checksum: ujpqfbke

stations/deposition:
  - id: heading
    style: heading
    la: Iesus de cruce depónitur
    en: Jesus Is Taken Down from the Cross
    es: Jesús es bajado de la cruz
    pt: Jesus é descido da cruz
  - id: number
    style: subheading
    la: Státio tértia décima
    en: Thirteenth Station
    es: Decimotercera estación
    pt: Décima terceira estação
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-13.md'
    lines: 3
    la: null
    en: { before: — O sorrowful }
    es: Considera cómo, habiendo expirado el Señor, dos de sus discípulos, José y Nicodemo, lo bajaron de la cruz y lo pusieron en brazos de su afligida Madre, que lo recibió con ternura y lo estrechó contra su pecho.
    pt: { before: — Ó Mãe dolorosa }
    checksum: ghsfwbcr
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-13.md'
    lines: 3
    la: null
    en: { starts: O sorrowful }
    es: Oh Madre dolorosa, por amor de este Hijo, acéptame como siervo tuyo y ruégale por mí. Y Tú, Redentor mío, ya que has muerto por mí, permíteme amarte, pues solo a Ti quiero y nada más. Te amo, Jesús mío. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame siempre, y dispón de mí como quieras.
    pt: { starts: Ó Mãe dolorosa }
    checksum: uahefedi

stations/burial:
  - id: heading
    style: heading
    la: Iesus in sepúlcro pónitur
    en: Jesus Is Laid in the Tomb
    es: Jesús es puesto en el sepulcro
    pt: Jesus é sepultado
  - id: number
    style: subheading
    la: Státio quarta décima
    en: Fourteenth Station
    es: Decimocuarta estación
    pt: Décima quarta estação
  - { id: adoramus, use: stations/adoramus }
  - id: meditation
    from: 'em:books/liguori-esercizio-via-crucis:stazione-14.md'
    lines: 3
    la: null
    en: { before: — O my buried }
    es: Considera cómo los discípulos llevaron a enterrar a Jesús, ya muerto, acompañados aún por su santa Madre, que lo acomodó en el sepulcro con sus propias manos. Después cerraron el sepulcro y todos se retiraron.
    pt: { before: — Ah Jesus meu }
    checksum: olbuyvkj
  - id: prayer
    style: people
    from: 'em:books/liguori-esercizio-via-crucis:stazione-14.md'
    lines: 3
    la: null
    en: { starts: O my buried }
    es: Oh Jesús mío sepultado, beso esta piedra que te encerró. Pero de allí resucitaste al tercer día; te ruego, por tu Resurrección, que me hagas resucitar glorioso contigo en el último día, para estar siempre unido a Ti en el cielo, alabándote y amándote eternamente. Te amo. Me arrepiento de haberte ofendido. No permitas que vuelva a ofenderte. Haz que te ame, y dispón de mí como quieras.
    pt: { starts: Ah Jesus meu }
    checksum: kwmowvnz
