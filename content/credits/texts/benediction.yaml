order: 3
title:
  en: Benediction of the Blessed Sacrament
  es: Bendición con el Santísimo Sacramento
  pt: Bênção do Santíssimo Sacramento
passages: [benediction/]
sources:
  - id: ember
    gives:
      en: The Latin of the versicle and of the collect’s conclusion; the Divine Praises in Latin, English and Portuguese; the Glory Be in English and Portuguese
      es: El latín del versículo y de la conclusión de la oración; las alabanzas en latín, inglés y portugués; el Gloria al Padre en inglés y portugués
      pt: O latim do versículo e da conclusão da oração; os louvores em latim, inglês e português; o Glória ao Pai em inglês e português
  - id: divinum-officium
    gives:
      en: The Latin of the collect; the hymns and the psalm in Latin and English
      es: El latín de la oración; los himnos y el salmo en latín e inglés
      pt: O latim da oração; os hinos e o salmo em latim e inglês
  - id: missale-romanum
    gives:
      en: The Tantum Ergo in Spanish and Portuguese and the Divine Praises in Spanish, in customary wording of unverified origin
      es: El Tantum Ergo en español y portugués y las alabanzas en español, en su texto habitual, de origen no verificado
      pt: O Tantum Ergo em espanhol e português e os louvores em espanhol, em seu texto habitual, de origem não verificada
  - id: prosary
    gives:
      en: The Glory Be in Spanish
      es: El Gloria al Padre en español
      pt: O Glória ao Pai em espanhol
  - id: hodie
    gives:
      en: All the rest is model-translated from the Latin. The headings and rubrics are model-written, and the Latin of the closing antiphon is model-supplied.
      es: Todo lo demás fue traducido del latín por un modelo. Los encabezados y las rúbricas fueron escritos por un modelo, que aportó también el latín de la antífona final.
      pt: Todo o resto foi traduzido do latim por um modelo. Os cabeçalhos e as rubricas foram escritos por um modelo, que forneceu também o latim da antífona final.
