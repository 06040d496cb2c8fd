order: 9
title:
  en: Prayers before and after Mass
  es: Oraciones para antes y después de la Misa
  pt: Orações para antes e depois da Missa
passages: [around-mass/]
sources:
  - id: ember
    gives:
      en: The Latin of St Thomas’s prayer before Mass and of the Prayer before a Crucifix; Soul of Christ in Latin and English; Adoro Te in English; the Spiritual Communion in English and Portuguese
      es: El latín de la oración de santo Tomás para antes de la Misa y de la oración ante el crucifijo; el Alma de Cristo en latín e inglés; el Adoro te en inglés; la comunión espiritual en inglés y portugués
      pt: O latim da oração de Santo Tomás para antes da Missa e da oração diante do crucifixo; o Alma de Cristo em latim e inglês; o Adoro te em inglês; a comunhão espiritual em inglês e português
  - id: divinum-officium
    gives:
      en: The Latin of St Thomas’s thanksgiving, of the conclusion of his prayer before Mass, and of Adoro Te
      es: El latín de la acción de gracias de santo Tomás, de la conclusión de su oración para antes de la Misa y del Adoro te
      pt: O latim da ação de graças de Santo Tomás, da conclusão de sua oração para antes da Missa e do Adoro te
  - id: missale-romanum
    gives:
      en: Soul of Christ in Spanish and Portuguese, in customary wording of unverified origin
      es: El Alma de Cristo en español y portugués, en su texto habitual, de origen no verificado
      pt: O Alma de Cristo em espanhol e português, em seu texto habitual, de origem não verificada
  - id: hodie
    gives:
      en: All the rest is model-translated from the Latin, and the Spanish Spiritual Communion from the English. The headings and rubrics are model-written.
      es: Todo lo demás fue traducido del latín por un modelo, y la comunión espiritual en español, del inglés. Los encabezados y las rúbricas fueron escritos por un modelo.
      pt: Todo o resto foi traduzido do latim por um modelo, e a comunhão espiritual em espanhol, do inglês. Os cabeçalhos e as rubricas foram escritos por um modelo.
