psalm-109:
  from: do:horas/Psalterium/Psalmorum/Psalm109
  keep: pauses
  checksum: husssutu
  rows:
    dixit-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 1 }
      es: 'Dijo el Señor a mi Señor: * Siéntate a mi derecha,'
      pt: 'Disse o Senhor ao meu Senhor: * Senta-te à minha direita,'
    donec-ponam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 2 }
      es: hasta que ponga a tus enemigos * por estrado de tus pies.
      pt: até que eu ponha os teus inimigos * por escabelo dos teus pés.
    virgam-virtutis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 3 }
      es: 'El Señor extenderá desde Sion el cetro de tu poder: * domina en medio de tus enemigos.'
      pt: 'O Senhor estenderá de Sião o cetro do teu poder: * domina no meio dos teus inimigos.'
    tecum-principium:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 4 }
      es: Contigo está el principado en el día de tu poder, entre los esplendores de los santos; * de mi seno, antes del lucero, te engendré.
      pt: Contigo está o principado no dia do teu poder, entre os esplendores dos santos; * do meu seio, antes da estrela da manhã, eu te gerei.
    iuravit-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 5 }
      es: 'El Señor ha jurado, y no se arrepentirá: * Tú eres sacerdote para siempre, según el orden de Melquisedec.'
      pt: 'O Senhor jurou, e não se arrependerá: * Tu és sacerdote para sempre, segundo a ordem de Melquisedeque.'
    dominus-a:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 6 }
      es: El Señor, a tu derecha, * quebrantó a los reyes en el día de su ira.
      pt: O Senhor, à tua direita, * esmagou os reis no dia da sua ira.
    iudicabit-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 7 }
      es: Juzgará entre las naciones, amontonará ruinas; * aplastará cabezas en la tierra de muchos.
      pt: Julgará entre as nações, amontoará ruínas; * despedaçará cabeças na terra de muitos.
    de-torrente:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm109, lines: 8 }
      es: Del torrente beberá en el camino; * por eso levantará la cabeza.
      pt: Da torrente beberá no caminho; * por isso levantará a cabeça.

psalm-110:
  from: do:horas/Psalterium/Psalmorum/Psalm110
  keep: pauses
  checksum: muuhrhmm
  rows:
    confitebor-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 1 }
      es: Te alabaré, Señor, con todo mi corazón, * en el consejo de los justos y en la asamblea.
      pt: Eu Vos louvarei, Senhor, de todo o meu coração, * no conselho dos justos e na assembleia.
    magna-opera:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 2 }
      es: Grandes son las obras del Señor, * escogidas según todos sus designios.
      pt: Grandes são as obras do Senhor, * escolhidas segundo todos os seus desígnios.
    confessio-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 3 }
      es: Alabanza y magnificencia es su obra, * y su justicia permanece por los siglos de los siglos.
      pt: Louvor e magnificência é a sua obra, * e a sua justiça permanece pelos séculos dos séculos.
    memoriam-fecit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 4 }
      es: Hizo un memorial de sus maravillas el Señor, misericordioso y compasivo; * dio alimento a los que lo temen.
      pt: O Senhor, misericordioso e compassivo, fez um memorial das suas maravilhas; * deu alimento aos que o temem.
    memor-erit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 5 }
      es: Se acordará para siempre de su alianza; * anunciará a su pueblo el poder de sus obras,
      pt: Ele se lembrará para sempre da sua aliança; * anunciará ao seu povo o poder das suas obras,
    ut-det:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 6 }
      es: para darle la heredad de las naciones; * las obras de sus manos son verdad y juicio.
      pt: para lhe dar a herança das nações; * as obras das suas mãos são verdade e juízo.
    fidelia-omnia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 7 }
      es: Fieles son todos sus mandamientos, confirmados por los siglos de los siglos, * hechos con verdad y equidad.
      pt: Fiéis são todos os seus mandamentos, confirmados pelos séculos dos séculos, * feitos com verdade e equidade.
    redemptionem-misit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 8 }
      es: Envió la redención a su pueblo; * estableció para siempre su alianza.
      pt: Enviou a redenção ao seu povo; * estabeleceu para sempre a sua aliança.
    sanctum-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 9 }
      es: Santo y temible es su nombre; * el principio de la sabiduría es el temor del Señor.
      pt: Santo e temível é o seu nome; * o princípio da sabedoria é o temor do Senhor.
    intellectus-bonus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm110, lines: 10 }
      es: Buen entendimiento tienen todos los que lo practican; * su alabanza permanece por los siglos de los siglos.
      pt: Bom entendimento têm todos os que o praticam; * o seu louvor permanece pelos séculos dos séculos.

psalm-111:
  from: do:horas/Psalterium/Psalmorum/Psalm111
  keep: pauses
  checksum: qixxsrmg
  rows:
    beatus-vir:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 1 }
      es: Bienaventurado el varón que teme al Señor; * en sus mandamientos se complacerá sobremanera.
      pt: Bem-aventurado o homem que teme o Senhor; * nos seus mandamentos terá grande prazer.
    potens-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 2 }
      es: Poderosa en la tierra será su descendencia; * la generación de los rectos será bendecida.
      pt: Poderosa na terra será a sua descendência; * a geração dos retos será abençoada.
    gloria-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 3 }
      es: Gloria y riquezas hay en su casa, * y su justicia permanece por los siglos de los siglos.
      pt: Há glória e riquezas na sua casa, * e a sua justiça permanece pelos séculos dos séculos.
    exortum-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 4 }
      es: 'Ha nacido en las tinieblas una luz para los rectos: * el misericordioso, compasivo y justo.'
      pt: 'Nasceu nas trevas uma luz para os retos: * o misericordioso, compassivo e justo.'
    iucundus-homo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 5 }
      es: Dichoso el hombre que se compadece y presta; dispondrá sus palabras con juicio, * porque jamás vacilará.
      pt: Feliz o homem que se compadece e empresta; disporá as suas palavras com juízo, * porque jamais será abalado.
    in-memoria:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 6 }
      es: Eterna será la memoria del justo; * no temerá las malas noticias.
      pt: Eterna será a memória do justo; * ele não temerá as más notícias.
    paratum-cor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 7 }
      es: Su corazón está dispuesto a esperar en el Señor, firme está su corazón; * no vacilará, hasta que mire desde lo alto a sus enemigos.
      pt: O seu coração está pronto para esperar no Senhor, firme está o seu coração; * não vacilará, até que veja do alto os seus inimigos.
    dispersit-dedit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 8 }
      es: Repartió, dio a los pobres; su justicia permanece por los siglos de los siglos; * su poder será exaltado en la gloria.
      pt: Repartiu, deu aos pobres; a sua justiça permanece pelos séculos dos séculos; * o seu poder será exaltado na glória.
    peccator-videbit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm111, lines: 9 }
      es: Lo verá el pecador y se irritará, rechinará los dientes y se consumirá; * el deseo de los pecadores perecerá.
      pt: O pecador verá e se irritará, rangerá os dentes e se consumirá; * o desejo dos pecadores perecerá.

psalm-112:
  from: do:horas/Psalterium/Psalmorum/Psalm112
  keep: pauses
  checksum: zfoyrusz
  rows:
    laudate-pueri:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 1 }
      es: Alabad, niños, al Señor; * alabad el nombre del Señor.
      pt: Louvai, meninos, o Senhor; * louvai o nome do Senhor.
    sit-nomen:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 2 }
      es: Bendito sea el nombre del Señor, * desde ahora y para siempre.
      pt: Bendito seja o nome do Senhor, * desde agora e para sempre.
    a-solis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 3 }
      es: Desde la salida del sol hasta el ocaso, * digno de alabanza es el nombre del Señor.
      pt: Do nascer do sol até o ocaso, * digno de louvor é o nome do Senhor.
    excelsus-super:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 4 }
      es: Excelso es el Señor sobre todas las naciones, * y sobre los cielos está su gloria.
      pt: Excelso é o Senhor acima de todas as nações, * e acima dos céus está a sua glória.
    quis-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 5 }
      es: ¿Quién como el Señor, nuestro Dios, que habita en las alturas * y mira lo humilde en el cielo y en la tierra?
      pt: Quem é como o Senhor, nosso Deus, que habita nas alturas * e olha para o que é humilde no céu e na terra?
    suscitans-a:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 6 }
      es: Él levanta de la tierra al desvalido * y alza del estiércol al pobre,
      pt: Ele levanta da terra o desvalido * e ergue do esterco o pobre,
    ut-collocet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 7 }
      es: para colocarlo con los príncipes, * con los príncipes de su pueblo.
      pt: para colocá-lo com os príncipes, * com os príncipes do seu povo.
    qui-habitare:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm112, lines: 8 }
      es: Él hace que la estéril habite en casa * como madre gozosa de hijos.
      pt: Ele faz a estéril habitar em casa * como alegre mãe de filhos.

psalm-113:
  from: do:horas/Psalterium/Psalmorum/Psalm113
  keep: pauses
  checksum: hjngjlbq
  rows:
    in-exitu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 1 }
      es: Cuando Israel salió de Egipto, * y la casa de Jacob de un pueblo bárbaro,
      pt: Quando Israel saiu do Egito, * e a casa de Jacó do meio de um povo bárbaro,
    facta-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 2 }
      es: Judea vino a ser su santuario, * Israel su dominio.
      pt: a Judeia tornou-se o seu santuário, * Israel o seu domínio.
    mare-vidit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 3 }
      es: El mar lo vio y huyó; * el Jordán se volvió atrás.
      pt: O mar viu e fugiu; * o Jordão voltou para trás.
    montes-exsultaverunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 4 }
      es: Los montes saltaron como carneros, * y los collados como corderos del rebaño.
      pt: Os montes saltaram como carneiros, * e as colinas como cordeiros do rebanho.
    quid-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 5 }
      es: ¿Qué tienes, mar, que huiste, * y tú, Jordán, que te volviste atrás?
      pt: Que tens, ó mar, que fugiste, * e tu, Jordão, que voltaste para trás?
    montes-exsultastis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 6 }
      es: ¿Y vosotros, montes, que saltasteis como carneros, * y vosotros, collados, como corderos del rebaño?
      pt: E vós, montes, que saltastes como carneiros, * e vós, colinas, como cordeiros do rebanho?
    a-facie:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 7 }
      es: Ante el rostro del Señor tembló la tierra, * ante el rostro del Dios de Jacob,
      pt: Diante da face do Senhor tremeu a terra, * diante da face do Deus de Jacó,
    qui-convertit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 8 }
      es: que convirtió la piedra en estanques de agua, * y la roca en fuentes de agua.
      pt: que converteu a pedra em lagos de água, * e o rochedo em fontes de água.
    non-nobis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 9 }
      es: No a nosotros, Señor, no a nosotros, * sino a tu nombre da la gloria,
      pt: Não a nós, Senhor, não a nós, * mas ao vosso nome dai glória,
    super-misericordia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 10 }
      es: 'por tu misericordia y tu verdad, * no sea que digan las naciones: ¿Dónde está su Dios?'
      pt: 'pela vossa misericórdia e pela vossa verdade, * para que nunca digam as nações: Onde está o Deus deles?'
    deus-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 11 }
      es: Mas nuestro Dios está en el cielo; * todo cuanto quiso, lo hizo.
      pt: Mas o nosso Deus está no céu; * tudo quanto quis, Ele o fez.
    simulacra-gentium:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 12 }
      es: Los ídolos de las naciones son plata y oro, * obra de manos de hombres.
      pt: Os ídolos das nações são prata e ouro, * obra das mãos dos homens.
    os-habent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 13 }
      es: Tienen boca, y no hablarán; * tienen ojos, y no verán.
      pt: Têm boca, e não falarão; * têm olhos, e não verão.
    aures-habent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 14 }
      es: Tienen oídos, y no oirán; * tienen nariz, y no olerán.
      pt: Têm ouvidos, e não ouvirão; * têm nariz, e não cheirarão.
    manus-habent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 15 }
      es: Tienen manos, y no palparán; tienen pies, y no andarán; * no gritarán con su garganta.
      pt: Têm mãos, e não apalparão; têm pés, e não andarão; * não gritarão com a sua garganta.
    similes-illis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 16 }
      es: Sean semejantes a ellos los que los hacen, * y todos los que confían en ellos.
      pt: Tornem-se semelhantes a eles os que os fazem, * e todos os que neles confiam.
    domus-israel:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 17 }
      es: La casa de Israel esperó en el Señor; * Él es su auxilio y su protector.
      pt: A casa de Israel esperou no Senhor; * Ele é o seu auxílio e o seu protetor.
    domus-aaron:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 18 }
      es: La casa de Aarón esperó en el Señor; * Él es su auxilio y su protector.
      pt: A casa de Aarão esperou no Senhor; * Ele é o seu auxílio e o seu protetor.
    qui-timent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 19 }
      es: Los que temen al Señor esperaron en el Señor; * Él es su auxilio y su protector.
      pt: Os que temem o Senhor esperaram no Senhor; * Ele é o seu auxílio e o seu protetor.
    dominus-memor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 20 }
      es: El Señor se acordó de nosotros * y nos bendijo.
      pt: O Senhor se lembrou de nós * e nos abençoou.
    benedixit-domui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 21 }
      es: Bendijo a la casa de Israel; * bendijo a la casa de Aarón.
      pt: Abençoou a casa de Israel; * abençoou a casa de Aarão.
    benedixit-omnibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 22 }
      es: Bendijo a todos los que temen al Señor, * a los pequeños con los grandes.
      pt: Abençoou todos os que temem o Senhor, * os pequenos com os grandes.
    adiciat-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 23 }
      es: Que el Señor os acreciente, * a vosotros y a vuestros hijos.
      pt: Que o Senhor vos multiplique, * a vós e aos vossos filhos.
    benedicti-vos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 24 }
      es: Benditos seáis del Señor, * que hizo el cielo y la tierra.
      pt: Sede abençoados pelo Senhor, * que fez o céu e a terra.
    caelum-caeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 25 }
      es: El cielo de los cielos es del Señor, * mas la tierra la dio a los hijos de los hombres.
      pt: O céu dos céus é do Senhor, * mas a terra, Ele a deu aos filhos dos homens.
    non-mortui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 26 }
      es: No te alabarán los muertos, Señor, * ni cuantos bajan al abismo.
      pt: Não Vos louvarão os mortos, Senhor, * nem quantos descem ao abismo.
    sed-nos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm113, lines: 27 }
      es: Pero nosotros, los que vivimos, bendecimos al Señor, * desde ahora y para siempre.
      pt: Mas nós, que vivemos, bendizemos o Senhor, * desde agora e para sempre.

psalm-115:
  from: do:horas/Psalterium/Psalmorum/Psalm115
  keep: pauses
  checksum: zviabirl
  rows:
    credidi-propter:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 1 }
      es: Creí, por eso hablé; * mas yo fui humillado en extremo.
      pt: Acreditei, por isso falei; * mas eu fui humilhado ao extremo.
    ego-dixi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 2 }
      es: 'Yo dije en mi arrebato: * Todo hombre es mentiroso.'
      pt: 'Eu disse no meu arrebatamento: * Todo homem é mentiroso.'
    quid-retribuam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 3 }
      es: ¿Con qué pagaré al Señor * todo lo que me ha dado?
      pt: Que retribuirei ao Senhor * por tudo o que Ele me deu?
    calicem-salutaris:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 4 }
      es: Tomaré el cáliz de la salvación * e invocaré el nombre del Señor.
      pt: Tomarei o cálice da salvação * e invocarei o nome do Senhor.
    vota-mea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 5 }
      es: Cumpliré mis votos al Señor delante de todo su pueblo; * preciosa es a los ojos del Señor la muerte de sus santos.
      pt: Cumprirei os meus votos ao Senhor diante de todo o seu povo; * preciosa é aos olhos do Senhor a morte dos seus santos.
    o-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 6 }
      es: Pues yo, oh Señor, soy tu siervo, * yo soy tu siervo, e hijo de tu sierva.
      pt: Pois eu, ó Senhor, sou vosso servo, * eu sou vosso servo, e filho da vossa serva.
    dirupisti-vincula:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 7 }
      es: Rompiste mis cadenas; * te ofreceré un sacrificio de alabanza e invocaré el nombre del Señor.
      pt: Rompestes as minhas cadeias; * eu Vos oferecerei um sacrifício de louvor e invocarei o nome do Senhor.
    vota-mea-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm115, lines: 8 }
      es: Cumpliré mis votos al Señor en presencia de todo su pueblo, * en los atrios de la casa del Señor, en medio de ti, Jerusalén.
      pt: Cumprirei os meus votos ao Senhor na presença de todo o seu povo, * nos átrios da casa do Senhor, no meio de ti, Jerusalém.

psalm-116:
  from: do:horas/Psalterium/Psalmorum/Psalm116
  keep: pauses
  checksum: tabaaoin
  rows:
    laudate-dominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm116, lines: 1 }
      es: Alabad al Señor, todas las naciones; * alabadlo, todos los pueblos.
      pt: Louvai o Senhor, todas as nações; * louvai-o, todos os povos.
    quoniam-confirmata:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm116, lines: 2 }
      es: Porque se ha confirmado sobre nosotros su misericordia, * y la verdad del Señor permanece para siempre.
      pt: Porque se confirmou sobre nós a sua misericórdia, * e a verdade do Senhor permanece para sempre.

psalm-117:
  from: do:horas/Psalterium/Psalmorum/Psalm117
  keep: pauses
  checksum: pksykpsj
  rows:
    confitemini-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 1 }
      es: Alabad al Señor, porque es bueno, * porque su misericordia dura para siempre.
      pt: Louvai o Senhor, porque Ele é bom, * porque a sua misericórdia dura para sempre.
    dicat-nunc:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 2 }
      es: Diga ahora Israel que Él es bueno, * que su misericordia dura para siempre.
      pt: Diga agora Israel que Ele é bom, * que a sua misericórdia dura para sempre.
    dicat-nunc-domus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 3 }
      es: Diga ahora la casa de Aarón * que su misericordia dura para siempre.
      pt: Diga agora a casa de Aarão * que a sua misericórdia dura para sempre.
    dicant-nunc:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 4 }
      es: Digan ahora los que temen al Señor * que su misericordia dura para siempre.
      pt: Digam agora os que temem o Senhor * que a sua misericórdia dura para sempre.
    de-tribulatione:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 5 }
      es: En la tribulación invoqué al Señor, * y el Señor me escuchó y me puso en lugar espacioso.
      pt: Na tribulação invoquei o Senhor, * e o Senhor me ouviu e me pôs em lugar espaçoso.
    dominus-mihi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 6 }
      es: El Señor es mi auxilio; * no temeré lo que pueda hacerme el hombre.
      pt: O Senhor é o meu auxílio; * não temerei o que me possa fazer o homem.
    dominus-mihi-adiutor:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 7 }
      es: El Señor es mi auxilio, * y yo miraré desde lo alto a mis enemigos.
      pt: O Senhor é o meu auxílio, * e eu verei do alto os meus inimigos.
    bonum-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 8 }
      es: Mejor es confiar en el Señor * que confiar en el hombre.
      pt: É melhor confiar no Senhor * do que confiar no homem.
    bonum-est-sperare:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 9 }
      es: Mejor es esperar en el Señor * que esperar en los príncipes.
      pt: É melhor esperar no Senhor * do que esperar nos príncipes.
    omnes-gentes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 10 }
      es: Todas las naciones me rodearon, * y en el nombre del Señor me vengué de ellas.
      pt: Todas as nações me rodearam, * e em nome do Senhor me vinguei delas.
    circumdantes-circumdederunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 11 }
      es: Me cercaron por todas partes, * y en el nombre del Señor me vengué de ellas.
      pt: Cercaram-me por todos os lados, * e em nome do Senhor me vinguei delas.
    circumdederunt-me-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 12 }
      es: Me cercaron como abejas, y ardieron como fuego entre espinos, * y en el nombre del Señor me vengué de ellas.
      pt: Cercaram-me como abelhas, e arderam como fogo entre espinhos, * e em nome do Senhor me vinguei delas.
    impulsus-eversus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 13 }
      es: Fui empujado y sacudido para que cayera, * y el Señor me sostuvo.
      pt: Fui empurrado e sacudido para que caísse, * e o Senhor me amparou.
    fortitudo-mea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 14 }
      es: Mi fortaleza y mi alabanza es el Señor, * y se ha hecho mi salvación.
      pt: A minha força e o meu louvor é o Senhor, * e Ele se fez a minha salvação.
    vox-exsultationis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 15 }
      es: Voces de júbilo y de salvación * hay en las tiendas de los justos.
      pt: Vozes de júbilo e de salvação * há nas tendas dos justos.
    dextera-domini:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 16 }
      es: La diestra del Señor ha obrado con poder, la diestra del Señor me ha exaltado; * la diestra del Señor ha obrado con poder.
      pt: A destra do Senhor agiu com poder, a destra do Senhor me exaltou; * a destra do Senhor agiu com poder.
    non-moriar:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 17 }
      es: No moriré, sino que viviré, * y contaré las obras del Señor.
      pt: Não morrerei, mas viverei, * e contarei as obras do Senhor.
    castigans-castigavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 18 }
      es: Duramente me castigó el Señor, * pero no me entregó a la muerte.
      pt: Duramente me castigou o Senhor, * mas não me entregou à morte.
    aperite-mihi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 19 }
      es: Abridme las puertas de la justicia; entraré por ellas y alabaré al Señor. * Esta es la puerta del Señor, los justos entrarán por ella.
      pt: Abri-me as portas da justiça; entrarei por elas e louvarei o Senhor. * Esta é a porta do Senhor, os justos entrarão por ela.
    confitebor-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 20 }
      es: Te alabaré porque me has escuchado * y te has hecho mi salvación.
      pt: Eu Vos louvarei porque me ouvistes * e Vos fizestes a minha salvação.
    lapidem-quem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 21 }
      es: La piedra que desecharon los constructores, * esta ha venido a ser piedra angular.
      pt: A pedra que os construtores rejeitaram, * esta se tornou a pedra angular.
    a-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 22 }
      es: El Señor es quien ha hecho esto, * y es admirable a nuestros ojos.
      pt: Foi o Senhor quem fez isto, * e é admirável aos nossos olhos.
    haec-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 23 }
      es: Este es el día que hizo el Señor; * regocijémonos y alegrémonos en él.
      pt: Este é o dia que o Senhor fez; * exultemos e alegremo-nos nele.
    o-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 24 }
      es: Oh Señor, sálvame; oh Señor, da prosperidad. * Bendito el que viene en el nombre del Señor.
      pt: Ó Senhor, salvai-me; ó Senhor, dai prosperidade. * Bendito o que vem em nome do Senhor.
    benediximus-vobis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 25 }
      es: Os hemos bendecido desde la casa del Señor; * el Señor es Dios, y nos ha iluminado.
      pt: Nós vos abençoamos da casa do Senhor; * o Senhor é Deus, e nos iluminou.
    constituite-diem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 26 }
      es: Celebrad un día solemne con espesas enramadas, * hasta el ángulo del altar.
      pt: Celebrai um dia solene com ramos frondosos, * até o ângulo do altar.
    deus-meus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 27 }
      es: Tú eres mi Dios, y te alabaré; * Tú eres mi Dios, y te ensalzaré.
      pt: Vós sois o meu Deus, e eu Vos louvarei; * Vós sois o meu Deus, e eu Vos exaltarei.
    confitebor-tibi-quoniam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 28 }
      es: Te alabaré porque me has escuchado * y te has hecho mi salvación.
      pt: Eu Vos louvarei porque me ouvistes * e Vos fizestes a minha salvação.
    confitemini-domino-quoniam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm117, lines: 29 }
      es: Alabad al Señor, porque es bueno, * porque su misericordia dura para siempre.
      pt: Louvai o Senhor, porque Ele é bom, * porque a sua misericórdia dura para sempre.

psalm-119:
  from: do:horas/Psalterium/Psalmorum/Psalm119
  keep: pauses
  checksum: plflqcme
  rows:
    ad-dominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 1 }
      es: Cuando estaba atribulado, clamé al Señor, * y Él me escuchó.
      pt: Quando estava atribulado, clamei ao Senhor, * e Ele me ouviu.
    domine-libera:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 2 }
      es: Señor, libra mi alma de los labios inicuos * y de la lengua engañosa.
      pt: Senhor, livrai a minha alma dos lábios iníquos * e da língua enganadora.
    quid-detur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 3 }
      es: ¿Qué se te dará, o qué se te añadirá, * por la lengua engañosa?
      pt: Que te será dado, ou que te será acrescentado, * pela língua enganadora?
    sagittae-potentis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 4 }
      es: Agudas saetas del poderoso, * con brasas devastadoras.
      pt: Agudas setas do poderoso, * com brasas devastadoras.
    heu-mihi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 5 }
      es: ¡Ay de mí, que se ha prolongado mi destierro! He habitado con los habitantes de Cedar; * largo tiempo ha estado desterrada mi alma.
      pt: Ai de mim, que o meu desterro se prolongou! Habitei com os habitantes de Cedar; * por muito tempo esteve desterrada a minha alma.
    cum-his:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm119, lines: 6 }
      es: Con los que aborrecen la paz era yo pacífico; * cuando les hablaba, me combatían sin motivo.
      pt: Com os que odeiam a paz eu era pacífico; * quando lhes falava, combatiam-me sem motivo.

psalm-120:
  from: do:horas/Psalterium/Psalmorum/Psalm120
  keep: pauses
  checksum: jlsvgfow
  rows:
    levavi-oculos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 1 }
      es: Levanté mis ojos a los montes, * de donde me vendrá el auxilio.
      pt: Levantei os meus olhos para os montes, * de onde me virá o auxílio.
    auxilium-meum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 2 }
      es: Mi auxilio viene del Señor, * que hizo el cielo y la tierra.
      pt: O meu auxílio vem do Senhor, * que fez o céu e a terra.
    non-det:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 3 }
      es: No permita Él que vacile tu pie, * ni se adormezca el que te guarda.
      pt: Não permita Ele que vacile o teu pé, * nem dormite aquele que te guarda.
    ecce-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 4 }
      es: He aquí que no se adormecerá ni dormirá * el que guarda a Israel.
      pt: Eis que não dormitará nem dormirá * aquele que guarda Israel.
    dominus-custodit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 5 }
      es: El Señor te guarda, el Señor es tu protección, * a tu mano derecha.
      pt: O Senhor te guarda, o Senhor é a tua proteção, * à tua mão direita.
    per-diem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 6 }
      es: De día no te quemará el sol, * ni la luna de noche.
      pt: De dia o sol não te queimará, * nem a lua de noite.
    dominus-custodit-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 7 }
      es: El Señor te guarda de todo mal; * guarde el Señor tu alma.
      pt: O Senhor te guarda de todo mal; * que o Senhor guarde a tua alma.
    dominus-custodiat:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm120, lines: 8 }
      es: Guarde el Señor tu entrada y tu salida, * desde ahora y para siempre.
      pt: Que o Senhor guarde a tua entrada e a tua saída, * desde agora e para sempre.

psalm-121:
  from: do:horas/Psalterium/Psalmorum/Psalm121
  keep: pauses
  checksum: ugyuksah
  rows:
    laetatus-sum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 1 }
      es: 'Me alegré por lo que me dijeron: * Iremos a la casa del Señor.'
      pt: 'Alegrei-me com o que me disseram: * Iremos à casa do Senhor.'
    stantes-erant:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 2 }
      es: Nuestros pies estaban firmes * en tus atrios, Jerusalén.
      pt: Os nossos pés estavam firmes * nos teus átrios, Jerusalém.
    ierusalem-quae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 3 }
      es: Jerusalén, que se edifica como ciudad * cuyas partes están unidas entre sí.
      pt: Jerusalém, que se edifica como cidade * cujas partes estão unidas entre si.
    illuc-enim:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 4 }
      es: Pues allá subieron las tribus, las tribus del Señor, * como testimonio de Israel, para alabar el nombre del Señor.
      pt: Pois para lá subiram as tribos, as tribos do Senhor, * como testemunho de Israel, para louvar o nome do Senhor.
    quia-illic:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 5 }
      es: Porque allí se asentaron los tronos para el juicio, * los tronos sobre la casa de David.
      pt: Porque ali se assentaram os tronos para o juízo, * os tronos sobre a casa de Davi.
    rogate-quae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 6 }
      es: Pedid lo que conduce a la paz de Jerusalén, * y haya abundancia para los que te aman.
      pt: Pedi o que conduz à paz de Jerusalém, * e haja abundância para os que te amam.
    fiat-pax:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 7 }
      es: Haya paz en tu fortaleza * y abundancia en tus torres.
      pt: Haja paz na tua fortaleza * e abundância nas tuas torres.
    propter-fratres:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 8 }
      es: Por amor de mis hermanos y de mis prójimos, * decía de ti palabras de paz.
      pt: Por amor dos meus irmãos e dos meus próximos, * eu dizia de ti palavras de paz.
    propter-domum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm121, lines: 9 }
      es: Por la casa del Señor, nuestro Dios, * he procurado bienes para ti.
      pt: Por causa da casa do Senhor, nosso Deus, * procurei bens para ti.

psalm-122:
  from: do:horas/Psalterium/Psalmorum/Psalm122
  keep: pauses
  checksum: uaubksnr
  rows:
    ad-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm122, lines: 1 }
      es: He levantado mis ojos a Ti, * que habitas en los cielos.
      pt: Levantei os meus olhos para Vós, * que habitais nos céus.
    ecce-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm122, lines: 2 }
      es: He aquí que, como los ojos de los siervos * están puestos en las manos de sus señores,
      pt: Eis que, como os olhos dos servos * estão postos nas mãos dos seus senhores,
    sicut-oculi-ancillae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm122, lines: 3 }
      es: como los ojos de la sierva en las manos de su señora, * así nuestros ojos en el Señor, nuestro Dios, hasta que tenga piedad de nosotros.
      pt: como os olhos da serva nas mãos da sua senhora, * assim os nossos olhos no Senhor, nosso Deus, até que tenha misericórdia de nós.
    miserere-nostri:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm122, lines: 4 }
      es: Ten piedad de nosotros, Señor, ten piedad de nosotros, * porque estamos muy colmados de desprecio;
      pt: Tende misericórdia de nós, Senhor, tende misericórdia de nós, * porque estamos muito fartos de desprezo;
    quia-multum-repleta:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm122, lines: 5 }
      es: porque muy colmada está nuestra alma, * oprobio para los ricos y desprecio para los soberbios.
      pt: porque muito farta está a nossa alma, * opróbrio para os ricos e desprezo para os soberbos.

psalm-123:
  from: do:horas/Psalterium/Psalmorum/Psalm123
  keep: pauses
  checksum: kqvayxgr
  rows:
    nisi-quia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 1 }
      es: Si el Señor no hubiera estado con nosotros, dígalo ahora Israel, * si el Señor no hubiera estado con nosotros,
      pt: Se o Senhor não tivesse estado conosco, diga-o agora Israel, * se o Senhor não tivesse estado conosco,
    cum-exsurgerent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 2 }
      es: cuando los hombres se levantaron contra nosotros, * quizá nos habrían tragado vivos;
      pt: quando os homens se levantaram contra nós, * talvez nos tivessem engolido vivos;
    cum-irasceretur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 3 }
      es: cuando se encendió su furor contra nosotros, * quizá el agua nos habría sumergido.
      pt: quando o seu furor se acendeu contra nós, * talvez a água nos tivesse submergido.
    torrentem-pertransivit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 4 }
      es: Nuestra alma atravesó un torrente; * quizá nuestra alma habría atravesado aguas insoportables.
      pt: A nossa alma atravessou uma torrente; * talvez a nossa alma tivesse atravessado águas insuportáveis.
    benedictus-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 5 }
      es: Bendito sea el Señor, * que no nos entregó como presa a sus dientes.
      pt: Bendito seja o Senhor, * que não nos entregou como presa aos dentes deles.
    anima-nostra:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 6 }
      es: Nuestra alma, como un gorrión, fue librada * del lazo de los cazadores;
      pt: A nossa alma, como um pardal, foi arrancada * do laço dos caçadores;
    laqueus-contritus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 7 }
      es: el lazo se rompió, * y nosotros quedamos libres.
      pt: o laço se rompeu, * e nós ficamos livres.
    adiutorium-nostrum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm123, lines: 8 }
      es: Nuestro auxilio está en el nombre del Señor, * que hizo el cielo y la tierra.
      pt: O nosso auxílio está no nome do Senhor, * que fez o céu e a terra.

psalm-124:
  from: do:horas/Psalterium/Psalmorum/Psalm124
  keep: pauses
  checksum: uyckjodn
  rows:
    qui-confidunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm124, lines: 1 }
      es: Los que confían en el Señor son como el monte Sion; * no vacilará jamás el que habita en Jerusalén.
      pt: Os que confiam no Senhor são como o monte Sião; * jamais será abalado quem habita em Jerusalém.
    montes-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm124, lines: 2 }
      es: Los montes la rodean, * y el Señor rodea a su pueblo, desde ahora y para siempre.
      pt: Os montes a rodeiam, * e o Senhor rodeia o seu povo, desde agora e para sempre.
    quia-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm124, lines: 3 }
      es: Porque el Señor no dejará el cetro de los pecadores sobre la heredad de los justos, * para que los justos no extiendan sus manos a la iniquidad.
      pt: Porque o Senhor não deixará o cetro dos pecadores sobre a herança dos justos, * para que os justos não estendam as suas mãos à iniquidade.
    benefac-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm124, lines: 4 }
      es: Haz bien, Señor, a los buenos * y a los rectos de corazón.
      pt: Fazei bem, Senhor, aos bons * e aos retos de coração.
    declinantes-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm124, lines: 5 }
      es: Mas a los que se desvían hacia los lazos, el Señor los llevará con los que obran la iniquidad. * Paz sobre Israel.
      pt: Mas os que se desviam para os laços, o Senhor os levará com os que praticam a iniquidade. * Paz sobre Israel.

psalm-125:
  from: do:horas/Psalterium/Psalmorum/Psalm125
  keep: pauses
  checksum: fhzjayjc
  rows:
    in-convertendo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 1 }
      es: Cuando el Señor hizo volver a los cautivos de Sion, * quedamos como quien recibe consuelo.
      pt: Quando o Senhor fez voltar os cativos de Sião, * ficamos como quem é consolado.
    tunc-repletum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 2 }
      es: Entonces se llenó de gozo nuestra boca, * y nuestra lengua de júbilo.
      pt: Então a nossa boca se encheu de alegria, * e a nossa língua de júbilo.
    tunc-dicent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 3 }
      es: 'Entonces dirán entre las naciones: * El Señor ha hecho grandes cosas con ellos.'
      pt: 'Então dirão entre as nações: * O Senhor fez grandes coisas por eles.'
    magnificavit-dominus-facere-nobiscum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 4 }
      es: El Señor ha hecho grandes cosas con nosotros; * nos hemos llenado de alegría.
      pt: O Senhor fez grandes coisas por nós; * ficamos cheios de alegria.
    converte-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 5 }
      es: Haz volver, Señor, a nuestros cautivos, * como el torrente en el sur.
      pt: Fazei voltar, Senhor, os nossos cativos, * como a torrente no sul.
    qui-seminant:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 6 }
      es: Los que siembran con lágrimas * segarán con regocijo.
      pt: Os que semeiam com lágrimas * ceifarão com exultação.
    euntes-ibant:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 7 }
      es: Al ir, iban llorando, * esparciendo sus semillas.
      pt: Ao partir, iam chorando, * lançando as suas sementes.
    venientes-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm125, lines: 8 }
      es: Pero, al volver, vendrán con regocijo, * trayendo sus gavillas.
      pt: Mas, ao voltar, virão com exultação, * trazendo os seus feixes.

psalm-126:
  from: do:horas/Psalterium/Psalmorum/Psalm126
  keep: pauses
  checksum: lrjgkcpl
  rows:
    nisi-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 1 }
      es: Si el Señor no edifica la casa, * en vano han trabajado los que la edifican.
      pt: Se o Senhor não edificar a casa, * em vão trabalharam os que a edificam.
    nisi-dominus-custodierit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 2 }
      es: Si el Señor no guarda la ciudad, * en vano vela el que la guarda.
      pt: Se o Senhor não guardar a cidade, * em vão vigia aquele que a guarda.
    vanum-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 3 }
      es: En vano os levantáis antes del alba; * levantaos después de haber descansado, los que coméis el pan del dolor.
      pt: Em vão vos levantais antes da aurora; * levantai-vos depois de ter descansado, vós que comeis o pão da dor.
    cum-dederit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 4 }
      es: 'Cuando dé el sueño a sus amados, * he aquí la herencia del Señor: los hijos; su recompensa, el fruto del vientre.'
      pt: 'Quando Ele der o sono aos seus amados, * eis a herança do Senhor: os filhos; a sua recompensa, o fruto do ventre.'
    sicut-sagittae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 5 }
      es: Como saetas en mano del poderoso, * así son los hijos de los desterrados.
      pt: Como setas na mão do poderoso, * assim são os filhos dos desterrados.
    beatus-vir:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm126, lines: 6 }
      es: Bienaventurado el varón que con ellos vio colmado su anhelo; * no quedará confundido cuando hable a sus enemigos en la puerta.
      pt: Bem-aventurado o homem que com eles viu cumprido o seu anseio; * não será confundido quando falar aos seus inimigos à porta.

psalm-127:
  from: do:horas/Psalterium/Psalmorum/Psalm127
  keep: pauses
  checksum: szyuqohc
  rows:
    beati-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 1 }
      es: Bienaventurados todos los que temen al Señor, * los que andan por sus caminos.
      pt: Bem-aventurados todos os que temem o Senhor, * os que andam nos seus caminhos.
    labores-manuum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 2 }
      es: Porque comerás del trabajo de tus manos, * bienaventurado eres, y te irá bien.
      pt: Porque comerás do trabalho das tuas mãos, * bem-aventurado és, e tudo te irá bem.
    uxor-tua:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 3 }
      es: Tu esposa será como vid fecunda * a los lados de tu casa.
      pt: A tua esposa será como videira fecunda * junto às paredes da tua casa.
    filii-tui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 4 }
      es: Tus hijos, como retoños de olivo * alrededor de tu mesa.
      pt: Os teus filhos, como rebentos de oliveira * ao redor da tua mesa.
    ecce-sic:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 5 }
      es: He aquí que así será bendecido el hombre * que teme al Señor.
      pt: Eis que assim será abençoado o homem * que teme o Senhor.
    benedicat-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 6 }
      es: Que el Señor te bendiga desde Sion, * y veas los bienes de Jerusalén todos los días de tu vida.
      pt: Que o Senhor te abençoe desde Sião, * e vejas os bens de Jerusalém todos os dias da tua vida.
    et-videas-filios:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm127, lines: 7 }
      es: Y veas a los hijos de tus hijos, * y la paz sobre Israel.
      pt: E vejas os filhos dos teus filhos, * e a paz sobre Israel.

psalm-128:
  from: do:horas/Psalterium/Psalmorum/Psalm128
  keep: pauses
  checksum: siucigau
  rows:
    saepe-expugnaverunt:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 1 }
      es: Muchas veces me combatieron desde mi juventud, * dígalo ahora Israel.
      pt: Muitas vezes me combateram desde a minha juventude, * diga-o agora Israel.
    saepe-expugnaverunt-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 2 }
      es: Muchas veces me combatieron desde mi juventud, * mas no pudieron conmigo.
      pt: Muitas vezes me combateram desde a minha juventude, * mas não prevaleceram contra mim.
    supra-dorsum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 3 }
      es: Sobre mi espalda trabajaron los pecadores; * prolongaron su iniquidad.
      pt: Sobre as minhas costas trabalharam os pecadores; * prolongaram a sua iniquidade.
    dominus-iustus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 4 }
      es: El Señor, que es justo, cortó la cerviz de los pecadores; * queden confundidos y retrocedan todos los que aborrecen a Sion.
      pt: O Senhor, que é justo, cortou a cerviz dos pecadores; * sejam confundidos e retrocedam todos os que odeiam Sião.
    fiant-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 5 }
      es: Sean como la hierba de los tejados, * que se secó antes de ser arrancada,
      pt: Sejam como a erva dos telhados, * que secou antes de ser arrancada,
    de-quo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 6 }
      es: con la que no llenó su mano el segador, * ni su regazo el que recoge las gavillas.
      pt: com a qual o ceifeiro não encheu a sua mão, * nem o seu regaço aquele que recolhe os feixes.
    et-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm128, lines: 7 }
      es: 'Y no dijeron los que pasaban: La bendición del Señor sea sobre vosotros; * os hemos bendecido en el nombre del Señor.'
      pt: 'E os que passavam não disseram: A bênção do Senhor esteja sobre vós; * nós vos abençoamos em nome do Senhor.'

psalm-129:
  from: do:horas/Psalterium/Psalmorum/Psalm129
  keep: pauses
  checksum: cxlvecbd
  rows:
    de-profundis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 1 }
      es: Desde lo profundo clamé a Ti, Señor; * Señor, escucha mi voz.
      pt: Das profundezas clamei a Vós, Senhor; * Senhor, ouvi a minha voz.
    fiant-aures:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 2 }
      es: Estén atentos tus oídos * a la voz de mi súplica.
      pt: Estejam atentos os vossos ouvidos * à voz da minha súplica.
    si-iniquitates:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 3 }
      es: Si tienes en cuenta las iniquidades, Señor, * ¿quién, Señor, resistirá?
      pt: Se levardes em conta as iniquidades, Senhor, * quem, Senhor, resistirá?
    quia-apud:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 4 }
      es: Porque en Ti está el perdón, * y a causa de tu ley he esperado en Ti, Señor.
      pt: Porque em Vós está o perdão, * e por causa da vossa lei esperei em Vós, Senhor.
    sustinuit-anima:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 5 }
      es: Mi alma ha confiado en su palabra; * mi alma ha esperado en el Señor.
      pt: A minha alma confiou na sua palavra; * a minha alma esperou no Senhor.
    a-custodia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 6 }
      es: Desde la vigilia de la mañana hasta la noche, * espere Israel en el Señor.
      pt: Desde a vigília da manhã até a noite, * espere Israel no Senhor.
    quia-apud-dominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 7 }
      es: Porque en el Señor está la misericordia, * y en Él es copiosa la redención.
      pt: Porque no Senhor está a misericórdia, * e nele é copiosa a redenção.
    et-ipse:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm129, lines: 8 }
      es: Y Él redimirá a Israel * de todas sus iniquidades.
      pt: E Ele redimirá Israel * de todas as suas iniquidades.

psalm-130:
  from: do:horas/Psalterium/Psalmorum/Psalm130
  keep: pauses
  checksum: prpuzjdd
  rows:
    domine-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm130, lines: 1 }
      es: Señor, no se ha engreído mi corazón, * ni se han vuelto altivos mis ojos.
      pt: Senhor, não se ensoberbeceu o meu coração, * nem se tornaram altivos os meus olhos.
    neque-ambulavi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm130, lines: 2 }
      es: No he andado en grandezas, * ni en maravillas que me superan.
      pt: Não andei em grandezas, * nem em maravilhas acima de mim.
    si-non:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm130, lines: 3 }
      es: Si no tenía sentimientos humildes, * sino que enaltecí mi alma,
      pt: Se eu não tinha sentimentos humildes, * mas exaltei a minha alma,
    sicut-ablactatus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm130, lines: 4 }
      es: como está el niño destetado sobre su madre, * así sea el pago en mi alma.
      pt: como está a criança desmamada no colo de sua mãe, * assim seja a paga na minha alma.
    speret-israel:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm130, lines: 5 }
      es: Espere Israel en el Señor, * desde ahora y para siempre.
      pt: Espere Israel no Senhor, * desde agora e para sempre.

psalm-131:
  from: do:horas/Psalterium/Psalmorum/Psalm131
  keep: pauses
  checksum: fjllnueq
  rows:
    memento-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 1 }
      es: Acuérdate, Señor, de David * y de toda su mansedumbre;
      pt: Lembrai-Vos, Senhor, de Davi * e de toda a sua mansidão;
    sicut-iuravit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 2 }
      es: 'de cómo juró al Señor * e hizo voto al Dios de Jacob:'
      pt: 'de como jurou ao Senhor * e fez voto ao Deus de Jacó:'
    si-introiero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 3 }
      es: No entraré en la tienda de mi casa, * no subiré al lecho de mi descanso,
      pt: Não entrarei na tenda da minha casa, * não subirei ao leito do meu descanso,
    si-dedero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 4 }
      es: no daré sueño a mis ojos, * ni adormecimiento a mis párpados,
      pt: não darei sono aos meus olhos, * nem adormecimento às minhas pálpebras,
    et-requiem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 5 }
      es: ni reposo a mis sienes, hasta que halle un lugar para el Señor, * un tabernáculo para el Dios de Jacob.
      pt: nem repouso às minhas têmporas, até que encontre um lugar para o Senhor, * um tabernáculo para o Deus de Jacó.
    ecce-audivimus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 6 }
      es: He aquí que oímos hablar de ella en Efrata; * la hallamos en los campos del bosque.
      pt: Eis que ouvimos falar dela em Éfrata; * nós a encontramos nos campos da floresta.
    introibimus-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 7 }
      es: Entraremos en su tabernáculo; * adoraremos en el lugar donde se posaron sus pies.
      pt: Entraremos no seu tabernáculo; * adoraremos no lugar onde pousaram os seus pés.
    surge-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 8 }
      es: Levántate, Señor, hacia tu descanso, * Tú y el arca de tu santidad.
      pt: Levantai-Vos, Senhor, para o vosso repouso, * Vós e a arca da vossa santidade.
    sacerdotes-tui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 9 }
      es: Que tus sacerdotes se revistan de justicia, * y tus santos se regocijen.
      pt: Que os vossos sacerdotes se revistam de justiça, * e os vossos santos exultem.
    propter-david:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 10 }
      es: Por amor de David, tu siervo, * no rechaces el rostro de tu Ungido.
      pt: Por amor de Davi, vosso servo, * não rejeiteis a face do vosso Ungido.
    iuravit-dominus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 11 }
      es: 'El Señor juró a David una verdad, y no la dejará sin cumplir: * Del fruto de tus entrañas pondré a uno sobre tu trono.'
      pt: 'O Senhor jurou a Davi uma verdade, e não deixará de cumpri-la: * Do fruto das tuas entranhas porei alguém sobre o teu trono.'
    si-custodierint:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 12 }
      es: Si tus hijos guardan mi alianza * y estos testimonios míos que les enseñaré,
      pt: Se os teus filhos guardarem a minha aliança * e estes meus testemunhos que lhes ensinarei,
    et-filii:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 13 }
      es: también sus hijos, para siempre, * se sentarán sobre tu trono.
      pt: também os filhos deles, para sempre, * se sentarão sobre o teu trono.
    quoniam-elegit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 14 }
      es: Porque el Señor ha elegido a Sion; * la ha elegido para morada suya.
      pt: Porque o Senhor escolheu Sião; * escolheu-a para sua morada.
    haec-requies:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 15 }
      es: Este es mi reposo por los siglos de los siglos; * aquí habitaré, porque la he elegido.
      pt: Este é o meu repouso pelos séculos dos séculos; * aqui habitarei, porque a escolhi.
    viduam-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 16 }
      es: A su viuda la colmaré de bendiciones; * a sus pobres los saciaré de pan.
      pt: Cumularei de bênçãos a sua viúva; * saciarei de pão os seus pobres.
    sacerdotes-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 17 }
      es: A sus sacerdotes los revestiré de salvación, * y sus santos se regocijarán con gran júbilo.
      pt: Revestirei de salvação os seus sacerdotes, * e os seus santos exultarão com grande júbilo.
    illuc-producam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 18 }
      es: Allí haré brotar el poder de David; * he preparado una lámpara para mi Ungido.
      pt: Ali farei brotar o poder de Davi; * preparei uma lâmpada para o meu Ungido.
    inimicos-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm131, lines: 19 }
      es: A sus enemigos los vestiré de confusión, * mas sobre Él florecerá mi santidad.
      pt: Cobrirei de confusão os seus inimigos, * mas sobre Ele florescerá a minha santidade.

psalm-133:
  from: do:horas/Psalterium/Psalmorum/Psalm133
  keep: pauses
  checksum: xpanuwhf
  rows:
    ecce-nunc:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm133, lines: 1 }
      es: Ea, bendecid ahora al Señor, * todos los siervos del Señor,
      pt: Eia, bendizei agora o Senhor, * vós todos, servos do Senhor,
    qui-statis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm133, lines: 2 }
      es: los que estáis en la casa del Señor, * en los atrios de la casa de nuestro Dios.
      pt: que estais na casa do Senhor, * nos átrios da casa do nosso Deus.
    in-noctibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm133, lines: 3 }
      es: Por las noches alzad vuestras manos hacia el santuario, * y bendecid al Señor.
      pt: Durante as noites erguei as vossas mãos para o santuário, * e bendizei o Senhor.
    benedicat-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm133, lines: 4 }
      es: Que te bendiga desde Sion el Señor, * que hizo el cielo y la tierra.
      pt: De Sião te abençoe o Senhor, * que fez o céu e a terra.

psalm-137:
  from: do:horas/Psalterium/Psalmorum/Psalm137
  keep: pauses
  checksum: xthlysmq
  rows:
    confitebor-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 1 }
      es: Te alabaré, Señor, con todo mi corazón, * porque has oído las palabras de mi boca.
      pt: Eu Vos louvarei, Senhor, de todo o meu coração, * porque ouvistes as palavras da minha boca.
    in-conspectu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 2 }
      es: En presencia de los ángeles te cantaré salmos; * adoraré vuelto hacia tu santo templo, y alabaré tu nombre,
      pt: Na presença dos anjos Vos cantarei salmos; * adorarei voltado para o vosso santo templo, e louvarei o vosso nome,
    super-misericordia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 3 }
      es: por tu misericordia y tu verdad, * porque has engrandecido sobre todas las cosas tu santo nombre.
      pt: pela vossa misericórdia e pela vossa verdade, * porque engrandecestes acima de tudo o vosso santo nome.
    in-quacumque:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 4 }
      es: En cualquier día que te invoque, escúchame; * multiplicarás la fortaleza en mi alma.
      pt: Em qualquer dia em que eu Vos invocar, ouvi-me; * multiplicareis a força na minha alma.
    confiteantur-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 5 }
      es: Que te alaben, Señor, todos los reyes de la tierra, * porque han oído todas las palabras de tu boca;
      pt: Que Vos louvem, Senhor, todos os reis da terra, * porque ouviram todas as palavras da vossa boca;
    et-cantent:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 6 }
      es: y canten en los caminos del Señor, * porque grande es la gloria del Señor.
      pt: e cantem nos caminhos do Senhor, * porque grande é a glória do Senhor.
    quoniam-excelsus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 7 }
      es: Porque el Señor es excelso, y mira lo humilde, * y lo altivo lo conoce de lejos.
      pt: Porque o Senhor é excelso, e olha para o que é humilde, * e conhece de longe o que é altivo.
    si-ambulavero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 8 }
      es: Si camino en medio de la tribulación, me darás vida; * contra la ira de mis enemigos extendiste tu mano, y me salvó tu diestra.
      pt: Se eu andar no meio da tribulação, Vós me dareis vida; * contra a ira dos meus inimigos estendestes a vossa mão, e a vossa destra me salvou.
    dominus-retribuet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm137, lines: 9 }
      es: El Señor dará el pago por mí; * Señor, tu misericordia es eterna; no desprecies las obras de tus manos.
      pt: O Senhor retribuirá por mim; * Senhor, a vossa misericórdia é eterna; não desprezeis as obras das vossas mãos.

psalm-138:
  from: do:horas/Psalterium/Psalmorum/Psalm138
  keep: pauses
  checksum: pzlgpnuk
  rows:
    domine-probasti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 1 }
      es: Señor, me has probado y me has conocido; * Tú has conocido cuándo me siento y cuándo me levanto.
      pt: Senhor, Vós me provastes e me conhecestes; * Vós conhecestes o meu sentar e o meu levantar.
    intellexisti-cogitationes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 2 }
      es: De lejos has comprendido mis pensamientos; * has escudriñado mi senda y la medida de mis pasos.
      pt: De longe compreendestes os meus pensamentos; * perscrutastes a minha vereda e a medida dos meus passos.
    et-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 3 }
      es: Y has previsto todos mis caminos, * pues no hay palabra en mi lengua.
      pt: E previstes todos os meus caminhos, * pois não há palavra na minha língua.
    ecce-domine:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 4 }
      es: He aquí, Señor, que Tú lo has conocido todo, lo último y lo antiguo; * Tú me formaste y pusiste sobre mí tu mano.
      pt: Eis, Senhor, que conhecestes todas as coisas, as últimas e as antigas; * Vós me formastes e pusestes sobre mim a vossa mão.
    mirabilis-facta:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 5 }
      es: Admirable se ha hecho para mí tu ciencia; * es tan poderosa que no podré alcanzarla.
      pt: Admirável se tornou para mim a vossa ciência; * é tão poderosa que não poderei alcançá-la.
    quo-ibo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 6 }
      es: ¿Adónde iré lejos de tu espíritu, * y adónde huiré de tu rostro?
      pt: Para onde irei longe do vosso espírito, * e para onde fugirei da vossa face?
    si-ascendero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 7 }
      es: Si subo al cielo, allí estás Tú; * si bajo al abismo, estás presente.
      pt: Se eu subir ao céu, Vós ali estais; * se descer ao abismo, estais presente.
    si-sumpsero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 8 }
      es: Si tomo mis alas al amanecer * y habito en los confines del mar,
      pt: Se eu tomar as minhas asas ao amanhecer * e habitar nos confins do mar,
    etenim-illuc:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 9 }
      es: también allá me conducirá tu mano, * y me sostendrá tu diestra.
      pt: também para lá me conduzirá a vossa mão, * e a vossa destra me segurará.
    et-dixi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 10 }
      es: 'Y dije: Quizá las tinieblas me aplastarán; * y la noche será mi luz en mis delicias.'
      pt: 'E eu disse: Talvez as trevas me esmaguem; * e a noite será a minha luz nas minhas delícias.'
    quia-tenebrae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 11 }
      es: Porque las tinieblas no serán oscuras para Ti, y la noche se iluminará como el día; * como son sus tinieblas, así es también su luz.
      pt: Porque as trevas não serão escuras para Vós, e a noite se iluminará como o dia; * como são as suas trevas, assim é também a sua luz.
    quia-tu:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 12 }
      es: Porque Tú has tomado posesión de mis entrañas; * me has amparado desde el seno de mi madre.
      pt: Porque Vós tomastes posse das minhas entranhas; * Vós me amparastes desde o seio de minha mãe.
    confitebor-tibi:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 13 }
      es: Te alabaré, porque te has mostrado temiblemente grande; * admirables son tus obras, y mi alma lo sabe muy bien.
      pt: Eu Vos louvarei, porque Vos mostrastes temivelmente grande; * admiráveis são as vossas obras, e a minha alma o sabe muito bem.
    non-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 14 }
      es: No se te ocultaron mis huesos, que hiciste en lo secreto, * ni mi sustancia en las profundidades de la tierra.
      pt: Não Vos ficaram ocultos os meus ossos, que fizestes em segredo, * nem a minha substância nas profundezas da terra.
    imperfectum-meum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 15 }
      es: Tus ojos vieron mi ser aún informe, y en tu libro todos serán inscritos; * se formarán los días, y nadie habrá en ellos.
      pt: Os vossos olhos viram o meu ser ainda informe, e no vosso livro todos serão inscritos; * os dias serão formados, e ninguém haverá neles.
    mihi-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 16 }
      es: Mas para mí, oh Dios, tus amigos han sido sumamente honrados; * sumamente se ha fortalecido su principado.
      pt: Mas para mim, ó Deus, os vossos amigos foram sumamente honrados; * sumamente se fortaleceu o seu principado.
    dinumerabo-eos:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 17 }
      es: Los contaré, y serán más numerosos que la arena; * me levanté, y aún estoy contigo.
      pt: Eu os contarei, e serão mais numerosos que a areia; * levantei-me, e ainda estou convosco.
    si-occideris:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 18 }
      es: ¡Si dieras muerte, oh Dios, a los pecadores! * Hombres sanguinarios, apartaos de mí,
      pt: Se fizésseis morrer, ó Deus, os pecadores! * Homens sanguinários, afastai-vos de mim,
    quia-dicitis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 19 }
      es: 'porque decís en vuestro pensamiento: * En vano recibirán tus ciudades.'
      pt: 'porque dizeis em pensamento: * Em vão receberão as vossas cidades.'
    nonne-qui:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 20 }
      es: ¿Acaso no aborrecía yo, Señor, a los que te aborrecen, * y no me consumía a causa de tus enemigos?
      pt: Acaso eu não odiava, Senhor, os que Vos odeiam, * e não me consumia por causa dos vossos inimigos?
    perfecto-odio:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 21 }
      es: Con odio perfecto los aborrecía, * y se hicieron enemigos míos.
      pt: Com ódio perfeito eu os odiava, * e eles se tornaram meus inimigos.
    proba-me:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 22 }
      es: Pruébame, oh Dios, y sondea mi corazón; * interrógame y conoce mis sendas.
      pt: Provai-me, ó Deus, e sondai o meu coração; * interrogai-me e conhecei as minhas veredas.
    et-vide:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm138, lines: 23 }
      es: Y mira si hay en mí camino de iniquidad, * y condúceme por el camino eterno.
      pt: E vede se há em mim caminho de iniquidade, * e conduzi-me pelo caminho eterno.

psalm-147:
  from: do:horas/Psalterium/Psalmorum/Psalm147
  keep: pauses
  checksum: rvabdubz
  rows:
    lauda-ierusalem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 1 }
      es: Alaba, Jerusalén, al Señor; * alaba a tu Dios, Sion.
      pt: Louva, Jerusalém, o Senhor; * louva o teu Deus, Sião.
    quoniam-confortavit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 2 }
      es: Porque ha reforzado los cerrojos de tus puertas; * ha bendecido a tus hijos dentro de ti.
      pt: Porque reforçou os ferrolhos das tuas portas; * abençoou os teus filhos dentro de ti.
    qui-posuit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 3 }
      es: Él ha puesto paz en tus fronteras, * y te sacia con la flor del trigo.
      pt: Ele pôs a paz nas tuas fronteiras, * e te sacia com a flor do trigo.
    qui-emittit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 4 }
      es: Él envía su mensaje a la tierra; * velozmente corre su palabra.
      pt: Ele envia a sua mensagem à terra; * velozmente corre a sua palavra.
    qui-dat:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 5 }
      es: Él da la nieve como lana; * esparce la niebla como ceniza.
      pt: Ele dá a neve como lã; * espalha a névoa como cinza.
    mittit-crystallum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 6 }
      es: Envía su hielo como pedazos de pan; * ante su frío, ¿quién resistirá?
      pt: Envia o seu gelo como pedaços de pão; * diante do seu frio, quem resistirá?
    emittet-verbum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 7 }
      es: Enviará su palabra, y los derretirá; * soplará su viento, y correrán las aguas.
      pt: Enviará a sua palavra, e os derreterá; * soprará o seu vento, e correrão as águas.
    qui-annuntiat:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 8 }
      es: Él anuncia su palabra a Jacob, * sus mandatos y sus juicios a Israel.
      pt: Ele anuncia a sua palavra a Jacó, * os seus mandamentos e os seus juízos a Israel.
    non-fecit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm147, lines: 9 }
      es: No ha hecho cosa igual con ninguna otra nación, * ni les ha manifestado sus juicios.
      pt: Não fez coisa igual com nenhuma outra nação, * nem lhes manifestou os seus juízos.

psalm-148:
  from: do:horas/Psalterium/Psalmorum/Psalm148
  keep: pauses
  checksum: pcghmjxf
  rows:
    laudate-dominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 1 }
      es: Alabad al Señor desde los cielos; * alabadlo en las alturas.
      pt: Louvai o Senhor desde os céus; * louvai-o nas alturas.
    laudate-eum-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 2 }
      es: Alabadlo, todos sus ángeles; * alabadlo, todos sus ejércitos.
      pt: Louvai-o, todos os seus anjos; * louvai-o, todos os seus exércitos.
    laudate-eum-sol:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 3 }
      es: Alabadlo, sol y luna; * alabadlo, estrellas todas y luz.
      pt: Louvai-o, sol e lua; * louvai-o, estrelas todas e luz.
    laudate-eum-caeli:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 4 }
      es: Alabadlo, cielos de los cielos; * y todas las aguas que están sobre los cielos alaben el nombre del Señor.
      pt: Louvai-o, céus dos céus; * e todas as águas que estão acima dos céus louvem o nome do Senhor.
    quia-ipse:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 5 }
      es: Porque Él habló, y fueron hechos; * Él mandó, y fueron creados.
      pt: Porque Ele falou, e foram feitos; * Ele mandou, e foram criados.
    statuit-ea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 6 }
      es: Los estableció para siempre y por los siglos de los siglos; * puso un precepto, y no pasará.
      pt: Estabeleceu-os para sempre e pelos séculos dos séculos; * deu um preceito, que não passará.
    laudate-dominum-de:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 7 }
      es: Alabad al Señor desde la tierra, * dragones y abismos todos;
      pt: Louvai o Senhor desde a terra, * dragões e abismos todos;
    ignis-grando:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 8 }
      es: fuego, granizo, nieve, hielo, vientos de tempestad, * que cumplen su palabra;
      pt: fogo, granizo, neve, gelo, ventos de tempestade, * que cumprem a sua palavra;
    montes-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 9 }
      es: montes y collados todos, * árboles frutales y todos los cedros;
      pt: montes e colinas todas, * árvores frutíferas e todos os cedros;
    bestiae-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 10 }
      es: fieras y ganados todos, * reptiles y aves aladas.
      pt: feras e rebanhos todos, * répteis e aves aladas.
    reges-terrae:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 11 }
      es: Los reyes de la tierra y todos los pueblos, * los príncipes y todos los jueces de la tierra,
      pt: Os reis da terra e todos os povos, * os príncipes e todos os juízes da terra,
    iuvenes-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 12 }
      es: los jóvenes y las doncellas, los ancianos con los niños, alaben el nombre del Señor, * porque solo su nombre ha sido ensalzado.
      pt: os jovens e as donzelas, os anciãos com as crianças, louvem o nome do Senhor, * porque só o seu nome foi exaltado.
    confessio-eius:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 13 }
      es: Su alabanza está sobre el cielo y la tierra, * y Él ha ensalzado el poder de su pueblo.
      pt: O seu louvor está acima do céu e da terra, * e Ele exaltou o poder do seu povo.
    hymnus-omnibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm148, lines: 14 }
      es: Himno para todos sus santos, * para los hijos de Israel, el pueblo que se acerca a Él.
      pt: Hino para todos os seus santos, * para os filhos de Israel, o povo que dele se aproxima.

psalm-150:
  from: do:horas/Psalterium/Psalmorum/Psalm150
  keep: pauses
  checksum: sharbaer
  rows:
    laudate-dominum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm150, lines: 1 }
      es: Alabad al Señor en su santuario; * alabadlo en el firmamento de su poder.
      pt: Louvai o Senhor no seu santuário; * louvai-o no firmamento do seu poder.
    laudate-eum-in-virtutibus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm150, lines: 2 }
      es: Alabadlo por sus proezas; * alabadlo según su inmensa grandeza.
      pt: Louvai-o pelas suas proezas; * louvai-o segundo a sua imensa grandeza.
    laudate-eum-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm150, lines: 3 }
      es: Alabadlo al son de la trompeta; * alabadlo con el salterio y la cítara.
      pt: Louvai-o ao som da trombeta; * louvai-o com o saltério e a cítara.
    laudate-eum-in-tympano:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm150, lines: 4 }
      es: Alabadlo con el pandero y el coro; * alabadlo con las cuerdas y el órgano.
      pt: Louvai-o com o tamborim e o coro; * louvai-o com as cordas e o órgão.
    laudate-eum-in-cymbalis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm150, lines: 5 }
      es: Alabadlo con címbalos sonoros, alabadlo con címbalos de júbilo; * todo espíritu alabe al Señor.
      pt: Louvai-o com címbalos sonoros, louvai-o com címbalos de júbilo; * todo espírito louve o Senhor.

psalm-103:
  from: do:horas/Psalterium/Psalmorum/Psalm103
  keep: pauses
  checksum: bzjtqyww
  rows:
    benedic-anima:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 1 }
      es: Bendice, alma mía, al Señor. * Señor, Dios mío, te has engrandecido sobremanera.
      pt: Bendize, ó minha alma, o Senhor. * Senhor, meu Deus, Vós Vos engrandecestes sobremaneira.
    confessionem-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 2 }
      es: Te has vestido de alabanza y de hermosura, * envuelto en luz como en un manto.
      pt: De louvor e de beleza Vos revestistes, * envolto em luz como num manto.
    extendens-caelum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 3 }
      es: Tú extiendes el cielo como una tienda, * y cubres de aguas sus alturas.
      pt: Vós estendeis o céu como uma tenda, * e cobris de águas as suas alturas.
    qui-ponis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 4 }
      es: Tú haces de la nube tu carroza, * y caminas sobre las alas de los vientos.
      pt: Vós fazeis da nuvem a vossa carruagem, * e andais sobre as asas dos ventos.
    qui-facis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 5 }
      es: Tú haces a tus ángeles espíritus, * y a tus ministros fuego abrasador.
      pt: Vós fazeis dos vossos anjos espíritos, * e dos vossos ministros fogo abrasador.
    qui-fundasti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 6 }
      es: Tú fundaste la tierra sobre su firmeza; * no se inclinará por los siglos de los siglos.
      pt: Vós fundastes a terra sobre a sua firmeza; * ela não se inclinará pelos séculos dos séculos.
    abyssus-sicut:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 7 }
      es: El abismo la envuelve como un vestido; * sobre los montes se detendrán las aguas.
      pt: O abismo a envolve como uma veste; * sobre os montes se deterão as águas.
    ab-increpatione:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 8 }
      es: Ante tu reprensión huirán; * a la voz de tu trueno se espantarán.
      pt: À vossa repreensão fugirão; * à voz do vosso trovão se espantarão.
    ascendunt-montes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 9 }
      es: Suben los montes y bajan los llanos * al lugar que les estableciste.
      pt: Sobem os montes e descem as planícies * ao lugar que lhes estabelecestes.
    terminum-posuisti:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 10 }
      es: Pusiste un límite que las aguas no traspasarán, * ni volverán a cubrir la tierra.
      pt: Pusestes um limite que as águas não ultrapassarão, * nem voltarão a cobrir a terra.
    qui-emittis:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 11 }
      es: Tú haces brotar las fuentes en los valles; * por entre los montes pasarán las aguas.
      pt: Vós fazeis brotar as fontes nos vales; * por entre os montes passarão as águas.
    potabunt-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 12 }
      es: Beberán todas las bestias del campo; * las esperarán en su sed los asnos salvajes.
      pt: Beberão todos os animais do campo; * por elas esperarão na sua sede os asnos selvagens.
    super-ea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 13 }
      es: Sobre ellas habitarán las aves del cielo; * de entre las peñas harán oír sus voces.
      pt: Acima delas habitarão as aves do céu; * do meio dos rochedos farão ouvir as suas vozes.
    rigans-montes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 14 }
      es: Tú riegas los montes desde sus alturas; * del fruto de tus obras se saciará la tierra.
      pt: Vós regais os montes desde as suas alturas; * do fruto das vossas obras se saciará a terra.
    producens-faenum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 15 }
      es: Produces heno para los ganados, * y hierba para el servicio de los hombres,
      pt: Produzis feno para o gado, * e erva para o serviço dos homens,
    ut-educas:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 16 }
      es: para sacar pan de la tierra, * y que el vino alegre el corazón del hombre;
      pt: para tirardes o pão da terra, * e para que o vinho alegre o coração do homem;
    ut-exhilaret:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 17 }
      es: para que él haga lucir su rostro con el aceite, * y el pan fortalezca el corazón del hombre.
      pt: para que ele faça brilhar o rosto com o azeite, * e o pão fortaleça o coração do homem.
    saturabuntur-ligna:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 18 }
      es: Se saciarán los árboles del campo y los cedros del Líbano, que Él plantó; * allí anidarán los pájaros.
      pt: Serão saciadas as árvores do campo e os cedros do Líbano, que Ele plantou; * ali os pássaros farão os seus ninhos.
    herodii-domus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 19 }
      es: La casa de la garza es la primera entre ellos; * los altos montes son para los ciervos; la peña, refugio para los erizos.
      pt: A casa da garça é a primeira entre eles; * os altos montes são para os cervos; o rochedo, refúgio para os ouriços.
    fecit-lunam:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 20 }
      es: Hizo la luna para señalar los tiempos; * el sol conoció su ocaso.
      pt: Ele fez a lua para marcar os tempos; * o sol conheceu o seu ocaso.
    posuisti-tenebras:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 21 }
      es: Pusiste las tinieblas, y se hizo la noche; * en ella rondarán todas las fieras del bosque,
      pt: Pusestes as trevas, e fez-se a noite; * nela rondarão todas as feras da floresta,
    catuli-leonum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 22 }
      es: los cachorros de los leones, que rugen por arrebatar la presa * y pedir a Dios su alimento.
      pt: os filhotes dos leões, que rugem para arrebatar a presa * e pedir a Deus o seu alimento.
    ortus-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 23 }
      es: Salió el sol, y se recogieron, * y se echarán en sus guaridas.
      pt: Nasceu o sol, e eles se recolheram, * e se deitarão nos seus covis.
    exibit-homo:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 24 }
      es: Saldrá el hombre a su trabajo * y a su labor hasta la tarde.
      pt: Sairá o homem para o seu trabalho * e para a sua lida até a tarde.
    quam-magnificata:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 25 }
      es: ¡Cuán grandes son tus obras, Señor! * Todo lo hiciste con sabiduría; llena está la tierra de tus bienes.
      pt: Como são grandes as vossas obras, Senhor! * Tudo fizestes com sabedoria; a terra está cheia dos vossos bens.
    hoc-mare:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 26 }
      es: Ahí está el mar, grande y de anchos brazos; * allí hay reptiles sin número,
      pt: Eis o mar, grande e de largos braços; * ali há répteis sem número,
    animalia-pusilla:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 27 }
      es: animales pequeños y grandes; * por allí pasarán las naves.
      pt: animais pequenos e grandes; * por ali passarão os navios.
    draco-iste:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 28 }
      es: Ahí está el dragón que formaste para jugar con él; * todos esperan de Ti que les des alimento a su tiempo.
      pt: Eis o dragão que formastes para brincar com ele; * todos esperam de Vós que lhes deis alimento a seu tempo.
    dante-te:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 29 }
      es: Cuando Tú se lo des, lo recogerán; * cuando abras tu mano, todos se llenarán de bienes.
      pt: Quando Vós o derdes, eles o recolherão; * quando abrirdes a vossa mão, todos se encherão de bens.
    avertente-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 30 }
      es: Mas cuando apartes tu rostro, se turbarán; * les quitarás el aliento, y perecerán, y volverán a su polvo.
      pt: Mas, quando desviardes a face, ficarão perturbados; * Vós lhes tirareis o alento, e perecerão, e voltarão ao seu pó.
    emittes-spiritum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 31 }
      es: Enviarás tu espíritu, y serán creados, * y renovarás la faz de la tierra.
      pt: Enviareis o vosso espírito, e serão criados, * e renovareis a face da terra.
    sit-gloria:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 32 }
      es: Sea para siempre la gloria del Señor; * el Señor se alegrará en sus obras.
      pt: Seja para sempre a glória do Senhor; * o Senhor se alegrará nas suas obras.
    qui-respicit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 33 }
      es: Él mira la tierra y la hace temblar; * toca los montes, y humean.
      pt: Ele olha para a terra e a faz tremer; * toca os montes, e eles fumegam.
    cantabo-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 34 }
      es: Cantaré al Señor durante mi vida; * entonaré salmos a mi Dios mientras yo exista.
      pt: Cantarei ao Senhor durante a minha vida; * entoarei salmos ao meu Deus enquanto eu existir.
    iucundum-sit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 35 }
      es: Séale grata mi palabra; * yo, por mi parte, me deleitaré en el Señor.
      pt: Seja-lhe agradável a minha palavra; * quanto a mim, eu me deleitarei no Senhor.
    deficiant-peccatores:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm103, lines: 36 }
      es: Desaparezcan de la tierra los pecadores y los inicuos, de modo que no existan. * Bendice, alma mía, al Señor.
      pt: Desapareçam da terra os pecadores e os iníquos, de modo que não existam. * Bendize, ó minha alma, o Senhor.

psalm-102:
  from: do:horas/Psalterium/Psalmorum/Psalm102
  keep: pauses
  checksum: ucgdhrah
  rows:
    benedic-anima:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 1 }
      es: Bendice, alma mía, al Señor, * y todo lo que hay en mí bendiga su santo nombre.
      pt: Bendize, ó minha alma, o Senhor, * e tudo o que há dentro de mim bendiga o seu santo nome.
    benedic-anima-mea:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 2 }
      es: Bendice, alma mía, al Señor, * y no olvides ninguno de sus beneficios.
      pt: Bendize, ó minha alma, o Senhor, * e não esqueças nenhum dos seus benefícios.
    qui-propitiatur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 3 }
      es: Él perdona todas tus iniquidades; * Él sana todas tus enfermedades.
      pt: Ele perdoa todas as tuas iniquidades; * Ele cura todas as tuas enfermidades.
    qui-redimit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 4 }
      es: Él rescata tu vida de la perdición; * Él te corona de misericordia y de piedades.
      pt: Ele resgata da perdição a tua vida; * Ele te coroa de misericórdia e de compaixão.
    qui-replet:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 5 }
      es: Él colma de bienes tu deseo; * se renovará tu juventud como la del águila.
      pt: Ele sacia de bens o teu desejo; * a tua juventude se renovará como a da águia.
    faciens-misericordias:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 6 }
      es: El Señor hace misericordia * y justicia a todos los que padecen agravio.
      pt: O Senhor faz misericórdia * e justiça a todos os que sofrem agravo.
    notas-fecit:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 7 }
      es: Dio a conocer sus caminos a Moisés, * sus designios a los hijos de Israel.
      pt: Deu a conhecer os seus caminhos a Moisés, * os seus desígnios aos filhos de Israel.
    miserator-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 8 }
      es: Compasivo y misericordioso es el Señor, * paciente y de gran misericordia.
      pt: Compassivo e misericordioso é o Senhor, * paciente e de grande misericórdia.
    non-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 9 }
      es: No estará airado perpetuamente, * ni amenazará para siempre.
      pt: Não ficará irado perpetuamente, * nem ameaçará para sempre.
    non-secundum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 10 }
      es: No nos ha tratado según nuestros pecados, * ni nos ha pagado según nuestras iniquidades.
      pt: Não nos tratou segundo os nossos pecados, * nem nos retribuiu segundo as nossas iniquidades.
    quoniam-secundum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 11 }
      es: Porque cuanto se eleva el cielo sobre la tierra, * tanto ha afianzado su misericordia sobre los que lo temen.
      pt: Porque, quanto o céu se eleva acima da terra, * tanto Ele firmou a sua misericórdia sobre os que o temem.
    quantum-distat:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 12 }
      es: Cuanto dista el oriente del occidente, * tanto ha alejado de nosotros nuestras iniquidades.
      pt: Quanto o oriente dista do ocidente, * tanto afastou de nós as nossas iniquidades.
    quomodo-miseretur:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 13 }
      es: Como un padre se compadece de sus hijos, se ha compadecido el Señor de los que lo temen, * porque Él sabe de qué estamos hechos.
      pt: Como um pai se compadece dos filhos, o Senhor se compadeceu dos que o temem, * porque Ele sabe de que somos feitos.
    recordatus-est:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 14 }
      es: Se ha acordado de que somos polvo; * los días del hombre son como la hierba; como la flor del campo, así florecerá.
      pt: Lembrou-se de que somos pó; * os dias do homem são como a erva; como a flor do campo, assim ele florescerá.
    quoniam-spiritus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 15 }
      es: Porque el soplo pasará por él, y no subsistirá, * y no conocerá más su lugar.
      pt: Porque o sopro passará por ele, e ele não subsistirá, * e não conhecerá mais o seu lugar.
    misericordia-autem:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 16 }
      es: Mas la misericordia del Señor está desde siempre * y para siempre sobre los que lo temen,
      pt: Mas a misericórdia do Senhor está desde sempre * e para sempre sobre os que o temem,
    et-iustitia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 17 }
      es: y su justicia sobre los hijos de los hijos, * para los que guardan su alianza
      pt: e a sua justiça sobre os filhos dos filhos, * para os que guardam a sua aliança
    et-memores:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 18 }
      es: y se acuerdan de sus mandamientos * para cumplirlos.
      pt: e se lembram dos seus mandamentos * para cumpri-los.
    dominus-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 19 }
      es: El Señor ha preparado en el cielo su trono, * y su reino dominará sobre todas las cosas.
      pt: O Senhor preparou no céu o seu trono, * e o seu reino dominará sobre todas as coisas.
    benedicite-domino:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 20 }
      es: Bendecid al Señor, todos sus ángeles, * poderosos en fortaleza, que cumplís su palabra, para oír la voz de sus mandatos.
      pt: Bendizei o Senhor, todos os seus anjos, * poderosos em força, que cumpris a sua palavra, para ouvir a voz das suas ordens.
    benedicite-domino-omnes:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 21 }
      es: Bendecid al Señor, todos sus ejércitos, * ministros suyos, que hacéis su voluntad.
      pt: Bendizei o Senhor, todos os seus exércitos, * ministros seus, que fazeis a sua vontade.
    benedicite-domino-omnia:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm102, lines: 22 }
      es: Bendecid al Señor, todas sus obras; * en todo lugar de su dominio, bendice, alma mía, al Señor.
      pt: Bendizei o Senhor, todas as suas obras; * em todo lugar do seu domínio, bendize, ó minha alma, o Senhor.
