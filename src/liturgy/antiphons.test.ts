import { marianAntiphonOf } from './antiphons';

it.each([
  ['alma-redemptoris', 'Advent I to 2 February', '2026-11-29', '2027-02-02'],
  ['ave-regina', '3 February to Wednesday of Holy Week', '2027-02-03', '2027-03-24'],
  ['salve-regina', 'Holy Thursday to Holy Saturday', '2027-03-25', '2027-03-27'],
  ['regina-caeli', 'Easter to the Saturday after Pentecost', '2027-03-28', '2027-05-22'],
  ['salve-regina', 'Trinity Sunday to the eve of Advent', '2027-05-23', '2027-11-27'],
])('gives %s from %s', (antiphon, _, first, last) => {
  expect([marianAntiphonOf(first), marianAntiphonOf(last)]).toEqual([antiphon, antiphon]);
});
