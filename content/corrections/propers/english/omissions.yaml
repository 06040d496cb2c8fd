# Passages that leave out words of the Missal, or add to them.

- in: do:missa/Commune/C1v:Offertorium
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: Thou hast made him a little less than the angels, thou
  replace: Thou
- in: do:missa/Commune/C2a:Graduale
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: 'For thou hast prevented him with blessings of sweetness: thou hast'
  replace: O Lord, thou hast
- in: do:missa/Commune/C2a:Offertorium
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: Thou hast made him a little less than the angels, thou
  replace: Thou
- in: do:missa/Commune/C2p:Graduale
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: 'For thou hast prevented him with blessings of sweetness: thou hast'
  replace: O Lord, thou hast
- in: do:missa/Commune/C4b:GradualeP
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: ' throughout all generations. Therefore shall people praise thee for ever; yea, for ever and ever'
  replace: ', O Lord'
- in: do:missa/Commune/C4b:Offertorium
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: 'and pull down, and to waste, '
  replace: ''
- in: do:missa/Commune/C7a:Tractus
  language: en
  reason: These words are only for a martyr.
  find: ; for the love of Whom you shed your blood
  replace: ''
- in: do:missa/Commune/Coronatio:Communio
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: ', and the gates of hell shall not prevail against it'
  replace: ''
- in: do:missa/Commune/Coronatio:Graduale
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: 'And I say to thee: That thou'
  replace: Thou
- in: do:missa/Sancti/02-02:Postcommunio
  language: en
  reason: It leaves out words of the Latin.
  find: atonement may be
  replace: atonement may, by the intercession of blessed Mary ever Virgin, be
- in: do:missa/Sancti/06-04:GradualeP
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: ; his horn shall be exalted in glory
  replace: ''
- in: do:missa/Sancti/06-09:Graduale
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: . I will shew forth thy truth with my mouth to
  replace: ', to'
- in: do:missa/Sancti/06-15:Graduale
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: ': and shall tell of thy power'
  replace: ''
- in: do:missa/Sancti/07-23:Oratio
  language: en
  reason: It leaves out words of the Latin.
  find: souls, grant
  replace: souls, Who hallowed this day by the martyrdom of Your priest, grant
- in: do:missa/Sancti/11-02m3:Oratio
  language: en
  reason: It leaves out words of the Latin.
  find: the souls of Your servants and handmaids
  replace: the brethren, kinsfolk and benefactors of our congregation
- in: do:missa/Sancti/11-09cc:Secreta
  language: en
  reason: It leaves out words of the Latin.
  find: that, through these
  replace: that, at the intercession of blessed Theodore, Your Martyr, through these
- in: do:missa/Tempora/Pasc0-5:Lectio
  language: en
  reason: It runs on past the Missal's last words. A reading ends at a break.
  find: ', swallowing down'
  replace: "\n_\nswallowing down"
- in: do:missa/Tempora/Pasc5-4:Introitus
  language: en
  reason: It has the Bible's whole verse, of which only a part is sung.
  find: This Jesus who is taken up from you into heaven, shall
  replace: He shall
- in: do:missa/Tempora/Quad1-1:Oratio
  language: en
  reason: It leaves out words of the Latin.
  find: O God, our Saviour, direct
  replace: Convert us, O God, our Saviour, and direct
- in: do:missa/Tempora/Quad1-6:LectioL4
  language: en
  reason: It leaves out words of the Latin.
  find: Raise Your hand
  replace: Have mercy on us, God of all, and look upon us, and show us the light of Your compassion; send Your fear upon the nations that have not sought You, that they may know that there is no God but You, and may tell of Your great works. Raise Your hand
