- in: bible:1 Reg 3:1
  language: pt
  reason: As in the Lisbon printing.
  find: O menino Samuel porém
  replace: Ora o menino Samuel
- in: bible:1 Reg 3:1
  language: pt
  reason: As in the Lisbon printing.
  find: preciosa naqueles dias, e não
  replace: naqueles dias preciosa; não
- in: bible:1 Reg 3:4
  language: pt
  reason: As in the Lisbon printing.
  find: Samuel. O qual respondendo, disse
  replace: Samuel, o qual lhe respondeu, dizendo
- in: bible:1 Reg 3:5
  language: pt
  reason: As in the Lisbon printing.
  find: E ele se retirou
  replace: Foi-se ele
- in: bible:1 Reg 3:6
  language: pt
  reason: As in the Lisbon printing.
  find: E prosseguiu o Senhor chamando
  replace: Prosseguiu o Senhor em chamar
- in: bible:1 Reg 3:6
  language: pt
  reason: As in the Lisbon printing.
  find: 'e disse:'
  replace: 'e disse-lhe:'
- in: bible:1 Reg 3:6
  language: pt
  reason: As in the Lisbon printing.
  find: 'Não te chamei, meu filho: volta'
  replace: Meu filho, eu não te chamei, volta,
- in: bible:1 Reg 3:8
  language: pt
  reason: As in the Lisbon printing.
  find: E tornou
  replace: Tornou
- in: bible:1 Reg 3:8
  language: pt
  reason: As in the Lisbon printing.
  find: O qual levantando-se
  replace: E Samuel levantando-se,
- in: bible:1 Reg 3:9
  language: pt
  reason: As in the Lisbon printing.
  find: 'menino: disse'
  replace: menino, e disse
- in: bible:1 Reg 3:10
  language: pt
  reason: As in the Lisbon printing.
  find: E veio
  replace: Veio
- in: bible:1 Thess 4:15
  language: pt
  reason: Misprint.
  find: primeiro
  replace: primeiro.
- in: bible:2 Cor 12:12
  language: pt
  reason: Old spelling.
  find: se tem visto
  replace: se têm visto
- in: bible:2 Cor 12:14
  language: pt
  reason: As in the Lisbon printing.
  find: filhos que devem
  replace: filhos os que devem
- in: bible:2 Mach 1:1
  language: pt
  reason: Misprint.
  find: AOS IRMÃOS
  replace: Aos irmãos
- { in: bible:2 Reg 24:15, language: pt, reason: Misprint., find: Betsabée, replace: Bersabeia }
- in: bible:2 Reg 24:16
  language: pt
  reason: As in the Lisbon printing.
  find: o Senhor se compadeceu
  replace: se compadeceu o Senhor
- in: bible:2 Reg 24:17
  language: pt
  reason: Misprint.
  find: povo disse
  replace: povo, disse
- in: bible:2 Reg 24:17
  language: pt
  reason: As in the Lisbon printing.
  find: eu obrei
  replace: eu sou o que obrei
- in: bible:2 Reg 24:17
  language: pt
  reason: As in the Lisbon printing.
  find: que são as
  replace: que não são senão umas
- in: bible:2 Reg 24:19
  language: pt
  reason: As in the Lisbon printing.
  find: conforme o que
  replace: conforme a palavra que
- in: bible:2 Reg 24:25
  language: pt
  reason: As in the Lisbon printing.
  find: ali Davi
  replace: ali
- in: bible:2 Reg 24:25
  language: pt
  reason: As in the Lisbon printing.
  find: e ofereceu
  replace: sobre o qual ofereceu
- in: bible:Apoc 5:11
  language: pt
  reason: Misprint.
  find: de milhares.
  replace: de milhares,
- { in: bible:Ephes 4:17, language: pt, reason: Misprint., find: sentido., replace: 'sentido,' }
- { in: bible:Ephes 4:18, language: pt, reason: Misprint., find: mesmos., replace: 'mesmos,' }
- { in: bible:Ephes 4:20, language: pt, reason: Misprint., find: Cristo., replace: 'Cristo,' }
- { in: bible:Ephes 5:26, language: pt, reason: Misprint., find: vida., replace: 'vida,' }
- { in: bible:Gen 28:11, language: pt, reason: Misprint., find: cabeca, replace: cabeça }
- in: bible:Gen 49:22
  language: pt
  reason: Old spelling.
  find: discorrerão
  replace: discorreram
- in: bible:Gen 49:24
  language: pt
  reason: Old spelling.
  find: Todo Poderoso
  replace: Todo-Poderoso
- in: bible:Gen 49:25
  language: pt
  reason: Old spelling.
  find: Todo Poderoso
  replace: Todo-Poderoso
- { in: bible:Gen 49:25, language: pt, reason: Old spelling., find: debaixo, replace: de baixo }
- in: bible:Hebr 5:7
  language: pt
  reason: As in the Lisbon printing.
  find: pelo seu humilde respeito
  replace: pela sua reverência
- { in: bible:Iac 5:7, language: pt, reason: Misprint., find: 'irmão,', replace: 'irmãos,' }
- in: bible:Iac 5:14
  language: pt
  reason: Old spelling.
  find: Presbíteros da igreja
  replace: presbíteros da Igreja
- { in: bible:Ier 42:12, language: pt, reason: Misprint., find: do vós, replace: de vós }
- in: bible:Isai 55:5
  language: pt
  reason: Misprint.
  find: conhecias? E
  replace: 'conhecias: e'
