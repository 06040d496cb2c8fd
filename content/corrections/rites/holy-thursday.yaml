# The evening Mass of Holy Thursday.

- in: 'do:missa/Tempora/Quad6-4rm2:Maundi'
  language: la
  find: 'réliquit'
  replace: 'relíquit'
  reason: The accent is misplaced.
