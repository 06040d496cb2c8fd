order: 4
title:
  en: The Rosary and the common prayers
  es: El Rosario y las oraciones comunes
  pt: O Terço e as orações comuns
passages: [rosary/, prayers/]
sources:
  - id: ember
    gives:
      en: The prayers in Latin, English and Portuguese
      es: Las oraciones en latín, inglés y portugués
      pt: As orações em latim, inglês e português
  - id: missale-romanum
    gives:
      en: Most of the prayers in Spanish, in customary wording of unverified origin
      es: La mayoría de las oraciones en español, en su texto habitual, de origen no verificado
      pt: A maioria das orações em espanhol, em seu texto habitual, de origem não verificada
  - id: prosary
    gives:
      en: The closing collect in Latin, English and Spanish; the Creed, the Glory Be and the Fatima prayer in Spanish
      es: La oración final en latín, inglés y español; el Credo, el Gloria al Padre y la oración de Fátima en español
      pt: A oração final em latim, inglês e espanhol; o Creio, o Glória ao Pai e a oração de Fátima em espanhol
  - id: divinum-officium
    gives:
      en: The Latin of the closing versicle
      es: El latín del versículo final
      pt: O latim do versículo final
  - id: hodie
    gives:
      en: The hundred meditations, the headings and the rubrics are model-written. The closing versicle, and the closing collect in Portuguese, are model-translated from the Latin.
      es: Las cien meditaciones, los encabezados y las rúbricas fueron escritos por un modelo. El versículo final, y la oración final en portugués, fueron traducidos del latín por un modelo.
      pt: As cem meditações, os cabeçalhos e as rubricas foram escritos por um modelo. O versículo final, e a oração final em português, foram traduzidos do latim por um modelo.
