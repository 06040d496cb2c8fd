# The Prefaces and the Sanctus. Most Prefaces share their opening and one of two endings.

mass/preface-heading:
  - { id: heading, style: heading, la: Præfátio, en: Preface, es: Prefacio, pt: Prefácio }

mass/preface-dialogue:
  - { id: dominus, use: common/dominus-vobiscum }
  - { id: sursum-corda, from: 'do:missa/Ordo/Ordo:27', lines: 3-4 }
  - { id: gratias-agamus, from: 'do:missa/Ordo/Ordo:27', lines: 5-6 }

mass/vere-dignum:
  - id: vere-dignum
    from: 'do:missa/Ordo/Prefationes:Quad'
    la: { before: Qui corporáli }
    en: { before: Who by this }
    es: { before: que por medio }
    pt: { before: pois Vós }

mass/per-quem-maiestatem:
  - id: per-quem
    from: 'do:missa/Ordo/Prefationes:Quad'
    la: { starts: Per quem, splitAt: [Cæli cælorúmque, Cum quibus] }
    en: { starts: Through whom, splitAt: [The Heavens, Together with these] }
    es: { starts: Por quien, splitAt: [Los Cielos, Con los cuales] }
    pt: { from: 'do:missa/Ordo/Prefationes:Communis', starts: Pelo qual, splitAt: [e os Céus, Dignai-Vos] }

mass/et-ideo:
  - id: et-ideo
    from: 'do:missa/Ordo/Prefationes:Nat'
    la: { starts: Et ídeo, splitAt: [hymnum] }
    en: { starts: And therefore, splitAt: [we sing] }
    es: { starts: Por tanto, splitAt: [cantamos] }
    pt: { starts: 'E, por isso', splitAt: [cantamos] }

mass/preface/common:
  - { id: name, style: subheading, la: Præfátio commúnis, en: Common Preface, es: Prefacio común, pt: Prefácio comum }
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Communis'
    la: { starts: per Christum, before: Per quem }
    en: { starts: through Christ, before: Through whom }
    es: { starts: por Jesucristo, before: Por quien }
    pt: { starts: por Nosso, before: Pelo qual }
  - { id: ending, use: mass/per-quem-maiestatem }

mass/preface/trinity:
  - id: name
    style: subheading
    la: De Sanctíssima Trinitáte
    en: Of the Most Holy Trinity
    es: De la Santísima Trinidad
    pt: Da Santíssima Trindade
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Trinitate'
    la: { starts: Qui cum, splitAt: [Quod enim, Ut in confessióne, Quam laudant] }
    en: { starts: 'Who, together', splitAt: [For what, So that, Which the Angels] }
    es: { starts: 'que, con vuestro', splitAt: [Porque todo, Pues creyendo, A la cual] }
    pt: { starts: que com vosso, splitAt: [Porquanto, De tal modo, É esta] }

mass/preface/nativity:
  - id: name
    style: subheading
    la: De Nativitáte Dómini
    en: Of the Nativity
    es: De la Natividad del Señor
    pt: Do Natal do Senhor
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Nat'
    la: { starts: Quia per, before: Et ídeo, splitAt: ['ut, dum'] }
    en: { starts: for through, before: And therefore, splitAt: [so that] }
    es: { starts: pues que, before: Por tanto, splitAt: [para que] }
    pt: { starts: porque pelo, before: 'E, por isso', splitAt: [a fim de] }
  - { id: ending, use: mass/et-ideo }

mass/preface/epiphany:
  - id: name
    style: subheading
    la: De Epiphanía Dómini
    en: Of the Epiphany
    es: De la Epifanía del Señor
    pt: Da Epifania do Senhor
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Epi'
    la: { starts: 'Quia, cum', before: Et ídeo }
    en: { starts: for when, before: And therefore }
    es: { starts: porque al, before: Por tanto }
    pt: { starts: pois o vosso, before: 'E, por isso' }
  - { id: ending, use: mass/et-ideo }

mass/preface/lent:
  - { id: name, style: subheading, la: De Quadragésima, en: Of Lent, es: De Cuaresma, pt: Da Quaresma }
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Quad'
    la: { starts: Qui corporáli, before: Per quem }
    en: { starts: Who by this, before: Through whom }
    es: { starts: que por medio, before: Por quien }
    pt: { starts: pois Vós, before: Pelo qual }
  - { id: ending, use: mass/per-quem-maiestatem }

mass/preface/cross:
  - { id: name, style: subheading, la: De sancta Cruce, en: Of the Holy Cross, es: De la Santa Cruz, pt: Da Santa Cruz }
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Quad5'
    la: { starts: Qui salútem, before: Per quem, splitAt: ['et, qui in ligno'] }
    en: { starts: Who didst, before: Through whom, splitAt: [and that he] }
    es: { starts: que pusisteis, before: Por quien, splitAt: [y el que] }
    pt: { starts: que estabelecestes, before: Pelo qual, splitAt: [e que aquele] }
  - { id: ending, use: mass/per-quem-maiestatem }

mass/preface/easter-season:
  - { id: name, style: subheading, la: Præfátio paschális, en: Of Easter, es: De Pascua, pt: Da Páscoa }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Pasch'
    la: { before: Et ídeo, splitAt: [Ipse enim, Qui mortem] }
    en: { before: And therefore, splitAt: [For He is, Who by dying] }
    es: { before: Por tanto, splitAt: [Porque Él, Él es quien] }
    pt: { before: Por isso, splitAt: [Pois Ele, Morrendo] }
  - { id: ending, use: mass/et-ideo }

mass/preface/easter-day:
  - id: day
    use: mass/preface/easter-season
    reword:
      la: { in hoc potíssimum: in hac potíssimum die }
      en: { in this season: on this day }
      es: { en éste: en este día }
      pt: { neste tempo: neste dia }

mass/preface/easter-night:
  - id: night
    use: mass/preface/easter-season
    reword:
      la: { in hoc potíssimum: in hac potíssimum nocte }
      en: { in this season: on this night }
      es: { en éste: en esta noche }
      pt: { neste tempo: nesta noite }

mass/preface/ascension:
  - id: name
    style: subheading
    la: De Ascensióne Dómini
    en: Of the Ascension
    es: De la Ascensión del Señor
    pt: Da Ascensão do Senhor
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Asc'
    la: { starts: per Christum, before: Et ídeo, splitAt: [Qui post] }
    en: { starts: through Christ, before: And therefore, splitAt: ['Who, after'] }
    es: { starts: por Cristo, before: Por tanto, splitAt: [El cual] }
    pt: { starts: por Jesus, before: 'E, por isso', splitAt: [que depois] }
  - { id: ending, use: mass/et-ideo }

mass/preface/holy-spirit:
  - id: name
    style: subheading
    la: De Spíritu Sancto
    en: Of the Holy Ghost
    es: Del Espíritu Santo
    pt: Do Espírito Santo
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Spiritu'
    la: { starts: per Christum, splitAt: ['Qui, ascéndens', Quaprópter, Sed et] }
    en: { starts: through Christ, splitAt: [Who ascending, Wherefore, and the heavenly] }
    es: { starts: por Cristo, splitAt: ['Quien, subiendo', Por lo que, Las Virtudes] }
    pt: { starts: por Nosso, splitAt: ['que, subindo', Por isso, enquanto] }

mass/preface/sacred-heart:
  - id: name
    style: subheading
    la: De sacratíssimo Corde Iesu
    en: Of the Sacred Heart
    es: Del Sagrado Corazón
    pt: Do Sagrado Coração
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Cord'
    la: { starts: Qui Unigénitum, before: Et ídeo, splitAt: [ut apértum, 'et, quod'] }
    en: { starts: Who didst, before: And therefore, splitAt: [that the Heart, and that what] }
    es: { starts: que quisisteis, before: Por tanto, splitAt: [para que, y fuese] }
    pt: { starts: que quisestes, before: E por isso, splitAt: [a fim de, 'e, ardendo'] }
  - { id: ending, use: mass/et-ideo }

mass/preface/christ-the-king:
  - { id: name, style: subheading, la: De Christo Rege, en: Of Christ the King, es: De Cristo Rey, pt: De Cristo Rei }
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Regis'
    la: { starts: Qui unigénitum, before: Et ídeo, splitAt: ['ut, seípsum', et suo, regnum veritátis] }
    en: { starts: Who didst, before: And therefore, splitAt: [that by offering, and that having, a kingdom of truth] }
    es: { starts: que ungisteis, before: Por tanto, splitAt: [a fin de, y habiendo, reino de verdad] }
    pt: { starts: que ungistes, before: E por isso, splitAt: [a fim de, 'e, ficando', um reino de verdade] }
  - { id: ending, use: mass/et-ideo }

mass/preface/mary-feast:
  - id: name
    style: subheading
    la: De beáta María Vírgine
    en: Of Our Lady
    es: De la Santísima Virgen
    pt: De Nossa Senhora
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Maria'
    la: { starts: Et te in, before: Per quem, splitAt: [Quæ et, 'et, virginitátis'] }
    en: { starts: and that we should, before: Through whom, splitAt: [Who also, and the glory] }
    es: { starts: y que os alabemos, before: Por quien, splitAt: [La cual, 'y, permaneciendo'] }
    pt: { starts: e louvar-Vos, before: Por quem, splitAt: [Foi ela, 'e, sem a'] }
  - { id: ending, use: mass/per-quem-maiestatem }

mass/preface/mary-veneration:
  - id: veneration
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Veneratióne }
      en: { on the feast: in veneration }
      es: { festividad: veneración }
      pt: { festividade: veneração }

mass/preface/mary-annunciation:
  - id: annunciation
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Annuntiatióne }
      en: { feast: Annunciation }
      es: { festividad: Anunciación }
      pt: { festividade: Anunciação }

mass/preface/mary-visitation:
  - id: visitation
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Visitatióne }
      en: { feast: Visitation }
      es: { festividad: Visitación }
      pt: { festividade: Visitação }

mass/preface/mary-assumption:
  - id: assumption
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Assumptióne }
      en: { feast: Assumption }
      es: { festividad: Asunción }
      pt: { festividade: Assunção }

mass/preface/mary-nativity:
  - id: nativity
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Nativitáte }
      en: { feast: Nativity }
      es: { festividad: Natividad }
      pt: { festividade: Natividade }

mass/preface/mary-presentation:
  - id: presentation
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Præsentatióne }
      en: { feast: Presentation }
      es: { festividad: Presentación }
      pt: { festividade: Apresentação }

mass/preface/mary-immaculate-conception:
  - id: immaculate-conception
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Conceptióne immaculáta }
      en: { feast: Immaculate Conception }
      es: { festividad: Inmaculada Concepción }
      pt: { festividade: Imaculada Conceição }

mass/preface/mary-transfixion:
  - id: transfixion
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Transfixióne }
      en: { feast: Transfixion }
      es: { festividad: Transfixión }
      pt: { festividade: Transfixão }

mass/preface/mary-commemoration:
  - id: commemoration
    use: mass/preface/mary-feast
    reword:
      la: { Festivitáte: Commemoratióne }
      en: { feast: Commemoration }
      es: { festividad: conmemoración }
      pt: { festividade: comemoração }

mass/preface/joseph-feast:
  - { id: name, style: subheading, la: De sancto Ioseph, en: Of St Joseph, es: De San José, pt: De São José }
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Joseph'
    la: { starts: Et te in, before: Per quem, splitAt: [Qui et vir, ut Unigénitum] }
    en: { starts: and that we should, before: Through whom, splitAt: ['who, being', 'that, with'] }
    es: { starts: y os glorifiquemos, before: Por quien, splitAt: [Al cual, para que] }
    pt: { starts: e na festividade, before: Pelo qual, splitAt: [É ele, a fim de] }
  - { id: ending, use: mass/per-quem-maiestatem }

mass/preface/joseph-solemnity:
  - id: solemnity
    use: mass/preface/joseph-feast
    reword:
      la: { Festivitáte: Sollemnitáte }
      en: { feast: solemnity }
      es: { festividad: solemnidad }
      pt: { festividade: solenidade }

mass/preface/apostles:
  - { id: name, style: subheading, la: De Apóstolis, en: Of the Apostles, es: De los Apóstoles, pt: Dos Apóstolos }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Apostolis'
    la: { before: Et ídeo, splitAt: [sed per beátos, Ut iísdem] }
    en: { before: And therefore, splitAt: ['but, through', that it may] }
    es: { before: Por tanto, splitAt: [sino que, Para que sea] }
    pt: { before: 'E, por isso', splitAt: [mas antes, a fim de] }
  - { id: ending, use: mass/et-ideo }

mass/preface/dead:
  - { id: name, style: subheading, la: Præfátio defunctórum, en: Of the Dead, es: De difuntos, pt: Dos defuntos }
  - { id: opening, use: mass/vere-dignum }
  - id: thanks
    from: 'do:missa/Ordo/Prefationes:Defunctorum'
    la: { starts: per Christum, before: Et ídeo, splitAt: ['ut, quos', Tuis enim] }
    en: { starts: through Christ, before: And therefore, splitAt: [so that, For to Thy] }
    es: { starts: por Cristo, before: Por tanto, splitAt: [para que, Porque a] }
    pt: { starts: por meio de, before: 'E, por isso', splitAt: [de sorte, 'Pois, para'] }
  - { id: ending, use: mass/et-ideo }

mass/sanctus-heading:
  - { id: heading, style: heading, la: Sanctus, en: Sanctus, es: Sanctus, pt: Sanctus }

mass/sanctus-rubric/low:
  - id: rubric
    style: rubric
    la: Campánula ter pulsátur.
    en: The bell is rung three times.
    es: La campanilla suena tres veces.
    pt: A campainha toca três vezes.

mass/sanctus-rubric/sung:
  - id: rubric
    style: rubric
    la: Campánula ter pulsátur. Dum schola cantat, sacérdos Cánonem íncipit.
    en: The bell is rung three times. While the choir sings, the priest begins the Canon.
    es: La campanilla suena tres veces. Mientras el coro canta, el sacerdote comienza el Canon.
    pt: A campainha toca três vezes. Enquanto o coro canta, o sacerdote começa o Cânon.

mass/sanctus:
  - id: sanctus
    from: 'do:missa/Ordo/Ordo:27'
    lines: 7
    la: { splitAt: [Pleni, Benedíctus] }
    en: { splitAt: [Heaven and, Blessed] }
    es: { splitAt: [Llenos, Bendito] }
    pt: { splitAt: [Os céus, Bendito] }
