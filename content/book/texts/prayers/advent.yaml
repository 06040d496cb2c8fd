excita-quaesumus-domine-liberante:
  from: do:missa/Tempora/Adv1-0:Oratio
  checksum: oeggcgrn
  conclusion: qui-vivis
  rows:
    excita-quaesumus:
      en: Stir up Thy power, we beseech Thee, O Lord, and come,
      es: Despierta tu poder, te rogamos, Señor, y ven,
      pt: Despertai o vosso poder, nós Vos pedimos, Senhor, e vinde,
    ut-ab:
      en: 'that from the threatening dangers of our sins we may be worthy to be rescued by Thy protection and saved by Thy deliverance:'
      es: 'para que merezcamos que tu protección nos arranque de los peligros con que nos amenazan nuestros pecados, y que tu liberación nos salve:'
      pt: 'para que mereçamos que a vossa proteção nos arranque dos perigos com que nos ameaçam os nossos pecados, e que a vossa libertação nos salve:'

haec-sacra-nos-domine:
  from: do:missa/Tempora/Adv1-0:Secreta
  checksum: qvlqdnco
  conclusion: per-dominum
  rows:
    haec-sacra:
      en: May these holy things, O Lord, cleanse us by their mighty power, and bring us the purer to Him who is their source.
      es: Que estos sagrados dones, Señor, nos limpien con su poderosa virtud y nos hagan llegar más puros a quien es su principio.
      pt: Que estes dons sagrados, Senhor, nos limpem com a sua poderosa virtude e nos façam chegar mais puros àquele que é o seu princípio.

suscipiamus-domine-misericordiam:
  from: do:missa/Tempora/Adv1-0:Postcommunio
  checksum: eajoaihg
  conclusion: per-dominum
  rows:
    suscipiamus-domine:
      en: May we receive Thy mercy, O Lord, in the midst of Thy temple,
      es: Recibamos, Señor, tu misericordia en medio de tu templo,
      pt: Recebamos, Senhor, a vossa misericórdia no meio do vosso templo,
    ut-reparationis:
      en: that we may prepare with fitting honours for the coming solemnity of our restoration.
      es: para que preparemos con los debidos honores la solemnidad venidera de nuestra restauración.
      pt: para que preparemos com as devidas honras a solenidade vindoura da nossa restauração.

excita-domine-corda:
  from: do:missa/Tempora/Adv2-0:Oratio
  checksum: pgssbuzq
  conclusion: qui-tecum
  rows:
    excita-domine:
      en: Stir up our hearts, O Lord, to prepare the ways of Thine Only-begotten,
      es: Despierta, Señor, nuestros corazones para preparar los caminos de tu Unigénito,
      pt: Despertai, Senhor, os nossos corações para preparar os caminhos do vosso Unigênito,
    ut-per:
      en: 'that through His coming we may be worthy to serve Thee with purified minds:'
      es: 'de modo que, gracias a su venida, merezcamos servirte con el alma purificada:'
      pt: 'a fim de que, pela sua vinda, mereçamos servir-Vos com a alma purificada:'

placare-quaesumus-domine:
  from: do:missa/Tempora/Adv2-0:Secreta
  checksum: jopyccuv
  conclusion: per-dominum
  rows:
    placare-quaesumus:
      en: Be appeased, we beseech Thee, O Lord, by the prayers and offerings of our lowliness,
      es: Aplácate, te rogamos, Señor, con las preces y ofrendas de nuestra humildad,
      pt: Aplacai-Vos, nós Vos pedimos, Senhor, com as preces e oferendas da nossa humildade,
    et-ubi:
      en: and, where we have no merits to plead for us, come to our aid with Thy protection.
      es: y, pues no tenemos méritos que aboguen por nosotros, socórrenos con tu amparo.
      pt: e, já que não temos méritos que intercedam por nós, socorrei-nos com o vosso amparo.

repleti-cibo-spiritualis:
  from: do:missa/Tempora/Adv2-0:Postcommunio
  checksum: dooxyico
  conclusion: per-dominum
  rows:
    repleti-cibo:
      en: Filled with the food of spiritual nourishment, we humbly entreat Thee, O Lord,
      es: Saciados con el alimento que nutre el espíritu, te suplicamos humildemente, Señor,
      pt: Saciados com o alimento que nutre o espírito, humildemente Vos suplicamos, Senhor,
    ut-huius:
      en: that by our partaking of this mystery Thou wouldst teach us to despise the things of earth and to love those of heaven.
      es: que, por la participación de este misterio, nos enseñes a despreciar las cosas de la tierra y a amar las del cielo.
      pt: que, pela participação neste mistério, nos ensineis a desprezar as coisas da terra e a amar as do céu.

aurem-tuam-quaesumus:
  from: do:missa/Tempora/Adv3-0:Oratio
  checksum: poxlfdtc
  conclusion: qui-vivis
  rows:
    aurem-tuam:
      en: Incline Thine ear to our prayers, we beseech Thee, O Lord,
      es: Inclina tu oído, te rogamos, Señor, a nuestras preces,
      pt: Inclinai o vosso ouvido, nós Vos pedimos, Senhor, às nossas preces,
    et-mentis:
      en: 'and light up the darkness of our mind by the grace of Thy visitation:'
      es: 'e ilumina las tinieblas de nuestra alma con la gracia de tu visita:'
      pt: 'e iluminai as trevas da nossa alma com a graça da vossa visita:'

devotionis-nostrae-tibi:
  from: do:missa/Tempora/Adv3-0:Secreta
  checksum: lgeopbva
  conclusion: per-dominum
  rows:
    devotionis-nostrae:
      en: May the sacrifice of our devotion be continually offered to Thee, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que te sea inmolada sin cesar la hostia de nuestra devoción,
      pt: Nós Vos pedimos, Senhor, que Vos seja imolada sem cessar a hóstia da nossa devoção,
    quae-et:
      en: that it may both fulfil what was instituted in the sacred mystery and wondrously work Thy salvation in us.
      es: para que cumpla lo instituido en el sagrado misterio y obre admirablemente en nosotros tu salvación.
      pt: para que ela cumpra o que foi instituído no sagrado mistério e opere admiravelmente em nós a vossa salvação.

imploramus-domine-clementiam:
  from: do:missa/Tempora/Adv3-0:Postcommunio
  checksum: slpzptgu
  conclusion: per-dominum
  rows:
    imploramus-domine:
      en: We implore Thy clemency, O Lord,
      es: Imploramos, Señor, tu clemencia,
      pt: Imploramos, Senhor, a vossa clemência,
    ut-haec:
      en: that these divine helps may cleanse us from our vices and prepare us for the coming feast.
      es: para que estos divinos auxilios nos purifiquen de los vicios y nos preparen para las fiestas venideras.
      pt: para que estes divinos auxílios nos purifiquem dos vícios e nos preparem para as festas vindouras.

praesta-quaesumus-omnipotens-largiatur:
  from: do:missa/Tempora/Adv3-3:Oratio
  checksum: ygfitccg
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-redemptionis:
      en: that the coming solemnity of our redemption may both bring us help for this present life and bestow the rewards of eternal blessedness.
      es: que la solemnidad venidera de nuestra redención nos traiga los auxilios de la vida presente y nos otorgue los premios de la eterna bienaventuranza.
      pt: que a solenidade vindoura da nossa redenção nos traga os auxílios da vida presente e nos dê os prêmios da eterna bem-aventurança.

festina-quaesumus-domine:
  from: do:missa/Tempora/Adv3-3:OratioL1
  checksum: cdzytvub
  conclusion: qui-vivis
  rows:
    festina-quaesumus:
      en: Make haste, we beseech Thee, O Lord, do not delay, and grant us the help of power from on high,
      es: Apresúrate, te rogamos, Señor, no tardes, y danos el auxilio del poder de lo alto,
      pt: Apressai-Vos, nós Vos pedimos, Senhor, não tardeis, e dai-nos o auxílio da força do alto,
    ut-adventus:
      en: 'that they who trust in Thy loving-kindness may be raised up by the consolations of Thy coming:'
      es: 'para que sean reanimados con los consuelos de tu venida los que confían en tu bondad:'
      pt: 'para que sejam reanimados pelas consolações da vossa vinda os que confiam na vossa bondade:'

accepta-tibi-sint-expiando:
  from: do:missa/Tempora/Adv3-3:Secreta
  checksum: ftzrmhep
  conclusion: per-dominum
  rows:
    accepta-tibi:
      en: 'May our fasts be acceptable to Thee, we beseech Thee, O Lord:'
      es: 'Te rogamos, Señor, que te sean gratos nuestros ayunos:'
      pt: 'Nós Vos pedimos, Senhor, que Vos sejam agradáveis os nossos jejuns:'
    quae-et:
      en: may they both make us worthy of Thy grace by purifying us, and lead us to the everlasting promises.
      es: que, purificándonos, nos hagan dignos de tu gracia y nos conduzcan a las promesas eternas.
      pt: que eles, purificando-nos, nos tornem dignos da vossa graça e nos conduzam às promessas eternas.

salutaris-tui-domine-gustu:
  from: do:missa/Tempora/Adv3-3:Postcommunio
  checksum: nxwwefbh
  conclusion: per-dominum
  rows:
    salutaris-tui:
      en: Filled with the gift of Thy salvation, O Lord, we humbly entreat
      es: Saciados, Señor, con el don de tu salvación, te suplicamos humildemente
      pt: Saciados, Senhor, com o dom da vossa salvação, humildemente Vos suplicamos
    ut-cuius:
      en: that, as we rejoice in its taste, we may be renewed by its effect.
      es: que, así como nos alegra su sabor, nos renueve su efecto.
      pt: que, assim como nos alegra o seu sabor, nos renove o seu efeito.

excita-quaesumus-domine-liberentur:
  from: do:missa/Tempora/Adv3-5:Oratio
  checksum: lhgwnxdo
  conclusion: qui-vivis
  rows:
    excita-quaesumus:
      en: Stir up Thy power, we beseech Thee, O Lord, and come,
      es: Despierta tu poder, te rogamos, Señor, y ven,
      pt: Despertai o vosso poder, nós Vos pedimos, Senhor, e vinde,
    ut-hi:
      en: 'that they who trust in Thy loving-kindness may the sooner be freed from all adversity:'
      es: 'para que los que confían en tu bondad se vean cuanto antes libres de toda adversidad:'
      pt: 'para que os que confiam na vossa bondade sejam quanto antes libertados de toda adversidade:'

muneribus-nostris-quaesumus:
  from: do:missa/Tempora/Adv3-5:Secreta
  checksum: cfwceyuk
  conclusion: per-dominum
  rows:
    muneribus-nostris:
      en: Receive our gifts and prayers, we beseech Thee, O Lord;
      es: Acoge, te rogamos, Señor, nuestros dones y nuestras preces;
      pt: Acolhei, nós Vos pedimos, Senhor, os nossos dons e as nossas preces;
    et-caelestibus:
      en: cleanse us by the heavenly mysteries, and mercifully hear us.
      es: purifícanos con los misterios celestiales y escúchanos con clemencia.
      pt: purificai-nos com os mistérios celestes e ouvi-nos com clemência.

tui-nos-domine:
  from: do:missa/Tempora/Adv3-5:Postcommunio
  checksum: njadcuas
  conclusion: per-dominum
  rows:
    tui-nos:
      en: May the holy partaking of Thy sacrament restore us, O Lord,
      es: Que la santa recepción de tu sacramento nos restaure, Señor,
      pt: Que a santa recepção do vosso sacramento nos restaure, Senhor,
    et-a:
      en: and, cleansing us from our old nature, make us pass into the fellowship of the saving mystery.
      es: y, purificados de nuestra vieja condición, nos haga pasar a la comunión del misterio de salvación.
      pt: e, purificados da nossa velha condição, nos faça passar à comunhão do mistério da salvação.

deus-qui-conspicis-pravitate:
  from: do:missa/Tempora/Adv3-6:Oratio
  checksum: magbshxi
  conclusion: qui-vivis
  rows:
    deus-qui:
      en: O God, who seest that we are afflicted by our own wickedness, graciously grant
      es: 'Oh Dios, que ves que estamos afligidos por nuestra maldad: concede propicio'
      pt: 'Ó Deus, que vedes que somos afligidos pela nossa maldade: concedei propício'
    ut-ex:
      en: 'that we may be consoled by Thy visitation:'
      es: 'que seamos consolados con tu visita:'
      pt: 'que sejamos consolados pela vossa visita:'

concede-quaesumus-omnipotens-deprimimur:
  from: do:missa/Tempora/Adv3-6:OratioL1
  checksum: wzallbvm
  conclusion: qui-tecum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who by the old bondage are weighed down under the yoke of sin
      es: que quienes por la antigua servidumbre estamos oprimidos bajo el yugo del pecado
      pt: que nós, oprimidos pela antiga servidão sob o jugo do pecado,
    exspectata-unigeniti:
      en: 'may be set free by the awaited new birth of Thine only-begotten Son:'
      es: 'seamos librados por el nuevo y esperado nacimiento de tu Hijo unigénito:'
      pt: 'sejamos libertados pelo novo e esperado nascimento do vosso Filho unigênito:'

indignos-nos-quaesumus:
  from: do:missa/Tempora/Adv3-6:OratioL2
  checksum: zuwqslgp
  conclusion: qui-tecum
  rows:
    indignos-nos:
      en: 'We Thine unworthy servants are saddened by the guilt of our own deeds: gladden us, we beseech Thee, O Lord, by the coming of Thine only-begotten Son:'
      es: 'A nosotros, indignos siervos tuyos, a quienes entristece la culpa de nuestras propias obras, alégranos, te rogamos, Señor, con la venida de tu Hijo unigénito:'
      pt: 'A nós, vossos indignos servos, a quem entristece a culpa das nossas próprias obras, alegrai-nos, nós Vos pedimos, Senhor, com a vinda do vosso Filho unigênito:'

praesta-quaesumus-omnipotens-concedat:
  from: do:missa/Tempora/Adv3-6:OratioL3
  checksum: bzmfjlkr
  conclusion: per-eundem
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-filii:
      en: that the coming solemnity of Thy Son may both bring us remedies for this present life and bestow eternal rewards.
      es: que la solemnidad venidera de tu Hijo nos traiga los remedios de la vida presente y nos otorgue los premios eternos.
      pt: que a solenidade vindoura do vosso Filho nos traga os remédios da vida presente e nos dê os prêmios eternos.

preces-populi-tui-quaesumus-consolemur:
  from: do:missa/Tempora/Adv3-6:OratioL4
  checksum: jravutbv
  conclusion: qui-vivis
  rows:
    preces-populi:
      en: Mercifully hear the prayers of Thy people, we beseech Thee, O Lord,
      es: Escucha con clemencia, te rogamos, Señor, las preces de tu pueblo,
      pt: Ouvi com clemência, nós Vos pedimos, Senhor, as preces do vosso povo,
    ut-qui:
      en: 'that we who are justly afflicted for our sins may be consoled by the visitation of Thy loving-kindness:'
      es: 'para que quienes somos justamente afligidos por nuestros pecados seamos consolados con la visita de tu bondad:'
      pt: 'para que nós, justamente afligidos por causa dos nossos pecados, sejamos consolados pela visita da vossa bondade:'

sacrificiis-praesentibus-quaesumus-devotioni:
  from: do:missa/Tempora/Adv3-6:Secreta
  checksum: safzuxsk
  conclusion: per-dominum
  rows:
    sacrificiis-praesentibus:
      en: Be appeased, we beseech Thee, O Lord, and look upon these present sacrifices,
      es: Mira aplacado, te rogamos, Señor, los presentes sacrificios,
      pt: Olhai aplacado, nós Vos pedimos, Senhor, para os presentes sacrifícios,
    ut-et:
      en: that they may profit both our devotion and our salvation.
      es: para que aprovechen a nuestra devoción y a nuestra salvación.
      pt: a fim de que aproveitem à nossa devoção e à nossa salvação.

quaesumus-domine-deus-munimine:
  from: do:missa/Tempora/Adv3-6:Postcommunio
  checksum: niyreqbm
  conclusion: per-dominum
  rows:
    quaesumus-domine:
      en: We beseech Thee, O Lord our God,
      es: Te rogamos, Señor, Dios nuestro,
      pt: Nós Vos pedimos, Senhor, nosso Deus,
    ut-sacrosancta:
      en: that Thou wouldst make the most holy mysteries, which Thou hast bestowed as a safeguard of our restoration,
      es: que de los sacrosantos misterios que nos has dado como defensa de nuestra restauración
      pt: que dos sacrossantos mistérios que nos destes como defesa da nossa restauração
    et-praesens:
      en: to be our remedy both now and hereafter.
      es: hagas para nosotros remedio presente y futuro.
      pt: façais para nós remédio presente e futuro.

excita-quaesumus-domine-praepediunt:
  from: do:missa/Tempora/Adv4-0:Oratio
  checksum: izkfywkj
  conclusion: qui-vivis
  rows:
    excita-quaesumus:
      en: Stir up Thy power, we beseech Thee, O Lord, and come,
      es: Despierta tu poder, te rogamos, Señor, y ven,
      pt: Despertai o vosso poder, nós Vos pedimos, Senhor, e vinde,
    et-magna:
      en: and succour us with great might,
      es: y socórrenos con gran fuerza,
      pt: e socorrei-nos com grande força,
    ut-per:
      en: 'that, by the help of Thy grace, Thy merciful forgiveness may hasten what our sins hinder:'
      es: 'para que, con el auxilio de tu gracia, el perdón de tu misericordia apresure lo que nuestros pecados impiden:'
      pt: 'para que, com o auxílio da vossa graça, o perdão da vossa misericórdia apresse o que os nossos pecados impedem:'

sumptis-muneribus-quaesumus:
  from: do:missa/Tempora/Adv4-0:Postcommunio
  checksum: htrarwnt
  conclusion: per-dominum
  rows:
    sumptis-muneribus:
      en: Having received these gifts, we beseech Thee, O Lord,
      es: Recibidos estos dones, te rogamos, Señor,
      pt: Recebidos estes dons, nós Vos pedimos, Senhor,
    ut-cum:
      en: that, as we frequent this mystery, the work of our salvation may grow.
      es: que, con la frecuente celebración de este misterio, crezca la obra de nuestra salvación.
      pt: que, com a frequente celebração deste mistério, cresça a obra da nossa salvação.
