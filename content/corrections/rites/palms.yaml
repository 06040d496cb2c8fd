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

- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: en
  find: 'David Blessed'
  replace: 'David! Blessed'
  reason: The stop is missing.
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: en
  find: 'Israel: Hosanna in the highest'
  replace: 'Israel: Hosanna in the highest!'
  reason: The stop is missing.
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: en
  find: 'With palms the Jews'
  replace: 'With palms the Hebrew people'
  reason: The Latin is "plebs Hebrǽa".
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: en
  find: 'the best we can bring'
  replace: 'Thou whom all good things please'
  reason: The Latin is "cui bona cuncta placent".
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: en
  find: 'palm - or olive or other trees: - and'
  replace: 'palm (or olive, or other trees): and'
  reason: The priest names only the branches that are there.

- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: es
  find: 'Continuación del Santo'
  replace: 'Continuación + del santo'
  reason: The sign of the cross is missing.
- in: 'do:missa/Tempora/Quad6-0r:Prelude'
  language: es
  find: '—o de olivo u otros árboles—'
  replace: '(o de olivo, o de otros árboles)'
  reason: The priest names only the branches that are there.

- in: 'do:missa/Tempora/Quad6-0:Prelude'
  language: es
  find: 'Hosana'
  replace: 'Hosanna'
  reason: The rest of the rite spells it so.
- in: 'do:missa/Tempora/Quad6-0:Prelude'
  language: es
  find: 'te tributan loores'
  replace: 'te tributaban loores'
  reason: The Latin "Solvébant" is in the past.

- in: 'do:missa/Tempora/Quad6-0:Prelude'
  language: pt
  find: 'os seus vestidos pelos'
  replace: 'as suas vestes pelos'
  reason: In Brazil "vestidos" are dresses.
- in: 'do:missa/Tempora/Quad6-0:Prelude'
  language: pt
  find: 'foram aceites'
  replace: 'foram aceitos'
  reason: Brazilian usage.
- in: 'do:missa/Tempora/Quad6-0:Prelude'
  language: pt
  find: 'sob o jugo».'
  replace: 'sob o jugo»».'
  reason: Two quotations end here.
- in: 'do:missa/Tempora/Quad6-0:Prelude'
  language: pt
  find: 'Em nome do Cristo, Amen'
  replace: 'Em nome de Cristo. Amen'
  reason: A misprint.
- in: 'do:missa/Tempora/Quad6-0:Prelude'
  language: pt
  find: 'estes Ramos de palmeira e de oliveira, e concedei'
  replace: 'estes ramos de palmeira (ou de oliveira, ou de outras árvores), e concedei'
  reason: The priest names only the branches that are there.
- in: do:missa/Tempora/Quad6-0:Prelude
  language: es
  reason: Misprint.
  find: '. Y el Hombre mortal'
  replace: ', y el hombre mortal'
- in: do:missa/Tempora/Quad6-0r:Prelude
  language: es
  reason: It mistakes the sense of the Latin.
  find: Al acercarse a la bajada, toda la multitud
  replace: Toda la multitud de los que bajaban
