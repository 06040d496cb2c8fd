# Faults in the Masses from the Vigil of Pentecost to the Assumption.

- in: do:missa/Sancti/06-05:GradualeP
  language: en
  reason: It gives the words of the Introit Lætare, not of this verse.
  find: Rejoice, O Jerusalem, and come together, all you who love the Lord
  replace: Rejoice with Jerusalem, and be glad in her, all you who love the Lord
- in: do:missa/Tempora/Pasc7-0:Lectio
  language: en
  reason: Misprint.
  find: with the Holy spirit
  replace: with the Holy Spirit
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
- in: do:missa/Tempora/Pasc7-3:Secreta
  language: en
  reason: Misprint.
  find: may practice by
  replace: may practise by
- in: do:missa/Tempora/Pasc7-6:LectioL4
  language: en
  reason: Misprint in the punctuation.
  find: said to Moses. Speak
  replace: 'said to Moses: Speak'
- in: do:missa/Tempora/Pent01-0r:Lectio
  language: en
  reason: Misprint.
  find: For Who has known
  replace: For who has known
- in: do:missa/Tempora/Pent01-0a:Lectio
  language: en
  reason: It has the first half of the verse, which the Epistle leaves out.
  find: 'Dearly beloved: He that loveth not, knoweth not God: for God is'
  replace: 'Dearly beloved: God is'
- in: do:missa/Tempora/Pent01-0a:Evangelium
  language: en
  reason: Misprint.
  find: 'In that time Jesus said to his disciples: Be'
  replace: 'At that time, Jesus said to his disciples: Be'
- in: do:missa/Tempora/Pent01-0a:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: Be appeased O Lord
  replace: Be appeased, O Lord
- in: do:missa/Tempora/Pent01-0a:Postcommunio
  language: en
  reason: Misprint in the punctuation.
  find: Filled O Lord
  replace: Filled, O Lord
- in: do:missa/Tempora/Pent01-0a:Offertorium
  language: en
  reason: Misprint in the punctuation.
  find: 'will I pray: O Lord.'
  replace: will I pray, O Lord.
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
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: en
  reason: The Latin has bread and wine.
  find: Blood and wine of our
  replace: Bread and wine of our
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: en
  reason: Misprint.
  find: or of life, or death attends
  replace: Or of life, or death attends
- in: do:missa/Sancti/06-24:Oratio
  language: en
  reason: The words for "in nativitate" are missing.
  find: celebration because of blessed John;
  replace: celebration because of the birth of blessed John,
- in: do:missa/Tempora/Pent02-5:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: what we offer, may be an
  replace: what we offer may be an
- in: do:missa/Sancti/07-02:Graduale
  language: en
  reason: Misprint in the punctuation.
  find: who, without spot were
  replace: who, without spot, were
- in: do:missa/Sancti/08-14:Graduale
  language: en
  reason: Misprint in the punctuation.
  find: who, without spot were
  replace: who, without spot, were
- in: do:missa/Commune/C1v:Communio
  language: en
  reason: The word for "Domine" is missing.
  find: shalt thou lay upon him.
  replace: shalt thou lay upon him, O Lord.
- in: do:missa/Sancti/07-02:Secreta
  language: en
  reason: Misprint.
  find: only-begotten Son keep us, O Lord, for He, Who was
  replace: only-begotten Son help us, O Lord, for He Who was
- in: do:missa/Sancti/07-05:Introitus
  language: en
  reason: Misprint.
  find: and of the power.
  replace: and of power.
- in: do:missa/Commune/C4-1:Lectio
  language: en
  reason: The Latin has "pro nobis".
  find: make intercession for them
  replace: make intercession for us
- in: do:missa/Sancti/10-23r:Lectio
  language: en
  reason: The Latin has "pro nobis".
  find: make intercession for them
  replace: make intercession for us
- in: do:missa/Commune/C7a:Lectio
  language: en
  reason: A clause is missing.
  find: distributes food to her household.
  replace: distributes food to her household, and a portion to her maids.
- in: do:missa/Sancti/07-12o:Oratio
  language: en
  reason: Misprint in the punctuation.
  find: Grant we beseech You, O Lord, that as we never
  replace: Grant, we beseech You, O Lord, that as we never
- in: do:missa/Sancti/07-16:Postcommunio
  language: en
  reason: Misprint.
  find: has ladened
  replace: has laden
- in: do:missa/Sancti/07-17:Lectio
  language: en
  reason: The word for "diaboli" is missing.
  find: temptation and a snare and into
  replace: temptation and the snare of the devil and into
- in: do:missa/Sancti/07-18:Secreta
  language: en
  reason: The words for "Deus Pater omnipotens" are missing.
  find: Camillus may this spotless
  replace: Camillus, O God, almighty Father, may this spotless
- in: do:missa/Sancti/07-20:Evangelium
  language: en
  reason: The words for "a iuventute mea" are missing.
  find: All these I have kept; what
  replace: All these I have kept from my youth; what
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
- in: do:missa/Sancti/07-23:Lectio
  language: en
  reason: The word for "gloria" is missing.
  find: To Him is the dominion forever
  replace: To Him is the glory and the dominion forever
- in: do:missa/Commune/C2a:Oratio
  language: en
  reason: A verb and the word for "nominis" are missing.
  find: through his intercession be strengthened in your love
  replace: may through his intercession be strengthened in the love of thy name
- in: do:missa/Sancti/07-25:Evangelium
  language: en
  reason: Misprint.
  find: 'In that time: came to him the mother'
  replace: At that time, there came to Jesus the mother
- in: do:missa/Sancti/07-28:Secreta
  language: en
  reason: The last clause is garbled.
  find: so that by offering them we may be strengthened by Your accepting them
  replace: and that by Your accepting them we may be given life
- in: do:missa/Sancti/07-30:Postcommunio
  language: en
  reason: Misprint in the punctuation.
  find: sacred rite O Lord
  replace: sacred rite, O Lord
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
- in: do:missa/Sancti/08-02:Postcommunio
  language: en
  reason: The word for "præconem" is missing.
  find: faithful dispenser of this divine
  replace: faithful dispenser and herald of this divine
- in: do:missa/Sancti/01-27:Lectio
  language: en
  reason: The words for "Sobrius esto" are missing.
  find: your ministry. As for me
  replace: your ministry. Be sober. As for me
- in: do:missa/Sancti/08-04:Lectio
  language: en
  reason: The words for "Sobrius esto" are missing.
  find: your ministry. As for me
  replace: your ministry. Be sober. As for me
- in: do:missa/Sancti/08-28:Lectio
  language: en
  reason: The words for "Sobrius esto" are missing.
  find: your ministry. As for me
  replace: your ministry. Be sober. As for me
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
- in: do:missa/Sancti/06-14:Lectio
  language: en
  reason: The words for "Sobrius esto" are missing.
  find: your ministry. As for me
  replace: your ministry. Be sober. As for me
- in: do:missa/Sancti/08-06:Lectio
  language: en
  reason: The words for "ipsum audite" are missing.
  find: I am well pleased. And this voice
  replace: I am well pleased; hear Him. And this voice
- in: do:missa/Tempora/Pent14-0:Evangelium
  language: en
  reason: Misprint.
  find: No man serve two
  replace: No man can serve two
- in: do:missa/Commune/C2a:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: cleanse us, we ask by
  replace: cleanse us, we ask, by
- in: do:missa/Sancti/08-10:Secreta
  language: en
  reason: Misprint.
  find: gifts fully offered
  replace: gifts duly offered
- in: do:missa/Sancti/08-14:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: Mother of God, recommend our
  replace: Mother of God recommend our
