order: 2
title:
  en: The Ordinary Form Mass and its ten Eucharistic Prayers
  es: La Misa de la forma ordinaria y sus diez plegarias eucarísticas
  pt: A Missa da forma ordinária e suas dez Orações Eucarísticas
passages: [ordinary-form/]
sources:
  - id: missale-romanum
    gives:
      en: Every prayer and response, in all four languages. They are in copyright.
      es: Todas las oraciones y respuestas, en las cuatro lenguas. Tienen derechos de autor.
      pt: Todas as orações e respostas, nas quatro línguas. Elas têm direitos autorais.
  - id: hodie
    gives:
      en: Headings, rubrics and the example of a response to the intercessions
      es: Encabezados, rúbricas y el ejemplo de respuesta a las peticiones
      pt: Cabeçalhos, rubricas e o exemplo de resposta às preces
