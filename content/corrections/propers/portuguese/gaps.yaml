# Passages that the source lacks, or leaves in another language.

- in: do:missa/Commune/C3p:Communio
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/05-12:Communio
- in: do:missa/Commune/C3p:Evangelium
  language: pt
  reason: It is not translated.
  modelTranslation: |
    !Jo 15:5-11
    Naquele tempo, disse Jesus aos seus discípulos: «Eu sou a videira, vós os ramos: quem permanece em mim, e Eu nele, esse dá muito fruto, porque sem mim nada podeis fazer. Se alguém não permanecer em mim, será lançado fora como o ramo, e secará; hão de recolhê-lo e lançá-lo ao fogo, e ele arderá.
    Se permanecerdes em mim, e as minhas palavras permanecerem em vós, pedireis o que quiserdes, e vos será feito. Nisto é glorificado meu Pai: em que deis muito fruto e vos torneis meus discípulos. Como o Pai me amou, também Eu vos amei. Permanecei no meu amor.
    Se guardardes os meus preceitos, permanecereis no meu amor, como também Eu guardei os preceitos de meu Pai e permaneço no seu amor. Disse-vos estas coisas para que a minha alegria esteja em vós, e a vossa alegria seja plena».
- in: do:missa/Commune/C3p:Graduale
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Os vossos Santos, Senhor, florescerão como o lírio, e serão diante de Vós como o perfume do bálsamo.
    Preciosa aos olhos do Senhor é a morte dos seus Santos.
- in: do:missa/Commune/C3p:Introitus
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Os vossos Santos, Senhor, Vos bendirão: proclamarão a glória do vosso reino.
    Eu Vos exaltarei, meu Deus e meu Rei, e bendirei o vosso nome para sempre, pelos séculos dos séculos.
    &Gloria
- in: do:missa/Commune/C3p:Lectio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    !1 Pd 1:3-7
    Bendito seja o Deus e Pai de nosso Senhor Jesus Cristo, que, na sua grande misericórdia, nos fez renascer para uma esperança viva, pela ressurreição de Jesus Cristo dentre os mortos, para uma herança incorruptível, sem mancha e que não murcha, reservada nos céus para vós, que pelo poder de Deus sois guardados, mediante a fé, para a salvação prestes a revelar-se no último tempo.
    Nisto exultareis, ainda que agora, por pouco tempo, devais ser afligidos por várias provações, para que a vossa fé, assim provada e muito mais preciosa que o ouro, que se prova pelo fogo, seja achada digna de louvor, glória e honra, quando Se manifestar Jesus Cristo, nosso Senhor.
- in: do:missa/Commune/C3p:Offertorium
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/06-02:Offertorium
- in: do:missa/Commune/C4a:Lectio in 2 loco
  language: pt
  reason: It is not translated.
  modelTranslation: |
    !Eclo 39:6-14
    O justo aplicará o seu coração a velar desde a aurora diante do Senhor, que o criou, e fará as suas súplicas na presença do Altíssimo. Abrirá a boca para orar e pedirá perdão dos seus pecados.
    Pois, se o Senhor, que é grande, o quiser, há de enchê-lo do espírito de inteligência; e ele derramará como chuva as palavras da sua sabedoria, e na oração louvará o Senhor; e o Senhor dirigirá o seu conselho e a sua instrução, e ele meditará nos seus mistérios. Tornará pública a doutrina que aprendeu, e porá a sua glória na lei da aliança do Senhor.
    Muitos louvarão a sua sabedoria, que jamais será apagada. A sua memória não desaparecerá, e o seu nome será lembrado de geração em geração. As nações proclamarão a sua sabedoria, e a assembleia anunciará o seu louvor.
- in: do:missa/Commune/C5a:Postcommunio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Para que os vossos sacrifícios nos deem a salvação, nós Vos pedimos, Senhor, que interceda por nós o bem-aventurado N., vosso Confessor e ilustre Doutor.
- in: do:missa/Commune/C5a:Secreta
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Não nos falte, Senhor, a piedosa oração do bem-aventurado N., vosso Confessor e Doutor: que ela Vos torne agradáveis os nossos dons e nos obtenha sempre o vosso perdão.
- in: do:missa/Commune/C6a-1:Lectio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    !1 Cor 7:25-34
    Irmãos: Quanto às virgens, não tenho preceito do Senhor; dou, porém, um conselho, como quem alcançou do Senhor a misericórdia de ser fiel. Julgo, pois, que isto é bom por causa da necessidade presente: é bom para o homem ficar assim. Estás ligado a uma mulher? Não procures desligar-te. Estás livre de mulher? Não procures mulher.
    Mas, se te casares, não pecaste. E, se a virgem se casar, não pecou; todavia, estes terão a tribulação da carne. E eu quisera poupar-vos. Digo-vos, pois, irmãos: o tempo é breve; resta que os que têm mulher vivam como se a não tivessem; os que choram, como se não chorassem; os que se alegram, como se não se alegrassem; os que compram, como se nada possuíssem; e os que usam deste mundo, como se dele não usassem; porque passa a figura deste mundo.
    Ora, eu quero que vivais sem inquietação. Quem está sem mulher cuida das coisas do Senhor, de como agradar a Deus. Mas quem está com mulher cuida das coisas do mundo, de como agradar à esposa, e está dividido. E a mulher solteira e a virgem pensam nas coisas do Senhor, para serem santas de corpo e de espírito, em Cristo Jesus, nosso Senhor.
- in: do:missa/Commune/C9:Evangelium
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/11-02m3:Evangelium
- in: do:missa/Commune/C9:Lectio
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/11-02m3:Lectio
- in: do:missa/Commune/C9:Postcommunio
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/11-02m1:Postcommunio
- in: do:missa/Commune/C9:Secreta
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/11-02m1:Secreta
- in: do:missa/Commune/Propaganda:Oratio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Ó Deus, que quereis que todos os homens se salvem e cheguem ao conhecimento da verdade, enviai, nós Vos pedimos, operários à vossa messe, e dai-lhes anunciar com toda a confiança a vossa palavra, para que ela se difunda e seja glorificada, e todos os povos Vos conheçam a Vós, único Deus verdadeiro, e Aquele que enviastes, Jesus Cristo, vosso Filho, nosso Senhor:
- in: do:missa/Commune/Propaganda:Postcommunio
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Tempora/Pasc0-6:Postcommunio
- in: do:missa/Commune/Propaganda:Secreta
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Olhai, ó Deus, nosso protetor, e ponde os olhos na face do vosso Cristo, que Se entregou a Si mesmo em resgate por todos; e fazei que, do nascer ao pôr do sol, o vosso nome seja engrandecido entre as nações, e em todo lugar se sacrifique e se ofereça ao vosso nome uma oblação pura.
- in: do:missa/Sancti/01-19:Evangelium
  language: pt
  reason: It is not translated.
  modelTranslation: |
    !Mt 24:3-13
    Naquele tempo, estando Jesus sentado no monte das Oliveiras, os discípulos aproximaram-se dEle em particular e disseram: «Dizei-nos quando acontecerão estas coisas, e qual será o sinal da vossa vinda e do fim do mundo».
    Jesus respondeu-lhes: «Vede que ninguém vos engane. Porque muitos virão em meu nome, dizendo: Eu sou o Cristo; e enganarão a muitos. Ouvireis falar de guerras e de rumores de guerras. Vede que não vos perturbeis. É preciso que isto aconteça, mas ainda não será o fim.
    Pois se levantará nação contra nação, e reino contra reino, e haverá pestes, fomes e terremotos em vários lugares. Tudo isto, porém, é o princípio das dores. Então vos entregarão à tribulação e vos matarão, e sereis odiados por todas as nações por causa do meu nome.
    Muitos então se escandalizarão, e se trairão uns aos outros, e uns aos outros se odiarão. Surgirão muitos falsos profetas, e enganarão a muitos. E, por se multiplicar a iniquidade, esfriará a caridade de muitos. Mas aquele que perseverar até o fim, esse será salvo».
- in: do:missa/Sancti/01-19:Graduale
  language: pt
  reason: It is not translated.
  modelTranslation: |
    As almas dos justos estão na mão de Deus, e o tormento da maldade não as tocará.
    Aos olhos dos insensatos pareceram morrer; eles, porém, estão em paz.
    Admirável é o nosso Deus nos seus Santos.
- in: do:missa/Sancti/01-19:Introitus
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Os justos se regozijem e exultem na presença de Deus, e se deleitem na alegria.
    Levante-Se Deus, e sejam dispersos os seus inimigos; fujam da sua face os que O odeiam.
    &Gloria
- in: do:missa/Sancti/01-27:Tractus
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/12-27:Tractus
- in: do:missa/Sancti/06-02:GradualeP
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Eu vos escolhi do meio do mundo, para irdes e dardes fruto, e para que o vosso fruto permaneça.
    Preciosa aos olhos do Senhor é a morte dos seus Santos.
- in: do:missa/Sancti/06-09:GradualeP
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/05-12:Graduale
- in: do:missa/Sancti/06-20:Lectio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    !Jd 1:17-21
    Caríssimos: Lembrai-vos das palavras preditas pelos Apóstolos de nosso Senhor Jesus Cristo, que vos diziam que nos últimos tempos viriam escarnecedores, andando na impiedade segundo os seus desejos. São estes os que se separam a si mesmos, homens sensuais, que não têm o Espírito.
    Vós, porém, caríssimos, edificando-vos sobre a vossa santíssima fé e orando no Espírito Santo, conservai-vos no amor de Deus, esperando a misericórdia de nosso Senhor Jesus Cristo para a vida eterna.
- in: do:missa/Sancti/06-30:Tractus
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Vós sois um vaso de eleição, ó Apóstolo São Paulo: sois verdadeiramente digno de ser glorificado.
    Pregador da verdade e doutor dos gentios na fé e na verdade.
    Por vós todos os povos conheceram a graça de Deus.
    Intercedei por nós junto de Deus, que vos escolheu.
- in: do:missa/Sancti/07-16:Communio
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/05-31:Communio
- in: do:missa/Sancti/07-16:Graduale
  language: pt
  reason: It is not translated.
  modelTranslation: |
    @Sancti/08-14:Graduale
    Por vós, Mãe de Deus, nos foi dada a vida que havíamos perdido: do céu recebestes o vosso Filho, e ao mundo destes o Salvador.
- in: do:missa/Sancti/07-16:Introitus
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  find: Gaudeamus
  use: do:missa/Sancti/10-07:Introitus
- in: do:missa/Sancti/07-16:Offertorium
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/09-15:Offertorium
- in: do:missa/Sancti/08-08:Postcommunio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Restaurados pela participação neste dom sagrado, nós Vos pedimos, Senhor, nosso Deus, que, pela intercessão dos vossos santos Mártires Ciríaco, Largo e Esmaragdo, sintamos o efeito do culto que celebramos.
- in: do:missa/Sancti/08-09cc:Secreta
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Tempora/Adv3-5:Secreta
- in: do:missa/Sancti/08-09t:Secreta
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Recebei propício, Senhor, as hóstias que Vos oferecemos e, pela intercessão do bem-aventurado Lourenço, vosso Mártir, desatai os laços dos nossos pecados.
- in: do:missa/Sancti/09-30:Oratio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Ó Deus, que Vos dignastes dar à vossa Igreja, no bem-aventurado Jerônimo, vosso Confessor, o maior Doutor na exposição das Sagradas Escrituras, concedei-nos, Vos pedimos, que, pelo sufrágio dos seus méritos e com o vosso auxílio, possamos praticar o que ele ensinou por palavras e por obras.
- in: do:missa/Sancti/09-30:Postcommunio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Saciados com o alimento celeste, nós Vos pedimos, Senhor, que, pela intercessão do bem-aventurado Jerônimo, vosso Confessor, mereçamos alcançar a graça da vossa misericórdia.
- in: do:missa/Sancti/09-30:Secreta
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Por estes dons celestes, nós Vos pedimos, Senhor, dai-nos servir-Vos com espírito livre, para que as ofertas que apresentamos nos alcancem, pela intercessão do bem-aventurado Jerônimo, vosso Confessor, a cura e a glória.
- in: do:missa/Sancti/10-04:Oratio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Ó Deus, que pelos méritos do bem-aventurado Francisco enriqueceis a vossa Igreja com uma nova família, concedei-nos que, à sua imitação, desprezemos as coisas da terra e nos alegremos sempre na participação dos dons celestes.
- in: do:missa/Sancti/10-04:Postcommunio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Nós Vos pedimos, Senhor, que a graça celeste faça crescer a vossa Igreja, que quisestes iluminar com os gloriosos méritos e exemplos do bem-aventurado Francisco, vosso Confessor.
- in: do:missa/Sancti/10-07cc:Oratio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Acompanhem-nos, Senhor, os ditosos méritos dos vossos santos Mártires Sérgio, Baco, Marcelo e Apuleio, e nos tornem sempre fervorosos no vosso amor.
- in: do:missa/Sancti/10-07cc:Postcommunio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Fortaleçam-nos, Senhor, os sacramentos que recebemos; e, pela intercessão dos vossos santos Mártires Sérgio, Baco, Marcelo e Apuleio, sejamos protegidos com armas celestes contra todos os assaltos do mal.
- in: do:missa/Sancti/10-10:Oratio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Senhor Jesus Cristo, modelo e prêmio da verdadeira humildade, nós Vos pedimos que, assim como fizestes do bem-aventurado Francisco um glorioso imitador vosso no desprezo das honras da terra, também nos deis parte na mesma imitação e na mesma glória:
- in: do:missa/Sancti/10-25:Evangelium
  language: pt
  reason: It is not translated.
  modelTranslation: |
    !Lc 11:47-51
    Naquele tempo, dizia Jesus aos escribas e fariseus: «Ai de vós, que edificais os túmulos dos profetas, quando foram vossos pais que os mataram! Assim dais testemunho de que consentis nas obras de vossos pais, porque eles os mataram, e vós lhes edificais os sepulcros.
    Por isso disse também a sabedoria de Deus: Eu lhes enviarei profetas e apóstolos, e eles matarão uns e perseguirão outros; para que a esta geração se peçam contas do sangue de todos os profetas, derramado desde a criação do mundo, desde o sangue de Abel até o sangue de Zacarias, que pereceu entre o altar e o santuário. Sim, Eu vos digo: serão pedidas contas a esta geração».
- in: do:missa/Sancti/11-04:Graduale
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Sancti/02-06:Graduale
- in: do:missa/Sancti/11-04:Oratio
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Guardai, Senhor, a vossa Igreja com a contínua proteção de São Carlos, vosso Confessor e Pontífice, para que, assim como o zelo pastoral o tornou glorioso, a sua intercessão nos torne sempre fervorosos no vosso amor.
- in: do:missa/Sancti/11-08r:Graduale
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:missa/Commune/C3:Graduale
- in: do:missa/Sancti/12-29:Oratio
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:horas/Sancti/12-29:Oratio
- in: do:missa/Tempora/Quad1-1:Graduale
  language: pt
  reason: It is in English.
  find: O Lord, deal with us not according to our sins, nor requite us according to our crimes.
  replace: '@Tempora/Quad4-5:Graduale:7'
- in: do:missa/Tempora/Quad5-5:Communio
  language: pt
  reason: It is in English.
  find: Happy the
  use: do:missa/Sancti/09-15:Communio
- in: do:missa/Tempora/Quad5-5:Introitus
  language: pt
  reason: It is in English.
  find: There were standing
  use: do:missa/Sancti/09-15:Introitus
- in: do:missa/Tempora/Quad5-5:Lectio
  language: pt
  reason: It is in English.
  find: Lesson from
  use: do:missa/Sancti/09-15:Lectio
- in: do:missa/Tempora/Quad5-5:Postcommunio
  language: pt
  reason: It is in English.
  find: O Lord Jesus
  use: do:missa/Sancti/09-15:Postcommunio
- in: do:missa/Tempora/Quad5-5:Secreta
  language: pt
  reason: It is in English.
  find: O Lord Jesus
  use: do:missa/Sancti/09-15:Secreta
- in: do:missa/Tempora/Quad6-0r:Communio
  language: pt
  reason: It is in English.
  find: Father, if
  use: do:missa/Tempora/Quad6-0:Communio
- in: do:missa/Tempora/Quad6-0r:Graduale
  language: pt
  reason: It is in English.
  find: You have hold
  use: do:missa/Tempora/Quad6-0:Graduale
- in: do:missa/Tempora/Quad6-0r:Introitus
  language: pt
  reason: It is in English.
  find: O Lord, be not
  use: do:missa/Tempora/Quad6-0:Introitus
- in: do:missa/Tempora/Quad6-0r:Lectio
  language: pt
  reason: It is in English.
  find: every knee
  use: do:missa/Tempora/Quad6-0:Lectio
- in: do:missa/Tempora/Quad6-0r:Offertorium
  language: pt
  reason: It is in English.
  find: Insult has
  use: do:missa/Tempora/Quad6-0:Offertorium
- in: do:missa/Tempora/Quad6-0r:Oratio
  language: pt
  reason: It is in English.
  find: Almighty
  use: do:missa/Tempora/Quad6-0:Oratio
- in: do:missa/Tempora/Quad6-0r:Postcommunio
  language: pt
  reason: It is in English.
  find: By the working
  use: do:missa/Tempora/Quad6-0:Postcommunio
- in: do:missa/Tempora/Quad6-0r:Secreta
  language: pt
  reason: It is in English.
  find: Grant, we
  use: do:missa/Tempora/Quad6-0:Secreta
