satiavit-dominus-animam:
  from: do:missa/Sancti/09-09n:Introitus
  checksum: mkamgbga
  rows:
    satiavit-dominus:
      en: 'The Lord hath satisfied the empty soul: those who sat in darkness and the shadow of death, bound in beggary and in iron.'
      es: 'El Señor sació al alma vacía: a los que estaban sentados en tinieblas y sombra de muerte, cautivos en la miseria y entre hierros.'
      pt: 'O Senhor saciou a alma vazia: os que estavam sentados nas trevas e na sombra da morte, presos na miséria e em ferros.'

liberabit-pauperem-a-potente:
  from: do:missa/Sancti/09-09n:Graduale
  checksum: blvgurvh
  rows:
    liberabit-pauperem:
      en: 'He shall deliver the poor man from the mighty, and the poor man who had no helper: he shall spare the poor and needy, and shall save the souls of the poor.'
      es: Librará del poderoso al pobre, y al pobre que no tenía quien lo ayudara; se apiadará del pobre y del necesitado, y salvará las almas de los pobres.
      pt: Livrará do poderoso o pobre, e o pobre que não tinha quem o ajudasse; terá piedade do pobre e do necessitado, e salvará as almas dos pobres.

ex-usuris-et-iniquitate:
  from: do:missa/Sancti/09-09n:Graduale
  checksum: ndrdbqqv
  rows:
    ex-usuris:
      ends: illo
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 14, reword: { ' *': '' } }
      es: De la usura y de la iniquidad rescatará sus almas, y el nombre de ellos será honroso ante él.
      pt: Da usura e da iniquidade resgatará as suas almas, e o nome deles será honrado diante dele.

exsurge-domine-deus-exaltetur:
  from: do:missa/Sancti/09-09n:Graduale
  checksum: xeuxapgw
  rows:
    exsurge-domine:
      ends: adiutor
      en: 'Arise, O Lord God, let Thy hand be lifted up: forget not the poor: to Thee is the poor man left: Thou wilt be the orphan’s helper.'
      es: Levántate, Señor Dios, álcese tu mano; no te olvides de los pobres; a Ti queda encomendado el pobre; Tú serás el auxilio del huérfano.
      pt: Levantai-Vos, Senhor Deus, erga-se a vossa mão; não Vos esqueçais dos pobres; a Vós está entregue o pobre; Vós sereis o auxílio do órfão.

prope-timentes-dominum:
  from: do:missa/Sancti/09-09n:GradualeP
  checksum: josttthn
  rows:
    prope-timentes:
      ends: nostra
      en: His salvation is near to those who fear the Lord God, that glory may dwell in our land.
      es: Cerca de los que temen al Señor Dios está su salvación, para que la gloria habite en nuestra tierra.
      pt: Perto dos que temem o Senhor Deus está a sua salvação, para que a glória habite na nossa terra.

misit-me-dominus:
  from: do:missa/Sancti/09-09n:Tractus
  checksum: kxqhufkw
  rows:
    misit-me:
      en: The Lord hath sent me to heal the broken of heart, and to preach pardon to the captives.
      es: El Señor me ha enviado a sanar a los de corazón contrito, y a predicar el perdón a los cautivos.
      pt: O Senhor me enviou para curar os de coração contrito, e para pregar o perdão aos cativos.

omnibus-omnia-factus:
  from: do:missa/Sancti/09-09n:Tractus
  checksum: pdaqttbx
  rows:
    omnibus-omnia:
      en: I became all things to all, that I might save all.
      es: Me he hecho todo para todos, para salvarlos a todos.
      pt: Fiz-me tudo para todos, para salvar a todos.

eo-quod-liberassem:
  from: do:missa/Sancti/09-09n:Offertorium
  checksum: uvdpmjse
  rows:
    eo-quod:
      en: 'Because I had delivered the poor man who cried out, and the orphan who had no helper, the blessing of him who was about to perish came upon me, and I comforted the widow’s heart: I was an eye to the blind, and a foot to the lame: I was a father of the poor.'
      es: Porque había librado al pobre que clamaba, y al huérfano que no tenía quien lo ayudara, venía sobre mí la bendición del que iba a perecer, y consolé el corazón de la viuda; fui ojo para el ciego y pie para el cojo; era el padre de los pobres.
      pt: Porque eu tinha livrado o pobre que clamava, e o órfão que não tinha quem o ajudasse, vinha sobre mim a bênção do que ia perecer, e consolei o coração da viúva; fui olho para o cego e pé para o coxo; eu era o pai dos pobres.

ego-pascam-oves:
  from: do:missa/Sancti/09-09n:Communio
  checksum: rqqnpqff
  rows:
    ego-pascam:
      en: I will feed My sheep, and I will make them lie down, saith the Lord God. What was lost I will seek, and what was cast away I will bring back, and what was broken I will bind up, and what was weak I will strengthen.
      es: Yo apacentaré mis ovejas, y yo las haré reposar, dice el Señor Dios. Buscaré lo que se había perdido, y haré volver lo que había sido desechado, y vendaré lo que se había quebrado, y fortaleceré lo que estaba débil.
      pt: Eu apascentarei as minhas ovelhas, e eu as farei repousar, diz o Senhor Deus. Procurarei o que se tinha perdido, e trarei de volta o que tinha sido rejeitado, e enfaixarei o que se tinha quebrado, e fortalecerei o que estava fraco.

sicut-abundant-passiones:
  from: do:missa/Sancti/09-26n:Graduale
  checksum: qgfbnnnf
  rows:
    sicut-abundant:
      ends: nostra
      en: As the sufferings of Christ abound in us, so also through Christ doth our consolation abound.
      es: Así como abundan en nosotros los padecimientos de Cristo, así también abunda por Cristo nuestro consuelo.
      pt: Assim como são abundantes em nós os sofrimentos de Cristo, assim também por Cristo é abundante a nossa consolação.

hi-sunt-qui-venerunt-dealbaverunt:
  from: do:missa/Sancti/09-26n:Introitus
  checksum: lztwxoct
  rows:
    hi-sunt:
      en: These are they who are come out of great tribulation, and have washed their robes, and made them white in the blood of the Lamb.
      es: Estos son los que han venido de la gran tribulación, y han lavado sus túnicas, y las han blanqueado en la sangre del Cordero.
      pt: Estes são os que vieram da grande tribulação, e lavaram as suas túnicas, e as alvejaram no sangue do Cordeiro.

laudate-dominum-omnes-laudate:
  from: do:missa/Sancti/09-26n:Introitus
  checksum: jfbdnrej
  rows:
    laudate-dominum:
      en: Praise the Lord, all ye nations; praise Him, all ye peoples.
      es: Alabad al Señor, todas las naciones; alabadlo, todos los pueblos.
      pt: Louvai o Senhor, todas as nações; louvai-o, todos os povos.

tamquam-aurum-in-fornace:
  from: do:missa/Sancti/09-26n:Offertorium
  checksum: csufcdhc
  rows:
    tamquam-aurum:
      en: As gold in the furnace the Lord hath proved them, and as the victim of a holocaust He hath received them.
      es: Como oro en el crisol los probó el Señor, y como víctima de holocausto los aceptó.
      pt: Como ouro na fornalha o Senhor os provou, e como vítima de holocausto os aceitou.

magnificabitur-christus-in-corpore:
  from: do:missa/Sancti/09-26n:Communio
  checksum: wcymfclx
  rows:
    magnificabitur-christus:
      en: 'Christ shall be magnified in my body, whether by life or by death: for to me, to live is Christ, and to die is gain.'
      es: Cristo será engrandecido en mi cuerpo, ya por la vida, ya por la muerte; pues para mí, vivir es Cristo, y morir es ganancia.
      pt: Cristo será engrandecido no meu corpo, quer pela vida, quer pela morte; pois para mim, viver é Cristo, e morrer é lucro.

qui-perfecit-pedes:
  from: bible:Ps 17:34
  checksum: hytxmirp
  rows:
    qui-perfecit:
      en: He hath made my feet like those of harts, and setteth me upon the heights.
      es: Él hizo mis pies como los de los ciervos, y me coloca sobre las alturas.
      pt: Ele fez os meus pés como os dos cervos, e me coloca sobre as alturas.

quae-est-ista-progreditur:
  from: do:missa/Sancti/12-12n:Graduale
  checksum: tnvqcbmi
  rows:
    quae-est:
      en: Who is she that cometh forth as the rising dawn, beautiful as the moon, choice as the sun?
      es: ¿Quién es esta que avanza como la aurora naciente, bella como la luna, escogida como el sol?
      pt: Quem é esta que avança como a aurora que desponta, bela como a lua, eleita como o sol?

quasi-arcus-refulgens:
  from: do:missa/Sancti/12-12n:Graduale
  checksum: tjrunava
  rows:
    quasi-arcus:
      en: Like the rainbow shining among clouds of glory, and like the flower of roses in the days of spring.
      es: Como el arco iris que resplandece entre nubes de gloria, y como la flor de los rosales en los días de primavera.
      pt: Como o arco-íris que resplandece entre nuvens de glória, e como a flor das roseiras nos dias de primavera.

flores-apparuerunt-in-terra-putationis:
  from: do:missa/Sancti/12-12n:Graduale
  checksum: jkydixjc
  rows:
    flores-apparuerunt:
      ends: advenit
      en: Flowers have appeared in our land, the time of pruning is come.
      es: Han aparecido las flores en nuestra tierra, ha llegado el tiempo de la poda.
      pt: Apareceram as flores na nossa terra, chegou o tempo da poda.

elegi-et-sanctificavi:
  from: do:missa/Sancti/12-12n:Offertorium
  checksum: laptkrdd
  rows:
    elegi-et:
      en: I have chosen and sanctified this place, that My name may be there, and that Mine eyes and My heart may remain there all days.
      es: He elegido y santificado este lugar, para que esté allí mi nombre, y permanezcan allí mis ojos y mi corazón todos los días.
      pt: Escolhi e santifiquei este lugar, para que ali esteja o meu nome, e ali permaneçam os meus olhos e o meu coração todos os dias.

non-fecit-taliter:
  from: do:missa/Sancti/12-12n:Communio
  checksum: ndigusbf
  rows:
    non-fecit:
      en: He hath not done the like for any other nation, and His judgements He hath not made known to them.
      es: No ha hecho cosa igual con ninguna otra nación, ni les ha manifestado sus juicios.
      pt: Não fez coisa igual com nenhuma outra nação, nem lhes manifestou os seus juízos.

gaudeamus-omnes-in-domino-rosae:
  from: do:horas/Sancti/Brasilia/08-30:Introitus
  checksum: asruivdh
  rows:
    gaudeamus-omnes:
      en: Let us all rejoice in the Lord, keeping a feast day in honour of blessed Rose the Virgin, at whose solemnity the Angels rejoice, and together praise the Son of God.
      es: Alegrémonos todos en el Señor, celebrando un día de fiesta en honor de la bienaventurada virgen Rosa, de cuya solemnidad se alegran los ángeles, y alaban a una al Hijo de Dios.
      pt: Alegremo-nos todos no Senhor, celebrando um dia de festa em honra da bem-aventurada virgem Rosa, por cuja solenidade os anjos se alegram e juntos louvam o Filho de Deus.

obaudite-me-divini:
  from: do:horas/Sancti/Brasilia/08-30:Offertorium
  checksum: lkdlhvsd
  rows:
    obaudite-me:
      en: Hear me, ye divine offspring, and bear fruit like a rose planted beside streams of water. Have a sweet fragrance like Libanus.
      es: Escuchadme, frutos divinos, y dad fruto como rosal plantado junto a las corrientes de las aguas. Exhalad suave aroma como el Líbano.
      pt: Escutai-me, frutos divinos, e dai fruto como roseira plantada junto às correntes das águas. Exalai suave perfume como o Líbano.

florete-flores-quasi-collaudate:
  from: do:horas/Sancti/Brasilia/08-30:Communio
  checksum: mohlapbc
  rows:
    florete-flores:
      en: Blossom, ye flowers, like the lily, and sing together a song of praise, and bless the Lord in His works.
      es: Floreced, flores, como el lirio, y entonad a una un cántico de alabanza, y bendecid al Señor en sus obras.
      pt: Florescei, flores, como o lírio, e entoai em coro um cântico de louvor, e bendizei o Senhor nas suas obras.

sciens-iesus-quia:
  from: do:horas/Tempora/Brasilia/Pent03-4-EucharisticiCordisDNJC:Ant 2
  checksum: jbehdywz
  rows:
    sciens-iesus:
      ends: eos
      en: Jesus, knowing that His hour was come to pass from this world to the Father, having loved His own who were in the world, loved them to the end.
      es: Sabiendo Jesús que había llegado su hora de pasar de este mundo al Padre, habiendo amado a los suyos que estaban en el mundo, los amó hasta el fin.
      pt: Sabendo Jesus que tinha chegado a sua hora de passar deste mundo para o Pai, tendo amado os seus que estavam no mundo, amou-os até o fim.

exsulta-et-lauda:
  from: bible:Isai 12:6
  checksum: xcmiumqr
  rows:
    exsulta-et:
      en: Exult and give praise, O dwelling of Sion, for great in thy midst is the Holy One of Israel.
      es: Regocíjate y canta alabanzas, morada de Sion, porque grande es en medio de ti el Santo de Israel.
      pt: Exulta e canta louvores, morada de Sião, porque grande é no meio de ti o Santo de Israel.

notas-facite-in-populis:
  from: bible:Isai 12:4
  checksum: ldsbuuax
  rows:
    notas-facite:
      ends: eius
      en: Make known among the peoples the works that He hath devised.
      es: Dad a conocer entre los pueblos las obras que Él ha ideado.
      pt: Dai a conhecer entre os povos as obras que Ele concebeu.

ecce-ego-vobiscum:
  from: do:horas/Tempora/Brasilia/Pent03-4-EucharisticiCordisDNJC:Ant 3
  checksum: gheiqtkd
  rows:
    ecce-ego:
      ends: dominus
      en: Behold, I am with you all days, even to the end of the world, saith the Lord.
      es: He aquí que yo estoy con vosotros todos los días, hasta la consumación del mundo, dice el Señor.
      pt: Eis que eu estou convosco todos os dias, até a consumação do mundo, diz o Senhor.

levavi-oculos-meos:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Introitus
  checksum: gbewkciw
  rows:
    levavi-oculos:
      en: I have lifted up my eyes to the mountains, whence help shall come to me.
      es: Levanté mis ojos a los montes, de donde me vendrá el auxilio.
      pt: Levantei os meus olhos para os montes, de onde me virá o auxílio.

in-me-gratia-viae:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Graduale
  checksum: gksjxced
  rows:
    in-me:
      en: In me is all grace of the way and of the truth, in me is all hope of life and of virtue.
      es: En mí está toda la gracia del camino y de la verdad, en mí toda esperanza de vida y de virtud.
      pt: Em mim está toda a graça do caminho e da verdade, em mim toda a esperança de vida e de virtude.

transite-ad-me-omnes:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Graduale
  checksum: babpvlbi
  rows:
    transite-ad:
      en: Come over to me, all ye who desire me, and be filled with my fruits.
      es: Venid a mí, todos los que me deseáis, y saciaos de mis frutos.
      pt: Vinde a mim, todos vós que me desejais, e saciai-vos dos meus frutos.

salve-mater-misericordiae:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Graduale
  checksum: iquhvxyk
  rows:
    salve-mater:
      ends: maria
      en: Hail, Mother of mercy, Mother of hope and of grace, O Mary.
      es: Salve, Madre de misericordia, Madre de la esperanza y de la gracia, oh María.
      pt: Salve, Mãe de misericórdia, Mãe da esperança e da graça, ó Maria.

leva-in-circuitu:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:GradualeP
  checksum: iujczudj
  rows:
    leva-in:
      ends: tibi
      en: 'Lift up thine eyes round about, and see: all these are gathered together, they are come to thee.'
      es: 'Alza tus ojos alrededor, y mira: todos estos se han reunido, han venido a ti.'
      pt: 'Levantai os vossos olhos ao redor, e vede: todos estes se reuniram, vieram a vós.'

filii-tui-de-longe:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:GradualeP
  checksum: wgugdorw
  rows:
    filii-tui:
      ends: surgent
      en: Thy sons shall come from afar, and thy daughters shall rise up at thy side.
      es: Tus hijos vendrán de lejos, y tus hijas se levantarán a tu lado.
      pt: Os vossos filhos virão de longe, e as vossas filhas se levantarão ao vosso lado.

ego-sum-radix:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Tractus
  checksum: kpsbmvml
  rows:
    ego-sum:
      en: I am the root and the offspring of David, the bright and morning star.
      es: Yo soy la raíz y el linaje de David, la estrella resplandeciente de la mañana.
      pt: Eu sou a raiz e a descendência de Davi, a estrela resplandecente da manhã.

et-spiritus-et-sponsa:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Tractus
  checksum: ajhnheud
  rows:
    et-spiritus:
      en: 'And the Spirit and the bride say: Come. And let him who heareth say: Come.'
      es: 'Y el Espíritu y la esposa dicen: Ven. Y el que oye, diga: Ven.'
      pt: 'E o Espírito e a esposa dizem: Vinde. E quem ouve diga: Vinde.'

et-qui-sitit:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Tractus
  checksum: cmlgtubj
  rows:
    et-qui-sitit:
      en: And he who thirsteth, let him come; and he who will, let him take the water of life freely.
      es: Y el que tiene sed, venga; y el que quiera, reciba gratuitamente el agua de la vida.
      pt: E quem tem sede venha; e quem quiser receba de graça a água da vida.

valde-mirabilis-es-o-maria:
  from: do:horas/Sancti/aliquibus locis/05-31-BMVMediatrix:Communio
  checksum: ijafmmkl
  rows:
    valde-mirabilis:
      en: Thou art most wonderful, O Mary, and thy face is full of graces.
      es: Eres muy admirable, oh María, y tu rostro está lleno de gracias.
      pt: Sois muito admirável, ó Maria, e o vosso rosto é cheio de graças.

benedic-anima-mea-domino-retributiones:
  from: bible:Ps 102:2
  checksum: rpqkmakf
  rows:
    benedic-anima:
      en: Bless the Lord, O my soul, and forget none of His benefits.
      es: Bendice, alma mía, al Señor, y no olvides ninguno de sus beneficios.
      pt: Bendize, ó minha alma, o Senhor, e não esqueças nenhum dos seus benefícios.

qui-propitiatur-omnibus:
  from: bible:Ps 102:3
  checksum: uosrbsji
  rows:
    qui-propitiatur:
      en: He forgiveth all thine iniquities; He healeth all thine infirmities.
      es: Él perdona todas tus iniquidades; Él sana todas tus enfermedades.
      pt: Ele perdoa todas as tuas iniquidades; Ele cura todas as tuas enfermidades.

dextera-domini-fecit-virtutem:
  from: bible:Ps 117:16
  checksum: umlhgjcp
  rows:
    dextera-domini:
      en: 'The Lord’s right hand hath done mightily, the Lord’s right hand hath exalted me: the Lord’s right hand hath done mightily.'
      es: La diestra del Señor ha obrado con poder, la diestra del Señor me ha exaltado; la diestra del Señor ha obrado con poder.
      pt: A destra do Senhor agiu com poder, a destra do Senhor me exaltou; a destra do Senhor agiu com poder.

non-moriar-sed-vivam:
  from: bible:Ps 117:17
  checksum: zcpowkro
  rows:
    non-moriar:
      en: I shall not die, but shall live, and shall tell the works of the Lord.
      es: No moriré, sino que viviré, y contaré las obras del Señor.
      pt: Não morrerei, mas viverei, e contarei as obras do Senhor.

castigans-castigavit-me-dominus:
  from: bible:Ps 117:18
  checksum: bwpzddpp
  rows:
    castigans-castigavit:
      en: The Lord hath chastised me sorely, yet He hath not delivered me to death.
      es: Duramente me castigó el Señor, pero no me entregó a la muerte.
      pt: Duramente me castigou o Senhor, mas não me entregou à morte.
