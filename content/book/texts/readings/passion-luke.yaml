luc-22-39-71:
  from: do:missa/Tempora/Quad6-3:Evangelium
  checksum: bkuwjmem
  title: passio-lucam
  citation: Luc 22:39-71; 23:1-53
  opening: in-illo-tempore
  rows:
    egressus-iesus:
      verse: Luc 22:39
      mark: narrator
      en: { reword: { 'And going out, he went': 'Jesus, going out, went' } }
      es: { reword: { Salió pues: Salió } }
      pt: { reword: { E tendo saído: Tendo Jesus saído, 'foi dali, como': 'foi, como' } }
    et-cum:
      verse: Luc 22:40
      en: { before: Pray }
      es: { before: Orad }
      pt: { before: Orai }
    orate-ne:
      verse: Luc 22:40
      mark: christ
      en: { starts: Pray }
      es: { starts: Orad }
      pt: { starts: Orai }
    et-ipse: { verse: Luc 22:41, mark: narrator }
    dicens:
      verse: Luc 22:42
      en: { before: Father }
      es: { before: Padre }
      pt: { before: Pai }
    pater-si:
      verse: Luc 22:42
      mark: christ
      en: { starts: Father }
      es: { starts: Padre }
      pt: { starts: Pai }
    apparuit-autem:
      verse: Luc 22:43
      mark: narrator
      es: { reword: { con mayor intensidad: más largamente } }
    et-factus-est: { verse: Luc 22:44 }
    et-cum-surrexisset: { verse: Luc 22:45 }
    et-ait:
      ends: illis
      verse: Luc 22:46
      en: { before: Why }
      es: { before: ¿Por qué }
      pt: { before: 'Quê, vós' }
    quid-dormitis:
      verse: Luc 22:46
      mark: christ
      en: { starts: Why }
      es: { starts: ¿Por qué }
      pt: { starts: 'Quê, vós', reword: { 'Quê, vós dormis': Por que dormis } }
    adhuc-eo: { verse: Luc 22:47, mark: narrator }
    iesus-autem:
      verse: Luc 22:48
      en: { before: Judas }
      es: { before: ¡Oh Judas }
      pt: { before: Judas }
    iuda-osculo:
      verse: Luc 22:48
      mark: christ
      en: { starts: Judas }
      es: { starts: ¡Oh Judas }
      pt: { starts: Judas, reword: { basta que entregas: entregas } }
    videntes-autem:
      verse: Luc 22:49
      mark: narrator
      en: { before: Lord }
      es: { before: Señor }
      pt: { before: Senhor }
    domine-si:
      verse: Luc 22:49
      mark: others
      en: { starts: Lord }
      es: { starts: Señor }
      pt: { starts: Senhor }
    et-percussit: { verse: Luc 22:50, mark: narrator }
    respondens-autem:
      verse: Luc 22:51
      en: { before: Suffer }
      es: { before: Dejadlo }
      pt: { before: Deixai }
    sinite-usque:
      verse: Luc 22:51
      mark: christ
      en: { starts: Suffer, before: And when }
      es: { starts: Dejadlo, before: Y habiéndole }
      pt: { starts: Deixai, before: E tendo }
    et-cum-tetigisset:
      verse: Luc 22:51
      mark: narrator
      en: { starts: And when }
      es: { starts: Y habiéndole }
      pt: { starts: E tendo }
    dixit-autem:
      verse: Luc 22:52
      en: { before: Are ye }
      es: { before: ¿Habéis }
      pt: { before: Viestes, reword: { vindo contra: vindo a } }
    quasi-ad:
      verse: Luc 22:52
      mark: christ
      en: { starts: Are ye }
      es: { starts: ¿Habéis }
      pt: { starts: Viestes }
    cum-cotidie: { verse: Luc 22:53 }
    comprehendentes-autem: { verse: Luc 22:54, mark: narrator }
    accenso-autem: { verse: Luc 22:55 }
    quem-cum:
      verse: Luc 22:56
      en: { before: This man }
      es: { before: También }
      pt: { before: Este também }
    et-hic:
      verse: Luc 22:56
      mark: others
      en: { starts: This man }
      es: { starts: También }
      pt: { starts: Este também }
    at-ille:
      verse: Luc 22:57
      mark: narrator
      en: { before: Woman }
      es: { before: Mujer }
      pt: { before: Mulher }
    mulier-non:
      verse: Luc 22:57
      mark: others
      en: { starts: Woman }
      es: { starts: Mujer }
      pt: { starts: Mulher }
    et-post:
      verse: Luc 22:58
      mark: narrator
      en: { before: Thou also }
      es: { before: Tú también }
      pt: { before: Tu também }
    et-tu:
      verse: Luc 22:58
      mark: others
      en: { starts: Thou also, before: But Peter }
      es: { starts: Tú también, before: Mas Pedro }
      pt: { starts: Tu também, before: Ao que }
    petrus-vero:
      verse: Luc 22:58
      mark: narrator
      en: { starts: But Peter, before: O man }
      es: { starts: Mas Pedro, before: ¡Oh hombre }
      pt: { starts: Ao que, before: Homem }
    o-homo:
      verse: Luc 22:58
      mark: others
      en: { starts: O man }
      es: { starts: ¡Oh hombre }
      pt: { starts: Homem }
    et-intervallo:
      verse: Luc 22:59
      mark: narrator
      en: { before: Of a truth }
      es: { before: No hay duda }
      pt: { before: Certamente }
    vere-et:
      verse: Luc 22:59
      mark: others
      en: { starts: Of a truth }
      es: { starts: No hay duda }
      pt: { starts: Certamente }
    et-ait-petrus:
      verse: Luc 22:60
      mark: narrator
      en: { before: 'Man, I' }
      es: { before: Hombre }
      pt: { before: Homem }
    homo-nescio:
      verse: Luc 22:60
      mark: others
      en: { starts: 'Man, I', before: And immediately }
      es: { starts: Hombre, before: E inmediatamente }
      pt: { starts: Homem, before: E no mesmo }
    et-continuo:
      verse: Luc 22:60
      mark: narrator
      en: { starts: And immediately }
      es: { starts: E inmediatamente }
      pt: { starts: E no mesmo }
    et-conversus: { verse: Luc 22:61 }
    et-egressus:
      verse: Luc 22:62
      es: { reword: { afuera lloró: 'afuera, Pedro lloró' } }
    et-viri: { verse: Luc 22:63 }
    et-velaverunt:
      verse: Luc 22:64
      en: { before: Prophesy }
      es: { before: Adivina }
      pt: { before: Adivinha }
    prophetiza-quis:
      verse: Luc 22:64
      mark: others
      en: { starts: Prophesy }
      es: { starts: Adivina, reword: { Adivina: Profetiza } }
      pt: { starts: Adivinha, reword: { Adivinha: Profetiza } }
    et-alia: { verse: Luc 22:65, mark: narrator }
    et-ut:
      verse: Luc 22:66
      en: { before: If thou }
      es: { before: Si tú }
      pt: { before: Se tu }
    si-tu:
      verse: Luc 22:66
      mark: others
      en: { starts: If thou }
      es: { starts: Si tú }
      pt: { starts: Se tu }
    et-ait-illis:
      verse: Luc 22:67
      mark: narrator
      en: { before: If I }
      es: { before: Si os }
      pt: { before: Se vo-lo }
    si-vobis:
      verse: Luc 22:67
      mark: christ
      en: { starts: If I }
      es: { starts: Si os }
      pt: { starts: Se vo-lo }
    si-autem: { verse: Luc 22:68 }
    ex-hoc:
      verse: Luc 22:69
      es: { reword: { 'después de esto,': desde ahora } }
    dixerunt-autem:
      verse: Luc 22:70
      mark: narrator
      en: { before: Art thou }
      es: { before: ¿Luego }
      pt: { before: Logo }
    tu-ergo:
      verse: Luc 22:70
      mark: others
      en: { starts: Art thou, before: Who said }
      es: { starts: ¿Luego, before: Respondioles }
      pt: { starts: Logo, before: Respondeu }
    qui-ait:
      verse: Luc 22:70
      mark: narrator
      en: { starts: Who said, before: You say }
      es: { starts: Respondioles, before: Vosotros }
      pt: { starts: Respondeu, before: Vós o }
    vos-dicitis:
      verse: Luc 22:70
      mark: christ
      en: { starts: You say }
      es: { starts: Vosotros }
      pt: { starts: Vós o }
    at-illi:
      verse: Luc 22:71
      mark: narrator
      en: { before: What need }
      es: { before: ¿Para qué necesitamos }
      pt: { before: Que mais }
    quid-adhuc:
      verse: Luc 22:71
      mark: others
      en: { starts: What need }
      es: { starts: ¿Para qué necesitamos }
      pt: { starts: Que mais }
    et-surgens: { verse: Luc 23:1, mark: narrator }
    coeperunt-autem:
      verse: Luc 23:2
      en: { before: We have }
      es: { before: A este }
      pt: { before: A este }
    hunc-invenimus:
      verse: Luc 23:2
      mark: others
      en: { starts: We have }
      es: { starts: A este }
      pt: { starts: A este }
    pilatus-autem:
      verse: Luc 23:3
      mark: narrator
      en: { before: Art thou }
      es: { before: ¿Eres }
      pt: { before: Tu és }
    tu-es:
      verse: Luc 23:3
      mark: others
      en: { starts: Art thou, before: But he }
      es: { starts: ¿Eres, before: A lo cual }
      pt: { starts: Tu és, before: E ele }
    at-ille-respondens:
      verse: Luc 23:3
      mark: narrator
      en: { starts: But he, before: Thou sayest }
      es: { starts: A lo cual, before: Tú lo dices }
      pt: { starts: E ele, before: Tu o dizes }
    tu-dicis:
      verse: Luc 23:3
      mark: christ
      en: { starts: Thou sayest }
      es: { starts: Tú lo dices }
      pt: { starts: Tu o dizes }
    ait-autem:
      verse: Luc 23:4
      mark: narrator
      en: { before: I find }
      es: { before: Yo no }
      pt: { before: Eu não }
    nihil-invenio:
      verse: Luc 23:4
      mark: others
      en: { starts: I find }
      es: { starts: Yo no }
      pt: { starts: Eu não }
    at-illi-invalescebant:
      verse: Luc 23:5
      mark: narrator
      en: { before: He stirreth }
      es: { before: Tiene }
      pt: { before: Ele subleva }
    commovet-populum:
      verse: Luc 23:5
      mark: others
      en: { starts: He stirreth }
      es: { starts: Tiene }
      pt: { starts: Ele subleva }
    pilatus-autem-audiens: { verse: Luc 23:6, mark: narrator }
    et-ut-cognovit: { verse: Luc 23:7 }
    herodes-autem: { verse: Luc 23:8 }
    interrogabat-autem: { verse: Luc 23:9 }
    stabant-autem: { verse: Luc 23:10 }
    sprevit-autem: { verse: Luc 23:11 }
    et-facti: { verse: Luc 23:12 }
    pilatus-autem-convocatis: { verse: Luc 23:13 }
    dixit-ad:
      verse: Luc 23:14
      en: { before: You have }
      es: { before: Vosotros }
      pt: { before: Vós apresentastes }
    obtulistis-mihi:
      verse: Luc 23:14
      mark: others
      en: { starts: You have }
      es: { starts: Vosotros }
      pt: { starts: Vós apresentastes }
    sed-neque: { verse: Luc 23:15 }
    emendatum-ergo: { verse: Luc 23:16 }
    necesse-autem: { verse: Luc 23:17, mark: narrator }
    exclamavit-autem:
      verse: Luc 23:18
      en: { before: Away }
      es: { before: Quítale }
      pt: { before: Faze }
    tolle-hunc:
      verse: Luc 23:18
      mark: others
      en: { starts: Away, reword: { 'Barabbas:': Barabbas. } }
      es: { starts: Quítale, reword: { Quítale a este la vida: Quita a este } }
      pt: { starts: Faze, reword: { Faze morrer: Fora com } }
    qui-erat: { verse: Luc 23:19, mark: narrator }
    iterum-autem: { verse: Luc 23:20 }
    at-illi-succlamabant:
      verse: Luc 23:21
      en: { before: Crucify }
      es: { before: Crucifícale }
      pt: { before: Crucifica }
    crucifige-crucifige:
      verse: Luc 23:21
      mark: others
      en: { starts: Crucify }
      es: { starts: Crucifícale }
      pt: { starts: Crucifica }
    ille-autem:
      verse: Luc 23:22
      mark: narrator
      en: { before: Why }
      es: { before: ¿Pues }
      pt: { before: Pois }
    quid-enim:
      verse: Luc 23:22
      mark: others
      en: { starts: Why }
      es: { starts: ¿Pues }
      pt: { starts: Pois }
    at-illi-instabant: { verse: Luc 23:23, mark: narrator }
    et-pilatus: { verse: Luc 23:24 }
    dimisit-autem: { verse: Luc 23:25 }
    et-cum-ducerent: { verse: Luc 23:26 }
    sequebatur-autem: { verse: Luc 23:27 }
    conversus-autem:
      verse: Luc 23:28
      en: { before: Daughters }
      es: { before: Hijas }
      pt: { before: Filhas }
    filiae-ierusalem:
      verse: Luc 23:28
      mark: christ
      en: { starts: Daughters }
      es: { starts: Hijas }
      pt: { starts: Filhas }
    quoniam-ecce: { verse: Luc 23:29 }
    tunc-incipient: { verse: Luc 23:30 }
    quia-si: { verse: Luc 23:31 }
    ducebantur-autem: { verse: Luc 23:32, mark: narrator }
    et-postquam: { verse: Luc 23:33 }
    iesus-autem-dicebat:
      verse: Luc 23:34
      en: { before: Father }
      es: { before: Padre }
      pt: { before: Pai }
    pater-dimitte:
      verse: Luc 23:34
      mark: christ
      en: { starts: Father, before: But they }
      es: { starts: Padre, before: Y ellos }
      pt: { starts: Pai, before: Dividindo }
    dividentes-vero:
      verse: Luc 23:34
      mark: narrator
      en: { starts: But they }
      es: { starts: Y ellos }
      pt: { starts: Dividindo }
    et-stabat:
      verse: Luc 23:35
      en: { before: He saved }
      es: { before: A otros }
      pt: { before: Quem salvou }
    alios-salvos:
      verse: Luc 23:35
      mark: others
      en: { starts: He saved }
      es: { starts: A otros }
      pt: { starts: Quem salvou, reword: { 'Quem salvou aos outros, que': 'Salvou aos outros: que' } }
    illudebant-autem: { verse: Luc 23:36, mark: narrator }
    et-dicentes:
      verse: Luc 23:37
      en: { before: If thou }
      es: { before: Si tú }
      pt: { before: Se tu }
    si-tu-es:
      verse: Luc 23:37
      mark: others
      en: { starts: If thou }
      es: { starts: Si tú }
      pt: { starts: Se tu }
    erat-autem: { verse: Luc 23:38, mark: narrator }
    unus-autem:
      verse: Luc 23:39
      en: { before: If thou }
      es: { before: Si tú }
      pt: { before: Se tu }
    si-tu-es-christus:
      verse: Luc 23:39
      mark: others
      en: { starts: If thou }
      es: { starts: Si tú }
      pt: { starts: Se tu }
    respondens-autem-alter:
      verse: Luc 23:40
      mark: narrator
      en: { before: Neither }
      es: { before: ¿Ni aun }
      pt: { before: Nem ainda }
    neque-tu:
      verse: Luc 23:40
      mark: others
      en: { starts: Neither }
      es: { starts: ¿Ni aun }
      pt: { starts: Nem ainda }
    et-nos: { verse: Luc 23:41 }
    et-dicebat:
      verse: Luc 23:42
      mark: narrator
      en: { before: Lord }
      es: { before: Señor }
      pt: { before: Senhor }
    domine-memento:
      verse: Luc 23:42
      mark: others
      en: { starts: Lord }
      es: { starts: Señor }
      pt: { starts: Senhor }
    et-dixit:
      verse: Luc 23:43
      mark: narrator
      en: { before: Amen }
      es: { before: En verdad }
      pt: { before: Em verdade }
    amen-dico:
      verse: Luc 23:43
      mark: christ
      en: { starts: Amen }
      es: { starts: En verdad }
      pt: { starts: Em verdade }
    erat-autem-fere: { verse: Luc 23:44, mark: narrator }
    et-obscuratus: { verse: Luc 23:45 }
    et-clamans:
      verse: Luc 23:46
      en: { before: Father }
      es: { before: Padre }
      pt: { before: Pai }
    pater-in:
      verse: Luc 23:46
      mark: christ
      en: { starts: Father, before: And saying }
      es: { starts: Padre, before: Y diciendo }
      pt: { starts: Pai, before: E dizendo }
    et-haec:
      verse: Luc 23:46
      mark: narrator
      en: { starts: And saying }
      es: { starts: Y diciendo }
      pt: { starts: E dizendo }
    videns-autem:
      verse: Luc 23:47
      mark: narrator
      cue: pause
      en: { before: Indeed }
      es: { before: Verdaderamente }
      pt: { before: Na verdade }
    vere-hic:
      verse: Luc 23:47
      mark: others
      en: { starts: Indeed }
      es: { starts: Verdaderamente }
      pt: { starts: Na verdade }
    et-omnis: { verse: Luc 23:48, mark: narrator }
    stabant-autem-omnes:
      verse: Luc 23:49
      pt: { reword: { lá de parte: de longe } }
    et-ecce:
      verse: Luc 23:50
      es: { before: oriundo }
    hic-non:
      verse: Luc 23:51
      es: { reword: { antes bien era: 'oriundo de Arimatea, ciudad de la Judea, y era' } }
    hic-accessit: { verse: Luc 23:52 }
    et-depositum: { verse: Luc 23:53 }
