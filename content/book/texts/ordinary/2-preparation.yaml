in-nomine-patris:
  from: do:missa/Ordo/Ordo:2
  checksum: vnqrlngg
  rows:
    in-nomine:
      en:
        from: em:practices/sign-of-cross/manifest.json:flow.sections[0].inline
        reword: { 'Father,': 'Father, ✠', Holy Spirit: Holy Ghost }
      es: { from: mr:devocionario.html:#rosario_cast, lines: 3, reword: { 'Padre,': 'Padre, ✠' } }
      pt:
        from: em:practices/sign-of-cross/manifest.json:flow.sections[0].inline
        reword: { 'Pai,': 'Pai, ✠' }

introibo-ad-altare-2:
  from: do:missa/Ordo/Ordo:4
  checksum: ipkxbafy
  rows:
    introibo-ad:
      en: I will go in to the altar of God.
      es: Me acercaré al altar de Dios.
      pt: Irei ao altar de Deus.

ad-deum-qui-laetificat:
  from: do:missa/Ordo/Ordo:4
  checksum: kmaffkai
  rows:
    ad-deum:
      en: To God, who giveth joy to my youth.
      es: Al Dios que alegra mi juventud.
      pt: Ao Deus que alegra a minha juventude.

iudica-me-deus-repulisti:
  from: do:missa/Ordo/Ordo:4
  checksum: abpekksc
  rows:
    iudica-me:
      en: Judge me, O God, and set my cause apart from a nation that is not holy;
      es: Júzgame, oh Dios, y separa mi causa de la nación que no es santa;
      pt: Julgai-me, ó Deus, e separai a minha causa da nação que não é santa;
    ab-homine:
      en: deliver me from the unjust and deceitful man.
      es: líbrame del hombre inicuo y engañador.
      pt: livrai-me do homem iníquo e enganador.
    quia-tu:
      mark: response
      en: 'For Thou, O God, art my strength:'
      es: 'Porque Tú eres, oh Dios, mi fortaleza:'
      pt: 'Porque Vós sois, ó Deus, a minha fortaleza:'
    quare-me:
      en: why hast Thou cast me off, and why do I go in sorrow while the enemy afflicteth me?
      es: ¿por qué me has rechazado, y por qué ando triste mientras me aflige el enemigo?
      pt: por que me rejeitastes, e por que ando triste enquanto o inimigo me aflige?

et-introibo-ad-altare:
  from: do:missa/Ordo/Ordo:4
  checksum: mdfclppl
  rows:
    et-introibo:
      en: 'And I will go in to the altar of God: to God, who giveth joy to my youth.'
      es: Y me acercaré al altar de Dios, al Dios que alegra mi juventud.
      pt: E irei ao altar de Deus, ao Deus que alegra a minha juventude.
    confitebor-tibi:
      mark: versicle
      en: I will give praise to Thee upon the harp, O God, my God.
      es: Te alabaré con la cítara, oh Dios, Dios mío.
      pt: Eu Vos louvarei com a cítara, ó Deus, meu Deus.
    quare-tristis:
      en: Why art thou sad, O my soul, and why dost thou trouble me?
      es: ¿Por qué estás triste, alma mía, y por qué me turbas?
      pt: Por que estás triste, ó minha alma, e por que me perturbas?
    spera-in:
      mark: response
      en: Hope in God, for I will yet give praise to Him,
      es: 'Espera en Dios, porque aún he de alabarlo:'
      pt: 'Espera em Deus, porque ainda hei de louvá-lo:'
    salutare-vultus:
      en: the salvation of my countenance, and my God.
      es: Él es la salvación de mi rostro y mi Dios.
      pt: Ele é a salvação do meu rosto e o meu Deus.

confiteor-deo-omnipotenti:
  from: do:missa/Ordo/Ordo:5
  checksum: maokvqtm
  rows:
    confiteor-deo:
      ends: archangelo
      en: I confess to almighty God, to blessed Mary ever Virgin, to blessed Michael the Archangel,
      es: Yo confieso a Dios todopoderoso, a la bienaventurada siempre Virgen María, al bienaventurado Miguel Arcángel,
      pt: Eu confesso a Deus onipotente, à bem-aventurada sempre Virgem Maria, ao bem-aventurado Miguel Arcanjo,

beato-ioanni-baptistae:
  from: do:missa/Ordo/Ordo:5
  checksum: ajzutwdm
  rows:
    beato-ioanni:
      ends: fratres
      en: to blessed John the Baptist, to the holy Apostles Peter and Paul, to all the Saints, and to you, brethren,
      es: al bienaventurado Juan Bautista, a los santos apóstoles Pedro y Pablo, a todos los santos y a vosotros, hermanos,
      pt: ao bem-aventurado João Batista, aos santos apóstolos Pedro e Paulo, a todos os santos e a vós, irmãos,

quia-peccavi-nimis:
  from: do:missa/Ordo/Ordo:5
  checksum: bzvhvnei
  rows:
    quia-peccavi:
      en: 'that I have sinned exceedingly in thought, word and deed:'
      es: 'que he pecado mucho de pensamiento, palabra y obra:'
      pt: 'que pequei muito por pensamentos, palavras e obras:'
    mea-culpa:
      ends: maxima culpa
      en: through my fault, through my fault, through my most grievous fault.
      es: por mi culpa, por mi culpa, por mi grandísima culpa.
      pt: por minha culpa, minha culpa, minha máxima culpa.

ideo-precor-beatam:
  from: do:missa/Ordo/Ordo:5
  checksum: gjtdwpao
  rows:
    ideo-precor:
      ends: baptistam
      en: Therefore I beseech blessed Mary ever Virgin, blessed Michael the Archangel, blessed John the Baptist,
      es: Por eso pido a la bienaventurada siempre Virgen María, al bienaventurado Miguel Arcángel, al bienaventurado Juan Bautista,
      pt: Por isso peço à bem-aventurada sempre Virgem Maria, ao bem-aventurado Miguel Arcanjo, ao bem-aventurado João Batista,

sanctos-apostolos-petrum:
  from: do:missa/Ordo/Ordo:5
  checksum: itrsdxmh
  rows:
    sanctos-apostolos:
      en: the holy Apostles Peter and Paul, all the Saints, and you, brethren,
      es: a los santos apóstoles Pedro y Pablo, a todos los santos y a vosotros, hermanos,
      pt: aos santos apóstolos Pedro e Paulo, a todos os santos e a vós, irmãos,
    orare-pro:
      en: to pray for me to the Lord our God.
      es: que roguéis por mí al Señor, nuestro Dios.
      pt: que rogueis por mim ao Senhor, nosso Deus.

misereatur-tui-omnipotens:
  from: do:missa/Ordo/Ordo:5
  checksum: idafazzu
  rows:
    misereatur-tui:
      en: May almighty God have mercy on thee and, thy sins being forgiven, bring thee to eternal life.
      es: Dios todopoderoso tenga piedad de ti y, perdonados tus pecados, te conduzca a la vida eterna.
      pt: Deus onipotente tenha piedade de ti e, perdoados os teus pecados, te conduza à vida eterna.

misereatur-vestri-omnipotens:
  from: do:missa/Ordo/Ordo:5
  checksum: rbekavse
  rows:
    misereatur-vestri:
      en: May almighty God have mercy on you and, your sins being forgiven, bring you to eternal life.
      es: Dios todopoderoso tenga piedad de vosotros y, perdonados vuestros pecados, os conduzca a la vida eterna.
      pt: Deus onipotente tenha piedade de vós e, perdoados os vossos pecados, vos conduza à vida eterna.

indulgentiam-absolutionem-et-remissionem:
  from: do:missa/Ordo/Ordo:5
  checksum: degvrhyu
  rows:
    indulgentiam-absolutionem:
      en: May the almighty and merciful Lord grant us pardon, ✠ absolution and remission of our sins.
      es: El Señor todopoderoso y misericordioso nos conceda el perdón, ✠ la absolución y la remisión de nuestros pecados.
      pt: O Senhor onipotente e misericordioso nos conceda o perdão, ✠ a absolvição e a remissão dos nossos pecados.

deus-tu-conversus-vivificabis:
  from: do:missa/Ordo/Ordo:6
  checksum: yfjywyjl
  rows:
    deus-tu:
      en: O God, Thou wilt turn and give us life.
      es: Oh Dios, Tú te volverás a nosotros y nos darás vida.
      pt: Ó Deus, voltando-Vos para nós, Vós nos dareis a vida.
    et-plebs:
      mark: response
      en: And Thy people shall rejoice in Thee.
      es: Y tu pueblo se alegrará en Ti.
      pt: E o vosso povo se alegrará em Vós.

beato-ioanni-baptistae-paulo:
  from: do:missa/Ordo/Ordo:5
  line: 6
  checksum: lsdtavju
  rows:
    beato-ioanni:
      ends: pater
      en: to blessed John the Baptist, to the holy Apostles Peter and Paul, to all the Saints, and to thee, Father,
      es: al bienaventurado Juan Bautista, a los santos apóstoles Pedro y Pablo, a todos los santos y a ti, padre,
      pt: ao bem-aventurado João Batista, aos santos apóstolos Pedro e Paulo, a todos os santos e a ti, padre,

sanctos-apostolos-petrum-paulum:
  from: do:missa/Ordo/Ordo:5
  line: 6
  checksum: zlochlaj
  rows:
    sanctos-apostolos:
      en: the holy Apostles Peter and Paul, all the Saints, and thee, Father,
      es: a los santos apóstoles Pedro y Pablo, a todos los santos y a ti, padre,
      pt: aos santos apóstolos Pedro e Paulo, a todos os santos e a ti, padre,
    orare-pro:
      en: to pray for me to the Lord our God.
      es: que roguéis por mí al Señor, nuestro Dios.
      pt: que rogueis por mim ao Senhor, nosso Deus.

aufer-a-nobis:
  from: do:missa/Ordo/Ordo:6
  checksum: mjxgjdrr
  rows:
    aufer-a:
      en: Take away from us our iniquities, we beseech Thee, O Lord,
      es: Aparta de nosotros, te rogamos, Señor, nuestras iniquidades,
      pt: Afastai de nós, Senhor, nós Vos pedimos, as nossas iniquidades,
    ut-ad:
      en: that we may be worthy to enter the Holy of Holies with pure minds.
      es: para que merezcamos entrar con alma pura en el Santo de los Santos.
      pt: para que mereçamos entrar de alma pura no Santo dos Santos.
    per-christum:
      en: Through Christ our Lord. Amen.
      es: Por Cristo, nuestro Señor. Amén.
      pt: Por Cristo, nosso Senhor. Amém.

oramus-te-domine:
  from: do:missa/Ordo/Ordo:6
  checksum: emfpgsam
  rows:
    oramus-te:
      en: We pray Thee, O Lord, by the merits of Thy Saints
      es: Te rogamos, Señor, por los méritos de tus santos
      pt: Nós Vos rogamos, Senhor, pelos méritos dos vossos santos
    quorum-reliquiae:
      en: whose relics are here, and of all the Saints,
      es: cuyas reliquias están aquí, y de todos los santos,
      pt: cujas relíquias aqui estão, e de todos os santos,
    ut-indulgere:
      en: that Thou wouldst vouchsafe to pardon all my sins. Amen.
      es: que te dignes perdonar todos mis pecados. Amén.
      pt: que Vos digneis perdoar todos os meus pecados. Amém.

ab-illo-bene:
  from: do:missa/Ordo/Ordo:7
  checksum: bmaouamv
  rows:
    ab-illo:
      en: Mayest thou be ✠ blessed by Him in whose honour thou shalt be burnt. Amen.
      es: Seas ✠ bendecido por Aquel en cuyo honor serás quemado. Amén.
      pt: Sejas ✠ abençoado por Aquele em cuja honra serás queimado. Amém.
