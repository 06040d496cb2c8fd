# The Liturgy of the Word.

ordinary-form/readings:
  - id: heading
    style: heading
    la: Litúrgia verbi
    en: Liturgy of the Word
    es: Liturgia de la palabra
    pt: Liturgia da Palavra
  - { id: sit, posture: sit }
  - { id: first, style: subheading, la: Léctio prima, en: First Reading, es: Primera lectura, pt: Primeira leitura }
  - id: first-of-the-day
    style: rubric
    la: 'Légitur prima léctio diéi. In fine:'
    en: 'The day’s first reading is read. At its end:'
    es: 'Se lee la primera lectura del día. Al final:'
    pt: 'Lê-se a primeira leitura do dia. Ao final:'
  - { id: first-ending, from: 'of:ordinario:119', checksum: cgnvfcfe }
  - { id: first-response, from: 'of:ordinario:116', checksum: uhdomznc }
  - id: psalm
    style: subheading
    la: Psalmus responsórius
    en: Responsorial Psalm
    es: Salmo responsorial
    pt: Salmo responsorial
  - id: psalm-of-the-day
    style: rubric
    la: Inter versus psalmi diéi omnes respónsum répetunt.
    en: All repeat the response between the verses of the day’s psalm.
    es: Todos repiten la respuesta entre las estrofas del salmo del día.
    pt: Todos repetem o refrão entre as estrofes do salmo do dia.
  - { id: second, style: subheading, la: Léctio secúnda, en: Second Reading, es: Segunda lectura, pt: Segunda leitura }
  - id: second-of-the-day
    style: rubric
    la: 'In domínicis et sollemnitátibus áltera léctio séquitur. In fine:'
    en: 'Sundays and solemnities have a second reading. At its end:'
    es: 'Los domingos y solemnidades hay una segunda lectura. Al final:'
    pt: 'Aos domingos e nas solenidades há uma segunda leitura. Ao final:'
  - { id: second-ending, from: 'of:ordinario:114', checksum: cgnvfcfe }
  - { id: second-response, from: 'of:ordinario:111', checksum: uhdomznc }

ordinary-form/gospel:
  - { id: heading, style: heading, la: Evangélium, en: Gospel, es: Evangelio, pt: Evangelho }
  - { id: stand, posture: stand }
  - id: acclamation
    style: rubric
    la: Cánitur Allelúia vel, in Quadragésima, ália acclamátio.
    en: All sing the Alleluia or, in Lent, another acclamation.
    es: Se canta el Aleluya o, en Cuaresma, otra aclamación.
    pt: Canta-se o Aleluia ou, na Quaresma, outra aclamação.
  - id: deacon
    style: rubric
    la: 'Ínterim diáconus benedictiónem petit:'
    en: 'Meanwhile the deacon asks for a blessing:'
    es: 'Mientras tanto, el diácono pide la bendición:'
    pt: 'Enquanto isso, o diácono pede a bênção:'
  - { id: iube-domne, from: 'of:ordinario:126', silent: true, checksum: rnyggklt }
  - { id: dominus-sit, from: 'of:ordinario:128', silent: true, checksum: balwstct }
  - { id: deacon-amen, from: 'of:ordinario:130', silent: true, checksum: bnxwohtd }
  - id: no-deacon
    style: rubric
    la: 'Si diáconus deest, sacérdos orat:'
    en: 'If there is no deacon, the priest prays:'
    es: 'Si no hay diácono, el sacerdote ora:'
    pt: 'Se não há diácono, o sacerdote reza:'
  - { id: munda-cor, from: 'of:ordinario:132', silent: true, checksum: lwuuwerx }
  - { id: ambo, use: ordinary-form/shared/dominus-vobiscum }
  - { id: title, from: 'of:ordinario:138-141', checksum: tyvmrzqh }
  - id: of-the-day
    style: rubric
    la: 'Omnes frontem, os et pectus signant. Légitur Evangélium diéi. In fine:'
    en: 'All sign their forehead, lips and breast. The day’s Gospel is read. At its end:'
    es: 'Todos se signan en la frente, los labios y el pecho. Se lee el Evangelio del día. Al final:'
    pt: 'Todos se persignam na fronte, nos lábios e no peito. Lê-se o Evangelho do dia. Ao final:'
  - { id: ending, from: 'of:ordinario:144', checksum: zihonszt }
  - { id: response, from: 'of:ordinario:123', checksum: smcifolh }
  - { id: per-evangelica, from: 'of:ordinario:121', silent: true, checksum: etneeeoc }

ordinary-form/homily:
  - { id: heading, style: heading, la: Homilía, en: Homily, es: Homilía, pt: Homilia }
  - { id: sit, posture: sit }
  - id: preached
    style: rubric
    la: Sacérdos vel diáconus verbum Dei expónit.
    en: The priest or deacon preaches on the word of God.
    es: El sacerdote o el diácono explica la palabra de Dios.
    pt: O sacerdote ou o diácono explica a palavra de Deus.

ordinary-form/shared/bow:
  - id: rubric
    style: rubric
    la: 'Ad hæc verba omnes se inclínant:'
    en: 'All bow for the next line:'
    es: 'Todos se inclinan durante la frase siguiente:'
    pt: 'Todos se inclinam durante a frase seguinte:'

ordinary-form/nicene-creed:
  - { id: heading, style: heading, la: Sýmbolum Nicǽnum, en: Nicene Creed, es: Credo niceno, pt: Credo niceno }
  - { id: stand, posture: stand }
  - id: when
    style: rubric
    la: In domínicis et sollemnitátibus dícitur hoc sýmbolum, vel Sýmbolum Apostolórum.
    en: On Sundays and solemnities, all say this Creed or the Apostles’ Creed.
    es: Los domingos y solemnidades se dice este Credo o el de los Apóstoles.
    pt: Aos domingos e nas solenidades, reza-se este Credo ou o dos Apóstolos.
  - id: credo
    style: people
    from: 'of:ordinario:159-160'
    la: { before: Et incarnátus, splitAt: [Et in unum, Deum de Deo, Qui propter] }
    en: { before: and by the Holy, splitAt: [I believe in one Lord, God from God, For us men] }
    es: { before: y por obra, splitAt: [Creo en un solo Señor, Dios de Dios, que por nosotros] }
    pt: { before: e se encarnou, splitAt: [Creio em um só Senhor, Deus de Deus, E por nós] }
    checksum: izparghy
  - { id: bow, use: ordinary-form/shared/bow }
  - id: incarnatus
    style: people
    from: 'of:ordinario:159-160'
    la:
      starts: Et incarnátus
      splitAt: [Crucifíxus, et ascéndit, Et in Spíritum, Et unam, Et exspécto]
    en:
      starts: and by the Holy
      splitAt: [For our sake, He ascended, I believe in the Holy, I believe in one, and I look]
    es:
      starts: y por obra
      splitAt: [y por nuestra causa, y subió, Creo en el Espíritu, Creo en la Iglesia, Espero]
    pt:
      starts: e se encarnou
      splitAt: [Também por nós, e subiu, Creio no Espírito, Creio na Igreja, E espero]
    checksum: wsfrbqvg

ordinary-form/apostles-creed:
  - id: heading
    style: heading
    la: Sýmbolum Apostolórum
    en: Apostles’ Creed
    es: Credo de los Apóstoles
    pt: Credo dos Apóstolos
  - id: when
    style: rubric
    la: Loco Sýmboli Nicǽni dici potest.
    en: It may be said in place of the Nicene Creed.
    es: Puede decirse en lugar del Credo niceno.
    pt: Pode ser rezado em lugar do Credo niceno.
  - id: credo
    style: people
    from: 'of:ordinario:162-163'
    la: { before: qui concéptus }
    en: { before: who was conceived }
    es: { before: que fue concebido }
    pt: { before: que foi concebido }
    checksum: ymokemuy
  - { id: bow, use: ordinary-form/shared/bow }
  - id: qui-conceptus
    style: people
    from: 'of:ordinario:162-163'
    la: { starts: qui concéptus, splitAt: [passus, ascéndit ad caelos, Credo in Spíritum] }
    en: { starts: who was conceived, splitAt: [suffered, he ascended, I believe] }
    es: { starts: que fue concebido, splitAt: [padeció, subió, Creo en el Espíritu] }
    pt: { starts: que foi concebido, splitAt: [padeceu, subiu, Creio no Espírito] }
    checksum: frtnvnej

ordinary-form/universal-prayer:
  - id: heading
    style: heading
    la: Orátio fidélium
    en: Prayer of the Faithful
    es: Oración de los fieles
    pt: Oração dos fiéis
  - { id: stand, posture: stand }
  - id: intentions
    style: rubric
    la: 'Orátur pro Ecclésia et pro mundo. Post síngulas intentiónes omnes respóndent, exémpli grátia:'
    en: 'Prayers are offered for the Church and the world. All answer each one, in words such as:'
    es: 'Se pide por la Iglesia y por el mundo. Todos responden a cada petición, por ejemplo:'
    pt: 'Reza-se pela Igreja e pelo mundo. Todos respondem a cada prece, por exemplo:'
  - id: response
    mark: response
    la: Te rogámus, audi nos.
    en: Lord, hear our prayer.
    es: Te rogamos, óyenos.
    pt: Senhor, escutai a nossa prece.
