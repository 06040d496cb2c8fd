# Readings that say more, less or other than the Latin.

- in: do:missa/Commune/C5:Evangelium
  language: es
  reason: It leaves out words that the Latin has.
  find: ladrón, no hubiera
  replace: ladrón, ciertamente hubiera velado y no hubiera
- in: do:missa/Commune/C5b:Lectio
  language: es
  reason: It leaves out words that the Latin has.
  find: hizo cesar
  replace: con sus palabras hizo cesar
- in: do:missa/Commune/C6a-1:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Acerca de las vírgenes
  replace: 'Hermanos: Acerca de las vírgenes'
- in: do:missa/Commune/C7a:Lectio
  language: es
  reason: The Latin has fine linen, not wool.
  find: vestidos son de lana y púrpura
  replace: vestidos son de lino y púrpura
- in: do:missa/Commune/C8:Lectio
  language: es
  reason: Drops "erit eórum Deus".
  find: estará con ellos.
  replace: estará con ellos y será su Dios.
- in: do:missa/Sancti/01-13:Evangelium
  language: es
  reason: The opening is the Bible's, not the missal's.
  find: Al día siguiente vio
  replace: En aquel tiempo, vio
- in: do:missa/Sancti/01-20:Lectio
  language: es
  reason: It leaves out words that the Latin has.
  find: aserrados, muertos
  replace: aserrados, puestos a prueba, muertos
- in: do:missa/Sancti/05-01:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: cuanto pidáis en mi nombre
  replace: cuanto pidáis al Padre en mi nombre
- in: do:missa/Sancti/05-31:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: está contigo.
  replace: está contigo; bendita tú entre las mujeres.
- in: do:missa/Sancti/05-31:Lectio
  language: es
  reason: It gives verses that the Missal does not read.
  find: Altísimo y como nube cubrí toda la tierra
  replace: Altísimo, primogénita antes de toda criatura
- in: do:missa/Sancti/05-31:Lectio
  language: es
  reason: It gives verses that the Missal does not read.
  find: en todos busqué descansar para establecer en ellos mi morada
  replace: y con mi poder sometí los corazones de todos, grandes y pequeños
- in: do:missa/Sancti/05-31:Lectio
  language: es
  reason: Words of the Latin are left out.
  find: no pecaran
  replace: no pecarán. Los que me dan a conocer tendrán la vida eterna
- in: do:missa/Sancti/06-29:Lectio
  language: es
  reason: The word for "duabus" is missing.
  find: dos soldados, atado con cadenas
  replace: dos soldados, atado con dos cadenas
- in: do:missa/Sancti/07-05:Lectio
  language: es
  reason: The title of the reading is repeated in its text.
  find: |-
    Lectura de la primera carta del Apóstol San Pablo a Timoteo
    Carísimo
  replace: Carísimo
- in: do:missa/Sancti/07-12:Evangelium
  language: es
  reason: A clause is missing.
  find: amad a vuestros enemigos y rezad por los que os persiguen,
  replace: amad a vuestros enemigos, haced bien a los que os odian y rezad por los que os persiguen y calumnian,
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: The words are not in the Latin.
  find: pocas son necesarias, e incluso, una sola
  replace: una sola es necesaria
- in: do:missa/Sancti/08-03:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Esteban, lleno de gracia
  replace: En aquellos días, Esteban, lleno de gracia
- in: do:missa/Sancti/08-04:Lectio
  language: es
  reason: The opening word is missing.
  find: Te conjuro ante Dios y Jesucristo
  replace: 'Carísimo: Te conjuro ante Dios y Jesucristo'
- in: do:missa/Sancti/08-06:Lectio
  language: es
  reason: The words for "ipsum audite" are missing.
  find: me he complacido». Y esta
  replace: 'me he complacido: escuchadlo». Y esta'
- in: do:missa/Sancti/08-15:Lectio
  language: es
  reason: A clause is missing.
  find: Jerusalén; tú el orgullo
  replace: Jerusalén; tú la alegría de Israel; tú el orgullo
- in: do:missa/Sancti/08-25:Evangelium
  language: es
  reason: Drops "et abundábit".
  find: le será dado;
  replace: le será dado, y tendrá en abundancia;
- in: do:missa/Sancti/08-28:Lectio
  language: es
  reason: The opening word is missing.
  find: Te conjuro ante Dios y Jesucristo
  replace: 'Carísimo: Te conjuro ante Dios y Jesucristo'
- in: do:missa/Sancti/08-29:Evangelium
  language: es
  reason: Drops "prótinus" and "in disco".
  find: me des la cabeza
  replace: me des ahora mismo en un plato la cabeza
- in: do:missa/Sancti/08-29:Lectio
  language: es
  reason: Drops "surge".
  find: muslos, y di
  replace: muslos, levántate y di
- in: do:missa/Sancti/09-03:Evangelium
  language: es
  reason: Adds "más que éstos" to the second question.
  find: 'nuevo: Simón, hijo de Juan, ¿me amas más que éstos?'
  replace: 'nuevo: Simón, hijo de Juan, ¿me amas?'
- in: do:missa/Sancti/09-03:Lectio
  language: es
  reason: Drops "sicut scitis".
  find: de adulación, ni
  replace: de adulación, como sabéis, ni
- in: do:missa/Sancti/09-08:Lectio
  language: es
  reason: Drops two sentences.
  find: 'oídme: Dichoso'
  replace: 'oídme: Dichosos los que guardan mis caminos. Atended a la enseñanza, sed sabios y no la rechacéis. Dichoso'
- in: do:missa/Sancti/09-14:Evangelium
  language: es
  reason: Mistranslates "a terra".
  find: en alto en la tierra
  replace: de la tierra
- in: do:missa/Sancti/09-21:Evangelium
  language: es
  reason: Drops the sense of "telónio".
  find: en un banco
  replace: en el banco de los tributos
- in: do:missa/Sancti/10-20:Lectio
  language: es
  reason: Drops "Caríssimi".
  find: Hablad y obrad
  replace: 'Carísimos: Hablad y obrad'
- in: do:missa/Sancti/10-24:Lectio
  language: es
  reason: Opens as a Gospel does.
  find: En aquel tiempo
  replace: En aquellos días
- in: do:missa/Sancti/11-01:Evangelium
  language: es
  reason: The word for "mentientes" is missing.
  find: y digan todo mal contra vosotros por
  replace: y, mintiendo, digan todo mal contra vosotros por
- in: do:missa/Sancti/11-02m2:Lectio
  language: es
  reason: Drops "cogitátio".
  find: Santa y saludable es, pues, orar
  replace: Santo y saludable es, pues, el pensamiento de orar
- in: do:missa/Sancti/12-21:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: me has visto has
  replace: me has visto, Tomás, has
- in: do:missa/Sancti/12-24:Lectio
  language: es
  reason: The closing words are dropped.
  find: llamados de Jesucristo
  replace: llamados de Jesucristo, nuestro Señor
- in: do:missa/Tempora/093-3:Evangelium
  language: es
  reason: Does not translate "Si potes crédere".
  find: ¿Si puedo? Todo
  replace: Si puedes creer, todo
- in: do:missa/Tempora/093-3:Evangelium
  language: es
  reason: Drops "Dómine".
  find: Creo, pero ayuda
  replace: Creo, Señor, pero ayuda
- in: do:missa/Tempora/093-3:Evangelium
  language: es
  reason: Drops "ad Jesum".
  find: gente le contestó
  replace: gente le dijo a Jesús
- in: do:missa/Tempora/093-3:Lectio
  language: es
  reason: Adds a clause that the Missal leaves out.
  find: ' (y es que todo el pueblo lloraba al escuchar las palabras de la ley)'
  replace: ''
- in: do:missa/Tempora/093-6:LectioL1
  language: es
  reason: Drops the closing words.
  find: tarde a tarde».
  replace: tarde a tarde», dice el Señor todopoderoso.
- in: do:missa/Tempora/093-6:LectioL2
  language: es
  reason: Opens as a Gospel does.
  find: En aquel tiempo
  replace: En aquellos días
- in: do:missa/Tempora/093-6:LectioL3
  language: es
  reason: Drops "juxta dies antíquos".
  find: en el bosque.
  replace: en el bosque, como en los días antiguos.
- in: do:missa/Tempora/093-6:LectioL3
  language: es
  reason: Drops the closing words.
  find: nuestros padres.
  replace: nuestros padres, Señor, Dios nuestro.
- in: do:missa/Tempora/093-6:LectioL4
  language: es
  reason: Drops the closing words.
  find: verdad y la paz.
  replace: verdad y la paz, dice el Señor de los ejércitos.
- in: do:missa/Tempora/093-6:LectioL5
  language: es
  reason: One of the three verbs is dropped.
  find: alababan, y glorificaban a Dios
  replace: alababan, glorificaban y bendecían a Dios
- in: do:missa/Tempora/Adv2-0:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: mandó a sus
  replace: mandó a dos de sus
- in: do:missa/Tempora/Adv3-0:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: levitas a que
  replace: levitas a Juan, a que
- in: do:missa/Tempora/Adv3-0:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: detrás de mí, y
  replace: detrás de mí, que existía antes que yo, y
- in: do:missa/Tempora/Adv3-3:Evangelium
  language: es
  reason: The end of the angel's greeting is dropped.
  find: está contigo».  Ella se turbó
  replace: está contigo; bendita tú entre las mujeres». Ella se turbó
- in: do:missa/Tempora/Adv3-3:LectioL1
  language: es
  reason: The Missal's opening words are dropped.
  find: En los días futuros
  replace: 'En aquellos días, dijo el profeta Isaías: En los días futuros'
- in: do:missa/Tempora/Adv3-3:LectioL1
  language: es
  reason: The closing words are dropped.
  find: luz del Señor
  replace: luz del Señor, nuestro Dios
- in: do:missa/Tempora/Adv3-5:Lectio
  language: es
  reason: The gift of piety is missing.
  find: ciencia y temor del Señor
  replace: ciencia y piedad
- in: do:missa/Tempora/Adv3-5:Lectio
  language: es
  reason: The words are not in the Latin.
  find: Pero brotará
  replace: Brotará
- in: do:missa/Tempora/Adv3-6:LectioL1
  language: es
  reason: It begins with a sentence that the Missal does not read.
  find: Será signo y testimonio del Señor del universo en tierra egipcia. Si claman
  replace: En aquellos días, clamarán
- in: do:missa/Tempora/Adv3-6:LectioL1
  language: es
  reason: It begins with a sentence that the Missal does not read.
  find: opresor, él
  replace: opresor, y él
- in: do:missa/Tempora/Adv3-6:LectioL1
  language: es
  reason: The closing words are dropped.
  find: súplica y los curará
  replace: súplica y los curará el Señor, nuestro Dios
- in: do:missa/Tempora/Adv3-6:LectioL2
  language: es
  reason: The Missal's opening words are dropped.
  find: El desierto y el yermo
  replace: 'Esto dice el Señor: El desierto y el yermo'
- in: do:missa/Tempora/Adv3-6:LectioL3
  language: es
  reason: The Missal's opening words are dropped.
  find: Súbete a un
  replace: 'Esto dice el Señor: Súbete a un'
- in: do:missa/Tempora/Adv3-6:LectioL3
  language: es
  reason: The closing words are dropped.
  find: sobre el pecho
  replace: sobre el pecho el Señor, nuestro Dios
- in: do:missa/Tempora/Epi4-0:Lectio
  language: es
  reason: A commandment is missing.
  find: robarás, no
  replace: robarás, no levantarás falso testimonio, no
- in: do:missa/Tempora/Epi4-0:Lectio
  language: es
  reason: It mistakes the sense of the Latin.
  find: ama ha cumplido el resto de la ley
  replace: ama al prójimo ha cumplido la ley
- in: do:missa/Tempora/Nat1-0:Evangelium
  language: es
  reason: The Missal names Joseph and Mary.
  find: su padre y su madre estaban
  replace: José y María, la madre de Jesús, estaban
- in: do:missa/Tempora/Nat1-0:Evangelium
  language: es
  reason: The Latin has Israel.
  find: liberación de Jerusalén
  replace: liberación de Israel
- in: do:missa/Tempora/Pasc0-4:Lectio
  language: es
  reason: The Latin says that His life is taken from the earth.
  find: Pues en vida se le ha arrebatado de la muerte
  replace: Pues su vida será arrebatada de la tierra
- in: do:missa/Tempora/Pasc0-5:Evangelium
  language: es
  reason: The Latin says that some doubted.
  find: le adoraron, aun los que en un principio dudaron
  replace: le adoraron; pero algunos dudaron
- in: do:missa/Tempora/Pasc5-0:Evangelium
  language: es
  reason: It is the asking that is in His name.
  find: al Padre, os lo dará en mi nombre
  replace: al Padre en mi nombre, os lo dará
- in: do:missa/Tempora/Pasc5-4:Lectio
  language: es
  reason: Words of the Latin are left out.
  find: en mi primer libro de todas
  replace: en mi primer libro, oh Teófilo, de todas
- in: do:missa/Tempora/Pasc7-5:Lectio
  language: es
  reason: The closing words of the lesson are missing.
  find: confundido el pueblo mío.
  replace: confundido el pueblo mío. Lo dice el Señor omnipotente.
- in: do:missa/Tempora/Pent01-0a:Lectio
  language: es
  reason: It has the first half of the verse, which the Epistle leaves out.
  find: Quien no ama no conoce a Dios, porque Dios es caridad
  replace: Dios es caridad
- in: do:missa/Tempora/Pent03-0r:Lectio
  language: es
  reason: Part of the doxology is missing.
  find: Suyo es el poder por los siglos. Am
  replace: Suyos son la gloria y el poder por los siglos de los siglos. Am
- in: do:missa/Tempora/Pent04-0:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: 'Carísimos: Considero que'
  replace: 'Hermanos: Considero que'
- in: do:missa/Tempora/Pent05-0:Lectio
  language: es
  reason: The words for "in oratione" are missing.
  find: Tened todos el mismo sentir, sed
  replace: Tened todos el mismo sentir en la oración, sed
- in: do:missa/Tempora/Pent07-0:Evangelium
  language: es
  reason: The last clause is missing.
  find: sino el que hace la voluntad de mi Padre que está en los cielos
  replace: sino el que hace la voluntad de mi Padre que está en los cielos, ese entrará en el reino de los cielos
- in: do:missa/Tempora/Pent09-0:Evangelium
  language: es
  reason: The word for "ementes" is missing.
  find: echar a los vendedores, diciéndoles
  replace: echar a los vendedores y a los compradores, diciéndoles
- in: do:missa/Tempora/Pent11-0:Lectio
  language: es
  reason: An editor's glosses stand in the text.
  find: Cefas; Pedro, y después a los once; Apóstoles.
  replace: Cefas, y después a los once.
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: es
  reason: Skips from "ver" to "oís".
  find: vosotros veis, y no lo oyeron
  replace: vosotros veis, y no lo vieron; y oír lo que vosotros oís, y no lo oyeron
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: es
  reason: Drops "Dixítque illi".
  find: Bien has respondido
  replace: 'Y Jesús le dijo: Bien has respondido'
- in: do:missa/Tempora/Pent13-0:Lectio
  language: es
  reason: Drops a sentence.
  find: la promesa. Y Dios por
  replace: la promesa. Pues si la herencia viene de la ley, ya no viene de la promesa. Y Dios por
- in: do:missa/Tempora/Pent13-0:Lectio
  language: es
  reason: An editor's gloss stands in the text.
  find: mediador; Moisés. Más el
  replace: mediador. Mas el
- in: do:missa/Tempora/Pent13-0:Lectio
  language: es
  reason: An editor's gloss stands for "Deus autem unus est".
  find: Dios estaba solo cuando hizo la promesa
  replace: Dios es uno solo
- in: do:missa/Tempora/Pent13-0:Lectio
  language: es
  reason: Drops "Dei".
  find: las promesas? No
  replace: las promesas de Dios? No
- in: do:missa/Tempora/Pent15-0:Lectio
  language: es
  reason: Drops "provocántes".
  find: vanagloria, mutuamente, envidiándonos los unos a otros
  replace: vanagloria, provocándonos mutuamente, envidiándonos los unos a los otros
- in: do:missa/Tempora/Pent15-0:Lectio
  language: es
  reason: Reverses the sense.
  find: gloria no sólo
  replace: gloria sólo
- in: do:missa/Tempora/Pent18-0:Lectio
  language: es
  reason: Mistranslates "in die advéntus".
  find: ', en el tribunal de'
  replace: ' en el día de la venida de'
- in: do:missa/Tempora/Pent20-0:Evangelium
  language: es
  reason: The words are not in the Latin.
  find: Fue Jesús otra vez a Caná de Galilea, donde había convertido el agua en vino. Había
  replace: Había
- in: do:missa/Tempora/Pent22-0:Lectio
  language: es
  reason: Drops "in Dómino Jesu".
  find: 'nuestra confianza:'
  replace: 'nuestra confianza en el Señor Jesús:'
- in: do:missa/Tempora/Pent22-0:Lectio
  language: es
  reason: Mistranslates "gáudii".
  find: mi gracia
  replace: mi gozo
- in: do:missa/Tempora/Pent23-0:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: ante y le dijo; Mi hija
  replace: 'ante él y le dijo: Señor, mi hija'
- in: do:missa/Tempora/Quad1-1:Lectio
  language: es
  reason: The closing words are dropped.
  find: apacentaré como es debido».
  replace: apacentaré como es debido», dice el Señor omnipotente.
- in: do:missa/Tempora/Quad1-3:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Entonces algunos de los escribas y fariseos le hablaron
  replace: En aquel tiempo, algunos de los escribas y fariseos hablaron a Jesús
- in: do:missa/Tempora/Quad1-3:Lectio
  language: es
  reason: It begins with a sentence that the Missal does not read.
  find: Oído esto, se atemorizó Elías, y se fue huyendo por donde le llevaba su imaginación. Al llegar
  replace: En aquellos días, al llegar Elías
- in: do:missa/Tempora/Quad1-3:LectioL1
  language: es
  reason: The Missal's opening words are dropped.
  find: 'Dios dijo a Moisés: «Sube hacia'
  replace: 'En aquellos días, el Señor dijo a Moisés: «Sube hacia'
- in: do:missa/Tempora/Quad1-4:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Partido de aquí Jesús, se retiró
  replace: En aquel tiempo, partiendo Jesús, se retiró
- in: do:missa/Tempora/Quad1-4:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: 'Me habló nuevamente el Señor, diciendo: ¿Cómo'
  replace: 'En aquellos días, me habló el Señor, diciendo: ¿Cómo'
- in: do:missa/Tempora/Quad1-5:Evangelium
  language: es
  reason: The angel comes down to the pool; he does not wash in it.
  find: Señor se lavaba de tiempo en tiempo en la piscina
  replace: Señor bajaba de tiempo en tiempo a la piscina
- in: do:missa/Tempora/Quad1-6:LectioL3
  language: es
  reason: The petition itself is dropped.
  find: 'los santificaste:  que así'
  replace: 'los santificaste: recibe este sacrificio por todo tu pueblo Israel, y guarda tu heredad y santifícala, para que así'
- in: do:missa/Tempora/Quad1-6:LectioL4
  language: es
  reason: The closing words are dropped.
  find: sean celebradas tus maravillas.
  replace: sean celebradas tus maravillas, Señor Dios nuestro.
- in: do:missa/Tempora/Quad1-6:LectioL5
  language: es
  reason: One of the three verbs is dropped.
  find: alababan, y glorificaban a Dios
  replace: alababan, glorificaban y bendecían a Dios
- in: do:missa/Tempora/Quad2-1:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Les dijo Jesús en otra ocasión
  replace: En aquel tiempo, dijo Jesús a las turbas de los judíos
- in: do:missa/Tempora/Quad2-1:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Ahora, pues, ¡oh Señor
  replace: 'En aquellos días, oró Daniel al Señor, diciendo: ¡Oh Señor'
- in: do:missa/Tempora/Quad2-1:Lectio
  language: es
  reason: A gloss stands in the text.
  find: justicia o misericordia, te
  replace: justicia, te
- in: do:missa/Tempora/Quad2-1:Lectio
  language: es
  reason: The closing words are dropped.
  find: el Nombre tuyo
  replace: el Nombre tuyo, Señor, Dios nuestro
- in: do:missa/Tempora/Quad2-2:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Entonces, dirigiendo Jesús su palabra
  replace: En aquel tiempo, dirigiendo Jesús su palabra
- in: do:missa/Tempora/Quad2-2:Lectio
  language: es
  reason: Elias is not named.
  find: 'le habló el Señor y le dijo: Anda'
  replace: 'habló el Señor a Elías tesbita y le dijo: Anda'
- in: do:missa/Tempora/Quad2-3:Evangelium
  language: es
  reason: The priests and the scribes are dropped.
  find: entregado a los príncipes, y le
  replace: entregado a los príncipes de los sacerdotes y a los escribas, y le
- in: do:missa/Tempora/Quad2-3:Lectio
  language: es
  reason: The end of a later verse stands in place of this one's.
  find: dependen todas las cosas, y no hay quien resista a tu majestad.
  replace: dependen todas las cosas, y no hay quien pueda resistir a tu voluntad, si has resuelto salvar a Israel.
- in: do:missa/Tempora/Quad2-3:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Hizo, pues, Mardoqueo
  replace: En aquellos días, hizo Mardoqueo
- in: do:missa/Tempora/Quad2-3:Lectio
  language: es
  reason: It has a clause that the Missal does not read.
  find: y representándole todas las maravillas que había obrado, dijo
  replace: y dijo
- in: do:missa/Tempora/Quad2-4:Evangelium
  language: es
  reason: The opening, which says who speaks and to whom, is dropped.
  find: Hubo cierto hombre rico
  replace: 'En aquel tiempo, dijo Jesús a los fariseos: Hubo cierto hombre rico'
- in: do:missa/Tempora/Quad2-4:Lectio
  language: es
  reason: The closing words are dropped.
  find: conforme al mérito de sus obras.
  replace: conforme al mérito de sus obras, dice el Señor omnipotente.
- in: do:missa/Tempora/Quad3-1:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: 'Él les dijo:'
  replace: 'En aquel tiempo, dijo Jesús a los fariseos:'
- in: do:missa/Tempora/Quad3-1:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Naamán, general
  replace: En aquellos días, Naamán, general
- in: do:missa/Tempora/Quad3-1:Lectio
  language: es
  reason: It ends with a sentence that the Missal does not read.
  find: Israel. Te ruego, pues, que admitas este presente de tu siervo.
  replace: Israel.
- in: do:missa/Tempora/Quad3-2:Evangelium
  language: es
  reason: The opening, which says who speaks and to whom, is dropped.
  find: Que si tu hermano pecare
  replace: 'En aquel tiempo, dijo Jesús a sus discípulos: Si tu hermano pecare'
- in: do:missa/Tempora/Quad3-2:Evangelium
  language: es
  reason: A gloss stands in the text.
  find: veces siete, o cuantas te ofendiere.
  replace: veces siete.
- in: do:missa/Tempora/Quad3-2:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Vino a clamar a Eliseo
  replace: En aquellos días, vino a clamar a Eliseo
- in: do:missa/Tempora/Quad3-5:Lectio
  language: es
  reason: The subject is dropped.
  find: Llegaron, pues, contra Moisés
  replace: Se juntaron los hijos de Israel contra Moisés
- in: do:missa/Tempora/Quad3-5:Lectio
  language: es
  reason: Another verse stands in place of the people's demand for water.
  find: ¡Ojalá hubiésemos perecido allá entre nuestros hermanos delante del Señor!
  replace: Dadnos agua para beber.
- in: do:missa/Tempora/Quad3-6:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: 'Jesús se retiró al monte de los Olivos: Y al'
  replace: En aquel tiempo, Jesús se retiró al monte de los Olivos; y al
- in: do:missa/Tempora/Quad3-6:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Había un varón, que habitaba en Babilonia
  replace: En aquellos días, había un varón que habitaba en Babilonia
- in: do:missa/Tempora/Quad4-0:Lectio
  language: es
  reason: The Latin says we, not you.
  find: Pero vosotros, hermanos, sois, como Isaac
  replace: Pero nosotros, hermanos, somos, como Isaac
- in: do:missa/Tempora/Quad4-1:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Estaba ya cerca la Pascua de los judíos, y
  replace: En aquel tiempo, estaba ya cerca la Pascua de los judíos, y
- in: do:missa/Tempora/Quad4-1:Lectio
  language: es
  reason: Solomon is not named.
  find: acudieron al rey dos mujeres
  replace: acudieron al rey Salomón dos mujeres
- in: do:missa/Tempora/Quad4-2:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Como quiera, hacia la mitad
  replace: En aquel tiempo, hacia la mitad
- in: do:missa/Tempora/Quad4-2:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: 'Y el Señor habló a Moisés, diciendo: Anda, baja;'
  replace: 'En aquellos días, el Señor habló a Moisés, diciendo: Baja del monte;'
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Al pasar vio Jesús a un hombre ciego
  replace: En aquel tiempo, al pasar vio Jesús a un hombre ciego
- in: do:missa/Tempora/Quad4-3:Lectio
  language: es
  reason: The opening, which says who speaks, is dropped.
  find: Lavaos, pues, purificaos
  replace: 'Esto dice el Señor Dios: Lavaos, purificaos'
- in: do:missa/Tempora/Quad4-3:Lectio
  language: es
  reason: The closing words are dropped.
  find: alimentados de los frutos de vuestra tierra.
  replace: alimentados de los frutos de vuestra tierra, dice el Señor omnipotente.
- in: do:missa/Tempora/Quad4-3:LectioL1
  language: es
  reason: The opening, which says who speaks, is dropped.
  find: Mostraré la santidad de mi nombre grande
  replace: 'Esto dice el Señor Dios: Mostraré la santidad de mi nombre grande'
- in: do:missa/Tempora/Quad4-3:LectioL1
  language: es
  reason: The Latin says nothing of punishment.
  find: Señor -oráculo del Señor-, cuando les haga ver mi santidad al castigaros
  replace: Señor, cuando les haga ver mi santidad en vosotros
- in: do:missa/Tempora/Quad4-3:LectioL1
  language: es
  reason: The closing words are dropped.
  find: padres. Vosotros seréis mi pueblo, y yo seré vuestro Dios.
  replace: padres. Vosotros seréis mi pueblo, y yo seré vuestro Dios, dice el Señor omnipotente.
- in: do:missa/Tempora/Quad4-4:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Sucedió después que iba Jesús
  replace: En aquel tiempo, iba Jesús
- in: do:missa/Tempora/Quad4-4:Lectio
  language: es
  reason: It is the child who yawns seven times.
  find: insuflando sobre él hasta siete veces. El niño estornudó y
  replace: sobre él. El niño bostezó siete veces y
- in: do:missa/Tempora/Quad4-5:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Sucedió después que enfermó
  replace: En aquellos días, enfermó
- in: do:missa/Tempora/Quad4-6:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Y volviendo Jesús a hablar al pueblo, dijo
  replace: En aquel tiempo, hablando Jesús al pueblo de los judíos, dijo
- in: do:missa/Tempora/Quad4-6:Lectio
  language: es
  reason: The closing words are dropped.
  find: nunca podré olvidarme de ti.
  replace: nunca podré olvidarme de ti, dice el Señor omnipotente.
- in: do:missa/Tempora/Quad5-2:Lectio
  language: es
  reason: Bel and the dragon are dropped.
  find: Entréganos a Daniel; de lo
  replace: Entréganos a Daniel, que ha destruido a Bel y ha matado al dragón; de lo
- in: do:missa/Tempora/Quad5-3:Evangelium
  language: es
  reason: A gloss stands in the text.
  find: mano de mi Padre o de la mía.
  replace: mano de mi Padre.
- in: do:missa/Tempora/Quad5-3:Lectio
  language: es
  reason: It has a sentence that the Missal does not read.
  find: Sed santos, porque yo, el Señor, vuestro Dios, soy santo. No hurtaréis
  replace: Yo soy el Señor, vuestro Dios. No hurtaréis
- in: do:missa/Tempora/Quad5-3:Lectio
  language: es
  reason: Surdus is deaf, not dumb.
  find: maldecirás a un mudo
  replace: maldecirás a un sordo
- in: do:missa/Tempora/Quad5-4:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: Y Azarías oró al Señor
  replace: 'En aquellos días: Azarías oró al Señor'
- in: do:missa/Tempora/Quad5-4:Lectio
  language: es
  reason: The closing words of the Missal are left out.
  find: el glorioso en toda la tierra.
  replace: el glorioso en toda la tierra, Señor Dios nuestro.
- in: do:missa/Tempora/Quad5-5:Lectio
  language: es
  reason: Opens with another verse.
  find: ¡Bendito seas, Dios nuestro, que has aniquilado el día de hoy a los enemigos de tu pueblo!
  replace: El Señor te ha bendecido con su poder, pues por ti ha reducido a la nada a nuestros enemigos.
- in: do:missa/Tempora/Quad5-5Feria:Evangelium
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: Entonces los sumos sacerdotes y fariseos, juntaron consejo,
  replace: 'En aquel tiempo: Los sumos sacerdotes y fariseos juntaron consejo contra Jesús,'
- in: do:missa/Tempora/Quad5-5Feria:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: ¡Oh Señor, esperanza de Israel!, todos
  replace: 'En aquellos días, dijo Jeremías: ¡Oh Señor!, todos'
- in: do:missa/Tempora/Quad5-5Feria:Lectio
  language: es
  reason: The closing words of the Missal are left out.
  find: con doble azote.
  replace: con doble azote, Señor Dios nuestro.
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: Por eso los príncipes de los sacerdotes deliberaron
  replace: 'En aquel tiempo: Los príncipes de los sacerdotes deliberaron'
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: es
  reason: He is lifted up from the earth.
  find: levantado en alto en la tierra
  replace: levantado de la tierra
- in: do:missa/Tempora/Quad5-6:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: 'Mas ellos dijeron entonces: Venid'
  replace: 'En aquellos días, los judíos impíos se dijeron unos a otros: Venid'
- in: do:missa/Tempora/Quad5-6:Lectio
  language: es
  reason: The Missal reads "against the just one", and has no gloss.
  find: contra Jeremías, porque a pesar de lo que él predice, no
  replace: contra el justo, porque no
- in: do:missa/Tempora/Quad5-6:Lectio
  language: es
  reason: The closing words of the Missal are left out.
  find: con ellos en el tiempo de tu furor.
  replace: con ellos en el tiempo de tu furor, Señor Dios nuestro.
- in: do:missa/Tempora/Quad6-1:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: 'En aquellos días: el Señor Dios me abrió'
  replace: 'En aquellos días, dijo Isaías: El Señor Dios me abrió'
- in: do:missa/Tempora/Quad6-2:Lectio
  language: es
  reason: The opening words of the Missal are left out or changed.
  find: 'En aquellos días: ¡oh Señor!, me lo'
  replace: 'En aquellos días, dijo Jeremías: ¡Oh Señor!, me lo'
- in: do:missa/Tempora/Quad6-2:Lectio
  language: es
  reason: The closing words of the Missal are left out.
  find: manos puse mi causa.
  replace: manos puse mi causa, Señor Dios mío.
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: es
  reason: The lesson opens with other words than the Latin.
  find: El Señor hace oír esto hasta el confín de la tierra
  replace: Esto dice el Señor Dios
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: es
  reason: The words are not in the Latin.
  find: lo acompaña, la recompensa lo precede
  replace: lo acompaña
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: es
  reason: The Latin speaks of the nations.
  find: de mi pueblo no hubo nadie
  replace: de los pueblos no hubo nadie
- in: do:missa/Tempora/Quadp3-0:Lectio
  language: es
  reason: A sentence is missing.
  find: discurría como niño.
  replace: discurría como niño. Mas cuando llegué a ser hombre, dejé las cosas de niño.
- in: do:missa/Tempora/Quadp3-5:Evangelium
  language: es
  reason: It leaves out words that the Latin has.
  find: enemigos y rezad por los que os persiguen
  replace: enemigos, haced bien a los que os aborrecen y rezad por los que os persiguen y calumnian
- in: do:missa/Tempora/Quadp3-6:Evangelium
  language: es
  reason: The opening is the Bible's, not the missal's.
  find: Venida la noche
  replace: 'En aquel tiempo: Venida la noche'
- in: do:missa/Tempora/Quadp3-6:Evangelium
  language: es
  reason: The opening is the Bible's, not the missal's.
  find: él solo en
  replace: Jesús solo en
- in: do:missa/Tempora/Quadp3-6:Evangelium
  language: es
  reason: The opening is the Bible's, not the missal's.
  find: viéndolos
  replace: viendo a sus discípulos
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: es
  reason: A gloss stands in the text.
  find: en alto o crucificado
  replace: en alto
