- in: gospel:Marc 6:17
  language: es
  reason: An old usage, now misread.
  find: amor de
  replace: causa de
- { in: gospel:Marc 6:19, language: es, reason: A gloss., find: ' conseguirlo', replace: '' }
- { in: gospel:Marc 6:20, language: es, reason: Old spelling., find: hacia, replace: hacía }
- in: gospel:Marc 6:21
  language: es
  reason: A gloss.
  find: ' al designio de Herodías'
  replace: ''
- { in: gospel:Marc 6:21, language: es, reason: A gloss., find: ' de su corte', replace: '' }
- { in: gospel:Marc 6:21, language: es, reason: A gloss., find: ' de sus tropas', replace: '' }
- { in: gospel:Marc 6:21, language: es, reason: Old spelling., find: Grandes, replace: grandes }
- { in: gospel:Marc 6:21, language: es, reason: A gloss., find: Mas en fin, replace: Mas }
- in: gospel:Marc 6:21
  language: es
  reason: Misses the Latin.
  find: primeros capitanes
  replace: tribunos
- { in: gospel:Marc 6:23, language: es, reason: A gloss., find: Sí; te, replace: Te }
- in: gospel:Marc 6:25
  language: es
  reason: An old usage, now misread.
  find: luego
  replace: ahora mismo
- { in: gospel:Marc 6:26, language: es, reason: A gloss., find: ' impío', replace: '' }
- in: gospel:Marc 6:27
  language: es
  reason: Misses the Latin.
  find: un alabardero
  replace: un guardia
- in: gospel:Marc 6:27
  language: es
  reason: Misses the Latin.
  find: El alabardero pues
  replace: Y este
- in: gospel:Marc 6:29
  language: es
  reason: Now coarse in Mexico.
  find: cogieron
  replace: recogieron
- { in: gospel:Marc 6:48, language: es, reason: A gloss., find: Desde donde, replace: Y }
- in: gospel:Marc 6:48
  language: es
  reason: Misprint.
  find: fatiga, (por
  replace: fatiga (por
- in: gospel:Marc 6:48
  language: es
  reason: Misprint.
  find: contrario)
  replace: contrario),
- in: gospel:Marc 6:48
  language: es
  reason: An old usage, now misread.
  find: vela
  replace: vigilia
- in: gospel:Marc 6:48
  language: es
  reason: Misses the Latin.
  find: e hizo ademán de pasar adelante
  replace: y quería pasar de largo
- in: gospel:Marc 6:49
  language: es
  reason: Old grammar, now misread.
  find: alguna fantasma
  replace: algún fantasma
- in: gospel:Marc 6:50
  language: es
  reason: An old usage, now misread.
  find: luego
  replace: en seguida
- { in: gospel:Marc 6:51, language: es, reason: A gloss., find: ' al instante', replace: '' }
- in: gospel:Marc 6:51
  language: es
  reason: Old spelling.
  find: mucho mas
  replace: mucho más
- in: gospel:Marc 6:51
  language: es
  reason: An old usage, now misread.
  find: echose
  replace: cesó
- in: gospel:Marc 6:51
  language: es
  reason: Misses the Latin.
  find: asombrados
  replace: asombrados en su interior
- { in: gospel:Marc 6:52, language: es, reason: A gloss., find: ' el milagro de', replace: '' }
- { in: gospel:Marc 6:52, language: es, reason: A gloss., find: ' aun', replace: '' }
- in: gospel:Marc 6:52
  language: es
  reason: Misses the Latin.
  find: hecho reflexión sobre
  replace: entendido lo de
- in: gospel:Marc 6:53
  language: es
  reason: An old usage, now misread.
  find: abordaron
  replace: atracaron
- { in: gospel:Marc 6:55, language: es, reason: A gloss., find: ' las gentes', replace: '' }
- { in: gospel:Marc 6:55, language: es, reason: A gloss., find: ' todos', replace: '' }
- in: gospel:Marc 6:56
  language: es
  reason: Old spelling.
  find: do quiera
  replace: doquiera
- in: gospel:Marc 6:56
  language: es
  reason: Misses the Latin.
  find: calles
  replace: plazas
- in: gospel:Marc 7:31
  language: es
  reason: Misses the Latin.
  find: por los de
  replace: por
- { in: gospel:Marc 7:32, language: es, reason: A gloss., find: ' para curarle', replace: '' }
- { in: gospel:Marc 7:33, language: es, reason: A gloss., find: ' Jesús del bullicio', replace: '' }
- in: gospel:Marc 7:33
  language: es
  reason: Misses the Latin.
  find: con la saliva
  replace: escupiendo,
- in: gospel:Marc 7:35
  language: es
  reason: Misses the Latin.
  find: el impedimento
  replace: la atadura
- in: gospel:Marc 7:36
  language: es
  reason: Old spelling.
  find: cuanto mas
  replace: cuanto más
- in: gospel:Marc 7:37
  language: es
  reason: Old spelling.
  find: tanto mas
  replace: tanto más
- in: gospel:Marc 8:1
  language: es
  reason: Old spelling.
  find: que comer
  replace: qué comer
- in: gospel:Marc 8:2
  language: es
  reason: Old spelling.
  find: que comer
  replace: qué comer
- in: gospel:Marc 8:4
  language: es
  reason: Misses the Latin.
  find: procurarles pan en abundancia
  replace: saciarlos de pan
- { in: gospel:Marc 8:5, language: es, reason: Old spelling., find: El les, replace: Él les }
- in: gospel:Marc 8:9
  language: es
  reason: An old usage, now misread.
  find: al pie de
  replace: cerca de
- { in: gospel:Marc 8:9, language: es, reason: A gloss., find: en seguida, replace: y }
- in: gospel:Marc 9:17
  language: es
  reason: A gloss.
  find: cierto espíritu maligno que le hace quedar
  replace: un espíritu
- in: gospel:Marc 9:17
  language: es
  reason: Misses the Latin.
  find: un hijo mío
  replace: a mi hijo,
- in: gospel:Marc 9:18
  language: es
  reason: An old usage, now misread.
  find: lanzasen
  replace: expulsasen
- in: gospel:Marc 9:19
  language: es
  reason: Misses the Latin.
  find: dirigiendo a todos la palabra
  replace: respondiendo
- in: gospel:Marc 9:19
  language: es
  reason: Misses the Latin.
  find: gente
  replace: generación
- { in: gospel:Marc 9:22, language: es, reason: A gloss., find: ' el demonio', replace: '' }
- in: gospel:Marc 9:24
  language: es
  reason: A gloss.
  find: ' (fortalece mi confianza)'
  replace: ''
- in: gospel:Marc 9:25
  language: es
  reason: Old spelling.
  find: vuelvas mas
  replace: vuelvas más
- in: gospel:Marc 9:27
  language: es
  reason: Now coarse in Mexico.
  find: cogiéndole
  replace: tomándole
- { in: gospel:Marc 9:28, language: es, reason: A gloss., find: ' el Señor', replace: '' }
- { in: gospel:Marc 9:28, language: es, reason: A gloss., find: ' donde moraba', replace: '' }
- in: gospel:Marc 9:28
  language: es
  reason: An old usage, now misread.
  find: lanzar
  replace: expulsar
- { in: gospel:Marc 9:29, language: es, reason: A gloss., find: ' de demonios', replace: '' }
- { in: gospel:Marc 10:13, language: es, reason: A gloss., find: ' y bendijese', replace: '' }
- { in: gospel:Marc 10:15, language: es, reason: A gloss., find: ' inocente', replace: '' }
- in: gospel:Marc 10:19
  language: es
  reason: A gloss.
  find: ' que conducen a la vida'
  replace: ''
- { in: gospel:Marc 10:21, language: es, reason: A gloss., find: falta aun, replace: falta }
- { in: gospel:Marc 10:21, language: es, reason: A gloss., find: ven después, replace: ven }
- in: gospel:Marc 10:21
  language: es
  reason: A gloss.
  find: mostró quedar prendado de él
  replace: le amó
- { in: gospel:Marc 10:21, language: es, reason: A gloss., find: que así, replace: y }
- in: gospel:Marc 11:22
  language: es
  reason: A gloss.
  find: ', y obraréis también estas maravillas'
  replace: ''
- in: gospel:Marc 11:22
  language: es
  reason: Misses the Latin.
  find: confianza
  replace: fe
- { in: gospel:Marc 11:24, language: es, reason: A gloss., find: ' viva', replace: '' }
- { in: gospel:Marc 11:24, language: es, reason: A gloss., find: ' sin falta', replace: '' }
- { in: gospel:Marc 13:33, language: es, reason: A gloss., find: ' pues', replace: '' }
- { in: gospel:Marc 13:35, language: es, reason: A gloss., find: ' también vosotros,', replace: '' }
- in: gospel:Marc 13:35
  language: es
  reason: Misprint.
  find: amanecer)
  replace: amanecer),
- { in: gospel:Marc 13:37, language: es, reason: Misprint., find: velad, replace: Velad }
- in: gospel:Marc 14:34
  language: es
  reason: Misses the Latin.
  find: siente angustias de
  replace: está triste hasta la
- { in: gospel:Marc 14:36, language: es, reason: A gloss., find: Padre mío!, replace: Padre! }
- { in: gospel:Marc 14:37, language: es, reason: A gloss., find: ' a los tres', replace: '' }
- in: gospel:Marc 14:37
  language: es
  reason: Misprint.
  find: ¿Simón, tú
  replace: Simón, ¿tú
- { in: gospel:Marc 14:37, language: es, reason: A gloss., find: ¿aun no, replace: ¿no }
- in: gospel:Marc 14:37
  language: es
  reason: Broken grammar.
  find: hallolos
  replace: los halla
- { in: gospel:Marc 14:38, language: es, reason: A gloss., find: ' (es esforzado)', replace: '' }
- in: gospel:Marc 14:38
  language: es
  reason: Misses the Latin.
  find: caigáis en la
  replace: entréis en
- in: gospel:Marc 14:38
  language: es
  reason: An old usage, now misread.
  find: flaca
  replace: débil
- in: gospel:Marc 14:40
  language: es
  reason: Misprint.
  find: dormidos, (porque
  replace: dormidos (porque
- in: gospel:Marc 14:40
  language: es
  reason: A gloss.
  find: cargados de sueño)
  replace: cargados),
- in: gospel:Marc 14:41
  language: es
  reason: A gloss.
  find: Ea, dormid y reposad.… Pero basta ya
  replace: Dormid ya y reposad. Basta
- { in: gospel:Marc 14:42, language: es, reason: A gloss., find: ' de aquí', replace: '' }
- in: gospel:Marc 14:42
  language: es
  reason: Misses the Latin.
  find: que ya el traidor
  replace: he aquí que el que me ha de entregar
- { in: gospel:Marc 14:43, language: es, reason: A gloss., find: ', armada', replace: '' }
- in: gospel:Marc 14:43
  language: es
  reason: Misprint.
  find: Iscariote uno
  replace: Iscariote, uno
- in: gospel:Marc 14:43
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Marc 14:43
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- { in: gospel:Marc 14:45, language: es, reason: A gloss., find: ' mío', replace: '' }
- in: gospel:Marc 14:46
  language: es
  reason: An old usage, now misread.
  find: aseguraron
  replace: prendieron
- { in: gospel:Marc 14:47, language: es, reason: A gloss., find: ' (Pedro)', replace: '' }
- { in: gospel:Marc 14:47, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Marc 14:49
  language: es
  reason: A gloss.
  find: es necesario que
  replace: es para que
- { in: gospel:Marc 14:51, language: es, reason: A gloss., find: ' solamente', replace: '' }
- { in: gospel:Marc 14:51, language: es, reason: A gloss., find: ' o lienzo', replace: '' }
- { in: gospel:Marc 14:51, language: es, reason: A gloss., find: ' los soldados', replace: '' }
- in: gospel:Marc 14:51
  language: es
  reason: Now coarse in Mexico.
  find: cogieron
  replace: prendieron
- { in: gospel:Marc 14:53, language: es, reason: A gloss., find: ' principales', replace: '' }
- { in: gospel:Marc 14:53, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Marc 14:53
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Marc 14:53
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- { in: gospel:Marc 14:54, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Marc 14:54
  language: es
  reason: An old usage, now misread.
  find: como quiera
  replace: empero
- in: gospel:Marc 14:54
  language: es
  reason: Misses the Latin.
  find: palacio
  replace: atrio
- in: gospel:Marc 14:56
  language: es
  reason: A gloss.
  find: ', ni eran suficientes para condenarle a muerte'
  replace: ''
- in: gospel:Marc 14:57
  language: es
  reason: Misses the Latin.
  find: Comparecieron en fin
  replace: Y se levantaron
- { in: gospel:Marc 14:58, language: es, reason: A gloss., find: ' de los hombres', replace: '' }
- { in: gospel:Marc 14:60, language: es, reason: A gloss., find: ' del congreso', replace: '' }
- { in: gospel:Marc 14:60, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- { in: gospel:Marc 14:61, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Marc 14:61, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- { in: gospel:Marc 14:62, language: es, reason: A gloss., find: ' algún día', replace: '' }
- in: gospel:Marc 14:62
  language: es
  reason: Misses the Latin.
  find: de la majestad
  replace: del poder
- in: gospel:Marc 14:62
  language: es
  reason: Misses the Latin.
  find: sobre las
  replace: con las
- { in: gospel:Marc 14:63, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Marc 14:65
  language: es
  reason: A gloss.
  find: ', o adivina quién te ha dado'
  replace: ''
- in: gospel:Marc 14:65
  language: es
  reason: An old usage, now misread.
  find: ministriles
  replace: criados
- { in: gospel:Marc 14:66, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Marc 14:67
  language: es
  reason: Old spelling.
  find: nazareno
  replace: Nazareno
- { in: gospel:Marc 14:68, language: es, reason: A gloss., find: te dices, replace: dices }
- in: gospel:Marc 14:68
  language: es
  reason: Misses the Latin.
  find: Ni le conozco, ni sé
  replace: Ni sé, ni entiendo
- in: gospel:Marc 14:68
  language: es
  reason: Broken grammar.
  find: saliéndose fuera al zaguán
  replace: salió fuera al zaguán, y
- { in: gospel:Marc 14:69, language: es, reason: A gloss., find: Sin duda este, replace: Este }
- { in: gospel:Marc 14:72, language: es, reason: A gloss., find: ' amargamente', replace: '' }
- in: gospel:Marc 14:72
  language: es
  reason: Misses the Latin.
  find: habrás ya negado
  replace: negarás
- { in: gospel:Marc 15:1, language: es, reason: A gloss., find: ' o sanedrín', replace: '' }
- { in: gospel:Marc 15:1, language: es, reason: Old spelling., find: Sumos, replace: sumos }
- in: gospel:Marc 15:1
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- in: gospel:Marc 15:1
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- { in: gospel:Marc 15:2, language: es, reason: A gloss., find: ; lo soy, replace: '' }
- in: gospel:Marc 15:5
  language: es
  reason: Old spelling.
  find: nada mas
  replace: nada más
- in: gospel:Marc 15:5
  language: es
  reason: A gloss.
  find: todo maravillado
  replace: maravillado
- { in: gospel:Marc 15:6, language: es, reason: A gloss., find: ' de Pascua', replace: '' }
- { in: gospel:Marc 15:8, language: es, reason: A gloss., find: ' a esta sazón', replace: '' }
- in: gospel:Marc 15:8
  language: es
  reason: A gloss.
  find: el indulto que
  replace: lo que
- { in: gospel:Marc 15:10, language: es, reason: Old spelling., find: sabia, replace: sabía }
- in: gospel:Marc 15:11
  language: es
  reason: Misses the Latin.
  find: a que pidiese mas bien la libertad de
  replace: para que les soltase más bien a
- in: gospel:Marc 15:17
  language: es
  reason: A gloss.
  find: ' un manto de grana a manera'
  replace: ''
- { in: gospel:Marc 15:18, language: es, reason: A gloss., find: ' diciendo', replace: '' }
- { in: gospel:Marc 15:19, language: es, reason: A gloss., find: Al mismo tiempo, replace: Y }
- in: gospel:Marc 15:20
  language: es
  reason: Old spelling.
  find: a fuera
  replace: afuera
- { in: gospel:Marc 15:20, language: es, reason: A gloss., find: ' así', replace: '' }
- { in: gospel:Marc 15:21, language: es, reason: Old spelling., find: venia, replace: venía }
- { in: gospel:Marc 15:22, language: es, reason: A gloss., find: ' de esta suerte', replace: '' }
- in: gospel:Marc 15:22
  language: es
  reason: Misses the Latin.
  find: decir, Calvario u Osario
  replace: decir lugar del Calvario
- { in: gospel:Marc 15:23, language: es, reason: A gloss., find: Allí le, replace: Y le }
- in: gospel:Marc 15:23
  language: es
  reason: Misses the Latin.
  find: quiso beberle
  replace: lo tomó
- { in: gospel:Marc 15:25, language: es, reason: A gloss., find: ' ya cumplida', replace: '' }
- in: gospel:Marc 15:26
  language: es
  reason: A gloss.
  find: la causa de su sentencia
  replace: su causa
- in: gospel:Marc 15:29
  language: es
  reason: Misses the Latin.
  find: iban y venían
  replace: pasaban
- in: gospel:Marc 15:31
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Marc 15:32
  language: es
  reason: Misses the Latin.
  find: seamos testigos de vista, y le
  replace: veamos y
- { in: gospel:Marc 15:34, language: es, reason: A gloss., find: ' y extraordinaria', replace: '' }
- in: gospel:Marc 15:34
  language: es
  reason: Misprint.
  find: ¿Eloí, Eloí, lama
  replace: Eloí, Eloí, ¿lama
- in: gospel:Marc 15:36
  language: es
  reason: A gloss.
  find: Dejad que cobre así algún aliento, y veremos a ver
  replace: Dejad, y veremos
- { in: gospel:Marc 15:36, language: es, reason: A gloss., find: ' de la cruz', replace: '' }
- in: gospel:Marc 15:36
  language: es
  reason: An old usage, now misread.
  find: revolviéndola
  replace: sujetándola
- { in: gospel:Marc 15:38, language: es, reason: A gloss., find: ' al mismo tiempo', replace: '' }
- { in: gospel:Marc 15:39, language: es, reason: Misprint., find: hijo de, replace: Hijo de }
- in: gospel:Marc 15:39
  language: es
  reason: Misses the Latin.
  find: allí presente
  replace: enfrente
- { in: gospel:Marc 15:40, language: es, reason: A gloss., find: ' mujer de Zebedeo', replace: '' }
- in: gospel:Marc 15:40
  language: es
  reason: Misprint.
  find: María madre
  replace: María, madre
- { in: gospel:Marc 15:41, language: es, reason: A gloss., find: ' con sus bienes', replace: '' }
- in: gospel:Marc 15:42
  language: es
  reason: A gloss.
  find: ' o día de preparación'
  replace: ''
- in: gospel:Marc 15:43
  language: es
  reason: Misses the Latin.
  find: persona ilustre y senador
  replace: ilustre senador
- { in: gospel:Marc 15:44, language: es, reason: A gloss., find: efectivamente, replace: ya }
- in: gospel:Marc 15:46
  language: es
  reason: Misprint.
  find: José comprada
  replace: José, comprada
- { in: gospel:Marc 15:46, language: es, reason: A gloss., find: ' de la cruz', replace: '' }
- { in: gospel:Marc 15:46, language: es, reason: Misprint., find: peña y, replace: 'peña, y' }
- in: gospel:Marc 15:46
  language: es
  reason: A gloss.
  find: arrimando una gran piedra, dejó así con ella cerrada
  replace: arrimó una piedra a
- in: gospel:Marc 16:1
  language: es
  reason: Misses the Latin.
  find: embalsamar
  replace: ungir
- { in: gospel:Marc 16:2, language: es, reason: A gloss., find: ' domingo o', replace: '' }
- { in: gospel:Marc 16:5, language: es, reason: A gloss., find: ' o cueva sepulcral', replace: '' }
- in: gospel:Marc 16:5
  language: es
  reason: Misses the Latin.
  find: se hallaron con
  replace: vieron a
- in: gospel:Marc 16:6
  language: es
  reason: Old spelling.
  find: nazareno
  replace: Nazareno
- in: gospel:Marc 16:6
  language: es
  reason: A gloss.
  find: ya resucitó
  replace: resucitó
- { in: gospel:Marc 16:7, language: es, reason: A gloss., find: ' especialmente', replace: '' }
- in: gospel:Marc 16:7
  language: es
  reason: Misses the Latin.
  find: él irá
  replace: él va
- { in: gospel:Marc 16:14, language: es, reason: A gloss., find: ' apóstoles', replace: '' }
- in: gospel:Marc 16:14
  language: es
  reason: An old usage, now misread.
  find: dio en rostro con
  replace: echó en cara
- { in: gospel:Marc 16:15, language: es, reason: A gloss., find: Por último, replace: Y }
- in: gospel:Marc 16:17
  language: es
  reason: An old usage, now misread.
  find: lanzarán
  replace: expulsarán
- in: gospel:Marc 16:17
  language: es
  reason: Misses the Latin.
  find: estos milagros
  replace: estas señales
- { in: gospel:Marc 16:18, language: es, reason: A gloss., find: algún licor, replace: algo }
- in: gospel:Marc 16:18
  language: es
  reason: Now coarse in Mexico.
  find: manosearán
  replace: tomarán
- { in: gospel:Marc 16:19, language: es, reason: A gloss., find: ' varias veces', replace: '' }
- in: gospel:Marc 16:19
  language: es
  reason: A gloss.
  find: ' por su propia virtud'
  replace: ''
- { in: gospel:Marc 16:19, language: es, reason: A gloss., find: ' allí', replace: '' }
- in: gospel:Marc 16:20
  language: es
  reason: A gloss.
  find: sus discípulos
  replace: ellos
- in: gospel:Marc 16:20
  language: es
  reason: Misses the Latin.
  find: doctrina con los milagros
  replace: palabra con las señales
