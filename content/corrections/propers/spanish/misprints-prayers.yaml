# Misprints in the prayers.

- in: do:missa/Commune/C4a:Secreta
  language: es
  reason: A misprint.
  find: faite
  replace: falte
- in: do:missa/Commune/C6a:Oratio
  language: es
  reason: A misprint.
  find: Salvador uestro,
  replace: Salvador nuestro!,
- in: do:missa/Commune/C8:Postcommunio
  language: es
  reason: A misprint.
  find: OH Dios!, que con piedras viva s
  replace: Oh Dios!, que con piedras vivas
- in: do:missa/Sancti/02-27:Secreta
  language: es
  reason: A misprint.
  find: et sacri
  replace: el sacri
- in: do:missa/Sancti/07-02:Postcommunio
  language: es
  reason: A misprint.
  find: recibido, los
  replace: recibido los
- in: do:missa/Sancti/07-02:Postcommunio
  language: es
  reason: A misprint.
  find: para vida
  replace: para la vida
- in: do:missa/Sancti/07-02cc:Secreta
  language: es
  reason: A misprint.
  find: ;y
  replace: ; y
- in: do:missa/Sancti/07-08:Oratio
  language: es
  reason: A misprint.
  find: ',entre'
  replace: ', entre'
- in: do:missa/Sancti/07-16:Oratio
  language: es
  reason: A misprint.
  find: ',ayudados'
  replace: ', ayudados'
- in: do:missa/Sancti/07-19:Oratio
  language: es
  reason: A misprint.
  find: n1
  replace: m
- in: do:missa/Sancti/07-31:Oratio
  language: es
  reason: A misprint.
  find: que,peleando
  replace: que, peleando
- in: do:missa/Sancti/08-01r:Oratio
  language: es
  reason: A misprint.
  find: n1ártires,
  replace: mártires
- in: do:missa/Sancti/08-03:Secreta
  language: es
  reason: A misprint.
  find: Recibe. Señor.
  replace: Recibe, Señor,
- in: do:missa/Sancti/08-30o:Secreta
  language: es
  reason: A misprint.
  find: ya las que
  replace: ya que
- in: do:missa/Sancti/09-14:Secreta
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/09-15cc:Postcommunio
  language: es
  reason: A misprint.
  find: intercesión santo
  replace: intercesión de tu santo
- in: do:missa/Tempora/Adv3-3:Postcommunio
  language: es
  reason: A misprint.
  find: recibido y nos
  replace: recibido nos
- in: do:missa/Tempora/Pent11-0:Oratio
  language: es
  reason: A misprint.
  find: y nos des aún
  replace: y danos aun
- in: do:missa/Tempora/Pent17-0:Oratio
  language: es
  reason: A misprint.
  find: diablo, y que a ti único te siga,
  replace: diablo, te siga a ti, único Dios,
- in: do:missa/Tempora/Pent18-0:Secreta
  language: es
  reason: A misprint.
  find: sacr1flclo
  replace: sacrificio
- in: do:missa/Tempora/Quad1-2:Secreta
  language: es
  reason: A misprint.
  find: e rogamos
  replace: Te rogamos
- in: do:missa/Tempora/Quad1-6:Secreta
  language: es
  reason: A misprint.
  find: con al presente
  replace: con el presente
- in: do:missa/Tempora/Quad1-6:Secreta
  language: es
  reason: A misprint.
  find: signos eternos
  replace: signos externos
- in: do:missa/Tempora/Quad2-4:Super populum
  language: es
  reason: A misprint.
  find: tu les
  replace: tú les
- in: do:missa/Tempora/Quad3-6:Postcommunio
  language: es
  reason: A misprint.
  find: 'contado '
  replace: 'contados '
- in: do:missa/Tempora/Quad6-2:Secreta
  language: es
  reason: A misprint.
  find: mas inten
  replace: más inten
- in: do:missa/Commune/C2-1:Oratio
  language: es
  reason: Misprint.
  find: Oh ¡Dios!
  replace: ¡Oh Dios!
- in: do:missa/Commune/C2:Secreta
  language: es
  reason: Misprint.
  find: Señor con
  replace: Señor, con
- in: do:missa/Commune/C2a-1:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: ¡oh, Dios todopoderoso!
  replace: ¡oh Dios todopoderoso!
- in: do:missa/Commune/C2a:Postcommunio
  language: es
  reason: Misprint.
  find: Señor, y Dios
  replace: Señor y Dios
- in: do:missa/Commune/C2a:Secreta
  language: es
  reason: Misprint.
  find: Señor por nuestras
  replace: Señor, que, por nuestras
- in: do:missa/Commune/C2a:Secreta
  language: es
  reason: Misprint.
  find: nos oigas
  replace: nos oigáis
- in: do:missa/Commune/C3a:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: Oh Dios!, que nos concedes
  replace: ¡Oh Dios!, que nos concedes
- in: do:missa/Commune/C3a:Oratio
  language: es
  find: Oh Dios!
  replace: ¡Oh Dios!
  reason: The opening mark is missing.
- in: do:missa/Commune/C4a:Postcommunio
  language: es
  reason: Misprint.
  find: salvación; te
  replace: salvación, te
- in: do:missa/Commune/C4a:Postcommunio
  language: es
  reason: Misprint.
  find: que Tus ritos
  replace: que tus ritos
- in: do:missa/Commune/C5:Oratio
  language: es
  reason: Misprint.
  find: Oh, ¡Dios!
  replace: ¡Oh Dios!
- in: do:missa/Commune/C5a:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: confesor, y doctor
  replace: confesor y doctor
- in: do:missa/Commune/C5a:Secreta
  language: es
  reason: Misprint in the punctuation.
  find: confesor, y doctor
  replace: confesor y doctor
- in: do:missa/Commune/C8:Oratio
  language: es
  reason: Misprint.
  find: y haz, que
  replace: y haz que
- in: do:missa/Sancti/01-13:Oratio
  language: es
  reason: Misprint.
  find: que como conocimos
  replace: que conocimos
- in: do:missa/Sancti/01-13:Postcommunio
  language: es
  reason: Misprint.
  find: todas partas
  replace: todas partes
- in: do:missa/Sancti/01-13:Postcommunio
  language: es
  reason: Misprint.
  find: este misterios
  replace: este misterio
- in: do:missa/Sancti/01-13:Secreta
  language: es
  reason: Misprint.
  find: nuestro dones
  replace: nuestros dones
- in: do:missa/Sancti/01-21:Secreta
  language: es
  reason: Misprint.
  find: libranos
  replace: líbranos
- in: do:missa/Sancti/01-22:Oratio
  language: es
  reason: Misprint.
  find: Vicente, y
  replace: Vicente y
- in: do:missa/Sancti/01-25:Secreta Pauli
  language: es
  reason: Misprint.
  find: Santifica Señor
  replace: Santifica, Señor
- in: do:missa/Sancti/01-31:Oratio
  language: es
  reason: Misprint.
  find: Iglesia, nuevas
  replace: Iglesia nuevas
- in: do:missa/Sancti/03-04:Oratio
  language: es
  reason: Misprint.
  find: la coite
  replace: la corte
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
- in: do:missa/Sancti/04-30:Postcommunio
  language: es
  reason: Misprint.
  find: Danos, Señor, la vida eterna el
  replace: Denos, Señor, la vida eterna el
- in: do:missa/Sancti/05-03r:Oratio
  language: es
  reason: Misprint.
  find: Dios todopoderoso por su intercesión, vernos
  replace: Dios todopoderoso, por su intercesión, vernos
- in: do:missa/Sancti/05-08:Oratio
  language: es
  reason: Misprint.
  find: que por medio de aquellos que siempre te sirven en el cielo,
  replace: que aquellos que siempre te sirven en el cielo
- in: do:missa/Sancti/05-15:Oratio
  language: es
  reason: Misprint.
  find: que par formar
  replace: que para formar
- in: do:missa/Sancti/05-20:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: ¡Oh Señor Jesús, que
  replace: ¡Oh Señor Jesús!, que
- in: do:missa/Sancti/05-20:Oratio
  language: es
  find: ¡Oh Señor
  replace: Oh Señor
  reason: A stray mark.
- in: do:missa/Sancti/06-02:Secreta
  language: es
  reason: Misprint.
  find: mártires; nos libres de
  replace: mártires nos libre de
- in: do:missa/Sancti/06-09:Secreta
  language: es
  reason: Misprint.
  find: por ellas nuestras
  replace: por ella nuestras
- in: do:missa/Sancti/06-12o:Secreta
  language: es
  reason: Misprint.
  find: esta victima
  replace: esta víctima
- in: do:missa/Sancti/06-18t:Secreta
  language: es
  reason: Misprint.
  find: Señor, as ofrendas
  replace: Señor, las ofrendas
- in: do:missa/Sancti/06-19:Oratio
  language: es
  reason: Misprint.
  find: con aquél mismo seamos
  replace: seamos
- in: do:missa/Sancti/06-22:Postcommunio
  language: es
  reason: Misprint.
  find: cuantos te los suplican
  replace: cuantos te suplican
- in: do:missa/Sancti/06-23:Oratio
  language: es
  reason: Misprint.
  find: Aquel a quién él
  replace: Aquel a quien él
- in: do:missa/Sancti/06-23:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: San Juan Bautista, acompañe
  replace: San Juan Bautista acompañe
- in: do:missa/Sancti/06-24:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: ¡Oh Dios! Que nos haces honrar
  replace: ¡Oh Dios!, que nos haces honrar
- in: do:missa/Sancti/06-24:Secreta
  language: es
  reason: Misprint.
  find: Jesucristo nuestro Señor, tu hijo
  replace: Jesucristo nuestro Señor, tu Hijo
- in: do:missa/Sancti/06-26:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: oh, Dios omnipotente, que recibamos
  replace: oh Dios omnipotente, que recibamos
- in: do:missa/Sancti/06-30:Postcommunio Pauli
  language: es
  reason: Misprint in the punctuation.
  find: Señor los sacramentos
  replace: Señor, los sacramentos
- in: do:missa/Sancti/07-05:Secreta
  language: es
  reason: Misprint.
  find: Antonio Maria
  replace: Antonio María
- in: do:missa/Sancti/07-07:Postcommunio
  language: es
  reason: Misprint.
  find: dignado concedemos
  replace: dignado concedernos
- in: do:missa/Sancti/07-12o:Secreta
  language: es
  reason: Misprint.
  find: tu pueblo y se hagan dignos de ti
  replace: tu pueblo y se hagan dignas de ti
- in: do:missa/Sancti/07-16:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: goces, sempiternos
  replace: goces sempiternos
- in: do:missa/Sancti/07-16:Secreta
  language: es
  reason: Misprint.
  find: Virgen Maria, Madre
  replace: Virgen María, Madre
- in: do:missa/Sancti/07-22:Postcommunio
  language: es
  reason: Misprint.
  find: vemos libres
  replace: vernos libres
- in: do:missa/Sancti/07-22:Secreta
  language: es
  reason: Misprint.
  find: tu hijo
  replace: tu Hijo
- in: do:missa/Sancti/07-25:Postcommunio
  language: es
  reason: Misprint.
  find: Santiago, en cuya Solemnidad
  replace: Santiago, en cuya solemnidad
- in: do:missa/Sancti/07-25:Secreta
  language: es
  reason: Misprint.
  find: las haga aceptos
  replace: las haga aceptas
- in: do:missa/Sancti/07-26:Postcommunio
  language: es
  reason: Misprint.
  find: tu Hijo merezcamos llegar a la sal vació
  replace: tu Hijo, merezcamos llegar a la salvación
- in: do:missa/Sancti/07-29cc:Secreta
  language: es
  reason: Misprint.
  find: nos alcances el
  replace: nos alcance el
- in: do:missa/Sancti/07-30:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: divino misterio, no sólo domine
  replace: divino misterio no sólo domine
- in: do:missa/Sancti/07-31:Secreta
  language: es
  reason: Misprint in the punctuation.
  find: oh, Dios, y Señor
  replace: oh Dios y Señor
- in: do:missa/Sancti/08-02:Postcommunio
  language: es
  reason: Misprint.
  find: Alfonso Maria
  replace: Alfonso María
- in: do:missa/Sancti/08-04:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: suplicamos, oh, Dios omnipotente
  replace: suplicamos, oh Dios omnipotente
- in: do:missa/Sancti/08-07:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: Oh, Dios, que has concedido a tu santo confesor Cay
  replace: Oh Dios, que has concedido a tu santo confesor Cay
- in: do:missa/Sancti/08-07o:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: Oh, Dios, gloria de
  replace: Oh Dios, gloria de
- in: do:missa/Sancti/08-09t:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: Oye, Señor nuestras
  replace: Oye, Señor, nuestras
- in: do:missa/Sancti/08-10:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: nos concedas, la gracia de que logremos
  replace: nos concedas la gracia de que logremos
- in: do:missa/Sancti/08-14:Oratio
  language: es
  reason: Misprint in the punctuation.
  find: haz te rogamos, que fortalecidos
  replace: haz, te rogamos, que fortalecidos
- in: do:missa/Sancti/08-14:Secreta
  language: es
  reason: Misprint in the punctuation.
  find: Madre de Dios, recomiende
  replace: Madre de Dios recomiende
- in: do:missa/Sancti/08-16:Oratio
  language: es
  reason: Misprint.
  find: Santos escogiste, al
  replace: Santos, escogiste al
- in: do:missa/Sancti/08-28:Oratio
  language: es
  reason: Misprint.
  find: Atiende, a
  replace: Atiende a
- in: do:missa/Sancti/08-28cc:Secreta
  language: es
  reason: Misprint.
  find: Haz pues,
  replace: Haz, pues,
- in: do:missa/Sancti/08-29:Oratio
  language: es
  reason: Misprint.
  find: que de la venerable
  replace: que la venerable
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
- in: do:missa/Sancti/09-02:Oratio
  language: es
  reason: Misprint.
  find: conceda a tu
  replace: concedas a tu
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
- in: do:missa/Sancti/09-15cc:Secreta
  language: es
  reason: Misprint.
  find: recomiéndelas
  replace: recomiéndelos
- in: do:missa/Sancti/09-16cc:Secreta
  language: es
  reason: Misprint.
  find: y haced nos
  replace: y haz que nos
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
- in: do:missa/Sancti/10-24:Secreta
  language: es
  reason: Misprint.
  find: que sean para
  replace: que sea para
- in: do:missa/Sancti/11-08r:Secreta
  language: es
  reason: Misprint.
  find: Ven, Señor, con
  replace: Venga, Señor, con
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
- in: do:missa/Sancti/12-21:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: ¡Oh Dios misericordioso! y
  replace: ¡oh Dios misericordioso!, y
- in: do:missa/Sancti/12-24:Oratio
  language: es
  reason: Misprint.
  find: OH DIOS que
  replace: Oh Dios, que
- in: do:missa/Sancti/12-24:Postcommunio
  language: es
  reason: Misprint.
  find: unigénito hijo
  replace: unigénito Hijo
- in: do:missa/Sancti/12-25m2:Commemoratio Postcommunio
  language: es
  reason: Misprint.
  find: Colmaste, señor
  replace: Colmaste, Señor
- in: do:missa/Sancti/12-25m3:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: del, mundo
  replace: del mundo
- in: do:missa/Tempora/093-5:Postcommunio
  language: es
  reason: Misprint.
  find: aun mayores
  replace: aún mayores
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
- in: do:missa/Tempora/Adv3-0:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: los pecados nos
  replace: los pecados, nos
- in: do:missa/Tempora/Adv3-6:OratioL4
  language: es
  reason: Misprint.
  find: las suplicas
  replace: las súplicas
- in: do:missa/Tempora/Adv3-6:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: Dios nuestro que
  replace: Dios nuestro, que
- in: do:missa/Tempora/Adv3-6:Secreta
  language: es
  reason: Misprint.
  find: que provechen
  replace: que aprovechen
- in: do:missa/Tempora/Epi1-0:Postcommunio
  language: es
  reason: Misprint.
  find: de su santa Familia
  replace: de tu santa Familia
- in: do:missa/Tempora/Epi1-0:Postcommunio
  language: es
  reason: Misprint.
  find: Haz Señor
  replace: Haz, Señor
- in: do:missa/Tempora/Epi6-0:Postcommunio
  language: es
  reason: Misprint.
  find: te regamos
  replace: te rogamos
- in: do:missa/Tempora/Nat2-0:Secreta
  language: es
  reason: Misprint.
  find: todas la criaturas
  replace: todas las criaturas
- in: do:missa/Tempora/Pent09-0:Postcommunio
  language: es
  reason: Misprint in the punctuation.
  find: Te suplicamos, Señor que la recepción
  replace: Te suplicamos, Señor, que la recepción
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
- in: do:missa/Tempora/Pent22-0:Secreta
  language: es
  reason: Misprint.
  find: cesar; de
  replace: cesar de
- in: do:missa/Tempora/Pent23-0:Oratio
  language: es
  reason: Misprint.
  find: pecados de vuestro pueblo
  replace: pecados de tu pueblo
- in: do:missa/Tempora/Pent24-0:Secreta
  language: es
  reason: Misprint.
  find: libre de deseos
  replace: libres de deseos
- in: do:missa/Tempora/Quad1-2:Oratio
  language: es
  reason: Misprint.
  find: 'concede: que nuestra alma, resplandezca'
  replace: concede que nuestra alma resplandezca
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
- in: do:missa/Tempora/Quad1-5:Super populum
  language: es
  reason: Misprint.
  find: oh Dios Misericordioso y muestra
  replace: oh Dios misericordioso, y muestra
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
- in: do:missa/Tempora/Quad2-1:Super populum
  language: es
  reason: Misprint.
  find: nuestras suplicas
  replace: nuestras súplicas
- in: do:missa/Tempora/Quad2-2:Super populum
  language: es
  reason: Misprint.
  find: nuestras suplicas y cura
  replace: nuestras súplicas y cura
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
- in: do:missa/Tempora/Quad3-4:Postcommunio
  language: es
  reason: Misprint.
  find: Sirvamos, Señor, de salvación
  replace: Sírvanos, Señor, de salvación
- in: do:missa/Tempora/Quad4-0:Oratio
  language: es
  reason: Misprint.
  find: Concedednos, ¡oh Dios omnipotente!, que quienes sufrimos
  replace: Concédenos, ¡oh Dios omnipotente!, que quienes sufrimos
- in: do:missa/Tempora/Quad4-2:Super populum
  language: es
  reason: Misprint.
  find: Apiádate, Señor de tu
  replace: Apiádate, Señor, de tu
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
- in: do:missa/Tempora/Quad4-4:Super populum
  language: es
  reason: Misprint.
  find: siempre sea grato y viva
  replace: siempre te sea grato y viva
- in: do:missa/Tempora/Quad4-5:Secreta
  language: es
  reason: Misprint.
  find: que tu estés siempre
  replace: que tú estés siempre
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
- in: do:missa/Tempora/Quad5-3:Oratio
  language: es
  reason: Misprint.
  find: a lo que oran, atiende benignamente a sus suplicas
  replace: a los que oran, atiende benignamente a sus súplicas
- in: do:missa/Tempora/Quad5-5:Postcommunio
  language: es
  reason: Misprint.
  find: de saludable efectos
  replace: de saludables efectos
- in: do:missa/Tempora/Quad5-5:Secreta
  language: es
  reason: Misprint.
  find: y por piadosísima y múltiple
  replace: y por la piadosísima y múltiple
- in: do:missa/Tempora/Quad5-5:Secreta
  language: es
  reason: Misprint.
  find: la de todos santos que
  replace: la de todos los santos que
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Postcommunio
  language: es
  reason: Misprint.
  find: de saludable efectos
  replace: de saludables efectos
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Secreta
  language: es
  reason: Misprint.
  find: y por piadosísima y múltiple
  replace: y por la piadosísima y múltiple
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Secreta
  language: es
  reason: Misprint.
  find: la de todos santos que
  replace: la de todos los santos que
- in: do:missa/Tempora/Quad5-6:Postcommunio
  language: es
  reason: Misprint.
  find: te rogamos, señor Dios nuestro
  replace: te rogamos, Señor Dios nuestro
- in: do:missa/Tempora/Quad6-1:Oratio
  language: es
  reason: Misprint.
  find: por los merito de
  replace: por los méritos de
- in: do:missa/Tempora/Quad6-2:Oratio
  language: es
  reason: Misprint.
  find: todopoderoso y eterno que de tal modo
  replace: todopoderoso y eterno, que de tal modo
- in: do:missa/Tempora/Quad6-3:Oratio
  language: es
  reason: Misprint.
  find: nos vemos, incesantemente
  replace: nos vemos incesantemente
- in: do:missa/Tempora/Quad6-3:Secreta
  language: es
  reason: Misprint.
  find: piadosos efectos
  replace: piadosos afectos
- in: do:missa/Tempora/Quadp3-5:Secreta
  language: es
  reason: Misprint.
  find: nos de la
  replace: nos dé la
- in: do:missa/Tempora/Quadp3-6:Secreta
  language: es
  reason: Misprint.
  find: rogamos, nos
  replace: rogamos nos
- in: do:missa/Tempora/Quadp3-6:Secreta
  language: es
  reason: Misprint.
  find: operación ofrezcamos
  replace: operación, te ofrezcamos
