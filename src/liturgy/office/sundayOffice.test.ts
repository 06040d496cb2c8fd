import { feastBegunOn, outlineOfSundayHour, sundayOf } from './sundayOffice';

const psalmsOf = (date, hour) =>
  outlineOfSundayHour(date, hour)
    .flatMap(({ passage = '' }) => /^hours\/psalm\/(.+)/.exec(passage)?.[1] ?? [])
    .join(' ');

it('takes today for the Sunday on a Sunday', () => {
  expect(sundayOf('2027-07-04').date).toBe('2027-07-04');
});

it('keeps the Sunday just past until Saturday, even across the new year', () => {
  expect(sundayOf('2028-01-01').date).toBe('2027-12-26');
});

it.each(['1962-01-01', '1962-01-06'])('takes the first Sunday of the calendar on %s', (date) => {
  expect(sundayOf(date).date).toBe('1962-01-07');
});

it.each(['lauds', 'vespers', 'compline'])('has %s on the first day of the calendar', (hour) => {
  expect(outlineOfSundayHour('1962-01-01', hour)).toEqual(outlineOfSundayHour('1962-01-07', hour));
});

it.each([
  ['a green Sunday', '2027-07-04', '92 99 62 benedicite 148 benedictus'],
  ['Advent', '2027-11-28', '92 99 62 benedicite 148 benedictus'],
  ['Septuagesima', '2027-01-24', '50 117 62 benedictus-es 148 benedictus'],
  ['Candlemas on Sexagesima', '2059-02-02', '92 99 62 benedicite 148 benedictus'],
])('gives Lauds the psalms of %s', (_, date, psalms) => {
  expect(psalmsOf(date, 'lauds')).toBe(psalms);
});

it.each([
  ['a green Sunday', '2027-07-04', '109 110 111 112 113'],
  ['the Sunday after Christmas', '2027-12-26', '109 110 111 129 131'],
  ['the Assumption', '2027-08-15', '109 112 121 126 147'],
  ['Saints Peter and Paul', '2031-06-29', '109 112 115 125 138'],
  ['the eve of Saints Peter and Paul', '2026-06-28', '109 110 111 112 116'],
])('gives Vespers the psalms of %s', (_, date, psalms) => {
  expect(psalmsOf(date, 'vespers')).toBe(`${psalms} magnificat`);
});

it.each([
  ['yields to a first-class feast on Monday', '2033-08-14', 'assumption'],
  ['is Christmas on Christmas Eve', '2028-12-24', 'christmas'],
  ['stays with a Sunday of Advent before the Immaculate Conception', '2031-12-07', undefined],
  ['stays with Christ the King before All Saints', '2027-10-31', undefined],
  ['stays with the Sunday before All Souls', '2031-11-02', undefined],
])('Sunday evening %s', (_, date, feast) => {
  expect(feastBegunOn(sundayOf(date))?.celebration.id).toBe(feast);
});
