# Faults in the Portuguese of the Hours.

- in: do:horas/Psalterium/Invitatorium
  language: pt
  reason: A stop is missing or misplaced.
  find: 'árida /:'
  replace: 'árida: /:'
- in: do:horas/Commune/C12:Responsory3
  language: pt
  reason: The Little Office says "commemoration" for "feast".
  find: festividade
  replace: comemoração
- in: do:horas/Commune/C12:Responsory3
  language: pt
  reason: The last words are kept for after the Gloria Patri.
  find: 'R. Porque de vós nasceu o sol da justiça, * '
  replace: "R. Porque de vós nasceu o sol da justiça.\nR. "
- in: do:horas/Psalterium/Special/Major Special:Quad Versum 3
  language: pt
  reason: A misprint.
  find: os seus caminhos
  replace: os teus caminhos
- in: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis
  language: pt
  reason: A misprint.
  find: Rosse o
  replace: Ressoe o
- in: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes hiemalis
  language: pt
  reason: A capital is missing or misplaced.
  find: Ao filho
  replace: Ao Filho
- in: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes
  language: pt
  reason: Two lines were run together.
  find: 'todos O '
  replace: "todos\nO "
- in: do:horas/Psalterium/Special/Major Special:Hymnus Day0 Laudes
  language: pt
  reason: Two lines were run together.
  find: reino Celestial
  replace: "reino\nCelestial"
- in: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes
  language: pt
  reason: A misprint.
  find: e gloria à
  replace: e glória à
- in: do:horas/Sancti/07-01:Hymnus Vespera
  language: pt
  reason: It translates a misprint in the Latin.
  find: Filho pelos que desfaleciam
  replace: Filho que desfalecia
- in: do:horas/Psalterium/Psalmi/Psalmi major:Day0 Vespera
  language: pt
  reason: A capital is missing or misplaced.
  find: meu senhor
  replace: meu Senhor
- in: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes
  language: pt
  reason: The words in parentheses are said.
  find: (Ó espinhos, fel e dados!);
  replace: Ó espinhos, fel e dados!
- in: do:horas/Psalterium/Psalmorum/Psalm109
  language: pt
  reason: A capital is missing or misplaced.
  find: meu senhor
  replace: meu Senhor
- in: do:horas/Psalterium/Psalmorum/Psalm90
  language: pt
  reason: A misprint.
  find: fazer-te-á
  replace: far-te-á
- in: do:horas/Psalterium/Psalmorum/Psalm99
  language: pt
  reason: A misprint.
  find: grande exaltação
  replace: grande exultação
- in: do:horas/Psalterium/Common/Prayers:Te Deum
  language: pt
  reason: It is a paraphrase, in seventeen verses for the Latin's twenty-nine.
  find: nunca ficarei iludido
  modelTranslation: |
    A Vós, ó Deus, louvamos; * a Vós confessamos por Senhor.
    A Vós, eterno Pai, * venera toda a terra.
    A Vós todos os Anjos, * a Vós os Céus e todas as Potestades,
    A Vós os Querubins e os Serafins * proclamam com voz incessante:
    Santo, Santo, Santo * é o Senhor Deus dos exércitos.
    Cheios estão os céus e a terra * da majestade da vossa glória.
    A Vós, o glorioso * coro dos Apóstolos,
    A Vós, a louvável * multidão dos Profetas,
    A Vós louva * o cândido exército dos Mártires.
    A Vós, por todo o orbe da terra, * confessa a santa Igreja:
    Pai * de imensa majestade,
    E o vosso adorável, verdadeiro * e único Filho,
    E também o Espírito Santo, * o Paráclito.
    Vós sois o Rei da glória, * ó Cristo.
    Vós sois do Pai * o Filho sempiterno.
    Vós, ao assumirdes o homem para o libertar, * não desdenhastes o seio da Virgem.
    Vós, vencido o aguilhão da morte, * abristes aos que creem o reino dos céus.
    Vós Vos sentais à direita de Deus, * na glória do Pai.
    Cremos que haveis de vir * como juiz.
    Por isso Vos pedimos: socorrei os vossos servos, * que remistes com o precioso sangue.
    Fazei que sejam contados com os vossos Santos * na glória eterna.
    Salvai o vosso povo, Senhor, * e abençoai a vossa herança.
    Governai-os * e exaltai-os para sempre.
    Dia após dia * nós Vos bendizemos.
    E louvamos o vosso nome para sempre, * e pelos séculos dos séculos.
    Dignai-Vos, Senhor, neste dia * guardar-nos sem pecado.
    Tende piedade de nós, Senhor, * tende piedade de nós.
    Venha sobre nós, Senhor, a vossa misericórdia, * assim como em Vós esperamos.
    Em Vós, Senhor, esperei: * não serei confundido eternamente.
- in: do:horas/Psalterium/Psalmorum/Psalm21
  language: pt
  reason: Misprint.
  find: vitelos me cercara
  replace: vitelos me cercou
- in: do:horas/Psalterium/Psalmorum/Psalm71
  language: pt
  reason: It mistakes the sense of the Latin.
  find: confins da órbita terrestre
  replace: confins da terra
- in: do:horas/Psalterium/Psalmorum/Psalm103
  language: pt
  reason: It mistakes the sense of the Latin.
  find: rosto, turvar-se-ão
  replace: rosto, perturbar-se-ão
- in: do:horas/Psalterium/Psalmorum/Psalm23
  language: pt
  reason: Misprint.
  find: terrestre e quantos nela
  replace: terrestre e quantos nele
