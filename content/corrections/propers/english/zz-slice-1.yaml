# Faults in the Masses from New Year to the first Sunday of Lent, and in the Commons that they use.

- in: do:missa/Tempora/Epi1-0:Graduale
  language: en
  reason: Misprint.
  find: house. O Lord!
  replace: house, O Lord!
- in: do:missa/Tempora/Epi1-0:Graduale
  language: en
  reason: The Latin has Rex.
  find: hidden God
  replace: hidden King
- in: do:missa/Tempora/Epi1-0a:Graduale
  language: en
  reason: It leaves out words that the Latin has.
  find: wondrous deeds
  replace: wondrous deeds from of old
- in: do:missa/Tempora/Epi2-0:Lectio
  language: en
  reason: It leaves out words that the Latin has.
  find: one another with honor
  replace: one another with brotherly love, outdoing one another in honor
- in: do:missa/Commune/C5b:Oratio
  language: en
  reason: Misprint.
  find: ', commend us'
  replace: ' commend us'
- in: do:missa/Commune/C5b:Secreta
  language: en
  reason: Misprint.
  find: ', prevail by'
  replace: ' prevail by'
- in: do:missa/Commune/C5:Evangelium
  language: en
  reason: Misprint.
  find: straight-way
  replace: straightway
- in: do:missa/Commune/C2a:Postcommunio
  language: en
  reason: Misprint.
  find: O our God
  replace: O Lord our God
- in: do:missa/Commune/C3a:Communio
  language: en
  reason: It follows the Bible where the missal differs.
  find: kill the body
  replace: persecute you
- in: do:missa/Commune/C2a:Introitus
  language: en
  reason: It follows the Bible where the missal differs.
  find: the king shall
  replace: the just man shall
- in: do:missa/Commune/C2a:Lectio
  language: en
  reason: It follows the Bible where the missal differs.
  find: She conducted the just, when he fled from his brother's wrath, through
  replace: The Lord conducted the just through
- in: do:missa/Commune/C2a:Lectio
  language: en
  reason: It follows the Bible where the missal differs.
  find: she stood by
  replace: he stood by
- in: do:missa/Commune/C2a:Lectio
  language: en
  reason: It follows the Bible where the missal differs.
  find: She kept him safe from his enemies, and she
  replace: He kept him safe from his enemies, and he
- in: do:missa/Commune/C2a:Lectio
  language: en
  reason: It leaves out words that the Latin has.
  find: and gave him everlasting
  replace: and the Lord our God gave him everlasting
- in: do:missa/Commune/C2-1:Evangelium
  language: en
  reason: A sentence is missing.
  find: own soul?
  replace: own soul? Or what will a man give in exchange for his soul?
- in: do:missa/Commune/C2-1:Evangelium
  language: en
  reason: Misprint.
  find: His conduct
  replace: his conduct
- in: do:missa/Commune/C2a:Offertorium
  language: en
  reason: It leaves out words that the Latin has.
  find: thy hands
  replace: thy hands, O Lord
- in: do:missa/Sancti/01-25:Oratio Pauli
  language: en
  reason: It leaves out words that the Latin has.
  find: way of example
  replace: way of his example
- in: do:missa/Commune/C4a:Graduale
  language: en
  reason: It follows the Bible where the missal differs.
  find: And he girded him about with a glorious girdle, and
  replace: 'The Lord loved him and adorned him: He'
- in: do:missa/Commune/C6:Lectio
  language: en
  reason: It leaves out words that the Latin has.
  find: for You have preserved
  replace: for You have been my helper and protector, and have preserved
- in: do:missa/Sancti/01-31:Lectio
  language: en
  reason: Misprint.
  find: things practice
  replace: things practise
- in: do:missa/Commune/C1v:Offertorium
  language: en
  reason: It leaves out words that the Latin has.
  find: thy hands
  replace: thy hands, O Lord
- in: do:missa/Sancti/02-02:Lectio
  language: en
  reason: Misprint.
  find: Yes. He
  replace: Yes, He
- in: do:missa/Commune/C11:Secreta
  language: en
  reason: It adds words that the Latin lacks.
  find: ' the Mother of Your only-begotten Son,'
  replace: ''
- in: do:missa/Sancti/02-08:Oratio
  language: en
  reason: Misprint.
  find: John, the Order
  replace: John the Order
- in: do:missa/Sancti/02-09:Oratio
  language: en
  reason: It leaves out words that the Latin has.
  find: grant that we
  replace: grant, by his intercession, that we
- in: do:missa/Commune/C6a:Graduale
  language: en
  reason: It follows the Bible where the missal differs.
  find: They shall be brought with gladness and rejoicing
  replace: her neighbours shall be brought to thee with gladness
- in: do:missa/Commune/C6:Postcommunio
  language: en
  reason: Misprint.
  find: received, aid
  replace: received aid
- in: do:missa/Sancti/02-14:Postcommunio
  language: en
  reason: It mistakes the sense of the Latin.
  find: souls and minds
  replace: minds and bodies
- in: do:missa/Tempora/Quadp1-0:Lectio
  language: en
  reason: Misprint.
  find: drink for they
  replace: drink, for they
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: en
  reason: Misprint.
  find: God knows that he was
  replace: God knows - that he was
- in: do:missa/Sancti/02-27:Tractus
  language: en
  reason: Misprint.
  find: sincerity, O Lord
  replace: sincerity. O Lord
- in: do:missa/Sancti/02-27:Evangelium
  language: en
  reason: It leaves out words that the Latin has.
  find: about them, He
  replace: about them, and laying His hands upon them, He
- in: do:missa/Commune/C6-1:Tractus
  language: en
  reason: Misprint.
  find: Come spouse
  replace: Come, spouse
- in: do:missa/Tempora/Quadp3-3:Super populum
  language: en
  reason: Misprint.
  find: graciously O
  replace: graciously, O
- in: do:missa/Tempora/Quadp3-4:Lectio
  language: en
  reason: Misprint.
  find: him; Thus
  replace: 'him: Thus'
- in: do:missa/Tempora/Quadp3-5:Oratio
  language: en
  reason: Misprint.
  find: to practice
  replace: to practise
- in: do:missa/Tempora/Quadp3-5:Graduale
  language: en
  reason: Misprint.
  find: ask the Lord
  replace: ask of the Lord
- in: do:missa/Commune/C5:Postcommunio
  language: en
  reason: Saints of both sexes share this prayer, as its Latin allows.
  find: his prayers in memory of whom
  replace: the prayers of the Saint in whose memory
- in: do:missa/Commune/C6a:Postcommunio
  language: en
  reason: Saints of both sexes share this prayer, as its Latin allows.
  find: her intercession whose
  replace: the intercession of the Saint whose
- in: do:missa/Tempora/Quadp3-5:Lectio
  language: en
  reason: Misprint. Only one of its quotation marks reaches the page.
  find: '‘Here I am!’'
  replace: Here I am!
- in: do:missa/Sancti/02-24:Oratio
  language: en
  reason: It asks for something other than the Latin does.
  find: thy Church, being upholden by his prayers,
  replace: by his intercession we
- in: do:missa/Sancti/02-24:Oratio
  language: en
  reason: It asks for something other than the Latin does.
  find: her the arms of thy most mighty protection
  replace: us the tenderness of thy mercy
