import range from 'lodash/range';

import { dayOf, daysOfYear } from '../calendar';
import { commemorationAtLauds, commemorationAtVespers } from './commemorations';
import { feastBegunOn } from './sundayOffice';

const atVespers = (sunday) => commemorationAtVespers(sunday, feastBegunOn(sunday));

it.each([
  ['a II class feast on a II class Sunday', '2027-07-25', 'james'],
  ['St Stephen on the Sunday after Christmas', '2027-12-26', 'stephen'],
  ['St Mark, where the Mass has the Litanies', '2027-04-25', 'mark'],
  ['the Sunday under a I class feast', '2027-08-15', 'pentecost-13'],
  ['Advent under the Immaculate Conception', '2030-12-08', 'advent-2'],
  ['no III class feast', '2027-08-08', undefined],
  ['no II class feast on a I class Sunday', '2031-11-30', undefined],
  ['no Sunday under a feast of the Lord', '2028-08-06', undefined],
  ['no vigil', '2033-08-14', undefined],
  ['neither St Mark nor the Litanies on Low Sunday', '2049-04-25', undefined],
])('Lauds commemorates %s', (_, date, id) => {
  expect(commemorationAtLauds(dayOf(date))?.celebration.id).toBe(id);
});

it.each([
  ['All Saints after Christ the King', '2027-10-31', 'all-saints', 'first-vespers'],
  ['the Annunciation, moved to the morrow of Low Sunday', '2027-04-04', 'annunciation', 'first-vespers'],
  ['St Joseph, moved off a Sunday of Lent', '2028-03-19', 'joseph', 'first-vespers'],
  ['the Immaculate Conception after a Sunday of Advent', '2031-12-07', 'immaculate-conception', 'first-vespers'],
  ['the Sunday under a I class feast', '2027-08-15', 'pentecost-13', 'vespers'],
  ['the Sunday at a feast’s first Vespers', '2028-04-30', 'easter-2', 'vespers'],
])('Vespers commemorates %s', (_, date, id, hour) => {
  expect(atVespers(dayOf(date))).toMatchObject({ celebration: { id }, hour });
});

it.each([
  ['a II class feast of the day', '2027-07-25'],
  ['a II class feast of the morrow', '2027-10-17'],
  ['the Sunday at first Vespers of a feast of the Lord', '2030-06-30'],
  ['the Sunday at first Vespers of the octave of Christmas', '2028-12-31'],
  ['Christmas Eve at first Vespers of Christmas', '2028-12-24'],
  ['a vigil of the morrow', '2029-12-23'],
  ['All Souls', '2031-11-02'],
  ['Monday in Holy Week', '2027-03-21'],
  ['Easter Monday', '2027-03-28'],
])('Vespers does not commemorate %s', (_, date) => {
  expect(atVespers(dayOf(date))).toBeUndefined();
});

describe('through thirty years of Sundays', () => {
  const sundays = range(2027, 2057).flatMap((year) => daysOfYear(year).filter(({ weekday }) => weekday === 0));
  const datesWhere = (isFaulty) => sundays.filter(isFaulty).map(({ date }) => date);

  it('Lauds has the commemoration of Low Mass, but on the day of the Litanies', () => {
    const differs = (sunday) => commemorationAtLauds(sunday)?.celebration !== sunday.commemorations[0];
    expect(datesWhere(differs).filter((date) => !date.endsWith('-04-25'))).toEqual([]);
  });

  it('Vespers commemorates only Sundays and I class feasts', () => {
    const made = sundays.flatMap((sunday) => atVespers(sunday)?.celebration ?? []);
    expect(new Set(made.map(({ kind, rank }) => (kind === 'sunday' ? kind : rank)))).toEqual(new Set(['sunday', 1]));
  });
});
