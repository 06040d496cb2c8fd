# American spellings, with the British ones.

-honor: -honour
-honors: -honours
agoniz-: agonis-
ardor-: ardour-
baptiz-: baptis-
defense-: defence-
distill: distil
favor-: favour-
fervor: fervour
fulfill: fulfil
fulfills: fulfils
labor: labour
labore-: laboure-
neighbor-: neighbour-
offense-: offence-
recogniz-: recognis-
scandaliz-: scandalis-
scepter: sceptre
splendor-: splendour-
St.: St
