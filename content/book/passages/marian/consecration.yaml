# St Louis de Montfort wrote in French, so there is no Latin. The Spanish is model-translated.
marian/consecration/long:
  - id: heading
    style: heading
    la: Ad Iesum per Maríam
    en: To Jesus through Mary
    es: A Jesús por María
    pt: A Jesus por Maria
  - id: adoration
    from: &montfort 'em:books/montfort-true-devotion:consecration.md'
    lines: 1-2
    la: null
    es:
      - Oh Sabiduría eterna y encarnada, oh amabilísimo y adorable Jesús, verdadero Dios y verdadero hombre, Hijo único del Padre eterno y de María siempre Virgen, te adoro profundamente en el seno y en los esplendores de tu Padre, durante la eternidad, y en el seno virginal de María, tu dignísima Madre, en el tiempo de tu Encarnación.
      - Te doy gracias porque te anonadaste, tomando forma de esclavo, para librarme de la cruel esclavitud del demonio. Te alabo y glorifico porque quisiste someterte en todo a María, tu santa Madre, para hacerme por ella tu fiel esclavo. Pero, ¡ay!, ingrato e infiel como soy, no he guardado las promesas que tan solemnemente te hice en mi Bautismo. No he cumplido mis obligaciones. No merezco ser llamado hijo ni esclavo tuyo; y, como nada hay en mí que no merezca tu rechazo y tu ira, ya no me atrevo a acercarme por mí mismo a tu santísima y augusta Majestad. Por eso recurro a la intercesión de tu santísima Madre, que me has dado como mediadora ante Ti; y por su medio espero alcanzar de Ti la contrición y el perdón de mis pecados, y la gracia de adquirir y conservar la Sabiduría.
    checksum: cfklvfwe
  - id: greeting
    from: *montfort
    lines: 3-4
    la: null
    es:
      - Te saludo, pues, oh María Inmaculada, tabernáculo vivo de la divinidad, donde la Sabiduría eterna, escondida, quiere ser adorada por los ángeles y los hombres. Te saludo, oh Reina del cielo y de la tierra, a cuyo imperio está sometido todo lo que está por debajo de Dios.
      - Te saludo, oh refugio seguro de los pecadores, cuya misericordia no falta a nadie. Escucha mis deseos de la divina Sabiduría, y recibe para ello los votos y las ofrendas que mi pequeñez te presenta.
    pt: { before: 'Eu, N' }
    checksum: ounintie
  - id: name
    style: rubric
    la: Ad lítteram N. quisque nomen suum dicit.
    en: At N., say your own name.
    es: En lugar de N., di tu nombre.
    pt: No lugar de N., diga o seu nome.
  - id: vows
    from: *montfort
    lines: 5
    la: null
    es: Yo, N., pecador infiel, renuevo y ratifico hoy en tus manos los votos de mi Bautismo. Renuncio para siempre a Satanás, a sus pompas y a sus obras, y me entrego por entero a Jesucristo, la Sabiduría encarnada, para llevar mi cruz tras Él todos los días de mi vida y serle más fiel de lo que he sido hasta ahora.
    pt: { lines: 4, starts: 'Eu, N' }
    reword: { en: { N…: N. }, pt: { N…: N. } }
    checksum: tlbswdaz
  - id: offering
    from: *montfort
    lines: 6-7
    la: null
    es:
      - Te escojo hoy, en presencia de toda la corte celestial, por mi Madre y Señora. Te entrego y consagro, como esclavo tuyo, mi cuerpo y mi alma, mis bienes interiores y exteriores, y hasta el valor de mis buenas acciones pasadas, presentes y futuras, dejándote el pleno y entero derecho de disponer de mí y de cuanto me pertenece, sin excepción, según tu agrado, para mayor gloria de Dios, en el tiempo y en la eternidad.
      - Recibe, oh Virgen benigna, esta pequeña ofrenda de mi esclavitud, en honor y en unión de la sumisión que la Sabiduría eterna quiso tener a tu maternidad; en homenaje al poder que ambos tenéis sobre este gusanillo y miserable pecador; y en acción de gracias por los privilegios con que te favoreció la Santísima Trinidad. Declaro que en adelante quiero, como verdadero esclavo tuyo, procurar tu honra y obedecerte en todo.
    pt: { lines: 5-6 }
    checksum: nvjkaisg
  - id: petition
    from: *montfort
    lines: 8-10
    la: null
    es:
      - Oh Madre admirable, preséntame a tu querido Hijo como esclavo suyo para siempre, para que, habiéndome rescatado por ti, por ti me reciba.
      - Oh Madre de misericordia, concédeme la gracia de alcanzar la verdadera Sabiduría de Dios, y cuéntame para ello entre los que amas, enseñas, guías, alimentas y proteges como hijos y esclavos tuyos.
      - Oh Virgen fiel, hazme en todo tan perfecto discípulo, imitador y esclavo de la Sabiduría encarnada, Jesucristo, tu Hijo, que llegue, por tu intercesión y a ejemplo tuyo, a la plenitud de su edad en la tierra y de su gloria en el cielo. Amén.
    pt: { lines: 7-9 }
    checksum: iwskssry

# The Latin and the Spanish are the customary wording as a model recalls it.
marian/consecration/short:
  - id: heading
    style: heading
    la: O Dómina mea
    en: My Queen and My Mother
    es: Oh Señora mía
    pt: Ó minha Senhora
  - id: prayer
    from: 'em:practices/saturday-mary/flow.json:sections[14].inline'
    la:
      - O Dómina mea, o Mater mea, tibi me totum óffero; atque, ut me tibi probem devótum, cónsecro tibi hódie óculos meos, aures meas, os meum, cor meum, plane me totum.
      - Quóniam ítaque tuus sum, o bona Mater, serva me, defénde me ut rem ac possessiónem tuam. Amen.
    en: { splitAt: [Wherefore] }
    es:
      - Oh Señora mía, oh Madre mía, yo me ofrezco enteramente a ti y, en prueba de mi filial afecto, te consagro en este día mis ojos, mis oídos, mi lengua, mi corazón; en una palabra, todo mi ser.
      - Ya que soy todo tuyo, oh Madre de bondad, guárdame y defiéndeme como cosa y posesión tuya. Amén.
    pt: { splitAt: [Já que] }
    checksum: xpajrejj
