# The fixed parts of Matins in the Little Office.

hours/domine-labia:
  - { id: domine-labia, from: 'do:horas/Psalterium/Common/Prayers:Domine labia' }

hours/invitatory-heading:
  - { id: heading, style: heading, la: Invitatórium, en: Invitatory, es: Invitatorio, pt: Invitatório }
  - { id: citation, style: citation, la: Ps 94 }

hours/absolution:
  - { id: heading, style: heading, la: Absolútio, en: Absolution, es: Absolución, pt: Absolvição }
  - { id: pater-noster, from: 'do:horas/Psalterium/Common/Prayers:Pater noster' }
  - { id: absolution, from: 'do:horas/Commune/C10:Benedictio', lines: 1 }
  - { id: response, use: common/amen }

hours/blessing-1:
  - { id: heading, style: heading, la: Léctio prima, en: First Lesson, es: Primera lección, pt: Primeira lição }
  - { id: request, use: hours/iube-domine }
  - { id: blessing, from: 'do:horas/Commune/C10:Benedictio', lines: 2 }
  - { id: response, use: common/amen }

hours/blessing-2:
  - { id: heading, style: heading, la: Léctio secúnda, en: Second Lesson, es: Segunda lección, pt: Segunda lição }
  - { id: request, use: hours/iube-domine }
  - { id: blessing, from: 'do:horas/Commune/C10:Benedictio', lines: 3 }
  - { id: response, use: common/amen }

hours/blessing-3:
  - { id: heading, style: heading, la: Léctio tértia, en: Third Lesson, es: Tercera lección, pt: Terceira lição }
  - { id: request, use: hours/iube-domine }
  - { id: blessing, from: 'do:horas/Commune/C10:Benedictio', lines: 4 }
  - { id: response, use: common/amen }

hours/te-deum:
  - { id: heading, style: heading, la: Te Deum, en: Te Deum, es: Te Deum, pt: Te Deum }
  - { id: praise, from: 'do:horas/Psalterium/Common/Prayers:Te Deum', lines: 1-19, style: hymn }
  - id: kneel
    style: rubric
    la: Sequens versus dícitur flexis génibus.
    en: The next verse is said kneeling.
    es: El siguiente versículo se dice de rodillas.
    pt: O versículo seguinte é dito de joelhos.
  - { id: petition, from: 'do:horas/Psalterium/Common/Prayers:Te Deum', lines: 20-29, style: hymn }
