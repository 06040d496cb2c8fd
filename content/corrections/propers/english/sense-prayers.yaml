# Prayers that say more, less or other than the Latin.

- in: do:missa/Commune/C11:Secreta
  language: en
  reason: It adds words that the Latin lacks.
  find: ' the Mother of Your only-begotten Son,'
  replace: ''
- in: do:missa/Commune/C2a:Oratio
  language: en
  reason: A verb and the word for "nominis" are missing.
  find: through his intercession be strengthened in your love
  replace: may through his intercession be strengthened in the love of thy name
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
- in: do:missa/Sancti/01-25:Oratio Pauli
  language: en
  reason: It leaves out words that the Latin has.
  find: way of example
  replace: way of his example
- in: do:missa/Sancti/02-09:Oratio
  language: en
  reason: It leaves out words that the Latin has.
  find: grant that we
  replace: grant, by his intercession, that we
- in: do:missa/Sancti/02-14:Postcommunio
  language: en
  reason: It mistakes the sense of the Latin.
  find: souls and minds
  replace: minds and bodies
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
- in: do:missa/Sancti/06-24:Oratio
  language: en
  reason: The words for "in nativitate" are missing.
  find: celebration because of blessed John;
  replace: celebration because of the birth of blessed John,
- in: do:missa/Sancti/07-18:Secreta
  language: en
  reason: The words for "Deus Pater omnipotens" are missing.
  find: Camillus may this spotless
  replace: Camillus, O God, almighty Father, may this spotless
- in: do:missa/Sancti/07-28:Secreta
  language: en
  reason: The last clause is garbled.
  find: so that by offering them we may be strengthened by Your accepting them
  replace: and that by Your accepting them we may be given life
- in: do:missa/Sancti/08-02:Postcommunio
  language: en
  reason: The word for "præconem" is missing.
  find: faithful dispenser of this divine
  replace: faithful dispenser and herald of this divine
- in: do:missa/Sancti/08-15:Postcommunio
  language: en
  reason: The petition is another prayer's.
  find: be delivered from all the evils that threaten us
  replace: be brought to the glory of the resurrection
- in: do:missa/Sancti/09-30:Secreta
  language: en
  reason: Words of the Latin are left out.
  find: lead us to heavenly glory
  replace: bring us both healing and glory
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
- in: do:missa/Sancti/11-09cc:Oratio
  language: en
  reason: Mistranslates "fulcíri".
  find: to rejoice in his
  replace: to be upheld by his
- in: do:missa/Sancti/11-24o:Oratio
  language: en
  reason: Words of the Latin are left out.
  find: blessed Chrysogonus.
  replace: blessed Chrysogonus, Your Martyr.
- in: do:missa/Tempora/093-6:Secreta
  language: en
  reason: Drops "oblátum".
  find: the gift in the
  replace: the gift offered in the
- in: do:missa/Tempora/Quad5-6:Secreta
  language: en
  reason: The dangers are left out.
  find: and pardon all our offenses, whom
  replace: and free us from all guilt and danger, whom
- in: do:missa/Commune/C3a:Postcommunio
  language: en
  reason: The Latin has "nobis" and "Dómine".
  find: Grant, we beseech You, O almighty and merciful God
  replace: Grant us, we beseech You, O Lord
- in: do:missa/Commune/C3a:Postcommunio
  language: en
  reason: Mistranslates "pura mente capiámus".
  find: eat with pure heart
  replace: receive with a pure mind
