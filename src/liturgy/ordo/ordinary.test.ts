import { ordoOf } from '.';

const lowMass = (date, choice = 'day') => ordoOf(date, choice, 'low');

it.each([
  ['a green Sunday', '2027-08-22', true],
  ['a feast in Passiontide', '2027-03-19', true],
  ['Holy Thursday', '2027-03-25', true],
  ['a feria of Paschaltide', '2027-04-06', true],
  ['a green feria', '2027-11-05', false],
  ['Laetare Sunday', '2027-03-07', false],
  ['a violet vigil', '2027-08-14', false],
])('decides the Gloria on %s', (_, date, said) => {
  expect(lowMass(date).gloria).toBe(said);
});

it.each([
  ['a I class feast', '2027-03-19', true],
  ['a moved feast', '2027-04-05', true],
  ['a II class feast of the Lord', '2027-09-14', true],
  ['an evangelist', '2027-10-18', true],
  ['St Barnabas', '2027-06-11', true],
  ['a saint in the octave of Christmas', '2027-12-28', true],
  ['Christmas Eve on a Sunday', '2028-12-24', true],
  ['a II class saint', '2027-08-16', false],
  ['the Conversion of St Paul', '2027-01-25', false],
  ['a feria that repeats the Epiphany', '2027-01-07', false],
  ['Holy Thursday', '2027-03-25', false],
  ['the vigil of Pentecost', '2027-05-15', false],
  ['the vigil of the Assumption', '2027-08-14', false],
  ['All Souls', '2027-11-02', false],
])('decides the Creed on %s', (_, date, said) => {
  expect(lowMass(date).creed).toBe(said);
});

it.each([
  ['Midnight Mass', '2027-12-25', 'midnight', true],
  ['the Annunciation, wherever it is kept', '2027-04-05', 'day', true],
  ['the Sunday after Christmas', '2027-12-26', 'day', false],
])('decides whether all kneel at Et incarnatus est at %s', (_, date, choice, kneel) => {
  expect(ordoOf(date, choice, 'sung').kneelAtIncarnatus).toBe(kneel);
});

it.each([
  ['Midnight Mass', '2027-12-25', 'midnight', 'christmas-night', 'common'],
  ['the Holy Innocents', '2027-12-28', 'day', 'christmas', 'common'],
  ['the Epiphany', '2027-01-06', 'day', 'epiphany', 'common'],
  ['a feria that repeats the Epiphany', '2027-01-07', 'day', 'common', 'common'],
  ['the Easter Vigil', '2027-03-27', 'day', 'easter-night', 'easter-pentecost'],
  ['the Saturday of Easter week', '2027-04-03', 'day', 'easter', 'easter-pentecost'],
  ['Low Sunday', '2027-04-04', 'day', 'common', 'common'],
  ['the Ascension', '2027-05-06', 'day', 'ascension', 'common'],
  ['the vigil of Pentecost', '2027-05-15', 'day', 'pentecost', 'easter-pentecost'],
])('chooses the forms of the Canon for %s', (_, date, choice, communicantes, hancIgitur) => {
  expect(lowMass(date, choice)).toMatchObject({ communicantes, hancIgitur });
});

it.each([
  ['a Mass with no Gloria', '2027-02-25', 'day', 'ite', 'john'],
  ['Midnight Mass', '2027-12-25', 'midnight', 'ite', 'john'],
  ['the third Mass of Christmas', '2027-12-25', 'day', 'ite', 'none'],
  ['Palm Sunday after the procession', '2027-03-21', 'day', 'ite', 'none'],
  ['Palm Sunday without it', '2027-03-21', 'without-procession', 'ite', 'proper'],
  ['Holy Thursday', '2027-03-25', 'day', 'benedicamus', 'none'],
  ['the Easter Vigil', '2027-03-27', 'day', 'ite-alleluia', 'none'],
  ['the Saturday of Easter week', '2027-04-03', 'day', 'ite-alleluia', 'john'],
  ['Low Sunday', '2027-04-04', 'day', 'ite', 'john'],
  ['All Souls', '2027-11-02', 'second', 'requiescant', 'john'],
])('chooses the ending of %s', (_, date, choice, dismissal, lastGospel) => {
  expect(lowMass(date, choice)).toMatchObject({ dismissal, lastGospel });
});

it.each([
  ['a Sung Mass on Sunday', '2027-08-22', 'sung', 'asperges'],
  ['a Sung Mass at Pentecost', '2027-05-16', 'sung', 'vidi-aquam'],
  ['a Low Mass on Sunday', '2027-08-22', 'low', undefined],
  ['a Sung Mass on a weekday', '2027-05-27', 'sung', undefined],
  ['the blessing of palms', '2027-03-21', 'sung', undefined],
  ['the blessing of candles on a Sunday', '2031-02-02', 'sung', 'asperges'],
])('decides the sprinkling before %s', (_, date, form, sprinkling) => {
  expect(ordoOf(date, 'day', form).sprinkling).toBe(sprinkling);
});
