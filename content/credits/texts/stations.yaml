order: 6
title:
  en: The Way of the Cross of St Alphonsus Liguori
  es: El Vía Crucis de san Alfonso María de Ligorio
  pt: A Via-Sacra de Santo Afonso Maria de Ligório
passages: [stations/]
sources:
  - id: ember
    gives:
      en: The meditations and prayers in English and Portuguese. In the fifth station, “the Jews” is changed to “the executioners”.
      es: Las meditaciones y oraciones en inglés y portugués. En la quinta estación, «los judíos» se ha cambiado por «los verdugos».
      pt: As meditações e orações em inglês e português. Na quinta estação, “os judeus” foi trocado por “os algozes”.
  - id: divinum-officium
    gives:
      en: The Stabat Mater and the closing collect
      es: El Stabat Mater y la oración final
      pt: O Stabat Mater e a oração final
  - id: prosary
    gives:
      en: The versicle, and the opening prayer in Spanish
      es: El versículo, y la oración inicial en español
      pt: O versículo, e a oração inicial em espanhol
  - id: missale-romanum
    gives:
      en: The common prayers in Spanish
      es: Las oraciones comunes en español
      pt: As orações comuns em espanhol
  - id: hodie
    gives:
      en: Each station’s meditation and prayer in Spanish, and the versicle in Portuguese, are model-translated. The headings are model-written.
      es: La meditación y la oración de cada estación en español, y el versículo en portugués, fueron traducidos por un modelo. Los encabezados fueron escritos por un modelo.
      pt: A meditação e a oração de cada estação em espanhol, e o versículo em português, foram traduzidos por um modelo. Os cabeçalhos foram escritos por um modelo.
