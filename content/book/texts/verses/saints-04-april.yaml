narraverunt-mihi-iniqui:
  from: do:missa/Sancti/04-14:Introitus
  checksum: ckduyliz
  rows:
    narraverunt-mihi:
      en: 'The wicked have told me idle tales, but they are not like Thy law: yet I spoke of Thy testimonies in the presence of kings, and was not put to shame.'
      es: Los inicuos me contaron fábulas, pero no son como tu ley; yo, en cambio, hablaba de tus testimonios en presencia de los reyes, y no me avergonzaba.
      pt: Os iníquos me contaram fábulas, mas não são como a vossa lei; eu, porém, falava dos vossos testemunhos na presença dos reis, e não me envergonhava.

sapientia-huius-mundi:
  from: do:missa/Sancti/04-14:Graduale
  checksum: uyotlhdg
  rows:
    sapientia-huius:
      en: 'The wisdom of this world is folly before God, for it is written: The Lord knoweth the thoughts of the wise, that they are vain.'
      es: 'La sabiduría de este mundo es necedad ante Dios, pues está escrito: El Señor sabe que los pensamientos de los sabios son vanos.'
      pt: 'A sabedoria deste mundo é loucura diante de Deus, pois está escrito: O Senhor sabe que os pensamentos dos sábios são vãos.'

perdam-sapientiam-sapientium:
  from: do:missa/Sancti/04-14:Graduale
  checksum: grvjuned
  rows:
    perdam-sapientiam:
      en: I will destroy the wisdom of the wise, and will reject the prudence of the prudent.
      es: Destruiré la sabiduría de los sabios, y desecharé la prudencia de los prudentes.
      pt: Destruirei a sabedoria dos sábios, e rejeitarei a prudência dos prudentes.

verumtamen-existimo-omnia:
  from: do:missa/Sancti/04-14:Graduale
  checksum: zxusfdau
  rows:
    verumtamen-existimo:
      ends: mei
      en: Yet indeed I reckon all things to be loss, for the sake of the surpassing knowledge of Jesus Christ, my Lord.
      es: Más aún, todo lo tengo por pérdida a causa del sublime conocimiento de Jesucristo, mi Señor.
      pt: Mais ainda, tudo considero perda por causa do sublime conhecimento de Jesus Cristo, meu Senhor.

non-iudicavi-me-scire:
  from: do:missa/Sancti/04-14:Tractus
  checksum: rvqohljq
  rows:
    non-iudicavi:
      en: I did not judge that I knew anything among you, except Jesus Christ, and Him crucified.
      es: No juzgué saber cosa alguna entre vosotros, sino a Jesucristo, y este crucificado.
      pt: Não julguei saber coisa alguma entre vós, senão Jesus Cristo, e este crucificado.

loquimur-dei-sapientiam:
  from: do:missa/Sancti/04-14:Tractus
  checksum: jipvffhv
  rows:
    loquimur-dei:
      ends: nostram
      en: We speak God’s wisdom in a mystery, the wisdom that is hidden, which God foreordained before the ages for our glory.
      es: Hablamos de la sabiduría de Dios en el misterio, la que está escondida, la que Dios predestinó antes de los siglos para nuestra gloria.
      pt: Falamos da sabedoria de Deus no mistério, aquela que está escondida, que Deus predestinou antes dos séculos para a nossa glória.

quam-nemo-principum:
  from: do:missa/Sancti/04-14:Tractus
  checksum: iwwkjber
  rows:
    quam-nemo:
      en: None of the princes of this world knew it. For had they known it, they would never have crucified the Lord of glory.
      es: Ninguno de los príncipes de este mundo la conoció. Pues si la hubieran conocido, nunca habrían crucificado al Señor de la gloria.
      pt: Nenhum dos príncipes deste mundo a conheceu. Pois, se a tivessem conhecido, nunca teriam crucificado o Senhor da glória.

non-enim-iudicavi:
  from: do:missa/Sancti/04-14:Offertorium
  checksum: icvjvjhg
  rows:
    non-enim:
      en: For I did not judge that I knew anything among you, except Jesus Christ, and Him crucified.
      es: Pues no juzgué saber cosa alguna entre vosotros, sino a Jesucristo, y este crucificado.
      pt: Pois não julguei saber coisa alguma entre vós, senão Jesus Cristo, e este crucificado.

reposita-est-mihi:
  from: do:missa/Sancti/04-14:Communio
  checksum: oqgvhomp
  rows:
    reposita-est:
      en: A crown of justice is laid up for me, which the Lord, the just judge, will award me on that day.
      es: Me está reservada la corona de justicia, que me dará en aquel día el Señor, justo juez.
      pt: Está reservada para mim a coroa da justiça, que o Senhor, justo juiz, me dará naquele dia.

christo-confixus-sum-cruci-vivo:
  from: do:missa/Sancti/04-28:Introitus
  checksum: yrdqvdcz
  rows:
    christo-confixus:
      ends: pro me
      en: 'With Christ I am fastened to the Cross: and I live, now not I, but Christ liveth in me: I live in the faith of the Son of God, who loved me, and gave Himself up for me.'
      es: Con Cristo estoy clavado en la Cruz; y vivo, mas ya no yo, sino que Cristo vive en mí; vivo en la fe del Hijo de Dios, que me amó y se entregó a sí mismo por mí.
      pt: 'Com Cristo estou pregado na Cruz; e vivo, mas já não eu: é Cristo que vive em mim; vivo na fé do Filho de Deus, que me amou e se entregou a si mesmo por mim.'

pro-omnibus-mortuus:
  from: do:missa/Sancti/04-28:Graduale
  checksum: zuqrspre
  rows:
    pro-omnibus:
      ends: resurrexit
      en: Christ died for all, that those also who live may live no longer for themselves, but for Him who died for them, and rose again.
      es: Cristo murió por todos, para que también los que viven ya no vivan para sí, sino para Aquel que por ellos murió y resucitó.
      pt: Cristo morreu por todos, para que também os que vivem já não vivam para si, mas para Aquele que por eles morreu e ressuscitou.

si-filii-et-heredes:
  from: do:missa/Sancti/04-28:Graduale
  checksum: esewuyal
  rows:
    si-filii:
      ends: conglorificemur
      en: 'If we are sons, we are heirs also: heirs indeed of God, and fellow heirs with Christ: provided that we suffer with Him, so that we may also be glorified with Him.'
      es: 'Si somos hijos, también herederos: herederos de Dios y coherederos de Cristo, con tal de que padezcamos con Él, para ser también con Él glorificados.'
      pt: 'Se somos filhos, também herdeiros: herdeiros de Deus e coerdeiros de Cristo, contanto que soframos com Ele, para sermos também com Ele glorificados.'

christo-igitur-passo:
  from: do:missa/Sancti/04-28:Tractus
  checksum: bqxsluso
  rows:
    christo-igitur:
      en: 'Since, then, Christ hath suffered in the flesh, arm yourselves also with the same thought: for he who hath suffered in the flesh hath ceased from sins.'
      es: Habiendo, pues, Cristo padecido en la carne, armaos también vosotros del mismo pensamiento; porque el que ha padecido en la carne ha dejado los pecados.
      pt: Tendo, pois, Cristo padecido na carne, armai-vos também vós do mesmo pensamento; porque quem padeceu na carne deixou os pecados.

semper-mortificationem-iesu:
  from: do:missa/Sancti/04-28:Tractus
  checksum: xjgotgai
  rows:
    semper-mortificationem:
      en: Always carrying about in our body the dying of Jesus, that the life of Jesus also may be made manifest in our bodies.
      es: Llevamos siempre y por todas partes en nuestro cuerpo la mortificación de Jesús, para que también la vida de Jesús se manifieste en nuestros cuerpos.
      pt: Trazemos sempre e por toda parte no nosso corpo a mortificação de Jesus, para que também a vida de Jesus se manifeste nos nossos corpos.

aspicientes-in-auctorem:
  from: do:missa/Sancti/04-28:Tractus
  checksum: vugwhtff
  rows:
    aspicientes-in:
      en: Looking to Jesus, the author and perfecter of faith, who, with joy set before Him, endured the Cross, despising the shame, and sitteth at the right hand of the throne of God.
      es: Con la mirada puesta en Jesús, autor y consumador de la fe, que, ante el gozo que se le proponía, soportó la Cruz, despreciando la ignominia, y está sentado a la derecha del trono de Dios.
      pt: Com os olhos postos em Jesus, autor e consumador da fé, que, diante da alegria que lhe era proposta, suportou a Cruz, desprezando a ignomínia, e está sentado à direita do trono de Deus.

ambulate-in-dilectione:
  from: do:missa/Sancti/04-28:Offertorium
  checksum: smbdgvgj
  rows:
    ambulate-in:
      ends: suavitatis
      en: Walk in love, as Christ also loved us, and gave Himself up for us, an offering and a victim to God, as a sweet fragrance.
      es: Caminad en el amor, como también Cristo nos amó y se entregó a sí mismo por nosotros como ofrenda y víctima a Dios, cual suave fragancia.
      pt: Caminhai no amor, como também Cristo nos amou e se entregou a si mesmo por nós como oferenda e vítima a Deus, qual suave perfume.

communicantes-christi-passionibus:
  from: do:missa/Sancti/04-28:Communio
  checksum: junpbikl
  rows:
    communicantes-christi:
      ends: exsultantes
      en: Rejoice as you share in the sufferings of Christ, that at the revealing of His glory you may rejoice and exult.
      es: Alegraos al participar de los padecimientos de Cristo, para que en la revelación de su gloria os alegréis con regocijo.
      pt: Alegrai-vos ao participar dos sofrimentos de Cristo, para que na revelação da sua glória vos alegreis exultantes.

christus-passus-est:
  from: do:missa/Sancti/04-28:Graduale1
  checksum: emtakvdk
  rows:
    christus-passus:
      ends: eius
      en: Christ suffered for us, leaving you an example, that you may follow in His footsteps.
      es: Cristo padeció por nosotros, dejándoos ejemplo para que sigáis sus huellas.
      pt: Cristo padeceu por nós, deixando-vos o exemplo para que sigais os seus passos.
