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
