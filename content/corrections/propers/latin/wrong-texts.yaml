# Passages where the source has another text than the Missal.

- in: do:missa/Commune/C2:Graduale
  language: la
  reason: The verse of this Common begins at "Tu es sacerdos".
  find: 'Jurávit Dóminus, et non pœnitébit eum: '
  replace: ''
- in: do:missa/Sancti/01-19o:Rank
  language: la
  reason: His Mass is "In virtute".
  find: vide C2a-1
  replace: vide C2a
- in: do:missa/Sancti/07-12:Rank
  language: la
  reason: He was an abbot, and has that Common.
  find: vide C5
  replace: vide C5b
- in: do:missa/Sancti/09-01:Rank
  language: la
  reason: He was an abbot, and has that Common.
  find: vide C5
  replace: vide C5b
