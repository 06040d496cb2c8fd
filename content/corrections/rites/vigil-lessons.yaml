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
  language: en
  find: 'over the water. And'
  replace: 'over the waters. And'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'his green herb, after'
  replace: 'the green herb, and such as may seed, and the fruit tree yielding fruit after'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'yieldeth seed according to its kind.'
  replace: 'yieldeth seed according to its kind, and the tree bearing fruit, each with seed of its own kind.'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'heaven. and to give'
  replace: 'heaven, and to give'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'to divide the earth, and to rule the day and the night, and '
  replace: ''
  reason: A clause is printed twice
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'living thing and moving'
  replace: 'living and moving'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'herb-bearing'
  replace: 'herb bearing'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'wonderfully restored him'
  replace: 'wonderfully redeemed him'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'hand of the Lord had'
  replace: 'hand that the Lord had'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'A vineyard was made on'
  replace: 'My beloved had a vineyard on'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'drops upon the grass'
  replace: 'snow upon the grass'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'he is just and right'
  replace: 'the Lord is just and holy'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'Israel sung'
  replace: 'Israel sang'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'Moses therefore wrote'
  replace: 'Moses wrote'
  reason: Not what the Latin says

- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: '!Profecía primera: Gn 1:1-31; 2:1-2. '
  replace: ''
  reason: The lesson is typed as a rubric
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'Aún viviendo'
  replace: 'Aun viviendo'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: '!Profecía cuarta: Dt 31:22-30. '
  replace: ''
  reason: The lesson is typed as a rubric

- in: do:missa/Tempora/Quad6-6:Proph_Isa4
  language: es
  find: 'sobre su asamblea'
  replace: 'donde es invocado'
  reason: Not what the Latin says

- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'animais, Vivendo'
  replace: 'animais, vivendo'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'que todas eram boas'
  replace: 'que todas eram muito boas'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'coluna de fogo da nuvem'
  replace: 'coluna de fogo e de nuvem,'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'em sua perseguição.'
  replace: 'em sua perseguição; e não escapou um só deles.'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'temeu Deus e acreditou em Deus'
  replace: 'temeu o Senhor e acreditou no Senhor'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'o seu nome é Jeová'
  replace: 'o seu nome é Senhor'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'se espalharam por Jerusalém'
  replace: 'restaram em Jerusalém'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'santos; bem como aqueles'
  replace: 'santos: todos aqueles'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  reason: It leaves out words that the Latin has.
  find: hierba verde, y árbol que da
  replace: hierba verde que da semilla según su género, y árbol que da
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  reason: It mistakes the sense of the Latin.
  find: toda hierba verde para alimento
  replace: para que tengan qué comer
- in: do:missa/Tempora/Quad6-6:Proph_Deut31
  language: pt
  reason: It mistakes the sense of the Latin.
  find: as suas leis são justas
  replace: todos os seus caminhos são justos
- in: do:missa/Tempora/Quad6-6:Proph_Deut31
  language: pt
  reason: It mistakes the sense of the Latin.
  find: Deus é a verdade;
  replace: Deus é fiel;
