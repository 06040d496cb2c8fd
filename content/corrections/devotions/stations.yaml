- in: do:missa/Sancti/09-15:Sequentia
  language: la
  find: "dulcem\nNatum Moriéndo"
  replace: "dulcem Natum\nMoriéndo"
  reason: The line is broken a word too soon.

- in: em:books/liguori-esercizio-via-crucis:stazione-07.md
  language: pt
  find: se renovam
  replace: se renova
  reason: The subject is “a dor”.

- in: em:books/liguori-esercizio-via-crucis:stazione-12.md
  language: pt
  find: consumado pelas
  replace: consumido pelas
  reason: He is consumed by pain, not completed.
