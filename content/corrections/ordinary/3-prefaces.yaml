# The Prefaces and the Sanctus.

- in: 'do:missa/Ordo/Prefationes:Nat'
  language: la
  find: amorem
  replace: amórem
  reason: An accent is missing or misplaced.
- { in: 'do:missa/Ordo/Prefationes:Nat', language: la, find: dicéntes., replace: 'dicéntes:', reason: Punctuation. }

- in: 'do:missa/Ordo/Prefationes:Spiritu'
  language: la
  find: '* *'
  replace: hodiérna die
  reason: The words are said from the vigil through the octave.

- in: 'do:missa/Ordo/Prefationes:Regis'
  language: la
  find: Majestáti. Regnum
  replace: 'majestáti: regnum'
  reason: Punctuation.

- in: 'do:missa/Ordo/Prefationes:Maria'
  language: la
  find: '*Festivitáte*'
  replace: Festivitáte
  reason: Stray markup.

- in: 'do:missa/Ordo/Prefationes:Joseph'
  language: la
  find: '*Veneratióne*'
  replace: Festivitáte
  reason: That word belongs to votive Masses.
- in: do:missa/Ordo/Prefationes:Dedicatio
  language: la
  reason: A misprint.
  find: qui nos
  replace: quæ nos
- in: do:missa/Ordo/Prefationes:Dedicatio
  language: la
  reason: A misprint.
  find: in portu
  replace: in portum
