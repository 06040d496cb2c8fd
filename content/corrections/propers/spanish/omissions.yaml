# Passages that leave out words of the Missal, or add to them.

- in: do:missa/Commune/C4a:Tractus
  language: es
  reason: It leaves out words of the Latin.
  find: su casa riquezas
  replace: su casa gloria y riquezas
- in: do:missa/Commune/C6-1:Offertorium
  language: es
  reason: It leaves out words of the Latin.
  find: para siempre
  replace: para siempre, por los siglos de los siglos
- in: do:missa/Commune/C6a:Graduale
  language: es
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: ; hacen su entrada en el palacio del rey su Señor
  replace: ''
- in: do:missa/Sancti/06-14:Evangelium
  language: es
  reason: It leaves out words of the Latin.
  find: todos sus bienes, no puede ser mi discípulo
  replace: todos sus bienes, no puede ser mi discípulo. Buena es la sal; pero si la sal se vuelve insípida, ¿con qué se sazonará? No sirve ni para la tierra ni para el estercolero, sino que se arroja fuera. El que tenga oídos para oír, que oiga
- in: do:missa/Sancti/07-07:Offertorium
  language: es
  reason: It leaves out words of the Latin.
  find: de Israel dará
  replace: de Israel dará poder y fortaleza a su pueblo. Bendito sea Dios
- in: do:missa/Sancti/07-14:Graduale
  language: es
  reason: It leaves out words of the Latin.
  find: Tú eres sacerdote
  replace: 'El Señor lo ha jurado y no se arrepentirá: Tú eres sacerdote'
- in: do:missa/Sancti/07-22:Graduale
  language: es
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: ', por los siglos de los siglos'
  replace: ''
- in: do:missa/Sancti/08-22:Communio
  language: es
  reason: It leaves out words of the Latin.
  find: tu Madre»
  replace: tu Madre». Y desde aquella hora el discípulo la recibió en su casa
- in: do:missa/Sancti/12-06:Lectio
  language: es
  reason: It runs on past the Missal's last words. A reading ends at a break.
  find: ; así lo harán
  replace: "\n_\nasí lo harán"
- in: do:missa/Sancti/12-26:Oratio
  language: es
  reason: It leaves out words of the Latin.
  find: supo rogar por
  replace: supo rogar a nuestro Señor Jesucristo, tu Hijo, por
- in: do:missa/Tempora/093-6:LectioL3
  language: es
  reason: It leaves out words of the Latin.
  find: de tu herencia? Tú
  replace: de tu herencia? No volverá a descargar su furor, porque ama la misericordia. Volverá a compadecerse de nosotros, sepultará nuestras iniquidades y arrojará a lo hondo del mar todos nuestros pecados. Tú
- in: do:missa/Tempora/093-6:LectioL5
  language: es
  reason: It leaves out words of the Latin.
  find: 'recreaba: y el fuego'
  replace: recreaba. La llama se alzaba cuarenta y nueve codos sobre el horno, y se desbordó y abrasó a los caldeos que halló junto a él, los servidores del rey que lo atizaban. Pero a ellos el fuego
- in: do:missa/Tempora/Adv3-6:LectioL2
  language: es
  reason: It runs on past the Missal's last words. A reading ends at a break.
  find: . En el lugar donde se echan
  replace: ", dice el Señor omnipotente.\n_\nEn el lugar donde se echan"
- in: do:missa/Tempora/Adv3-6:LectioL3
  language: es
  reason: It runs on past the Missal's last words.
  find: ; cuida él mismo a las ovejas que crían
  replace: ''
- in: do:missa/Tempora/Epi2-0:Lectio
  language: es
  reason: It has words that the Missal does not read.
  find: ' No os tengáis por sabios, sino acomodaos a lo que sea más humilde.'
  replace: ''
- in: do:missa/Tempora/Pent02-0:Postcommunio
  language: es
  reason: It leaves out words of the Latin.
  find: frecuentando estos haga
  replace: la frecuencia de este misterio haga
- in: do:missa/Tempora/Quad1-6:LectioL1
  language: es
  reason: It has words that the Missal does not read.
  find: ' Nada de ello he comido estando en duelo, nada he retirado'
  replace: ''
- in: do:missa/Tempora/Quad1-6:LectioL1
  language: es
  reason: It has words that the Missal does not read.
  find: ' hallándome impuro, nada he ofrecido a un muerto.'
  replace: ''
- in: do:missa/Tempora/Quad1-6:LectioL4
  language: es
  reason: It leaves out words of the Latin.
  find: Levanta tu brazo
  replace: Ten piedad de nosotros, Dios de todos; míranos y muéstranos la luz de tu compasión; infunde tu temor en las naciones que no te han buscado, para que conozcan que no hay Dios sino Tú y publiquen tus grandezas. Levanta tu brazo
- in: do:missa/Tempora/Quad2-6:Lectio
  language: es
  reason: It runs on past the Missal's last words. A reading ends at a break.
  find: ' Vivirás de tu espada'
  replace: "\n_\nVivirás de tu espada"
- in: do:missa/Tempora/Quad3-6:Lectio
  language: es
  reason: It has words that the Missal does not read.
  find: '; y los ancianos le dijeron a Daniel: Ven, y siéntate en medio de nosotros'
  replace: ''
- in: do:missa/Tempora/Quad3-6:Lectio
  language: es
  reason: It has words that the Missal does not read.
  find: ' e instrúyenos; ya que te ha concedido Dios la honra y dignidad de anciano'
  replace: ''
- in: do:missa/Tempora/Quad4-1:Introitus
  language: es
  reason: It leaves out words of the Latin.
  find: bandera contra mí
  replace: bandera contra mí, y los poderosos buscan mi vida
- in: do:missa/Tempora/Quad4-2:Evangelium
  language: es
  reason: It runs on past the Missal's last words. A reading ends at a break.
  find: ', y decían: Cuando venga el Cristo, ¿hará'
  replace: "\n_\ny decían: Cuando venga el Cristo, ¿hará"
- in: do:missa/Tempora/Quad5-2:Lectio
  language: es
  reason: It leaves out words of the Latin.
  find: sacar del lago de los leones
  replace: 'sacar del lago de los leones. A los que habían causado su perdición los hizo echar al lago, y en un momento fueron devorados en su presencia. Entonces dijo el rey: Teman al Dios de Daniel todos los habitantes de la tierra, porque él es el salvador, que obra señales y prodigios en la tierra, y ha librado a Daniel del lago de los leones'
- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: es
  reason: It leaves out words of the Latin.
  find: a suertes y luego
  replace: 'a suertes, para que se cumpliera lo dicho por el profeta: «Se repartieron mis vestidos y echaron a suertes mi túnica». Y luego'
- in: do:missa/Tempora/Quadp3-6:Lectio
  language: es
  reason: It has words that the Missal does not read.
  find: 'Invocarás entonces al Señor, y te oirá benigno; clamarás y él te dirá: Aquí estoy.'
  replace: 'Esto dice el Señor Dios:'
