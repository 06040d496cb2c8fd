# The renewal of baptismal promises, which the rite before 1955 did not have.

rite/easter-vigil/promises:
  - id: heading
    style: heading
    la: Renovátio promissiónum baptísmatis
    en: Renewal of Baptismal Promises
    es: Renovación de las promesas del bautismo
    pt: Renovação das promessas do batismo
  - { id: stand, posture: stand }
  - id: candles
    style: rubric
    la: Omnes candélas accénsas tenent. Sacérdos, albis indútus, lingua vernácula uti potest.
    en: All hold lighted candles. The priest, now in white, may use the people’s language.
    es: Todos sostienen las velas encendidas. El sacerdote, ya de blanco, puede usar la lengua del pueblo.
    pt: Todos seguram as velas acesas. O sacerdote, agora de branco, pode usar a língua do povo.
  - id: address
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 168-169
    la: [{ splitAt: [Existimémus] }, { lines: 170-171, join: true }]
    en: { lines: 174-176, splitAt: [Let us therefore] }
    es:
      - En esta noche santísima, hermanos carísimos, la santa Madre Iglesia, recordando la muerte y la sepultura de nuestro Señor Jesucristo, vela devolviéndole amor por amor; y, celebrando su gloriosa resurrección, se llena de alegría.
      - Y puesto que, como enseña el Apóstol, por el bautismo fuimos sepultados con Cristo en la muerte, así como Cristo resucitó de entre los muertos, también nosotros debemos caminar en una vida nueva; sabiendo que nuestro hombre viejo fue crucificado juntamente con Cristo, para que no sirvamos más al pecado.
      - Considerémonos, pues, muertos al pecado, pero vivos para Dios en Cristo Jesús, Señor nuestro.
      - 'Por eso, hermanos carísimos, terminado el ejercicio de la Cuaresma, renovemos las promesas del santo bautismo, con las que un día renunciamos a Satanás y a sus obras, y también al mundo, que es enemigo de Dios, y prometimos servir fielmente a Dios en la santa Iglesia católica. Así pues:'
    pt:
      - Nesta noite santíssima, irmãos caríssimos, a santa Mãe Igreja, recordando a morte e a sepultura de Nosso Senhor Jesus Cristo, vela, retribuindo-Lhe amor com amor; e, celebrando a sua gloriosa ressurreição, exulta de alegria.
      - E já que, como ensina o Apóstolo, pelo batismo fomos sepultados com Cristo na morte, assim como Cristo ressuscitou dos mortos, também nós devemos caminhar numa vida nova, sabendo que o nosso homem velho foi crucificado juntamente com Cristo, para que não sirvamos mais ao pecado.
      - Consideremo-nos, pois, mortos para o pecado, mas vivos para Deus em Cristo Jesus, Nosso Senhor.
      - 'Por isso, irmãos caríssimos, terminado o exercício da Quaresma, renovemos as promessas do santo batismo, pelas quais outrora renunciamos a Satanás e às suas obras, bem como ao mundo, que é inimigo de Deus, e prometemos servir fielmente a Deus na santa Igreja católica. Portanto:'
  - id: satan
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 172-173
    en: { lines: 177-178 }
    es: ['¿Renunciáis a Satanás?', Renunciamos.]
    pt: ['Renunciais a Satanás?', Renunciamos.]
  - id: works
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 174-175
    en: { lines: 179-180 }
    es: ['¿Y a todas sus obras?', Renunciamos.]
    pt: ['E a todas as suas obras?', Renunciamos.]
  - id: pomps
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 176-177
    en: { lines: 181-182 }
    es: ['¿Y a todas sus pompas?', Renunciamos.]
    pt: ['E a todas as suas pompas?', Renunciamos.]
  - id: father
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 178-179
    en: { lines: 183-184 }
    es: ['¿Creéis en Dios, Padre todopoderoso, Creador del cielo y de la tierra?', Creemos.]
    pt: ['Credes em Deus, Pai todo-poderoso, Criador do céu e da terra?', Cremos.]
  - id: son
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 180-181
    en: { lines: 185-186 }
    es: ['¿Creéis en Jesucristo, su único Hijo, nuestro Señor, que nació y padeció?', Creemos.]
    pt: ['Credes em Jesus Cristo, seu único Filho, Nosso Senhor, que nasceu e padeceu?', Cremos.]
  - id: holy-spirit
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 182-183
    en: { lines: 187-188 }
    es:
      - ¿Creéis también en el Espíritu Santo, en la santa Iglesia católica, en la comunión de los Santos, en la remisión de los pecados, en la resurrección de la carne y en la vida eterna?
      - Creemos.
    pt:
      - Credes também no Espírito Santo, na santa Igreja católica, na comunhão dos Santos, no perdão dos pecados, na ressurreição da carne e na vida eterna?
      - Cremos.
  - id: invitation
    mark: none
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 184
    en: { lines: 189 }
    es: 'Y ahora oremos juntos a Dios, como nos enseñó a orar nuestro Señor Jesucristo:'
    pt: 'E agora rezemos juntos a Deus, como Nosso Senhor Jesus Cristo nos ensinou a rezar:'
  # Its Amen comes only after the next prayer.
  - { id: pater-noster, style: people, from: 'do:missa/Ordo/Prayers:Pater noster', before: Am, join: true }
  - id: keeping
    mark: none
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 186
    en: { lines: 191 }
    es: Y que Dios omnipotente, Padre de nuestro Señor Jesucristo, que nos regeneró por el agua y el Espíritu Santo y nos dio el perdón de los pecados, nos guarde con su gracia en el mismo Cristo Jesús, Señor nuestro, para la vida eterna.
    pt: E que Deus onipotente, Pai de Nosso Senhor Jesus Cristo, que nos regenerou pela água e pelo Espírito Santo e nos deu a remissão dos pecados, nos guarde com a sua graça no mesmo Cristo Jesus, Nosso Senhor, para a vida eterna.
  - { id: answer, use: common/amen }
  - id: sprinkling
    style: rubric
    la: Sacérdos pópulum aqua benedícta aspérgit.
    en: The priest sprinkles the people with the blessed water.
    es: El sacerdote rocía al pueblo con el agua bendita.
    pt: O sacerdote asperge o povo com a água benta.
