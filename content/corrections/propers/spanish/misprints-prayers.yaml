# Misprints in the prayers.

- in: do:missa/Commune/C4a:Secreta
  language: es
  reason: A misprint.
  find: faite
  replace: falte
- in: do:missa/Commune/C6a:Oratio
  language: es
  reason: A misprint.
  find: Salvador uestro,
  replace: Salvador nuestro!,
- in: do:missa/Commune/C8:Postcommunio
  language: es
  reason: A misprint.
  find: OH Dios!, que con piedras viva s
  replace: Oh Dios!, que con piedras vivas
- in: do:missa/Sancti/02-27:Secreta
  language: es
  reason: A misprint.
  find: et sacri
  replace: el sacri
- in: do:missa/Sancti/07-02:Postcommunio
  language: es
  reason: A misprint.
  find: recibido, los
  replace: recibido los
- in: do:missa/Sancti/07-02:Postcommunio
  language: es
  reason: A misprint.
  find: para vida
  replace: para la vida
- in: do:missa/Sancti/07-02cc:Secreta
  language: es
  reason: A misprint.
  find: ;y
  replace: ; y
- in: do:missa/Sancti/07-08:Oratio
  language: es
  reason: A misprint.
  find: ',entre'
  replace: ', entre'
- in: do:missa/Sancti/07-16:Oratio
  language: es
  reason: A misprint.
  find: ',ayudados'
  replace: ', ayudados'
- in: do:missa/Sancti/07-19:Oratio
  language: es
  reason: A misprint.
  find: n1
  replace: m
- in: do:missa/Sancti/07-31:Oratio
  language: es
  reason: A misprint.
  find: que,peleando
  replace: que, peleando
- in: do:missa/Sancti/08-01r:Oratio
  language: es
  reason: A misprint.
  find: n1ártires,
  replace: mártires
- in: do:missa/Sancti/08-03:Secreta
  language: es
  reason: A misprint.
  find: Recibe. Señor.
  replace: Recibe, Señor,
- in: do:missa/Sancti/08-30o:Secreta
  language: es
  reason: A misprint.
  find: ya las que
  replace: ya que
- in: do:missa/Sancti/09-14:Secreta
  language: es
  reason: An abbreviation.
  find: N. S.
  replace: nuestro Señor
- in: do:missa/Sancti/09-15cc:Postcommunio
  language: es
  reason: A misprint.
  find: intercesión santo
  replace: intercesión de tu santo
- in: do:missa/Tempora/Adv3-3:Postcommunio
  language: es
  reason: A misprint.
  find: recibido y nos
  replace: recibido nos
- in: do:missa/Tempora/Pent11-0:Oratio
  language: es
  reason: A misprint.
  find: y nos des aún
  replace: y danos aun
- in: do:missa/Tempora/Pent17-0:Oratio
  language: es
  reason: A misprint.
  find: diablo, y que a ti único te siga,
  replace: diablo, te siga a ti, único Dios,
- in: do:missa/Tempora/Pent18-0:Secreta
  language: es
  reason: A misprint.
  find: sacr1flclo
  replace: sacrificio
- in: do:missa/Tempora/Quad1-2:Secreta
  language: es
  reason: A misprint.
  find: e rogamos
  replace: Te rogamos
- in: do:missa/Tempora/Quad1-6:Secreta
  language: es
  reason: A misprint.
  find: con al presente
  replace: con el presente
- in: do:missa/Tempora/Quad1-6:Secreta
  language: es
  reason: A misprint.
  find: signos eternos
  replace: signos externos
- in: do:missa/Tempora/Quad2-4:Super populum
  language: es
  reason: A misprint.
  find: tu les
  replace: tú les
- in: do:missa/Tempora/Quad3-6:Postcommunio
  language: es
  reason: A misprint.
  find: 'contado '
  replace: 'contados '
- in: do:missa/Tempora/Quad6-2:Secreta
  language: es
  reason: A misprint.
  find: mas inten
  replace: más inten
