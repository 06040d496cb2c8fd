# The blessing of the baptismal water. The upstream has no Spanish for it.

rite/easter-vigil/baptismal-water:
  - id: heading
    style: heading
    la: Benedíctio aquæ baptismális
    en: Blessing of the Baptismal Water
    es: Bendición del agua bautismal
    pt: Bênção da água batismal
  - { id: stand, posture: stand }
  - id: place
    style: rubric
    la: Sacérdos aquam iuxta céreum, coram pópulo, benedícit.
    en: The priest blesses the water beside the Paschal candle, facing the people.
    es: El sacerdote bendice el agua junto al cirio pascual, de cara al pueblo.
    pt: O sacerdote benze a água junto ao círio pascal, voltado para o povo.
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: bidding, use: common/oremus }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 132
    la: { before: Per Dóminum }
    en: { lines: 137, before: Through our }
    es: Dios omnipotente y eterno, hazte presente en los misterios de tu gran piedad, hazte presente en tus sacramentos; y envía el Espíritu de adopción para regenerar los nuevos pueblos que te da a luz la fuente del bautismo; a fin de que lo que ha de hacer nuestro humilde ministerio se cumpla por la eficacia de tu poder.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 139, before: Por Nosso }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }
  - { id: dialogue, use: mass/preface-dialogue }
  # The Latin is the older rite’s, since the upstream’s 1962 copy has no accents.
  - id: vere-dignum
    from: 'do:missa/Tempora/Quad6-6:Prelude'
    lines: 148
    la: { splitAt: [Et licet, 'Deus, cujus', 'Deus, qui, nocéntis', Réspice] }
    en:
      from: 'do:missa/Tempora/Quad6-6r:Prelude'
      lines: 146
      splitAt: [and though, 'O God, Whose', 'O God, Who by', 'Look, O Lord']
    es:
      - Verdaderamente es digno y justo, equitativo y saludable, que siempre y en todas partes te demos gracias, Señor, Padre santo, omnipotente y eterno Dios, que con poder invisible obras admirablemente el efecto de tus sacramentos.
      - Y aunque somos indignos de celebrar tan grandes misterios, tú, que no abandonas los dones de tu gracia, inclinas también a nuestras súplicas los oídos de tu piedad.
      - Oh Dios, cuyo Espíritu se movía sobre las aguas en los orígenes mismos del mundo, para que ya entonces la naturaleza del agua concibiese el poder de santificar.
      - Oh Dios, que, lavando con las aguas los crímenes del mundo culpable, diste en el mismo diluvio una figura de la regeneración, para que, por el misterio de un mismo elemento, tuviesen fin los vicios y origen las virtudes.
      - Mira, Señor, el rostro de tu Iglesia y multiplica en ella tus regeneraciones, tú que alegras tu ciudad con el torrente de tu gracia, y abres por toda la tierra la fuente del bautismo para renovar a las naciones; a fin de que, por mandato de tu majestad, reciba del Espíritu Santo la gracia de tu Unigénito.
    pt: { splitAt: ['e, ainda que', 'Ó Deus, cujo', 'ó Deus, que, lavando', lançai] }
  - id: dividing
    style: rubric
    la: Aquam manu in modum crucis dívidit.
    en: He parts the water with his hand in the form of a cross.
    es: Divide el agua con la mano en forma de cruz.
    pt: Divide a água com a mão em forma de cruz.
  - id: qui-hanc-aquam
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 142
    la: { splitAt: [et quos aut, Procul ergo] }
    en: { lines: 147, splitAt: [and may all, Therefore may] }
    es:
      - Que Él fecunde, con la secreta unión de su divinidad, esta agua preparada para regenerar a los hombres; para que, concebida la santificación, salga del seno inmaculado de la divina fuente una prole celestial, renacida como nueva criatura;
      - y a los que distingue el sexo en el cuerpo o la edad en el tiempo, a todos los dé a luz la gracia, como madre, a una misma infancia.
      - 'Lejos de aquí, pues, por tu mandato, Señor, se retire todo espíritu inmundo; lejos quede toda la malicia del engaño diabólico. No tenga aquí lugar mezcla alguna del poder enemigo: no ronde con asechanzas, no se deslice a escondidas, no corrompa con su veneno.'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 149, splitAt: [e que a graça, Ordenai] }
  - id: touching
    style: rubric
    la: Aquam manu tangit.
    en: He touches the water.
    es: Toca el agua con la mano.
    pt: Toca a água com a mão.
  - id: sit-haec
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 143
    en: { lines: 148 }
    es: Sea esta santa e inocente criatura libre de todo asalto del enemigo, y quede purificada al apartarse toda maldad. Sea fuente viva, agua que regenera, corriente que purifica; para que todos los que han de lavarse en este baño de salvación alcancen, por obra del Espíritu Santo en ellos, la gracia de una purificación perfecta.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 150 }
  - id: crosses
    style: rubric
    la: Ter crucem super aquam facit.
    en: He makes three signs of the cross over it.
    es: Hace tres cruces sobre el agua.
    pt: Faz três cruzes sobre a água.
  - id: benedico-te
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 144
    en: { lines: 149 }
    es: 'Por eso te bendigo, criatura del agua, por el Dios ✠ vivo, por el Dios ✠ verdadero, por el Dios ✠ santo: por el Dios que en el principio te separó de la tierra con su palabra, y cuyo Espíritu se movía sobre ti.'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 151 }
  - id: scattering
    style: rubric
    la: Aquam versus quáttuor mundi partes effúndit.
    en: He scatters water towards the four quarters of the world.
    es: Esparce agua hacia los cuatro puntos cardinales.
    pt: Lança água para os quatro pontos cardeais.
  - id: paradise
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 145
    la: { splitAt: [Bene ✠, Qui te una] }
    en: { lines: 150, splitAt: [I bless, Who made thee flow out] }
    es:
      - Él te hizo manar de la fuente del paraíso, y te mandó regar con cuatro ríos toda la tierra. Él, cuando eras amarga en el desierto, te dio dulzura y te hizo potable, y te sacó de la roca para el pueblo sediento.
      - Te bendigo ✠ también por Jesucristo, su único Hijo, Señor nuestro, que en Caná de Galilea, con admirable milagro, te convirtió en vino por su poder; que anduvo a pie sobre ti, y en ti fue bautizado por Juan en el Jordán.
      - 'Él te hizo brotar de su costado junto con su sangre, y mandó a sus discípulos que en ti fuesen bautizados los creyentes, diciendo: Id, enseñad a todos los pueblos, y bautizadlos en nombre del Padre, y del Hijo, y del Espíritu Santo.'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 152, splitAt: [Eu te ✠, que te fez sair juntamente] }
  - id: praecepta
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 146
    en: { lines: 151 }
    es: A nosotros, que guardamos estos preceptos, asístenos clemente, Dios omnipotente; envía benigno tu aliento.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 153 }
  - id: breathing
    style: rubric
    la: Ter in aquam in modum crucis halat.
    en: He breathes on the water three times in the form of a cross.
    es: Alienta tres veces sobre el agua en forma de cruz.
    pt: Sopra três vezes sobre a água em forma de cruz.
  - id: simplices-aquas
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 147
    en: { lines: 152 }
    es: Bendice con tu boca estas aguas sencillas, para que, además de la limpieza natural que dan al lavar los cuerpos, sean también eficaces para purificar las almas.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 154 }
  - id: dipping
    style: rubric
    la: Céreum ter, semper profúndius, in aquam demíttit, áltius cantans.
    en: He lowers the candle into the water three times, each time deeper and on a higher note.
    es: Sumerge el cirio en el agua tres veces, cada vez más hondo y en tono más alto.
    pt: Mergulha o círio na água três vezes, cada vez mais fundo e em tom mais alto.
  - id: descendat
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 148-150
    en: { lines: '153-154, 156' }
    es:
      - Descienda sobre toda esta fuente la virtud del Espíritu Santo.
      - Descienda sobre toda esta fuente la virtud del Espíritu Santo.
      - Descienda sobre toda esta fuente la virtud del Espíritu Santo.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: '155, 155, 155' }
  - id: blowing
    style: rubric
    la: Ter in aquam sufflat.
    en: He blows on the water three times.
    es: Sopla tres veces sobre el agua.
    pt: Sopra três vezes sobre a água.
  - id: totamque
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 151
    en: { lines: 157 }
    es: Y fecunde toda la sustancia de esta agua con el poder de regenerar.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 156 }
  - id: lifting
    style: rubric
    la: Céreus de aqua tóllitur.
    en: The candle is lifted out.
    es: Se saca el cirio del agua.
    pt: O círio é retirado da água.
  - id: hic-omnium
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 154-155
    before: R. Amen
    en: { lines: 160, splitAt: [Through our] }
    es:
      - Bórrense aquí las manchas de todos los pecados; aquí la naturaleza, creada a tu imagen y restituida al honor de su origen, quede limpia de toda la suciedad del hombre viejo; para que todo el que reciba este sacramento de regeneración renazca a la nueva infancia de la verdadera inocencia.
      - Por Jesucristo, tu Hijo, Señor nuestro, que vendrá a juzgar a vivos y muertos, y al mundo por el fuego.
    pt:
      - { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 157, before: Por Nosso }
      - { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 158 }
  - { id: answer, use: common/amen }
  - id: oil
    style: rubric
    la: Aqua ad pópulum aspergéndum sepónitur. Sacérdos óleum catechumenórum infúndit.
    en: Some water is set aside to sprinkle the people. The priest pours in the oil of catechumens.
    es: Se aparta agua para rociar al pueblo. El sacerdote vierte el óleo de los catecúmenos.
    pt: Reserva-se água para aspergir o povo. O sacerdote derrama o óleo dos catecúmenos.
  - id: sanctificetur
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 156
    en: { lines: 161 }
    es: Sea santificada ✠ y fecundada esta fuente con el Óleo de la salvación, para los que de ella renazcan a la vida eterna.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 160 }
  - { id: after-oil, use: common/amen }
  - id: chrism
    style: rubric
    la: Chrisma infúndit.
    en: He pours in the chrism.
    es: Vierte el crisma.
    pt: Derrama o crisma.
  - id: infusio
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 158
    en: { lines: 163, before: R. Amen }
    es: La infusión del Crisma de nuestro Señor Jesucristo y del Espíritu Santo Paráclito hágase en el nombre de la santa Trinidad.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 162 }
  - { id: after-chrism, use: common/amen }
  - id: both
    style: rubric
    la: Utrúmque simul infúndit, et cum aqua miscet.
    en: He pours in both together, and mixes them with the water.
    es: Vierte los dos a la vez y los mezcla con el agua.
    pt: Derrama os dois juntos e os mistura com a água.
  - id: commixtio
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 160
    en: { lines: 164 }
    es: La mezcla del Crisma de la santificación, del Óleo de la unción y del agua del bautismo hágase igualmente en el nombre del Padre, ✠ y del Hijo, ✠ y del Espíritu ✠ Santo.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 164 }
  - { id: after-mixing, use: common/amen }
  - id: baptisms
    style: rubric
    la: Si adsunt baptizándi, nunc baptizántur.
    en: Anyone who is to be baptised is baptised now.
    es: Si hay bautizos, se celebran ahora.
    pt: Se houver batizados, são celebrados agora.

rite/easter-vigil/font:
  - id: heading
    style: heading
    la: Procéssio ad fontem
    en: Procession to the Font
    es: Procesión a la pila bautismal
    pt: Procissão à pia batismal
  - id: carrying
    style: rubric
    la: 'Aqua ad fontem defértur, dum cantátur:'
    en: 'The water is carried to the font while the choir sings:'
    es: 'Llevan el agua a la pila mientras el coro canta:'
    pt: 'A água é levada à pia enquanto o coro canta:'
  - { id: citation, style: citation, la: 'Ps 41:2-4' }
  - id: sicut-cervus
    style: hymn
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 162-164
    en: { lines: 166-168 }
    es:
      - Como el ciervo desea las fuentes de las aguas, así te desea mi alma, oh Dios.
      - 'Mi alma tuvo sed del Dios vivo: ¿cuándo iré a presentarme ante el rostro de Dios?'
      - 'Mis lágrimas fueron mi pan de día y de noche, mientras cada día me dicen: ¿Dónde está tu Dios?'
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 127-129 }
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: bidding, use: common/oremus }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 166
    la: { before: Per Dóminum }
    en: { lines: 172, before: Through our }
    es: Dios omnipotente y eterno, mira propicio la devoción del pueblo que renace y que, como el ciervo, busca la fuente de tus aguas; y concede benigno que la sed de su fe le santifique el alma y el cuerpo por el misterio del bautismo.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 133 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }
  - id: returning
    style: rubric
    la: Fonte incensáto, omnes in siléntio rédeunt.
    en: The font is incensed, and the procession returns in silence.
    es: Se inciensa la pila y la procesión vuelve en silencio.
    pt: A pia é incensada, e a procissão volta em silêncio.
