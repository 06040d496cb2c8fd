# Faults in the Masses from Passion Week to the Sunday after the Ascension.

- in: do:missa/Tempora/Pasc0-6:Lectio
  language: la
  reason: Misprint.
  find: qui credíderit in eum, non confundátur
  replace: qui credíderit in eum, non confundétur
