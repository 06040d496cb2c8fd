# The Rite of Penance for one penitent. The penitent's customary words, which are not in the rite, are model-written.

confession/rite:
  - { id: greeting, style: heading, la: 1. Salutátio, en: 1. The Greeting, es: 1. Acogida, pt: 1. Acolhida }
  - id: enter
    style: rubric
    la: Pǽnitens genua flectit vel sedet, et signat se.
    en: Kneel or sit, and make the sign of the cross.
    es: Arrodíllate o siéntate, y haz la señal de la cruz.
    pt: Ajoelhe-se ou sente-se e faça o sinal da cruz.
  - { id: sign-of-the-cross, use: prayers/sign-of-the-cross }
  - id: welcome
    style: rubric
    la: Sacérdos his vel simílibus verbis ad fidúciam invítat.
    en: The priest welcomes you in these or similar words.
    es: El sacerdote te acoge con estas palabras u otras parecidas.
    pt: O sacerdote acolhe você com estas palavras ou outras semelhantes.
  - id: blessing
    la: { from: &la 'mr:sacerdotale/sacerdotale_latin_new.html:#penit_latin', lines: 1 }
    en: { from: &en 'mr:sacerdotale/sacerdotale_engl_new.html:#penit_engl', lines: 1 }
    es: { from: &es 'mr:sacerdotale/sacerdotale_cast_new.html:#penit_cast', lines: 1 }
    pt: { from: &pt 'mr:sacerdotale/sacerdotale_port.html:#penit_ptbr', lines: 2 }
    checksum: kndhedoa
  - { id: blessing, use: common/amen }

  - id: word
    style: heading
    la: 2. Verbum Dei
    en: 2. The Word of God
    es: 2. Palabra de Dios
    pt: 2. Palavra de Deus
  - id: reading
    style: rubric
    la: Sacérdos Scriptúram légere potest, vel pǽnitens dícere.
    en: The priest may read a few words of Scripture, or you may say these.
    es: El sacerdote puede leer unas palabras de la Escritura, o tú puedes decir estas.
    pt: O sacerdote pode ler algumas palavras da Escritura, ou você pode dizer estas.
  - { id: citation, style: citation, la: 'Ioann 21:17' }
  - id: tu-omnia-nosti
    mark: none
    style: people
    la: { from: *la, lines: 2 }
    en: { from: *en, lines: 2 }
    es: { from: *es, lines: 2 }
    pt: { from: *pt, lines: 3, dropAsides: true }
    checksum: qfrprdiw

  - id: confession
    style: heading
    la: 3. Conféssio peccatórum
    en: 3. The Confession of Sins
    es: 3. Confesión de los pecados
    pt: 3. Confissão dos pecados
  - id: bless-me
    style: people
    la: null
    en: Bless me, Father, for I have sinned. My last confession was…
    es: Bendígame, Padre, porque he pecado. Mi última confesión fue hace…
    pt: Abençoai-me, padre, porque pequei. Minha última confissão foi há…
  - id: sins
    style: rubric
    la: Pǽnitens ómnia peccáta grávia confitétur, secúndum spéciem et númerum.
    en: Tell every grave sin that you remember, and how often. If you are unsure, ask the priest to help.
    es: Di todos los pecados graves que recuerdes, y cuántas veces. Si dudas, pide ayuda al sacerdote.
    pt: Diga todos os pecados graves de que se lembra, e quantas vezes. Na dúvida, peça ajuda ao sacerdote.
  - id: sorry
    style: people
    la: null
    en: For these and all the sins of my life, I am truly sorry.
    es: Me arrepiento de estos pecados y de todos los de mi vida.
    pt: Arrependo-me destes pecados e de todos os da minha vida.

  - { id: penance, style: heading, la: 4. Satisfáctio, en: 4. The Penance, es: 4. Penitencia, pt: 4. Penitência }
  - id: counsel
    style: rubric
    la: Sacérdos consílium dat et pæniténtiam impónit.
    en: The priest counsels you and gives you a penance. Ask him if you have not understood it.
    es: El sacerdote te aconseja y te impone una penitencia. Pregúntale si no la has entendido.
    pt: O sacerdote aconselha você e lhe dá uma penitência. Pergunte se não a tiver entendido.

  - id: contrition
    style: heading
    la: 5. Actus contritiónis
    en: 5. The Act of Contrition
    es: 5. Acto de contrición
    pt: 5. Ato de contrição
  - id: act
    style: people
    from: 'em:practices/act-of-contrition/manifest.json:flow.sections[0].inline'
    join: true
    la: { splitAt: [Ideo] }
    en: { splitAt: [I firmly] }
    es:
      - Dios mío, me arrepiento de todo corazón de todos mis pecados y los aborrezco, no solo porque al pecar he merecido tus justos castigos, sino sobre todo porque te he ofendido a ti, sumo bien y digno de ser amado sobre todas las cosas.
      - Por eso propongo firmemente, con la ayuda de tu gracia, no pecar más y huir de las ocasiones próximas de pecado. Amén.
    pt: { splitAt: [Proponho] }
    checksum: zhybaeos
  # The act that most Spanish speakers learn is not a translation of the Latin.
  - { id: or-customary, style: rubric, only: es, es: 'O bien:' }
  - {
      id: customary-act,
      style: people,
      only: es,
      from: 'mr:devocionario.html:#rosario_cast',
      lines: 5,
      checksum: avuodrhi,
    }
  - { id: or, style: rubric, la: 'Vel:', en: 'Or, more briefly:', es: 'O, más brevemente:', pt: 'Ou, mais brevemente:' }
  - id: short-act
    mark: none
    style: people
    la: { from: *la, lines: 3 }
    en: { from: *en, lines: 3 }
    es: { from: *es, lines: 3 }
    pt: { from: *pt, lines: 4 }
    checksum: qarhcvth

  - { id: absolution, style: heading, la: 6. Absolútio, en: 6. The Absolution, es: 6. Absolución, pt: 6. Absolvição }
  - id: hand
    style: rubric
    la: Sacérdos manum super pæniténtem exténdit.
    en: The priest stretches out his hand over you.
    es: El sacerdote extiende la mano sobre ti.
    pt: O sacerdote estende a mão sobre você.
  - id: formula
    la: { from: *la, lines: 4-6 }
    en: { from: *en, lines: 4-6 }
    es: { from: *es, lines: 4-6 }
    pt: { from: *pt, lines: 5-7 }
    checksum: yukmeuyx

  - { id: dismissal, style: heading, la: 7. Dimíssio, en: 7. The Dismissal, es: 7. Despedida, pt: 7. Despedida }
  - id: farewell
    style: rubric
    la: Sacérdos his vel simílibus verbis pæniténtem dimíttit.
    en: The priest sends you away in these or similar words.
    es: El sacerdote te despide con estas palabras u otras parecidas.
    pt: O sacerdote se despede com estas palavras ou outras semelhantes.
  - id: passio
    la: { from: *la, lines: 7 }
    en: { from: *en, lines: 7 }
    es: { from: *es, lines: 7 }
    pt: { from: *pt, lines: 8-9, join: true }
    checksum: phogonrg
  - {
      id: thanks,
      mark: response,
      la: Deo grátias.,
      en: Thanks be to God.,
      es: Demos gracias a Dios.,
      pt: Graças a Deus.,
    }
