# The Ordinary of the Mass, from the Our Father to the prayers after Low Mass.

- in: 'do:missa/Ordo/Ordo:43'
  language: la
  find: quotidiánum
  replace: cotidiánum
  reason: The spelling of the 1962 Missal.

- in: 'do:missa/Ordo/Ordo:44'
  language: la
  find: Pax Dómini sit semper
  replace: Pax + Dómini sit + semper +
  reason: The sign of the cross is missing.

- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: lacrymárum
  replace: lacrimárum
  reason: The spelling of the 1962 Missal.
- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: exílium
  replace: exsílium
  reason: The spelling of the 1962 Missal.
- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: Génitrix
  replace: Génetrix
  reason: The spelling of the 1962 Missal.
- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: Genitríce
  replace: Genetríce
  reason: The spelling of the 1962 Missal.
- { in: 'do:missa/Ordo/Ordo:66', language: la, find: Mária, replace: María, reason: An accent is missing or misplaced. }
- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: beatis
  replace: beátis
  reason: An accent is missing or misplaced.

- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: Cæléstis, sátanam
  replace: cæléstis, Sátanam
  reason: The capital is on the wrong word.
