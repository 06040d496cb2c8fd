praesta-domine-fidelibus:
  from: do:missa/Tempora/Quadp3-3:Oratio
  checksum: hkzntbkt
  conclusion: per-dominum
  rows:
    praesta-domine:
      en: Grant, O Lord, to Thy faithful
      es: Concede, Señor, a tus fieles
      pt: Concedei, Senhor, aos vossos fiéis
    ut-ieiuniorum:
      en: that they may both enter upon the venerable solemnity of the fast with fitting piety and run its course with untroubled devotion.
      es: que emprendan con la debida piedad la venerable solemnidad de los ayunos y la lleven a término con serena devoción.
      pt: que comecem com a devida piedade a venerável solenidade dos jejuns e a levem a termo com serena devoção.

fac-nos-quaesumus-offerendis:
  from: do:missa/Tempora/Quadp3-3:Secreta
  checksum: agslfibs
  conclusion: per-dominum
  rows:
    fac-nos:
      en: Make us duly fit, we beseech Thee, O Lord, to offer these gifts,
      es: Haz, te rogamos, Señor, que nos dispongamos debidamente a ofrecer estos dones,
      pt: Fazei, nós Vos pedimos, Senhor, que nos disponhamos devidamente a oferecer estes dons,
    quibus-ipsius:
      en: with which we celebrate the beginning of this venerable mystery.
      es: con los que celebramos el comienzo de este venerable misterio.
      pt: com os quais celebramos o início deste venerável mistério.

percepta-nobis-domine:
  from: do:missa/Tempora/Quadp3-3:Postcommunio
  checksum: lkqlkozn
  conclusion: per-dominum
  rows:
    percepta-nobis:
      en: May the sacraments we have received give us help, O Lord,
      es: Que los sacramentos recibidos nos presten auxilio, Señor,
      pt: Que os sacramentos recebidos nos prestem auxílio, Senhor,
    ut-tibi:
      en: that our fasts may be pleasing to Thee and avail for our healing.
      es: para que nuestros ayunos te sean gratos y nos sirvan de remedio.
      pt: para que os nossos jejuns Vos sejam agradáveis e nos sirvam de remédio.

inclinantes-se-domine:
  from: do:missa/Tempora/Quadp3-3:Super populum
  checksum: ybwuajzw
  conclusion: per-dominum
  rows:
    inclinantes-se:
      en: Look graciously, O Lord, upon those who bow before Thy majesty,
      es: Mira propicio, Señor, a los que se inclinan ante tu majestad,
      pt: Olhai propício, Senhor, para os que se inclinam diante da vossa majestade,
    ut-qui:
      en: that they who have been refreshed with the divine gift may ever be nourished by heavenly aid.
      es: para que quienes han sido confortados con el don divino se nutran siempre de los auxilios celestiales.
      pt: a fim de que, revigorados com o dom divino, sejam sempre nutridos pelos auxílios celestes.

deus-qui-culpa:
  from: do:missa/Tempora/Quadp3-4:Oratio
  checksum: ivrdzwgl
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who art offended by sin and appeased by penance,
      es: 'Oh Dios, a quien ofende la culpa y aplaca la penitencia:'
      pt: 'Ó Deus, a quem a culpa ofende e a penitência aplaca:'
    preces-populi:
      en: look graciously upon the prayers of Thy suppliant people,
      es: mira propicio las preces de tu pueblo suplicante
      pt: olhai propício para as preces do vosso povo suplicante
    et-flagella:
      en: and turn away the scourges of Thine anger, which we deserve for our sins.
      es: y aparta los azotes de tu ira, que merecemos por nuestros pecados.
      pt: e afastai os flagelos da vossa ira, que merecemos pelos nossos pecados.

sacrificiis-praesentibus-domine:
  from: do:missa/Tempora/Quadp3-4:Secreta
  checksum: cxfxbtkf
  conclusion: per-dominum
  rows:
    sacrificiis-praesentibus:
      en: Be appeased, O Lord, we beseech Thee, and look upon these present sacrifices,
      es: Mira aplacado, te rogamos, Señor, los presentes sacrificios,
      pt: Olhai aplacado, nós Vos pedimos, Senhor, para os presentes sacrifícios,
    ut-et:
      en: that they may profit both our devotion and our salvation.
      es: para que aprovechen a nuestra devoción y a nuestra salvación.
      pt: a fim de que aproveitem à nossa devoção e à nossa salvação.

caelestis-doni-benedictione:
  from: do:missa/Tempora/Quadp3-4:Postcommunio
  checksum: zqfkekcr
  conclusion: per-dominum
  rows:
    caelestis-doni:
      en: Having received the blessing of the heavenly gift,
      es: Recibida la bendición del don celestial,
      pt: Recebida a bênção do dom celeste,
    supplices-te:
      en: we humbly entreat Thee, almighty God,
      es: te suplicamos humildemente, Dios todopoderoso,
      pt: humildemente Vos suplicamos, Deus onipotente,
    ut-hoc:
      en: that this same gift may be for us the source both of the sacrament and of salvation.
      es: que este mismo don sea para nosotros causa tanto del sacramento como de la salvación.
      pt: que este mesmo dom seja para nós causa tanto do sacramento como da salvação.

parce-domine-parce:
  from: do:missa/Tempora/Quadp3-4:Super populum
  checksum: qynkibfa
  conclusion: per-dominum
  rows:
    parce-domine:
      en: Spare, O Lord, spare Thy people,
      es: Perdona, Señor, perdona a tu pueblo,
      pt: Poupai, Senhor, poupai o vosso povo,
    ut-dignis:
      en: that, chastened by the scourges they deserve, they may breathe again in Thy compassion.
      es: para que, castigado con merecidos azotes, halle respiro en tu misericordia.
      pt: para que, castigado com merecidos flagelos, encontre alívio na vossa misericórdia.

inchoata-ieiunia-quaesumus:
  from: do:missa/Tempora/Quadp3-5:Oratio
  checksum: jgzdifsx
  conclusion: per-dominum
  rows:
    inchoata-ieiunia:
      en: Attend with Thy kindly favour, we beseech Thee, O Lord, the fast we have begun,
      es: Acompaña con benigno favor, te rogamos, Señor, los ayunos comenzados,
      pt: Acompanhai com benigno favor, nós Vos pedimos, Senhor, os jejuns começados,
    ut-observantiam:
      en: that the observance which we keep in body we may be able to practise with sincere minds also.
      es: para que podamos practicar también con alma sincera la observancia que guardamos en el cuerpo.
      pt: para que possamos praticar também com alma sincera a observância que guardamos no corpo.

sacrificium-domine-observantiae:
  from: do:missa/Tempora/Quadp3-5:Secreta
  checksum: izrwvktv
  conclusion: per-dominum
  rows:
    sacrificium-domine:
      en: Grant, we beseech Thee, O Lord, that the sacrifice of Lenten observance which we offer
      es: Concede, te rogamos, Señor, que el sacrificio de la observancia cuaresmal que ofrecemos
      pt: Concedei, nós Vos pedimos, Senhor, que o sacrifício da observância quaresmal que oferecemos
    ut-tibi:
      en: may both make our souls acceptable to Thee and give us the power of a readier self-restraint.
      es: haga gratas a Ti nuestras almas y nos dé fuerzas para una templanza más pronta.
      pt: torne as nossas almas agradáveis a Vós e nos dê forças para uma temperança mais pronta.

spiritum-nobis-domine-concordes:
  from: do:missa/Tempora/Quadp3-5:Postcommunio
  checksum: shamocph
  conclusion: per-dominum-eiusdem
  rows:
    spiritum-nobis:
      en: Pour into us, O Lord, the Spirit of Thy charity,
      es: Infunde en nosotros, Señor, el Espíritu de tu caridad,
      pt: Infundi em nós, Senhor, o Espírito da vossa caridade,
    ut-quos:
      en: that in Thy loving-kindness Thou mayest make of one heart those whom Thou hast filled with one heavenly bread.
      es: para que, por tu bondad, unas en un solo corazón a quienes has saciado con un solo pan celestial.
      pt: para que, pela vossa bondade, unais num só coração os que saciastes com um só pão celeste.

tuere-domine-populum:
  from: do:missa/Tempora/Quadp3-5:Super populum
  checksum: suhwlbgl
  conclusion: per-dominum
  rows:
    tuere-domine:
      en: Protect Thy people, O Lord, and mercifully cleanse them from all their sins;
      es: Protege, Señor, a tu pueblo y límpialo con clemencia de todos los pecados;
      pt: Protegei, Senhor, o vosso povo e purificai-o com clemência de todos os pecados;
    quia-nulla:
      en: for no adversity will harm them, if no iniquity have dominion over them.
      es: porque ninguna adversidad le hará daño, si ninguna iniquidad lo domina.
      pt: porque nenhuma adversidade lhe fará mal, se nenhuma iniquidade o dominar.

adesto-domine-supplicationibus-corporibusque:
  from: do:missa/Tempora/Quadp3-6:Oratio
  checksum: ayndswri
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: Attend, O Lord, to our supplications, and grant
      es: Atiende, Señor, nuestras súplicas, y concede
      pt: Atendei, Senhor, às nossas súplicas, e concedei
    ut-hoc:
      en: that we may keep with devoted service this solemn fast, which was wholesomely ordained for the healing of souls and bodies.
      es: que celebremos con devoto servicio este solemne ayuno, saludablemente instituido para curar las almas y los cuerpos.
      pt: que celebremos com devoto serviço este solene jejum, salutarmente instituído para curar as almas e os corpos.

suscipe-domine-sacrificium:
  from: do:missa/Tempora/Quadp3-6:Secreta
  checksum: tktylekz
  conclusion: per-dominum
  rows:
    suscipe-domine:
      en: Receive, O Lord, the sacrifice by whose offering Thou hast graciously willed to be appeased; grant, we beseech Thee,
      es: Recibe, Señor, el sacrificio con cuya inmolación quisiste benignamente ser aplacado; concede, te rogamos,
      pt: Recebei, Senhor, o sacrifício com cuja imolação quisestes benignamente ser aplacado; concedei, nós Vos pedimos,
    ut-huius:
      en: that, cleansed by its working, we may offer Thee from our hearts a love that is well pleasing to Thee.
      es: que, purificados por su acción, te ofrezcamos de corazón un afecto que te agrade.
      pt: que, purificados pela sua ação, Vos ofereçamos de coração um afeto que Vos agrade.

caelestis-vitae-munere:
  from: do:missa/Tempora/Quadp3-6:Postcommunio
  checksum: bmkwytzm
  conclusion: per-dominum
  rows:
    caelestis-vitae:
      en: Quickened by the gift of heavenly life, we beseech Thee, O Lord,
      es: Vivificados con el don de la vida celestial, te rogamos, Señor,
      pt: Vivificados com o dom da vida celeste, nós Vos pedimos, Senhor,
    ut-quod:
      en: that what is a mystery to us in this present life may become our help for eternity.
      es: que lo que es para nosotros misterio en la vida presente se haga auxilio para la eternidad.
      pt: que aquilo que é para nós mistério na vida presente se torne auxílio para a eternidade.

deus-qui-ecclesiam-observatione:
  from: do:missa/Tempora/Quad1-0:Oratio
  checksum: kyyoeylo
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who dost purify Thy Church by the yearly observance of Lent, grant to Thy household
      es: 'Oh Dios, que purificas a tu Iglesia con la observancia anual de la Cuaresma: concede a tu familia'
      pt: 'Ó Deus, que purificais a vossa Igreja com a observância anual da Quaresma: concedei à vossa família'
    ut-quod:
      en: that what it striveth to obtain from Thee by abstinence it may carry out in good works.
      es: que lleve a cabo con buenas obras lo que se esfuerza por obtener de Ti con la abstinencia.
      pt: que realize com boas obras o que se esforça por obter de Vós com a abstinência.

sacrificium-quadragesimalis-initii:
  from: do:missa/Tempora/Quad1-0:Secreta
  checksum: moprysqk
  conclusion: per-dominum
  rows:
    sacrificium-quadragesimalis:
      en: We solemnly offer the sacrifice of the beginning of Lent, entreating Thee, O Lord,
      es: Inmolamos solemnemente el sacrificio del comienzo de la Cuaresma, suplicándote, Señor,
      pt: Imolamos solenemente o sacrifício do início da Quaresma, suplicando-Vos, Senhor,
    ut-cum:
      en: that, while we restrict the feasting of the flesh, we may also refrain from harmful pleasures.
      es: que, al restringir los manjares de la carne, nos abstengamos también de los placeres nocivos.
      pt: que, ao restringirmos os manjares da carne, nos abstenhamos também dos prazeres nocivos.

converte-nos-deus-quadragesimale:
  from: do:missa/Tempora/Quad1-1:Oratio
  checksum: vctwdnjb
  conclusion: per-dominum
  rows:
    converte-nos:
      en: Convert us, O God our Saviour,
      es: Conviértenos, oh Dios, Salvador nuestro,
      pt: Convertei-nos, ó Deus, nosso Salvador,
    et-ut:
      en: and, that the Lenten fast may profit us, instruct our minds with heavenly teaching.
      es: y, para que nos aproveche el ayuno cuaresmal, instruye nuestras almas con las enseñanzas celestiales.
      pt: e, para que nos seja proveitoso o jejum quaresmal, instruí as nossas almas com os ensinamentos celestes.

munera-tibi-domine-nosque:
  from: do:missa/Tempora/Quad1-1:Secreta
  checksum: oecwzlam
  conclusion: per-dominum
  rows:
    munera-tibi:
      en: Sanctify, O Lord, the gifts we have offered Thee, and cleanse us from the stains of our sins.
      es: Santifica, Señor, los dones a Ti ofrecidos, y límpianos de las manchas de nuestros pecados.
      pt: Santificai, Senhor, os dons a Vós oferecidos, e purificai-nos das manchas dos nossos pecados.

salutaris-tui-domine-renovemur:
  from: do:missa/Tempora/Quad1-1:Postcommunio
  checksum: bvntsghn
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

absolve-quaesumus-domine:
  from: do:missa/Tempora/Quad1-1:Super populum
  checksum: vxghmuof
  conclusion: per-dominum
  rows:
    absolve-quaesumus:
      en: Loose, we beseech Thee, O Lord, the bonds of our sins,
      es: Suelta, te rogamos, Señor, las ataduras de nuestros pecados,
      pt: Desatai, nós Vos pedimos, Senhor, os laços dos nossos pecados,
    et-quidquid:
      en: and graciously turn away whatever we deserve for them.
      es: y aparta propicio cuanto por ellos merecemos.
      pt: e afastai propício tudo o que por eles merecemos.

respice-domine-familiam:
  from: do:missa/Tempora/Quad1-2:Oratio
  checksum: lmbkbcfz
  conclusion: per-dominum
  rows:
    respice-domine:
      en: Look upon Thy household, O Lord, and grant
      es: Mira, Señor, a tu familia, y concede
      pt: Olhai, Senhor, para a vossa família, e concedei
    ut-apud:
      en: that our soul, which chasteneth itself by the mortifying of the flesh, may shine before Thee with longing for Thee.
      es: que nuestra alma, que se castiga con la mortificación de la carne, resplandezca en tu presencia con el deseo de Ti.
      pt: que a nossa alma, que se castiga com a mortificação da carne, resplandeça na vossa presença com o desejo de Vós.

oblatis-quaesumus-domine-placare:
  from: do:missa/Tempora/Quad1-2:Secreta
  checksum: acupvvtr
  conclusion: per-dominum
  rows:
    oblatis-quaesumus:
      en: Be appeased, we beseech Thee, O Lord, by the gifts we have offered, and defend us from all dangers.
      es: Aplácate, te rogamos, Señor, con los dones ofrecidos, y defiéndenos de todos los peligros.
      pt: Aplacai-Vos, nós Vos pedimos, Senhor, com os dons oferecidos, e defendei-nos de todos os perigos.

ascendant-ad-te-domine:
  from: do:missa/Tempora/Quad1-2:Super populum
  checksum: glltcmhw
  conclusion: per-dominum
  rows:
    ascendant-ad:
      en: Let our prayers rise up to Thee, O Lord,
      es: Suban hasta Ti, Señor, nuestras preces,
      pt: Subam até Vós, Senhor, as nossas preces,
    et-ab:
      en: and do Thou drive away all wickedness from Thy Church.
      es: y aleja de tu Iglesia toda maldad.
      pt: e afastai da vossa Igreja toda maldade.

preces-nostras-quaesumus-adversantia:
  from: do:missa/Tempora/Quad1-3:Oratio
  checksum: pmpwrckg
  conclusion: per-dominum
  rows:
    preces-nostras:
      en: Mercifully hear our prayers, we beseech Thee, O Lord,
      es: Escucha con clemencia, te rogamos, Señor, nuestras preces,
      pt: Ouvi com clemência, nós Vos pedimos, Senhor, as nossas preces,
    et-contra:
      en: and stretch out the right hand of Thy majesty against all that opposeth us.
      es: y extiende la diestra de tu majestad contra todo lo que nos es adverso.
      pt: e estendei a destra da vossa majestade contra tudo o que nos é adverso.

devotionem-populi-tui-quaesumus:
  from: do:missa/Tempora/Quad1-3:OratioL1
  checksum: ujsqweyj
  conclusion: per-dominum
  rows:
    devotionem-populi:
      en: Look kindly, we beseech Thee, O Lord, upon the devotion of Thy people,
      es: Mira benigno, te rogamos, Señor, la devoción de tu pueblo,
      pt: Olhai benigno, nós Vos pedimos, Senhor, para a devoção do vosso povo,
    ut-qui:
      en: that they who are mortified in body by abstinence may be refreshed in soul by the fruit of good works.
      es: para que quienes se mortifican en el cuerpo con la abstinencia sean confortados en el alma con el fruto de las buenas obras.
      pt: a fim de que os que se mortificam no corpo pela abstinência sejam revigorados na alma pelo fruto das boas obras.

tui-domine-perceptione:
  from: do:missa/Tempora/Quad1-3:Postcommunio
  checksum: skoxjqbw
  conclusion: per-dominum
  rows:
    tui-domine:
      en: By the receiving of Thy sacrament, O Lord, may we be both cleansed from our hidden faults and delivered from the snares of our enemies.
      es: Que por la recepción de tu sacramento, Señor, quedemos limpios de nuestras culpas ocultas y libres de las asechanzas de los enemigos.
      pt: Que pela recepção do vosso sacramento, Senhor, fiquemos limpos das nossas culpas ocultas e livres das ciladas dos inimigos.

mentes-nostras-quaesumus-agenda:
  from: do:missa/Tempora/Quad1-3:Super populum
  checksum: xietqdsr
  conclusion: per-dominum
  rows:
    mentes-nostras:
      en: Illumine our minds, we beseech Thee, O Lord, with the light of Thy brightness,
      es: Ilumina nuestras mentes, te rogamos, Señor, con la luz de tu claridad,
      pt: Iluminai as nossas mentes, nós Vos pedimos, Senhor, com a luz da vossa claridade,
    ut-videre:
      en: that we may be able to see what must be done,
      es: para que podamos ver lo que debemos hacer
      pt: para que possamos ver o que devemos fazer
    et-quae:
      en: and have strength to do what is right.
      es: y tengamos fuerza para hacer lo que es recto.
      pt: e tenhamos força para fazer o que é reto.

sacrificia-domine-quaesumus:
  from: do:missa/Tempora/Quad1-4:Secreta
  checksum: rqgglheq
  conclusion: per-dominum
  rows:
    sacrificia-domine:
      en: May these sacrifices, O Lord, we beseech Thee, save us the more readily, since they have been ordained together with healing fasts.
      es: Te rogamos, Señor, que nos salven con mayor eficacia estos sacrificios, instituidos junto con ayunos medicinales.
      pt: Nós Vos pedimos, Senhor, que nos salvem com maior eficácia estes sacrifícios, instituídos junto com jejuns medicinais.

tuorum-nos-domine:
  from: do:missa/Tempora/Quad1-4:Postcommunio
  checksum: dyxnhiur
  conclusion: per-dominum
  rows:
    tuorum-nos:
      en: By the bounty of Thy gifts, O Lord, both uphold us with temporal aid and renew us with that which is everlasting.
      es: Por la abundancia de tus dones, Señor, sostennos con los auxilios temporales y renuévanos con los eternos.
      pt: Pela abundância dos vossos dons, Senhor, sustentai-nos com os auxílios temporais e renovai-nos com os eternos.

da-quaesumus-domine-profitentur:
  from: do:missa/Tempora/Quad1-4:Super populum
  checksum: avcbidln
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, O Lord, to the Christian peoples
      es: Concede, te rogamos, Señor, a los pueblos cristianos
      pt: Concedei, nós Vos pedimos, Senhor, aos povos cristãos
    et-quae:
      en: both to understand what they profess and to love the heavenly gift which they often receive.
      es: conocer lo que profesan y amar el don celestial que con frecuencia reciben.
      pt: conhecer o que professam e amar o dom celeste que com frequência recebem.

esto-domine-propitius:
  from: do:missa/Tempora/Quad1-5:Oratio
  checksum: ngarrssq
  conclusion: per-dominum
  rows:
    esto-domine:
      en: Be gracious to Thy people, O Lord,
      es: Sé propicio, Señor, a tu pueblo,
      pt: Sede propício, Senhor, ao vosso povo,
    et-quam:
      en: and, as Thou makest them devoted to Thee, in Thy pity comfort them with Thy kindly help.
      es: y, pues lo haces devoto tuyo, confórtalo compasivo con tu benigno auxilio.
      pt: e, já que o fazeis devotado a Vós, confortai-o compassivo com o vosso benigno auxílio.

suscipe-quaesumus-domine-servitiis:
  from: do:missa/Tempora/Quad1-5:Secreta
  checksum: psqlshkm
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: Receive, we beseech Thee, O Lord, the offerings presented by our service,
      es: Recibe, te rogamos, Señor, las ofrendas presentadas por nuestro servicio,
      pt: Recebei, nós Vos pedimos, Senhor, as oferendas apresentadas pelo nosso serviço,
    et-tua:
      en: and graciously sanctify Thine own gifts.
      es: y santifica propicio tus dones.
      pt: e santificai propício os vossos dons.

exaudi-nos-misericors:
  from: do:missa/Tempora/Quad1-5:Super populum
  checksum: drqmvpsu
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: Hear us, O merciful God, and show to our minds the light of Thy grace.
      es: Escúchanos, Dios misericordioso, y muestra a nuestras almas la luz de tu gracia.
      pt: Ouvi-nos, Deus misericordioso, e mostrai às nossas almas a luz da vossa graça.

populum-tuum-quaesumus:
  from: do:missa/Tempora/Quad1-6:Oratio
  checksum: xawbqtjc
  conclusion: per-dominum
  rows:
    populum-tuum:
      en: Look graciously upon Thy people, we beseech Thee, O Lord,
      es: Mira propicio a tu pueblo, te rogamos, Señor,
      pt: Olhai propício para o vosso povo, nós Vos pedimos, Senhor,
    atque-ab:
      en: and mercifully turn away from them the scourges of Thine anger.
      es: y aparta de él con clemencia los azotes de tu ira.
      pt: e afastai dele com clemência os flagelos da vossa ira.

protector-noster-aspice-famulemur:
  from: do:missa/Tempora/Quad1-6:OratioL1
  checksum: pwebvtgi
  conclusion: per-dominum
  rows:
    protector-noster:
      en: Look upon us, O God, our protector,
      es: Míranos, oh Dios, protector nuestro,
      pt: Olhai para nós, ó Deus, nosso protetor,
    ut-qui:
      en: that we who are pressed down by the weight of our evils may receive mercy and serve Thee with a free mind.
      es: para que quienes estamos oprimidos por el peso de nuestros males alcancemos misericordia y te sirvamos con alma libre.
      pt: a fim de que nós, oprimidos pelo peso dos nossos males, alcancemos misericórdia e Vos sirvamos com a alma livre.

adesto-quaesumus-domine:
  from: do:missa/Tempora/Quad1-6:OratioL2
  checksum: ayhrncvx
  conclusion: per-dominum
  rows:
    adesto-quaesumus:
      en: Attend, we beseech Thee, O Lord, to our supplications,
      es: Atiende, te rogamos, Señor, nuestras súplicas,
      pt: Atendei, nós Vos pedimos, Senhor, às nossas súplicas,
    ut-esse:
      en: that by Thy gift we may deserve to be both humble in prosperity and untroubled in adversity.
      es: para que, por don tuyo, merezcamos ser humildes en la prosperidad y serenos en la adversidad.
      pt: para que, por dom vosso, mereçamos ser humildes na prosperidade e serenos na adversidade.

actiones-nostras-quaesumus:
  from: do:missa/Tempora/Quad1-6:OratioL4
  checksum: pzkifcrl
  conclusion: per-dominum
  rows:
    actiones-nostras:
      en: Go before our actions, we beseech Thee, O Lord, with Thine inspiration, and accompany them with Thy help,
      es: Precede, te rogamos, Señor, nuestras acciones con tu inspiración, y acompáñalas con tu ayuda,
      pt: Precedei, nós Vos pedimos, Senhor, as nossas ações com a vossa inspiração, e acompanhai-as com a vossa ajuda,
    ut-cuncta:
      en: that all our prayer and work may ever take its beginning from Thee and, once begun, be brought to its end through Thee.
      es: para que toda oración y obra nuestra tenga siempre en Ti su principio y, una vez comenzada, por Ti llegue a su fin.
      pt: para que toda oração e obra nossa tenha sempre em Vós o seu princípio e, uma vez começada, por Vós chegue ao seu fim.

praesentibus-sacrificiis-quaesumus:
  from: do:missa/Tempora/Quad1-6:Secreta
  checksum: epqaeclu
  conclusion: per-dominum
  rows:
    praesentibus-sacrificiis:
      en: By these present sacrifices, we beseech Thee, O Lord, sanctify our fasts,
      es: Por los presentes sacrificios, te rogamos, Señor, santifica nuestros ayunos,
      pt: Pelos presentes sacrifícios, nós Vos pedimos, Senhor, santificai os nossos jejuns,
    ut-quod:
      en: that what our observance professeth outwardly it may work within.
      es: para que nuestra observancia obre en el interior lo que profesa en el exterior.
      pt: para que a nossa observância realize no interior o que professa no exterior.

sanctificationibus-tuis-omnipotens:
  from: do:missa/Tempora/Quad1-6:Postcommunio
  checksum: cwtprtte
  conclusion: per-dominum
  rows:
    sanctificationibus-tuis:
      en: By Thy sanctifying gifts, almighty God, may our vices be healed and eternal remedies come to us.
      es: Que por tus dones santificadores, Dios todopoderoso, se curen nuestros vicios y nos lleguen los remedios eternos.
      pt: Que pelos vossos dons santificadores, Deus onipotente, se curem os nossos vícios e nos venham os remédios eternos.

fideles-tuos-deus:
  from: do:missa/Tempora/Quad1-6:Super populum
  checksum: btazhunc
  conclusion: per-dominum
  rows:
    fideles-tuos:
      en: 'May the blessing they have longed for strengthen Thy faithful, O God:'
      es: 'Que la bendición deseada fortalezca a tus fieles, oh Dios:'
      pt: 'Que a bênção desejada fortaleça os vossos fiéis, ó Deus:'
    quae-eos:
      en: may it keep them from ever departing from Thy will, and grant them always to rejoice in Thy benefits.
      es: haga ella que nunca se aparten de tu voluntad, y les conceda alegrarse siempre de tus beneficios.
      pt: faça ela que nunca se afastem da vossa vontade, e lhes conceda alegrar-se sempre com os vossos benefícios.

deus-qui-conspicis-destitui:
  from: do:missa/Tempora/Quad2-0:Oratio
  checksum: dvhystiq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who seest that we are bereft of all strength, guard us within and without,
      es: 'Oh Dios, que nos ves desprovistos de toda fuerza: guárdanos por dentro y por fuera,'
      pt: 'Ó Deus, que nos vedes desprovidos de toda força: guardai-nos por dentro e por fora,'
    ut-ab:
      en: that we may be defended from all adversities in body, and cleansed from evil thoughts in mind.
      es: para que seamos defendidos de todas las adversidades en el cuerpo, y purificados de los malos pensamientos en el alma.
      pt: para que sejamos defendidos de todas as adversidades no corpo, e purificados dos maus pensamentos na alma.

praesta-quaesumus-omnipotens-affligendo:
  from: do:missa/Tempora/Quad2-1:Oratio
  checksum: qckdddbv
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-familia:
      en: that Thy household, which afflicteth the flesh by abstaining from food,
      es: que tu familia, que, mortificando la carne, se abstiene de alimentos,
      pt: que a vossa família, que, mortificando a carne, se abstém de alimentos,
    sectando-iustitiam:
      en: may follow after justice and so fast from sin.
      es: ayune de la culpa, siguiendo la justicia.
      pt: jejue da culpa, seguindo a justiça.

haec-hostia-domine-efficiat:
  from: do:missa/Tempora/Quad2-1:Secreta
  checksum: etpqpmpq
  conclusion: per-dominum
  rows:
    haec-hostia:
      en: May this sacrifice of atonement and praise, O Lord, make us worthy of Thy protection.
      es: Que esta hostia de propiciación y de alabanza, Señor, nos haga dignos de tu protección.
      pt: Que esta hóstia de propiciação e de louvor, Senhor, nos torne dignos da vossa proteção.

haec-nos-communio-remedii:
  from: do:missa/Tempora/Quad2-1:Postcommunio
  checksum: lsphchrx
  conclusion: per-dominum
  rows:
    haec-nos:
      en: May this communion, O Lord, cleanse us from guilt
      es: Que esta comunión, Señor, nos limpie de culpa
      pt: Que esta comunhão, Senhor, nos purifique da culpa
    et-caelestis:
      en: and make us sharers in the heavenly remedy.
      es: y nos haga partícipes del remedio celestial.
      pt: e nos torne participantes do remédio celeste.

adesto-supplicationibus-nostris:
  from: do:missa/Tempora/Quad2-1:Super populum
  checksum: ditffkar
  conclusion: per-dominum
  rows:
    adesto-supplicationibus:
      en: Attend to our supplications, almighty God,
      es: Atiende nuestras súplicas, Dios todopoderoso,
      pt: Atendei às nossas súplicas, Deus onipotente,
    et-quibus:
      en: and on those to whom Thou givest confidence to hope for Thy loving-kindness
      es: y a quienes das la confianza de esperar en tu bondad
      pt: e, àqueles a quem dais a confiança de esperar na vossa bondade,
    consuetae-misericordiae:
      en: graciously bestow the effect of Thy wonted mercy.
      es: otórgales benigno el efecto de tu acostumbrada misericordia.
      pt: concedei benigno o efeito da vossa costumeira misericórdia.

perfice-quaesumus-domine:
  from: do:missa/Tempora/Quad2-2:Oratio
  checksum: rppqvyya
  conclusion: per-dominum
  rows:
    perfice-quaesumus:
      en: In Thy kindness perfect in us, we beseech Thee, O Lord, the help of this holy observance,
      es: Perfecciona benigno en nosotros, te rogamos, Señor, el auxilio de esta santa observancia,
      pt: 'Nós Vos pedimos, Senhor: aperfeiçoai benigno em nós o auxílio desta santa observância,'
    ut-quae:
      en: that what by Thy teaching we know must be done we may by Thy working fulfil.
      es: para que cumplamos por obra tuya lo que por enseñanza tuya sabemos que debemos hacer.
      pt: para que cumpramos por obra vossa o que por vosso ensinamento sabemos que devemos fazer.

sanctificationem-tuam-nobis:
  from: do:missa/Tempora/Quad2-2:Secreta
  checksum: vsbicqol
  conclusion: per-dominum
  rows:
    sanctificationem-tuam:
      en: Be appeased, O Lord, and by these mysteries work in us Thy sanctification,
      es: Obra aplacado en nosotros, Señor, por estos misterios, tu santificación,
      pt: Operai aplacado em nós, Senhor, por estes mistérios, a vossa santificação,
    quae-nos:
      en: that it may both cleanse us from earthly vices and lead us to heavenly gifts.
      es: para que ella nos limpie de los vicios terrenos y nos conduzca a los dones celestiales.
      pt: para que ela nos purifique dos vícios terrenos e nos conduza aos dons celestes.

ut-sacris-domine:
  from: do:missa/Tempora/Quad2-2:Postcommunio
  checksum: hrvfrdec
  conclusion: per-dominum
  rows:
    ut-sacris:
      en: That we may be made worthy of the sacred gifts, O Lord,
      es: Para que nos hagamos dignos, Señor, de los dones sagrados,
      pt: Para que nos tornemos dignos, Senhor, dos dons sagrados,
    fac-nos:
      en: make us, we beseech Thee, always obey Thy commandments.
      es: haz, te rogamos, que obedezcamos siempre tus mandamientos.
      pt: fazei, nós Vos pedimos, que obedeçamos sempre aos vossos mandamentos.

propitiare-domine-supplicationibus-medere:
  from: do:missa/Tempora/Quad2-2:Super populum
  checksum: dwpkrgpb
  conclusion: per-dominum
  rows:
    propitiare-domine:
      en: Be gracious, O Lord, to our supplications, and heal the sicknesses of our souls,
      es: Sé propicio, Señor, a nuestras súplicas, y sana las dolencias de nuestras almas,
      pt: Sede propício, Senhor, às nossas súplicas, e curai as enfermidades das nossas almas,
    ut-remissione:
      en: that, having received forgiveness, we may ever rejoice in Thy blessing.
      es: para que, recibido el perdón, nos alegremos siempre con tu bendición.
      pt: para que, recebido o perdão, nos alegremos sempre com a vossa bênção.

populum-tuum-quaesumus-cessare:
  from: do:missa/Tempora/Quad2-3:Oratio
  checksum: ixpaoeah
  conclusion: per-dominum
  rows:
    populum-tuum:
      en: Look graciously upon Thy people, we beseech Thee, O Lord,
      es: Mira propicio a tu pueblo, te rogamos, Señor,
      pt: Olhai propício para o vosso povo, nós Vos pedimos, Senhor,
    et-quos:
      en: and grant that they whom Thou dost command to abstain from flesh meat may also cease from harmful vices.
      es: y concede que aquellos a quienes mandas abstenerse de comer carne dejen también los vicios dañinos.
      pt: e concedei que aqueles a quem mandais abster-se de comer carne deixem também os vícios nocivos.

hostias-domine-quas-commercia:
  from: do:missa/Tempora/Quad2-3:Secreta
  checksum: henremyl
  conclusion: per-dominum
  rows:
    hostias-domine:
      en: Look graciously, O Lord, upon the offerings which we make to Thee,
      es: Mira propicio, Señor, las ofrendas que te presentamos,
      pt: Olhai propício, Senhor, para as oferendas que Vos apresentamos,
    et-per:
      en: and by this holy exchange loose the bonds of our sins.
      es: y, por este santo intercambio, suelta las ataduras de nuestros pecados.
      pt: e, por este santo intercâmbio, desatai os laços dos nossos pecados.

sumptis-domine-sacramentis:
  from: do:missa/Tempora/Quad2-3:Postcommunio
  checksum: qlwbylyi
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: Having received the sacraments, O Lord, may we advance, we beseech Thee, more and more towards eternal redemption.
      es: Recibidos, Señor, los sacramentos, te rogamos que avancemos más y más hacia la redención eterna.
      pt: Recebidos, Senhor, os sacramentos, nós Vos pedimos que avancemos mais e mais para a redenção eterna.

deus-innocentiae-restitutor:
  from: do:missa/Tempora/Quad2-3:Super populum
  checksum: rmlhxjnq
  conclusion: per-dominum
  rows:
    deus-innocentiae:
      en: O God, restorer and lover of innocence, direct the hearts of Thy servants to Thyself,
      es: Oh Dios, que restituyes y amas la inocencia, dirige hacia Ti los corazones de tus siervos,
      pt: Ó Deus, que restituís e amais a inocência, dirigi para Vós os corações dos vossos servos,
    ut-spiritus:
      en: that, kindled with the fervour of Thy spirit, they may be found both steadfast in faith and fruitful in works.
      es: para que, encendidos en el fervor de tu espíritu, sean hallados firmes en la fe y eficaces en las obras.
      pt: a fim de que, inflamados no fervor do vosso espírito, sejam achados firmes na fé e eficazes nas obras.

praesta-nobis-quaesumus-intenti:
  from: do:missa/Tempora/Quad2-4:Oratio
  checksum: ztpjphzf
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: Grant us, we beseech Thee, O Lord, the help of Thy grace,
      es: Concédenos, te rogamos, Señor, el auxilio de tu gracia,
      pt: Concedei-nos, nós Vos pedimos, Senhor, o auxílio da vossa graça,
    ut-ieiuniis:
      en: that, duly intent on fasting and prayer, we may be delivered from the enemies of soul and body.
      es: para que, entregados como conviene a los ayunos y oraciones, seamos librados de los enemigos del alma y del cuerpo.
      pt: para que, aplicados como convém aos jejuns e às orações, sejamos libertados dos inimigos da alma e do corpo.

praesenti-sacrificio-nomini:
  from: do:missa/Tempora/Quad2-4:Secreta
  checksum: dxocuzlo
  conclusion: per-dominum
  rows:
    praesenti-sacrificio:
      en: Through this present sacrifice, O Lord, may the fasts dedicated to Thy name sanctify us,
      es: Que por el presente sacrificio, Señor, nos santifiquen los ayunos dedicados a tu nombre,
      pt: Que pelo presente sacrifício, Senhor, nos santifiquem os jejuns dedicados ao vosso nome,
    ut-quod:
      en: that what our observance professeth outwardly it may effectually work within.
      es: para que nuestra observancia obre eficazmente en el interior lo que profesa en el exterior.
      pt: para que a nossa observância realize eficazmente no interior o que professa no exterior.

gratia-tua-nos-quaesumus:
  from: do:missa/Tempora/Quad2-4:Postcommunio
  checksum: bpljskgk
  conclusion: per-dominum
  rows:
    gratia-tua:
      en: 'May Thy grace not forsake us, we beseech Thee, O Lord:'
      es: 'Te rogamos, Señor, que tu gracia no nos abandone:'
      pt: 'Nós Vos pedimos, Senhor, que a vossa graça não nos abandone:'
    quae-et:
      en: may it both make us devoted to Thy sacred service and ever obtain for us Thine aid.
      es: que ella nos haga entregarnos a tu santo servicio y nos alcance siempre tu ayuda.
      pt: que ela nos torne dedicados ao vosso santo serviço e nos alcance sempre a vossa ajuda.

adesto-domine-famulis:
  from: do:missa/Tempora/Quad2-4:Super populum
  checksum: zowgelnw
  conclusion: per-dominum
  rows:
    adesto-domine:
      en: Be near to Thy servants, O Lord, and bestow Thy perpetual kindness on those who ask it,
      es: Asiste, Señor, a tus siervos, y otorga tu perpetua benignidad a quienes la piden,
      pt: Assisti, Senhor, os vossos servos, e concedei a vossa perpétua benignidade aos que a pedem,
    ut-iis:
      en: that for those who glory in Thee as their maker and ruler Thou mayest both restore what hath been gathered and preserve what hath been restored.
      es: para que, en los que se glorían de tenerte por creador y guía, restaures lo reunido y conserves lo restaurado.
      pt: para que, naqueles que se gloriam de Vos ter por criador e guia, restaureis o que foi reunido e conserveis o que foi restaurado.

da-quaesumus-omnipotens-purificante:
  from: do:missa/Tempora/Quad2-5:Oratio
  checksum: bqjeeikm
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-sacro:
      en: that the sacred fast may purify us, and do Thou bring us with sincere minds to the holy days that are to come.
      es: que el sagrado ayuno nos purifique, y haznos así llegar con alma sincera a las santas fiestas venideras.
      pt: que o sagrado jejum nos purifique, e fazei-nos assim chegar com alma sincera às santas festas vindouras.

haec-in-nobis:
  from: do:missa/Tempora/Quad2-5:Secreta
  checksum: nwiuersb
  conclusion: per-dominum
  rows:
    haec-in:
      en: May these sacrifices, O God, both abide in us by their action and be made firm by their working.
      es: Que estos sacrificios, oh Dios, permanezcan en nosotros por su acción y se afiancen por su eficacia.
      pt: Que estes sacrifícios, ó Deus, permaneçam em nós pela sua ação e se firmem pela sua eficácia.

fac-nos-quaesumus-pignore:
  from: do:missa/Tempora/Quad2-5:Postcommunio
  checksum: ezbzphzi
  conclusion: per-dominum
  rows:
    fac-nos:
      en: Make us, we beseech Thee, O Lord,
      es: Haz, te rogamos, Señor,
      pt: Fazei, nós Vos pedimos, Senhor,
    accepto-pignore:
      en: now that we have received the pledge of eternal salvation, so fittingly strive towards it
      es: que, recibida la prenda de la salvación eterna, tendamos a ella de modo tan conveniente
      pt: que, recebido o penhor da salvação eterna, caminhemos para ela de modo tão conveniente
    ut-ad:
      en: that we may be able to reach it.
      es: que podamos alcanzarla.
      pt: que possamos alcançá-la.

da-quaesumus-domine-inhaerendo:
  from: do:missa/Tempora/Quad2-5:Super populum
  checksum: naankiym
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Give to Thy people, we beseech Thee, O Lord, health of mind and body,
      es: Da a tu pueblo, te rogamos, Señor, salud de alma y cuerpo,
      pt: Dai ao vosso povo, nós Vos pedimos, Senhor, saúde de alma e corpo,
    ut-bonis:
      en: that, holding fast to good works, they may deserve to be ever defended by the protection of Thy power.
      es: para que, perseverando en las buenas obras, merezca ser siempre defendido por la protección de tu poder.
      pt: para que, perseverando nas boas obras, mereça ser sempre defendido pela proteção do vosso poder.

da-quaesumus-domine-castigatio:
  from: do:missa/Tempora/Quad2-6:Oratio
  checksum: ryumsvhz
  conclusion: per-dominum
  rows:
    da-quaesumus:
      en: Give to our fasts, we beseech Thee, O Lord, a saving effect,
      es: Da a nuestros ayunos, te rogamos, Señor, un efecto saludable,
      pt: Dai aos nossos jejuns, nós Vos pedimos, Senhor, um efeito salutar,
    ut-castigatio:
      en: that the chastening of the flesh which we have taken upon us may turn to the quickening of our souls.
      es: para que la mortificación de la carne que hemos abrazado redunde en vigor de nuestras almas.
      pt: para que a mortificação da carne que abraçamos se transforme em vigor das nossas almas.

his-sacrificiis-domine:
  from: do:missa/Tempora/Quad2-6:Secreta
  checksum: isctdneo
  conclusion: per-dominum
  rows:
    his-sacrificiis:
      en: Be appeased by these sacrifices, O Lord, and grant
      es: Aplacado con estos sacrificios, concede, Señor,
      pt: Aplacado com estes sacrifícios, concedei, Senhor,
    ut-qui:
      en: that we who pray to be absolved from our own offences may not be burdened with those of others.
      es: que quienes pedimos ser absueltos de las faltas propias no carguemos con las ajenas.
      pt: que nós, que pedimos ser absolvidos das nossas próprias faltas, não carreguemos o peso das alheias.

sacramenti-tui-domine:
  from: do:missa/Tempora/Quad2-6:Postcommunio
  checksum: ergshjwj
  conclusion: per-dominum
  rows:
    sacramenti-tui:
      en: May the divine draught of Thy sacrament, O Lord, flow into the depths of our heart,
      es: Que la divina libación de tu sacramento, Señor, inunde lo más íntimo de nuestro corazón
      pt: Que a divina libação do vosso sacramento, Senhor, inunde o mais íntimo do nosso coração
    et-sui:
      en: and mightily make us partakers of itself.
      es: y con su poder nos haga partícipes de ella.
      pt: e com o seu poder nos torne participantes dela.

familiam-tuam-quaesumus-muniatur:
  from: do:missa/Tempora/Quad2-6:Super populum
  checksum: xdddekfb
  conclusion: per-dominum
  rows:
    familiam-tuam:
      en: Guard Thy household, we beseech Thee, O Lord, with continual loving-kindness,
      es: Guarda, te rogamos, Señor, a tu familia con incesante bondad,
      pt: Guardai, nós Vos pedimos, Senhor, a vossa família com incessante bondade,
    ut-quae:
      en: that, as it resteth on the hope of heavenly grace alone, it may also be defended by heavenly protection.
      es: para que, pues se apoya solo en la esperanza de la gracia celestial, esté también defendida por la protección celestial.
      pt: para que ela, que se apoia somente na esperança da graça celeste, seja também defendida pela proteção celeste.

quaesumus-omnipotens-deus-defensionem:
  from: do:missa/Tempora/Quad3-0:Oratio
  checksum: aaamklab
  conclusion: per-dominum
  rows:
    quaesumus-omnipotens:
      en: We beseech Thee, almighty God, look upon the prayers of the humble,
      es: 'Te rogamos, Dios todopoderoso: mira los votos de los humildes'
      pt: 'Nós Vos pedimos, Deus onipotente: olhai para os votos dos humildes'
    atque-ad:
      en: and stretch out the right hand of Thy majesty in our defence.
      es: y extiende, en nuestra defensa, la diestra de tu majestad.
      pt: e estendei, em nossa defesa, a destra da vossa majestade.

a-cunctis-nos-quaesumus:
  from: do:missa/Tempora/Quad3-0:Postcommunio
  checksum: krtlknej
  conclusion: per-dominum
  rows:
    a-cunctis:
      en: Graciously free us, we beseech Thee, O Lord, from all guilt and danger,
      es: Líbranos propicio, te rogamos, Señor, de todas las culpas y peligros,
      pt: Livrai-nos propício, nós Vos pedimos, Senhor, de todas as culpas e perigos,
    quos-tanti:
      en: since Thou dost grant us to be partakers of so great a mystery.
      es: ya que nos concedes ser partícipes de tan gran misterio.
      pt: já que nos concedeis ser participantes de tão grande mistério.

cordibus-nostris-quaesumus:
  from: do:missa/Tempora/Quad3-1:Oratio
  checksum: vavhidvg
  conclusion: per-dominum
  rows:
    cordibus-nostris:
      en: In Thy kindness pour Thy grace into our hearts, we beseech Thee, O Lord,
      es: Infunde benigno tu gracia, te rogamos, Señor, en nuestros corazones,
      pt: Infundi benigno a vossa graça, nós Vos pedimos, Senhor, nos nossos corações,
    ut-sicut:
      en: that, as we abstain from flesh meat,
      es: para que, así como nos abstenemos de comer carne,
      pt: para que, assim como nos abstemos de comer carne,
    ita-sensus:
      en: so we may also withdraw our senses from harmful excesses.
      es: así apartemos también nuestros sentidos de los excesos dañinos.
      pt: assim afastemos também os nossos sentidos dos excessos nocivos.

munus-quod-tibi:
  from: do:missa/Tempora/Quad3-1:Secreta
  checksum: duwizmoi
  conclusion: per-dominum
  rows:
    munus-quod:
      en: Do Thou, O Lord, make the gift of our service, which we offer Thee, a sacrament of salvation for us.
      es: Haz Tú, Señor, que el don de nuestro servicio, que te ofrecemos, sea para nosotros sacramento de salvación.
      pt: Fazei Vós, Senhor, que o dom do nosso serviço, que Vos oferecemos, seja para nós sacramento de salvação.

praesta-quaesumus-omnipotens-contingimus:
  from: do:missa/Tempora/Quad3-1:Postcommunio
  checksum: awilrgmt
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty and merciful God,
      es: Concede, te rogamos, Dios todopoderoso y misericordioso,
      pt: Concedei, nós Vos pedimos, Deus onipotente e misericordioso,
    ut-quod:
      en: that what we touch with our lips we may receive with a pure mind.
      es: que recibamos con alma pura lo que tocamos con la boca.
      pt: que recebamos com alma pura o que tocamos com a boca.

subveniat-nobis-domine:
  from: do:missa/Tempora/Quad3-1:Super populum
  checksum: xftpbrca
  conclusion: per-dominum
  rows:
    subveniat-nobis:
      en: May Thy mercy come to our aid, O Lord,
      es: Socórranos, Señor, tu misericordia,
      pt: Socorra-nos, Senhor, a vossa misericórdia,
    ut-ab:
      en: that from the threatening dangers of our sins we may be worthy to be rescued by Thy protection and saved by Thy deliverance.
      es: para que merezcamos que tu protección nos arranque de los peligros con que nos amenazan nuestros pecados, y que tu liberación nos salve.
      pt: para que mereçamos que a vossa proteção nos arranque dos perigos com que nos ameaçam os nossos pecados, e que a vossa libertação nos salve.

exaudi-nos-omnipotens:
  from: do:missa/Tempora/Quad3-2:Oratio
  checksum: ozjuepul
  conclusion: per-dominum
  rows:
    exaudi-nos:
      en: Hear us, almighty and merciful God,
      es: Escúchanos, Dios todopoderoso y misericordioso,
      pt: Ouvi-nos, Deus onipotente e misericordioso,
    et-continentiae:
      en: and graciously grant us the gifts of wholesome self-restraint.
      es: y concédenos propicio los dones de una saludable templanza.
      pt: e concedei-nos propício os dons de uma salutar temperança.

per-haec-veniat:
  from: do:missa/Tempora/Quad3-2:Secreta
  checksum: pcodfrxp
  conclusion: per-dominum
  rows:
    per-haec:
      en: Through these sacraments, we beseech Thee, O Lord, may the effect of our redemption come to us,
      es: Te rogamos, Señor, que por estos sacramentos nos llegue el efecto de nuestra redención,
      pt: Nós Vos pedimos, Senhor, que por estes sacramentos nos venha o efeito da nossa redenção,
    qui-nos:
      en: that it may both draw us back at all times from human excesses and lead us to the gifts of salvation.
      es: para que nos aparte siempre de los excesos humanos y nos conduzca a los dones de la salvación.
      pt: para que nos afaste sempre dos excessos humanos e nos conduza aos dons da salvação.

sacris-domine-mysteriis:
  from: do:missa/Tempora/Quad3-2:Postcommunio
  checksum: ujtffgmg
  conclusion: per-dominum
  rows:
    sacris-domine:
      en: Purified by the sacred mysteries, O Lord, may we obtain, we beseech Thee, both pardon and grace.
      es: Purificados, Señor, por los sagrados misterios, te rogamos que alcancemos el perdón y la gracia.
      pt: Purificados, Senhor, pelos sagrados mistérios, nós Vos pedimos que alcancemos o perdão e a graça.

tua-nos-domine-iniquitate:
  from: do:missa/Tempora/Quad3-2:Super populum
  checksum: jfmvbget
  conclusion: per-dominum
  rows:
    tua-nos:
      en: Defend us, O Lord, by Thy protection, and keep us always from all iniquity.
      es: Defiéndenos, Señor, con tu protección, y guárdanos siempre de toda iniquidad.
      pt: Defendei-nos, Senhor, com a vossa proteção, e guardai-nos sempre de toda iniquidade.

praesta-nobis-quaesumus-eruditi:
  from: do:missa/Tempora/Quad3-3:Oratio
  checksum: eajfcurw
  conclusion: per-dominum
  rows:
    praesta-nobis:
      en: Grant us, we beseech Thee, O Lord,
      es: Concédenos, te rogamos, Señor,
      pt: Concedei-nos, nós Vos pedimos, Senhor,
    ut-salutaribus:
      en: that, schooled by wholesome fasting, and abstaining also from harmful vices, we may the more easily obtain Thy mercy.
      es: que, instruidos por saludables ayunos y absteniéndonos también de los vicios dañinos, alcancemos más fácilmente tu misericordia.
      pt: que, instruídos por salutares jejuns e abstendo-nos também dos vícios nocivos, alcancemos mais facilmente a vossa misericórdia.

suscipe-quaesumus-domine-hostiarum:
  from: do:missa/Tempora/Quad3-3:Secreta
  checksum: miqindgo
  conclusion: per-dominum
  rows:
    suscipe-quaesumus:
      en: Receive, we beseech Thee, O Lord, the prayers of Thy people with the sacrifices they offer,
      es: Recibe, te rogamos, Señor, las preces de tu pueblo con la oblación de estas ofrendas,
      pt: Recebei, nós Vos pedimos, Senhor, as preces do vosso povo com a oblação destas oferendas,
    et-tua:
      en: and, as we celebrate Thy mysteries, defend us from all dangers.
      es: y, a quienes celebramos tus misterios, defiéndenos de todos los peligros.
      pt: e defendei-nos de todos os perigos, a nós que celebramos os vossos mistérios.

sanctificet-nos-domine:
  from: do:missa/Tempora/Quad3-3:Postcommunio
  checksum: tnnqskpe
  conclusion: per-dominum
  rows:
    sanctificet-nos:
      en: May the heavenly table at which we have been fed sanctify us, O Lord,
      es: Que nos santifique, Señor, la mesa celestial en que nos hemos alimentado
      pt: Que nos santifique, Senhor, a mesa celeste em que fomos alimentados
    et-a:
      en: and, purifying us from all errors, make us fit for the promises from on high.
      es: y, purificados de todos los errores, nos haga dignos de las promesas de lo alto.
      pt: e, purificados de todos os erros, nos torne dignos das promessas do alto.

concede-quaesumus-omnipotens-quaerimus:
  from: do:missa/Tempora/Quad3-3:Super populum
  checksum: fipfvxjn
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who seek the grace of Thy protection may be freed from all evils and serve Thee with an untroubled mind.
      es: que quienes buscamos la gracia de tu protección, libres de todos los males, te sirvamos con alma serena.
      pt: que nós, que buscamos a graça da vossa proteção, livres de todos os males, Vos sirvamos com a alma serena.

magnificet-te-domine:
  from: do:missa/Tempora/Quad3-4:Oratio
  checksum: ddzxbkvi
  conclusion: per-dominum
  rows:
    magnificet-te:
      en: May the blessed solemnity of Thy Saints Cosmas and Damian magnify Thee, O Lord,
      es: Que te engrandezca, Señor, la bienaventurada solemnidad de tus santos Cosme y Damián,
      pt: Que Vos engrandeça, Senhor, a bem-aventurada solenidade dos vossos santos Cosme e Damião,
    qua-et:
      en: for on it, by Thine ineffable providence, Thou didst bestow both everlasting glory on them and help on us.
      es: en la cual, con inefable providencia, les diste a ellos la gloria eterna, y a nosotros, auxilio.
      pt: na qual, com inefável providência, destes a eles a glória eterna, e a nós, auxílio.

in-tuorum-domine:
  from: do:missa/Tempora/Quad3-4:Secreta
  checksum: hqjqbpmf
  conclusion: per-dominum
  rows:
    in-tuorum:
      en: In memory of the precious death of Thy just ones, O Lord, we offer that sacrifice from which all martyrdom took its beginning.
      es: En memoria de la preciosa muerte de tus justos, Señor, ofrecemos aquel sacrificio del que todo martirio tomó su principio.
      pt: Em memória da preciosa morte dos vossos justos, Senhor, oferecemos aquele sacrifício no qual todo martírio teve o seu princípio.

sit-nobis-domine-salvatio:
  from: do:missa/Tempora/Quad3-4:Postcommunio
  checksum: nnskzjkm
  conclusion: per-dominum
  rows:
    sit-nobis:
      en: May Thy sacrament, O Lord, assure us of salvation,
      es: Que tu sacramento, Señor, nos asegure la salvación,
      pt: Que o vosso sacramento, Senhor, nos assegure a salvação,
    quae-cum:
      en: which we implore through the merits of Thy blessed Martyrs Cosmas and Damian.
      es: que imploramos por los méritos de tus bienaventurados mártires Cosme y Damián.
      pt: que imploramos pelos méritos dos vossos bem-aventurados mártires Cosme e Damião.

subiectum-tibi-populum:
  from: do:missa/Tempora/Quad3-4:Super populum
  checksum: gxbbpbfh
  conclusion: per-dominum
  rows:
    subiectum-tibi:
      en: May heavenly mercy, we beseech Thee, O Lord, give increase to the people subject to Thee,
      es: Te rogamos, Señor, que la misericordia celestial acreciente el pueblo que te está sujeto
      pt: Nós Vos pedimos, Senhor, que a misericórdia celeste aumente o povo que Vos está sujeito
    et-tuis:
      en: and make them ever obey Thy commandments.
      es: y lo haga obedecer siempre tus mandamientos.
      pt: e o faça obedecer sempre aos vossos mandamentos.

ieiunia-nostra-quaesumus:
  from: do:missa/Tempora/Quad3-5:Oratio
  checksum: uqwihewr
  conclusion: per-dominum
  rows:
    ieiunia-nostra:
      en: Attend our fasts with Thy kindly favour, we beseech Thee, O Lord,
      es: Acompaña con benigno favor, te rogamos, Señor, nuestros ayunos,
      pt: Acompanhai com benigno favor, nós Vos pedimos, Senhor, os nossos jejuns,
    ut-sicut:
      en: that, as we abstain from food in body,
      es: para que, así como nos abstenemos de alimentos en el cuerpo,
      pt: para que, assim como nos abstemos de alimentos no corpo,
    ita-a:
      en: so we may fast from vices in soul.
      es: así ayunemos de vicios en el alma.
      pt: assim jejuemos dos vícios na alma.

respice-quaesumus-domine-sacramus:
  from: do:missa/Tempora/Quad3-5:Secreta
  checksum: wxbbtgdf
  conclusion: per-dominum
  rows:
    respice-quaesumus:
      en: Look graciously, we beseech Thee, O Lord, upon the gifts which we consecrate,
      es: Mira propicio, te rogamos, Señor, los dones que consagramos,
      pt: Olhai propício, nós Vos pedimos, Senhor, para os dons que consagramos,
    ut-tibi:
      en: that they may be pleasing to Thee, and ever be a means of salvation to us.
      es: para que te sean gratos y resulten siempre saludables para nosotros.
      pt: a fim de que Vos sejam agradáveis e, para nós, sempre salutares.

huius-nos-domine:
  from: do:missa/Tempora/Quad3-5:Postcommunio
  checksum: zhbjzdmb
  conclusion: per-dominum
  rows:
    huius-nos:
      en: May the receiving of this sacrament, O Lord, cleanse us from guilt
      es: Que la recepción de este sacramento, Señor, nos limpie de culpa
      pt: Que a recepção deste sacramento, Senhor, nos purifique da culpa
    et-ad:
      en: and lead us to the heavenly kingdom.
      es: y nos conduzca al reino celestial.
      pt: e nos conduza ao reino celeste.

praesta-quaesumus-omnipotens-vincamus:
  from: do:missa/Tempora/Quad3-5:Super populum
  checksum: qkiadkrl
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who trust in Thy protection may with Thy help overcome all that opposeth us.
      es: que quienes confiamos en tu protección venzamos con tu ayuda todo lo que nos es adverso.
      pt: que nós, que confiamos na vossa proteção, vençamos com a vossa ajuda tudo o que nos é adverso.

praesta-quaesumus-omnipotens-abstinent:
  from: do:missa/Tempora/Quad3-6:Oratio
  checksum: yionftnm
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that they who afflict the flesh by abstaining from food
      es: que quienes, mortificando la carne, se abstienen de alimentos
      pt: que aqueles que, mortificando a carne, se abstêm de alimentos
    sectando-iustitiam:
      en: may follow after justice and so fast from sin.
      es: ayunen de la culpa, siguiendo la justicia.
      pt: jejuem da culpa, seguindo a justiça.

quaesumus-omnipotens-deus-numeremur:
  from: do:missa/Tempora/Quad3-6:Postcommunio
  checksum: oukcrppi
  conclusion: qui-tecum
  rows:
    quaesumus-omnipotens:
      en: 'We beseech Thee, almighty God, that we may be numbered among the members of Him in whose Body and Blood we have communion:'
      es: 'Te rogamos, Dios todopoderoso, que seamos contados entre los miembros de Aquel cuyo Cuerpo y Sangre recibimos en comunión:'
      pt: 'Nós Vos pedimos, Deus onipotente, que sejamos contados entre os membros daquele cujo Corpo e Sangue comungamos:'

praetende-domine-fidelibus:
  from: do:missa/Tempora/Quad3-6:Super populum
  checksum: tvohyyqn
  conclusion: per-dominum
  rows:
    praetende-domine:
      en: Stretch out to Thy faithful, O Lord, the right hand of heavenly aid,
      es: Tiende a tus fieles, Señor, la diestra del auxilio celestial,
      pt: Estendei aos vossos fiéis, Senhor, a destra do auxílio celeste,
    ut-te:
      en: that they may seek Thee with their whole heart,
      es: para que te busquen de todo corazón
      pt: para que Vos busquem de todo o coração
    et-quae:
      en: and deserve to obtain what they worthily ask.
      es: y merezcan alcanzar lo que dignamente piden.
      pt: e mereçam alcançar o que dignamente pedem.

concede-quaesumus-omnipotens-respiremus:
  from: do:missa/Tempora/Quad4-0:Oratio
  checksum: dwwyyttb
  conclusion: per-dominum
  rows:
    concede-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who are afflicted as our deeds deserve may breathe again through the consolation of Thy grace.
      es: que quienes somos afligidos como merecen nuestras obras hallemos respiro en el consuelo de tu gracia.
      pt: que nós, afligidos como merecem as nossas obras, encontremos alívio na consolação da vossa graça.

da-nobis-quaesumus-explemur:
  from: do:missa/Tempora/Quad4-0:Postcommunio
  checksum: costqzxc
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, O merciful God,
      es: Concédenos, te rogamos, Dios misericordioso,
      pt: Concedei-nos, nós Vos pedimos, Deus misericordioso,
    ut-sancta:
      en: that we may treat with sincere reverence Thy holy things, with which we are unceasingly filled, and ever receive them with a faithful mind.
      es: que tratemos con sincera reverencia tus santos dones, de los que sin cesar nos saciamos, y los recibamos siempre con alma fiel.
      pt: que tratemos com sincera reverência os vossos santos dons, com os quais sem cessar somos saciados, e os recebamos sempre com alma fiel.

praesta-quaesumus-omnipotens-observationes:
  from: do:missa/Tempora/Quad4-1:Oratio
  checksum: msoqxkcr
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-observationes:
      en: that, as we keep these sacred observances with devotion year by year, we may please Thee both in body and in soul.
      es: que, al renovar cada año con devoción estas sagradas observancias, te agrademos con el cuerpo y con el alma.
      pt: que, renovando a cada ano com devoção estas sagradas observâncias, Vos agrademos com o corpo e com a alma.

sumptis-domine-salutaribus:
  from: do:missa/Tempora/Quad4-1:Postcommunio
  checksum: gkgmijva
  conclusion: per-dominum
  rows:
    sumptis-domine:
      en: Having received the saving sacraments, O Lord, may we advance, we beseech Thee, more and more towards eternal redemption.
      es: Recibidos, Señor, los sacramentos de salvación, te rogamos que avancemos más y más hacia la redención eterna.
      pt: Recebidos, Senhor, os sacramentos da salvação, nós Vos pedimos que avancemos mais e mais para a redenção eterna.

deprecationem-nostram-quaesumus:
  from: do:missa/Tempora/Quad4-1:Super populum
  checksum: nostlmgw
  conclusion: per-dominum
  rows:
    deprecationem-nostram:
      en: In Thy kindness hear our entreaty, we beseech Thee, O Lord,
      es: Escucha benigno, te rogamos, Señor, nuestra plegaria,
      pt: Ouvi benigno, nós Vos pedimos, Senhor, a nossa prece,
    et-quibus:
      en: and grant the help of Thy defence to those to whom Thou givest the desire to pray.
      es: y a quienes das el deseo de suplicar otórgales el auxilio de tu defensa.
      pt: e, àqueles a quem dais o desejo de suplicar, concedei o auxílio da vossa defesa.

sacrae-nobis-quaesumus:
  from: do:missa/Tempora/Quad4-2:Oratio
  checksum: vupcakrr
  conclusion: per-dominum
  rows:
    sacrae-nobis:
      en: May the fasts of this sacred observance, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que los ayunos de esta sagrada observancia
      pt: Nós Vos pedimos, Senhor, que os jejuns desta sagrada observância
    et-piae:
      en: bring us both growth in holy living and the continual help of Thy mercy.
      es: nos den aumento de vida piadosa y el continuo auxilio de tu misericordia.
      pt: nos deem crescimento na vida piedosa e o contínuo auxílio da vossa misericórdia.

miserere-domine-populo:
  from: do:missa/Tempora/Quad4-2:Super populum
  checksum: qfsrntmv
  conclusion: per-dominum
  rows:
    miserere-domine:
      en: Have mercy on Thy people, O Lord, and, as they labour under continual tribulations, graciously grant them relief.
      es: Ten piedad, Señor, de tu pueblo, y, pues sufre continuas tribulaciones, concédele propicio hallar alivio.
      pt: Tende misericórdia, Senhor, do vosso povo, e, já que sofre contínuas tribulações, concedei propício que encontre alívio.

deus-qui-et-iustis:
  from: do:missa/Tempora/Quad4-3:Oratio
  checksum: ffttgkwz
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who givest to the just the rewards of their merits, and to sinners pardon through fasting, have mercy on Thy suppliants,
      es: 'Oh Dios, que das a los justos el premio de sus méritos, y a los pecadores, por el ayuno, el perdón: ten piedad de los que te suplican,'
      pt: 'Ó Deus, que dais aos justos o prêmio dos seus méritos, e aos pecadores, pelo jejum, o perdão: tende misericórdia dos que Vos suplicam,'
    ut-reatus:
      en: that the confession of our guilt may be able to obtain the forgiveness of our offences.
      es: para que la confesión de nuestra culpa pueda alcanzar la remisión de las faltas.
      pt: para que a confissão da nossa culpa possa alcançar a remissão das faltas.

praesta-quaesumus-omnipotens-castigant:
  from: do:missa/Tempora/Quad4-3:OratioL1
  checksum: pqnxzgfw
  conclusion: per-dominum
  rows:
    praesta-quaesumus:
      en: Grant, we beseech Thee, almighty God,
      es: Concede, te rogamos, Dios todopoderoso,
      pt: Concedei, nós Vos pedimos, Deus onipotente,
    ut-quos:
      en: that we who are chastened by the fasts we have vowed may also be gladdened by this holy devotion itself,
      es: que, así como nos mortifican los ayunos ofrecidos, nos alegre también esta misma santa devoción,
      pt: que, assim como nos mortificam os jejuns oferecidos, também nos alegre esta mesma santa devoção,
    ut-terrenis:
      en: so that, our earthly affections being calmed, we may the more easily lay hold of the things of heaven.
      es: para que, mitigados los afectos terrenos, alcancemos más fácilmente las cosas del cielo.
      pt: para que, abrandados os afetos terrenos, alcancemos mais facilmente as coisas do céu.

supplices-te-rogamus-mundentur:
  from: do:missa/Tempora/Quad4-3:Secreta
  checksum: grxrstng
  conclusion: per-dominum
  rows:
    supplices-te:
      en: We humbly ask Thee, almighty God,
      es: Te rogamos humildemente, Dios todopoderoso,
      pt: Humildemente Vos rogamos, Deus onipotente,
    ut-his:
      en: that by these sacrifices our sins may be washed away;
      es: que por estos sacrificios sean lavados nuestros pecados;
      pt: que por estes sacrifícios sejam lavados os nossos pecados;
    quia-tunc:
      en: for then dost Thou give us true health both of mind and of body.
      es: porque entonces nos das la verdadera salud del alma y del cuerpo.
      pt: porque então nos dais a verdadeira saúde da alma e do corpo.

sacramenta-quae-sumpsimus-repleant:
  from: do:missa/Tempora/Quad4-3:Postcommunio
  checksum: bmguezfl
  conclusion: per-dominum
  rows:
    sacramenta-quae:
      en: May the sacraments which we have received, O Lord our God,
      es: Que los sacramentos que hemos recibido, Señor, Dios nuestro,
      pt: Que os sacramentos que recebemos, Senhor, nosso Deus,
    et-spiritualibus:
      en: both fill us with spiritual food and protect us with bodily aid.
      es: nos colmen de alimentos espirituales y nos protejan con auxilios corporales.
      pt: nos saciem de alimentos espirituais e nos protejam com auxílios corporais.

pateant-aures-misericordiae:
  from: do:missa/Tempora/Quad4-3:Super populum
  checksum: bmulgvcm
  conclusion: per-dominum
  rows:
    pateant-aures:
      en: May the ears of Thy mercy, O Lord, be open to the prayers of those who entreat Thee;
      es: Ábranse, Señor, los oídos de tu misericordia a las preces de los que te suplican;
      pt: Abram-se, Senhor, os ouvidos da vossa misericórdia às preces dos que Vos suplicam;
    et-ut:
      en: and, that Thou mayest grant their desires to those who ask,
      es: y, para que concedas lo que desean a quienes te ruegan,
      pt: e, para que concedais o que desejam aos que Vos rogam,
    fac-eos:
      en: make them ask for the things that please Thee.
      es: haz que pidan lo que te agrada.
      pt: fazei que peçam o que Vos agrada.

purifica-nos-misericors:
  from: do:missa/Tempora/Quad4-4:Secreta
  checksum: xprovfps
  conclusion: per-dominum
  rows:
    purifica-nos:
      en: Purify us, O merciful God,
      es: Purifícanos, Dios misericordioso,
      pt: Purificai-nos, Deus misericordioso,
    ut-ecclesiae:
      en: that the prayers of Thy Church, which please Thee as they bring devout gifts, may become more pleasing when our souls are cleansed.
      es: para que las preces de tu Iglesia, que te son gratas al presentar piadosos dones, lo sean más aún una vez limpias nuestras almas.
      pt: para que as preces da vossa Igreja, que Vos são agradáveis ao apresentarem piedosos dons, o sejam ainda mais, uma vez limpas as nossas almas.

caelestia-dona-capientibus:
  from: do:missa/Tempora/Quad4-4:Postcommunio
  checksum: ticmenjw
  conclusion: per-dominum
  rows:
    caelestia-dona:
      en: For those who receive the heavenly gifts, we beseech Thee, O Lord,
      es: En quienes reciben los dones celestiales, te rogamos, Señor,
      pt: Naqueles que recebem os dons celestes, nós Vos pedimos, Senhor,
    non-ad:
      en: let not what Thou hast provided as a remedy for Thy faithful turn to judgement.
      es: no permitas que se vuelva condenación lo que dispusiste como remedio para tus fieles.
      pt: não permitais que se torne condenação o que preparastes como remédio para os vossos fiéis.

populi-tui-deus:
  from: do:missa/Tempora/Quad4-4:Super populum
  checksum: isrskxkb
  conclusion: per-dominum
  rows:
    populi-tui:
      en: O God, founder and ruler of Thy people, drive out the sins by which they are assailed,
      es: Oh Dios, fundador y guía de tu pueblo, expulsa los pecados que lo asaltan,
      pt: Ó Deus, fundador e guia do vosso povo, expulsai os pecados que o assaltam,
    ut-semper:
      en: that they may be ever pleasing to Thee and safe under Thy protection.
      es: para que te sea siempre grato y esté seguro bajo tu amparo.
      pt: para que Vos seja sempre agradável e esteja seguro sob o vosso amparo.

deus-qui-ineffabilibus:
  from: do:missa/Tempora/Quad4-5:Oratio
  checksum: akwgqllq
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who dost renew the world by ineffable sacraments, grant, we beseech Thee,
      es: 'Oh Dios, que renuevas el mundo con inefables sacramentos: concede, te rogamos,'
      pt: 'Ó Deus, que renovais o mundo com inefáveis sacramentos: concedei, nós Vos pedimos,'
    ut-ecclesia:
      en: that Thy Church may both advance by Thine eternal ordinances and not be left without temporal aid.
      es: que tu Iglesia progrese por tus eternas instituciones y no se vea privada de los auxilios temporales.
      pt: que a vossa Igreja progrida pelas vossas eternas instituições e não fique privada dos auxílios temporais.

munera-nos-domine:
  from: do:missa/Tempora/Quad4-5:Secreta
  checksum: ovxjoeav
  conclusion: per-dominum
  rows:
    munera-nos:
      en: May the gifts we have offered purify us, O Lord, we beseech Thee,
      es: Te rogamos, Señor, que los dones ofrecidos nos purifiquen
      pt: Nós Vos pedimos, Senhor, que os dons oferecidos nos purifiquem
    et-te:
      en: and make Thee ever favourable towards us.
      es: y te mantengan siempre aplacado con nosotros.
      pt: e Vos mantenham sempre aplacado para conosco.

haec-nos-quaesumus:
  from: do:missa/Tempora/Quad4-5:Postcommunio
  checksum: fksagtdr
  conclusion: per-dominum
  rows:
    haec-nos:
      en: May this partaking of the sacrament, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que esta participación del sacramento
      pt: Nós Vos pedimos, Senhor, que esta participação no sacramento
    et-a:
      en: both free us unceasingly from our own guilt and protect us from all adversity.
      es: nos libre sin cesar de nuestras propias culpas y nos proteja de toda adversidad.
      pt: nos livre sem cessar das nossas próprias culpas e nos proteja de toda adversidade.

da-nobis-quaesumus-conscii:
  from: do:missa/Tempora/Quad4-5:Super populum
  checksum: cydcscjx
  conclusion: per-dominum
  rows:
    da-nobis:
      en: Grant us, we beseech Thee, almighty God,
      es: Concédenos, te rogamos, Dios todopoderoso,
      pt: Concedei-nos, nós Vos pedimos, Deus onipotente,
    ut-qui:
      en: that we who know our own weakness, and trust in Thy power, may ever rejoice under Thy loving-kindness.
      es: que quienes, conscientes de nuestra flaqueza, confiamos en tu poder nos alegremos siempre al amparo de tu bondad.
      pt: que, conscientes da nossa fraqueza e confiantes no vosso poder, nos alegremos sempre ao abrigo da vossa bondade.

fiat-domine-quaesumus:
  from: do:missa/Tempora/Quad4-6:Oratio
  checksum: tnpfizuu
  conclusion: per-dominum
  rows:
    fiat-domine:
      en: May the fervour of our devotion, O Lord, we beseech Thee, be made fruitful by Thy grace;
      es: Te rogamos, Señor, que por tu gracia sea fructuoso el fervor de nuestra devoción;
      pt: Nós Vos pedimos, Senhor, que pela vossa graça se torne frutuoso o fervor da nossa devoção;
    quia-tunc:
      en: for the fasts we have undertaken will profit us when they are pleasing to Thy loving-kindness.
      es: porque los ayunos emprendidos nos aprovecharán cuando sean gratos a tu bondad.
      pt: porque os jejuns empreendidos nos serão proveitosos quando forem agradáveis à vossa bondade.

oblationibus-nostris-quaesumus:
  from: do:missa/Tempora/Quad4-6:Secreta
  checksum: cgocntsw
  conclusion: per-dominum
  rows:
    oblationibus-nostris:
      en: Receive our offerings, we beseech Thee, O Lord, and be appeased by them,
      es: Recibe, te rogamos, Señor, nuestras ofrendas y aplácate con ellas,
      pt: Recebei, nós Vos pedimos, Senhor, as nossas oferendas e aplacai-Vos com elas,
    et-ad:
      en: and graciously compel our wills towards Thee, even when they rebel.
      es: e impulsa propicio hacia Ti nuestras voluntades, aun cuando sean rebeldes.
      pt: e impeli propício para Vós as nossas vontades, ainda que rebeldes.

tua-nos-quaesumus:
  from: do:missa/Tempora/Quad4-6:Postcommunio
  checksum: aiykixgh
  conclusion: per-dominum
  rows:
    tua-nos:
      en: May Thy holy things purify us, we beseech Thee, O Lord,
      es: Te rogamos, Señor, que tus santos dones nos purifiquen
      pt: Nós Vos pedimos, Senhor, que os vossos santos dons nos purifiquem
    et-operatione:
      en: and by their working make us wholly pleasing to Thee.
      es: y, por su acción, nos hagan plenamente gratos a Ti.
      pt: e, pela sua ação, nos tornem plenamente agradáveis a Vós.

deus-qui-sperantibus:
  from: do:missa/Tempora/Quad4-6:Super populum
  checksum: useurppo
  conclusion: per-dominum
  rows:
    deus-qui:
      en: O God, who dost choose rather to have mercy on those who hope in Thee than to be angry,
      es: 'Oh Dios, que prefieres compadecerte de los que esperan en Ti antes que airarte:'
      pt: 'Ó Deus, que preferis compadecer-Vos dos que esperam em Vós a irar-Vos:'
    da-nobis:
      en: grant us worthily to weep for the evils we have done,
      es: danos llorar como se debe los males que hemos hecho,
      pt: dai-nos chorar como convém os males que fizemos,
    ut-tuae:
      en: that we may deserve to find the grace of Thy consolation.
      es: para que merezcamos hallar la gracia de tu consuelo.
      pt: para que mereçamos encontrar a graça da vossa consolação.
