- in: gospel:Matth 1:1
  language: es
  reason: Misses the Latin.
  find: Genealogía
  replace: Libro de la genealogía
- in: gospel:Matth 1:11
  language: es
  reason: An old usage, now misread.
  find: cerca del tiempo de la transportación de los judíos
  replace: en la deportación
- in: gospel:Matth 1:12
  language: es
  reason: An old usage, now misread.
  find: transportados
  replace: deportados
- in: gospel:Matth 1:16
  language: es
  reason: An old usage, now misread.
  find: por sobrenombre
  replace: que es llamado
- { in: gospel:Matth 1:18, language: es, reason: Misprint., find: santo, replace: Santo }
- in: gospel:Matth 1:18
  language: es
  reason: Misses the Latin.
  find: sin que antes hubiesen estado juntos
  replace: antes que viviesen juntos
- { in: gospel:Matth 1:19, language: es, reason: A gloss., find: ', como era,', replace: '' }
- in: gospel:Matth 1:20
  language: es
  reason: Misprint.
  find: José hijo
  replace: José, hijo
- { in: gospel:Matth 1:20, language: es, reason: A gloss., find: ' en tu casa', replace: '' }
- { in: gospel:Matth 1:20, language: es, reason: Misprint., find: santo, replace: Santo }
- { in: gospel:Matth 1:21, language: es, reason: A gloss., find: ' o librarle', replace: '' }
- in: gospel:Matth 1:21
  language: es
  reason: Misses the Latin.
  find: Así que parirá
  replace: Y dará a luz
- { in: gospel:Matth 2:1, language: es, reason: Old spelling., find: oriente, replace: Oriente }
- in: gospel:Matth 2:1
  language: es
  reason: Misses the Latin.
  find: reinando Herodes
  replace: en los días del rey Herodes
- { in: gospel:Matth 2:4, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- in: gospel:Matth 2:4
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 2:5
  language: es
  reason: Misses the Latin.
  find: en el Profeta
  replace: por el profeta
- in: gospel:Matth 2:6
  language: es
  reason: Misprint.
  find: tú Belén tierra
  replace: tú, Belén, tierra
- { in: gospel:Matth 2:6, language: es, reason: A gloss., find: ' ciudades', replace: '' }
- { in: gospel:Matth 2:7, language: es, reason: A gloss., find: ' o a solas', replace: '' }
- in: gospel:Matth 2:8
  language: es
  reason: An old usage, now misread.
  find: puntualmente de lo que hay de ese
  replace: con diligencia del
- { in: gospel:Matth 2:12, language: es, reason: A gloss., find: ' del cielo', replace: '' }
- in: gospel:Matth 2:15
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- in: gospel:Matth 2:15
  language: es
  reason: Misses the Latin.
  find: de suerte que se cumplió
  replace: para que se cumpliese
- in: gospel:Matth 2:16
  language: es
  reason: A gloss.
  find: ' de la aparición de la estrella'
  replace: ''
- in: gospel:Matth 2:16
  language: es
  reason: Misses the Latin.
  find: Entre tanto
  replace: Entonces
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
- in: gospel:Matth 2:18
  language: es
  reason: Misses the Latin.
  find: se oyeron las voces
  replace: se oyó una voz
- { in: gospel:Matth 4:1, language: es, reason: A gloss., find: ' de Dios', replace: '' }
- { in: gospel:Matth 4:1, language: es, reason: A gloss., find: ' allí', replace: '' }
- in: gospel:Matth 4:3
  language: es
  reason: Misses the Latin.
  find: esas piedras
  replace: estas piedras
- { in: gospel:Matth 4:4, language: es, reason: A gloss., find: ' o disposición', replace: '' }
- { in: gospel:Matth 4:5, language: es, reason: A gloss., find: ' de Jerusalén', replace: '' }
- in: gospel:Matth 4:5
  language: es
  reason: Misses the Latin.
  find: lo alto
  replace: el pináculo
- { in: gospel:Matth 4:6, language: es, reason: A gloss., find: ' las palmas de', replace: '' }
- in: gospel:Matth 4:8
  language: es
  reason: An old usage, now misread.
  find: Todavía
  replace: De nuevo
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
- { in: gospel:Matth 4:22, language: es, reason: Misprint., find: dejadas, replace: dejando }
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
- in: gospel:Matth 5:13
  language: es
  reason: Misses the Latin.
  find: arrojada y
  replace: arrojada fuera y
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
- in: gospel:Matth 5:18
  language: es
  reason: Misses the Latin.
  find: Que con toda verdad
  replace: Porque en verdad
- in: gospel:Matth 5:18
  language: es
  reason: Misses the Latin.
  find: antes faltarán
  replace: hasta que pasen
- in: gospel:Matth 5:18
  language: es
  reason: Misses the Latin.
  find: que deje de cumplirse perfectamente cuanto contiene la Ley, hasta una
  replace: no pasará de la Ley una
- in: gospel:Matth 5:18
  language: es
  reason: Misses the Latin.
  find: ápice de ella
  replace: ápice, hasta que todo se cumpla
- in: gospel:Matth 5:19
  language: es
  reason: A gloss.
  find: ', por mínimos que parezcan'
  replace: ' mínimos'
- in: gospel:Matth 5:19
  language: es
  reason: Misses the Latin.
  find: tenido por el mas pequeño, esto es, por nulo,
  replace: llamado el más pequeño
- in: gospel:Matth 5:19
  language: es
  reason: Misses the Latin.
  find: tenido por grande
  replace: llamado grande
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
- in: gospel:Matth 5:21
  language: es
  reason: Misses the Latin.
  find: vuestros mayores
  replace: los antiguos
- in: gospel:Matth 5:21
  language: es
  reason: Misses the Latin.
  find: condenado a muerte en
  replace: reo de
- in: gospel:Matth 5:22
  language: es
  reason: Misses the Latin.
  find: Yo os digo mas
  replace: Mas yo os digo
- in: gospel:Matth 5:22
  language: es
  reason: Misses the Latin.
  find: tome ojeriza
  replace: se enoje
- in: gospel:Matth 5:22
  language: es
  reason: Misses the Latin.
  find: merecerá que el juez le condene
  replace: será reo de juicio
- in: gospel:Matth 5:22
  language: es
  reason: Misses the Latin.
  find: merecerá que le condene el
  replace: será reo ante el
- in: gospel:Matth 5:43
  language: es
  reason: A gloss.
  find: ' (han añadido malamente)'
  replace: ''
- in: gospel:Matth 5:44
  language: es
  reason: Misses the Latin.
  find: Yo os digo mas
  replace: Mas yo os digo
- { in: gospel:Matth 5:45, language: es, reason: A gloss., find: ' imitadores', replace: '' }
- in: gospel:Matth 5:45
  language: es
  reason: Misses the Latin.
  find: Padre celestial
  replace: Padre que está en los cielos
- in: gospel:Matth 5:45
  language: es
  reason: Misses the Latin.
  find: y pecadores
  replace: e injustos
- in: gospel:Matth 5:47
  language: es
  reason: Misses the Latin.
  find: tiene eso de particular
  replace: hacéis de más
- in: gospel:Matth 5:48
  language: es
  reason: A gloss.
  find: ', imitándole en cuanto podáis'
  replace: ''
- in: gospel:Matth 6:1
  language: es
  reason: Misses the Latin.
  find: recibiréis su galardón
  replace: recibiréis galardón
- { in: gospel:Matth 6:2, language: es, reason: A gloss., find: ' o plazas', replace: '' }
- in: gospel:Matth 6:2
  language: es
  reason: Misses the Latin.
  find: publicarla a son de trompeta
  replace: tocar la trompeta delante de ti
- in: gospel:Matth 6:4
  language: es
  reason: A gloss.
  find: lo mas oculto
  replace: lo oculto
- { in: gospel:Matth 6:4, language: es, reason: A gloss., find: ' en público', replace: '' }
- { in: gospel:Matth 6:17, language: es, reason: A gloss., find: ' bien', replace: '' }
- in: gospel:Matth 6:17
  language: es
  reason: Misses the Latin.
  find: perfuma
  replace: unge
- { in: gospel:Matth 6:18, language: es, reason: A gloss., find: ' únicamente', replace: '' }
- in: gospel:Matth 6:18
  language: es
  reason: A gloss.
  find: presente a todo, aun lo que hay de mas secreto
  replace: en lo secreto
- { in: gospel:Matth 6:18, language: es, reason: A gloss., find: ' lo que pasa', replace: '' }
- { in: gospel:Matth 6:18, language: es, reason: A gloss., find: ' por ello', replace: '' }
- in: gospel:Matth 6:19
  language: es
  reason: An old usage, now misread.
  find: el orín
  replace: la herrumbre
- in: gospel:Matth 6:20
  language: es
  reason: Old spelling.
  find: mas bien
  replace: más bien
- in: gospel:Matth 6:20
  language: es
  reason: An old usage, now misread.
  find: orín
  replace: herrumbre
- in: gospel:Matth 6:24
  language: es
  reason: Misses the Latin.
  find: si se sujeta al primero, mirará
  replace: se sujetará al primero, y mirará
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
- in: gospel:Matth 6:26
  language: es
  reason: Misses the Latin.
  find: tienen graneros
  replace: recogen en graneros
- in: gospel:Matth 6:27
  language: es
  reason: An old usage, now misread.
  find: discursos
  replace: cavilar
- { in: gospel:Matth 6:28, language: es, reason: A gloss., find: ' y florecen', replace: '' }
- in: gospel:Matth 6:28
  language: es
  reason: An old usage, now misread.
  find: labran
  replace: trabajan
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
  reason: Misses the Latin.
  find: ¿Dónde hallaremos que comer y beber? ¿Dónde hallaremos con que vestirnos?
  replace: ¿Qué comeremos, o qué beberemos, o con qué nos cubriremos?
- { in: gospel:Matth 6:32, language: es, reason: A gloss., find: ' ansiosos', replace: '' }
- in: gospel:Matth 6:32
  language: es
  reason: Misses the Latin.
  find: como hacen los paganos, los cuales
  replace: Porque los paganos
- in: gospel:Matth 6:32
  language: es
  reason: Misses the Latin.
  find: de ellas
  replace: de todas ellas
- { in: gospel:Matth 6:33, language: es, reason: A gloss., find: las demás, replace: estas }
- { in: gospel:Matth 7:16, language: es, reason: A gloss., find: ' u obras', replace: '' }
- in: gospel:Matth 7:16
  language: es
  reason: Now coarse in Mexico.
  find: cogen
  replace: recogen
- in: gospel:Matth 7:17
  language: es
  reason: Misses the Latin.
  find: y todo árbol malo
  replace: y el árbol malo
- in: gospel:Matth 7:20
  language: es
  reason: Misses the Latin.
  find: podréis conocer
  replace: conoceréis
- { in: gospel:Matth 7:21, language: es, reason: A gloss., find: ' por eso', replace: '' }
- in: gospel:Matth 7:21
  language: es
  reason: Misses the Latin.
  find: Padre celestial
  replace: Padre que está en los cielos
- in: gospel:Matth 8:6
  language: es
  reason: Misses the Latin.
  find: un criado mío está postrado en mi casa
  replace: mi criado está postrado en casa
- in: gospel:Matth 8:8
  language: es
  reason: Misses the Latin.
  find: en mi casa
  replace: bajo mi techo
- in: gospel:Matth 8:8
  language: es
  reason: Misses the Latin.
  find: mándalo con
  replace: mándalo solo con
- in: gospel:Matth 8:9
  language: es
  reason: A gloss.
  find: aun yo, que no soy mas que un
  replace: aun yo, que soy un
- in: gospel:Matth 8:10
  language: es
  reason: A gloss.
  find: mostró grande admiración
  replace: se admiró
- in: gospel:Matth 8:10
  language: es
  reason: Misses the Latin.
  find: ni aun en medio de Israel he
  replace: en Israel no he
- in: gospel:Matth 8:11
  language: es
  reason: A gloss, and dropped words.
  find: gentiles del Oriente
  replace: del Oriente y del Occidente
- { in: gospel:Matth 8:12, language: es, reason: A gloss., find: ' (los judíos)', replace: '' }
- in: gospel:Matth 8:12
  language: es
  reason: Misses the Latin.
  find: fuera a las tinieblas
  replace: a las tinieblas exteriores
- in: gospel:Matth 8:23
  language: es
  reason: Misses the Latin.
  find: barca acompañado de sus
  replace: barca, y le siguieron sus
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
- in: gospel:Matth 9:1
  language: es
  reason: An old usage, now misread.
  find: repasó
  replace: atravesó
- { in: gospel:Matth 9:2, language: es, reason: A gloss., find: ' mío', replace: '' }
- in: gospel:Matth 9:3
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 9:3
  language: es
  reason: Misses the Latin.
  find: A lo que
  replace: Y he aquí que
- in: gospel:Matth 9:3
  language: es
  reason: A gloss.
  find: dijeron luego
  replace: dijeron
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
- in: gospel:Matth 9:6
  language: es
  reason: Misses the Latin.
  find: al mismo tiempo
  replace: entonces
- { in: gospel:Matth 9:8, language: es, reason: A gloss., find: ' un santo', replace: '' }
- { in: gospel:Matth 9:9, language: es, reason: A gloss., find: ' o mesa', replace: '' }
- { in: gospel:Matth 9:9, language: es, reason: A gloss., find: ' luego', replace: '' }
- in: gospel:Matth 9:9
  language: es
  reason: An old usage, now misread.
  find: las alcabalas
  replace: los tributos
- { in: gospel:Matth 9:10, language: es, reason: A gloss., find: ' de Mateo', replace: '' }
- in: gospel:Matth 9:10
  language: es
  reason: Misses the Latin.
  find: gentes de mala vida
  replace: pecadores
- in: gospel:Matth 9:11
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Matth 9:13, language: es, reason: A gloss., find: ' a penitencia', replace: '' }
- in: gospel:Matth 9:13
  language: es
  reason: Misses the Latin.
  find: Mas estimo la misericordia, que el sacrificio
  replace: Misericordia quiero, y no sacrificio
- in: gospel:Matth 9:18
  language: es
  reason: A gloss.
  find: ' o jefe de sinagoga'
  replace: ''
- in: gospel:Matth 9:18
  language: es
  reason: Misses the Latin.
  find: una hija mía
  replace: mi hija
- { in: gospel:Matth 9:20, language: es, reason: Old spelling., find: hacia, replace: hacía }
- in: gospel:Matth 9:22
  language: es
  reason: Misses the Latin.
  find: En efecto, desde aquel punto
  replace: Y desde aquella hora
- { in: gospel:Matth 9:23, language: es, reason: A gloss., find: ' o música fúnebre', replace: '' }
- { in: gospel:Matth 9:35, language: es, reason: A gloss., find: ' de Dios', replace: '' }
- { in: gospel:Matth 9:36, language: es, reason: A gloss., find: ' entrañablemente', replace: '' }
- in: gospel:Matth 9:36
  language: es
  reason: Old spelling.
  find: mal paradas
  replace: malparadas
- { in: gospel:Matth 9:36, language: es, reason: A gloss., find: ' aquí y allá', replace: '' }
- in: gospel:Matth 9:37
  language: es
  reason: Misses the Latin.
  find: Sobre lo cual
  replace: Entonces
- { in: gospel:Matth 10:17, language: es, reason: A gloss., find: ' tales', replace: '' }
- in: gospel:Matth 10:17
  language: es
  reason: An old usage, now misread.
  find: Recataos
  replace: Guardaos
- in: gospel:Matth 10:17
  language: es
  reason: Misses the Latin.
  find: delatarán
  replace: entregarán
- in: gospel:Matth 10:18
  language: es
  reason: Old spelling. A gloss.
  find: testimonio de mi a
  replace: testimonio a
- in: gospel:Matth 10:19
  language: es
  reason: Misses the Latin.
  find: Si bien cuando os hicieren comparecer
  replace: Mas cuando os entregaren
- { in: gospel:Matth 10:20, language: es, reason: A gloss., find: ' entonces', replace: '' }
- in: gospel:Matth 10:20
  language: es
  reason: Misses the Latin.
  find: habla por
  replace: habla en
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
- in: gospel:Matth 10:25
  language: es
  reason: Misses the Latin.
  find: baste
  replace: basta
- in: gospel:Matth 10:26
  language: es
  reason: Misses the Latin.
  find: Pero por eso
  replace: Así pues,
- in: gospel:Matth 10:27
  language: es
  reason: Misses the Latin.
  find: de noche, decidlo a la luz del día
  replace: en las tinieblas, decidlo a la luz
- in: gospel:Matth 10:27
  language: es
  reason: Misses the Latin.
  find: os digo al oído
  replace: oís al oído
- in: gospel:Matth 10:28
  language: es
  reason: Misses the Latin.
  find: arrojar
  replace: perder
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
- { in: gospel:Matth 10:32, language: es, reason: A gloss., find: En suma, replace: Así pues }
- in: gospel:Matth 10:35
  language: es
  reason: Misses the Latin.
  find: al hijo
  replace: al hombre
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
- in: gospel:Matth 10:37
  language: es
  reason: Misses the Latin.
  find: no merece ser mío
  replace: no es digno de mí
- in: gospel:Matth 10:37
  language: es
  reason: Misses the Latin.
  find: tampoco merece ser mío
  replace: no es digno de mí
- in: gospel:Matth 10:39
  language: es
  reason: A gloss.
  find: ' a costa de su alma'
  replace: ''
- in: gospel:Matth 10:39
  language: es
  reason: Misses the Latin.
  find: conserva
  replace: halla
- in: gospel:Matth 10:39
  language: es
  reason: Misses the Latin.
  find: volverá a hallar
  replace: hallará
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
- in: gospel:Matth 10:42
  language: es
  reason: Misses the Latin.
  find: os doy mi palabra
  replace: en verdad os digo
- { in: gospel:Matth 11:2, language: es, reason: A gloss., find: ' maravillosas', replace: '' }
- in: gospel:Matth 11:2
  language: es
  reason: Misprint.
  find: Juan habiendo
  replace: Juan, habiendo
- { in: gospel:Matth 11:3, language: es, reason: A gloss., find: ' Mesías', replace: '' }
- in: gospel:Matth 11:7
  language: es
  reason: Misses the Latin.
  find: alguna caña que a todo viento se mueve
  replace: una caña agitada por el viento
- { in: gospel:Matth 11:8, language: es, reason: A gloss., find: ' y afeminación', replace: '' }
- in: gospel:Matth 11:8
  language: es
  reason: A gloss.
  find: Decidme si no,
  replace: Pero
- in: gospel:Matth 11:8
  language: es
  reason: Misses the Latin.
  find: Ya sabéis que
  replace: Mirad que
- in: gospel:Matth 11:8
  language: es
  reason: Misses the Latin.
  find: con lujo
  replace: con ropas delicadas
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
- in: gospel:Matth 11:25
  language: es
  reason: Misses the Latin.
  find: exclamó
  replace: respondió
- in: gospel:Matth 11:26
  language: es
  reason: A gloss.
  find: Si, Padre mío, alabado seas,
  replace: Sí, Padre,
- in: gospel:Matth 11:27
  language: es
  reason: Misses the Latin.
  find: Pero nadie
  replace: Y nadie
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
- in: gospel:Matth 12:39
  language: es
  reason: Misses the Latin.
  find: Esta raza
  replace: Una generación
- in: gospel:Matth 12:40
  language: es
  reason: Misses the Latin.
  find: el seno
  replace: el corazón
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
- in: gospel:Matth 12:41
  language: es
  reason: Misses the Latin.
  find: contra esta raza
  replace: con esta generación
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
- in: gospel:Matth 12:42
  language: es
  reason: Misses the Latin.
  find: hará de acusadora
  replace: se levantará
- in: gospel:Matth 12:42
  language: es
  reason: Misses the Latin.
  find: contra esta raza
  replace: con esta generación
- in: gospel:Matth 12:43
  language: es
  reason: Misses the Latin.
  find: anda vagueando
  replace: anda
- in: gospel:Matth 12:43
  language: es
  reason: Misses the Latin.
  find: hacer asiento, sin que lo consiga
  replace: reposo, y no lo halla
- { in: gospel:Matth 12:44, language: es, reason: A gloss., find: ' bien', replace: '' }
- in: gospel:Matth 12:44
  language: es
  reason: An old usage, now misread.
  find: alhajada
  replace: adornada
- { in: gospel:Matth 12:45, language: es, reason: A gloss., find: ' de hombres', replace: '' }
- in: gospel:Matth 12:45
  language: es
  reason: Misses the Latin.
  find: mas lastimoso
  replace: peor
- in: gospel:Matth 12:45
  language: es
  reason: Misses the Latin.
  find: a esta raza
  replace: también a esta generación
- in: gospel:Matth 12:49
  language: es
  reason: Misses the Latin.
  find: mostrando con la mano a
  replace: extendiendo la mano hacia
- in: gospel:Matth 13:25
  language: es
  reason: Misses the Latin.
  find: cierto enemigo suyo
  replace: su enemigo
- in: gospel:Matth 13:26
  language: es
  reason: Misses the Latin.
  find: Estando ya el trigo en hierba, y apuntando la espiga
  replace: Cuando creció la hierba y dio fruto
- in: gospel:Matth 13:27
  language: es
  reason: Misses the Latin.
  find: ¿cómo tiene
  replace: ¿de dónde tiene
- in: gospel:Matth 13:28
  language: es
  reason: Now coarse in Mexico.
  find: cogerla
  replace: recogerla
- in: gospel:Matth 13:28
  language: es
  reason: Misses the Latin.
  find: Algún enemigo mío la habrá sembrado
  replace: Un hombre enemigo ha hecho esto
- in: gospel:Matth 13:30
  language: es
  reason: Now coarse in Mexico.
  find: Coged
  replace: Recoged
- in: gospel:Matth 13:30
  language: es
  reason: A gloss.
  find: meted después
  replace: meted
- { in: gospel:Matth 13:31, language: es, reason: A gloss., find: ' en su mano', replace: '' }
- { in: gospel:Matth 13:32, language: es, reason: A gloss., find: ' a la vista', replace: '' }
- in: gospel:Matth 13:32
  language: es
  reason: Misses the Latin.
  find: menudísimo entre
  replace: la menor de
- in: gospel:Matth 13:32
  language: es
  reason: An old usage, now misread.
  find: legumbres
  replace: hortalizas
- in: gospel:Matth 13:32
  language: es
  reason: Misses the Latin.
  find: bajan, y posan
  replace: vienen, y anidan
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
- in: gospel:Matth 13:33
  language: es
  reason: Misses the Latin.
  find: mezclola con tres satos
  replace: escondió en tres medidas
- in: gospel:Matth 13:34
  language: es
  reason: Misses the Latin.
  find: solía predicarles
  replace: les hablaba
- { in: gospel:Matth 13:35, language: es, reason: A gloss., find: ' para hablar', replace: '' }
- { in: gospel:Matth 13:35, language: es, reason: A gloss., find: ' misteriosas', replace: '' }
- in: gospel:Matth 13:35
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- in: gospel:Matth 13:35
  language: es
  reason: Misses the Latin.
  find: cumpliéndose
  replace: para que se cumpliese
- { in: gospel:Matth 13:44, language: es, reason: A gloss., find: ' de nuevo', replace: '' }
- in: gospel:Matth 13:45
  language: es
  reason: Misses the Latin.
  find: trata en
  replace: busca
- in: gospel:Matth 13:46
  language: es
  reason: Misses the Latin.
  find: viniéndole a las manos
  replace: habiendo hallado
- in: gospel:Matth 13:48
  language: es
  reason: A gloss.
  find: sácanla los pescadores
  replace: sácanla,
- in: gospel:Matth 13:49
  language: es
  reason: An old usage, now misread.
  find: del siglo
  replace: del mundo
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
- in: gospel:Matth 13:52
  language: es
  reason: Misses the Latin.
  find: doctor
  replace: escriba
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
- in: gospel:Matth 15:1
  language: es
  reason: Misses the Latin.
  find: 'que habían llegado de Jerusalén, '
  replace: 'de Jerusalén se acercaron y '
- in: gospel:Matth 15:2
  language: es
  reason: Misses the Latin.
  find: cuando comen
  replace: cuando comen pan
- { in: gospel:Matth 15:3, language: es, reason: A gloss., find: ' seguir', replace: '' }
- in: gospel:Matth 15:4
  language: es
  reason: Misprint.
  find: también quien
  replace: 'también: Quien'
- { in: gospel:Matth 15:6, language: es, reason: A gloss., find: ' o asistir', replace: '' }
- in: gospel:Matth 15:6
  language: es
  reason: Misses the Latin.
  find: ya no tiene obligación de honrar
  replace: ese no honrará
- { in: gospel:Matth 15:10, language: es, reason: A gloss., find: ' bien a esto', replace: '' }
- in: gospel:Matth 15:10
  language: es
  reason: Misses the Latin.
  find: Escuchadme, y atended
  replace: Escuchad, y entended
- { in: gospel:Matth 15:12, language: es, reason: A gloss., find: ' mas', replace: '' }
- in: gospel:Matth 15:12
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Matth 15:12
  language: es
  reason: Misses the Latin.
  find: ¿No sabes
  replace: ¿Sabes
- in: gospel:Matth 15:16
  language: es
  reason: A gloss.
  find: ¡Cómo! ¿también
  replace: ¿También
- { in: gospel:Matth 15:16, language: es, reason: Old spelling., find: aun, replace: aún }
- in: gospel:Matth 15:16
  language: es
  reason: Misses the Latin.
  find: con tan poco conocimiento
  replace: sin entendimiento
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
- in: gospel:Matth 15:26
  language: es
  reason: Misses the Latin.
  find: justo
  replace: bueno
- { in: gospel:Matth 15:27, language: es, reason: A gloss., find: ' a lo menos', replace: '' }
- in: gospel:Matth 15:28
  language: es
  reason: Misses the Latin.
  find: en la hora misma
  replace: desde aquella hora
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
- in: gospel:Matth 16:27
  language: es
  reason: Misses the Latin.
  find: Ello es que
  replace: Porque
- in: gospel:Matth 17:1
  language: es
  reason: Misses the Latin.
  find: subiendo con ellos solos
  replace: llevándolos aparte
- in: gospel:Matth 17:3
  language: es
  reason: A gloss.
  find: ' de lo que debía padecer en Jerusalén'
  replace: ''
- in: gospel:Matth 17:3
  language: es
  reason: Misses the Latin.
  find: al mismo tiempo
  replace: he aquí que se
- in: gospel:Matth 17:4
  language: es
  reason: An old usage, now misread.
  find: formemos aquí tres pabellones, uno para ti, otro para Moisés, y otro
  replace: hagamos aquí tres tiendas, una para ti, otra para Moisés, y otra
- in: gospel:Matth 17:5
  language: es
  reason: Misses the Latin.
  find: al mismo instante
  replace: he aquí que
- in: gospel:Matth 17:5
  language: es
  reason: A gloss.
  find: tengo todas mis
  replace: tengo mis
- { in: gospel:Matth 17:6, language: es, reason: A gloss., find: ' en tierra', replace: '' }
- in: gospel:Matth 18:1
  language: es
  reason: Misses the Latin.
  find: ¿Quién será
  replace: ¿Quién piensas que es
- in: gospel:Matth 18:3
  language: es
  reason: A gloss.
  find: ' en la sencillez e inocencia'
  replace: ''
- in: gospel:Matth 18:3
  language: es
  reason: Misses the Latin.
  find: volvéis y hacéis
  replace: convertís y os hacéis
- in: gospel:Matth 18:4
  language: es
  reason: Misses the Latin.
  find: ese será
  replace: ese es
- in: gospel:Matth 18:5
  language: es
  reason: A gloss.
  find: ' cual acabo de decir,'
  replace: ''
- { in: gospel:Matth 18:6, language: es, reason: A gloss., find: ' así', replace: '' }
- { in: gospel:Matth 18:8, language: es, reason: A gloss., find: ' o pecado', replace: '' }
- { in: gospel:Matth 18:8, language: es, reason: Old spelling., find: mas te, replace: más te }
- { in: gospel:Matth 18:8, language: es, reason: A gloss., find: vida eterna, replace: vida }
- in: gospel:Matth 18:8
  language: es
  reason: Misses the Latin.
  find: córtalos y arrójalos
  replace: córtalo y arrójalo
- { in: gospel:Matth 18:9, language: es, reason: A gloss., find: ' eterna', replace: '' }
- { in: gospel:Matth 18:10, language: es, reason: A gloss., find: ' de guarda', replace: '' }
- in: gospel:Matth 18:10
  language: es
  reason: Misses the Latin.
  find: Padre celestial
  replace: Padre que está en los cielos
- in: gospel:Matth 18:15
  language: es
  reason: A gloss.
  find: ' o cayere en alguna culpa,'
  replace: ''
- in: gospel:Matth 18:16
  language: es
  reason: Misses the Latin.
  find: todavía válete de
  replace: toma aún contigo
- in: gospel:Matth 18:16
  language: es
  reason: Misses the Latin.
  find: con la autoridad
  replace: por boca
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
- in: gospel:Matth 18:18
  language: es
  reason: Misses the Latin.
  find: Os empeño mi palabra
  replace: En verdad os digo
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
- in: gospel:Matth 18:21
  language: es
  reason: An old usage, now misread.
  find: En esta sazón
  replace: Entonces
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
- in: gospel:Matth 18:28
  language: es
  reason: A gloss.
  find: apenas salió
  replace: al salir
- { in: gospel:Matth 18:29, language: es, reason: A gloss., find: ' un poco de', replace: '' }
- { in: gospel:Matth 18:30, language: es, reason: A gloss., find: ' escucharle', replace: '' }
- { in: gospel:Matth 18:31, language: es, reason: Misprint., find: Señor, replace: señor }
- in: gospel:Matth 18:31
  language: es
  reason: A gloss.
  find: los otros criados sus
  replace: sus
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
  reason: Misses the Latin.
  find: crio al linaje humano, crio un solo hombre y una sola mujer; y que se dijo
  replace: creó al hombre, los hizo varón y mujer? Y dijo
- in: gospel:Matth 19:5
  language: es
  reason: Old spelling.
  find: unirse ha
  replace: se unirá
- { in: gospel:Matth 19:9, language: es, reason: A gloss., find: ' aun en este caso', replace: '' }
- in: gospel:Matth 19:9
  language: es
  reason: Misses the Latin.
  find: caso de adulterio
  replace: caso de fornicación
- in: gospel:Matth 19:10
  language: es
  reason: An old usage, now misread.
  find: tiene cuenta el
  replace: conviene
- { in: gospel:Matth 19:11, language: es, reason: A gloss., find: ' de lo alto', replace: '' }
- in: gospel:Matth 19:11
  language: es
  reason: Misses the Latin.
  find: son capaces de esta resolución
  replace: comprenden esta palabra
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
- in: gospel:Matth 19:12
  language: es
  reason: Misses the Latin.
  find: ser capaz de eso, séalo
  replace: comprender, comprenda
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
- in: gospel:Matth 19:16
  language: es
  reason: Misses the Latin.
  find: qué obras buenas
  replace: qué bien
- { in: gospel:Matth 19:17, language: es, reason: A gloss., find: ' eterna', replace: '' }
- in: gospel:Matth 19:18
  language: es
  reason: A gloss.
  find: él, ¿qué mandamientos
  replace: 'él: ¿Cuáles'
- in: gospel:Matth 19:19
  language: es
  reason: Misses the Latin.
  find: y, Ama a
  replace: y amarás a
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
- in: gospel:Matth 19:28
  language: es
  reason: An old usage, now misread.
  find: sillas
  replace: tronos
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
- in: gospel:Matth 20:1
  language: es
  reason: An old usage, now misread.
  find: alquilar
  replace: contratar
- in: gospel:Matth 20:6
  language: es
  reason: A gloss.
  find: todavía sin hacer nada
  replace: allí
- in: gospel:Matth 20:6
  language: es
  reason: Misses the Latin.
  find: y vio a
  replace: y halló a
- in: gospel:Matth 20:7
  language: es
  reason: An old usage, now misread.
  find: alquilado
  replace: contratado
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
- in: gospel:Matth 20:17
  language: es
  reason: Misses the Latin.
  find: Poniéndose Jesús en camino para
  replace: Subiendo Jesús a
- in: gospel:Matth 20:18
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- in: gospel:Matth 20:18
  language: es
  reason: Misses the Latin.
  find: vamos
  replace: subimos
- { in: gospel:Matth 20:20, language: es, reason: A gloss., find: ' dos', replace: '' }
- in: gospel:Matth 20:20
  language: es
  reason: Misses the Latin.
  find: manifestando querer pedirle alguna gracia
  replace: pidiéndole algo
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
- in: gospel:Matth 20:24
  language: es
  reason: An old usage, now misread.
  find: Entendiendo
  replace: Oyendo
- { in: gospel:Matth 21:1, language: es, reason: A gloss., find: ' la vista de', replace: '' }
- in: gospel:Matth 21:1
  language: es
  reason: Old spelling.
  find: Monte de los olivos
  replace: monte de los Olivos
- in: gospel:Matth 21:2
  language: es
  reason: Misses the Latin.
  find: se ve enfrente
  replace: está enfrente
- in: gospel:Matth 21:2
  language: es
  reason: Misses the Latin.
  find: sin mas diligencia
  replace: al instante
- in: gospel:Matth 21:4
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- { in: gospel:Matth 21:8, language: es, reason: A gloss., find: ' u hojas', replace: '' }
- in: gospel:Matth 21:8
  language: es
  reason: Misses the Latin.
  find: ponían por donde había de pasar
  replace: tendían por el camino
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
- in: gospel:Matth 21:12
  language: es
  reason: An old usage, now misread.
  find: banqueros
  replace: cambistas
- { in: gospel:Matth 21:14, language: es, reason: A gloss., find: Al mismo tiempo, replace: Y }
- in: gospel:Matth 21:14
  language: es
  reason: A gloss.
  find: varios ciegos
  replace: ciegos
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
- in: gospel:Matth 21:34
  language: es
  reason: Misses the Latin.
  find: Venida ya la sazón
  replace: Acercándose el tiempo
- in: gospel:Matth 21:35
  language: es
  reason: Misses the Latin.
  find: acometiendo
  replace: prendiendo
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
- in: gospel:Matth 21:43
  language: es
  reason: Misses the Latin.
  find: gentes que rindan
  replace: un pueblo que rinda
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
- in: gospel:Matth 21:45
  language: es
  reason: An old usage, now misread.
  find: hablaba por ellos
  replace: hablaba de ellos
- in: gospel:Matth 21:46
  language: es
  reason: Old spelling.
  find: Profeta
  replace: profeta
- in: gospel:Matth 22:2
  language: es
  reason: Misses the Latin.
  find: En el reino
  replace: El reino
- in: gospel:Matth 22:2
  language: es
  reason: Misses the Latin.
  find: acontece lo que a cierto
  replace: es semejante a un
- { in: gospel:Matth 22:4, language: es, reason: A gloss., find: ' de su parte', replace: '' }
- { in: gospel:Matth 22:4, language: es, reason: A gloss., find: ' demás', replace: '' }
- { in: gospel:Matth 22:4, language: es, reason: A gloss., find: venid pues, replace: venid }
- in: gospel:Matth 22:4
  language: es
  reason: Misses the Latin.
  find: terneros
  replace: toros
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
- in: gospel:Matth 22:8
  language: es
  reason: An old usage, now misread.
  find: Las prevenciones para las bodas están hechas
  replace: Las bodas están preparadas
- in: gospel:Matth 22:10
  language: es
  reason: A gloss.
  find: Al punto los
  replace: Y sus
- { in: gospel:Matth 22:13, language: es, reason: A gloss., find: ' de justicia', replace: '' }
- in: gospel:Matth 22:13
  language: es
  reason: Misses the Latin.
  find: fuera a las tinieblas; donde no habrá sino
  replace: a las tinieblas exteriores; allí habrá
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
- in: gospel:Matth 22:16
  language: es
  reason: An old usage, now misread.
  find: sin respeto a nadie
  replace: sin cuidarte de nadie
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
- in: gospel:Matth 22:29
  language: es
  reason: A gloss.
  find: Muy errados
  replace: Errados
- in: gospel:Matth 22:30
  language: es
  reason: Misses the Latin.
  find: después de la
  replace: en la
- { in: gospel:Matth 22:32, language: es, reason: A gloss., find: ' Ahora pues,', replace: '' }
- in: gospel:Matth 22:34
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- in: gospel:Matth 22:34
  language: es
  reason: An old usage, now misread.
  find: mancomunaron
  replace: reunieron
- { in: gospel:Matth 22:39, language: es, reason: A gloss., find: ', y es', replace: '' }
- in: gospel:Matth 22:40
  language: es
  reason: Misses the Latin.
  find: En estos
  replace: De estos
- in: gospel:Matth 22:40
  language: es
  reason: Misses the Latin.
  find: está cifrada
  replace: depende
- { in: gospel:Matth 22:41, language: es, reason: A gloss., find: ' aquí', replace: '' }
- in: gospel:Matth 22:41
  language: es
  reason: Old spelling.
  find: Fariseos
  replace: fariseos
- { in: gospel:Matth 22:42, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Matth 22:43, language: es, reason: A gloss., find: ' profético', replace: '' }
- in: gospel:Matth 22:43
  language: es
  reason: A gloss.
  find: llama su Señor
  replace: llama Señor
- in: gospel:Matth 22:44
  language: es
  reason: Misses the Latin.
  find: mientras tanto que yo pongo
  replace: hasta que yo ponga
- in: gospel:Matth 22:45
  language: es
  reason: A gloss.
  find: llama su Señor
  replace: llama Señor
- { in: gospel:Matth 22:45, language: es, reason: A gloss., find: cabe que sea, replace: es }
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
- in: gospel:Matth 23:3
  language: es
  reason: Misses the Latin.
  find: Practicad
  replace: Guardad
- { in: gospel:Matth 23:4, language: es, reason: A gloss., find: ' la punta de', replace: '' }
- in: gospel:Matth 23:4
  language: es
  reason: Misses the Latin.
  find: El hecho es que van liando
  replace: Porque atan
- in: gospel:Matth 23:4
  language: es
  reason: Misses the Latin.
  find: los demás
  replace: los hombres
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
- in: gospel:Matth 23:8
  language: es
  reason: Misses the Latin.
  find: saludados
  replace: llamados
- { in: gospel:Matth 23:9, language: es, reason: A gloss., find: ' aficionaros a', replace: '' }
- { in: gospel:Matth 23:9, language: es, reason: A gloss., find: ' verdadero', replace: '' }
- { in: gospel:Matth 23:10, language: es, reason: A gloss., find: ' preciaros de', replace: '' }
- { in: gospel:Matth 23:11, language: es, reason: A gloss., find: 'En fin, el', replace: El }
- { in: gospel:Matth 23:11, language: es, reason: A gloss., find: ' o criado', replace: '' }
- in: gospel:Matth 23:11
  language: es
  reason: An old usage, now misread.
  find: ministro
  replace: servidor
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
- in: gospel:Matth 23:35
  language: es
  reason: Misses the Latin.
  find: inocente
  replace: justa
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
- in: gospel:Matth 23:39
  language: es
  reason: Misses the Latin.
  find: Y así os
  replace: Porque os
- { in: gospel:Matth 24:3, language: es, reason: A gloss., find: ' algunos de', replace: '' }
- in: gospel:Matth 24:3
  language: es
  reason: Old spelling.
  find: Monte del olivar
  replace: monte del Olivar
- { in: gospel:Matth 24:5, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Matth 24:6, language: es, reason: A gloss., find: ' por eso', replace: '' }
- in: gospel:Matth 24:6
  language: es
  reason: Misses the Latin.
  find: que si bien han de preceder
  replace: que si bien han de suceder
- in: gospel:Matth 24:7
  language: es
  reason: Misses the Latin.
  find: Es verdad que se armará
  replace: Porque se levantará
- in: gospel:Matth 24:8
  language: es
  reason: Misses the Latin.
  find: aun no es mas que el principio de los males
  replace: es el principio de los dolores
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
- in: gospel:Matth 24:9
  language: es
  reason: Misses the Latin.
  find: para ser puestos en los tormentos
  replace: a la tribulación
- in: gospel:Matth 24:12
  language: es
  reason: Misses the Latin.
  find: la inundación de los vicios, se resfriará
  replace: haber abundado la iniquidad, se enfriará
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
- in: gospel:Matth 24:15
  language: es
  reason: Misses the Latin.
  find: desoladora
  replace: de la desolación
- in: gospel:Matth 24:15
  language: es
  reason: Misses the Latin.
  find: nótelo bien
  replace: entiéndalo
- in: gospel:Matth 24:16
  language: es
  reason: Misses the Latin.
  find: en aquel trance los que moran
  replace: entonces los que estén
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
- in: gospel:Matth 24:21
  language: es
  reason: Misses the Latin.
  find: terrible
  replace: grande
- { in: gospel:Matth 24:23, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Matth 24:24, language: es, reason: A gloss., find: ' alarde de', replace: '' }
- in: gospel:Matth 24:24
  language: es
  reason: Misses the Latin.
  find: maravillas
  replace: señales
- { in: gospel:Matth 24:26, language: es, reason: A gloss., find: ' al Mesías', replace: '' }
- in: gospel:Matth 24:26
  language: es
  reason: Old spelling.
  find: mas interior
  replace: más interior
- { in: gospel:Matth 24:27, language: es, reason: A gloss., find: ' en un instante', replace: '' }
- { in: gospel:Matth 24:29, language: es, reason: A gloss., find: ' o los ángeles', replace: '' }
- in: gospel:Matth 24:29
  language: es
  reason: An old usage, now misread.
  find: luego después
  replace: inmediatamente después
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
- in: gospel:Matth 24:30
  language: es
  reason: Misses the Latin.
  find: todos los pueblos
  replace: todas las tribus
- in: gospel:Matth 24:31
  language: es
  reason: Misprint.
  find: de cielo
  replace: del cielo
- in: gospel:Matth 24:31
  language: es
  reason: Misses the Latin.
  find: las cuatro partes del mundo
  replace: los cuatro vientos
- in: gospel:Matth 24:33
  language: es
  reason: A gloss.
  find: ya el Hijo del hombre está para llegar, que está ya a
  replace: está cerca, a
- in: gospel:Matth 24:34
  language: es
  reason: Misses the Latin.
  find: Lo que os aseguro es que no se acabará
  replace: En verdad os digo que no pasará
- in: gospel:Matth 24:35
  language: es
  reason: Misses the Latin.
  find: fallarán
  replace: pasarán
- in: gospel:Matth 24:43
  language: es
  reason: Misses the Latin.
  find: le había de asaltar
  replace: había de venir
- { in: gospel:Matth 24:44, language: es, reason: A gloss., find: ' igualmente', replace: '' }
- in: gospel:Matth 24:44
  language: es
  reason: An old usage, now misread.
  find: apercibidos
  replace: preparados
- in: gospel:Matth 24:44
  language: es
  reason: Misses the Latin.
  find: menos penséis
  replace: no sabéis
- { in: gospel:Matth 24:45, language: es, reason: A gloss., find: ' mayordomo', replace: '' }
- in: gospel:Matth 24:45
  language: es
  reason: Misses the Latin.
  find: pensáis
  replace: piensas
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
- in: gospel:Matth 25:7
  language: es
  reason: Misses the Latin.
  find: Al punto
  replace: Entonces
- in: gospel:Matth 25:9
  language: es
  reason: A gloss.
  find: ' este que tenemos,'
  replace: ''
- in: gospel:Matth 25:9
  language: es
  reason: Misses the Latin.
  find: el que os falta
  replace: para vosotras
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
- in: gospel:Matth 25:20
  language: es
  reason: A gloss.
  find: ganado con ellos
  replace: ganado
- in: gospel:Matth 25:21
  language: es
  reason: A gloss.
  find: ', siervo diligente'
  replace: ''
- in: gospel:Matth 25:21
  language: es
  reason: Misses the Latin.
  find: ven a tomar parte
  replace: entra
- in: gospel:Matth 25:22
  language: es
  reason: A gloss.
  find: granjeado con ellos
  replace: granjeado
- in: gospel:Matth 25:23
  language: es
  reason: Misses the Latin.
  find: muchas mas; ven a participar del
  replace: muchas; entra en el
- { in: gospel:Matth 25:31, language: es, reason: A gloss., find: toda su, replace: su }
- in: gospel:Matth 25:31
  language: es
  reason: Misses the Latin.
  find: sus ángeles
  replace: los ángeles
- in: gospel:Matth 25:31
  language: es
  reason: Misses the Latin.
  find: su gloria
  replace: su majestad
- in: gospel:Matth 25:32
  language: es
  reason: Misses the Latin.
  find: hará comparecer delante de él a todas
  replace: serán congregadas delante de él todas
- in: gospel:Matth 25:34
  language: es
  reason: Misprint.
  find: Venid benditos
  replace: Venid, benditos
- { in: gospel:Matth 25:34, language: es, reason: A gloss., find: ' celestial,', replace: '' }
- { in: gospel:Matth 25:36, language: es, reason: A gloss., find: ' y consolarme', replace: '' }
- in: gospel:Matth 25:38
  language: es
  reason: Misses the Latin.
  find: hallamos de peregrino
  replace: vimos peregrino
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
- in: gospel:Matth 25:41
  language: es
  reason: Misses the Latin.
  find: Al mismo tiempo dirá
  replace: Entonces dirá también
- { in: gospel:Matth 25:44, language: es, reason: A gloss., find: los malos, replace: ellos }
- in: gospel:Matth 25:45
  language: es
  reason: Misses the Latin.
  find: estos mis pequeños hermanos
  replace: estos más pequeños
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
- in: gospel:Matth 26:38
  language: es
  reason: Misses the Latin.
  find: siente angustias mortales
  replace: está triste hasta la muerte
- { in: gospel:Matth 26:39, language: es, reason: A gloss., find: ' en tierra caído', replace: '' }
- in: gospel:Matth 26:41
  language: es
  reason: A gloss.
  find: mas la carne
  replace: la carne
- in: gospel:Matth 26:41
  language: es
  reason: Misses the Latin.
  find: caer en la
  replace: entrar en
- in: gospel:Matth 26:41
  language: es
  reason: An old usage, now misread.
  find: flaca
  replace: débil
- { in: gospel:Matth 26:43, language: es, reason: A gloss., find: ' de sueño', replace: '' }
- in: gospel:Matth 26:43
  language: es
  reason: Misses the Latin.
  find: Dio después otra vuelta
  replace: Vino otra vez
- { in: gospel:Matth 26:44, language: es, reason: Old spelling., find: aun, replace: aún }
- { in: gospel:Matth 26:45, language: es, reason: A gloss., find: ' luego', replace: '' }
- in: gospel:Matth 26:45
  language: es
  reason: Misses the Latin.
  find: llegó ya
  replace: se acerca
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
- in: gospel:Matth 26:48
  language: es
  reason: An old usage, now misread.
  find: aseguradle
  replace: prendedle
- { in: gospel:Matth 26:49, language: es, reason: Misprint., find: maestro, replace: Maestro }
- { in: gospel:Matth 26:50, language: es, reason: Misprint., find: a qué, replace: ¿a qué }
- { in: gospel:Matth 26:50, language: es, reason: A gloss., find: ' aquí', replace: '' }
- { in: gospel:Matth 26:50, language: es, reason: A gloss., find: ' los demás', replace: '' }
- in: gospel:Matth 26:51
  language: es
  reason: Misses the Latin.
  find: tirando de la
  replace: extendiendo la mano y sacando su
- in: gospel:Matth 26:52
  language: es
  reason: A gloss.
  find: ' por su propia autoridad'
  replace: ''
- in: gospel:Matth 26:52
  language: es
  reason: Misses the Latin.
  find: la vaina
  replace: su lugar
- in: gospel:Matth 26:53
  language: es
  reason: Old spelling.
  find: mas de
  replace: más de
- in: gospel:Matth 26:53
  language: es
  reason: Misses the Latin.
  find: acudir
  replace: rogar
- in: gospel:Matth 26:54
  language: es
  reason: An old usage, now misread.
  find: conviene
  replace: es preciso
- { in: gospel:Matth 26:55, language: es, reason: A gloss., find: ' o asesino', replace: '' }
- { in: gospel:Matth 26:55, language: es, reason: Misses the Latin., find: nunca, replace: no }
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
- in: gospel:Matth 26:58
  language: es
  reason: Misses the Latin.
  find: palacio
  replace: atrio
- in: gospel:Matth 26:60
  language: es
  reason: A gloss.
  find: ' suficiente para esto'
  replace: ''
- in: gospel:Matth 26:60
  language: es
  reason: An old usage, now misread.
  find: como quiera que
  replace: aunque
- { in: gospel:Matth 26:62, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Matth 26:63
  language: es
  reason: A gloss.
  find: Cristo o Mesías
  replace: Cristo,
- { in: gospel:Matth 26:63, language: es, reason: Old spelling., find: Sumo, replace: sumo }
- in: gospel:Matth 26:63
  language: es
  reason: Misses the Latin.
  find: de parte de
  replace: por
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
- in: gospel:Matth 26:64
  language: es
  reason: Misses the Latin.
  find: de la majestad
  replace: del poder
- in: gospel:Matth 26:64
  language: es
  reason: Misses the Latin.
  find: después
  replace: desde ahora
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
- in: gospel:Matth 26:75
  language: es
  reason: An old usage, now misread.
  find: proposición
  replace: palabra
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
- in: gospel:Matth 27:2
  language: es
  reason: An old usage, now misread.
  find: presidente
  replace: gobernador
- { in: gospel:Matth 27:3, language: es, reason: A gloss., find: ' de lo hecho', replace: '' }
- in: gospel:Matth 27:3
  language: es
  reason: Old spelling.
  find: Ancianos
  replace: ancianos
- in: gospel:Matth 27:4
  language: es
  reason: Misses the Latin.
  find: vendido la sangre inocente
  replace: entregado la sangre justa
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
- in: gospel:Matth 27:11
  language: es
  reason: An old usage, now misread.
  find: presidente, y el presidente
  replace: gobernador, y el gobernador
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
- in: gospel:Matth 27:13
  language: es
  reason: Misses the Latin.
  find: de cuántas cosas te acusan
  replace: cuántos testimonios dicen contra ti
- in: gospel:Matth 27:14
  language: es
  reason: An old usage, now misread.
  find: presidente
  replace: gobernador
- { in: gospel:Matth 27:15, language: es, reason: A gloss., find: ' de la Pascua', replace: '' }
- in: gospel:Matth 27:15
  language: es
  reason: An old usage, now misread.
  find: presidente
  replace: gobernador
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
- in: gospel:Matth 27:21
  language: es
  reason: An old usage, now misread.
  find: presidente
  replace: gobernador
- in: gospel:Matth 27:23
  language: es
  reason: Old spelling.
  find: gritar mas
  replace: gritar más
- in: gospel:Matth 27:23
  language: es
  reason: An old usage, now misread.
  find: presidente
  replace: gobernador
- in: gospel:Matth 27:24
  language: es
  reason: Misses the Latin.
  find: mandando traer
  replace: tomando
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
- in: gospel:Matth 27:27
  language: es
  reason: An old usage, now misread.
  find: presidente
  replace: gobernador
- { in: gospel:Matth 27:29, language: es, reason: A gloss., find: ' por cetro', replace: '' }
- in: gospel:Matth 27:29
  language: es
  reason: Misses the Latin.
  find: en tierra
  replace: ante él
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
- in: gospel:Matth 27:35
  language: es
  reason: Misses the Latin.
  find: con esto se cumplió
  replace: para que se cumpliese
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
- in: gospel:Matth 27:38
  language: es
  reason: Misses the Latin.
  find: Al mismo tiempo
  replace: Entonces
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
- in: gospel:Matth 27:49
  language: es
  reason: Misses the Latin.
  find: Dejad
  replace: Deja
- { in: gospel:Matth 27:50, language: es, reason: A gloss., find: ' y sonora', replace: '' }
- in: gospel:Matth 27:51
  language: es
  reason: Misses the Latin.
  find: al momento
  replace: he aquí que
- in: gospel:Matth 27:52
  language: es
  reason: Misses the Latin.
  find: habían muerto
  replace: se habían dormido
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
- in: gospel:Matth 28:2
  language: es
  reason: Misses the Latin.
  find: A este tiempo se sintió
  replace: Y he aquí que hubo
- { in: gospel:Matth 28:3, language: es, reason: A gloss., find: ' blanca', replace: '' }
- in: gospel:Matth 28:3
  language: es
  reason: Misses the Latin.
  find: brillaba
  replace: era
- in: gospel:Matth 28:4
  language: es
  reason: Misses the Latin.
  find: De lo cual
  replace: Por temor de él
- { in: gospel:Matth 28:6, language: es, reason: A gloss., find: ya no está, replace: no está }
- in: gospel:Matth 28:6
  language: es
  reason: Misses the Latin.
  find: sepultado
  replace: puesto
- { in: gospel:Matth 28:17, language: es, reason: A gloss., find: ' allí', replace: '' }
- in: gospel:Matth 28:19
  language: es
  reason: A gloss.
  find: ' en el camino de la salud'
  replace: ''
- { in: gospel:Matth 28:19, language: es, reason: Misprint., find: santo, replace: Santo }
- in: gospel:Matth 28:20
  language: es
  reason: Misses the Latin.
  find: estad ciertos, que yo mismo estaré continuamente con vosotros
  replace: he aquí que yo estoy con vosotros todos los días
