- in: gospel:Matth 1:11
  language: es
  reason: A gloss.
  find: cerca del tiempo de la transportación de los judíos
  replace: en la transportación
- { in: gospel:Matth 1:18, language: es, reason: Misprint., find: santo, replace: Santo }
- { in: gospel:Matth 1:19, language: es, reason: A gloss., find: ', como era,', replace: '' }
- in: gospel:Matth 1:20
  language: es
  reason: Misprint.
  find: José hijo
  replace: José, hijo
- { in: gospel:Matth 1:20, language: es, reason: A gloss., find: ' en tu casa', replace: '' }
- { in: gospel:Matth 1:20, language: es, reason: Misprint., find: santo, replace: Santo }
- { in: gospel:Matth 1:21, language: es, reason: A gloss., find: ' o librarle', replace: '' }
- { in: gospel:Matth 2:1, language: es, reason: Old spelling., find: oriente, replace: Oriente }
- { in: gospel:Matth 2:4, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- in: gospel:Matth 2:4
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- { in: gospel:Matth 2:5, language: es, reason: Old spelling., find: Profeta, replace: profeta }
- in: gospel:Matth 2:6
  language: es
  reason: Misprint.
  find: tú Belén tierra
  replace: tú, Belén, tierra
- { in: gospel:Matth 2:6, language: es, reason: A gloss., find: ' ciudades', replace: '' }
- { in: gospel:Matth 2:7, language: es, reason: A gloss., find: ' o a solas', replace: '' }
- { in: gospel:Matth 2:12, language: es, reason: A gloss., find: ' del cielo', replace: '' }
- in: gospel:Matth 2:15
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- in: gospel:Matth 2:16
  language: es
  reason: A gloss.
  find: ' de la aparición de la estrella'
  replace: ''
- in: gospel:Matth 2:17
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- { in: gospel:Matth 2:18, language: es, reason: A gloss., find: Hasta en, replace: En }
- in: gospel:Matth 2:18
  language: es
  reason: Misprint.
  find: Es Raquel
  replace: es Raquel
- { in: gospel:Matth 4:1, language: es, reason: A gloss., find: ' de Dios', replace: '' }
- { in: gospel:Matth 4:1, language: es, reason: A gloss., find: ' allí', replace: '' }
- { in: gospel:Matth 4:4, language: es, reason: A gloss., find: ' o disposición', replace: '' }
- { in: gospel:Matth 4:5, language: es, reason: A gloss., find: ' de Jerusalén', replace: '' }
- { in: gospel:Matth 4:6, language: es, reason: A gloss., find: ' las palmas de', replace: '' }
- { in: gospel:Matth 4:9, language: es, reason: A gloss., find: ' delante de mí', replace: '' }
- { in: gospel:Matth 4:18, language: es, reason: A gloss., find: ' un día', replace: '' }
- in: gospel:Matth 4:18
  language: es
  reason: Misprint.
  find: mar, (pues eran pescadores)
  replace: mar (pues eran pescadores),
- { in: gospel:Matth 4:20, language: es, reason: A gloss., find: los dos, replace: ellos }
- in: gospel:Matth 4:21
  language: es
  reason: Old spelling.
  find: mas adelante
  replace: más adelante
- { in: gospel:Matth 5:1, language: es, reason: A gloss., find: a todo este, replace: el }
- { in: gospel:Matth 5:2, language: es, reason: A gloss., find: ' divina', replace: '' }
- { in: gospel:Matth 5:5, language: es, reason: A gloss., find: ' y humildes', replace: '' }
- { in: gospel:Matth 5:11, language: es, reason: A gloss., find: ' los hombres', replace: '' }
- { in: gospel:Matth 5:12, language: es, reason: A gloss., find: ' entonces', replace: '' }
- in: gospel:Matth 5:12
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- in: gospel:Matth 5:17
  language: es
  reason: A gloss.
  find: doctrina de la Ley, ni de los
  replace: Ley, ni los
- in: gospel:Matth 5:17
  language: es
  reason: A gloss.
  find: destruirla, sino a darle
  replace: destruirlos, sino a darles
- { in: gospel:Matth 5:18, language: es, reason: A gloss., find: ' perfectamente', replace: '' }
- in: gospel:Matth 5:19
  language: es
  reason: A gloss.
  find: ', por mínimos que parezcan'
  replace: ' mínimos'
- in: gospel:Matth 5:19
  language: es
  reason: A gloss.
  find: mas pequeño, esto es, por nulo,
  replace: más pequeño
- { in: gospel:Matth 5:20, language: es, reason: A gloss., find: ' mas llena y', replace: '' }
- in: gospel:Matth 5:20
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 5:20
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Matth 5:21, language: es, reason: A gloss., find: ' a muerte', replace: '' }
- in: gospel:Matth 5:22
  language: es
  reason: Old spelling.
  find: digo mas
  replace: digo más
- in: gospel:Matth 5:43
  language: es
  reason: A gloss.
  find: ' (han añadido malamente)'
  replace: ''
- in: gospel:Matth 5:44
  language: es
  reason: Old spelling.
  find: digo mas
  replace: digo más
- { in: gospel:Matth 5:45, language: es, reason: A gloss., find: ' imitadores', replace: '' }
- in: gospel:Matth 5:48
  language: es
  reason: A gloss.
  find: ', imitándole en cuanto podáis'
  replace: ''
- { in: gospel:Matth 6:2, language: es, reason: A gloss., find: ' o plazas', replace: '' }
- in: gospel:Matth 6:4
  language: es
  reason: A gloss.
  find: lo mas oculto
  replace: lo oculto
- { in: gospel:Matth 6:4, language: es, reason: A gloss., find: ' en público', replace: '' }
- { in: gospel:Matth 6:17, language: es, reason: A gloss., find: ' bien', replace: '' }
- { in: gospel:Matth 6:18, language: es, reason: A gloss., find: ' únicamente', replace: '' }
- in: gospel:Matth 6:18
  language: es
  reason: A gloss.
  find: presente a todo, aun lo que hay de mas secreto
  replace: en lo secreto
- { in: gospel:Matth 6:18, language: es, reason: A gloss., find: ' lo que pasa', replace: '' }
- { in: gospel:Matth 6:18, language: es, reason: A gloss., find: ' por ello', replace: '' }
- in: gospel:Matth 6:20
  language: es
  reason: Old spelling.
  find: mas bien
  replace: más bien
- in: gospel:Matth 6:25
  language: es
  reason: A gloss.
  find: el cuidado de hallar qué comer para sustentar vuestra vida, o de dónde sacaréis vestidos para cubrir vuestro cuerpo
  replace: vuestra vida, qué comeréis, ni por vuestro cuerpo, qué vestiréis
- in: gospel:Matth 6:25
  language: es
  reason: A gloss.
  find: Qué ¿no vale mas la vida, o el alma,
  replace: ¿No vale más la vida
- in: gospel:Matth 6:26
  language: es
  reason: A gloss.
  find: mas sin comparación
  replace: más
- { in: gospel:Matth 6:28, language: es, reason: A gloss., find: ' y florecen', replace: '' }
- { in: gospel:Matth 6:29, language: es, reason: A gloss., find: ' con tanto primor', replace: '' }
- { in: gospel:Matth 6:29, language: es, reason: A gloss., find: ' lirios', replace: '' }
- { in: gospel:Matth 6:30, language: es, reason: A gloss., find: ' o florece', replace: '' }
- in: gospel:Matth 6:30
  language: es
  reason: Old spelling.
  find: viste; ¿cuánto mas a vosotros
  replace: viste, ¿cuánto más a vosotros,
- in: gospel:Matth 6:31
  language: es
  reason: Old spelling.
  find: que comer
  replace: qué comer
- in: gospel:Matth 6:31
  language: es
  reason: Old spelling.
  find: con que
  replace: con qué
- { in: gospel:Matth 6:32, language: es, reason: A gloss., find: ' ansiosos', replace: '' }
- { in: gospel:Matth 6:33, language: es, reason: A gloss., find: las demás, replace: estas }
- { in: gospel:Matth 7:16, language: es, reason: A gloss., find: ' u obras', replace: '' }
- in: gospel:Matth 7:16
  language: es
  reason: Now coarse in Mexico.
  find: cogen
  replace: recogen
- { in: gospel:Matth 7:21, language: es, reason: A gloss., find: ' por eso', replace: '' }
- { in: gospel:Matth 8:9, language: es, reason: Old spelling., find: mas que, replace: más que }
- in: gospel:Matth 8:11
  language: es
  reason: A gloss, and dropped words.
  find: gentiles del Oriente
  replace: del Oriente y del Occidente
- { in: gospel:Matth 8:12, language: es, reason: A gloss., find: ' (los judíos)', replace: '' }
- in: gospel:Matth 8:26
  language: es
  reason: A gloss.
  find: ' que se apaciguaran'
  replace: ''
- in: gospel:Matth 8:27
  language: es
  reason: A gloss.
  find: todos los que estaban allí
  replace: los hombres
- in: gospel:Matth 9:1
  language: es
  reason: A gloss.
  find: la ciudad de su residencia o a Cafarnaún
  replace: su ciudad
- { in: gospel:Matth 9:2, language: es, reason: A gloss., find: ' mío', replace: '' }
- in: gospel:Matth 9:3
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 9:5
  language: es
  reason: Old spelling.
  find: mas fácil
  replace: más fácil
- in: gospel:Matth 9:6
  language: es
  reason: Misprint.
  find: pecados, Levántate
  replace: 'pecados: Levántate'
- in: gospel:Matth 9:6
  language: es
  reason: Misprint.
  find: 'paralítico:'
  replace: paralítico,
- { in: gospel:Matth 9:8, language: es, reason: A gloss., find: ' un santo', replace: '' }
- { in: gospel:Matth 9:9, language: es, reason: A gloss., find: ' o mesa', replace: '' }
- { in: gospel:Matth 9:9, language: es, reason: A gloss., find: ' luego', replace: '' }
- { in: gospel:Matth 9:10, language: es, reason: A gloss., find: ' de Mateo', replace: '' }
- in: gospel:Matth 9:11
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Matth 9:13
  language: es
  reason: Old spelling.
  find: Mas estimo la misericordia,
  replace: Más estimo la misericordia
- { in: gospel:Matth 9:13, language: es, reason: A gloss., find: ' a penitencia', replace: '' }
- in: gospel:Matth 9:18
  language: es
  reason: A gloss.
  find: ' o jefe de sinagoga'
  replace: ''
- { in: gospel:Matth 9:20, language: es, reason: Old spelling., find: hacia, replace: hacía }
- { in: gospel:Matth 9:23, language: es, reason: A gloss., find: ' o música fúnebre', replace: '' }
- { in: gospel:Matth 9:35, language: es, reason: A gloss., find: ' de Dios', replace: '' }
- { in: gospel:Matth 9:36, language: es, reason: A gloss., find: ' entrañablemente', replace: '' }
- in: gospel:Matth 9:36
  language: es
  reason: Old spelling.
  find: mal paradas
  replace: malparadas
- { in: gospel:Matth 9:36, language: es, reason: A gloss., find: ' aquí y allá', replace: '' }
- { in: gospel:Matth 10:17, language: es, reason: A gloss., find: ' tales', replace: '' }
- in: gospel:Matth 10:18
  language: es
  reason: Old spelling. A gloss.
  find: testimonio de mi a
  replace: testimonio a
- { in: gospel:Matth 10:20, language: es, reason: A gloss., find: ' entonces', replace: '' }
- { in: gospel:Matth 10:23, language: es, reason: A gloss., find: ' de convertir a', replace: '' }
- in: gospel:Matth 10:24
  language: es
  reason: Old spelling.
  find: discípulo mas
  replace: discípulo más
- in: gospel:Matth 10:24
  language: es
  reason: Old spelling.
  find: siervo mas
  replace: siervo más
- in: gospel:Matth 10:25
  language: es
  reason: A gloss.
  find: ', el ser tratado'
  replace: ' el ser'
- in: gospel:Matth 10:25
  language: es
  reason: Old spelling.
  find: cuánto mas
  replace: cuánto más
- { in: gospel:Matth 10:29, language: es, reason: A gloss., find: ' no obstante', replace: '' }
- { in: gospel:Matth 10:29, language: es, reason: A gloss., find: ' que lo disponga', replace: '' }
- in: gospel:Matth 10:31
  language: es
  reason: Old spelling.
  find: mas que
  replace: más que
- in: gospel:Matth 10:32
  language: es
  reason: A gloss.
  find: reconociere y confesare por Mesías
  replace: reconociere
- in: gospel:Matth 10:32
  language: es
  reason: A gloss.
  find: ' y me declararé por él'
  replace: ''
- in: gospel:Matth 10:37
  language: es
  reason: Old spelling.
  find: madre mas
  replace: madre más
- in: gospel:Matth 10:37
  language: es
  reason: Old spelling.
  find: hija mas
  replace: hija más
- in: gospel:Matth 10:39
  language: es
  reason: A gloss.
  find: ' a costa de su alma'
  replace: ''
- in: gospel:Matth 10:41
  language: es
  reason: Old spelling.
  find: un Profeta
  replace: un profeta
- in: gospel:Matth 10:41
  language: es
  reason: Old spelling.
  find: es Profeta
  replace: es profeta
- in: gospel:Matth 10:41
  language: es
  reason: Old spelling.
  find: de Profeta
  replace: de profeta
- { in: gospel:Matth 10:42, language: es, reason: A gloss., find: ' mío', replace: '' }
- { in: gospel:Matth 11:2, language: es, reason: A gloss., find: ' maravillosas', replace: '' }
- in: gospel:Matth 11:2
  language: es
  reason: Misprint.
  find: Juan habiendo
  replace: Juan, habiendo
- { in: gospel:Matth 11:3, language: es, reason: A gloss., find: ' Mesías', replace: '' }
- { in: gospel:Matth 11:8, language: es, reason: A gloss., find: ' y afeminación', replace: '' }
- in: gospel:Matth 11:8
  language: es
  reason: A gloss.
  find: Decidme si no,
  replace: Pero
- { in: gospel:Matth 11:9, language: es, reason: A gloss., find: mucho mas, replace: más }
- in: gospel:Matth 11:9
  language: es
  reason: Old spelling.
  find: algún Profeta
  replace: algún profeta
- in: gospel:Matth 11:9
  language: es
  reason: Old spelling.
  find: que Profeta
  replace: que profeta
- in: gospel:Matth 11:25
  language: es
  reason: A gloss.
  find: Padre mío, señor
  replace: Padre, Señor
- in: gospel:Matth 11:25
  language: es
  reason: A gloss.
  find: prudentes del siglo
  replace: prudentes,
- in: gospel:Matth 11:26
  language: es
  reason: A gloss.
  find: Si, Padre mío, alabado seas,
  replace: Sí, Padre,
- in: gospel:Matth 12:38
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 12:38
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Matth 12:39, language: es, reason: A gloss., find: ' el que pide,', replace: '' }
- in: gospel:Matth 12:39
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- in: gospel:Matth 12:41
  language: es
  reason: A gloss.
  find: día del juicio
  replace: juicio
- { in: gospel:Matth 12:41, language: es, reason: A gloss., find: ' de hombres', replace: '' }
- in: gospel:Matth 12:41
  language: es
  reason: Old spelling.
  find: aquí, es mas
  replace: aquí es más
- in: gospel:Matth 12:42
  language: es
  reason: A gloss.
  find: día del juicio
  replace: juicio
- { in: gospel:Matth 12:42, language: es, reason: A gloss., find: ' de hombres', replace: '' }
- in: gospel:Matth 12:42
  language: es
  reason: Old spelling.
  find: es mas
  replace: es más
- { in: gospel:Matth 12:44, language: es, reason: A gloss., find: ' bien', replace: '' }
- in: gospel:Matth 12:45
  language: es
  reason: Old spelling.
  find: mas lastimoso
  replace: más lastimoso
- { in: gospel:Matth 12:45, language: es, reason: A gloss., find: ' de hombres', replace: '' }
- { in: gospel:Matth 13:28, language: es, reason: A gloss., find: ' mío', replace: '' }
- in: gospel:Matth 13:28
  language: es
  reason: Now coarse in Mexico.
  find: cogerla
  replace: recogerla
- in: gospel:Matth 13:30
  language: es
  reason: Now coarse in Mexico.
  find: Coged
  replace: Recoged
- { in: gospel:Matth 13:31, language: es, reason: A gloss., find: ' en su mano', replace: '' }
- { in: gospel:Matth 13:32, language: es, reason: A gloss., find: ' a la vista', replace: '' }
- in: gospel:Matth 13:33
  language: es
  reason: Misprint.
  find: parábola.
  replace: 'parábola:'
- { in: gospel:Matth 13:33, language: es, reason: A gloss., find: ' o celemines', replace: '' }
- in: gospel:Matth 13:33
  language: es
  reason: Now coarse in Mexico.
  find: cogió
  replace: tomó
- { in: gospel:Matth 13:35, language: es, reason: A gloss., find: ' para hablar', replace: '' }
- { in: gospel:Matth 13:35, language: es, reason: A gloss., find: ' misteriosas', replace: '' }
- in: gospel:Matth 13:35
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- { in: gospel:Matth 13:44, language: es, reason: A gloss., find: ' de nuevo', replace: '' }
- in: gospel:Matth 13:48
  language: es
  reason: A gloss.
  find: sácanla los pescadores
  replace: sácanla,
- { in: gospel:Matth 13:51, language: es, reason: A gloss., find: ' bien', replace: '' }
- { in: gospel:Matth 13:51, language: es, reason: A gloss., find: ' Señor,', replace: '' }
- in: gospel:Matth 13:52
  language: es
  reason: A gloss.
  find: ', bien instruido en lo que mira al'
  replace: ' instruido en el'
- in: gospel:Matth 13:52
  language: es
  reason: Misprint.
  find: cielos, es
  replace: cielos es
- { in: gospel:Matth 13:52, language: es, reason: A gloss., find: ', según conviene', replace: '' }
- { in: gospel:Matth 13:55, language: es, reason: A gloss., find: ' o carpintero', replace: '' }
- { in: gospel:Matth 13:55, language: es, reason: A gloss., find: ' primos', replace: '' }
- { in: gospel:Matth 13:56, language: es, reason: A gloss., find: ' primas', replace: '' }
- { in: gospel:Matth 13:56, language: es, reason: Misprint., find: ¿y sus, replace: ¿Y sus }
- { in: gospel:Matth 13:57, language: es, reason: A gloss., find: ' como', replace: '' }
- in: gospel:Matth 13:57
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- in: gospel:Matth 15:1
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 15:1
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Matth 15:3, language: es, reason: A gloss., find: ' seguir', replace: '' }
- in: gospel:Matth 15:4
  language: es
  reason: Misprint.
  find: también quien
  replace: 'también: Quien'
- { in: gospel:Matth 15:6, language: es, reason: A gloss., find: ' o asistir', replace: '' }
- { in: gospel:Matth 15:10, language: es, reason: A gloss., find: ' bien a esto', replace: '' }
- { in: gospel:Matth 15:12, language: es, reason: A gloss., find: ' mas', replace: '' }
- in: gospel:Matth 15:12
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Matth 15:16
  language: es
  reason: A gloss.
  find: ¡Cómo! ¿también
  replace: ¿También
- { in: gospel:Matth 15:16, language: es, reason: Old spelling., find: aun, replace: aún }
- in: gospel:Matth 15:23
  language: es
  reason: A gloss.
  find: Concédele lo que pide a fin de que se vaya
  replace: Despídela
- in: gospel:Matth 15:25
  language: es
  reason: Misprint.
  find: 'socórreme:'
  replace: socórreme.
- { in: gospel:Matth 15:27, language: es, reason: A gloss., find: ' a lo menos', replace: '' }
- { in: gospel:Matth 16:14, language: es, reason: A gloss., find: ', en fin,', replace: '' }
- in: gospel:Matth 16:14
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- { in: gospel:Matth 16:16, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- in: gospel:Matth 16:17
  language: es
  reason: Misprint.
  find: eres Simón hijo
  replace: eres, Simón, hijo
- in: gospel:Matth 16:17
  language: es
  reason: A gloss.
  find: ' u hombre alguno,'
  replace: ''
- { in: gospel:Matth 16:18, language: es, reason: A gloss., find: ' o poder', replace: '' }
- in: gospel:Matth 16:25
  language: es
  reason: A gloss.
  find: ' obrando contra mí'
  replace: ''
- { in: gospel:Matth 16:26, language: es, reason: A gloss., find: ' una vez perdida', replace: '' }
- { in: gospel:Matth 16:27, language: es, reason: A gloss., find: revestido de, replace: en }
- in: gospel:Matth 16:27
  language: es
  reason: A gloss.
  find: ', a juzgar los hombres'
  replace: ''
- in: gospel:Matth 17:3
  language: es
  reason: A gloss.
  find: ' de lo que debía padecer en Jerusalén'
  replace: ''
- { in: gospel:Matth 17:6, language: es, reason: A gloss., find: ' en tierra', replace: '' }
- in: gospel:Matth 18:3
  language: es
  reason: A gloss.
  find: ' en la sencillez e inocencia'
  replace: ''
- in: gospel:Matth 18:5
  language: es
  reason: A gloss.
  find: ' cual acabo de decir,'
  replace: ''
- { in: gospel:Matth 18:6, language: es, reason: A gloss., find: ' así', replace: '' }
- { in: gospel:Matth 18:8, language: es, reason: A gloss., find: ' o pecado', replace: '' }
- { in: gospel:Matth 18:8, language: es, reason: Old spelling., find: mas te, replace: más te }
- { in: gospel:Matth 18:8, language: es, reason: A gloss., find: vida eterna, replace: vida }
- { in: gospel:Matth 18:9, language: es, reason: A gloss., find: ' eterna', replace: '' }
- { in: gospel:Matth 18:10, language: es, reason: A gloss., find: ' de guarda', replace: '' }
- in: gospel:Matth 18:15
  language: es
  reason: A gloss.
  find: ' o cayere en alguna culpa,'
  replace: ''
- in: gospel:Matth 18:17
  language: es
  reason: Misprint.
  find: a la iglesia
  replace: a la Iglesia
- in: gospel:Matth 18:17
  language: es
  reason: A gloss.
  find: misma iglesia
  replace: Iglesia
- in: gospel:Matth 18:18
  language: es
  reason: A gloss.
  find: será eso mismo atado
  replace: será también atado
- in: gospel:Matth 18:18
  language: es
  reason: A gloss.
  find: eso mismo desatado
  replace: también desatado
- in: gospel:Matth 18:19
  language: es
  reason: Old spelling.
  find: digo mas
  replace: digo más
- in: gospel:Matth 18:19
  language: es
  reason: Old spelling.
  find: que se fuere
  replace: que fuere
- in: gospel:Matth 18:22
  language: es
  reason: A gloss.
  find: ', o cuantas te ofendiere'
  replace: ''
- in: gospel:Matth 18:25
  language: es
  reason: Old spelling.
  find: con que
  replace: con qué
- { in: gospel:Matth 18:25, language: es, reason: Misprint., find: Señor, replace: señor }
- in: gospel:Matth 18:26
  language: es
  reason: A gloss.
  find: un poco de paciencia
  replace: paciencia conmigo
- { in: gospel:Matth 18:27, language: es, reason: Misprint., find: Señor, replace: señor }
- { in: gospel:Matth 18:27, language: es, reason: A gloss., find: ' aun', replace: '' }
- { in: gospel:Matth 18:28, language: es, reason: A gloss., find: ' de su presencia', replace: '' }
- { in: gospel:Matth 18:28, language: es, reason: A gloss., find: ' por la garganta', replace: '' }
- { in: gospel:Matth 18:29, language: es, reason: A gloss., find: ' un poco de', replace: '' }
- { in: gospel:Matth 18:30, language: es, reason: A gloss., find: ' escucharle', replace: '' }
- { in: gospel:Matth 18:31, language: es, reason: Misprint., find: Señor, replace: señor }
- { in: gospel:Matth 18:32, language: es, reason: Misprint., find: Señor, replace: señor }
- { in: gospel:Matth 18:34, language: es, reason: Misprint., find: Señor, replace: señor }
- in: gospel:Matth 18:34
  language: es
  reason: A gloss.
  find: ' para ser atormentado'
  replace: ''
- in: gospel:Matth 18:34
  language: es
  reason: Misprint.
  find: satisfaciera
  replace: satisficiera
- { in: gospel:Matth 18:35, language: es, reason: A gloss., find: ' de esta manera', replace: '' }
- in: gospel:Matth 19:3
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Matth 19:4
  language: es
  reason: A gloss.
  find: un solo hombre y una sola mujer; y que se dijo
  replace: un hombre y una mujer? Y dijo
- in: gospel:Matth 19:4
  language: es
  reason: Old spelling.
  find: crio al linaje humano, crio
  replace: creó al linaje humano, creó
- in: gospel:Matth 19:5
  language: es
  reason: Old spelling.
  find: unirse ha
  replace: se unirá
- { in: gospel:Matth 19:9, language: es, reason: A gloss., find: ' aun en este caso', replace: '' }
- { in: gospel:Matth 19:11, language: es, reason: A gloss., find: ' de lo alto', replace: '' }
- in: gospel:Matth 19:12
  language: es
  reason: A gloss.
  find: ' en cierta manera'
  replace: ''
- in: gospel:Matth 19:12
  language: es
  reason: A gloss.
  find: ' con el voto de castidad'
  replace: ''
- in: gospel:Matth 19:13
  language: es
  reason: A gloss.
  find: ' creyendo que le importunaban,'
  replace: ''
- { in: gospel:Matth 19:14, language: es, reason: A gloss., find: ' en paz', replace: '' }
- in: gospel:Matth 19:15
  language: es
  reason: A gloss.
  find: ' o dado la bendición,'
  replace: ''
- { in: gospel:Matth 19:16, language: es, reason: A gloss., find: ' joven', replace: '' }
- { in: gospel:Matth 19:17, language: es, reason: A gloss., find: ' eterna', replace: '' }
- in: gospel:Matth 19:18
  language: es
  reason: A gloss.
  find: él, ¿qué mandamientos
  replace: 'él: ¿Cuáles'
- { in: gospel:Matth 19:19, language: es, reason: Misprint., find: 'y, Ama', replace: y ama }
- in: gospel:Matth 19:20
  language: es
  reason: Old spelling.
  find: qué mas
  replace: qué más
- in: gospel:Matth 19:28
  language: es
  reason: A gloss.
  find: el día de la resurrección universal
  replace: la regeneración
- in: gospel:Matth 19:28
  language: es
  reason: Old spelling.
  find: juzgareis
  replace: juzgaréis
- in: gospel:Matth 19:29
  language: es
  reason: Dropped words.
  find: o padre,
  replace: o padre, o madre,
- in: gospel:Matth 19:29
  language: es
  reason: A gloss.
  find: mas en bienes mas sólidos
  replace: más
- { in: gospel:Matth 19:29, language: es, reason: A gloss., find: ' después', replace: '' }
- in: gospel:Matth 20:6
  language: es
  reason: A gloss.
  find: todavía sin hacer nada
  replace: allí
- in: gospel:Matth 20:10
  language: es
  reason: Old spelling.
  find: darían mas
  replace: darían más
- in: gospel:Matth 20:12
  language: es
  reason: Old spelling.
  find: mas que
  replace: más que
- in: gospel:Matth 20:14
  language: es
  reason: A gloss.
  find: ', bien que sea el último,'
  replace: ' último'
- { in: gospel:Matth 20:15, language: es, reason: A gloss., find: ' de lo mío', replace: '' }
- { in: gospel:Matth 20:15, language: es, reason: A gloss., find: ' o envidioso', replace: '' }
- { in: gospel:Matth 20:16, language: es, reason: A gloss., find: ' en este mundo', replace: '' }
- in: gospel:Matth 20:16
  language: es
  reason: A gloss.
  find: ' en el reino de los cielos'
  replace: ''
- in: gospel:Matth 20:17
  language: es
  reason: Old spelling.
  find: a parte
  replace: aparte
- in: gospel:Matth 20:18
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- { in: gospel:Matth 20:20, language: es, reason: A gloss., find: ' dos', replace: '' }
- { in: gospel:Matth 20:22, language: es, reason: A gloss., find: ' de la pasión', replace: '' }
- { in: gospel:Matth 20:22, language: es, reason: A gloss., find: os pedís, replace: pedís }
- in: gospel:Matth 20:22
  language: es
  reason: A gloss.
  find: Bien podemos
  replace: Podemos
- { in: gospel:Matth 20:23, language: es, reason: Misprint., find: 'pero, el', replace: pero el }
- in: gospel:Matth 20:24
  language: es
  reason: A gloss.
  find: otros diez apóstoles
  replace: diez
- { in: gospel:Matth 21:1, language: es, reason: A gloss., find: ' la vista de', replace: '' }
- in: gospel:Matth 21:1
  language: es
  reason: Old spelling.
  find: Monte de los olivos
  replace: monte de los Olivos
- in: gospel:Matth 21:2
  language: es
  reason: Old spelling.
  find: sin mas
  replace: sin más
- in: gospel:Matth 21:4
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- { in: gospel:Matth 21:8, language: es, reason: A gloss., find: ' u hojas', replace: '' }
- in: gospel:Matth 21:9
  language: es
  reason: A gloss.
  find: ', salud y gloria al hijo'
  replace: ' al Hijo'
- { in: gospel:Matth 21:10, language: es, reason: A gloss., find: ' así', replace: '' }
- { in: gospel:Matth 21:10, language: es, reason: A gloss., find: ' muchos', replace: '' }
- in: gospel:Matth 21:11
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- { in: gospel:Matth 21:12, language: es, reason: A gloss., find: ' o cambiantes', replace: '' }
- in: gospel:Matth 21:12
  language: es
  reason: A gloss.
  find: ' para los sacrificios'
  replace: ''
- { in: gospel:Matth 21:15, language: es, reason: Old spelling., find: hacia, replace: hacía }
- in: gospel:Matth 21:15
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- { in: gospel:Matth 21:16, language: es, reason: A gloss., find: ¿pues qué no, replace: ¿no }
- { in: gospel:Matth 21:16, language: es, reason: A gloss., find: ' la profecía', replace: '' }
- in: gospel:Matth 21:16
  language: es
  reason: A gloss.
  find: es de donde sacaste la mas
  replace: sacaste la
- { in: gospel:Matth 21:37, language: es, reason: A gloss., find: ' para consigo', replace: '' }
- { in: gospel:Matth 21:37, language: es, reason: A gloss., find: ' por lo menos', replace: '' }
- in: gospel:Matth 21:42
  language: es
  reason: A gloss.
  find: ' en nuestros días'
  replace: ''
- in: gospel:Matth 21:43
  language: es
  reason: A gloss.
  find: frutos de buenas obras
  replace: sus frutos
- in: gospel:Matth 21:44
  language: es
  reason: A gloss.
  find: Ello es, que quien se escandalizare o
  replace: Y quien
- in: gospel:Matth 21:44
  language: es
  reason: A gloss.
  find: ' en el día del juicio'
  replace: ''
- in: gospel:Matth 21:45
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Matth 21:46
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- { in: gospel:Matth 22:4, language: es, reason: A gloss., find: ' de su parte', replace: '' }
- { in: gospel:Matth 22:4, language: es, reason: A gloss., find: ' demás', replace: '' }
- { in: gospel:Matth 22:4, language: es, reason: A gloss., find: venid pues, replace: venid }
- { in: gospel:Matth 22:5, language: es, reason: A gloss., find: ' ordinario', replace: '' }
- in: gospel:Matth 22:5
  language: es
  reason: The word now misleads.
  find: tráfico
  replace: negocio
- in: gospel:Matth 22:6
  language: es
  reason: Now coarse in Mexico.
  find: cogieron
  replace: prendieron
- in: gospel:Matth 22:8
  language: es
  reason: A gloss.
  find: ' de asistir a ellas'
  replace: ''
- { in: gospel:Matth 22:13, language: es, reason: A gloss., find: ' de justicia', replace: '' }
- in: gospel:Matth 22:14
  language: es
  reason: A gloss.
  find: Tan cierto es que
  replace: Porque
- in: gospel:Matth 22:15
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Matth 22:16, language: es, reason: A gloss., find: ' para esto', replace: '' }
- { in: gospel:Matth 22:16, language: es, reason: A gloss., find: ' o la Ley', replace: '' }
- { in: gospel:Matth 22:16, language: es, reason: A gloss., find: ' pura', replace: '' }
- in: gospel:Matth 22:17
  language: es
  reason: A gloss.
  find: que te parece de esto
  replace: qué te parece
- in: gospel:Matth 22:17
  language: es
  reason: A gloss.
  find: ' a los judíos, pueblo de Dios,'
  replace: ''
- { in: gospel:Matth 22:18, language: es, reason: A gloss., find: ' refinada', replace: '' }
- { in: gospel:Matth 22:32, language: es, reason: A gloss., find: ' Ahora pues,', replace: '' }
- in: gospel:Matth 22:34
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Matth 22:39, language: es, reason: A gloss., find: ', y es', replace: '' }
- { in: gospel:Matth 22:41, language: es, reason: A gloss., find: ' aquí', replace: '' }
- in: gospel:Matth 22:41
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Matth 22:42, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Matth 22:43, language: es, reason: A gloss., find: ' profético', replace: '' }
- in: gospel:Matth 22:46
  language: es
  reason: Old spelling.
  find: mas preguntas
  replace: más preguntas
- in: gospel:Matth 23:2
  language: es
  reason: A gloss.
  find: ', o doctores de la Ley,'
  replace: ''
- in: gospel:Matth 23:2
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 23:2
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Matth 23:3
  language: es
  reason: A gloss.
  find: dicen lo que se debe hacer, y no lo
  replace: dicen, y no
- { in: gospel:Matth 23:4, language: es, reason: A gloss., find: ' la punta de', replace: '' }
- in: gospel:Matth 23:5
  language: es
  reason: A gloss.
  find: palabras de la Ley en filacterias mas anchas, y mas
  replace: filacterias más anchas, y más
- in: gospel:Matth 23:5
  language: es
  reason: A gloss.
  find: ' u orlas de su vestido'
  replace: ''
- { in: gospel:Matth 23:7, language: es, reason: A gloss., find: ' o doctores', replace: '' }
- { in: gospel:Matth 23:9, language: es, reason: A gloss., find: ' aficionaros a', replace: '' }
- { in: gospel:Matth 23:9, language: es, reason: A gloss., find: ' verdadero', replace: '' }
- { in: gospel:Matth 23:10, language: es, reason: A gloss., find: ' preciaros de', replace: '' }
- { in: gospel:Matth 23:11, language: es, reason: A gloss., find: 'En fin, el', replace: El }
- { in: gospel:Matth 23:11, language: es, reason: A gloss., find: ' o criado', replace: '' }
- in: gospel:Matth 23:34
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- in: gospel:Matth 23:34
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 23:37
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- { in: gospel:Matth 23:39, language: es, reason: A gloss., find: ' en breve', replace: '' }
- in: gospel:Matth 23:39
  language: es
  reason: Old spelling.
  find: veréis mas
  replace: veréis más
- in: gospel:Matth 23:39
  language: es
  reason: A gloss.
  find: ' reconociéndome por Mesías,'
  replace: ''
- { in: gospel:Matth 24:3, language: es, reason: A gloss., find: ' algunos de', replace: '' }
- in: gospel:Matth 24:3
  language: es
  reason: Old spelling.
  find: Monte del olivar
  replace: monte del Olivar
- { in: gospel:Matth 24:5, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Matth 24:6, language: es, reason: A gloss., find: ' por eso', replace: '' }
- in: gospel:Matth 24:8
  language: es
  reason: Old spelling.
  find: aun no es mas
  replace: aún no es más
- in: gospel:Matth 24:9
  language: es
  reason: A gloss.
  find: ' a los magistrados'
  replace: ''
- in: gospel:Matth 24:9
  language: es
  reason: A gloss.
  find: ' (por ser discípulos míos)'
  replace: ''
- in: gospel:Matth 24:15
  language: es
  reason: Old spelling.
  find: veréis
  replace: viereis
- in: gospel:Matth 24:15
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- { in: gospel:Matth 24:17, language: es, reason: A gloss., find: ' o entre', replace: '' }
- { in: gospel:Matth 24:18, language: es, reason: A gloss., find: ' o ropa', replace: '' }
- in: gospel:Matth 24:18
  language: es
  reason: Now coarse in Mexico.
  find: coger
  replace: tomar
- in: gospel:Matth 24:19
  language: es
  reason: A gloss.
  find: ', y no puedan huir aprisa'
  replace: ''
- in: gospel:Matth 24:19
  language: es
  reason: Old spelling.
  find: en cinta
  replace: encintas
- { in: gospel:Matth 24:20, language: es, reason: A gloss., find: ' a Dios', replace: '' }
- in: gospel:Matth 24:20
  language: es
  reason: A gloss.
  find: ', en que se puede caminar poco'
  replace: ''
- { in: gospel:Matth 24:21, language: es, reason: Misprint., find: 'jamás,', replace: jamás. }
- { in: gospel:Matth 24:23, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Matth 24:24, language: es, reason: A gloss., find: ' alarde de', replace: '' }
- { in: gospel:Matth 24:26, language: es, reason: A gloss., find: ' al Mesías', replace: '' }
- in: gospel:Matth 24:26
  language: es
  reason: Old spelling.
  find: mas interior
  replace: más interior
- { in: gospel:Matth 24:27, language: es, reason: A gloss., find: ' en un instante', replace: '' }
- { in: gospel:Matth 24:29, language: es, reason: A gloss., find: ' o los ángeles', replace: '' }
- in: gospel:Matth 24:30
  language: es
  reason: A gloss.
  find: a cuya vista
  replace: y entonces
- in: gospel:Matth 24:30
  language: es
  reason: A gloss.
  find: ' resplandecientes'
  replace: ''
- in: gospel:Matth 24:31
  language: es
  reason: Misprint.
  find: de cielo
  replace: del cielo
- in: gospel:Matth 24:33
  language: es
  reason: A gloss.
  find: ya el Hijo del hombre
  replace: ya
- { in: gospel:Matth 24:44, language: es, reason: A gloss., find: ' igualmente', replace: '' }
- { in: gospel:Matth 24:45, language: es, reason: A gloss., find: ' mayordomo', replace: '' }
- { in: gospel:Matth 24:46, language: es, reason: Misprint., find: Señor, replace: señor }
- in: gospel:Matth 24:46
  language: es
  reason: A gloss.
  find: ' con su obligación'
  replace: ''
- in: gospel:Matth 25:3
  language: es
  reason: Now coarse in Mexico.
  find: coger
  replace: tomar
- { in: gospel:Matth 25:5, language: es, reason: A gloss., find: ' al fin', replace: '' }
- in: gospel:Matth 25:9
  language: es
  reason: A gloss.
  find: ' este que tenemos,'
  replace: ''
- in: gospel:Matth 25:14
  language: es
  reason: A gloss.
  find: el Señor obrará
  replace: es
- { in: gospel:Matth 25:15, language: es, reason: A gloss., find: ' solo', replace: '' }
- in: gospel:Matth 25:20
  language: es
  reason: Old spelling.
  find: cinco mas
  replace: cinco más
- in: gospel:Matth 25:21
  language: es
  reason: A gloss.
  find: ', siervo diligente'
  replace: ''
- in: gospel:Matth 25:23
  language: es
  reason: Old spelling.
  find: muchas mas
  replace: muchas más
- { in: gospel:Matth 25:31, language: es, reason: A gloss., find: toda su, replace: su }
- in: gospel:Matth 25:34
  language: es
  reason: Misprint.
  find: Venid benditos
  replace: Venid, benditos
- { in: gospel:Matth 25:34, language: es, reason: A gloss., find: ' celestial,', replace: '' }
- { in: gospel:Matth 25:36, language: es, reason: A gloss., find: ' y consolarme', replace: '' }
- in: gospel:Matth 25:40
  language: es
  reason: Old spelling.
  find: mas pequeños
  replace: más pequeños
- in: gospel:Matth 25:41
  language: es
  reason: A gloss.
  find: mí malditos, id
  replace: mí, malditos,
- in: gospel:Matth 25:41
  language: es
  reason: A gloss.
  find: ', y sus ángeles o ministros'
  replace: ' y sus ángeles'
- { in: gospel:Matth 25:44, language: es, reason: A gloss., find: los malos, replace: ellos }
- in: gospel:Matth 25:45
  language: es
  reason: A gloss.
  find: mis pequeños hermanos
  replace: pequeños
- in: gospel:Matth 25:46
  language: es
  reason: A gloss.
  find: Y en consecuencia
  replace: E
- in: gospel:Matth 26:36
  language: es
  reason: Old spelling.
  find: mas allá
  replace: más allá
- in: gospel:Matth 26:37
  language: es
  reason: A gloss.
  find: ', Santiago y Juan'
  replace: ''
- { in: gospel:Matth 26:39, language: es, reason: A gloss., find: ' en tierra caído', replace: '' }
- in: gospel:Matth 26:41
  language: es
  reason: A gloss.
  find: mas la carne
  replace: la carne
- { in: gospel:Matth 26:43, language: es, reason: A gloss., find: ' de sueño', replace: '' }
- { in: gospel:Matth 26:44, language: es, reason: Old spelling., find: aun, replace: aún }
- { in: gospel:Matth 26:45, language: es, reason: A gloss., find: ' luego', replace: '' }
- in: gospel:Matth 26:46
  language: es
  reason: A gloss.
  find: Ea, levantaos, vamos de aquí
  replace: Levantaos, vamos
- in: gospel:Matth 26:47
  language: es
  reason: Old spelling.
  find: Aun no
  replace: Aún no
- { in: gospel:Matth 26:47, language: es, reason: A gloss., find: ' armadas', replace: '' }
- { in: gospel:Matth 26:47, language: es, reason: A gloss., find: ' o senadores', replace: '' }
- in: gospel:Matth 26:47
  language: es
  reason: Misprint.
  find: sacerdotes, y
  replace: sacerdotes y
- in: gospel:Matth 26:47
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- { in: gospel:Matth 26:49, language: es, reason: Misprint., find: maestro, replace: Maestro }
- { in: gospel:Matth 26:50, language: es, reason: Misprint., find: a qué, replace: ¿a qué }
- { in: gospel:Matth 26:50, language: es, reason: A gloss., find: ' aquí', replace: '' }
- { in: gospel:Matth 26:50, language: es, reason: A gloss., find: ' los demás', replace: '' }
- in: gospel:Matth 26:52
  language: es
  reason: A gloss.
  find: ' por su propia autoridad'
  replace: ''
- in: gospel:Matth 26:53
  language: es
  reason: Old spelling.
  find: mas de
  replace: más de
- { in: gospel:Matth 26:55, language: es, reason: A gloss., find: ' o asesino', replace: '' }
- in: gospel:Matth 26:56
  language: es
  reason: Old spelling.
  find: escrituras
  replace: Escrituras
- in: gospel:Matth 26:56
  language: es
  reason: Old spelling.
  find: Profetas
  replace: profetas
- in: gospel:Matth 26:57
  language: es
  reason: A gloss. Old spelling.
  find: que era Sumo pontífice en aquel año
  replace: sumo pontífice
- in: gospel:Matth 26:57
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 26:57
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- { in: gospel:Matth 26:58, language: es, reason: A gloss., find: ' de todo esto', replace: '' }
- { in: gospel:Matth 26:58, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Matth 26:60
  language: es
  reason: A gloss.
  find: ' suficiente para esto'
  replace: ''
- { in: gospel:Matth 26:62, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Matth 26:63
  language: es
  reason: A gloss.
  find: Cristo o Mesías
  replace: Cristo,
- { in: gospel:Matth 26:63, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- { in: gospel:Matth 26:64, language: es, reason: A gloss., find: ', yo soy', replace: '' }
- in: gospel:Matth 26:64
  language: es
  reason: A gloss.
  find: a este Hijo del hombre que tenéis delante,
  replace: al Hijo del hombre
- in: gospel:Matth 26:64
  language: es
  reason: Misprint.
  find: de Dios, venir
  replace: de Dios, y venir
- in: gospel:Matth 26:65
  language: es
  reason: A gloss.
  find: A tal respuesta,
  replace: Entonces
- in: gospel:Matth 26:65
  language: es
  reason: A gloss.
  find: ' con que se hace hijo de Dios'
  replace: ''
- { in: gospel:Matth 26:65, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Matth 26:67
  language: es
  reason: A gloss.
  find: ' después de haberle vendado los ojos,'
  replace: ''
- in: gospel:Matth 26:67
  language: es
  reason: Misprint.
  find: bofetadas.
  replace: bofetadas,
- { in: gospel:Matth 26:68, language: es, reason: A gloss., find: ' adivina', replace: '' }
- { in: gospel:Matth 26:70, language: es, reason: Misprint., find: le negó, replace: lo negó }
- { in: gospel:Matth 26:70, language: es, reason: A gloss., find: te hablas, replace: hablas }
- in: gospel:Matth 26:71
  language: es
  reason: Old spelling.
  find: nazareno
  replace: Nazareno
- { in: gospel:Matth 26:72, language: es, reason: A gloss., find: ' afirmando', replace: '' }
- { in: gospel:Matth 26:73, language: es, reason: A gloss., find: ' de galileo', replace: '' }
- { in: gospel:Matth 26:74, language: es, reason: A gloss., find: ' sobre sí', replace: '' }
- in: gospel:Matth 27:1
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- in: gospel:Matth 27:2
  language: es
  reason: A gloss.
  find: ' declarándole reo de muerte,'
  replace: ''
- { in: gospel:Matth 27:2, language: es, reason: A gloss., find: ' o gobernador', replace: '' }
- { in: gospel:Matth 27:3, language: es, reason: A gloss., find: ' de lo hecho', replace: '' }
- in: gospel:Matth 27:3
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- { in: gospel:Matth 27:5, language: es, reason: A gloss., find: ' desesperado,', replace: '' }
- { in: gospel:Matth 27:6, language: es, reason: A gloss., find: ' del Templo', replace: '' }
- in: gospel:Matth 27:8
  language: es
  reason: A gloss.
  find: y así se llama hoy día
  replace: hasta hoy día
- in: gospel:Matth 27:9
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- { in: gospel:Matth 27:11, language: es, reason: A gloss., find: ': lo soy', replace: '' }
- in: gospel:Matth 27:12
  language: es
  reason: Old spelling.
  find: por mas
  replace: por más
- in: gospel:Matth 27:12
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- { in: gospel:Matth 27:15, language: es, reason: A gloss., find: ' de la Pascua', replace: '' }
- { in: gospel:Matth 27:17, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- in: gospel:Matth 27:18
  language: es
  reason: A gloss.
  find: porque sabia bien
  replace: Porque sabía
- in: gospel:Matth 27:18
  language: es
  reason: A gloss.
  find: ' los príncipes de los sacerdotes'
  replace: ''
- in: gospel:Matth 27:20
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- { in: gospel:Matth 27:21, language: es, reason: A gloss., find: ' otra vez', replace: '' }
- in: gospel:Matth 27:23
  language: es
  reason: Old spelling.
  find: gritar mas
  replace: gritar más
- in: gospel:Matth 27:27
  language: es
  reason: A gloss.
  find: y poniéndole en el pórtico del pretorio o palacio de Pilato
  replace: en el pretorio
- { in: gospel:Matth 27:27, language: es, reason: A gloss., find: ' o compañía', replace: '' }
- in: gospel:Matth 27:27
  language: es
  reason: Now coarse in Mexico.
  find: cogiendo
  replace: tomando
- { in: gospel:Matth 27:29, language: es, reason: A gloss., find: ' por cetro', replace: '' }
- { in: gospel:Matth 27:31, language: es, reason: A gloss., find: ' así', replace: '' }
- { in: gospel:Matth 27:32, language: es, reason: A gloss., find: ' de la ciudad', replace: '' }
- in: gospel:Matth 27:33
  language: es
  reason: A gloss.
  find: ' o de las calaveras'
  replace: ''
- in: gospel:Matth 27:33
  language: es
  reason: Old spelling.
  find: calvario
  replace: Calvario
- { in: gospel:Matth 27:34, language: es, reason: A gloss., find: allí le, replace: le }
- { in: gospel:Matth 27:36, language: es, reason: A gloss., find: ' junto a él', replace: '' }
- in: gospel:Matth 27:37
  language: es
  reason: A gloss.
  find: estas palabras que denotaban la causa de su condenación
  replace: su causa escrita
- in: gospel:Matth 27:37
  language: es
  reason: Misprint.
  find: Jesús el rey de los Judíos
  replace: Jesús, el rey de los judíos
- { in: gospel:Matth 27:39, language: es, reason: A gloss., find: ' y escarnecían', replace: '' }
- in: gospel:Matth 27:41
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 27:41
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- in: gospel:Matth 27:43
  language: es
  reason: A gloss.
  find: si Dios te ama tanto
  replace: si le ama
- in: gospel:Matth 27:46
  language: es
  reason: Misprint.
  find: lama sabactani
  replace: ¿lama sabactani
- in: gospel:Matth 27:48
  language: es
  reason: Now coarse in Mexico.
  find: dábasela a chupar
  replace: dábale a beber
- { in: gospel:Matth 27:50, language: es, reason: A gloss., find: ' y sonora', replace: '' }
- { in: gospel:Matth 27:54, language: es, reason: Misprint., find: hijo de, replace: Hijo de }
- in: gospel:Matth 27:56
  language: es
  reason: Misprint.
  find: María madre
  replace: María, madre
- { in: gospel:Matth 27:59, language: es, reason: A gloss., find: ' de Jesús', replace: '' }
- in: gospel:Matth 27:60
  language: es
  reason: A gloss.
  find: ', y no había servido todavía'
  replace: ''
- { in: gospel:Matth 28:1, language: es, reason: A gloss., find: ' o domingo', replace: '' }
- { in: gospel:Matth 28:2, language: es, reason: A gloss., find: ' al sepulcro', replace: '' }
- { in: gospel:Matth 28:3, language: es, reason: A gloss., find: ' blanca', replace: '' }
- { in: gospel:Matth 28:17, language: es, reason: A gloss., find: ' allí', replace: '' }
- in: gospel:Matth 28:19
  language: es
  reason: A gloss.
  find: ' en el camino de la salud'
  replace: ''
- { in: gospel:Matth 28:19, language: es, reason: Misprint., find: santo, replace: Santo }
- { in: gospel:Matth 28:20, language: es, reason: A gloss., find: ' mismo', replace: '' }
