# Faults in the Masses from New Year to the first Sunday of Lent, and in the Commons that they use.

- in: do:missa/Tempora/Epi6-0:Lectio
  language: la
  reason: Misprint.
  find: quem suscitávit ex mórtuis Jesum
  replace: '– quem suscitávit ex mórtuis – Jesum'
- in: do:missa/Commune/C6-1:Tractus
  language: la
  reason: Misprint.
  find: iniquitátem proptérea
  replace: 'iniquitátem: proptérea'
- in: do:missa/Tempora/Quadp1-0:Lectio
  language: la
  reason: Misprint.
  find: bibérunt bibébant
  replace: 'bibérunt: bibébant'
