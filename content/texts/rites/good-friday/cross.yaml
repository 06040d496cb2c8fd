# The unveiling of the Cross, and the Reproaches and antiphon that are sung during its adoration.

rite/good-friday/unveiling:
  - id: heading
    style: heading
    la: Detéctio Crucis
    en: Unveiling of the Cross
    es: Descubrimiento de la Cruz
    pt: Descobrimento da Cruz
  - id: top
    style: rubric
    la: Crux veláta e sacristía affértur. Sacérdos summitátem eius détegit.
    en: The veiled Cross is brought from the sacristy. The priest uncovers the top of it.
    es: Traen de la sacristía la Cruz velada. El sacerdote descubre la parte superior.
    pt: A Cruz velada é trazida da sacristia. O sacerdote descobre a parte de cima.
  - { id: first, use: rite/good-friday/ecce-lignum }
  - id: arm
    style: rubric
    la: Brácchium déxterum détegit, et áltius cantat.
    en: He uncovers the right arm, and sings on a higher note.
    es: Descubre el brazo derecho y canta en tono más alto.
    pt: Descobre o braço direito e canta em tom mais alto.
  - { id: second, use: rite/good-friday/ecce-lignum }
  - id: whole
    style: rubric
    la: In médio altáris totam Crucem détegit et élevat.
    en: At the middle of the altar he uncovers the whole Cross and lifts it up.
    es: En el centro del altar descubre toda la Cruz y la eleva.
    pt: No meio do altar, descobre toda a Cruz e a eleva.
  - { id: third, use: rite/good-friday/ecce-lignum }

rite/good-friday/ecce-lignum:
  - id: ecce-lignum
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 183-184
    en: { lines: 186-187 }
    es: { lines: 178, splitAt: [Venid] }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 188-189 }
  - { id: kneel, posture: kneel }
  - id: silence
    style: rubric
    la: Omnes parúmper in siléntio adórant.
    en: All adore for a moment in silence.
    es: Todos adoran un momento en silencio.
    pt: Todos adoram por um momento em silêncio.
  - { id: stand, posture: stand }

rite/good-friday/adoration:
  - id: heading
    style: heading
    la: Adorátio Crucis
    en: Adoration of the Cross
    es: Adoración de la Cruz
    pt: Adoração da Cruz
  - { id: sit, posture: sit }
  - id: kiss
    style: rubric
    la: Post clerum fidéles accédunt, semel genufléctunt et pedes Crucifíxi osculántur.
    en: After the clergy, the people come forward, genuflect once and kiss the feet of the Crucified.
    es: Tras el clero, los fieles se acercan, hacen una genuflexión y besan los pies del Crucificado.
    pt: Depois do clero, os fiéis se aproximam, fazem uma genuflexão e beijam os pés do Crucificado.
  - id: chants
    style: rubric
    la: Cantus prodúcitur quámdiu durat adorátio.
    en: The choir sings as much of what follows as the adoration needs.
    es: El coro canta lo que sigue mientras dure la adoración.
    pt: O coro canta o que segue enquanto durar a adoração.

rite/good-friday/reproaches:
  - { id: heading, style: heading, la: Impropéria, en: The Reproaches, es: Improperios, pt: Impropérios }
  - id: popule-meus
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 189-190
    en: { lines: 192-193 }
    es: { lines: 179-180 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 194-195 }
  - { id: first-trisagion, use: rite/good-friday/trisagion }
  - id: desert
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 197
    en: { lines: 200 }
    es: { lines: 182 }
    pt: Foi por te haver conduzido pelo deserto durante quarenta anos, alimentado com o maná e introduzido numa terra tão boa que preparaste a Cruz para o teu Salvador?
  - { id: second-trisagion, use: rite/good-friday/trisagion }
  - id: vineyard
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 204
    en: { lines: 207 }
    es: { lines: 184 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 202 }
  - { id: third-trisagion, use: rite/good-friday/trisagion }
  # The upstream Spanish of these nine verses is a paraphrase, and lacks one.
  - id: firstborn
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 211
    en: { lines: 214 }
    es: Yo azoté por ti a Egipto y a sus primogénitos, y tú me azotaste y me entregaste.
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 216 }
  - { id: firstborn-refrain, use: rite/good-friday/popule-meus }
  - id: pharaoh
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 213
    en: { lines: 216 }
    es: Yo te saqué de Egipto, hundiendo al Faraón en el Mar Rojo, y tú me entregaste a los príncipes de los sacerdotes.
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 218 }
  - { id: pharaoh-refrain, use: rite/good-friday/popule-meus }
  - id: sea
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 215
    en: { lines: 218 }
    es: Yo abrí el mar delante de ti, y tú me abriste el costado con una lanza.
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 220 }
  - { id: sea-refrain, use: rite/good-friday/popule-meus }
  - id: cloud
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 217
    en: { lines: 220 }
    es: Yo fui delante de ti en la columna de nube, y tú me llevaste al pretorio de Pilato.
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 222 }
  - { id: cloud-refrain, use: rite/good-friday/popule-meus }
  - id: manna
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 219
    en: { lines: 222 }
    es: Yo te alimenté con maná por el desierto, y tú me heriste con bofetadas y azotes.
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 224 }
  - { id: manna-refrain, use: rite/good-friday/popule-meus }
  - id: rock
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 221
    en: { lines: 224 }
    es: Yo te di a beber de la roca el agua de la salvación, y tú me diste hiel y vinagre.
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 226 }
  - { id: rock-refrain, use: rite/good-friday/popule-meus }
  - id: kings
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 223
    en: { lines: 226 }
    es: Yo herí por ti a los reyes de los cananeos, y tú heriste mi cabeza con una caña.
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 228 }
  - { id: kings-refrain, use: rite/good-friday/popule-meus }
  - id: sceptre
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 225
    en: { lines: 228 }
    es: Yo te di un cetro real, y tú pusiste en mi cabeza una corona de espinas.
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 230 }
  - { id: sceptre-refrain, use: rite/good-friday/popule-meus }
  - id: gibbet
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 227
    en: { lines: 230 }
    es: Yo te exalté con gran poder, y tú me colgaste en el patíbulo de la Cruz.
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 232 }
  - { id: gibbet-refrain, use: rite/good-friday/popule-meus }

rite/good-friday/trisagion:
  # One choir sings in Greek, and the other answers in Latin.
  - id: holy
    mark: none
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 191-196
    en: { lines: 194-199 }
    es:
      - Santo Dios.
      - Santo Dios.
      - Santo fuerte.
      - Santo fuerte.
      - Santo inmortal, ten misericordia de nosotros.
      - Santo inmortal, ten misericordia de nosotros.
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 196-201 }

rite/good-friday/popule-meus:
  - id: popule-meus
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 212
    en: { lines: 215 }
    es: { lines: 179 }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 217 }

rite/good-friday/crucem-tuam:
  - { id: title, style: subheading, la: Antíphona, en: Antiphon, es: Antífona, pt: Antífona }
  - id: antiphon
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 229
    en: { lines: 232 }
    es: 'Tu Cruz adoramos, Señor, y alabamos y glorificamos tu santa Resurrección: pues por el madero vino el gozo a todo el mundo.'
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 234 }
  - { id: citation, style: citation, la: 'Ps 66:2' }
  - id: psalm
    mark: versicle
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 230-231
    la: { join: true }
    en: { lines: 233 }
    es: { lines: 196, starts: Dios se apiade }
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 235 }
  - id: repeated
    style: hymn
    from: 'do:missa/Tempora/Quad6-5r:Prelude'
    lines: 229
    en: { lines: 232 }
    es: 'Tu Cruz adoramos, Señor, y alabamos y glorificamos tu santa Resurrección: pues por el madero vino el gozo a todo el mundo.'
    pt: { from: 'do:missa/Tempora/Quad6-5:Prelude', lines: 234 }
