- in: gospel:Matth 26:36
  language: es
  reason: Old spelling.
  find: mas allá
  replace: más allá
- { in: gospel:Matth 26:37, language: es, reason: A gloss., find: ', Santiago y Juan', replace: '' }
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
- { in: gospel:Matth 26:47, language: es, reason: Old spelling., find: Aun no, replace: Aún no }
- { in: gospel:Matth 26:47, language: es, reason: A gloss., find: ' armadas', replace: '' }
- { in: gospel:Matth 26:47, language: es, reason: A gloss., find: ' o senadores', replace: '' }
- in: gospel:Matth 26:47
  language: es
  reason: Misprint.
  find: sacerdotes, y
  replace: sacerdotes y
- { in: gospel:Matth 26:49, language: es, reason: Misprint., find: maestro, replace: Maestro }
- { in: gospel:Matth 26:50, language: es, reason: Misprint., find: a qué, replace: ¿a qué }
- { in: gospel:Matth 26:50, language: es, reason: A gloss., find: ' aquí', replace: '' }
- { in: gospel:Matth 26:50, language: es, reason: A gloss., find: ' los demás', replace: '' }
- in: gospel:Matth 26:52
  language: es
  reason: A gloss.
  find: ' por su propia autoridad'
  replace: ''
- { in: gospel:Matth 26:53, language: es, reason: Old spelling., find: mas de, replace: más de }
- { in: gospel:Matth 26:55, language: es, reason: A gloss., find: ' o asesino', replace: '' }
- in: gospel:Matth 26:57
  language: es
  reason: A gloss.
  find: que era Sumo pontífice en aquel año
  replace: Sumo pontífice
- { in: gospel:Matth 26:58, language: es, reason: A gloss., find: ' de todo esto', replace: '' }
- in: gospel:Matth 26:60
  language: es
  reason: A gloss.
  find: ' suficiente para esto'
  replace: ''
- in: gospel:Matth 26:63
  language: es
  reason: A gloss.
  find: Cristo o Mesías
  replace: Cristo,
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
- { in: gospel:Matth 26:72, language: es, reason: A gloss., find: ' afirmando', replace: '' }
- { in: gospel:Matth 26:73, language: es, reason: A gloss., find: ' de galileo', replace: '' }
- { in: gospel:Matth 26:74, language: es, reason: A gloss., find: ' sobre sí', replace: '' }
- in: gospel:Matth 27:2
  language: es
  reason: A gloss.
  find: ' declarándole reo de muerte,'
  replace: ''
- { in: gospel:Matth 27:2, language: es, reason: A gloss., find: ' o gobernador', replace: '' }
- { in: gospel:Matth 27:3, language: es, reason: A gloss., find: ' de lo hecho', replace: '' }
- { in: gospel:Matth 27:5, language: es, reason: A gloss., find: ' desesperado,', replace: '' }
- { in: gospel:Matth 27:6, language: es, reason: A gloss., find: ' del Templo', replace: '' }
- in: gospel:Matth 27:8
  language: es
  reason: A gloss.
  find: y así se llama hoy día
  replace: hasta hoy día
- { in: gospel:Matth 27:11, language: es, reason: A gloss., find: ': lo soy', replace: '' }
- in: gospel:Matth 27:12
  language: es
  reason: Old spelling.
  find: por mas
  replace: por más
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
- { in: gospel:Matth 27:29, language: es, reason: A gloss., find: ' por cetro', replace: '' }
- { in: gospel:Matth 27:31, language: es, reason: A gloss., find: ' así', replace: '' }
- { in: gospel:Matth 27:32, language: es, reason: A gloss., find: ' de la ciudad', replace: '' }
- in: gospel:Matth 27:33
  language: es
  reason: A gloss.
  find: ' o de las calaveras'
  replace: ''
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
- { in: gospel:Matth 27:50, language: es, reason: A gloss., find: ' y sonora', replace: '' }
- { in: gospel:Matth 27:54, language: es, reason: Misprint., find: hijo de, replace: Hijo de }
- { in: gospel:Matth 27:59, language: es, reason: A gloss., find: ' de Jesús', replace: '' }
- in: gospel:Matth 27:60
  language: es
  reason: A gloss.
  find: ', y no había servido todavía'
  replace: ''
