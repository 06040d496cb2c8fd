# Holy Thursday: what the evening Mass changes in the Ordinary.

rite/holy-thursday/bells:
  - id: rubric
    style: rubric
    la: Ad «Glória» pulsántur campánæ et órganum, quæ deínde silent usque ad Vigíliam paschálem.
    en: The bells and the organ sound at the Gloria, and are then silent until the Easter Vigil.
    es: Al Gloria suenan las campanas y el órgano, que callan después hasta la Vigilia pascual.
    pt: Ao Glória tocam os sinos e o órgão, que depois se calam até a Vigília pascal.

rite/holy-thursday/communicantes:
  - id: communicantes
    from: 'do:missa/Tempora/Quad6-4rm2:Communicantes'
    lines: 1
    silent: true
    la: { splitAt: [sed et memóriam] }
    en: { splitAt: [and also honoring] }
    es: { splitAt: [y honrando] }
    pt: { from: 'do:missa/Tempora/Quad6-4:Communicantes', before: e depois também, splitAt: [e venerando] }
    # The Ordinary goes on from "sed et beáti Joseph".
    reword: { la: { 'Christi: sed': 'Christi:' } }

rite/holy-thursday/hanc-igitur:
  - { id: hanc-igitur, from: 'do:missa/Ordo/Ordo:31', lines: 1, silent: true }
  - id: for-this-day
    from: 'do:missa/Tempora/Quad6-4rm2:Communicantes'
    lines: 4
    silent: true
    la: { starts: quam tibi, before: quǽsumus }
    en: { starts: which we make, before: and to dispose }
    es: { starts: que te ofrecemos, before: y dispon }
    pt: nós Vo-la oferecemos em memória do dia em que Nosso Senhor Jesus Cristo confiou aos seus discípulos a celebração dos mistérios do seu Corpo e do seu Sangue;
    # The rest of the Spanish Canon says "Vos".
    reword: { es: { que te ofrecemos: os la ofrecemos } }

rite/holy-thursday/hanc-igitur-petition:
  - id: quaesumus
    from: 'do:missa/Ordo/Ordo:31'
    lines: 2
    silent: true
    reword:
      la: { Per Christum: Per eúndem Christum }
      en: { Through Christ: Through the same Christ }
      es: { Por Cristo: Por el mismo Cristo }
      pt: { Por Cristo: Pelo mesmo Cristo }

rite/holy-thursday/qui-pridie:
  - id: today
    use: mass/qui-pridie
    reword:
      la: { 'prídie quam paterétur,': 'prídie, quam pro nostra omniúmque salúte paterétur, hoc est hódie,' }
      en: { 'suffered,': 'suffered for our salvation and that of all men, that is, on this day,' }
      es: { de su pasión: 'de padecer por nuestra salvación y la de todos, es decir, hoy,' }
      pt: { da sua paixão: 'de padecer pela nossa salvação e pela de todos, isto é, hoje,' }

rite/holy-thursday/agnus-dei:
  - { id: agnus-dei, from: 'do:missa/Ordo/Ordo:46', lines: '1, 1, 1' }

rite/holy-thursday/no-peace:
  - id: rubric
    style: rubric
    la: Hódie pax non datur, et orátio pro pace omíttitur.
    en: Today there is no kiss of peace, and the prayer for peace is left out.
    es: Hoy no se da la paz, y se omite la oración por la paz.
    pt: Hoje não se dá a paz, e omite-se a oração pela paz.

# The psalms have no Gloria Patri in the Triduum.
rite/holy-thursday/communion-psalms:
  - id: heading
    style: heading
    la: Psalmi ad Communiónem
    en: Psalms at Communion
    es: Salmos de la Comunión
    pt: Salmos da Comunhão
  - id: rubric
    style: rubric
    la: Dum Commúnio distribúitur, hi psalmi cantári possunt, antíphona post síngulos repetíta.
    en: For as long as Communion lasts, the choir may sing these psalms, repeating the antiphon after each.
    es: Mientras dura la Comunión pueden cantarse estos salmos, repitiendo la antífona tras cada uno.
    pt: Enquanto dura a Comunhão, podem-se cantar estes salmos, repetindo a antífona após cada um.
  - { id: opening, use: rite/holy-thursday/dominus-iesus }
  - { id: psalm-22-citation, style: citation, la: 'Ps 22:1-6' }
  - { id: psalm-22, style: hymn, from: 'do:horas/Psalterium/Psalmorum/Psalm22' }
  - { id: psalm-22, use: rite/holy-thursday/dominus-iesus }
  - { id: psalm-71-citation, style: citation, la: 'Ps 71:2-19' }
  - { id: psalm-71, style: hymn, from: 'do:horas/Psalterium/Psalmorum/Psalm71' }
  - { id: psalm-71, use: rite/holy-thursday/dominus-iesus }
  - { id: psalm-103-citation, style: citation, la: 'Ps 103:1-35' }
  - { id: psalm-103, style: hymn, from: 'do:horas/Psalterium/Psalmorum/Psalm103' }
  - { id: psalm-103, use: rite/holy-thursday/dominus-iesus }
  - { id: psalm-150-citation, style: citation, la: 'Ps 150:1-6' }
  - { id: psalm-150, style: hymn, from: 'do:horas/Psalterium/Psalmorum/Psalm150' }
  - { id: psalm-150, use: rite/holy-thursday/dominus-iesus }

rite/holy-thursday/dominus-iesus:
  - { id: antiphon, style: hymn, mark: antiphon, from: 'do:missa/Tempora/Quad6-4rm2:Communio' }
