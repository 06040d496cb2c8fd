# The entrance and the two lessons. The Portuguese comes from the rite before 1955, where the Latin is the same.

rite/good-friday/prostration:
  - id: heading
    style: heading
    la: Ingréssus et prostrátio
    en: Entrance and Prostration
    es: Entrada y postración
    pt: Entrada e prostração
  - { id: stand, posture: stand }
  - id: no-mass
    style: rubric
    la: Hódie Missa non celebrátur. Sacérdos et minístri sub siléntio ad altáre nudum accédunt.
    en: There is no Mass today. The priest and ministers come to the bare altar in silence.
    es: Hoy no hay Misa. El sacerdote y los ministros llegan en silencio al altar desnudo.
    pt: Hoje não há Missa. O sacerdote e os ministros chegam em silêncio ao altar desnudo.
  - { id: kneel, posture: kneel }
  - id: prostrate
    style: rubric
    la: In fáciem procúmbunt, et omnes in siléntio orant. Deínde sacérdos solus surgit.
    en: They lie face down, and all pray in silence. Then the priest alone rises.
    es: Se postran rostro en tierra y todos oran en silencio. Luego se levanta solo el sacerdote.
    pt: Prostram-se com o rosto por terra, e todos rezam em silêncio. Depois só o sacerdote se levanta.
  - id: prayer
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 1
    before: R. Am
    pt: Ó Deus, que pela Paixão do vosso Cristo, Nosso Senhor, destruístes a morte, herança do antigo pecado transmitida a toda a posteridade, concedei que, tornados conformes a Ele, assim como trouxemos por necessidade a imagem da natureza terrena, assim tragamos pela santificação a imagem da graça celeste. Pelo mesmo Cristo, Nosso Senhor.
  - { id: answer, use: common/amen }

rite/good-friday/first-lesson:
  - { id: heading, style: heading, la: Léctio prima, en: First Lesson, es: Primera lectura, pt: Primeira leitura }
  - { id: sit, posture: sit }
  - { id: citation, style: citation, la: 'Osee 6:1-6' }
  - id: reading
    style: scripture
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 2
    la: { splitAt: [Vivificábit, Sciémus, Quid fáciam, Propter hoc] }
    en: { lines: 3, splitAt: [He will revive, We shall know, What shall, For this reason] }
    es: { splitAt: [Nos vivificará, Conoceremos, ¿Qué haré, Por eso] }
    pt:
      from: 'do:missa/Tempora/Quad6-5:Prelude'
      lines: 1
      splitAt: [Em dois dias, Então conheceremos, Que posso, Por isso]
  - { id: responsory-heading, style: subheading, la: Responsórium, en: Responsory, es: Responsorio, pt: Responsório }
  - { id: responsory-citation, style: citation, la: 'Hab 3:2-3' }
  - id: responsory
    style: hymn
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 3
    en: { lines: 4 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 2 }
  - id: verse
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 4-7
    en: { lines: 5-8 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 3-6 }
  - { id: prayer-heading, style: subheading, la: Orátio, en: Prayer, es: Oración, pt: Oração }
  - { id: stand, posture: stand }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 11
    en: { lines: 12 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 11 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Qui tecum' }

rite/good-friday/second-lesson:
  - { id: heading, style: heading, la: Léctio secúnda, en: Second Lesson, es: Segunda lectura, pt: Segunda leitura }
  - { id: sit, posture: sit }
  - { id: citation, style: citation, la: 'Exod 12:1-11' }
  - id: reading
    style: scripture
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 14
    la: { splitAt: [Loquímini, Sin autem, Erit autem, Et sument, Non comedétis, Sic autem] }
    en:
      lines: 16
      splitAt: [Speak ye, But if the, And it shall be, And they shall take, You shall not eat, And thus]
    es: { splitAt: [Hablad, Y si el, Será el cordero, Y tomarán, No comeréis, Y así lo] }
    pt:
      from: 'do:missa/Tempora/Quad6-5:Prelude'
      lines: 14
      splitAt: [Falai, Se na casa, Esse cordeiro será, Tomar-se, Não comereis, Haveis de]
  - { id: responsory-heading, style: subheading, la: Responsórium, en: Responsory, es: Responsorio, pt: Responsório }
  - { id: responsory-citation, style: citation, la: 'Ps 139:2-10, 14' }
  - id: responsory
    style: hymn
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 15
    en: { lines: 17 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 15 }
  - id: verse
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 16-25
    en: { lines: 18-27 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 16-25 }
