dominus-deus-auxiliator:
  from: do:horas/Tempora/Quad6-0:Ant Laudes
  checksum: dtjbnpww
  rows:
    dominus-deus:
      en: The Lord God is my helper, and therefore I am not confounded.
      es: El Señor Dios es mi auxiliador, y por eso no he quedado confundido.
      pt: O Senhor Deus é o meu auxiliador, e por isso não fui confundido.

circumdantes-circumdederunt-me-et-in:
  from: do:horas/Tempora/Quad6-0:Ant Laudes
  checksum: pegxpzsr
  rows:
    circumdantes-circumdederunt:
      en: Surrounding me, they compassed me about, and in the name of the Lord I will be revenged on them.
      es: Me cercaron por todas partes, y en el nombre del Señor me vengaré de ellos.
      pt: Cercaram-me por todos os lados, e em nome do Senhor me vingarei deles.

iudica-causam-meam:
  from: do:horas/Tempora/Quad6-0:Ant Laudes
  checksum: fezeulnk
  rows:
    iudica-causam:
      en: Judge my cause; defend me, for Thou art mighty, O Lord.
      es: Juzga mi causa; defiéndeme, porque eres poderoso, Señor.
      pt: Julgai a minha causa; defendei-me, porque sois poderoso, Senhor.

cum-angelis-et-pueris:
  from: do:horas/Tempora/Quad6-0:Ant Laudes
  checksum: hxfbzwwf
  rows:
    cum-angelis:
      en: 'With the Angels and the children may we be found faithful, crying to the Conqueror of death: Hosanna in the highest.'
      es: 'Con los ángeles y los niños seamos hallados fieles, clamando al Triunfador de la muerte: Hosanna en las alturas.'
      pt: 'Com os anjos e as crianças sejamos achados fiéis, clamando ao Triunfador da morte: Hosana nas alturas.'

confundantur-qui-me-persequuntur:
  from: do:horas/Tempora/Quad6-0:Ant Laudes
  checksum: tdtdrpfu
  rows:
    confundantur-qui:
      en: Let them be confounded that persecute me, and let not me be confounded, O Lord my God.
      es: Queden confundidos los que me persiguen, y no quede confundido yo, Señor, Dios mío.
      pt: Sejam confundidos os que me perseguem, e não seja eu confundido, Senhor, meu Deus.

turba-multa-quae:
  from: do:horas/Tempora/Quad6-0:Ant 2
  checksum: jtqvalcy
  rows:
    turba-multa:
      en: 'A great multitude that had come together for the festival day cried out to the Lord: Blessed is He that cometh in the name of the Lord: Hosanna in the highest.'
      es: 'Una gran multitud, que se había reunido para el día de la fiesta, clamaba al Señor: Bendito el que viene en el nombre del Señor: Hosanna en las alturas.'
      pt: 'Uma grande multidão, que se havia reunido para o dia da festa, clamava ao Senhor: Bendito o que vem em nome do Senhor: Hosana nas alturas.'

scriptum-est-enim:
  from: do:horas/Tempora/Quad6-0:Ant 3
  checksum: posanicx
  rows:
    scriptum-est:
      en: 'For it is written: I will strike the shepherd, and the sheep of the flock shall be dispersed; but after I shall be risen again, I will go before you into Galilee: there you shall see Me, saith the Lord.'
      es: 'Pues está escrito: Heriré al pastor, y se dispersarán las ovejas del rebaño; pero después que haya resucitado, iré delante de vosotros a Galilea: allí me veréis, dice el Señor.'
      pt: 'Pois está escrito: Ferirei o pastor, e as ovelhas do rebanho se dispersarão; mas, depois que eu ressuscitar, irei adiante de vós para a Galileia: ali me vereis, diz o Senhor.'

vide-domine-afflictionem:
  from: do:horas/Tempora/Quad5-0:Ant Laudes
  checksum: ipptvsog
  rows:
    vide-domine:
      en: Behold, O Lord, my affliction, for mine enemy is lifted up.
      es: Mira, Señor, mi aflicción, porque se ha alzado mi enemigo.
      pt: Vede, Senhor, a minha aflição, porque se ergueu o meu inimigo.

in-tribulatione-invocavi:
  from: do:horas/Tempora/Quad5-0:Ant Laudes
  checksum: vmzlsgtr
  rows:
    in-tribulatione:
      en: In my trouble I called upon the Lord, and He heard me and set me at large.
      es: En la tribulación invoqué al Señor, y Él me escuchó y me puso en lugar espacioso.
      pt: Na tribulação invoquei o Senhor, e Ele me ouviu e me pôs em lugar espaçoso.

iudicasti-domine-causam:
  from: do:horas/Tempora/Quad5-0:Ant Laudes
  checksum: wjwbhrqr
  rows:
    iudicasti-domine:
      en: Thou hast judged, O Lord, the cause of my soul, O defender of my life, O Lord my God.
      es: Has juzgado, Señor, la causa de mi alma, oh defensor de mi vida, Señor, Dios mío.
      pt: Julgastes, Senhor, a causa da minha alma, ó defensor da minha vida, Senhor, meu Deus.

popule-meus-quid:
  from: do:horas/Tempora/Quad5-0:Ant Laudes
  checksum: vhnuwzge
  rows:
    popule-meus:
      en: O My people, what have I done to thee, or in what have I been grievous to thee? Answer Me.
      es: Pueblo mío, ¿qué te he hecho, o en qué te he sido molesto? Respóndeme.
      pt: Povo meu, que te fiz, ou em que te fui pesado? Responde-me.

numquid-redditur-pro-bono:
  from: do:horas/Tempora/Quad5-0:Ant Laudes
  checksum: soudrxxg
  rows:
    numquid-redditur:
      en: Is evil rendered for good, that they have dug a pit for my soul?
      es: ¿Acaso se devuelve mal por bien? Pues han cavado una fosa para mi alma.
      pt: Acaso se paga o bem com o mal? Pois cavaram uma cova para a minha alma.

dicebat-iesus-turbis:
  from: do:horas/Tempora/Quad5-0:Ant 2
  checksum: caqvacfm
  rows:
    dicebat-iesus:
      en: 'Jesus said to the multitudes of the Jews and to the chief priests: He that is of God heareth the words of God; therefore you hear them not, because you are not of God.'
      es: 'Decía Jesús a las multitudes de los judíos y a los príncipes de los sacerdotes: El que es de Dios oye las palabras de Dios; por eso vosotros no las oís, porque no sois de Dios.'
      pt: 'Dizia Jesus às multidões dos judeus e aos príncipes dos sacerdotes: Quem é de Deus ouve as palavras de Deus; por isso vós não as ouvis, porque não sois de Deus.'

abraham-pater-vester:
  from: do:horas/Tempora/Quad5-0:Ant 3
  checksum: mjgshspc
  rows:
    abraham-pater:
      en: 'Abraham your father rejoiced that he might see My day: he saw it, and was glad.'
      es: 'Abrahán, vuestro padre, se regocijó por ver mi día: lo vio, y se alegró.'
      pt: 'Abraão, vosso pai, exultou por ver o meu dia: ele o viu, e se alegrou.'
