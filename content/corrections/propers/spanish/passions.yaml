# The Passions of Palm Sunday, Tuesday and Wednesday in Holy Week.

- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: es
  reason: The parenthesis would run across two voices.
  find: '(es decir:'
  replace: 'es decir:'
- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: es
  reason: The parenthesis would run across two voices.
  find: abandonado?»).
  replace: abandonado?».
- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: es
  reason: The Missal gives "Hoc autem totum" to the narrator.
  find: prendisteis. Pero
  replace: prendisteis». Pero
- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: es
  reason: The Missal gives "Hoc autem totum" to the narrator.
  find: de los profetas».
  replace: de los profetas.
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: The parenthesis would run across two voices.
  find: (Que significa
  replace: Que significa
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: The parenthesis would run across two voices.
  find: abandonado?)
  replace: abandonado?
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: A misprint.
  find: un galló
  replace: un gallo
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: A misprint.
  find: También tu andabas
  replace: También tú andabas
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: A misprint.
  find: llorar.]
  replace: llorar.
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: A misprint.
  find: El respondió
  replace: Él respondió
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: A misprint.
  find: judíos Ellos
  replace: judíos? Ellos
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: A misprint.
  find: JUDIOCrucificaron
  replace: JUDÍOS. Crucificaron
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: A misprint.
  find: S, ¡Anda
  replace: ¡Anda
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: A misprint.
  find: inaultaban
  replace: lo insultaban
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: A misprint.
  find: toda a región
  replace: toda la región
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A misprint.
  find: C Y decía
  replace: Y decía
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A misprint.
  find: 'les contesto:'
  replace: 'les contestó:'
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A misprint.
  find: pasara con
  replace: pasará con
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Judas, ¿con un beso entregas al Hijo del hombre? Todavía
  replace: Todavía
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Pedro, saliendo afuera, lloró amargamente. Ellos
  replace: Ellos
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Haz de profeta; ¿quién te ha pegado? Y los
  replace: Y los
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Lo hicieron comparecer ante su Sanedrín Cuando
  replace: Cuando
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: No encuentro ninguna culpa en este hombre Y
  replace: Y
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Herodes, con su escolta, lo trató con desprecio Herodes
  replace: Herodes
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Pilato entregó a Jesús a su arbitrio Pilato
  replace: Pilato
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Hijas de Jerusalén, no lloréis por mí Mientras
  replace: Mientras
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Padre, perdónalos, porque no saben lo que hacen Y
  replace: Y
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Éste es el rey de los judíos El
  replace: El
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Hoy estarás conmigo en el paraíso Uno
  replace: Uno
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Padre, a tus manos encomiendo mi espíritu Era
  replace: Era
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: A lectionary's caption or rubric has run into the text.
  find: Todos se arrodillan, y se hace una pausa El
  replace: El
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: It runs on past verse 53. A reading ends at a break.
  find: ' Era el día de la Preparación'
  replace: "\n_\nEra el día de la Preparación"
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: es
  reason: The words are not in the Latin.
  find: discípulos, los encontró dormidos y les dijo
  replace: discípulos y les dijo
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: es
  reason: Words of the Latin are left out.
  find: Soy inocente de esta sangre
  replace: Soy inocente de la sangre de este justo
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: es
  reason: Misprint.
  find: lemá sabaqtaní
  replace: ¿lemá sabaqtaní?
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: contestarle. Volvió y les
  replace: contestarle. Volvió por tercera vez y les
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: Misprint.
  find: del palacio al pretorio y
  replace: del palacio, al pretorio, y
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: Los sumos sacerdotes se burlaban también de él
  replace: Los sumos sacerdotes, con los letrados, se burlaban también de él
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: es
  reason: Misprint.
  find: un fuerte grito expiró
  replace: un fuerte grito, expiró
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: no me vais a responder.
  replace: no me vais a responder ni me soltaréis.
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: Words of the Latin are left out.
  find: Y, tapándole la cara, le preguntaban
  replace: Y, tapándole la cara, lo abofeteaban y le preguntaban
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: Misprint.
  find: Y, estaba todavía
  replace: Y estaba todavía
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: es
  reason: The Latin says "Lord".
  find: Jesús, acuérdate de mí
  replace: Señor, acuérdate de mí
