# A wedding: the marriage before Mass, and the blessings within it.

# The consent is given in the spouses' own language, so it has no Latin.
rite/wedding/consent:
  - { id: heading, style: heading, la: Ritus matrimónii, en: The Marriage, es: El matrimonio, pt: O matrimônio }
  - id: rubric
    style: rubric
    la: Sponsi coram téstibus ante altáre genufléctunt. Sacérdos utriúsque consénsum lingua vernácula exquírit, verbis in loco recéptis.
    en: The couple kneel before the altar, with their witnesses. The priest asks the consent of each in their own language, in words that vary from place to place.
    es: Los novios se arrodillan ante el altar, con sus testigos. El sacerdote pide a cada uno su consentimiento en su propia lengua, con palabras que varían según el lugar.
    pt: Os noivos ajoelham-se diante do altar, com as testemunhas. O sacerdote pede a cada um o consentimento em sua própria língua, com palavras que variam conforme o lugar.
  - id: to-the-groom
    mark: versicle
    la: null
    en: N., is it thy will to receive N., who is here beside thee, as thy lawful wife, by the rite of our holy Mother the Church?
    es: N., ¿es tu voluntad recibir como legítima esposa a N., que está aquí a tu lado, conforme al rito de nuestra santa Madre la Iglesia?
    pt: N., é de tua vontade receber como legítima esposa N., que está aqui a teu lado, conforme o rito de nossa santa Mãe, a Igreja?
  - { id: groom, mark: response, la: null, en: I will., es: 'Sí, quiero.', pt: 'Sim, quero.' }
  - id: to-the-bride
    mark: versicle
    la: null
    en: N., is it thy will to receive N., who is here beside thee, as thy lawful husband, by the rite of our holy Mother the Church?
    es: N., ¿es tu voluntad recibir como legítimo esposo a N., que está aquí a tu lado, conforme al rito de nuestra santa Madre la Iglesia?
    pt: N., é de tua vontade receber como legítimo esposo N., que está aqui a teu lado, conforme o rito de nossa santa Mãe, a Igreja?
  - { id: bride, mark: response, la: null, en: I will., es: 'Sí, quiero.', pt: 'Sim, quero.' }
  - id: hands
    style: rubric
    la: 'Sponsi déxteras iungunt et, ubi mos est, fidem sibi ínvicem spondent. Tum sacérdos dicit:'
    en: 'They join their right hands and, where it is the custom, make their vows to each other. Then the priest says:'
    es: 'Se dan la mano derecha y, donde es costumbre, se prometen fidelidad. Entonces el sacerdote dice:'
    pt: 'Eles se dão a mão direita e, onde é costume, prometem fidelidade um ao outro. Então o sacerdote diz:'
  - { id: coniungo, text: ego-coniungo-vos }
  - { id: coniungo, use: common/amen }
  - id: sprinkling
    style: rubric
    la: Eos aqua benedícta aspérgit.
    en: He sprinkles them with holy water.
    es: Los rocía con agua bendita.
    pt: Ele os asperge com água benta.

rite/wedding/ring:
  - id: heading
    style: heading
    la: Benedíctio ánuli
    en: Blessing of the Ring
    es: Bendición del anillo
    pt: Bênção da aliança
  - { id: adiutorium, text: adiutorium-nostrum-in-nomine, mark: versicle }
  - { id: adiutorium-2, text: qui-fecit-caelum, mark: response }
  - { id: opening, use: hours/domine-exaudi }
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: prayer, use: common/oremus }
  - { id: prayer, text: benedic-domine-anulum }
  - { id: prayer, use: common/per-christum }
  - { id: prayer, use: common/amen }
  - id: giving
    style: rubric
    la: 'Sacérdos ánulum aqua benedícta aspérgit, et sponsus eum dígito anulári sinístræ manus sponsæ impónit. Sacérdos dicit:'
    en: 'The priest sprinkles the ring with holy water, and the bridegroom puts it on the ring finger of the bride’s left hand. The priest says:'
    es: 'El sacerdote rocía el anillo con agua bendita, y el esposo lo pone en el dedo anular de la mano izquierda de la esposa. El sacerdote dice:'
    pt: 'O sacerdote asperge a aliança com água benta, e o esposo a põe no dedo anular da mão esquerda da esposa. O sacerdote diz:'
  - { id: in-nomine, text: in-nomine-patris }

rite/wedding/prayers:
  - id: heading
    style: heading
    la: Preces pro sponsis
    en: Prayers for the Couple
    es: Preces por los esposos
    pt: Preces pelos esposos
  - { id: confirma, text: confirma-hoc-deus-sancto, mark: versicle }
  - { id: short, use: common/kyrie }
  - { id: pater-noster, use: common/silent-pater-noster }
  - { id: salvos-fac, text: salvos-fac-servos, mark: versicle }
  - { id: mitte-eis, text: mitte-eis-domine, mark: versicle }
  - { id: esto-eis, text: esto-eis-domine-turris, mark: versicle }
  - { id: closing, use: hours/domine-exaudi }
  - { id: greeting, use: common/dominus-vobiscum }
  - { id: prayer, use: common/oremus }
  - { id: prayer, text: respice-quaesumus-domine-institutis }
  - { id: prayer, use: common/per-christum }
  - { id: prayer, use: common/amen }

# It has the ids of mass/pater-noster, so that the place is kept when the Mass is changed.
rite/wedding/pater-noster:
  - { id: praeceptis, text: oremus-praeceptis-salutaribus }
  - { id: pater-noster, text: pater-noster-qui-es-in }
  - { id: sed-libera, text: sed-libera-nos-a-malo, mark: response }
  - { id: amen, text: amen, silent: true, mark: versicle }

rite/wedding/blessing:
  - id: heading
    style: heading
    la: Benedíctio nuptiális
    en: Nuptial Blessing
    es: Bendición nupcial
    pt: Bênção nupcial
  - id: rubric
    style: rubric
    la: 'Sponsi ante altáre genufléctunt. Sacérdos, ad eos convérsus, dicit:'
    en: 'The couple kneel before the altar. The priest turns to them and says:'
    es: 'Los esposos se arrodillan ante el altar. El sacerdote se vuelve hacia ellos y dice:'
    pt: 'Os esposos ajoelham-se diante do altar. O sacerdote volta-se para eles e diz:'
  - { id: first, use: common/oremus }
  - { id: first-prayer, text: propitiare-domine-supplicationibus-institutis }
  - { id: first-conclusion, text: per-dominum }
  - { id: first, use: common/amen }
  - { id: second, use: common/oremus }
  - { id: second-prayer, text: deus-qui-potestate }
  - { id: second-conclusion, text: per-eundem }
  - { id: second, use: common/amen }

rite/wedding/libera-nos:
  - { id: heading, style: heading, la: Líbera nos, en: Libera nos, es: Libera nos, pt: Libera nos }
  - id: rubric
    style: rubric
    la: Sacérdos, ad altáre convérsus, paténam áccipit eáque se signat.
    en: The priest turns back to the altar, takes the paten and signs himself with it.
    es: El sacerdote se vuelve hacia el altar, toma la patena y se santigua con ella.
    pt: O sacerdote volta-se para o altar, toma a patena e benze-se com ela.
  - { id: libera-nos, text: libera-nos-quaesumus, silent: true }

rite/wedding/last-blessing:
  - id: heading
    style: heading
    la: Benedíctio sponsórum
    en: Blessing of the Couple
    es: Bendición de los esposos
    pt: Bênção dos esposos
  - id: rubric
    style: rubric
    la: 'Ántequam pópulo benedícat, sacérdos, ad sponsos convérsus, dicit:'
    en: 'Before he blesses the people, the priest turns to the couple and says:'
    es: 'Antes de bendecir al pueblo, el sacerdote se vuelve hacia los esposos y dice:'
    pt: 'Antes de abençoar o povo, o sacerdote volta-se para os esposos e diz:'
  - { id: prayer, text: deus-abraham-deus-isaac }
  - { id: prayer, use: common/amen }
  - id: sprinkling
    style: rubric
    la: Eos monet ut fidem sibi ínvicem servent, et aqua benedícta aspérgit.
    en: He bids them be faithful to each other, and sprinkles them with holy water.
    es: Los exhorta a guardarse fidelidad y los rocía con agua bendita.
    pt: Ele os exorta a serem fiéis um ao outro e os asperge com água benta.
