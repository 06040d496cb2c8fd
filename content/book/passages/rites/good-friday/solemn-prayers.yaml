# The nine solemn prayers.

rite/good-friday/solemn-prayers:
  - id: heading
    style: heading
    la: Oratiónes sollémnes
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
  - { id: intention, text: oremus-dilectissimi-nobis }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: omnipotens-sempiterne-deus-stabili }
  - { id: conclusion, text: per-eundem }
  - { id: conclusion-2, text: amen, mark: response }

rite/good-friday/for-the-pope:
  - id: title
    style: subheading
    la: Pro Summo Pontífice
    en: For the Pope
    es: Por el Sumo Pontífice
    pt: Pelo Sumo Pontífice
  - { id: intention, text: oremus-et-pro-beatissimo }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: omnipotens-sempiterne-deus-fundantur }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }

rite/good-friday/for-the-faithful:
  - id: title
    style: subheading
    la: Pro ómnibus ordínibus gradibúsque fidélium
    en: For All Orders of the Faithful
    es: Por todos los órdenes y grados de los fieles
    pt: Por todas as ordens e graus dos fiéis
  - { id: intention, text: oremus-et-pro-omnibus }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: omnipotens-sempiterne-deus-sanctificatur }
  - { id: conclusion, text: per-dominum-eiusdem }
  - { id: conclusion-2, text: amen, mark: response }

rite/good-friday/for-rulers:
  - id: title
    style: subheading
    la: Pro res públicas moderántibus
    en: For Those in Public Office
    es: Por los gobernantes
    pt: Pelos governantes
  - { id: intention, text: oremus-et-pro-omnibus-eorumque }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: omnipotens-sempiterne-deus-securitas }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }

rite/good-friday/for-catechumens:
  - id: title
    style: subheading
    la: Pro catechúmenis
    en: For Catechumens
    es: Por los catecúmenos
    pt: Pelos catecúmenos
  - { id: intention, text: oremus-et-pro-catechumenis }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: omnipotens-sempiterne-deus-auge }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }

rite/good-friday/for-those-in-need:
  - id: title
    style: subheading
    la: Pro fidélium necessitátibus
    en: For the Needs of the Faithful
    es: Por las necesidades de los fieles
    pt: Pelas necessidades dos fiéis
  - { id: intention, text: oremus-dilectissimi-nobis-morbos }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: omnipotens-sempiterne-deus-maestorum }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }

rite/good-friday/for-unity:
  - id: title
    style: subheading
    la: Pro unitáte Ecclésiæ
    en: For the Unity of the Church
    es: Por la unidad de la Iglesia
    pt: Pela unidade da Igreja
  - { id: intention, text: oremus-et-pro-haereticis }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: omnipotens-sempiterne-deus-perire }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }

rite/good-friday/for-the-jews:
  - { id: title, style: subheading, la: Pro Iudǽis, en: For the Jews, es: Por los judíos, pt: Pelos judeus }
  # The text of 2008, which has the short conclusion.
  - { id: intention, text: oremus-et-pro-iudaeis }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: omnipotens-sempiterne-deus-intrante }
  - id: conclusion
    la: Per Christum Dóminum nostrum.
    en: Through Christ our Lord.
    es: Por Cristo, nuestro Señor.
    pt: Por Cristo, nosso Senhor.
  - { id: answer, use: common/amen }

rite/good-friday/for-unbelievers:
  - id: title
    style: subheading
    la: Pro conversióne infidélium
    en: For the Conversion of Unbelievers
    es: Por la conversión de los infieles
    pt: Pela conversão dos infiéis
  - { id: intention, text: oremus-et-pro-paganis }
  - { id: bidding, use: common/oremus }
  - { id: pause, use: common/flectamus-genua }
  - { id: prayer, text: omnipotens-sempiterne-deus-inquiris }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }
