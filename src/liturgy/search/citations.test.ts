import { booksCalled, chaptersCitedBy, readTypedCitation } from './citations';

it.each([
  ['Luke 15', 'luke', 15, 0, Infinity],
  ['lc15', 'lc', 15, 0, Infinity],
  ['1 Cor 13:4', '1cor', 13, 4, 4],
  ['1Cor. 13, 4–7', '1cor', 13, 4, 7],
  ['II Tim 4.7', '2tim', 4, 7, 7],
  ['Jo 3,16a', 'io', 3, 16, 16],
  ['1ª de São João 4', '1ioao', 4, 0, Infinity],
  ['St. Matthew 5', 'matthew', 5, 0, Infinity],
  ['St 1,17', 'st', 1, 17, 17],
])('reads "%s"', (typed, book, chapter, firstVerse, lastVerse) => {
  expect(readTypedCitation(typed)).toEqual({ book, chapter, firstVerse, lastVerse });
});

it.each(['Luke', '15', '3rd Sunday', '40 days and nights'])('takes "%s" for no citation', (typed) => {
  expect(readTypedCitation(typed)).toBeUndefined();
});

describe('a typed book', () => {
  const books = { Ioann: ['io', 'iohn'], Ion: ['ionah'], '1 Ioann': ['1iohn'], '1 Cor': ['1cor'], '2 Cor': ['2cor'] };

  it('is the one of just that name', () => expect(booksCalled('io', books)).toEqual(['Ioann']));
  it('may be cut short', () => expect(booksCalled('ioh', books)).toEqual(['Ioann']));
  it('may lack its number', () => expect(booksCalled('cor', books)).toEqual(['1 Cor', '2 Cor']));
});

it('lists the verses of each chapter that the book cites', () => {
  expect(chaptersCitedBy('1 Petr 1:1, 12; 2:6-8; Ps 94')).toEqual([
    { chapter: '1 Petr 1', verses: [1, 12] },
    { chapter: '1 Petr 2', verses: [6, 7, 8] },
    { chapter: 'Ps 94', verses: [0] },
  ]);
});
