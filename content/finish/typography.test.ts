import { typeset } from './typography';

it.each([
  ['drops a space before a stop', 'Peace , and light !', 'Peace, and light!'],
  ['drops the spaces inside quotes', 'Dijo: « ¡ Paz! »', 'Dijo: «¡Paz!»'],
  ['puts a space after a stop', 'Peace,light.Amen.', 'Peace, light. Amen.'],
  ['drops a doubled stop', 'Peace.. Light!. Joy,. Rest.; now', 'Peace. Light! Joy. Rest; now'],
  ['drops a stop after a quotation that has its own', '“Paz?”. “Luz”.', '“Paz?” “Luz”.'],
  ['keeps the stop of an initial', 'Our Pope N., and N.: amen', 'Our Pope N., and N.: amen'],
  ['prints an ellipsis as one sign', 'Wait... now', 'Wait… now'],
  ['curls apostrophes and quotes', `The king's word: "Say 'peace'."`, 'The king’s word: “Say ‘peace’.”'],
  ['prints a dash for a spaced hyphen', 'A well-made house - his own - stood', 'A well-made house – his own – stood'],
  ['puts a colon after the dash that closes an aside', 'Unus – duo: – tres', 'Unus – duo –: tres'],
  ['drops paragraph signs', 'Pax. ¶ Lux.', 'Pax. Lux.'],
  ['unbrackets a vowel that singers elide', 'Lux pur[a] et clara', 'Lux pura et clara'],
  ['keeps the lines of a stanza', 'Peace ,\nand light', 'Peace,\nand light'],
])('%s', (_, written, printed) => {
  expect(typeset(written)).toBe(printed);
});
