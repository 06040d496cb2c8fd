secundum-multitudinem-miserationum:
  from: do:horas/Tempora/Quadp3-0:Ant Laudes
  checksum: zgkrbnqm
  rows:
    secundum-multitudinem:
      en: According to the multitude of Thy tender mercies, O Lord, blot out my iniquity.
      es: Según la multitud de tus piedades, Señor, borra mi iniquidad.
      pt: Segundo a multidão das vossas compaixões, Senhor, apagai a minha iniquidade.

deus-meus-es-tu-et:
  from: do:horas/Tempora/Quadp3-0:Ant Laudes
  checksum: rbehtymk
  rows:
    deus-meus:
      en: 'Thou art my God, and I will praise Thee: Thou art my God, and I will exalt Thee.'
      es: Tú eres mi Dios, y te alabaré; Tú eres mi Dios, y te ensalzaré.
      pt: Vós sois o meu Deus, e eu Vos louvarei; Vós sois o meu Deus, e eu Vos exaltarei.

ad-te-de-luce:
  from: do:horas/Tempora/Quadp3-0:Ant Laudes
  checksum: mnmbzrdv
  rows:
    ad-te:
      en: To Thee do I watch at break of day, O God, that I may see Thy power.
      es: Por Ti velo desde el alba, oh Dios, para ver tu poder.
      pt: Por Vós vigio desde a aurora, ó Deus, para ver o vosso poder.

hymnum-dicite-et-superexaltate:
  from: do:horas/Tempora/Quadp3-0:Ant Laudes
  checksum: zwvmhmgj
  rows:
    hymnum-dicite:
      en: Sing a hymn, and exalt Him above all for ever.
      es: Cantad un himno, y ensalzadlo sobremanera por los siglos.
      pt: Cantai um hino, e exaltai-o acima de tudo pelos séculos.

omnes-angeli-eius-laudate:
  from: do:horas/Tempora/Quadp3-0:Ant Laudes
  checksum: okgvhegf
  rows:
    omnes-angeli:
      en: All ye His Angels, praise the Lord from the heavens.
      es: Todos sus ángeles, alabad al Señor desde los cielos.
      pt: Vós todos, seus anjos, louvai o Senhor desde os céus.

ecce-ascendimus-ierosolymam:
  from: do:horas/Tempora/Quadp3-0:Ant 2
  checksum: hroqtskj
  rows:
    ecce-ascendimus:
      en: 'Behold, we go up to Jerusalem, and all things shall be accomplished which were written concerning the Son of man: for He shall be delivered to the Gentiles, and shall be mocked, and spit upon; and after they have scourged Him, they will put Him to death, and the third day He shall rise again.'
      es: 'He aquí que subimos a Jerusalén, y se cumplirá todo lo que está escrito acerca del Hijo del hombre: pues será entregado a los gentiles, y será escarnecido y escupido; y después de azotarlo, lo matarán, y al tercer día resucitará.'
      pt: 'Eis que subimos a Jerusalém, e se cumprirá tudo o que está escrito a respeito do Filho do homem: pois será entregue aos gentios, e será escarnecido e cuspido; e, depois de o açoitarem, hão de matá-lo, e ao terceiro dia ressuscitará.'

stans-autem-iesus:
  from: do:horas/Tempora/Quadp3-0:Ant 3
  checksum: soswzkdd
  rows:
    stans-autem:
      en: 'And Jesus, standing still, commanded the blind man to be brought unto Him, and said to him: What wilt thou that I do to thee? Lord, that I may see. And Jesus said to him: Receive thy sight, thy faith hath made thee whole.'
      es: 'Y Jesús, deteniéndose, mandó que le trajeran al ciego, y le dijo: ¿Qué quieres que te haga? Señor, que yo vea. Y Jesús le dijo: Recobra la vista, tu fe te ha salvado.'
      pt: 'E Jesus, parando, mandou que lhe trouxessem o cego, e lhe disse: Que queres que eu te faça? Senhor, que eu veja. E Jesus lhe disse: Vê, a tua fé te salvou.'
    et-confestim:
      en: And immediately he saw, and followed Him, glorifying God.
      es: Y al instante vio, y lo seguía, glorificando a Dios.
      pt: E imediatamente ele viu, e o seguia, glorificando a Deus.

miserere-mei-deus-delicto:
  from: do:horas/Tempora/Quadp1-0:Ant Laudes
  checksum: zclhfpjh
  rows:
    miserere-mei:
      en: Have mercy on me, O God, and cleanse me from my sin; for to Thee only have I sinned.
      es: Ten piedad de mí, oh Dios, y límpiame de mi delito, porque contra Ti solo he pecado.
      pt: Tende piedade de mim, ó Deus, e purificai-me do meu delito, porque só contra Vós pequei.

confitebor-tibi-quoniam:
  from: do:horas/Tempora/Quadp1-0:Ant Laudes
  checksum: tfobhaeq
  rows:
    confitebor-tibi:
      en: I will praise Thee, because Thou hast heard me.
      es: Te alabaré porque me has escuchado.
      pt: Eu Vos louvarei porque me ouvistes.

deus-deus-meus-luce:
  from: do:horas/Tempora/Quadp1-0:Ant Laudes
  checksum: vcdjwegp
  rows:
    deus-deus:
      en: O God, my God, to Thee do I watch at break of day, because Thou art become my helper.
      es: Oh Dios, Dios mío, por Ti velo desde el alba, porque te has hecho mi auxilio.
      pt: Ó Deus, meu Deus, por Vós vigio desde a aurora, porque Vos fizestes o meu auxílio.

benedictus-es-in-firmamento:
  from: do:horas/Tempora/Quadp1-0:Ant Laudes
  checksum: ixthxpmw
  rows:
    benedictus-es:
      en: Blessed art Thou in the firmament of heaven, and worthy of praise for ever, O our God.
      es: Bendito eres en el firmamento del cielo, y digno de alabanza por los siglos, Dios nuestro.
      pt: Bendito sois no firmamento do céu, e digno de louvor pelos séculos, ó nosso Deus.

laudate-dominum-de-caelis:
  from: do:horas/Tempora/Quadp1-0:Ant Laudes
  checksum: ntrpllxb
  rows:
    laudate-dominum:
      en: Praise ye the Lord from the heavens.
      es: Alabad al Señor desde los cielos.
      pt: Louvai o Senhor desde os céus.

simile-est-regnum-conducere:
  from: do:horas/Tempora/Quadp1-0:Ant 2
  checksum: cukgejsq
  rows:
    simile-est:
      en: The kingdom of heaven is like to a householder, who went out early in the morning to hire labourers into his vineyard, saith the Lord.
      es: El reino de los cielos es semejante a un padre de familia que salió muy de mañana a contratar obreros para su viña, dice el Señor.
      pt: O reino dos céus é semelhante a um pai de família que saiu de manhã cedo para contratar operários para a sua vinha, diz o Senhor.

dixit-paterfamilias-operariis:
  from: do:horas/Tempora/Quadp1-0:Ant 3
  checksum: qdjbzhpv
  rows:
    dixit-paterfamilias:
      en: 'The householder said to his labourers: Why stand you here all the day idle? But they, answering, said: Because no man hath hired us. Go you also into my vineyard, and I will give you what shall be just.'
      es: 'Dijo el padre de familia a sus obreros: ¿Por qué estáis aquí todo el día ociosos? Y ellos, respondiendo, dijeron: Porque nadie nos ha contratado. Id también vosotros a mi viña, y os daré lo que sea justo.'
      pt: 'Disse o pai de família aos seus operários: Por que estais aqui o dia todo ociosos? E eles, respondendo, disseram: Porque ninguém nos contratou. Ide vós também para a minha vinha, e eu vos darei o que for justo.'

secundum-magnam-misericordiam:
  from: do:horas/Tempora/Quadp2-0:Ant Laudes
  checksum: jwzoerle
  rows:
    secundum-magnam:
      en: According to Thy great mercy, have mercy on me, O God.
      es: Según tu gran misericordia, ten piedad de mí, oh Dios.
      pt: Segundo a vossa grande misericórdia, tende piedade de mim, ó Deus.

si-mihi-dominus:
  from: do:horas/Tempora/Quadp2-0:Ant Laudes
  checksum: kkuwnrgc
  rows:
    si-mihi:
      en: If the Lord be my Saviour, I will not fear what man can do unto me.
      es: Si el Señor es mi salvador, no temeré lo que pueda hacerme el hombre.
      pt: Se o Senhor for o meu salvador, não temerei o que me possa fazer o homem.

in-velamento-clamavi:
  from: do:horas/Tempora/Quadp2-0:Ant Laudes
  checksum: enngarvb
  rows:
    in-velamento:
      en: 'Under Thy shelter I have cried very early in the morning: O God, my God, to Thee do I watch at break of day.'
      es: 'A tu abrigo clamé muy de madrugada: Oh Dios, Dios mío, por Ti velo desde el alba.'
      pt: 'Ao vosso abrigo clamei bem de madrugada: Ó Deus, meu Deus, por Vós vigio desde a aurora.'

hymnum-dicamus-domino:
  from: do:horas/Tempora/Quadp2-0:Ant Laudes
  checksum: ldamsfnm
  rows:
    hymnum-dicamus:
      en: Let us sing a hymn to the Lord our God.
      es: Cantemos un himno al Señor, nuestro Dios.
      pt: Cantemos um hino ao Senhor, nosso Deus.

in-excelsis-laudate:
  from: do:horas/Tempora/Quadp2-0:Ant Laudes
  checksum: kxeyphcy
  rows:
    in-excelsis:
      en: In the high places, praise ye God.
      es: En las alturas, alabad a Dios.
      pt: Nas alturas, louvai a Deus.

cum-turba-plurima:
  from: do:horas/Tempora/Quadp2-0:Ant 2
  checksum: tbetchmf
  rows:
    cum-turba:
      en: 'When a very great multitude was gathering to Jesus, and hastening to Him out of the cities, He spoke by a similitude: The sower went out to sow his seed.'
      es: 'Como se reuniera junto a Jesús una gran multitud, y de las ciudades acudieran presurosos a Él, dijo por medio de una parábola: Salió el sembrador a sembrar su semilla.'
      pt: 'Como se reunisse junto de Jesus uma grande multidão, e das cidades acorressem a Ele, disse por meio de uma parábola: Saiu o semeador a semear a sua semente.'

vobis-datum-est-nosse:
  from: do:horas/Tempora/Quadp2-0:Ant 3
  checksum: qcelejlj
  rows:
    vobis-datum:
      en: To you it is given to know the mystery of the kingdom of God, but to the rest in parables, said Jesus to His disciples.
      es: A vosotros os ha sido dado conocer el misterio del reino de Dios, pero a los demás, en parábolas, dijo Jesús a sus discípulos.
      pt: A vós foi dado conhecer o mistério do reino de Deus, mas aos outros, em parábolas, disse Jesus aos seus discípulos.

domine-refugium-factus-nobis:
  from: do:horas/Tempora/Quadp1-0:Versum 2
  checksum: qsqkeykg
  rows:
    domine-refugium:
      en: O Lord, Thou art become our refuge.
      es: Señor, te has hecho nuestro refugio.
      pt: Senhor, Vós Vos fizestes o nosso refúgio.

a-generatione-et-progenie:
  from: do:horas/Tempora/Quadp1-0:Versum 2
  checksum: uqleziad
  rows:
    a-generatione:
      en: From generation to generation.
      es: De generación en generación.
      pt: De geração em geração.
