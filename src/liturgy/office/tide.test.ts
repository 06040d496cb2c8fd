import { tideOf } from './tide';

it('puts the alleluia away after Vespers on the eve of Septuagesima', () => {
  expect(tideOf('2027-01-23', 'vespers')).toBe('ordinary');
  expect(tideOf('2027-01-23', 'compline')).toBe('penitential');
});

it('takes the alleluia up again at Matins of Easter', () => {
  expect(tideOf('2027-03-27', 'compline')).toBe('penitential');
  expect(tideOf('2027-03-28', 'matins')).toBe('paschal');
});

it('ends Paschaltide with None on the Saturday after Pentecost', () => {
  expect(tideOf('2027-05-22', 'none')).toBe('paschal');
  expect(tideOf('2027-05-22', 'vespers')).toBe('ordinary');
});
