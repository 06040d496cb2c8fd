- { in: bible:2 Esdr 8:1, language: en, reason: Misprint., find: one mall, replace: one man }
- { in: bible:2 Mach 1:24, language: en, reason: Misprint., find: goad, replace: good }
- in: bible:3 Reg 17:20
  language: en
  reason: Misprint.
  find: a so maintained
  replace: a sort maintained
- { in: bible:4 Reg 4:25, language: en, reason: Misprint., find: mall of, replace: man of }
- { in: bible:4 Reg 4:27, language: en, reason: Misprint., find: alone for, replace: 'alone, for' }
- { in: bible:4 Reg 5:4, language: en, reason: Misprint., find: tile girl, replace: the girl }
- { in: bible:4 Reg 5:5, language: en, reason: Misprint., find: sad to, replace: said to }
- in: bible:4 Reg 5:5
  language: en
  reason: Misprint.
  find: tell changes
  replace: ten changes
- { in: bible:4 Reg 5:9, language: en, reason: Misprint., find: Iris, replace: his }
- in: bible:4 Reg 5:10
  language: en
  reason: Misprint.
  find: thee shalt
  replace: thou shalt
- { in: bible:4 Reg 5:11, language: en, reason: Misprint., find: hare come, replace: have come }
- in: bible:4 Reg 5:11
  language: en
  reason: Misprint.
  find: hare invoked
  replace: have invoked
- { in: bible:4 Reg 5:13, language: en, reason: Misprint., find: shalt he, replace: shalt be }
- { in: bible:4 Reg 5:15, language: en, reason: Misprint., find: be came, replace: he came }
- { in: bible:Deut 26:2, language: en, reason: Misprint., find: then? in, replace: them in }
- { in: bible:Deut 26:10, language: en, reason: Misprint., find: the ford, replace: the Lord }
- in: bible:Deut 31:25
  language: en
  reason: Misprint.
  find: Lord. saying
  replace: Lord, saying
- in: bible:Deut 31:27
  language: en
  reason: Misprint.
  find: neck, While
  replace: neck. While
- { in: bible:Exod 14:26, language: en, reason: Misprint., find: they hand, replace: thy hand }
- { in: bible:Exod 32:9, language: en, reason: Misprint., find: See that, replace: I see that }
- { in: bible:Exod 32:13, language: en, reason: Misprint., find: you seed, replace: your seed }
- { in: bible:Gen 1:9, language: en, reason: Misprint., find: said;, replace: 'said:' }
- in: bible:Gen 1:11
  language: en
  reason: Misprint.
  find: let the earth
  replace: Let the earth
- in: bible:Gen 1:20
  language: en
  reason: Misprint.
  find: let the waters
  replace: Let the waters
- { in: bible:Gen 27:22, language: en, reason: Misprint., find: 'hands, are', replace: hands are }
- { in: bible:Gen 37:12, language: en, reason: Misprint., find: Sechem, replace: Sichem }
- { in: bible:Levit 23:11, language: en, reason: Misprint., find: the shed, replace: the sheaf }
- { in: bible:Levit 23:15, language: en, reason: Misprint., find: weeks., replace: 'weeks,' }
- { in: bible:Levit 23:16, language: en, reason: Misprint., find: marrow, replace: morrow }
- { in: bible:Levit 23:16, language: en, reason: Misprint., find: Lord., replace: 'Lord,' }
- { in: bible:Levit 23:17, language: en, reason: Misprint., find: leaves, replace: loaves }
- { in: bible:Levit 23:32, language: en, reason: Misprint., find: shell, replace: shall }
- { in: bible:Levit 26:3, language: en, reason: Misprint., find: rein, replace: rain }
- { in: bible:Levit 26:9, language: en, reason: Misprint., find: shell, replace: shall }
- { in: bible:Num 20:11, language: en, reason: Misprint., find: 'drank,', replace: drank. }
