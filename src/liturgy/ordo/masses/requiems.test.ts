import { ordoOf } from '..';

it.each([
  ['2027-04-23', 'requiem'],
  ['2027-03-29', 'funeral'],
  ['2027-08-22', 'funeral'],
  ['2027-12-29', 'funeral'],
])('leaves no trace of the day or the season on %s (%s)', (date, id) => {
  expect(ordoOf(date, id, 'low')).toMatchObject({
    kind: 'requiem',
    colour: 'black',
    paschal: false,
    commemorations: [],
    chants: 'gradual-tract',
    gloria: false,
    creed: false,
    preface: 'dead',
    dismissal: 'requiescant',
  });
});

it.each([
  ['funeral', 1, 'funeral', 'funeral', true],
  ['day-of-death', 2, 'funeral', 'funeral', false],
  ['thirtieth-day', 3, 'funeral', 'thirtieth-day', false],
  ['anniversary', 3, 'anniversary', 'anniversary', false],
  ['requiem', 4, 'requiem', 'requiem', false],
])('says %s in class %i, from %s with the prayers of %s', (id, rank, formulary, prayers, sequence) => {
  expect(ordoOf('2027-10-29', id, 'low')).toMatchObject({ rank, formulary, prayers, sequence });
});

it('says a funeral on All Souls as that day’s first Mass, with its own prayers', () => {
  expect(ordoOf('2027-11-02', 'funeral', 'low')).toMatchObject({ formulary: 'all-souls', prayers: 'funeral' });
});

it.each([
  ['funeral', 'none'],
  ['anniversary', 'john'],
])('gives %s the Last Gospel %s', (id, lastGospel) => {
  expect(ordoOf('2027-10-29', id, 'low').lastGospel).toBe(lastGospel);
});
