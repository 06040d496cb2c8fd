- in: bible:1 Petr 4:13
  language: en
  reason: Misprint.
  find: rejoice that
  replace: rejoice, that
- in: bible:2 Petr 1:16
  language: en
  reason: Misprint.
  find: not by following
  replace: not, by following
- { in: bible:Iac 1:12, language: en, reason: Misprint., find: a crown, replace: the crown }
