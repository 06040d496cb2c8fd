# Saints' names for the blanks in the prayers of the Commons.

- in: do:missa/Commune/C3b:Oratio
  language: es
  reason: One blank takes both names.
  find: N. y San N.
  replace: N.
- in: do:missa/Sancti/04-26:Name
  language: es
  reason: Misprint.
  find: Cleto y Marcelino
  replace: Cleto y San Marcelino
- in: do:missa/Sancti/07-11:Name
  language: es
  reason: Misprint.
  find: Pio
  replace: Pío
