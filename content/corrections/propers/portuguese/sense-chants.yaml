# Antiphons and chants that say more, less or other than the Latin.

- in: do:missa/Commune/C10b:Offertorium
  language: pt
  reason: The Latin calls Christ our God.
  find: Nosso Senhor
  replace: nosso Deus
- in: do:missa/Commune/C11:Introitus
  language: pt
  reason: It mistakes the sense of the Latin.
  find: Santa Maria, em
  replace: Santa Mãe, em
- in: do:missa/Commune/C3a-1:Offertorium
  language: pt
  reason: It mistakes the sense of the Latin.
  find: pareciam quase a morrer
  replace: pareceram morrer
- in: do:missa/Commune/C4a:GradualeP
  language: pt
  reason: Words of the Latin are left out.
  find: Amou-o o Senhor e revestiu-o
  replace: Amou-o o Senhor, ornou-o e revestiu-o
- in: do:missa/Commune/C5:Tractus
  language: pt
  reason: Words of the Latin are left out.
  find: e a justiça subsistirá
  replace: e a sua justiça subsistirá
- in: do:missa/Commune/C6-1:Introitus
  language: pt
  reason: It mistakes the sense of the Latin.
  find: vosso poder é
  replace: vosso mandamento é
- in: do:missa/Commune/C9:Sequentia
  language: pt
  reason: Reverses the sense of "vix".
  find: somente o justo está
  replace: nem o justo está
- in: do:missa/Commune/C9:Sequentia
  language: pt
  reason: Drops "Gere curam mei finis".
  find: ó da morte
  replace: 'ó Senhor: cuidai de mim na hora da morte'
- in: do:missa/Commune/C9:Sequentia
  language: pt
  reason: Makes "eis" singular.
  find: concedei-lhe o
  replace: concedei-lhes o
- in: do:missa/Sancti/01-31:Tractus
  language: pt
  reason: Words of the Latin are left out.
  find: 'minha esperança:'
  replace: 'minha esperança, Senhor:'
- in: do:missa/Sancti/02-11:Graduale
  language: pt
  reason: '"Putationis" means pruning.'
  find: tempo em que podemos cantar
  replace: tempo da poda
- in: do:missa/Sancti/03-25:GradualeP
  language: pt
  reason: Words of the Latin are left out.
  find: 'Ave, Maria: o'
  replace: 'Ave, Maria, cheia de graça: o'
- in: do:missa/Sancti/05-13:Offertorium
  language: pt
  reason: '"Tuas" means your.'
  find: todos seus louvores
  replace: todos os vossos louvores
- in: do:missa/Sancti/06-11:Graduale
  language: pt
  reason: Words of the Latin are left out.
  find: escolhi para
  replace: escolhi do mundo para
- in: do:missa/Sancti/06-15:Graduale
  language: pt
  reason: Words of the Latin are left out.
  find: Vos bendigam
  replace: Vos bendigam, Senhor
- in: do:missa/Sancti/06-23:Introitus
  language: pt
  reason: The strength is the Lord's, not the king's.
  find: 'o Rei com seu poder: e'
  replace: 'o Rei com vosso poder: e'
- in: do:missa/Sancti/06-30:Graduale
  language: pt
  reason: Words of the Latin are left out.
  find: estéril em mim
  replace: estéril em mim; mas a sua graça permanece sempre em mim
- in: do:missa/Sancti/08-16:Graduale
  language: pt
  reason: Drops "fámulis".
  find: aos vossos os socorros
  replace: aos vossos servos os socorros
- in: do:missa/Sancti/08-24:Graduale
  language: pt
  reason: Drops "Dómine".
  find: vossos louvores.
  replace: vossos louvores, Senhor.
- in: do:missa/Sancti/09-03:Introitus
  language: pt
  reason: Mistranslates "tuam".
  find: a sua fidelidade
  replace: a vossa fidelidade
- in: do:missa/Sancti/09-15:Offertorium
  language: pt
  reason: It is God who turns away His anger.
  find: junto d’Ele e afastai de nós
  replace: junto d’Ele, para que afaste de nós
- in: do:missa/Sancti/10-02:Graduale
  language: pt
  reason: Drops "ad lápidem".
  find: não tropece.
  replace: não tropece em alguma pedra.
- in: do:missa/Sancti/10-02:Offertorium
  language: pt
  reason: Gives the Introit's words for "minístri ejus".
  find: heróis poderosos
  replace: seus ministros
- in: do:missa/Sancti/10-03:Communio
  language: pt
  reason: Says "knees" for "shoulders".
  find: seus joelhos
  replace: seus ombros
- in: do:missa/Sancti/10-03:Communio
  language: pt
  reason: Mistranslates "dócuit".
  find: protegeu-a
  replace: instruiu-a
- in: do:missa/Sancti/10-03:Offertorium
  language: pt
  reason: Drops "qui potens est".
  find: e praticou em mim
  replace: e o Poderoso praticou em mim
- in: do:missa/Sancti/10-11:Graduale
  language: pt
  reason: Drops "Dei Génetrix".
  find: Ó Virgem, Aquele
  replace: Ó Virgem, Mãe de Deus, Aquele
- in: do:missa/Sancti/10-28:Graduale
  language: pt
  reason: '"Amici" means friends.'
  find: vossos filhos
  replace: vossos amigos
- in: do:missa/Sancti/11-01:Graduale
  language: pt
  reason: Says "Angels" for "Saints".
  find: os seus Anjos
  replace: os seus Santos
- in: do:missa/Sancti/11-14:Graduale
  language: pt
  reason: The enemy is not "my" enemy in the Latin.
  find: Meu inimigo nada
  replace: O inimigo nada
- in: do:missa/Sancti/12-24s:Graduale
  language: pt
  reason: '"Qui regis Israel" is God, not the shepherds.'
  find: ó pastores de Israel
  replace: ó Pastor de Israel
- in: do:missa/Sancti/12-25m1:Introitus
  language: pt
  reason: The words are not in the Latin.
  find: projectos contra mim
  replace: projectos
- in: do:missa/Sancti/12-28:Graduale
  language: pt
  reason: '"Adjutorium" means help.'
  find: A nossa esperança está
  replace: O nosso auxílio está
- in: do:missa/Sancti/12-28:Introitus
  language: pt
  reason: Words of the Latin are left out.
  find: de peito fazeis
  replace: de peito, ó Deus, fazeis
- in: do:missa/Tempora/093-5:Introitus
  language: pt
  reason: '"Confirmamini" is mistranslated.'
  find: Senhor; procurai-o incessantemente
  replace: Senhor e sede fortes
- in: do:missa/Tempora/093-5:Offertorium
  language: pt
  reason: '"Aquilæ" is the eagle, not water.'
  find: a da água
  replace: a da águia
- in: do:missa/Tempora/093-6:Communio
  language: pt
  reason: Drops the closing words.
  find: tirei do Egipto.
  replace: tirei do Egito. Eu sou o Senhor, vosso Deus.
- in: do:missa/Tempora/Adv2-0:Graduale
  language: pt
  reason: '"In his quæ dicta sunt" means the words, not the speakers.'
  find: com aqueles que me
  replace: com aquilo que me
- in: do:missa/Tempora/Adv3-6:GradualeL4
  language: pt
  reason: Words of the Latin are left out.
  find: Mostrai o vosso poder
  replace: Mostrai, Senhor, o vosso poder
- in: do:missa/Tempora/Adv4-0:Graduale
  language: pt
  reason: '"Omnis caro" means all flesh.'
  find: toda minha pessoa
  replace: toda a carne
- in: do:missa/Tempora/Epi1-0a:Offertorium
  language: pt
  reason: It mistakes the sense of the Latin.
  find: pois Ele é bom
  replace: pois o Senhor é Deus
- in: do:missa/Tempora/Pasc1-0:Communio
  language: pt
  reason: The antiphon says "hand".
  find: Mete aqui o teu dedo e toca
  replace: Mete aqui a tua mão e toca
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: It reverses "præter rerum ordinem".
  find: Sem alterar a ordem da natureza
  replace: Para além da ordem da natureza
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: The Latin has the bread of the children.
  find: pão dos inocentes
  replace: pão dos filhos
- in: do:missa/Tempora/Pent01-4:Sequentia
  language: pt
  reason: The words for "tuos commensales" are missing.
  find: Tornai-nos co-herdeiros
  replace: Tornai-nos vossos comensais, coerdeiros
- in: do:missa/Tempora/Pent10-0:Graduale
  language: pt
  reason: Drops "alárum".
  find: vossas o Senhor.
  replace: vossas asas.
- in: do:missa/Tempora/Pent10-0:Offertorium
  language: pt
  reason: Drops "Dómine".
  find: alma. O Deus
  replace: alma, Senhor. Ó Deus
- in: do:missa/Tempora/Pent16-0:Graduale
  language: pt
  reason: Drops "novum".
  find: um cântico,
  replace: um cântico novo,
- in: do:missa/Tempora/Pent17-0:Introitus
  language: pt
  reason: Drops the verb.
  find: os que o caminho
  replace: os que seguem o caminho
- in: do:missa/Tempora/Pent21-0:Communio
  language: pt
  reason: Drops "Deus meus".
  find: auxiliai-me, Senhor!
  replace: auxiliai-me, Senhor, meu Deus!
- in: do:missa/Tempora/Quad1-0:Communio
  language: pt
  reason: It is you who hope under his wings, not he who waits.
  find: suas asas vos esperará
  replace: suas asas esperareis
- in: do:missa/Tempora/Quad1-0:Offertorium
  language: pt
  reason: It is you who hope under his wings, not he who waits.
  find: suas asas vos esperará
  replace: suas asas esperareis
- in: do:missa/Tempora/Quad4-0:Graduale
  language: pt
  reason: The mountains surround Jerusalem, and the Lord his people.
  find: O Senhor cerca com montanhas o seu povo, e fica em torno dele agora
  replace: As montanhas cercam Jerusalém, e o Senhor fica em torno do seu povo, agora
- in: do:missa/Tempora/Quad5-0:Graduale
  language: pt
  reason: Sæpe is dropped.
  find: Combateram-me desde a minha
  replace: Muitas vezes me combateram desde a minha
- in: do:missa/Tempora/Quad5-0:Graduale
  language: pt
  reason: Sæpe is dropped.
  find: 'Israel: combateram-me desde'
  replace: 'Israel: muitas vezes me combateram desde'
- in: do:missa/Tempora/Quad6-0:Graduale
  language: pt
  reason: The words are not in the Latin.
  find: 'abanando a cabeça e dizendo:'
  replace: abanando a cabeça.
- in: do:missa/Tempora/Quad6-3:Communio
  language: pt
  reason: Words of the Latin are left out.
  find: me esmagastes, como palha
  replace: me esmagastes, e sequei como palha
- in: do:missa/Tempora/Quadp3-3:Introitus
  language: pt
  reason: It leaves out words that the Latin has.
  find: Tende piedade de mim, pois
  replace: Tende piedade de mim, ó Deus, tende piedade de mim, pois
