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
