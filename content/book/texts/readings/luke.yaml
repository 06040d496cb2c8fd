luc-21-25-33:
  from: do:missa/Tempora/Adv1-0:Evangelium
  checksum: zfemuqlj
  title: sequentia-lucam
  citation: Luc 21:25-33
  opening: dixit-iesus-discipulis-suis
  rows:
    erunt-signa:
      verse: Luc 21:25
      en: { starts: there shall }
      es: { reword: { fenómenos prodigiosos: señales } }
      pt: { starts: haverá }
    arescentibus-hominibus: { verse: Luc 21:26 }
    et-tunc: { verse: Luc 21:27 }
    his-autem: { verse: Luc 21:28 }
    et-dixit: { verse: Luc 21:29 }
    cum-producunt: { verse: Luc 21:30 }
    ita-et: { verse: Luc 21:31 }
    amen-dico:
      verse: Luc 21:32
      es: { reword: { Os empeño mi palabra: En verdad os digo } }
    caelum-et:
      verse: Luc 21:33
      es: { reword: { se mudarán: pasarán, fallarán: pasarán } }

luc-1-26-38:
  from: do:missa/Tempora/Adv3-3:Evangelium
  checksum: gqnjolza
  title: sequentia-lucam
  citation: Luc 1:26-38
  opening: in-illo-tempore
  rows:
    missus-est:
      verse: Luc 1:26
      en: { starts: the angel }
      es: { starts: envió }
      pt: { starts: foi enviado }
    ad-virginem: { verse: Luc 1:27 }
    et-ingressus: { verse: Luc 1:28 }
    quae-cum:
      verse: Luc 1:29
      es: { reword: { tales palabras se turbó: 'esto, se turbó por sus palabras' } }
      pt: { reword: { Ela como o ouviu: 'Ela, quando o ouviu' } }
    et-ait: { verse: Luc 1:30 }
    ecce-concipies: { verse: Luc 1:31 }
    hic-erit: { verse: Luc 1:32 }
    et-regni: { verse: Luc 1:33 }
    dixit-autem: { verse: Luc 1:34 }
    et-respondens: { verse: Luc 1:35 }
    et-ecce: { verse: Luc 1:36 }
    quia-non: { verse: Luc 1:37 }
    dixit-autem-maria:
      verse: Luc 1:38
      en: { before: And the angel }
      es: { before: Y en seguida }
      pt: { before: E o anjo }

luc-1-39-47:
  from: do:missa/Tempora/Adv3-5:Evangelium
  checksum: snoizhqk
  title: sequentia-lucam
  citation: Luc 1:39-47
  opening: in-illo-tempore
  rows:
    exsurgens-maria:
      verse: Luc 1:39
      en: { starts: Mary, reword: { up in those days: up } }
      es: { starts: partió, reword: { 'partió María, y se fue': 'levantándose María, se fue' } }
      pt: { starts: levantando-se }
    et-intravit: { verse: Luc 1:40 }
    et-factum:
      verse: Luc 1:41
      es: { reword: { se sintió llena: quedó llena } }
    et-exclamavit: { verse: Luc 1:42 }
    et-unde: { verse: Luc 1:43 }
    ecce-enim: { verse: Luc 1:44 }
    et-beata: { verse: Luc 1:45 }
    et-ait: { verse: Luc 1:46 }
    et-exsultavit: { verse: Luc 1:47 }

luc-3-1-6:
  from: do:missa/Tempora/Adv3-6:Evangelium
  checksum: xtgeipvi
  title: sequentia-lucam
  citation: Luc 3:1-6
  rows:
    anno-quintodecimo:
      verse: Luc 3:1
      en: { starts: in the fifteenth }
      pt: { starts: no ano }
    sub-principibus: { verse: Luc 3:2 }
    et-venit: { verse: Luc 3:3 }
    sicut-scriptum: { verse: Luc 3:4 }
    omnis-vallis: { verse: Luc 3:5 }
    et-videbit:
      verse: Luc 3:6
      es: { reword: { al Salvador: la salvación } }
      pt: { reword: { o Salvador enviado por Deus: a salvação de Deus } }

luc-2-33-40:
  from: do:missa/Tempora/Nat1-0:Evangelium
  checksum: cyhsqwfc
  title: sequentia-lucam
  citation: Luc 2:33-40
  opening: in-illo-tempore
  rows:
    erat-ioseph:
      verse: Luc 2:33
      en: { reword: { And his father and mother: 'Joseph and Mary, the mother of Jesus,' } }
      es: { reword: { Su padre y su madre: 'José y María, la madre de Jesús,' } }
      pt: { reword: { 'E seu pai, e mãe': 'José e Maria, mãe de Jesus,' } }
    et-benedixit:
      verse: Luc 2:34
      pt: { reword: { salvação: ressurreição } }
    et-tuam:
      verse: Luc 2:35
      pt: { reword: { será esta uma espada que: uma espada } }
    et-erat: { verse: Luc 2:36 }
    et-haec: { verse: Luc 2:37 }
    et-haec-ipsa:
      verse: Luc 2:38
      pt: { reword: { a Deus: ao Senhor } }
    et-ut: { verse: Luc 2:39 }
    puer-autem: { verse: Luc 2:40 }

luc-2-21:
  from: do:missa/Tempora/Nat2-0:Evangelium
  checksum: rioxfywh
  title: sequentia-lucam
  citation: Luc 2:21
  opening: in-illo-tempore
  rows:
    postquam-consummati:
      verse: Luc 2:21
      en: { starts: after eight }
      pt: { starts: depois que }

luc-2-42-52:
  from: do:missa/Tempora/Epi1-0:Evangelium
  checksum: muojscmy
  title: sequentia-lucam
  citation: Luc 2:42-52
  rows:
    cum-factus:
      verse: Luc 2:42
      en: { reword: { And when he: When Jesus } }
      es: { reword: { Y siendo el niño: Siendo Jesús } }
      pt: { reword: { E quando teve: Quando Jesus teve } }
    consummatisque-diebus:
      verse: Luc 2:43
      pt: { reword: { voltaram para casa: voltavam } }
    existimantes-autem: { verse: Luc 2:44 }
    et-non: { verse: Luc 2:45 }
    et-factum: { verse: Luc 2:46 }
    stupebant-autem: { verse: Luc 2:47 }
    et-videntes: { verse: Luc 2:48 }
    et-ait: { verse: Luc 2:49 }
    et-ipsi: { verse: Luc 2:50 }
    et-descendit: { verse: Luc 2:51 }
    et-iesus: { verse: Luc 2:52 }

luc-8-4-15:
  from: do:missa/Tempora/Quadp2-0:Evangelium
  checksum: fmrxytsk
  title: sequentia-lucam
  citation: Luc 8:4-15
  opening: in-illo-tempore
  rows:
    cum-turba:
      verse: Luc 8:4
      en: { starts: when a very, reword: { unto him: unto Jesus } }
      es: { reword: { a él: a Jesús } }
      pt: { starts: como houvesse, reword: { a ele: a Jesus, disse Jesus: disse } }
    exiit-qui: { verse: Luc 8:5 }
    et-aliud: { verse: Luc 8:6 }
    et-aliud-cecidit: { verse: Luc 8:7 }
    et-aliud-cecidit-in: { verse: Luc 8:8 }
    interrogabant-autem: { verse: Luc 8:9 }
    quibus-ipse: { verse: Luc 8:10 }
    est-autem: { verse: Luc 8:11 }
    qui-autem: { verse: Luc 8:12 }
    nam-qui: { verse: Luc 8:13 }
    quod-autem: { verse: Luc 8:14 }
    quod-autem-in: { verse: Luc 8:15 }

luc-18-31-43:
  from: do:missa/Tempora/Quadp3-0:Evangelium
  checksum: jwnhvozi
  title: sequentia-lucam
  citation: Luc 18:31-43
  opening: in-illo-tempore
  rows:
    assumpsit-iesus:
      verse: Luc 18:31
      en: { starts: Jesus }
      es: { starts: tomando }
      pt: { starts: tomou }
    tradetur-enim: { verse: Luc 18:32 }
    et-postquam: { verse: Luc 18:33 }
    et-ipsi: { verse: Luc 18:34 }
    factum-est: { verse: Luc 18:35 }
    et-cum: { verse: Luc 18:36 }
    dixerunt-autem: { verse: Luc 18:37 }
    et-clamavit: { verse: Luc 18:38 }
    et-qui: { verse: Luc 18:39 }
    stans-autem: { verse: Luc 18:40 }
    dicens-quid: { verse: Luc 18:41 }
    et-iesus: { verse: Luc 18:42 }
    et-confestim: { verse: Luc 18:43 }

luc-16-19-31:
  from: do:missa/Tempora/Quad2-4:Evangelium
  checksum: eunuycmx
  title: sequentia-lucam
  citation: Luc 16:19-31
  opening: dixit-iesus-pharisaeis
  rows:
    homo-quidam: { verse: Luc 16:19 }
    et-erat: { verse: Luc 16:20 }
    cupiens-saturari: { verse: Luc 16:21 }
    factum-est: { verse: Luc 16:22 }
    elevans-autem: { verse: Luc 16:23 }
    et-ipse: { verse: Luc 16:24 }
    et-dixit: { verse: Luc 16:25 }
    et-in: { verse: Luc 16:26 }
    et-ait:
      verse: Luc 16:27
      en: { before: for I have }
    habeo-enim:
      verse: Luc 16:28
      en:
        - { from: bible:Luc 16:27, starts: for I have }
        - { from: bible:Luc 16:28, reword: { That he: that he } }
    et-ait-illi: { verse: Luc 16:29 }
    at-ille: { verse: Luc 16:30 }
    ait-autem: { verse: Luc 16:31 }

luc-15-11-32:
  from: do:missa/Tempora/Quad2-6:Evangelium
  checksum: bybkleir
  title: sequentia-lucam
  citation: Luc 15:11-32
  opening: dixit-iesus-pharisaeis-et-scribis-parabolam-istam
  rows:
    homo-quidam:
      verse: Luc 15:11
      en: { starts: A certain }
      es: { starts: Un hombre }
      pt: { starts: Um homem }
    et-dixit: { verse: Luc 15:12 }
    et-non: { verse: Luc 15:13 }
    et-postquam: { verse: Luc 15:14 }
    et-abiit: { verse: Luc 15:15 }
    et-cupiebat: { verse: Luc 15:16 }
    in-se: { verse: Luc 15:17 }
    surgam-et:
      verse: Luc 15:18
      es: { reword: { Yo iré: 'Me levantaré, e iré' } }
    iam-non:
      verse: Luc 15:19
      en: { reword: { I am not worthy: I am not now worthy } }
    et-surgens:
      verse: Luc 15:20
      es: { reword: { se puso en camino hacia: 'levantándose, vino a' } }
    dixitque-ei: { verse: Luc 15:21 }
    dixit-autem:
      verse: Luc 15:22
      pt:
        reword:
          Tirai depressa o seu: Trazei depressa o
          o primeiro vestido, e vesti-lho: a melhor veste, e vesti-lha
    et-adducite: { verse: Luc 15:23 }
    quia-hic: { verse: Luc 15:24 }
    erat-autem: { verse: Luc 15:25 }
    et-vocavit: { verse: Luc 15:26 }
    isque-dixit: { verse: Luc 15:27 }
    indignatus-est: { verse: Luc 15:28 }
    at-ille: { verse: Luc 15:29 }
    sed-postquam: { verse: Luc 15:30 }
    at-ipse: { verse: Luc 15:31 }
    epulari-autem: { verse: Luc 15:32 }

luc-11-14-28:
  from: do:missa/Tempora/Quad3-0:Evangelium
  checksum: jojmacyy
  title: sequentia-lucam
  citation: Luc 11:14-28
  opening: in-illo-tempore
  rows:
    erat-iesus:
      verse: Luc 11:14
      en: { reword: { And he was: Jesus was } }
      pt: { starts: estava }
    quidam-autem: { verse: Luc 11:15 }
    et-alii:
      verse: Luc 11:16
      es: { reword: { en el cielo: del cielo } }
    ipse-autem: { verse: Luc 11:17 }
    si-autem: { verse: Luc 11:18 }
    si-autem-ego: { verse: Luc 11:19 }
    porro-si: { verse: Luc 11:20 }
    cum-fortis:
      verse: Luc 11:21
      es:
        reword:
          todas las cosas: todas sus cosas
          todas sus cosas están seguras: está en paz lo que posee
    si-autem-fortior:
      verse: Luc 11:22
      es: { reword: { valiente: fuerte } }
    qui-non: { verse: Luc 11:23 }
    cum-immundus: { verse: Luc 11:24 }
    et-cum: { verse: Luc 11:25 }
    tunc-vadit: { verse: Luc 11:26 }
    factum-est: { verse: Luc 11:27 }
    at-ille:
      verse: Luc 11:28
      pt: { reword: { põem por obra: guardam } }

luc-4-23-30:
  from: do:missa/Tempora/Quad3-1:Evangelium
  checksum: niqlgfet
  title: sequentia-lucam
  citation: Luc 4:23-30
  opening: dixit-iesus-pharisaeis
  rows:
    utique-dicetis:
      verse: Luc 4:23
      en: { starts: Doubtless }
      es: { starts: Sin duda }
      pt: { starts: Sem dúvida }
    ait-autem: { verse: Luc 4:24 }
    in-veritate: { verse: Luc 4:25 }
    et-ad: { verse: Luc 4:26 }
    et-multi: { verse: Luc 4:27 }
    et-repleti: { verse: Luc 4:28 }
    et-surrexerunt: { verse: Luc 4:29 }
    ipse-autem: { verse: Luc 4:30 }

luc-4-38-44:
  from: do:missa/Tempora/Pasc7-6:Evangelium
  checksum: hxgaillv
  title: sequentia-lucam
  citation: Luc 4:38-44
  opening: in-illo-tempore
  rows:
    surgens-iesus:
      verse: Luc 4:38
      en: { starts: Jesus }
      es: { starts: saliendo }
      pt: { starts: saindo }
    et-stans: { verse: Luc 4:39 }
    cum-autem: { verse: Luc 4:40 }
    exibant-autem:
      verse: Luc 4:41
      es: { reword: { decir que sabían: 'hablar, porque sabían' } }
    facta-autem: { verse: Luc 4:42 }
    quibus-ille: { verse: Luc 4:43 }
    et-erat: { verse: Luc 4:44 }

luc-7-11-16:
  from: do:missa/Tempora/Quad4-4:Evangelium
  checksum: lfrnbppr
  title: sequentia-lucam
  citation: Luc 7:11-16
  opening: in-illo-tempore
  rows:
    ibat-iesus:
      verse: Luc 7:11
      en: { starts: he went into, reword: { he went into: Jesus went into } }
      es: { starts: iba Jesús }
      pt: { starts: caminhava }
    cum-autem: { verse: Luc 7:12 }
    quam-cum: { verse: Luc 7:13 }
    et-accessit: { verse: Luc 7:14 }
    et-resedit: { verse: Luc 7:15 }
    accepit-autem: { verse: Luc 7:16 }

luc-24-13-35:
  from: do:missa/Tempora/Pasc0-1:Evangelium
  checksum: qvbemzkf
  title: sequentia-lucam
  citation: Luc 24:13-35
  opening: in-illo-tempore
  rows:
    duo-ex:
      verse: Luc 24:13
      en: { starts: two of, reword: { of them: of the disciples of Jesus } }
      es: { reword: { de ellos: de los discípulos de Jesús } }
      pt: { starts: no mesmo, reword: { deles: dos discípulos de Jesus } }
    et-ipsi: { verse: Luc 24:14 }
    et-factum: { verse: Luc 24:15 }
    oculi-autem:
      verse: Luc 24:16
      es: { reword: { deslumbrados: impedidos } }
    et-ait:
      verse: Luc 24:17
      pt:
        reword:
          Que é isso que vós ides praticando e conferindo um com o outro: Que conversas são essas que trocais um com o outro pelo caminho
    et-respondens: { verse: Luc 24:18 }
    quibus-ille: { verse: Luc 24:19 }
    et-quomodo: { verse: Luc 24:20 }
    nos-autem: { verse: Luc 24:21 }
    sed-et: { verse: Luc 24:22 }
    et-non: { verse: Luc 24:23 }
    et-abierunt: { verse: Luc 24:24 }
    et-ipse: { verse: Luc 24:25 }
    nonne-haec: { verse: Luc 24:26 }
    et-incipiens: { verse: Luc 24:27 }
    et-appropinquaverunt: { verse: Luc 24:28 }
    et-coegerunt: { verse: Luc 24:29 }
    et-factum-est:
      verse: Luc 24:30
      es:
        reword:
          le bendijo, y habiéndole partido, se le dio: lo bendijo, y habiéndolo partido, se lo dio
    et-aperti:
      verse: Luc 24:31
      pt: { reword: { No mesmo tempo se lhes abriram: E abriram-se-lhes } }
    et-dixerunt: { verse: Luc 24:32 }
    et-surgentes:
      verse: Luc 24:33
      es: { reword: { a otros de su séquito: a los que estaban con ellos } }
    dicentes-quod: { verse: Luc 24:34 }
    et-ipsi-narrabant: { verse: Luc 24:35 }

luc-24-36-47:
  from: do:missa/Tempora/Pasc0-2:Evangelium
  checksum: zqoquzyu
  title: sequentia-lucam
  citation: Luc 24:36-47
  opening: in-illo-tempore
  rows:
    stetit-iesus:
      verse: Luc 24:36
      en: { starts: Jesus, reword: { of them: of his disciples } }
      es: { starts: se presentó, reword: { de ellos: de sus discípulos } }
      pt: { starts: apresentou-se, reword: { deles: de seus discípulos } }
    conturbati-vero: { verse: Luc 24:37 }
    et-dixit: { verse: Luc 24:38 }
    videte-manus: { verse: Luc 24:39 }
    et-cum: { verse: Luc 24:40 }
    adhuc-autem: { verse: Luc 24:41 }
    at-illi: { verse: Luc 24:42 }
    et-cum-manducasset: { verse: Luc 24:43 }
    et-dixit-ad:
      verse: Luc 24:44
      pt: { reword: { 'Isto que vós estais vendo, é o que queriam dizer': São estas } }
    tunc-aperuit: { verse: Luc 24:45 }
    et-dixit-eis:
      verse: Luc 24:46
      es: { reword: { estaba escrito: está escrito } }
    et-praedicari:
      verse: Luc 24:47
      en: { before: beginning }
      es: { before: empezando }
      pt: { before: começando }

luc-9-1-6:
  from: do:missa/Tempora/Pasc7-4:Evangelium
  checksum: shgwenac
  title: sequentia-lucam
  citation: Luc 9:1-6
  opening: in-illo-tempore
  rows:
    convocatis-iesus:
      verse: Luc 9:1
      en: { reword: { THEN calling: 'Jesus, calling', he gave: gave } }
      es: { reword: { Habiendo: Habiendo Jesús } }
      pt: { reword: { Tendo porém: Tendo } }
    et-misit: { verse: Luc 9:2 }
    et-ait:
      verse: Luc 9:3
      es: { reword: { mudas de ropa: tengáis dos túnicas } }
    et-in: { verse: Luc 9:4 }
    et-quicumque: { verse: Luc 9:5 }
    egressi-autem: { verse: Luc 9:6 }

luc-5-17-26:
  from: do:missa/Tempora/Pasc7-5:Evangelium
  checksum: bkypjrje
  title: sequentia-lucam
  citation: Luc 5:17-26
  opening: in-illo-tempore
  rows:
    factum-est:
      verse: Luc 5:17
      en: { starts: it came, reword: { as he sat: as Jesus sat } }
      pt: { starts: aconteceu, reword: { também ele: Jesus } }
    et-ecce:
      verse: Luc 5:18
      pt: { reword: { dentro na casa: dentro da casa, ' dentro da casa': '' } }
    et-non:
      verse: Luc 5:19
      pt:
        reword:
          levantando as telhas, deitaram-no abaixo no mesmo leito no meio da casa: por entre as telhas desceram-no com o leito para o meio,
    quorum-fidem: { verse: Luc 5:20 }
    et-coeperunt: { verse: Luc 5:21 }
    ut-cognovit: { verse: Luc 5:22 }
    quid-est: { verse: Luc 5:23 }
    ut-autem: { verse: Luc 5:24 }
    et-confestim: { verse: Luc 5:25 }
    et-stupor: { verse: Luc 5:26 }

luc-13-6-17:
  from: do:missa/Tempora/093-6:Evangelium
  checksum: yjudcsgj
  title: sequentia-lucam
  citation: Luc 13:6-17
  opening: in-illo-tempore
  rows:
    dicebat-iesus:
      verse: Luc 13:6
      en: { reword: { He spoke also: Jesus spoke to the multitudes } }
      es: { reword: { Y añadioles: Decía Jesús a las gentes } }
      pt: { reword: { E dizia também: Dizia Jesus às turbas } }
    dixit-autem: { verse: Luc 13:7 }
    at-ille: { verse: Luc 13:8 }
    et-si: { verse: Luc 13:9 }
    erat-autem:
      verse: Luc 13:10
      en: { reword: { their sabbath: the sabbath } }
    et-ecce: { verse: Luc 13:11 }
    quam-cum: { verse: Luc 13:12 }
    et-imposuit: { verse: Luc 13:13 }
    respondens-autem: { verse: Luc 13:14 }
    respondens-autem-ad: { verse: Luc 13:15 }
    hanc-autem: { verse: Luc 13:16 }
    et-cum: { verse: Luc 13:17 }

luc-6-36-42:
  from: do:missa/Tempora/Pent01-0a:Evangelium
  checksum: ldyktlej
  title: sequentia-lucam
  citation: Luc 6:36-42
  opening: dixit-iesus-discipulis-suis
  rows:
    estote-misericordes:
      verse: Luc 6:36
      en: { reword: { ye therefore: ye } }
      es: { reword: { Sed pues: Sed } }
      pt: { reword: { Sede pois: Sede } }
    nolite-iudicare: { verse: Luc 6:37 }
    date-et: { verse: Luc 6:38 }
    dicebat-autem: { verse: Luc 6:39 }
    non-est: { verse: Luc 6:40 }
    quid-autem: { verse: Luc 6:41 }
    aut-quomodo:
      verse: Luc 6:42
      pt: { reword: { uma aresta: um argueiro } }

luc-14-16-24:
  from: do:missa/Tempora/Pent02-0:Evangelium
  checksum: utuzkvas
  title: sequentia-lucam
  citation: Luc 14:16-24
  opening: dixit-iesus-pharisaeis-parabolam-hanc
  rows:
    homo-quidam:
      verse: Luc 14:16
      en: { starts: A certain }
      es: { starts: Un hombre }
      pt: { starts: Um homem }
    et-misit: { verse: Luc 14:17 }
    et-coeperunt: { verse: Luc 14:18 }
    et-alter: { verse: Luc 14:19 }
    et-alius: { verse: Luc 14:20 }
    et-reversus: { verse: Luc 14:21 }
    et-ait: { verse: Luc 14:22 }
    et-ait-dominus:
      verse: Luc 14:23
      es: { reword: { e impélelos a que vengan: y oblígalos a entrar } }
    dico-autem: { verse: Luc 14:24 }

luc-15-1-10:
  from: do:missa/Tempora/Pent03-0r:Evangelium
  checksum: tydsxxtn
  title: sequentia-lucam
  citation: Luc 15:1-10
  opening: in-illo-tempore
  rows:
    erant-appropinquantes:
      verse: Luc 15:1
      en: { starts: the publicans, reword: { unto him: unto Jesus } }
      pt: { reword: { Chegavam-se pois: Chegavam-se } }
    et-murmurabant:
      verse: Luc 15:2
      es: { reword: { Mirad cómo se familiariza con: Este recibe a } }
    et-ait: { verse: Luc 15:3 }
    quis-ex:
      verse: Luc 15:4
      es: { reword: { la dehesa: el desierto } }
    et-cum: { verse: Luc 15:5 }
    et-veniens: { verse: Luc 15:6 }
    dico-vobis:
      verse: Luc 15:7
      es: { reword: { fiesta: gozo } }
    aut-quae: { verse: Luc 15:8 }
    et-cum-invenerit: { verse: Luc 15:9 }
    ita-dico: { verse: Luc 15:10 }

luc-5-1-11:
  from: do:missa/Tempora/Pent04-0:Evangelium
  checksum: qtzrzdww
  title: sequentia-lucam
  citation: Luc 5:1-11
  opening: in-illo-tempore
  rows:
    cum-turbae:
      verse: Luc 5:1
      en: { starts: when the, reword: { upon him: upon Jesus } }
      es: { starts: hallándose }
      pt:
        starts: atropelando-o
        reword: { 'atropelando-o a gente, acudia a ele': 'atropelando-se a gente, acudia a Jesus' }
    et-vidit: { verse: Luc 5:2 }
    ascendens-autem:
      verse: Luc 5:3
      es: { reword: { al concurso: a las gentes } }
    ut-cessavit: { verse: Luc 5:4 }
    et-respondens:
      verse: Luc 5:5
      es: { reword: { cogido: pescado } }
    et-cum: { verse: Luc 5:6 }
    et-annuerunt: { verse: Luc 5:7 }
    quod-cum: { verse: Luc 5:8 }
    stupor-enim: { verse: Luc 5:9 }
    similiter-autem: { verse: Luc 5:10 }
    et-subductis: { verse: Luc 5:11 }

luc-16-1-9:
  from: do:missa/Tempora/Pent08-0:Evangelium
  checksum: fqnkhvrb
  title: sequentia-lucam
  citation: Luc 16:1-9
  opening: dixit-iesus-discipulis-suis-parabolam-hanc
  rows:
    homo-quidam:
      verse: Luc 16:1
      en: { starts: There was }
      es: { starts: Érase, reword: { del cual vino a entender que: el cual fue acusado ante él de que } }
      pt: { starts: Havia }
    et-vocavit:
      verse: Luc 16:2
      es: { reword: { no quiero que en adelante cuides de mi hacienda: ya no podrás administrar } }
    ait-autem: { verse: Luc 16:3 }
    scio-quid: { verse: Luc 16:4 }
    convocatis-itaque: { verse: Luc 16:5 }
    at-ille: { verse: Luc 16:6 }
    deinde-alii: { verse: Luc 16:7 }
    et-laudavit:
      verse: Luc 16:8
      es: { reword: { infiel: inicuo } }
    et-ego: { verse: Luc 16:9 }

luc-19-41-47:
  from: do:missa/Tempora/Pent09-0:Evangelium
  checksum: zvevzddx
  title: sequentia-lucam
  citation: Luc 19:41-47
  opening: in-illo-tempore
  rows:
    cum-appropinquaret:
      verse: Luc 19:41
      en: { reword: { And when he drew near: When Jesus drew near to Jerusalem } }
      es: { reword: { Al llegar: Al llegar Jesús } }
      pt:
        reword: { E quando chegou perto: Quando Jesus chegou perto de Jerusalém, chorou Jesus: chorou }
    quia-si: { verse: Luc 19:42 }
    quia-venient: { verse: Luc 19:43 }
    et-ad:
      verse: Luc 19:44
      pt: { reword: { estavam: estão } }
    et-ingressus: { verse: Luc 19:45 }
    dicens-illis: { verse: Luc 19:46 }
    et-erat:
      verse: Luc 19:47
      en: { before: And the chief }
      es: { before: Pero los }
      pt: { before: Mas os }

luc-18-9-14:
  from: do:missa/Tempora/Pent10-0:Evangelium
  checksum: olnnbafq
  title: sequentia-lucam
  citation: Luc 18:9-14
  opening: in-illo-tempore
  rows:
    dixit-iesus:
      verse: Luc 18:9
      en: { starts: to some, reword: { he spoke also: Jesus spoke } }
      es: { reword: { asimismo: Jesús } }
      pt: { reword: { E propôs também: Propôs Jesus } }
    duo-homines: { verse: Luc 18:10 }
    pharisaeus-stans: { verse: Luc 18:11 }
    ieiuno-bis: { verse: Luc 18:12 }
    et-publicanus: { verse: Luc 18:13 }
    dico-vobis: { verse: Luc 18:14 }

luc-10-23-37:
  from: do:missa/Tempora/Pent12-0:Evangelium
  checksum: kghnmeve
  title: sequentia-lucam
  citation: Luc 10:23-37
  opening: dixit-iesus-discipulis-suis
  rows:
    beati-oculi:
      verse: Luc 10:23
      en: { starts: Blessed }
      es: { starts: Bienaventurados }
      pt: { starts: Ditosos, reword: { Ditosos olhos aqueles que: Ditosos os olhos que } }
    dico-enim: { verse: Luc 10:24 }
    et-ecce: { verse: Luc 10:25 }
    at-ille: { verse: Luc 10:26 }
    ille-respondens: { verse: Luc 10:27 }
    dixitque-illi: { verse: Luc 10:28 }
    ille-autem: { verse: Luc 10:29 }
    suscipiens-autem: { verse: Luc 10:30 }
    accidit-autem: { verse: Luc 10:31 }
    similiter-et: { verse: Luc 10:32 }
    samaritanus-autem:
      verse: Luc 10:33
      es: { reword: { pasajero samaritano: 'samaritano, que iba de camino' } }
    et-appropians: { verse: Luc 10:34 }
    et-altera: { verse: Luc 10:35 }
    quis-horum: { verse: Luc 10:36 }
    at-ille-dixit: { verse: Luc 10:37 }

luc-17-11-19:
  from: do:missa/Tempora/Pent13-0:Evangelium
  checksum: pjtsoobr
  title: sequentia-lucam
  citation: Luc 17:11-19
  opening: in-illo-tempore
  rows:
    dum-iret:
      verse: Luc 17:11
      en: { starts: as he was, reword: { as he was: as Jesus was } }
      pt: { starts: indo }
    et-cum: { verse: Luc 17:12 }
    et-levaverunt: { verse: Luc 17:13 }
    quos-ut: { verse: Luc 17:14 }
    unus-autem: { verse: Luc 17:15 }
    et-cecidit: { verse: Luc 17:16 }
    respondens-autem: { verse: Luc 17:17 }
    non-est: { verse: Luc 17:18 }
    et-ait: { verse: Luc 17:19 }

luc-14-1-11:
  from: do:missa/Tempora/Pent16-0:Evangelium
  checksum: mqgkeawk
  title: sequentia-lucam
  citation: Luc 14:1-11
  opening: in-illo-tempore
  rows:
    cum-intraret:
      verse: Luc 14:1
      en: { starts: when Jesus, reword: { that they: they } }
      es: { starts: habiendo }
      pt: { starts: entrando, reword: { ainda eles o estavam: eles o estavam } }
    et-ecce: { verse: Luc 14:2 }
    et-respondens: { verse: Luc 14:3 }
    at-illi: { verse: Luc 14:4 }
    et-respondens-ad: { verse: Luc 14:5 }
    et-non-poterant: { verse: Luc 14:6 }
    dicebat-autem: { verse: Luc 14:7 }
    cum-invitatus: { verse: Luc 14:8 }
    et-veniens: { verse: Luc 14:9 }
    sed-cum: { verse: Luc 14:10 }
    quia-omnis:
      verse: Luc 14:11
      es: { reword: { así es que cualquiera: porque cualquiera } }

luc-11-27-28:
  from: do:missa/Commune/C11:Evangelium
  checksum: japwoomk
  title: sequentia-lucam
  citation: Luc 11:27-28
  opening: in-illo-tempore
  rows:
    loquente-iesu:
      verse: Luc 11:27
      en: { starts: as he spoke, reword: { he spoke these things: Jesus spoke to the multitudes } }
      es: { reword: { 'diciendo estas cosas, he aquí que': 'Jesús hablando a las gentes,' } }
      pt: { starts: dizendo, reword: { dizendo ele estas palavras: falando Jesus às turbas } }
    at-ille:
      verse: Luc 11:28
      pt: { reword: { põem por obra: guardam } }

luc-12-35-40:
  from: do:missa/Commune/C5:Evangelium
  checksum: sdcujyol
  title: sequentia-lucam
  citation: Luc 12:35-40
  opening: dixit-iesus-discipulis-suis
  rows:
    sint-lumbi: { verse: Luc 12:35 }
    et-vos: { verse: Luc 12:36 }
    beati-servi: { verse: Luc 12:37 }
    et-si: { verse: Luc 12:38 }
    hoc-autem: { verse: Luc 12:39 }
    et-vos-estote: { verse: Luc 12:40 }

luc-6-17-23:
  from: do:missa/Commune/C3a:Evangelium
  checksum: mskmziqx
  title: sequentia-lucam
  citation: Luc 6:17-23
  opening: in-illo-tempore
  rows:
    descendens-iesus:
      verse: Luc 6:17
      en: { reword: { 'And coming down with them, he': 'Jesus, coming down from the mountain,' } }
      es: { reword: { Y al bajar con ellos: Al bajar Jesús del monte } }
      pt: { reword: { depois com eles: Jesus do monte } }
    qui-venerant: { verse: Luc 6:18 }
    et-omnis: { verse: Luc 6:19 }
    et-ipse: { verse: Luc 6:20 }
    beati-qui: { verse: Luc 6:21 }
    beati-eritis: { verse: Luc 6:22 }
    gaudete-in:
      verse: Luc 6:23
      en: { before: For according }
      es: { before: tal era }
      pt: { before: porque desta }

luc-21-9-19:
  from: do:missa/Commune/C3:Evangelium
  checksum: mnssrltz
  title: sequentia-lucam
  citation: Luc 21:9-19
  opening: dixit-iesus-discipulis-suis
  rows:
    cum-audieritis:
      verse: Luc 21:9
      en: { starts: when you }
      es: { starts: cuando }
      pt: { starts: quando }
    tunc-dicebat: { verse: Luc 21:10 }
    et-terraemotus: { verse: Luc 21:11 }
    sed-ante: { verse: Luc 21:12 }
    continget-autem: { verse: Luc 21:13 }
    ponite-ergo: { verse: Luc 21:14 }
    ego-enim: { verse: Luc 21:15 }
    trademini-autem:
      verse: Luc 21:16
      es: { reword: { a muchos: a algunos } }
    et-eritis:
      verse: Luc 21:17
      es: { reword: { amor de mí: causa de mi nombre } }
    et-capillus: { verse: Luc 21:18 }
    in-patientia: { verse: Luc 21:19 }

luc-14-26-33:
  from: do:missa/Commune/C2:Evangelium
  checksum: ozksteyd
  title: sequentia-lucam
  citation: Luc 14:26-33
  opening: dixit-iesus-turbis
  rows:
    si-quis:
      verse: Luc 14:26
      es: { reword: { 'de los que me siguen,': 'viene a mí, y' } }
    et-qui: { verse: Luc 14:27 }
    quis-enim: { verse: Luc 14:28 }
    ne-posteaquam: { verse: Luc 14:29 }
    dicentes-quia: { verse: Luc 14:30 }
    aut-quis: { verse: Luc 14:31 }
    alioquin-adhuc:
      verse: Luc 14:32
      es: { reword: { le ruega con la paz: le pide la paz } }
    sic-ergo: { verse: Luc 14:33 }

luc-12-32-34:
  from: do:missa/Commune/C5-1:Evangelium
  checksum: qgtwpejt
  title: sequentia-lucam
  citation: Luc 12:32-34
  opening: dixit-iesus-discipulis-suis
  rows:
    nolite-timere: { verse: Luc 12:32 }
    vendite-quae: { verse: Luc 12:33 }
    ubi-enim: { verse: Luc 12:34 }

luc-12-1-8:
  from: do:missa/Commune/C3a-1:Evangelium
  checksum: bpcpcqyy
  title: sequentia-lucam
  citation: Luc 12:1-8
  opening: dixit-iesus-discipulis-suis
  rows:
    attendite-a:
      verse: Luc 12:1
      en: { starts: Beware }
      es: { starts: Guardaos }
      pt: { starts: Guardai-vos }
    nihil-autem: { verse: Luc 12:2 }
    quoniam-quae: { verse: Luc 12:3 }
    dico-autem: { verse: Luc 12:4 }
    ostendam-autem:
      verse: Luc 12:5
      es: { reword: { quiero mostraros: os mostraré } }
    nonne-quinque: { verse: Luc 12:6 }
    sed-et: { verse: Luc 12:7 }
    dico-autem-vobis: { verse: Luc 12:8 }

luc-19-1-10:
  from: do:missa/Commune/C8:Evangelium
  checksum: xdzsxdjk
  title: sequentia-lucam
  citation: Luc 19:1-10
  opening: in-illo-tempore
  rows:
    ingressus-iesus:
      verse: Luc 19:1
      en: { reword: { 'AND entering in, he': 'Jesus, entering in,' } }
      pt: { starts: tendo }
    et-ecce: { verse: Luc 19:2 }
    et-quaerebat: { verse: Luc 19:3 }
    et-praecurrens:
      verse: Luc 19:4
      es: { reword: { cabrahígo: sicómoro } }
    et-cum: { verse: Luc 19:5 }
    et-festinans:
      verse: Luc 19:6
      pt: { reword: { gostoso: com alegria } }
    et-cum-viderent: { verse: Luc 19:7 }
    stans-autem:
      verse: Luc 19:8
      pt: { reword: { eu estou para dar: eis que dou } }
    ait-iesus:
      verse: Luc 19:9
      es: { reword: { El día de hoy ha sido día de salvación para: Hoy ha llegado la salvación a } }
    venit-enim: { verse: Luc 19:10 }

luc-2-1-14:
  from: do:missa/Sancti/12-25m1:Evangelium
  checksum: ihmypboc
  title: sequentia-lucam
  citation: Luc 2:1-14
  opening: in-illo-tempore
  rows:
    exiit-edictum:
      verse: Luc 2:1
      en: { starts: there went }
      es: { starts: se promulgó }
      pt: { starts: saiu }
    haec-descriptio:
      verse: Luc 2:2
      pt: { reword: { alistamento: recenseamento } }
    et-ibant: { verse: Luc 2:3 }
    ascendit-autem: { verse: Luc 2:4 }
    ut-profiteretur: { verse: Luc 2:5 }
    factum-est: { verse: Luc 2:6 }
    et-peperit: { verse: Luc 2:7 }
    et-pastores:
      verse: Luc 2:8
      pt: { reword: { revezavam entre si: faziam } }
    et-ecce: { verse: Luc 2:9 }
    et-dixit: { verse: Luc 2:10 }
    quia-natus: { verse: Luc 2:11 }
    et-hoc: { verse: Luc 2:12 }
    et-subito: { verse: Luc 2:13 }
    gloria-in: { verse: Luc 2:14 }

luc-2-15-20:
  from: do:missa/Sancti/12-25m2:Evangelium
  checksum: gyvbtafv
  title: sequentia-lucam
  citation: Luc 2:15-20
  opening: in-illo-tempore
  rows:
    pastores-loquebantur:
      verse: Luc 2:15
      en: { starts: the shepherds }
      es: { starts: los pastores }
      pt: { starts: falavam }
    et-venerunt: { verse: Luc 2:16 }
    videntes-autem: { verse: Luc 2:17 }
    et-omnes: { verse: Luc 2:18 }
    maria-autem: { verse: Luc 2:19 }
    et-reversi: { verse: Luc 2:20 }

luc-7-36-50:
  from: do:missa/Sancti/07-22:Evangelium
  checksum: cdtbndkz
  title: sequentia-lucam
  citation: Luc 7:36-50
  opening: in-illo-tempore
  rows:
    rogabat-iesum:
      verse: Luc 7:36
      en: { starts: one of, reword: { desired him: desired Jesus } }
      es: { reword: { Rogole: Rogó a Jesús } }
      pt: { reword: { E lhe rogava: Rogava a Jesus } }
    et-ecce: { verse: Luc 7:37 }
    et-stans: { verse: Luc 7:38 }
    videns-autem: { verse: Luc 7:39 }
    et-respondens: { verse: Luc 7:40 }
    duo-debitores: { verse: Luc 7:41 }
    non-habentibus: { verse: Luc 7:42 }
    respondens-simon: { verse: Luc 7:43 }
    et-conversus:
      verse: Luc 7:44
      pt: { reword: { voltando para: voltando-se para } }
    osculum-mihi: { verse: Luc 7:45 }
    oleo-caput:
      verse: Luc 7:46
      pt: { reword: { cabeça com bálsamo: cabeça com óleo } }
    propter-quod: { verse: Luc 7:47 }
    dixit-autem: { verse: Luc 7:48 }
    et-coeperunt: { verse: Luc 7:49 }
    dixit-autem-ad: { verse: Luc 7:50 }

luc-2-22-32:
  from: do:missa/Sancti/02-02:Evangelium
  checksum: joovgtvd
  title: sequentia-lucam
  citation: Luc 2:22-32
  opening: in-illo-tempore
  rows:
    postquam-impleti:
      verse: Luc 2:22
      en:
        starts: after the
        reword: { her purification: Mary’s purification, carried him: carried Jesus }
      es: { reword: { Cumplido asimismo: Cumplido, la madre: María, al niño: a Jesús } }
      pt: { starts: depois que, reword: { o levaram: levaram Jesus } }
    sicut-scriptum: { verse: Luc 2:23 }
    et-ut: { verse: Luc 2:24 }
    et-ecce: { verse: Luc 2:25 }
    et-responsum: { verse: Luc 2:26 }
    et-venit: { verse: Luc 2:27 }
    et-ipse: { verse: Luc 2:28 }
    nunc-dimittis:
      verse: Luc 2:29
      es: { reword: { sacas: despides } }
    quia-viderunt:
      verse: Luc 2:30
      es: { reword: { ya mis ojos han visto a tu Salvador: mis ojos han visto tu salvación } }
      pt:
        reword:
          Salvador que tu nos deste: teu Salvador
          já os meus olhos viram o teu Salvador: os meus olhos viram a tua salvação
    quod-parasti:
      verse: Luc 2:31
      pt: { reword: { o qual aparelhaste: a qual preparaste } }
    lumen-ad: { verse: Luc 2:32 }

luc-10-1-9:
  from: do:missa/Sancti/02-06:Evangelium
  checksum: raimpkxd
  title: sequentia-lucam
  citation: Luc 10:1-9
  opening: in-illo-tempore
  rows:
    designavit-dominus:
      verse: Luc 10:1
      en: { starts: the Lord }
      es: { starts: eligió }
      pt: { starts: designou }
    et-dicebat: { verse: Luc 10:2 }
    ite-ecce: { verse: Luc 10:3 }
    nolite-portare: { verse: Luc 10:4 }
    in-quamcumque: { verse: Luc 10:5 }
    et-si: { verse: Luc 10:6 }
    in-eadem: { verse: Luc 10:7 }
    et-in: { verse: Luc 10:8 }
    et-curate: { verse: Luc 10:9 }

luc-1-26-31:
  from: do:missa/Sancti/02-11:Evangelium
  checksum: maimfsaf
  title: sequentia-lucam
  citation: Luc 1:26-31
  opening: in-illo-tempore
  rows:
    missus-est:
      verse: Luc 1:26
      en: { starts: the angel }
      es: { starts: envió }
      pt: { starts: foi enviado }
    ad-virginem: { verse: Luc 1:27 }
    et-ingressus: { verse: Luc 1:28 }
    quae-cum:
      verse: Luc 1:29
      es: { reword: { tales palabras se turbó: 'esto, se turbó por sus palabras' } }
      pt: { reword: { Ela como o ouviu: 'Ela, quando o ouviu' } }
    et-ait: { verse: Luc 1:30 }
    ecce-concipies: { verse: Luc 1:31 }

luc-6-6-11:
  from: do:missa/Sancti/03-27:Evangelium
  checksum: hudttovt
  title: sequentia-lucam
  citation: Luc 6:6-11
  opening: in-illo-tempore
  rows:
    factum-est:
      verse: Luc 6:6
      en: { starts: it came, reword: { that he entered: that Jesus entered } }
      es: { reword: { entró: entró Jesús } }
      pt: { starts: aconteceu }
    observabant-autem: { verse: Luc 6:7 }
    ipse-vero: { verse: Luc 6:8 }
    ait-autem: { verse: Luc 6:9 }
    et-circumspectis: { verse: Luc 6:10 }
    ipsi-autem: { verse: Luc 6:11 }

luc-12-2-8:
  from: do:missa/Sancti/04-14:Evangelium
  checksum: gopjovlo
  title: sequentia-lucam
  citation: Luc 12:2-8
  opening: dixit-iesus-discipulis-suis
  rows:
    nihil-opertum:
      verse: Luc 12:2
      en: { starts: there is }
      es: { starts: nada }
      pt: { starts: nenhuma }
    quoniam-quae: { verse: Luc 12:3 }
    dico-autem: { verse: Luc 12:4 }
    ostendam-autem:
      verse: Luc 12:5
      es: { reword: { quiero mostraros: os mostraré } }
    nonne-quinque: { verse: Luc 12:6 }
    sed-et: { verse: Luc 12:7 }
    dico-autem-vobis: { verse: Luc 12:8 }

luc-1-26-33:
  from: do:missa/Sancti/05-31:Evangelium
  checksum: kqgeicgn
  title: sequentia-lucam
  citation: Luc 1:26-33
  opening: in-illo-tempore
  rows:
    missus-est:
      verse: Luc 1:26
      en: { starts: the angel }
      es: { starts: envió }
      pt: { starts: foi enviado }
    ad-virginem: { verse: Luc 1:27 }
    et-ingressus: { verse: Luc 1:28 }
    quae-cum:
      verse: Luc 1:29
      es: { reword: { tales palabras se turbó: 'esto, se turbó por sus palabras' } }
      pt: { reword: { Ela como o ouviu: 'Ela, quando o ouviu' } }
    et-ait: { verse: Luc 1:30 }
    ecce-concipies: { verse: Luc 1:31 }
    hic-erit: { verse: Luc 1:32 }
    et-regni: { verse: Luc 1:33 }

luc-14-26-35:
  from: do:missa/Sancti/06-14:Evangelium
  checksum: wvjspeos
  title: sequentia-lucam
  citation: Luc 14:26-35
  opening: dixit-iesus-turbis
  rows:
    si-quis:
      verse: Luc 14:26
      es: { reword: { 'de los que me siguen,': 'viene a mí, y' } }
    et-qui: { verse: Luc 14:27 }
    quis-enim: { verse: Luc 14:28 }
    ne-posteaquam: { verse: Luc 14:29 }
    dicentes-quia: { verse: Luc 14:30 }
    aut-quis: { verse: Luc 14:31 }
    alioquin-adhuc:
      verse: Luc 14:32
      es: { reword: { le ruega con la paz: le pide la paz } }
    sic-ergo: { verse: Luc 14:33 }
    bonum-est: { verse: Luc 14:34 }
    neque-in: { verse: Luc 14:35 }

luc-10-16-20:
  from: do:missa/Sancti/06-15:Evangelium
  checksum: omxoggig
  title: sequentia-lucam
  citation: Luc 10:16-20
  opening: dixit-iesus-discipulis-suis
  rows:
    qui-vos: { verse: Luc 10:16 }
    reversi-sunt: { verse: Luc 10:17 }
    et-ait: { verse: Luc 10:18 }
    ecce-dedi: { verse: Luc 10:19 }
    verumtamen-in: { verse: Luc 10:20 }

luc-11-47-51:
  from: do:missa/Sancti/10-25:Evangelium
  checksum: gldjdqde
  title: sequentia-lucam
  citation: Luc 11:47-51
  opening: dicebat-iesus-scribis-et-pharisaeis
  rows:
    vae-vobis: { verse: Luc 11:47 }
    profecto-testificamini: { verse: Luc 11:48 }
    propterea-et: { verse: Luc 11:49 }
    ut-inquiratur:
      verse: Luc 11:50
      es: { reword: { nación: generación } }
      pt: { reword: { nação: geração } }
    a-sanguine:
      verse: Luc 11:51
      es: { reword: { raza: generación } }
      pt: { reword: { nação: geração } }

luc-1-5-17:
  from: do:missa/Sancti/06-23:Evangelium
  checksum: prsulspb
  title: initium-lucam
  citation: Luc 1:5-17
  rows:
    fuit-in: { verse: Luc 1:5 }
    erant-autem: { verse: Luc 1:6 }
    et-non: { verse: Luc 1:7 }
    factum-est:
      verse: Luc 1:8
      es: { before: le cupo }
    secundum-consuetudinem:
      verse: Luc 1:9
      es:
        - { from: gospel:Luc 1:8, starts: le cupo }
        - { from: gospel:Luc 1:9 }
        - { from: gospel:Luc 1:10, before: y todo el }
    et-omnis:
      verse: Luc 1:10
      es: { starts: y todo el, reword: { todo el concurso: toda la multitud } }
    apparuit-autem: { verse: Luc 1:11 }
    et-zacharias: { verse: Luc 1:12 }
    ait-autem:
      verse: Luc 1:13
      es: { reword: { bien despachada: oída } }
    et-erit: { verse: Luc 1:14 }
    erit-enim: { verse: Luc 1:15 }
    et-multos: { verse: Luc 1:16 }
    et-ipse: { verse: Luc 1:17 }

luc-1-57-68:
  from: do:missa/Sancti/06-24:Evangelium
  checksum: tbblylpw
  title: sequentia-lucam
  citation: Luc 1:57-68
  rows:
    elisabeth-impletum:
      verse: Luc 1:57
      en: { starts: Elizabeth }
      es: { starts: le llegó }
      pt: { starts: a Isabel }
    et-audierunt:
      verse: Luc 1:58
      es: { reword: { que Dios: que el Señor } }
    et-factum: { verse: Luc 1:59 }
    et-respondens: { verse: Luc 1:60 }
    et-dixerunt: { verse: Luc 1:61 }
    innuebant-autem: { verse: Luc 1:62 }
    et-postulans: { verse: Luc 1:63 }
    apertum-est: { verse: Luc 1:64 }
    et-factus: { verse: Luc 1:65 }
    et-posuerunt: { verse: Luc 1:66 }
    et-zacharias: { verse: Luc 1:67 }
    benedictus-dominus: { verse: Luc 1:68 }

luc-22-24-30:
  from: do:missa/Sancti/07-23:Evangelium
  checksum: hzeyxyml
  title: sequentia-lucam
  citation: Luc 22:24-30
  opening: in-illo-tempore
  rows:
    facta-est:
      verse: Luc 22:24
      en: { starts: there was, reword: { was also: was, amongst them: amongst the disciples } }
      es: { reword: { además entre los mismos: entre los discípulos } }
      pt: { starts: excitou-se, reword: { também entre eles: entre os discípulos } }
    dixit-autem:
      verse: Luc 22:25
      en: { reword: { And he said: And Jesus said } }
    vos-autem: { verse: Luc 22:26 }
    nam-quis: { verse: Luc 22:27 }
    vos-autem-estis: { verse: Luc 22:28 }
    et-ego: { verse: Luc 22:29 }
    ut-edatis: { verse: Luc 22:30 }

luc-10-38-42:
  from: do:missa/Sancti/07-29:Evangelium
  checksum: ijndmnzh
  title: sequentia-lucam
  citation: Luc 10:38-42
  opening: in-illo-tempore
  rows:
    intravit-iesus:
      verse: Luc 10:38
      en: { starts: he entered, reword: { he entered: Jesus entered } }
      es: { starts: entró, reword: { entró: entró Jesús } }
      pt: { starts: entrou, reword: { entrou depois: entrou } }
    et-huic: { verse: Luc 10:39 }
    martha-autem: { verse: Luc 10:40 }
    et-respondens: { verse: Luc 10:41 }
    porro-unum:
      verse: Luc 10:42
      es: { reword: { suerte: parte } }

luc-1-41-50:
  from: do:missa/Sancti/08-15:Evangelium
  checksum: ccbbtafg
  title: sequentia-lucam
  citation: Luc 1:41-50
  opening: in-illo-tempore
  rows:
    repleta-est:
      verse: Luc 1:41
      en: { starts: Elizabeth was }
      es: { starts: Isabel se sintió, reword: { se sintió llena: quedó llena } }
      pt: { starts: Isabel ficou }
    et-exclamavit: { verse: Luc 1:42 }
    et-unde: { verse: Luc 1:43 }
    ecce-enim: { verse: Luc 1:44 }
    et-beata: { verse: Luc 1:45 }
    et-ait: { verse: Luc 1:46 }
    et-exsultavit: { verse: Luc 1:47 }
    quia-respexit: { verse: Luc 1:48 }
    quia-fecit: { verse: Luc 1:49 }
    et-misericordia: { verse: Luc 1:50 }

luc-6-12-19:
  from: do:missa/Sancti/08-24:Evangelium
  checksum: xwxkahme
  title: sequentia-lucam
  citation: Luc 6:12-19
  opening: in-illo-tempore
  rows:
    exiit-iesus:
      verse: Luc 6:12
      en: { starts: he went out, reword: { he went out: Jesus went out } }
      es: { starts: se retiró, reword: { se retiró: se retiró Jesús } }
      pt: { starts: saiu, reword: { saiu: saiu Jesus } }
    et-cum: { verse: Luc 6:13 }
    simonem-quem: { verse: Luc 6:14 }
    matthaeum-et:
      verse: Luc 6:15
      pt: { reword: { Zelador: Zelote } }
    et-iudam: { verse: Luc 6:16 }
    et-descendens: { verse: Luc 6:17 }
    qui-venerant: { verse: Luc 6:18 }
    et-omnis: { verse: Luc 6:19 }

luc-19-12-26:
  from: do:missa/Sancti/08-25:Evangelium
  checksum: zdkstkee
  title: sequentia-lucam
  citation: Luc 19:12-26
  opening: dixit-iesus-discipulis-suis-parabolam-hanc
  rows:
    homo-quidam:
      verse: Luc 19:12
      en: { starts: A certain }
      es: { starts: Un hombre }
      pt: { starts: Um homem }
    vocatis-autem: { verse: Luc 19:13 }
    cives-autem: { verse: Luc 19:14 }
    et-factum: { verse: Luc 19:15 }
    venit-autem: { verse: Luc 19:16 }
    et-ait: { verse: Luc 19:17 }
    et-alter: { verse: Luc 19:18 }
    et-huic: { verse: Luc 19:19 }
    et-alter-venit: { verse: Luc 19:20 }
    timui-enim: { verse: Luc 19:21 }
    dicit-ei: { verse: Luc 19:22 }
    et-quare: { verse: Luc 19:23 }
    et-astantibus: { verse: Luc 19:24 }
    et-dixerunt: { verse: Luc 19:25 }
    dico-autem: { verse: Luc 19:26 }

luc-2-43-51:
  from: do:missa/Sancti/10-11:Evangelium
  checksum: kzokiejn
  title: sequentia-lucam
  citation: Luc 2:43-51
  opening: in-illo-tempore
  rows:
    cum-redirent:
      verse: Luc 2:43
      en: { starts: when they }
      es: { starts: cuando ya }
      pt: { starts: quando voltaram, reword: { voltaram para casa: voltavam } }
    existimantes-autem: { verse: Luc 2:44 }
    et-non: { verse: Luc 2:45 }
    et-factum: { verse: Luc 2:46 }
    stupebant-autem: { verse: Luc 2:47 }
    et-videntes: { verse: Luc 2:48 }
    et-ait: { verse: Luc 2:49 }
    et-ipsi: { verse: Luc 2:50 }
    et-descendit:
      verse: Luc 2:51
      en: { before: And his mother }
      es: { before: Y su madre }
      pt: { before: E sua mãe }

luc-11-33-36:
  from: do:missa/Sancti/11-11:Evangelium
  checksum: qntbxfrp
  title: sequentia-lucam
  citation: Luc 11:33-36
  opening: dixit-iesus-discipulis-suis
  rows:
    nemo-lucernam: { verse: Luc 11:33 }
    lucerna-corporis: { verse: Luc 11:34 }
    vide-ergo: { verse: Luc 11:35 }
    si-ergo: { verse: Luc 11:36 }

luc-1-26-28:
  from: do:missa/Sancti/12-08:Evangelium
  checksum: lggmuwru
  title: sequentia-lucam
  citation: Luc 1:26-28
  opening: in-illo-tempore
  rows:
    missus-est:
      verse: Luc 1:26
      en: { starts: the angel }
      es: { starts: envió }
      pt: { starts: foi enviado }
    ad-virginem: { verse: Luc 1:27 }
    et-ingressus: { verse: Luc 1:28 }

luc-2-51:
  from: do:horas/Tempora/Epi1-0:Capitulum Laudes
  checksum: nkcjoxjc
  citation: Luc 2:51
  rows:
    descendit-iesus:
      en: Jesus went down with Mary and Joseph, and came to Nazareth, and was subject to them.
      es: Bajó Jesús con María y José, y vino a Nazaret; y les estaba sujeto.
      pt: Desceu Jesus com Maria e José, e veio a Nazaré, e era-lhes submisso.

luc-1-26-28-mulieribus:
  from: do:horas/Commune/C12A:Lectio1
  checksum: lggmuwru
  citation: Luc 1:26-28
  rows:
    missus-est:
      verse: Luc 1:26
      en: { starts: the angel }
      es: { starts: envió }
      pt: { starts: foi enviado }
    ad-virginem: { verse: Luc 1:27 }
    et-ingressus: { verse: Luc 1:28 }

luc-1-29-33:
  from: do:horas/Commune/C12A:Lectio2
  checksum: jffcmdux
  citation: Luc 1:29-33
  rows:
    quae-cum:
      verse: Luc 1:29
      es: { reword: { tales palabras se turbó: 'esto, se turbó por sus palabras' } }
      pt: { reword: { Ela como o ouviu: 'Ela, quando o ouviu' } }
    et-ait: { verse: Luc 1:30 }
    ecce-concipies: { verse: Luc 1:31 }
    hic-erit: { verse: Luc 1:32 }
    et-regni: { verse: Luc 1:33 }

luc-1-34-38:
  from: do:horas/Commune/C12A:Lectio3
  checksum: qupvqvij
  citation: Luc 1:34-38
  rows:
    dixit-autem: { verse: Luc 1:34 }
    et-respondens: { verse: Luc 1:35 }
    et-ecce: { verse: Luc 1:36 }
    quia-non: { verse: Luc 1:37 }
    dixit-autem-maria:
      verse: Luc 1:38
      en: { before: And the angel }
      es: { before: Y en seguida }
      pt: { before: E o anjo }

luc-1-32-33:
  from: do:horas/Sancti/03-25:Capitulum Sexta
  checksum: uliscmlw
  citation: Luc 1:32-33
  rows:
    dabit-illi:
      verse: Luc 1:32
      en: { starts: the Lord God }
      es: { starts: el Señor Dios, reword: { dará: le dará } }
      pt: { starts: o Senhor Deus }
    et-regni: { verse: Luc 1:33 }
