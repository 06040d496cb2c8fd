import { ordoOf } from '.';

it.each([
  ['a Sunday of Advent', '2027-11-28', 'trinity'],
  ['a feria that repeats Sunday’s Mass', '2027-12-01', 'common'],
  ['Christmas Eve on a Sunday', '2028-12-24', 'trinity'],
  ['St John in the octave of Christmas', '2027-12-27', 'nativity'],
  ['Our Lady on a Saturday in Christmastide', '2027-01-02', 'mary-veneration'],
  ['the Holy Family', '2027-01-10', 'epiphany'],
  ['Candlemas on a Sunday', '2031-02-02', 'nativity'],
  ['an apostle in Lent', '2027-02-24', 'apostles'],
  ['St Joseph in Passiontide', '2027-03-19', 'joseph-feast'],
  ['Holy Thursday', '2027-03-25', 'cross'],
  ['the Easter Vigil', '2027-03-27', 'easter-night'],
  ['the Saturday of Easter week', '2027-04-03', 'easter-day'],
  ['Low Sunday', '2027-04-04', 'easter-season'],
  ['the Annunciation in Paschaltide', '2027-04-05', 'mary-annunciation'],
  ['St Joseph the Worker', '2027-05-01', 'joseph-solemnity'],
  ['a saint in Ascensiontide', '2027-05-07', 'ascension'],
  ['the vigil of Pentecost', '2027-05-15', 'holy-spirit'],
  ['Corpus Christi', '2027-05-27', 'common'],
  ['the vigil of the Assumption', '2027-08-14', 'common'],
  ['St Joachim', '2027-08-16', 'common'],
  ['a Sunday that commemorates Our Lady', '2027-08-22', 'trinity'],
  ['the Holy Cross on a Sunday', '2031-09-14', 'cross'],
  ['All Saints on a Sunday', '2037-11-01', 'trinity'],
])('chooses the Preface of %s', (_, date, preface) => {
  expect(ordoOf(date, 'day', 'low').preface).toBe(preface);
});
