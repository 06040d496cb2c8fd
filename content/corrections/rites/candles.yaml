# The blessing and procession of candles.

- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'parentes ejus'
  replace: 'paréntes ejus'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'Domine sancte'
  replace: 'Dómine sancte'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'liquorem ad perfectionem'
  replace: 'liquórem ad perfectiónem'
  reason: Accents are missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'cantando laudare'
  replace: 'cantándo laudáre'
  reason: Accents are missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'Per eundem'
  replace: 'Per eúndem'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'Christum Dominum'
  replace: 'Christum, Dóminum'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'sancti + fica eos'
  replace: 'sanctí + fica eos'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'verbum tuum in pace'
  replace: 'verbum tuum in pace.'
  reason: The full stop is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'populorum'
  replace: 'populórum'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'extrinsécus'
  replace: 'extrínsecus'
  reason: The accent is misplaced.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'asséqui'
  replace: 'ássequi'
  reason: The accent is misplaced.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'legem Moysi'
  replace: 'legem Móysi'
  reason: An accent is missing.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: la
  find: 'sísterent eum Sicut'
  replace: 'sísterent eum Dómino. * Sicut'
  reason: The verse has lost its last word (Luke 2:22).

- in: 'do:missa/Sancti/02-02:Prelude'
  language: en
  find: 'Who livest and reignest, world'
  replace: 'Who livest and reignest with God the Father, in the unity of that same Spirit, God, world'
  reason: The conclusion of the fifth prayer is cut short.
- in: 'do:missa/Sancti/02-02:Prelude'
  language: en
  find: 'the gift of Thy Spirit'
  replace: 'the light of Thy Spirit'
  reason: The Latin is "lumen Spíritus tui".

- in: 'do:missa/Sancti/02-02:Prelude (rubrica 1570 aut rubrica divino)'
  language: pt
  find: 'da B. Maria'
  replace: 'da bem-aventurada Maria'
  reason: An abbreviation.
- in: 'do:missa/Sancti/02-02:Prelude (rubrica 1570 aut rubrica divino)'
  language: pt
  find: 'todos vossos Santos'
  replace: 'todos os vossos Santos'
  reason: The article is missing.
- in: 'do:missa/Sancti/02-02:Prelude (rubrica 1570 aut rubrica divino)'
  language: pt
  find: 'recebe-os nos'
  replace: 'recebe-O nos'
  reason: Simeon takes the Child alone in his arms.
- in: 'do:missa/Sancti/02-02:Prelude (rubrica 1570 aut rubrica divino)'
  language: pt
  find: 'dois pombinhos *'
  replace: 'dois pombinhos: *'
  reason: The stop is missing.
- in: do:missa/Sancti/02-02:Prelude (rubrica 1570 aut rubrica divino)
  language: pt
  reason: Misprint.
  find: Espírito Santo sejam livres
  replace: Espírito Santo, sejam livres
- in: do:missa/Sancti/02-02:Prelude (rubrica 1570 aut rubrica divino)
  language: pt
  reason: Misprint.
  find: Dignai-vos ouvir o vosso povo
  replace: Dignai-Vos ouvir o vosso povo
- in: do:missa/Sancti/02-02:Prelude
  language: es
  reason: It mistakes the sense of the Latin.
  find: así den luz exterior
  replace: de tal modo den luz exterior
