# Misprints in the readings.

- in: do:missa/Sancti/10-25:Evangelium
  language: la
  reason: A misprint.
  find: '~'
  replace: ''
