# Misprints in the readings.

- in: do:missa/Sancti/10-02:Lectio
  language: en
  reason: A misprint.
  find: to your foe,
  replace: to your foes,
- in: do:missa/Commune/C2-1:Evangelium
  language: en
  reason: Misprint.
  find: His conduct
  replace: his conduct
- in: do:missa/Commune/C2p:Lectio
  language: en
  reason: Misprint.
  find: unexpected salvation. Saying
  replace: unexpected salvation, saying
- in: do:missa/Commune/C5:Evangelium
  language: en
  reason: Misprint.
  find: straight-way
  replace: straightway
- in: do:missa/Commune/C7a:Lectio in 2 loco
  language: en
  reason: Misprint.
  find: for her good words
  replace: for her good works
- in: do:missa/Sancti/01-31:Lectio
  language: en
  reason: Misprint.
  find: things practice
  replace: things practise
- in: do:missa/Sancti/02-02:Lectio
  language: en
  reason: Misprint.
  find: Yes. He
  replace: Yes, He
- in: do:missa/Sancti/02-11:Lectio
  language: en
  reason: Misprint.
  find: a women clothed
  replace: a woman clothed
- in: do:missa/Sancti/02-11:Lectio
  language: en
  reason: Misprint.
  find: the power of the kingdom
  replace: the power and the kingdom
- in: do:missa/Sancti/05-02:Lectio
  language: en
  reason: Misprint.
  find: we also believed, wherefore
  replace: we also believe, wherefore
- in: do:missa/Sancti/06-20:Lectio
  language: en
  reason: Misprint.
  find: Christ, Who told you
  replace: Christ, who told you
- in: do:missa/Sancti/06-20:Lectio
  language: en
  reason: Misprint.
  find: Ghost, Keep yourselves
  replace: Ghost, keep yourselves
- in: do:missa/Sancti/06-21:Evangelium
  language: en
  reason: Misprint in the punctuation.
  find: him, You shall love
  replace: him, ‘You shall love
- in: do:missa/Sancti/07-20:Lectio
  language: en
  find: ‘Here I am! If
  replace: ‘Here I am!’ If
  reason: The closing mark is missing.
- in: do:missa/Sancti/07-22:Lectio
  language: en
  reason: Misprint in the punctuation.
  find: my parent, I adjure
  replace: my parent. I adjure
- in: do:missa/Sancti/07-23:Lectio
  language: en
  reason: Misprint.
  find: you practice humility
  replace: you practise humility
- in: do:missa/Sancti/07-23:Lectio
  language: en
  reason: Misprint in the punctuation.
  find: God, resists the proud
  replace: God resists the proud
- in: do:missa/Sancti/07-25:Evangelium
  language: en
  reason: Misprint.
  find: 'In that time: came to him the mother'
  replace: At that time, there came to Jesus the mother
- in: do:missa/Sancti/07-29:Evangelium
  language: en
  reason: Misprint.
  find: Martha welcome Him
  replace: Martha welcomed Him
- in: do:missa/Sancti/07-29:Evangelium
  language: en
  reason: Misprint.
  find: is it not concern
  replace: is it no concern
- in: do:missa/Sancti/07-30:Lectio
  language: en
  reason: Misprint.
  find: distresses, In stripes
  replace: distresses, in stripes
- in: do:missa/Sancti/07-30:Lectio
  language: en
  reason: Misprint.
  find: fastings, In chastity
  replace: fastings, in chastity
- in: do:missa/Sancti/07-30:Lectio
  language: en
  reason: Misprint.
  find: unfeigned, In the word
  replace: unfeigned, in the word
- in: do:missa/Sancti/07-30:Lectio
  language: en
  reason: Misprint.
  find: left; By honour
  replace: left; by honour
- in: do:missa/Sancti/07-30:Lectio
  language: en
  reason: Misprint.
  find: known; As dying
  replace: known; as dying
- in: do:missa/Sancti/07-30:Lectio
  language: en
  reason: Misprint.
  find: killed; As sorrowful
  replace: killed; as sorrowful
- in: do:missa/Sancti/08-29:Evangelium
  language: en
  reason: Misprint.
  find: the king because
  replace: the king, because
- in: do:missa/Sancti/09-14:Evangelium
  language: en
  reason: Misprint.
  find: The son of Man
  replace: The Son of Man
- in: do:missa/Sancti/10-18:Lectio
  language: en
  reason: Misprint.
  find: sight of the church,
  replace: sight of the churches,
- in: do:missa/Sancti/11-01:Lectio
  language: en
  reason: Misprint.
  find: I John,
  replace: I, John,
- in: do:missa/Sancti/11-02m1:Lectio
  language: en
  reason: Misprint.
  find: body put on
  replace: body puts on
- in: do:missa/Sancti/12-08:Evangelium
  language: en
  reason: Misprint.
  find: the angel come
  replace: the angel had come
- in: do:missa/Tempora/093-3:Evangelium
  language: en
  reason: Misprint.
  find: gathering. He
  replace: gathering, He
- in: do:missa/Tempora/093-5:Lectio
  language: en
  reason: Misprint.
  find: green fig-tree
  replace: green fir-tree
- in: do:missa/Tempora/Adv3-3:Evangelium
  language: en
  reason: Misprint.
  find: Son of the most High; and
  replace: Son of the Most High; and
- in: do:missa/Tempora/Adv3-6:LectioL4
  language: en
  reason: Misprint in the punctuation.
  find: of Israel. My chosen
  replace: of Israel, My chosen
- in: do:missa/Tempora/Nat1-0:Evangelium
  language: en
  reason: Misprint in the punctuation.
  find: mother of Jesus were
  replace: mother of Jesus, were
- in: do:missa/Tempora/Nat1-0:Lectio
  language: en
  reason: Misprint.
  find: So that He is no
  replace: So that he is no
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: Misprint.
  find: to day is the third
  replace: today is the third
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: Misprint.
  find: constrained him; saying
  replace: constrained him, saying
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: Misprint.
  find: spoke in this way
  replace: spoke in the way
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: Misprint.
  find: staying with them, Saying
  replace: staying with them, saying
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: Misprint.
  find: sepulchre, And not finding
  replace: sepulchre, and not finding
- in: do:missa/Tempora/Pasc0-2:Lectio
  language: en
  reason: Misprint.
  find: our fathers, This same
  replace: our fathers, this same
- in: do:missa/Tempora/Pasc0-4:Evangelium
  language: en
  reason: Misprint.
  find: sepulchre, And she saw two
  replace: sepulchre, and she saw two
- in: do:missa/Tempora/Pasc0-4:Lectio
  language: en
  reason: Misprint.
  find: in this chariot, and reading
  replace: in his chariot, and reading
- in: do:missa/Tempora/Pasc0-6:Lectio
  language: en
  reason: Misprint.
  find: detractions, As newborn
  replace: detractions, as newborn
- in: do:missa/Tempora/Pasc1-0:Evangelium
  language: en
  reason: Misprint.
  find: 'to Him: my Lord and'
  replace: 'to Him: My Lord and'
- in: do:missa/Tempora/Pasc3-0r:Lectio
  language: en
  reason: Misprint.
  find: the soul, Having your
  replace: the soul, having your
- in: do:missa/Tempora/Pasc7-0:Lectio
  language: en
  reason: Misprint.
  find: with the Holy spirit
  replace: with the Holy Spirit
- in: do:missa/Tempora/Pasc7-6:Evangelium
  language: en
  reason: Misprint.
  find: because they know that He was
  replace: because they knew that He was
- in: do:missa/Tempora/Pasc7-6:LectioL4
  language: en
  reason: Misprint in the punctuation.
  find: said to Moses. Speak
  replace: 'said to Moses: Speak'
- in: do:missa/Tempora/Pent01-0a:Evangelium
  language: en
  reason: Misprint.
  find: 'In that time Jesus said to his disciples: Be'
  replace: 'At that time, Jesus said to his disciples: Be'
- in: do:missa/Tempora/Pent01-0r:Lectio
  language: en
  reason: Misprint.
  find: For Who has known
  replace: For who has known
- in: do:missa/Tempora/Pent14-0:Evangelium
  language: en
  reason: Misprint.
  find: No man serve two
  replace: No man can serve two
- in: do:missa/Tempora/Pent14-0:Lectio
  language: en
  reason: Misprint.
  find: But of the fruit
  replace: But the fruit
- in: do:missa/Tempora/Pent17-0:Evangelium
  language: en
  reason: Misprint.
  find: saying, The Lord said
  replace: saying, ‘The Lord said
- in: do:missa/Tempora/Quad2-1:Evangelium
  language: en
  reason: Misprint.
  find: about the father
  replace: about the Father
- in: do:missa/Tempora/Quad2-6:Evangelium
  language: en
  reason: Misprint.
  find: life again; he was lost, and is found. And they
  replace: life again; he was lost, and is found.’ And they
- in: do:missa/Tempora/Quad2-6:Lectio
  language: en
  reason: Misprint.
  find: Eat again of my game
  replace: Eat of my game
- in: do:missa/Tempora/Quad3-0:Evangelium
  language: en
  reason: Misprint.
  find: worse that the first
  replace: worse than the first
- in: do:missa/Tempora/Quad3-3:Lectio
  language: en
  reason: Misprint.
  find: slave, not his ox
  replace: slave, nor his ox
- in: do:missa/Tempora/Quad3-6:Lectio
  language: en
  reason: Misprint.
  find: Wickedness had come out
  replace: Wickedness has come out
- in: do:missa/Tempora/Quad4-5:Lectio
  language: en
  reason: Misprint.
  find: by this I knew that you
  replace: by this I know that you
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: en
  reason: Misprint.
  find: 'sayeth the Lord God: telleth the'
  replace: 'saith the Lord God: Tell the'
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: en
  reason: Misprint.
  find: greatness of his strength.
  replace: greatness of his strength?
- in: do:missa/Tempora/Quad6-4:Evangelium
  language: en
  reason: Misprint.
  find: in the world. He loved them
  replace: in the world, He loved them
- in: do:missa/Tempora/Quad6-4:Evangelium
  language: en
  reason: Misprint.
  find: supper was done the devil
  replace: supper was done, the devil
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
- in: do:missa/Tempora/Quadp3-4:Lectio
  language: en
  reason: Misprint.
  find: him; Thus
  replace: 'him: Thus'
- in: do:missa/Tempora/Quadp3-5:Lectio
  language: en
  reason: Misprint. Only one of its quotation marks reaches the page.
  find: ‘Here I am!’
  replace: Here I am!
