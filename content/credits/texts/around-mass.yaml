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
      en: The Latin of St Thomas’s thanksgiving and of Adoro Te
      es: El latín de la acción de gracias de santo Tomás y del Adoro te
      pt: O latim da ação de graças de Santo Tomás e do Adoro te
  - id: missale-romanum
    gives:
      en: Soul of Christ in Spanish and Portuguese
      es: El Alma de Cristo en español y portugués
      pt: O Alma de Cristo em espanhol e português
  - id: hodie
    gives:
      en: The headings and all the other translations, which are model-translated
      es: Los encabezados y todas las demás traducciones, hechas por un modelo
      pt: Os cabeçalhos e todas as outras traduções, feitas por um modelo
