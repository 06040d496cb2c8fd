# Faults in the Masses from New Year to the first Sunday of Lent, and in the Commons that they use.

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
- in: do:missa/Tempora/Nat2-0:Introitus
  language: es
  reason: The knee is dropped, and the wish is made a statement.
  find: se doblan todas las criaturas del cielo, tierra e infierno; y toda lengua confiesa
  replace: se doble toda rodilla en el cielo, la tierra y el infierno; y toda lengua confiese
- in: do:missa/Tempora/Nat2-0:Graduale
  language: es
  reason: Misprint.
  find: recógenos entre
  replace: recógenos de entre
- in: do:missa/Tempora/Nat2-0:Secreta
  language: es
  reason: Misprint.
  find: todas la criaturas
  replace: todas las criaturas
- in: do:missa/Commune/C4b:Lectio
  language: es
  reason: Misprint.
  find: y participe
  replace: y partícipe
- in: do:missa/Commune/Coronatio:Graduale
  language: es
  reason: Misprint.
  find: asamblea el pueblo
  replace: asamblea del pueblo
- in: do:missa/Sancti/01-06:Offertorium
  language: es
  reason: Misprint.
  find: reyes de tierra, todos los pueblos servirán
  replace: reyes de la tierra, todos los pueblos le servirán
- in: do:missa/Tempora/Epi1-0:Graduale
  language: es
  reason: The Latin has Rex.
  find: Dios escondido
  replace: Rey escondido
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
- in: do:missa/Tempora/Nat2-0:Offertorium
  language: es
  reason: Misprint.
  find: alabaré Señor Dios mío con
  replace: alabaré, Señor Dios mío, con
- in: do:missa/Tempora/Nat2-0:Offertorium
  language: es
  reason: Misprint.
  find: eres Señor suave
  replace: eres, Señor, suave
- in: do:missa/Tempora/Nat2-0:Communio
  language: es
  reason: Misprint.
  find: nombre Señor
  replace: nombre, Señor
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
- in: do:missa/Tempora/Epi1-0a:Graduale
  language: es
  reason: It leaves out words that the Latin has.
  find: hace maravillas
  replace: hace maravillas desde siempre
- in: do:missa/Sancti/01-13:Oratio
  language: es
  reason: Misprint.
  find: que como conocimos
  replace: que conocimos
- in: do:missa/Sancti/01-13:Evangelium
  language: es
  reason: The opening is the Bible's, not the missal's.
  find: Al día siguiente vio
  replace: En aquel tiempo, vio
- in: do:missa/Sancti/01-13:Secreta
  language: es
  reason: It is Christ who receives the gifts.
  find: que lo recibas
  replace: que él los reciba
- in: do:missa/Sancti/01-13:Secreta
  language: es
  reason: Misprint.
  find: nuestro dones
  replace: nuestros dones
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
- in: do:missa/Commune/C5:Oratio
  language: es
  reason: Misprint.
  find: Oh, ¡Dios!
  replace: '¡Oh Dios!'
- in: do:missa/Sancti/01-15:Graduale
  language: es
  reason: Misprint.
  find: por lo noche
  replace: por la noche
- in: do:missa/Sancti/02-24:Evangelium
  language: es
  reason: Misprint.
  find: a mi todos
  replace: a mí todos
- in: do:missa/Commune/C5b:Lectio
  language: es
  reason: It leaves out words that the Latin has.
  find: hizo cesar
  replace: con sus palabras hizo cesar
- in: do:missa/Commune/C5:Evangelium
  language: es
  reason: Misprint.
  find: la mena
  replace: la mesa
- in: do:missa/Commune/C5:Evangelium
  language: es
  reason: Misprint.
  find: la terrera
  replace: la tercera
- in: do:missa/Commune/C5:Evangelium
  language: es
  reason: It leaves out words that the Latin has.
  find: ladrón, no hubiera
  replace: ladrón, ciertamente hubiera velado y no hubiera
- in: do:missa/Commune/C6-1:Introitus
  language: es
  reason: Misprint.
  find: sendas caminan
  replace: sendas, caminan
- in: do:missa/Commune/C9:Communio
  language: es
  reason: Misprint.
  find: Dales Señor el descanso eternos
  replace: Dales, Señor, el descanso eterno
- in: do:missa/Commune/C2a:Postcommunio
  language: es
  reason: Misprint.
  find: Señor, y Dios
  replace: Señor y Dios
- in: do:missa/Sancti/01-19:Introitus
  language: es
  reason: Misprint.
  find: Levántase
  replace: Levántese
- in: do:missa/Commune/C3a-1:Lectio
  language: es
  reason: Misprint.
  find: '»!'
  replace: '»'
- in: do:missa/Sancti/01-19:Evangelium
  language: es
  reason: Misprint.
  find: '¿Cual '
  replace: '¿Cuál '
- in: do:missa/Sancti/01-20:Lectio
  language: es
  reason: It leaves out words that the Latin has.
  find: aserrados, muertos
  replace: aserrados, puestos a prueba, muertos
- in: do:missa/Tempora/Epi3-0:Offertorium
  language: es
  reason: Misprint.
  find: salvado» No
  replace: salvado. No
- in: do:missa/Tempora/Epi3-0:Communio
  language: es
  reason: Misprint.
  find: maravillan
  replace: maravillaban
- in: do:missa/Sancti/01-22:Oratio
  language: es
  reason: Misprint.
  find: Vicente, y
  replace: Vicente y
- in: do:missa/Commune/C5:Graduale
  language: es
  reason: Misprint.
  find: Libano
  replace: Líbano
- in: do:missa/Commune/C4a:Offertorium
  language: es
  reason: Misprint.
  find: Libano
  replace: Líbano
- in: do:missa/Commune/C2:Graduale
  language: es
  reason: Misprint.
  find: mi oleo
  replace: mi óleo
- in: do:missa/Commune/C2:Evangelium
  language: es
  reason: Misprint.
  find: acabarla. No
  replace: acabarla? No
- in: do:missa/Commune/C2:Secreta
  language: es
  reason: Misprint.
  find: Señor con
  replace: Señor, con
- in: do:missa/Commune/C2:Secreta
  language: es
  reason: It mistakes the sense of the Latin.
  find: concédenos llegar al descanso sempiterno
  replace: haz que nos sirvan de perpetuo auxilio
- in: do:missa/Sancti/01-25:Lectio
  language: es
  reason: Misprint.
  find: presos a príncipes
  replace: presos a los príncipes
- in: do:missa/Sancti/01-25:Lectio
  language: es
  reason: Misprint.
  find: Marchó pues
  replace: Marchó, pues
- in: do:missa/Sancti/01-25:Offertorium
  language: es
  reason: Misprint.
  find: Oh Dios! Veo
  replace: '¡Oh Dios! Veo'
- in: do:missa/Sancti/01-25:Secreta Pauli
  language: es
  reason: Misprint.
  find: Santifica Señor
  replace: Santifica, Señor
- in: do:missa/Commune/C5-1:Communio
  language: es
  reason: Misprint.
  find: que Vosotros
  replace: que vosotros
- in: do:missa/Commune/C2-1:Oratio
  language: es
  reason: Misprint.
  find: Oh ¡Dios!
  replace: '¡Oh Dios!'
- in: do:missa/Commune/C2-1:Offertorium
  language: es
  reason: Misprint.
  find: mí mano
  replace: mi mano
- in: do:missa/Commune/C4a:Postcommunio
  language: es
  reason: Misprint.
  find: salvación; te
  replace: salvación, te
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
- in: do:missa/Commune/C6:Introitus
  language: es
  reason: Misprint.
  find: del señor
  replace: del Señor
- in: do:missa/Commune/C6:Lectio
  language: es
  reason: Misprint.
  find: Señor, y Rey
  replace: Señor y Rey
- in: do:missa/Commune/C6:Lectio
  language: es
  reason: Misprint.
  find: Salvador mio
  replace: Salvador mío
- in: do:missa/Commune/C6:Evangelium
  language: es
  reason: Misprint.
  find: más las prudentes
  replace: mas las prudentes
- in: do:missa/Commune/C6:Evangelium
  language: es
  reason: Misprint.
  find: '¡Señor, ¡Señor'
  replace: '¡Señor, Señor'
- in: do:missa/Sancti/01-31:Oratio
  language: es
  reason: Misprint.
  find: Iglesia, nuevas
  replace: Iglesia nuevas
- in: do:missa/Commune/C10c:Graduale
  language: es
  reason: Misprint.
  find: eres Virgen María
  replace: eres, Virgen María
- in: do:missa/Commune/C10c:Graduale
  language: es
  reason: Misprint.
  find: vuestra integridad virginal os hallaste
  replace: tu integridad virginal te hallaste
- in: do:missa/Commune/C11:Evangelium
  language: es
  reason: Misprint.
  find: mujer la voz de la turba
  replace: mujer de la turba la voz
- in: do:missa/Tempora/Epi5-0:Graduale
  language: es
  reason: Misprint.
  find: oh Señor y
  replace: oh Señor, y
- in: do:missa/Commune/C4:Lectio
  language: es
  reason: Misprint.
  find: que agradé
  replace: que agradó
- in: do:missa/Sancti/02-08:Oratio
  language: es
  reason: It leaves out words that the Latin has.
  find: 'los cautivos, '
  replace: 'los cautivos del poder de los sarracenos, '
- in: do:missa/Commune/C6a:Lectio
  language: es
  reason: Misprint.
  find: que así mismo
  replace: que a sí mismo
- in: do:missa/Commune/C6a:Lectio
  language: es
  reason: Misprint.
  find: aquél a quién
  replace: aquel a quien
- in: do:missa/Commune/C6a:Graduale
  language: es
  reason: It leaves out words that the Latin has.
  find: de la justicia y de la verdad
  replace: de la verdad, la mansedumbre y la justicia
- in: do:missa/Tempora/Epi6-0:Postcommunio
  language: es
  reason: Misprint.
  find: te regamos
  replace: te rogamos
- in: do:missa/Sancti/02-12:Offertorium
  language: es
  reason: Misprint.
  find: Os conduciré
  replace: Los conduciré
- in: do:missa/Tempora/Quadp1-0:Evangelium
  language: es
  reason: Misprint.
  find: Pues el reino
  replace: El reino
- in: do:missa/Sancti/02-24:Lectio
  language: es
  reason: Misprint.
  find: reventó, por
  replace: reventó por
- in: do:missa/Sancti/02-24:Lectio
  language: es
  reason: Misprint.
  find: éstos dos
  replace: estos dos
- in: do:missa/Sancti/02-24:Communio
  language: es
  reason: Misprint.
  find: las dote
  replace: las doce
- in: do:missa/Tempora/Quadp2-0:Evangelium
  language: es
  reason: Misprint.
  find: toda la ciudad
  replace: todas las ciudades
- in: do:missa/Sancti/02-27:Evangelium
  language: es
  reason: Misprint.
  find: a las que se
  replace: a los que se
- in: do:missa/Sancti/02-27:Evangelium
  language: es
  reason: Misprint.
  find: no entraré
  replace: no entrará
- in: do:missa/Sancti/02-27:Evangelium
  language: es
  reason: Misprint.
  find: le pregunté
  replace: le preguntó
- in: do:missa/Sancti/02-27:Evangelium
  language: es
  reason: Misprint.
  find: le contesté
  replace: le contestó
- in: do:missa/Sancti/02-27:Evangelium
  language: es
  reason: Misprint.
  find: Una coca
  replace: Una cosa
- in: do:missa/Sancti/02-27:Offertorium
  language: es
  reason: Misprint.
  find: enclava
  replace: esclava
- in: do:missa/Tempora/Quadp3-0:Introitus
  language: es
  reason: Misprint.
  find: sustentaré
  replace: sustentarás
- in: do:missa/Tempora/Quadp3-0:Lectio
  language: es
  reason: Misprint.
  find: jugaba
  replace: juzgaba
- in: do:missa/Tempora/Quadp3-0:Lectio
  language: es
  reason: A sentence is missing.
  find: discurría como niño.
  replace: discurría como niño. Mas cuando llegué a ser hombre, dejé las cosas de niño.
- in: do:missa/Sancti/12-13:Communio
  language: es
  reason: Misprint.
  find: mas sola
  replace: mas sólo
- in: do:missa/Tempora/Quadp3-3:Lectio
  language: es
  reason: Misprint.
  find: santificad su
  replace: santificad un
- in: do:missa/Tempora/Quadp3-3:Graduale
  language: es
  reason: Misprint.
  find: por que hemos
  replace: porque hemos
- in: do:missa/Tempora/Quadp3-4:Introitus
  language: es
  reason: Misprint.
  find: mi suplica
  replace: mi súplica
- in: do:missa/Tempora/Quadp3-4:Offertorium
  language: es
  reason: Misprint.
  find: burlaran
  replace: burlarán
- in: do:missa/Tempora/Quadp3-4:Offertorium
  language: es
  reason: Misprint.
  find: 'quedara '
  replace: 'quedará '
- in: do:missa/Tempora/Quadp3-5:Evangelium
  language: es
  reason: It leaves out words that the Latin has.
  find: enemigos y rezad por los que os persiguen
  replace: enemigos, haced bien a los que os aborrecen y rezad por los que os persiguen y calumnian
- in: do:missa/Tempora/Quadp3-5:Secreta
  language: es
  reason: Misprint.
  find: nos de la
  replace: nos dé la
- in: do:missa/Tempora/Quadp3-5:Postcommunio
  language: es
  reason: It mistakes the sense of the Latin.
  find: iguales en
  replace: concordes por
- in: do:missa/Tempora/Quadp3-6:Lectio
  language: es
  reason: Misprint.
  find: que haces
  replace: que hace
- in: do:missa/Tempora/Quadp3-6:Lectio
  language: es
  reason: Misprint.
  find: alzarán
  replace: alzarás
- in: do:missa/Tempora/Quadp3-6:Evangelium
  language: es
  reason: The opening is the Bible's, not the missal's.
  find: Venida la noche
  replace: 'En aquel tiempo: Venida la noche'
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
- in: do:missa/Commune/C5:Postcommunio
  language: es
  reason: Saints of both sexes share this prayer, as its Latin allows.
  find: aquélla en cuya memoria hemos recibido
  replace: quien hemos conmemorado al recibir
- in: do:missa/Commune/C6a:Postcommunio
  language: es
  reason: Saints of both sexes share this prayer, as its Latin allows.
  find: aquélla cuya solemnidad celebramos
  replace: quien celebramos en esta solemnidad
