# Faults in the Masses of Lent and Passion Week, and in the feasts that fall then.

- in: do:missa/Commune/C10a:Communio
  language: es
  reason: A gloss stands in the text.
  find: parirá un hijo, permaneciendo Virgen; y
  replace: parirá un hijo; y
- in: do:missa/Sancti/03-19:Evangelium
  language: es
  reason: Misprint.
  find: porque El salvará
  replace: porque Él salvará
- in: do:missa/Sancti/03-19:Postcommunio
  language: es
  reason: Misprint.
  find: Asístenos, por favor oh
  replace: Asístenos, por favor, oh
- in: do:missa/Sancti/03-24:Postcommunio
  language: es
  reason: Misprint.
  find: O Dios, Señor nuestro, habiendo
  replace: Oh Dios, Señor nuestro, habiendo
- in: do:missa/Tempora/093-6:LectioL5
  language: es
  reason: One of the three verbs is dropped.
  find: alababan, y glorificaban a Dios
  replace: alababan, glorificaban y bendecían a Dios
- in: do:missa/Tempora/Adv3-3:Evangelium
  language: es
  reason: The end of the angel's greeting is dropped.
  find: está contigo».  Ella se turbó
  replace: está contigo; bendita tú entre las mujeres». Ella se turbó
- in: do:missa/Tempora/Quad1-1:Communio
  language: es
  reason: Misprint.
  find: os esta preparado
  replace: os está preparado
- in: do:missa/Tempora/Quad1-1:Evangelium
  language: es
  reason: Misprint.
  find: unos d los otros
  replace: unos de los otros
- in: do:missa/Tempora/Quad1-1:Graduale
  language: es
  reason: Misprint.
  find: Ayudamos, oh Dios
  replace: Ayúdanos, oh Dios
- in: do:missa/Tempora/Quad1-1:Lectio
  language: es
  reason: The closing words are dropped.
  find: apacentaré como es debido».
  replace: apacentaré como es debido», dice el Señor omnipotente.
- in: do:missa/Tempora/Quad1-2:Introitus
  language: es
  reason: Misprint.
  find: en todas épocas has sido tu nuestro
  replace: en todas las épocas has sido tú nuestro
- in: do:missa/Tempora/Quad1-2:Oratio
  language: es
  reason: Misprint.
  find: 'concede: que nuestra alma, resplandezca'
  replace: concede que nuestra alma resplandezca
- in: do:missa/Tempora/Quad1-3:Communio
  language: es
  reason: Misprint.
  find: voz de mi suplica
  replace: voz de mi súplica
- in: do:missa/Tempora/Quad1-3:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Entonces algunos de los escribas y fariseos le hablaron
  replace: En aquel tiempo, algunos de los escribas y fariseos hablaron a Jesús
- in: do:missa/Tempora/Quad1-3:Graduale
  language: es
  reason: Misprint.
  find: ni se burlaran de mi mis
  replace: ni se burlarán de mí mis
- in: do:missa/Tempora/Quad1-3:Graduale
  language: es
  reason: Misprint.
  find: en ti quedara confundido
  replace: en ti quedará confundido
- in: do:missa/Tempora/Quad1-3:Introitus
  language: es
  reason: Misprint.
  find: los siglos pasado;
  replace: los siglos pasados;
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
- in: do:missa/Tempora/Quad1-3:OratioL1
  language: es
  reason: Misprint.
  find: los que e mortifican
  replace: los que se mortifican
- in: do:missa/Tempora/Quad1-3:OratioL1
  language: es
  reason: Misprint.
  find: abstinencia. Se fortifiquen
  replace: abstinencia, se fortifiquen
- in: do:missa/Tempora/Quad1-3:Postcommunio
  language: es
  reason: Misprint.
  find: sacramento, haz Señor, que
  replace: sacramento, haz, Señor, que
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
- in: do:missa/Tempora/Quad1-4:Offertorium
  language: es
  reason: Misprint.
  find: y los libra; gustad y ved cuan suave
  replace: y los librará; gustad y ved cuán suave
- in: do:missa/Tempora/Quad1-5:Evangelium
  language: es
  reason: The angel comes down to the pool; he does not wash in it.
  find: Señor se lavaba de tiempo en tiempo en la piscina
  replace: Señor bajaba de tiempo en tiempo a la piscina
- in: do:missa/Tempora/Quad1-5:Introitus
  language: es
  reason: Misprint.
  find: A ti, oh Señor he levantado
  replace: A ti, oh Señor, he levantado
- in: do:missa/Tempora/Quad1-5:Lectio
  language: es
  reason: Misprint.
  find: dice el Señor el Altísimo. ¿No
  replace: dice el Señor Dios. ¿No
- in: do:missa/Tempora/Quad1-5:Offertorium
  language: es
  reason: Misprint.
  find: juventud se renovara
  replace: juventud se renovará
- in: do:missa/Tempora/Quad1-5:Super populum
  language: es
  reason: Misprint.
  find: oh Dios Misericordioso y muestra
  replace: oh Dios misericordioso, y muestra
- in: do:missa/Tempora/Quad1-6:GradualeL1
  language: es
  reason: Misprint.
  find: de tu nombre, líbranos Señor.
  replace: de tu nombre, líbranos, Señor.
- in: do:missa/Tempora/Quad1-6:GradualeL1
  language: es
  reason: It adds words that the chant does not have.
  find: nuestros pecados por amor de tu nombre; no sea
  replace: nuestros pecados; no sea
- in: do:missa/Tempora/Quad1-6:Introitus
  language: es
  reason: Misprint.
  find: a mí suplica
  replace: a mi súplica
- in: do:missa/Tempora/Quad1-6:LectioL3
  language: es
  reason: The petition itself is dropped.
  find: 'los santificaste:  que así'
  replace: 'los santificaste: recibe este sacrificio por todo tu pueblo Israel, y guarda tu heredad y santifícala, para que así'
- in: do:missa/Tempora/Quad1-6:LectioL4
  language: es
  reason: Misprint.
  find: a nuestra vista muestres
  replace: a nuestra vista mostrarás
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
- in: do:missa/Tempora/Quad2-0:Postcommunio
  language: es
  reason: Two words are dropped, and the sentence fails without them.
  find: humildemente, Dios, que, nos alimentas
  replace: humildemente, Dios todopoderoso, que, pues nos alimentas
- in: do:missa/Tempora/Quad2-1:Graduale
  language: es
  reason: Misprint.
  find: Ayudamos, oh Dios
  replace: Ayúdanos, oh Dios
- in: do:missa/Tempora/Quad2-1:Oratio
  language: es
  reason: Misprint.
  find: Te suplicamos, Oh Dios todopoderoso, concedas a tu pueblo
  replace: Te suplicamos, oh Dios todopoderoso, concedas a tu pueblo
- in: do:missa/Tempora/Quad2-1:Postcommunio
  language: es
  reason: Misprint.
  find: Haz señor, que esta comunión
  replace: Haz, Señor, que esta comunión
- in: do:missa/Tempora/Quad2-2:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Entonces, dirigiendo Jesús su palabra
  replace: En aquel tiempo, dirigiendo Jesús su palabra
- in: do:missa/Tempora/Quad2-2:Graduale
  language: es
  reason: Misprint.
  find: Señor, tus cuidados y él te sustentara
  replace: Señor tus cuidados, y él te sustentará
- in: do:missa/Tempora/Quad2-2:Lectio
  language: es
  reason: Elias is not named.
  find: 'le habló el Señor y le dijo: Anda'
  replace: 'habló el Señor a Elías tesbita y le dijo: Anda'
- in: do:missa/Tempora/Quad2-2:Offertorium
  language: es
  reason: Misprint.
  find: borra Señor mis
  replace: borra, Señor, mis
- in: do:missa/Tempora/Quad2-2:Super populum
  language: es
  reason: Misprint.
  find: nuestras suplicas y cura
  replace: nuestras súplicas y cura
- in: do:missa/Tempora/Quad2-3:Communio
  language: es
  reason: Misprint.
  find: esta siempre su rostro
  replace: está siempre su rostro
- in: do:missa/Tempora/Quad2-3:Evangelium
  language: es
  reason: The priests and the scribes are dropped.
  find: entregado a los príncipes, y le
  replace: entregado a los príncipes de los sacerdotes y a los escribas, y le
- in: do:missa/Tempora/Quad2-3:Evangelium
  language: es
  reason: Misprint.
  find: 'Y ella les respondió: Dispón'
  replace: 'Y ella le respondió: Dispón'
- in: do:missa/Tempora/Quad2-3:Graduale
  language: es
  reason: Misprint.
  find: Ayudamos, oh Dios
  replace: Ayúdanos, oh Dios
- in: do:missa/Tempora/Quad2-3:Graduale
  language: es
  reason: Misprint.
  find: a ti heredad
  replace: a tu heredad
- in: do:missa/Tempora/Quad2-3:Lectio
  language: es
  reason: The end of a later verse stands in place of this one's.
  find: dependen todas las cosas, y no hay quien resista a tu majestad.
  replace: dependen todas las cosas, y no hay quien pueda resistir a tu voluntad, si has resuelto salvar a Israel.
- in: do:missa/Tempora/Quad2-3:Lectio
  language: es
  reason: Misprint.
  find: de Abrahán apiádate
  replace: de Abrahán, apiádate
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
- in: do:missa/Tempora/Quad2-3:Offertorium
  language: es
  reason: Misprint.
  find: en ti quedara confundido
  replace: en ti quedará confundido
- in: do:missa/Tempora/Quad2-3:Offertorium
  language: es
  reason: Misprint.
  find: A ti, Oh Señor, he
  replace: A ti, oh Señor, he
- in: do:missa/Tempora/Quad2-3:Offertorium
  language: es
  reason: Misprint.
  find: ni se burlaran de mí mis
  replace: ni se burlarán de mí mis
- in: do:missa/Tempora/Quad2-3:Secreta
  language: es
  reason: Misprint.
  find: 'sacramentos, las cadenas de nuestros pecados:'
  replace: sacramentos, las cadenas de nuestros pecados.
- in: do:missa/Tempora/Quad2-3:Super populum
  language: es
  reason: Misprint.
  find: reparados y amante
  replace: reparador y amante
- in: do:missa/Tempora/Quad2-4:Evangelium
  language: es
  reason: The opening, which says who speaks and to whom, is dropped.
  find: Hubo cierto hombre rico
  replace: 'En aquel tiempo, dijo Jesús a los fariseos: Hubo cierto hombre rico'
- in: do:missa/Tempora/Quad2-4:Graduale
  language: es
  reason: Misprint.
  find: de tu nombre, líbranos Señor.
  replace: de tu nombre, líbranos, Señor.
- in: do:missa/Tempora/Quad2-4:Graduale
  language: es
  reason: It adds words that the chant does not have.
  find: nuestros pecados por amor de tu nombre; no sea
  replace: nuestros pecados; no sea
- in: do:missa/Tempora/Quad2-4:Lectio
  language: es
  reason: The closing words are dropped.
  find: conforme al mérito de sus obras.
  replace: conforme al mérito de sus obras, dice el Señor omnipotente.
- in: do:missa/Tempora/Quad2-4:Offertorium
  language: es
  reason: Misprint.
  find: se aplaco el Señor y dejo de ejecutar  contra su pueblo, el
  replace: se aplacó el Señor y dejó de ejecutar contra su pueblo el
- in: do:missa/Tempora/Quad2-5:Lectio
  language: es
  reason: Misprint.
  find: 'su padre le respondió, diciendo: ¿Qué'
  replace: 'su padre le reprendió, diciendo: ¿Qué'
- in: do:missa/Tempora/Quad2-5:Lectio
  language: es
  reason: Misprint.
  find: dijo aquél hombre
  replace: dijo aquel hombre
- in: do:missa/Tempora/Quad2-6:Graduale
  language: es
  reason: Misprint.
  find: al Señor y cantar salmos a su nombre, oh
  replace: al Señor y cantar salmos a tu nombre, oh
- in: do:missa/Tempora/Quad2-6:Lectio
  language: es
  reason: Misprint.
  find: bendecirle, dijo ¿Eres
  replace: 'bendecirle, dijo: ¿Eres'
- in: do:missa/Tempora/Quad2-6:Lectio
  language: es
  reason: Misprint.
  find: y como estático;
  replace: y como extático;
- in: do:missa/Tempora/Quad2-6:Lectio
  language: es
  reason: Misprint.
  find: pues, aquél que hace poco
  replace: pues, aquel que hace poco
- in: do:missa/Tempora/Quad2-6:Super populum
  language: es
  reason: Misprint.
  find: apoyamos en una sola esperanza
  replace: apoyamos en la sola esperanza
- in: do:missa/Tempora/Quad3-1:Postcommunio
  language: es
  reason: Misprint.
  find: que han entrado en nuestra boca
  replace: que ha entrado en nuestra boca
- in: do:missa/Tempora/Quad3-2:Communio
  language: es
  reason: Misprint.
  find: ¿O quien descansará
  replace: ¿O quién descansará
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
- in: do:missa/Tempora/Quad3-2:Graduale
  language: es
  reason: Misprint.
  find: Sino dominaren
  replace: Si no dominaren
- in: do:missa/Tempora/Quad3-2:Introitus
  language: es
  reason: Misprint.
  find: hacia mi tus oídos
  replace: hacia mí tus oídos
- in: do:missa/Tempora/Quad3-2:Lectio
  language: es
  reason: Misprint.
  find: Se fue pues, la mujer
  replace: Se fue, pues, la mujer
- in: do:missa/Tempora/Quad3-2:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Vino a clamar a Eliseo
  replace: En aquellos días, vino a clamar a Eliseo
- in: do:missa/Tempora/Quad3-3:Communio
  language: es
  reason: Misprint.
  find: Mi hiciste conocer
  replace: Me hiciste conocer
- in: do:missa/Tempora/Quad3-3:Introitus
  language: es
  reason: Misprint.
  find: no quedé yo para
  replace: no quede yo para
- in: do:missa/Tempora/Quad3-3:Lectio
  language: es
  reason: Misprint.
  find: a distancia Entonces
  replace: a distancia. Entonces
- in: do:missa/Tempora/Quad3-4:Graduale
  language: es
  reason: It adds words that the chant does not have.
  find: Por eso las criaturas todas fijan
  replace: Las criaturas todas fijan
- in: do:missa/Tempora/Quad3-4:Lectio
  language: es
  reason: Misprint.
  find: Palabra de Señor a mí
  replace: palabra del Señor a mí
- in: do:missa/Tempora/Quad3-4:Postcommunio
  language: es
  reason: Misprint.
  find: Sirvamos, Señor, de salvación
  replace: Sírvanos, Señor, de salvación
- in: do:missa/Tempora/Quad3-5:Communio
  language: es
  reason: Misprint.
  find: que manara hasta
  replace: que manará hasta
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: es
  reason: Misprint.
  find: En aquel tiempo En aquel tiempo,
  replace: En aquel tiempo,
- in: do:missa/Tempora/Quad3-5:Graduale
  language: es
  reason: Misprint.
  find: Ayudanos, oh Dios
  replace: Ayúdanos, oh Dios
- in: do:missa/Tempora/Quad3-5:Introitus
  language: es
  reason: Misprint.
  find: confusión suya como tú
  replace: confusión suya cómo tú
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
- in: do:missa/Tempora/Quad3-5:Offertorium
  language: es
  reason: Misprint.
  find: voz de mis suplicas
  replace: voz de mis súplicas
- in: do:missa/Tempora/Quad3-6:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: 'Jesús se retiró al monte de los Olivos: Y al'
  replace: En aquel tiempo, Jesús se retiró al monte de los Olivos; y al
- in: do:missa/Tempora/Quad3-6:Introitus
  language: es
  reason: Misprint.
  find: voz de mis suplicas
  replace: voz de mis súplicas
- in: do:missa/Tempora/Quad3-6:Lectio
  language: es
  reason: Misprint.
  find: por medio y matarte.
  replace: por medio y mataros.
- in: do:missa/Tempora/Quad3-6:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Había un varón, que habitaba en Babilonia
  replace: En aquellos días, había un varón que habitaba en Babilonia
- in: do:missa/Tempora/Quad3-6:Offertorium
  language: es
  reason: Misprint.
  find: reine en mi injusticia
  replace: reine en mí injusticia
- in: do:missa/Tempora/Quad4-0:Lectio
  language: es
  reason: The Latin says we, not you.
  find: Pero vosotros, hermanos, sois, como Isaac
  replace: Pero nosotros, hermanos, somos, como Isaac
- in: do:missa/Tempora/Quad4-0:Oratio
  language: es
  reason: Misprint.
  find: Concedednos, ¡oh Dios omnipotente!, que quienes sufrimos
  replace: Concédenos, ¡oh Dios omnipotente!, que quienes sufrimos
- in: do:missa/Tempora/Quad4-1:Evangelium
  language: es
  reason: Misprint.
  find: templo, y tú lo has de levantar
  replace: templo, ¿y tú lo has de levantar
- in: do:missa/Tempora/Quad4-1:Evangelium
  language: es
  reason: Misprint.
  find: se fiaba de ello,
  replace: se fiaba de ellos,
- in: do:missa/Tempora/Quad4-1:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Estaba ya cerca la Pascua de los judíos, y
  replace: En aquel tiempo, estaba ya cerca la Pascua de los judíos, y
- in: do:missa/Tempora/Quad4-1:Graduale
  language: es
  reason: Misprint.
  find: Se para mí un Dios tutelar
  replace: Sé para mí un Dios tutelar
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
- in: do:missa/Tempora/Quad4-2:Graduale
  language: es
  reason: Misprint.
  find: Nosotros, oh dios,
  replace: Nosotros, oh Dios,
- in: do:missa/Tempora/Quad4-2:Graduale
  language: es
  reason: Misprint.
  find: obras que tu hiciste
  replace: obras que tú hiciste
- in: do:missa/Tempora/Quad4-2:Introitus
  language: es
  reason: Misprint.
  find: mí humilde suplica
  replace: mi humilde súplica
- in: do:missa/Tempora/Quad4-2:Lectio
  language: es
  reason: Misprint.
  find: fundición y adorándole;
  replace: fundición y lo han adorado;
- in: do:missa/Tempora/Quad4-2:Lectio
  language: es
  reason: Misprint.
  find: Los saco maliciosamente
  replace: Los sacó maliciosamente
- in: do:missa/Tempora/Quad4-2:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: 'Y el Señor habló a Moisés, diciendo: Anda, baja;'
  replace: 'En aquellos días, el Señor habló a Moisés, diciendo: Baja del monte;'
- in: do:missa/Tempora/Quad4-2:Offertorium
  language: es
  reason: Misprint.
  find: y he puesto en mi boca
  replace: y ha puesto en mi boca
- in: do:missa/Tempora/Quad4-2:Super populum
  language: es
  reason: Misprint.
  find: Apiádate, Señor de tu
  replace: Apiádate, Señor, de tu
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: Misprint.
  find: dura el día, viene la noche
  replace: dura el día; viene la noche
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: Misprint.
  find: Llevaron, pues a los
  replace: Llevaron, pues, a los
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: Misprint.
  find: 'Otros, decían: ¿Cómo'
  replace: 'Otros decían: ¿Cómo'
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: Misprint.
  find: mis ojos, Lo que sabemos
  replace: mis ojos. Lo que sabemos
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
- in: do:missa/Tempora/Quad4-3:Offertorium
  language: es
  reason: Misprint.
  find: no desecho mi oración ni retiro
  replace: no desechó mi oración ni retiró
- in: do:missa/Tempora/Quad4-3:Secreta
  language: es
  reason: Misprint.
  find: re rogamos, Oh Dios
  replace: te rogamos, oh Dios
- in: do:missa/Tempora/Quad4-3:Secreta
  language: es
  reason: Misprint.
  find: verdades salud
  replace: verdadera salud
- in: do:missa/Tempora/Quad4-4:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Sucedió después que iba Jesús
  replace: En aquel tiempo, iba Jesús
- in: do:missa/Tempora/Quad4-4:Graduale
  language: es
  reason: Misprint.
  find: ultrajes que ha sufrido tus
  replace: ultrajes que han sufrido tus
- in: do:missa/Tempora/Quad4-4:Introitus
  language: es
  reason: Misprint.
  find: invocad de Nombre
  replace: invocad su Nombre
- in: do:missa/Tempora/Quad4-4:Lectio
  language: es
  reason: It is the child who yawns seven times.
  find: insuflando sobre él hasta siete veces. El niño estornudó y
  replace: sobre él. El niño bostezó siete veces y
- in: do:missa/Tempora/Quad4-4:Super populum
  language: es
  reason: Misprint.
  find: siempre sea grato y viva
  replace: siempre te sea grato y viva
- in: do:missa/Tempora/Quad4-5:Communio
  language: es
  reason: Misprint.
  find: 'y exclamo: Lázaro'
  replace: 'y exclamó: Lázaro'
- in: do:missa/Tempora/Quad4-5:Evangelium
  language: es
  reason: Misprint.
  find: sanará. Más Jesús
  replace: sanará. Mas Jesús
- in: do:missa/Tempora/Quad4-5:Introitus
  language: es
  reason: The helper is dropped.
  find: delante de ti, Señor mío y redentor
  replace: delante de ti, Señor, auxilio mío y redentor
- in: do:missa/Tempora/Quad4-5:Lectio
  language: es
  reason: Misprint.
  find: hacer morir a mi hijo. Le
  replace: hacer morir a mi hijo? Le
- in: do:missa/Tempora/Quad4-5:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Sucedió después que enfermó
  replace: En aquellos días, enfermó
- in: do:missa/Tempora/Quad4-5:Secreta
  language: es
  reason: Misprint.
  find: que tu estés siempre
  replace: que tú estés siempre
- in: do:missa/Tempora/Quad4-6:Evangelium
  language: es
  reason: Misprint.
  find: dónde voy, Vosotros
  replace: dónde voy. Vosotros
- in: do:missa/Tempora/Quad4-6:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Y volviendo Jesús a hablar al pueblo, dijo
  replace: En aquel tiempo, hablando Jesús al pueblo de los judíos, dijo
- in: do:missa/Tempora/Quad4-6:Introitus
  language: es
  reason: Misprint.
  find: con que pagar, venid
  replace: con qué pagar, venid
- in: do:missa/Tempora/Quad4-6:Lectio
  language: es
  reason: The closing words are dropped.
  find: nunca podré olvidarme de ti.
  replace: nunca podré olvidarme de ti, dice el Señor omnipotente.
- in: do:missa/Tempora/Quad4-6:Oratio
  language: es
  reason: Misprint.
  find: sin son gratos
  replace: si son gratos
- in: do:missa/Tempora/Quad4-6:Super populum
  language: es
  reason: Misprint.
  find: que estas siempre más
  replace: que estás siempre más
- in: do:missa/Tempora/Quad5-0:Graduale
  language: es
  reason: Misprint.
  find: a hacer voluntad.
  replace: a hacer tu voluntad.
- in: do:missa/Tempora/Quad5-0:Graduale
  language: es
  reason: Misprint.
  find: ¡Señor, tú me libras de enemigos
  replace: Señor, tú me libras de enemigos
- in: do:missa/Tempora/Quad5-0:Introitus
  language: es
  reason: Misprint.
  find: tu santo monte a tu tabernáculo
  replace: tu santo monte y a tu tabernáculo
- in: do:missa/Tempora/Quad5-0:Oratio
  language: es
  reason: Misprint.
  find: rogamos, oh Dios omnipotente!, mires propicio a tu familia
  replace: rogamos, ¡oh Dios omnipotente!, mires propicio a tu familia
- in: do:missa/Tempora/Quad5-0:Oratio
  language: es
  reason: Misprint.
  find: con ti gracia
  replace: con tu gracia
- in: do:missa/Tempora/Quad5-1:Introitus
  language: es
  reason: Misprint.
  find: son, muchos lo que contra mi pelean
  replace: son muchos los que contra mí pelean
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
- in: do:missa/Tempora/Quad5-3:Evangelium
  language: es
  reason: Misprint.
  find: replicó Jesús  ¿No
  replace: 'replicó Jesús: ¿No'
- in: do:missa/Tempora/Quad5-3:Graduale
  language: es
  reason: Misprint.
  find: yo clame a ti y me diste
  replace: yo clamé a ti y me diste
- in: do:missa/Tempora/Quad5-3:Introitus
  language: es
  reason: Misprint.
  find: me ensalzaras sobre
  replace: me ensalzarás sobre
- in: do:missa/Tempora/Quad5-3:Introitus
  language: es
  reason: Misprint.
  find: me libertares del hombre inicuo.
  replace: me libertarás del hombre inicuo, Señor.
- in: do:missa/Tempora/Quad5-3:Lectio
  language: es
  reason: It has a sentence that the Missal does not read.
  find: Sed santos, porque yo, el Señor, vuestro Dios, soy santo. No hurtaréis
  replace: Yo soy el Señor, vuestro Dios. No hurtaréis
- in: do:missa/Tempora/Quad5-3:Lectio
  language: es
  reason: Misprint.
  find: pasará lo noche
  replace: pasará la noche
- in: do:missa/Tempora/Quad5-3:Lectio
  language: es
  reason: Surdus is deaf, not dumb.
  find: maldecirás a un mudo
  replace: maldecirás a un sordo
- in: do:missa/Tempora/Quad5-3:Oratio
  language: es
  reason: Misprint.
  find: a lo que oran, atiende benignamente a sus suplicas
  replace: a los que oran, atiende benignamente a sus súplicas
