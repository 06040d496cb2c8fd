# Passages where the source has another text than the Missal.

- in: do:missa/Commune/C5-1:Oratio
  language: en
  reason: It is another prayer.
  find: commemoration of Your Saints
  modelTranslation: |
    Give heed, O Lord, to the prayers that we bring You on the feast of blessed N., Your Confessor, that we, who put no trust in our own justice, may be helped by the prayers of him who was pleasing to You.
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
- in: do:missa/Sancti/06-09:Oratio
  language: en
  reason: It ends with the words of another text.
  find: et Felician, and thy truth of the Church of Saints
  replace: and Felician, and by their prayers feel the gift of thy protection
- in: do:missa/Sancti/07-30:Graduale
  language: en
  reason: It is another verse.
  find: The bodies of the Saints are buried in peace, but their name lives on and on
  replace: In God’s hand are the souls of the just, and no torment of malice shall touch them
- in: do:missa/Sancti/08-03:Introitus
  language: en
  reason: It is another verse.
  find: All thy statutes
  modelTranslation: |
    Princes sat and spoke against me, and the wicked have persecuted me: help me, O Lord my God, for Thy servant was employed in Thy justifications.
    Blessed are they whose way is undefiled, who walk in the Lord’s law.
    &Gloria
- in: do:missa/Sancti/09-14:Postcommunio
  language: en
  reason: It is another prayer.
  find: strength through Your sacrament
  modelTranslation: |
    Be with us, O Lord our God, and as You make us rejoice in honouring the holy Cross, so defend us by its unfailing help.
- in: do:missa/Sancti/09-15:Oratio
  language: en
  reason: It is the longer form that belongs to Passiontide.
  find: her piercing through and her suffering, may, by the interceding
  replace: her sorrows, may
- in: do:missa/Sancti/09-15:Oratio
  language: en
  reason: It is the longer form that belongs to Passiontide.
  find: ' glorious merits of all the saints faithfully standing by the Cross,'
  replace: ''
- in: do:missa/Tempora/Pasc3-0r:Graduale
  language: en
  reason: It is another verse.
  find: the dead, the third day
  replace: the dead, and so to enter into His glory
- in: do:missa/Tempora/Quad1-6:OratioL3
  language: en
  reason: It is another prayer.
  find: God of the universe
  use: do:missa/Tempora/Quadp1-0:Oratio
- in: do:missa/Tempora/Quad6-1:Graduale
  language: en
  reason: It has the words of the Bible, not of the Tract.
  find: 'He hath not dealt with us according to our sins: nor rewarded'
  replace: 'O Lord, deal not with us according to our sins: nor reward'
- in: do:missa/Tempora/Quad6-3:Introitus
  language: en
  reason: It has the words of the Bible, not of the antiphon.
  find: That in the name
  replace: In the name
- in: do:missa/Tempora/Quad6-3:Introitus
  language: en
  reason: It has the words of the Bible, not of the antiphon.
  find: He humbled himself, becoming
  replace: for the Lord became
- in: do:missa/Tempora/Quad6-3:Introitus
  language: en
  reason: It has the words of the Bible, not of the antiphon.
  find: . And that every tongue should confess that
  replace: ': therefore'
