# Parts of the feasts that the source leaves in Latin.

- in: do:horas/Sancti/01-01:Ant 1
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Pelo imenso amor com que nos amou, Deus enviou o seu Filho em carne semelhante à do pecado, aleluia.
- in: do:horas/Sancti/01-01:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Manifestou-se a todos os homens a graça de Deus, nosso Salvador, que nos ensina a renegar a impiedade e os desejos mundanos, para vivermos neste mundo com sobriedade, justiça e piedade.
- in: do:horas/Sancti/02-02:Ant Vespera 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Simeão, justo e temente a Deus, aguardava a redenção de Israel, e o Espírito Santo estava nele.
    Simeão recebeu do Espírito Santo a resposta de que não veria a morte sem ter visto o Senhor.
    Tomando o Menino nas mãos, Simeão deu graças e bendisse o Senhor.
    Luz para iluminar as nações, e glória de Israel, vosso povo.
    Ofereceram por Ele ao Senhor um par de rolas ou dois pombinhos.
- in: do:horas/Sancti/02-02:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Eis que envio o meu Anjo, e ele preparará o caminho diante da minha face. E logo virá ao seu santo templo o Dominador que vós procurais, e o Anjo da Aliança que vós quereis.
- in: do:horas/Sancti/02-02:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Quando os pais traziam o Menino Jesus, Simeão tomou-O nos braços e bendisse a Deus, dizendo: Agora deixais partir em paz o vosso servo.
- in: do:horas/Sancti/02-02:Versum 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    V. Simeão recebeu do Espírito Santo a resposta.
    R. De que não veria a morte sem ter visto o Cristo do Senhor.
- in: do:horas/Sancti/02-02:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Hoje a bem-aventurada Virgem Maria apresentou no templo o Menino Jesus; e Simeão, cheio do Espírito Santo, tomou-O nos braços e bendisse a Deus para sempre.
- in: do:horas/Sancti/05-01r:Ant Vespera
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Deus, artífice do mundo, pôs o homem na terra para que a cultivasse e guardasse, aleluia.
    Cristo, Filho de Deus, dignou-Se trabalhar com as próprias mãos, aleluia.
    Exercendo fielmente o ofício de carpinteiro, São José resplandece como admirável modelo de trabalho, aleluia.
    Servo fiel e prudente, que o Senhor pôs à frente da sua família, aleluia.
    José, santo operário, protegei os nossos trabalhos, aleluia.
- in: do:horas/Sancti/05-01r:Versum 1
  language: pt
  reason: It is not translated.
  modelTranslation: |
    V. Hoje é a solenidade de São José, aleluia.
    R. Que com as suas mãos serviu ao Filho de Deus, aleluia.
- in: do:horas/Sancti/05-01r:Ant 1
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Cristo Senhor dignou-Se passar por filho do carpinteiro, aleluia.
- in: do:horas/Sancti/05-01r:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Irmãos: Tende a caridade, que é o vínculo da perfeição; exulte em vossos corações a paz de Cristo, e sede agradecidos.
- in: do:horas/Sancti/05-01r:Hymnus Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    A aurora, mensageira do sol,
    Que abre o mês das flores,
    Saúda a casa de Nazaré,
    Onde ressoa o martelo do carpinteiro.
    _
    Salve, chefe da família,
    Sob quem o supremo Artífice,
    Orvalhado de salgado suor,
    Exerce o ofício paterno.
    _
    Posto nas altas moradas,
    Junto da excelsa Esposa,
    Socorrei agora os vossos devotos
    Que a indigência aflige.
    _
    Longe a violência e as contendas,
    Longe dos salários toda fraude;
    Só a sobriedade dê a medida
    À fartura do sustento e do pão.
    _
    Ó Unidade da Trindade,
    Pelas preces de José, Vos pedimos:
    Dirigi na paz os passos
    E o caminho de todos nós.
    Amém.
- in: do:horas/Sancti/05-01r:Versum 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    V. Rogai por nós, São José, aleluia.
    R. Fiel protetor dos nossos trabalhos, aleluia.
- in: do:horas/Sancti/05-01r:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Jesus desceu com Maria e José, foi para Nazaré e lhes era submisso, aleluia.
- in: do:horas/Sancti/05-01r:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Jesus, ao começar, tinha cerca de trinta anos, e era tido por filho de José, aleluia.
