# The Easter Vigil, from the Litany to Lauds.

- in: do:horas/Psalterium/Special/Preces:Litania
  language: en
  find: 'Be merciful, Spare us'
  replace: 'Be merciful, spare us'
  reason: Punctuation
- in: do:horas/Psalterium/Special/Preces:Litania
  language: en
  find: 'Be merciful, Hear us'
  replace: 'Be merciful, graciously hear us'
  reason: Punctuation
- in: do:horas/Psalterium/Special/Preces:Litania
  language: en
  find: ', Spare us, O Lord'
  replace: ', deliver us, O Lord'
  reason: Not what the Latin says
- in: do:horas/Psalterium/Special/Preces:Litania
  language: en
  find: ', We beg'
  replace: ', we beg'
  reason: Punctuation
- in: do:horas/Psalterium/Special/Preces:Litania
  language: en
  find: 'our prayers Son of God'
  replace: 'our prayers'
  reason: Not what the Latin says
- in: do:horas/Psalterium/Special/Preces:Litania
  language: en
  find: 'Christ, hear us,'
  replace: 'Christ, hear us.'
  reason: Punctuation

- in: do:horas/Psalterium/Special/Preces:Litania
  language: es
  find: 'en los cielos, ruega por nosotros'
  replace: 'en los cielos, ten piedad de nosotros'
  reason: God is asked for mercy, not for prayers
- in: do:horas/Psalterium/Special/Preces:Litania
  language: es
  find: 'del mundo, ruega por nosotros'
  replace: 'del mundo, ten piedad de nosotros'
  reason: God is asked for mercy, not for prayers
- in: do:horas/Psalterium/Special/Preces:Litania
  language: es
  find: 'Espíritu Santo, ruega por nosotros'
  replace: 'Espíritu Santo, ten piedad de nosotros'
  reason: God is asked for mercy, not for prayers
- in: do:horas/Psalterium/Special/Preces:Litania
  language: es
  find: 'un solo Dios, ruega por nosotros'
  replace: 'un solo Dios, ten piedad de nosotros'
  reason: God is asked for mercy, not for prayers
- in: do:horas/Psalterium/Special/Preces:Litania
  language: es
  find: 'súplicas, Hijo de Dios,'
  replace: 'súplicas,'
  reason: Not what the Latin says
- in: do:horas/Psalterium/Special/Preces:Litania
  language: es
  find: 'tu ayuno en el desierto'
  replace: 'tu santo ayuno'
  reason: Not what the Latin says
- in: do:horas/Psalterium/Special/Preces:Litania
  language: es
  find: 'tu gloriosa resurrección'
  replace: 'tu santa resurrección'
  reason: Not what the Latin says

- in: do:horas/Psalterium/Psalmorum/Psalm150
  language: pt
  find: 'multitude'
  replace: 'multidão'
  reason: Misprint

- in: do:horas/Psalterium/Special/Preces:Litania
  language: pt
  find: 'Santo António'
  replace: 'Santo Antão'
  reason: The Litany names the abbot, not St Anthony of Padua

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

- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'Thine ineffable power'
  replace: 'Thine invisible power'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'O holy Lord, almighty Father, everlasting'
  replace: 'O Lord, holy Father, almighty and everlasting'
  reason: The punctuation of 1962
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'made to the Name'
  replace: 'made in the Name'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: "\nA. "
  replace: "\nR. "
  reason: The people’s answers have an unknown sign
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: en
  find: 'Christ should appear'
  replace: 'Christ shall appear'
  reason: Misprint

- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'En aquel tiempo, pasado el sábado'
  replace: 'Pasado el sábado'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6r:Prelude
  language: es
  find: 'que resucitó de entre los muertos;'
  replace: 'que resucitó;'
  reason: Not what the Latin says

- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'o veado'
  replace: 'o cervo'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'Anunciai todos o Senhor'
  replace: 'Louvai-O todos'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'Senhor santo, Pai omnipotente, Deus eterno, que com'
  replace: 'Senhor, Pai santo, Deus eterno e omnipotente, que com'
  reason: The punctuation of 1962
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'nera nelas'
  replace: 'nem nelas'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'fonte da vida água regeneradora e fonte purificadora a fim'
  replace: 'fonte viva, água regeneradora e onda purificadora, a fim'
  reason: Misprint
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'favorávelmente'
  replace: 'favoravelmente'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'Que ela (a virtude do Espírito Santo) torne esta água'
  replace: 'E torne toda a substância desta água'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'Espírito Santo se opere'
  replace: 'Espírito Santo Paráclito se opere'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'Glorificai o Senhor, pois a'
  replace: 'Glorificai o Senhor, porque é bom, pois a'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-6:Prelude
  language: pt
  find: 'os seus vestidos eram brancos'
  replace: 'as suas vestes eram brancas'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-6:Benedictio Fontis
  language: pt
  reason: It mistakes the sense of the Latin.
  find: verdadeira inocência de uma nova infância
  replace: nova infância da verdadeira inocência
- in: do:missa/Tempora/Quad6-6:Benedictio Fontis
  language: pt
  reason: Misprint.
  find: aparecerei perante Deus!
  replace: aparecerei perante Deus?
