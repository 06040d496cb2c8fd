ioann-1-47-51:
  from: tf:missal/votivas/anjos:5
  checksum: dqlqpbwy
  title: sequentia-ioannem
  citation: Ioann 1:47-51
  opening: in-illo-tempore
  rows:
    vidit-iesus:
      verse: Ioann 1:47
      pt: { reword: { a buscá-lo: a ele } }
    dicit-ei: { verse: Ioann 1:48 }
    respondit-ei: { verse: Ioann 1:49 }
    respondit-iesus: { verse: Ioann 1:50 }
    et-dicit: { verse: Ioann 1:51 }

luc-3-21-23:
  from: do:missa/Tempora/Pasc2-3:Evangelium
  checksum: hgoryvuv
  title: sequentia-lucam
  citation: Luc 3:21-23
  opening: in-illo-tempore
  rows:
    factum-est: { verse: Luc 3:21 }
    et-descendit:
      verse: Luc 3:22
      pt: { reword: { aquele meu Filho especialmente amado: o meu Filho amado, toda a minha: a minha } }
    et-ipse:
      verse: Luc 3:23
      en: { before: who was of Heli }
      es: { before: el cual fue }
      pt: { before: que o foi de Heli }

luc-22-14-20:
  from: mm:JesusEternalPriest:Evangelium
  checksum: pzdfmyoo
  title: sequentia-lucam
  citation: Luc 22:14-20
  opening: in-illo-tempore
  rows:
    discubuit-iesus:
      verse: Luc 22:14
      en: { starts: he sat, reword: { he sat: Jesus sat } }
      es: { starts: púsose, reword: { púsose: púsose Jesús } }
      pt: { starts: pôs-se }
    et-ait: { verse: Luc 22:15 }
    dico-enim: { verse: Luc 22:16 }
    et-accepto:
      verse: Luc 22:17
      es: { reword: { distribuidle: distribuidlo } }
    dico-enim-vobis:
      verse: Luc 22:18
      es: { reword: { zumo: fruto } }
    et-accepto-pane:
      verse: Luc 22:19
      es: { reword: { 'le partió, y diósele': 'lo partió, y se lo dio' } }
    similiter-et: { verse: Luc 22:20 }

matth-20-17-19:
  from: tf:missal/votivas/santacruz:6
  checksum: auzpmfkv
  title: sequentia-matth
  citation: Matth 20:17-19
  opening: in-illo-tempore
  rows:
    assumpsit-iesus:
      verse: Matth 20:17
      en: { starts: Jesus, reword: { 'going up to Jerusalem, took': took } }
      es: { starts: tomó, reword: { tomó: tomó Jesús } }
      pt: { starts: tomou, reword: { tomou: tomou Jesus } }
    ecce-ascendimus: { verse: Matth 20:18 }
    et-tradent: { verse: Matth 20:19 }

ioann-19-28-35:
  from: do:horas/Commune/Votiva/V6:Evangelium
  checksum: inyjjuqa
  title: sequentia-ioannem
  citation: Ioann 19:28-35
  opening: in-illo-tempore
  rows:
    sciens-iesus:
      verse: Ioann 19:28
      en: { starts: Jesus }
      es: { starts: sabiendo }
      pt: { starts: sabendo }
    vas-ergo:
      verse: Ioann 19:29
      es: { reword: { envolviéndola a: envolviéndola en } }
    cum-ergo:
      verse: Ioann 19:30
      es: { reword: { chupó: tomó } }
    iudaei-ergo: { verse: Ioann 19:31 }
    venerunt-ergo: { verse: Ioann 19:32 }
    ad-iesum: { verse: Ioann 19:33 }
    sed-unus: { verse: Ioann 19:34 }
    et-qui:
      verse: Ioann 19:35
      en: { before: And he knoweth }
      es: { before: Y él sabe }
      pt: { before: E ele sabe }

luc-11-5-13:
  from: do:missa/Tempora/Pasc5-1:Evangelium
  checksum: kivjafei
  title: sequentia-lucam
  citation: Luc 11:5-13
  opening: dixit-iesus-discipulis-suis
  rows:
    quis-vestrum:
      verse: Luc 11:5
      en: { starts: Which }
      es: { starts: Si alguno }
      pt: { starts: Se qualquer }
    quoniam-amicus:
      verse: Luc 11:6
      es: { reword: { otro amigo: un amigo, que darle: que ponerle delante } }
    et-ille:
      verse: Luc 11:7
      es: { reword: { criados están como yo: niños están conmigo } }
      pt: { reword: { criados estão também como eu: filhos estão comigo } }
    et-si:
      verse: Luc 11:8
      es: { reword: { cuando no se levantare: aunque no se levante } }
      pt: { reword: { no caso que ele se não levantar: ainda que ele se não levante } }
    et-ego: { verse: Luc 11:9 }
    omnis-enim: { verse: Luc 11:10 }
    quis-autem: { verse: Luc 11:11 }
    aut-si: { verse: Luc 11:12 }
    si-ergo:
      verse: Luc 11:13
      es: { reword: { se le piden: se lo piden } }

ioann-1-35-51:
  from: mm:AdVocationes:Evangelium
  checksum: vggywczw
  title: sequentia-ioannem
  citation: Ioann 1:35-51
  opening: in-illo-tempore
  rows:
    stabat-ioannes:
      verse: Ioann 1:35
      en: { starts: John }
      es: { starts: estaba Juan, reword: { Juan allí con: Juan con } }
      pt: { starts: João, reword: { 'João lá estava, e dois': Estava João com dois } }
    et-respiciens: { verse: Ioann 1:36 }
    et-audierunt:
      verse: Ioann 1:37
      pt: { reword: { foram logo: foram } }
    conversus-autem: { verse: Ioann 1:38 }
    dicit-eis-venite:
      verse: Ioann 1:39
      es: { reword: { de las diez: décima, lo veréis: ved } }
      pt: { reword: { ficaram lá: ficaram com ele } }
    erat-autem: { verse: Ioann 1:40 }
    invenit-hic: { verse: Ioann 1:41 }
    et-adduxit: { verse: Ioann 1:42 }
    in-crastinum:
      verse: Ioann 1:43
      pt: { reword: { achou lá: achou } }
    erat-autem-philippus:
      verse: Ioann 1:44
      es: { reword: { patria: ciudad } }
    invenit-philippus:
      verse: Ioann 1:45
      pt:
        reword:
          Saberás que achamos: Achamos
          falou Moisés na Lei, e de quem escreveram os: escreveu Moisés na Lei, e os
    et-dixit:
      verse: Ioann 1:46
      es: { reword: { lo verás: ve } }
    vidit-iesus:
      verse: Ioann 1:47
      pt: { reword: { a buscá-lo: a ele } }
    dicit-ei: { verse: Ioann 1:48 }
    respondit-ei: { verse: Ioann 1:49 }
    respondit-iesus: { verse: Ioann 1:50 }
    et-dicit: { verse: Ioann 1:51 }

ioann-17-11-23:
  from: tf:missal/votivas/unidadecrista:7
  checksum: nznyovtd
  title: sequentia-ioannem
  citation: Ioann 17:1, 11-23
  opening: in-illo-tempore
  rows:
    sublevatis-iesus:
      verse: Ioann 17:1
      en: { starts: lifting, before: Father, reword: { he said: Jesus said } }
      es: { starts: levantando, before: Padre, reword: { levantando: levantando Jesús } }
      pt: { starts: levantando, before: Pai, reword: { levantando: levantando Jesus } }
    pater-sancte:
      verse: Ioann 17:11
      en: { starts: Holy Father }
      es: { starts: ¡Oh Padre santo }
      pt: { starts: Padre Santo, reword: { Padre Santo: Pai santo } }
    cum-essem:
      verse: Ioann 17:12
      es: { reword: { defendía: guardaba, cumpliéndose así: para que se cumpla } }
    nunc-autem:
      verse: Ioann 17:13
      pt: { reword: { ', estando ainda no': ' no' } }
    ego-dedi:
      verse: Ioann 17:14
      es: { reword: { comunicado tu doctrina: dado tu palabra } }
      pt: { reword: { aborreceu: odiou } }
    non-rogo: { verse: Ioann 17:15 }
    de-mundo-non: { verse: Ioann 17:16 }
    sanctifica-eos: { verse: Ioann 17:17 }
    sicut-tu: { verse: Ioann 17:18 }
    et-pro:
      verse: Ioann 17:19
      es: { reword: { que ellos sean: que también ellos sean } }
    non-pro:
      verse: Ioann 17:20
      es: { reword: { predicación: palabra } }
    ut-omnes: { verse: Ioann 17:21 }
    et-ego-claritatem: { verse: Ioann 17:22 }
    ego-in:
      verse: Ioann 17:23
      en: { before: and the world }
      es: { before: y conozca }
      pt: { before: e para que o mundo }

matth-24-3-8:
  from: tf:missal/votivas/duranteguerra:7
  checksum: omhnyydq
  title: sequentia-matth
  citation: Matth 24:3-8
  opening: in-illo-tempore
  rows:
    accesserunt-ad:
      verse: Matth 24:3
      en: { starts: the disciples, reword: { to him: to Jesus } }
      es: { starts: se llegaron, reword: { se llegaron: se llegaron a Jesús } }
      pt: { starts: se chegaram, reword: { se chegaram a ele: chegaram-se a Jesus } }
    et-respondens: { verse: Matth 24:4 }
    multi-enim: { verse: Matth 24:5 }
    audituri-enim: { verse: Matth 24:6 }
    consurget-enim: { verse: Matth 24:7 }
    haec-autem: { verse: Matth 24:8 }

ioann-20-19-23:
  from: tf:missal/votivas/pelapaz:7
  checksum: cbefdjco
  title: sequentia-ioannem
  citation: Ioann 20:19-23
  opening: in-illo-tempore
  rows:
    cum-sero:
      verse: Ioann 20:19
      en: { starts: when it was }
      pt: { reword: { Chegada porém: Chegada, 'portas da casa,': portas } }
    et-cum: { verse: Ioann 20:20 }
    dixit-ergo: { verse: Ioann 20:21 }
    haec-cum: { verse: Ioann 20:22 }
    quorum-remiseritis: { verse: Ioann 20:23 }

luc-11-9-13:
  from: do:missa/Tempora/Pasc5-1:Evangelium
  checksum: cmhqanow
  title: sequentia-lucam
  citation: Luc 11:9-13
  opening: dixit-iesus-discipulis-suis
  rows:
    petite-et:
      verse: Luc 11:9
      en: { starts: Ask }
      es: { starts: Pedid }
      pt: { starts: Pedi }
    omnis-enim: { verse: Luc 11:10 }
    quis-autem: { verse: Luc 11:11 }
    aut-si: { verse: Luc 11:12 }
    si-ergo:
      verse: Luc 11:13
      es: { reword: { se le piden: se lo piden } }

matth-10-7-14:
  from: tf:missal/votivas/peregrinosviajantes:7
  checksum: loskyysi
  title: sequentia-matth
  citation: Matth 10:7-14
  opening: dixit-iesus-discipulis-suis
  rows:
    euntes-praedicate:
      verse: Matth 10:7
      en: { starts: going }
      pt: { starts: pondo-vos }
    infirmos-curate:
      verse: Matth 10:8
      es: { reword: { graciosamente lo que graciosamente: gratuitamente lo que gratuitamente } }
    nolite-possidere:
      verse: Matth 10:9
      es: { reword: { llevéis: poseáis, bolsillos: cintos } }
    non-peram: { verse: Matth 10:10 }
    in-quamcumque: { verse: Matth 10:11 }
    intrantes-autem:
      verse: Matth 10:12
      es: { reword: { la salutación ha de ser: 'saludadla, diciendo' } }
    et-si:
      verse: Matth 10:13
      es: { reword: { la casa la merece: la casa es digna, no la merece: no es digna } }
    et-quicumque:
      verse: Matth 10:14
      pt: { reword: { querer alguém em casa: receber alguém } }

luc-21-34-36:
  from: tf:missal/votivas/boamorte:7
  checksum: oeepmeyl
  title: sequentia-lucam
  citation: Luc 21:34-36
  opening: dixit-iesus-discipulis-suis
  rows:
    attendite-vobis:
      verse: Luc 21:34
      en: { starts: take heed }
      es: { reword: { Velad pues: Velad, se ofusquen: se hagan pesados } }
      pt: { reword: { Velai pois: Velai } }
    tamquam-laqueus: { verse: Luc 21:35 }
    vigilate-itaque:
      verse: Luc 21:36
      es: { reword: { todos estos males venideros: todas estas cosas venideras } }
      pt:
        reword: { apresentardes com confiança: apresentardes, todos estes males: todas estas coisas }

marc-11-22-26:
  from: tf:missal/votivas/qualquernecessidade:7
  checksum: gysexsyq
  title: sequentia-marcum
  citation: Marc 11:22-26
  opening: dixit-iesus-discipulis-suis
  rows:
    habete-fidem:
      verse: Marc 11:22
      en: { starts: Have }
      es: { starts: Tened }
      pt: { starts: Tende }
    amen-dico:
      verse: Marc 11:23
      pt: { reword: { ele o verá cumprir assim: assim lhe será feito } }
    propterea-dico:
      verse: Marc 11:24
      pt: { reword: { de haver: de receber } }
    et-cum: { verse: Marc 11:25 }
    quod-si: { verse: Marc 11:26 }

ioann-11-21-27:
  from: tf:ritual/requiem:3
  checksum: ciobzcmx
  title: sequentia-ioannem
  citation: Ioann 11:21-27
  opening: in-illo-tempore
  rows:
    dixit-martha:
      verse: Ioann 11:21
      en: { reword: { Martha therefore: Martha } }
      es: { reword: { Dijo pues: Dijo } }
      pt: { reword: { Disse então: Disse } }
    sed-et: { verse: Ioann 11:22 }
    dicit-illi: { verse: Ioann 11:23 }
    dicit-ei: { verse: Ioann 11:24 }
    dixit-ei: { verse: Ioann 11:25 }
    et-omnis: { verse: Ioann 11:26 }
    ait-illi: { verse: Ioann 11:27 }

matth-19-3-6:
  from: tf:ritual/matrimonio:10
  checksum: apzbjwhd
  title: sequentia-matth
  citation: Matth 19:3-6
  opening: in-illo-tempore
  rows:
    accesserunt-ad:
      verse: Matth 19:3
      en: { starts: there came, reword: { to him: to Jesus } }
      es: { starts: se llegaron, reword: { a él: a Jesús } }
      pt: { starts: chegaram-se, reword: { a ele: a Jesus } }
    qui-respondens: { verse: Matth 19:4 }
    propter-hoc:
      verse: Matth 19:5
      pt: { reword: { ajuntar-se-á com: unir-se-á a } }
    itaque-iam: { verse: Matth 19:6 }

luc-10-29-37:
  from: do:missa/Sancti/09-09n:Evangelium
  checksum: iwpzwzfb
  title: sequentia-lucam
  citation: Luc 10:29-37
  opening: in-illo-tempore
  rows:
    legisperitus-quidam:
      verse: Luc 10:29
      en: { reword: { But he: 'A certain lawyer,' } }
      es: { reword: { Mas él: Un doctor de la Ley } }
      pt: { reword: { Mas ele: Um doutor da lei } }
    suscipiens-autem: { verse: Luc 10:30 }
    accidit-autem: { verse: Luc 10:31 }
    similiter-et: { verse: Luc 10:32 }
    samaritanus-autem:
      verse: Luc 10:33
      es: { reword: { pasajero samaritano: 'samaritano, que iba de camino' } }
    et-appropians: { verse: Luc 10:34 }
    et-altera: { verse: Luc 10:35 }
    quis-horum: { verse: Luc 10:36 }
    at-ille: { verse: Luc 10:37 }

luc-22-15-20:
  from: mm:JesusEternalPriest:Evangelium
  checksum: dllmuqzi
  title: sequentia-lucam
  citation: Luc 22:15-20
  opening: dixit-iesus-discipulis-suis
  rows:
    desiderio-desideravi:
      verse: Luc 22:15
      en: { starts: With desire }
      es: { starts: Ardientemente }
      pt: { starts: Tenho desejado }
    dico-enim: { verse: Luc 22:16 }
    et-accepto:
      verse: Luc 22:17
      es: { reword: { distribuidle: distribuidlo } }
    dico-enim-vobis:
      verse: Luc 22:18
      es: { reword: { zumo: fruto } }
    et-accepto-pane:
      verse: Luc 22:19
      es: { reword: { 'le partió, y diósele': 'lo partió, y se lo dio' } }
    similiter-et: { verse: Luc 22:20 }

ioann-3-1-15:
  from: do:missa/Sancti/05-03:Evangelium
  checksum: jokjqzuj
  title: sequentia-ioannem
  citation: Ioann 3:1-15
  opening: in-illo-tempore
  rows:
    erat-homo:
      verse: Ioann 3:1
      en: { starts: there was }
      pt: { starts: havia um, reword: { senhor entre: principal entre } }
    hic-venit:
      verse: Ioann 3:2
      es: { reword: { eres un maestro enviado de Dios: has venido de Dios como maestro } }
      pt: { reword: { uma noite veio buscar a: veio de noite a } }
    respondit-iesus: { verse: Ioann 3:3 }
    dicit-ad: { verse: Ioann 3:4 }
    respondit-iesus-amen: { verse: Ioann 3:5 }
    quod-natum: { verse: Ioann 3:6 }
    non-mireris: { verse: Ioann 3:7 }
    spiritus-ubi:
      verse: Ioann 3:8
      es: { reword: { su sonido: su voz, eso mismo sucede al que nace: así es todo el que ha nacido } }
    respondit-nicodemus:
      verse: Ioann 3:9
      es: { reword: { Preguntole: Respondiole } }
      pt: { reword: { Perguntou: Respondeu } }
    respondit-iesus-et:
      verse: Ioann 3:10
      es: { reword: { y no entiendes: e ignoras } }
    amen-amen:
      verse: Ioann 3:11
      es:
        reword:
          no hablamos sino lo que sabemos, y no atestiguamos sino: hablamos lo que sabemos, y atestiguamos
      pt: { reword: { vós com tudo isso: vós } }
    si-terrena: { verse: Ioann 3:12 }
    et-nemo: { verse: Ioann 3:13 }
    et-sicut: { verse: Ioann 3:14 }
    ut-omnis:
      verse: Ioann 3:15
      es: { reword: { logre: tenga } }
