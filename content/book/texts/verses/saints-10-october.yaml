dignus-est-agnus:
  from: do:missa/Sancti/10-DU:Introitus
  checksum: vqhahkig
  rows:
    dignus-est:
      en: Worthy is the Lamb who was slain to receive power, and divinity, and wisdom, and strength, and honour. To Him be glory and dominion for ever and ever.
      es: Digno es el Cordero que fue inmolado de recibir el poder, y la divinidad, y la sabiduría, y la fortaleza, y el honor. A Él la gloria y el imperio por los siglos de los siglos.
      pt: Digno é o Cordeiro que foi morto de receber o poder, e a divindade, e a sabedoria, e a fortaleza, e a honra. A Ele a glória e o império pelos séculos dos séculos.

dominabitur-a-mari:
  from: do:missa/Sancti/10-DU:Graduale
  checksum: vilohndf
  rows:
    dominabitur-a:
      en: He shall rule from sea even to sea, and from the river even to the bounds of the world.
      es: Dominará de mar a mar, y desde el río hasta los confines del orbe de la tierra.
      pt: Ele dominará de mar a mar, e desde o rio até os confins do orbe da terra.

et-adorabunt-eum-omnes:
  from: do:missa/Sancti/10-DU:Graduale
  checksum: eakglysd
  rows:
    et-adorabunt:
      ends: ei
      en: { from: do:horas/Psalterium/Psalmorum/Psalm71, lines: 11, reword: { ' *': '', him: Him } }
      es: Y lo adorarán todos los reyes de la tierra; todas las naciones le servirán.
      pt: E todos os reis da terra o adorarão; todas as nações o servirão.

potestas-eius-potestas:
  from: do:missa/Sancti/10-DU:Graduale
  checksum: erdyqrtk
  rows:
    potestas-eius:
      ends: corrumpetur
      en: His power is an eternal power, which shall not be taken away, and His kingdom one that shall not be destroyed.
      es: Su poder es un poder eterno, que no le será quitado; y su reino, un reino que no será destruido.
      pt: O seu poder é um poder eterno, que não lhe será tirado; e o seu reino, um reino que não será destruído.

habet-in-vestimento:
  from: do:missa/Sancti/10-DU:GradualeP
  checksum: nlulkrxy
  rows:
    habet-in:
      ends: dominantium
      en: 'On His garment and on His thigh He beareth written: King of kings and Lord of lords.'
      es: 'Lleva escrito en su vestidura y en su muslo: Rey de reyes y Señor de los señores.'
      pt: 'Ele traz escrito na sua veste e na sua coxa: Rei dos reis e Senhor dos senhores.'

ipse-invocabit-me-pater:
  from: do:missa/Sancti/10-DU:Tractus
  checksum: fmoazphr
  rows:
    ipse-invocabit:
      en: 'He shall call upon Me: Thou art My Father, My God, and the upholder of My salvation.'
      es: 'Él me invocará: Tú eres mi Padre, mi Dios y el amparo de mi salvación.'
      pt: 'Ele me invocará: Vós sois o meu Pai, o meu Deus e o amparo da minha salvação.'

et-ego-primogenitum:
  from: do:missa/Sancti/10-DU:Tractus
  checksum: ohdnrcho
  rows:
    et-ego:
      en: And I will make Him the firstborn, exalted above the kings of the earth.
      es: Y yo lo constituiré primogénito, excelso sobre los reyes de la tierra.
      pt: E eu o constituirei primogênito, excelso acima dos reis da terra.

et-ponam-in-saeculum:
  from: do:missa/Sancti/10-DU:Tractus
  checksum: isjysoce
  rows:
    et-ponam:
      en: And I will establish His seed for ever and ever, and His throne as the days of heaven.
      es: Y estableceré su descendencia por los siglos de los siglos, y su trono como los días del cielo.
      pt: E estabelecerei a sua descendência pelos séculos dos séculos, e o seu trono como os dias do céu.

postula-a-me-et-dabo:
  from: do:missa/Sancti/10-DU:Offertorium
  checksum: gcsqvmal
  rows:
    postula-a:
      en: Ask of Me, and I will give Thee the nations for Thine inheritance, and the bounds of the earth for Thy possession.
      es: Pídeme, y te daré las naciones por herencia tuya, y por posesión tuya los confines de la tierra.
      pt: Pede-me, e eu te darei as nações por tua herança, e por tua posse os confins da terra.

sedebit-dominus-rex-in-aeternum:
  from: do:missa/Sancti/10-DU:Communio
  checksum: ujdmtsgv
  rows:
    sedebit-dominus:
      en: 'The Lord shall sit as King for ever: the Lord will bless His people with peace.'
      es: El Señor se sentará como Rey para siempre; el Señor bendecirá a su pueblo con la paz.
      pt: O Senhor se assentará como Rei para sempre; o Senhor abençoará o seu povo com a paz.

benedicite-domino-omnia:
  from: do:missa/Sancti/10-02:Tractus
  checksum: xzpyfrfn
  rows:
    benedicite-domino-omnia:
      en: 'Bless the Lord, all ye His works: in every place of His dominion, bless the Lord, O my soul.'
      es: Bendecid al Señor, todas sus obras; en todo lugar de su dominio, bendice, alma mía, al Señor.
      pt: Bendizei o Senhor, todas as suas obras; em todo lugar do seu domínio, bendize, ó minha alma, o Senhor.

benedicite-dominum-omnes-audiendam:
  from: do:missa/Sancti/10-02:Offertorium
  checksum: prppsijv
  rows:
    benedicite-dominum:
      en: Bless the Lord, all ye His Angels, ye His ministers who do His word, heeding the voice of His commands.
      es: Bendecid al Señor, todos sus ángeles, ministros suyos que cumplís su palabra, atentos a la voz de sus mandatos.
      pt: Bendizei o Senhor, todos os seus anjos, ministros seus que cumpris a sua palavra, atentos à voz das suas ordens.

veni-de-libano:
  from: do:missa/Sancti/10-03:Introitus
  checksum: lirzhjly
  rows:
    veni-de:
      en: 'Come from Libanus, my bride, come from Libanus, come: thou hast wounded my heart, my sister, my bride, thou hast wounded my heart.'
      es: Ven del Líbano, esposa mía, ven del Líbano, ven; has herido mi corazón, hermana mía, esposa, has herido mi corazón.
      pt: Vem do Líbano, minha esposa, vem do Líbano, vem; feriste o meu coração, minha irmã, esposa, feriste o meu coração.

confiteor-tibi-pater:
  from: do:missa/Sancti/10-03:Graduale
  checksum: cgljuxmx
  rows:
    confiteor-tibi:
      en: I give praise to Thee, Father, Lord of heaven and earth, because Thou hast hidden these things from the wise and the prudent, and hast revealed them to little ones.
      es: Te alabo, Padre, Señor del cielo y de la tierra, porque has escondido estas cosas a los sabios y prudentes, y las has revelado a los pequeños.
      pt: Eu Vos louvo, Pai, Senhor do céu e da terra, porque escondestes estas coisas aos sábios e prudentes, e as revelastes aos pequeninos.

domine-spes-mea-a-iuventute-2:
  from: do:missa/Sancti/10-03:Graduale
  checksum: girkmpkl
  rows:
    domine-spes:
      en: O Lord, my hope from my youth.
      es: Señor, esperanza mía desde mi juventud.
      pt: Senhor, minha esperança desde a minha juventude.

quasi-rosa-plantata:
  from: do:missa/Sancti/10-03:Graduale
  checksum: hnpxngca
  rows:
    quasi-rosa:
      en: 'Bear fruit like a rose planted beside streams of water: have a sweet fragrance like Libanus:'
      es: Dad fruto como rosal plantado junto a las corrientes de las aguas; exhalad suave aroma como el Líbano;
      pt: Dai fruto como roseira plantada junto às correntes das águas; exalai suave perfume como o Líbano;
    florete-flores:
      ends: suis
      en: blossom, ye flowers, like the lily, and give forth fragrance, and put out leaves in grace, and sing together a song of praise, and bless the Lord in His works.
      es: floreced, flores, como el lirio, y dad fragancia, y echad hojas con gracia, y entonad a una un cántico de alabanza, y bendecid al Señor en sus obras.
      pt: florescei, flores, como o lírio, e dai fragrância, e cobri-vos de graciosa folhagem, e entoai em coro um cântico de louvor, e bendizei o Senhor nas suas obras.

gustate-et-videte-misericordia:
  from: do:missa/Sancti/10-03:GradualeP
  checksum: twisdwhw
  rows:
    gustate-et:
      ends: eius
      en: 'Taste, and see that the Lord is sweet: His mercy is for ever.'
      es: 'Gustad y ved que el Señor es suave: su misericordia es para siempre.'
      pt: 'Provai e vede que o Senhor é suave: a sua misericórdia é para sempre.'

iam-hiems-transiit:
  from: do:missa/Sancti/10-03:Tractus
  checksum: oytltqwv
  rows:
    iam-hiems:
      en: Now the winter hath passed, the rain hath gone and departed.
      es: Ya ha pasado el invierno, la lluvia se ha ido y se ha alejado.
      pt: Já passou o inverno, a chuva se foi e se afastou.

in-caritate-perpetua:
  from: do:missa/Sancti/10-03:Tractus
  checksum: atqvnprh
  rows:
    in-caritate:
      en: 'With an everlasting love I have loved thee: therefore I have drawn thee, having pity on thee.'
      es: Con amor perpetuo te he amado; por eso te he atraído, compadecido de ti.
      pt: Com amor perpétuo eu te amei; por isso te atraí, compadecido de ti.

magnificat-anima-mea-dominum-respexit:
  from: do:missa/Sancti/10-03:Offertorium
  checksum: dsqdfhia
  rows:
    magnificat-anima:
      en: 'My soul magnifieth the Lord, and my spirit hath exulted in God my Saviour: for He hath looked upon the lowliness of His handmaid: He who is mighty hath done great things for me.'
      es: Mi alma engrandece al Señor, y mi espíritu se ha regocijado en Dios, mi Salvador; porque ha mirado la humildad de su sierva; ha hecho en mí cosas grandes el que es poderoso.
      pt: A minha alma engrandece o Senhor, e o meu espírito exultou em Deus, meu Salvador; porque olhou para a humildade da sua serva; fez em mim grandes coisas Aquele que é poderoso.

circumduxit-eam-et-docuit:
  from: do:missa/Sancti/10-03:Communio
  checksum: tvhpncih
  rows:
    circumduxit-eam:
      en: He led her about, and taught her, and guarded her as the apple of His eye. Like an eagle He spread His wings, and took her up, and carried her on His shoulders. The Lord alone was her guide.
      es: La condujo por diversos caminos y la instruyó, y la guardó como a la niña de sus ojos. Como el águila, extendió sus alas, y la tomó, y la llevó sobre sus hombros. Solo el Señor fue su guía.
      pt: Ele a conduziu por diversos caminhos e a instruiu, e a guardou como a pupila dos seus olhos. Como a águia, estendeu as suas asas, e a tomou, e a levou sobre os seus ombros. Só o Senhor foi o seu guia.

sollemnitas-gloriosae-virginis:
  from: do:missa/Sancti/10-07:Graduale
  checksum: uhmstafk
  rows:
    sollemnitas-gloriosae:
      ends: david
      en: It is the solemnity of the glorious Virgin Mary, of the seed of Abraham, sprung from the tribe of Juda, from the renowned stock of David.
      es: Es la solemnidad de la gloriosa Virgen María, de la descendencia de Abrahán, nacida de la tribu de Judá, de la ilustre estirpe de David.
      pt: É a solenidade da gloriosa Virgem Maria, da descendência de Abraão, nascida da tribo de Judá, da ilustre estirpe de Davi.

in-me-gratia:
  from: do:missa/Sancti/10-07:Offertorium
  checksum: vystjpsp
  rows:
    in-me:
      en: 'In me is all grace of the way and of the truth, in me is all hope of life and of virtue: I have borne fruit like a rose planted beside streams of water.'
      es: En mí está toda la gracia del camino y de la verdad, en mí toda esperanza de vida y de virtud; yo he dado fruto como rosal plantado junto a las corrientes de las aguas.
      pt: Em mim está toda a graça do caminho e da verdade, em mim toda a esperança de vida e de virtude; eu dei fruto como roseira plantada junto às correntes das águas.

florete-flores-quasi:
  from: do:missa/Sancti/10-07:Communio
  checksum: xmpqtpzg
  rows:
    florete-flores:
      en: Blossom, ye flowers, like the lily, and give forth fragrance, and put out leaves in grace; sing together a song of praise, and bless the Lord in His works.
      es: Floreced, flores, como el lirio, y dad fragancia, y echad hojas con gracia; entonad a una un cántico de alabanza, y bendecid al Señor en sus obras.
      pt: Florescei, flores, como o lírio, e dai fragrância, e cobri-vos de graciosa folhagem; entoai em coro um cântico de louvor, e bendizei o Senhor nas suas obras.

in-sermonibus-domini:
  from: do:missa/Sancti/10-09:Introitus
  checksum: lcpousep
  rows:
    in-sermonibus:
      en: 'By the words of the Lord are His works: the sun, giving light, hath looked upon all things, and its work is full of the glory of the Lord.'
      es: Por las palabras del Señor existen sus obras; el sol, al alumbrar, lo ha contemplado todo, y su obra está llena de la gloria del Señor.
      pt: Pelas palavras do Senhor existem as suas obras; o sol, ao iluminar, tudo contemplou, e a sua obra está cheia da glória do Senhor.

inflammatum-est-cor-meum:
  from: do:missa/Sancti/10-09:Graduale
  checksum: hpnzgqmj
  rows:
    inflammatum-est:
      en: 'My heart hath been set on fire, and my inmost parts have been changed: zeal for Thy house hath consumed me.'
      es: Se ha inflamado mi corazón, y se han transformado mis entrañas; el celo de tu casa me ha devorado.
      pt: Inflamou-se o meu coração, e transformaram-se as minhas entranhas; o zelo da vossa casa me devorou.

posuit-os-meum:
  from: do:missa/Sancti/10-09:Graduale
  checksum: rrcffwzh
  rows:
    posuit-os:
      ends: electam
      en: 'He made my mouth like a sharp sword: in the shadow of His hand He protected me, and made me like a chosen arrow.'
      es: Hizo mi boca como una espada afilada; me protegió a la sombra de su mano, y me hizo como una flecha escogida.
      pt: Ele fez a minha boca como uma espada afiada; protegeu-me à sombra da sua mão, e fez de mim como que uma flecha escolhida.

tamquam-prodigium-factus:
  from: do:missa/Sancti/10-09:Graduale
  checksum: xwfpuoim
  rows:
    tamquam-prodigium:
      ends: fortis
      en: I have become as a marvel to many, and Thou art a strong helper.
      es: He venido a ser como un prodigio para muchos, y Tú eres un fuerte auxilio.
      pt: Tornei-me como um prodígio para muitos, e Vós sois um forte auxílio.

sicut-oliva-fructifera:
  from: do:missa/Sancti/10-09:GradualeP
  checksum: zbsthtir
  rows:
    sicut-oliva:
      ends: saeculi
      en: Like a fruitful olive tree in the house of God, I have hoped in the mercy of God for ever, and unto ages of ages.
      es: Como olivo fructífero en la casa de Dios, he esperado en la misericordia de Dios para siempre, y por los siglos de los siglos.
      pt: Como oliveira frutífera na casa de Deus, esperei na misericórdia de Deus para sempre, e pelos séculos dos séculos.

in-deo-salutare:
  from: do:missa/Sancti/10-09:GradualeP
  checksum: eqhohhxf
  rows:
    in-deo:
      ends: est
      en: 'In God is my salvation and my glory: He is the God of my help, and my hope is in God.'
      es: En Dios está mi salvación y mi gloria; Él es el Dios de mi auxilio, y mi esperanza está en Dios.
      pt: Em Deus está a minha salvação e a minha glória; Ele é o Deus do meu auxílio, e a minha esperança está em Deus.

quoniam-declinaverunt-in-me-iniquitates:
  from: do:missa/Sancti/10-09:Tractus
  checksum: eavnhfrp
  rows:
    quoniam-declinaverunt:
      en: For they have brought down iniquities upon me, and in anger they harassed me.
      es: Porque descargaron sobre mí iniquidades, y con ira me hostigaban.
      pt: Porque lançaram sobre mim iniquidades, e com ira me hostilizavam.

ego-autem-ad-deum:
  from: do:missa/Sancti/10-09:Tractus
  checksum: gkatfhft
  rows:
    ego-autem:
      en: But I have cried to God, and the Lord will save me.
      es: Pero yo he clamado a Dios, y el Señor me salvará.
      pt: Mas eu clamei a Deus, e o Senhor me salvará.

christi-factus-sum-ego-minister:
  from: do:missa/Sancti/10-09:Offertorium
  checksum: btahyjzu
  rows:
    christi-factus:
      en: I have been made a minister of Christ, according to the stewardship of God that was given to me, that I may fulfil the word of the Lord.
      es: Yo he sido hecho ministro de Cristo, según el encargo de Dios que me fue dado, para dar cumplimiento a la palabra del Señor.
      pt: Eu fui feito ministro de Cristo, segundo o encargo de Deus que me foi dado, para dar cumprimento à palavra do Senhor.

quae-mihi-fuerunt:
  from: do:missa/Sancti/10-09:Communio
  checksum: uftqvkbu
  rows:
    quae-mihi:
      en: The things that were gains to me, these I have reckoned as losses for the sake of Christ.
      es: Lo que para mí era ganancia, eso lo he tenido por pérdida a causa de Cristo.
      pt: O que para mim era lucro, isso considerei perda por causa de Cristo.

egredietur-virga-de-radice:
  from: do:missa/Sancti/10-11:Graduale
  checksum: unyrohav
  rows:
    egredietur-virga:
      en: A rod shall come forth from the root of Jesse, and a flower shall rise from his root.
      es: Saldrá una vara de la raíz de Jesé, y de su raíz subirá una flor.
      pt: Sairá uma vara da raiz de Jessé, e da sua raiz subirá uma flor.

et-requiescet-super:
  from: do:missa/Sancti/10-11:Graduale
  checksum: ptillkgp
  rows:
    et-requiescet:
      en: And the Spirit of the Lord shall rest upon Him.
      es: Y reposará sobre Él el Espíritu del Señor.
      pt: E repousará sobre Ele o Espírito do Senhor.

cum-esset-desponsata:
  from: do:missa/Sancti/10-11:Offertorium
  checksum: mmmzujtz
  rows:
    cum-esset:
      en: When His mother Mary had been espoused to Joseph, she was found to be with child of the Holy Ghost.
      es: Estando María, su madre, desposada con José, se halló que había concebido del Espíritu Santo.
      pt: Estando Maria, sua mãe, desposada com José, achou-se que havia concebido do Espírito Santo.

sub-umbra-illius:
  from: do:missa/Sancti/10-17:Introitus
  checksum: yhszesbk
  rows:
    sub-umbra:
      en: I sat beneath the shadow of Him whom I had desired, and His fruit was sweet to my palate.
      es: Me senté a la sombra de Aquel a quien había deseado, y su fruto es dulce a mi paladar.
      pt: Sentei-me à sombra daquele que eu havia desejado, e o seu fruto é doce ao meu paladar.

aquae-multae-non-potuerunt:
  from: do:missa/Sancti/10-17:Graduale
  checksum: hpaicitv
  rows:
    aquae-multae:
      en: Many waters have not been able to quench charity, nor shall the rivers overwhelm it.
      es: Las muchas aguas no pudieron apagar la caridad, ni los ríos la anegarán.
      pt: As muitas águas não puderam apagar a caridade, nem os rios a submergirão.

ego-dilecto-meo-et-ad:
  from: do:missa/Sancti/10-17:Graduale
  checksum: pcnbewij
  rows:
    ego-dilecto:
      ends: eius
      en: I am my Beloved’s, and He turneth towards me.
      es: Yo soy de mi Amado, y Él se vuelve hacia mí.
      pt: Eu sou do meu Amado, e Ele se volta para mim.

venite-comedite-panem:
  from: do:missa/Sancti/10-17:GradualeP
  checksum: pqphepeo
  rows:
    venite-comedite:
      ends: vobis
      en: Come, eat My bread, and drink the wine that I have mingled for you.
      es: Venid, comed mi pan y bebed el vino que he mezclado para vosotros.
      pt: Vinde, comei o meu pão e bebei o vinho que misturei para vós.

etenim-passer-invenit:
  from: do:missa/Sancti/10-17:Tractus
  checksum: kmsenmdk
  rows:
    etenim-passer:
      en: For the sparrow hath found itself a home, and the turtledove a nest for herself, where she may lay her young.
      es: Pues el gorrión ha hallado para sí una casa, y la tórtola un nido donde poner sus polluelos.
      pt: Pois o pardal encontrou para si uma casa, e a rolinha um ninho onde pôr os seus filhotes.

altaria-tua-domine:
  from: do:missa/Sancti/10-17:Tractus
  checksum: ytcudpja
  rows:
    altaria-tua:
      en: Thine altars, O Lord of hosts, my King and my God.
      es: Tus altares, Señor de los ejércitos, Rey mío y Dios mío.
      pt: Os vossos altares, Senhor dos exércitos, meu Rei e meu Deus.

quid-bonum-eius:
  from: do:missa/Sancti/10-17:Offertorium
  checksum: tgllxcip
  rows:
    quid-bonum:
      en: What is His good thing, and what His beautiful thing, but the wheat of the elect, and the wine that bringeth forth virgins?
      es: ¿Cuál es su bien y cuál su hermosura, sino el trigo de los elegidos y el vino que hace germinar vírgenes?
      pt: Qual é o seu bem e qual a sua beleza, senão o trigo dos eleitos e o vinho que faz germinar virgens?

ego-dilecto-meo-et-dilectus:
  from: do:missa/Sancti/10-17:Communio
  checksum: qulskhsq
  rows:
    ego-dilecto:
      en: I am my Beloved’s, and my Beloved is mine, who feedeth among the lilies.
      es: Yo soy de mi Amado, y mi Amado es mío, Él, que se apacienta entre los lirios.
      pt: Eu sou do meu Amado, e o meu Amado é meu, Ele que se apascenta entre os lírios.

miseratio-hominis-circa:
  from: do:missa/Sancti/10-20:Introitus
  checksum: piljmori
  rows:
    miseratio-hominis:
      en: 'The compassion of man is towards his neighbour: but the mercy of God is upon all flesh. He who hath mercy teacheth and traineth, as a shepherd doth his flock.'
      es: La compasión del hombre es para con su prójimo; pero la misericordia de Dios se extiende sobre toda carne. El que tiene misericordia enseña e instruye, como el pastor a su rebaño.
      pt: A compaixão do homem é para com o seu próximo; mas a misericórdia de Deus se estende sobre toda a carne. Quem tem misericórdia ensina e instrui, como o pastor ao seu rebanho.

beatus-vir-qui-non-abiit:
  from: do:missa/Sancti/10-20:Introitus
  checksum: zlsxvngu
  rows:
    beatus-vir:
      en: Blessed is the man who hath not gone after the counsel of the ungodly, and hath not stood in the way of sinners, and hath not sat in the seat of pestilence.
      es: Bienaventurado el hombre que no siguió el consejo de los impíos, ni se detuvo en el camino de los pecadores, ni se sentó en la cátedra de la pestilencia.
      pt: Bem-aventurado o homem que não seguiu o conselho dos ímpios, nem se deteve no caminho dos pecadores, nem se sentou na cátedra da pestilência.

quia-satiavit-animam:
  from: do:missa/Sancti/10-20:Graduale
  checksum: tlyfohxp
  rows:
    quia-satiavit:
      ends: bonis
      en: For He hath satisfied the empty soul, and the hungry soul He hath satisfied with good things.
      es: Porque sació al alma vacía, y al alma hambrienta la sació de bienes.
      pt: Porque saciou a alma vazia, e saciou de bens a alma faminta.

manum-suam-aperuit:
  from: do:missa/Sancti/10-20:Graduale
  checksum: vwpfbzpg
  rows:
    manum-suam:
      ends: pauperem
      en: He hath opened his hand to the needy, and stretched out his palms to the poor.
      es: Abrió su mano al desvalido, y extendió sus palmas al pobre.
      pt: Abriu a sua mão ao desvalido, e estendeu as suas palmas ao pobre.

iustitia-indutus-sum-et-vestivi:
  from: do:missa/Sancti/10-20:Offertorium
  checksum: uvhhlthr
  rows:
    iustitia-indutus:
      en: 'I was clothed with justice, and I arrayed myself in my judgement, as in a robe and a diadem. I was an eye to the blind, and a foot to the lame: I was the father of the poor.'
      es: Me revestí de justicia, y me vestí de mi rectitud como de un manto y una diadema. Fui ojo para el ciego y pie para el cojo; era el padre de los pobres.
      pt: Revesti-me de justiça, e vesti-me da minha retidão como de um manto e de um diadema. Fui olho para o cego e pé para o coxo; eu era o pai dos pobres.

date-et-dabitur:
  from: do:missa/Sancti/10-20:Communio
  checksum: crbxzppc
  rows:
    date-et:
      en: 'Give, and it shall be given to you: a good measure, and pressed down, and shaken together, and overflowing, shall they give into your bosom.'
      es: 'Dad, y se os dará: una medida buena, apretada, remecida y rebosante pondrán en vuestro regazo.'
      pt: 'Dai, e vos será dado: uma medida boa, calcada, sacudida e transbordante porão no vosso regaço.'

angelus-domini-raphael:
  from: do:missa/Sancti/10-24:Graduale
  checksum: paxlspha
  rows:
    angelus-domini:
      en: Raphael, the Angel of the Lord, seized and bound the demon.
      es: Rafael, el ángel del Señor, apresó y ató al demonio.
      pt: Rafael, o anjo do Senhor, prendeu e amarrou o demônio.

magnus-dominus-noster:
  from: do:missa/Sancti/10-24:Graduale
  checksum: xbbniaxr
  rows:
    magnus-dominus:
      en: Great is our Lord, and great is His might.
      es: Grande es nuestro Señor, y grande es su poder.
      pt: Grande é o nosso Senhor, e grande é o seu poder.

in-conspectu-angelorum-adorabo:
  from: do:missa/Sancti/10-24:Graduale
  checksum: ulraeyht
  rows:
    in-conspectu:
      ends: domine
      en: 'In the sight of the Angels I will sing psalms to Thee: I will adore towards Thy holy temple, and will give praise to Thy name, O Lord.'
      es: En presencia de los ángeles te cantaré salmos; me postraré hacia tu santo templo, y alabaré tu nombre, Señor.
      pt: Na presença dos anjos Vos cantarei salmos; eu me prostrarei em direção ao vosso santo templo, e louvarei o vosso nome, Senhor.

missus-est-angelus:
  from: do:missa/Sancti/10-24:GradualeP
  checksum: gootqyie
  rows:
    missus-est:
      ends: semper
      en: 'Saint Raphael, the Angel of the Lord, was sent by God to Tobias, and greeted him, and said: May joy be thine always.'
      es: 'San Rafael, el ángel del Señor, fue enviado por Dios a Tobías, y lo saludó, y dijo: El gozo sea siempre contigo.'
      pt: 'São Rafael, o anjo do Senhor, foi enviado por Deus a Tobias, e o saudou, e disse: A alegria esteja sempre contigo.'

benedicite-dominum-omnes-facitis:
  from: do:missa/Sancti/10-24:Tractus
  checksum: whnlzsta
  rows:
    benedicite-dominum:
      en: Bless the Lord, all ye His hosts, ye His ministers who do His will.
      es: Bendecid al Señor, todos sus ejércitos, ministros suyos que hacéis su voluntad.
      pt: Bendizei o Senhor, todos os seus exércitos, ministros seus que fazeis a sua vontade.
