# The four lessons with their canticles and collects. The upstream Spanish has no canticles, and other collects.

rite/easter-vigil/first-lesson:
  - { id: heading, style: heading, la: Léctio prima, en: First Lesson, es: Primera lectura, pt: Primeira leitura }
  - { id: sit, posture: sit }
  - id: candles
    style: rubric
    la: Pópulus candélas exstínguit. Quáttuor lectiónes ante céreum legúntur.
    en: The people put out their candles. Four lessons are read before the Paschal candle.
    es: El pueblo apaga las velas. Se leen cuatro lecturas ante el cirio pascual.
    pt: O povo apaga as velas. Fazem-se quatro leituras diante do círio pascal.
  - { id: citation, style: citation, la: 'Gen 1:1-31; 2:1-2' }
  # The Latin is the older rite’s, since the upstream’s 1962 copy has lost two clauses.
  - id: reading
    style: scripture
    from: 'do:missa/Tempora/Quad6-6:Prelude'
    lines: 34
    la:
      splitAt:
        - Dixítque Deus
        - Dixit quoque
        - Dixit vero
        - Et ait
        - Et prótulit
        - Dixit autem
        - Fecítque
        - Dixit étiam
        - Benedixítque eis
        - Dixit quoque
        - Et vidit Deus
        - Et creávit
        - Dixítque Deus
        - Vidítque
        - Igitur
    en:
      from: 'do:missa/Tempora/Quad6-6r:Prelude'
      lines: 46
      splitAt:
        - And God said
        - And God said
        - God also said
        - And He said
        - And the earth brought
        - And God said
        - And God made two
        - God also said
        - And He blessed
        - And God said
        - And God saw
        - And God created man
        - And God said
        - And God saw all
        - So the heavens
    es:
      from: 'do:missa/Tempora/Quad6-6r:Prelude'
      lines: 33
      splitAt:
        - Dijo Dios
        - Dijo también
        - Dijo también
        - Y dijo
        - Y produjo
        - Dijo también
        - E hizo Dios las dos
        - Dijo también
        - Y los bendijo
        - Dijo también
        - Y vio Dios
        - Y creó Dios al
        - Y dijo Dios
        - Y vio Dios todo
        - Así fueron
    pt:
      splitAt:
        - Disse, então
        - Disse, também
        - Disse ainda
        - Depois, disse
        - a terra produziu
        - E disse Deus
        - Formou
        - Disse mais
        - Então, abençoou
        - E Deus continuou
        - E viu Deus
        - E Deus criou o homem
        - Acrescentou
        - E Deus viu todas
        - Ficaram
  - { id: prayer-heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 47
    en: { lines: 50 }
    es: 'Oh Dios, que admirablemente creaste al hombre y más admirablemente lo redimiste: concédenos, te rogamos, resistir con la firmeza del espíritu a los halagos del pecado, para que merezcamos llegar a los gozos eternos.'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 38 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }

rite/easter-vigil/second-lesson:
  - { id: heading, style: heading, la: Léctio secúnda, en: Second Lesson, es: Segunda lectura, pt: Segunda leitura }
  - { id: sit, posture: sit }
  - { id: citation, style: citation, la: 'Exod 14:24-31; 15:1' }
  - id: reading
    style: scripture
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 50
    la: { splitAt: [Dixérunt ergo, Cumque, Reversǽque, Fílii autem, Et vidérunt, Tunc cécinit] }
    en:
      lines: 53
      splitAt:
        - And the Egyptians said
        - And when Moses
        - And the waters returned
        - But the children
        - And they saw
        - Then Moses
    es:
      from: 'do:missa/Tempora/Quad6-6:Proph_Exodi14'
      starts: En aquellos
      before: Cantemos
      splitAt: [Y dijeron los, Y extendió, Y volvieron, Mas los hijos, Y vieron, Entonces cantó]
    pt:
      from: 'do:missa/Tempora/Quad6-6:Prelude'
      lines: 55
      splitAt: [Disseram, 'Moisés, quando', Tornaram-se, 'Porém, os', e Israel viu, E Moisés e os]
  - { id: canticle-heading, style: subheading, la: Cánticum, en: Canticle, es: Cántico, pt: Cântico }
  - { id: canticle-citation, style: citation, la: 'Exod 15:1-3' }
  - id: canticle
    style: hymn
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 51-53
    en: { lines: 54-56 }
    es:
      - 'Cantemos al Señor, porque se ha cubierto de gloria: arrojó al mar al caballo y al jinete. Él se hizo mi ayuda y mi protector para salvarme.'
      - Él es mi Dios, y lo honraré; el Dios de mi padre, y lo ensalzaré.
      - 'El Señor quebranta las guerras: Señor es su nombre.'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 56-58 }
  - { id: prayer-heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 57
    en: { lines: 60 }
    es: 'Oh Dios, cuyos antiguos milagros vemos brillar también en nuestros tiempos, pues lo que el poder de tu diestra hizo por un solo pueblo, librándolo de la persecución egipcia, lo obras para salvación de las naciones por el agua de la regeneración: haz que el mundo entero llegue a contarse entre los hijos de Abrahán y a participar de la dignidad de Israel.'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 62 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }

rite/easter-vigil/third-lesson:
  - { id: heading, style: heading, la: Léctio tértia, en: Third Lesson, es: Tercera lectura, pt: Terceira leitura }
  - { id: sit, posture: sit }
  - { id: citation, style: citation, la: 'Isa 4:2-6' }
  - id: reading
    style: scripture
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 60
    la: { splitAt: [Et erit, Et creábit, Et tabernáculum] }
    en: { lines: 63, splitAt: [And it shall come, And the Lord will, And there shall] }
    es:
      from: 'do:missa/Tempora/Quad6-6:Proph_Isa4'
      starts: Aquel día será
      splitAt: [Y será que, creará el Señor, Y habrá tabernáculo]
    pt:
      from: 'do:missa/Tempora/Quad6-6:Prelude'
      lines: 86
      starts: Naquele dia
      splitAt: ['Então, aqueles', Então o Senhor, E o seu tabernáculo]
  - { id: canticle-heading, style: subheading, la: Cánticum, en: Canticle, es: Cántico, pt: Cântico }
  - { id: canticle-citation, style: citation, la: 'Isa 5:1-2, 7' }
  - id: canticle
    style: hymn
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 61-63
    en: { lines: 64-66 }
    es:
      - Mi amado tenía una viña en un collado, en tierra fértil.
      - La rodeó de una cerca y de un foso, la plantó con cepas de Sorec y edificó una torre en medio de ella.
      - 'Y cavó en ella un lagar: pues la viña del Señor de los ejércitos es la casa de Israel.'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 87-89 }
  - { id: prayer-heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 67
    en: { lines: 70 }
    es: 'Oh Dios, que por la voz de los santos profetas manifestaste a todos los hijos de tu Iglesia que, en todo lugar de tu dominio, eres tú el sembrador de la buena semilla y el cultivador de los sarmientos escogidos: concede a tus pueblos, a los que llamas viñas y mieses tuyas, que, cortada la maleza de espinas y abrojos, den con abundancia dignos frutos.'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 93 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }

rite/easter-vigil/fourth-lesson:
  - { id: heading, style: heading, la: Léctio quarta, en: Fourth Lesson, es: Cuarta lectura, pt: Quarta leitura }
  - { id: sit, posture: sit }
  - { id: citation, style: citation, la: 'Deut 31:22-30' }
  - id: reading
    style: scripture
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 70
    la: { splitAt: [Postquam, Ego enim scio, Congregáte, Novi enim, Locútus est] }
    en: { lines: 73, splitAt: [Therefore after, For I know thy, Gather unto, For I know that, Moses therefore spoke] }
    es: { lines: 34, splitAt: [Cuando Moisés, Porque yo conozco, Congregad, Porque sé, 'Habló, pues'] }
    pt:
      from: 'do:missa/Tempora/Quad6-6:Prelude'
      lines: 110
      splitAt: [Logo que, pois sei que vosso, Reuni, 'pois sei que,', Pronunciou]
  - { id: canticle-heading, style: subheading, la: Cánticum, en: Canticle, es: Cántico, pt: Cântico }
  - { id: canticle-citation, style: citation, la: 'Deut 32:1-4' }
  - id: canticle
    style: hymn
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 71-75
    en: { lines: 74-78 }
    es:
      - Atiende, cielo, y hablaré; y oiga la tierra las palabras de mi boca.
      - Sea esperada como la lluvia mi enseñanza, y desciendan como el rocío mis palabras, como llovizna sobre la hierba.
      - 'Y como nieve sobre el heno: porque invocaré el nombre del Señor.'
      - 'Engrandeced a nuestro Dios: verdaderas son sus obras, y justos todos sus caminos.'
      - 'Dios es fiel, y no hay en Él iniquidad: justo y santo es el Señor.'
    pt:
      - { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 111 }
      - { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 112-113, join: true, splitAt: [e como a neve] }
      - { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 114-115 }
  - { id: prayer-heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 79
    en: { lines: 82 }
    es: 'Oh Dios, grandeza de los humildes y fortaleza de los justos, que por tu santo siervo Moisés quisiste instruir a tu pueblo con tu sagrado cántico, de modo que aquella repetición de la ley fuese también guía nuestra: muestra tu poder sobre toda la multitud de las naciones justificadas y, mitigando el temor, danos la alegría; para que, borrados por tu perdón los pecados de todos, lo que se anunció como castigo se convierta en salvación.'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 119 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }
