- { in: bible:Luc 1:11, language: en, reason: Misprint., find: alter, replace: altar }
- { in: bible:Luc 1:15, language: en, reason: Misprint., find: mother’ s, replace: mother’s }
- { in: bible:Luc 1:27, language: en, reason: Misprint., find: virgin’ s, replace: virgin’s }
- in: bible:Luc 1:57
  language: en
  reason: Misprint.
  find: Elizabeth’ s
  replace: Elizabeth’s
- { in: bible:Luc 1:59, language: en, reason: Misprint., find: father’ s, replace: father’s }
- { in: bible:Luc 2:44, language: en, reason: Misprint., find: day’ s, replace: day’s }
- { in: bible:Luc 2:49, language: en, reason: Misprint., find: father’ s, replace: father’s }
- { in: bible:Luc 7:41, language: en, reason: Misprint., find: one who, replace: one }
- { in: bible:Luc 8:4, language: en, reason: Misprint., find: similitude., replace: 'similitude:' }
- { in: bible:Luc 8:5, language: en, reason: Old spelling., find: way side, replace: wayside }
- in: bible:Luc 9:6
  language: en
  reason: Old spelling.
  find: every where
  replace: everywhere
- { in: bible:Luc 10:18, language: en, reason: Misprint., find: lightening, replace: lightning }
- { in: bible:Luc 11:33, language: en, reason: Misprint., find: nore, replace: nor }
- { in: bible:Luc 11:51, language: en, reason: Misprint., find: alter, replace: altar }
- { in: bible:Luc 13:7, language: en, reason: Misprint., find: it done, replace: it down }
- { in: bible:Luc 13:9, language: en, reason: Old spelling., find: happily, replace: haply }
- { in: bible:Luc 14:23, language: en, reason: Misprint., find: the Lord, replace: the lord }
- { in: bible:Luc 14:29, language: en, reason: Misprint., find: able ti, replace: able to }
- { in: bible:Luc 16:25, language: en, reason: Misprint., find: Lazareth, replace: Lazarus }
- { in: bible:Luc 18:13, language: en, reason: Misprint., find: O god, replace: O God }
- in: bible:Luc 18:14
  language: en
  reason: Misprint.
  find: rather that
  replace: rather than
- { in: bible:Luc 18:35, language: en, reason: Old spelling., find: way side, replace: wayside }
- { in: bible:Luc 21:14, language: en, reason: Misprint., find: into your, replace: in your }
- in: bible:Luc 21:29
  language: en
  reason: Misprint.
  find: in a similitude.
  replace: 'a similitude:'
- { in: bible:Luc 22:27, language: en, reason: Misprint., find: Is it not, replace: Is not }
- { in: bible:Luc 22:66, language: en, reason: Misprint., find: cane, replace: came }
- { in: bible:Luc 23:1, language: en, reason: Misprint., find: AND, replace: And }
- { in: bible:Luc 23:6, language: en, reason: Misprint., find: Galilee?, replace: Galilee. }
- { in: bible:Luc 23:40, language: en, reason: Misprint., find: art condemned, replace: art }
- in: bible:Luc 24:18
  language: en
  reason: Misprint.
  find: stranger to
  replace: stranger in
- { in: bible:Luc 24:28, language: en, reason: Misprint., find: night, replace: nigh }
- in: bible:Luc 24:29
  language: en
  reason: Misprint.
  find: him; saying
  replace: him, saying
- { in: bible:Luc 24:32, language: en, reason: Misprint., find: this way, replace: the way }
- { in: bible:Luc 24:33, language: en, reason: Misprint., find: ' staying', replace: '' }
- in: bible:Luc 24:35
  language: en
  reason: Misprint.
  find: of the bread
  replace: of bread
- in: bible:Luc 24:41
  language: en
  reason: Misprint.
  find: you anything
  replace: you here anything
