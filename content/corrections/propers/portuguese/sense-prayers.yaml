# Prayers that say more, less or other than the Latin.

- in: do:missa/Commune/C4a:Secreta
  language: pt
  reason: Santo is wrong before the names that take São.
  find: de Santo N. vosso
  replace: do bem-aventurado N., vosso
- in: do:missa/Commune/C4b:Secreta
  language: pt
  reason: The shepherds are to please God, not to be well received.
  find: pelo poder do vosso nome os pastores sejam bem acolhidos
  replace: os pastores, por Vós governados, sejam agradáveis ao vosso nome
- in: do:missa/Commune/C5:Postcommunio
  language: pt
  reason: Saints of both sexes share this prayer, as its Latin allows.
  find: daquele Santo em cuja festa os recebemos
  replace: de quem comemoramos ao recebê-los
- in: do:missa/Commune/C6a:Postcommunio
  language: pt
  reason: Saints of both sexes share this prayer, as its Latin allows.
  find: daquela cuja festa celebrámos
  replace: de quem celebramos nesta festa
- in: do:missa/Commune/C6b:Secreta
  language: pt
  reason: It leaves out words that the Latin has.
  find: como lhes concedestes
  replace: como por estes santos mistérios lhes concedestes
- in: do:missa/Sancti/01-19:Postcommunio
  language: pt
  reason: It mistakes the sense of the Latin.
  find: estes auxílios
  replace: estes mistérios
- in: do:missa/Sancti/02-10:Oratio
  language: pt
  reason: The way of innocence is misread as an innocent life.
  find: a vida inocente da vossa
  replace: o caminho da inocência fizestes entrar no céu a alma da vossa
- in: do:missa/Sancti/02-10:Oratio
  language: pt
  reason: The way of innocence is misread as an innocent life.
  find: ' fizestes entrar no céu a sua alma'
  replace: ''
- in: do:missa/Sancti/02-22:Oratio Pauli
  language: pt
  reason: The Latin keeps his commemoration, not his birthday.
  find: o seu natalício junto de Vós
  replace: a sua comemoração
- in: do:missa/Sancti/02-22:Oratio Petri
  language: pt
  reason: Two words have changed places.
  find: por intercessão do seu auxílio
  replace: com o auxílio da sua intercessão
- in: do:missa/Sancti/02-27:Oratio
  language: pt
  reason: The Latin has his example, not his death.
  find: intercessão e morte
  replace: intercessão e exemplo
- in: do:missa/Sancti/03-18:Oratio
  language: pt
  reason: '"Vocem ejus" is the voice of Christ.'
  find: escutam a vossa voz
  replace: escutam a sua voz
- in: do:missa/Sancti/04-29:Oratio
  language: pt
  reason: '"Dilatatione" means spreading.'
  find: pela manifestação
  replace: pela propagação
- in: do:missa/Sancti/05-03r:Postcommunio
  language: pt
  reason: Two saints are run into one.
  find: Teodolo Juvenal
  replace: Teodolo e Juvenal
- in: do:missa/Sancti/05-10o:Postcommunio
  language: pt
  reason: The martyrs' names are left out.
  find: Santos Mártires, que por este alimento
  replace: Santos Mártires Gordiano e Epímaco que por este alimento
- in: do:missa/Sancti/05-12:Oratio
  language: pt
  reason: The martyr is Achilleus, not Achilles.
  find: Aquiles
  replace: Aquileu
- in: do:missa/Sancti/05-12:Postcommunio
  language: pt
  reason: The martyr is Achilleus, not Achilles.
  find: Aquiles
  replace: Aquileu
- in: do:missa/Sancti/05-12:Secreta
  language: pt
  reason: The martyr is Achilleus, not Achilles.
  find: Aquiles
  replace: Aquileu
- in: do:missa/Sancti/05-31:Secreta
  language: pt
  reason: '"Suffragantibus meritis" is mistranslated.'
  find: pelos preclaros votos
  replace: pelos méritos e sufrágios
- in: do:missa/Sancti/06-09:Secreta
  language: pt
  reason: '"Martyrii" means martyrdom.'
  find: precioso mystério
  replace: precioso martírio
- in: do:missa/Sancti/06-25:Oratio
  language: pt
  reason: The Latin has "venerari".
  find: imitar os méritos do B. Abade Guilherme
  replace: venerar os méritos do B. Abade Guilherme
- in: do:missa/Sancti/06-30:Postcommunio Pauli
  language: pt
  reason: '"Illius gloria" is the Apostle''s.'
  find: em vossa honra
  replace: em sua honra
- in: do:missa/Sancti/07-05:Secreta
  language: pt
  reason: The Latin prays for us, not for me.
  find: que me acompanhe à mesa
  replace: que nos acompanhe à mesa
- in: do:missa/Sancti/07-07:Secreta
  language: pt
  reason: The offerings are to please God, not the feast.
  find: a fim de que estas festas dos vossos Santos Vos sejam
  replace: a fim de que, nesta festa dos vossos Santos, Vos sejam
- in: do:missa/Sancti/07-18:Secreta
  language: pt
  reason: The words for "Deus Pater omnipotens" are missing.
  find: seja para nós, pela intercessão de S. Camilo
  replace: seja para nós, ó Deus Pai onipotente, pela intercessão de S. Camilo
- in: do:missa/Sancti/07-21r:Oratio
  language: pt
  reason: The Latin calls him Doctor and speaks of wisdom.
  find: Lourenço, vosso Confessor, com o espírito de conselho
  replace: Lourenço, vosso Confessor e Doutor, com o espírito de sabedoria
- in: do:missa/Sancti/07-25:Postcommunio
  language: pt
  reason: It has "merits" for "mysteries".
  find: os sacrossantos méritos
  replace: os sacrossantos mistérios
- in: do:missa/Sancti/08-01r:Postcommunio
  language: pt
  reason: The prayer is of several martyrs, not of one.
  find: na fé aquele cuja memória
  replace: na fé aqueles cuja memória
- in: do:missa/Sancti/08-06:Oratio
  language: pt
  reason: It has "merits" for "mysteries".
  find: os méritos da fé
  replace: os mistérios da fé
- in: do:missa/Sancti/08-21:Oratio
  language: pt
  reason: Mistranslates "miséricors".
  find: e eterno, que
  replace: e misericordioso, que
- in: do:missa/Sancti/09-16cc:Oratio
  language: pt
  reason: '"Precibus nostris proventum" is mistranslated.'
  find: aos vossos servos, Senhor, um jubiloso socorro
  replace: às nossas preces, Senhor, um jubiloso fruto
- in: do:missa/Sancti/09-21:Oratio
  language: pt
  reason: Drops "ejus intercessióne".
  find: concedidas aquelas
  replace: concedidas por sua intercessão aquelas
- in: do:missa/Sancti/10-03:Postcommunio
  language: pt
  reason: Has her offer herself to the fire.
  find: mystério, Senhor, nos abrase no fogo celestial, ao qual
  replace: mistério celestial, Senhor, nos abrase naquele fogo de amor com o qual
- in: do:missa/Sancti/10-03:Postcommunio
  language: pt
  reason: Drops "tibi".
  find: se ofereceu como
  replace: se ofereceu a Vós como
- in: do:missa/Sancti/10-08:Oratio
  language: pt
  reason: Drops her intercession.
  find: concedei-nos, já que
  replace: concedei-nos, por sua piedosa intercessão, já que
- in: do:missa/Sancti/10-23r:Oratio
  language: pt
  reason: The petition is not this collect's.
  find: exemplos, consigamos com felicidade unirmo-nos convosco
  replace: méritos, procuremos sem cessar a salvação das almas
- in: do:missa/Sancti/10-DU:Oratio
  language: pt
  reason: Reverses the sense of "disgregátæ".
  find: livres da chaga
  replace: desagregadas pela chaga
- in: do:missa/Sancti/11-02m2:Postcommunio
  language: pt
  reason: Mistranslates "réquiem".
  find: sempiterno perdão
  replace: sempiterno descanso
- in: do:missa/Sancti/11-14:Oratio
  language: pt
  reason: Words of the Latin are left out.
  find: vosso Mártir, estava
  replace: vosso Mártir e Pontífice, estava
- in: do:missa/Sancti/11-30:Oratio
  language: pt
  reason: Words of the Latin are left out.
  find: suplicamos à vossa
  replace: suplicamos, Senhor, à vossa
- in: do:missa/Sancti/12-24:Secreta
  language: pt
  reason: The prayer breaks off in mid-sentence.
  find: os dons eternos d’Aquele que,
  replace: os seus dons eternos.
- in: do:missa/Sancti/12-25m2:Secreta
  language: pt
  reason: A gloss stands in the text.
  find: Substância terrena (o pão e o vinho)
  replace: substância terrena
- in: do:missa/Tempora/Adv2-0:Oratio
  language: pt
  reason: '"Tibi servire" is said to the Father.'
  find: mereçamos servi-l’O
  replace: mereçamos servir-Vos
- in: do:missa/Tempora/Adv3-3:Secreta
  language: pt
  reason: '"Accepta tibi" means pleasing to God.'
  find: Sejam-nos propícios
  replace: Sejam-Vos agradáveis
- in: do:missa/Tempora/Adv3-6:OratioL4
  language: pt
  reason: Words of the Latin are left out.
  find: estamos aflitos com os nossos
  replace: somos justamente afligidos pelos nossos
- in: do:missa/Tempora/Adv3-6:OratioL4
  language: pt
  reason: Words of the Latin are left out.
  find: Dignai-Vos ouvir
  replace: Dignai-Vos, Senhor, ouvir
- in: do:missa/Tempora/Pent12-0:Postcommunio
  language: pt
  reason: Drops "Vivíficet nos".
  find: nos sirva igualmente
  replace: nos vivifique e nos sirva igualmente
- in: do:missa/Tempora/Pent15-0:Oratio
  language: pt
  reason: Drops "Dómine".
  find: misericórdia purifique
  replace: misericórdia, Senhor, purifique
- in: do:missa/Tempora/Pent15-0:Postcommunio
  language: pt
  reason: Mistranslates "operátio".
  find: à vontade deste
  replace: à virtude deste
- in: do:missa/Tempora/Pent18-0:Secreta
  language: pt
  reason: Mistranslates "commércia".
  find: augusta mudança
  replace: augusta permuta
- in: do:missa/Tempora/Quad1-4:Postcommunio
  language: pt
  reason: Præsidiis means helps, not prisons.
  find: livrai-nos das prisões temporais
  replace: sustentai-nos com os auxílios temporais
- in: do:missa/Tempora/Quad4-3:Oratio
  language: pt
  reason: The fast wins the sinners' pardon, not the reward of the just.
  find: que por meio do jejum concedeis aos justos a recompensa de seus méritos e aos pecadores o
  replace: que concedeis aos justos a recompensa de seus méritos e aos pecadores, por meio do jejum, o
- in: do:missa/Tempora/Quad4-3:Secreta
  language: pt
  reason: The sins are dropped.
  find: humildemente Vos rogamos, que estes sacrifícios nos purifiquem e
  replace: humildemente Vos rogamos, que estes sacrifícios nos purifiquem dos nossos pecados e
- in: do:missa/Tempora/Quad4-6:Super populum
  language: pt
  reason: Misereri is to show mercy, not glory.
  find: mostrar o esplendor da vossa glória do que
  replace: mostrar a vossa misericórdia do que
- in: do:missa/Tempora/Quad5-1:Secreta
  language: pt
  reason: It is God who is made favourable to us.
  find: dos nossos pecados e nos torne propícios à vossa majestade
  replace: dos nossos pecados e nos torne propícia a vossa majestade
- in: do:missa/Tempora/Quad5-6:Super populum
  language: pt
  reason: It is God who purifies the people.
  find: purificando-se dignamente, o instrua
  replace: purificando-o, benignamente o instrua
- in: do:missa/Tempora/Quad6-0:Postcommunio
  language: pt
  reason: The prayer asks that just desires be fulfilled.
  find: vícios e cumulados de desejos santos
  replace: vícios e se cumpram os nossos justos desejos
- in: do:missa/Tempora/Quadp1-0:Postcommunio
  language: pt
  reason: It mistakes the sense of the Latin.
  find: havendo-os achado, sirvam para a nossa eternidade
  replace: procurando-os, os recebam sem fim
- in: do:missa/Tempora/Quadp3-0:Postcommunio
  language: pt
  reason: It leaves out words that the Latin has.
  find: ó Deus,
  replace: ó Deus onipotente,
- in: do:missa/Tempora/Quadp3-4:Postcommunio
  language: pt
  reason: It mistakes the sense of the Latin.
  find: motivo de satisfação
  replace: causa de santificação
- in: do:missa/Tempora/Quadp3-5:Oratio
  language: pt
  reason: It leaves out words that the Latin has.
  find: suplicamos, acolhei
  replace: suplicamos, Senhor, acolhei
