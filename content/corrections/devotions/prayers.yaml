- in: em:practices/our-father/manifest.json:flow.sections[0].inline
  language: en
  find: thy name
  replace: Thy name
  reason: God is “Thy” in the rest of the book.

- in: em:practices/our-father/manifest.json:flow.sections[0].inline
  language: pt
  find: perdoai as
  replace: perdoai-nos as
  reason: The customary wording has the pronoun, as the Latin does.

- in: em:practices/glory-be/manifest.json:flow.sections[0].inline
  language: pt
  find: Assim como era
  replace: Como era
  reason: Brazil says the shorter form.

- in: em:practices/glory-be/manifest.json:flow.sections[0].inline
  language: pt
  find: sempre, e pelos séculos dos séculos.
  replace: sempre.
  reason: Brazil says the shorter form.

- in: 'mr:devocionario.html:#rosario_cast'
  language: es
  find: bendita Tú
  replace: bendita tú
  reason: The capital is kept for God.

- in: 'mr:devocionario.html:#rosario_cast'
  language: es
  find: A Ti llamamos
  replace: A ti llamamos
  reason: The capital is kept for God.

- in: 'mr:devocionario.html:#rosario_cast'
  language: es
  find: a Ti suspiramos
  replace: a ti suspiramos
  reason: The capital is kept for God.

- in: 'mr:devocionario.html:#rosario_cast'
  language: es
  find: nosotros pecadores
  replace: nosotros, pecadores
  reason: A comma is missing.

- in: em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline
  language: pt
  find: alegra-te
  replace: alegrai-vos
  reason: Brazil says “vós” to Our Lady.

- in: em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline
  language: pt
  find: mereceste trazer no teu
  replace: merecestes trazer no vosso
  reason: Brazil says “vós” to Our Lady.

- in: em:practices/angelus/flow.json:sections[0].options[1].sections[3].inline
  language: pt
  find: Roga por
  replace: Rogai por
  reason: Brazil says “vós” to Our Lady.

- in: em:practices/angelus/flow.json:sections[0].options[1].sections[5].verses
  language: pt
  find: Alegra-te e exulta
  replace: Alegrai-vos e exultai
  reason: Brazil says “vós” to Our Lady.

- in: pr:rosary:prayers.almaRedemptorisMater
  language: es
  find: Santo creador
  replace: santo Creador
  reason: A capital is misplaced.

- in: 'mr:sacerdotale/sacerdotale_port.html:#exp_ptbr .lengua2'
  language: pt
  find: seu lugar,
  replace: seu lugar.
  reason: A comma stands for a stop.
