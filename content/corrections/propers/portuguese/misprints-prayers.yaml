# Misprints in the prayers.

- in: do:missa/Sancti/01-14cc:Oratio
  language: pt
  reason: A misprint.
  find: tambe´m
  replace: também
- in: do:missa/Sancti/01-31:Secreta
  language: pt
  reason: A misprint.
  find: e sobretudo
  replace: e sobre tudo
