# The fixed parts of Compline.

hours/short-lesson:
  - { id: heading, style: heading, la: Léctio brevis, en: Short Lesson, es: Lección breve, pt: Lição breve }
  - { id: request, use: hours/iube-domine }
  - id: blessing
    from: 'do:horas/Psalterium/Common/Prayers:benedictio Completorium'
    lines: 2
    la: { starts: Noctem }
    en: { starts: May }
    es: { starts: El Señor }
    pt: { starts: Conceda }
  - { id: response, use: common/amen }
  - { id: citation, style: citation, la: '1 Pet 5:8-9' }
  - { id: lesson, from: 'do:horas/Psalterium/Special/Minor Special:Lectio Completorium', lines: 1, style: scripture }
  - { id: end, use: hours/tu-autem }

hours/confession:
  - { id: heading, style: heading, la: Conféssio, en: Confession, es: Confesión, pt: Confissão }
  - { id: adiutorium, from: 'do:horas/Psalterium/Common/Prayers:Adjutorium nostrum' }
  - id: examination
    style: rubric
    la: Fit exámen consciéntiæ, vel dícitur secréto Pater noster.
    en: Examine your conscience, or say the Our Father in silence.
    es: Se hace examen de conciencia, o se reza en silencio el Padrenuestro.
    pt: Faz-se o exame de consciência, ou reza-se em silêncio o Pai-Nosso.
  - { id: pater-noster, from: 'do:horas/Psalterium/Common/Prayers:Pater noster' }
  - { id: confiteor, from: 'do:horas/Psalterium/Common/Prayers:Confiteor', dropAsides: true }
  - { id: misereatur, from: 'do:horas/Psalterium/Common/Prayers:Misereatur', join: true }
  - { id: indulgentiam, from: 'do:horas/Psalterium/Common/Prayers:Indulgentiam', join: true }

hours/converte-nos:
  - { id: converte-nos, from: 'do:horas/Psalterium/Common/Prayers:Converte nos' }

hours/miserere-mihi:
  - id: antiphon
    style: people
    mark: antiphon
    la: Miserére mihi, Dómine, et exáudi oratiónem meam.
    en: Have mercy on me, O Lord, and hear my prayer.
    es: Ten piedad de mí, Señor, y escucha mi oración.
    pt: Tende piedade de mim, Senhor, e ouvi a minha oração.

hours/in-manus-tuas:
  - { id: responsory, from: 'do:horas/Psalterium/Special/Minor Special:Responsory Completorium', lines: 1-4 }

hours/in-manus-tuas-refrain:
  - { id: refrain, from: 'do:horas/Psalterium/Special/Minor Special:Responsory Completorium', lines: 5 }

hours/visita:
  - { id: prayer, from: 'do:horas/Psalterium/Common/Prayers:oratio_Visita' }
  - { id: conclusion, from: 'do:horas/Psalterium/Common/Prayers:Per Dominum' }

hours/night-blessing:
  - id: blessing
    from: 'do:horas/Psalterium/Common/Prayers:benedictio Completorium Final'
    la: { starts: Benedícat }
    en: { starts: The almighty }
    es: { starts: Que nos }
    pt: { starts: Abençoe }
  - { id: response, use: common/amen }

hours/divinum-auxilium:
  - { id: versicle, from: 'do:horas/Psalterium/Common/Prayers:Divinum auxilium', lines: 1, mark: versicle }
  - { id: response, use: common/amen }
