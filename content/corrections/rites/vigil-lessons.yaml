# The four lessons of the Easter Vigil, with their canticles and collects.

- in: do:missa/Tempora/Quad6-6:Prelude
  language: la
  find: '_`'
  replace: '_'
  reason: A stray sign makes a break look like a spoken line
- in: do:missa/Tempora/Quad6-6:Prelude
  language: la
  find: 'princípio creavit'
  replace: 'princípio creávit'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6:Prelude
  language: la
  find: 'appellávit Maria'
  replace: 'appellávit Mária'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6:Prelude
  language: la
  find: 'universæque'
  replace: 'universǽque'
  reason: Wrong or missing accent

- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'áutem'
  replace: 'autem'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Fugiámus Israëlem'
  replace: 'Fugiámus Israélem'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Reversáeque'
  replace: 'Reversǽque'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'magnam. quam'
  replace: 'magnam, quam'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'littus'
  replace: 'litus'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'ascensórum'
  replace: 'ascensórem'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'exultátio'
  replace: 'exsultátio'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'circumfodit'
  replace: 'circumfódit'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Scripsit ergo Móyses'
  replace: 'Scripsit Móyses'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'scripsit Moses'
  replace: 'scripsit Móyses'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'conplévit'
  replace: 'complévit'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'excíta'
  replace: 'éxcita'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  reason: As the printed missals have it.
  find: super grámina
  replace: super gramen
