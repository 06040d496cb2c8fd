order: 6
title:
  en: The Way of the Cross of St Alphonsus Liguori
  es: El Vía Crucis de san Alfonso María de Ligorio
  pt: A Via-Sacra de Santo Afonso Maria de Ligório
passages: [stations/]
sources:
  - id: ember
    gives:
      en: The meditations and prayers in English and Portuguese, and the Latin of the common prayers. In the fifth station, “the Jews” is changed to “the executioners”.
      es: Las meditaciones y oraciones en inglés y portugués, y el latín de las oraciones comunes. En la quinta estación, «los judíos» se ha cambiado por «los verdugos».
      pt: As meditações e orações em inglês e português, e o latim das orações comuns. Na quinta estação, “os judeus” foi trocado por “os algozes”.
  - id: divinum-officium
    gives:
      en: The Latin of the Stabat Mater and of the closing collect
      es: El latín del Stabat Mater y de la oración final
      pt: O latim do Stabat Mater e da oração final
  - id: prosary
    gives:
      en: The versicle in Latin, English and Spanish; the Glory Be in Spanish
      es: El versículo en latín, inglés y español; el Gloria al Padre en español
      pt: O versículo em latim, inglês e espanhol; o Glória ao Pai em espanhol
  - id: missale-romanum
    gives:
      en: The other common prayers in Spanish, in customary wording of unverified origin
      es: Las demás oraciones comunes en español, en su texto habitual, de origen no verificado
      pt: As demais orações comuns em espanhol, em seu texto habitual, de origem não verificada
  - id: hodie
    gives:
      en: The Stabat Mater, the closing collect, the meditations and their prayers in Spanish, and the versicle in Portuguese are model-translated. The headings are model-written.
      es: El Stabat Mater, la oración final, las meditaciones y sus oraciones en español y el versículo en portugués fueron traducidos por un modelo. Los encabezados fueron escritos por un modelo.
      pt: O Stabat Mater, a oração final, as meditações e suas orações em espanhol e o versículo em português foram traduzidos por um modelo. Os cabeçalhos foram escritos por um modelo.
