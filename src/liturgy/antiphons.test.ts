import { antiphonAtCompline, marianAntiphonOf } from './antiphons';

it.each([
  ['alma-redemptoris', 'Advent I to 2 February', '2026-11-29', '2027-02-02'],
  ['ave-regina', '3 February to Wednesday of Holy Week', '2027-02-03', '2027-03-24'],
  ['salve-regina', 'Holy Thursday to Holy Saturday', '2027-03-25', '2027-03-27'],
  ['regina-caeli', 'Easter to the Saturday after Pentecost', '2027-03-28', '2027-05-22'],
  ['salve-regina', 'Trinity Sunday to the eve of Advent', '2027-05-23', '2027-11-27'],
])('gives %s from %s', (antiphon, _, first, last) => {
  expect([marianAntiphonOf(first), marianAntiphonOf(last)]).toEqual([antiphon, antiphon]);
});

it.each([
  ['alma-redemptoris', 'the eve of Advent to 1 February', '2026-11-28', '2027-02-01'],
  ['ave-regina', 'Candlemas to Wednesday of Holy Week', '2027-02-02', '2027-03-24'],
  [undefined, 'Holy Thursday to Holy Saturday', '2027-03-25', '2027-03-27'],
  ['regina-caeli', 'Easter to the Friday after Pentecost', '2027-03-28', '2027-05-21'],
  ['salve-regina', 'the eve of Trinity to the Friday before Advent', '2027-05-22', '2027-11-26'],
  ['alma-redemptoris', 'the eve of Advent to 1 February', '2037-11-28', '2038-02-01'],
  ['ave-regina', 'Candlemas to Wednesday of the latest Holy Week', '2038-02-02', '2038-04-21'],
  [undefined, 'Holy Thursday to Holy Saturday', '2038-04-22', '2038-04-24'],
  ['regina-caeli', 'Easter to the Friday after Pentecost', '2038-04-25', '2038-06-18'],
  ['salve-regina', 'the eve of Trinity to the Friday before Advent', '2038-06-19', '2038-11-26'],
])('ends Compline with %s from %s', (antiphon, _, first, last) => {
  expect([antiphonAtCompline(first), antiphonAtCompline(last)]).toEqual([antiphon, antiphon]);
});
