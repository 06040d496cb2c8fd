# The fixed parts of Compline.

hours/short-lesson:
  - { id: heading, style: heading, la: Léctio brevis, en: Short Lesson, es: Lección breve, pt: Lição breve }
  - { id: request, use: hours/iube-domine }
  - { id: blessing, text: noctem-quietam-et-finem }
  - { id: response, use: common/amen }
  - { id: citation, style: citation, la: '1 Pet 5:8-9' }
  - { id: lesson, text: 1-petr-5-8-9, style: scripture }
  - { id: end, use: hours/tu-autem }

hours/confession:
  - { id: heading, style: heading, la: Conféssio, en: Confession, es: Confesión, pt: Confissão }
  - id: adiutorium
    text: adiutorium-nostrum-in-nomine
    mark: versicle
    reword: { la: { nostrum: nostrum ✠ }, en: { help: help ✠ }, es: { auxilio: auxilio ✠ }, pt: { auxílio: auxílio ✠ } }
  - { id: adiutorium-2, text: qui-fecit-caelum, mark: response }
  - id: examination
    style: rubric
    la: Fit exámen consciéntiæ, vel dícitur secréto Pater noster.
    en: Examine your conscience, or say the Our Father in silence.
    es: Se hace examen de conciencia, o se reza en silencio el Padrenuestro.
    pt: Faz-se o exame de consciência, ou reza-se em silêncio o Pai-Nosso.
  - { id: pater-noster, text: pater-noster-qui-es-in-inducas }
  - { id: confiteor, text: confiteor-deo-omnipotenti-michaeli }
  - { id: misereatur, text: misereatur-nostri-omnipotens }
  - { id: indulgentiam, text: indulgentiam-absolutionem-et-remissionem-tribuat }

hours/converte-nos:
  - { id: converte-nos, text: converte-nos-deus, mark: versicle }

hours/miserere-mihi:
  - id: antiphon
    style: people
    mark: antiphon
    la: Miserére mihi, Dómine, et exáudi oratiónem meam.
    en: Have mercy on me, O Lord, and hear my prayer.
    es: Ten piedad de mí, Señor, y escucha mi oración.
    pt: Tende piedade de mim, Senhor, e ouvi a minha oração.

hours/in-manus-tuas:
  - { id: responsory, text: in-manus-tuas, mark: response }
  - { id: responsory-2, text: in-manus-tuas, mark: response }
  - { id: responsory-3, text: redemisti-nos-domine-veritatis, mark: versicle }
  - { id: responsory-4, text: commendo-spiritum-meum, mark: response }

hours/in-manus-tuas-refrain:
  - { id: refrain, text: in-manus-tuas, mark: response }

hours/visita:
  - { id: prayer, text: visita-quaesumus-domine }
  - { id: conclusion, text: per-dominum }
  - { id: conclusion-2, text: amen, mark: response }

hours/night-blessing:
  - { id: blessing, text: benedicat-et-custodiat }
  - { id: response, use: common/amen }

hours/divinum-auxilium:
  - { id: versicle, text: divinum-auxilium-maneat, mark: versicle }
  - { id: response, use: common/amen }
