# Parts of the Sundays after Epiphany and of Septuagesima that the source leaves in Latin.

- in: do:horas/Tempora/Epi3-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Tendo Jesus descido do monte, eis que veio um leproso e O adorava, dizendo: Senhor, se quereis, podeis purificar-me. E Ele, estendendo a mão, tocou-o e disse: Quero; fica limpo.
- in: do:horas/Tempora/Epi3-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Senhor, se quereis, podeis purificar-me. E Jesus disse: Quero; fica limpo.
- in: do:horas/Tempora/Epi4-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Subindo Jesus à barca, eis que houve grande agitação no mar; e os seus discípulos O despertaram, dizendo: Senhor, salvai-nos, que perecemos.
- in: do:horas/Tempora/Epi4-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Senhor, salvai-nos, que perecemos: ordenai, ó Deus, e fazei a bonança.
- in: do:horas/Tempora/Epi5-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Senhor, não semeaste boa semente no teu campo? De onde lhe vem, então, o joio? E ele lhes disse: Foi um inimigo que fez isto.
- in: do:horas/Tempora/Epi5-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Colhei primeiro o joio e atai-o em feixes para queimar; o trigo, porém, recolhei-o no meu celeiro, diz o Senhor.
- in: do:horas/Tempora/Epi6-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    O reino dos céus é semelhante ao grão de mostarda, que é a menor de todas as sementes, mas, quando cresce, é maior que todas as hortaliças.
- in: do:horas/Tempora/Epi6-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    O reino dos céus é como o fermento que uma mulher tomou e escondeu em três medidas de farinha, até ficar tudo levedado.
- in: do:horas/Tempora/Quadp1-0:Ant Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Tende piedade de mim, ó Deus, e purificai-me do meu delito, porque só contra Vós pequei.
    Eu Vos louvarei, porque me ouvistes.
    Ó Deus, meu Deus, por Vós vigio desde a aurora, porque Vos fizestes o meu auxílio.
    Bendito sois no firmamento do céu, e digno de louvor pelos séculos, ó nosso Deus.
    Louvai o Senhor do alto dos céus.
- in: do:horas/Tempora/Quadp1-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    O reino dos céus é como um pai de família que saiu de madrugada a contratar operários para a sua vinha, diz o Senhor.
- in: do:horas/Tempora/Quadp1-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Disse o pai de família aos seus operários: Por que estais aqui ociosos o dia inteiro? Eles responderam: Porque ninguém nos contratou. Ide vós também para a minha vinha, e eu vos darei o que for justo.
- in: do:horas/Tempora/Quadp2-0:Ant Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Segundo a vossa grande misericórdia, tende piedade de mim, ó Deus.
    Se o Senhor for o meu salvador, não temerei o que me possa fazer o homem.
    Ao vosso abrigo clamei de madrugada: Ó Deus, meu Deus, por Vós vigio desde a aurora.
    Cantemos um hino ao Senhor, nosso Deus.
    Louvai a Deus nas alturas.
- in: do:horas/Tempora/Quadp2-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Irmãos: De bom grado suportais os insensatos, vós que sois sensatos; pois tolerais quem vos escraviza, quem vos devora, quem vos despoja, quem se exalta, quem vos bate no rosto.
- in: do:horas/Tempora/Quadp2-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Como uma grande multidão se reunisse junto de Jesus, e das cidades acorressem a Ele, disse em parábola: Saiu o semeador a semear a sua semente.
- in: do:horas/Tempora/Quadp2-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    A vós foi dado conhecer o mistério do reino de Deus; aos demais, porém, em parábolas, disse Jesus aos seus discípulos.
- in: do:horas/Tempora/Quadp3-0:Ant Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Segundo a multidão das vossas misericórdias, Senhor, apagai a minha iniquidade.
    Sois o meu Deus, e eu Vos louvarei; sois o meu Deus, e eu Vos exaltarei.
    Por Vós vigio desde a aurora, ó Deus, para ver o vosso poder.
    Cantai-Lhe um hino e exaltai-O pelos séculos.
    Todos os seus Anjos, louvai o Senhor do alto dos céus.
- in: do:horas/Tempora/Quadp3-0:Capitulum Laudes
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Irmãos: Ainda que eu fale as línguas dos homens e dos Anjos, se me falta a caridade, tornei-me como o bronze que soa ou o címbalo que retine.
- in: do:horas/Tempora/Quadp3-0:Ant 2
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Eis que subimos a Jerusalém, e se cumprirá tudo o que está escrito sobre o Filho do homem: pois será entregue aos gentios, escarnecido e cuspido; e, depois de O açoitarem, hão de matá-Lo, e ao terceiro dia ressuscitará.
- in: do:horas/Tempora/Quadp3-0:Ant 3
  language: pt
  reason: It is not translated.
  modelTranslation: |
    Jesus parou, mandou que Lhe trouxessem o cego e perguntou-lhe: Que queres que te faça? Senhor, que eu veja. E Jesus lhe disse: Vê; a tua fé te salvou. No mesmo instante ele viu, e O seguia, glorificando a Deus.
