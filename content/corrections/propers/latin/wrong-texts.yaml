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
- in: do:missa/Sancti/08-18r:Secreta
  language: la
  reason: It keeps the words for a virgin martyr.
  find: beátæ N. Vírginis et Mártyris tuæ
  replace: ejus tibi
- in: do:missa/Sancti/08-29cc:Postcommunio
  language: la
  reason: It keeps the words for a virgin martyr.
  find: 'Vírgine et '
  replace: ''
- in: do:missa/Sancti/09-01:Rank
  language: la
  reason: He was an abbot, and has that Common.
  find: vide C5
  replace: vide C5b
- in: do:missa/Sancti/09-15:Oratio
  language: la
  reason: It is the longer form that belongs to Passiontide.
  find: transfixiónem ejus et passiónem
  replace: dolóres ejus
- in: do:missa/Sancti/09-15:Oratio
  language: la
  reason: It is the longer form that belongs to Passiontide.
  find: 'gloriósis méritis et précibus ómnium Sanctórum Cruci fidéliter astántium intercedéntibus, '
  replace: ''
- in: do:missa/Sancti/10-07t:Rank
  language: la
  reason: He was a pope, and has that Common.
  find: vide C4
  replace: vide C4b
- in: do:missa/Sancti/08-01r:Communio
  language: la
  reason: It ends as the Gospel does, and not as the antiphon of the Common.
  find: his qui occídunt corpus
  replace: his, qui vos persequúntur
