# Antiphons and chants that say more, less or other than the Latin.

- in: do:missa/Commune/C11:GradualeP
  language: en
  reason: Her name is left out.
  find: Hail, full of grace
  replace: Hail, Mary, full of grace
- in: do:missa/Commune/C1v:Communio
  language: en
  reason: The word for "Domine" is missing.
  find: shalt thou lay upon him.
  replace: shalt thou lay upon him, O Lord.
- in: do:missa/Commune/C1v:Offertorium
  language: en
  reason: It leaves out words that the Latin has.
  find: thy hands
  replace: thy hands, O Lord
- in: do:missa/Commune/C2a:Introitus
  language: en
  reason: It follows the Bible where the missal differs.
  find: the king shall
  replace: the just man shall
- in: do:missa/Commune/C2a:Offertorium
  language: en
  reason: It leaves out words that the Latin has.
  find: thy hands
  replace: thy hands, O Lord
- in: do:missa/Commune/C3a:Communio
  language: en
  reason: It follows the Bible where the missal differs.
  find: kill the body
  replace: persecute you
- in: do:missa/Commune/C3a:Introitus
  language: en
  reason: Drops "Sanctórum".
  find: forth their wisdom
  replace: forth the wisdom of the Saints
- in: do:missa/Commune/C4a:Graduale
  language: en
  reason: It follows the Bible where the missal differs.
  find: And he girded him about with a glorious girdle, and
  replace: 'The Lord loved him and adorned him: He'
- in: do:missa/Commune/C6a:Graduale
  language: en
  reason: It follows the Bible where the missal differs.
  find: They shall be brought with gladness and rejoicing
  replace: her neighbours shall be brought to thee with gladness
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
- in: do:missa/Sancti/04-14:Communio
  language: en
  reason: The words are not in the Latin.
  find: As to the rest, there is
  replace: There is
- in: do:missa/Sancti/04-25:Graduale
  language: en
  reason: Words of the Latin are left out.
  find: Thou hast set on his head a
  replace: Thou hast set on his head, O Lord, a
- in: do:missa/Sancti/04-28:Introitus
  language: en
  reason: The words are not in the Latin.
  find: 'And that I live now in the flesh: I live in'
  replace: I live in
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
- in: do:missa/Sancti/06-05:GradualeP
  language: en
  reason: It gives the words of the Introit Lætare, not of this verse.
  find: Rejoice, O Jerusalem, and come together, all you who love the Lord
  replace: Rejoice with Jerusalem, and be glad in her, all you who love the Lord
- in: do:missa/Sancti/06-09:Communio
  language: en
  reason: Words of the Latin are left out.
  find: chosen you; that
  replace: chosen you out of the world, that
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
- in: do:missa/Sancti/06-15:Graduale
  language: en
  reason: Words of the Latin are left out.
  find: bless thee.
  replace: bless thee, O Lord.
- in: do:missa/Sancti/08-03:Communio
  language: en
  reason: It gives the Bible's verse, not the chant's.
  find: and the Son of man standing on the right hand
  replace: and Jesus standing on the right hand of the power
- in: do:missa/Sancti/08-03:Offertorium
  language: en
  reason: Words of the Latin are left out.
  find: Stephen, a man full
  replace: Stephen the levite, full
- in: do:missa/Sancti/12-25m2:Introitus
  language: en
  reason: Words of the Latin are left out.
  find: shine upon this day
  replace: shine upon us this day
- in: do:missa/Tempora/Adv1-0:Graduale
  language: en
  reason: Words of the Latin are left out.
  find: waits for You shall
  replace: waits for You, O Lord, shall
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
- in: do:missa/Tempora/Pasc0-1:Communio
  language: en
  reason: The antiphon names him Peter.
  find: is risen indeed, and hath appeared to Simon
  replace: is risen, and hath appeared to Peter
- in: do:missa/Tempora/Pasc0-1:Introitus
  language: en
  reason: The antiphon tells of a thing done, as the verse of Exodus does not.
  find: And when the Lord shall have brought thee a land
  replace: The Lord hath brought you into a land
- in: do:missa/Tempora/Pasc0-1:Introitus
  language: en
  reason: The antiphon speaks to many.
  find: be always in thy mouth
  replace: be always in your mouth
- in: do:missa/Tempora/Pasc0-1:Offertorium
  language: en
  reason: The words are not in the Latin.
  find: Jesus, whom you seek He is not here, for he is risen
  replace: He whom you seek is risen
- in: do:missa/Tempora/Pasc0-2:Graduale
  language: en
  reason: The Latin is in the past, and says "for us".
  find: He, who hangeth on the tree
  replace: who for us hung upon the tree
- in: do:missa/Tempora/Pasc0-2:Introitus
  language: en
  reason: The antiphon speaks of many.
  find: made strong in him
  replace: made strong in them
- in: do:missa/Tempora/Pasc0-3:Graduale
  language: en
  reason: The verse names him Peter.
  find: appeared to Simon
  replace: appeared to Peter
- in: do:missa/Tempora/Pasc0-3:Offertorium
  language: en
  reason: Words of the Latin are left out.
  find: And he had opened the doors of heaven,  and had given
  replace: 'The Lord opened the doors of heaven, and rained down manna for them to eat: he gave'
- in: do:missa/Tempora/Pasc0-4:Introitus
  language: en
  reason: The words are not in the Latin.
  find: They sung to thy holy name, O Lord, and they praised
  replace: O Lord, they praised
- in: do:missa/Tempora/Pasc3-0r:Graduale
  language: en
  reason: Words of the Latin are left out.
  find: He hath sent redemption
  replace: The Lord hath sent redemption
- in: do:missa/Tempora/Pasc3-0r:Offertorium
  language: en
  reason: Words of the Latin are left out.
  find: as long as I shall be
  replace: I will sing to my God as long as I shall be
- in: do:missa/Tempora/Pasc4-0:Communio
  language: en
  reason: Words of the Latin are left out.
  find: And when he is come
  replace: When the Paraclete, the Spirit of truth, is come
- in: do:missa/Tempora/Pasc4-0:Graduale
  language: en
  reason: The words are not in the Latin.
  find: Knowing that Christ rising
  replace: Christ rising
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: en
  reason: The Latin has bread and wine.
  find: Blood and wine of our
  replace: Bread and wine of our
- in: do:missa/Tempora/Quad4-0:Graduale
  language: en
  reason: The dweller in Jerusalem is dropped.
  find: Mount Sion, which is immovable; which forever stands.
  replace: Mount Sion; he who dwells in Jerusalem shall never be moved.
- in: do:missa/Tempora/Quad5-1:Introitus
  language: en
  reason: The cue to repeat the antiphon is left in the verse.
  find: fight against me. -- Have pity on me.
  replace: fight against me.
- in: do:missa/Tempora/Quad6-1:Communio
  language: en
  reason: The antiphon reads "maligna", not "magna".
  find: speak great things against me
  replace: speak malicious things against me
- in: do:missa/Tempora/Quad6-1:Introitus
  language: en
  reason: Words of the Latin are left out.
  find: help me. O Lord, my salvation.
  replace: help me, O Lord, the strength of my salvation.
- in: do:missa/Tempora/Quad6-2:Communio
  language: en
  reason: The words are not in the Latin.
  find: O God. In the multitude of thy mercy hear me.
  replace: O God, in the multitude of thy mercy.
- in: do:missa/Tempora/Quad6-2:Introitus
  language: en
  reason: The antiphon is not the verse of Galatians that it echoes.
  find: But God forbid
  use: do:missa/Tempora/Quad6-4:Introitus
