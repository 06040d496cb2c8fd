# Faults in the Masses of Lent and Passion Week, and in the feasts that fall then.

- in: do:missa/Sancti/03-12:Secreta
  language: pt
  reason: Misprint.
  find: seja Proveitosa
  replace: seja proveitosa
- in: do:missa/Sancti/03-25:Tractus
  language: pt
  reason: Misprint.
  find: virgens serão apresentados
  replace: virgens serão apresentadas
- in: do:missa/Sancti/07-01:Lectio
  language: pt
  reason: A word is dropped.
  find: maior e mais que não
  replace: maior e mais perfeito, que não
- in: do:missa/Sancti/07-01:Lectio
  language: pt
  reason: Hereditas is inheritance, not covenant.
  find: eterna aliança prometida
  replace: eterna herança prometida
- in: do:missa/Tempora/093-6:LectioL5
  language: pt
  reason: Misprint.
  find: estavam Perto da
  replace: estavam perto da
- in: do:missa/Tempora/093-6:LectioL5
  language: pt
  reason: Misprint.
  find: lhes Causaram
  replace: lhes causaram
- in: do:missa/Tempora/Adv3-3:Evangelium
  language: pt
  reason: Misprint.
  find: conheço varão?», O Anjo
  replace: conheço varão?» O Anjo
- in: do:missa/Tempora/Adv3-6:LectioL5
  language: pt
  reason: Misprint.
  find: estavam Perto da
  replace: estavam perto da
- in: do:missa/Tempora/Adv3-6:LectioL5
  language: pt
  reason: Misprint.
  find: lhes Causaram
  replace: lhes causaram
- in: do:missa/Tempora/Pasc7-6:Evangelium
  language: pt
  reason: Quia gives the reason for the silence.
  find: deixava dizer que sabiam que Jesus
  replace: deixava falar, porque sabiam que Jesus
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
- in: do:missa/Tempora/Quad1-1:Evangelium
  language: pt
  reason: Misprint.
  find: os Cabritos à
  replace: os cabritos à
- in: do:missa/Tempora/Quad1-2:Lectio
  language: pt
  reason: Misprint.
  find: Na Verdade, os meus
  replace: Na verdade, os meus
- in: do:missa/Tempora/Quad1-2:Lectio
  language: pt
  reason: Misprint.
  find: vossos; Meus caminhos
  replace: vossos; meus caminhos
- in: do:missa/Tempora/Quad1-3:LectioL1
  language: pt
  reason: Moses is called up to the Lord, not with him.
  find: Sobe comigo ao monte
  replace: Sobe a mim ao monte
- in: do:missa/Tempora/Quad1-4:Evangelium
  language: pt
  reason: Jesus withdraws to Tyre and Sidon, not from them.
  find: retirou-se dos lados de Tiro
  replace: retirou-se para os lados de Tiro
- in: do:missa/Tempora/Quad1-4:Postcommunio
  language: pt
  reason: Præsidiis means helps, not prisons.
  find: livrai-nos das prisões temporais
  replace: sustentai-nos com os auxílios temporais
- in: do:missa/Tempora/Quad1-6:Lectio
  language: pt
  reason: The hearers are to do good themselves, not to see that others do.
  find: procurai sempre com ardor que os vossos irmãos pratiquem o bem
  replace: procurai sempre com ardor praticar o bem
- in: do:missa/Tempora/Quad1-6:LectioL1
  language: pt
  reason: Misprint.
  find: que era Consagrado
  replace: que era consagrado
- in: do:missa/Tempora/Quad1-6:LectioL1
  language: pt
  reason: Misprint.
  find: obedeçais à sua voz?
  replace: obedeçais à sua voz.
- in: do:missa/Tempora/Quad1-6:LectioL2
  language: pt
  reason: Misprint.
  find: diante de vós, O Senhor
  replace: diante de vós. O Senhor
- in: do:missa/Tempora/Quad1-6:LectioL2
  language: pt
  reason: The desert and Lebanon are two bounds, not one.
  find: desde o deserto do Líbano e do grande
  replace: desde o deserto e o Líbano, desde o grande
- in: do:missa/Tempora/Quad2-0:Lectio
  language: pt
  reason: Misprint.
  find: pois, o Senhor é vingador destas coisas, como já provámos
  replace: pois o Senhor é vingador destas coisas, como já vos dissemos
- in: do:missa/Tempora/Quad2-3:Evangelium
  language: pt
  reason: Misprint.
  find: de beber». Disseram
  replace: de beber?» Disseram
- in: do:missa/Tempora/Quad2-3:Lectio
  language: pt
  reason: Misprint.
  find: Senhor» Não fecheis
  replace: Senhor. Não fecheis
- in: do:missa/Tempora/Quad2-3:Secreta
  language: pt
  reason: Misprint of the holy exchange, which is no name.
  find: sagrado Cornércio
  replace: sagrado comércio
- in: do:missa/Tempora/Quad2-5:Evangelium
  language: pt
  reason: Misprint.
  find: mataram, outro e
  replace: mataram outro e
- in: do:missa/Tempora/Quad2-6:Evangelium
  language: pt
  reason: It is the father who runs to the son and kisses him.
  find: Logo o filho correu para o pai, lançou-se-lhe ao pescoço, beijou-o e disse-lhe
  replace: Logo correu para ele, lançou-se-lhe ao pescoço e beijou-o. E o filho disse-lhe
- in: do:missa/Tempora/Quad2-6:Lectio
  language: pt
  reason: Misprint.
  find: «Meu pai», Ele respondeu
  replace: «Meu pai». Ele respondeu
- in: do:missa/Tempora/Quad2-6:Lectio
  language: pt
  reason: Misprint.
  find: diante de ti, Sê senhor
  replace: diante de ti. Sê senhor
- in: do:missa/Tempora/Quad3-0:Evangelium
  language: pt
  reason: Gathering with Christ is turned into saving money.
  find: quem não economiza, dissipa
  replace: quem não recolhe comigo, dispersa
- in: do:missa/Tempora/Quad3-0:Evangelium
  language: pt
  reason: Misprint.
  find: encontra casa limpa
  replace: encontra a casa limpa
- in: do:missa/Tempora/Quad3-0:Lectio
  language: pt
  reason: Misprint.
  find: avarento o que é idolatra terá
  replace: avarento, o que é idólatra, terá
- in: do:missa/Tempora/Quad3-3:Evangelium
  language: pt
  reason: Misprint.
  find: furtos falsos testemunhos
  replace: furtos, falsos testemunhos
- in: do:missa/Tempora/Quad3-3:Evangelium
  language: pt
  reason: Misprint.
  find: Sabei que os fariseus, ouvindo aquela palavra, ficaram escandalizados».
  replace: Sabeis que os fariseus, ouvindo aquela palavra, ficaram escandalizados?»
- in: do:missa/Tempora/Quad3-3:Evangelium
  language: pt
  reason: Misprint.
  find: Explicai-nos essa palavra
  replace: Explicai-nos essa parábola
- in: do:missa/Tempora/Quad3-3:Lectio
  language: pt
  reason: The maidservant is dropped.
  find: nem o seu servo, nem o seu boi
  replace: nem o seu servo, nem a sua serva, nem o seu boi
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: pt
  reason: Misprint.
  find: Era ah a fonte
  replace: Era ali a fonte
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: pt
  reason: Opus is work, not will.
  find: para que se cumpra a sua vontade. Não dizeis
  replace: para que se cumpra a sua obra. Não dizeis
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: pt
  reason: Misprint.
  find: do que nos dissestes, porquanto
  replace: do que nos disseste, porquanto
- in: do:missa/Tempora/Quad3-5:Introitus
  language: pt
  reason: Misprint.
  find: confundidos; Pois Vós
  replace: confundidos; pois Vós
- in: do:missa/Tempora/Quad3-6:Evangelium
  language: pt
  reason: It is Jesus who sits down, not the people.
  find: Ele, sentando-se. E Jesus ensinava
  replace: Ele. E Jesus, sentando-se, ensinava
- in: do:missa/Tempora/Quad3-6:Introitus
  language: pt
  reason: Misprint.
  find: a Vós Orarei
  replace: a Vós orarei
- in: do:missa/Tempora/Quad3-6:Lectio
  language: pt
  reason: Her kindred are dropped.
  find: filhos e todos que a conheciam, chorando todos.
  replace: filhos e todos os parentes. Choravam os seus e todos os que a conheciam.
- in: do:missa/Tempora/Quad4-0:Evangelium
  language: pt
  reason: Misprint.
  find: estava. Próxima.
  replace: estava próxima.
- in: do:missa/Tempora/Quad4-0:Evangelium
  language: pt
  reason: Puer is a boy.
  find: um homem que tem cinco
  replace: um menino que tem cinco
- in: do:missa/Tempora/Quad4-0:Evangelium
  language: pt
  reason: The loaves are of barley, not oats.
  find: pães de aveia
  replace: pães de cevada
- in: do:missa/Tempora/Quad4-0:Evangelium
  language: pt
  reason: A sentence is dropped.
  find: Assentaram-se eles, sendo
  replace: Havia muita relva naquele lugar. Assentaram-se eles, sendo
- in: do:missa/Tempora/Quad4-0:Graduale
  language: pt
  reason: The mountains surround Jerusalem, and the Lord his people.
  find: O Senhor cerca com montanhas o seu povo, e fica em torno dele agora
  replace: As montanhas cercam Jerusalém, e o Senhor fica em torno do seu povo, agora
- in: do:missa/Tempora/Quad4-0:Lectio
  language: pt
  reason: Misprint.
  find: herdeiro como o filho
  replace: herdeiro com o filho
- in: do:missa/Tempora/Quad4-1:Introitus
  language: pt
  reason: Misprint.
  find: ouvidos às orações dos meus lábios
  replace: ouvidos às palavras dos meus lábios
- in: do:missa/Tempora/Quad4-1:Lectio
  language: pt
  reason: Misprint.
  find: Mentis, pois o meu filho
  replace: Mentes, pois o meu filho
- in: do:missa/Tempora/Quad4-1:Lectio
  language: pt
  reason: Misprint.
  find: o meu Vive
  replace: o meu vive
- in: do:missa/Tempora/Quad4-1:Lectio
  language: pt
  reason: Misprint.
  find: menino Vivo
  replace: menino vivo
- in: do:missa/Tempora/Quad4-2:Evangelium
  language: pt
  reason: Misprint.
  find: Ele, Porque ainda
  replace: Ele, porque ainda
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: pt
  reason: Misprint.
  find: sido cego • Ora,
  replace: sido cego. Ora,
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: pt
  reason: Misprint.
  find: havia dissenção entre
  replace: havia dissensão entre
- in: do:missa/Tempora/Quad4-3:Lectio
  language: pt
  reason: Lavamini is wash, not rise.
  find: Levantai-vos, purificai-vos, afastai diante
  replace: Lavai-vos, purificai-vos, afastai de diante
- in: do:missa/Tempora/Quad4-3:Lectio
  language: pt
  reason: A garbled gloss stands in the text.
  find: procederdes, se for Eu não misericordioso, vinde
  replace: procederdes, vinde
- in: do:missa/Tempora/Quad4-3:LectioL1
  language: pt
  reason: Coram eis is in the nations' sight, not God's.
  find: de vós, diante dos meus olhos, vos tirarei
  replace: de vós, diante dos olhos deles, vos tirarei
- in: do:missa/Tempora/Quad4-3:LectioL1
  language: pt
  reason: Misprint.
  find: aspergirei Com água
  replace: aspergirei com água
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
- in: do:missa/Tempora/Quad4-5:Evangelium
  language: pt
  reason: Misprint.
  find: Não podia Ele; que
  replace: Não podia Ele, que
- in: do:missa/Tempora/Quad4-5:Evangelium
  language: pt
  reason: Misprint.
  find: Vindo, pois, Jesus chegou
  replace: Vindo, pois, Jesus, chegou
- in: do:missa/Tempora/Quad4-6:Lectio
  language: pt
  reason: Misprint.
  find: Pois? ainda que
  replace: Pois, ainda que
- in: do:missa/Tempora/Quad4-6:Super populum
  language: pt
  reason: Misereri is to show mercy, not glory.
  find: mostrar o esplendor da vossa glória do que
  replace: mostrar a vossa misericórdia do que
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
- in: do:missa/Tempora/Quad5-0:Lectio
  language: pt
  reason: A word is dropped.
  find: maior e mais que não
  replace: maior e mais perfeito, que não
- in: do:missa/Tempora/Quad5-0:Lectio
  language: pt
  reason: Hereditas is inheritance, not covenant.
  find: eterna aliança prometida
  replace: eterna herança prometida
- in: do:missa/Tempora/Quad5-0:Postcommunio
  language: pt
  reason: Misprint.
  find: perpétuo auxílio aqueles a quem restaurastes
  replace: perpétuo auxílio àqueles a quem restaurastes
- in: do:missa/Tempora/Quad5-1:Evangelium
  language: pt
  reason: Misprint.
  find: manarão no seio
  replace: manarão do seio
- in: do:missa/Tempora/Quad5-1:Introitus
  language: pt
  reason: Misprint.
  find: pois São muitos
  replace: pois são muitos
- in: do:missa/Tempora/Quad5-1:Lectio
  language: pt
  reason: The three days are the city's size, not its distance.
  find: cidade, a três dias de caminho
  replace: cidade, de três dias de caminho
- in: do:missa/Tempora/Quad5-1:Lectio
  language: pt
  reason: The hope that God will relent is reversed.
  find: se não arrependerá de nos perdoar e não voltará ao furor
  replace: não se voltará para nos perdoar e não desistirá do furor
- in: do:missa/Tempora/Quad5-1:Lectio
  language: pt
  reason: The hope of not perishing is reversed.
  find: de modo que todos pereçamos?
  replace: de modo que não pereçamos?»
- in: do:missa/Tempora/Quad5-1:Lectio
  language: pt
  reason: Misprint.
  find: do seu povo, o Senhor, nosso Deus».
  replace: do seu povo, o Senhor, nosso Deus.
- in: do:missa/Tempora/Quad5-1:Secreta
  language: pt
  reason: It is God who is made favourable to us.
  find: dos nossos pecados e nos torne propícios à vossa majestade
  replace: dos nossos pecados e nos torne propícia a vossa majestade
- in: do:missa/Tempora/Quad5-2:Evangelium
  language: pt
  reason: Misprint.
  find: mostrai-Vos ao mundo. Porquanto
  replace: mostrai-Vos ao mundo». Porquanto
- in: do:missa/Tempora/Quad5-2:Evangelium
  language: pt
  reason: Misprint.
  find: irmãos acreditavam n’Ele!»
  replace: irmãos acreditavam Nele!
- in: do:missa/Tempora/Quad5-2:Lectio
  language: pt
  reason: Misprint.
  find: e o Obrigavam
  replace: e o obrigavam
- in: do:missa/Tempora/Quad5-3:Evangelium
  language: pt
  reason: Misprint.
  find: porquanto, declarai-Vos Deus
  replace: porquanto Vos declarais Deus
- in: do:missa/Tempora/Quad5-3:Evangelium
  language: pt
  reason: Misprint.
  find: Se, pois a Lei
  replace: Se, pois, a Lei
- in: do:missa/Tempora/Quad5-3:Evangelium
  language: pt
  reason: Credatis is believe.
  find: saibais e conheçais que o Pai
  replace: conheçais e acrediteis que o Pai
