# Misprints in the readings.

- in: do:missa/Sancti/01-06:Evangelium
  language: es
  reason: A misprint.
  find: 4convocó
  replace: convocó
- in: do:missa/Sancti/02-06:Evangelium
  language: es
  reason: A misprint.
  find: ', 1 sobre'
  replace: ', sobre'
- in: do:missa/Sancti/06-26:Lectio
  language: es
  reason: A misprint.
  find: asamb1ea
  replace: asamblea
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
