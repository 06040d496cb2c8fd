# Saints' names for the blanks in the prayers of the Commons.

- in: do:missa/Sancti/08-18r:Name
  language: pt
  reason: It has no name.
  modelTranslation: Agapito
- in: do:missa/Sancti/11-10o:Name
  language: pt
  reason: It has no name.
  modelTranslation: Trifão, Respício e Ninfa
- in: do:missa/Sancti/12-29r:Name
  language: pt
  reason: It has no name.
  modelTranslation: Tomás
