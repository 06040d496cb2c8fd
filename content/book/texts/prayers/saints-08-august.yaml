fraterna-nos-domine:
  from: do:missa/Sancti/08-01r:Oratio
  checksum: hddmnrmh
  conclusion: per-dominum
  rows:
    fraterna-nos:
      en: May the crown which Thy Martyrs share as brothers gladden us, O Lord;
      es: Que nos alegre, Señor, la corona fraterna de tus mártires;
      pt: Alegre-nos, Senhor, a coroa fraterna dos vossos mártires;
    quae-et:
      en: may it both give our faith an increase of virtues
      es: que ella dé a nuestra fe aumento de virtudes
      pt: que ela dê à nossa fé aumento de virtudes
    et-multiplici:
      en: and console us with their manifold pleading.
      es: y nos consuele con su múltiple intercesión.
      pt: e nos console com a sua múltipla intercessão.

mysteria-tua-domine:
  from: do:missa/Sancti/08-01r:Secreta
  checksum: gaywxfgo
  conclusion: per-dominum
  rows:
    mysteria-tua:
      en: May we celebrate Thy mysteries, O Lord, with a devout mind in honour of Thy holy Martyrs,
      es: Que celebremos, Señor, con alma devota tus misterios en honor de tus santos mártires,
      pt: Que celebremos, Senhor, de alma devota os vossos mistérios em honra dos vossos santos mártires,
    quibus-et:
      en: that through them both our protection and our joy may increase.
      es: para que por ellos crezcan nuestro amparo y nuestro gozo.
      pt: para que por eles cresçam o nosso amparo e a nossa alegria.

praesta-quaesumus-omnipotens-proficiendo:
  from: do:missa/Sancti/08-01r:Postcommunio
  checksum: abdtmaji
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-quorum:
      en: that we may also advance in following the faith of those whose memory we keep by partaking of the sacrament.
      es: que progresemos también siguiendo la fe de aquellos cuya memoria honramos con la participación del sacramento.
      pt: que também progridamos seguindo a fé daqueles cuja memória honramos com a participação no sacramento.

deus-qui-per-beatum-alfonsum:
  from: do:missa/Sancti/08-02:Oratio
  checksum: dztgrqiz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who through blessed Alphonsus Mary, Thy Confessor and Bishop, on fire with zeal for souls, didst make Thy Church fruitful with new offspring: we beseech Thee'
      es: 'Oh Dios, que por el bienaventurado Alfonso María, tu confesor y obispo, encendido en celo por las almas, hiciste fecunda tu Iglesia con una nueva prole: te rogamos'
      pt: 'Ó Deus, que pelo bem-aventurado Afonso Maria, vosso confessor e bispo, abrasado de zelo pelas almas, tornastes fecunda a vossa Igreja com uma nova prole: nós Vos pedimos'
    ut-eius:
      en: that, taught by his saving counsels and strengthened by his example, we may be able to come happily to Thee.
      es: que, instruidos por sus saludables consejos y fortalecidos por sus ejemplos, podamos llegar felizmente a Ti.
      pt: que, instruídos pelos seus salutares conselhos e fortalecidos pelos seus exemplos, possamos chegar ditosamente a Vós.

caelesti-domine-iesu:
  from: do:missa/Sancti/08-02:Secreta
  checksum: mrzopnxv
  conclusion: qui-vivis
  rows:
    caelesti-domine:
      en: Consume our hearts, O Lord Jesus Christ, with the heavenly fire of the sacrifice, for an odour of sweetness,
      es: Abrasa nuestros corazones, Señor Jesucristo, con el fuego celestial del sacrificio, en olor de suavidad,
      pt: Abrasai os nossos corações, Senhor Jesus Cristo, com o fogo celeste do sacrifício, em odor de suavidade,
    qui-beato:
      en: 'Thou who didst grant blessed Alphonsus Mary both to celebrate these mysteries and through them to present himself to Thee as a holy victim:'
      es: 'Tú que concediste al bienaventurado Alfonso María celebrar estos misterios y, por ellos, presentarse él mismo a Ti como hostia santa:'
      pt: 'Vós que concedestes ao bem-aventurado Afonso Maria celebrar estes mistérios e, por eles, apresentar-se ele mesmo a Vós como hóstia santa:'

deus-qui-beatum-dispensatorem:
  from: do:missa/Sancti/08-02:Postcommunio
  checksum: milrmlwr
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst make blessed Alphonsus Mary, Thy Confessor and Bishop, a faithful steward and herald of the divine mystery:'
      es: 'Oh Dios, que hiciste del bienaventurado Alfonso María, tu confesor y obispo, fiel dispensador y heraldo del divino misterio:'
      pt: 'Ó Deus, que fizestes do bem-aventurado Afonso Maria, vosso confessor e bispo, fiel dispensador e arauto do divino mistério:'
    eius-meritis:
      en: grant by his merits and prayers
      es: concede por sus méritos y ruegos
      pt: concedei, pelos seus méritos e preces,
    ut-fideles:
      en: that Thy faithful may both receive it often and, in receiving it, praise it without end.
      es: que tus fieles lo reciban con frecuencia y, recibiéndolo, lo alaben sin fin.
      pt: que os vossos fiéis o recebam com frequência e, recebendo-o, o louvem sem fim.

deus-qui-ecclesiam-incrementis:
  from: do:missa/Sancti/08-04:Oratio
  checksum: gxbfqbpa
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst vouchsafe to enlighten Thy Church by the merits and teachings of blessed Dominic, Thy Confessor: grant'
      es: 'Oh Dios, que te dignaste iluminar a tu Iglesia con los méritos y las enseñanzas del bienaventurado Domingo, tu confesor: concede'
      pt: 'Ó Deus, que Vos dignastes iluminar a vossa Igreja com os méritos e os ensinamentos do bem-aventurado Domingos, vosso confessor: concedei'
    ut-eius:
      en: that by his intercession she may not be left without temporal help, and may ever advance in spiritual growth.
      es: que, por su intercesión, no se vea privada de los auxilios temporales y progrese siempre en el crecimiento espiritual.
      pt: que, pela intercessão dele, ela não fique privada dos auxílios temporais e progrida sempre no crescimento espiritual.

munera-tibi-domine-dominici:
  from: do:missa/Sancti/08-04:Secreta
  checksum: ezxxeeqj
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: Sanctify, O Lord, the gifts dedicated to Thee,
      es: Santifica, Señor, los dones a Ti dedicados,
      pt: Santificai, Senhor, os dons a Vós dedicados,
    ut-meritis:
      en: that by the merits of blessed Dominic, Thy Confessor, they may avail for our healing.
      es: para que, por los méritos del bienaventurado Domingo, tu confesor, nos sirvan de remedio.
      pt: para que, pelos méritos do bem-aventurado Domingos, vosso confessor, nos sirvam de remédio.

concede-quaesumus-omnipotens-pondere:
  from: do:missa/Sancti/08-04:Postcommunio
  checksum: cohcvqne
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who are pressed down by the weight of our sins may be lifted up by the patronage of blessed Dominic, Thy Confessor.
      es: que quienes estamos oprimidos por el peso de nuestros pecados seamos aliviados por el patrocinio del bienaventurado Domingo, tu confesor.
      pt: que nós, oprimidos pelo peso dos nossos pecados, sejamos aliviados pelo patrocínio do bem-aventurado Domingos, vosso confessor.

deus-qui-fidei:
  from: do:missa/Sancti/08-06:Oratio
  checksum: pdxjscgt
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who in the glorious Transfiguration of Thine Only-begotten didst confirm the mysteries of the faith by the witness of the fathers,
      es: Oh Dios, que en la gloriosa Transfiguración de tu Unigénito confirmaste los misterios de la fe con el testimonio de los padres,
      pt: Ó Deus, que na gloriosa Transfiguração do vosso Unigênito confirmastes os mistérios da fé com o testemunho dos pais,
    et-adoptionem:
      en: 'and by the voice that came down in the shining cloud didst wondrously foreshow the perfect adoption of sons: be graciously pleased'
      es: 'y con la voz que descendió en la nube luminosa prefiguraste admirablemente la perfecta adopción de los hijos: dígnate, propicio,'
      pt: 'e, pela voz que desceu na nuvem luminosa, prefigurastes admiravelmente a perfeita adoção dos filhos: dignai-Vos, propício,'
    ut-ipsius:
      en: to make us co-heirs with the King of glory Himself, and to grant us a share in that same glory.
      es: hacernos coherederos del mismo Rey de la gloria y concedernos ser partícipes de esa misma gloria.
      pt: fazer-nos coerdeiros do próprio Rei da glória e conceder-nos ser participantes dessa mesma glória.

oblata-quaesumus-domine:
  from: do:missa/Sancti/08-06:Secreta
  checksum: brokfscr
  conclusion: per-eundem
  rows:
    oblata-quaesumus:
      en: Sanctify, we beseech Thee, O Lord, by the glorious Transfiguration of Thine Only-begotten, the gifts which we have offered,
      es: Santifica, te rogamos, Señor, por la gloriosa Transfiguración de tu Unigénito, los dones ofrecidos,
      pt: Santificai, nós Vos pedimos, Senhor, pela gloriosa Transfiguração do vosso Unigênito, os dons oferecidos,
    nosque-a:
      en: and by the splendours of His radiance cleanse us from the stains of sin.
      es: y límpianos de las manchas de los pecados con los resplandores de su luz.
      pt: e purificai-nos das manchas dos pecados com os esplendores da sua luz.

praesta-quaesumus-omnipotens-transfigurationis:
  from: do:missa/Sancti/08-06:Postcommunio
  checksum: ljzmltdq
  conclusion: per-eundem
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-sacrosancta:
      en: that with the understanding of a purified mind we may grasp the most holy mysteries of Thy Son’s Transfiguration, which we celebrate with solemn service.
      es: que alcancemos con la inteligencia de una mente purificada los sacrosantos misterios de la Transfiguración de tu Hijo, que celebramos con solemne culto.
      pt: que alcancemos com a inteligência de uma mente purificada os sacrossantos mistérios da Transfiguração do vosso Filho, que celebramos com solene culto.

deus-qui-beato-caietano:
  from: do:missa/Sancti/08-07:Oratio
  checksum: nuptmjlh
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst grant blessed Cajetan, Thy Confessor, to imitate the apostolic way of life:'
      es: 'Oh Dios, que otorgaste al bienaventurado Cayetano, tu confesor, imitar la forma de vida de los apóstoles:'
      pt: 'Ó Deus, que concedestes ao bem-aventurado Caetano, vosso confessor, imitar a forma de vida dos apóstolos:'
    da-nobis:
      en: grant us, by his intercession and example, ever to trust in Thee and to desire only the things of heaven.
      es: concédenos, por su intercesión y ejemplo, confiar siempre en Ti y desear solo lo celestial.
      pt: dai-nos, pela sua intercessão e exemplo, confiar sempre em Vós e desejar somente as coisas celestes.

deus-tuorum-gloria:
  from: do:missa/Sancti/08-07o:Oratio
  checksum: tinwryti
  conclusion: per-dominum
  rows:
    deus-tuorum:
      en: 'O God, the glory of Thy priests:'
      es: 'Oh Dios, gloria de tus sacerdotes:'
      pt: 'Ó Deus, glória dos vossos sacerdotes:'
    praesta-quaesumus:
      en: grant, we beseech Thee, that we may feel the help of Thy holy Martyr and Bishop Donatus, whose feast we keep.
      es: concede, te rogamos, que sintamos el auxilio de tu santo mártir y obispo Donato, cuya fiesta celebramos.
      pt: concedei, nós Vos pedimos, que sintamos o auxílio do vosso santo mártir e bispo Donato, cuja festa celebramos.

praesta-quaesumus-domine-honoramus:
  from: do:missa/Sancti/08-07o:Secreta
  checksum: gilcddre
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, O Lord, that by the intercession of Thy holy Martyr and Bishop Donatus,
      es: Concede, te rogamos, Señor, que, por intercesión de tu santo mártir y obispo Donato,
      pt: Concedei, nós Vos pedimos, Senhor, que, pela intercessão do vosso santo mártir e bispo Donato,
    quem-ad:
      en: whom we honour with gifts dedicated to the praise of Thy name, the fruit of loving devotion may increase in us.
      es: a quien honramos con los dones dedicados a la alabanza de tu nombre, crezca en nosotros el fruto de una piadosa devoción.
      pt: a quem honramos com os dons dedicados ao louvor do vosso nome, cresça em nós o fruto de uma piedosa devoção.

omnipotens-et-misericors-donato:
  from: do:missa/Sancti/08-07o:Postcommunio
  checksum: xvnklyhh
  conclusion: per-dominum
  rows:
    omnipotens-et:
      en: 'Almighty and merciful God, who dost make us both partakers and ministers of Thy sacraments: grant, we beseech Thee,'
      es: 'Dios todopoderoso y misericordioso, que nos haces partícipes y ministros de tus sacramentos: concede, te rogamos,'
      pt: 'Deus onipotente e misericordioso, que nos fazeis participantes e ministros dos vossos sacramentos: concedei, nós Vos pedimos,'
    ut-intercedente:
      en: that, through the intercession of blessed Donatus, Thy Martyr and Bishop, we may profit both by sharing the same faith and by worthy service.
      es: que, por intercesión del bienaventurado Donato, tu mártir y obispo, progresemos compartiendo su misma fe y sirviéndote dignamente.
      pt: que, pela intercessão do bem-aventurado Donato, vosso mártir e bispo, progridamos partilhando a mesma fé e servindo-Vos dignamente.

omnipotens-et-misericors-lucrari:
  from: do:missa/Sancti/08-09:Oratio
  checksum: vpuzqfvg
  conclusion: per-eundem
  rows:
    omnipotens-et:
      en: 'Almighty and merciful God, who didst make Saint John Mary wonderful for his pastoral zeal and his constant ardour in prayer and penance: grant, we beseech Thee,'
      es: 'Dios todopoderoso y misericordioso, que hiciste admirable a san Juan María por su celo pastoral y su constante ardor en la oración y la penitencia: concede, te rogamos,'
      pt: 'Deus onipotente e misericordioso, que tornastes São João Maria admirável pelo zelo pastoral e pelo constante ardor na oração e na penitência: concedei, nós Vos pedimos,'
    ut-eius:
      en: that by his example and intercession we may be able to win the souls of our brethren for Christ, and with them attain eternal glory.
      es: que, por su ejemplo e intercesión, podamos ganar para Cristo las almas de los hermanos y alcanzar con ellos la gloria eterna.
      pt: que, pelo seu exemplo e intercessão, possamos ganhar para Cristo as almas dos irmãos e alcançar com eles a glória eterna.

accepta-sit-in-conspectu-defertur:
  from: do:missa/Sancti/08-08:Secreta
  checksum: duwsbzbs
  conclusion: per-dominum
  rows:
    accepta-sit:
      en: May our devotion be acceptable in Thy sight, O Lord,
      es: Sea grata en tu presencia, Señor, nuestra devoción,
      pt: Seja agradável na vossa presença, Senhor, a nossa devoção,
    et-eorum:
      en: and bring us salvation by the supplication of those for whose solemnity it is offered.
      es: y resulte saludable para nosotros por la súplica de aquellos en cuya solemnidad se ofrece.
      pt: e torne-se salutar para nós pela súplica daqueles em cuja solenidade é oferecida.

refecti-participatione-muneris-cyriaco:
  from: do:missa/Sancti/08-08:Postcommunio
  checksum: nukuqxtf
  conclusion: per-dominum
  rows:
    refecti-participatione:
      en: Refreshed by partaking of the sacred gift, we beseech Thee, O Lord our God,
      es: Confortados con la participación del don sagrado, te rogamos, Señor, Dios nuestro,
      pt: Revigorados pela participação no dom sagrado, nós Vos pedimos, Senhor, nosso Deus,
    ut-cuius:
      en: that, through the intercession of Thy holy Martyrs Cyriacus, Largus and Smaragdus, we may feel the effect of that which we celebrate.
      es: que, por intercesión de tus santos mártires Ciriaco, Largo y Esmaragdo, sintamos el efecto de lo que celebramos.
      pt: que, pela intercessão dos vossos santos mártires Ciríaco, Largo e Esmaragdo, sintamos o efeito daquilo que celebramos.

adesto-domine-supplicationibus-praevenimus:
  from: do:missa/Sancti/08-09t:Oratio
  checksum: vphthtqt
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: Attend, O Lord, to our supplications,
      es: Atiende, Señor, nuestras súplicas,
      pt: Atendei, Senhor, às nossas súplicas,
    et-intercessione:
      en: and, by the intercession of blessed Lawrence, Thy Martyr, whose feast we anticipate,
      es: y, por intercesión del bienaventurado Lorenzo, tu mártir, cuya festividad anticipamos,
      pt: e, pela intercessão do bem-aventurado Lourenço, vosso mártir, cuja festa antecipamos,
    perpetuam-nobis:
      en: in Thy kindness bestow on us everlasting mercy.
      es: otórganos benigno perpetua misericordia.
      pt: concedei-nos benigno perpétua misericórdia.

hostias-domine-quas-laurentio:
  from: do:missa/Sancti/08-09t:Secreta
  checksum: nsrpqqvh
  conclusion: per-dominum
  rows:
    hostias-domine:
      en: Graciously receive, O Lord, the offerings which we make to Thee,
      es: Recibe propicio, Señor, las ofrendas que te presentamos,
      pt: Recebei propício, Senhor, as oferendas que Vos apresentamos,
    et-intercedente:
      en: and, through the intercession of blessed Lawrence, Thy Martyr, loose the bonds of our sins.
      es: y, por intercesión del bienaventurado Lorenzo, tu mártir, desata los lazos de nuestros pecados.
      pt: e, pela intercessão do bem-aventurado Lourenço, vosso mártir, desatai os laços dos nossos pecados.

da-quaesumus-domine-aspectu:
  from: do:missa/Sancti/08-09t:Postcommunio
  checksum: mhwzeafw
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, O Lord our God,
      es: Concede, te rogamos, Señor, Dios nuestro,
      pt: Concedei, nós Vos pedimos, Senhor, nosso Deus,
    ut-sicut:
      en: that, as we rejoice to commemorate blessed Lawrence, Thy Martyr, by this service in time,
      es: que, así como nos gozamos en conmemorar con un culto temporal al bienaventurado Lorenzo, tu mártir,
      pt: que, assim como nos regozijamos em comemorar com um culto temporal o bem-aventurado Lourenço, vosso mártir,
    ita-perpetuo:
      en: so we may be gladdened by the sight of him for ever.
      es: nos alegremos también de contemplarlo para siempre.
      pt: também nos alegremos em contemplá-lo para sempre.

quaesumus-omnipotens-deus-romano:
  from: do:missa/Sancti/08-09cc:Postcommunio
  checksum: ubwnihxa
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that we who have received heavenly food may, through the intercession of blessed Romanus, Thy Martyr,
      es: Te rogamos, Dios todopoderoso, que quienes hemos recibido los alimentos celestiales seamos, por intercesión del bienaventurado Román, tu mártir,
      pt: Nós Vos pedimos, Deus onipotente, que, tendo recebido os alimentos celestes, sejamos, pela intercessão do bem-aventurado Romão, vosso mártir,
    per-haec:
      en: be fortified by it against all adversity.
      es: fortalecidos con ellos contra toda adversidad.
      pt: fortalecidos por eles contra toda adversidade.

da-nobis-quaesumus-incendia:
  from: do:missa/Sancti/08-10:Oratio
  checksum: apidzokt
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, almighty God,
      es: Concédenos, te rogamos, Dios todopoderoso,
      pt: Dai-nos, nós Vos pedimos, Deus onipotente,
    vitiorum-nostrorum:
      en: to quench the flames of our vices,
      es: apagar las llamas de nuestros vicios,
      pt: extinguir as chamas dos nossos vícios,
    qui-beato:
      en: Thou who didst grant blessed Lawrence to overcome the fires of his torments.
      es: Tú que otorgaste al bienaventurado Lorenzo vencer el fuego de sus tormentos.
      pt: Vós que concedestes ao bem-aventurado Lourenço vencer o fogo dos seus tormentos.

accipe-quaesumus-domine-laurentii:
  from: do:missa/Sancti/08-10:Secreta
  checksum: qgstdpki
  conclusion: per-dominum
  rows:
    accipe-quaesumus:
      en: Graciously accept, we beseech Thee, O Lord, the gifts we have offered,
      es: Dígnate aceptar, te rogamos, Señor, los dones ofrecidos,
      pt: Dignai-Vos aceitar, nós Vos pedimos, Senhor, os dons oferecidos,
    et-beati:
      en: and, by the pleading of the merits of blessed Lawrence, grant that they may become a help to our salvation.
      es: y, por el sufragio de los méritos del bienaventurado Lorenzo, concede que sirvan de auxilio para nuestra salvación.
      pt: e, pelo sufrágio dos méritos do bem-aventurado Lourenço, concedei que sirvam de auxílio para a nossa salvação.

sacro-munere-satiati-debitae:
  from: do:missa/Sancti/08-10:Postcommunio
  checksum: tcunrmus
  conclusion: per-dominum
  rows:
    sacro-munere:
      en: Filled with the sacred gift, we humbly entreat Thee, O Lord,
      es: Saciados con el don sagrado, te suplicamos humildemente, Señor,
      pt: Saciados com o dom sagrado, humildemente Vos suplicamos, Senhor,
    ut-quod:
      en: that in what we celebrate as the duty of our bounden service we may, through the intercession of blessed Lawrence, Thy Martyr, feel an increase of Thy salvation.
      es: que en lo que celebramos como homenaje del servicio que te debemos sintamos, por intercesión del bienaventurado Lorenzo, tu mártir, el aumento de tu salvación.
      pt: que, naquilo que celebramos como homenagem do serviço que Vos devemos, sintamos, pela intercessão do bem-aventurado Lourenço, vosso mártir, o aumento da vossa salvação.

sanctorum-martyrum-tuorum-susannae:
  from: do:missa/Sancti/08-11:Oratio
  checksum: iinkcorv
  conclusion: per-dominum
  rows:
    sanctorum-martyrum:
      en: May the unfailing protection of Thy holy Martyrs Tiburtius and Susanna comfort us, O Lord;
      es: Que nos ampare, Señor, la continua protección de tus santos mártires Tiburcio y Susana,
      pt: Ampare-nos, Senhor, a contínua proteção dos vossos santos mártires Tibúrcio e Susana,
    quia-non:
      en: for Thou dost not cease to look graciously
      es: pues no dejas de mirar propicio
      pt: pois não deixais de olhar propício
    quos-talibus:
      en: on those whom Thou hast granted to be helped by such aid.
      es: a quienes has concedido ser ayudados con tales auxilios.
      pt: para aqueles a quem concedestes ser ajudados com tais auxílios.

adesto-domine-precibus:
  from: do:missa/Sancti/08-11:Secreta
  checksum: fljzzwma
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: Attend, O Lord, to the prayers of Thy people, attend to their gifts,
      es: Atiende, Señor, a las súplicas de tu pueblo, atiende a sus dones,
      pt: Atendei, Senhor, às preces do vosso povo, atendei aos seus dons,
    ut-quae:
      en: that what is offered in the sacred mysteries may please Thee by the intercession of Thy Saints.
      es: para que lo ofrecido en los sagrados misterios te agrade por la intercesión de tus santos.
      pt: para que o que é oferecido nos sagrados mistérios Vos agrade pela intercessão dos vossos santos.

sumpsimus-domine-pignus:
  from: do:missa/Sancti/08-11:Postcommunio
  checksum: ynmovtdr
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: 'We have received, O Lord, the pledge of eternal redemption:'
      es: 'Hemos recibido, Señor, la prenda de la redención eterna:'
      pt: 'Recebemos, Senhor, o penhor da redenção eterna:'
    quod-sit:
      en: may it be to us, we beseech Thee, through the intercession of Thy holy Martyrs, a help for this present life and for the life to come alike.
      es: te rogamos que, por intercesión de tus santos mártires, nos sirva de auxilio tanto para la vida presente como para la futura.
      pt: nós Vos pedimos que, pela intercessão dos vossos santos mártires, ele nos sirva de auxílio tanto para a vida presente como para a futura.

da-quaesumus-omnipotens-hippolyti:
  from: do:missa/Sancti/08-13:Oratio
  checksum: tfxvbjaa
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-beatorum:
      en: that the venerable solemnity of Thy blessed Martyrs Hippolytus and Cassian may increase in us both devotion and salvation.
      es: que la venerable solemnidad de tus bienaventurados mártires Hipólito y Casiano acreciente en nosotros la devoción y la salvación.
      pt: que a venerável solenidade dos vossos bem-aventurados mártires Hipólito e Cassiano faça crescer em nós a devoção e a salvação.

respice-domine-munera-testificatio:
  from: do:missa/Sancti/08-13:Secreta
  checksum: kroubfeh
  conclusion: per-dominum
  rows:
    respice-domine:
      en: Look, O Lord, upon the gifts of Thy people, offered on the feast of the Saints,
      es: Mira, Señor, los dones de tu pueblo, ofrecidos en la festividad de los santos,
      pt: Olhai, Senhor, para os dons do vosso povo, oferecidos na festa dos santos,
    et-tuae:
      en: and may the witness borne to Thy truth avail for our salvation.
      es: y que el testimonio dado de tu verdad nos aproveche para la salvación.
      pt: e que o testemunho dado da vossa verdade nos sirva para a salvação.

sacramentorum-tuorum-domine:
  from: do:missa/Sancti/08-13:Postcommunio
  checksum: slhqpklw
  conclusion: per-dominum
  rows:
    sacramentorum-tuorum:
      en: May the communion of Thy sacraments which we have received save us, O Lord,
      es: Que nos salve, Señor, la comunión de tus sacramentos que hemos recibido,
      pt: Que a comunhão dos vossos sacramentos que recebemos nos salve, Senhor,
    et-in:
      en: and confirm us in the light of Thy truth.
      es: y nos confirme en la luz de tu verdad.
      pt: e nos confirme na luz da vossa verdade.

deus-qui-virginalem:
  from: do:missa/Sancti/08-14:Oratio
  checksum: soszwmpx
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who didst vouchsafe to choose the virginal womb of blessed Mary as the palace in which to dwell: grant, we beseech Thee,'
      es: 'Oh Dios, que te dignaste elegir el seno virginal de la bienaventurada María como palacio en que habitar: concede, te rogamos,'
      pt: 'Ó Deus, que Vos dignastes escolher o seio virginal da bem-aventurada Maria como palácio onde habitar: concedei, nós Vos pedimos,'
    ut-sua:
      en: 'that, guarded by her protection, we may by Thy gift take part with joy in her feast:'
      es: 'que, amparados por su defensa, participemos gozosos, por don tuyo, en su festividad:'
      pt: 'que, amparados pela sua defesa, participemos jubilosos, por dom vosso, da sua festa:'

munera-nostra-domine-fiducialiter:
  from: do:missa/Sancti/08-14:Secreta
  checksum: fwituffy
  conclusion: per-eundem
  rows:
    munera-nostra:
      en: May our gifts, O Lord, be commended to Thy clemency by the prayer of the Mother of God,
      es: Que recomiende nuestros dones ante tu clemencia, Señor, la oración de la Madre de Dios,
      pt: Que os nossos dons, Senhor, sejam recomendados à vossa clemência pela oração da Mãe de Deus,
    quam-idcirco:
      en: whom Thou didst take from this present world to this end,
      es: 'a quien llevaste del mundo presente con este fin:'
      pt: 'a quem levastes do mundo presente com este fim:'
    ut-pro:
      en: that she might confidently intercede with Thee for our sins.
      es: que interceda confiadamente ante Ti por nuestros pecados.
      pt: que interceda confiantemente junto de Vós pelos nossos pecados.

concede-misericors-deus-praevenimus:
  from: do:missa/Sancti/08-14:Postcommunio
  checksum: jsysoemi
  conclusion: per-eundem
  rows:
    concede-misericors:
      en: Grant, O merciful God, protection to our frailty,
      es: Concede, Dios misericordioso, amparo a nuestra fragilidad,
      pt: Concedei, Deus misericordioso, amparo à nossa fragilidade,
    ut-qui:
      en: that we who anticipate the feast of the holy Mother of God
      es: para que quienes anticipamos la festividad de la santa Madre de Dios
      pt: para que nós, que antecipamos a festa da santa Mãe de Deus,
    intercessionis-eius:
      en: may by the help of her intercession rise again from our iniquities.
      es: nos levantemos de nuestras iniquidades con el auxilio de su intercesión.
      pt: nos levantemos das nossas iniquidades com o auxílio da sua intercessão.

omnipotens-sempiterne-deus-superna:
  from: do:missa/Sancti/08-15:Oratio
  checksum: sxoqjqbc
  conclusion: per-eundem
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, who didst take up the Immaculate Virgin Mary, the Mother of Thy Son, body and soul into heavenly glory: grant, we beseech Thee,'
      es: 'Dios todopoderoso y eterno, que elevaste en cuerpo y alma a la gloria celestial a la Inmaculada Virgen María, Madre de tu Hijo: concede, te rogamos,'
      pt: 'Deus onipotente e eterno, que elevastes em corpo e alma à glória celeste a Imaculada Virgem Maria, Mãe do vosso Filho: concedei, nós Vos pedimos,'
    ut-ad:
      en: that, ever intent on the things above, we may be worthy to be sharers in her glory.
      es: que, atentos siempre a las cosas de lo alto, merezcamos ser partícipes de su gloria.
      pt: que, sempre voltados para as coisas do alto, mereçamos ser participantes da sua glória.

ascendat-ad-te-domine:
  from: do:missa/Sancti/08-15:Secreta
  checksum: gamoobfp
  conclusion: per-dominum
  rows:
    ascendat-ad:
      en: May the offering of our devotion rise up to Thee, O Lord,
      es: Suba a Ti, Señor, la ofrenda de nuestra devoción,
      pt: Suba a Vós, Senhor, a oferenda da nossa devoção,
    et-beatissima:
      en: and, through the intercession of the most blessed Virgin Mary, assumed into heaven, may our hearts, kindled with the fire of charity, continually long for Thee.
      es: y, por intercesión de la beatísima Virgen María, asunta al cielo, aspiren sin cesar a Ti nuestros corazones, encendidos en el fuego de la caridad.
      pt: e, pela intercessão da beatíssima Virgem Maria, assunta ao céu, aspirem sem cessar a Vós os nossos corações, abrasados no fogo da caridade.

sumptis-domine-salutaribus-assumptae:
  from: do:missa/Sancti/08-15:Postcommunio
  checksum: zaoirayc
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: Now that we have received the saving sacraments, O Lord, grant, we beseech Thee,
      es: Recibidos, Señor, los sacramentos de salvación, concede, te rogamos,
      pt: Recebidos, Senhor, os sacramentos salutares, concedei, nós Vos pedimos,
    ut-meritis:
      en: that, by the merits and intercession of the blessed Virgin Mary, assumed into heaven, we may be brought to the glory of the resurrection.
      es: que, por los méritos y la intercesión de la bienaventurada Virgen María, asunta al cielo, seamos conducidos a la gloria de la resurrección.
      pt: que, pelos méritos e pela intercessão da bem-aventurada Virgem Maria, assunta ao céu, sejamos conduzidos à glória da ressurreição.

deus-qui-prae:
  from: do:missa/Sancti/08-16:Oratio
  checksum: uicoqlti
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who in preference to all Thy Saints didst will blessed Joachim to be the father of the Mother of Thy Son: grant, we beseech Thee,'
      es: 'Oh Dios, que, con preferencia a todos tus santos, quisiste que el bienaventurado Joaquín fuera padre de la Madre de tu Hijo: concede, te rogamos,'
      pt: 'Ó Deus, que, de preferência a todos os vossos santos, quisestes que o bem-aventurado Joaquim fosse pai da Mãe do vosso Filho: concedei, nós Vos pedimos,'
    ut-cuius:
      en: that we who honour his feast may also for ever feel his patronage.
      es: que quienes honramos su fiesta sintamos también perpetuamente su patrocinio.
      pt: que, honrando a sua festa, sintamos também perpetuamente o seu patrocínio.

suscipe-clementissime-deus:
  from: do:missa/Sancti/08-16:Secreta
  checksum: dzqthjjy
  conclusion: per-dominum
  rows:
    suscipe-clementissime:
      en: Receive, most merciful God, the sacrifice offered to Thy majesty in honour of the holy Patriarch Joachim, father of the Virgin Mary,
      es: Recibe, Dios clementísimo, el sacrificio ofrecido a tu majestad en honor del santo patriarca Joaquín, padre de la Virgen María,
      pt: Recebei, Deus clementíssimo, o sacrifício oferecido à vossa majestade em honra do santo patriarca Joaquim, pai da Virgem Maria,
    ut-ipso:
      en: that, through his intercession together with that of his spouse and most blessed child, we may be worthy to obtain the full remission of our sins and everlasting glory.
      es: para que, intercediendo él junto con su esposa y su beatísima hija, merezcamos alcanzar la plena remisión de los pecados y la gloria eterna.
      pt: para que, intercedendo ele juntamente com a sua esposa e a sua beatíssima filha, mereçamos alcançar a plena remissão dos pecados e a glória eterna.

quaesumus-omnipotens-deus-ioachim:
  from: do:missa/Sancti/08-16:Postcommunio
  checksum: llbndspd
  conclusion: per-eundem
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that by these sacraments which we have received,
      es: Te rogamos, Dios todopoderoso, que por estos sacramentos que hemos recibido,
      pt: Nós Vos pedimos, Deus onipotente, que, por estes sacramentos que recebemos,
    intercedentibus-meritis:
      en: through the intercession of the merits and prayers of blessed Joachim, father of the Mother of Thy beloved Son, our Lord Jesus Christ,
      es: mediante los méritos y ruegos del bienaventurado Joaquín, padre de la Madre de tu amado Hijo, nuestro Señor Jesucristo,
      pt: mediante os méritos e as preces do bem-aventurado Joaquim, pai da Mãe do vosso amado Filho, nosso Senhor Jesus Cristo,
    tuae-gratiae:
      en: we may be worthy to be partakers of Thy grace in the present and of eternal glory in the time to come.
      es: merezcamos ser partícipes de tu gracia en el presente y de la gloria eterna en el futuro.
      pt: mereçamos ser participantes da vossa graça no presente e da glória eterna no futuro.

laetetur-ecclesia-tua-deus:
  from: do:missa/Sancti/08-18r:Oratio
  checksum: joihcghg
  conclusion: per-dominum
  rows:
    laetetur-ecclesia:
      en: May Thy Church rejoice, O God, trusting in the pleading of blessed Agapitus, Thy Martyr;
      es: Alégrese tu Iglesia, oh Dios, confiada en los sufragios del bienaventurado Agapito, tu mártir,
      pt: Alegre-se a vossa Igreja, ó Deus, confiante nos sufrágios do bem-aventurado Agapito, vosso mártir,
    atque-eius:
      en: and by his glorious prayers may she both remain devout and stand secure.
      es: y, por sus gloriosos ruegos, permanezca devota y se mantenga segura.
      pt: e, pelas suas gloriosas preces, permaneça devota e se mantenha segura.

suscipe-domine-munera-confidimus:
  from: do:missa/Sancti/08-18r:Secreta
  checksum: usnldyhd
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, the gifts which we bring Thee on the solemnity of him
      es: Recibe, Señor, los dones que te presentamos en la solemnidad de aquel
      pt: Recebei, Senhor, os dons que Vos trazemos na solenidade daquele
    cuius-nos:
      en: by whose patronage we trust to be delivered.
      es: por cuyo patrocinio confiamos en ser librados.
      pt: por cujo patrocínio confiamos ser libertados.

deus-qui-beatum-sacrorum:
  from: do:missa/Sancti/08-19:Oratio
  checksum: hgxfdsst
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who didst wondrously inflame blessed John, Thy Confessor, duly to promote the veneration of the sacred Hearts of Jesus and Mary,
      es: Oh Dios, que inflamaste admirablemente al bienaventurado Juan, tu confesor, para promover debidamente el culto de los sagrados Corazones de Jesús y de María,
      pt: Ó Deus, que inflamastes admiravelmente o bem-aventurado João, vosso confessor, para promover devidamente o culto dos sagrados Corações de Jesus e de Maria,
    et-per:
      en: 'and didst will through him to gather new families in Thy Church: grant, we beseech Thee,'
      es: 'y por él quisiste reunir nuevas familias en tu Iglesia: concede, te rogamos,'
      pt: 'e por ele quisestes reunir novas famílias na vossa Igreja: concedei, nós Vos pedimos,'
    ut-cuius:
      en: that we who venerate his holy merits may also be taught by the example of his virtues.
      es: que quienes veneramos sus piadosos méritos seamos también instruidos por los ejemplos de sus virtudes.
      pt: que, venerando os seus piedosos méritos, sejamos também instruídos pelos exemplos das suas virtudes.

omnipotens-et-misericors-ioannam:
  from: do:missa/Sancti/08-21:Oratio
  checksum: uajqlibw
  conclusion: per-dominum
  rows:
    omnipotens-et:
      en: Almighty and merciful God, who didst endow blessed Jane Frances, on fire with love of Thee, with admirable strength of spirit in the way of perfection through all the paths of life,
      es: Dios todopoderoso y misericordioso, que dotaste a la bienaventurada Juana Francisca, encendida en tu amor, de admirable fortaleza de espíritu en el camino de la perfección por todas las sendas de la vida,
      pt: Deus onipotente e misericordioso, que dotastes a bem-aventurada Joana Francisca, abrasada no vosso amor, de admirável fortaleza de espírito no caminho da perfeição por todas as sendas da vida,
    quique-per:
      en: 'and who didst will through her to give lustre to Thy Church with new offspring:'
      es: 'y por ella quisiste dar esplendor a tu Iglesia con una nueva prole:'
      pt: 'e por ela quisestes dar esplendor à vossa Igreja com uma nova prole:'
    eius-meritis:
      en: grant by her merits and prayers
      es: concede por sus méritos y ruegos
      pt: concedei, pelos seus méritos e preces,
    ut-qui:
      en: that we who, knowing our own weakness, trust in Thy power, may with the help of heavenly grace overcome all that opposeth us.
      es: que quienes, conscientes de nuestra flaqueza, confiamos en tu poder venzamos con el auxilio de la gracia celestial todo lo que nos es adverso.
      pt: que, conscientes da nossa fraqueza e confiando no vosso poder, vençamos com o auxílio da graça celeste tudo o que nos é adverso.

illo-nos-amoris:
  from: do:missa/Sancti/08-21:Secreta
  checksum: ckkgvtkf
  conclusion: per-dominum
  rows:
    illo-nos:
      en: May this saving victim, we beseech Thee, O Lord, inflame us with that fire of love
      es: Te rogamos, Señor, que esta hostia de salvación nos inflame con aquel fuego de amor
      pt: Nós Vos pedimos, Senhor, que esta hóstia salutar nos inflame com aquele fogo de amor
    quo-beatae:
      en: with which it mightily kindled the heart of blessed Jane Frances, and burned it with the flames of eternal charity.
      es: con que encendió intensamente el corazón de la bienaventurada Juana Francisca y lo abrasó en llamas de eterna caridad.
      pt: com que acendeu intensamente o coração da bem-aventurada Joana Francisca e o abrasou em chamas de eterna caridade.

spiritum-nobis-domine-ioanna:
  from: do:missa/Sancti/08-21:Postcommunio
  checksum: jpnjflva
  conclusion: per-dominum
  rows:
    spiritum-nobis:
      en: Pour into us, O Lord, the spirit of Thy charity,
      es: Infunde en nosotros, Señor, el espíritu de tu caridad,
      pt: Infundi em nós, Senhor, o espírito da vossa caridade,
    ut-quos:
      en: that, through the intercession of blessed Jane Frances, Thou mayest make those whom Thou hast filled with the strength of the heavenly bread despise earthly things,
      es: para que, por intercesión de la bienaventurada Juana Francisca, hagas que aquellos a quienes has saciado con la fuerza del pan celestial desprecien lo terreno
      pt: para que, pela intercessão da bem-aventurada Joana Francisca, leveis aqueles que saciastes com a força do pão celeste a desprezar as coisas terrenas
    et-te:
      en: and with a pure mind follow Thee, the only God.
      es: y te sigan con alma pura a Ti, único Dios.
      pt: e a seguir com alma pura a Vós, único Deus.

omnipotens-sempiterne-deus-immaculati:
  from: do:missa/Sancti/08-22:Oratio
  checksum: bwvhkpum
  conclusion: per-dominum-eiusdem
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, who didst prepare in the Heart of the blessed Virgin Mary a worthy dwelling for the Holy Ghost: graciously grant'
      es: 'Dios todopoderoso y eterno, que preparaste en el Corazón de la bienaventurada Virgen María una digna morada del Espíritu Santo: concede propicio'
      pt: 'Deus onipotente e eterno, que preparastes no Coração da bem-aventurada Virgem Maria uma digna morada do Espírito Santo: concedei propício'
    ut-eiusdem:
      en: that, keeping with a devout mind the feast of that same Immaculate Heart, we may be able to live according to Thy heart.
      es: que, celebrando con alma devota la festividad de ese mismo Corazón inmaculado, podamos vivir según tu corazón.
      pt: que, celebrando de alma devota a festa desse mesmo Coração imaculado, possamos viver segundo o vosso coração.

maiestati-tuae-domine:
  from: do:missa/Sancti/08-22:Secreta
  checksum: smckwjnr
  conclusion: per-eundem
  rows:
    maiestati-tuae:
      en: Offering to Thy majesty, O Lord, the spotless Lamb, we beseech Thee
      es: Al ofrecer a tu majestad, Señor, el Cordero inmaculado, te rogamos
      pt: Oferecendo à vossa majestade, Senhor, o Cordeiro imaculado, nós Vos pedimos
    ut-corda:
      en: that our hearts may be kindled by that divine fire which ineffably inflamed the Heart of the blessed Virgin Mary.
      es: que encienda nuestros corazones aquel fuego divino que inflamó inefablemente el Corazón de la bienaventurada Virgen María.
      pt: que os nossos corações sejam abrasados por aquele fogo divino que inflamou inefavelmente o Coração da bem-aventurada Virgem Maria.

divinis-refecti-muneribus:
  from: do:missa/Sancti/08-22:Postcommunio
  checksum: wizvfxvz
  conclusion: per-dominum
  rows:
    divinis-refecti:
      en: Refreshed by the divine gifts, we humbly entreat Thee, O Lord,
      es: Confortados con los dones divinos, te suplicamos humildemente, Señor,
      pt: Revigorados pelos dons divinos, humildemente Vos suplicamos, Senhor,
    ut-beatae:
      en: that by the intercession of the blessed Virgin Mary, the solemnity of whose Immaculate Heart we have reverently kept,
      es: que, por intercesión de la bienaventurada Virgen María, cuyo Corazón inmaculado hemos venerado al celebrar su solemnidad,
      pt: que, pela intercessão da bem-aventurada Virgem Maria, cujo Coração imaculado veneramos ao celebrar a sua solenidade,
    a-praesentibus:
      en: we may be delivered from present dangers and attain the joys of eternal life.
      es: libres de los peligros presentes, alcancemos los gozos de la vida eterna.
      pt: livres dos perigos presentes, alcancemos as alegrias da vida eterna.

auxilium-tuum-nobis-hippolyto:
  from: do:missa/Sancti/08-22cc:Oratio
  checksum: sqamdzcg
  conclusion: per-dominum
  rows:
    auxilium-tuum:
      en: Be appeased, we beseech Thee, O Lord, and bestow on us Thy help,
      es: Otórganos aplacado tu auxilio, te rogamos, Señor,
      pt: Concedei-nos aplacado o vosso auxílio, nós Vos pedimos, Senhor,
    et-intercedentibus:
      en: and, through the intercession of Thy blessed Martyrs Timothy, Hippolytus and Symphorian, stretch out over us the right hand of Thy mercy.
      es: y, por intercesión de tus bienaventurados mártires Timoteo, Hipólito y Sinforiano, extiende sobre nosotros la diestra de tu misericordia.
      pt: e, pela intercessão dos vossos bem-aventurados mártires Timóteo, Hipólito e Sinforiano, estendei sobre nós a destra da vossa misericórdia.

divini-muneris-largitate-hippolyto:
  from: do:missa/Sancti/08-22cc:Postcommunio
  checksum: wpgumwsf
  conclusion: per-dominum
  rows:
    divini-muneris:
      en: Filled with the bounty of the divine gift, we beseech Thee, O Lord our God,
      es: Saciados con la abundancia del don divino, te rogamos, Señor, Dios nuestro,
      pt: Saciados com a abundância do dom divino, nós Vos pedimos, Senhor, nosso Deus,
    ut-intercedentibus:
      en: that, through the intercession of Thy holy Martyrs Timothy, Hippolytus and Symphorian, we may ever live by partaking of it.
      es: que, por intercesión de tus santos mártires Timoteo, Hipólito y Sinforiano, vivamos siempre participando de él.
      pt: que, pela intercessão dos vossos santos mártires Timóteo, Hipólito e Sinforiano, vivamos sempre participando dele.

deus-qui-per-beatum-inquirere:
  from: do:missa/Sancti/08-23:Oratio
  checksum: xhznndiq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who through blessed Philip, Thy Confessor, hast given us an outstanding example of humility:'
      es: 'Oh Dios, que por el bienaventurado Felipe, tu confesor, nos diste un extraordinario ejemplo de humildad:'
      pt: 'Ó Deus, que pelo bem-aventurado Filipe, vosso confessor, nos destes um extraordinário exemplo de humildade:'
    da-famulis:
      en: grant Thy servants, in imitation of him, to despise the prosperity of the world and ever to seek the things of heaven.
      es: concede a tus siervos despreciar, a imitación suya, las prosperidades del mundo y buscar siempre lo celestial.
      pt: concedei aos vossos servos desprezar, à sua imitação, as prosperidades do mundo e buscar sempre as coisas celestes.

omnipotens-sempiterne-deus-sanctamque:
  from: do:missa/Sancti/08-24:Oratio
  checksum: irysalbr
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: 'Almighty and everlasting God, who hast given us the venerable and holy joy of this day on the feast of Thy blessed Apostle Bartholomew:'
      es: 'Dios todopoderoso y eterno, que nos has dado la venerable y santa alegría de este día en la festividad de tu bienaventurado apóstol Bartolomé:'
      pt: 'Deus onipotente e eterno, que nos destes a venerável e santa alegria deste dia na festa do vosso bem-aventurado apóstolo Bartolomeu:'
    da-ecclesiae:
      en: grant to Thy Church, we beseech Thee,
      es: concede a tu Iglesia, te rogamos,
      pt: concedei à vossa Igreja, nós Vos pedimos,
    et-amare:
      en: both to love what he believed and to preach what he taught.
      es: amar lo que él creyó y predicar lo que enseñó.
      pt: amar aquilo em que ele creu e pregar o que ele ensinou.

beati-apostoli-tui-bartholomaei:
  from: do:missa/Sancti/08-24:Secreta
  checksum: haxgkpnn
  conclusion: per-dominum
  rows:
    beati-apostoli:
      en: As we keep the solemnity of Thy blessed Apostle Bartholomew, we beseech Thee, O Lord,
      es: Al celebrar la solemnidad de tu bienaventurado apóstol Bartolomé, te rogamos, Señor,
      pt: Celebrando a solenidade do vosso bem-aventurado apóstolo Bartolomeu, nós Vos pedimos, Senhor,
    ut-eius:
      en: that we may obtain Thy benefits by the help of him in whose honour we offer Thee sacrifices of praise.
      es: que alcancemos tus beneficios con el auxilio de aquel en cuyo honor te inmolamos hostias de alabanza.
      pt: que alcancemos os vossos benefícios com o auxílio daquele em cuja honra Vos imolamos hóstias de louvor.

sumptum-domine-pignus:
  from: do:missa/Sancti/08-24:Postcommunio
  checksum: alqmworl
  conclusion: per-dominum
  rows:
    sumptum-domine:
      en: May the pledge of eternal redemption which we have received be to us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la prenda de la redención eterna que hemos recibido nos sirva,
      pt: Nós Vos pedimos, Senhor, que o penhor da redenção eterna que recebemos nos sirva,
    interveniente-beato:
      en: through the intercession of blessed Bartholomew, Thine Apostle, a help for this present life and for the life to come alike.
      es: por intercesión del bienaventurado Bartolomé, tu apóstol, de auxilio tanto para la vida presente como para la futura.
      pt: pela intercessão do bem-aventurado Bartolomeu, vosso apóstolo, de auxílio tanto para a vida presente como para a futura.

deus-qui-beatum-ludovicum:
  from: do:missa/Sancti/08-25:Oratio
  checksum: rrlqwnqf
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: 'O God, who didst bring blessed Louis, Thy Confessor, from an earthly kingdom to the glory of the kingdom of heaven:'
      es: 'Oh Dios, que llevaste al bienaventurado Luis, tu confesor, de un reino terreno a la gloria del reino celestial:'
      pt: 'Ó Deus, que levastes o bem-aventurado Luís, vosso confessor, de um reino terreno para a glória do reino celeste:'
    eius-quaesumus:
      en: by his merits and intercession, we beseech Thee,
      es: por sus méritos e intercesión, te rogamos,
      pt: pelos seus méritos e intercessão, nós Vos pedimos,
    regis-regum:
      en: 'make us fellow heirs with the King of kings, Jesus Christ, Thy Son:'
      es: 'haznos coherederos del Rey de reyes, Jesucristo, tu Hijo:'
      pt: 'fazei-nos coerdeiros do Rei dos reis, Jesus Cristo, vosso Filho:'

praesta-quaesumus-omnipotens-ludovicus:
  from: do:missa/Sancti/08-25:Secreta
  checksum: lybrcaob
  conclusion: per-eundem
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-sicut:
      en: that, as blessed Louis, Thy Confessor, spurning the pleasures of the world, strove to please Christ the King alone,
      es: que, así como el bienaventurado Luis, tu confesor, despreciando los deleites del mundo, procuró agradar solo a Cristo Rey,
      pt: que, assim como o bem-aventurado Luís, vosso confessor, desprezando os deleites do mundo, procurou agradar somente a Cristo Rei,
    ita-eius:
      en: so his prayer may render us acceptable to Thee.
      es: también su oración nos haga gratos a Ti.
      pt: também a sua oração nos torne agradáveis a Vós.

deus-qui-beatum-mirificasti:
  from: do:missa/Sancti/08-25:Postcommunio
  checksum: uckrufdb
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst make Thy blessed Confessor Louis wonderful on earth and glorious in heaven:'
      es: 'Oh Dios, que hiciste a tu bienaventurado confesor Luis admirable en la tierra y glorioso en el cielo:'
      pt: 'Ó Deus, que fizestes o vosso bem-aventurado confessor Luís admirável na terra e glorioso no céu:'
    eundem-quaesumus:
      en: appoint him also, we beseech Thee, a defender of Thy Church.
      es: constitúyelo también, te rogamos, defensor de tu Iglesia.
      pt: constituí-o também, nós Vos pedimos, defensor da vossa Igreja.

deus-qui-per-sanctum-iosephum:
  from: do:missa/Sancti/08-27:Oratio
  checksum: uvfakggq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who through Saint Joseph, Thy Confessor,
      es: Oh Dios, que por medio de san José, tu confesor,
      pt: Ó Deus, que por meio de São José, vosso confessor,
    ad-erudiendam:
      en: 'didst vouchsafe to provide Thy Church with a new help for training the young in the spirit of understanding and piety: grant, we beseech Thee,'
      es: 'te dignaste proveer a tu Iglesia de un nuevo auxilio para educar a la juventud en el espíritu de inteligencia y de piedad: concede, te rogamos,'
      pt: 'Vos dignastes prover a vossa Igreja de um novo auxílio para educar a juventude no espírito de inteligência e de piedade: concedei, nós Vos pedimos,'
    nos-eius:
      en: that by his example and intercession we may so act and teach as to attain eternal rewards.
      es: que, por su ejemplo e intercesión, obremos y enseñemos de tal modo que alcancemos los premios eternos.
      pt: que, pelo seu exemplo e intercessão, de tal modo procedamos e ensinemos que alcancemos os prêmios eternos.

altare-tuum-domine:
  from: do:missa/Sancti/08-27:Secreta
  checksum: qbsmlgpy
  conclusion: per-dominum
  rows:
    altare-tuum:
      en: We heap Thine altar, O Lord, with the gifts which we offer,
      es: Colmamos tu altar, Señor, con los dones ofrecidos,
      pt: Cumulamos o vosso altar, Senhor, com os dons oferecidos,
    ut-eius:
      en: that they may win us favour by the supplication of him by whose patronage Thou hast granted us to be helped.
      es: para que nos sean propicios por la súplica de aquel por cuyo patrocinio nos concediste ser ayudados.
      pt: para que nos sejam propícios pela súplica daquele por cujo patrocínio nos concedestes ser ajudados.

sanctificati-domine-salutari-iosepho:
  from: do:missa/Sancti/08-27:Postcommunio
  checksum: ssljvqbg
  conclusion: per-dominum
  rows:
    sanctificati-domine:
      en: Sanctified by the saving mystery, we beseech Thee, O Lord,
      es: Santificados por el misterio de salvación, te rogamos, Señor,
      pt: Santificados pelo mistério salutar, nós Vos pedimos, Senhor,
    ut-intercedente:
      en: that, through the intercession of Saint Joseph, Thy Confessor, we may advance to an ever greater increase of piety.
      es: que, por intercesión de san José, tu confesor, avancemos hacia un crecimiento siempre mayor en la piedad.
      pt: que, pela intercessão de São José, vosso confessor, avancemos para um crescimento sempre maior na piedade.

adesto-supplicationibus-nostris-augustino:
  from: do:missa/Sancti/08-28:Oratio
  checksum: pjzgwpgu
  conclusion: per-dominum
  rows:
    adesto-supplicationibus:
      en: Attend to our supplications, almighty God,
      es: Atiende nuestras súplicas, Dios todopoderoso,
      pt: Atendei às nossas súplicas, Deus onipotente,
    et-quibus:
      en: and, as Thou givest us confidence to hope in Thy loving-kindness, graciously grant us, through the intercession of blessed Augustine, Thy Confessor and Bishop, the effect of Thine accustomed mercy.
      es: y, ya que nos das la confianza de esperar en tu bondad, concédenos benigno, por intercesión del bienaventurado Agustín, tu confesor y obispo, el efecto de tu acostumbrada misericordia.
      pt: e, já que nos dais a confiança de esperar na vossa bondade, concedei-nos benigno, pela intercessão do bem-aventurado Agostinho, vosso confessor e bispo, o efeito da vossa habitual misericórdia.

deus-qui-beatum-hermetem:
  from: do:missa/Sancti/08-28cc:Oratio
  checksum: rltmvhpp
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst strengthen blessed Hermes, Thy Martyr, with the virtue of constancy in his passion:'
      es: 'Oh Dios, que fortaleciste al bienaventurado Hermes, tu mártir, con la virtud de la constancia en su pasión:'
      pt: 'Ó Deus, que fortalecestes o bem-aventurado Hermes, vosso mártir, com a virtude da constância na sua paixão:'
    ex-eius:
      en: grant us, in imitation of him,
      es: concédenos, a imitación suya,
      pt: concedei-nos, à sua imitação,
    pro-amore:
      en: to despise the prosperity of the world for love of Thee, and to fear none of its adversities.
      es: despreciar por tu amor las prosperidades del mundo y no temer ninguna de sus adversidades.
      pt: desprezar por vosso amor as prosperidades do mundo e não temer nenhuma das suas adversidades.

sacrificium-tibi-domine:
  from: do:missa/Sancti/08-28cc:Secreta
  checksum: fksxdaqt
  conclusion: per-dominum
  rows:
    sacrificium-tibi:
      en: 'We offer Thee, O Lord, the sacrifice of praise in commemoration of Thy Saints: grant, we beseech Thee,'
      es: 'Te ofrecemos, Señor, el sacrificio de alabanza en conmemoración de tus santos: concede, te rogamos,'
      pt: 'Nós Vos oferecemos, Senhor, o sacrifício de louvor em comemoração dos vossos santos: concedei, nós Vos pedimos,'
    ut-quod:
      en: that what brought them glory may avail for our salvation.
      es: que lo que a ellos les dio la gloria nos aproveche a nosotros para la salvación.
      pt: que aquilo que lhes deu a glória nos sirva para a salvação.

repleti-domine-benedictione-hermete:
  from: do:missa/Sancti/08-28cc:Postcommunio
  checksum: moaszvfe
  conclusion: per-dominum
  rows:
    repleti-domine:
      en: Filled with heavenly blessing, O Lord, we beseech Thy clemency
      es: Colmados de bendición celestial, Señor, rogamos a tu clemencia
      pt: Cumulados de bênção celeste, Senhor, pedimos à vossa clemência
    ut-intercedente:
      en: that, through the intercession of blessed Hermes, Thy Martyr, we may feel the saving power of what we humbly perform.
      es: que, por intercesión del bienaventurado Hermes, tu mártir, sintamos el efecto saludable de lo que humildemente realizamos.
      pt: que, pela intercessão do bem-aventurado Hermes, vosso mártir, sintamos o efeito salutar do que humildemente realizamos.

sancti-ioannis-baptistae:
  from: do:missa/Sancti/08-29:Oratio
  checksum: wztcnack
  conclusion: qui-vivis
  rows:
    sancti-ioannis:
      en: May the venerable feast of Saint John the Baptist, Thy Forerunner and Martyr, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que la venerable festividad de san Juan Bautista, tu precursor y mártir,
      pt: Nós Vos pedimos, Senhor, que a venerável festa de São João Batista, vosso precursor e mártir,
    salutaris-auxilii:
      en: 'bring us the effect of saving help:'
      es: 'nos procure el efecto del auxilio salvador:'
      pt: 'nos traga o efeito do auxílio salutar:'

munera-quae-tibi-obtentu:
  from: do:missa/Sancti/08-29:Secreta
  checksum: rpkbirpy
  conclusion: per-dominum
  rows:
    munera-quae:
      en: We beseech Thee, O Lord, that the gifts which we bring Thee in honour of the passion of Thy holy Martyr John the Baptist
      es: Te rogamos, Señor, que los dones que te presentamos en honor de la pasión de tu santo mártir Juan Bautista
      pt: Nós Vos pedimos, Senhor, que os dons que Vos trazemos em honra da paixão do vosso santo mártir João Batista
    ut-eius:
      en: may by his pleading avail for our salvation.
      es: nos aprovechen, por su mediación, para la salvación.
      pt: nos sirvam, por seu intermédio, para a salvação.

conferat-nobis-domine:
  from: do:missa/Sancti/08-29:Postcommunio
  checksum: tocuosrc
  conclusion: per-dominum
  rows:
    conferat-nobis:
      en: 'May the solemnity of Saint John the Baptist bring us this gift, O Lord:'
      es: Que la solemnidad de san Juan Bautista nos conceda, Señor,
      pt: Que a solenidade de São João Batista nos conceda, Senhor,
    ut-et:
      en: that we may both venerate what is signified by the great sacraments which we have received, and rejoice still more that it is wrought within us.
      es: venerar lo que significan los magníficos sacramentos que hemos recibido, y alegrarnos más aún de que se haya realizado en nosotros.
      pt: venerar o que significam os magníficos sacramentos que recebemos, e alegrar-nos ainda mais com a sua realização em nós.

hostias-tibi-domine-subsidium:
  from: do:missa/Sancti/08-29cc:Secreta
  checksum: fgormpnu
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: Receive in Thy kindness, O Lord, the offerings dedicated to Thee through the merits of blessed N., Thy Martyr,
      es: Acepta benigno, Señor, las ofrendas a Ti dedicadas por los méritos de la bienaventurada N., tu mártir,
      pt: Aceitai benigno, Senhor, as oferendas a Vós dedicadas pelos méritos da bem-aventurada N., vossa mártir,
    et-ad:
      en: and grant that they may become for us a perpetual help.
      es: y concede que nos sirvan de perpetuo auxilio.
      pt: e concedei que nos sirvam de perpétuo auxílio.

divini-muneris-largitate-participatione:
  from: do:missa/Sancti/08-29cc:Postcommunio
  checksum: snnhrxss
  conclusion: per-dominum
  rows:
    divini-muneris:
      en: Filled with the bounty of the divine gift, we beseech Thee, O Lord our God,
      es: Saciados con la abundancia del don divino, te rogamos, Señor, Dios nuestro,
      pt: Saciados com a abundância do dom divino, nós Vos pedimos, Senhor, nosso Deus,
    ut-intercedente:
      en: that, through the intercession of blessed N., Thy Martyr, we may ever live by partaking of it.
      es: que, por intercesión de la bienaventurada N., tu mártir, vivamos siempre participando de él.
      pt: que, pela intercessão da bem-aventurada N., vossa mártir, vivamos sempre participando dele.

bonorum-omnium-largitor:
  from: do:missa/Sancti/08-30:Oratio
  checksum: zuystbhc
  conclusion: qui-tecum
  rows:
    bonorum-omnium:
      en: 'Almighty God, giver of all good things, who didst will that blessed Rose, watered early with the dew of heavenly grace, should blossom in the Indies with the beauty of virginity and patience:'
      es: 'Dios todopoderoso, dador de todos los bienes, que quisiste que la bienaventurada Rosa, regada desde temprano con el rocío de la gracia celestial, floreciera en las Indias con la hermosura de la virginidad y de la paciencia:'
      pt: 'Deus onipotente, doador de todos os bens, que quisestes que a bem-aventurada Rosa, desde cedo regada pelo orvalho da graça celeste, florescesse nas Índias com a beleza da virgindade e da paciência:'
    da-nobis:
      en: grant to us Thy servants
      es: concédenos a nosotros, tus siervos,
      pt: concedei a nós, vossos servos,
    ut-in:
      en: 'that, running after the fragrance of her sweetness, we may be worthy to become the good odour of Christ:'
      es: 'que, corriendo tras el olor de su suavidad, merezcamos llegar a ser buen olor de Cristo:'
      pt: 'que, correndo atrás do seu suave perfume, mereçamos tornar-nos o bom odor de Cristo:'

maiestatem-tuam-domine-defendas:
  from: do:missa/Sancti/08-30o:Oratio
  checksum: kxmuhmct
  conclusion: per-dominum
  rows:
    maiestatem-tuam:
      en: We humbly entreat Thy majesty, O Lord,
      es: Suplicamos humildemente a tu majestad, Señor,
      pt: Humildemente suplicamos à vossa majestade, Senhor,
    ut-sicut:
      en: that, as Thou dost continually gladden us with the commemoration of Thy Saints,
      es: que, así como nos alegras sin cesar con la conmemoración de tus santos,
      pt: que, assim como nos alegrais sem cessar com a comemoração dos vossos santos,
    ita-semper:
      en: so Thou wouldst ever defend us by their supplication.
      es: nos defiendas también siempre por su súplica.
      pt: também nos defendais sempre pela sua súplica.

hostias-domine-tuae:
  from: do:missa/Sancti/08-30o:Secreta
  checksum: wanmpxeb
  conclusion: per-dominum
  rows:
    hostias-domine:
      en: Look, O Lord, upon the offerings of Thy people;
      es: Mira, Señor, las ofrendas de tu pueblo,
      pt: Olhai, Senhor, para as oferendas do vosso povo,
    et-quas:
      en: and may they find that what they celebrate with a devout mind in honour of Thy Saints availeth for their salvation.
      es: y que este sienta que le aprovecha para la salvación lo que celebra con alma devota en honor de tus santos.
      pt: e que ele sinta que lhe serve para a salvação o que celebra de alma devota em honra dos vossos santos.

repleti-domine-muneribus-maneamus:
  from: do:missa/Sancti/08-30o:Postcommunio
  checksum: sllyfwri
  conclusion: per-dominum
  rows:
    repleti-domine:
      en: Filled with the sacred gifts, we beseech Thee, O Lord,
      es: Saciados con los dones sagrados, te rogamos, Señor,
      pt: Saciados com os dons sagrados, nós Vos pedimos, Senhor,
    ut-intercedentibus:
      en: that, through the intercession of Thy Saints, we may ever abide in thanksgiving.
      es: que, por intercesión de tus santos, permanezcamos siempre en acción de gracias.
      pt: que, pela intercessão dos vossos santos, permaneçamos sempre em ação de graças.

deus-qui-in-liberandis:
  from: do:missa/Sancti/08-31:Oratio
  checksum: vtvfetdv
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst make blessed Raymond, Thy Confessor, wonderful in freeing Thy faithful from captivity among the ungodly:'
      es: 'Oh Dios, que hiciste admirable al bienaventurado Ramón, tu confesor, en librar a tus fieles del cautiverio de los impíos:'
      pt: 'Ó Deus, que tornastes o bem-aventurado Raimundo, vosso confessor, admirável em libertar os vossos fiéis do cativeiro dos ímpios:'
    eius-nobis:
      en: grant us by his intercession
      es: concédenos por su intercesión
      pt: concedei-nos, pela sua intercessão,
    ut-a:
      en: that, loosed from the bonds of sin, we may with free minds do what is pleasing to Thee.
      es: que, desatados de los lazos de los pecados, cumplamos con alma libre lo que te agrada.
      pt: que, soltos dos laços dos pecados, cumpramos de alma livre o que Vos agrada.

suscipe-domine-munera-effecit:
  from: do:missa/Sancti/08-03:Secreta
  checksum: surpptho
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, our gifts in commemoration of Thy Saints,
      es: Recibe, Señor, los dones en conmemoración de tus santos,
      pt: Recebei, Senhor, os dons em comemoração dos vossos santos,
    ut-sicut:
      en: that, as their passion made them glorious,
      es: para que, así como a ellos el martirio los hizo gloriosos,
      pt: para que, assim como o martírio os fez gloriosos,
    ita-nos:
      en: so our devotion may render us blameless.
      es: a nosotros la devoción nos haga inocentes.
      pt: também a devoção nos torne inocentes.

auxilientur-nobis-domine-confirment:
  from: do:missa/Sancti/08-03:Postcommunio
  checksum: xiothjho
  conclusion: per-dominum
  rows:
    auxilientur-nobis:
      en: May the mysteries which we have received help us, O Lord,
      es: Que nos auxilien, Señor, los misterios recibidos,
      pt: Que nos auxiliem, Senhor, os mistérios recebidos,
    et-intercedente:
      en: and, through the intercession of blessed Stephen, Thy Martyr, strengthen us with everlasting protection.
      es: y, por intercesión del bienaventurado Esteban, tu mártir, nos fortalezcan con eterna protección.
      pt: e, pela intercessão do bem-aventurado Estêvão, vosso mártir, nos fortaleçam com eterna proteção.

deus-qui-nos-annua-passionis:
  from: do:missa/Commune/C3a-1:Oratio
  reword:
    gaudémus méritis: natalícia cólimus
    accendámur exémplis: virtútem quoque passiónis imitémur
  checksum: vgebwdpt
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost gladden us with the yearly solemnity of Thy holy Martyrs N.: graciously grant'
      es: 'Oh Dios, que nos alegras con la solemnidad anual de tus santos mártires N.: concede propicio'
      pt: 'Ó Deus, que nos alegrais com a solenidade anual dos vossos santos mártires N.: concedei propício'
    ut-quorum:
      en: that we who keep their heavenly birthday may also imitate their courage in suffering.
      es: que quienes celebramos su nacimiento al cielo imitemos también su fortaleza en el martirio.
      pt: que, celebrando o seu nascimento para o céu, imitemos também a sua força no martírio.

deus-qui-nos-beati-gradiamur:
  from: do:missa/Commune/C5:Oratio
  reword: { étiam actiónes imitémur: per eius ad te exémpla gradiámur }
  checksum: uhmdfrcg
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost gladden us with the yearly solemnity of blessed N., Thy Confessor: graciously grant'
      es: 'Oh Dios, que nos alegras con la solemnidad anual del bienaventurado N., tu confesor: concede propicio'
      pt: 'Ó Deus, que nos alegrais com a solenidade anual do bem-aventurado N., vosso confessor: concedei propício'
    ut-cuius:
      en: that we who keep his heavenly birthday may walk towards Thee by following his example.
      es: que quienes celebramos su nacimiento al cielo caminemos hacia Ti siguiendo sus ejemplos.
      pt: que, celebrando o seu nascimento para o céu, caminhemos para Vós seguindo os seus exemplos.
