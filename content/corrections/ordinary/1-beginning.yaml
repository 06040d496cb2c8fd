# The Ordinary of the Mass, from the sprinkling to the Creed.

- in: 'do:missa/Ordo/Prayers:Asperges me'
  language: es
  find: dános tu Salvador
  replace: danos tu salvación
  reason: The Latin is "salutare tuum".
- in: 'do:missa/Ordo/Prayers:Asperges me'
  language: es
  find: de mí, Señor
  replace: de mí, oh Dios
  reason: The Latin is "Deus".
- in: 'do:missa/Ordo/Prayers:Asperges me'
  language: pt
  find: . Aleluia.
  replace: .
  reason: The alleluias belong to Paschaltide.

- in: 'do:missa/Ordo/Prayers:Vidi aquam'
  language: la
  find: quoniam
  replace: quóniam
  reason: An accent is missing or misplaced.
- { in: 'do:missa/Ordo/Prayers:Vidi aquam', language: la, find: _, replace: '', reason: Stray markup. }
- in: 'do:missa/Ordo/Prayers:Vidi aquam'
  language: en
  find: Thy mercy.
  replace: Thy mercy, alleluia.
  reason: It leaves out "alleluia".
- in: 'do:missa/Ordo/Prayers:Vidi aquam'
  language: en
  find: Thy salvation.
  replace: Thy salvation, alleluia.
  reason: It leaves out "alleluia".
- in: 'do:missa/Ordo/Prayers:Vidi aquam'
  language: en
  find: O holy Lord, almighty Father, everlasting
  replace: O Lord, holy Father, almighty and everlasting
  reason: The 1962 Missal reads "Domine, sancte Pater, omnipotens aeterne Deus".
- in: 'do:missa/Ordo/Prayers:Vidi aquam'
  language: es
  find: tu misericordia.
  replace: tu misericordia, aleluya.
  reason: It leaves out "alleluia".
- in: 'do:missa/Ordo/Prayers:Vidi aquam'
  language: es
  find: dános tu Salvador
  replace: danos tu salvación, aleluya
  reason: The Latin is "salutare tuum da nobis, alleluia".
- in: 'do:missa/Ordo/Prayers:Vidi aquam'
  language: es
  find: y cantan
  replace: y dirán
  reason: The Latin is "dicent".
- in: 'do:missa/Ordo/Prayers:Vidi aquam'
  language: es
  find: Señor santo, Padre omnipotente, Dios eterno
  replace: Señor, Padre santo, Dios omnipotente y eterno
  reason: The 1962 Missal reads "Domine, sancte Pater, omnipotens aeterne Deus".
- in: 'do:missa/Ordo/Prayers:Vidi aquam'
  language: pt
  find: e dizem
  replace: e dirão
  reason: The Latin is "dicent".

- { in: 'do:missa/Ordo/Prayers:Oremus', language: pt, find: Oremos, replace: Oremos., reason: Punctuation. }

- in: 'do:missa/Ordo/Prayers:Flectamus'
  language: es
  find: Doblad
  replace: Doblemos
  reason: The Latin is "flectamus".

- { in: 'do:missa/Ordo/Ordo:4', language: es, find: de tí, replace: de ti, reason: Misprint. }
- in: 'do:missa/Ordo/Ordo:4'
  language: es
  find: alma mia
  replace: alma mía
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Ordo:4'
  language: pt
  find: porque me repelistes
  replace: por que me repelistes
  reason: Brazilian usage.
- in: 'do:missa/Ordo/Ordo:4'
  language: pt
  find: Porque te perturbas
  replace: Por que me perturbas
  reason: The Latin is "conturbas me".
- { in: 'do:missa/Ordo/Ordo:4', language: pt, find: Porque, replace: Por que, reason: Brazilian usage. }
- in: 'do:missa/Ordo/Ordo:4'
  language: pt
  find: Altar de Deus
  replace: altar de Deus
  reason: Capital or small letter.

- in: 'do:missa/Ordo/Ordo:5'
  language: en
  find: P. May almighty God be merciful to thee, and forgiving thy sins, bring thee
  replace: P. May almighty God be merciful to you, and forgiving your sins, bring you
  reason: The priest speaks to everyone.
- in: 'do:missa/Ordo/Ordo:5'
  language: es
  find: es el nombre
  replace: está en el nombre
  reason: The Latin is "in nomine".
- in: 'do:missa/Ordo/Ordo:5'
  language: es
  find: M. Dios Todopoderoso tenga misericordia de vosotros y, perdonados vuestros pecados, os
  replace: M. Dios Todopoderoso tenga misericordia de ti y, perdonados tus pecados, te
  reason: The servers speak to the priest alone.
- in: 'do:missa/Ordo/Ordo:5'
  language: pt
  find: Por minha culpa
  replace: por minha culpa
  reason: Capital or small letter.

- { in: 'do:missa/Ordo/Ordo:6', language: en, find: thy people, replace: Thy people, reason: Capital or small letter. }
- in: 'do:missa/Ordo/Ordo:6'
  language: es
  find: Señor, muéstranos tu
  replace: Mostradnos, Señor, vuestra
  reason: The prayer addresses God as "Vos" throughout.
- in: 'do:missa/Ordo/Ordo:6'
  language: pt
  find: perdoar os nossos
  replace: perdoar todos os meus
  reason: The Latin is "omnia peccata mea".

- in: 'do:missa/Ordo/Ordo:7'
  language: en
  find: art burnt
  replace: shalt be burnt
  reason: The Latin is "cremaberis".
- in: 'do:missa/Ordo/Ordo:7'
  language: es
  find: eres quemado
  replace: serás quemado
  reason: The Latin is "cremaberis".
- in: 'do:missa/Ordo/Ordo:7'
  language: pt
  find: por cuja honra és
  replace: em cuja honra serás
  reason: The Latin is "in cuius honore cremaberis".

- in: 'do:missa/Ordo/Ordo:10'
  language: es
  find: Señor, Dios, Rey
  replace: Señor Dios, Rey
  reason: Punctuation.
- { in: 'do:missa/Ordo/Ordo:10', language: pt, find: Vós que tirais, replace: 'Vós, que tirais', reason: Punctuation. }

- { in: 'do:missa/Ordo/Ordo:16', language: en, find: Clease, replace: Cleanse, reason: Misprint. }
- { in: 'do:missa/Ordo/Ordo:16', language: pt, find: purificais, replace: purificai, reason: Misprint. }

- in: 'do:missa/Ordo/Ordo:17'
  language: la
  find: Lumen de Lúmine
  replace: lumen de lúmine
  reason: Capital or small letter.
- in: 'do:missa/Ordo/Ordo:17'
  language: la
  find: vitam ventúri sæculi. Amen
  replace: vitam + ventúri sǽculi. Amen
  reason: The sign of the cross and an accent are missing.
- in: 'do:missa/Ordo/Ordo:17'
  language: en
  find: And the life of
  replace: And the life + of
  reason: The sign of the cross is missing.
- in: 'do:missa/Ordo/Ordo:17'
  language: es
  find: solo Dios. Padre
  replace: solo Dios, Padre
  reason: Punctuation.
- in: 'do:missa/Ordo/Ordo:17'
  language: es
  find: padeció y fue sepultado
  replace: padeció
  reason: The Latin is "sub Pontio Pilato passus, et sepultus est".
- in: 'do:missa/Ordo/Ordo:17'
  language: es
  find: Poncio Pilato.
  replace: Poncio Pilato y fue sepultado.
  reason: The Latin is "sub Pontio Pilato passus, et sepultus est".
- { in: 'do:missa/Ordo/Ordo:17', language: pt, find: só Deus., replace: 'só Deus,', reason: Punctuation. }
