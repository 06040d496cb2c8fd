# Readings that say more, less or other than the Latin.

- in: do:missa/Commune/C2-1:Evangelium
  language: en
  reason: A sentence is missing.
  find: own soul?
  replace: own soul? Or what will a man give in exchange for his soul?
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
- in: do:missa/Commune/C4-1:Lectio
  language: en
  reason: The Latin has "pro nobis".
  find: make intercession for them
  replace: make intercession for us
- in: do:missa/Commune/C6:Lectio
  language: en
  reason: It leaves out words that the Latin has.
  find: for You have preserved
  replace: for You have been my helper and protector, and have preserved
- in: do:missa/Commune/C7a:Lectio
  language: en
  reason: A clause is missing.
  find: distributes food to her household.
  replace: distributes food to her household, and a portion to her maids.
- in: do:missa/Sancti/01-27:Lectio
  language: en
  reason: The words for "Sobrius esto" are missing.
  find: your ministry. As for me
  replace: your ministry. Be sober. As for me
- in: do:missa/Sancti/02-27:Evangelium
  language: en
  reason: It leaves out words that the Latin has.
  find: about them, He
  replace: about them, and laying His hands upon them, He
- in: do:missa/Sancti/04-14:Evangelium
  language: en
  reason: The Missal's opening words are dropped.
  find: For there is nothing
  replace: 'At that time, Jesus said to his disciples: There is nothing'
- in: do:missa/Sancti/04-14:Lectio
  language: en
  reason: The Missal's opening words are dropped.
  find: For the word of the cross
  replace: 'Brethren: The word of the cross'
- in: do:missa/Sancti/05-01:Evangelium
  language: en
  reason: The "not" is left out.
  find: Do you believe that I am in the Father
  replace: Do you not believe that I am in the Father
- in: do:missa/Sancti/05-01:Evangelium
  language: en
  reason: Words of the Latin are left out.
  find: whatever you ask in My name
  replace: whatever you ask the Father in My name
- in: do:missa/Sancti/05-08:Lectio
  language: en
  reason: Says "signified" twice.
  find: 'pass: and signified, sending'
  replace: pass, sending
- in: do:missa/Sancti/06-14:Lectio
  language: en
  reason: The words for "Sobrius esto" are missing.
  find: your ministry. As for me
  replace: your ministry. Be sober. As for me
- in: do:missa/Sancti/06-15:Evangelium
  language: en
  reason: The Missal's opening words are dropped.
  find: He that heareth you
  replace: 'At that time, Jesus said to his disciples: He that heareth you'
- in: do:missa/Sancti/07-17:Lectio
  language: en
  reason: The word for "diaboli" is missing.
  find: temptation and a snare and into
  replace: temptation and the snare of the devil and into
- in: do:missa/Sancti/07-20:Evangelium
  language: en
  reason: The words for "a iuventute mea" are missing.
  find: All these I have kept; what
  replace: All these I have kept from my youth; what
- in: do:missa/Sancti/07-23:Lectio
  language: en
  reason: The word for "gloria" is missing.
  find: To Him is the dominion forever
  replace: To Him is the glory and the dominion forever
- in: do:missa/Sancti/08-03:Lectio
  language: en
  reason: The Missal's opening words are dropped.
  find: And Stephen, full
  replace: In those days, Stephen, full
- in: do:missa/Sancti/08-03:Lectio
  language: en
  reason: It ends with a sentence that the Missal does not read.
  find: Lord. And Saul was consenting to his death.
  replace: Lord.
- in: do:missa/Sancti/08-04:Lectio
  language: en
  reason: The words for "Sobrius esto" are missing.
  find: your ministry. As for me
  replace: your ministry. Be sober. As for me
- in: do:missa/Sancti/08-06:Lectio
  language: en
  reason: The words for "ipsum audite" are missing.
  find: I am well pleased. And this voice
  replace: I am well pleased; hear Him. And this voice
- in: do:missa/Sancti/08-24:Lectio
  language: en
  reason: Drops "interpretatiónes sermónum".
  find: and the speaking of various tongues.
  replace: the speaking of various tongues, and the interpretation of speeches.
- in: do:missa/Sancti/08-25:Evangelium
  language: en
  reason: Drops "et abundábit".
  find: has shall be given;
  replace: has shall be given, and he shall have abundance;
- in: do:missa/Sancti/08-28:Lectio
  language: en
  reason: The words for "Sobrius esto" are missing.
  find: your ministry. As for me
  replace: your ministry. Be sober. As for me
- in: do:missa/Sancti/10-23r:Lectio
  language: en
  reason: The Latin has "pro nobis".
  find: make intercession for them
  replace: make intercession for us
- in: do:missa/Sancti/10-DU:Evangelium
  language: en
  reason: Mistranslates "Judǽis".
  find: to the Hebrews
  replace: to the Jews
- in: do:missa/Sancti/12-04:Lectio
  language: en
  reason: The words for "Sobrius esto" are missing.
  find: your ministry. As for me
  replace: your ministry. Be sober. As for me
- in: do:missa/Sancti/12-07:Lectio
  language: en
  reason: The words for "Sobrius esto" are missing.
  find: your ministry. As for me
  replace: your ministry. Be sober. As for me
- in: do:missa/Tempora/093-3:Evangelium
  language: en
  reason: Drops "Dómine".
  find: I do believe; help
  replace: I do believe, Lord; help
- in: do:missa/Tempora/093-6:Lectio
  language: en
  reason: Drops "póntifex futurórum bonórum" and the verb.
  find: appeared once for all
  replace: appeared as high priest of the good things to come, He entered once for all
- in: do:missa/Tempora/Adv3-5:Lectio
  language: en
  reason: Words of the Latin are left out.
  find: understanding, a spirit of knowledge
  replace: understanding, a spirit of counsel and of strength, a spirit of knowledge
- in: do:missa/Tempora/Adv3-6:Evangelium
  language: en
  reason: Words of the Latin are left out.
  find: district of Abilene
  replace: district of Iturea and Trachonitis, and Lysanias tetrarch of Abilene
- in: do:missa/Tempora/Epi2-0:Lectio
  language: en
  reason: It leaves out words that the Latin has.
  find: one another with honor
  replace: one another with brotherly love, outdoing one another in honor
- in: do:missa/Tempora/Nat1-0:Evangelium
  language: en
  reason: The Latin has Israel.
  find: redemption of Jerusalem
  replace: redemption of Israel
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: en
  reason: The opening words of the Missal are left out or changed.
  find: two of them went, the same day
  replace: two of the disciples of Jesus went, the same day
- in: do:missa/Tempora/Pasc0-1:Lectio
  language: en
  reason: Words of the Latin are left out.
  find: 'said: You know the word which'
  replace: 'said: Men, brethren, you know the word which'
- in: do:missa/Tempora/Pasc0-2:Evangelium
  language: en
  reason: The words are not in the Latin.
  find: unto all nations, beginning at Jerusalem. And you are witnesses of these things.
  replace: unto all nations.
- in: do:missa/Tempora/Pasc0-2:Lectio
  language: en
  reason: The words are not in the Latin.
  find: Ye men of Israel, and you that fear God, give ear. Men
  replace: Men
- in: do:missa/Tempora/Pasc0-2:Lectio
  language: en
  reason: The lesson runs on past the end of the Latin.
  find: 'Jesus, as in the second psalm also is written:'
  replace: Jesus Christ, our Lord.
- in: do:missa/Tempora/Pasc0-2:Lectio
  language: en
  reason: The lesson runs on past the end of the Latin.
  find: ' Thou art my Son, this day have I begotten thee.'
  replace: ''
- in: do:missa/Tempora/Pasc0-4:Lectio
  language: en
  reason: Words of the Latin are left out.
  find: preached the gospel to all the cities
  replace: preached the name of the Lord Jesus Christ to all the cities
- in: do:missa/Tempora/Pasc0-5:Lectio
  language: en
  reason: The closing words of the Missal are left out.
  find: Jesus Christ. Who is on the right
  replace: Jesus Christ our Lord, who is on the right
- in: do:missa/Tempora/Pasc3-0r:Lectio
  language: en
  reason: The lesson ends with other words than the Latin.
  find: thankworthy, if for conscience towards God, a man endure sorrows, suffering wrongfully.
  replace: thankworthy, in Christ Jesus our Lord.
- in: do:missa/Tempora/Pasc7-1:Lectio
  language: en
  reason: The word for "Domini" is missing.
  find: in the Name of Jesus Christ.
  replace: in the Name of the Lord Jesus Christ.
- in: do:missa/Tempora/Pasc7-3:Lectio
  language: en
  reason: The last clause of the verse is missing.
  find: might fall on some of them.
  replace: might fall on some of them, and they might be freed from their infirmities.
- in: do:missa/Tempora/Pent01-0a:Lectio
  language: en
  reason: It has the first half of the verse, which the Epistle leaves out.
  find: 'Dearly beloved: He that loveth not, knoweth not God: for God is'
  replace: 'Dearly beloved: God is'
- in: do:missa/Tempora/Pent01-4:Lectio
  language: en
  reason: The word for "calix" is missing.
  find: This is the new covenant in My Blood
  replace: This cup is the new covenant in My Blood
- in: do:missa/Tempora/Pent01-4:Lectio
  language: en
  reason: The word for "Domini" is missing.
  find: distinguishing the Body, eats
  replace: distinguishing the Body of the Lord, eats
- in: do:missa/Tempora/Pent11-0:Lectio
  language: en
  reason: Drops "ómnibus".
  find: then by the Apostles
  replace: then by all the Apostles
- in: do:missa/Tempora/Pent15-0:Lectio
  language: en
  reason: Skips from one "sows" to the next.
  find: man sows in the flesh
  replace: man sows, that he will also reap. For he who sows in the flesh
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
- in: do:missa/Tempora/Quad2-1:Evangelium
  language: en
  reason: It does not translate "Principium, qui et loquor vobis".
  find: Why do I speak to you at all?
  replace: The beginning, Who also speak to you.
- in: do:missa/Tempora/Quad2-4:Evangelium
  language: en
  reason: A clause is dropped.
  find: table; even the dogs
  replace: table, and no one gave him any; even the dogs
- in: do:missa/Tempora/Quad3-0:Evangelium
  language: en
  reason: Two words are dropped.
  find: finds the place swept. Then
  replace: finds the place swept and decorated. Then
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
- in: do:missa/Tempora/Quad6-1:Lectio
  language: en
  reason: The opening words of the Missal are left out or changed.
  find: The Lord God hath opened my ear
  replace: 'In those days Isaias said: The Lord God hath opened my ear'
- in: do:missa/Tempora/Quad6-2:Lectio
  language: en
  reason: The opening words of the Missal are left out or changed.
  find: But thou, O Lord, hast shewn me
  replace: 'In those days Jeremias said: Thou, O Lord, hast shewn me'
- in: do:missa/Tempora/Quad6-2:Lectio
  language: en
  reason: The closing words of the Missal are left out.
  find: I have revealed my cause.
  replace: I have revealed my cause, O Lord my God.
- in: do:missa/Tempora/Quad6-3:Lectio
  language: en
  reason: The opening words of the Missal are left out or changed.
  find: Who hath believed our report
  replace: 'In those days Isaias said: Lord, who hath believed our report'
- in: do:missa/Tempora/Quad6-3:LectioL1
  language: en
  reason: The words are not in the Latin.
  find: is with Him and His work before Him
  replace: is with Him
