import { balanceQuotes } from './quotes';

const balanced = (language, ...texts) =>
  balanceQuotes(texts.map((text) => ({ id: 'row', style: 'scripture', [language]: text }))).map((row) => row[language]);

it('gives Portuguese the quotation marks of Brazil', () => {
  expect(balanced('pt', 'Disse: «Dizei «paz» a todos».')).toEqual(['Disse: “Dizei ‘paz’ a todos”.']);
});

it('gives Spanish its angled marks', () => {
  expect(balanced('es', 'Dijo: “Decid “paz” a todos”.')).toEqual(['Dijo: «Decid “paz” a todos».']);
});

it('keeps a quotation that runs over two rows', () => {
  expect(balanced('es', '«Paz.', 'Luz».')).toEqual(['«Paz.', 'Luz».']);
});

it('drops a mark that is never closed', () => {
  expect(balanced('pt', 'Disse: «Dizei «paz».')).toEqual(['Disse: Dizei “paz”.']);
});

it('drops a mark that was never opened', () => {
  expect(balanced('en', 'Peace.”')).toEqual(['Peace.']);
});
