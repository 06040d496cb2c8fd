import { outlineOfAntiphon } from './marian';

const collectOf = (...asked) => outlineOfAntiphon(...asked).at(-1).passage;

it.each(['2027-11-28', '2027-12-24'])('gives the Alma its Advent collect on %s', (date) => {
  expect(collectOf(date)).toBe('marian/alma-redemptoris/collect');
});

it.each(['2027-12-25', '2028-01-01', '2028-02-02'])('gives the Alma its Christmas collect on %s', (date) => {
  expect(collectOf(date)).toBe('marian/alma-redemptoris/christmas-collect');
});

it('turns to the Ave Regina after Candlemas', () => {
  expect(collectOf('2028-02-03')).toBe('marian/ave-regina/collect');
});

it('gives another antiphon its own collect at Christmas', () => {
  expect(collectOf('2027-12-25', 'salve-regina')).toBe('marian/salve-regina/collect');
});
