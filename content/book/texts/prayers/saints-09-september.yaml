mysteria-tua-domine-tractemus:
  from: do:missa/Sancti/09-01cc:Secreta
  checksum: kflzgfxh
  conclusion: per-dominum
  rows:
    mysteria-tua:
      en: May we celebrate Thy mysteries, O Lord, with a devout mind in commemoration of Thy holy Martyrs,
      es: Que celebremos, Señor, con alma devota tus misterios en conmemoración de tus santos mártires,
      pt: Que celebremos, Senhor, de alma devota os vossos mistérios em comemoração dos vossos santos mártires,
    quibus-nobis:
      en: that through them both our protection and our joy may increase.
      es: para que por ellos crezcan nuestro amparo y nuestro gozo.
      pt: para que por eles cresçam o nosso amparo e a nossa alegria.

concede-quaesumus-ecclesiae:
  from: do:missa/Sancti/09-02:Oratio
  checksum: tlaatrfj
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant to Thy Church, we beseech Thee, almighty God,
      es: Concede a tu Iglesia, te rogamos, Dios todopoderoso,
      pt: Concedei à vossa Igreja, nós Vos pedimos, Deus onipotente,
    ut-beatum:
      en: that, as she had blessed Stephen, Thy Confessor, to extend her bounds while he reigned on earth, so she may be worthy to have him as her glorious champion in heaven.
      es: que merezca tener por glorioso defensor en el cielo al bienaventurado Esteban, tu confesor, a quien tuvo por propagador cuando reinaba en la tierra.
      pt: que mereça ter como glorioso defensor no céu o bem-aventurado Estêvão, vosso confessor, a quem teve como propagador quando ele reinava na terra.

respice-quas-offerimus:
  from: do:missa/Sancti/09-02:Secreta
  checksum: cqbvtgie
  conclusion: per-eundem
  rows:
    respice-quas:
      en: Look, almighty God, upon the offerings which we make, and grant
      es: Mira, Dios todopoderoso, las ofrendas que presentamos, y concede
      pt: Olhai, Deus onipotente, para as oferendas que apresentamos, e concedei
    ut-qui:
      en: that we who celebrate the mysteries of the Lord’s Passion may imitate what we enact.
      es: que quienes celebramos los misterios de la pasión del Señor imitemos lo que realizamos.
      pt: que, celebrando os mistérios da paixão do Senhor, imitemos o que realizamos.

praesta-quaesumus-omnipotens-stephani:
  from: do:missa/Sancti/09-02:Postcommunio
  checksum: xehakiop
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-beati:
      en: that we may follow with fitting devotion the faith of blessed Stephen, Thy Confessor,
      es: que sigamos con la debida devoción la fe del bienaventurado Esteban, tu confesor,
      pt: que sigamos com a devida devoção a fé do bem-aventurado Estêvão, vosso confessor,
    qui-pro:
      en: who for the spreading of that same faith was worthy to pass from an earthly kingdom to the glory of the kingdom of heaven.
      es: que por la propagación de esa misma fe mereció pasar de un reino terreno a la gloria del reino celestial.
      pt: que, pela propagação dessa mesma fé, mereceu passar de um reino terreno à glória do reino celeste.

deus-qui-ad-tuendam-instauranda:
  from: do:missa/Sancti/09-03:Oratio
  checksum: yscrsfsm
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who, to defend the Catholic faith and to restore all things in Christ,
      es: Oh Dios, que, para defender la fe católica y restaurar todas las cosas en Cristo,
      pt: Ó Deus, que, para defender a fé católica e restaurar todas as coisas em Cristo,
    sanctum-pium:
      en: 'didst fill Saint Pius, the Supreme Pontiff, with heavenly wisdom and apostolic fortitude: graciously grant'
      es: 'llenaste de sabiduría celestial y de fortaleza apostólica a san Pío, sumo pontífice: concede propicio'
      pt: 'enchestes de sabedoria celeste e de fortaleza apostólica São Pio, sumo pontífice: concedei propício'
    ut-eius:
      en: that, following his teachings and example, we may attain eternal rewards.
      es: que, siguiendo sus enseñanzas y ejemplos, alcancemos los premios eternos.
      pt: que, seguindo os seus ensinamentos e exemplos, alcancemos os prêmios eternos.

oblationibus-nostris-quaesumus-fideli:
  from: do:missa/Sancti/09-03:Secreta
  checksum: dicovzuv
  conclusion: per-dominum
  rows:
    oblationibus-nostris:
      en: Receive our offerings in Thy kindness, we beseech Thee, O Lord, and grant us,
      es: Acoge benignamente nuestras ofrendas, te rogamos, Señor, y concédenos
      pt: Acolhei benignamente as nossas oferendas, nós Vos pedimos, Senhor, e concedei-nos
    ut-haec:
      en: through the intercession of Saint Pius, the Supreme Pontiff, to celebrate these divine mysteries with sincere homage and to receive them with a faithful mind.
      es: que, por intercesión de san Pío, sumo pontífice, celebremos estos divinos misterios con sincero homenaje y los recibamos con alma fiel.
      pt: que, pela intercessão de São Pio, sumo pontífice, celebremos estes divinos mistérios com sincera homenagem e os recebamos de alma fiel.

mensae-caelestis-virtute:
  from: do:missa/Sancti/09-03:Postcommunio
  checksum: juffobjc
  conclusion: per-dominum
  rows:
    mensae-caelestis:
      en: Refreshed by the power of the heavenly table, we beseech Thee, O Lord our God,
      es: Confortados con la virtud de la mesa celestial, te rogamos, Señor, Dios nuestro,
      pt: Revigorados pela força da mesa celeste, nós Vos pedimos, Senhor, nosso Deus,
    ut-interveniente:
      en: that, through the intercession of Saint Pius, the Supreme Pontiff,
      es: que, por intercesión de san Pío, sumo pontífice,
      pt: que, pela intercessão de São Pio, sumo pontífice,
    fortes-efficiamur:
      en: we may be made strong in faith, and be of one heart in Thy charity.
      es: nos hagamos fuertes en la fe y estemos concordes en tu caridad.
      pt: nos tornemos fortes na fé e sejamos concordes na vossa caridade.

famulis-tuis-quaesumus-impertire:
  from: do:missa/Sancti/09-08:Oratio
  checksum: zgcnpiry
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
    nativitatis-eius:
      en: so the votive solemnity of her Nativity may bring them an increase of peace.
      es: la devota solemnidad de su Natividad les traiga un aumento de paz.
      pt: a devota solenidade da sua Natividade lhes traga um aumento de paz.

unigeniti-tui-domine-succurrat:
  from: do:missa/Sancti/09-08:Secreta
  checksum: ldotzlqc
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
    in-nativitatis:
      en: 'may on the solemnity of her Nativity free us from our sins and make our offering acceptable to Thee, Jesus Christ our Lord:'
      es: 'en la solemnidad de la Natividad de ella nos despoje de nuestras culpas y te haga grata nuestra ofrenda, Jesucristo, nuestro Señor:'
      pt: 'na solenidade da Natividade dela nos livre das nossas culpas e Vos torne agradável a nossa oferenda, Jesus Cristo, nosso Senhor:'

sanctus-tuus-domine:
  from: do:missa/Sancti/09-09:Oratio
  checksum: cjwqouta
  conclusion: per-dominum
  rows:
    sanctus-tuus:
      en: May Thy Saint Gorgonius gladden us, O Lord, by his intercession,
      es: Que tu santo Gorgonio nos alegre, Señor, con su intercesión,
      pt: Que o vosso santo Gorgônio nos alegre, Senhor, com a sua intercessão,
    et-pia:
      en: and make us rejoice in his holy solemnity.
      es: y nos haga gozar de esta piadosa solemnidad.
      pt: e nos faça exultar com esta piedosa solenidade.

grata-tibi-sit-domine:
  from: do:missa/Sancti/09-09:Secreta
  checksum: rvyqenjh
  conclusion: per-dominum
  rows:
    grata-tibi:
      en: May the offering of our service be pleasing to Thee, O Lord,
      es: Que te sea grata, Señor, la ofrenda de nuestro servicio,
      pt: Seja-Vos agradável, Senhor, a oferenda do nosso serviço,
    pro-qua:
      en: and may the holy Martyr Gorgonius be its advocate.
      es: y que interceda en favor de ella el santo mártir Gorgonio.
      pt: e interceda em favor dela o santo mártir Gorgônio.

familiam-tuam-deus:
  from: do:missa/Sancti/09-09:Postcommunio
  checksum: ispberxz
  conclusion: qui-tecum
  rows:
    familiam-tuam:
      en: May eternal sweetness touch and quicken Thy household, O God;
      es: Que la suavidad eterna toque y vivifique, oh Dios, a tu familia;
      pt: Que a suavidade eterna toque e vivifique, ó Deus, a vossa família;
    quae-in:
      en: 'and in Thy Martyr Gorgonius may it continually feed on the good odour of Christ, Thy Son:'
      es: 'y que ella, en tu mártir Gorgonio, se nutra sin cesar del buen olor de Cristo, tu Hijo:'
      pt: 'e que ela, no vosso mártir Gorgônio, se nutra sem cessar do bom odor de Cristo, vosso Filho:'

beatorum-martyrum-tuorum:
  from: do:missa/Sancti/09-11:Oratio
  checksum: odmgjvdq
  conclusion: per-dominum
  rows:
    beatorum-martyrum:
      en: May the precious confession of Thy blessed Martyrs Protus and Hyacinth comfort us, O Lord,
      es: Que nos aliente, Señor, la preciosa confesión de tus bienaventurados mártires Proto y Jacinto,
      pt: Conforte-nos, Senhor, a preciosa confissão dos vossos bem-aventurados mártires Proto e Jacinto,
    et-pia:
      en: and their loving intercession continually defend us.
      es: y nos defienda sin cesar su piadosa intercesión.
      pt: e defenda-nos sem cessar a sua piedosa intercessão.

pro-sanctorum-martyrum:
  from: do:missa/Sancti/09-11:Secreta
  checksum: fyfifjyv
  conclusion: per-dominum
  rows:
    pro-sanctorum:
      en: 'In commemoration of Thy holy Martyrs Protus and Hyacinth we render Thee, O Lord, the gifts which we owe: grant, we beseech Thee,'
      es: 'En conmemoración de tus santos mártires Proto y Jacinto te tributamos, Señor, los dones que debemos: concede, te rogamos,'
      pt: 'Em comemoração dos vossos santos mártires Proto e Jacinto, nós Vos tributamos, Senhor, os dons que devemos: concedei, nós Vos pedimos,'
    ut-remedium:
      en: that they may work in us the remedy of everlasting salvation.
      es: que obren en nosotros el remedio de la salvación perpetua.
      pt: que operem em nós o remédio da salvação perpétua.

ut-percepta-nos-domine:
  from: do:missa/Sancti/09-11:Postcommunio
  checksum: leyivujg
  conclusion: per-dominum
  rows:
    ut-percepta:
      en: 'May Thy holy things which we have received purify us, O Lord:'
      es: 'Que nos purifiquen, Señor, tus santos dones, ya recibidos:'
      pt: 'Que nos purifiquem, Senhor, os vossos santos dons, já recebidos:'
    beatorum-martyrum:
      en: let the prayer of Thy blessed Martyrs Protus and Hyacinth, we beseech Thee, implore this for us.
      es: te rogamos que así lo implore la oración de tus bienaventurados mártires Proto y Jacinto.
      pt: nós Vos pedimos que assim o implore a oração dos vossos bem-aventurados mártires Proto e Jacinto.

concede-quaesumus-omnipotens-laetantur:
  from: do:missa/Sancti/09-12:Oratio
  checksum: awmkuitd
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-fideles:
      en: that Thy faithful, who rejoice under the Name and protection of the most holy Virgin Mary,
      es: que tus fieles, que se alegran bajo el Nombre y la protección de la santísima Virgen María,
      pt: que os vossos fiéis, que se alegram sob o Nome e a proteção da santíssima Virgem Maria,
    eius-pia:
      en: may by her loving intercession be delivered from all evils on earth, and be worthy to come to eternal joys in heaven.
      es: por su piadosa intercesión sean librados de todos los males en la tierra y merezcan llegar a los gozos eternos en el cielo.
      pt: pela sua piedosa intercessão sejam libertados de todos os males na terra e mereçam chegar às alegrias eternas no céu.

deus-qui-nos-hodierna:
  from: do:missa/Sancti/09-14:Oratio
  checksum: muoykemm
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who on this day dost gladden us with the yearly solemnity of the Exaltation of the holy Cross: grant, we beseech Thee,'
      es: 'Oh Dios, que en este día nos alegras con la solemnidad anual de la Exaltación de la santa Cruz: concede, te rogamos,'
      pt: 'Ó Deus, que neste dia nos alegrais com a solenidade anual da Exaltação da santa Cruz: concedei, nós Vos pedimos,'
    ut-cuius:
      en: that we may merit in heaven the rewards of the redemption wrought by Him whose mystery we have known on earth.
      es: que merezcamos en el cielo los premios de la redención obrada por Aquel cuyo misterio hemos conocido en la tierra.
      pt: que mereçamos no céu os prêmios da redenção operada por Aquele cujo mistério conhecemos na terra.

iesu-christi-domini:
  from: do:missa/Sancti/09-14:Secreta
  checksum: aftyhchm
  conclusion: per-eundem
  rows:
    iesu-christi:
      en: As we are about to be fed with the Body and Blood of Jesus Christ our Lord, by whom the standard of the Cross was hallowed,
      es: Los que vamos a ser alimentados con el Cuerpo y la Sangre de Jesucristo, nuestro Señor, por quien fue santificado el estandarte de la Cruz,
      pt: Prestes a ser alimentados com o Corpo e o Sangue de Jesus Cristo, nosso Senhor, por quem foi santificado o estandarte da Cruz,
    quaesumus-domine:
      en: we beseech Thee, O Lord our God,
      es: te rogamos, Señor, Dios nuestro,
      pt: nós Vos pedimos, Senhor, nosso Deus,
    ut-sicut:
      en: that, as we have been found worthy to adore it, so we may for ever possess the effect of its saving glory.
      es: que, así como hemos merecido adorarlo, gocemos también perennemente del efecto de su gloria salvadora.
      pt: que, assim como merecemos adorá-lo, também desfrutemos perenemente do efeito da sua glória salutar.

adesto-nobis-domine-laetari:
  from: do:missa/Sancti/09-14:Postcommunio
  checksum: vrnewmbv
  conclusion: per-dominum
  rows:
    adesto-nobis:
      en: Be near to us, O Lord our God;
      es: Asístenos, Señor, Dios nuestro,
      pt: Assisti-nos, Senhor, nosso Deus,
    et-quos:
      en: and, as Thou makest us rejoice in the honour of the holy Cross, defend us also by its unfailing help.
      es: y, ya que nos haces exultar con el honor de la santa Cruz, defiéndenos también con su perpetuo auxilio.
      pt: e, já que nos fazeis exultar com a honra da santa Cruz, defendei-nos também com o seu perpétuo auxílio.

deus-in-cuius-dulcissimam:
  from: do:missa/Sancti/09-15:Oratio
  checksum: skoeikyc
  conclusion: qui-vivis
  rows:
    deus-in:
      en: 'O God, in whose Passion, according to the prophecy of Simeon, a sword of sorrow pierced the most sweet soul of Mary, the glorious Virgin and Mother: graciously grant'
      es: 'Oh Dios, en cuya pasión, según la profecía de Simeón, una espada de dolor traspasó el alma dulcísima de la gloriosa Virgen y Madre María: concede propicio'
      pt: 'Ó Deus, em cuja paixão, segundo a profecia de Simeão, uma espada de dor transpassou a alma dulcíssima da gloriosa Virgem e Mãe Maria: concedei propício'
    ut-qui:
      en: 'that we who reverently recall her sorrows may obtain the happy effect of Thy Passion:'
      es: 'que quienes recordamos con veneración sus dolores alcancemos el feliz efecto de tu pasión:'
      pt: 'que, recordando com veneração as suas dores, alcancemos o feliz efeito da vossa paixão:'

adesto-domine-populo:
  from: do:missa/Sancti/09-15cc:Oratio
  checksum: fexeabkd
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: Be near to Thy people, O Lord,
      es: Asiste, Señor, a tu pueblo,
      pt: Assisti, Senhor, o vosso povo,
    ut-beati:
      en: that, honouring the shining merits of blessed Nicomedes, Thy Martyr, they may ever be helped by his patronage to obtain Thy mercy.
      es: para que, honrando los insignes méritos del bienaventurado Nicomedes, tu mártir, sea siempre ayudado por su patrocinio a obtener tu misericordia.
      pt: para que, honrando os insignes méritos do bem-aventurado Nicomedes, vosso mártir, seja sempre ajudado pelo seu patrocínio a obter a vossa misericórdia.

suscipe-domine-munera-nicomedis:
  from: do:missa/Sancti/09-15cc:Secreta
  checksum: msgvxqct
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Graciously receive, O Lord, the gifts which we have offered,
      es: Recibe propicio, Señor, los dones ofrecidos,
      pt: Recebei propício, Senhor, os dons oferecidos,
    quae-maiestati:
      en: and may the prayer of blessed Nicomedes the Martyr commend them to Thy majesty.
      es: y que los recomiende a tu majestad la oración del bienaventurado mártir Nicomedes.
      pt: e que a oração do bem-aventurado mártir Nicomedes os recomende à vossa majestade.

purificent-nos-domine:
  from: do:missa/Sancti/09-15cc:Postcommunio
  checksum: nhrhjpuc
  conclusion: per-dominum
  rows:
    purificent-nos:
      en: May the sacraments which we have received purify us, O Lord,
      es: Que nos purifiquen, Señor, los sacramentos que hemos recibido,
      pt: Que os sacramentos que recebemos nos purifiquem, Senhor,
    et-intercedente:
      en: and, through the intercession of blessed Nicomedes, Thy Martyr, set us free from all vices.
      es: y, por intercesión del bienaventurado Nicomedes, tu mártir, nos dejen libres de todos los vicios.
      pt: e, pela intercessão do bem-aventurado Nicomedes, vosso mártir, nos tornem livres de todos os vícios.

praesta-domine-precibus:
  from: do:missa/Sancti/09-16cc:Oratio
  checksum: jxypepui
  conclusion: per-dominum
  rows:
    praesta-domine:
      en: Grant, O Lord, a joyful outcome to our prayers,
      es: Concede, Señor, un fruto gozoso a nuestras súplicas,
      pt: Concedei, Senhor, um fruto jubiloso às nossas preces,
    ut-sanctorum:
      en: that, as with yearly devotion we recall the day of the passion of the holy Martyrs Euphemia, Lucy and Geminian, we may also follow the constancy of their faith.
      es: para que, al recordar con devoción cada año el día de la pasión de los santos mártires Eufemia, Lucía y Geminiano, imitemos también la constancia de su fe.
      pt: para que, recordando com devoção a cada ano o dia da paixão dos santos mártires Eufêmia, Lúcia e Geminiano, imitemos também a constância da sua fé.

vota-populi-tui-quaesumus:
  from: do:missa/Sancti/09-16cc:Secreta
  checksum: comhrjab
  conclusion: per-dominum
  rows:
    vota-populi:
      en: Look graciously, we beseech Thee, O Lord, upon the offerings of Thy people,
      es: Mira propicio, te rogamos, Señor, las ofrendas de tu pueblo,
      pt: Olhai propício, nós Vos pedimos, Senhor, para as oferendas do vosso povo,
    et-quorum:
      en: and make us rejoice in the prayers of those whose solemnity Thou grantest us to celebrate.
      es: y haz que gocemos de los sufragios de aquellos cuya solemnidad nos concedes celebrar.
      pt: e fazei que nos alegremos com os sufrágios daqueles cuja solenidade nos concedeis celebrar.

exaudi-domine-preces-foveamur:
  from: do:missa/Sancti/09-16cc:Postcommunio
  checksum: adebptux
  conclusion: per-dominum
  rows:
    exaudi-domine:
      en: Hear our prayers, O Lord,
      es: Escucha, Señor, nuestras preces,
      pt: Ouvi, Senhor, as nossas preces,
    et-sanctorum:
      en: and may we be comforted by the continual help of Thy holy Martyrs Euphemia, Lucy and Geminian, whose feast we solemnly celebrate.
      es: y que nos ampare el continuo auxilio de tus santos mártires Eufemia, Lucía y Geminiano, cuya fiesta celebramos solemnemente.
      pt: e que nos ampare o contínuo auxílio dos vossos santos mártires Eufêmia, Lúcia e Geminiano, cuja festa celebramos solenemente.

domine-iesu-christe-frigescente:
  from: do:missa/Sancti/09-17:Oratio
  checksum: xoleckvf
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, who, as the world was growing cold, to inflame our hearts with the fire of Thy love,
      es: Señor Jesucristo, que, cuando el mundo se enfriaba, para inflamar nuestros corazones con el fuego de tu amor
      pt: Senhor Jesus Cristo, que, quando o mundo esfriava, para inflamar os nossos corações com o fogo do vosso amor,
    in-carne:
      en: 'didst renew the sacred Stigmata of Thy Passion in the flesh of the most blessed Francis: graciously grant'
      es: 'renovaste en la carne del beatísimo Francisco las sagradas Llagas de tu pasión: concede propicio'
      pt: 'renovastes na carne do beatíssimo Francisco as sagradas Chagas da vossa paixão: concedei propício'
    ut-eius:
      en: 'that by his merits and prayers we may continually carry the cross and bring forth worthy fruits of penance:'
      es: 'que, por sus méritos y ruegos, llevemos sin cesar la cruz y demos frutos dignos de penitencia:'
      pt: 'que, pelos seus méritos e preces, levemos sem cessar a cruz e produzamos dignos frutos de penitência:'

munera-tibi-domine-culparum:
  from: do:missa/Sancti/09-17:Secreta
  checksum: tqzgklie
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: Sanctify, O Lord, the gifts dedicated to Thee,
      es: Santifica, Señor, los dones a Ti dedicados,
      pt: Santificai, Senhor, os dons a Vós dedicados,
    et-intercedente:
      en: and, through the intercession of blessed Francis, purify us from every stain of sin.
      es: y, por intercesión del bienaventurado Francisco, purifícanos de toda mancha de culpa.
      pt: e, pela intercessão do bem-aventurado Francisco, purificai-nos de toda mancha de culpa.

deus-qui-mira:
  from: do:missa/Sancti/09-17:Postcommunio
  checksum: ewtythpe
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who in many ways didst show forth the wondrous mysteries of the Cross in blessed Francis, Thy Confessor: grant us, we beseech Thee,'
      es: 'Oh Dios, que mostraste de muchas maneras en el bienaventurado Francisco, tu confesor, los admirables misterios de la Cruz: concédenos, te rogamos,'
      pt: 'Ó Deus, que de muitos modos mostrastes no bem-aventurado Francisco, vosso confessor, os admiráveis mistérios da Cruz: concedei-nos, nós Vos pedimos,'
    devotionis-suae:
      en: ever to follow the example of his devotion, and to be strengthened by constant meditation on that same Cross.
      es: seguir siempre los ejemplos de su devoción y ser fortalecidos por la asidua meditación de la misma Cruz.
      pt: seguir sempre os exemplos da sua devoção e ser fortalecidos pela assídua meditação da mesma Cruz.

deus-qui-ad-unigenitum:
  from: do:missa/Sancti/09-18:Oratio
  checksum: dfibgpqj
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: 'O God, who didst ordain to draw all things to Thine only-begotten Son when He was lifted up from the earth: graciously bring it to pass'
      es: 'Oh Dios, que dispusiste atraer todas las cosas hacia tu Hijo unigénito levantado de la tierra: haz, propicio,'
      pt: 'Ó Deus, que determinastes atrair todas as coisas ao vosso Filho unigênito levantado da terra: fazei, propício,'
    ut-meritis:
      en: 'that, raised above all earthly desires by the merits and example of Thy seraphic Confessor Joseph, we may be worthy to come to Him:'
      es: 'que, elevados sobre todos los deseos terrenos por los méritos y el ejemplo de tu seráfico confesor José, merezcamos llegar a Él:'
      pt: 'que, elevados acima de todos os desejos terrenos pelos méritos e pelo exemplo do vosso seráfico confessor José, mereçamos chegar a Ele:'

beati-apostoli-et-evangelistae:
  from: do:missa/Sancti/09-21:Oratio
  checksum: tfknxhiq
  conclusion: per-dominum
  rows:
    beati-apostoli:
      en: May we be helped, O Lord, by the prayers of the blessed Apostle and Evangelist Matthew,
      es: Que nos ayuden, Señor, los ruegos del bienaventurado apóstol y evangelista Mateo,
      pt: Ajudem-nos, Senhor, as preces do bem-aventurado apóstolo e evangelista Mateus,
    ut-quod:
      en: that what our own power cannot obtain may be given us by his intercession.
      es: para que se nos conceda por su intercesión lo que nuestras fuerzas no alcanzan.
      pt: para que nos seja dado pela sua intercessão o que as nossas forças não alcançam.

supplicationibus-beati-matthaei:
  from: do:missa/Sancti/09-21:Secreta
  checksum: xsyxgdvc
  conclusion: per-dominum
  rows:
    supplicationibus-beati:
      en: May the offering of Thy Church be commended, we beseech Thee, O Lord, by the supplications of blessed Matthew, Apostle and Evangelist,
      es: Te rogamos, Señor, que la ofrenda de tu Iglesia sea recomendada por las súplicas del bienaventurado Mateo, apóstol y evangelista,
      pt: Nós Vos pedimos, Senhor, que a oferenda da vossa Igreja seja recomendada pelas súplicas do bem-aventurado Mateus, apóstolo e evangelista,
    cuius-magnificis:
      en: by whose glorious preaching she is instructed.
      es: cuya magnífica predicación la instruye.
      pt: cuja magnífica pregação a instrui.

perceptis-domine-sacramentis-matthaeo:
  from: do:missa/Sancti/09-21:Postcommunio
  checksum: qcuzpaey
  conclusion: per-dominum
  rows:
    perceptis-domine:
      en: Having received the sacraments, O Lord, we entreat, through the intercession of blessed Matthew, Thine Apostle and Evangelist,
      es: Recibidos, Señor, los sacramentos, te suplicamos, por intercesión del bienaventurado Mateo, tu apóstol y evangelista,
      pt: Recebidos, Senhor, os sacramentos, nós Vos suplicamos, pela intercessão do bem-aventurado Mateus, vosso apóstolo e evangelista,
    ut-quae:
      en: that what hath been celebrated for his glory may avail for our healing.
      es: que lo que se ha celebrado para gloria suya nos sirva de remedio.
      pt: que aquilo que foi celebrado para a sua glória nos sirva de remédio.

deus-qui-beatum-insignis:
  from: do:missa/Sancti/09-22:Oratio
  checksum: hwhxsbpt
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst adorn the blessed Bishop Thomas with the virtue of outstanding mercy towards the poor: we beseech Thee'
      es: 'Oh Dios, que adornaste al bienaventurado obispo Tomás con la virtud de una insigne misericordia con los pobres: te rogamos'
      pt: 'Ó Deus, que ornastes o bem-aventurado bispo Tomás com a virtude de uma insigne misericórdia para com os pobres: nós Vos pedimos'
    ut-eius:
      en: that by his intercession Thou wouldst in Thy kindness pour out the riches of Thy mercy on all who entreat Thee.
      es: que, por su intercesión, derrames benigno las riquezas de tu misericordia sobre todos los que te suplican.
      pt: que, pela sua intercessão, derrameis benigno as riquezas da vossa misericórdia sobre todos os que Vos suplicam.

annue-quaesumus-omnipotens:
  from: do:missa/Sancti/09-22o:Oratio
  checksum: ckkhznrh
  conclusion: per-dominum
  rows:
    annue-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-sanctorum:
      en: that the festal solemnity of Thy holy Martyrs Maurice and his Companions may gladden us,
      es: que nos alegre la festiva solemnidad de tus santos mártires Mauricio y sus compañeros,
      pt: que nos alegre a festiva solenidade dos vossos santos mártires Maurício e seus companheiros,
    ut-quorum:
      en: so that we may glory in the heavenly birthday of those on whose prayers we rely.
      es: para que nos gloriemos del nacimiento al cielo de aquellos en cuyos ruegos nos apoyamos.
      pt: a fim de que nos gloriemos do nascimento para o céu daqueles em cujas preces nos apoiamos.

respice-quaesumus-domine-mauritii:
  from: do:missa/Sancti/09-22o:Secreta
  checksum: opvlldmk
  conclusion: per-dominum
  rows:
    respice-quaesumus:
      en: Look, we beseech Thee, O Lord, upon the gifts which we bring in commemoration of Thy holy Martyrs Maurice and his Companions, and grant
      es: Mira, te rogamos, Señor, los dones que presentamos en conmemoración de tus santos mártires Mauricio y sus compañeros, y concede
      pt: Olhai, nós Vos pedimos, Senhor, para os dons que trazemos em comemoração dos vossos santos mártires Maurício e seus companheiros, e concedei
    ut-quorum:
      en: that they may become ours for ever by the intercession of those for whose honour they are pleasing to Thee.
      es: que se hagan perpetuos para nosotros por la intercesión de aquellos por cuyo honor te son gratos.
      pt: que se tornem perpétuos para nós pela intercessão daqueles por cuja honra Vos são agradáveis.

caelestibus-refecti-sacramentis:
  from: do:missa/Sancti/09-22o:Postcommunio
  checksum: smhmdoli
  conclusion: per-dominum
  rows:
    caelestibus-refecti:
      en: Refreshed with heavenly sacraments and joys,
      es: Confortados con los sacramentos y gozos celestiales,
      pt: Revigorados pelos sacramentos e alegrias celestes,
    supplices-te:
      en: we humbly ask Thee, O Lord,
      es: te rogamos humildemente, Señor,
      pt: humildemente Vos rogamos, Senhor,
    ut-quorum:
      en: that we may be protected by the help of those in whose triumphs we glory.
      es: que nos protejan los auxilios de aquellos de cuyos triunfos nos gloriamos.
      pt: que nos protejam os auxílios daqueles de cujos triunfos nos gloriamos.

da-quaesumus-omnipotens-theclae:
  from: do:missa/Sancti/09-23cc:Oratio
  checksum: modtlcpo
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the heavenly birthday of blessed Thecla, Thy Virgin and Martyr,
      es: que quienes celebramos el nacimiento al cielo de la bienaventurada Tecla, tu virgen y mártir,
      pt: que, celebrando o nascimento para o céu da bem-aventurada Tecla, vossa virgem e mártir,
    et-annua:
      en: may both rejoice in the yearly solemnity and profit by the example of so great a faith.
      es: nos alegremos con su solemnidad anual y progresemos con el ejemplo de una fe tan grande.
      pt: nos alegremos com a sua solenidade anual e progridamos com o exemplo de tão grande fé.

deus-qui-per-gloriosissimam:
  from: do:missa/Sancti/09-24:Oratio
  checksum: howdcxrp
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who through the most glorious Mother of Thy Son
      es: Oh Dios, que por la gloriosísima Madre de tu Hijo
      pt: Ó Deus, que pela gloriosíssima Mãe do vosso Filho
    ad-liberandos:
      en: 'didst vouchsafe to enlarge Thy Church with new offspring, to free Christ’s faithful from the power of the heathen: grant, we beseech Thee,'
      es: 'te dignaste acrecentar tu Iglesia con una nueva prole para librar a los fieles de Cristo del poder de los paganos: concede, te rogamos,'
      pt: 'Vos dignastes aumentar a vossa Igreja com uma nova prole para libertar os fiéis de Cristo do poder dos pagãos: concedei, nós Vos pedimos,'
    ut-quam:
      en: that, as we devoutly venerate her as the foundress of so great a work, so by her merits and intercession alike we may be freed from all sins and from the captivity of the devil.
      es: que quienes la veneramos piadosamente como fundadora de tan gran obra seamos librados, tanto por sus méritos como por su intercesión, de todos los pecados y del cautiverio del demonio.
      pt: que, venerando-a piedosamente como fundadora de tão grande obra, sejamos libertados, tanto pelos seus méritos como pela sua intercessão, de todos os pecados e do cativeiro do demônio.

beatorum-martyrum-cypriani:
  from: do:missa/Sancti/09-26:Oratio
  checksum: wvrlmwxj
  conclusion: per-dominum
  rows:
    beatorum-martyrum:
      en: May the unfailing protection of the blessed Martyrs Cyprian and Justina comfort us, O Lord;
      es: Que nos ampare, Señor, la continua protección de los bienaventurados mártires Cipriano y Justina,
      pt: Ampare-nos, Senhor, a contínua proteção dos bem-aventurados mártires Cipriano e Justina,
    quia-non:
      en: for Thou dost not cease to look graciously on those whom Thou hast granted to be helped by such aid.
      es: pues no dejas de mirar propicio a quienes has concedido ser ayudados con tales auxilios.
      pt: pois não deixais de olhar propício para aqueles a quem concedestes ser ajudados com tais auxílios.

praesta-quaesumus-omnipotens-cosmae:
  from: do:missa/Sancti/09-27:Oratio
  checksum: yfsinrgq
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the heavenly birthday of Thy holy Martyrs Cosmas and Damian may by their intercession be delivered from all the evils that threaten us.
      es: que quienes celebramos el nacimiento al cielo de tus santos mártires Cosme y Damián seamos librados por su intercesión de todos los males que nos amenazan.
      pt: que, celebrando o nascimento para o céu dos vossos santos mártires Cosme e Damião, sejamos libertados, pela sua intercessão, de todos os males que nos ameaçam.

sanctorum-tuorum-nobis:
  from: do:missa/Sancti/09-27:Secreta
  checksum: kmqssewo
  conclusion: per-dominum
  rows:
    sanctorum-tuorum:
      en: May the loving prayer of Thy Saints not fail us, O Lord;
      es: Que no nos falte, Señor, la piadosa oración de tus santos;
      pt: Não nos falte, Senhor, a piedosa oração dos vossos santos;
    quae-et:
      en: may it both make our gifts acceptable and ever obtain for us Thy pardon.
      es: que ella haga gratos nuestros dones y nos obtenga siempre tu perdón.
      pt: que ela torne agradáveis os nossos dons e nos obtenha sempre o vosso perdão.

protegat-quaesumus-domine:
  from: do:missa/Sancti/09-27:Postcommunio
  checksum: kldaeush
  conclusion: per-dominum
  rows:
    protegat-quaesumus:
      en: May Thy people be protected, we beseech Thee, O Lord, both by the share granted them in the heavenly banquet and by the prayer which the Saints make on their behalf.
      es: Te rogamos, Señor, que protejan a tu pueblo tanto la participación que se le ha concedido en el banquete celestial como la súplica que por él ofrecen los santos.
      pt: Nós Vos pedimos, Senhor, que o vosso povo seja protegido tanto pela participação que lhe foi concedida no banquete celeste como pela súplica que os santos por ele oferecem.

deus-qui-beatum-wenceslaum:
  from: do:missa/Sancti/09-28:Oratio
  checksum: zabtkqxu
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who by the palm of martyrdom didst bring blessed Wenceslaus from an earthly princedom to heavenly glory:'
      es: 'Oh Dios, que por la palma del martirio llevaste al bienaventurado Wenceslao de un principado terreno a la gloria celestial:'
      pt: 'Ó Deus, que pela palma do martírio levastes o bem-aventurado Venceslau de um principado terreno para a glória celeste:'
    eius-precibus:
      en: keep us by his prayers from all adversity,
      es: guárdanos por sus ruegos de toda adversidad,
      pt: guardai-nos, pelas suas preces, de toda adversidade,
    et-eiusdem:
      en: and grant us to rejoice in his fellowship.
      es: y concédenos gozar de su compañía.
      pt: e concedei-nos desfrutar da sua companhia.

deus-qui-ecclesiae:
  from: do:missa/Sancti/09-30:Oratio
  checksum: ceenfjaj
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst vouchsafe to provide for Thy Church, in blessed Jerome, Thy Confessor, her greatest Doctor in expounding the holy Scriptures: grant, we beseech Thee,'
      es: 'Oh Dios, que te dignaste dar a tu Iglesia, en el bienaventurado Jerónimo, tu confesor, el doctor máximo en la exposición de las Sagradas Escrituras: concede, te rogamos,'
      pt: 'Ó Deus, que Vos dignastes dar à vossa Igreja, no bem-aventurado Jerônimo, vosso confessor, o doutor máximo na exposição das Sagradas Escrituras: concedei, nós Vos pedimos,'
    ut-eius:
      en: that by the pleading of his merits we may be able, with Thy help, to practise what he taught both by word and by deed.
      es: que, por el sufragio de sus méritos, podamos practicar con tu ayuda lo que enseñó a la vez de palabra y de obra.
      pt: que, pelo sufrágio dos seus méritos, possamos praticar, com a vossa ajuda, o que ele ensinou tanto por palavras como por obras.

donis-caelestibus-da-nobis:
  from: do:missa/Sancti/09-30:Secreta
  checksum: uynvdrbl
  conclusion: per-dominum
  rows:
    donis-caelestibus:
      en: Grant us by the heavenly gifts, we beseech Thee, O Lord, to serve Thee with a free mind,
      es: Concédenos por los dones celestiales, te rogamos, Señor, servirte con alma libre,
      pt: Concedei-nos pelos dons celestes, nós Vos pedimos, Senhor, servir-Vos de alma livre,
    ut-munera:
      en: that the offerings which we bring may, through the intercession of blessed Jerome, Thy Confessor, work for us both healing and glory.
      es: para que las ofrendas que presentamos nos procuren, por intercesión del bienaventurado Jerónimo, tu confesor, el remedio y la gloria.
      pt: para que as oferendas que trazemos nos alcancem, pela intercessão do bem-aventurado Jerônimo, vosso confessor, a cura e a glória.

repleti-alimonia-caelesti-hieronymo:
  from: do:missa/Sancti/09-30:Postcommunio
  checksum: bkmpsosw
  conclusion: per-dominum
  rows:
    repleti-alimonia:
      en: Filled with heavenly food, we beseech Thee, O Lord,
      es: Saciados con el alimento celestial, te rogamos, Señor,
      pt: Saciados com o alimento celeste, nós Vos pedimos, Senhor,
    ut-interveniente:
      en: that, through the intercession of blessed Jerome, Thy Confessor, we may be worthy to obtain the grace of Thy mercy.
      es: que, por intercesión del bienaventurado Jerónimo, tu confesor, merezcamos alcanzar la gracia de tu misericordia.
      pt: que, pela intercessão do bem-aventurado Jerônimo, vosso confessor, mereçamos alcançar a graça da vossa misericórdia.
