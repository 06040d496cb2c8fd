# The Ordinary of the Mass, from the sprinkling to the Creed.

- in: 'do:missa/Ordo/Prayers:Vidi aquam'
  language: la
  find: quoniam
  replace: quóniam
  reason: An accent is missing or misplaced.
- { in: 'do:missa/Ordo/Prayers:Vidi aquam', language: la, find: _, replace: '', reason: Stray markup. }

- in: 'do:missa/Ordo/Ordo:17'
  language: la
  find: Lumen de Lúmine
  replace: lumen de lúmine
  reason: Capital or small letter.
- in: 'do:missa/Ordo/Ordo:17'
  language: la
  find: vitam ventúri sæculi. Amen
  replace: vitam + ventúri sǽculi. Amen
  reason: The sign of the cross and an accent are missing.
