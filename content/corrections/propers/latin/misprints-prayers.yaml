# Misprints in the prayers.

- in: do:missa/Sancti/04-30:Oratio
  language: la
  reason: A misprint.
  find: lætámur
  replace: lætémur
- in: do:missa/Sancti/05-03r:Secreta
  language: la
  reason: A misprint.
  find: operátur
  replace: operétur
- in: do:missa/Sancti/06-24:Secreta
  language: la
  reason: A misprint.
  find: ad futúrum
  replace: adfutúrum
- in: do:missa/Sancti/10-07cc:Postcommunio
  language: la
  reason: A misprint.
  find: annis
  replace: armis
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
- in: do:missa/Tempora/Epi6-0:Postcommunio
  language: la
  reason: A misprint.
  find: appétimus
  replace: appetámus
- in: do:missa/Tempora/Pasc7-3:Secreta
  language: la
  reason: A misprint.
  find: celebrámus
  replace: celebrémus
