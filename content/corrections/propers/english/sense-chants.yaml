# Antiphons and chants that say more, less or other than the Latin.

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
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: en
  reason: The Latin has bread and wine.
  find: Blood and wine of our
  replace: Bread and wine of our
