# The Glorious Mysteries. The meditations are our own, and model-written.

rosary/mystery/resurrection:
  - { id: heading, style: heading, la: Resurréctio, en: The Resurrection, es: La Resurrección, pt: A Ressurreição }
  - { id: citation, style: citation, la: 'Ioann 20:1-29' }
  - id: meditation-1
    la: null
    en: Early on the first day of the week the stone is found rolled away. Death could not hold him.
    es: Al amanecer del primer día de la semana, la piedra aparece removida. La muerte no pudo retenerlo.
    pt: Na madrugada do primeiro dia da semana, a pedra aparece removida. A morte não pôde retê-lo.
  - id: meditation-2
    la: null
    en: Peter and John run to the tomb and find the linen cloths. The beloved disciple sees and believes.
    es: Pedro y Juan corren al sepulcro y encuentran los lienzos. El discípulo amado ve y cree.
    pt: Pedro e João correm ao túmulo e encontram os panos de linho. O discípulo amado vê e crê.
  - id: meditation-3
    la: null
    en: Mary Magdalen weeps until he speaks her name. The risen Lord is near even when we do not know him.
    es: María Magdalena llora hasta que él pronuncia su nombre. El Resucitado está cerca aunque no lo reconozcamos.
    pt: Maria Madalena chora até que ele diz o seu nome. O Ressuscitado está perto mesmo quando não o reconhecemos.
  - id: meditation-4
    la: null
    en: He stands among those who deserted him and gives them peace, and the power to forgive sins.
    es: Se presenta ante los que lo abandonaron y les da la paz y el poder de perdonar los pecados.
    pt: Ele se põe no meio dos que o abandonaram e lhes dá a paz e o poder de perdoar os pecados.
  - id: meditation-5
    la: null
    en: Thomas sees the wounds and adores his Lord and God. Christ is truly risen in the flesh, and we shall rise with him.
    es: Tomás ve las llagas y adora a su Señor y Dios. Cristo ha resucitado de verdad en su carne, y con él resucitaremos.
    pt: Tomé vê as chagas e adora o seu Senhor e Deus. Cristo ressuscitou verdadeiramente na carne, e com ele ressuscitaremos.

rosary/mystery/ascension:
  - { id: heading, style: heading, la: Ascénsio, en: The Ascension, es: La Ascensión, pt: A Ascensão }
  - { id: citation, style: citation, la: 'Act 1:3-11' }
  - id: meditation-1
    la: null
    en: For forty days Jesus appears to his apostles and speaks of the kingdom. Patiently he makes their faith firm.
    es: Durante cuarenta días Jesús se aparece a los apóstoles y les habla del Reino. Con paciencia afianza su fe.
    pt: Por quarenta dias Jesus aparece aos apóstolos e lhes fala do Reino. Com paciência, firma a fé deles.
  - id: meditation-2
    la: null
    en: He sends them to teach and baptise all nations. Our own witness begins at home.
    es: Los envía a enseñar y bautizar a todos los pueblos. Nuestro testimonio empieza en casa.
    pt: Ele os envia a ensinar e batizar todos os povos. Nosso testemunho começa em casa.
  - id: meditation-3
    la: null
    en: As he blesses them he is taken up. He carries our human nature into the glory of God.
    es: Mientras los bendice, se eleva al cielo. Lleva nuestra naturaleza humana a la gloria de Dios.
    pt: Enquanto os abençoa, eleva-se ao céu. Leva a nossa natureza humana para a glória de Deus.
  - id: meditation-4
    la: null
    en: At the Father’s right hand he pleads for us and prepares our place. Our true home is with him.
    es: A la derecha del Padre intercede por nosotros y nos prepara un lugar. Nuestra verdadera patria está con él.
    pt: À direita do Pai, intercede por nós e nos prepara um lugar. Nossa verdadeira pátria é junto dele.
  - id: meditation-5
    la: null
    en: The disciples go back with joy. He will come again, and until then he is with us always.
    es: Los discípulos regresan con alegría. Él volverá, y hasta entonces está siempre con nosotros.
    pt: Os discípulos voltam com alegria. Ele virá de novo, e até lá está sempre conosco.

rosary/mystery/pentecost:
  - id: heading
    style: heading
    la: Míssio Spíritus Sancti
    en: The Descent of the Holy Spirit
    es: La venida del Espíritu Santo
    pt: A vinda do Espírito Santo
  - { id: citation, style: citation, la: 'Act 2:1-42' }
  - id: meditation-1
    la: null
    en: The apostles wait in the upper room with Mary. With one heart they pray for the promised gift.
    es: Los apóstoles esperan en el cenáculo con María. Con un solo corazón piden el don prometido.
    pt: Os apóstolos esperam no cenáculo com Maria. Com um só coração, pedem o dom prometido.
  - id: meditation-2
    la: null
    en: A sound like a great wind fills the house, and fire rests on each of them. God himself comes to dwell within.
    es: Un ruido como de viento impetuoso llena la casa, y el fuego se posa sobre cada uno. Dios mismo viene a habitar en ellos.
    pt: Um ruído como de vento forte enche a casa, e o fogo pousa sobre cada um. O próprio Deus vem habitar neles.
  - id: meditation-3
    la: null
    en: People of every nation hear in their own tongue. The Spirit gathers what pride had scattered.
    es: Gentes de toda nación los oyen en su propia lengua. El Espíritu reúne lo que la soberbia había dispersado.
    pt: Pessoas de todas as nações os ouvem na própria língua. O Espírito reúne o que o orgulho havia dispersado.
  - id: meditation-4
    la: null
    en: Peter, who once denied his Lord, now proclaims him openly. Grace makes the fearful brave.
    es: Pedro, que negó a su Señor, ahora lo anuncia abiertamente. La gracia hace valientes a los temerosos.
    pt: Pedro, que negou o seu Senhor, agora o anuncia abertamente. A graça dá coragem aos medrosos.
  - id: meditation-5
    la: null
    en: Three thousand are baptised, and hold fast to the apostles’ teaching and the breaking of bread. The same Spirit guides the Church today.
    es: Tres mil se bautizan y perseveran en la enseñanza de los apóstoles y en la fracción del pan. El mismo Espíritu guía hoy a la Iglesia.
    pt: Três mil são batizados e perseveram no ensinamento dos apóstolos e na fração do pão. O mesmo Espírito guia hoje a Igreja.

rosary/mystery/assumption:
  - { id: heading, style: heading, la: Assúmptio, en: The Assumption, es: La Asunción, pt: A Assunção }
  - { id: citation, style: citation, la: 'Luc 1:46-55' }
  - id: meditation-1
    la: null
    en: Mary’s life on earth comes to its close. She has kept faith from Nazareth to the very end.
    es: La vida terrena de María llega a su término. Ha sido fiel desde Nazaret hasta el final.
    pt: A vida terrena de Maria chega ao seu termo. Ela foi fiel desde Nazaré até o fim.
  - id: meditation-2
    la: null
    en: God takes her, body and soul, into heaven. She who bore the Author of life is not left to decay.
    es: Dios la lleva al cielo en cuerpo y alma. La que dio a luz al Autor de la vida no conoce la corrupción.
    pt: Deus a eleva ao céu em corpo e alma. Aquela que gerou o Autor da vida não conhece a corrupção.
  - id: meditation-3
    la: null
    en: Mother and Son are together again. She who shared his sorrow now shares his victory.
    es: La Madre y el Hijo están juntos de nuevo. La que compartió su dolor comparte ahora su victoria.
    pt: Mãe e Filho estão juntos de novo. Aquela que partilhou sua dor partilha agora sua vitória.
  - id: meditation-4
    la: null
    en: The Almighty has done great things for her. All her glory is his gift, and every age calls her blessed.
    es: El Poderoso ha hecho en ella maravillas. Toda su gloria es don de Dios, y cada generación la llama dichosa.
    pt: O Todo-Poderoso fez nela maravilhas. Toda a sua glória é dom de Deus, e cada geração a proclama feliz.
  - id: meditation-5
    la: null
    en: In her we see what God has promised us. Our bodies too are made for glory.
    es: En ella vemos lo que Dios nos ha prometido. También nuestro cuerpo está hecho para la gloria.
    pt: Nela vemos o que Deus nos prometeu. Também o nosso corpo foi feito para a glória.

rosary/mystery/coronation:
  - id: heading
    style: heading
    la: Coronátio Maríæ
    en: The Coronation of Our Lady
    es: La coronación de María
    pt: A coroação de Nossa Senhora
  - { id: citation, style: citation, la: 'Apoc 12:1' }
  - id: meditation-1
    la: null
    en: John sees a woman clothed with the sun and crowned with twelve stars. All her light comes from Christ.
    es: Juan ve a una mujer vestida de sol y coronada de doce estrellas. Toda su luz viene de Cristo.
    pt: João vê uma mulher vestida de sol e coroada de doze estrelas. Toda a sua luz vem de Cristo.
  - id: meditation-2
    la: null
    en: The King gives his Mother a place at his side. The handmaid is made Queen, for to serve him is to reign.
    es: El Rey sienta a su Madre a su lado. La esclava es hecha Reina, porque servirle es reinar.
    pt: O Rei dá à sua Mãe um lugar ao seu lado. A serva se torna Rainha, porque servi-lo é reinar.
  - id: meditation-3
    la: null
    en: Angels and saints rejoice in her. In honouring her they praise the God who made her.
    es: Los ángeles y los santos se alegran con ella. Al honrarla, alaban al Dios que la creó.
    pt: Os anjos e os santos se alegram com ela. Ao honrá-la, louvam o Deus que a criou.
  - id: meditation-4
    la: null
    en: She is a queen with a mother’s heart. As at Cana, she sees our need and speaks of it to her Son.
    es: Es reina con corazón de madre. Como en Caná, ve nuestra necesidad y se la presenta a su Hijo.
    pt: Ela é rainha com coração de mãe. Como em Caná, vê a nossa necessidade e a apresenta ao Filho.
  - id: meditation-5
    la: null
    en: A crown of life awaits all who stay faithful. We ask her prayers for the grace to persevere.
    es: Una corona de vida aguarda a cuantos permanecen fieles. Por su intercesión pedimos la gracia de perseverar.
    pt: Uma coroa de vida aguarda os que permanecem fiéis. Por sua intercessão, pedimos a graça de perseverar.
