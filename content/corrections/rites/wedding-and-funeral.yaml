# The wedding, and the Masses for one who has died.

- in: tf:ritual/matrimonio:2
  language: la
  reason: An older spelling.
  find: ánnulum
  replace: ánulum
- in: tf:ritual/matrimonio:5
  language: la
  reason: A misprint.
  find: ministrate
  replace: ministrátur
- in: tf:ritual/matrimonio:14
  language: la
  reason: A misprint.
  find: tártiam
  replace: tértiam
- in: tf:ritual/matrimonio:17
  language: la
  reason: The source cuts the conclusion short.
  find: regnat...
  replace: regnat Deus, per ómnia sǽcula sæculórum.
- in: tf:ritual/requiem:12
  language: la
  reason: A misprint.
  find: off érimus
  replace: offérimus
- in: tf:ritual/requiem:12
  language: la
  reason: A misprint.
  find: soci áre
  replace: sociáre
- in: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  language: la
  reason: A comma is missing.
  find: dona ei Domine
  replace: dona ei, Dómine
- in: do:horas/Appendix/Ordo Commendationis Animae:Ordo Commendationis Animae
  language: la
  reason: Two commas are missing.
  find: Subveníte Sancti Dei, occúrrite
  replace: Subveníte, Sancti Dei, occúrrite,
