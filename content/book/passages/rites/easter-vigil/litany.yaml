# The short Litany of the Saints, in its two halves: these invocations of the full Litany, in this order.

rite/easter-vigil/litany-first-part:
  - id: heading
    style: heading
    la: 'Litaníæ: pars prima'
    en: 'The Litany: First Part'
    es: 'Letanías: primera parte'
    pt: 'Ladainha: primeira parte'
  - { id: kneel, posture: kneel }
  - id: cantors
    style: rubric
    la: Cantóres invocatiónes cantant, et omnes respóndent.
    en: The cantors sing each invocation, and all answer.
    es: Los cantores entonan cada invocación y todos responden.
    pt: Os cantores entoam cada invocação, e todos respondem.
  - { id: kyrie, text: kyrie-eleison, style: people }
  - { id: kyrie-2, text: christe-eleison, style: people }
  - { id: kyrie-3, text: kyrie-eleison, style: people }
  - { id: trinity, text: christe-audi-nos, style: people }
  - { id: trinity-2, text: christe-exaudi-nos, style: people }
  - { id: trinity-3, text: pater-de-caelis, style: people }
  - { id: our-lady, text: sancta-maria-ora-pro-nobis, style: people }
  - { id: angels, text: sancte-michael-ora-pro-nobis, style: people }
  - { id: patriarchs, text: sancte-ioannes-baptista, style: people }
  - { id: apostles, text: sancte-petre-ora-pro-nobis, style: people }
  - { id: martyrs, text: sancte-stephane-ora-pro-nobis, style: people }
  - { id: bishops, text: sancte-silvester-ora-pro-nobis, style: people }
  - { id: monks, text: sancte-antoni-ora-pro-nobis, style: people }
  - { id: virgins, text: sancta-maria-magdalena, style: people }
  - { id: virgins-4, text: sancta-agatha-ora-pro-nobis, style: people }
  - { id: all-saints, text: omnes-sancti-et-sanctae, style: people }
  - id: no-font
    style: rubric
    la: Ubi fons baptismális non est, statim séquitur renovátio promissiónum.
    en: In a church with no font, the renewal of promises follows at once.
    es: Si la iglesia no tiene pila bautismal, sigue la renovación de las promesas.
    pt: Se a igreja não tem pia batismal, segue-se logo a renovação das promessas.

rite/easter-vigil/litany-second-part:
  - id: heading
    style: heading
    la: 'Litaníæ: pars áltera'
    en: 'The Litany: Second Part'
    es: 'Letanías: segunda parte'
    pt: 'Ladainha: segunda parte'
  - { id: kneel, posture: kneel }
  - id: vesting
    style: rubric
    la: Ínterim sacérdos ad Missam paraménta alba índuit, et altáre ornátur.
    en: Meanwhile the priest vests in white for Mass, and the altar is adorned.
    es: Entretanto el sacerdote se reviste de blanco para la Misa y se adorna el altar.
    pt: Enquanto isso, o sacerdote veste os paramentos brancos para a Missa, e o altar é ornado.
  - { id: propitius-esto, text: propitius-esto-parce, style: people }
  - { id: libera-nos, text: ab-omni-malo, style: people }
  - { id: te-rogamus, text: peccatores-te-rogamus, style: people }
  - { id: lamb-of-god, text: agnus-dei-qui-tollis-tollis, style: people }
  - { id: lamb-of-god-3, text: agnus-dei-qui-tollis, style: people }
  - { id: audi-nos, text: christe-audi-nos, style: people }
  - { id: audi-nos-2, text: christe-exaudi-nos, style: people }
