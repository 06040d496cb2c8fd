rosary/opening:
  - {
      id: heading,
      style: heading,
      la: Preces initiáles,
      en: Opening Prayers,
      es: Oraciones iniciales,
      pt: Orações iniciais,
    }
  - { id: sign-of-the-cross, use: prayers/sign-of-the-cross }
  - { id: creed, style: subheading, la: Sýmbolum Apostolórum, en: The Apostles’ Creed, es: Credo, pt: Creio }
  - id: crucifix
    style: rubric
    la: Crux manu tenétur.
    en: Hold the crucifix.
    es: Se sostiene el crucifijo.
    pt: Segura-se o crucifixo.
  - { id: creed, use: prayers/apostles-creed }
  - &our-father { id: our-father, style: subheading, la: Pater noster, en: Our Father, es: Padrenuestro, pt: Pai-Nosso }
  - { id: our-father, use: prayers/our-father }
  - {
      id: hail-mary,
      style: subheading,
      la: 'Ave María, ter',
      en: Three Hail Marys,
      es: Tres avemarías,
      pt: Três Ave-Marias,
    }
  - id: virtues
    style: rubric
    la: Pro fide, spe et caritáte.
    en: For faith, hope and charity.
    es: Por la fe, la esperanza y la caridad.
    pt: Pela fé, pela esperança e pela caridade.
  - { id: hail-mary, use: prayers/hail-mary }
  - &glory-be { id: glory-be, style: subheading, la: Glória Patri, en: Glory Be, es: Gloria, pt: Glória ao Pai }
  - { id: glory-be, use: prayers/glory-be }

rosary/decade:
  - *our-father
  - { id: our-father, use: prayers/our-father }
  - {
      id: hail-mary,
      style: subheading,
      la: 'Ave María, décies',
      en: Ten Hail Marys,
      es: Diez avemarías,
      pt: Dez Ave-Marias,
    }
  - { id: hail-mary, use: prayers/hail-mary }
  - *glory-be
  - { id: glory-be, use: prayers/glory-be }
  - { id: fatima, style: subheading, la: O mi Iesu, en: The Fatima Prayer, es: Oración de Fátima, pt: Oração de Fátima }
  - { id: fatima, use: prayers/o-my-jesus }

rosary/closing:
  - { id: heading, style: heading, la: Preces fináles, en: Closing Prayers, es: Oraciones finales, pt: Orações finais }
  - { id: salve, style: subheading, la: Salve Regína, en: 'Hail, Holy Queen', es: Salve, pt: Salve-Rainha }
  - { id: salve, use: prayers/salve-regina }
  - { id: ora, use: prayers/ora-pro-nobis }
  - { id: collect, use: common/oremus }
  - id: collect
    from: 'pr:rosary:prayers.rosaryCollect'
    la: { starts: Deus }
    en: { starts: O God }
    es: { starts: Oh Dios }
    pt: Ó Deus, cujo Filho Unigênito, por sua vida, morte e ressurreição, nos obteve o prêmio da salvação eterna, concedei-nos, nós Vos pedimos, que, meditando estes mistérios do santíssimo Rosário da bem-aventurada Virgem Maria, imitemos o que contêm e alcancemos o que prometem. Pelo mesmo Cristo, nosso Senhor. Amém.
    checksum: svfvtuno
  - { id: sign-of-the-cross, use: prayers/sign-of-the-cross }
