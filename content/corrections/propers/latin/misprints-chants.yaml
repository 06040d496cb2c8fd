# Misprints in the antiphons and chants.

- in: do:missa/Commune/C7a:Tractus
  language: la
  reason: A misprint.
  find: de ducet
  replace: dedúcet
- in: do:missa/Sancti/09-21:Communio
  language: la
  reason: A misprint.
  find: deI córem
  replace: decórem
- in: do:missa/Tempora/Pent02-0:Introitus
  language: la
  reason: A misprint.
  find: te. Dómine
  replace: te, Dómine
- in: do:missa/Tempora/Quad1-5:Graduale
  language: la
  reason: A misprint.
  find: tuum. Deus
  replace: tuum, Deus
- in: do:missa/Tempora/Quad2-2:Introitus
  language: la
  reason: A misprint.
  find: tuum. vultum
  replace: tuum, vultum
- in: do:missa/Tempora/Quad5-0:Introitus
  language: la
  reason: A misprint.
  find: de duxérunt
  replace: deduxérunt
- in: do:missa/Tempora/Quadp3-0:Communio
  language: la
  reason: A misprint.
  find: saturári
  replace: saturáti
