# Passages where the source has another text than the Missal.

- in: do:missa/Commune/C8:Postcommunio
  language: pt
  reason: It is another prayer.
  find: ainda que indignos
  modelTranslation: |
    Ó Deus, que com pedras vivas e escolhidas preparais uma eterna morada para a vossa majestade, socorrei o vosso povo suplicante, para que a vossa Igreja, ao ganhar em espaços materiais, se dilate também em crescimento espiritual.
- in: do:missa/Commune/C8:Secreta
  language: pt
  reason: It is the form for use inside the dedicated church.
  find: neste santo Templo
  modelTranslation: |
    Atendei, Senhor, Vos pedimos, às nossas preces, para que, enquanto Vos apresentamos estes votos, mereçamos chegar, com o vosso auxílio, aos prêmios eternos.
- in: do:missa/Sancti/01-19:Offertorium
  language: pt
  reason: It is another verse.
  find: As almas dos justos
  use: do:missa/Sancti/07-10:Offertorium
- in: do:missa/Sancti/03-19:GradualeP
  language: pt
  reason: It is another verse.
  find: florescerá, como a palmeira, e crescerá, como o cedro do Líbano
  replace: germinará como o lírio, e florescerá eternamente diante do Senhor
- in: do:missa/Sancti/04-14t:Oratio
  language: pt
  reason: It is another prayer.
  find: Tibúrcio e Susana
  modelTranslation: |
    Concedei, Vos pedimos, ó Deus onipotente, que, celebrando a solenidade dos vossos santos Mártires Tibúrcio, Valeriano e Máximo, imitemos também as suas virtudes.
- in: do:missa/Sancti/04-14t:Postcommunio
  language: pt
  reason: It is another prayer.
  find: o penhor da eterna
  modelTranslation: |
    Saciados com o dom sagrado, humildemente Vos suplicamos, Senhor, que sintamos crescer em nós a vossa salvação por este mistério, que celebramos como serviço que Vos é devido.
- in: do:missa/Sancti/04-14t:Secreta
  language: pt
  reason: It is another prayer.
  find: Atendei, Senhor
  modelTranslation: |
    Nós Vos pedimos, Senhor, que esta hóstia, que oferecemos ao celebrar o nascimento para o céu dos vossos santos Mártires, desate os laços da nossa maldade e nos alcance os dons da vossa misericórdia.
- in: do:missa/Sancti/06-17r:Oratio
  language: pt
  reason: It is another prayer.
  find: veneranda solenidade
  modelTranslation: |
    Ó Deus, que quisestes que o bem-aventurado Gregório, vosso Confessor e Pontífice, resplandecesse pelo zelo pastoral e pela compaixão para com os pobres, concedei-nos propício que, celebrando os seus méritos, imitemos os exemplos da sua caridade.
- in: do:missa/Sancti/07-30:Graduale
  language: pt
  reason: It is another verse.
  find: 'V. Deus é glorioso em seus Santos: e admirável na sua majestade, praticando prodígios'
  replace: V. As almas dos justos estão na mão de Deus, e o tormento da maldade não as tocará
- in: do:missa/Sancti/09-21:Offertorium
  language: pt
  reason: It is another verse.
  find: Vós o coroastes
  modelTranslation: |
    Pusestes, Senhor, na sua cabeça uma coroa de pedras preciosas; ele Vos pediu a vida, e Vós a concedestes.
- in: do:missa/Sancti/10-07cc:Secreta
  language: pt
  reason: It is another prayer.
  find: SS. Rosário
  modelTranslation: |
    Nós Vos pedimos, Senhor, que esta hóstia, que vai ser imolada, nos torne propícia a vossa majestade, pela digna súplica dos vossos Santos.
- in: do:missa/Sancti/11-11:Secreta
  language: pt
  reason: St Martin was not a martyr.
  find: ', vosso Mártir'
  replace: ''
- in: do:missa/Sancti/11-24:Oratio_
  language: pt
  reason: It is another prayer.
  find: João Crisóstomo
  modelTranslation: |
    Ó Deus, que fizestes de São João, vosso Confessor e Doutor, um exímio amante da perfeita renúncia de si mesmo e da Cruz, concedei-nos que, imitando-o sem cessar, alcancemos a glória eterna.
