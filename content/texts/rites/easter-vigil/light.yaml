# The new fire, the Paschal candle and the procession.
# The Portuguese comes from the rite before 1955, where the Latin is the same.

rite/easter-vigil/fire:
  - id: heading
    style: heading
    la: Benedíctio novi ignis
    en: Blessing of the New Fire
    es: Bendición del fuego nuevo
    pt: Bênção do fogo novo
  - { id: stand, posture: stand }
  - id: door
    style: rubric
    la: Ad portam ecclésiæ sacérdos, pluviáli violáceo indútus, novum ignem benedícit.
    en: At the church door the priest, in a violet cope, blesses the new fire.
    es: A la puerta de la iglesia el sacerdote, con capa morada, bendice el fuego nuevo.
    pt: À porta da igreja, o sacerdote, com pluvial roxo, benze o fogo novo.
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: bidding, use: common/oremus }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 2
    la: { splitAt: [et concéde] }
    en: { lines: 4, splitAt: [and grant] }
    es: { lines: 4, splitAt: [y concédenos] }
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 4, before: Amen, splitAt: [e concedei-nos] }
  - { id: answer, use: common/amen }
  - id: incense
    style: rubric
    la: Ignem aspérgit et incénsat.
    en: He sprinkles the fire with holy water and incenses it.
    es: Rocía el fuego con agua bendita y lo inciensa.
    pt: Asperge o fogo com água benta e o incensa.

rite/easter-vigil/candle:
  - id: heading
    style: heading
    la: Benedíctio cérei paschális
    en: Blessing of the Paschal Candle
    es: Bendición del cirio pascual
    pt: Bênção do círio pascal
  - id: cutting
    style: rubric
    la: In céreo crucem, Alpha et Omega, et números anni incídit.
    en: He cuts into the candle a cross, the letters Alpha and Omega, and the year.
    es: Graba en el cirio una cruz, las letras Alfa y Omega, y el año.
    pt: Grava no círio uma cruz, as letras Alfa e Ômega, e o ano.
  - id: christus-heri
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 4-7
    dropAsides: true
    join: true
    en: { lines: 6-9 }
    es: Cristo ayer y hoy, Principio y Fin, Alfa y Omega.
    pt: Cristo ontem e hoje, Princípio e Fim, Alfa e Ômega.
  - id: tempora
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 8-11
    dropAsides: true
    join: true
    en: { lines: 10-13 }
    es: Suyos son los tiempos y los siglos. A Él sean la gloria y el imperio por todos los siglos de la eternidad. Amén.
    pt: Dele são os tempos e os séculos. A Ele a glória e o império por todos os séculos da eternidade. Amém.
  - id: grains
    style: rubric
    la: Quinque grana incénsi in céreum infígit.
    en: He fixes five grains of incense in the candle.
    es: Clava en el cirio cinco granos de incienso.
    pt: Crava no círio cinco grãos de incenso.
  - id: wounds
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 12-16
    join: true
    en: { lines: 14-18 }
    es: Por sus santas llagas gloriosas nos guarde y nos conserve Cristo, el Señor. Amén.
    pt: Pelas suas santas chagas gloriosas nos guarde e conserve Cristo, o Senhor. Amém.
  - id: lighting
    style: rubric
    la: Céreum de novo igne accéndit, et benedícit.
    en: He lights the candle from the new fire, and blesses it.
    es: Enciende el cirio con el fuego nuevo y lo bendice.
    pt: Acende o círio com o fogo novo e o benze.
  - id: light
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 17-18
    la: { join: true }
    en: { lines: 19-20, join: true }
    es: { lines: 19 }
    pt: A luz de Cristo, que gloriosamente ressuscita, dissipe as trevas do coração e da mente.
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: bidding, use: common/oremus }
  - id: prayer
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 20
    la: { splitAt: [ut non solum] }
    en: { lines: 24, splitAt: [that not only] }
    es: { lines: 23, splitAt: [para que no solo] }
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 12, splitAt: [a fim de que] }
  - { id: answer, use: common/amen }

rite/easter-vigil/procession:
  - { id: heading, style: heading, la: Procéssio, en: The Procession, es: Procesión, pt: Procissão }
  - id: entering
    style: rubric
    la: Diáconus, albis véstibus indútus, céreum in ecclésiam obscúram infert. Omnes sequúntur.
    en: The deacon, in white, carries the candle into the dark church. All follow.
    es: El diácono, de blanco, entra con el cirio en la iglesia a oscuras. Todos lo siguen.
    pt: O diácono, de branco, entra com o círio na igreja às escuras. Todos o seguem.
  - { id: first, use: rite/easter-vigil/lumen-christi }
  - id: middle
    style: rubric
    la: 'Sacérdos candélam suam accéndit. In médio ecclésiæ:'
    en: 'The priest lights his own candle. In the middle of the church:'
    es: 'El sacerdote enciende su vela. En medio de la iglesia:'
    pt: 'O sacerdote acende a sua vela. No meio da igreja:'
  - { id: second, use: rite/easter-vigil/lumen-christi }
  - id: altar
    style: rubric
    la: 'Clerus candélas accéndit. Ante altáre:'
    en: 'The clergy light their candles. Before the altar:'
    es: 'El clero enciende sus velas. Ante el altar:'
    pt: 'O clero acende as suas velas. Diante do altar:'
  - { id: third, use: rite/easter-vigil/lumen-christi }
  - id: lights
    style: rubric
    la: Accendúntur candélæ pópuli et luminária ecclésiæ.
    en: The people’s candles and the lamps of the church are lit.
    es: Se encienden las velas del pueblo y las luces de la iglesia.
    pt: Acendem-se as velas do povo e as luzes da igreja.

rite/easter-vigil/lumen-christi:
  - id: lumen-christi
    from: 'do:missa/Tempora/Quad6-6r:Prelude'
    lines: 22
    en: { lines: 26 }
    es: Luz de Cristo.
    pt: { from: 'do:missa/Tempora/Quad6-6:Prelude', lines: 14 }
  - { id: genuflect, posture: genuflect }
  - { id: deo-gratias, from: 'do:missa/Ordo/Prayers:Deo gratias' }
  - { id: stand, posture: stand }
