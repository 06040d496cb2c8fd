# Faults in the Masses from the Assumption to mid-November.

- in: do:missa/Commune/C3a:Introitus
  language: en
  reason: Drops "Sanctórum".
  find: forth their wisdom
  replace: forth the wisdom of the Saints
- in: do:missa/Commune/C3a:Postcommunio
  language: en
  reason: Misprint.
  find: ' what we take'
  replace: ', what we take'
- in: do:missa/Commune/C9:Sequentia
  language: en
  reason: Two stanzas stand in each other’s place; this line is model-translated from the Latin beside it.
  find: When the cursed by shame oppressed
  replace: With Your sheep grant me to stand
- in: do:missa/Commune/C9:Sequentia
  language: en
  reason: Two stanzas stand in each other’s place; this line is model-translated from the Latin beside it.
  find: Enter flames at Your behest
  replace: Parted from the goats’ lost band
- in: do:missa/Commune/C9:Sequentia
  language: en
  reason: Two stanzas stand in each other’s place; this line is model-translated from the Latin beside it.
  find: Call me then to join the blessed
  replace: Placing me at Your right hand
- in: do:missa/Commune/C9:Sequentia
  language: en
  reason: Two stanzas stand in each other’s place; this line is model-translated from the Latin beside it.
  find: Place amid Your sheep accord
  replace: When the damned are put to shame
- in: do:missa/Commune/C9:Sequentia
  language: en
  reason: Two stanzas stand in each other’s place; this line is model-translated from the Latin beside it.
  find: Keep me from the tainted horde
  replace: And consigned to bitter flame
- in: do:missa/Commune/C9:Sequentia
  language: en
  reason: Two stanzas stand in each other’s place; this line is model-translated from the Latin beside it.
  find: Set me in Your sight, O Lord
  replace: With the blessed call my name
- in: do:missa/Sancti/05-08:Lectio
  language: en
  reason: Says "signified" twice.
  find: 'pass: and signified, sending'
  replace: pass, sending
- in: do:missa/Sancti/05-08:Offertorium
  language: en
  reason: Adds words that the antiphon leaves out.
  find: ' of the prayers of the saints'
  replace: ''
- in: do:missa/Sancti/05-08:Offertorium
  language: en
  reason: Drops "templi" and "in manu sua".
  find: the altar, having a golden censer;
  replace: the altar of the temple, having a golden censer in his hand;
- in: do:missa/Sancti/08-15:Postcommunio
  language: en
  reason: The petition is another prayer's.
  find: be delivered from all the evils that threaten us
  replace: be brought to the glory of the resurrection
- in: do:missa/Sancti/08-22cc:Oratio
  language: en
  reason: Misprint.
  find: Timothy Hippolytus
  replace: Timothy, Hippolytus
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
- in: do:missa/Sancti/09-15:Sequentia
  language: en
  reason: Misprint.
  find: In this awful
  replace: In His awful
- in: do:missa/Sancti/09-21:Postcommunio
  language: en
  reason: Misprint.
  find: may by his
  replace: may, by his
- in: do:missa/Sancti/10-04:Oratio
  language: en
  reason: Translates "imitatióne" twice.
  find: him by emulation of him, by
  replace: him by
- in: do:missa/Sancti/10-08:Oratio
  language: en
  reason: Drops "cæléstia".
  find: revealed secrets
  replace: revealed heavenly secrets
- in: do:missa/Sancti/10-09:Postcommunio
  language: en
  reason: Misprint.
  find: may we strive
  replace: we may strive
- in: do:missa/Sancti/10-09t:Oratio
  language: en
  reason: Drops "eórum imitatióne".
  find: You, out of love
  replace: You, after their example and out of love
- in: do:missa/Sancti/10-11:Oratio
  language: en
  reason: Drops "Verbum tuum", so that the Father takes flesh.
  find: willed to take flesh
  replace: willed that Your Word should take flesh
- in: do:missa/Sancti/10-17:Secreta
  language: en
  reason: Drops half of her name.
  find: Margaret.
  replace: Margaret Mary.
- in: do:missa/Sancti/10-18:Lectio
  language: en
  reason: Misprint.
  find: sight of the church,
  replace: sight of the churches,
- in: do:missa/Sancti/10-18:Secreta
  language: en
  reason: Drops "medélam".
  find: lead us to heavenly glory
  replace: bring us both healing and glory
- in: do:missa/Sancti/10-24:Oratio
  language: en
  reason: Drops "muniámur".
  find: and by his help
  replace: and strengthened by his help
- in: do:missa/Sancti/10-DU:Evangelium
  language: en
  reason: Mistranslates "Judǽis".
  find: to the Hebrews
  replace: to the Jews
- in: do:missa/Sancti/10-DU:Oratio
  language: en
  reason: Misprint.
  find: earth torn
  replace: earth, torn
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
- in: do:missa/Sancti/11-02m3:Postcommunio
  language: en
  reason: Prays for other souls than the Latin does.
  find: Your servants and handmaids
  replace: our brethren, kinsfolk and benefactors,
- in: do:missa/Sancti/11-02m3:Secreta
  language: en
  reason: Prays for other souls than the Latin does.
  find: all the faithful departed
  replace: our brethren, kinsfolk and benefactors
- in: do:missa/Sancti/11-09:Secreta
  language: en
  reason: Misprint.
  find: help attain
  replace: help, attain
- in: do:missa/Sancti/11-09cc:Oratio
  language: en
  reason: Mistranslates "fulcíri".
  find: to rejoice in his
  replace: to be upheld by his
- in: do:missa/Tempora/093-3:Evangelium
  language: en
  reason: Misprint.
  find: gathering. He
  replace: gathering, He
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
- in: do:missa/Tempora/093-6:OratioL2
  language: en
  reason: Misprint.
  find: may by Your gift,
  replace: may, by Your gift,
- in: do:missa/Tempora/093-6:Secreta
  language: en
  reason: Drops "oblátum".
  find: the gift in the
  replace: the gift offered in the
- in: do:missa/Tempora/Pent10-0:Introitus
  language: en
  reason: Misprint.
  find: When I call upon
  replace: When I called upon
- in: do:missa/Tempora/Pent11-0:Lectio
  language: en
  reason: Drops "ómnibus".
  find: then by the Apostles
  replace: then by all the Apostles
- in: do:missa/Tempora/Pent14-0:Lectio
  language: en
  reason: Misprint.
  find: But of the fruit
  replace: But the fruit
- in: do:missa/Tempora/Pent15-0:Lectio
  language: en
  reason: Skips from one "sows" to the next.
  find: man sows in the flesh
  replace: man sows, that he will also reap. For he who sows in the flesh
- in: do:missa/Tempora/Pent16-0:Communio
  language: en
  reason: Misprint.
  find: and gray
  replace: and grey
- in: do:missa/Tempora/Pent17-0:Evangelium
  language: en
  reason: Misprint.
  find: saying, The Lord said
  replace: saying, ‘The Lord said
