import { nightMassAt } from '.';

it.each([
  ['2027-12-24', 20],
  ['2027-12-25', 0],
  ['2027-12-25', 3],
])('points to Midnight Mass on %s at %i o’clock', (date, hour) => {
  expect(nightMassAt(date, hour)).toMatchObject({ date: '2027-12-25', choice: 'midnight' });
});

it('points back to the Vigil in the first hours of Easter', () => {
  expect(nightMassAt('2029-04-01', 1)).toMatchObject({ date: '2029-03-31', choice: 'day' });
});

it.each([
  ['2027-12-24', 1],
  ['2027-12-24', 19],
  ['2027-12-25', 4],
  ['2027-12-25', 21],
  ['2027-03-28', 4],
  ['2027-03-29', 0],
])('points to nothing on %s at %i o’clock', (date, hour) => {
  expect(nightMassAt(date, hour)).toBeUndefined();
});
