marc-6-47-56:
  from: do:missa/Tempora/Quadp3-6:Evangelium
  checksum: ahliwqke
  title: sequentia-marcum
  citation: Marc 6:47-56
  opening: in-illo-tempore
  rows:
    cum-sero:
      verse: Marc 6:47
      en: { starts: when it, reword: { himself: Jesus } }
      es: { reword: { y él: y Jesús } }
      pt: { starts: chegada, reword: { mar e ele: 'mar, e Jesus' } }
    et-videns:
      verse: Marc 6:48
      en: { reword: { seeing them: seeing his disciples } }
      es: { reword: { viéndolos: viendo a sus discípulos } }
      pt: { reword: { que eles tinham: que seus discípulos tinham } }
    at-illi: { verse: Marc 6:49 }
    omnes-enim: { verse: Marc 6:50 }
    et-ascendit: { verse: Marc 6:51 }
    non-enim: { verse: Marc 6:52 }
    et-cum: { verse: Marc 6:53 }
    cumque-egressi: { verse: Marc 6:54 }
    et-percurrentes: { verse: Marc 6:55 }
    et-quocumque: { verse: Marc 6:56 }

marc-16-1-7:
  from: do:missa/Tempora/Pasc0-0:Evangelium
  checksum: hpuwlblt
  title: sequentia-marcum
  citation: Marc 16:1-7
  opening: in-illo-tempore
  rows:
    maria-magdalene:
      verse: Marc 16:1
      en: { starts: Mary Magdalen }
      es: { starts: María Magdalena }
      pt: { starts: Maria Madalena }
    et-valde: { verse: Marc 16:2 }
    et-dicebant: { verse: Marc 16:3 }
    et-respicientes:
      verse: Marc 16:4
      es:
        reword:
          la cual realmente era muy grande. Mas: Mas
          apartada.: apartada, la cual realmente era muy grande.
    et-introeuntes: { verse: Marc 16:5 }
    qui-dicit: { verse: Marc 16:6 }
    sed-ite: { verse: Marc 16:7 }

marc-16-14-20:
  from: do:missa/Tempora/Pasc5-4:Evangelium
  checksum: cfuujskh
  title: sequentia-marcum
  citation: Marc 16:14-20
  opening: in-illo-tempore
  rows:
    recumbentibus-undecim:
      verse: Marc 16:14
      en:
        starts: he appeared
        reword: { he appeared to the eleven: Jesus appeared to the eleven disciples }
      es: { starts: apareció, reword: { a los once: Jesús a los once discípulos } }
      pt: { starts: apareceu, reword: { aos onze: aos onze discípulos } }
    et-dixit: { verse: Marc 16:15 }
    qui-crediderit: { verse: Marc 16:16 }
    signa-autem: { verse: Marc 16:17 }
    serpentes-tollent: { verse: Marc 16:18 }
    et-dominus: { verse: Marc 16:19 }
    illi-autem: { verse: Marc 16:20 }

marc-9-16-28:
  from: do:missa/Tempora/093-3:Evangelium
  checksum: fxjcbyrh
  title: sequentia-marcum
  citation: Marc 9:16-28
  opening: in-illo-tempore
  rows:
    respondens-unus:
      verse: Marc 9:16
      en: { starts: one of, reword: { 'said:': 'said to Jesus:' } }
      es:
        from: gospel:Marc 9:17
        starts: respondiendo
        reword: { 'uno de ellos, dijo:': 'uno de la multitud, dijo a Jesús:' }
      pt: { starts: respondendo, reword: { 'disse:': 'disse a Jesus:' } }
    qui-ubicumque:
      verse: Marc 9:17
      es: { from: gospel:Marc 9:18 }
    qui-respondens:
      verse: Marc 9:18
      es: { from: gospel:Marc 9:19 }
    et-attulerunt:
      verse: Marc 9:19
      es: { from: gospel:Marc 9:20, reword: { tirándose: derribado } }
    et-interrogavit:
      verse: Marc 9:20
      es: { from: gospel:Marc 9:21 }
    et-frequenter:
      verse: Marc 9:21
      es: { from: gospel:Marc 9:22 }
    iesus-autem:
      verse: Marc 9:22
      es: { from: gospel:Marc 9:23 }
    et-continuo:
      verse: Marc 9:23
      es: { from: gospel:Marc 9:24 }
    et-cum:
      verse: Marc 9:24
      es: { from: gospel:Marc 9:25 }
    et-exclamans:
      verse: Marc 9:25
      es: { from: gospel:Marc 9:26 }
    iesus-autem-tenens:
      verse: Marc 9:26
      es: { from: gospel:Marc 9:27 }
    et-cum-introisset:
      verse: Marc 9:27
      es: { from: gospel:Marc 9:28 }
    et-dixit:
      verse: Marc 9:28
      es: { from: gospel:Marc 9:29 }

marc-8-1-9:
  from: do:missa/Tempora/Pent06-0:Evangelium
  checksum: zcbejzvk
  title: sequentia-marcum
  citation: Marc 8:1-9
  opening: in-illo-tempore
  rows:
    cum-turba:
      verse: Marc 8:1
      en: { starts: when there, reword: { 'multitude,': 'multitude with Jesus,' } }
      es: { starts: habiéndose, reword: { juntado otra vez: juntado } }
      pt:
        starts: como o povo
        reword: { outra vez em grande número: em grande número a Jesus, chamado Jesus: chamado }
    misereor-super: { verse: Marc 8:2 }
    et-si: { verse: Marc 8:3 }
    et-responderunt: { verse: Marc 8:4 }
    et-interrogavit: { verse: Marc 8:5 }
    et-praecepit: { verse: Marc 8:6 }
    et-habebant: { verse: Marc 8:7 }
    et-manducaverunt: { verse: Marc 8:8 }
    erant-autem: { verse: Marc 8:9 }

marc-7-31-37:
  from: do:missa/Tempora/Pent11-0:Evangelium
  checksum: tqbgfelf
  title: sequentia-marcum
  citation: Marc 7:31-37
  opening: in-illo-tempore
  rows:
    exiens-iesus:
      verse: Marc 7:31
      en: { starts: going out, reword: { going out: 'Jesus, going out', he came: came } }
      es: { reword: { Jesús otra vez: Jesús } }
      pt: { starts: Jesus, reword: { tornando a sair: saindo } }
    et-adducunt: { verse: Marc 7:32 }
    et-apprehendens: { verse: Marc 7:33 }
    et-suspiciens:
      verse: Marc 7:34
      es: { reword: { 'decir, abríos': 'decir: Ábrete' } }
    et-statim: { verse: Marc 7:35 }
    et-praecepit:
      verse: Marc 7:36
      pt: { reword: { defendia: proibia } }
    et-eo: { verse: Marc 7:37 }

marc-10-13-21:
  from: do:missa/Sancti/02-27:Evangelium
  checksum: umulxyot
  title: sequentia-marcum
  citation: Marc 10:13-21
  opening: in-illo-tempore
  rows:
    offerebant-iesu:
      verse: Marc 10:13
      en: { starts: they brought, reword: { to him: to Jesus } }
      es: { reword: { le presentasen: presentasen a Jesús } }
      pt: { starts: lhe apresentavam, reword: { lhe apresentavam: apresentavam a Jesus } }
    quos-cum: { verse: Marc 10:14 }
    amen-dico: { verse: Marc 10:15 }
    et-complexans: { verse: Marc 10:16 }
    et-cum: { verse: Marc 10:17 }
    iesus-autem: { verse: Marc 10:18 }
    praecepta-nosti:
      verse: Marc 10:19
      es: { reword: { hacer mal a nadie: defraudar } }
    at-ille: { verse: Marc 10:20 }
    iesus-autem-intuitus:
      verse: Marc 10:21
      pt: { reword: { lhe mostrou agrado: o amou } }

marc-10-15-21:
  from: do:missa/Sancti/07-05:Evangelium
  checksum: qmhitciy
  title: sequentia-marcum
  citation: Marc 10:15-21
  opening: dixit-iesus-discipulis-suis
  rows:
    quisquis-non:
      verse: Marc 10:15
      en: { starts: whosoever }
      es: { starts: quien no }
      pt: { starts: todo o que }
    et-complexans:
      verse: Marc 10:16
      en: { reword: { embracing them: embracing the little children } }
      es: { reword: { estrechándolos: estrechando a los niños } }
      pt: { reword: { abraçando-os: abraçando os pequeninos } }
    et-cum: { verse: Marc 10:17 }
    iesus-autem: { verse: Marc 10:18 }
    praecepta-nosti:
      verse: Marc 10:19
      es: { reword: { hacer mal a nadie: defraudar } }
    at-ille: { verse: Marc 10:20 }
    iesus-autem-intuitus:
      verse: Marc 10:21
      pt: { reword: { lhe mostrou agrado: o amou } }

marc-13-33-37:
  from: do:missa/Sancti/08-07o:Evangelium
  checksum: bkgcftlm
  title: sequentia-marcum
  citation: Marc 13:33-37
  opening: dixit-iesus-discipulis-suis
  rows:
    videte-vigilate: { verse: Marc 13:33 }
    sicut-homo: { verse: Marc 13:34 }
    vigilate-ergo: { verse: Marc 13:35 }
    ne-cum: { verse: Marc 13:36 }
    quod-autem: { verse: Marc 13:37 }

marc-16-15-18:
  from: do:missa/Sancti/08-08:Evangelium
  checksum: voqqgmxv
  title: sequentia-marcum
  citation: Marc 16:15-18
  opening: dixit-iesus-discipulis-suis
  rows:
    euntes-in:
      verse: Marc 16:15
      en: { starts: Go ye }
      es: { starts: Id por }
      pt: { starts: Ide por }
    qui-crediderit: { verse: Marc 16:16 }
    signa-autem: { verse: Marc 16:17 }
    serpentes-tollent: { verse: Marc 16:18 }

marc-6-17-29:
  from: do:missa/Sancti/08-29:Evangelium
  checksum: qgwvpxkz
  title: sequentia-marcum
  citation: Marc 6:17-29
  opening: in-illo-tempore
  rows:
    misit-herodes:
      verse: Marc 6:17
      en: { starts: Herod himself, reword: { Herod himself: Herod } }
      es: { starts: Herodes había }
      pt: { starts: 'Herodes, como' }
    dicebat-enim: { verse: Marc 6:18 }
    herodias-autem: { verse: Marc 6:19 }
    herodes-enim:
      verse: Marc 6:20
      es: { reword: { y miraba con respeto: y le custodiaba } }
    et-cum: { verse: Marc 6:21 }
    cumque-introisset: { verse: Marc 6:22 }
    et-iuravit: { verse: Marc 6:23 }
    quae-cum: { verse: Marc 6:24 }
    cumque-introisset-statim: { verse: Marc 6:25 }
    et-contristatus: { verse: Marc 6:26 }
    sed-misso:
      verse: Marc 6:27
      en:
        - {}
        - { from: bible:Marc 6:28, before: and brought }
    et-attulit:
      verse: Marc 6:28
      en: { starts: and brought }
    quo-audito: { verse: Marc 6:29 }

marc-11-22-24:
  from: do:missa/Sancti/11-17:Evangelium
  checksum: nojxwbbx
  title: sequentia-marcum
  citation: Marc 11:22-24
  opening: in-illo-tempore
  rows:
    respondens-iesus:
      verse: Marc 11:22
      en: { starts: Jesus, reword: { 'answering,': 'answering his disciples,' } }
      es: { starts: Jesús, reword: { 'Jesús tomando la palabra,': 'Jesús, respondiendo a sus discípulos,' } }
      pt: { starts: respondendo, reword: { 'Jesus,': 'Jesus a seus discípulos,' } }
    amen-dico: { verse: Marc 11:23 }
    propterea-dico: { verse: Marc 11:24 }
