# The Passions of Palm Sunday, Tuesday and Wednesday in Holy Week.

- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: en
  reason: A misprint.
  find: Whither will
  replace: Whether will
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: en
  reason: A misprint.
  find: An one of
  replace: And one of
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: A misprint.
  find: AND the whole
  replace: And the whole
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: en
  reason: Misprint.
  find: 'They all call:'
  replace: 'They all say:'
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: en
  reason: Words of the Latin are left out.
  find: with vinegar and gave Him to drink
  replace: with vinegar, and put it on a reed, and gave Him to drink
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: en
  reason: Misprint.
  find: to swear, saying; I know
  replace: 'to swear, saying: I know'
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: Misprint.
  find: he prayed, Saying
  replace: he prayed, saying
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: Misprint.
  find: the people, Said to
  replace: the people, said to
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: Misprint.
  find: vinegar, And saying
  replace: vinegar, and saying
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: Misprint.
  find: art condemned under the same
  replace: art under the same
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: en
  reason: Misprint.
  find: just man, The same had not consented to their counsel and doings; of
  replace: just man (the same had not consented to their counsel and doings), of
