# Antiphons and chants that say more, less or other than the Latin.

- in: do:missa/Commune/C10Pasc:Offertorium
  language: es
  reason: Her Maker is put in the feminine.
  find: engendraste a la que te creó
  replace: engendraste al que te creó
- in: do:missa/Commune/C10a:Communio
  language: es
  reason: A gloss stands in the text.
  find: parirá un hijo, permaneciendo Virgen; y
  replace: parirá un hijo; y
- in: do:missa/Commune/C6a:Graduale
  language: es
  reason: It leaves out words that the Latin has.
  find: de la justicia y de la verdad
  replace: de la verdad, la mansedumbre y la justicia
- in: do:missa/Commune/C8:Introitus
  language: es
  reason: Drops the last clause.
  find: puerta del cielo
  replace: puerta del cielo, y será llamado palacio de Dios
- in: do:missa/Commune/C8:Introitus
  language: es
  reason: Drops "virtútum".
  find: moradas, Señor!
  replace: moradas, Señor de los ejércitos!
- in: do:missa/Commune/C9:Sequentia
  language: es
  reason: Mistranslates "inúltum".
  find: nada quedará oculto
  replace: nada quedará impune
- in: do:missa/Commune/C9:Sequentia
  language: es
  reason: Mistranslates "responsúra".
  find: responderá ante
  replace: para responder ante
- in: do:missa/Commune/C9:Sequentia
  language: es
  reason: Mistranslates "Ante diem".
  find: perdón en el día
  replace: perdón antes del día
- in: do:missa/Commune/C9:Sequentia
  language: es
  reason: Drops "perénni".
  find: en el fuego.
  replace: en el fuego eterno.
- in: do:missa/Commune/C9:Sequentia
  language: es
  reason: Mistranslates "ab hædis".
  find: del infierno
  replace: de los cabritos
- in: do:missa/Sancti/05-02:Communio
  language: es
  reason: Words of the Latin are left out.
  find: decidlo a la luz; y lo que oís
  replace: decidlo a la luz, dice el Señor; y lo que oís
- in: do:missa/Sancti/05-26:Graduale
  language: es
  reason: The Latin says that the fire taught him.
  find: un fuego que los devora
  replace: un fuego, y me instruyó
- in: do:missa/Sancti/05-26:GradualeP
  language: es
  reason: The Latin says that the fire taught him.
  find: un fuego que los devora
  replace: un fuego, y me instruyó
- in: do:missa/Sancti/06-04:Graduale
  language: es
  reason: Words of the Latin are left out.
  find: del Dios vivo
  replace: del Dios fuerte y vivo
- in: do:missa/Sancti/06-05:Introitus
  language: es
  reason: The subject, "electi mei", is missing.
  find: No se fatigarán en vano
  replace: Mis elegidos no se fatigarán en vano
- in: do:missa/Sancti/07-31:Introitus
  language: es
  reason: The Latin has "love", not "praise".
  find: alborozados, los que alaban tu nombre
  replace: alborozados los que aman tu nombre
- in: do:missa/Sancti/08-16:Graduale
  language: es
  reason: Drops "fámulis".
  find: alcánzanos aquí en la tierra a tus auxilios
  replace: alcanza aquí en la tierra a tus siervos auxilios
- in: do:missa/Sancti/09-14:Graduale
  language: es
  reason: Drops "mortem autem".
  find: muerte de Cruz
  replace: muerte, y muerte de Cruz
- in: do:missa/Sancti/10-03:Communio
  language: es
  reason: Adds a clause that the antiphon leaves out.
  find: ' que incita a su pollada y planea sobre sus polluelos'
  replace: ''
- in: do:missa/Sancti/10-11:Graduale
  language: es
  reason: Says of the Virgin what is said of her Son.
  find: Dios, a quien no
  replace: Dios, Aquel a quien no
- in: do:missa/Sancti/11-08r:Graduale
  language: es
  reason: Drops "Sanctórum".
  find: Sus cuerpos
  replace: Los cuerpos de los santos
- in: do:missa/Sancti/12-08:Offertorium
  language: es
  reason: Words of the Latin are left out.
  find: salve, llena
  replace: salve, María, llena
- in: do:missa/Tempora/093-5:Introitus
  language: es
  reason: Words of the Latin are left out.
  find: buscad incesantemente
  replace: buscad incesantemente su rostro
- in: do:missa/Tempora/Adv3-3:Graduale
  language: es
  reason: Words of the Latin are left out.
  find: bendiga su nombre
  replace: bendiga su santo nombre
- in: do:missa/Tempora/Adv3-6:GradualeL3
  language: es
  reason: Words of the Latin are left out.
  find: Ostenta  tu poder
  replace: Ostenta, Señor, tu poder
- in: do:missa/Tempora/Adv4-0:Graduale
  language: es
  reason: Words of the Latin are left out.
  find: le invocan, de verdad
  replace: le invocan, de todos los que le invocan de verdad
- in: do:missa/Tempora/Epi1-0:Graduale
  language: es
  reason: The Latin has Rex.
  find: Dios escondido
  replace: Rey escondido
- in: do:missa/Tempora/Epi1-0a:Graduale
  language: es
  reason: It leaves out words that the Latin has.
  find: hace maravillas
  replace: hace maravillas desde siempre
- in: do:missa/Tempora/Epi1-0a:Introitus
  language: es
  reason: It leaves out words that the Latin has.
  find: alabanzas de Dios, servid
  replace: alabanzas de Dios, tierra toda; servid
- in: do:missa/Tempora/Epi1-0a:Offertorium
  language: es
  reason: It leaves out words that the Latin has.
  find: alabanzas de Dios; servid
  replace: alabanzas de Dios, tierra toda; servid
- in: do:missa/Tempora/Epi1-0a:Offertorium
  language: es
  reason: It leaves out words that the Latin has.
  find: Venid llenos
  replace: Venid a su presencia llenos
- in: do:missa/Tempora/Nat2-0:Introitus
  language: es
  reason: The knee is dropped, and the wish is made a statement.
  find: se doblan todas las criaturas del cielo, tierra e infierno; y toda lengua confiesa
  replace: se doble toda rodilla en el cielo, la tierra y el infierno; y toda lengua confiese
- in: do:missa/Tempora/Pasc7-0:Offertorium
  language: es
  reason: The subject, "reges", is missing.
  find: A tu templo, de Jerusalén traerán su
  replace: A tu templo de Jerusalén traerán los reyes su
- in: do:missa/Tempora/Pasc7-4:Offertorium
  language: es
  reason: The subject, "reges", is missing.
  find: A tu templo, de Jerusalén traerán su
  replace: A tu templo de Jerusalén traerán los reyes su
- in: do:missa/Tempora/Pent03-0r:Graduale
  language: es
  reason: It says "he is my voice" for "he heard my voice".
  find: él es mi voz
  replace: él oye mi voz
- in: do:missa/Tempora/Pent11-0:Introitus
  language: es
  reason: An editor's gloss stands in the text.
  find: casa; en la Iglesia.
  replace: casa.
- in: do:missa/Tempora/Pent12-0:Communio
  language: es
  reason: An editor's gloss stands in the text.
  find: tierra; nuestra alma.
  replace: tierra.
- in: do:missa/Tempora/Pent18-0:Graduale
  language: es
  reason: Drops "Dómine, et omnes".
  find: tu nombre, los reyes
  replace: tu nombre, Señor, y todos los reyes
- in: do:missa/Tempora/Pent20-0:Graduale
  language: es
  reason: Drops "Dómine".
  find: aguardando, tú
  replace: aguardando, Señor; tú
- in: do:missa/Tempora/Pent21-0:Offertorium
  language: es
  reason: An editor's gloss stands in the text.
  find: País de Hus, en Idumea, un
  replace: país de Hus un
- in: do:missa/Tempora/Quad1-6:GradualeL1
  language: es
  reason: It adds words that the chant does not have.
  find: nuestros pecados por amor de tu nombre; no sea
  replace: nuestros pecados; no sea
- in: do:missa/Tempora/Quad2-1:Graduale
  language: es
  reason: It ends with the next verse of the psalm.
  find: los que se complacen en mis males
  replace: mis enemigos, que buscan mi vida
- in: do:missa/Tempora/Quad2-4:Graduale
  language: es
  reason: It adds words that the chant does not have.
  find: nuestros pecados por amor de tu nombre; no sea
  replace: nuestros pecados; no sea
- in: do:missa/Tempora/Quad3-4:Graduale
  language: es
  reason: It adds words that the chant does not have.
  find: Por eso las criaturas todas fijan
  replace: Las criaturas todas fijan
- in: do:missa/Tempora/Quad4-5:Introitus
  language: es
  reason: The helper is dropped.
  find: delante de ti, Señor mío y redentor
  replace: delante de ti, Señor, auxilio mío y redentor
- in: do:missa/Tempora/Quad6-1:Communio
  language: es
  reason: The antiphon reads "maligna", not "magna".
  find: los que se jactan contra mi
  replace: los que hablan con malicia contra mí
