# Faults in the Masses from Passion Week to the Sunday after the Ascension.

- in: do:missa/Commune/C2b:Oratio
  language: pt
  reason: Misprint.
  find: N. Vosso Mártir
  replace: N., vosso Mártir
- in: do:missa/Commune/C2b:Postcommunio pro commemoratio
  language: pt
  reason: Misprint.
  find: N. Vosso Mártir
  replace: N., vosso Mártir
- in: do:missa/Commune/C2p:Evangelium
  language: pt
  reason: The opening words of the Missal are left out or changed.
  find: Eu sou a verdadeira vinha
  replace: 'Naquele tempo, disse Jesus aos seus discípulos: Eu sou a verdadeira vinha'
- in: do:missa/Commune/C2p:Evangelium
  language: pt
  reason: It is the branch that is cut off, not the vine.
  find: Toda a videira que não der
  replace: Toda a vide que não der
- in: do:missa/Commune/C2p:Evangelium
  language: pt
  reason: The Latin speaks of the branch, not the vine.
  find: Assim como a videira não pode
  replace: Assim como a vide não pode
- in: do:missa/Commune/C2p:Lectio
  language: pt
  reason: It was the oppressors who robbed the just.
  find: e a quem arrebatavam o fruto
  replace: e lhes arrebatavam o fruto
- in: do:missa/Commune/C2p:Offertorium
  language: pt
  reason: Misprint.
  find: que, a vossa verdade seja
  replace: que a vossa verdade seja
- in: do:missa/Commune/C4a:GradualeP
  language: pt
  reason: Words of the Latin are left out.
  find: Amou-o o Senhor e revestiu-o
  replace: Amou-o o Senhor, ornou-o e revestiu-o
- in: do:missa/Commune/C4b:Secreta pro commemoratio
  language: pt
  reason: Misprint.
  find: a vossa. Igreja
  replace: a vossa Igreja
- in: do:missa/Commune/C7a:Lectio in 2 loco
  language: pt
  reason: Misprint.
  find: 'Caríssimos: Honrai as, viúvas'
  replace: 'Caríssimo: Honrai as viúvas'
- in: do:missa/Sancti/03-07:Lectio
  language: pt
  reason: Misprint.
  find: Preferia-a aos
  replace: Preferi-a aos
- in: do:missa/Sancti/04-13:Oratio
  language: pt
  reason: Misprint.
  find: ensinastes o S. Hermenegildo
  replace: ensinastes o B. Hermenegildo
- in: do:missa/Sancti/05-01:Lectio
  language: pt
  reason: It was the oppressors who robbed the just.
  find: e a quem arrebatavam o fruto
  replace: e lhes arrebatavam o fruto
- in: do:missa/Sancti/05-01r:Communio
  language: pt
  reason: Misprint.
  find: Donde vem tal sabedoria
  replace: Donde Lhe vem tal sabedoria
- in: do:missa/Sancti/05-01r:Evangelium
  language: pt
  reason: Misprint.
  find: Jesus Para a sua
  replace: Jesus para a sua
- in: do:missa/Sancti/05-01r:Introitus
  language: pt
  reason: Misprint.
  find: recompensa nos seus trabalhos
  replace: recompensa dos seus trabalhos
- in: do:missa/Sancti/05-01r:Oratio
  language: pt
  reason: Misprint.
  find: do trabalho concedei-nos
  replace: do trabalho, concedei-nos
- in: do:missa/Sancti/05-01r:Postcommunio
  language: pt
  reason: Misprint.
  find: completem por intercessão
  replace: completem, por intercessão
- in: do:missa/Sancti/05-02:Postcommunio
  language: pt
  reason: Misprint.
  find: Atanásio vosso Confessor
  replace: Atanásio, vosso Confessor
- in: do:missa/Sancti/05-03r:Postcommunio
  language: pt
  reason: Two saints are run into one.
  find: Teodolo Juvenal
  replace: Teodolo e Juvenal
- in: do:missa/Sancti/05-10o:Oratio
  language: pt
  reason: Misprint.
  find: intercessão junto de vós.
  replace: intercessão junto de Vós.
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
- in: do:missa/Sancti/05-25:Oratio
  language: pt
  reason: Misprint.
  find: em Vós, concedestes ao
  replace: em Vós, que concedestes ao
- in: do:missa/Sancti/05-25:Oratio
  language: pt
  reason: Misprint.
  find: todas as adversidade.
  replace: todas as adversidades.
- in: do:missa/Sancti/06-02:Oratio
  language: pt
  reason: Misprint.
  find: anual dos vosso Santos
  replace: anual dos vossos Santos
- in: do:missa/Sancti/06-04:Introitus
  language: pt
  reason: Misprint.
  find: com Israel! e para
  replace: com Israel e para
- in: do:missa/Sancti/06-04:Lectio
  language: pt
  reason: A "not" reverses the sense.
  find: do homem não são os seus sentimentos
  replace: do homem são os seus sentimentos
- in: do:missa/Sancti/06-04:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: e a inconstância transtorna
  replace: e a inconstância da concupiscência transtorna
- in: do:missa/Sancti/07-22:Evangelium
  language: pt
  reason: Misprint.
  find: tem-os lavado
  replace: tem-nos lavado
- in: do:missa/Tempora/Pasc0-0:Graduale
  language: pt
  reason: Misprint.
  find: Cristo nossa Páscoa, foi
  replace: Cristo, nossa Páscoa, foi
- in: do:missa/Tempora/Pasc0-0:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: não com o fermento da malícia
  replace: não com o fermento velho, nem com o fermento da malícia
- in: do:missa/Tempora/Pasc0-1:Evangelium
  language: pt
  reason: The Latin speaks of Angels, not one.
  find: visto um Anjo que lhes dissera
  replace: visto Anjos que lhes disseram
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
- in: do:missa/Tempora/Pasc0-2:Lectio
  language: pt
  reason: It was the rulers, not the disciples, who condemned Him.
  find: Jerusalém e seus discípulos, havendo
  replace: Jerusalém e seus príncipes, havendo
- in: do:missa/Tempora/Pasc0-2:Secreta
  language: pt
  reason: Misprint.
  find: alcancemos glória celestial
  replace: alcancemos a glória celestial
- in: do:missa/Tempora/Pasc0-4:Communio
  language: pt
  reason: Misprint.
  find: aleluia, Foi Ele
  replace: aleluia. Foi Ele
- in: do:missa/Tempora/Pasc0-4:Evangelium
  language: pt
  reason: He has just said that He has not yet ascended.
  find: 'dizei-lhes: eu subi a meu Pai'
  replace: 'diz-lhes: eu subo a meu Pai'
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
- in: do:missa/Tempora/Pasc0-6:Offertorium
  language: pt
  reason: Misprint.
  find: casa do Senhor Vos bendizemos
  replace: casa do Senhor vos bendizemos
- in: do:missa/Tempora/Pasc1-0:Communio
  language: pt
  reason: The antiphon says "hand".
  find: Mete aqui o teu dedo e toca
  replace: Mete aqui a tua mão e toca
- in: do:missa/Tempora/Pasc1-0:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: Dídimo, não estava com eles.
  replace: Dídimo, não estava com eles quando veio Jesus.
- in: do:missa/Tempora/Pasc1-0:Introitus
  language: pt
  reason: Misprint.
  find: honra de Deus de Jac
  replace: honra do Deus de Jac
- in: do:missa/Tempora/Pasc1-0:Lectio
  language: pt
  reason: Misprint.
  find: dão testemunho do céu
  replace: dão testemunho no céu
- in: do:missa/Tempora/Pasc1-0:Secreta
  language: pt
  reason: Misprint.
  find: gozo; concedei-lhe, também o
  replace: gozo, concedei-lhe também o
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
- in: do:missa/Tempora/Pasc4-0:Communio
  language: pt
  reason: Misprint.
  find: Quando o Consolador Espírito da verdade vier
  replace: Quando o Consolador, Espírito da verdade, vier
- in: do:missa/Tempora/Pasc4-0:Evangelium
  language: pt
  reason: Misprint.
  find: Quando o Consolador o Espírito da verdade vier
  replace: Quando o Consolador, o Espírito da verdade, vier
- in: do:missa/Tempora/Pasc5-0:Introitus
  language: pt
  reason: Misprint.
  find: o Senhor libertou o povo, al
  replace: o Senhor libertou o seu povo, al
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
- in: do:missa/Tempora/Pasc5-3:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: todas minhas coisas são vossas, e sou
  replace: todas as minhas coisas são vossas, e as vossas são minhas, e sou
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
- in: do:missa/Tempora/Pasc6-0:Graduale
  language: pt
  reason: Misprint.
  find: todos Os povos
  replace: todos os povos
- in: do:missa/Tempora/Pasc6-0:Graduale
  language: pt
  reason: Misprint.
  find: trono Sagrado
  replace: trono sagrado
- in: do:missa/Tempora/Pasc6-0:Introitus
  language: pt
  reason: Misprint.
  find: Ó Senhor é a minha luz
  replace: O Senhor é a minha luz
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Oratio
  language: pt
  reason: Misprint.
  find: profetizada por Simeão, traspassou
  replace: profetizada por Simeão traspassou
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Oratio
  language: pt
  reason: Misprint.
  find: por vossa bondade que, venerando a lembrança
  replace: por vossa bondade, que, venerando a lembrança
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Oratio
  language: pt
  reason: Misprint.
  find: colhermos dignos
  replace: colher dignos
- in: do:missa/Tempora/Quad5-5Feria:Commemoratio Secreta
  language: pt
  reason: Misprint.
  find: aos merecimentos da vossa morte
  replace: dos merecimentos da vossa morte
- in: do:missa/Tempora/Quad5-5Feria:Evangelium
  language: pt
  reason: Misprint.
  find: desfruirão
  replace: destruirão
- in: do:missa/Tempora/Quad5-5Feria:Evangelium
  language: pt
  reason: The Latin says that the nation would perish, and no more.
  find: padeça toda a nação, por causa d’Ele?
  replace: pereça toda a nação?
- in: do:missa/Tempora/Quad5-5Feria:Lectio
  language: pt
  reason: The next clause is repeated in place of this one.
  find: Senhor, todos os que se afastaram de Vós serão
  replace: Senhor, todos os que Vos abandonam serão
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: pt
  reason: He was coming to Jerusalem, not already there.
  find: Jesus se encontrava em Jerusalém
  replace: Jesus vinha a Jerusalém
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: pt
  reason: They went to meet Him, not before Him.
  find: e iam adiante dele, gritando
  replace: e saíram ao seu encontro, gritando
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: pt
  reason: He is lifted up from the earth.
  find: sido elevado na terra
  replace: sido elevado da terra
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: pt
  reason: The words are not in the Latin.
  find: seja elevado na terra
  replace: seja elevado
- in: do:missa/Tempora/Quad5-6:Evangelium
  language: pt
  reason: The Latin says that Christ abides.
  find: Cristo apareceria eternamente
  replace: Cristo permanece eternamente
- in: do:missa/Tempora/Quad5-6:Postcommunio
  language: pt
  reason: Misprint.
  find: a liberdade deste divino
  replace: a liberalidade deste divino
- in: do:missa/Tempora/Quad5-6:Super populum
  language: pt
  reason: It is God who purifies the people.
  find: purificando-se dignamente, o instrua
  replace: purificando-o, benignamente o instrua
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Words of the Latin are left out.
  find: Pedro e os filhos de Zebedeu
  replace: Pedro e os dois filhos de Zebedeu
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Misprint.
  find: pátio dos príncipes dos sacerdotes
  replace: pátio do príncipe dos sacerdotes
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Misprint.
  find: e não me prendestes?!
  replace: e não me prendestes?!»
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Misprint.
  find: Que o sangue caia
  replace: Que o seu sangue caia
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Misprint.
  find: E, levando-O, conduziram
  replace: E, ligando-O, conduziram
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Misprint.
  find: toda a corte, desp
  replace: toda a coorte, desp
- in: do:missa/Tempora/Quad6-0:Evangelium3
  language: pt
  reason: Words of the Latin are left out.
  find: os sacerdotes com os escribas e anciãos, escarneciam
  replace: os príncipes dos sacerdotes, com os escribas e anciãos, escarneciam
- in: do:missa/Tempora/Quad6-0:Graduale
  language: pt
  reason: Two lines of print were scanned out of order.
  find: Meu rei durante o dia e não me ouvi Deus, clama reis;
  replace: Meu Deus, clamarei durante o dia e não me ouvireis;
- in: do:missa/Tempora/Quad6-0:Graduale
  language: pt
  reason: The words are not in the Latin.
  find: 'abanando a cabeça e dizendo:'
  replace: abanando a cabeça.
- in: do:missa/Tempora/Quad6-0:Graduale
  language: pt
  reason: Misprint.
  find: ó Vós, que O temeis
  replace: ó vós, que O temeis
- in: do:missa/Tempora/Quad6-0:Graduale
  language: pt
  reason: Misprint.
  find: o Senhor O fez aparecer
  replace: o Senhor o fez aparecer
- in: do:missa/Tempora/Quad6-0:Postcommunio
  language: pt
  reason: The prayer asks that just desires be fulfilled.
  find: vícios e cumulados de desejos santos
  replace: vícios e se cumpram os nossos justos desejos
- in: do:missa/Tempora/Quad6-1:Evangelium
  language: pt
  reason: Misprint.
  find: ressuscitara, Prepararam
  replace: ressuscitara. Prepararam
- in: do:missa/Tempora/Quad6-1:Introitus
  language: pt
  reason: Misprint.
  find: Direi à minha alma
  replace: Dizei à minha alma
- in: do:missa/Tempora/Quad6-1:Lectio
  language: pt
  reason: The Latin says "justifies", not "will judge".
  find: Aquele que me julgará está
  replace: Aquele que me justifica está
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: e João, começou a angustiar-se
  replace: e João, começou a sentir pavor e a angustiar-se
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: pt
  reason: Words of the Latin are left out.
  find: Meu Pai, tudo Vos é
  replace: Abá, Pai, tudo Vos é
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: pt
  reason: The Latin says "King of Israel".
  find: Que Cristo, Deus de Israel
  replace: Que Cristo, Rei de Israel
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: pt
  reason: The cry is that of Jesus, not of the centurion.
  find: vendo que Jesus expirava, disse em voz alta
  replace: vendo que Jesus expirara com tal brado, disse
- in: do:missa/Tempora/Quad6-2:Evangelium
  language: pt
  reason: Misprint.
  find: Tiago-menor
  replace: Tiago Menor
- in: do:missa/Tempora/Quad6-2:Graduale
  language: pt
  reason: Misprint.
  find: expurgai aqueles que me combatem
  replace: expugnai aqueles que me combatem
- in: do:missa/Tempora/Quad6-2:Introitus
  language: pt
  reason: Misprint.
  find: ressurreição, Por Ele
  replace: ressurreição. Por Ele
- in: do:missa/Tempora/Quad6-2:Secreta
  language: pt
  reason: Misprint.
  find: salutares Jejuns
  replace: salutares jejuns
- in: do:missa/Tempora/Quad6-3:Communio
  language: pt
  reason: Words of the Latin are left out.
  find: me esmagastes, como palha
  replace: me esmagastes, e sequei como palha
- in: do:missa/Tempora/Quad6-3:Communio
  language: pt
  reason: Misprint.
  find: o tempo que deveis
  replace: o tempo em que deveis
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: pt
  reason: Misprint.
  find: em Jerusalém naquele dia
  replace: em Jerusalém naqueles dias
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: pt
  reason: Misprint.
  find: a gritar ao mesmo tempo;
  replace: 'a gritar ao mesmo tempo:'
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: pt
  reason: Misprint.
  find: de povo de mulheres
  replace: de povo e de mulheres
- in: do:missa/Tempora/Quad6-3:Evangelium
  language: pt
  reason: Misprint.
  find: até quase à hora nona
  replace: até à hora nona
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
  reason: Words of the Latin are left out.
  find: de ter sido julgado! Foi
  replace: de ter sido julgado! Quem contará a sua geração? Foi
- in: do:missa/Tempora/Quad6-3:Lectio
  language: pt
  reason: Misprint.
  find: verá o futuro dos sofrimentos
  replace: verá o fruto dos sofrimentos
- in: do:missa/Tempora/Quad6-3:Lectio
  language: pt
  reason: Words of the Latin are left out.
  find: entregou-se voluntariamente; foi
  replace: entregou-se voluntariamente à morte; foi
- in: do:missa/Tempora/Quad6-3:OratioL1
  language: pt
  reason: Misprint.
  find: a nós, que vossos servos
  replace: a nós, que somos vossos servos
- in: do:missa/Tempora/Quad6-4:Evangelium
  language: pt
  reason: Misprint.
  find: Dei-Vos o exemplo
  replace: Dei-vos o exemplo
- in: do:missa/Tempora/Quad6-4:Lectio
  language: pt
  reason: The Latin says "when we are judged".
  find: pois, enquanto nos julgamos, o Senhor nos corrigirá
  replace: mas, quando somos julgados, o Senhor nos corrige
