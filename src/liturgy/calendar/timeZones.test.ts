import * as fc from 'fast-check';
import { runInThisContext } from 'node:vm';

import { dayOf, layOutYear } from '.';
import { FIRST_YEAR, LAST_YEAR, localDate } from '../dates';

// Jest hands each test a copy of process.env, and only the real one sets the runtime's zone.
const { env } = runInThisContext('process');

function inZone(zone, work) {
  const before = env.TZ;
  env.TZ = zone;
  try {
    return work();
  } finally {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  }
}

const years = fc.integer({ min: FIRST_YEAR, max: LAST_YEAR });
const instants = fc.date({ min: new Date('1962-01-02'), max: new Date('2200-12-30'), noInvalidDate: true });

describe.each([
  ['Pacific/Kiritimati', -840],
  ['Australia/Lord_Howe', -660],
  ['Asia/Kathmandu', -345],
  ['Europe/Madrid', -60],
  ['America/Sao_Paulo', 180],
  ['America/Los_Angeles', 480],
  ['Pacific/Pago_Pago', 660],
])('in %s', (zone, minutesBehindUtc) => {
  it('really runs in that zone', () => {
    expect(inZone(zone, () => new Date('2027-01-15').getTimezoneOffset())).toBe(minutesBehindUtc);
  });

  it('lays out the same year as in UTC', () => {
    const yearIn = (where, year) => JSON.stringify(inZone(where, () => layOutYear(year)));
    fc.assert(
      fc.property(years, (year) => yearIn(zone, year) === yearIn('UTC', year)),
      { seed: 1962, numRuns: 10 },
    );
  });

  it('opens to the day that the clock on the wall shows', () => {
    // Sweden writes its dates as YYYY-MM-DD.
    const wallClock = new Intl.DateTimeFormat('sv-SE', { timeZone: zone });
    const agrees = (instant) => dayOf(localDate(instant)).date === wallClock.format(instant);
    inZone(zone, () => fc.assert(fc.property(instants, agrees), { seed: 1962 }));
  });
});

it.each([
  ['go forward', 'Europe/Madrid', '2027-03-28T00:00+01:00', '2027-03-28T23:59+02:00', 'easter'],
  ['go back', 'Europe/Madrid', '2027-10-31T00:00+02:00', '2027-10-31T23:59+01:00', 'christ-the-king'],
  ['skip midnight', 'America/Sao_Paulo', '2017-10-15T01:00-02:00', '2017-10-15T23:59-02:00', 'pentecost-19'],
])('keeps a day from its first minute to its last when the clocks %s', (_, zone, first, last, id) => {
  const isKeptAt = (time) => inZone(zone, () => dayOf(localDate(new Date(time))).celebration.id === id);
  const times = [Date.parse(first) - 60_000, Date.parse(first), Date.parse(last), Date.parse(last) + 60_000];
  expect(times.map(isKeptAt)).toEqual([false, true, true, false]);
});
