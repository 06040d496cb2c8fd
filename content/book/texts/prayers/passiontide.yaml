quaesumus-omnipotens-deus-regatur:
  from: do:missa/Tempora/Quad5-0:Oratio
  checksum: agristvc
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, look graciously upon Thy household,
      es: 'Te rogamos, Dios todopoderoso: mira propicio a tu familia,'
      pt: 'Nós Vos pedimos, Deus onipotente: olhai propício para a vossa família,'
    ut-te:
      en: that by Thy bounty it may be governed in body,
      es: para que, por tu largueza, sea gobernada en el cuerpo
      pt: a fim de que, pela vossa generosidade, seja governada no corpo
    et-te:
      en: and by Thy keeping be guarded in soul.
      es: y, por tu cuidado, guardada en el alma.
      pt: e, pelo vosso cuidado, guardada na alma.

haec-munera-quaesumus:
  from: do:missa/Tempora/Quad5-0:Secreta
  checksum: qvhipnux
  conclusion: per-dominum
  rows:
    haec-munera:
      en: May these offerings, we beseech Thee, O Lord, both loose the bonds of our wickedness and win for us the gifts of Thy mercy.
      es: Te rogamos, Señor, que estas ofrendas suelten las ataduras de nuestra maldad y nos alcancen los dones de tu misericordia.
      pt: Nós Vos pedimos, Senhor, que estas oferendas desatem os laços da nossa maldade e nos alcancem os dons da vossa misericórdia.

adesto-nobis-domine-recreasti:
  from: do:missa/Tempora/Quad5-0:Postcommunio
  checksum: qigkosnb
  conclusion: per-dominum
  rows:
    adesto-nobis:
      en: Be near to us, O Lord our God,
      es: Asístenos, Señor, Dios nuestro,
      pt: Assisti-nos, Senhor, nosso Deus,
    et-quos:
      en: and defend with unfailing help those whom Thou hast refreshed with Thy mysteries.
      es: y defiende con perpetuos auxilios a quienes has reanimado con tus misterios.
      pt: e defendei com perpétuos auxílios os que reanimastes com os vossos mistérios.

sanctifica-quaesumus-domine-cunctarum:
  from: do:missa/Tempora/Quad5-1:Oratio
  checksum: aerhimrn
  conclusion: per-dominum
  rows:
    sanctifica-quaesumus:
      en: Sanctify our fasts, we beseech Thee, O Lord,
      es: Santifica, te rogamos, Señor, nuestros ayunos,
      pt: Santificai, nós Vos pedimos, Senhor, os nossos jejuns,
    et-cunctarum:
      en: and graciously bestow on us the pardon of all our faults.
      es: y otórganos propicio el perdón de todas las culpas.
      pt: e concedei-nos propício o perdão de todas as culpas.

concede-nobis-domine-purgatio:
  from: do:missa/Tempora/Quad5-1:Secreta
  checksum: oswinxce
  conclusion: per-dominum
  rows:
    concede-nobis:
      en: Grant us, O Lord our God,
      es: Concédenos, Señor, Dios nuestro,
      pt: Concedei-nos, Senhor, nosso Deus,
    ut-haec:
      en: that this saving Victim may become both the cleansing of our offences and the propitiation of Thy majesty.
      es: que esta hostia de salvación sea purificación de nuestras faltas y propiciación de tu majestad.
      pt: que esta hóstia salutar seja purificação das nossas faltas e propiciação da vossa majestade.

sacramenti-tui-quaesumus:
  from: do:missa/Tempora/Quad5-1:Postcommunio
  checksum: lqwhftns
  conclusion: per-dominum
  rows:
    sacramenti-tui:
      en: May our saving participation in Thy sacrament, we beseech Thee, O Lord, give us both purification and healing.
      es: Te rogamos, Señor, que la saludable participación de tu sacramento nos dé purificación y remedio.
      pt: Nós Vos pedimos, Senhor, que a salutar participação no vosso sacramento nos dê purificação e remédio.

da-quaesumus-domine-mereatur:
  from: do:missa/Tempora/Quad5-1:Super populum
  checksum: retaewqz
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Give to Thy people, we beseech Thee, O Lord, health of mind and body,
      es: Da a tu pueblo, te rogamos, Señor, salud de alma y cuerpo,
      pt: Dai ao vosso povo, nós Vos pedimos, Senhor, saúde de alma e corpo,
    ut-bonis:
      en: that, holding fast to good works, they may deserve to be ever defended by Thy protection.
      es: para que, perseverando en las buenas obras, merezca ser siempre defendido por tu protección.
      pt: para que, perseverando nas boas obras, mereça ser sempre defendido pela vossa proteção.

nostra-tibi-domine:
  from: do:missa/Tempora/Quad5-2:Oratio
  checksum: fvtilvkp
  conclusion: per-dominum
  rows:
    nostra-tibi:
      en: 'May our fasts be acceptable to Thee, O Lord, we beseech Thee:'
      es: 'Te rogamos, Señor, que te sean gratos nuestros ayunos:'
      pt: 'Nós Vos pedimos, Senhor, que Vos sejam agradáveis os nossos jejuns:'
    quae-nos:
      en: may they both make us worthy of Thy grace by purifying us,
      es: que, purificándonos, nos hagan dignos de tu gracia
      pt: que eles, purificando-nos, nos tornem dignos da vossa graça
    et-ad:
      en: and lead us to eternal remedies.
      es: y nos conduzcan a los remedios eternos.
      pt: e nos conduzam aos remédios eternos.

hostias-tibi-domine-immolandas:
  from: do:missa/Tempora/Quad5-2:Secreta
  checksum: jgpssskd
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: 'We bring Thee, O Lord, offerings to be sacrificed:'
      es: 'Te presentamos, Señor, las ofrendas que han de ser inmoladas:'
      pt: 'Nós Vos apresentamos, Senhor, as oferendas que hão de ser imoladas:'
    quae-temporalem:
      en: may they be a token of consolation in this life,
      es: sean ellas señal de consuelo temporal,
      pt: sejam elas sinal de consolação temporal,
    ut-promissa:
      en: that we may not despair of the eternal promises.
      es: para que no desesperemos de las promesas eternas.
      pt: para que não desesperemos das promessas eternas.

da-quaesumus-omnipotens-propinquare:
  from: do:missa/Tempora/Quad5-2:Postcommunio
  checksum: fkgelenl
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-quae:
      en: that, continually pursuing the things that are divine, we may be worthy to draw near to the heavenly gifts.
      es: que, practicando sin cesar las cosas divinas, merezcamos acercarnos a los dones celestiales.
      pt: que, praticando sem cessar as coisas divinas, mereçamos aproximar-nos dos dons celestes.

da-nobis-quaesumus-perseverantem:
  from: do:missa/Tempora/Quad5-2:Super populum
  checksum: nevludxv
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, O Lord,
      es: Concédenos, te rogamos, Señor,
      pt: Concedei-nos, nós Vos pedimos, Senhor,
    perseverantem-in:
      en: to serve with perseverance according to Thy will,
      es: servir con perseverancia según tu voluntad,
      pt: servir com perseverança segundo a vossa vontade,
    ut-in:
      en: that in our days the people who serve Thee may increase both in merit and in number.
      es: para que en nuestros días crezca en mérito y en número el pueblo que te sirve.
      pt: para que nos nossos dias cresça em mérito e em número o povo que Vos serve.

sanctificato-hoc-ieiunio:
  from: do:missa/Tempora/Quad5-3:Oratio
  checksum: iegfitvr
  conclusion: per-dominum
  rows:
    sanctificato-hoc:
      en: By this hallowed fast, O God, in Thy mercy enlighten the hearts of Thy faithful,
      es: Santificado este ayuno, oh Dios, ilumina misericordioso los corazones de tus fieles,
      pt: Santificado este jejum, ó Deus, iluminai misericordioso os corações dos vossos fiéis,
    et-quibus:
      en: and, as Thou givest them the spirit of devotion, in Thy kindness lend a loving ear to their supplications.
      es: y, pues les das el afecto de la devoción, presta benigno un oído piadoso a sus súplicas.
      pt: e, já que lhes dais o afeto da devoção, prestai benigno um ouvido compassivo às suas súplicas.

annue-misericors-deus:
  from: do:missa/Tempora/Quad5-3:Secreta
  checksum: erskbpwg
  conclusion: per-dominum
  rows:
    annue-misericors:
      en: Grant, O merciful God, that we may bring Thee with sincere homage the sacrifices of atonement and praise.
      es: Concede, Dios misericordioso, que te presentemos con sincera reverencia las hostias de propiciación y de alabanza.
      pt: Concedei, Deus misericordioso, que Vos apresentemos com sincera reverência as hóstias de propiciação e de louvor.

praesta-quaesumus-omnipotens-immoderantiam:
  from: do:missa/Tempora/Quad5-4:Oratio
  checksum: jsygqgvu
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-dignitas:
      en: that the dignity of human nature, wounded by excess, may be restored by the earnest practice of healing abstinence.
      es: que la dignidad de la condición humana, herida por la intemperancia, sea restaurada por el empeño en una sobriedad medicinal.
      pt: que a dignidade da condição humana, ferida pela intemperança, seja restaurada pelo empenho numa sobriedade medicinal.

domine-deus-noster-dicanda:
  from: do:missa/Tempora/Quad5-4:Secreta
  checksum: eopuotnm
  conclusion: per-dominum
  rows:
    domine-deus:
      en: O Lord our God, who hast commanded that from these creatures above all,
      es: Señor, Dios nuestro, que mandaste que precisamente con estas criaturas,
      pt: Senhor, nosso Deus, que mandastes que precisamente com estas criaturas,
    quas-ad:
      en: which Thou didst make for the support of our frailty, the gifts to be dedicated to Thy name should also be prepared, grant, we beseech Thee,
      es: 'que hiciste para sustento de nuestra fragilidad, se prepararan también los dones que han de dedicarse a tu nombre: concede, te rogamos,'
      pt: 'que fizestes para sustento da nossa fragilidade, se preparassem também os dons a serem dedicados ao vosso nome: concedei, nós Vos pedimos,'
    ut-et:
      en: that they may provide us both with help for this present life and with the sacrament of eternity.
      es: que sean para nosotros auxilio de la vida presente y sacramento de eternidad.
      pt: que sejam para nós auxílio da vida presente e sacramento de eternidade.

quod-ore-sumpsimus:
  from: do:missa/Tempora/Quad5-4:Postcommunio
  checksum: hbuomsye
  conclusion: per-dominum
  rows:
    quod-ore:
      en: What we have taken with our mouth, O Lord, may we receive with a pure mind;
      es: Que recibamos, Señor, con alma pura lo que hemos tomado con la boca;
      pt: Que acolhamos, Senhor, com alma pura o que recebemos com a boca;
    et-de:
      en: and from a temporal gift may it become for us an everlasting remedy.
      es: y que, de don temporal, se convierta para nosotros en remedio eterno.
      pt: e que, de dom temporal, se torne para nós remédio eterno.

esto-quaesumus-domine:
  from: do:missa/Tempora/Quad5-4:Super populum
  checksum: zuwpbieh
  conclusion: per-dominum
  rows:
    esto-quaesumus:
      en: Be gracious to Thy people, we beseech Thee, O Lord,
      es: Sé propicio, te rogamos, Señor, a tu pueblo,
      pt: Sede propício, nós Vos pedimos, Senhor, ao vosso povo,
    ut-quae:
      en: that, rejecting the things that do not please Thee,
      es: para que, rechazando lo que no te agrada,
      pt: para que, rejeitando o que não Vos agrada,
    tuorum-potius:
      en: they may rather be filled with the delights of Thy commandments.
      es: se llene más bien de las delicias de tus mandamientos.
      pt: se encha, em vez disso, das delícias dos vossos mandamentos.

cordibus-nostris-quaesumus-castigatione:
  from: do:missa/Tempora/Quad5-5Feria:Oratio
  checksum: rquurptn
  conclusion: per-dominum
  rows:
    cordibus-nostris:
      en: In Thy kindness pour Thy grace into our hearts, we beseech Thee, O Lord,
      es: Infunde benigno tu gracia, te rogamos, Señor, en nuestros corazones,
      pt: Infundi benigno a vossa graça, nós Vos pedimos, Senhor, nos nossos corações,
    ut-peccata:
      en: that, curbing our sins by willing chastisement, we may be mortified for a time rather than be condemned to eternal punishments.
      es: para que, refrenando nuestros pecados con castigo voluntario, nos mortifiquemos en el tiempo en vez de ser destinados a los suplicios eternos.
      pt: para que, refreando os nossos pecados com castigo voluntário, nos mortifiquemos no tempo em vez de sermos destinados aos suplícios eternos.

praesta-nobis-misericors:
  from: do:missa/Tempora/Quad5-5Feria:Secreta
  checksum: gyoynrcs
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: Grant us, O merciful God,
      es: Concédenos, Dios misericordioso,
      pt: Concedei-nos, Deus misericordioso,
    ut-digne:
      en: that we may deserve ever to serve worthily at Thine altars,
      es: que merezcamos servir siempre dignamente a tus altares
      pt: que mereçamos servir sempre dignamente aos vossos altares
    et-eorum:
      en: and to be saved by continually partaking of them.
      es: y salvarnos por la perpetua participación de ellos.
      pt: e ser salvos pela perpétua participação neles.

sumpti-sacrificii-domine:
  from: do:missa/Tempora/Quad5-5Feria:Postcommunio
  checksum: qsekzgxh
  conclusion: per-dominum
  rows:
    sumpti-sacrificii:
      en: May the lasting protection of the sacrifice we have received not forsake us, O Lord,
      es: No nos abandone, Señor, la perpetua protección del sacrificio recibido,
      pt: Não nos abandone, Senhor, a perpétua proteção do sacrifício recebido,
    et-noxia:
      en: and may it ever drive from us all that is harmful.
      es: y aleje siempre de nosotros todo lo que es dañino.
      pt: e afaste sempre de nós tudo o que é nocivo.

proficiat-quaesumus-domine:
  from: do:missa/Tempora/Quad5-6:Oratio
  checksum: nnsjxggd
  conclusion: per-dominum
  rows:
    proficiat-quaesumus:
      en: May the people dedicated to Thee advance, we beseech Thee, O Lord, in the spirit of loving devotion,
      es: Te rogamos, Señor, que el pueblo a Ti consagrado progrese en el afecto de una piadosa devoción,
      pt: Nós Vos pedimos, Senhor, que o povo a Vós consagrado progrida no afeto de uma piedosa devoção,
    ut-sacris:
      en: that, schooled by these sacred rites, the more pleasing they become to Thy majesty, the greater may be the gifts with which they are enriched.
      es: para que, instruido por las acciones sagradas, cuanto más grato se haga a tu majestad, tanto mayores sean los dones que lo enriquezcan.
      pt: para que, instruído pelas ações sagradas, quanto mais agradável se tornar à vossa majestade, tanto maiores sejam os dons que o enriqueçam.

a-cunctis-nos-quaesumus-reatibus:
  from: do:missa/Tempora/Quad5-6:Secreta
  checksum: mbtmfcqs
  conclusion: per-dominum
  rows:
    a-cunctis:
      en: Graciously free us, we beseech Thee, O Lord, from all guilt and danger,
      es: Líbranos propicio, te rogamos, Señor, de todas las culpas y peligros,
      pt: Livrai-nos propício, nós Vos pedimos, Senhor, de todas as culpas e perigos,
    quos-tanti:
      en: since Thou dost grant us to be sharers in so great a mystery.
      es: ya que nos concedes tener parte en tan gran misterio.
      pt: já que nos concedeis ter parte em tão grande mistério.

divini-muneris-largitate-satiati:
  from: do:missa/Tempora/Quad5-6:Postcommunio
  checksum: hhnnjids
  conclusion: per-dominum
  rows:
    divini-muneris:
      en: Filled with the bounty of the divine gift, we beseech Thee, O Lord our God,
      es: Saciados con la abundancia del don divino, te rogamos, Señor, Dios nuestro,
      pt: Saciados com a abundância do dom divino, nós Vos pedimos, Senhor, nosso Deus,
    ut-huius:
      en: that we may ever live by partaking of it.
      es: que vivamos siempre participando de él.
      pt: que vivamos sempre participando dele.

tueatur-quaesumus-domine:
  from: do:missa/Tempora/Quad5-6:Super populum
  checksum: pldvedoc
  conclusion: per-dominum
  rows:
    tueatur-quaesumus:
      en: May Thy right hand, we beseech Thee, O Lord, protect Thy suppliant people,
      es: Te rogamos, Señor, que tu diestra proteja al pueblo suplicante
      pt: Nós Vos pedimos, Senhor, que a vossa destra proteja o povo suplicante
    et-purificatum:
      en: and graciously instruct them, once purified,
      es: y, una vez purificado, se digne instruirlo,
      pt: e, uma vez purificado, se digne instruí-lo,
    ut-consolatione:
      en: that through present consolation they may advance to the good things to come.
      es: para que, con el consuelo presente, avance hacia los bienes futuros.
      pt: a fim de que, com a consolação presente, ele avance para os bens futuros.

omnipotens-sempiterne-deus-imitandum:
  from: do:missa/Tempora/Quad6-0r:Oratio
  checksum: gpasavpz
  conclusion: per-eundem
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who, to give mankind
      es: Dios todopoderoso y eterno, que, para dar al género humano
      pt: Deus onipotente e eterno, que, para dar ao gênero humano
    ad-imitandum:
      en: an example of humility to follow, didst cause our Saviour to take flesh and to undergo the Cross, graciously grant
      es: 'un ejemplo de humildad que imitar, hiciste que nuestro Salvador tomara carne y sufriera la cruz: concede propicio'
      pt: 'um exemplo de humildade a imitar, fizestes que o nosso Salvador assumisse a carne e sofresse a cruz: concedei propício'
    ut-et:
      en: that we may be worthy both to keep the lessons of His patience and to share in His resurrection.
      es: que merezcamos guardar las enseñanzas de su paciencia y tener parte en su resurrección.
      pt: que mereçamos guardar os ensinamentos da sua paciência e ter parte na sua ressurreição.

concede-quaesumus-domine:
  from: do:missa/Tempora/Quad6-0r:Secreta
  checksum: vtbykdab
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, O Lord, that the gift offered before the eyes of Thy majesty
      es: Concede, te rogamos, Señor, que el don ofrecido ante los ojos de tu majestad
      pt: Concedei, nós Vos pedimos, Senhor, que o dom oferecido aos olhos da vossa majestade
    et-gratiam:
      en: may both obtain for us the grace of devotion and win for us the fruit of a blessed eternity.
      es: nos obtenga la gracia de la devoción y nos alcance el fruto de una bienaventurada eternidad.
      pt: nos obtenha a graça da devoção e nos alcance o fruto de uma bem-aventurada eternidade.

da-quaesumus-omnipotens-respiremus:
  from: do:missa/Tempora/Quad6-1:Oratio
  checksum: lsdjsxoq
  conclusion: qui-tecum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who amid so many adversities grow faint through our own weakness
      es: que quienes entre tantas adversidades desfallecemos por nuestra flaqueza
      pt: que nós, que entre tantas adversidades desfalecemos pela nossa fraqueza,
    intercedente-unigeniti:
      en: 'may breathe again through the pleading of the Passion of Thine only-begotten Son:'
      es: 'cobremos aliento por mediación de la pasión de tu Hijo unigénito:'
      pt: 'recobremos alento pela mediação da paixão do vosso Filho unigênito:'

haec-sacrificia-nos-omnipotens:
  from: do:missa/Tempora/Quad6-1:Secreta
  checksum: rinwgwtm
  conclusion: per-dominum
  rows:
    haec-sacrificia:
      en: May these sacrifices, almighty God, cleanse us by their mighty power, and bring us the purer to Him who is their source.
      es: Que estos sacrificios, Dios todopoderoso, nos limpien con su poderosa virtud y nos hagan llegar más puros a quien es su principio.
      pt: Que estes sacrifícios, Deus onipotente, nos limpem com a sua poderosa virtude e nos façam chegar mais puros àquele que é o seu princípio.

praebeant-nobis-domine:
  from: do:missa/Tempora/Quad6-1:Postcommunio
  checksum: hakntgwb
  conclusion: per-dominum
  rows:
    praebeant-nobis:
      en: May Thy holy things, O Lord, give us a divine fervour,
      es: Que tus santos misterios, Señor, nos den un fervor divino,
      pt: Que os vossos santos mistérios, Senhor, nos deem um fervor divino,
    quo-eorum:
      en: whereby we may delight alike in their celebration and in their fruit.
      es: con el que nos deleitemos a la vez en su celebración y en su fruto.
      pt: com o qual nos deleitemos tanto na sua celebração como no seu fruto.

adiuva-nos-deus-recolenda:
  from: do:missa/Tempora/Quad6-1:Super populum
  checksum: pglpdour
  conclusion: per-dominum
  rows:
    adiuva-nos:
      en: Help us, O God our Saviour,
      es: Ayúdanos, oh Dios, Salvador nuestro,
      pt: Ajudai-nos, ó Deus, nosso Salvador,
    et-ad:
      en: and grant that we may come with joy to commemorate the benefits by which Thou hast vouchsafed to restore us.
      es: y concédenos llegar gozosos a conmemorar los beneficios con que te dignaste restaurarnos.
      pt: e concedei que cheguemos com alegria à comemoração dos benefícios com que Vos dignastes restaurar-nos.

omnipotens-sempiterne-deus-peragere:
  from: do:missa/Tempora/Quad6-2:Oratio
  checksum: ghngsafw
  conclusion: per-eundem
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, grant us so to celebrate the mysteries of the Lord’s Passion
      es: Dios todopoderoso y eterno, concédenos celebrar de tal modo los misterios de la pasión del Señor
      pt: Deus onipotente e eterno, dai-nos celebrar de tal modo os mistérios da paixão do Senhor
    ut-indulgentiam:
      en: that we may deserve to receive pardon.
      es: que merezcamos recibir el perdón.
      pt: que mereçamos receber o perdão.

sacrificia-nos-quaesumus:
  from: do:missa/Tempora/Quad6-2:Secreta
  checksum: fjzjjcwv
  conclusion: per-dominum
  rows:
    sacrificia-nos:
      en: May these sacrifices, we beseech Thee, O Lord, restore us the more readily,
      es: Te rogamos, Señor, que nos restauren con mayor eficacia estos sacrificios,
      pt: Nós Vos pedimos, Senhor, que nos restaurem com maior eficácia estes sacrifícios,
    quae-medicinalibus:
      en: since they have been ordained together with healing fasts.
      es: instituidos junto con ayunos medicinales.
      pt: instituídos junto com jejuns medicinais.

sanctificationibus-tuis-omnipotens-curentur:
  from: do:missa/Tempora/Quad6-2:Postcommunio
  checksum: rdrwscyj
  conclusion: per-dominum
  rows:
    sanctificationibus-tuis:
      en: By Thy sanctifying gifts, almighty God,
      es: Que por tus dones santificadores, Dios todopoderoso,
      pt: Que pelos vossos dons santificadores, Deus onipotente,
    et-vitia:
      en: may our vices be healed and everlasting remedies come to us.
      es: se curen nuestros vicios y nos lleguen los remedios eternos.
      pt: se curem os nossos vícios e nos venham os remédios eternos.

tua-nos-misericordia:
  from: do:missa/Tempora/Quad6-2:Super populum
  checksum: pccdurys
  conclusion: per-dominum
  rows:
    tua-nos:
      en: May Thy mercy, O God, both cleanse us from all the deceit of our old nature and make us capable of a holy renewal.
      es: Que tu misericordia, oh Dios, nos limpie de toda insidia de la vieja condición y nos haga capaces de una santa renovación.
      pt: Que a vossa misericórdia, ó Deus, nos purifique de toda insídia da velha condição e nos torne capazes de uma santa renovação.

praesta-quaesumus-omnipotens-excessibus:
  from: do:missa/Tempora/Quad6-3:Oratio
  checksum: ptbtqacx
  conclusion: qui-tecum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: 'that we who are unceasingly afflicted by our own transgressions may be delivered by the Passion of Thine only-begotten Son:'
      es: 'que quienes somos afligidos sin cesar por nuestros excesos seamos librados por la pasión de tu Hijo unigénito:'
      pt: 'que nós, afligidos sem cessar pelos nossos excessos, sejamos libertados pela paixão do vosso Filho unigênito:'

deus-qui-pro-nobis:
  from: do:missa/Tempora/Quad6-3:OratioL1
  checksum: mcfuzgms
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who didst will that Thy Son should undergo for us the gibbet of the Cross, that Thou mightest drive from us the power of the enemy,
      es: 'Oh Dios, que quisiste que tu Hijo sufriera por nosotros el patíbulo de la cruz, para alejar de nosotros el poder del enemigo:'
      pt: 'Ó Deus, que quisestes que o vosso Filho sofresse por nós o patíbulo da cruz, para afastardes de nós o poder do inimigo:'
    concede-nobis:
      en: grant to us Thy servants
      es: concédenos a nosotros, tus siervos,
      pt: concedei a nós, vossos servos,
    ut-resurrectionis:
      en: that we may obtain the grace of the resurrection.
      es: que alcancemos la gracia de la resurrección.
      pt: que alcancemos a graça da ressurreição.

suscipe-quaesumus-domine-affectibus:
  from: do:missa/Tempora/Quad6-3:Secreta
  checksum: tekzkpon
  conclusion: per-eundem
  rows:
    suscipe-quaesumus:
      en: Receive, we beseech Thee, O Lord, the gift we have offered, and graciously bring it about
      es: Recibe, te rogamos, Señor, el don ofrecido, y dígnate hacer
      pt: Recebei, nós Vos pedimos, Senhor, o dom oferecido, e dignai-Vos fazer
    ut-quod:
      en: that what we enact in the mystery of the Passion of Thy Son, our Lord, we may attain with devout affection.
      es: que alcancemos con piadosos afectos lo que celebramos en el misterio de la pasión de tu Hijo, nuestro Señor.
      pt: que alcancemos com piedosos afetos o que celebramos no mistério da paixão do vosso Filho, nosso Senhor.

largire-sensibus-nostris:
  from: do:missa/Tempora/Quad6-3:Postcommunio
  checksum: gtscjbro
  conclusion: per-eundem
  rows:
    largire-sensibus:
      en: Grant to our minds, almighty God,
      es: Otorga a nuestras almas, Dios todopoderoso,
      pt: Concedei às nossas almas, Deus onipotente,
    ut-per:
      en: the confidence that, through the temporal death of Thy Son, to which these venerable mysteries bear witness, Thou hast given us everlasting life.
      es: la confianza de que, por la muerte temporal de tu Hijo, que estos venerables misterios atestiguan, nos has dado la vida eterna.
      pt: a confiança de que, pela morte temporal do vosso Filho, que estes veneráveis mistérios atestam, nos destes a vida eterna.

respice-quaesumus-domine-dubitavit:
  from: do:missa/Tempora/Quad6-3:Super populum
  checksum: blkykctt
  conclusion: qui-tecum
  rows:
    respice-quaesumus:
      en: Look down, we beseech Thee, O Lord, upon this Thy household,
      es: Pon tus ojos, te rogamos, Señor, en esta familia tuya,
      pt: Olhai, nós Vos pedimos, Senhor, para esta vossa família,
    pro-qua:
      en: 'for whose sake our Lord Jesus Christ did not hesitate to be given over into the hands of evildoers, and to undergo the torment of the Cross:'
      es: 'por la cual nuestro Señor Jesucristo no dudó en ser entregado en manos de los malhechores y sufrir el tormento de la cruz:'
      pt: 'pela qual nosso Senhor Jesus Cristo não hesitou em ser entregue às mãos dos malfeitores e sofrer o tormento da cruz:'

deus-a-quo-et-iudas:
  from: do:missa/Tempora/Quad6-4:Oratio
  checksum: wbpknrjq
  conclusion: qui-tecum
  rows:
    deus-a:
      en: O God, from whom Judas received the punishment of his guilt,
      es: Oh Dios, de quien recibió Judas el castigo de su culpa,
      pt: Ó Deus, de quem Judas recebeu o castigo da sua culpa,
    et-confessionis:
      en: and the thief the reward of his confession, grant us the effect of Thy mercy,
      es: 'y el ladrón el premio de su confesión: concédenos el efecto de tu misericordia,'
      pt: 'e o ladrão o prêmio da sua confissão: concedei-nos o efeito da vossa misericórdia,'
    ut-sicut:
      en: that, as in His Passion Jesus Christ our Lord paid the two their different wages as they deserved,
      es: para que, así como Jesucristo, nuestro Señor, dio en su pasión a uno y otro la distinta paga de sus méritos,
      pt: para que, assim como Jesus Cristo, nosso Senhor, deu na sua paixão a um e a outro a diferente paga dos seus méritos,
    ita-nobis:
      en: 'so He may take from us the error of our old nature, and bestow on us the grace of His resurrection:'
      es: 'así a nosotros, quitado el error de la vieja condición, nos otorgue la gracia de su resurrección:'
      pt: 'assim a nós, tirado o erro da velha condição, conceda a graça da sua ressurreição:'

ipse-tibi-quaesumus:
  from: do:missa/Tempora/Quad6-4:Secreta
  checksum: xjmkaxjm
  conclusion: qui-tecum
  rows:
    ipse-tibi:
      en: We beseech Thee, holy Lord, almighty Father, eternal God, that our sacrifice may be made acceptable to Thee by the very One
      es: Te rogamos, Señor santo, Padre todopoderoso, Dios eterno, que te haga grato nuestro sacrificio Aquel mismo
      pt: Nós Vos pedimos, Senhor santo, Pai onipotente, Deus eterno, que Vos torne agradável o nosso sacrifício Aquele mesmo
    qui-discipulis:
      en: 'who, in handing it down on this day, taught His disciples to do this in memory of Him, Jesus Christ, Thy Son, our Lord:'
      es: 'que, al entregarlo en este día, enseñó a sus discípulos a hacer esto en memoria suya, Jesucristo, tu Hijo, nuestro Señor:'
      pt: 'que, ao entregá-lo neste dia, ensinou os seus discípulos a fazer isto em sua memória, Jesus Cristo, vosso Filho, nosso Senhor:'

refecti-vitalibus-alimentis:
  from: do:missa/Tempora/Quad6-4:Postcommunio
  checksum: mwxsrpwo
  conclusion: per-dominum
  rows:
    refecti-vitalibus:
      en: Refreshed with the food of life, we beseech Thee, O Lord our God,
      es: Confortados con los alimentos de vida, te rogamos, Señor, Dios nuestro,
      pt: Revigorados com os alimentos da vida, nós Vos pedimos, Senhor, nosso Deus,
    ut-quod:
      en: that what we celebrate in the time of our mortality we may obtain by the gift of Thine immortality.
      es: que lo que celebramos en el tiempo de nuestra vida mortal lo alcancemos con el don de tu inmortalidad.
      pt: que alcancemos, com o dom da vossa imortalidade, o que celebramos no tempo da nossa vida mortal.

deus-in-cuius:
  from: do:missa/Tempora/Quad5-5Feria:Commemoratio Oratio
  checksum: nucaxjbk
  conclusion: qui-vivis
  rows:
    deus-in:
      en: O God, in whose Passion, according to the prophecy of Simeon, a sword of sorrow pierced the most sweet soul of Mary, the glorious Virgin and Mother, graciously grant
      es: 'Oh Dios, en cuya pasión, según la profecía de Simeón, una espada de dolor traspasó el alma dulcísima de la gloriosa Virgen y Madre María: concede propicio'
      pt: 'Ó Deus, em cuja paixão, segundo a profecia de Simeão, uma espada de dor transpassou a alma dulcíssima da gloriosa Virgem e Mãe Maria: concedei propício'
    ut-qui:
      en: 'that we who recall with veneration her transfixion and her suffering may, through the intercession of the glorious merits and prayers of all the Saints who stood faithfully by the Cross, obtain the happy fruit of Thy Passion:'
      es: 'que quienes recordamos con veneración su transfixión y su sufrimiento alcancemos, por la intercesión de los gloriosos méritos y ruegos de todos los santos que estuvieron fielmente junto a la cruz, el fruto feliz de tu pasión:'
      pt: 'que, recordando com veneração a sua transfixão e o seu sofrimento, alcancemos, pela intercessão dos gloriosos méritos e preces de todos os santos que estiveram fielmente junto à cruz, o fruto feliz da vossa paixão:'

offerimus-tibi-preces:
  from: do:missa/Tempora/Quad5-5Feria:Commemoratio Secreta
  checksum: agtfquma
  conclusion: qui-vivis
  rows:
    offerimus-tibi:
      en: We offer Thee prayers and sacrifices, O Lord Jesus Christ, humbly entreating
      es: Te presentamos preces y ofrendas, Señor Jesucristo, suplicando humildemente
      pt: Nós Vos apresentamos preces e oferendas, Senhor Jesus Cristo, suplicando humildemente
    ut-qui:
      en: that we who recall in our prayers the transfixion of the most sweet spirit of blessed Mary, Thy Mother,
      es: que quienes recordamos en nuestras preces la transfixión del dulcísimo espíritu de la bienaventurada María, tu Madre,
      pt: que, ao recordarmos nas nossas preces a transfixão do dulcíssimo espírito da bem-aventurada Maria, vossa Mãe,
    suo-suorumque:
      en: 'may, by her manifold and most loving intercession and that of her holy companions beneath the Cross, through the merits of Thy death, have our reward with the blessed:'
      es: 'tengamos, por la multiplicada y piadosísima intercesión de ella y de sus santos compañeros al pie de la cruz, y por los méritos de tu muerte, la recompensa con los bienaventurados:'
      pt: 'tenhamos, pela multiplicada e piedosíssima intercessão dela e dos seus santos companheiros ao pé da cruz, e pelos méritos da vossa morte, a recompensa com os bem-aventurados:'

sacrificia-quae-sumpsimus:
  from: do:missa/Tempora/Quad5-5Feria:Commemoratio Postcommunio
  checksum: ubjjmjsi
  conclusion: qui-vivis
  rows:
    sacrificia-quae:
      en: May the sacrifices which we have received, O Lord Jesus Christ, while devoutly celebrating the transfixion of Thy Virgin Mother,
      es: Que los sacrificios que hemos recibido, Señor Jesucristo, al celebrar devotamente la transfixión de tu Madre Virgen,
      pt: Que os sacrifícios que recebemos, Senhor Jesus Cristo, ao celebrar devotamente a transfixão da vossa Mãe Virgem,
    nobis-impetrent:
      en: 'obtain for us from Thy clemency the fruit of every saving good:'
      es: 'nos alcancen de tu clemencia el fruto de todo bien saludable:'
      pt: 'nos alcancem da vossa clemência o fruto de todo bem salutar:'
