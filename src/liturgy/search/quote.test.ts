import range from 'lodash/range';

import { quoteOf } from './quote';

const rowsOf = (...lines) => lines.map((en, index) => ({ id: `row-${index}`, style: 'priest', en }));
const written = ({ runs }) => runs.map(({ text, found }) => (found ? `[${text}]` : text)).join('');

it('marks a phrase that runs across two rows', () => {
  expect(written(quoteOf(rowsOf('One two,', 'three four.'), 'en', [1, 2]))).toBe('One [two, three] four.');
});

it('begins at the row of the first word found', () => {
  const quote = quoteOf(rowsOf('One two,', 'three four.'), 'en', [3]);
  expect([quote.row.id, written(quote)]).toEqual(['row-1', 'three [four.]']);
});

it('counts both halves of a joined word, and no sign', () => {
  expect(written(quoteOf(rowsOf('Twenty-one ✠ * two'), 'en', [2]))).toBe('Twenty-one [two]');
});

it('shows where it cuts a long row', () => {
  const quote = quoteOf(rowsOf(range(60).join(' ')), 'en', [30]);
  expect(written(quote)).toBe('… 24 25 26 27 28 29 [30] 31 32 33 34 35 36 37 38 39 …');
});

it('skips a row of another language’s edition', () => {
  const [first, second] = rowsOf('One', 'two');
  expect(written(quoteOf([{ ...first, only: 'pt' }, second], 'en', [0]))).toBe('[two]');
});
