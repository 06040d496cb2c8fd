- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: '.Senhor, tende piedade de nós.'
  replace: '.'
  reason: The invocation is printed twice, where the other languages print it once.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: '.Jesus Cristo, tende piedade de nós.'
  replace: '.'
  reason: The invocation is printed twice, where the other languages print it once.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: '.Jesus Cristo, ouvi-nos.'
  replace: '.'
  reason: The invocation is printed twice, where the other languages print it once.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: '.Jesus Cristo, atendei-nos.'
  replace: '.'
  reason: The invocation is printed twice, where the other languages print it once.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: Santa Mãe Deus
  replace: Santa Mãe de Deus
  reason: A word is missing.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: Mãe puríssima,
  replace: "Mãe puríssima, rogai por nós.\nMãe castíssima,"
  reason: Mater castissima is missing.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: Vaso honorífico,
  replace: "Vaso espiritual, rogai por nós.\nVaso honorífico,"
  reason: Vas spirituale is missing.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: Sede de sabedoria
  replace: Sede da sabedoria
  reason: Without the article it reads as a thirst for wisdom.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: original rogai
  replace: original, rogai
  reason: A comma is missing.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: Céu, em corpo e alma rogai
  replace: Céu em corpo e alma, rogai
  reason: The comma is misplaced.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: Paz. rogai
  replace: Paz, rogai
  reason: A stop stands for a comma.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: ',rogai'
  replace: ', rogai'
  reason: Only the page’s layout parts the response from its invocation.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: ',tende'
  replace: ', tende'
  reason: Only the page’s layout parts the response from its invocation.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: ',perdoai'
  replace: ', perdoai'
  reason: Only the page’s layout parts the response from its invocation.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: ',ouvi'
  replace: ', ouvi'
  reason: Only the page’s layout parts the response from its invocation.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: "por nós\n"
  replace: "por nós.\n"
  reason: The responses have no stop.

- in: 'mr:devocionario.html:#rosario_port'
  language: pt
  find: Nosso Senhor Jesus Cristo, vosso Filho, que é Deus convosco na unidade do Espírito Santo
  replace: Cristo, nosso Senhor
  reason: The collect has the short conclusion in Latin.

- in: pr:litanyOfLoreto:prayers.step01Body
  language: es
  find: "piedad\n"
  replace: "piedad.\n"
  reason: Two stops are missing.

- in: pr:litanyOfLoreto:prayers.step01Body
  language: en
  find: Lord have
  replace: Lord, have
  reason: A comma is missing.

- in: pr:litanyOfLoreto:prayers.step01Body
  language: en
  find: 'Christ '
  replace: 'Christ, '
  reason: A comma is missing.

- in: pr:litanyOfLoreto:prayers.step13Body
  language: en
  find: peace.
  replace: peace,
  reason: A stop stands for a comma.

- in: pr:litanyOfLoreto:prayers.step13Body
  language: es
  find: paz.
  replace: paz,
  reason: A stop stands for a comma.

- in: pr:litanyOfLoreto:prayers.step14Body
  language: en
  find: who takes
  replace: who takest
  reason: The Lamb is addressed (qui tollis).

- in: pr:litanyOfLoreto:prayers.collectStandard
  language: en
  find: your servants
  replace: thy servants
  reason: The collect says “thee”.
