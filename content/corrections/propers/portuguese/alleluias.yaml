# Alleluias that are missing, doubled or out of season.

- in: do:missa/Commune/C2p:Introitus
  language: pt
  reason: An alleluia within the antiphon is missing.
  find: dos maus e
  replace: dos maus, aleluia, e
- in: do:missa/Sancti/04-25:Introitus
  language: pt
  reason: An alleluia within the antiphon is missing.
  find: dos maus e
  replace: dos maus, aleluia, e
- in: do:missa/Tempora/Pasc5-0:Communio
  language: pt
  reason: An alleluia within the antiphon is missing.
  find: 'Senhor: cantai'
  replace: 'Senhor, aleluia: cantai'
- in: do:missa/Tempora/Pasc6-0:Introitus
  language: pt
  reason: It has an alleluia too many.
  find: imploro, aleluia, aleluia
  replace: imploro, aleluia
- in: do:missa/Tempora/Pasc7-3:Introitus
  language: pt
  reason: It has an alleluia too many.
  find: povo, aleluia, caminhando
  replace: povo, caminhando
