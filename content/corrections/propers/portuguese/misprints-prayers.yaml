# Misprints in the prayers.

- in: do:missa/Sancti/01-14cc:Oratio
  language: pt
  reason: A misprint.
  find: tambe´m
  replace: também
- in: do:missa/Sancti/01-31:Oratio
  language: pt
  reason: A misprint.
  find: só Vós servir
  replace: só a Vós servir
- in: do:missa/Sancti/01-31:Secreta
  language: pt
  reason: A misprint.
  find: e sobretudo
  replace: e sobre tudo
- in: do:missa/Sancti/02-22:Postcommunio Pauli
  language: pt
  reason: A misprint.
  find: Por nós
  replace: por nós
- in: do:missa/Sancti/03-24:Secreta
  language: pt
  reason: A misprint.
  find: de B. Gabriel
  replace: do B. Gabriel
- in: do:missa/Sancti/09-01cc:Oratio
  language: pt
  reason: A misprint.
  find: Fazei-nos, Senhor, alegrar-nos
  replace: Fazei, Senhor, que nos alegremos
- in: do:missa/Sancti/10-10:Secreta
  language: pt
  reason: A misprint.
  find: santo B.
  replace: B.
- in: do:missa/Tempora/Pasc0-5:Secreta
  language: pt
  reason: A misprint.
  find: recém-nascidos
  replace: renascidos
