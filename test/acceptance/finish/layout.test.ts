import { wordsOf } from '../../../content/finish/words';
import { LANGUAGES, TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { storedPassages, storedRows } from './storedRows';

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

it('keeps nine rows of Scripture in ten to 50 Latin words', () => {
  const short = ofStyle('scripture').filter(({ la }) => lengthOf(la) <= 50);
  expect(short.length / ofStyle('scripture').length).toBeGreaterThan(0.9);
});

it('leaves no row of more than 120 Latin words', () => {
  expect(rows.filter(({ la }) => lengthOf(la) > 120)).toEqual([]);
});

it.each(LANGUAGES)('keeps each piece of a long row near the length of its Latin in %s', (language) => {
  const pieces = rows.filter(({ id }) => /\.\d+$/.test(id));
  const isLopsided = (row) => row[language].length > 2 * row.la.length || row.la.length > 2 * row[language].length;
  expect(pieces.length).toBeGreaterThan(1000);
  expect(pieces.filter(isLopsided)).toEqual([]);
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
