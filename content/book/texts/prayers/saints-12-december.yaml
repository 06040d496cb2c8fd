deus-omnium-largitor:
  from: do:missa/Sancti/12-02:Oratio
  checksum: ejhvsdqy
  conclusion: per-dominum
  rows:
    deus-omnium:
      en: 'O God, giver of all good things, who in Thy handmaid Bibiana didst join the palm of martyrdom to the flower of virginity:'
      es: 'Oh Dios, dador de todos los bienes, que en tu sierva Bibiana uniste la palma del martirio a la flor de la virginidad:'
      pt: 'Ó Deus, doador de todos os bens, que na vossa serva Bibiana unistes a palma do martírio à flor da virgindade:'
    mentes-nostras:
      en: by her intercession join our souls to Thee in charity,
      es: por su intercesión une a Ti nuestras almas en la caridad,
      pt: pela sua intercessão, uni a Vós as nossas almas na caridade,
    ut-amotis:
      en: that, with dangers removed, we may attain eternal rewards.
      es: para que, apartados los peligros, alcancemos los premios eternos.
      pt: para que, afastados os perigos, alcancemos os prêmios eternos.

deus-qui-indiarum:
  from: do:missa/Sancti/12-03:Oratio
  checksum: tcdiurha
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who by the preaching and miracles of blessed Francis didst will to gather the peoples of the Indies into Thy Church: graciously grant'
      es: 'Oh Dios, que por la predicación y los milagros del bienaventurado Francisco quisiste agregar a tu Iglesia los pueblos de las Indias: concede propicio'
      pt: 'Ó Deus, que, pela pregação e pelos milagres do bem-aventurado Francisco, quisestes agregar à vossa Igreja os povos das Índias: concedei propício'
    ut-cuius:
      en: that we who venerate his glorious merits may also imitate the example of his virtues.
      es: que quienes veneramos sus gloriosos méritos imitemos también los ejemplos de sus virtudes.
      pt: que, venerando os seus gloriosos méritos, imitemos também os exemplos das suas virtudes.

deus-qui-beatum-chrysologum:
  from: do:missa/Sancti/12-04:Oratio
  checksum: kxewkoua
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, by whose will the illustrious Doctor, blessed Peter Chrysologus, divinely pointed out beforehand,
      es: Oh Dios, por cuya voluntad el bienaventurado Pedro Crisólogo, doctor egregio, señalado de antemano por revelación divina,
      pt: Ó Deus, por cuja vontade o bem-aventurado Pedro Crisólogo, doutor egrégio, indicado de antemão por revelação divina,
    ad-regendam:
      en: 'was chosen to rule and instruct Thy Church: grant, we beseech Thee,'
      es: 'fue elegido para regir e instruir a tu Iglesia: concede, te rogamos,'
      pt: 'foi eleito para reger e instruir a vossa Igreja: concedei, nós Vos pedimos,'
    ut-quem:
      en: that we may be worthy to have as our intercessor in heaven him whom we had as a teacher of life on earth.
      es: que merezcamos tener por intercesor en el cielo a quien tuvimos por doctor de vida en la tierra.
      pt: que mereçamos ter por intercessor no céu aquele que tivemos por doutor da vida na terra.

deus-qui-beatum-nicolaum:
  from: do:missa/Sancti/12-06:Oratio
  checksum: xdrnnovz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: 'O God, who didst adorn the blessed Bishop Nicholas with countless miracles: grant, we beseech Thee,'
      es: 'Oh Dios, que honraste con innumerables milagros al bienaventurado obispo Nicolás: concede, te rogamos,'
      pt: 'Ó Deus, que honrastes com inúmeros milagres o bem-aventurado bispo Nicolau: concedei, nós Vos pedimos,'
    ut-eius:
      en: that by his merits and prayers we may be delivered from the fires of hell.
      es: que por sus méritos y ruegos seamos librados de las llamas del infierno.
      pt: que, pelos seus méritos e preces, sejamos libertados das chamas do inferno.

sanctifica-quaesumus-domine-nicolai:
  from: do:missa/Sancti/12-06:Secreta
  checksum: xixflgda
  conclusion: per-dominum
  rows:
    sanctifica-quaesumus:
      en: Sanctify, we beseech Thee, O Lord God, these gifts, which we offer on the solemnity of Thy holy Bishop Nicholas,
      es: Santifica, te rogamos, Señor Dios, estos dones que ofrecemos en la solemnidad de tu santo obispo Nicolás,
      pt: Santificai, nós Vos pedimos, Senhor Deus, estes dons que oferecemos na solenidade do vosso santo bispo Nicolau,
    ut-per:
      en: that by them our life may everywhere be guided in adversity and in prosperity.
      es: para que por ellos nuestra vida sea guiada en todas partes, en la adversidad y en la prosperidad.
      pt: para que por eles a nossa vida seja guiada em toda parte, na adversidade e na prosperidade.

sacrificia-quae-sumpsimus-conservent:
  from: do:missa/Sancti/12-06:Postcommunio
  checksum: soytaaph
  conclusion: per-dominum
  rows:
    sacrificia-quae:
      en: May the sacrifices which we have received, O Lord, for the solemnity of Thy holy Bishop Nicholas, preserve us with everlasting protection.
      es: Que los sacrificios que hemos recibido, Señor, en la solemnidad de tu santo obispo Nicolás, nos guarden con eterna protección.
      pt: Que os sacrifícios que recebemos, Senhor, na solenidade do vosso santo bispo Nicolau, nos guardem com eterna proteção.

omnipotens-sempiterne-deus-ambrosii:
  from: do:missa/Sancti/12-07:Secreta
  checksum: tptltnuf
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, cause the gifts offered to Thy majesty,
      es: Dios todopoderoso y eterno, haz que los dones ofrecidos a tu majestad,
      pt: Deus onipotente e eterno, fazei que os dons oferecidos à vossa majestade,
    per-intercessionem:
      en: through the intercession of blessed Ambrose, Thy Confessor and Bishop, to avail for our everlasting salvation.
      es: por intercesión del bienaventurado Ambrosio, tu confesor y obispo, nos sirvan para la salvación perpetua.
      pt: pela intercessão do bem-aventurado Ambrósio, vosso confessor e bispo, nos sirvam para a salvação perpétua.

sacramenta-salutis-nostrae:
  from: do:missa/Sancti/12-07:Postcommunio
  checksum: bsxtcvik
  conclusion: per-dominum
  rows:
    sacramenta-salutis:
      en: As we receive the sacraments of our salvation, grant, we beseech Thee, almighty God,
      es: A quienes recibimos los sacramentos de nuestra salvación, concédenos, te rogamos, Dios todopoderoso,
      pt: Ao recebermos os sacramentos da nossa salvação, concedei, nós Vos pedimos, Deus onipotente,
    ut-beati:
      en: that we may everywhere be helped by the prayer of blessed Ambrose, Thy Confessor and Bishop,
      es: que nos ayude en todas partes la oración del bienaventurado Ambrosio, tu confesor y obispo,
      pt: que nos ajude em toda parte a oração do bem-aventurado Ambrósio, vosso confessor e bispo,
    in-cuius:
      en: in whose honour we have offered them to Thy majesty.
      es: en cuyo honor los hemos ofrecido a tu majestad.
      pt: em cuja honra os oferecemos à vossa majestade.

deus-qui-per-immaculatam-praevisa:
  from: do:missa/Sancti/12-08:Oratio
  checksum: jbrquuuc
  conclusion: per-eundem
  rows:
    deus-qui:
      en: 'O God, who by the Immaculate Conception of the Virgin didst prepare a worthy dwelling for Thy Son: we beseech Thee'
      es: 'Oh Dios, que por la Inmaculada Concepción de la Virgen preparaste a tu Hijo una digna morada: te rogamos'
      pt: 'Ó Deus, que pela Imaculada Conceição da Virgem preparastes para o vosso Filho uma digna morada: nós Vos pedimos'
    ut-qui:
      en: that, as by the foreseen death of the same, Thy Son, Thou didst preserve her from every stain, so by her intercession Thou wouldst grant us also to come to Thee undefiled.
      es: que, así como la preservaste de toda mancha por la muerte prevista de ese mismo Hijo tuyo, nos concedas también a nosotros, por intercesión de ella, llegar limpios a Ti.
      pt: que, assim como a preservastes de toda mancha pela morte prevista desse vosso mesmo Filho, concedais também a nós, pela intercessão dela, chegar puros até Vós.

salutarem-hostiam-quam:
  from: do:missa/Sancti/12-08:Secreta
  checksum: nvlxpzgh
  conclusion: per-dominum
  rows:
    salutarem-hostiam:
      en: Receive, O Lord, the saving victim which we offer Thee on the solemnity of the Immaculate Conception of the blessed Virgin Mary, and grant
      es: Recibe, Señor, la hostia de salvación que te ofrecemos en la solemnidad de la Inmaculada Concepción de la bienaventurada Virgen María, y concede
      pt: Recebei, Senhor, a hóstia salutar que Vos oferecemos na solenidade da Imaculada Conceição da bem-aventurada Virgem Maria, e concedei
    ut-sicut:
      en: that, as we profess that by Thy prevenient grace she was free from every stain,
      es: que, así como la confesamos inmune de toda mancha por tu gracia preveniente,
      pt: que, assim como a professamos imune de toda mancha pela vossa graça preveniente,
    ita-eius:
      en: so by her intercession we may be delivered from all our faults.
      es: seamos también librados de todas las culpas por su intercesión.
      pt: também sejamos libertados de todas as culpas pela sua intercessão.

sacramenta-quae-sumpsimus-reparent:
  from: do:missa/Sancti/12-08:Postcommunio
  checksum: iqymylpo
  conclusion: per-dominum
  rows:
    sacramenta-quae:
      en: May the sacraments which we have received, O Lord our God,
      es: Que los sacramentos que hemos recibido, Señor, Dios nuestro,
      pt: Que os sacramentos que recebemos, Senhor, nosso Deus,
    illius-in:
      en: heal in us the wounds of that fault
      es: curen en nosotros las heridas de aquella culpa
      pt: curem em nós as feridas daquela culpa
    a-qua:
      en: from which Thou didst in a singular manner preserve the Immaculate Conception of blessed Mary.
      es: de la que preservaste de modo singular la Inmaculada Concepción de la bienaventurada María.
      pt: da qual preservastes de modo singular a Imaculada Conceição da bem-aventurada Maria.

da-nobis-quaesumus-sublevemur:
  from: do:missa/Sancti/12-21:Oratio
  checksum: xzqatrro
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, O Lord, to glory in the solemnity of Thy blessed Apostle Thomas,
      es: Concédenos, te rogamos, Señor, gloriarnos de la solemnidad de tu bienaventurado apóstol Tomás,
      pt: Concedei, nós Vos pedimos, Senhor, que nos gloriemos da solenidade do vosso bem-aventurado apóstolo Tomé,
    ut-eius:
      en: that we may ever both be upheld by his patronage
      es: para que siempre seamos sostenidos por su patrocinio
      pt: para que sempre sejamos amparados pelo seu patrocínio
    et-fidem:
      en: and follow his faith with fitting devotion.
      es: y sigamos su fe con la debida devoción.
      pt: e sigamos a sua fé com a devida devoção.

debitum-tibi-domine-honoranda:
  from: do:missa/Sancti/12-21:Secreta
  checksum: bgdezccg
  conclusion: per-dominum
  rows:
    debitum-tibi:
      en: We render Thee, O Lord, the service which we owe, humbly entreating
      es: Te rendimos, Señor, el tributo de nuestro servicio, suplicándote humildemente
      pt: Nós Vos rendemos, Senhor, o tributo do nosso serviço, suplicando humildemente
    ut-suffragiis:
      en: that Thou wouldst guard Thy gifts in us by the prayers of blessed Thomas the Apostle, for whose honoured confession we offer Thee sacrifices of praise.
      es: que guardes en nosotros tus dones por los ruegos del bienaventurado apóstol Tomás, por cuya venerable confesión te inmolamos hostias de alabanza.
      pt: que guardeis em nós os vossos dons pelas preces do bem-aventurado apóstolo Tomé, por cuja venerável confissão Vos imolamos hóstias de louvor.

adesto-nobis-misericors:
  from: do:missa/Sancti/12-21:Postcommunio
  checksum: ccqpqxca
  conclusion: per-dominum
  rows:
    adesto-nobis:
      en: Be near to us, O merciful God,
      es: Asístenos, Dios misericordioso,
      pt: Assisti-nos, Deus misericordioso,
    et-intercedente:
      en: and, as blessed Thomas the Apostle intercedeth for us, graciously preserve Thy gifts to us.
      es: y, por la intercesión del bienaventurado apóstol Tomás en favor nuestro, conserva propicio en nosotros tus dones.
      pt: e, pela intercessão do bem-aventurado apóstolo Tomé em nosso favor, conservai propício em nós os vossos dons.

da-nobis-quaesumus-persecutoribus:
  from: do:missa/Sancti/12-26:Oratio
  checksum: eigotufg
  conclusion: qui-tecum
  rows:
    da-nobis:
      en: Grant us, O Lord, we beseech Thee, to imitate what we honour,
      es: Concédenos, te rogamos, Señor, imitar lo que veneramos,
      pt: Concedei-nos, nós Vos pedimos, Senhor, imitar o que veneramos,
    ut-discamus:
      en: that we may learn to love even our enemies;
      es: para que aprendamos a amar incluso a los enemigos,
      pt: para que aprendamos a amar também os inimigos,
    quia-eius:
      en: 'since we are celebrating the heavenly birthday of one who, even for his persecutors, knew how to entreat our Lord Jesus Christ, Thy Son:'
      es: 'pues celebramos el nacimiento al cielo de aquel que supo rogar hasta por sus perseguidores a nuestro Señor Jesucristo, tu Hijo:'
      pt: 'pois celebramos o nascimento para o céu daquele que soube rogar até pelos seus perseguidores a nosso Senhor Jesus Cristo, vosso Filho:'

ecclesiam-tuam-domine-illuminata:
  from: do:missa/Sancti/12-27:Oratio
  checksum: ysxpygau
  conclusion: per-dominum
  rows:
    ecclesiam-tuam:
      en: Shine upon Thy Church in Thy kindness, O Lord,
      es: Derrama benigno tu luz, Señor, sobre tu Iglesia,
      pt: Derramai benigno a vossa luz, Senhor, sobre a vossa Igreja,
    ut-beati:
      en: that, enlightened by the teachings of blessed John, Thine Apostle and Evangelist, she may attain to everlasting gifts.
      es: para que, iluminada por las enseñanzas del bienaventurado Juan, tu apóstol y evangelista, alcance los dones eternos.
      pt: para que, iluminada pelos ensinamentos do bem-aventurado João, vosso apóstolo e evangelista, alcance os dons eternos.

deus-cuius-hodierna:
  from: do:missa/Sancti/12-28:Oratio
  checksum: scedkfkl
  conclusion: per-dominum
  rows:
    deus-cuius:
      en: 'O God, whose praise the martyred Innocents confessed this day not by speaking but by dying:'
      es: 'Oh Dios, cuya alabanza proclamaron en este día los mártires Inocentes, no hablando, sino muriendo:'
      pt: 'Ó Deus, cujo louvor os mártires Inocentes proclamaram neste dia, não falando, mas morrendo:'
    omnia-in:
      en: put to death in us all the evils of vice,
      es: haz morir en nosotros todos los males de los vicios,
      pt: fazei morrer em nós todos os males dos vícios,
    ut-fidem:
      en: that our life also may profess by its conduct Thy faith, which our tongue doth utter.
      es: para que tu fe, que nuestra lengua pronuncia, la confiese también nuestra vida con la conducta.
      pt: para que também a nossa vida confesse pela conduta a vossa fé, que a nossa língua professa.

sanctorum-tuorum-domine-obtineat:
  from: do:missa/Sancti/12-28:Secreta
  checksum: xqsrrmes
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

votiva-domine-dona:
  from: do:missa/Sancti/12-28:Postcommunio
  checksum: fxkgzkzv
  conclusion: per-dominum
  rows:
    votiva-domine:
      en: 'We have received, O Lord, the votive gifts:'
      es: 'Hemos recibido, Señor, los dones ofrecidos:'
      pt: 'Recebemos, Senhor, os dons oferecidos:'
    quae-sanctorum:
      en: grant, we beseech Thee, that by the prayers of the Saints they may bring us help for this present life and for life eternal alike.
      es: concede, te rogamos, que por las súplicas de los santos nos den auxilio tanto para la vida presente como para la eterna.
      pt: concedei, nós Vos pedimos, que, pelas preces dos santos, eles nos deem auxílio tanto para a vida presente como para a eterna.

deus-pro-cuius-occubuit:
  from: do:missa/Sancti/12-29:Oratio
  checksum: uffsipkt
  conclusion: per-dominum
  rows:
    deus-pro:
      en: 'O God, for whose Church the glorious Bishop Thomas fell by the swords of the ungodly: grant, we beseech Thee,'
      es: 'Oh Dios, por cuya Iglesia sucumbió el glorioso obispo Tomás bajo las espadas de los impíos: concede, te rogamos,'
      pt: 'Ó Deus, por cuja Igreja o glorioso bispo Tomás tombou sob as espadas dos ímpios: concedei, nós Vos pedimos,'
    ut-omnes:
      en: that all who implore his help may obtain the saving effect of their petition.
      es: que todos los que imploran su auxilio alcancen el efecto saludable de su petición.
      pt: que todos os que imploram o seu auxílio alcancem o efeito salutar do que pedem.

refecti-cibo-potuque-deprecamur:
  from: do:missa/Commune/C5:Postcommunio
  reword: { exorámus: deprecámur }
  checksum: ncfkgsec
  conclusion: per-dominum
  rows:
    refecti-cibo:
      en: Refreshed with heavenly food and drink, we humbly entreat Thee, O our God,
      es: Confortados con el alimento y la bebida celestiales, te suplicamos humildemente, Dios nuestro,
      pt: Revigorados pelo alimento e pela bebida celestes, humildemente Vos suplicamos, ó nosso Deus,
    ut-in:
      en: that we may also be defended by the prayers of him in whose commemoration we have received them.
      es: que nos defiendan también los ruegos de aquel en cuya conmemoración los hemos recibido.
      pt: que nos defendam também as preces daquele em cuja comemoração os recebemos.
