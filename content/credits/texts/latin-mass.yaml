order: 1
title:
  en: 'The 1962 Mass: Ordinary, Propers and rites'
  es: 'La Misa de 1962: Ordinario, Propios y ritos'
  pt: 'A Missa de 1962: Ordinário, Próprios e ritos'
passages: [mass/, proper/, rite/, common/]
sources:
  - id: divinum-officium
    gives:
      en: Most of the Latin; in English, the psalms of the rites, some chants that repeat their verses, and the hymns and sequences that are in verse
      es: La mayor parte del latín; en inglés, los salmos de los ritos, algunos cantos que repiten sus versículos, y los himnos y secuencias que están en verso
      pt: A maior parte do latim; em inglês, os salmos dos ritos, alguns cantos que repetem seus versículos, e os hinos e sequências que estão em verso
  - id: missale-meum
    gives:
      en: The Latin of several votive Masses, and of the few texts that feasts share with them
      es: El latín de varias Misas votivas y de los pocos textos que las fiestas comparten con ellas
      pt: O latim de várias Missas votivas e dos poucos textos que as festas têm em comum com elas
  - id: tesouro
    gives:
      en: The Latin of the wedding, of the prayers and readings for one who has died, of other votive Masses, and of a few texts of feasts and of the Rogations
      es: El latín de la boda, de las oraciones y lecturas por un difunto, de otras Misas votivas y de algunos textos de las fiestas y de las Rogativas
      pt: O latim do casamento, das orações e leituras por um defunto, de outras Missas votivas e de alguns textos das festas e das Rogações
  - id: ad-orientem
    gives:
      en: Part of the Latin of the absolution after a funeral Mass, and that of In paradisum
      es: Parte del latín de la absolución que sigue a la Misa de exequias, y el del In paradisum
      pt: Parte do latim da absolvição que se segue à Missa de exéquias, e o do In paradisum
  - id: vulgate
    gives:
      en: The Latin of the few readings and verses of chants that the other sources lack
      es: El latín de las pocas lecturas y versículos de los cantos que faltan en las otras fuentes
      pt: O latim das poucas leituras e versículos dos cantos que faltam nas outras fontes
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
      en: The prayers known by heart, such as the Our Father, in English and Portuguese, with “Holy Ghost” for “Holy Spirit”; the Latin of one short conclusion
      es: Las oraciones que se saben de memoria, como el padrenuestro, en inglés y portugués, con «Holy Ghost» en lugar de «Holy Spirit»; el latín de una conclusión breve
      pt: As orações que se sabem de cor, como o Pai-Nosso, em inglês e português, com “Holy Ghost” em lugar de “Holy Spirit”; o latim de uma conclusão breve
  - id: prosary
    gives:
      en: The Glory Be and the prayer to St Michael in Spanish
      es: El Gloria al Padre y la oración a san Miguel en español
      pt: O Glória ao Pai e a oração a São Miguel em espanhol
  - id: missale-romanum
    gives:
      en: The Tantum Ergo in Spanish and Portuguese and the other prayers known by heart in Spanish, in customary wording of unverified origin
      es: El Tantum Ergo en español y portugués y las demás oraciones que se saben de memoria en español, en su texto habitual, de origen no verificado
      pt: O Tantum Ergo em espanhol e português e as demais orações que se sabem de cor em espanhol, em seu texto habitual, de origem não verificada
  - id: hodie
    gives:
      en: 'All the rest is model-translated from the Latin: the Ordinary, the prayers, the chants, the rites, the other readings in Spanish, and whatever the Missal words too freely for a Bible to give. The titles, headings and rubrics, and the questions of the wedding’s consent, are model-written.'
      es: 'Todo lo demás fue traducido del latín por un modelo: el Ordinario, las oraciones, los cantos, los ritos, las otras lecturas en español y cuanto el Misal adapta demasiado para tomarlo de una Biblia. Los títulos, los encabezados, las rúbricas y las preguntas del consentimiento matrimonial fueron escritos por un modelo.'
      pt: 'Todo o resto foi traduzido do latim por um modelo: o Ordinário, as orações, os cantos, os ritos, as outras leituras em espanhol e o que o Missal adapta demais para ser tirado de uma Bíblia. Os títulos, os cabeçalhos, as rubricas e as perguntas do consentimento matrimonial foram escritos por um modelo.'
