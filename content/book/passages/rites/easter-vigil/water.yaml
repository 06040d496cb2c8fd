# The blessing of the baptismal water.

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
  - { id: prayer, text: omnipotens-sempiterne-deus-magnae }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }
  - { id: dialogue, use: mass/preface-dialogue }
  # The Latin is the older rite’s, since the upstream’s 1962 copy has no accents.
  - { id: vere-dignum, text: vere-dignum-et-iustum-indigni }
  - id: dividing
    style: rubric
    la: Aquam manu in modum crucis dívidit.
    en: He parts the water with his hand in the form of a cross.
    es: Divide el agua con la mano en forma de cruz.
    pt: Divide a água com a mão em forma de cruz.
  - { id: qui-hanc-aquam, text: qui-hanc-aquam }
  - id: touching
    style: rubric
    la: Aquam manu tangit.
    en: He touches the water.
    es: Toca el agua con la mano.
    pt: Toca a água com a mão.
  - { id: sit-haec, text: sit-haec-sancta }
  - id: crosses
    style: rubric
    la: Ter crucem super aquam facit.
    en: He makes three signs of the cross over it.
    es: Hace tres cruces sobre el agua.
    pt: Faz três cruzes sobre a água.
  - { id: benedico-te, text: unde-benedico-te-creatura }
  - id: scattering
    style: rubric
    la: Aquam versus quáttuor mundi partes effúndit.
    en: He scatters water towards the four quarters of the world.
    es: Esparce agua hacia los cuatro puntos cardinales.
    pt: Lança água para os quatro pontos cardeais.
  - { id: paradise, text: qui-te-de-paradisi }
  - { id: praecepta, text: haec-nobis-praecepta }
  - id: breathing
    style: rubric
    la: Ter in aquam in modum crucis halat.
    en: He breathes on the water three times in the form of a cross.
    es: Alienta tres veces sobre el agua en forma de cruz.
    pt: Sopra três vezes sobre a água em forma de cruz.
  - { id: simplices-aquas, text: tu-has-simplices }
  - id: dipping
    style: rubric
    la: Céreum ter, semper profúndius, in aquam demíttit, áltius cantans.
    en: He lowers the candle into the water three times, each time deeper and on a higher note.
    es: Sumerge el cirio en el agua tres veces, cada vez más hondo y en tono más alto.
    pt: Mergulha o círio na água três vezes, cada vez mais fundo e em tom mais alto.
  - { id: descendat, text: descendat-in-hanc }
  - { id: descendat-2, text: descendat-in-hanc }
  - { id: descendat-3, text: descendat-in-hanc }
  - id: blowing
    style: rubric
    la: Ter in aquam sufflat.
    en: He blows on the water three times.
    es: Sopla tres veces sobre el agua.
    pt: Sopra três vezes sobre a água.
  - { id: totamque, text: totamque-huius-aquae }
  - id: lifting
    style: rubric
    la: Céreus de aqua tóllitur.
    en: The candle is lifted out.
    es: Se saca el cirio del agua.
    pt: O círio é retirado da água.
  - { id: hic-omnium, text: hic-omnium-peccatorum }
  - { id: answer, use: common/amen }
  - id: oil
    style: rubric
    la: Aqua ad pópulum aspergéndum sepónitur. Sacérdos óleum catechumenórum infúndit.
    en: Some water is set aside to sprinkle the people. The priest pours in the oil of catechumens.
    es: Se aparta agua para rociar al pueblo. El sacerdote vierte el óleo de los catecúmenos.
    pt: Reserva-se água para aspergir o povo. O sacerdote derrama o óleo dos catecúmenos.
  - { id: sanctificetur, text: sanctificetur-et-fecundetur }
  - { id: after-oil, use: common/amen }
  - id: chrism
    style: rubric
    la: Chrisma infúndit.
    en: He pours in the chrism.
    es: Vierte el crisma.
    pt: Derrama o crisma.
  - { id: infusio, text: infusio-chrismatis-domini }
  - { id: after-chrism, use: common/amen }
  - id: both
    style: rubric
    la: Utrúmque simul infúndit, et cum aqua miscet.
    en: He pours in both together, and mixes them with the water.
    es: Vierte los dos a la vez y los mezcla con el agua.
    pt: Derrama os dois juntos e os mistura com a água.
  - { id: commixtio, text: commixtio-chrismatis-sanctificationis }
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
  - { id: sicut-cervus, text: sicut-cervus-desiderat, style: hymn }
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: bidding, use: common/oremus }
  - { id: prayer, text: omnipotens-sempiterne-deus-renascentis }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }
  - id: returning
    style: rubric
    la: Fonte incensáto, omnes in siléntio rédeunt.
    en: The font is incensed, and the procession returns in silence.
    es: Se inciensa la pila y la procesión vuelve en silencio.
    pt: A pia é incensada, e a procissão volta em silêncio.
