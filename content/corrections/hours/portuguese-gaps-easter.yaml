# Parts of the Sundays after Easter that the source leaves in Latin.

- in: do:horas/Tempora/Pasc1-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Caríssimos: Tudo o que nasceu de Deus vence o mundo; e a vitória que vence o mundo é esta: a nossa fé.
- in: do:horas/Tempora/Pasc1-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Na tarde daquele dia, o primeiro da semana, estando fechadas as portas do lugar onde os discípulos se tinham reunido, Jesus pôs-Se no meio deles e disse: A paz esteja convosco, aleluia.
- in: do:horas/Tempora/Pasc1-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Oito dias depois, estando as portas fechadas, o Senhor entrou e lhes disse: A paz esteja convosco, aleluia, aleluia.
- in: do:horas/Tempora/Pasc2-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Caríssimos: Cristo padeceu por nós e vos deixou o exemplo, para que sigais os seus passos. Ele não cometeu pecado, nem se achou engano em sua boca.
- in: do:horas/Tempora/Pasc2-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Eu sou o pastor das ovelhas; Eu sou o caminho, a verdade e a vida; Eu sou o bom pastor: conheço as minhas ovelhas, e as minhas Me conhecem, aleluia, aleluia.
- in: do:horas/Tempora/Pasc2-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Eu sou o bom pastor, que apascento as minhas ovelhas, e por elas dou a minha vida, aleluia.
- in: do:horas/Tempora/Pasc3-0r:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Caríssimos: Eu vos suplico, como a estrangeiros e peregrinos, que vos abstenhais dos desejos da carne, que combatem contra a alma.
- in: do:horas/Tempora/Pasc3-0r:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Um pouco, e não Me vereis, diz o Senhor; mais um pouco, e Me vereis, porque vou para o Pai, aleluia, aleluia.
- in: do:horas/Tempora/Pasc3-0r:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Em verdade vos digo que haveis de chorar e lamentar, e o mundo se alegrará; vós ficareis tristes, mas a vossa tristeza se mudará em alegria, aleluia.
- in: do:horas/Tempora/Pasc4-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Caríssimos: Toda dádiva excelente e todo dom perfeito vêm do alto: descem do Pai das luzes, em quem não há mudança nem sombra de variação.
- in: do:horas/Tempora/Pasc4-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Vou para Aquele que Me enviou, e nenhum de vós Me pergunta: Para onde ides? Aleluia, aleluia.
- in: do:horas/Tempora/Pasc4-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Vou para Aquele que Me enviou; mas, porque vos disse estas coisas, a tristeza encheu o vosso coração, aleluia.
- in: do:horas/Tempora/Pasc5-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Caríssimos: Sede cumpridores da palavra, e não apenas ouvintes, enganando-vos a vós mesmos. Pois quem ouve a palavra e não a cumpre é como o homem que contempla no espelho o rosto com que nasceu: contemplou-se, foi-se embora, e logo esqueceu como era.
- in: do:horas/Tempora/Pasc5-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Até agora nada pedistes em meu nome: pedi, e recebereis, aleluia.
- in: do:horas/Tempora/Pasc5-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Pedi, e recebereis, para que a vossa alegria seja plena; pois o próprio Pai vos ama, porque vós Me amastes e crestes, aleluia.
- in: do:horas/Tempora/Pasc6-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Caríssimos: Sede prudentes e vigiai em orações. Antes de tudo, porém, conservai entre vós uma caridade mútua e constante, porque a caridade cobre a multidão dos pecados.
- in: do:horas/Tempora/Pasc6-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Quando vier o Paráclito, que Eu vos enviarei, o Espírito da verdade, que procede do Pai, Ele dará testemunho de Mim, aleluia.
- in: do:horas/Tempora/Pasc6-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Eu vos disse estas coisas para que, quando chegar a sua hora, vos lembreis de que Eu as disse, aleluia.
