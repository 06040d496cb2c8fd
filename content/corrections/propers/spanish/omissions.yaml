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
- in: do:missa/Sancti/12-26:Oratio
  language: es
  reason: It leaves out words of the Latin.
  find: supo rogar por
  replace: supo rogar a nuestro Señor Jesucristo, tu Hijo, por
- in: do:missa/Tempora/Pent02-0:Postcommunio
  language: es
  reason: It leaves out words of the Latin.
  find: frecuentando estos haga
  replace: la frecuencia de este misterio haga
- in: do:missa/Tempora/Quad4-1:Introitus
  language: es
  reason: It leaves out words of the Latin.
  find: bandera contra mí
  replace: bandera contra mí, y los poderosos buscan mi vida
