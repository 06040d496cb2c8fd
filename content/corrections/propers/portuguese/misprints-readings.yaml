# Misprints in the readings.

- in: do:missa/Sancti/01-31:Lectio
  language: pt
  reason: A misprint.
  find: o ,que
  replace: o que
- in: do:missa/Sancti/05-01r:Evangelium
  language: pt
  reason: A misprint.
  find: ». escandaliz
  replace: ». E escandaliz
- in: do:missa/Sancti/12-06:Lectio
  language: pt
  reason: A misprint.
  find: sede-lhe submissos; pois elos
  replace: sede-lhes submissos; pois eles
- in: do:missa/Tempora/Pasc7-3:Lectio
  language: pt
  reason: A misprint.
  find: eles2
  replace: eles,
- in: do:missa/Tempora/Pent02-0:Evangelium
  language: pt
  reason: A misprint.
  find: nenhum do que
  replace: nenhum dos que
- in: do:missa/Tempora/Pent10-0:Lectio
  language: pt
  reason: A misprint.
  find: todos este dons
  replace: todos estes dons
- in: do:missa/Tempora/Quad4-1:Evangelium
  language: pt
  reason: A misprint.
  find: Naquele Naquele
  replace: Naquele
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: pt
  reason: A misprint.
  find: não fosse Deus
  replace: não fosse de Deus
