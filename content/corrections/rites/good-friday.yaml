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
  language: en
  find: '_ `'
  replace: '_'
  reason: A stray sign makes a break look like a spoken line
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'take of blood'
  replace: 'take of the blood'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'be an thing'
  replace: 'be any thing'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'Phase that is the Passage of'
  replace: 'Phase (that is, the Passage) of'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'sanctified and rules'
  replace: 'sanctified and ruled'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'grace in all their'
  replace: 'grace all in their'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'hasten the prayers'
  replace: 'let the prayers'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'Who wishes that all'
  replace: 'Who willest that all'
  reason: The other prayers say Thou
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'enters Your Church'
  replace: 'enters Thy Church'
  reason: The other prayers say Thou
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'hung the Saviour'
  replace: 'hung the salvation'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'ought I have'
  replace: 'ought I to have'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'whips and scourges'
  replace: 'blows and scourges'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'this Wood the ruin,'
  replace: 'this Wood, the ruin'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'may gentleness be used with us, and consolation'
  replace: 'may pardon come to us, and consolation be'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'for ever made firm'
  replace: 'for ever be made firm'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'restored us by the Passion'
  replace: 'restored us by the blessed Passion'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: en
  find: 'from whom Christ'
  replace: 'for whom Christ'
  reason: Misprint

- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: 'cubriste mi cabeza'
  replace: 'cubre mi cabeza'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: 'entregues a mi deseo contra el impío'
  replace: 'entregues, contra mi deseo, al pecador'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: 'guardarla, unirla y gobernarla'
  replace: 'unirla y guardarla'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: 'por nuestro Obispo N., por todos'
  replace: 'por todos'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: 'cuya providencia gobierna todas las cosas con sabiduría'
  replace: 'en cuyo juicio se fundan todas las cosas'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5r:Prelude
  language: es
  find: 'unidad de la verdad'
  replace: 'unidad de tu verdad'
  reason: Not what the Latin says

- in: do:horas/Psalterium/Special/Matutinum Special:Hymnus Quad5
  language: es
  find: 'La Vírgen'
  replace: 'La Virgen'
  reason: Wrong or missing accent

- in: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes
  language: es
  find: 'la Pasion'
  replace: 'la Pasión'
  reason: Wrong or missing accent
- in: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes
  language: es
  find: 'orígen te dió'
  replace: 'origen te dio'
  reason: Wrong or missing accent
- in: do:horas/Psalterium/Special/Major Special:Hymnus Quad5 Laudes
  language: es
  find: 'A tí la'
  replace: 'A ti la'
  reason: Wrong or missing accent

- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: '_ `'
  replace: '_'
  reason: A stray sign makes a break look like a spoken line
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'segui-l’O-emos'
  replace: 'O seguiremos'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'a chuva do Outono, que rega'
  replace: 'as chuvas do outono e da primavera, que regam'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Judá? vossa'
  replace: 'Judá? Vossa'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'te fiz sofrer'
  replace: 'os fiz sofrer'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'que eu quero.'
  replace: 'que eu quero, e não o sacrifício.'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'dizendo: «No décimo'
  replace: 'dizendo: No décimo'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'houverem poucas'
  replace: 'houver poucas'
  reason: Misprint
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'leitugas'
  replace: 'alfaces'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'o lume'
  replace: 'o fogo'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Oremos, também'
  replace: 'Oremos também'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Oremos, pelo Santíssimo Padre, o Papa N.'
  replace: 'Oremos também pelo Santíssimo Padre, o Papa N.,'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Oremos, ainda'
  replace: 'Oremos ainda'
  reason: Punctuation
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'jerarquias'
  replace: 'hierarquias'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'toda a maldade, se'
  replace: 'toda a maldade da heresia, se'
  reason: Words of the Latin are missing
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'unidade da vossa doutrina'
  replace: 'unidade da vossa verdade'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'adoremo-lo!'
  replace: 'adoremos!'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'atravessaste quiseste o mitigar-me lado do teu a sede Salvador'
  replace: 'quiseste mitigar-me a sede, e com uma lança atravessaste o lado do teu Salvador'
  reason: Two lines are shuffled together
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'especiosíssima'
  replace: 'formosíssima'
  reason: Not Brazilian usage
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'entregaste-me para ser flagelado'
  replace: 'me flagelaste e me entregaste'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'como nuvem luminosa'
  replace: 'numa coluna de nuvem'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'Ó Cruz, em que tenho fé,'
  replace: 'Ó Cruz fiel,'
  reason: Not what the Latin says
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  find: 'o primeiro piloto'
  replace: 'a arca'
  reason: Not what the Latin says
- in: do:missa/Ordo/Prayers:Qui tecum
  language: en
  reason: The full stop is missing.
  find: Amen
  replace: Amen.
- in: do:missa/Ordo/Prayers:Qui tecum
  language: pt
  reason: The full stop is missing.
  find: Amen
  replace: Amen.
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  reason: It mistakes the sense of the Latin.
  find: viajantes feliz viagem
  replace: viajantes o regresso
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  reason: It mistakes the sense of the Latin.
  find: fiquei extasiado
  replace: estremeci
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  reason: The words are not in the Latin.
  find: manifestar-Vos-eis outra vez
  replace: manifestar-Vos-eis
- in: do:missa/Tempora/Quad6-5:Prelude
  language: pt
  reason: It mistakes the sense of the Latin.
  find: não me deixeis à mercê dos seus desejos, para que não triunfem contra mim
  replace: 'eles tramaram contra mim: não me abandoneis, para que não triunfem'
