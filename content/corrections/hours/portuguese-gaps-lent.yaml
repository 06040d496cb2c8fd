# Parts of the Sundays of Lent and Passiontide that the source leaves in Latin.

- in: do:horas/Tempora/Quad1-0:Ant Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Criai em mim, ó Deus, um coração puro, e renovai no meu íntimo um espírito reto.
    Ó Senhor, salvai-me; ó Senhor, dai-me prosperidade.
    Assim Vos bendirei na minha vida, Senhor, e em vosso nome erguerei as minhas mãos.
    Com espírito humilde e ânimo contrito sejamos acolhidos por Vós, Senhor; e seja tal o nosso sacrifício, que hoje o aceiteis e Vos agrade, Senhor Deus.
    Louvai a Deus, céus dos céus, e todas as águas.
- in: do:horas/Tempora/Quad1-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Irmãos: Nós vos exortamos a não receber em vão a graça de Deus. Pois Ele diz: No tempo favorável te ouvi, e no dia da salvação te socorri.
- in: do:horas/Tempora/Quad1-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Jesus foi levado pelo Espírito ao deserto, para ser tentado pelo diabo; e, depois de jejuar quarenta dias e quarenta noites, teve fome.
- in: do:horas/Tempora/Quad1-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Eis agora o tempo favorável, eis agora o dia da salvação: nestes dias, pois, mostremo-nos ministros de Deus, com muita paciência, em jejuns, em vigílias e em caridade não fingida.
- in: do:horas/Tempora/Quad2-0:Ant Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Senhor, abrireis os meus lábios, e a minha boca anunciará o vosso louvor.
    A destra do Senhor fez proezas; a destra do Senhor me exaltou.
    O meu Deus fez-Se o meu auxílio.
    Cantemos o hino dos três jovens, que eles cantavam na fornalha de fogo, bendizendo o Senhor.
    Ele os firmou para sempre, pelos séculos dos séculos: deu uma lei, que não passará.
- in: do:horas/Tempora/Quad2-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Irmãos: Nós vos pedimos e suplicamos no Senhor Jesus: assim como aprendestes de nós de que modo deveis caminhar e agradar a Deus, assim caminhai, para progredirdes ainda mais.
- in: do:horas/Tempora/Quad2-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Jesus tomou consigo os seus discípulos, subiu ao monte e transfigurou-Se diante deles.
- in: do:horas/Tempora/Quad2-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    A ninguém conteis a visão que tivestes, até que o Filho do homem ressuscite dos mortos.
- in: do:horas/Tempora/Quad3-0:Ant Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Sede benigno, na vossa boa vontade, Senhor, para que se edifiquem os muros de Jerusalém.
    O Senhor é o meu auxílio: não temerei o que me possa fazer o homem.
    A minha alma apegou-se a Vós, meu Deus.
    O fogo esqueceu a força do seu poder, para que os vossos jovens saíssem ilesos.
    Sol e lua, louvai a Deus, porque só o seu nome é excelso.
- in: do:horas/Tempora/Quad3-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Irmãos: Sede imitadores de Deus, como filhos muito amados, e caminhai no amor, como também Cristo nos amou e Se entregou por nós a Deus, como oferenda e vítima de suave odor.
- in: do:horas/Tempora/Quad3-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Quando um homem forte e armado guarda o seu pátio, está em paz tudo o que possui.
- in: do:horas/Tempora/Quad3-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Erguendo a voz, uma mulher da multidão disse: Feliz o ventre que Vos trouxe, e os seios que Vos amamentaram. Mas Jesus lhe disse: Antes, felizes os que ouvem a palavra de Deus e a guardam.
- in: do:horas/Tempora/Quad4-0:Ant Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Então aceitareis o sacrifício de justiça, se desviardes a vossa face dos meus pecados.
    É melhor esperar no Senhor do que esperar nos príncipes.
    A vossa destra me amparou, Senhor.
    Poderoso sois, Senhor, para nos arrancar da mão do forte: livrai-nos, ó nosso Deus.
    Reis da terra e todos os povos, louvai a Deus.
- in: do:horas/Tempora/Quad4-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Irmãos: Está escrito que Abraão teve dois filhos, um da serva e outro da livre. Mas o da serva nasceu segundo a carne, e o da livre, em virtude da promessa. Estas coisas foram ditas por alegoria.
- in: do:horas/Tempora/Quad4-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Erguendo Jesus os olhos e vendo que vinha a Ele uma grande multidão, disse a Filipe: Onde compraremos pães para que estes comam? Dizia isto para o provar, pois bem sabia o que ia fazer.
- in: do:horas/Tempora/Quad4-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Jesus subiu, pois, ao monte, e ali Se sentou com os seus discípulos.
- in: do:horas/Tempora/Quad5-0:Ant Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Vede, Senhor, a minha aflição, porque o meu inimigo se levantou.
    Na tribulação invoquei o Senhor, e Ele me ouviu e me pôs a salvo.
    Julgastes, Senhor, a causa da minha alma, ó defensor da minha vida, Senhor meu Deus.
    Povo meu, que te fiz, ou em que te molestei? Responde-me.
    Acaso se paga o bem com o mal? Pois cavaram uma cova para a minha alma.
- in: do:horas/Tempora/Quad5-0:Capitulum Laudes
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:horas/Sancti/07-01:Capitulum Laudes
- in: do:horas/Tempora/Quad5-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Dizia Jesus às multidões dos judeus e aos príncipes dos sacerdotes: Quem é de Deus escuta as palavras de Deus; por isso vós não as escutais, porque não sois de Deus.
- in: do:horas/Tempora/Quad5-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Abraão, vosso pai, exultou por ver o meu dia: viu-o e alegrou-se.
- in: do:horas/Tempora/Quad6-0r:Ant Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    O Senhor Deus é o meu auxílio, e por isso não fui confundido.
    Cercaram-me por todos os lados, mas em nome do Senhor serei vingado deles.
    Julgai a minha causa; defendei-me, Senhor, porque sois poderoso.
    Com os Anjos e as crianças sejamos achados fiéis, aclamando o vencedor da morte: Hosana nas alturas.
    Sejam confundidos os que me perseguem, e não seja eu confundido, Senhor meu Deus.
- in: do:horas/Tempora/Quad6-0r:Capitulum Laudes
  language: pt
  reason: It is not translated here, but the same Latin is elsewhere.
  use: do:horas/Sancti/05-03:Capitulum Laudes
- in: do:horas/Tempora/Quad6-0r:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    A grande multidão que viera para a festa clamava ao Senhor: Bendito o que vem em nome do Senhor! Hosana nas alturas!
- in: do:horas/Tempora/Quad6-0r:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Pois está escrito: Ferirei o pastor, e as ovelhas do rebanho se dispersarão. Mas, quando Eu tiver ressuscitado, irei à vossa frente para a Galileia: lá Me vereis, diz o Senhor.
