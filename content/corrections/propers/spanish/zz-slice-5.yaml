# Faults in the Masses from the Assumption to mid-November.

- in: do:missa/Commune/C8:Evangelium
  language: es
  reason: Misprint.
  find: llama do
  replace: llamado
- in: do:missa/Commune/C8:Evangelium
  language: es
  reason: Misprint.
  find: Zaqueo baja
  replace: Zaqueo, baja
- in: do:missa/Commune/C8:Evangelium
  language: es
  reason: Misprint.
  find: Más Zaqueo, puesto en presencia del Señor le
  replace: Mas Zaqueo, puesto en presencia del Señor, le
- in: do:missa/Commune/C8:Evangelium
  language: es
  reason: Misprint.
  find: hijo del Hombre
  replace: Hijo del hombre
- in: do:missa/Commune/C8:Introitus
  language: es
  reason: Misprint.
  find: Oh cuan
  replace: Oh, cuán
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
- in: do:missa/Commune/C8:Lectio
  language: es
  reason: Drops "erit eórum Deus".
  find: estará con ellos.
  replace: estará con ellos y será su Dios.
- in: do:missa/Commune/C8:Oratio
  language: es
  reason: Misprint.
  find: y haz, que
  replace: y haz que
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
  reason: Misprint.
  find: Señor a quien
  replace: Señor, a quien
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
- in: do:missa/Commune/C9:Sequentia
  language: es
  reason: Misprint.
  find: Perdónale oh
  replace: Perdónale, oh
- in: do:missa/Sancti/05-08:Oratio
  language: es
  reason: Misprint.
  find: que por medio de aquellos que siempre te sirven en el cielo,
  replace: que aquellos que siempre te sirven en el cielo
- in: do:missa/Sancti/08-16:Graduale
  language: es
  reason: Drops "fámulis".
  find: alcánzanos aquí en la tierra a tus auxilios
  replace: alcanza aquí en la tierra a tus siervos auxilios
- in: do:missa/Sancti/08-16:Oratio
  language: es
  reason: Misprint.
  find: Santos escogiste, al
  replace: Santos, escogiste al
- in: do:missa/Sancti/08-24:Graduale
  language: es
  reason: Misprint.
  find: ellos Señor,
  replace: ellos, Señor,
- in: do:missa/Sancti/08-25:Evangelium
  language: es
  reason: Misprint.
  find: llamar a si a
  replace: llamar a sí a
- in: do:missa/Sancti/08-25:Evangelium
  language: es
  reason: Misprint.
  find: sembré; ¿Por
  replace: sembré; ¿por
- in: do:missa/Sancti/08-25:Evangelium
  language: es
  reason: Drops "et abundábit".
  find: le será dado;
  replace: le será dado, y tendrá en abundancia;
- in: do:missa/Sancti/08-28:Oratio
  language: es
  reason: Misprint.
  find: Atiende, a
  replace: Atiende a
- in: do:missa/Sancti/08-28cc:Oratio
  language: es
  reason: Drops "pro amóre tuo".
  find: despreciemos la
  replace: despreciemos por tu amor la
- in: do:missa/Sancti/08-28cc:Secreta
  language: es
  reason: Misprint.
  find: Haz pues,
  replace: Haz, pues,
- in: do:missa/Sancti/08-29:Evangelium
  language: es
  reason: Drops "prótinus" and "in disco".
  find: me des la cabeza
  replace: me des ahora mismo en un plato la cabeza
- in: do:missa/Sancti/08-29:Evangelium
  language: es
  reason: Misprint.
  find: más en atención
  replace: mas en atención
- in: do:missa/Sancti/08-29:Lectio
  language: es
  reason: Drops "surge".
  find: muslos, y di
  replace: muslos, levántate y di
- in: do:missa/Sancti/08-29:Oratio
  language: es
  reason: Misprint.
  find: que de la venerable
  replace: que la venerable
- in: do:missa/Sancti/08-29:Oratio
  language: es
  reason: Drops "Baptístæ" from the name.
  find: Juan, nos
  replace: Juan Bautista nos
- in: do:missa/Sancti/08-29:Secreta
  language: es
  reason: Misprint.
  find: Señor que los dones ofrecidos,
  replace: Señor, que los dones ofrecidos
- in: do:missa/Sancti/09-01cc:Oratio
  language: es
  reason: Misprint.
  find: Alegrémonos
  replace: Alégrenos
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
- in: do:missa/Sancti/09-03:Oratio
  language: es
  reason: Misprint.
  find: Cristo has llenado
  replace: Cristo, has llenado
- in: do:missa/Sancti/09-03:Oratio
  language: es
  reason: Misprint.
  find: Pío, de celeste
  replace: Pío de celeste
- in: do:missa/Sancti/09-08:Evangelium
  language: es
  reason: Misprint.
  find: Abrahán, Abrahán
  replace: Abrahán. Abrahán
- in: do:missa/Sancti/09-08:Lectio
  language: es
  reason: Drops two sentences.
  find: 'oídme: Dichoso'
  replace: 'oídme: Dichosos los que guardan mis caminos. Atended a la enseñanza, sed sabios y no la rechacéis. Dichoso'
- in: do:missa/Sancti/09-08:Lectio
  language: es
  reason: Misprint.
  find: obras desde el comienzo antes
  replace: obras, desde el comienzo, antes
- in: do:missa/Sancti/09-08:Oratio
  language: es
  reason: Misprint.
  find: ', de aumento'
  replace: ' dé aumento'
- in: do:missa/Sancti/09-12:Oratio
  language: es
  reason: Misprint.
  find: omnipotente nos
  replace: omnipotente, nos
- in: do:missa/Sancti/09-14:Evangelium
  language: es
  reason: Mistranslates "a terra".
  find: en alto en la tierra
  replace: en alto sobre la tierra
- in: do:missa/Sancti/09-14:Graduale
  language: es
  reason: Drops "mortem autem".
  find: muerte de Cruz
  replace: muerte, y muerte de Cruz
- in: do:missa/Sancti/09-15:Sequentia
  language: es
  reason: Misprint.
  find: Oh Cristo!
  replace: '¡Oh Cristo!'
- in: do:missa/Sancti/09-15:Sequentia
  language: es
  reason: Misprint.
  find: día de juicio
  replace: día del juicio
- in: do:missa/Sancti/09-15:Sequentia
  language: es
  reason: Misprint.
  find: Virgen sea
  replace: Virgen, sea
- in: do:missa/Sancti/09-15:Sequentia
  language: es
  reason: Misprint.
  find: de tu hijo
  replace: de tu Hijo
- in: do:missa/Sancti/09-15cc:Secreta
  language: es
  reason: Misprint.
  find: recomiéndelas
  replace: recomiéndelos
- in: do:missa/Sancti/09-17:Lectio
  language: es
  reason: Misprint.
  find: siguieron esta
  replace: siguieren esta
- in: do:missa/Sancti/09-18:Lectio
  language: es
  reason: Misprint.
  find: lenguas de hombres
  replace: lenguas de los hombres
- in: do:missa/Sancti/09-21:Evangelium
  language: es
  reason: Misprint.
  find: Id, pues y
  replace: Id, pues, y
- in: do:missa/Sancti/09-21:Evangelium
  language: es
  reason: Drops the sense of "telónio".
  find: en un banco
  replace: en el banco de los tributos
- in: do:missa/Sancti/09-21:Oratio
  language: es
  reason: Mistranslates "précibus".
  find: los méritos de
  replace: los ruegos de
- in: do:missa/Sancti/09-21:Postcommunio
  language: es
  reason: Misprint.
  find: suplicámoste Señor
  replace: suplicámoste, Señor
- in: do:missa/Sancti/09-26:Oratio
  language: es
  reason: Misprint.
  find: con tu continua
  replace: con su continua
- in: do:missa/Sancti/10-02:Postcommunio
  language: es
  reason: Misprint.
  find: toda la adversidad
  replace: toda adversidad
- in: do:missa/Sancti/10-03:Communio
  language: es
  reason: Adds a clause that the antiphon leaves out.
  find: ' que incita a su pollada y planea sobre sus polluelos'
  replace: ''
- in: do:missa/Sancti/10-07:Postcommunio
  language: es
  reason: Misprint.
  find: Séanos ayuda
  replace: Séannos ayuda
- in: do:missa/Sancti/10-07cc:Postcommunio
  language: es
  reason: Misprint.
  find: Fortalézcanos
  replace: Fortalézcannos
- in: do:missa/Sancti/10-08:Oratio
  language: es
  reason: Drops her intercession and "sempitérnæ".
  find: siervos que nos gocemos en la revelación de tu gloria
  replace: siervos, por su piadosa intercesión, que nos gocemos en la revelación de tu gloria eterna
- in: do:missa/Sancti/10-09:Lectio
  language: es
  reason: Misprint.
  find: interior, se renueva
  replace: interior se renueva
- in: do:missa/Sancti/10-09t:Oratio
  language: es
  reason: Drops the negative.
  find: y temamos ninguna
  replace: y no temamos ninguna
- in: do:missa/Sancti/10-11:Graduale
  language: es
  reason: Says of the Virgin what is said of her Son.
  find: Dios, a quien no
  replace: Dios, Aquel a quien no
- in: do:missa/Sancti/10-17:Offertorium
  language: es
  reason: Misprint.
  find: Cuál fue
  replace: '¿Cuál fue'
- in: do:missa/Sancti/10-17:Offertorium
  language: es
  reason: Misprint.
  find: vírgenes.
  replace: vírgenes?
- in: do:missa/Sancti/10-17:Oratio
  language: es
  reason: Drops half of her name.
  find: Margarita, Virgen
  replace: Margarita María, Virgen
- in: do:missa/Sancti/10-17:Oratio
  language: es
  reason: Mistranslates "imitatióne".
  find: méritos e intercesión
  replace: méritos y a imitación suya
- in: do:missa/Sancti/10-17:Secreta
  language: es
  reason: Drops half of her name.
  find: Margarita.
  replace: Margarita María.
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
- in: do:missa/Sancti/10-24:Offertorium
  language: es
  reason: Misprint.
  find: las aromas
  replace: los aromas
- in: do:missa/Sancti/10-24:Secreta
  language: es
  reason: Misprint.
  find: que sean para
  replace: que sea para
- in: do:missa/Sancti/11-02m2:Lectio
  language: es
  reason: Drops "cogitátio".
  find: Santa y saludable es, pues, orar
  replace: Santo y saludable es, pues, el pensamiento de orar
- in: do:missa/Sancti/11-08r:Graduale
  language: es
  reason: Drops "Sanctórum".
  find: Sus cuerpos
  replace: Los cuerpos de los santos
- in: do:missa/Sancti/11-08r:Secreta
  language: es
  reason: Misprint.
  find: Ven, Señor, con
  replace: Venga, Señor, con
- in: do:missa/Tempora/093-3:Communio
  language: es
  reason: Misprint.
  find: nada tienes
  replace: nada tienen
- in: do:missa/Tempora/093-3:Evangelium
  language: es
  reason: Does not translate "Si potes crédere".
  find: '¿Si puedo? Todo'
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
- in: do:missa/Tempora/093-3:Graduale
  language: es
  reason: Misprint.
  find: tiene A Dios
  replace: tiene a Dios
- in: do:missa/Tempora/093-3:Introitus
  language: es
  reason: Misprint.
  find: a dios nuestro
  replace: a Dios nuestro
- in: do:missa/Tempora/093-3:Introitus
  language: es
  reason: Misprint.
  find: al dios de
  replace: al Dios de
- in: do:missa/Tempora/093-3:Introitus
  language: es
  reason: Misprint.
  find: citara
  replace: cítara
- in: do:missa/Tempora/093-3:Introitus
  language: es
  reason: Misprint.
  find: y mandado del
  replace: y mandato del
- in: do:missa/Tempora/093-3:Lectio
  language: es
  reason: Adds a clause that the Missal leaves out.
  find: ' (y es que todo el pueblo lloraba al escuchar las palabras de la ley)'
  replace: ''
- in: do:missa/Tempora/093-3:LectioL1
  language: es
  reason: Misprint.
  find: cultivaran
  replace: cultivarán
- in: do:missa/Tempora/093-3:Offertorium
  language: es
  reason: Misprint.
  find: Meditare
  replace: Meditaré
- in: do:missa/Tempora/093-5:Postcommunio
  language: es
  reason: Misprint.
  find: aun mayores
  replace: aún mayores
- in: do:missa/Tempora/093-6:Communio
  language: es
  reason: Misprint.
  find: como hice
  replace: cómo hice
- in: do:missa/Tempora/093-6:Introitus
  language: es
  reason: Misprint.
  find: Creados
  replace: Creador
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
  reason: Misprint.
  find: indignación, Y no
  replace: indignación, y no
- in: do:missa/Tempora/093-6:LectioL4
  language: es
  reason: Drops the closing words.
  find: verdad y la paz.
  replace: verdad y la paz, dice el Señor de los ejércitos.
- in: do:missa/Tempora/093-6:Offertorium
  language: es
  reason: Misprint.
  find: en te presencia
  replace: en tu presencia
- in: do:missa/Tempora/093-6:Oratio
  language: es
  reason: Misprint.
  find: piadosa suplica
  replace: piadosa súplica
- in: do:missa/Tempora/093-6:Postcommunio
  language: es
  reason: Misprint.
  find: Señor, estos
  replace: Señor, que estos
- in: do:missa/Tempora/Pent11-0:Introitus
  language: es
  reason: An editor's gloss stands in the text.
  find: casa; en la Iglesia.
  replace: casa.
- in: do:missa/Tempora/Pent11-0:Lectio
  language: es
  reason: An editor's glosses stand in the text.
  find: Cefas; Pedro, y después a los once; Apóstoles.
  replace: Cefas, y después a los once.
- in: do:missa/Tempora/Pent11-0:Oratio
  language: es
  reason: Misprint.
  find: y aún los
  replace: y aun los
- in: do:missa/Tempora/Pent11-0:Postcommunio
  language: es
  reason: Misprint.
  find: recibir de tu
  replace: recibir tu
- in: do:missa/Tempora/Pent11-0:Secreta
  language: es
  reason: Misprint.
  find: Suplicámoste Señor
  replace: Suplicámoste, Señor
- in: do:missa/Tempora/Pent12-0:Communio
  language: es
  reason: An editor's gloss stands in the text.
  find: tierra; nuestra alma.
  replace: tierra.
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: es
  reason: Skips from "ver" to "oís".
  find: ver lo que vosotros oís
  replace: ver lo que vosotros veis, y no lo vieron; y oír lo que vosotros oís
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: es
  reason: Drops "Dixítque illi".
  find: Bien has respondido
  replace: 'Y Jesús le dijo: Bien has respondido'
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: es
  reason: Misprint.
  find: Así mismo un levita, y llegando
  replace: Asimismo un levita, llegando
- in: do:missa/Tempora/Pent13-0:Graduale
  language: es
  reason: Misprint.
  find: Levántate Señor
  replace: Levántate, Señor
- in: do:missa/Tempora/Pent13-0:Lectio
  language: es
  reason: Drops a sentence.
  find: la promesa. Y Dios por
  replace: la promesa. Pues si la herencia viene de la ley, ya no viene de la promesa. Y Dios por
- in: do:missa/Tempora/Pent13-0:Lectio
  language: es
  reason: Misprint.
  find: que quiere decir
  replace: que quiero decir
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
- in: do:missa/Tempora/Pent14-0:Introitus
  language: es
  reason: Misprint.
  find: Cuán amables
  replace: '¡Cuán amables'
- in: do:missa/Tempora/Pent14-0:Lectio
  language: es
  reason: Misprint.
  find: desea el revés
  replace: desea al revés
- in: do:missa/Tempora/Pent14-0:Offertorium
  language: es
  reason: Misprint.
  find: Angel
  replace: Ángel
- in: do:missa/Tempora/Pent15-0:Introitus
  language: es
  reason: Misprint.
  find: Inclina Señor
  replace: Inclina, Señor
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
- in: do:missa/Tempora/Pent15-0:Lectio
  language: es
  reason: Misprint.
  find: enseña, No
  replace: enseña. No
- in: do:missa/Tempora/Pent16-0:Evangelium
  language: es
  reason: Misprint.
  find: encones
  replace: entonces
- in: do:missa/Tempora/Pent16-0:Offertorium
  language: es
  reason: Misprint.
  find: Señor vuelve
  replace: Señor, vuelve
- in: do:missa/Tempora/Pent17-0:Evangelium
  language: es
  reason: Misprint.
  find: segundo semejante
  replace: segundo es semejante
- in: do:missa/Tempora/Pent17-0:Graduale
  language: es
  reason: Misprint.
  find: y por el espíritu de su boca a todos
  replace: y el espíritu de su boca, todos
- in: do:missa/Tempora/Pent18-0:Evangelium
  language: es
  reason: Misprint.
  find: fe que tenía,
  replace: fe que tenían,
- in: do:missa/Tempora/Pent18-0:Graduale
  language: es
  reason: Drops "Dómine, et omnes".
  find: tu nombre, los reyes
  replace: tu nombre, Señor, y todos los reyes
- in: do:missa/Tempora/Pent18-0:Lectio
  language: es
  reason: Mistranslates "in die advéntus".
  find: ', en el tribunal de'
  replace: ' en el día de la venida de'
- in: do:missa/Tempora/Pent19-0:Introitus
  language: es
  reason: Misprint.
  find: vuestra oído
  replace: vuestro oído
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
- in: do:missa/Tempora/Pent22-0:Communio
  language: es
  reason: Misprint.
  find: Dios míos tú
  replace: Dios mío; tú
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
- in: do:missa/Tempora/Pent22-0:Offertorium
  language: es
  reason: Misprint.
  find: puedan con
  replace: pueda con
- in: do:missa/Tempora/Pent22-0:Secreta
  language: es
  reason: Misprint.
  find: cesar; de
  replace: cesar de
- in: do:missa/Tempora/Quad5-5:Introitus
  language: es
  reason: Misprint.
  find: y la María
  replace: y María
- in: do:missa/Tempora/Quad5-5:Introitus
  language: es
  reason: Misprint.
  find: hijo ; dijo Jesús, y
  replace: hijo, dijo Jesús; y
- in: do:missa/Tempora/Quad5-5:Lectio
  language: es
  reason: Opens with another verse.
  find: '¡Bendito seas, Dios nuestro, que has aniquilado el día de hoy a los enemigos de tu pueblo!'
  replace: El Señor te ha bendecido con su poder, pues por ti ha reducido a la nada a nuestros enemigos.
- in: do:missa/Tempora/Quad5-5:Lectio
  language: es
  reason: Misprint.
  find: hija del Dios Altísimo más
  replace: hija, del Dios Altísimo, más
