# Misprints in the readings.

- in: do:missa/Tempora/Pasc7-3:Lectio
  language: pt
  reason: A misprint.
  find: eles2
  replace: eles,
