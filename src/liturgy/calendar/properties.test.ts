import * as fc from 'fast-check';

import { daysOfYear } from '.';
import { addDays, FIRST_YEAR, LAST_YEAR, weekdayOf } from '../dates';

const years = fc.integer({ min: FIRST_YEAR, max: LAST_YEAR });
/** The earliest Easter and the two latest are always among the years tried. */
const SETTINGS = { seed: 1962, numRuns: 300, examples: [[2008], [2095], [2038]] };
const inAnyYear = (check) =>
  fc.assert(
    fc.property(years, (year) => check(daysOfYear(year), year)),
    SETTINGS,
  );
const datesOf = (days) => days.map(({ date }) => date);
const onNoDay = (isWrong) => inAnyYear((days) => expect(datesOf(days.filter(isWrong))).toEqual([]));

it('has each day of the year once, in order', () => {
  inAnyYear((days, year) => {
    const dates = datesOf(days);
    expect([...dates, `${year + 1}-01-01`]).toEqual([`${year}-01-01`, ...dates.map((date) => addDays(date, 1))]);
  });
});

it('knows the weekday of each date', () => {
  onNoDay(({ date, weekday }) => weekday !== weekdayOf(date));
});

it('gives each day a celebration that is more than a commemoration', () => {
  onNoDay(({ celebration }) => celebration.precedence === 'commemoration');
});

it.each([
  'octave-day-of-christmas',
  'epiphany',
  'joseph',
  'annunciation',
  'easter',
  'joseph-the-worker',
  'ascension',
  'pentecost',
  'trinity',
  'corpus-christi',
  'sacred-heart',
  'john-the-baptist',
  'peter-and-paul',
  'assumption',
  'michael',
  'christ-the-king',
  'all-saints',
  'all-souls',
  'immaculate-conception',
  'christmas',
])('neither loses nor doubles %s', (id) => {
  inAnyYear((days) => expect(days.filter(({ celebration }) => celebration.id === id)).toHaveLength(1));
});

it('keeps the Precious Blood once, unless the Sacred Heart has its day', () => {
  inAnyYear((days, year) => {
    const keptOn = (id) => datesOf(days.filter(({ celebration }) => celebration.id === id));
    const firstOfJuly = `${year}-07-01`;
    expect(keptOn('precious-blood')).toEqual(keptOn('sacred-heart').includes(firstOfJuly) ? [] : [firstOfJuly]);
  });
});

it('keeps nothing below the II class on a Sunday', () => {
  onNoDay(({ weekday, celebration }) => weekday === 0 && celebration.rank > 2);
});

it('makes one commemoration at most on a I or II class day, and two on any other', () => {
  onNoDay(({ celebration, commemorations }) => commemorations.length > (celebration.rank <= 2 ? 1 : 2));
});

it('commemorates no saint or vigil on a I class day', () => {
  const isOrdinary = ({ kind }) => !['sunday', 'feria', 'litanies'].includes(kind);
  onNoDay(({ celebration, commemorations }) => celebration.rank === 1 && commemorations.some(isOrdinary));
});

it('never passes over a feria of Advent or Lent, or an Ember day', () => {
  onNoDay(({ omitted }) => omitted.some(({ kind, rank }) => kind === 'feria' && rank < 4));
});
