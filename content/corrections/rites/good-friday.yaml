# Good Friday, apart from its Passion.

- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: '_ `'
  replace: '_'
  reason: A stray sign makes a break look like a spoken line
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'ipse cœpit'
  replace: 'ipse cepit'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'advénerit, tempus'
  replace: 'advénerit tempus'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'láudis'
  replace: 'laudis'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'concéde novis'
  replace: 'concéde nobis'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: '- id est tránsitus -'
  replace: '(id est tránsitus)'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'Dominus sit in córdibus'
  replace: 'Dóminus sit in córdibus'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'Dómine virtus salútis meæ ob'
  replace: 'Dómine, virtus salútis meæ: ob'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'Crucem tuam * '
  replace: 'Crucem tuam '
  reason: The translations have no such pause
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'cuius spíritu'
  replace: 'cuius Spíritu'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'áures'
  replace: 'aures'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'fœcúndas: áuge'
  replace: 'fecúndas: auge'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'mœstórum'
  replace: 'mæstórum'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'fráude'
  replace: 'fraude'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'Fráude'
  replace: 'Fraude'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'láudem'
  replace: 'laudem'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'Ecclésiam Tuam'
  replace: 'Ecclésiam tuam'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'cum primogénitus'
  replace: 'cum primogénitis'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'tunc notávit.'
  replace: 'tunc notávit,'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'astra, mundus.'
  replace: 'astra, mundus,'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'naúfrago'
  replace: 'náufrago'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'Unus Triníque'
  replace: 'Uníus Triníque'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  find: 'Láudet'
  replace: 'Laudet'
  reason: Wrong or missing accent
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: la
  reason: A misprint.
  find: pópulum tuum quǽsumus
  replace: pópulum tuum, quǽsumus
