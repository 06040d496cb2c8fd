import { angelusAt } from './angelus';

it.each([
  ['noon of Holy Saturday', '2027-03-27', 12, 'angelus'],
  ['Easter morning', '2027-03-28', 6, 'regina-caeli'],
  ['noon of the Saturday after Pentecost', '2027-05-22', 12, 'regina-caeli'],
  ['the evening of that Saturday', '2027-05-22', 18, 'angelus'],
  ['Christmas', '2027-12-25', 12, 'angelus'],
])('at %s (%s, %d h) the prayer is the %s', (_, date, hour, form) => {
  expect(angelusAt(date, hour)).toBe(form);
});
