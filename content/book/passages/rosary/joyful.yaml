# The Joyful Mysteries. The meditations are our own, and model-written.

rosary/mystery/annunciation:
  - { id: heading, style: heading, la: Annuntiátio, en: The Annunciation, es: La Anunciación, pt: A Anunciação }
  - { id: citation, style: citation, la: 'Luc 1:26-38' }
  - id: meditation-1
    la: null
    en: God sends Gabriel to a small town and a hidden life. No place is too ordinary for his grace.
    es: Dios envía a Gabriel a un pueblo pequeño y a una vida oculta. Ningún lugar es demasiado humilde para su gracia.
    pt: Deus envia Gabriel a uma cidade pequena e a uma vida escondida. Nenhum lugar é simples demais para a sua graça.
  - id: meditation-2
    la: null
    en: The angel greets Mary as full of grace. Before God asks anything of her, he has already loved her.
    es: El ángel saluda a María como llena de gracia. Antes de pedirle nada, Dios ya la ha amado.
    pt: O anjo saúda Maria como cheia de graça. Antes de lhe pedir qualquer coisa, Deus já a amou.
  - id: meditation-3
    la: null
    en: Mary asks how this can be. She learns that the Holy Spirit will come upon her, for nothing is impossible to God.
    es: María pregunta cómo será esto. Se le anuncia que el Espíritu Santo vendrá sobre ella, pues nada es imposible para Dios.
    pt: Maria pergunta como será isso. Ouve que o Espírito Santo virá sobre ela, pois nada é impossível para Deus.
  - id: meditation-4
    la: null
    en: She calls herself the Lord’s handmaid, and freely says yes without seeing the road ahead.
    es: Se llama a sí misma esclava del Señor, y dice libremente que sí sin ver el camino que le espera.
    pt: Ela se declara serva do Senhor e diz livremente o seu sim, sem ver o caminho que a espera.
  - id: meditation-5
    la: null
    en: The Word is made flesh in her womb. The Son of God begins his life among us, small and unseen.
    es: El Verbo se hace carne en su seno. El Hijo de Dios comienza su vida entre nosotros, pequeño y escondido.
    pt: O Verbo se faz carne em seu seio. O Filho de Deus começa sua vida entre nós, pequeno e escondido.

rosary/mystery/visitation:
  - { id: heading, style: heading, la: Visitátio, en: The Visitation, es: La Visitación, pt: A Visitação }
  - { id: citation, style: citation, la: 'Luc 1:39-56' }
  - id: meditation-1
    la: null
    en: Mary hurries into the hill country. Having received Christ, she carries him at once to others.
    es: María sube deprisa a la montaña. Apenas recibe a Cristo, lo lleva a los demás.
    pt: Maria parte às pressas para as montanhas. Assim que recebe Cristo, leva-o aos outros.
  - id: meditation-2
    la: null
    en: At her greeting John leaps in Elizabeth’s womb. An unborn child rejoices that his Saviour is near.
    es: Al oír su saludo, Juan salta en el seno de Isabel. Un niño aún no nacido se alegra de tener cerca a su Salvador.
    pt: À sua saudação, João salta no ventre de Isabel. Uma criança ainda por nascer se alegra com a chegada do Salvador.
  - id: meditation-3
    la: null
    en: Filled with the Holy Spirit, Elizabeth knows the Mother of her Lord, and calls her blessed for believing.
    es: Llena del Espíritu Santo, Isabel reconoce a la Madre de su Señor y la llama dichosa por haber creído.
    pt: Cheia do Espírito Santo, Isabel reconhece a Mãe do seu Senhor e a proclama feliz por ter acreditado.
  - id: meditation-4
    la: null
    en: Mary turns all praise back to God, who lifts up the lowly and keeps his promises.
    es: María devuelve toda alabanza a Dios, que enaltece a los humildes y cumple sus promesas.
    pt: Maria devolve todo o louvor a Deus, que eleva os humildes e cumpre suas promessas.
  - id: meditation-5
    la: null
    en: She stays about three months. The Mother of God gives her days to the quiet work of another’s home.
    es: Se queda unos tres meses. La Madre de Dios dedica sus días al trabajo callado de una casa ajena.
    pt: Ela fica cerca de três meses. A Mãe de Deus dedica seus dias ao trabalho discreto na casa da prima.

rosary/mystery/nativity:
  - id: heading
    style: heading
    la: Natívitas
    en: The Nativity
    es: El Nacimiento de Jesús
    pt: O Nascimento de Jesus
  - { id: citation, style: citation, la: 'Luc 2:1-20' }
  - id: meditation-1
    la: null
    en: An emperor’s decree brings Joseph and Mary to Bethlehem. God fulfils his promise through plans they did not choose.
    es: Un decreto del emperador lleva a José y a María a Belén. Dios cumple su promesa por caminos que ellos no eligieron.
    pt: Um decreto do imperador leva José e Maria a Belém. Deus cumpre sua promessa por caminhos que eles não escolheram.
  - id: meditation-2
    la: null
    en: There is no room at the inn. He who made the world still asks for a place in our hearts.
    es: No hay sitio en la posada. El que hizo el mundo sigue pidiendo un lugar en nuestro corazón.
    pt: Não há lugar na hospedaria. Aquele que fez o mundo continua pedindo um lugar em nosso coração.
  - id: meditation-3
    la: null
    en: The Virgin wraps her Son and lays him in a manger. God has become poor to make us rich.
    es: La Virgen envuelve a su Hijo en pañales y lo acuesta en un pesebre. Dios se ha hecho pobre para enriquecernos.
    pt: A Virgem envolve o Filho em faixas e o deita numa manjedoura. Deus se fez pobre para nos enriquecer.
  - id: meditation-4
    la: null
    en: Angels sing of glory and peace. The first to hear the good news are shepherds at work in the night.
    es: Los ángeles cantan la gloria y la paz. Los primeros en oír la buena nueva son unos pastores que velan de noche.
    pt: Os anjos cantam a glória e a paz. Os primeiros a ouvir a boa-nova são pastores que vigiam na noite.
  - id: meditation-5
    la: null
    en: The shepherds go home praising God. Mary keeps all these things and ponders them in her heart.
    es: Los pastores regresan alabando a Dios. María guarda todas estas cosas y las medita en su corazón.
    pt: Os pastores voltam louvando a Deus. Maria guarda todas essas coisas e as medita no coração.

rosary/mystery/presentation:
  - { id: heading, style: heading, la: Præsentátio, en: The Presentation, es: La Presentación, pt: A Apresentação }
  - { id: citation, style: citation, la: 'Luc 2:22-38' }
  - id: meditation-1
    la: null
    en: Mary and Joseph bring the Child to the Temple. The giver of the Law submits to the Law.
    es: María y José llevan al Niño al Templo. El autor de la Ley se somete a la Ley.
    pt: Maria e José levam o Menino ao Templo. O autor da Lei se submete à Lei.
  - id: meditation-2
    la: null
    en: They offer two doves, the gift of the poor. In their arms they hold the Lamb of God.
    es: Ofrecen dos tórtolas, la ofrenda de los pobres. En sus brazos llevan al Cordero de Dios.
    pt: Oferecem duas pombinhas, a oferta dos pobres. Nos braços trazem o Cordeiro de Deus.
  - id: meditation-3
    la: null
    en: Simeon has waited long. Now he holds the light of the nations, and can depart in peace.
    es: Simeón ha esperado mucho tiempo. Ahora sostiene a la luz de las naciones y puede irse en paz.
    pt: Simeão esperou muito tempo. Agora segura a luz das nações e pode partir em paz.
  - id: meditation-4
    la: null
    en: Mary hears that a sword will pierce her soul. She does not take back her yes.
    es: María oye que una espada le atravesará el alma. Ella no retira su sí.
    pt: Maria ouve que uma espada lhe transpassará a alma. Ela não volta atrás no seu sim.
  - id: meditation-5
    la: null
    en: Anna, grown old in prayer and fasting, gives thanks and speaks of the Child to all who long for redemption.
    es: Ana, que ha envejecido entre oraciones y ayunos, da gracias y habla del Niño a cuantos anhelan la redención.
    pt: Ana, que envelheceu na oração e no jejum, dá graças e fala do Menino a quantos anseiam pela redenção.

rosary/mystery/finding-in-the-temple:
  - id: heading
    style: heading
    la: Invéntio in templo
    en: The Finding in the Temple
    es: El Niño hallado en el Templo
    pt: O encontro de Jesus no Templo
  - { id: citation, style: citation, la: 'Luc 2:41-52' }
  - id: meditation-1
    la: null
    en: Each year the Holy Family goes up for the Passover. Their life is ordered around the worship of God.
    es: Cada año la Sagrada Familia sube a celebrar la Pascua. Su vida gira en torno al culto de Dios.
    pt: Todo ano a Sagrada Família sobe para a festa da Páscoa. Sua vida se ordena em torno do culto a Deus.
  - id: meditation-2
    la: null
    en: For three days Mary and Joseph are without Jesus. In their sorrow they do not stop seeking him.
    es: Durante tres días María y José están sin Jesús. En su angustia no dejan de buscarlo.
    pt: Por três dias Maria e José ficam sem Jesus. Em sua aflição, não deixam de procurá-lo.
  - id: meditation-3
    la: null
    en: They find him among the teachers, listening and asking questions. Wisdom speaks with the voice of a boy.
    es: Lo encuentran entre los maestros, escuchando y preguntando. La Sabiduría habla con voz de niño.
    pt: Eles o encontram entre os mestres, ouvindo e perguntando. A Sabedoria fala com voz de menino.
  - id: meditation-4
    la: null
    en: He must be about his Father’s business. They do not yet understand, but they trust.
    es: Él debe ocuparse de las cosas de su Padre. Ellos aún no comprenden, pero confían.
    pt: Ele deve ocupar-se das coisas de seu Pai. Eles ainda não compreendem, mas confiam.
  - id: meditation-5
    la: null
    en: He goes home to Nazareth and obeys them. His hidden years make daily work and family life holy.
    es: Vuelve a Nazaret y les obedece. Sus años ocultos santifican el trabajo diario y la vida de familia.
    pt: Ele volta para Nazaré e lhes obedece. Seus anos ocultos santificam o trabalho diário e a vida em família.
