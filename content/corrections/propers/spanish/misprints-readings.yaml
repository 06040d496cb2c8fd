# Misprints in the readings.

- in: do:missa/Sancti/09-17:Lectio
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/09-17:Lectio
  language: es
  reason: A misprint.
  find: germanos
  replace: hermanos
