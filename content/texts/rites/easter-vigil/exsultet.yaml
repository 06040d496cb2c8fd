# The Exsultet. Our own rows are sentences that the upstream Spanish or Portuguese drops, or has in an older form.

rite/easter-vigil/exsultet:
  - { id: heading, style: heading, la: Præcónium paschále, en: The Exsultet, es: Pregón pascual, pt: Precônio pascal }
  - id: asking
    style: rubric
    la: Diáconus benedictiónem petit.
    en: The deacon asks for a blessing.
    es: El diácono pide la bendición.
    pt: O diácono pede a bênção.
  - id: iube-domne
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 28
    en: { lines: 33 }
    es: Dígnate, señor, bendecirme.
    pt: Dignai-vos, senhor, abençoar-me.
  - id: blessing
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 29
    en: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 20, before: Amen }
    es: 'El Señor esté en tu corazón y en tus labios, para que proclames de modo digno y conveniente su pregón pascual: en el nombre del Padre, y del Hijo, ✠ y del Espíritu Santo.'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 20, before: Amen }
  - { id: after-blessing, use: common/amen }
  - id: singing
    style: rubric
    la: Librum et céreum incénsat, et cantat. Omnes candélas accénsas tenent.
    en: He incenses the book and the candle, then sings. All hold their lighted candles.
    es: Inciensa el libro y el cirio, y canta. Todos sostienen las velas encendidas.
    pt: Incensa o livro e o círio, e canta. Todos seguram as velas acesas.
  - id: exsultet
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 31
    la: { splitAt: [Gáudeat, Lætétur, Quaprópter, 'Ut, qui me', Per Dóminum] }
    en:
      lines: 36
      before: R. Amen
      splitAt: [Let the earth, Let our mother, Wherefore, That He who, Through our Lord]
    es:
      - { lines: 25, splitAt: [Alégrese también la tierra, Alégrese también la Madre, Por eso, 'para que, el que'] }
      - Por nuestro Señor Jesucristo, su Hijo, que con Él vive y reina en unidad del Espíritu Santo, y es Dios por todos los siglos de los siglos.
    pt:
      from: 'do:missa/Tempora/Quad6-6:Prelude'
      lines: 21
      splitAt: [Que a terra, Alegre-se também, Por isso, a fim de que eu, Por Nosso Senhor]
  - { id: after-exsultet, use: common/amen }
  - { id: dialogue, use: mass/preface-dialogue }
  - id: vere-dignum
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 39
    la: { before: Hæc ígitur nox, splitAt: [Qui pro nobis, Hæc sunt enim, Hæc nox est] }
    en: { lines: 43, before: 'This, therefore', splitAt: [who repaid, For this is, This is the night] }
    es: { lines: 32, before: Esta es la noche que con, splitAt: [que pagó, Estas son, Esta es la noche] }
    pt:
      from: 'do:missa/Tempora/Quad6-6:Prelude'
      lines: 29
      before: É esta a noite
      splitAt: [o qual pagou, Porquanto, Eis a noite]
  - id: pillar
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 39
    la: { starts: Hæc ígitur nox, before: Hæc nox est }
    en: { lines: 43, starts: 'This, therefore', before: This is the night }
    es: { lines: 32, starts: Esta es la noche que con, before: Esta es la noche }
    pt: É esta, pois, a noite que dissipou as trevas dos pecados com o clarão da coluna de fogo.
  - id: this-night
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 39
    la: { starts: 'Hæc nox est, quæ hódie', before: Nihil enim, splitAt: [Hæc nox est] }
    en: { lines: 43, starts: This is the night which at, before: For it would, splitAt: [This is the night] }
    es: { lines: 32, starts: Esta es la noche que hoy, before: ¡Oh admirable, splitAt: [Esta es la noche] }
    pt:
      from: 'do:missa/Tempora/Quad6-6:Prelude'
      lines: 29
      starts: É esta a noite
      before: Pois de nada
      splitAt: [É esta a noite]
  - id: nihil-enim
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 39
    la: { starts: Nihil enim, before: O mira }
    en: { lines: 43, starts: For it would, before: O wondrous }
    es: Pues de nada nos habría servido nacer, si no hubiéramos sido redimidos.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 29, starts: Pois de nada, before: Como é admirável }
  - id: o-mira
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 39
    la: { starts: O mira, splitAt: [O certe, O felix, O vere beáta, Hæc nox est, Huius ígitur] }
    en:
      lines: 43
      starts: O wondrous
      splitAt: [O truly needful, O happy, O truly blessed, This is the night, Therefore the]
    es:
      lines: 32
      starts: ¡Oh admirable
      before: En gracia de
      splitAt: [¡Oh ciertamente, ¡Oh feliz, ¡Oh noche, Esta es la noche, 'La santidad, pues']
    pt:
      from: 'do:missa/Tempora/Quad6-6:Prelude'
      lines: 29
      starts: Como é admirável
      splitAt: [Ó pecado, Ó feliz, Ó noite, Esta é a noite, A santidade]
  - id: offering
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 40
    la: { before: O vere beáta, splitAt: [Sed iam, Qui licet] }
    en: { lines: 44, before: O truly blessed, splitAt: [Now also, Which fire] }
    es: { lines: 32, starts: En gracia de, before: ¡Oh noche, splitAt: [Conocemos ya, 'La cual, aunque'] }
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 30-32, before: Ó noite, splitAt: [Conhecemos já] }
  - id: blessed-night
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 40
    la: { starts: O vere beáta }
    en: { lines: 44, starts: O truly blessed }
    es: ¡Oh noche en verdad dichosa, que despojó a los egipcios y enriqueció a los hebreos! Noche en que el cielo se une con la tierra, y lo divino con lo humano.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 32, before: Vos suplicamos }
  - id: oramus
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 41
    la: { before: Precámur, splitAt: [Et in odórem, Flammas] }
    en: { lines: 45, before: 'We beseech Thee therefore, O Lord, that Thou', splitAt: [And being, Let the morning] }
    es: { lines: 32, starts: Te rogamos, before: Te rogamos, splitAt: [y aceptado, Encuéntrelo] }
    pt:
      from: 'do:missa/Tempora/Quad6-6:Prelude'
      lines: 32
      starts: Vos suplicamos
      before: Vos suplicamos
      splitAt: [que sua luz, que a Estrela]
  - id: precamur
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 41
    la: { starts: Precámur, before: Réspice }
    en: { lines: 45, starts: 'We beseech Thee therefore, O Lord, that Thou', before: Have regard }
    es: Te pedimos, pues, Señor, que a nosotros, tus siervos, a todo el clero y al pueblo fiel, junto con nuestro santísimo Papa N. y nuestro Obispo N., nos concedas tiempos de paz, y te dignes regirnos, gobernarnos y guardarnos con tu constante protección en estos gozos pascuales.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 32, starts: 'Vos suplicamos, ainda', before: Observai }
  - id: rulers
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 41
    la: { starts: Réspice, before: Per eúndem }
    en: { lines: 45, starts: Have regard, before: Through the same }
    es: Mira también a los que nos rigen con autoridad y, por el don inefable de tu piedad y misericordia, dirige sus pensamientos hacia la justicia y la paz, para que, tras los trabajos de la tierra, lleguen con todo tu pueblo a la patria celestial.
    pt: Olhai também para os que nos governam com autoridade e, pelo dom inefável da vossa bondade e misericórdia, dirigi os seus pensamentos para a justiça e a paz, a fim de que, depois dos trabalhos da terra, cheguem com todo o vosso povo à pátria celeste.
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per eundem' }
