import { dayOf } from '.';

const commemoratedOn = (date) => dayOf(date).commemorations.map(({ id }) => id);

it.each([
  ['the feria alone on a I class feast', '2027-03-19', ['passion-week-friday']],
  ['the Sunday on All Saints', '2037-11-01', ['pentecost-23']],
  ['the Sunday of Advent on the Immaculate Conception', '2030-12-08', ['advent-2']],
  ['a II class feast alone on a Sunday', '2027-08-22', ['immaculate-heart']],
  ['one saint on a II class vigil', '2027-08-14', ['eusebius-of-rome']],
  ['a vigil rather than a lesser saint', '2079-05-31', ['vigil-of-ascension']],
  ['the season before a saint', '2027-12-04', ['advent-1-saturday', 'barbara']],
  ['two saints on a feria', '2027-01-19', ['marius-and-companions', 'canute']],
  ['the higher two of three', '2079-04-14', ['justin', 'seven-sorrows-in-passiontide']],
  ['the octave of Christmas on St Stephen', '2028-12-26', ['christmas-octave']],
  ['the feast and not the octave on the Sunday after Christmas', '2027-12-26', ['stephen']],
  ['the Greater Litanies on St Mark', '2028-04-25', ['greater-litanies']],
  ['the Greater Litanies rather than St Mark on a Sunday', '2027-04-25', ['greater-litanies']],
  ['the Greater Litanies in Easter week', '2030-04-25', ['greater-litanies']],
  ['the Greater Litanies on Tuesday when Easter is on 25 April', '2038-04-27', ['greater-litanies']],
  ['the Greater Litanies on Tuesday when Easter is on 24 April', '2095-04-26', ['greater-litanies']],
])('commemorates %s', (_, date, ids) => {
  expect(commemoratedOn(date)).toEqual(ids);
});

it.each([
  ['a III class saint on a Sunday of Advent', '2028-12-03'],
  ['an apostle on a Sunday of Advent', '2031-11-30'],
  ['a III class saint on a green Sunday', '2027-10-03'],
  ['a Sunday under a II class feast of the Lord', '2031-09-14'],
  ['a Sunday under the Precious Blood', '2029-07-01'],
  ['a lesser saint under a feast that replaces a Sunday', '2031-11-09'],
  ['the fourth Sunday of Advent on Christmas Eve', '2028-12-24'],
  ['the Baptism under the Holy Family', '2030-01-13'],
  ['a vigil on a Sunday', '2030-06-23'],
  ['a vigil on a I class feast', '2030-06-28'],
  ['Our Lady of Mount Carmel on Our Lady’s Saturday', '2033-07-16'],
  ['Our Lady’s Saturday under a III class feast', '2027-07-31'],
  ['a IV class feria', '2027-01-21'],
  ['the Greater Litanies on Easter Sunday', '2038-04-25'],
])('does not commemorate %s', (_, date) => {
  expect(commemoratedOn(date)).toEqual([]);
});
