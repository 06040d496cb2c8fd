order: 5
title:
  en: 'Confession: the prayers, the examination and the Rite of Penance'
  es: 'La confesión: las oraciones, el examen y el Rito de la Penitencia'
  pt: 'A confissão: as orações, o exame e o Rito da Penitência'
passages: [confession/]
sources:
  - id: missale-romanum
    gives:
      en: The Rite of Penance, the Memorare and the customary Spanish Act of Contrition
      es: El Rito de la Penitencia, el Acordaos y el Señor mío Jesucristo
      pt: O Rito da Penitência, o Lembrai-vos e o ato de contrição usual em espanhol
  - id: divinum-officium
    gives:
      en: Psalms 50 and 102, the Confiteor and the prayer to the Holy Spirit
      es: Los salmos 50 y 102, el Yo pecador y la oración al Espíritu Santo
      pt: Os salmos 50 e 102, o Confiteor e a oração ao Espírito Santo
  - id: ember
    gives:
      en: The Act of Contrition in Latin, English and Portuguese
      es: El acto de contrición en latín, inglés y portugués
      pt: O ato de contrição em latim, inglês e português
  - id: hodie
    gives:
      en: The examination, the prayer for light, the thanksgiving, the penitent’s customary words, the headings and the rubrics are model-written. The first Spanish Act of Contrition is model-translated. The English absolution is brought up to its wording of 2023.
      es: El examen, la oración para pedir luz, la acción de gracias, las palabras habituales del penitente, los encabezados y las rúbricas fueron escritos por un modelo. El primer acto de contrición en español fue traducido por un modelo. La absolución en inglés se ha actualizado al texto de 2023.
      pt: O exame, a oração para pedir luz, a ação de graças, as palavras habituais do penitente, os cabeçalhos e as rubricas foram escritos por um modelo. O primeiro ato de contrição em espanhol foi traduzido por um modelo. A absolvição em inglês foi atualizada para o texto de 2023.
