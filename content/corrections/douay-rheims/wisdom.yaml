- { in: bible:Eccli 24:20, language: en, reason: Misprint., find: cinnamon., replace: 'cinnamon,' }
- { in: bible:Eccli 51:2, language: en, reason: Misprint., find: to me., replace: 'to me,' }
- { in: bible:Eccli 51:4, language: en, reason: Misprint., find: devour., replace: 'devour,' }
- { in: bible:Prov 8:24, language: en, reason: Misprint., find: conceived., replace: 'conceived,' }
- in: bible:Prov 8:29
  language: en
  reason: Misprint.
  find: be balanced
  replace: he balanced
- { in: bible:Sap 5:2, language: en, reason: Misprint., find: salvation., replace: 'salvation,' }
- { in: bible:Sap 7:14, language: en, reason: Misprint., find: gift of, replace: gifts of }
- { in: bible:Sap 7:14, language: en, reason: Misprint., find: men! which, replace: 'men: which' }
