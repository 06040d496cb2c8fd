omnipotens-sempiterne-deus-cultu:
  from: do:missa/Sancti/07-01:Oratio
  checksum: ylovsfmq
  conclusion: per-eundem
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, who didst appoint Thine only-begotten Son to be the Redeemer of the world, and didst will to be appeased by His Blood:'
      es: 'Dios todopoderoso y eterno, que constituiste a tu Hijo unigénito Redentor del mundo y quisiste ser aplacado con su Sangre:'
      pt: 'Deus onipotente e eterno, que constituístes o vosso Filho unigênito Redentor do mundo e quisestes ser aplacado pelo seu Sangue:'
    concede-quaesumus:
      en: grant us, we beseech Thee, so to venerate with solemn worship the price of our salvation,
      es: concédenos, te rogamos, venerar con solemne culto el precio de nuestra salvación,
      pt: concedei-nos, nós Vos pedimos, venerar com solene culto o preço da nossa salvação,
    atque-a:
      en: and by its power to be so defended on earth from the evils of this present life,
      es: y ser por su poder defendidos en la tierra de los males de la vida presente,
      pt: e ser, pelo seu poder, defendidos na terra dos males da vida presente,
    ut-fructu:
      en: that we may rejoice in its everlasting fruit in heaven.
      es: de tal modo que gocemos de su fruto perpetuo en el cielo.
      pt: de tal modo que nos alegremos com o seu fruto perpétuo no céu.

per-haec-divina:
  from: do:missa/Sancti/07-01:Secreta
  checksum: vevqfhjc
  conclusion: per-eundem
  rows:
    per-haec:
      en: Through these divine mysteries, we beseech Thee, may we draw near to Jesus, the mediator of the New Testament,
      es: Te rogamos que por estos divinos misterios nos acerquemos a Jesús, mediador de la nueva Alianza,
      pt: Nós Vos pedimos que, por estes divinos mistérios, nos aproximemos de Jesus, mediador da nova Aliança,
    et-super:
      en: and renew upon Thine altars, O Lord of hosts, the sprinkling of blood which speaketh better than Abel.
      es: y renovemos sobre tus altares, Señor de los ejércitos, la aspersión de la sangre que habla mejor que Abel.
      pt: e renovemos sobre os vossos altares, Senhor dos exércitos, a aspersão do sangue que fala melhor do que Abel.

ad-sacram-domine:
  from: do:missa/Sancti/07-01:Postcommunio
  checksum: ffxjrcsf
  conclusion: qui-tecum
  rows:
    ad-sacram:
      en: 'Admitted to the holy table, O Lord, we have drawn waters with joy from the fountains of the Saviour:'
      es: 'Admitidos, Señor, a la sagrada mesa, hemos sacado aguas con gozo de las fuentes del Salvador:'
      pt: 'Admitidos, Senhor, à sagrada mesa, tiramos águas com alegria das fontes do Salvador:'
    sanguis-eius:
      en: 'may His blood, we beseech Thee, become for us a fountain of water springing up into life eternal:'
      es: 'te rogamos que su sangre sea para nosotros fuente de agua que salta hasta la vida eterna:'
      pt: 'nós Vos pedimos que o seu sangue se torne para nós fonte de água que jorra para a vida eterna:'

famulis-tuis-quaesumus:
  from: do:missa/Sancti/07-02:Oratio
  checksum: yfcvuhpl
  conclusion: per-dominum
  rows:
    famulis-tuis:
      en: Bestow on Thy servants, we beseech Thee, O Lord, the gift of heavenly grace,
      es: Otorga a tus siervos, te rogamos, Señor, el don de la gracia celestial,
      pt: Concedei aos vossos servos, nós Vos pedimos, Senhor, o dom da graça celeste,
    ut-quibus:
      en: that, as the childbearing of the blessed Virgin was for them the beginning of salvation,
      es: para que, así como el parto de la bienaventurada Virgen fue para ellos el comienzo de la salvación,
      pt: para que, assim como o parto da bem-aventurada Virgem foi para eles o início da salvação,
    visitationis-eius:
      en: so the votive solemnity of her Visitation may bring them an increase of peace.
      es: la devota solemnidad de su Visitación les traiga un aumento de paz.
      pt: a devota solenidade da sua Visitação lhes traga um aumento de paz.

unigeniti-tui-domine:
  from: do:missa/Sancti/07-02:Secreta
  checksum: ipcxgyqz
  conclusion: qui-tecum
  rows:
    unigeniti-tui:
      en: May the humanity of Thine Only-begotten come to our aid, O Lord,
      es: Que nos socorra, Señor, la humanidad de tu Unigénito,
      pt: Socorra-nos, Senhor, a humanidade do vosso Unigênito,
    ut-qui:
      en: that He who, being born of a Virgin, did not lessen but hallowed His Mother’s virginity
      es: para que Aquel que, al nacer de la Virgen, no menoscabó la integridad de su Madre, sino que la consagró,
      pt: para que Aquele que, ao nascer da Virgem, não diminuiu, mas consagrou a integridade de sua Mãe,
    in-visitationis:
      en: 'may on the solemnity of her Visitation free us from our sins and make our offering acceptable to Thee, Jesus Christ our Lord:'
      es: 'en la solemnidad de su Visitación nos despoje de nuestras culpas y te haga grata nuestra ofrenda, Jesucristo, nuestro Señor:'
      pt: 'na solenidade da Visitação dela nos livre das nossas culpas e Vos torne agradável a nossa oferenda, Jesus Cristo, nosso Senhor:'

deus-qui-nos-sanctorum:
  from: do:missa/Sancti/07-02cc:Oratio
  checksum: jnuljtwu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost surround and protect us with the glorious confessions of Thy holy Martyrs Processus and Martinian:'
      es: 'Oh Dios, que nos rodeas y proteges con la gloriosa confesión de tus santos mártires Proceso y Martiniano:'
      pt: 'Ó Deus, que nos cercais e protegeis com a gloriosa confissão dos vossos santos mártires Processo e Martiniano:'
    da-nobis:
      en: grant us both to profit by imitating them and to rejoice in their intercession.
      es: concédenos progresar imitándolos y gozar de su intercesión.
      pt: concedei-nos progredir imitando-os e alegrar-nos com a sua intercessão.

suscipe-domine-preces:
  from: do:missa/Sancti/07-02cc:Secreta
  checksum: tcpiwsao
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, our prayers and gifts;
      es: Recibe, Señor, nuestras súplicas y dones;
      pt: Recebei, Senhor, as nossas súplicas e dons;
    quae-ut:
      en: and, that they may be worthy of Thy sight, may we be helped by the prayers of Thy Saints.
      es: y, para que sean dignos de tu presencia, que nos ayuden los ruegos de tus santos.
      pt: e, para que sejam dignos da vossa presença, ajudem-nos as preces dos vossos santos.

corporis-sacri-et-pretiosi:
  from: do:missa/Sancti/07-02cc:Postcommunio
  checksum: qjhuopom
  conclusion: per-eundem
  rows:
    corporis-sacri:
      en: Filled with the offering of the sacred Body and precious Blood, we beseech Thee, O Lord our God,
      es: Saciados con la ofrenda del sagrado Cuerpo y de la preciosa Sangre, te rogamos, Señor, Dios nuestro,
      pt: Saciados com a oferenda do sagrado Corpo e do precioso Sangue, nós Vos pedimos, Senhor, nosso Deus,
    ut-quod:
      en: that what we perform with loving devotion we may possess in sure redemption.
      es: que lo que realizamos con piadosa devoción lo alcancemos con segura redención.
      pt: que alcancemos com segura redenção o que realizamos com piedosa devoção.

fac-nos-domine:
  from: do:missa/Sancti/07-05:Oratio
  checksum: arekalsd
  conclusion: per-eundem
  rows:
    fac-nos:
      en: Make us, O Lord God, learn in the spirit of Paul the Apostle the all-surpassing knowledge of Jesus Christ,
      es: Haz, Señor Dios, que aprendamos con el espíritu del apóstol Pablo la eminentísima ciencia de Jesucristo;
      pt: Fazei, Senhor Deus, que aprendamos no espírito do apóstolo Paulo a eminentíssima ciência de Jesus Cristo;
    qua-beatus:
      en: in which blessed Anthony Mary was wondrously schooled, and so gathered in Thy Church new families of clerics and of virgins.
      es: admirablemente instruido en ella, el bienaventurado Antonio María reunió en tu Iglesia nuevas familias de clérigos y de vírgenes.
      pt: nela admiravelmente instruído, o bem-aventurado Antônio Maria reuniu na vossa Igreja novas famílias de clérigos e de virgens.

ad-mensam-caelestis:
  from: do:missa/Sancti/07-05:Secreta
  checksum: koohwfem
  conclusion: per-dominum
  rows:
    ad-mensam:
      en: Make us, O Lord, bring to the table of the heavenly banquet that purity of soul and body
      es: Haz, Señor, que llevemos a la mesa del banquete celestial aquella pureza de alma y de cuerpo
      pt: Fazei, Senhor, que levemos à mesa do banquete celeste aquela pureza de alma e de corpo
    qua-beatus:
      en: with which blessed Anthony Mary shone, wondrously adorned, as he offered this most sacred victim.
      es: con la que, maravillosamente adornado, resplandeció el bienaventurado Antonio María al ofrecer esta sacratísima hostia.
      pt: com que, maravilhosamente ornado, resplandeceu o bem-aventurado Antônio Maria ao oferecer esta sacratíssima hóstia.

caelesti-dape-qua-pasti:
  from: do:missa/Sancti/07-05:Postcommunio
  checksum: rfoilqbk
  conclusion: qui-vivis
  rows:
    caelesti-dape:
      en: By the heavenly feast on which we have fed, O Lord Jesus Christ, may our hearts be set aflame with that fire of charity
      es: Que por el manjar celestial con que hemos sido alimentados, Señor Jesucristo, se inflamen nuestros corazones en aquel fuego de caridad
      pt: Que, pelo manjar celeste com que fomos alimentados, Senhor Jesus Cristo, os nossos corações se inflamem naquele fogo de caridade
    quo-beatus:
      en: 'with which blessed Anthony Mary bore the standard of the saving victim to victory against the enemies of Thy Church:'
      es: 'con que el bienaventurado Antonio María llevó a la victoria, contra los enemigos de tu Iglesia, el estandarte de la hostia de salvación:'
      pt: 'com que o bem-aventurado Antônio Maria levou à vitória, contra os inimigos da vossa Igreja, o estandarte da hóstia salutar:'

omnipotens-sempiterne-deus-slavoniae:
  from: do:missa/Sancti/07-07:Oratio
  dropAsides: true
  checksum: aqbwlutd
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, who through Thy blessed Confessors and Bishops Cyril and Methodius didst grant the Slav peoples to come to the knowledge of Thy name: grant'
      es: 'Dios todopoderoso y eterno, que por tus bienaventurados confesores y obispos Cirilo y Metodio otorgaste a los pueblos eslavos llegar al conocimiento de tu nombre: concede'
      pt: 'Deus onipotente e eterno, que, pelos vossos bem-aventurados confessores e bispos Cirilo e Metódio, concedestes aos povos eslavos chegar ao conhecimento do vosso nome: concedei'
    ut-quorum:
      en: that we who glory in their feast may be joined to their fellowship.
      es: que quienes nos gloriamos de su festividad seamos unidos a su compañía.
      pt: que, gloriando-nos da sua festa, sejamos unidos à sua companhia.

preces-nostras-quaesumus-gratae:
  from: do:missa/Sancti/07-07:Secreta
  checksum: jnekuwsa
  conclusion: per-dominum
  rows:
    preces-nostras:
      en: Look, we beseech Thee, O Lord, upon our prayers and the offerings of Thy faithful,
      es: Mira, te rogamos, Señor, nuestras súplicas y las ofrendas de tus fieles,
      pt: Olhai, nós Vos pedimos, Senhor, para as nossas preces e para as oferendas dos vossos fiéis,
    ut-tibi:
      en: that they may be pleasing to Thee on the feast of Thy Saints, and bring us the help of Thy mercy.
      es: para que te sean gratas en la festividad de tus santos y nos alcancen el auxilio de tu misericordia.
      pt: a fim de que Vos sejam agradáveis na festa dos vossos santos e nos alcancem o auxílio da vossa misericórdia.

quaesumus-omnipotens-deus-praebere:
  from: do:missa/Sancti/07-07:Postcommunio
  checksum: spckduit
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God,
      es: Te rogamos, Dios todopoderoso,
      pt: Nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that Thou, who dost vouchsafe to give us heavenly gifts,
      es: que Tú, que te dignas darnos los dones celestiales,
      pt: que Vós, que Vos dignais dar-nos os dons celestes,
    intercedentibus-sanctis:
      en: wouldst grant us, through the intercession of Thy Saints Cyril and Methodius, to despise earthly things.
      es: nos concedas, por intercesión de tus santos Cirilo y Metodio, despreciar lo terreno.
      pt: nos concedais, pela intercessão dos vossos santos Cirilo e Metódio, desprezar as coisas terrenas.

clementissime-deus-qui-beatam:
  from: do:missa/Sancti/07-08:Oratio
  checksum: vnwxhlmv
  conclusion: per-dominum
  rows:
    clementissime-deus:
      en: 'Most merciful God, who didst adorn the blessed queen Elizabeth, among her other excellent gifts, with the privilege of calming the fury of war:'
      es: 'Dios clementísimo, que adornaste a la bienaventurada reina Isabel, entre otras dotes excelentes, con el privilegio de calmar el furor de la guerra:'
      pt: 'Deus clementíssimo, que ornastes a bem-aventurada rainha Isabel, entre outros dotes excelentes, com o privilégio de acalmar o furor da guerra:'
    da-nobis:
      en: grant us by her intercession,
      es: concédenos por su intercesión
      pt: concedei-nos, pela sua intercessão,
    post-mortalis:
      en: after the peace in this mortal life for which we humbly ask, to come to eternal joys.
      es: que, tras la paz que humildemente pedimos para esta vida mortal, lleguemos a los gozos eternos.
      pt: que, depois da paz que humildemente pedimos para esta vida mortal, cheguemos às alegrias eternas.

sacrificiis-praesentibus-quaesumus-saluti:
  from: do:missa/Sancti/07-10:Secreta
  checksum: hbfvidow
  conclusion: per-dominum
  rows:
    sacrificiis-praesentibus:
      en: Be appeased, we beseech Thee, O Lord, and look upon these present sacrifices;
      es: Mira aplacado, te rogamos, Señor, los presentes sacrificios;
      pt: Olhai aplacado, nós Vos pedimos, Senhor, para os presentes sacrifícios;
    et-intercedentibus:
      en: and, through the intercession of Thy Saints, may they further our devotion and our salvation.
      es: y que, por intercesión de tus santos, aprovechen a nuestra devoción y a nuestra salvación.
      pt: e que, pela intercessão dos vossos santos, sejam proveitosos à nossa devoção e à nossa salvação.

quaesumus-omnipotens-deus-pignus:
  from: do:missa/Sancti/07-10:Postcommunio
  checksum: ghoodlbt
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that, through the intercession of Thy Saints, we may obtain the effect of that salvation
      es: Te rogamos, Dios todopoderoso, que, por intercesión de tus santos, alcancemos el efecto de aquella salvación
      pt: Nós Vos pedimos, Deus onipotente, que, pela intercessão dos vossos santos, alcancemos o efeito daquela salvação
    cuius-per:
      en: whose pledge we have received through these mysteries.
      es: cuya prenda hemos recibido por estos misterios.
      pt: cujo penhor recebemos por estes mistérios.

praesta-quaesumus-domine-deserunt:
  from: do:missa/Sancti/07-12o:Oratio
  checksum: ydfamacj
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, O Lord, that, as the heavenly birthday of Thy holy Martyrs Nabor and Felix never faileth to return for us to celebrate,
      es: Concede, te rogamos, Señor, que, así como nunca nos falta la celebración del nacimiento al cielo de tus santos mártires Nabor y Félix,
      pt: Concedei, nós Vos pedimos, Senhor, que, assim como nunca nos falta a celebração do nascimento para o céu dos vossos santos mártires Nabor e Félix,
    ita-iugiter:
      en: so they may continually accompany us with their prayers.
      es: también ellos nos acompañen sin cesar con sus ruegos.
      pt: também eles nos acompanhem sem cessar com as suas preces.

munera-plebis-tuae:
  from: do:missa/Sancti/07-12o:Secreta
  checksum: pvzuzaxu
  conclusion: per-dominum
  rows:
    munera-plebis:
      en: May the gifts of Thy people, we beseech Thee, O Lord, be made pleasing by the prayers of Thy holy Martyrs Nabor and Felix;
      es: Te rogamos, Señor, que los dones de tu pueblo te sean gratos por los ruegos de tus santos mártires Nabor y Félix,
      pt: Nós Vos pedimos, Senhor, que os dons do vosso povo se tornem agradáveis pelas preces dos vossos santos mártires Nabor e Félix,
    et-quorum:
      en: and may they also be made worthy by the merits of those for whose triumphs they are offered to Thy name.
      es: y que los hagan también dignos los méritos de aquellos por cuyos triunfos se ofrecen a tu nombre.
      pt: e que também os façam dignos os méritos daqueles por cujos triunfos são oferecidos ao vosso nome.

nataliciis-sanctorum-tuorum:
  from: do:missa/Sancti/07-12o:Postcommunio
  checksum: uhcujqda
  conclusion: per-dominum
  rows:
    nataliciis-sanctorum:
      en: On the heavenly birthday of Thy Saints we beseech Thee, O Lord,
      es: En el nacimiento al cielo de tus santos te rogamos, Señor,
      pt: No nascimento dos vossos santos para o céu, nós Vos pedimos, Senhor,
    ut-sacramenti:
      en: that, quickened by the gift of the sacrament, we may enjoy eternally the good things with which by Thy grace we are now comforted.
      es: que, vivificados con el don del sacramento, disfrutemos eternamente de los bienes que ahora, por tu gracia, nos confortan.
      pt: que, vivificados pelo dom do sacramento, desfrutemos eternamente dos bens que agora, pela vossa graça, nos confortam.

deus-qui-hodierna-henricum:
  from: do:missa/Sancti/07-15:Oratio
  checksum: crzaaopa
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who on this day didst bring blessed Henry, Thy Confessor, from the summit of an earthly empire to the eternal kingdom: we humbly entreat Thee'
      es: 'Oh Dios, que en este día llevaste al bienaventurado Enrique, tu confesor, de la cumbre de un imperio terreno al reino eterno: te suplicamos humildemente'
      pt: 'Ó Deus, que neste dia levastes o bem-aventurado Henrique, vosso confessor, do cume de um império terreno para o reino eterno: humildemente Vos suplicamos'
    ut-sicut:
      en: that, as Thou didst go before him with the abundance of Thy grace and make him overcome the allurements of the age,
      es: que, así como a él, anticipándote con la abundancia de tu gracia, le hiciste vencer los atractivos del siglo,
      pt: que, assim como, antecipando-Vos com a abundância da vossa graça, o fizestes vencer os atrativos do século,
    ita-nos:
      en: so Thou wouldst make us, in imitation of him, shun the flatteries of this world and come to Thee with pure minds.
      es: hagas que también nosotros, a imitación suya, evitemos los halagos de este mundo y lleguemos a Ti con el alma pura.
      pt: façais que também nós, à sua imitação, evitemos as seduções deste mundo e cheguemos a Vós com a alma pura.

deus-qui-beatissimae:
  from: do:missa/Sancti/07-16:Oratio
  checksum: apzrckbc
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who didst honour the Order of Carmel with the singular title of the most blessed Mary, ever Virgin and Thy Mother: graciously grant'
      es: 'Oh Dios, que honraste a la Orden del Carmelo con el título singular de la beatísima María, siempre Virgen y Madre tuya: concede propicio'
      pt: 'Ó Deus, que honrastes a Ordem do Carmo com o título singular da beatíssima Maria, sempre Virgem e vossa Mãe: concedei propício'
    ut-cuius:
      en: 'that we who this day celebrate her Commemoration with solemn service may, defended by her protection, be worthy to come to everlasting joys:'
      es: 'que quienes hoy celebramos con solemne culto su Conmemoración, defendidos por su protección, merezcamos llegar a los gozos eternos:'
      pt: 'que nós, que hoje celebramos com solene culto a sua Comemoração, defendidos pela sua proteção, mereçamos chegar às alegrias eternas:'

sanctifica-domine-quaesumus:
  from: do:missa/Sancti/07-16:Secreta
  checksum: coqmoahu
  conclusion: per-eundem
  rows:
    sanctifica-domine:
      en: Sanctify, we beseech Thee, O Lord, the offerings which we have made,
      es: Santifica, te rogamos, Señor, las ofrendas presentadas,
      pt: Santificai, nós Vos pedimos, Senhor, as oferendas apresentadas,
    et-beatae:
      en: and, by the most salutary intercession of blessed Mary, Mother of God, grant that they may bring us salvation.
      es: y, por la muy benéfica intercesión de la bienaventurada María, Madre de Dios, concede que nos sirvan de salvación.
      pt: e, pela muito salutar intercessão da bem-aventurada Maria, Mãe de Deus, concedei que nos sirvam de salvação.

adiuvet-nos-quaesumus:
  from: do:missa/Sancti/07-16:Postcommunio
  checksum: ucxpnhsh
  conclusion: qui-vivis
  rows:
    adiuvet-nos:
      en: May the venerable intercession of Mary, Thy glorious Mother and ever Virgin, help us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que nos ayude la venerable intercesión de tu gloriosa Madre y siempre Virgen María,
      pt: Nós Vos pedimos, Senhor, que nos ajude a venerável intercessão da vossa gloriosa Mãe e sempre Virgem Maria,
    ut-quos:
      en: 'that those on whom she hath heaped unending benefits may be freed from all dangers and made of one heart by her loving-kindness:'
      es: 'para que aquellos a quienes ella colmó de perpetuos beneficios, libres de todos los peligros, sean por su bondad unidos en la concordia:'
      pt: 'para que aqueles que ela cumulou de perpétuos benefícios, livres de todos os perigos, sejam pela sua bondade unidos na concórdia:'

deus-qui-sanctum-camillum:
  from: do:missa/Sancti/07-18:Oratio
  checksum: qwctgite
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst adorn Saint Camillus with a singular gift of charity for the help of souls struggling in their last agony:'
      es: 'Oh Dios, que adornaste a san Camilo con un singular don de caridad para socorro de las almas que luchan en la última agonía:'
      pt: 'Ó Deus, que ornastes São Camilo de um singular dom de caridade para socorro das almas que lutam na última agonia:'
    eius-quaesumus:
      en: by his merits, we beseech Thee, pour into us the spirit of Thy love,
      es: por sus méritos, te rogamos, infúndenos el espíritu de tu amor,
      pt: pelos seus méritos, nós Vos pedimos, infundi em nós o espírito do vosso amor,
    ut-in:
      en: that in the hour of our departure we may be worthy to overcome the enemy and to attain the heavenly crown.
      es: para que en la hora de nuestra partida merezcamos vencer al enemigo y alcanzar la corona celestial.
      pt: para que, na hora da nossa partida, mereçamos vencer o inimigo e alcançar a coroa celeste.

hostia-immaculata-qua-illud:
  from: do:missa/Sancti/07-18:Secreta
  checksum: ifxvauwr
  conclusion: per-eundem
  rows:
    hostia-immaculata:
      en: May the spotless victim, by which we renew that work of the boundless charity of our Lord Jesus Christ,
      es: Que la hostia inmaculada, con la que renovamos aquella obra de la inmensa caridad de nuestro Señor Jesucristo,
      pt: Que a hóstia imaculada, com a qual renovamos aquela obra da imensa caridade de nosso Senhor Jesus Cristo,
    sit-deus:
      en: be, O God the Father almighty, through the intercession of Saint Camillus, a saving remedy against all infirmities of body and soul,
      es: sea, oh Dios Padre todopoderoso, por intercesión de san Camilo, remedio saludable contra todas las enfermedades del cuerpo y del alma,
      pt: seja, ó Deus Pai onipotente, pela intercessão de São Camilo, remédio salutar contra todas as enfermidades do corpo e da alma,
    et-in:
      en: and in the last agony a comfort and a defence.
      es: y en la última agonía, consuelo y amparo.
      pt: e, na última agonia, consolo e amparo.

per-haec-caelestia:
  from: do:missa/Sancti/07-18:Postcommunio
  checksum: cavvhgpu
  conclusion: qui-vivis
  rows:
    per-haec:
      en: By this heavenly food, which we have received with loving devotion in celebrating the solemnity of Saint Camillus, Thy Confessor, grant, we beseech Thee, O Lord,
      es: Por estos alimentos celestiales, que hemos recibido con piadosa devoción al celebrar la solemnidad de san Camilo, tu confesor, concede, te rogamos, Señor,
      pt: Por estes alimentos celestes, que recebemos com piedosa devoção ao celebrar a solenidade de São Camilo, vosso confessor, concedei, nós Vos pedimos, Senhor,
    ut-in:
      en: that in the hour of our death, refreshed by the sacraments and cleansed of all our faults,
      es: que en la hora de nuestra muerte, confortados con los sacramentos y purificados de todas las culpas,
      pt: que, na hora da nossa morte, revigorados pelos sacramentos e purificados de todas as culpas,
    in-sinum:
      en: 'we may be worthy to be taken up rejoicing into the bosom of Thy mercy:'
      es: 'merezcamos ser acogidos, gozosos, en el seno de tu misericordia:'
      pt: 'mereçamos ser acolhidos, jubilosos, no seio da vossa misericórdia:'

deus-qui-ad-evangelizandum:
  from: do:missa/Sancti/07-19:Oratio
  checksum: teiymacc
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst strengthen blessed Vincent with apostolic power to preach the Gospel to the poor and to promote the dignity of the clergy: grant, we beseech Thee,'
      es: 'Oh Dios, que fortaleciste con virtud apostólica al bienaventurado Vicente para evangelizar a los pobres y promover el decoro del orden eclesiástico: concede, te rogamos,'
      pt: 'Ó Deus, que fortalecestes com virtude apostólica o bem-aventurado Vicente para evangelizar os pobres e promover a dignidade do clero: concedei, nós Vos pedimos,'
    ut-cuius:
      en: that we who venerate his holy merits may also be taught by the example of his virtues.
      es: que quienes veneramos sus piadosos méritos seamos también instruidos por los ejemplos de sus virtudes.
      pt: que, venerando os seus piedosos méritos, sejamos também instruídos pelos exemplos das suas virtudes.

deus-misericordiarum-pater:
  from: do:missa/Sancti/07-20:Oratio
  checksum: hjkrgkvf
  conclusion: per-dominum
  rows:
    deus-misericordiarum:
      en: O God, Father of mercies, by the merits and intercession of blessed Jerome, whom Thou didst will to be a helper and father to orphans, grant
      es: Oh Dios, Padre de las misericordias, por los méritos y la intercesión del bienaventurado Jerónimo, a quien quisiste hacer auxiliador y padre de los huérfanos, concede
      pt: Ó Deus, Pai das misericórdias, pelos méritos e pela intercessão do bem-aventurado Jerônimo, a quem quisestes fazer auxiliador e pai dos órfãos, concedei
    ut-spiritum:
      en: that we may faithfully keep the spirit of adoption, by which we are called, and are, Thy children.
      es: que guardemos fielmente el espíritu de adopción, por el que nos llamamos y somos hijos tuyos.
      pt: que guardemos fielmente o espírito de adoção, pelo qual nos chamamos e somos vossos filhos.

clementissime-deus-qui-veteri:
  from: do:missa/Sancti/07-20:Secreta
  checksum: fzzjncwq
  conclusion: per-dominum
  rows:
    clementissime-deus:
      en: 'Most merciful God, who, when the old man had been destroyed in blessed Jerome, didst vouchsafe to create in him a new man after Thine own likeness:'
      es: 'Dios clementísimo, que, destruido el hombre viejo, te dignaste crear en el bienaventurado Jerónimo el hombre nuevo conforme a Ti:'
      pt: 'Deus clementíssimo, que, destruído o homem velho, Vos dignastes criar no bem-aventurado Jerônimo o homem novo conforme a Vós:'
    da-per:
      en: grant by his merits
      es: concede por sus méritos
      pt: concedei, pelos seus méritos,
    ut-nos:
      en: that we, likewise renewed, may offer Thee this victim of atonement for a most sweet odour.
      es: que nosotros, igualmente renovados, te ofrezcamos en suavísimo olor esta hostia de propiciación.
      pt: que nós, igualmente renovados, Vos ofereçamos em suavíssimo odor esta hóstia de propiciação.

angelorum-pane-refecti:
  from: do:missa/Sancti/07-20:Postcommunio
  checksum: qnzhttop
  conclusion: per-dominum
  rows:
    angelorum-pane:
      en: Refreshed with the bread of Angels, we humbly entreat Thee, O Lord,
      es: Confortados con el pan de los ángeles, te suplicamos humildemente, Señor,
      pt: Revigorados pelo pão dos anjos, humildemente Vos suplicamos, Senhor,
    ut-qui:
      en: that we who rejoice to celebrate the yearly memory of blessed Jerome, Thy Confessor,
      es: que quienes nos alegramos de celebrar la memoria anual del bienaventurado Jerónimo, tu confesor,
      pt: que, alegrando-nos por celebrar a memória anual do bem-aventurado Jerônimo, vosso confessor,
    eiusdem-etiam:
      en: may also both imitate his example and be able to obtain a most abundant reward in Thy kingdom.
      es: imitemos también su ejemplo y podamos obtener un premio abundantísimo en tu reino.
      pt: imitemos também o seu exemplo e possamos obter um prêmio abundantíssimo no vosso reino.

deus-qui-ad-ardua:
  from: do:missa/Sancti/07-21r:Oratio
  checksum: wkfzriaf
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst bestow on blessed Lawrence, Thy Confessor and Doctor, the spirit of wisdom and fortitude to undertake every hard task for the glory of Thy name and the salvation of souls:'
      es: 'Oh Dios, que otorgaste al bienaventurado Lorenzo, tu confesor y doctor, espíritu de sabiduría y de fortaleza para toda ardua empresa por la gloria de tu nombre y la salvación de las almas:'
      pt: 'Ó Deus, que destes ao bem-aventurado Lourenço, vosso confessor e doutor, o espírito de sabedoria e de fortaleza para toda árdua tarefa pela glória do vosso nome e pela salvação das almas:'
    da-nobis:
      en: grant us in the same spirit both to know what we ought to do,
      es: concédenos, con el mismo espíritu, conocer lo que debemos hacer
      pt: concedei-nos, no mesmo espírito, conhecer o que devemos fazer
    et-cognita:
      en: and, knowing it, by his intercession to accomplish it.
      es: y, una vez conocido, llevarlo a cabo por su intercesión.
      pt: e, uma vez conhecido, realizá-lo pela sua intercessão.

beatae-mariae-magdalenae:
  from: do:missa/Sancti/07-22:Oratio
  checksum: tmfztxsn
  conclusion: qui-vivis
  rows:
    beatae-mariae:
      en: May we be helped, we beseech Thee, O Lord, by the pleading of blessed Mary Magdalene,
      es: Te rogamos, Señor, que nos ayuden los sufragios de la bienaventurada María Magdalena,
      pt: Nós Vos pedimos, Senhor, que nos ajudem os sufrágios da bem-aventurada Maria Madalena,
    cuius-precibus:
      en: 'whose prayers moved Thee to raise her brother Lazarus alive from the dead after four days:'
      es: 'cuyas súplicas te movieron a sacar vivo de entre los muertos a su hermano Lázaro, después de cuatro días:'
      pt: 'cujas preces Vos moveram a erguer vivo dentre os mortos o seu irmão Lázaro, depois de quatro dias:'

munera-nostra-quaesumus-impensum:
  from: do:missa/Sancti/07-22:Secreta
  checksum: ckstmzfj
  conclusion: qui-tecum
  rows:
    munera-nostra:
      en: May our gifts, we beseech Thee, O Lord, be made acceptable to Thee by the glorious merits of blessed Mary Magdalene,
      es: Te rogamos, Señor, que te hagan gratos nuestros dones los gloriosos méritos de la bienaventurada María Magdalena,
      pt: Nós Vos pedimos, Senhor, que os nossos dons se tornem agradáveis a Vós pelos gloriosos méritos da bem-aventurada Maria Madalena,
    cuius-oblationis:
      en: 'whose offering, made in homage, was mercifully received by Thine only-begotten Son:'
      es: 'cuya ofrenda, tributada en homenaje, recibió con clemencia tu Hijo unigénito:'
      pt: 'cuja oferenda, prestada em homenagem, foi recebida com clemência pelo vosso Filho unigênito:'

sumpto-quaesumus-domine:
  from: do:missa/Sancti/07-22:Postcommunio
  checksum: jlwnwjsn
  conclusion: qui-vivis
  rows:
    sumpto-quaesumus:
      en: Having received the one saving remedy, Thy precious Body and Blood, we beseech Thee, O Lord,
      es: Recibido el único y saludable remedio, tu Cuerpo y tu Sangre preciosos, te rogamos, Señor,
      pt: Recebido o único e salutar remédio, o vosso precioso Corpo e Sangue, nós Vos pedimos, Senhor,
    ab-omnibus:
      en: 'that by the patronage of Saint Mary Magdalene we may be rescued from all evils:'
      es: 'que por el patrocinio de santa María Magdalena seamos librados de todos los males:'
      pt: 'que, pelo patrocínio de Santa Maria Madalena, sejamos libertados de todos os males:'

deus-fidelium-remunerator-apollinaris:
  from: do:missa/Sancti/07-23:Oratio
  checksum: tnyhkbsy
  conclusion: per-dominum
  rows:
    deus-fidelium:
      en: 'O God, the rewarder of faithful souls, who didst hallow this day by the martyrdom of blessed Apollinaris, Thy Priest:'
      es: 'Oh Dios, remunerador de las almas fieles, que consagraste este día con el martirio del bienaventurado Apolinar, tu sacerdote:'
      pt: 'Ó Deus, que recompensais as almas fiéis e consagrastes este dia com o martírio do bem-aventurado Apolinário, vosso sacerdote:'
    tribue-nobis:
      en: grant to us Thy servants, we beseech Thee,
      es: concédenos, te rogamos, a nosotros, tus siervos,
      pt: concedei a nós, vossos servos, nós Vos pedimos,
    ut-cuius:
      en: that we may obtain pardon by the prayers of him whose venerable feast we celebrate.
      es: alcanzar el perdón por los ruegos de aquel cuya venerable festividad celebramos.
      pt: que alcancemos o perdão pelas preces daquele cuja venerável festa celebramos.

respice-domine-propitius:
  from: do:missa/Sancti/07-23:Secreta
  checksum: ifkszzsv
  conclusion: per-dominum
  rows:
    respice-domine:
      en: Look graciously, O Lord, upon these gifts,
      es: Mira propicio, Señor, estos dones,
      pt: Olhai propício, Senhor, para estes dons,
    quae-pro:
      en: which we bring in commemoration of Thy blessed Priest and Martyr Apollinaris, and offer in sacrifice for our offences.
      es: que presentamos en conmemoración de tu bienaventurado sacerdote y mártir Apolinar, e inmolamos por nuestras ofensas.
      pt: que trazemos em comemoração do vosso bem-aventurado sacerdote e mártir Apolinário, e imolamos pelas nossas ofensas.

tua-sancta-sumentes:
  from: do:missa/Sancti/07-23:Postcommunio
  checksum: cjzzwcjv
  conclusion: per-dominum
  rows:
    tua-sancta:
      en: As we receive Thy holy things, we beseech Thee, O Lord, that the unfailing protection of blessed Apollinaris may comfort us;
      es: Al recibir tus santos dones, te rogamos, Señor, que nos ampare la continua protección del bienaventurado Apolinar,
      pt: Ao recebermos os vossos santos dons, nós Vos pedimos, Senhor, que nos ampare a contínua proteção do bem-aventurado Apolinário,
    quia-non:
      en: for Thou dost not cease to look graciously on those whom Thou hast granted to be helped by such aid.
      es: pues no dejas de mirar propicio a quienes has concedido ser ayudados con tales auxilios.
      pt: pois não deixais de olhar propício para aqueles a quem concedestes ser ajudados com tais auxílios.

esto-domine-plebi:
  from: do:missa/Sancti/07-25:Oratio
  checksum: wkgwcgzv
  conclusion: per-dominum
  rows:
    esto-domine:
      en: Be Thou, O Lord, the sanctifier and guardian of Thy people,
      es: Sé, Señor, santificador y guardián de tu pueblo,
      pt: Sede, Senhor, o santificador e o guarda do vosso povo,
    ut-apostoli:
      en: that, defended by the protection of Thine Apostle James, they may both please Thee by their way of life and serve Thee with a quiet mind.
      es: para que, defendido por la protección de tu apóstol Santiago, te agrade con su conducta y te sirva con el alma tranquila.
      pt: para que, defendido pela proteção do vosso apóstolo Tiago, ele Vos agrade pela sua conduta e Vos sirva de alma tranquila.

oblationes-populi-tui-quaesumus:
  from: do:missa/Sancti/07-25:Secreta
  checksum: pjppssze
  conclusion: per-dominum
  rows:
    oblationes-populi:
      en: May the blessed passion of blessed James the Apostle, we beseech Thee, O Lord, commend the offerings of Thy people;
      es: Te rogamos, Señor, que el dichoso martirio del bienaventurado apóstol Santiago recomiende las ofrendas de tu pueblo,
      pt: Nós Vos pedimos, Senhor, que o ditoso martírio do bem-aventurado apóstolo Tiago recomende as oferendas do vosso povo,
    et-quae:
      en: and, though by our merits they are unfit, may they be made pleasing to Thee by his entreaty.
      es: y que, no siendo dignas por nuestros méritos, te sean gratas por su súplica.
      pt: e que elas, não sendo dignas pelos nossos méritos, se tornem agradáveis a Vós pela súplica dele.

beati-apostoli-tui-iacobi:
  from: do:missa/Sancti/07-25:Postcommunio
  checksum: fswpiwsw
  conclusion: per-dominum
  rows:
    beati-apostoli:
      en: Help us, we beseech Thee, O Lord, by the intercession of Thy blessed Apostle James,
      es: Ayúdanos, te rogamos, Señor, por la intercesión de tu bienaventurado apóstol Santiago,
      pt: Ajudai-nos, nós Vos pedimos, Senhor, pela intercessão do vosso bem-aventurado apóstolo Tiago,
    pro-cuius:
      en: for whose feast we have joyfully received Thy holy things.
      es: en cuya festividad hemos recibido con alegría tus santos dones.
      pt: em cuja festa recebemos com alegria os vossos santos dons.

deus-qui-beatae:
  from: do:missa/Sancti/07-26:Oratio
  checksum: cieoslfp
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who didst vouchsafe to bestow on blessed Anne the grace
      es: Oh Dios, que te dignaste otorgar a la bienaventurada Ana la gracia
      pt: Ó Deus, que Vos dignastes conferir à bem-aventurada Ana a graça
    ut-genetricis:
      en: 'to be worthy to become the mother of her who bore Thine only-begotten Son: graciously grant'
      es: 'de merecer ser madre de la Madre de tu Hijo unigénito: concede propicio'
      pt: 'de merecer ser mãe da Mãe do vosso Filho unigênito: concedei propício'
    ut-cuius:
      en: that we who celebrate her solemnity may be helped by her patronage with Thee.
      es: que quienes celebramos su solemnidad seamos ayudados por su patrocinio ante Ti.
      pt: que, celebrando a sua solenidade, sejamos ajudados pelo seu patrocínio junto de Vós.

sacrificiis-praesentibus-quaesumus-annae:
  from: do:missa/Sancti/07-26:Secreta
  checksum: aqijqzme
  conclusion: per-eundem
  rows:
    sacrificiis-praesentibus:
      en: Be appeased, we beseech Thee, O Lord, and look upon these present sacrifices,
      es: Mira aplacado, te rogamos, Señor, los presentes sacrificios,
      pt: Olhai aplacado, nós Vos pedimos, Senhor, para os presentes sacrifícios,
    ut-per:
      en: that, through the intercession of blessed Anne, who was the mother of her who bore Thy Son, our Lord Jesus Christ,
      es: para que, por intercesión de la bienaventurada Ana, que fue madre de la Madre de tu Hijo, nuestro Señor Jesucristo,
      pt: a fim de que, pela intercessão da bem-aventurada Ana, que foi mãe da Mãe do vosso Filho, nosso Senhor Jesus Cristo,
    et-devotioni:
      en: they may further both our devotion and our salvation.
      es: aprovechen a nuestra devoción y a nuestra salvación.
      pt: sejam proveitosos à nossa devoção e à nossa salvação.

caelestibus-sacramentis-vegetati:
  from: do:missa/Sancti/07-26:Postcommunio
  checksum: kqptxkkh
  conclusion: per-eundem
  rows:
    caelestibus-sacramentis:
      en: Quickened by the heavenly sacraments, we beseech Thee, O Lord our God,
      es: Vivificados con los sacramentos celestiales, te rogamos, Señor, Dios nuestro,
      pt: Vivificados pelos sacramentos celestes, nós Vos pedimos, Senhor, nosso Deus,
    ut-intercessione:
      en: that, by the intercession of blessed Anne, whom Thou didst will to be the mother of her who bore Thy Son, we may be worthy to come to eternal salvation.
      es: que, por intercesión de la bienaventurada Ana, a quien quisiste hacer madre de la Madre de tu Hijo, merezcamos llegar a la salvación eterna.
      pt: que, pela intercessão da bem-aventurada Ana, a quem quisestes fazer mãe da Mãe do vosso Filho, mereçamos chegar à salvação eterna.

sanctorum-tuorum-nos-domine:
  from: do:missa/Sancti/07-28:Oratio
  checksum: hdoqzcmc
  conclusion: per-dominum
  rows:
    sanctorum-tuorum:
      en: May the blessed confession of Thy Saints Nazarius, Celsus, Victor and Innocent fortify us, O Lord,
      es: Que nos fortalezca, Señor, la dichosa confesión de tus santos Nazario, Celso, Víctor e Inocencio,
      pt: Fortaleça-nos, Senhor, a ditosa confissão dos vossos santos Nazário, Celso, Vítor e Inocêncio,
    et-fragilitati:
      en: and obtain of Thy graciousness help for our frailty.
      es: y obtenga de tu bondad auxilio para nuestra fragilidad.
      pt: e obtenha da vossa bondade auxílio para a nossa fragilidade.

concede-nobis-omnipotens:
  from: do:missa/Sancti/07-28:Secreta
  checksum: ejgwxypw
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: Grant us, almighty God,
      es: Concédenos, Dios todopoderoso,
      pt: Concedei-nos, Deus onipotente,
    ut-his:
      en: that with these gifts, which we bring in honour of Thy Saints Nazarius, Celsus, Victor and Innocent,
      es: que con estos dones, que traemos en honor de tus santos Nazario, Celso, Víctor e Inocencio,
      pt: que, com estes dons que trazemos em honra dos vossos santos Nazário, Celso, Vítor e Inocêncio,
    et-te:
      en: we may both appease Thee in presenting them and be given life in receiving them.
      es: te aplaquemos al presentarlos y seamos vivificados al recibirlos.
      pt: Vos aplaquemos ao apresentá-los e sejamos vivificados ao recebê-los.

sanctorum-nazarii-celsi:
  from: do:missa/Sancti/07-28:Postcommunio
  checksum: mvitjoyi
  conclusion: per-dominum
  rows:
    sanctorum-nazarii:
      en: Appeased by the intercession of Saints Nazarius, Celsus, Victor and Innocent, O Lord, grant, we beseech Thee,
      es: Aplacado, Señor, por la intercesión de los santos Nazario, Celso, Víctor e Inocencio, concede, te rogamos,
      pt: Aplacado, Senhor, pela intercessão dos santos Nazário, Celso, Vítor e Inocêncio, concedei, nós Vos pedimos,
    ut-quod:
      en: that what we celebrate by an act in time we may possess in everlasting salvation.
      es: que lo que celebramos con una acción temporal lo alcancemos en la salvación perpetua.
      pt: que alcancemos na salvação perpétua o que celebramos com uma ação temporal.

praesta-quaesumus-domine-christianus:
  from: do:missa/Sancti/07-29cc:Oratio
  checksum: xygxxyrs
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, O Lord, that, as the Christian people rejoice together in the temporal solemnity of Thy Martyrs Felix, Simplicius, Faustinus and Beatrice, so they may enjoy that which is eternal,
      es: Concede, te rogamos, Señor, que, así como el pueblo cristiano se alegra unido en la solemnidad temporal de tus mártires Félix, Simplicio, Faustino y Beatriz, disfrute también de la eterna,
      pt: Concedei, nós Vos pedimos, Senhor, que, assim como o povo cristão se alegra unido na solenidade temporal dos vossos mártires Félix, Simplício, Faustino e Beatriz, desfrute também da eterna,
    et-quod:
      en: and may attain in reality what they celebrate with their prayers.
      es: y alcance en la realidad lo que celebra con sus plegarias.
      pt: e alcance na realidade o que celebra com as suas preces.

hostias-tibi-domine-simplicii:
  from: do:missa/Sancti/07-29cc:Secreta
  checksum: ixpensfd
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: We bring Thee offerings, O Lord, in commemoration of Thy holy Martyrs Felix, Simplicius, Faustinus and Beatrice, humbly entreating
      es: Te presentamos ofrendas, Señor, en conmemoración de tus santos mártires Félix, Simplicio, Faustino y Beatriz, suplicándote humildemente
      pt: Nós Vos trazemos oferendas, Senhor, em comemoração dos vossos santos mártires Félix, Simplício, Faustino e Beatriz, suplicando humildemente
    ut-indulgentiam:
      en: that they may give us pardon and salvation alike.
      es: que nos den a la vez el perdón y la salvación.
      pt: que elas nos deem ao mesmo tempo o perdão e a salvação.

praesta-quaesumus-omnipotens-simplicii:
  from: do:missa/Sancti/07-29cc:Postcommunio
  checksum: ridxdlai
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-sanctorum:
      en: that the solemnity of Thy holy Martyrs Felix, Simplicius, Faustinus and Beatrice, celebrated with heavenly mysteries, may gain for us the pardon of Thy mercy.
      es: que la solemnidad de tus santos mártires Félix, Simplicio, Faustino y Beatriz, celebrada con los misterios celestiales, nos obtenga el perdón de tu misericordia.
      pt: que a solenidade dos vossos santos mártires Félix, Simplício, Faustino e Beatriz, celebrada com os mistérios celestes, nos obtenha o perdão da vossa misericórdia.

deus-qui-sanctis:
  from: do:missa/Sancti/07-30:Oratio
  checksum: errmtzdr
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst bestow on Thy Saints Abdon and Sennen an abundant gift of grace to come to this glory:'
      es: 'Oh Dios, que otorgaste a tus santos Abdón y Senén un copioso don de gracia para llegar a esta gloria:'
      pt: 'Ó Deus, que destes aos vossos santos Abdon e Senen um copioso dom de graça para chegarem a esta glória:'
    da-famulis:
      en: grant Thy servants the pardon of their sins,
      es: concede a tus siervos el perdón de sus pecados,
      pt: concedei aos vossos servos o perdão dos seus pecados,
    ut-sanctorum:
      en: that, through the intercession of the merits of Thy Saints, they may be worthy to be delivered from all adversities.
      es: para que, por la intercesión de los méritos de tus santos, merezcan ser librados de todas las adversidades.
      pt: para que, pela intercessão dos méritos dos vossos santos, mereçam ser libertados de todas as adversidades.

per-huius-domine-abdon:
  from: do:missa/Sancti/07-30:Postcommunio
  checksum: qntuctvz
  conclusion: per-dominum
  rows:
    per-huius:
      en: By the working of this mystery, O Lord, may our vices be purged away,
      es: Que por la acción de este misterio, Señor, quedemos limpios de nuestros vicios,
      pt: Que, pela ação deste mistério, Senhor, sejamos purificados dos nossos vícios,
    et-intercedentibus:
      en: and, through the intercession of Thy holy Martyrs Abdon and Sennen, our just desires be fulfilled.
      es: y, por intercesión de tus santos mártires Abdón y Senén, se cumplan nuestros justos deseos.
      pt: e, pela intercessão dos vossos santos mártires Abdon e Senen, se cumpram os nossos justos desejos.

deus-qui-ad-maiorem:
  from: do:missa/Sancti/07-31:Oratio
  checksum: ozmomwzd
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who, to spread the greater glory of Thy name, didst strengthen the Church militant with a new reinforcement through blessed Ignatius: grant'
      es: 'Oh Dios, que, para propagar la mayor gloria de tu nombre, fortaleciste a la Iglesia militante con un nuevo refuerzo por medio del bienaventurado Ignacio: concede'
      pt: 'Ó Deus, que, para propagar a maior glória do vosso nome, fortalecestes a Igreja militante com um novo reforço por meio do bem-aventurado Inácio: concedei'
    ut-eius:
      en: that, fighting on earth with his help and in imitation of him, we may be worthy to be crowned with him in heaven.
      es: que, combatiendo en la tierra con su auxilio y a imitación suya, merezcamos ser coronados con él en el cielo.
      pt: que, combatendo na terra com o seu auxílio e à sua imitação, mereçamos ser coroados com ele no céu.

adsint-domine-deus:
  from: do:missa/Sancti/07-31:Secreta
  checksum: phhaxbrt
  conclusion: per-dominum
  rows:
    adsint-domine:
      en: May the kindly prayers of Saint Ignatius accompany our offerings, O Lord God,
      es: Que los benignos ruegos de san Ignacio acompañen, Señor Dios, nuestras ofrendas,
      pt: Que as benignas preces de Santo Inácio acompanhem, Senhor Deus, as nossas oferendas,
    ut-sacrosancta:
      en: that the most holy mysteries, in which Thou hast placed the fountain of all holiness, may sanctify us also in truth.
      es: para que los sacrosantos misterios, en los que pusiste la fuente de toda santidad, nos santifiquen también a nosotros en la verdad.
      pt: para que os sacrossantos mistérios, nos quais pusestes a fonte de toda santidade, também a nós nos santifiquem na verdade.

laudis-hostia-domine:
  from: do:missa/Sancti/07-31:Postcommunio
  checksum: xaxhdmkw
  conclusion: per-dominum
  rows:
    laudis-hostia:
      en: May the sacrifice of praise, O Lord, which we have offered in thanksgiving for Saint Ignatius,
      es: Que la hostia de alabanza, Señor, que hemos ofrecido en acción de gracias por san Ignacio,
      pt: Que a hóstia de louvor, Senhor, que oferecemos em ação de graças por Santo Inácio,
    ad-perpetuam:
      en: bring us by his intercession to the everlasting praise of Thy majesty.
      es: nos conduzca por su intercesión a la perpetua alabanza de tu majestad.
      pt: nos conduza, pela sua intercessão, ao perpétuo louvor da vossa majestade.
