in-illa-die-stillabunt:
  from: do:horas/Tempora/Adv1-0:Ant Laudes
  checksum: tdfjuilr
  rows:
    in-illa:
      ends: mel
      en: In that day the mountains shall drop down sweetness, and the hills shall flow with milk and honey.
      es: En aquel día los montes destilarán dulzura, y los collados manarán leche y miel.
      pt: Naquele dia os montes destilarão doçura, e as colinas manarão leite e mel.

iucundare-filia-sion:
  from: do:horas/Tempora/Adv1-0:Ant Laudes
  checksum: kxoadepm
  rows:
    iucundare-filia:
      ends: ierusalem
      en: Be glad, O daughter of Sion, and rejoice greatly, O daughter of Jerusalem.
      es: Alégrate, hija de Sion, y regocíjate en gran manera, hija de Jerusalén.
      pt: Alegra-te, filha de Sião, e exulta grandemente, filha de Jerusalém.

omnes-sitientes-venite:
  from: do:horas/Tempora/Adv1-0:Ant Laudes
  checksum: hqhrntpq
  rows:
    omnes-sitientes:
      ends: potest
      en: 'All ye that thirst, come to the waters: seek the Lord while He may be found.'
      es: 'Todos los sedientos, venid a las aguas: buscad al Señor mientras puede ser hallado.'
      pt: 'Vós todos que tendes sede, vinde às águas: buscai o Senhor enquanto pode ser encontrado.'

ecce-veniet-propheta:
  from: do:horas/Tempora/Adv1-0:Ant Laudes
  checksum: ldajexgv
  rows:
    ecce-veniet:
      ends: ierusalem
      en: Behold, a great Prophet shall come, and He shall renew Jerusalem.
      es: He aquí que vendrá un gran Profeta, y Él renovará a Jerusalén.
      pt: Eis que virá um grande Profeta, e Ele renovará Jerusalém.

spiritus-sanctus-in-te-descendet:
  from: do:horas/Tempora/Adv1-0:Ant 2
  checksum: saomckdu
  rows:
    spiritus-sanctus:
      ends: dei
      en: 'The Holy Ghost shall come down upon thee, Mary: fear not, thou shalt have in thy womb the Son of God.'
      es: 'El Espíritu Santo descenderá sobre ti, María: no temas, tendrás en tu seno al Hijo de Dios.'
      pt: 'O Espírito Santo descerá sobre vós, Maria: não temais, tereis no vosso seio o Filho de Deus.'

ne-timeas-maria:
  from: do:horas/Tempora/Adv1-0:Ant 3
  checksum: ictelwdd
  rows:
    ne-timeas:
      ends: filium
      en: 'Fear not, Mary, for thou hast found grace with the Lord: behold, thou shalt conceive and bring forth a son.'
      es: 'No temas, María, pues has hallado gracia ante el Señor: he aquí que concebirás y darás a luz un hijo.'
      pt: 'Não temais, Maria, pois achastes graça diante do Senhor: eis que concebereis e dareis à luz um filho.'

ecce-in-nubibus:
  from: do:horas/Tempora/Adv2-0:Ant Laudes
  checksum: ikniwfhc
  rows:
    ecce-in:
      ends: magna
      en: Behold, the Lord shall come in the clouds of heaven with great power.
      es: He aquí que el Señor vendrá en las nubes del cielo con gran poder.
      pt: Eis que o Senhor virá nas nuvens do céu com grande poder.

urbs-fortitudinis-nostrae:
  from: do:horas/Tempora/Adv2-0:Ant Laudes
  checksum: bzfeiljs
  rows:
    urbs-fortitudinis:
      ends: deus
      en: 'Sion is the city of our strength; the Saviour shall be set in it as a wall and a bulwark: open the gates, for God is with us.'
      es: 'Sion es la ciudad de nuestra fortaleza; el Salvador será puesto en ella por muro y baluarte: abrid las puertas, porque Dios está con nosotros.'
      pt: 'Sião é a cidade da nossa fortaleza; o Salvador será posto nela como muro e baluarte: abri as portas, porque Deus está conosco.'

ecce-apparebit-dominus:
  from: do:horas/Tempora/Adv2-0:Ant Laudes
  checksum: ktiusshf
  rows:
    ecce-apparebit:
      ends: tardabit
      en: 'Behold, the Lord shall appear, and shall not lie: if He make any delay, wait for Him, for He shall come, and shall not tarry.'
      es: 'He aquí que aparecerá el Señor, y no mentirá: si se demora, espéralo, porque vendrá y no tardará.'
      pt: 'Eis que o Senhor aparecerá, e não mentirá: se demorar, espera-o, porque virá e não tardará.'

montes-et-colles:
  from: do:horas/Tempora/Adv2-0:Ant Laudes
  checksum: uvvreqfr
  rows:
    montes-et:
      ends: aeternum
      en: 'The mountains and the hills shall sing praise before God, and all the trees of the woods shall clap their hands: for the Lord, the Ruler, shall come to reign for ever.'
      es: Los montes y los collados cantarán alabanzas delante de Dios, y todos los árboles de los bosques batirán palmas, porque vendrá el Señor, el Dominador, para reinar eternamente.
      pt: Os montes e as colinas cantarão louvores diante de Deus, e todas as árvores das florestas baterão palmas, porque virá o Senhor, o Dominador, para reinar eternamente.

ecce-dominus-noster:
  from: do:horas/Tempora/Adv2-0:Ant Laudes
  checksum: gzymzbpl
  rows:
    ecce-dominus:
      ends: suorum
      en: Behold, our Lord shall come with might, and shall enlighten the eyes of His servants.
      es: He aquí que nuestro Señor vendrá con poder e iluminará los ojos de sus siervos.
      pt: Eis que o nosso Senhor virá com poder e iluminará os olhos dos seus servos.

ioannes-autem-cum-audisset:
  from: do:horas/Tempora/Adv2-0:Ant 2
  checksum: whdeiwpq
  rows:
    ioannes-autem:
      en: 'Now John, when he had heard in prison of the works of Christ, sent two of his disciples and said to Him: Art Thou He that is to come, or look we for another?'
      es: 'Y Juan, habiendo oído hablar, en la prisión, de las obras de Cristo, envió a dos de sus discípulos a decirle: ¿Eres Tú el que ha de venir, o esperamos a otro?'
      pt: 'E João, tendo ouvido falar, na prisão, das obras de Cristo, enviou dois dos seus discípulos para lhe dizer: Sois Vós aquele que há de vir, ou esperamos outro?'

tu-es-qui-venturus:
  from: do:horas/Tempora/Adv2-0:Ant 3
  checksum: cbtavycc
  rows:
    tu-es:
      ends: evangelizantur
      en: 'Art Thou He that is to come, or look we for another? Tell John what you have seen: The blind return to the light, the dead rise again, the poor have the gospel preached to them.'
      es: '¿Eres Tú el que ha de venir, o esperamos a otro? Decid a Juan lo que habéis visto: Los ciegos vuelven a la luz, los muertos resucitan, los pobres son evangelizados.'
      pt: 'Sois Vós aquele que há de vir, ou esperamos outro? Dizei a João o que vistes: Os cegos voltam à luz, os mortos ressuscitam, os pobres são evangelizados.'

veniet-dominus-et-non-tardabit:
  from: do:horas/Tempora/Adv3-0:Ant Laudes
  checksum: jmuywovg
  rows:
    veniet-dominus:
      ends: gentes
      en: The Lord shall come, and shall not tarry, and He shall bring to light the hidden things of darkness, and shall manifest Himself to all nations.
      es: Vendrá el Señor, y no tardará, e iluminará lo escondido en las tinieblas, y se manifestará a todas las naciones.
      pt: O Senhor virá, e não tardará, e iluminará o que está escondido nas trevas, e se manifestará a todas as nações.

ierusalem-gaude-gaudio:
  from: do:horas/Tempora/Adv3-0:Ant Laudes
  checksum: hgwusciw
  rows:
    ierusalem-gaude:
      ends: salvator
      en: Rejoice, O Jerusalem, with great joy, for the Saviour shall come to thee.
      es: Jerusalén, alégrate con gran gozo, porque vendrá a ti el Salvador.
      pt: Jerusalém, alegra-te com grande júbilo, porque virá a ti o Salvador.

dabo-in-sion:
  from: do:horas/Tempora/Adv3-0:Ant Laudes
  checksum: jzhhzvkx
  rows:
    dabo-in:
      ends: meam
      en: I will give salvation in Sion, and My glory in Jerusalem.
      es: Pondré en Sion la salvación, y en Jerusalén mi gloria.
      pt: Porei em Sião a salvação, e em Jerusalém a minha glória.

montes-et-omnes:
  from: do:horas/Tempora/Adv3-0:Ant Laudes
  checksum: djajdjsp
  rows:
    montes-et:
      ends: tardare
      en: 'The mountains and all the hills shall be brought low, and the crooked shall become straight, and the rough ways plain: come, O Lord, and do not tarry.'
      es: 'Los montes y todos los collados serán rebajados, y lo torcido se hará recto, y lo áspero, caminos llanos: ven, Señor, y no tardes.'
      pt: 'Os montes e todas as colinas serão abaixados, e o que é tortuoso se tornará reto, e o que é áspero, caminhos planos: vinde, Senhor, e não tardeis.'

iuste-et-pie-vivamus:
  from: do:horas/Tempora/Adv3-0:Ant Laudes
  checksum: zeswwnka
  rows:
    iuste-et:
      en: Let us live justly and devoutly, looking for the blessed hope and the coming of the Lord.
      es: Vivamos con justicia y piedad, aguardando la bienaventurada esperanza y la venida del Señor.
      pt: Vivamos com justiça e piedade, aguardando a bem-aventurada esperança e a vinda do Senhor.

super-solium-david:
  from: do:horas/Tempora/Adv3-0:Ant 2
  checksum: rlccifak
  rows:
    super-solium:
      ends: aeternum
      en: He shall sit upon the throne of David, and over his kingdom, for ever.
      es: Sobre el trono de David y sobre su reino se sentará para siempre.
      pt: Sobre o trono de Davi e sobre o seu reino Ele se sentará para sempre.

beata-es-maria:
  from: do:horas/Tempora/Adv3-0:Ant 3
  checksum: btixczpu
  rows:
    beata-es:
      ends: a domino
      en: 'Blessed art thou, Mary, who hast believed the Lord: those things shall be accomplished in thee that were spoken to thee by the Lord.'
      es: 'Bienaventurada eres, María, que has creído al Señor: se cumplirán en ti las cosas que el Señor te ha dicho.'
      pt: 'Bem-aventurada sois, Maria, que acreditastes no Senhor: em vós se cumprirão as coisas que o Senhor vos disse.'

canite-tuba-in-sion:
  from: do:horas/Tempora/Adv4-0:Ant Laudes
  checksum: jjlerrws
  rows:
    canite-tuba:
      ends: nos
      en: 'Sound the trumpet in Sion, for the day of the Lord is near: behold, He shall come to save us.'
      es: 'Tocad la trompeta en Sion, porque está cerca el día del Señor: he aquí que vendrá a salvarnos.'
      pt: 'Tocai a trombeta em Sião, porque está próximo o dia do Senhor: eis que Ele virá para nos salvar.'

ecce-veniet-desideratus:
  from: do:horas/Tempora/Adv4-0:Ant Laudes
  checksum: dpyawmgq
  rows:
    ecce-veniet-desideratus:
      ends: domini
      en: Behold, the Desired of all nations shall come, and the house of the Lord shall be filled with glory.
      es: He aquí que vendrá el Deseado de todas las naciones, y se llenará de gloria la casa del Señor.
      pt: Eis que virá o Desejado de todas as nações, e a casa do Senhor se encherá de glória.

erunt-prava-in-directa:
  from: do:horas/Tempora/Adv4-0:Ant Laudes
  checksum: tffnjrxm
  rows:
    erunt-prava:
      ends: tardare
      en: 'The crooked shall become straight, and the rough ways plain: come, O Lord, and do not tarry.'
      es: 'Lo torcido se hará recto, y lo áspero, caminos llanos: ven, Señor, y no tardes.'
      pt: 'O que é tortuoso se tornará reto, e o que é áspero, caminhos planos: vinde, Senhor, e não tardeis.'

dominus-veniet-occurrite:
  from: do:horas/Tempora/Adv4-0:Ant Laudes
  checksum: xivelppw
  rows:
    dominus-veniet:
      ends: pacis
      en: 'The Lord shall come; go to meet Him, saying: Great is His dominion, and of His kingdom there shall be no end: God, the Mighty, the Ruler, the Prince of peace.'
      es: 'El Señor vendrá; salid a su encuentro, diciendo: Grande es su principado, y su reino no tendrá fin: Dios, Fuerte, Dominador, Príncipe de la paz.'
      pt: 'O Senhor virá; ide ao seu encontro, dizendo: Grande é o seu principado, e o seu reino não terá fim: Deus, Forte, Dominador, Príncipe da paz.'

omnipotens-sermo-tuus:
  from: do:horas/Tempora/Adv4-0:Ant Laudes
  checksum: bjnaobej
  rows:
    omnipotens-sermo:
      ends: veniet
      en: Thine almighty Word, O Lord, shall come from the royal throne.
      es: Tu Palabra omnipotente, Señor, vendrá desde el trono real.
      pt: A vossa Palavra onipotente, Senhor, virá do trono real.
