# Misprints in the antiphons and chants.

- in: do:missa/Commune/C10b:Graduale
  language: pt
  reason: A misprint.
  find: mais bela
  replace: mais belo
- in: do:missa/Commune/C3a-1:Graduale
  language: pt
  reason: A misprint.
  find: o senhor
  replace: o Senhor
- in: do:missa/Sancti/01-06:Graduale
  language: pt
  reason: A misprint.
  find: ouro em incenso
  replace: ouro e incenso
- in: do:missa/Sancti/01-06:Introitus
  language: pt
  reason: A misprint.
  find: apareceu soberano
  replace: apareceu o soberano
- in: do:missa/Sancti/05-26:Graduale
  language: pt
  reason: A misprint.
  find: enviou e fogo
  replace: enviou o fogo
- in: do:missa/Sancti/05-26:GradualeP
  language: pt
  reason: A misprint.
  find: enviou e fogo
  replace: enviou o fogo
- in: do:missa/Sancti/10-09:Graduale
  language: pt
  reason: A misprint.
  find: corno um
  replace: como um
- in: do:missa/Sancti/12-08:Graduale
  language: pt
  reason: A misprint.
  find: ó V. Maria
  replace: ó Virgem Maria
- in: do:missa/Sancti/12-25m1:Graduale
  language: pt
  reason: A misprint.
  find: os meus inimigos
  replace: os vossos inimigos
- in: do:missa/Tempora/093-3:Offertorium
  language: pt
  reason: A misprint.
  find: 'minhas mão '
  replace: 'minhas mãos '
- in: do:missa/Tempora/Adv2-0:Graduale
  language: pt
  reason: A misprint.
  find: Reuniu em
  replace: Reuni em
- in: do:missa/Tempora/Adv3-6:GradualeL2
  language: pt
  reason: A misprint.
  find: no solo
  replace: no sol
- in: do:missa/Tempora/Adv3-6:Offertorium
  language: pt
  reason: A misprint.
  find: Rei o Santo
  replace: Rei, o Santo
- in: do:missa/Tempora/Pasc0-0:Graduale
  language: pt
  reason: A misprint.
  find: alegremo-nos n’Ele
  replace: alegremo-nos nele
- in: do:missa/Tempora/Pasc0-1:Graduale
  language: pt
  reason: A misprint.
  find: '-Senhor'
  replace: Senhor
- in: do:missa/Tempora/Pasc7-1:Graduale
  language: pt
  reason: A misprint.
  find: Geuflecte
  replace: Genuflecte
- in: do:missa/Tempora/Quad2-2:Introitus
  language: pt
  reason: A misprint.
  find: v. a vossa parte
  replace: v. Da vossa parte
- in: do:missa/Tempora/Quad2-5:Graduale
  language: pt
  reason: A misprint.
  find: da. língua
  replace: da língua
- in: do:missa/Tempora/Quad3-3:Graduale
  language: pt
  reason: A misprint.
  find: Meus Ossos
  replace: Meus ossos
- in: do:missa/Tempora/Quadp3-0:Graduale
  language: pt
  reason: A misprint.
  find: vosso povo os
  replace: vosso povo, os
