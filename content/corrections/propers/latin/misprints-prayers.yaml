# Misprints in the prayers.

- in: do:missa/Commune/C3a:Secreta
  language: la
  reason: A misprint.
  find: nostra devotiónis
  replace: nostræ devotiónis
- in: do:missa/Commune/C4:Secreta
  language: la
  reason: A misprint.
  find: lætíficant
  replace: lætíficent
- in: do:missa/Sancti/01-06:Secreta
  language: la
  reason: A misprint.
  find: fílius
  replace: Fílius
- in: do:missa/Sancti/03-28:Postcommunio
  language: la
  reason: A misprint.
  find: spirituáli pópulo
  replace: spirituáli póculo
- in: do:missa/Sancti/04-30:Oratio
  language: la
  reason: A misprint.
  find: lætámur
  replace: lætémur
- in: do:missa/Sancti/05-01:Secreta
  language: la
  reason: A misprint.
  find: merémur avérte
  replace: merémur, avérte
- in: do:missa/Sancti/05-03r:Secreta
  language: la
  reason: A misprint.
  find: operátur
  replace: operétur
- in: do:missa/Sancti/05-12:Secreta
  language: la
  reason: A misprint.
  find: quǽsumus.
  replace: quǽsumus,
- in: do:missa/Sancti/05-27:Oratio
  language: la
  reason: A misprint.
  find: ilustrári
  replace: illustrári
- in: do:missa/Sancti/06-04:Postcommunio
  language: la
  reason: A misprint.
  find: Sacrosáncta
  replace: Sacrosáncti
- in: do:missa/Sancti/06-05:Secreta
  language: la
  reason: A misprint.
  find: operátur
  replace: operétur
- in: do:missa/Sancti/06-09:Oratio
  language: la
  reason: A misprint.
  find: quǽsumus.
  replace: quǽsumus,
- in: do:missa/Sancti/06-12o:Secreta
  language: la
  reason: A misprint.
  find: tibi.
  replace: tibi,
- in: do:missa/Sancti/06-24:Secreta
  language: la
  reason: A misprint.
  find: ad futúrum
  replace: adfutúrum
- in: do:missa/Sancti/07-07:Oratio
  language: la
  reason: A misprint.
  find: Confessóris tuos
  replace: Confessóres tuos
- in: do:missa/Sancti/07-18:Postcommunio
  language: la
  reason: A misprint.
  find: quǽsumus.
  replace: quǽsumus,
- in: do:missa/Sancti/07-22:Secreta
  language: la
  reason: A misprint.
  find: quǽsumus.
  replace: quǽsumus,
- in: do:missa/Sancti/07-30:Oratio
  language: la
  reason: A misprint.
  find: liberáti
  replace: liberári
- in: do:missa/Sancti/07-31:Secreta
  language: la
  reason: A misprint.
  find: sanctíficet
  replace: sanctíficent
- in: do:missa/Sancti/08-06:Postcommunio
  language: la
  reason: A misprint.
  find: purificáta mentis
  replace: purificátæ mentis
- in: do:missa/Sancti/08-07o:Secreta
  language: la
  reason: A misprint.
  find: tu iet
  replace: tui et
- in: do:missa/Sancti/08-22:Secreta
  language: la
  reason: A misprint.
  find: cui Cor
  replace: qui Cor
- in: do:missa/Sancti/10-03:Postcommunio
  language: la
  reason: A misprint.
  find: Dómine amóris
  replace: Dómine, amóris
- in: do:missa/Sancti/10-07:Postcommunio
  language: la
  reason: A misprint.
  find: Sacratíssimæ
  replace: Sanctíssimæ
- in: do:missa/Sancti/10-07cc:Postcommunio
  language: la
  reason: A misprint.
  find: annis
  replace: armis
- in: do:missa/Sancti/10-08:Oratio
  language: la
  reason: A misprint.
  find: sempitérna glóriæ
  replace: sempitérnæ glóriæ
- in: do:missa/Sancti/10-09:Postcommunio
  language: la
  reason: A misprint.
  find: córporis, et
  replace: córporis et
- in: do:missa/Sancti/11-29r:Oratio
  language: la
  reason: A misprint.
  find: natalícia pérfrui
  replace: natalício pérfrui
- in: do:missa/Sancti/11-30:Postcommunio
  language: la
  reason: A misprint.
  find: Andréæ Apóstoli
  replace: Andréæ
- in: do:missa/Tempora/Adv3-3:Secreta
  language: la
  reason: A misprint.
  find: Acépta
  replace: Accépta
- in: do:missa/Tempora/Adv3-6:OratioL1
  language: la
  reason: A misprint.
  find: jugo et vetústa
  replace: jugo ex vetústa
- in: do:missa/Tempora/Epi1-0:Secreta
  language: la
  reason: A misprint.
  find: supplíciter
  replace: supplíciter deprecántes
- in: do:missa/Tempora/Epi6-0:Postcommunio
  language: la
  reason: A misprint.
  find: appétimus
  replace: appetámus
- in: do:missa/Tempora/Pasc7-2:Secreta
  language: la
  reason: A misprint.
  find: quǽsumus.
  replace: quǽsumus,
- in: do:missa/Tempora/Pasc7-3:Postcommunio
  language: la
  reason: A misprint.
  find: ut quod temporáliter gérimus
  replace: ut, quod temporáliter gérimus,
- in: do:missa/Tempora/Pasc7-3:Secreta
  language: la
  reason: A misprint.
  find: celebrámus
  replace: celebrémus
- in: do:missa/Tempora/Quad2-2:Super populum
  language: la
  reason: A misprint.
  find: lætámur
  replace: lætémur
- in: do:missa/Tempora/Quad4-1:Super populum
  language: la
  reason: A misprint.
  find: quǽsumus.
  replace: quǽsumus,
- in: do:missa/Tempora/Quad4-3:Super populum
  language: la
  reason: A misprint.
  find: tuæ.
  replace: tuæ,
- in: do:missa/Tempora/Quad5-0:Secreta
  language: la
  reason: A misprint.
  find: quǽsumus Dómine
  replace: quǽsumus, Dómine
- in: do:missa/Tempora/Pasc7-3:Postcommunio
  language: la
  reason: The full stop is missing.
  find: gáudiis consequámur
  replace: gáudiis consequámur.
