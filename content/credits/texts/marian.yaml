order: 8
title:
  en: Marian prayers
  es: Oraciones marianas
  pt: Orações marianas
passages: [marian/]
sources:
  - id: divinum-officium
    gives:
      en: Most of the Latin of the antiphons, with their versicles and collects; the Alma Redemptoris and the Ave Regina in English
      es: Casi todo el latín de las antífonas, con sus versículos y oraciones; el Alma Redemptoris y el Ave Regina en inglés
      pt: Quase todo o latim das antífonas, com seus versículos e orações; o Alma Redemptoris e o Ave Regina em inglês
  - id: prosary
    gives:
      en: The Litany of Loreto in Latin, English and Spanish; the Alma Redemptoris and the Decade Prayer in Spanish
      es: Las letanías lauretanas en latín, inglés y español; el Alma Redemptoris y la oración de la decena en español
      pt: A Ladainha de Nossa Senhora em latim, inglês e espanhol; o Alma Redemptoris e a oração da dezena em espanhol
  - id: missale-romanum
    gives:
      en: The Hail Mary and the Salve Regina in Spanish, in customary wording of unverified origin
      es: El avemaría y la Salve en español, en su texto habitual, de origen no verificado
      pt: A Ave-Maria e a Salve-Rainha em espanhol, em seu texto habitual, de origem não verificada
  - id: ember
    gives:
      en: The Hail Mary, the Salve Regina, the Decade Prayer and most of the Angelus in Latin, English and Portuguese; the Litany in Portuguese; the Angelus’s collect, the Regina Caeli and both Acts of Consecration in English and Portuguese, the long one by St Louis de Montfort
      es: El avemaría, la Salve, la oración de la decena y casi todo el Ángelus en latín, inglés y portugués; las letanías en portugués; la oración del Ángelus, el Regina Caeli y las dos consagraciones en inglés y portugués, la larga de san Luis María Grignion de Montfort
      pt: A Ave-Maria, a Salve-Rainha, a oração da dezena e quase todo o Ângelus em latim, inglês e português; a Ladainha em português; a oração do Ângelus, o Regina Caeli e as duas consagrações em inglês e português, a longa de São Luís Maria Grignion de Montfort
  - id: hodie
    gives:
      en: The Reparation Prayer, the headings and the rubrics are model-written. The long Consecration in Spanish is model-translated. So are the other versicles, collects and antiphons, from the Latin. The Pardon, Angel’s, Eucharistic and Sacrifice Prayers, and the short Consecration in Latin and Spanish, are the customary wording as a model recalls it, checked against no edition.
      es: La oración de reparación, los encabezados y las rúbricas fueron escritos por un modelo. La consagración larga en español fue traducida por un modelo. También lo fueron, del latín, los demás versículos, oraciones y antífonas. Las oraciones del perdón, del Ángel, eucarística y del sacrificio, y la consagración breve en latín y español, siguen el texto habitual según lo recuerda un modelo, sin cotejo con ninguna edición.
      pt: A oração de reparação, os cabeçalhos e as rubricas foram escritos por um modelo. A consagração longa em espanhol foi traduzida por um modelo. Também o foram, do latim, os demais versículos, orações e antífonas. As orações do perdão, do Anjo, eucarística e do sacrifício, e a consagração breve em latim e espanhol, seguem o texto habitual como um modelo o recorda, sem conferência com nenhuma edição.
