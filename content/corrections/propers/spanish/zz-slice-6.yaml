# Faults in the Masses from mid-November to the Christmas octave, and in some feasts of other seasons.

- in: do:missa/Sancti/11-14:Oratio
  language: es
  reason: '"Non vereamur" means that we may not fear.'
  find: no nos avergoncemos de dar
  replace: no temamos dar
- in: do:missa/Tempora/Pent23-0:Oratio
  language: es
  reason: Misprint.
  find: pecados de vuestro pueblo
  replace: pecados de tu pueblo
- in: do:missa/Tempora/Pent23-0:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: ante y le dijo; Mi hija
  replace: 'ante él y le dijo: Señor, mi hija'
- in: do:missa/Tempora/Pent23-0:Evangelium
  language: es
  reason: Misprint in the punctuation.
  find: dijo; ¡Fuera
  replace: 'dijo: ¡Fuera'
- in: do:missa/Tempora/Pent24-0:Secreta
  language: es
  reason: Misprint.
  find: libre de deseos
  replace: libres de deseos
- in: do:missa/Tempora/Pent24-0:Postcommunio
  language: es
  reason: Words of the Latin are left out.
  find: virtud todo mal
  replace: virtud todo mal de nuestra alma
- in: do:missa/Tempora/Adv1-0:Offertorium
  language: es
  reason: Misprint.
  find: de mi mis
  replace: de mí mis
- in: do:missa/Sancti/12-08:Oratio
  language: es
  reason: Misprint.
  find: morada a tu hijo
  replace: morada a tu Hijo
- in: do:missa/Sancti/12-08:Oratio
  language: es
  reason: Misprint.
  find: este tu hijo
  replace: este tu Hijo
- in: do:missa/Sancti/12-08:Offertorium
  language: es
  reason: Words of the Latin are left out.
  find: salve, llena
  replace: salve, María, llena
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
- in: do:missa/Tempora/Adv3-0:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: los pecados nos
  replace: los pecados, nos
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
- in: do:missa/Tempora/Adv3-3:Graduale
  language: es
  reason: Words of the Latin are left out.
  find: bendiga su nombre
  replace: bendiga su santo nombre
- in: do:missa/Tempora/Adv3-3:Offertorium
  language: es
  reason: Misprint.
  find: vuestro dios
  replace: vuestro Dios
- in: do:missa/Tempora/Adv3-3:Offertorium
  language: es
  reason: Misprint.
  find: el mismo vendrá y os salvara
  replace: él mismo vendrá y nos salvará
- in: do:missa/Sancti/12-21:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: me has visto has
  replace: me has visto, Tomás, has
- in: do:missa/Sancti/12-21:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: ¡Oh Dios misericordioso! y
  replace: ¡oh Dios misericordioso!, y
- in: do:missa/Tempora/Adv3-6:Introitus
  language: es
  reason: Misprint.
  find: que estas sentado
  replace: que estás sentado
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
- in: do:missa/Tempora/Adv3-6:GradualeL4
  language: es
  reason: Misprint.
  find: tu que apacientas
  replace: tú que apacientas
- in: do:missa/Tempora/Adv3-6:GradualeL4
  language: es
  reason: Misprint.
  find: estas sentado sobre los querubines. Manifiéstate
  replace: estás sentado sobre los querubines, manifiéstate
- in: do:missa/Tempora/Adv3-6:OratioL4
  language: es
  reason: Misprint.
  find: las suplicas
  replace: las súplicas
- in: do:missa/Tempora/Adv3-6:Graduale
  language: es
  reason: Misprint.
  find: tu que conduces
  replace: tú que conduces
- in: do:missa/Tempora/Adv3-6:Graduale
  language: es
  reason: Misprint.
  find: que estas sentado
  replace: que estás sentado
- in: do:missa/Tempora/Adv3-6:Offertorium
  language: es
  reason: Misprint.
  find: tú Rey
  replace: tu Rey
- in: do:missa/Tempora/Adv3-6:Secreta
  language: es
  reason: Misprint.
  find: que provechen
  replace: que aprovechen
- in: do:missa/Tempora/Adv3-6:Communio
  language: es
  reason: Misprint.
  find: a corres su
  replace: a correr su
- in: do:missa/Tempora/Adv3-6:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: Dios nuestro que
  replace: Dios nuestro, que
- in: do:missa/Tempora/Adv4-0:Graduale
  language: es
  reason: Words of the Latin are left out.
  find: le invocan, de verdad
  replace: le invocan, de todos los que le invocan de verdad
- in: do:missa/Sancti/12-24:Oratio
  language: es
  reason: Misprint.
  find: OH DIOS que
  replace: Oh Dios, que
- in: do:missa/Sancti/12-24:Lectio
  language: es
  reason: The closing words are dropped.
  find: llamados de Jesucristo
  replace: llamados de Jesucristo, nuestro Señor
- in: do:missa/Sancti/12-24:Postcommunio
  language: es
  reason: Misprint.
  find: unigénito hijo
  replace: unigénito Hijo
- in: do:missa/Sancti/12-25m1:Introitus
  language: es
  reason: Misprint.
  find: engredado
  replace: engendrado
- in: do:missa/Sancti/12-25m1:Secreta
  language: es
  reason: Words of the Latin are left out.
  find: aquél a quien está unida
  replace: aquel en quien está unida a ti
- in: do:missa/Sancti/12-25m2:Graduale
  language: es
  reason: Misprint.
  find: El señor reinó
  replace: El Señor reinó
- in: do:missa/Tempora/Nat1-0:Offertorium
  language: es
  reason: Misprint.
  find: está preparada
  replace: está preparado
- in: do:missa/Sancti/12-25m2:Commemoratio Postcommunio
  language: es
  reason: Misprint.
  find: Colmaste, señor
  replace: Colmaste, Señor
- in: do:missa/Sancti/12-25m3:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: el mismo tus años
  replace: el mismo, y tus años
- in: do:missa/Sancti/12-25m3:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: del, mundo
  replace: del mundo
- in: do:missa/Sancti/08-03:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Esteban, lleno de gracia
  replace: En aquellos días, Esteban, lleno de gracia
- in: do:missa/Sancti/12-28:Oratio
  language: es
  reason: '"Lingua nostra" is our tongue, not that of the Innocents.'
  find: que confesaron con
  replace: que confesamos con
- in: do:missa/Sancti/12-29:Oratio
  language: es
  reason: '"Petitionis suæ" is the petition of those who pray.'
  find: efecto de su intervención
  replace: efecto de nuestra petición
- in: do:missa/Tempora/Nat1-0:Graduale
  language: es
  reason: Misprint.
  find: vistió se el
  replace: se vistió el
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
- in: do:missa/Sancti/01-21:Secreta
  language: es
  reason: Misprint.
  find: libranos
  replace: líbranos
- in: do:missa/Sancti/03-04:Oratio
  language: es
  reason: Misprint.
  find: la coite
  replace: la corte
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
- in: do:missa/Tempora/Quad2-1:Graduale
  language: es
  reason: It ends with the next verse of the psalm.
  find: los que se complacen en mis males
  replace: mis enemigos, que buscan mi vida
- in: do:missa/Tempora/Quad2-1:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: Les dijo Jesús en otra ocasión
  replace: En aquel tiempo, dijo Jesús a las turbas de los judíos
- in: do:missa/Tempora/Quad2-1:Communio
  language: es
  reason: Misprint.
  find: cuan admirable
  replace: cuán admirable
- in: do:missa/Tempora/Quad2-1:Super populum
  language: es
  reason: Misprint.
  find: nuestras suplicas
  replace: nuestras súplicas
- in: do:missa/Tempora/Quad3-1:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Naamán, general
  replace: En aquellos días, Naamán, general
- in: do:missa/Tempora/Quad3-1:Lectio
  language: es
  reason: Misprint.
  find: varón forzado
  replace: varón esforzado
- in: do:missa/Tempora/Quad3-1:Lectio
  language: es
  reason: It ends with a sentence that the Missal does not read.
  find: Israel. Te ruego, pues, que admitas este presente de tu siervo.
  replace: Israel.
- in: do:missa/Tempora/Quad3-1:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: de mí. Oh Dios
  replace: de mí, oh Dios
- in: do:missa/Tempora/Quad3-1:Evangelium
  language: es
  reason: The Missal's opening words are dropped.
  find: 'Él les dijo:'
  replace: 'En aquel tiempo, dijo Jesús a los fariseos:'
- in: do:missa/Tempora/Quad3-1:Offertorium
  language: es
  reason: Misprint.
  find: humilde suplica
  replace: humilde súplica
- in: do:missa/Sancti/04-26:Name
  language: es
  reason: Misprint.
  find: Cleto y Marcelino
  replace: Cleto y San Marcelino
- in: do:missa/Sancti/05-20:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: ¡Oh Señor Jesús, que
  replace: ¡Oh Señor Jesús!, que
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
- in: do:missa/Sancti/05-31:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: está contigo.
  replace: está contigo; bendita tú entre las mujeres.
- in: do:missa/Sancti/05-31:Evangelium
  language: es
  reason: Misprint.
  find: El será grande
  replace: Él será grande
- in: do:missa/Sancti/05-31:Graduale
  language: es
  reason: Misprint.
  find: Esta a tu diestra
  replace: Está a su diestra
- in: do:missa/Sancti/06-11:Lectio
  language: es
  reason: Misprint.
  find: gentes y en Antioquia
  replace: gentes; y en Antioquía
- in: do:missa/Sancti/06-11:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: y doctores Bernabé
  replace: 'y doctores: Bernabé'
- in: do:missa/Sancti/06-11:Evangelium
  language: es
  reason: Misprint.
  find: os azotaran
  replace: os azotarán
- in: do:missa/Sancti/06-12o:Secreta
  language: es
  reason: Misprint.
  find: esta victima
  replace: esta víctima
- in: do:missa/Sancti/06-14:Evangelium
  language: es
  reason: Misprint.
  find: lejos de aquél
  replace: lejos aquél
- in: do:missa/Sancti/06-15:Graduale
  language: es
  reason: Misprint.
  find: pregonaran
  replace: pregonarán
- in: do:missa/Sancti/06-28r:Introitus
  language: es
  reason: Misprint.
  find: más cuando
  replace: mas cuando
- in: do:missa/Sancti/06-28r:Evangelium
  language: es
  reason: Misprint.
  find: más, cuando
  replace: mas, cuando
- in: do:missa/Sancti/06-28r:Evangelium
  language: es
  reason: Misprint.
  find: con que muerte
  replace: con qué muerte
- in: do:missa/Sancti/06-28r:Communio
  language: es
  reason: Misprint in the punctuation.
  find: sabes Señor
  replace: sabes, Señor
- in: do:missa/Sancti/07-22:Lectio
  language: es
  reason: Misprint in the punctuation.
  find: sheol sus
  replace: sheol; sus
- in: do:missa/Sancti/07-22:Secreta
  language: es
  reason: Misprint.
  find: tu hijo
  replace: tu Hijo
- in: do:missa/Sancti/07-22:Postcommunio
  language: es
  reason: Misprint.
  find: vemos libres
  replace: vernos libres
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: entro Jesus
  replace: entró Jesús
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: lo hospedo
  replace: lo hospedó
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: Esta tenia
  replace: Esta tenía
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: nombre Maria
  replace: nombre María
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: Maria ha
  replace: María ha
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: presento, pues, a Jesus
  replace: presentó, pues, a Jesús
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: Misprint.
  find: ves como
  replace: ves cómo
- in: do:missa/Sancti/07-29:Evangelium
  language: es
  reason: The words are not in the Latin.
  find: pocas son necesarias, e incluso, una sola
  replace: una sola es necesaria
- in: do:missa/Sancti/07-29cc:Secreta
  language: es
  reason: Misprint.
  find: nos alcances el
  replace: nos alcance el
- in: do:missa/Sancti/09-02:Oratio
  language: es
  reason: Misprint.
  find: conceda a tu
  replace: concedas a tu
- in: do:missa/Sancti/09-16cc:Secreta
  language: es
  reason: Misprint.
  find: y haced nos
  replace: y haz que nos
- in: do:missa/Tempora/093-5:Introitus
  language: es
  reason: Misprint.
  find: Alégrese en corazón
  replace: Alégrese el corazón
- in: do:missa/Tempora/093-5:Introitus
  language: es
  reason: Words of the Latin are left out.
  find: buscad incesantemente
  replace: buscad incesantemente su rostro
- in: do:missa/Commune/C6a-1:Lectio
  language: es
  reason: The Missal's opening words are dropped.
  find: Acerca de las vírgenes
  replace: 'Hermanos: Acerca de las vírgenes'
- in: do:missa/Commune/C6a-1:Lectio
  language: es
  reason: Misprint.
  find: y como agradará
  replace: y en cómo agradará
- in: do:missa/Sancti/10-28:Graduale
  language: es
  reason: Misprint in the punctuation.
  find: ellos Señor
  replace: ellos, Señor
- in: do:missa/Sancti/12-02:Oratio
  language: es
  reason: The intercession is the saint's, not God's.
  find: por tu intercesión
  replace: por su intercesión
- in: do:missa/Tempora/Adv3-5:Introitus
  language: es
  reason: Misprint.
  find: Cerca estas
  replace: Cerca estás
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
- in: do:missa/Sancti/06-02:Graduale
  language: es
  reason: Misprint.
  find: todos sus aflicciones
  replace: todas sus aflicciones
- in: do:missa/Sancti/06-02:Graduale
  language: es
  reason: Misprint.
  find: los que tiene el
  replace: los que tienen el
- in: do:missa/Sancti/06-02:Communio
  language: es
  reason: Misprint.
  find: y nos les
  replace: y no les
- in: do:missa/Sancti/06-04:Graduale
  language: es
  reason: Misprint.
  find: Dios mio
  replace: Dios mío
- in: do:missa/Sancti/06-04:Graduale
  language: es
  reason: Words of the Latin are left out.
  find: del Dios vivo
  replace: del Dios fuerte y vivo
- in: do:missa/Sancti/06-09:Secreta
  language: es
  reason: Misprint.
  find: por ellas nuestras
  replace: por ella nuestras
- in: do:missa/Sancti/06-09:Postcommunio
  language: es
  reason: '"Propitiationis" means forgiveness.'
  find: de tu protección
  replace: de tu perdón
- in: do:missa/Sancti/06-30:Postcommunio Pauli
  language: es
  reason: Misprint in the punctuation.
  find: Señor los sacramentos
  replace: Señor, los sacramentos
- in: do:missa/Tempora/Adv3-6:GradualeL3
  language: es
  reason: Words of the Latin are left out.
  find: Ostenta  tu poder
  replace: Ostenta, Señor, tu poder
