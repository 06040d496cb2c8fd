# From the foot of the altar to the first incensing.

mass/foot-of-altar-heading:
  - id: heading
    style: heading
    la: Preces ad gradus altáris
    en: Prayers at the Foot of the Altar
    es: Oraciones al pie del altar
    pt: Orações ao pé do altar

mass/foot-of-altar-rubric/low:
  - id: rubric
    style: rubric
    la: Sacérdos signo crucis íncipit; minístri respóndent.
    en: The priest begins with the sign of the cross, and the servers answer him.
    es: El sacerdote comienza con la señal de la cruz, y los acólitos le responden.
    pt: O sacerdote começa com o sinal da cruz, e os acólitos lhe respondem.

mass/foot-of-altar-rubric/sung:
  - id: rubric
    style: rubric
    la: Dum schola Intróitum cantat, sacérdos cum minístris submíssa voce orat.
    en: While the choir sings the Introit, the priest and servers pray in a low voice.
    es: Mientras el coro canta el Introito, el sacerdote y los acólitos rezan en voz baja.
    pt: Enquanto o coro canta o Introito, o sacerdote e os acólitos rezam em voz baixa.

mass/introibo:
  - { id: in-nomine, from: 'do:missa/Ordo/Ordo:2' }
  - { id: antiphon, from: 'do:missa/Ordo/Ordo:4', lines: 1-2 }

mass/iudica-me:
  - { id: citation, style: citation, la: 'Ps 42:1-5' }
  - { id: psalm, from: 'do:missa/Ordo/Ordo:4', lines: 3-8 }
  - { id: doxology, use: common/gloria-patri }
  - { id: antiphon, from: 'do:missa/Ordo/Ordo:4', lines: 11-12 }

mass/confiteor:
  - { id: adiutorium, from: 'do:missa/Ordo/Ordo:5', lines: 1-2 }
  - id: priest-rubric
    style: rubric
    la: Sacérdos, profúnde inclinátus, confessiónem facit.
    en: Bowing low, the priest confesses his sins.
    es: Profundamente inclinado, el sacerdote confiesa sus pecados.
    pt: Profundamente inclinado, o sacerdote confessa os seus pecados.
  - id: priest
    from: 'do:missa/Ordo/Ordo:5'
    lines: 3
    la: { splitAt: [beáto Joánni, quia peccávi, Ideo precor, sanctos Apóstolos] }
    en: { splitAt: [blessed John, that I have sinned, Therefore, the holy Apostles] }
    es: { splitAt: [al bienaventurado San Juan, que pequé, Por tanto, a los Santos Apóstoles] }
    pt: { lines: 3-5, join: true, splitAt: [ao bem-aventurado S. João, que pequei, Portanto, aos Santos Apóstolos] }
    reword: { es: { 'a vos, Padre': 'a vosotros, hermanos' } }
  - { id: misereatur-tui, from: 'do:missa/Ordo/Ordo:5', lines: 4-5, pt: { lines: 6-7 } }
  - id: servers-rubric
    style: rubric
    la: Minístri confiténtur; ad mea culpa ter pectus percútitur.
    en: The servers confess in turn. Strike your breast three times at “mea culpa”.
    es: Los acólitos se confiesan a su vez. Al «mea culpa» se golpea el pecho tres veces.
    pt: Os acólitos confessam-se por sua vez. Ao “mea culpa”, bate-se três vezes no peito.
  - { id: servers, use: mass/servers-confiteor }
  - { id: misereatur-vestri, from: 'do:missa/Ordo/Ordo:5', lines: 7-8, pt: { lines: 11-12 } }
  - { id: indulgentiam, from: 'do:missa/Ordo/Ordo:5', lines: 9-10, pt: { lines: 13-14 } }
  - { id: deus-tu-conversus, from: 'do:missa/Ordo/Ordo:6', lines: 1-6 }
  - { id: dominus, use: common/dominus-vobiscum }

mass/servers-confiteor:
  - id: confiteor
    from: 'do:missa/Ordo/Ordo:5'
    lines: 6
    style: people
    la: { splitAt: [beáto Joánni, quia peccávi, Ideo precor, sanctos Apóstolos] }
    en: { splitAt: [blessed John, that I have sinned, Therefore, the holy Apostles] }
    es: { splitAt: [al bienaventurado San Juan, que pequé, Por tanto, a los Santos Apóstoles] }
    pt: { lines: 8-10, join: true, splitAt: [ao bem-aventurado S. João, que pequei, Portanto, aos Santos Apóstolos] }

mass/ascent:
  - { id: prayer, use: common/oremus }
  - id: rubric
    style: rubric
    la: Sacérdos ad altáre ascéndit illúdque osculátur.
    en: The priest goes up to the altar and kisses it.
    es: El sacerdote sube al altar y lo besa.
    pt: O sacerdote sobe ao altar e o beija.
  - id: aufer-a-nobis
    from: 'do:missa/Ordo/Ordo:6'
    lines: 10
    silent: true
    la: { splitAt: [ut ad Sancta] }
    en: { splitAt: [that we may] }
    es: { splitAt: [para que] }
    pt: { splitAt: [para que] }
  - { id: oramus-te, from: 'do:missa/Ordo/Ordo:6', lines: 11, silent: true }

mass/altar-incense-heading:
  - id: heading
    style: subheading
    la: Incensátio altáris
    en: Incensing of the Altar
    es: Incensación del altar
    pt: Incensação do altar

mass/altar-incense:
  - id: rubric
    style: rubric
    la: Ubi thus adhibétur, sacérdos illud benedícit et altáre incénsat.
    en: Where incense is used, the priest blesses it and incenses the altar.
    es: Donde se usa incienso, el sacerdote lo bendice e inciensa el altar.
    pt: Onde se usa incenso, o sacerdote o abençoa e incensa o altar.
  - { id: ab-illo, from: 'do:missa/Ordo/Ordo:7', lines: 2, silent: true }
