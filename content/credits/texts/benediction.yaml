order: 3
title:
  en: Benediction of the Blessed Sacrament
  es: Bendición con el Santísimo Sacramento
  pt: Bênção do Santíssimo Sacramento
passages: [benediction/]
sources:
  - id: ember
    gives:
      en: Most of the English, the Latin of the collect and the Divine Praises, and the Portuguese of O Salutaris and the Divine Praises
      es: La mayor parte del inglés, el latín de la oración y de las alabanzas, y el portugués del O Salutaris y de las alabanzas
      pt: A maior parte do inglês, o latim da oração e dos louvores, e o português do O Salutaris e dos louvores
  - id: divinum-officium
    gives:
      en: The Latin of the hymns, the Spanish of O Salutaris, and the psalm
      es: El latín de los himnos, el español del O Salutaris y el salmo
      pt: O latim dos hinos, o espanhol do O Salutaris e o salmo
  - id: missale-romanum
    gives:
      en: The Spanish and Portuguese of Tantum Ergo and its collect, and the Spanish of the Divine Praises
      es: El español y el portugués del Tantum Ergo y de su oración, y el español de las alabanzas
      pt: O espanhol e o português do Tantum Ergo e de sua oração, e o espanhol dos louvores
  - id: hodie
    gives:
      en: Headings, rubrics and the translations of the closing antiphon
      es: Encabezados, rúbricas y las traducciones de la antífona final
      pt: Cabeçalhos, rubricas e as traduções da antífona final
