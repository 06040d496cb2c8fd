- in: em:practices/litany-loreto/flow.json:sections[2].verses
  language: pt
  find: piedade.
  replace: piedade de nós.
  reason: As Brazil says it.

- in: em:practices/litany-loreto/flow.json:sections[6].verses
  language: pt
  find: Santíssima Virgem
  replace: Santa Virgem
  reason: As Brazil says it.

- in: em:practices/litany-loreto/flow.json:sections[6].verses
  language: pt
  find: inviolada
  replace: intacta
  reason: As Brazil says it.

- in: em:practices/litany-loreto/flow.json:sections[6].verses
  language: pt
  find: não violada
  replace: imaculada
  reason: As Brazil says it.

- in: em:practices/litany-loreto/flow.json:sections[6].verses
  language: pt
  find: amabilíssima
  replace: amável
  reason: As Brazil says it.

- in: em:practices/litany-loreto/flow.json:sections[6].verses
  language: pt
  find: Mãe do nosso
  replace: Mãe do
  reason: As Brazil says it.

- in: em:practices/litany-loreto/flow.json:sections[6].verses
  language: pt
  find: afamada
  replace: louvável
  reason: As Brazil says it.

- in: em:practices/litany-loreto/flow.json:sections[6].verses
  language: pt
  find: Vaso de honra
  replace: Vaso honorífico
  reason: As Brazil says it.

- in: em:practices/litany-loreto/flow.json:sections[6].verses
  language: pt
  find: Consoladora dos migrantes
  replace: Conforto dos migrantes
  reason: As Brazil says it.

- in: em:practices/litany-loreto/flow.json:sections[12].inline
  language: pt
  find: Cristo Nosso
  replace: Cristo, nosso
  reason: A comma is missing.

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
