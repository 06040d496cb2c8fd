import { dayOf, daysOfYear } from '..';

it.each([
  ['matthias', '2027-02-24'],
  ['matthias', '2028-02-25'],
  ['matthias', '2100-02-24'],
  ['gabriel-of-our-lady-of-sorrows', '2025-02-27'],
  ['gabriel-of-our-lady-of-sorrows', '2028-02-28'],
])('keeps %s on %s, a day later only in a leap year', (id, date) => {
  expect(dayOf(date).celebration.id).toBe(id);
});

it.each([
  ['2027-01-02', 'our-lady-after-christmas'],
  ['2028-02-19', 'our-lady-after-candlemas'],
  ['2027-05-08', 'our-lady-in-paschaltide'],
  ['2027-11-27', 'our-lady-after-trinity'],
])('gives the free Saturday %s to %s', (date, id) => {
  expect(dayOf(date).celebration.id).toBe(id);
});

it('writes Latin titles with no j and no stress accent', () => {
  const all = daysOfYear(2027).flatMap((day) => [day.celebration, ...day.commemorations, ...day.omitted]);
  expect(all.map(({ name }) => name.la).filter((title) => /[jáéíóúýǽ]/i.test(title))).toEqual([]);
});
