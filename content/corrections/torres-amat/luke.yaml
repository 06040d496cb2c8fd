- { in: gospel:Luc 22:39, language: es, reason: A gloss., find: ', acabada la cena,', replace: ',' }
- { in: gospel:Luc 22:39, language: es, reason: A gloss., find: ' para orar', replace: '' }
- in: gospel:Luc 22:39
  language: es
  reason: Old spelling.
  find: Monte de los olivos
  replace: monte de los Olivos
- { in: gospel:Luc 22:41, language: es, reason: Old spelling., find: hacia, replace: hacía }
- { in: gospel:Luc 22:42, language: es, reason: A gloss., find: Padre mío, replace: Padre }
- in: gospel:Luc 22:43
  language: es
  reason: Old spelling.
  find: intensión
  replace: intensidad
- { in: gospel:Luc 22:49, language: es, reason: Misprint., find: 'Jesús, lo', replace: Jesús lo }
- { in: gospel:Luc 22:51, language: es, reason: A gloss., find: dijo luego, replace: dijo }
- in: gospel:Luc 22:51
  language: es
  reason: A gloss.
  find: habiendo tocado la oreja del herido
  replace: habiéndole tocado la oreja
- { in: gospel:Luc 22:52, language: es, reason: A gloss., find: ' armados', replace: '' }
- { in: gospel:Luc 22:58, language: es, reason: A gloss., find: 'Sí, tú', replace: Tú }
- { in: gospel:Luc 22:59, language: es, reason: A gloss., find: ' se ve que', replace: '' }
- in: gospel:Luc 22:59
  language: es
  reason: A gloss.
  find: aseguraba lo mismo
  replace: aseguraba
- { in: gospel:Luc 22:61, language: es, reason: A gloss., find: acordó luego, replace: acordó }
- { in: gospel:Luc 22:62, language: es, reason: Old spelling., find: a fuera, replace: afuera }
- { in: gospel:Luc 22:63, language: es, reason: A gloss., find: ' atado', replace: '' }
- in: gospel:Luc 22:66
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- { in: gospel:Luc 22:66, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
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
- { in: gospel:Luc 23:1, language: es, reason: A gloss., find: ' luego', replace: '' }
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
- { in: gospel:Luc 23:8, language: es, reason: Old spelling., find: hacia, replace: hacía }
- { in: gospel:Luc 23:8, language: es, reason: A gloss., find: ' con esta ocasión', replace: '' }
- in: gospel:Luc 23:10
  language: es
  reason: Old spelling.
  find: Escribas
  replace: escribas
- { in: gospel:Luc 23:15, language: es, reason: A gloss., find: ' por el hecho', replace: '' }
- { in: gospel:Luc 23:17, language: es, reason: A gloss., find: a un reo, replace: a uno }
- { in: gospel:Luc 23:17, language: es, reason: A gloss., find: ' de la Pascua', replace: '' }
- { in: gospel:Luc 23:26, language: es, reason: A gloss., find: ' al suplicio', replace: '' }
- { in: gospel:Luc 23:26, language: es, reason: Old spelling., find: venia, replace: venía }
- { in: gospel:Luc 23:29, language: es, reason: A gloss., find: dichosos los, replace: los }
- { in: gospel:Luc 23:33, language: es, reason: A gloss., find: ' u Osario', replace: '' }
- { in: gospel:Luc 23:33, language: es, reason: A gloss., find: ' con él', replace: '' }
- { in: gospel:Luc 23:34, language: es, reason: A gloss., find: Padre mío, replace: Padre }
- in: gospel:Luc 23:35
  language: es
  reason: A gloss.
  find: lo estaba mirando todo
  replace: estaba mirando
- { in: gospel:Luc 23:35, language: es, reason: A gloss., find: sálvese pues, replace: sálvese }
- { in: gospel:Luc 23:35, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- in: gospel:Luc 23:38
  language: es
  reason: A gloss.
  find: la cabeza de Jesús
  replace: él
- { in: gospel:Luc 23:38, language: es, reason: A gloss., find: ', que decía:', replace: ':' }
- { in: gospel:Luc 23:39, language: es, reason: A gloss., find: ' o Mesías', replace: '' }
- { in: gospel:Luc 23:40, language: es, reason: A gloss., find: '¿Cómo, ni', replace: ¿Ni }
- { in: gospel:Luc 23:44, language: es, reason: A gloss., find: ' o el mediodía', replace: '' }
- { in: gospel:Luc 23:46, language: es, reason: A gloss., find: Padre mío, replace: Padre }
- { in: gospel:Luc 23:46, language: es, reason: A gloss., find: muy grande, replace: grande }
- { in: gospel:Luc 23:49, language: es, reason: A gloss., find: ' al mismo tiempo', replace: '' }
