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
