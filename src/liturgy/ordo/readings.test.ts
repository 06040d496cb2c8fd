import { ordoOf } from '.';
import { daysOfYear } from '../calendar';

const lowMass = (date) => ordoOf(date, 'day', 'low');
const daysWith = (wanted) =>
  daysOfYear(2027)
    .filter(({ date }) => wanted(lowMass(date)))
    .map(({ date }) => date.slice(5));

it.each([
  ['a Sunday of Advent', '2027-11-28', 'gradual-alleluia'],
  ['a feria of Advent', '2027-12-01', 'gradual'],
  ['a feast in Advent', '2027-12-03', 'gradual-alleluia'],
  ['Christmas Eve', '2027-12-24', 'gradual'],
  ['Christmas Eve on a Sunday', '2028-12-24', 'gradual-alleluia'],
  ['a green feria', '2027-11-05', 'gradual-alleluia'],
  ['Candlemas before Septuagesima', '2028-02-02', 'gradual-alleluia'],
  ['Candlemas after Septuagesima', '2027-02-02', 'gradual-tract'],
  ['a feria after Septuagesima', '2027-02-03', 'gradual'],
  ['a Friday of Lent', '2027-02-26', 'gradual-tract'],
  ['a Thursday of Lent', '2027-02-25', 'gradual'],
  ['an Ember Saturday', '2027-12-18', 'tract'],
  ['the Friday of Easter week', '2027-04-02', 'gradual-alleluia'],
  ['the Saturday of Easter week', '2027-04-03', 'paschal-alleluia'],
  ['a feast moved into Paschaltide', '2027-04-05', 'paschal-alleluia'],
  ['the vigil of Pentecost', '2027-05-15', 'alleluia-tract'],
  ['Trinity Sunday', '2027-05-23', 'gradual-alleluia'],
])('chooses the chants of %s', (_, date, chants) => {
  expect(lowMass(date).chants).toBe(chants);
});

it('reads one more lesson on the Ember Wednesdays and two other Wednesdays of Lent', () => {
  expect(daysWith(({ lessons }) => lessons === 1)).toEqual(['02-17', '03-10', '03-24', '05-19', '09-22', '12-15']);
});

it('reads five more lessons on the Ember Saturdays', () => {
  expect(daysWith(({ lessons }) => lessons === 5)).toEqual(['02-20', '05-22', '09-25', '12-18']);
});

it('reads no lesson of an Ember day that is only commemorated', () => {
  expect(lowMass('2029-02-24').lessons).toBe(0);
});

it('has a Sequence in the two great octaves and on three other days', () => {
  const easterWeek = ['03-28', '03-29', '03-30', '03-31', '04-01', '04-02', '04-03'];
  const whitWeek = ['05-16', '05-17', '05-18', '05-19', '05-20', '05-21', '05-22'];
  expect(daysWith(({ sequence }) => sequence)).toEqual([...easterWeek, ...whitWeek, '05-27', '09-15', '11-02']);
});

it('leaves the Dies irae out of the daily Requiem', () => {
  expect(ordoOf('2027-11-05', 'requiem', 'sung').sequence).toBe(false);
});

it('reads the four Passions in Holy Week', () => {
  expect(daysWith(({ passion }) => passion)).toEqual(['03-21', '03-23', '03-24', '03-26']);
});
