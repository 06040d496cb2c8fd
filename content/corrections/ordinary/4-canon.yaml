# The Canon of the Mass.

- { in: 'do:missa/Ordo/Ordo:28', language: la, find: N.p, replace: N., reason: Stray markup. }
- { in: 'do:missa/Ordo/Ordo:28', language: la, find: N.b, replace: N., reason: Stray markup. }

- in: 'do:missa/Ordo/Ordo:29'
  language: la
  find: tuarum
  replace: tuárum
  reason: An accent is missing or misplaced.

- in: 'do:missa/Ordo/Prefationes:H-Pent'
  language: la
  find: dignatus
  replace: dignátus
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Prefationes:H-Pent'
  language: la
  find: omnium
  replace: ómnium
  reason: An accent is missing or misplaced.

- in: 'do:missa/Ordo/Ordo:36'
  language: la
  find: SANGUINIS MEI, NOVI ET ÆTERNI TESTAMENTI
  replace: SÁNGUINIS MEI, NOVI ET ÆTÉRNI TESTAMÉNTI
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Ordo:36'
  language: la
  find: MYSTERIUM FIDEI
  replace: MYSTÉRIUM FÍDEI
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Ordo:36'
  language: la
  find: EFFUNDETUR IN REMISSIONEM PECCATORUM
  replace: EFFUNDÉTUR IN REMISSIÓNEM PECCATÓRUM
  reason: An accent is missing or misplaced.

- { in: 'do:missa/Ordo/Ordo:42', language: la, find: Ip +, replace: ip +, reason: Capital or small letter. }
