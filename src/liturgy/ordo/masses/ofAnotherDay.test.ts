import { ordoOf } from '..';

// prettier-ignore
it.each([
  ['a saint on any date', '2027-07-09', 'patrick', '2027-07-09', 'patrick'],
  ['another nation’s feast', '2027-10-12', 'our-lady-aparecida', '2027-10-12', 'our-lady-aparecida'],
  ['the Ascension on the Sunday after', '2027-05-09', 'ascension', '2027-05-09', 'ascension'],
  ['a feast on its own day as the day’s Mass', '2027-08-16', 'joachim', '2027-08-16', 'day'],
  ['a Sunday as the feria that repeats it', '2027-10-29', 'pentecost-23', '2027-10-29', 'day'],
  ['last Sunday on its own day', '2027-08-24', 'pentecost-14', '2027-08-22', 'day'],
  ['Easter on its own day, and not in Lent', '2027-03-05', 'easter', '2027-03-28', 'day'],
  ['the Ascension on its own day, outside Paschaltide', '2027-03-05', 'ascension', '2027-05-06', 'day'],
  ['Good Friday on its own day', '2027-07-09', 'good-friday', '2027-03-26', 'day'],
  ['a vigil on its own day', '2027-07-09', 'vigil-of-assumption', '2027-08-14', 'day'],
  ['Midnight Mass at Christmas', '2027-12-24', 'midnight', '2027-12-25', 'midnight'],
  ['a Sunday that a feast always hides on a weekday', '2027-05-01', 'pentecost-1', '2027-05-24', 'day'],
  ['a rare Sunday in the nearest year that has it', '2027-07-09', 'epiphany-3-resumed', '2035-10-29', 'day'],
  ['a day within the calendar’s years', '1962-01-01', 'advent-1', '1962-12-02', 'day'],
])('opens %s', (_, asked, id, date, choice) => {
  expect(ordoOf(asked, id, 'low')).toMatchObject({ date, choice: { id: choice } });
});

it('blesses no candles away from 2 February', () => {
  expect(ordoOf('2027-02-07', 'purification', 'low').rite).toBeUndefined();
});
