# Passages that leave out words of the Missal, or add to them.

- in: do:missa/Commune/C9:Graduale
  language: la
  reason: A word is missing.
  find: ómnium fidélium
  replace: ómnium fidélium defunctórum
- in: do:missa/Sancti/07-07:Secreta
  language: la
  reason: It has the word for votive Masses too.
  find: ' commemoratione'
  replace: ''
