order: 5
title:
  en: 'Confession: the prayers, the examination and the Rite of Penance'
  es: 'La confesión: las oraciones, el examen y el Rito de la Penitencia'
  pt: 'A confissão: as orações, o exame e o Rito da Penitência'
passages: [confession/]
sources:
  - id: missale-romanum
    gives:
      en: The Rite of Penance and the Memorare; the sign of the cross and the customary Act of Contrition in Spanish
      es: El Rito de la Penitencia y el Acordaos; la señal de la cruz y el Señor mío Jesucristo en español
      pt: O Rito da Penitência e o Lembrai-vos; o sinal da cruz e o ato de contrição usual em espanhol
  - id: divinum-officium
    gives:
      en: Psalms 50 and 102 in Latin and English; the Latin of the Confiteor and of the prayer to the Holy Spirit
      es: Los salmos 50 y 102 en latín e inglés; el latín del Confiteor y de la oración al Espíritu Santo
      pt: Os salmos 50 e 102 em latim e inglês; o latim do Confiteor e da oração ao Espírito Santo
  - id: ember
    gives:
      en: The Act of Contrition and the common prayers in Latin, English and Portuguese
      es: El acto de contrición y las oraciones comunes en latín, inglés y portugués
      pt: O ato de contrição e as orações comuns em latim, inglês e português
  - id: prosary
    gives:
      en: The Glory Be in Spanish
      es: El Gloria al Padre en español
      pt: O Glória ao Pai em espanhol
  - id: hodie
    gives:
      en: The examination, the prayer for light, the thanksgiving, the penitent’s customary words, the headings and the rubrics are model-written. The Confiteor, the prayer to the Holy Spirit, the Spanish and Portuguese psalms and the first Spanish Act of Contrition are model-translated from the Latin. The English absolution is brought up to its wording of 2023.
      es: El examen, la oración para pedir luz, la acción de gracias, las palabras habituales del penitente, los encabezados y las rúbricas fueron escritos por un modelo. El Confiteor, la oración al Espíritu Santo, los salmos en español y portugués y el primer acto de contrición en español fueron traducidos del latín por un modelo. La absolución en inglés se ha actualizado al texto de 2023.
      pt: O exame, a oração para pedir luz, a ação de graças, as palavras habituais do penitente, os cabeçalhos e as rubricas foram escritos por um modelo. O Confiteor, a oração ao Espírito Santo, os salmos em espanhol e português e o primeiro ato de contrição em espanhol foram traduzidos do latim por um modelo. A absolvição em inglês foi atualizada para o texto de 2023.
