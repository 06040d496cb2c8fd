# The Prefaces and the Sanctus. Most Prefaces share their opening and one of two endings.

mass/preface-heading:
  - { id: heading, style: heading, la: Præfátio, en: Preface, es: Prefacio, pt: Prefácio }

mass/preface-dialogue:
  - { id: dominus, use: common/dominus-vobiscum }
  - { id: sursum-corda, text: sursum-corda-habemus, mark: versicle }
  - { id: gratias-agamus, text: gratias-agamus-domino, mark: versicle }

mass/vere-dignum:
  - { id: vere-dignum, text: vere-dignum-et-iustum }

mass/per-quem-maiestatem:
  - { id: per-quem, text: per-quem-maiestatem }

mass/et-ideo:
  - { id: et-ideo, text: et-ideo-cum-angelis }

mass/preface/common:
  - { id: name, style: subheading, la: Præfátio commúnis, en: Common Preface, es: Prefacio común, pt: Prefácio comum }
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: per-christum-dominum }
  - { id: ending, use: mass/per-quem-maiestatem }

mass/preface/trinity:
  - id: name
    style: subheading
    la: De Sanctíssima Trinitáte
    en: Of the Most Holy Trinity
    es: De la Santísima Trinidad
    pt: Da Santíssima Trindade
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: qui-cum-unigenito }

mass/preface/nativity:
  - id: name
    style: subheading
    la: De Nativitáte Dómini
    en: Of the Nativity
    es: De la Natividad del Señor
    pt: Do Natal do Senhor
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: quia-per-incarnati }
  - { id: ending, use: mass/et-ideo }

mass/preface/epiphany:
  - id: name
    style: subheading
    la: De Epiphanía Dómini
    en: Of the Epiphany
    es: De la Epifanía del Señor
    pt: Da Epifania do Senhor
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: quia-cum-unigenitus }
  - { id: ending, use: mass/et-ideo }

mass/preface/lent:
  - { id: name, style: subheading, la: De Quadragésima, en: Of Lent, es: De Cuaresma, pt: Da Quaresma }
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: qui-corporali-ieiunio }
  - { id: ending, use: mass/per-quem-maiestatem }

mass/preface/cross:
  - { id: name, style: subheading, la: De sancta Cruce, en: Of the Holy Cross, es: De la Santa Cruz, pt: Da Santa Cruz }
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: qui-salutem-humani }
  - { id: ending, use: mass/per-quem-maiestatem }

mass/preface/easter-season:
  - { id: name, style: subheading, la: Præfátio paschális, en: Of Easter, es: De Pascua, pt: Da Páscoa }
  - { id: thanks, text: vere-dignum-et-iustum-resurgendo }
  - { id: ending, use: mass/et-ideo }

mass/preface/easter-day:
  - id: day
    use: mass/preface/easter-season
    reword:
      la: { in hoc potíssimum: in hac potíssimum die }
      en: { in this season: on this day }
      es: { este tiempo: este día }
      pt: { neste tempo: neste dia }

mass/preface/easter-night:
  - id: night
    use: mass/preface/easter-season
    reword:
      la: { in hoc potíssimum: in hac potíssimum nocte }
      en: { in this season: on this night }
      es: { este tiempo: esta noche }
      pt: { neste tempo: nesta noite }

mass/preface/ascension:
  - id: name
    style: subheading
    la: De Ascensióne Dómini
    en: Of the Ascension
    es: De la Ascensión del Señor
    pt: Da Ascensão do Senhor
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: per-christum-dominum }
  - { id: thanks-2, text: qui-post-resurrectionem }
  - { id: ending, use: mass/et-ideo }

mass/preface/holy-spirit:
  - id: name
    style: subheading
    la: De Spíritu Sancto
    en: Of the Holy Ghost
    es: Del Espíritu Santo
    pt: Do Espírito Santo
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: per-christum-dominum }
  - { id: thanks-2, text: qui-ascendens-super }

mass/preface/holy-spirit-votive:
  - id: votive
    use: mass/preface/holy-spirit
    reword:
      la: { ' hodiérna die': '' }
      en: { ' this day': '' }
      es: { ' en este día': '' }
      pt: { ' neste dia': '' }

mass/preface/sacred-heart:
  - id: name
    style: subheading
    la: De sacratíssimo Corde Iesu
    en: Of the Sacred Heart
    es: Del Sagrado Corazón
    pt: Do Sagrado Coração
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: qui-unigenitum-tuum }
  - { id: ending, use: mass/et-ideo }

mass/preface/christ-the-king:
  - { id: name, style: subheading, la: De Christo Rege, en: Of Christ the King, es: De Cristo Rey, pt: De Cristo Rei }
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: qui-unigenitum-filium }
  - { id: ending, use: mass/et-ideo }

mass/preface/mary-feast:
  - id: name
    style: subheading
    la: De beáta María Vírgine
    en: Of Our Lady
    es: De la Santísima Virgen
    pt: De Nossa Senhora
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: et-te-in-festivitate }
  - { id: ending, use: mass/per-quem-maiestatem }

mass/preface/mary-veneration:
  - id: veneration
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Veneratióne }
      en: { on the feast: in veneration }
      es: { festividad: veneración }
      pt: { festa: veneração }

mass/preface/mary-annunciation:
  - id: annunciation
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Annuntiatióne }
      en: { feast: Annunciation }
      es: { festividad: Anunciación }
      pt: { festa: Anunciação }

mass/preface/mary-visitation:
  - id: visitation
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Visitatióne }
      en: { feast: Visitation }
      es: { festividad: Visitación }
      pt: { festa: Visitação }

mass/preface/mary-assumption:
  - id: assumption
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Assumptióne }
      en: { feast: Assumption }
      es: { festividad: Asunción }
      pt: { festa: Assunção }

mass/preface/mary-nativity:
  - id: nativity
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Nativitáte }
      en: { feast: Nativity }
      es: { festividad: Natividad }
      pt: { festa: Natividade }

mass/preface/mary-presentation:
  - id: presentation
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Præsentatióne }
      en: { feast: Presentation }
      es: { festividad: Presentación }
      pt: { festa: Apresentação }

mass/preface/mary-immaculate-conception:
  - id: immaculate-conception
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Conceptióne immaculáta }
      en: { feast: Immaculate Conception }
      es: { festividad: Inmaculada Concepción }
      pt: { festa: Imaculada Conceição }

mass/preface/mary-transfixion:
  - id: transfixion
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Transfixióne }
      en: { feast: Transfixion }
      es: { festividad: Transfixión }
      pt: { festa: Transfixão }

mass/preface/mary-commemoration:
  - id: commemoration
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Commemoratióne }
      en: { feast: commemoration }
      es: { festividad: conmemoración }
      pt: { festa: comemoração }

mass/preface/joseph-feast:
  - { id: name, style: subheading, la: De sancto Ioseph, en: Of St Joseph, es: De San José, pt: De São José }
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: et-te-in-festivitate-paterna }
  - { id: ending, use: mass/per-quem-maiestatem }

mass/preface/joseph-solemnity:
  - id: solemnity
    use: mass/preface/joseph-feast
    reword:
      la: { Festivitáte: Sollemnitáte }
      en: { feast: solemnity }
      es: { festividad: solemnidad }
      pt: { festa: solenidade }

mass/preface/joseph-veneration:
  - id: veneration
    use: mass/preface/joseph-feast
    reword:
      la: { Festivitáte: Veneratióne }
      en: { on the feast: in veneration }
      es: { festividad: veneración }
      pt: { festa: veneração }

mass/preface/apostles:
  - { id: name, style: subheading, la: De Apóstolis, en: Of the Apostles, es: De los Apóstoles, pt: Dos Apóstolos }
  - { id: thanks, text: vere-dignum-et-iustum-deseras }
  - { id: ending, use: mass/et-ideo }

mass/preface/dead:
  - { id: name, style: subheading, la: Præfátio defunctórum, en: Of the Dead, es: De difuntos, pt: Dos defuntos }
  - { id: opening, use: mass/vere-dignum }
  - { id: thanks, text: per-christum-dominum-effulsit }
  - { id: ending, use: mass/et-ideo }

mass/sanctus-heading:
  - { id: heading, style: heading, la: Sanctus, en: Sanctus, es: Sanctus, pt: Sanctus }

mass/sanctus-rubric/low:
  - id: rubric
    style: rubric
    bell: thrice
    la: Campánula ter pulsátur.
    en: The bell is rung three times.
    es: La campanilla suena tres veces.
    pt: A campainha toca três vezes.

mass/sanctus-rubric/sung:
  - id: rubric
    style: rubric
    bell: thrice
    la: Campánula ter pulsátur. Dum schola cantat, sacérdos Cánonem íncipit.
    en: The bell is rung three times. While the choir sings, the priest begins the Canon.
    es: La campanilla suena tres veces. Mientras el coro canta, el sacerdote comienza el Canon.
    pt: A campainha toca três vezes. Enquanto o coro canta, o sacerdote começa o Cânon.

mass/sanctus:
  - { id: sanctus, text: sanctus-sanctus-sanctus }
  - id: sanctus-2
    text: pleni-sunt-caeli
    reword:
      la: { qui venit: ✠ qui venit }
      en: { who cometh: ✠ who cometh }
      es: { el que viene: ✠ el que viene }
      pt: { o que vem: ✠ o que vem }
