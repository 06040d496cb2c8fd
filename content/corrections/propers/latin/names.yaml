# Saints' names for the blanks in the prayers of the Commons.

- in: do:missa/Sancti/08-18r:Name
  language: la
  reason: It has no name.
  modelTranslation: Agapíti
