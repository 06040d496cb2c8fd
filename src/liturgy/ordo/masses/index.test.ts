import { canOpenMass, massesOn, ordoOf } from '..';

const idsOn = (date, calendar) => massesOn(date, calendar).map(({ id }) => id);

// prettier-ignore
it.each([
  ['votive-trinity', 'on a IV class day, whatever the weekday', '2027-10-29', 'universal'],
  ['votive-our-lady', 'on her own Saturday', '2027-10-30', 'universal'],
  ['votive-sacred-heart', 'on a First Friday of Lent', '2027-03-05', 'universal'],
  ['votive-high-priest', 'on a First Thursday', '2027-11-04', 'universal'],
  ['votive-high-priest', 'on a First Saturday', '2027-12-04', 'universal'],
  ['votive-immaculate-heart', 'on a First Saturday', '2027-12-04', 'universal'],
  ['votive-blessed-sacrament', 'for a procession in the week of Corpus Christi', '2027-05-30', 'universal'],
  ['for-the-missions', 'on Mission Sunday', '2027-10-24', 'universal'],
  ['rogation', 'on Rogation Monday', '2027-05-03', 'universal'],
  ['rogation', 'on a Sunday that is 25 April', '2027-04-25', 'universal'],
  ['day-with-rogation', 'when the Greater Litanies move to Easter Tuesday', '2038-04-27', 'universal'],
  ['forty-hours', 'on a II class Sunday', '2027-02-07', 'universal'],
  ['day-with-forty-hours', 'on a Sunday of Lent', '2027-02-14', 'universal'],
  ['nuptial', 'on a II class feast', '2027-08-16', 'universal'],
  ['day-with-wedding', 'on a Sunday', '2027-08-22', 'universal'],
  ['day-with-wedding', 'even at Christmas', '2027-12-25', 'universal'],
  ['sacred-heart', 'on the third Sunday after Pentecost', '2027-06-06', 'universal'],
  ['our-lady-of-the-rosary', 'on the Sunday that impedes it', '2029-10-07', 'universal'],
  ['peter-and-paul', 'on the next Sunday, by indult', '2027-07-04', 'us'],
  ['epiphany', 'on the next Sunday, by indult', '2027-01-10', 'br'],
  ['our-lady-aparecida', 'on the Sunday before', '2027-10-10', 'br'],
  ['our-lady-aparecida', 'on the Sunday after', '2027-10-17', 'br'],
  ['canute', 'on the IV class day that commemorates him', '2027-01-19', 'universal'],
  ['our-lady-of-mount-carmel', 'on a Saturday', '2033-07-16', 'universal'],
  ['didacus', 'where another III class feast impedes him', '2027-11-13', 'us'],
  ['queen-of-peace', 'on her unconfirmed date', '2027-07-09', 'br'],
  ['seven-sorrows-in-passiontide', 'on the Friday of Passion Week', '2028-04-07', 'universal'],
  ['funeral', 'on a II class Sunday', '2027-08-22', 'universal'],
  ['funeral', 'on Ash Wednesday', '2027-02-10', 'universal'],
  ['funeral', 'on Easter Monday', '2027-03-29', 'universal'],
  ['funeral', 'on a I class feast of no obligation', '2027-06-24', 'universal'],
  ['funeral', 'on St Joseph where he is of no obligation', '2027-03-19', 'us'],
  ['funeral', 'on the day to which a holy day is moved', '2028-03-20', 'universal'],
  ['funeral', 'on a feast that every church keeps on Sunday', '2027-05-27', 'us'],
  ['day-of-death', 'on a II class feast', '2027-08-16', 'universal'],
  ['seventh-day', 'on a feria of Lent', '2027-03-04', 'universal'],
  ['requiem', 'on a IV class feria', '2027-10-29', 'universal'],
  ['requiem', 'on Our Lady’s Saturday after All Souls', '2027-11-06', 'universal'],
  ['requiem', 'on the eighth day from a moved All Souls', '2031-11-10', 'universal'],
])('offers %s %s', (id, _, date, calendar) => {
  expect(idsOn(date, calendar)).toContain(id);
});

// prettier-ignore
it.each([
  ['votive-joseph', 'on a III class Wednesday', '2027-11-10', 'universal'],
  ['votive-angels', 'on a free day that a national feast fills', '2027-10-12', 'br'],
  ['votive-sacred-heart', 'on a second Friday of Lent', '2027-03-12', 'universal'],
  ['votive-sacred-heart', 'on a First Friday of the II class', '2027-08-06', 'universal'],
  ['rorate', 'outside Advent', '2027-10-29', 'universal'],
  ['rogation', 'on any other day', '2027-04-20', 'universal'],
  ['day-with-rogation', 'on an Easter Sunday that is 25 April', '2038-04-25', 'universal'],
  ['forty-hours', 'on a II class feast of the Lord', '2027-08-06', 'universal'],
  ['day-with-forty-hours', 'on All Souls', '2027-11-02', 'universal'],
  ['nuptial', 'on a I class weekday', '2027-06-24', 'universal'],
  ['day-with-wedding', 'on All Souls', '2027-11-02', 'universal'],
  ['day-with-wedding', 'in the Triduum', '2027-03-27', 'universal'],
  ['sacred-heart', 'on a Sunday that a I class feast has taken', '2025-06-29', 'universal'],
  ['corpus-christi', 'on Sunday, where there is no indult', '2027-05-30', 'universal'],
  ['peter-and-paul', 'a week after the Sunday that was their feast', '2025-07-06', 'us'],
  ['casimir', 'on a feria of Lent', '2027-03-04', 'universal'],
  ['barbara', 'on the III class feast that commemorates her', '2027-12-04', 'universal'],
  ['queen-of-peace', 'on a Sunday', '2028-07-09', 'br'],
  ['seven-sorrows-in-passiontide', 'on St Joseph', '2027-03-19', 'universal'],
  ['funeral', 'on Low Sunday', '2027-04-04', 'universal'],
  ['funeral', 'on a holy day of obligation', '2027-11-01', 'universal'],
  ['funeral', 'on the date from which a holy day is moved', '2035-03-19', 'universal'],
  ['funeral', 'on the Sunday on which every church keeps a feast', '2027-05-30', 'us'],
  ['day-of-death', 'on a Sunday', '2027-08-22', 'universal'],
  ['anniversary', 'on a II class feast', '2027-08-16', 'universal'],
  ['requiem', 'in Christmastide', '2027-01-12', 'universal'],
  ['requiem', 'on Our Lady’s Saturday', '2027-10-30', 'universal'],
  ['requiem', 'on the ninth day from All Souls', '2027-11-10', 'universal'],
])('withholds %s %s', (id, _, date, calendar) => {
  expect(idsOn(date, calendar)).not.toContain(id);
});

it('allows nothing but the day’s rite on Good Friday', () => {
  expect(idsOn('2027-03-26')).toEqual(['day']);
});

it.each(['no-such-mass', 'shorter-form', 'constructor'])('cannot open %s on a plain Sunday', (id) => {
  expect(canOpenMass('2027-08-22', id)).toBe(false);
  expect(() => ordoOf('2027-08-22', id, 'low')).toThrow(`There is no Mass "${id}" on 2027-08-22`);
});
