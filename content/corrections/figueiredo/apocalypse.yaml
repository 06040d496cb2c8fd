- { in: bible:Apoc 1:2, language: pt, reason: Misprint., find: O qual, replace: o qual }
- in: bible:Apoc 1:2
  language: pt
  reason: As in the Lisbon printing.
  find: e o testemunho
  replace: e testemunho
- { in: bible:Apoc 1:4, language: pt, reason: Misprint., find: Trono., replace: 'Trono,' }
- { in: bible:Apoc 1:5, language: pt, reason: Misprint., find: E da, replace: e da }
- { in: bible:Apoc 1:5, language: pt, reason: Misprint., find: livrou, replace: lavou }
- { in: bible:Apoc 7:3, language: pt, reason: Misprint., find: mar;, replace: 'mar,' }
- in: bible:Apoc 7:5
  language: pt
  reason: Misprint.
  find: da tribo de Gad
  replace: da Tribo de Gad
- { in: bible:Apoc 7:8, language: pt, reason: Misprint., find: 'José,', replace: José }
- { in: bible:Apoc 7:9, language: pt, reason: Misprint., find: cordeiro, replace: Cordeiro }
- in: bible:Apoc 7:10
  language: pt
  reason: Misprint.
  find: trono e ao cordeiro
  replace: trono, e ao Cordeiro
- { in: bible:Apoc 7:11, language: pt, reason: Misprint., find: Trono, replace: trono }
- { in: bible:Apoc 7:11, language: pt, reason: Misprint., find: Anciãos, replace: anciãos }
- in: bible:Apoc 7:12
  language: pt
  reason: The word now misleads in Brazil.
  find: claridade
  replace: glória
- { in: bible:Apoc 7:14, language: pt, reason: Misprint., find: 'cordeiro:', replace: Cordeiro. }
- { in: bible:Apoc 7:15, language: pt, reason: Misprint., find: Trono, replace: trono }
- in: bible:Apoc 7:16
  language: pt
  reason: Misses the Latin.
  find: nunca jamais
  replace: nunca mais
- { in: bible:Apoc 7:17, language: pt, reason: Misprint., find: cordeiro, replace: Cordeiro }
- { in: bible:Apoc 7:17, language: pt, reason: Misprint., find: Trono, replace: trono }
- in: bible:Apoc 7:17
  language: pt
  reason: Misses the Latin.
  find: guardará
  replace: regerá
- in: bible:Apoc 12:10
  language: pt
  reason: Misprint.
  find: voz do Céu
  replace: voz no Céu
- { in: bible:Apoc 14:1, language: pt, reason: Misprint., find: Sião e, replace: 'Sião, e' }
- in: bible:Apoc 14:4
  language: pt
  reason: Misprint.
  find: o cordeiro,
  replace: o Cordeiro,
- in: bible:Apoc 14:4
  language: pt
  reason: Misprint.
  find: o cordeiro.
  replace: o Cordeiro.
- { in: bible:Apoc 14:4, language: pt, reason: Misprint., find: Primícias, replace: primícias }
- in: bible:Apoc 14:13
  language: pt
  reason: Misprint.
  find: diante diz
  replace: diante, diz
- in: bible:Apoc 19:3
  language: pt
  reason: The word now misleads in Brazil.
  find: o fumo
  replace: a fumaça
- { in: bible:Apoc 19:4, language: pt, reason: Misprint., find: Amem, replace: Amém }
- { in: bible:Apoc 19:6, language: pt, reason: Misprint., find: 'Deus: o', replace: 'Deus, o' }
- in: bible:Apoc 19:7
  language: pt
  reason: Misses the Latin.
  find: está ataviada
  replace: se preparou
- in: bible:Apoc 19:8
  language: pt
  reason: Misprint.
  find: resplandescente
  replace: resplandecente
- in: bible:Apoc 19:8
  language: pt
  reason: Misses the Latin.
  find: E este linho
  replace: Porque o linho
- in: bible:Apoc 21:2
  language: pt
  reason: Misses the Latin.
  find: adornada
  replace: preparada
- in: bible:Apoc 21:3
  language: pt
  reason: Misses the Latin.
  find: no meio deles
  replace: com eles
- in: bible:Apoc 21:5
  language: pt
  reason: Misprint.
  find: trono, disse
  replace: trono disse
