# The Ordinary of the Mass, from the offering of the host to the Orate, fratres.

- in: 'do:missa/Ordo/Ordo:25'
  language: la
  find: Joannis Baptistæ
  replace: Joánnis Baptístæ
  reason: An accent is missing or misplaced.

- in: 'do:missa/Ordo/Ordo:26'
  language: la
  find: nominis
  replace: nóminis
  reason: An accent is missing or misplaced.
