# Alleluias that are missing, doubled or out of season.

- in: do:missa/Sancti/05-08:Communio
  language: la
  reason: The alleluia belongs to the Mass of 8 May, which is no longer kept.
  find: ', allelúja.'
  replace: '.'
