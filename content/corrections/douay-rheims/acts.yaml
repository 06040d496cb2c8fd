- in: bible:Act 8:28
  language: en
  reason: Misprint.
  find: this chariot
  replace: his chariot
- { in: bible:Act 9:11, language: en, reason: Misprint., find: Stait, replace: Straight }
- { in: bible:Act 17:27, language: en, reason: Misprint., find: happily, replace: haply }
- in: bible:Act 17:30
  language: en
  reason: Old spelling.
  find: every where
  replace: everywhere
