# 2 February: the blessing and procession of candles.
# The Portuguese is that of the older edition, whose prayers are the same but for their long conclusions.

rite/candles/blessing:
  - id: heading
    style: heading
    la: Benedíctio candelárum
    en: Blessing of the Candles
    es: Bendición de las candelas
    pt: Bênção das velas
  - id: rubric
    style: rubric
    la: Ante Missam sacérdos, pluviáli albo indútus, quinque oratiónibus candélas benedícit.
    en: Before Mass the priest, in a white cope, blesses the candles with five prayers.
    es: Antes de la Misa el sacerdote, con capa blanca, bendice las candelas con cinco oraciones.
    pt: Antes da Missa, o sacerdote, de capa branca, abençoa as velas com cinco orações.
  - { id: greeting, use: common/dominus-vobiscum }

  - id: first-prayer
    from: 'do:missa/Sancti/02-02:Prelude'
    lines: 3
    la: { before: Qui tecum, splitAt: [Dómine sancte, te humíliter, et hujus plebis, et propítius] }
    en: { before: Who liveth, splitAt: [O Holy Lord, we humbly, and that Thou, and wouldst be] }
    es: { before: Que contigo, splitAt: [Señor santo, humildemente, y escuches, y seas propicio] }
    pt:
      from: &older-edition 'do:missa/Sancti/02-02:Prelude (rubrica 1570 aut rubrica divino)'
      lines: 3
      splitAt: [Senhor santo, humildemente, 'Ouvi, lá', enfim]
  - id: first-conclusion
    from: 'do:horas/Psalterium/Common/Prayers:Qui tecum in'
    es: { from: 'do:missa/Sancti/02-02:Prelude', lines: 3, starts: Que contigo }
  - { id: first, use: common/amen }

  - id: second-prayer
    from: 'do:missa/Sancti/02-02:Prelude'
    lines: 5
    la: { splitAt: [Omnípotens, tuam súpplices, quaténus, Per eúndem] }
    en: { splitAt: [O almighty, we humbly, 'that, by offering', Through the same] }
    es: { splitAt: [Dios omnipotente, suplicamos, para que ofreciéndolas, Por el mismo] }
    pt:
      - { from: *older-edition, lines: 6, splitAt: [Deus omnipotente, incessantemente, a fim de que] }
      - Pelo mesmo Cristo, Nosso Senhor.
  - { id: second, use: common/amen }

  - id: third-prayer
    from: 'do:missa/Sancti/02-02:Prelude'
    lines: 7
    la: { splitAt: [Dómine Jesu, et concéde, 'ut, purgáto', 'Per te,'] }
    en: { splitAt: [O Lord Jesus, and mercifully, that the eye, through Thee] }
    es: { splitAt: [Señor Jesucristo, y concédenos, 'para que, purificado', Por Ti] }
    pt: { from: *older-edition, lines: 9, splitAt: [Senhor Jesus, permiti benigno, a fim de que, Por Vós] }
  - { id: third, use: common/amen }

  - id: fourth-prayer
    from: 'do:missa/Sancti/02-02:Prelude'
    lines: 9
    la: { splitAt: [Omnípotens, bene ✠, Per Christum] }
    en: { splitAt: [O almighty, vouchsafe, Through Christ] }
    es: { splitAt: [Dios omnipotente, infunde, Por Cristo] }
    pt:
      - { from: *older-edition, lines: 11, splitAt: [Deus omnipotente, infundi] }
      - Por Cristo, Nosso Senhor.
  - { id: fourth, use: common/amen }

  - id: fifth-prayer
    from: 'do:missa/Sancti/02-02:Prelude'
    lines: 11
    la: { splitAt: [Dómine Jesu, præsta propítius, Qui cum Deo] }
    en: { splitAt: [O Lord Jesus, mercifully grant, Who livest] }
    es: { splitAt: [Señor Jesucristo, concédenos, Tú que con] }
    pt:
      - { from: *older-edition, lines: 14, splitAt: [Senhor Jesus, concedei-nos] }
      - Vós que, com Deus Pai, na unidade do mesmo Espírito Santo, viveis e reinais, Deus, pelos séculos dos séculos.
  - { id: fifth, use: common/amen }
  - id: sprinkling
    style: rubric
    la: Sacérdos candélas aqua benedícta aspérgit et incénsat.
    en: The priest sprinkles the candles with holy water and incenses them.
    es: El sacerdote rocía las candelas con agua bendita y las inciensa.
    pt: O sacerdote asperge as velas com água benta e as incensa.

rite/candles/giving:
  - id: heading
    style: heading
    la: Distribútio candelárum
    en: Giving of the Candles
    es: Distribución de las candelas
    pt: Distribuição das velas
  - { id: sit, posture: sit }
  - id: rubric
    style: rubric
    la: Fidéles ad cancéllos genufléxi candélam accípiunt, eam et manum sacerdótis osculántes.
    en: Kneel at the altar rail to receive a candle. Kiss the candle, then the priest’s hand.
    es: Los fieles reciben la candela de rodillas en el comulgatorio, y besan la candela y la mano del sacerdote.
    pt: Os fiéis recebem a vela de joelhos, à mesa da comunhão, e beijam a vela e a mão do sacerdote.
  - { id: citation, style: citation, la: 'Luc 2:29-32' }
  - { id: opening, use: rite/candles/lumen }
  - {
      id: nunc-dimittis,
      style: hymn,
      from: 'do:missa/Sancti/02-02:Prelude',
      lines: 14,
      pt: { from: *older-edition, lines: 17 },
    }
  - { id: nunc-dimittis, use: rite/candles/lumen }
  - {
      id: quia-viderunt,
      style: hymn,
      from: 'do:missa/Sancti/02-02:Prelude',
      lines: 16,
      pt: { from: *older-edition, lines: 19 },
    }
  - { id: quia-viderunt, use: rite/candles/lumen }
  - {
      id: quod-parasti,
      style: hymn,
      from: 'do:missa/Sancti/02-02:Prelude',
      lines: 18,
      pt: { from: *older-edition, lines: 21 },
    }
  - { id: quod-parasti, use: rite/candles/lumen }
  - { id: gloria-patri, style: hymn, mark: none, from: 'do:missa/Ordo/Prayers:Gloria', lines: 1 }
  - { id: gloria-patri, use: rite/candles/lumen }
  - { id: sicut-erat, style: hymn, mark: none, from: 'do:missa/Ordo/Prayers:Gloria', lines: 2 }
  - { id: sicut-erat, use: rite/candles/lumen }
  - { id: stand, posture: stand }
  - id: closing-rubric
    style: rubric
    la: 'Candélis distribútis, sacérdos dicit:'
    en: 'When all have their candles, the priest says:'
    es: 'Distribuidas las candelas, el sacerdote dice:'
    pt: 'Distribuídas as velas, o sacerdote diz:'
  - { id: closing, use: common/oremus }
  - { id: closing-prayer, from: 'do:missa/Sancti/02-02:Prelude', lines: 25, pt: { from: *older-edition, lines: 33 } }
  - { id: closing, use: common/amen }

rite/candles/lumen:
  - {
      id: lumen,
      style: hymn,
      from: 'do:missa/Sancti/02-02:Prelude',
      lines: 13,
      pt: { from: *older-edition, lines: 16 },
    }

rite/candles/procession:
  - { id: heading, style: heading, la: Procéssio, en: Procession, es: Procesión, pt: Procissão }
  - id: rubric
    style: rubric
    la: Omnes crucem sequúntur, candélas accénsas gestántes.
    en: All follow the cross, carrying lighted candles.
    es: Todos siguen a la cruz con las candelas encendidas.
    pt: Todos seguem a cruz com as velas acesas.
  - { id: procedamus, from: 'do:missa/Sancti/02-02:Prelude', lines: 27-28, pt: { from: *older-edition, lines: 35-36 } }
  - id: adorna
    style: hymn
    from: 'do:missa/Sancti/02-02:Prelude'
    lines: 29
    la: { splitAt: [subsístit] }
    en: { splitAt: [remaining] }
    es: { splitAt: [permanece] }
    pt: { from: *older-edition, lines: 37, splitAt: [Maria permanece] }
  - { id: responsum-citation, style: citation, la: 'Luc 2:26-29' }
  - {
      id: responsum,
      style: hymn,
      from: 'do:missa/Sancti/02-02:Prelude',
      lines: 30-31,
      pt: { from: *older-edition, lines: 38-39 },
    }
  - id: entering
    style: rubric
    la: 'Dum procéssio ecclésiam ingréditur:'
    en: 'As the procession comes back into the church:'
    es: 'Al entrar la procesión en la iglesia:'
    pt: 'Quando a procissão entra na igreja:'
  - id: obtulerunt
    style: hymn
    mark: response
    from: 'do:missa/Sancti/02-02:Prelude'
    lines: 32
    pt: { from: *older-edition, lines: 40 }
  - {
      id: postquam,
      style: hymn,
      from: 'do:missa/Sancti/02-02:Prelude',
      lines: 33-35,
      pt: { from: *older-edition, lines: 41-43 },
    }

rite/candles/to-the-altar:
  - { id: heading, style: heading, la: Ad Missam, en: The Mass, es: La Misa, pt: A Missa }
  - id: rubric
    style: rubric
    la: Candélæ exstinguúntur. Omíssis précibus ad gradus, sacérdos ascéndit ad altáre et illud osculátur.
    en: Put out your candle. The priest goes straight up to the altar and kisses it. The prayers at its foot are left out.
    es: Se apagan las candelas. El sacerdote sube al altar y lo besa. Se omiten las oraciones al pie del altar.
    pt: Apagam-se as velas. O sacerdote sobe ao altar e o beija. Omitem-se as orações ao pé do altar.

rite/candles/at-the-gospel:
  - id: rubric
    style: rubric
    la: Ad Evangélium candélæ accénsæ mánibus tenéntur.
    en: Light your candle and hold it during the Gospel.
    es: Durante el Evangelio se sostienen las candelas encendidas.
    pt: Durante o Evangelho, seguram-se as velas acesas.

rite/candles/at-the-canon:
  - id: rubric
    style: rubric
    la: Per totum Cánonem candélæ íterum accénsæ mánibus tenéntur.
    en: Light your candle again and hold it throughout the Canon.
    es: Se encienden de nuevo las candelas y se sostienen durante todo el Canon.
    pt: Acendem-se de novo as velas, que se seguram durante todo o Cânon.
