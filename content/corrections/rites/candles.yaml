# The blessing and procession of candles.

- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'parentes ejus'
  replace: 'paréntes ejus'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'Domine sancte'
  replace: 'Dómine sancte'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'liquorem ad perfectionem'
  replace: 'liquórem ad perfectiónem'
  reason: Accents are missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'cantando laudare'
  replace: 'cantándo laudáre'
  reason: Accents are missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'Per eundem'
  replace: 'Per eúndem'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'Christum Dominum'
  replace: 'Christum, Dóminum'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'sancti + fica eos'
  replace: 'sanctí + fica eos'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'verbum tuum in pace'
  replace: 'verbum tuum in pace.'
  reason: The full stop is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'populorum'
  replace: 'populórum'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'extrinsécus'
  replace: 'extrínsecus'
  reason: The accent is misplaced.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'asséqui'
  replace: 'ássequi'
  reason: The accent is misplaced.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'legem Moysi'
  replace: 'legem Móysi'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'sísterent eum Sicut'
  replace: 'sísterent eum Dómino. * Sicut'
  reason: The verse has lost its last word (Luke 2:22).
