order: 1
title:
  en: 'The 1962 Mass: Ordinary, Propers and rites'
  es: 'La Misa de 1962: Ordinario, Propios y ritos'
  pt: 'A Missa de 1962: Ordinário, Próprios e ritos'
passages: [mass/, proper/, rite/, common/]
sources:
  - id: divinum-officium
    gives:
      en: The Latin and most of the translations
      es: El latín y la mayor parte de las traducciones
      pt: O latim e a maior parte das traduções
  - id: hodie
    gives:
      en: Titles, headings, rubrics and the translations that the source lacks, chiefly Spanish and Portuguese in Holy Week
      es: Títulos, encabezados, rúbricas y las traducciones que faltan en la fuente, sobre todo el español y el portugués de Semana Santa
      pt: Títulos, cabeçalhos, rubricas e as traduções que faltam na fonte, sobretudo o espanhol e o português da Semana Santa
