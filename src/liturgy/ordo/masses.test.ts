import { massesOn, ordoOf } from '.';

it.each([
  ['one Mass on a feast', '2027-08-16', ['day']],
  ['the three Masses of Christmas in their order', '2027-12-25', ['midnight', 'dawn', 'day']],
  ['the three Masses of All Souls, also when it is moved', '2031-11-03', ['day', 'second', 'third']],
  ['Palm Sunday without the procession', '2027-03-21', ['day', 'without-procession']],
  ['Candlemas without the procession', '2027-02-02', ['day', 'without-procession']],
  ['the Requiem on a IV class feria', '2027-11-05', ['day', 'requiem']],
  ['each saint of a IV class day', '2027-01-19', ['day', 'marius-and-companions', 'canute', 'requiem']],
  ['Our Lady of Mount Carmel on a Saturday', '2033-07-16', ['day', 'our-lady-of-mount-carmel']],
  ['no Requiem in Christmastide', '2027-01-12', ['day']],
  ['no Requiem on Our Lady’s Saturday', '2027-11-06', ['day']],
  ['no saint’s Mass on a feria of Lent', '2027-03-04', ['day']],
])('offers %s', (_, date, ids) => {
  expect(massesOn(date).map(({ id }) => id)).toEqual(ids);
});

it('refuses a Mass that is not on offer, and names those that are', () => {
  expect(() => ordoOf('2027-12-25', 'requiem', 'low')).toThrow(
    'The Mass "requiem" is not said on 2027-12-25. On offer: midnight, dawn, day',
  );
});

it.each([
  ['2027-02-02', 'candles'],
  ['2027-02-10', 'ashes'],
  ['2027-03-21', 'palms'],
  ['2027-03-25', 'holy-thursday'],
  ['2027-03-26', 'good-friday'],
  ['2027-03-27', 'easter-vigil'],
])('gives %s the rite of %s, low or sung', (date, rite) => {
  expect([ordoOf(date, 'day', 'low').rite, ordoOf(date, 'day', 'sung').rite]).toEqual([rite, rite]);
});

it('has neither palms nor red vestments without the procession', () => {
  expect(ordoOf('2027-03-21', 'without-procession', 'low')).toMatchObject({ rite: undefined, firstColour: undefined });
});

it('says a commemorated saint’s Mass as a feast', () => {
  expect(ordoOf('2027-02-03', 'blaise', 'low')).toMatchObject({
    formulary: 'blaise',
    colour: 'red',
    gloria: true,
    chants: 'gradual-tract',
  });
});

it('leaves no trace of the day or the season in a Requiem', () => {
  expect(ordoOf('2027-04-23', 'requiem', 'low')).toMatchObject({
    formulary: 'requiem',
    colour: 'black',
    requiem: true,
    paschal: false,
    commemorations: [],
    chants: 'gradual-tract',
    gloria: false,
    creed: false,
    preface: 'dead',
    dismissal: 'requiescant',
  });
});

it('calls the Mass of Holy Saturday the Easter Vigil', () => {
  expect(ordoOf('2027-03-27', 'day', 'sung').title.en).toBe('The Easter Vigil');
});
