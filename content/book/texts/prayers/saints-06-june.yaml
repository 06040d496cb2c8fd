deus-qui-novum:
  from: do:missa/Sancti/06-01:Oratio
  checksum: bemgvgtv
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst will that through blessed Angela a new company of consecrated Virgins should flourish in Thy Church:'
      es: 'Oh Dios, que quisiste que por la bienaventurada Ángela floreciera en tu Iglesia una nueva comunidad de vírgenes consagradas:'
      pt: 'Ó Deus, que quisestes que pela bem-aventurada Ângela florescesse na vossa Igreja uma nova comunidade de virgens consagradas:'
    da-nobis:
      en: grant us by her intercession to live after the manner of the Angels,
      es: concédenos por su intercesión vivir con costumbres angélicas,
      pt: concedei-nos, pela sua intercessão, viver com costumes angélicos,
    ut-terrenis:
      en: that, renouncing all earthly things, we may be worthy to delight in eternal joys.
      es: para que, renunciando a todo lo terreno, merezcamos disfrutar de los gozos eternos.
      pt: para que, renunciando a todas as coisas terrenas, mereçamos desfrutar das alegrias eternas.

hostia-domine-quam:
  from: do:missa/Sancti/06-01:Secreta
  checksum: mlglskzw
  conclusion: per-dominum
  rows:
    hostia-domine:
      en: May the sacrifice which we offer Thee, O Lord, as we keep the memory of blessed Angela,
      es: Que la hostia que te ofrecemos, Señor, al honrar la memoria de la bienaventurada Ángela,
      pt: Que a hóstia que Vos oferecemos, Senhor, ao honrar a memória da bem-aventurada Ângela,
    et-nostrae:
      en: both implore pardon for our wickedness and win for us the gifts of Thy grace.
      es: implore el perdón de nuestra maldad y nos obtenga los dones de tu gracia.
      pt: implore o perdão da nossa maldade e nos obtenha os dons da vossa graça.

caelesti-alimonia-refecti-angelae:
  from: do:missa/Sancti/06-01:Postcommunio
  checksum: gvmfhium
  conclusion: per-dominum
  rows:
    caelesti-alimonia:
      en: Refreshed with heavenly food, we humbly entreat Thee, O Lord,
      es: Confortados con el alimento celestial, te suplicamos humildemente, Señor,
      pt: Revigorados pelo alimento celeste, humildemente Vos suplicamos, Senhor,
    ut-beatae:
      en: that, cleansed from every stain by the prayers and example of blessed Angela, we may please Thee both in body and in soul.
      es: que, limpios de toda mancha por los ruegos y el ejemplo de la bienaventurada Ángela, te agrademos en cuerpo y alma.
      pt: que, purificados de toda mancha pelas preces e pelo exemplo da bem-aventurada Ângela, Vos agrademos de corpo e alma.

deus-qui-nos-annua-marcellini:
  from: do:missa/Sancti/06-02:Oratio
  checksum: itbvhuxd
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost gladden us with the yearly solemnity of Thy blessed Martyrs Marcellinus, Peter and Erasmus: grant, we beseech Thee,'
      es: 'Oh Dios, que nos alegras con la solemnidad anual de tus bienaventurados mártires Marcelino, Pedro y Erasmo: concede, te rogamos,'
      pt: 'Ó Deus, que nos alegrais com a solenidade anual dos vossos bem-aventurados mártires Marcelino, Pedro e Erasmo: concedei, nós Vos pedimos,'
    ut-quorum:
      en: that we who rejoice in their merits may be enkindled by their example.
      es: que quienes nos gozamos en sus méritos seamos inflamados por sus ejemplos.
      pt: que, regozijando-nos com os seus méritos, sejamos inflamados pelos seus exemplos.

deus-qui-beatum-institutorem:
  from: do:missa/Sancti/06-04:Oratio
  checksum: vxwikdkz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst adorn blessed Francis, the founder of a new order, with zeal for prayer and love of penance:'
      es: 'Oh Dios, que adornaste al bienaventurado Francisco, fundador de una nueva orden, con el celo por la oración y el amor a la penitencia:'
      pt: 'Ó Deus, que ornastes o bem-aventurado Francisco, fundador de uma nova ordem, com o zelo pela oração e o amor à penitência:'
    da-famulis:
      en: grant Thy servants so to advance in imitating him
      es: concede a tus siervos progresar de tal modo en su imitación
      pt: concedei aos vossos servos progredir de tal modo na sua imitação
    ut-semper:
      en: that, praying always and bringing the body into subjection, they may be worthy to come to heavenly glory.
      es: que, orando siempre y reduciendo el cuerpo a servidumbre, merezcan llegar a la gloria celestial.
      pt: que, orando sempre e reduzindo o corpo à servidão, mereçam chegar à glória celeste.

da-nobis-clementissime:
  from: do:missa/Sancti/06-04:Secreta
  checksum: zpmxytvn
  conclusion: qui-vivis
  rows:
    da-nobis:
      en: Grant us, most merciful Jesus,
      es: Concédenos, clementísimo Jesús,
      pt: Concedei-nos, clementíssimo Jesus,
    ut-praeclara:
      en: that, recalling the shining merits of blessed Francis,
      es: que, recordando los insignes méritos del bienaventurado Francisco
      pt: que, recordando os insignes méritos do bem-aventurado Francisco
    eodem-nos:
      en: 'and kindled with the same fire of charity as he, we may be able to stand worthily around this Thy holy table:'
      es: 'y encendidos en el mismo fuego de caridad que él, podamos estar dignamente en torno a esta tu sagrada mesa:'
      pt: 'e abrasados no mesmo fogo de caridade que ele, possamos estar dignamente ao redor desta vossa sagrada mesa:'

sacrosancti-sacrificii-quaesumus:
  from: do:missa/Sancti/06-04:Postcommunio
  checksum: nvtppsrx
  conclusion: per-dominum
  rows:
    sacrosancti-sacrificii:
      en: May the grateful memory and the fruit of the most holy sacrifice, which we have offered to Thy majesty this day on the solemnity of blessed Francis, ever abide in our souls, we beseech Thee, O Lord.
      es: Te rogamos, Señor, que permanezcan siempre en nuestras almas el grato recuerdo y el fruto del sacrosanto sacrificio que hoy hemos ofrecido a tu majestad en la solemnidad del bienaventurado Francisco.
      pt: Nós Vos pedimos, Senhor, que permaneçam sempre em nossas almas a grata lembrança e o fruto do sacrossanto sacrifício que hoje oferecemos à vossa majestade na solenidade do bem-aventurado Francisco.

deus-qui-multitudinem-zelo:
  from: do:missa/Sancti/06-05:Oratio
  checksum: luthidfh
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who by the zeal of blessed Boniface, Thy Martyr and Bishop, didst vouchsafe to call a multitude of peoples to the knowledge of Thy name:'
      es: 'Oh Dios, que por el celo del bienaventurado Bonifacio, tu mártir y obispo, te dignaste llamar a una multitud de pueblos al conocimiento de tu nombre:'
      pt: 'Ó Deus, que, pelo zelo do bem-aventurado Bonifácio, vosso mártir e bispo, Vos dignastes chamar uma multidão de povos ao conhecimento do vosso nome:'
    concede-propitius:
      en: graciously grant that we who keep his solemnity may also feel his patronage.
      es: concede propicio que quienes celebramos su solemnidad sintamos también su patrocinio.
      pt: concedei propício que, celebrando a sua solenidade, sintamos também o seu patrocínio.

super-has-hostias-bonifatii:
  from: do:missa/Sancti/06-05:Secreta
  checksum: idkwdler
  conclusion: per-dominum
  rows:
    super-has:
      en: May an abundant blessing, we beseech Thee, O Lord, come down upon these offerings,
      es: Descienda sobre estas ofrendas, te rogamos, Señor, una copiosa bendición,
      pt: Desça sobre estas oferendas, nós Vos pedimos, Senhor, uma copiosa bênção,
    quae-et:
      en: both mercifully to work our sanctification
      es: que obre con misericordia nuestra santificación
      pt: que opere com misericórdia a nossa santificação
    et-de:
      en: and to make us rejoice in the solemnity of Saint Boniface, Thy Martyr and Bishop.
      es: y nos haga exultar con la solemnidad de san Bonifacio, tu mártir y obispo.
      pt: e nos faça exultar com a solenidade de São Bonifácio, vosso mártir e bispo.

sanctificati-domine-salutari-bonifatii:
  from: do:missa/Sancti/06-05:Postcommunio
  checksum: uczkllkr
  conclusion: per-dominum
  rows:
    sanctificati-domine:
      en: Sanctified by the saving mystery, we beseech Thee, O Lord,
      es: Santificados por el misterio de salvación, te rogamos, Señor,
      pt: Santificados pelo mistério salutar, nós Vos pedimos, Senhor,
    ut-nobis:
      en: that we may not lack the loving prayer of Saint Boniface, Thy Martyr and Bishop, by whose patronage Thou hast granted us to be guided.
      es: que no nos falte la piadosa oración de san Bonifacio, tu mártir y obispo, por cuyo patrocinio nos concediste ser guiados.
      pt: que não nos falte a piedosa oração de São Bonifácio, vosso mártir e bispo, por cujo patrocínio nos concedestes ser guiados.

deus-qui-beatum-norbertum:
  from: do:missa/Sancti/06-06:Oratio
  checksum: kwuunply
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who didst make blessed Norbert, Thy Confessor and Bishop, an outstanding herald of Thy word,
      es: Oh Dios, que hiciste del bienaventurado Norberto, tu confesor y obispo, un eximio heraldo de tu palabra,
      pt: Ó Deus, que fizestes do bem-aventurado Norberto, vosso confessor e bispo, um exímio arauto da vossa palavra,
    et-per:
      en: 'and through him didst make Thy Church fruitful with new offspring: grant, we beseech Thee,'
      es: 'y por él hiciste fecunda tu Iglesia con una nueva prole: concede, te rogamos,'
      pt: 'e por ele tornastes fecunda a vossa Igreja com uma nova prole: concedei, nós Vos pedimos,'
    ut-eiusdem:
      en: that by the pleading of his merits we may be able, with Thy help, to practise what he taught both by word and by deed.
      es: que, por el sufragio de sus méritos, podamos practicar con tu ayuda lo que enseñó a la vez de palabra y de obra.
      pt: que, pelo sufrágio dos seus méritos, possamos praticar, com a vossa ajuda, o que ele ensinou tanto por palavras como por obras.

fac-nos-quaesumus-feliciani:
  from: do:missa/Sancti/06-09:Oratio
  checksum: seeptsgx
  conclusion: per-dominum
  rows:
    fac-nos:
      en: Make us, we beseech Thee, O Lord, ever keep the feast of Thy holy Martyrs Primus and Felician,
      es: Haz, te rogamos, Señor, que celebremos siempre la fiesta de tus santos mártires Primo y Feliciano,
      pt: Fazei, nós Vos pedimos, Senhor, que celebremos sempre a festa dos vossos santos mártires Primo e Feliciano,
    quorum-suffragiis:
      en: that by their prayers we may feel the gifts of Thy protection.
      es: para que por sus ruegos sintamos los dones de tu protección.
      pt: para que, pelas suas preces, sintamos os dons da vossa proteção.

fiat-tibi-quaesumus:
  from: do:missa/Sancti/06-09:Secreta
  checksum: dykehvac
  conclusion: per-dominum
  rows:
    fiat-tibi:
      en: May the victim that is to be consecrated appease Thee, we beseech Thee, O Lord, in this celebration of a precious martyrdom;
      es: Te rogamos, Señor, que te aplaque la hostia que va a ser consagrada en la celebración de un precioso martirio;
      pt: Nós Vos pedimos, Senhor, que Vos aplaque a hóstia que vai ser consagrada na celebração de um precioso martírio;
    quae-et:
      en: may it both purge away our sins and commend to Thee the prayers of Thy servants.
      es: que ella limpie nuestros pecados y te haga gratas las súplicas de tus siervos.
      pt: que ela nos purifique dos nossos pecados e Vos torne agradáveis as súplicas dos vossos servos.

quaesumus-omnipotens-deus-feliciani:
  from: do:missa/Sancti/06-09:Postcommunio
  checksum: xcwfqrrh
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God,
      es: Te rogamos, Dios todopoderoso,
      pt: Nós Vos pedimos, Deus onipotente,
    ut-sanctorum:
      en: that the solemnity of Thy holy Martyrs Primus and Felician, celebrated with heavenly mysteries,
      es: que la solemnidad de tus santos mártires Primo y Feliciano, celebrada con los misterios celestiales,
      pt: que a solenidade dos vossos santos mártires Primo e Feliciano, celebrada com os mistérios celestes,
    indulgentiam-nobis:
      en: may gain for us the pardon of Thy mercy.
      es: nos obtenga el perdón de tu misericordia.
      pt: nos obtenha o perdão da vossa misericórdia.

deus-qui-beatam-margaritam:
  from: do:missa/Sancti/06-10:Oratio
  checksum: mduudqvb
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst make the blessed queen Margaret wonderful for her surpassing charity towards the poor: grant'
      es: 'Oh Dios, que hiciste admirable a la bienaventurada reina Margarita por su extraordinaria caridad con los pobres: concede'
      pt: 'Ó Deus, que tornastes admirável a bem-aventurada rainha Margarida pela sua extraordinária caridade para com os pobres: concedei'
    ut-eius:
      en: that by her intercession and example Thy charity may continually increase in our hearts.
      es: que, por su intercesión y ejemplo, tu caridad crezca sin cesar en nuestros corazones.
      pt: que, pela sua intercessão e exemplo, a vossa caridade cresça sem cessar em nossos corações.

deus-qui-nos-beati-barnabae:
  from: do:missa/Sancti/06-11:Oratio
  checksum: wtmgahjt
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who dost gladden us by the merits and intercession of blessed Barnabas, Thine Apostle: graciously grant'
      es: 'Oh Dios, que nos alegras con los méritos y la intercesión del bienaventurado Bernabé, tu apóstol: concede propicio'
      pt: 'Ó Deus, que nos alegrais com os méritos e a intercessão do bem-aventurado Barnabé, vosso apóstolo: concedei propício'
    ut-qui:
      en: that we who ask for Thy benefits through him may obtain them by the gift of Thy grace.
      es: que quienes pedimos por medio de él tus beneficios los alcancemos por el don de tu gracia.
      pt: que, pedindo por meio dele os vossos benefícios, os alcancemos pelo dom da vossa graça.

munera-domine-oblata-barnaba:
  from: do:missa/Sancti/06-11:Secreta
  checksum: eyizpbob
  conclusion: per-dominum
  rows:
    munera-domine:
      en: Sanctify, O Lord, the gifts which we have offered,
      es: Santifica, Señor, los dones ofrecidos,
      pt: Santificai, Senhor, os dons oferecidos,
    et-intercedente:
      en: and, through the intercession of blessed Barnabas, Thine Apostle, cleanse us by them from the stains of our sins.
      es: y, por intercesión del bienaventurado Bernabé, tu apóstol, límpianos con ellos de las manchas de nuestros pecados.
      pt: e, pela intercessão do bem-aventurado Barnabé, vosso apóstolo, purificai-nos com eles das manchas dos nossos pecados.

supplices-te-rogamus-barnaba:
  from: do:missa/Sancti/06-11:Postcommunio
  checksum: rfwdekrr
  conclusion: per-dominum
  rows:
    supplices-te:
      en: We humbly ask Thee, almighty God,
      es: Te rogamos humildemente, Dios todopoderoso,
      pt: Humildemente Vos rogamos, Deus onipotente,
    ut-quos:
      en: graciously to grant, through the intercession of blessed Barnabas, Thine Apostle, that those whom Thou dost refresh with Thy sacraments may also serve Thee by a life pleasing to Thee.
      es: que, por intercesión del bienaventurado Bernabé, tu apóstol, te dignes conceder a quienes reconfortas con tus sacramentos servirte también con una conducta que te agrade.
      pt: que, pela intercessão do bem-aventurado Barnabé, vosso apóstolo, Vos digneis conceder aos que revigorais com os vossos sacramentos que também Vos sirvam com uma conduta do vosso agrado.

deus-auctor-pacis:
  from: do:missa/Sancti/06-12:Oratio
  checksum: ukouaivi
  conclusion: per-dominum
  rows:
    deus-auctor:
      en: 'O God, author of peace and lover of charity, who didst adorn blessed John, Thy Confessor, with a wondrous grace for reconciling those at variance:'
      es: 'Oh Dios, autor de la paz y amante de la caridad, que adornaste al bienaventurado Juan, tu confesor, con la admirable gracia de reconciliar a los enemistados:'
      pt: 'Ó Deus, autor da paz e amigo da caridade, que ornastes o bem-aventurado João, vosso confessor, com a admirável graça de reconciliar os que estavam em discórdia:'
    eius-meritis:
      en: grant by his merits and intercession
      es: concede por sus méritos e intercesión
      pt: concedei, pelos seus méritos e intercessão,
    ut-in:
      en: that, made firm in Thy charity, we may not be parted from Thee by any temptations.
      es: que, afianzados en tu caridad, no seamos separados de Ti por ninguna tentación.
      pt: que, firmados na vossa caridade, não sejamos separados de Vós por nenhuma tentação.

sanctorum-martyrum-tuorum-resplendeant:
  from: do:missa/Sancti/06-12o:Oratio
  checksum: vwnvhzex
  conclusion: per-dominum
  rows:
    sanctorum-martyrum:
      en: May the heavenly birthday of Thy holy Martyrs Basilides, Cyrinus, Nabor and Nazarius, which we devoutly keep, shine upon us, we beseech Thee, O Lord;
      es: Te rogamos, Señor, que resplandezca para nosotros el nacimiento al cielo de tus santos mártires Basílides, Cirino, Nabor y Nazario, que devotamente celebramos,
      pt: Nós Vos pedimos, Senhor, que resplandeça sobre nós o nascimento para o céu dos vossos santos mártires Basílides, Cirino, Nabor e Nazário, que devotamente celebramos,
    et-quod:
      en: and may that which everlasting excellence hath bestowed on them be increased by the fruits of our devotion.
      es: y que lo que les confirió la excelencia eterna se acreciente con los frutos de nuestra devoción.
      pt: e que aquilo que a excelência eterna lhes conferiu cresça com os frutos da nossa devoção.

pro-sanctorum-tuorum:
  from: do:missa/Sancti/06-12o:Secreta
  checksum: rjklfrdr
  conclusion: per-dominum
  rows:
    pro-sanctorum:
      en: In honour of the venerable blood of Thy Saints Basilides, Cyrinus, Nabor and Nazarius, we solemnly offer Thee sacrifices, O Lord, pondering Thy wonders;
      es: En honor de la sangre venerable de tus santos Basílides, Cirino, Nabor y Nazario, te inmolamos solemnemente las ofrendas, Señor, meditando tus maravillas,
      pt: Em honra do sangue venerável dos vossos santos Basílides, Cirino, Nabor e Nazário, solenemente Vos imolamos as oferendas, Senhor, meditando as vossas maravilhas,
    per-quem:
      en: for through Thee was such a victory accomplished.
      es: pues por Ti se consumó tal victoria.
      pt: pois por Vós se consumou tal vitória.

semper-domine-sanctorum:
  from: do:missa/Sancti/06-12o:Postcommunio
  checksum: phjtbfgd
  conclusion: per-dominum
  rows:
    semper-domine:
      en: As we ever celebrate, O Lord, the solemnity of Thy holy Martyrs Basilides, Cyrinus, Nabor and Nazarius, grant, we beseech Thee,
      es: A quienes celebramos siempre, Señor, la solemnidad de tus santos mártires Basílides, Cirino, Nabor y Nazario, concédenos, te rogamos,
      pt: A nós, que sempre celebramos, Senhor, a solenidade dos vossos santos mártires Basílides, Cirino, Nabor e Nazário, concedei, nós Vos pedimos,
    ut-eorum:
      en: that we may continually feel their patronage.
      es: sentir sin cesar su patrocinio.
      pt: que sintamos sem cessar o seu patrocínio.

ecclesiam-tuam-deus:
  from: do:missa/Sancti/06-13:Oratio_
  checksum: wpgjiars
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
      en: May the votive solemnity of blessed Anthony, Thy Confessor and Doctor, gladden Thy Church, O God,
      es: Alegre a tu Iglesia, oh Dios, la devota solemnidad del bienaventurado Antonio, tu confesor y doctor,
      pt: Que a devota solenidade do bem-aventurado Antônio, vosso confessor e doutor, alegre, ó Deus, a vossa Igreja,
    ut-spiritualibus:
      en: that she may ever be defended by spiritual helps, and be worthy to delight in eternal joys.
      es: para que esté siempre fortalecida con auxilios espirituales y merezca disfrutar de los gozos eternos.
      pt: para que ela seja sempre fortalecida com auxílios espirituais e mereça desfrutar das alegrias eternas.

praesens-oblatio-fiat:
  from: do:missa/Sancti/06-13:Secreta
  checksum: jxcmghjw
  conclusion: qui-cum-eodem
  rows:
    praesens-oblatio:
      en: May this present oblation, O Lord, bring salvation to Thy people,
      es: Que la presente oblación sea saludable, Señor, para tu pueblo,
      pt: Que a presente oblação seja salutar, Senhor, para o vosso povo,
    pro-quo:
      en: 'for whom Thou didst vouchsafe to offer Thyself to Thy Father as a living victim:'
      es: 'por el cual te dignaste inmolarte a tu Padre como hostia viva:'
      pt: 'pelo qual Vos dignastes imolar-Vos ao vosso Pai como hóstia viva:'

divinis-domine-muneribus:
  from: do:missa/Sancti/06-13:Postcommunio_
  checksum: idiebzdf
  conclusion: per-dominum
  rows:
    divinis-domine:
      en: Filled with the divine gifts, we beseech Thee, O Lord,
      es: Saciados con los dones divinos, te rogamos, Señor,
      pt: Saciados com os dons divinos, nós Vos pedimos, Senhor,
    ut-beati:
      en: that, by the merits and intercession of blessed Anthony, Thy Confessor and Doctor, we may feel the effect of the saving sacrifice.
      es: que, por los méritos y la intercesión del bienaventurado Antonio, tu confesor y doctor, sintamos el efecto del sacrificio de salvación.
      pt: que, pelos méritos e pela intercessão do bem-aventurado Antônio, vosso confessor e doutor, sintamos o efeito do sacrifício salutar.

da-ecclesiae-tuae:
  from: do:missa/Sancti/06-15:Oratio
  checksum: rtanzvjf
  conclusion: per-dominum
  rows:
    da-ecclesiae:
      en: Grant to Thy Church, we beseech Thee, O Lord, through the intercession of Thy holy Martyrs Vitus, Modestus and Crescentia, not to be proud of mind, but to advance in the humility that pleaseth Thee,
      es: Concede a tu Iglesia, te rogamos, Señor, por intercesión de tus santos mártires Vito, Modesto y Crescencia, no pensar con soberbia, sino progresar en la humildad que te agrada,
      pt: Concedei à vossa Igreja, nós Vos pedimos, Senhor, pela intercessão dos vossos santos mártires Vito, Modesto e Crescência, não pensar com soberba, mas progredir na humildade que Vos agrada,
    ut-prava:
      en: so that, despising what is evil, she may practise with unfettered charity whatever is right.
      es: para que, despreciando lo malo, practique con libre caridad todo lo que es recto.
      pt: para que, desprezando o mal, pratique com livre caridade tudo o que é reto.

sicut-gloriam-divinae:
  from: do:missa/Sancti/06-15:Secreta
  checksum: ullzcomx
  conclusion: per-dominum
  rows:
    sicut-gloriam:
      en: As the gifts offered in honour of the Saints bear witness to the glory of the divine power,
      es: Así como los dones ofrecidos en honor de los santos atestiguan la gloria del poder divino,
      pt: Assim como os dons oferecidos em honra dos santos atestam a glória do poder divino,
    sic-nobis:
      en: so may they bestow on us, O Lord, the effect of Thy salvation.
      es: que así también nos otorguen, Señor, el efecto de tu salvación.
      pt: assim também nos concedam, Senhor, o efeito da vossa salvação.

repleti-domine-benedictione:
  from: do:missa/Sancti/06-15:Postcommunio
  checksum: gyqccmpr
  conclusion: per-dominum
  rows:
    repleti-domine:
      en: Filled with a solemn blessing, we beseech Thee, O Lord,
      es: Colmados de solemne bendición, te rogamos, Señor,
      pt: Cumulados de solene bênção, nós Vos pedimos, Senhor,
    ut-per:
      en: that, through the intercession of Thy holy Martyrs Vitus, Modestus and Crescentia, the medicine of the sacrament may profit both our bodies and our souls.
      es: que, por intercesión de tus santos mártires Vito, Modesto y Crescencia, la medicina del sacramento aproveche a nuestros cuerpos y a nuestras almas.
      pt: que, pela intercessão dos vossos santos mártires Vito, Modesto e Crescência, o remédio do sacramento seja proveitoso aos nossos corpos e às nossas almas.

deus-qui-beatum-pastorali:
  from: do:missa/Sancti/06-17r:Oratio
  checksum: vdvtopjq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst will that blessed Gregory, Thy Confessor and Bishop, should shine by his pastoral care and his compassion for the poor: graciously grant'
      es: 'Oh Dios, que quisiste que el bienaventurado Gregorio, tu confesor y obispo, brillara por su solicitud pastoral y su compasión hacia los pobres: concede propicio'
      pt: 'Ó Deus, que quisestes que o bem-aventurado Gregório, vosso confessor e bispo, brilhasse pela solicitude pastoral e pela compaixão para com os pobres: concedei propício'
    ut-cuius:
      en: that we who celebrate his merits may imitate the example of his charity.
      es: que quienes celebramos sus méritos imitemos los ejemplos de su caridad.
      pt: que, celebrando os seus méritos, imitemos os exemplos da sua caridade.

deus-qui-ecclesiam-erroris:
  from: do:missa/Sancti/06-18:Oratio
  checksum: mfgviebh
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst will to enlighten Thy Church by the wondrous learning and the shining merits of the life of blessed Ephrem, Thy Confessor and Doctor: we humbly entreat Thee,'
      es: 'Oh Dios, que quisiste iluminar a tu Iglesia con la admirable ciencia y los insignes méritos de la vida del bienaventurado Efrén, tu confesor y doctor: te suplicamos humildemente'
      pt: 'Ó Deus, que quisestes iluminar a vossa Igreja com a admirável ciência e os insignes méritos da vida do bem-aventurado Efrém, vosso confessor e doutor: humildemente Vos suplicamos'
    ut-ipso:
      en: through his intercession, to defend her by Thine unfailing power against the snares of error and wickedness.
      es: que, por su intercesión, la defiendas con tu perenne poder contra las asechanzas del error y de la maldad.
      pt: que, pela sua intercessão, a defendais com o vosso perene poder contra as ciladas do erro e da maldade.

praesta-quaesumus-omnipotens-marcelliani:
  from: do:missa/Sancti/06-18t:Oratio
  checksum: ditijpux
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the heavenly birthday of Thy holy Martyrs Mark and Marcellian
      es: que quienes celebramos el nacimiento al cielo de tus santos mártires Marcos y Marceliano
      pt: que, celebrando o nascimento para o céu dos vossos santos mártires Marcos e Marceliano,
    a-cunctis:
      en: may by their intercession be delivered from all the evils that threaten us.
      es: seamos librados por su intercesión de todos los males que nos amenazan.
      pt: sejamos libertados, pela sua intercessão, de todos os males que nos ameaçam.

munera-tibi-domine-marco:
  from: do:missa/Sancti/06-18t:Secreta
  checksum: ignuaoam
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: Sanctify, O Lord, the gifts dedicated to Thee,
      es: Santifica, Señor, los dones a Ti dedicados,
      pt: Santificai, Senhor, os dons a Vós dedicados,
    et-intercedentibus:
      en: and, through the intercession of Thy holy Martyrs Mark and Marcellian, be appeased by these same gifts and look upon us.
      es: y, por intercesión de tus santos mártires Marcos y Marceliano, míranos aplacado por estos mismos dones.
      pt: e, pela intercessão dos vossos santos mártires Marcos e Marceliano, olhai para nós, aplacado por estes mesmos dons.

salutaris-tui-domine-marco:
  from: do:missa/Sancti/06-18t:Postcommunio
  checksum: zonwarjp
  conclusion: per-dominum
  rows:
    salutaris-tui:
      en: Filled with the gift of Thy salvation, O Lord, we humbly entreat
      es: Saciados, Señor, con el don de tu salvación, te suplicamos humildemente
      pt: Saciados, Senhor, com o dom da vossa salvação, humildemente Vos suplicamos
    ut-cuius:
      en: that, as we rejoice in its taste, so through the intercession of Thy holy Martyrs Mark and Marcellian we may be renewed by its effect.
      es: que, así como nos alegra su sabor, nos renueve su efecto, por intercesión de tus santos mártires Marcos y Marceliano.
      pt: que, assim como nos alegra o seu sabor, nos renove o seu efeito, pela intercessão dos vossos santos mártires Marcos e Marceliano.

deus-qui-beatam-iulianam:
  from: do:missa/Sancti/06-19:Oratio
  checksum: aelhhqbt
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who didst vouchsafe wondrously to refresh blessed Juliana, Thy Virgin, with the precious Body of Thy Son as she suffered in her last illness: grant, we beseech Thee,'
      es: 'Oh Dios, que te dignaste reanimar admirablemente con el precioso Cuerpo de tu Hijo a la bienaventurada Juliana, tu virgen, cuando padecía su última enfermedad: concede, te rogamos,'
      pt: 'Ó Deus, que Vos dignastes reanimar admiravelmente com o precioso Corpo do vosso Filho a bem-aventurada Juliana, vossa virgem, quando padecia a sua última enfermidade: concedei, nós Vos pedimos,'
    ut-eius:
      en: that through the intercession of her merits we too, refreshed and strengthened by the same in the agony of death, may be brought to our heavenly homeland.
      es: que, por la intercesión de sus méritos, también nosotros, alimentados y fortalecidos con el mismo Cuerpo en la agonía de la muerte, seamos conducidos a la patria celestial.
      pt: que, pela intercessão dos seus méritos, também nós, alimentados e fortalecidos com o mesmo Corpo na agonia da morte, sejamos conduzidos à pátria celeste.

caelestium-donorum-distributor:
  from: do:missa/Sancti/06-21:Oratio
  checksum: ejsojujk
  conclusion: per-dominum
  rows:
    caelestium-donorum:
      en: 'O God, dispenser of heavenly gifts, who in the angelic youth Aloysius didst join a wondrous innocence of life with an equal penance:'
      es: 'Oh Dios, dispensador de los dones celestiales, que en el angélico joven Luis uniste una admirable inocencia de vida a una penitencia igual:'
      pt: 'Ó Deus, dispensador dos dons celestes, que no angélico jovem Luís unistes uma admirável inocência de vida a uma igual penitência:'
    eius-meritis:
      en: grant by his merits and prayers
      es: concede por sus méritos y ruegos
      pt: concedei, pelos seus méritos e preces,
    ut-innocentem:
      en: that we who have not followed him in innocence may imitate him in penance.
      es: que quienes no lo hemos seguido en la inocencia lo imitemos en la penitencia.
      pt: que, não o tendo seguido na inocência, o imitemos na penitência.

caelesti-convivio-fac-nos-domine:
  from: do:missa/Sancti/06-21:Secreta
  checksum: sxhkzgsg
  conclusion: per-dominum
  rows:
    caelesti-convivio:
      en: Make us, O Lord, sit down at the heavenly banquet clothed in the wedding garment,
      es: Haz, Señor, que nos sentemos al banquete celestial vestidos con el traje de bodas,
      pt: Fazei, Senhor, que nos sentemos ao banquete celeste revestidos da veste nupcial,
    quam-beati:
      en: which the devout preparation and constant tears of blessed Aloysius adorned with priceless pearls.
      es: que la piadosa preparación y las continuas lágrimas del bienaventurado Luis adornaban con perlas inestimables.
      pt: que a piedosa preparação e as contínuas lágrimas do bem-aventurado Luís ornavam de pérolas inestimáveis.

angelorum-esca-nutritos:
  from: do:missa/Sancti/06-21:Postcommunio
  checksum: drzxusku
  conclusion: per-dominum
  rows:
    angelorum-esca:
      en: Grant, O Lord, that we who have been nourished with the food of Angels may also live after the manner of the Angels,
      es: Concede, Señor, que, nutridos con el alimento de los ángeles, vivamos también con costumbres angélicas
      pt: Concedei, Senhor, que, nutridos com o alimento dos anjos, vivamos também com costumes angélicos
    et-eius:
      en: and, by the example of him whom we honour this day, ever abide in thanksgiving.
      es: y, a ejemplo de aquel a quien hoy honramos, permanezcamos siempre en acción de gracias.
      pt: e, a exemplo daquele que hoje honramos, permaneçamos sempre em ação de graças.

deus-qui-omnia:
  from: do:missa/Sancti/06-22:Oratio
  checksum: gnhxophk
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: 'O God, who to those who leave all things for Thee in this world hast promised a hundredfold in the world to come and life eternal: graciously grant'
      es: 'Oh Dios, que a quienes lo dejan todo por Ti en este mundo prometiste el ciento por uno en el venidero y la vida eterna: concede propicio'
      pt: 'Ó Deus, que aos que tudo deixam por Vós neste mundo prometestes o cêntuplo no mundo futuro e a vida eterna: concedei propício'
    ut-sancti:
      en: 'that, keeping to the footsteps of the holy Bishop Paulinus, we may be able to despise the things of earth and to desire only those of heaven:'
      es: 'que, siguiendo de cerca las huellas del santo obispo Paulino, podamos despreciar lo terreno y desear solo lo celestial:'
      pt: 'que, seguindo de perto os passos do santo bispo Paulino, possamos desprezar as coisas terrenas e desejar somente as celestes:'

da-nobis-domine:
  from: do:missa/Sancti/06-22:Secreta
  checksum: hgyfiook
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, O Lord, after the example of the holy Bishop Paulinus, to join the sacrifice of perfect charity to the oblation of the altar,
      es: Concédenos, Señor, a ejemplo del santo obispo Paulino, unir el sacrificio de una caridad perfecta a la oblación del altar,
      pt: Concedei-nos, Senhor, a exemplo do santo bispo Paulino, unir o sacrifício de uma caridade perfeita à oblação do altar,
    et-beneficentiae:
      en: and by zeal in doing good to merit everlasting mercy.
      es: y merecer, por el empeño en hacer el bien, la misericordia eterna.
      pt: e merecer, pelo empenho em fazer o bem, a misericórdia eterna.

tribue-nobis-per-haec:
  from: do:missa/Sancti/06-22:Postcommunio
  checksum: qlzmljua
  conclusion: per-dominum
  rows:
    tribue-nobis:
      en: Bestow on us, O Lord, through these holy things, that spirit of piety and humility
      es: Otórganos, Señor, por estos santos dones, aquel sentimiento de piedad y humildad
      pt: Concedei-nos, Senhor, por estes santos dons, aquele sentimento de piedade e humildade
    quem-ex:
      en: which Thy holy Bishop Paulinus drew from this divine fountain;
      es: que tu santo obispo Paulino bebió de esta fuente divina;
      pt: que o vosso santo bispo Paulino hauriu desta fonte divina;
    et-ipsius:
      en: and by his intercession pour out in Thy kindness the riches of Thy grace on all who entreat Thee.
      es: y, por su intercesión, derrama benigno las riquezas de tu gracia sobre todos los que te suplican.
      pt: e, pela sua intercessão, derramai benigno as riquezas da vossa graça sobre todos os que Vos suplicam.

praesta-quaesumus-omnipotens-incedat:
  from: do:missa/Sancti/06-23:Oratio
  checksum: fagantgt
  conclusion: qui-tecum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-familia:
      en: that Thy household may walk in the way of salvation,
      es: que tu familia avance por el camino de la salvación
      pt: que a vossa família avance pelo caminho da salvação
    et-beati:
      en: and, by following the exhortations of blessed John the Forerunner,
      es: y, siguiendo las exhortaciones del bienaventurado Juan, el Precursor,
      pt: e, seguindo as exortações do bem-aventurado João, o Precursor,
    ad-eum:
      en: 'may come safely to Him whom he foretold, our Lord Jesus Christ, Thy Son:'
      es: 'llegue segura a Aquel a quien él anunció, nuestro Señor Jesucristo, tu Hijo:'
      pt: 'chegue segura àquele que ele anunciou, nosso Senhor Jesus Cristo, vosso Filho:'

munera-domine-oblata-baptista:
  from: do:missa/Sancti/06-23:Secreta
  checksum: mlyfdvkc
  conclusion: per-dominum
  rows:
    munera-domine:
      en: Sanctify, O Lord, the gifts which we have offered,
      es: Santifica, Señor, los dones ofrecidos,
      pt: Santificai, Senhor, os dons oferecidos,
    et-intercedente:
      en: and, through the intercession of blessed John the Baptist, cleanse us by them from the stains of our sins.
      es: y, por intercesión del bienaventurado Juan Bautista, límpianos con ellos de las manchas de nuestros pecados.
      pt: e, pela intercessão do bem-aventurado João Batista, purificai-nos com eles das manchas dos nossos pecados.

beati-ioannis-baptistae:
  from: do:missa/Sancti/06-23:Postcommunio
  checksum: rotdniot
  conclusion: qui-tecum
  rows:
    beati-ioannis:
      en: May the glorious prayer of blessed John the Baptist accompany us, O Lord,
      es: Que nos acompañe, Señor, la insigne oración del bienaventurado Juan Bautista,
      pt: Acompanhe-nos, Senhor, a insigne oração do bem-aventurado João Batista,
    et-quem:
      en: 'and may he ask that He whose coming he foretold be merciful to us, our Lord Jesus Christ, Thy Son:'
      es: 'y pida él que nos sea propicio Aquel cuya venida anunció, nuestro Señor Jesucristo, tu Hijo:'
      pt: 'e peça ele que nos seja propício Aquele cuja vinda anunciou, nosso Senhor Jesus Cristo, vosso Filho:'

deus-qui-praesentem:
  from: do:missa/Sancti/06-24:Oratio
  checksum: fnvemtpy
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who hast made this day worthy of our honour by the birth of blessed John:'
      es: 'Oh Dios, que hiciste este día venerable para nosotros por el nacimiento del bienaventurado Juan:'
      pt: 'Ó Deus, que tornastes este dia venerável para nós pelo nascimento do bem-aventurado João:'
    da-populis:
      en: give to Thy peoples the grace of spiritual joys,
      es: da a tus pueblos la gracia de los gozos espirituales,
      pt: dai aos vossos povos a graça das alegrias espirituais,
    et-omnium:
      en: and direct the souls of all the faithful into the way of eternal salvation.
      es: y dirige las almas de todos los fieles al camino de la salvación eterna.
      pt: e dirigi as almas de todos os fiéis para o caminho da salvação eterna.

tua-domine-muneribus:
  from: do:missa/Sancti/06-24:Secreta
  checksum: tqmbtzay
  conclusion: qui-tecum
  rows:
    tua-domine:
      en: We heap Thine altars with gifts, O Lord,
      es: Colmamos de dones tus altares, Señor,
      pt: Cumulamos de dons os vossos altares, Senhor,
    illius-nativitatem:
      en: 'celebrating with due honour the birth of him who both foretold the coming and pointed out the presence of the Saviour of the world, our Lord Jesus Christ, Thy Son:'
      es: 'celebrando con el debido honor el nacimiento de aquel que anunció la venida y señaló la presencia del Salvador del mundo, nuestro Señor Jesucristo, tu Hijo:'
      pt: 'celebrando com a devida honra o nascimento daquele que anunciou a vinda e apontou a presença do Salvador do mundo, nosso Senhor Jesus Cristo, vosso Filho:'

sumat-ecclesia-tua-deus:
  from: do:missa/Sancti/06-24:Postcommunio
  checksum: mrjncgwy
  conclusion: qui-tecum
  rows:
    sumat-ecclesia:
      en: May Thy Church, O God, take joy in the birth of blessed John the Baptist,
      es: Alégrese tu Iglesia, oh Dios, con el nacimiento del bienaventurado Juan Bautista,
      pt: Alegre-se a vossa Igreja, ó Deus, com o nascimento do bem-aventurado João Batista,
    per-quem:
      en: 'through whom she came to know the author of her own new birth, our Lord Jesus Christ, Thy Son:'
      es: 'por quien conoció al autor de su nuevo nacimiento, nuestro Señor Jesucristo, tu Hijo:'
      pt: 'por quem conheceu o autor do seu novo nascimento, nosso Senhor Jesus Cristo, vosso Filho:'

deus-qui-infirmitati:
  from: do:missa/Sancti/06-25:Oratio
  checksum: donfffsr
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who in Thy Saints hast given our weakness an example and a support for treading the way of salvation:'
      es: 'Oh Dios, que en tus santos diste a nuestra flaqueza ejemplo y amparo para recorrer el camino de la salvación:'
      pt: 'Ó Deus, que nos vossos santos destes à nossa fraqueza exemplo e amparo para trilhar o caminho da salvação:'
    da-nobis:
      en: grant us so to venerate the merits of the blessed Abbot William
      es: concédenos venerar de tal modo los méritos del bienaventurado abad Guillermo
      pt: concedei-nos venerar de tal modo os méritos do bem-aventurado abade Guilherme
    ut-eiusdem:
      en: that we may gain his prayers and follow in his footsteps.
      es: que obtengamos sus ruegos y sigamos sus huellas.
      pt: que obtenhamos as suas preces e sigamos os seus passos.

quaesumus-omnipotens-deus-geminata:
  from: do:missa/Sancti/06-26:Oratio
  checksum: iicabbzc
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that the twofold joy of this day’s feast may be ours,
      es: Te rogamos, Dios todopoderoso, que nos llene la doble alegría de la festividad de hoy,
      pt: Nós Vos pedimos, Deus onipotente, que nos envolva a dupla alegria da festa de hoje,
    quae-de:
      en: which springeth from the glorifying of blessed John and Paul,
      es: que procede de la glorificación de los bienaventurados Juan y Pablo,
      pt: que procede da glorificação dos bem-aventurados João e Paulo,
    quos-eadem:
      en: whom the same faith and passion made brothers indeed.
      es: a quienes una misma fe y un mismo martirio hicieron verdaderamente hermanos.
      pt: a quem a mesma fé e o mesmo martírio tornaram verdadeiramente irmãos.

hostias-tibi-domine-perpetuum:
  from: do:missa/Sancti/06-26:Secreta
  checksum: cpuqporq
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: Receive in Thy kindness, O Lord, the offerings dedicated to Thee through the merits of Thy holy Martyrs John and Paul,
      es: Acepta benigno, Señor, las ofrendas a Ti dedicadas por los méritos de tus santos mártires Juan y Pablo,
      pt: Aceitai benigno, Senhor, as oferendas a Vós dedicadas pelos méritos dos vossos santos mártires João e Paulo,
    et-ad:
      en: and grant that they may become for us a perpetual help.
      es: y concede que nos sirvan de perpetuo auxilio.
      pt: e concedei que nos sirvam de perpétuo auxílio.

sumpsimus-domine-sanctorum:
  from: do:missa/Sancti/06-26:Postcommunio
  checksum: vkweuonw
  conclusion: per-dominum
  rows:
    sumpsimus-domine:
      en: 'We have received the heavenly sacraments, O Lord, in celebrating the solemnity of Thy holy Martyrs John and Paul: grant, we beseech Thee,'
      es: 'Hemos recibido, Señor, los sacramentos celestiales al celebrar la solemnidad de tus santos mártires Juan y Pablo: concede, te rogamos,'
      pt: 'Recebemos, Senhor, os sacramentos celestes ao celebrar a solenidade dos vossos santos mártires João e Paulo: concedei, nós Vos pedimos,'
    ut-quod:
      en: that what we celebrate in time we may obtain in eternal joys.
      es: que alcancemos en los gozos eternos lo que celebramos en el tiempo.
      pt: que alcancemos nas alegrias eternas o que celebramos no tempo.

praesta-quaesumus-omnipotens-perturbationibus:
  from: do:missa/Sancti/06-28r:Oratio
  checksum: tpwjyjvx
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-nullis:
      en: that Thou suffer no troubles to shake us,
      es: que a ninguna turbación le sea permitido sacudirnos
      pt: que a nenhuma perturbação seja permitido abalar-nos,
    quos-in:
      en: whom Thou hast set firm on the rock of the apostolic confession.
      es: a nosotros, a quienes afianzaste sobre la roca de la confesión apostólica.
      pt: a nós, que firmastes sobre a rocha da confissão apostólica.

munus-populi-tui-quaesumus:
  from: do:missa/Sancti/06-28r:Secreta
  checksum: ecazydpy
  conclusion: per-dominum
  rows:
    munus-populi:
      en: Sanctify the gift of Thy people, we beseech Thee, O Lord, by the intercession of the Apostles,
      es: Santifica, te rogamos, Señor, el don de tu pueblo por la intercesión de los apóstoles,
      pt: Santificai, nós Vos pedimos, Senhor, o dom do vosso povo pela intercessão dos apóstolos,
    nosque-a:
      en: and cleanse us from the stains of our sins.
      es: y límpianos de las manchas de nuestros pecados.
      pt: e purificai-nos das manchas dos nossos pecados.

quos-caelesti-domine-alimento:
  from: do:missa/Sancti/06-29:Postcommunio
  checksum: vddidkib
  conclusion: per-dominum
  rows:
    quos-caelesti:
      en: By the intercession of the Apostles, O Lord, keep from all adversity those whom Thou hast filled with heavenly food.
      es: Por la intercesión de los apóstoles, Señor, guarda de toda adversidad a quienes has saciado con el alimento celestial.
      pt: Pela intercessão dos apóstolos, Senhor, guardai de toda adversidade aqueles que saciastes com o alimento celeste.

deus-qui-hodiernam:
  from: do:missa/Sancti/06-29:Oratio
  checksum: tfchrgmy
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst hallow this day by the martyrdom of Thine Apostles Peter and Paul:'
      es: 'Oh Dios, que consagraste el día de hoy con el martirio de tus apóstoles Pedro y Pablo:'
      pt: 'Ó Deus, que consagrastes o dia de hoje com o martírio dos vossos apóstolos Pedro e Paulo:'
    da-ecclesiae:
      en: grant Thy Church to follow in all things the precept of those
      es: concede a tu Iglesia seguir en todo el precepto de aquellos
      pt: concedei à vossa Igreja seguir em tudo o preceito daqueles
    per-quos:
      en: through whom she received the beginning of religion.
      es: por quienes recibió el comienzo de la religión.
      pt: por quem recebeu os primórdios da religião.

hostias-domine-quas-sacrandas:
  from: do:missa/Sancti/06-29:Secreta
  checksum: hfaeapmy
  conclusion: per-dominum
  rows:
    hostias-domine:
      en: May the offerings which we bring, O Lord, to be consecrated to Thy name, be accompanied by the prayer of the Apostles;
      es: Que a las ofrendas que presentamos, Señor, para ser consagradas a tu nombre, las acompañe la oración de los apóstoles;
      pt: Que as oferendas que apresentamos, Senhor, para serem consagradas ao vosso nome, sejam acompanhadas pela oração dos apóstolos;
    per-quam:
      en: and through it do Thou grant us to be cleansed and defended.
      es: concede que por ella seamos purificados y defendidos.
      pt: concedei que por ela sejamos purificados e defendidos.

deus-qui-multitudinem-patrocinia:
  from: do:missa/Sancti/06-30:Oratio
  checksum: gfpxxbey
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst teach the multitude of the Gentiles by the preaching of blessed Paul the Apostle: grant us, we beseech Thee,'
      es: 'Oh Dios, que instruiste a la multitud de los gentiles con la predicación del bienaventurado apóstol Pablo: concédenos, te rogamos,'
      pt: 'Ó Deus, que instruístes a multidão dos gentios com a pregação do bem-aventurado apóstolo Paulo: concedei-nos, nós Vos pedimos,'
    ut-cuius:
      en: that we who keep his heavenly birthday may feel his patronage with Thee.
      es: que quienes celebramos su nacimiento al cielo sintamos su patrocinio ante Ti.
      pt: que, celebrando o seu nascimento para o céu, sintamos o seu patrocínio junto de Vós.

perceptis-domine-sacramentis-celebrata:
  from: do:missa/Sancti/06-30:Postcommunio
  checksum: bhazregg
  conclusion: per-dominum
  rows:
    perceptis-domine:
      en: Having received the sacraments, O Lord, we entreat, through the intercession of blessed Paul, Thine Apostle,
      es: Recibidos, Señor, los sacramentos, te suplicamos, por intercesión del bienaventurado Pablo, tu apóstol,
      pt: Recebidos, Senhor, os sacramentos, nós Vos suplicamos, pela intercessão do bem-aventurado Paulo, vosso apóstolo,
    ut-quae:
      en: that what hath been celebrated for his glory may avail for our healing.
      es: que lo que se ha celebrado para gloria suya nos sirva de remedio.
      pt: que aquilo que foi celebrado para a sua glória nos sirva de remédio.

deus-qui-beato-irenaeo:
  from: do:missa/Sancti/06-28:Oratio
  checksum: jaffhejc
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who didst grant to blessed Irenaeus, Thy Martyr and Bishop,
      es: Oh Dios, que otorgaste al bienaventurado Ireneo, tu mártir y obispo,
      pt: Ó Deus, que concedestes ao bem-aventurado Irineu, vosso mártir e bispo,
    ut-et:
      en: 'both to overthrow heresies by the truth of his teaching and happily to establish the peace of the Church:'
      es: 'vencer las herejías con la verdad de la doctrina y afianzar felizmente la paz de la Iglesia:'
      pt: 'vencer as heresias com a verdade da doutrina e firmar com êxito a paz da Igreja:'
    da-quaesumus:
      en: give to Thy people, we beseech Thee, constancy in holy religion,
      es: da a tu pueblo, te rogamos, constancia en la santa religión,
      pt: dai ao vosso povo, nós Vos pedimos, constância na santa religião,
    et-pacem:
      en: and grant Thy peace in our times.
      es: y concede tu paz a nuestros tiempos.
      pt: e concedei a vossa paz aos nossos tempos.

deus-qui-credentes:
  from: do:missa/Sancti/06-28:Secreta
  checksum: dtcsdsan
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who sufferest no terrors to shake the peoples that believe in Thee:'
      es: 'Oh Dios, que no permites que ningún terror sacuda a los pueblos que creen en Ti:'
      pt: 'Ó Deus, que não permitis que terror algum abale os povos que creem em Vós:'
    dignare-preces:
      en: vouchsafe to receive the prayers and offerings of the people dedicated to Thee,
      es: dígnate recibir las súplicas y las ofrendas del pueblo a Ti consagrado,
      pt: dignai-Vos receber as preces e as oferendas do povo a Vós consagrado,
    ut-pax:
      en: that the peace granted by Thy loving-kindness may make Christian lands safe from every enemy.
      es: para que la paz concedida por tu bondad ponga las tierras de los cristianos a salvo de todo enemigo.
      pt: para que a paz concedida pela vossa bondade ponha as terras dos cristãos a salvo de todo inimigo.

deus-auctor-pacis-impugnationibus:
  from: do:missa/Sancti/06-28:Postcommunio
  checksum: exbazdvl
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
      en: that we who trust in Thy defence may, by the intercession of blessed Irenaeus, Thy Martyr and Bishop, fear the arms of no foe.
      es: para que quienes confiamos en tu defensa no temamos, por intercesión del bienaventurado Ireneo, tu mártir y obispo, las armas de ningún enemigo.
      pt: para que nós, que confiamos na vossa defesa, não temamos, pela intercessão do bem-aventurado Irineu, vosso mártir e bispo, as armas de nenhum inimigo.

oblatis-quaesumus-domine-martyribus:
  from: do:missa/Commune/C3a-1:Secreta
  reword: { tuis N. et N.: tuis }
  checksum: djyoimrg
  conclusion: per-dominum
  rows:
    oblatis-quaesumus:
      en: Be appeased, we beseech Thee, O Lord, by the gifts which we have offered,
      es: Aplácate, te rogamos, Señor, con los dones ofrecidos,
      pt: Aplacai-Vos, nós Vos pedimos, Senhor, com os dons oferecidos,
    et-intercedentibus:
      en: and, through the intercession of Thy holy Martyrs, defend us from all dangers.
      es: y, por intercesión de tus santos mártires, defiéndenos de todos los peligros.
      pt: e, pela intercessão dos vossos santos mártires, defendei-nos de todos os perigos.
