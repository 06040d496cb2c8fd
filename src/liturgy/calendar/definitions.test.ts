import * as fc from 'fast-check';

import { dayOf, daysOfYear, isChangedByNation } from '.';
import { FIRST_YEAR, LAST_YEAR } from '../dates';

const kept = ({ celebration, commemorations }) => [
  celebration.id,
  celebration.rank,
  commemorations.map(({ id }) => id),
];

// prettier-ignore
it.each([
  ['keeps a patron on a free day', 'br', '2027-10-12', 'our-lady-aparecida', 1, []],
  ['puts a patron before a II class Sunday', 'br', '2031-10-12', 'our-lady-aparecida', 1, ['pentecost-19']],
  ['leaves a Sunday of Advent in its place', 'mx', '2027-12-12', 'advent-3', 1, []],
  ['moves an impeded patron to the next free day', 'mx', '2027-12-13', 'our-lady-of-guadalupe', 1, ['advent-3-monday']],
  ['does not move a III class feast', 'us', '2027-12-13', 'lucy', 3, ['advent-3-monday']],
  ['puts its III class feast before a feria of Advent', 'us', '2030-12-12', 'our-lady-of-guadalupe', 3, ['advent-2-thursday']],
  ['commemorates the universal feast of the same class', 'us', '2027-11-13', 'frances-cabrini', 3, ['didacus']],
  ['keeps the day’s fixed commemoration', 'us', '2027-09-09', 'peter-claver', 3, ['gorgonius']],
  ['gives way to an Ember day', 'us', '2026-09-26', 'september-ember-saturday', 2, ['isaac-jogues-and-companions']],
  ['raises a feast without doubling it', 'br', '2027-07-16', 'our-lady-of-mount-carmel', 3, []],
  ['keeps the feasts of its parent', 'mx', '2027-08-30', 'rose-of-lima-patroness', 1, []],
  ['keeps none of another nation’s', 'br', '2027-02-05', 'agatha', 3, []],
  ['finds a movable feast', 'br', '2027-06-10', 'eucharistic-heart', 3, ['margaret-of-scotland']],
  ['lets a feast of the Lord replace a Sunday', 'br', '2026-05-03', 'finding-of-the-cross', 2, []],
  ['does not commemorate the Lord’s vigil on His feast', 'br', '1978-05-03', 'finding-of-the-cross', 2, ['alexander-and-companions']],
  ['leaves the day of an unconfirmed feast as it is', 'br', '2027-07-15', 'henry', 3, []],
])('a national calendar %s', (_, calendar, date, ...expected) => {
  expect(kept(dayOf(date, calendar))).toEqual(expected);
});

it.each(['us', 'br', 'mx'])('knows just which days %s changes', (calendar) => {
  const check = (year) => {
    const days = daysOfYear(year, calendar);
    const changed = days.filter((day) => String(kept(day)) !== String(kept(dayOf(day.date))));
    expect(days.filter(isChangedByNation)).toEqual(changed);
  };
  fc.assert(fc.property(fc.integer({ min: FIRST_YEAR, max: LAST_YEAR }), check), { seed: 1962, numRuns: 30 });
});
