# Faults in the Masses from mid-November to the Christmas octave, and in some feasts of other seasons.

- in: do:missa/Tempora/Pent23-0:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: offer You O Lord
  replace: offer You, O Lord
- in: do:missa/Sancti/11-24o:Oratio
  language: en
  reason: Words of the Latin are left out.
  find: blessed Chrysogonus.
  replace: blessed Chrysogonus, Your Martyr.
- in: do:missa/Tempora/Adv1-0:Graduale
  language: en
  reason: Words of the Latin are left out.
  find: waits for You shall
  replace: waits for You, O Lord, shall
- in: do:missa/Sancti/12-08:Evangelium
  language: en
  reason: Misprint.
  find: the angel come
  replace: the angel had come
- in: do:missa/Sancti/12-08:Offertorium
  language: en
  reason: Misprint in the punctuation.
  find: Hail Mary full
  replace: Hail, Mary, full
- in: do:missa/Tempora/Adv3-6:LectioL4
  language: en
  reason: Misprint in the punctuation.
  find: of Israel. My chosen
  replace: of Israel, My chosen
- in: do:missa/Tempora/Adv3-6:Evangelium
  language: en
  reason: Words of the Latin are left out.
  find: district of Abilene
  replace: district of Iturea and Trachonitis, and Lysanias tetrarch of Abilene
- in: do:missa/Sancti/12-25m1:Postcommunio
  language: en
  reason: Misprint in the punctuation.
  find: Christ, in this sacrament may
  replace: Christ in this sacrament may
- in: do:missa/Sancti/12-25m2:Introitus
  language: en
  reason: Words of the Latin are left out.
  find: shine upon this day
  replace: shine upon us this day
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
- in: do:missa/Sancti/08-03:Offertorium
  language: en
  reason: Words of the Latin are left out.
  find: Stephen, a man full
  replace: Stephen the levite, full
- in: do:missa/Sancti/08-03:Offertorium
  language: en
  reason: Misprint in the punctuation.
  find: Ghost, And the Jews
  replace: Ghost; and the Jews
- in: do:missa/Sancti/08-03:Communio
  language: en
  reason: It gives the Bible's verse, not the chant's.
  find: and the Son of man standing on the right hand
  replace: and Jesus standing on the right hand of the power
- in: do:missa/Tempora/Nat1-0:Lectio
  language: en
  reason: Misprint.
  find: So that He is no
  replace: So that he is no
- in: do:missa/Tempora/Nat1-0:Evangelium
  language: en
  reason: Misprint in the punctuation.
  find: mother of Jesus were
  replace: mother of Jesus, were
- in: do:missa/Tempora/Nat1-0:Evangelium
  language: en
  reason: The Latin has Israel.
  find: redemption of Jerusalem
  replace: redemption of Israel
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
- in: do:missa/Sancti/03-07:Oratio
  language: en
  reason: Misprint.
  find: to practice
  replace: to practise
- in: do:missa/Sancti/06-15:Oratio
  language: en
  reason: Misprint.
  find: may practice
  replace: may practise
- in: do:missa/Tempora/Quad2-1:Evangelium
  language: en
  reason: Misprint.
  find: about the father
  replace: about the Father
- in: do:missa/Tempora/Quad2-1:Evangelium
  language: en
  reason: It does not translate "Principium, qui et loquor vobis".
  find: Why do I speak to you at all?
  replace: The beginning, Who also speak to you.
- in: do:missa/Tempora/Quad3-1:Communio
  language: en
  reason: Misprint.
  find: well being
  replace: well-being
- in: do:missa/Sancti/04-29:Postcommunio
  language: en
  reason: Misprint.
  find: we, the faithful people have
  replace: we, thy faithful people, have
- in: do:missa/Sancti/04-25:Graduale
  language: en
  reason: Words of the Latin are left out.
  find: Thou hast set on his head a
  replace: Thou hast set on his head, O Lord, a
- in: do:missa/Sancti/05-31:Oratio
  language: en
  reason: Misprint in the punctuation.
  find: Grant we beseech
  replace: Grant, we beseech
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
- in: do:missa/Sancti/06-15:Graduale
  language: en
  reason: Words of the Latin are left out.
  find: bless thee.
  replace: bless thee, O Lord.
- in: do:missa/Sancti/06-15:Evangelium
  language: en
  reason: The Missal's opening words are dropped.
  find: He that heareth you
  replace: 'At that time, Jesus said to his disciples: He that heareth you'
- in: do:missa/Sancti/06-15:Communio
  language: en
  reason: The words are not in the Latin.
  find: But the souls
  replace: The souls
- in: do:missa/Sancti/06-15:Communio
  language: en
  reason: It gives the Bible's verse, not the chant's.
  find: torment of death
  replace: torment of malice
- in: do:missa/Sancti/07-22:Lectio
  language: en
  reason: Misprint in the punctuation.
  find: my parent, I adjure
  replace: my parent. I adjure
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
- in: do:missa/Tempora/093-5:Lectio
  language: en
  reason: Misprint.
  find: green fig-tree
  replace: green fir-tree
- in: do:missa/Sancti/09-30:Secreta
  language: en
  reason: Words of the Latin are left out.
  find: lead us to heavenly glory
  replace: bring us both healing and glory
- in: do:missa/Sancti/10-28:Graduale
  language: en
  reason: Misprint.
  find: your father your
  replace: your fathers your
- in: do:missa/Commune/C8:Secreta
  language: en
  reason: Misprint in the punctuation.
  find: Your help attain
  replace: Your help, attain
- in: do:missa/Sancti/11-25:Name
  language: en
  reason: The Collect and the feast's title spell her name so.
  find: Catharine
  replace: Catherine
- in: do:missa/Sancti/12-02:Oratio
  language: en
  reason: Misprint in the punctuation.
  find: all dangers we
  replace: all dangers, we
- in: do:missa/Tempora/Adv3-5:Lectio
  language: en
  reason: Words of the Latin are left out.
  find: understanding, a spirit of knowledge
  replace: understanding, a spirit of counsel and of strength, a spirit of knowledge
- in: do:missa/Sancti/04-14:Lectio
  language: en
  reason: The Missal's opening words are dropped.
  find: For the word of the cross
  replace: 'Brethren: The word of the cross'
- in: do:missa/Sancti/04-14:Evangelium
  language: en
  reason: The Missal's opening words are dropped.
  find: For there is nothing
  replace: 'At that time, Jesus said to his disciples: There is nothing'
- in: do:missa/Sancti/04-14:Communio
  language: en
  reason: The words are not in the Latin.
  find: As to the rest, there is
  replace: There is
- in: do:missa/Sancti/04-28:Introitus
  language: en
  reason: The words are not in the Latin.
  find: 'And that I live now in the flesh: I live in'
  replace: I live in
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
- in: do:missa/Sancti/06-02:Communio
  language: en
  reason: Misprint in the punctuation.
  find: the view, of
  replace: the view of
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
- in: do:missa/Sancti/06-09:Communio
  language: en
  reason: Words of the Latin are left out.
  find: chosen you; that
  replace: chosen you out of the world, that
- in: do:missa/Sancti/06-30:Oratio Pauli
  language: en
  reason: Misprint in the punctuation.
  find: grant we beseech You that
  replace: grant, we beseech You, that
- in: do:missa/Sancti/06-21:Evangelium
  language: en
  reason: Misprint in the punctuation.
  find: him, You shall love
  replace: him, ‘You shall love
- in: do:missa/Sancti/06-05:Graduale
  language: en
  reason: Misprint.
  find: and Spirit rest
  replace: and His Spirit rest
- in: do:missa/Tempora/Quad1-4:Super populum
  language: en
  reason: Misprint in the punctuation.
  find: Grant we beseech
  replace: Grant, we beseech
- in: do:missa/Tempora/Quad6-3:Oratio
  language: en
  reason: Misprint in the punctuation.
  find: Grant we beseech thee Almighty
  replace: Grant, we beseech thee, Almighty
