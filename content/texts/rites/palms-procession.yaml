# Palm Sunday: the procession. The sources are chosen as in palms.yaml.

rite/palms/procession:
  - id: heading
    style: heading
    la: Procéssio cum ramis
    en: Procession with Palms
    es: Procesión de los ramos
    pt: Procissão dos ramos
  - id: procedamus
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 48-49 }
    en: { lines: 42-43 }
    es: { lines: 41-42 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 77-78 }
  - id: rubric
    style: rubric
    la: Fidéles ramos gestántes sacerdótem sequúntur. Cantántur hæ antíphonæ, omnes vel áliquæ.
    en: Follow the priest, carrying your palm. All or some of these antiphons are sung.
    es: Los fieles siguen al sacerdote con los ramos. Se cantan estas antífonas, todas o algunas.
    pt: Os fiéis seguem o sacerdote com os ramos. Cantam-se estas antífonas, todas ou algumas.
  - id: occurrunt
    style: hymn
    mark: antiphon
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 50 }
    en: { lines: 44 }
    es: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 79 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 82 }
  - id: cum-angelis
    style: hymn
    mark: antiphon
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 51 }
    en: 'With the Angels and the children may we be found faithful, crying to Him who triumphs over death: Hosanna in the highest!'
    es: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 80 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 83 }
  - id: turba-multa
    style: hymn
    mark: antiphon
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 52 }
    en: { lines: 46 }
    es: { lines: 45 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 84 }
  - { id: coeperunt-citation, style: citation, la: 'Luc 19:37-38' }
  - id: coeperunt
    style: hymn
    mark: antiphon
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 53 }
    en: { lines: 47 }
    es: { lines: 46 }
    pt: 'Toda a multidão dos que desciam começou, cheia de alegria, a louvar a Deus em alta voz por todos os prodígios que tinha visto, dizendo: «Bendito o Rei que vem em nome do Senhor; paz na terra e glória nas alturas».'

  - id: hymn-heading
    style: subheading
    la: Hymnus ad Christum Regem
    en: Hymn to Christ the King
    es: Himno a Cristo Rey
    pt: Hino a Cristo Rei
  - id: gloria-laus
    style: hymn
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 54 }
    en: { lines: 48 }
    es: { lines: 47 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 85 }
  - { id: gloria-laus, use: rite/palms/gloria-laus }
  - id: israel
    style: hymn
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 56 }
    en: { lines: 50 }
    es: { lines: 49 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 87 }
  - { id: israel, use: rite/palms/gloria-laus }
  - id: coetus
    style: hymn
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 58 }
    en: { lines: 52 }
    es: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 86 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 89 }
  - { id: coetus, use: rite/palms/gloria-laus }
  - id: plebs-hebraea
    style: hymn
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 60 }
    en: { lines: 54 }
    es: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 88 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 91 }
  - { id: plebs-hebraea, use: rite/palms/gloria-laus }
  - id: hi-tibi
    style: hymn
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 62 }
    en: { lines: 56 }
    es: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 90 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 93 }
  - { id: hi-tibi, use: rite/palms/gloria-laus }
  - id: hi-placuere
    style: hymn
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 64 }
    en: { lines: 58 }
    es: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 92 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 95 }
  - { id: hi-placuere, use: rite/palms/gloria-laus }

  - { id: before-psalm, use: rite/palms/omnes-collaudant }
  - { id: psalm-citation, style: citation, la: 'Ps 147:12-20' }
  - id: psalm
    style: hymn
    from: 'do:horas/Psalterium/Psalmorum/Psalm147'
    es: { from: 'do:missa/Tempora/Quad6-0r:Prelude', lines: 60-68 }
  - { id: doxology, style: hymn, use: common/gloria-patri }
  - { id: after-psalm, use: rite/palms/omnes-collaudant }
  - id: fulgentibus
    style: hymn
    mark: antiphon
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 79 }
    en: 'With gleaming palms we fall down before the Lord as He cometh: let us all run to meet Him with hymns and songs, giving Him glory and saying: Blessed be the Lord!'
    es: 'Con palmas resplandecientes nos postramos ante el Señor que llega: salgamos todos a su encuentro con himnos y cánticos, dándole gloria y diciendo: ¡Bendito sea el Señor!'
    pt: 'Com palmas resplandecentes nos prostramos diante do Senhor que chega: corramos todos ao seu encontro com hinos e cânticos, glorificando-O e dizendo: «Bendito seja o Senhor».'
  - id: ave-rex
    style: hymn
    mark: antiphon
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 80, before: Te enim }
    en: { lines: 72, before: For the Father }
    es: { lines: 71, before: Porque el Padre }
    pt: Salve, nosso Rei, Filho de Davi, Redentor do mundo, que os profetas anunciaram como o Salvador que havia de vir à casa de Israel.
  - id: te-enim
    style: hymn
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 80, starts: Te enim }
    en: { lines: 72, starts: For the Father }
    es: { lines: 71, starts: Porque el Padre }
    pt: 'Pois o Pai Vos enviou ao mundo como vítima de salvação, a Vós, que todos os santos esperavam desde a origem do mundo; e agora: «Hosana ao Filho de Davi. Bendito o que vem em nome do Senhor. Hosana no alto dos céus».'
  - id: christus-vincit
    style: rubric
    la: Addi potest «Christus vincit» vel álius cantus in honórem Christi Regis.
    en: “Christus vincit” or another hymn to Christ the King may be added.
    es: Puede añadirse «Christus vincit» u otro canto a Cristo Rey.
    pt: Pode-se acrescentar «Christus vincit» ou outro canto a Cristo Rei.

  - id: entering
    style: rubric
    la: 'Dum sacérdos ecclésiam ingréditur:'
    en: 'As the priest comes in by the church door:'
    es: 'Al entrar el sacerdote en la iglesia:'
    pt: 'Quando o sacerdote entra na igreja:'
  - id: ingrediente
    style: hymn
    mark: antiphon
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 81 }
    en: { lines: 73 }
    es: { lines: 72 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 97 }
  - { id: ingrediente, use: rite/palms/cum-ramis }
  - id: cum-audisset
    style: hymn
    mark: versicle
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 83 }
    en: { lines: 75 }
    es: { lines: 74 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 99 }
  - { id: cum-audisset, use: rite/palms/cum-ramis }

  - id: closing-rubric
    style: rubric
    la: Sacérdos ad altáre, versus pópulum, processiónem conclúdit.
    en: At the altar the priest faces the people and ends the procession.
    es: En el altar, de cara al pueblo, el sacerdote concluye la procesión.
    pt: No altar, voltado para o povo, o sacerdote conclui a procissão.
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: closing, use: common/oremus }
  - id: closing-prayer
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 88, splitAt: [concéde, Qui vivis] }
    en: { lines: 80, splitAt: [mercifully, Who livest] }
    es: { lines: 79, splitAt: [concédenos, Que vives] }
    pt:
      - 'Senhor Jesus Cristo, nosso Rei e Redentor, em cuja honra cantamos solenes louvores, levando estes ramos:'
      - concedei propício que, aonde quer que estes ramos forem levados, aí desça a graça da vossa bênção; e que, vencida toda a maldade e ilusão dos demônios, a vossa destra proteja aqueles que remiu.
      - Vós que viveis e reinais pelos séculos dos séculos.
  - { id: closing, use: common/amen }

rite/palms/gloria-laus:
  - id: refrain
    style: people
    mark: response
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 55 }
    en: { lines: 49 }
    es: { lines: 48 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 86 }

rite/palms/omnes-collaudant:
  - id: antiphon
    style: hymn
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 66 }
    en: { lines: 60 }
    es: { lines: 59 }
    pt: 'Todos louvam juntos o vosso nome e dizem: «Bendito o que vem em nome do Senhor: Hosana no alto dos céus».'

rite/palms/cum-ramis:
  - id: cum-ramis
    style: hymn
    mark: response
    from: 'do:missa/Tempora/Quad6-0r:Prelude'
    la: { lines: 82 }
    en: { lines: 74 }
    es: { lines: 73 }
    pt: { from: 'do:missa/Tempora/Quad6-0:Prelude', lines: 98, starts: Empunhando }
