import { dayOf, daysOfYear } from '.';

const idsOn = (day) => [day.celebration, ...day.commemorations].map(({ id }) => id);

it.each([
  ['the Annunciation out of Holy Week', 'annunciation', '2027-03-25', '2027-04-05'],
  ['the Annunciation off a Sunday of Lent', 'annunciation', '2057-03-25', '2057-03-26'],
  ['the Annunciation ahead of St Joseph', 'annunciation', '2035-03-25', '2035-04-02'],
  ['St Joseph behind the Annunciation', 'joseph', '2035-03-19', '2035-04-03'],
  ['St Joseph past the earliest Easter', 'joseph', '2160-03-19', '2160-04-01'],
  ['St Joseph off Passion Sunday', 'joseph', '2051-03-19', '2051-03-20'],
  ['St Joseph the Worker off Low Sunday', 'joseph-the-worker', '2095-05-01', '2095-05-02'],
  ['St Joseph the Worker out of Easter week', 'joseph-the-worker', '2038-05-01', '2038-05-03'],
  ['St Joseph the Worker off the Ascension', 'joseph-the-worker', '2008-05-01', '2008-05-02'],
  ['St John the Baptist off Corpus Christi', 'john-the-baptist', '2038-06-24', '2038-06-25'],
  ['St John the Baptist off the Sacred Heart', 'john-the-baptist', '2033-06-24', '2033-06-25'],
  ['Sts Peter and Paul off the Sacred Heart', 'peter-and-paul', '2057-06-29', '2057-06-30'],
  ['All Souls off a Sunday', 'all-souls', '2031-11-02', '2031-11-03'],
])('moves %s', (_, id, from, to) => {
  expect(dayOf(to)).toMatchObject({ celebration: { id, rank: 1 }, movedFrom: from });
  expect(dayOf(from).movedAway).toMatchObject({ feast: { id }, to });
});

it.each([
  ['2033-06-23', 'pentecost-2-thursday'],
  ['2057-06-28', 'pentecost-2-thursday'],
])('drops the vigil of a moved feast on %s', (date, feria) => {
  expect(idsOn(dayOf(date))).toEqual([feria]);
});

it('does not move a II class feast', () => {
  expect(daysOfYear(2038).flatMap(idsOn)).not.toContain('mark');
});

it('leaves out the Precious Blood when it falls on the Sacred Heart', () => {
  expect(daysOfYear(2095).flatMap(idsOn)).not.toContain('precious-blood');
});
