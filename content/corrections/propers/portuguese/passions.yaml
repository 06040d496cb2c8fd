# The Passions of Palm Sunday, Tuesday and Wednesday in Holy Week.

- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: pt
  reason: A misprint.
  find: C. ouco
  replace: C. Pouco
- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: pt
  reason: A misprint.
  find: C. as Ele
  replace: C. Mas Ele
- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: pt
  reason: A misprint.
  find: C. chavam
  replace: C. Achavam
- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: pt
  reason: A misprint.
  find: sabatáni?
  replace: sabatáni?»
- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: pt
  reason: It leaves out "Ave, Rabbi".
  find: S. E osculou-O
  replace: «Salve, Mestre». E osculou-O
- in: do:missa/Tempora/Quad6-0r:Evangelium
  language: pt
  reason: A misprint.
  find: amargamente!..
  replace: amargamente!
