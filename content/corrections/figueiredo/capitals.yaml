- in: bible:Matth 5:22
  language: pt
  reason: A speech begins after this colon.
  find: raca
  replace: Raca

- in: bible:Luc 6:14
  language: pt
  reason: A name keeps its capital after a colon.
  find: simão
  replace: Simão

- in: bible:Luc 6:14
  language: pt
  reason: A name keeps its capital after a colon.
  find: filipe
  replace: Filipe

- in: bible:Ioann 21:23
  language: pt
  reason: A speech begins after this colon.
  find: ': não morre'
  replace: ': Não morre'

- in: bible:Isai 49:9
  language: pt
  reason: A speech begins after this colon.
  find: 'saí: E'
  replace: 'Saí: e'

- in: bible:Osee 14:4
  language: pt
  reason: A speech begins after this colon.
  find: 'jamais: os'
  replace: 'jamais: Os'

- in: bible:Rom 13:9
  language: pt
  reason: A speech begins after this colon.
  find: amarás
  replace: Amarás

- in: bible:1 Petr 4:11
  language: pt
  reason: Amen stands as a sentence of its own.
  find: ': amém'
  replace: . Amém

- in: bible:1 Petr 5:11
  language: pt
  reason: Amen stands as a sentence of its own.
  find: ': amém'
  replace: . Amém

- in: bible:Ephes 3:21
  language: pt
  reason: Amen stands as a sentence of its own.
  find: ': amém'
  replace: . Amém

- in: bible:Mich 7:14
  language: pt
  reason: A name keeps its capital after a colon.
  find: basã
  replace: Basã
