- { in: gospel:Ioann 1:1, language: es, reason: A gloss., find: era ya, replace: era }
- in: gospel:Ioann 1:1
  language: es
  reason: Misses the Latin.
  find: estaba en Dios
  replace: estaba con Dios
- in: gospel:Ioann 1:2
  language: es
  reason: Misses the Latin.
  find: en Dios
  replace: con Dios
- { in: gospel:Ioann 1:5, language: es, reason: A gloss., find: esta luz, replace: la luz }
- in: gospel:Ioann 1:5
  language: es
  reason: Misses the Latin.
  find: recibido
  replace: comprendido
- { in: gospel:Ioann 1:8, language: es, reason: A gloss., find: de aquel que era, replace: de }
- { in: gospel:Ioann 1:9, language: es, reason: A gloss., find: El Verbo era, replace: Era }
- { in: gospel:Ioann 1:9, language: es, reason: A gloss., find: ' cuanto es de sí', replace: '' }
- { in: gospel:Ioann 1:10, language: es, reason: A gloss., find: ' con todo', replace: '' }
- { in: gospel:Ioann 1:13, language: es, reason: Misprint., find: sangre;, replace: 'sangre,' }
- { in: gospel:Ioann 1:13, language: es, reason: A gloss., find: ' por la gracia', replace: '' }
- in: gospel:Ioann 1:13
  language: es
  reason: Misses the Latin.
  find: no nacen
  replace: no nacieron
- in: gospel:Ioann 1:13
  language: es
  reason: Misses the Latin.
  find: que nacen
  replace: que nacieron
- { in: gospel:Ioann 1:14, language: es, reason: A gloss., find: ' para eso', replace: '' }
- in: gospel:Ioann 1:14
  language: es
  reason: A gloss.
  find: cual el Unigénito debía recibir
  replace: cual del Unigénito
- { in: gospel:Ioann 1:20, language: es, reason: A gloss., find: ' la verdad', replace: '' }
- { in: gospel:Ioann 1:20, language: es, reason: A gloss., find: no la negó, replace: no negó }
- { in: gospel:Ioann 1:20, language: es, reason: A gloss., find: ' claramente', replace: '' }
- in: gospel:Ioann 1:20
  language: es
  reason: The word now misleads.
  find: antes protestó
  replace: y confesó
- in: gospel:Ioann 1:21
  language: es
  reason: Misses the Latin.
  find: ¿Pues quién eres? le dijeron
  replace: ¿Pues qué? le preguntaron
- { in: gospel:Ioann 1:23, language: es, reason: A gloss., find: ' entonces', replace: '' }
- in: gospel:Ioann 1:23
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- in: gospel:Ioann 1:24
  language: es
  reason: A gloss.
  find: Es de saber que los
  replace: Los
- { in: gospel:Ioann 1:24, language: es, reason: A gloss., find: ' de la secta', replace: '' }
- in: gospel:Ioann 1:24
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Ioann 1:25, language: es, reason: A gloss., find: ' de nuevo', replace: '' }
- in: gospel:Ioann 1:25
  language: es
  reason: Misses the Latin.
  find: cómo bautizas
  replace: por qué bautizas
- { in: gospel:Ioann 1:28, language: es, reason: A gloss., find: Todo esto, replace: Esto }
- in: gospel:Ioann 1:28
  language: es
  reason: A gloss.
  find: Betania la que está
  replace: Betania,
- { in: gospel:Ioann 1:29, language: es, reason: Old spelling., find: venia, replace: venía }
- { in: gospel:Ioann 1:29, language: es, reason: Misprint., find: cordero, replace: Cordero }
- { in: gospel:Ioann 1:30, language: es, reason: A gloss., find: era ya, replace: era }
- { in: gospel:Ioann 1:31, language: es, reason: A gloss., find: ' personalmente', replace: '' }
- { in: gospel:Ioann 1:31, language: es, reason: A gloss., find: ' por Mesías', replace: '' }
- in: gospel:Ioann 1:31
  language: es
  reason: Misses the Latin.
  find: reconocido
  replace: manifestado
- { in: gospel:Ioann 1:32, language: es, reason: A gloss., find: ' entonces', replace: '' }
- { in: gospel:Ioann 1:32, language: es, reason: A gloss., find: ' de Jesús', replace: '' }
- { in: gospel:Ioann 1:32, language: es, reason: A gloss., find: ' santo', replace: '' }
- { in: gospel:Ioann 1:33, language: es, reason: A gloss., find: ' antes', replace: '' }
- in: gospel:Ioann 1:33
  language: es
  reason: A gloss.
  find: baja el Espíritu santo
  replace: baja el Espíritu
- in: gospel:Ioann 1:33
  language: es
  reason: Misprint.
  find: con el Espíritu santo
  replace: con el Espíritu Santo
- { in: gospel:Ioann 1:34, language: es, reason: A gloss., find: ' por eso', replace: '' }
- in: gospel:Ioann 1:34
  language: es
  reason: Misses the Latin.
  find: doy
  replace: he dado
- in: gospel:Ioann 1:40
  language: es
  reason: Misprint.
  find: Andrés hermano
  replace: Andrés, hermano
- in: gospel:Ioann 1:42
  language: es
  reason: Misprint.
  find: Simón hijo
  replace: Simón, hijo
- { in: gospel:Ioann 2:4, language: es, reason: Old spelling., find: aun, replace: aún }
- { in: gospel:Ioann 2:5, language: es, reason: A gloss., find: ' entonces', replace: '' }
- in: gospel:Ioann 2:5
  language: es
  reason: Misses the Latin.
  find: lo que él os dirá
  replace: todo lo que él os diga
- { in: gospel:Ioann 2:6, language: es, reason: A gloss., find: ' destinadas', replace: '' }
- { in: gospel:Ioann 2:8, language: es, reason: A gloss., find: ' en algún vaso', replace: '' }
- { in: gospel:Ioann 2:8, language: es, reason: A gloss., find: llevadle, replace: llevad }
- in: gospel:Ioann 2:8
  language: es
  reason: Misses the Latin.
  find: Hiciéronlo así
  replace: Y se lo llevaron
- { in: gospel:Ioann 2:9, language: es, reason: Old spelling., find: sabia, replace: sabía }
- { in: gospel:Ioann 2:9, language: es, reason: Misprint., find: sacado;, replace: 'sacado,' }
- { in: gospel:Ioann 2:10, language: es, reason: A gloss., find: ' los convidados', replace: '' }
- in: gospel:Ioann 2:10
  language: es
  reason: Old spelling.
  find: mas flojo
  replace: más flojo
- in: gospel:Ioann 2:10
  language: es
  reason: Misses the Latin.
  find: vino mejor
  replace: vino bueno
- { in: gospel:Ioann 2:11, language: es, reason: A gloss., find: Así en, replace: En }
- in: gospel:Ioann 2:11
  language: es
  reason: A gloss.
  find: creyeron mas
  replace: creyeron
- { in: gospel:Ioann 2:13, language: es, reason: A gloss., find: Estaba ya, replace: Estaba }
- in: gospel:Ioann 2:14
  language: es
  reason: A gloss.
  find: sentados en sus mesas;
  replace: sentados,
- { in: gospel:Ioann 2:16, language: es, reason: A gloss., find: ' hasta', replace: '' }
- { in: gospel:Ioann 2:16, language: es, reason: Misprint., find: Casa, replace: casa }
- in: gospel:Ioann 2:16
  language: es
  reason: The word now misleads.
  find: tráfico
  replace: negocio
- { in: gospel:Ioann 2:18, language: es, reason: A gloss., find: ' de tu autoridad', replace: '' }
- in: gospel:Ioann 2:19
  language: es
  reason: Misses the Latin.
  find: reedificaré
  replace: levantaré
- { in: gospel:Ioann 2:21, language: es, reason: A gloss., find: él les, replace: él }
- { in: gospel:Ioann 2:22, language: es, reason: A gloss., find: ' con mas viva fe', replace: '' }
- in: gospel:Ioann 2:22
  language: es
  reason: A gloss.
  find: lo dijo por esto
  replace: dijo esto
- { in: gospel:Ioann 2:23, language: es, reason: Old spelling., find: hacia, replace: hacía }
- in: gospel:Ioann 2:24
  language: es
  reason: A gloss.
  find: conocía bien
  replace: conocía
- in: gospel:Ioann 2:24
  language: es
  reason: Misses the Latin.
  find: Verdad es que
  replace: Pero
- { in: gospel:Ioann 2:25, language: es, reason: A gloss., find: ' o le informase', replace: '' }
- { in: gospel:Ioann 2:25, language: es, reason: Old spelling., find: sabia, replace: sabía }
- in: gospel:Ioann 2:25
  language: es
  reason: Misses the Latin.
  find: hay dentro de cada
  replace: había en el
- in: gospel:Ioann 3:1
  language: es
  reason: A gloss.
  find: de la secta de los Fariseos
  replace: de los fariseos
- in: gospel:Ioann 3:2
  language: es
  reason: A gloss.
  find: Dios para instruirnos
  replace: Dios
- in: gospel:Ioann 3:3
  language: es
  reason: A gloss.
  find: Pues en verdad
  replace: En verdad
- in: gospel:Ioann 3:3
  language: es
  reason: A gloss.
  find: Dios, o tener parte en él
  replace: Dios
- in: gospel:Ioann 3:5
  language: es
  reason: A gloss.
  find: por el bautismo del agua, y la gracia del
  replace: del agua y del
- { in: gospel:Ioann 3:5, language: es, reason: Misprint., find: santo, replace: Santo }
- in: gospel:Ioann 3:6
  language: es
  reason: A gloss.
  find: espíritu o espiritual
  replace: espíritu
- in: gospel:Ioann 3:6
  language: es
  reason: Old spelling.
  find: del espíritu
  replace: del Espíritu
- { in: gospel:Ioann 3:7, language: es, reason: A gloss., find: Por tanto no, replace: No }
- in: gospel:Ioann 3:8
  language: es
  reason: A gloss.
  find: Pues el espíritu o el aire
  replace: El Espíritu
- in: gospel:Ioann 3:8
  language: es
  reason: Old spelling.
  find: del espíritu
  replace: del Espíritu
- in: gospel:Ioann 3:11
  language: es
  reason: A gloss.
  find: sabemos bien
  replace: sabemos
- in: gospel:Ioann 3:11
  language: es
  reason: A gloss.
  find: vosotros con todo
  replace: vosotros
- { in: gospel:Ioann 3:13, language: es, reason: A gloss., find: Ello es así que, replace: Y }
- in: gospel:Ioann 3:13
  language: es
  reason: A gloss.
  find: cielo, a saber,
  replace: cielo,
- in: gospel:Ioann 3:14
  language: es
  reason: A gloss.
  find: serpiente de bronce
  replace: serpiente
- in: gospel:Ioann 3:14
  language: es
  reason: Old spelling.
  find: Desierto
  replace: desierto
- in: gospel:Ioann 3:16
  language: es
  reason: A gloss.
  find: no paró hasta dar
  replace: dio
- in: gospel:Ioann 3:16
  language: es
  reason: Misses the Latin.
  find: vivan
  replace: tengan
- in: gospel:Ioann 3:17
  language: es
  reason: Misses the Latin.
  find: condenar
  replace: juzgar
- in: gospel:Ioann 3:18
  language: es
  reason: Misses the Latin.
  find: es condenado
  replace: es juzgado
- in: gospel:Ioann 3:18
  language: es
  reason: Misses the Latin.
  find: tiene hecha la condena
  replace: está juzgado
- in: gospel:Ioann 3:19
  language: es
  reason: A gloss.
  find: de condenación consiste,
  replace: consiste
- in: gospel:Ioann 3:19
  language: es
  reason: Old spelling.
  find: mas las tinieblas,
  replace: más las tinieblas
- { in: gospel:Ioann 3:21, language: es, reason: A gloss., find: ' le inspira', replace: '' }
- in: gospel:Ioann 3:21
  language: es
  reason: Misses the Latin.
  find: vean como que
  replace: vean, porque
- in: gospel:Ioann 3:21
  language: es
  reason: Misses the Latin.
  find: según Dios
  replace: en Dios
- { in: gospel:Ioann 4:5, language: es, reason: A gloss., find: ' o Siquem', replace: '' }
- { in: gospel:Ioann 4:6, language: es, reason: A gloss., find: ' el pozo llamado', replace: '' }
- { in: gospel:Ioann 4:6, language: es, reason: A gloss., find: ' a descansar', replace: '' }
- in: gospel:Ioann 4:6
  language: es
  reason: A gloss.
  find: el brocal de este
  replace: el
- in: gospel:Ioann 4:6
  language: es
  reason: A gloss.
  find: Era ya cerca la
  replace: Era cerca de la
- { in: gospel:Ioann 4:7, language: es, reason: A gloss., find: ' entonces', replace: '' }
- in: gospel:Ioann 4:7
  language: es
  reason: Misprint.
  find: samaritana,
  replace: samaritana
- in: gospel:Ioann 4:8
  language: es
  reason: A gloss.
  find: Es de advertir que sus
  replace: Sus
- { in: gospel:Ioann 4:9, language: es, reason: A gloss., find: se avienen o, replace: se }
- in: gospel:Ioann 4:11
  language: es
  reason: Old spelling.
  find: con que
  replace: con qué
- in: gospel:Ioann 4:11
  language: es
  reason: Misses the Latin.
  find: ¿dónde
  replace: ¿de dónde
- { in: gospel:Ioann 4:14, language: es, reason: A gloss., find: ' sin cesar', replace: '' }
- in: gospel:Ioann 4:14
  language: es
  reason: Misses the Latin.
  find: manará
  replace: salta
- in: gospel:Ioann 4:15
  language: es
  reason: Old spelling.
  find: mas sed
  replace: más sed
- { in: gospel:Ioann 4:16, language: es, reason: A gloss., find: Pero Jesús, replace: Jesús }
- { in: gospel:Ioann 4:16, language: es, reason: A gloss., find: ' con él', replace: '' }
- in: gospel:Ioann 4:19
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- { in: gospel:Ioann 4:20, language: es, reason: A gloss., find: ' a Dios', replace: '' }
- { in: gospel:Ioann 4:20, language: es, reason: A gloss., find: ' los judíos', replace: '' }
- { in: gospel:Ioann 4:21, language: es, reason: A gloss., find: ' precisamente', replace: '' }
- in: gospel:Ioann 4:21
  language: es
  reason: A gloss.
  find: Padre, sino en cualquiera lugar
  replace: Padre
- in: gospel:Ioann 4:22
  language: es
  reason: A gloss.
  find: conocéis, pues sabéis poco de Dios
  replace: conocéis
- in: gospel:Ioann 4:22
  language: es
  reason: A gloss. The word now misleads.
  find: salud, o el Salvador,
  replace: salvación
- in: gospel:Ioann 4:24
  language: es
  reason: A gloss.
  find: ' y la misma verdad'
  replace: ''
- { in: gospel:Ioann 4:24, language: es, reason: A gloss., find: ' por lo mismo', replace: '' }
- { in: gospel:Ioann 4:26, language: es, reason: A gloss., find: Y Jesús, replace: Jesús }
- in: gospel:Ioann 4:27
  language: es
  reason: A gloss.
  find: le preguntas
  replace: preguntas
- in: gospel:Ioann 4:27
  language: es
  reason: Misses the Latin.
  find: aquella mujer
  replace: una mujer
- { in: gospel:Ioann 4:28, language: es, reason: A gloss., find: ' allí', replace: '' }
- in: gospel:Ioann 4:29
  language: es
  reason: Misses the Latin.
  find: veréis
  replace: ved
- { in: gospel:Ioann 4:34, language: es, reason: A gloss., find: Pero Jesús, replace: Jesús }
- { in: gospel:Ioann 4:35, language: es, reason: A gloss., find: 'Ea, dentro', replace: Dentro }
- in: gospel:Ioann 4:35
  language: es
  reason: Misses the Latin.
  find: ved ya las mieses blancas, y
  replace: que ya están blancos,
- in: gospel:Ioann 4:36
  language: es
  reason: A gloss.
  find: En esta cosecha evangélica, aquel
  replace: Aquel
- in: gospel:Ioann 4:39
  language: es
  reason: A gloss.
  find: El hecho fue que muchos
  replace: Muchos
- in: gospel:Ioann 4:40
  language: es
  reason: Misses the Latin.
  find: dos días en aquella ciudad
  replace: allí dos días
- in: gospel:Ioann 4:41
  language: es
  reason: Old spelling.
  find: mas los
  replace: más los
- in: gospel:Ioann 4:41
  language: es
  reason: Misses the Latin.
  find: haber oído sus discursos
  replace: su palabra
- { in: gospel:Ioann 4:47, language: es, reason: A gloss., find: Este señor, replace: 'Este,' }
- { in: gospel:Ioann 4:47, language: es, reason: Old spelling., find: venia, replace: venía }
- in: gospel:Ioann 4:47
  language: es
  reason: A gloss.
  find: ' desde Caná a Cafarnaún'
  replace: ''
- in: gospel:Ioann 4:49
  language: es
  reason: Misses the Latin.
  find: Instábale
  replace: Dícele
- in: gospel:Ioann 4:49
  language: es
  reason: Misses the Latin.
  find: Ven,
  replace: Baja,
- in: gospel:Ioann 4:50
  language: es
  reason: Now coarse in Mexico.
  find: está bueno
  replace: vive
- { in: gospel:Ioann 4:51, language: es, reason: A gloss., find: ' hacia su casa', replace: '' }
- in: gospel:Ioann 4:51
  language: es
  reason: Now coarse in Mexico.
  find: estaba ya bueno
  replace: vivía
- { in: gospel:Ioann 4:52, language: es, reason: A gloss., find: ' de la mañana', replace: '' }
- in: gospel:Ioann 4:52
  language: es
  reason: The word now misleads.
  find: calentura
  replace: fiebre
- { in: gospel:Ioann 4:53, language: es, reason: A gloss., find: y así, replace: y }
- in: gospel:Ioann 4:53
  language: es
  reason: Now coarse in Mexico.
  find: está bueno
  replace: vive
- in: gospel:Ioann 4:53
  language: es
  reason: Misses the Latin.
  find: Reflexionó
  replace: Conoció
- in: gospel:Ioann 5:1
  language: es
  reason: Misses the Latin.
  find: partió
  replace: subió
- in: gospel:Ioann 5:2
  language: es
  reason: A gloss.
  find: piscina, o estanque,
  replace: piscina,
- { in: gospel:Ioann 5:3, language: es, reason: A gloss., find: ' pues', replace: '' }
- { in: gospel:Ioann 5:5, language: es, reason: Old spelling., find: hacia, replace: hacía }
- in: gospel:Ioann 5:8
  language: es
  reason: Now coarse in Mexico.
  find: coge
  replace: toma
- in: gospel:Ioann 5:9
  language: es
  reason: Now coarse in Mexico.
  find: cogió
  replace: tomó
- in: gospel:Ioann 5:9
  language: es
  reason: The word now misleads.
  find: De repente
  replace: Al instante
- { in: gospel:Ioann 5:13, language: es, reason: Old spelling., find: sabia, replace: sabía }
- { in: gospel:Ioann 5:14, language: es, reason: A gloss., find: peques pues, replace: peques }
- in: gospel:Ioann 5:15
  language: es
  reason: A gloss.
  find: Gozoso aquel hombre,
  replace: Aquel hombre
- { in: gospel:Ioann 5:25, language: es, reason: A gloss., find: ' o la palabra', replace: '' }
- in: gospel:Ioann 5:25
  language: es
  reason: Misses the Latin.
  find: revivirán
  replace: vivirán
- { in: gospel:Ioann 5:29, language: es, reason: A gloss., find: ' eterna', replace: '' }
- in: gospel:Ioann 5:29
  language: es
  reason: Misses the Latin.
  find: resucitarán para ser condenados
  replace: a resucitar para el juicio
- { in: gospel:Ioann 6:1, language: es, reason: A gloss., find: el lago de, replace: el de }
- { in: gospel:Ioann 6:2, language: es, reason: Old spelling., find: hacia, replace: hacía }
- { in: gospel:Ioann 6:4, language: es, reason: A gloss., find: ' gran', replace: '' }
- { in: gospel:Ioann 6:5, language: es, reason: A gloss., find: ' toda', replace: '' }
- { in: gospel:Ioann 6:6, language: es, reason: Old spelling., find: sabia, replace: sabía }
- in: gospel:Ioann 6:10
  language: es
  reason: Misprint.
  find: sentar esas
  replace: sentar a esas
- in: gospel:Ioann 6:10
  language: es
  reason: The word now misleads.
  find: al pie de
  replace: cerca de
- in: gospel:Ioann 6:11
  language: es
  reason: A gloss.
  find: ' a su eterno Padre'
  replace: ''
- in: gospel:Ioann 6:11
  language: es
  reason: A gloss.
  find: ' por medio de sus discípulos'
  replace: ''
- { in: gospel:Ioann 6:11, language: es, reason: A gloss., find: ' dando a todos', replace: '' }
- in: gospel:Ioann 6:13
  language: es
  reason: Misses the Latin.
  find: Hiciéronlo así
  replace: Los recogieron pues
- in: gospel:Ioann 6:13
  language: es
  reason: Misses the Latin.
  find: después que todos hubieron
  replace: a los que habían
- { in: gospel:Ioann 6:14, language: es, reason: A gloss., find: ' gran', replace: '' }
- in: gospel:Ioann 6:14
  language: es
  reason: Misses the Latin.
  find: sin duda
  replace: verdaderamente
- { in: gospel:Ioann 6:37, language: es, reason: A gloss., find: ' por la fe', replace: '' }
- in: gospel:Ioann 6:37
  language: es
  reason: Misses the Latin.
  find: desecharé
  replace: echaré fuera
- { in: gospel:Ioann 6:39, language: es, reason: A gloss., find: ' a todos', replace: '' }
- in: gospel:Ioann 6:39
  language: es
  reason: Misses the Latin.
  find: de mi Padre
  replace: del Padre
- { in: gospel:Ioann 6:40, language: es, reason: A gloss., find: ' o conoce', replace: '' }
- in: gospel:Ioann 6:40
  language: es
  reason: Misses the Latin.
  find: Por tanto
  replace: Y
- { in: gospel:Ioann 6:45, language: es, reason: A gloss., find: ' pues', replace: '' }
- { in: gospel:Ioann 6:45, language: es, reason: A gloss., find: ' su doctrina', replace: '' }
- in: gospel:Ioann 6:45
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- { in: gospel:Ioann 6:46, language: es, reason: A gloss., find: ' Hijo natural', replace: '' }
- { in: gospel:Ioann 6:49, language: es, reason: Misprint., find: Desierto, replace: desierto }
- { in: gospel:Ioann 6:50, language: es, reason: A gloss., find: Mas este, replace: Este }
- in: gospel:Ioann 6:51
  language: es
  reason: A gloss.
  find: misma carne, la cual daré yo
  replace: carne,
- { in: gospel:Ioann 6:51, language: es, reason: A gloss., find: ' o salvación', replace: '' }
- { in: gospel:Ioann 6:55, language: es, reason: Misprint., find: 'sangre,', replace: sangre }
- in: gospel:Ioann 6:57
  language: es
  reason: A gloss.
  find: mí, y de mi propia vida
  replace: mí
- { in: gospel:Ioann 6:58, language: es, reason: A gloss., find: ' no obstante', replace: '' }
- in: gospel:Ioann 7:1
  language: es
  reason: Misses the Latin.
  find: ir a Judea
  replace: andar por Judea
- { in: gospel:Ioann 7:3, language: es, reason: A gloss., find: ' o parientes', replace: '' }
- { in: gospel:Ioann 7:3, language: es, reason: A gloss., find: ' maravillosas', replace: '' }
- { in: gospel:Ioann 7:5, language: es, reason: A gloss., find: ' muchos de', replace: '' }
- in: gospel:Ioann 7:7
  language: es
  reason: Misses the Latin.
  find: demuestro
  replace: doy testimonio de
- { in: gospel:Ioann 7:8, language: es, reason: A gloss., find: ' todavía', replace: '' }
- { in: gospel:Ioann 7:8, language: es, reason: Old spelling., find: aun, replace: aún }
- in: gospel:Ioann 7:8
  language: es
  reason: Misses the Latin.
  find: id a
  replace: subid a
- in: gospel:Ioann 7:8
  language: es
  reason: Misses the Latin.
  find: no voy
  replace: no subo
- { in: gospel:Ioann 7:10, language: es, reason: A gloss., find: ' algunos días', replace: '' }
- { in: gospel:Ioann 7:10, language: es, reason: A gloss., find: ' o parientes', replace: '' }
- in: gospel:Ioann 7:10
  language: es
  reason: Misses the Latin.
  find: marcharon
  replace: subieron
- in: gospel:Ioann 7:10
  language: es
  reason: Misses the Latin.
  find: se puso en camino para ir
  replace: subió
- in: gospel:Ioann 7:10
  language: es
  reason: The word now misleads.
  find: con publicidad
  replace: abiertamente
- { in: gospel:Ioann 7:11, language: es, reason: A gloss., find: ' por Jerusalén', replace: '' }
- { in: gospel:Ioann 7:12, language: es, reason: A gloss., find: Sin duda es, replace: Es }
- { in: gospel:Ioann 7:13, language: es, reason: A gloss., find: ' principales', replace: '' }
- in: gospel:Ioann 7:15
  language: es
  reason: A gloss.
  find: Letras sagradas
  replace: letras
- { in: gospel:Ioann 7:18, language: es, reason: A gloss., find: ' únicamente', replace: '' }
- { in: gospel:Ioann 7:18, language: es, reason: A gloss., find: ' o fraude', replace: '' }
- in: gospel:Ioann 7:18
  language: es
  reason: The word now misleads.
  find: su propio movimiento
  replace: sí mismo
- { in: gospel:Ioann 7:20, language: es, reason: A gloss., find: ¿Pues por, replace: ¿Por }
- in: gospel:Ioann 7:21
  language: es
  reason: A gloss.
  find: ' milagrosa en día de sábado'
  replace: ''
- in: gospel:Ioann 7:21
  language: es
  reason: Misses the Latin.
  find: prosiguió
  replace: respondió
- in: gospel:Ioann 7:22
  language: es
  reason: A gloss.
  find: la ley de la circuncisión,
  replace: la circuncisión
- { in: gospel:Ioann 7:22, language: es, reason: A gloss., find: ' aun', replace: '' }
- in: gospel:Ioann 7:22
  language: es
  reason: Old spelling.
  find: Patriarcas)
  replace: patriarcas),
- in: gospel:Ioann 7:22
  language: es
  reason: Misses the Latin.
  find: Mientras que
  replace: Por eso
- in: gospel:Ioann 7:22
  language: es
  reason: Misses the Latin.
  find: no dejáis de circuncidar
  replace: circuncidáis
- in: gospel:Ioann 7:26
  language: es
  reason: A gloss.
  find: ' de los sacerdotes y los senadores'
  replace: ''
- { in: gospel:Ioann 7:26, language: es, reason: A gloss., find: ' con todo', replace: '' }
- { in: gospel:Ioann 7:28, language: es, reason: A gloss., find: ' pensáis que', replace: '' }
- in: gospel:Ioann 7:28
  language: es
  reason: Misses the Latin.
  find: Entre tanto, prosiguiendo Jesús en instruirlos
  replace: Jesús pues, enseñando,
- { in: gospel:Ioann 7:29, language: es, reason: A gloss., find: ' sí que', replace: '' }
- in: gospel:Ioann 7:30
  language: es
  reason: A gloss.
  find: Al oír esto buscaban
  replace: Buscaban
- { in: gospel:Ioann 7:30, language: es, reason: Old spelling., find: aun, replace: aún }
- in: gospel:Ioann 7:32
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Ioann 7:35, language: es, reason: A gloss., find: ' por el mundo', replace: '' }
- { in: gospel:Ioann 7:35, language: es, reason: Misprint., find: ¿irase, replace: ¿Irase }
- in: gospel:Ioann 7:35
  language: es
  reason: Misses the Latin.
  find: por entre las naciones esparcidas
  replace: a los dispersos entre las naciones
- in: gospel:Ioann 7:35
  language: es
  reason: Misses the Latin.
  find: predicar
  replace: enseñar
- in: gospel:Ioann 7:37
  language: es
  reason: Old spelling.
  find: mas solemne
  replace: más solemne
- in: gospel:Ioann 7:39
  language: es
  reason: A gloss.
  find: por el Espíritu santo
  replace: por el Espíritu
- in: gospel:Ioann 8:1
  language: es
  reason: Misprint.
  find: Monte de los olivos
  replace: monte de los Olivos
- in: gospel:Ioann 8:2
  language: es
  reason: A gloss.
  find: volvió, según costumbre,
  replace: volvió
- in: gospel:Ioann 8:3
  language: es
  reason: A gloss.
  find: Cuando he aquí que los Escribas y Fariseos
  replace: Los escribas y fariseos
- in: gospel:Ioann 8:3
  language: es
  reason: Now coarse in Mexico.
  find: cogida
  replace: sorprendida
- { in: gospel:Ioann 8:5, language: es, reason: A gloss., find: ' a esto', replace: '' }
- in: gospel:Ioann 8:6
  language: es
  reason: A gloss.
  find: Jesús, como desentendiéndose,
  replace: Jesús
- in: gospel:Ioann 8:6
  language: es
  reason: Misses the Latin.
  find: preguntaban
  replace: decían
- in: gospel:Ioann 8:9
  language: es
  reason: Old spelling.
  find: mas viejos
  replace: más viejos
- in: gospel:Ioann 8:9
  language: es
  reason: Misses the Latin.
  find: descabullendo
  replace: saliendo
- { in: gospel:Ioann 8:11, language: es, reason: A gloss., find: ' compadecido', replace: '' }
- in: gospel:Ioann 8:11
  language: es
  reason: A gloss.
  find: Pues tampoco
  replace: Tampoco
- { in: gospel:Ioann 8:11, language: es, reason: Old spelling., find: mas en, replace: más en }
- { in: gospel:Ioann 8:13, language: es, reason: A gloss., find: ' y así', replace: '' }
- in: gospel:Ioann 8:13
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Ioann 8:14
  language: es
  reason: Misses the Latin.
  find: digno de fe
  replace: verdadero
- { in: gospel:Ioann 8:15, language: es, reason: A gloss., find: ' de mí', replace: '' }
- { in: gospel:Ioann 8:15, language: es, reason: A gloss., find: ' pero', replace: '' }
- in: gospel:Ioann 8:15
  language: es
  reason: A gloss.
  find: así de nadie
  replace: a nadie
- in: gospel:Ioann 8:16
  language: es
  reason: A gloss.
  find: ' el que da el testimonio'
  replace: ''
- { in: gospel:Ioann 8:18, language: es, reason: A gloss., find: ' además', replace: '' }
- { in: gospel:Ioann 8:19, language: es, reason: Misprint., find: tu padre, replace: tu Padre }
- in: gospel:Ioann 8:19
  language: es
  reason: Misses the Latin.
  find: no dejaríais de conocer
  replace: quizá conoceríais también
- { in: gospel:Ioann 8:20, language: es, reason: Old spelling., find: aun, replace: aún }
- in: gospel:Ioann 8:24
  language: es
  reason: Misses the Latin.
  find: Con razón
  replace: Por eso
- in: gospel:Ioann 8:24
  language: es
  reason: Misses the Latin.
  find: ser yo lo que soy
  replace: que yo soy
- in: gospel:Ioann 8:25
  language: es
  reason: A gloss.
  find: ' de todas las cosas'
  replace: ''
- { in: gospel:Ioann 8:26, language: es, reason: A gloss., find: ' solo', replace: '' }
- in: gospel:Ioann 8:26
  language: es
  reason: Misses the Latin.
  find: condenar
  replace: juzgar
- in: gospel:Ioann 8:26
  language: es
  reason: The word now misleads.
  find: como quiera,
  replace: pero
- in: gospel:Ioann 8:28
  language: es
  reason: A gloss.
  find: alto, o crucificado,
  replace: alto
- { in: gospel:Ioann 8:28, language: es, reason: Old grammar., find: habréis, replace: hayáis }
- in: gospel:Ioann 8:28
  language: es
  reason: Misses the Latin.
  find: quién soy yo
  replace: que yo soy
- { in: gospel:Ioann 8:29, language: es, reason: A gloss., find: está siempre, replace: está }
- { in: gospel:Ioann 8:46, language: es, reason: A gloss., find: Pues si, replace: Si }
- in: gospel:Ioann 8:50
  language: es
  reason: Misses the Latin.
  find: promueve
  replace: busca
- in: gospel:Ioann 8:51
  language: es
  reason: Misses the Latin.
  find: observare mi doctrina, no morirá para siempre
  replace: guardare mi palabra, no verá la muerte jamás
- in: gospel:Ioann 8:52
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- in: gospel:Ioann 8:52
  language: es
  reason: Misses the Latin.
  find: observare mi doctrina, no morirá eternamente
  replace: guardare mi palabra, no gustará la muerte jamás
- in: gospel:Ioann 8:53
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- in: gospel:Ioann 8:54
  language: es
  reason: A gloss.
  find: gloria, diréis,
  replace: gloria
- { in: gospel:Ioann 8:54, language: es, reason: A gloss., find: ' pero', replace: '' }
- { in: gospel:Ioann 8:55, language: es, reason: Old spelling., find: seria, replace: sería }
- in: gospel:Ioann 8:55
  language: es
  reason: A gloss.
  find: conozco bien
  replace: conozco
- in: gospel:Ioann 8:55
  language: es
  reason: Misses the Latin.
  find: observo sus palabras
  replace: guardo su palabra
- in: gospel:Ioann 8:56
  language: es
  reason: Misses the Latin.
  find: ardió en deseos de ver este día mío
  replace: saltó de júbilo por ver mi día
- { in: gospel:Ioann 8:57, language: es, reason: Old spelling., find: Aun, replace: Aún }
- { in: gospel:Ioann 8:58, language: es, reason: Old spelling., find: criado, replace: creado }
- in: gospel:Ioann 8:58
  language: es
  reason: Misses the Latin.
  find: existo
  replace: soy
- { in: gospel:Ioann 8:59, language: es, reason: A gloss., find: ' milagrosamente', replace: '' }
- in: gospel:Ioann 8:59
  language: es
  reason: A gloss. Now coarse in Mexico.
  find: Al oír esto, cogieron
  replace: Tomaron
- in: gospel:Ioann 9:2
  language: es
  reason: Misses the Latin.
  find: ¿qué pecados son la causa de
  replace: ¿quién pecó para
- in: gospel:Ioann 9:2
  language: es
  reason: Misses the Latin.
  find: los suyos, o los de
  replace: él, o
- { in: gospel:Ioann 9:3, language: es, reason: A gloss., find: ' de el poder', replace: '' }
- in: gospel:Ioann 9:3
  language: es
  reason: Misses the Latin.
  find: resplandezcan
  replace: se manifiesten
- { in: gospel:Ioann 9:4, language: es, reason: A gloss., find: ' de la muerte', replace: '' }
- { in: gospel:Ioann 9:7, language: es, reason: A gloss., find: ' allí', replace: '' }
- { in: gospel:Ioann 9:7, language: es, reason: A gloss., find: palabra, replace: '' }
- in: gospel:Ioann 9:8
  language: es
  reason: A gloss.
  find: sentado allá,
  replace: sentado
- { in: gospel:Ioann 9:11, language: es, reason: A gloss., find: ' un poquito de', replace: '' }
- { in: gospel:Ioann 9:11, language: es, reason: A gloss., find: ' allí', replace: '' }
- { in: gospel:Ioann 9:13, language: es, reason: A gloss., find: ' pues', replace: '' }
- in: gospel:Ioann 9:13
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Ioann 9:14
  language: es
  reason: A gloss.
  find: Es de advertir que cuando
  replace: Cuando
- { in: gospel:Ioann 9:15, language: es, reason: A gloss., find: ' también,', replace: '' }
- in: gospel:Ioann 9:15
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Ioann 9:16, language: es, reason: A gloss., find: ' enviado', replace: '' }
- in: gospel:Ioann 9:16
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Ioann 9:17
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- { in: gospel:Ioann 9:18, language: es, reason: A gloss., find: ' por lo mismo', replace: '' }
- in: gospel:Ioann 9:18
  language: es
  reason: Misses the Latin.
  find: sus padres
  replace: los padres del que ya veía
- in: gospel:Ioann 9:21
  language: es
  reason: Misses the Latin.
  find: él dará razón
  replace: hable él
- { in: gospel:Ioann 9:22, language: es, reason: A gloss., find: ' o excomulgar', replace: '' }
- { in: gospel:Ioann 9:22, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Ioann 9:28, language: es, reason: A gloss., find: ' por fin', replace: '' }
- { in: gospel:Ioann 9:30, language: es, reason: A gloss., find: ' con todo', replace: '' }
- { in: gospel:Ioann 9:33, language: es, reason: A gloss., find: ' enviado', replace: '' }
- { in: gospel:Ioann 9:33, language: es, reason: A gloss., find: ' de lo que hace', replace: '' }
- in: gospel:Ioann 9:35
  language: es
  reason: Misses the Latin.
  find: haciéndose encontradizo con él
  replace: habiéndole encontrado
- { in: gospel:Ioann 9:36, language: es, reason: Misprint., find: señor, replace: Señor }
- { in: gospel:Ioann 9:38, language: es, reason: A gloss., find: ' a sus pies', replace: '' }
- in: gospel:Ioann 10:1
  language: es
  reason: A gloss.
  find: digo, prosiguió Jesús,
  replace: digo,
- { in: gospel:Ioann 10:3, language: es, reason: A gloss., find: ' al pasto', replace: '' }
- { in: gospel:Ioann 10:7, language: es, reason: A gloss., find: ' por lo claro', replace: '' }
- { in: gospel:Ioann 10:8, language: es, reason: A gloss., find: ' hasta ahora', replace: '' }
- in: gospel:Ioann 10:8
  language: es
  reason: A gloss.
  find: venido, o entrado por otra parte,
  replace: venido,
- { in: gospel:Ioann 10:8, language: es, reason: A gloss., find: y así, replace: y }
- { in: gospel:Ioann 10:9, language: es, reason: A gloss., find: ' sin tropiezo', replace: '' }
- { in: gospel:Ioann 10:10, language: es, reason: A gloss., find: Mas yo, replace: Yo }
- { in: gospel:Ioann 10:10, language: es, reason: A gloss., find: ' las ovejas', replace: '' }
- in: gospel:Ioann 10:10
  language: es
  reason: Old spelling.
  find: mas abundancia
  replace: más abundancia
- in: gospel:Ioann 10:11
  language: es
  reason: Misses the Latin.
  find: sacrifica
  replace: da
- in: gospel:Ioann 10:12
  language: es
  reason: A gloss.
  find: el propio pastor
  replace: el pastor
- { in: gospel:Ioann 10:16, language: es, reason: A gloss., find: ' de todas', replace: '' }
- in: gospel:Ioann 10:22
  language: es
  reason: A gloss.
  find: fiesta que era en
  replace: y era
- { in: gospel:Ioann 10:25, language: es, reason: Misprint., find: creis, replace: creéis }
- in: gospel:Ioann 10:28
  language: es
  reason: Misses the Latin.
  find: mis manos
  replace: mi mano
- { in: gospel:Ioann 10:29, language: es, reason: A gloss., find: Pues lo, replace: Lo }
- { in: gospel:Ioann 10:29, language: es, reason: A gloss., find: ' o de la mía', replace: '' }
- in: gospel:Ioann 10:30
  language: es
  reason: Misses the Latin.
  find: Mi Padre
  replace: El Padre
- in: gospel:Ioann 10:31
  language: es
  reason: A gloss.
  find: Al oír esto los judíos,
  replace: Los judíos
- in: gospel:Ioann 10:31
  language: es
  reason: Now coarse in Mexico.
  find: cogieron
  replace: tomaron
- in: gospel:Ioann 10:32
  language: es
  reason: Misses the Latin.
  find: he hecho delante de vosotros por la virtud
  replace: os he mostrado de parte
- { in: gospel:Ioann 10:33, language: es, reason: A gloss., find: 'tú, como eres,', replace: tú }
- { in: gospel:Ioann 10:35, language: es, reason: A gloss., find: Pues si, replace: Si }
- in: gospel:Ioann 10:35
  language: es
  reason: Misses the Latin.
  find: habló Dios
  replace: fue dirigida la palabra de Dios
- in: gospel:Ioann 10:35
  language: es
  reason: The word now misleads.
  find: faltar
  replace: fallar
- { in: gospel:Ioann 10:36, language: es, reason: Misprint., find: hijo, replace: Hijo }
- in: gospel:Ioann 10:36
  language: es
  reason: Misprint.
  find: dicho, soy
  replace: 'dicho: Soy'
- in: gospel:Ioann 10:38
  language: es
  reason: The word now misleads.
  find: cuando no
  replace: aunque no
- { in: gospel:Ioann 11:1, language: es, reason: A gloss., find: ' por este tiempo', replace: '' }
- in: gospel:Ioann 11:1
  language: es
  reason: A gloss.
  find: Lázaro vecino
  replace: Lázaro,
- in: gospel:Ioann 11:1
  language: es
  reason: Misses the Latin.
  find: patria
  replace: aldea
- { in: gospel:Ioann 11:2, language: es, reason: A gloss., find: el Lázaro, replace: 'Lázaro,' }
- in: gospel:Ioann 11:2
  language: es
  reason: Misses the Latin.
  find: derramó sobre el Señor el
  replace: ungió al Señor con
- { in: gospel:Ioann 11:4, language: es, reason: A gloss., find: ' el recado', replace: '' }
- in: gospel:Ioann 11:4
  language: es
  reason: A gloss.
  find: ' que está ordenada'
  replace: ''
- in: gospel:Ioann 11:5
  language: es
  reason: Misses the Latin.
  find: tenía particular afecto
  replace: amaba
- { in: gospel:Ioann 11:6, language: es, reason: Old spelling., find: aun, replace: aún }
- { in: gospel:Ioann 11:6, language: es, reason: A gloss., find: días mas, replace: días }
- in: gospel:Ioann 11:8
  language: es
  reason: Misses the Latin.
  find: quieres volver
  replace: vuelves
- { in: gospel:Ioann 11:9, language: es, reason: A gloss., find: Pues qué ¿no, replace: ¿No }
- in: gospel:Ioann 11:10
  language: es
  reason: Misses the Latin.
  find: tiene luz
  replace: hay luz en él
- in: gospel:Ioann 11:13
  language: es
  reason: A gloss.
  find: hablado del sueño
  replace: hablado
- in: gospel:Ioann 11:13
  language: es
  reason: Misses the Latin.
  find: la muerte
  replace: su muerte
- in: gospel:Ioann 11:16
  language: es
  reason: Misprint.
  find: Tomás por
  replace: Tomás, por
- { in: gospel:Ioann 11:17, language: es, reason: Old spelling., find: hacia, replace: hacía }
- in: gospel:Ioann 11:18
  language: es
  reason: Misses the Latin.
  find: Distaba Betania de Jerusalén como
  replace: Estaba Betania cerca de Jerusalén, como a
- in: gospel:Ioann 11:19
  language: es
  reason: A gloss.
  find: de la muerte de
  replace: por
- { in: gospel:Ioann 11:20, language: es, reason: Old spelling., find: venia, replace: venía }
- in: gospel:Ioann 11:20
  language: es
  reason: Misses the Latin.
  find: se quedó
  replace: estaba sentada
- in: gospel:Ioann 11:22
  language: es
  reason: Misses the Latin.
  find: bien que estoy persuadida de que ahora mismo
  replace: pero aun ahora sé que
- in: gospel:Ioann 11:24
  language: es
  reason: A gloss.
  find: resurrección universal, que será
  replace: resurrección,
- in: gospel:Ioann 11:26
  language: es
  reason: Misses the Latin.
  find: para siempre
  replace: jamás
- in: gospel:Ioann 11:27
  language: es
  reason: Misses the Latin.
  find: sí que lo creo, y
  replace: sí, yo he creído
- { in: gospel:Ioann 11:30, language: es, reason: Old spelling., find: aun, replace: aún }
- { in: gospel:Ioann 11:31, language: es, reason: A gloss., find: ' sin duda', replace: '' }
- in: gospel:Ioann 11:33
  language: es
  reason: Misses the Latin.
  find: alma
  replace: espíritu
- in: gospel:Ioann 11:35
  language: es
  reason: Misses the Latin.
  find: a Jesús se le arrasaron los ojos en lágrimas
  replace: lloró Jesús
- { in: gospel:Ioann 11:37, language: es, reason: A gloss., find: Pues este, replace: Este }
- { in: gospel:Ioann 11:38, language: es, reason: A gloss., find: ' gran', replace: '' }
- in: gospel:Ioann 11:38
  language: es
  reason: Misses the Latin.
  find: Finalmente prorrumpiendo Jesús en nuevos sollozos, que le salían del corazón
  replace: Estremeciéndose Jesús de nuevo en sí mismo
- { in: gospel:Ioann 11:39, language: es, reason: A gloss., find: ' mira que', replace: '' }
- { in: gospel:Ioann 11:39, language: es, reason: A gloss., find: ' que está ahí', replace: '' }
- in: gospel:Ioann 11:41
  language: es
  reason: Misses the Latin.
  find: al cielo
  replace: a lo alto
- { in: gospel:Ioann 11:42, language: es, reason: Old spelling., find: sabia, replace: sabía }
- { in: gospel:Ioann 11:43, language: es, reason: A gloss., find: ' o sonora', replace: '' }
- in: gospel:Ioann 11:43
  language: es
  reason: Old spelling.
  find: a fuera
  replace: afuera
- { in: gospel:Ioann 11:45, language: es, reason: A gloss., find: ' a visitar', replace: '' }
- in: gospel:Ioann 11:47
  language: es
  reason: Misprint.
  find: este hombre
  replace: Este hombre
- in: gospel:Ioann 11:47
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Ioann 11:49, language: es, reason: A gloss., find: ' Sumo', replace: '' }
- { in: gospel:Ioann 11:49, language: es, reason: A gloss., find: nada en esto, replace: nada }
- { in: gospel:Ioann 11:50, language: es, reason: A gloss., find: el bien del, replace: el }
- { in: gospel:Ioann 11:51, language: es, reason: A gloss., find: ' Sumo', replace: '' }
- in: gospel:Ioann 11:51
  language: es
  reason: A gloss.
  find: sirvió de instrumento a Dios, y profetizó,
  replace: profetizó
- in: gospel:Ioann 11:51
  language: es
  reason: The word now misleads.
  find: propio movimiento
  replace: sí mismo
- { in: gospel:Ioann 11:52, language: es, reason: A gloss., find: ' judaica', replace: '' }
- { in: gospel:Ioann 11:52, language: es, reason: A gloss., find: un cuerpo, replace: uno }
- in: gospel:Ioann 11:53
  language: es
  reason: Misses the Latin.
  find: no pensaban sino en hallar medio de
  replace: pensaron en
- in: gospel:Ioann 11:54
  language: es
  reason: Misses the Latin.
  find: se dejaba ver
  replace: andaba
- in: gospel:Ioann 12:1
  language: es
  reason: Misses the Latin.
  find: volvió
  replace: vino
- { in: gospel:Ioann 12:3, language: es, reason: A gloss., find: ' o perfume', replace: '' }
- in: gospel:Ioann 12:3
  language: es
  reason: Misses the Latin.
  find: derramole sobre
  replace: ungió
- in: gospel:Ioann 12:5
  language: es
  reason: Misses the Latin.
  find: para limosna de
  replace: y se ha dado a
- { in: gospel:Ioann 12:6, language: es, reason: A gloss., find: ' ratero', replace: '' }
- in: gospel:Ioann 12:6
  language: es
  reason: A gloss.
  find: llevaba, o defraudaba,
  replace: llevaba
- in: gospel:Ioann 12:6
  language: es
  reason: A gloss.
  find: el dinero que
  replace: lo que
- in: gospel:Ioann 12:7
  language: es
  reason: A gloss.
  find: ' honrar de antemano'
  replace: ''
- in: gospel:Ioann 12:13
  language: es
  reason: Now coarse in Mexico.
  find: cogieron
  replace: tomaron
- in: gospel:Ioann 12:15
  language: es
  reason: Misses the Latin.
  find: asnillo
  replace: pollino de asna
- in: gospel:Ioann 12:16
  language: es
  reason: Misses the Latin.
  find: por entonces no reflexionaron sobre
  replace: al principio no entendieron
- in: gospel:Ioann 12:16
  language: es
  reason: Misses the Latin.
  find: ellos mismos las cumplieron
  replace: se las habían hecho
- { in: gospel:Ioann 12:18, language: es, reason: Misses the Latin., find: tanta, replace: la }
- { in: gospel:Ioann 12:19, language: es, reason: Misprint., find: he aquí, replace: He aquí }
- in: gospel:Ioann 12:19
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Ioann 12:20
  language: es
  reason: A gloss.
  find: Al mismo tiempo ciertos
  replace: Ciertos
- { in: gospel:Ioann 12:20, language: es, reason: A gloss., find: ' a Dios', replace: '' }
- in: gospel:Ioann 12:20
  language: es
  reason: Misses the Latin.
  find: venido
  replace: subido
- { in: gospel:Ioann 12:22, language: es, reason: A gloss., find: ' juntos', replace: '' }
- { in: gospel:Ioann 12:25, language: es, reason: A gloss., find: Así el, replace: El }
- in: gospel:Ioann 12:25
  language: es
  reason: A gloss.
  find: ' desordenadamente'
  replace: ''
- { in: gospel:Ioann 12:25, language: es, reason: A gloss., find: ' o mortifica', replace: '' }
- { in: gospel:Ioann 12:27, language: es, reason: A gloss., find: Pero ahora, replace: Ahora }
- { in: gospel:Ioann 12:27, language: es, reason: A gloss., find: 'Mas no: que', replace: Mas }
- { in: gospel:Ioann 12:27, language: es, reason: A gloss., find: ' al mundo', replace: '' }
- in: gospel:Ioann 12:27
  language: es
  reason: Misses the Latin.
  find: esa misma hora he venido
  replace: esto he venido a esta hora
- { in: gospel:Ioann 12:28, language: es, reason: A gloss., find: ' santo', replace: '' }
- in: gospel:Ioann 12:28
  language: es
  reason: Misses the Latin.
  find: Al momento se oyó
  replace: Vino
- in: gospel:Ioann 12:28
  language: es
  reason: Misses the Latin.
  find: todavía mas
  replace: de nuevo
- in: gospel:Ioann 12:29
  language: es
  reason: A gloss.
  find: ' el sonido de esta voz'
  replace: ''
- { in: gospel:Ioann 12:31, language: es, reason: A gloss., find: Ahora mismo, replace: Ahora }
- in: gospel:Ioann 12:32
  language: es
  reason: The Latin has "from the earth", and today's Spanish wants the subjunctive.
  find: seré levantado en alto en
  replace: sea levantado de
- { in: gospel:Ioann 12:34, language: es, reason: A gloss., find: ' o crucificado', replace: '' }
- in: gospel:Ioann 12:34
  language: es
  reason: Misses the Latin.
  find: sabemos por
  replace: hemos oído de
- in: gospel:Ioann 12:34
  language: es
  reason: Misses the Latin.
  find: debe vivir
  replace: permanece
- { in: gospel:Ioann 12:35, language: es, reason: Old spelling., find: aun, replace: aún }
- in: gospel:Ioann 12:35
  language: es
  reason: A gloss.
  find: Caminad pues
  replace: Caminad
- in: gospel:Ioann 13:1
  language: es
  reason: Misses the Latin.
  find: vivían
  replace: estaban
- in: gospel:Ioann 13:1
  language: es
  reason: Misses the Latin.
  find: Víspera del día solemne
  replace: Antes del día de la fiesta
- { in: gospel:Ioann 13:2, language: es, reason: A gloss., find: Y así, replace: Y }
- { in: gospel:Ioann 13:3, language: es, reason: Old spelling., find: sabia, replace: sabía }
- in: gospel:Ioann 13:8
  language: es
  reason: A gloss.
  find: Jamás por jamás no
  replace: Jamás
- in: gospel:Ioann 13:10
  language: es
  reason: Old spelling.
  find: mas que
  replace: más que
- { in: gospel:Ioann 13:10, language: es, reason: A gloss., find: ' lo demás', replace: '' }
- { in: gospel:Ioann 13:11, language: es, reason: Old spelling., find: sabia, replace: sabía }
- in: gospel:Ioann 13:13
  language: es
  reason: Misprint.
  find: maestro y señor
  replace: Maestro y Señor
- in: gospel:Ioann 13:14
  language: es
  reason: Misprint.
  find: maestro y el señor
  replace: Maestro y el Señor
- { in: gospel:Ioann 13:15, language: es, reason: A gloss., find: 'que, pensando', replace: que }
- { in: gospel:Ioann 14:1, language: es, reason: A gloss., find: Pues creéis, replace: Creéis }
- in: gospel:Ioann 14:2
  language: es
  reason: The word now misleads.
  find: habitaciones
  replace: moradas
- in: gospel:Ioann 14:3
  language: es
  reason: Old grammar.
  find: habré ido, y os habré
  replace: haya ido, y os haya
- { in: gospel:Ioann 14:4, language: es, reason: A gloss., find: Que ya, replace: Ya }
- { in: gospel:Ioann 14:7, language: es, reason: A gloss., find: ' en cierto modo', replace: '' }
- in: gospel:Ioann 14:7
  language: es
  reason: Misses the Latin.
  find: luego
  replace: desde ahora
- { in: gospel:Ioann 14:9, language: es, reason: Old spelling., find: aun, replace: aún }
- { in: gospel:Ioann 14:9, language: es, reason: A gloss., find: ¿Pues cómo, replace: ¿Cómo }
- { in: gospel:Ioann 14:10, language: es, reason: A gloss., find: ' conmigo', replace: '' }
- { in: gospel:Ioann 14:10, language: es, reason: A gloss., find: ' que yo hago', replace: '' }
- in: gospel:Ioann 14:10
  language: es
  reason: Misses the Latin.
  find: Padre que está
  replace: Padre que permanece
- { in: gospel:Ioann 14:11, language: es, reason: A gloss., find: ¿Cómo no, replace: ¿No }
- in: gospel:Ioann 14:12
  language: es
  reason: A gloss.
  find: obras que yo hago. En
  replace: obras. En
- { in: gospel:Ioann 14:16, language: es, reason: A gloss., find: ' y abogado', replace: '' }
- in: gospel:Ioann 14:16
  language: es
  reason: Misses the Latin.
  find: esté
  replace: permanezca
- { in: gospel:Ioann 14:17, language: es, reason: A gloss., find: a saber al, replace: al }
- in: gospel:Ioann 14:17
  language: es
  reason: A gloss.
  find: mundo, o el hombre mundano,
  replace: mundo
- { in: gospel:Ioann 14:19, language: es, reason: Old spelling., find: Aun, replace: Aún }
- in: gospel:Ioann 14:20
  language: es
  reason: Misses the Latin.
  find: Entonces
  replace: En aquel día
- in: gospel:Ioann 14:21
  language: es
  reason: Misses the Latin.
  find: ha recibido
  replace: tiene
- in: gospel:Ioann 14:23
  language: es
  reason: Misses the Latin.
  find: observará mi doctrina
  replace: guardará mi palabra
- in: gospel:Ioann 14:23
  language: es
  reason: The word now misleads.
  find: mansión
  replace: morada
- { in: gospel:Ioann 14:24, language: es, reason: A gloss., find: Pero el, replace: El }
- { in: gospel:Ioann 14:24, language: es, reason: A gloss., find: ' solamente', replace: '' }
- in: gospel:Ioann 14:24
  language: es
  reason: Misses the Latin.
  find: practica mi doctrina. Y la doctrina
  replace: guarda mis palabras. Y la palabra
- in: gospel:Ioann 14:25
  language: es
  reason: The word now misleads.
  find: conversando
  replace: permaneciendo
- { in: gospel:Ioann 14:26, language: es, reason: Misprint., find: santo, replace: Santo }
- in: gospel:Ioann 14:26
  language: es
  reason: Misses the Latin.
  find: mi Padre
  replace: el Padre
- in: gospel:Ioann 15:2
  language: es
  reason: A gloss.
  find: mí, que soy la vid,
  replace: mí
- in: gospel:Ioann 15:2
  language: es
  reason: Old spelling.
  find: mas fruto
  replace: más fruto
- in: gospel:Ioann 15:3
  language: es
  reason: Misses the Latin.
  find: doctrina que os he predicado
  replace: palabra que os he dicho
- in: gospel:Ioann 15:4
  language: es
  reason: Misses the Latin.
  find: está unido con
  replace: permanece en
- in: gospel:Ioann 15:4
  language: es
  reason: Misses the Latin.
  find: estáis unidos conmigo
  replace: permanecéis en mí
- in: gospel:Ioann 15:5
  language: es
  reason: Misses the Latin.
  find: está unido pues conmigo, y yo con
  replace: permanece en mí, y yo en
- { in: gospel:Ioann 15:6, language: es, reason: A gloss., find: ' inútil', replace: '' }
- in: gospel:Ioann 15:6
  language: es
  reason: Now coarse in Mexico.
  find: cogerán
  replace: recogerán
- in: gospel:Ioann 15:7
  language: es
  reason: A gloss.
  find: Al contrario, si
  replace: Si
- { in: gospel:Ioann 15:8, language: es, reason: A gloss., find: ' verdaderos', replace: '' }
- in: gospel:Ioann 15:9
  language: es
  reason: Misses the Latin.
  find: mi Padre
  replace: el Padre
- in: gospel:Ioann 15:11
  language: es
  reason: A gloss.
  find: ' observándolas fielmente,'
  replace: ''
- in: gospel:Ioann 15:11
  language: es
  reason: Misses the Latin.
  find: os gocéis con el gozo mío
  replace: mi gozo esté en vosotros
- { in: gospel:Ioann 15:13, language: es, reason: A gloss., find: Que nadie, replace: Nadie }
- in: gospel:Ioann 15:13
  language: es
  reason: Old spelling.
  find: mas grande,
  replace: más grande
- { in: gospel:Ioann 15:15, language: es, reason: A gloss., find: ' y haré', replace: '' }
- in: gospel:Ioann 15:16
  language: es
  reason: A gloss.
  find: ' por todo el mundo'
  replace: ''
- in: gospel:Ioann 15:19
  language: es
  reason: Misses the Latin.
  find: entresaqué
  replace: escogí
- in: gospel:Ioann 15:20
  language: es
  reason: Misses the Latin.
  find: sentencia
  replace: palabra
- in: gospel:Ioann 15:20
  language: es
  reason: Misses the Latin.
  find: practicado mi doctrina
  replace: guardado mi palabra
- in: gospel:Ioann 15:20
  language: es
  reason: Misses the Latin.
  find: practicarán
  replace: guardarán
- { in: gospel:Ioann 15:21, language: es, reason: A gloss., find: ' y odio', replace: '' }
- in: gospel:Ioann 15:22
  language: es
  reason: A gloss.
  find: ' de no haber creído en mí'
  replace: ''
- in: gospel:Ioann 15:22
  language: es
  reason: Misses the Latin.
  find: predicado, no tuvieran culpa
  replace: hablado, no tendrían pecado
- { in: gospel:Ioann 15:24, language: es, reason: A gloss., find: ' con todo', replace: '' }
- in: gospel:Ioann 15:24
  language: es
  reason: A gloss.
  find: y no solo a mí, sino
  replace: y
- in: gospel:Ioann 15:24
  language: es
  reason: Misses the Latin.
  find: culpa
  replace: pecado
- in: gospel:Ioann 15:25
  language: es
  reason: Misses the Latin.
  find: Por donde se viene a cumplir la sentencia
  replace: Mas es para que se cumpla la palabra
- in: gospel:Ioann 15:26
  language: es
  reason: Misses the Latin.
  find: de mi Padre
  replace: del Padre
- { in: gospel:Ioann 16:1, language: es, reason: A gloss., find: ' ni os turbéis', replace: '' }
- in: gospel:Ioann 16:2
  language: es
  reason: The word now misleads.
  find: obsequio
  replace: servicio
- in: gospel:Ioann 16:7
  language: es
  reason: A gloss.
  find: Consolador, o abogado,
  replace: Consolador
- { in: gospel:Ioann 16:10, language: es, reason: A gloss., find: ' de mi causa', replace: '' }
- { in: gospel:Ioann 16:12, language: es, reason: Old spelling., find: Aun, replace: Aún }
- in: gospel:Ioann 16:13
  language: es
  reason: A gloss.
  find: ' necesarias para la salvación'
  replace: ''
- in: gospel:Ioann 16:13
  language: es
  reason: Misses the Latin.
  find: todas las verdades
  replace: toda la verdad
- in: gospel:Ioann 16:13
  language: es
  reason: The word now misleads.
  find: prenunciará
  replace: anunciará
- { in: gospel:Ioann 16:14, language: es, reason: Old spelling., find: El me, replace: Él me }
- { in: gospel:Ioann 16:16, language: es, reason: A gloss., find: ' en resucitando,', replace: '' }
- in: gospel:Ioann 16:17
  language: es
  reason: A gloss.
  find: Al oír esto algunos
  replace: Algunos
- in: gospel:Ioann 16:17
  language: es
  reason: Misprint.
  find: discípulos,
  replace: discípulos
- { in: gospel:Ioann 16:19, language: es, reason: A gloss., find: ' tratando y', replace: '' }
- { in: gospel:Ioann 16:21, language: es, reason: A gloss., find: ' que tiene', replace: '' }
- in: gospel:Ioann 16:21
  language: es
  reason: A gloss.
  find: en los dolores del parto
  replace: en el parto
- in: gospel:Ioann 16:21
  language: es
  reason: Misses the Latin.
  find: haber dado
  replace: que ha nacido
- in: gospel:Ioann 16:22
  language: es
  reason: Misses the Latin.
  find: visitaros
  replace: veros
- in: gospel:Ioann 16:22
  language: es
  reason: Misses the Latin.
  find: bañará en gozo
  replace: alegrará
- { in: gospel:Ioann 16:24, language: es, reason: A gloss., find: nada le, replace: nada }
- { in: gospel:Ioann 16:24, language: es, reason: A gloss., find: pedidlo, replace: pedid }
- in: gospel:Ioann 16:26
  language: es
  reason: Misses the Latin.
  find: entonces le
  replace: en aquel día
- in: gospel:Ioann 16:26
  language: es
  reason: Misses the Latin.
  find: intercederé con mi
  replace: rogaré al
- { in: gospel:Ioann 16:27, language: es, reason: A gloss., find: ' él propio', replace: '' }
- in: gospel:Ioann 16:28
  language: es
  reason: Misses the Latin.
  find: ahora dejo el mundo, y otra vez
  replace: otra vez dejo el mundo, y
- { in: gospel:Ioann 17:1, language: es, reason: A gloss., find: Padre mío, replace: Padre }
- in: gospel:Ioann 17:2
  language: es
  reason: Misses the Latin.
  find: todo el linaje humano
  replace: toda carne
- { in: gospel:Ioann 17:4, language: es, reason: A gloss., find: ' por mí', replace: '' }
- { in: gospel:Ioann 17:5, language: es, reason: A gloss., find: ' como Dios', replace: '' }
- in: gospel:Ioann 17:5
  language: es
  reason: Misses the Latin.
  find: en ti mismo
  replace: junto a ti mismo
- in: gospel:Ioann 17:5
  language: es
  reason: Misses the Latin.
  find: yo en ti
  replace: yo junto a ti
- { in: gospel:Ioann 17:6, language: es, reason: A gloss., find: ' entresacados', replace: '' }
- in: gospel:Ioann 17:6
  language: es
  reason: Misses the Latin.
  find: puesto por obra
  replace: guardado
- { in: gospel:Ioann 17:8, language: es, reason: A gloss., find: ' o doctrina', replace: '' }
- { in: gospel:Ioann 17:9, language: es, reason: A gloss., find: ' ahora', replace: '' }
- in: gospel:Ioann 17:11
  language: es
  reason: Old spelling.
  find: mas en
  replace: más en
- in: gospel:Ioann 18:2
  language: es
  reason: Misses the Latin.
  find: estaba bien
  replace: estaba también
- in: gospel:Ioann 18:3
  language: es
  reason: A gloss.
  find: ' o compañía de soldados'
  replace: ''
- { in: gospel:Ioann 18:3, language: es, reason: A gloss., find: ' varios', replace: '' }
- in: gospel:Ioann 18:3
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Ioann 18:3
  language: es
  reason: The word now misleads.
  find: hachas
  replace: antorchas
- { in: gospel:Ioann 18:4, language: es, reason: Old spelling., find: sabia, replace: sabía }
- { in: gospel:Ioann 18:5, language: es, reason: Misprint., find: nazareno, replace: Nazareno }
- { in: gospel:Ioann 18:6, language: es, reason: A gloss., find: ' todos', replace: '' }
- in: gospel:Ioann 18:7
  language: es
  reason: A gloss.
  find: Levantados que fueron, les
  replace: Les
- { in: gospel:Ioann 18:7, language: es, reason: Misprint., find: nazareno, replace: Nazareno }
- in: gospel:Ioann 18:9
  language: es
  reason: A gloss.
  find: ¡Oh Padre! ninguno
  replace: Ninguno
- in: gospel:Ioann 18:11
  language: es
  reason: Misses the Latin.
  find: mi Padre
  replace: el Padre
- { in: gospel:Ioann 18:12, language: es, reason: A gloss., find: ' de soldados', replace: '' }
- { in: gospel:Ioann 18:12, language: es, reason: A gloss., find: ' o comandante', replace: '' }
- { in: gospel:Ioann 18:13, language: es, reason: A gloss., find: ' Sumo', replace: '' }
- { in: gospel:Ioann 18:13, language: es, reason: A gloss., find: de allí, replace: y }
- { in: gospel:Ioann 18:15, language: es, reason: A gloss., find: y así, replace: y }
- in: gospel:Ioann 18:16
  language: es
  reason: A gloss.
  find: salió a la puerta
  replace: salió
- { in: gospel:Ioann 18:17, language: es, reason: Old spelling., find: El le, replace: Él le }
- in: gospel:Ioann 18:18
  language: es
  reason: A gloss.
  find: ' que habían ido a prender a Jesús,'
  replace: ''
- { in: gospel:Ioann 18:18, language: es, reason: Old spelling., find: hacia, replace: hacía }
- in: gospel:Ioann 18:20
  language: es
  reason: Misses the Latin.
  find: predicado públicamente delante de todo el
  replace: hablado públicamente al
- in: gospel:Ioann 18:21
  language: es
  reason: Misses the Latin.
  find: ¿Qué me
  replace: ¿Por qué me
- in: gospel:Ioann 18:21
  language: es
  reason: Misses the Latin.
  find: enseñado
  replace: hablado
- in: gospel:Ioann 18:22
  language: es
  reason: The word now misleads.
  find: asistentes
  replace: presentes
- in: gospel:Ioann 18:23
  language: es
  reason: Misses the Latin.
  find: manifiesta lo malo que he dicho
  replace: da testimonio de lo malo
- { in: gospel:Ioann 18:25, language: es, reason: Old spelling., find: El lo, replace: Él lo }
- { in: gospel:Ioann 18:26, language: es, reason: A gloss., find: Pues qué ¿no, replace: ¿No }
- in: gospel:Ioann 18:28
  language: es
  reason: A gloss.
  find: ' de las víctimas de'
  replace: ''
- in: gospel:Ioann 18:29
  language: es
  reason: Old spelling.
  find: a fuera
  replace: afuera
- in: gospel:Ioann 18:31
  language: es
  reason: A gloss.
  find: nadie, esa potestad es tuya
  replace: nadie
- { in: gospel:Ioann 18:32, language: es, reason: Misprint., find: 'dijo:', replace: 'dijo,' }
- in: gospel:Ioann 18:32
  language: es
  reason: Misses the Latin.
  find: Con lo que vino a cumplirse
  replace: Para que se cumpliese
- in: gospel:Ioann 18:33
  language: es
  reason: A gloss.
  find: Oído esto, Pilato
  replace: Pilato
- { in: gospel:Ioann 18:35, language: es, reason: A gloss., find: Qué ¿acaso, replace: ¿Acaso }
- in: gospel:Ioann 18:36
  language: es
  reason: Misses the Latin.
  find: gentes me habrían defendido
  replace: servidores pelearían
- in: gospel:Ioann 18:36
  language: es
  reason: Misses the Latin.
  find: no cayese en manos de
  replace: yo no fuese entregado a
- in: gospel:Ioann 18:36
  language: es
  reason: Misses the Latin.
  find: mas mi
  replace: mas ahora mi
- in: gospel:Ioann 18:37
  language: es
  reason: Old spelling.
  find: Con que
  replace: Conque
- in: gospel:Ioann 18:37
  language: es
  reason: Misses the Latin.
  find: 'Así es como dices:'
  replace: Tú dices que
- in: gospel:Ioann 18:38
  language: es
  reason: A gloss.
  find: ' ¿de qué verdad hablas?'
  replace: ''
- in: gospel:Ioann 18:38
  language: es
  reason: Misses the Latin.
  find: 'en este hombre:'
  replace: en él.
- { in: gospel:Ioann 18:39, language: es, reason: A gloss., find: un reo, replace: uno }
- in: gospel:Ioann 18:40
  language: es
  reason: A gloss.
  find: Es de saber que este
  replace: Este
- { in: gospel:Ioann 18:40, language: es, reason: A gloss., find: ' y homicida', replace: '' }
- { in: gospel:Ioann 19:2, language: es, reason: A gloss., find: ' o manto', replace: '' }
- in: gospel:Ioann 19:4
  language: es
  reason: A gloss.
  find: Ejecutado esto salió
  replace: Salió
- in: gospel:Ioann 19:4
  language: es
  reason: Old spelling.
  find: a fuera, y
  replace: afuera, y
- { in: gospel:Ioann 19:5, language: es, reason: A gloss., find: ' o capa', replace: '' }
- { in: gospel:Ioann 19:8, language: es, reason: Old spelling., find: mas de, replace: más de }
- in: gospel:Ioann 19:8
  language: es
  reason: Misses the Latin.
  find: acusación
  replace: palabra
- { in: gospel:Ioann 19:10, language: es, reason: A gloss., find: pues ¿no, replace: ¿No }
- in: gospel:Ioann 19:10
  language: es
  reason: Misses the Latin.
  find: está en mi mano el crucificarte, y en mi mano está el
  replace: tengo poder para crucificarte, y tengo poder para
- in: gospel:Ioann 19:11
  language: es
  reason: Old spelling.
  find: mas grave
  replace: más grave
- in: gospel:Ioann 19:12
  language: es
  reason: A gloss.
  find: ' aun con mas ansia'
  replace: ''
- in: gospel:Ioann 19:13
  language: es
  reason: A gloss.
  find: consigo a fuera
  replace: afuera
- { in: gospel:Ioann 19:13, language: es, reason: A gloss., find: ' en griego', replace: '' }
- { in: gospel:Ioann 19:14, language: es, reason: A gloss., find: ' o el viernes', replace: '' }
- { in: gospel:Ioann 19:15, language: es, reason: A gloss., find: ' de en medio', replace: '' }
- { in: gospel:Ioann 19:17, language: es, reason: A gloss., find: ' u Osario', replace: '' }
- in: gospel:Ioann 19:17
  language: es
  reason: Misses the Latin.
  find: fue caminando
  replace: salió
- in: gospel:Ioann 19:19
  language: es
  reason: Misprint.
  find: nazareno
  replace: Nazareno
- in: gospel:Ioann 19:20
  language: es
  reason: Misses the Latin.
  find: el título estaba en
  replace: estaba escrito en
- in: gospel:Ioann 19:21
  language: es
  reason: The word now misleads.
  find: representaban
  replace: decían
- in: gospel:Ioann 19:22
  language: es
  reason: Misses the Latin.
  find: Lo escrito, escrito
  replace: Lo que he escrito, lo he escrito
- in: gospel:Ioann 19:24
  language: es
  reason: Misses the Latin.
  find: dividamos
  replace: rasguemos
- in: gospel:Ioann 19:24
  language: es
  reason: Misses the Latin.
  find: Con lo que se cumplió
  replace: Para que se cumpliese
- { in: gospel:Ioann 19:25, language: es, reason: A gloss., find: ' al mismo tiempo', replace: '' }
- { in: gospel:Ioann 19:25, language: es, reason: A gloss., find: ' o parienta', replace: '' }
- in: gospel:Ioann 19:25
  language: es
  reason: Misprint.
  find: María mujer
  replace: María, mujer
- in: gospel:Ioann 19:27
  language: es
  reason: A gloss.
  find: encargose de ella el discípulo, y
  replace: el discípulo
- in: gospel:Ioann 19:27
  language: es
  reason: Misses the Latin.
  find: aquel punto
  replace: aquella hora
- in: gospel:Ioann 19:27
  language: es
  reason: Misses the Latin.
  find: tuvo consigo
  replace: recibió
- { in: gospel:Ioann 19:28, language: es, reason: A gloss., find: ' a punto de ser', replace: '' }
- { in: gospel:Ioann 19:29, language: es, reason: A gloss., find: una caña de, replace: un }
- { in: gospel:Ioann 19:31, language: es, reason: Misprint., find: (Como, replace: Como }
- in: gospel:Ioann 19:31
  language: es
  reason: A gloss.
  find: Preparación, o viernes)
  replace: Preparación,
- { in: gospel:Ioann 19:31, language: es, reason: A gloss., find: ' cabalmente', replace: '' }
- in: gospel:Ioann 19:31
  language: es
  reason: A gloss.
  find: ' a los crucificados'
  replace: ''
- { in: gospel:Ioann 19:35, language: es, reason: A gloss., find: ' y la atestigua', replace: '' }
- in: gospel:Ioann 19:35
  language: es
  reason: Misses the Latin.
  find: es el que lo asegura
  replace: ha dado testimonio
- in: gospel:Ioann 19:37
  language: es
  reason: Misses the Latin.
  find: del otro lugar de la Escritura que dice
  replace: también otro lugar de la Escritura dice
- in: gospel:Ioann 19:38
  language: es
  reason: A gloss.
  find: José natural de Arimatea,
  replace: José de Arimatea
- in: gospel:Ioann 19:39
  language: es
  reason: Misses the Latin.
  find: en otra ocasión
  replace: al principio
- in: gospel:Ioann 19:39
  language: es
  reason: The word now misleads.
  find: confección
  replace: mezcla
- in: gospel:Ioann 19:40
  language: es
  reason: Old spelling.
  find: especies
  replace: especias
- { in: gospel:Ioann 19:40, language: es, reason: A gloss., find: bañado en, replace: con }
- { in: gospel:Ioann 20:2, language: es, reason: A gloss., find: ' sorprendida', replace: '' }
- in: gospel:Ioann 20:3
  language: es
  reason: A gloss.
  find: Con esta nueva salió
  replace: Salió
- in: gospel:Ioann 20:3
  language: es
  reason: Misses the Latin.
  find: dicho
  replace: otro
- in: gospel:Ioann 20:4
  language: es
  reason: Misprint.
  find: discípulo,
  replace: discípulo
- in: gospel:Ioann 20:4
  language: es
  reason: Old spelling.
  find: mas a prisa
  replace: más aprisa
- in: gospel:Ioann 20:5
  language: es
  reason: Misses the Latin.
  find: en el suelo
  replace: allí puestos
- in: gospel:Ioann 20:6
  language: es
  reason: Misses the Latin.
  find: en el suelo
  replace: allí puestos
- { in: gospel:Ioann 20:7, language: es, reason: A gloss., find: ' o pañuelo', replace: '' }
- { in: gospel:Ioann 20:7, language: es, reason: A gloss., find: ' demás', replace: '' }
- in: gospel:Ioann 20:8
  language: es
  reason: A gloss.
  find: ' que efectivamente le habían quitado'
  replace: ''
- { in: gospel:Ioann 20:9, language: es, reason: Old spelling., find: aun, replace: aún }
- { in: gospel:Ioann 20:11, language: es, reason: A gloss., find: ' Magdalena', replace: '' }
- in: gospel:Ioann 20:11
  language: es
  reason: Misses the Latin.
  find: Con las lágrimas pues en los ojos
  replace: Mientras pues lloraba
- { in: gospel:Ioann 20:13, language: es, reason: A gloss., find: ' de aquí', replace: '' }
- { in: gospel:Ioann 20:15, language: es, reason: Old spelling., find: seria, replace: sería }
- { in: gospel:Ioann 20:16, language: es, reason: A gloss., find: ' al instante', replace: '' }
- { in: gospel:Ioann 20:16, language: es, reason: A gloss., find: ' mío', replace: '' }
- { in: gospel:Ioann 20:17, language: es, reason: A gloss., find: ' de mi parte', replace: '' }
- { in: gospel:Ioann 20:19, language: es, reason: A gloss., find: ' muy', replace: '' }
- { in: gospel:Ioann 20:19, language: es, reason: A gloss., find: ' de la casa', replace: '' }
- in: gospel:Ioann 20:19
  language: es
  reason: Misses the Latin.
  find: apareciéndose
  replace: poniéndose
- in: gospel:Ioann 20:21
  language: es
  reason: Misses the Latin.
  find: mi Padre
  replace: el Padre
- { in: gospel:Ioann 20:22, language: es, reason: Misprint., find: santo, replace: Santo }
- in: gospel:Ioann 20:22
  language: es
  reason: The word now misleads.
  find: alentó o dirigió el aliento hacia
  replace: sopló sobre
- in: gospel:Ioann 20:23
  language: es
  reason: Misprint.
  find: perdonareis y quedan retenidos;
  replace: perdonareis; y quedan retenidos
- { in: gospel:Ioann 20:25, language: es, reason: A gloss., find: ' la llaga de', replace: '' }
- in: gospel:Ioann 20:25
  language: es
  reason: Misses the Latin.
  find: agujero que en ellas hicieron
  replace: lugar de los clavos
- { in: gospel:Ioann 20:26, language: es, reason: A gloss., find: ' también', replace: '' }
- in: gospel:Ioann 20:27
  language: es
  reason: The word now misleads.
  find: registra
  replace: mira
- { in: gospel:Ioann 20:29, language: es, reason: A gloss., find: haberme, replace: haber }
- in: gospel:Ioann 20:31
  language: es
  reason: A gloss.
  find: eterna en virtud de
  replace: en
- in: gospel:Ioann 21:3
  language: es
  reason: Now coarse in Mexico.
  find: cogieron
  replace: pescaron
- in: gospel:Ioann 21:4
  language: es
  reason: Misses the Latin.
  find: se apareció
  replace: se presentó
- in: gospel:Ioann 21:5
  language: es
  reason: Misprint.
  find: qué comer
  replace: que comer
- { in: gospel:Ioann 21:6, language: es, reason: A gloss., find: ' que había', replace: '' }
- in: gospel:Ioann 21:7
  language: es
  reason: Misprint.
  find: oyó, Es el Señor;
  replace: 'oyó: Es el Señor,'
- in: gospel:Ioann 21:7
  language: es
  reason: A gloss.
  find: ' o en paños menores'
  replace: ''
- { in: gospel:Ioann 21:8, language: es, reason: Misprint., find: 'peces,', replace: peces }
- in: gospel:Ioann 21:8
  language: es
  reason: Old grammar, now misread.
  find: tirando la
  replace: tirando de la
- in: gospel:Ioann 21:10
  language: es
  reason: Now coarse in Mexico.
  find: coger
  replace: pescar
- { in: gospel:Ioann 21:11, language: es, reason: A gloss., find: ' al barco', replace: '' }
- in: gospel:Ioann 21:11
  language: es
  reason: The word now misleads.
  find: en medio de
  replace: a pesar de
- in: gospel:Ioann 21:12
  language: es
  reason: A gloss.
  find: sabiendo bien
  replace: sabiendo
- in: gospel:Ioann 21:12
  language: es
  reason: Misses the Latin.
  find: Vamos
  replace: Venid
- in: gospel:Ioann 21:15
  language: es
  reason: Old spelling.
  find: mas que
  replace: más que
- { in: gospel:Ioann 21:17, language: es, reason: A gloss., find: y así, replace: y }
- in: gospel:Ioann 21:17
  language: es
  reason: A gloss.
  find: conoces bien
  replace: conoces
- in: gospel:Ioann 21:18
  language: es
  reason: Old spelling.
  find: mas mozo
  replace: más mozo
- { in: gospel:Ioann 21:18, language: es, reason: A gloss., find: ' el vestido', replace: '' }
- { in: gospel:Ioann 21:18, language: es, reason: A gloss., find: ' en una cruz', replace: '' }
- in: gospel:Ioann 21:18
  language: es
  reason: Misses the Latin.
  find: gustes
  replace: quieras
- { in: gospel:Ioann 21:20, language: es, reason: A gloss., find: ' a mirar', replace: '' }
- in: gospel:Ioann 21:22
  language: es
  reason: Misses the Latin.
  find: Si yo quiero
  replace: Yo quiero
- in: gospel:Ioann 21:23
  language: es
  reason: Misses the Latin.
  find: Si yo quiero
  replace: Yo quiero
