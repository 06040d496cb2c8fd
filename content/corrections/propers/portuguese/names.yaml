# Saints' names for the blanks in the prayers of the Commons.

- in: do:horas/Sancti/12-13r:Name
  language: pt
  reason: It leaves out her titles.
  find: Luzia
  replace: Luzia, Virgem e Mártir,
- in: do:missa/Sancti/04-17:Name
  language: pt
  reason: It names the wrong saint.
  find: Anacleto
  replace: Aniceto
- in: do:missa/Sancti/07-24r:Name
  language: pt
  reason: It names the wrong saint.
  find: Catarina
  replace: Cristina
- in: do:missa/Sancti/09-01:Name
  language: pt
  reason: A misprint.
  find: Edídio
  replace: Egídio
- in: do:missa/Sancti/09-19:Name
  language: pt
  reason: '"Sociorum" means companions.'
  find: e Outros
  replace: e seus Companheiros
- in: do:missa/Sancti/11-10o:Name
  language: pt
  reason: It has no name.
  modelTranslation: Trifão, Respício e Ninfa
- in: do:missa/Sancti/12-29r:Name
  language: pt
  reason: It has no name.
  modelTranslation: Tomás
