import { wordsOf } from '../../../content/finish/words';
import { LANGUAGES, TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { isSpoken } from '../../../src/liturgy/text';
import { found, storedPassages, storedRows } from './storedRows';

let rows;
beforeAll(async () => {
  rows = await storedRows();
});

const ofStyle = (wanted) => rows.filter(({ style }) => style === wanted);
const lengthOf = (text = '') => wordsOf(text).length;

it.each(TEXT_LANGUAGES)('gives every citation in %s, as a book with its chapter and verses', (language) => {
  const clean = /^(\d )?\p{Lu}[\p{L}\d ()]+ \d+(:\d.*\w|:\d|[-;].*\w)?$/u;
  expect(ofStyle('citation').length).toBeGreaterThan(1000);
  expect(ofStyle('citation').filter((row) => !clean.test(row[language]))).toEqual([]);
});

it.each(['scripture', 'priest', 'people', 'hymn'])('keeps nineteen %s rows in twenty to 30 Latin words', (style) => {
  const short = ofStyle(style).filter(({ la }) => lengthOf(la) <= 30);
  expect(short.length / ofStyle(style).length).toBeGreaterThan(0.95);
});

it('leaves no spoken row of more than 50 Latin words', () => {
  expect(rows.filter((row) => isSpoken(row) && lengthOf(row.la) > 50)).toEqual([]);
});

it.each(['mass/', 'proper/', 'rite/', 'hours/'])(
  'keeps each translation in %s near the length of its Latin',
  async (start) => {
    const clauses = (await storedRows(start)).filter((row) => isSpoken(row) && lengthOf(row.la) >= 8);
    const isLopsided = (row) =>
      LANGUAGES.map((language) => row[language].length / row.la.length).some((ratio) => ratio < 0.5 || ratio > 2);
    expect(clauses.length).toBeGreaterThan(100);
    expect(clauses.filter(isLopsided)).toEqual([]);
  },
);

it.each(TEXT_LANGUAGES)('leaves no pause at either end of a row in %s', (language) => {
  expect(found(rows, language, /^\*|\*$/)).toEqual([]);
});

it.each(TEXT_LANGUAGES)('opens no row with a dash in %s', (language) => {
  expect(rows.filter((row) => /^[–—-]/.test(row[language] ?? ''))).toEqual([]);
});

it('lets every long word break', async () => {
  const texts = (await storedPassages())
    .flatMap((passage) => JSON.parse(passage))
    .filter(({ style }) => style !== 'citation')
    .flatMap((row) => TEXT_LANGUAGES.map((language) => row[language] ?? ''));
  expect([...new Set(texts.flatMap((text) => text.match(/\p{L}{11,}/gu) ?? []))]).toEqual([]);
});
