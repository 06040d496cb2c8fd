# Faults in the Masses from the Assumption to mid-November.

- in: do:missa/Sancti/09-14:Evangelium
  language: la
  reason: Misprint.
  find: turba. Nos
  replace: 'turba: Nos'
- in: do:missa/Sancti/09-15:Sequentia
  language: la
  reason: Misprint.
  find: præclára.
  replace: præclára,
- in: do:missa/Sancti/09-15:Sequentia
  language: la
  reason: Misprint.
  find: exíre.
  replace: exíre,
- in: do:missa/Sancti/10-03:Evangelium
  language: la
  reason: Misprint.
  find: dixit; Amen
  replace: 'dixit: Amen'
- in: do:missa/Tempora/Pent10-0:Lectio
  language: la
  reason: Misprint.
  find: sapiéntiæ álii
  replace: 'sapiéntiæ: álii'
- in: do:missa/Tempora/Pent12-0:Lectio
  language: la
  reason: Misprint.
  find: glória est multo
  replace: 'glória est: multo'
