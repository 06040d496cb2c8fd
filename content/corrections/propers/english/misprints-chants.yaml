# Misprints in the antiphons and chants.

- in: do:missa/Sancti/09-15:Sequentia
  language: en
  reason: Misprint.
  find: In this awful
  replace: In His awful
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: en
  reason: Misprint.
  find: or of life, or death attends
  replace: Or of life, or death attends
