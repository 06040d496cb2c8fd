import { mysteriesOf } from './rosary';

it.each([
  ['Sunday', 'glorious', '2027-01-03'],
  ['Monday', 'joyful', '2027-01-04'],
  ['Tuesday', 'sorrowful', '2027-01-05'],
  ['Wednesday', 'glorious', '2027-01-06'],
  ['Thursday', 'luminous', '2027-01-07'],
  ['Friday', 'sorrowful', '2027-01-08'],
  ['Saturday', 'joyful', '2027-01-09'],
])('gives %s the %s mysteries', (_, set, date) => {
  expect(mysteriesOf(date)).toBe(set);
});
