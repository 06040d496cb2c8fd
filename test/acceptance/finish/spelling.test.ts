import { wordsLackingAccent } from '../../../content/finish/accents';
import { TEXT_LANGUAGES } from '../../../src/liturgy/languages';
import { isSpoken } from '../../../src/liturgy/text';
import { found, storedRows } from './storedRows';

// A word that one of these tests names belongs in a list: see content/spelling/README.md.

let rows;
beforeAll(async () => {
  rows = (await storedRows()).filter(({ style }) => style !== 'citation');
});

describe('the Latin', () => {
  it.each([
    ['has i for j', /j/i],
    ['has cæl- and pænit-', /(cœl|pœn[ií]t)/i],
    ['has a ligature or a diaeresis for every ae and oe', /[aáoó]e/i],
    ['has one form of eúndem, Génetrix, cotídie, lácrima and cáritas', /mdem|g[eé]nitr[ií]|quot[ií]d|crym|ch[aá]rit/i],
    ['has no word with two accents', /[áéíóúýǽ]\p{L}*[áéíóúýǽ]/iu],
  ])('%s', (_, wrong) => {
    expect(found(rows, 'la', wrong)).toEqual([]);
  });

  it('has an accent on every word of three syllables or more', () => {
    expect([...new Set(rows.flatMap(({ la = '' }) => wordsLackingAccent(la)))]).toEqual([]);
  });
});

describe('the Portuguese', () => {
  it.each([
    [
      'has no silent letters',
      /myst|omnip|connosco|bapti|egipt|adop[tç]|[ae]cç|\bact|\brect[aio]|(fle|te|je|fe)ct[oe]/i,
    ],
    ['has the accents of Brazil', /[éó][mn][aeiou]|ámos?\b|êem|éia|ü/i],
    ['has the words of Brazil', /\b(cousas?|dous|amen|h(ei|á|ás|ão)-de)\b/i],
  ])('%s', (_, wrong) => {
    // Rubrics are left out, since they quote Latin.
    expect(found(rows.filter(isSpoken), 'pt', wrong)).toEqual([]);
  });
});

it.each(['es', 'pt'])('writes out every abbreviation in %s', (language) => {
  expect(found(rows, language, /(?<!\p{L})(B|S|SS|V|Ap|Ep|S[mt][ao])\.|\p{L}\.[ºª]/u)).toEqual([]);
});

it('spells English the British way', () => {
  expect(found(rows, 'en', /(hon|fav|lab|neighb|splend|savi)or(s|ed|ing|able)?\b|(of|de)fenses?\b/i)).toEqual([]);
});

describe.each(TEXT_LANGUAGES)('the typography of %s', (language) => {
  it.each([
    ['has no straight quotes', /['"`´]/],
    ['has no stray space', / [,.;:?!)»”]| {2}/],
    ['has no doubled stop', /[,.;:?!]\.|[,;:][,;:]/],
  ])('%s', (_, wrong) => {
    expect(found(rows, language, wrong)).toEqual([]);
  });
});

it.each([
  ['en', 'Amen.'],
  ['es', 'Amén.'],
  ['pt', 'Amém.'],
])('has one form of the answer Amen in %s', (language, amen) => {
  const answers = rows.filter(({ la }) => la === 'Amen.').map((row) => row[language]);
  expect([...new Set(answers)]).toEqual([amen]);
});
