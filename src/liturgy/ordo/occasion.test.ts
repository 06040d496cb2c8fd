import { ordoOf } from '.';

const lowMass = (date) => ordoOf(date, 'day', 'low');

it('keeps Paschaltide from the Easter Vigil to the Saturday after Pentecost', () => {
  const dates = ['2027-03-26', '2027-03-27', '2027-05-22', '2027-05-23'];
  expect(dates.map((date) => lowMass(date).paschal)).toEqual([false, true, true, false]);
});

it.each([
  ['Passion Sunday', '2027-03-14', true],
  ['Holy Thursday', '2027-03-25', true],
  ['a feast in Passion week', '2027-03-19', false],
  ['the Easter Vigil', '2027-03-27', false],
])('decides the omissions of Passiontide on %s', (_, date, passiontide) => {
  expect(lowMass(date).passiontide).toBe(passiontide);
});

it.each([
  ['Ash Wednesday', '2027-02-10', true],
  ['the Wednesday of Holy Week', '2027-03-24', true],
  ['a Sunday of Lent', '2027-02-14', false],
  ['a feast in Lent', '2027-02-24', false],
  ['Holy Thursday', '2027-03-25', false],
])('decides the Prayer over the People on %s', (_, date, said) => {
  expect(lowMass(date).prayerOverPeople).toBe(said);
});

it.each([
  ['a feria of Advent', '2027-12-01', true],
  ['the vigil of St Lawrence', '2027-08-09', true],
  ['All Souls', '2027-11-02', true],
  ['a feria after Septuagesima', '2027-02-03', false],
  ['an Ember day of Pentecost', '2027-05-19', false],
  ['Christmas Eve', '2027-12-24', false],
])('decides whether to kneel for the Collects on %s', (_, date, penitential) => {
  expect(lowMass(date).penitential).toBe(penitential);
});
