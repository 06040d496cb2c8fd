- { in: gospel:Luc 1:5, language: es, reason: A gloss., find: ' sacerdotal', replace: '' }
- in: gospel:Luc 1:5
  language: es
  reason: A gloss.
  find: ' una de aquellas que servían por turno en el Templo,'
  replace: ''
- { in: gospel:Luc 1:5, language: es, reason: A gloss., find: ' igualmente', replace: '' }
- in: gospel:Luc 1:5
  language: es
  reason: Misses the Latin.
  find: de la familia
  replace: del turno
- in: gospel:Luc 1:5
  language: es
  reason: Misses the Latin.
  find: del linaje
  replace: de las hijas
- { in: gospel:Luc 1:6, language: es, reason: A gloss., find: ', como guardaban,', replace: '' }
- in: gospel:Luc 1:6
  language: es
  reason: Misses the Latin.
  find: guardando
  replace: caminando en
- { in: gospel:Luc 1:8, language: es, reason: A gloss., find: ' que era el de Abías,', replace: '' }
- in: gospel:Luc 1:8
  language: es
  reason: A gloss.
  find: en orden al culto divino
  replace: delante de Dios
- in: gospel:Luc 1:9
  language: es
  reason: A gloss.
  find: ' o lugar llamado Santo,'
  replace: ''
- in: gospel:Luc 1:9
  language: es
  reason: The word now misleads.
  find: el estilo
  replace: la costumbre
- in: gospel:Luc 1:10
  language: es
  reason: A gloss.
  find: de parte de a fuera en el atrio
  replace: de la parte de afuera
- in: gospel:Luc 1:10
  language: es
  reason: Misses the Latin.
  find: durante la oblación
  replace: a la hora
- { in: gospel:Luc 1:11, language: es, reason: A gloss., find: ' a Zacarías', replace: '' }
- { in: gospel:Luc 1:13, language: es, reason: A gloss., find: ': tú verás al Mesías', replace: '' }
- in: gospel:Luc 1:13
  language: es
  reason: A gloss.
  find: ' que será su precursor,'
  replace: ''
- in: gospel:Luc 1:14
  language: es
  reason: Misses the Latin.
  find: el cual será para ti objeto de gozo y de júbilo
  replace: y tendrás gozo y júbilo
- in: gospel:Luc 1:15
  language: es
  reason: Old spelling.
  find: Espíritu santo
  replace: Espíritu Santo
- { in: gospel:Luc 1:17, language: es, reason: A gloss., find: ' o celo', replace: '' }
- { in: gospel:Luc 1:17, language: es, reason: A gloss., find: ' o patriarcas', replace: '' }
- in: gospel:Luc 1:17
  language: es
  reason: A gloss.
  find: y fe de los antiguos
  replace: de los
- in: gospel:Luc 1:17
  language: es
  reason: Misses the Latin.
  find: reunir
  replace: convertir
- in: gospel:Luc 1:17
  language: es
  reason: Misses the Latin.
  find: con los de los hijos
  replace: a los hijos
- { in: gospel:Luc 1:28, language: es, reason: A gloss., find: ' todas', replace: '' }
- { in: gospel:Luc 1:28, language: es, reason: Misprint., find: salve ¡oh, replace: 'salve, ¡oh' }
- { in: gospel:Luc 1:29, language: es, reason: A gloss., find: ' la virgen', replace: '' }
- { in: gospel:Luc 1:34, language: es, reason: A gloss., find: ' ni jamás conoceré', replace: '' }
- in: gospel:Luc 1:35
  language: es
  reason: Old spelling.
  find: Espíritu santo
  replace: Espíritu Santo
- { in: gospel:Luc 1:35, language: es, reason: A gloss., find: ', o fecundará', replace: '' }
- in: gospel:Luc 1:35
  language: es
  reason: A gloss.
  find: el fruto santo
  replace: el Santo
- in: gospel:Luc 1:36
  language: es
  reason: Misses the Latin.
  find: se llamaba
  replace: es llamada
- in: gospel:Luc 1:39
  language: es
  reason: A gloss.
  find: montañas de Judea
  replace: montañas,
- { in: gospel:Luc 1:39, language: es, reason: A gloss., find: ' de la tribu', replace: '' }
- { in: gospel:Luc 1:41, language: es, reason: A gloss., find: ', o el niño Juan,', replace: '' }
- in: gospel:Luc 1:41
  language: es
  reason: Old spelling.
  find: y Isabel
  replace: e Isabel
- in: gospel:Luc 1:41
  language: es
  reason: Old spelling.
  find: Espíritu santo
  replace: Espíritu Santo
- { in: gospel:Luc 1:41, language: es, reason: Misprint., find: María que, replace: 'María, que' }
- in: gospel:Luc 1:41
  language: es
  reason: A gloss.
  find: saltos de placer
  replace: saltos
- { in: gospel:Luc 1:42, language: es, reason: A gloss., find: ' a María', replace: '' }
- { in: gospel:Luc 1:42, language: es, reason: A gloss., find: ' todas', replace: '' }
- { in: gospel:Luc 1:43, language: es, reason: A gloss., find: tanto bien, replace: 'esto,' }
- in: gospel:Luc 1:43
  language: es
  reason: Misses the Latin.
  find: a visitarme
  replace: a mí
- { in: gospel:Luc 1:45, language: es, reason: A gloss., find: ' sin falta', replace: '' }
- in: gospel:Luc 1:47
  language: es
  reason: Misses the Latin.
  find: está transportado de gozo en el Dios
  replace: se ha regocijado en Dios,
- in: gospel:Luc 1:48
  language: es
  reason: Misses the Latin.
  find: por tanto ya
  replace: pues he aquí que
- in: gospel:Luc 1:48
  language: es
  reason: The word now misleads.
  find: bajeza
  replace: humildad
- in: gospel:Luc 1:49
  language: es
  reason: Misses the Latin.
  find: todopoderoso
  replace: poderoso
- { in: gospel:Luc 1:60, language: es, reason: A gloss., find: ', oponiéndose,', replace: '' }
- in: gospel:Luc 1:61
  language: es
  reason: A gloss.
  find: ¿No ves que nadie
  replace: Nadie
- { in: gospel:Luc 1:61, language: es, reason: A gloss., find: nombre?, replace: nombre. }
- { in: gospel:Luc 1:62, language: es, reason: A gloss., find: Al mismo tiempo, replace: Y }
- { in: gospel:Luc 1:63, language: es, reason: A gloss., find: ' o recado', replace: '' }
- in: gospel:Luc 1:64
  language: es
  reason: Misses the Latin.
  find: recobró el habla y uso de la lengua, y empezó a bendecir
  replace: se abrió su boca y su lengua, y hablaba bendiciendo
- { in: gospel:Luc 1:65, language: es, reason: A gloss., find: un santo, replace: el }
- in: gospel:Luc 1:66
  language: es
  reason: A gloss.
  find: diciéndose unos a otros
  replace: diciendo
- { in: gospel:Luc 1:66, language: es, reason: A gloss., find: ' verdaderamente', replace: '' }
- in: gospel:Luc 1:66
  language: es
  reason: Misses the Latin.
  find: meditaban
  replace: guardaban
- { in: gospel:Luc 1:67, language: es, reason: A gloss., find: Además de que, replace: Y }
- in: gospel:Luc 1:67
  language: es
  reason: Old spelling.
  find: Espíritu santo
  replace: Espíritu Santo
- { in: gospel:Luc 2:2, language: es, reason: A gloss., find: ' que después fue', replace: '' }
- in: gospel:Luc 2:3
  language: es
  reason: A gloss.
  find: la ciudad de su estirpe
  replace: su ciudad
- in: gospel:Luc 2:4
  language: es
  reason: Misprint.
  find: Nazaret ciudad
  replace: Nazaret, ciudad
- in: gospel:Luc 2:4
  language: es
  reason: Misses the Latin.
  find: vino desde
  replace: subió también desde
- { in: gospel:Luc 2:5, language: es, reason: Old spelling., find: en cinta, replace: encinta }
- in: gospel:Luc 2:6
  language: es
  reason: Misses the Latin.
  find: le llegó la hora
  replace: se le cumplieron los días
- in: gospel:Luc 2:9
  language: es
  reason: Misses the Latin.
  find: una luz divina
  replace: la claridad de Dios
- in: gospel:Luc 2:10
  language: es
  reason: Misses the Latin.
  find: grandísimo gozo para
  replace: gran gozo, que lo será para
- { in: gospel:Luc 2:11, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Luc 2:11, language: es, reason: A gloss., find: ' nuestro', replace: '' }
- in: gospel:Luc 2:13
  language: es
  reason: Misses the Latin.
  find: un ejército numeroso
  replace: una multitud
- in: gospel:Luc 2:14
  language: es
  reason: Old spelling.
  find: mas alto
  replace: más alto
- in: gospel:Luc 2:15
  language: es
  reason: A gloss.
  find: este suceso prodigioso
  replace: esto
- in: gospel:Luc 2:18
  language: es
  reason: Misprint.
  find: 'maravillaron:'
  replace: maravillaron, e
- in: gospel:Luc 2:18
  language: es
  reason: Misses the Latin.
  find: supieron el suceso
  replace: lo oyeron
- { in: gospel:Luc 2:19, language: es, reason: A gloss., find: ' dentro de sí', replace: '' }
- { in: gospel:Luc 2:20, language: es, reason: A gloss., find: ' por el ángel', replace: '' }
- in: gospel:Luc 2:20
  language: es
  reason: A gloss.
  find: no cesando de alabar y glorificar
  replace: alabando y glorificando
- in: gospel:Luc 2:21
  language: es
  reason: Misses the Latin.
  find: Llegado el día octavo en que debía ser
  replace: Cumplidos los ocho días para que fuese
- in: gospel:Luc 2:21
  language: es
  reason: Misses the Latin.
  find: fuese concebido
  replace: fuese concebido en el seno
- in: gospel:Luc 2:23
  language: es
  reason: Misses the Latin.
  find: nazca el primero, será consagrado
  replace: abra el seno materno será llamado consagrado
- { in: gospel:Luc 2:24, language: es, reason: A gloss., find: ' también', replace: '' }
- { in: gospel:Luc 2:25, language: es, reason: A gloss., find: ' de día en día', replace: '' }
- in: gospel:Luc 2:25
  language: es
  reason: A gloss.
  find: ' o la venida del Mesías'
  replace: ''
- in: gospel:Luc 2:25
  language: es
  reason: Old spelling.
  find: Espíritu santo
  replace: Espíritu Santo
- in: gospel:Luc 2:26
  language: es
  reason: A gloss.
  find: mismo Espíritu santo
  replace: Espíritu Santo
- { in: gospel:Luc 2:26, language: es, reason: A gloss., find: ' o ungido', replace: '' }
- in: gospel:Luc 2:26
  language: es
  reason: Misses the Latin.
  find: de morir
  replace: de ver la muerte
- { in: gospel:Luc 2:27, language: es, reason: Misprint., find: Ley;, replace: 'Ley,' }
- in: gospel:Luc 2:27
  language: es
  reason: Misses the Latin.
  find: inspirado de él
  replace: en el Espíritu
- in: gospel:Luc 2:27
  language: es
  reason: Misses the Latin.
  find: lo prescrito por
  replace: la costumbre de
- { in: gospel:Luc 2:29, language: es, reason: A gloss., find: ' ahora sí que', replace: '' }
- { in: gospel:Luc 2:29, language: es, reason: A gloss., find: ' de este mundo', replace: '' }
- in: gospel:Luc 2:29
  language: es
  reason: Misses the Latin.
  find: promesa
  replace: palabra
- in: gospel:Luc 2:30
  language: es
  reason: A gloss.
  find: al Salvador que nos has dado
  replace: a tu Salvador
- { in: gospel:Luc 2:31, language: es, reason: A gloss., find: ' para que, expuesto', replace: '' }
- in: gospel:Luc 2:31
  language: es
  reason: Misses the Latin.
  find: al cual tienes destinado
  replace: la cual has preparado
- { in: gospel:Luc 2:32, language: es, reason: A gloss., find: sea luz brillante, replace: luz }
- in: gospel:Luc 2:33
  language: es
  reason: Misses the Latin.
  find: escuchaban con admiración
  replace: estaban admirados de
- { in: gospel:Luc 2:34, language: es, reason: A gloss., find: ' que ves,', replace: '' }
- { in: gospel:Luc 2:34, language: es, reason: A gloss., find: ' de los hombres', replace: '' }
- in: gospel:Luc 2:34
  language: es
  reason: Misses the Latin.
  find: el blanco de la contradicción
  replace: señal de contradicción
- in: gospel:Luc 2:35
  language: es
  reason: A gloss.
  find: lo que será para ti misma una espada que traspasará tu alma
  replace: y una espada traspasará tu misma alma
- { in: gospel:Luc 2:35, language: es, reason: A gloss., find: ocultos en, replace: de }
- in: gospel:Luc 2:36
  language: es
  reason: A gloss.
  find: casada desde la flor de ella
  replace: desde su virginidad
- { in: gospel:Luc 2:37, language: es, reason: A gloss., find: ' en él a Dios', replace: '' }
- { in: gospel:Luc 2:38, language: es, reason: A gloss., find: ' igualmente', replace: '' }
- in: gospel:Luc 2:39
  language: es
  reason: A gloss.
  find: ' María y José con el niño Jesús,'
  replace: ''
- { in: gospel:Luc 2:42, language: es, reason: A gloss., find: ' cumplidos', replace: '' }
- { in: gospel:Luc 2:44, language: es, reason: Old spelling., find: venia, replace: venía }
- { in: gospel:Luc 2:44, language: es, reason: A gloss., find: ' alguno de', replace: '' }
- in: gospel:Luc 2:44
  language: es
  reason: Misses the Latin.
  find: la jornada entera
  replace: una jornada,
- { in: gospel:Luc 2:46, language: es, reason: A gloss., find: ' de haberle perdido', replace: '' }
- { in: gospel:Luc 2:48, language: es, reason: A gloss., find: ' sus padres', replace: '' }
- in: gospel:Luc 2:48
  language: es
  reason: Misprint.
  find: padre, y yo
  replace: padre y yo
- in: gospel:Luc 2:49
  language: es
  reason: A gloss.
  find: ' que miran al servicio'
  replace: ''
- { in: gospel:Luc 2:50, language: es, reason: A gloss., find: ' por entonces', replace: '' }
- in: gospel:Luc 2:50
  language: es
  reason: Misses the Latin.
  find: el sentido de su respuesta
  replace: la palabra que les dijo
- in: gospel:Luc 2:51
  language: es
  reason: Misses the Latin.
  find: En seguida se fue
  replace: Y bajó
- { in: gospel:Luc 3:2, language: es, reason: Misprint., find: Caifás;, replace: 'Caifás,' }
- { in: gospel:Luc 3:2, language: es, reason: Old spelling., find: Sumos, replace: sumos }
- in: gospel:Luc 3:2
  language: es
  reason: Misses the Latin.
  find: el Señor hizo entender su palabra a
  replace: vino la palabra del Señor sobre
- in: gospel:Luc 3:3
  language: es
  reason: A gloss.
  find: ', obedeciendo al instante,'
  replace: ''
- in: gospel:Luc 3:3
  language: es
  reason: Misses the Latin.
  find: ribera
  replace: región
- { in: gospel:Luc 3:4, language: es, reason: A gloss., find: ' o vaticinios', replace: '' }
- { in: gospel:Luc 3:4, language: es, reason: Old spelling., find: Profeta, replace: profeta }
- { in: gospel:Luc 3:4, language: es, reason: A gloss., find: Se oirá la voz, replace: Voz }
- { in: gospel:Luc 3:4, language: es, reason: Old spelling., find: Libro, replace: libro }
- { in: gospel:Luc 3:5, language: es, reason: Misprint., find: valle sea, replace: valle será }
- { in: gospel:Luc 3:5, language: es, reason: A gloss., find: y así, replace: y }
- { in: gospel:Luc 3:6, language: es, reason: A gloss., find: ' enviado', replace: '' }
- in: gospel:Luc 3:6
  language: es
  reason: Misses the Latin.
  find: verán todos los hombres
  replace: verá toda carne
- { in: gospel:Luc 4:24, language: es, reason: A gloss., find: ' luego', replace: '' }
- { in: gospel:Luc 4:24, language: es, reason: Old spelling., find: Profeta, replace: profeta }
- in: gospel:Luc 4:25
  language: es
  reason: Old spelling.
  find: la hambre
  replace: el hambre
- in: gospel:Luc 4:25
  language: es
  reason: The word now misleads.
  find: Por cierto
  replace: En verdad
- in: gospel:Luc 4:25
  language: es
  reason: Misses the Latin.
  find: sin llover
  replace: cerrado
- in: gospel:Luc 4:26
  language: es
  reason: A gloss.
  find: ', ciudad gentil del territorio'
  replace: ''
- in: gospel:Luc 4:27
  language: es
  reason: Old spelling.
  find: Profeta Eliseo
  replace: profeta Eliseo
- { in: gospel:Luc 4:27, language: es, reason: A gloss., find: ' por este Profeta', replace: '' }
- in: gospel:Luc 4:27
  language: es
  reason: Misprint.
  find: Naamán natural
  replace: Naamán, natural
- in: gospel:Luc 4:27
  language: es
  reason: Misses the Latin.
  find: curado
  replace: limpiado
- { in: gospel:Luc 4:29, language: es, reason: A gloss., find: ' alborotados', replace: '' }
- in: gospel:Luc 4:30
  language: es
  reason: A gloss.
  find: ', o se iba, retirando'
  replace: ''
- in: gospel:Luc 4:38
  language: es
  reason: A gloss.
  find: por su alivio
  replace: por ella
- { in: gospel:Luc 4:39, language: es, reason: A gloss., find: ' que la dejase', replace: '' }
- { in: gospel:Luc 4:39, language: es, reason: A gloss., find: ' de la cama', replace: '' }
- in: gospel:Luc 4:39
  language: es
  reason: Misses the Latin.
  find: arrimándose a la enferma
  replace: inclinándose sobre ella
- { in: gospel:Luc 4:41, language: es, reason: A gloss., find: ' el Mesías,', replace: '' }
- in: gospel:Luc 4:41
  language: es
  reason: Misses the Latin.
  find: con amenazas
  replace: reprendiéndolos
- in: gospel:Luc 4:42
  language: es
  reason: Misses the Latin.
  find: no pararon hasta encontrarle
  replace: llegaron hasta él
- { in: gospel:Luc 4:44, language: es, reason: A gloss., find: Y así, replace: Y }
- { in: gospel:Luc 5:1, language: es, reason: A gloss., find: ansiosas de, replace: para }
- { in: gospel:Luc 5:3, language: es, reason: A gloss., find: ' dentro', replace: '' }
- { in: gospel:Luc 5:3, language: es, reason: A gloss., find: ' numeroso', replace: '' }
- in: gospel:Luc 5:3
  language: es
  reason: Misses the Latin.
  find: predicaba
  replace: enseñaba
- { in: gospel:Luc 5:7, language: es, reason: A gloss., find: ' luego', replace: '' }
- { in: gospel:Luc 5:7, language: es, reason: A gloss., find: ' de peces', replace: '' }
- in: gospel:Luc 5:8
  language: es
  reason: Misses the Latin.
  find: los pies
  replace: las rodillas
- in: gospel:Luc 5:10
  language: es
  reason: A gloss.
  find: ', para darles la vida'
  replace: ''
- in: gospel:Luc 5:17
  language: es
  reason: A gloss.
  find: varios Fariseos
  replace: fariseos
- in: gospel:Luc 5:17
  language: es
  reason: A gloss.
  find: la ciudad de Jerusalén para espiarle
  replace: Jerusalén
- in: gospel:Luc 5:17
  language: es
  reason: Misses the Latin.
  find: se manifestaba en sanar a los enfermos
  replace: estaba allí para sanarlos
- in: gospel:Luc 5:18
  language: es
  reason: A gloss.
  find: ' de la casa en que estaba Jesús'
  replace: ''
- in: gospel:Luc 5:19
  language: es
  reason: Old spelling.
  find: por donde
  replace: por dónde
- in: gospel:Luc 5:19
  language: es
  reason: Misses the Latin.
  find: abierto el techo,
  replace: por entre las tejas
- in: gospel:Luc 5:21
  language: es
  reason: Old spelling.
  find: Escribas y Fariseos
  replace: escribas y fariseos
- in: gospel:Luc 5:21
  language: es
  reason: A gloss.
  find: pensar mal, diciendo para consigo
  replace: pensar, diciendo
- { in: gospel:Luc 5:21, language: es, reason: A gloss., find: ' así', replace: '' }
- in: gospel:Luc 5:23
  language: es
  reason: Old spelling.
  find: mas fácil
  replace: más fácil
- in: gospel:Luc 5:24
  language: es
  reason: Misprint.
  find: Levántate, (dijo al paralítico)
  replace: Levántate (dijo al paralítico),
- in: gospel:Luc 5:24
  language: es
  reason: Misses the Latin.
  find: yo te lo mando
  replace: a ti te digo
- in: gospel:Luc 5:25
  language: es
  reason: Misses the Latin.
  find: de todos
  replace: de ellos
- { in: gospel:Luc 5:26, language: es, reason: A gloss., find: ' un santo', replace: '' }
- { in: gospel:Luc 5:26, language: es, reason: A gloss., find: ' sí que', replace: '' }
- in: gospel:Luc 6:7
  language: es
  reason: Old spelling.
  find: Escribas y Fariseos
  replace: escribas y fariseos
- in: gospel:Luc 6:8
  language: es
  reason: The word now misleads.
  find: calaba
  replace: conocía
- in: gospel:Luc 6:8
  language: es
  reason: Misses the Latin.
  find: se puso en medio
  replace: se puso en pie
- in: gospel:Luc 6:11
  language: es
  reason: Misses the Latin.
  find: furor
  replace: insensatez
- { in: gospel:Luc 6:13, language: es, reason: Misprint., find: 'ellos, (a', replace: ellos (a }
- in: gospel:Luc 6:13
  language: es
  reason: A gloss.
  find: 'apóstoles) a saber:'
  replace: 'apóstoles):'
- in: gospel:Luc 6:15
  language: es
  reason: Misprint.
  find: Santiago hijo
  replace: Santiago, hijo
- in: gospel:Luc 6:15
  language: es
  reason: The word now misleads.
  find: el Celador
  replace: Zelotes
- in: gospel:Luc 6:16
  language: es
  reason: Misprint.
  find: Judas hermano
  replace: Judas, hermano
- { in: gospel:Luc 6:17, language: es, reason: A gloss., find: ' en especial', replace: '' }
- { in: gospel:Luc 6:18, language: es, reason: A gloss., find: eran también, replace: eran }
- { in: gospel:Luc 6:22, language: es, reason: A gloss., find: ' de sus sinagogas', replace: '' }
- in: gospel:Luc 6:22
  language: es
  reason: Misses the Latin.
  find: abominen de
  replace: desechen
- in: gospel:Luc 6:22
  language: es
  reason: Misses the Latin.
  find: maldito, en odio
  replace: malo, por causa
- in: gospel:Luc 6:23
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- in: gospel:Luc 6:23
  language: es
  reason: Misses the Latin.
  find: os está reservada en el cielo una grande recompensa
  replace: he aquí que vuestra recompensa es grande en el cielo
- in: gospel:Luc 6:38
  language: es
  reason: A gloss.
  find: ' dad abundantemente, y'
  replace: ''
- { in: gospel:Luc 6:38, language: es, reason: A gloss., find: ' a los demás', replace: '' }
- in: gospel:Luc 6:38
  language: es
  reason: Misses the Latin.
  find: y bien colmada
  replace: y remecida
- in: gospel:Luc 6:39
  language: es
  reason: Misses the Latin.
  find: precipicio
  replace: hoyo
- in: gospel:Luc 6:42
  language: es
  reason: Misprint.
  find: Hermano deja
  replace: Hermano, deja
- in: gospel:Luc 6:42
  language: es
  reason: Misses the Latin.
  find: con qué cara dices
  replace: cómo puedes decir
- { in: gospel:Luc 7:12, language: es, reason: A gloss., find: ' a enterrar', replace: '' }
- { in: gospel:Luc 7:12, language: es, reason: A gloss., find: ' de personas', replace: '' }
- in: gospel:Luc 7:13
  language: es
  reason: Misses the Latin.
  find: a compasión
  replace: a compasión por ella
- in: gospel:Luc 7:14
  language: es
  reason: Misses the Latin.
  find: yo te lo mando;
  replace: 'a ti te digo:'
- { in: gospel:Luc 7:15, language: es, reason: A gloss., find: ' luego', replace: '' }
- { in: gospel:Luc 7:16, language: es, reason: A gloss., find: ' un santo', replace: '' }
- { in: gospel:Luc 7:16, language: es, reason: Old spelling., find: Profeta, replace: profeta }
- in: gospel:Luc 7:16
  language: es
  reason: Misses the Latin.
  find: ha aparecido
  replace: se ha levantado
- in: gospel:Luc 7:36
  language: es
  reason: Old spelling.
  find: los Fariseos
  replace: los fariseos
- in: gospel:Luc 7:36
  language: es
  reason: Old spelling.
  find: del Fariseo
  replace: del fariseo
- { in: gospel:Luc 7:37, language: es, reason: A gloss., find: ' o había sido', replace: '' }
- { in: gospel:Luc 7:37, language: es, reason: Old spelling., find: Fariseo, replace: fariseo }
- { in: gospel:Luc 7:37, language: es, reason: A gloss., find: ' o perfume', replace: '' }
- in: gospel:Luc 7:37
  language: es
  reason: Misses the Latin.
  find: de mala conducta
  replace: pecadora
- in: gospel:Luc 7:38
  language: es
  reason: Misses the Latin.
  find: derramaba sobre ellos
  replace: los ungía con
- { in: gospel:Luc 7:39, language: es, reason: Old spelling., find: Fariseo, replace: fariseo }
- { in: gospel:Luc 7:39, language: es, reason: Old spelling., find: Profeta, replace: profeta }
- in: gospel:Luc 7:39
  language: es
  reason: A gloss.
  find: tocando; o que
  replace: 'tocando: que'
- in: gospel:Luc 7:39
  language: es
  reason: Misses the Latin.
  find: una mujer de mala vida
  replace: pecadora
- { in: gospel:Luc 7:40, language: es, reason: A gloss., find: ' a su pensamiento', replace: '' }
- { in: gospel:Luc 7:42, language: es, reason: A gloss., find: ' a tu parecer', replace: '' }
- { in: gospel:Luc 7:42, language: es, reason: Old spelling., find: mas?, replace: más? }
- { in: gospel:Luc 7:42, language: es, reason: Misses the Latin., find: amará, replace: ama }
- { in: gospel:Luc 7:43, language: es, reason: Old spelling., find: mas., replace: más. }
- in: gospel:Luc 7:43
  language: es
  reason: Misses the Latin.
  find: se perdonó
  replace: perdonó
- in: gospel:Luc 7:44
  language: es
  reason: A gloss.
  find: con que se lavaran
  replace: para
- { in: gospel:Luc 7:45, language: es, reason: A gloss., find: ' de paz', replace: '' }
- { in: gospel:Luc 7:46, language: es, reason: A gloss., find: o perfume mi, replace: mi }
- in: gospel:Luc 7:46
  language: es
  reason: Misses the Latin.
  find: derramado sobre mis pies sus perfumes
  replace: ungido mis pies con perfume
- in: gospel:Luc 7:47
  language: es
  reason: Misses the Latin.
  find: Que ama menos
  replace: Mas ama menos
- { in: gospel:Luc 7:49, language: es, reason: A gloss., find: ' luego', replace: '' }
- in: gospel:Luc 8:6
  language: es
  reason: Misses the Latin.
  find: un pedregal
  replace: la piedra
- { in: gospel:Luc 8:8, language: es, reason: A gloss., find: ' finalmente', replace: '' }
- { in: gospel:Luc 8:8, language: es, reason: A gloss., find: ' bien a lo que digo', replace: '' }
- in: gospel:Luc 8:8
  language: es
  reason: Misses the Latin.
  find: atienda
  replace: escuche
- in: gospel:Luc 8:10
  language: es
  reason: A gloss.
  find: ' en castigo de su malicia,'
  replace: ''
- in: gospel:Luc 8:10
  language: es
  reason: A gloss.
  find: respondió así
  replace: respondió
- { in: gospel:Luc 8:12, language: es, reason: A gloss., find: ' granos', replace: '' }
- { in: gospel:Luc 8:12, language: es, reason: A gloss., find: ' sí,', replace: '' }
- in: gospel:Luc 8:12
  language: es
  reason: Misses the Latin.
  find: se la saca
  replace: les saca la palabra
- { in: gospel:Luc 8:13, language: es, reason: A gloss., find: ', sí,', replace: '' }
- in: gospel:Luc 8:13
  language: es
  reason: Misses the Latin.
  find: en un pedregal
  replace: sobre la piedra
- in: gospel:Luc 8:13
  language: es
  reason: Misses the Latin.
  find: no echa raíces en ellos
  replace: no tienen raíces
- { in: gospel:Luc 8:14, language: es, reason: A gloss., find: ' al cabo', replace: '' }
- in: gospel:Luc 8:14
  language: es
  reason: Misses the Latin.
  find: pero con los
  replace: pero, según van, con los
- in: gospel:Luc 8:14
  language: es
  reason: Misses the Latin.
  find: la sofocan
  replace: quedan sofocados
- in: gospel:Luc 8:14
  language: es
  reason: Misses the Latin.
  find: nunca llega a dar
  replace: no dan
- { in: gospel:Luc 8:15, language: es, reason: A gloss., find: ' de Dios', replace: '' }
- { in: gospel:Luc 8:15, language: es, reason: A gloss., find: ' con cuidado', replace: '' }
- { in: gospel:Luc 8:15, language: es, reason: A gloss., find: ' sazonado', replace: '' }
- in: gospel:Luc 8:15
  language: es
  reason: Misses the Latin.
  find: muy sano
  replace: óptimo
- in: gospel:Luc 9:1
  language: es
  reason: A gloss.
  find: Algún tiempo después habiendo
  replace: Habiendo
- { in: gospel:Luc 9:3, language: es, reason: A gloss., find: ' para defenderos', replace: '' }
- { in: gospel:Luc 9:3, language: es, reason: A gloss., find: ' para provisiones', replace: '' }
- { in: gospel:Luc 9:4, language: es, reason: A gloss., find: ' hasta la partida', replace: '' }
- in: gospel:Luc 9:4
  language: es
  reason: Old spelling.
  find: cualquiera casa
  replace: cualquier casa en
- in: gospel:Luc 9:5
  language: es
  reason: Misses the Latin.
  find: sus moradores
  replace: ellos
- { in: gospel:Luc 9:6, language: es, reason: A gloss., find: ' enfermos', replace: '' }
- { in: gospel:Luc 10:1, language: es, reason: A gloss., find: ' discípulos', replace: '' }
- { in: gospel:Luc 10:3, language: es, reason: A gloss., find: ' a predicar', replace: '' }
- { in: gospel:Luc 10:3, language: es, reason: Misprint., find: He aquí, replace: he aquí }
- in: gospel:Luc 10:4
  language: es
  reason: A gloss.
  find: os paréis a saludar
  replace: saludéis
- in: gospel:Luc 10:4
  language: es
  reason: The word now misleads.
  find: bolsillo
  replace: bolsa
- in: gospel:Luc 10:5
  language: es
  reason: Old spelling.
  find: cualquiera
  replace: cualquier
- in: gospel:Luc 10:8
  language: es
  reason: Old spelling.
  find: cualquiera ciudad
  replace: cualquier ciudad en
- { in: gospel:Luc 10:17, language: es, reason: A gloss., find: ' discípulos', replace: '' }
- { in: gospel:Luc 10:17, language: es, reason: A gloss., find: ' la virtud de', replace: '' }
- in: gospel:Luc 10:18
  language: es
  reason: A gloss.
  find: ' desde el principio del mundo'
  replace: ''
- { in: gospel:Luc 10:20, language: es, reason: A gloss., find: ' inmundos', replace: '' }
- in: gospel:Luc 10:20
  language: es
  reason: Misses the Latin.
  find: no tanto habéis
  replace: no habéis
- in: gospel:Luc 10:20
  language: es
  reason: Misses the Latin.
  find: cuanto porque
  replace: sino gozaos porque
- in: gospel:Luc 10:24
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- in: gospel:Luc 10:26
  language: es
  reason: Misses the Latin.
  find: qué es lo que en ella lees
  replace: cómo lees
- in: gospel:Luc 10:29
  language: es
  reason: Misses the Latin.
  find: dar a entender que era justo
  replace: justificarse a sí mismo
- { in: gospel:Luc 10:30, language: es, reason: A gloss., find: ' de todo', replace: '' }
- { in: gospel:Luc 10:33, language: es, reason: A gloss., find: ' de nación', replace: '' }
- { in: gospel:Luc 10:34, language: es, reason: A gloss., find: ' en un todo', replace: '' }
- { in: gospel:Luc 10:35, language: es, reason: A gloss., find: ' de plata', replace: '' }
- { in: gospel:Luc 10:35, language: es, reason: Old spelling., find: de mas, replace: de más }
- { in: gospel:Luc 10:39, language: es, reason: A gloss., find: ' divina', replace: '' }
- { in: gospel:Luc 10:40, language: es, reason: A gloss., find: ' a Jesús', replace: '' }
- in: gospel:Luc 10:40
  language: es
  reason: Misses the Latin.
  find: disponer todo lo que era menester
  replace: el continuo servicio
- in: gospel:Luc 10:40
  language: es
  reason: Misses the Latin.
  find: reparas que mi hermana me ha
  replace: te importa que mi hermana me haya
- in: gospel:Luc 10:40
  language: es
  reason: Misses the Latin.
  find: en las faenas de la casa
  replace: para servir
- { in: gospel:Luc 10:41, language: es, reason: A gloss., find: ' distraída', replace: '' }
- in: gospel:Luc 10:42
  language: es
  reason: A gloss.
  find: ' que es la salvación eterna'
  replace: ''
- in: gospel:Luc 10:42
  language: es
  reason: Misses the Latin.
  find: de que jamás será privada
  replace: que no le será quitada
- in: gospel:Luc 11:14
  language: es
  reason: A gloss.
  find: Otro día estaba
  replace: Estaba
- { in: gospel:Luc 11:14, language: es, reason: A gloss., find: ' todas', replace: '' }
- { in: gospel:Luc 11:14, language: es, reason: A gloss., find: ' muy', replace: '' }
- in: gospel:Luc 11:15
  language: es
  reason: Misses the Latin.
  find: no faltaron allí algunos que
  replace: algunos de ellos
- in: gospel:Luc 11:16
  language: es
  reason: A gloss.
  find: ' que les hiciese ver'
  replace: ''
- in: gospel:Luc 11:16
  language: es
  reason: Misses the Latin.
  find: algún prodigio
  replace: una señal
- in: gospel:Luc 11:17
  language: es
  reason: A gloss.
  find: en partidos contrarios
  replace: contra sí mismo
- in: gospel:Luc 11:17
  language: es
  reason: A gloss.
  find: dividida en facciones camina a su ruina
  replace: caerá sobre otra
- { in: gospel:Luc 11:20, language: es, reason: A gloss., find: ' o virtud', replace: '' }
- { in: gospel:Luc 11:20, language: es, reason: A gloss., find: llegado ya, replace: llegado }
- in: gospel:Luc 11:21
  language: es
  reason: A gloss.
  find: ', bien armado,'
  replace: ', armado,'
- in: gospel:Luc 11:21
  language: es
  reason: The word now misleads.
  find: valiente
  replace: fuerte
- in: gospel:Luc 11:22
  language: es
  reason: Old spelling.
  find: mas valiente
  replace: más valiente
- { in: gospel:Luc 11:22, language: es, reason: A gloss., find: ' tanto', replace: '' }
- in: gospel:Luc 11:22
  language: es
  reason: The word now misleads.
  find: desarmará de todos sus arneses
  replace: quitará todas sus armas
- in: gospel:Luc 11:23
  language: es
  reason: Misses the Latin.
  find: por mí
  replace: conmigo
- in: gospel:Luc 11:24
  language: es
  reason: Misses the Latin.
  find: lugar donde reposar
  replace: reposo
- { in: gospel:Luc 11:25, language: es, reason: A gloss., find: ' bien', replace: '' }
- in: gospel:Luc 11:27
  language: es
  reason: Misses the Latin.
  find: exclamó
  replace: le dijo
- in: gospel:Luc 11:27
  language: es
  reason: Misses the Latin.
  find: alimentaron
  replace: amamantaron
- in: gospel:Luc 11:28
  language: es
  reason: Old spelling.
  find: mas bien
  replace: más bien
- in: gospel:Luc 11:28
  language: es
  reason: Misses the Latin.
  find: ponen en práctica
  replace: guardan
- { in: gospel:Luc 11:34, language: es, reason: A gloss., find: ' y sano', replace: '' }
- in: gospel:Luc 11:34
  language: es
  reason: Misses the Latin.
  find: Antorcha de tu cuerpo son tus ojos
  replace: Lámpara de tu cuerpo es tu ojo
- in: gospel:Luc 11:34
  language: es
  reason: Misses the Latin.
  find: estuviere puro
  replace: fuere sencillo
- in: gospel:Luc 11:34
  language: es
  reason: Misses the Latin.
  find: estuviere dañado
  replace: fuere malo
- in: gospel:Luc 11:35
  language: es
  reason: A gloss.
  find: ' o no se convierta en'
  replace: ''
- { in: gospel:Luc 11:36, language: es, reason: A gloss., find: todo lo demás, replace: todo }
- in: gospel:Luc 11:36
  language: es
  reason: Misses the Latin.
  find: antorcha
  replace: lámpara
- in: gospel:Luc 11:47
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- { in: gospel:Luc 11:47, language: es, reason: A gloss., find: ' mismos', replace: '' }
- in: gospel:Luc 11:48
  language: es
  reason: Misses the Latin.
  find: dais a conocer
  replace: dais testimonio de
- in: gospel:Luc 11:48
  language: es
  reason: Misses the Latin.
  find: los atentados
  replace: las obras
- in: gospel:Luc 11:49
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- in: gospel:Luc 11:50
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- { in: gospel:Luc 11:51, language: es, reason: A gloss., find: ' de hombres', replace: '' }
- { in: gospel:Luc 11:51, language: es, reason: A gloss., find: ' rigorosa', replace: '' }
- in: gospel:Luc 12:1
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Luc 12:2, language: es, reason: A gloss., find: ' al fin', replace: '' }
- { in: gospel:Luc 12:3, language: es, reason: A gloss., find: ' del día', replace: '' }
- { in: gospel:Luc 12:4, language: es, reason: A gloss., find: ' yo ahora', replace: '' }
- in: gospel:Luc 12:4
  language: es
  reason: Old spelling.
  find: hacer mas
  replace: hacer más
- in: gospel:Luc 12:5
  language: es
  reason: Old spelling.
  find: mostraros a quien
  replace: mostraros a quién
- in: gospel:Luc 12:6
  language: es
  reason: The word now misleads.
  find: cuartos
  replace: ases
- { in: gospel:Luc 12:7, language: es, reason: A gloss., find: ' que Dios os olvide', replace: '' }
- in: gospel:Luc 12:8
  language: es
  reason: A gloss.
  find: ' o reconocerá por suyo'
  replace: ''
- in: gospel:Luc 12:32
  language: es
  reason: A gloss.
  find: mi pequeñito
  replace: pequeñito
- { in: gospel:Luc 12:32, language: es, reason: A gloss., find: ' celestial', replace: '' }
- { in: gospel:Luc 12:32, language: es, reason: A gloss., find: ' eterno', replace: '' }
- { in: gospel:Luc 12:33, language: es, reason: A gloss., find: ', si es necesario,', replace: '' }
- in: gospel:Luc 12:33
  language: es
  reason: Misses the Latin.
  find: se echen a perder
  replace: envejezcan
- in: gospel:Luc 12:35
  language: es
  reason: A gloss.
  find: ya encendidas prontos a servir a vuestro Señor,
  replace: encendidas;
- { in: gospel:Luc 12:36, language: es, reason: A gloss., find: ' a la puerta', replace: '' }
- in: gospel:Luc 12:36
  language: es
  reason: Misses the Latin.
  find: criados
  replace: hombres
- { in: gospel:Luc 12:37, language: es, reason: A gloss., find: ' así', replace: '' }
- in: gospel:Luc 12:37
  language: es
  reason: Misses the Latin.
  find: arregazándose él su vestido
  replace: ciñéndose él
- in: gospel:Luc 12:37
  language: es
  reason: Misses the Latin.
  find: se pondrá a servirles
  replace: pasando les servirá
- { in: gospel:Luc 12:38, language: es, reason: A gloss., find: ' prontos', replace: '' }
- in: gospel:Luc 12:38
  language: es
  reason: The word now misleads.
  find: segunda vela
  replace: segunda vigilia
- { in: gospel:Luc 12:39, language: es, reason: A gloss., find: ' y forzasen', replace: '' }
- in: gospel:Luc 12:39
  language: es
  reason: Old spelling.
  find: familias
  replace: familia
- { in: gospel:Luc 12:40, language: es, reason: A gloss., find: ' siempre', replace: '' }
- in: gospel:Luc 12:40
  language: es
  reason: Misses the Latin.
  find: menos pensáis
  replace: no pensáis
- { in: gospel:Luc 13:7, language: es, reason: A gloss., find: ' seguidos', replace: '' }
- { in: gospel:Luc 13:7, language: es, reason: A gloss., find: ' en balde', replace: '' }
- in: gospel:Luc 13:9
  language: es
  reason: Misses the Latin.
  find: cuando no, entonces la harás cortar
  replace: si no, más adelante la cortarás
- in: gospel:Luc 13:10
  language: es
  reason: Misses the Latin.
  find: un día de sábado en la sinagoga
  replace: los sábados en la sinagoga de ellos
- in: gospel:Luc 13:11
  language: es
  reason: A gloss.
  find: causada de un maligno espíritu
  replace: causada de un espíritu
- in: gospel:Luc 13:11
  language: es
  reason: Old spelling.
  find: diez y ocho
  replace: dieciocho
- { in: gospel:Luc 13:13, language: es, reason: A gloss., find: ' gracias y', replace: '' }
- in: gospel:Luc 13:14
  language: es
  reason: Misses the Latin.
  find: podéis venir
  replace: venid, pues,
- in: gospel:Luc 13:16
  language: es
  reason: Old spelling.
  find: diez y ocho
  replace: dieciocho
- in: gospel:Luc 13:16
  language: es
  reason: Misses the Latin.
  find: será permitido
  replace: era preciso
- in: gospel:Luc 14:1
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Luc 14:1
  language: es
  reason: Misses the Latin.
  find: a comer
  replace: a comer pan
- in: gospel:Luc 14:2
  language: es
  reason: Misses the Latin.
  find: se puso
  replace: estaba
- in: gospel:Luc 14:3
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Luc 14:3
  language: es
  reason: Misses the Latin.
  find: vuelto a
  replace: respondiendo a
- { in: gospel:Luc 14:4, language: es, reason: A gloss., find: ' con solo tocarle', replace: '' }
- in: gospel:Luc 14:4
  language: es
  reason: Misses the Latin.
  find: habiendo tocado al hidrópico
  replace: tomándole
- { in: gospel:Luc 14:5, language: es, reason: A gloss., find: ' o pantano', replace: '' }
- in: gospel:Luc 14:5
  language: es
  reason: The word now misleads.
  find: luego
  replace: al instante
- in: gospel:Luc 14:6
  language: es
  reason: Misses the Latin.
  find: sabían qué responder
  replace: podían responderle
- { in: gospel:Luc 14:8, language: es, reason: Old spelling., find: de mas, replace: de más }
- in: gospel:Luc 14:8
  language: es
  reason: Misses the Latin.
  find: otro convidado
  replace: otro convidado por él,
- in: gospel:Luc 14:10
  language: es
  reason: Old spelling.
  find: mas arriba
  replace: más arriba
- in: gospel:Luc 14:17
  language: es
  reason: Misses the Latin.
  find: un criado
  replace: a su criado
- in: gospel:Luc 14:21
  language: es
  reason: Old spelling.
  find: familias
  replace: familia
- in: gospel:Luc 14:21
  language: es
  reason: The word now misleads.
  find: Sal luego
  replace: Sal pronto
- in: gospel:Luc 14:21
  language: es
  reason: A gloss.
  find: cuantos pobres
  replace: a los pobres
- { in: gospel:Luc 14:21, language: es, reason: A gloss., find: ' hallares', replace: '' }
- { in: gospel:Luc 14:22, language: es, reason: Old spelling., find: aun, replace: aún }
- in: gospel:Luc 14:23
  language: es
  reason: A gloss.
  find: impele a los que halles
  replace: impélelos
- { in: gospel:Luc 14:24, language: es, reason: A gloss., find: ' antes', replace: '' }
- in: gospel:Luc 14:24
  language: es
  reason: The word now misleads.
  find: protesto
  replace: digo
- in: gospel:Luc 14:26
  language: es
  reason: A gloss.
  find: ', o no ama menos que a mí,'
  replace: ''
- in: gospel:Luc 14:28
  language: es
  reason: Misses the Latin.
  find: echa primero despacio
  replace: se sienta primero a echar
- in: gospel:Luc 14:30
  language: es
  reason: A gloss.
  find: Ved ahí un hombre que
  replace: Este hombre
- in: gospel:Luc 14:31
  language: es
  reason: Misses the Latin.
  find: considera primero despacio,
  replace: se sienta primero a considerar
- in: gospel:Luc 14:33
  language: es
  reason: Old spelling.
  find: renuncia todo
  replace: renuncia a todo
- { in: gospel:Luc 14:35, language: es, reason: A gloss., find: ' como inútil', replace: '' }
- { in: gospel:Luc 14:35, language: es, reason: A gloss., find: ' bien a esto', replace: '' }
- in: gospel:Luc 14:35
  language: es
  reason: Misses the Latin.
  find: 'servir de estiércol: así es que se arroja'
  replace: el estercolero, sino que será arrojada
- in: gospel:Luc 14:35
  language: es
  reason: Misses the Latin.
  find: atienda
  replace: escuche
- in: gospel:Luc 15:1
  language: es
  reason: Misprint.
  find: publicanos,
  replace: publicanos
- in: gospel:Luc 15:2
  language: es
  reason: Old spelling.
  find: Fariseos y Escribas
  replace: fariseos y escribas
- { in: gospel:Luc 15:2, language: es, reason: A gloss., find: ' de eso', replace: '' }
- { in: gospel:Luc 15:5, language: es, reason: A gloss., find: ' muy', replace: '' }
- in: gospel:Luc 15:7
  language: es
  reason: Old spelling.
  find: mas fiesta
  replace: más fiesta
- { in: gospel:Luc 15:8, language: es, reason: A gloss., find: ' o reales de plata', replace: '' }
- { in: gospel:Luc 15:8, language: es, reason: A gloss., find: barre bien, replace: barre }
- in: gospel:Luc 15:8
  language: es
  reason: Misses the Latin.
  find: lo registra todo
  replace: busca con diligencia
- { in: gospel:Luc 15:9, language: es, reason: A gloss., find: que ya he, replace: que he }
- in: gospel:Luc 15:10
  language: es
  reason: Misses the Latin.
  find: harán fiesta
  replace: habrá gozo ante
- in: gospel:Luc 15:12
  language: es
  reason: Old spelling.
  find: mas mozo
  replace: más mozo
- in: gospel:Luc 15:13
  language: es
  reason: Old spelling.
  find: mas mozo
  replace: más mozo
- { in: gospel:Luc 15:13, language: es, reason: A gloss., find: muy remoto, replace: remoto }
- in: gospel:Luc 15:15
  language: es
  reason: Misses the Latin.
  find: De resultas púsose
  replace: Y fue, y púsose
- { in: gospel:Luc 15:16, language: es, reason: A gloss., find: ' con ansia', replace: '' }
- { in: gospel:Luc 15:16, language: es, reason: A gloss., find: ' y mondaduras', replace: '' }
- in: gospel:Luc 15:17
  language: es
  reason: A gloss.
  find: ¡Ay cuántos
  replace: ¡Cuántos
- { in: gospel:Luc 15:18, language: es, reason: A gloss., find: 'No: yo iré', replace: Yo iré }
- { in: gospel:Luc 15:18, language: es, reason: A gloss., find: Padre mío, replace: Padre }
- in: gospel:Luc 15:18
  language: es
  reason: Misses the Latin.
  find: contra ti
  replace: ante ti
- in: gospel:Luc 15:20
  language: es
  reason: A gloss.
  find: Con esta resolución se
  replace: Y se
- in: gospel:Luc 15:20
  language: es
  reason: A gloss.
  find: para la casa de
  replace: hacia
- in: gospel:Luc 15:20
  language: es
  reason: A gloss.
  find: le dio mil besos
  replace: le besó
- { in: gospel:Luc 15:21, language: es, reason: A gloss., find: Padre mío, replace: Padre }
- in: gospel:Luc 15:21
  language: es
  reason: Misses the Latin.
  find: contra ti
  replace: ante ti
- { in: gospel:Luc 15:22, language: es, reason: A gloss., find: ' por respuesta', replace: '' }
- { in: gospel:Luc 15:22, language: es, reason: A gloss., find: ' aquí luego', replace: '' }
- in: gospel:Luc 15:22
  language: es
  reason: A gloss.
  find: mas precioso que hay en casa
  replace: más precioso
- { in: gospel:Luc 15:24, language: es, reason: A gloss., find: ' con eso', replace: '' }
- { in: gospel:Luc 15:26, language: es, reason: Old spelling., find: venia, replace: venía }
- in: gospel:Luc 15:28
  language: es
  reason: A gloss.
  find: Al oír esto, indignose
  replace: Indignose
- { in: gospel:Luc 15:28, language: es, reason: Old spelling., find: a fuera, replace: afuera }
- in: gospel:Luc 15:29
  language: es
  reason: A gloss.
  find: Es bueno que tantos
  replace: Tantos
- in: gospel:Luc 15:29
  language: es
  reason: Misses the Latin.
  find: le replicó diciendo
  replace: replicó a su padre, diciendo
- in: gospel:Luc 15:29
  language: es
  reason: Misses the Latin.
  find: merendar
  replace: tener un banquete
- { in: gospel:Luc 15:30, language: es, reason: A gloss., find: ' luego', replace: '' }
- { in: gospel:Luc 15:31, language: es, reason: A gloss., find: Hijo mío, replace: Hijo }
- in: gospel:Luc 15:32
  language: es
  reason: A gloss.
  find: ya ves que era muy
  replace: era
- in: gospel:Luc 15:32
  language: es
  reason: Misses the Latin.
  find: se ha hallado
  replace: ha sido hallado
- { in: gospel:Luc 16:1, language: es, reason: A gloss., find: ' por la voz común', replace: '' }
- { in: gospel:Luc 16:3, language: es, reason: A gloss., find: ' de sus bienes', replace: '' }
- in: gospel:Luc 16:4
  language: es
  reason: A gloss.
  find: ' halle yo personas que'
  replace: ''
- in: gospel:Luc 16:6
  language: es
  reason: Misses the Latin.
  find: siéntate, y haz al instante otra de
  replace: siéntate pronto, y escribe
- { in: gospel:Luc 16:7, language: es, reason: A gloss., find: ' o cargas', replace: '' }
- { in: gospel:Luc 16:7, language: es, reason: A gloss., find: 'otra de ', replace: '' }
- in: gospel:Luc 16:8
  language: es
  reason: A gloss.
  find: Habiéndolo sabido el amo,
  replace: El amo
- in: gospel:Luc 16:8
  language: es
  reason: A gloss.
  find: ', o amadores del mundo,'
  replace: ''
- in: gospel:Luc 16:8
  language: es
  reason: Old spelling.
  find: mas sagaces
  replace: más sagaces
- in: gospel:Luc 16:8
  language: es
  reason: A gloss.
  find: ' o del Evangelio, en el negocio de su eterna salud'
  replace: ''
- in: gospel:Luc 16:8
  language: es
  reason: A gloss.
  find: infiel, no por su infidelidad, sino de que hubiese
  replace: infiel por haber
- in: gospel:Luc 16:8
  language: es
  reason: Misses the Latin.
  find: sus negocios
  replace: su generación
- { in: gospel:Luc 16:9, language: es, reason: A gloss., find: ', manantial', replace: '' }
- in: gospel:Luc 16:9
  language: es
  reason: Misses the Latin.
  find: seáis recibidos
  replace: os reciban
- { in: gospel:Luc 16:19, language: es, reason: A gloss., find: ' muy', replace: '' }
- in: gospel:Luc 16:20
  language: es
  reason: A gloss.
  find: Al mismo tiempo vivía
  replace: Y había
- { in: gospel:Luc 16:24, language: es, reason: A gloss., find: Padre mío, replace: Padre }
- in: gospel:Luc 16:24
  language: es
  reason: Misses the Latin.
  find: me abraso en estas llamas
  replace: soy atormentado en esta llama
- in: gospel:Luc 16:25
  language: es
  reason: Misses the Latin.
  find: al contrario
  replace: asimismo
- in: gospel:Luc 16:25
  language: es
  reason: Misses the Latin.
  find: y así este
  replace: mas este
- in: gospel:Luc 16:26
  language: es
  reason: Misses the Latin.
  find: abismo insondable
  replace: gran abismo
- in: gospel:Luc 16:28
  language: es
  reason: A gloss.
  find: ', por seguir mi mal ejemplo,'
  replace: ''
- in: gospel:Luc 16:28
  language: es
  reason: Misses the Latin.
  find: donde tengo
  replace: porque tengo
- in: gospel:Luc 16:28
  language: es
  reason: Misses the Latin.
  find: los aperciba
  replace: les dé testimonio
- in: gospel:Luc 16:29
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- { in: gospel:Luc 16:30, language: es, reason: A gloss., find: No basta esto, replace: No }
- in: gospel:Luc 16:31
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- in: gospel:Luc 17:11
  language: es
  reason: A gloss.
  find: las provincias de Samaria y de
  replace: Samaria y
- in: gospel:Luc 17:11
  language: es
  reason: Misses the Latin.
  find: atravesaba
  replace: atravesaba por medio de
- in: gospel:Luc 17:12
  language: es
  reason: Misprint.
  find: a los lejos
  replace: a lo lejos
- { in: gospel:Luc 17:13, language: es, reason: A gloss., find: ' nuestro', replace: '' }
- in: gospel:Luc 17:14
  language: es
  reason: Misses the Latin.
  find: curados
  replace: limpios
- in: gospel:Luc 17:16
  language: es
  reason: Misses the Latin.
  find: pecho por tierra
  replace: rostro en tierra
- { in: gospel:Luc 17:17, language: es, reason: A gloss., find: '¿Pues qué, no', replace: ¿No }
- in: gospel:Luc 17:17
  language: es
  reason: Misses the Latin.
  find: curados
  replace: limpiados
- in: gospel:Luc 18:9
  language: es
  reason: Misses the Latin.
  find: presumían de justos
  replace: confiaban en sí mismos como justos
- in: gospel:Luc 18:10
  language: es
  reason: Old spelling.
  find: Fariseo
  replace: fariseo
- { in: gospel:Luc 18:10, language: es, reason: A gloss., find: ' o alcabalero', replace: '' }
- in: gospel:Luc 18:11
  language: es
  reason: Old spelling.
  find: Fariseo
  replace: fariseo
- { in: gospel:Luc 18:13, language: es, reason: A gloss., find: Dios mío, replace: Oh Dios }
- in: gospel:Luc 18:13
  language: es
  reason: Misses the Latin.
  find: osaba
  replace: quería
- in: gospel:Luc 18:14
  language: es
  reason: A gloss.
  find: declaro pues,
  replace: declaro
- in: gospel:Luc 18:14
  language: es
  reason: Misses the Latin.
  find: volvió
  replace: bajó
- { in: gospel:Luc 18:31, language: es, reason: Old spelling., find: a parte, replace: aparte }
- { in: gospel:Luc 18:31, language: es, reason: A gloss., find: ' apóstoles', replace: '' }
- in: gospel:Luc 18:31
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- in: gospel:Luc 18:34
  language: es
  reason: Misses the Latin.
  find: desconocido
  replace: oculto
- in: gospel:Luc 18:34
  language: es
  reason: Misses the Latin.
  find: la significación de las palabras dichas
  replace: lo que se decía
- in: gospel:Luc 18:36
  language: es
  reason: A gloss.
  find: novedad era aquella
  replace: era aquello
- in: gospel:Luc 18:37
  language: es
  reason: A gloss.
  find: ' por allí de camino'
  replace: ''
- in: gospel:Luc 18:37
  language: es
  reason: Old spelling.
  find: nazareno
  replace: Nazareno
- { in: gospel:Luc 18:38, language: es, reason: A gloss., find: ' al punto', replace: '' }
- in: gospel:Luc 18:39
  language: es
  reason: Old spelling.
  find: mucho mas
  replace: mucho más
- in: gospel:Luc 18:42
  language: es
  reason: A gloss.
  find: Tenla, y sábete que
  replace: Tenla;
- { in: gospel:Luc 19:2, language: es, reason: A gloss., find: ' muy', replace: '' }
- { in: gospel:Luc 19:2, language: es, reason: A gloss., find: ' o jefe', replace: '' }
- { in: gospel:Luc 19:3, language: es, reason: Old spelling., find: hacia, replace: hacía }
- { in: gospel:Luc 19:3, language: es, reason: A gloss., find: ' muy', replace: '' }
- in: gospel:Luc 19:4
  language: es
  reason: A gloss.
  find: ' o higuera silvestre'
  replace: ''
- in: gospel:Luc 19:5
  language: es
  reason: The word now misleads.
  find: baja luego
  replace: baja aprisa
- in: gospel:Luc 19:7
  language: es
  reason: Misses the Latin.
  find: de mala vida
  replace: pecador
- { in: gospel:Luc 19:8, language: es, reason: A gloss., find: ' desde ahora', replace: '' }
- { in: gospel:Luc 19:8, language: es, reason: A gloss., find: tantos mas, replace: tantos }
- in: gospel:Luc 19:8
  language: es
  reason: Misses the Latin.
  find: puesto en presencia del Señor, le dijo
  replace: puesto en pie, dijo al Señor
- in: gospel:Luc 19:8
  language: es
  reason: Misses the Latin.
  find: voy a restituir
  replace: restituyo
- { in: gospel:Luc 19:9, language: es, reason: A gloss., find: ' de la fe', replace: '' }
- in: gospel:Luc 19:9
  language: es
  reason: A gloss.
  find: Ciertamente que el
  replace: El
- { in: gospel:Luc 19:12, language: es, reason: A gloss., find: ' la investidura de', replace: '' }
- { in: gospel:Luc 19:12, language: es, reason: A gloss., find: ' con ella', replace: '' }
- { in: gospel:Luc 19:13, language: es, reason: A gloss., find: 'Con cuyo motivo,', replace: Y }
- { in: gospel:Luc 19:13, language: es, reason: A gloss., find: ' con ellas', replace: '' }
- in: gospel:Luc 19:13
  language: es
  reason: A gloss.
  find: minas o marcos de plata
  replace: marcos de plata
- { in: gospel:Luc 19:14, language: es, reason: A gloss., find: Es de saber que, replace: Mas }
- in: gospel:Luc 19:14
  language: es
  reason: The word now misleads.
  find: naturales
  replace: conciudadanos
- in: gospel:Luc 19:15
  language: es
  reason: A gloss.
  find: vuelto recibida la investidura del
  replace: vuelto, recibido el
- { in: gospel:Luc 19:15, language: es, reason: A gloss., find: ' luego', replace: '' }
- { in: gospel:Luc 19:20, language: es, reason: A gloss., find: ' de plata', replace: '' }
- { in: gospel:Luc 19:21, language: es, reason: A gloss., find: ' de un natural', replace: '' }
- { in: gospel:Luc 19:22, language: es, reason: Old spelling., find: sabias, replace: sabías }
- { in: gospel:Luc 19:22, language: es, reason: A gloss., find: ' duro y', replace: '' }
- in: gospel:Luc 19:22
  language: es
  reason: Misses the Latin.
  find: condeno
  replace: juzgo
- { in: gospel:Luc 19:26, language: es, reason: A gloss., find: ', respondió Jesús,', replace: '' }
- { in: gospel:Luc 19:26, language: es, reason: A gloss., find: ' parece que', replace: '' }
- in: gospel:Luc 19:26
  language: es
  reason: Misses the Latin.
  find: se hará rico
  replace: tendrá en abundancia
- { in: gospel:Luc 19:42, language: es, reason: A gloss., find: ' o felicidad', replace: '' }
- in: gospel:Luc 19:42
  language: es
  reason: A gloss.
  find: este día que se te ha dado
  replace: este tu día
- in: gospel:Luc 19:43
  language: es
  reason: A gloss.
  find: La lástima es que
  replace: Porque
- { in: gospel:Luc 19:43, language: es, reason: A gloss., find: ' de contramuro', replace: '' }
- in: gospel:Luc 19:43
  language: es
  reason: Misses the Latin.
  find: circunvalarán
  replace: cercarán de trincheras
- in: gospel:Luc 19:44
  language: es
  reason: A gloss.
  find: tendrás encerrados
  replace: están
- in: gospel:Luc 19:44
  language: es
  reason: A gloss.
  find: en que Dios te ha visitado
  replace: de tu visitación
- in: gospel:Luc 19:46
  language: es
  reason: Old spelling.
  find: Mi Casa
  replace: Mi casa
- in: gospel:Luc 19:47
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- { in: gospel:Luc 21:9, language: es, reason: A gloss., find: ' es verdad que', replace: '' }
- { in: gospel:Luc 21:9, language: es, reason: A gloss., find: ' por eso', replace: '' }
- in: gospel:Luc 21:9
  language: es
  reason: The word now misleads.
  find: luego el fin
  replace: en seguida el fin
- in: gospel:Luc 21:10
  language: es
  reason: Misses the Latin.
  find: añadió él
  replace: les decía
- in: gospel:Luc 21:11
  language: es
  reason: Misses the Latin.
  find: prodigios extraordinarios
  replace: grandes señales
- in: gospel:Luc 21:12
  language: es
  reason: A gloss.
  find: a el tribunal de
  replace: ante
- { in: gospel:Luc 21:13, language: es, reason: A gloss., find: ' de mí', replace: '' }
- { in: gospel:Luc 21:14, language: es, reason: A gloss., find: ' la máxima de', replace: '' }
- in: gospel:Luc 21:15
  language: es
  reason: Misses the Latin.
  find: pondré las palabras en vuestra boca
  replace: os daré una boca
- { in: gospel:Luc 21:16, language: es, reason: A gloss., find: ' lo que es mas,', replace: '' }
- { in: gospel:Luc 21:16, language: es, reason: A gloss., find: ' a los magistrados', replace: '' }
- { in: gospel:Luc 21:16, language: es, reason: A gloss., find: ' mismos', replace: '' }
- in: gospel:Luc 21:17
  language: es
  reason: Misses the Latin.
  find: de suerte que
  replace: y
- in: gospel:Luc 21:19
  language: es
  reason: Misses the Latin.
  find: salvaréis
  replace: poseeréis
- { in: gospel:Luc 21:25, language: es, reason: A gloss., find: ' empero antes', replace: '' }
- { in: gospel:Luc 21:25, language: es, reason: A gloss., find: ' y atónitas', replace: '' }
- in: gospel:Luc 21:25
  language: es
  reason: Misses the Latin.
  find: el estruendo
  replace: el confuso estruendo
- in: gospel:Luc 21:26
  language: es
  reason: A gloss.
  find: ', o esferas celestes,'
  replace: ''
- in: gospel:Luc 21:26
  language: es
  reason: Misses the Latin.
  find: de sobresalto, por las
  replace: de expectación por las
- in: gospel:Luc 21:26
  language: es
  reason: Misses the Latin.
  find: estarán bambaleando
  replace: serán conmovidas
- { in: gospel:Luc 21:27, language: es, reason: A gloss., find: ' será cuando', replace: '' }
- in: gospel:Luc 21:28
  language: es
  reason: A gloss.
  find: Como quiera, vosotros fieles discípulos míos,
  replace: Mas vosotros,
- in: gospel:Luc 21:28
  language: es
  reason: A gloss.
  find: ' estad de buen ánimo,'
  replace: ''
- in: gospel:Luc 21:28
  language: es
  reason: Misses the Latin.
  find: abrid los ojos
  replace: mirad
- { in: gospel:Luc 21:32, language: es, reason: A gloss., find: ' lo dicho', replace: '' }
- { in: gospel:Luc 22:24, language: es, reason: Old spelling., find: seria, replace: sería }
- in: gospel:Luc 22:24
  language: es
  reason: A gloss.
  find: ', al establecerse el reino del Mesías'
  replace: ''
- { in: gospel:Luc 22:27, language: es, reason: A gloss., find: ' comiendo', replace: '' }
- { in: gospel:Luc 22:27, language: es, reason: A gloss., find: ' claro que', replace: '' }
- { in: gospel:Luc 22:28, language: es, reason: A gloss., find: ' constantemente', replace: '' }
- in: gospel:Luc 22:28
  language: es
  reason: Misses the Latin.
  find: tribulaciones
  replace: tentaciones
- { in: gospel:Luc 22:29, language: es, reason: A gloss., find: ' celestial', replace: '' }
- { in: gospel:Luc 22:29, language: es, reason: Misprint., find: a mí., replace: 'a mí,' }
- { in: gospel:Luc 22:29, language: es, reason: A gloss., find: por eso yo, replace: y yo }
- { in: gospel:Luc 22:30, language: es, reason: Misprint., find: Para que, replace: para que }
- in: gospel:Luc 22:39
  language: es
  reason: A gloss.
  find: ', acabada la cena,'
  replace: ','
- { in: gospel:Luc 22:39, language: es, reason: A gloss., find: ' para orar', replace: '' }
- in: gospel:Luc 22:39
  language: es
  reason: Old spelling.
  find: Monte de los olivos
  replace: monte de los Olivos
- in: gospel:Luc 22:40
  language: es
  reason: Misses the Latin.
  find: caigáis
  replace: entréis
- { in: gospel:Luc 22:41, language: es, reason: Old spelling., find: hacia, replace: hacía }
- { in: gospel:Luc 22:42, language: es, reason: A gloss., find: Padre mío, replace: Padre }
- in: gospel:Luc 22:43
  language: es
  reason: Old spelling.
  find: intensión
  replace: intensidad
- in: gospel:Luc 22:46
  language: es
  reason: Misses the Latin.
  find: caer en
  replace: entrar en
- { in: gospel:Luc 22:49, language: es, reason: Misprint., find: 'Jesús, lo', replace: Jesús lo }
- { in: gospel:Luc 22:51, language: es, reason: A gloss., find: dijo luego, replace: dijo }
- in: gospel:Luc 22:51
  language: es
  reason: A gloss.
  find: habiendo tocado la oreja del herido
  replace: habiéndole tocado la oreja
- { in: gospel:Luc 22:52, language: es, reason: A gloss., find: ' armados', replace: '' }
- in: gospel:Luc 22:52
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- in: gospel:Luc 22:52
  language: es
  reason: Misses the Latin.
  find: venían contra
  replace: habían venido a
- in: gospel:Luc 22:53
  language: es
  reason: The word now misleads.
  find: nunca me habéis echado la mano
  replace: no extendisteis las manos contra mí
- { in: gospel:Luc 22:54, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Luc 22:56
  language: es
  reason: Misses the Latin.
  find: aquel hombre
  replace: él
- { in: gospel:Luc 22:58, language: es, reason: A gloss., find: 'Sí, tú', replace: Tú }
- { in: gospel:Luc 22:59, language: es, reason: A gloss., find: ' se ve que', replace: '' }
- in: gospel:Luc 22:59
  language: es
  reason: A gloss.
  find: aseguraba lo mismo
  replace: aseguraba
- in: gospel:Luc 22:60
  language: es
  reason: Misses the Latin.
  find: no entiendo
  replace: no sé
- { in: gospel:Luc 22:61, language: es, reason: A gloss., find: acordó luego, replace: acordó }
- { in: gospel:Luc 22:62, language: es, reason: Old spelling., find: a fuera, replace: afuera }
- { in: gospel:Luc 22:63, language: es, reason: A gloss., find: ' atado', replace: '' }
- in: gospel:Luc 22:66
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- { in: gospel:Luc 22:66, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- in: gospel:Luc 22:66
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- in: gospel:Luc 22:69
  language: es
  reason: A gloss.
  find: después de lo que veis ahora
  replace: después de esto
- in: gospel:Luc 22:70
  language: es
  reason: A gloss.
  find: Así es, que yo soy como vosotros decís
  replace: Vosotros decís que yo soy
- { in: gospel:Luc 22:71, language: es, reason: A gloss., find: ' buscar', replace: '' }
- in: gospel:Luc 22:71
  language: es
  reason: Old grammar, now misread.
  find: Qué necesitamos
  replace: Para qué necesitamos
- { in: gospel:Luc 23:1, language: es, reason: A gloss., find: ' luego', replace: '' }
- in: gospel:Luc 23:1
  language: es
  reason: The word now misleads.
  find: todo aquel congreso
  replace: toda la multitud de ellos
- in: gospel:Luc 23:2
  language: es
  reason: A gloss.
  find: o el ungido rey de Israel
  replace: rey
- in: gospel:Luc 23:3
  language: es
  reason: A gloss.
  find: Así es como tú dices
  replace: Tú lo dices
- in: gospel:Luc 23:5
  language: es
  reason: Old spelling.
  find: mas y mas
  replace: más y más
- in: gospel:Luc 23:5
  language: es
  reason: Misses the Latin.
  find: ' con la doctrina que va sembrando'
  replace: ', enseñando'
- { in: gospel:Luc 23:8, language: es, reason: Old spelling., find: hacia, replace: hacía }
- { in: gospel:Luc 23:8, language: es, reason: A gloss., find: ' con esta ocasión', replace: '' }
- in: gospel:Luc 23:10
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Luc 23:11
  language: es
  reason: Misses the Latin.
  find: todos los de su séquito
  replace: su ejército
- { in: gospel:Luc 23:15, language: es, reason: A gloss., find: ' por el hecho', replace: '' }
- in: gospel:Luc 23:15
  language: es
  reason: Misses the Latin.
  find: se ve que no le juzgó
  replace: he aquí que nada se le ha probado
- { in: gospel:Luc 23:17, language: es, reason: A gloss., find: a un reo, replace: a uno }
- { in: gospel:Luc 23:17, language: es, reason: A gloss., find: ' de la Pascua', replace: '' }
- { in: gospel:Luc 23:17, language: es, reason: A gloss., find: ' la celebridad de', replace: '' }
- { in: gospel:Luc 23:26, language: es, reason: A gloss., find: ' al suplicio', replace: '' }
- { in: gospel:Luc 23:26, language: es, reason: Old spelling., find: venia, replace: venía }
- in: gospel:Luc 23:26
  language: es
  reason: Misprint.
  find: Simón natural
  replace: Simón, natural
- { in: gospel:Luc 23:29, language: es, reason: A gloss., find: dichosos los, replace: los }
- { in: gospel:Luc 23:29, language: es, reason: A gloss., find: ' presto', replace: '' }
- in: gospel:Luc 23:29
  language: es
  reason: Misses the Latin.
  find: concibieron
  replace: engendraron
- in: gospel:Luc 23:30
  language: es
  reason: Misses the Latin.
  find: Sepultadnos
  replace: Cubridnos
- { in: gospel:Luc 23:33, language: es, reason: A gloss., find: ' u Osario', replace: '' }
- { in: gospel:Luc 23:33, language: es, reason: A gloss., find: ' con él', replace: '' }
- { in: gospel:Luc 23:34, language: es, reason: A gloss., find: Padre mío, replace: Padre }
- in: gospel:Luc 23:35
  language: es
  reason: A gloss.
  find: lo estaba mirando todo
  replace: estaba mirando
- in: gospel:Luc 23:35
  language: es
  reason: A gloss.
  find: sálvese pues
  replace: sálvese
- { in: gospel:Luc 23:35, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- in: gospel:Luc 23:37
  language: es
  reason: Misses the Latin.
  find: ponte en salvo
  replace: sálvate a ti mismo
- in: gospel:Luc 23:38
  language: es
  reason: A gloss.
  find: la cabeza de Jesús
  replace: él
- { in: gospel:Luc 23:38, language: es, reason: A gloss., find: ', que decía:', replace: ':' }
- { in: gospel:Luc 23:39, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Luc 23:40, language: es, reason: A gloss., find: '¿Cómo, ni', replace: ¿Ni }
- in: gospel:Luc 23:41
  language: es
  reason: Misses the Latin.
  find: pagamos la pena merecida por nuestros delitos
  replace: recibimos lo que merecen nuestros hechos
- { in: gospel:Luc 23:44, language: es, reason: A gloss., find: ' o el mediodía', replace: '' }
- { in: gospel:Luc 23:46, language: es, reason: A gloss., find: Padre mío, replace: Padre }
- { in: gospel:Luc 23:46, language: es, reason: A gloss., find: muy grande, replace: grande }
- in: gospel:Luc 23:48
  language: es
  reason: The word now misleads.
  find: todo aquel concurso
  replace: toda la multitud
- in: gospel:Luc 23:48
  language: es
  reason: Misses the Latin.
  find: considerando lo que había pasado
  replace: viendo lo que pasaba
- { in: gospel:Luc 23:49, language: es, reason: A gloss., find: ' al mismo tiempo', replace: '' }
- { in: gospel:Luc 24:15, language: es, reason: Misprint., find: él mismo, replace: el mismo }
- { in: gospel:Luc 24:16, language: es, reason: A gloss., find: ' como', replace: '' }
- { in: gospel:Luc 24:17, language: es, reason: A gloss., find: ' tan', replace: '' }
- in: gospel:Luc 24:18
  language: es
  reason: Misses the Latin.
  find: tan extranjero en Jerusalén, que no
  replace: extranjero en Jerusalén, y no
- in: gospel:Luc 24:19
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- in: gospel:Luc 24:19
  language: es
  reason: Old spelling.
  find: nazareno
  replace: Nazareno
- { in: gospel:Luc 24:20, language: es, reason: A gloss., find: ' a Pilato', replace: '' }
- { in: gospel:Luc 24:21, language: es, reason: A gloss., find: ' no obstante,', replace: '' }
- in: gospel:Luc 24:23
  language: es
  reason: Misses the Latin.
  find: les han asegurado
  replace: dicen
- { in: gospel:Luc 24:24, language: es, reason: A gloss., find: Con eso, replace: Y }
- in: gospel:Luc 24:25
  language: es
  reason: A gloss.
  find: ya los Profetas
  replace: los profetas
- { in: gospel:Luc 24:26, language: es, reason: A gloss., find: 'Pues que, ¿por', replace: ¿Por }
- { in: gospel:Luc 24:26, language: es, reason: A gloss., find: ' todas', replace: '' }
- in: gospel:Luc 24:26
  language: es
  reason: Misses the Latin.
  find: conveniente
  replace: necesario
- { in: gospel:Luc 24:27, language: es, reason: A gloss., find: ' discurriendo', replace: '' }
- in: gospel:Luc 24:27
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- { in: gospel:Luc 24:31, language: es, reason: A gloss., find: ' de repente', replace: '' }
- { in: gospel:Luc 24:33, language: es, reason: A gloss., find: ' apóstoles', replace: '' }
- { in: gospel:Luc 24:36, language: es, reason: A gloss., find: ' de repente', replace: '' }
- in: gospel:Luc 24:38
  language: es
  reason: Misses the Latin.
  find: dais lugar en vuestro corazón a tales
  replace: suben a vuestro corazón tales
- { in: gospel:Luc 24:41, language: es, reason: Old spelling., find: aun no, replace: aún no }
- { in: gospel:Luc 24:41, language: es, reason: A gloss., find: ' como estaban', replace: '' }
- in: gospel:Luc 24:44
  language: es
  reason: Old spelling.
  find: aun con
  replace: aún con
- in: gospel:Luc 24:44
  language: es
  reason: Misses the Latin.
  find: Ved ahí lo que
  replace: Estas son las palabras que
- { in: gospel:Luc 24:46, language: es, reason: A gloss., find: estaba ya, replace: estaba }
- { in: gospel:Luc 24:46, language: es, reason: Old spelling., find: tercero, replace: tercer }
