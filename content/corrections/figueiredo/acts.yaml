- { in: bible:Act 1:1, language: pt, reason: Misprint., find: ensinar., replace: 'ensinar,' }
- { in: bible:Act 1:2, language: pt, reason: Misprint., find: Até, replace: até }
- in: bible:Act 1:2
  language: pt
  reason: As in the Lisbon printing.
  find: que ascendeu ao Céu, depois de ter dado
  replace: que, dando
- in: bible:Act 1:2
  language: pt
  reason: As in the Lisbon printing.
  find: elegeu.
  replace: elegeu, foi assunto acima.
- { in: bible:Act 1:4, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:Act 1:4, language: pt, reason: Misprint., find: na minha, replace: da minha }
- in: bible:Act 1:7
  language: pt
  reason: As in the Lisbon printing.
  find: para vós saber já os tempos;
  replace: da vossa conta saber os tempos,
- { in: bible:Act 1:7, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:Act 1:9, language: pt, reason: Misprint., find: isto;, replace: 'isto,' }
- { in: bible:Act 1:10, language: pt, reason: Misprint., find: brancas., replace: 'brancas,' }
- { in: bible:Act 1:11, language: pt, reason: Misprint., find: Os quais, replace: os quais }
- in: bible:Act 1:11
  language: pt
  reason: Misprint.
  find: de vós foi
  replace: de vós, foi
- { in: bible:Act 1:21, language: pt, reason: Misprint., find: 'Jesus:', replace: 'Jesus,' }
- { in: bible:Act 1:22, language: pt, reason: Misprint., find: Começando, replace: começando }
- in: bible:Act 1:26
  language: pt
  reason: As in the Lisbon printing.
  find: deitaram
  replace: lançaram
- { in: bible:Act 2:10, language: pt, reason: Misprint., find: Roma., replace: 'Roma,' }
- { in: bible:Act 2:11, language: pt, reason: Misprint., find: Também, replace: também }
- in: bible:Act 2:11
  language: pt
  reason: Misprint.
  find: judeus, prosélitos
  replace: judeus e prosélitos
- { in: bible:Act 2:14, language: pt, reason: Misprint., find: Pedro em, replace: 'Pedro, em' }
- { in: bible:Act 2:19, language: pt, reason: Old spelling., find: em baixo, replace: embaixo }
- { in: bible:Act 3:1, language: pt, reason: Misprint., find: da Noa, replace: de Noa }
- in: bible:Act 3:6
  language: pt
  reason: As in the Lisbon printing.
  find: isto te
  replace: isso te
- { in: bible:Act 3:13, language: pt, reason: Misprint., find: seu filho, replace: seu Filho }
- { in: bible:Act 3:13, language: pt, reason: Misprint., find: 'que, se', replace: que se }
- in: bible:Act 3:13
  language: pt
  reason: Misprint.
  find: pais glorificou
  replace: pais, glorificou
- in: bible:Act 4:10
  language: pt
  reason: Misprint.
  find: a quem Deus
  replace: a quem vós crucificastes, a quem Deus
- in: bible:Act 4:10
  language: pt
  reason: Misprint.
  find: de Nosso Senhor
  replace: de nosso Senhor
- in: bible:Act 4:11
  language: pt
  reason: As in the Lisbon printing.
  find: vós que a edificastes, e que se tornou como o vértice
  replace: vós, arquitetos, que foi posta pela primeira fundamental
- in: bible:Act 5:12
  language: pt
  reason: Misprint.
  find: milagres, e
  replace: milagres e
- in: bible:Act 5:14
  language: pt
  reason: Misprint.
  find: homens, e mulheres,
  replace: homens e mulheres
- { in: bible:Act 5:14, language: pt, reason: Misprint., find: Senhor., replace: 'Senhor,' }
- { in: bible:Act 5:15, language: pt, reason: Misprint., find: De maneira, replace: de maneira }
- { in: bible:Act 5:15, language: pt, reason: Misprint., find: alguns, replace: algum }
- { in: bible:Act 6:9, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
- in: bible:Act 7:54
  language: pt
  reason: Old spelling.
  find: dentro nos
  replace: dentro dos
- in: bible:Act 7:57
  language: pt
  reason: As in the Lisbon printing.
  find: apedrejaram
  replace: apedrejavam
- { in: bible:Act 8:26, language: pt, reason: Misprint., find: à Gaza, replace: a Gaza }
- { in: bible:Act 8:29, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- in: bible:Act 9:1
  language: pt
  reason: Misprint.
  find: sacerdotes.
  replace: sacerdotes,
- { in: bible:Act 9:2, language: pt, reason: Misprint., find: E lhe, replace: e lhe }
- { in: bible:Act 9:2, language: pt, reason: Misprint., find: Sinagogas, replace: sinagogas }
- { in: bible:Act 9:3, language: pt, reason: Misprint., find: fátivel, replace: factível }
- in: bible:Act 9:7
  language: pt
  reason: Misprint.
  find: que convém
  replace: que te convém
- in: bible:Act 9:7
  language: pt
  reason: As in the Lisbon printing.
  find: A esse
  replace: A este
- in: bible:Act 9:10
  language: pt
  reason: As in the Lisbon printing.
  find: Ele acudiu
  replace: E ele acudiu
- in: bible:Act 9:14
  language: pt
  reason: As in the Lisbon printing.
  find: prender todos
  replace: prender a todos
- { in: bible:Act 9:20, language: pt, reason: Misprint., find: Sinagogas, replace: sinagogas }
- { in: bible:Act 9:22, language: pt, reason: Misprint., find: Damasco;, replace: 'Damasco,' }
- in: bible:Act 10:34
  language: pt
  reason: Misprint.
  find: Pedro abrindo
  replace: Pedro, abrindo
- { in: bible:Act 10:38, language: pt, reason: Misprint., find: 'ele,', replace: ele. }
- { in: bible:Act 12:4, language: pt, reason: Misprint., find: Tendo-os, replace: Tendo-o }
- { in: bible:Act 12:5, language: pt, reason: Misprint., find: igreja, replace: Igreja }
- in: bible:Act 12:11
  language: pt
  reason: Misprint.
  find: Pedro entrando
  replace: Pedro, entrando
- { in: bible:Act 17:24, language: pt, reason: Misprint., find: homens., replace: 'homens,' }
- { in: bible:Act 17:25, language: pt, reason: Misprint., find: Nem, replace: nem }
- in: bible:Act 17:34
  language: pt
  reason: Misprint.
  find: areopagita
  replace: Areopagita
- { in: bible:Act 19:1, language: pt, reason: Misprint., find: Discípulos, replace: discípulos }
- { in: bible:Act 19:4, language: pt, reason: Misprint., find: 'Jesus:', replace: Jesus. }
- in: bible:Act 19:5
  language: pt
  reason: As in the Lisbon printing.
  find: Ouvindo
  replace: Ouvido
- { in: bible:Act 19:8, language: pt, reason: Misprint., find: Sinagoga, replace: sinagoga }
