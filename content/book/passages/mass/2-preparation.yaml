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
  - { id: in-nomine, text: in-nomine-patris }
  - { id: antiphon, text: introibo-ad-altare-2, mark: versicle }
  - { id: antiphon-2, text: ad-deum-qui-laetificat, mark: response }

mass/iudica-me:
  - { id: citation, style: citation, la: 'Ps 42:1-5' }
  - { id: psalm, text: iudica-me-deus-repulisti, mark: versicle }
  - { id: psalm-3, text: emitte-lucem-tuam, mark: versicle }
  - { id: psalm-4, text: et-introibo-ad-altare, mark: response }
  - { id: doxology, use: common/gloria-patri }
  - { id: antiphon, text: introibo-ad-altare-2, mark: versicle }
  - { id: antiphon-2, text: ad-deum-qui-laetificat, mark: response }

mass/confiteor:
  - id: adiutorium
    text: adiutorium-nostrum-in-nomine
    mark: versicle
    reword: { la: { nostrum: nostrum ✠ }, en: { help: help ✠ }, es: { auxilio: auxilio ✠ }, pt: { auxílio: auxílio ✠ } }
  - { id: adiutorium-2, text: qui-fecit-caelum, mark: response }
  - id: priest-rubric
    style: rubric
    la: Sacérdos, profúnde inclinátus, confessiónem facit.
    en: Bowing low, the priest confesses his sins.
    es: Profundamente inclinado, el sacerdote confiesa sus pecados.
    pt: Profundamente inclinado, o sacerdote confessa os seus pecados.
  - { id: priest, text: confiteor-deo-omnipotenti }
  - { id: priest-2, text: beato-ioanni-baptistae }
  - { id: priest-3, text: quia-peccavi-nimis }
  - { id: priest-4, text: ideo-precor-beatam }
  - { id: priest-5, text: sanctos-apostolos-petrum }
  - { id: misereatur-tui, text: misereatur-tui-omnipotens, mark: response }
  - { id: misereatur-tui-2, text: amen, mark: versicle }
  - id: servers-rubric
    style: rubric
    la: Minístri confiténtur; ad mea culpa ter pectus percútitur.
    en: The servers confess in turn. Strike your breast three times at “mea culpa”.
    es: Los acólitos se confiesan a su vez. Al «mea culpa» se golpea el pecho tres veces.
    pt: Os acólitos confessam-se por sua vez. Ao “mea culpa”, bate-se três vezes no peito.
  - { id: servers, use: mass/servers-confiteor }
  - { id: misereatur-vestri, text: misereatur-vestri-omnipotens, mark: versicle }
  - { id: misereatur-vestri-2, text: amen, mark: response }
  - { id: indulgentiam, text: indulgentiam-absolutionem-et-remissionem, mark: versicle }
  - { id: indulgentiam-2, text: amen, mark: response }
  - { id: deus-tu-conversus, text: deus-tu-conversus-vivificabis, mark: versicle }
  - { id: deus-tu-conversus-3, text: ostende-nobis-domine-misericordiam, mark: versicle }
  - { id: deus-tu-conversus-4, text: et-salutare-tuum, mark: response }
  - { id: deus-tu-conversus-5, text: domine-exaudi-orationem-meam, mark: versicle }
  - { id: deus-tu-conversus-6, text: et-clamor-meus, mark: response }
  - { id: dominus, use: common/dominus-vobiscum }

mass/servers-confiteor:
  - { id: confiteor, text: confiteor-deo-omnipotenti, style: people, mark: response }
  - { id: confiteor-2, text: beato-ioanni-baptistae-paulo, style: people }
  - { id: confiteor-3, text: quia-peccavi-nimis, style: people }
  - { id: confiteor-4, text: ideo-precor-beatam, style: people }
  - { id: confiteor-5, text: sanctos-apostolos-petrum-paulum, style: people }

mass/ascent:
  - { id: prayer, use: common/oremus }
  - id: rubric
    style: rubric
    la: Sacérdos ad altáre ascéndit illúdque osculátur.
    en: The priest goes up to the altar and kisses it.
    es: El sacerdote sube al altar y lo besa.
    pt: O sacerdote sobe ao altar e o beija.
  - { id: aufer-a-nobis, text: aufer-a-nobis, silent: true }
  - { id: oramus-te, text: oramus-te-domine, silent: true }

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
  - { id: ab-illo, text: ab-illo-bene, silent: true }
