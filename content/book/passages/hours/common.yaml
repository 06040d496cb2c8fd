# What is the same at every hour. The psalms, and all that changes with the office, are made by content/hours.

hours/deus-in-adiutorium:
  - { id: versicle, text: deus-in-adiutorium-adiuvandum, mark: versicle }
  - { id: versicle-3, text: gloria-patri, row: gloria-patri }
  - { id: versicle-4, text: gloria-patri, row: sicut-erat }

hours/alleluia:
  - { id: alleluia, text: alleluia }

hours/laus-tibi:
  - { id: laus-tibi, text: laus-tibi-domine }

hours/gloria-patri:
  - { id: gloria-patri, text: gloria-patri-et-filio-spiritui, style: hymn }

hours/gloria-patri-versicle:
  - { id: gloria-patri, text: gloria-patri, row: gloria-patri, mark: versicle }

hours/chapter-heading:
  - { id: heading, style: heading, la: Capítulum, en: Little Chapter, es: Capítula, pt: Capítulo }

hours/deo-gratias:
  - { id: deo-gratias, text: deo-gratias, mark: response }

hours/tu-autem:
  - { id: tu-autem, text: tu-autem-domine, mark: versicle }
  - { id: tu-autem-2, text: deo-gratias, mark: response }

hours/iube-domine:
  - { id: iube, text: iube-domine-benedicere, mark: versicle }

hours/hymn-heading:
  - { id: heading, style: heading, la: Hymnus, en: Hymn, es: Himno, pt: Hino }

hours/collect-heading:
  - { id: heading, style: heading, la: Orátio, en: Collect, es: Oración, pt: Oração }

hours/commemoration-heading:
  - { id: heading, style: heading, la: Commemorátio, en: Commemoration, es: Conmemoración, pt: Comemoração }

hours/domine-exaudi:
  - { id: domine-exaudi, text: domine-exaudi-orationem-meam, mark: versicle }
  - { id: domine-exaudi-2, text: et-clamor-meus, mark: response }

hours/conclusion-heading:
  - { id: heading, style: heading, la: Conclúsio, en: Conclusion, es: Conclusión, pt: Conclusão }

hours/benedicamus:
  - { id: benedicamus, text: benedicamus-domino, mark: versicle }
  - { id: benedicamus-2, text: deo-gratias, mark: response }

hours/fidelium-animae:
  - { id: fidelium-animae, text: fidelium-animae-per-misericordiam, mark: versicle }
  - { id: fidelium-animae-2, text: amen, mark: response }
