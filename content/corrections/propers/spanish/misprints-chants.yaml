# Misprints in the antiphons and chants.

- in: do:missa/Sancti/09-14:Introitus
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/09-15:Graduale
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/09-17:Introitus
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/10-04:Introitus
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
