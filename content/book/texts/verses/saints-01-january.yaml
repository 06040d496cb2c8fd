iustorum-animae-in-manu-tanget:
  from: do:missa/Sancti/01-19:Graduale
  checksum: vqnnijgg
  rows:
    iustorum-animae:
      en: The souls of the just are in the hand of God, and the torment of malice shall not touch them.
      es: Las almas de los justos están en la mano de Dios, y no los tocará el tormento de la maldad.
      pt: As almas dos justos estão na mão de Deus, e não os tocará o tormento da maldade.

visi-sunt-oculis:
  from: do:missa/Sancti/01-19:Graduale
  checksum: kszkroyg
  rows:
    visi-sunt:
      en: In the eyes of the foolish they seemed to die, but they are in peace.
      es: A los ojos de los insensatos pareció que morían, pero ellos están en paz.
      pt: Aos olhos dos insensatos pareceram morrer, mas eles estão em paz.

mirabilis-deus-noster:
  from: do:missa/Sancti/01-19:Graduale
  checksum: iouoxhqo
  rows:
    mirabilis-deus:
      ends: suis
      en: Wonderful is our God in His Saints.
      es: Admirable es nuestro Dios en sus santos.
      pt: Admirável é o nosso Deus nos seus santos.

anima-nostra-sicut-erepta:
  from: do:missa/Sancti/01-19:Offertorium
  checksum: aziwsnlk
  rows:
    anima-nostra:
      en: 'Our soul, like a sparrow, hath been rescued from the hunters’ snare: the snare is broken, and we are set free.'
      es: Nuestra alma, como un gorrión, fue librada del lazo de los cazadores; el lazo se rompió, y nosotros quedamos libres.
      pt: A nossa alma, como um pardal, foi arrancada do laço dos caçadores; o laço se rompeu, e nós ficamos livres.

multitudo-languentium-et-qui-vexabantur:
  from: do:missa/Sancti/01-20:Communio
  checksum: cmjhhdbh
  rows:
    multitudo-languentium:
      en: 'A multitude of the sick, and those who were tormented by unclean spirits, came to Him: for power went forth from Him, and healed them all.'
      es: Una multitud de enfermos, y los que eran atormentados por espíritus inmundos, venían a Él, porque salía de Él una fuerza que sanaba a todos.
      pt: Uma multidão de enfermos, e os que eram atormentados por espíritos imundos, vinham a Ele, porque dele saía uma força que curava a todos.

scio-cui-credidi:
  from: do:missa/Sancti/01-25:Introitus
  checksum: twyeoswn
  rows:
    scio-cui:
      en: I know whom I have believed, and I am certain that He, the just judge, is able to keep until that day what I have entrusted to Him.
      es: Sé de quién me he fiado, y estoy seguro de que Él, justo juez, es poderoso para guardar mi depósito hasta aquel día.
      pt: Sei em quem acreditei, e estou certo de que Ele, justo juiz, é poderoso para guardar o meu depósito até aquele dia.

qui-operatus-est-petro:
  from: do:missa/Sancti/01-25:Graduale
  checksum: hvalfzld
  rows:
    qui-operatus:
      en: 'He who worked in Peter for the apostleship hath worked in me also among the Gentiles: and they recognised the grace of God that was given to me.'
      es: El que obró en Pedro para el apostolado obró también en mí entre los gentiles; y reconocieron la gracia de Dios que me fue dada.
      pt: Aquele que agiu em Pedro para o apostolado agiu também em mim entre os gentios; e reconheceram a graça de Deus que me foi dada.

gratia-dei-in-me-vacua:
  from: do:missa/Sancti/01-25:Graduale
  checksum: qlilpeej
  rows:
    gratia-dei:
      en: 'The grace of God in me hath not been fruitless: but His grace abideth in me always.'
      es: La gracia de Dios no ha sido estéril en mí, sino que su gracia permanece siempre en mí.
      pt: A graça de Deus não foi estéril em mim, mas a sua graça permanece sempre em mim.

magnus-sanctus-paulus:
  from: do:missa/Sancti/01-25:Graduale
  checksum: cqlmpqbk
  rows:
    magnus-sanctus:
      ends: possidere
      en: Truly worthy to be glorified is the great Saint Paul, the vessel of election, who also merited to possess the twelfth throne.
      es: El gran san Pablo, vaso de elección, es verdaderamente digno de ser glorificado, él que también mereció poseer el duodécimo trono.
      pt: O grande São Paulo, vaso de eleição, é verdadeiramente digno de ser glorificado, ele que também mereceu possuir o décimo segundo trono.

mihi-autem-nimis:
  from: do:missa/Sancti/01-25:Offertorium
  checksum: nalsgfjk
  rows:
    mihi-autem:
      en: 'But to me Thy friends, O God, are greatly honoured: their princedom is greatly strengthened.'
      es: Mas para mí son muy dignos de honor tus amigos, oh Dios; en gran manera se ha fortalecido su principado.
      pt: Mas para mim são sumamente honrados os vossos amigos, ó Deus; sumamente se fortaleceu o seu principado.

dedit-illi-deus:
  from: do:missa/Sancti/01-31:Introitus
  checksum: khqplhep
  rows:
    dedit-illi:
      en: God gave him wisdom, and very great prudence, and breadth of heart like the sand that is on the seashore.
      es: Dios le dio sabiduría, y prudencia muy grande, y anchura de corazón como la arena que hay en la orilla del mar.
      pt: Deus lhe deu sabedoria, e prudência muito grande, e largueza de coração como a areia que há na beira do mar.

spera-in-domino:
  from: do:missa/Sancti/01-31:Graduale
  checksum: apmtjfvx
  rows:
    spera-in:
      en: Hope in the Lord, and do good, and dwell in the land, and thou shalt be fed on its riches.
      es: Espera en el Señor y haz el bien, y habita la tierra, y te alimentarás de sus riquezas.
      pt: Espera no Senhor e faze o bem, e habita a terra, e te alimentarás das suas riquezas.

delectare-in-domino:
  from: do:missa/Sancti/01-31:Graduale
  checksum: tiddzfvo
  rows:
    delectare-in:
      ends: faciet
      en: Take delight in the Lord, and He will give thee thy heart’s petitions; lay open thy way to the Lord, and hope in Him, and He Himself will act.
      es: Deléitate en el Señor, y te dará lo que pide tu corazón; descubre al Señor tu camino y espera en Él, y Él mismo obrará.
      pt: Deleita-te no Senhor, e Ele te dará o que pede o teu coração; revela ao Senhor o teu caminho e espera nele, e Ele mesmo agirá.

pauper-et-inops:
  from: do:missa/Sancti/01-31:Graduale
  checksum: ttkrjmiw
  rows:
    pauper-et:
      ends: tuum
      en: The poor and the needy shall praise Thy name.
      es: El pobre y el desvalido alabarán tu nombre.
      pt: O pobre e o desvalido louvarão o vosso nome.

inebriabuntur-ab-ubertate:
  from: do:missa/Sancti/01-31:GradualeP
  checksum: urvarjuw
  rows:
    inebriabuntur-ab:
      ends: eos
      en: They shall be inebriated with the abundance of Thy house, and Thou wilt give them to drink from the torrent of Thy delight.
      es: Se embriagarán con la abundancia de tu casa, y les darás a beber del torrente de tus delicias.
      pt: Eles se inebriarão com a abundância da vossa casa, e lhes dareis de beber da torrente das vossas delícias.

factus-es-spes:
  from: do:missa/Sancti/01-31:Tractus
  checksum: gqtxgjqc
  rows:
    factus-es:
      en: Thou hast become my hope, O Lord, a tower of strength in the face of the enemy.
      es: Te has hecho mi esperanza, Señor, torre de fortaleza frente al enemigo.
      pt: Vós Vos fizestes a minha esperança, Senhor, torre de fortaleza diante do inimigo.

inhabitabo-in-tabernaculo:
  from: do:missa/Sancti/01-31:Tractus
  checksum: ffjksaay
  rows:
    inhabitabo-in:
      en: 'I shall dwell in Thy tabernacle for ever: I shall be protected under the cover of Thy wings.'
      es: Habitaré en tu tabernáculo por los siglos; estaré protegido al abrigo de tus alas.
      pt: Habitarei no vosso tabernáculo pelos séculos; estarei protegido ao abrigo das vossas asas.

quoniam-tu-deus:
  from: do:missa/Sancti/01-31:Tractus
  checksum: yoihdfmn
  rows:
    quoniam-tu:
      en: 'For Thou, O God, hast heard my prayer: Thou hast given an inheritance to those who fear Thy name.'
      es: Porque Tú, oh Dios, has escuchado mi oración; has dado una heredad a los que temen tu nombre.
      pt: Porque Vós, ó Deus, ouvistes a minha oração; destes uma herança aos que temem o vosso nome.

contra-spem-in-spem:
  from: do:missa/Sancti/01-31:Communio
  checksum: bnmqtlgy
  rows:
    contra-spem:
      en: Against hope he believed in hope, that he might become the father of many nations, according to what was said to him.
      es: Contra la esperanza, creyó con esperanza, para llegar a ser padre de muchas naciones, según lo que se le dijo.
      pt: Contra a esperança, acreditou com esperança, para se tornar pai de muitas nações, segundo o que lhe foi dito.
