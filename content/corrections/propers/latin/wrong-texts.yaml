# Passages where the source has another text than the Missal.

- in: do:missa/Commune/C2:Graduale
  language: la
  reason: The verse of this Common begins at "Tu es sacerdos".
  find: 'Jurávit Dóminus, et non pœnitébit eum: '
  replace: ''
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
- in: do:missa/Sancti/11-02m3:Oratio
  language: la
  reason: It is the prayer for brethren and benefactors.
  find: nostræ congregatiónis fratres, propínquos et benefactóres, qui
  replace: ánimas famulórum famularúmque tuárum, quæ
- in: do:missa/Sancti/11-02m3:Postcommunio
  language: la
  reason: It is the prayer for brethren and benefactors.
  find: fratrum, propinquórum et benefactórum nostrórum
  replace: famulórum famularúmque tuárum
- in: do:missa/Sancti/11-02m3:Secreta
  language: la
  reason: It is the prayer for brethren and benefactors.
  find: fratrum, propinquórum et benefactórum nostrórum
  replace: ómnium fidélium defunctórum
