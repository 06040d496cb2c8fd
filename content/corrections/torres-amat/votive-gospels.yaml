- { in: gospel:Ioann 1:36, language: es, reason: Old spelling., find: cordero, replace: Cordero }
- in: gospel:Ioann 1:38
  language: es
  reason: Misprint.
  find: Rabí, (que quiere decir maestro)
  replace: Rabí (que quiere decir maestro),
- { in: gospel:Ioann 1:39, language: es, reason: Old spelling., find: donde, replace: dónde }
- { in: gospel:Ioann 1:42, language: es, reason: A gloss., find: ' o Juan', replace: '' }
- { in: gospel:Ioann 1:42, language: es, reason: A gloss., find: ' o piedra', replace: '' }
- { in: gospel:Ioann 1:43, language: es, reason: A gloss., find: ' en el camino', replace: '' }
- in: gospel:Ioann 1:45
  language: es
  reason: A gloss.
  find: prenunciaron los Profetas
  replace: los profetas
- { in: gospel:Ioann 1:47, language: es, reason: A gloss., find: ' doblez ni', replace: '' }
- in: gospel:Ioann 1:49
  language: es
  reason: A gloss.
  find: Al oír esto Natanael, le
  replace: Natanael le
- in: gospel:Ioann 1:49
  language: es
  reason: A gloss. Old spelling.
  find: maestro mío
  replace: Maestro
- { in: gospel:Ioann 1:50, language: es, reason: A gloss., find: ' todavía', replace: '' }
- { in: gospel:Ioann 1:51, language: es, reason: A gloss., find: ' algún día', replace: '' }
- in: gospel:Ioann 1:51
  language: es
  reason: A gloss.
  find: bajar, sirviendo al
  replace: bajar sobre el
- { in: gospel:Ioann 17:11, language: es, reason: A gloss., find: ' por la caridad', replace: '' }
- { in: gospel:Ioann 17:11, language: es, reason: A gloss., find: ' en la naturaleza', replace: '' }
- { in: gospel:Ioann 17:12, language: es, reason: A gloss., find: ' Judas', replace: '' }
- { in: gospel:Ioann 17:13, language: es, reason: A gloss., find: ' estando todavía', replace: '' }
- in: gospel:Ioann 17:13
  language: es
  reason: A gloss.
  find: el gozo cumplido que tengo yo
  replace: mi gozo cumplido
- { in: gospel:Ioann 17:16, language: es, reason: A gloss., find: ' ya', replace: '' }
- { in: gospel:Ioann 17:17, language: es, reason: A gloss., find: ' misma', replace: '' }
- in: gospel:Ioann 17:19
  language: es
  reason: A gloss.
  find: ' (me ofrezco por víctima)'
  replace: ''
- { in: gospel:Ioann 17:19, language: es, reason: A gloss., find: ' amor de', replace: '' }
- { in: gospel:Ioann 17:21, language: es, reason: A gloss., find: ruego que, replace: que }
- in: gospel:Ioann 17:21
  language: es
  reason: A gloss.
  find: ' por identidad de naturaleza'
  replace: ''
- in: gospel:Ioann 17:21
  language: es
  reason: A gloss.
  find: ' por unión de amor'
  replace: ''
- { in: gospel:Ioann 17:22, language: es, reason: A gloss., find: ' ya parte de', replace: '' }
- in: gospel:Ioann 17:22
  language: es
  reason: A gloss.
  find: ' alimentándolos con mi misma sustancia,'
  replace: ''
- { in: gospel:Ioann 17:22, language: es, reason: A gloss., find: ' en cierta manera', replace: '' }
- { in: gospel:Ioann 17:23, language: es, reason: A gloss., find: ' siempre', replace: '' }
- in: gospel:Luc 3:22
  language: es
  reason: Old spelling.
  find: Espíritu santo
  replace: Espíritu Santo
- { in: gospel:Luc 3:22, language: es, reason: Old spelling., find: mi hijo, replace: mi Hijo }
- { in: gospel:Luc 3:22, language: es, reason: A gloss., find: ' todas', replace: '' }
- { in: gospel:Luc 3:23, language: es, reason: A gloss., find: ' su ministerio', replace: '' }
- in: gospel:Luc 11:5
  language: es
  reason: A gloss.
  find: estar con él a medianoche, y a
  replace: él a medianoche a
- in: gospel:Luc 11:8
  language: es
  reason: A gloss.
  find: llamar y mas llamar;
  replace: llamar,
- { in: gospel:Luc 11:8, language: es, reason: A gloss., find: ' librarse de', replace: '' }
- { in: gospel:Luc 11:8, language: es, reason: A gloss., find: ' al fin', replace: '' }
- { in: gospel:Luc 11:9, language: es, reason: A gloss., find: ', añadió Jesús', replace: '' }
- { in: gospel:Luc 11:12, language: es, reason: A gloss., find: ' o alacrán', replace: '' }
- { in: gospel:Luc 11:13, language: es, reason: A gloss., find: ' como sois', replace: '' }
- in: gospel:Luc 11:13
  language: es
  reason: Old spelling.
  find: cuánto mas
  replace: cuánto más
- { in: gospel:Luc 21:34, language: es, reason: A gloss., find: ' o entendimientos', replace: '' }
- { in: gospel:Luc 21:36, language: es, reason: A gloss., find: ' con confianza', replace: '' }
- in: gospel:Luc 22:15
  language: es
  reason: A gloss.
  find: ' este cordero pascual, o celebrar'
  replace: ''
- { in: gospel:Luc 22:15, language: es, reason: A gloss., find: 'Pascua,', replace: Pascua }
- { in: gospel:Luc 22:16, language: es, reason: A gloss., find: le comeré, replace: la comeré }
- { in: gospel:Luc 22:16, language: es, reason: A gloss., find: ' la Pascua', replace: '' }
- { in: gospel:Luc 22:17, language: es, reason: A gloss., find: ' a Dios', replace: '' }
- in: gospel:Luc 22:19
  language: es
  reason: A gloss.
  find: Después de acabada la cena
  replace: Y
- { in: gospel:Luc 22:19, language: es, reason: A gloss., find: ' de nuevo', replace: '' }
- { in: gospel:Luc 22:20, language: es, reason: A gloss., find: sellada con, replace: en }
- { in: gospel:Marc 11:25, language: es, reason: A gloss., find: ' el agravio', replace: '' }
- in: gospel:Marc 11:26
  language: es
  reason: A gloss.
  find: ', ni oirá vuestras oraciones'
  replace: ''
- in: gospel:Matth 10:8
  language: es
  reason: A gloss.
  find: Y, en prueba de vuestra doctrina, curad
  replace: Curad
- in: gospel:Matth 10:10
  language: es
  reason: A gloss.
  find: mas de una túnica y un
  replace: dos túnicas, ni
- in: gospel:Matth 10:10
  language: es
  reason: A gloss.
  find: ' u otra arma para defenderos'
  replace: ''
- in: gospel:Matth 10:11
  language: es
  reason: Old spelling.
  find: cualquiera
  replace: cualquier
- { in: gospel:Matth 10:11, language: es, reason: A gloss., find: ' hombre de bien o', replace: '' }
- { in: gospel:Matth 10:11, language: es, reason: A gloss., find: ' de alojaros', replace: '' }
