# The Liturgy of the Eucharist, up to the Eucharistic Prayer.

ordinary-form/offertory:
  - id: heading
    style: heading
    la: Præparátio donórum
    en: Preparation of the Gifts
    es: Presentación de las ofrendas
    pt: Preparação das oferendas
  - { id: sit, posture: sit }
  - id: gifts
    style: rubric
    la: Panis et vinum ad altáre deferúntur. Si cantátur, sacérdos submíssa voce orat, nec respondétur.
    en: Bread and wine are brought to the altar. If there is singing, the priest prays quietly and no response is made.
    es: Se llevan al altar el pan y el vino. Si hay canto, el sacerdote ora en voz baja y no se responde.
    pt: O pão e o vinho são levados ao altar. Se há canto, o sacerdote reza em voz baixa e não se responde.
  - { id: bread, from: 'of:ordinario:170-173', checksum: kddglvib }
  - id: water
    style: rubric
    la: Aqua vino miscétur.
    en: A little water is added to the wine.
    es: Se añade un poco de agua al vino.
    pt: Junta-se um pouco de água ao vinho.
  - { id: per-huius-aquae, from: 'of:ordinario:175', silent: true, checksum: gpnzooux }
  - { id: wine, from: 'of:ordinario:177-180', checksum: ekddlmxg }
  - { id: in-spiritu, from: 'of:ordinario:182', silent: true, checksum: gnpdhobk }
  - id: washing
    style: rubric
    la: Dona incensári possunt. Deínde sacérdos manus lavat.
    en: The gifts may be incensed. Then the priest washes his hands.
    es: Pueden incensarse las ofrendas. Luego el sacerdote se lava las manos.
    pt: As oferendas podem ser incensadas. Depois, o sacerdote lava as mãos.
  - { id: lava-me, from: 'of:ordinario:185', silent: true, checksum: jgsxkfxx }

ordinary-form/prayer-over-the-offerings:
  - id: heading
    style: heading
    la: Orátio super obláta
    en: Prayer over the Offerings
    es: Oración sobre las ofrendas
    pt: Oração sobre as oferendas
  - { id: orate-fratres, from: 'of:ordinario:187', lines: 1, checksum: dbnwnaoc }
  - { id: stand, posture: stand }
  - { id: suscipiat, from: 'of:ordinario:189', checksum: huuckbgf }
  - id: of-the-day
    style: rubric
    la: Sacérdos oratiónem diéi super obláta dicit.
    en: The priest says the day’s prayer over the offerings.
    es: El sacerdote dice la oración del día sobre las ofrendas.
    pt: O sacerdote reza a oração do dia sobre as oferendas.
  - { id: amen, from: 'of:ordinario:192', checksum: bnxwohtd }
