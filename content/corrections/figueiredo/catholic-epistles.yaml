- { in: bible:1 Ioann 2:17, language: pt, reason: Misprint., find: Mundo, replace: mundo }
- in: bible:1 Ioann 3:11
  language: pt
  reason: Misses the Latin.
  find: doutrina
  replace: mensagem
- { in: bible:1 Ioann 3:12, language: pt, reason: A gloss., find: era filho do, replace: era do }
- { in: bible:1 Ioann 3:13, language: pt, reason: Misprint., find: Mundo, replace: mundo }
- in: bible:1 Ioann 3:15
  language: pt
  reason: Misprint.
  find: um homem homicida
  replace: um homicida
- in: bible:1 Ioann 3:17
  language: pt
  reason: Misses the Latin.
  find: como está
  replace: como permanece
- in: bible:1 Ioann 4:10
  language: pt
  reason: A gloss.
  find: vítima de propiciação
  replace: propiciação
- in: bible:1 Ioann 4:11
  language: pt
  reason: Misprint.
  find: amarmo-nos
  replace: amar-nos
- in: bible:1 Ioann 4:13
  language: pt
  reason: Misses the Latin.
  find: estamos
  replace: permanecemos
- in: bible:1 Ioann 4:13
  language: pt
  reason: Misses the Latin.
  find: feito participantes
  replace: dado
- { in: bible:1 Ioann 4:15, language: pt, reason: Misprint., find: é Filho, replace: é o Filho }
- { in: bible:1 Ioann 4:15, language: pt, reason: A gloss., find: aquele pois, replace: aquele }
- in: bible:1 Ioann 4:16
  language: pt
  reason: A gloss.
  find: e assim aquele
  replace: e aquele
- in: bible:1 Ioann 4:17
  language: pt
  reason: Misses the Latin.
  find: Por isso
  replace: Nisto
- in: bible:1 Ioann 4:20
  language: pt
  reason: A gloss.
  find: disser pois, eu amo
  replace: 'disser: Eu amo'
- in: bible:1 Ioann 4:20
  language: pt
  reason: The word now misleads in Brazil.
  find: aborrecer
  replace: odiar
- in: bible:1 Ioann 5:4
  language: pt
  reason: Misses the Latin.
  find: todo o que
  replace: tudo o que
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
- in: bible:1 Petr 1:2
  language: pt
  reason: A gloss.
  find: prestarem obediência a Deus, e terem parte na
  replace: a obediência e a
- { in: bible:1 Petr 1:2, language: pt, reason: A gloss., find: receberem a, replace: a }
- { in: bible:1 Petr 1:3, language: pt, reason: Misprint., find: mortos., replace: 'mortos,' }
- { in: bible:1 Petr 1:4, language: pt, reason: Misprint., find: Para, replace: para }
- { in: bible:1 Petr 1:4, language: pt, reason: Misprint., find: outros., replace: 'outros,' }
- { in: bible:1 Petr 1:5, language: pt, reason: Misprint., find: Que, replace: que }
- in: bible:1 Petr 1:5
  language: pt
  reason: The word now misleads in Brazil.
  find: aparelhada
  replace: preparada
- { in: bible:1 Petr 2:2, language: pt, reason: Misprint., find: Como, replace: como }
- { in: bible:1 Petr 2:2, language: pt, reason: Misprint., find: salvação., replace: 'salvação,' }
- { in: bible:1 Petr 2:3, language: pt, reason: Misprint., find: Se é, replace: se é }
- in: bible:1 Petr 2:3
  language: pt
  reason: The word now misleads in Brazil.
  find: gostado
  replace: provado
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
- in: bible:1 Petr 2:12
  language: pt
  reason: Misses the Latin.
  find: assim como agora
  replace: naquilo em que
- { in: bible:1 Petr 2:17, language: pt, reason: Misprint., find: Temei, replace: temei }
- in: bible:1 Petr 2:18
  language: pt
  reason: The word now misleads in Brazil.
  find: dura condição
  replace: gênio difícil
- in: bible:1 Petr 3:8
  language: pt
  reason: The word now misleads in Brazil.
  find: amadores
  replace: amantes
- in: bible:1 Petr 3:9
  language: pt
  reason: Broken grammar.
  find: bendizei-os
  replace: bendizei
- in: bible:1 Petr 3:14
  language: pt
  reason: Misses the Latin.
  find: Portanto
  replace: Mas
- { in: bible:1 Petr 3:15, language: pt, reason: A gloss., find: Senhor nosso, replace: Senhor }
- in: bible:1 Petr 3:18
  language: pt
  reason: Misses the Latin.
  find: ressuscitado pelo
  replace: vivificado no
- in: bible:1 Petr 3:20
  language: pt
  reason: Misses the Latin.
  find: somente oito se salvaram no meio da
  replace: oito almas, se salvaram pela
- { in: bible:1 Petr 3:21, language: pt, reason: Misprint., find: 'Cristo:', replace: 'Cristo,' }
- in: bible:1 Petr 3:21
  language: pt
  reason: As in the Lisbon printing.
  find: era uma figura
  replace: era figura
- in: bible:1 Petr 3:21
  language: pt
  reason: Misses the Latin.
  find: promessa
  replace: petição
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
- in: bible:1 Petr 4:10
  language: pt
  reason: Misses the Latin.
  find: das diferentes graças que Deus dá
  replace: da multiforme graça de Deus
- in: bible:1 Petr 4:13
  language: pt
  reason: The word now misleads in Brazil.
  find: das penalidades
  replace: dos sofrimentos
- in: bible:1 Petr 4:13
  language: pt
  reason: The word now misleads in Brazil.
  find: folgai
  replace: alegrai-vos
- in: bible:1 Petr 4:13
  language: pt
  reason: The word now misleads in Brazil.
  find: folgueis
  replace: vos alegreis
- { in: bible:1 Petr 4:14, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- in: bible:1 Petr 4:17
  language: pt
  reason: The word now misleads in Brazil.
  find: paradeiro
  replace: fim
- in: bible:1 Petr 4:19
  language: pt
  reason: The word now misleads in Brazil.
  find: Assim que
  replace: Por isso
- { in: bible:1 Petr 5:2, language: pt, reason: Misprint., find: vontade., replace: 'vontade:' }
- in: bible:1 Petr 5:3
  language: pt
  reason: Misses the Latin.
  find: herança do Senhor
  replace: herança
- in: bible:1 Petr 5:3
  language: pt
  reason: The word now misleads in Brazil.
  find: fazendo-vos, de boa vontade, o modelo
  replace: feitos modelos
- in: bible:1 Petr 5:3
  language: pt
  reason: Misses the Latin.
  find: rebanho.
  replace: rebanho, de coração.
- in: bible:1 Petr 5:5
  language: pt
  reason: The Latin has senioribus.
  find: obedecei uns aos outros
  replace: obedecei aos mais velhos
- { in: bible:1 Petr 5:5, language: pt, reason: A gloss., find: a sua graça, replace: a graça }
- in: bible:1 Petr 5:6
  language: pt
  reason: A gloss.
  find: da sua visita
  replace: da visitação
- { in: bible:1 Petr 5:8, language: pt, reason: Misprint., find: e porque o, replace: porque o }
- { in: bible:1 Petr 5:9, language: pt, reason: A gloss., find: espalhados pelo, replace: no }
- { in: bible:2 Petr 1:17, language: pt, reason: Old spelling., find: Padre, replace: Pai }
- { in: bible:2 Petr 1:18, language: pt, reason: Misprint., find: Santo, replace: santo }
- in: bible:2 Petr 1:19
  language: pt
  reason: Misses the Latin.
  find: tocha
  replace: candeia
- { in: bible:Iac 1:2, language: pt, reason: Misprint., find: sucedem., replace: 'sucedem,' }
- in: bible:Iac 1:2
  language: pt
  reason: Misses the Latin.
  find: tribulações
  replace: tentações
- { in: bible:Iac 1:3, language: pt, reason: Misprint., find: Sabendo, replace: sabendo }
- { in: bible:Iac 1:4, language: pt, reason: Misses the Latin., find: deve ser, replace: é }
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
- { in: bible:Iac 1:6, language: pt, reason: A gloss., find: pela violência do, replace: pelo }
- in: bible:Iac 1:7
  language: pt
  reason: The word now misleads in Brazil.
  find: cuide
  replace: pense
- in: bible:Iac 1:9
  language: pt
  reason: Misses the Latin.
  find: Aquele porém de nossos irmãos, que é duma condição baixa,
  replace: Porém o irmão humilde
- in: bible:Iac 1:10
  language: pt
  reason: The word now misleads in Brazil.
  find: baixeza
  replace: humilhação
- in: bible:Iac 1:12
  language: pt
  reason: A gloss.
  find: sofre com paciência
  replace: suporta
- in: bible:Iac 1:13
  language: pt
  reason: Misprint.
  find: Porque Deus
  replace: porque Deus
- in: bible:Iac 1:14
  language: pt
  reason: The word now misleads in Brazil.
  find: abstrai
  replace: arrasta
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
- in: bible:Iac 1:19
  language: pt
  reason: Misses the Latin.
  find: Assim cada um de vós
  replace: Mas todo o homem
- in: bible:Iac 1:22
  language: pt
  reason: The word now misleads in Brazil.
  find: ouvidores
  replace: ouvintes
- in: bible:Iac 1:26
  language: pt
  reason: The word now misleads in Brazil.
  find: cuida
  replace: pensa
- { in: bible:Iac 1:27, language: pt, reason: A gloss., find: e nosso Pai, replace: e Pai }
- in: bible:Iac 1:27
  language: pt
  reason: Misses the Latin.
  find: isento da corrupção
  replace: sem mácula
- { in: bible:Iud 1:17, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Iud 1:18, language: pt, reason: Misprint., find: Os quais, replace: os quais }
- { in: bible:Iud 1:18, language: pt, reason: Misprint., find: as sua, replace: as suas }
- in: bible:Iud 1:18
  language: pt
  reason: Misses the Latin.
  find: viriam impostores, que andariam
  replace: viriam escarnecedores, que andariam
- in: bible:Iud 1:18
  language: pt
  reason: A gloss.
  find: todas cheias de impiedade
  replace: em impiedades
- { in: bible:Iud 1:19, language: pt, reason: Misprint., find: espírito, replace: Espírito }
- { in: bible:Iud 1:20, language: pt, reason: Misprint., find: 'Santo:', replace: 'Santo,' }
- in: bible:Iud 1:21
  language: pt
  reason: Misprint.
  find: Conservai-vos
  replace: conservai-vos
