order: 7
title:
  en: The Little Office of Our Lady and the 1962 Sunday hours
  es: El Oficio Parvo de Nuestra Señora y las horas dominicales de 1962
  pt: O Pequeno Ofício de Nossa Senhora e as horas dominicais de 1962
passages: [hours/]
sources:
  - id: divinum-officium
    gives:
      en: The Latin; in English, the psalms and canticles of the Douay-Rheims, and the hymns that are in verse
      es: El latín; en inglés, los salmos y cánticos de la Biblia de Douay-Rheims y los himnos que están en verso
      pt: O latim; em inglês, os salmos e cânticos da Bíblia de Douay-Rheims e os hinos que estão em verso
  - id: douay-rheims
    gives:
      en: The chapters and lessons in English
      es: Las capítulas y las lecturas en inglés
      pt: Os capítulos e as leituras em inglês
  - id: torres-amat
    gives:
      en: Those from the Gospels in Spanish
      es: Las tomadas de los Evangelios, en español
      pt: Os tirados dos Evangelhos, em espanhol
  - id: figueiredo
    gives:
      en: The chapters and lessons in Portuguese
      es: Las capítulas y las lecturas en portugués
      pt: Os capítulos e as leituras em português
  - id: ember
    gives:
      en: The Our Father, the Glory Be and the Regina Caeli in English and Portuguese, with “Holy Ghost” for “Holy Spirit”
      es: El padrenuestro, el Gloria al Padre y el Regina Caeli en inglés y portugués, con «Holy Ghost» en lugar de «Holy Spirit»
      pt: O Pai-Nosso, o Glória ao Pai e o Regina Caeli em inglês e português, com “Holy Ghost” em lugar de “Holy Spirit”
  - id: prosary
    gives:
      en: The Glory Be in Spanish
      es: El Gloria al Padre en español
      pt: O Glória ao Pai em espanhol
  - id: missale-romanum
    gives:
      en: The Our Father in Spanish, in customary wording of unverified origin
      es: El padrenuestro en español, en su texto habitual, de origen no verificado
      pt: O Pai-Nosso em espanhol, em seu texto habitual, de origem não verificada
  - id: hodie
    gives:
      en: All the rest is model-translated from the Latin, the Spanish and Portuguese psalms and hymns included. The headings and rubrics are model-written, and the Latin of a few short formulas is model-supplied.
      es: Todo lo demás fue traducido del latín por un modelo, incluidos los salmos e himnos en español y portugués. Los encabezados y las rúbricas fueron escritos por un modelo, que aportó también el latín de algunas fórmulas breves.
      pt: Todo o resto foi traduzido do latim por um modelo, inclusive os salmos e hinos em espanhol e português. Os cabeçalhos e as rubricas foram escritos por um modelo, que forneceu também o latim de algumas fórmulas breves.
