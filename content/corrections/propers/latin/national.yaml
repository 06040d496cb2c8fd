# Misprints in the national feasts.

- in: do:missa/Sancti/09-09n:Lectio
  language: la
  reason: A misprint.
  find: Tune invocábis
  replace: Tunc invocábis
- in: do:missa/Sancti/09-09n:Evangelium
  language: la
  reason: A misprint.
  find: ilium
  replace: illum
- in: do:missa/Sancti/09-09n:Postcommunio
  language: la
  reason: A misprint.
  find: efFéctus
  replace: efféctus
- in: do:missa/Sancti/09-26n:Lectio
  language: la
  reason: A misprint.
  find: ab its
  replace: ab iis
- in: do:missa/Sancti/09-26n:Lectio
  language: la
  reason: A misprint.
  find: net enim
  replace: nec enim
- in: do:horas/Sancti/aliquibus locis/05-15-Isidorus:Postcommunio
  language: la
  reason: A misprint.
  find: cœæléste
  replace: cæléste
- in: do:horas/Sancti/Brasilia/10-12-BMVApparecida:Oratio
  language: la
  reason: A misprint.
  find: præcípuis
  replace: précibus
- in: do:horas/Sancti/Brasilia/07-15-Ignatius-et-Socii:Oratio
  language: la
  reason: A misprint.
  find: suscípimus
  replace: suspícimus
- in: do:horas/Sancti/Brasilia/11-17-Rochus-et-Socii:Oratio
  language: la
  reason: A misprint. The word answers to "quam fidem".
  find: eádem et nos
  replace: eándem et nos
- in: do:horas/Tempora/Brasilia/Pent03-4-EucharisticiCordisDNJC:Ant 3
  language: la
  reason: A misprint.
  find: sáeculi
  replace: sǽculi
- in: do:horas/Sancti/aliquibus locis/11-05-Reliquiae:Oratio
  language: la
  reason: Two commas are missing.
  find: nobis Dómine
  replace: nobis, Dómine,
