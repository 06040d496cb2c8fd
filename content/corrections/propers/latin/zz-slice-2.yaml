# Faults in the Masses of Lent and Passion Week, and in the feasts that fall then.

- in: do:missa/Tempora/Quad2-0:Lectio
  language: la
  reason: Misprint.
  find: vobis Per Dominum
  replace: vobis per Dóminum
- in: do:missa/Tempora/Quad3-3:Evangelium
  language: la
  reason: Misprint.
  find: Qui male díxerit patri
  replace: Qui maledíxerit patri
- in: do:missa/Tempora/Quad4-1:Lectio
  language: la
  reason: Misprint.
  find: Hæc dicit Fílius meus
  replace: 'Hæc dicit: Fílius meus'
