order: 1
title:
  en: 'The 1962 Mass: Ordinary, Propers and rites'
  es: 'La Misa de 1962: Ordinario, Propios y ritos'
  pt: 'A Missa de 1962: Ordinário, Próprios e ritos'
passages: [mass/, proper/, rite/, common/]
sources:
  - id: divinum-officium
    gives:
      en: Most of the Latin; in English, the psalms of the rites, and the hymns and sequences that are in verse
      es: La mayor parte del latín; en inglés, los salmos de los ritos, y los himnos y secuencias que están en verso
      pt: A maior parte do latim; em inglês, os salmos dos ritos, e os hinos e sequências que estão em verso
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
  - id: vulgate
    gives:
      en: The Latin of any reading that the other sources lack
      es: El latín de las lecturas que faltan en las otras fuentes
      pt: O latim das leituras que faltam nas outras fontes
  - id: douay-rheims
    gives:
      en: The readings, Gospels and Passions in English
      es: Las lecturas, los Evangelios y las Pasiones en inglés
      pt: As leituras, os Evangelhos e as Paixões em inglês
  - id: torres-amat
    gives:
      en: The Gospels and Passions in Spanish
      es: Los Evangelios y las Pasiones en español
      pt: Os Evangelhos e as Paixões em espanhol
  - id: figueiredo
    gives:
      en: The readings, Gospels and Passions in Portuguese
      es: Las lecturas, los Evangelios y las Pasiones en portugués
      pt: As leituras, os Evangelhos e as Paixões em português
  - id: ember
    gives:
      en: The prayers known by heart, such as the Our Father, in English and Portuguese
      es: Las oraciones que se saben de memoria, como el padrenuestro, en inglés y portugués
      pt: As orações que se sabem de cor, como o Pai-Nosso, em inglês e português
  - id: prosary
    gives:
      en: The Glory Be and the prayer to St Michael in Spanish
      es: El Gloria al Padre y la oración a san Miguel en español
      pt: O Glória ao Pai e a oração a São Miguel em espanhol
  - id: missale-romanum
    gives:
      en: The other prayers known by heart in Spanish, in customary wording of unverified origin
      es: Las demás oraciones que se saben de memoria en español, en su texto habitual, de origen no verificado
      pt: As demais orações que se sabem de cor em espanhol, em seu texto habitual, de origem não verificada
  - id: hodie
    gives:
      en: 'All the rest is model-translated from the Latin: the Ordinary, the prayers, the chants, the rites, the other readings in Spanish, and whatever the Missal words too freely for a Bible to give. The titles, headings and rubrics are model-written.'
      es: 'Todo lo demás fue traducido del latín por un modelo: el Ordinario, las oraciones, los cantos, los ritos, las otras lecturas en español y cuanto el Misal adapta demasiado para tomarlo de una Biblia. Los títulos, los encabezados y las rúbricas fueron escritos por un modelo.'
      pt: 'Todo o resto foi traduzido do latim por um modelo: o Ordinário, as orações, os cantos, os ritos, as outras leituras em espanhol e o que o Missal adapta demais para ser tirado de uma Bíblia. Os títulos, os cabeçalhos e as rubricas foram escritos por um modelo.'
