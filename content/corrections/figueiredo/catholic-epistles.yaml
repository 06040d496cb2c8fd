- { in: bible:1 Ioann 2:17, language: pt, reason: Misprint., find: Mundo, replace: mundo }
- { in: bible:1 Ioann 3:13, language: pt, reason: Misprint., find: Mundo, replace: mundo }
- in: bible:1 Ioann 3:15
  language: pt
  reason: Misprint.
  find: um homem homicida
  replace: um homicida
- in: bible:1 Ioann 4:11
  language: pt
  reason: Misprint.
  find: amarmo-nos
  replace: amar-nos
- { in: bible:1 Ioann 4:15, language: pt, reason: Misprint., find: é Filho, replace: é o Filho }
- in: bible:1 Ioann 4:20
  language: pt
  reason: Misprint.
  find: pois, eu amo
  replace: 'pois: Eu amo'
- in: bible:1 Ioann 5:7
  language: pt
  reason: As in the Lisbon printing.
  find: estes são todos a
  replace: estes três são uma
- in: bible:1 Ioann 5:8
  language: pt
  reason: As in the Lisbon printing.
  find: estes são
  replace: estes três são
- { in: bible:1 Petr 1:2, language: pt, reason: Old spelling., find: Padre, replace: 'Pai,' }
- { in: bible:1 Petr 1:2, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- { in: bible:1 Petr 1:2, language: pt, reason: Misprint., find: 'graça, e', replace: graça e }
- { in: bible:1 Petr 1:3, language: pt, reason: Misprint., find: mortos., replace: 'mortos,' }
- { in: bible:1 Petr 1:4, language: pt, reason: Misprint., find: Para, replace: para }
- { in: bible:1 Petr 1:4, language: pt, reason: Misprint., find: outros., replace: 'outros,' }
- { in: bible:1 Petr 1:5, language: pt, reason: Misprint., find: Que, replace: que }
- { in: bible:1 Petr 2:2, language: pt, reason: Misprint., find: Como, replace: como }
- { in: bible:1 Petr 2:2, language: pt, reason: Misprint., find: salvação., replace: 'salvação,' }
- { in: bible:1 Petr 2:3, language: pt, reason: Misprint., find: Se é, replace: se é }
- in: bible:1 Petr 2:4
  language: pt
  reason: Misprint.
  find: rejeitados
  replace: rejeitado
- { in: bible:1 Petr 2:7, language: pt, reason: Misprint., find: ângulo., replace: 'ângulo,' }
- { in: bible:1 Petr 2:8, language: pt, reason: Misprint., find: E pedra, replace: e pedra }
- { in: bible:1 Petr 2:11, language: pt, reason: Misprint., find: alma., replace: 'alma,' }
- { in: bible:1 Petr 2:12, language: pt, reason: Misprint., find: Tendo, replace: tendo }
- in: bible:1 Petr 2:12
  language: pt
  reason: As in the Lisbon printing.
  find: sua visita
  replace: visitação
- { in: bible:1 Petr 2:17, language: pt, reason: Misprint., find: Temei, replace: temei }
- { in: bible:1 Petr 3:21, language: pt, reason: Misprint., find: 'Cristo:', replace: 'Cristo,' }
- in: bible:1 Petr 3:21
  language: pt
  reason: As in the Lisbon printing.
  find: era uma figura
  replace: era figura
- { in: bible:1 Petr 3:22, language: pt, reason: Misprint., find: Que, replace: que }
- in: bible:1 Petr 4:10
  language: pt
  reason: Misprint.
  find: comunique-as
  replace: comunique-a
- in: bible:1 Petr 4:10
  language: pt
  reason: Misprint.
  find: dispenseiros
  replace: despenseiros
- { in: bible:1 Petr 4:14, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- { in: bible:1 Petr 5:2, language: pt, reason: Misprint., find: vontade., replace: 'vontade:' }
- in: bible:1 Petr 5:3
  language: pt
  reason: As in the Lisbon printing.
  find: fazendo-vos, de boa vontade, o modelo
  replace: feitos exemplares
- in: bible:1 Petr 5:3
  language: pt
  reason: As in the Lisbon printing.
  find: rebanho.
  replace: rebanho com uma virtude sincera.
- in: bible:1 Petr 5:3
  language: pt
  reason: As in the Lisbon printing.
  find: herança do Senhor
  replace: clerezia
- in: bible:1 Petr 5:5
  language: pt
  reason: The Latin has senioribus.
  find: obedecei uns aos outros
  replace: obedecei aos mais velhos
- { in: bible:1 Petr 5:8, language: pt, reason: Misprint., find: e porque o, replace: porque o }
- { in: bible:2 Petr 1:17, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:2 Petr 1:18, language: pt, reason: Misprint., find: Santo, replace: santo }
- { in: bible:Iac 1:2, language: pt, reason: Misprint., find: sucedem., replace: 'sucedem,' }
- { in: bible:Iac 1:3, language: pt, reason: Misprint., find: Sabendo, replace: sabendo }
- in: bible:Iac 1:5
  language: pt
  reason: Misprint.
  find: da sabedoria peça-a
  replace: de sabedoria, peça-a
- in: bible:Iac 1:5
  language: pt
  reason: As in the Lisbon printing.
  find: todos a dá
  replace: todos dá
- in: bible:Iac 1:13
  language: pt
  reason: Misprint.
  find: Porque Deus
  replace: porque Deus
- in: bible:Iac 1:15
  language: pt
  reason: The word is now coarse in Brazil.
  find: pare ela
  replace: dá ela à luz
- in: bible:Iac 1:19
  language: pt
  reason: Misprint.
  find: porém, tardo
  replace: porém tardo
- { in: bible:Iud 1:17, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Iud 1:18, language: pt, reason: Misprint., find: Os quais, replace: os quais }
- { in: bible:Iud 1:18, language: pt, reason: Misprint., find: as sua, replace: as suas }
- { in: bible:Iud 1:19, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- { in: bible:Iud 1:20, language: pt, reason: Misprint., find: 'Santo:', replace: 'Santo,' }
- in: bible:Iud 1:21
  language: pt
  reason: Misprint.
  find: Conservai-vos
  replace: conservai-vos
