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
      en: Most of the prayers in Spanish
      es: La mayoría de las oraciones en español
      pt: A maioria das orações em espanhol
  - id: prosary
    gives:
      en: The closing collect, and the Creed and Fatima prayer in Spanish
      es: La oración final, y el Credo y la oración de Fátima en español
      pt: A oração final, e o Creio e a oração de Fátima em espanhol
  - id: divinum-officium
    gives:
      en: The closing versicle
      es: El versículo final
      pt: O versículo final
  - id: hodie
    gives:
      en: The hundred meditations, the headings and the rubrics are model-written. The closing collect in Portuguese is model-translated.
      es: Las cien meditaciones, los encabezados y las rúbricas fueron escritos por un modelo. La oración final en portugués fue traducida por un modelo.
      pt: As cem meditações, os cabeçalhos e as rubricas foram escritos por um modelo. A oração final em português foi traduzida por um modelo.
