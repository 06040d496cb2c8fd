repleti-domine-benedictione-archangelorum:
  from: mm:Angels:Postcommunio
  checksum: sslbmgok
  conclusion: per-dominum
  rows:
    repleti-domine:
      en: Filled with heavenly blessing, O Lord, we humbly implore
      es: Colmados, Señor, de la bendición celestial, imploramos humildemente
      pt: Repletos, Senhor, da bênção celeste, imploramos humildemente
    ut-quod:
      en: that, by the help of the holy Angels and Archangels, we may feel the benefit of what we celebrate with our frail service.
      es: que, con el auxilio de los santos ángeles y arcángeles, sintamos que nos aprovecha lo que celebramos con nuestro frágil servicio.
      pt: que, com o auxílio dos santos anjos e arcanjos, sintamos o proveito daquilo que celebramos com o nosso frágil serviço.

deus-qui-ineffabili-sponsum:
  from: do:missa/Tempora/Pasc2-3:Oratio
  checksum: aovnfmue
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: O God, who in Thine ineffable providence didst vouchsafe to choose blessed Joseph as the spouse of Thy most holy Mother, grant, we beseech Thee,
      es: 'Oh Dios, que con inefable providencia te dignaste elegir al bienaventurado José por esposo de tu santísima Madre: concede, te rogamos,'
      pt: 'Ó Deus, que com inefável providência Vos dignastes escolher o bem-aventurado José para esposo da vossa santíssima Mãe: concedei, nós Vos pedimos,'
    ut-quem:
      en: 'that we may be worthy to have as our intercessor in heaven him whom we venerate as our protector on earth:'
      es: 'que merezcamos tener por intercesor en el cielo a quien veneramos como protector en la tierra:'
      pt: 'que mereçamos ter por intercessor no céu aquele que veneramos como protetor na terra:'

sanctissimae-genetricis-tuae-suffulti:
  from: do:missa/Tempora/Pasc2-3:Secreta
  checksum: zkbocavh
  conclusion: qui-vivis
  rows:
    sanctissimae-genetricis:
      en: Upheld by the patronage of the spouse of Thy most holy Mother, we ask of Thy clemency, O Lord,
      es: Sostenidos por el patrocinio del esposo de tu santísima Madre, rogamos, Señor, a tu clemencia
      pt: Amparados pelo patrocínio do esposo da vossa santíssima Mãe, rogamos, Senhor, à vossa clemência
    ut-corda:
      en: 'that Thou wouldst make our hearts despise all earthly things, and love Thee, the true God, with perfect charity:'
      es: 'que hagas que nuestros corazones desprecien todo lo terreno y te amen a Ti, Dios verdadero, con perfecta caridad:'
      pt: 'que leveis os nossos corações a desprezar todas as coisas terrenas e a amar-Vos, Deus verdadeiro, com perfeita caridade:'

divini-muneris-fonte:
  from: do:missa/Tempora/Pasc2-3:Postcommunio
  checksum: xasdpukd
  conclusion: per-dominum
  rows:
    divini-muneris:
      en: Refreshed at the fountain of the divine gift, we beseech Thee, O Lord our God,
      es: Reconfortados en la fuente del don divino, te rogamos, Señor, Dios nuestro,
      pt: Revigorados na fonte do dom divino, nós Vos pedimos, Senhor, nosso Deus,
    ut-sicut:
      en: that, as Thou makest us rejoice in the protection of blessed Joseph,
      es: que, así como nos haces gozar de la protección del bienaventurado José,
      pt: que, assim como nos alegrais com a proteção do bem-aventurado José,
    ita-eius:
      en: so by his merits and intercession Thou wouldst make us partakers of heavenly glory.
      es: así también, por sus méritos e intercesión, nos hagas partícipes de la gloria celestial.
      pt: assim também, pelos seus méritos e intercessão, nos façais participantes da glória celeste.

deus-cuius-dextera:
  from: tf:missal/votivas/pedropaulo:1
  checksum: zoezjstj
  conclusion: qui-vivis
  rows:
    deus-cuius:
      en: O God, whose right hand raised up blessed Peter as he walked upon the waves, lest he should sink,
      es: Oh Dios, cuya diestra levantó al bienaventurado Pedro, cuando caminaba sobre las olas, para que no se hundiera,
      pt: Ó Deus, cuja destra ergueu o bem-aventurado Pedro, quando caminhava sobre as ondas, para que não afundasse,
    et-coapostolum:
      en: 'and delivered his fellow Apostle Paul, shipwrecked for the third time, from the depth of the sea:'
      es: 'y libró de lo profundo del mar a Pablo, su compañero en el apostolado, cuando naufragaba por tercera vez:'
      pt: 'e das profundezas do mar livrou Paulo, seu companheiro no apostolado, quando naufragava pela terceira vez:'
    exaudi-nos:
      en: graciously hear us, and grant
      es: escúchanos propicio, y concede
      pt: ouvi-nos propício, e concedei
    ut-amborum:
      ends: consequamur
      en: 'that by the merits of both we may attain the glory of eternity:'
      es: 'que, por los méritos de ambos, alcancemos la gloria de la eternidad:'
      pt: 'que, pelos méritos de ambos, alcancemos a glória da eternidade:'

offerimus-tibi-domine-petri:
  from: tf:missal/votivas/pedropaulo:6
  checksum: ltgsyser
  conclusion: per-dominum
  rows:
    offerimus-tibi:
      en: We offer Thee, O Lord, our prayers and gifts;
      es: Te ofrecemos, Señor, nuestras súplicas y dones;
      pt: Nós Vos oferecemos, Senhor, as nossas súplicas e dons;
    quae-ut:
      ends: adiuvemur
      en: and, that they may be worthy of Thy sight, may we be helped by the prayers of Thine Apostles Peter and Paul.
      es: y, para que sean dignos de tu presencia, que nos ayuden los ruegos de tus apóstoles Pedro y Pablo.
      pt: e, para que sejam dignos da vossa presença, ajudem-nos as preces dos vossos apóstolos Pedro e Paulo.

protege-domine-populum:
  from: tf:missal/votivas/pedropaulo:8
  checksum: kfoflvzl
  conclusion: per-dominum
  rows:
    protege-domine:
      en: Protect Thy people, O Lord,
      es: Protege, Señor, a tu pueblo,
      pt: Protegei, Senhor, o vosso povo,
    et-apostolorum:
      ends: conserva
      en: and, as they trust in the patronage of Thine Apostles Peter and Paul, preserve them by Thy perpetual defence.
      es: y, pues confía en el patrocinio de tus apóstoles Pedro y Pablo, consérvalo con tu perpetua defensa.
      pt: e, já que ele confia no patrocínio dos vossos apóstolos Pedro e Paulo, conservai-o com a vossa perpétua defesa.

deus-qui-nos-per-beatos-celebrando:
  from: mm:Apostles:Oratio
  checksum: vpejszkb
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who through Thy blessed Apostles hast granted us to come to the knowledge of Thy name:'
      es: 'Oh Dios, que por tus bienaventurados apóstoles nos otorgaste llegar al conocimiento de tu nombre:'
      pt: 'Ó Deus, que pelos vossos bem-aventurados apóstolos nos concedestes chegar ao conhecimento do vosso nome:'
    da-nobis:
      en: grant us both to celebrate their everlasting glory by our progress, and to make progress by celebrating it.
      es: concédenos celebrar su gloria eterna progresando, y progresar celebrándola.
      pt: dai-nos celebrar a sua glória eterna progredindo, e progredir celebrando-a.

gloriam-domine-sanctorum-dignius:
  from: mm:Apostles:Secreta
  checksum: ctrpbcyb
  conclusion: per-dominum
  rows:
    gloriam-domine:
      en: As we venerate the everlasting glory of Thy holy Apostles, we beseech Thee, O Lord,
      es: Al venerar la gloria perpetua de tus santos apóstoles, te rogamos, Señor,
      pt: Venerando a glória perpétua dos vossos santos apóstolos, nós Vos pedimos, Senhor,
    ut-eam:
      en: that, cleansed by the sacred mysteries, we may celebrate it more worthily.
      es: que, purificados por los sagrados misterios, la celebremos más dignamente.
      pt: que, purificados pelos sagrados mistérios, a celebremos mais dignamente.

perceptis-domine-sacramentis:
  from: mm:Apostles:Postcommunio
  checksum: pclhkosc
  conclusion: per-dominum
  rows:
    perceptis-domine:
      en: Having received the sacraments, O Lord, we humbly entreat
      es: Recibidos, Señor, los sacramentos, te suplicamos humildemente
      pt: Recebidos, Senhor, os sacramentos, humildemente Vos suplicamos
    ut-intercedentibus:
      en: that, through the intercession of Thy blessed Apostles, what we perform in honour of their venerable passion may avail for our healing.
      es: que, por intercesión de tus bienaventurados apóstoles, lo que realizamos en honor de su venerable martirio nos sirva de remedio.
      pt: que, pela intercessão dos vossos bem-aventurados apóstolos, aquilo que realizamos em honra do seu venerável martírio nos sirva de remédio.

deus-qui-corda:
  from: mm:HolySpirit:Oratio
  checksum: jpdcmurw
  conclusion: per-dominum-eiusdem
  rows:
    deus-qui:
      en: O God, who didst teach the hearts of the faithful by the illumination of the Holy Ghost,
      es: 'Oh Dios, que instruiste los corazones de los fieles con la iluminación del Espíritu Santo:'
      pt: 'Ó Deus, que ensinastes os corações dos fiéis com a iluminação do Espírito Santo:'
    da-nobis:
      en: grant us in the same Spirit to savour what is right,
      es: danos gustar lo que es recto en el mismo Espíritu
      pt: dai-nos saborear o que é reto no mesmo Espírito
    et-de:
      en: and ever to rejoice in His consolation.
      es: y gozar siempre de su consuelo.
      pt: e alegrar-nos sempre com a sua consolação.

deus-qui-ad-maiestatis:
  from: tf:missal/votivas/jesuseternosacerdote:2
  checksum: fvsthhkv
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who for the glory of Thy majesty and the salvation of mankind didst appoint Thine Only-begotten to be the supreme and eternal Priest, grant
      es: 'Oh Dios, que para gloria de tu majestad y salvación del género humano constituiste a tu Unigénito sumo y eterno Sacerdote: concede'
      pt: 'Ó Deus, que para glória da vossa majestade e salvação do gênero humano constituístes o vosso Unigênito sumo e eterno Sacerdote: concedei'
    ut-quos:
      ends: inveniantur
      en: that those whom He hath chosen as ministers and stewards of His mysteries may be found faithful in fulfilling the ministry that they have received.
      es: que aquellos a quienes Él eligió como ministros y dispensadores de sus misterios sean hallados fieles en el cumplimiento del ministerio recibido.
      pt: que aqueles que Ele escolheu como ministros e dispensadores dos seus mistérios sejam achados fiéis no cumprimento do ministério recebido.

haec-munera-domine:
  from: tf:missal/votivas/jesuseternosacerdote:9
  checksum: yyjqohjw
  conclusion: qui-tecum
  rows:
    haec-munera:
      en: May Jesus Christ our Mediator make these gifts acceptable to Thee, O Lord,
      es: Que Jesucristo, nuestro mediador, te haga aceptables, Señor, estos dones,
      pt: Que Jesus Cristo, nosso mediador, Vos torne aceitos, Senhor, estes dons,
    et-nos:
      ends: exhibeat
      en: 'and present us, together with Himself, as victims pleasing to Thee:'
      es: 'y nos presente, juntamente con Él, como hostias gratas a Ti:'
      pt: 'e nos apresente, juntamente com Ele, como hóstias agradáveis a Vós:'

vivificet-nos-quaesumus-coniuncti:
  from: tf:missal/votivas/jesuseternosacerdote:11
  checksum: ntkcfyec
  conclusion: per-dominum
  rows:
    vivificet-nos:
      en: May the divine Victim that we have offered and received give us life, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que nos vivifique la divina hostia que hemos ofrecido y recibido,
      pt: Nós Vos pedimos, Senhor, que nos vivifique a divina hóstia que oferecemos e recebemos,
    ut-perpetua:
      ends: afferamus
      en: that, joined to Thee in perpetual charity, we may bring forth fruit that shall ever remain.
      es: para que, unidos a Ti en perpetua caridad, demos un fruto que permanezca siempre.
      pt: para que, unidos a Vós em perpétua caridade, produzamos um fruto que permaneça sempre.

deus-qui-unigeniti:
  from: tf:missal/votivas/santacruz:1
  checksum: kasotwge
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who didst will to sanctify the standard of the life-giving Cross with the precious Blood of Thine only-begotten Son, grant, we beseech Thee,
      es: 'Oh Dios, que quisiste santificar el estandarte de la cruz vivificante con la preciosa Sangre de tu Hijo unigénito: concede, te rogamos,'
      pt: 'Ó Deus, que quisestes santificar o estandarte da cruz vivificante com o precioso Sangue do vosso Filho unigênito: concedei, nós Vos pedimos,'
    eos-qui:
      ends: gaudere
      en: that those who rejoice in the honour of the same holy Cross may everywhere rejoice also in Thy protection.
      es: que quienes se gozan en el honor de la misma santa cruz gocen también en todas partes de tu protección.
      pt: que os que se alegram com a honra da mesma santa cruz se alegrem também em toda parte com a vossa proteção.

haec-oblatio-domine:
  from: tf:missal/votivas/santacruz:7
  checksum: lvfsaoor
  conclusion: per-eundem
  rows:
    haec-oblatio:
      en: May we be cleansed from all offences, we beseech Thee, O Lord, by this oblation,
      es: Te rogamos, Señor, que nos purifique de todas las ofensas esta oblación,
      pt: Nós Vos pedimos, Senhor, que nos purifique de todas as ofensas esta oblação,
    quae-in:
      ends: offensam
      en: which on the altar of the Cross took away the offence even of the whole world.
      es: que en el ara de la cruz quitó incluso la ofensa del mundo entero.
      pt: que no altar da cruz tirou até a ofensa do mundo inteiro.

domine-iesu-christe-descendisti:
  from: do:horas/Commune/Votiva/V6:Oratio
  checksum: xrajwwii
  conclusion: qui-cum-eodem
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, who didst come down from heaven to earth, from the bosom of the Father,
      es: Señor Jesucristo, que del seno del Padre bajaste de los cielos a la tierra,
      pt: Senhor Jesus Cristo, que do seio do Pai descestes dos céus à terra,
    et-sanguinem:
      en: 'and didst shed Thy precious Blood for the remission of our sins: we humbly entreat Thee'
      es: 'y derramaste tu preciosa Sangre para remisión de nuestros pecados: te suplicamos humildemente'
      pt: 'e derramastes o vosso precioso Sangue para remissão dos nossos pecados: humildemente Vos suplicamos'
    ut-in:
      en: 'that on the day of judgement we may be worthy to hear, at Thy right hand, “Come, ye blessed”:'
      es: 'que en el día del juicio merezcamos oír a tu diestra «Venid, benditos»:'
      pt: 'que no dia do juízo mereçamos ouvir à vossa direita “Vinde, benditos”:'

oblatum-tibi-domine-vivificet:
  from: do:horas/Commune/Votiva/V6:Secreta
  checksum: zcjgcgvo
  conclusion: qui-tecum
  rows:
    oblatum-tibi:
      en: 'May the sacrifice offered to Thee, O Lord, through the pleading of the Passion of Thine only-begotten Son, ever give us life and defend us:'
      es: 'Que el sacrificio a Ti ofrecido, Señor, por mediación de la pasión de tu Hijo unigénito, nos vivifique y nos defienda siempre:'
      pt: 'Que o sacrifício a Vós oferecido, Senhor, pela mediação da paixão do vosso Filho unigênito, nos vivifique e nos defenda sempre:'

domine-iesu-christe-ascendisti:
  from: do:horas/Commune/Votiva/V6:Postcommunio
  checksum: hdlgpzot
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, Son of the living God, who at the sixth hour didst mount the gibbet of the Cross for the redemption of the world,
      es: Señor Jesucristo, Hijo de Dios vivo, que a la hora sexta subiste al patíbulo de la cruz por la redención del mundo,
      pt: Senhor Jesus Cristo, Filho do Deus vivo, que à hora sexta subistes ao patíbulo da cruz pela redenção do mundo,
    et-sanguinem:
      en: 'and didst shed Thy precious Blood for the remission of our sins: we humbly entreat Thee'
      es: 'y derramaste tu preciosa Sangre para remisión de nuestros pecados: te suplicamos humildemente'
      pt: 'e derramastes o vosso precioso Sangue para remissão dos nossos pecados: humildemente Vos suplicamos'
    ut-post:
      en: 'to grant that after our death we may enter with joy the gates of paradise:'
      es: 'que, después de nuestra muerte, nos concedas entrar con gozo por las puertas del paraíso:'
      pt: 'que, depois da nossa morte, nos concedais entrar com alegria pelas portas do paraíso:'

deus-cui-omne:
  from: tf:missal/votivas/gracaespiritosanto:1
  checksum: ymhqalju
  conclusion: per-dominum-eiusdem
  rows:
    deus-cui:
      en: 'O God, to whom every heart lieth open and every will speaketh, and from whom no secret is hidden:'
      es: 'Oh Dios, para quien todo corazón está abierto, a quien habla toda voluntad y a quien ningún secreto se oculta:'
      pt: 'Ó Deus, para quem todo coração está aberto, a quem fala toda vontade e a quem nenhum segredo se oculta:'
    purifica-per:
      en: purify the thoughts of our heart by the inpouring of the Holy Ghost,
      es: purifica por la infusión del Espíritu Santo los pensamientos de nuestro corazón,
      pt: purificai pela infusão do Espírito Santo os pensamentos do nosso coração,
    ut-te:
      ends: mereamur
      en: that we may deserve to love Thee perfectly and to praise Thee worthily.
      es: para que merezcamos amarte perfectamente y alabarte dignamente.
      pt: para que mereçamos amar-Vos perfeitamente e louvar-Vos dignamente.

haec-oblatio-quaesumus:
  from: tf:missal/votivas/gracaespiritosanto:2
  checksum: kvcmtljm
  conclusion: per-dominum-eiusdem
  rows:
    haec-oblatio:
      en: May this oblation, we beseech Thee, O Lord, cleanse our heart of its stains,
      es: Te rogamos, Señor, que esta oblación limpie de sus manchas nuestro corazón,
      pt: Nós Vos pedimos, Senhor, que esta oblação limpe as manchas do nosso coração,
    ut-sancti:
      ends: habitatio
      en: that it may become a worthy dwelling of the Holy Ghost.
      es: para que llegue a ser digna morada del Espíritu Santo.
      pt: para que ele se torne digna morada do Espírito Santo.

concede-quaesumus-omnipotens:
  from: tf:missal/votivas/gracaespiritosanto:3
  checksum: mxnihslg
  conclusion: per-dominum-eiusdem
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God, that by our earnest prayers we may be worthy of the Holy Ghost,
      es: Concede, te rogamos, Dios todopoderoso, que con asiduas súplicas nos hagamos dignos del Espíritu Santo,
      pt: Concedei, nós Vos pedimos, Deus onipotente, que com assíduas súplicas nos tornemos dignos do Espírito Santo,
    quatenus-eius:
      ends: mereamur
      en: so that by His grace we may both be delivered from all temptations and deserve to receive the pardon of our sins.
      es: de modo que, por su gracia, seamos librados de todas las tentaciones y merezcamos recibir el perdón de nuestros pecados.
      pt: de modo que, pela sua graça, sejamos libertados de todas as tentações e mereçamos receber o perdão dos nossos pecados.

deus-cuius-misericordiae-piissimae:
  from: tf:missal/votivas/accaogracas:1
  checksum: syerucot
  conclusion: per-dominum
  rows:
    deus-cuius:
      en: 'O God, whose mercies are without number, and the treasure of whose goodness is infinite:'
      es: 'Oh Dios, cuyas misericordias no tienen número y cuya bondad es un tesoro infinito:'
      pt: 'Ó Deus, cujas misericórdias não têm número e cuja bondade é um tesouro infinito:'
    piissimae-maiestati:
      en: we give thanks to Thy most loving majesty for the gifts bestowed, ever entreating Thy clemency
      es: damos gracias a tu piadosísima majestad por los dones concedidos, suplicando siempre a tu clemencia
      pt: damos graças à vossa benigníssima majestade pelos dons concedidos, suplicando sempre à vossa clemência
    ut-qui:
      ends: disponas
      en: that Thou, who grantest their requests to those who ask, wouldst not forsake them, but prepare them for the rewards to come.
      es: que Tú, que concedes lo pedido a quienes te ruegan, no los abandones, sino que los dispongas para los premios futuros.
      pt: que Vós, que concedeis aos que pedem o que solicitam, não os abandoneis, mas os disponhais para os prêmios futuros.

odorem-domine-sacrificii:
  from: tf:missal/votivas/accaogracas:2
  checksum: grtdgddw
  conclusion: per-dominum
  rows:
    odorem-domine:
      en: Receive, O Lord, the fragrance of this sacrifice with our thanksgivings, and grant
      es: Recibe, Señor, el aroma de este sacrificio con nuestras acciones de gracias, y concede
      pt: Recebei, Senhor, o perfume deste sacrifício com as nossas ações de graças, e concedei
    ut-quos:
      en: that those whom Thou hast vouchsafed to hear and to keep unharmed may be guarded by Thee from all adversity hereafter,
      es: que aquellos a quienes te has dignado escuchar y conservar incólumes sean en adelante guardados por Ti de toda adversidad,
      pt: que aqueles que Vos dignastes ouvir e conservar ilesos sejam de agora em diante guardados por Vós de toda adversidade,
    et-in:
      ends: concrescant
      en: and may grow in Thy service and love.
      es: y crezcan en tu servicio y en tu amor.
      pt: e cresçam no vosso serviço e no vosso amor.

deus-qui-neminem:
  from: tf:missal/votivas/accaogracas:3
  checksum: tgkuaccl
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who sufferest none that hopeth in Thee to be afflicted beyond measure, but givest a loving ear to prayers:'
      es: 'Oh Dios, que no permites que nadie que espera en Ti sea afligido en exceso, sino que prestas piadoso oído a las preces:'
      pt: 'Ó Deus, que não permitis que ninguém que espera em Vós seja afligido em excesso, mas prestais ouvido bondoso às preces:'
    pro-postulationibus:
      en: we give thanks that our requests and desires have been received, most devoutly entreating Thee
      es: te damos gracias por haber acogido nuestras peticiones y deseos, suplicándote con toda devoción
      pt: nós Vos damos graças por terdes acolhido os nossos pedidos e desejos, suplicando-Vos com toda a devoção
    ut-per:
      ends: adversis
      en: that, through what we have partaken of, we may be worthy to be rescued from all adversities.
      es: que, por esto que hemos recibido, merezcamos ser librados de todas las adversidades.
      pt: que, por isto que recebemos, mereçamos ser libertados de todas as adversidades.

supplici-domine-humilitate:
  from: tf:missal/votivas/eleicaopapa:2
  checksum: vyicomqh
  conclusion: per-dominum
  rows:
    supplici-domine:
      en: With suppliant humility we implore, O Lord,
      es: Con suplicante humildad te imploramos, Señor,
      pt: Com suplicante humildade imploramos, Senhor,
    ut-sacrosanctae:
      en: that Thy boundless loving-kindness may grant to the most holy Roman Church such a Pontiff
      es: que tu inmensa bondad conceda a la sacrosanta Iglesia romana un pontífice
      pt: que a vossa imensa bondade conceda à sacrossanta Igreja romana um pontífice
    qui-et:
      en: as shall both be ever pleasing to Thee by his loving zeal for us,
      es: que te sea siempre grato por su piadoso celo para con nosotros,
      pt: que Vos seja sempre agradável pelo seu piedoso zelo para conosco,
    et-tuo:
      ends: reverendus
      en: and be constantly revered by Thy people for his wholesome rule, to the glory of Thy name.
      es: y sea constantemente venerado por tu pueblo a causa de su saludable gobierno, para gloria de tu nombre.
      pt: e seja constantemente venerado pelo vosso povo por causa do seu salutar governo, para glória do vosso nome.

tuae-nobis-domine:
  from: tf:missal/votivas/eleicaopapa:8
  checksum: wbgaficj
  conclusion: per-dominum
  rows:
    tuae-nobis:
      en: May the abundance of Thy loving-kindness grant us, O Lord,
      es: Que la abundancia de tu bondad nos conceda, Señor,
      pt: Que a abundância da vossa bondade nos conceda, Senhor,
    ut-per:
      ends: gaudeamus
      en: that, through the sacred gifts which we reverently offer Thee, we may rejoice to have a Pontiff pleasing to Thy majesty set over the government of holy Mother Church.
      es: por los sagrados dones que con reverencia te ofrecemos, el gozo de que un pontífice grato a tu majestad presida el gobierno de la santa madre Iglesia.
      pt: pelos sagrados dons que com reverência Vos oferecemos, a alegria de ter à frente do governo da santa mãe Igreja um pontífice agradável à vossa majestade.

pretiosi-corporis-et-sanguinis-refectos:
  from: tf:missal/votivas/eleicaopapa:10
  checksum: jqnfpfpw
  conclusion: qui-vivis
  rows:
    pretiosi-corporis:
      en: Now that we are refreshed, O Lord, by the sacrament of Thy precious Body and Blood, may the wondrous grace of Thy majesty gladden us with the gift of such a Supreme Pontiff
      es: A nosotros, Señor, alimentados con el sacramento de tu precioso Cuerpo y Sangre, alégrenos la admirable gracia de tu majestad con el don de un sumo pontífice
      pt: A nós, Senhor, alimentados com o sacramento do vosso precioso Corpo e Sangue, alegre-nos a admirável graça da vossa majestade com o dom de um sumo pontífice
    qui-et:
      ends: perfundat
      en: 'as shall both instruct Thy people in the virtues and fill the souls of the faithful with the fragrance of spiritual spices:'
      es: 'que instruya a tu pueblo en las virtudes e impregne las almas de los fieles con la fragancia de los aromas espirituales:'
      pt: 'que instrua o vosso povo nas virtudes e impregne as almas dos fiéis com a fragrância dos aromas espirituais:'

deus-omnium-fidelium:
  from: do:missa/Commune/Coronatio:Oratio
  checksum: mgyusntr
  conclusion: per-dominum
  rows:
    deus-omnium:
      en: O God, shepherd and ruler of all the faithful, look graciously upon Thy servant N., whom Thou hast willed to set as shepherd over Thy Church;
      es: 'Oh Dios, pastor y guía de todos los fieles: mira propicio a tu siervo N., a quien has querido poner como pastor al frente de tu Iglesia;'
      pt: 'Ó Deus, pastor e guia de todos os fiéis: olhai propício para o vosso servo N., que quisestes pôr como pastor à frente da vossa Igreja;'
    da-ei:
      en: grant, we beseech Thee, that by word and example he may do good to those over whom he is set,
      es: dale, te rogamos, ser de provecho con la palabra y el ejemplo a aquellos a quienes preside,
      pt: dai-lhe, nós Vos pedimos, ser de proveito, pela palavra e pelo exemplo, àqueles a quem preside,
    ut-ad:
      en: that, together with the flock entrusted to him, he may come to everlasting life.
      es: para que llegue a la vida eterna junto con el rebaño que le ha sido confiado.
      pt: para que chegue à vida eterna juntamente com o rebanho que lhe foi confiado.

oblatis-quaesumus-domine:
  from: do:missa/Commune/Coronatio:Secreta
  checksum: kicypmut
  conclusion: per-dominum
  rows:
    oblatis-quaesumus:
      en: Be appeased, we beseech Thee, O Lord, by the gifts that we have offered,
      es: Aplácate, te rogamos, Señor, con los dones ofrecidos,
      pt: Aplacai-Vos, nós Vos pedimos, Senhor, com os dons oferecidos,
    et-famulum:
      en: and govern with Thy constant protection Thy servant N., whom Thou hast willed to set as shepherd over Thy Church.
      es: y gobierna con tu constante protección a tu siervo N., a quien has querido poner como pastor al frente de tu Iglesia.
      pt: e governai com a vossa constante proteção o vosso servo N., que quisestes pôr como pastor à frente da vossa Igreja.

haec-nos-quaesumus-commisso:
  from: do:missa/Commune/Coronatio:Postcommunio
  checksum: wwfwssxm
  conclusion: per-dominum
  rows:
    haec-nos:
      en: May this reception of the divine sacrament protect us, we beseech Thee, O Lord;
      es: Te rogamos, Señor, que nos proteja esta recepción del divino sacramento;
      pt: Nós Vos pedimos, Senhor, que nos proteja esta recepção do divino sacramento;
    et-famulum:
      en: and may Thy servant N., whom Thou hast willed to set as shepherd over Thy Church,
      es: y que a tu siervo N., a quien has querido poner como pastor al frente de tu Iglesia,
      pt: e que o vosso servo N., que quisestes pôr como pastor à frente da vossa Igreja,
    una-cum:
      en: be ever saved and defended by it, together with the flock committed to him.
      es: lo salve y defienda siempre, junto con el rebaño que le ha sido encomendado.
      pt: seja por ela sempre salvo e defendido, juntamente com o rebanho que lhe foi confiado.

mitte-quaesumus-domine:
  from: mm:AdVocationes:Oratio
  checksum: parvevmy
  conclusion: qui-tecum
  rows:
    mitte-quaesumus:
      en: Send labourers, we beseech Thee, O Lord, into Thy harvest,
      es: Envía, te rogamos, Señor, obreros a tu mies,
      pt: Enviai, nós Vos pedimos, Senhor, operários para a vossa messe,
    ut-unigeniti:
      en: 'that the precepts of Thine only-begotten Son may be continually kept, and His sacrifice everywhere renewed:'
      es: 'para que se guarden sin cesar los preceptos de tu Hijo unigénito y se renueve en todas partes su sacrificio:'
      pt: 'para que se guardem sem cessar os preceitos do vosso Filho unigênito e se renove em toda parte o seu sacrifício:'

munus-quod-offerimus:
  from: mm:AdVocationes:Secreta
  checksum: dlxfstcu
  conclusion: per-dominum
  rows:
    munus-quod:
      en: Make the gift that we offer, O Lord, a life-giving sacrament for Thy people,
      es: Haz, Señor, del don que ofrecemos un sacramento de vida para tu pueblo,
      pt: Fazei, Senhor, do dom que oferecemos um sacramento de vida para o vosso povo,
    ut-in:
      en: that ministers in greater number may present prayers and offerings to Thee round about Thy table.
      es: a fin de que ministros más numerosos te presenten preces y ofrendas alrededor de tu mesa.
      pt: a fim de que ministros mais numerosos Vos apresentem preces e oferendas ao redor da vossa mesa.

caelestibus-repleti-mysteriis:
  from: mm:AdVocationes:Postcommunio
  checksum: ldrbnrnd
  conclusion: per-dominum
  rows:
    caelestibus-repleti:
      en: Filled with the heavenly mysteries, we beseech Thee, almighty God,
      es: Saciados con los misterios celestiales, te rogamos, Dios todopoderoso,
      pt: Saciados com os mistérios celestes, nós Vos pedimos, Deus onipotente,
    ut-ministros:
      en: both to increase Thy ministers in number and to sanctify them in charity.
      es: que aumentes el número de tus ministros y los santifiques en la caridad.
      pt: que aumenteis o número dos vossos ministros e os santifiqueis na caridade.

omnipotens-sempiterne-deus-regnorum:
  from: tf:missal/votivas/contrapagaos:2
  checksum: wxuvwkfw
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, in whose hand are the powers of all men and the rights of all kingdoms:'
      es: 'Dios todopoderoso y eterno, en cuya mano están los poderes de todos y los derechos de todos los reinos:'
      pt: 'Deus onipotente e eterno, em cuja mão estão os poderes de todos e os direitos de todos os reinos:'
    respice-in:
      en: look to the help of Christians,
      es: vuelve tu mirada en auxilio de los cristianos,
      pt: voltai o olhar em auxílio dos cristãos,
    ut-gentes:
      ends: conterantur
      en: that the pagan nations, who trust in their own fierceness, may be crushed by the power of Thy right hand.
      es: para que las naciones paganas, que confían en su fiereza, sean quebrantadas por el poder de tu diestra.
      pt: para que as nações pagãs, que confiam na sua ferocidade, sejam esmagadas pelo poder da vossa destra.

sacrificium-domine-quod-eruas:
  from: tf:missal/votivas/contrapagaos:8
  checksum: btujcnmj
  conclusion: per-dominum
  rows:
    sacrificium-domine:
      en: Look, O Lord, upon the sacrifice which we offer,
      es: Mira, Señor, el sacrificio que inmolamos,
      pt: Olhai, Senhor, para o sacrifício que imolamos,
    ut-propugnatores:
      ends: constituas
      en: that Thou mayest rescue Thy champions from all the wickedness of the pagans, and set them in the safety of Thy protection.
      es: a fin de que libres a tus defensores de toda la maldad de los paganos y los pongas en la seguridad de tu protección.
      pt: a fim de que livreis os vossos defensores de toda a maldade dos pagãos e os ponhais na segurança da vossa proteção.

protector-noster-aspice-submota:
  from: tf:missal/votivas/contrapagaos:10
  checksum: oygumbqj
  conclusion: per-dominum
  rows:
    protector-noster:
      en: Look upon us, O God our protector,
      es: Míranos, oh Dios, protector nuestro,
      pt: Olhai para nós, ó Deus, nosso protetor,
    et-propugnatores:
      en: and defend Thy champions from the perils of the pagans,
      es: y guarda a tus defensores de los peligros de los paganos,
      pt: e guardai os vossos defensores dos perigos dos pagãos,
    ut-omni:
      ends: deserviant
      en: that, with all disturbance removed, they may serve Thee with free minds.
      es: para que, alejada toda perturbación, te sirvan con el alma libre.
      pt: para que, afastada toda perturbação, Vos sirvam com a alma livre.

deus-qui-errata:
  from: tf:missal/votivas/unidadecrista:2
  checksum: sjxankbh
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who settest right what hath strayed, and gatherest what is scattered, and preservest what is gathered:'
      es: 'Oh Dios, que corriges lo extraviado, y reúnes lo disperso, y conservas lo reunido:'
      pt: 'Ó Deus, que corrigis o que se extraviou, e reunis o que está disperso, e conservais o que está reunido:'
    quaesumus-super:
      en: in Thy clemency, we beseech Thee, pour out upon the Christian people the grace of Thy union,
      es: derrama con clemencia, te rogamos, sobre el pueblo cristiano la gracia de tu unión,
      pt: derramai com clemência, nós Vos pedimos, sobre o povo cristão a graça da vossa união,
    ut-divisione:
      ends: famulari
      en: that, casting off division and uniting themselves to the true shepherd of Thy Church, they may be able to serve Thee worthily.
      es: para que, rechazada la división y uniéndose al verdadero pastor de tu Iglesia, pueda servirte dignamente.
      pt: para que, rejeitando a divisão e unindo-se ao verdadeiro pastor da vossa Igreja, ele possa servir-Vos dignamente.

munera-haec-pro-unione:
  from: tf:missal/votivas/unidadecrista:9
  checksum: rryzaosv
  conclusion: per-dominum
  rows:
    munera-haec:
      en: Sanctify these gifts, O Lord, offered to Thee for the union of the Christian people,
      es: Santifica, Señor, estas ofrendas, presentadas a Ti por la unión del pueblo cristiano,
      pt: Santificai, Senhor, estas oferendas, apresentadas a Vós pela união do povo cristão,
    per-quae:
      ends: concedas
      en: and through them grant us the gifts of unity and peace in Thy Church.
      es: y concédenos por ellas los dones de la unidad y de la paz en tu Iglesia.
      pt: e concedei-nos por elas os dons da unidade e da paz na vossa Igreja.

haec-tua-domine:
  from: tf:missal/votivas/unidadecrista:11
  checksum: jcoadjgy
  conclusion: per-dominum
  rows:
    haec-tua:
      en: May this Thy holy Communion, O Lord, which we have received,
      es: Que esta sagrada comunión tuya, Señor, que hemos recibido,
      pt: Que esta vossa sagrada comunhão, Senhor, que recebemos,
    sicut-fidelium:
      en: as it foreshadoweth the union of the faithful in Thee,
      es: así como prefigura la unión de los fieles en Ti,
      pt: assim como prefigura a união dos fiéis em Vós,
    sic-in:
      ends: effectum
      en: so also, we beseech Thee, work the effect of unity in Thy Church.
      es: así también, te rogamos, obre en tu Iglesia el efecto de la unidad.
      pt: assim também, nós Vos pedimos, produza na vossa Igreja o efeito da unidade.

deus-qui-conteris:
  from: tf:missal/votivas/duranteguerra:2
  checksum: detnqiay
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who crushest wars, and by the power of Thy defence overthrowest the assailants of those who hope in Thee:'
      es: 'Oh Dios, que acabas con las guerras y con el poder de tu defensa derrotas a quienes atacan a los que esperan en Ti:'
      pt: 'Ó Deus, que acabais com as guerras e com o poder da vossa defesa derrotais os agressores dos que esperam em Vós:'
    auxiliare-famulis:
      en: help us Thy servants, who implore Thy mercy,
      es: auxilia a tus siervos, que imploramos tu misericordia,
      pt: auxiliai-nos a nós, vossos servos, que imploramos a vossa misericórdia,
    ut-inimicorum:
      ends: laudemus
      en: that, the fierceness of our enemies being put down, we may praise Thee with unceasing thanksgiving.
      es: para que, abatida la fiereza de nuestros enemigos, te alabemos con incesante acción de gracias.
      pt: para que, abatida a ferocidade dos nossos inimigos, Vos louvemos com incessante ação de graças.

sacrificium-domine-quod-bellorum:
  from: tf:missal/votivas/duranteguerra:9
  checksum: hmdnorbt
  conclusion: per-dominum
  rows:
    sacrificium-domine:
      en: Be appeased, O Lord, and look upon the sacrifice which we offer,
      es: Mira aplacado, Señor, el sacrificio que inmolamos,
      pt: Olhai aplacado, Senhor, para o sacrifício que imolamos,
    ut-ab:
      ends: constituat
      en: that it may rescue us from all the wickedness of wars, and set us in the safety of Thy protection.
      es: a fin de que nos libre de toda la maldad de las guerras y nos ponga en la seguridad de tu protección.
      pt: a fim de que ele nos livre de toda a maldade das guerras e nos ponha na segurança da vossa proteção.

deus-regnorum-omnium:
  from: tf:missal/votivas/duranteguerra:11
  checksum: womokwka
  conclusion: per-dominum
  rows:
    deus-regnorum:
      en: 'O God, ruler of all kingdoms and kings, who both healest us by smiting and preservest us by pardoning:'
      es: 'Oh Dios, soberano de todos los reinos y reyes, que hiriendo nos sanas y perdonando nos conservas:'
      pt: 'Ó Deus, soberano de todos os reinos e reis, que ferindo nos curais e perdoando nos conservais:'
    praetende-nobis:
      en: extend Thy mercy to us,
      es: extiende sobre nosotros tu misericordia,
      pt: estendei sobre nós a vossa misericórdia,
    ut-tranquillitate:
      ends: utamur
      en: that we may use the tranquillity of peace, preserved by Thy power, for our healing and amendment.
      es: para que usemos la tranquilidad de la paz, guardada por tu poder, como remedio para enmendarnos.
      pt: para que usemos a tranquilidade da paz, guardada pelo vosso poder, como remédio para nos emendarmos.

deus-a-quo-sancta:
  from: tf:missal/votivas/pelapaz:2
  checksum: gjpvdhcl
  conclusion: per-dominum
  rows:
    deus-a:
      en: 'O God, from whom come holy desires, right counsels and just works:'
      es: 'Oh Dios, de quien proceden los santos deseos, los rectos propósitos y las obras justas:'
      pt: 'Ó Deus, de quem procedem os santos desejos, os retos propósitos e as obras justas:'
    da-servis:
      en: give to Thy servants that peace which the world cannot give,
      es: da a tus siervos aquella paz que el mundo no puede dar,
      pt: dai aos vossos servos aquela paz que o mundo não pode dar,
    ut-et:
      ends: tranquilla
      en: that our hearts may be devoted to Thy commandments, and that, with the dread of enemies taken away, our times may be tranquil under Thy protection.
      es: para que nuestros corazones se entreguen a tus mandamientos y, quitado el temor a los enemigos, los tiempos sean tranquilos bajo tu protección.
      pt: para que os nossos corações se entreguem aos vossos mandamentos e, afastado o temor dos inimigos, os tempos sejam tranquilos sob a vossa proteção.

deus-auctor-pacis-hostilitatis:
  from: tf:missal/votivas/pelapaz:11
  checksum: bxqaeyzc
  conclusion: per-dominum
  rows:
    deus-auctor:
      en: 'O God, author and lover of peace, whom to know is to live, whom to serve is to reign:'
      es: 'Oh Dios, autor y amante de la paz, a quien conocer es vivir y a quien servir es reinar:'
      pt: 'Ó Deus, autor e amigo da paz, a quem conhecer é viver e a quem servir é reinar:'
    protege-ab:
      en: protect Thy suppliants from all assaults,
      es: protege de todos los ataques a los que te suplican,
      pt: protegei de todos os ataques os que Vos suplicam,
    ut-qui:
      ends: timeamus
      en: that we who trust in Thy defence may fear the arms of no foe.
      es: para que quienes confiamos en tu defensa no temamos las armas de ningún enemigo.
      pt: para que nós, que confiamos na vossa defesa, não temamos as armas de nenhum inimigo.

deus-qui-non-mortem-revertentem:
  from: mm:TemporeMortalitatis:Oratio
  checksum: zzbwqbfk
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who desirest not the death of sinners, but their repentance:'
      es: 'Oh Dios, que no deseas la muerte de los pecadores, sino su penitencia:'
      pt: 'Ó Deus, que não desejais a morte dos pecadores, mas a sua penitência:'
    populum-tuum:
      en: look graciously upon Thy people as they return to Thee,
      es: mira propicio a tu pueblo, que vuelve a Ti,
      pt: olhai propício para o vosso povo, que volta a Vós,
    ut-dum:
      en: that, while they remain devoted to Thee, Thou mayest in Thy clemency remove from them the scourges of Thy wrath.
      es: para que, mientras permanece entregado a Ti, apartes de él con clemencia los azotes de tu ira.
      pt: para que, enquanto ele permanece dedicado a Vós, afasteis dele com clemência os flagelos da vossa ira.

subveniat-nobis-quaesumus:
  from: mm:TemporeMortalitatis:Secreta
  checksum: jocpncuh
  conclusion: per-dominum
  rows:
    subveniat-nobis:
      en: May the offering of this present sacrifice come to our aid, we beseech Thee, O Lord,
      es: 'Te rogamos, Señor, que nos socorra la ofrenda del presente sacrificio:'
      pt: 'Nós Vos pedimos, Senhor, que nos socorra a oferenda do presente sacrifício:'
    quae-nos:
      en: both to loose us by its power from all our errors and to rescue us from the onset of all destruction.
      es: que con su poder nos absuelva de todos los errores y nos libre del asalto de toda perdición.
      pt: que com o seu poder nos absolva de todos os erros e nos livre do assalto de toda perdição.

exaudi-nos-deus:
  from: mm:TemporeMortalitatis:Postcommunio
  checksum: kqabdsmu
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: Hear us, O God our Saviour,
      es: Escúchanos, oh Dios, Salvador nuestro,
      pt: Ouvi-nos, ó Deus, nosso Salvador,
    et-populum:
      ends: securum
      en: and make Thy people free from the terrors of Thy wrath, and secure in the bounty of Thy mercy.
      es: y haz que tu pueblo quede libre de los terrores de tu ira y seguro por la generosidad de tu misericordia.
      pt: e tornai o vosso povo livre dos terrores da vossa ira e seguro pela generosidade da vossa misericórdia.

exaudi-quaesumus-domine-confitentium:
  from: tf:missal/votivas/remissaopecados:2
  checksum: vxuhzfmi
  conclusion: per-dominum
  rows:
    exaudi-quaesumus:
      en: Hear, we beseech Thee, O Lord, the prayers of Thy suppliants, and forgive the sins of those who confess to Thee,
      es: Escucha, te rogamos, Señor, las preces de los que te suplican, y perdona los pecados de los que se confiesan ante Ti,
      pt: Ouvi, nós Vos pedimos, Senhor, as preces dos que Vos suplicam, e perdoai os pecados dos que se confessam a Vós,
    ut-pariter:
      ends: pacem
      en: that in Thy kindness Thou mayest grant us both pardon and peace.
      es: para que nos concedas benigno a la vez el perdón y la paz.
      pt: para que nos concedais benigno ao mesmo tempo o perdão e a paz.

hostias-tibi-domine:
  from: tf:missal/votivas/remissaopecados:9
  checksum: hclthixp
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: We offer Thee, O Lord, sacrifices of atonement and praise,
      es: Te ofrecemos, Señor, hostias de propiciación y de alabanza,
      pt: Nós Vos oferecemos, Senhor, hóstias de propiciação e de louvor,
    ut-et:
      ends: dirigas
      en: that Thou mayest both forgive our offences in Thy pity and Thyself direct our wavering hearts.
      es: para que, compadecido, perdones nuestras faltas y dirijas Tú nuestros corazones vacilantes.
      pt: para que, compadecido, perdoeis as nossas faltas e Vós mesmo dirijais os nossos corações vacilantes.

praesta-nobis-aeterne:
  from: tf:missal/votivas/remissaopecados:11
  checksum: jyrdwrwh
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: Grant us, O eternal Saviour,
      es: Concédenos, Salvador eterno,
      pt: Concedei-nos, Salvador eterno,
    ut-percipientes:
      ends: vitemus
      en: that, receiving by this gift the pardon of our sins, we may henceforth avoid sin.
      es: que, al recibir por este don el perdón de los pecados, evitemos en adelante el pecado.
      pt: que, recebendo por este dom o perdão dos pecados, evitemos de agora em diante o pecado.

adesto-domine-supplicationibus:
  from: tf:missal/votivas/peregrinosviajantes:2
  checksum: iibbqgqe
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: Attend, O Lord, to our supplications,
      es: Atiende, Señor, a nuestras súplicas,
      pt: Atendei, Senhor, às nossas súplicas,
    et-viam:
      en: and order the way of Thy servants in the prosperity of Thy salvation,
      es: y dispón el camino de tus siervos en la prosperidad de tu salvación,
      pt: e disponde o caminho dos vossos servos na prosperidade da vossa salvação,
    ut-inter:
      ends: auxilio
      en: that amid all the changes of their journey and of this life they may ever be protected by Thy help.
      es: para que, entre todas las vicisitudes del camino y de esta vida, sean siempre protegidos por tu auxilio.
      pt: para que, entre todas as vicissitudes do caminho e desta vida, sejam sempre protegidos pelo vosso auxílio.

propitiare-domine-supplicationibus:
  from: tf:missal/votivas/peregrinosviajantes:9
  checksum: bjhaywuz
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: Be gracious, O Lord, to our supplications, and in Thy kindness receive these offerings, which we make to Thee for Thy servants,
      es: Sé propicio, Señor, a nuestras súplicas, y recibe benigno estas ofrendas que te presentamos por tus siervos,
      pt: Sede propício, Senhor, às nossas súplicas, e recebei benigno estas oferendas que Vos apresentamos pelos vossos servos,
    ut-viam:
      en: that with Thy grace going before Thou mayest direct their way, and with Thy grace following vouchsafe to accompany them,
      es: para que dirijas su camino precediéndolos con tu gracia, y te dignes acompañarlos siguiéndolos con ella,
      pt: para que dirijais o seu caminho precedendo-os com a vossa graça, e Vos digneis acompanhá-los seguindo-os com ela,
    ut-de:
      ends: gaudeamus
      en: so that, under the protection of Thy mercy, we may rejoice in their success and their safety.
      es: de modo que, por el amparo de tu misericordia, nos alegremos de su buen éxito y de verlos sanos y salvos.
      pt: de modo que, pelo amparo da vossa misericórdia, nos alegremos pelo seu bom êxito e por vê-los sãos e salvos.

tua-domine-sacramenta:
  from: tf:missal/votivas/peregrinosviajantes:11
  checksum: dakqlfqd
  conclusion: per-dominum
  rows:
    tua-domine:
      en: May Thy sacraments, O Lord, which we have received, guard Thy servants who hope in Thee,
      es: Que tus sacramentos, Señor, que hemos recibido, guarden a tus siervos que esperan en Ti,
      pt: Que os vossos sacramentos, Senhor, que recebemos, guardem os vossos servos que esperam em Vós,
    et-contra:
      ends: incursus
      en: and defend them against all hostile assaults.
      es: y los defiendan contra todos los asaltos adversos.
      pt: e os defendam contra todas as investidas adversas.

omnipotens-sempiterne-deus-reddita:
  from: tf:missal/votivas/enfermos:2
  checksum: lznxphey
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, the eternal health of those who believe:'
      es: 'Dios todopoderoso y eterno, salud eterna de los creyentes:'
      pt: 'Deus onipotente e eterno, saúde eterna dos que creem:'
    exaudi-nos:
      en: hear us on behalf of Thy sick servants, for whom we implore the help of Thy mercy,
      es: escúchanos en favor de tus siervos enfermos, por quienes imploramos el auxilio de tu misericordia,
      pt: ouvi-nos em favor dos vossos servos enfermos, por quem imploramos o auxílio da vossa misericórdia,
    ut-reddita:
      ends: actiones
      en: that, with their health restored to them, they may render thanks to Thee in Thy Church.
      es: para que, recobrada la salud, te den gracias en tu Iglesia.
      pt: para que, recuperada a saúde, Vos rendam graças na vossa Igreja.

deus-cuius-nutibus:
  from: tf:missal/votivas/enfermos:9
  checksum: nqzeybuo
  conclusion: per-dominum
  rows:
    deus-cuius:
      en: 'O God, at whose bidding the moments of our life run their course:'
      es: 'Oh Dios, a cuyo mandato transcurren los momentos de nuestra vida:'
      pt: 'Ó Deus, a cujo aceno transcorrem os momentos da nossa vida:'
    suscipe-preces:
      en: receive the prayers and offerings of Thy servants, for whom in their sickness we implore Thy mercy,
      es: recibe las preces y las ofrendas de tus siervos, por quienes en su enfermedad imploramos tu misericordia,
      pt: recebei as preces e as oferendas dos vossos servos, por quem, na sua doença, imploramos a vossa misericórdia,
    ut-de:
      ends: laetemur
      en: that we may rejoice in the health of those whose peril maketh us afraid.
      es: para que nos alegremos por la salud de aquellos cuyo peligro nos hace temer.
      pt: para que nos alegremos com a saúde daqueles cujo perigo nos faz temer.

deus-infirmitatis-humanae:
  from: tf:missal/votivas/enfermos:11
  checksum: wertaswp
  conclusion: per-dominum
  rows:
    deus-infirmitatis:
      en: 'O God, the one defence of human weakness:'
      es: 'Oh Dios, singular amparo de la debilidad humana:'
      pt: 'Ó Deus, singular amparo da fraqueza humana:'
    auxilii-tui:
      en: show the power of Thy help upon Thy sick servants,
      es: muestra sobre tus siervos enfermos el poder de tu auxilio,
      pt: mostrai sobre os vossos servos enfermos o poder do vosso auxílio,
    ut-ope:
      ends: mereantur
      en: that, aided by the succour of Thy mercy, they may be worthy to be presented again, safe and sound, to Thy holy Church.
      es: para que, ayudados con el socorro de tu misericordia, merezcan ser presentados de nuevo, sanos y salvos, a tu santa Iglesia.
      pt: para que, ajudados pelo socorro da vossa misericórdia, mereçam ser apresentados de novo, sãos e salvos, à vossa santa Igreja.

omnipotens-et-misericors-creatori:
  from: tf:missal/votivas/boamorte:2
  checksum: heocmlzk
  conclusion: per-dominum
  rows:
    omnipotens-et:
      en: 'Almighty and merciful God, who hast bestowed on mankind both the remedies of salvation and the gifts of eternal life:'
      es: 'Dios todopoderoso y misericordioso, que has otorgado al género humano los remedios de la salvación y los dones de la vida eterna:'
      pt: 'Deus onipotente e misericordioso, que concedestes ao gênero humano os remédios da salvação e os dons da vida eterna:'
    respice-propitius:
      en: look graciously upon us Thy servants, and refresh the souls which Thou hast created,
      es: míranos propicio a nosotros, tus siervos, y reconforta las almas que creaste,
      pt: olhai propício para nós, vossos servos, e reconfortai as almas que criastes,
    ut-in:
      ends: mereantur
      en: that in the hour of their departure they may be worthy to be presented to Thee, their Creator, without stain of sin, by the hands of the holy Angels.
      es: para que, en la hora de su partida, merezcan ser presentadas sin mancha de pecado a Ti, su Creador, por manos de los santos ángeles.
      pt: para que, na hora da sua partida, mereçam ser apresentadas sem mancha de pecado a Vós, seu Criador, pelas mãos dos santos anjos.

suscipe-quaesumus-domine:
  from: tf:missal/votivas/boamorte:9
  checksum: hghdbmjr
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: Receive, we beseech Thee, O Lord, the sacrifice which we offer Thee for the end of our life, and grant
      es: Recibe, te rogamos, Señor, la hostia que te ofrecemos por el final de nuestra vida, y concede
      pt: Recebei, nós Vos pedimos, Senhor, a hóstia que Vos oferecemos pelos últimos momentos da nossa vida, e concedei
    ut-per:
      en: that through it all our sins may be purged away,
      es: que por ella sean expiados todos nuestros pecados,
      pt: que por ela sejam expiados todos os nossos pecados,
    ut-qui:
      ends: aeternam
      en: so that we, who in this life are bruised by the scourges of Thy providence, may in the life to come obtain eternal rest.
      es: para que quienes en esta vida somos quebrantados por los azotes de tu providencia alcancemos en la futura el descanso eterno.
      pt: para que nós, que nesta vida somos feridos pelos flagelos da vossa providência, alcancemos na futura o descanso eterno.

quaesumus-clementiam-tuam:
  from: tf:missal/votivas/boamorte:11
  checksum: ztmgfhfo
  conclusion: per-dominum
  rows:
    quaesumus-clementiam:
      en: We beseech Thy clemency, almighty God, that by the power of this sacrament Thou wouldst vouchsafe to strengthen us Thy servants with Thy grace,
      es: Rogamos a tu clemencia, Dios todopoderoso, que por la virtud de este sacramento te dignes fortalecernos con tu gracia a nosotros, tus siervos,
      pt: Pedimos à vossa clemência, Deus onipotente, que pela virtude deste sacramento Vos digneis fortalecer com a vossa graça a nós, vossos servos,
    ut-in:
      en: that in the hour of our death the adversary may not prevail against us,
      es: para que en la hora de nuestra muerte no prevalezca contra nosotros el adversario,
      pt: para que na hora da nossa morte não prevaleça contra nós o adversário,
    sed-cum:
      ends: vitam
      en: but that we may be worthy to pass with Thine Angels into life.
      es: sino que merezcamos pasar con tus ángeles a la vida.
      pt: mas mereçamos passar com os vossos anjos para a vida.

ineffabilem-misericordiam-tuam:
  from: tf:missal/votivas/qualquernecessidade:2
  checksum: zrtqpwzd
  conclusion: per-dominum
  rows:
    ineffabilem-misericordiam:
      en: In Thy clemency, O Lord, show us Thine ineffable mercy,
      es: Muéstranos con clemencia, Señor, tu inefable misericordia,
      pt: Mostrai-nos com clemência, Senhor, a vossa inefável misericórdia,
    ut-simul:
      en: that Thou mayest at once both strip us of all our sins
      es: para que a la vez nos despojes de todos los pecados
      pt: para que ao mesmo tempo nos despojeis de todos os pecados
    et-a-poenis:
      ends: eripias
      en: and rescue us from the punishments which we deserve for them.
      es: y nos libres de las penas que por ellos merecemos.
      pt: e nos livreis das penas que por eles merecemos.

purificet-nos-domine:
  from: tf:missal/votivas/qualquernecessidade:9
  checksum: zgccwvyb
  conclusion: per-dominum
  rows:
    purificet-nos:
      en: May the offering of this present gift purify us, O Lord, we beseech Thee,
      es: Te rogamos, Señor, que la ofrenda del presente don nos purifique
      pt: Nós Vos pedimos, Senhor, que a oferenda do presente dom nos purifique
    et-dignos:
      ends: perficiat
      en: and make us worthy to partake of what is holy.
      es: y nos haga dignos de participar de las cosas sagradas.
      pt: e nos torne dignos de participar das coisas sagradas.

praesta-quaesumus-domine:
  from: tf:missal/votivas/qualquernecessidade:11
  checksum: qqaadfns
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      ends: tendamus
      en: Grant, we beseech Thee, O Lord, that, cleansed of earthly affections, we may press on to the fullness of the heavenly sacrament whose holy gifts we have tasted.
      es: Concede, te rogamos, Señor, que, purificados de los afectos terrenos, tendamos a la plenitud del sacramento celestial cuyos santos dones hemos gustado.
      pt: Concedei, nós Vos pedimos, Senhor, que, purificados dos afetos terrenos, caminhemos para a plenitude do sacramento celeste cujos santos dons provamos.

deus-cui-proprium-famuli:
  from: tf:ritual/requiem:1
  dropAsides: true
  checksum: canizobi
  conclusion: per-dominum
  rows:
    deus-cui:
      en: O God, to whom it belongeth ever to have mercy and to spare, we humbly entreat Thee for the soul of Thy servant N.,
      es: 'Oh Dios, de quien es propio compadecerse siempre y perdonar: te suplicamos humildemente por el alma de tu siervo N.,'
      pt: 'Ó Deus, de quem é próprio compadecer-se sempre e perdoar: humildemente Vos suplicamos pela alma do vosso servo N.,'
    quam-hodie:
      en: 'which Thou hast this day bidden to depart from this world:'
      es: 'a la que hoy has mandado salir de este mundo:'
      pt: 'que hoje mandastes partir deste mundo:'
    ut-non:
      en: deliver it not into the hands of the enemy, nor forget it for ever,
      es: no la entregues en manos del enemigo, ni la olvides para siempre,
      pt: não a entregueis nas mãos do inimigo, nem a esqueçais para sempre,
    sed-iubeas:
      en: but bid it be received by the holy Angels and brought to its homeland in paradise,
      es: sino manda que sea recibida por los santos ángeles y conducida a la patria del paraíso,
      pt: mas mandai que seja recebida pelos santos anjos e conduzida à pátria do paraíso,
    ut-quia:
      ends: possideat
      en: that, because it hoped and believed in Thee, it may not suffer the pains of hell, but possess eternal joys.
      es: para que, pues esperó y creyó en Ti, no sufra las penas del infierno, sino que posea los gozos eternos.
      pt: para que, já que esperou e creu em Vós, não sofra as penas do inferno, mas possua as alegrias eternas.

propitiare-quaesumus-domine-famuli:
  from: tf:ritual/requiem:4
  dropAsides: true
  checksum: tpsjaxch
  conclusion: per-dominum
  rows:
    propitiare-quaesumus:
      en: Be gracious, we beseech Thee, O Lord, to the soul of Thy servant N., for which we offer Thee the sacrifice of praise, humbly entreating Thy majesty
      es: Sé propicio, te rogamos, Señor, al alma de tu siervo N., por la que te inmolamos la hostia de alabanza, suplicando humildemente a tu majestad
      pt: Sede propício, nós Vos pedimos, Senhor, à alma do vosso servo N., pela qual Vos imolamos a hóstia de louvor, suplicando humildemente à vossa majestade
    ut-per:
      ends: sempiternam
      en: that, through these offices of devout atonement, it may be worthy to come to everlasting rest.
      es: que, por estos oficios de piadosa propiciación, merezca llegar al descanso eterno.
      pt: que, por estes ofícios de piedosa propiciação, ela mereça chegar ao descanso eterno.

praesta-quaesumus-omnipotens-famuli:
  from: tf:ritual/requiem:5
  dropAsides: true
  checksum: jbjcnhxr
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-anima:
      ends: sempiternam
      en: that the soul of Thy servant N., which hath this day departed from this world, may be cleansed by these sacrifices and freed from sins, and receive both pardon and everlasting rest.
      es: que el alma de tu siervo N., que hoy ha salido de este mundo, purificada por estos sacrificios y libre de pecados, reciba a la vez el perdón y el descanso eterno.
      pt: que a alma do vosso servo N., que hoje partiu deste mundo, purificada por estes sacrifícios e livre dos pecados, receba ao mesmo tempo o perdão e o descanso eterno.

deus-cui-proprium-famulae:
  from: tf:ritual/requiem:1
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: ssfkinvl
  conclusion: per-dominum
  rows:
    deus-cui:
      en: O God, to whom it belongeth ever to have mercy and to spare, we humbly entreat Thee for the soul of Thy handmaid N.,
      es: 'Oh Dios, de quien es propio compadecerse siempre y perdonar: te suplicamos humildemente por el alma de tu sierva N.,'
      pt: 'Ó Deus, de quem é próprio compadecer-se sempre e perdoar: humildemente Vos suplicamos pela alma da vossa serva N.,'
    quam-hodie:
      en: 'which Thou hast this day bidden to depart from this world:'
      es: 'a la que hoy has mandado salir de este mundo:'
      pt: 'que hoje mandastes partir deste mundo:'
    ut-non:
      en: deliver it not into the hands of the enemy, nor forget it for ever,
      es: no la entregues en manos del enemigo, ni la olvides para siempre,
      pt: não a entregueis nas mãos do inimigo, nem a esqueçais para sempre,
    sed-iubeas:
      en: but bid it be received by the holy Angels and brought to its homeland in paradise,
      es: sino manda que sea recibida por los santos ángeles y conducida a la patria del paraíso,
      pt: mas mandai que seja recebida pelos santos anjos e conduzida à pátria do paraíso,
    ut-quia:
      ends: possideat
      en: that, because it hoped and believed in Thee, it may not suffer the pains of hell, but possess eternal joys.
      es: para que, pues esperó y creyó en Ti, no sufra las penas del infierno, sino que posea los gozos eternos.
      pt: para que, já que esperou e creu em Vós, não sofra as penas do inferno, mas possua as alegrias eternas.

propitiare-quaesumus-domine-famulae:
  from: tf:ritual/requiem:4
  dropAsides: true
  reword: { famuli tui: fámulæ tuæ }
  checksum: ypqgspit
  conclusion: per-dominum
  rows:
    propitiare-quaesumus:
      en: Be gracious, we beseech Thee, O Lord, to the soul of Thy handmaid N., for which we offer Thee the sacrifice of praise, humbly entreating Thy majesty
      es: Sé propicio, te rogamos, Señor, al alma de tu sierva N., por la que te inmolamos la hostia de alabanza, suplicando humildemente a tu majestad
      pt: Sede propício, nós Vos pedimos, Senhor, à alma da vossa serva N., pela qual Vos imolamos a hóstia de louvor, suplicando humildemente à vossa majestade
    ut-per:
      ends: sempiternam
      en: that, through these offices of devout atonement, it may be worthy to come to everlasting rest.
      es: que, por estos oficios de piadosa propiciación, merezca llegar al descanso eterno.
      pt: que, por estes ofícios de piedosa propiciação, ela mereça chegar ao descanso eterno.

praesta-quaesumus-omnipotens-famulae:
  from: tf:ritual/requiem:5
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: ksjhwapq
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-anima:
      ends: sempiternam
      en: that the soul of Thy handmaid N., which hath this day departed from this world, may be cleansed by these sacrifices and freed from sins, and receive both pardon and everlasting rest.
      es: que el alma de tu sierva N., que hoy ha salido de este mundo, purificada por estos sacrificios y libre de pecados, reciba a la vez el perdón y el descanso eterno.
      pt: que a alma da vossa serva N., que hoje partiu deste mundo, purificada por estes sacrifícios e livre dos pecados, receba ao mesmo tempo o perdão e o descanso eterno.

quaesumus-domine-tertium-famuli:
  from: tf:ritual/requiem:6
  dropAsides: true
  checksum: dcflsmjd
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord, that upon the soul of Thy servant N.,
      es: Te rogamos, Señor, que al alma de tu siervo N.,
      pt: Nós Vos pedimos, Senhor, que à alma do vosso servo N.,
    cuius-depositionis:
      en: the third day from whose burial we commemorate, Thou wouldst vouchsafe to bestow the fellowship of Thy Saints and elect,
      es: de cuya sepultura conmemoramos el tercer día, te dignes otorgarle la compañía de tus santos y elegidos,
      pt: de cujo sepultamento recordamos o terceiro dia, Vos digneis conceder a companhia dos vossos santos e eleitos,
    et-rorem:
      ends: infundas
      en: and wouldst pour the unfailing dew of Thy mercy.
      es: y derrames sobre ella el rocío perenne de tu misericordia.
      pt: e derrameis sobre ela o orvalho perene da vossa misericórdia.

munera-quaesumus-domine-famuli:
  from: tf:ritual/requiem:7
  dropAsides: true
  checksum: dxfvyiad
  conclusion: per-dominum
  rows:
    munera-quaesumus:
      en: Be appeased, we beseech Thee, O Lord, and look upon the gifts which we offer Thee for the soul of Thy servant N.,
      es: Mira aplacado, te rogamos, Señor, los dones que te ofrecemos por el alma de tu siervo N.,
      pt: Olhai aplacado, nós Vos pedimos, Senhor, para os dons que Vos oferecemos pela alma do vosso servo N.,
    ut-remediis:
      ends: requiescat
      en: that, cleansed by heavenly remedies, it may rest in Thy loving-kindness.
      es: para que, purificada con los remedios celestiales, descanse en tu bondad.
      pt: para que, purificada pelos remédios celestes, ela descanse na vossa bondade.

suscipe-domine-preces-famuli:
  from: tf:ritual/requiem:8
  dropAsides: true
  checksum: ftefxcyc
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, our prayers for the soul of Thy servant N.,
      es: Recibe, Señor, nuestras preces por el alma de tu siervo N.,
      pt: Recebei, Senhor, as nossas preces pela alma do vosso servo N.,
    ut-si:
      ends: deleantur
      en: that, if any stains of earthly contagion have clung to it, they may be wiped away by the mercy of Thy forgiveness.
      es: para que, si se le han adherido algunas manchas de los contagios terrenos, sean borradas por la misericordia de tu perdón.
      pt: para que, se a ela aderiram algumas manchas dos contágios terrenos, sejam apagadas pela misericórdia do vosso perdão.

quaesumus-domine-tertium-famulae:
  from: tf:ritual/requiem:6
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: hcuhmwsm
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord, that upon the soul of Thy handmaid N.,
      es: Te rogamos, Señor, que al alma de tu sierva N.,
      pt: Nós Vos pedimos, Senhor, que à alma da vossa serva N.,
    cuius-depositionis:
      en: the third day from whose burial we commemorate, Thou wouldst vouchsafe to bestow the fellowship of Thy Saints and elect,
      es: de cuya sepultura conmemoramos el tercer día, te dignes otorgarle la compañía de tus santos y elegidos,
      pt: de cujo sepultamento recordamos o terceiro dia, Vos digneis conceder a companhia dos vossos santos e eleitos,
    et-rorem:
      ends: infundas
      en: and wouldst pour the unfailing dew of Thy mercy.
      es: y derrames sobre ella el rocío perenne de tu misericordia.
      pt: e derrameis sobre ela o orvalho perene da vossa misericórdia.

munera-quaesumus-domine-famulae:
  from: tf:ritual/requiem:7
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: hgktxhaf
  conclusion: per-dominum
  rows:
    munera-quaesumus:
      en: Be appeased, we beseech Thee, O Lord, and look upon the gifts which we offer Thee for the soul of Thy handmaid N.,
      es: Mira aplacado, te rogamos, Señor, los dones que te ofrecemos por el alma de tu sierva N.,
      pt: Olhai aplacado, nós Vos pedimos, Senhor, para os dons que Vos oferecemos pela alma da vossa serva N.,
    ut-remediis:
      ends: requiescat
      en: that, cleansed by heavenly remedies, it may rest in Thy loving-kindness.
      es: para que, purificada con los remedios celestiales, descanse en tu bondad.
      pt: para que, purificada pelos remédios celestes, ela descanse na vossa bondade.

suscipe-domine-preces-famulae:
  from: tf:ritual/requiem:8
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: jfmdoqaa
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, our prayers for the soul of Thy handmaid N.,
      es: Recibe, Señor, nuestras preces por el alma de tu sierva N.,
      pt: Recebei, Senhor, as nossas preces pela alma da vossa serva N.,
    ut-si:
      ends: deleantur
      en: that, if any stains of earthly contagion have clung to it, they may be wiped away by the mercy of Thy forgiveness.
      es: para que, si se le han adherido algunas manchas de los contagios terrenos, sean borradas por la misericordia de tu perdón.
      pt: para que, se a ela aderiram algumas manchas dos contágios terrenos, sejam apagadas pela misericórdia do vosso perdão.

quaesumus-domine-septimum-famuli:
  from: tf:ritual/requiem:6
  dropAsides: true
  reword: { tértium: séptimum }
  checksum: qigwpcph
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord, that upon the soul of Thy servant N.,
      es: Te rogamos, Señor, que al alma de tu siervo N.,
      pt: Nós Vos pedimos, Senhor, que à alma do vosso servo N.,
    cuius-depositionis:
      en: the seventh day from whose burial we commemorate, Thou wouldst vouchsafe to bestow the fellowship of Thy Saints and elect,
      es: de cuya sepultura conmemoramos el séptimo día, te dignes otorgarle la compañía de tus santos y elegidos,
      pt: de cujo sepultamento recordamos o sétimo dia, Vos digneis conceder a companhia dos vossos santos e eleitos,
    et-rorem:
      ends: infundas
      en: and wouldst pour the unfailing dew of Thy mercy.
      es: y derrames sobre ella el rocío perenne de tu misericordia.
      pt: e derrameis sobre ela o orvalho perene da vossa misericórdia.

quaesumus-domine-septimum-famulae:
  from: tf:ritual/requiem:6
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ, tértium: séptimum }
  checksum: zruuxkco
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord, that upon the soul of Thy handmaid N.,
      es: Te rogamos, Señor, que al alma de tu sierva N.,
      pt: Nós Vos pedimos, Senhor, que à alma da vossa serva N.,
    cuius-depositionis:
      en: the seventh day from whose burial we commemorate, Thou wouldst vouchsafe to bestow the fellowship of Thy Saints and elect,
      es: de cuya sepultura conmemoramos el séptimo día, te dignes otorgarle la compañía de tus santos y elegidos,
      pt: de cujo sepultamento recordamos o sétimo dia, Vos digneis conceder a companhia dos vossos santos e eleitos,
    et-rorem:
      ends: infundas
      en: and wouldst pour the unfailing dew of Thy mercy.
      es: y derrames sobre ella el rocío perenne de tu misericordia.
      pt: e derrameis sobre ela o orvalho perene da vossa misericórdia.

quaesumus-domine-trigesimum-famuli:
  from: tf:ritual/requiem:6
  dropAsides: true
  reword: { tértium: trigésimum }
  checksum: uznzemxe
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord, that upon the soul of Thy servant N.,
      es: Te rogamos, Señor, que al alma de tu siervo N.,
      pt: Nós Vos pedimos, Senhor, que à alma do vosso servo N.,
    cuius-depositionis:
      en: the thirtieth day from whose burial we commemorate, Thou wouldst vouchsafe to bestow the fellowship of Thy Saints and elect,
      es: de cuya sepultura conmemoramos el trigésimo día, te dignes otorgarle la compañía de tus santos y elegidos,
      pt: de cujo sepultamento recordamos o trigésimo dia, Vos digneis conceder a companhia dos vossos santos e eleitos,
    et-rorem:
      ends: infundas
      en: and wouldst pour the unfailing dew of Thy mercy.
      es: y derrames sobre ella el rocío perenne de tu misericordia.
      pt: e derrameis sobre ela o orvalho perene da vossa misericórdia.

quaesumus-domine-trigesimum-famulae:
  from: tf:ritual/requiem:6
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ, tértium: trigésimum }
  checksum: nsqblmqm
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord, that upon the soul of Thy handmaid N.,
      es: Te rogamos, Señor, que al alma de tu sierva N.,
      pt: Nós Vos pedimos, Senhor, que à alma da vossa serva N.,
    cuius-depositionis:
      en: the thirtieth day from whose burial we commemorate, Thou wouldst vouchsafe to bestow the fellowship of Thy Saints and elect,
      es: de cuya sepultura conmemoramos el trigésimo día, te dignes otorgarle la compañía de tus santos y elegidos,
      pt: de cujo sepultamento recordamos o trigésimo dia, Vos digneis conceder a companhia dos vossos santos e eleitos,
    et-rorem:
      ends: infundas
      en: and wouldst pour the unfailing dew of Thy mercy.
      es: y derrames sobre ella el rocío perenne de tu misericordia.
      pt: e derrameis sobre ela o orvalho perene da vossa misericórdia.

deus-indulgentiarum-domine-famuli:
  from: tf:ritual/requiem:9
  dropAsides: true
  checksum: usdrtblq
  conclusion: per-dominum
  rows:
    deus-indulgentiarum:
      en: 'O God, the Lord of forgiveness: give to the soul of Thy servant N.,'
      es: 'Oh Dios, Señor del perdón: da al alma de tu siervo N.,'
      pt: 'Ó Deus, Senhor do perdão: dai à alma do vosso servo N.,'
    cuius-anniversarium:
      ends: claritatem
      en: the anniversary of whose burial we commemorate, a place of refreshment, the blessedness of rest and the brightness of light.
      es: de cuya sepultura conmemoramos el aniversario, el lugar del refrigerio, la bienaventuranza del descanso y la claridad de la luz.
      pt: de cujo sepultamento recordamos o aniversário, o lugar do refrigério, a bem-aventurança do descanso e a claridade da luz.

propitiare-domine-supplicationibus-famuli:
  from: tf:ritual/requiem:12
  dropAsides: true
  checksum: oghldtjb
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: Be gracious, O Lord, to our supplications for the soul of Thy servant N., whose anniversary is kept this day,
      es: Sé propicio, Señor, a nuestras súplicas por el alma de tu siervo N., cuyo aniversario se cumple hoy,
      pt: Sede propício, Senhor, às nossas súplicas pela alma do vosso servo N., cujo aniversário hoje se recorda,
    pro-qua:
      en: and for whom we offer Thee the sacrifice of praise,
      es: y por la cual te ofrecemos el sacrificio de alabanza,
      pt: e pela qual Vos oferecemos o sacrifício de louvor,
    ut-eam:
      ends: digneris
      en: that Thou mayest vouchsafe to join his soul to the fellowship of Thy Saints.
      es: para que te dignes unirla a la compañía de tus santos.
      pt: para que Vos digneis uni-la à companhia dos vossos santos.

praesta-quaesumus-domine-famuli:
  from: tf:ritual/requiem:13
  dropAsides: true
  checksum: biniqafl
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, O Lord, that the soul of Thy servant N., the anniversary of whose burial we commemorate,
      es: Concede, te rogamos, Señor, que el alma de tu siervo N., de cuya sepultura conmemoramos el aniversario,
      pt: Concedei, nós Vos pedimos, Senhor, que a alma do vosso servo N., de cujo sepultamento recordamos o aniversário,
    his-purgata:
      ends: sempiternam
      en: may be cleansed by these sacrifices, and receive both pardon and everlasting rest.
      es: purificada por estos sacrificios, reciba a la vez el perdón y el descanso eterno.
      pt: purificada por estes sacrifícios, receba ao mesmo tempo o perdão e o descanso eterno.

deus-indulgentiarum-domine-famulae:
  from: tf:ritual/requiem:9
  dropAsides: true
  reword: { famuli tui: fámulæ tuæ }
  checksum: okixjskt
  conclusion: per-dominum
  rows:
    deus-indulgentiarum:
      en: 'O God, the Lord of forgiveness: give to the soul of Thy handmaid N.,'
      es: 'Oh Dios, Señor del perdón: da al alma de tu sierva N.,'
      pt: 'Ó Deus, Senhor do perdão: dai à alma da vossa serva N.,'
    cuius-anniversarium:
      ends: claritatem
      en: the anniversary of whose burial we commemorate, a place of refreshment, the blessedness of rest and the brightness of light.
      es: de cuya sepultura conmemoramos el aniversario, el lugar del refrigerio, la bienaventuranza del descanso y la claridad de la luz.
      pt: de cujo sepultamento recordamos o aniversário, o lugar do refrigério, a bem-aventurança do descanso e a claridade da luz.

propitiare-domine-supplicationibus-famulae:
  from: tf:ritual/requiem:12
  dropAsides: true
  reword: { famuli tui: fámulæ tuæ }
  checksum: ofxpluft
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: Be gracious, O Lord, to our supplications for the soul of Thy handmaid N., whose anniversary is kept this day,
      es: Sé propicio, Señor, a nuestras súplicas por el alma de tu sierva N., cuyo aniversario se cumple hoy,
      pt: Sede propício, Senhor, às nossas súplicas pela alma da vossa serva N., cujo aniversário hoje se recorda,
    pro-qua:
      en: and for whom we offer Thee the sacrifice of praise,
      es: y por la cual te ofrecemos el sacrificio de alabanza,
      pt: e pela qual Vos oferecemos o sacrifício de louvor,
    ut-eam:
      ends: digneris
      en: that Thou mayest vouchsafe to join her soul to the fellowship of Thy Saints.
      es: para que te dignes unirla a la compañía de tus santos.
      pt: para que Vos digneis uni-la à companhia dos vossos santos.

praesta-quaesumus-domine-famulae:
  from: tf:ritual/requiem:13
  dropAsides: true
  reword: { fámuli tui: fámulæ tuæ }
  checksum: rpbivvbs
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, O Lord, that the soul of Thy handmaid N., the anniversary of whose burial we commemorate,
      es: Concede, te rogamos, Señor, que el alma de tu sierva N., de cuya sepultura conmemoramos el aniversario,
      pt: Concedei, nós Vos pedimos, Senhor, que a alma da vossa serva N., de cujo sepultamento recordamos o aniversário,
    his-purgata:
      ends: sempiternam
      en: may be cleansed by these sacrifices, and receive both pardon and everlasting rest.
      es: purificada por estos sacrificios, reciba a la vez el perdón y el descanso eterno.
      pt: purificada por estes sacrifícios, receba ao mesmo tempo o perdão e o descanso eterno.

exaudi-nos-omnipotens-ministratur:
  from: tf:ritual/matrimonio:5
  checksum: mdkijyui
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: Hear us, almighty and merciful God,
      es: Escúchanos, Dios todopoderoso y misericordioso,
      pt: Ouvi-nos, Deus onipotente e misericordioso,
    ut-quod:
      ends: impleatur
      en: that what is ministered by our office may be fulfilled rather by Thy blessing.
      es: para que lo que se administra por nuestro oficio alcance más bien su plenitud por tu bendición.
      pt: para que aquilo que é ministrado pelo nosso ofício alcance a plenitude sobretudo pela vossa bênção.

suscipe-quaesumus-domine-conubii:
  from: tf:ritual/matrimonio:12
  checksum: oapumyaz
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: Receive, we beseech Thee, O Lord, the gift offered for the sacred law of marriage,
      es: Recibe, te rogamos, Señor, el don que ofrecemos por la sagrada ley del matrimonio,
      pt: Recebei, nós Vos pedimos, Senhor, o dom que oferecemos pela sagrada lei do matrimônio,
    et-cuius:
      ends: dispositor
      en: and be the guide of the work of which Thou art the giver.
      es: y dirige Tú la obra de la que eres dador.
      pt: e dirigi Vós a obra de que sois o doador.

quaesumus-omnipotens-deus:
  from: tf:ritual/matrimonio:16
  checksum: znrdwsnt
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, accompany with Thy loving favour what Thy providence hath instituted,
      es: Te rogamos, Dios todopoderoso, que acompañes con tu piadoso favor lo que tu providencia ha instituido,
      pt: Nós Vos pedimos, Deus onipotente, que acompanheis com o vosso bondoso favor o que a vossa providência instituiu,
    ut-quos:
      ends: custodias
      en: that Thou mayest keep in lasting peace those whom Thou joinest in lawful union.
      es: para que guardes en paz duradera a quienes enlazas en legítima unión.
      pt: para que guardeis em paz duradoura aqueles que ligais em legítima união.
