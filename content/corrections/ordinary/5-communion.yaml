# The Ordinary of the Mass, from the Our Father to the prayers after Low Mass.

- in: 'do:missa/Ordo/Ordo:43'
  language: la
  find: quotidiánum
  replace: cotidiánum
  reason: The spelling of the 1962 Missal.

- in: 'do:missa/Ordo/Ordo:44'
  language: la
  find: Pax Dómini sit semper
  replace: Pax + Dómini sit + semper +
  reason: The sign of the cross is missing.
- in: 'do:missa/Ordo/Ordo:44'
  language: pt
  find: Filho, que é Deus.
  replace: Filho.
  reason: '"Deus" belongs to the next clause.'
- in: 'do:missa/Ordo/Ordo:44'
  language: pt
  find: Que convosco
  replace: Que, sendo Deus, convosco
  reason: It leaves out "Deus".

- { in: 'do:missa/Ordo/Ordo:46', language: pt, find: o pecado, replace: os pecados, reason: The Latin is "peccata". }

- { in: 'do:missa/Ordo/Ordo:47', language: en, find: Grant them, replace: grant them, reason: Capital or small letter. }
- in: 'do:missa/Ordo/Ordo:47'
  language: es
  find: dales descanso
  replace: dadles el descanso
  reason: The prayer addresses God as "Vos" throughout.
- { in: 'do:missa/Ordo/Ordo:47', language: pt, find: o pecado, replace: os pecados, reason: The Latin is "peccata". }

- in: 'do:missa/Ordo/Ordo:48'
  language: es
  find: a los Apóstoles
  replace: a vuestros Apóstoles
  reason: It leaves out "tuis".
- in: 'do:missa/Ordo/Ordo:48'
  language: es
  find: nuestros pecados
  replace: mis pecados
  reason: The Latin is "peccata mea".

- in: 'do:missa/Ordo/Ordo:51'
  language: es
  find: cumpla yo
  replace: cumpla yo siempre
  reason: It leaves out "semper".
- in: 'do:missa/Ordo/Ordo:51'
  language: pt
  find: livrai-nos de
  replace: livrai-me de todas as minhas iniquidades e de
  reason: The Latin is "libera me ab omnibus iniquitatibus meis".

- in: 'do:missa/Ordo/Ordo:53'
  language: es
  find: dentro de mi techo
  replace: bajo mi techo
  reason: The Latin is "sub tectum".
- in: 'do:missa/Ordo/Ordo:53'
  language: es
  find: será sana
  replace: quedará sana
  reason: The Latin is "sanabitur".
- in: 'do:missa/Ordo/Ordo:53'
  language: pt
  find: que entreis
  replace: de que entreis
  reason: '"Digno" takes "de".'

- in: 'do:missa/Ordo/Ordo:55'
  language: pt
  find: ', louvando-O,'
  replace: . Louvando, invocarei o Senhor,
  reason: It leaves out "invocabo Dominum".

- in: 'do:missa/Ordo/Ordo:57'
  language: es
  find: de tomar
  replace: de tomar con la boca,
  reason: It leaves out "ore".
- in: 'do:missa/Ordo/Ordo:57'
  language: es
  find: vos que vivís
  replace: Vos que vivís
  reason: Capital or small letter.
- in: 'do:missa/Ordo/Ordo:57'
  language: pt
  find: vosso sangue
  replace: vosso Sangue
  reason: Capital or small letter.
- in: 'do:missa/Ordo/Ordo:57'
  language: pt
  find: em todos os séculos
  replace: pelos séculos dos séculos
  reason: The Latin is "in saecula saeculorum".

- in: 'do:missa/Ordo/Prayers:IteMissa'
  language: es
  find: La misa
  replace: la Misa
  reason: Capital or small letter.
- in: 'do:missa/Ordo/Prayers:IteMissa'
  language: es
  find: ', Aleluya'
  replace: ', aleluya'
  reason: Capital or small letter.
- in: 'do:missa/Ordo/Prayers:IteMissa'
  language: es
  find: A Dios gracias
  replace: Demos gracias a Dios
  reason: The same answer is worded so after the readings.
- in: 'do:missa/Ordo/Prayers:IteMissa'
  language: es
  find: Amen
  replace: Amén
  reason: An accent is missing or misplaced.

- in: 'do:missa/Ordo/Ordo:62'
  language: es
  find: de vuestro sacerdote
  replace: de mi servicio
  reason: The Latin is "servitutis meae".
- { in: 'do:missa/Ordo/Ordo:62', language: pt, find: escravidão, replace: servidão, reason: The Latin is "servitutis". }
- in: 'do:missa/Ordo/Ordo:62'
  language: pt
  find: ainda indignamente
  replace: embora indigno
  reason: The Latin is "indignus".
- { in: 'do:missa/Ordo/Ordo:62', language: pt, find: aceite, replace: aceito, reason: Brazilian usage. }

- in: 'do:missa/Ordo/Prayers:Ultima Evangelium'
  language: en
  find: according to John
  replace: according to John.
  reason: Punctuation.
- in: 'do:missa/Ordo/Prayers:Ultima Evangelium'
  language: es
  find: En él estaba
  replace: En Él estaba
  reason: Capital or small letter.
- in: 'do:missa/Ordo/Prayers:Ultima Evangelium'
  language: es
  find: fué por él
  replace: fue por Él
  reason: An accent that Spanish no longer writes.
- in: 'do:missa/Ordo/Prayers:Ultima Evangelium'
  language: es
  find: dióles
  replace: les dio
  reason: An accent that Spanish no longer writes.
- in: 'do:missa/Ordo/Prayers:Ultima Evangelium'
  language: pt
  find: era a Luz verdadeira
  replace: Era a Luz verdadeira
  reason: Capital or small letter.
- in: 'do:missa/Ordo/Prayers:Ultima Evangelium'
  language: pt
  find: de Deus àqueles
  replace: de Deus, àqueles
  reason: Punctuation.
- in: 'do:missa/Ordo/Prayers:Ultima Evangelium'
  language: pt
  find: fez-se
  replace: se fez
  reason: Brazilian usage.

- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: lacrymárum
  replace: lacrimárum
  reason: The spelling of the 1962 Missal.
- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: exílium
  replace: exsílium
  reason: The spelling of the 1962 Missal.
- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: Génitrix
  replace: Génetrix
  reason: The spelling of the 1962 Missal.
- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: Genitríce
  replace: Genetríce
  reason: The spelling of the 1962 Missal.
- { in: 'do:missa/Ordo/Ordo:66', language: la, find: Mária, replace: María, reason: An accent is missing or misplaced. }
- in: 'do:missa/Ordo/Ordo:66'
  language: la
  find: beatis
  replace: beátis
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Ordo:66'
  language: en
  find: 'A. '
  replace: 'O. '
  reason: The mark of the people's part is not one that the source uses elsewhere.
- { in: 'do:missa/Ordo/Ordo:66', language: en, find: '-- ', replace: '', reason: Stray markup. }
- in: 'do:missa/Ordo/Ordo:66'
  language: es
  find: Dicho de rodillas
  replace: '!Dicho de rodillas'
  reason: A rubric is typed as speech.
- in: 'do:missa/Ordo/Ordo:66'
  language: es
  find: 'r. T. '
  replace: 'O. '
  reason: The mark of the people's part is not one that the source uses elsewhere.
- { in: 'do:missa/Ordo/Ordo:66', language: es, find: Amén._, replace: Amén., reason: Stray markup. }
- in: 'do:missa/Ordo/Ordo:66'
  language: es
  find: llena de gracia
  replace: llena eres de gracia
  reason: The wording that the people know by heart.
- in: 'do:missa/Ordo/Ordo:66'
  language: es
  find: bendito sea
  replace: bendito es
  reason: The wording that the people know by heart.
- in: 'do:missa/Ordo/Ordo:66'
  language: es
  find: Salve, Reina
  replace: Dios te salve, Reina
  reason: The wording that the people know by heart.
- in: 'do:missa/Ordo/Ordo:66'
  language: es
  find: ; Salve.
  replace: ; Dios te salve.
  reason: The wording that the people know by heart.
- { in: 'do:missa/Ordo/Ordo:66', language: es, find: 'Reprímalo, Dios', replace: Reprímalo Dios, reason: Punctuation. }
- in: 'do:missa/Ordo/Ordo:66'
  language: pt
  find: 'A. '
  replace: 'O. '
  reason: The mark of the people's part is not one that the source uses elsewhere.
- { in: 'do:missa/Ordo/Ordo:66', language: pt, find: nos mostrai, replace: mostrai-nos, reason: Brazilian usage. }
- in: 'do:missa/Ordo/Ordo:66'
  language: pt
  find: Meu Deus, refúgio
  replace: Ó Deus, refúgio
  reason: The Latin is "Deus, refugium nostrum".
- in: 'do:missa/Ordo/Ordo:66'
  language: pt
  find: Rainha, mãe
  replace: Rainha, Mãe
  reason: Capital or small letter.
- in: 'do:missa/Ordo/Ordo:66'
  language: pt
  find: pela exaltação
  replace: pela liberdade e exaltação
  reason: It leaves out "libertate".
- in: 'do:missa/Ordo/Ordo:66'
  language: pt
  find: das almas.
  replace: das almas. Amém.
  reason: It leaves out "Amen".
