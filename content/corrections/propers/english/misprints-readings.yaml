# Misprints in the readings.

- in: do:missa/Sancti/10-02:Lectio
  language: en
  reason: A misprint.
  find: to your foe,
  replace: to your foes,
