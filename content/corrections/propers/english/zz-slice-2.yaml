# Faults in the Masses of Lent and Passion Week, and in the feasts that fall then.

- in: do:missa/Tempora/Adv3-3:Evangelium
  language: en
  reason: Misprint.
  find: Son of the most High; and
  replace: Son of the Most High; and
- in: do:missa/Tempora/Pasc7-6:Evangelium
  language: en
  reason: Misprint.
  find: because they know that He was
  replace: because they knew that He was
- in: do:missa/Tempora/Quad1-1:Evangelium
  language: en
  reason: The verb is dropped.
  find: also will and say
  replace: also will answer and say
- in: do:missa/Tempora/Quad1-6:LectioL3
  language: en
  reason: The petition itself is dropped.
  find: and sanctified it; that the Gentiles
  replace: 'and sanctified them: receive the sacrifice for all Your people Israel, and guard Your own portion and sanctify it; that the Gentiles'
- in: do:missa/Tempora/Quad2-4:Evangelium
  language: en
  reason: A clause is dropped.
  find: table; even the dogs
  replace: table, and no one gave him any; even the dogs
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
  reason: Two words are dropped.
  find: finds the place swept. Then
  replace: finds the place swept and decorated. Then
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
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: en
  reason: The first half of the answer is dropped.
  find: Jesus said, For you have had
  replace: Jesus said to her, You are right to say, ‘I have no husband,’ for you have had
- in: do:missa/Tempora/Quad3-6:Evangelium
  language: en
  reason: A clause is dropped.
  find: Woman, where are they? Has
  replace: Woman, where are they who accused you? Has
- in: do:missa/Tempora/Quad3-6:Lectio
  language: en
  reason: Misprint.
  find: Wickedness had come out
  replace: Wickedness has come out
- in: do:missa/Tempora/Quad4-0:Graduale
  language: en
  reason: The dweller in Jerusalem is dropped.
  find: Mount Sion, which is immovable; which forever stands.
  replace: Mount Sion; he who dwells in Jerusalem shall never be moved.
- in: do:missa/Tempora/Quad4-1:Introitus
  language: en
  reason: Misprint.
  find: by your Name save me, and by your might deliver me, O God, hear
  replace: by Your Name save me, and by Your might deliver me. O God, hear
- in: do:missa/Tempora/Quad4-5:Evangelium
  language: en
  reason: A word of Martha's confession is dropped.
  find: the Son of God, Who have come
  replace: the Son of the living God, Who have come
- in: do:missa/Tempora/Quad4-5:Evangelium
  language: en
  reason: That he was born blind is dropped.
  find: eyes of the blind, have caused
  replace: eyes of the man born blind, have caused
- in: do:missa/Tempora/Quad4-5:Evangelium
  language: en
  reason: Martha is not named.
  find: come to Mary, and had seen
  replace: come to Mary and Martha, and had seen
- in: do:missa/Tempora/Quad4-5:Lectio
  language: en
  reason: Misprint.
  find: by this I knew that you
  replace: by this I know that you
- in: do:missa/Tempora/Quad4-6:Lectio
  language: en
  reason: A clause is dropped.
  find: I help you, to restore
  replace: I help you, and I keep you and give you as a covenant to the people, to restore
- in: do:missa/Tempora/Quad5-0:Lectio
  language: en
  reason: The Latin says our conscience.
  find: cleanse your conscience from dead
  replace: cleanse our conscience from dead
- in: do:missa/Tempora/Quad5-1:Introitus
  language: en
  reason: The cue to repeat the antiphon is left in the verse.
  find: fight against me. -- Have pity on me.
  replace: fight against me.
- in: do:missa/Tempora/Quad5-2:Postcommunio
  language: en
  reason: Misprint.
  find: almighty God that by constantly
  replace: almighty God, that by constantly
