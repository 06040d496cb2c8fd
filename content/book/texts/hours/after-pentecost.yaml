cum-videritis-abominationem:
  from: do:horas/Tempora/Pent24-0:Ant 2
  checksum: ocexuppt
  rows:
    cum-videritis:
      en: 'When you shall see the abomination of desolation, which was spoken of by Daniel the prophet, standing in the holy place: he that readeth, let him understand.'
      es: Cuando veáis la abominación de la desolación, anunciada por el profeta Daniel, instalada en el lugar santo, el que lee, que entienda.
      pt: Quando virdes a abominação da desolação, anunciada pelo profeta Daniel, instalada no lugar santo, quem lê, que entenda.

amen-dico-vobis-transibunt:
  from: do:horas/Tempora/Pent24-0:Ant 3
  checksum: rrbvisfs
  rows:
    amen-dico:
      en: 'Amen I say to you, that this generation shall not pass till all things be done: heaven and earth shall pass away, but My words shall not pass away, saith the Lord.'
      es: 'En verdad os digo que no pasará esta generación hasta que todo suceda: el cielo y la tierra pasarán, pero mis palabras no pasarán, dice el Señor.'
      pt: 'Em verdade vos digo que não passará esta geração até que tudo aconteça: o céu e a terra passarão, mas as minhas palavras não passarão, diz o Senhor.'

homo-quidam-fecit:
  from: do:horas/Tempora/Pent02-0:Ant 2
  checksum: uiyueqlq
  rows:
    homo-quidam:
      ends: sunt
      en: A certain man made a great supper, and invited many; and he sent his servant at the hour of supper to say to them that were invited that they should come, for all things are ready.
      es: Un hombre hizo una gran cena e invitó a muchos; y a la hora de la cena envió a su siervo a decir a los invitados que vinieran, porque todo estaba preparado.
      pt: Um homem fez uma grande ceia e convidou muitos; e à hora da ceia enviou o seu servo para dizer aos convidados que viessem, porque tudo estava preparado.

exi-cito-in-plateas:
  from: do:horas/Tempora/Pent02-0:Ant 3
  checksum: bnmrfbps
  rows:
    exi-cito:
      ends: mea
      en: Go out quickly into the streets and lanes of the city, and compel the poor and the feeble, the blind and the lame to come in, that my house may be filled.
      es: Sal enseguida a las plazas y calles de la ciudad, y obliga a entrar a los pobres y lisiados, a los ciegos y cojos, para que se llene mi casa.
      pt: Sai depressa pelas praças e ruas da cidade, e obriga a entrar os pobres e os inválidos, os cegos e os coxos, para que se encha a minha casa.

quis-ex-vobis:
  from: do:horas/Tempora/Pent03-0:Ant 2
  checksum: ugbzgahj
  rows:
    quis-ex:
      ends: eam
      en: What man of you that hath a hundred sheep, if he shall lose one of them, doth not leave the ninety-nine in the desert, and go after that which was lost, until he find it?
      es: ¿Qué hombre de vosotros que tiene cien ovejas, si pierde una de ellas, no deja las noventa y nueve en el desierto y va tras la que se había perdido, hasta que la encuentra?
      pt: Qual de vós é o homem que, tendo cem ovelhas, se perder uma delas, não deixa as noventa e nove no deserto e vai atrás da que se havia perdido, até encontrá-la?

quae-mulier-habens:
  from: do:horas/Tempora/Pent03-0:Ant 3
  checksum: xbvomlko
  rows:
    quae-mulier:
      en: What woman having ten groats, if she lose one groat, doth not light a lamp, and sweep the house, and seek diligently until she find it?
      es: ¿Qué mujer que tiene diez dracmas, si pierde una dracma, no enciende la lámpara y barre la casa y busca con diligencia, hasta que la encuentra?
      pt: Qual é a mulher que, tendo dez dracmas, se perder uma dracma, não acende a lâmpada e varre a casa e procura com diligência, até encontrá-la?

ascendens-iesus-in-navim:
  from: do:horas/Tempora/Pent04-0:Ant 2
  checksum: bjhdmigv
  rows:
    ascendens-iesus:
      ends: turbas
      en: Jesus, going up into the ship and sitting down, taught the multitudes.
      es: Jesús, subiendo a la barca y sentándose, enseñaba a las multitudes.
      pt: Jesus, subindo à barca e sentando-se, ensinava as multidões.

praeceptor-per-totam:
  from: do:horas/Tempora/Pent04-0:Ant 3
  checksum: tiszcfvv
  rows:
    praeceptor-per:
      en: Master, we have laboured all the night and have taken nothing; but at Thy word I will let down the net.
      es: Maestro, hemos trabajado toda la noche y no hemos pescado nada; pero, por tu palabra, echaré la red.
      pt: Mestre, trabalhamos a noite toda e nada apanhamos; mas, pela vossa palavra, lançarei a rede.

audistis-quia-dictum:
  from: do:horas/Tempora/Pent05-0:Ant 2
  checksum: iukjwcgq
  rows:
    audistis-quia:
      en: 'You have heard that it was said to them of old: Thou shalt not kill; and whosoever shall kill shall be liable to the judgement.'
      es: 'Habéis oído que se dijo a los antiguos: No matarás; y el que mate será reo de juicio.'
      pt: 'Ouvistes que foi dito aos antigos: Não matarás; e quem matar será réu em juízo.'

si-offers-munus:
  from: do:horas/Tempora/Pent05-0:Ant 3
  checksum: gfbmdymv
  rows:
    si-offers:
      en: If thou offer thy gift at the altar, and shalt remember that thy brother hath anything against thee,
      es: Si presentas tu ofrenda en el altar y te acuerdas de que tu hermano tiene algo contra ti,
      pt: Se apresentares a tua oferenda no altar e te lembrares de que o teu irmão tem algo contra ti,
    relinque-ibi:
      ends: offeres munus tuum
      en: leave there thy gift before the altar, and go first to be reconciled to thy brother, and then coming thou shalt offer thy gift.
      es: deja allí tu ofrenda ante el altar, y ve primero a reconciliarte con tu hermano, y entonces vendrás a presentar tu ofrenda.
      pt: deixa ali a tua oferenda diante do altar, e vai primeiro reconciliar-te com o teu irmão, e então virás apresentar a tua oferenda.

cum-turba-multa:
  from: do:horas/Tempora/Pent06-0:Ant 2
  checksum: ddxekkia
  rows:
    cum-turba:
      ends: manducent
      en: 'When a great multitude was with Jesus, and they had nothing to eat, He called His disciples together and said to them: I have compassion on the multitude, for behold, they have now been with Me three days, and have nothing to eat.'
      es: 'Estando con Jesús una gran multitud, y no teniendo qué comer, llamó Él a sus discípulos y les dijo: Tengo compasión de la multitud, porque he aquí que hace ya tres días que están conmigo y no tienen qué comer.'
      pt: 'Estando com Jesus uma grande multidão, e não tendo o que comer, Ele chamou os discípulos e lhes disse: Tenho compaixão da multidão, porque eis que já há três dias estão comigo e não têm o que comer.'

misereor-super-turbam:
  from: do:horas/Tempora/Pent06-0:Ant 3
  checksum: ynedzteg
  rows:
    misereor-super:
      ends: via
      en: I have compassion on the multitude, for behold, they have now been with Me three days, and have nothing to eat; and if I send them away fasting, they will faint in the way.
      es: Tengo compasión de la multitud, porque he aquí que hace ya tres días que están conmigo y no tienen qué comer; y si los despido en ayunas, desfallecerán en el camino.
      pt: Tenho compaixão da multidão, porque eis que já há três dias estão comigo e não têm o que comer; e, se eu os despedir em jejum, desfalecerão no caminho.

attendite-a-falsis:
  from: do:horas/Tempora/Pent07-0:Ant 2
  checksum: kxsfhuti
  rows:
    attendite-a:
      ends: eos
      en: Beware of false prophets, who come to you in the clothing of sheep, but inwardly are ravening wolves; by their fruits you shall know them.
      es: Guardaos de los falsos profetas, que vienen a vosotros vestidos de ovejas, pero por dentro son lobos rapaces; por sus frutos los conoceréis.
      pt: Guardai-vos dos falsos profetas, que vêm a vós vestidos de ovelhas, mas por dentro são lobos vorazes; pelos seus frutos os conhecereis.

non-potest-arbor:
  from: do:horas/Tempora/Pent07-0:Ant 3_
  checksum: uombdmcx
  rows:
    non-potest:
      ends: mittetur
      en: A good tree cannot bring forth evil fruit, neither can an evil tree bring forth good fruit. Every tree that bringeth not forth good fruit shall be cut down, and shall be cast into the fire.
      es: No puede un árbol bueno dar frutos malos, ni un árbol malo dar frutos buenos. Todo árbol que no da buen fruto será cortado y echado al fuego.
      pt: Não pode uma árvore boa dar maus frutos, nem uma árvore má dar bons frutos. Toda árvore que não dá bom fruto será cortada e lançada ao fogo.

ait-dominus-villico:
  from: do:horas/Tempora/Pent08-0:Ant 2
  checksum: doeqjmyn
  rows:
    ait-dominus:
      ends: tuae
      en: 'The lord said to the steward: What is this that I hear of thee? Give an account of thy stewardship.'
      es: 'Dijo el señor al administrador: ¿Qué es esto que oigo de ti? Da cuenta de tu administración.'
      pt: 'Disse o senhor ao administrador: Que é isto que ouço de ti? Presta contas da tua administração.'

quid-faciam-quia:
  from: do:horas/Tempora/Pent08-0:Ant 3
  checksum: jqwmrzzk
  rows:
    quid-faciam:
      en: What shall I do, because my lord taketh away from me the stewardship? To dig I am not able, to beg I am ashamed. I know what I will do, that when I shall be removed from the stewardship, they may receive me into their houses.
      es: ¿Qué haré, pues mi señor me quita la administración? Cavar no puedo, mendigar me avergüenza. Ya sé lo que haré, para que, cuando sea destituido de la administración, me reciban en sus casas.
      pt: Que farei, já que o meu senhor me tira a administração? Cavar não posso, de mendigar tenho vergonha. Já sei o que farei, para que, quando for afastado da administração, me recebam nas suas casas.

cum-appropinquaret-dominus:
  from: do:horas/Tempora/Pent09-0:Ant 2
  checksum: rrlqwtdb
  rows:
    cum-appropinquaret:
      en: 'When the Lord drew near to Jerusalem, seeing the city, He wept over it, and said:'
      es: 'Al acercarse el Señor a Jerusalén, viendo la ciudad, lloró sobre ella y dijo:'
      pt: 'Quando o Senhor se aproximava de Jerusalém, vendo a cidade, chorou sobre ela e disse:'
    quia-si:
      en: If thou also hadst known! For the days shall come upon thee,
      es: ¡Si también tú hubieras conocido! Porque vendrán días sobre ti,
      pt: Se também tu tivesses conhecido! Porque virão dias sobre ti,
    et-circumdabunt:
      ends: tuae
      en: and thine enemies shall surround thee with a rampart, and compass thee round, and straiten thee on every side, and beat thee to the ground, because thou hast not known the time of thy visitation.
      es: y tus enemigos te rodearán de trincheras, y te cercarán, y te estrecharán por todas partes, y te derribarán por tierra, porque no conociste el tiempo de tu visitación.
      pt: e os teus inimigos te rodearão de trincheiras, e te cercarão, e te apertarão por todos os lados, e te lançarão por terra, porque não conheceste o tempo da tua visitação.

scriptum-est-enim-speluncam:
  from: do:horas/Tempora/Pent09-0:Ant 3
  checksum: tllebcku
  rows:
    scriptum-est:
      en: 'For it is written: My house is a house of prayer for all nations; but you have made it a den of thieves. And He was teaching daily in the temple.'
      es: 'Pues está escrito: Mi casa es casa de oración para todas las naciones; pero vosotros la habéis hecho cueva de ladrones. Y enseñaba cada día en el templo.'
      pt: 'Pois está escrito: A minha casa é casa de oração para todas as nações; mas vós fizestes dela um covil de ladrões. E Ele ensinava todos os dias no templo.'

stans-a-longe:
  from: do:horas/Tempora/Pent10-0:Ant 2
  checksum: vairpjkq
  rows:
    stans-a:
      en: 'The publican, standing afar off, would not lift up his eyes to heaven, but struck his breast, saying: O God, be merciful to me, a sinner.'
      es: 'El publicano, quedándose lejos, no quería levantar los ojos al cielo, sino que se golpeaba el pecho, diciendo: Oh Dios, sé propicio a mí, pecador.'
      pt: 'O publicano, ficando à distância, não queria levantar os olhos ao céu, mas batia no peito, dizendo: Ó Deus, sede propício a mim, pecador.'

descendit-hic-iustificatus:
  from: do:horas/Tempora/Pent10-0:Ant 3
  checksum: htvvpsmj
  rows:
    descendit-hic:
      en: This man went down into his house justified rather than the other; because every one that exalteth himself shall be humbled, and he that humbleth himself shall be exalted.
      es: Este bajó a su casa justificado, y no aquel; porque todo el que se ensalza será humillado, y el que se humilla será ensalzado.
      pt: Este desceu para a sua casa justificado, e não aquele; porque todo aquele que se exalta será humilhado, e quem se humilha será exaltado.

cum-transisset-dominus:
  from: do:horas/Tempora/Pent11-0:Ant 2
  checksum: vtdpnvqo
  rows:
    cum-transisset:
      en: When the Lord had passed through the borders of Tyre, He made the deaf to hear and the dumb to speak.
      es: Habiendo atravesado el Señor los confines de Tiro, hizo oír a los sordos y hablar a los mudos.
      pt: Tendo o Senhor atravessado os confins de Tiro, fez os surdos ouvir e os mudos falar.

bene-omnia-fecit:
  from: do:horas/Tempora/Pent11-0:Ant 3
  checksum: bdtddqga
  rows:
    bene-omnia:
      en: 'He hath done all things well: He hath made both the deaf to hear and the dumb to speak.'
      es: 'Todo lo ha hecho bien: ha hecho oír a los sordos y hablar a los mudos.'
      pt: 'Ele fez bem todas as coisas: fez os surdos ouvir e os mudos falar.'

magister-quid-faciendo:
  from: do:horas/Tempora/Pent12-0:Ant 2_
  checksum: qkvakdos
  rows:
    magister-quid:
      ends: tuo
      en: 'Master, what must I do to possess eternal life? But He said to him: What is written in the law? How readest thou? Thou shalt love the Lord thy God with thy whole heart.'
      es: 'Maestro, ¿qué he de hacer para poseer la vida eterna? Y Él le dijo: ¿Qué está escrito en la ley? ¿Cómo lees? Amarás al Señor, tu Dios, con todo tu corazón.'
      pt: 'Mestre, que devo fazer para possuir a vida eterna? E Ele lhe disse: Que está escrito na lei? Como lês? Amarás o Senhor, teu Deus, de todo o teu coração.'

homo-quidam-descendebat:
  from: do:horas/Tempora/Pent12-0:Ant 3_
  checksum: xllhvsie
  rows:
    homo-quidam:
      en: A certain man was going down from Jerusalem to Jericho, and fell among robbers, who also stripped him, and having wounded him went away, leaving him half dead.
      es: Un hombre bajaba de Jerusalén a Jericó, y cayó en manos de ladrones, que además lo despojaron y, después de herirlo, se fueron, dejándolo medio muerto.
      pt: Um homem descia de Jerusalém para Jericó, e caiu nas mãos de ladrões, que também o despojaram e, depois de o ferirem, foram embora, deixando-o meio morto.

cum-transiret-iesus:
  from: do:horas/Tempora/Pent13-0:Ant 2
  checksum: xsmsnlgt
  rows:
    cum-transiret:
      en: 'As Jesus was passing through a certain town, there met Him ten men that were lepers, who stood afar off and lifted up their voice, saying: Jesus, Master, have mercy on us.'
      es: 'Al pasar Jesús por una aldea, le salieron al encuentro diez hombres leprosos, que se detuvieron a lo lejos y alzaron la voz, diciendo: Jesús, Maestro, ten piedad de nosotros.'
      pt: 'Quando Jesus passava por uma aldeia, vieram ao seu encontro dez homens leprosos, que pararam à distância e levantaram a voz, dizendo: Jesus, Mestre, tende misericórdia de nós.'

unus-autem-ex-illis:
  from: do:horas/Tempora/Pent13-0:Ant 3_
  checksum: eswddaiw
  rows:
    unus-autem:
      ends: deum
      en: And one of them, when he saw that he was made clean, went back, with a loud voice glorifying God.
      es: Y uno de ellos, al ver que había quedado limpio, volvió glorificando a Dios a grandes voces.
      pt: E um deles, ao ver que estava limpo, voltou glorificando a Deus em alta voz.

nolite-solliciti-esse:
  from: do:horas/Tempora/Pent14-0:Ant 2
  checksum: ztnmmvba
  rows:
    nolite-solliciti:
      ends: sit
      en: 'Be not solicitous, saying: What shall we eat, or what shall we drink? For your Father knoweth what is needful for you.'
      es: 'No andéis inquietos, diciendo: ¿Qué comeremos, o qué beberemos? Pues vuestro Padre sabe lo que os es necesario.'
      pt: 'Não vos inquieteis, dizendo: Que comeremos, ou que beberemos? Pois o vosso Pai sabe o que vos é necessário.'

quaerite-primum-regnum:
  from: do:horas/Tempora/Pent14-0:Ant 3
  checksum: yttzaawc
  rows:
    quaerite-primum:
      ends: vobis
      en: Seek first the kingdom of God and His justice, and all these things shall be added unto you.
      es: Buscad primero el reino de Dios y su justicia, y todas estas cosas se os darán por añadidura.
      pt: Buscai primeiro o reino de Deus e a sua justiça, e todas estas coisas vos serão acrescentadas.

ibat-iesus-in-civitatem:
  from: do:horas/Tempora/Pent15-0:Ant 2
  checksum: pzdhcaka
  rows:
    ibat-iesus:
      en: Jesus was going into a city that is called Naim; and behold, a dead man was being carried out, the only son of his mother.
      es: Iba Jesús a una ciudad llamada Naín; y he aquí que sacaban a un difunto, hijo único de su madre.
      pt: Jesus ia para uma cidade chamada Naim; e eis que levavam para fora um defunto, filho único de sua mãe.

propheta-magnus-surrexit:
  from: do:horas/Tempora/Pent15-0:Ant 3
  checksum: gprrjavn
  rows:
    propheta-magnus:
      en: A great prophet is risen up among us, and God hath visited His people.
      es: Un gran profeta ha surgido entre nosotros, y Dios ha visitado a su pueblo.
      pt: Um grande profeta surgiu entre nós, e Deus visitou o seu povo.

cum-intraret-iesus:
  from: do:horas/Tempora/Pent16-0:Ant 2
  checksum: twynlxat
  rows:
    cum-intraret:
      en: When Jesus went into the house of one of the chief of the Pharisees, on the sabbath, to eat bread, behold, there was before Him a certain man that had the dropsy; and He took him, healed him, and sent him away.
      es: Al entrar Jesús un sábado en casa de uno de los principales fariseos a comer pan, he aquí que estaba delante de Él un hombre hidrópico; y Él, tomándolo, lo sanó y lo despidió.
      pt: Quando Jesus entrou, num sábado, na casa de um dos principais fariseus para comer pão, eis que estava diante dele um homem hidrópico; e Ele, tomando-o, curou-o e o despediu.

cum-vocatus-fueris:
  from: do:horas/Tempora/Pent16-0:Ant 3
  checksum: abjdplcf
  rows:
    cum-vocatus:
      ends: discumbentibus
      en: 'When thou art invited to a wedding, sit down in the lowest place, that he who invited thee may say to thee: Friend, go up higher. And thou shalt have glory before them that sit at table with thee.'
      es: 'Cuando seas invitado a una boda, siéntate en el último lugar, para que el que te invitó te diga: Amigo, sube más arriba. Y tendrás gloria delante de los que están contigo a la mesa.'
      pt: 'Quando fores convidado para um casamento, senta-te no último lugar, para que aquele que te convidou te diga: Amigo, vem mais para cima. E terás glória diante dos que estão contigo à mesa.'

magister-quod-est-mandatum:
  from: do:horas/Tempora/Pent17-0:Ant 2
  checksum: eiqplgfl
  rows:
    magister-quod:
      ends: tuo
      en: 'Master, which is the great commandment in the law? Jesus said to him: Thou shalt love the Lord thy God with thy whole heart.'
      es: 'Maestro, ¿cuál es el gran mandamiento de la ley? Jesús le dijo: Amarás al Señor, tu Dios, con todo tu corazón.'
      pt: 'Mestre, qual é o grande mandamento da lei? Jesus lhe disse: Amarás o Senhor, teu Deus, de todo o teu coração.'

quid-vobis-videtur:
  from: do:horas/Tempora/Pent17-0:Ant 3
  checksum: kzlxjoqm
  rows:
    quid-vobis:
      en: 'What think you of the Christ? Whose son is He? They all say to Him: David’s. Jesus saith to them:'
      es: '¿Qué os parece del Cristo? ¿De quién es hijo? Le dicen todos: De David. Jesús les dice:'
      pt: 'Que vos parece do Cristo? De quem é filho? Dizem-lhe todos: De Davi. Jesus lhes diz:'
    quomodo-david:
      en: 'How doth David in spirit call Him Lord, saying: The Lord said to my Lord: Sit Thou at My right hand?'
      es: '¿Cómo David, en espíritu, lo llama Señor, diciendo: Dijo el Señor a mi Señor: Siéntate a mi derecha?'
      pt: 'Como é que Davi, em espírito, o chama Senhor, dizendo: Disse o Senhor ao meu Senhor: Senta-te à minha direita?'

dixit-dominus-paralytico:
  from: do:horas/Tempora/Pent18-0:Ant 2
  checksum: nwodwuig
  rows:
    dixit-dominus:
      en: 'The Lord said to the man sick of the palsy: Be of good heart, son, thy sins are forgiven thee.'
      es: 'Dijo el Señor al paralítico: Confía, hijo, tus pecados te son perdonados.'
      pt: 'Disse o Senhor ao paralítico: Tem confiança, filho, os teus pecados te são perdoados.'

tulit-ergo-paralyticus:
  from: do:horas/Tempora/Pent18-0:Ant 3
  checksum: ukuqqhxa
  rows:
    tulit-ergo:
      en: The man sick of the palsy therefore took up his bed on which he lay, glorifying God; and all the people, when they saw it, gave praise to God.
      es: Tomó, pues, el paralítico su lecho, en el que yacía, glorificando a Dios; y todo el pueblo, al verlo, dio alabanza a Dios.
      pt: O paralítico tomou, pois, o seu leito, em que jazia, glorificando a Deus; e todo o povo, ao ver isso, deu louvor a Deus.

dicite-invitatis-ecce:
  from: do:horas/Tempora/Pent19-0:Ant 2
  checksum: bvhhxmsd
  rows:
    dicite-invitatis:
      ends: nuptias
      en: 'Tell them that were invited: Behold, I have prepared my dinner; come to the marriage.'
      es: 'Decid a los invitados: He aquí que he preparado mi banquete; venid a las bodas.'
      pt: 'Dizei aos convidados: Eis que preparei o meu banquete; vinde às bodas.'

intravit-autem-rex-ut-videret:
  from: do:horas/Tempora/Pent19-0:Ant 3
  checksum: vrxrukmx
  rows:
    intravit-autem:
      en: 'And the king went in to see the guests, and he saw there a man who had not on a wedding garment, and said to him: Friend, how camest thou in hither, not having a wedding garment?'
      es: 'Y entró el rey para ver a los comensales, y vio allí a un hombre que no llevaba traje de boda, y le dijo: Amigo, ¿cómo has entrado aquí sin tener traje de boda?'
      pt: 'E o rei entrou para ver os que estavam à mesa, e viu ali um homem que não trazia a veste nupcial, e lhe disse: Amigo, como entraste aqui sem ter a veste nupcial?'

erat-quidam-regulus:
  from: do:horas/Tempora/Pent20-0:Ant 2
  checksum: vuizjviz
  rows:
    erat-quidam:
      en: There was a certain ruler whose son was sick at Capharnaum. When he had heard that Jesus was coming into Galilee, he prayed Him to heal his son.
      es: Había un oficial del rey cuyo hijo estaba enfermo en Cafarnaún. Este, habiendo oído que Jesús venía a Galilea, le rogaba que sanara a su hijo.
      pt: Havia um oficial do rei cujo filho estava doente em Cafarnaum. Tendo ouvido que Jesus vinha para a Galileia, ele lhe rogava que curasse o seu filho.

cognovit-autem-pater:
  from: do:horas/Tempora/Pent20-0:Ant 3
  checksum: laklwray
  rows:
    cognovit-autem:
      en: 'And the father knew that it was the same hour in which Jesus said: Thy son liveth; and he himself believed, and his whole house.'
      es: 'Y el padre reconoció que aquella era la hora en que Jesús dijo: Tu hijo vive; y creyó él y toda su casa.'
      pt: 'E o pai reconheceu que era aquela a hora em que Jesus disse: O teu filho vive; e creu ele e toda a sua casa.'

dixit-autem-dominus:
  from: do:horas/Tempora/Pent21-0:Ant 2
  checksum: pkpohkfr
  rows:
    dixit-autem:
      en: 'And the lord said to the servant: Pay what thou owest. But that servant, falling down, besought him, saying: Have patience with me, and I will pay thee all.'
      es: 'Y dijo el señor al siervo: Paga lo que debes. Pero aquel siervo, postrándose, le rogaba, diciendo: Ten paciencia conmigo, y te lo pagaré todo.'
      pt: 'E o senhor disse ao servo: Paga o que deves. Mas aquele servo, prostrando-se, rogava-lhe, dizendo: Tem paciência comigo, e eu te pagarei tudo.'

serve-nequam-omne:
  from: do:horas/Tempora/Pent21-0:Ant 3
  checksum: arowzgqi
  rows:
    serve-nequam:
      ends: sum
      en: 'Thou wicked servant, I forgave thee all the debt, because thou besoughtest me: shouldst not thou then have had compassion also on thy fellow servant, even as I had compassion on thee?'
      es: 'Siervo malvado, te perdoné toda la deuda porque me lo rogaste: ¿no debías, pues, también tú compadecerte de tu compañero, como también yo me compadecí de ti?'
      pt: 'Servo mau, eu te perdoei toda a dívida porque me rogaste: não devias, pois, também tu compadecer-te do teu companheiro, como também eu me compadeci de ti?'

magister-scimus-quia:
  from: do:horas/Tempora/Pent22-0:Ant 2
  checksum: tnkjqepd
  rows:
    magister-scimus:
      ends: doces
      en: Master, we know that Thou art truthful, and teachest the way of God in truth.
      es: Maestro, sabemos que eres veraz y que enseñas con verdad el camino de Dios.
      pt: Mestre, sabemos que sois verdadeiro e que ensinais com verdade o caminho de Deus.

reddite-ergo-quae:
  from: do:horas/Tempora/Pent22-0:Ant 3
  checksum: nydehvye
  rows:
    reddite-ergo:
      ends: deo
      en: Render therefore to Caesar the things that are Caesar’s, and to God the things that are God’s.
      es: Dad, pues, al César lo que es del César, y a Dios lo que es de Dios.
      pt: Dai, pois, a César o que é de César, e a Deus o que é de Deus.

dicebat-enim-intra:
  from: do:horas/Tempora/Pent23-0:Ant 2
  checksum: bopwwzuk
  rows:
    dicebat-enim:
      en: 'For she said within herself: If I shall touch only the hem of His garment, I shall be healed.'
      es: 'Pues ella decía para sí: Con solo tocar la orla de su vestido, quedaré sana.'
      pt: 'Pois ela dizia consigo mesma: Se eu apenas tocar a orla da sua veste, ficarei curada.'

at-iesus-conversus:
  from: do:horas/Tempora/Pent23-0:Ant 3
  checksum: eeeouspa
  rows:
    at-iesus:
      ends: fecit
      en: 'But Jesus, turning and seeing her, said: Be of good heart, daughter, thy faith hath made thee whole.'
      es: 'Pero Jesús, volviéndose y viéndola, dijo: Confía, hija, tu fe te ha salvado.'
      pt: 'Mas Jesus, voltando-se e vendo-a, disse: Tem confiança, filha, a tua fé te salvou.'

gloria-tibi-trinitas:
  from: do:horas/Tempora/Pent01-0:Ant Laudes
  checksum: ypwjetjn
  rows:
    gloria-tibi:
      en: Glory be to Thee, O coequal Trinity, one Godhead, both before all ages, and now, and for evermore.
      es: Gloria a Ti, Trinidad igual, única Deidad, antes de todos los siglos, y ahora, y por siempre.
      pt: Glória a Vós, Trindade igual, única Divindade, antes de todos os séculos, e agora, e para sempre.

laus-et-perennis:
  from: do:horas/Tempora/Pent01-0:Ant Laudes
  checksum: yesfdecf
  rows:
    laus-et:
      en: Praise and unending glory be to God the Father, and to the Son, together with the Holy Paraclete, for ever and ever.
      es: Alabanza y gloria perenne a Dios Padre, y al Hijo, y juntamente al Santo Paráclito, por los siglos de los siglos.
      pt: Louvor e glória perene a Deus Pai, e ao Filho, e juntamente ao Santo Paráclito, pelos séculos dos séculos.

gloria-laudis-resonet:
  from: do:horas/Tempora/Pent01-0:Ant Laudes
  checksum: vmqvkfve
  rows:
    gloria-laudis:
      en: Let the glory of praise resound in the mouth of all to the Father and to the begotten Son; to the Holy Ghost let it ring out likewise with unending praise.
      es: Resuene en la boca de todos la gloria de la alabanza al Padre y al Hijo engendrado; al Espíritu Santo igualmente se eleve con alabanza perenne.
      pt: Ressoe na boca de todos a glória do louvor ao Pai e ao Filho gerado; ao Espírito Santo igualmente ecoe com louvor perene.

laus-deo-patri:
  from: do:horas/Tempora/Pent01-0:Ant Laudes
  checksum: syhxwwyy
  rows:
    laus-deo:
      en: Let praise to God the Father, and to the coequal Son, and to Thee, O Holy Ghost, resound from our mouth with unending zeal, through every age.
      es: Alabanza a Dios Padre, y al Hijo, su igual, y a Ti, Espíritu Santo, resuene de nuestra boca con perenne fervor, por todos los siglos.
      pt: Louvor a Deus Pai, e ao Filho, seu igual, e a Vós, Espírito Santo, ressoe da nossa boca com perene fervor, por todos os séculos.

ex-quo-omnia:
  from: do:horas/Tempora/Pent01-0:Ant Laudes
  checksum: ukntabdi
  rows:
    ex-quo:
      en: 'From whom are all things, through whom are all things, in whom are all things: to Him be glory for ever.'
      es: 'De Él son todas las cosas, por Él todas las cosas, en Él todas las cosas: a Él la gloria por los siglos.'
      pt: 'Dele são todas as coisas, por Ele todas as coisas, nele todas as coisas: a Ele a glória pelos séculos.'

benedicta-sit-sancta-creatrix:
  from: do:horas/Tempora/Pent01-0:Ant 2
  checksum: auaebdcv
  rows:
    benedicta-sit:
      en: Blessed be the holy Creator and Ruler of all things, the holy and undivided Trinity, now and always, and through endless ages of ages.
      es: Bendita sea la santa creadora y gobernadora de todas las cosas, la santa e indivisa Trinidad, ahora y siempre, y por los infinitos siglos de los siglos.
      pt: Bendita seja a santa criadora e governadora de todas as coisas, a santa e indivisa Trindade, agora e sempre, e pelos infinitos séculos dos séculos.

benedicamus-patrem-et-filium:
  from: do:horas/Tempora/Pent01-0:Versum 1
  checksum: mdeplapi
  rows:
    benedicamus-patrem:
      en: Let us bless the Father and the Son, with the Holy Ghost.
      es: Bendigamos al Padre y al Hijo con el Espíritu Santo.
      pt: Bendigamos o Pai e o Filho com o Espírito Santo.

laudemus-et-superexaltemus:
  from: do:horas/Tempora/Pent01-0:Versum 1
  checksum: yujrtmev
  rows:
    laudemus-et:
      en: Let us praise and exalt Him above all for ever.
      es: Alabémoslo y ensalcémoslo sobremanera por los siglos.
      pt: Louvemo-lo e exaltemo-lo acima de tudo pelos séculos.

te-deum-patrem:
  from: do:horas/Tempora/Pent01-0:Ant 3
  checksum: gazgsvbf
  rows:
    te-deum:
      en: 'Thee, God the Father unbegotten, Thee, the only-begotten Son, Thee, the Holy Ghost, the Paraclete, holy and undivided Trinity, with our whole heart and mouth we confess, we praise and we bless: to Thee be glory for ever.'
      es: 'A Ti, Dios Padre ingénito, a Ti, Hijo unigénito, a Ti, Espíritu Santo Paráclito, santa e indivisa Trinidad, con todo el corazón y con la boca te confesamos, te alabamos y te bendecimos: a Ti la gloria por los siglos.'
      pt: 'A Vós, Deus Pai não gerado, a Vós, Filho unigênito, a Vós, Espírito Santo Paráclito, santa e indivisa Trindade, de todo o coração e com a boca confessamos, louvamos e bendizemos: a Vós a glória pelos séculos.'

benedictus-es-domine-caeli:
  from: do:horas/Tempora/Pent01-0:Versum 3
  checksum: wxvziseh
  rows:
    benedictus-es:
      en: Blessed art Thou, O Lord, in the firmament of heaven.
      es: Bendito eres, Señor, en el firmamento del cielo.
      pt: Bendito sois, Senhor, no firmamento do céu.

et-laudabilis-et-gloriosus:
  from: do:horas/Tempora/Pent01-0:Versum 3
  checksum: scgqmgdc
  rows:
    et-laudabilis:
      en: And worthy of praise, and glorious for ever.
      es: Y digno de alabanza y glorioso por los siglos.
      pt: E digno de louvor e glorioso pelos séculos.
