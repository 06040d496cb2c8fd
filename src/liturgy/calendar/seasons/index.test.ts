import { layOutSeasons } from '.';
import { dayOf, daysOfYear } from '..';

const datesOf = (year, wanted) =>
  daysOfYear(year)
    .filter(({ celebration }) => wanted(celebration))
    .map(({ date }) => date.slice(5));

it('begins each season on its day', () => {
  const firstDays = daysOfYear(2027).filter((day, index, days) => day.season !== days[index - 1]?.season);
  expect(firstDays.map(({ date, season }) => `${date} ${season}`)).toEqual([
    '2027-01-01 christmas',
    '2027-01-06 epiphany',
    '2027-01-14 after-epiphany',
    '2027-01-24 septuagesima',
    '2027-02-10 lent',
    '2027-03-14 passiontide',
    '2027-03-28 easter',
    '2027-05-06 ascension',
    '2027-05-15 pentecost',
    '2027-05-23 after-pentecost',
    '2027-11-28 advent',
    '2027-12-25 christmas',
  ]);
});

describe.each([
  ['Sunday', 2022, [], '01-02'],
  ['Monday', 2023, ['12-31'], '01-02'],
  ['Tuesday', 2029, ['12-30'], '01-02'],
  ['Wednesday', 2024, ['12-29'], '01-05'],
  ['Thursday', 2025, ['12-28'], '01-04'],
  ['Friday', 2026, ['12-27'], '01-03'],
  ['Saturday', 2027, ['12-26'], '01-02'],
])('when Christmas is on a %s', (_, year, sundayInOctave, holyName) => {
  it('keeps the Sunday in its octave only if one comes before the new year', () => {
    expect(datesOf(year, ({ id }) => id === 'sunday-after-christmas')).toEqual(sundayInOctave);
  });

  it(`keeps the Holy Name on ${holyName}`, () => {
    expect(datesOf(year + 1, ({ id }) => id === 'holy-name')).toEqual([holyName]);
  });
});

it.each([
  [23, 2038, ['pentecost-21', 'pentecost-22']],
  [24, 2025, ['pentecost-22', 'pentecost-23']],
  [25, 2028, ['pentecost-23', 'epiphany-6-resumed']],
  [28, 2035, ['pentecost-23', 'epiphany-3-resumed', 'epiphany-4-resumed', 'epiphany-5-resumed', 'epiphany-6-resumed']],
])('ends a year of %i Sundays after Pentecost with the last Mass of the series', (count, year, before) => {
  const wanted = [...before, 'last-sunday-after-pentecost'];
  const sundays = layOutSeasons(year).filter(({ season, weekday }) => season === 'after-pentecost' && weekday === 0);
  expect(sundays).toHaveLength(count);
  expect(sundays.slice(-wanted.length).map(({ ofSeason }) => ofSeason.id)).toEqual(wanted);
});

it.each([
  [2024, ['09-18', '09-20', '09-21']],
  [2025, ['09-24', '09-26', '09-27']],
])('puts the September Ember days of %i after the third Sunday of the month', (year, dates) => {
  const emberDays = layOutSeasons(year).filter(({ ofSeason }) => ofSeason.id.startsWith('september-ember'));
  expect(emberDays.map(({ date }) => date.slice(5))).toEqual(dates);
});

it('raises the ferias of Advent to the II class on 17 December', () => {
  expect(['2029-12-15', '2029-12-17'].map((date) => dayOf(date).celebration.rank)).toEqual([3, 2]);
});

it.each([
  ['rose on Gaudete Sunday', '2027-12-12', 'rose'],
  ['violet in the week after it', '2027-12-14', 'violet'],
  ['white on a feria before 14 January', '2029-01-12', 'white'],
  ['green for the same Mass afterwards', '2030-01-18', 'green'],
  ['white on Rogation Monday', '2028-05-22', 'white'],
  ['violet on the vigil of the Assumption', '2027-08-14', 'violet'],
])('wears %s', (_, date, colour) => {
  expect(dayOf(date).celebration.colour).toBe(colour);
});

it.each([
  ['Palm Sunday', '2027-03-21', 'red', 'violet'],
  ['Holy Saturday', '2027-03-27', 'violet', 'white'],
])('changes colour during the rite of %s', (_, date, firstColour, colour) => {
  expect(dayOf(date).celebration).toMatchObject({ firstColour, colour });
});

it.each([
  ['2027-03-18', 'en', 'Thursday in Passion Week'],
  ['2027-08-01', 'en', '11th Sunday after Pentecost'],
  ['2027-10-10', 'en', '21st Sunday after Pentecost'],
  ['2027-09-26', 'la', 'Dominica XIX post Pentecosten'],
  ['2027-03-22', 'es', 'Lunes Santo'],
  ['2027-12-15', 'pt', 'Quarta-feira das Têmporas do Advento'],
])('names %s in %s "%s"', (date, language, name) => {
  expect(dayOf(date).celebration.name[language]).toBe(name);
});
