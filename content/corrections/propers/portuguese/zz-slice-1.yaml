# Faults in the Masses from New Year to the first Sunday of Lent, and in the Commons that they use.

- in: do:missa/Tempora/Nat2-0:Graduale
  language: pt
  reason: Misprint.
  find: todos no meio das
  replace: todos do meio das
- in: do:missa/Commune/C4b:Secreta
  language: pt
  reason: The shepherds are to please God, not to be well received.
  find: pelo poder do vosso nome os pastores sejam bem acolhidos
  replace: os pastores, por Vós governados, sejam agradáveis ao vosso nome
- in: do:missa/Commune/C4b:Lectio
  language: pt
  reason: The greeting is missing.
  find: Aos sacerdotes que
  replace: 'Caríssimos: Aos sacerdotes que'
- in: do:missa/Commune/C4b:Lectio
  language: pt
  reason: Misprint.
  find: Foi Deus de toda
  replace: Foi o Deus de toda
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
- in: do:missa/Tempora/Epi1-0:Introitus
  language: pt
  reason: Misprint.
  find: que te gerou
  replace: que Vos gerou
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
- in: do:missa/Tempora/Epi1-0a:Offertorium
  language: pt
  reason: It mistakes the sense of the Latin.
  find: pois Ele é bom
  replace: pois o Senhor é Deus
- in: do:missa/Tempora/Epi1-0a:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: com os costumes;
  replace: com os costumes deste mundo;
- in: do:missa/Tempora/Epi1-0a:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: a medida que
  replace: a medida da fé que
- in: do:missa/Sancti/01-13:Secreta
  language: pt
  reason: Misprint.
  find: os aceites
  replace: os aceite
- in: do:missa/Sancti/01-13:Postcommunio
  language: pt
  reason: Misprint.
  find: assim corno
  replace: assim como
- in: do:missa/Tempora/Epi2-0:Lectio
  language: pt
  reason: The greeting is missing.
  find: Visto que todos
  replace: 'Meus irmãos: Visto que todos'
- in: do:missa/Tempora/Epi2-0:Lectio
  language: pt
  reason: Two gifts are run into one.
  find: ministério do ensino, exerça-o;
  replace: ministério, exerça-o; aquele que ensina, ensine;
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
- in: do:missa/Sancti/01-15:Lectio
  language: pt
  reason: Misprint.
  find: confortado com
  replace: conformado com
- in: do:missa/Commune/C5:Secreta
  language: pt
  reason: Misprint.
  find: esta víctimas
  replace: estas vítimas
- in: do:missa/Commune/C5b:Lectio
  language: pt
  reason: He is feared, not fearful.
  find: temeroso e
  replace: temível e
- in: do:missa/Commune/C5b:Graduale
  language: pt
  reason: Misprint.
  find: escolhidas as
  replace: escolhidas, as
- in: do:missa/Commune/C6-1:Introitus
  language: pt
  reason: It mistakes the sense of the Latin.
  find: vosso poder é
  replace: vosso mandamento é
- in: do:missa/Commune/C6-1:Evangelium
  language: pt
  reason: The Latin has weeping, not fire.
  find: senão fogo e
  replace: senão choro e
- in: do:missa/Commune/C6-1:Evangelium
  language: pt
  reason: The Latin has pearls.
  find: pedras preciosas
  replace: pérolas preciosas
- in: do:missa/Sancti/11-02m3:Lectio
  language: pt
  reason: It mistakes the sense of the Latin.
  find: descansar no Senhor
  replace: descansar dos seus trabalhos
- in: do:missa/Sancti/11-02m3:Evangelium
  language: pt
  reason: The Latin is in the future.
  find: pão que dou
  replace: pão que darei
- in: do:missa/Sancti/01-19o:Oratio
  language: pt
  reason: Misprint.
  find: segundo os seus
  replace: seguindo os seus
- in: do:missa/Sancti/01-19:Postcommunio
  language: pt
  reason: Misprint.
  find: Senhor pela
  replace: Senhor, pela
- in: do:missa/Sancti/01-19:Postcommunio
  language: pt
  reason: It mistakes the sense of the Latin.
  find: estes auxílios
  replace: estes mistérios
- in: do:missa/Commune/C2a:Lectio
  language: pt
  reason: Misprint.
  find: á prisão
  replace: à prisão
- in: do:missa/Sancti/01-20:Lectio
  language: pt
  reason: Misprint.
  find: nas Covas
  replace: nas covas
- in: do:missa/Commune/C3a:Evangelium
  language: pt
  reason: It mistakes the sense of the Latin.
  find: homens se aborrecem
  replace: homens vos expulsam
- in: do:missa/Tempora/Epi3-0:Evangelium
  language: pt
  reason: Misprint.
  find: outro vem.
  replace: 'outro: vem.'
- in: do:missa/Tempora/Epi3-0:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: admirado e disse
  replace: admirado e disse aos que O seguiam
- in: do:missa/Tempora/Epi3-0:Offertorium
  language: pt
  reason: Misprint.
  find: nanarei
  replace: narrarei
- in: do:missa/Commune/C3:Offertorium
  language: pt
  reason: Misprint.
  find: Santos. Deus de
  replace: Santos. O Deus de
- in: do:missa/Commune/C6-1:Secreta
  language: pt
  reason: Misprint.
  find: ela nos sirva
  replace: elas nos sirvam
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
- in: do:missa/Sancti/01-24:Lectio
  language: pt
  reason: The charge itself is missing.
  find: Pilatos, que
  replace: Pilatos, que guardeis o mandamento sem mácula e irrepreensível até à vinda de Nosso Senhor Jesus Cristo, que
- in: do:missa/Commune/C2:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: sua cruz não
  replace: sua cruz e não vem após mim não
- in: do:missa/Sancti/01-25:Introitus
  language: pt
  reason: Misprint.
  find: quem acreditar
  replace: quem acreditei
- in: do:missa/Sancti/02-22:Oratio Petri
  language: pt
  reason: Two words have changed places.
  find: por intercessão do seu auxílio
  replace: com o auxílio da sua intercessão
- in: do:missa/Sancti/01-25:Lectio
  language: pt
  reason: Misprint.
  find: lhe Cartas
  replace: lhe cartas
- in: do:missa/Sancti/01-25:Graduale
  language: pt
  reason: Misprint.
  find: e Conheceram
  replace: e conheceram
- in: do:missa/Commune/C5b:Evangelium
  language: pt
  reason: The sisters and children are missing.
  find: ou os seus campos, ou o seu pai
  replace: ou as suas irmãs, ou o seu pai
- in: do:missa/Commune/C5b:Evangelium
  language: pt
  reason: The sisters and children are missing.
  find: sua mulher por
  replace: sua mulher, ou os seus filhos, ou os seus campos por
- in: do:missa/Sancti/01-26:Lectio
  language: pt
  reason: Misprint.
  find: era maligno o qual matou
  replace: era do maligno e matou
- in: do:missa/Commune/C2a-1:Evangelium
  language: pt
  reason: Misprint.
  find: haja e ser
  replace: haja de ser
- in: do:missa/Commune/C2a-1:Evangelium
  language: pt
  reason: It is Christ who speaks in the dark.
  find: que dizeis nas trevas
  replace: que vos digo nas trevas
- in: do:missa/Commune/C2a-1:Evangelium
  language: pt
  reason: The disciples hear, and do not say.
  find: que dizeis ao ouvido
  replace: que escutais ao ouvido
- in: do:missa/Commune/C2-1:Secreta
  language: pt
  reason: Misprint.
  find: N. vosso
  replace: N., vosso
- in: do:missa/Commune/C4a:Lectio
  language: pt
  reason: Misprint.
  find: e fechem os
  replace: e fecharão os
- in: do:missa/Commune/C4a:Evangelium
  language: pt
  reason: Misprint.
  find: com que salgará
  replace: com que se salgará
- in: do:missa/Commune/C4a:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: omitirá na Lei
  replace: omitirá na Lei, sem que tudo se cumpra
- in: do:missa/Tempora/Epi4-0:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: de Jesus, dizendo
  replace: de Jesus e acordaram-n'O, dizendo
- in: do:missa/Sancti/01-31:Lectio
  language: pt
  reason: Modesty is made joy, and the next sentence is missing.
  find: vossa alegria. Não
  replace: vossa modéstia. O Senhor está perto. Não
- in: do:missa/Sancti/01-31:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: súplicas todas vossas
  replace: súplicas, com ação de graças, todas as vossas
- in: do:missa/Sancti/01-31:Lectio
  language: pt
  reason: Misprint.
  find: que ó verdadeiro
  replace: que é verdadeiro
- in: do:missa/Sancti/01-31:Communio
  language: pt
  reason: Misprint.
  find: como o que
  replace: conforme o que
- in: do:missa/Sancti/02-01:Lectio
  language: pt
  reason: The greeting is missing.
  find: Quem nos separará
  replace: 'Meus irmãos: Quem nos separará'
- in: do:missa/Sancti/02-01:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: Se o grão
  replace: 'Em verdade, em verdade vos digo: se o grão'
- in: do:missa/Sancti/02-02:Secreta
  language: pt
  reason: Misprint.
  find: majestade, sejam
  replace: majestade sejam
- in: do:missa/Commune/C11:Introitus
  language: pt
  reason: It mistakes the sense of the Latin.
  find: Santa Maria, em
  replace: Santa Mãe, em
- in: do:missa/Commune/C10b:Offertorium
  language: pt
  reason: The Latin calls Christ our God.
  find: Nosso Senhor
  replace: nosso Deus
- in: do:missa/Commune/C2-1:Postcommunio
  language: pt
  reason: Misprint.
  find: participante do
  replace: participantes do
- in: do:missa/Commune/C2-1:Lectio
  language: pt
  reason: Misprint.
  find: abundem as
  replace: abundam as
- in: do:missa/Tempora/Epi5-0:Evangelium
  language: pt
  reason: Misprint.
  find: Por ventura não
  replace: Senhor, porventura não
- in: do:missa/Sancti/02-05:Lectio
  language: pt
  reason: The greeting is missing.
  find: Examinai a vossa
  replace: 'Meus irmãos: Examinai a vossa'
- in: do:missa/Commune/C4a:Secreta
  language: pt
  reason: Santo is wrong before the names that take São.
  find: de Santo N. vosso
  replace: do bem-aventurado N., vosso
- in: do:missa/Commune/C6-1:Evangelium in 2 loco
  language: pt
  reason: Misprint.
  find: a si mesmo,
  replace: a si mesmos,
- in: do:missa/Sancti/02-06:Evangelium
  language: pt
  reason: Misprint.
  find: pedi, pois ao
  replace: pedi, pois, ao
- in: do:missa/Sancti/02-06:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: nem saco, nem
  replace: nem saco, nem calçado, nem
- in: do:missa/Sancti/02-06:Evangelium
  language: pt
  reason: Misprint.
  find: não um houver
  replace: não o houver
- in: do:missa/Sancti/02-06:Evangelium
  language: pt
  reason: The Latin has a city, not a house.
  find: casa em que entrardes e vos
  replace: cidade em que entrardes e vos
- in: do:missa/Sancti/02-08:Oratio
  language: pt
  reason: Misprint.
  find: Sarracenos fazei
  replace: Sarracenos, fazei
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
- in: do:missa/Tempora/Epi6-0:Evangelium
  language: pt
  reason: Misprint.
  find: ', Depois, ainda'
  replace: '. Depois, ainda'
- in: do:missa/Sancti/02-12:Communio
  language: pt
  reason: Misprint.
  find: escolhi no mundo
  replace: escolhi do mundo
- in: do:missa/Commune/C2a:Evangelium
  language: pt
  reason: The Latin means his household, not his servants.
  find: os seus próprios criados
  replace: os da sua própria casa
- in: do:missa/Commune/C3a-1:Offertorium
  language: pt
  reason: It mistakes the sense of the Latin.
  find: pareciam quase a morrer
  replace: pareceram morrer
- in: do:missa/Tempora/Quadp1-0:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: mesma bebida.
  replace: mesma bebida espiritual.
- in: do:missa/Tempora/Quadp1-0:Evangelium
  language: pt
  reason: It mistakes the sense of the Latin.
  find: o meu é bom
  replace: eu sou bom
- in: do:missa/Tempora/Quadp1-0:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: 'seus discípulos:'
  replace: 'seus discípulos esta parábola:'
- in: do:missa/Tempora/Quadp1-0:Postcommunio
  language: pt
  reason: It mistakes the sense of the Latin.
  find: havendo-os achado, sirvam para a nossa eternidade
  replace: procurando-os, os recebam sem fim
- in: do:missa/Sancti/02-22:Oratio Pauli
  language: pt
  reason: The Latin keeps his commemoration, not his birthday.
  find: o seu natalício junto de Vós
  replace: a sua comemoração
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
  reason: It leaves out words that the Latin has.
  find: espalhando-se pelo chão
  replace: espalhando-se todas as suas entranhas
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
- in: do:missa/Sancti/02-24:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: Judas se afastou
  replace: Judas se afastou para ir para o seu lugar
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: pt
  reason: The words are out of order.
  find: chicotadas, em cinco quarenta vezes
  replace: cinco vezes quarenta chicotadas
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: pt
  reason: The question is translated twice.
  find: 'Quem adoece, e me não vê doente? '
  replace: ''
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: pt
  reason: Misprint.
  find: minto, Em
  replace: minto. Em
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: um homem que há
  replace: um homem em Cristo que há
- in: do:missa/Tempora/Quadp2-0:Lectio
  language: pt
  reason: It leaves out words that the Latin has.
  find: se foi só no corpo
  replace: se no corpo ou fora do corpo
- in: do:missa/Tempora/Quadp2-0:Evangelium
  language: pt
  reason: Two words are run together, and the mystery is missing.
  find: Avós respondeu Ele, é dado conhecer o reino
  replace: A vós, respondeu Ele, é dado conhecer o mistério do reino
- in: do:missa/Tempora/Quadp2-0:Evangelium
  language: pt
  reason: The end of the sentence is missing.
  find: e sejam A
  replace: e sejam salvos. A
- in: do:missa/Tempora/Quadp2-0:Evangelium
  language: pt
  reason: Misprint.
  find: ', a arrebata'
  replace: ' e a arrebata'
- in: do:missa/Sancti/02-27:Introitus
  language: pt
  reason: Misprint.
  find: Deus, fitou-o
  replace: Deus fitou-o
- in: do:missa/Sancti/02-27:Oratio
  language: pt
  reason: The Latin has his example, not his death.
  find: intercessão e morte
  replace: intercessão e exemplo
- in: do:missa/Sancti/02-27:Lectio
  language: pt
  reason: The greeting is missing.
  find: Escrevo-vos
  replace: 'Caríssimos: Escrevo-vos'
- in: do:missa/Sancti/02-27:Evangelium
  language: pt
  reason: It leaves out words that the Latin has.
  find: Tudo isso tenho
  replace: Mestre, tudo isso tenho
- in: do:missa/Sancti/02-27:Communio
  language: pt
  reason: Misprint.
  find: ele será comigo
  replace: ele comigo
- in: do:missa/Tempora/Quadp3-0:Graduale
  language: pt
  reason: Misprint.
  find: pois sabeis que
  replace: sabei que
- in: do:missa/Tempora/Quadp3-0:Postcommunio
  language: pt
  reason: It leaves out words that the Latin has.
  find: ó Deus,
  replace: ó Deus onipotente,
- in: do:missa/Commune/C6b:Secreta
  language: pt
  reason: It leaves out words that the Latin has.
  find: como lhes concedestes
  replace: como por estes santos mistérios lhes concedestes
- in: do:missa/Tempora/Quadp3-3:Introitus
  language: pt
  reason: It leaves out words that the Latin has.
  find: Tende piedade de mim, pois
  replace: Tende piedade de mim, ó Deus, tende piedade de mim, pois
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
- in: do:missa/Tempora/Quadp3-3:Offertorium
  language: pt
  reason: Misprint.
  find: me escolhestes
  replace: me acolhestes
- in: do:missa/Tempora/Quadp3-4:Lectio
  language: pt
  reason: It mistakes the sense of the Latin.
  find: esta terra
  replace: esta cidade
- in: do:missa/Tempora/Quadp3-4:Lectio
  language: pt
  reason: Misprint.
  find: vosso Pai
  replace: vosso pai
- in: do:missa/Tempora/Quadp3-4:Offertorium
  language: pt
  reason: Misprint.
  find: Vós, não serão
  replace: Vós não serão
- in: do:missa/Tempora/Quadp3-4:Communio
  language: pt
  reason: Misprint.
  find: Recebeis
  replace: Recebereis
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
- in: do:missa/Tempora/Quad1-0:Introitus
  language: pt
  reason: Misprint.
  find: de Deus do
  replace: do Deus do
- in: do:missa/Tempora/Quad1-0:Graduale
  language: pt
  reason: Misprint.
  find: de Deus do
  replace: do Deus do
- in: do:missa/Tempora/Quad1-0:Graduale
  language: pt
  reason: Misprint.
  find: pois, conhece
  replace: pois conhece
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
  replace: '. Logo o'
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
