# Misprints in the prayers.

- in: do:missa/Sancti/09-14:Secreta
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
