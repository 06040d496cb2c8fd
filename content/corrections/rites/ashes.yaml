# The blessing of ashes.

- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: la
  find: 'ne, subito'
  replace: 'ne, súbito'
  reason: An accent is missing.
- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: la
  find: 'Immutémur habitu'
  replace: 'Immutémur hábitu'
  reason: An accent is missing.
- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: la
  find: 'Memento,'
  replace: 'Meménto,'
  reason: An accent is missing.
- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: la
  find: 'et præmia'
  replace: 'et prǽmia'
  reason: An accent is missing.

- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: es
  find: 'que esperamos para que'
  replace: 'que esperamos; para que'
  reason: Without the stop, the clause reads as part of the one before.
- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: es
  find: 'intactas, las gracias.'
  replace: 'intactas, las gracias concedidas.'
  reason: The Latin "Concéssa" is not translated.

- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: pt
  find: 'Mudemos os vestidos'
  replace: 'Mudemos as vestes'
  reason: In Brazil "vestidos" are dresses.
- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: pt
  find: 'vosso nomes'
  replace: 'vosso nome'
  reason: A misprint.

- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: en
  find: 'Hear me, O Lord, for thy mercy is kind; look upon me'
  replace: 'Hear us, O Lord, for thy mercy is kind; look upon us'
  reason: The antiphon has "nos" where the psalm has "me".
- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: en
  find: 'to forgive sins'
  replace: 'to forgive our sins'
  reason: The Latin "nostra" is not translated.
- in: 'do:missa/Tempora/Quadp3-3:Prelude'
  language: en
  find: 'Niniveh'
  replace: 'Nineveh'
  reason: A misprint.
- in: do:missa/Tempora/Quadp3-3:Prelude
  language: pt
  reason: It leaves out words that the Latin has.
  find: vosso Anjo para abençoar
  replace: vosso santo Anjo para abençoar
- in: do:missa/Tempora/Quadp3-3:Prelude
  language: es
  reason: It mistakes the sense of the Latin.
  find: los que a Ti claman, oh
  replace: los que te cantan, oh
- in: do:missa/Tempora/Quadp3-3:Prelude
  language: es
  reason: It leaves out words that the Latin has.
  find: somos polvo y en polvo
  replace: somos ceniza y que, en castigo de nuestra maldad, en polvo
