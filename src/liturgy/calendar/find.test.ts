import { nextDateOf } from './find';

it.each([
  ['today', 'assumption', '2027-08-15', 'universal', '2027-08-15'],
  ['next year, once it is past', 'easter', '2027-08-15', 'universal', '2028-04-16'],
  ['where it is moved to', 'annunciation', '2027-01-01', 'universal', '2027-04-05'],
  ['where it is only commemorated', 'patrick', '2027-01-01', 'universal', '2027-03-17'],
  ['in its own nation', 'our-lady-aparecida', '2027-01-01', 'br', '2027-10-12'],
  ['nowhere in another nation', 'our-lady-aparecida', '2027-01-01', 'us', undefined],
  ['nowhere past the last year', 'epiphany', '2200-06-01', 'universal', undefined],
])('finds a feast %s', (_, id, from, calendar, date) => {
  expect(nextDateOf(id, from, calendar)).toBe(date);
});
