# Saints' names for the blanks in the prayers of the Commons.

- in: do:missa/Commune/C3b:Oratio
  language: es
  reason: One blank takes both names.
  find: N. y San N.
  replace: N.
