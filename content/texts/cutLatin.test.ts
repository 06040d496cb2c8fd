import { cutLatin } from './cutLatin';

const cut = (passage, rows, more) =>
  cutLatin(
    { line: 1, rows, ...more },
    passage.split('\n').map((text) => ({ text })),
  );

it('finds each row by its id, whatever the accents, ligatures and stops', () => {
  expect(cut('Unus, duo: hæc tértia.', { 'unus-duo': {}, 'haec-tertia': {} })).toEqual(['Unus, duo:', 'hæc tértia.']);
});

it('ends the last row with its line', () => {
  expect(cut('Unus.\nDuo.', { unus: {} })).toEqual(['Unus.']);
});

it('leaves out what stands between a row’s last words and the next row', () => {
  expect(cut('Unus duo, tres. Quattuor.', { unus: { ends: 'duo' }, quattuor: {} })).toEqual(['Unus duo,', 'Quattuor.']);
});

it('tells rows that begin alike by a number', () => {
  expect(cut('Unus duo. Unus tres.', { unus: {}, 'unus-2': {} })).toEqual(['Unus duo.', 'Unus tres.']);
});

it('looks from the line that it is given', () => {
  expect(cut('Unus duo.\nUnus tres.', { unus: {} }, { line: 2 })).toEqual(['Unus tres.']);
});

it('lets a row keep its id when its first words change', () => {
  expect(cut('Primus duo.', { unus: { starts: 'Primus' } })).toEqual(['Primus duo.']);
});

it.each([
  [undefined, 'Unus duo tres.'],
  ['pauses', 'Unus * duo tres.'],
  ['lines', 'Unus duo\ntres.'],
])('keeps %s', (keep, row) => {
  expect(cut('Unus * duo\ntres.', { unus: { ends: 'tres' } }, { keep })).toEqual([row]);
});

it('makes a near twin by rewording', () => {
  expect(cut('Unus duo.', { unus: {} }, { reword: { duo: 'tres' } })).toEqual(['Unus tres.']);
});

it('names the words that it cannot find', () => {
  expect(() => cut('Duo. Unus.', { unus: {}, duo: {} })).toThrow('does not go on to "duo"');
});
