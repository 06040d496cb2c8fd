# The evening Mass of Holy Thursday.

- in: 'do:missa/Tempora/Quad6-4rm2:Maundi'
  language: la
  find: 'réliquit'
  replace: 'relíquit'
  reason: The accent is misplaced.

- in: 'do:missa/Tempora/Quad6-4rm2:Maundi'
  language: en
  find: 'answered and said to them'
  replace: 'answered and said to him'
  reason: Our Lord answers Peter alone.
- in: 'do:missa/Tempora/Quad6-4rm2:Maundi'
  language: en
  find: 'the blessed see.'
  replace: 'the blessed see'
  reason: The sentence runs on.
- in: 'do:missa/Tempora/Quad6-4rm2:Maundi'
  language: en
  find: 'assembled together.'
  replace: 'assembled together:'
  reason: The sentence runs on.

- in: 'do:missa/Tempora/Quad6-4rm2:Maundi'
  language: es
  find: 'con los bienaventurados.'
  replace: 'con los bienaventurados'
  reason: The sentence runs on.
- in: 'do:missa/Tempora/Quad6-4rm2:Maundi'
  language: es
  find: 'estamos congregados.'
  replace: 'estamos congregados:'
  reason: The sentence runs on.

- in: 'do:missa/Tempora/Quad6-4:Post Missam'
  language: pt
  find: 'os meus vestidos'
  replace: 'as minhas vestes'
  reason: In Brazil "vestidos" are dresses.
- in: 'do:missa/Tempora/Quad6-4:Post Missam'
  language: pt
  find: 'deitou água'
  replace: 'derramou água'
  reason: Brazilian usage.
- in: 'do:missa/Tempora/Quad6-4:Post Missam'
  language: pt
  find: 'Se te não lavar'
  replace: 'Se não te lavar'
  reason: Brazilian usage.
- in: 'do:missa/Tempora/Quad6-4:Post Missam'
  language: pt
  find: 'Presentemente existem três virtudes, mas'
  replace: 'Agora permanecem a fé, a esperança e a caridade, estas três virtudes; mas'
  reason: The three virtues are left unnamed.
- in: 'do:missa/Tempora/Quad6-4:Post Missam'
  language: pt
  find: 'amor ele Cristo'
  replace: 'amor de Cristo'
  reason: A misprint.
- in: 'do:missa/Tempora/Quad6-4:Post Missam'
  language: pt
  find: 'Deus esta onde'
  replace: 'Deus está onde'
  reason: An accent is missing.
- in: 'do:missa/Tempora/Quad6-4:Post Missam'
  language: pt
  find: 'com os Bem-aventurados.'
  replace: 'com os Bem-aventurados'
  reason: The sentence runs on.
- in: 'do:missa/Tempora/Quad6-4:Post Missam'
  language: pt
  find: 'Vosso rosto está na glória'
  replace: 'O vosso rosto na glória'
  reason: The Latin "Vultum tuum" is what we ask to see.

- in: 'do:horas/Tempora/Pent01-4:Hymnus Vespera'
  language: es
  find: 'tambien'
  replace: 'también'
  reason: An accent is missing.
- in: do:missa/Tempora/Quad6-4rm2:Post Missam
  language: es
  reason: It mistakes the sense of the Latin.
  find: venidera lo contará al
  replace: venidera será anunciada al
