# Faults in the Spanish of the Hours, but for the psalms.

- in: do:horas/Psalterium/Common/Prayers:Dominus
  language: es
  reason: The Latin says something else.
  find: nuestra oración
  replace: mi oración
- in: do:horas/Psalterium/Common/Prayers:Dominus
  language: es
  reason: The Latin says something else.
  find: nuestro clamor
  replace: mi clamor
- in: do:horas/Psalterium/Common/Prayers:Oratio Visita_
  language: es
  reason: Some words are left out.
  find: en paz.
  replace: en paz; y que tu bendición esté siempre sobre nosotros.
- in: do:horas/Psalterium/Common/Prayers:Te Deum
  language: es
  reason: A direction about another edition was left in the hymn.
  find: "(pero la rúbrica de 1570 dice:)\n...\n"
  replace: ''
- in: do:horas/Psalterium/Common/Prayers:Qui tecum
  language: es
  reason: Some words are left out.
  find: vive y reina en
  replace: vive y reina contigo en
- in: do:horas/Psalterium/Common/Prayers:Per eumdem
  language: es
  reason: Some words are left out.
  find: vive y reina en
  replace: vive y reina contigo en
- in: do:horas/Psalterium/Special/Minor Special:Responsory Completorium
  language: es
  reason: The Latin says something else.
  find: Tú, el Dios leal, nos librarás
  replace: Tú nos has redimido, Señor, Dios de la verdad
- in: do:horas/Commune/C10:Benedictio
  language: es
  reason: The Latin says something else.
  find: nos conduzca a la unión de su divino Hijo
  replace: nos conduzca al reino de los cielos
- in: do:horas/Sancti/01-01:Oratio
  language: es
  reason: Some words are left out.
  find: concédenos la intercesión de la Madre de nuestro Redentor.
  replace: 'haz que sintamos interceder por nosotros a aquella que nos trajo al autor de la vida, tu Hijo Jesucristo, nuestro Señor:'
- in: do:horas/Sancti/03-25:Capitulum Laudes
  language: es
  reason: A misprint.
  find: lo pone por nombre
  replace: le pone por nombre
- in: do:horas/Sancti/03-25:Capitulum Sexta
  language: es
  reason: Some words are left out.
  find: eternamente.
  replace: eternamente, y su reino no tendrá fin.
- in: do:horas/Commune/C11:Lectio Prima
  language: es
  reason: These words are not in the Latin.
  find: Como hermoso olivo en la llanura, como plátano junto a las aguas. Como
  replace: En las plazas, como
- in: do:horas/Commune/C10:Invit
  language: es
  reason: A capital is missing or misplaced.
  find: El Señor
  replace: el Señor
- in: do:horas/Commune/C12:Ant Laudes
  language: es
  reason: A misprint.
  find: la vírgenes
  replace: las vírgenes
- in: do:horas/Commune/C12:Ant Completorium_
  language: es
  reason: A misprint.
  find: más líbranos
  replace: mas líbranos
- in: do:horas/Tempora/Adv1-0:Ant Laudes
  language: es
  reason: The Latin says something else.
  find: todos sus ángeles
  replace: todos sus santos
- in: do:horas/Tempora/Adv4-0:Capitulum Laudes
  language: es
  reason: A misprint.
  find: en vosotros
  replace: en nosotros
- in: do:horas/Psalterium/Special/Major Special:Adv Ant 21L
  language: es
  reason: The Latin says something else.
  find: dentro de cuatro días
  replace: al quinto día
- in: do:horas/Tempora/Pent08-0:Ant 2
  language: es
  reason: Some words are left out.
  find: ¿Qué es eso
  replace: 'Dijo el señor al administrador: ¿Qué es eso'
- in: do:horas/Tempora/Pent13-0:Ant 3_
  language: es
  reason: These words are not in the Latin.
  find: ', y se echó por tierra a los pies de Jesús, dándole gracias'
  replace: ''
- in: do:horas/Tempora/Pent24-0:Ant 2
  language: es
  reason: The Latin says something else.
  find: ', los que estén en Judea huyan a los montes'
  replace: ': el que lee, que entienda'
- in: do:horas/Tempora/Pasc7-0:Ant 2
  language: es
  reason: These words are not in the Latin.
  find: ; a quienes se los retengáis, les quedan retenidos
  replace: ''
- in: do:horas/Commune/C1:Ant Vespera 3
  language: es
  reason: These words are not in the Latin.
  find: ', según el rito de Melquisedec'
  replace: ''
- in: do:horas/Sancti/05-01r:Ant 1
  language: es
  reason: It translates the invitatory.
  find: venid a adorarlo
  modelTranslation: |
    Cristo, el Señor, se dignó ser tenido por hijo del artesano, aleluya.
- in: do:horas/Sancti/01-01:Capitulum Laudes
  language: es
  reason: Some words are left out.
  find: deseos mundanos.
  replace: deseos mundanos, para que vivamos en este mundo con sobriedad, justicia y piedad.
- in: do:horas/Tempora/Quad4-0:Capitulum Laudes
  language: es
  reason: Some words are left out.
  find: un significado.
  replace: un significado alegórico.
- in: do:horas/Tempora/Quad5-0:Ant 2
  language: es
  reason: Some words are left out.
  find: El que es de Dios
  replace: 'Decía Jesús a las turbas de los judíos y a los sumos sacerdotes: El que es de Dios'
- in: do:horas/Tempora/Quad6-0:Ant 3
  language: es
  reason: Some words are left out.
  find: a Galilea.
  replace: 'a Galilea: allí me veréis, dice el Señor.'
- in: do:horas/Tempora/Pasc7-0:Hymnus Laudes
  language: es
  reason: The Latin says something else.
  find: "solo tan gran maravilla\nlos judíos desconocen"
  replace: "tienen por ebrios de mosto\na quienes llenan sus dones"
- in: do:horas/Commune/C12A:Lectio3
  language: es
  reason: A capital is missing or misplaced.
  find: Pues Yo
  replace: Pues yo
- in: do:horas/Sancti/02-22:Ant 1
  language: es
  reason: A misprint.
  find: entragado
  replace: entregado
- in: do:horas/Sancti/05-08:Ant Vespera
  language: es
  reason: A misprint.
  find: junto el altar
  replace: junto al altar
- in: do:horas/Sancti/05-08:Versum 1
  language: es
  reason: A misprint.
  find: junto el altar
  replace: junto al altar
- in: do:horas/Tempora/Nat2-0:Hymnus Laudes
  language: es
  reason: A misprint.
  find: mús bendito
  replace: más bendito
- in: do:horas/Tempora/Nat2-0:Hymnus Laudes
  language: es
  reason: A misprint.
  find: se harta;
  replace: se hartan;
- in: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Laudes
  language: es
  reason: A misprint.
  find: ',e la prísion'
  replace: de la prisión
- in: do:horas/Psalterium/Special/Major Special:Hymnus Pasch Vespera
  language: es
  reason: A stop is missing or misplaced.
  find: su cuerpo.
  replace: su cuerpo
- in: do:horas/Tempora/Pasc0-0:Ant 2
  language: es
  reason: It leaves out words that the Latin has.
  find: al salir el sol, iban
  replace: muy de mañana, salido ya el sol, iban
- in: do:horas/Sancti/09-14:Ant Matutinum
  language: es
  reason: It leaves out words that the Latin has.
  find: te rogamos que acudas en
  replace: te rogamos, Dios nuestro, que acudas en
