# Passages where the source has another text than the Missal.

- in: do:missa/Commune/C8:Postcommunio
  language: en
  reason: It is another prayer.
  find: all unworthy
  modelTranslation: |
    O God, Who from living and chosen stones prepare an everlasting dwelling for Your majesty, help Your people who pray to You, that as Your Church gains in earthly room she may also be enlarged by spiritual growth.
- in: do:missa/Sancti/04-25:Secreta
  language: en
  reason: It is another prayer.
  find: ever profit by
  modelTranslation: |
    As we bring You our gifts on the feast of blessed Mark, Your Evangelist, we beseech You, O Lord, that, as the preaching of the Gospel made him glorious, so his intercession may make us acceptable to You in word and in deed.
- in: do:missa/Sancti/09-14:Postcommunio
  language: en
  reason: It is another prayer.
  find: strength through Your sacrament
  modelTranslation: |
    Be with us, O Lord our God, and as You make us rejoice in honouring the holy Cross, so defend us by its unfailing help.
- in: do:missa/Tempora/Quad1-6:OratioL3
  language: en
  reason: It is another prayer.
  find: God of the universe
  use: do:missa/Tempora/Quadp1-0:Oratio
