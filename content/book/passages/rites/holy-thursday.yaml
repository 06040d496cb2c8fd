# Holy Thursday: what the evening Mass changes in the Ordinary.

rite/holy-thursday/bells:
  - id: rubric
    style: rubric
    la: Ad «Glória» pulsántur campánæ et órganum, quæ deínde silent usque ad Vigíliam paschálem. Loco campánulæ crótalum adhibéri potest.
    en: The bells and the organ sound at the Gloria, and are then silent until the Easter Vigil. A wooden clapper may take the place of the bell.
    es: Al Gloria suenan las campanas y el órgano, que callan después hasta la Vigilia pascual. La matraca puede sustituir a la campanilla.
    pt: Ao Glória tocam os sinos e o órgão, que depois se calam até a Vigília pascal. A matraca pode substituir a campainha.

rite/holy-thursday/communicantes:
  - { id: communicantes, text: communicantes-et-diem-traditus, silent: true }

rite/holy-thursday/hanc-igitur:
  - { id: hanc-igitur, text: hanc-igitur-oblationem, silent: true }
  - { id: for-this-day, text: quam-tibi-offerimus-celebranda, silent: true }

rite/holy-thursday/hanc-igitur-petition:
  - { id: quaesumus, text: quaesumus-domine-ut-placatus-diesque, silent: true }

rite/holy-thursday/qui-pridie:
  - id: today
    use: mass/qui-pridie
    reword:
      la: { 'prídie quam paterétur,': 'prídie, quam pro nostra omniúmque salúte paterétur, hoc est hódie,' }
      en: { 'He suffered,': 'He suffered for our salvation and that of all, that is, today,' }
      es: { 'de padecer,': 'de padecer por nuestra salvación y la de todos, esto es, hoy,' }
      pt: { 'de padecer,': 'de padecer pela nossa salvação e pela de todos, isto é, hoje,' }

rite/holy-thursday/agnus-dei:
  - { id: agnus-dei, text: agnus-dei-qui-tollis }
  - { id: agnus-dei-2, text: agnus-dei-qui-tollis }
  - { id: agnus-dei-3, text: agnus-dei-qui-tollis }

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
  - { id: psalm-22, text: psalm-22, style: hymn }
  - { id: psalm-22, use: rite/holy-thursday/dominus-iesus }
  - { id: psalm-71-citation, style: citation, la: 'Ps 71:2-19' }
  - { id: psalm-71, text: psalm-71, style: hymn }
  - { id: psalm-71, use: rite/holy-thursday/dominus-iesus }
  - { id: psalm-103-citation, style: citation, la: 'Ps 103:1-35' }
  - { id: psalm-103, text: psalm-103, style: hymn }
  - { id: psalm-103, use: rite/holy-thursday/dominus-iesus }
  - { id: psalm-150-citation, style: citation, la: 'Ps 150:1-6' }
  - { id: psalm-150, text: psalm-150, style: hymn }
  - { id: psalm-150, use: rite/holy-thursday/dominus-iesus }

rite/holy-thursday/dominus-iesus:
  - { id: antiphon, text: dominus-iesus-postquam, style: hymn, mark: antiphon }
