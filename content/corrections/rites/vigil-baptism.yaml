# The Easter Vigil, from the Litany to Lauds.

- in: do:missa/Tempora/Quad6-6:Prelude
  language: la
  find: 'Dómine sancte, Pater omnípotens, ætérne Deus: Qui'
  replace: 'Dómine, sancte Pater, omnípotens ætérne Deus: qui'
  reason: The punctuation of 1962

- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'fons baptismátis'
  replace: 'fons baptísmatis'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'fráudis'
  replace: 'fraudis'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Nihil hoc loci'
  replace: 'Nihil hic loci'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Qui te paradísi'
  replace: 'Qui te de paradísi'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'dico te et per'
  replace: 'díco te et per'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Cana Galilææ'
  replace: 'Cana Galilǽæ'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'conctis'
  replace: 'cunctis'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'novam infántium'
  replace: 'novam infántiam'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'santæ Trinitátis'
  replace: 'sanctæ Trinitátis'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'mortem ei sepultúram'
  replace: 'mortem et sepultúram'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'gáudet'
  replace: 'gaudet'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'peccáto, vivéntis'
  replace: 'peccáto, vivéntes'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'promissiónis renovémus'
  replace: 'promissiónes renovémus'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'remissiónem peccatórem'
  replace: 'remissiónem peccatórum'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'noctem gloria'
  replace: 'noctem glória'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Lectio Epistolæ beati Pauli apostoli ad Colossenses'
  replace: 'Léctio Epístolæ beáti Pauli Apóstoli ad Colossénses'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'Laudáte Dominum'
  replace: 'Laudáte Dóminum'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: '«Nolíte'
  replace: 'Nolíte'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'prædíxi vobis»'
  replace: 'prædíxi vobis'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'surréxit et ecce'
  replace: 'surréxit: et ecce'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'satiásti tua'
  replace: 'satiásti, tua'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: la
  find: 'factu sunt'
  replace: 'facti sunt'
  reason: Misprint
