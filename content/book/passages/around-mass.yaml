# Private prayers before Mass, at Communion and after Mass.

around-mass/before:
  - id: st-thomas
    style: heading
    la: Orátio sancti Thomæ Aquinátis
    en: Prayer of St Thomas Aquinas
    es: Oración de santo Tomás de Aquino
    pt: Oração de Santo Tomás de Aquino
  - { id: accedo, text: omnipotens-sempiterne-deus-accedo }
  - { id: conclusion, text: qui-tecum }
  - { id: amen, text: amen }

around-mass/communion:
  - id: spiritual-communion
    style: heading
    la: Commúnio spirituális
    en: Spiritual Communion
    es: Comunión espiritual
    pt: Comunhão espiritual
  - id: when
    style: rubric
    la: 'Qui communicáre nequit, dícere potest:'
    en: 'If you cannot receive Holy Communion, you may say:'
    es: 'Si no puedes comulgar, puedes decir:'
    pt: 'Se não puder comungar, você pode dizer:'
  # It has no Latin. The Spanish is model-translated from the English.
  - id: desire
    from: 'em:practices/spiritual-communion/flow.json:sections[1].inline'
    la: null
    es:
      - Oh Señor Jesucristo, te adoro y te amo con todo mi corazón. Te doy gracias por haberte dado a nosotros en la Eucaristía. Mi alma te anhela como el ciervo anhela las corrientes de agua.
      - Ya que en este momento no puedo recibirte sacramentalmente, te suplico que vengas a mí espiritualmente. Sé todo mío y haz que yo te pertenezca por entero, ahora y siempre. Amén.
    reword:
      en: { Yourself: Thyself, Yours: Thine, You: Thee, forever: for ever }
      pt: { haverdes Vos: Vos haverdes, completamente Vosso: completamente vosso }
    checksum: jnmfkoyu
  - { id: anima-christi, use: around-mass/anima-christi }

around-mass/after:
  - id: st-thomas
    style: heading
    la: Gratiárum áctio sancti Thomæ Aquinátis
    en: Thanksgiving of St Thomas Aquinas
    es: Acción de gracias de santo Tomás de Aquino
    pt: Ação de graças de Santo Tomás de Aquino
  - { id: gratias, text: gratias-tibi-ago }
  - { id: anima-christi, use: around-mass/anima-christi }
  - id: crucifix
    style: heading
    la: Orátio ad Iesum crucifíxum
    en: Prayer before a Crucifix
    es: Oración ante el crucifijo
    pt: Oração diante do crucifixo
  - { id: en-ego, text: en-ego }
  - { id: hymn, style: heading, la: Adóro te devóte, en: Adoro Te Devote, es: Adoro te devote, pt: Adoro te devote }
  - { id: adoro-te, text: adoro-te-devote, style: hymn }

around-mass/anima-christi:
  - { id: heading, style: heading, la: Ánima Christi, en: Soul of Christ, es: Alma de Cristo, pt: Alma de Cristo }
  - id: petition
    from: &anima-christi 'em:practices/anima-christi/manifest.json:flow.sections[2].inline'
    lines: 1-11
    es: { from: &spanish 'mr:devocionario.html:.cast:contains("Alma de Cristo,")', lines: 1-11 }
    pt: { from: &portuguese 'mr:devocionario.html:.port:contains("Alma de Cristo,")', lines: 1-11 }
    reword: { la: { ad te.: 'ad te,' }, es: { a Ti.: 'a Ti,' }, pt: { vós: Vós } }
    checksum: obbspqmc
  - id: praise
    from: *anima-christi
    lines: 12-13
    join: true
    es: { from: *spanish, lines: 12-13, join: true }
    pt: { from: *portuguese, lines: 12-14, join: true }
    reword:
      {
        la: { Ut: ut },
        en: { forever: for ever },
        es: { Para: para, alabe. Por: alabe por },
        pt: { vos louve: Vos louve },
      }
    checksum: jjrksjjb
