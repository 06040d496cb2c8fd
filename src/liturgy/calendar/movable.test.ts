import { adventOf, easterOf } from './movable';

it.each(['1962-04-22', '2008-03-23', '2027-03-28', '2038-04-25', '2100-03-28', '2200-04-06'])(
  'finds Easter on %s',
  (date) => {
    expect(easterOf(Number(date.slice(0, 4)))).toBe(date);
  },
);

it.each(['2022-11-27', '2025-11-30', '2028-12-03'])('begins Advent on %s, the Sunday nearest 30 November', (date) => {
  expect(adventOf(Number(date.slice(0, 4)))).toBe(date);
});
