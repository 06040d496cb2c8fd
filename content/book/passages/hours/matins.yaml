# The fixed parts of Matins in the Little Office.

hours/domine-labia:
  - { id: domine-labia, text: domine-labia-mea, mark: versicle }

hours/invitatory-heading:
  - { id: heading, style: heading, la: Invitatórium, en: Invitatory, es: Invitatorio, pt: Invitatório }
  - { id: citation, style: citation, la: Ps 94 }

hours/absolution:
  - { id: heading, style: heading, la: Absolútio, en: Absolution, es: Absolución, pt: Absolvição }
  - { id: pater-noster, text: pater-noster-qui-es-in-inducas }
  - { id: absolution, text: precibus-et-meritis }
  - { id: response, use: common/amen }

hours/blessing-1:
  - { id: heading, style: heading, la: Léctio prima, en: First Lesson, es: Primera lección, pt: Primeira lição }
  - { id: request, use: hours/iube-domine }
  - { id: blessing, text: nos-cum-prole }
  - { id: response, use: common/amen }

hours/blessing-2:
  - { id: heading, style: heading, la: Léctio secúnda, en: Second Lesson, es: Segunda lección, pt: Segunda lição }
  - { id: request, use: hours/iube-domine }
  - { id: blessing, text: ipsa-virgo-virginum }
  - { id: response, use: common/amen }

hours/blessing-3:
  - { id: heading, style: heading, la: Léctio tértia, en: Third Lesson, es: Tercera lección, pt: Terceira lição }
  - { id: request, use: hours/iube-domine }
  - { id: blessing, text: per-virginem-matrem }
  - { id: response, use: common/amen }

hours/te-deum:
  - { id: heading, style: heading, la: Te Deum, en: Te Deum, es: Te Deum, pt: Te Deum }
  - { id: praise, text: te-deum-laudamus, style: hymn }
  - { id: praise-5, text: sanctus-sanctus-sanctus-sabaoth, style: hymn }
  - { id: praise-6, text: pleni-sunt-caeli-venerandum, style: hymn }
  - id: kneel
    style: rubric
    la: Sequens versus dícitur flexis génibus.
    en: The next verse is said kneeling.
    es: El siguiente versículo se dice de rodillas.
    pt: O versículo seguinte é dito de joelhos.
  - { id: petition, text: te-ergo-quaesumus-subveni, style: hymn }
  - { id: petition-3, text: salvum-fac-populum-hereditati, style: hymn }
  - { id: petition-4, text: et-rege-eos-et-extolle, style: hymn }
