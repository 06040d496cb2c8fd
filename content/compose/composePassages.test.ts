import { scratchFolder } from '../../test/scratchFolder';
import { composeTexts } from './composeTexts';

const SONG = {
  la: [{ text: 'Unus (hic surgit) duo. Tres.' }, { text: 'Quattuor.', mark: 'response' }],
  en: [{ text: 'One two. Three.' }, { text: 'Four.' }],
  es: [{ text: 'Uno dos. Tres.' }, { text: 'Cuatro.' }],
  pt: [{ text: 'Um dois. Três.' }, { text: 'Quatro.' }],
};

const composeFile = (yaml) => composeTexts(scratchFolder({ 'song.yaml': yaml }), (_, language) => SONG[language]);
const compose = (fields) => composeFile(`song: [{ id: verse, from: 'up:song', ${fields} }]`)[0].rows;
const latinOf = (fields) => compose(`only: la, ${fields}`).map(({ la }) => la);

it('pairs each Latin line with its translations', () => {
  expect(compose('')[1]).toMatchObject({ id: 'verse-2', la: 'Quattuor.', en: 'Four.', es: 'Cuatro.', pt: 'Quatro.' });
});

it('gives a response to the people', () => {
  expect(compose('').map(({ style }) => style)).toEqual(['priest', 'people']);
});

it('takes our own words for one language', () => {
  expect(compose('lines: 2, pt: São quatro.')).toMatchObject([{ en: 'Four.', pt: 'São quatro.' }]);
});

it.each([
  ['lines: 2', ['Quattuor.']],
  ['starts: Tres', ['Tres.', 'Quattuor.']],
  ['before: Tres, dropAsides: true', ['Unus duo.']],
  ['starts: duo, splitAt: [Tres]', ['duo.', 'Tres.', 'Quattuor.']],
  ['starts: Tres, join: true', ['Tres. Quattuor.']],
  ['starts: Tres, join: true, style: hymn', ['Tres.\nQuattuor.']],
])('selects by %s', (fields, rows) => {
  expect(latinOf(fields)).toEqual(rows);
});

it('includes another passage under ids of its own', () => {
  const [, outer] = composeFile('inner: [{ id: all, posture: kneel }]\nouter: [{ id: first, use: inner }]');
  expect(outer.rows).toEqual([{ id: 'first-all', style: 'posture', posture: 'kneel' }]);
});

it.each([
  ['to pair unequal numbers of lines', 'pt: { lines: 1 }', /song: verse: .*la 2, en 2, es 2, pt 1/],
  ['a line that is not there', 'lines: 3', /up:song \(la\): lines 3 are not among its 2/],
  ['words that are not there', 'starts: Quinque', /does not contain "Quinque"/],
  ['a passage that uses itself', 'use: song', /"song" uses itself/],
])('refuses %s', (_, fields, complaint) => {
  expect(() => compose(fields)).toThrow(complaint);
});
