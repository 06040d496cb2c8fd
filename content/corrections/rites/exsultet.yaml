# The Easter Vigil, from the new fire to the Exsultet.

- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: '_`'
  replace: '_'
  reason: A stray sign makes a break look like a spoken line
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Ipsi gloria et imperium'
  replace: 'Ipsi glória et impérium'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'per universa æternitátis'
  replace: 'per univérsa æternitátis'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Díssipet'
  replace: 'díssipet'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'hoc incénsum céreum'
  replace: 'hunc incénsum céreum'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'annúntiem suum paschále præcónium: in'
  replace: 'annúnties suum paschále præcónium: in'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'dignatus est aggregáre'
  replace: 'dignátus est aggregáre'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Dominum nostrum'
  replace: 'Dóminum nostrum'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Deus: Per omnia'
  replace: 'Deus, per ómnia'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'invísibilem'
  replace: 'invisíbilem'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'postes fidelium'
  replace: 'postes fidélium'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'redimeres'
  replace: 'redímeres'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'deliciis'
  replace: 'delíciis'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'conserváre digneris'
  replace: 'conserváre dignéris'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'omni populo tuo'
  replace: 'omni pópulo tuo'
  reason: Wrong or missing accent

- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: '_`'
  replace: '_'
  reason: A stray sign makes a break look like a spoken line
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'yesterday and today'
  replace: 'yesterday and today,'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'The Beginning and End'
  replace: 'the Beginning and the End,'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'all eternal ages.'
  replace: 'all eternal ages. Amen.'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'gloriously risen'
  replace: 'gloriously risen,'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'Dispel the darkness'
  replace: 'dispel the darkness'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'upon this incense:'
  replace: 'upon this lighted candle:'
  reason: Since 1955 the prayer blesses the candle
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'lighten this nocturnal'
  replace: 'look upon this nocturnal'
  reason: Since 1955 the candle is already lit
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'darkness of sinners'
  replace: 'darkness of sins'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'Bishop N..'
  replace: 'Bishop N.'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'and, grant them Thine'
  replace: 'and, by the gift of Thine'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'thoughts in justice'
  replace: 'thoughts to justice'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'give me Thy blessing'
  replace: 'give me thy blessing'
  reason: The deacon speaks to the priest
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'earthy toil'
  replace: 'earthly toil'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'heavenly reward with'
  replace: 'heavenly home with'
  reason: Not what the Latin says

- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'sobre este incienso la'
  replace: 'sobre este cirio encendido la'
  reason: Since 1955 the prayer blesses the candle
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'ilumina esta claridad'
  replace: 'mira esta claridad'
  reason: Since 1955 the candle is already lit
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'ministros divinos'
  replace: 'misterios divinos'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'claridad del fuego disipó'
  replace: 'claridad de la columna de fuego disipó'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'vespertino de esta alabanza'
  replace: 'vespertino de este incienso'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'Iglesia te ofrece en la'
  replace: 'Iglesia te ofrece por manos de sus ministros en la'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'asciende victorioso del infierno'
  replace: 'ascendió victorioso de los infiernos'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'La que, vuelto'
  replace: 'La que, vuelta'
  reason: Misprint

- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: '_`'
  replace: '_'
  reason: A stray sign makes a break look like a spoken line
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'fogo da vossa caridade'
  replace: 'fogo da vossa claridade'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'lume novo'
  replace: 'fogo novo'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'de, tal sorte'
  replace: 'de tal sorte'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'sobre este incenso uma'
  replace: 'sobre este círio aceso uma'
  reason: Since 1955 the prayer blesses the candle
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'acendei, ó regenerador invisível, esta'
  replace: 'olhai, ó regenerador invisível, para esta'
  reason: Since 1955 the candle is already lit
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'em que todo o universo foi arrancado aos'
  replace: 'em que hoje, por toda a terra, os que creem em Cristo, arrancados aos'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'e os que crêem em Cristo restituídos'
  replace: 'são restituídos'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'pais os filhos de Israel e'
  replace: 'pais, os filhos de Israel, e'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'pecado cie, Adão'
  replace: 'pecado de Adão'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'necessário para ser apagado'
  replace: 'necessário, que foi apagado'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'pois, ó Pai omnipotente, nesta'
  replace: 'pois, ó Pai santo, nesta'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'fogo vai acender'
  replace: 'fogo acende'
  reason: Since 1955 the candle is already lit
