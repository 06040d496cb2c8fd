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
  - id: missale-meum
    gives:
      en: The Latin of several votive Masses
      es: El latín de varias Misas votivas
      pt: O latim de várias Missas votivas
  - id: tesouro
    gives:
      en: The Latin of the wedding, of the Masses for one who has died, and of other votive Masses
      es: El latín de la boda, de las Misas por un difunto y de otras Misas votivas
      pt: O latim do casamento, das Missas por um defunto e de outras Missas votivas
  - id: ad-orientem
    gives:
      en: The Latin of the absolution after a funeral Mass
      es: El latín de la absolución que sigue a la Misa de exequias
      pt: O latim da absolvição que se segue à Missa de exéquias
  - id: hodie
    gives:
      en: Titles, headings, rubrics and the translations that the source lacks, chiefly Spanish and Portuguese in Holy Week
      es: Títulos, encabezados, rúbricas y las traducciones que faltan en la fuente, sobre todo el español y el portugués de Semana Santa
      pt: Títulos, cabeçalhos, rubricas e as traduções que faltam na fonte, sobretudo o espanhol e o português da Semana Santa
