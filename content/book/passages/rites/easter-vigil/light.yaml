# The new fire, the Paschal candle and the procession.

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
  - { id: prayer, text: deus-qui-per-filium }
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
  - { id: christus-heri, text: christus-heri-et-hodie }
  - { id: tempora, text: ipsius-sunt-tempora }
  - id: grains
    style: rubric
    la: Quinque grana incénsi in céreum infígit.
    en: He fixes five grains of incense in the candle.
    es: Clava en el cirio cinco granos de incienso.
    pt: Crava no círio cinco grãos de incenso.
  - { id: wounds, text: per-sua-sancta }
  - id: lighting
    style: rubric
    la: Céreum de novo igne accéndit, et benedícit.
    en: He lights the candle from the new fire, and blesses it.
    es: Enciende el cirio con el fuego nuevo y lo bendice.
    pt: Acende o círio com o fogo novo e o benze.
  - { id: light, text: lumen-christi-gloriose }
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: bidding, use: common/oremus }
  - { id: prayer, text: veniat-quaesumus-omnipotens }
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
  - { id: lumen-christi, text: lumen-christi, mark: versicle }
  - { id: genuflect, posture: genuflect }
  - { id: deo-gratias, text: deo-gratias, mark: response }
  - { id: stand, posture: stand }
