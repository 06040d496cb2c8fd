# Misprints in the antiphons and chants.

- in: do:missa/Sancti/12-08:Graduale
  language: pt
  reason: A misprint.
  find: ó V. Maria
  replace: ó Virgem Maria
- in: do:missa/Tempora/Pasc7-1:Graduale
  language: pt
  reason: A misprint.
  find: Geuflecte
  replace: Genuflecte
