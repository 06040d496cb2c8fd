# The Rogations: the Litany of the Saints, sung in procession before Mass.

rite/rogation/exsurge:
  - id: heading
    style: heading
    la: Procéssio Rogatiónum
    en: Rogation Procession
    es: Procesión de Rogativas
    pt: Procissão das Rogações
  - { id: stand, posture: stand }
  - id: rubric
    style: rubric
    la: 'Ante processiónem cantátur:'
    en: 'Before the procession the choir sings:'
    es: 'Antes de la procesión se canta:'
    pt: 'Antes da procissão, canta-se:'
  - { id: citation, style: citation, la: 'Ps 43:26, 2' }
  - { id: antiphon, text: exsurge-domine-adiuva, style: hymn, mark: antiphon }
  - { id: verse, text: deus-auribus-nostris, style: hymn, mark: versicle }
  - { id: doxology, style: hymn, use: common/gloria-patri }
  - { id: antiphon-again, text: exsurge-domine-adiuva, style: hymn, mark: antiphon }

# Single rows are those that the short Litany of the Easter Vigil has too.
rite/rogation/litany:
  - id: heading
    style: heading
    la: Litaníæ Sanctórum
    en: Litany of the Saints
    es: Letanías de los Santos
    pt: Ladainha de Todos os Santos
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
  - { id: maria, text: sancta-maria-ora-pro-nobis, row: sancta-maria, style: people }
  - { id: stand, posture: stand }
  - id: setting-out
    style: rubric
    la: Omnes surgunt, et procéssio íncipit.
    en: All rise, and the procession sets out.
    es: Todos se levantan, y sale la procesión.
    pt: Todos se levantam, e a procissão sai.
  - { id: genetrix, text: sancta-maria-ora-pro-nobis, row: sancta-dei, style: people }
  - { id: virgo, text: sancta-maria-ora-pro-nobis, row: sancta-virgo, style: people }
  - { id: michael, text: sancte-michael-ora-pro-nobis, style: people }
  - { id: ioannes, text: sancte-ioannes-baptista, style: people }
  - { id: petre, text: sancte-petre-ora-pro-nobis, row: sancte-petre, style: people }
  - { id: paule, text: sancte-petre-ora-pro-nobis, row: sancte-paule, style: people }
  - { id: andrea, text: sancte-petre-ora-pro-nobis, row: sancte-andrea, style: people }
  - { id: iacobe, text: sancte-iacobe-ora-pro-nobis, style: people }
  - { id: ioannes-2, text: sancte-petre-ora-pro-nobis, row: sancte-ioannes, style: people }
  - { id: thoma, text: sancte-thoma-ora-pro-nobis, style: people }
  - { id: apostoli, text: sancte-petre-ora-pro-nobis, row: omnes-sancti, style: people }
  - { id: discipuli, text: sancte-petre-ora-pro-nobis, row: omnes-sancti-discipuli, style: people }
  - { id: innocentes, text: omnes-sancti-innocentes, style: people }
  - { id: stephane, text: sancte-stephane-ora-pro-nobis, row: sancte-stephane, style: people }
  - { id: laurenti, text: sancte-stephane-ora-pro-nobis, row: sancte-laurenti, style: people }
  - { id: vincenti, text: sancte-stephane-ora-pro-nobis, row: sancte-vincenti, style: people }
  - { id: fabiane, text: sancti-fabiane-et-sebastiane, style: people }
  - { id: martyres, text: sancte-stephane-ora-pro-nobis, row: omnes-sancti, style: people }
  - { id: silvester, text: sancte-silvester-ora-pro-nobis, row: sancte-silvester, style: people }
  - { id: gregori, text: sancte-silvester-ora-pro-nobis, row: sancte-gregori, style: people }
  - { id: ambrosi, text: sancte-ambrosi-ora-pro-nobis, style: people }
  - { id: augustine, text: sancte-silvester-ora-pro-nobis, row: sancte-augustine, style: people }
  - { id: hieronyme, text: sancte-hieronyme-ora-pro-nobis, style: people }
  - { id: pontifices, text: sancte-silvester-ora-pro-nobis, row: omnes-sancti, style: people }
  - { id: doctores, text: sancte-silvester-ora-pro-nobis, row: omnes-sancti-doctores, style: people }
  - { id: antoni, text: sancte-antoni-ora-pro-nobis, row: sancte-antoni, style: people }
  - { id: benedicte, text: sancte-antoni-ora-pro-nobis, row: sancte-benedicte, style: people }
  - { id: bernarde, text: sancte-bernarde-ora-pro-nobis, style: people }
  - { id: dominice, text: sancte-antoni-ora-pro-nobis, row: sancte-dominice, style: people }
  - { id: francisce, text: sancte-antoni-ora-pro-nobis, row: sancte-francisce, style: people }
  - { id: sacerdotes, text: sancte-antoni-ora-pro-nobis, row: omnes-sancti, style: people }
  - { id: monachi, text: sancte-antoni-ora-pro-nobis, row: omnes-sancti-monachi, style: people }
  - { id: magdalena, text: sancta-maria-magdalena, row: sancta-maria-magdalena, style: people }
  - { id: agatha, text: sancta-agatha-ora-pro-nobis, row: sancta-agatha, style: people }
  - { id: lucia, text: sancta-lucia-ora-pro-nobis, style: people }
  - { id: agnes, text: sancta-maria-magdalena, row: sancta-agnes, style: people }
  - { id: caecilia, text: sancta-maria-magdalena, row: sancta-caecilia, style: people }
  - { id: catharina, text: sancta-catharina-ora-pro-nobis, style: people }
  - { id: anastasia, text: sancta-agatha-ora-pro-nobis, row: sancta-anastasia, style: people }
  - { id: virgines, text: sancta-agatha-ora-pro-nobis, row: omnes-sanctae, style: people }
  - { id: all-saints, text: omnes-sancti-et-sanctae, style: people }
  - { id: propitius, text: propitius-esto-parce, style: people }
  - { id: omni, text: ab-omni-malo, row: ab-omni, style: people }
  - { id: omni-peccato, text: ab-omni-malo, row: ab-omni-peccato, style: people }
  - { id: ira, text: ab-ira-tua-libera, style: people }
  - { id: morte, text: ab-omni-malo, row: a-morte, style: people }
  - { id: mysterium, text: ab-omni-malo, row: per-mysterium, style: people }
  - { id: adventum, text: ab-omni-malo, row: per-adventum, style: people }
  - { id: nativitatem, text: ab-omni-malo, row: per-nativitatem, style: people }
  - { id: baptismum, text: ab-omni-malo, row: per-baptismum, style: people }
  - { id: crucem, text: ab-omni-malo, row: per-crucem, style: people }
  - { id: mortem, text: ab-omni-malo, row: per-mortem, style: people }
  - { id: sanctam, text: ab-omni-malo, row: per-sanctam, style: people }
  - { id: admirabilem, text: ab-omni-malo, row: per-admirabilem, style: people }
  - { id: adventum-spiritus, text: ab-omni-malo, row: per-adventum-spiritus, style: people }
  - { id: in-die, text: ab-omni-malo, row: in-die, style: people }
  - { id: peccatores, text: peccatores-te-rogamus, row: peccatores-te, style: people }
  - { id: parcas, text: peccatores-te-rogamus, row: ut-nobis, style: people }
  - { id: indulgeas, text: ut-nobis-indulgeas, style: people }
  - { id: ecclesiam, text: peccatores-te-rogamus, row: ut-ecclesiam, style: people }
  - { id: domnum, text: peccatores-te-rogamus, row: ut-domnum, style: people }
  - { id: inimicos, text: peccatores-te-rogamus, row: ut-inimicos, style: people }
  - { id: regibus, text: peccatores-te-rogamus, row: ut-regibus, style: people }
  - { id: cuncto, text: ut-cuncto-populo, style: people }
  - { id: nosmetipsos, text: peccatores-te-rogamus, row: ut-nosmetipsos, style: people }
  - { id: mentes, text: ut-mentes-nostras, style: people }
  - { id: omnibus, text: peccatores-te-rogamus, row: ut-omnibus, style: people }
  - { id: animas, text: ut-animas-nostras, style: people }
  - { id: fructus, text: peccatores-te-rogamus, row: ut-fructus, style: people }
  - { id: omnibus-fidelibus, text: peccatores-te-rogamus, row: ut-omnibus-fidelibus, style: people }
  - { id: exaudire, text: peccatores-te-rogamus, row: ut-nos, style: people }
  - { id: fili, text: fili-dei-te-rogamus, style: people }
  - { id: lamb-of-god, text: agnus-dei-qui-tollis-tollis, style: people }
  - { id: lamb-of-god-3, text: agnus-dei-qui-tollis, style: people }
  - { id: audi-nos, text: christe-audi-nos, style: people }
  - { id: audi-nos-2, text: christe-exaudi-nos, style: people }
  - { id: kyrie-4, text: kyrie-eleison, style: people }
  - { id: kyrie-5, text: christe-eleison, style: people }
  - { id: kyrie-6, text: kyrie-eleison, style: people }
  - { id: kneel-again, posture: kneel }
  - { id: pater-noster, use: common/silent-pater-noster }

rite/rogation/psalm:
  - { id: heading, style: heading, la: Psalmus 69, en: Psalm 69, es: Salmo 69, pt: Salmo 69 }
  - { id: verse, text: psalm-69, style: hymn }
  - { id: doxology, style: hymn, use: common/gloria-patri }

rite/rogation/prayers:
  - id: heading
    style: heading
    la: Preces et oratiónes
    en: Versicles and Prayers
    es: Preces y oraciones
    pt: Preces e orações
  - { id: salvos-fac, text: salvos-fac-servos, mark: versicle }
  - { id: esto-nobis, text: esto-nobis-domine-turris, mark: versicle }
  - { id: nihil-proficiat, text: nihil-proficiat-inimicus, mark: versicle }
  - { id: non-secundum, text: domine-non-secundum-facias, mark: versicle }
  - { id: pope, text: oremus-pro-pontifice, mark: versicle }
  - { id: benefactors, text: oremus-pro-benefactoribus, mark: versicle }
  - { id: dead, text: oremus-pro-fidelibus-defunctis, mark: versicle }
  - { id: dead-2, text: requiem-aeternam-dona, mark: response }
  - { id: requiescant, text: requiescant-in-pace, mark: versicle }
  - { id: requiescant, use: common/amen }
  - { id: absent, text: pro-fratribus-nostris, mark: versicle }
  - { id: mitte-eis, text: mitte-eis-domine, mark: versicle }
  - { id: opening, use: hours/domine-exaudi }
  - { id: greeting, use: common/dominus-vobiscum }

  - { id: prayers, use: common/oremus }
  - { id: cui-proprium, text: deus-cui-proprium-catena }
  - { id: exaudi, text: exaudi-quaesumus-domine-confitentium }
  - { id: ineffabilem, text: ineffabilem-nobis-domine }
  - { id: qui-culpa, text: deus-qui-culpa }
  - { id: for-the-pope, text: omnipotens-sempiterne-deus-pontifici }
  - { id: for-peace, text: deus-a-quo-sancta }
  - { id: ure-igne, text: ure-igne-sancti }
  - id: for-the-dead
    text: fidelium-deus-omnium
    reword:
      la: { 'consequántur:': consequántur. }
      en: { 'longed:': longed. }
      es: { 'desearon:': desearon. }
      pt: { 'desejaram:': desejaram. }
  - { id: actiones, text: actiones-nostras-quaesumus }
  - { id: for-all, text: omnipotens-sempiterne-deus-vivorum }
  - { id: conclusion, text: per-dominum }
  - { id: prayers, use: common/amen }

  - { id: closing, use: common/dominus-vobiscum }
  - { id: exaudiat, text: exaudiat-nos-omnipotens, mark: versicle }
  - { id: exaudiat, use: common/amen }
  - { id: closing, use: hours/fidelium-animae }

rite/rogation/to-the-altar:
  - { id: mass, use: rite/ashes/to-the-altar }
  - { id: stand, posture: stand }
