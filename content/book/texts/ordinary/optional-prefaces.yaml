quem-perdito-hominum:
  from: do:missa/Ordo/Prefationes:Adv_
  checksum: lcfttnet
  rows:
    quem-perdito:
      en: Merciful and faithful, Thou didst promise Him as Saviour to the lost race of men,
      es: Tú, misericordioso y fiel, lo prometiste como Salvador al género humano perdido,
      pt: Vós, misericordioso e fiel, o prometestes como Salvador ao gênero humano perdido,
    cuius-veritas:
      en: that His truth might teach the ignorant, His holiness justify the wicked, His strength help the weak.
      es: para que su verdad instruyera a los ignorantes, su santidad justificara a los impíos, su fortaleza ayudara a los débiles.
      pt: para que a sua verdade instruísse os ignorantes, a sua santidade justificasse os ímpios, a sua força ajudasse os fracos.
    dum-ergo:
      en: Now, therefore, that He whom Thou art to send is soon to come, and the day of our deliverance is dawning,
      es: Ahora, pues, que está cerca la venida del que has de enviar, y despunta el día de nuestra liberación,
      pt: Agora, pois, que está próxima a vinda daquele que haveis de enviar, e desponta o dia da nossa libertação,
    in-hac:
      ends: exsultamus
      en: with this faith in Thy promises we exult in holy joy.
      es: con esta fe en tus promesas exultamos de piadoso gozo.
      pt: com esta fé nas vossas promessas exultamos de piedosa alegria.

qui-remotis-carnalium:
  from: do:missa/Ordo/Prefationes:Sacramento
  checksum: pdsnifdc
  rows:
    qui-remotis:
      en: Having put away the empty shadows of fleshly victims, He entrusted to us His own Body and Blood as a sacrifice,
      es: Él, apartadas las vanas sombras de las víctimas carnales, nos confió su Cuerpo y su Sangre como sacrificio,
      pt: Ele, afastadas as vãs sombras das vítimas carnais, confiou-nos o seu Corpo e o seu Sangue como sacrifício,
    ut-in:
      en: that in every place there may be offered to Thy name the clean oblation which alone hath pleased Thee.
      es: para que en todo lugar se ofrezca a tu nombre la oblación pura, la única que te ha complacido.
      pt: para que em todo lugar se ofereça ao vosso nome a oblação pura, a única que Vos agradou.
    in-hoc:
      en: In this mystery, therefore, of unsearchable wisdom and boundless charity,
      es: Así pues, en este misterio de inescrutable sabiduría y de inmensa caridad,
      pt: Assim, neste mistério de inescrutável sabedoria e de imensa caridade,
    idipsum-quod:
      en: He ceaseth not to work in wondrous wise that very thing which He once accomplished on the Cross, Himself the offerer, Himself also the offering.
      es: no cesa de obrar admirablemente lo mismo que una sola vez consumó en la cruz, siendo Él mismo quien ofrece, y Él mismo también la ofrenda.
      pt: não cessa de operar admiravelmente aquilo mesmo que uma só vez consumou na cruz, sendo Ele mesmo quem oferece, e Ele mesmo também a oferenda.
    et-nos:
      en: And He inviteth us, made one victim with Him, to the sacred banquet,
      es: Y a nosotros, hechos con Él una sola hostia, nos invita al sagrado banquete,
      pt: E a nós, feitos com Ele uma só hóstia, convida para o sagrado banquete,
    in-quo:
      ends: datur
      en: in which He Himself is received as our food, the memory of His Passion is recalled, the soul is filled with grace, and a pledge of future glory is given to us.
      es: en el que Él mismo es recibido como alimento nuestro, se renueva la memoria de su pasión, el alma se llena de gracia y se nos da la prenda de la gloria futura.
      pt: no qual Ele mesmo é recebido como nosso alimento, se renova a memória da sua paixão, a alma se enche de graça e nos é dado o penhor da glória futura.

qui-glorificaris-in-concilio:
  from: do:missa/Ordo/Prefationes:Sanctis
  checksum: ahxiuagt
  rows:
    qui-glorificaris:
      en: who art glorified in the assembly of the Saints, and in crowning their merits dost crown Thine own gifts;
      es: que eres glorificado en la asamblea de los santos y, al coronar sus méritos, coronas tus dones;
      pt: que sois glorificado na assembleia dos santos e, ao coroar os seus méritos, coroais os vossos dons;
    qui-nobis:
      en: who givest us an example in their way of life, fellowship in their communion, and help in their intercession,
      es: que nos ofreces en su vida un ejemplo, en su comunión una compañía y en su intercesión un auxilio,
      pt: que nos ofereceis na sua vida um exemplo, na sua comunhão uma companhia e na sua intercessão um auxílio,
    ut-tantam:
      en: that, having so great a cloud of witnesses over us, we may run with patience to the contest set before us,
      es: para que, teniendo sobre nosotros tan gran nube de testigos, corramos con paciencia al combate que se nos propone,
      pt: para que, tendo sobre nós tão grande nuvem de testemunhas, corramos com paciência ao combate que nos é proposto,
    et-cum:
      en: and with them receive the unfading crown of glory,
      es: y recibamos con ellos la corona inmarcesible de la gloria,
      pt: e recebamos com eles a coroa imperecível da glória,
    per-iesum:
      en: through Jesus Christ our Lord, by whose Blood we are granted entrance into the eternal kingdom.
      es: por Jesucristo, nuestro Señor, por cuya Sangre se nos da la entrada en el reino eterno.
      pt: por Jesus Cristo, nosso Senhor, por cujo Sangue nos é dada a entrada no reino eterno.
    per-quem:
      ends: concelebrant
      en: Through Him the Angels adore Thy majesty with trembling, and all the choirs of heavenly spirits celebrate it together with one rejoicing.
      es: Por Él adoran temblando tu majestad los ángeles, y todos los coros de los espíritus celestiales la celebran unidos en un mismo júbilo.
      pt: Por Ele os anjos adoram com tremor a vossa majestade, e todos os coros dos espíritos celestes a celebram unidos no mesmo júbilo.

qui-hanc-orationis-domum:
  from: do:missa/Ordo/Prefationes:Dedicatio
  checksum: owoewrfe
  rows:
    qui-hanc:
      en: who, the giver of all good things, dwellest in this house of prayer which we have built,
      es: que, dador de todos los bienes, habitas esta casa de oración que hemos edificado,
      pt: que, doador de todos os bens, habitais esta casa de oração que edificamos,
    et-ecclesiam:
      en: and by Thine unceasing work dost sanctify the Church which Thou Thyself hast founded.
      es: y santificas con acción incesante a la Iglesia que Tú mismo fundaste.
      pt: e santificais com ação incessante a Igreja que Vós mesmo fundastes.
    haec-est:
      en: For she is truly the house of prayer, of which visible buildings are the figure,
      es: Pues ella es en verdad la casa de oración, figurada en los edificios visibles,
      pt: Pois ela é verdadeiramente a casa de oração, figurada nos edifícios visíveis,
    templum-habitationis:
      en: the temple where Thy glory dwelleth, the seat of unchanging truth, the sanctuary of eternal charity.
      es: el templo donde habita tu gloria, la sede de la verdad inmutable, el santuario de la caridad eterna.
      pt: o templo onde habita a vossa glória, a sede da verdade imutável, o santuário da caridade eterna.
    haec-est-arca:
      en: She is the ark that bringeth us, rescued from the flood of the world, into the harbour of salvation.
      es: Ella es el arca que nos conduce, rescatados del diluvio del mundo, al puerto de la salvación.
      pt: Ela é a arca que nos conduz, resgatados do dilúvio do mundo, ao porto da salvação.
    haec-est-dilecta:
      en: She is the beloved and only bride, whom Christ purchased with His Blood, to whom He giveth life by His Spirit;
      es: Ella es la esposa amada y única, que Cristo adquirió con su Sangre y vivifica con su Espíritu;
      pt: Ela é a esposa amada e única, que Cristo adquiriu com o seu Sangue e vivifica com o seu Espírito;
    cuius-in:
      en: in her bosom, born again by Thy grace, we are fed with the milk of the word, strengthened with the bread of life, and cherished with the help of Thy mercy.
      es: en el seno de ella, renacidos por tu gracia, somos alimentados con la leche de la palabra, fortalecidos con el pan de vida y confortados con los auxilios de tu misericordia.
      pt: no seio dela, renascidos pela vossa graça, somos alimentados com o leite da palavra, fortalecidos com o pão da vida e confortados com os auxílios da vossa misericórdia.
    haec-fideliter:
      ends: triumphat
      en: On earth, with her Bridegroom’s aid, she fighteth faithfully, and in heaven, crowned by Him, she triumpheth for ever.
      es: Ella, con la ayuda de su Esposo, combate fielmente en la tierra y, coronada por Él, triunfa para siempre en el cielo.
      pt: Ela, com a ajuda do seu Esposo, combate fielmente na terra e, coroada por Ele, triunfa para sempre no céu.
