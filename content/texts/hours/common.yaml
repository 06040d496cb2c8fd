# What is the same at every hour. The psalms, and all that changes with the office, are made by content/hours.

hours/deus-in-adiutorium:
  - { id: versicle, from: 'do:horas/Psalterium/Common/Prayers:Deus in adjutorium' }

hours/alleluia:
  - { id: alleluia, from: 'do:horas/Psalterium/Common/Prayers:Alleluia', lines: 1 }

hours/laus-tibi:
  - { id: laus-tibi, from: 'do:horas/Psalterium/Common/Prayers:Alleluia', lines: 2 }

hours/gloria-patri:
  - { id: gloria-patri, from: 'do:horas/Psalterium/Common/Prayers:Gloria', style: hymn, mark: none }

hours/gloria-patri-versicle:
  - { id: gloria-patri, from: 'do:horas/Psalterium/Common/Prayers:Gloria', lines: 1 }

hours/chapter-heading:
  - { id: heading, style: heading, la: Capítulum, en: Little Chapter, es: Capítula, pt: Capítulo }

hours/deo-gratias:
  - { id: deo-gratias, from: 'do:horas/Psalterium/Common/Prayers:Deo gratias' }

hours/tu-autem:
  - { id: tu-autem, from: 'do:horas/Psalterium/Common/Prayers:Tu autem' }

hours/iube-domine:
  - { id: iube, from: 'do:horas/Psalterium/Common/Prayers:Jube domne' }

hours/hymn-heading:
  - { id: heading, style: heading, la: Hymnus, en: Hymn, es: Himno, pt: Hino }

hours/collect-heading:
  - { id: heading, style: heading, la: Orátio, en: Collect, es: Oración, pt: Oração }

hours/domine-exaudi:
  - { id: domine-exaudi, from: 'do:horas/Psalterium/Common/Prayers:Domine exaudi' }

hours/conclusion-heading:
  - { id: heading, style: heading, la: Conclúsio, en: Conclusion, es: Conclusión, pt: Conclusão }

hours/benedicamus:
  - { id: benedicamus, from: 'do:horas/Psalterium/Common/Prayers:Benedicamus Domino' }

hours/fidelium-animae:
  - { id: fidelium-animae, from: 'do:horas/Psalterium/Common/Prayers:Fidelium animae' }
