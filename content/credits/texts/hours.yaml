order: 7
title:
  en: The Little Office of Our Lady and the 1962 Sunday hours
  es: El Oficio Parvo de Nuestra Señora y las horas dominicales de 1962
  pt: O Pequeno Ofício de Nossa Senhora e as horas dominicais de 1962
passages: [hours/]
sources:
  - id: divinum-officium
    gives:
      en: The Latin and most of the translations. Most of the Spanish psalms are a modern version from the Hebrew, so they differ in places from the Latin; their rights are unverified.
      es: El latín y la mayor parte de las traducciones. Casi todos los salmos en español son una versión moderna del hebreo, por lo que a veces difieren del latín; sus derechos no están verificados.
      pt: O latim e a maior parte das traduções. Quase todos os salmos em espanhol são uma versão moderna do hebraico, e por isso às vezes diferem do latim; seus direitos não foram verificados.
  - id: hodie
    gives:
      en: Headings, rubrics and the translations that the source lacks, chiefly the Portuguese of the Te Deum and of the Sundays from Epiphany to Pentecost
      es: Encabezados, rúbricas y las traducciones que faltan en la fuente, sobre todo el portugués del Te Deum y de los domingos de Epifanía a Pentecostés
      pt: Cabeçalhos, rubricas e as traduções que faltam na fonte, sobretudo o português do Te Deum e dos domingos da Epifania a Pentecostes
