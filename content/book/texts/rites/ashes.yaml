exaudi-nos-domine-benigna:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: itucrsow
  rows:
    exaudi-nos:
      en: 'Hear us, O Lord, for Thy mercy is kind: according to the multitude of Thy tender mercies look upon us, O Lord.'
      es: 'Escúchanos, Señor, porque es benigna tu misericordia: según la multitud de tus piedades, míranos, Señor.'
      pt: 'Ouvi-nos, Senhor, porque é benigna a vossa misericórdia: segundo a abundância da vossa compaixão, olhai para nós, Senhor.'

salvum-me-fac-deus-intraverunt:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: apwkypyu
  rows:
    salvum-me:
      en: Save me, O God, for the waters have come in even unto my soul.
      es: Sálvame, oh Dios, porque las aguas han penetrado hasta mi alma.
      pt: Salvai-me, ó Deus, porque as águas entraram até a minha alma.

omnipotens-sempiterne-deus:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: enrgzkcq
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, spare those who repent, be gracious to those who entreat Thee,
      es: Dios todopoderoso y eterno, perdona a los que se arrepienten, sé propicio a los que te suplican,
      pt: Deus onipotente e eterno, perdoai aos que se arrependem, sede propício aos que Vos suplicam,
    et-mittere:
      en: and vouchsafe to send Thy holy Angel from heaven to ✠ bless and ✠ sanctify these ashes,
      es: y dígnate enviar desde el cielo a tu santo ángel, que ✠ bendiga y ✠ santifique estas cenizas,
      pt: e dignai-Vos enviar do céu o vosso santo anjo, que ✠ abençoe e ✠ santifique estas cinzas,
    ut-sint:
      en: that they may be a wholesome remedy for all who humbly call upon Thy holy name, and, conscious of their offences, accuse themselves;
      es: a fin de que sean remedio saludable para todos los que imploran humildemente tu santo nombre y, conscientes de sus faltas, se acusan a sí mismos;
      pt: a fim de que sejam remédio salutar para todos os que imploram humildemente o vosso santo nome e, conscientes das suas faltas, se acusam a si mesmos;
    ante-conspectum:
      en: who bewail their misdeeds in the sight of Thy divine clemency, or humbly and earnestly beg Thy most gracious loving-kindness;
      es: para los que lloran sus maldades en presencia de tu divina clemencia, o piden suplicantes y con insistencia tu serenísima piedad;
      pt: para os que choram as suas maldades na presença da vossa divina clemência, ou pedem suplicantes e com insistência a vossa sereníssima bondade;
    et-praesta:
      en: and grant, through the invocation of Thy most holy name,
      es: y concede, por la invocación de tu santísimo nombre,
      pt: e concedei, pela invocação do vosso santíssimo nome,
    ut-quicumque:
      en: that all who are sprinkled with them for the redemption of their sins may receive health of body and protection of soul.
      es: que cuantos sean rociados con ellas para la redención de sus pecados reciban la salud del cuerpo y la protección del alma.
      pt: que todos os que forem aspergidos com elas para a redenção dos seus pecados recebam a saúde do corpo e a proteção da alma.
    per-christum:
      en: Through Christ our Lord.
      es: Por Cristo, nuestro Señor.
      pt: Por Cristo, nosso Senhor.

deus-qui-non-mortem:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: cdyranym
  rows:
    deus-qui:
      en: O God, who desirest not the death of sinners, but their repentance,
      es: 'Oh Dios, que no deseas la muerte de los pecadores, sino su penitencia:'
      pt: 'Ó Deus, que não desejais a morte dos pecadores, mas a sua penitência:'
    fragilitatem-condicionis:
      en: look most kindly upon the frailty of man’s condition,
      es: mira con suma benignidad la fragilidad de la condición humana,
      pt: olhai com suma benignidade para a fragilidade da condição humana,
    et-hos:
      en: and of Thy loving-kindness vouchsafe to ✠ bless these ashes, which we resolve to have placed on our heads to show humility and to gain pardon;
      es: y dígnate, por tu bondad, ✠ bendecir estas cenizas, que hemos resuelto recibir sobre nuestras cabezas para mostrar humildad y alcanzar perdón;
      pt: e dignai-Vos, pela vossa bondade, ✠ abençoar estas cinzas, que decidimos receber sobre as nossas cabeças para mostrar humildade e alcançar perdão;
    ut-qui:
      en: that we who know that we are ashes, and that for the guilt of our wickedness we shall return to dust,
      es: a fin de que quienes reconocemos que somos ceniza y que, por culpa de nuestra maldad, hemos de volver al polvo
      pt: a fim de que nós, reconhecendo que somos cinza e que, por culpa da nossa maldade, havemos de voltar ao pó,
    peccatorum-omnium:
      en: may be worthy to obtain through Thy mercy the pardon of all our sins and the rewards promised to the penitent.
      es: merezcamos obtener, por tu misericordia, el perdón de todos los pecados y los premios prometidos a los penitentes.
      pt: mereçamos obter, pela vossa misericórdia, o perdão de todos os pecados e os prêmios prometidos aos penitentes.
    per-christum:
      en: Through Christ our Lord.
      es: Por Cristo, nuestro Señor.
      pt: Por Cristo, nosso Senhor.

deus-qui-humiliatione:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: oddwchkj
  rows:
    deus-qui-humiliatione:
      en: O God, who art moved by humiliation and appeased by satisfaction,
      es: 'Oh Dios, a quien conmueve la humillación y aplaca la satisfacción:'
      pt: 'Ó Deus, a quem a humilhação comove e a satisfação aplaca:'
    aurem-tuae:
      en: incline the ear of Thy loving-kindness to our prayers,
      es: inclina el oído de tu bondad a nuestras preces,
      pt: inclinai o ouvido da vossa bondade às nossas preces,
    et-capitibus:
      en: and graciously pour out the grace of Thy blessing on the heads of Thy servants, touched by the sprinkling of these ashes,
      es: y derrama propicio la gracia de tu bendición sobre las cabezas de tus siervos, tocadas por la aspersión de estas cenizas,
      pt: e derramai propício a graça da vossa bênção sobre as cabeças dos vossos servos, tocadas pela aspersão destas cinzas,
    ut-eos:
      en: that Thou mayest both fill them with the spirit of compunction and effectually grant what they have justly asked,
      es: para que los llenes del espíritu de compunción, les otorgues eficazmente lo que con justicia pidan,
      pt: para que os enchais do espírito de compunção, lhes deis eficazmente o que com justiça pedirem,
    et-concessa:
      en: and decree that what Thou hast granted remain for ever firm and inviolate.
      es: y dispongas que lo concedido permanezca para siempre firme e intacto.
      pt: e determineis que o que foi concedido permaneça para sempre firme e intacto.
    per-christum:
      en: Through Christ our Lord.
      es: Por Cristo, nuestro Señor.
      pt: Por Cristo, nosso Senhor.

omnipotens-sempiterne-deus-ninivitis:
  from: do:missa/Tempora/Quadp3-3:Prelude
  line: 16
  checksum: yajtuchu
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who didst give the remedies of Thy forgiveness to the Ninivites when they did penance in ashes and sackcloth, graciously grant
      es: 'Dios todopoderoso y eterno, que diste los remedios de tu indulgencia a los ninivitas, cuando hacían penitencia con ceniza y cilicio: concede propicio'
      pt: 'Deus onipotente e eterno, que destes os remédios da vossa indulgência aos ninivitas, quando faziam penitência na cinza e no cilício: concedei propício'
    ut-sic:
      en: that we may so imitate them in our bearing as to follow them in obtaining pardon.
      es: que de tal modo los imitemos en la actitud que los sigamos en obtener el perdón.
      pt: que de tal modo os imitemos na atitude que os sigamos na obtenção do perdão.
    per-christum:
      en: Through Christ our Lord.
      es: Por Cristo, nuestro Señor.
      pt: Por Cristo, nosso Senhor.

immutemur-habitu-in-cinere:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: hegexxzn
  rows:
    immutemur-habitu:
      en: 'Let us change our garments for ashes and sackcloth: let us fast and weep before the Lord: for our God is very merciful to forgive our sins.'
      es: Mudemos nuestro vestido por la ceniza y el cilicio; ayunemos y lloremos ante el Señor, porque nuestro Dios es muy misericordioso para perdonar nuestros pecados.
      pt: Troquemos as nossas vestes pela cinza e pelo cilício; jejuemos e choremos diante do Senhor, porque o nosso Deus é muito misericordioso para perdoar os nossos pecados.

inter-vestibulum-et-altare:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: iauuusfi
  rows:
    inter-vestibulum:
      en: 'Between the porch and the altar the priests, the Lord’s ministers, shall weep, and shall say: Spare, O Lord, spare Thy people: and close not the mouths of those who sing to Thee, O Lord.'
      es: 'Entre el vestíbulo y el altar llorarán los sacerdotes, ministros del Señor, y dirán: Perdona, Señor, perdona a tu pueblo, y no cierres la boca de los que te cantan, Señor.'
      pt: 'Entre o vestíbulo e o altar chorarão os sacerdotes, ministros do Senhor, e dirão: Poupai, Senhor, poupai o vosso povo, e não fecheis a boca dos que Vos cantam, Senhor.'

emendemus-in-melius:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: vsvucveb
  rows:
    emendemus-in:
      ends: possimus
      en: Let us amend for the better the sins we have committed in ignorance, lest, suddenly overtaken by the day of death, we seek time for repentance and be unable to find it.
      es: Enmendemos para mejor aquello en que por ignorancia hemos pecado, no sea que, sorprendidos de repente por el día de la muerte, busquemos tiempo para la penitencia y no podamos hallarlo.
      pt: Emendemos para melhor aquilo em que por ignorância pecamos, para que não suceda que, surpreendidos de repente pelo dia da morte, busquemos tempo para a penitência e não o possamos encontrar.

memento-homo-quia:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: juyhajyw
  rows:
    memento-homo:
      en: Remember, man, that thou art dust, and into dust thou shalt return.
      es: Acuérdate, hombre, de que eres polvo y al polvo volverás.
      pt: Lembra-te, homem, de que és pó e ao pó voltarás.

concede-nobis-domine:
  from: do:missa/Tempora/Quadp3-3:Prelude
  checksum: jlsolboc
  rows:
    concede-nobis:
      en: Grant us, O Lord, to begin with holy fasts our service in the Christian warfare,
      es: Concédenos, Señor, comenzar con santos ayunos el servicio de la milicia cristiana,
      pt: Concedei-nos, Senhor, começar com santos jejuns o serviço da milícia cristã,
    ut-contra:
      en: that, as we go to fight against the spirits of wickedness, we may be defended by the aid of self-restraint.
      es: para que, al ir a luchar contra los espíritus del mal, nos defiendan los auxilios de la templanza.
      pt: para que, ao irmos combater contra os espíritos do mal, nos defendam os auxílios da temperança.
    per-christum:
      en: Through Christ our Lord.
      es: Por Cristo, nuestro Señor.
      pt: Por Cristo, nosso Senhor.

attende-domine-et-miserere:
  from: do:horas/Tempora/Quad1-0:Responsory4
  checksum: naxnrhan
  rows:
    attende-domine:
      en: Give ear, O Lord, and have mercy, for we have sinned against Thee.
      es: Atiende, Señor, y ten piedad, porque hemos pecado contra Ti.
      pt: Atendei, Senhor, e tende piedade, porque pecamos contra Vós.
