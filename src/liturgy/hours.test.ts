import { canonicalHourAt } from './hours';

it.each([
  ['matins', 0, 5],
  ['lauds', 6, 6],
  ['prime', 7, 8],
  ['terce', 9, 11],
  ['sext', 12, 14],
  ['none', 15, 16],
  ['vespers', 17, 19],
  ['compline', 20, 23],
])('keeps %s from %i:00 to %i:59', (hour, first, last) => {
  expect([canonicalHourAt(first), canonicalHourAt(last)]).toEqual([hour, hour]);
});
