# The Canon, with its proper forms.

mass/canon-heading:
  - { id: heading, style: heading, la: Canon Missæ, en: Canon of the Mass, es: Canon de la Misa, pt: Cânon da Missa }

mass/canon:
  - id: rubric
    style: rubric
    la: Canon secréto dícitur. Sacérdos primum pro Ecclésia orat.
    en: The Canon is said in silence. The priest prays first for the Church.
    es: El Canon se dice en silencio. El sacerdote ora primero por la Iglesia.
    pt: O Cânon é rezado em silêncio. O sacerdote reza primeiro pela Igreja.
  - id: te-igitur
    from: 'do:missa/Ordo/Ordo:28'
    silent: true
    la: { splitAt: [uti accépta, in primis, una cum] }
    en: { splitAt: [that Thou wouldst, which in the first, together with] }
    es: { splitAt: [que aceptéis, que os ofrecemos, juntamente] }
    pt: { splitAt: [que estes, os quais, em comunhão] }
  - id: living-heading
    style: subheading
    la: Commemorátio pro vivis
    en: Remembrance of the Living
    es: Memento de los vivos
    pt: Memento dos vivos
  - id: memento
    from: 'do:missa/Ordo/Ordo:29'
    silent: true
    la: { splitAt: [pro quibus, pro redemptióne] }
    en: { splitAt: [for whom, for the redemption] }
    es: { splitAt: [por quienes, por la redención] }
    pt: { splitAt: [pelos quais, pela redenção] }

mass/communicantes-heading:
  - id: heading
    style: subheading
    la: Communicántes
    en: Remembrance of the Saints
    es: Conmemoración de los santos
    pt: Comemoração dos santos

mass/communicantes/common:
  - id: communicantes
    from: 'do:missa/Ordo/Prefationes:C-common1962'
    silent: true
    la: { before: sed et beáti }
    en: { before: as also }
    es: { before: y también la del }
    pt: { before: e também de }

mass/communicantes/christmas:
  - id: communicantes
    from: 'do:missa/Ordo/Prefationes:C-Nat1962'
    silent: true
    la: { before: sed et beáti, splitAt: [sed et memóriam] }
    en: { before: as also, splitAt: [and also reverencing] }
    es: { before: y también la del, splitAt: [veneramos] }
    pt: { before: e também de, splitAt: [veneramos] }

mass/communicantes/christmas-night:
  - id: night
    use: mass/communicantes/christmas
    reword:
      la: { 'diem sacratíssimum celebrántes, quo': 'noctem sacratíssimam celebrántes, qua' }
      en: { holy day: holy night }
      es: { el día sacratísimo: la noche sacratísima }
      pt: { o dia sacratíssimo: a noite sacratíssima }

mass/communicantes/epiphany:
  - id: communicantes
    from: 'do:missa/Ordo/Prefationes:C-Epi1962'
    silent: true
    la: { before: sed et beáti, splitAt: [sed et memóriam] }
    en: { before: as also, splitAt: [and also reverencing] }
    es: { before: y también la del, splitAt: [veneramos] }
    pt: { before: e também de, splitAt: [veneramos] }

mass/communicantes/easter:
  - id: communicantes
    from: 'do:missa/Ordo/Prefationes:C-Pasc1962'
    silent: true
    la: { before: sed et beáti, splitAt: [sed et memóriam] }
    en: { before: as also, splitAt: [and also reverencing] }
    es: { before: y también la del, splitAt: [veneramos] }
    pt: { before: e também de, splitAt: [veneramos] }

mass/communicantes/easter-night:
  - id: night
    use: mass/communicantes/easter
    reword:
      la: { diem sacratíssimum: noctem sacratíssimam }
      en: { holy day: holy night }
      es: { el sacratísimo día: la sacratísima noche }
      pt: { o dia sacratíssimo: a noite sacratíssima }

mass/communicantes/ascension:
  - id: communicantes
    from: 'do:missa/Ordo/Prefationes:C-Asc1962'
    silent: true
    la: { before: sed et beáti, splitAt: [sed et memóriam] }
    en: { before: as also, splitAt: [and also reverence] }
    es: { before: y también la del, splitAt: [veneramos] }
    pt: { before: e também de, splitAt: [veneramos] }

mass/communicantes/pentecost:
  - id: communicantes
    from: 'do:missa/Ordo/Prefationes:C-Pent1962'
    silent: true
    la: { before: sed et beáti, splitAt: [sed et memóriam] }
    en: { before: as also, splitAt: [and also reverencing] }
    es: { before: y también la del, splitAt: [veneramos] }
    pt: { before: e também de, splitAt: [veneramos] }

mass/communicantes-saints:
  - id: joseph
    from: 'do:missa/Ordo/Prefationes:C-common1962'
    silent: true
    la: { starts: sed et beáti }
    en: { starts: as also }
    es: { starts: y también la del }
    pt: { starts: e também de }
  - id: apostles-and-martyrs
    from: 'do:missa/Ordo/Ordo:30'
    silent: true
    la: { splitAt: [Lini, quorum méritis] }
    en: { splitAt: [Linus, through whose] }
    es: { splitAt: [Lino, por cuyos] }
    pt: { splitAt: [Lino, Dignai-Vos] }

mass/hanc-igitur-heading:
  - id: heading
    style: subheading
    la: Hanc ígitur
    en: Prayers over the Offering
    es: Oraciones sobre la ofrenda
    pt: Orações sobre a oblação

mass/hanc-igitur-rubric:
  - id: rubric
    style: rubric
    la: Sacérdos manus super obláta expándit. Campánula semel pulsátur.
    en: The priest spreads his hands over the offerings. The bell is rung once.
    es: El sacerdote extiende las manos sobre las ofrendas. La campanilla suena una vez.
    pt: O sacerdote estende as mãos sobre as oferendas. A campainha toca uma vez.

mass/hanc-igitur/common:
  - { id: hanc-igitur, from: 'do:missa/Ordo/Ordo:31', lines: 1, silent: true }

mass/hanc-igitur/easter-pentecost:
  - { id: hanc-igitur, from: 'do:missa/Ordo/Ordo:31', lines: 1, silent: true }
  - { id: for-the-baptised, from: 'do:missa/Ordo/Prefationes:H-Pent', silent: true }

mass/hanc-igitur-petition:
  - { id: quaesumus, from: 'do:missa/Ordo/Ordo:31', lines: 2, silent: true }

mass/quam-oblationem:
  - id: quam-oblationem
    from: 'do:missa/Ordo/Ordo:32'
    silent: true
    la: { splitAt: [ut nobis] }
    en: { splitAt: [that it may] }
    es: { splitAt: [para que] }
    pt: { splitAt: [a fim de] }

mass/qui-pridie-heading:
  - { id: heading, style: heading, la: Consecrátio, en: Consecration, es: Consagración, pt: Consagração }

mass/qui-pridie:
  - id: qui-pridie
    from: 'do:missa/Ordo/Ordo:33'
    silent: true
    la: { splitAt: [et elevátis, tibi grátias] }
    en: { splitAt: [and with His eyes, giving thanks] }
    es: { splitAt: ['y, levantando', dándoos] }
    pt: { splitAt: ['e, erguendo', e dando-Vos] }

mass/consecration:
  - { id: body, from: 'do:missa/Ordo/Ordo:34', silent: true }
  - id: host-rubric
    style: rubric
    la: Sacérdos genufléctit et Hóstiam adorándam élevat. Campánula pulsátur.
    en: The bell is rung as the priest genuflects and lifts up the Host for all to adore.
    es: 'Suena la campanilla: el sacerdote hace genuflexión y eleva la Hostia para que todos la adoren.'
    pt: 'A campainha toca: o sacerdote faz genuflexão e eleva a Hóstia para que todos a adorem.'
  - id: simili-modo
    from: 'do:missa/Ordo/Ordo:35'
    silent: true
    la: { splitAt: [item tibi] }
    en: { splitAt: [and again giving] }
    es: { splitAt: [dándoos] }
    pt: { splitAt: ['e, novamente'] }
  - { id: blood, from: 'do:missa/Ordo/Ordo:36', lines: 1, silent: true }
  - { id: haec-quotiescumque, from: 'do:missa/Ordo/Ordo:36', lines: 2, silent: true }
  - id: chalice-rubric
    style: rubric
    la: Genufléctit et Cálicem élevat. Campánula íterum pulsátur.
    en: The bell is rung again as he genuflects and lifts up the Chalice.
    es: 'Suena de nuevo la campanilla: hace genuflexión y eleva el Cáliz.'
    pt: 'A campainha toca de novo: ele faz genuflexão e eleva o Cálice.'

mass/after-consecration-heading:
  - id: heading
    style: subheading
    la: Oblátio Víctimæ
    en: Offering of the Victim
    es: Ofrenda de la Víctima
    pt: Oferta da Vítima

mass/after-consecration:
  - id: unde-et-memores
    from: 'do:missa/Ordo/Ordo:37'
    silent: true
    la: { splitAt: [nec non, offérimus, Hóstiam] }
    en: { splitAt: [and also His, do offer, a pure] }
    es: { splitAt: [de su Resurrección, a vuestra divina, una hostia] }
    pt: { splitAt: [assim como, oferecemos, a Hóstia] }
  - id: supra-quae
    from: 'do:missa/Ordo/Ordo:38'
    silent: true
    la: { splitAt: [sicúti, et quod tibi] }
    en: { splitAt: [as Thou wert, and that which] }
    es: { splitAt: [como os, y el que] }
    pt: { splitAt: [como Vos, e o que] }
  - id: supplices-rubric
    style: rubric
    la: Profúnde inclinátur et altáre osculátur.
    en: He bows low and kisses the altar.
    es: Se inclina profundamente y besa el altar.
    pt: Inclina-se profundamente e beija o altar.
  - id: supplices
    from: 'do:missa/Ordo/Ordo:39'
    silent: true
    la: { splitAt: ['ut, quotquot', omni benedictióne] }
    en: { splitAt: [that as many, may be filled] }
    es: { splitAt: [para que, seamos] }
    pt: { splitAt: [a fim de, sejam repletos] }
  - id: dead-heading
    style: subheading
    la: Commemorátio pro defúnctis
    en: Remembrance of the Dead
    es: Memento de los difuntos
    pt: Memento dos defuntos
  - id: memento
    from: 'do:missa/Ordo/Ordo:40'
    silent: true
    la: { splitAt: [Ipsis] }
    en: { splitAt: [To these] }
    es: { splitAt: [A éstos] }
    pt: { splitAt: [Nós Vos suplicamos] }
  - id: nobis-quoque-rubric
    style: rubric
    la: Pectus pércutit, voce paulum eláta.
    en: He strikes his breast and raises his voice a little.
    es: Se golpea el pecho y alza un poco la voz.
    pt: Bate no peito e eleva um pouco a voz.
  - id: nobis-quoque
    from: 'do:missa/Ordo/Ordo:41'
    la: { before: fámulis }
    en: { before: Thy servants }
    es: { before: siervos vuestros }
    pt: { before: vossos servos }
  - id: famulis-tuis
    from: 'do:missa/Ordo/Ordo:41'
    silent: true
    la: { starts: fámulis, splitAt: [cum Joánne, intra quorum] }
    en: { starts: Thy servants, splitAt: [with John, into whose] }
    es: { starts: siervos vuestros, splitAt: [Juan, os rogamos] }
    pt: { starts: vossos servos, splitAt: [João, em cuja] }
  - { id: per-quem, from: 'do:missa/Ordo/Ordo:42', lines: 1, silent: true }
  - id: per-ipsum-rubric
    style: rubric
    la: Hóstia super Cálicem signat, et utrúmque parum élevat.
    en: He makes crosses with the Host over the Chalice, and lifts both a little.
    es: Traza cruces con la Hostia sobre el Cáliz, y eleva un poco ambos.
    pt: Traça cruzes com a Hóstia sobre o Cálice, e eleva um pouco os dois.
  - id: per-ipsum
    from: 'do:missa/Ordo/Ordo:42'
    lines: 2
    silent: true
    es: { lines: 2-3, join: true }
    pt: { lines: 2-3, join: true }
  - { id: end, use: common/per-omnia-saecula }
