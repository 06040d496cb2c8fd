import { present } from './present';

const block = (fields) => ({ id: 'a', style: 'priest', la: 'Pax', en: 'Peace', es: 'La paz', pt: 'A paz', ...fields });
const wordsOf = (blocks, language, mode) =>
  present(blocks, language, mode).map(({ columns }) => columns.map(({ text }) => text));

it.each([
  ['side', ['Pax', 'A paz']],
  ['native', ['A paz']],
  ['latin', ['Pax']],
])('shows a spoken row in %s mode', (mode, columns) => {
  expect(wordsOf([block()], 'pt', mode)).toEqual([columns]);
});

it('spans a rubric across the row, in the user’s language', () => {
  expect(wordsOf([block({ style: 'rubric' })], 'es', 'side')).toEqual([['La paz']]);
});

it('gives headings in Latin in Latin-only mode', () => {
  expect(wordsOf([block({ style: 'heading' })], 'es', 'latin')).toEqual([['Pax']]);
});

it('falls back to English for a missing translation', () => {
  expect(present([block({ pt: undefined })], 'pt', 'native')[0].columns).toEqual([{ language: 'en', text: 'Peace' }]);
});

it('shows the user’s language where there is no Latin', () => {
  expect(wordsOf([block({ la: undefined })], 'pt', 'latin')).toEqual([['A paz']]);
});

it('says that Latin is lacking once for each run of rows', () => {
  const blocks = [block({ la: undefined }), block({ la: undefined }), block(), block({ la: undefined })];
  expect(present(blocks, 'en', 'latin').map(({ lacksLatin }) => lacksLatin)).toEqual([
    true,
    undefined,
    undefined,
    true,
  ]);
});

it.each([
  ['pt', 'side', 1],
  ['pt', 'latin', 0],
  ['en', 'side', 0],
])('shows a row of the Brazilian edition in %s, %s mode, %i times', (language, mode, times) => {
  expect(present([{ id: 'a', style: 'people', only: 'pt', pt: 'Amém' }], language, mode)).toHaveLength(times);
});

it('marks where the priest falls silent and where he speaks up', () => {
  const blocks = [block(), block({ silent: true }), block({ style: 'rubric' }), block({ silent: true }), block()];
  expect(present(blocks, 'en', 'side').map(({ voice }) => voice)).toEqual([
    undefined,
    'silent',
    undefined,
    undefined,
    'aloud',
  ]);
});

it('leaves out a row that has no words for this user', () => {
  expect(present([block({ la: undefined, en: undefined })], 'en', 'side')).toEqual([]);
});
