import { createRespeller } from './respell';

it('mends a whole word, and no longer word that contains it', () => {
  const { word } = createRespeller({ acto: 'ato' });
  expect(['acto', 'pacto'].map(word)).toEqual(['ato', 'pacto']);
});

it.each([
  ['beginning', { 'ab-': 'x-' }, 'xcabcab'],
  ['ending', { '-ab': '-x' }, 'abcabcx'],
  ['letters anywhere', { '-ab-': '-x-' }, 'xcxcx'],
])('mends a listed %s', (_, spellings, mended) => {
  expect(createRespeller(spellings).word('abcabcab')).toBe(mended);
});

it('lets a word be an exception to a part', () => {
  expect(createRespeller({ '-ae-': '-æ-', aer: 'aër' }).word('aer')).toBe('aër');
});

it('mends a phrase at the start of a sentence too', () => {
  expect(createRespeller({ 'há-de': 'há de' }).phrases('Há-de vir, há-de ficar.')).toBe('Há de vir, há de ficar.');
});

it('finds no phrase inside a word', () => {
  expect(createRespeller({ 'e e': 'e' }).phrases('que ele')).toBe('que ele');
});

it('prefers the longer of two phrases', () => {
  expect(createRespeller({ 'B.': 'beato', 'B. B.': 'beatos' }).phrases('os B. B. irmãos')).toBe('os beatos irmãos');
});
