# Misprints in the antiphons and chants.

- in: do:missa/Commune/C6-1:GradualeP
  language: la
  reason: A misprint.
  find: pulchra et
  replace: pulchra est
- in: do:missa/Commune/C7a:Tractus
  language: la
  reason: A misprint.
  find: de ducet
  replace: dedúcet
- in: do:missa/Sancti/01-25:Graduale
  language: la
  reason: A misprint.
  find: est ei mihi
  replace: est et mihi
- in: do:missa/Sancti/02-12:Tractus
  language: la
  reason: A misprint.
  find: fiébant
  replace: flebant
- in: do:missa/Sancti/02-27:Offertorium
  language: la
  reason: The wording of the sung books.
  find: ego servus tuus,
  replace: ego servus tuus, ego servus tuus,
- in: do:missa/Sancti/05-26:Graduale
  language: la
  reason: A misprint.
  find: vestra? non confundántur
  replace: vestræ non confundéntur
- in: do:missa/Sancti/05-31:Offertorium
  language: la
  reason: A misprint.
  find: præscibus
  replace: précibus
- in: do:missa/Sancti/06-05:Introitus
  language: la
  reason: A misprint.
  find: vos fletus
  replace: vox fletus
- in: do:missa/Sancti/06-24:Graduale
  language: la
  reason: A misprint.
  find: santificávi
  replace: sanctificávi
- in: do:missa/Sancti/06-24:Introitus
  language: la
  reason: A misprint.
  find: Dóminus in nómine
  replace: Dóminus nómine
- in: do:missa/Sancti/06-28:Offertorium
  language: la
  reason: A misprint.
  find: ante lucánum
  replace: antelucánum
- in: do:missa/Sancti/07-10:Introitus
  language: la
  reason: A misprint.
  find: ei usque
  replace: et usque
- in: do:missa/Sancti/07-16:Introitus
  language: la
  reason: A misprint.
  find: assumptione gaudent, angeli,
  replace: sollemnitáte gaudent Ángeli
- in: do:missa/Sancti/07-18:Introitus
  language: la
  reason: A misprint.
  find: in dic mala
  replace: in die mala
- in: do:missa/Sancti/08-02:Tractus
  language: la
  reason: A misprint.
  find: convertátur
  replace: convertétur
- in: do:missa/Sancti/09-03:Communio
  language: la
  reason: The wording of the Bible.
  find: Caro enim
  replace: Caro
- in: do:missa/Sancti/09-03:Graduale
  language: la
  reason: The wording of the Bible.
  find: justítiam tuam in
  replace: justítiam in
- in: do:missa/Sancti/10-03:GradualeP
  language: la
  reason: A misprint.
  find: estDóminus
  replace: est Dóminus
- in: do:missa/Sancti/12-08:Graduale
  language: la
  reason: A misprint.
  find: es tu.
  replace: es tu,
- in: do:missa/Tempora/Epi1-0:Introitus
  language: la
  reason: The wording of the sung books.
  find: Exsúltet gáudio
  replace: Exsúltat gáudio
- in: do:missa/Tempora/Pasc1-0:Introitus
  language: la
  reason: The wording of the sung books.
  find: rationábiles
  replace: rationábile
- in: do:missa/Tempora/Pent02-0:Introitus
  language: la
  reason: A misprint.
  find: te. Dómine
  replace: te, Dómine
- in: do:missa/Tempora/Quad1-0:Graduale
  language: la
  reason: A misprint.
  find: commorántur
  replace: commorábitur
- in: do:missa/Tempora/Quad1-5:Graduale
  language: la
  reason: A misprint.
  find: tuum. Deus
  replace: tuum, Deus
- in: do:missa/Tempora/Quad2-2:Introitus
  language: la
  reason: A misprint.
  find: tuum. vultum
  replace: tuum, vultum
- in: do:missa/Tempora/Quad5-0:Introitus
  language: la
  reason: A misprint.
  find: de duxérunt
  replace: deduxérunt
- in: do:missa/Tempora/Quad5-4:Graduale
  language: la
  reason: A misprint.
  find: Revelávit
  replace: Revelábit
- in: do:missa/Tempora/Quad6-0r:Graduale
  language: la
  reason: The wording of older Missals.
  find: conspexérunt
  replace: inspexérunt
- in: do:missa/Tempora/Quadp1-0:Graduale
  language: la
  reason: A misprint.
  find: ad te.
  replace: ad te,
- in: do:missa/Tempora/Quadp3-0:Communio
  language: la
  reason: A misprint.
  find: saturári
  replace: saturáti
- in: do:missa/Commune/C6-1:Tractus
  language: la
  reason: Misprint.
  find: iniquitátem proptérea
  replace: 'iniquitátem: proptérea'
- in: do:missa/Sancti/06-29:Introitus
  language: la
  reason: Misprint in the punctuation.
  find: Dómine; probásti me
  replace: Dómine, probásti me
- in: do:missa/Sancti/09-15:Sequentia
  language: la
  reason: Misprint.
  find: præclára.
  replace: præclára,
- in: do:missa/Sancti/09-15:Sequentia
  language: la
  reason: Misprint.
  find: exíre.
  replace: exíre,
- in: do:missa/Sancti/10-DU:Tractus
  language: la
  reason: A misprint.
  find: me; Pater
  replace: 'me: Pater'
