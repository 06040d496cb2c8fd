omnipotens-sempiterne-deus-beneplacito:
  from: do:missa/Tempora/Nat1-0:Oratio
  checksum: fvdmyymi
  conclusion: qui-tecum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, direct our actions according to Thy good pleasure,
      es: Dios todopoderoso y eterno, dirige nuestros actos según tu beneplácito,
      pt: Deus onipotente e eterno, dirigi os nossos atos segundo o vosso beneplácito,
    ut-in:
      en: 'that we may be worthy to abound in good works in the name of Thy beloved Son:'
      es: 'para que merezcamos abundar en buenas obras en el nombre de tu amado Hijo:'
      pt: 'para que mereçamos ser ricos em boas obras em nome do vosso amado Filho:'

concede-quaesumus-omnipotens-perennitatis:
  from: do:missa/Tempora/Nat1-0:Secreta
  checksum: wwchovkt
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-oculis:
      en: that the gift offered before the eyes of Thy majesty may both obtain for us the grace of loving devotion and win for us the fruit of a blessed eternity.
      es: que el don ofrecido ante los ojos de tu majestad nos obtenga la gracia de una piadosa devoción y nos alcance el fruto de una bienaventurada eternidad.
      pt: que o dom oferecido aos olhos da vossa majestade nos obtenha a graça de uma piedosa devoção e nos alcance o fruto de uma bem-aventurada eternidade.

per-huius-domine:
  from: do:missa/Tempora/Nat1-0:Postcommunio
  checksum: suaunorh
  conclusion: per-dominum
  rows:
    per-huius:
      en: By the working of this mystery, O Lord, may our vices be purged away and our just desires fulfilled.
      es: Que por la acción de este misterio, Señor, quedemos limpios de nuestros vicios y se cumplan nuestros justos deseos.
      pt: Que pela ação deste mistério, Senhor, fiquemos limpos dos nossos vícios e se cumpram os nossos justos desejos.

concede-quaesumus-omnipotens-iugo:
  from: do:missa/Tempora/Nat30:Oratio
  checksum: yfxvaiwj
  conclusion: per-eundem
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-nos:
      en: that the new birth of Thine Only-begotten in the flesh may deliver us,
      es: que el nuevo nacimiento de tu Unigénito según la carne nos libere
      pt: que o novo nascimento do vosso Unigênito segundo a carne nos liberte,
    quos-sub:
      en: whom the old bondage holdeth under the yoke of sin.
      es: a quienes la antigua servidumbre retiene bajo el yugo del pecado.
      pt: a nós, a quem a antiga servidão retém sob o jugo do pecado.

deus-qui-unigenitum:
  from: do:missa/Tempora/Nat2-0:Oratio
  checksum: qosabjuj
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who didst appoint Thine only-begotten Son the Saviour of mankind, and didst command that He be called Jesus, graciously grant
      es: 'Oh Dios, que constituiste a tu Hijo unigénito Salvador del género humano y mandaste que se llamara Jesús: concede propicio'
      pt: 'Ó Deus, que constituístes o vosso Filho unigênito Salvador do gênero humano e mandastes que se chamasse Jesus: concedei propício'
    ut-cuius:
      en: that we who venerate His holy name on earth may also enjoy the sight of Him in heaven.
      es: que quienes veneramos su santo nombre en la tierra gocemos también de su vista en el cielo.
      pt: que, venerando o seu santo nome na terra, desfrutemos também da visão dele no céu.

benedictio-tua-clementissime:
  from: do:missa/Tempora/Nat2-0:Secreta
  checksum: epelyzjb
  conclusion: per-eundem
  rows:
    benedictio-tua:
      en: Most merciful God, may Thy blessing, by which every creature thriveth, sanctify, we beseech Thee, this our sacrifice,
      es: Te rogamos, Dios clementísimo, que tu bendición, que da vigor a toda criatura, santifique este sacrificio nuestro,
      pt: Nós Vos pedimos, Deus clementíssimo, que a vossa bênção, que dá vigor a toda criatura, santifique este nosso sacrifício,
    quod-ad:
      en: which we offer Thee to the glory of the name of Thy Son, our Lord Jesus Christ,
      es: que te ofrecemos para gloria del nombre de tu Hijo, nuestro Señor Jesucristo,
      pt: que Vos oferecemos para glória do nome do vosso Filho, nosso Senhor Jesus Cristo,
    ut-maiestati:
      en: that it may be pleasing to Thy majesty for Thy praise, and profitable to us for our salvation.
      es: a fin de que pueda agradar a tu majestad como alabanza, y aprovecharnos para la salvación.
      pt: a fim de que possa agradar à vossa majestade como louvor, e ser-nos proveitoso para a salvação.

omnipotens-aeterne-deus:
  from: do:missa/Tempora/Nat2-0:Postcommunio
  checksum: vsvbwdzt
  conclusion: per-eundem
  rows:
    omnipotens-aeterne:
      en: Almighty and eternal God, who hast created and redeemed us, look graciously upon our prayers,
      es: Dios todopoderoso y eterno, que nos creaste y redimiste, mira propicio nuestros votos,
      pt: Deus onipotente e eterno, que nos criastes e redimistes, olhai propício para os nossos votos,
    et-sacrificium:
      en: and vouchsafe to receive with a serene and kindly countenance the sacrifice of the saving Victim, which we have offered to Thy majesty in honour of the name of Thy Son, our Lord Jesus Christ;
      es: y dígnate recibir con rostro sereno y benigno el sacrificio de la hostia de salvación, que hemos ofrecido a tu majestad en honor del nombre de tu Hijo, nuestro Señor Jesucristo;
      pt: e dignai-Vos receber com rosto sereno e benigno o sacrifício da hóstia da salvação, que oferecemos à vossa majestade em honra do nome do vosso Filho, nosso Senhor Jesus Cristo;
    ut-gratia:
      en: that, with Thy grace poured into us, we may rejoice that under the glorious name of Jesus, by title of eternal predestination, our names are written in heaven.
      es: para que, infundida en nosotros tu gracia, nos alegremos de que, bajo el glorioso nombre de Jesús, a título de eterna predestinación, nuestros nombres estén escritos en el cielo.
      pt: para que, infundida em nós a vossa graça, nos alegremos de que, sob o glorioso nome de Jesus, a título de eterna predestinação, os nossos nomes estejam escritos no céu.

domine-iesu-christe-instrui:
  from: do:missa/Tempora/Epi1-0:Oratio
  checksum: sbathcth
  conclusion: qui-vivis
  rows:
    domine-iesu:
      en: O Lord Jesus Christ, who, being subject to Mary and Joseph, didst hallow the life of the home with virtues beyond words,
      es: 'Señor Jesucristo, que, sujeto a María y a José, consagraste con inefables virtudes la vida del hogar:'
      pt: 'Senhor Jesus Cristo, que, submisso a Maria e a José, consagrastes com inefáveis virtudes a vida do lar:'
    fac-nos:
      en: grant that, with the help of them both, we may be taught by the example of Thy holy Family,
      es: haz que, con el auxilio de ambos, aprendamos de los ejemplos de tu sagrada Familia
      pt: fazei que, com o auxílio de ambos, aprendamos com os exemplos da vossa sagrada Família
    et-consortium:
      en: 'and attain to its everlasting fellowship:'
      es: 'y alcancemos su eterna compañía:'
      pt: 'e alcancemos a sua eterna companhia:'

placationis-hostiam-offerimus:
  from: do:missa/Tempora/Epi1-0:Secreta
  checksum: blstgflx
  conclusion: per-eundem
  rows:
    placationis-hostiam:
      en: We offer Thee, O Lord, the sacrifice of atonement, humbly entreating that, through the intercession of the Virgin Mother of God with blessed Joseph, Thou wouldst firmly establish our families in Thy peace and grace.
      es: Te ofrecemos, Señor, la hostia de propiciación, suplicándote humildemente que, por intercesión de la Virgen Madre de Dios con el bienaventurado José, establezcas firmemente nuestras familias en tu paz y en tu gracia.
      pt: Nós Vos oferecemos, Senhor, a hóstia de propiciação, suplicando humildemente que, pela intercessão da Virgem Mãe de Deus com o bem-aventurado José, estabeleçais firmemente as nossas famílias na vossa paz e na vossa graça.

quos-caelestibus-reficis:
  from: do:missa/Tempora/Epi1-0:Postcommunio
  checksum: xteathsh
  conclusion: qui-vivis
  rows:
    quos-caelestibus:
      en: Make us, Lord Jesus, whom Thou dost refresh with heavenly sacraments, continually follow the example of Thy holy Family,
      es: Haz, Señor Jesús, que nosotros, a quienes alimentas con los sacramentos celestiales, imitemos sin cesar los ejemplos de tu sagrada Familia,
      pt: Fazei, Senhor Jesus, que nós, a quem alimentais com os sacramentos celestes, imitemos sem cessar os exemplos da vossa sagrada Família,
    ut-in:
      en: that at the hour of our death, when the glorious Virgin Thy Mother cometh with blessed Joseph to meet us,
      es: para que en la hora de nuestra muerte, saliendo a nuestro encuentro la gloriosa Virgen, tu Madre, con el bienaventurado José,
      pt: para que na hora da nossa morte, vindo ao nosso encontro a gloriosa Virgem, vossa Mãe, com o bem-aventurado José,
    per-te:
      en: 'we may be worthy to be received by Thee into the eternal dwellings:'
      es: 'merezcamos ser recibidos por Ti en las moradas eternas:'
      pt: 'mereçamos ser recebidos por Vós nas moradas eternas:'

vota-quaesumus-domine:
  from: do:missa/Tempora/Epi1-0a:Oratio
  checksum: mznpprld
  conclusion: per-dominum
  rows:
    vota-quaesumus:
      en: Attend with heavenly loving-kindness, we beseech Thee, O Lord, to the prayers of Thy suppliant people,
      es: Atiende con bondad celestial, te rogamos, Señor, los votos de tu pueblo suplicante,
      pt: Atendei com bondade celeste, nós Vos pedimos, Senhor, aos votos do vosso povo suplicante,
    ut-et:
      en: that they may both see what must be done and grow strong to fulfil what they have seen.
      es: para que vea lo que debe hacer y cobre fuerzas para cumplir lo que haya visto.
      pt: para que veja o que deve fazer e ganhe forças para cumprir o que tiver visto.

oblatum-tibi-domine:
  from: do:missa/Tempora/Epi1-0a:Secreta
  checksum: wrfzqitk
  conclusion: per-dominum
  rows:
    oblatum-tibi:
      en: May the sacrifice offered to Thee, O Lord, ever give us life and defend us.
      es: Que el sacrificio a Ti ofrecido, Señor, nos vivifique y nos defienda siempre.
      pt: Que o sacrifício a Vós oferecido, Senhor, nos vivifique e nos defenda sempre.

supplices-te-rogamus-placitis:
  from: do:missa/Tempora/Epi1-0a:Postcommunio
  checksum: jzuucvsb
  conclusion: per-dominum
  rows:
    supplices-te:
      en: We humbly ask Thee, almighty God,
      es: Te rogamos humildemente, Dios todopoderoso,
      pt: Humildemente Vos rogamos, Deus onipotente,
    ut-quos:
      en: graciously to grant that they whom Thou dost refresh with Thy sacraments may also serve Thee by a life that is pleasing to Thee.
      es: que a quienes alimentas con tus sacramentos te dignes concederles también servirte con una conducta que te agrade.
      pt: que, àqueles que alimentais com os vossos sacramentos, Vos digneis conceder que também Vos sirvam com uma conduta que Vos agrade.

omnipotens-sempiterne-deus-supplicationes:
  from: do:missa/Tempora/Epi2-0:Oratio
  checksum: kavxvyvo
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who rulest the things of heaven and of earth alike,
      es: 'Dios todopoderoso y eterno, que gobiernas a la vez las cosas del cielo y las de la tierra:'
      pt: 'Deus onipotente e eterno, que governais ao mesmo tempo as coisas do céu e as da terra:'
    supplicationes-populi:
      en: mercifully hear the supplications of Thy people,
      es: escucha con clemencia las súplicas de tu pueblo
      pt: ouvi com clemência as súplicas do vosso povo
    et-pacem:
      en: and grant Thy peace in our times.
      es: y concede tu paz a nuestros tiempos.
      pt: e concedei a vossa paz aos nossos tempos.

oblata-domine-munera:
  from: do:missa/Tempora/Epi2-0:Secreta
  checksum: cbthouho
  conclusion: per-dominum
  rows:
    oblata-domine:
      en: Sanctify, O Lord, the gifts we have offered, and cleanse us from the stains of our sins.
      es: Santifica, Señor, los dones ofrecidos, y límpianos de las manchas de nuestros pecados.
      pt: Santificai, Senhor, os dons oferecidos, e purificai-nos das manchas dos nossos pecados.

augeatur-in-nobis:
  from: do:missa/Tempora/Epi2-0:Postcommunio
  checksum: cyfcgwvi
  conclusion: per-dominum
  rows:
    augeatur-in:
      en: May the working of Thy power increase in us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que crezca en nosotros la acción de tu poder,
      pt: Nós Vos pedimos, Senhor, que cresça em nós a ação do vosso poder,
    ut-divinis:
      en: that, quickened by the divine sacraments, we may be prepared by Thy gift to receive what they promise.
      es: para que, vivificados por los divinos sacramentos, seamos preparados por don tuyo para recibir lo que prometen.
      pt: para que, vivificados pelos divinos sacramentos, sejamos preparados por dom vosso para receber o que eles prometem.

omnipotens-sempiterne-deus-protegendum:
  from: do:missa/Tempora/Epi3-0:Oratio
  checksum: wpwdmpfg
  conclusion: per-dominum
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, look graciously upon our weakness,
      es: Dios todopoderoso y eterno, mira propicio nuestra flaqueza
      pt: Deus onipotente e eterno, olhai propício para a nossa fraqueza
    atque-ad:
      en: and stretch out the right hand of Thy majesty to protect us.
      es: y extiende, para protegernos, la diestra de tu majestad.
      pt: e estendei, para nos proteger, a destra da vossa majestade.

haec-hostia-domine-emundet:
  from: do:missa/Tempora/Epi3-0:Secreta
  checksum: crftaann
  conclusion: per-dominum
  rows:
    haec-hostia:
      en: May this victim, O Lord, we beseech Thee, wash away our offences,
      es: Te rogamos, Señor, que esta hostia limpie nuestras faltas
      pt: Nós Vos pedimos, Senhor, que esta hóstia lave as nossas faltas
    et-ad:
      en: and sanctify the bodies and souls of Thy subjects for the celebration of the sacrifice.
      es: y santifique los cuerpos y las almas de tus súbditos para celebrar el sacrificio.
      pt: e santifique os corpos e as almas dos vossos súditos para a celebração do sacrifício.

quos-tantis-domine:
  from: do:missa/Tempora/Epi3-0:Postcommunio
  checksum: orphiwuh
  conclusion: per-dominum
  rows:
    quos-tantis:
      en: Since Thou dost grant us, O Lord, to enjoy such great mysteries, we beseech Thee,
      es: Ya que nos concedes, Señor, gozar de tan grandes misterios, te rogamos
      pt: Já que nos concedeis, Senhor, desfrutar de tão grandes mistérios, nós Vos pedimos
    ut-effectibus:
      en: vouchsafe to make us truly fit for their effects.
      es: que te dignes disponernos verdaderamente para sus efectos.
      pt: que Vos digneis dispor-nos verdadeiramente para os seus efeitos.

deus-qui-nos-in-tantis:
  from: do:missa/Tempora/Epi4-0:Oratio
  checksum: nqamfhzm
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who knowest that, set amid such great dangers, we cannot stand firm by reason of human frailty,
      es: 'Oh Dios, que sabes que, puestos entre tan grandes peligros, no podemos sostenernos a causa de la fragilidad humana:'
      pt: 'Ó Deus, que sabeis que, postos entre tão grandes perigos, não podemos manter-nos firmes por causa da fragilidade humana:'
    da-nobis:
      en: give us health of mind and body,
      es: danos salud de alma y cuerpo,
      pt: dai-nos saúde de alma e corpo,
    ut-ea:
      en: that with Thy help we may overcome the things we suffer for our sins.
      es: para que venzamos con tu ayuda lo que padecemos por nuestros pecados.
      pt: para que vençamos com a vossa ajuda o que padecemos pelos nossos pecados.

concede-quaesumus-omnipotens-fragilitatem:
  from: do:missa/Tempora/Epi4-0:Secreta
  checksum: vlhefjhx
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-huius:
      en: that the gift offered in this sacrifice may ever cleanse and defend our frailty from all evil.
      es: que el don ofrecido en este sacrificio purifique y defienda siempre de todo mal nuestra fragilidad.
      pt: que o dom oferecido neste sacrifício purifique e defenda sempre de todo mal a nossa fragilidade.

munera-tua-nos-deus:
  from: do:missa/Tempora/Epi4-0:Postcommunio
  checksum: sanefkft
  conclusion: per-dominum
  rows:
    munera-tua:
      en: May Thy gifts, O God, set us free from earthly pleasures,
      es: Que tus dones, oh Dios, nos desprendan de los deleites terrenos
      pt: Que os vossos dons, ó Deus, nos desprendam dos prazeres terrenos
    et-caelestibus:
      en: and ever restore us with heavenly food.
      es: y nos restauren siempre con los alimentos celestiales.
      pt: e nos restaurem sempre com os alimentos celestes.

familiam-tuam-quaesumus-innititur:
  from: do:missa/Tempora/Epi5-0:Oratio
  checksum: hyrkqmei
  conclusion: per-dominum
  rows:
    familiam-tuam:
      en: Guard Thy household, we beseech Thee, O Lord, with continual loving-kindness,
      es: Guarda, te rogamos, Señor, a tu familia con incesante bondad,
      pt: Guardai, nós Vos pedimos, Senhor, a vossa família com incessante bondade,
    ut-quae:
      en: that, as it resteth on the hope of heavenly grace alone, it may ever be defended by Thy protection.
      es: para que, pues se apoya solo en la esperanza de la gracia celestial, esté siempre defendida por tu protección.
      pt: para que ela, que se apoia somente na esperança da graça celeste, seja sempre defendida pela vossa proteção.

hostias-tibi-domine-absolvas:
  from: do:missa/Tempora/Epi5-0:Secreta
  checksum: tvvsytri
  conclusion: per-dominum
  rows:
    hostias-tibi:
      en: We offer Thee, O Lord, sacrifices of atonement,
      es: Te ofrecemos, Señor, hostias de propiciación,
      pt: Nós Vos oferecemos, Senhor, hóstias de propiciação,
    ut-et:
      en: that Thou mayest both forgive our offences in Thy pity and Thyself direct our wavering hearts.
      es: para que, compadecido, perdones nuestras faltas y dirijas Tú nuestros corazones vacilantes.
      pt: para que, compadecido, perdoeis as nossas faltas e Vós mesmo dirijais os nossos corações vacilantes.

quaesumus-omnipotens-deus-accepimus:
  from: do:missa/Tempora/Epi5-0:Postcommunio
  checksum: knmaaxts
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, that we may obtain the effect of that salvation whose pledge we have received through these mysteries.
      es: Te rogamos, Dios todopoderoso, que alcancemos el efecto de aquella salvación cuya prenda hemos recibido por estos misterios.
      pt: Nós Vos pedimos, Deus onipotente, que alcancemos o efeito daquela salvação cujo penhor recebemos por estes mistérios.

praesta-quaesumus-omnipotens-rationabilia:
  from: do:missa/Tempora/Epi6-0:Oratio
  checksum: gwntepxt
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-semper:
      en: that, ever pondering what is reasonable, we may carry out both in word and in deed the things that please Thee.
      es: que, meditando siempre lo que es conforme a la razón, cumplamos de palabra y de obra lo que te agrada.
      pt: que, meditando sempre o que é conforme à razão, cumpramos em palavras e em obras o que Vos agrada.

haec-nos-oblatio:
  from: do:missa/Tempora/Epi6-0:Secreta
  checksum: ahvayfhw
  conclusion: per-dominum
  rows:
    haec-nos:
      en: May this offering, O God, we beseech Thee, cleanse and renew us, govern and protect us.
      es: Te rogamos, oh Dios, que esta ofrenda nos purifique y renueve, nos gobierne y proteja.
      pt: Nós Vos pedimos, ó Deus, que esta oferenda nos purifique e renove, nos governe e proteja.

caelestibus-domine-pasti:
  from: do:missa/Tempora/Epi6-0:Postcommunio
  checksum: jxkaenml
  conclusion: per-dominum
  rows:
    caelestibus-domine:
      en: Fed with heavenly delights, O Lord, we beseech Thee
      es: Alimentados, Señor, con las delicias celestiales, te rogamos
      pt: Alimentados, Senhor, com as delícias celestes, nós Vos pedimos
    ut-semper:
      en: that we may ever hunger for those same things by which we truly live.
      es: que deseemos siempre estos mismos dones, por los que verdaderamente vivimos.
      pt: que desejemos sempre estes mesmos dons, pelos quais verdadeiramente vivemos.

deus-qui-nos-redemptionis:
  from: do:missa/Sancti/12-24:Oratio
  checksum: uewqfjpz
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: O God, who dost gladden us with the yearly expectation of our redemption, grant
      es: 'Oh Dios, que nos alegras cada año con la espera de nuestra redención: concede'
      pt: 'Ó Deus, que nos alegrais a cada ano com a espera da nossa redenção: concedei'
    ut-unigenitum:
      en: 'that, as we joyfully receive Thine Only-begotten as Redeemer, we may also behold Him without fear when He cometh as Judge, our Lord Jesus Christ, Thy Son:'
      es: 'que, así como recibimos gozosos a tu Unigénito como Redentor, veamos también sin temor, cuando venga como Juez, a nuestro Señor Jesucristo, tu Hijo:'
      pt: 'que, assim como recebemos com alegria o vosso Unigênito como Redentor, também vejamos sem temor, quando vier como Juiz, nosso Senhor Jesus Cristo, vosso Filho:'

da-nobis-quaesumus-adoranda:
  from: do:missa/Sancti/12-24:Secreta
  checksum: ewurswbz
  conclusion: qui-tecum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, almighty God,
      es: Concédenos, te rogamos, Dios todopoderoso,
      pt: Concedei-nos, nós Vos pedimos, Deus onipotente,
    ut-sicut:
      en: 'that, as we anticipate the birthday of Thy Son, worthy of adoration, so we may receive with joy His everlasting gifts:'
      es: 'que, así como nos adelantamos a celebrar el adorable nacimiento de tu Hijo, así recibamos gozosos sus dones eternos:'
      pt: 'que, assim como nos antecipamos a celebrar o adorável nascimento do vosso Filho, assim recebamos com alegria os seus dons eternos:'

da-nobis-quaesumus-recensita:
  from: do:missa/Sancti/12-24:Postcommunio
  checksum: hjypqlcl
  conclusion: per-eundem
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, O Lord,
      es: Concédenos, te rogamos, Señor,
      pt: Concedei-nos, nós Vos pedimos, Senhor,
    unigeniti-filii:
      en: to draw new breath as we recall the birth of Thine only-begotten Son,
      es: cobrar nuevo aliento al recordar el nacimiento de tu Hijo unigénito,
      pt: ganhar novo alento ao recordar o nascimento do vosso Filho unigênito,
    cuius-caelesti:
      en: whose heavenly mystery is our food and drink.
      es: cuyo misterio celestial es nuestro alimento y nuestra bebida.
      pt: cujo mistério celeste é o nosso alimento e a nossa bebida.

deus-qui-hanc:
  from: do:missa/Sancti/12-25m1:Oratio
  checksum: bgxfyuhe
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: O God, who hast made this most sacred night bright with the shining of the true Light, grant, we beseech Thee,
      es: 'Oh Dios, que hiciste brillar esta noche sacratísima con el resplandor de la Luz verdadera: concede, te rogamos,'
      pt: 'Ó Deus, que fizestes brilhar esta noite sacratíssima com o resplendor da verdadeira Luz: concedei, nós Vos pedimos,'
    ut-cuius:
      en: 'that we who have known the mysteries of His light on earth may also have the fullness of His joys in heaven:'
      es: 'que quienes hemos conocido en la tierra los misterios de su luz disfrutemos también de sus gozos en el cielo:'
      pt: 'que, tendo conhecido na terra os mistérios da sua luz, desfrutemos também das suas alegrias no céu:'

accepta-tibi-sit-domine-hodiernae:
  from: do:missa/Sancti/12-25m1:Secreta
  checksum: geofgoqm
  conclusion: qui-tecum
  rows:
    accepta-tibi:
      en: May the offering of this day’s feast be acceptable to Thee, O Lord, we beseech Thee,
      es: Te rogamos, Señor, que te sea grata la ofrenda de la festividad de hoy,
      pt: Nós Vos pedimos, Senhor, que Vos seja agradável a oferenda da festa de hoje,
    ut-tua:
      en: that, by the bounty of Thy grace, through this most holy exchange,
      es: para que, por don de tu gracia, mediante este sacrosanto intercambio,
      pt: para que, por dom da vossa graça, mediante este sacrossanto intercâmbio,
    in-illius:
      en: 'we may be found in the likeness of Him in whom our nature is with Thee:'
      es: 'seamos hallados conformes a Aquel en quien nuestra naturaleza está contigo:'
      pt: 'sejamos achados conformes àquele em quem a nossa natureza está convosco:'

da-nobis-quaesumus-conversationibus:
  from: do:missa/Sancti/12-25m1:Postcommunio
  checksum: mwsfgzmk
  conclusion: qui-tecum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, O Lord our God,
      es: Concédenos, te rogamos, Señor, Dios nuestro,
      pt: Concedei-nos, nós Vos pedimos, Senhor, nosso Deus,
    ut-qui:
      en: that we who rejoice to celebrate in these mysteries the birth of our Lord Jesus Christ
      es: que quienes nos alegramos de celebrar con estos misterios el nacimiento de nuestro Señor Jesucristo
      pt: que, alegrando-nos de celebrar com estes mistérios o nascimento de nosso Senhor Jesus Cristo,
    dignis-conversationibus:
      en: 'may by a worthy life deserve to attain to fellowship with Him:'
      es: 'merezcamos, por una vida digna, llegar a su compañía:'
      pt: 'mereçamos, por uma vida digna, chegar à sua companhia:'

da-nobis-quaesumus-perfundimur:
  from: do:missa/Sancti/12-25m2:Oratio
  checksum: zsedxurm
  conclusion: per-eundem
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, almighty God,
      es: Concédenos, te rogamos, Dios todopoderoso,
      pt: Concedei-nos, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that, as we are bathed in the new light of Thine incarnate Word,
      es: que, pues nos inunda la nueva luz de tu Verbo encarnado,
      pt: que, assim como nos inunda a nova luz do vosso Verbo encarnado,
    hoc-in:
      en: what shineth by faith in our mind may be resplendent in our deeds.
      es: resplandezca en nuestras obras lo que por la fe brilla en nuestra alma.
      pt: resplandeça nas nossas obras o que pela fé brilha na nossa alma.

munera-nostra-quaesumus:
  from: do:missa/Sancti/12-25m2:Secreta
  checksum: wcznrrwp
  conclusion: per-eundem
  rows:
    munera-nostra:
      en: May our gifts, we beseech Thee, O Lord, prove fitting for the mysteries of this day’s Nativity, and ever pour peace upon us,
      es: Te rogamos, Señor, que nuestros dones resulten dignos de los misterios del Nacimiento de hoy y nos infundan siempre la paz,
      pt: Nós Vos pedimos, Senhor, que os nossos dons sejam dignos dos mistérios do Nascimento de hoje e nos infundam sempre a paz,
    ut-sicut:
      en: that, as the same who was born man shone forth also as God, so this earthly substance may bestow on us that which is divine.
      es: para que, así como el mismo que nació hombre resplandeció también como Dios, así esta sustancia terrena nos comunique lo que es divino.
      pt: para que, assim como o mesmo que nasceu homem resplandeceu também como Deus, assim esta substância terrena nos comunique o que é divino.

huius-nos-domine-instauret:
  from: do:missa/Sancti/12-25m2:Postcommunio
  checksum: tgvljsah
  conclusion: per-eundem
  rows:
    huius-nos:
      en: May we ever be restored, O Lord, by the newness which this sacrament bringeth on the birthday of Him
      es: Que nos restaure siempre, Señor, la novedad que trae este sacramento en el día natal de Aquel
      pt: Que nos restaure sempre, Senhor, a novidade que este sacramento traz no dia natal daquele
    cuius-nativitas:
      en: whose matchless Nativity hath driven away man’s old nature.
      es: cuyo singular Nacimiento desterró la vieja condición humana.
      pt: cujo singular Nascimento baniu a velha condição humana.

oblata-domine-munera-nosque:
  from: do:missa/Sancti/12-25m3:Secreta
  checksum: mxlsljio
  conclusion: per-eundem
  rows:
    oblata-domine:
      en: Sanctify, O Lord, by the new birth of Thine Only-begotten, the gifts we have offered,
      es: Santifica, Señor, por el nuevo nacimiento de tu Unigénito, los dones ofrecidos,
      pt: Santificai, Senhor, pelo novo nascimento do vosso Unigênito, os dons oferecidos,
    nosque-a:
      en: and cleanse us from the stains of our sins.
      es: y límpianos de las manchas de nuestros pecados.
      pt: e purificai-nos das manchas dos nossos pecados.

praesta-quaesumus-omnipotens-generationis:
  from: do:missa/Sancti/12-25m3:Postcommunio
  checksum: zyscdlrq
  conclusion: qui-tecum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-natus:
      en: that, as the Saviour of the world, born this day, is the author of our divine birth,
      es: que, así como el Salvador del mundo, nacido hoy, es el autor de nuestra generación divina,
      pt: que, assim como o Salvador do mundo, hoje nascido, é o autor da nossa geração divina,
    ita-et:
      en: 'so He may Himself be also the giver of immortality:'
      es: 'así sea también Él mismo el dador de la inmortalidad:'
      pt: 'assim seja também Ele mesmo o doador da imortalidade:'

deus-qui-salutis:
  from: do:missa/Sancti/01-01:Oratio
  checksum: sufmxffv
  conclusion: qui-tecum
  rows:
    deus-qui:
      en: 'O God, who through the fruitful virginity of blessed Mary didst bestow on mankind the rewards of eternal salvation:'
      es: 'Oh Dios, que por la fecunda virginidad de la bienaventurada María otorgaste al género humano los premios de la salvación eterna:'
      pt: 'Ó Deus, que pela fecunda virgindade da bem-aventurada Maria destes ao gênero humano os prêmios da salvação eterna:'
    tribue-quaesumus:
      en: grant, we beseech Thee, that we may feel on our behalf the intercession of her
      es: concédenos, te rogamos, sentir que intercede por nosotros aquella
      pt: concedei, nós Vos pedimos, que sintamos interceder por nós aquela
    per-quam:
      en: 'through whom we were made worthy to receive the Author of life, our Lord Jesus Christ, Thy Son:'
      es: 'por quien merecimos recibir al autor de la vida, nuestro Señor Jesucristo, tu Hijo:'
      pt: 'por quem merecemos receber o autor da vida, nosso Senhor Jesus Cristo, vosso Filho:'

deus-qui-hodierna-contemplandam:
  from: do:missa/Sancti/01-06:Oratio
  checksum: oqyshujl
  conclusion: per-eundem
  rows:
    deus-qui:
      en: O God, who on this day, with a star for guide, didst reveal Thine Only-begotten to the nations, graciously grant
      es: 'Oh Dios, que en este día, con una estrella por guía, revelaste a tu Unigénito a las naciones: concede propicio'
      pt: 'Ó Deus, que neste dia revelastes o vosso Unigênito às nações com uma estrela por guia: concedei propício'
    ut-qui:
      en: that we who already know Thee by faith may be led on to behold the beauty of Thy majesty.
      es: que quienes ya te conocemos por la fe seamos conducidos hasta contemplar la hermosura de tu grandeza.
      pt: que nós, que já Vos conhecemos pela fé, sejamos conduzidos até contemplar a beleza da vossa majestade.

ecclesiae-tuae-quaesumus-intuere:
  from: do:missa/Sancti/01-06:Secreta
  checksum: ripajuvj
  conclusion: qui-tecum
  rows:
    ecclesiae-tuae:
      en: Look graciously, we beseech Thee, O Lord, upon the gifts of Thy Church,
      es: Mira propicio, te rogamos, Señor, los dones de tu Iglesia,
      pt: Olhai propício, nós Vos pedimos, Senhor, para os dons da vossa Igreja,
    quibus-non:
      en: in which gold, frankincense and myrrh are offered no longer,
      es: en los que ya no se ofrecen oro, incienso y mirra,
      pt: nos quais já não se oferecem ouro, incenso e mirra,
    sed-quod:
      en: 'but He whom those same gifts signify is sacrificed and received, Jesus Christ, Thy Son, our Lord:'
      es: 'sino que se inmola y se recibe a quien esos mismos dones significan, Jesucristo, tu Hijo, nuestro Señor:'
      pt: 'mas é imolado e recebido Aquele que esses mesmos dons significam, Jesus Cristo, vosso Filho, nosso Senhor:'

praesta-quaesumus-omnipotens-purificatae:
  from: do:missa/Sancti/01-06:Postcommunio
  checksum: qryrfihx
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-quae:
      en: that what we celebrate with solemn worship we may grasp with the understanding of a purified mind.
      es: que alcancemos con la inteligencia de un alma purificada lo que celebramos con solemne culto.
      pt: que alcancemos com a inteligência de uma alma purificada o que celebramos com solene culto.

da-quaesumus-omnipotens-anastasiae:
  from: do:missa/Sancti/12-25m2:Commemoratio Oratio
  checksum: nanrpxvw
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who keep the solemnity of blessed Anastasia, Thy Martyr,
      es: que quienes celebramos la solemnidad de la bienaventurada Anastasia, tu mártir,
      pt: que, celebrando a solenidade da bem-aventurada Anastácia, vossa mártir,
    eius-apud:
      en: may feel her patronage before Thee.
      es: sintamos su patrocinio ante Ti.
      pt: sintamos o seu patrocínio junto de Vós.

accipe-quaesumus-domine-anastasiae:
  from: do:missa/Sancti/12-25m2:Commemoratio Secreta
  checksum: lkioplld
  conclusion: per-dominum
  rows:
    accipe-quaesumus:
      en: Graciously accept, we beseech Thee, O Lord, the gifts we have offered,
      es: Dígnate aceptar, te rogamos, Señor, los dones ofrecidos,
      pt: Dignai-Vos aceitar, nós Vos pedimos, Senhor, os dons oferecidos,
    et-beatae:
      en: and grant that, by the pleading merits of blessed Anastasia, Thy Martyr, they may become a help to our salvation.
      es: y concede que, por el sufragio de los méritos de la bienaventurada Anastasia, tu mártir, sirvan de auxilio para nuestra salvación.
      pt: e concedei que, pelo sufrágio dos méritos da bem-aventurada Anastácia, vossa mártir, sirvam de auxílio para a nossa salvação.
