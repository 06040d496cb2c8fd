import uniq from 'lodash/uniq';

import { littleOfficeFormOf, outlineOfLittleOffice } from './littleOffice';

const partsOfMatins = (date) => uniq(outlineOfLittleOffice(date, 'matins').map(({ part }) => part));

it.each([
  ['2027-11-27', 'none', 'year'],
  ['2027-11-27', 'vespers', 'advent'],
  ['2027-12-24', 'none', 'advent'],
  ['2027-12-24', 'vespers', 'christmas'],
  ['2028-02-02', 'compline', 'christmas'],
  ['2028-02-03', 'matins', 'year'],
  ['2028-03-25', 'lauds', 'annunciation'],
  ['2027-03-25', 'lauds', 'year'],
  ['2027-03-28', 'matins', 'paschaltide'],
  ['2027-04-05', 'lauds', 'annunciation'],
])('on %s at %s has the form "%s"', (date, hour, form) => {
  expect(littleOfficeFormOf(date, hour)).toBe(form);
});

it.each([
  ['Sunday', '2027-07-04', [8, 18, 23]],
  ['Monday', '2027-07-05', [8, 18, 23]],
  ['Tuesday', '2027-07-06', [44, 45, 86]],
  ['Wednesday', '2027-07-07', [95, 96, 97]],
  ['Thursday', '2027-07-08', [8, 18, 23]],
  ['Friday', '2027-07-09', [44, 45, 86]],
  ['Saturday', '2027-07-10', [95, 96, 97]],
])('gives Matins the psalms of %s', (_, date, psalms) => {
  expect(partsOfMatins(date).filter((part) => part.startsWith('psalm'))).toEqual(psalms.map((n) => `psalm-${n}`));
});

it.each([
  ['through the year', '2027-07-06'],
  ['on the Immaculate Conception, in Advent', '2027-12-08'],
  ['on Candlemas after Septuagesima', '2027-02-02'],
])('says the Te Deum %s', (_, date) => {
  expect(partsOfMatins(date)).toContain('te-deum');
});

it.each([
  ['in Advent', '2027-12-09'],
  ['from Septuagesima', '2027-01-24'],
])('leaves out the Te Deum %s', (_, date) => {
  expect(partsOfMatins(date)).not.toContain('te-deum');
});
