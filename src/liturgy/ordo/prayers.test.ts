import { ordoOf } from '.';

const commemorated = (date, choice, form) =>
  ordoOf(date, choice, form).commemorations.map(({ formulary }) => formulary);

it.each([
  ['before the Epiphany', '2027-01-04', 'octave-day-of-christmas'],
  ['after the Epiphany', '2027-01-07', 'epiphany'],
  ['after the Holy Family', '2027-01-12', 'epiphany-1'],
  ['of Lent', '2027-02-25', 'lent-2-thursday'],
  ['of the Rogations', '2028-05-22', 'easter-5'],
  ['after the Sunday after the Ascension', '2027-05-14', 'ascension'],
  ['after Trinity', '2027-05-24', 'pentecost-1'],
  ['after Christ the King', '2027-11-05', 'epiphany-4-resumed'],
])('gives a feria %s its Mass', (_, date, formulary) => {
  expect(ordoOf(date, 'day', 'low').formulary).toBe(formulary);
});

it('commemorates a feria of Advent with the Sunday’s prayers', () => {
  expect(commemorated('2027-12-04', 'day', 'low')).toEqual(['advent-1', 'barbara']);
});

it('keeps a privileged commemoration at Sung Mass', () => {
  expect(commemorated('2027-12-04', 'day', 'sung')).toEqual(['advent-1']);
});

it('drops an ordinary commemoration at Sung Mass', () => {
  expect(commemorated('2027-08-22', 'day', 'sung')).toEqual([]);
});

it('commemorates Our Lady’s Saturday and the other saint at a saint’s own Mass', () => {
  expect(commemorated('2028-10-21', 'hilarion', 'low')).toEqual(['our-lady-after-trinity', 'ursula-and-companions']);
});

it('does not commemorate Our Lady at her own Mass', () => {
  expect(commemorated('2033-07-16', 'our-lady-of-mount-carmel', 'low')).toEqual([]);
});

it('commemorates St Anastasia at the dawn Mass alone', () => {
  const masses = ['midnight', 'dawn', 'day'];
  expect(masses.map((choice) => commemorated('2027-12-25', choice, 'sung'))).toEqual([[], ['anastasia'], []]);
});

it.each([
  ['St Peter to the Conversion of St Paul', '2027-01-25', 'peter-with-paul'],
  ['St Paul to St Peter’s Chair', '2027-02-22', 'paul-with-peter'],
  ['the missions to the last Sunday but one of October', '2027-10-24', 'propagation-of-the-faith'],
])('joins %s, even at Sung Mass', (_, date, formulary) => {
  expect(ordoOf(date, 'day', 'sung').joined).toMatchObject({ formulary });
});

it('joins St Paul to a commemoration of St Peter', () => {
  expect(ordoOf('1981-02-22', 'day', 'low').commemorations).toMatchObject([
    { formulary: 'chair-of-peter', joined: { formulary: 'paul-with-peter' } },
  ]);
});
