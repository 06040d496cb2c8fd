# Misprints in the prayers.

- in: do:missa/Sancti/04-24:Oratio
  language: en
  reason: A misprint.
  find: God, Who didst
  replace: O God, Who didst
- in: do:missa/Tempora/Pasc2-0:Oratio
  language: en
  reason: A misprint.
  find: everlasting days
  replace: everlasting joys
