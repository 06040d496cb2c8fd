# Misprints in the readings.

- in: do:missa/Sancti/01-31:Lectio
  language: pt
  reason: A misprint.
  find: o ,que
  replace: o que
- in: do:missa/Sancti/05-01r:Evangelium
  language: pt
  reason: A misprint.
  find: ». escandaliz
  replace: ». E escandaliz
- in: do:missa/Sancti/12-06:Lectio
  language: pt
  reason: A misprint.
  find: sede-lhe submissos; pois elos
  replace: sede-lhes submissos; pois eles
- in: do:missa/Tempora/Pasc7-3:Lectio
  language: pt
  reason: A misprint.
  find: eles2
  replace: eles,
- in: do:missa/Tempora/Pent02-0:Evangelium
  language: pt
  reason: A misprint.
  find: nenhum do que
  replace: nenhum dos que
- in: do:missa/Tempora/Pent10-0:Lectio
  language: pt
  reason: A misprint.
  find: todos este dons
  replace: todos estes dons
- in: do:missa/Tempora/Quad4-1:Evangelium
  language: pt
  reason: A misprint.
  find: Naquele Naquele
  replace: Naquele
- in: do:missa/Tempora/Quad4-3:Evangelium
  language: pt
  reason: A misprint.
  find: não fosse Deus
  replace: não fosse de Deus
- in: do:missa/Commune/C2-1:Lectio
  language: pt
  reason: Misprint.
  find: abundem as
  replace: abundam as
- in: do:missa/Commune/C2a-1:Evangelium
  language: pt
  reason: Misprint.
  find: haja e ser
  replace: haja de ser
- in: do:missa/Commune/C2a:Lectio
  language: pt
  reason: Misprint.
  find: á prisão
  replace: à prisão
- in: do:missa/Commune/C4a:Evangelium
  language: pt
  reason: Misprint.
  find: com que salgará
  replace: com que se salgará
- in: do:missa/Commune/C4a:Lectio
  language: pt
  reason: Misprint.
  find: e fechem os
  replace: e fecharão os
- in: do:missa/Commune/C4b:Lectio
  language: pt
  reason: Misprint.
  find: Foi Deus de toda
  replace: Foi o Deus de toda
- in: do:missa/Commune/C6-1:Evangelium in 2 loco
  language: pt
  reason: Misprint.
  find: a si mesmo,
  replace: a si mesmos,
- in: do:missa/Commune/C7a:Lectio
  language: pt
  reason: Misprint.
  find: às Portas da cidade com
  replace: às portas da cidade com
- in: do:missa/Commune/C7a:Lectio in 2 loco
  language: pt
  reason: Misprint.
  find: 'Caríssimos: Honrai as, viúvas'
  replace: 'Caríssimo: Honrai as viúvas'
- in: do:missa/Commune/Coronatio:Evangelium
  language: pt
  reason: Misprint.
  find: Cesareia, de Filipe
  replace: Cesareia de Filipe
- in: do:missa/Sancti/01-06:Lectio
  language: pt
  reason: Misprint.
  find: pois, as riquezas
  replace: pois as riquezas
- in: do:missa/Sancti/01-15:Lectio
  language: pt
  reason: Misprint.
  find: confortado com
  replace: conformado com
- in: do:missa/Sancti/01-20:Lectio
  language: pt
  reason: Misprint.
  find: nas Covas
  replace: nas covas
- in: do:missa/Sancti/01-24:Lectio
  language: pt
  reason: Misprint.
  find: 'Caríssimos:'
  replace: 'Caríssimo:'
- in: do:missa/Sancti/01-24:Lectio
  language: pt
  reason: Misprint.
  find: muitos testemunhos
  replace: muitas testemunhas
- in: do:missa/Sancti/01-25:Lectio
  language: pt
  reason: Misprint.
  find: lhe Cartas
  replace: lhe cartas
- in: do:missa/Sancti/01-26:Lectio
  language: pt
  reason: Misprint.
  find: era maligno o qual matou
  replace: era do maligno e matou
- in: do:missa/Sancti/01-31:Lectio
  language: pt
  reason: Misprint.
  find: que ó verdadeiro
  replace: que é verdadeiro
- in: do:missa/Sancti/02-06:Evangelium
  language: pt
  reason: Misprint.
  find: pedi, pois ao
  replace: pedi, pois, ao
- in: do:missa/Sancti/02-06:Evangelium
  language: pt
  reason: Misprint.
  find: não um houver
  replace: não o houver
- in: do:missa/Sancti/02-22:Lectio
  language: pt
  reason: Misprint.
  find: na vida gloriosa
  replace: na vinda gloriosa
- in: do:missa/Sancti/02-24:Lectio
  language: pt
  reason: Misprint.
  find: nosso mystério
  replace: nosso ministério
- in: do:missa/Sancti/02-24:Lectio
  language: pt
  reason: Misprint.
  find: como testemunho
  replace: como testemunha
- in: do:missa/Sancti/02-24:Lectio
  language: pt
  reason: Misprint.
  find: apresentaram-se dois
  replace: apresentaram dois
- in: do:missa/Sancti/03-07:Lectio
  language: pt
  reason: Misprint.
  find: Preferia-a aos
  replace: Preferi-a aos
- in: do:missa/Sancti/04-25:Lectio
  language: pt
  reason: Misprint.
  find: semelhante ao
  replace: semelhantes ao
- in: do:missa/Sancti/05-01r:Evangelium
  language: pt
  reason: Misprint.
  find: Jesus Para a sua
  replace: Jesus para a sua
- in: do:missa/Sancti/05-08:Evangelium
  language: pt
  reason: Misprint.
  find: esse, é
  replace: esse é
- in: do:missa/Sancti/06-21:Evangelium
  language: pt
  reason: Misprint.
  find: Eu son o
  replace: Eu sou o
- in: do:missa/Sancti/06-22:Lectio
  language: pt
  reason: Misprint.
  find: por causa de vos tornar ricos
  replace: por causa de vós, para vos tornar ricos
- in: do:missa/Sancti/06-23:Evangelium
  language: pt
  reason: Misprint.
  find: nem cidra e será
  replace: nem sidra, e será
- in: do:missa/Sancti/06-23:Lectio
  language: pt
  reason: Misprint.
  find: Naquele dias
  replace: Naqueles dias
- in: do:missa/Sancti/06-26:Lectio
  language: pt
  reason: Misprint.
  find: nunca mas acabando
  replace: nunca mais acabando
- in: do:missa/Sancti/06-28:Lectio
  language: pt
  reason: Misprint.
  find: ouvir e fechem os ouvidos
  replace: ouvir e fecharão os ouvidos
- in: do:missa/Sancti/06-30:Lectio
  language: pt
  reason: Misprint.
  find: nenhum Outro
  replace: nenhum outro
- in: do:missa/Sancti/06-30:Lectio
  language: pt
  reason: Misprint in the punctuation.
  find: nações logo
  replace: nações, logo
- in: do:missa/Sancti/07-02:Lectio
  language: pt
  reason: Misprint.
  find: já o Inverno
  replace: já o inverno
- in: do:missa/Sancti/07-03r:Lectio
  language: pt
  reason: Misprint.
  find: ouvir e fechem os ouvidos
  replace: ouvir e fecharão os ouvidos
- in: do:missa/Sancti/07-05:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: honra teu pai e tua mãe?
  replace: honra teu pai e tua mãe.
- in: do:missa/Sancti/07-12:Evangelium
  language: pt
  reason: Misprint.
  find: e aborreceis o vosso inimigo
  replace: e aborrecereis o vosso inimigo
- in: do:missa/Sancti/07-20:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: falta, pois ainda
  replace: falta, pois, ainda
- in: do:missa/Sancti/07-22:Evangelium
  language: pt
  reason: Misprint.
  find: tem-os lavado
  replace: tem-nos lavado
- in: do:missa/Sancti/07-23:Evangelium
  language: pt
  reason: Misprint.
  find: têm poder nela são
  replace: têm poder nelas são
- in: do:missa/Sancti/07-25:Lectio
  language: pt
  reason: Misprint in the punctuation.
  find: os maus tratos;
  replace: os maus-tratos;
- in: do:missa/Sancti/08-06:Lectio
  language: pt
  reason: Misprint.
  find: manhã nasça nos nossos
  replace: manhã nasça nos vossos
- in: do:missa/Sancti/08-29:Evangelium
  language: pt
  reason: Misprint.
  find: favorável o dia
  replace: favorável, o dia
- in: do:missa/Sancti/08-29:Evangelium
  language: pt
  reason: Misprint.
  find: Herodes em que
  replace: Herodes, em que
- in: do:missa/Sancti/08-29:Evangelium
  language: pt
  reason: Misprint.
  find: -la enviando
  replace: -la, enviando
- in: do:missa/Sancti/09-03:Evangelium
  language: pt
  reason: Misprint.
  find: disse-lhes Jesus
  replace: disse-lhe Jesus
- in: do:missa/Sancti/09-03:Lectio
  language: pt
  reason: Misprint.
  find: prescruta
  replace: perscruta
- in: do:missa/Sancti/09-03:Lectio
  language: pt
  reason: Misprint.
  find: Vimos cheios
  replace: Viemos cheios
- in: do:missa/Sancti/09-03:Lectio
  language: pt
  reason: Misprint.
  find: quer a nossa
  replace: quer a vossa
- in: do:missa/Sancti/09-03:Lectio
  language: pt
  reason: Misprint.
  find: como Apóstolo de
  replace: como Apóstolos de
- in: do:missa/Sancti/09-18:Lectio
  language: pt
  reason: Misprint.
  find: aproveitará, A
  replace: aproveitará. A
- in: do:missa/Sancti/09-21:Evangelium
  language: pt
  reason: Misprint.
  find: dele aprox
  replace: dele, aprox
- in: do:missa/Sancti/10-07:Lectio
  language: pt
  reason: Misprint.
  find: fui concebido
  replace: fui concebida
- in: do:missa/Sancti/10-11:Evangelium
  language: pt
  reason: Misprint.
  find: aflitos?!
  replace: aflitos!
- in: do:missa/Sancti/10-17:Lectio
  language: pt
  reason: Misprint.
  find: repletos de plenitude
  replace: repletos da plenitude
- in: do:missa/Sancti/11-02m1:Lectio
  language: pt
  reason: Misprint.
  find: porque, então a
  replace: porque então a
- in: do:missa/Sancti/11-02m2:Evangelium
  language: pt
  reason: Misprint.
  find: mas de quem
  replace: mas a de quem
- in: do:missa/Sancti/12-06:Lectio
  language: pt
  reason: Misprint.
  find: Obedeci aos
  replace: Obedecei aos
- in: do:missa/Sancti/12-25m1:Evangelium
  language: pt
  reason: Misprint.
  find: estava próximo a dar
  replace: estava prestes a dar
- in: do:missa/Sancti/12-25m1:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: ', E no mesmo instante'
  replace: . E no mesmo instante
- in: do:missa/Sancti/12-25m2:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: a verdade, do que
  replace: a verdade do que
- in: do:missa/Sancti/12-26:Evangelium
  language: pt
  reason: Misprint.
  find: desde sangue
  replace: desde o sangue
- in: do:missa/Tempora/093-3:Evangelium
  language: pt
  reason: Misprint.
  find: estiver morto
  replace: estivesse morto
- in: do:missa/Tempora/093-3:Evangelium
  language: pt
  reason: Misprint.
  find: muito diziam
  replace: muitos diziam
- in: do:missa/Tempora/093-3:Evangelium
  language: pt
  reason: Misprint.
  find: Porque não podemos nós expulsar estes espírito
  replace: Por que não pudemos nós expulsar este espírito
- in: do:missa/Tempora/093-3:Lectio
  language: pt
  reason: Misprint.
  find: que prepara,
  replace: que preparara
- in: do:missa/Tempora/093-3:Lectio
  language: pt
  reason: Misprint.
  find: 'E continuaram '
  replace: 'E continuaram: '
- in: do:missa/Tempora/093-3:Lectio
  language: pt
  reason: Misprint.
  find: todos, com o rosto em terra ador
  replace: todos com o rosto em terra, ador
- in: do:missa/Tempora/093-3:Lectio
  language: pt
  reason: Misprint.
  find: nada tiveram
  replace: nada tiverem
- in: do:missa/Tempora/093-5:Lectio
  language: pt
  reason: Misprint.
  find: do Assiriano
  replace: do Assírio
- in: do:missa/Tempora/093-6:Evangelium
  language: pt
  reason: Misprint.
  find: há três anos, já
  replace: Há três anos, já
- in: do:missa/Tempora/093-6:Evangelium
  language: pt
  reason: Misprint.
  find: senhor, deixai
  replace: Senhor, deixai
- in: do:missa/Tempora/093-6:Lectio
  language: pt
  reason: Misprint.
  find: 'Meus irmão:'
  replace: 'Meus irmãos:'
- in: do:missa/Tempora/093-6:LectioL1
  language: pt
  reason: Misprint.
  find: Naquele dias
  replace: Naqueles dias
- in: do:missa/Tempora/093-6:LectioL1
  language: pt
  reason: Misprint.
  find: farei naquele
  replace: fareis naquele
- in: do:missa/Tempora/093-6:LectioL3
  language: pt
  reason: Misprint.
  find: Ó senhor
  replace: Ó Senhor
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
- in: do:missa/Tempora/Adv2-0:Lectio
  language: pt
  reason: Misprint in the punctuation.
  find: de Deus, Pois
  replace: de Deus. Pois
- in: do:missa/Tempora/Adv3-0:Evangelium
  language: pt
  reason: Misprint.
  find: caminho de Senhor
  replace: caminho do Senhor
- in: do:missa/Tempora/Adv3-3:Evangelium
  language: pt
  reason: Misprint.
  find: conheço varão?», O Anjo
  replace: conheço varão?» O Anjo
- in: do:missa/Tempora/Adv3-3:LectioL1
  language: pt
  reason: Misprint.
  find: casa de Deus de
  replace: casa do Deus de
- in: do:missa/Tempora/Adv3-6:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: César sendo
  replace: César, sendo
- in: do:missa/Tempora/Adv3-6:LectioL2
  language: pt
  reason: Misprint.
  find: vem o nosso Deus
  replace: vem o vosso Deus
- in: do:missa/Tempora/Adv3-6:LectioL3
  language: pt
  reason: Misprint.
  find: Eis o nosso Deus
  replace: Eis o vosso Deus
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
- in: do:missa/Tempora/Epi1-0:Evangelium
  language: pt
  reason: Misprint.
  find: ', Porém eles'
  replace: ' Porém eles'
- in: do:missa/Tempora/Epi1-0:Evangelium
  language: pt
  reason: Misprint.
  find: disse, Então
  replace: disse. Então
- in: do:missa/Tempora/Epi2-0:Evangelium
  language: pt
  reason: Misprint.
  find: Tal foi, ó Caná, de
  replace: Tal foi, em Caná da
- in: do:missa/Tempora/Epi2-0:Evangelium
  language: pt
  reason: Misprint.
  find: em Caná, de
  replace: em Caná da
- in: do:missa/Tempora/Epi3-0:Evangelium
  language: pt
  reason: Misprint.
  find: outro vem.
  replace: 'outro: vem.'
- in: do:missa/Tempora/Epi5-0:Evangelium
  language: pt
  reason: Misprint.
  find: Por ventura não
  replace: Senhor, porventura não
- in: do:missa/Tempora/Epi6-0:Evangelium
  language: pt
  reason: Misprint.
  find: ', Depois, ainda'
  replace: . Depois, ainda
- in: do:missa/Tempora/Nat1-0:Evangelium
  language: pt
  reason: Misprint.
  find: a profetiza
  replace: a profetisa
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: pt
  reason: Misprint.
  find: no caminho e, como O
  replace: no caminho e como O
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: pt
  reason: Misprint.
  find: as Escrituras os nossos corações
  replace: as Escrituras, os nossos corações
- in: do:missa/Tempora/Pasc0-1:Lectio
  language: pt
  reason: Misprint.
  find: desde, o baptismo, que
  replace: desde o baptismo que
- in: do:missa/Tempora/Pasc0-1:Lectio
  language: pt
  reason: Misprint.
  find: praticando o bom e
  replace: praticando o bem e
- in: do:missa/Tempora/Pasc0-1:Lectio
  language: pt
  reason: Misprint.
  find: região dos judeus em Jerusalém
  replace: região dos judeus e em Jerusalém
- in: do:missa/Tempora/Pasc0-1:Lectio
  language: pt
  reason: Misprint.
  find: todos os que acreditaram
  replace: todos os que acreditarem
- in: do:missa/Tempora/Pasc0-2:Evangelium
  language: pt
  reason: Misprint.
  find: se cumprisse, tudo
  replace: se cumprisse tudo
- in: do:missa/Tempora/Pasc0-4:Lectio
  language: pt
  reason: Misprint.
  find: Foi condenado à morte, como uma ovelha
  replace: Foi conduzido à morte, como uma ovelha
- in: do:missa/Tempora/Pasc0-4:Lectio
  language: pt
  reason: Misprint.
  find: é o filho de Deus!
  replace: é o Filho de Deus!
- in: do:missa/Tempora/Pasc0-4:Lectio
  language: pt
  reason: Misprint.
  find: Candácia
  replace: Candace
- in: do:missa/Tempora/Pasc0-5:Lectio
  language: pt
  reason: Misprint.
  find: Espírito, Foi também
  replace: Espírito. Foi também
- in: do:missa/Tempora/Pasc0-5:Lectio
  language: pt
  reason: Misprint.
  find: consciência pura a qual
  replace: consciência pura, a qual
- in: do:missa/Tempora/Pasc0-6:Evangelium
  language: pt
  reason: Misprint.
  find: viu Ia os
  replace: viu lá os
- in: do:missa/Tempora/Pasc0-6:Lectio
  language: pt
  reason: Misprint.
  find: vós constituireis uma
  replace: vós constituís uma
- in: do:missa/Tempora/Pasc1-0:Lectio
  language: pt
  reason: Misprint.
  find: dão testemunho do céu
  replace: dão testemunho no céu
- in: do:missa/Tempora/Pasc2-0:Lectio
  language: pt
  reason: Misprint.
  find: que, maltratado não
  replace: que, maltratado, não
- in: do:missa/Tempora/Pasc3-0r:Evangelium
  language: pt
  reason: Misprint.
  find: Interrogai-vos uns aos outros
  replace: Interrogais-vos uns aos outros
- in: do:missa/Tempora/Pasc4-0:Evangelium
  language: pt
  reason: Misprint.
  find: Quando o Consolador o Espírito da verdade vier
  replace: Quando o Consolador, o Espírito da verdade, vier
- in: do:missa/Tempora/Pasc5-0:Lectio
  language: pt
  reason: Misprint.
  find: o seu Próprio coração
  replace: o seu próprio coração
- in: do:missa/Tempora/Pasc5-0:Lectio
  language: pt
  reason: Misprint.
  find: nosso Deus ai consiste
  replace: nosso Deus e Pai consiste
- in: do:missa/Tempora/Pasc5-4:Lectio
  language: pt
  reason: Misprint.
  find: pisados não muitos
  replace: passados não muitos
- in: do:missa/Tempora/Pasc5-4:Lectio
  language: pt
  reason: Misprint.
  find: Em uma vez, comendo
  replace: E uma vez, comendo
- in: do:missa/Tempora/Pasc5-4:Lectio
  language: pt
  reason: Misprint.
  find: tornareis meus testemunhos
  replace: tornareis minhas testemunhas
- in: do:missa/Tempora/Pasc6-0:Evangelium
  language: pt
  reason: Misprint.
  find: do Pai Espírito da verdade, que procede do Pai Ele
  replace: do Pai, o Espírito da verdade, que procede do Pai, Ele
- in: do:missa/Tempora/Pasc6-0:Evangelium
  language: pt
  reason: Misprint.
  find: Digo-Vos estas coisas para que, quando
  replace: Digo-vos estas coisas para que, quando
- in: do:missa/Tempora/Pasc6-6r:Evangelium
  language: pt
  reason: Misprint.
  find: permanecerá no o meio
  replace: permanecerá no meio
- in: do:missa/Tempora/Pasc6-6r:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: ama-me, Ora
  replace: ama-me. Ora
- in: do:missa/Tempora/Pasc6-6r:Lectio
  language: pt
  reason: Misprint.
  find: 'responderam-Lhe: «Nem'
  replace: 'responderam-lhe: «Nem'
- in: do:missa/Tempora/Pasc7-0:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: os meus ensinos».
  replace: os meus ensinos.
- in: do:missa/Tempora/Pasc7-0:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: o Paráclito o Espírito Santo que
  replace: o Paráclito, o Espírito Santo, que
- in: do:missa/Tempora/Pasc7-0:Lectio
  language: pt
  reason: Misprint.
  find: corno o Espírito
  replace: como o Espírito
- in: do:missa/Tempora/Pasc7-1:Evangelium
  language: pt
  reason: Misprint.
  find: ao Inundo
  replace: ao mundo
- in: do:missa/Tempora/Pasc7-1:Lectio
  language: pt
  reason: Misprint.
  find: fiéis circundados
  replace: fiéis circuncidados
- in: do:missa/Tempora/Pasc7-3:LectioL1
  language: pt
  reason: Misprint.
  find: coma pensais
  replace: como pensais
- in: do:missa/Tempora/Pasc7-3:LectioL1
  language: pt
  reason: Misprint.
  find: cá em baixo
  replace: cá embaixo
- in: do:missa/Tempora/Pasc7-5:Evangelium
  language: pt
  reason: Misprint.
  find: levá-lo presença
  replace: levá-lo à presença
- in: do:missa/Tempora/Pasc7-5:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: ordeno, (disse ao paralítico) levanta
  replace: 'ordeno (disse ao paralítico): levanta'
- in: do:missa/Tempora/Pasc7-6:Lectio
  language: pt
  reason: Misprint.
  find: na qual permaneceremos firmes
  replace: na qual permanecemos firmes
- in: do:missa/Tempora/Pasc7-6:LectioL4
  language: pt
  reason: Misprint.
  find: Perseguirei os vossos inimigos
  replace: Perseguireis os vossos inimigos
- in: do:missa/Tempora/Pent01-0a:Evangelium
  language: pt
  reason: Misprint.
  find: ambos no abysmo.
  replace: ambos no abismo?
- in: do:missa/Tempora/Pent01-0a:Lectio
  language: pt
  reason: Misprint.
  find: propiciação nossos pecados
  replace: propiciação pelos nossos pecados
- in: do:missa/Tempora/Pent01-0a:Lectio
  language: pt
  reason: Misprint.
  find: firme no dia de juízo
  replace: firme no dia do juízo
- in: do:missa/Tempora/Pent01-0r:Lectio
  language: pt
  reason: Misprint.
  find: para Ele e n’Ele
  replace: por Ele e n’Ele
- in: do:missa/Tempora/Pent01-0r:Lectio
  language: pt
  reason: Misprint in the punctuation.
  find: das riquezas, da sabedoria e da ciência
  replace: das riquezas da sabedoria e da ciência
- in: do:missa/Tempora/Pent01-4:Evangelium
  language: pt
  reason: Misprint.
  find: meu Pai, que é fonte de vida e me mandou
  replace: meu Pai, que é fonte de vida, me mandou
- in: do:missa/Tempora/Pent02-0:Evangelium
  language: pt
  reason: Misprint.
  find: como escusado, segundo disse
  replace: como escusado. O segundo disse
- in: do:missa/Tempora/Pent02-5:Lectio
  language: pt
  reason: Misprint.
  find: repletos de plenitude
  replace: repletos da plenitude
- in: do:missa/Tempora/Pent04-0:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: Naquele tempo encontrando-se Jesus, nas
  replace: Naquele tempo, encontrando-se Jesus nas
- in: do:missa/Tempora/Pent06-0:Lectio
  language: pt
  reason: Misprint.
  find: De facto, se morrermos com Cristo
  replace: De facto, se morremos com Cristo
- in: do:missa/Tempora/Pent07-0:Evangelium
  language: pt
  reason: Misprint.
  find: frutos que as reconheceis
  replace: frutos que os reconhecereis
- in: do:missa/Tempora/Pent08-0:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: obrigação disse-lhe o feitor e escreve
  replace: obrigação, disse-lhe o feitor, e escreve
- in: do:missa/Tempora/Pent08-0:Lectio
  language: pt
  reason: Misprint.
  find: 'pelo qual chamamos: Abba'
  replace: 'pelo qual clamamos: Abba'
- in: do:missa/Tempora/Pent09-0:Lectio
  language: pt
  reason: Misprint.
  find: tentação nos sobreveio
  replace: tentação vos sobreveio
- in: do:missa/Tempora/Pent10-0:Evangelium
  language: pt
  reason: Misprint.
  find: dois homens subiram
  replace: Dois homens subiram
- in: do:missa/Tempora/Pent11-0:Evangelium
  language: pt
  reason: Misprint.
  find: tempo saindo
  replace: tempo, saindo
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: pt
  reason: Misprint.
  find: amar reis
  replace: amareis
- in: do:missa/Tempora/Pent12-0:Evangelium
  language: pt
  reason: Misprint.
  find: Ora perguntou Jesus ao doutor qual
  replace: Ora, perguntou Jesus ao doutor, qual
- in: do:missa/Tempora/Pent13-0:Evangelium
  language: pt
  reason: Misprint.
  find: curados, Então
  replace: curados. Então
- in: do:missa/Tempora/Pent13-0:Evangelium
  language: pt
  reason: Misprint.
  find: te salvo
  replace: te salvou
- in: do:missa/Tempora/Pent14-0:Lectio
  language: pt
  reason: Misprint.
  find: carne; Pois
  replace: carne; pois
- in: do:missa/Tempora/Pent16-0:Evangelium
  language: pt
  reason: Misprint.
  find: fazia, Estava
  replace: fazia. Estava
- in: do:missa/Tempora/Pent16-0:Evangelium
  language: pt
  reason: Misprint.
  find: hidrópico, Então
  replace: hidrópico. Então
- in: do:missa/Tempora/Pent17-0:Evangelium
  language: pt
  reason: Misprint.
  find: dos teu pés
  replace: dos teus pés
- in: do:missa/Tempora/Pent17-0:Evangelium
  language: pt
  reason: Misprint.
  find: Se, pois Da
  replace: Se, pois, Da
- in: do:missa/Tempora/Pent17-0:Evangelium
  language: pt
  reason: Misprint.
  find: ninguém pode resp
  replace: ninguém pôde resp
- in: do:missa/Tempora/Pent18-0:Evangelium
  language: pt
  reason: Misprint.
  find: tua casal
  replace: tua casa
- in: do:missa/Tempora/Pent19-0:Evangelium
  language: pt
  reason: Misprint.
  find: que rendo
  replace: querendo
- in: do:missa/Tempora/Pent19-0:Lectio
  language: pt
  reason: Misprint.
  find: falar a cada um,
  replace: falar cada um,
- in: do:missa/Tempora/Pent21-0:Lectio
  language: pt
  reason: Misprint.
  find: todas armas
  replace: todas as armas
- in: do:missa/Tempora/Pent23-0:Evangelium
  language: pt
  reason: Misprint.
  find: Jesus segui-o
  replace: Jesus seguiu-o
- in: do:missa/Tempora/Pent23-0:Lectio
  language: pt
  reason: Misprint.
  find: a Sintiquene
  replace: a Síntique
- in: do:missa/Tempora/Pent24-0:Evangelium
  language: pt
  reason: Misprint in the punctuation.
  find: 'ser mães: ou'
  replace: ser mães ou
- in: do:missa/Tempora/Pent24-0:Evangelium
  language: pt
  reason: Misprint.
  find: no Inverno
  replace: no inverno
- in: do:missa/Tempora/Quad1-0:Evangelium
  language: pt
  reason: Misprint.
  find: pelo espírito
  replace: pelo Espírito
- in: do:missa/Tempora/Quad1-0:Evangelium
  language: pt
  reason: Misprint.
  find: o filho de Deus
  replace: o Filho de Deus
- in: do:missa/Tempora/Quad1-0:Evangelium
  language: pt
  reason: Misprint.
  find: tentareis
  replace: tentarás
- in: do:missa/Tempora/Quad1-0:Evangelium
  language: pt
  reason: Misprint.
  find: ', Logo o'
  replace: . Logo o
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
- in: do:missa/Tempora/Quad2-0:Lectio
  language: pt
  reason: Misprint.
  find: pois, o Senhor é vingador destas coisas, como já provámos
  replace: pois o Senhor é vingador destas coisas, como já vos dissemos
- in: do:missa/Tempora/Quad2-1:Evangelium
  language: pt
  reason: Misprint.
  find: sois debaixo
  replace: sois de baixo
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
- in: do:missa/Tempora/Quad2-5:Evangelium
  language: pt
  reason: Misprint.
  find: mataram, outro e
  replace: mataram outro e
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
  reason: Misprint.
  find: encontra casa limpa
  replace: encontra a casa limpa
- in: do:missa/Tempora/Quad3-0:Lectio
  language: pt
  reason: Misprint.
  find: avarento o que é idolatra terá
  replace: avarento, o que é idólatra, terá
- in: do:missa/Tempora/Quad3-1:Evangelium
  language: pt
  reason: Misprint.
  find: 'o siro '
  replace: 'o sírio '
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
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: pt
  reason: Misprint.
  find: Era ah a fonte
  replace: Era ali a fonte
- in: do:missa/Tempora/Quad3-5:Evangelium
  language: pt
  reason: Misprint.
  find: do que nos dissestes, porquanto
  replace: do que nos disseste, porquanto
- in: do:missa/Tempora/Quad4-0:Evangelium
  language: pt
  reason: Misprint.
  find: estava. Próxima.
  replace: estava próxima.
- in: do:missa/Tempora/Quad4-0:Lectio
  language: pt
  reason: Misprint.
  find: herdeiro como o filho
  replace: herdeiro com o filho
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
- in: do:missa/Tempora/Quad4-3:LectioL1
  language: pt
  reason: Misprint.
  find: aspergirei Com água
  replace: aspergirei com água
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
- in: do:missa/Tempora/Quad5-1:Evangelium
  language: pt
  reason: Misprint.
  find: manarão no seio
  replace: manarão do seio
- in: do:missa/Tempora/Quad5-1:Lectio
  language: pt
  reason: Misprint.
  find: do seu povo, o Senhor, nosso Deus».
  replace: do seu povo, o Senhor, nosso Deus.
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
- in: do:missa/Tempora/Quad5-5Feria:Evangelium
  language: pt
  reason: Misprint.
  find: desfruirão
  replace: destruirão
- in: do:missa/Tempora/Quad6-1:Evangelium
  language: pt
  reason: Misprint.
  find: ressuscitara, Prepararam
  replace: ressuscitara. Prepararam
- in: do:missa/Tempora/Quad6-3:Lectio
  language: pt
  reason: Misprint.
  find: Naquele dias
  replace: Naqueles dias
- in: do:missa/Tempora/Quad6-3:Lectio
  language: pt
  reason: Misprint.
  find: com que se sobrecarrega;
  replace: com que se sobrecarregara;
- in: do:missa/Tempora/Quad6-3:Lectio
  language: pt
  reason: Misprint.
  find: verá o futuro dos sofrimentos
  replace: verá o fruto dos sofrimentos
- in: do:missa/Tempora/Quad6-4:Evangelium
  language: pt
  reason: Misprint.
  find: Dei-Vos o exemplo
  replace: Dei-vos o exemplo
- in: do:missa/Tempora/Quadp2-0:Evangelium
  language: pt
  reason: Misprint.
  find: ', a arrebata'
  replace: ' e a arrebata'
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: pt
  reason: Misprint.
  find: minto, Em
  replace: minto. Em
- in: do:missa/Tempora/Quadp3-3:Lectio
  language: pt
  reason: Misprint.
  find: Senhor, nosso Deus
  replace: Senhor, vosso Deus
- in: do:missa/Tempora/Quadp3-3:Lectio
  language: pt
  reason: Misprint.
  find: deste povo?
  replace: deste povo?»
- in: do:missa/Tempora/Quadp3-3:Lectio
  language: pt
  reason: Misprint.
  find: ao povo».
  replace: ao povo.
- in: do:missa/Tempora/Quadp3-4:Lectio
  language: pt
  reason: Misprint.
  find: vosso Pai
  replace: vosso pai
