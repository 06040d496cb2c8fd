# Misprints in the readings.

- in: do:missa/Sancti/01-06:Evangelium
  language: es
  reason: A misprint.
  find: 4convocó
  replace: convocó
- in: do:missa/Sancti/01-31:Evangelium
  language: es
  reason: A misprint.
  find: a mi me
  replace: a mí me
- in: do:missa/Sancti/02-06:Evangelium
  language: es
  reason: A misprint.
  find: ', 1 sobre'
  replace: ', sobre'
- in: do:missa/Sancti/02-24:Lectio
  language: es
  reason: A misprint.
  find: que et Esp
  replace: que el Esp
- in: do:missa/Sancti/02-24:Lectio
  language: es
  reason: A misprint.
  find: et tiempo
  replace: el tiempo
- in: do:missa/Sancti/02-24:Lectio
  language: es
  reason: A misprint.
  find: et puesto
  replace: el puesto
- in: do:missa/Sancti/05-08:Evangelium
  language: es
  reason: A misprint.
  find: a mi me
  replace: a mí me
- in: do:missa/Sancti/06-26:Lectio
  language: es
  reason: A misprint.
  find: asamb1ea
  replace: asamblea
- in: do:missa/Sancti/06-28r:Evangelium
  language: es
  reason: A misprint.
  find: tu no
  replace: tú no
- in: do:missa/Sancti/07-05:Lectio
  language: es
  reason: A misprint.
  find: fatigan1os
  replace: fatigamos
- in: do:missa/Sancti/07-05:Lectio
  language: es
  reason: A misprint.
  find: e1 Salv
  replace: el Salv
- in: do:missa/Sancti/07-10:Evangelium
  language: es
  reason: A misprint.
  find: el respondió
  replace: él respondió
- in: do:missa/Sancti/07-22:Evangelium
  language: es
  reason: A misprint.
  find: cabellos. y
  replace: cabellos, y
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
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: es
  reason: A misprint.
  find: vosotros veis, y no lo oyeron
  replace: vosotros oís, y no lo oyeron
- in: do:missa/Tempora/Pent18-0:Evangelium
  language: es
  reason: A misprint.
  find: ciudad. y
  replace: ciudad. Y
- in: do:missa/Tempora/Quad1-6:LectioL2
  language: es
  reason: A misprint.
  find: sojuzgareis
  replace: sojuzgaréis
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: es
  reason: A misprint.
  find: El le dice
  replace: Él le dice
- in: do:missa/Tempora/Quad3-6:Lectio
  language: es
  reason: A misprint.
  find: El respondió
  replace: Él respondió
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: A misprint.
  find: yo.Le
  replace: yo. Le
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: es
  reason: A misprint.
  find: El les resp
  replace: Él les resp
