# The blessing and procession of palms.

- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: la
  find: 'Christum Dominum'
  replace: 'Christum, Dóminum'
  reason: An accent is missing.
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: la
  find: 'Bene + dic,'
  replace: 'Béne + dic,'
  reason: An accent is missing.
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: la
  find: 'cælicus'
  replace: 'cǽlicus'
  reason: An accent is missing.
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: la
  find: 'Hosánna filio'
  replace: 'Hosánna fílio'
  reason: An accent is missing.
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: la
  find: 'gentes prædicant'
  replace: 'gentes prǽdicant'
  reason: An accent is missing.
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: la
  find: 'fidéles inveniántur'
  replace: 'fidéles inveniámur'
  reason: The antiphon is in the first person.
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: la
  find: 'hoc ramos'
  replace: 'hos ramos'
  reason: A misprint.
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: la
  find: 'aliarum arborum) ramos'
  replace: 'aliárum árborum) ramos'
  reason: Accents are missing.
