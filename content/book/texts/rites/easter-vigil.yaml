iube-domne-benedicere:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: fnmloikk
  rows:
    iube-domne:
      en: Be pleased, sir, to give thy blessing.
      es: Dígnate, señor, dar tu bendición.
      pt: Digna-te, senhor, dar a tua bênção.

dominus-sit-in-corde-annunties:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: pjbbtzuh
  rows:
    dominus-sit:
      en: 'May the Lord be in thy heart and on thy lips, that thou mayest announce His paschal proclamation worthily and fittingly:'
      es: 'El Señor esté en tu corazón y en tus labios, para que anuncies digna y debidamente su pregón pascual:'
      pt: 'O Senhor esteja no teu coração e nos teus lábios, para que anuncies digna e devidamente o seu precônio pascal:'
    in-nomine:
      en: in the name of the Father, and of the Son, ✠ and of the Holy Ghost.
      es: en el nombre del Padre, y del Hijo, ✠ y del Espíritu Santo.
      pt: em nome do Pai, e do Filho, ✠ e do Espírito Santo.

exsultet-iam-angelica:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: zvsseecw
  rows:
    exsultet-iam:
      en: Let the angelic throng of heaven now exult; let the divine mysteries exult;
      es: Exulte ya la multitud angélica de los cielos; exulten los divinos misterios;
      pt: Exulte agora a multidão angélica dos céus; exultem os divinos mistérios;
    et-pro:
      en: and for the victory of so great a King let the trumpet of salvation sound.
      es: y por la victoria de tan gran Rey resuene la trompeta de la salvación.
      pt: e pela vitória de tão grande Rei soe a trombeta da salvação.
    gaudeat-et:
      en: Let the earth also rejoice, made radiant by such great brightness;
      es: Gócese también la tierra, bañada por tan grandes fulgores;
      pt: Regozije-se também a terra, banhada por tão grandes fulgores;
    et-aeterni:
      en: and, lit by the splendour of the eternal King, let it feel that the darkness is gone from the whole world.
      es: e, iluminada por el esplendor del Rey eterno, sienta que la oscuridad se ha ido de todo el orbe.
      pt: e, iluminada pelo esplendor do Rei eterno, sinta que a escuridão se foi de todo o orbe.
    laetetur-et:
      en: Let Mother Church also be glad, adorned with the brightness of so great a light;
      es: Alégrese también la madre Iglesia, adornada con los fulgores de tan gran luz;
      pt: Alegre-se também a mãe Igreja, adornada com os fulgores de tão grande luz;
    et-magnis:
      en: and let this hall ring with the mighty voices of the peoples.
      es: y retumbe este recinto con las potentes voces de los pueblos.
      pt: e ressoe este recinto com as fortes vozes dos povos.
    quapropter-astantes:
      en: Wherefore, dearest brethren, you who stand before the brightness, so wondrous, of this holy light, call with me, I pray you, upon the mercy of almighty God,
      es: Por eso vosotros, hermanos queridísimos, que estáis ante la claridad tan admirable de esta santa luz, invocad conmigo, os lo ruego, la misericordia de Dios todopoderoso,
      pt: Por isso vós, irmãos caríssimos, que estais diante da tão admirável claridade desta santa luz, invocai comigo, eu vos peço, a misericórdia de Deus onipotente,
    ut-qui:
      en: that He who hath vouchsafed, for no merits of mine, to add me to the number of the Levites
      es: para que Él, que se dignó agregarme, no por méritos míos, al número de los levitas,
      pt: para que Ele, que se dignou agregar-me, não por méritos meus, ao número dos levitas,
    luminis-sui:
      en: may pour into me the brightness of His light, and enable me to complete the praise of this Candle.
      es: infundiéndome la claridad de su luz, me haga llevar a término la alabanza de este cirio.
      pt: infundindo-me a claridade da sua luz, me faça levar a termo o louvor deste círio.
    per-dominum:
      en: Through our Lord Jesus Christ, His Son,
      es: Por nuestro Señor Jesucristo, su Hijo,
      pt: Por nosso Senhor Jesus Cristo, seu Filho,
    qui-cum:
      en: who liveth and reigneth with Him in the unity of the Holy Ghost, God, world without end.
      es: que con Él vive y reina en la unidad del Espíritu Santo, y es Dios, por todos los siglos de los siglos.
      pt: que com Ele vive e reina na unidade do Espírito Santo, e é Deus, por todos os séculos dos séculos.

vere-dignum-et-iustum-invisibilem:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: tptoqvgh
  rows:
    vere-dignum:
      en: It is truly fitting and just, with all the love of heart and mind and with the service of the voice, to sound the praise of the invisible God, the Father almighty, and of His only-begotten Son, our Lord Jesus Christ;
      es: Verdaderamente es digno y justo aclamar, con todo el afecto del corazón y del alma y con el ministerio de la voz, al Dios invisible, Padre todopoderoso, y a su Hijo unigénito, nuestro Señor Jesucristo,
      pt: É verdadeiramente digno e justo aclamar, com todo o afeto do coração e da alma e com o ministério da voz, o Deus invisível, Pai onipotente, e o seu Filho unigênito, nosso Senhor Jesus Cristo,
    qui-pro:
      en: who paid for us to the eternal Father the debt of Adam,
      es: que pagó por nosotros al eterno Padre la deuda de Adán,
      pt: que pagou por nós ao eterno Pai a dívida de Adão,
    et-veteris:
      en: and with His Blood, shed in love, wiped out the bond of the ancient guilt.
      es: y borró con su Sangre, vertida por amor, la escritura de la antigua culpa.
      pt: e apagou com o seu Sangue, derramado por amor, o título da antiga culpa.
    haec-sunt:
      en: For this is the paschal feast, in which that true Lamb is slain, by whose Blood the doorposts of the faithful are hallowed.
      es: Porque estas son las fiestas pascuales, en las que es inmolado aquel verdadero Cordero, con cuya Sangre son consagradas las puertas de los fieles.
      pt: Porque estas são as festas pascais, em que é imolado aquele verdadeiro Cordeiro, com cujo Sangue são consagrados os umbrais dos fiéis.
    haec-nox:
      ends: fecisti
      en: This is the night in which Thou didst first bring our fathers, the children of Israel, out of Egypt, and make them cross the Red Sea with dry feet.
      es: Esta es la noche en la que primero sacaste de Egipto a nuestros padres, los hijos de Israel, y los hiciste cruzar a pie enjuto el mar Rojo.
      pt: Esta é a noite em que primeiro tirastes do Egito os nossos pais, os filhos de Israel, e os fizestes atravessar a pé enxuto o mar Vermelho.

haec-igitur-nox-est-quae:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: ipnkpxvf
  rows:
    haec-igitur:
      ends: purgavit
      en: This, then, is the night which purged away the darkness of sins by the light of the pillar.
      es: Esta es, pues, la noche que disipó las tinieblas de los pecados con el resplandor de la columna.
      pt: Esta é, pois, a noite que dissipou as trevas dos pecados com o clarão da coluna.

haec-nox-est-quae:
  from: do:missa/Tempora/Quad6-6r:Prelude
  line: 39
  checksum: znqaehzb
  rows:
    haec-nox-est-quae:
      en: This is the night which today, throughout the whole world, setteth apart those who believe in Christ from worldly vices and from the gloom of sins, restoreth them to grace, and joineth them to holiness.
      es: Esta es la noche que hoy, por todo el mundo, aparta a los que creen en Cristo de los vicios del siglo y de la oscuridad de los pecados, los devuelve a la gracia y los asocia a la santidad.
      pt: Esta é a noite que hoje, por todo o mundo, separa os que creem em Cristo dos vícios do século e da escuridão dos pecados, e os restitui à graça e os associa à santidade.
    haec-nox:
      ends: ascendit
      en: This is the night in which Christ, having destroyed the bonds of death, came up victorious from the depths.
      es: Esta es la noche en la que Cristo, destruidas las ataduras de la muerte, subió de los abismos, vencedor.
      pt: Esta é a noite em que Cristo, destruídos os laços da morte, subiu dos abismos, vencedor.

nihil-enim-nobis:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: wrvfuodq
  rows:
    nihil-enim:
      ends: profuisset
      en: For to be born would have profited us nothing, had it not profited us to be redeemed.
      es: Pues de nada nos habría aprovechado nacer, si no nos hubiera aprovechado ser redimidos.
      pt: Pois de nada nos teria valido nascer, se não nos tivesse valido ser remidos.

o-mira-circa:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: hdhrmrep
  rows:
    o-mira:
      en: O wondrous condescension of Thy loving-kindness towards us!
      es: ¡Oh admirable condescendencia de tu bondad para con nosotros!
      pt: Ó admirável condescendência da vossa bondade para conosco!
    o-inaestimabilis:
      en: 'O inestimable tenderness of charity:'
      es: '¡Oh inestimable amor de caridad:'
      pt: 'Ó inestimável amor de caridade:'
    ut-servum:
      en: to redeem a slave, Thou didst deliver up Thy Son!
      es: para redimir al siervo, entregaste al Hijo!
      pt: para remir o servo, entregastes o Filho!
    o-certe:
      en: O surely needful sin of Adam, which was blotted out by the death of Christ!
      es: ¡Oh pecado de Adán, ciertamente necesario, que fue borrado por la muerte de Cristo!
      pt: Ó pecado de Adão, certamente necessário, que foi apagado pela morte de Cristo!
    o-felix:
      en: O happy fault, which deserved to have such and so great a Redeemer!
      es: ¡Oh feliz culpa, que mereció tener tal y tan gran Redentor!
      pt: Ó feliz culpa, que mereceu ter tal e tão grande Redentor!
    o-vere:
      en: O truly blessed night, which alone was worthy to know the time and the hour in which Christ rose again from the depths!
      es: ¡Oh noche verdaderamente dichosa, la única que mereció conocer el tiempo y la hora en que Cristo resucitó de los abismos!
      pt: Ó noite verdadeiramente ditosa, a única que mereceu conhecer o tempo e a hora em que Cristo ressurgiu dos abismos!
    haec-nox:
      en: 'This is the night of which it is written:'
      es: 'Esta es la noche de la que está escrito:'
      pt: 'Esta é a noite da qual está escrito:'
    et-nox:
      en: “And the night shall be made light as the day”,
      es: «Y la noche se iluminará como el día»,
      pt: “E a noite será iluminada como o dia”,
    et-nox-illuminatio:
      en: and, “The night is my light in my delights.”
      es: 'y: «La noche es mi luz en mis delicias».'
      pt: 'e: “A noite é a minha luz nas minhas delícias.”'
    huius-igitur:
      en: Therefore the hallowing of this night putteth crimes to flight, washeth away faults,
      es: Así, la santificación de esta noche ahuyenta los crímenes, lava las culpas,
      pt: Assim, a santificação desta noite afugenta os crimes, lava as culpas,
    et-reddit:
      en: and restoreth innocence to the fallen and gladness to the sorrowful.
      es: y devuelve la inocencia a los caídos y la alegría a los tristes.
      pt: e restitui a inocência aos caídos e a alegria aos tristes.
    fugat-odia:
      en: It putteth hatreds to flight, bringeth concord, and boweth down empires.
      es: Ahuyenta los odios, prepara la concordia y doblega los imperios.
      pt: Afugenta os ódios, prepara a concórdia e dobra os impérios.

in-huius-igitur:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: pxtvwrld
  rows:
    in-huius:
      en: In the grace of this night, therefore, receive, O holy Father, the evening sacrifice of this incense,
      es: En la gracia de esta noche, recibe, pues, Padre santo, el sacrificio vespertino de este incienso,
      pt: Na graça desta noite, recebei, pois, Pai santo, o sacrifício vespertino deste incenso,
    quod-tibi:
      en: which the most holy Church rendereth to Thee in this solemn offering of the Candle, by the hands of her ministers, from the work of bees.
      es: que la sacrosanta Iglesia te rinde, por manos de sus ministros, en esta solemne ofrenda del cirio, obra de las abejas.
      pt: que a sacrossanta Igreja Vos rende, pelas mãos dos seus ministros, nesta solene oferenda do círio, obra das abelhas.
    sed-iam:
      en: But now we know the praises of this pillar, which the glowing fire kindleth to the honour of God.
      es: Mas ya conocemos las glorias de esta columna, que el fuego rutilante enciende en honor de Dios.
      pt: Mas já conhecemos as glórias desta coluna, que o fogo rutilante acende em honra de Deus.
    qui-licet:
      en: And though this fire be divided into parts, yet it knoweth no loss from the light it hath lent.
      es: Y este fuego, aunque dividido en partes, no conoce mengua por la luz que ha prestado.
      pt: E este fogo, embora dividido em partes, não conhece perda pela luz que emprestou.
    alitur-enim:
      ends: eduxit
      en: For it is fed by the melting wax, which the mother bee brought forth to be the substance of this precious lamp.
      es: Pues se alimenta de la cera que se derrite, y que la madre abeja produjo para sustancia de esta preciosa lámpara.
      pt: Pois se alimenta da cera que se derrete, e que a mãe abelha produziu para substância desta preciosa lâmpada.

o-vere-beata:
  from: do:missa/Tempora/Quad6-6r:Prelude
  line: 40
  checksum: eakfcsck
  rows:
    o-vere:
      en: O truly blessed night, which despoiled the Egyptians and enriched the Hebrews!
      es: ¡Oh noche verdaderamente dichosa, que despojó a los egipcios y enriqueció a los hebreos!
      pt: Ó noite verdadeiramente ditosa, que despojou os egípcios e enriqueceu os hebreus!
    nox-in:
      en: A night in which heavenly things are joined to earthly, and divine to human.
      es: Noche en la que lo celestial se une a lo terreno, y lo divino a lo humano.
      pt: Noite em que o celeste se une ao terreno, e o divino ao humano.

oramus-ergo-te-domine:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: kqdedccz
  rows:
    oramus-ergo:
      en: We pray Thee therefore, O Lord,
      es: Te rogamos, pues, Señor,
      pt: Nós Vos rogamos, pois, Senhor,
    ut-cereus:
      en: that this Candle, consecrated to the honour of Thy name, may continue unfailing, to destroy the darkness of this night.
      es: que este cirio, consagrado en honor de tu nombre, persevere sin apagarse, para destruir la oscuridad de esta noche.
      pt: que este círio, consagrado em honra do vosso nome, persevere sem se apagar, para destruir a escuridão desta noite.
    et-in:
      en: And, being accepted as a sweet fragrance, may it mingle with the lights on high.
      es: Y que, aceptado como suave aroma, se mezcle con las lumbreras de lo alto.
      pt: E que, aceito como suave perfume, se misture aos luzeiros do alto.
    flammas-eius:
      en: 'May the morning star find its flames alight:'
      es: 'Que el lucero de la mañana encuentre vivas sus llamas:'
      pt: 'Que o astro da manhã encontre vivas as suas chamas:'
    ille-inquam:
      en: that Morning Star, I say, who knoweth no setting;
      es: aquel Lucero, digo, que no conoce ocaso;
      pt: aquele Astro, digo, que não conhece ocaso;
    ille-qui:
      ends: illuxit
      en: He who, returning from the depths, shone serenely upon mankind.
      es: Aquel que, vuelto de los abismos, brilló sereno para el género humano.
      pt: aquele que, voltando dos abismos, brilhou sereno para o gênero humano.

precamur-ergo-te-domine:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: jtgrgdjk
  rows:
    precamur-ergo:
      en: We entreat Thee therefore, O Lord,
      es: Te suplicamos, pues, Señor,
      pt: Nós Vos suplicamos, pois, Senhor,
    ut-nos:
      en: for us Thy servants, and all the clergy, and Thy most devoted people,
      es: por nosotros, tus siervos, por todo el clero y por el devotísimo pueblo,
      pt: por nós, vossos servos, por todo o clero e pelo devotíssimo povo,
    una-cum:
      en: 'together with our most blessed Pope N., and our Bishop N.: grant us peaceful times,'
      es: 'junto con nuestro beatísimo Papa N. y nuestro obispo N.: concédenos tiempos de paz,'
      pt: 'juntamente com o nosso beatíssimo Papa N. e o nosso bispo N.: concedei-nos tempos de paz,'
    in-his:
      ends: digneris
      en: and vouchsafe in these paschal joys to rule, govern and preserve us with Thy constant protection.
      es: y dígnate, en estos gozos pascuales, regirnos, gobernarnos y conservarnos con asidua protección.
      pt: e dignai-Vos, nestas alegrias pascais, reger-nos, governar-nos e conservar-nos com assídua proteção.

respice-etiam-ad-eos-qui:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: plfjclui
  rows:
    respice-etiam:
      en: Look also upon those who rule us with authority,
      es: Mira también a los que nos gobiernan con autoridad
      pt: Olhai também para os que nos governam com autoridade
    et-ineffabili:
      en: and, by the ineffable gift of Thy loving-kindness and mercy, direct their thoughts to justice and peace,
      es: y, por el don inefable de tu bondad y misericordia, dirige sus pensamientos hacia la justicia y la paz,
      pt: e, pelo dom inefável da vossa bondade e misericórdia, dirigi os seus pensamentos para a justiça e a paz,
    ut-de:
      ends: tuo
      en: that from their earthly labours they may come to the heavenly country with all Thy people.
      es: para que, desde los afanes de la tierra, lleguen a la patria celestial con todo tu pueblo.
      pt: a fim de que, dos trabalhos da terra, cheguem à pátria celeste com todo o vosso povo.

et-valde-mane-orto:
  from: do:horas/Tempora/Pasc0-0:Ant 2
  keep: pauses
  checksum: rzetmegv
  rows:
    et-valde:
      en: And very early in the morning, * on the first day of the week, they come to the sepulchre, the sun being now risen, alleluia.
      es: Y muy de mañana, * el primer día de la semana, llegan al sepulcro, salido ya el sol, aleluya.
      pt: E de manhã bem cedo, * no primeiro dia da semana, chegam ao sepulcro, já nascido o sol, aleluia.

deus-qui-mirabiliter:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: wwfxdcan
  rows:
    deus-qui-mirabiliter:
      en: O God, who didst wonderfully create man, and more wonderfully redeem him,
      es: 'Oh Dios, que admirablemente creaste al hombre, y más admirablemente lo redimiste:'
      pt: 'Ó Deus, que admiravelmente criastes o homem, e mais admiravelmente o remistes:'
    da-nobis:
      en: grant us, we beseech Thee, to stand firm with sound judgement of mind against the allurements of sin,
      es: concédenos, te rogamos, resistir con el buen juicio de la mente a los atractivos del pecado,
      pt: dai-nos, nós Vos pedimos, resistir com o bom juízo da mente aos atrativos do pecado,
    ut-mereamur:
      en: that we may be worthy to come to eternal joys.
      es: para que merezcamos llegar a los gozos eternos.
      pt: para que mereçamos chegar às alegrias eternas.

cantemus-domino-gloriose:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: nhgptkue
  rows:
    cantemus-domino:
      en: 'Let us sing to the Lord, for He is gloriously honoured: the horse and the rider He hath thrown into the sea: He is become my helper and protector unto salvation.'
      es: 'Cantemos al Señor, porque ha sido gloriosamente enaltecido: al caballo y al jinete arrojó al mar; se hizo mi auxilio y mi protector para salvarme.'
      pt: 'Cantemos ao Senhor, porque foi gloriosamente enaltecido: lançou ao mar o cavalo e o cavaleiro; fez-se meu auxílio e meu protetor para me salvar.'
    hic-deus:
      mark: versicle
      en: 'He is my God, and I will honour Him: the God of my father, and I will exalt Him.'
      es: Este es mi Dios, y lo honraré; el Dios de mi padre, y lo ensalzaré.
      pt: Este é o meu Deus, e eu o honrarei; o Deus de meu pai, e eu o exaltarei.

deus-cuius-antiqua:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: hfhfmwdq
  rows:
    deus-cuius:
      en: O God, whose ancient wonders we see shining forth even in our own times,
      es: Oh Dios, cuyas antiguas maravillas vemos resplandecer también en nuestros tiempos,
      pt: Ó Deus, cujas antigas maravilhas vemos resplandecer também nos nossos tempos,
    dum-quod:
      en: 'since what Thou didst bestow by the power of Thy right hand on one people, to free them from Egyptian persecution, Thou dost work for the salvation of the nations through the water of regeneration: grant'
      es: 'pues lo que con el poder de tu diestra otorgaste a un solo pueblo, para librarlo de la persecución egipcia, lo obras por el agua de la regeneración para la salvación de las naciones: concede'
      pt: 'pois o que com o poder da vossa destra fizestes por um só povo, para livrá-lo da perseguição egípcia, Vós o realizais pela água da regeneração para a salvação das nações: concedei'
    ut-in:
      en: that the fullness of the whole world may pass into the number of the children of Abraham, and into the dignity of Israel.
      es: que la plenitud del mundo entero pase al número de los hijos de Abrahán y a la dignidad de Israel.
      pt: que a plenitude do mundo inteiro passe ao número dos filhos de Abraão e à dignidade de Israel.

vinea-facta-est-dilecto:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: avymbuyi
  rows:
    vinea-facta:
      en: The beloved had a vineyard on a hill, in a fruitful place.
      es: Tuvo el amado una viña en un collado, en lugar fértil.
      pt: O amado teve uma vinha numa colina, em lugar fértil.
    et-maceriam:
      mark: versicle
      en: 'And he put a wall about it, and dug around it: and planted the vine of Sorec, and built a tower in the midst of it.'
      es: Y la rodeó de una cerca, y cavó en derredor; y plantó la vid de Sorec, y edificó una torre en medio de ella.
      pt: E cercou-a com um muro, e cavou ao redor; e plantou a videira de Sorec, e edificou uma torre no meio dela.
    et-torcular:
      mark: versicle
      en: 'And he dug a winepress in it: for the vineyard of the Lord of hosts is the house of Israel.'
      es: 'Y cavó en ella un lagar: porque la viña del Señor de los ejércitos es la casa de Israel.'
      pt: 'E cavou nela um lagar: porque a vinha do Senhor dos exércitos é a casa de Israel.'

deus-qui-in-omnibus:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: yudsldcq
  rows:
    deus-qui-in:
      en: O God, who by the voice of the holy prophets hast shown in all the children of Thy Church
      es: Oh Dios, que por la voz de los santos profetas manifestaste en todos los hijos de tu Iglesia
      pt: Ó Deus, que pela voz dos santos profetas manifestastes em todos os filhos da vossa Igreja
    in-omni:
      en: that in every place of Thy dominion Thou art the sower of good seed and the dresser of chosen branches,
      es: 'que, en todo lugar de tu dominio, eres Tú el sembrador de las buenas semillas y el cultivador de los sarmientos escogidos:'
      pt: 'que, em todo lugar do vosso domínio, sois Vós o semeador das boas sementes e o cultivador dos ramos escolhidos:'
    tribue-populis:
      en: grant to Thy peoples, who are called before Thee by the name both of vineyards and of cornfields,
      es: concede a tus pueblos, que ante Ti llevan el nombre de viñas y de mieses,
      pt: concedei aos vossos povos, que diante de Vós têm o nome de vinhas e de searas,
    ut-spinarum:
      en: that, with the foul growth of thorns and thistles cut away, they may be made fruitful with a worthy harvest.
      es: que, cortada la maleza de espinas y abrojos, se hagan fecundos en dignos frutos.
      pt: que, cortado o matagal de espinhos e abrolhos, se tornem fecundos em dignos frutos.

attende-caelum-et-loquar:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: plkmvwpv
  rows:
    attende-caelum:
      en: 'Give ear, O heaven, and I will speak: and let the earth hear the words of my mouth.'
      es: Atiende, cielo, y hablaré; y oiga la tierra las palabras de mi boca.
      pt: Escuta, ó céu, e falarei; e ouça a terra as palavras da minha boca.
    exspectetur-sicut:
      mark: versicle
      en: 'Let my speech be awaited as the rain: and let my words come down as the dew, as a shower upon the grass.'
      es: Sea esperada como la lluvia mi enseñanza, y desciendan como el rocío mis palabras, como aguacero sobre la hierba.
      pt: Seja esperado como a chuva o meu ensinamento, e desçam como o orvalho as minhas palavras, como aguaceiro sobre a relva.
    et-sicut:
      mark: versicle
      en: 'And as snow upon the hay: for I will call upon the name of the Lord.'
      es: Y como nieve sobre el heno, porque invocaré el nombre del Señor.
      pt: E como neve sobre o feno, porque invocarei o nome do Senhor.
    date-magnitudinem:
      mark: versicle
      en: 'Ascribe greatness to our God: as for God, His works are true, and all His ways are judgements.'
      es: 'Engrandeced a nuestro Dios: Él es Dios, verdaderas son sus obras, y todos sus caminos son justicia.'
      pt: 'Engrandecei o nosso Deus: Ele é Deus, verdadeiras são as suas obras, e todos os seus caminhos são justiça.'
    deus-fidelis:
      mark: versicle
      en: 'God is faithful, and in Him there is no iniquity: just and holy is the Lord.'
      es: 'Dios es fiel, y en Él no hay iniquidad: justo y santo es el Señor.'
      pt: 'Deus é fiel, e nele não há iniquidade: justo e santo é o Senhor.'

deus-celsitudo-humilium:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: tosakonb
  rows:
    deus-celsitudo:
      en: O God, the exaltation of the humble and the strength of the upright, who through holy Moses Thy servant
      es: Oh Dios, grandeza de los humildes y fortaleza de los rectos, que por medio de tu santo siervo Moisés
      pt: Ó Deus, grandeza dos humildes e fortaleza dos retos, que por meio do vosso santo servo Moisés
    ita-erudire:
      en: 'didst will so to instruct Thy people by the singing of Thy sacred canticle that this repeating of the law should become our guidance also:'
      es: 'quisiste instruir a tu pueblo con la entonación de tu sagrado cántico, de modo que aquella repetición de la ley fuera también guía nuestra:'
      pt: 'quisestes instruir o vosso povo com a entoação do vosso sagrado cântico, de modo que aquela repetição da lei fosse também a nossa orientação:'
    excita-in:
      en: stir up Thy power over all the fullness of the nations that are justified, and give gladness by allaying fear,
      es: despierta tu poder sobre toda la plenitud de las naciones justificadas, y da alegría mitigando el terror,
      pt: despertai o vosso poder sobre toda a plenitude das nações justificadas, e dai alegria abrandando o terror,
    ut-omnium:
      en: that, the sins of all being blotted out by Thy forgiveness, what was threatened in vengeance may turn to salvation.
      es: para que, borrados por tu perdón los pecados de todos, lo que se anunció como castigo se convierta en salvación.
      pt: para que, apagados pelo vosso perdão os pecados de todos, o que foi anunciado como castigo se converta em salvação.

deus-qui-per-filium:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: rcfdohke
  rows:
    deus-qui:
      en: O God, who through Thy Son, who is the cornerstone, hast bestowed on the faithful the fire of Thy brightness,
      es: 'Oh Dios, que por tu Hijo, que es la piedra angular, diste a los fieles el fuego de tu claridad:'
      pt: 'Ó Deus, que pelo vosso Filho, que é a pedra angular, destes aos fiéis o fogo da vossa claridade:'
    productum-e:
      en: sanctify ✠ this new fire, struck from the flint to serve our use;
      es: santifica ✠ este fuego nuevo, sacado del pedernal, que ha de servir para nuestro uso;
      pt: santificai ✠ este fogo novo, tirado da pederneira, que há de servir para o nosso uso;
    et-concede:
      en: and grant us through this paschal feast to be so inflamed with heavenly desires
      es: y concédenos que, por estas fiestas pascuales, de tal modo nos inflamemos en deseos celestiales
      pt: e concedei-nos que, por estas festas pascais, de tal modo nos inflamemos em desejos celestes
    ut-ad:
      en: that with pure minds we may be able to reach the feast of everlasting brightness.
      es: que podamos llegar con alma pura a las fiestas de la perpetua claridad.
      pt: que possamos chegar com a alma pura às festas da perpétua claridade.
    per-eundem:
      en: Through the same Christ our Lord.
      es: Por el mismo Cristo, nuestro Señor.
      pt: Pelo mesmo Cristo, nosso Senhor.

christus-heri-et-hodie:
  from: do:missa/Tempora/Quad6-6r:Prelude
  dropAsides: true
  checksum: cjlubvkm
  rows:
    christus-heri:
      ends: omega
      en: Christ yesterday and today, the Beginning and the End, Alpha and Omega;
      es: Cristo ayer y hoy, Principio y Fin, Alfa y Omega;
      pt: Cristo ontem e hoje, Princípio e Fim, Alfa e Ômega;

ipsius-sunt-tempora:
  from: do:missa/Tempora/Quad6-6r:Prelude
  dropAsides: true
  checksum: igimpocl
  rows:
    ipsius-sunt:
      en: His are the times and the ages;
      es: Suyos son los tiempos y los siglos;
      pt: Dele são os tempos e os séculos;
    ipsi-gloria:
      ends: amen
      en: to Him be glory and dominion through all the ages of eternity. Amen.
      es: a Él la gloria y el imperio por todos los siglos de la eternidad. Amén.
      pt: a Ele a glória e o império por todos os séculos da eternidade. Amém.

per-sua-sancta:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: xploqwnn
  rows:
    per-sua:
      ends: amen
      en: By His holy and glorious wounds may Christ the Lord guard and preserve us. Amen.
      es: Por sus santas llagas gloriosas nos guarde y nos conserve Cristo, el Señor. Amén.
      pt: Pelas suas santas chagas gloriosas nos guarde e nos conserve Cristo, o Senhor. Amém.

lumen-christi-gloriose:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: bgcpwjau
  rows:
    lumen-christi:
      ends: mentis
      en: May the light of Christ, gloriously rising again, scatter the darkness of heart and mind.
      es: Que la luz de Cristo, que resucita gloriosamente, disipe las tinieblas del corazón y de la mente.
      pt: Que a luz de Cristo, que ressurge gloriosamente, dissipe as trevas do coração e da mente.

veniat-quaesumus-omnipotens:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: owixcotp
  rows:
    veniat-quaesumus:
      en: May a plentiful outpouring of Thy ✠ blessing come upon this lighted candle, we beseech Thee, almighty God;
      es: Te rogamos, Dios todopoderoso, que venga sobre este cirio encendido la abundante efusión de tu ✠ bendición;
      pt: Nós Vos pedimos, Deus onipotente, que venha sobre este círio aceso a abundante efusão da vossa ✠ bênção;
    et-hunc:
      en: and do Thou, the unseen giver of new birth, look upon this splendour in the night,
      es: y mira, oh regenerador invisible, este resplandor nocturno,
      pt: e olhai, ó regenerador invisível, para este esplendor noturno,
    ut-non:
      en: that not only may the sacrifice which hath been offered this night shine with the secret mingling of Thy light,
      es: para que no solo brille, con la secreta mezcla de tu luz, el sacrificio que se ha ofrecido esta noche,
      pt: a fim de que não só brilhe, com a secreta mistura da vossa luz, o sacrifício que nesta noite foi oferecido,
    sed-in:
      en: but, to whatever place anything from this sanctifying mystery is carried, the wickedness of the devil’s guile may be driven out, and the power of Thy majesty be present.
      es: sino que, en cualquier lugar adonde se lleve algo de este misterio de santificación, sea expulsada la malicia del engaño diabólico y esté presente el poder de tu majestad.
      pt: mas também, em qualquer lugar aonde se leve algo deste mistério de santificação, seja expulsa a malícia do engano diabólico e esteja presente o poder da vossa majestade.
    per-christum:
      en: Through Christ our Lord.
      es: Por Cristo, nuestro Señor.
      pt: Por Cristo, nosso Senhor.

lumen-christi:
  from: do:missa/Tempora/Quad6-6r:Prelude
  line: 22
  checksum: vonvwjfj
  rows:
    lumen-christi:
      en: The light of Christ.
      es: Luz de Cristo.
      pt: A luz de Cristo.

christe-audi-nos:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: orcivwvw
  rows:
    christe-audi:
      en: Christ, hear us.
      es: Cristo, óyenos.
      pt: Cristo, ouvi-nos.

christe-exaudi-nos:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: yfeknacp
  rows:
    christe-exaudi:
      en: Christ, graciously hear us.
      es: Cristo, escúchanos.
      pt: Cristo, atendei-nos.

pater-de-caelis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: zlephfsd
  rows:
    pater-de:
      en: God, the Father of heaven, have mercy on us.
      es: Dios, Padre celestial, ten piedad de nosotros.
      pt: Deus, Pai do céu, tende piedade de nós.
    fili-redemptor:
      en: God the Son, Redeemer of the world, have mercy on us.
      es: Dios Hijo, Redentor del mundo, ten piedad de nosotros.
      pt: Deus Filho, Redentor do mundo, tende piedade de nós.
    spiritus-sancte:
      en: God the Holy Ghost, have mercy on us.
      es: Dios Espíritu Santo, ten piedad de nosotros.
      pt: Deus Espírito Santo, tende piedade de nós.
    sancta-trinitas:
      en: Holy Trinity, one God, have mercy on us.
      es: Santa Trinidad, un solo Dios, ten piedad de nosotros.
      pt: Santa Trindade, um só Deus, tende piedade de nós.

sancta-maria-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: plaqctcq
  rows:
    sancta-maria:
      en: Holy Mary, pray for us.
      es: Santa María, ruega por nosotros.
      pt: Santa Maria, rogai por nós.
    sancta-dei:
      en: Holy Mother of God, pray for us.
      es: Santa Madre de Dios, ruega por nosotros.
      pt: Santa Mãe de Deus, rogai por nós.
    sancta-virgo:
      en: Holy Virgin of virgins, pray for us.
      es: Santa Virgen de las vírgenes, ruega por nosotros.
      pt: Santa Virgem das virgens, rogai por nós.

sancte-michael-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: hglqdppk
  rows:
    sancte-michael:
      en: Saint Michael, pray for us.
      es: San Miguel, ruega por nosotros.
      pt: São Miguel, rogai por nós.
    sancte-gabriel:
      en: Saint Gabriel, pray for us.
      es: San Gabriel, ruega por nosotros.
      pt: São Gabriel, rogai por nós.
    sancte-raphael:
      en: Saint Raphael, pray for us.
      es: San Rafael, ruega por nosotros.
      pt: São Rafael, rogai por nós.
    omnes-sancti:
      en: All ye holy Angels and Archangels, pray for us.
      es: Todos los santos ángeles y arcángeles, rogad por nosotros.
      pt: Todos os santos anjos e arcanjos, rogai por nós.
    omnes-sancti-beatorum:
      en: All ye holy orders of blessed Spirits, pray for us.
      es: Todos los santos órdenes de los espíritus bienaventurados, rogad por nosotros.
      pt: Todas as santas ordens dos espíritos bem-aventurados, rogai por nós.

sancte-ioannes-baptista:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: tvftltpc
  rows:
    sancte-ioannes:
      en: Saint John the Baptist, pray for us.
      es: San Juan Bautista, ruega por nosotros.
      pt: São João Batista, rogai por nós.
    sancte-ioseph:
      en: Saint Joseph, pray for us.
      es: San José, ruega por nosotros.
      pt: São José, rogai por nós.
    omnes-sancti:
      en: All ye holy Patriarchs and Prophets, pray for us.
      es: Todos los santos patriarcas y profetas, rogad por nosotros.
      pt: Todos os santos patriarcas e profetas, rogai por nós.

sancte-petre-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: lggfcyhe
  rows:
    sancte-petre:
      en: Saint Peter, pray for us.
      es: San Pedro, ruega por nosotros.
      pt: São Pedro, rogai por nós.
    sancte-paule:
      en: Saint Paul, pray for us.
      es: San Pablo, ruega por nosotros.
      pt: São Paulo, rogai por nós.
    sancte-andrea:
      ends: nobis
      en: Saint Andrew, pray for us.
      es: San Andrés, ruega por nosotros.
      pt: Santo André, rogai por nós.
    sancte-ioannes:
      ends: nobis
      en: Saint John, pray for us.
      es: San Juan, ruega por nosotros.
      pt: São João, rogai por nós.
    omnes-sancti:
      en: All ye holy Apostles and Evangelists, pray for us.
      es: Todos los santos apóstoles y evangelistas, rogad por nosotros.
      pt: Todos os santos apóstolos e evangelistas, rogai por nós.
    omnes-sancti-discipuli:
      en: All ye holy Disciples of the Lord, pray for us.
      es: Todos los santos discípulos del Señor, rogad por nosotros.
      pt: Todos os santos discípulos do Senhor, rogai por nós.

sancte-stephane-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: dsqdpvgg
  rows:
    sancte-stephane:
      en: Saint Stephen, pray for us.
      es: San Esteban, ruega por nosotros.
      pt: Santo Estêvão, rogai por nós.
    sancte-laurenti:
      en: Saint Lawrence, pray for us.
      es: San Lorenzo, ruega por nosotros.
      pt: São Lourenço, rogai por nós.
    sancte-vincenti:
      ends: nobis
      en: Saint Vincent, pray for us.
      es: San Vicente, ruega por nosotros.
      pt: São Vicente, rogai por nós.
    omnes-sancti:
      en: All ye holy Martyrs, pray for us.
      es: Todos los santos mártires, rogad por nosotros.
      pt: Todos os santos mártires, rogai por nós.

sancte-silvester-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: dfqmijfe
  rows:
    sancte-silvester:
      en: Saint Sylvester, pray for us.
      es: San Silvestre, ruega por nosotros.
      pt: São Silvestre, rogai por nós.
    sancte-gregori:
      ends: nobis
      en: Saint Gregory, pray for us.
      es: San Gregorio, ruega por nosotros.
      pt: São Gregório, rogai por nós.
    sancte-augustine:
      ends: nobis
      en: Saint Augustine, pray for us.
      es: San Agustín, ruega por nosotros.
      pt: Santo Agostinho, rogai por nós.
    omnes-sancti:
      en: All ye holy Bishops and Confessors, pray for us.
      es: Todos los santos obispos y confesores, rogad por nosotros.
      pt: Todos os santos bispos e confessores, rogai por nós.
    omnes-sancti-doctores:
      en: All ye holy Doctors, pray for us.
      es: Todos los santos doctores, rogad por nosotros.
      pt: Todos os santos doutores, rogai por nós.

sancte-antoni-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: xampkvdr
  rows:
    sancte-antoni:
      en: Saint Antony, pray for us.
      es: San Antonio, ruega por nosotros.
      pt: Santo Antão, rogai por nós.
    sancte-benedicte:
      ends: nobis
      en: Saint Benedict, pray for us.
      es: San Benito, ruega por nosotros.
      pt: São Bento, rogai por nós.
    sancte-dominice:
      en: Saint Dominic, pray for us.
      es: Santo Domingo, ruega por nosotros.
      pt: São Domingos, rogai por nós.
    sancte-francisce:
      en: Saint Francis, pray for us.
      es: San Francisco, ruega por nosotros.
      pt: São Francisco, rogai por nós.
    omnes-sancti:
      en: All ye holy Priests and Levites, pray for us.
      es: Todos los santos sacerdotes y levitas, rogad por nosotros.
      pt: Todos os santos sacerdotes e levitas, rogai por nós.
    omnes-sancti-monachi:
      en: All ye holy Monks and Hermits, pray for us.
      es: Todos los santos monjes y ermitaños, rogad por nosotros.
      pt: Todos os santos monges e eremitas, rogai por nós.

sancta-maria-magdalena:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: imxnummr
  rows:
    sancta-maria-magdalena:
      ends: nobis
      en: Saint Mary Magdalene, pray for us.
      es: Santa María Magdalena, ruega por nosotros.
      pt: Santa Maria Madalena, rogai por nós.
    sancta-agnes:
      en: Saint Agnes, pray for us.
      es: Santa Inés, ruega por nosotros.
      pt: Santa Inês, rogai por nós.
    sancta-caecilia:
      en: Saint Cecilia, pray for us.
      es: Santa Cecilia, ruega por nosotros.
      pt: Santa Cecília, rogai por nós.

sancta-agatha-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: ghbieemh
  rows:
    sancta-agatha:
      ends: nobis
      en: Saint Agatha, pray for us.
      es: Santa Águeda, ruega por nosotros.
      pt: Santa Águeda, rogai por nós.
    sancta-anastasia:
      en: Saint Anastasia, pray for us.
      es: Santa Anastasia, ruega por nosotros.
      pt: Santa Anastácia, rogai por nós.
    omnes-sanctae:
      en: All ye holy Virgins and Widows, pray for us.
      es: Todas las santas vírgenes y viudas, rogad por nosotros.
      pt: Todas as santas virgens e viúvas, rogai por nós.

omnes-sancti-et-sanctae:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: qpnqfwdt
  rows:
    omnes-sancti-et:
      en: All ye holy men and women of God, intercede for us.
      es: Todos los santos y santas de Dios, interceded por nosotros.
      pt: Todos os santos e santas de Deus, intercedei por nós.

propitius-esto-parce:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: cwrzshmz
  rows:
    propitius-esto:
      en: 'Be merciful: spare us, O Lord.'
      es: 'Sé propicio: perdónanos, Señor.'
      pt: 'Sede propício: perdoai-nos, Senhor.'
    propitius-esto-exaudi:
      en: 'Be merciful: graciously hear us, O Lord.'
      es: 'Sé propicio: escúchanos, Señor.'
      pt: 'Sede propício: atendei-nos, Senhor.'

ab-omni-malo:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: illoocku
  rows:
    ab-omni:
      en: From all evil, deliver us, O Lord.
      es: De todo mal, líbranos, Señor.
      pt: De todo mal, livrai-nos, Senhor.
    ab-omni-peccato:
      ends: domine
      en: From all sin, deliver us, O Lord.
      es: De todo pecado, líbranos, Señor.
      pt: De todo pecado, livrai-nos, Senhor.
    a-morte:
      en: From everlasting death, deliver us, O Lord.
      es: De la muerte eterna, líbranos, Señor.
      pt: Da morte eterna, livrai-nos, Senhor.
    per-mysterium:
      en: Through the mystery of Thy holy Incarnation, deliver us, O Lord.
      es: Por el misterio de tu santa encarnación, líbranos, Señor.
      pt: Pelo mistério da vossa santa encarnação, livrai-nos, Senhor.
    per-adventum:
      en: Through Thy coming, deliver us, O Lord.
      es: Por tu venida, líbranos, Señor.
      pt: Pela vossa vinda, livrai-nos, Senhor.
    per-nativitatem:
      en: Through Thy birth, deliver us, O Lord.
      es: Por tu nacimiento, líbranos, Señor.
      pt: Pelo vosso nascimento, livrai-nos, Senhor.
    per-baptismum:
      en: Through Thy baptism and holy fasting, deliver us, O Lord.
      es: Por tu bautismo y tu santo ayuno, líbranos, Señor.
      pt: Pelo vosso batismo e santo jejum, livrai-nos, Senhor.
    per-crucem:
      en: Through Thy Cross and Passion, deliver us, O Lord.
      es: Por tu cruz y tu pasión, líbranos, Señor.
      pt: Pela vossa cruz e paixão, livrai-nos, Senhor.
    per-mortem:
      en: Through Thy death and burial, deliver us, O Lord.
      es: Por tu muerte y tu sepultura, líbranos, Señor.
      pt: Pela vossa morte e sepultura, livrai-nos, Senhor.
    per-sanctam:
      en: Through Thy holy Resurrection, deliver us, O Lord.
      es: Por tu santa resurrección, líbranos, Señor.
      pt: Pela vossa santa ressurreição, livrai-nos, Senhor.
    per-admirabilem:
      en: Through Thy wondrous Ascension, deliver us, O Lord.
      es: Por tu admirable ascensión, líbranos, Señor.
      pt: Pela vossa admirável ascensão, livrai-nos, Senhor.
    per-adventum-spiritus:
      en: Through the coming of the Holy Ghost, the Paraclete, deliver us, O Lord.
      es: Por la venida del Espíritu Santo Paráclito, líbranos, Señor.
      pt: Pela vinda do Espírito Santo Paráclito, livrai-nos, Senhor.
    in-die:
      en: In the day of judgement, deliver us, O Lord.
      es: En el día del juicio, líbranos, Señor.
      pt: No dia do juízo, livrai-nos, Senhor.

peccatores-te-rogamus:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: khjiigzk
  rows:
    peccatores-te:
      en: We sinners, we beseech Thee, hear us.
      es: Nosotros, pecadores, te rogamos, óyenos.
      pt: Pecadores que somos, nós Vos rogamos, ouvi-nos.
    ut-nobis:
      ends: nos
      en: That Thou wouldst spare us, we beseech Thee, hear us.
      es: Para que nos perdones, te rogamos, óyenos.
      pt: Para que nos perdoeis, nós Vos rogamos, ouvi-nos.
    ut-ecclesiam:
      en: That Thou wouldst vouchsafe to govern and preserve Thy holy Church, we beseech Thee, hear us.
      es: Para que te dignes gobernar y conservar tu santa Iglesia, te rogamos, óyenos.
      pt: Para que Vos digneis governar e conservar a vossa santa Igreja, nós Vos rogamos, ouvi-nos.
    ut-domnum:
      en: That Thou wouldst vouchsafe to preserve the Supreme Pontiff and all the orders of the Church in holy religion, we beseech Thee, hear us.
      es: Para que te dignes conservar en la santa religión al sumo pontífice y a todos los órdenes eclesiásticos, te rogamos, óyenos.
      pt: Para que Vos digneis conservar na santa religião o sumo pontífice e todas as ordens eclesiásticas, nós Vos rogamos, ouvi-nos.
    ut-inimicos:
      en: That Thou wouldst vouchsafe to humble the enemies of holy Church, we beseech Thee, hear us.
      es: Para que te dignes humillar a los enemigos de la santa Iglesia, te rogamos, óyenos.
      pt: Para que Vos digneis humilhar os inimigos da santa Igreja, nós Vos rogamos, ouvi-nos.
    ut-regibus:
      ends: nos
      en: That Thou wouldst vouchsafe to give peace and true concord to Christian kings and princes, we beseech Thee, hear us.
      es: Para que te dignes dar la paz y la verdadera concordia a los reyes y príncipes cristianos, te rogamos, óyenos.
      pt: Para que Vos digneis dar a paz e a verdadeira concórdia aos reis e príncipes cristãos, nós Vos rogamos, ouvi-nos.
    ut-nosmetipsos:
      ends: nos
      en: That Thou wouldst vouchsafe to strengthen and preserve our own selves in Thy holy service, we beseech Thee, hear us.
      es: Para que te dignes fortalecernos y conservarnos a nosotros mismos en tu santo servicio, te rogamos, óyenos.
      pt: Para que Vos digneis fortalecer-nos e conservar-nos a nós mesmos no vosso santo serviço, nós Vos rogamos, ouvi-nos.
    ut-omnibus:
      ends: nos
      en: That Thou wouldst repay all our benefactors with everlasting blessings, we beseech Thee, hear us.
      es: Para que recompenses con bienes eternos a todos nuestros bienhechores, te rogamos, óyenos.
      pt: Para que recompenseis com bens eternos todos os nossos benfeitores, nós Vos rogamos, ouvi-nos.
    ut-fructus:
      en: That Thou wouldst vouchsafe to give and preserve the fruits of the earth, we beseech Thee, hear us.
      es: Para que te dignes dar y conservar los frutos de la tierra, te rogamos, óyenos.
      pt: Para que Vos digneis dar e conservar os frutos da terra, nós Vos rogamos, ouvi-nos.
    ut-omnibus-fidelibus:
      en: That Thou wouldst vouchsafe to give eternal rest to all the faithful departed, we beseech Thee, hear us.
      es: Para que te dignes dar el descanso eterno a todos los fieles difuntos, te rogamos, óyenos.
      pt: Para que Vos digneis dar o descanso eterno a todos os fiéis defuntos, nós Vos rogamos, ouvi-nos.
    ut-nos:
      en: That Thou wouldst vouchsafe graciously to hear us, we beseech Thee, hear us.
      es: Para que te dignes escucharnos, te rogamos, óyenos.
      pt: Para que Vos digneis atender-nos, nós Vos rogamos, ouvi-nos.

agnus-dei-qui-tollis-tollis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: iiouaqbv
  rows:
    agnus-dei:
      en: Lamb of God, who takest away the sins of the world, spare us, O Lord.
      es: Cordero de Dios, que quitas los pecados del mundo, perdónanos, Señor.
      pt: Cordeiro de Deus, que tirais os pecados do mundo, perdoai-nos, Senhor.
    agnus-dei-qui:
      en: Lamb of God, who takest away the sins of the world, graciously hear us, O Lord.
      es: Cordero de Dios, que quitas los pecados del mundo, escúchanos, Señor.
      pt: Cordeiro de Deus, que tirais os pecados do mundo, atendei-nos, Senhor.

deus-qui-hanc-illustras:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: vcmveblf
  rows:
    deus-qui-hanc:
      en: O God, who dost illumine this most sacred night with the glory of the Lord’s Resurrection,
      es: 'Oh Dios, que iluminas esta noche sacratísima con la gloria de la Resurrección del Señor:'
      pt: 'Ó Deus, que iluminais esta noite sacratíssima com a glória da Ressurreição do Senhor:'
    conserva-in:
      en: preserve in the new offspring of Thy household the spirit of adoption which Thou hast given,
      es: conserva en los nuevos hijos de tu familia el espíritu de adopción que les diste,
      pt: conservai nos novos filhos da vossa família o espírito de adoção que lhes destes,
    ut-corpore:
      en: that, renewed in body and soul, they may offer Thee a pure service.
      es: para que, renovados en cuerpo y alma, te presten un servicio puro.
      pt: para que, renovados no corpo e na alma, Vos prestem um serviço puro.

lectio-epistolae-beati:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: hvcryzcx
  rows:
    lectio-epistolae:
      en: A reading from the Epistle of blessed Paul the Apostle to the Colossians.
      es: Lectura de la Epístola del apóstol san Pablo a los Colosenses.
      pt: Leitura da Epístola de São Paulo Apóstolo aos Colossenses.

per-dominum-nostrum:
  from: do:missa/Ordo/Prayers:Per Dominum
  checksum: hmikhuhv
  rows:
    per-dominum:
      en: Through our Lord Jesus Christ, Thy Son,
      es: Por nuestro Señor Jesucristo, tu Hijo,
      pt: Por nosso Senhor Jesus Cristo, vosso Filho,
    qui-tecum:
      ends: deus
      en: who liveth and reigneth with Thee in the unity of the Holy Ghost, God,
      es: que contigo vive y reina en la unidad del Espíritu Santo, y es Dios,
      pt: que convosco vive e reina na unidade do Espírito Santo, e é Deus,

hac-sacratissima-nocte:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: awpwdsjv
  rows:
    hac-sacratissima:
      en: On this most sacred night, dearest brethren, holy Mother Church, recalling the death and burial of our Lord Jesus Christ, keepeth watch, returning love for His love;
      es: En esta noche sacratísima, hermanos queridísimos, la santa madre Iglesia, recordando la muerte y sepultura de nuestro Señor Jesucristo, vela correspondiendo a su amor;
      pt: Nesta noite sacratíssima, irmãos caríssimos, a santa mãe Igreja, recordando a morte e a sepultura de nosso Senhor Jesus Cristo, vela retribuindo-lhe o amor;
    et-celebrans:
      en: and, celebrating His glorious resurrection, she rejoiceth, full of gladness.
      es: y, celebrando su gloriosa resurrección, se goza llena de alegría.
      pt: e, celebrando a sua gloriosa ressurreição, regozija-se cheia de alegria.
    quoniam-vero:
      en: But since, as the Apostle teacheth, we have been buried together with Christ by baptism into death, as Christ rose again from the dead,
      es: Y puesto que, como enseña el Apóstol, hemos sido sepultados con Cristo por el bautismo en la muerte, así como Cristo resucitó de entre los muertos,
      pt: E já que, como ensina o Apóstolo, fomos sepultados com Cristo pelo batismo na morte, assim como Cristo ressuscitou dos mortos,
    ita-et:
      en: so we also must walk in newness of life,
      es: así también nosotros debemos caminar en una vida nueva,
      pt: assim também nós devemos caminhar numa vida nova,
    scientes-veterem:
      en: knowing that our old man hath been crucified together with Christ, that we may serve sin no longer.
      es: sabiendo que nuestro hombre viejo fue crucificado juntamente con Cristo, para que ya no sirvamos al pecado.
      pt: sabendo que o nosso homem velho foi crucificado juntamente com Cristo, para que não sirvamos mais ao pecado.
    existimemus-ergo:
      en: Let us therefore reckon ourselves dead indeed to sin, but alive to God in Christ Jesus our Lord.
      es: Considerémonos, pues, muertos en verdad al pecado, pero vivos para Dios en Cristo Jesús, nuestro Señor.
      pt: Consideremo-nos, pois, mortos de fato para o pecado, mas vivos para Deus em Cristo Jesus, nosso Senhor.
    quapropter-fratres:
      en: Wherefore, dearest brethren, now that the Lenten exercise is ended, let us renew the promises of holy baptism, by which we once renounced Satan and his works,
      es: Por eso, hermanos queridísimos, terminado el ejercicio cuaresmal, renovemos las promesas del santo bautismo, con las que un día renunciamos a Satanás y a sus obras,
      pt: Por isso, irmãos caríssimos, terminado o exercício quaresmal, renovemos as promessas do santo batismo, com as quais um dia renunciamos a Satanás e às suas obras,
    sicut-et:
      en: and likewise the world, which is the enemy of God,
      es: así como al mundo, que es enemigo de Dios,
      pt: bem como ao mundo, que é inimigo de Deus,
    et-deo:
      ends: itaque
      en: 'and promised to serve God faithfully in the holy Catholic Church. And so:'
      es: 'y prometimos servir fielmente a Dios en la santa Iglesia católica. Así pues:'
      pt: 'e prometemos servir fielmente a Deus na santa Igreja católica. Portanto:'

abrenuntiatis-satanae:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: czafpjxo
  rows:
    abrenuntiatis-satanae:
      en: Do you renounce Satan?
      es: ¿Renunciáis a Satanás?
      pt: Renunciais a Satanás?

abrenuntiamus:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: kxpidsky
  rows:
    abrenuntiamus:
      en: We do renounce.
      es: Renunciamos.
      pt: Renunciamos.

et-omnibus-operibus:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: slicuezy
  rows:
    et-omnibus:
      en: And all his works?
      es: ¿Y a todas sus obras?
      pt: E a todas as suas obras?

et-omnibus-pompis:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: zijoacfa
  rows:
    et-omnibus-pompis:
      en: And all his pomps?
      es: ¿Y a todas sus pompas?
      pt: E a todas as suas pompas?

creditis-in-deum:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: ldorxcqf
  rows:
    creditis-in:
      en: Do you believe in God, the Father almighty, Creator of heaven and earth?
      es: ¿Creéis en Dios, Padre todopoderoso, Creador del cielo y de la tierra?
      pt: Credes em Deus, Pai onipotente, Criador do céu e da terra?

credimus:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: iuxkrajy
  rows:
    credimus:
      en: We do believe.
      es: Creemos.
      pt: Cremos.

creditis-in-iesum:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: frghfers
  rows:
    creditis-in-iesum:
      en: Do you believe in Jesus Christ, His only Son, our Lord, who was born and who suffered?
      es: ¿Creéis en Jesucristo, su único Hijo, nuestro Señor, que nació y padeció?
      pt: Credes em Jesus Cristo, seu único Filho, nosso Senhor, que nasceu e padeceu?

creditis-et-in-spiritum:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: vylbqmev
  rows:
    creditis-et:
      en: Do you believe also in the Holy Ghost, the holy Catholic Church, the communion of Saints, the forgiveness of sins, the resurrection of the flesh, and life eternal?
      es: ¿Creéis también en el Espíritu Santo, la santa Iglesia católica, la comunión de los santos, el perdón de los pecados, la resurrección de la carne y la vida eterna?
      pt: Credes também no Espírito Santo, na santa Igreja católica, na comunhão dos santos, na remissão dos pecados, na ressurreição da carne e na vida eterna?

nunc-autem-una-simul:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: dkjfpqdi
  rows:
    nunc-autem:
      en: 'And now let us pray to God all together, as our Lord Jesus Christ taught us to pray:'
      es: 'Y ahora roguemos todos juntos a Dios, como nuestro Señor Jesucristo nos enseñó a orar:'
      pt: 'E agora roguemos todos juntos a Deus, como nosso Senhor Jesus Cristo nos ensinou a orar:'

pater-noster-qui-es-in-adveniat:
  from: do:missa/Ordo/Prayers:Pater noster
  checksum: tenrjqdk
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
      ends: malo
      en: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 9 }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 10, starts: y líbranos, before: Amén }
      pt: { from: 'em:practices/our-father/manifest.json:flow.sections[0].inline', lines: 9 }

et-deus-omnipotens:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: vkdskaob
  rows:
    et-deus:
      en: And may almighty God, the Father of our Lord Jesus Christ, who hath given us new birth by water and the Holy Ghost,
      es: Y que Dios todopoderoso, Padre de nuestro Señor Jesucristo, que nos regeneró por el agua y el Espíritu Santo,
      pt: E que Deus onipotente, Pai de nosso Senhor Jesus Cristo, que nos regenerou pela água e pelo Espírito Santo,
    quique-nobis:
      en: and who hath granted us the remission of sins, Himself keep us by His grace in the same Christ Jesus our Lord, unto life eternal.
      es: y que nos dio la remisión de los pecados, nos guarde Él mismo con su gracia en el mismo Cristo Jesús, nuestro Señor, para la vida eterna.
      pt: e que nos deu a remissão dos pecados, nos guarde Ele próprio com a sua graça no mesmo Cristo Jesus, nosso Senhor, para a vida eterna.

omnipotens-sempiterne-deus-magnae:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: eibjzovj
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, be present at the mysteries of Thy great loving-kindness, be present at the sacraments;
      es: Dios todopoderoso y eterno, hazte presente en los misterios de tu gran bondad, hazte presente en los sacramentos;
      pt: Deus onipotente e eterno, estai presente nos mistérios da vossa grande bondade, estai presente nos sacramentos;
    et-ad:
      en: and send forth the spirit of adoption to regenerate the new peoples whom the font of baptism bringeth to birth for Thee,
      es: y envía el espíritu de adopción para regenerar a los nuevos pueblos que la fuente del bautismo da a luz para Ti,
      pt: e enviai o espírito de adoção para regenerar os novos povos que a fonte do batismo dá à luz para Vós,
    ut-quod:
      ends: effectu
      en: that what is to be done by our lowly ministry may be fulfilled by the working of Thy power.
      es: a fin de que lo que ha de hacerse por nuestro humilde ministerio se cumpla por la eficacia de tu poder.
      pt: a fim de que aquilo que se há de fazer pelo nosso humilde ministério se cumpra pela eficácia do vosso poder.

vere-dignum-et-iustum-indigni:
  from: do:missa/Tempora/Quad6-6:Prelude
  line: 122
  checksum: trkrfxjb
  rows:
    vere-dignum:
      en: It is truly fitting and just, right and salutary, that we should always and everywhere give thanks to Thee, O Lord, holy Father, almighty and eternal God,
      es: Verdaderamente es digno y justo, recto y saludable, que te demos gracias siempre y en todo lugar, Señor, Padre santo, Dios todopoderoso y eterno,
      pt: É verdadeiramente digno e justo, reto e salutar, que sempre e em toda parte Vos demos graças, Senhor, Pai santo, Deus onipotente e eterno,
    qui-invisibili:
      en: who by Thine unseen power dost wondrously work the effect of Thy sacraments;
      es: que con poder invisible obras admirablemente el efecto de tus sacramentos;
      pt: que com poder invisível operais admiravelmente o efeito dos vossos sacramentos;
    et-licet:
      en: and, though we are unworthy to perform such great mysteries,
      es: y, aunque somos indignos de celebrar tan grandes misterios,
      pt: e, embora sejamos indignos de celebrar tão grandes mistérios,
    tu-tamen:
      en: yet Thou, not forsaking the gifts of Thy grace, dost incline the ears of Thy loving-kindness even to our prayers.
      es: Tú, sin embargo, no abandonas los dones de tu gracia, e inclinas aun a nuestras preces los oídos de tu bondad.
      pt: Vós, contudo, não abandonais os dons da vossa graça, e inclinais até mesmo às nossas preces os ouvidos da vossa bondade.
    deus-cuius:
      en: O God, whose Spirit moved over the waters at the very beginning of the world,
      es: Oh Dios, cuyo Espíritu se movía sobre las aguas en los comienzos mismos del mundo,
      pt: Ó Deus, cujo Espírito pairava sobre as águas nos próprios primórdios do mundo,
    ut-iam:
      en: that even then the nature of water might conceive the power to sanctify;
      es: para que ya entonces la naturaleza de las aguas concibiera el poder de santificar;
      pt: para que já então a natureza das águas concebesse o poder de santificar;
    deus-qui:
      en: O God, who, washing away by water the crimes of a guilty world, didst mark out a figure of regeneration in the very outpouring of the flood,
      es: oh Dios, que, lavando con las aguas los crímenes del mundo culpable, señalaste en la misma inundación del diluvio una figura de la regeneración,
      pt: ó Deus, que, lavando pelas águas os crimes do mundo culpado, assinalastes na própria inundação do dilúvio uma figura da regeneração,
    ut-unius:
      en: 'that by the mystery of one and the same element there might be both an end of vices and a beginning of virtues:'
      es: 'para que, por el misterio de un solo y mismo elemento, tuvieran fin los vicios y origen las virtudes:'
      pt: 'para que, pelo mistério de um só e mesmo elemento, tivessem fim os vícios e origem as virtudes:'
    respice-domine:
      en: look, O Lord, upon the face of Thy Church,
      es: mira, Señor, el rostro de tu Iglesia,
      pt: olhai, Senhor, para a face da vossa Igreja,
    et-multiplica:
      en: and multiply in her the new births that Thou givest, Thou who dost gladden Thy city with the torrent of Thine abounding grace,
      es: y multiplica en ella tus regeneraciones, Tú que alegras tu ciudad con el torrente de tu gracia desbordante,
      pt: e multiplicai nela as vossas regenerações, Vós que alegrais a vossa cidade com a torrente da vossa graça transbordante,
    fontemque-baptismatis:
      en: and dost open the font of baptism throughout the world for the renewal of the nations;
      es: y abres en todo el orbe de la tierra la fuente del bautismo para renovar a las naciones;
      pt: e abris por toda a terra a fonte do batismo para renovar as nações;
    ut-tuae:
      en: that, by the command of Thy majesty, she may receive the grace of Thine Only-begotten from the Holy Ghost.
      es: a fin de que, por mandato de tu majestad, ella reciba la gracia de tu Unigénito por obra del Espíritu Santo.
      pt: a fim de que, por ordem da vossa majestade, ela receba a graça do vosso Unigênito por obra do Espírito Santo.

qui-hanc-aquam:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: equxlcok
  rows:
    qui-hanc:
      en: May He, by the secret mingling of His divine power, make fruitful this water, prepared for the regeneration of men,
      es: Que Él, con la secreta infusión de su poder divino, fecunde esta agua, preparada para regenerar a los hombres,
      pt: Que Ele, com a secreta infusão do seu poder divino, fecunde esta água, preparada para regenerar os homens,
    ut-sanctificatione:
      en: that, sanctification being conceived in it, a heavenly offspring may come forth from the spotless womb of the divine font, born again as a new creature;
      es: a fin de que, concebida la santificación, surja del seno inmaculado de la divina fuente una descendencia celestial, renacida como nueva criatura;
      pt: a fim de que, concebida a santificação, surja do seio imaculado da divina fonte uma descendência celeste, renascida como nova criatura;
    et-quos:
      en: and that grace, as a mother, may bring forth into one infancy all whom either sex distinguisheth in body, or age in time.
      es: y la gracia, como madre, dé a luz en una misma infancia a todos los que el sexo distingue en el cuerpo, o la edad en el tiempo.
      pt: e a graça, como mãe, dê à luz numa mesma infância todos os que o sexo distingue no corpo, ou a idade no tempo.
    procul-ergo:
      en: Far from here, therefore, at Thy command, O Lord, let every unclean spirit depart;
      es: Lejos de aquí, pues, por mandato tuyo, Señor, retírese todo espíritu inmundo;
      pt: Para longe daqui, pois, por vossa ordem, Senhor, retire-se todo espírito imundo;
    procul-tota:
      en: far away let all the wickedness of the devil’s guile withdraw.
      es: lejos quede toda la malicia del engaño diabólico.
      pt: longe fique toda a malícia do engano diabólico.
    nihil-hic:
      en: 'Let no mingling of hostile power have any place here: let it not fly about to lay snares, nor creep in by stealth, nor corrupt by infection.'
      es: 'No tenga aquí lugar alguno la mezcla del poder enemigo: no revolotee en torno acechando, no se deslice ocultándose, no corrompa infectando.'
      pt: 'Não tenha aqui lugar algum a mistura do poder inimigo: não esvoace ao redor armando ciladas, não se insinue às escondidas, não corrompa contaminando.'

sit-haec-sancta:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: xclopyfr
  rows:
    sit-haec:
      en: May this holy and innocent creature be free from every assault of the adversary, and cleansed by the departure of all wickedness.
      es: Quede esta criatura, santa e inocente, libre de todo asalto del adversario, y purificada por el alejamiento de toda maldad.
      pt: Fique esta criatura, santa e inocente, livre de todo assalto do adversário, e purificada pelo afastamento de toda maldade.
    sit-fons:
      en: May it be a living font, a regenerating water, a purifying stream,
      es: Sea fuente viva, agua que regenera, corriente que purifica,
      pt: Seja fonte viva, água que regenera, corrente que purifica,
    ut-omnes:
      en: that all who are to be washed in this saving bath may, by the working of the Holy Ghost within them, obtain the favour of perfect cleansing.
      es: para que todos los que han de ser lavados en este baño de salvación alcancen, obrando en ellos el Espíritu Santo, la gracia de una perfecta purificación.
      pt: para que todos os que hão de ser lavados neste banho de salvação alcancem, agindo neles o Espírito Santo, a graça de uma perfeita purificação.

unde-benedico-te-creatura:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: yukufdka
  rows:
    unde-benedico:
      en: 'Wherefore I bless thee, O creature of water, by the ✠ living God, by the ✠ true God, by the ✠ holy God:'
      es: 'Por eso te bendigo, criatura agua, por el Dios ✠ vivo, por el Dios ✠ verdadero, por el Dios ✠ santo:'
      pt: 'Por isso eu te abençoo, criatura água, pelo Deus ✠ vivo, pelo Deus ✠ verdadeiro, pelo Deus ✠ santo:'
    per-deum-qui:
      en: by God, who in the beginning by His word separated thee from the dry land;
      es: por el Dios que en el principio te separó, con su palabra, de la tierra seca,
      pt: pelo Deus que no princípio te separou, com a sua palavra, da terra seca,
    cuius-spiritus:
      en: whose Spirit moved over thee.
      es: y cuyo Espíritu se movía sobre ti.
      pt: e cujo Espírito pairava sobre ti.

qui-te-de-paradisi:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: seuycmfm
  rows:
    qui-te-de:
      en: He made thee flow from the fountain of paradise, and commanded thee to water the whole earth in four rivers.
      es: Él te hizo manar de la fuente del paraíso, y te mandó regar en cuatro ríos toda la tierra.
      pt: Ele te fez manar da fonte do paraíso, e te mandou regar em quatro rios toda a terra.
    qui-te:
      en: When thou wast bitter in the desert, He put sweetness into thee and made thee fit to drink; and He brought thee out of the rock for the thirsting people.
      es: Él, cuando eras amarga en el desierto, te dio dulzura y te hizo potable, y te sacó de la roca para el pueblo sediento.
      pt: Ele, quando eras amarga no deserto, te deu doçura e te tornou potável, e te tirou da rocha para o povo sedento.
    bene-dico:
      en: I ✠ bless thee also by Jesus Christ, His only Son, our Lord,
      es: Te ✠ bendigo también por Jesucristo, su único Hijo, nuestro Señor,
      pt: Eu te ✠ abençoo também por Jesus Cristo, seu único Filho, nosso Senhor,
    qui-te-in:
      en: who in Cana of Galilee, in a wondrous sign, changed thee by His power into wine;
      es: que en Caná de Galilea, con un signo admirable, te convirtió por su poder en vino;
      pt: que em Caná da Galileia, com um sinal admirável, te converteu pelo seu poder em vinho;
    qui-pedibus:
      en: who walked upon thee with His feet,
      es: que anduvo con sus pies sobre ti,
      pt: que andou com os seus pés sobre ti,
    et-a:
      en: and was baptised in thee by John in the Jordan;
      es: y en ti fue bautizado por Juan en el Jordán;
      pt: e em ti foi batizado por João no Jordão;
    qui-te-una:
      en: who brought thee forth, together with blood, from His side,
      es: que te hizo brotar de su costado junto con la sangre,
      pt: que te fez brotar do seu lado junto com o sangue,
    et-discipulis:
      en: 'and commanded His disciples that those who believe be baptised in thee, saying:'
      es: 'y mandó a sus discípulos que en ti fueran bautizados los creyentes, diciendo:'
      pt: 'e mandou aos seus discípulos que em ti fossem batizados os que cressem, dizendo:'
    ite-docete:
      en: “Go, teach all nations, baptising them in the name of the Father, and of the Son, and of the Holy Ghost.”
      es: «Id, enseñad a todas las naciones, bautizándolas en el nombre del Padre, y del Hijo, y del Espíritu Santo».
      pt: “Ide, ensinai todas as nações, batizando-as em nome do Pai, e do Filho, e do Espírito Santo.”

haec-nobis-praecepta:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: xjaiwsps
  rows:
    haec-nobis:
      en: 'As we keep these commands, do Thou, almighty God, be mercifully present to us: do Thou in Thy kindness send forth Thy breath.'
      es: A los que guardamos estos preceptos, asístenos Tú con clemencia, Dios todopoderoso; envía Tú, benigno, tu aliento.
      pt: A nós, que guardamos estes preceitos, assisti-nos Vós com clemência, Deus onipotente; enviai Vós, benigno, o vosso sopro.

tu-has-simplices:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: ftakufcj
  rows:
    tu-has:
      en: Do Thou with Thine own mouth bless these simple waters,
      es: Bendice Tú con tu boca estas simples aguas,
      pt: Abençoai Vós com a vossa boca estas simples águas,
    ut-praeter:
      en: that, besides the natural cleansing which they can give in the washing of bodies, they may also have power to purify souls.
      es: para que, además de la limpieza natural que pueden dar al lavar los cuerpos, sean también eficaces para purificar las almas.
      pt: a fim de que, além da limpeza natural que podem dar ao lavar os corpos, sejam também eficazes para purificar as almas.

descendat-in-hanc:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: flrfwovu
  rows:
    descendat-in:
      en: May the power of the Holy Ghost descend into the fullness of this font.
      es: Descienda sobre la plenitud de esta fuente el poder del Espíritu Santo.
      pt: Desça sobre a plenitude desta fonte a força do Espírito Santo.

totamque-huius-aquae:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: kdtbhray
  rows:
    totamque-huius:
      en: And may it make the whole substance of this water fruitful with the power to regenerate.
      es: Y fecunde toda la sustancia de esta agua con el poder de regenerar.
      pt: E fecunde toda a substância desta água com o poder de regenerar.

hic-omnium-peccatorum:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: qgnfhwvp
  rows:
    hic-omnium:
      en: Here may the stains of all sins be blotted out;
      es: Bórrense aquí las manchas de todos los pecados;
      pt: Apaguem-se aqui as manchas de todos os pecados;
    hic-natura:
      en: here may the nature created in Thine image, and restored to the honour of its beginning, be cleansed from all the filth of its old state;
      es: aquí la naturaleza creada a tu imagen, y restituida al honor de su principio, quede limpia de todas las inmundicias de la vieja condición;
      pt: aqui a natureza criada à vossa imagem, e restituída à honra do seu princípio, fique limpa de todas as imundícies da velha condição;
    ut-omnis:
      en: that every man who entereth into this sacrament of regeneration may be born again into the new infancy of true innocence.
      es: para que todo hombre que entre en este sacramento de regeneración renazca a la nueva infancia de la verdadera inocencia.
      pt: a fim de que todo homem que entrar neste sacramento de regeneração renasça para a nova infância da verdadeira inocência.
    per-dominum:
      en: Through our Lord Jesus Christ, Thy Son,
      es: Por nuestro Señor Jesucristo, tu Hijo,
      pt: Por nosso Senhor Jesus Cristo, vosso Filho,
    qui-venturus:
      ends: ignem
      en: who shall come to judge the living and the dead, and the world by fire.
      es: que ha de venir a juzgar a los vivos y a los muertos, y al mundo por el fuego.
      pt: que há de vir julgar os vivos e os mortos, e o mundo pelo fogo.

sanctificetur-et-fecundetur:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: vddlrzbr
  rows:
    sanctificetur-et:
      en: May this font be sanctified ✠ and made fruitful by the Oil of salvation, for those who are born again from it unto life eternal.
      es: Sea santificada ✠ y fecundada esta fuente con el óleo de la salvación, para los que de ella renacen a la vida eterna.
      pt: Seja santificada ✠ e fecundada esta fonte com o óleo da salvação, em favor dos que dela renascem para a vida eterna.

infusio-chrismatis-domini:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: fqubaefv
  rows:
    infusio-chrismatis:
      en: May the pouring in of the Chrism of our Lord Jesus Christ, and of the Holy Ghost the Paraclete, be done in the name of the holy Trinity.
      es: Hágase la infusión del crisma de nuestro Señor Jesucristo, y del Espíritu Santo Paráclito, en el nombre de la santa Trinidad.
      pt: Faça-se a infusão do crisma de nosso Senhor Jesus Cristo, e do Espírito Santo Paráclito, em nome da santa Trindade.

commixtio-chrismatis-sanctificationis:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: dlvuvpbm
  rows:
    commixtio-chrismatis:
      en: May the Chrism of sanctification, and the Oil of anointing,
      es: Que la mezcla del crisma de la santificación, del óleo de la unción
      pt: Que a mistura do crisma da santificação, do óleo da unção
    et-aquae:
      en: and the water of baptism be likewise mingled in the name of the ✠ Father, and of the ✠ Son, and of the Holy ✠ Ghost.
      es: y del agua del bautismo se haga igualmente en el nombre del ✠ Padre, y del ✠ Hijo, y del Espíritu ✠ Santo.
      pt: e da água do batismo se faça igualmente em nome do ✠ Pai, e do ✠ Filho, e do Espírito ✠ Santo.

sicut-cervus-desiderat:
  from: do:missa/Tempora/Quad6-6r:Prelude
  checksum: rfjqctkk
  rows:
    sicut-cervus:
      en: As the hart longeth for the fountains of water, so my soul longeth for Thee, O God.
      es: Como el ciervo desea las fuentes de las aguas, así te desea mi alma, oh Dios.
      pt: Como o cervo deseja as fontes das águas, assim a minha alma Vos deseja, ó Deus.
    sitivit-anima:
      mark: versicle
      en: 'My soul hath thirsted for the living God: when shall I come and appear before the face of God?'
      es: 'Mi alma tuvo sed del Dios vivo: ¿cuándo iré y me presentaré ante el rostro de Dios?'
      pt: 'A minha alma teve sede do Deus vivo: quando irei e aparecerei diante da face de Deus?'
    fuerunt-mihi:
      mark: versicle
      en: 'My tears have been my bread day and night, whilst it is said to me daily: Where is thy God?'
      es: 'Mis lágrimas han sido mi pan día y noche, mientras me dicen cada día: ¿Dónde está tu Dios?'
      pt: 'As minhas lágrimas têm sido o meu pão dia e noite, enquanto me dizem todos os dias: Onde está o teu Deus?'

omnipotens-sempiterne-deus-renascentis:
  from: do:missa/Tempora/Quad6-6r:Prelude
  line: 158
  checksum: esympfia
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, look graciously upon the devotion of the people who are being born again,
      es: Dios todopoderoso y eterno, mira propicio la devoción del pueblo que renace,
      pt: Deus onipotente e eterno, olhai propício para a devoção do povo que renasce,
    qui-sicut:
      en: who, like the hart, long for the fountain of Thy waters; and graciously grant
      es: el cual, como el ciervo, ansía la fuente de tus aguas; y concede propicio
      pt: o qual, como o cervo, anseia pela fonte das vossas águas; e concedei propício
    ut-fidei:
      ends: sanctificet
      en: that the thirst of their faith may, by the mystery of baptism, sanctify them in soul and body.
      es: que la sed de su fe santifique, por el misterio del bautismo, su alma y su cuerpo.
      pt: que a sede da sua fé lhe santifique, pelo mistério do batismo, a alma e o corpo.
