# Misprints in the votive Masses.

- in: do:missa/Commune/Coronatio:Oratio
  language: la
  reason: The source marks the blank for the pope’s name in a way of its own.
  find: N.p
  replace: N.
- in: do:missa/Commune/Coronatio:Secreta
  language: la
  reason: The source marks the blank for the pope’s name in a way of its own.
  find: N.p
  replace: N.
- in: do:missa/Commune/Coronatio:Postcommunio
  language: la
  reason: The source marks the blank for the pope’s name in a way of its own.
  find: N.p
  replace: N.
- in: do:missa/Tempora/Pasc5-1:Evangelium
  language: la
  reason: A misprint.
  find: 'invénit: et pulsánti aperietur, Quis'
  replace: 'ínvenit: et pulsánti aperiétur. Quis'
- in: do:missa/Tempora/Pasc5-1:Evangelium
  language: la
  reason: A misprint.
  find: pétii
  replace: petit
- in: tf:missal/votivas/pedropaulo:6
  language: la
  reason: A misprint.
  find: conspéctu. Apostolórum
  replace: conspéctu, Apostolórum
- in: tf:missal/votivas/jesuseternosacerdote:3
  language: la
  reason: A misprint.
  find: appelátus
  replace: appellátus
- in: tf:missal/votivas/eleicaopapa:3
  language: la
  reason: A misprint.
  find: conséquimur
  replace: consequámur
- in: tf:missal/votivas/contrapagaos:5
  language: la
  reason: A misprint.
  find: in, natiónibus
  replace: in natiónibus
- in: tf:missal/votivas/unidadecrista:3
  language: la
  reason: A misprint.
  find: impudicítia?,
  replace: impudicítiæ,
- in: tf:missal/votivas/unidadecrista:7
  language: la
  reason: A misprint.
  find: sanctíficat!
  replace: sanctificáti
- in: tf:missal/votivas/unidadecrista:7
  language: la
  reason: A misprint.
  find: creditóri
  replace: creditúri
- in: tf:missal/votivas/peregrinosviajantes:7
  language: la
  reason: A misprint.
  find: estoperárius
  replace: est operárius
- in: tf:missal/votivas/enfermos:3
  language: la
  reason: A misprint.
  find: oret.Æquo
  replace: oret. Æquo
