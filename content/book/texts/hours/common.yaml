domine-labia-mea:
  from: do:horas/Psalterium/Common/Prayers:Domine labia
  checksum: nktsoffc
  rows:
    domine-labia:
      en: O Lord, Thou wilt open ✠ my lips.
      es: Señor, Tú abrirás ✠ mis labios.
      pt: Senhor, Vós abrireis ✠ os meus lábios.
    et-os:
      mark: response
      en: And my mouth shall declare Thy praise.
      es: Y mi boca anunciará tu alabanza.
      pt: E a minha boca anunciará o vosso louvor.

deus-in-adiutorium-adiuvandum:
  from: do:horas/Psalterium/Common/Prayers:Deus in adjutorium
  checksum: dmntzieo
  rows:
    deus-in:
      en: O God, ✠ come to my assistance.
      es: Oh Dios, ✠ ven en mi auxilio.
      pt: Ó Deus, ✠ vinde em meu auxílio.
    domine-ad:
      mark: response
      en: O Lord, make haste to help me.
      es: Señor, date prisa en socorrerme.
      pt: Senhor, apressai-Vos em socorrer-me.

alleluia:
  from: do:horas/Psalterium/Common/Prayers:Alleluia
  checksum: pdkduuaj
  rows:
    alleluia:
      en: Alleluia.
      es: Aleluya.
      pt: Aleluia.

laus-tibi-domine:
  from: do:horas/Psalterium/Common/Prayers:Alleluia
  checksum: bajdrjjy
  rows:
    laus-tibi:
      en: Praise be to Thee, O Lord, King of eternal glory.
      es: Alabanza a Ti, Señor, Rey de eterna gloria.
      pt: Louvor a Vós, Senhor, Rei da eterna glória.

gloria-patri-et-filio-spiritui:
  from: do:horas/Psalterium/Common/Prayers:Gloria
  keep: pauses
  checksum: eogxcing
  rows:
    gloria-patri:
      en:
        from: em:practices/glory-be/manifest.json:flow.sections[0].inline
        lines: 1
        reword: { 'Son,': 'Son, *', Holy Spirit: Holy Ghost }
      es: { from: pr:rosary:prayers.invitatoryBodyLent, lines: 3, reword: { 'Hijo,': 'Hijo, *' } }
      pt:
        from: em:practices/glory-be/manifest.json:flow.sections[0].inline
        lines: 1
        reword: { 'Filho,': 'Filho, *' }
    sicut-erat:
      en:
        from: em:practices/glory-be/manifest.json:flow.sections[0].inline
        lines: 2-4
        reword: { 'shall be,': 'shall be, *' }
      es: { from: pr:rosary:prayers.invitatoryBodyLent, lines: 4-5, reword: { 'siempre,': 'siempre, *' } }
      pt:
        from: em:practices/glory-be/manifest.json:flow.sections[0].inline
        lines: 2-3
        reword: { sempre.: 'sempre, * e pelos séculos dos séculos.' }

tu-autem-domine:
  from: do:horas/Psalterium/Common/Prayers:Tu autem_
  checksum: fedwjymf
  rows:
    tu-autem:
      en: But Thou, O Lord, have mercy on us.
      es: Y Tú, Señor, ten piedad de nosotros.
      pt: E Vós, Senhor, tende piedade de nós.

fidelium-animae-per-misericordiam:
  from: do:horas/Psalterium/Common/Prayers:Fidelium animae
  checksum: kmttyajl
  rows:
    fidelium-animae:
      en: May the souls of the faithful, through the mercy of God, rest in peace.
      es: Que las almas de los fieles, por la misericordia de Dios, descansen en paz.
      pt: Que as almas dos fiéis, pela misericórdia de Deus, descansem em paz.

noctem-quietam-et-finem:
  from: do:horas/Psalterium/Common/Prayers:benedictio Completorium
  checksum: ykwzwmct
  rows:
    noctem-quietam:
      en: May the Lord almighty grant us a quiet night and a perfect end.
      es: El Señor todopoderoso nos conceda una noche tranquila y un fin perfecto.
      pt: O Senhor onipotente nos conceda uma noite tranquila e um fim perfeito.

pater-noster-qui-es-in-inducas:
  from: do:horas/Psalterium/Common/Prayers:Pater noster
  checksum: awpzfhiv
  rows:
    pater-noster:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 1-2 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 9, before: venga }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 1-2 }
    adveniat-regnum:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 3-4 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 9, starts: venga }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 3-4 }
    panem-nostrum:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 5 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 10, before: perdona }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 5 }
    et-dimitte:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 6-7 }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 10
        starts: perdona
        before: no nos dejes
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 6-7 }
    et-ne:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 8 }
      es:
        from: mr:devocionario.html:#rosario_cast
        lines: 10
        starts: no nos dejes
        before: y líbranos
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 8 }
    sed-libera:
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 9-10 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 10, starts: y líbranos }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 9-10 }

confiteor-deo-omnipotenti-michaeli:
  from: do:horas/Psalterium/Common/Prayers:Confiteor_
  checksum: ftdgvzup
  rows:
    confiteor-deo:
      en: I confess to almighty God, to blessed Mary ever Virgin, to blessed Michael the Archangel,
      es: Yo confieso a Dios todopoderoso, a la bienaventurada siempre Virgen María, al bienaventurado Miguel Arcángel,
      pt: Eu confesso a Deus onipotente, à bem-aventurada sempre Virgem Maria, ao bem-aventurado Miguel Arcanjo,
    beato-ioanni:
      en: to blessed John the Baptist, to the holy Apostles Peter and Paul, and to all the Saints,
      es: al bienaventurado Juan Bautista, a los santos apóstoles Pedro y Pablo y a todos los santos,
      pt: ao bem-aventurado João Batista, aos santos apóstolos Pedro e Paulo e a todos os santos,
    quia-peccavi:
      en: 'that I have sinned exceedingly in thought, word and deed:'
      es: 'que he pecado mucho de pensamiento, palabra y obra:'
      pt: 'que pequei muito por pensamentos, palavras e obras:'
    mea-culpa:
      en: through my fault, through my fault, through my most grievous fault.
      es: por mi culpa, por mi culpa, por mi grandísima culpa.
      pt: por minha culpa, minha culpa, minha máxima culpa.
    ideo-precor:
      en: Therefore I beseech blessed Mary ever Virgin, blessed Michael the Archangel, blessed John the Baptist,
      es: Por eso pido a la bienaventurada siempre Virgen María, al bienaventurado Miguel Arcángel, al bienaventurado Juan Bautista,
      pt: Por isso peço à bem-aventurada sempre Virgem Maria, ao bem-aventurado Miguel Arcanjo, ao bem-aventurado João Batista,
    sanctos-apostolos:
      en: the holy Apostles Peter and Paul, and all the Saints,
      es: a los santos apóstoles Pedro y Pablo y a todos los santos
      pt: aos santos apóstolos Pedro e Paulo e a todos os santos
    orare-pro:
      en: to pray for me to the Lord our God.
      es: que rueguen por mí al Señor, nuestro Dios.
      pt: que roguem por mim ao Senhor, nosso Deus.

misereatur-nostri-omnipotens:
  from: do:horas/Psalterium/Common/Prayers:Misereatur
  checksum: cbeuywok
  rows:
    misereatur-nostri:
      en: May almighty God have mercy on us and, our sins being forgiven, bring us to eternal life. Amen.
      es: Dios todopoderoso tenga piedad de nosotros y, perdonados nuestros pecados, nos conduzca a la vida eterna. Amén.
      pt: Deus onipotente tenha piedade de nós e, perdoados os nossos pecados, nos conduza à vida eterna. Amém.

indulgentiam-absolutionem-et-remissionem-tribuat:
  from: do:horas/Psalterium/Common/Prayers:Indulgentiam
  checksum: nhctbshx
  rows:
    indulgentiam-absolutionem:
      en: May the almighty and merciful Lord grant us pardon, ✠ absolution and remission of our sins. Amen.
      es: El Señor todopoderoso y misericordioso nos conceda el perdón, ✠ la absolución y la remisión de nuestros pecados. Amén.
      pt: O Senhor onipotente e misericordioso nos conceda o perdão, ✠ a absolvição e a remissão dos nossos pecados. Amém.

converte-nos-deus:
  from: do:horas/Psalterium/Common/Prayers:Converte nos
  checksum: ppsgrubd
  rows:
    converte-nos:
      en: Convert us, ✠ O God our Saviour.
      es: Conviértenos, ✠ oh Dios, Salvador nuestro.
      pt: Convertei-nos, ✠ ó Deus, nosso Salvador.
    et-averte:
      mark: response
      en: And turn away Thine anger from us.
      es: Y aparta de nosotros tu ira.
      pt: E afastai de nós a vossa ira.

in-manus-tuas:
  from: do:horas/Psalterium/Special/Minor Special:Responsory Completorium
  keep: pauses
  checksum: bhtuksbu
  rows:
    in-manus:
      en: Into Thy hands, O Lord, * I commend my spirit.
      es: En tus manos, Señor, * encomiendo mi espíritu.
      pt: Nas vossas mãos, Senhor, * entrego o meu espírito.

redemisti-nos-domine-veritatis:
  from: do:horas/Psalterium/Special/Minor Special:Responsory Completorium
  checksum: ofnfpfvj
  rows:
    redemisti-nos:
      en: Thou hast redeemed us, O Lord, God of truth.
      es: Tú nos has redimido, Señor, Dios de la verdad.
      pt: Vós nos remistes, Senhor, Deus da verdade.

commendo-spiritum-meum:
  from: do:horas/Psalterium/Special/Minor Special:Responsory Completorium
  line: 4
  checksum: tybdmker
  rows:
    commendo-spiritum:
      en: I commend my spirit.
      es: Encomiendo mi espíritu.
      pt: Entrego o meu espírito.

visita-quaesumus-domine:
  from: do:horas/Psalterium/Common/Prayers:Oratio Visita_
  checksum: akjnrets
  rows:
    visita-quaesumus:
      en: Visit this dwelling, we beseech Thee, O Lord, and drive far from it all the snares of the enemy;
      es: Visita, te rogamos, Señor, esta morada, y aleja de ella todas las asechanzas del enemigo;
      pt: Visitai, Senhor, nós Vos pedimos, esta morada, e afastai para longe dela todas as ciladas do inimigo;
    angeli-tui:
      en: may Thy holy Angels dwell in it, to keep us in peace;
      es: que tus santos ángeles habiten en ella y nos guarden en paz,
      pt: que os vossos santos anjos habitem nela e nos guardem em paz,
    et-benedictio:
      en: and may Thy blessing be upon us always.
      es: y que tu bendición esté siempre sobre nosotros.
      pt: e que a vossa bênção esteja sempre sobre nós.

benedicat-et-custodiat:
  from: do:horas/Psalterium/Common/Prayers:Benedictio Completorium2
  checksum: yiscjvmy
  rows:
    benedicat-et:
      en: 'May the almighty and merciful Lord bless and keep us: ✠ the Father, and the Son, and the Holy Ghost.'
      es: 'Que nos bendiga y nos guarde el Señor todopoderoso y misericordioso: ✠ el Padre, y el Hijo, y el Espíritu Santo.'
      pt: 'Que nos abençoe e nos guarde o Senhor onipotente e misericordioso: ✠ o Pai, e o Filho, e o Espírito Santo.'

divinum-auxilium-maneat:
  from: do:horas/Psalterium/Common/Prayers:Divinum auxilium
  checksum: mtbipdzt
  rows:
    divinum-auxilium:
      en: May the divine help ✠ remain with us always.
      es: El auxilio divino ✠ permanezca siempre con nosotros.
      pt: O auxílio divino ✠ permaneça sempre conosco.

precibus-et-meritis:
  from: do:horas/Commune/C10:Benedictio
  checksum: ajsbrgmz
  rows:
    precibus-et:
      en: By the prayers and merits of blessed Mary ever Virgin and of all the Saints,
      es: Por los ruegos y méritos de la bienaventurada siempre Virgen María y de todos los santos,
      pt: Pelas preces e méritos da bem-aventurada sempre Virgem Maria e de todos os santos,
    perducat-nos:
      en: may the Lord bring us to the kingdom of heaven.
      es: el Señor nos conduzca al reino de los cielos.
      pt: o Senhor nos conduza ao reino dos céus.

nos-cum-prole:
  from: do:horas/Commune/C10:Benedictio
  checksum: zuyjilqn
  rows:
    nos-cum:
      en: May the Virgin Mary, with her loving Child, bless us.
      es: Que la Virgen María, con su piadoso Hijo, nos bendiga.
      pt: Que a Virgem Maria, com o seu bondoso Filho, nos abençoe.

ipsa-virgo-virginum:
  from: do:horas/Commune/C10:Benedictio
  checksum: ybxbmksu
  rows:
    ipsa-virgo:
      en: May the Virgin of virgins herself intercede for us with the Lord.
      es: Que la misma Virgen de las vírgenes interceda por nosotros ante el Señor.
      pt: Que a própria Virgem das virgens interceda por nós junto ao Senhor.

per-virginem-matrem:
  from: do:horas/Commune/C10:Benedictio
  checksum: fjbsphrx
  rows:
    per-virginem:
      en: Through the Virgin Mother may the Lord grant us salvation and peace.
      es: Por la Virgen Madre, el Señor nos conceda la salvación y la paz.
      pt: Pela Virgem Mãe, o Senhor nos conceda a salvação e a paz.

te-deum-laudamus:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: jylpmnqh
  rows:
    te-deum:
      en: We praise Thee as God; * we confess Thee as Lord.
      es: A Ti, Dios, te alabamos; * a Ti te confesamos por Señor.
      pt: A Vós, Deus, louvamos; * a Vós confessamos como Senhor.
    te-aeternum:
      en: Thee, the eternal Father, * all the earth doth venerate.
      es: A Ti, Padre eterno, * toda la tierra te venera.
      pt: A Vós, Pai eterno, * toda a terra venera.
    tibi-omnes:
      en: To Thee all the Angels, * to Thee the heavens and all the Powers,
      es: A Ti todos los ángeles, * a Ti los cielos y todas las potestades,
      pt: A Vós todos os anjos, * a Vós os céus e todas as potestades,
    tibi-cherubim:
      en: 'To Thee the Cherubim and Seraphim * cry out with unceasing voice:'
      es: 'A Ti los querubines y los serafines * te aclaman con voz incesante:'
      pt: 'A Vós os querubins e os serafins * aclamam com voz incessante:'

sanctus-sanctus-sanctus-sabaoth:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: thypdcij
  rows:
    sanctus-sanctus:
      en: Holy, Holy, Holy * is the Lord, the God of hosts.
      es: Santo, Santo, Santo * es el Señor, Dios de los ejércitos.
      pt: Santo, Santo, Santo * é o Senhor, Deus dos exércitos.

pleni-sunt-caeli-venerandum:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: hymioznf
  rows:
    pleni-sunt:
      en: Heaven and earth are full * of the majesty of Thy glory.
      es: Llenos están los cielos y la tierra * de la majestad de tu gloria.
      pt: Os céus e a terra estão cheios * da majestade da vossa glória.
    te-gloriosus:
      en: Thee the glorious * choir of the Apostles,
      es: A Ti el glorioso * coro de los apóstoles,
      pt: A Vós o glorioso * coro dos apóstolos,
    te-prophetarum:
      en: Thee the praiseworthy * company of the Prophets,
      es: A Ti la loable * multitud de los profetas,
      pt: A Vós a louvável * multidão dos profetas,
    te-martyrum:
      en: Thee the white-robed army * of the Martyrs doth praise.
      es: A Ti te alaba, vestido de blanco, * el ejército de los mártires.
      pt: A Vós louva, vestido de branco, * o exército dos mártires.
    te-per:
      en: 'Thee, throughout the world, * the holy Church doth confess:'
      es: 'A Ti, por toda la tierra, * te confiesa la santa Iglesia:'
      pt: 'A Vós, por toda a terra, * a santa Igreja confessa:'
    patrem-immensae:
      en: The Father * of boundless majesty;
      es: Padre * de inmensa majestad;
      pt: Pai * de imensa majestade;
    venerandum-tuum:
      en: Thy true and only Son, * worthy of worship;
      es: Y a tu Hijo verdadero y único, * digno de adoración;
      pt: E ao vosso Filho verdadeiro e único, * digno de adoração;
    sanctum-quoque:
      en: And also the Holy Ghost, * the Paraclete.
      es: Y también al Espíritu Santo, * el Paráclito.
      pt: E também ao Espírito Santo, * o Paráclito.
    tu-rex:
      en: Thou art the King of glory, * O Christ.
      es: Tú eres el Rey de la gloria, * oh Cristo.
      pt: Vós sois o Rei da glória, * ó Cristo.
    tu-patris:
      en: Thou art the Father’s * everlasting Son.
      es: Tú eres del Padre * el Hijo eterno.
      pt: Vós sois do Pai * o Filho eterno.
    tu-ad:
      en: Thou, about to take manhood upon Thee to set man free, * didst not shrink from the Virgin’s womb.
      es: Tú, al ir a hacerte hombre para liberar al hombre, * no rehuiste el seno de la Virgen.
      pt: Vós, ao Vos fazerdes homem para libertar o homem, * não desdenhastes o seio da Virgem.
    tu-devicto:
      en: Thou, having overcome the sting of death, * didst open the kingdom of heaven to believers.
      es: Tú, vencido el aguijón de la muerte, * abriste a los creyentes el reino de los cielos.
      pt: Vós, vencido o aguilhão da morte, * abristes aos que creem o reino dos céus.
    tu-ad-dexteram:
      en: Thou sittest at the right hand of God, * in the glory of the Father.
      es: Tú estás sentado a la diestra de Dios, * en la gloria del Padre.
      pt: Vós estais sentado à direita de Deus, * na glória do Pai.
    iudex-crederis:
      en: We believe that as Judge * Thou art to come.
      es: Creemos que como juez * has de venir.
      pt: Cremos que como juiz * haveis de vir.

te-ergo-quaesumus-subveni:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: baaihpcx
  rows:
    te-ergo:
      en: We therefore beseech Thee, help Thy servants, * whom Thou hast redeemed with Thy precious Blood.
      es: Te rogamos, pues, que socorras a tus siervos, * a quienes redimiste con tu preciosa Sangre.
      pt: 'Nós Vos pedimos, pois: socorrei os vossos servos, * que remistes com o vosso precioso Sangue.'
    aeterna-fac:
      en: Make them to be numbered with Thy Saints * in eternal glory.
      es: Haz que sean contados con tus santos * en la gloria eterna.
      pt: Fazei que sejam contados com os vossos santos * na glória eterna.

salvum-fac-populum-hereditati:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: yfebjmjk
  rows:
    salvum-fac:
      en: Save Thy people, O Lord, * and bless Thine inheritance.
      es: Salva a tu pueblo, Señor, * y bendice tu heredad.
      pt: Salvai o vosso povo, Senhor, * e abençoai a vossa herança.

et-rege-eos-et-extolle:
  from: do:horas/Psalterium/Common/Prayers:Te Deum
  keep: pauses
  checksum: lhnzdibl
  rows:
    et-rege:
      en: And rule them, * and lift them up for ever.
      es: Y gobiérnalos, * y ensálzalos para siempre.
      pt: E governai-os, * e exaltai-os para sempre.
    per-singulos:
      en: Every day * we bless Thee.
      es: Todos los días * te bendecimos.
      pt: Todos os dias * nós Vos bendizemos.
    et-laudamus:
      en: And we praise Thy name for ever, * and for ever and ever.
      es: Y alabamos tu nombre para siempre, * y por los siglos de los siglos.
      pt: E louvamos o vosso nome para sempre, * e pelos séculos dos séculos.
    dignare-domine:
      en: Vouchsafe, O Lord, this day * to keep us without sin.
      es: Dígnate, Señor, en este día * guardarnos sin pecado.
      pt: Dignai-Vos, Senhor, neste dia * guardar-nos sem pecado.
    miserere-nostri:
      en: Have mercy on us, O Lord, * have mercy on us.
      es: Ten piedad de nosotros, Señor, * ten piedad de nosotros.
      pt: Tende piedade de nós, Senhor, * tende piedade de nós.
    fiat-misericordia:
      en: Let Thy mercy, O Lord, be upon us, * as we have hoped in Thee.
      es: Venga, Señor, tu misericordia sobre nosotros, * como hemos esperado en Ti.
      pt: Venha, Senhor, a vossa misericórdia sobre nós, * assim como esperamos em Vós.
    in-te-domine:
      en: 'In Thee, O Lord, have I hoped: * let me never be confounded.'
      es: 'En Ti, Señor, he esperado: * no quede yo jamás confundido.'
      pt: 'Em Vós, Senhor, esperei: * não seja eu jamais confundido.'

benedicamus-domino-alleluia:
  from: do:horas/Psalterium/Common/Prayers:Benedicamus Domino1
  checksum: firncoqf
  rows:
    benedicamus-domino:
      en: Let us bless the Lord, alleluia, alleluia.
      es: Bendigamos al Señor, aleluya, aleluya.
      pt: Bendigamos ao Senhor, aleluia, aleluia.

alleluia-alleluia:
  from: do:horas/Psalterium/Common/Prayers:Alleluia Duplex
  checksum: jfifxhmw
  rows:
    alleluia-alleluia:
      en: Alleluia, alleluia.
      es: Aleluya, aleluya.
      pt: Aleluia, aleluia.

custodi-nos-domine-pupillam:
  from: do:horas/Psalterium/Special/Minor Special:Versum 4
  reword: { .: ', allelúia.' }
  checksum: sbvpdjcj
  rows:
    custodi-nos:
      en: Keep us, O Lord, as the apple of Thine eye, alleluia.
      es: Guárdanos, Señor, como a la niña de tus ojos, aleluya.
      pt: Guardai-nos, Senhor, como a pupila dos olhos, aleluia.

sub-umbra-alarum-protege:
  from: do:horas/Psalterium/Special/Minor Special:Versum 4
  reword: { .: ', allelúia.' }
  checksum: ouvttudx
  rows:
    sub-umbra:
      en: Protect us under the shadow of Thy wings, alleluia.
      es: Protégenos bajo la sombra de tus alas, aleluya.
      pt: Protegei-nos à sombra das vossas asas, aleluia.
