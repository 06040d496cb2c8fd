# The Ordinary of the Mass, from the offering of the host to the Orate, fratres.

- in: 'do:missa/Ordo/Ordo:19'
  language: es
  find: omnipotente Dios
  replace: omnipotente y eterno Dios
  reason: It leaves out "aeterne".
- in: 'do:missa/Ordo/Ordo:19'
  language: es
  find: indigno sacerdote
  replace: indigno siervo
  reason: The Latin is "famulus".
- in: 'do:missa/Ordo/Ordo:19'
  language: pt
  find: os cristãos
  replace: os fiéis cristãos
  reason: It leaves out "fidelibus".

- in: 'do:missa/Ordo/Ordo:20'
  language: en
  find: O God, who
  replace: O God, + who
  reason: The sign of the cross is missing.
- in: 'do:missa/Ordo/Ordo:20'
  language: es
  find: Oh Dios, que
  replace: Oh Dios, + que
  reason: The sign of the cross is missing.
- in: 'do:missa/Ordo/Ordo:20'
  language: es
  find: reformado por el
  replace: 'reformado: por el'
  reason: The mystery belongs to the petition that follows.

- in: 'do:missa/Ordo/Ordo:22'
  language: pt
  find: assim este sacrifício, ó Deus, se torne
  replace: que o nosso sacrifício, Senhor Deus, se torne hoje
  reason: It leaves out "nostrum" and "hodie".

- { in: 'do:missa/Ordo/Ordo:23', language: es, find: Jesucrito, replace: Jesucristo, reason: Misprint. }
- in: 'do:missa/Ordo/Ordo:23'
  language: es
  find: Vos has
  replace: Vos habéis
  reason: The prayer addresses God as "Vos" throughout.
- in: 'do:missa/Ordo/Ordo:23'
  language: es
  find: Pon, oh
  replace: Poned, oh
  reason: The prayer addresses God as "Vos" throughout.
- in: 'do:missa/Ordo/Ordo:23'
  language: pt
  find: Dignai-Vos Senhor
  replace: Dignai-Vos, Senhor
  reason: Punctuation.
- in: 'do:missa/Ordo/Ordo:23'
  language: pt
  find: Não deixes
  replace: Não permitais
  reason: The prayer addresses God as "Vós" throughout.

- in: 'do:missa/Ordo/Ordo:24'
  language: en
  find: Thine altar, O Lord,
  replace: 'Thine altar, O Lord:'
  reason: Punctuation.
- { in: 'do:missa/Ordo/Ordo:24', language: es, find: crimer, replace: crimen, reason: Misprint. }
- in: 'do:missa/Ordo/Ordo:24'
  language: es
  find: he amado la inocencia
  replace: he caminado en mi inocencia
  reason: The Latin is "ingressus sum".
- in: 'do:missa/Ordo/Ordo:24'
  language: pt
  find: ', como os inocentes'
  replace: ' entre os inocentes'
  reason: The Latin is "inter innocentes".
- in: 'do:missa/Ordo/Ordo:24'
  language: pt
  find: Senhor o vosso altar
  replace: Senhor, o vosso altar
  reason: Punctuation.

- in: 'do:missa/Ordo/Ordo:25'
  language: la
  find: Joannis Baptistæ
  replace: Joánnis Baptístæ
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Ordo:25'
  language: en
  find: and of all the Saints
  replace: of these and of all the Saints
  reason: It leaves out "et istorum".
- { in: 'do:missa/Ordo/Ordo:25', language: es, find: pablo, replace: Pablo, reason: Capital or small letter. }

- in: 'do:missa/Ordo/Ordo:26'
  language: la
  find: nominis
  replace: nóminis
  reason: An accent is missing or misplaced.
