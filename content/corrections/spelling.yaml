# Marks of exclamation, question and quotation that lack their partner.

- in: 'do:missa/Sancti/01-25:Offertorium'
  language: es
  find: 'Oh Dios!'
  replace: '¡Oh Dios!'
  reason: The opening mark is missing.

- in: 'do:missa/Commune/C3a:Oratio'
  language: es
  find: 'Oh Dios!'
  replace: '¡Oh Dios!'
  reason: The opening mark is missing.

- in: 'do:missa/Sancti/09-15:Sequentia'
  language: es
  find: 'Oh Cristo!'
  replace: '¡Oh Cristo!'
  reason: The opening mark is missing.

- in: 'do:missa/Tempora/Pent14-0:Introitus'
  language: es
  find: 'Cuán amables'
  replace: '¡Cuán amables'
  reason: The opening mark is missing.

- in: 'do:missa/Sancti/05-20:Oratio'
  language: es
  find: '¡Oh Señor'
  replace: 'Oh Señor'
  reason: A stray mark.

- in: 'do:missa/Tempora/Quad4-1:Evangelium'
  language: es
  find: 'y tú lo has'
  replace: '¿y tú lo has'
  reason: The opening mark is missing.

- in: 'do:missa/Sancti/07-20:Lectio'
  language: en
  find: '‘Here I am! If'
  replace: '‘Here I am!’ If'
  reason: The closing mark is missing.
