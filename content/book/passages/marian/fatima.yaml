# These prayers were given in Portuguese, and only the Decade Prayer has a customary Latin. No upstream has the others:
# four are their customary wording as a model recalls it, and the Reparation Prayer is model-written.

marian/fatima/pardon:
  - {
      id: heading,
      style: heading,
      la: Orátio pro vénia,
      en: The Pardon Prayer,
      es: Oración del perdón,
      pt: Oração do perdão,
    }
  - id: origin
    style: rubric
    la: Ab Ángelo trádita, anno 1916. Ter dícitur.
    en: Taught to the three children by the Angel in 1916. It is said three times.
    es: El Ángel la enseñó a los tres pastorcitos en 1916. Se reza tres veces.
    pt: Ensinada pelo Anjo aos três pastorinhos em 1916. Reza-se três vezes.
  - id: prayer
    la: null
    en: My God, I believe, I adore, I hope and I love Thee. I ask Thy pardon for those who do not believe, do not adore, do not hope and do not love Thee.
    es: Dios mío, yo creo, adoro, espero y te amo. Te pido perdón por los que no creen, no adoran, no esperan y no te aman.
    pt: Meu Deus, eu creio, adoro, espero e amo-Vos. Peço-Vos perdão para os que não creem, não adoram, não esperam e não Vos amam.

marian/fatima/angel:
  - {
      id: heading,
      style: heading,
      la: Orátio Ángeli,
      en: The Angel’s Prayer,
      es: Oración del Ángel,
      pt: Oração do Anjo,
    }
  - id: origin
    style: rubric
    la: Ab Ángelo coram Hóstia et cálice dicta, anno 1916.
    en: Prayed by the Angel before the Host and chalice in 1916.
    es: El Ángel la rezó ante la Hostia y el cáliz en 1916.
    pt: Rezada pelo Anjo diante da Hóstia e do cálice em 1916.
  - id: prayer
    la: null
    en: Most Holy Trinity, Father, Son and Holy Ghost, I adore Thee profoundly, and I offer Thee the most precious Body, Blood, Soul and Divinity of Jesus Christ, present in all the tabernacles of the world, in reparation for the outrages, sacrileges and indifference by which He Himself is offended. And through the infinite merits of His Most Sacred Heart, and of the Immaculate Heart of Mary, I beg of Thee the conversion of poor sinners.
    es: Santísima Trinidad, Padre, Hijo y Espíritu Santo, te adoro profundamente y te ofrezco el preciosísimo Cuerpo, Sangre, Alma y Divinidad de Jesucristo, presente en todos los sagrarios de la tierra, en reparación de los ultrajes, sacrilegios e indiferencias con que Él mismo es ofendido. Y por los méritos infinitos de su Santísimo Corazón y del Corazón Inmaculado de María, te pido la conversión de los pobres pecadores.
    pt: Santíssima Trindade, Pai, Filho e Espírito Santo, adoro-Vos profundamente e ofereço-Vos o preciosíssimo Corpo, Sangue, Alma e Divindade de Jesus Cristo, presente em todos os sacrários da terra, em reparação dos ultrajes, sacrilégios e indiferenças com que Ele mesmo é ofendido. E pelos méritos infinitos do seu Santíssimo Coração e do Coração Imaculado de Maria, peço-Vos a conversão dos pobres pecadores.

marian/fatima/eucharistic:
  - id: heading
    style: heading
    la: Orátio eucharística
    en: The Eucharistic Prayer
    es: Oración eucarística
    pt: Oração eucarística
  - id: origin
    style: rubric
    la: A púeris dicta, die 13 maii 1917.
    en: Prayed by the children when Our Lady first appeared, on 13 May 1917.
    es: Los niños la rezaron en la primera aparición de la Virgen, el 13 de mayo de 1917.
    pt: Rezada pelas crianças na primeira aparição de Nossa Senhora, em 13 de maio de 1917.
  - id: prayer
    la: null
    en: O Most Holy Trinity, I adore Thee. My God, my God, I love Thee in the Most Blessed Sacrament.
    es: Oh Santísima Trinidad, yo te adoro. Dios mío, Dios mío, yo te amo en el Santísimo Sacramento.
    pt: Ó Santíssima Trindade, eu Vos adoro. Meu Deus, meu Deus, eu Vos amo no Santíssimo Sacramento.

marian/fatima/decade:
  - id: heading
    style: heading
    la: Orátio post mystérium
    en: The Decade Prayer
    es: Oración de la decena
    pt: Oração da dezena
  - id: origin
    style: rubric
    la: Post síngula Rosárii mystéria dícitur.
    en: Said after each mystery of the Rosary.
    es: Se reza después de cada misterio del Rosario.
    pt: Reza-se depois de cada mistério do Terço.
  - { id: prayer, use: prayers/o-my-jesus, style: priest }

marian/fatima/sacrifice:
  - id: heading
    style: heading
    la: Orátio sacrifícii
    en: The Sacrifice Prayer
    es: Oración del sacrificio
    pt: Oração do sacrifício
  - id: origin
    style: rubric
    la: Dícitur cum áliquod sacrifícium offértur.
    en: Said when offering up a sacrifice or a suffering.
    es: Se reza al ofrecer un sacrificio o un sufrimiento.
    pt: Reza-se ao oferecer um sacrifício ou um sofrimento.
  - id: prayer
    la: null
    en: O Jesus, it is for love of Thee, for the conversion of sinners, and in reparation for the sins committed against the Immaculate Heart of Mary.
    es: Oh Jesús, es por tu amor, por la conversión de los pecadores y en reparación por los pecados cometidos contra el Inmaculado Corazón de María.
    pt: Ó Jesus, é por vosso amor, pela conversão dos pecadores e em reparação pelos pecados cometidos contra o Imaculado Coração de Maria.

marian/fatima/reparation:
  - id: heading
    style: heading
    la: Orátio reparatiónis
    en: The Reparation Prayer
    es: Oración de reparación
    pt: Oração de reparação
  - id: origin
    style: rubric
    la: Pro quinque primis sábbatis. Verba nova sunt, non ex apparitiónibus.
    en: For the five First Saturdays. These words are newly composed, and are not from the apparitions.
    es: Para los cinco primeros sábados. Estas palabras son de composición reciente y no proceden de las apariciones.
    pt: Para os cinco primeiros sábados. Estas palavras são de composição recente e não vêm das aparições.
  - id: prayer
    la: null
    en: Immaculate Heart of Mary, I wish to console thee and to make reparation for the offences against thine Immaculate Conception, thy perpetual virginity and thy divine motherhood, for those who turn children away from thee, and for those who dishonour thy holy images. Obtain pardon for them and for me, and lead us all to the Heart of thy Son. Amen.
    es: Inmaculado Corazón de María, quiero consolarte y ofrecer reparación por las ofensas contra tu Inmaculada Concepción, tu virginidad perpetua y tu maternidad divina, por quienes apartan de ti a los niños y por quienes ultrajan tus sagradas imágenes. Alcanza el perdón para ellos y para mí, y llévanos a todos al Corazón de tu Hijo. Amén.
    pt: Imaculado Coração de Maria, quero consolar-vos e oferecer reparação pelas ofensas contra a vossa Imaculada Conceição, a vossa virgindade perpétua e a vossa maternidade divina, pelos que afastam de vós as crianças e pelos que ultrajam as vossas sagradas imagens. Alcançai o perdão para eles e para mim, e conduzi-nos todos ao Coração do vosso Filho. Amém.
