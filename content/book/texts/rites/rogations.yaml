exsurge-domine-adiuva:
  from: do:missa/Sancti/02-02:Prelude (rubrica 1570 aut rubrica divino)
  checksum: obzajfqp
  rows:
    exsurge-domine:
      en: Arise, O Lord, help us, and deliver us for Thy name’s sake.
      es: Levántate, Señor, ayúdanos, y líbranos por amor de tu nombre.
      pt: Levantai-Vos, Senhor, ajudai-nos, e livrai-nos por amor do vosso nome.

sancte-iacobe-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: dzirzcfb
  rows:
    sancte-iacobe:
      en: Saint James, pray for us.
      es: Santiago, ruega por nosotros.
      pt: São Tiago, rogai por nós.

sancte-thoma-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: tzjmnxxe
  rows:
    sancte-thoma:
      en: Saint Thomas, pray for us.
      es: Santo Tomás, ruega por nosotros.
      pt: São Tomé, rogai por nós.
    sancte-iacobe:
      en: Saint James, pray for us.
      es: Santiago, ruega por nosotros.
      pt: São Tiago, rogai por nós.
    sancte-philippe:
      en: Saint Philip, pray for us.
      es: San Felipe, ruega por nosotros.
      pt: São Filipe, rogai por nós.
    sancte-bartholomaee:
      en: Saint Bartholomew, pray for us.
      es: San Bartolomé, ruega por nosotros.
      pt: São Bartolomeu, rogai por nós.
    sancte-matthaee:
      en: Saint Matthew, pray for us.
      es: San Mateo, ruega por nosotros.
      pt: São Mateus, rogai por nós.
    sancte-simon:
      en: Saint Simon, pray for us.
      es: San Simón, ruega por nosotros.
      pt: São Simão, rogai por nós.
    sancte-thaddaee:
      en: Saint Thaddeus, pray for us.
      es: San Tadeo, ruega por nosotros.
      pt: São Tadeu, rogai por nós.
    sancte-matthia:
      en: Saint Matthias, pray for us.
      es: San Matías, ruega por nosotros.
      pt: São Matias, rogai por nós.
    sancte-barnaba:
      en: Saint Barnabas, pray for us.
      es: San Bernabé, ruega por nosotros.
      pt: São Barnabé, rogai por nós.
    sancte-luca:
      en: Saint Luke, pray for us.
      es: San Lucas, ruega por nosotros.
      pt: São Lucas, rogai por nós.
    sancte-marce:
      en: Saint Mark, pray for us.
      es: San Marcos, ruega por nosotros.
      pt: São Marcos, rogai por nós.

omnes-sancti-innocentes:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: afekygqr
  rows:
    omnes-sancti-innocentes:
      en: All ye holy Innocents, pray for us.
      es: Todos los santos Inocentes, rogad por nosotros.
      pt: Todos os santos Inocentes, rogai por nós.

sancti-fabiane-et-sebastiane:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: tdblfzcc
  rows:
    sancti-fabiane:
      en: Saints Fabian and Sebastian, pray for us.
      es: Santos Fabián y Sebastián, rogad por nosotros.
      pt: São Fabiano e São Sebastião, rogai por nós.
    sancti-ioannes:
      en: Saints John and Paul, pray for us.
      es: Santos Juan y Pablo, rogad por nosotros.
      pt: São João e São Paulo, rogai por nós.
    sancti-cosma:
      en: Saints Cosmas and Damian, pray for us.
      es: Santos Cosme y Damián, rogad por nosotros.
      pt: São Cosme e São Damião, rogai por nós.
    sancti-gervasi:
      en: Saints Gervase and Protase, pray for us.
      es: Santos Gervasio y Protasio, rogad por nosotros.
      pt: São Gervásio e São Protásio, rogai por nós.

sancte-ambrosi-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: cmuobsxs
  rows:
    sancte-ambrosi:
      en: Saint Ambrose, pray for us.
      es: San Ambrosio, ruega por nosotros.
      pt: Santo Ambrósio, rogai por nós.

sancte-hieronyme-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: vzhogupd
  rows:
    sancte-hieronyme:
      en: Saint Jerome, pray for us.
      es: San Jerónimo, ruega por nosotros.
      pt: São Jerônimo, rogai por nós.
    sancte-martine:
      en: Saint Martin, pray for us.
      es: San Martín, ruega por nosotros.
      pt: São Martinho, rogai por nós.
    sancte-nicolae:
      en: Saint Nicholas, pray for us.
      es: San Nicolás, ruega por nosotros.
      pt: São Nicolau, rogai por nós.

sancte-bernarde-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: xrkpfcmt
  rows:
    sancte-bernarde:
      en: Saint Bernard, pray for us.
      es: San Bernardo, ruega por nosotros.
      pt: São Bernardo, rogai por nós.

sancta-lucia-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: xfyxerqn
  rows:
    sancta-lucia:
      en: Saint Lucy, pray for us.
      es: Santa Lucía, ruega por nosotros.
      pt: Santa Luzia, rogai por nós.

sancta-catharina-ora-pro-nobis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: qzulyfbp
  rows:
    sancta-catharina:
      en: Saint Catherine, pray for us.
      es: Santa Catalina, ruega por nosotros.
      pt: Santa Catarina, rogai por nós.

ab-ira-tua-libera:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: kpkqtghs
  rows:
    ab-ira:
      en: From Thy wrath, deliver us, O Lord.
      es: De tu ira, líbranos, Señor.
      pt: Da vossa ira, livrai-nos, Senhor.
    a-subitanea:
      en: From sudden and unprepared death, deliver us, O Lord.
      es: De la muerte repentina e imprevista, líbranos, Señor.
      pt: Da morte repentina e imprevista, livrai-nos, Senhor.
    ab-insidiis:
      en: From the snares of the devil, deliver us, O Lord.
      es: De las asechanzas del diablo, líbranos, Señor.
      pt: Das ciladas do diabo, livrai-nos, Senhor.
    ab-ira-et:
      en: From anger and hatred and all ill will, deliver us, O Lord.
      es: De la ira, del odio y de toda mala voluntad, líbranos, Señor.
      pt: Da ira, do ódio e de toda má vontade, livrai-nos, Senhor.
    a-spiritu:
      en: From the spirit of fornication, deliver us, O Lord.
      es: Del espíritu de fornicación, líbranos, Señor.
      pt: Do espírito de fornicação, livrai-nos, Senhor.
    a-fulgure:
      en: From lightning and tempest, deliver us, O Lord.
      es: Del rayo y de la tempestad, líbranos, Señor.
      pt: Do raio e da tempestade, livrai-nos, Senhor.
    a-flagello:
      en: From the scourge of earthquake, deliver us, O Lord.
      es: Del azote del terremoto, líbranos, Señor.
      pt: Do flagelo do terremoto, livrai-nos, Senhor.
    a-peste:
      en: From plague, famine and war, deliver us, O Lord.
      es: De la peste, del hambre y de la guerra, líbranos, Señor.
      pt: Da peste, da fome e da guerra, livrai-nos, Senhor.

ut-nobis-indulgeas:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: sfmocfee
  rows:
    ut-nobis-indulgeas:
      en: That Thou wouldst pardon us, we beseech Thee, hear us.
      es: Para que seas indulgente con nosotros, te rogamos, óyenos.
      pt: Para que sejais indulgente conosco, nós Vos rogamos, ouvi-nos.
    ut-ad:
      en: That Thou wouldst vouchsafe to bring us to true repentance, we beseech Thee, hear us.
      es: Para que te dignes conducirnos a la verdadera penitencia, te rogamos, óyenos.
      pt: Para que Vos digneis conduzir-nos à verdadeira penitência, nós Vos rogamos, ouvi-nos.

ut-cuncto-populo:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: dbxaxdxj
  rows:
    ut-cuncto:
      en: That Thou wouldst vouchsafe to bestow peace and unity on the whole Christian people, we beseech Thee, hear us.
      es: Para que te dignes otorgar la paz y la unidad a todo el pueblo cristiano, te rogamos, óyenos.
      pt: Para que Vos digneis conceder a paz e a unidade a todo o povo cristão, nós Vos rogamos, ouvi-nos.
    ut-omnes:
      en: That Thou wouldst vouchsafe to call back all who stray to the unity of the Church, and to bring all unbelievers to the light of the Gospel, we beseech Thee, hear us.
      es: Para que te dignes llamar de nuevo a la unidad de la Iglesia a todos los extraviados, y conducir a todos los infieles a la luz del Evangelio, te rogamos, óyenos.
      pt: Para que Vos digneis chamar de volta à unidade da Igreja todos os extraviados, e conduzir todos os infiéis à luz do Evangelho, nós Vos rogamos, ouvi-nos.

ut-mentes-nostras:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: pmobpnup
  rows:
    ut-mentes:
      en: That Thou wouldst lift up our minds to heavenly desires, we beseech Thee, hear us.
      es: Para que eleves nuestras almas a los deseos celestiales, te rogamos, óyenos.
      pt: Para que eleveis as nossas almas aos desejos celestes, nós Vos rogamos, ouvi-nos.

ut-animas-nostras:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: oigtifyq
  rows:
    ut-animas:
      en: That Thou wouldst rescue from eternal damnation our souls, and those of our brethren, kinsfolk and benefactors, we beseech Thee, hear us.
      es: Para que libres de la condenación eterna nuestras almas y las de nuestros hermanos, parientes y bienhechores, te rogamos, óyenos.
      pt: Para que livreis da condenação eterna as nossas almas e as dos nossos irmãos, parentes e benfeitores, nós Vos rogamos, ouvi-nos.

fili-dei-te-rogamus:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: elrbmcbn
  rows:
    fili-dei:
      en: Son of God, we beseech Thee, hear us.
      es: Hijo de Dios, te rogamos, óyenos.
      pt: Filho de Deus, nós Vos rogamos, ouvi-nos.

psalm-69:
  from: do:horas/Psalterium/Psalmorum/Psalm69
  keep: pauses
  checksum: jcdqdrdy
  rows:
    deus-in:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 1 }
      es: Oh Dios, ven en mi auxilio; * Señor, date prisa en socorrerme.
      pt: Ó Deus, vinde em meu auxílio; * Senhor, apressai-Vos em socorrer-me.
    confundantur-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 2 }
      es: Queden confundidos y avergonzados * los que atentan contra mi vida.
      pt: Sejam confundidos e envergonhados * os que atentam contra a minha vida.
    avertantur-retrorsum:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 3 }
      es: Retrocedan y sonrójense * los que me desean males.
      pt: Recuem e corem de vergonha * os que me desejam males.
    avertantur-statim:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 4 }
      es: 'Retrocedan al punto, sonrojados, * los que me dicen: ¡Bien, bien!'
      pt: 'Recuem logo, corando de vergonha, * os que me dizem: Bem feito, bem feito!'
    exsultent-et:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 5 }
      es: 'Regocíjense y alégrense en Ti todos los que te buscan, * y los que aman tu salvación digan siempre: Engrandecido sea el Señor.'
      pt: 'Exultem e alegrem-se em Vós todos os que Vos procuram, * e os que amam a vossa salvação digam sempre: Engrandecido seja o Senhor.'
    ego-vero:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 6 }
      es: Mas yo soy necesitado y pobre; * oh Dios, ayúdame.
      pt: Eu, porém, sou necessitado e pobre; * ó Deus, ajudai-me.
    adiutor-meus:
      en: { from: do:horas/Psalterium/Psalmorum/Psalm69, lines: 7 }
      es: Tú eres mi auxilio y mi libertador; * Señor, no tardes.
      pt: Vós sois o meu auxílio e o meu libertador; * Senhor, não tardeis.

salvos-fac-servos:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: jfphbank
  rows:
    salvos-fac:
      en: Save Thy servants.
      es: Salva a tus siervos.
      pt: Salvai os vossos servos.
    deus-meus:
      mark: response
      en: Who hope in Thee, my God.
      es: Que esperan en Ti, Dios mío.
      pt: Que esperam em Vós, meu Deus.

esto-nobis-domine-turris:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: qnynwwcg
  rows:
    esto-nobis:
      en: Be to us, O Lord, a tower of strength.
      es: Sé para nosotros, Señor, torre de fortaleza.
      pt: Sede para nós, Senhor, uma torre de fortaleza.
    a-facie:
      mark: response
      en: In the face of the enemy.
      es: Frente al enemigo.
      pt: Diante do inimigo.

nihil-proficiat-inimicus:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: murthsjm
  rows:
    nihil-proficiat:
      en: Let the enemy gain nothing against us.
      es: Que nada logre contra nosotros el enemigo.
      pt: Que nada consiga contra nós o inimigo.
    et-filius:
      mark: response
      en: And let not the son of iniquity harm us any more.
      es: Y que el hijo de la iniquidad no vuelva a hacernos daño.
      pt: E que o filho da iniquidade não volte a nos fazer mal.

domine-non-secundum-facias:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: jfhzjaut
  rows:
    domine-non:
      en: O Lord, deal not with us according to our sins.
      es: Señor, no nos trates según nuestros pecados.
      pt: Senhor, não nos trateis segundo os nossos pecados.
    neque-secundum:
      mark: response
      en: Nor repay us according to our iniquities.
      es: Ni nos pagues según nuestras iniquidades.
      pt: Nem nos retribuais segundo as nossas iniquidades.

oremus-pro-pontifice:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: jtvzrysi
  rows:
    oremus-pro:
      en: Let us pray for our Pontiff N.
      es: Oremos por nuestro pontífice N.
      pt: Oremos pelo nosso pontífice N.
    dominus-conservet:
      mark: response
      en: May the Lord preserve him, and give him life, and make him blessed upon earth, and not deliver him to the will of his enemies.
      es: Que el Señor lo conserve, y le dé vida, y lo haga dichoso en la tierra, y no lo entregue a la voluntad de sus enemigos.
      pt: Que o Senhor o conserve, e lhe dê vida, e o faça feliz na terra, e não o entregue à vontade dos seus inimigos.

oremus-pro-benefactoribus:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: cqskjrxz
  rows:
    oremus-pro-benefactoribus:
      en: Let us pray for our benefactors.
      es: Oremos por nuestros bienhechores.
      pt: Oremos pelos nossos benfeitores.
    retribuere-dignare:
      mark: response
      en: Vouchsafe, O Lord, to repay with eternal life all who do good to us for Thy name’s sake. Amen.
      es: Dígnate, Señor, recompensar con la vida eterna a todos los que nos hacen el bien por amor de tu nombre. Amén.
      pt: Dignai-Vos, Senhor, recompensar com a vida eterna todos os que nos fazem o bem por amor do vosso nome. Amém.

oremus-pro-fidelibus-defunctis:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: bbcqngfx
  rows:
    oremus-pro-fidelibus:
      en: Let us pray for the faithful departed.
      es: Oremos por los fieles difuntos.
      pt: Oremos pelos fiéis defuntos.

pro-fratribus-nostris:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: wfxrbtwh
  rows:
    pro-fratribus:
      en: For our absent brethren.
      es: Por nuestros hermanos ausentes.
      pt: Pelos nossos irmãos ausentes.
    salvos-fac:
      mark: response
      en: Save Thy servants, my God, who hope in Thee.
      es: Salva a tus siervos, Dios mío, que esperan en Ti.
      pt: Salvai os vossos servos, meu Deus, que esperam em Vós.

mitte-eis-domine:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: texjbxcc
  rows:
    mitte-eis:
      en: Send them help, O Lord, from the sanctuary.
      es: Envíales, Señor, auxilio desde el santuario.
      pt: Enviai-lhes, Senhor, auxílio do santuário.
    et-de:
      mark: response
      en: And from Sion defend them.
      es: Y desde Sion defiéndelos.
      pt: E desde Sião defendei-os.

exaudiat-nos-omnipotens:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: tlcnyjcj
  rows:
    exaudiat-nos:
      en: May the almighty and merciful Lord graciously hear us.
      es: Que nos escuche el Señor todopoderoso y misericordioso.
      pt: Que nos atenda o Senhor onipotente e misericordioso.

deus-cui-proprium-catena:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: cwpalkpg
  rows:
    deus-cui:
      en: O God, to whom it belongeth ever to have mercy and to spare,
      es: 'Oh Dios, de quien es propio compadecerse siempre y perdonar:'
      pt: 'Ó Deus, de quem é próprio compadecer-se sempre e perdoar:'
    suscipe-deprecationem:
      en: receive our entreaty, that we, and all Thy servants
      es: recibe nuestra súplica, para que a nosotros y a todos tus siervos,
      pt: recebei a nossa súplica, para que nós e todos os vossos servos,
    quos-delictorum:
      en: who are bound by the chain of sins, may be mercifully loosed by the compassion of Thy loving-kindness.
      es: a quienes ata la cadena de los pecados, nos absuelva con clemencia la compasión de tu bondad.
      pt: presos pela cadeia dos pecados, sejamos com clemência absolvidos pela compaixão da vossa bondade.

ineffabilem-nobis-domine:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: bceadfmc
  rows:
    ineffabilem-nobis:
      en: In Thy clemency, O Lord, show us Thine ineffable mercy,
      es: Muéstranos con clemencia, Señor, tu inefable misericordia,
      pt: Mostrai-nos com clemência, Senhor, a vossa inefável misericórdia,
    ut-simul:
      en: that Thou mayest at once both strip us of all our sins and rescue us from the punishments which we deserve for them.
      es: para que a la vez nos despojes de todos los pecados y nos libres de las penas que por ellos merecemos.
      pt: para que ao mesmo tempo nos despojeis de todos os pecados e nos livreis das penas que por eles merecemos.

omnipotens-sempiterne-deus-pontifici:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: uvgcsqnu
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, have mercy on Thy servant N., our Pontiff,
      es: Dios todopoderoso y eterno, ten piedad de tu siervo N., nuestro pontífice,
      pt: Deus onipotente e eterno, tende piedade do vosso servo N., nosso pontífice,
    et-dirige:
      en: and direct him according to Thy clemency into the way of eternal salvation,
      es: y dirígelo según tu clemencia por el camino de la salvación eterna,
      pt: e dirigi-o segundo a vossa clemência pelo caminho da salvação eterna,
    ut-te:
      en: that by Thy gift he may desire what is pleasing to Thee, and accomplish it with all his strength.
      es: para que, por don tuyo, desee lo que te agrada y lo cumpla con todas sus fuerzas.
      pt: para que, por vosso dom, ele deseje o que Vos agrada e o cumpra com todas as forças.

ure-igne-sancti:
  from: do:horas/Psalterium/Special/Preces:Litania
  checksum: kxusaerb
  rows:
    ure-igne:
      en: Burn our inmost parts and our heart, O Lord, with the fire of the Holy Ghost,
      es: Abrasa, Señor, con el fuego del Espíritu Santo nuestras entrañas y nuestro corazón,
      pt: Abrasai, Senhor, com o fogo do Espírito Santo as nossas entranhas e o nosso coração,
    ut-tibi:
      en: that we may serve Thee with a chaste body, and please Thee with a clean heart.
      es: para que te sirvamos con cuerpo casto y te agrademos con corazón limpio.
      pt: para que Vos sirvamos com corpo casto e Vos agrademos com coração puro.

omnipotens-sempiterne-deus-vivorum:
  from: do:horas/Psalterium/Special/Preces:Litania
  line: 154
  checksum: onlmuplr
  rows:
    omnipotens-sempiterne:
      en: Almighty and everlasting God, who hast dominion over the living and the dead alike,
      es: Dios todopoderoso y eterno, que eres Señor a la vez de vivos y muertos,
      pt: Deus onipotente e eterno, que sois Senhor tanto dos vivos como dos mortos,
    omniumque-misereris:
      en: 'and hast mercy on all who Thou foreknowest will be Thine by faith and works:'
      es: 'y te compadeces de todos los que de antemano sabes que han de ser tuyos por la fe y las obras:'
      pt: 'e Vos compadeceis de todos os que de antemão sabeis que hão de ser vossos pela fé e pelas obras:'
    te-supplices:
      en: we humbly entreat Thee that those for whom we have resolved to pour forth our prayers,
      es: te suplicamos humildemente que aquellos por quienes nos hemos propuesto derramar nuestras preces,
      pt: humildemente Vos suplicamos que aqueles por quem resolvemos derramar as nossas preces,
    quosque-vel:
      en: whether the present world still holdeth them in the flesh, or the world to come hath already received them, stripped of the body,
      es: ya los retenga aún en la carne el mundo presente, ya los haya recibido el futuro, despojados del cuerpo,
      pt: quer o mundo presente ainda os retenha na carne, quer o futuro já os tenha recebido, despojados do corpo,
    intercedentibus-omnibus:
      en: may, through the intercession of all Thy Saints, by the clemency of Thy loving-kindness, obtain pardon of all their sins.
      es: por intercesión de todos tus santos, alcancen de la clemencia de tu bondad el perdón de todos sus pecados.
      pt: pela intercessão de todos os vossos santos, alcancem da clemência da vossa bondade o perdão de todos os seus pecados.
