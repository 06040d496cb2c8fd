# Saints' names for the blanks in the prayers of the Commons.

- in: do:missa/Sancti/05-10:Name
  language: en
  reason: A misprint.
  find: Antonius
  replace: Antoninus
- in: do:missa/Sancti/06-19o:Name
  language: en
  reason: The names are left in Latin.
  find: Gervasii and Protasi
  replace: Gervase and Protase
- in: do:missa/Sancti/09-10:Name
  language: en
  reason: The name is left in Latin.
  find: Nicolaus
  replace: Nicholas
- in: do:missa/Sancti/11-25:Name
  language: en
  reason: The Collect and the feast's title spell her name so.
  find: Catharine
  replace: Catherine
