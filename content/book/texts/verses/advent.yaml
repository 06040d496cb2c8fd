ad-te-levavi:
  from: do:missa/Tempora/Adv1-0:Introitus
  checksum: joqfnxqc
  rows:
    ad-te:
      en: 'To Thee I have lifted up my soul: my God, in Thee I trust; let me not be ashamed, nor let my enemies mock me: for none who wait for Thee shall be put to shame.'
      es: 'A Ti he levantado mi alma; Dios mío, en Ti confío: no quede yo avergonzado, ni se burlen de mí mis enemigos; pues ninguno de los que esperan en Ti será confundido.'
      pt: 'A Vós elevei a minha alma; meu Deus, em Vós confio: não seja eu envergonhado, nem zombem de mim os meus inimigos; pois nenhum dos que esperam em Vós será confundido.'

vias-tuas-domine:
  from: do:missa/Tempora/Adv1-0:Introitus
  checksum: lhahdkxm
  rows:
    vias-tuas:
      en: Show me Thy ways, O Lord, and teach me Thy paths.
      es: Muéstrame, Señor, tus caminos, y enséñame tus sendas.
      pt: Mostrai-me, Senhor, os vossos caminhos, e ensinai-me as vossas veredas.

universi-qui-te-exspectant:
  from: do:missa/Tempora/Adv1-0:Graduale
  checksum: cahdrzad
  rows:
    universi-qui:
      en: None who wait for Thee shall be put to shame, O Lord.
      es: Ninguno de los que esperan en Ti será confundido, Señor.
      pt: Nenhum dos que esperam em Vós será confundido, Senhor.

vias-tuas-domine-edoce:
  from: do:missa/Tempora/Adv1-0:Graduale
  checksum: ylabbbhe
  rows:
    vias-tuas:
      ends: me
      en: Make Thy ways known to me, O Lord, and teach me Thy paths.
      es: Dame a conocer, Señor, tus caminos, y enséñame tus sendas.
      pt: Fazei-me conhecer, Senhor, os vossos caminhos, e ensinai-me as vossas veredas.

ostende-nobis-domine:
  from: do:missa/Tempora/Adv1-0:Graduale
  checksum: pnmprond
  rows:
    ostende-nobis:
      ends: da nobis
      en: Show us, O Lord, Thy mercy, and grant us Thy salvation.
      es: Muéstranos, Señor, tu misericordia, y danos tu salvación.
      pt: Mostrai-nos, Senhor, a vossa misericórdia, e dai-nos a vossa salvação.

dominus-dabit-benignitatem:
  from: do:missa/Tempora/Adv1-0:Communio
  checksum: qkypzdww
  rows:
    dominus-dabit:
      en: The Lord will give His bounty, and our earth shall give her fruit.
      es: El Señor dará su bondad, y nuestra tierra dará su fruto.
      pt: O Senhor dará a sua bondade, e a nossa terra dará o seu fruto.

populus-sion-ecce:
  from: do:missa/Tempora/Adv2-0:Introitus
  checksum: dkhydzny
  rows:
    populus-sion:
      en: 'O people of Sion, behold, the Lord will come to save the nations: and the Lord will make the glory of His voice heard, in the gladness of your heart.'
      es: Pueblo de Sion, he aquí que el Señor vendrá a salvar a las naciones; y el Señor hará oír la gloria de su voz en la alegría de vuestro corazón.
      pt: Povo de Sião, eis que o Senhor virá para salvar as nações; e o Senhor fará ouvir a glória da sua voz na alegria do vosso coração.

qui-regis-israel:
  from: do:missa/Tempora/Adv2-0:Introitus
  checksum: rzcmxwrh
  rows:
    qui-regis:
      en: Give heed, Thou who rulest Israel, who leadest Joseph like a sheep.
      es: Atiende, Tú que gobiernas a Israel, Tú que conduces a José como a una oveja.
      pt: Atendei, Vós que governais Israel, Vós que conduzis José como uma ovelha.

ex-sion-species:
  from: do:missa/Tempora/Adv2-0:Graduale
  checksum: jhbhsyee
  rows:
    ex-sion:
      en: 'Out of Sion is the splendour of His beauty: God will come openly.'
      es: 'De Sion sale el esplendor de su belleza: Dios vendrá manifiestamente.'
      pt: 'De Sião sai o esplendor da sua beleza: Deus virá manifestamente.'

congregate-illi-sanctos:
  from: do:missa/Tempora/Adv2-0:Graduale
  checksum: hltdpdrw
  rows:
    congregate-illi:
      ends: sacrificia
      en: Gather to Him His saints, who have ratified His covenant over sacrifices.
      es: Congregad ante Él a sus santos, que sellaron su alianza con sacrificios.
      pt: Congregai diante dele os seus santos, que selaram a sua aliança com sacrifícios.

laetatus-sum-in-his-quae:
  from: do:missa/Tempora/Adv2-0:Graduale
  checksum: ztrmyhqp
  rows:
    laetatus-sum:
      ends: ibimus
      en: 'I was glad at what was said to me: We shall go into the house of the Lord.'
      es: 'Me alegré por lo que me dijeron: Iremos a la casa del Señor.'
      pt: 'Alegrei-me com o que me disseram: Iremos à casa do Senhor.'

deus-tu-conversus:
  from: do:missa/Tempora/Adv2-0:Offertorium
  checksum: pvwzftof
  rows:
    deus-tu:
      en: 'O God, Thou wilt turn and give us life, and Thy people shall rejoice in Thee: show us, O Lord, Thy mercy, and grant us Thy salvation.'
      es: Oh Dios, Tú te volverás a nosotros y nos darás vida, y tu pueblo se alegrará en Ti; muéstranos, Señor, tu misericordia, y danos tu salvación.
      pt: Ó Deus, voltando-Vos para nós, Vós nos dareis a vida, e o vosso povo se alegrará em Vós; mostrai-nos, Senhor, a vossa misericórdia, e dai-nos a vossa salvação.

ierusalem-surge-et-sta-in:
  from: do:missa/Tempora/Adv2-0:Communio
  checksum: zgsrhljh
  rows:
    ierusalem-surge:
      en: Arise, O Jerusalem, and stand on the height, and see the delight that shall come to thee from thy God.
      es: Levántate, Jerusalén, ponte en lo alto, y mira el gozo que te vendrá de tu Dios.
      pt: Levanta-te, Jerusalém, põe-te no alto, e vê a alegria que te virá do teu Deus.

gaudete-in-domino:
  from: do:missa/Tempora/Adv3-0:Introitus
  checksum: xxakfujq
  rows:
    gaudete-in:
      en: 'Rejoice in the Lord always: again I say, rejoice.'
      es: 'Alegraos siempre en el Señor; de nuevo lo digo: alegraos.'
      pt: 'Alegrai-vos sempre no Senhor; de novo o digo: alegrai-vos.'
    modestia-vestra:
      en: 'Let your moderation be known to all men: for the Lord is near.'
      es: Que vuestra moderación sea conocida de todos los hombres, porque el Señor está cerca.
      pt: Que a vossa moderação seja conhecida de todos os homens, porque o Senhor está perto.
    nihil-solliciti:
      en: 'Be anxious about nothing: but in every prayer let your petitions be made known before God.'
      es: Por nada os inquietéis; antes bien, en toda oración sean presentadas ante Dios vuestras peticiones.
      pt: Não vos inquieteis com nada; antes, em toda oração sejam apresentados a Deus os vossos pedidos.

benedixisti-domine-terram:
  from: do:missa/Tempora/Adv3-0:Introitus
  checksum: mteozlrd
  rows:
    benedixisti-domine:
      en: 'Thou hast blessed Thy land, O Lord: Thou hast turned away the captivity of Jacob.'
      es: Has bendecido, Señor, tu tierra; has puesto fin al cautiverio de Jacob.
      pt: Abençoastes, Senhor, a vossa terra; pusestes fim ao cativeiro de Jacó.

qui-sedes-domine:
  from: do:missa/Tempora/Adv3-0:Graduale
  checksum: wuixyrtb
  rows:
    qui-sedes:
      en: O Lord, who sittest above the Cherubim, stir up Thy power, and come.
      es: Tú, Señor, que te sientas sobre los querubines, despierta tu poder y ven.
      pt: Vós, Senhor, que estais sentado sobre os querubins, despertai o vosso poder e vinde.

excita-domine-potentiam:
  from: do:missa/Tempora/Adv3-0:Graduale
  checksum: bfhevmaz
  rows:
    excita-domine:
      ends: nos
      en: Stir up Thy power, O Lord, and come to save us.
      es: Despierta, Señor, tu poder y ven a salvarnos.
      pt: Despertai, Senhor, o vosso poder e vinde para nos salvar.

benedixisti-domine-terram-remisisti:
  from: do:missa/Tempora/Adv3-0:Offertorium
  checksum: yegocozq
  rows:
    benedixisti-domine:
      en: 'Thou hast blessed Thy land, O Lord: Thou hast turned away the captivity of Jacob: Thou hast forgiven the iniquity of Thy people.'
      es: Has bendecido, Señor, tu tierra; has puesto fin al cautiverio de Jacob; has perdonado la iniquidad de tu pueblo.
      pt: Abençoastes, Senhor, a vossa terra; pusestes fim ao cativeiro de Jacó; perdoastes a iniquidade do vosso povo.

dicite-pusillanimes-confortamini:
  from: do:missa/Tempora/Adv3-0:Communio
  checksum: fohzvdfl
  rows:
    dicite-pusillanimes:
      en: 'Say: Take courage, ye faint of heart, and fear not: behold, our God will come and will save us.'
      es: 'Decid: Cobrad ánimo, pusilánimes, y no temáis; he aquí que nuestro Dios vendrá y nos salvará.'
      pt: 'Dizei: Criai coragem, desanimados, e não temais; eis que o nosso Deus virá e nos salvará.'

rorate-caeli-desuper:
  from: do:missa/Tempora/Adv3-3:Introitus
  checksum: jhltrqyk
  rows:
    rorate-caeli:
      en: 'Send dew from above, ye heavens, and let the clouds rain down the Just One: let the earth open, and bud forth the Saviour.'
      es: Derramad, cielos, el rocío desde lo alto, y que las nubes lluevan al Justo; ábrase la tierra y haga brotar al Salvador.
      pt: Derramai, ó céus, o orvalho lá do alto, e que as nuvens chovam o Justo; abra-se a terra e faça brotar o Salvador.

caeli-enarrant-gloriam:
  from: do:missa/Tempora/Adv3-3:Introitus
  checksum: khitrgzv
  rows:
    caeli-enarrant:
      en: The heavens tell the glory of God, and the firmament proclaimeth the works of His hands.
      es: Los cielos narran la gloria de Dios, y el firmamento anuncia las obras de sus manos.
      pt: Os céus narram a glória de Deus, e o firmamento anuncia as obras das suas mãos.

tollite-portas-principes:
  from: do:missa/Tempora/Adv3-3:GradualeL1
  checksum: ejepvuuj
  rows:
    tollite-portas:
      en: 'Raise your gates, ye princes, and be lifted up, ye eternal gates: and the King of glory shall enter.'
      es: Alzad, príncipes, vuestras puertas, y elevaos, puertas eternas, y entrará el Rey de la gloria.
      pt: Levantai, ó príncipes, as vossas portas, e elevai-vos, portas eternas, e entrará o Rei da glória.

quis-ascendet-in-montem:
  from: do:missa/Tempora/Adv3-3:GradualeL1
  checksum: njrfmhow
  rows:
    quis-ascendet:
      en: Who shall go up the mountain of the Lord? Or who shall stand in His holy place? He whose hands are innocent and whose heart is clean.
      es: ¿Quién subirá al monte del Señor? ¿O quién estará en su lugar santo? El de manos inocentes y corazón limpio.
      pt: Quem subirá ao monte do Senhor? Ou quem estará no seu lugar santo? O que tem mãos inocentes e coração limpo.

prope-est-dominus:
  from: do:missa/Tempora/Adv3-3:Graduale
  checksum: kvetiuek
  rows:
    prope-est:
      en: The Lord is near to all who call upon Him, to all who call upon Him in truth.
      es: Cerca está el Señor de todos los que lo invocan, de todos los que lo invocan de verdad.
      pt: O Senhor está perto de todos os que o invocam, de todos os que o invocam de verdade.

laudem-domini-loquetur:
  from: do:missa/Tempora/Adv3-3:Graduale
  checksum: mumjgkkn
  rows:
    laudem-domini:
      en: 'My mouth shall speak the praise of the Lord: and let all flesh bless His holy name.'
      es: Mi boca dirá la alabanza del Señor; y que toda carne bendiga su santo nombre.
      pt: A minha boca dirá o louvor do Senhor; e que toda a carne bendiga o seu santo nome.

confortamini-et-iam-nolite:
  from: do:missa/Tempora/Adv3-3:Offertorium
  checksum: cxpesqmz
  rows:
    confortamini-et:
      en: 'Take courage, and fear no longer: for behold, our God will render judgement: He Himself will come, and will save us.'
      es: 'Cobrad ánimo y no temáis ya, pues he aquí que nuestro Dios hará justicia: Él mismo vendrá y nos salvará.'
      pt: 'Criai coragem e já não temais, pois eis que o nosso Deus fará justiça: Ele mesmo virá e nos salvará.'

prope-es-tu-domine:
  from: do:missa/Tempora/Adv3-5:Introitus
  checksum: jzhoefic
  rows:
    prope-es:
      en: 'Thou art near, O Lord, and all Thy ways are truth: from the beginning I have known from Thy testimonies that Thou art for ever.'
      es: Cerca estás Tú, Señor, y todos tus caminos son verdad; desde el principio supe por tus testimonios que Tú existes eternamente.
      pt: Vós estais perto, Senhor, e todos os vossos caminhos são verdade; desde o princípio eu soube pelos vossos testemunhos que Vós existis eternamente.

beati-immaculati-in-via-qui:
  from: do:missa/Tempora/Adv3-5:Introitus
  checksum: lpskhmet
  rows:
    beati-immaculati:
      en: Blessed are the spotless in the way, who walk in the law of the Lord.
      es: Bienaventurados los que van sin mancha por el camino, los que andan en la ley del Señor.
      pt: Bem-aventurados os que vão sem mancha pelo caminho, os que andam na lei do Senhor.

ecce-dominus-veniet:
  from: do:missa/Tempora/Adv3-5:Communio
  checksum: ggtjegfj
  rows:
    ecce-dominus:
      en: 'Behold, the Lord will come, and all His Saints with Him: and on that day there shall be a great light.'
      es: He aquí que vendrá el Señor, y todos sus santos con Él; y habrá en aquel día una gran luz.
      pt: Eis que virá o Senhor, e todos os seus santos com Ele; e haverá naquele dia uma grande luz.

veni-et-ostende:
  from: do:missa/Tempora/Adv3-6:Introitus
  checksum: pgwoulji
  rows:
    veni-et:
      en: Come, and show us Thy face, O Lord, who sittest above the Cherubim, and we shall be saved.
      es: Ven y muéstranos tu rostro, Señor, Tú que te sientas sobre los querubines, y seremos salvos.
      pt: Vinde e mostrai-nos a vossa face, Senhor, Vós que estais sentado sobre os querubins, e seremos salvos.

a-summo-caelo:
  from: do:missa/Tempora/Adv3-6:GradualeL1
  checksum: rkuzbicm
  rows:
    a-summo:
      en: From the height of heaven is His going forth, and His course reacheth even to its height.
      es: Sale de lo más alto del cielo, y hasta lo más alto del cielo llega su carrera.
      pt: Ele sai do mais alto do céu, e até o mais alto do céu vai o seu percurso.

in-sole-posuit:
  from: do:missa/Tempora/Adv3-6:GradualeL2
  checksum: hzmyllhm
  rows:
    in-sole:
      en: In the sun He hath set His tabernacle, and He Himself is like a bridegroom coming forth from his bridal chamber.
      es: En el sol puso su tabernáculo, y Él mismo es como un esposo que sale de su tálamo.
      pt: No sol pôs o seu tabernáculo, e Ele mesmo é como um esposo que sai do seu tálamo.

domine-deus-virtutum:
  from: do:missa/Tempora/Adv3-6:GradualeL3
  checksum: gcovxgoc
  rows:
    domine-deus:
      en: O Lord, God of hosts, convert us, and show Thy face, and we shall be saved.
      es: Señor, Dios de los ejércitos, conviértenos, y muestra tu rostro, y seremos salvos.
      pt: Senhor, Deus dos exércitos, convertei-nos, e mostrai a vossa face, e seremos salvos.

qui-regis-israel-deducis:
  from: do:missa/Tempora/Adv3-6:GradualeL4
  checksum: wagzujyz
  rows:
    qui-regis:
      en: 'Give heed, Thou who rulest Israel, who leadest Joseph like a sheep: Thou who sittest above the Cherubim, appear before Ephraim, Benjamin and Manasses.'
      es: Atiende, Tú que gobiernas a Israel, Tú que conduces a José como a una oveja; Tú que te sientas sobre los querubines, manifiéstate ante Efraín, Benjamín y Manasés.
      pt: Atendei, Vós que governais Israel, Vós que conduzis José como uma ovelha; Vós que estais sentado sobre os querubins, manifestai-Vos diante de Efraim, Benjamim e Manassés.

qui-sedes-super:
  from: do:missa/Tempora/Adv3-6:Graduale
  checksum: xmgjiygw
  rows:
    qui-sedes:
      en: Thou who sittest above the Cherubim, appear before Ephraim, Benjamin and Manasses.
      es: Tú que te sientas sobre los querubines, manifiéstate ante Efraín, Benjamín y Manasés.
      pt: Vós que estais sentado sobre os querubins, manifestai-Vos diante de Efraim, Benjamim e Manassés.

exsulta-satis-filia:
  from: do:missa/Tempora/Adv3-6:Offertorium
  checksum: uprwedvj
  rows:
    exsulta-satis:
      en: 'Exult greatly, O daughter of Sion; proclaim it, O daughter of Jerusalem: behold, thy King cometh to thee, the Holy One and the Saviour.'
      es: 'Regocíjate mucho, hija de Sion; proclámalo, hija de Jerusalén: he aquí que viene a ti tu Rey, santo y Salvador.'
      pt: 'Exulta grandemente, filha de Sião; proclama-o, filha de Jerusalém: eis que vem a ti o teu Rei, santo e Salvador.'

exsultavit-ut-gigas:
  from: do:missa/Tempora/Adv3-6:Communio
  checksum: mfqjyslz
  rows:
    exsultavit-ut:
      en: 'He hath exulted like a giant to run His way: from the height of heaven is His going forth, and His course reacheth even to its height.'
      es: Saltó de gozo como un gigante para recorrer su camino; sale de lo más alto del cielo, y hasta lo más alto del cielo llega su carrera.
      pt: Exultou como um gigante para percorrer o seu caminho; Ele sai do mais alto do céu, e até o mais alto do céu vai o seu percurso.

veni-domine-et-noli:
  from: do:missa/Tempora/Adv4-0:Graduale
  checksum: wxfkpwvi
  rows:
    veni-domine:
      ends: israel
      en: 'Come, O Lord, and do not delay: forgive the misdeeds of Thy people Israel.'
      es: Ven, Señor, y no tardes; perdona los delitos de tu pueblo Israel.
      pt: Vinde, Senhor, e não tardeis; perdoai os crimes do vosso povo Israel.

ave-maria-gratia:
  from: do:missa/Tempora/Adv4-0:Offertorium
  checksum: grhupiwd
  rows:
    ave-maria:
      en: 'Hail, Mary, full of grace; the Lord is with thee: blessed art thou among women, and blessed is the fruit of thy womb.'
      es: Dios te salve, María, llena de gracia; el Señor es contigo; bendita tú entre las mujeres, y bendito el fruto de tu vientre.
      pt: Ave, Maria, cheia de graça; o Senhor é convosco; bendita sois vós entre as mulheres, e bendito é o fruto do vosso ventre.
