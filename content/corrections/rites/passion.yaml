# The Passions of Holy Week.

- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: la
  reason: The Missal adapts the opening.
  find: Tunc venit Jesus cum illis
  replace: Venit Jesus cum discípulis suis
- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: la
  reason: Wrong or missing accent
  find: Tu vidéris
  replace: Tu víderis
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: la
  reason: The Missal names those who come. No witness has this opening.
  find: Et véniunt in prǽdium
  replace: Jesus et discípuli ejus véniunt in prǽdium
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'íterum Pilátus foras, et dixit'
  replace: 'íterum Pilátus foras, et dicit'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'non loquéris'
  replace: 'non lóqueris'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'ergo - quóniam Parascéve erat - ut'
  replace: 'ergo (quóniam Parascéve erat), ut'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: '- erat enim magnus dies ille sábbati -'
  replace: '(erat enim magnus dies ille sábbati),'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'Arimathǽa eo'
  replace: 'Arimathǽa, eo'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: ' J. '
  replace: "\nJ. "
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: ' C. '
  replace: "\nC. "
  reason: Each voice of the Passion begins a line
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: ' S. '
  replace: "\nS. "
  reason: Each voice of the Passion begins a line
