# Alleluias that are missing, doubled or out of season.

- in: do:missa/Tempora/Pasc7-5:Introitus
  language: es
  reason: An alleluia within the antiphon is missing.
  find: alabanzas;
  replace: alabanzas, aleluya,
