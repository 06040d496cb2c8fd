deus-qui-hodierna-aditum:
  from: do:missa/Tempora/Pasc0-0:Oratio
  checksum: ukosmipc
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who on this day through Thine Only-begotten hast conquered death and unlocked for us the way into eternity,
      es: 'Oh Dios, que en este día, vencida la muerte, nos abriste por tu Unigénito la entrada a la eternidad:'
      pt: 'Ó Deus, que neste dia, vencida a morte, nos abristes pelo vosso Unigênito a entrada da eternidade:'
    vota-nostra:
      en: as Thou dost go before our desires and inspire them, so also accompany them with Thy help.
      es: acompaña también con tu ayuda nuestros deseos, que Tú te adelantas a inspirar.
      pt: acompanhai também com a vossa ajuda os nossos desejos, que Vos antecipais a inspirar.

suscipe-quaesumus-domine-initiata:
  from: do:missa/Tempora/Pasc0-0:Secreta
  checksum: taatypjs
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: Receive, we beseech Thee, O Lord, the prayers of Thy people with the sacrifices they offer,
      es: Recibe, te rogamos, Señor, las preces de tu pueblo con la oblación de estas ofrendas,
      pt: Recebei, nós Vos pedimos, Senhor, as preces do vosso povo com a oblação destas oferendas,
    ut-paschalibus:
      en: that what hath been begun in the paschal mysteries may, by Thy working, avail for our eternal healing.
      es: para que lo iniciado en los misterios pascuales nos sirva, por obra tuya, de remedio para la eternidad.
      pt: para que aquilo que se iniciou nos mistérios pascais nos sirva, por obra vossa, de remédio para a eternidade.

spiritum-nobis-domine-paschalibus:
  from: do:missa/Tempora/Pasc0-0:Postcommunio
  checksum: ekbzjdpe
  conclusion: per-dominum-eiusdem
  rows:
    spiritum-nobis:
      en: Pour into us, O Lord, the Spirit of Thy charity,
      es: Infunde en nosotros, Señor, el Espíritu de tu caridad,
      pt: Infundi em nós, Senhor, o Espírito da vossa caridade,
    ut-quos:
      en: that in Thy loving-kindness Thou mayest make of one heart those whom Thou hast filled with the paschal sacraments.
      es: para que, por tu bondad, unas en un solo corazón a quienes has saciado con los sacramentos pascuales.
      pt: para que, pela vossa bondade, unais num só coração os que saciastes com os sacramentos pascais.

deus-qui-sollemnitate:
  from: do:missa/Tempora/Pasc0-1:Oratio
  checksum: ceczktrm
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who by the paschal solemnity hast brought healing to the world,
      es: 'Oh Dios, que con la solemnidad pascual diste remedio al mundo:'
      pt: 'Ó Deus, que com a solenidade pascal destes remédio ao mundo:'
    populum-tuum:
      en: accompany Thy people, we beseech Thee, with Thy heavenly gift,
      es: acompaña a tu pueblo, te rogamos, con el don celestial,
      pt: acompanhai o vosso povo, nós Vos pedimos, com o dom celeste,
    ut-et:
      en: that they may both deserve to obtain perfect freedom and advance towards everlasting life.
      es: para que merezca alcanzar la perfecta libertad y avance hacia la vida eterna.
      pt: a fim de que mereça alcançar a perfeita liberdade e avance para a vida eterna.

deus-qui-ecclesiam-multiplicas:
  from: do:missa/Tempora/Pasc0-2:Oratio
  checksum: ulpzgdec
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who dost ever multiply Thy Church with new offspring, grant to Thy servants
      es: 'Oh Dios, que multiplicas siempre tu Iglesia con nuevos hijos: concede a tus siervos'
      pt: 'Ó Deus, que multiplicais sempre a vossa Igreja com novos filhos: concedei aos vossos servos'
    ut-sacramentum:
      en: that they may hold fast in their lives the sacrament which they have received by faith.
      es: que guarden con su vida el sacramento que recibieron por la fe.
      pt: que guardem com a sua vida o sacramento que receberam pela fé.

suscipe-domine-fidelium:
  from: do:missa/Tempora/Pasc0-2:Secreta
  checksum: xgfedlgu
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, the prayers of the faithful with the sacrifices they offer,
      es: Recibe, Señor, las preces de los fieles con la oblación de estas ofrendas,
      pt: Recebei, Senhor, as preces dos fiéis com a oblação destas oferendas,
    ut-per:
      en: that through this service of loving devotion we may pass over to heavenly glory.
      es: para que, por este culto de piadosa devoción, pasemos a la gloria celestial.
      pt: para que, por este culto de piedosa devoção, passemos à glória celeste.

concede-quaesumus-omnipotens-perseveret:
  from: do:missa/Tempora/Pasc0-2:Postcommunio
  checksum: rmmeojfb
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-paschalis:
      en: that the paschal sacrament we have received may abide continually in our souls.
      es: que el sacramento pascual que hemos recibido permanezca continuamente en nuestras almas.
      pt: que o sacramento pascal que recebemos permaneça continuamente nas nossas almas.

deus-qui-nos-resurrectionis:
  from: do:missa/Tempora/Pasc0-3:Oratio
  checksum: gotlgfno
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who dost gladden us with the yearly solemnity of the Lord’s Resurrection, graciously grant
      es: 'Oh Dios, que nos alegras con la solemnidad anual de la Resurrección del Señor: concede propicio'
      pt: 'Ó Deus, que nos alegrais com a solenidade anual da Ressurreição do Senhor: concedei propício'
    ut-per:
      en: that through the feasts which we keep in time we may be worthy to come to eternal joys.
      es: que, por las fiestas que celebramos en el tiempo, merezcamos llegar a los gozos eternos.
      pt: que, pelas festas que celebramos no tempo, mereçamos chegar às alegrias eternas.

sacrificia-domine-paschalibus:
  from: do:missa/Tempora/Pasc0-3:Secreta
  checksum: vcfapnce
  conclusion: per-dominum
  rows:
    sacrificia-domine:
      en: With paschal joy, O Lord, we offer the sacrifices
      es: Con gozo pascual inmolamos, Señor, los sacrificios
      pt: Com alegria pascal imolamos, Senhor, os sacrifícios
    quibus-ecclesia:
      en: by which Thy Church is wondrously both fed and nourished.
      es: con los que tu Iglesia admirablemente se alimenta y se nutre.
      pt: com os quais a vossa Igreja admiravelmente se alimenta e se nutre.

ab-omni-nos-quaesumus:
  from: do:missa/Tempora/Pasc0-3:Postcommunio
  checksum: dbkzukek
  conclusion: qui-vivis
  rows:
    ab-omni:
      en: We beseech Thee, O Lord, that, cleansed from all our old nature,
      es: Te rogamos, Señor, que, purificados de toda nuestra vieja condición,
      pt: Nós Vos pedimos, Senhor, que, purificados de toda a nossa velha condição,
    sacramenti-tui:
      en: 'we may be changed into a new creature by the reverent receiving of Thy sacrament:'
      es: 'seamos transformados en nueva criatura por la venerable recepción de tu sacramento:'
      pt: 'sejamos transformados em nova criatura pela venerável recepção do vosso sacramento:'

deus-qui-diversitatem:
  from: do:missa/Tempora/Pasc0-4:Oratio
  checksum: zbhmskhu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who hast united diverse nations in the confession of Thy name,
      es: 'Oh Dios, que reuniste a las diversas naciones en la confesión de tu nombre:'
      pt: 'Ó Deus, que reunistes as diversas nações na confissão do vosso nome:'
    da-ut:
      en: grant that those reborn in the font of baptism may have one faith in their minds and one piety in their deeds.
      es: concede que los renacidos en la fuente del bautismo tengan una misma fe en el alma y una misma piedad en las obras.
      pt: concedei que os renascidos na fonte do batismo tenham uma só fé na alma e uma só piedade nas obras.

suscipe-quaesumus-domine-baptismate:
  from: do:missa/Tempora/Pasc0-4:Secreta
  checksum: ymlsugws
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: Graciously receive, we beseech Thee, O Lord, the gifts of Thy peoples,
      es: Recibe propicio, te rogamos, Señor, los dones de tus pueblos,
      pt: Recebei propício, nós Vos pedimos, Senhor, os dons dos vossos povos,
    ut-confessione:
      en: that, renewed by the confession of Thy name and by baptism, they may attain everlasting blessedness.
      es: para que, renovados por la confesión de tu nombre y por el bautismo, alcancen la eterna bienaventuranza.
      pt: para que, renovados pela confissão do vosso nome e pelo batismo, alcancem a eterna bem-aventurança.

exaudi-domine-preces-concilient:
  from: do:missa/Tempora/Pasc0-4:Postcommunio
  checksum: xfxeayib
  conclusion: per-dominum
  rows:
    exaudi-domine:
      en: Hear our prayers, O Lord,
      es: Escucha, Señor, nuestras preces,
      pt: Ouvi, Senhor, as nossas preces,
    ut-redemptionis:
      en: that the most holy exchange of our redemption may both bring us help for this present life and win for us everlasting joys.
      es: para que el sacrosanto intercambio de nuestra redención nos traiga el auxilio de la vida presente y nos alcance los gozos eternos.
      pt: para que o sacrossanto intercâmbio da nossa redenção nos traga o auxílio da vida presente e nos alcance as alegrias eternas.

omnipotens-sempiterne-deus-foedere:
  from: do:missa/Tempora/Pasc0-5:Oratio
  checksum: yorpqlwk
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who hast bestowed the paschal mystery in the covenant of man’s reconciliation, grant to our souls
      es: 'Dios todopoderoso y eterno, que diste el misterio pascual en la alianza de la reconciliación humana: concede a nuestras almas'
      pt: 'Deus onipotente e eterno, que destes o mistério pascal na aliança da reconciliação humana: concedei às nossas almas'
    ut-quod:
      en: that what we profess in celebrating it we may imitate in deed.
      es: que imitemos con las obras lo que profesamos al celebrarlo.
      pt: que imitemos com as obras o que professamos ao celebrá-lo.

hostias-quaesumus-domine-renatorum:
  from: do:missa/Tempora/Pasc0-5:Secreta
  checksum: ldzjvrqc
  conclusion: per-dominum
  rows:
    hostias-quaesumus:
      en: Be appeased, we beseech Thee, O Lord, and accept the offerings
      es: Recibe aplacado, te rogamos, Señor, las ofrendas
      pt: Recebei aplacado, nós Vos pedimos, Senhor, as oferendas
    quas-et:
      en: which we bring both in expiation of the sin of those reborn, and to hasten help from heaven.
      es: que presentamos en expiación del pecado de los renacidos y para apresurar el auxilio celestial.
      pt: que apresentamos em expiação do pecado dos renascidos e para apressar o auxílio celeste.

respice-quaesumus-domine-renovare:
  from: do:missa/Tempora/Pasc0-5:Postcommunio
  checksum: jyteonlk
  conclusion: per-dominum
  rows:
    respice-quaesumus:
      en: Look upon Thy people, we beseech Thee, O Lord,
      es: Mira a tu pueblo, te rogamos, Señor,
      pt: Olhai para o vosso povo, nós Vos pedimos, Senhor,
    et-quem:
      en: and, as Thou hast vouchsafed to renew them by eternal mysteries, graciously absolve them from their temporal faults.
      es: y, pues te has dignado renovarlo con los misterios eternos, dígnate absolverlo de las culpas temporales.
      pt: e, já que Vos dignastes renová-lo com os mistérios eternos, dignai-Vos absolvê-lo das culpas temporais.

concede-quaesumus-omnipotens-contingere:
  from: do:missa/Tempora/Pasc0-6:Oratio
  checksum: oxeqfffy
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who have reverently kept the paschal feasts may through them be worthy to reach eternal joys.
      es: que quienes hemos celebrado con veneración las fiestas pascuales merezcamos llegar por ellas a los gozos eternos.
      pt: que, tendo celebrado com veneração as festas pascais, mereçamos chegar por elas às alegrias eternas.

concede-quaesumus-domine-gratulari:
  from: do:missa/Tempora/Pasc0-6:Secreta
  checksum: uxrdhtcv
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, O Lord, that we may ever rejoice through these paschal mysteries,
      es: Concede, te rogamos, Señor, que nos regocijemos siempre por estos misterios pascuales,
      pt: Concedei, nós Vos pedimos, Senhor, que nos regozijemos sempre por estes mistérios pascais,
    ut-continua:
      en: that the continual work of our restoration may become for us a cause of unending gladness.
      es: para que la obra continua de nuestra restauración sea para nosotros causa de perpetua alegría.
      pt: a fim de que a obra contínua da nossa restauração seja para nós causa de perpétua alegria.

redemptionis-nostrae-munere:
  from: do:missa/Tempora/Pasc0-6:Postcommunio
  checksum: kyagviro
  conclusion: per-dominum
  rows:
    redemptionis-nostrae:
      en: Quickened by the gift of our redemption, we beseech Thee, O Lord,
      es: Vivificados con el don de nuestra redención, te rogamos, Señor,
      pt: Vivificados com o dom da nossa redenção, nós Vos pedimos, Senhor,
    ut-hoc:
      en: that by this help to everlasting salvation the true faith may ever advance.
      es: que, con este auxilio de salvación eterna, progrese siempre la verdadera fe.
      pt: que, com este auxílio de salvação eterna, progrida sempre a verdadeira fé.

praesta-quaesumus-omnipotens-peregimus:
  from: do:missa/Tempora/Pasc1-0:Oratio
  checksum: zkcpyhgq
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who have completed the paschal feasts may, by Thy gift, hold fast to them in our conduct and our life.
      es: que quienes hemos concluido las fiestas pascuales las conservemos, por don tuyo, en las costumbres y en la vida.
      pt: que, tendo concluído as festas pascais, nós as conservemos, por dom vosso, nos costumes e na vida.

suscipe-munera-domine:
  from: do:missa/Tempora/Pasc1-0:Secreta
  checksum: yjaqiufq
  conclusion: per-dominum
  rows:
    suscipe-munera:
      en: Receive, O Lord, we beseech Thee, the gifts of Thine exultant Church,
      es: Recibe, te rogamos, Señor, los dones de tu Iglesia exultante,
      pt: Recebei, nós Vos pedimos, Senhor, os dons da vossa Igreja exultante,
    et-cui:
      en: and, as Thou hast given her cause for so great a joy, grant her the fruit of unending gladness.
      es: y, pues le has dado motivo de tanto gozo, concédele el fruto de la perpetua alegría.
      pt: e, já que lhe destes motivo de tão grande júbilo, concedei-lhe o fruto da perpétua alegria.

deus-qui-in-filii:
  from: do:missa/Tempora/Pasc2-0:Oratio
  checksum: qiuncsph
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who by the humility of Thy Son hast raised up a fallen world,
      es: 'Oh Dios, que con la humildad de tu Hijo levantaste al mundo caído:'
      pt: 'Ó Deus, que pela humildade do vosso Filho levantastes o mundo caído:'
    fidelibus-tuis:
      en: grant to Thy faithful unending gladness,
      es: concede a tus fieles perpetua alegría,
      pt: concedei aos vossos fiéis perpétua alegria,
    ut-quos:
      en: that Thou mayest bring to the fullness of everlasting joys those whom Thou hast snatched from the perils of unending death.
      es: para que hagas disfrutar de los gozos eternos a quienes arrancaste de los peligros de la muerte perpetua.
      pt: para que façais desfrutar do júbilo eterno aqueles que arrancastes dos perigos da morte perpétua.

benedictionem-nobis-domine:
  from: do:missa/Tempora/Pasc2-0:Secreta
  checksum: huzgikwe
  conclusion: per-dominum
  rows:
    benedictionem-nobis:
      en: May the sacred offering ever bring us, O Lord, a saving blessing,
      es: Que la sagrada ofrenda nos traiga siempre, Señor, una bendición saludable,
      pt: Que a sagrada oferenda nos traga sempre, Senhor, uma bênção salutar,
    ut-quod:
      en: that what it enacteth in mystery it may accomplish in power.
      es: para que lleve a término con su poder lo que realiza en el misterio.
      pt: para que leve a termo com o seu poder o que realiza no mistério.

praesta-nobis-quaesumus-vivificationis:
  from: do:missa/Tempora/Pasc2-0:Postcommunio
  checksum: wbwvhpib
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: Grant us, we beseech Thee, almighty God,
      es: Concédenos, te rogamos, Dios todopoderoso,
      pt: Concedei-nos, nós Vos pedimos, Deus onipotente,
    ut-vivificationis:
      en: that, obtaining the grace by which Thou givest life, we may ever glory in Thy gift.
      es: que, alcanzando la gracia con que das la vida, nos gloriemos siempre en tu don.
      pt: que, alcançando a graça com que dais a vida, nos gloriemos sempre no vosso dom.

deus-qui-errantibus:
  from: do:missa/Tempora/Pasc3-0r:Oratio
  checksum: stdmkfvi
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who showest the light of Thy truth to those who stray, that they may be able to return to the way of justice,
      es: 'Oh Dios, que muestras la luz de tu verdad a los extraviados, para que puedan volver al camino de la justicia:'
      pt: 'Ó Deus, que mostrais a luz da vossa verdade aos que se extraviam, para que possam voltar ao caminho da justiça:'
    da-cunctis:
      en: grant to all who are counted Christians by profession both to reject whatever is hostile to this name
      es: concede a cuantos se cuentan entre los que se profesan cristianos rechazar lo que es contrario a este nombre
      pt: dai a quantos se contam entre os que se professam cristãos rejeitar o que é contrário a este nome
    et-ea:
      en: and to follow whatever befitteth it.
      es: y seguir lo que le es conforme.
      pt: e seguir o que lhe é conforme.

his-nobis-domine:
  from: do:missa/Tempora/Pasc3-0r:Secreta
  checksum: btvurtjc
  conclusion: per-dominum
  rows:
    his-nobis:
      en: By these mysteries, O Lord, may we be given the means to calm our earthly desires, and so learn to love the things of heaven.
      es: Que por estos misterios se nos dé, Señor, el medio de mitigar los deseos terrenos y aprender así a amar las cosas del cielo.
      pt: Que por estes mistérios nos seja dado, Senhor, o meio de abrandar os desejos terrenos e aprender assim a amar as coisas do céu.

sacramenta-quae-sumpsimus-instaurent:
  from: do:missa/Tempora/Pasc3-0r:Postcommunio
  checksum: sspictmo
  conclusion: per-dominum
  rows:
    sacramenta-quae:
      en: May the sacraments which we have received, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que los sacramentos que hemos recibido
      pt: Nós Vos pedimos, Senhor, que os sacramentos que recebemos
    et-spiritualibus:
      en: both restore us with spiritual food and protect us with bodily aid.
      es: nos restauren con alimentos espirituales y nos protejan con auxilios corporales.
      pt: nos restaurem com alimentos espirituais e nos protejam com auxílios corporais.

deus-qui-fidelium:
  from: do:missa/Tempora/Pasc4-0:Oratio
  checksum: uuxqxrwm
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who makest the minds of the faithful to be of one will,
      es: 'Oh Dios, que unes las almas de los fieles en una sola voluntad:'
      pt: 'Ó Deus, que unis as almas dos fiéis numa só vontade:'
    da-populis:
      en: grant Thy peoples to love what Thou dost command, and to desire what Thou dost promise,
      es: concede a tus pueblos amar lo que mandas y desear lo que prometes,
      pt: dai aos vossos povos amar o que mandais e desejar o que prometeis,
    ut-inter:
      en: that amid the changes of the world our hearts may be fixed there where the true joys are.
      es: para que, entre las mudanzas del mundo, nuestros corazones estén fijos allí donde están los verdaderos gozos.
      pt: para que, entre as mudanças do mundo, os nossos corações estejam fixos lá onde estão as verdadeiras alegrias.

deus-qui-nos-per-huius:
  from: do:missa/Tempora/Pasc4-0:Secreta
  checksum: rsgntqcn
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who by the venerable exchange of this sacrifice hast made us partakers of the one supreme Godhead, grant, we beseech Thee,
      es: 'Oh Dios, que por el venerable intercambio de este sacrificio nos has hecho partícipes de la única y suprema divinidad: concede, te rogamos,'
      pt: 'Ó Deus, que pelo venerável intercâmbio deste sacrifício nos fizestes participantes da única e suprema divindade: concedei, nós Vos pedimos,'
    ut-sicut:
      en: that, as we know Thy truth, so we may attain to it by a worthy life.
      es: que, así como conocemos tu verdad, así la alcancemos con una conducta digna.
      pt: que, assim como conhecemos a vossa verdade, assim a alcancemos com uma conduta digna.

adesto-nobis-domine-purgemur:
  from: do:missa/Tempora/Pasc4-0:Postcommunio
  checksum: mbgptjmy
  conclusion: per-dominum
  rows:
    adesto-nobis:
      en: Be near to us, O Lord our God,
      es: Asístenos, Señor, Dios nuestro,
      pt: Assisti-nos, Senhor, nosso Deus,
    ut-per:
      en: that by these gifts, which we have received with faith, we may be both cleansed from our vices and rescued from all dangers.
      es: para que, por estos dones que hemos recibido con fe, quedemos limpios de los vicios y libres de todos los peligros.
      pt: para que, por estes dons que recebemos com fé, fiquemos limpos dos vícios e livres de todos os perigos.

deus-a-quo-bona:
  from: do:missa/Tempora/Pasc5-0:Oratio
  checksum: mkskenfl
  conclusion: per-dominum
  rows:
    deus-a:
      en: O God, from whom all good things proceed, grant to us Thy suppliants
      es: Oh Dios, de quien proceden todos los bienes, concede a quienes te suplicamos
      pt: Ó Deus, de quem procedem todos os bens, concedei a nós, que Vos suplicamos,
    ut-cogitemus:
      en: that by Thine inspiration we may think what is right,
      es: que, inspirados por Ti, pensemos lo que es recto
      pt: que, inspirados por Vós, pensemos o que é reto
    et-te:
      en: and under Thy guidance may do the same.
      es: y, guiados por Ti, lo pongamos por obra.
      pt: e, guiados por Vós, o ponhamos em prática.

tribue-nobis-domine:
  from: do:missa/Tempora/Pasc5-0:Postcommunio
  checksum: hxvhoydz
  conclusion: per-dominum
  rows:
    tribue-nobis:
      en: Grant, O Lord, to us who have been filled with the strength of the heavenly table
      es: Concédenos, Señor, a los que hemos sido saciados con la fuerza de la mesa celestial,
      pt: Concedei, Senhor, a nós, saciados com a força da mesa celeste,
    et-desiderare:
      en: both to desire what is right and to receive what we desire.
      es: desear lo que es recto y recibir lo deseado.
      pt: desejar o que é reto e receber o que desejamos.

concede-quaesumus-omnipotens-ascendisse:
  from: do:missa/Tempora/Pasc5-4:Oratio
  checksum: dzkaxbve
  conclusion: per-eundem
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who believe that on this day Thine Only-begotten, our Redeemer, ascended into heaven
      es: que quienes creemos que en este día subió a los cielos tu Unigénito, nuestro Redentor,
      pt: que, crendo que neste dia subiu aos céus o vosso Unigênito, nosso Redentor,
    ipsi-quoque:
      en: may ourselves also dwell in mind among heavenly things.
      es: habitemos también nosotros con el alma en las moradas celestiales.
      pt: também nós habitemos com a alma nas moradas celestes.

suscipe-domine-munera-ascensione:
  from: do:missa/Tempora/Pasc5-4:Secreta
  checksum: kdacgasv
  conclusion: per-eundem
  rows:
    suscipe-domine:
      en: Receive, O Lord, the gifts which we bring for the glorious Ascension of Thy Son, and graciously grant
      es: Recibe, Señor, los dones que presentamos por la gloriosa Ascensión de tu Hijo, y concede propicio
      pt: Recebei, Senhor, os dons que apresentamos pela gloriosa Ascensão do vosso Filho, e concedei propício
    ut-a:
      en: that we may be delivered from present dangers and come to eternal life.
      es: que nos veamos libres de los peligros presentes y lleguemos a la vida eterna.
      pt: que sejamos libertados dos perigos presentes e cheguemos à vida eterna.

praesta-nobis-quaesumus-visibilibus:
  from: do:missa/Tempora/Pasc5-4:Postcommunio
  checksum: avyorkba
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: Grant us, we beseech Thee, almighty and merciful God,
      es: Concédenos, te rogamos, Dios todopoderoso y misericordioso,
      pt: Concedei-nos, nós Vos pedimos, Deus onipotente e misericordioso,
    ut-quae:
      en: that we may obtain the invisible effect of what we have received as our food in visible mysteries.
      es: que alcancemos el efecto invisible de lo que hemos recibido como alimento en los misterios visibles.
      pt: que alcancemos o efeito invisível daquilo que recebemos como alimento nos mistérios visíveis.

omnipotens-sempiterne-deus-gerere:
  from: do:missa/Tempora/Pasc6-0:Oratio
  checksum: kvpywnaw
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, make us always have a will devoted to Thee,
      es: Dios todopoderoso y eterno, haz que tengamos siempre una voluntad entregada a Ti
      pt: Deus onipotente e eterno, fazei que tenhamos sempre uma vontade devotada a Vós
    et-maiestati:
      en: and serve Thy majesty with a sincere heart.
      es: y sirvamos a tu majestad con corazón sincero.
      pt: e sirvamos à vossa majestade com coração sincero.

sacrificia-nos-domine:
  from: do:missa/Tempora/Pasc6-0:Secreta
  checksum: skdpqtjo
  conclusion: per-dominum
  rows:
    sacrificia-nos:
      en: May these spotless sacrifices purify us, O Lord,
      es: Que estos sacrificios inmaculados nos purifiquen, Señor,
      pt: Que estes sacrifícios imaculados nos purifiquem, Senhor,
    et-mentibus:
      en: and give to our souls the strength of grace from on high.
      es: y den a nuestras almas el vigor de la gracia de lo alto.
      pt: e deem às nossas almas o vigor da graça do alto.

repleti-domine-muneribus:
  from: do:missa/Tempora/Pasc6-0:Postcommunio
  checksum: depykamv
  conclusion: per-dominum
  rows:
    repleti-domine:
      en: Now that we are filled, O Lord, with the sacred gifts, grant, we beseech Thee,
      es: 'Colmados, Señor, de los dones sagrados, te rogamos: concede'
      pt: 'Saciados, Senhor, com os dons sagrados, nós Vos pedimos: concedei'
    ut-in:
      en: that we may ever continue in thanksgiving.
      es: que permanezcamos siempre en acción de gracias.
      pt: que permaneçamos sempre em ação de graças.

praesta-quaesumus-omnipotens-effulgeat:
  from: do:missa/Tempora/Pasc6-6r:Oratio
  checksum: bdevotfi
  conclusion: per-dominum-eiusdem
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-claritatis:
      en: that the splendour of Thy brightness may shine forth upon us,
      es: que brille sobre nosotros el esplendor de tu claridad,
      pt: que brilhe sobre nós o esplendor da vossa claridade,
    et-lux:
      en: and that the light of Thy light may strengthen, by the illumination of the Holy Ghost, the hearts of those who have been born again through Thy grace.
      es: y que la luz de tu luz confirme, con la iluminación del Espíritu Santo, los corazones de los que han renacido por tu gracia.
      pt: e que a luz da vossa luz confirme, com a iluminação do Espírito Santo, os corações dos que renasceram pela vossa graça.

munera-quaesumus-domine:
  from: do:missa/Tempora/Pasc6-6r:Secreta
  checksum: nsgxqkiw
  conclusion: per-dominum-eiusdem
  rows:
    munera-quaesumus:
      en: Sanctify, we beseech Thee, O Lord, the gifts we have offered,
      es: Santifica, te rogamos, Señor, los dones ofrecidos,
      pt: Santificai, nós Vos pedimos, Senhor, os dons oferecidos,
    et-corda:
      en: and cleanse our hearts by the illumination of the Holy Ghost.
      es: y limpia nuestros corazones con la iluminación del Espíritu Santo.
      pt: e purificai os nossos corações com a iluminação do Espírito Santo.

sancti-spiritus-domine:
  from: do:missa/Tempora/Pasc6-6r:Postcommunio
  checksum: iiojgofn
  conclusion: per-dominum-eiusdem
  rows:
    sancti-spiritus:
      en: May the outpouring of the Holy Ghost cleanse our hearts, O Lord,
      es: Que la efusión del Espíritu Santo limpie, Señor, nuestros corazones
      pt: Que a efusão do Espírito Santo purifique, Senhor, os nossos corações
    et-sui:
      en: and make them fruitful by the inward sprinkling of His dew.
      es: y los fecunde con la íntima aspersión de su rocío.
      pt: e os fecunde com a íntima aspersão do seu orvalho.

deus-qui-hodierna-illustratione:
  from: do:missa/Tempora/Pasc7-0:Oratio
  checksum: tqivgayx
  conclusion: per-dominum-eiusdem
  rows:
    deus-qui:
      en: O God, who on this day didst teach the hearts of the faithful by the illumination of the Holy Ghost,
      es: 'Oh Dios, que en este día instruiste los corazones de los fieles con la iluminación del Espíritu Santo:'
      pt: 'Ó Deus, que neste dia ensinastes os corações dos fiéis com a iluminação do Espírito Santo:'
    da-nobis:
      en: grant us in the same Spirit to savour what is right,
      es: danos gustar lo que es recto en el mismo Espíritu
      pt: dai-nos saborear o que é reto no mesmo Espírito
    et-de:
      en: and ever to rejoice in His consolation.
      es: y gozar siempre de su consuelo.
      pt: e alegrar-nos sempre com a sua consolação.

deus-qui-apostolis:
  from: do:missa/Tempora/Pasc7-1:Oratio
  checksum: aoxkefvm
  conclusion: per-dominum-eiusdem
  rows:
    deus-qui:
      en: O God, who didst give the Holy Ghost to Thine Apostles,
      es: 'Oh Dios, que diste el Espíritu Santo a tus apóstoles:'
      pt: 'Ó Deus, que destes o Espírito Santo aos vossos apóstolos:'
    concede-plebi:
      en: grant to Thy people the fruit of their devout petition,
      es: concede a tu pueblo el fruto de su piadosa petición,
      pt: concedei ao vosso povo o fruto do seu piedoso pedido,
    ut-quibus:
      en: that on those to whom Thou hast given faith Thou mayest bestow peace also.
      es: para que a quienes diste la fe les otorgues también la paz.
      pt: para que, àqueles a quem destes a fé, deis também a paz.

propitius-domine-quaesumus:
  from: do:missa/Tempora/Pasc7-1:Secreta
  checksum: cmecqotg
  conclusion: per-dominum
  rows:
    propitius-domine:
      en: Graciously sanctify these gifts, O Lord, we beseech Thee,
      es: Santifica propicio estos dones, te rogamos, Señor,
      pt: Santificai propício estes dons, nós Vos pedimos, Senhor,
    et-hostiae:
      en: and, accepting the offering of the spiritual victim, make of our very selves an eternal gift to Thee.
      es: y, aceptada la ofrenda de la hostia espiritual, haz de nosotros mismos un don eterno para Ti.
      pt: e, acolhida a oferenda da hóstia espiritual, fazei de nós mesmos um dom eterno para Vós.

adesto-quaesumus-domine-imbuisti:
  from: do:missa/Tempora/Pasc7-1:Postcommunio
  checksum: eljldrph
  conclusion: per-dominum
  rows:
    adesto-quaesumus:
      en: Be near to Thy people, we beseech Thee, O Lord,
      es: Asiste a tu pueblo, te rogamos, Señor,
      pt: Assisti o vosso povo, nós Vos pedimos, Senhor,
    et-quem:
      en: and, as Thou hast imbued them with the heavenly mysteries, defend them from the fury of their enemies.
      es: y, pues lo has impregnado de los misterios celestiales, defiéndelo del furor de los enemigos.
      pt: e, já que o impregnastes dos mistérios celestes, defendei-o do furor dos inimigos.

adsit-nobis-quaesumus:
  from: do:missa/Tempora/Pasc7-2:Oratio
  checksum: dpimggyl
  conclusion: per-dominum-eiusdem
  rows:
    adsit-nobis:
      en: May the power of the Holy Ghost be with us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que nos asista el poder del Espíritu Santo,
      pt: Nós Vos pedimos, Senhor, que nos assista a força do Espírito Santo,
    quae-et:
      en: both mercifully to cleanse our hearts and to protect us from all adversity.
      es: para que limpie con clemencia nuestros corazones y nos proteja de toda adversidad.
      pt: para que purifique com clemência os nossos corações e nos proteja de toda adversidade.

purificet-nos-quaesumus:
  from: do:missa/Tempora/Pasc7-2:Secreta
  checksum: ybdtceyu
  conclusion: per-dominum
  rows:
    purificet-nos:
      en: May the offering of this present gift purify us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la ofrenda del presente don nos purifique
      pt: Nós Vos pedimos, Senhor, que a oferenda do presente dom nos purifique
    et-dignos:
      en: and make us worthy to partake of what is holy.
      es: y nos haga dignos de participar de las cosas sagradas.
      pt: e nos torne dignos de participar das coisas sagradas.

mentes-nostras-quaesumus-reparet:
  from: do:missa/Tempora/Pasc7-2:Postcommunio
  checksum: vsciptkf
  conclusion: per-dominum-eiusdem
  rows:
    mentes-nostras:
      en: May the Holy Ghost, we beseech Thee, O Lord, restore our souls by the divine sacraments,
      es: Te rogamos, Señor, que el Espíritu Santo restaure nuestras almas con los divinos sacramentos,
      pt: Nós Vos pedimos, Senhor, que o Espírito Santo restaure as nossas almas com os divinos sacramentos,
    quia-ipse:
      en: for He Himself is the remission of all sins.
      es: porque Él mismo es la remisión de todos los pecados.
      pt: porque Ele mesmo é a remissão de todos os pecados.

mentes-nostras-quaesumus-inducat:
  from: do:missa/Tempora/Pasc7-3:Oratio
  checksum: jpwjofxe
  conclusion: qui-tecum-eiusdem
  rows:
    mentes-nostras:
      en: May the Paraclete, who proceedeth from Thee, enlighten our minds, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que el Paráclito, que de Ti procede, ilumine nuestras mentes
      pt: Nós Vos pedimos, Senhor, que o Paráclito, que de Vós procede, ilumine as nossas mentes
    et-inducat:
      en: 'and lead us into all truth, as was promised by Thy Son:'
      es: 'y nos guíe a toda la verdad, como lo prometió tu Hijo:'
      pt: 'e nos guie a toda a verdade, como prometeu o vosso Filho:'

praesta-quaesumus-omnipotens-adveniens:
  from: do:missa/Tempora/Pasc7-3:OratioL1
  checksum: cqmiyhlc
  conclusion: per-dominum-eiusdem
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty and merciful God,
      es: Concede, te rogamos, Dios todopoderoso y misericordioso,
      pt: Concedei, nós Vos pedimos, Deus onipotente e misericordioso,
    ut-spiritus:
      en: that the Holy Ghost may come and, by graciously dwelling in us, make us a temple of His glory.
      es: que venga el Espíritu Santo y, dignándose habitar en nosotros, nos haga templo de su gloria.
      pt: que venha o Espírito Santo e, dignando-se habitar em nós, nos torne templo da sua glória.

accipe-quaesumus-domine-effectibus:
  from: do:missa/Tempora/Pasc7-3:Secreta
  checksum: ehffobtn
  conclusion: per-dominum
  rows:
    accipe-quaesumus:
      en: Accept, we beseech Thee, O Lord, the gift we have offered, and graciously bring it about
      es: Acepta, te rogamos, Señor, el don ofrecido, y dígnate hacer
      pt: Aceitai, nós Vos pedimos, Senhor, o dom oferecido, e dignai-Vos fazer
    ut-quod:
      en: that what we enact in these mysteries we may celebrate with devout deeds.
      es: que celebremos con piadosas obras lo que realizamos en los misterios.
      pt: que celebremos com piedosas obras o que realizamos nos mistérios.

sumentes-domine-caelestia:
  from: do:missa/Tempora/Pasc7-3:Postcommunio
  checksum: ahhtbztt
  conclusion: per-dominum
  rows:
    sumentes-domine:
      en: As we receive the heavenly sacraments, O Lord, we beseech Thy clemency
      es: Al recibir, Señor, los sacramentos celestiales, rogamos a tu clemencia
      pt: Ao recebermos, Senhor, os sacramentos celestes, pedimos à vossa clemência
    ut-quod:
      en: that what we celebrate in time we may obtain in eternal joys.
      es: que alcancemos en los gozos eternos lo que celebramos en el tiempo.
      pt: que alcancemos nas alegrias eternas o que celebramos no tempo.

da-quaesumus-ecclesiae:
  from: do:missa/Tempora/Pasc7-5:Oratio
  checksum: lkhfybee
  conclusion: per-dominum-eiusdem
  rows:
    da-quaesumus:
      en: Grant to Thy Church, we beseech Thee, O merciful God,
      es: Concede a tu Iglesia, te rogamos, Dios misericordioso,
      pt: Concedei à vossa Igreja, nós Vos pedimos, Deus misericordioso,
    ut-sancto:
      en: that, gathered together by the Holy Ghost, she may in no way be troubled by the assault of the enemy.
      es: que, congregada por el Espíritu Santo, de ningún modo sea turbada por el asalto del enemigo.
      pt: que, congregada pelo Espírito Santo, de modo algum seja perturbada pelo assalto do inimigo.

sacrificia-domine-tuis:
  from: do:missa/Tempora/Pasc7-5:Secreta
  checksum: ioghojlo
  conclusion: per-eundem-eiusdem
  rows:
    sacrificia-domine:
      en: May the sacrifices offered in Thy sight, O Lord, be consumed by that divine fire
      es: Que los sacrificios ofrecidos en tu presencia, Señor, sean consumidos por aquel fuego divino
      pt: Que os sacrifícios oferecidos na vossa presença, Senhor, sejam consumidos por aquele fogo divino
    qui-discipulorum:
      en: which through the Holy Ghost kindled the hearts of the disciples of Christ, Thy Son.
      es: que, por el Espíritu Santo, encendió los corazones de los discípulos de Cristo, tu Hijo.
      pt: que, pelo Espírito Santo, inflamou os corações dos discípulos de Cristo, vosso Filho.

sumpsimus-domine-sacri:
  from: do:missa/Tempora/Pasc7-5:Postcommunio
  checksum: qymmfevb
  conclusion: qui-vivis
  rows:
    sumpsimus-domine:
      en: We have received, O Lord, the gifts of the sacred mystery, humbly entreating
      es: Hemos recibido, Señor, los dones del sagrado misterio, suplicando humildemente
      pt: Recebemos, Senhor, os dons do sagrado mistério, suplicando humildemente
    ut-quae:
      en: 'that what Thou hast commanded us to do in memory of Thee may serve to help our weakness:'
      es: 'que lo que nos mandaste hacer en memoria tuya sirva de auxilio a nuestra flaqueza:'
      pt: 'que aquilo que nos mandastes fazer em vossa memória sirva de auxílio à nossa fraqueza:'

mentibus-nostris-quaesumus:
  from: do:missa/Tempora/Pasc7-6:Oratio
  checksum: hqjnsrwp
  conclusion: per-dominum-eiusdem
  rows:
    mentibus-nostris:
      en: In Thy kindness pour into our souls, we beseech Thee, O Lord, the Holy Ghost,
      es: Infunde benigno en nuestras almas, te rogamos, Señor, el Espíritu Santo,
      pt: Infundi benigno nas nossas almas, nós Vos pedimos, Senhor, o Espírito Santo,
    cuius-et:
      en: by whose wisdom we were created, and by whose providence we are governed.
      es: por cuya sabiduría fuimos creados y por cuya providencia somos gobernados.
      pt: por cuja sabedoria fomos criados e por cuja providência somos governados.

illo-nos-igne:
  from: do:missa/Tempora/Pasc7-6:OratioL1
  checksum: nsmrezeh
  conclusion: qui-tecum-eiusdem
  rows:
    illo-nos:
      en: May the Holy Ghost, we beseech Thee, O Lord, inflame us with that fire
      es: Te rogamos, Señor, que el Espíritu Santo nos inflame con aquel fuego
      pt: Nós Vos pedimos, Senhor, que o Espírito Santo nos inflame com aquele fogo
    quem-dominus:
      en: 'which our Lord Jesus Christ cast upon the earth, and willed to be mightily kindled:'
      es: 'que nuestro Señor Jesucristo envió a la tierra y quiso que ardiera con fuerza:'
      pt: 'que nosso Senhor Jesus Cristo lançou à terra e quis que ardesse com força:'

deus-qui-ad-animarum:
  from: do:missa/Tempora/Pasc7-6:OratioL2
  checksum: xjhbevhj
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who for the healing of souls hast commanded that bodies be chastened by devout fasting, graciously grant us
      es: 'Oh Dios, que, para remedio de las almas, mandaste mortificar los cuerpos con la devoción del ayuno: concédenos propicio'
      pt: 'Ó Deus, que, para remédio das almas, mandastes mortificar os corpos com a devoção do jejum: concedei-nos propício'
    et-mente:
      en: to be ever devoted to Thee both in soul and in body.
      es: estar siempre entregados a Ti en alma y cuerpo.
      pt: ser sempre devotados a Vós de alma e corpo.

praesta-quaesumus-omnipotens-eruditi:
  from: do:missa/Tempora/Pasc7-6:OratioL3
  checksum: jukoljbs
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-salutaribus:
      en: that, schooled by wholesome fasting, and abstaining also from all vices, we may the more easily obtain Thy mercy.
      es: que, instruidos por saludables ayunos y absteniéndonos también de todos los vicios, alcancemos más fácilmente tu misericordia.
      pt: que, instruídos por salutares jejuns e abstendo-nos também de todos os vícios, alcancemos mais facilmente a vossa misericórdia.

praesta-quaesumus-omnipotens-epulis:
  from: do:missa/Tempora/Pasc7-6:OratioL4
  checksum: nmsnerar
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    sic-nos:
      en: that we may so abstain from the feasting of the flesh
      es: que de tal modo nos abstengamos de los manjares de la carne
      pt: que de tal modo nos abstenhamos dos manjares da carne
    ut-a:
      en: as to fast likewise from the vices that assail us.
      es: que ayunemos igualmente de los vicios que nos asaltan.
      pt: que jejuemos igualmente dos vícios que nos assaltam.

ut-accepta-tibi:
  from: do:missa/Tempora/Pasc7-6:Secreta
  checksum: hujzkzoi
  conclusion: per-dominum
  rows:
    ut-accepta:
      en: That our fasts may be acceptable to Thee, O Lord, grant us, we beseech Thee,
      es: Para que te sean gratos, Señor, nuestros ayunos, concédenos, te rogamos,
      pt: Para que Vos sejam agradáveis, Senhor, os nossos jejuns, concedei-nos, nós Vos pedimos,
    huius-munere:
      en: to offer Thee a heart purified by the gift of this sacrament.
      es: ofrecerte un corazón purificado por el don de este sacramento.
      pt: oferecer-Vos um coração purificado pelo dom deste sacramento.
