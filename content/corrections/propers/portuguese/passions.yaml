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
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Words of the Latin are left out.
  find: Pedro e os filhos de Zebedeu
  replace: Pedro e os dois filhos de Zebedeu
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Misprint.
  find: pátio dos príncipes dos sacerdotes
  replace: pátio do príncipe dos sacerdotes
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Misprint.
  find: e não me prendestes?!
  replace: e não me prendestes?!»
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Misprint.
  find: Que o sangue caia
  replace: Que o seu sangue caia
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Misprint.
  find: E, levando-O, conduziram
  replace: E, ligando-O, conduziram
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Misprint.
  find: toda a corte, desp
  replace: toda a coorte, desp
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Words of the Latin are left out.
  find: os sacerdotes com os escribas e anciãos, escarneciam
  replace: os príncipes dos sacerdotes, com os escribas e anciãos, escarneciam
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: e João, começou a angustiar-se
  replace: e João, começou a sentir pavor e a angustiar-se
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: Meu Pai, tudo Vos é
  replace: Abá, Pai, tudo Vos é
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: pt
  reason: The Latin says "King of Israel".
  find: Que Cristo, Deus de Israel
  replace: Que Cristo, Rei de Israel
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: pt
  reason: The cry is that of Jesus, not of the centurion.
  find: vendo que Jesus expirava, disse em voz alta
  replace: vendo que Jesus expirara com tal brado, disse
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: pt
  reason: Misprint.
  find: Tiago-menor
  replace: Tiago Menor
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: pt
  reason: Misprint.
  find: em Jerusalém naquele dia
  replace: em Jerusalém naqueles dias
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: pt
  reason: Misprint.
  find: a gritar ao mesmo tempo;
  replace: 'a gritar ao mesmo tempo:'
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: pt
  reason: Misprint.
  find: de povo de mulheres
  replace: de povo e de mulheres
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: pt
  reason: Misprint.
  find: até quase à hora nona
  replace: até à hora nona
