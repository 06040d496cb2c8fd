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
  find: siempre, y por los
  replace: siempre, por los
  reason: The customary Gloria has no “y” here.
