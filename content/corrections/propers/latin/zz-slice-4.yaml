# Faults in the Masses from the Vigil of Pentecost to the Assumption.

- in: do:missa/Sancti/06-29:Introitus
  language: la
  reason: Misprint in the punctuation.
  find: Dómine; probásti me
  replace: Dómine, probásti me
- in: do:missa/Sancti/07-20:Lectio
  language: la
  reason: Misprint in the punctuation.
  find: repléveris. Oriétur
  replace: repléveris, oriétur
