# Misprints in the prayers.

- in: do:missa/Sancti/04-24:Oratio
  language: en
  reason: A misprint.
  find: God, Who didst
  replace: O God, Who didst
- in: do:missa/Tempora/Pasc2-0:Oratio
  language: en
  reason: A misprint.
  find: everlasting days
  replace: everlasting joys
- in: do:missa/Commune/C2a:Postcommunio
  language: en
  reason: Misprint.
  find: O our God
  replace: O Lord our God
- in: do:missa/Commune/C2a:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: cleanse us, we ask by
  replace: cleanse us, we ask, by
- in: do:missa/Commune/C3a:Postcommunio
  language: en
  reason: Misprint.
  find: ' what we take'
  replace: ', what we take'
- in: do:missa/Commune/C4a:Oratio
  language: en
  reason: Misprint.
  find: may also deserve now that he is
  replace: may also deserve, now that he is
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
- in: do:missa/Commune/C6:Postcommunio
  language: en
  reason: Misprint.
  find: received, aid
  replace: received aid
- in: do:missa/Commune/C8:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: Your help attain
  replace: Your help, attain
- in: do:missa/Sancti/02-08:Oratio
  language: en
  reason: Misprint.
  find: John, the Order
  replace: John the Order
- in: do:missa/Sancti/03-07:Oratio
  language: en
  reason: Misprint.
  find: to practice
  replace: to practise
- in: do:missa/Sancti/04-14:Secreta
  language: en
  reason: Misprint.
  find: offerings thy wondrous mystery
  replace: offerings, the wondrous mystery
- in: do:missa/Sancti/04-25:Commemoratio Secreta
  language: en
  reason: Misprint.
  find: O Lord that these offerings may both
  replace: O Lord, that these offerings may both
- in: do:missa/Sancti/04-28:Postcommunio
  language: en
  reason: Misprint in the punctuation.
  find: memorial, of thy
  replace: memorial of thy
- in: do:missa/Sancti/04-28:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: offered them presented
  replace: offered them, presented
- in: do:missa/Sancti/04-29:Postcommunio
  language: en
  reason: Misprint.
  find: we, the faithful people have
  replace: we, thy faithful people, have
- in: do:missa/Sancti/05-04:Oratio
  language: en
  reason: Misprint.
  find: of those Who mourn
  replace: of those who mourn
- in: do:missa/Sancti/05-05:Oratio
  language: en
  reason: Misprint.
  find: O, God, Who graciously chose
  replace: O God, Who graciously chose
- in: do:missa/Sancti/05-31:Oratio
  language: en
  reason: Misprint in the punctuation.
  find: Grant we beseech
  replace: Grant, we beseech
- in: do:missa/Sancti/06-01:Oratio
  language: en
  reason: Misprint.
  find: foregoing all worldly
  replace: forgoing all worldly
- in: do:missa/Sancti/06-09:Oratio
  language: en
  reason: Misprint in the punctuation.
  find: Grant O Lord
  replace: Grant, O Lord
- in: do:missa/Sancti/06-09:Secreta
  language: en
  reason: Misprint.
  find: thee of this feast
  replace: thee on this feast
- in: do:missa/Sancti/06-15:Oratio
  language: en
  reason: Misprint.
  find: may practice
  replace: may practise
- in: do:missa/Sancti/06-15:Oratio
  language: en
  reason: Misprint in the punctuation.
  find: Grant O Lord
  replace: Grant, O Lord
- in: do:missa/Sancti/06-15:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: the gifts, we offer
  replace: the gifts we offer
- in: do:missa/Sancti/06-30:Oratio Pauli
  language: en
  reason: Misprint in the punctuation.
  find: grant we beseech You that
  replace: grant, we beseech You, that
- in: do:missa/Sancti/07-02:Secreta
  language: en
  reason: Misprint.
  find: only-begotten Son keep us, O Lord, for He, Who was
  replace: only-begotten Son help us, O Lord, for He Who was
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
- in: do:missa/Sancti/07-30:Postcommunio
  language: en
  reason: Misprint in the punctuation.
  find: sacred rite O Lord
  replace: sacred rite, O Lord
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
- in: do:missa/Sancti/08-22cc:Oratio
  language: en
  reason: Misprint.
  find: Timothy Hippolytus
  replace: Timothy, Hippolytus
- in: do:missa/Sancti/09-21:Postcommunio
  language: en
  reason: Misprint.
  find: may by his
  replace: may, by his
- in: do:missa/Sancti/10-09:Postcommunio
  language: en
  reason: Misprint.
  find: may we strive
  replace: we may strive
- in: do:missa/Sancti/10-DU:Oratio
  language: en
  reason: Misprint.
  find: earth torn
  replace: earth, torn
- in: do:missa/Sancti/11-09:Secreta
  language: en
  reason: Misprint.
  find: help attain
  replace: help, attain
- in: do:missa/Sancti/12-02:Oratio
  language: en
  reason: Misprint in the punctuation.
  find: all dangers we
  replace: all dangers, we
- in: do:missa/Sancti/12-25m1:Postcommunio
  language: en
  reason: Misprint in the punctuation.
  find: Christ, in this sacrament may
  replace: Christ in this sacrament may
- in: do:missa/Tempora/093-6:OratioL2
  language: en
  reason: Misprint.
  find: may by Your gift,
  replace: may, by Your gift,
- in: do:missa/Tempora/Pasc0-1:Secreta
  language: en
  reason: Misprint.
  find: Accept, O Lord we beseech thee, the prayers with the sacrifices of the people
  replace: Accept, O Lord, we beseech thee, the prayers with the sacrifices of thy people
- in: do:missa/Tempora/Pasc0-5:Postcommunio
  language: en
  reason: Misprint.
  find: hast decided to quicken
  replace: hast deigned to quicken
- in: do:missa/Tempora/Pasc0-5:Secreta
  language: en
  reason: Misprint.
  find: mercy, O Lord we pray
  replace: mercy, O Lord, we pray
- in: do:missa/Tempora/Pasc0-6:Secreta
  language: en
  reason: Misprint.
  find: Grant us O Lord, we beseech thee, ever
  replace: Grant us, O Lord, we beseech thee, ever
- in: do:missa/Tempora/Pasc7-3:Secreta
  language: en
  reason: Misprint.
  find: may practice by
  replace: may practise by
- in: do:missa/Tempora/Pent01-0a:Postcommunio
  language: en
  reason: Misprint in the punctuation.
  find: Filled O Lord
  replace: Filled, O Lord
- in: do:missa/Tempora/Pent01-0a:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: Be appeased O Lord
  replace: Be appeased, O Lord
- in: do:missa/Tempora/Pent02-5:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: what we offer, may be an
  replace: what we offer may be an
- in: do:missa/Tempora/Pent23-0:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: offer You O Lord
  replace: offer You, O Lord
- in: do:missa/Tempora/Quad1-4:Super populum
  language: en
  reason: Misprint in the punctuation.
  find: Grant we beseech
  replace: Grant, we beseech
- in: do:missa/Tempora/Quad5-2:Postcommunio
  language: en
  reason: Misprint.
  find: almighty God that by constantly
  replace: almighty God, that by constantly
- in: do:missa/Tempora/Quad5-6:Super populum
  language: en
  reason: Misprint.
  find: in this life, may they advance
  replace: in this life, they may advance
- in: do:missa/Tempora/Quad6-3:Oratio
  language: en
  reason: Misprint in the punctuation.
  find: Grant we beseech thee Almighty
  replace: Grant, we beseech thee, Almighty
- in: do:missa/Tempora/Quad6-3:Secreta
  language: en
  reason: Misprint.
  find: celebrate in mystery of the Passion of thy Son,
  replace: celebrate in the mystery of the Passion of thy Son, our Lord,
- in: do:missa/Tempora/Quad6-3:Super populum
  language: en
  reason: Misprint.
  find: family on whose sake
  replace: family, for whose sake
- in: do:missa/Tempora/Quad6-3:Super populum
  language: en
  reason: Misprint.
  find: Look down we beseech thee, O Lord, on this
  replace: Look down, we beseech thee, O Lord, on this
- in: do:missa/Tempora/Quadp3-3:Super populum
  language: en
  reason: Misprint.
  find: graciously O
  replace: graciously, O
- in: do:missa/Tempora/Quadp3-5:Oratio
  language: en
  reason: Misprint.
  find: to practice
  replace: to practise
