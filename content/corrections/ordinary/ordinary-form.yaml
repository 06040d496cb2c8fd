# The Order of Mass
- { in: 'of:ordinario:56', language: en, find: Brethen, replace: Brethren, reason: Misprint. }
- { in: 'of:ordinario:85-87', language: es, find: Cristo ten, replace: 'Cristo, ten', reason: Punctuation. }
- { in: 'of:ordinario:114', language: en, find: The Word, replace: The word, reason: A stray capital. }
- { in: 'of:ordinario:119', language: en, find: The Word, replace: The word, reason: A stray capital. }
- { in: 'of:ordinario:126', language: en, find: blessing Father, replace: 'blessing, Father', reason: Punctuation. }
- { in: 'of:ordinario:138-141', language: la, find: 'N.,', replace: N., reason: The comma led into a rubric. }
- { in: 'of:ordinario:138-141', language: pt, find: 'N.,', replace: N., reason: The comma led into a rubric. }
- { in: 'of:ordinario:159-160', language: en, find: only Begotten, replace: Only Begotten, reason: A lost capital. }
- { in: 'of:ordinario:159-160', language: en, find: Son he is adored, replace: Son is adored, reason: A stray word. }
- { in: 'of:ordinario:159-160', language: es, find: Todopoderoso, replace: todopoderoso, reason: A stray capital. }
- { in: 'of:ordinario:162-163', language: en, find: Who was, replace: who was, reason: A stray capital. }
- { in: 'of:ordinario:162-163', language: en, find: borne of, replace: born of, reason: Misprint. }
- { in: 'of:ordinario:182', language: es, find: Acepta Señor, replace: 'Acepta, Señor', reason: Punctuation. }
- in: 'of:ordinario:228-232'
  language: en
  find: you said to your apostles
  replace: who said to your Apostles
  reason: The Latin is "qui dixisti".
- { in: 'of:ordinario:243', language: es, find: Dios que, replace: 'Dios, que', reason: Punctuation. }
- { in: 'of:ordinario:250', language: es, find: Éste, replace: Este, reason: An old accent. }
- in: 'of:ordinario:250'
  language: pt
  find: Cordeiro. Eis
  replace: "Cordeiro.\nEis"
  reason: These words follow each of the invitations, not the last alone.
- { in: 'of:ordinario:283-285', language: pt, find: poderoso Pai, replace: 'poderoso, Pai', reason: Punctuation. }
- { in: 'of:ordinario:286', language: es, find: El señor, replace: El Señor, reason: A lost capital. }

# The consecration and its acclamation, in every Eucharistic Prayer
- { in: 'of:plegaria_euc_2:18', language: en, find: my body, replace: my Body, reason: A lost capital. }
- { in: 'of:plegaria_euc_2:25', language: es, find: éste, replace: este, reason: An old accent. }
- { in: 'of:plegaria_euc_2:28', language: es, find: Éste, replace: Este, reason: An old accent. }
- { in: 'of:plegaria_euc_2:32-33', language: es, find: misterio, replace: Misterio, reason: A lost capital. }

# The Roman Canon, and Prayers II to IV
- { in: 'of:plegaria_euc_1:3-9', language: es, find: N. con, replace: 'N., con', reason: Punctuation. }
- { in: 'of:plegaria_euc_1:26', language: es, find: San José, replace: san José, reason: A stray capital. }
- in: 'of:plegaria_euc_1:26'
  language: es
  find: Cristo nuestro
  replace: Cristo, nuestro
  reason: Punctuation.
- { in: 'of:plegaria_euc_1:31', language: es, find: Cristo nuestro, replace: 'Cristo, nuestro', reason: Punctuation. }
- in: 'of:plegaria_euc_1:62-66'
  language: es
  find: Cristo nuestro
  replace: Cristo, nuestro
  reason: Punctuation.
- in: 'of:plegaria_euc_1:69-74'
  language: es
  find: Cristo nuestro
  replace: Cristo, nuestro
  reason: Punctuation.
- { in: 'of:plegaria_euc_2:37', language: pt, find: N., replace: 'N.,', reason: Punctuation. }
- { in: 'of:plegaria_euc_4:7', language: la, find: obœdiens, replace: obœ́diens, reason: A lost accent. }
- { in: 'of:plegaria_euc_4:7', language: la, find: fœdera, replace: fœ́dera, reason: A lost accent. }
- { in: 'of:plegaria_euc_4:8', language: es, find: María la, replace: 'María, la', reason: Punctuation. }
- { in: 'of:plegaria_euc_4:11-15', language: es, find: Y así, replace: y así, reason: A stray capital. }
- { in: 'of:plegaria_euc_4:40', language: la, find: N. Epíscopi, replace: 'N., Epíscopi', reason: Punctuation. }

# Reconciliation
- { in: 'of:plegaria_euc_rec_i:4', language: la, find: cóncredit, replace: concrédit, reason: A misplaced accent. }
- { in: 'of:plegaria_euc_rec_i:9-13', language: pt, find: Espírito;, replace: 'Espírito,', reason: Punctuation. }
- { in: 'of:plegaria_euc_rec_i:14', language: la, find: foéderis, replace: fœ́deris, reason: Misprint. }
- { in: 'of:plegaria_euc_rec_i:14', language: es, find: el mismo, replace: él mismo, reason: A lost accent. }
- { in: 'of:plegaria_euc_rec_i:16-18', language: pt, find: discípulos, replace: 'discípulos,', reason: Punctuation. }
- { in: 'of:plegaria_euc_rec_ii:7', language: es, find: El es, replace: Él es, reason: A lost accent. }
- { in: 'of:plegaria_euc_rec_ii:9-11', language: pt, find: que tornem, replace: que se tornem, reason: A lost word. }
- { in: 'of:plegaria_euc_rec_ii:14-16', language: pt, find: discípulos, replace: 'discípulos,', reason: Punctuation. }

# Various Needs
- { in: 'of:plegaria_euc_5_i:37', language: la, find: Diem, replace: diem, reason: A stray capital. }
- { in: 'of:plegaria_euc_5_iii:40', language: pt, find: novo., replace: novo!, reason: Punctuation. }
- in: 'of:plegaria_euc_5_iv:5'
  language: la
  find: univérsiste
  replace: univérsis te
  reason: Two words run together.
- { in: 'of:plegaria_euc_5_iv:5', language: es, find: gLoria, replace: gloria, reason: Misprint. }

- in: of:plegaria_euc_4:7
  language: es
  reason: The accent is no longer written, and the other prayers have none.
  find: sólo
  replace: solo

- in: of:plegaria_euc_4:41
  language: es
  reason: The accent is no longer written, and the other prayers have none.
  find: sólo
  replace: solo
