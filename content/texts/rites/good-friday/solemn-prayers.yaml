# The nine solemn prayers. Where the upstream Spanish or Portuguese has another edition’s prayer, the words are ours.

rite/good-friday/solemn-prayers:
  - id: heading
    style: heading
    la: Oratiónes solémnes
    en: The Solemn Prayers
    es: Oraciones solemnes
    pt: Orações solenes
  - id: manner
    style: rubric
    la: Sacérdos, pluviáli nigro indútus, ad altáre novem intentiónes propónit. Post síngulas omnes flexis génibus in siléntio orant.
    en: At the altar, in a black cope, the priest announces nine intentions. After each, all kneel and pray in silence.
    es: En el altar, con capa negra, el sacerdote anuncia nueve intenciones. Tras cada una, todos se arrodillan y oran en silencio.
    pt: No altar, com pluvial preto, o sacerdote anuncia nove intenções. Após cada uma, todos se ajoelham e rezam em silêncio.

rite/good-friday/for-the-church:
  - id: title
    style: subheading
    la: Pro sancta Ecclésia
    en: For Holy Church
    es: Por la santa Iglesia
    pt: Pela santa Igreja
  - id: intention
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 129
    en: { lines: 131 }
    es: { lines: 127 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 129 }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 133
    la: { before: Per eúndem }
    en: { lines: 135, before: Through the same }
    es: { lines: 131, before: Por el mismo }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 133 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per eundem' }

rite/good-friday/for-the-pope:
  - id: title
    style: subheading
    la: Pro Summo Pontífice
    en: For the Pope
    es: Por el Sumo Pontífice
    pt: Pelo Sumo Pontífice
  - id: intention
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 135
    en: { lines: 137 }
    es: { lines: 133 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 136 }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 139
    la: { before: Per Dóminum }
    en: { lines: 141, before: Through our }
    es: { lines: 137, before: Por nuestro Señor }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 140 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }

rite/good-friday/for-the-faithful:
  - id: title
    style: subheading
    la: Pro ómnibus ordínibus gradibúsque fidélium
    en: For All Orders of the Faithful
    es: Por todos los órdenes y grados de los fieles
    pt: Por todas as ordens e graus dos fiéis
  - id: intention
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 141
    en: { lines: 143 }
    es: { lines: 139 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 143 }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 145
    la: { before: Per Dóminum }
    en: { lines: 147, before: Through our }
    es: { lines: 143, before: Por nuestro Señor }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 147 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum eiusdem' }

rite/good-friday/for-rulers:
  - id: title
    style: subheading
    la: Pro res públicas moderántibus
    en: For Those in Public Office
    es: Por los gobernantes
    pt: Pelos governantes
  - id: intention
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 147
    en: { lines: 149 }
    es: 'Oremos también por todos los que gobiernan las naciones, por sus ministerios y potestades: para que nuestro Dios y Señor dirija sus mentes y corazones según su voluntad, para nuestra perpetua paz.'
    pt: Oremos também por todos os que governam as nações, pelos seus ministérios e poderes, para que o Senhor, nosso Deus, lhes dirija a mente e o coração segundo a sua vontade, para a nossa perpétua paz.
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 151
    la: { before: Per Dóminum }
    en: { lines: 153, before: Through our }
    es: 'Dios omnipotente y eterno, en cuya mano están todos los poderes y los derechos de todos los pueblos: mira benigno a los que nos rigen con autoridad, para que en toda la tierra, bajo la protección de tu diestra, se mantengan sin cesar la integridad de la religión y la seguridad de la patria.'
    pt: Onipotente e eterno Deus, em cuja mão estão todos os poderes e os direitos de todos os povos, olhai benigno para os que nos governam com autoridade, a fim de que por toda a terra, sob a proteção da vossa destra, se mantenham sem cessar a integridade da religião e a segurança da pátria.
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }

rite/good-friday/for-catechumens:
  - id: title
    style: subheading
    la: Pro catechúmenis
    en: For Catechumens
    es: Por los catecúmenos
    pt: Pelos catecúmenos
  - id: intention
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 153
    en: { lines: 155 }
    es: { lines: 145 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 157 }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 157
    la: { before: Per Dóminum }
    en: { lines: 159-160, before: Through our, join: true }
    es: { lines: 149, before: Por nuestro Señor }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 161 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }

rite/good-friday/for-those-in-need:
  - id: title
    style: subheading
    la: Pro fidélium necessitátibus
    en: For the Needs of the Faithful
    es: Por las necesidades de los fieles
    pt: Pelas necessidades dos fiéis
  - id: intention
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 159
    en: { lines: 162 }
    es: { lines: 172 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 164 }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 163
    la: { before: Per Dóminum }
    en: { lines: 166, before: Through our }
    es: { lines: 176, before: Por nuestro Señor }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 168 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }

rite/good-friday/for-unity:
  - id: title
    style: subheading
    la: Pro unitáte Ecclésiæ
    en: For the Unity of the Church
    es: Por la unidad de la Iglesia
    pt: Pela unidade da Igreja
  - id: intention
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 165
    en: { lines: 168 }
    es: { lines: 151 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 171 }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 169
    la: { before: Per Dóminum }
    en: { lines: 172, before: Through our }
    es: { lines: 155, before: Por nuestro Señor }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 175 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }

rite/good-friday/for-the-jews:
  - { id: title, style: subheading, la: Pro Iudǽis, en: For the Jews, es: Por los judíos, pt: Pelos judeus }
  # The text of 2008, which has the short conclusion. The upstream Spanish and Portuguese have the withdrawn prayer.
  - id: intention
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 171
    en: { lines: 174 }
    es: 'Oremos también por los judíos: para que nuestro Dios y Señor ilumine sus corazones, a fin de que reconozcan a Jesucristo, Salvador de todos los hombres.'
    pt: Oremos também pelos judeus, para que o Senhor, nosso Deus, ilumine os seus corações, a fim de que reconheçam Jesus Cristo, Salvador de todos os homens.
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 175
    la: { before: Per eúndem }
    en: { lines: 178, before: Through the same }
    es: 'Dios omnipotente y eterno, que quieres que todos los hombres se salven y lleguen a conocer la verdad: concede propicio que, al entrar la plenitud de los pueblos en tu Iglesia, todo Israel sea salvo.'
    pt: Onipotente e eterno Deus, que quereis que todos os homens se salvem e cheguem a conhecer a verdade, concedei propício que, entrando a plenitude dos povos na vossa Igreja, todo o Israel seja salvo.
  - id: conclusion
    la: Per Christum Dóminum nostrum.
    en: Through Christ our Lord.
    es: Por Cristo nuestro Señor.
    pt: Por Cristo, Nosso Senhor.
  - { id: answer, use: common/amen }

rite/good-friday/for-unbelievers:
  - id: title
    style: subheading
    la: Pro conversióne infidélium
    en: For the Conversion of Unbelievers
    es: Por la conversión de los infieles
    pt: Pela conversão dos infiéis
  - id: intention
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 177
    en: { lines: 180 }
    es: { lines: 160 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 181 }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - id: prayer
    mark: none
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 181
    la: { before: Per Dóminum }
    en: { lines: 184, before: Through our }
    es: 'Dios omnipotente y eterno, que no buscas la muerte de los pecadores, sino siempre su vida: recibe propicio nuestra oración, líbralos del culto de los ídolos y agrégalos a tu santa Iglesia, para alabanza y gloria de tu Nombre.'
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 185 }
  - { id: conclusion, from: 'do:missa/Ordo/Prayers:Per Dominum' }
