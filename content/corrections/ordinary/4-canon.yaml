# The Canon of the Mass.

- { in: 'do:missa/Ordo/Ordo:28', language: la, find: N.p, replace: N., reason: Stray markup. }
- { in: 'do:missa/Ordo/Ordo:28', language: la, find: N.b, replace: N., reason: Stray markup. }
- { in: 'do:missa/Ordo/Ordo:28', language: en, find: N.p, replace: N., reason: Stray markup. }
- { in: 'do:missa/Ordo/Ordo:28', language: en, find: N.b, replace: N., reason: Stray markup. }
- { in: 'do:missa/Ordo/Ordo:28', language: en, find: Christ; Thy, replace: 'Christ, Thy', reason: Punctuation. }
- in: 'do:missa/Ordo/Ordo:28'
  language: es
  find: sacrificios,
  replace: sacrificios sin mancha,
  reason: It leaves out "illibata".
- in: 'do:missa/Ordo/Ordo:28'
  language: pt
  find: nossa santa Igreja
  replace: vossa santa Igreja
  reason: The Latin is "Ecclesia tua".

- in: 'do:missa/Ordo/Ordo:29'
  language: la
  find: tuarum
  replace: tuárum
  reason: An accent is missing or misplaced.
- { in: 'do:missa/Ordo/Ordo:29', language: es, find: Acordáos, replace: Acordaos, reason: Misprint. }
- in: 'do:missa/Ordo/Ordo:29'
  language: es
  find: os ofrezco y también ellos
  replace: os ofrecemos, o ellos mismos
  reason: The Latin is "offerimus, vel qui".
- in: 'do:missa/Ordo/Ordo:29'
  language: pt
  find: servos N.
  replace: servos e servas N.
  reason: It leaves out "famularumque".
- in: 'do:missa/Ordo/Ordo:29'
  language: pt
  find: sua salvação
  replace: sua salvação e segurança
  reason: It leaves out "et incolumitatis".

- in: 'do:missa/Ordo/Prefationes:C-common1962'
  language: es
  find: Dios y Salvador
  replace: Dios y Señor
  reason: The Latin is "Domini".
- in: 'do:missa/Ordo/Prefationes:C-common1962'
  language: pt
  find: Mãe de Deus e Senhor nosso
  replace: Mãe do nosso Deus e Senhor
  reason: Both titles belong to Christ.

- in: 'do:missa/Ordo/Prefationes:C-Nat1962'
  language: en
  find: Communicating, and keeping
  replace: In one communion, and keeping
  reason: '"Communicating" reads as receiving Communion.'
- in: 'do:missa/Ordo/Prefationes:C-Nat1962'
  language: pt
  find: Virgem, Mãe de Deus e Senhor nosso
  replace: Virgem Maria, Mãe do nosso Deus e Senhor
  reason: It leaves out "Mariae", and both titles belong to Christ.

- in: 'do:missa/Ordo/Prefationes:C-Epi1962'
  language: en
  find: Communicating, and keeping
  replace: In one communion, and keeping
  reason: '"Communicating" reads as receiving Communion.'
- in: 'do:missa/Ordo/Prefationes:C-Epi1962'
  language: en
  find: the same glorious
  replace: the glorious
  reason: Only the form for Christmas has "eiusdem" here.
- in: 'do:missa/Ordo/Prefationes:C-Epi1962'
  language: es
  find: tu Unigénito Hijo, coeterno contigo en tu
  replace: vuestro Unigénito Hijo, coeterno con Vos en vuestra
  reason: The prayer addresses God as "Vos" throughout.
- { in: 'do:missa/Ordo/Prefationes:C-Epi1962', language: pt, find: celebando, replace: celebrando, reason: Misprint. }
- in: 'do:missa/Ordo/Prefationes:C-Epi1962'
  language: pt
  find: Mãe de Deus e Senhor nosso
  replace: Mãe do nosso Deus e Senhor
  reason: Both titles belong to Christ.

- in: 'do:missa/Ordo/Prefationes:C-Pasc1962'
  language: en
  find: Communicating, and keeping
  replace: In one communion, and keeping
  reason: '"Communicating" reads as receiving Communion.'
- in: 'do:missa/Ordo/Prefationes:C-Pasc1962'
  language: pt
  find: Mãe de Deus e Senhor nosso
  replace: Mãe do nosso Deus e Senhor
  reason: Both titles belong to Christ.

- in: 'do:missa/Ordo/Prefationes:C-Asc1962'
  language: es
  find: tu Unigénito
  replace: vuestro Unigénito
  reason: The prayer addresses God as "Vos" throughout.
- in: 'do:missa/Ordo/Prefationes:C-Asc1962'
  language: es
  find: tu gloria
  replace: vuestra gloria
  reason: The prayer addresses God as "Vos" throughout.
- in: 'do:missa/Ordo/Prefationes:C-Asc1962'
  language: pt
  find: em que o vosso Filho Unigénito
  replace: em que Nosso Senhor, vosso Filho Unigénito,
  reason: It leaves out "Dominus noster".
- in: 'do:missa/Ordo/Prefationes:C-Asc1962'
  language: pt
  find: Mãe de Deus e Senhor nosso
  replace: Mãe do nosso Deus e Senhor
  reason: Both titles belong to Christ.

- in: 'do:missa/Ordo/Prefationes:C-Pent1962'
  language: en
  find: Communicating, and keeping
  replace: In one communion, and keeping
  reason: '"Communicating" reads as receiving Communion.'
- in: 'do:missa/Ordo/Prefationes:C-Pent1962'
  language: en
  find: of the same our God
  replace: of our God
  reason: The form for Pentecost has no "eiusdem".
- in: 'do:missa/Ordo/Prefationes:C-Pent1962'
  language: pt
  find: sacratíssimo em que
  replace: sacratíssimo de Pentecostes, em que
  reason: It leaves out "Pentecostes".
- in: 'do:missa/Ordo/Prefationes:C-Pent1962'
  language: pt
  find: Mãe de Deus e Senhor nosso
  replace: Mãe do nosso Deus e Senhor
  reason: Both titles belong to Christ.

- in: 'do:missa/Ordo/Ordo:30'
  language: en
  find: of the blessed Apostles
  replace: of Thy blessed Apostles
  reason: It leaves out "tuorum".
- in: 'do:missa/Ordo/Ordo:30'
  language: pt
  find: Nosso Senhor.
  replace: Nosso Senhor. Amém.
  reason: It leaves out "Amen".

- in: 'do:missa/Ordo/Ordo:31'
  language: en
  find: the same Christ
  replace: Christ
  reason: This conclusion has no "eundem".
- in: 'do:missa/Ordo/Ordo:31'
  language: es
  find: vuestros sacerdotes
  replace: vuestros siervos
  reason: The Latin is "servitutis nostrae".
- in: 'do:missa/Ordo/Ordo:31'
  language: pt
  find: que eu,
  replace: que nós,
  reason: The Latin is "servitutis nostrae".
- in: 'do:missa/Ordo/Ordo:31'
  language: pt
  find: vosso indigno servo
  replace: vossos servos
  reason: The Latin is "servitutis nostrae".

- in: 'do:missa/Ordo/Prefationes:H-Pent'
  language: la
  find: dignatus
  replace: dignátus
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Prefationes:H-Pent'
  language: la
  find: omnium
  replace: ómnium
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Prefationes:H-Pent'
  language: es
  find: te ofrecemos por los neófitos que te has
  replace: os ofrecemos por los neófitos que os habéis
  reason: The prayer addresses God as "Vos" throughout.
- in: 'do:missa/Ordo/Prefationes:H-Pent'
  language: es
  find: de sus pecados
  replace: de todos sus pecados
  reason: It leaves out "omnium".

- in: 'do:missa/Ordo/Ordo:32'
  language: pt
  find: no Corpo e no Sangue
  replace: no Corpo + e no Sangue +
  reason: The sign of the cross is missing.

- in: 'do:missa/Ordo/Ordo:33'
  language: pt
  find: Tomai todos e comei
  replace: Tomai e comei dele todos
  reason: It leaves out "ex hoc".

- in: 'do:missa/Ordo/Ordo:35'
  language: en
  find: He blessed + ,
  replace: and again giving thanks to Thee, He blessed + it,
  reason: It leaves out "item tibi gratias agens".
- in: 'do:missa/Ordo/Ordo:35'
  language: pt
  find: modo, Jesus, após
  replace: modo, após
  reason: The Latin does not have the name.

- in: 'do:missa/Ordo/Ordo:36'
  language: la
  find: SANGUINIS MEI, NOVI ET ÆTERNI TESTAMENTI
  replace: SÁNGUINIS MEI, NOVI ET ÆTÉRNI TESTAMÉNTI
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Ordo:36'
  language: la
  find: MYSTERIUM FIDEI
  replace: MYSTÉRIUM FÍDEI
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Ordo:36'
  language: la
  find: EFFUNDETUR IN REMISSIONEM PECCATORUM
  replace: EFFUNDÉTUR IN REMISSIÓNEM PECCATÓRUM
  reason: An accent is missing or misplaced.
- in: 'do:missa/Ordo/Ordo:36'
  language: pt
  find: ISTO É O CÁLICE
  replace: ESTE É O CÁLICE
  reason: The Latin is "hic est".

- in: 'do:missa/Ordo/Ordo:37'
  language: es
  find: vuestros sacerdotes
  replace: vuestros siervos
  reason: The Latin is "servi tui".

- in: 'do:missa/Ordo/Ordo:38'
  language: pt
  find: pois este é um sacrifício santo, uma
  replace: sacrifício santo,
  reason: The words describe the offering of Melchisedech.

- in: 'do:missa/Ordo/Ordo:39'
  language: en
  find: holy Angels
  replace: holy Angel
  reason: The Latin is "sancti Angeli tui".

- { in: 'do:missa/Ordo/Ordo:40', language: en, find: and peace;, replace: and peace., reason: Punctuation. }
- { in: 'do:missa/Ordo/Ordo:40', language: es, find: dela fe, replace: de la fe, reason: Misprint. }
- { in: 'do:missa/Ordo/Ordo:40', language: es, find: refrigerio de, replace: 'refrigerio, de', reason: Punctuation. }
- { in: 'do:missa/Ordo/Ordo:40', language: pt, find: também Senhor, replace: 'também, Senhor', reason: Punctuation. }

- in: 'do:missa/Ordo/Ordo:41'
  language: en
  find: us also, Thy sinful
  replace: us sinners also, Thy
  reason: The words said aloud must stand together.
- in: 'do:missa/Ordo/Ordo:41'
  language: es
  find: a vuestros siervos
  replace: siervos vuestros
  reason: The servants are the sinners themselves.
- { in: 'do:missa/Ordo/Ordo:41', language: es, find: y de todos, replace: y todos, reason: Misprint. }

- { in: 'do:missa/Ordo/Ordo:42', language: la, find: Ip +, replace: ip +, reason: Capital or small letter. }
